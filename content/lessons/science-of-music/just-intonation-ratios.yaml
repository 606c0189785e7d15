takeaway: Intervals in small whole-number ratios sound still because their harmonics coincide, but no fixed scale can make all of them pure at once.
keywords: [just intonation, ratio, pure interval, fifth, consonance, harmony, barbershop, syntonic comma]
steps:
  lock:
    title: When a chord locks
    text: Here are 200 and 303 Hz together, then 200 and 300 Hz. The first pair throbs, and the second is still. But beats need two nearly equal frequencies, and these are a hundred hertz apart. What is beating?
    audio:
      - { label: "Nearly, then exactly", alt: "A wavering fifth, then a perfectly steady one.", tempo: 60, instrument: organ, notes: 200Hz+303Hz:2 r:0.3 200Hz+300Hz:2 }
    reveal: Their **harmonics**. Three times 200 is 600, and twice 303 is 606.
  combs:
    text: Each note brings a comb of harmonics. Slide the upper note, and at a few special places its teeth line up with the lower note's. That happens when the frequencies are in a ratio of small whole numbers. Tuning by such ratios is **just intonation**.
    figure:
      alt: The harmonics of a 240 hertz note, and above them those of an adjustable note. Harmonics that coincide are joined in green.
      drawing:
        height: 150
        sliders:
          upper: { label: Upper note, min: 280, max: 480, step: 5, value: 360, unit: Hz }
        readouts: { Ratio: '{fixed(upper/240, 3)}' }
        svg: |
          <repeat n=9><path d="M{4+(i+1)*33} 78v30" color=blue sw=4/><text x={4+(i+1)*33} y=121 size=12>{i+1}</text></repeat>
          <text x=160 y=140 color=blue bold>Harmonics of 240 Hz</text>
          <repeat n=7><g if="(i+1)*upper <= 2200" transform="translate({4+(i+1)*upper*33/240} 0)">
            <rect if="(i+1)*upper % 240 == 0" x=-8 y=32 w=16 h=81 rx=8 color=green/><path if="(i+1)*upper % 240 == 0" d="M0 78v29" color=blue sw=4/>
            <path d="M0 38v30" color=orange sw=4/><text x=0 y=21 size=12>{i+1}</text>
          </g></repeat>
  find-third:
    estimate: In a pure major third, harmonic 4 of the upper note meets harmonic 5 of the lower. If the lower note is 240 Hz, what is the upper?
    figure: combs
    answer: 300
    unit: Hz
    tolerance: 0.01
    hint: Find the frequency at which they meet, and work back.
    why: They meet at 5 × 240 = 1,200 Hz, and 1,200 ÷ 4 = 300 Hz. The ratio is 5 to 4.
  multiply:
    text: The octave is 2/1, the fifth 3/2, the fourth 4/3, the major third 5/4 and the minor third 6/5. To stack two intervals, **multiply** their ratios. To take one from another, divide. A major third and a minor third make a fifth, so a pure major triad is 4 to 5 to 6.
    formula: \frac{5}{4} \times \frac{6}{5} = \frac{3}{2}
    spoken: Five quarters times six fifths equals three halves
  stack:
    match: A fifth is 3/2, a fourth 4/3 and a major third 5/4. Match each combination to its ratio.
    answer:
      Up a fifth, then up a fourth: 2/1
      Up a fifth, then down a fourth: 9/8
      Up a fourth, then up a major third: 5/3
      Up a fifth, then up a major third: 15/8
    hint: Multiply to go up, and divide to go down.
    why: Starting from C, these reach the octave, D, A and B. A whole scale can be built from a few pure intervals.
  scale:
    title: A perfect scale?
    text: Tune the chords of C, F and G as pure triads, and you have fixed all seven white notes. Those three chords now ring beautifully. But nobody checked the other chords that these same notes must make. Listen to D minor.
    figure:
      alt: A just scale on C at 240 hertz. D is 270, E 300, F 320, G 360, A 400 and B 450.
      table: |
        _ | C | D | E | F | G | A | B
        Ratio | 1 | 9/8 | 5/4 | 4/3 | 3/2 | 5/3 | 15/8
        Hz | 240 | 270 | 300 | 320 | 360 | 400 | 450
      caption: C is set to 240 Hz to keep the numbers round.
    audio:
      - { label: C major, alt: A perfectly still chord., tempo: 60, instrument: organ, notes: 240Hz+300Hz+360Hz:2 }
      - { label: D minor, alt: "A sour, fluttering chord.", tempo: 60, instrument: organ, notes: 270Hz+320Hz+400Hz:2 }
  sour-fifth:
    tap: In this just scale, which fifth is not a pure 3/2?
    figure: scale
    answer: D up to A
    wrong:
      C up to G: 240 × 1.5 is exactly 360.
      E up to B: 300 × 1.5 is exactly 450.
      F up to the next C: 320 × 1.5 is 480, exactly twice 240.
    hint: Multiply each lower note by 1.5.
    why: 270 × 1.5 = 405, but A is 400. One A suits the chord of F, and a different A suits D.
  sour-beats:
    gap: Notes at 270 Hz and 400 Hz sound together. Harmonic 3 of the lower and harmonic 2 of the upper beat ___ times a second.
    answer: 10
    accept: [ten]
    hint: Work out both harmonics and subtract.
    why: They are at 810 and 800 Hz, which makes a fast and obvious flutter.
  comma:
    text: The two As differ by 405/400, or 81/80, a sliver called the **syntonic comma**. Singers and string players can shift a note by that much from chord to chord, which is how a barbershop quartet makes its chords ring. A keyboard has to choose.
