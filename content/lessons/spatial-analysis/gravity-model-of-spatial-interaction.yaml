takeaway: Flows between places rise with the product of their sizes and fall with a power of distance, and departures from that baseline reveal hidden barriers and ties.
keywords: [gravity model, distance decay, trade, commuting, cities, Huff, Reilly, flows, border effect, shopping]
steps:
  pairs:
    title: Counting possible meetings
    text: How many people will use a railway that does not exist yet? Start by counting pairs. Any resident of one town might have a reason to visit any resident of the other, so the possibilities are the **product** of the populations. Distance then decides how many are acted on.
    figure:
      alt: Three people in one town are each joined to four people in another, making twelve lines.
      drawing:
        height: 160
        svg: |
          <rect x=24 y=20 w=52 h=120 rx=26 color=orange/><rect x=244 y=4 w=52 h=152 rx=26 color=blue/>
          <repeat n=12><path d="M50 {44+(i%3)*36}L270 {26+floor(i/3)*36}" color=muted sw=1/></repeat>
          <repeat n=3><circle cx=50 cy={44+i*36} r=9 fill=orange-mid/></repeat><repeat n=4><circle cx=270 cy={26+i*36} r=9 fill=blue-mid/></repeat><text x=150 y=14 bold>3 × 4 = 12 pairs</text>
    formula: T_{ij} = k\,\frac{P_i\,P_j}{d_{ij}^{\,\beta}}
    symbols: { T: flow, P: population, d: distance, β: distance decay, k: a fitted constant }
    spoken: The flow between i and j equals k times the two populations, over distance to the power beta
  routes:
    sort: In a gravity model with distance squared, order these pairs of cities by predicted traffic.
    answer: ["8 and 2 million, 400 km apart", "3 and 3 million, 200 km apart", "1 and 1 million, 50 km apart", "5 and 1 million, 100 km apart"]
    ends: [Least, Most]
    hint: Work in hundreds of kilometres, and divide each product by the square.
    why: The scores are 16/16 = 1, 9/4 = 2.25, 1/0.25 = 4 and 5/1 = 5. Two modest neighbours can outdo a distant pair of giants.
  fitting:
    text: Unlike Newton's law, this **gravity model** has no fixed exponent. Taking logarithms makes it a straight line, whose slope can be fitted to observed flows. For trade between countries, with economic output as size, β is close to 1. For everyday errands it is much higher.
    formula: \ln\frac{T_{ij}}{P_i P_j} = \ln k - \beta \ln d_{ij}
    spoken: The log of the flow over the product of populations equals log k minus beta log distance
  exponent:
    gap: A city sends 8,000 trips a day to a town 20 km away, and 1,000 to an equally large town 80 km away. The distance exponent β is ___.
    answer: 1.5
    accept: [3/2]
    hint: Four raised to what power gives the ratio of the flows?
    why: β = ln 8 ÷ ln 4 = 1.5. Doubling the distance cuts this flow to about 35%.
  huff:
    text: Destinations also compete. In David Huff's version, a shopper chooses each centre with a probability proportional to its size divided by distance to the power β. Here a city lies at 0 km, and a town a quarter of its size at 60 km. The **breaking point** is where shoppers split evenly.
    figure:
      alt: The share choosing the city falls from 100% at the city to zero at the town. It passes 50% at 48 km when beta is 1, and nearer the midpoint as beta rises.
      plot:
        sliders:
          decay: { label: Distance decay β, min: 0.5, max: 6, step: 0.5, value: 1 }
        let: { breakingPoint: 60/(1+0.25^(1/decay)) }
        x: { min: 0, max: 60, step: 10, title: Distance from the city (km) }
        y: { min: 0, max: 100, step: 25, unit: "%", title: Share choosing the city }
        series:
          - { y: 400*abs(60-x)^decay/(4*abs(60-x)^decay+abs(x)^decay), fill: true }
        points: [{ x: breakingPoint, y: 50, guides: true, color: orange }]
  breaking:
    estimate: A city is four times the size of a town 60 km away. With β = 2, how far from the city are shoppers equally likely to choose either?
    figure: huff
    answer: 40
    unit: km
    tolerance: 0.04
    hint: Four times the size is cancelled by what ratio of distances?
    why: 4/40² = 1/20². The city's market reaches twice as far as the town's, the square root of their ratio of sizes.
  motorway:
    tap: A fast new road makes shoppers less sensitive to distance, lowering β. What does the model predict for the small town's shops?
    figure: { from: huff, alt: "The share of shoppers who choose a city, along the road to a town a quarter of its size. A slider sets beta." }
    answer: Their market area shrinks
    wrong:
      Their market area grows: The town is easier to reach, but so is its larger rival.
      Their market area is unchanged: The road serves both, but distance was protecting only one of them.
      They capture exactly half of the road: That is the limit when β is very high and everyone goes to the nearest.
    hint: Lower the slider and watch the breaking point.
    why: As distance matters less, size matters more. Better links can drain the very places that they were meant to help.
  residuals:
    text: The model is most revealing where it fails. In 1988, Canadian provinces traded about twenty times as much with each other as with American states of equal size and distance. Later work, allowing for each region's alternative partners, shrank this **border effect** a good deal, but it did not vanish.
    icon: customs
  border-width:
    estimate: Trade falls in proportion to 1/distance. Two cities 300 km apart, across a border, trade a fifth as much as the model predicts. How much extra distance is the border worth?
    answer: 1200
    unit: km
    tolerance: 0.04
    hint: Find the distance that would give so small a flow, then subtract the real one.
    why: They trade as if they were 1,500 km apart, so the border adds 1,200 km. A shared language or a history of migration works the other way.
  terms:
    match: Match each change to the part of a gravity model that should capture it.
    answer:
      One city doubles in population: A size term
      A tunnel shortens one route: A distance term
      Long trips become less daunting than before: The exponent
      Everyone makes 10% more trips of every length: The constant
    hint: Does it affect one place, one pair, the balance of near and far, or everything equally?
    why: Keeping these apart lets planners fit the model to today's flows, change one term, and forecast traffic on a link that has yet to be built.
