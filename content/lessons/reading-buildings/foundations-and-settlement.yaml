takeaway: Foundations spread a building's weight or carry it down to firm ground, and the real danger is one part sinking more than another.
keywords: [foundations, Leaning Tower of Pisa, sinking, settlement, soil, clay, piles, subsidence, footing]
steps:
  pisa:
    title: Nothing wrong with the tower
    text: Pisa's bell tower is beautifully built. But its 14,500 tonnes stand on a base only about 3 m deep, over soft silt and clay. Weight squeezes water from such ground, as from a sponge. The whole tower has sunk, or **settled**, and the softer south side has settled more.
    figure:
      alt: The tower of Pisa leans to the south. Its shallow base presses into silt, and the clay below is dented more deeply on the south side.
      caption: The layers are simplified.
      drawing:
        height: 274
        svg: |
          <rect y=200 w=320 h=74 fill=#D9BE8E/><path d="M0 230 H96 C130 230 150 246 172 244 S200 230 224 230 H320 V274 H0Z" fill=#9DA9B5/>
          <g transform="translate(150 204) rotate(5.5)">
            <rect x=-33 y=-2 w=66 h=11 fill=#7C7568/>
            <g fill=#F1EADB stroke=#8F8672 sw=1><rect x=-26 y=-164 w=52 h=162/><rect x=-19 y=-188 w=38 h=24/></g>
            <repeat n=6 as=j><repeat n=6><path d="M{-23.5 + i*8.3} {-39 - j*21} v-12 a2.8 2.8 0 0 1 5.6 0 v12Z" fill=#8F8672/></repeat></repeat>
            <repeat n=7><rect x=-29 y={-39 - i*21} w=58 h=3 fill=#D8CEB8 stroke=#8F8672 sw=0.6/></repeat>
            <repeat n=3><path d="M{-15 + i*11} -166 v-12 a4 4 0 0 1 8 0 v12Z" fill=#8F8672/><path d="M{-22 + i*15.5} -3 v-22 a6.5 6.5 0 0 1 13 0 v22" fill=none stroke=#8F8672 sw=1/></repeat><rect x=-4 y=-18 w=8 h=16 fill=#5B4A36/>
          </g>
          <path d="M150 10 V200" color=red dashed sw=1.2/>
          <text x=40 y=186 bold>North</text><text x=280 y=186 bold>South</text>
          <text x=10 y=215 anchor=start color=black>Sandy silt</text><text x=10 y=253 anchor=start color=black>Soft clay</text>
          <arrow from=106,176 to=106,196 color=red sw=3/><arrow from=202,152 to=202,196 color=red sw=3/>
  which-cracks:
    tap: Three brick houses have settled since they were built. Which is most likely to have cracked walls?
    answer: One that sank 1 cm at one end and 7 cm at the other
    wrong:
      One that sank a full 10 cm along its whole length: It moved farthest, but it moved as one piece, so nothing was bent.
      One that sank 2 cm along its whole length: A little even settlement is normal and harmless.
    hint: Think about what changes a wall's shape.
    why: Every building settles. Damage comes from the difference between one part and another, which tilts or tears the walls.
  spread-it:
    text: The first remedy works like a snowshoe. What the ground feels is the load on **each square metre**, so a wide pad, called a footing, eases it. This column carries 54 tonnes. Widen its square footing.
    figure:
      alt: A column carrying 54 tonnes stands on a square footing. As the footing widens, the load is shared over more ground and the column sinks less.
      caption: The sinking is exaggerated.
      drawing:
        height: 200
        sliders:
          width: { label: Footing width, min: 1.5, max: 4, step: 0.5, value: 1.5, unit: m }
        let: { pressure: 54/width^2 }
        readouts: { Area: '{width^2} m²', Load on each m²: '{fixed(pressure, 1)} tonnes' }
        svg: |
          <rect y=100 w=320 h=100 fill=brown-soft/>
          <path d="M{110 - width*30} 99 q36 0 50 {pressure} h{width*60} q14 {-pressure} 50 {-pressure}Z" fill=card/>
          <path d="M0 100 H320" color=muted dashed sw=1/>
          <g transform="translate(160 {pressure})">
            <rect x=-14 y=4 w=28 h=78 fill=grey-mid/><rect x=4 y=4 w=10 h=78 fill=black opacity=0.12/><rect x={-width*30} y=80 w={width*60} h=20 fill=grey-mid/>
            <text x=24 y=30 anchor=start bold>54 tonnes</text>
            <repeat n=8><arrow if="i < width*2" from={15 - width*30 + i*30},102 to={15 - width*30 + i*30},{108 + pressure*2.5} color=red sw=2.5/></repeat>
          </g>
  size-the-footing:
    gap: The clay under this 54-tonne column can safely carry 6 tonnes on each square metre. The square footing must be at least ___ m wide.
    figure: spread-it
    answer: 3
    accept: [three]
    hint: Find the area needed, then the side of a square with that area.
    why: It needs 54 ÷ 6 = 9 m², which is 3 m by 3 m. Doubling the width from 1.5 m gives four times the area.
  pisa-load:
    estimate: Pisa's tower weighs 14,500 tonnes, and its base covers about 290 m². How much does each square metre carry, on average?
    answer: 50
    unit: tonnes
    tolerance: 0.06
    hint: Share the weight equally over the area.
    why: 14,500 ÷ 290 = 50 tonnes, several times what an engineer would put on such ground today.
  piles:
    icon: wood
    text: When spreading is not enough, builders go **down**. Long posts called **piles** pass through the soft layers to something firm. Old Amsterdam stands on a buried forest of them, driven through peat to sand about 12 m below.
  choose-foundation:
    match: Match each project to the simplest foundation that will do.
    answer:
      A cottage on solid rock: Narrow strips under the walls
      A low warehouse on fairly soft soil: One wide slab under everything
      A skyscraper on mud, with rock far below: Deep piles
    hint: The heavier the load and the weaker the ground, the more the foundation must do.
    why: Rock needs little help. Softer soil needs the load spread widely. No slab could make mud carry a skyscraper, so its weight must bypass the mud.
  saved-by-delay:
    title: Why has it not fallen?
    text: Work began in 1173, then stalled, less than halfway up, for nearly a century. How could that help?
    reveal: The squeezed clay had time to **firm up**. Later masons curved the upper storeys back towards upright. Around 2000, engineers eased the lean by drawing soil from under the high side.
  pisa-story:
    timeline: Put the life of Pisa's tower in order.
    answer:
      A shallow base is laid on soft ground: 1173
      Work stalls, and the loaded clay starts to firm up: 1178
      Upper storeys are angled against the lean: 1270s
      The bell chamber is finished on top: about 1370
      Drills remove soil from under the north side: 2000
    hint: Builders can only correct a lean that has already appeared.
    why: Built in one go, the tower would probably have toppled. The modern cure used settlement itself, letting the high side sink a little to catch up.
