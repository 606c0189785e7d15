takeaway: A wing is pushed up because it turns air downwards, and that lift grows with air density, wing area and the square of the speed.
keywords: [lift, wing, aeroplane, aerofoil, how planes fly, airspeed, take-off, lift coefficient, air density]
steps:
  turning:
    title: What holds up 300 tonnes?
    text: Air meets a wing level and leaves it heading slightly down. To curve the flow like that, the pressure must be lower above the wing and higher below. That difference is **lift**. The wing pushes air down, and the air pushes the wing up.
    figure:
      alt: Streamlines arrive level, curve around a tilted wing section and leave sloping downwards. Pressure is low above the wing and higher below it.
      caption: A sketch of the flow past a slice of wing.
      drawing:
        height: 190
        svg: |
          <g color=blue sw=1.5>
            <arrow d="M6 56C60 54 90 38 130 40S240 66 312 84"/><arrow d="M6 82C56 80 76 56 122 58S240 94 312 110"/>
            <arrow d="M6 118C60 116 80 114 122 117S240 126 312 142"/><arrow d="M6 144C60 143 80 142 122 143S240 152 312 166"/>
          </g>
          <path transform="translate(76 92) rotate(8)" d="M0 0C0 -24 70 -34 170 0C100 2 0 18 0 0Z" fill=grey-mid/>
          <arrow from=128,90 to=128,8 color=green sw=4/><text x=104 y=18 color=green bold>Lift</text>
          <text x=222 y=30 bold color=purple>Lower pressure</text><text x=140 y=170 bold color=orange>Higher pressure</text>
  upside-down:
    tap: A popular story says that lift arises because a wing's top is longer, so air must hurry over it to rejoin the air below. Which fact tells against this?
    answer: Flat paper wings fly too
    wrong:
      Faster planes get more lift: Both that story and the turning of air predict this, so it cannot decide between them.
      Pressure is low above a wing: That is true, and the story claims it too. Its mistake is the reason that it gives.
      Big wings lift more: Any account of lift would predict that.
    hint: Look for a wing whose top is no longer than its underside.
    why: A flat sheet has equal paths on both sides, yet tilt it and it turns air down and lifts. Nothing obliges the parted air to meet again, and in fact it does not.
  equation:
    text: Fly twice as fast and the wing meets twice as much air each second. It also throws that air down twice as fast. So lift goes with **speed squared**. Denser air and a bigger wing help in proportion, and one measured number sums up the wing's shape and tilt.
    formula: L = \tfrac{1}{2}\,\rho\, v^2 A\, C_L
    symbols: { L: lift, ρ: air density, v: speed through the air, A: wing area, C: lift coefficient }
    spoken: lift equals half rho v squared times area times the lift coefficient
  light-plane:
    estimate: A small plane has 16 m² of wing and flies at 50 m/s through air of density 1.2 kg/m³. Its lift coefficient is 0.4. Find the lift.
    formula: equation
    answer: 9600
    unit: N
    tolerance: 0.03
    hint: Square the speed first.
    why: ½ × 1.2 × 2,500 × 16 × 0.4 = 9,600 N, enough to hold about a tonne.
  runway:
    text: A plane can leave the ground only once its lift can match its weight. This airliner weighs 600 kN. Thin air means less lift at every speed, so the same plane has a harder job at El Alto in Bolivia, 4,000 m up, than beside the sea.
    figure:
      alt: An airliner with a fixed weight arrow of 600 kilonewtons. Its lift arrow grows with speed and shrinks as the airport gets higher.
      caption: Wing area 125 m², lift coefficient 1.6.
      drawing:
        height: 226
        sliders:
          speed: { label: Speed, min: 30, max: 95, step: 5, value: 50, unit: m/s }
          altitude: { label: Airport height, min: 0, max: 4, step: 1, value: 0, unit: km }
        let:
          densities: [1.225, 1.112, 1.007, 0.909, 0.819]
          lift: 0.1*densities[altitude]*speed^2
          tip: 120 - lift*0.085
        readouts: { Air: '{fixed(densities[altitude], 2)} kg/m³', Plane: "{lift >= 600 ? 'can fly' : 'stays down'}" }
        svg: |
          <g transform="rotate(7 150 134)">
            <path d="M238 124L274 80H290L278 126Z" fill=blue-mid/>
            <path d="M26 138Q38 121 66 121H286L288 127L226 147H56Q30 147 26 138Z" fill=grey-mid/>
            <path d="M38 131l8 -5h10v6Z" fill=black opacity=0.6/><repeat n=17><circle cx={72+i*9.5} cy=130 r=2 fill=white/></repeat>
            <path d="M120 141L190 134L202 127L188 145ZM256 131L296 125L282 134Z" fill=black opacity=0.35/>
            <rect x=106 y=143 w=32 h=15 rx=6 fill=blue-mid/>
          </g>
          <arrow from=150,148 to=150,199 color=red sw=4/><text x=150 y=212 color=red bold>Weight 600 kN</text>
          <arrow from=150,120 to=150,{tip} color=green sw=4/><text x=150 y={tip-11} color=green bold>Lift {round(lift)} kN</text>
  el-alto:
    tap: At sea level this airliner can fly at 70 m/s. Roughly what speed does it need at an airport 4 km up?
    figure: runway
    answer: 86 m/s
    wrong:
      70 m/s: In the thinner air, that speed gives only about 400 kN.
      57 m/s: Thin air gives less drag, but less lift too. The plane has to go faster.
      105 m/s: The air is 1.5 times thinner, but it is speed squared that must rise by 1.5.
    hint: Raise the airport, then find where the lift passes 600 kN.
    why: The density falls to two thirds, so v² must grow by 1.5, and v by √1.5 = 1.22. That needs a far longer run, and El Alto's runway is 4 km long.
  wind:
    gap: A plane needs 70 m/s of airflow over its wings. Taking off into a 15 m/s headwind, it leaves the runway at a ground speed of ___ m/s.
    answer: 55
    hint: The wing knows only about the air.
    why: The wind supplies 15 m/s before the plane has moved, so 55 m/s more is enough. That is why runways point along the prevailing wind.
  level:
    text: In level flight, lift must equal weight, no more and no less. So the equation is a budget. An airliner cruises at over three times its take-off speed, which alone would give ten times the lift. It balances that with thinner air and a wing that is tilted less.
    icon: airplane
  changes:
    sort: A wing is tested in a wind tunnel, always at the same tilt. Order these changes by the lift that results.
    answer: [Half the speed and twice the area, No change, Twice the speed and half the density, Twice the speed]
    ends: [Least lift, Most lift]
    hint: Speed counts twice, while area and density count once.
    why: The lift is multiplied by ¼ × 2 = ½, by 1, by 4 × ½ = 2, and by 4.
