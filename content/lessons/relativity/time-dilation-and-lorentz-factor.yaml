takeaway: A clock that moves past you runs slow by the Lorentz factor, which is almost 1 at everyday speeds and grows without limit near the speed of light.
keywords: [time dilation, Lorentz factor, gamma, light clock, proper time, moving clocks, slow time, space travel]
steps:
  light-clock:
    title: The simplest clock
    text: Bounce a pulse of light between two mirrors, and call each crossing a tick. Now let the clock fly past you. To keep up with its mirrors, the pulse must follow a longer, slanting path. It cannot go any faster than c, so each tick must **take longer**.
    figure:
      alt: A light pulse crosses from a lower mirror to an upper one while both move right. Its slanting path is the long side of a right-angled triangle, with the gap between the mirrors as the upright side and the clock's movement as the base.
      drawing:
        height: 186
        sliders:
          speed: { label: Clock's speed, min: 0.3, max: 0.9, step: 0.05, value: 0.75, unit: c }
        let: { gamma: 1/sqrt(1-speed^2), startX: 156 - 55*speed*gamma, endX: 156 + 55*speed*gamma }
        readouts: { Slant compared with gap: '× {fixed(gamma, 2)}' }
        svg: |
          <path d="M{startX} 140H{endX}V30Z" fill=surface/>
          <repeat n=2><g transform="translate({i == 0 ? startX : endX} 0)" opacity={0.45+0.55*i}><rect x=-17 y=22 w=34 h=8 rx=2 fill=grey/><rect x=-17 y=141 w=34 h=8 rx=2 fill=grey/></g></repeat>
          <path d="M{endX} 30V140" color=teal dashed/><arrow from={startX},158 to={endX},158 color=blue/>
          <arrow from={startX},140 to={endX},31 color=orange sw=3.5/>
          <g bold size=15><text x=136 y=74 color=orange>c t</text><text x={endX+20} y=86 color=teal>c τ</text><text x=156 y=174 color=blue>v t</text></g>
  derive:
    text: On board, a tick lasts τ (tau), so the gap is cτ. For you it lasts t, during which the light goes ct and the clock goes vt. Pythagoras gives the rest. The stretch γ (gamma) is the **Lorentz factor**, and τ is the clock's own **proper time**.
    formula:
      - (ct)^2 = (c\tau)^2 + (vt)^2
      - t = \gamma\,\tau, \quad \gamma = \frac{1}{\sqrt{1 - v^2/c^2}}
    spoken: the square of c t equals the square of c tau plus the square of v t. So t equals gamma tau, where gamma is one over the square root of the difference one minus v squared over c squared
  egg:
    estimate: A ship passes you at 0.6c. Its cook boils an egg for 4 minutes by the ship's clock. How long does that take in your frame?
    formula: derive
    answer: 5
    unit: min
    tolerance: 0.02
    hint: Start by working out 1 − 0.6², and take its square root.
    why: √(1 − 0.36) = 0.8, so γ = 1.25, and 1.25 × 4 = 5 minutes.
  wristwatch:
    tap: A light clock on a fast ship runs slow in your frame. Why must the pilot's wristwatch and heartbeat slow by exactly the same factor?
    answer: A mismatch would reveal her steady motion to her
    wrong:
      High speed puts a strain on all moving parts: Steady motion strains nothing. In her frame she is at rest.
      Their light takes longer and longer to reach you: The slowing is what remains after you have corrected for that delay.
    hint: Imagine her comparing the two clocks with the blinds down.
    why: If her clocks disagreed, she could measure her speed without looking outside, which the principle of relativity forbids. So every process slows alike, and she notices nothing.
  curve:
    text: At a tenth of the speed of light, γ is only 1.005. An airliner's clock loses about a nanosecond an hour through its speed. Almost all the growth is packed into the last few per cent below c.
    figure:
      alt: The Lorentz factor against speed. It stays close to 1 up to half the speed of light, is 1.67 at 0.8c and 2.29 at 0.9c, and climbs past 7 at 0.99c.
      plot:
        sliders:
          speed: { label: Speed, min: 0.6, max: 0.99, step: 0.01, value: 0.7, unit: c }
        let: { gamma: 1/sqrt(1-speed^2) }
        readouts: { Lorentz factor: '{fixed(gamma, 2)}' }
        x: { min: 0, max: 1, step: 0.2, title: Speed (c) }
        y: { min: 0, max: 8, ticks: [1, 2, 4, 6, 8], title: Lorentz factor }
        series: [{ y: 1/sqrt(1-x^2), to: 0.992, color: purple }]
        points: [{ x: speed, y: gamma, guides: true, color: orange }]
  half-rate:
    gap: A clock runs at half the rate of yours when it passes you at about ___.
    figure: curve
    answer: 0.87c
    wrong: [0.50c, 0.71c, 0.97c]
    hint: Each of its ticks must take twice as long.
    why: γ = 2 needs v²/c² = ¾, so v = 0.866c. At half the speed of light, γ is only 1.15.
  timers:
    timeline: Four ships pass you together, and each starts a timer. Order the timers by when they ring in your frame.
    figure: curve
    answer: { "A 4 s timer at 0.6c": 5 s, "A 6 s timer at walking pace": 6 s, "A 1 s timer at 0.99c": 7.1 s, "A 6 s timer at 0.8c": 10 s }
    hint: Multiply each setting by the Lorentz factor for its speed.
    why: The factors are 1.25, 1, 7.1 and 1.67. The shortest timer is stretched so much that it rings third.
  mutual:
    text: In the pilot's frame, you are the one who is moving. Does she find that your clock runs fast?
    reveal: She finds that it runs **slow**. To rate a passing clock, you compare it with two synchronised clocks of your own, and each of you says that the other's pair is out of step.
    icon: mantelpiece-clock
