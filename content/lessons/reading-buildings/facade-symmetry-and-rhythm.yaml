takeaway: A facade is organised by its symmetry and its rhythm of repeated bays, and any break in the pattern tells you what matters or what lies behind.
keywords: [facade, symmetry, rhythm, bay, windows, front of a building, entrance, columns, pattern]
steps:
  find-the-door:
    title: How do you know where to go in?
    text: A building's face is its **facade**. This one is made of repeated upright strips, called **bays**. Its halves mirror each other, and that **symmetry** steers you to the centre. Change the number of bays and see what happens to the door.
    figure:
      alt: A classical front with columns between its bays, under a triangular gable. With 3, 5 or 7 bays the door is on the centre line. With 4, 6 or 8, a column stands there and the door is pushed to one side.
      drawing:
        height: 180
        sliders:
          bayCount: { label: Bays, min: 3, max: 8, step: 1, value: 5 }
        let: { left: 160 - bayCount*18, doorIndex: floor(bayCount/2) }
        readouts: { Columns: '{bayCount + 1}' }
        svg: |
          <rect x={left} y=62 w={bayCount*36} h=98 fill=#D3A96C/>
          <path d="M{left - 10} 56 L160 {52 - bayCount*5} L{330 - left} 56 v9 H{left - 10}Z" fill=#F1E6CE stroke=#8F8672 sw=1/><path d="M{left - 10} 56 H{330 - left}" stroke=#8F8672 sw=1/>
          <repeat n=8><g if="i < bayCount"><rect x={left + 11 + i*36} y=76 w=14 h=22 fill=#35566F/><rect if="i != doorIndex" x={left + 11 + i*36} y=118 w=14 h=26 fill=#35566F/></g></repeat>
          <path d="M{left + 9 + doorIndex*36} 160 v-36 a9 9 0 0 1 18 0 v36Z" fill=#A5301F/>
          <repeat n=9><path if="i <= bayCount" d="M{left - 6 + i*36} 65 h12 v4 h-2.5 l1 87 h2 v4 h-13 v-4 h2 l1 -87 h-2.5Z" fill=#F8F1E0 stroke=#8F8672 sw=0.7/></repeat>
          <rect x={left - 13} y=160 w={bayCount*36 + 26} h=8 fill=grey-mid/><path d="M160 4 V178" color=blue dashed sw=1.2/>
  central-door:
    tap: An architect wants evenly spaced columns, with the door exactly in the middle. How many columns could she use?
    figure: find-the-door
    answer: Eight
    wrong:
      Seven: Seven columns make six bays, and the fourth column lands in the centre.
      Five: Five columns make four bays, so there is no middle bay.
      Nine: An odd number of columns always puts one on the centre line.
    hint: The middle must be a gap. There is one more column than there are gaps.
    why: Eight columns make seven bays, with three on each side of the door. Greek temples and Chinese palace halls both nearly always have an odd number of bays in front.
  rhythm:
    text: As your eye travels along a facade, its openings pass like drumbeats. Architects call that **rhythm**. Equal bays give a steady march, while mixing wide and narrow ones gives a skip. Here a wide bay is played as a long, low note and a narrow bay as a short, high one.
    audio:
      - { label: Equal bays, alt: Five equal long notes, notes: (C4)*5, instrument: pluck }
      - { label: Wide and narrow, alt: Long and short notes take turns, notes: (C4 G4:0.5)*3 C4, instrument: pluck }
  hear-the-facade:
    match: Each clip plays one arcade from left to right, with a long, low note for each wide arch. Match them.
    audio:
      - { label: Clip 1, alt: "Short, short, short, long, short, short, short", notes: (G4:0.5)*3 C4:1.5 (G4:0.5)*3, instrument: pluck }
      - { label: Clip 2, alt: "Long, short, short, long, short, short, long", notes: C4 G4:0.5 G4:0.5 C4 G4:0.5 G4:0.5 C4, instrument: pluck }
      - { label: Clip 3, alt: "Long, five shorts, long", notes: C4 (G4:0.5)*5 C4, instrument: pluck }
    figure:
      alt: Three rows of seven arches. In A the first, fourth and last are wide. In B only the first and last are wide. In C only the middle one is wide.
      drawing:
        height: 206
        let:
          centres: [60, 102, 130, 172, 214, 242, 284, 74, 116, 144, 172, 200, 228, 270, 74, 102, 130, 172, 214, 242, 270]
          radii: [22, 9, 9, 22, 9, 9, 22, 22, 9, 9, 9, 9, 9, 22, 9, 9, 9, 22, 9, 9, 9]
        svg: |
          <repeat n=3><rect x={30 + i*14} y={8 + i*68} w={284 - i*28} h=54 fill=#E3B778/><rect x={27 + i*14} y={4 + i*68} w={290 - i*28} h=5 fill=#A5522F/></repeat>
          <repeat n=21><path d="M{centres[i] - radii[i]} {62 + floor(i/7)*68} v-25 a{radii[i]} {radii[i]} 0 0 1 {2*radii[i]} 0 v25Z" fill=#5B4A36/></repeat>
          <g bold size=15><text x=12 y=36>A</text><text x=12 y=104>B</text><text x=12 y=172>C</text></g>
    answer: { Clip 1: Arcade C, Clip 2: Arcade A, Clip 3: Arcade B }
    hint: Count the long notes, and notice when they come.
    why: C stresses its centre, B its ends and A both. All three are symmetrical, so each tune sounds the same played backwards.
  pace-it-out:
    estimate: An arcade along a square in Cusco has 18 equal bays. You cross one bay in 5 paces of 0.7 m. How long is the whole arcade?
    answer: 63
    unit: m
    tolerance: 0.05
    hint: Measure one bay, and let the repetition do the rest.
    why: One bay is 3.5 m, and 18 × 3.5 = 63 m. Repetition helps builders too, since one timber frame can shape every arch.
  broken-pattern:
    title: The windows that do not fit
    text: Once you have the rhythm, look for what breaks it. One strip of windows here sits halfway between the floors. What is behind it?
    reveal: The **staircase**, whose landings are halfway between floors. A facade often gives away the section behind it.
    figure:
      alt: A four-storey house with shop arches at street level, very tall balcony windows above, then medium windows, then tiny ones under the roof. At the right, three narrow windows sit between those levels.
      drawing:
        height: 226
        svg: |
          <rect x=44 y=22 w=232 h=196 fill=#E8CD9B/><rect x=44 y=166 w=232 h=52 fill=#C9A468/><path d="M36 24 L52 6 H268 L284 24Z" fill=#A5522F/>
          <path d="M44 54 H218 M44 100 H218 M44 166 H218" stroke=#B08C52/>
          <repeat n=3><g transform="translate({78 + i*54} 0)">
            <g fill=#35566F><rect x=-7 y=33 w=14 h=12/><rect x=-10 y=64 w=20 h=26/><rect x=-12 y=116 w=24 h=47/><path d="M-19 218 v-24 a19 19 0 0 1 38 0 v24Z"/></g>
            <path d="M-17 114 L0 104 L17 114Z" fill=#FBF3E0/><path d="M0 64 v26 M0 116 v32 M-18 148 h36 M-18 164 h36 M-16 148 v16 M-8 148 v16 M0 148 v16 M8 148 v16 M16 148 v16" stroke=#FBF3E0 sw=1.6/>
          </g></repeat>
          <g fill=#35566F><rect x=238 y=42 w=14 h=24/><rect x=238 y=88 w=14 h=24/><rect x=238 y=150 w=14 h=24/></g><rect x=234 y=186 w=22 h=32 fill=#7A2E1E/>
          <rect x=20 y=218 w=280 h=6 fill=grey-mid/>
  who-lived-where:
    match: This town house was built before lifts. Read its facade, and match each level to its use.
    figure: broken-pattern
    answer:
      Wide arches at the bottom: Shops and stores
      Tall windows with balconies: The owner's grandest rooms
      Tiny windows under the roof: Servants' bedrooms
    hint: Size and ornament show importance. Think also about who climbed the most stairs.
    why: The best rooms were one flight up, above the noise and smell of the street. Lifts later turned the order over, and made the top floor the dearest.
  mirror-the-wing:
    gap: A symmetrical palace has lost its right wing. From the left, it ran tower, window, window, arch, central door. The first thing to rebuild to the right of the door is ___.
    answer: an arch
    wrong: [a tower, a window, a second door]
    hint: A mirror reverses the order.
    why: The right side runs arch, window, window, tower. Symmetry reflects a pattern, whereas rhythm repeats it.
  read-your-street:
    icon: houses
    text: Try it on the next building that you pass. Find the centre line, count the bays and look for the break. Then ask what carries the weight over each opening, and what the roof expects of the weather. You are reading a building.
