takeaway: A key signature states a scale's sharps or flats once for the whole line, and you can work out the major key from it.
keywords: [key signature, key, sharps, flats, tonic, home note, relative minor, D major]
steps:
  say-it-once:
    title: Say it once
    text: This tune has no sign beside any note. Yet only one of these clips plays it properly, and that one uses black keys. How does the player know?
    figure:
      alt: A descending scale from D to D. Two sharp signs stand just after the clef, on the F line and in the C space.
      staff: { key: D, notes: "d c B A | G F E D |]" }
    audio:
      - { label: As written, alt: A bright scale peals downwards., tempo: 160, notes: D5 C#5 B4 A4 G4 F#4 E4 D4 }
      - { label: White keys only, alt: The same descent sounds sombre., tempo: 160, notes: D5 C5 B4 A4 G4 F4 E4 D4 }
    reveal: From the two sharps beside the clef. They are the **key signature**, a standing order to sharpen every F and every C.
  standing-order:
    text: A tune built from the D major scale is **in the key of** D major. It needs F♯ and C♯ constantly, so they are printed at the start of each line. Unlike an accidental, a signature applies in **every bar and every octave**, unless a sign beside a note overrules it.
  count-sharpened:
    gap: In this tune, ___ of the notes are played sharp.
    figure:
      alt: The key signature has one sharp, on the top line. The notes are G, low F, G, B, then high F, E, low F and G.
      staff: { key: G, notes: "G F G B | f e F G |]" }
    answer: 3
    accept: [three]
    hint: Name the line that the sharp sits on, then look for that letter in any octave.
    why: The sharp is on the top line, F. It covers the high F and also both low Fs in the bottom space.
  last-sharp:
    title: The last sharp points home
    text: Sharps always join a signature in the same order, F, C, G, D, A, E, B. The newest is always the seventh note of its scale, one semitone below home. So find the **last sharp and go up a semitone**, and you have the major key.
    figure:
      alt: Sharps are added to a treble staff in the order F, C, G, D, A. The last one is highlighted.
      drawing:
        height: 156
        sliders:
          count: { label: Sharps, min: 1, max: 5, step: 1, value: 2 }
        let:
          heights: [34, 58, 26, 50, 74]
          names: [F♯, C♯, G♯, D♯, A♯]
        readouts: { Last sharp: '{names[count-1]}' }
        svg: |
          <repeat n=5><path d="M20 {34+i*16}H300" color=muted sw=1.2/></repeat>
          <path d="M55 91C42 86 45 72 56 73C71 74 72 97 54 98C34 98 28 76 44 61C58 49 65 39 61 21C59 13 49 25 50 40L60 108C61 121 46 123 44 113" sw=3/><circle cx=47 cy=112 r=4.5 fill=ink/>
          <repeat n={count}>
            <g color="{i == count-1 ? 'orange' : 'ink'}">
              <path d="M{96+i*30} {heights[i]-17}v38m8 -41v38" sw=1.6/><path d="M{92+i*30} {heights[i]-4}l16 -5m-16 18l16 -5" sw=3.4/>
              <text x={100+i*30} y=136 bold>{names[i]}</text>
            </g>
          </repeat>
  name-keys:
    match: Match each signature to its major key.
    figure: last-sharp
    answer: { One sharp: G major, Three sharps: A major, Four sharps: E major, Five sharps: B major }
    hint: Home lies just above the sharp furthest to the right.
    why: The last sharps are F♯, G♯, D♯ and A♯. A semitone above them lie G, A, E and B.
  flats:
    text: Flats arrive in the reverse order, B, E, A, D, G, C, F. One flat means F major. With more, the **last flat but one** names the key. Here the flats are B♭ and E♭, so the key is B♭ major.
    figure:
      alt: The scale of B flat major, with a signature of two flats. The Bs and the E are highlighted.
      staff: { key: Bb, notes: "B, C D E F G A B", labels: B♭ @blue C D E♭ @blue F G A B♭ @blue }
  four-flats:
    tap: A signature has four flats, B♭, E♭, A♭ and D♭. Which major key is it?
    answer: A♭ major
    wrong:
      D♭ major: That is the last flat. Step back by one.
      D major: Going up a semitone is the rule for sharps.
      A major: Right letter, but this signature flattens every A, including the tonic.
    hint: With flats, the key's name is already in the list.
    why: The last flat is always the fourth note of the scale. Counting down from D♭ gives C, B♭ and A♭, the flat before it.
  relative-minor:
    text: Each signature also serves one **minor** key, which uses the same notes but treats the major scale's **sixth** note as home. With no sharps or flats, that is C major or A minor. To tell which, see where the tune comes to rest.
    audio:
      - { label: Home on C, alt: A white-key phrase settles brightly on C., tempo: 150, notes: C5 E5 G5 F5 E5 D5 C5:2 }
      - { label: Home on A, alt: A white-key phrase settles darkly on A., tempo: 150, notes: A4 C5 E5 D5 C5 B4 A4:2 }
  which-minor:
    tap: A folk song has one sharp, F♯, in its signature. It starts on E, keeps returning to E and ends on E. What is its most likely key?
    answer: E minor
    wrong:
      G major: The signature fits, but the song never treats G as home.
      E major: That key needs four sharps.
      F♯ minor: The sharp in the signature is not itself the tonic.
    hint: The signature allows two keys. Let the resting note choose.
    why: One sharp means G major, or the minor key on its sixth note. G, A, B, C, D, E leads to the note where this song rests.
