takeaway: A hanging chain finds a shape of pure tension, so turning it upside down gives an arch of pure compression for the same loads.
keywords: [Gaudí, catenary, hanging chain, Sagrada Família, Barcelona, arch, model, Art Nouveau, leaning columns]
steps:
  strings:
    title: A church hanging from the ceiling
    text: From 1898, in a shed near Barcelona, Antoni Gaudí spent about ten years on a web of strings weighted with little bags of lead shot. Then he photographed it and turned the picture over. There stood his church for the Colònia Güell, with every column at the right slope.
    figure:
      alt: On the left, loops of string with small weights hang from a board and from each other. On the right, the same pattern upside down forms a cluster of tall arches and towers.
      drawing:
        height: 190
        svg: |
          <rect x=10 y=8 w=140 h=7 fill=brown-mid/><path d="M18 15Q38 115 58 15M58 15Q80 135 102 15M102 15Q122 115 142 15M38 65Q80 245 122 65M26 47Q34 150 56 123M134 47Q126 150 104 123" sw=1.3/>
          <g fill=orange-mid><circle cx=80 cy=160 r=5/><circle cx=80 cy=80 r=4/><circle cx=47 cy=133 r=4/><circle cx=113 cy=133 r=4/><circle cx=48 cy=58 r=4/><circle cx=112 cy=58 r=4/></g>
          <g transform="translate(160 172) scale(1 -1)"><path d="M18 15Q38 115 58 15M58 15Q80 135 102 15M102 15Q122 115 142 15M38 65Q80 245 122 65M26 47Q34 150 56 123M134 47Q126 150 104 123" fill=none stroke=orange-mid sw=5/><rect x=10 y=8 w=140 h=7 fill=green-mid/></g>
          <text x=80 y=180 bold>String</text><text x=240 y=180 bold>Stone</text>
  flip:
    text: A chain cannot resist bending, so it settles into the one curve in which every link is simply pulled, a **catenary**. Flip it, and every pull becomes a push along the same line. That is ideal for stone. Robert Hooke published the principle in 1675.
    figure:
      alt: A chain hangs below a line, and its mirror image stands above as an arch. A slider deepens both, and arrows show the sideways push at the arch's feet shrinking.
      caption: The span is 10 m.
      drawing:
        height: 230
        sliders:
          shape: { label: Let out the chain, min: 1, max: 10, step: 1, value: 7 }
        let: { tightness: 0.2*shape + 0.1, rise: 5*(cosh(tightness) - 1)/tightness, push: 50/sinh(tightness) }
        readouts: { Rise: '{fixed(rise, 1)} m', Sideways push: '{round(push)}% of weight' }
        svg: |
          <path d="M20 115H300" color=line/><text x=30 y=30 bold color=orange>Arch</text><text x=32 y=200 bold color=blue>Chain</text>
          <curve x="160+70*t" y="115-70*(cosh(tightness)-cosh(tightness*t))/tightness" from=-1 to=1 fill=none stroke=orange-mid sw=9/>
          <curve x="160+70*t" y="115+70*(cosh(tightness)-cosh(tightness*t))/tightness" from=-1 to=1 color=blue sw=4 stroke-dasharray="2 6"/>
          <arrow from=84,112 to={74-push*0.4},112 color=purple sw=3/><arrow from=236,112 to={246+push*0.4},112 color=purple sw=3/>
  slim:
    tap: Gaudí disliked flying buttresses, and wanted arches that need little help from the side. Which kind should he choose?
    figure: { from: flip, alt: A hanging chain and its mirror image as an arch. A slider changes their depth and a read-out gives the sideways push. }
    answer: Tall and narrow
    wrong:
      Low and wide: A nearly straight chain tugs hard at your hands, and its arch shoves just as hard.
      Any, as all catenaries push alike: All are free of bending, but their feet arrive at very different slopes.
    hint: Compare the push for a short chain and a long one.
    why: A deep chain hangs almost straight down at its ends, so its arch presses almost straight down too. That is one reason for Gaudí's steep, tapering shapes.
  loads:
    text: The ideal shape depends on the load. Hang a weight on the string, and it kinks there. So Gaudí's bags stood for the real roofs and towers, to scale. Move one bag, and the whole web instantly finds its new balance, doing a calculation that would have taken weeks on paper.
  shapes:
    match: Match each hanging model to the structure that it designs when flipped.
    answer:
      A bare chain: A smooth free-standing arch
      A thread with one heavy central weight: Two straight struts meeting at a peak
      A thread with two equal weights, evenly spaced: Two leaning legs and a level top
      A chain with an extra weight in the middle: A curved arch with a pointed top
    hint: A light thread runs straight between weights, and a heavy chain curves.
    why: Spread loads make curves, and concentrated loads make corners. A pointed arch is at its best with something heavy on its tip.
  bag:
    estimate: In a hanging model, loads are scaled down 10,000 times. What mass of lead shot stands for a 5-tonne piece of roof?
    answer: 500
    unit: g
    tolerance: 0.03
    hint: A tonne is a million grams.
    why: 5,000,000 g ÷ 10,000 = 500 g. The shape depends only on how the loads compare with each other, so any scale would give the same curve.
  double:
    gap: If every weight on a hanging model is doubled, and the strings do not stretch, its shape ___.
    answer: stays the same
    wrong: [gets twice as deep, gets more pointed]
    hint: Has any load grown compared with another?
    why: Every pull doubles, and all still balance in the same directions. For a stone arch, being the right shape matters much more than being light.
  forest:
    text: Only that church's crypt was built, but its lessons went into the Sagrada Família, whose columns lean and branch like trees to meet their loads. Flowing, plant-like lines were in fashion around 1900, as **Art Nouveau**. In Gaudí's hands, many of the curves were also the structure.
    icon: deciduous-tree
