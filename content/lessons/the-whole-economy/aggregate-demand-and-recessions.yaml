takeaway: One person's spending is another's income, so when many cut back together and prices adjust slowly, output and jobs fall.
keywords: [recession, aggregate demand, slump, paradox of thrift, Keynes, Great Depression, spending, stagflation, layoffs]
steps:
  depression:
    title: Nothing was destroyed
    text: Between 1929 and 1933, output in the United States fell by about a quarter. The factories still stood, and the workers had the same skills and needed goods more than ever. What was missing?
    reveal: "**Customers.** Total spending, which economists call **aggregate demand**, had collapsed."
    icon: factory
  circle:
    text: Money runs in a circle. Households' spending is firms' revenue, and firms' revenue pays households' wages. One family can cut back without affecting its own income. When all of them do, they cut each other's incomes.
    figure:
      alt: Spending flows from households to firms, and income flows back. When households cut their spending, both flows narrow and fewer workers are employed.
      caption: A sketch.
      drawing:
        height: 200
        sliders:
          cut: { label: Fall in spending, min: 0, max: 50, step: 10, value: 0, unit: '%' }
        svg: |
          <icon name=houses x=42 y=94 size=60/><icon name=factory x=278 y=94 size=58/>
          <text x=160 y=12 bold color=blue>Spending</text><text x=160 y=188 bold color=green>Income</text>
          <g fill=none stroke-linecap=butt><path d="M60 58Q160 8 248 50" stroke=blue-mid sw={16-cut*0.2}/><path d="M260 140Q160 190 72 148" stroke=green-mid sw={16-cut*0.2}/></g>
          <path d="M254 34L268 60L239 64Z" fill=blue-mid/><path d="M66 164L52 138L81 134Z" fill=green-mid/>
          <text x=160 y=136 size=12 color=muted>People in work</text>
          <repeat n=10><g transform="translate({116+(i%5)*22} {70+floor(i/5)*31})" fill=orange-mid opacity="{i < 10 - cut/10 ? 1 : 0.15}"><circle r=5.5/><path d="M-8 20a8 13 0 0 1 16 0Z"/></g></repeat>
  spread:
    timeline: A housing boom ends. Order the steps by which trouble reaches a farmer who has nothing to do with housing.
    answer: { Orders for new homes dry up: January, Builders are laid off: March, Restaurants find their tables empty: May, Orders for vegetables are cancelled: July }
    hint: Each group's lost income becomes the next group's lost sales.
    why: The months are an example. A shock to one industry travels along the chain of spending. A broad fall in output that lasts for months is a recession.
  sticky:
    text: If all prices and wages fell instantly, the smaller flow of money would buy just as much as before. But they are **sticky**. Contracts run for years, and pay cuts wreck morale. So firms mostly respond to weak sales by producing less.
    formula: \text{spending} = \text{price} \times \text{output}
    spoken: Spending equals price times output
  loaves:
    estimate: A town spends 1,000 coins a day on 100 meals at 10 coins each. Spending falls to 810, and the price falls only to 9. How many meals are now sold?
    answer: 90
    unit: meals
    tolerance: 0
    hint: Divide the new spending by the new price.
    why: 810 ÷ 9 = 90. The price would have had to fall to 8.10 to keep every cook busy. Whatever prices do not absorb, output must.
  thrift:
    tap: Two islanders earn their whole incomes by selling to each other, and each spends 100 a week. Hoping to save 20, both cut their spending to 80. How much does each now save?
    answer: Nothing
    wrong:
      20 a week: That assumes that income stays at 100, but each one's income is the other's spending.
      40 a week: That is the total by which their spending fell, and their incomes fell with it.
    hint: Work out each one's new income.
    why: Each earns 80 and spends 80. This is the paradox of thrift. Saving builds wealth only when somebody else borrows or invests it.
  supply-shocks:
    text: Not every recession starts with demand. In the 1970s, soaring oil prices made nearly everything costlier to produce. That is a **supply shock**. One clue is inflation, which tends to fall when demand is weak and rise when supply is.
    figure:
      alt: From a normal starting point, weak demand moves output and inflation down together. A supply shock moves output down and inflation up.
      plot:
        height: 190
        x: { min: 0, max: 10, title: Output, ticks: none }
        y: { min: 0, max: 10, title: Inflation, ticks: none }
        series:
          - { points: [[7, 5], [3, 2]], arrow: true, color: blue }
          - { points: [[7, 5], [3, 8]], arrow: true, color: orange }
        points:
          - [7, 5, Normal, grey]
          - { x: 2.6, y: 1.1, label: Weak demand, dot: false, color: blue }
          - { x: 2.6, y: 8.9, label: Supply shock, dot: false, color: orange }
  diagnose:
    match: Match each event to the pattern that it tends to produce.
    answer:
      Frightened families stop spending: Output down, inflation down
      A drought cuts crops and hydroelectric power: Output down, inflation up
      Easy credit sets off a shopping spree: Output up, inflation up
      A new technology cuts costs everywhere: Output up, inflation down
    hint: Demand moves the two together, and supply moves them apart.
    why: The diagnosis decides the treatment. Extra spending can cure the first case, but in the second it would mostly add to inflation.
  abroad:
    gap: A slump in other countries cuts their purchases of Zambian copper. Zambian barbers, who export nothing, should expect ___.
    answer: fewer customers
    wrong: [no change in trade, more customers]
    hint: Where does their customers' money come from?
    why: Miners earn less and spend less at home. Exports are part of aggregate demand, which is how recessions cross borders.
