takeaway: A reaction's order must be found by experiment, from how its rate or its half-life responds to concentration.
keywords: [rate law, reaction order, rate constant, first order, second order, half-life, kinetics, initial rates, caffeine]
steps:
  two-drinks:
    title: Coffee and wine
    icon: hot-beverage
    text: Your body clears caffeine by a steady fraction, about half every five hours. It clears alcohol by a steady amount each hour, almost regardless of how much is there. Two reactions in the same liver obey different laws, and neither balanced equation would tell you so.
  law:
    text: A **rate law** says how rate depends on concentration. Each exponent is an **order**. Doubling a concentration leaves the rate alone for order zero, doubles it for order one and quadruples it for order two. To find the orders, change one concentration at a time and measure the initial rate.
    formula: \text{rate} = k\,[\mathrm{A}]^m\,[\mathrm{B}]^n
    symbols: { k: rate constant, "m, n": orders in A and B }
    spoken: Rate equals k times A to the m times B to the n
  initial-rates:
    tap: These are example initial rates for 2NO + 2H₂ → N₂ + 2H₂O. What is the rate law?
    figure:
      alt: With NO at 1 and H₂ at 1, the rate is 3. With NO at 2 and H₂ at 1, it is 12. With NO at 2 and H₂ at 3, it is 36.
      caption: Relative units.
      table: |
        Run | [NO] | [H₂] | Rate
        First | 1 | 1 | 3
        Second | 2 | 1 | 12
        Third | 2 | 3 | 36
    answer: k[NO]²[H₂]
    wrong:
      k[NO]²[H₂]²: That copies the equation's coefficients. Tripling H₂ would then multiply the rate by nine.
      k[NO][H₂]: Doubling NO quadrupled the rate.
      k[NO]⁴[H₂]³: Four and three are the factors by which the rate grew, not the powers.
    hint: Compare runs that differ in just one concentration.
    why: Twice the NO gives 2² times the rate. Three times the H₂ gives 3¹ times the rate.
  smog:
    gap: Exhaust NO turns to brown NO₂ at a rate k[NO]²[O₂]. Diluting the NO tenfold, with O₂ unchanged, divides the rate by ___.
    answer: 100
    accept: [hundred, a hundred, one hundred]
    hint: Raise the factor to the order.
    why: Second order means 10² = 100. Concentrated NO browns in seconds, while traces of it react with oxygen only very slowly.
  integrate:
    text: You can also follow a single run. The rate is −d[A]/dt, so each law is a differential equation. Integrating for orders zero, one and two gives the lines below. Whichever of [A], ln [A] and 1/[A] plots **straight against time** reveals the order.
    formula:
      - '[\mathrm{A}] &= [\mathrm{A}]_0 - kt'
      - \ln[\mathrm{A}] &= \ln[\mathrm{A}]_0 - kt
      - 1/[\mathrm{A}] &= 1/[\mathrm{A}]_0 + kt
    spoken: For order zero, A is A nought minus k t. For order one, log A is log A nought minus k t. For order two, one over A is one over A nought plus k t
  half-lives:
    match: Three reactions each take 10 minutes to fall from 100% to 50%. Match each order to the time for the next halving, to 25%.
    figure:
      alt: Concentration against time for a chosen order, with the points at 50% and 25% marked. Order zero is a straight line, order one a curve, and order two a curve with a longer tail. Twenty minutes from the start, they are at 0%, 25% and 33% respectively.
      plot:
        sliders:
          order: { label: Order, min: 0, max: 2, step: 1, value: 1 }
        let: { times: [15, 20, 30] }
        x: { min: 0, max: 40, step: 5, title: Time (min) }
        y: { min: 0, max: 100, step: 25, title: Reactant left (%) }
        series: [{ y: "order == 0 ? max(0, 100 - 5*x) : order == 1 ? 100*0.5^(x/10) : 100/(1 + x/10)", color: blue }]
        points: [{ x: 10, y: 50, guides: true }, { x: "times[order]", y: 25, guides: true, color: orange }]
    answer: { Zero order: 5 more minutes, First order: 10 more minutes, Second order: 20 more minutes }
    hint: Read the time between the two marked points.
    why: Zero order keeps its pace with half as much to remove. First order slows in exact proportion. Second order slows fourfold, so its half-life doubles.
  first-order:
    text: Only first order has a **constant half-life**, found by setting [A] to half of [A]₀. That is caffeine's pattern. Alcohol is close to zero order because the enzyme that removes it is already working flat out, so extra alcohol just joins the queue.
    formula: t_{1/2} = \frac{\ln 2}{k} \approx \frac{0.693}{k}
    spoken: The half-life is log two over k, about 0.693 over k
  pesticide:
    estimate: A pesticide breaks down in a lake by first order, with k = 0.035 per day. How long until a quarter is left?
    answer: 40
    unit: days
    tolerance: 0.05
    hint: Find the half-life, then count how many you need.
    why: The half-life is 0.693 ÷ 0.035, about 20 days, and a quarter takes two. The starting amount does not matter.
  race:
    timeline: Three reactions start together, and each reaches 50% after 10 minutes. Put these later moments in order.
    answer:
      The zero-order one reaches 25%: 15 min
      The zero-order one runs out: 20 min
      The first-order one reaches 12.5%: 30 min
      The second-order one reaches 12.5%: 70 min
    hint: Add up successive half-lives, which may shrink, hold or grow.
    why: Zero order loses 5% a minute. First order needs 10 + 10 + 10 minutes, and second order needs 10 + 20 + 40.
