takeaway: When one quantity drives a second, which drives a third, their rates of change multiply.
keywords: [chain rule, composite function, related rates, gears, differentiate, function of a function, ripple]
steps:
  gears:
    title: Three gears
    text: Gear u turns twice as fast as gear x. Gear y turns one and a half times as fast as u. If you give x one full turn, how many turns does y make?
    reveal: "**Three.** The rates multiply, 2 × 1.5. They do not add."
    figure:
      alt: Three meshed gears with 30, 15 and 10 teeth, named x, u and y. Each has a pointer that shows how far it has turned.
      drawing:
        height: 192
        sliders:
          turn: { label: Turn x, min: 0, max: 120, step: 5, value: 30, unit: ° }
        let: { centres: [85, 198, 261], teeth: [30, 15, 10], rates: [1, -2, 3], phases: [6, 6, 0], hues: [blue, teal, orange], names: [x, u, y] }
        svg: |
          <repeat n=3 as=j>
            <g transform="translate({centres[j]+8} 86) rotate({rates[j]*turn})" fill={hues[j]}-mid>
              <circle r={2.5*teeth[j]-4} fill={hues[j]}-mid/>
              <repeat n={teeth[j]}><path transform="rotate({360*i/teeth[j]+phases[j]})" d="M-4.8 {5-2.5*teeth[j]}l2.6 -9h4.4l2.6 9Z"/></repeat>
              <path d="M0 0V{9-2.5*teeth[j]}" stroke=white sw=4/><circle r=5 fill=white/>
            </g>
            <text x={centres[j]+8} y=179 color={hues[j]} bold>{names[j]}: {abs(rates[j])*turn}°</text>
          </repeat>
  rule:
    text: Functions link up like gears. A small nudge to x is scaled by one derivative on its way to u, and scaled again on its way to y. This is the **chain rule**.
    formula: \frac{dy}{dx} = \frac{dy}{du} \times \frac{du}{dx}
    spoken: d y by d x equals d y by d u times d u by d x
  balloon:
    estimate: A weather balloon rises at 0.3 km a minute. The air gets 6 °C colder for each kilometre of height. How fast does the balloon's thermometer fall?
    answer: 1.8
    unit: °C per minute
    tolerance: 0.02
    hint: Time drives height, and height drives temperature.
    why: 6 °C per km × 0.3 km per minute = 1.8 °C per minute. The kilometres cancel, just as du seems to in the rule.
  inside-out:
    text: The rule unlocks any function wrapped inside another. For y = (x² + 1)³, call the inside u, so that y = u³. Differentiate the outside, **leaving the inside as it is**. Then multiply by the derivative of the inside.
    formula:
      - \frac{dy}{dx} &= 3u^2 \times 2x
      - '&= 6x\,(x^2 + 1)^2'
    spoken: d y by d x equals three u squared times two x, which is six x times the square of the sum x squared plus one
  bracket:
    tap: What is the derivative of (5x + 2)⁴?
    answer: 20(5x + 2)³
    wrong:
      4(5x + 2)³: That is the rate with respect to the bracket. The bracket itself moves five times as fast as x.
      4 × 5³: The outer derivative is taken at the original inside, not at its derivative.
      4(5x + 2)³ + 5: Linked rates multiply, as with gears.
    hint: Name the bracket u, and find the two rates separately.
    why: The outside gives 4(5x + 2)³ and the inside gives 5. Their product is 20(5x + 2)³.
  ripple:
    text: Unlike a gear ratio, a derivative can change as you go. This ripple's radius grows at a steady 0.5 m/s. Its area πr² grows by 2πr for each metre of radius, so the same step outwards adds more when the circle is bigger.
    formula: \frac{dA}{dt} = \frac{dA}{dr} \times \frac{dr}{dt} = 2\pi r \times 0.5
    spoken: d A by d t equals two pi r times 0.5
    figure:
      alt: A circular ripple spreads across a pond. A ring of constant width at its edge covers more area as the circle grows.
      drawing:
        height: 204
        sliders:
          time: { label: Time, min: 2, max: 12, step: 1, value: 6, unit: s }
        let: { radius: time/2 }
        readouts: { Radius: '{radius} m', Area grows at: '{fixed(pi*radius, 1)} m²/s' }
        svg: |
          <rect x=4 y=2 w=312 h=200 rx=14 fill=blue-soft/>
          <sector x=34 y=166 r=20 from=40 to=375 fill=green-mid/><sector x=288 y=34 r=17 from=220 to=555 fill=green-mid/>
          <repeat n={time-1}><circle cx=160 cy=102 r={7.8*(i+1)} fill=none stroke=blue-mid sw=1 opacity={(i+1)/time}/></repeat>
          <circle cx=160 cy=102 r={7.8*time} fill=none stroke=blue-mid sw=7.8/>
          <path d="M160 102h{7.8*time}" color=orange sw=2.5/><circle cx=160 cy=102 r=3 fill=orange/>
  later:
    gap: A ripple's radius grows at a steady rate from zero. After 9 s, its area is growing ___ times as fast as it was after 3 s.
    figure: ripple
    answer: 3
    wrong: [1, 6, 9]
    hint: One link in the chain is constant. How does the other depend on the radius?
    why: The rate is 2πr times a constant, and r has tripled. The area itself is nine times as big, but its rate of growth is three times as big.
  practice:
    sort: Order these functions by their gradient at x = 1.
    answer: [(2 − x)⁵, (x + 1)², (x³ + 1)², (3x + 1)²]
    ends: [Lowest, Highest]
    hint: For each, find the outer rate and the inner rate at that point, then multiply them.
    why: Outer times inner gives 5 × (−1) = −5, then 4 × 1 = 4, then 4 × 3 = 12, and 8 × 3 = 24. An inside that runs backwards reverses the sign.
