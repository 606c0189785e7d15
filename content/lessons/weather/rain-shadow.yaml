takeaway: Air drops its rain as it climbs a mountain range, then warms and dries as it sinks, leaving a rain shadow on the far side.
keywords: [rain shadow, mountain, desert, windward, leeward, foehn, chinook, rainfall, dry side]
steps:
  two-towns:
    title: Rainforest and near-desert
    text: Milford Sound, on New Zealand's west coast, is one of the wettest inhabited places on Earth. Alexandra, 130 km inland, is so dry that its orchards need watering. The same damp west wind blows over both. Between them stand the Southern Alps.
    figure:
      alt: From west to east, Milford Sound gets about 6,500 mm of rain a year, Queenstown 750 mm and Alexandra 360 mm.
      caption: From west to east. Rounded averages.
      bar:
        title: Rain in a year (mm)
        bars: [[Milford Sound, 6500], [Queenstown, 750], [Alexandra, 360]]
  days:
    estimate: Milford Sound gets about 6,500 mm of rain a year, and Alexandra 360 mm. On average, how many days does Milford take to collect Alexandra's yearly total?
    answer: 20
    unit: days
    hint: Find Milford's rain per day first.
    why: 6,500 ÷ 365 is about 18 mm a day, and 360 ÷ 18 = 20 days.
  crossing:
    text: Wind cannot go through a mountain, so it goes up. Rising air cools, and its vapour turns to cloud and rain on the **windward** side. Over the top, it sinks and warms, and the cloud evaporates. The dry land beyond is the **rain shadow**. Follow the air across.
    figure:
      alt: Damp air at 15 °C climbs a 2 km range in cloud and rain, cooling by 6 °C each kilometre. It sinks down the clear far side, warming by 10 °C each kilometre.
      caption: An example with fully damp air and a range 2 km high.
      drawing:
        height: 196
        sliders:
          progress: { label: Way across, min: 0, max: 100, step: 10, value: 0, unit: "%" }
        let:
          altitude: 2-abs(progress-50)/25
          temperature: "progress <= 50 ? 15-6*altitude : 23-10*altitude"
        readouts: { Height: '{fixed(altitude, 1)} km' }
        svg: |
          <rect x=0 y=170 w=44 h=22 fill=blue-mid/><path d="M40 170L160 66V192H40Z" fill=green-mid/><path d="M160 66L280 170H320V192H160Z" fill=#d9b777/>
          <repeat n=2><path transform="translate({62+i*52} {76-i*34}) scale(1.1 0.8)" d="M-38 0Q-48 -14 -30 -19Q-30 -36 -12 -32Q0 -52 16 -32Q34 -34 32 -18Q48 -14 38 0Z" fill=grey-mid/></repeat>
          <repeat n=7><path d="M{36+i*10} 82l4 {58-i*7}" color=blue sw=1.2 dashed/></repeat>
          <icon name=sun x=280 y=32 size=40/><icon name=evergreen-tree x=100 y=150 size=30/><icon name=evergreen-tree x=132 y=130 size=30/><icon name=cactus x=214 y=160 size=28/>
          <arrow from=196,58 to=268,120 color=orange/>
          <circle cx={24+2.72*progress} cy={150-53*altitude} r=17 fill=card stroke=ink sw=1.5/><text x={24+2.72*progress} y={150-53*altitude} bold>{round(temperature)}°</text>
  warmer:
    gap: This air leaves the sea at 15 °C and crosses the range. Back at sea level on the far side, it is ___ °C warmer than when it began.
    figure: crossing
    answer: 8
    accept: [eight]
    hint: Compare the two ends of the slider.
    why: It cools by 12 °C on the way up but warms by 20 °C on the way down, arriving at 23 °C.
  hidden-heat:
    text: Where did the extra warmth come from? Evaporating water takes in heat, which is why sweat cools you. **Condensing gives that heat back.** So cloudy air cools slowly as it climbs. Having rained out its water, it warms at the full rate going down. The resulting wind is called a *foehn*.
  no-rain:
    tap: Very dry air blows up one side of a range and down to the same height on the other. No cloud forms. How does its temperature end up?
    answer: About the same as at the start
    wrong:
      Much warmer than at the start: That needs heat from condensing vapour, and none condensed.
      Much colder than at the start: It cooled on the way up, but sinking squeezes and warms it again.
      The same as on the summit: Air does not keep its summit temperature. It warms as the pressure rises.
    hint: Was any heat released along the way?
    why: Dry air cools by 10 °C a kilometre going up and warms by 10 °C a kilometre coming down. The two cancel.
  island:
    text: The wet side is whichever faces the usual wind. In New Zealand and southern Chile, that is the west. In much of the tropics, steady **trade winds** blow from the east, so the pattern is reversed.
  resort:
    sort: The wind on this island nearly always blows from the north-east. Order the three places by their rainfall.
    figure:
      alt: An island with a ridge 1,200 m high running from north-west to south-east. A is on the south-west coast, B is high on the north-east slope, and C is a flat islet far off to the north-east.
      drawing:
        height: 200
        svg: |
          <rect x=4 y=4 w=312 h=192 rx=10 fill=blue-soft/>
          <g transform="rotate(40 130 112)"><ellipse cx=130 cy=112 rx=92 ry=62 fill=#e0cfa4/><ellipse cx=130 cy=112 rx=72 ry=36 fill=#c2a26c/><ellipse cx=130 cy=112 rx=54 ry=13 fill=#86643a/></g><text x=130 y=112 rotate=40 fill=white size=12>Ridge, 1,200 m</text>
          <ellipse cx=284 cy=70 rx=19 ry=15 fill=#e0cfa4/>
          <arrow from=226,20 to=190,56 color=blue sw=3/><arrow from=250,48 to=214,84 color=blue sw=3/><text x=256 y=24 color=blue bold>Wind</text>
          <g fill=black bold size=16><text x=98 y=150>A</text><text x=147 y=93>B</text><text x=284 y=70>C</text></g><arrow from=26,56 to=26,30 sw=1.5/><text x=26 y=20>N</text>
    answer: ["A, on the south-west coast", "C, a flat islet out at sea", "B, high on the north-east slope"]
    ends: [Driest, Wettest]
    hint: Decide where the air is rising, sinking or doing neither.
    why: B gets extra rain from rising air, and A lies in the shadow. C gets just the ordinary ocean showers. Hawaii's beach resorts cluster on coasts like A.
  winds:
    match: A mountain range runs from north to south. Match each landscape to what it says about the wind.
    answer:
      Forest to the west, scrub to the east: Damp wind usually from the west
      Scrub to the west, forest to the east: Damp wind usually from the east
      Each side is green in a different season: The wind reverses during the year
    hint: Plants grow where the air climbs.
    why: You can read the prevailing wind from a satellite picture. In Sri Lanka, two opposite monsoons water the two sides of the hills in turn.
