takeaway: The Lorenz curve shows what share of income goes to the poorest part of a population, and the Gini coefficient measures how far it sags.
keywords: [inequality, Gini coefficient, Lorenz curve, income distribution, rich and poor, median, top 10%, redistribution]
steps:
  village:
    title: An average of 20
    text: Five villagers earn 100 coins between them, so the average income is 20. Yet three of them earn less than that, and one earns as much as all the others together. GDP per person hides this. How could you describe it in one picture, or one number?
    figure:
      alt: Five people stand below piles of 5, 10, 15, 20 and 50 coins.
      drawing:
        height: 196
        let: { incomes: [5, 10, 15, 20, 50] }
        svg: |
          <repeat n=5 as=person><repeat n={incomes[person]/2.5}><rect x={18+person*61+noise(i+person*20)*3} y={150-i*6.6} w=36 h=5.6 rx=2.8 fill=yellow-mid/></repeat><text x={38+person*61} y={145-incomes[person]*2.64} bold>{incomes[person]}</text><g transform="translate({38+person*61} 168)" fill=blue-mid><circle r=7/><path d="M-12 25a12 16 0 0 1 24 0Z"/></g></repeat>
  lorenz:
    text: Line people up from the poorest, and keep a running total of income. The poorest 20% have 5%, the poorest 40% have 15%, and so on. That is the **Lorenz curve**. With equal incomes it would be the straight diagonal.
    figure:
      alt: The village's Lorenz curve passes through income shares of 5, 15, 30, 50 and 100 per cent at each fifth of the population, sagging below the diagonal.
      plot:
        x: { min: 0, max: 100, title: Poorest share of people, unit: '%', step: 20 }
        y: { min: 0, max: 100, title: Their share of income, unit: '%', step: 20 }
        series:
          - { y: x, dashed: true, color: grey, label: Equality }
          - { points: [[0, 0], [20, 5], [40, 15], [60, 30], [80, 50], [100, 100]], dots: true, color: purple }
  top-tenth:
    gap: A country's Lorenz curve passes through 90% of people and 55% of income. Its richest tenth receive ___% of all income.
    answer: 45
    accept: []
    hint: They have whatever the rest do not.
    why: 100 − 55 = 45%, so they average four and a half times the national mean.
  gini:
    text: The **Gini coefficient** is the shaded gap as a share of the whole triangle under the diagonal. It is 0 when all incomes are equal, and nearly 1 when one person has everything. Try a country with just two classes.
    figure:
      alt: A Lorenz curve with one bend at 80 per cent of people. As the richest fifth's share grows, the shaded gap below the diagonal widens.
      plot:
        sliders:
          topShare: { label: Richest fifth's share, min: 20, max: 100, step: 5, value: 45, unit: '%' }
        readouts: { Gini: '{fixed((topShare - 20)/100, 2)}' }
        x: { min: 0, max: 100, title: Poorest share of people, unit: '%', step: 20 }
        y: { min: 0, max: 100, title: Their share of income, unit: '%', step: 20 }
        series:
          - { y: x, dashed: true, color: grey }
          - { y: "x < 80 ? x*(100 - topShare)/80 : 100 - topShare*(100 - x)/20", fill: x, color: purple }
  find-share:
    estimate: In this two-class country, what share of income must the richest fifth receive for the Gini coefficient to be 0.60?
    figure: gini
    answer: 80
    unit: '%'
    tolerance: 0.03
    hint: The shaded area must fill three-fifths of the triangle.
    why: With 80% of the income, each rich person has 16 times as much as each poor one. South Africa's Gini is a little over 0.6, while Norway's is under 0.3.
  rank:
    sort: Each list gives the incomes in a village of four. Order the villages by Gini coefficient.
    answer: ["2, 2, 2, 2", "200, 200, 300, 300", "10, 10, 10, 70", "0, 0, 0, 8"]
    ends: [Most equal, Least equal]
    hint: Look at shares of the total, and ignore the amounts.
    why: The Ginis are 0, 0.10, 0.45 and 0.75. The most equal village is also among the poorest, so equality and prosperity are separate questions.
  care:
    text: Check what a Gini measures before comparing two. Wealth is more unequal than income, and income before taxes and benefits is more unequal than after. Two differently shaped curves can also enclose the same area.
  changes:
    match: Match each change to its effect on an unequal country's Gini coefficient.
    answer:
      Every income doubles: It stays the same
      Everyone receives an extra 1,000: It falls
      Everyone pays the same fixed fee: It rises
    hint: Try incomes of 1,000 and 9,000, and watch the poorer person's share.
    why: With incomes of 1,000 and 9,000, the poorer person has 10% of the total, and doubling leaves her there. An extra 1,000 each lifts her to 17%. A fee of 500 each drops her to under 6%.
  growth:
    tap: Over 30 years, a country's poorest half go from 30% to 20% of total income. Real income per person rises sixfold. What has happened to their average income?
    answer: It has quadrupled
    wrong:
      It has fallen by a third: Their share has, but it is a share of a far larger total.
      It has risen sixfold: That would need their share to have held steady.
    hint: Multiply the change in their share by the change in the total.
    why: Two-thirds of six is four. Inequality and the incomes of the poor can rise together, as they did in China after 1980.
