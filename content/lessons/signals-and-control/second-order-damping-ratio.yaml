takeaway: Any mass, spring and damper is summed up by two numbers, a natural frequency that sets its pace and a damping ratio that sets its overshoot.
keywords: [damping ratio, suspension, shock absorber, natural frequency, overshoot, critical damping, spring, second-order, bounce]
steps:
  corner:
    title: Press on the bonnet and let go
    text: A healthy car rises and stops. A worn one keeps nodding. Model one corner as a mass on a spring, which resists displacement, and a **damper**, a piston in oil that resists velocity. Newton's second law then gives a second-order differential equation.
    formula: m\ddot x + c\dot x + kx = 0
    symbols: { x: displacement from rest, m: mass, c: damping coefficient, k: spring stiffness }
    spoken: m x double dot plus c x dot plus k x equals zero
    figure:
      alt: One corner of a car. A body of mass m rests on a coil spring k and a damper c, side by side above a wheel that approaches a kerb.
      drawing:
        height: 220
        svg: |
          <path d="M4 204H236V188H316V216H4Z" fill=grey-soft/>
          <path d="M70 12H190Q238 14 244 40V58H70Z" fill=red-mid/><ellipse cx=234 cy=38 rx=6 ry=8 fill=yellow-mid/><text x=150 y=36 bold color=black>Mass m</text>
          <circle cx=156 cy=170 r=27 fill=grey-soft stroke=grey-mid sw=14/><path d="M122 126H190M156 126V170" sw=4/><circle cx=156 cy=170 r=6 fill=ink/>
          <path d="M122 58v6l14 5l-28 9l28 9l-28 9l28 9l-28 9l14 5v7" color=blue sw=3/>
          <rect x=179 y=80 w=22 h=36 color=orange/><path d="M190 58V96M183 96H197M190 116V125" color=orange sw=3/>
          <text x=68 y=92 bold color=blue>Spring k</text><text x=246 y=98 bold color=orange>Damper c</text><arrow from=44,54 to=44,16/><text x=30 y=36 bold>x</text>
  two-numbers:
    text: Divide by m, and the three constants collapse into two. The **natural frequency** ωₙ is how fast it would oscillate with no damper, in radians per second. The **damping ratio** ζ has no units, and it alone decides the shape of the motion.
    formula:
      - \ddot x + 2\zeta\omega_n\dot x + \omega_n^2 x = 0
      - \omega_n = \sqrt{\frac{k}{m}} \qquad \zeta = \frac{c}{2\sqrt{km}}
    spoken: omega n is the square root of k over m, and zeta is c over twice the square root of k m
  find-zeta:
    estimate: A car's corner has m = 400 kg, k = 25,600 N/m and c = 1,920 N s/m. What is its damping ratio, as a percentage?
    formula: two-numbers
    answer: 30
    unit: "%"
    tolerance: 0.03
    hint: The square roots of m and k are both whole numbers.
    why: 2√(km) = 2 × 160 × 20 = 6,400, and 1,920 ÷ 6,400 = 0.3. Its natural frequency is 8 rad/s, or 1.3 Hz. Both are typical of a family car.
  response:
    text: Try x = eˢᵗ, and you get a quadratic for s. For ζ below 1 its roots are complex, and the motion is a decaying oscillation. Above 1 they are real, and it creeps without overshooting. The boundary, ζ = 1, is **critical damping**.
    formula: s = -\zeta\omega_n \pm \omega_n\sqrt{\zeta^2 - 1}
    spoken: s equals minus zeta omega n, plus or minus omega n root zeta squared minus one
    figure:
      alt: A car body released from 10 cm below rest returns to zero. With a small damping ratio it overshoots and rings. With a large one it creeps up slowly.
      caption: Released from 10 cm down, with ωₙ = 8 rad/s.
      plot:
        sliders:
          zeta: { label: Damping ratio ζ, min: 0.1, max: 3, step: 0.1, value: 0.2 }
        let: { root: 'max(0.001, sqrt(abs(1 - zeta^2)))' }
        readouts: { Overshoot: '{zeta < 1 ? fixed(100*exp(-pi*zeta/root), 1) : 0}%' }
        x: { min: 0, max: 2.5, step: 0.5, title: Time (s) }
        y: { min: -10, max: 8, step: 5, title: Height (cm) }
        series: [{ y: '-10*exp(-8*zeta*x)*(zeta < 1 ? cos(8*root*x) + zeta/root*sin(8*root*x) : cosh(8*root*x) + zeta/root*sinh(8*root*x))', color: blue }]
  five-per-cent:
    gap: To one decimal place, the smallest damping ratio that keeps the overshoot under 5% is ___.
    figure: response
    answer: 0.7
    hint: Raise the damping and watch the first peak.
    why: The overshoot is exp(−πζ/√(1 − ζ²)), which is 4.6% at 0.7. Instrument needles and servos are often tuned here, since it arrives sooner than critical damping does.
  too-much:
    tap: A mechanic replaces critically damped shock absorbers with ones that have three times the damping. How does the body now return after a dip?
    figure: { from: response, alt: The height of a released car body against time. A slider sets the damping ratio., values: { zeta: 1 } }
    answer: Much more slowly
    wrong:
      About three times as fast: A damper resists all motion, including the motion back to rest.
      Just as fast, with less overshoot: There was no overshoot left to remove.
      With a faster oscillation: Above critical damping, the roots are real and nothing oscillates.
    hint: Look at the root that is closer to zero.
    why: At ζ = 3 the slow root is only −0.17ωₙ, against −ωₙ at critical damping. The spring has to force the piston through treacle.
  loaded:
    sort: A suspension has ζ = 0.4. Order these changes by the damping ratio that results.
    formula: two-numbers
    answer: [Four times the mass, A spring twice as stiff, "Mass, spring and damper all doubled", A damper twice as strong]
    ends: [Bounciest, Most damped]
    hint: Mass and stiffness sit under a square root, on the bottom.
    why: The ratios become 0.2, 0.28, 0.4 and 0.8. A heavily loaded van wallows even though its dampers are unchanged.
  everywhere:
    text: The same equation governs a swaying tower, a door closer and a circuit with a coil and a capacitor. Once you know ωₙ and ζ, you know how any of them will move, without knowing what it is made of.
  devices:
    match: Match each device to the damping ratio that suits it.
    answer:
      A tuning fork that rings on: "0.0001"
      A tower that sways a dozen times after a gust: "0.02"
      A car that overshoots about once: "0.4"
      A door that must never swing past shut: "1.2"
    hint: The number of visible swings is very roughly 1 ÷ (3ζ).
    why: With light damping, the amplitude falls by a fraction 2πζ in each cycle. A fork rings for thousands of cycles and a tower for tens, while the door needs ζ of at least 1.
