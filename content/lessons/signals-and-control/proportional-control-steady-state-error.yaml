takeaway: A proportional controller pushes only while there is an error, so any steady load leaves a steady error that higher gain shrinks but never removes.
keywords: [cruise control, feedback, proportional control, gain, steady-state error, closed loop, disturbance, setpoint, droop]
steps:
  loop:
    title: The simplest cruise control
    text: Measure the speed, subtract it from the target, and push with a force proportional to that **error**. This controller knows nothing about hills, wind or passengers, yet it reacts to them all. Will it hold the speed that you set?
    reveal: Never quite. At zero error it would push with **zero force**, and drag would slow the car.
    figure:
      alt: A feedback loop. Speed is subtracted from the target to give an error. A gain K turns the error into a force on a car climbing a hill, and the car's speed is fed back.
      drawing:
        height: 140
        svg: |
          <arrow from=4,60 to=44,60/><text x=26 y=40 size=12>Target</text><circle cx=58 cy=60 r=13/><text x=58 y=60 bold>Σ</text><text x=46 y=86 bold>−</text>
          <arrow from=72,60 to=112,60 size=12>Error</arrow><box x=132 y=60 w=36 h=36 color=blue bold>K</box><arrow from=152,60 to=196,60 size=12>Force</arrow>
          <path d="M198 88L268 73V88Z" fill=green-mid/><g transform="rotate(-12 232 56)"><icon name=automobile x=228 y=56 size=60 flip/></g>
          <arrow from=270,60 to=316,60/><text x=294 y=42 size=12>Speed</text><arrow d="M288 60V116H58V75" color=purple/><text x=170 y=129 size=12 color=purple>Measured speed</text>
  needed:
    estimate: A cruise control pushes with 500 N for each m/s of error. To hold a steady speed, the car needs 1,400 N. How far below the target does it settle?
    answer: 2.8
    unit: m/s
    tolerance: 0.02
    hint: What error would produce just that force?
    why: 1,400 ÷ 500 = 2.8 m/s, about 10 km/h. The error is what keeps the engine pushing.
  solve:
    text: Write Newton's law with a drag of bv and a hill that pulls back with force d. In the steady state the acceleration is zero, which gives the **steady-state error**. The gain K appears only in the denominator. It also shortens the time constant, from m/b to m/(b + K).
    formula:
      - m\dot v = K(r - v) - bv - d
      - r - v = \frac{br + d}{b + K}
    symbols: { r: target speed, v: actual speed, m: mass }
    spoken: m v dot equals K times the difference r minus v, minus b v, minus d, so the steady error is the sum of b r and d, over the sum of b and K
    figure:
      alt: A car's speed runs below its target of 30 metres per second, and sinks to a lower level when a hill starts at 5 seconds. More gain brings both levels closer to the target.
      caption: "m = 1,000 kg, b = 50 N s/m, and the hill adds d = 1,000 N."
      plot:
        sliders:
          gain: { label: Gain K, min: 200, max: 3200, step: 250, value: 450, unit: N s/m }
        let: { total: gain + 50 }
        readouts: { Error on the flat: '{fixed(1500/total, 2)} m/s', On the hill: '{fixed(2500/total, 2)} m/s' }
        x: { min: 0, max: 20, step: 5, title: Time (s) }
        y: { min: 18, max: 32, ticks: [20, 25, 30], title: Speed (m/s) }
        series: [{ y: '30 - 1500/total - 1000/total*(1 - exp(-max(0, x - 5)*total/1000))', color: blue }]
        guides: [{ y: 30, label: Target }, { x: 5, label: Hill }]
  specification:
    gap: To keep this car within 1 m/s of its 30 m/s target on the hill, K must be at least ___ N s/m.
    figure: solve
    answer: 2450
    wrong: [950, 1450, 2950]
    hint: The controller must cover both the drag and the hill.
    why: (50 × 30 + 1,000) ÷ (50 + K) = 1 gives K = 2,450. Halving the error again would take twice the gain.
  general:
    text: Every loop works this way. Let L be the **loop gain**, the product of all the blocks around it. The output is L times the error, and the error is the target minus the output. Solving gives a central formula of control.
    formula: \frac{Y}{R} = \frac{L}{1 + L} \qquad \frac{E}{R} = \frac{1}{1 + L}
    symbols: { Y: output, R: target, E: error }
    spoken: output over target is L over the sum of one and L, and error over target is one over that same sum
  errors:
    match: Match each loop gain L(s) to its steady error for a constant target.
    formula: general
    answer:
      1 / (s + 1): 50%
      18 / (s + 2): 10%
      99 / (5s + 1): 1%
      2 / s: 0%
    hint: Let s shrink to zero.
    why: The steady loop gains are 1, 9, 99 and infinity. An integrator, 1/s, has unlimited gain for a constant signal, which is a strong hint at the cure.
  downhill:
    tap: A car with proportional cruise control, which can also brake, descends a hill so steep that it needs steady braking. Where does its speed settle?
    answer: Above the target
    wrong:
      Below the target: Below the target, this controller pushes forwards.
      Exactly on the target: There it would neither push nor brake, and the hill would speed the car up.
      It never settles: The braking grows with the excess speed until the forces balance.
    hint: What sign must the error have to command a backward force?
    why: It brakes only when it is going too fast. The error always takes whatever size and sign will produce the force that the load demands.
  limit:
    text: Why not make K a million? The controller would multiply every flicker of the speed sensor into a lurch, and demand forces that no engine has. Real engines also respond late, and high gain with delay makes a loop oscillate.
    icon: warning
  jitter:
    estimate: A cruise control's speed sensor jitters by 0.1 m/s. With a proportional gain of K = 20,000 N s/m, what jolt of acceleration does that command in a 1,000 kg car?
    answer: 2
    unit: m/s²
    tolerance: 0.03
    hint: The controller cannot tell noise from real error.
    why: The force jumps by 2,000 N, giving 2 m/s², like stamping on the pedal at random. That is the price of an error of about 0.1 m/s.
