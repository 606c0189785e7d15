takeaway: Water condenses inside a wall wherever vapour gets further than heat does, so the layer that resists vapour belongs on the warm side of the insulation.
keywords: [condensation, damp, dew point, vapour barrier, humidity, rot, Glaser method, timber frame, mould]
steps:
  rot:
    title: Soaked, with no leak
    text: A builder opens up a five-year-old timber wall and finds the outer board black and wet. No rain has got in. The water came from indoors, where a family's breath, showers and cooking release around ten litres a day, as a gas that passes straight through plasterboard and wool.
    figure:
      alt: A slice through a wall of plasterboard, insulation and an outer board. Vapour travels from the warm room through the insulation, and drops form on the inner face of the cold board.
      drawing:
        height: 180
        svg: |
          <rect x=4 y=6 w=96 h=140 fill=orange-soft/><rect x=228 y=6 w=88 h=140 fill=blue-soft/><rect x=100 y=6 w=10 h=140 fill=grey-mid/><rect x=110 y=6 w=106 h=140 fill=teal-soft/><repeat n=10><path d="M110 {6+i*14}l106 7l-106 7" color=teal sw=0.6/></repeat><rect x=216 y=6 w=12 h=140 fill=brown-mid/>
          <repeat n=3><arrow from=66,{52+i*34} to=192,{52+i*34} color=blue dashed/><icon name=droplet x=207 y={52+i*34} size=20/></repeat><icon name=shower x=34 y=90 size=42/><text x=50 y=22 bold>20 °C</text><text x=272 y=22 bold>0 °C</text><icon name=snowflake x=272 y=88 size=36/>
          <label x=56 y=166 to=105,138>Plasterboard</label><text x=162 y=166>Insulation</text><label x=268 y=166 to=222,138>Outer board</label>
  saturation:
    text: Vapour has its own pressure, and at each temperature there is a ceiling on it, the **saturation pressure**. That is about 2,340 Pa at 20 °C, but only 610 Pa at 0 °C. Relative humidity is the fraction of the ceiling reached. Cool air until it hits the ceiling, and you have its **dew point**.
    figure:
      alt: Saturation pressure curves upwards, through 870 pascals at 5 degrees, 1,230 at 10, 1,400 at 12, 1,700 at 15 and 2,340 at 20.
      plot:
        height: 190
        x: { min: 0, max: 22, step: 4, title: Temperature (°C) }
        y: { min: 600, max: 2600, ticks: [600, 1000, 1400, 1800, 2200, 2600], title: Saturation pressure (Pa) }
        series: [{ y: 611*exp(17.62*x/(243.1 + x)), color: purple }]
  dew-point:
    estimate: A bedroom is at 20 °C and 60% relative humidity. Below what temperature will a surface collect dew?
    figure: saturation
    answer: 12
    unit: °C
    tolerance: 0.09
    hint: Find the actual vapour pressure, then the temperature at which that is the ceiling.
    why: 0.6 × 2,340 is about 1,400 Pa, which saturates at 12 °C. In winter, the outer part of any insulated wall is colder than that.
  glaser:
    text: Temperature falls across the layers that resist **heat**, taking the ceiling down with it. Vapour pressure falls across the layers that resist **vapour**, measured as an equivalent thickness of still air. If the calculated pressure crosses the ceiling, water must condense. This check is the Glaser method.
    figure:
      alt: Through the wall, saturation pressure falls from about 2,200 to 657 pascals at the outer board. Vapour pressure runs from 1,170 indoors to 490 outdoors. More resistance in the inner lining lowers it within the insulation.
      caption: The wool resists vapour like 0.2 m of air, and the outer board like 2 m.
      plot:
        sliders:
          lining: { label: Lining's vapour resistance, min: 0, max: 12, step: 1, value: 0, unit: m }
        let: { inner: 490 + 680*2.2/(lining + 2.2), outer: 490 + 680*2/(lining + 2.2) }
        readouts: { At the board: "{round(outer)} Pa, {outer > 657 ? 'wet' : 'dry'}" }
        x: { min: 0, max: 10, ticks: [[0.8, Lining], [5, Insulation], [9.2, Board]] }
        y: { min: 0, max: 2400, step: 600, title: Pressure (Pa) }
        series:
          - { y: '611*exp(17.62*clamp(19 - (x - 1.5)*18/7, 1, 19)/(243.1 + clamp(19 - (x - 1.5)*18/7, 1, 19)))', color: purple, label: Saturation }
          - { points: [[0, 1170], [1.5, inner], [8.5, outer], [10, 490]], color: teal, label: Vapour }
        guides: [{ x: 1.5 }, { x: 8.5 }]
  lining:
    gap: To keep this wall's outer board below its ceiling of 657 Pa, the lining needs a vapour resistance of at least ___ m.
    figure: glaser
    answer: 6
    wrong: [1, 2, 12]
    hint: Only about a quarter of the whole drop may be left for the board.
    why: At 6 m, the board's share is 2 ÷ 8.2 of the 680 Pa drop, which just keeps it dry. A polythene sheet offers 50 m or more.
  risk:
    sort: Four walls in a cold climate differ only in their vapour resistances. Order them by the risk of condensation behind the outer layer.
    answer: ["Inner 50 m, outer 0.2 m", "Inner 2 m, outer 0.2 m", "Inner 10 m, outer 10 m", "Inner 0.2 m, outer 50 m"]
    ends: [Safest, Riskiest]
    hint: It works like a voltage divider. What share of the total is on the cold side?
    why: The outer layer has 0.4%, 9%, 50% and over 99% of the resistance. Vapour must find it much harder to get in than to get out.
  singapore:
    tap: A hotel in humid Singapore is cooled to 20 °C. Mould grows behind its vapour-tight vinyl wallpaper. Why?
    answer: Outdoor vapour is stopped on the cold side
    wrong:
      Steam from showers passes out through the vinyl: Vinyl blocks vapour, and the cooled room is drier than the street.
      The wall needs a second barrier indoors: That adds resistance exactly where it does harm.
    hint: Which side of this wall is warm and moist?
    why: Here vapour drives inwards, and meets a barrier at the coolest point. A detail that protects a wall in Canada can rot one in the tropics.
  leaks:
    text: The Glaser method counts only diffusion. In real walls, warm air leaking through a gap around a socket can carry in far more water than diffuses through square metres of lining. So the vapour layer has to be airtight too, with every joint taped.
    icon: wind-face
