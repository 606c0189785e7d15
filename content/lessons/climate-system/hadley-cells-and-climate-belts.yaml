takeaway: Air rises and rains near the equator, then sinks and dries near 30°, and the seasonal shift of this loop gives the belts between their wet and dry seasons.
keywords: [Hadley cell, desert, Sahara, rainforest, savanna, tropics, ITCZ, climate zones, Mediterranean, rainy season]
steps:
  belts:
    title: A pattern in the sand
    text: The equator gets the most sunshine at the top of the atmosphere, so you might expect the great deserts there. It has rainforests instead. The hot deserts lie in two belts, roughly 15° to 30° north and south, and several run right down to the sea.
    figure:
      alt: The Sahara, Arabian and Sonoran deserts lie near 25° north. The Atacama, Kalahari and Australian deserts lie near 25° south. The rainforests of the Amazon, Congo and Indonesia lie on the equator.
      map:
        region: world
        parallels: |
          30° N: 30N
          30° S: 30S
        areas: |
          31N 12W; 32N 25E; 32N 46E; 29N 73E; 17N 55E; 16N 20E; 17N 18W: Hot desert @orange
          36N 117W; 33N 104W; 24N 102W; 24N 114W @orange
          17S 11E; 20S 25E; 30S 24E; 30S 15E @orange
          19S 116E; 20S 141E; 31S 142E; 30S 116E @orange
          14S 77W; 17S 68W; 29S 68W; 29S 73W @orange
          6N 77W; 6N 52W; 8S 50W; 11S 72W: Rainforest @green
          5N 8E; 4N 29E; 5S 28E; 4S 9E @green
          8N 95E; 7N 120E; 2S 150E; 9S 148E; 7S 103E @green
  cell:
    text: Near the equator, warm, moist air rises in thunderstorms and rains out its water. About 15 km up it spreads towards the poles. Earth's spin turns it eastwards, and it gets only to about 30° before it sinks and flows back along the surface. Each loop is a **Hadley cell**.
    figure:
      alt: A slice from 30° south to 30° north. Air rises in a rain cloud over forest at the equator, spreads out high up, sinks over deserts at both ends and returns along the ground.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=152 w=312 h=14 fill=#d9b777/><rect x=84 y=152 w=152 h=14 fill=#b3be62/><rect x=126 y=152 w=68 h=14 fill=#3f9a55/>
          <path d="M138 104Q128 88 142 78Q134 60 146 50Q144 30 112 18Q160 6 208 18Q176 30 174 50Q186 60 178 78Q192 88 182 104Z" fill=grey-mid/><repeat n=6><path d="M{143+i*7} 108v16" color=blue sw=1.5/></repeat>
          <repeat n=2><g transform="translate(160 0) scale({2*i-1} 1)"><arrow d="M34 116V62Q34 36 62 36H100" color=blue sw=3/><arrow d="M108 36Q130 36 130 62V118" color=orange sw=3/><arrow from=108,132 to=42,132 color=teal sw=3/></g></repeat>
          <icon name=palm-tree x=148 y=140 size=26/><icon name=deciduous-tree x=172 y=140 size=26/><icon name=cactus x=28 y=140 size=26/><icon name=camel x=292 y=140 size=26/>
          <text x=30 y=179>30° S</text><text x=160 y=179>Equator</text><text x=290 y=179>30° N</text>
  dryness:
    estimate: Sinking air is squeezed and warmed. Some reaches the Sahara with 3 g of vapour per kilogram, at a temperature where it could contain 36 g. What is its relative humidity?
    answer: 8.3
    unit: "%"
    hint: Compare what it has with its limit.
    why: 3 ÷ 36 is about 8%. The air left most of its water over the rainforest, and warming has since raised its limit.
  ocean-desert:
    tap: At 25° north, the middle of the eastern Atlantic gets very little rain, although it is nothing but water. Why?
    answer: Sinking air stops clouds from growing tall
    wrong:
      Salt water gives off hardly any vapour: These seas evaporate so much that they are unusually salty.
      It is too hot there for vapour to condense: The sea nearer the equator is warmer and far wetter.
      Rain can form only over land: Most of the world's rain falls at sea.
    hint: Rain needs moisture and one other thing.
    why: Moist air must rise to make rain. Under the sinking branch it is capped, and its vapour is carried off towards the equator.
  seasons:
    text: The rising belt, called the **intertropical convergence zone**, follows the overhead Sun north and south, a month or so behind. The dry belts move with it. So do the stormy westerly winds on their poleward sides. Watch three places through a year.
    figure:
      alt: Bands of weather shift 10° north by July and 10° south by January. Rain covers 12° north only around July. The dry belt covers 24° north all year. Westerly storms reach 38° north only in the cooler months.
      caption: An idealised continent in the northern hemisphere.
      drawing:
        height: 226
        sliders:
          month: { label: Month, min: 1, max: 12, step: 1, value: 4 }
        let: { shift: 10*sin((month-4)*pi/6), latitudes: [12, 24, 38] }
        svg: |
          <rect x=70 y=4 w=246 h=218 fill=orange-soft/>
          <rect x=70 y=4 w=246 h={49-3*shift} fill=purple-soft/><text x=230 y=14 color=purple bold>Westerly storms</text>
          <rect x=70 y={137-3*shift} w=246 h=54 fill=blue-soft/><text x=230 y={164-3*shift} color=blue bold>Rising air, rain</text><text x=230 y={95-3*shift} color=orange bold>Sinking air, dry</text>
          <repeat n=3><path d="M62 {164-3*latitudes[i]}H116" color=muted sw=1/><circle cx=116 cy={164-3*latitudes[i]} r=5 fill=ink/><text x=58 y={164-3*latitudes[i]} anchor=end bold>{latitudes[i]}° N</text></repeat>
          <path d="M62 164H150" color=muted dashed sw=1/><text x=58 y=164 anchor=end color=muted>Equator</text>
  regimes:
    match: Match each latitude to its pattern of rain.
    figure: { from: seasons, alt: "In July the rain belt spans 1° to 19° north, and the dry belt reaches 47° north. In January the dry belt spans the equator to 27° north, with storms beyond it." }
    answer: { 12° north: "Wet summer, dry winter", 24° north: Dry all year, 38° north: "Dry summer, wet winter" }
    hint: Compare month 1 with month 7.
    why: These are the savanna, desert and Mediterranean climates. Both of the desert's neighbours borrow its weather for part of the year.
  cape-town:
    gap: Cape Town lies at 34° south, on the poleward edge of the southern dry belt. Of these months, its wettest is ___.
    answer: July
    wrong: [January, March, November]
    hint: The storms reach it when all the belts have moved north.
    why: That is the southern winter. Central Chile, south-western Australia and California have the same winter rains, on west coasts at similar latitudes, and all grow wine.
  transect:
    sort: You drive due north from the Congo to the Libyan coast. Order the landscapes.
    answer: [Evergreen rainforest, Tall grass with scattered trees, Thorn scrub with a brief wet season, Bare sand and rock, Olive groves]
    hint: The rain belt's visit gets shorter as you go, until a different source of rain takes over.
    why: The vegetation is a map of the circulation overhead. Drive south instead, and you meet much the same sequence in mirror image.
