takeaway: Air is warmed from the ground and cools as it rises and expands, so the temperature falls by about 6.5 °C for each kilometre of height.
keywords: [altitude, mountain, cold, air pressure, temperature, Kilimanjaro, snow, lapse rate, thin air]
steps:
  report:
    title: Snow on the equator
    icon: snow-capped-mountain
    text: In 1848 a missionary reported snow on Kilimanjaro, almost on the equator. A London geographer refused to believe him. It does seem odd. Hot air rises, and a summit is nearer the Sun. How much nearer?
    reveal: By 6 km in **150 million**, which makes no difference at all.
  pressure:
    text: What does change is the air. Its **pressure** is the weight of all the air above you, and that weight squashes the lowest layers tight. As you climb, there is less overhead. At the top of Kilimanjaro, half of the atmosphere is beneath your feet.
    figure:
      alt: A balloon rises beside a mountain 5.9 km high, through air whose particles thin out upwards. The balloon swells. The temperature falls from 30 °C at sea level by 6.5 °C for each kilometre.
      caption: Typical values for the tropics.
      drawing:
        height: 220
        sliders:
          altitude: { label: Height, min: 0, max: 6, step: 0.2, value: 1, unit: km }
        let: { balloonY: 192-27*altitude, balloonRadius: 12*exp(altitude/16) }
        readouts: { Pressure: '{round(100*exp(-altitude/8.3))}% of sea level', Temperature: '{fixed(30-6.5*altitude, 1)} °C' }
        svg: |
          <repeat n=260><circle cx={6+308*noise(i)} cy={206+110*ln(1-0.84*noise(i+400))} r=1.6 fill=blue-mid/></repeat>
          <path d="M84 208Q160 170 190 58Q196 46 212 47Q230 46 236 58Q262 160 318 196V208Z" fill=brown-mid/><path d="M183 82L190 58Q196 46 212 47Q230 46 236 58L243 82L230 74L222 86L210 74L198 86Z" fill=#e6f2fa stroke=#9db8cc sw=1/>
          <rect x=2 y=206 w=316 h=12 rx=5 fill=green-mid/><icon name=giraffe x=104 y=192 size=30/>
          <path d="M46 {balloonY}v24" color=muted sw=1/><circle cx=46 cy={balloonY} r={balloonRadius} fill=red-mid/>
  bottle:
    tap: You finish your water on a high summit and screw the cap tightly onto the empty plastic bottle. What does it look like back at sea level?
    answer: Crushed inwards
    wrong:
      Swollen outwards: That happens to a bag of crisps carried up the mountain.
      Just the same: The air inside is the same, but the air outside now pushes harder.
      Half full of water: Nothing can get in, and mountain air holds hardly any moisture.
    hint: Compare the pressure sealed inside with the pressure outside.
    why: The bottle holds thin summit air. Lower down, the greater weight of the atmosphere squeezes it until the pressures match.
  expansion:
    text: Sunlight passes through air and warms the ground, so air is heated from **below**. Warm air does rise. But as it meets lower pressure it expands, and pushing outwards uses up energy, so it cools. You can feel the reverse in a bicycle pump, where squeezed air gets hot.
  journey:
    sort: Order what happens to a bubble of air on a sunny day.
    answer: [Sunlight heats the ground, The ground warms the air, The air rises into lower pressure, It expands and cools]
    hint: Begin with where the sunlight is absorbed.
    why: Hot air rises, but it does not stay hot. By the time that it reaches a summit, it may be below freezing.
  rule:
    text: On average, the air is **6.5 °C colder for every kilometre** that you climb. That is why Quito, on the equator but 2,850 m up, feels like spring all year. Going up one kilometre cools you about as much as travelling a thousand kilometres towards a pole.
    formula: T = T_0 - 6.5\,h
    symbols: { T: temperature up there in °C, T₀: temperature where you start, h: height gained in km }
    spoken: T equals T nought minus 6.5 times h
  freezing:
    estimate: It is 30 °C at sea level. At about what height does the air reach freezing point?
    figure: pressure
    answer: 4.6
    unit: km
    tolerance: 0.06
    hint: Raise the balloon until the temperature is nearest to zero.
    why: 30 ÷ 6.5 is about 4.6 km. Kilimanjaro rises more than a kilometre above that level, so snow can lie on its top.
  packing:
    gap: It is 18 °C in a village at 500 m. A cable car will take you to 2,500 m. You should dress for about ___ °C.
    answer: 5
    accept: [five]
    hint: Use the height gained, not the height of the top station.
    why: You climb 2 km, so it is 13 °C colder, and 18 − 13 = 5. Wind will make it feel colder still.
  belts:
    match: It averages 27 °C on Ecuador's coast. Match each height in the Andes above it to what you would find there.
    answer:
      200 m: Bananas, which need heat
      1,500 m: Coffee, which likes mild warmth
      3,200 m: Potatoes, which like it cool
      5,500 m: Bare ice
    hint: Work out a rough temperature for each height.
    why: The averages are about 26, 17, 6 and −9 °C by our rule. One mountainside can hold every climate from tropical to polar.
