takeaway: Inflation is a general rise in prices, so you are better off only if your pay or savings grow faster than prices do.
keywords: [inflation, prices, cost of living, purchasing power, real wage, pay rise, savings, cash]
steps:
  mattress:
    title: The perfect robbery
    icon: bed
    text: A man hides a banknote in his mattress, enough for 20 loaves of bread. Thirty years later it is still there, crisp and valid. The baker gives him 8 loaves for it. What was stolen?
    reveal: Nothing, and yet most of its value has gone. Prices crept up by **3% a year**, and the number on the note did not.
  loaves:
    text: A rise in prices in general is **inflation**. What your money can buy is its **purchasing power**. Price rises build on each other, just as interest does, so even a low rate eats a great deal in the end.
    figure:
      alt: A banknote that buys 20 loaves today. At 6% inflation it buys about 14 after 6 years and 10 after 12, and goes on shrinking at that rate.
      drawing:
        height: 168
        sliders:
          years: { label: Years, min: 0, max: 30, step: 3, value: 9 }
          rate: { label: Inflation, min: 0, max: 12, step: 1, value: 3, unit: '%' }
        let: { loaves: 20/(1 + rate/100)^years }
        readouts: { One loaf costs: '{fixed(100/loaves, 2)}', The note buys: '{fixed(loaves, 1)} loaves' }
        svg: |
          <rect x=6 y=60 w=84 h=46 rx=4 fill=green-mid/><rect x=11 y=65 w=74 h=36 rx=3 fill=none stroke=black opacity=0.3 sw=1/><ellipse cx=48 cy=83 rx=22 ry=15 fill=white opacity=0.5/><text x=48 y=83 bold size=17 color=black>100</text>
          <arrow from=95,83 to=117,83 color=muted/>
          <repeat n=4><rect x=120 y={38+i*41} w=194 h=4 rx=2 fill=brown-mid/></repeat>
          <repeat n=20><icon name=bread x={141+i%5*38} y={146-floor(i/5)*41} size=33 opacity="{clamp(loaves - i, 0.08, 1)}"/></repeat>
  quarter:
    gap: With inflation at 6%, this note buys only a quarter as much bread after about ___ years.
    figure: loaves
    answer: 24
    wrong: [6, 12, 30]
    hint: Set the rate, and slide until about five loaves are left.
    why: By the rule of 72, prices double in about 12 years, which halves what the note buys. Another 12 years halve it again.
  real:
    text: Wages usually rise too, so the question is which runs faster. A change measured in what you can buy is called **real**. For small rates, a subtraction gets you close enough.
    formula: \text{real rise} \approx \text{money rise} - \text{inflation}
    spoken: The real rise is roughly the rise in money minus inflation
  pay-rises:
    sort: Order these workers by what happened to their purchasing power this year.
    answer: ["Pay up 9%, prices up 12%", "Pay frozen, prices up 1%", "Pay up 6%, prices up 5%", "Pay up 3%, prices unchanged"]
    ends: [Did worst, Did best]
    hint: Take each rise in prices away from the rise in pay.
    why: The real changes are about −3%, −1%, +1% and +3%. The worker with the biggest pay rise did worst.
  keep-up:
    estimate: Camila earns 800,000 pesos a month. Over the next year, prices rise by 5%. What must she earn then, just to stand still?
    answer: 840000
    unit: pesos
    tolerance: 0.005
    hint: Her pay has to grow by the same share as prices.
    why: 5% of 800,000 is 40,000. Any rise smaller than that is a real pay cut.
  falling:
    title: '"Inflation is falling"'
    text: Statisticians measure inflation by pricing the same basket of everyday goods and services each year. The rate says how **fast** its cost is climbing. So when inflation falls, prices are like a car that has eased off the accelerator, but is still moving forwards.
    figure:
      alt: A basket costs 100, then 110, then about 116, then about 118. The yearly rises are 10%, 5% and 2%.
      caption: An example, with rounded prices.
      drawing:
        height: 190
        let: { costs: [100, 100, 110, 115.5, 117.8], rates: [0, 10, 5, 2] }
        svg: |
          <repeat n=4><rect x={16+i*76} y={166-costs[i]*1.2} w=60 h={costs[i]*1.2} fill=blue-soft/><rect if="i > 0" x={16+i*76} y={166-costs[i+1]*1.2} w=60 h={(costs[i+1]-costs[i])*1.2} fill=orange-mid/><text if="i > 0" x={46+i*76} y={155-costs[i+1]*1.2} bold color=orange>+{rates[i]}%</text><icon name=basket x={46+i*76} y=136 size=38/><text x={46+i*76} y=96 bold size=17>{round(costs[i+1])}</text><text x={46+i*76} y=179 color=muted>Year {i+1}</text></repeat>
  headlines:
    match: Match each headline to what prices are doing.
    answer:
      Inflation climbs from 2% to 7%: Rising faster than before
      Inflation drops from 9% to 4%: Rising more slowly than before
      Inflation is 0%: Staying level
      Inflation is −1%: Falling
    hint: The rate is the speed of prices, not their height.
    why: Prices fall only when the rate is below zero. That is why shopping stays dear after a burst of inflation has ended.
  winner:
    tap: Prices and wages unexpectedly double. Who gains?
    answer: A nurse who owes a fixed sum on her home
    wrong:
      A pensioner on a fixed monthly sum: The same sum now buys half as much.
      A saver with a box full of cash: The notes are unchanged, so they have lost half of their purchasing power.
    hint: Every fixed sum of money has shrunk in real terms. Who would be glad of that?
    why: Her pay has doubled and her debt has not, so it takes half as much work to repay. Surprise inflation moves wealth from lenders to borrowers.
