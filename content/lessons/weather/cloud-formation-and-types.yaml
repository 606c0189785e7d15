takeaway: Clouds form where rising air cools to its dew point, and their shape shows whether the air is rising in quick bubbles or slow, wide sheets.
keywords: [clouds, cumulus, stratus, cirrus, cloud types, sky, flat base, fluffy, cumulonimbus]
steps:
  flat-bottoms:
    title: A glass shelf in the sky
    icon: cloud
    text: Look at the puffy clouds on a summer day. Their tops are all different, but their bottoms are flat, and all at the same height, as if they sat on a sheet of glass. What marks out that level?
    reveal: It is where rising air gets **cold enough** for its water vapour to condense.
  base:
    text: A cloud is made of tiny water drops or ice crystals. Air rising from warm ground cools as it goes, and stays invisible until it reaches its dew point. The drier the air, the further its dew point is below its temperature, and the higher it must climb.
    figure:
      alt: Air rises from the ground to clouds with level bases. The base is 125 m higher for each degree between the temperature and the dew point at the ground.
      drawing:
        height: 210
        sliders:
          spread: { label: Temperature minus dew point, min: 2, max: 20, step: 2, value: 8, unit: °C }
        let: { baseY: 192-7*spread }
        readouts: { Cloud base: '{125*spread} m' }
        svg: |
          <rect x=0 y=0 w=320 h=210 fill=#6db3e8/><rect x=0 y=192 w=320 h=18 fill=#6aa84f/><circle cx=296 cy=22 r=13 fill=#ffd84d/>
          <path d="M0 {baseY}H320" stroke=white sw=1 dashed/>
          <repeat n=3>
            <path d="M{58+i*100} 190V{baseY+4}m-5 6l5 -6l5 6" fill=none stroke=#b5400f sw=2/>
            <g transform="translate({58+i*100} {baseY}) scale({i == 1 ? 1.1 : 0.8+i*0.05})"><path d="M-38 0Q-48 -14 -30 -19Q-30 -36 -12 -32Q0 -52 16 -32Q34 -34 32 -18Q48 -14 38 0Z" fill=white/><path d="M-38 0l-2 -5H40L38 0Z" fill=#c3ceda/></g>
          </repeat>
  glider:
    estimate: At an airfield it is 26 °C, with a dew point of 14 °C. About how high will the bases of the puffy clouds be?
    figure: base
    answer: 1500
    unit: m
    hint: Set the slider to the difference between the two readings.
    why: The gap is 12 °C, and each degree adds about 125 m, giving 1,500 m. Glider pilots use this rule every day.
  places:
    sort: Order these places by the height of their cloud base.
    answer: ["Scotland: 12 °C, dew point 10 °C", "Singapore: 31 °C, dew point 25 °C", "Arizona: 30 °C, dew point 8 °C"]
    ends: [Lowest, Highest]
    hint: Only the gap between the two numbers matters.
    why: The gaps are 2, 6 and 22 °C. Scottish cloud sits on the hills at 250 m, while desert clouds float nearly 3 km up.
  types:
    text: A cloud's shape shows how its air is moving. Separate bubbles rising quickly make heaps, called **cumulus**. A whole layer lifted or cooled gently makes a sheet, **stratus**. Very high up, falling ice crystals are drawn out by the wind into wisps, **cirrus**. Add *nimbus* to a name and it means rain.
    figure:
      alt: A sky with a low grey sheet of stratus, a small heap of cumulus, high wisps of cirrus, and a towering, flat-topped cumulonimbus with rain beneath.
      drawing:
        height: 230
        svg: |
          <rect x=0 y=0 w=320 h=230 fill=#7dbcec/><rect x=0 y=218 w=320 h=12 fill=#6aa84f/>
          <repeat n=6><path d="M{14+i*18} {40-5*noise(i)}q26 2 38 -18" fill=none stroke=white sw={1.5+2*noise(i)} opacity=0.9/></repeat>
          <g fill=#c3ceda><rect x=-10 y=184 w=126 h=20 rx=10/><rect x=-10 y=196 w=148 h=12 rx=6/></g>
          <path transform="translate(130 166)" d="M-38 0Q-48 -14 -30 -19Q-30 -36 -12 -32Q0 -52 16 -32Q34 -34 32 -18Q48 -14 38 0Z" fill=white/>
          <path d="M202 182Q186 164 204 150Q194 126 214 114Q206 90 224 78Q228 50 176 30Q240 14 318 26Q280 48 282 76Q300 88 292 110Q310 124 300 146Q318 164 304 182Z" fill=#eef2f6/><path d="M202 182l-5 -12H309l-5 12Z" fill=#76828f/>
          <repeat n=10><path d="M{212+i*9} 186l-6 28" stroke=#2f5d8a sw=1.2/></repeat>
          <g fill=black bold size=12><text x=66 y=56>Cirrus</text><text x=130 y=154>Cumulus</text><text x=54 y=196>Stratus</text><text x=253 y=144>Cumulonimbus</text></g>
  name-sky:
    match: Match each sky to its cloud.
    answer:
      Dull grey from one horizon to the other: Stratus
      Cotton-wool lumps with blue between: Cumulus
      Thin white streaks, as high as the jets: Cirrus
      A dark tower with a downpour beneath: Cumulonimbus
    hint: In Latin the names mean layer, heap, curl of hair and rain heap.
    why: The blue gaps between cumulus clouds are where air is sinking again. Sinking air warms, so its droplets evaporate.
  watching:
    text: To forecast, watch how clouds **change**. Heaps that stay wider than they are tall have hit a lid of warmer air, and the day usually stays fine. Heaps that keep sprouting upwards have not. Wisps that thicken into a lowering sheet often mean steady rain within a day.
  picnic:
    tap: At 10 am there were a few small puffy clouds. By noon they are much taller than they are wide, and still growing. What should you expect this afternoon?
    answer: Sudden, heavy showers
    wrong:
      Hours of fine drizzle: Drizzle comes from low, flat sheets of cloud.
      Thick fog until the evening: Fog needs still air cooled from below. This air is rising fast.
      A steadily clearing sky: That would follow if the heaps stayed flat.
    hint: What does a tall cloud say about how far the air is rising?
    why: Nothing is stopping the rising air, so the heaps may grow into cumulonimbus. Each is only a few kilometres wide, so the rain will be heavy but patchy.
  day:
    timeline: Fair-weather cumulus is powered by sunshine on the ground. Order a fine summer day.
    answer:
      Cool ground and an empty blue sky: 6 am
      The first small puffs appear: 10 am
      The heaps are at their biggest: 3 pm
      The heaps flatten and melt away: 7 pm
    hint: The clouds follow the warmth of the ground.
    why: Each cloud lasts only some minutes, and needs fresh bubbles of warm air to replace it. When the Sun gets low, the supply stops. The times are examples.
