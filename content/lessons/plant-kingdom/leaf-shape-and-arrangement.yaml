takeaway: A bud marks where each leaf begins, which tells you whether a leaf is simple or compound and how the leaves are arranged on the stem.
keywords: [leaf, leaflet, compound leaf, opposite, alternate, bud, identify trees, golden angle, phyllotaxis]
steps:
  count-leaves:
    title: How many leaves?
    text: Both of these sprigs have seven green blades. Look closely at where the small purple buds are. How many leaves does each have?
    reveal: A has **seven**. B has **one**, divided into seven **leaflets**. A bud normally sits at the base of a true leaf, but not at the base of a leaflet.
    figure:
      alt: Sprig A has seven blades with a bud at the base of each. Sprig B has seven blades on a green stalk, with a single bud where that stalk meets the twig.
      drawing:
        height: 206
        svg: |
          <text x=18 y=16 bold>A</text><text x=178 y=16 bold>B</text>
          <path d="M80 198V36" stroke=brown-mid sw=4/>
          <repeat n=7><g transform="translate(80 {178-i*22}) scale({i%2 == 0 ? 1 : -1} 1)"><path d="M0 0L12 -3Q26 -28 58 -18Q40 10 12 -3" fill=green-mid stroke=green sw=1/><ellipse cx=5 cy=-8 rx=3 ry=5 fill=purple-mid/></g></repeat>
          <path d="M236 190V56" color=green sw=2.5/><path d="M184 192H300" stroke=brown-mid sw=5/><ellipse cx=244 cy=185 rx=5 ry=4 fill=purple-mid/>
          <repeat n=6><path d="M0 0L8 -2Q22 -27 54 -17Q36 11 8 -2" transform="translate(236 {156-floor(i/2)*36}) scale({i%2 == 0 ? 1 : -1} 1)" fill=green-mid stroke=green sw=1/></repeat>
          <path d="M236 60Q214 36 236 10Q258 36 236 60Z" fill=green-mid stroke=green sw=1/>
  compound:
    text: A leaf with one blade is **simple**, however deeply lobed. One with separate leaflets is **compound**. If they line a stalk like a feather, it is **pinnate**. If they spread from one point like fingers, it is **palmate**. In many acacias the leaflets are divided again, which is **bipinnate**.
  name-them:
    match: Match each description to its kind of leaf.
    answer:
      "Baobab: five blades from one point, one bud below": Palmate
      "Neem: blades in two rows, one bud below them all": Pinnate
      "Fig: one blade with five deep lobes": Simple
      "Jacaranda: rows of side stalks, each with rows of blades": Bipinnate
    hint: Start at the bud, and see how often what lies beyond it divides.
    why: Everything beyond the bud is one leaf. Lobes do not count as leaflets as long as the blade remains in one piece.
  acacia:
    estimate: An acacia twig carries 2,400 tiny blades. Each leaf has 6 pairs of side stalks, and each side stalk has 20 pairs of leaflets. How many leaves are on the twig?
    answer: 5
    unit: leaves
    tolerance: 0
    hint: Count the blades on one leaf, remembering that both numbers are pairs.
    why: One leaf has 12 × 40 = 480 leaflets, and 2,400 ÷ 480 = 5. You would find buds in just five places along the twig.
  arrangement:
    text: Now look at how the true leaves meet the stem. One at each joint is **alternate**, as in oak. Two facing each other is **opposite**, as in maple, coffee and mint. Three or more is **whorled**. Size and shape vary with sun and shade, but arrangement is a dependable clue.
  walnut:
    tap: A walnut has pairs of blades facing each other along green stalks, with no buds between them. The stalks join the twig one at a time, each below a bud. Its leaves are what?
    answer: Compound and alternate
    wrong:
      Simple and opposite: The paired blades have no buds, so they are leaflets.
      Compound and opposite: The leaflets are paired, but arrangement describes whole leaves on the twig.
      Simple and alternate: Each stalk beyond a bud carries many separate blades.
    hint: Find the whole leaf first, and then see how many share a joint.
    why: Each stalk is one pinnate leaf, and there is one to a joint. Ash has similar leaves in opposite pairs, which separates the two trees at a glance.
  spiral:
    text: Alternate leaves usually climb in a spiral, each a fixed angle round from the last. Seen from above, an angle that is a simple fraction of a turn stacks them in rows. Each new leaf tends to form in the largest gap, which in many plants gives about **137.5°**.
    figure:
      alt: A shoot of 21 leaves seen from above. A slider sets the angle between one leaf and the next. At some angles they line up in a few rows, and at others they fill the circle.
      drawing:
        height: 216
        sliders:
          turn: { label: Angle between leaves, min: 120, max: 180, step: 2.5, value: 120, unit: ° }
        svg: |
          <repeat n=21><path d="M0 0L0 -36Q-24 -72 0 -102Q24 -72 0 -36" transform="translate(160 108) rotate({i*turn}) scale({1-i*0.031})" fill={hsl(135-i*2,48,38+i*1.3)} stroke=#1f5a30 sw=1/></repeat>
  rows:
    gap: Set the angle between leaves to 135°. Seen from above, the leaves line up in ___ rows.
    figure: spiral
    answer: 8
    accept: [eight]
    hint: Count the spokes, or find how many steps make a whole number of turns.
    why: Eight steps of 135° make exactly three turns, so the ninth leaf sits right over the first. Just 2.5° more, and none of these 21 leaves lies exactly above another.
