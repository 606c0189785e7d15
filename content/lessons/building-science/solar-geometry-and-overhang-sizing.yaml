takeaway: Outside the tropics, the noon sun is 47° higher in midsummer than in midwinter, so a fixed overhang of the right depth can shade a window in one season and not the other.
keywords: [overhang, passive solar, sun angle, shading, declination, latitude, solstice, south-facing, eaves]
steps:
  switch:
    title: A switch with no moving parts
    text: Sun on a window can deliver over 500 W per square metre, welcome in winter and miserable in summer. Luckily the two arrive from different heights. Earth's tilt swings the sun's **declination**, δ, the latitude at which it is overhead, between +23.4° in June and −23.4° in December.
    formula: \alpha = 90^\circ - |\varphi - \delta|
    symbols: { α: height of the noon sun, φ: "latitude, with south negative", δ: declination }
    spoken: alpha equals ninety degrees minus the size of latitude minus declination
  noon:
    sort: Order these noon suns by their height.
    formula: switch
    answer: ["Helsinki, 60° N, in December", "Cape Town, 34° S, in June", "Helsinki, 60° N, in June", "Quito, 0°, in June", "Cape Town, 34° S, in December"]
    ends: [Lowest, Highest]
    hint: How far is each city from the latitude where the sun is overhead?
    why: The heights are about 7°, 33°, 53°, 67° and 79°. At midsummer, Cape Town's sun is higher than the equator's.
  overhang:
    text: Take a wall that faces the equator. At noon, an overhang of depth D casts a shadow D tan α down it. In summer you want that shadow to reach the sill. In winter it should stop at the top of the glass, which is why a strip of wall is left there.
    formula: \frac{g + h}{\tan\alpha_{\text{summer}}} \le D \le \frac{g}{\tan\alpha_{\text{winter}}}
    symbols: { h: height of the window, g: gap between window and overhang }
    spoken: D is at least the sum of g and h, over the tangent of the summer angle, and at most g over the tangent of the winter angle
    figure:
      alt: A slice through a south-facing window at 40 degrees north. Sliders set the month and the depth of an overhang, and a beam shows how much noon sun enters.
      caption: Beijing, 40° N, on the 21st. The window is 2 m tall, with a 0.5 m gap.
      drawing:
        height: 220
        sliders:
          month: { label: Month, min: 1, max: 12, step: 1, value: 12 }
          depth: { label: Overhang, min: 0.2, max: 1.6, step: 0.2, value: 1.4, unit: m }
        let:
          altitude: 50 + 23.4*sind(30*(month - 3))
          slope: tand(altitude)
          shadow: clamp(depth*slope, 0.5, 2.5)
          tip: 132 - 44*depth
        readouts: { Sun: '{round(altitude)}°', Glass in sun: '{round(50*(2.5 - shadow))}%' }
        svg: |
          <rect x=132 y=74 w=188 h=128 fill=surface/><rect x=0 y=202 w=320 h=12 fill=grey-mid/>
          <path d="M132 {74+44*shadow}L{132+(128-44*shadow)/slope} 202H{132+18/slope}L132 184Z" fill=yellow-mid opacity=0.7/>
          <path d="M{tip} 66H320V74H140V96H132V74H{tip}ZM132 184h8v18h-8Z" fill=grey-mid/><path d="M134 96V184" color=blue sw=3/>
          <path d="M{tip-34*cosd(altitude)} {74-34*sind(altitude)}L{tip+min(44*depth,128/slope)} {74+min(44*depth*slope,128)}" color=orange dashed sw=1.5/><icon name=sun x={tip-48*cosd(altitude)} y={74-48*sind(altitude)} size=30/>
  choose:
    tap: Which overhang gives this window full noon shade in June and full noon sun in December?
    figure: overhang
    answer: 0.8 m
    wrong:
      0.4 m: Its June shadow drops only 1.3 m, leaving over half of the glass in sun.
      0.6 m: Close, but a quarter of the glass is still lit in June.
      1.4 m: June is shaded, but so is a tenth of the glass in December.
    hint: Test each depth in months 6 and 12.
    why: The limits are 2.5 ÷ tan 73.4° = 0.75 m and 0.5 ÷ tan 26.6° = 1.0 m. Anything between them does both jobs.
  london:
    estimate: At 53.4° N, an overhang sits 2.4 m above the sill of a south-facing window. How deep must it be to shade the whole window at noon in midsummer, when δ = 23.4°?
    answer: 1.39
    unit: m
    tolerance: 0.05
    hint: Find the sun's height, then use its tangent.
    why: The sun is 60° up, and 2.4 ÷ tan 60° = 1.39 m. Further from the equator, overhangs must grow.
  lag:
    text: There is a flaw. The sun's path is symmetrical about the solstice, but the weather runs a month or more behind, because land and sea take time to warm. A fixed overhang cannot tell a cool spring from a hot late summer. An awning can, and so can a vine.
    icon: grapes
  twin:
    gap: A fixed overhang casts the same shadows on 21 August as it does around the 21st of ___.
    figure: overhang
    answer: April
    wrong: [February, May, October]
    hint: Count the same distance to the other side of the June solstice.
    why: Both are two months from the solstice. In Beijing, late August is roughly eight degrees warmer than late April, yet the window gets the same sun.
  facades:
    match: A house in Adelaide, 35° S, has windows on every side. Match each to its treatment.
    answer:
      North window: A level overhang
      West window: Shutters that cover the glass
      South window: Little shading needed
    hint: South of the tropics, the noon sun is in the north. How high is it when it is in the west?
    why: Overhangs work where the summer sun is high. The afternoon sun comes in low, beneath any overhang, so west windows cause the worst overheating.
