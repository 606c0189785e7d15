takeaway: A roof's slope and overhang reveal the local weather and what it is covered with, since leakier coverings must shed water faster.
keywords: [roof, pitch, slope, gable, hip roof, flat roof, thatch, eaves, rain, attic]
steps:
  three-roofs:
    title: Guess the weather
    text: A **gable** roof slopes two ways and leaves a triangle of wall at each end. A **hip** roof slopes on all four sides. A **flat** roof doubles as a floor. Which would you expect where it hardly ever rains?
    reveal: The flat one. From Morocco to New Mexico, dry places use roofs for drying crops and sleeping.
    figure:
      alt: Three houses of the same size, with a gable roof, a hip roof and a flat roof with a low wall round it.
      drawing:
        height: 130
        svg: |
          <repeat n=3><g transform="translate({8 + i*106} 0)"><path d="M0 58 L38 68 V104 L0 92Z" fill=#C9A468/><path d="M38 68 L92 56 V90 L38 104Z" fill=#E8CD9B/><path d="M58 99 V76 l12 -3 V96Z M12 72 l12 3 v12 l-12 -3Z" fill=#5B4A36/></g></repeat>
          <path d="M8 59 L27 28 L46 69Z" fill=#C9A468/><path d="M26 27 L81 16 L104 57 L46 71Z" fill=#C45F3E/><path d="M26 28 L6 60" stroke=#8E3F27 sw=3/>
          <path d="M110 59 L146 31 L152 71Z" fill=#8E3F27/><path d="M146 31 L174 25 L210 57 L152 71Z" fill=#C45F3E/>
          <path d="M220 58 L274 46 L312 56 L258 68Z" fill=#F3E2BF/><path d="M232 58 L274 49 L300 56 L258 65Z" fill=#B8965E/>
          <g bold><text x=54 y=119>Gable</text><text x=160 y=119>Hip</text><text x=266 y=119>Flat</text></g>
  not-waterproof:
    icon: cloud-with-rain
    text: Most roofs are not sealed. They just hand water downhill faster than it can seep in. The more gaps a covering has, the steeper its slope, or **pitch**, must be. Thatch is nearly all gaps, and needs 45° or more to keep each drop running along the stems.
  rank-coverings:
    sort: Order these roof coverings by the least pitch that each needs to keep out rain.
    answer: [One seamless rubber sheet, Long metal sheets with a few joints, Thousands of small overlapping tiles, Bundles of reeds]
    ends: [Almost flat, Steepest]
    hint: Count the chances that water gets to creep in.
    why: A seamless sheet needs only a degree or two to drain. Metal needs roughly 5° to 10°, small tiles about 35° and thatch at least 45°.
  raise-the-roof:
    text: Pitch also decides what fits underneath. Steepen this roof and a room appears, at the price of more covering. The thatched farmhouses of snowy Shirakawa in Japan rise at about 60°, with attics so tall that families raised silkworms on several floors.
    figure:
      alt: A section through a house 8 metres wide. The attic's width with standing room is 1.1 metres at a pitch of 30 degrees, 3.2 at 40, 4.0 at 45, 4.6 at 50 and 5.7 at 60.
      caption: Green marks the attic space that is at least 2 m high.
      drawing:
        height: 216
        sliders:
          pitch: { label: Pitch, min: 10, max: 60, step: 5, value: 30, unit: ° }
        let: { ridge: 80*tand(pitch), standingWidth: 'max(0, 8 - 4/tand(pitch))' }
        readouts: { Standing room: '{fixed(standingWidth, 1)} m wide', Covering: '{fixed(1/cosd(pitch), 2)} × floor area' }
        svg: |
          <rect x=20 y=208 w=280 h=6 fill=grey-mid/><rect x=80 y=156 w=160 h=52 fill=surface/><path d="M80 208 V156 H240 V208" sw=5 stroke-linecap=butt/>
          <path d="M80 154 L160 {154 - ridge} L240 154Z" fill=surface/>
          <path if="standingWidth > 0" d="M{160 - standingWidth*10} 154 v-40 L160 {154 - ridge} L{160 + standingWidth*10} 114 v40Z" fill=green-mid opacity=0.5/>
          <path d="M66 {151 + 14*tand(pitch)} L160 {151 - ridge} L254 {151 + 14*tand(pitch)}" fill=none stroke=#C45F3E sw=7/>
          <g transform="translate(160 {standingWidth > 0 ? 153 : 207})"><circle cy=-30 r=4 fill=ink/><path d="M0 -22 V-14" sw=7/><path d="M-2 -14 V-1 M2 -14 V-1" sw=3/></g>
  attic-bedroom:
    gap: An attic bedroom in this house needs standing room 4 m wide. The gentlest pitch that gives it is ___°.
    figure: { from: raise-the-roof, alt: "A section through a house 8 metres wide. A slider sets the pitch of the roof, and a read-out gives the width of attic that is at least 2 metres high." }
    answer: 45
    hint: Steepen the roof until the green zone is half as wide as the house.
    why: At 45° the roof rises 1 m for each metre inwards. You lose 2 m on each side, which leaves 4 m of the 8.
  order-thatch:
    estimate: A farmhouse covers 150 m² of ground, and its roof is pitched at 60°. Ignoring the overhang, what area of thatch does it need?
    figure: { from: raise-the-roof, alt: "A section through a house. A slider sets the pitch of the roof, and a read-out compares the area of its covering with the floor area." }
    answer: 300
    unit: m²
    tolerance: 0.05
    hint: Set the pitch, and read how the covering compares with the floor.
    why: At 60° each slope is exactly twice as long as the floor beneath it, so 150 m² needs 300 m². Nobody builds so steeply without a reason.
  eaves-and-wind:
    icon: wind-face
    text: Look at the edges too. Deep overhangs, or **eaves**, throw rain clear of the walls and shade them. But a gale can get under them and lift the roof. It also shoves hard on any tall, flat face, while it slides more easily over a slope.
  cyclone-roof:
    tap: You are building in Fiji, where cyclones can blow from any direction. Which roof is safest?
    answer: A hip roof with short eaves
    wrong:
      A hip roof with very deep eaves: The shape is good, but the overhang gives the wind something to lift.
      A tall gable roof with short eaves: Its flat end walls catch the wind like sails.
      A tall gable roof with deep eaves: This offers the wind both a flat face and a handle.
    hint: Give the wind nothing to push against and nothing to get under.
    why: A hip roof presents a slope on every side, and short eaves leave little to grip. Such roofs regularly survive storms better than gables.
  read-the-climate:
    match: Match each traditional roof to the place that shaped it.
    answer:
      Flat, made of packed earth: A desert town
      Steep palm thatch with huge eaves: A rainforest village
      Low, with no eaves, roped and weighted down: A gale-swept Atlantic island
    hint: For each roof, ask what weather it could not survive.
    why: Earth would wash away in a downpour, and huge eaves would tear off in a gale. Each roof answers the worst weather that it has to meet.
