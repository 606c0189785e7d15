takeaway: Populations that are kept apart change in different ways, until they no longer interbreed and have become separate species.
keywords: [speciation, Darwin's finches, Galápagos, species, beak, isolation, islands, gene flow]
steps:
  beaks:
    title: One flock, many trades
    text: The Galápagos Islands lie about 1,000 km off South America. They hold more than a dozen kinds of finch, with beaks like nutcrackers, probes and tweezers. DNA shows that all descend from one kind, which arrived roughly one to two million years ago. How does one species become many?
    figure:
      alt: Three finch heads. The large ground finch has a massive beak for hard seeds, the cactus finch a long pointed one for flowers, and the warbler finch a thin one for insects.
      drawing:
        height: 156
        let: { depths: [21, 11, 5], lengths: [30, 36, 22], coats: ['#3B3735', '#5E5248', '#9A9468'], foods: [Hard seeds, Cactus flowers, Insects] }
        svg: |
          <repeat n=3>
            <g transform="translate({4+i*105} 4)">
              <rect w=102 h=122 rx=10 fill="#DCE9EC"/>
              <path d="M4 122Q6 92 12 66Q16 28 46 32Q64 34 68 52V72Q62 90 70 122Z" fill={coats[i]}/>
              <path d="M62 {60-depths[i]}Q{66+lengths[i]*0.7} {60-depths[i]*0.7} {64+lengths[i]} 65Q{66+lengths[i]*0.4} {62+depths[i]*0.8} 62 {61+depths[i]}L56 62Z" fill="#D79A45"/><path d="M57 62L{63+lengths[i]} 65" stroke=black sw=1 opacity=0.6/>
              <circle cx=44 cy=52 r=4.5 fill=black stroke=white sw=1.2/><text x=51 y=138 bold>{foods[i]}</text>
            </g>
          </repeat>
  species:
    text: For most animals, a **species** is a group whose members breed with each other in the wild and have fertile young. Breeding keeps stirring the group's genes together, which stops any part of it from wandering far. To split a species, something has to stop the stirring.
  mule:
    tap: Which observation is the best evidence that two kinds of animal are separate species?
    answer: Crosses between them are sterile
    wrong:
      One kind is much larger than the other: A Great Dane dwarfs a terrier, yet both are dogs.
      They live on different continents: One species can live in many places, as barn swallows do.
      They are quite different in colour: Pale and dark peppered moths breed together freely.
    hint: Ask whether genes can still pass from one group into the other.
    why: A horse and a donkey can produce a mule, but the mule almost never breeds. The two sets of genes stay apart.
  two-islands:
    text: A stretch of sea will do it. Suppose that one island has hard seeds, which favour deep beaks, and another has tiny seeds, which favour slim ones. Selection pulls the two flocks apart. Now let some birds cross over and breed in each generation.
    figure:
      alt: Average beak depth on two islands starts at 10 mm and spreads apart over 200 generations. A slider sets the share of birds that change island in each generation.
      caption: A simple model.
      plot:
        sliders:
          crossing: { label: Birds crossing, min: 0, max: 10, step: 1, value: 0, unit: '%' }
        let: { rate: 0.02 + crossing/50, reach: 0.08/rate }
        readouts: { Final difference: '{fixed(2*reach*(1 - exp(-200*rate)), 1)} mm' }
        x: [0, 200, Generations]
        y: { min: 4, max: 16, step: 4, title: Beak depth (mm) }
        series:
          - { y: 10 + reach*(1 - exp(-rate*x)), label: Hard seeds, color: orange }
          - { y: 10 - reach*(1 - exp(-rate*x)), label: Tiny seeds, color: teal }
  leak:
    estimate: With no crossing, the beaks of these two flocks end up nearly 8 mm apart. How far apart do they end up if 3% of the birds cross in each generation?
    figure: two-islands
    answer: 2
    unit: mm
    hint: Move the slider and compare the ends of the two lines.
    why: Just three birds in a hundred erase three quarters of the difference. This mixing is called gene flow, and it is why isolation matters so much.
  strangers:
    text: Given long enough apart, the flocks come to differ in size, beak and song. Finches choose mates by just those things. So when the two meet again, they mostly ignore each other. The barrier is now **in the birds**, and the sea is no longer needed.
  shrimp:
    timeline: Similar snapping shrimps live on the two coasts of Panama. Put their story in order.
    answer:
      One population mixes freely through an open seaway: 20 million years ago
      Rising land closes the last channel: 3 million years ago
      Differences keep building up on each side: 1 million years ago
      Put in one tank, they fight and rarely breed: today
    hint: What has to stop before two groups can drift apart?
    why: The land bridge ended gene flow between the Caribbean and the Pacific. Many sea creatures there now come in pairs of species, one on each side. The dates are rough.
  barriers:
    match: A barrier for one animal is a road for another. Match each to what would isolate it.
    answer:
      A forest ape that cannot swim: A wide river
      A desert pool fish: Dry land between springs
      A cold-loving mountain pika: A hot valley
    hint: Find the place that each animal cannot get across.
    why: The Congo river separates bonobos from chimpanzees. Springs in North America's deserts hold their own pupfish, and cool peaks are islands for mountain animals.
  where-most:
    gap: Land snails travel very badly. Over a million years, one kind is likely to give rise to the most species on ___.
    answer: twenty scattered islands
    wrong: [one unbroken plain, one small islet]
    hint: Count the separate populations.
    why: Each island can hold a population that goes its own way. Hawaii's islands and valleys produced over 700 species of land snail from a few dozen arrivals.
