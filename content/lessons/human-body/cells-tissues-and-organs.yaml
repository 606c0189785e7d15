takeaway: You grew from one cell by division, and your cells specialise and team up into tissues, organs and organ systems.
keywords: [cell, tissue, organ, organ system, growth, cell division, body, embryo]
steps:
  full-stop:
    title: You were once a speck
    text: You began as one **cell**, a living bag of watery jelly about as wide as a hair. Did you get to your present size by growing bigger cells, or more of them?
    reveal: Almost entirely **more of them**. An adult has roughly 30 million million, and most are smaller than that first one.
    icon: microscope
  doubling:
    text: A cell copies its instructions, which it keeps in a dark blob called the **nucleus**, and splits in two. Then both halves do the same. For the first few days the cells just get smaller. Later they take in food and grow between divisions.
    figure:
      alt: A fertilised egg inside its coat divides into 2, 4, 8 and then 16 smaller cells, each with a nucleus.
      drawing:
        height: 190
        sliders:
          n: { label: Rounds of division, min: 0, max: 4, step: 1, value: 1 }
        let:
          radii: [66, 42, 34, 27, 21]
          rings: [0, 32, 41, 49, 56]
          outerCounts: [1, 2, 4, 7, 11]
        readouts: { Cells: '{2^n}' }
        svg: |
          <circle cx=160 cy=95 r=84 fill=surface stroke=yellow-mid sw=8/>
          <label x=40 y=22 to=91,47 w=70>Protective coat</label>
          <repeat n=16>
            <g if="i < 2^n" transform="translate(160 95) rotate({i < outerCounts[n] ? i*360/outerCounts[n] : i*72}) translate({i < outerCounts[n] ? rings[n] : (n == 4 ? 23 : 0)} 0)">
              <circle cx=0 cy=0 r={radii[n]} color=pink sw=1.5/><circle cx=0 cy=0 r={11 - n*1.4} fill=purple/>
            </g>
          </repeat>
          <label x=285 y=62 to={160 + rings[n]},95>Nucleus</label>
  seven-rounds:
    gap: Start with one cell. If every cell splits in each round, 7 rounds of division give ___ cells.
    figure: doubling
    answer: 128
    hint: See how many there are after four rounds, then carry the pattern on.
    why: Four rounds give 16, and the next three give 32, 64 and 128. Doubling is so quick that about 45 rounds would make as many cells as you have.
  shapes:
    title: Same instructions, different jobs
    text: A heap of identical cells would not be a person. As they multiply, cells follow different parts of their instructions and **specialise**. You can often guess a cell's job from its shape.
    figure:
      alt: A nerve cell has branches and a very long fibre. A muscle cell is a spindle packed with threads. Skin cells are flat and overlap. A fat cell is a ball filled by a drop of oil.
      caption: Not to the same scale.
      drawing:
        height: 226
        svg: |
          <g color=purple sw=2.5><path d="M48 44 L26 22 L10 20 M26 22 L24 8 M48 44 L20 54 L8 48 M20 54 L12 68 M48 44 L54 16 L66 8 M54 16 L46 6 M48 44 L50 72 L40 82 M50 72 L62 80 M270 44 L296 26 M270 44 L304 44 M270 44 L294 62"/><path d="M60 44 C130 30 200 58 270 44" sw=4/></g>
          <path d="M33 29 Q45 33 52 25 Q56 38 70 42 Q55 49 50 63 Q44 52 30 50 Q38 41 33 29Z" color=purple/>
          <g fill=purple><circle cx=47 cy=43 r=5/><circle cx=296 cy=26 r=4/><circle cx=304 cy=44 r=4/><circle cx=294 cy=62 r=4/></g>
          <text x=170 y=72><b>Nerve cell</b>, up to a metre long</text>
          <g transform="rotate(-32 56 142)"><path d="M0 142 Q56 110 112 142 Q56 174 0 142Z" color=red/><path d="M10 142 Q56 122 102 142 M10 142 Q56 162 102 142 M10 142 H102" color=red sw=1/><ellipse cx=56 cy=142 rx=10 ry=5 fill=purple/></g>
          <repeat n=10><g transform="translate({138 + i%2*38 + floor(i/2)%2*10} {166 - floor(i/2)*11})"><path d="M-22 0 Q0 -13 22 0 Q0 13 -22 0Z" color=brown sw=1.5/><ellipse if="i < 6" cx=0 cy=0 rx=4 ry=2 fill=purple/></g></repeat>
          <circle cx=268 cy=142 r=37 color=orange/><circle cx=266 cy=139 r=30 fill=yellow-mid/><ellipse cx=287 cy=167 rx=7 ry=3 fill=purple transform="rotate(-38 287 167)"/>
          <text x=56 y=202><b>Muscle cell</b><br/>sliding threads</text><text x=162 y=202><b>Skin cells</b><br/>flat layers</text><text x=268 y=202><b>Fat cell</b><br/>a drop of oil</text>
  guess-the-job:
    match: Match each cell's design to the job that it suits.
    answer:
      A very long, thin fibre: Carrying a message from toe to spine
      Flat plates that overlap: Keeping germs out
      Threads that slide together: Pulling
      A fringe of waving hairs: Sweeping dust from the windpipe
      One huge drop of oil: Storing fuel
    hint: Think of objects with the same shapes, such as a cable, roof tiles and a broom.
    why: Shape follows job. Nerve cells reach far, skin cells leave no gaps, muscle cells shorten, airway cells sweep and fat cells store.
  stomach-wall:
    text: One muscle cell is too weak to move anything that you would notice. Millions side by side make a **tissue**, a team of similar cells. Several tissues built into one working part make an **organ**, such as your stomach.
    figure:
      alt: The stomach, with part of its wall magnified into three tissues. A lining makes juice, nerves coordinate and muscle squeezes.
      drawing:
        height: 200
        svg: |
          <path d="M52 12 C52 32 54 44 62 54 C70 76 66 104 48 110 C36 113 28 106 18 112 C8 118 6 134 8 152 H20 C19 140 20 130 26 130 C36 146 62 154 86 142 C118 126 126 82 114 54 C106 34 82 30 70 40 C66 32 65 24 65 12Z" fill=pink-mid stroke=pink/>
          <path d="M84 58 Q94 96 66 126 M98 62 Q106 100 84 126" color=pink sw=1.2/>
          <path d="M116 88 L146 24 M116 104 L146 156" color=muted dashed sw=1/><rect x=108 y=88 w=16 h=16/>
          <rect x=146 y=24 w=88 h=132 fill=surface stroke=muted sw=1/>
          <repeat n=6><rect x={148 + i*14} y=27 w=14 h=36 rx=5 color=pink sw=1.2/><circle cx={155 + i*14} cy=53 r=3 fill=purple/></repeat>
          <path d="M148 86 L170 80 L208 88 L232 80 M170 80 L164 69 M170 80 L176 100 M208 88 L212 72 M208 88 L202 102" color=purple sw=1.5/><circle cx=170 cy=80 r=5 color=purple/><circle cx=208 cy=88 r=5 color=purple/>
          <repeat n=10><g transform="translate({167 + i%2*38 + floor(i/2)%2*8} {110 + floor(i/2)*9.5})"><path d="M-20 0 Q0 -10 20 0 Q0 10 -20 0Z" color=red sw=1.2/><ellipse cx=0 cy=0 rx=3.5 ry=1.6 fill=purple/></g></repeat>
          <g anchor=start><text x=240 y=44><b>Lining</b><br/>makes juice</text><text x=240 y=87><b>Nerves</b><br/>coordinate</text><text x=240 y=130><b>Muscle</b><br/>squeezes</text></g>
          <text x=64 y=180 bold color=muted>One organ</text><text x=196 y=180 bold color=muted>Several tissues</text>
  skin-rank:
    tap: Your skin has a waterproof outer layer, a stretchy layer, nerves and tiny muscles that raise hairs. What does that make it?
    answer: An organ
    wrong:
      A single tissue: A tissue is a team of similar cells. Nerves and muscles are already two different teams.
      One giant cell: Each of those layers is built from millions of cells.
    hint: Count how many different teams of cells are working together.
    why: Several tissues cooperate in one working part, so skin is an organ, even though it is spread out as a sheet.
  systems:
    icon: sandwich
    text: Organs form teams too. The stomach can churn a sandwich, but it cannot chew one or soak up much of it. For that it needs the mouth and the intestines. Organs that share one big job are an **organ system**, in this case the digestive system.
  zoom-out:
    sort: Order these so that each is a part of the next.
    answer: [A nucleus, A heart muscle cell, Heart muscle tissue, The heart, The system that circulates blood]
    ends: [Smallest part, Largest whole]
    hint: Begin inside a single living unit and zoom out.
    why: A nucleus sits in a cell. Similar cells form a tissue, tissues form the heart, and the heart works with blood vessels as a system.
  whale-cells:
    tap: An elephant's liver is tens of thousands of times heavier than a mouse's. What would you expect to see under a microscope?
    answer: Cells of roughly the same size in both
    wrong:
      Vastly bigger cells in the elephant: Bodies grow mainly by dividing their cells, not by inflating them.
      Vastly bigger gaps in the elephant's liver: Liver tissue is tightly packed in both animals, and gaps would do no work.
    hint: Think about how one fertilised egg becomes an adult.
    why: Large animals are built from much the same size of cell as small ones. The elephant simply has far more of them.
