takeaway: When a cost falls on outsiders, markets produce too much of it, and a tax equal to the harm makes people count it.
keywords: [externality, pollution, carbon tax, smoke, market failure, Pigou, congestion charge, emissions trading]
steps:
  kiln:
    title: The third person in the deal
    text: A kiln makes a load of bricks for 40 coins, and a builder values it at 50. Both gain from the sale. But the smoke does 20 coins' worth of harm to families downwind, who were never asked. A cost that falls on outsiders is an **externality**.
    figure:
      alt: Smoke from a brick kiln's chimney drifts over neighbouring houses. The kiln pays 40 and the neighbours bear 20.
      drawing:
        height: 166
        svg: |
          <repeat n=9><circle cx={76+i*26} cy={24+i*3.6+6*sin(i*2)} r={10+i*2.2} fill=grey-mid opacity={0.75-i*0.05}/></repeat>
          <rect x=0 y=134 w=320 h=6 fill=green-mid/><path d="M54 98L59 30H71L76 98Z" fill=#A6503A/><path d="M14 134L24 96H106L116 134Z" fill=#C2654A/>
          <repeat n=3><path d="M{32+i*25} 134v-14a8 8 0 0 1 16 0v14Z" fill=#FFB020/></repeat><path d="M22 104H108M58 50H72M57 70H73" stroke=black opacity=0.2/>
          <repeat n=3><icon name=house x={194+i*48} y=114 size=44/></repeat>
          <text x=66 y=154 bold>Kiln pays 40</text><text x=242 y=154 bold color=red>Neighbours bear 20</text>
  net-gain:
    tap: A load of bricks is worth 50 to its buyer, costs the kiln 40, and does 20 of harm to the neighbours. Counting everybody, what does making it achieve?
    answer: A loss of 10
    wrong:
      A gain of 10: That counts only the buyer and the seller.
      A loss of 20: That counts only the neighbours, and forgets the 10 that the others gain.
    hint: Add up all the costs, whoever bears them.
    why: The full cost is 60, for bricks worth 50. The deal goes ahead only because the people who decide do not pay the whole bill.
  tax:
    text: Banning bricks would be wasteful too, since some loads are worth far more than 60. In 1920 Arthur Pigou proposed a tax instead. Here are six builders' values. Each buys if a load is worth more than 40 plus the tax. The tax money itself just changes hands.
    figure:
      alt: Six builders value a load at 95, 85, 75, 65, 55 and 45. The full cost is 60. Raising the tax lifts the price from 40, and removes buyers from the lowest value upwards.
      caption: Green is value beyond the full cost of 60, and red is waste.
      drawing:
        height: 190
        sliders:
          tax: { label: Tax per load, min: 0, max: 50, step: 10, value: 0, unit: coins }
        let: { loadCount: 6 - tax/10 }
        readouts: { Loads made: '{loadCount}', Gain to society: '{loadCount*(40 - 5*loadCount)}' }
        svg: |
          <repeat n=6><rect x={8+i*41} y={13+i*18} w=37 h={171-i*18} fill="{i < loadCount ? 'blue-soft' : 'surface'}"/><rect x={8+i*41} y={min(13+i*18, 76)} w=37 h={abs(63-i*18)} fill="{i < 4 ? 'teal-mid' : 'red-mid'}" if="i < loadCount"/><text x={26+i*41} y=172 bold>{95-i*10}</text></repeat>
          <path d="M4 76H254" dashed sw=1.5/><text x=258 y=68 anchor=start size=12>Full cost</text>
          <path d="M4 {112-tax*1.8}H254" color=orange/><text x=258 y="{112-tax*1.8+(tax > 20 ? -6 : 8)}" anchor=start bold color=orange size=12>Price {40+tax}</text>
  best-tax:
    gap: Bricks cost 40 a load to make, and their smoke does 20 of harm. The gain to society is largest with a tax of ___ coins.
    figure: tax
    answer: 20
    wrong: [0, 10, 40]
    hint: Keep every load that is worth more than its full cost, and no others.
    why: A tax equal to the harm makes the price tell the truth. The two wasteful loads go and the four worthwhile ones stay, so the best amount of smoke is not zero.
  cleaning:
    text: It is better still to tax the smoke than the bricks, because kilns then gain by cleaning up. Each owner cuts whatever costs less to cut than the tax. The cheapest cuts get made, without any official needing to know where they are.
  responses:
    sort: A tax on each tonne of smoke starts low and rises every year. Order these measures by when they become worthwhile.
    answer: [Drier fuel cuts 10 tonnes for 50, A new kiln cuts 60 tonnes for 900, A filter cuts 10 tonnes for 400]
    ends: [First, Last]
    hint: Work out the cost per tonne.
    why: They cost 5, 15 and 40 a tonne. Each pays for itself once the tax passes that level, so the biggest bill is not the last to be accepted.
  two-factories:
    estimate: Cutting a tonne of smoke costs factory A 10 coins and factory B 50. A rule makes each cut 10 tonnes. With a tax, A cuts all 20 tonnes instead. How much less does the clean-up itself cost?
    answer: 400
    unit: coins
    tolerance: 0
    hint: Find the total cost of the cuts each way.
    why: The rule costs 100 + 500 = 600. With the tax the cuts cost 200, and the air is just as clean.
  benefits:
    text: The same logic lies behind Sweden's carbon tax and Singapore's road charges, though measuring the harm is hard and contested. Externalities can also be good. Your vaccination protects other people, so markets supply too little of it, and a subsidy can help.
  which-tool:
    match: Match each activity to the policy that its effect on outsiders suggests.
    answer:
      Night flights wake a town: A tax
      Your bees pollinate nearby orchards: A subsidy
      You buy shoes that pinch your own feet: Neither
    hint: Who is affected, apart from the buyer and the seller?
    why: The noise is an unpaid cost and the pollination an unpaid benefit. Sore feet are a cost too, but it falls on the person who chose.
