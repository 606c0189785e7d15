takeaway: Animals migrate when the extra food and young that they gain outweigh the fuel and danger of the journey.
keywords: [migration, Arctic tern, godwit, birds, wildebeest, seasons, fat, stopover, trade-off]
steps:
  tern:
    title: The longest commute
    text: An Arctic tern weighs about as much as a small apple. Each year it flies from the Arctic to the Antarctic and back, a winding trip of some 70,000 km. What could be worth that?
    reveal: "**Two summers a year.** Each polar summer brings almost endless daylight and seas full of food."
    figure:
      alt: A route runs from Greenland down the Atlantic, past West Africa, to the Weddell Sea beside Antarctica.
      caption: One of the terns' southward routes, simplified.
      map:
        projection: globe
        center: 0N 25W
        places: |
          Greenland: 72N 23W
          Weddell Sea: 66S 35W
        routes: |
          Greenland -> 47N 33W -> 15N 23W -> 8S 2W -> 35S 6E -> Weddell Sea @orange
  seasons:
    text: Migration follows food. Near the poles, food comes in one great burst each summer, and winter leaves few residents to eat it. When it is winter in the north it is summer in the south, so a traveller can catch both bursts.
    figure:
      alt: Food in the Arctic peaks around July. Food in the Antarctic peaks around January.
      caption: A sketch of the pattern.
      plot:
        height: 180
        x: { min: 0, max: 12, ticks: [[0, Jan], [3, Apr], [6, Jul], [9, Oct], [12, Jan]] }
        y: { min: 0, max: 1.3, title: Food, ticks: none }
        series:
          - { y: 0.05 + exp(-((x - 6)^2)/4), label: Arctic, color: blue, fill: true }
          - { y: 0.05 + exp(-(x^2)/4) + exp(-((x - 12)^2)/4), label: Antarctic, color: orange, fill: true }
  whale-year:
    timeline: A southern humpback whale feeds in the Antarctic summer and gives birth in warm seas during the southern winter. Order her year, starting in January.
    answer: { Feeds near the ice: January, Swims north: May, Gives birth in the tropics: August, Swims south with her calf: October }
    hint: Which season is January in the far south?
    why: January is the southern summer, when krill swarm near the ice. She leaves as winter comes, and lives mostly on her fat until she returns.
  fuel:
    text: The journey has a price. A bar-tailed godwit flies from Alaska to New Zealand, about 11,000 km, without landing, eating or drinking. Before it leaves, it feeds until roughly half of its body is fat. That fat is its whole fuel tank.
  range:
    estimate: A small warbler has stored 9 g of fat. It burns 0.2 g an hour while flying at 40 km/h. How far can it fly in still air?
    answer: 1800
    unit: km
    tolerance: 0.04
    hint: First find how many hours the fat lasts.
    why: 9 ÷ 0.2 = 45 hours, and 45 × 40 = 1,800 km. That is roughly the width of the Sahara, with nothing spare for a headwind.
  balance:
    text: Travel also kills. Whether it pays is a **trade-off**. In this example, 100 birds that stay at home leave 120 birds next year, counting their young. Migrants reach richer nesting grounds, so each one that survives the journey counts for two. Make the journey more dangerous.
    figure:
      alt: Two bars show next year's birds from 100 stayers and 100 migrants. The stayers leave 120. The migrants leave two for each survivor, and a slider sets the share lost.
      caption: Example numbers.
      drawing:
        height: 140
        sliders:
          loss: { label: Lost on the journey, min: 0, max: 70, step: 5, value: 10, unit: '%' }
        let: { migrants: 2*(100 - loss) }
        svg: |
          <text x=160 y=14 color=muted>Birds next year, from 100</text>
          <text x=70 y=52 anchor=end bold>Stay</text><text x=70 y=102 anchor=end bold>Migrate</text>
          <rect x=78 y=35 w=120 h=34 rx=5 fill=teal-mid/><text x=204 y=52 anchor=start bold>120</text>
          <rect x=78 y=85 w={migrants} h=34 rx=5 fill=orange-mid/>
          <line x1=198 y1=30 x2=198 y2=130 dashed color=muted sw=1/>
          <text x={84 + migrants} y=102 anchor=start bold halo>{migrants}</text>
  break-even:
    gap: In this model, migrating does exactly as well as staying when ___% of the migrants are lost on the journey.
    figure: balance
    answer: 40
    accept: [forty]
    hint: Move the slider until the two bars are equally long.
    why: With 40 lost, 60 survivors count for 120 birds, the same as the stayers. Near such a balance a species may do both, as European robins and blackbirds do.
  mudflat:
    tap: Shorebirds nest in Siberia, winter in Australia and feed on Yellow Sea mudflats on the way. Both ends are protected, but most of the mudflats are built over. What would you expect?
    answer: Numbers fall, as birds cannot refuel for the second leg
    wrong:
      Little changes, as the birds stop there only briefly: That brief stop supplies the fat for thousands of kilometres of flight.
      Numbers rise, as the birds arrive sooner: Skipping the stop saves time, but leaves a bird with an empty tank.
    hint: What limits the distance that a bird can fly in one go?
    why: A migration is a chain, and it fails at its weakest link. The shorebirds that depend most on the Yellow Sea have declined fastest as its mudflats have shrunk.
