takeaway: A melody is a shape made of steps, leaps and repeated notes, and you recognise that shape whichever note it starts on.
keywords: [melody, tune, contour, step, leap, shape, humming, transpose, karaoke]
steps:
  draw-twinkle:
    title: Draw a song in the air
    text: Hum "Twinkle, twinkle, little star, how I wonder what you are". Raise your hand when the tune goes up, and lower it when the tune goes down. Which line did you draw?
    figure:
      alt: Three lines. The first climbs gradually and drops suddenly. The second jumps up and comes down gradually. The third dips and comes back up.
      drawing:
        height: 116
        svg: |
          <repeat n=3>
            <rect x={4+i*106} y=4 w=100 h=86 rx=10 fill=surface/>
            <text x={54+i*106} y=104 bold>{i+1}</text>
          </repeat>
          <g color=blue sw=4>
            <path d="M14 74 C34 70 56 32 72 22 C84 16 80 74 94 74"/>
            <path d="M120 74 C134 76 128 26 144 21 C160 17 178 66 200 74"/>
            <path d="M226 22 C244 22 248 74 266 74 C284 74 288 22 306 22"/>
          </g>
    audio:
      - { label: "Twinkle, Twinkle", alt: "The tune springs up on the second “twinkle”, peaks on “little” and walks back down to where it began.", tempo: 120, notes: C4 C4 G4 G4 | A4 A4 G4:2 | F4 F4 E4 E4 | D4 D4 C4:2 }
    reveal: Line 2, with a jump up and a slow walk down. A tune, or **melody**, has an outline, called its **contour**.
  match-the-contours:
    match: Trace each melody in the air. Which contour does it have?
    audio:
      - { label: Melody 1, alt: "The notes, in hertz: 784, 659, 587, 523, 587, 659, 784.", tempo: 132, instrument: flute, notes: G5 E5 D5 C5 D5 E5 G5:2 }
      - { label: Melody 2, alt: "The notes, in hertz: 880, 784, 659, 587, 523, 440, 392.", tempo: 132, instrument: flute, notes: A5 G5 E5 D5 C5 A4 G4:2 }
      - { label: Melody 3, alt: "The notes, in hertz: 392, 523, 659, 784, 659, 523, 392.", tempo: 132, instrument: flute, notes: G4 C5 E5 G5 E5 C5 G4:2 }
      - { label: Melody 4, alt: "The notes, in hertz: 523, 784, 523, 784, 523, 784, 523.", tempo: 132, instrument: flute, notes: C5 G5 C5 G5 C5 G5 C5:2 }
    answer: { Melody 1: One valley, Melody 2: A long slope down, Melody 3: One hill, Melody 4: A zigzag }
    hint: Notice which way each one sets off, and how often it turns round.
    why: Melody 1 falls and then rises, and melody 3 does the opposite. Melody 2 never turns round, while melody 4 turns at every note.
  steps-and-leaps:
    title: Three ways to move
    text: From any note, a melody can **repeat** it, **step** to a neighbouring letter, or **leap** over one or more letters. Steps are easy to sing, and most tunes are full of them. That makes a leap stand out. This whole line has only one.
    figure:
      alt: The notes of Twinkle, Twinkle on a ladder of letters. They run C C G G A A G F F E E D D C. The move from C to G is a leap. Every other move is a step or a repeat.
      drawing:
        height: 186
        let:
          letters: [C, D, E, F, G, A]
          levels: [0, 0, 4, 4, 5, 5, 4, 3, 3, 2, 2, 1, 1, 0]
        svg: |
          <repeat n=6>
            <line x1=28 y1={152-i*25} x2=314 y2={152-i*25} stroke=line sw=1/>
            <text x=14 y={152-i*25} color=muted bold>{letters[i]}</text>
          </repeat>
          <repeat n=13>
            <line x1={42+i*20} y1={152-levels[i]*25} x2={62+i*20} y2={152-levels[i+1]*25} sw=3.5 stroke="{levels[i] == levels[i+1] ? 'grey-mid' : abs(levels[i+1]-levels[i]) == 1 ? 'green' : 'pink'}"/>
          </repeat>
          <repeat n=14><circle cx={42+i*20} cy={152-levels[i]*25} r=6 fill=blue-mid/></repeat>
          <text x=52 y=172 color=muted bold>repeat</text>
          <text x=92 y=114 color=pink bold>leap</text>
          <text x=176 y=38 color=green bold>step</text>
    audio:
      - { label: "All steps: Joy to the World", alt: Eight notes walk down through neighbouring keys., tempo: 88, notes: C5 B4:0.75 A4:0.25 G4:1.5 F4:0.5 E4 D4 C4:2 }
      - { label: "All leaps: a fanfare", alt: The notes bound up and down across wide gaps., tempo: 108, notes: G4:0.5 C5:0.5 E5:0.5 C5:0.5 G5 E5:0.5 C5:0.5 G4 E5 C5:2 }
  london-bridge:
    gap: This is the ending of "London Bridge Is Falling Down". It contains ___ leaps.
    figure:
      alt: Eleven notes on a ladder of letters from C up to A. They run G A G F E F G D G E C.
      drawing:
        height: 150
        let:
          letters: [C, D, E, F, G, A]
          levels: [4, 5, 4, 3, 2, 3, 4, 1, 4, 2, 0]
        svg: |
          <repeat n=6>
            <line x1=28 y1={135-i*24} x2=314 y2={135-i*24} stroke=line sw=1/>
            <text x=14 y={135-i*24} color=muted bold>{letters[i]}</text>
          </repeat>
          <repeat n=10><line x1={42+i*26} y1={135-levels[i]*24} x2={68+i*26} y2={135-levels[i+1]*24} stroke=grey-mid sw=3/></repeat>
          <repeat n=11><circle cx={42+i*26} cy={135-levels[i]*24} r=6 fill=blue-mid/></repeat>
    audio:
      - { label: London Bridge, alt: "The notes are G A G F E F G, then D G E C.", tempo: 126, notes: G4:1.5 A4:0.5 G4 F4 | E4 F4 G4:2 | D4:2 G4:2 | E4 C4:3 }
    answer: 4
    accept: [four]
    hint: Look for moves that skip at least one letter, going down as well as up.
    why: "The tune steps until \"my fair lady\", and then leaps to every syllable: G to D, D to G, G to E and E to C. Skipping a single letter is enough."
  move-the-shape:
    title: Any starting note will do
    text: Nobody hands out the first note at a birthday party, yet everyone knows the song. You recognise a melody by its **moves**. Shift every note by the same distance and it is still the same tune. This is **transposing**, which is what a karaoke machine's key buttons do.
    figure:
      alt: The six notes of "Happy birthday to you" joined by a line. Raising the first note lifts all six by the same distance, and the shape stays the same.
      caption: The grey line is the tune starting on C.
      drawing:
        height: 190
        sliders:
          start: { label: Starting note, stages: [C, D, E, F, G], value: 2 }
        let:
          shifts: [0, 2, 4, 5, 7]
          pitches: [0, 0, 2, 0, 5, 4]
          syllables: [Hap, py, birth, day, to, you]
        svg: |
          <arrow from=30,152 to=30,12 color=muted sw=1.5/>
          <text x=14 y=82 rotate=-90 color=muted>Pitch</text>
          <repeat n=5><line x1={62+i*46} y1={148-pitches[i]*11} x2={108+i*46} y2={148-pitches[i+1]*11} stroke=grey-mid dashed/></repeat>
          <repeat n=6>
            <circle cx={62+i*46} cy={148-pitches[i]*11} r=5 fill=grey-mid/>
            <text x={62+i*46} y=174>{syllables[i]}</text>
          </repeat>
          <repeat n=6><line x1={62+i*46} y1={148-pitches[i]*11} x2={62+i*46} y2={148-(pitches[i]+shifts[start])*11} color=orange sw=1.5/></repeat>
          <g transform="translate(0 {-shifts[start]*11})">
            <repeat n=5><line x1={62+i*46} y1={148-pitches[i]*11} x2={108+i*46} y2={148-pitches[i+1]*11} color=blue sw=3/></repeat>
            <repeat n=6><circle cx={62+i*46} cy={148-pitches[i]*11} r=7 fill=blue-mid/></repeat>
          </g>
    audio:
      - { label: Starting on C, alt: The first line of Happy Birthday., notes: C4:0.75 C4:0.25 D4 C4 F4 E4:2 }
      - { label: Starting on G, alt: "The same line, with every note lifted by the same distance.", notes: G4:0.75 G4:0.25 A4 G4 C5 B4:2 }
  spot-the-transposition:
    tap: Listen to the original. Which version is the same melody, transposed?
    audio:
      - { label: Original, alt: "C, up to D, up to E, up to G, down to E.", tempo: 120, notes: C4 D4 E4 G4 E4:2 }
      - { label: Version 1, alt: "C, up to G, down to F, down to D, up to E.", tempo: 120, notes: C4 G4 F4 D4 E4:2 }
      - { label: Version 2, alt: "G, up to A, up to B, up to D, down to B.", tempo: 120, notes: G4 A4 B4 D5 B4:2 }
      - { label: Version 3, alt: "G, up to A, up to B, up to C, up to D.", tempo: 120, notes: G4 A4 B4 C5 D5:2 }
    answer: Version 2
    wrong:
      Version 1: It starts and ends on the original's notes, but takes a different path between them.
      Version 3: It begins with the right two steps, but keeps climbing where the original leaps and falls back.
    hint: Draw the original with your hand, then see which version makes the same drawing.
    why: Both go step up, step up, leap up, leap back. Every note has moved, but every move has stayed.
  birthday-peak:
    title: Saving the big leap
    text: Many melodies build towards one high point. Each of the first three lines of "Happy Birthday" leaps up from the same note, and each leap is wider. The third is a whole octave, which is where the party's voices crack. Then the tune winds down to rest.
    figure:
      alt: The contour of all four lines of Happy Birthday. The first leaps from G to C, the second from G to D, and the third from G to the G an octave above, the highest note. The fourth drifts down.
      drawing:
        height: 190
        let:
          levels: [0, 0, 1, 0, 3, 2, 0, 0, 1, 0, 4, 3, 0, 0, 7, 5, 3, 2, 1, 6, 6, 5, 3, 4, 3]
          noteX: [13, 24, 35, 46, 57, 68, 89, 100, 111, 122, 133, 144, 165, 176, 187, 198, 209, 220, 231, 252, 263, 274, 285, 296, 307]
          panelX: [4, 80, 156, 243, 319]
        svg: |
          <repeat n=4>
            <rect x={panelX[i]} y=4 w={panelX[i+1]-panelX[i]-3} h=160 rx=8 fill=surface/>
            <text x={(panelX[i]+panelX[i+1])/2-1} y=178 color=muted>Line {i+1}</text>
          </repeat>
          <repeat n=24>
            <line if="noteX[i+1] - noteX[i] == 11" x1={noteX[i]} y1={150-levels[i]*16} x2={noteX[i+1]} y2={150-levels[i+1]*16} sw="{levels[i+1] - levels[i] > 1 ? 4 : 2}" stroke="{levels[i+1] - levels[i] > 1 ? 'pink' : 'grey-mid'}"/>
          </repeat>
          <repeat n=25><circle cx={noteX[i]} cy={150-levels[i]*16} r=4.5 fill=blue-mid/></repeat>
          <g color=pink bold>
            <text x=50 y=86>G to C</text>
            <text x=126 y=70>G to D</text>
            <text x=192 y=22>G to G</text>
          </g>
    audio:
      - label: The whole song
        alt: The first three lines each reach higher than the last, peaking on the third "birth". The fourth settles down.
        tempo: 120
        notes: G4:0.75 G4:0.25 | A4 G4 C5 | B4:2 G4:0.75 G4:0.25 | A4 G4 D5 | C5:2 G4:0.75 G4:0.25 | G5 E5 C5 | B4 A4:1.5 F5:0.75 F5:0.25 | E5 C5 D5 | C5:2
  size-the-moves:
    sort: Each clip makes one move, up or down. Order the moves by size.
    audio:
      - { label: Move 1, alt: From C down to the next C., notes: C5:1.5 C4:2 }
      - { label: Move 2, alt: From a high F up to the nearest G., notes: F5:1.5 G5:2 }
      - { label: Move 3, alt: From E up to the nearest A., notes: E4:1.5 A4:2 }
    answer: [Move 2, Move 3, Move 1]
    ends: [Smallest, Widest]
    hint: Slide your voice from the first note to the second, and feel how far it travels.
    why: Move 2 is the highest, but it is only a step. Move 3 leaps over two letters. Move 1 drops a whole octave, over six.
