takeaway: Cooler air can contain less water vapour, so anything colder than the air's dew point gets wet.
keywords: [dew, humidity, dew point, condensation, fog, mist, water vapour, frost, muggy, steamed up]
steps:
  wet-grass:
    title: Wet without rain
    icon: droplet
    text: You wake after a clear, starry night, and the grass is soaking. No rain fell. A cold can of drink gets wet on the outside in the same way. Where does the water come from?
    reveal: From the **air**. It always contains some water as an invisible gas, called water vapour.
  limit:
    text: There is a limit to how much vapour air can contain, and it depends on temperature. It roughly halves for every 10 °C of cooling. **Relative humidity** says how close the air is to its limit. Cool this air, which starts with 9.4 grams of water in each cubic metre.
    figure:
      alt: A jar stands for the air's limit, and the water in it for 9.4 grams of vapour. The limit is 30 grams at 30 °C, 17 at 20 °C, 9.4 at 10 °C and 5 at 0 °C. When the jar shrinks below the water level, drops appear on the grass.
      caption: The jar stands for the limit in one cubic metre of air.
      drawing:
        height: 190
        sliders:
          temperature: { label: Temperature, min: 0, max: 30, step: 1, value: 24, unit: °C }
        let:
          limit: 1325*exp(17.67*temperature/(temperature+243.5))/(273.15+temperature)
          vapour: min(9.4, limit)
        readouts: { Relative humidity: '{round(100*vapour/limit)}%' }
        svg: |
          <rect x=4 y=172 w=312 h=12 rx=6 fill=green-soft/>
          <repeat n=8><path d="M{196+i*14} 174q-2 -34 {6+6*noise(i)} {-52-20*noise(i+3)}q-4 34 0 {52+20*noise(i+3)}Z" fill=green-mid/></repeat>
          <rect x=86 y={172-5*vapour} w=80 h={5*vapour} fill=blue-mid/><text x=126 y=160 fill=black bold>{fixed(vapour, 1)} g</text>
          <path d="M85 {172-5*limit}V172H167V{172-5*limit}" fill=none stroke=ink sw=2.5/><text x=78 y={172-5*limit} anchor=end>Limit<br/><b>{fixed(limit, 1)} g</b></text>
          <repeat n=16><circle cx={200+(i%8)*14+2*floor(i/8)} cy={156-floor(i/8)*22-10*noise(i)} r=4 fill=blue-mid stroke=card sw=1 if="i < (9.35-vapour)*3.6"/></repeat>
  find-dew-point:
    estimate: Each cubic metre of this evening air contains 9.4 g of water vapour. How cool must it get before it reaches its limit?
    figure: { from: limit, alt: "A jar stands for the air's limit, which is about 17 grams at 20 °C, 13 at 15 °C and 7 at 5 °C. A slider sets the temperature, and a read-out gives the relative humidity." }
    answer: 10
    unit: °C
    hint: Cool it until the humidity first reaches 100%.
    why: At 10 °C the limit has shrunk to 9.4 g. Any colder, and the extra vapour turns to liquid. No water was added, yet the humidity rose all the way.
  dew-point:
    text: That temperature is the **dew point**. Any surface colder than it chills the air beside it, and vapour **condenses** into drops. If the surface is below freezing, you get frost. If a whole layer of air cools that far, the drops float in it as fog.
  surfaces:
    sort: The air in a room has a dew point of 14 °C. Order these drinks by how wet the outside of the glass gets.
    answer: [Juice at 18 °C, Milk at 10 °C, Iced water at 0 °C]
    ends: [Stays dry, Wettest]
    hint: Compare each with the dew point, not with the room.
    why: The juice is above the dew point and stays dry. The further below it a surface is, the more vapour has to leave the air.
  clear-night:
    text: At night the ground loses heat to the sky. Clouds act like a blanket and send much of it back. Under a clear sky the ground cools much further, and is coldest around dawn. That is when dew and fog are most likely.
    figure:
      alt: Both nights start at 18 °C. A cloudy night cools only to 13 °C. A clear night passes the dew point of 10 °C before midnight and reaches 7 °C by dawn.
      caption: Example temperatures of a lawn.
      plot:
        height: 180
        x: { min: 0, max: 12, ticks: [[0, 6 pm], [6, Midnight], [12, 6 am]] }
        y: { min: 4, max: 20, unit: °C, step: 4 }
        series:
          - { y: 12.5+5.5*exp(-x/5), label: Cloudy, color: grey }
          - { y: 6+12*exp(-x/5), label: Clear, color: blue }
        guides: [{ y: 10, label: Dew point, color: teal }]
  spectacles:
    tap: When will your glasses mist up?
    answer: Stepping from a frosty street into a warm café
    wrong:
      Stepping from a warm café into a frosty street: The lenses are then warmer than the air, and far above its dew point.
      Stepping from a humid street into a chilled shop: Warm lenses stay clear. They will mist when you go back out.
      Stepping from the shade into desert sunshine: Desert air has a very low dew point, and the lenses are not cold.
    hint: You need cold lenses and moist air at the same moment.
    why: The lenses are still near 0 °C, well below the dew point of the café. They clear as soon as they warm past it.
  heating:
    gap: Foggy winter air at 0 °C holds 5 g of vapour per cubic metre. Indoors it is heated to 23 °C, where the limit is 20 g. Its relative humidity is now ___%.
    answer: 25
    hint: The amount of water stays the same, while the limit grows.
    why: 5 ÷ 20 = 25%, as dry as a desert. That is why heated rooms chap your lips, even when it is damp outside.
  muggy:
    text: So to judge how sticky a day will feel, look up the dew point instead of the humidity. Below 10 °C the air feels crisp. Above about 20 °C it is so full of vapour that sweat dries slowly, and the day is muggy.
    icon: hot-face
