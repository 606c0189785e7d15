takeaway: A demand curve lines buyers up by the most that each would pay, so it shows how many will buy at every price.
keywords: [demand, demand curve, price, buyers, willingness to pay, law of demand, shopping, market]
steps:
  mangoes:
    title: How many people want a mango?
    text: Eight shoppers walk past a fruit stall in Manila. All of them like mangoes. How many will the stall sell?
    reveal: There is no single answer. At 1 coin, perhaps eight. At 20 coins, none. **It depends on the price.**
    icon: mango
  queue:
    text: Each shopper has a limit, the most that they would pay for one mango. This is their **willingness to pay**. Line them up from highest to lowest, and set a price. Everyone whose limit reaches the price buys.
    figure:
      alt: Eight shoppers stand under bars showing limits of 10, 8, 7, 6, 4, 4, 2 and 1 coins. A movable price line picks out those who buy.
      drawing:
        height: 214
        sliders:
          price: { label: Price, min: 1, max: 10, step: 1, value: 7, unit: coins }
        let: { limits: [10, 8, 7, 6, 4, 4, 2, 1] }
        svg: |
          <repeat n=8><g fill="{limits[i] >= price ? 'blue-mid' : 'grey-mid'}"><rect x={10+i*33} y={176-limits[i]*16} w=30 h={limits[i]*16} rx=2/><circle cx={25+i*33} cy=188 r=6/><path d="M{15+i*33} 210a10 14 0 0 1 20 0Z"/></g><text x={25+i*33} y=168 bold color=black>{limits[i]}</text></repeat>
          <path d="M6 {176-price*16}H276" color=orange sw=2.5/><text x=280 y={176-price*16} anchor=start bold color=orange>Price</text>
  at-five:
    gap: Each bar shows the most that one shopper would pay for a mango. At a price of 5 coins, ___ shoppers buy.
    figure: queue
    answer: 4
    accept: [four]
    hint: Count the bars that reach the price line.
    why: Those with limits of 10, 8, 7 and 6 buy. All of them pay 5, however much more they would have been willing to pay.
  curve:
    text: With a whole town of shoppers, the steps blur into a line, the **demand curve**. Pick a price, go across to the line, and look down to find the quantity. It slopes downwards because a lower price keeps all the old buyers and brings in new ones.
    figure:
      alt: A straight demand curve falls from a price of 10 with no sales to a price of zero with 1,000 mangoes. At a price of 7, 300 are bought.
      caption: An imaginary town.
      plot:
        x: [0, 1000, Mangoes bought per day]
        y: [0, 10, Price (coins)]
        series: [{ y: 10 - x/100, label: Demand, color: blue }]
        points: [{ x: 300, y: 7, guides: true, color: orange }]
  price-cut:
    estimate: On this demand curve, how many extra mangoes are bought each day when the price falls from 7 coins to 2?
    figure: curve
    answer: 500
    unit: mangoes
    tolerance: 0.05
    hint: Read off the quantity at each price, and subtract.
    why: Sales rise from 300 to 800. The extra 500 go to people whose limits lie between 2 and 7.
  several:
    text: One person can appear in the line-up more than once. You might pay 8 for a first mango, 5 for a second and only 2 for a third. A market's demand at any price is everybody's quantities added together.
  two-friends:
    match: Ana would pay 8, 5 and 2 coins for her first, second and third mango. Ben would pay 6 and 3 for his first and second. Match each price to their total purchases.
    answer:
      9 coins: No mangoes
      7 coins: One mango
      4 coins: Three mangoes
      1 coin: Five mangoes
    hint: Put all the limits into one list, from highest to lowest.
    why: The combined list is 8, 6, 5, 3, 2. At each price, count the entries above it.
  sale:
    tap: A cinema halves its prices on Tuesdays, and twice as many people come. What must have happened to each person's willingness to pay?
    answer: Nothing
    wrong:
      It has doubled: More people came because the price fell below their limits. The limits did not need to move.
      It has halved: What you would pay is separate from what you are asked to pay.
    hint: Does the price on the door alter the most that you would pay?
    why: A price change moves you along the same demand curve. The curve already describes what happens at every price.
  need:
    text: Willingness to pay is not the same as need. It also depends on how much money you have, and on what else you could buy. A rich tourist who slightly fancies a mango may outbid a hungry child.
  umbrella:
    sort: The same woman passes an umbrella stall on three days. Order them by her likely willingness to pay.
    answer: [A dry day, "Heavy rain, and a bus home is due", "Heavy rain, and she must walk home"]
    ends: [Lowest, Highest]
    hint: Think about how bad it would be to go without.
    why: Rain makes the umbrella useful, but a bus is a good substitute. You will pay most when you have no other option.
