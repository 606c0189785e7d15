takeaway: A wing stalls when it meets the air at too steep an angle for the flow to follow it, and the only cure is to reduce that angle.
keywords: [stall, angle of attack, wing, flaps, landing, airflow, separation, stall speed, pilot]
steps:
  not-the-engine:
    title: Nothing to do with the engine
    icon: small-airplane
    text: A plane is sinking, so its pilot raises the nose. It sinks faster. The pilot pulls back harder, with the engine at full power, and it falls faster still. To escape, the pilot must do what feels most wrong.
  tilt:
    text: The **angle of attack** is the angle between a wing and the oncoming air. More tilt turns the air more, and gives more lift. But the air has to cling to the upper surface all the way down its back. Tilt too far and it breaks away. That is a **stall**.
    figure:
      alt: A wing section and a graph of its lift coefficient. Lift rises steadily with angle to 1.5 at 15 degrees. Beyond that, the upper flow breaks into eddies and lift falls.
      caption: An example wing.
      drawing:
        height: 270
        sliders:
          attack: { label: Angle of attack, min: 0, max: 24, step: 1, value: 8, unit: ° }
        let:
          tailY: 62 + 112*sind(attack)
          noseY: 62 - 38*sind(attack)
          separation: clamp((attack - 15)/4, 0, 1)
          wakeY: lerp(tailY - 12, 28, separation)
          coefficient: "attack <= 11 ? 0.2 + 0.1*attack : 0.9 + 0.6*exp(-((attack - 15)/6.28)^2)"
        readouts: { Lift coefficient: '{fixed(coefficient, 2)}' }
        svg: |
          <path d="M60 150V246H304" color=muted sw=1.2/>
          <g size=12 color=muted><repeat n=5><text x={60+i*50} y=258>{i*5}°</text></repeat><text x=44 y=190>1.0</text><text x=44 y=162>1.5</text><text x=44 y=218>0.5</text><text x=16 y=196 rotate=-90>Lift coefficient</text></g>
          <curve x="60+10*t" y="246-56*(t <= 11 ? 0.2 + 0.1*t : 0.9 + 0.6*exp(-((t - 15)/6.28)^2))" to=24 color=green sw=2.5/>
          <circle cx={60+10*attack} cy={246-56*coefficient} r=6 fill=orange-mid/>
          <path transform="translate(112 62) rotate({attack})" d="M-38 0C-38 -20 24 -28 112 0C50 2 -38 15 -38 0Z" fill=grey-mid/>
          <g color=blue sw=1.5>
            <arrow d="M6 {noseY}C56 {noseY} 62 {33-attack*0.3} 108 {33-attack*0.2}S190 {wakeY-(10+attack*0.4)*(1-separation)} 224 {wakeY}T312 {wakeY+(6+attack)*(1-separation)}"/>
            <arrow d="M6 {noseY-18}C56 {noseY-18} 62 {19-attack*0.3} 108 {19-attack*0.2}S190 {wakeY-17-(8+attack*0.4)*(1-separation)} 224 {wakeY-17}T312 {wakeY-17+(6+attack)*(1-separation)}"/>
            <arrow d="M6 82C110 76 150 {tailY+6-attack*0.4} 222 {tailY+14}L312 {tailY+16+attack*0.7}"/>
          </g>
          <repeat n=3><arrow if="separation > 0" transform="translate({188+i*44} {(tailY+wakeY)/2-8+i*6}) scale({0.4+separation*(0.45+i*0.15)})" d="M-16 0A16 16 0 1 1 0 16A11 11 0 0 1 0 -6" color=red/></repeat>
  pull-back:
    tap: This wing is at 20° and the plane is sinking fast. Which move gives it more lift?
    figure: { from: tilt, alt: A wing section with a slider for its angle and a graph of lift coefficient against angle., values: { attack: 20 } }
    answer: Lower the nose by 6°
    wrong:
      Raise the nose by 4°: That works below the peak. Here it deepens the stall.
      Lower the nose by 20°: The flow reattaches, but at 0° this wing gives very little lift.
    hint: Find which side of the peak the wing is on.
    why: At 14° the air follows the wing again, and the lift coefficient climbs from about 1.2 to nearly 1.5. Pilots practise pushing forwards in a stall until it overrides instinct.
  path:
    text: The angle is measured against the **oncoming air**, not the horizon. A sinking plane meets air from below, so it can be deeply stalled with its nose almost level. An aerobatic plane can point straight up without stalling, so long as it is also travelling straight up.
    figure:
      alt: A wing points 5 degrees above the horizon while it travels 20 degrees below it. Its angle of attack is the whole 25 degrees between those directions.
      drawing:
        height: 140
        svg: |
          <path d="M10 46H310" color=muted dashed sw=1.2/><text x=284 y=20 color=muted size=12>Horizon</text>
          <sector x=220 y=46 r=130 from=175 to=200 color=orange/>
          <path d="M220 46L30 29" sw=1.5/><path d="M90 46H220" color=muted dashed sw=1.2/>
          <arrow from=220,46 to=42,111 color=blue sw=3/>
          <path transform="translate(220 46) rotate(5) scale(0.7)" d="M-38 0C-38 -20 24 -28 112 0C50 2 -38 15 -38 0Z" fill=grey-mid/>
          <text x=70 y=16 bold>Points 5° up</text><text x=124 y=118 bold color=blue>Travels 20° down</text><text x=70 y=66 bold color=orange>25°</text>
  which-stalls:
    sort: Order these wings by their angle of attack.
    answer: ["Points 30° up, travels 28° up", "Points 6° up, travels level", "Points 8° up, travels 3° down", "Points 10° down, travels 30° down"]
    ends: [Smallest, Largest]
    hint: Find the gap between where each points and where it is going.
    why: The angles are 2°, 6°, 11° and 20°. If they stall at about 15°, the only stalled wing is the one that points at the ground.
  stall-speed:
    text: The slower a plane flies, the more tilt it needs to hold its weight. At some speed it is already at the peak of the curve, with nothing left. Setting lift equal to weight gives this **stall speed**, the slowest possible level flight.
    formula: v_{\text{stall}} = \sqrt{\frac{2W}{\rho\, A\, C_{\max}}}
    symbols: { W: weight, ρ: air density, A: wing area, C: lift coefficient at its peak }
    spoken: stall speed equals the square root of two W over rho A C max
  slowest:
    estimate: A plane weighs 9,000 N and has 16 m² of wing. Its peak lift coefficient is 1.5, and the air's density is 1.2 kg/m³. Find its stall speed.
    formula: stall-speed
    answer: 25
    unit: m/s
    tolerance: 0.04
    hint: Work out the fraction, then take its square root.
    why: 18,000 ÷ 28.8 = 625, and its square root is 25 m/s, or 90 km/h.
  flaps:
    text: A wing shaped for cruising would have to land dangerously fast. So before landing, **flaps** slide out and down from its back edge, and slats from its front. They make the wing larger and more curved, which raises the peak of its lift.
    icon: airplane-arrival
  with-flaps:
    gap: An airliner stalls at 90 m/s with flaps in. Putting them out gives 2.25 times the peak lift at any speed. It now stalls at ___ m/s.
    answer: 60
    wrong: [40, 45, 135]
    hint: Lift goes with the square of the speed.
    why: Speed squared can fall by 2.25 times, so the speed falls by √2.25 = 1.5 times. The brakes then have less than half as much energy to absorb.
