takeaway: When interest is left to earn interest of its own, money doubles at regular intervals, so time matters enormously.
keywords: [compound interest, savings, interest rate, rule of 72, doubling, pension, growth, percent]
steps:
  thirty-years:
    title: Ten per cent, thirty times
    icon: money-bag
    text: A bank pays you for leaving money with it. That payment is **interest**. Suppose that it is a generous 10% a year, so $100 earns $10 in the first year. You touch nothing for 30 years. Do you end with about $400?
    reveal: "**You end with $1,745.** The interest has been earning interest too."
  year-by-year:
    text: In the second year, you earn 10% of $110, not of $100. Each year starts from a bigger pile, so each year adds more than the last. This is **compound interest**.
    formula:
      - 100 + 10 &= 110
      - 110 + 11 &= 121
      - 121 + 12.10 &= 133.10
    spoken: 100 plus 10 is 110. 110 plus 11 is 121. 121 plus 12.10 is 133.10
  two-years:
    estimate: Wanjiru puts 5,000 shillings in an account that pays 20% a year, and leaves the interest in. How much is there after two years?
    answer: 7200
    unit: shillings
    tolerance: 0.01
    hint: Work out the first year, and start the second from the new total.
    why: The first year adds 1,000, making 6,000. The second adds 20% of that, which is 1,200. The extra 200 is interest on interest.
  snowball:
    text: At first, the effect is too small to notice. Give it time, and it takes over. Each bar here is one year, split by where the money came from.
    figure:
      alt: Yearly bars for 100 dollars of savings. The original sum stays constant, the interest on it grows steadily, and the interest on interest curves upwards. At 6%, the total is 142 after 6 years and 179 after 10.
      drawing:
        height: 206
        sliders:
          years: { label: Years, min: 0, max: 30, step: 2, value: 30 }
          rate: { label: Interest rate, min: 2, max: 10, step: 2, value: 10, unit: '%' }
        let: { names: [Interest on interest, Interest on the $100, Your $100], fills: [orange-mid, teal-mid, blue-mid] }
        readouts: { Total: '${round(100*(1 + rate/100)^years)}' }
        svg: |
          <repeat n=3><rect x=12 y={12+i*22} w=13 h=13 rx=3 fill={fills[i]}/><text x=32 y={19+i*22} anchor=start>{names[i]}</text></repeat>
          <path d="M10 184H310" color=muted sw=1/><repeat n=4><text x={22+i*91} y=196 size=12 color=muted>Year {i*10}</text></repeat>
          <repeat n={years+1}><rect x={13+i*9.5} y={184-10*(1+rate/100)^i} w=8 h={10*(1+rate/100)^i} fill=orange-mid/><rect x={13+i*9.5} y={174-i*rate/10} w=8 h={10+i*rate/10} fill=teal-mid/><rect x={13+i*9.5} y=174 w=8 h=10 fill=blue-mid/></repeat>
  doubling:
    gap: At 6% a year, $100 takes about ___ years to double.
    figure: snowball
    answer: 12
    wrong: [6, 17, 24]
    hint: Set the rate, then add years until the total passes $200.
    why: Earning a flat $6 a year would take nearly 17 years. Interest on interest cuts that to 12.
  rule-of-72:
    title: A short cut
    text: Divide 72 by the interest rate, and you get roughly the years needed to double. Then it doubles **again** in the same time, and again. So at 6%, $100 becomes about $200 after 12 years, $400 after 24 and $800 after 36.
    formula: \text{years to double} \approx \frac{72}{\text{rate in \%}}
    spoken: Years to double is roughly 72 divided by the rate in per cent
  milestones:
    timeline: Four people each invest £1,000 on the same day. Use the rule of 72 to put these moments in order.
    answer:
      Ada, at 12%, reaches £2,000: Year 6
      Bo, at 8%, reaches £2,000: Year 9
      Cy, at 12%, reaches £4,000: Year 12
      Di, at 4%, reaches £2,000: Year 18
    hint: Find each doubling time, and count the doublings needed.
    why: Doubling takes about 6 years at 12%, 9 at 8% and 18 at 4%. Cy needs two doublings, and still beats Di's one.
  early-bird:
    tap: Savings double every 10 years. Ana puts in $1,000 at age 20. Ben puts in $3,000 at age 40. Who has more at 60?
    answer: Ana, by $4,000
    wrong:
      Ben, by $2,000: That is his lead in money paid in. Ana's money has twice as long to grow.
      Ben, by $4,000: That gives Ana only three doublings. She has four.
    hint: Count each person's doublings.
    why: Ana's doubles four times, to $16,000. Ben's doubles twice, to $12,000. Starting 20 years sooner beat paying in three times as much.
  dark-side:
    text: Safe accounts usually pay much less than 10%, and higher returns come with risk. The arithmetic also works against you. A debt left unpaid at 24% a year doubles in about three years.
    icon: credit-card
