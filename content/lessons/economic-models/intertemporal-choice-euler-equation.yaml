takeaway: A person who can save and borrow spreads lifetime income over time, tilting consumption upwards only when interest outweighs impatience.
keywords: [Euler equation, consumption smoothing, saving, borrowing, present value, discounting, permanent income, interest, patience]
steps:
  harvest:
    title: Feast, then famine
    text: A farmer will earn 100 this year and nothing next year. Each extra coin of consumption adds less than the last, so she will want to spread it out. Her plans must cost no more than her income, with next year's amounts divided by 1 + r to give their **present value**.
    formula: c_1 + \frac{c_2}{1+r} = y_1 + \frac{y_2}{1+r}
    symbols: { c: consumption, y: income, r: real interest rate }
    spoken: The present value of consumption equals the present value of income
  wealth:
    estimate: A student earns 20 this period and will earn 100 in the next. She can borrow at 25% a period. What is the present value of her income?
    formula: harvest
    answer: 100
    unit: coins
    tolerance: 0
    hint: What loan could next period's income just repay?
    why: A loan of 80 grows to 100, so her wealth is 20 + 80. If she can borrow freely, only this total matters, and not when it arrives.
  euler:
    text: She maximises u(c₁) + βu(c₂), where a **discount factor** β below 1 means impatience. Saving one more coin costs u′(c₁) today. It returns 1 + r coins, each worth βu′(c₂). At the best plan, this small change gains nothing. That is the **Euler equation**.
    formula: u'(c_1) = \beta\,(1+r)\,u'(c_2)
    spoken: Marginal utility now equals beta times the sum of one and r, times marginal utility later
  logs:
    text: With u = ln c, marginal utility is 1/c, so the equation fixes the *growth* of consumption. Interest pulls spending towards the future, and impatience pulls it towards the present. Here is the farmer's plan for her 100.
    formula: c_2 / c_1 = \beta\,(1+r)
    spoken: c two over c one equals beta times the sum of one and r
    figure:
      alt: A bar of 100 is divided into consumption now and saving. The saving grows with interest into consumption later.
      drawing:
        height: 190
        sliders:
          discountFactor: { label: Discount factor β, min: 0.5, max: 1, step: 0.1, value: 0.8 }
          interest: { label: Interest r, min: 0, max: 50, step: 5, value: 5, unit: '%' }
        let: { present: 100/(1 + discountFactor), saving: 100 - present, future: saving*(1 + interest/100) }
        svg: |
          <text x=75 y=178 bold>This year</text><text x=245 y=178 bold>Next year</text>
          <rect x=25 y=14 w=100 h=150 color=teal dashed sw=1.5/><rect x=25 y={164-present*1.5} w=100 h={present*1.5} fill=blue-mid/>
          <text x=75 y={14+saving*0.75}>Saves {fixed(saving, 1)}</text><text x=75 y=140 bold color=black>Uses {fixed(present, 1)}</text>
          <rect x=195 y={164-future*1.5} w=100 h={future*1.5} fill=teal-mid/><text x=245 y=140 bold color=black>Uses {fixed(future, 1)}</text>
          <arrow d="M132 30Q245 22 245 {158-future*1.5}" color=teal/><text x=196 y=14 color=teal bold>× {fixed(1+interest/100, 2)}</text>
  flat:
    gap: With β = 0.8, the farmer consumes the same amount in both years when the interest rate is ___%.
    figure: logs
    answer: 25
    accept: []
    hint: The reward for waiting must exactly offset her impatience.
    why: 0.8 × 1.25 = 1. At any higher rate her consumption rises over time, and at any lower rate it falls.
  smoothing:
    text: When β(1 + r) = 1, consumption is flat over a whole life. People borrow when young, save in middle age and run down their savings when old. Spending depends on lifetime or **permanent income**, so a one-off windfall is spread thinly across all the years to come.
    figure:
      alt: Income rises from age 20 to a peak at about 50, then drops at retirement. Consumption is a level line, above income when young and old, and below it in between.
      caption: A sketch of the model.
      plot:
        height: 190
        x: [20, 80, Age]
        y: { min: 0, max: 10, ticks: none }
        series:
          - { points: [[20, 1.5], [32, 5.5], [50, 8.6], [61, 7.8], [66, 1.8], [80, 1.5]], smooth: true, label: Income, color: green }
          - { y: 5.3, label: Consumption, color: blue }
  news:
    sort: A worker with 40 years to live smooths consumption perfectly, at zero interest. Order these surprises by how much they raise her spending this year.
    answer: ["A prize of 4,000 today", "News of a legacy of 12,000 in ten years", An extra 500 every year for life]
    ends: [Least, Most]
    hint: Spread each lifetime total over 40 years.
    why: They add 100, 300 and 500 a year. Money that has not arrived yet can matter more than cash in hand.
  expected-rise:
    timeline: A perfect consumption smoother is told in March that her pay will rise in September. Order the events.
    answer: { Her spending steps up: March, Her overdraft reaches its largest: August, Her first larger pay packet arrives: September, Her overdraft has shrunk: The next year }
    hint: She responds to news, and borrows to bridge the gap.
    why: Spending jumps when she learns of the rise, and not when it is paid. In this model, predictable changes in income do not move consumption.
  evidence:
    tap: In real data, many households do spend more on the very day that a long-announced payment arrives, above all those with no savings. Which assumption has most likely failed?
    answer: That people can borrow freely
    wrong:
      That extra consumption has diminishing value: These households would like to smooth. They lack the means.
      That interest rates are positive: The timing of income is irrelevant at any interest rate, so long as you can borrow at it.
    hint: What would they have needed in order to spend it earlier?
    why: For someone who cannot borrow, a coin today is worth more than the Euler equation allows. Such households spend windfalls quickly, which matters for stimulus policy.
