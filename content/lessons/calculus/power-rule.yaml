takeaway: The derivative of xⁿ is nxⁿ⁻¹, because nudging x adds one thin layer for each of its n factors.
keywords: [power rule, differentiate, derivative, polynomial, x squared, x cubed, square root, approximation]
steps:
  patio:
    title: Where does the 2 come from?
    text: The derivative of x² is 2x. To see why, lengthen a square's side by a little, h. It gains **two strips**, each x long, and a corner. Make h small. The strips thin out, but the corner shrinks both ways at once and soon counts for nothing beside them.
    figure:
      alt: A square of side x gains two strips of area x times h and a small corner of area h squared.
      drawing:
        height: 210
        sliders:
          h: { label: Nudge h (x is 10), min: 0.2, max: 3, step: 0.2, value: 2.4 }
        readouts: { Two strips: '{20*h}', Corner: '{h*h}', Gain ÷ h: '{20+h}' }
        svg: |
          <rect x=66 y=48 w=140 h=140 color=blue sw=1.5/><text x=136 y=118 size=20 bold>x²</text>
          <text x=136 y=200 bold>x</text><text x=54 y=118 bold>x</text>
          <rect x=207 y=48 w={14*h} h=140 fill=orange-mid/><rect x=66 y={47-14*h} w=140 h={14*h} fill=orange-mid/>
          <rect x=207 y={47-14*h} w={14*h} h={14*h} fill=purple-mid/>
          <text x={222+14*h} y=118 color=orange bold>xh</text><text x=52 y={47-7*h} color=orange bold>xh</text><text x={222+14*h} y={47-7*h} color=purple bold>h²</text>
  tile:
    estimate: A square's side grows from 50 cm to 50.1 cm. By about how much does its area grow?
    answer: 10
    unit: cm²
    tolerance: 0.02
    hint: Count the thin strips and ignore the corner.
    why: Two strips of 50 × 0.1 give 10 cm². The corner adds only 0.01 cm² more.
  cube:
    text: Now nudge a cube. It grows in three directions, so it gains **three slabs**, each with area x². The slivers along the edges contain h² or h³, and fade away in the limit. So the derivative of x³ is 3x².
    figure:
      alt: A cube of side x with three thin square slabs floating beside its top, left and right faces.
      drawing:
        height: 240
        svg: |
          <g transform="translate(160 138)">
            <path d="M0 -56L48 -28V28L0 56L-48 28V-28Z" fill=blue-mid/><path d="M0 -56L48 -28L0 0L-48 -28Z" fill=white opacity=0.35/><path d="M0 0L48 -28V28L0 56Z" fill=black opacity=0.2/>
            <repeat n=3><g transform="rotate({120*i}) translate(0 -72)">
              <path d="M0 -56L48 -28v8L0 8L-48 -20v-8Z" fill=orange-mid/><path d="M48 -28v8L0 8L-48 -20v-8L0 0Z" fill=black opacity=0.22/>
            </g></repeat>
            <g color=black bold size=15><text x=0 y=-28>x³</text><text x=0 y=-100>x²h</text><text x=87 y=50>x²h</text><text x=-87 y=50>x²h</text></g>
          </g>
  rule:
    text: The pattern continues. A power xⁿ has n factors to nudge, and each nudge is multiplied by the other n − 1. This is the **power rule**. In a sum, treat each term separately. Multipliers stay in place, and a constant contributes nothing, because it never changes.
    formula:
      - \frac{d}{dx}\, x^n = n\, x^{n-1}
      - \frac{d}{dx}\,(2x^3 + 5x + 9) = 6x^2 + 5
    spoken: the derivative of x to the n is n x to the n minus one. The derivative of two x cubed plus five x plus nine is six x squared plus five
  pairs:
    match: Match each function to its derivative.
    answer:
      x⁴: 4x³
      4x³: 12x²
      2x² + 4: 4x
      4x − 3: '4'
    hint: Multiply by the power, then lower it by one. A plain x is x¹.
    why: Each power comes down as a multiplier. The constants +4 and −3 only move a graph up or down, which leaves its gradient alone.
  arrow:
    gap: An arrow shot straight up is 40t − 5t² metres high after t seconds. At t = 3 it is still rising, at ___ m/s.
    answer: 10
    accept: [ten]
    hint: Differentiate first, and put in the time afterwards.
    why: The velocity is 40 − 10t, which is 10 m/s at t = 3. Putting 3 into the original formula gives the height, 75 m.
  other-powers:
    text: The rule also holds for negative and fractional powers, though that needs a separate proof. Write 1/x as x⁻¹, and √x as x to the power ½. The minus sign makes sense, since 1/x falls as x grows.
    formula:
      - \frac{d}{dx}\, x^{-1} &= -x^{-2} = -\frac{1}{x^2}
      - \frac{d}{dx}\, x^{1/2} &= \tfrac{1}{2} x^{-1/2} = \frac{1}{2\sqrt{x}}
    spoken: the derivative of one over x is minus one over x squared, and the derivative of root x is one over two root x
  root:
    tap: The derivative of √x is 1 ÷ (2√x), and √100 = 10. Without a calculator, which is closest to √104?
    answer: 10.2
    wrong:
      10.4: That uses a rate of 1/10. There is also a 2 in the denominator.
      10.05: That is the gain for one step beyond 100. You need four steps.
      12: Square roots cannot be taken separately, as √100 + √4.
    hint: Find the rate of growth at 100, and multiply it by the size of the nudge.
    why: At 100 the root grows by 1/20 for each unit, so four units add 0.2. The true value is 10.198. Close up, a curve is almost its own tangent.
