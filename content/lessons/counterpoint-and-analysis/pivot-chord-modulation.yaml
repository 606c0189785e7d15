takeaway: A smooth modulation passes through a chord that belongs to both keys, and then confirms the new key with a cadence.
keywords: [modulation, key change, pivot chord, common chord, closely related keys, cadence, harmonic analysis]
steps:
  moved-house:
    title: When did home move?
    text: This phrase starts in C major, and its last chord sounds like home. But compare that chord with the first, which is repeated after the pause. What has happened?
    audio:
      - { label: "A phrase, then its first chord", alt: "Six smooth chords end at rest. After a pause, the opening chord proves to be a different one.", tempo: 84, instrument: organ, notes: C3+E4+G4+C5 G3+D4+G4+B4 C3+E4+G4+C5 A3+E4+A4+C5 D3+F#4+A4+C5 G3+D4+G4+B4:2 r C3+E4+G4+C5 }
    reveal: The music has **modulated** to G major, with no audible join.
  pivot:
    text: The trick is a chord with two meanings. You hear A minor arrive as vi in C. It leaves as ii in G. This **pivot chord** is recognised only in hindsight, when an F♯ rules out the old key and a cadence confirms the new one.
    figure:
      alt: The chords C, G, C, A minor, D7, G. An upper track numbers the first four I, V, I, vi in C. A lower track numbers the last three ii, V7, I in G.
      drawing:
        height: 142
        let:
          chords: [C, G, C, Am, D7, G]
          old: [I, V, I, vi]
          new: [ii, V7, I]
        svg: |
          <rect x=44 y=46 w=180 h=30 rx=8 fill=blue-soft/><rect x=179 y=82 w=135 h=30 rx=8 fill=green-soft/>
          <text x=20 y=61 color=blue bold>In C</text><text x=154 y=97 color=green bold>In G</text>
          <rect x=180 y=8 w=43 h=110 rx=10 fill=none stroke=orange sw=2.5/><text x=201 y=131 color=orange bold>pivot</text>
          <g size=16 bold><repeat n=6><text x={66+i*45} y=26>{chords[i]}</text></repeat>
          <repeat n=4><text x={66+i*45} y=61 color=blue>{old[i]}</text></repeat><repeat n=3><text x={201+i*45} y=97 color=green>{new[i]}</text></repeat></g>
  double-meanings:
    match: You are modulating from F major to C major. Match each shared chord to its two functions.
    answer:
      D minor: vi becomes ii
      F major: I becomes IV
      A minor: iii becomes vi
      C major: V becomes I
    hint: Number each root first from F, then from C.
    why: All four are possible. The first two work best, because ii and IV lead naturally to the new dominant.
  shared:
    text: How many pivots are there? Every note that the new key alters spoils all the triads that contain it. Move the destination round the circle of fifths, and watch the chords of C major drop out.
    figure:
      alt: The seven triads of C major as stacks of letters. Choosing a destination crosses out the notes that it sharpens, first F, then C, then G. Chords with no crossed note stay lit.
      drawing:
        height: 150
        sliders:
          sharps: { label: From C major to, stages: [C major, G major, D major, A major], value: 1 }
        let:
          notes: [C, D, E, F, G, A, B]
          chords: [C, Dm, Em, F, G, Am, B°]
          lostAt: [2, 4, 6, 1, 3, 5, 7]
        svg: |
          <repeat n=7 as=root>
            <rect x={7+root*44} y=6 w=41 h=138 rx=10 fill="{min(lostAt[root], lostAt[(root+2)%7], lostAt[(root+4)%7]) > sharps ? 'green-soft' : 'surface'}"/>
            <text x={27.5+root*44} y=127 bold>{chords[root]}</text>
            <repeat n=3><circle cx={27.5+root*44} cy={94-i*33} r=14 fill=card/><text x={27.5+root*44} y={94-i*33}>{notes[(root+2*i)%7]}</text><path if="lostAt[(root+2*i)%7] <= sharps" d="M{17+root*44} {104-i*33}l21 -20" color=red/></repeat>
          </repeat>
  to-d:
    gap: C major and D major have ___ triads in common.
    figure: shared
    answer: 2
    accept: [two]
    hint: Discard every chord that contains a note which D major sharpens.
    why: Only E minor and G major avoid both F and C. Conveniently, they are ii and IV in the new key.
  method:
    title: Finding the hinge
    text: To analyse a modulation, find the first chord that cannot belong to the old key, then step **back one**. Check, too, that the new key gets a cadence and stays for a while. If the old key returns at once, it was only a tonicisation.
  find-pivot:
    tap: A phrase runs D, A, D, Bm, E7, A, and then continues in A major. Which chord is the pivot?
    answer: Bm
    wrong:
      E7: Its G♯ is foreign to D major, so it belongs only to the new key.
      The first A: That is plainly V, and goes straight back to the old tonic.
      The last A: By then the modulation is complete.
    hint: Look for the first note outside D major, and go back a chord.
    why: B minor is vi in D and ii in A. It is the last shared chord before G♯ rules out the old key.
  compose:
    sort: Arrange these chords to start on the tonic of A minor, pass through a pivot and cadence in C major.
    answer: [Am, Dm, G7, C]
    ends: [First, Last]
    hint: The new dominant goes directly before the new tonic.
    why: D minor is iv in A minor and ii in C. Moving to the relative major is the usual first journey for a minor-key piece.
  remote:
    text: Major keys three or more steps apart on the circle share no diatonic triad. A composer can travel through keys in between, or hang the change on a single held note. Here the tonic of C major becomes the third of A♭ major, a move that Schubert loved.
    audio:
      - { label: One note as a bridge, alt: "A chord thins to a single note, and a distant, warm chord opens beneath it.", tempo: 90, instrument: strings, notes: [C5:6, C4+E4+G4:2 r:1.5 Ab3+Eb4+Ab4:2.5] }
  common-tone:
    gap: To slip from a C major chord to an E major chord by holding one shared note, you would hold ___.
    answer: E
    wrong: [G, B, C]
    hint: Spell both triads, with their accidentals.
    why: The chords are C, E, G and E, G♯, B. The third of the first becomes the root of the second.
