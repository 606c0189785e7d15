takeaway: At the best affordable basket, the last coin spent on each good adds the same utility, so an indifference curve just touches the budget line.
keywords: [utility maximisation, indifference curve, budget line, marginal rate of substitution, Lagrangian, consumer choice, shopping, demand]
steps:
  lunch:
    title: Twelve coins to spend
    text: Fish costs 2 coins a portion and rice 1. You like a balance, and rank baskets by the product of the two amounts. Such a ranking score is a **utility function**. Your problem is to make it as large as the budget allows.
    formula: \max\; U = xy \quad\text{with}\quad 2x + y = 12
    symbols: { x: fish, y: rice }
    spoken: Maximise U, which is x times y, subject to two x plus y equals twelve
  tangent:
    text: An **indifference curve** joins baskets with equal utility. Slide along the budget line. Wherever your curve *crosses* the line, some affordable baskets lie above it, and you can do better. At the best basket, the curve only touches.
    figure:
      alt: A budget line runs from 12 rice to 6 fish. A curved line of equal utility passes through the chosen basket.
      plot:
        sliders:
          fish: { label: Fish, min: 0.5, max: 5.5, step: 0.5, value: 1 }
        let: { rice: 12 - 2*fish }
        readouts: { Rice: '{rice}', Utility: '{fish*rice}' }
        x: [0, 8, Fish]
        y: [0, 14, Rice]
        series:
          - { y: 12 - 2*x, to: 6, fill: true, label: Budget, color: blue }
          - { y: fish*rice/x, from: 0.3, color: orange }
        points: [{ x: fish, y: rice, color: orange }]
  best:
    gap: With 12 coins, fish at 2 and rice at 1, the highest value of U = xy that you can reach is ___.
    figure: tangent
    answer: 18
    accept: [eighteen]
    hint: Find the basket at which the curve no longer dips into the shaded region.
    why: Three fish and six rice give 18. Substituting the budget gives U = x(12 − 2x), which peaks at x = 3.
  lagrange:
    text: In general, attach the constraint with a multiplier λ and set each partial derivative to zero. Every good that you buy must then give the same **marginal utility per coin**. That common value is λ, the utility of one more coin of income.
    formula: ['\mathcal{L} = U + \lambda\,(m - p_x x - p_y y)', '\frac{\partial U/\partial x}{p_x} = \frac{\partial U/\partial y}{p_y} = \lambda']
    symbols: { m: income, p: prices }
    spoken: The Lagrangian is U plus lambda times unspent income. The marginal utility of each good divided by its price equals lambda
  per-coin:
    sort: A shopper is not yet at her optimum. Order these goods by how much she gains from one more coin spent on each.
    answer: ["Cheese, marginal utility 30, price 10", "Coffee, marginal utility 20, price 5", "Bread, marginal utility 12, price 2"]
    ends: [Least, Most]
    hint: Divide each marginal utility by its price.
    why: They give 3, 4 and 6 per coin. She should shift spending from cheese to bread, until falling marginal utility evens out the ratios.
  substitution-rate:
    text: The same condition can be read from the slopes. The rice that you would *willingly* give up for one fish is your **marginal rate of substitution**, the ratio of the marginal utilities. For U = xy it is y/x. At the optimum it equals the rice that you *must* give up, the price ratio.
  adjust:
    tap: At her current basket, Noor would give up 5 rice for one more fish. Fish costs 6 coins and rice 2. What should she do?
    answer: Buy more fish and less rice
    wrong:
      Buy more rice and less fish: Rice is cheaper, but she values a fish at five times as much and it costs only three times as much.
      Keep the basket as it is: Her rate of 5 differs from the market's rate of 3, so a swap can help.
    hint: How much rice does the market ask for one fish?
    why: She can get for 3 rice something that is worth 5 to her. She should continue until her own rate has fallen to 3.
  shares:
    text: Now let tastes be unequal, with exponents a and b. Setting the marginal rate of substitution, ay/bx, equal to the price ratio and using the budget gives a **demand function**. This consumer always spends a fixed share of income on each good.
    formula: U = x^a y^b \;\Rightarrow\; x = \frac{a}{a+b}\cdot\frac{m}{p_x}
    spoken: If U is x to the a times y to the b, then x equals a over the sum of a and b, times income over the price of x
  demand:
    estimate: A student has utility U = x·y³ and 200 coins. Good x costs 5 and good y costs 10. How many units of x does she buy?
    formula: shares
    answer: 10
    unit: units
    tolerance: 0
    hint: Find the share of her income that goes on x.
    why: She spends a quarter, 50 coins, on x. That buys 10, and the other 150 coins buy 15 of y.
  corner:
    tap: Two brands of salt are identical to you, so U = x + y. Brand x costs 2 and brand y costs 3. With 12 coins, what is the best basket?
    answer: 6 of x only
    wrong:
      3 of x and 2 of y: Equal spending gives a utility of 5, which is not the most possible.
      4 of y only: That gives a utility of just 4.
    hint: Can the marginal utilities per coin ever become equal here?
    why: Brand x always gives more per coin, so you stop only when there is no y left to give up. At such a corner solution, the tangency rule does not apply.
