takeaway: The Chinese pentatonic scale has five notes and no semitones, and each of its notes can serve as home.
keywords: [China, Chinese music, pentatonic, five-note scale, black keys, Jasmine Flower, bamboo pipes, mode]
steps:
  jasmine:
    title: Two notes are missing
    text: This is the start of "Mo Li Hua", or "Jasmine Flower", a Chinese song over two centuries old. You could play the whole song on a piano's white keys and never touch F or B. How many different letters does that leave?
    audio:
      - { label: Jasmine Flower, alt: "A graceful tune arches up and settles, twice.", tempo: 112, instrument: pluck, notes: (E4 E4:0.5 G4:0.5 A4:0.5 C5:0.5 C5:0.5 A4:0.5 | G4 G4:0.5 A4:0.5 G4:2)*2 }
    reveal: Five. They are C, D, E, G and A. A five-note scale is called **pentatonic**.
  cutting-pipes:
    text: Chinese scholars described a recipe for these notes over 2,000 years ago. Take a pipe 81 units long. Cut the next **a third shorter**. Make the next **a third longer** than that one, and keep alternating. The shorter the pipe, the higher its note.
    figure:
      alt: Bamboo pipes are added one at a time. They measure 81, 54, 72 and 48 units and sound C, G, D and A. A fifth is still to be cut.
      caption: The letters assume that the first pipe sounds C.
      drawing:
        height: 214
        sliders:
          count: { label: Pipes cut, min: 1, max: 4, step: 1, value: 2 }
        let:
          lengths: [81, 54, 72, 48]
          names: [C, G, D, A]
          sums: [Start with 81, 81 − 27 = 54, 54 + 18 = 72, 72 − 24 = 48]
        readouts: { Newest pipe: '{sums[count-1]}' }
        svg: |
          <text x=280 y=120 size=24 color=muted>?</text>
          <repeat n={count}>
            <g transform="translate({40+i*60} {188-2*lengths[i]})">
              <rect x=-14 y=0 w=28 h={2*lengths[i]} rx=4 fill=green-mid/>
              <rect x=6 y=0 w=8 h={2*lengths[i]} fill=black opacity=0.15/>
              <path d="M-14 {lengths[i]*1.8}q14 5 28 0" stroke=black opacity=0.35 fill=none/>
              <ellipse cx=0 cy=1 rx=13 ry=4.5 fill=black stroke=green-mid/>
              <text x=0 y=-15 bold>{names[i]}</text>
            </g>
            <text x={40+i*60} y=202>{lengths[i]}</text>
          </repeat>
  fifth-pipe:
    estimate: Pipes of 81, 54, 72 and 48 units are made by alternately removing a third and adding a third. How long is the fifth pipe?
    figure: cutting-pipes
    answer: 64
    unit: units
    tolerance: 0.01
    hint: The last move was a removal. Work from the newest pipe.
    why: A third of 48 is 16, and 48 + 16 = 64. That falls between the D and G pipes, and sounds E.
  no-semitones:
    title: Nothing rubs
    text: In rising order the notes are *gong, shang, jue, zhi* and *yu*. The gaps are two or three semitones wide, never one. Semitones make the sharpest clashes, so these five notes blend gently in any order. A piano's black keys happen to have the same spacing.
    figure:
      alt: A keyboard with C, D, E, G and A marked as gong, shang, jue, zhi and yu. F and B are unmarked.
      piano:
        range: C4 to C5
        keys: |
          C4: C | gong @green
          D4: D | shang @green
          E4: E | jue @green
          G4: G | zhi @green
          A4: A | yu @green
  which-set:
    tap: On a piano, E–F and B–C are semitones. Which set could be a Chinese pentatonic scale?
    answer: G, A, B, D, E
    wrong:
      C, D, E, F, G: Five notes are not enough. This set contains the semitone E–F.
      G, A, B, C, E: It has a wide gap, but also the semitone B–C.
      E, F, A, B, C: This has two semitones. It is a five-note scale heard in Japanese koto music.
    hint: Rule out any set that holds two keys that touch.
    why: Its steps are 2, 2, 3 and 2 semitones, with 3 more back to G. That is the pattern of C, D, E, G, A moved higher.
  five-homes:
    text: Five notes give more than one mood, because a tune can make any of them its home. Each choice is a **mode**, named after that note. The wide gaps then fall at different points in the climb. Compare the open *gong* mode with the wistful *yu* mode.
    audio:
      - { label: Home on gong, alt: A bright phrase ends on C., tempo: 150, instrument: flute, notes: C5 D5 E5 G5 E5 D5 C5:2 }
      - { label: Home on yu, alt: A darker phrase from the same scale ends on A., tempo: 150, instrument: flute, notes: A4 C5 D5 E5 D5 C5 A4:2 }
  mode-steps:
    match: Climb an octave on the five marked keys. Match each starting note to the steps that you take, in semitones.
    figure: no-semitones
    answer:
      From C: 2, 2, 3, 2, 3
      From D: 2, 3, 2, 3, 2
      From E: 3, 2, 3, 2, 2
      From A: 3, 2, 2, 3, 2
    hint: The wide steps are the ones that skip F and B. How soon do you meet each?
    why: The wide steps are always E to G and A to C. Changing the home note only changes where you join the same loop.
  by-ear:
    gap: Of these three runs, clip ___ uses a pentatonic scale with no semitones.
    audio:
      - { label: Clip 1, alt: A run creeps up through neighbouring keys., tempo: 200, instrument: pluck, notes: D4 D#4 E4 F4 F#4 G4:2 }
      - { label: Clip 2, alt: "D, E flat, G, A, B flat, D.", tempo: 200, instrument: pluck, notes: D4 Eb4 G4 A4 Bb4 D5:2 }
      - { label: Clip 3, alt: "D, E, F sharp, A, B, D.", tempo: 200, instrument: pluck, notes: D4 E4 F#4 A4 B4 D5:2 }
    answer: 3
    wrong: [1, 2]
    hint: Listen for an open climb in which no two notes feel squeezed together.
    why: The first run is all semitones, and the second mixes semitones with big gaps. The last is the *gong* mode on D.
  everywhere:
    text: Chinese musicians also use extra notes as ornaments, and seven-note scales. Nor is this scale only Chinese. You can hear it in Ethiopia, in the Andes and in Scotland. Try picking out "Auld Lang Syne" on the black keys alone, starting on C♯.
