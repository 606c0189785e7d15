takeaway: Your income and the prices that you face draw a line around what you can afford, and on that line more of one thing means less of another.
keywords: [budget, afford, budget line, income, prices, spending, trade-off, pocket money]
steps:
  sixty:
    title: Can you afford the cinema?
    icon: popcorn
    text: Yuki has $60 a month for treats. A cinema ticket costs $10, and a bowl of noodles costs $5. She can clearly afford a ticket. What is a more useful question to ask?
    reveal: '**"Is it worth two bowls of noodles?"** With a fixed sum, every purchase is really a swap.'
  the-line:
    text: Yuki could buy 12 bowls, or 6 tickets, or a mixture. Each dot is one way to spend exactly $60, and together they form her **budget line**. She can afford anything on it or below it. Everything above it is out of reach.
    figure:
      alt: A straight line runs from 12 bowls and no tickets down to 6 tickets and no bowls. The region below is affordable. Each extra ticket along the line means two fewer bowls.
      plot:
        x: { min: 0, max: 7, title: Cinema tickets at $10, step: 1 }
        y: { min: 0, max: 13, title: Bowls of noodles at $5, step: 2 }
        series:
          - { points: [[0, 12], [1, 10], [2, 8], [3, 6], [4, 4], [5, 2], [6, 0]], dots: true, fill: true }
        points:
          - { x: 1.2, y: 3, label: Money left over, dot: false, color: blue }
          - { x: 4.6, y: 9, label: Out of reach, dot: false, color: red }
  baskets:
    match: You have $60. Tickets cost $10 and bowls of noodles $5. Match each plan to its place on your budget diagram.
    answer:
      1 ticket and 9 bowls: Below the line
      4 tickets and 4 bowls: On the line
      5 tickets and 3 bowls: Above the line
    hint: Find the cost of each plan.
    why: They cost $55, $60 and $65. The plan with the most items is the cheapest, because they are mostly the cheaper kind.
  swap-rate:
    estimate: Arjun spends all his pocket money on 90-rupee comics and 15-rupee samosas. To buy two more comics, how many samosas must he give up?
    answer: 12
    unit: samosas
    tolerance: 0
    hint: Find the price of one comic, measured in samosas.
    why: One comic costs 90 ÷ 15 = 6 samosas, so two cost 12. You did not need to know his income. Prices alone set the rate of the swap.
  moving:
    text: Two things can move the line. Change Yuki's **money**, and the whole line slides without tilting. Change one **price**, and it swings like a gate. The dashed line shows where she started.
    figure:
      alt: A budget line whose ends are the money divided by each price. It starts at 12 bowls and 6 tickets, with 60 dollars, 5-dollar bowls and 10-dollar tickets.
      plot:
        sliders:
          money: { label: Money ($), min: 30, max: 120, step: 10, value: 60 }
          ticket: { label: Ticket price ($), min: 10, max: 30, step: 5, value: 10 }
          bowl: { label: Noodle price ($), min: 5, max: 10, step: 1, value: 5 }
        x: { min: 0, max: 12, title: Cinema tickets, step: 2 }
        y: { min: 0, max: 24, title: Bowls of noodles, step: 6 }
        height: 190
        series:
          - { y: (money - ticket*x)/bowl, to: money/ticket, fill: true }
          - { y: 12 - 2*x, to: 6, dashed: true, color: grey }
  dearer-tickets:
    tap: Only the price of cinema tickets goes up. What happens to this budget line?
    figure: moving
    answer: Its ticket end moves in, and its noodle end stays put
    wrong:
      Both of its ends move in by the same share: That is what having less money does. Someone who buys only noodles is not affected.
      Its ticket end moves out to the right: The axis counts tickets, not dollars. A higher price means fewer of them.
    hint: Raise the price, and watch each end.
    why: Spending everything on noodles still buys 12 bowls. Every plan that includes tickets gets dearer, and each ticket now costs more bowls.
  all-doubled:
    gap: Tickets go from $10 to $20, noodles from $5 to $10, and your money from $60 to $120. You can now afford ___ before.
    figure: moving
    answer: exactly the same as
    wrong: [twice as much as, half as much as]
    hint: Make all three changes, and compare with the dashed line.
    why: The line lands just where it began. The number on your pay slip means nothing until you set it beside prices.
  fixed-first:
    text: Real budgets have more than two things in them, and some are already promised. Take off the rent, the bills and the subscriptions first. Only what is left draws your line, so a small rise in a big fixed cost can shrink your choices a lot.
    icon: receipt
  room-to-choose:
    sort: Order these people by how many cinema tickets they could buy with what is left after their fixed costs.
    answer: ["Earns $2,000, fixed costs $1,940, tickets $20", "Earns $1,200, fixed costs $1,140, tickets $10", "Earns $1,500, fixed costs $1,380, tickets $15", "Earns $500, fixed costs $460, tickets $4"]
    ends: [Fewest, Most]
    hint: Subtract first, then divide by the local price.
    why: They can buy 3, 6, 8 and 10. Here the highest earner has the fewest choices. Income, commitments and prices all matter.
