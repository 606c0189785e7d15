takeaway: In still air you feel roughly the average of the air's temperature and that of the surfaces around you, each weighted by how much of your view it fills.
keywords: [thermal comfort, operative temperature, mean radiant temperature, cold window, thermostat, radiation, view factor, feels cold, heating]
steps:
  thermostat:
    title: The thermostat is telling half the truth
    text: A room at 21 °C can be pleasant in June and chilly in January. Sitting still, you give off about 100 W. Only about a third of it goes into warming the air. At least as much leaves as **infrared radiation**, straight to the walls and windows, whatever the air's temperature.
    figure:
      alt: A person loses about 40 watts by radiation to a wall, 35 by convection to rising air, and 25 by evaporation from breath and skin.
      caption: Rough values for a resting adult.
      drawing:
        height: 180
        svg: |
          <path d="M4 168H300V8H316V176H4Z" fill=grey-mid/><circle cx=140 cy=56 r=13 fill=orange-mid/><path d="M140 82V112" fill=none stroke=orange-mid sw=24/><path d="M134 116V163M146 116V163M126 78L118 116M154 78L162 116" fill=none stroke=orange-mid sw=9/>
          <repeat n=3><arrow d="M174 {82+i*22}q8 -8 16 0t16 0t16 0t16 0t16 0t16 0h26" color=red/></repeat><text x=236 y=150 bold color=red>Radiation 40 W</text>
          <arrow d="M162 66Q172 44 162 18" color=teal sw=2.5/><arrow d="M144 38Q150 26 144 10" color=teal sw=2.5/><text x=232 y=30 bold color=teal>Convection 35 W</text><arrow from=122,60 to=84,68 color=blue dashed/><text x=56 y=92 bold color=blue>Evaporation<br/>25 W</text>
  radiant:
    text: Each surface counts according to its **view factor**, F, the share of your all-round view that it fills. Radiation goes with T⁴, but over a room's small range it is nearly linear, so a weighted average will do. This is the **mean radiant temperature**.
    formula: T_r \approx \sum_i F_i\, T_i \qquad \sum_i F_i = 1
    spoken: T r is about the sum of each view factor times that surface's temperature, and the view factors add up to one
  mean:
    estimate: A window at 5 °C fills a quarter of your view. Every other surface is at 21 °C. What is the mean radiant temperature?
    answer: 17
    unit: °C
    tolerance: 0.02
    hint: Weight each temperature by its share.
    why: 0.25 × 5 + 0.75 × 21 = 17 °C. People often blame a draught, even when the window is perfectly sealed.
  operative:
    text: Add the two heat losses, and they behave like one loss to a single **operative temperature**. In still air the coefficients for convection and radiation are similar, at about 4 W/m²K each, so it is close to a plain average.
    formula: T_{op} = \frac{h_c T_a + h_r T_r}{h_c + h_r} \approx \frac{T_a + T_r}{2}
    symbols: { Tₐ: air temperature, Tᵣ: mean radiant temperature, h: heat transfer coefficients }
    spoken: operative temperature is the average of air and radiant temperatures, weighted by their coefficients
    figure:
      alt: A person stands near a wall of glass, which fills a wedge of their view. Sliders set the distance and the temperature of the glass, and a read-out gives the operative temperature.
      caption: The glass is 4 m by 3 m. The air and all other surfaces are at 21 °C.
      drawing:
        height: 176
        sliders:
          distance: { label: Distance, min: 0.5, max: 5, step: 0.5, value: 1, unit: m }
          glass: { label: Glass, min: 5, max: 19, step: 2, value: 5, unit: °C }
        let: { view: asin(3/sqrt((4 + distance^2)*(2.25 + distance^2)))/pi, personX: 30 + 50*distance }
        readouts: { View factor: '{fixed(view, 2)}', Feels like: '{fixed(21 - view*(21 - glass)/2, 1)} °C' }
        svg: |
          <rect x=30 y=13 w=280 h=150 fill=orange-soft/><path d="M24 10H312V166H24" fill=none stroke=grey-mid sw=6/><rect x=22 y=13 w=8 h=150 fill=blue-mid/>
          <path d="M30 13L{personX} 104L30 163Z" fill=blue-mid opacity={(23-glass)/34}/>
          <g transform="translate({personX} 0)"><circle cx=0 cy=85 r=8 fill=muted/><path d="M0 101V124" color=muted sw=14/><path d="M-3 126L-5 160M3 126L5 160" color=muted sw=6/></g>
  desk:
    gap: With this glass at 5 °C, you must stand about ___ m away before it first feels like 20 °C.
    figure: operative
    answer: 2.5
    wrong: [1, 1.5, 4.5]
    hint: Step back until the glass fills less than an eighth of the view.
    why: At 2.5 m the view factor is 0.10. Triple glazing, with an inner pane near 18 °C, makes even the window seat comfortable, and so in effect enlarges the room.
  rooms:
    sort: Order these still rooms by how warm they feel.
    answer: ["Air 23 °C, surfaces 13 °C", "Air 21 °C, surfaces 18 °C", "Air 18 °C, surfaces 24 °C", "Air 20 °C, surfaces 26 °C"]
    ends: [Coolest, Warmest]
    hint: Give the air and the surfaces equal weight.
    why: Their operative temperatures are 18, 19.5, 21 and 23 °C. The first is a stone cottage just after the fan heater has been switched on.
  tin-roof:
    tap: Under a sunlit metal roof, a classroom's air is at 30 °C and its mean radiant temperature is 40 °C. Which change lowers the operative temperature most?
    answer: A ceiling that brings the surfaces to 31 °C
    wrong:
      A cooler that brings the air down to 25 °C: Five degrees off the air is only 2.5 off the average.
      Vents that bring the air to 29 °C: That gains half a degree, and the roof still glows overhead.
    hint: Work out the new average for each.
    why: It falls from 35 to 30.5 °C, with no energy used. Comfort also depends on humidity, air speed, clothing and activity, but surfaces are the part that architects control most directly.
  compensate:
    gap: After insulation, a room's mean radiant temperature rises from 16 °C to 19 °C. To feel like 20 °C, its air now needs to be at only ___ °C.
    answer: 21
    hint: The air must be as far above the target as the surfaces are below it.
    why: It used to need 24 °C. Insulation saves twice, by slowing the loss of heat and by letting you turn the thermostat down.
