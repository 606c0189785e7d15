takeaway: Physical contacts between deposits give a partial order of events, and a dated find sets only an earliest date, which passes upwards to everything later.
keywords: [stratigraphy, archaeology, Harris matrix, layers, excavation, dig, context, pit, relative dating, terminus post quem]
steps:
  section:
    title: Deeper is not always older
    text: This is the side of a trench. Each event that left a trace gets a number, and is called a **context**. Digging a pit is one event, the **cut** (3), and filling it is another (2). A bottle lies at the bottom of the pit, deeper than a pot in layer 5. Which was buried first?
    reveal: The **pot**.
    figure:
      alt: Topsoil 1 covers everything. Below it lie layers 4, 5 and 6, from top to bottom. Pit 3 is cut through layers 4 and 5 into 6, and holds fill 2. A bottle lies at the pit's base, and a pot in layer 5.
      drawing:
        height: 190
        svg: |
          <rect x=8 y=12 w=304 h=32 fill=#6f5438/><rect x=8 y=8 w=304 h=6 fill=#5c9c4a/><rect x=8 y=44 w=304 h=36 fill=#d8b97c/><rect x=8 y=80 w=304 h=44 fill=#b9835a/><rect x=8 y=124 w=304 h=60 fill=#c9c3b4/>
          <repeat n=60><circle cx={12+296*noise(i)} cy={48+132*noise(i+70)} r={1+noise(i+9)} fill=black opacity=0.15/></repeat>
          <path d="M160 44C166 110 170 168 212 168S258 110 264 44Z" fill=#57504a/><path d="M160 44C166 110 170 168 212 168S258 110 264 44" fill=none stroke=#d42a20 sw=3/>
          <path d="M192 148h24l5 4h11v5h-11l-5 4h-24Z" fill=#6fcf97/><icon name=amphora x=96 y=102 size=32 rotate=70/>
          <g bold size=15><text x=30 y=29 fill=white>1</text><text x=212 y=92 fill=white>2</text><text x=30 y=62 fill=black>4</text><text x=30 y=102 fill=black>5</text><text x=30 y=154 fill=black>6</text><text x=280 y=152 fill=#a31810>3</text></g><path d="M272 150L248 144" stroke=#a31810 sw=1.5/>
  sequence:
    sort: A deposit is later than what it lies on, and a cut is later than what it cuts. Order these contexts.
    figure: section
    answer: [Layer 5, Layer 4, Cut 3, Fill 2, Topsoil 1]
    ends: [Earliest, Latest]
    hint: Find the surface from which the pit was dug.
    why: The pit slices through 4, so it is later than 4, however deep it goes. It had to exist before it was filled, and the topsoil seals the fill.
  matrix:
    text: A town site may have thousands of contexts. In 1973 Edward Harris devised a diagram that keeps only their order, with later above earlier. Here a wall (13) separates two floors. They never touch, so the **Harris matrix** puts them on separate branches. Mathematically, it shows a partial order.
    figure:
      alt: Wall 13 stands on layer 14. Floor 11 lies against its left side and floor 12 against its right. Rubble 10 covers all. In the matrix, 10 is above 11 and 12, which are side by side above 13, which is above 14.
      drawing:
        height: 190
        let: { contexts: [10, 11, 12, 13, 14], nodeXs: [256, 224, 288, 256, 256], nodeYs: [22, 70, 70, 118, 166] }
        svg: |
          <rect x=6 y=22 w=180 h=110 fill=#8a7358/><repeat n=22><rect x={10+164*noise(i)} y={26+50*noise(i+40)} w=9 h=5 fill=black opacity=0.2/></repeat>
          <rect x=6 y=132 w=180 h=40 fill=#c9c3b4/><rect x=6 y=106 w=74 h=26 fill=#d8b97c/><rect x=112 y=92 w=74 h=40 fill=#d99873/><rect x=78 y=64 w=36 h=68 fill=#aab0b8/><path d="M78 78h36M78 118h36M96 64v14M92 118v14" stroke=black sw=1 opacity=0.3/>
          <g bold fill=black><text x=96 y=40 fill=white>10</text><text x=42 y=119>11</text><text x=150 y=112>12</text><text x=96 y=98>13</text><text x=96 y=152>14</text></g>
          <path d="M256 22V46M224 46H288V94H224V46M256 94V166" fill=none stroke=muted sw=1.5/>
          <repeat n=5><box x={nodeXs[i]} y={nodeYs[i]} w=42 h=28 rx=3 color=blue bold>{contexts[i]}</box></repeat>
  floors:
    tap: Floors 11 and 12 lie against opposite sides of wall 13. The top of floor 12 is higher. Which floor was laid first?
    figure: matrix
    answer: The stratigraphy cannot say
    wrong:
      Floor 11, because it is lower: Height counts only where one deposit actually lies on another.
      Floor 12, because it is thicker: Thickness measures material, not time. A metre can be dumped in a day.
      Both were laid at the same time: Boxes drawn side by side mean unrelated, not simultaneous.
    hint: Is there a path from one to the other that only goes downwards?
    why: Both are later than the wall and earlier than the rubble, and that is all. Ordering them needs other evidence, such as finds.
  histories:
    gap: Left of a wall, floor A lies under floor B. Right of it, floor C lies under floor D. With no other contacts and no ties, the four could have been laid in ___ different orders.
    answer: 6
    accept: [six]
    hint: Choose which two of the four positions in time go to the left-hand floors.
    why: ABCD, ACBD, ACDB, CABD, CADB and CDAB all fit. A matrix stands for every history that the ground allows.
  coins:
    text: Finds add calendar dates, but only as limits. A deposit cannot be older than its newest object, or than anything beneath it in the matrix. It can be far younger. Old objects, called **residual**, are constantly dug up and reburied.
    formula: T_i = \max\Bigl(f_i,\ \max_{j \prec i} T_j\Bigr)
    symbols: { Tᵢ: earliest possible date of context i, fᵢ: date of its newest find, j ≺ i: context j is earlier than i }
    spoken: T i is the greater of f i and the largest T j among all earlier contexts j
  earliest:
    gap: Three undisturbed layers lie one on another. The bottom holds a coin of 120 CE, the middle one of 330 CE and the top one of 70 CE. The top layer formed no earlier than ___ CE.
    answer: 330
    hint: A limit on one layer applies to everything that lies over it.
    why: The top layer is later than the middle, which cannot predate its coin. The coin of 70 CE is residual, and would mislead by at least 260 years.
  destruction:
    text: Excavation removes contexts in reverse order, latest first, and destroys each as it goes. An object pulled out by a looter keeps its beauty and loses its place in the matrix, which was most of what it could tell us.
    icon: pick
  puzzles:
    match: Match each puzzle on a dig to its likeliest explanation.
    answer:
      Roman pottery in a medieval pit: Residual, dug up with older soil
      A bottle cap in a burrow under a mosaic: Intrusive, carried down later
      Matching floors on both sides of a ditch: One deposit, divided by a cut
      Modern tarmac directly on a Roman floor: Layers between were removed
    hint: Things can move up, move down, be split or be taken away.
    why: The ground is not a complete or tidy record. Intrusive finds are the most dangerous, since one that goes unnoticed makes a whole sequence seem too late.
