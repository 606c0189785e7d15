takeaway: In a PID controller the proportional term acts as a spring, the derivative as a damper, and the integral learns the steady load, though too much of it destabilises.
keywords: [PID, controller, tuning, drone, integral, derivative, proportional, windup, overshoot, hover]
steps:
  parcel:
    title: Hook a parcel on a hovering drone
    text: A 1 kg drone sets its extra thrust in proportion to how far it is below its target. That is exactly the law of a spring, and with air drag ignored, nothing damps it. Add a parcel, and the drone sags and bobs without end.
    figure:
      alt: A drone carrying a parcel hangs below a dashed target line, as if from an imaginary spring. The gap is the error.
      drawing:
        height: 170
        svg: |
          <path d="M20 24H300" color=muted dashed sw=1.5/><text x=62 y=12 color=muted>Target height</text>
          <path d="M160 24v6l10 4l-20 7l20 7l-20 7l20 7l-20 7l10 4v10" color=blue/>
          <path d="M100 80V92H220V80M144 98L136 116M176 98L184 116" fill=none stroke=grey-mid sw=5/><rect x=136 y=82 w=48 h=21 rx=8 fill=grey-mid/><ellipse cx=100 cy=77 rx=30 ry=3.5 fill=teal-mid/><ellipse cx=220 cy=77 rx=30 ry=3.5 fill=teal-mid/>
          <path d="M160 103V130" sw=1.5/><icon name=package x=160 y=146 size=40/><arrow from=268,26 to=268,92 both color=orange/><text x=294 y=58 color=orange bold>Error</text>
  terms:
    text: So add two more terms. The **derivative** term opposes the error's rate of change, like a damper made of software. The **integral** term adds up past error, and keeps growing for as long as any remains. Together they form a **PID controller**, by far the commonest kind in industry.
    formula: u = K_p\, e + K_i \!\int\! e\, dt + K_d\, \dot e
    symbols: { u: extra thrust, e: target minus height }
    spoken: u equals K p times e, plus K i times the integral of e, plus K d times e dot
    figure:
      alt: The drone's height after a 2 newton parcel is added. Three sliders set the proportional, integral and derivative gains. With Kp alone, it bobs for ever below the target. Raising Kd calms the bobbing. Raising Ki removes the sag, but feeds the bobbing unless Kd is large enough.
      caption: A 1 kg drone takes on 2 N at time zero. Gains are in SI units.
      plot:
        sliders:
          proportional: { label: Kp, min: 10, max: 30, step: 5, value: 10 }
          integral: { label: Ki, min: 0, max: 20, step: 2, value: 0 }
          derivative: { label: Kd, min: 0, max: 5, step: 1, value: 1 }
        let:
          linear: proportional - derivative^2/3
          constant: 2*derivative^3/27 - derivative*proportional/3 + integral
          radical: sqrt(constant^2/4 + linear^3/27)
          realPole: cbrt(radical - constant/2) - cbrt(radical + constant/2) - derivative/3
          sigma: -(derivative + realPole)/2
          omega: sqrt(proportional + realPole*(derivative + realPole) - sigma^2)
          amplitude: 200/((realPole - sigma)^2 + omega^2)
        x: { min: 0, max: 8, step: 2, title: Time (s) }
        y: { min: -45, max: 30, step: 20, title: Height from target (cm) }
        series: [{ y: 'amplitude*(exp(sigma*x)*(cos(omega*x) + (realPole - sigma)/omega*sin(omega*x)) - exp(realPole*x))', color: blue }]
  tune:
    tap: With Kp = 10, which setting returns this drone to its target height without lasting wobble?
    figure: terms
    answer: Ki = 8, Kd = 5
    wrong:
      Ki = 0, Kd = 5: It is smooth, but it stays 20 cm low. A damper exerts no force once the motion stops.
      Ki = 8, Kd = 0: With no damping, the integral term makes the swings grow.
      Ki = 20, Kd = 2: This sits right on the edge of stability, and swings for ever.
    hint: Cure the bounce first, and then the sag.
    why: Kd removes the oscillation, and Ki then lifts the drone back. That is also the usual order for tuning by hand.
  who-holds:
    estimate: A PID-controlled drone has settled exactly on target while carrying an extra 2 N. With Ki = 8 N per metre-second, what is the integral of its error?
    answer: 0.25
    unit: m s
    tolerance: 0.03
    hint: Which terms are zero when the error is steady at zero?
    why: P and D both give nothing, so the integral term alone holds the parcel, and 2 ÷ 8 = 0.25 m s. The controller has in effect weighed its load.
  cubic:
    text: Put the controller into Newton's law and transform it, and the poles solve a cubic. The three gains set its three lower coefficients. Trying s = iω finds the edge of stability. The integral acts on old news, so too much of it keeps pushing after the error has reversed.
    formula:
      - m s^3 + K_d s^2 + K_p s + K_i = 0
      - \text{stable if } 0 < m K_i < K_p K_d
    spoken: m s cubed plus K d s squared plus K p s plus K i equals zero, which is stable if m K i is positive and less than K p K d
  heavy:
    gap: A drone is tuned with Kp = 20, Ki = 15 and Kd = 3. It loses stability if its total mass reaches ___ kg.
    formula: cubic
    answer: 4
    accept: [four]
    hint: Make the two sides of the inequality equal.
    why: m × 15 = 20 × 3 gives 4 kg. Gains that are safe for an empty craft can be unstable for a loaded one.
  symptoms:
    match: A PID controller holds a drone's height. Match each symptom to the likeliest cure.
    answer:
      Hovers calmly but always 10 cm low: Raise Ki
      Bounces after every gust, with Ki at zero: Raise Kd
      Motors twitch with every flicker of the sensor: Lower or filter Kd
      Swings grow, though P and D alone were calm: Lower Ki
    hint: One term responds to lasting error, and one to rapid change.
    why: The integral removes offsets but adds lag. The derivative damps motion, but it also magnifies noise, because small, fast jitters have steep slopes.
  windup:
    text: Real motors have limits, but an integral does not. If the error cannot be corrected, it goes on accumulating, and can be paid off only by error of the opposite sign. This is **windup**. Practical controllers stop integrating while their output is at its limit.
  held-down:
    timeline: A drone with no protection against windup is held below its target, then released. Order what happens.
    answer:
      The integral swells while the motors run flat out: 0 s
      Released, it passes the target at full thrust: 10 s
      Far too high, it drains the integral: 12 s
      It sinks back and settles: 18 s
    hint: The integral starts to shrink only when the error changes sign.
    why: On reaching the target, the integral is at its very largest. The drone must spend time above the target to cancel the time that it spent below. The times are illustrative.
