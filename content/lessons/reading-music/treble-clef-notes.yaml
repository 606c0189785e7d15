takeaway: Every line and every space of the staff is the next letter, and the treble clef fixes them all by curling round the G line.
keywords: [read music, sheet music, staff, stave, treble clef, note names, lines and spaces, ledger line, middle C]
steps:
  a-graph-of-a-tune:
    title: A graph that you can sing
    text: Written music is a graph. Time runs from left to right, and pitch runs upwards. Look at these eight notes before you press play. What will the tune do?
    figure:
      alt: Eight notes on five lines. The first five climb evenly, the sixth repeats the fifth, and the last two drop in larger jumps.
      staff: E F G A B B G E
    audio:
      - { label: Play it, alt: "A tune climbs, pauses on its top note and falls.", tempo: 126, notes: E4 F4 G4 A4 B4 B4 G4 E4 }
    reveal: It climbs, repeats its top note, then falls in two jumps. The five lines that let you measure those moves are the **staff**, or stave.
  ladder:
    text: A note sits either **on a line**, like a bead on a wire, or **in a space**. Each move from a line to the next space, or from a space to the next line, is one letter. After G, the alphabet starts again at A. Slide the note up.
    figure:
      alt: A note moves up a treble staff while a dot moves along the white keys of a piano. The lines, from the bottom, are E, G, B, D and F.
      drawing:
        height: 206
        sliders:
          position: { label: Steps above middle C, min: 0, max: 12, step: 1, value: 4 }
        let:
          names: [C, D, E, F, G, A, B, C, D, E, F, G, A]
          noteY: 114 - 8*position
        readouts: { Note: '{names[position]}', Sits: "{position % 2 == 0 ? 'on a line' : 'in a space'}" }
        svg: |
          <repeat n=5><path d="M20 {34+i*16}H300" color=muted sw=1.2/></repeat>
          <path d="M55 91C42 86 45 72 56 73C71 74 72 97 54 98C34 98 28 76 44 61C58 49 65 39 61 21C59 13 49 25 50 40L60 108C61 121 46 123 44 113" sw=3/>
          <circle cx=47 cy=112 r=4.5 fill=ink/>
          <repeat n=13><rect x={17+i*22} y=136 w=22 h=64 rx=2 fill=white stroke=black sw=1/></repeat>
          <repeat n=12><rect if="i % 7 != 2 and i % 7 != 6" x={33+i*22} y=136 w=12 h=38 fill=black/></repeat>
          <path if="position == 0 or position == 12" d="M152 {noteY}h36" sw=1.5/>
          <ellipse cx=170 cy={noteY} rx=10.5 ry=7.5 fill=blue/>
          <text x=204 y={noteY} color=blue bold size=16 halo>{names[position]}</text>
          <circle cx={28+position*22} cy=187 r=8 fill=blue-mid/>
  count-up:
    gap: The first note here is G. The second note is ___.
    figure:
      alt: A treble staff. A note on the second line from the bottom is labelled G. The next is on the fourth line from the bottom.
      staff: { notes: G4 d4, labels: [G, "? @orange"] }
    answer: D
    wrong: [B, C, E]
    hint: Move one letter for every line and one for every space.
    why: Climbing from the G line gives A in the space, B on the line, C in the space and D on the line. Counting only the lines would leave you at B.
  clef:
    title: One landmark fixes the rest
    text: Five bare lines could mean any notes. The curly **treble clef** began as a handwritten letter G, and its spiral wraps round the second line up. That line is the G above middle C. Count from there, and the four spaces happen to spell a word.
    figure:
      alt: The five lines of the treble staff are E, G, B, D and F, with G highlighted. The four spaces are F, A, C and E.
      staff: { notes: E G B d f | F A c e, unit: 1/1, labels: E G @orange B D F F @blue A @blue C @blue E @blue }
  spell:
    tap: Which word do these four notes spell?
    figure:
      alt: Four notes on a treble staff. Counting from the bottom, they are in space 3, in space 2, on line 2 and on line 1.
      staff: c A G E
    answer: CAGE
    wrong:
      CAFE: F would sit in the bottom space. The third note has a line through it.
      FACE: Those are the four spaces, going up. These notes go down.
      AGED: Its first note would be in the second space, and this one is in the third.
    hint: One of the notes sits on the line inside the clef's spiral. Start from that one.
    why: The third and second spaces are C and A. The clef's own line is G, and the bottom line is E.
  ledger:
    text: When a tune runs off the staff, the ladder continues on short **ledger lines**. Below the bottom line, E, hangs D. Below that, on a little line of its own, is **middle C**, the C nearest the centre of a piano.
    figure:
      alt: Notes step down from E on the bottom line to D and then middle C on a ledger line. Others step up from F on the top line to G and then A on a ledger line.
      staff: { notes: E D C | f g a, unit: 1/1, labels: E D C @orange F G A @orange }
    audio:
      - { label: Off both ends, alt: "Three low notes step down, then three high notes step up.", tempo: 132, notes: E4 D4 C4 r F5 G5 A5 }
  positions:
    match: On a treble staff, the second line up is G. Match each position to its note.
    answer:
      The middle line: B
      The bottom space: F
      The top space: E
      First ledger line below: C
    hint: Start at G, and count alternate spaces and lines. Going down, run the alphabet backwards.
    why: Upwards from G come A, B (middle line), C, D and E (top space). Downwards come F (bottom space), E, D and middle C on its ledger line.
  which-clip:
    tap: Which clip plays the five notes written here?
    figure:
      alt: Five notes on a treble staff, on line 1, line 2, line 2, line 4 and in space 3.
      staff: E G G d c
    audio:
      - { label: Clip 1, alt: "Down, the same again, far down, a little up.", tempo: 132, notes: D5 B4 B4 E4 F4 }
      - { label: Clip 2, alt: "Up, the same again, far up, a little down.", tempo: 132, notes: E4 G4 G4 D5 C5 }
      - { label: Clip 3, alt: Four small moves upwards., tempo: 132, notes: E4 F4 G4 A4 B4 }
    answer: Clip 2
    wrong:
      Clip 1: That is the shape turned upside down. Higher on the page means higher in pitch.
      Clip 3: That one climbs evenly. The page has a repeated note and a big jump.
    hint: Trace the note heads with a finger while you listen.
    why: The notes are E, G, G, D and C. You can match the rise, the repeat, the leap and the small fall without naming any of them.
  inventing-the-staff:
    timeline: European notation grew more exact in stages, each building on the last. Reason out their order.
    answer:
      Squiggles above the words hint at up and down: 9th century
      One ruled line fixes the height of a single pitch: about 1000 CE
      Several lines give every pitch its own position: about 1030 CE
      Whole books of music on staves are printed: about 1500 CE
    hint: Ask what each stage could not yet show.
    why: The first signs only reminded singers of a tune that they knew. With the staff, promoted by the monk Guido of Arezzo, they could sing one that they had never heard.
