takeaway: To start growing, a seed needs water, oxygen and the right warmth, but it brings its own food and can do without soil.
keywords: [germination, sprout, seed, cress, water, oxygen, temperature, fair test, sowing]
steps:
  jar-of-lentils:
    title: Asleep in the cupboard
    text: Whole dried lentils can sit in a jar for years, alive and doing nothing. To make them sprout, which would you have to give them, soil or sunlight?
    reveal: "**Neither.** Rinse them twice a day, and they will sprout in the same jar, in the same dark cupboard."
    icon: jar
  five-tubes:
    text: A seed's waking is called **germination**. To find what it needs, set up one tube of cress with everything, and let each of the others lack just **one thing**. Any difference must then be due to that thing.
    figure:
      alt: Five tubes of cress seeds after a week. The seeds with everything and those without light have sprouted. Those without water, oxygen or warmth have not.
      caption: Boiling drives oxygen out of water, and a layer of oil keeps it out.
      drawing:
        height: 196
        let: { lacks: [_, water, oxygen, warmth, light], methods: [Damp, Dry, Under oil, On ice, In a box] }
        svg: |
          <rect x=257 y=26 w=56 h=126 rx=6 fill=#2C3140/>
          <path d="M196 96h52v50q0 6 -6 6h-40q-6 0 -6 -6Z" fill=blue-soft/>
          <repeat n=6><rect x={198+i%2*38} y={100+floor(i/2)*16} w=10 h=12 rx=2 fill=white stroke=blue-mid sw=1/></repeat>
          <repeat n=5><g transform="translate({36+i*62} 0)">
            <path if="i != 2" d="M-14 118q4 -6 9 -2q5 -5 10 0q5 -4 9 2V132a14 14 0 0 1 -28 0Z" fill="{i == 1 ? '#E6E1D6' : '#B5DAF3'}"/>
            <g if="i == 2"><path d="M-14 68h28V132a14 14 0 0 1 -28 0Z" fill=blue-mid opacity=0.7/><rect x=-14 y=60 w=28 h=8 fill=yellow-mid/></g>
            <repeat n=3 as=j>
              <g if="i%4 == 0" transform="translate({j*8-8} {(i == 0 ? 86 : 54)+j%2*9})"><path d="M0 0Q2 14 0 {(i == 0 ? 27 : 59)-j%2*9}" color="{i == 0 ? 'green-mid' : '#F1EBC8'}" sw=1.6/><path d="M0 0q-6 0 -5 -6q5 0 5 6q0 -6 5 -6q1 6 -5 6" fill="{i == 0 ? 'green-mid' : 'yellow-mid'}"/></g>
              <ellipse cx={j*8-8} cy="{i == 2 ? 138+j%2*3 : 113}" rx=3 ry=2.2 fill=#B0552F/>
            </repeat>
            <path d="M-17 34l3 3V132a14 14 0 0 0 28 0V37l3 -3" fill=none stroke=grey-mid/>
            <text x=0 y=13 size=12 color=muted>{methods[i]}</text>
            <text if="i > 0" x=0 y=174 bold>No<br/>{lacks[i]}</text>
          </g></repeat>
          <text x=36 y=174 bold>Lacks<br/>nothing</text>
  spoilt-test:
    tap: Amara keeps damp seeds on a warm windowsill, and dry seeds in a warm, dark drawer. Only the first lot sprout, so she says that seeds need light. What is wrong?
    answer: She changed two things at once
    wrong:
      She should have put both lots in soil: Seeds sprout without soil, and adding it would not tell light and water apart.
      The drawer should have been cold too: That would add a third difference, and make the result even harder to read.
    hint: List every difference between the two lots.
    why: The seeds in the drawer lacked both light and water, so either could be to blame. A fair test keeps both lots damp.
  three-jobs:
    title: Why those three?
    text: "**Water** comes first. The seed swells, its coat softens, and its food store starts to dissolve. **Oxygen** from the air lets the embryo release energy from that food. **Warmth** makes it all run fast enough. Then the root breaks out to secure more water, and the shoot follows."
    icon: seedling
  waking-order:
    timeline: A dry pea is sown in warm, damp soil. Put its first days in order.
    answer:
      It swells to twice its weight: Day 1
      A root splits the coat: Day 3
      A shoot reaches the surface: Day 7
      Green leaves spread out: Day 11
    hint: Nothing can grow while the seed is dry. What must it secure before it risks the open air?
    why: Soaking restarts the embryo. The root then secures a water supply before the shoot climbs, and leaves turn green only in the light. The days are typical, not exact.
  warmth:
    text: The right warmth depends on the plant. Lettuce comes from places with cool, damp winters and scorching summers. Okra comes from the tropics. Each wakes at the temperatures that promise good growing weather back home.
    figure:
      alt: Two trays of twenty seeds. Most lettuce seeds sprout from 5 to 25 degrees and few at 30 or more. Most okra seeds sprout from 20 to 35 degrees and none at 10 or less.
      caption: Example results. Varieties differ.
      drawing:
        height: 184
        sliders:
          c: { label: Soil temperature, min: 5, max: 40, step: 5, value: 10, unit: °C }
        let: { lettuce: [16, 19, 20, 19, 18, 3, 0, 0], okra: [0, 0, 6, 17, 19, 19, 17, 7], k: c/5 - 1 }
        readouts: { Lettuce: '{lettuce[k]} of 20', Okra: '{okra[k]} of 20' }
        svg: |
          <repeat n=2 as=j><g transform="translate(0 {j*92})">
            <text x=10 y=12 anchor=start bold>{j == 0 ? 'Lettuce' : 'Okra'}</text>
            <path d="M6 58H314l-5 26H11Z" fill=brown-mid/>
            <repeat n=20><g transform="translate({22+i*14.5} 66)">
              <g if="(i*7)%20 < (j == 0 ? lettuce[k] : okra[k])" transform="translate(0 {-24-i%3*4})"><path d="M0 0Q2 12 0 {24+i%3*4}" color=green-mid/><path d="M0 0q-9 1 -8 -8q8 0 8 8q0 -8 8 -8q1 9 -8 8" fill=green-mid stroke=green sw=0.8/></g>
              <ellipse rx=3 ry=2.4 fill=black opacity=0.6/>
            </g></repeat>
          </g></repeat>
  shared-greenhouse:
    gap: Lettuce and okra must share one seed bed. For most seeds of both kinds to sprout, keep the soil at ___ °C.
    figure: warmth
    answer: 25
    wrong: [15, 30, 35]
    hint: Slide until both trays are nearly full.
    why: At 25 °C, 18 lettuces and 19 okras come up. At 15 °C most okra stays asleep, and by 30 °C it is too hot for lettuce. Warmer is not always better.
  failed-sowings:
    match: None of these bean seeds has sprouted. Match each to what it lacks.
    answer:
      In a paper packet in a warm shed: Water
      Deep in the mud of a warm pond: Oxygen
      In damp, crumbly soil at 3 °C: Warmth
      Boiled, then sown in perfect soil: A living embryo
    hint: Tick off what each seed has, and see what is left.
    why: A packet is dry, pond mud is airless, and 3 °C is far too cold for beans. No conditions can wake an embryo that has been cooked.
  poppies:
    text: A few seeds ask for more. Many tiny ones do wait for a glimpse of light, a sign that they are near enough to the surface for their small food store. That is one reason why freshly dug ground soon fills with weeds.
    icon: herb
