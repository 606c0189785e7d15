takeaway: A tariff raises the price of both imported and home-made goods, and in a small country buyers lose more than producers and the treasury gain.
keywords: [tariff, import tax, protectionism, trade war, customs, free trade, jobs, who pays]
steps:
  washers:
    title: A tax on foreign washing machines
    text: In 2018 the United States put a **tariff**, a tax on imports, on washing machines. Imported ones became dearer, as intended. American-made machines paid no tariff at all. What happened to their price?
    reveal: It **rose too**. With their rivals dearer, home producers could charge more. Washers went up by about 12%.
  model:
    text: Take a small country that can import any number of shoes at 20 a pair. Nobody there can charge more than that, until a tariff lifts the price. Home factories then make more, shoppers buy fewer, and imports are squeezed from both sides.
    figure:
      alt: At the world price of 20, home firms make 20 pairs and shoppers buy 80. Each coin of tariff adds 2 pairs to home output and removes 2 from purchases.
      caption: Green goes to home producers and purple to the treasury. Red is wasted.
      plot:
        height: 230
        sliders:
          tariff: { label: Tariff, min: 1, max: 15, step: 1, value: 6, unit: coins }
        readouts: { Made at home: '{20 + 2*tariff}', Bought: '{80 - 2*tariff}' }
        x: [0, 100, Pairs of shoes]
        y: [10, 45, Price]
        series:
          - { y: 20 + tariff, from: 0, to: 20 + 2*tariff, fill: 'max(20, 10 + x/2)', color: green }
          - { y: 20 + tariff, from: 20 + 2*tariff, to: 80 - 2*tariff, fill: 20, color: purple }
          - { y: 10 + x/2, from: 20, to: 20 + 2*tariff, fill: 20, color: red, line: false }
          - { y: 60 - x/2, from: 80 - 2*tariff, to: 80, fill: 20, color: red, line: false }
          - { y: 10 + x/2, to: 70, label: Home supply, color: teal }
          - { y: 60 - x/2, from: 30, label: Demand, color: blue }
        guides: [{ y: 20 }]
  revenue:
    estimate: The tariff is 10 coins a pair. How much does the treasury collect?
    figure: model
    answer: 200
    unit: coins
    tolerance: 0
    hint: Only imported pairs are taxed.
    why: Shoppers buy 60 pairs and 40 are made at home, so 20 are taxed. Yet shoppers pay 10 extra on all 60.
  prohibitive:
    tap: A minister promises that a tariff of 15 will both replace all imported shoes and raise a lot of money. What does this market show?
    figure: model
    answer: Imports stop, so it raises nothing
    wrong:
      It achieves both of her aims: A tariff collects money only on goods that still come in.
      It raises the most money, but imports continue: At a price of 35, home factories supply all 50 pairs.
    hint: Find the imports that remain.
    why: The two aims pull against each other. The better a tariff protects, the less there is to tax.
  waste:
    text: Most of what shoppers lose goes to producers or the treasury. The two red triangles go to nobody. One is the waste of making shoes at home for more than they cost abroad. The other is the loss to people who now go without.
  people:
    match: A tariff lifts the price of shoes from 20 to 30. Match each case to what becomes of the buyer's loss.
    answer:
      A pair that is still imported: It goes to the treasury
      A pair always made at home for 15: It becomes extra profit
      A pair newly made at home for 30: It is eaten up by higher costs
      A pair worth 25 that is no longer bought: It vanishes with the sale
    hint: Follow the extra 10 coins, if they are paid at all.
    why: The first two are transfers within the country. The last two are pure losses, so the country as a whole is poorer.
  per-job:
    gap: One study estimated that the 2018 washer tariffs cost American shoppers $1,500 million a year and created 1,800 jobs. That is roughly ___ per job each year.
    answer: $800,000
    wrong: ["$8,000", "$80,000", $8 million]
    hint: Divide the cost by the number of jobs.
    why: About $830,000, many times a factory wage. But it was only some $12 per household, so few noticed. Concentrated gains and scattered losses make tariffs popular.
  arguments:
    text: There are serious arguments for some tariffs. A large buyer may force foreign sellers to cut their prices. A young industry may need time to learn, though some never grow up. A country may want its own supply of essentials. Against these, trading partners often retaliate.
  steel:
    sort: A country puts a tariff on steel. Order these firms by how it affects them.
    answer: [A maker of steel pans that sells abroad, A hairdresser, A steel mill]
    ends: [Loses most, Gains most]
    hint: Who sells steel, and who buys it?
    why: The pan maker pays more for steel than its foreign rivals do. The hairdresser barely notices. Protecting one industry's jobs can cost jobs in those that use its product.
