takeaway: Seed banks keep many varieties of each crop dry, cold and alive, because nobody knows which will hold the answer to the next disease.
keywords: [seed bank, Svalbard, seed vault, crop diversity, varieties, disease resistance, gene bank, food security]
steps:
  one-in-thousands:
    title: One sample in thousands
    icon: sheaf-of-rice
    text: In the 1970s a virus called grassy stunt ravaged Asia's rice. Scientists in the Philippines had tested thousands of stored kinds of rice against it. How many resisted?
    reveal: "**One**, a scruffy wild rice collected in India. Its resistance was bred into varieties that were then grown on millions of hectares."
  lottery:
    text: Breeders mostly work with genes that already exist. But when farmers swap thousands of local varieties for a few high-yielding ones, the old kinds vanish, unless a **seed bank** keeps them. Suppose one variety in 500 resists some future disease. How many would you keep?
    figure:
      alt: The chance that a collection holds at least one resistant variety rises steeply with its size at first, then levels off towards 100%.
      caption: A model in which each variety has a 1 in 500 chance.
      plot:
        sliders:
          varietyCount: { label: Varieties kept, min: 50, max: 2000, step: 50, value: 100 }
        let: { chance: 100*(1-0.998^varietyCount) }
        readouts: { Chance of holding a resistant one: '{round(chance)}%' }
        x: { min: 0, max: 2000, step: 500, title: Varieties kept }
        y: { min: 0, max: 100, unit: '%' }
        series: [{ y: 100*(1-0.998^x), color: green, fill: true }]
        points: [{ x: varietyCount, y: chance, color: orange, guides: true }]
  how-many:
    estimate: One variety in 500 resists a new disease. Use the slider to find how many varieties give a 90% chance of holding at least one.
    figure: lottery
    answer: 1150
    unit: varieties
    tolerance: 0.12
    hint: Slide until the read-out reaches the target.
    why: It takes about 1,150. Even 500 varieties give only a 63% chance. Rare genes are the reason that collections have to be so large.
  what-to-collect:
    tap: A seed bank has room for 100 more packets of wheat. Which would best prepare it for unknown diseases?
    answer: Old local kinds from 100 distant valleys
    wrong:
      This year's top variety from 100 different farms: That is one set of genes stored a hundred times.
      The 100 plumpest ears from one good field: They are close relatives, and plumpness says nothing about a future disease.
    hint: Count the different sets of genes in each choice.
    why: Varieties from far-apart places have faced different pests and climates. A poor yielder may still carry the one gene that matters.
  vault:
    text: A seed is alive and slowly ageing. Drying and freezing slow the clock, so banks store seed at −18 °C. Banks can suffer floods, wars and power cuts, so they send duplicates to a vault on the Arctic islands of Svalbard. It holds over a million samples.
    figure:
      alt: A slice through a snowy mountain. A tunnel over 100 m long leads from an entrance high above the sea to storerooms deep in frozen rock.
      caption: Not to scale.
      drawing:
        height: 190
        svg: |
          <rect x=0 y=0 w=320 h=190 rx=8 fill=#c5dcee/><rect x=0 y=166 w=80 h=24 fill=#3f7fb5/>
          <path d="M30 190L84 104L160 36L214 16L320 24V190Z" fill=#66707d/><path d="M72 122L84 100L158 32L214 12L320 20V34L216 28L166 46L92 110Z" fill=white/>
          <path d="M70 118V88L104 100V118Z" fill=#4b535e/><path d="M96 112H222" stroke=#e9eef3 sw=9/>
          <path d="M218 124V96Q258 70 298 96V124Z" fill=#e9eef3/>
          <repeat n=12><rect x={225+(i%6)*11.5} y={102+floor(i/6)*11} w=9 h=9 fill=#d9822b/></repeat>
          <g color=white bold><text x=258 y=68>−18 °C</text><text x=196 y=156>Rock frozen all year</text></g>
          <text x=46 y=56 color=black size=12>130 m above<br/>the sea</text>
  design:
    match: Match each feature of the Svalbard vault to the mishap that it guards against.
    answer:
      Dug into permanently frozen rock: The freezers lose power
      Built high on a mountainside: The sea rises
      Seeds sealed in foil packets: Damp air gets in
      Holds only duplicates: One whole bank is destroyed
    hint: Imagine each mishap, and ask what would save the seeds.
    why: The backup has already been used. When war cut off a seed bank in Aleppo, Syria, its staff withdrew their copies in 2015 and regrew them in Lebanon and Morocco.
  not-for-all:
    text: Even frozen seeds die in the end, so banks test samples and regrow them when too few sprout. And some crops cannot be banked this way. Cacao, mango and avocado seeds die if dried. Varieties that are clones, such as named potatoes and apples, do not come true from seed.
  living-collection:
    gap: A particular variety of ___ has to be kept as living plants or tissue, because a packet of dried seed would not bring it back.
    answer: banana
    wrong: [barley, lentil, rice]
    hint: Which crop do farmers not grow from seed?
    why: Eating bananas are seedless clones. The world's largest collection keeps them as tiny shoots in tubes, in Belgium.
