takeaway: A price rise both makes other goods relatively cheaper and makes you poorer, and only the first effect is certain to reduce what you buy.
keywords: [income effect, substitution effect, Slutsky, Giffen good, inferior good, price rise, compensation, carbon dividend]
steps:
  rebate:
    title: A pointless tax?
    text: A government doubles the price of fuel with a tax. It then sends you a fixed cheque, large enough to buy exactly what you bought before. Will you buy the same amount of fuel?
    reveal: Probably **less**. You are no poorer, but every litre that you skip now frees twice as much for other things.
    icon: fuel-pump
  decompose:
    text: Let U = xy, with 16 coins and both prices at 1, so that you choose A. Then x rises to 4. First imagine getting just enough extra income to stay on your old indifference curve. Moving to B is the **substitution effect**. Removing that income moves you to C, the **income effect**.
    figure:
      alt: Basket A has 8 of x and 8 of y. At the new prices with compensation, basket B has 4 of x and 16 of y on the same curve. Without compensation, basket C has 2 of x and 8 of y.
      plot:
        height: 230
        sliders:
          stage: { label: Budget line, stages: [Old prices, Compensated, New prices], value: 0 }
        let: { incomes: [16, 32, 16], prices: [1, 4, 4] }
        x: { min: 0, max: 16, title: Good x, step: 2 }
        y: { min: 0, max: 32, title: Good y, step: 8 }
        series:
          - { y: 64/x, from: 2, color: orange }
          - { y: 16/x, from: 0.5, color: orange, dashed: true }
          - { y: 'incomes[stage] - prices[stage]*x', to: 'incomes[stage]/prices[stage]', color: blue, fill: true }
        points: [[8, 8, A, purple], [4, 16, B, purple], [2, 8, C, purple]]
  share:
    estimate: A price rise cuts purchases of x from 8 at A to 2 at C, with B as the compensated choice. What percentage of the fall is the substitution effect?
    figure: decompose
    answer: 67
    unit: '%'
    tolerance: 0.03
    hint: Measure the move along the original indifference curve.
    why: From A to B, x falls by 4 of the total 6. The remaining 2 comes from being poorer.
  compensation:
    gap: Good x now costs 4 and y costs 1. Buying the old basket A would take 40 coins. Reaching the old utility takes only ___ coins.
    figure: decompose
    answer: 32
    accept: []
    hint: Price the cheapest basket on the old indifference curve.
    why: B costs 4 × 4 + 16 = 32. An index that prices a fixed basket ignores substitution, and so overstates the rise in the cost of living.
  slutsky:
    text: For small changes, this is the **Slutsky equation**. The substitution term is never positive. The income term is scaled by x, because a price rise makes you poorer in proportion to how much of the good you were buying.
    formula: \frac{\partial x}{\partial p} = \left.\frac{\partial x}{\partial p}\right|_{U} - \; x\,\frac{\partial x}{\partial m}
    symbols: { p: price of x, m: income, U: utility held constant }
    spoken: The total effect of price on x is the effect at constant utility, minus x times the effect of income on x
  electricity:
    estimate: A household buys 50 units of power. A 1-coin price rise would cut this by 3 at constant utility. Each coin of lost income cuts it by 0.04. By how much do purchases fall in total?
    formula: slutsky
    answer: 5
    unit: units
    tolerance: 0.02
    hint: First find how many coins poorer the price rise makes them.
    why: They are 50 coins poorer, which cuts 2 units. Adding the substitution effect of 3 gives 5.
  giffen:
    text: You buy less of a **normal** good when poorer, but more of an **inferior** one. If a cheap staple takes most of your budget, a price rise may force you to drop meat and eat *more* of the staple. One experiment found this rare **Giffen** behaviour for rice among poor households in Hunan, China.
  classify:
    match: A price rises. Match the two effects on quantity to the kind of good.
    answer:
      Substitution −3, income −2: Normal
      Substitution −3, income +1: Inferior, but not Giffen
      Substitution −1, income +3: Giffen
      Substitution +2, income −3: Impossible in this theory
    hint: Check the sign of each effect, and then of their sum.
    why: A positive income effect marks an inferior good. It is a Giffen good only if that outweighs substitution, which always works against the dearer good.
  labour:
    text: The price of an hour's leisure is your wage. But here you are the seller, so a higher price makes you **richer**. Substitution says work more, while the income effect says that you can afford to work less. In rich countries, yearly hours have fallen greatly since 1870 as wages have risen.
  hours:
    sort: Leisure is a normal good, and a worker is free to choose her hours. Order these changes by their effect on how much she works.
    answer: [A large inheritance, No change in her circumstances, Double pay only for hours beyond her usual ones]
    ends: [Fewest hours, Most hours]
    hint: Decide which change is a pure income effect, and which is mainly substitution.
    why: The inheritance makes her richer without changing the price of leisure. Overtime pay raises that price while giving her nothing unless she works more.
