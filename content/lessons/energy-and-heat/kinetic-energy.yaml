takeaway: A moving thing carries energy in proportion to its mass and to the square of its speed, so twice as fast means four times the energy.
keywords: [kinetic energy, speed, mass, crash, impact, squared, moving, asteroid]
steps:
  two-hammers:
    title: Heavier or faster?
    text: You want each blow to drive a tent peg deeper. You can use a mallet twice as heavy at the same speed, or swing the old one twice as fast. Which blow carries more energy?
    reveal: "**The faster one.** Doubling the mass doubles the energy. Doubling the speed multiplies it by four."
    icon: hammer
  drop:
    text: A falling stone shows why. It gains 10 m/s each second, but it covers more ground each second too. To reach twice the speed it must fall twice as long, at twice the average speed. That is **four times the height**, and so four times the energy.
    figure:
      alt: A 1 kilogram stone falls beside a cliff. After 5 metres it has a speed of 10 metres per second and 50 joules. After 20 metres, 20 metres per second and 200 joules. After 45 metres, 30 metres per second and 450 joules.
      caption: A 1 kg stone, once a second. Each metre of fall releases 10 J.
      drawing:
        height: 250
        let: { drops: [5, 20, 45] }
        svg: |
          <path d="M4 30H58L52 70L58 110L50 160L57 200L52 246H4Z" fill=brown-mid/>
          <path d="M4 80l48 -4M4 130l50 5M4 190l51 -5" stroke=black opacity=0.2 fill=none/>
          <rect x=4 y=25 w=56 h=7 rx=3 fill=green-mid/>
          <path d="M82 26V230" color=line dashed/>
          <circle cx=82 cy=26 r=7 fill=grey-mid opacity=0.5/>
          <g color=muted><text x=134 y=16>Fallen</text><text x=204 y=16>Speed</text><text x=278 y=16>Energy</text></g>
          <repeat n=3>
            <circle cx=82 cy={26+4.6*drops[i]} r=7 fill=grey/>
            <text x=134 y={26+4.6*drops[i]}>{drops[i]} m</text>
            <text x=204 y={26+4.6*drops[i]} color=blue bold>{10*(i+1)} m/s</text>
            <text x=278 y={26+4.6*drops[i]} color=orange bold>{10*drops[i]} J</text>
          </repeat>
  cyclist:
    gap: A cyclist speeds up from 3 m/s to 9 m/s. Her energy of motion is now ___ times what it was.
    answer: 9
    wrong: [3, 6, 27]
    hint: Find how many times faster she is, and recall what doubling the speed does to the energy.
    why: She is three times as fast, and 3 × 3 = 9.
  formula:
    text: The energy of motion is called **kinetic energy**. Try the formula on a 1 kg stone at 20 m/s. It gives ½ × 1 × 20 × 20 = 200 J, just what a fall of 20 m releases.
    formula: E = \tfrac{1}{2}\, m\, v^2
    symbols: { E: kinetic energy in joules, m: mass in kilograms, v: speed in metres per second }
    spoken: kinetic energy equals half the mass times the speed squared
  sprinter:
    estimate: An 80 kg sprinter crosses the line at 10 m/s. What is his kinetic energy?
    answer: 4000
    unit: J
    tolerance: 0.03
    hint: Square the speed first, then multiply by half the mass.
    why: ½ × 80 × 10² = 4,000 J. That is enough to lift him 5 m, which is how a pole vaulter gets most of the way to the bar.
  movers:
    sort: Order these by kinetic energy.
    answer: [A 200 kg tortoise at 0.1 m/s, A 60 kg walker at 1 m/s, A 4 kg cat at 5 m/s, A 0.2 kg ball at 40 m/s]
    icons: [turtle, person-walking, cat, softball]
    ends: [Least, Most]
    hint: Work out mass × speed × speed for each.
    why: The tortoise has 1 J, the walker 30 J, the cat 50 J and the ball 160 J. Squaring lets speed outweigh a thousandfold difference in mass.
  crash-height:
    text: We fear heights far more than speeds, so it helps to turn one into the other. A car hitting a solid wall must get rid of all its kinetic energy. Slide to see the fall that would give it the same amount.
    figure:
      alt: A car hangs beside a block of flats at the height that matches its speed. 30 kilometres an hour matches about 3.5 metres, 60 matches 14 metres and 120 matches 56 metres.
      drawing:
        height: 244
        sliders:
          speed: { label: Speed, min: 20, max: 120, step: 5, value: 50, unit: km/h }
        let: { drop: (speed/3.6)^2/20, level: 226 - 3.5*drop }
        readouts: { Same as a fall of: '{fixed(drop, 1)} m', Storeys: 'about {round(drop/3)}' }
        svg: |
          <rect x=4 y=226 w=312 h=14 rx=5 fill=grey-soft/>
          <rect x=40 y=16 w=80 h=210 fill=blue-mid/>
          <rect x=106 y=16 w=14 h=210 fill=black opacity=0.15/>
          <repeat n=20><path d="M47 {21+i*10.5}h12m7 0h12m7 0h12" stroke=white sw=5 stroke-linecap=butt opacity=0.75 fill=none/></repeat>
          <path d="M120 {level}H226" color=orange dashed sw=1.5/>
          <icon name=automobile x=170 y={level-14} size=32/>
          <text x=232 y={level-6} anchor=start color=orange bold>{speed} km/h</text>
  half-energy:
    tap: A car is doing 100 km/h. To about what speed must it slow to halve its kinetic energy?
    figure: crash-height
    answer: 70 km/h
    wrong:
      50 km/h: Half the speed leaves only a quarter of the energy.
      25 km/h: A quarter of the speed leaves a sixteenth of the energy.
      90 km/h: That removes about a fifth of the energy, well short of half.
    hint: Note the matching fall at the starting speed, then slide until it has halved.
    why: 0.7 × 0.7 is about one half. The top 30 km/h holds as much energy as the whole of the first 70, so even a little braking before a crash matters greatly.
  meteor:
    text: In 2013 a rock about 20 m wide entered the air over Chelyabinsk, in Russia, at 19 km/s. It held no explosive. Yet at that speed each kilogram carried about forty times the energy of a kilogram of TNT, and the blast broke windows across the city.
    icon: comet
