takeaway: A shortage shows first in old leaves if the plant can move that mineral, and in young leaves if it cannot.
keywords: [yellow leaves, fertiliser, nitrogen, iron, magnesium, deficiency, NPK, soil, nutrients]
steps:
  two-patients:
    title: Two yellow plants
    icon: potted-plant
    text: Two tomato plants are turning yellow, one from the bottom up and the other from the top down. Both have enough light and water. Each lacks a mineral that it needs to make green chlorophyll, and the direction tells you which.
  moving-minerals:
    text: A plant short of **nitrogen** dismantles its old leaves and sends their nitrogen to the growing tip. **Iron** is different. Once built into a leaf, it mostly stays there, so new leaves must go without. Let both shortages run.
    figure:
      alt: Two plants over four weeks. Without nitrogen, yellowing climbs from the lowest leaves. Without iron, the top leaves turn yellow while their veins and the lower leaves stay green.
      drawing:
        height: 210
        sliders:
          week: { label: Weeks of shortage, min: 0, max: 4, step: 1, value: 2 }
        svg: |
          <rect x=4 y=172 w=312 h=10 rx=5 fill=brown-soft/><text x=82 y=196 bold>No nitrogen</text><text x=238 y=196 bold>No iron</text>
          <repeat n=2 as=plant><path d="M{82+plant*156} 172V38" stroke=#4a9a48 sw=4/>
            <repeat n=8><g transform="translate({82+plant*156} {158-i*17}) scale({(i%2 == 0 ? 1 : -1)*(1.1-i*0.06)} {1.1-i*0.06}) rotate(-20)">
              <path d="M6 0Q28 -24 62 0Q28 24 6 0Z" fill="{(plant == 0 ? i < week*1.4 : 7-i < week) ? '#e6d150' : '#4a9a48'}"/>
              <path d="M0 0H56M18 0l10 -8M18 0l10 8M32 0l9 -7M32 0l9 7" fill=none stroke="{plant == 0 and i < week*1.4 ? '#cdb63c' : '#2c7030'}" sw=1.6/>
            </g></repeat>
          </repeat>
  magnesium:
    tap: Magnesium is part of chlorophyll, and a plant can move it easily from leaf to leaf. Where will a shortage show first?
    answer: In the oldest leaves
    wrong:
      In the newest leaves: The new leaves are supplied at the expense of the others.
      In all leaves at once: The plant does not share the shortage equally. It favours its growing tip.
    hint: Is this mineral more like nitrogen or like iron?
    why: The plant withdraws magnesium from old leaves to supply new ones. The old leaves turn yellow between their veins.
  patterns:
    text: So ask two questions. Old leaves or young? And is the leaf yellow all over, or only **between green veins**? Lack of nitrogen or sulphur fades the whole leaf. Lack of magnesium or iron leaves the veins green. Sulphur, like iron, is slow to move.
  clinic:
    match: Nitrogen and magnesium move easily in a plant, unlike sulphur and iron. Lack of magnesium or iron leaves the veins green. Diagnose each plant.
    answer:
      Maize with evenly pale lower leaves: Nitrogen
      Lemon with green-veined yellow tip leaves: Iron
      Vine with green-veined yellow lower leaves: Magnesium
      Wheat with evenly pale new leaves: Sulphur
    hint: Use the age of the leaf to get down to two, then use the veins.
    why: Two questions separate four shortages. Growers confirm with a test, because disease and waterlogging can turn leaves yellow too.
  barrel:
    text: One mineral cannot stand in for another. Growth is set by whichever is scarcest compared with need, as a barrel fills only to its shortest plank. Fertiliser bags list the three that most often run short, nitrogen (**N**), phosphorus (**P**) and potassium (**K**). Add some nitrogen.
    figure:
      alt: A barrel with planks for nitrogen, phosphorus, potassium and iron. Phosphorus reaches 70% of need, potassium 90% and iron 100%. The water, which stands for the harvest, rises only to the shortest plank.
      drawing:
        height: 190
        sliders:
          nitrogen: { label: Nitrogen supply, min: 20, max: 100, step: 5, value: 30, unit: '%' }
        let: { level: "min(nitrogen, 70)", names: [N, P, K, Iron], supplies: [0, 70, 90, 100] }
        readouts: { Harvest: '{level}% of the best possible' }
        svg: |
          <repeat n=4><text x={94+i*44} y=178 bold>{names[i]}</text></repeat>
          <repeat n=4><rect x={73+i*44} y="{160-1.5*(i == 0 ? nitrogen : supplies[i])}" w=42 h="{1.5*(i == 0 ? nitrogen : supplies[i])}" rx=3 fill=brown-mid/></repeat>
          <rect x=73 y={160-1.5*level} w=174 h={1.5*level} fill=blue-mid opacity=0.7/>
          <rect x=69 y=156 w=182 h=8 rx=3 fill=grey-mid/><rect x=69 y=140 w=182 h=5 rx=2 fill=grey-mid/>
          <arrow from=284,{160-1.5*level} to=252,{160-1.5*level} color=blue/><text x=284 y={146-1.5*level} color=blue bold>Harvest</text>
  enough-nitrogen:
    estimate: Raise the nitrogen in this field. Beyond what supply does extra nitrogen stop improving the harvest?
    figure: { from: barrel, alt: "Planks for four minerals hold back water that stands for the harvest. A slider lengthens the nitrogen plank." }
    answer: 70
    unit: '%'
    tolerance: 0.05
    hint: Watch for the moment when another plank becomes the shortest.
    why: At 70%, phosphorus becomes the limit. Further nitrogen is wasted, and rain may wash it into rivers, where it feeds choking blooms of algae.
  locked-up:
    text: A mineral can also be present and out of reach. Most soil holds plenty of iron, but in chalky, alkaline soil it hardly dissolves, and roots can take up only what is dissolved. Plants from acid ground, such as blueberries and tea, suffer most.
  blueberry:
    gap: A blueberry in chalky soil has yellow young leaves with green veins. The most useful treatment is to ___.
    answer: move it to acid compost
    wrong: [add nitrogen fertiliser, bury iron nails beside it, add more chalk]
    hint: Work out what is lacking, and then why the roots cannot get it.
    why: The pattern points to iron. More solid iron would stay just as undissolved, but acid conditions release what is there.
