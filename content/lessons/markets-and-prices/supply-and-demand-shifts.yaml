takeaway: When demand shifts, price and quantity move together, and when supply shifts they move in opposite directions.
keywords: [supply and demand, shift, coffee price, frost, harvest, substitutes, complements, why prices rise]
steps:
  frost:
    title: One cold night
    text: In July 1975 a frost killed or damaged huge numbers of coffee trees in southern Brazil. Within two years the world price had roughly quadrupled. Shoppers on other continents cut back, whether or not they had heard of the frost. The price had told them all that they needed to know.
    icon: hot-beverage
  curves:
    text: After a frost, growers offer less at *every* price, so the whole supply curve **shifts** left. A craze for coffee would instead shift demand to the right. Move one curve at a time, and follow the crossing point.
    figure:
      alt: Supply and demand cross at a price of 6 and a quantity of 60. Sliders shift either curve left or right, which moves the crossing point.
      caption: An imaginary market. Dashed lines show where the curves began.
      plot:
        sliders:
          supplyShift: { label: Shift in supply, min: -40, max: 40, step: 10, value: -30 }
          demandShift: { label: Shift in demand, min: -40, max: 40, step: 10, value: 0 }
        let: { price: 6 + (demandShift - supplyShift)/20, quantity: 60 + (demandShift + supplyShift)/2 }
        readouts: { Price: '{price}', Sacks sold: '{quantity}' }
        x: [0, 120, Sacks of coffee]
        y: [0, 12, Price]
        series:
          - { y: 12 - x/10, color: grey, dashed: true }
          - { y: x/10, color: grey, dashed: true }
          - { y: 12 - (x - demandShift)/10, label: Demand, color: blue }
          - { y: (x - supplyShift)/10, label: Supply, color: green }
        points: [{ x: quantity, y: price, guides: true, color: orange }]
  four-cases:
    match: Match each event to its effect on the coffee market.
    figure: curves
    answer:
      A disease attacks the trees: Dearer, and less is sold
      A machine makes picking cheaper: Cheaper, and more is sold
      Cafés come into fashion: Dearer, and more is sold
      A health scare puts drinkers off: Cheaper, and less is sold
    hint: Decide whether it affects growers or drinkers, then move that curve.
    why: The first two shift supply, so price and quantity move in opposite directions. The last two shift demand, so they move together.
  detective:
    text: You can run this backwards, like a detective. A higher price alone has two suspects. Look at the quantity. If more was sold at the higher price, buyers must have become keener. If less was sold, look for trouble on the sellers' side.
  roses:
    tap: In one week, the price of Kenyan roses doubles and the number sold triples. What best explains this?
    answer: A festival of giving flowers
    wrong:
      A drought on the flower farms: Lower supply would raise the price, but fewer roses would be sold.
      Cheaper air freight: Higher supply would sell more roses, but at a lower price.
    hint: Did price and quantity move in the same direction?
    why: Only a rise in demand lifts both. It happens every February, before Valentine's Day.
  neighbours:
    text: Shocks spread between markets. Tea is a **substitute** for coffee, so dearer coffee raises the demand for tea. Coffee filters are a **complement**, used along with it, so demand for them falls.
    figure:
      alt: Dearer coffee leads to more demand for tea and less demand for filters.
      flow:
        direction: down
        edges: |
          Dearer coffee @hot-beverage @brown -> Tea | demand rises @teacup-without-handle @green: used instead
          Dearer coffee -> Filters | demand falls @red: used with it
  petrol:
    gap: Petrol becomes much more expensive. In the market for second-hand cars that use a lot of fuel, you should expect ___.
    answer: lower prices
    wrong: [higher prices, no change in prices]
    hint: Are petrol and these cars used together, or in place of each other?
    why: They are complements. Dearer fuel makes thirsty cars less attractive at any price, so their demand curve shifts left.
  both:
    estimate: In this market, 60 sacks sell at a price of 6. A frost then shifts supply by −20, while a fashion shifts demand by +20. How many sacks are sold now?
    figure: curves
    answer: 60
    unit: sacks
    tolerance: 0.03
    hint: Apply both shifts, and find the new crossing.
    why: The effects on quantity cancel, while both push the price up, to 8. Steady sales do not mean that nothing has happened.
  replanting:
    timeline: A new coffee tree takes about four years to bear fruit. Order the events that follow a great frost.
    answer: { Harvests shrink and the price soars: Year 1, Farmers around the world plant more trees: Year 2, Large new harvests arrive: Year 6, The price slumps: Year 7 }
    hint: A high price is a signal to growers as well as to drinkers.
    why: High prices call up the supply that ends them. Because trees are slow and everyone plants at once, coffee tends to swing between boom and bust.
