takeaway: On a weather chart, lows bring cloud and highs bring settled weather, wind blows along the isobars and hardest where they crowd, and fronts mark the rain.
keywords: [weather map, forecast, isobars, synoptic chart, high pressure, low pressure, front symbols, barometer, wind direction]
steps:
  chart:
    title: Tomorrow, on one page
    text: This chart has no suns or raindrops, yet a sailor could tell you the weather at every point. The thin lines are **isobars**, joining places with equal air pressure. Read them like the contours of a landscape. L is a hollow of low pressure, and H is a hill of high.
    figure:
      alt: A low in the west is ringed by closely packed isobars, and a high in the east by widely spaced ones. A lies among the tight rings just west of the low. B lies between the systems. C is near the centre of the high.
      caption: An example in the northern hemisphere. Pressures are in hectopascals.
      drawing:
        height: 210
        svg: |
          <rect x=0 y=0 w=320 h=210 rx=10 fill=surface/>
          <g fill=none stroke=muted sw=1.3><repeat n=5><ellipse cx={76+i*2} cy=102 rx={20+i*12} ry={22+i*16}/></repeat><path d="M160 4Q186 104 160 206"/><path d="M226 4Q176 104 226 206"/><ellipse cx=284 cy=104 rx=44 ry=62/></g>
          <text x=76 y=102 size=22 bold color=red>L</text><text x=286 y=88 size=22 bold color=blue>H</text>
          <g size=12 color=muted halo><text x=76 y=125>992</text><text x=84 y=189>1008</text><text x=166 y=178>1012</text><text x=284 y=166>1020</text></g>
          <box x=34 y=102 w=22 h=24 color=orange bold>A</box><box x=187 y=102 w=22 h=24 color=orange bold>B</box><box x=284 y=122 w=22 h=24 color=orange bold>C</box>
  spacing:
    text: Crowded contours mean a steep slope. Crowded isobars mean a big change of pressure in a short distance, and so a **strong wind**. In a low, air rises, making cloud and rain. In a high, it sinks, and the weather is mostly dry and settled.
  windiest:
    sort: Order the three places on this weather chart by wind speed.
    figure: chart
    answer: [Place C, Place B, Place A]
    ends: [Calmest, Windiest]
    hint: Look at the gaps between the lines, not at the numbers on them.
    why: C sits on the flat top of the high, with almost no push. A is on the steep side of the low.
  direction:
    text: You might expect wind to blow straight into a low. But the Earth's spin turns it, until it runs almost **along** the isobars. North of the equator it circles anticlockwise round a low and clockwise round a high. South of the equator, both are reversed.
    figure:
      alt: In the northern hemisphere, arrows circle anticlockwise round a low and clockwise round a high.
      caption: The northern hemisphere.
      drawing:
        height: 130
        svg: |
          <text x=84 y=65 size=24 bold color=red>L</text><text x=236 y=65 size=24 bold color=blue>H</text>
          <repeat n=4><g transform="rotate({i*90} 84 65)"><arrow d="M138 58Q130 24 94 22" color=red sw=2.5/></g><g transform="rotate({i*90} 236 65)"><arrow d="M244 22Q278 24 290 56" color=blue sw=2.5/></g></repeat>
  wind-at-a:
    gap: On this northern-hemisphere chart, north is at the top. The wind at A, just west of the low, blows roughly from the ___.
    figure: chart
    answer: north
    wrong: [south, east, west]
    hint: Trace an anticlockwise circle, and see which way your finger moves on its left side.
    why: On the west side, the air is heading down the page. That is why the weather turns colder behind a passing low.
  fronts:
    text: Thick lines are fronts. Half-circles mark a warm front and triangles a cold one, each pointing the way that it is moving. In the middle latitudes, whole systems usually travel from **west to east**. To make a forecast, slide the picture along.
    figure:
      alt: A low moves east at 50 km/h. At the start, its warm front is 400 km west of a town and its cold front is 900 km west, with mild air between them.
      caption: The system moves at 50 km/h.
      drawing:
        height: 200
        sliders:
          hours: { label: Hours from now, min: 0, max: 24, step: 2, value: 0 }
        svg: |
          <rect x=0 y=0 w=320 h=200 rx=10 fill=surface/><path d="M14 188h64" color=muted/><text x=108 y=188 size=12 color=muted>400 km</text>
          <g transform="translate({82+8*hours} 36)">
            <path d="M0 0L-54 135H54Z" fill=orange-soft/><g fill=none stroke=muted sw=1><circle cx=0 cy=-4 r=24/><ellipse cx=0 cy=6 rx=48 ry=54/><ellipse cx=0 cy=20 rx=74 ry=96/></g>
            <g transform="rotate(-21.8)"><path d="M0 0V145" color=red sw=3/><repeat n=4><path d="M0 {26+i*30}a7 7 0 0 1 0 14Z" fill=red/></repeat></g>
            <g transform="rotate(21.8)"><path d="M0 0V145" color=blue sw=3/><repeat n=4><path d="M0 {32+i*30}l10 7l-10 7Z" fill=blue/></repeat></g>
            <text x=0 y=-12 size=18 bold>L</text>
          </g>
          <circle cx=186 cy=136 r=6 fill=ink stroke=card/><text x=186 y=153 bold halo>Town</text>
  cold-arrival:
    estimate: If this weather system keeps its speed, in how many hours will the cold front reach the town?
    figure: fronts
    answer: 18
    unit: hours
    tolerance: 0.12
    hint: Watch the line with the triangles.
    why: It is 900 km away, and 900 ÷ 50 = 18 hours. Expect a burst of heavy rain then, followed by cooler, clearer air.
  forecast:
    tap: Which is the best forecast for the town 12 hours from now?
    figure: fronts
    answer: Mild and cloudy, after earlier steady rain
    wrong:
      Cold and bright, after a heavy downpour: That comes behind the cold front, which has not arrived yet.
      Dry, with the first high wisps of cloud: Those run far ahead of the warm front, which has already passed by then.
      Calm and settled for several days: That needs a high, with no fronts nearby.
    hint: Move the system on, and see which fronts have crossed the town.
    why: The warm front passed at 8 hours with its rain. The town is now in the wedge of warm air between the two fronts.
  barometer:
    text: Real systems also grow, swerve and fade, so forecasters use computers to apply the physics to the whole atmosphere. Small errors still snowball, and detail is lost after a week or two. But with just a **barometer**, which measures pressure, you can tell what is heading your way.
    icon: laptop
  readings:
    match: Match each behaviour of a barometer to its forecast.
    answer:
      High and steady: Dry, with light winds
      Falling slowly: Cloud and some rain on the way
      Falling very fast: A gale is close
      Rising after a storm: Clearing up
    hint: Picture the isobars passing over you. How closely are they packed?
    why: A falling reading means that a low is approaching. A fast fall means that many isobars are passing each hour, so they are crowded and the wind will be strong.
