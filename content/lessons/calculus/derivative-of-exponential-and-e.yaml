takeaway: Every exponential grows at a rate proportional to its size, and e, about 2.718, is the one base for which rate and size are equal.
keywords: [e, exponential, natural logarithm, ln, "Euler's number", growth rate, continuous growth, derivative]
steps:
  yeast:
    title: How fast, right now?
    icon: microbe
    text: A gram of yeast grows smoothly, doubling every day. In the first day it gains 1 g. Is it therefore growing at 1 g a day at the very start?
    reveal: No, only at about **0.69 g a day**. It speeds up as it grows, and ends the day at twice that rate.
  proportional:
    text: Going forward by a time h multiplies 2ᵗ by 2ʰ. So 2ᵗ factors out of the rate of change, leaving a fraction that does not depend on t. As h shrinks, that fraction settles at 0.693. The yeast's rate of growth is always **proportional to its size**.
    formula:
      - \frac{2^{t+h} - 2^t}{h} &= 2^t \times \frac{2^h - 1}{h}
      - '&\to 2^t \times 0.693'
    spoken: the change in two to the t, over h, equals two to the t times two to the h minus one over h, which approaches 0.693 times two to the t
  bigger-colony:
    estimate: Some yeast grows exponentially. When it weighs 10 g, it is gaining 6.9 g a day. How fast is it growing when it weighs 40 g?
    answer: 27.6
    unit: g per day
    tolerance: 0.03
    hint: Every gram is growing just as fast as every gram did before.
    why: Four times as much yeast grows four times as fast, and 4 × 6.9 = 27.6 g a day.
  find-base:
    tap: Each base b has its own constant of proportion. For roughly which base does the gradient of bˣ equal its height everywhere?
    figure:
      alt: The curve of b to the x, with a dashed curve for its gradient. A slider sets b, and a read-out gives the gradient divided by the height.
      plot:
        sliders:
          b: { label: Base b, min: 1.5, max: 4, step: 0.1, value: 2 }
        readouts: { Gradient ÷ height: '{fixed(ln(b), 2)}' }
        x: { min: -1, max: 2.5, step: 1, title: x }
        y: { min: 0, max: 8, step: 2 }
        series:
          - { y: b^x, color: blue, label: Height }
          - { y: ln(b)*b^x, color: orange, dashed: true, label: Gradient }
    answer: 2.7
    wrong:
      '2.0': The gradient is then only 0.69 of the height.
      3.1: The gradient is then 1.13 times the height, so you have gone too far.
      1.6: The gradient is then under half of the height.
    hint: Slide until the dashed curve lies on the solid one.
    why: Base 2 grows too slowly and base 3 slightly too fast. The curves coincide at 2.71828…, a number whose decimals never end or settle into a cycle.
  e:
    text: That base is called **e**. The function eˣ is its own derivative, which makes it the natural language for growth. Put a rate k in the power, and the chain rule brings k out in front. A negative k describes decay.
    formula:
      - \frac{d}{dx}\, e^x &= e^x
      - \frac{d}{dt}\, e^{kt} &= k\, e^{kt}
    spoken: the derivative of e to the x is e to the x, and the derivative of e to the k t is k times e to the k t
  at-start:
    sort: Order these functions by their gradient at t = 0. Remember that e⁰ = 1.
    answer: [5e⁻ᵗ, eᵗ + 10, 2eᵗ, e³ᵗ]
    ends: [Lowest, Highest]
    hint: Differentiate each one. An added constant has no gradient.
    why: The derivatives are −5e⁻ᵗ, eᵗ, 2eᵗ and 3e³ᵗ. At t = 0 they equal −5, 1, 2 and 3.
  natural-log:
    text: Now the yeast's 0.693 has an explanation. It is the power that turns e into 2, called the **natural logarithm**, ln 2. Every exponential is just eᵗ running at a different speed, and the natural logarithm of its base is that speed.
    formula:
      - 2^t &= e^{0.693\, t}
      - \frac{d}{dt}\, b^t &= (\ln b)\, b^t
    spoken: two to the t equals e to the 0.693 t. The derivative of b to the t is the natural log of b times b to the t
  doubling:
    gap: A city grows continuously at a rate of 0.03 times its population a year. Given that e to the power 0.69 is about 2, it doubles in about ___ years.
    answer: 23
    wrong: [33, 67, 69]
    hint: The population is proportional to e raised to the power 0.03t.
    why: After t years the population has been multiplied by e to the power 0.03t. It doubles when 0.03t = 0.69, so t = 23 years. This is the origin of the rule of thumb that divides 70 by a percentage growth rate.
  interest:
    text: Jacob Bernoulli met the same number in a question about money. At 100% a year, $1 becomes $2. Pay the interest in smaller, more frequent instalments, and it starts earning interest sooner. The steps approach growth whose rate always equals its size, and the final sum approaches **$e**.
    figure:
      alt: A staircase of interest payments rises under the smooth curve e to the t. With more payments in the year, it ends ever closer to 2.718 dollars.
      drawing:
        height: 190
        sliders:
          n: { label: Payments a year, min: 1, max: 40, step: 1, value: 4 }
        readouts: { After a year: '${fixed((1+1/n)^n, 3)}' }
        svg: |
          <path d="M40 19H290" color=muted dashed sw=1/><text x=34 y=19 anchor=end color=blue bold>$e</text><text x=34 y=58 anchor=end>$2</text><text x=34 y=112 anchor=end>$1</text>
          <path d="M40 10V166H300" color=muted sw=1.5/><text x=44 y=180>Start</text><text x=284 y=180>1 year</text>
          <curve x="40+250*t" y="166-54*exp(t)" color=blue sw=2.5/>
          <repeat n={n}><rect x={40+250*i/n} y={166-54*(1+1/n)^i} w={250/n-0.8} h={54*(1+1/n)^i} fill=teal-mid/></repeat>
          <path d="M290 166v{-54*(1+1/n)^n}" color=orange/><circle cx=290 cy={166-54*(1+1/n)^n} r=4.5 fill=orange/>
