takeaway: Lowering the middle note of a major chord by one semitone makes it minor, which darkens its colour, though tempo shapes the mood too.
keywords: [major, minor, chord, semitone, mood, happy, sad, emotion, flat, sharp]
steps:
  a-cloud-passes:
    title: A cloud over a nursery rhyme
    text: Here is the start of "Frère Jacques", and then the gloomy form that Gustav Mahler turned into a funeral march. It uses five different pitches. How many of the five have changed?
    audio:
      - { label: Bright, alt: "The familiar, sunny tune.", tempo: 116, notes: (C4 D4 E4 C4)*2 (E4 F4 G4:2)*2 }
      - { label: Dark, alt: "The same tune at the same speed, now sombre.", tempo: 116, notes: (C4 D4 Eb4 C4)*2 (Eb4 F4 G4:2)*2 }
    reveal: Just **one**, by the smallest move that a piano can make. The bright version is **major**, and the dark one is **minor**.
  semitones:
    text: That smallest move, to the very next key of either colour, is a **semitone**. The bright tune uses E, four semitones above C. The dark one stops at three, on E♭. The sign ♭, "flat", means a semitone lower. Its opposite is ♯, "sharp".
    figure:
      alt: Two keyboards. On the major one, four hops lead from C to E, counting black and white keys. On the minor one, three hops lead from C to the black key E flat.
      drawing:
        height: 192
        let:
          keyX: [15, 30, 45, 60, 75]
          blackKeyX: [30, 60, 120]
          titles: [Major, Minor]
          hues: [orange, purple]
        svg: |
          <repeat n=2 as=side>
            <g transform="translate({5+side*160} 0)">
              <text x=75 y=180 color={hues[side]} bold size=15>{titles[side]}</text>
              <repeat n=5><rect x={i*30} y=42 w=30 h=122 rx=3 fill=white stroke=black sw=1/></repeat>
              <repeat n=3><rect x={blackKeyX[i]-10} y=42 w=20 h=76 rx=2 fill=black/></repeat>
              <rect x=140 y=42 w=10 h=76 fill=black/>
              <repeat n=4>
                <g if="i < 4 - side">
                  <path d="M{keyX[i]} 39 q7.5 -22 15 0" color={hues[side]}/>
                  <text x={keyX[i]+7.5} y=16 color={hues[side]} bold>{i+1}</text>
                </g>
              </repeat>
              <circle cx=15 cy=144 r=12 fill=blue-mid/>
              <text x=15 y=144 color=black bold>C</text>
            </g>
          </repeat>
          <circle cx=80 cy=144 r=12 fill=orange-mid/>
          <text x=80 y=144 color=black bold>E</text>
          <circle cx=225 cy=100 r=12 fill=purple-mid/>
          <text x=225 y=100 color=black bold>E♭</text>
    audio:
      - { label: "Four semitones: C to E", alt: "Four tiny moves up from C, then C and E ring brightly together.", tempo: 132, notes: C4 p C#4 D4 D#4 mf E4 r C4+E4:3 }
      - { label: "Three semitones: C to E♭", alt: "Three tiny moves up from C, then C and E flat ring darkly together.", tempo: 132, notes: C4 p C#4 D4 mf Eb4 r C4+Eb4:3 }
  count-semitones:
    gap: On this keyboard, G lies ___ semitones above E.
    figure:
      alt: A keyboard with E and G marked. No black key lies between E and F. One lies between F and G.
      piano:
        range: C4 to C5
        keys: |
          E4 @blue
          G4 @blue
    answer: 3
    accept: [three]
    hint: Count each hop to the very next key. Check whether a black key is in the way.
    why: E to F is one semitone, because no black key lies between them. Then come F♯ and G, making three.
  build-a-chord:
    title: It is all in the middle
    text: Notes played together make a **chord**. Choose a bottom note, go up four semitones and then three, and you have a major chord. Go up three and then four, and it is minor. Switch between them. Only the middle note moves.
    figure:
      alt: A keyboard with three notes of a chord marked. A major chord has gaps of four and then three semitones. In the minor chord the middle note is one key lower, and the outer notes stay put.
      drawing:
        height: 170
        sliders:
          quality: { label: Chord, stages: [Major, Minor], value: 0 }
          root: { label: Bottom note, stages: [C, D, E, F, G, A], value: 0 }
        let:
          keyX: [25, 40, 55, 70, 85, 115, 130, 145, 160, 175, 190, 205, 235, 250, 265, 280, 295]
          keyY: [146, 102, 146, 102, 146, 146, 102, 146, 102, 146, 102, 146, 146, 102, 146, 102, 146]
          rootKeys: [0, 2, 4, 5, 7, 9]
          bottomNames: [C, D, E, F, G, A]
          middleNames: [E, E♭, F♯, F, G♯, G, A, A♭, B, B♭, C♯, C]
          topNames: [G, A, B, C, D, E]
          bottom: rootKeys[root]
          middle: bottom + 4 - quality
          top: bottom + 7
        svg: |
          <repeat n=10><rect x={10+i*30} y=44 w=30 h=122 rx=3 fill=white stroke=black sw=1/></repeat>
          <repeat n=17><rect if="keyY[i] < 146" x={keyX[i]-10} y=44 w=20 h=76 rx=2 fill=black/></repeat>
          <repeat n=7>
            <path d="M{keyX[bottom+i]} 41 Q{(keyX[bottom+i]+keyX[bottom+i+1])/2} 19 {keyX[bottom+i+1]} 41" fill=none stroke="{bottom+i >= middle ? 'muted' : quality == 0 ? 'orange' : 'purple'}"/>
          </repeat>
          <text x={(keyX[bottom]+keyX[middle])/2} y=15 bold size=16 color="{quality == 0 ? 'orange' : 'purple'}">{middle-bottom}</text>
          <text x={(keyX[middle]+keyX[top])/2} y=15 bold size=16 color=muted>{top-middle}</text>
          <circle cx={keyX[bottom]} cy={keyY[bottom]} r=12 fill=blue-mid/>
          <circle cx={keyX[middle]} cy={keyY[middle]} r=12 fill="{quality == 0 ? 'orange-mid' : 'purple-mid'}"/>
          <circle cx={keyX[top]} cy={keyY[top]} r=12 fill=blue-mid/>
          <g color=black bold>
            <text x={keyX[bottom]} y={keyY[bottom]}>{bottomNames[root]}</text>
            <text x={keyX[middle]} y={keyY[middle]}>{middleNames[2*root+quality]}</text>
            <text x={keyX[top]} y={keyY[top]}>{topNames[root]}</text>
          </g>
    audio:
      - { label: C major, alt: "C, E and G in turn and then together: open and bright.", notes: C4 E4 G4 C4+E4+G4:3 }
      - { label: C minor, alt: "C, E flat and G in turn and then together: shaded and darker.", notes: C4 Eb4 G4 C4+Eb4+G4:3 }
  darken-a-chord:
    gap: The chord of G major is G, B and D. To play G minor, you need ___.
    figure: build-a-chord
    answer: G, B♭ and D
    wrong: ["G♭, B and D", "G, B and D♭", "G♭, B♭ and D♭"]
    hint: Set the bottom note to G, and watch what moves when you change the chord.
    why: Only the middle note drops, from B to B♭. Lowering all three would keep the gaps at four and three, which is just another major chord.
  hear-the-minor:
    tap: Two of these chords are major. Which one is minor?
    audio:
      - { label: Chord 1, alt: "A low chord, rising by four semitones and then three.", notes: Bb3 D4 F4 Bb3+D4+F4:3 }
      - { label: Chord 2, alt: "A high chord, rising by three semitones and then four.", notes: A4 C5 E5 A4+C5+E5:3 }
      - { label: Chord 3, alt: "A chord in between, rising by four semitones and then three.", notes: F4 A4 C5 F4+A4+C5:3 }
    answer: Chord 2
    wrong:
      Chord 1: It is the lowest, but low is not the same as minor. Its first move is the wide, bright one.
      Chord 3: This one opens with the wider move of four semitones, which makes it major.
    hint: Ignore how high each chord is. Listen for a second note that seems to droop.
    why: Chord 2 is A minor, whose first move is only three semitones. It is the highest chord here, because the dark colour comes from the gaps and not from the height.
  black-key-myth:
    tap: A friend says that this chord must be minor, because it uses a black key. What is it really?
    figure:
      alt: A keyboard with D, F sharp and A marked. Three keys lie between D and F sharp, and two between F sharp and A.
      piano:
        range: C4 to C5
        keys: |
          D4 @blue
          F#4 @blue
          A4 @blue
    answer: Major, since its gaps are 4 and then 3
    wrong:
      Minor, since its gaps are 3 and then 4: "Count again from D: D♯, E, F, F♯."
      Minor, since its middle key is black: Black keys turn up in both major and minor chords. Only the distances matter.
      Major, since its outer keys are white: D minor has the same two outer keys. The middle note decides.
    hint: Count the semitones from the bottom note to the middle one.
    why: D to F♯ is four semitones, and F♯ to A is three, so this is D major. It is D minor, with F in the middle, that uses only white keys.
  not-just-happy-and-sad:
    title: Happy and sad?
    text: Not quite. "Taps", the bugle call at American military funerals, uses only the notes of a major chord. The Russian dance tune "Korobeiniki" is minor. Tempo shapes mood as well, and the link between minor and sadness is at least partly learnt, varying between cultures.
    figure:
      alt: A grid of moods. Slow major is calm or tender, and fast major is joyful. Slow minor is sorrowful, and fast minor is fiery.
      caption: A rough guide for listeners used to Western music.
      drawing:
        height: 206
        let:
          icons: [sunrise, party-popper, cloud-with-rain, fire]
          moods: [Calm or tender, Joyful, Sorrowful, Fiery]
        svg: |
          <text x=120 y=12 bold>Slow</text>
          <text x=252 y=12 bold>Fast</text>
          <text x=6 y=68 anchor=start color=orange bold>Major</text>
          <text x=6 y=159 anchor=start color=purple bold>Minor</text>
          <repeat n=4>
            <g transform="translate({56+(i%2)*132} {26+floor(i/2)*90})">
              <rect x=0 y=0 w=128 h=86 rx=10 fill="{i < 2 ? 'orange-soft' : 'purple-soft'}"/>
              <icon name={icons[i]} x=64 y=33 size=44/>
              <text x=64 y=70>{moods[i]}</text>
            </g>
          </repeat>
    audio:
      - { label: "Slow and major: Taps", alt: "Long, solemn notes rise through a major chord.", tempo: 66, instrument: strings, notes: G4:0.75 G4:0.25 C5:3 | G4:0.75 C5:0.25 E5:3 }
      - label: "Fast and minor: Korobeiniki"
        alt: A dark tune that whirls along over a bouncing accompaniment.
        tempo: 152
        notes:
          - (E4:1.5 G#4:0.5 B4 G#4:0.5 E4:0.5 | A4:1.5 C5:0.5 E5 D5:0.5 C5:0.5 | B4:1.5 C5:0.5 D5 E5 | C5 A4 A4:2)*2
          - { notes: (E3:0.5 B3+D4:0.5)*4 (A3:0.5 C4+E4:0.5)*4 (E3:0.5 G#3+D4:0.5)*4 (A3:0.5 C4+E4:0.5)*4 (E3:0.5 B3+D4:0.5)*4 (A3:0.5 C4+E4:0.5)*4 (E3:0.5 G#3+D4:0.5)*4 (A3:0.5 C4+E4:0.5)*2 A3+C4+E4:2, instrument: pluck, volume: 0.45 }
  four-moods:
    match: A film composer plays one theme in four ways. Match each take to its description.
    audio:
      - label: Take 1
        alt: At 168 beats per minute, a tune built on the chord C, E flat and G.
        tempo: 168
        notes:
          - (C5 Eb5:0.5 F5:0.5 G5 Eb5 | D5 Eb5 C5:2)*2
          - { notes: (C4+Eb4+G4:4 | B3+D4+G4 C4+Eb4+G4:3)*2, volume: 0.7 }
      - label: Take 2
        alt: At 66 beats per minute, a tune built on the chord C, E and G.
        tempo: 66
        notes:
          - C5 E5:0.5 F5:0.5 G5 E5 | D5 E5 C5:2
          - { notes: C4+E4+G4:4 | B3+D4+G4 C4+E4+G4:3, volume: 0.7 }
      - label: Take 3
        alt: At 66 beats per minute, a tune built on the chord C, E flat and G.
        tempo: 66
        notes:
          - C5 Eb5:0.5 F5:0.5 G5 Eb5 | D5 Eb5 C5:2
          - { notes: C4+Eb4+G4:4 | B3+D4+G4 C4+Eb4+G4:3, volume: 0.7 }
      - label: Take 4
        alt: At 168 beats per minute, a tune built on the chord C, E and G.
        tempo: 168
        notes:
          - (C5 E5:0.5 F5:0.5 G5 E5 | D5 E5 C5:2)*2
          - { notes: (C4+E4+G4:4 | B3+D4+G4 C4+E4+G4:3)*2, volume: 0.7 }
    answer:
      Take 1: Fast and minor, for a chase
      Take 2: Slow and major, for a sunrise
      Take 3: Slow and minor, for a farewell
      Take 4: Fast and major, for a party
    hint: Pair the takes by speed first. Then play each pair back to back and pick the darker one.
    why: Takes 1 and 4 are the fast pair. Takes 1 and 3 lower every E to E♭, which makes them minor. Two simple choices give four different moods.
