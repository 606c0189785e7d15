takeaway: Everything gives off radiation because of its temperature, and hotter things radiate far more strongly and at shorter wavelengths.
keywords: [infrared, thermal radiation, glow, thermal camera, red hot, night vision, frost, foil blanket]
steps:
  viper:
    title: Nowhere to hide
    text: In a pitch-dark burrow, a rattlesnake can strike a silent mouse with great accuracy. There is no light for its eyes to use. What gives the mouse away?
    reveal: "**The mouse is glowing**, and so are you. The glow is **infrared**, a light that eyes cannot see. Pits in the snake's face detect it."
    icon: snake
  horseshoe:
    text: Every object sends out **thermal radiation**, made by its jiggling particles. At everyday temperatures it is all infrared. As things get hotter, the glow strengthens and spreads to shorter waves, which we see first as red. Heat this horseshoe in a dark forge.
    figure:
      alt: A horseshoe in the dark. It gives no visible light below about 500 degrees Celsius, then glows dull red, bright red near 800, orange near 1,000, yellow near 1,200 and almost white at 1,400.
      caption: Colours are approximate.
      drawing:
        height: 170
        sliders:
          celsius: { label: Temperature, min: 100, max: 1400, step: 100, value: 800, unit: °C }
        let:
          glow: 'rgb(clamp(34+(celsius-450)*0.55, 34, 255), clamp(24+(celsius-750)*0.4, 30, 248), clamp(30+(celsius-1120)*0.7, 32, 225))'
        readouts:
          You see: "{celsius < 500 ? 'no glow' : celsius < 750 ? 'dull red' : celsius < 950 ? 'bright red' : celsius < 1150 ? 'orange' : celsius < 1350 ? 'yellow' : 'nearly white'}"
          Radiation: '{round(((celsius+273)/293)^4)} × that at 20 °C'
        svg: |
          <rect x=4 y=4 w=312 h=162 rx=12 fill=#0E0E12/>
          <path d="M130 136C96 96 104 34 160 34S224 96 190 136" fill=none stroke={glow} sw=38 opacity=0.2/>
          <path d="M122 140L130 136C96 96 104 34 160 34S224 96 190 136L198 140" fill=none stroke={glow} sw=20/>
          <g fill=#0E0E12><circle cx=116 cy=111 r=2.4/><circle cx=111 cy=86 r=2.4/><circle cx=117 cy=61 r=2.4/><circle cx=204 cy=111 r=2.4/><circle cx=209 cy=86 r=2.4/><circle cx=203 cy=61 r=2.4/></g>
  cooling-bar:
    timeline: A smith takes a steel bar from the forge and leaves it to cool in a dark room. Put what she sees in order.
    answer: { It glows yellow: At first, It glows orange: Soon after, It glows dull red: Later, It is dark but still burns skin: Later still }
    hint: As it cools, the glow retreats towards longer waves.
    why: The shorter waves fade first, leaving orange, then red, then only infrared. Steel at 400 °C looks just like cold steel, so smiths treat every bar as hot.
  fourth-power:
    text: The strength of the glow climbs astonishingly fast. It follows the temperature in kelvin, raised to the fourth power. Make something three times as hot, and it radiates 3 × 3 × 3 × 3 = 81 times as much.
    formula: P \propto T^4
    symbols: { P: power radiated, ∝: is proportional to, T: temperature in kelvin }
    spoken: the power radiated is proportional to the temperature to the fourth power
  stove:
    estimate: An unlit iron stove at 300 K radiates 400 W. Once lit, its surface reaches 600 K. What power does it radiate now?
    answer: 6400
    unit: W
    tolerance: 0.03
    hint: Find how many times hotter it is, and raise that to the fourth power.
    why: Twice the temperature gives 2 × 2 × 2 × 2 = 16 times the power, and 16 × 400 = 6,400 W.
  exchange:
    text: Why doesn't an unlit stove radiate itself cold? Because the walls radiate just as much back. What counts is the **balance**. Outdoors at night, the ground glows upwards. Clouds send most of that amount back, but a clear sky returns much less.
    figure:
      alt: Under a cloud, the ground's upward radiation is nearly matched by radiation coming down. Under a clear, starry sky, the same upward radiation meets a thinner downward arrow.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=4 w=152 h=160 rx=10 fill=#1B2447/><rect x=164 y=4 w=152 h=160 rx=10 fill=#1B2447/>
          <path d="M30 58a14 14 0 0 1 4 -27a22 20 0 0 1 40 -8a20 18 0 0 1 34 6a15 15 0 1 1 16 29Z" fill=grey-mid/>
          <repeat n=14><circle cx={174+10*i} cy={12+44*noise(i+3)} r=1.3 fill=white/></repeat>
          <rect x=4 y=144 w=152 h=20 rx=5 fill=green-mid/><rect x=164 y=144 w=152 h=20 rx=5 fill=green-mid/>
          <g color=#FF9B54><arrow from=56,140 to=56,68 sw=7/><arrow from=104,68 to=104,140 sw=6.5/><arrow from=216,140 to=216,68 sw=7/><arrow from=264,88 to=264,140 sw=3.5/></g>
          <text x=80 y=178 bold>Cools slowly</text><text x=240 y=178 bold>Cools quickly</text>
  carport:
    tap: On a clear, still night, a car in the open gets frosted. Beside it, a car under a roof with no walls stays clear, in the same air. Why?
    answer: The roof radiates down onto the car
    wrong:
      The roof catches the frost as it falls: Frost does not fall. It grows on surfaces that have cooled below freezing.
      The roof stops the car from radiating: The car radiates just as much. What changes is how much comes back.
      The roof keeps the wind away: The night is still, and there are no walls.
    hint: Compare what each windscreen faces when it looks up.
    why: Both cars glow in infrared. The roof glows back more strongly than a clear sky does, so only the exposed car cools well below the air's temperature.
  shiny:
    text: The surface matters too. Shiny metal reflects infrared and gives off very little of its own. And unlike conduction and convection, radiation needs no material to travel through. That is how the Sun's warmth crosses 150 million kilometres of empty space.
    icon: sun
  flask:
    match: A vacuum flask keeps tea hot for hours. Match each part to the loss that it prevents.
    answer:
      The mirror coating: Infrared crossing the gap
      The vacuum between the walls: Particles carrying heat across the gap
      The stopper: Hot vapour rising away
    hint: Which kind of loss could cross a completely empty space?
    why: A vacuum has almost no particles to conduct or convect, but radiation passes straight through. The mirror deals with that, and the stopper closes the way out at the top.
