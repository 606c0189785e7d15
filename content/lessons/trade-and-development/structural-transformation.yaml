takeaway: A poor country can grow very fast by moving workers from low-productivity farming into industry and services, but that source of growth runs out.
keywords: [South Korea, industrialisation, structural transformation, farming, factories, economic miracle, Engel's law, development, cities]
steps:
  korea:
    title: One lifetime
    text: In the early 1960s, South Korea was a poor country where six workers in ten farmed. A child born then has seen real income per person rise about thirtyfold. Almost every country that has grown rich has emptied its fields in the same way, though few so quickly.
    figure:
      alt: The share of South Korean workers in agriculture fell from 63 per cent in 1963 to 34 in 1980, 11 in 2000 and 5 in 2020.
      caption: Rounded, including forestry and fishing.
      plot:
        height: 190
        x: { min: 1960, max: 2020, step: 20 }
        y: { min: 0, max: 70, title: Workers in farming, unit: '%' }
        series:
          - { points: [[1963, 63], [1970, 50], [1980, 34], [1990, 18], [2000, 11], [2010, 7], [2020, 5]], dots: true, fill: true, color: green }
  moving:
    text: On tiny, crowded farms, each worker produces little. Suppose that a farm worker makes 1 unit of value and a factory worker 4. Move some of these ten people. Total output grows, although neither farms nor factories get any better.
    figure:
      alt: Ten workers are divided between a farm, where each produces one block of output, and a factory, where each produces four.
      drawing:
        height: 190
        sliders:
          factoryCount: { label: Factory workers, min: 0, max: 10, step: 1, value: 2 }
        readouts: { Total output: '{10 + 3*factoryCount}' }
        svg: |
          <icon name=sheaf-of-rice x=26 y=24 size=38/><text x=50 y=26 anchor=start bold color=green>Farm</text><icon name=factory x=292 y=24 size=38/><text x=266 y=26 anchor=end bold color=blue>Factory</text>
          <repeat n=10 as=worker><g transform="translate({21+worker*31} 158)" fill="{worker < 10 - factoryCount ? 'green-mid' : 'blue-mid'}"><circle r=7/><path d="M-11 27a11 18 0 0 1 22 0Z"/><repeat n=4><rect x=-11 y={-36-i*22} w=22 h=20 rx=3 if="i == 0 or worker >= 10 - factoryCount"/></repeat></g></repeat>
  growth:
    estimate: Of ten workers, those on farms make 1 unit each and those in factories 4. By what percentage does output grow when the number in factories rises from 2 to 6?
    figure: moving
    answer: 75
    unit: '%'
    tolerance: 0.02
    hint: Find total output before and after.
    why: Output goes from 16 to 28, a rise of 75%. Real gains are somewhat smaller, since part of the gap reflects town workers' extra schooling.
  room-to-grow:
    sort: In each country, farm workers produce a quarter as much as other workers. Order the countries by how much growth they could still get from people leaving farms.
    answer: [3% work on farms, 25% work on farms, 70% work on farms]
    ends: [Least, Most]
    hint: Each worker can make the move only once.
    why: Once the countryside has emptied, growth must come from doing each job better, which is slower. Korea's growth eased from about 9% a year to about 3%.
  food:
    text: But who grows the food? Two things make the move possible. Better seeds, fertiliser and imports let fewer farmers feed everyone. And stomachs are limited, so as people get richer, food takes a shrinking share of their spending. That regularity is **Engel's law**.
  feeding:
    gap: An island of 600 people imports no food. Each farmer used to feed 2 people. With better seeds, each feeds 6. If diets stay the same, ___ farmers are freed for other work.
    answer: 200
    accept: [two hundred]
    hint: Count the farmers needed before and after.
    why: It needed 300 and now needs 100. Success in farming is what makes farming shrink.
  exports:
    text: The new factories needed customers, and Koreans were poor, so they sold abroad. They began with simple goods that needed many hands, and reinvested the earnings in machines and schooling. The state steered cheap loans to exporters. How much that steering helped is still debated, and workers' rights were harshly suppressed.
  ladder:
    timeline: Each of these South Korean export industries built on the capital and skills of the last. Order them by when they took off.
    answer: { Wigs and simple clothing: 1960s, Steel and ships: 1970s, Memory chips: 1990s, Smartphones: 2010s }
    hint: Start with what can be made with little equipment or training.
    why: Each stage paid for the next and taught the skills for it. Rising wages then pushed the simpler industries on to poorer countries.
  cities-alone:
    tap: In one country, millions leave farms for the cities, but output per worker hardly rises. What is the likeliest reason?
    answer: Their new jobs are barely more productive than farming
    wrong:
      Too few people are left to buy the food: The migrants still eat, wherever they live.
      Only factory goods count towards output: Services count too, and some are highly productive.
    hint: Where did the gain from moving come from?
    why: If migrants end up hawking goods on crowded pavements, there is no gap to exploit. Creating enough productive jobs is the hard part.
