takeaway: A quadcopter steers only by changing four rotor speeds, using unequal thrust to tilt and unequal twist to turn on the spot.
keywords: [drone, quadcopter, helicopter, rotor, torque, tail rotor, hover, propeller, yaw]
steps:
  tail-rotor:
    title: What is the little rotor for?
    icon: helicopter
    text: A helicopter has a small propeller on its tail that blows sideways. It neither lifts the craft nor drives it forwards. What would happen without it?
    reveal: The cabin would **spin**. As the engine twists the main rotor one way, the rotor twists the cabin the other. This is reaction torque.
  tail-force:
    estimate: A helicopter's engine turns its rotor with a torque of 6,000 N m. Its tail rotor is 8 m from the main shaft. What sideways thrust keeps the cabin still?
    answer: 750
    unit: N
    tolerance: 0.03
    hint: Torque is force times distance.
    why: 6,000 ÷ 8 = 750 N. The tail rotor takes roughly a tenth of the engine's power and lifts nothing.
  four:
    text: A quadcopter has a neater answer. Two rotors spin clockwise and two anticlockwise, so their reaction torques cancel and all four can lift. It has no rudder and no hinges. Speeding up a motor does just two things, giving **more thrust** at that corner and **more twist** against its spin.
    figure:
      alt: A drone from above, facing up the page. Front-left rotor A and back-right rotor D spin clockwise. Front-right B and back-left C spin anticlockwise.
      drawing:
        height: 226
        let: { names: [A, B, C, D], directions: [1, -1, -1, 1] }
        svg: |
          <path d="M100 60L220 172M220 60L100 172" fill=none stroke=grey-mid sw=10/>
          <rect x=142 y=90 w=36 h=52 rx=14 fill=grey-mid/><circle cx=160 cy=96 r=6 fill=black opacity=0.6/>
          <arrow from=160,60 to=160,26/><text x=160 y=13 bold>Front</text>
          <repeat n=4>
            <g transform="translate({100+120*(i%2)} {60+112*floor(i/2)}) scale({directions[i]} 1)">
              <circle cx=0 cy=0 r=38 fill="{directions[i] > 0 ? 'orange' : 'teal'}-mid" opacity=0.25/>
              <path d="M0 0Q18 -12 36 -2Q18 6 0 0Q-18 12 -36 2Q-18 -6 0 0Z" fill="{directions[i] > 0 ? 'orange' : 'teal'}-mid"/><circle cx=0 cy=0 r=5 fill=ink/>
              <arrow d="M-39 -22A45 45 0 0 1 22 -39" color="{directions[i] > 0 ? 'orange' : 'teal'}" sw=2.5/>
            </g>
            <text x={42+236*(i%2)} y={60+112*floor(i/2)} bold size=17>{names[i]}</text>
          </repeat>
  pairs:
    match: Match the rotors that speed up to what the hovering drone does.
    figure: four
    answer:
      C and D: Tips its nose down
      A and B: Tips its nose up
      A and C: Tips to the right
      All four: Climbs
    hint: The side with the faster rotors rises.
    why: More thrust at the back tips the nose down, and more on the left tips it to the right. Each side has one rotor of each spin, so the twists still cancel.
  spin:
    tap: How can this drone turn clockwise on the spot, staying level and at the same height?
    figure: four
    answer: Speed up B and C, and slow A and D
    wrong:
      Speed up A and D, and slow B and C: Those two spin clockwise, so they twist the body anticlockwise.
      Speed up A and C, and slow B and D: That lifts the left side, and the twists still cancel.
      Speed up B and C only: It would turn the right way, but the extra thrust would make it climb.
    hint: The body is twisted against the spin of the faster rotors.
    why: B and C spin anticlockwise, so driving them harder twists the body clockwise. They are diagonally opposite, so nothing tilts, and slowing the others keeps the total thrust the same.
  lean:
    text: The rotors can push only along the drone's own upward axis. To go anywhere it must lean, so that part of the thrust points sideways. The upward part must still match the weight, so leaning takes more thrust.
    formula:
      - T\cos\theta &= m g
      - a &= g\tan\theta
    symbols: { T: total thrust, θ: lean, m: mass, a: sideways acceleration }
    spoken: T cos theta equals m g, and a equals g tan theta
    figure:
      alt: A drone weighing 10 newtons leans to the right while holding its height. The thrust needed and its sideways acceleration both grow with the lean.
      caption: This drone weighs 10 N. Drag is ignored.
      drawing:
        height: 190
        sliders:
          lean: { label: Lean, min: 0, max: 60, step: 5, value: 15, unit: ° }
        readouts: { Thrust: '{fixed(10/cosd(lean), 1)} N', Acceleration: '{fixed(9.8*tand(lean), 1)} m/s²' }
        svg: |
          <path d="M130 108V28H290" color=muted dashed sw=1.2/><text x=250 y=14 color=muted>10 N upwards</text>
          <g transform="translate(130 108) rotate({lean})">
            <path d="M-54 -10V0H54V-10M-14 6L-22 24M14 6L22 24" fill=none stroke=grey-mid sw=5/><rect x=-22 y=-9 w=44 h=20 rx=8 fill=grey-mid/>
            <ellipse cx=-54 cy=-13 rx=28 ry=3.5 fill=orange-mid/><ellipse cx=54 cy=-13 rx=28 ry=3.5 fill=teal-mid/>
            <path d="M-68 8v24M-54 12v28M-40 8v24M68 8v24M54 12v28M40 8v24" color=blue dashed sw=1.2/>
          </g>
          <arrow from=130,108 to={130+80*tand(lean)},28 color=green sw=4/>
  max-lean:
    gap: This 10 N drone's motors can give at most 16 N. To the nearest 5°, it can lean ___° without losing height.
    figure: lean
    answer: 50
    accept: [fifty]
    hint: Increase the lean until the thrust needed passes what the motors can give.
    why: At 50° it needs 15.6 N, and at 55° it would need 17.4 N. Racing drones carry motors that can lift many times their weight, so that they can lean almost flat.
  dash:
    timeline: A drone dashes forwards from one hover to another. Order what it does.
    answer:
      Back rotors speed up to tip the nose down: 0 s
      It gathers speed, leaning forwards: 1 s
      Front rotors speed up to tip the nose high: 3 s
      It slows, leaning backwards: 4 s
      It levels out and hovers: 6 s
    hint: It has no brakes. Every change of speed needs a lean first.
    why: To stop, it must point its thrust backwards, so it rears up like a horse. A computer makes these adjustments hundreds of times a second, as the drone has no natural balance. The times are examples.
