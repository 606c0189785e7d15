takeaway: Every major scale climbs tone, tone, semitone, tone, tone, tone, semitone, and its sharps or flats are whatever keeps that pattern.
keywords: [major scale, do re mi, tone, semitone, whole step, tonic, G major, scale pattern]
steps:
  one-sour-note:
    title: Why do-re-mi goes wrong
    text: Play the white keys from C to C and you hear the familiar do-re-mi, the **major scale**. Now play the white keys from F to F. Can you hear which note sticks out?
    audio:
      - { label: C to C, alt: The familiar rising scale., tempo: 170, notes: C4 D4 E4 F4 G4 A4 B4 C5:2 }
      - { label: F to F, alt: A rising scale in which one note near the middle is unexpectedly high., tempo: 170, notes: F4 G4 A4 B4 C5 D5 E5 F5:2 }
    reveal: The **fourth** is too high. The white keys are unevenly spaced, so a new starting point gives a new pattern of steps.
  staircase:
    text: A major scale is a staircase with two shallow steps. Most are **tones**, but the third and the last are **semitones**, half the size. Starting on C, those fall at E–F and B–C, just where the keyboard has no black key.
    figure:
      alt: A staircase lettered C, D, E, F, G, A, B, C. Its rises are tone, tone, semitone, tone, tone, tone, semitone.
      caption: T is a tone, and S is a semitone.
      drawing:
        height: 190
        let:
          levels: [0, 2, 4, 5, 7, 9, 11, 12]
          names: [C, D, E, F, G, A, B, C]
        svg: |
          <repeat n=8>
            <rect x={12+i*37} y={156-levels[i]*12} w=36 h={28+levels[i]*12} rx=3 fill=blue-soft/>
            <text x={30+i*37} y=171 bold>{names[i]}</text>
          </repeat>
          <repeat n=7>
            <rect x={49+i*37} y={156-levels[i+1]*12} w=36 h={(levels[i+1]-levels[i])*12} rx=3 fill="{i == 2 or i == 6 ? 'orange-mid' : 'blue-mid'}"/>
            <text x={39+i*37} y={154-(levels[i+1]+levels[i])*6} bold color="{i == 2 or i == 6 ? 'orange' : 'blue'}">{i == 2 or i == 6 ? 'S' : 'T'}</text>
          </repeat>
  mend-g:
    tap: A major scale goes tone, tone, semitone, tone, tone, tone, semitone. Which change turns G A B C D E F G into one?
    answer: Raise F to F♯
    wrong:
      Lower B to B♭: A to B is already the tone that the second step needs.
      Raise C to C♯: B to C is already the semitone that the third step needs.
      Lower E to E♭: That shrinks D to E, which should be a tone.
    hint: Among white keys, only B–C and E–F are semitones. Check the last two steps.
    why: The scale must end tone, semitone, but E–F–G goes semitone, tone. Moving one note mends both steps.
  stencil:
    title: One stencil, any start
    text: The starting note is the **tonic**, the note that feels like home. Here the twelve keys of each octave are drawn equally wide. Slide the pattern along them. Whichever black keys it lands on belong to the new scale.
    figure:
      alt: A row of equally wide black and white keys. Eight markers, spaced in the major-scale pattern, slide together to start on C, D, E, F or G.
      drawing:
        height: 132
        sliders:
          tonic: { label: Tonic, stages: [C, D, E, F, G], value: 0 }
        let:
          starts: [0, 2, 4, 5, 7]
          levels: [0, 2, 4, 5, 7, 9, 11, 12]
          dark: [0, 1, 0, 1, 0, 0, 1, 0, 1, 0, 1, 0]
          names: [C, x, D, x, E, F, x, G, x, A, x, B]
        svg: |
          <repeat n=20>
            <rect x={5+i*15.5} y=44 w=15.5 h=80 fill="{dark[i%12] == 1 ? 'black' : 'white'}" stroke=grey sw=1/>
            <text if="dark[i%12] == 0" x={12.75+i*15.5} y=111 size=12 color=black>{names[i%12]}</text>
          </repeat>
          <g transform="translate({12.75+starts[tonic]*15.5} 0)">
            <path d="M0 30H186" color=orange sw=3/>
            <repeat n=8><path d="M{levels[i]*15.5} 30V70" color=orange-mid/><circle cx={levels[i]*15.5} cy=74 r=6 fill=orange-mid/><text x={levels[i]*15.5} y=16 size=12 bold>{i+1}</text></repeat>
          </g>
  black-key-count:
    sort: Order these major scales by how many black keys they use.
    figure: stencil
    answer: [C major, F major, D major, E major]
    ends: [Fewest, Most]
    hint: Move the pattern to each tonic and count the markers on black.
    why: C uses none and F uses one. D needs F♯ and C♯, and E needs F♯, G♯, C♯ and D♯.
  spelling:
    text: F major needs the black key between A and B. Is it A♯ or B♭? A scale uses **each letter once**, so that it climbs the staff evenly, line, space, line. A is already taken, so the note is B♭.
    figure:
      alt: The F major scale rises evenly on the staff, with a flat before its fourth note.
      staff: { notes: F G A _B c d e f, labels: F G A B♭ @orange C D E F }
    audio:
      - { label: "F major, mended", alt: The scale from F now sounds like do-re-mi., tempo: 170, notes: F4 G4 A4 Bb4 C5 D5 E5 F5:2 }
  a-major:
    gap: The scale of A major begins A, B, ___.
    answer: C♯
    wrong: [C, D♭, B♯]
    hint: The second step is a tone, and each letter gets one turn.
    why: B to C is only a semitone, so the note must be one key higher. D♭ is the same key, but would skip a letter.
  fret-count:
    estimate: Each fret of a guitar raises a string by one semitone. You play a major scale up one string, with the open string as note 1. At which fret is note 6?
    answer: 9
    unit: frets
    tolerance: 0
    hint: Five steps lead from the first note to the sixth. Count two frets for each tone.
    why: Tone, tone, semitone, tone, tone is 2 + 2 + 1 + 2 + 2 = 9. The same frets give a major scale on any string.
