takeaway: A tree thickens by adding wood from a cambium just under its bark, and seasons turn that wood into rings, while a palm has no cambium and so no rings.
keywords: [tree rings, cambium, wood, bark, palm, trunk, age of a tree, secondary growth, heartwood]
steps:
  nail:
    title: A nail in a trunk
    icon: deciduous-tree
    text: You hammer a nail part of the way into a young oak, 1 m above the ground. Twenty years later the tree is three times as tall. Where is the nail?
    reveal: Still **1 m up**, and buried. Trees lengthen only at their tips. The trunk grows by adding coats of wood on the outside.
  add-rings:
    text: The coats come from the **cambium**, a sleeve of dividing cells under the bark. It lays down xylem, which is wood, on its inner side and sugar-carrying phloem on its outer side. Wood never moves once it is made. The cambium rides outwards on top of it.
    figure:
      alt: A slice through a trunk with a nail in it. Each year a new ring forms just inside the green cambium. The nail stays where it is and is gradually buried.
      drawing:
        height: 210
        sliders:
          age: { label: Age, min: 3, max: 12, step: 1, value: 4, unit: years }
        svg: |
          <circle cx=116 cy=105 r={age*7.5+9} fill=#7b6552/><circle cx=116 cy=105 r={age*7.5+1.5} fill=#ecd9b0 stroke=#3aa655 sw=3/>
          <repeat n=12><circle if="i < age" cx=116 cy=105 r={(i+1)*7.5-1} fill=none stroke=#a97c45 sw=1.8/></repeat>
          <path d="M132 105H172M172 99V111" stroke=blue-mid sw=3.5/>
          <label x=270 y=30 to={116+(age*7.5+1.5)*0.77},{105-(age*7.5+1.5)*0.64}>Cambium</label>
          <label x=270 y=180 to={116+(age*7.5+6)*0.77},{105+(age*7.5+6)*0.64}>Bark</label>
  inside-out:
    sort: A drill goes from the outside of an old oak to its centre. Order what it meets.
    answer: [This year's phloem, Cambium, This year's wood, Wood from ten years ago, Wood from the sapling]
    ends: [First, Last]
    hint: On both sides, the newest tissue lies next to the layer that made it.
    why: The cambium sits between its two newest products. The oldest wood is at the centre, which is why a hollow tree can be perfectly alive.
  girth:
    estimate: A tree measures 314 cm around, not counting its bark. Its rings average 4 mm wide. About how old is it?
    answer: 125
    unit: years
    tolerance: 0.06
    hint: Each year adds one ring to the radius. The circumference is 2π times the radius.
    why: The radius is 314 ÷ 6.28 = 50 cm, and 500 mm ÷ 4 mm = 125 years.
  why-rings:
    text: Rings show because growth has seasons. In spring a pine makes wide, thin-walled cells that look pale. In late summer it makes narrow, thick-walled ones that look dark. Then it stops. The jump from dark to pale marks a winter.
    figure:
      alt: Magnified pine wood. From left to right, wide pale cells give way gradually to narrow dark ones, and then wide cells begin again abruptly.
      drawing:
        height: 140
        let: { widths: [24, 23, 21, 19, 16, 13, 10, 8, 7, 6], lefts: [0, 24, 47, 68, 87, 103, 116, 126, 134, 141] }
        svg: |
          <rect x=12 y=28 w=295 h=81 fill=#8c5f30/>
          <repeat n=2 as=year><repeat n=4 as=row><repeat n=10><rect x={13+year*147+lefts[i]+i*0.15} y={29+row*20+i*0.3} w={widths[i]-1.5-i*0.3} h={18.5-i*0.6} rx=3 fill=#f3e4c0/></repeat></repeat></repeat>
          <arrow from=13,20 to=159,20 both sw=1.2/><text x=86 y=9 size=12>One year</text><text x=250 y=14 color=muted size=12>Towards the bark →</text>
          <label x=44 y=128 to=44,100>Spring</label><label x=148 y=128 to=148,100>Late summer</label>
  read-wood:
    match: Match each tree to the wood that you would expect.
    answer:
      Siberian larch, with a very short summer: Sharp, very narrow rings
      Plantation pine in mild, moist New Zealand: Clear, very wide rings
      Desert-edge pine with unreliable rain: Rings of wildly varying width
      Rainforest tree with no cold or dry season: Faint rings or none
    hint: Width records how good the season was, and a boundary records a pause.
    why: Rings are a diary of the growing conditions. Without a yearly pause there may be no clear line between one year and the next.
  palms:
    icon: palm-tree
    text: Cut down a coconut palm and you find no rings at all, just thousands of scattered fibrous bundles. Palms are monocots, whose ancestors lost the cambium. A young palm builds up nearly its full width near the ground, and then rises as a column.
  girdle:
    tap: Goats chew a shallow band all the way round an apple tree and a date palm, just deep enough to remove the apple's bark. Which is likely to die?
    answer: Only the apple tree
    wrong:
      Only the palm: The palm's pipes are spread right through its trunk, so few are cut.
      Both of them: A shallow cut misses nearly all of the palm's bundles.
      Neither of them: All of the apple's phloem lies in its inner bark, so its roots are cut off from sugar.
    hint: Where does each trunk keep its phloem?
    why: The apple's roots starve. The palm survives, though with no cambium it can never grow over the scar.
  palm-width:
    gap: A coconut palm is 30 cm thick at chest height when it is 6 m tall. When it is 18 m tall, it will be about ___ cm thick there.
    answer: 30
    wrong: [10, 60, 90]
    hint: What would it need in order to add new wood?
    why: With no cambium, the trunk adds no new layers. Thickness tells you about an oak's age, but for a palm you must look at the height.
