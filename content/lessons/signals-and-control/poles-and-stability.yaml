takeaway: Each root of a transfer function's denominator is a natural motion, and the system is stable only if every one has a negative real part.
keywords: [poles, stability, s-plane, unstable, characteristic equation, balancing, inverted pendulum, oscillation, complex roots]
steps:
  broom:
    title: One sign apart
    text: Hang a stick from your fingers and it stays put. Balance it on your palm and it falls. For small angles their equations differ by one sign. Try θ = eˢᵗ in each. The hanging stick gives imaginary values of s, and the balanced one gives a **positive** value.
    figure:
      alt: A hanging stick is pulled back towards the vertical, and has s equal to plus or minus 3i. A balanced stick is pulled away from the vertical, and has s equal to plus or minus 3.
      drawing:
        height: 190
        svg: |
          <path d="M80 16V132M232 12V126" color=muted dashed sw=1.2/><rect x=50 y=6 w=60 h=8 rx=3 fill=grey-mid/><rect x=202 y=128 w=60 h=8 rx=3 fill=grey-mid/>
          <path d="M80 16L112 116M232 126L264 26" fill=none stroke=brown-mid sw=6/><circle cx=112 cy=116 r=11 fill=teal-mid/><circle cx=264 cy=26 r=11 fill=red-mid/>
          <arrow d="M98 121Q82 125 62 122" color=teal sw=3/><arrow d="M278 31Q294 38 306 52" color=red sw=3/>
          <text x=80 y=164>θ″ = −9θ<br/><b>s = ±3i</b></text><text x=232 y=164>θ″ = +9θ<br/><b>s = ±3</b></text>
  plane:
    text: These values are the **poles**, the roots of the transfer function's denominator. Each is a motion that the system can make with no input. A pole at σ ± iω gives the motion below. Its real part sets growth or decay, and its imaginary part the rate of oscillation.
    formula: y(t) = e^{\sigma t}\cos\omega t
    spoken: y equals e to the sigma t times cos omega t
    figure:
      alt: A pair of poles on the complex plane, beside the motion that they cause. The motion shrinks with time when the poles are left of the vertical axis, and grows when they are right of it. The farther they are from the horizontal axis, the faster it swings.
      drawing:
        height: 190
        sliders:
          sigma: { label: Real part σ, min: -2, max: 0.5, step: 0.1, value: -0.6 }
          omega: { label: Imaginary part ω, min: 0, max: 10, step: 1, value: 7 }
        svg: |
          <rect x=4 y=8 w=96 h=156 fill=teal-soft/><rect x=100 y=8 w=40 h=156 fill=red-soft/><path d="M4 86H140M100 8V164M160 8V164M160 86H316" color=muted sw=1.2/>
          <g size=12 color=muted><text x=20 y=177>−2</text><text x=60 y=177>−1</text><text x=100 y=177>0</text><text x=132 y=177>σ</text><text x=238 y=177>3 seconds</text></g>
          <repeat n=2><path d="M{94+40*sigma} {80+(2*i-1)*6.8*omega}l12 12m0 -12l-12 12" color=purple sw=3/></repeat>
          <curve x="160+51*t" y="86-40*exp(sigma*t)*cos(omega*t)/max(1,exp(3*sigma)/1.95)" to=3 color=purple sw=2.5/>
  motions:
    match: Match each set of poles to its motion.
    figure: plane
    answer:
      "−2": Fades without swinging
      −0.5 ± 8i: Rings and fades
      ±8i: Rings for ever
      0.4 ± 8i: Swings ever wider
    hint: Read the real and imaginary parts separately.
    why: A negative real part decays, zero persists and a positive one grows. Only poles off the real axis oscillate.
  all-of-them:
    text: Any small disturbance stirs up every natural motion a little. So a system is **stable** only if all its poles lie in the left half of the plane. Among stable poles, the one nearest the imaginary axis lingers longest, and takes about 4/|σ| seconds to fade to 2%.
  which-stable:
    tap: Which of these systems is stable?
    answer: (s − 1) / (s² + 3s + 2)
    wrong:
      (s + 1) / (s² + s − 2): The denominator is (s + 2)(s − 1), and the pole at +1 grows.
      (s + 3) / (s² − 2s + 5): Its poles are 1 ± 2i, a growing oscillation.
      1 / ((s + 100)(s − 0.01)): A fast stable pole cannot make up for a slow unstable one.
    hint: Only the roots of the denominator count.
    why: s² + 3s + 2 = (s + 1)(s + 2), so its poles are −1 and −2. A root of the numerator shapes the response, but cannot make it grow.
  settle:
    sort: Order these stable systems by how long they take to settle.
    answer: [Poles at −5 ± 40i, Poles at −3 and −4, Poles at −1 ± i, Poles at −0.2 and −50]
    ends: [Quickest, Slowest]
    hint: For each, find the real part closest to zero.
    why: The slowest real parts are −5, −3, −1 and −0.2, giving roughly 0.8, 1.3, 4 and 20 s.
  move-them:
    text: Feedback **moves poles**. Shift your palm in proportion to the stick's lean, with gain K, and to its rate of lean, with gain D. Those terms join the equation, and you now choose its roots. This is how a rocket stays upright on its exhaust.
    formula:
      - \ddot\theta = 9\theta - K\theta - D\dot\theta
      - s^2 + Ds + (K - 9) = 0
    spoken: theta double dot equals nine theta minus K theta minus D theta dot, so s squared plus D s plus K minus nine equals zero
  place:
    gap: A balancing robot has poles given by s² + 4s + (K − 9) = 0. To put both of them at −2, choose K = ___.
    answer: 13
    accept: [thirteen]
    hint: Expand (s + 2)² and compare the constants.
    why: (s + 2)² = s² + 4s + 4, so K − 9 = 4. Any K below 9 leaves a positive pole, because gravity topples the robot harder than the motor rights it.
  pencil:
    estimate: A pencil balanced on its point has a pole at about +10 per second. How long does its lean take to double?
    text: ln 2 is about 0.69.
    answer: 0.069
    unit: s
    tolerance: 0.06
    hint: Solve for when the exponential equals two.
    why: Doubling needs 10t = ln 2, so t = 0.069 s. That is well inside your reaction time, which is why you can balance a broom but not a pencil.
