takeaway: A sole seller holds back sales, because winning one more customer means cutting the price for all the others.
keywords: [monopoly, market power, competition, profit, marginal revenue, price discrimination, patent, student discount]
steps:
  island:
    title: The only boat
    text: You own the only boat to an island, so you have a **monopoly**. Nobody can undercut you. Can you charge whatever you like?
    reveal: You can ask any price, but **people can stay at home**. The demand curve still decides how many will pay it.
    icon: motor-boat
  fares:
    text: Eight travellers would pay 10, 9, 8 and so on down to 3 coins. Carrying each costs you 1 coin, and you must charge everyone the same. Your profit is the green area. Find the fare that makes it largest.
    figure:
      alt: Eight bars show limits from 10 coins down to 3. For everyone who pays the fare, the part of the bar between the cost of 1 and the fare is profit.
      drawing:
        height: 218
        sliders:
          fare: { label: Fare, min: 1, max: 10, step: 1, value: 9, unit: coins }
        let: { passengerCount: 'min(8, 11 - fare)' }
        readouts: { Passengers: '{passengerCount}', Profit: '{passengerCount*(fare - 1)}' }
        svg: |
          <repeat n=8><rect x={10+i*33} y={22+i*16} w=30 h={160-i*16} fill="{i < passengerCount ? 'blue-soft' : 'grey-soft'}"/><rect x={10+i*33} y={182-fare*16} w=30 h={(fare-1)*16} fill=green-mid if="i < passengerCount"/><g fill="{i < passengerCount ? 'blue-mid' : 'grey-mid'}"><circle cx={25+i*33} cy=193 r=6/><path d="M{15+i*33} 215a10 14 0 0 1 20 0Z"/></g><text x={25+i*33} y={14+i*16} size=12>{10-i}</text></repeat>
          <path d="M6 166H276" dashed sw=1.2/><text x=280 y=175 anchor=start color=muted>Cost</text>
          <path d="M6 {182-fare*16}H276" color=orange/><text x=280 y={174-fare*16} anchor=start bold color=orange>Fare</text>
  best-fare:
    gap: Each passenger costs this monopolist 1 coin. Her profit is greatest at a fare of ___ coins.
    figure: fares
    answer: 6
    accept: [six]
    hint: Multiply the number of passengers by the profit on each.
    why: Five passengers bring 5 each, which is 25. Fares of 5 and 7 both give 24.
  extra-customer:
    text: A sixth traveller would pay 5, and costs just 1 to carry. Why leave her behind? To win her, you must cut the fare for the five who were paying 6. You gain 5 and lose 5. What a sale really adds, its **marginal revenue**, is less than its price.
  marginal:
    estimate: The only dentist in town can fill 10 appointments a day at 50 coins each, or 11 at 48 coins each. How much does the eleventh appointment add to her takings?
    answer: 28
    unit: coins
    tolerance: 0
    hint: Work out her total takings both ways.
    why: Takings go from 500 to 528. She gains 48 from the new patient, and loses 2 on each of the other ten.
  left-behind:
    tap: A monopoly boat with spare seats charges 6 coins. Three people who would pay 5, 4 and 3 stay ashore, although each costs only 1 to carry. How much possible gain is lost to everybody?
    answer: 9 coins
    wrong:
      12 coins: That is what the trips are worth, before the cost of providing them.
      18 coins: That is three fares, but these people would never have paid 6.
      Nothing: High fares move money to the owner, but trips that never happen benefit nobody.
    hint: Each missed trip would have created its value minus its cost.
    why: 4 + 3 + 2 = 9. This waste, on top of the high price, is the economist's complaint against monopoly.
  discounts:
    text: The owner would love to carry those three cheaply, if the others could not get the same deal. Charging different people different prices is **price discrimination**. It needs a way to tell keen buyers from reluctant ones, and to stop them reselling.
  sorting-buyers:
    match: Match each offer to the way in which it picks out buyers with lower limits.
    answer:
      Student tickets: They can prove who they are
      A paperback a year after the hardback: They are willing to wait
      Coupons to cut out and keep: They will take some trouble
    hint: What stops a keen buyer from getting the low price?
    why: Each offer puts a hurdle in front of the discount, so the seller wins extra customers without cutting the price for everyone.
  barriers:
    text: High profits attract rivals, so a monopoly lasts only behind a barrier. It may be a licence, or a network too costly to build twice, like water pipes. A patent is a deliberate, temporary monopoly, meant to reward invention.
  medicine:
    sort: A pill costs 1 coin to make. Order these situations by its likely price.
    answer: [Ten firms make identical copies, Two firms make it, One firm holds the patent]
    ends: [Cheapest, Dearest]
    hint: How easily can a customer go elsewhere?
    why: Each rival can win customers by undercutting, which drives the price towards the cost. Many medicines fall in price by 80% or more once copies are allowed.
