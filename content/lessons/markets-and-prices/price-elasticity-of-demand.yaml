takeaway: A price rise brings in more money only if sales fall by a smaller percentage, which depends mostly on how easily buyers can switch.
keywords: [elasticity, elastic, inelastic, revenue, price rise, substitutes, ticket prices, sensitivity]
steps:
  ferry:
    title: Should the ferry charge more?
    text: A ferry owner wants more money coming in. A higher fare earns more from each passenger, but drives some away. Her takings, or **revenue**, are the fare times the number of passengers. That is the area of the rectangle. Try some fares.
    figure:
      alt: A demand line runs from no passengers at a fare of 10 to 100 passengers at a fare of zero. A rectangle under the chosen point shows revenue.
      plot:
        sliders:
          fare: { label: Fare, min: 1, max: 9, step: 1, value: 2, unit: coins }
        let: { passengers: 100 - 10*fare }
        readouts: { Revenue: '{fare} × {passengers} = {fare*passengers}' }
        x: [0, 100, Passengers]
        y: [0, 10, Fare (coins)]
        series:
          - { y: 10 - x/10, label: Demand, color: blue }
          - { y: fare, from: 0, to: passengers, fill: true, color: orange }
        points: [{ x: passengers, y: fare, color: orange }]
  best-fare:
    gap: This ferry takes the most money at a fare of ___ coins.
    figure: ferry
    answer: 5
    accept: [five]
    hint: Look for the largest rectangle.
    why: 5 × 50 = 250. Below that fare a rise gains more than it loses, and above it a rise loses more than it gains.
  measure:
    text: What matters is how strongly buyers react, which is called **elasticity**. If a 10% price rise cuts sales by 30%, the elasticity is 3. Above 1, demand is **elastic**, and a price rise lowers revenue. Below 1 it is **inelastic**, and a price rise raises revenue.
    formula: \text{elasticity} = \frac{\%\text{ fall in sales}}{\%\text{ rise in price}}
    spoken: Elasticity is the percentage fall in sales divided by the percentage rise in price
  metro:
    estimate: A metro raises its fare from 20 to 22 pesos. Daily trips fall from 500,000 to 480,000. By what percentage do trips fall for each 1% added to the fare?
    answer: 0.4
    unit: '%'
    hint: Turn each change into a percentage of its starting value.
    why: Trips fell 4% and the fare rose 10%, so the elasticity is 0.4. Demand is inelastic, and revenue rose from 10 million to 10.56 million.
  substitutes:
    text: Demand is elastic when there is an easy way out. Few people can do without fuel, but anyone can drive to the next filling station. So the narrower the product, the more elastic its demand. Time matters too, since people eventually find ways to adapt.
    figure:
      alt: After a 10 per cent price rise at all filling stations, nearly all of ten cars still come. After the same rise at one station, only three of its ten cars do.
      caption: An illustration of a 10% price rise.
      drawing:
        height: 150
        let: { titles: [Every station raises its price, Only this station does], carCounts: [9.7, 3] }
        svg: |
          <repeat n=2 as=row><text x=6 y={14+row*74} anchor=start bold>{titles[row]}</text><rect x=4 y={62+row*74} w=312 h=4 rx=2 fill=grey-mid/><icon name=fuel-pump x=22 y={44+row*74} size=36/><repeat n=10><icon name=automobile x={58+i*27} y={50+row*74} size=26 opacity="{clamp(carCounts[row]-i, 0.13, 1)}"/></repeat></repeat>
  narrowing:
    sort: Order these by how elastic their demand is likely to be.
    answer: [Food of all kinds, Fruit, Bananas, Bananas from one stall in a big market]
    ends: [Least elastic, Most elastic]
    hint: If only this became dearer, what could you buy instead?
    why: Nothing replaces food. Other foods can replace fruit, other fruit can replace bananas, and the next stall's bananas are a perfect replacement.
  harvest:
    tap: Demand for wheat is inelastic. Perfect weather gives every farmer in the world a bigger harvest, and all of it is sold. What happens to farmers' total revenue?
    answer: It falls
    wrong:
      It rises: They sell more, but only by accepting a much larger percentage cut in price.
      It stays the same: That would need an elasticity of exactly 1.
    hint: How far must the price drop to persuade people to eat 10% more bread?
    why: With an elasticity of 0.5, selling 10% more takes a price cut of about 20%. A bumper crop is good news for one farmer, and can be bad news for all of them together.
  aims:
    match: Match each plan to the result that you would expect.
    answer:
      Tax salt, which has few substitutes: Much tax raised, and habits barely change
      Tax plastic bags, which are easily replaced: Little tax raised, and habits change a lot
      Cut fares on a bus with elastic demand: More riders, and higher takings
      Cut fares on a bus with inelastic demand: A few more riders, and lower takings
    hint: Ask in each case whether the quantity will move much.
    why: Rulers from China to France taxed salt because people kept buying it. A tax meant to change behaviour works best where demand is elastic.
