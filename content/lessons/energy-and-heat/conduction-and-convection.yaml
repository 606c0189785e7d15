takeaway: Heat passes through materials by conduction and travels with moving fluids by convection, and things feel cold when they drain it from your skin quickly.
keywords: [conduction, convection, insulation, metal, cold, heat flow, jumper, radiator, duvet]
steps:
  spoons:
    title: Two spoons in a drawer
    text: A steel spoon and a wooden spoon have lain in the same drawer all night. The steel one feels clearly colder. How much colder would a thermometer say it is?
    reveal: "**Not at all.** Both are at room temperature. What you feel is your own skin losing heat."
    icon: spoon
  fingers:
    text: Heat flows from warmer to cooler as jiggling particles knock their neighbours. This is **conduction**. Wood conducts poorly, so the patch under your finger soon warms up. In a metal, free-roaming electrons rush the energy away, and your finger keeps losing more.
    figure:
      alt: One fingertip touches wood and another touches steel, both at 20 degrees. In the wood a small warm patch stays under the finger. In the steel long arrows carry the heat away in all directions.
      drawing:
        height: 190
        svg: |
          <rect x=10 y=84 w=140 h=76 rx=4 fill=brown-mid/>
          <path d="M10 112q40 10 70 2t70 4M10 130q50 -8 80 2t60 -2M10 147q40 6 70 0t70 2" fill=none stroke=black opacity=0.2 sw=1.2/>
          <rect x=170 y=84 w=140 h=76 rx=4 fill=grey-mid/>
          <path d="M180 160l30 -76h16l-30 76Z" fill=white opacity=0.25/>
          <path d="M58 84a22 15 0 0 0 44 0Z" fill=red-mid/>
          <repeat n=2>
            <path d="M{62+160*i} 4V64q0 20 18 20t18 -20V4Z" fill=orange-soft stroke=orange sw=1.5/>
            <path d="M{70+160*i} 56q10 -6 20 0v12q0 10 -10 10t-10 -10Z" fill=white opacity=0.6/>
            <path d="M{71+160*i} 30q9 3 18 0M{72+160*i} 36q8 3 16 0" color=orange sw=1/>
          </repeat>
          <repeat n=5><arrow from={240+12*cosd(22+34*i)},{86+12*sind(22+34*i)} to={240+64*cosd(22+34*i)},{86+64*sind(22+34*i)} color=#7A1010 sw=2.5/></repeat>
          <text x=80 y=176 bold>Wood at 20 °C</text><text x=240 y=176 bold>Steel at 20 °C</text>
  ice-race:
    tap: An aluminium block and a plastic block are both at room temperature. The aluminium feels colder. You put an ice cube on each. Which cube melts first?
    answer: The cube on the aluminium
    wrong:
      The cube on the plastic: Plastic feels warm because it passes heat slowly, and it is just as slow to pass heat to the ice.
      They melt together: The blocks are equally warm, but they deliver their energy at very different rates.
    hint: Both blocks are warmer than ice. Which way does the heat flow now?
    why: A good conductor is quick in both directions. Aluminium drains heat rapidly from a warm hand, and feeds it rapidly into cold ice.
  sauna:
    sort: Your skin is at about 33 °C. Order these by how they feel to a brief touch.
    answer: [Steel at 5 °C, Wood at 5 °C, Wood at 55 °C, Steel at 55 °C]
    ends: [Feels coldest, Feels hottest]
    hint: Decide first which way the heat flows, and then how fast.
    why: Steel takes both ends, because it moves heat quickly out of you or into you. That is why the benches in a Finnish sauna are wooden.
  loop:
    text: Air conducts very badly, but it can carry heat by moving. Warm air expands and floats up through the denser, cooler air, which sinks to take its place. The loop that forms is called **convection**. It works in liquids too. Follow one parcel of air round the room.
    figure:
      alt: A room with a heater on the left and a window on the right. Air warms at the heater, rises, spreads across the ceiling, cools and sinks by the window, and returns along the floor.
      drawing:
        height: 196
        sliders:
          stage: { label: The air, stages: [Warms, Rises, Spreads, Sinks, Returns] }
        let:
          parcelX: [76, 72, 164, 266, 170]
          parcelY: [142, 72, 38, 98, 160]
          radii: [17, 20, 17, 12, 12]
          hues: [orange, red, orange, blue, blue]
          notes: [The heater makes it expand, Now less dense than the air around it, It hands its heat to the room, Cooler and denser again, It replaces the air that rose]
        svg: |
          <rect x=10 y=8 w=300 h=180 fill=surface stroke=grey sw=3/>
          <rect x=304 y=50 w=11 h=76 fill=blue-soft stroke=blue sw=1.5/>
          <repeat n=4><rect x={18+9*i} y=122 w=7.5 h=58 rx=3.5 fill=red-mid/></repeat>
          <arrow d="M72 138V66Q72 38 104 38H136" color=red sw=3/>
          <arrow d="M150 38H234Q266 38 266 72" color=orange sw=3/>
          <arrow d="M266 84V130Q266 160 234 160H200" color=blue sw=3/>
          <arrow d="M188 160H98" color=blue sw=3/>
          <circle cx={parcelX[stage]} cy={parcelY[stage]} r={radii[stage]} color={hues[stage]}/>
          <text x=170 y=98 w=130>{notes[stage]}</text>
  cool-box:
    gap: A fish seller has one ice pack to chill a tall box with open racks. To set all the air inside circulating, she should put it ___.
    answer: at the top
    wrong: [at the bottom, halfway down]
    hint: Which way does air move once it has been chilled?
    why: Chilled air is denser, so it sinks past the fish and pushes warmer air up to the ice. With ice at the bottom, the cold air would simply lie there.
  trapped-air:
    text: To keep heat in, use air but stop it moving. Wool, feathers, foam and snow are mostly air, held in pockets too small for convection. A duvet makes no heat of its own. It only slows the flow.
    figure:
      alt: Compared with still air, wool conducts about 1.5 times as well, wood 6 times, water 23 times and glass 38 times.
      caption: Approximate. Copper would be about 15,000.
      bar:
        title: Conduction compared with still air
        horizontal: true
        bars: [[Still air, 1], [Wool, 1.5], [Wood, 6], [Water, 23], [Glass, 38]]
        highlight: Still air
  snowman:
    tap: On a mild, cloudy day at 8 °C, you wrap one of two identical snowmen in a thick duvet. What happens to it?
    answer: It lasts longer
    wrong:
      It melts sooner: A duvet warms you by holding in heat that you make. A snowman makes none.
      It melts at the same rate: Heat from the mild air now has to cross a thick layer of trapped air.
    hint: Which is warmer, the snowman or the day?
    why: Insulation slows heat in either direction. Here the heat is trying to get in, so the duvet keeps the snowman cold.
  design:
    match: Match each design to the way that it works.
    answer:
      A pan's copper base: Speeds up conduction
      A pan's wooden handle: Slows down conduction
      A vent at the top of a hot roof: Helps convection
      A flap that closes a chimney: Blocks convection
    hint: Is the heat passing through a solid or travelling with the air, and is it welcome to?
    why: Copper and wood pass heat along without moving, one quickly and one slowly. The vent lets rising warm air out, and the flap stops it from escaping.
