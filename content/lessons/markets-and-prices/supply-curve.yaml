takeaway: A supply curve lines up units from cheapest to dearest to produce, so a higher price makes more of them worth selling.
keywords: [supply, supply curve, sellers, cost, marginal cost, oil price, producers, price]
steps:
  wells:
    title: Oil that stays in the ground
    text: In parts of Arabia, a barrel of oil can be pumped for a few dollars. Under deep sea or Arctic ice it costs many times more. So how much oil is worth producing? Set the price, and see which fields can cover their costs.
    figure:
      alt: Five oil fields each yield 2 million barrels a day. A barrel costs 10 dollars in the desert, 30 in shallow sea, 50 in deep sea, 70 from oil sands and 90 in the Arctic.
      caption: Invented costs per barrel. Each field yields 2 million barrels a day.
      drawing:
        height: 224
        sliders:
          price: { label: Oil price, min: 5, max: 95, step: 10, value: 35, unit: dollars }
        let: { fields: [Desert, Shallow sea, Deep sea, Oil sands, Arctic] }
        svg: |
          <repeat n=5><text x={36+i*62} y=206 size=12 w=56>{fields[i]}</text></repeat>
          <repeat n=5><rect x={6+i*62} y={172-i*32} w=60 h={16+i*32} fill="{price > 10+i*20 ? 'green-mid' : 'grey-mid'}"/><text x={36+i*62} y=180 bold color=black>${10+i*20}</text><path d="M-10 0L-2 -28H2L10 0M-7 -10H7L-4.5 -19H4.5M-7 -10L10 0M-5 -28H5" transform="translate({36+i*62} {172-i*32})" sw=1.6 opacity="{price > 10+i*20 ? 1 : 0.25}"/></repeat>
          <path d="M4 {188-price*1.6}H316" color=orange sw=2.5/>
  at-seventy-five:
    estimate: Each of these five fields can produce 2 million barrels a day, at the cost per barrel shown. How much is produced each day when oil sells for $75?
    figure: wells
    answer: 8
    unit: million barrels
    tolerance: 0
    hint: A field runs only if the price covers its cost.
    why: Four fields cost less than $75, and 4 × 2 = 8 million barrels. The Arctic field would lose $15 on every one.
  supply:
    text: That staircase is a **supply curve**. It shows how much sellers offer at each price. It slopes upwards because the cheap ways of producing are used first. To get more, buyers must pay enough to make the next, dearer source worthwhile.
  crash:
    tap: Five oil fields have costs of $10, $30, $50, $70 and $90 a barrel. The price falls from $95 to $75 and stays there. What happens?
    answer: Only the dearest field closes
    wrong:
      Every field cuts its output by about a fifth: The cheaper fields still gain on every barrel, so they have no reason to cut.
      The cheapest field is the first one to close: It has the most room to spare, and will be the last to close.
    hint: Compare each field's cost with the new price.
    why: All five earn less, but only one now makes a loss. Changes in price work on whoever is at the edge.
  bakery:
    text: A single business has a staircase too. A baker's first batches fit into a normal day. Further ones need overtime, and then a hired oven. The extra cost of one more batch is its **marginal cost**. It is worth baking each batch whose marginal cost is below the price.
    figure:
      alt: The first to fifth batches of bread add costs of 20, 25, 35, 50 and 70 coins.
      caption: An example bakery.
      bar:
        title: Extra cost of each batch (coins)
        bars: [[1st, 20], [2nd, 25], [3rd, 35], [4th, 50], [5th, 70]]
  batches:
    gap: A batch of bread sells for 45 coins. To make the most profit, this baker should bake ___ batches.
    figure: bakery
    answer: 3
    accept: [three]
    hint: Judge each batch by what it alone adds.
    why: The first three add 25, 20 and 10 to her profit. A fourth would bring in 45 and cost 50, so it would lower her profit even though she would still be ahead overall.
  hidden-cost:
    text: Costs include what a seller gives up. A farmer who plants maize cannot plant beans in the same field, and an hour spent driving a taxi is an hour not spent on something else. People with good alternatives need a higher price to join in.
  drivers:
    sort: Taxi fares are climbing on a busy night. These drivers have identical cars. Order them by who starts driving first.
    answer: [Has nothing else to do, Would give up 10 an hour babysitting, Would give up 25 an hour tutoring, Would miss her sister's wedding]
    ends: [Lowest fare needed, Highest fare needed]
    hint: Fuel costs the same for all. What else does each one lose?
    why: Each drives once the fare covers fuel plus the value of the alternative. Higher fares draw out more drivers, just as dearer oil opens more fields.
