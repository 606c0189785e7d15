takeaway: Doubling a note's frequency raises it by an octave, and the two notes sound so alike that they share a letter on the keyboard.
keywords: [octave, note names, piano, keyboard, middle C, white keys, black keys, doubling]
steps:
  two-singers:
    title: Together, but far apart
    text: A girl and her grandfather sing one tune. Her voice is far above his, so they never share a pitch. In which clip do they still seem to sing the same notes?
    audio:
      - label: First try
        alt: A low voice and a high voice move together, grating on every note.
        tempo: 112
        notes:
          - { notes: A3 A3 E4 E4 F#4 F#4 E4:2, instrument: strings, volume: 0.7 }
          - { notes: G#4 G#4 D#5 D#5 F5 F5 D#5:2, instrument: flute, volume: 0.7 }
      - label: Second try
        alt: A low voice and a high voice move together, melting into one rich sound.
        tempo: 112
        notes:
          - { notes: A3 A3 E4 E4 F#4 F#4 E4:2, instrument: strings, volume: 0.7 }
          - { notes: A4 A4 E5 E5 F#5 F#5 E5:2, instrument: flute, volume: 0.7 }
    reveal: The second, although there the voices are slightly **farther** apart. That special distance is an **octave**.
  two-for-one:
    text: An octave up is exactly **twice the frequency**. Two of her vibrations fit into each one of his, so the waves never drift out of step. They blend so well that musicians in many cultures treat them as one note, in a higher and a lower version.
    figure:
      alt: A 440 hertz wave above a 220 hertz wave. Every peak of the slower wave lines up with every second peak of the faster one.
      drawing:
        height: 176
        svg: |
          <icon name=girl x=34 y=32 size=40/>
          <text x=34 y=64 color=purple bold>440 Hz</text>
          <icon name=old-man x=34 y=106 size=40/>
          <text x=34 y=138 color=blue bold>220 Hz</text>
          <repeat n=4><line x1={80+i*76} y1=12 x2={80+i*76} y2=146 stroke=grey-mid sw=1 dashed/></repeat>
          <curve x="80 + 228*t" y="44 - 22*cos(12*pi*t)" color=purple sw=2.5/>
          <curve x="80 + 228*t" y="118 - 22*cos(6*pi*t)" color=blue sw=2.5/>
          <repeat n=4>
            <circle cx={80+i*76} cy=22 r=4.5 fill=orange-mid/>
            <circle cx={80+i*76} cy=96 r=4.5 fill=orange-mid/>
          </repeat>
          <text x=194 y=163 color=orange bold>The peaks keep meeting</text>
    audio:
      - { label: "220 Hz, 440 Hz, then both", alt: "A low note, a high note, and the two blending into one.", instrument: flute, notes: A3:1.5 A4:1.5 A3+A4:3 }
  hear-the-octave:
    tap: Each clip plays two notes, first in turn and then together. Which pair is an octave apart?
    audio:
      - { label: Pair 1, alt: 300 Hz and 425 Hz., instrument: organ, notes: 300Hz 425Hz 300Hz+425Hz:3 }
      - { label: Pair 2, alt: 300 Hz and 640 Hz., instrument: organ, notes: 300Hz 640Hz 300Hz+640Hz:3 }
      - { label: Pair 3, alt: 300 Hz and 600 Hz., instrument: organ, notes: 300Hz 600Hz 300Hz+600Hz:3 }
    answer: Pair 3
    wrong:
      Pair 1: You can still hear two different notes pulling at each other. The upper one is well short of double.
      Pair 2: This is the widest pair, but it overshoots. Listen to the roughness when both notes sound.
    hint: Listen to the end of each clip. In which does the upper note seem to vanish into the lower?
    why: Pair 3 is 300 Hz and 600 Hz. One frequency is exactly double the other, so they fuse into one smooth sound.
  three-octaves-up:
    estimate: A guitar's A string vibrates at 110 Hz. What is the frequency of the note three octaves above it?
    answer: 880
    unit: Hz
    tolerance: 0.03
    hint: Go up one octave at a time, starting each from the frequency that you have just reached.
    why: "Each octave doubles the one before: 110, 220, 440, 880 Hz. Three octaves multiply the frequency by eight."
  seven-letters:
    title: Why seven letters are enough
    text: A piano has 52 white keys, but names them with only A to G. The eighth key is the octave, from the Latin for "eighth", so the letters start again. Find your way by the black keys. **C** is just left of every pair, and **F** is just left of every three.
    figure:
      alt: Fifteen white piano keys lettered C D E F G A B, twice over, and then C. Black keys come in groups of two and three. An arrow from one C to the next marks an octave.
      drawing:
        height: 178
        let:
          letters: [C, D, E, F, G, A, B]
          hasBlackKey: [1, 1, 0, 1, 1, 1, 0]
        svg: |
          <repeat n=15>
            <rect x={10+i*20} y=34 w=20 h=100 rx=3 fill="{i%7 == 0 ? 'orange-mid' : i%7 == 3 ? 'teal-mid' : 'white'}" stroke=black sw=1/>
            <text x={20+i*20} y=119 color=black bold>{letters[i%7]}</text>
          </repeat>
          <repeat n=14><rect if="hasBlackKey[i%7] == 1" x={24+i*20} y=34 w=12 h=62 rx=2 fill=black/></repeat>
          <repeat n=2>
            <path d="M{24+i*140} 29 v-5 h32 v5" color=orange sw=1.5/>
            <text x={40+i*140} y=13 color=orange bold>two</text>
            <path d="M{84+i*140} 29 v-5 h52 v5" color=teal sw=1.5/>
            <text x={110+i*140} y=13 color=teal bold>three</text>
            <arrow from={22+i*140},146 to={158+i*140},146 both color=muted sw=1.5/>
            <text x={90+i*140} y=163 color=muted>one octave</text>
          </repeat>
    audio:
      - { label: From C up to C, alt: "Eight notes climb the white keys, and the last sounds like arriving back at the first.", tempo: 132, notes: C4 D4 E4 F4 G4 A4 B4 C5:2 r:0.5 C4+C5:3 }
  name-the-keys:
    match: This stretch of keyboard does not begin on C. Name each numbered key.
    figure:
      alt: Keys 1 and 2 lie by a group of three black keys, 1 between the first two and 2 just right of the group. Key 3 is between a pair of black keys. Key 4 is just left of the next three.
      piano:
        range: F3 to B4
        keys: |
          G3: 1 @blue
          B3: 2 @blue
          D4: 3 @blue
          F4: 4 @blue
    answer: { Key 1: G, Key 2: B, Key 3: D, Key 4: F }
    hint: Find the pair of black keys. C is just to its left, and the alphabet runs to the right.
    why: D sits inside the pair of black keys, and F just left of each three. From the F at the far left, the keys run F, G, A, B.
  climb-the-keyboard:
    text: Slide along the white keys. The column over each key shows its frequency, and keys with the same letter light up together. Whichever letter you choose, each of its columns is twice as tall as the one before. **Middle C**, near the centre of a piano, is about 262 Hz.
    figure:
      alt: Two octaves of white keys, with a column for each frequency. They run from C at 131 hertz through 147, 165, 175, 196, 220 and 247 to middle C at 262, and on to C at 523.
      drawing:
        height: 236
        sliders:
          keyIndex: { label: Key, stages: [Low C, Low D, Low E, Low F, Low G, Low A, Low B, Middle C, D, E, F, G, A, B, High C], value: 7 }
        let:
          letters: [C, D, E, F, G, A, B]
          hasBlackKey: [1, 1, 0, 1, 1, 1, 0]
          frequencies: [131, 147, 165, 175, 196, 220, 247, 262, 294, 330, 349, 392, 440, 494, 523]
        readouts: { Frequency: '{frequencies[keyIndex]} Hz' }
        svg: |
          <text x=10 y=14 anchor=start color=muted>Frequency, to the nearest hertz</text>
          <repeat n=15>
            <rect x={14+i*20} y={146-frequencies[i]*0.23} w=12 h={frequencies[i]*0.23} rx=3 fill="{i%7 == keyIndex%7 ? 'orange-mid' : 'grey-soft'}"/>
            <rect x={10+i*20} y=152 w=20 h=68 rx=3 fill="{i%7 == keyIndex%7 ? 'orange-mid' : 'white'}" stroke=black sw=1/>
          </repeat>
          <repeat n=14><rect if="hasBlackKey[i%7] == 1" x={24+i*20} y=152 w=12 h=40 rx=2 fill=black/></repeat>
          <repeat n=15>
            <g if="i%7 == keyIndex%7">
              <text x={20+i*20} y={133-frequencies[i]*0.23} color=orange bold>{frequencies[i]}</text>
              <text x={20+i*20} y=207 color=black bold>{letters[i%7]}</text>
            </g>
          </repeat>
          <path d="M{20+keyIndex*20} 224 l7 10 h-14Z" fill=ink/>
  off-the-edge:
    tap: A whistle sounds at 784 Hz, beyond the right-hand end of this keyboard. Which letter does its note have?
    figure: climb-the-keyboard
    answer: G
    wrong:
      C: The Cs run 262, 523 and then about 1,047 Hz, jumping right over 784.
      A: The As run 220, 440 and 880 Hz, so the next one is too high.
      E: The Es run 165, 330 and about 660 Hz, so the next one is too low.
    hint: Going down an octave keeps the letter. Bring the frequency into range, then find it with the slider.
    why: Half of 784 is 392 Hz, which is a G, and so is half of that, 196 Hz. Halving or doubling never changes the letter.
  out-of-reach:
    gap: A song starts on an E that is too high for you. To sing a lower version of that same note, go ___ white keys to its left.
    answer: seven
    wrong: [five, eight, twelve]
    hint: You want the same letter again. Go backwards through the letters, counting each move.
    why: "D, C, B, A, G, F, E: seven moves reach the E an octave below. It is the eighth key only if you also count the one that you started on."
