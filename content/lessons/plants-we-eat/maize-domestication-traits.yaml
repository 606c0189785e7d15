takeaway: By sowing seed from the plants that were easiest to harvest and eat, farmers turned a wild grass into maize, which can no longer sow itself.
keywords: [maize, corn, teosinte, domestication, Mexico, farming, selection, wild ancestor]
steps:
  no-wild-maize:
    title: There is no wild corn on the cob
    text: Botanists searched for wild maize and found nothing like it. Its ancestor turned out to be **teosinte**, a bushy Mexican grass. A teosinte ear has about ten kernels, each locked in a case hard enough to crack a tooth. People began growing it some 9,000 years ago.
    figure:
      alt: A teosinte ear about 5 cm long, with ten hard brown cases, beside a maize cob about 18 cm long with hundreds of bare yellow kernels.
      drawing:
        height: 180
        svg: |
          <repeat n=10><path d="M-7 -5H7L3 5H-3Z" transform="translate({34+i*7.5} 34) scale(1 {i%2 == 0 ? 1 : -1})" fill=brown-mid stroke=brown sw=1/></repeat>
          <text x=124 y=34 anchor=start><b>Teosinte</b><br/>about 10 kernels</text>
          <path d="M8 110H30" stroke=green-mid sw=14/>
          <repeat n=27 as=column><repeat n=7 as=row><rect x={26+column*10} y={110+(row-3.5)*9.6*(1-(abs(column-9)/21)^3)} w=9.6 h={9.2*(1-(abs(column-9)/21)^3)} rx=3 fill=#f0c233 stroke=#b98a16 sw=0.7/></repeat></repeat>
          <text x=160 y=164><b>Maize</b>, 500 kernels or more</text>
  shattering:
    text: A ripe teosinte ear **shatters**, scattering its seeds. Now and then a plant inherits a fault, and its ears hold together. In the wild that is a disaster. But picture someone arriving with a basket. The loose seeds are already on the ground, and the faulty ears are still waiting.
  basket:
    estimate: A patch has 90 shattering plants and 10 that hold their seeds. A gatherer gets 10 seeds from each shattering plant and 90 from each holder. What share of her basket comes from holders?
    answer: 50
    unit: '%'
    tolerance: 0.05
    hint: Count the seeds from each group separately.
    why: Each group supplies 900 seeds. Holders were a tenth of the patch but make up half the basket, and she did not even have to notice them.
  generations:
    text: Now she sows from the basket, and her children do the same. Even if holders are only slightly more likely to be gathered, the edge builds with every harvest. A wild species changed by human sowing and choosing has been **domesticated**.
    figure:
      alt: A field of 100 plants. Holders start as 1 in 100, reach half at about 240 harvests and fill almost the whole field by 500.
      caption: A simple model in which holders have a 2% edge each year.
      drawing:
        height: 170
        sliders:
          harvestCount: { label: Harvests, min: 0, max: 500, step: 20, value: 0 }
        let: { holderCount: round(100/(1+99/1.02^harvestCount)) }
        readouts: { Holders: '{holderCount} in 100' }
        svg: |
          <rect x=4 y=4 w=312 h=138 rx=8 fill=brown-soft/>
          <repeat n=100><path d="M{18+(i%20)*15} {30+floor(i/20)*26}v-16m0 14l-5 -8m5 8l5 -8" fill=none stroke=green-mid sw=1.6/></repeat>
          <ellipse cx=84 cy=157 rx=4 ry=7 fill=orange-mid/><text x=94 y=157 anchor=start>Ear that holds together</text>
          <repeat n=100><ellipse if="(i*37+26)%100 < holderCount" cx={18+(i%20)*15} cy={16+floor(i/20)*26} rx=4 ry=7 fill=orange-mid/></repeat>
  half-field:
    estimate: In this model field, plants that hold their seeds start as 1 in 100. About how many harvests pass before they are half of the field?
    figure: { from: generations, alt: "A field of 100 plants, with a slider for harvests and a count of the plants that hold their seeds." }
    answer: 230
    unit: harvests
    tolerance: 0.15
    hint: Slide until the count passes fifty.
    why: It takes about 230 harvests. No one farmer would see much change, yet a few centuries transform the field.
  other-changes:
    text: There were other changes, some surely chosen on purpose. A change in one gene largely bared the kernels. Another helped to turn a many-branched bush into a single stalk with a few large ears. Seeds that lay waiting in the soil for a later year missed the harvest, so waiting faded too.
  habits:
    match: Match each farming habit to the change that it favours in a crop.
    answer:
      Reaping the whole field on one day: Plants that ripen together
      Burying seeds deeply: Big seeds with food for a long climb
      Resowing only from the tastiest plants: Less bitter poison
      Carrying the stalks home before threshing: Seeds that stay attached
    hint: For each habit, ask which seeds fail to get into next year's field.
    why: Whatever gets a seed resown becomes commoner. The same habits produced similar changes in wheat in western Asia, rice in China and sorghum in Africa.
  dig:
    timeline: Imagine four finds from different layers of Mexican sites. Order them from the oldest.
    answer:
      Only loose kernels in stony cases: about 10,000 years ago
      A finger-joint-sized cob with very few rows: about 6,000 years ago
      A finger-length cob with eight or more rows: about 2,000 years ago
      A hand-length cob with hundreds of kernels: about 500 years ago
    hint: Selection adds a little at a time.
    why: The ear first had to hold together. Then thousands of years of choosing the best cobs added rows and length. The dates are rough.
  abandoned:
    tap: A field of modern maize is abandoned just before harvest. What would you find there in twenty years?
    answer: Weeds and scrub, with hardly any maize
    wrong:
      A thick stand of wild maize: The kernels stay wrapped on the cob. Any that sprout do so in one clump and choke each other.
      Maize turned back into teosinte: Inherited changes do not undo themselves when the farmer leaves.
    hint: How would the kernels get away from the cob?
    why: Maize has lost its way of scattering seed. It needs people to sow it, much as millions of people need it for food.
