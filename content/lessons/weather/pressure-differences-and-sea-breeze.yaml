takeaway: Wind is air pushed from higher pressure to lower, and the differences in pressure come from uneven heating, as a sea breeze shows.
keywords: [wind, sea breeze, land breeze, air pressure, high pressure, low pressure, beach, convection, coast]
steps:
  fishing:
    title: A wind with a timetable
    icon: sailboat
    text: On many tropical coasts, fishing boats sail out before dawn with the wind behind them. In the afternoon they sail home, with the wind behind them again. Something turns the wind round twice a day.
  heating:
    text: It starts with sunshine. On land, the heat stays in the top few centimetres, which get hot quickly and cool quickly at night. In the sea it is stirred through many metres of water, which is slow to warm in any case.
    figure:
      alt: Over one day the sea stays at 22 °C. The land swings from 15 °C at 3 am to 29 °C at 3 pm, and matches the sea at 9 am and 9 pm.
      caption: An idealised summer day.
      plot:
        height: 180
        x: { min: 0, max: 24, ticks: [[3, 3 am], [9, 9 am], [15, 3 pm], [21, 9 pm]] }
        y: { min: 10, max: 32, unit: °C, step: 5 }
        series:
          - { y: 22+7*sin((x-9)*pi/12), label: Land, color: orange }
          - { y: 22, label: Sea, color: blue }
  swing:
    sort: Order these by how much their surface temperature changes between a sunny day and the next night.
    answer: [The open ocean, A shallow pond, Dry sand]
    ends: [Least, Most]
    hint: How much material shares the day's heat?
    why: The ocean spreads the day's heat through metres of water and changes by less than a degree. Sand keeps it in a thin skin, scorching at noon and cold by dawn.
  loop:
    text: Air over warm ground expands, and high up some of it spills away. That leaves less air pressing down, so the **pressure is lower** there. At the surface, air is pushed from higher pressure to lower, as it is out of a balloon. That is **wind**.
    figure:
      alt: A coast with sea on the left. In the afternoon, air rises over the land and the surface wind blows in from the sea. At night the loop reverses. Around hours 9 and 21 it stops.
      drawing:
        height: 196
        sliders:
          hour: { label: Hour of the day, min: 0, max: 24, step: 3, value: 15 }
        let:
          contrast: sin((hour-9)*pi/12)
          direction: sign(round(10*contrast))
        readouts: { Land: '{round(22+7*contrast)} °C', Sea: 22 °C }
        svg: |
          <rect x=4 y=160 w=170 h=32 fill=blue-mid/><path d="M130 192L164 157H316V192Z" fill=#d9b777/><icon name=palm-tree x=298 y=140 size=36/>
          <icon name="{hour >= 6 and hour <= 18 ? 'sun' : 'crescent-moon'}" x=160 y=22 size=32/>
          <g if="direction != 0">
            <arrow from={160-76*contrast},138 to={160+76*contrast},138 color=teal sw=5/><arrow from={160+70*direction},54 to={160-70*direction},54 color=muted dashed/>
            <arrow from={160+96*direction},128 to={160+96*direction},62 color=orange sw=3/><arrow from={160-96*direction},62 to={160-96*direction},128 color=blue sw=3/>
            <text x={160+96*direction} y=176 fill=black bold>Lower pressure</text><text x={160-96*direction} y=176 fill=black bold>Higher pressure</text>
          </g>
          <text x=160 y=116 bold color=teal>{direction == 0 ? 'Calm' : 'Wind'}</text>
  campfire:
    tap: After a clear, settled day, your beach fire is still smoking at 3 am. Which way does the smoke drift?
    figure: { from: loop, alt: "A coast with arrows for the moving air. At 3 am the land is at 15 °C and the sea at 22 °C." }
    answer: Out to sea
    wrong:
      Inland: That is the afternoon pattern, when the land is the warmer of the two.
      Along the beach: The difference in temperature is across the shore, so the push is too.
      Straight upwards: That needs land and sea to be equally warm, as in mid-morning.
    hint: Which surface is warmer at that hour?
    why: The sea has not warmed up, but the land has cooled below it. Pressure is now lower over the water, so a land breeze blows.
  naming:
    text: A wind is named after where it comes **from**. A sea breeze blows from the sea, and a north wind from the north. The bigger the pressure difference over a given distance, the harder it blows, just as a ball rolls faster down a steeper slope.
  perth:
    gap: Perth in Australia has the ocean to its west and hot, dry land to its east. On summer afternoons it is cooled by a roughly ___ wind.
    answer: westerly
    wrong: [easterly, northerly, offshore]
    hint: Work out where the air comes from, since that gives the name.
    why: Air flows in from the cool ocean, from the west or south-west. It brings such relief that locals call it the Fremantle Doctor.
  inland:
    estimate: A sea breeze starts at the shore at 11 am, and its leading edge pushes inland at 12 km/h. How far has it reached by 3 pm?
    answer: 48
    unit: km
    tolerance: 0.05
    hint: Count the hours first.
    why: 4 × 12 = 48 km. Towns inland get their cooling late in the day, and a line of small clouds often marks the advancing edge.
  everywhere:
    text: The same engine runs at every size. Wherever one patch of the Earth is warmer than its neighbour, air near the ground tends to flow towards it. The largest pair is the hot equator and the cold poles. In the end, wind power is solar power.
    icon: globe-showing-europe-africa
  cases:
    match: Match each situation to the gentle wind that it makes at ground level.
    answer:
      A sun-baked island at 2 pm: Inwards from every side
      A big, cold lake on a hot afternoon: Outwards on every side
      A coast under thick cloud all day: Hardly any breeze
    hint: Surface air moves from the cooler place to the warmer one.
    why: Breezes meet over an island and rise, often capping it with cloud. A cold lake does the opposite. With no difference in temperature, there is no push.
