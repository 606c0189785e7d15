takeaway: Melting and evaporating take in energy without raising the temperature, so sweat cools you only when it dries.
keywords: [latent heat, sweat, evaporation, melting, boiling, ice, steam, humidity, cooling]
steps:
  flame:
    title: Turn up the gas
    text: A pan of water is boiling gently at 100 °C. You turn the flame up to full, so that energy pours in three times as fast. What does the thermometer do?
    reveal: "**It stays at 100 °C.** The water only disappears faster. Your potatoes cook no sooner."
    icon: pot-of-food
  plateau:
    text: Heat a kilogram of ice steadily, and its temperature stalls twice. Water molecules cling to each other. During melting, the energy goes into loosening them, and during boiling into pulling them right apart. Energy that changes the state but not the temperature is called **latent heat**.
    figure:
      alt: Temperature against energy for a kilogram of ice at 0 degrees. It stays at 0 for 334 kilojoules while melting, climbs to 100 over the next 420, then stays at 100 for 2,260 kilojoules while boiling.
      plot:
        sliders:
          energy: { label: Energy added, min: 0, max: 3000, step: 100, value: 500, unit: kJ }
        let: { celsius: 'clamp((energy-334)/4.2, 0, 100)' }
        readouts:
          Ice: '{round(1000*clamp(1-energy/334, 0, 1))} g'
          Liquid: '{round(1000*(clamp(energy/334, 0, 1) - clamp((energy-754)/2260, 0, 1)))} g'
          Steam: '{round(1000*clamp((energy-754)/2260, 0, 1))} g'
        x: { min: 0, max: 3100, step: 1000, title: Energy added (kJ) }
        y: { min: -15, max: 125, ticks: [0, 50, 100], title: Temperature (°C) }
        series:
          - { points: [[0, 0], [334, 0]], color: teal, label: Melting }
          - { points: [[334, 0], [754, 100]], color: blue }
          - { points: [[754, 100], [3014, 100]], color: red, label: Boiling }
        points: [[energy, celsius, '{round(celsius)} °C', orange]]
  costs:
    sort: Order these jobs by the energy that they take, for 1 kg of water.
    figure: plateau
    answer: [Warming it from 0 °C to 50 °C, Melting it from ice at 0 °C, Warming it from 0 °C to 100 °C, Boiling it all away at 100 °C]
    ends: [Least, Most]
    hint: Compare how far each job stretches along the energy axis.
    why: They take 210, 334, 420 and 2,260 kJ. Boiling a pan dry costs over five times as much as heating it from ice-cold to boiling.
  drink:
    tap: You can cool a warm drink with 20 g of ice at 0 °C, or with 20 g of liquid water at 0 °C. Which cools it more?
    answer: The ice, by a wide margin
    wrong:
      The water, as it mixes in: It acts sooner, but takes far less energy from the drink in the end.
      Neither, as both are at 0 °C: They start equally cold, but one of them still has to melt.
    hint: What must happen to each before it can begin to warm up?
    why: Just turning into water at 0 °C takes about 6,700 J from the drink. After that, the meltwater still does all the cooling that the cold water would have done.
  escape:
    text: Water need not boil to turn to vapour. Its molecules jostle at many speeds, and now and then a fast one breaks free. Losing the fastest leaves the rest cooler. This is **evaporation**, and each gram of sweat that dries carries about 2,400 J from your skin.
    figure:
      alt: A drop of sweat on skin. Fast molecules fly off its surface, slower ones stay behind, and energy flows from the skin up into the drop.
      drawing:
        height: 200
        svg: |
          <rect x=4 y=146 w=312 h=50 rx=8 fill=brown-mid/>
          <path d="M50 146C62 62 218 62 230 146Z" fill=blue-soft stroke=blue sw=1.5/>
          <repeat n=9><circle cx={70+17.5*i} cy={133+4*noise(i)} r=6.5 fill=blue-mid/></repeat>
          <repeat n=8><circle cx={81+17*i} cy={116+4*noise(i+9)} r=6.5 fill=blue-mid/></repeat>
          <repeat n=5><circle cx={106+17*i} cy={98+4*noise(i+20)} r=6.5 fill=blue-mid/></repeat>
          <g fill=red-mid><circle cx=84 cy=70 r=6.5/><circle cx=136 cy=54 r=6.5/><circle cx=182 cy=66 r=6.5/></g>
          <g color=red><arrow from=78,62 to=56,32/><arrow from=136,44 to=134,10/><arrow from=187,57 to=202,28/></g>
          <text x=258 y=30 color=red bold>Fast ones<br/>escape</text>
          <label x=272 y=98 to=206,118 color=blue bold w=80>Slow ones stay</label>
          <repeat n=3><arrow from={100+40*i},186 to={100+40*i},152 color=black/></repeat>
          <text x=254 y=171 color=black bold>Energy from<br/>the skin</text>
  runner:
    estimate: A runner must shed 600 J of heat every second. Each gram of sweat that evaporates removes 2,400 J. If sweat does it all, how many grams must evaporate each minute?
    answer: 15
    unit: g
    tolerance: 0.05
    hint: Find the energy to be shed in 60 seconds.
    why: 600 × 60 = 36,000 J, and 36,000 ÷ 2,400 = 15 g. That comes to nearly a litre an hour.
  humid:
    tap: It is 35 °C both in dry Alice Springs and in humid Kolkata. In Kolkata you drip with sweat, yet feel much hotter. Why?
    answer: Less of the sweat evaporates
    wrong:
      Your body makes too little sweat: You are dripping, so supply is not the problem.
      Moist air is hotter than dry air: Both are at 35 °C. The difference lies in what happens to the sweat.
      The sweat comes out much warmer: It leaves at skin temperature in both places.
    hint: At what moment does sweat take its latent heat from you?
    why: Humid air returns water molecules to your skin almost as fast as they leave. Sweat that drips off takes no latent heat with it.
  steam:
    gap: Latent heat comes back out when a change is reversed. So a gram of steam at 100 °C that lands on your hand gives it ___ energy than a gram of water at 100 °C.
    answer: far more
    wrong: [far less, slightly less, no more]
    hint: What does the steam have to do before it can start cooling?
    why: Condensing releases 2,260 J. Cooling from 100 °C to skin temperature releases only about 280 J more. That is why steam scalds so badly.
  clay-pot:
    text: People from India to Sudan keep drinking water in unglazed clay pots. A little seeps through the wall and evaporates, leaving the rest several degrees cooler than the dry air outside. The pot is sweating.
    icon: amphora
