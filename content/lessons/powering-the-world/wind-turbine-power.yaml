takeaway: A turbine's power grows with the square of its blade length and the cube of the wind speed, so size and site matter enormously.
keywords: [wind turbine, wind power, blades, windmill, swept area, Betz limit, offshore, renewable, cube law]
steps:
  giants:
    title: Blades longer than a football pitch
    text: In the 1980s a turbine blade fitted on an ordinary lorry. Some are now over 110 m long. A turbine harvests the whole **circle** that its blades sweep, since they move fast enough to work on nearly all the air passing through. Doubling their length gives four times the circle.
    figure:
      alt: A wind turbine beside a ten-storey block, to scale. Sliders set the blade length and wind speed, and a read-out gives the power.
      caption: An ideal example that always captures 45% of the wind's power.
      drawing:
        height: 226
        sliders:
          blade: { label: Blade length, min: 10, max: 110, step: 10, value: 80, unit: m }
          wind: { label: Wind, min: 3, max: 12, step: 1, value: 5, unit: m/s }
        let: { radius: blade*0.8, hubY: 186 - radius }
        readouts: { Power: '{round(0.27*pi*blade^2*wind^3/1000)} kW' }
        svg: |
          <rect x=4 y=208 w=312 h=14 rx=5 fill=green-soft/>
          <rect x=276 y=184 w=18 h=24 fill=brown-mid/><repeat n=5><path d="M279 {187+i*4.4}h12" fill=none stroke=white sw=1.2/></repeat><text x=284 y=172 size=12>10 floors</text>
          <circle cx=164 cy={hubY} r={radius} fill=blue-soft/>
          <path d="M{163-blade/30} 208L162.5 {hubY}h3L{165+blade/30} 208Z" fill=grey-mid/>
          <repeat n=3><path transform="translate(164 {hubY}) rotate({i*120+12}) scale({radius/100})" d="M-2 0L-2 -100Q3 -70 8 -20L2 0Z" fill=muted/></repeat>
          <circle cx=164 cy={hubY} r={1+blade/30} fill=ink/>
          <repeat n=3><arrow from=8,{80+i*40} to={14+wind*4.6},{80+i*40} color=blue/></repeat>
  double-wind:
    gap: Keep the blades the same, and raise the wind from 5 m/s to 10 m/s. The power becomes ___ times as great.
    figure: giants
    answer: 8
    wrong: [2, 4, 16]
    hint: Read the power at both speeds and divide.
    why: Twice the wind brings twice as much air each second, and each kilogram has four times the kinetic energy. Together that makes 2 × 4 = 8.
  cube:
    text: Each second, a mass ρAv of air flows through the circle, and each kilogram carries ½v² of kinetic energy. Multiply the two, and the speed appears three times. The power in the wind goes with the **cube** of its speed.
    formula: P = \tfrac{1}{2}\,\rho\, A\, v^3
    symbols: { P: power in the wind, ρ: 1.2 kg/m³ for air, A: swept area, v: wind speed }
    spoken: power equals half rho A v cubed
  output:
    estimate: A turbine sweeps 5,000 m² in a 10 m/s wind, and captures 40% of the wind's power. What does it generate?
    formula: cube
    answer: 1.2
    unit: MW
    tolerance: 0.04
    hint: Find the watts in the wind first. A megawatt is a million watts.
    why: ½ × 1.2 × 5,000 × 1,000 = 3 MW in the wind, and 40% of that is 1.2 MW.
  upgrades:
    sort: Order these changes to a turbine project by the power that they give.
    answer: [Blades 20% longer, A site with 20% faster wind, A second identical turbine, Blades 50% longer]
    ends: [Smallest gain, Largest gain]
    hint: Square a change of length, and cube a change of speed.
    why: They multiply the power by 1.44, 1.73, 2 and 2.25. Wind is faster high up and out at sea, so a taller turbine gains on both counts.
  betz:
    text: Why not capture everything? That would leave the air standing still behind the blades, blocking the way for more. The best compromise slows it to a third of its speed, and captures 16/27 of the power, about **59%**. This is the Betz limit. Real turbines reach 45 to 50%.
    figure:
      alt: Seen from the side, a stream of air widens as it passes through a turbine. It arrives at 12 metres per second and leaves at 4.
      drawing:
        height: 180
        svg: |
          <path d="M6 46C120 46 130 44 160 37S220 18 314 18V142C220 142 190 130 160 123S120 114 6 114Z" fill=blue-soft/>
          <path d="M170 84h5l3 92h-11Z" fill=grey-mid/><rect x=158 y=74 w=28 h=12 rx=5 fill=grey-mid/><path d="M158 80Q152 66 158 36Q164 66 158 80Q152 94 158 124Q164 94 158 80Z" fill=muted/>
          <repeat n=3><arrow from=24,{58+i*22} to=96,{58+i*22} color=blue sw=2.5/></repeat>
          <repeat n=3><arrow from=256,{42+i*38} to=280,{42+i*38} color=blue sw=2.5/></repeat>
          <text x=60 y=158 bold>12 m/s</text><text x=266 y=158 bold>4 m/s</text>
  advert:
    tap: An advert says that a rooftop turbine sweeping 1 m² makes 300 W in a 5 m/s breeze. Air has a density of 1.2 kg/m³. What is your verdict?
    answer: Impossible, as the breeze holds only 75 W
    wrong:
      Possible, if it has many more blades: More blades cannot add energy to the air that passes through.
      Possible, as it is under the Betz limit: Work out the power in the wind first. The limit is 59% of that.
      Impossible, as the breeze holds only 15 W: That squares the speed. It should be cubed.
    hint: Work out half of density times area times speed cubed.
    why: ½ × 1.2 × 1 × 125 = 75 W, and no turbine could take more than 44 W of it. Small circles in sheltered places give very little.
  gusty:
    tap: At site A the wind always blows at 5 m/s. At site B it is calm half the time and 10 m/s the rest. How does B's wind energy compare?
    answer: Four times as much
    wrong:
      The same: The average speeds match, but power does not follow the average.
      Half as much: B is idle half the time, but its windy hours more than make up for it.
      Eight times as much: That is true only while the wind is blowing.
    hint: Find the power in each kind of weather before you average.
    why: B gives eight times the power for half the time. A wind farm earns much of its energy on its windiest days.
