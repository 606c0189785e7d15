takeaway: A trade creates a gain equal to the buyer's value minus the seller's cost, and the price only decides how that gain is shared.
keywords: [consumer surplus, producer surplus, gains from trade, bargain, value, win-win, deadweight loss, price]
steps:
  guitar:
    title: Who won?
    text: Leo would sell his old guitar for anything over 40 coins. Zara would pay up to 100. They agree on a price, and both say thank you. Zara's gain is called **consumer surplus**, and Leo's is **producer surplus**. Move the price, and watch the total.
    figure:
      alt: A bar runs from Leo's minimum of 40 to Zara's maximum of 100. The price divides it into his gain and hers.
      drawing:
        height: 160
        sliders:
          price: { label: Price, min: 45, max: 95, step: 5, value: 60, unit: coins }
        readouts: { Leo gains: '{price - 40}', Zara gains: '{100 - price}', Total: '60' }
        svg: |
          <circle cx=40 cy=20 r=11 fill=green-mid/><path d="M21 58a19 24 0 0 1 38 0Z" fill=green-mid/><circle cx=280 cy=20 r=11 fill=blue-mid/><path d="M261 58a19 24 0 0 1 38 0Z" fill=blue-mid/>
          <arrow from=72,36 to=248,36 color=muted/><icon name=guitar x=160 y=32 size=56/>
          <text x=40 y=140 size=12>Leo's limit<br/><b>40</b></text><text x=280 y=140 size=12>Zara's limit<br/><b>100</b></text>
          <rect x=40 y=92 w=240 h=28 fill=blue-mid/><rect x=40 y=92 w={(price-40)*4} h=28 fill=green-mid/>
          <path d="M{price*4-120} 86V122" sw=3/><text x={price*4-120} y=76 bold>Price {price}</text>
  bicycle:
    estimate: You would pay up to 150 coins for a bicycle. Its owner would accept anything over 80. You settle on 120. What is the total gain to the two of you?
    answer: 70
    unit: coins
    tolerance: 0
    hint: Find each person's gain, and add them.
    why: You gain 30 and the seller 40. The total is 150 − 80 at any price. Nothing new was made, but the bicycle moved to someone who values it more.
  haggling:
    tap: Zara values a guitar at 100 and Leo at 40. By haggling hard, she gets the price down from 80 to 50. What does this do to their combined gain?
    answer: It leaves it unchanged
    wrong:
      It raises it by 30: Zara gains 30, but Leo loses the same 30.
      It lowers it by 30: Leo's loss has not vanished. It is in Zara's pocket.
    hint: Work out each person's gain at both prices.
    why: The trade creates the gain and the price divides it. Haggling destroys value only if it makes the deal fall through.
  market:
    text: A market is many such deals. The demand curve shows each buyer's value, and the supply curve each seller's cost. All the buyers' gains add up to the triangle above the price, and all the sellers' gains to the triangle below.
    figure:
      alt: Demand falls from 10 and supply rises from 2. They cross at a price of 6 and 40 melons. The triangle above the price is consumer surplus, and the one below it is producer surplus.
      plot:
        x: [0, 60, Melons]
        y: [0, 10, Price (coins)]
        series:
          - { y: 10 - x/10, to: 40, fill: 6, color: blue, line: false }
          - { y: 2 + x/10, to: 40, fill: 6, color: green, line: false }
          - { y: 10 - x/10, label: Demand, color: blue }
          - { y: 2 + x/10, label: Supply, color: green }
        points:
          - { x: 40, y: 6, guides: true, color: orange }
          - { x: 11, y: 7.1, label: Buyers, dot: false, color: blue }
          - { x: 11, y: 4.9, label: Sellers, dot: false, color: green }
  triangle:
    gap: In this market, 40 melons sell at 6 coins. The keenest buyer gains 4 coins and the last gains nothing. The buyers' total surplus is ___ coins.
    figure: market
    answer: 80
    accept: [eighty]
    hint: Find the average gain per melon, or the area of the triangle.
    why: The average gain is 2 coins, on 40 melons. It appears on no receipt, but it is the reason for going shopping.
  lost-deals:
    text: If no outsiders are affected, the total gain is largest at the crossing. Beyond it, a melon would cost more to grow than anyone would pay for it. But if something blocks a deal *before* the crossing, its gain goes to nobody. That is called a **deadweight loss**.
  fee:
    match: A new fee of 10 coins must be paid on every sale. Match each possible deal to what happens.
    answer:
      Buyer's value 50, seller's cost 20: Goes ahead, with less to share
      Buyer's value 50, seller's cost 44: Is prevented by the fee
      Buyer's value 50, seller's cost 60: Would not have happened anyway
    hint: Compare each deal's gain with the fee.
    why: The first gain of 30 can cover the fee. The second gain of 6 cannot, so it is lost and no fee is collected either. The third deal had no gain to begin with.
  water:
    sort: Order these purchases by the buyer's surplus.
    answer: ["A ring worth 1,005 to her, bought for 1,000", "A coat worth 120 to her, bought for 90", "A day's water worth 200 to her, bought for 1"]
    ends: [Smallest, Largest]
    hint: Subtract the price from the value.
    why: The surpluses are 5, 30 and 199. What you spend on something can be a very poor guide to the good that it does you.
