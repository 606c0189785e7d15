takeaway: The sea is rising because warming water expands and ice on land melts, and separate measurements of the two account for most of the rise that satellites see.
keywords: [sea level, rising seas, melting ice, Greenland, Antarctica, thermal expansion, flooding, glaciers, coast]
steps:
  glasses:
    title: Two kinds of ice
    text: The sea has risen by over 20 cm since 1900, and the rate has more than doubled. Melting ice is the obvious suspect, but not all ice counts. Here the same amount of ice floats in one tank and rests on a rock in the other. Melt it.
    figure:
      alt: Two tanks. As floating ice melts, the water level stays the same. As ice on a rock melts, the level rises.
      drawing:
        height: 176
        sliders:
          meltedShare: { label: Ice melted, min: 0, max: 100, step: 10, value: 0, unit: "%" }
        let: { side: 44*sqrt(1-meltedShare/100), rise: 0.23*meltedShare }
        svg: |
          <text x=80 y=164 bold>Floating ice</text><text x=240 y=164 bold>Ice on land</text>
          <rect x=16 y=88 w=128 h=58 fill=blue-mid/><rect x=176 y={88-rise} w=128 h={58+rise} fill=blue-mid/><path d="M176 58H228L232 146H176Z" fill=brown-mid/>
          <g fill=#e6f2fa stroke=#7fa3bd sw=1 if="meltedShare < 100"><rect x={80-side/2} y={88-side*0.1} w={side} h={side} rx=3/><rect x={203-side/2} y={58-side} w={side} h={side} rx=3/></g>
          <path d="M15 44V147H145V44M175 44V147H305V44" fill=none stroke=muted sw=2.5/><path d="M6 88H314" color=ink dashed sw=1/>
  which-ice:
    tap: Equal masses of ice melt in four places. Which raises the sea by far the most?
    figure: { from: glasses, alt: "Two tanks, one with floating ice and one with ice on a rock. A slider melts both." }
    answer: A glacier in the Andes
    wrong:
      Sea ice at the North Pole: It floats, so it already displaces its own weight of water.
      An iceberg off Newfoundland: It raised the sea when it slid off the land, and does little more by melting.
      A floating shelf of Antarctic ice: It adds almost nothing itself, though losing it lets the ice behind flow faster.
    hint: Which is not yet being held up by the ocean?
    why: Only ice that rests on land adds new weight of water to the sea, however far inland it starts.
  greenland:
    estimate: It takes 360 billion tonnes of water to raise the oceans by 1 mm. Greenland has been losing roughly 220 billion tonnes of ice a year. How much does that add in a decade?
    answer: 6.1
    unit: mm
    tolerance: 0.05
    hint: Find the rise for one year first.
    why: 220 ÷ 360 = 0.61 mm a year. Greenland holds enough ice for about 7 m in all, and Antarctica about 58 m.
  expansion:
    text: The sea would be rising even if no ice melted. About 90% of the extra heat trapped by greenhouse gases goes into the ocean, and water **expands** as it warms. The expansion is tiny, but the ocean is very deep.
    formula: \Delta h = \alpha\, H\, \Delta T
    symbols: { Δh: rise, α: "expansion, about 0.0002 per °C", H: thickness of the warmed layer, ΔT: warming }
    spoken: Delta h equals alpha times H times delta T
  swell:
    gap: Seawater expands by about 0.0002 of its volume per degree. If the top 1,000 m of the ocean warms by 0.5 °C, the surface rises by ___ cm.
    answer: 10
    accept: [ten]
    hint: Multiply the three numbers, then convert from metres.
    why: 0.0002 × 1,000 × 0.5 = 0.1 m. No water has been added, and the ocean weighs exactly what it did before.
  budget:
    text: That gives a way to check the books. Radar satellites measure the sea's height. Some 4,000 robot floats measure its warming. Other satellites weigh the ice sheets and oceans by their gravity. The separately measured parts add up to the total, within the uncertainties.
    figure:
      alt: From 2006 to 2018, expansion added about 1.4 mm a year, mountain glaciers 0.6, Greenland 0.6, water from land 0.6 and Antarctica 0.4. The sum of 3.6 compares with an observed 3.7.
      caption: IPCC estimates for 2006 to 2018. The observed total was 3.7.
      bar:
        title: Rise (mm a year)
        horizontal: true
        bars: [[Expansion, 1.4], [Mountain glaciers, 0.6], [Greenland, 0.6], [Groundwater and lakes, 0.6], [Antarctica, 0.4]]
        highlight: Expansion
  diagnose:
    match: Match each set of measurements to its explanation.
    answer:
      The ocean is higher but no heavier: It has warmed
      The ocean is higher and heavier: Land ice has melted
      The ocean is briefly lower and lighter: Huge rains have fallen on land
      One port's gauge rises far faster than the ocean: The ground there is sinking
    hint: Height can change through volume, through mass or through where you stand.
    why: What a city feels is the sea's rise plus its own sinking. Pumping groundwater has lowered parts of Jakarta by over 10 cm in a year, dwarfing the global rise.
  future:
    text: Projections for 2100 mostly run from about 0.3 m with deep cuts in emissions to 1 m with very high ones. More is possible if parts of Antarctica prove unstable. And because deep water and ice sheets respond so slowly, the rise will go on for centuries after temperatures level off.
  ports:
    sort: The ocean rises by 4 mm a year. Order these ports by the change that their residents see.
    answer: [Land rebounding upwards by 9 mm a year since the ice age, Land rising by 4 mm a year, Stable bedrock, A delta sinking by 10 mm a year]
    ends: [Sea falls, Sea rises fastest]
    hint: Subtract the upward movement of the land.
    why: The changes are −5, 0, +4 and +14 mm a year. Around the northern Baltic, the land is still rising so fast that harbours grow shallower.
