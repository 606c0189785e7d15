takeaway: "A stem holds two sets of pipes: xylem carries water up from the roots, and phloem carries sugar to wherever it is needed."
keywords: [stem, xylem, phloem, sap, celery, bark, trunk, wood, transpiration, ring-barking]
steps:
  split-stem:
    title: One flower, two drinks
    text: Split the stem of a white carnation, and stand one half in red dye and the other in blue. If a stem were like a sponge, the colours would mix into purple. Let the hours pass and see.
    figure:
      alt: A white flower with a split stem stands in red and blue dye. The colours climb separately, until the left half of the flower is red and the right half is blue.
      drawing:
        height: 220
        sliders:
          hours: { label: Time, min: 0, max: 24, step: 2, value: 4, unit: h }
        let: { level: "max(70, 170 - hours*13)", tint: "clamp((hours - 8)/16, 0, 1)" }
        svg: |
          <repeat n=2 as=j><g transform="translate(160 0) scale({1-j*2} 1)">
            <path d="M-72 170h56l-3 44h-50Z" fill="{j == 0 ? 'red-mid' : 'blue-mid'}" opacity=0.75/>
            <path d="M-74 152l5 62h50l5 -62" color=grey-mid/>
            <path d="M-3 70V116L-44 158V204" color=green-mid sw=7/>
            <path d="M-44 204V{max(level, 158)}L{-3-clamp((level-116)/42, 0, 1)*41} {max(level, 116)}V{level}" color="{j == 0 ? '#D2323C' : '#1F5FCC'}" sw=2.5/>
            <repeat n=4><g transform="translate(0 66) rotate({-74+i*21})"><path d="M0 0L-14 -48l4 2l1 -8l5 4l4 -7l4 7l5 -4l1 8l4 -2Z" fill=white stroke=grey-mid sw=1/><path d="M0 0L-14 -48l4 2l1 -8l5 4l4 -7l4 7l5 -4l1 8l4 -2Z" fill="{j == 0 ? 'red-mid' : 'blue-mid'}" opacity={tint*0.85}/></g></repeat>
          </g></repeat>
          <path d="M148 58l6 5l6 -7l6 7l6 -5q0 22 -12 26q-12 -4 -12 -26Z" fill=green-mid/>
  two-pipes:
    text: The colours stay apart because water climbs in separate, hair-thin pipes, called **xylem**. A second set, the **phloem**, carries sugar made in the leaves. In a tree, the xylem is the wood, and the phloem is a thin layer on the inside of the bark.
    figure:
      alt: A trunk cut away in steps. Water rises in the wood at the centre. Sugar moves along a thin layer around the wood, under the outer bark.
      drawing:
        height: 200
        svg: |
          <path d="M24 134V178a72 17 0 0 0 144 0V134Z" fill=#86593A/><ellipse cx=96 cy=134 rx=72 ry=17 fill=#A5754E/>
          <repeat n=8><path d="M{36+i*17} {150+7*sin(i*0.45)}l2 10l-3 9l2 12" color=black opacity=0.3 sw=1.5/></repeat>
          <path d="M33 82V132a63 14 0 0 0 126 0V82Z" fill=#F0A04B/><ellipse cx=96 cy=82 rx=63 ry=14 fill=#F7C183/>
          <path d="M40 22V80a56 12 0 0 0 112 0V22Z" fill=#E8D2A2/><ellipse cx=96 cy=22 rx=56 ry=12 fill=#F6E9C8/>
          <repeat n=4><ellipse cx=96 cy=22 rx={14+i*14} ry={3+i*3} fill=none stroke=#B99659 sw=1/></repeat>
          <repeat n=3><arrow from={64+i*32},{82+i%2*3} to={64+i*32},{42+i%2*3} color=#1F68C4 sw=3/><arrow from={64+i*32},{100+i%2*3} to={64+i*32},{138+i%2*3} both color=#6E2F08 sw=2/></repeat>
          <label x=246 y=50 to=144,54 w=130><b>Xylem</b> (wood)<br/>water, upwards</label>
          <label x=246 y=112 to=151,114 w=130><b>Phloem</b><br/>sugar, up or down</label>
          <label x=246 y=166 to=160,166>Outer bark</label>
  aphid:
    gap: A greenfly pushes its needle-like mouth into a rose stem, and is soon dripping sticky, sweet liquid. It has tapped the ___.
    answer: phloem
    wrong: [xylem, outer bark, root hairs]
    hint: What does each set of pipes carry?
    why: Phloem sap is rich in sugar. Greenfly drink so much of it that the surplus drips out, which is why cars parked under some trees turn sticky.
  pull:
    title: A pipe with no pump
    text: A plant has no heart. Instead, water evaporates from its leaves, and that loss **pulls** more up the xylem, like a drink up a straw. More leaves pull more water. So does good drying weather, just as it dries washing faster.
    icon: cup-with-straw
  celery-race:
    sort: Four celery stalks stand in red dye. Order them by how fast the dye climbs.
    answer: ["No leaves, still air", "Half its leaves, still air", "All its leaves, still air", "All its leaves, warm breeze"]
    ends: [Slowest, Fastest]
    hint: Water enters at the bottom only as fast as it leaves at the top.
    why: Evaporation from leaves does the pulling. More leaves lose more water, and a warm breeze speeds the loss further.
  climb-time:
    estimate: On a sunny day, water rises through a certain tree at 6 m an hour. How long does it take to reach leaves 27 m up?
    answer: 4.5
    unit: hours
    tolerance: 0.05
    hint: How many of the hourly climbs fit into the height?
    why: 27 ÷ 6 = 4.5 hours. Water that enters the roots at breakfast leaves the top around lunchtime, lifted by the Sun's warmth.
  ring:
    title: A ring of missing bark
    text: A hollow tree can live for centuries. Yet if deer strip a narrow ring of bark all the way round a solid trunk, the tree usually dies. Strangely, its leaves stay fresh for months first.
    icon: deer
  what-starves:
    tap: A ring of bark, with its phloem, is stripped from a trunk. The wood is unharmed. What goes wrong first?
    answer: The roots run short of sugar
    wrong:
      The leaves run short of water: Water rises in the wood, which is still whole.
      The leaves run short of sugar: Leaves make their own. Sugar actually piles up above the ring.
      The roots run dry: Roots take water straight from the soil, below the damage.
    hint: Which cargo can no longer pass, and who was waiting for it?
    why: Roots live in the dark, on sugar sent down from the leaves. Once their reserves are gone they die, and only then does the top lose its water.
  deliveries:
    match: Sugar travels from where it is made or stored to where it is used. Match each delivery to its route.
    answer:
      Soil water to a high leaf: Up the xylem
      Leaf sugar to a swelling carrot: Down the phloem
      Leaf sugar to a bud at the very top: Up the phloem
    hint: The cargo decides the pipe, and the destination decides the direction.
    why: Xylem runs from roots to leaves. Phloem serves any part that needs sugar, whether it lies below the leaves or above them.
