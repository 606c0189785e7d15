takeaway: A population multiplies while resources are plentiful, then levels off at the carrying capacity, where deaths balance births.
keywords: [rabbits, Australia, population growth, carrying capacity, invasive species, exponential, overshoot, limits]
steps:
  release:
    title: Two dozen rabbits
    icon: rabbit
    text: In 1859 a settler near Melbourne had about two dozen English rabbits shipped out, to have something to shoot. They found plenty of grass, mild winters and few enemies. Within about 50 years their descendants had crossed the continent, and numbered hundreds of millions at least.
  doubling:
    estimate: Suppose that 24 rabbits double in number every year. How many are there after 10 years?
    answer: 24576
    unit: rabbits
    hint: Ten doublings multiply a number by roughly a thousand.
    why: 24 × 1,024 = 24,576. Ten more years would give 25 million. Growth that multiplies like this is called exponential.
  ceiling:
    text: Doubling cannot last. As a field fills, each rabbit gets less grass. Fewer young are born and more die, until births and deaths balance. The number that a place can go on supporting is its **carrying capacity**. Try starting with different numbers of rabbits.
    figure:
      alt: A graph of rabbits in a field over 12 years, with a dashed carrying capacity at 600. A slider sets the starting number.
      caption: A model of one field.
      plot:
        sliders:
          start: { label: Rabbits at the start, min: 10, max: 910, step: 50, value: 10 }
        x: [0, 12, Years]
        y: [0, 1000, Rabbits]
        series:
          - { y: 600/(1 + (600/start - 1)*exp(-0.8*x)), color: orange, fill: true }
        guides: [{ y: 600, label: Carrying capacity }]
  add-more:
    tap: A field has supported 600 rabbits for years. Someone releases about 300 more into it. In this model, how many live there ten years later?
    figure: ceiling
    answer: About 600
    wrong:
      About 900: The newcomers bring no extra grass with them.
      Several thousand: Rabbits multiply only while there is food to spare.
      None at all: Hunger eases as the numbers fall, so the decline stops.
    hint: Start the curve above the dashed line.
    why: Above the carrying capacity, deaths outnumber births. The field's resources set the final number, whatever the starting number was.
  fastest:
    sort: A field can support 600 rabbits. Order these populations by how many rabbits they gain in the next year.
    figure: ceiling
    answer: [800 rabbits, 600 rabbits, 10 rabbits, 300 rabbits]
    ends: [Shrinks, Gains most]
    hint: Look at how steep the curve is at each height.
    why: At 800 the population falls, and at 600 it is steady. Ten rabbits have ample food but few parents. At 300 there are both many parents and food to spare.
  reindeer:
    text: The landing is not always gentle. In 1944, 29 reindeer were left on St Matthew Island, off Alaska. They multiplied on thick lichen that had taken many decades to grow, and ate it bare. Then came a savage winter. A population that **overshoots** can wreck the very supply that it depends on.
    figure:
      alt: Reindeer on St Matthew Island rose from 29 in 1944 to 1,350 in 1957 and 6,000 in 1963, then fell to 42 by 1966.
      caption: Dots are counts or survey estimates. The line between them is a sketch.
      plot:
        x: { min: 1942, max: 1970, ticks: [[1945, '1945'], [1955, '1955'], [1965, '1965']] }
        y: [0, 7000, Reindeer]
        series:
          - { points: [[1944, 29], [1949, 130], [1953, 420], [1957, 1350], [1960, 2900], [1963, 6000], [1964, 50], [1966, 42]], color: brown, fill: true }
        points: [[1944, 29, '29'], [1957, 1350, '1,350'], [1963, 6000, '6,000'], [1966, 42, '42']]
  limits:
    match: The scarcest resource sets the carrying capacity. Match each population to the change that would raise it.
    answer:
      Owls with many mice but few hollow trees: Put up nest boxes
      Antelope with good grass far from any river: Dig a waterhole
      Mussels covering every stone in a rich current: Sink more rocks
      Bees with empty nest holes in a mown lawn: Let flowers grow
    hint: Find what each population is running out of.
    why: Adding more of something plentiful changes nothing. These four are short of nest sites, water, space and food.
  cull:
    gap: A farmer removes half of the rabbits from a full field, once. Each survivor now has more grass, so the population will ___.
    answer: soon grow back
    wrong: [stay at half, keep on falling, settle at double]
    hint: Has the amount of food that the field grows changed?
    why: The carrying capacity is unchanged, and half-full is where growth is fastest. Shooting never controlled Australia's rabbits. The first great fall came in the 1950s, with a virus that kept on spreading.
