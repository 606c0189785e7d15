takeaway: Before a cold or dry season, a deciduous tree salvages the nutrients from its leaves, seals the joints and lets the leaves go.
keywords: [autumn, fall colours, deciduous, evergreen, leaves, chlorophyll, yellow, red, abscission]
steps:
  broken-branch:
    title: The branch that keeps its leaves
    icon: fallen-leaf
    text: A summer gale snaps a maple branch, which hangs in the tree and dies. In autumn, which leaves drop first, the dead branch's or the living tree's?
    reveal: The **living tree's**. The dead branch may hold its withered leaves all winter. Dropping a leaf is something a tree has to *do*.
  why-drop:
    text: Broad, thin leaves leak water and are easily killed by frost. In winter they would earn little, and roots cannot draw water from frozen soil. A **deciduous** tree cuts its losses. Teak in India and baobabs in Africa do the same without any cold, before the dry season.
  forecast:
    match: Match each climate to what its broad-leaved trees typically do.
    answer:
      Warm and wet all year: Stay leafy, replacing a few leaves at a time
      Always hot, with six rainless months: Go bare as the soil dries
      Rain all year, with freezing winters: Go bare as the days shorten
    hint: Find the season, if any, when a leaf costs more than it earns.
    why: Trees shed before the season when water is unavailable, whether it has dried up or frozen. With no bad season, there is no need to drop everything at once.
  pigments:
    text: First the tree takes back what it can. It dismantles the leaf's green machinery and stores the nitrogen in its twigs and trunk. Move through the weeks and watch three **pigments**, the substances that colour the leaf.
    figure:
      alt: A maple leaf turns from green through yellow to red over six weeks. The bar for green pigment shrinks to nothing, the yellow bar barely changes, and the red bar starts at nothing and grows.
      caption: A sketch of the amounts in a maple leaf.
      drawing:
        height: 190
        sliders:
          week: { label: Week of autumn, min: 0, max: 6, step: 1, value: 0 }
        let:
          leafColors: ['#3f8f3a', '#5c9c36', '#8fae32', '#d2bd2e', '#e89a2a', '#dd6526', '#c53a28']
        svg: |
          <path d="M168 156H314" color=muted sw=1/>
          <text x=192 y=172>Green</text><text x=242 y=172>Yellow</text><text x=291 y=172>Red</text>
          <path d="M82 14L94 42L108 36L103 78L124 58L129 72L152 68L143 94L154 102L118 128L122 142L82 136L42 142L46 128L10 102L21 94L12 68L35 72L40 58L61 78L56 36L70 42Z" fill={leafColors[week]}/>
          <path d="M82 176V34M82 132L136 82M82 132L28 82" fill=none stroke=#6b4423 sw=1.6/>
          <rect x=176 y={155-126*(1-week/6)^2} w=32 h={1+126*(1-week/6)^2} fill=#3f8f3a/>
          <rect x=226 y={108+week*2} w=32 h={48-week*2} fill=#e5c32e/>
          <rect x=275 y={155-26*max(0,week-3)} w=32 h={1+26*max(0,week-3)} fill=#c53a28/>
  hidden-colour:
    tap: Slide through the weeks. Where do the yellow and the red of an autumn maple leaf come from?
    figure: { from: pigments, alt: "A maple leaf beside bars for its green, yellow and red pigments, with a slider for the week." }
    answer: The yellow is uncovered and the red is newly made
    wrong:
      Both were there all summer, hidden beneath the green: Look at week 0. The red bar is empty.
      The green changes into yellow and then into red: The yellow bar never grows, so nothing is turning into it.
    hint: Compare each bar in the first week and the last.
    why: The yellow pigments worked beside green chlorophyll all summer. The red is made in autumn, perhaps as a sunscreen during the salvage, though its purpose is still debated.
  salvage:
    estimate: In summer a tree's leaves hold 800 g of nitrogen. Its fallen leaves hold 320 g. What share did the tree take back?
    answer: 60
    unit: '%'
    tolerance: 0.04
    hint: Find the amount missing from the fallen leaves, then compare it with the summer amount.
    why: 800 − 320 = 480 g, which is 60% of 800 g. Trees commonly recover half or more, and use it to build the next spring's leaves.
  the-joint:
    text: Then comes the cut. At the base of each leaf stalk is a thin band of cells that dissolve the glue holding them together. Just behind it, the twig seals itself with cork. When a breeze finally takes the leaf, the wound is already dressed.
    figure:
      alt: A close view of a leaf stalk joining a twig. A cork seal and a weak band cross the base of the stalk, below next spring's bud.
      drawing:
        height: 190
        svg: |
          <path d="M74 104Q140 88 214 46L220 56Q150 104 74 152Z" fill=yellow-mid/>
          <path d="M212 54Q220 2 308 10Q292 76 212 54Z" fill=orange-mid/><path d="M214 52L296 16" stroke=black opacity=0.3 sw=1.2/>
          <path d="M72 96Q72 62 104 50Q112 84 78 102Z" fill=green-mid/>
          <rect x=36 y=6 w=42 h=178 rx=6 fill=brown-mid/><rect x=38 y=6 w=10 h=178 fill=black opacity=0.12/>
          <path d="M76 104L92 100L105 133L76 151Z" fill=brown-mid/>
          <path d="M91 103L101 132" stroke=black opacity=0.45 sw=6/><path d="M99 98L111 129" stroke=red-mid sw=4/>
          <label x=150 y=26 to=98,66 w=96>Next spring's bud</label>
          <label x=196 y=124 to=108,116>Weak band</label><label x=150 y=168 to=99,130>Cork seal</label>
  autumn-order:
    timeline: Put one maple leaf's last months in order, in a Canadian wood.
    answer:
      Makes sugar at full speed: July
      Starts sending its nitrogen to the twig: September
      Snaps off at the sealed joint: Late October
      Rots and feeds the soil: The next spring
    hint: Nothing can be moved out of a leaf once its pipes are sealed.
    why: The salvage has to finish before the seal closes. An early hard frost can kill leaves while they are still green, and their nitrogen is then lost to the tree.
  evergreens:
    icon: evergreen-tree
    text: A spruce strikes another bargain. Its narrow, waxy needles resist frost and drying, but make sugar slowly. They repay their cost by lasting for years. That suits poor soils and short summers, where building a whole new set each spring would be too expensive.
