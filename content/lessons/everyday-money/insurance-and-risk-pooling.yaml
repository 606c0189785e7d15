takeaway: Insurance swaps a small chance of ruin for a small, certain cost, which works because many separate risks add up to a predictable total.
keywords: [insurance, risk, premium, pooling, bad luck, claim, warranty, accident, average]
steps:
  boats:
    title: One storm from ruin
    icon: sailboat
    text: A fishing boat costs 10,000 coins, and each year about one boat in 20 is wrecked. No fisher can afford to replace one. Without making the sea any safer, can they make sure that nobody is ruined?
    reveal: "**Yes.** If each puts 500 coins a year into a shared pot, every 20 fishers pay for one new boat."
  pot:
    text: That is **insurance**, and the yearly payment is a **premium**. The lucky many pay for the unlucky few, and all agree because nobody knows beforehand which they will be. To break even, the premium must be the loss multiplied by its chance.
    figure:
      alt: Twenty boats each pay 500 coins into a pot. The pot pays 10,000 coins to the one that is wrecked.
      drawing:
        height: 172
        svg: |
          <rect x=4 y=4 w=196 h=164 rx=10 fill=blue-soft/>
          <repeat n=19><icon name=sailboat x={27+i%5*38} y={27+floor(i/5)*39} size=30/></repeat>
          <circle cx=179 cy=144 r=19 color=red/><icon name=sailboat x=179 y=144 size=26 rotate=130/>
          <icon name=money-bag x=272 y=86 size=54/>
          <arrow d="M204 36Q264 30 270 56" color=blue sw=3/><text x=260 y=18 bold color=blue>20 × 500</text>
          <arrow d="M270 118Q264 146 204 144" color=red sw=3/><text x=266 y=158 bold color=red>10,000</text>
  bicycle:
    estimate: In one town, 1 bicycle in 25 is stolen each year. A bicycle costs €600 to replace. What yearly premium would just cover the claims?
    answer: 24
    unit: euros
    tolerance: 0.02
    hint: How many owners share the cost of each theft?
    why: Every 25 owners must pay for one bicycle, and 600 ÷ 25 = €24.
  crowds:
    text: Wrecks do not arrive on schedule, though. A small club may have none for years, and then two at once. These bars show what each member would have to pay, year by year, to cover that year's wrecks. Make the club bigger.
    figure:
      alt: The cost to each member over twelve years. With 10 members it swings from 0 to 2,000 coins. With 100 it runs from 200 to 900, with 1,000 from 390 to 620, and with 10,000 from 466 to 538. The average is always 500.
      caption: Example years. Each boat's risk is separate from the others'.
      drawing:
        height: 186
        sliders:
          s: { label: Members, stages: ["10", "100", "1,000", "10,000"], value: 0 }
        let:
          costs: [0, 1000, 0, 0, 2000, 0, 1000, 0, 0, 1000, 0, 1000, 400, 700, 300, 500, 900, 200, 600, 400, 500, 700, 300, 500, 470, 560, 430, 510, 620, 390, 540, 460, 500, 580, 450, 490, 492, 519, 478, 503, 538, 466, 512, 487, 501, 524, 484, 496]
        svg: |
          <text x=8 y=11 anchor=start color=muted>Cost to each member</text><text x=180 y=177 color=muted>Twelve years</text>
          <repeat n=5><path d="M48 {164-i*33}H312" color=line sw=1/><text x=42 y={164-i*33} anchor=end size=12 color=muted>{i*500}</text></repeat>
          <repeat n=12><rect x={52+i*21.7} y={163-costs[s*12+i]*0.066} w=17 h={1+costs[s*12+i]*0.066} fill=blue-mid/></repeat>
          <path d="M48 131H312" color=orange dashed/>
  bigger-pool:
    tap: What does a bigger insurance club do to the yearly cost for each member?
    figure: { from: crowds, alt: "Yearly costs for each member. With 10 members they run from 0 to 2,000 coins, and with 10,000 members from 466 to 538. A dashed line marks 500." }
    answer: Makes it steadier, around the same average
    wrong:
      Makes it lower on average: More members pay in, but more boats sink too. The dashed average never moves.
      Makes it swing more wildly: There are more wrecks, but good and bad luck cancel more fully.
    hint: Compare the bars with the dashed line at both ends of the slider.
    why: Nobody can say whether one boat will sink, but the share of 10,000 that sink is very predictable. That lets an insurer promise a fixed price.
  together:
    gap: Luck evens out only if members' losses happen separately. So a club of farmers in one valley would find it hardest to insure each other against ___.
    answer: a drought
    wrong: [a broken leg, a stolen goat, a tractor fault]
    hint: Which would make everybody claim in the same year?
    why: In a drought there are no lucky many to pay for the unlucky few. Such risks have to be pooled across distant regions, or backed by a government.
  worth-it:
    title: A bet that you expect to lose
    text: An insurer also has staff to pay and a profit to make, so premiums usually add up to more than claims. On average, you lose. That can be a fair price for escaping a loss that would wreck your life. It is a poor one for a loss that you could shrug off.
    icon: umbrella
  what-to-insure:
    sort: You have $2,000 in savings. Every policy has the same mark-up. Order these losses by how strong the case is for insuring against them.
    answer: [A $30 toaster breaks, "A $1,500 laptop is stolen", "A $150,000 home burns down"]
    ends: [Weakest case, Strongest case]
    hint: Ask what each loss would do to you, rather than how likely it is.
    why: You could replace the toaster at once, and the laptop with some pain. The fire is the rarest of the three, and the only one from which you could not recover.
  wasted:
    tap: Rosa insured her house for ten years, and it never caught fire. What did her premiums buy her?
    answer: Ten years without the risk of ruin
    wrong:
      Nothing, so insuring was a mistake: A choice should be judged by what she could know at the time, not by how her luck fell.
      A pot of savings that she can now take back: Her premiums have already rebuilt other people's houses.
    hint: What would have happened in any year that a fire had come?
    why: She paid to be protected, and she was. Never needing to claim is the good outcome.
