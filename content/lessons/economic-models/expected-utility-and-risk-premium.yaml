takeaway: With diminishing marginal utility, a gamble is worth less than its average payout, and the gap is the most that you would pay to remove the risk.
keywords: [expected utility, risk aversion, certainty equivalent, risk premium, insurance, gamble, Bernoulli, concave]
steps:
  ship:
    title: Everything on one ship
    text: A merchant's whole fortune is at sea. With equal chances, she will have 100 or nothing. Someone offers her 40 for the cargo, which is 10 below its expected value. Would she be foolish to accept?
    reveal: No. In 1738 Daniel Bernoulli argued that we should average the **utility** of outcomes, and the first coins matter far more than the last.
    icon: sailboat
  chord:
    text: Let u = √w. A gamble's **expected utility** lies on the straight chord between its two outcomes, and so below the curve. The sure sum with the same utility is its **certainty equivalent**. Keep the average at 50, and change the risk.
    formula: u(\text{CE}) = \tfrac12\,u(w_1) + \tfrac12\,u(w_2)
    spoken: The utility of the certainty equivalent equals the average utility of the two outcomes
    figure:
      alt: A square-root utility curve with a chord between two equally likely outcomes. A level line from the chord's midpoint meets the curve at the certainty equivalent, left of 50.
      plot:
        sliders:
          spread: { label: 50 plus or minus, min: 5, max: 50, step: 5, value: 50 }
        let: { expectedUtility: (sqrt(50 - spread) + sqrt(50 + spread))/2 }
        readouts: { Certainty equivalent: '{fixed(expectedUtility^2, 1)}' }
        x: { min: 0, max: 100, title: Wealth w, step: 25 }
        y: [0, 10, Utility]
        series:
          - { y: sqrt(x), color: blue }
          - { points: [[50 - spread, sqrt(50 - spread)], [50 + spread, sqrt(50 + spread)]], dots: true, color: orange }
          - { points: [[expectedUtility^2, expectedUtility], [50, expectedUtility]], color: purple }
        points: [{ x: expectedUtility^2, y: expectedUtility, guides: true, color: purple }]
  equivalent:
    estimate: With u = √w, what is the certainty equivalent of equal chances of having 16 or 64?
    answer: 36
    unit: coins
    tolerance: 0.01
    hint: Average the utilities, then convert back into money.
    why: The utilities are 4 and 8, which average 6, and 6² = 36. The expected value is 40, so she would give up 4 to be rid of the risk.
  premium:
    text: The expected value minus the certainty equivalent is the **risk premium**. Expanding u to second order gives an approximation for small risks. The premium is proportional to the variance, and to how sharply the curve bends. For √w, that curvature A is 1/(2w).
    formula: \pi \approx \tfrac12\,A\,\sigma^2, \qquad A = -\frac{u''}{u'}
    symbols: { π: risk premium, σ²: variance, A: absolute risk aversion }
    spoken: The risk premium is about half of A times the variance, where A is minus the second derivative of u over the first
  double-stake:
    gap: A fair coin toss for a small stake has a risk premium of 0.5. If the stake doubles, the premium becomes about ___.
    figure: chord
    answer: 2
    wrong: ["0.5", "1", "4"]
    hint: Compare plus or minus 10 with plus or minus 20.
    why: Doubling the stake quadruples the variance. In reverse, splitting a risk among many people makes its total cost nearly vanish.
  who-minds:
    sort: Each person has u = √w and faces a fair coin toss. The risk premium is about σ²/(4w). Order them by it.
    answer: ["Wealth 10,000, stake 40", "Wealth 100, stake 10", "Wealth 400, stake 40"]
    ends: [Smallest, Largest]
    hint: The variance is the square of the stake.
    why: The premiums are about 0.04, 0.25 and 1. The same gamble costs the rich person a twenty-fifth as much, so both can gain if she takes it over.
  insurance:
    text: An insurer holding thousands of independent risks cares only about the average loss. A customer will pay up to that average *plus* her risk premium. Between those two prices there is room for a deal that benefits both.
  cover:
    estimate: A farmer with u = √w has wealth of 100, and a 10% chance of losing it all. What is the most that she would pay for full insurance?
    answer: 19
    unit: coins
    tolerance: 0.02
    hint: Find the sure wealth that matches her expected utility without insurance.
    why: Her expected utility is 0.9 × 10 = 9, the same as a sure 81. She would pay up to 19 to cover an expected loss of 10.
  shapes:
    match: Match each utility function to its certainty equivalent for equal chances of 1 and 49.
    answer:
      u = ln w: "7"
      u = √w: "16"
      u = w: "25"
      u = w²: About 35
    hint: The more sharply a curve bends downwards, the less the gamble is worth.
    why: The logarithm gives the geometric mean, and the straight line gives the ordinary mean. A curve that bends upwards describes someone who would pay to take risks.
  small-risks:
    tap: Well-off people often pay three times the expected loss to insure a cheap gadget. Why is that hard to explain with a smooth utility of wealth?
    answer: Over so small a range, the curve is very nearly straight
    wrong:
      Risk-averse people never pay above the expected loss: They do, by up to their risk premium.
      Utility curves bend most sharply at high wealth: For the usual curves, absolute risk aversion falls with wealth.
    hint: What happens to the premium as the variance becomes tiny?
    why: The theory predicts near indifference to small risks. Behaviour like this is one reason for alternatives such as prospect theory.
