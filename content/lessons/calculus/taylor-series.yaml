takeaway: A Taylor series copies a function's value and all its derivatives at one point, which lets simple powers stand in for curves such as the sine.
keywords: [Taylor series, Maclaurin series, sine, polynomial, approximation, power series, calculator, Madhava, radians]
steps:
  calculator:
    title: No triangles inside
    icon: abacus
    text: A computer can add, multiply and divide, but it cannot draw a triangle and measure it. How could arithmetic alone produce the sine of an angle?
    reveal: With a **polynomial that imitates the sine**. Madhava of Kerala is credited with finding the pattern around 1400.
  impersonate:
    text: Measure x in radians, where π is half a turn. Near zero, sin x is close to its tangent, the line y = x. Subtract a little x³ and the line bends down with the wave. Add a little x⁵ and it bends back. Each term keeps up the imitation for longer.
    formula: \sin x = x - \frac{x^3}{3!} + \frac{x^5}{5!} - \frac{x^7}{7!} + \dots
    symbols: { '3!': 3 × 2 × 1 = 6, '5!': 5 × 4 × 3 × 2 × 1 = 120 }
    spoken: sine x equals x minus x cubed over three factorial plus x to the fifth over five factorial, and so on
    figure:
      alt: A sine wave and a polynomial that hugs it near zero before veering away. A slider adds terms, and a read-out gives the polynomial's value at pi.
      plot:
        sliders:
          n: { label: Terms, min: 1, max: 7, step: 1, value: 2 }
        let: { valuesAtPi: [3.142, -2.026, 0.524, -0.075, 0.007, -0.0004, 0.00002] }
        readouts: { Polynomial at x = π: '{valuesAtPi[n-1]}' }
        x: { min: -7, max: 7, ticks: [[-6.283, −2π], [-3.142, −π], [0, '0'], [3.142, π], [6.283, 2π]] }
        y: { min: -2, max: 2, step: 1 }
        series:
          - { y: sin(x), color: blue, label: sin x }
          - { y: 'x - (n > 1 ? x^3/6 : 0) + (n > 2 ? x^5/120 : 0) - (n > 3 ? x^7/5040 : 0) + (n > 4 ? x^9/362880 : 0) - (n > 5 ? x^11/39916800 : 0) + (n > 6 ? x^13/6227020800 : 0)', color: orange, label: Polynomial }
  small-angle:
    estimate: A 1 m plank tilted at x radians rises by sin x metres. Use sin x ≈ x − x³/6 to find the rise at 0.6 radians, to three decimal places.
    answer: 0.564
    unit: m
    tolerance: 0.004
    hint: Cube the angle first, then take a sixth of that away from the angle.
    why: 0.6 − 0.216 ÷ 6 = 0.564. The true value is 0.5646, so two terms are already within about a tenth of a per cent.
  reach-pi:
    gap: The true value of sin π is 0. The sine's series first comes within 0.01 of that when it has ___ terms.
    figure: impersonate
    formula: impersonate
    answer: 5
    accept: [five]
    hint: Add terms one at a time and watch the read-out.
    why: The totals are 3.14, −2.03, 0.52, −0.075 and then 0.007. Farther from zero you need more terms, but the factorials eventually overwhelm any power.
  recipe:
    text: Why those numbers? We make the polynomial **match every derivative at zero**. Differentiating xⁿ a total of n times leaves n!, so its coefficient must be the nth derivative divided by n!. The sine and its derivatives run sin, cos, −sin, −cos and repeat. At zero, they give 0, 1, 0, −1.
    formula:
      - f(x) = f(0) + f'(0)\, x
      - + \frac{f''(0)}{2!}\, x^2 + \frac{f'''(0)}{3!}\, x^3 + \dots
    spoken: the Taylor series of f is f of zero, plus f prime of zero times x, plus the second derivative over two factorial times x squared, and so on
  recognise:
    match: Match each function to the start of its series. The brackets give its value and its first two derivatives at zero.
    answer:
      eˣ (1, 1, 1): 1 + x + x²/2
      cos x (1, 0, −1): 1 − x²/2
      ln(1 + x) (0, 1, −1): x − x²/2
      1/(1 − x) (1, 1, 2): 1 + x + x²
    hint: The first two numbers are used as they are. The third is divided by 2!.
    why: The value gives the constant, the gradient multiplies x, and half of the second derivative multiplies x².
  range:
    text: This recipe is the **Taylor series**. For sin x and eˣ it works for every x, but some series have a limited reach. Here 1 − x² + x⁴ − … imitates 1/(1 + x²). Between −1 and 1, more terms help. Outside, the terms grow and the sum flies off.
    figure:
      alt: The smooth hump of one over one plus x squared, and its polynomial. With more terms, the polynomial fits better between minus 1 and 1 but shoots away more steeply outside.
      plot:
        height: 190
        sliders:
          n: { label: Terms, min: 2, max: 12, step: 1, value: 3 }
        x: { min: -2, max: 2, step: 1 }
        y: { min: 0, max: 1.5, step: 0.5 }
        series:
          - { y: 1/(1 + x^2), color: blue, label: Function }
          - { y: 'clamp((1 - (0 - x^2)^n)/(1 + x^2), -0.3, 1.8)', from: -1.5, to: 1.5, color: orange, label: Polynomial }
        guides: [{ x: -1 }, { x: 1 }]
  too-far:
    tap: The series 1 + x + x² + … is the Taylor series of 1/(1 − x). For which input do more terms bring you ever closer to the function's true value?
    answer: x = −0.9
    wrong:
      x = 1.1: The function equals −10 there, while the terms are positive and growing.
      x = −2: The function is a harmless 1/3, but the totals swing through 1, −1, 3, −5 and beyond.
      x = −1: The totals alternate between 1 and 0 for ever, and never approach ½.
    hint: For which input do the powers shrink?
    why: This is a geometric series with ratio x, so it converges only between −1 and 1. A function can be perfectly well behaved at a point that its series cannot reach.
