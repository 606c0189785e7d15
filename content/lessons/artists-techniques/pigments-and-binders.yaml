takeaway: Paint is coloured powder held in a glue, and it is the glue, or binder, that makes watercolour, tempera, oil and acrylic behave differently.
keywords: [paint, pigment, binder, watercolour, oil paint, acrylic, egg tempera, ultramarine, drying]
steps:
  same-blue:
    title: Four tubes, one blue
    icon: artist-palette
    text: A shop sells ultramarine blue as watercolour, egg tempera, oil paint and acrylic. They handle quite differently. How different is the blue substance inside?
    reveal: It is **the same powder**. The colour is the **pigment**. What differs is the **binder**, the glue that holds the grains on.
  films:
    text: Watercolour uses a little tree gum, which dissolves again when wetted. Tempera uses egg yolk, which sets in minutes. Oil reacts with oxygen and hardens over days without shrinking away. Acrylic is tiny beads of plastic that fuse for good as their water evaporates.
    figure:
      alt: A magnified slice of dry paint. In watercolour a few blue grains lie almost bare on the paper. Tempera is a thin packed layer. In oil and acrylic the grains are sunk in a thick film.
      caption: A magnified sketch of the dry paint.
      drawing:
        height: 150
        sliders:
          medium: { label: Paint, stages: [Watercolour, Tempera, Oil, Acrylic], value: 2 }
        let:
          depths: [5, 26, 70, 52]
          grainCounts: [12, 36, 40, 32]
          binders: [Gum, Egg yolk, Linseed oil, Plastic]
          tints: ['#d8c9a0', '#f2dc8a', '#e3c565', '#cfdde3']
          dryingTimes: [Minutes, Minutes, Days, Under an hour]
        readouts: { Dry to the touch: '{dryingTimes[medium]}' }
        svg: |
          <rect x=16 y=116 w=288 h=26 rx=3 fill=grey-soft/><text x=160 y=130 color=muted>Paper, wood or canvas</text>
          <rect x=16 y={116-depths[medium]} w=288 h={depths[medium]} rx=3 fill={tints[medium]}/>
          <repeat n=40><path if="i < grainCounts[medium]" transform="translate({28+i*264/(grainCounts[medium]-1)} {109-((i*0.618)%1)*max(0,depths[medium]-14)}) rotate({i*70})" d="M-6 -3L1 -7L7 -1L3 6L-5 5Z" fill=#3455d6/></repeat>
          <label x=60 y=18 to=28,109>Pigment</label><label x=250 y=18 to=300,{119-depths[medium]}>{binders[medium]}</label>
  choose-paint:
    match: Match each job to the paint that suits it best.
    answer:
      Go on blending the same cheek tomorrow: Oil
      Carry dry blocks and wake them with a wet brush: Watercolour
      Finish a rainproof mural in an afternoon: Acrylic
      Mix paint from powder and a breakfast ingredient: Tempera
    hint: Think about how fast each binder sets, and whether water undoes it.
    why: The binder decides how long you can work and what the dry paint can survive.
  oil-weight:
    tap: A patch of watercolour gets lighter in weight as it dries. What happens to a patch of pure linseed oil paint in its first week?
    answer: It gets slightly heavier
    wrong:
      It loses about half of its weight: The oil does not evaporate. It stays, and turns solid.
      It stays exactly the same: Something from the air is joining it.
    hint: What makes oil harden?
    why: The oil takes in oxygen, which links its molecules together. That is why oil paint keeps for decades in a sealed tube.
  sources:
    text: For most of history, each colour had to be dug up, grown or brewed. Earths and soot were cheap. Ultramarine was extracted from lapis lazuli, a stone mined in Afghanistan, and in Europe it could cost as much as gold. Chemists learnt to make it cheaply in the 1820s.
    figure:
      alt: Five heaps of pigment. Yellow ochre comes from earth, black from soot, crimson from insects, green from corroded copper and ultramarine from lapis lazuli.
      drawing:
        height: 116
        let: { colors: ['#c8922e', '#22201f', '#a81e3c', '#2f9c86', '#2a44b8'], origins: [Earth, Soot, Insects, Copper, Lapis] }
        svg: |
          <rect x=0 y=0 w=320 h=116 rx=8 fill=#efe8da/>
          <repeat n=5><g transform="translate({36+i*62} 72)"><path d="M-27 0Q-14 -12 -6 -34Q0 -44 6 -34Q14 -12 27 0Q0 10 -27 0Z" fill={colors[i]}/><path d="M2 -39Q14 -12 27 0Q18 4 8 5Z" fill=black opacity=0.18/><text x=0 y=26 color=black>{origins[i]}</text></g></repeat>
  blue-robe:
    gap: A contract of 1485 orders an Italian painter to use real ultramarine for Mary's robe. Viewers would have read that blue as a sign of ___.
    answer: honour and expense
    wrong: [poverty and thrift, haste, local pride]
    hint: Where did the pigment come from?
    why: People knew what colours cost. Patrons specified the blue, and sometimes its price, so that the painter could not swap in a cheaper one.
  tubes:
    text: Apprentices once ground each day's colours by hand, and leftovers were kept in pieces of pig's bladder. The resealable metal tube, patented in 1841, made oil paint easy to carry outdoors. Plastic binders had to wait for the chemical industry of the next century.
  paint-history:
    timeline: Order these additions to the painter's kit.
    answer:
      Red earth: Over 40,000 years ago
      Blue from lapis lazuli: about 500 CE
      Factory-made ultramarine: 1820s
      The metal paint tube: "1841"
      Water-based acrylic: 1950s
    hint: Found materials come before refined ones, and those before synthetic ones.
    why: Each new material changed what painters could do. It also gives a date before which a picture cannot have been made.
  dusty:
    tap: You stir red earth into plain water and paint a wall. When dry, it looks fine but rubs off on your sleeve. What was missing?
    answer: Something to glue the grains
    wrong:
      A more strongly coloured powder: The colour was fine. It just would not stay put.
      More water: Water only spreads the paint, and then leaves.
    hint: What is left on the wall after the water has gone?
    why: Pigment grains do not stick by themselves. Add gum, egg or oil, and you have real paint.
