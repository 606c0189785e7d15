tables:
  seed-clues:
    columns: clue | part
    rows: |
      slips off a soaked bean like a jacket | Seed coat
      shields a bean from scrapes in the soil | Seed coat
      gives a kidney bean its red outside | Seed coat
      is the papery red skin on a peanut | Seed coat
      lies split and empty after a pea has sprouted | Seed coat
      makes up the two fat halves of a bean | Seed leaves
      shrivels as a bean seedling uses its packed food | Seed leaves
      do you mostly eat in split peas | Seed leaves
      falls into two pieces when you open a peanut | Seed leaves
      feeds a lentil seedling while it is underground | Seed leaves
      is left when rice is polished white | Endosperm
      is ground to make white wheat flour | Endosperm
      stores starch beside the embryo in maize | Endosperm
      puffs up white in popcorn | Endosperm
      holds most of the food in a barley grain | Endosperm
      will grow down to anchor a bean plant | Young root
      will draw water from the soil for a pea plant | Young root
      will branch underground as a lentil plant grows | Young root
      will become a bean plant’s leafy stem | Young shoot
      will climb and carry a pea plant’s flowers | Young shoot
    notes:
      Seed coat: The seed coat is the protective outer layer.
      Seed leaves: In beans and their relatives, two swollen seed leaves hold the food.
      Endosperm: Grasses keep their food beside the embryo, in the starchy endosperm.
      Young root: The embryo’s root grows down into the soil.
      Young shoot: The embryo’s shoot grows up into the light.
  travellers:
    columns: clue | carrier
    rows: |
      A dandelion fruit hangs under a tuft of fine hairs. | wind
      A maple fruit has a stiff, flat wing. | wind
      An orchid seed is as fine as dust. | wind
      A milkweed seed trails long, silky threads. | wind
      A birch fruit is tiny, with two papery flaps. | wind
      A coconut has a thick husk full of air spaces. | water
      A sea bean is heavy but has a hollow inside a sealed coat. | water
      A mangrove seedling drops from its parent at high tide. | water
      A sea mango has a light, corky shell and grows on shores. | water
      A burdock head is covered in tiny hooks. | animals
      A cherry wraps a hard stone in sweet, red flesh. | animals
      An acorn is a heavy nut that is worth burying for winter. | animals
      A fig is soft, fragrant and full of tough pips. | animals
      A mistletoe berry has very sticky pulp. | animals
      A goosegrass fruit clings to anything furry. | animals
      A blackberry turns dark and sugary when its seeds are ready. | animals
      A touch-me-not pod has walls stretched like springs. | bursting
      A gorse pod builds up tension as it dries in the sun. | bursting
      A sandbox tree’s fruit dries until it goes off with a bang. | bursting
      The two halves of a wisteria pod strain to twist apart. | bursting
    notes:
      wind: Wings, hairs and tiny size all slow a seed’s fall, so moving air takes it farther.
      water: Anything that floats and resists soaking can drift to a new shore.
      animals: Food tempts animals to carry seeds, and hooks or glue hitch a ride.
      bursting: Tension builds in the fruit wall until it splits and flings the seeds out.
  vegetables:
    columns: food | clue | organ
    rows: |
      A carrot | has no layers or eyes, and sprouts only from its top | Root
      A parsnip | is solid and tapering, with no buds along its sides | Root
      A sweet potato | is solid, with stray whiskers but no leaf scars | Root
      Cassava | is solid and starchy, with no buds or leaf scars | Root
      Horseradish | is long and solid, with no leaf scars along its sides | Root
      Salsify | is a solid, whiskery spike with no eyes | Root
      Jicama | is a solid ball with no eyes or leaf scars | Root
      A potato | has a spiral of eyes, each beside a leaf scar | Stem
      Ginger | is ringed with leaf scars and has knobbly buds | Stem
      Turmeric | has rings of leaf scars, with buds along its sides | Stem
      Taro | is solid, and ringed with leaf scars and small buds | Stem
      A Jerusalem artichoke | is solid, with a regular pattern of buds | Stem
      A Chinese water chestnut | is solid, with rings of leaf scars and a few buds | Stem
      Kohlrabi | is a solid ball with leaf scars all round it | Stem
      An onion | is a set of juicy layers on a small, hard disc | Leaves
      A shallot | peels apart into fleshy layers | Leaves
      A spring onion | has white layers that run up into green tubes | Leaves
      A leek | is a roll of layers that turn green at the top | Leaves
      A fennel bulb | comes apart in thick, overlapping scoops | Leaves
      A head of cabbage | is a ball of veined sheets round a short core | Leaves
    notes:
      Root: A storage root has no regular buds or leaf scars along it.
      Stem: A storage stem gives itself away by its buds, or eyes, and its leaf scars.
      Leaves: Fleshy layers or scales packed round a short stem are leaves or their bases.
  plant-parts:
    columns: part | job
    rows: |
      Seed coat | Protects a plant before it sprouts
      Embryo | Grows into the seedling
      Endosperm | Stores food inside a grain
      Root hair | Takes in water from the soil
      Root tip | Grows onwards through the soil
      Xylem | Carries water up the stem
      Phloem | Carries sugar around the plant
      Green leaf | Makes sugar using light
      Air channel | Takes oxygen to flooded roots
      Sepal | Protects a flower bud
      Petal | Catches a pollinator’s eye
      Stamen | Makes pollen
      Stigma | Receives pollen
      Ovule | Becomes a seed
      Ovary | Ripens into a fruit
      Nectar | Rewards a flower’s visitors
      Wing on a fruit | Slows a fall through the air
      Hook on a fruit | Clings to passing fur
      Sweet flesh | Tempts animals to swallow seeds
      Coconut husk | Keeps a seed afloat
    similar:
      - Root hair | Root tip
      - Seed coat | Coconut husk
  pumpkin-diary:
    columns: event | date
    rows: |
      The dry seed starts to soak up water | Day 1
      The seed coat begins to soften | Day 1
      The sown seed starts to swell | Day 1
      A root pushes out of the seed | Day 4
      The first root turns downwards | Day 4
      The first root hairs grow | Day 4
      The shoot breaks the surface | Day 8
      The seed leaves open in the light | Day 8
      The first true leaf spreads out | Day 15
      The first true leaf starts making sugar | Day 15
      Sepals shield the very first flower bud | Day 40
      The first petals form inside a bud | Day 40
      A bee brings pollen to the stigma | Day 55
      The flower that will bear the fruit opens | Day 55
      The pollinated flower’s petals drop | Day 60
      The fertilised ovules start to become seeds | Day 60
      The green fruit is half grown | Day 75
      Soft, unripe seeds lie in a big green fruit | Day 75
      The fruit is fully ripe | Day 110
      An animal carries off the ripe seeds | Day 110
    notes:
      Day 1: Water wakes the seed before anything can grow.
      Day 4: The root comes out first and secures a water supply.
      Day 8: The shoot follows the root, living on the seed’s food.
      Day 15: True leaves take over from the seed leaves.
      Day 40: A leafy plant has the sugar to build buds.
      Day 55: A flower opens so that it can be pollinated.
      Day 60: After pollination the petals have done their job, and seeds begin to form.
      Day 75: The ovary swells around the growing seeds.
      Day 110: The fruit ripens once its seeds are ready to travel.
templates:
  part-of-a-seed:
    lesson: seed-anatomy
    table: seed-clues
    tap: Which part of a seed {clue}?
    answer: part
    hint: Decide whether this is about protection, packed food or the future plant.
    why: '{note}'
  packed-lunch:
    lesson: seed-anatomy
    values: { use: 10 to 40 by 5, days: 4 to 10, growth: [0.5, 1, 1.5] }
    estimate: Suppose that a buried seed holds {use * days} mg of food. Its seedling uses {use} mg a day and climbs {growth} cm a day. From what greatest depth can it reach the light?
    answer: days * growth
    unit: cm
    hint: Underground it cannot make food, so find how long the store lasts.
    why: The food lasts {use * days} ÷ {use} = {days} days. In that time the shoot climbs {answer} cm.
  rank-germination:
    lesson: germination-conditions
    values: { a: 2 to 9, b: 4 to 19, c: 5 to 24, d: 10 to 45 by 5 }
    sort: Four trays of seeds were kept in different conditions. Order them by the share that sprouted, lowest first.
    items:
      '{a} of 10 seeds': a * 10
      '{b} of 20 seeds': b * 5
      '{c} of 25 seeds': c * 4
      '{d} of 50 seeds': d * 2
    separation: 8
    ends: [Lowest share, Highest share]
    hint: The trays differ in size, so turn each result into a percentage.
    why: From the smallest tray to the largest, {a * 10}%, {b * 5}%, {c * 4}% and {d * 2}% sprouted.
  root-hair-length:
    lesson: roots-and-root-hairs
    values: { zone: 10 to 40 by 10, hairs: 50 to 200 by 50, hair: [0.5, 0.8, 1] }
    estimate: A stretch of root {zone} mm long has {hairs} hairs on each millimetre. Each hair is {hair} mm long. How far would the hairs reach, laid end to end?
    answer: zone * hairs * hair / 1000
    unit: m
    hint: Count all the hairs first, and change the unit last.
    why: There are {zone * hairs} hairs, which total {zone * hairs * hair} mm, or {answer} m. All of that touches the soil.
  dye-in-a-stem:
    lesson: stems-xylem-and-phloem
    values: { stalk: [celery stalk, white carnation], rate: 2 to 6, first: [20, 30], k: 3 to 7 }
    estimate: A {stalk} stands in dyed water. The dye climbs {rate} cm up the xylem in {first} minutes. At that rate, how long does it take to climb {rate * k} cm?
    answer: first * k
    unit: minutes
    hint: See how many of the short climbs fit into the long climb.
    why: It is {k} times as far, so it takes {k} × {first} = {answer} minutes.
  mass-from-air:
    lesson: photosynthesis-inputs-and-outputs
    values: { start: 1 to 3, gain: 10 to 40 by 5, soil: 100 to 500 by 100 }
    tap: A potted tree’s dry mass grows from {start} kg to {start + gain} kg, while its soil loses {soil} g. How much of the gain came from carbon dioxide and water?
    answer: '{gain - soil / 1000} kg'
    options:
      '{gain - soil / 1000} kg': Nearly all of it did.
      '{soil / 1000} kg': That is the small part that came from minerals in the soil.
      '{gain / 2} kg': The soil lost far too little to supply the other half.
    hint: Whatever the soil did not supply came through photosynthesis.
    why: The tree gained {gain} kg, and the soil supplied only {soil / 1000} kg. Photosynthesis built the rest.
  how-it-travels:
    lesson: seed-dispersal
    table: travellers
    gap: '{clue} It is built to spread by ___.'
    answer: carrier
    hint: Picture what that feature would do once the seed is ripe.
    why: '{note}'
  cactus-reserve:
    lesson: succulent-water-storage
    values: { store: 20 to 100 by 20, share: [25, 50], loss: [50, 100, 200, 250] }
    estimate: A cactus holds {store} L of water and can survive losing {share}% of it. It loses {loss} mL a day. How long can it last without rain?
    answer: store * share * 10 / loss
    unit: days
    hint: Find the water that it can spare, in millilitres.
    why: It can spare {store * share * 10} mL. At {loss} mL a day, that lasts {answer} days.
  which-organ:
    lesson: tubers-bulbs-and-storage-roots
    table: vegetables
    tap: '{food} {clue}. Which part of the plant is it mostly?'
    answer: organ
    hint: Growing underground proves nothing. Look for buds, rings or layers.
    why: '{note}'
  tree-age:
    lesson: cambium-and-tree-rings
    values: { ring: [1, 2, 2.5, 4, 5], age: 20 to 120 by 20 }
    estimate: A trunk is {ring * age / 5} cm across inside its bark. Its yearly rings average {ring} mm wide. About how old is it?
    answer: age
    unit: years
    hint: Each ring goes all the way round, so measure from the centre.
    why: The radius is {ring * age} mm, and {ring * age} ÷ {ring} = {answer} rings.
  water-potential:
    lesson: water-potential-and-turgor
    values:
      solute: -1.2 to -0.6 by 0.1
      pressure: 0.1 to 0.5 by 0.1
      outside: -0.9 to -0.2 by 0.1
      cell: solute + pressure
      flow: "cell < outside ? 'Into the cell' : cell > outside ? 'Out of the cell' : 'Neither way'"
    tap: A cell has a solute potential of {solute} MPa and a pressure potential of {pressure} MPa. It lies in a solution at {outside} MPa. Which way is the net flow of water?
    answer: '{flow}'
    options:
      Into the cell: That needs the cell’s water potential to be the more negative.
      Out of the cell: That needs the solution’s water potential to be the more negative.
      Neither way: That needs the two water potentials to be equal.
    hint: Add the solute and pressure terms before you compare.
    why: The cell is at {solute} + {pressure} = {cell} MPa, against {outside} MPa outside. Water moves only towards a lower potential.
  calvin-cost:
    lesson: calvin-cycle-stoichiometry
    values: { n: 2 to 12, input | each: [CO₂ | 3, ATP | 9, NADPH | 6] }
    gap: Fixing one CO₂ in the Calvin cycle costs 3 ATP and 2 NADPH. Exporting {n} molecules of three-carbon sugar takes ___ molecules of {input}.
    answer: '{n * each}'
    hint: Every exported carbon atom has to be fixed first.
    why: The sugars hold {3 * n} carbon atoms, and each atom takes {each / 3} {input}. That makes {answer}.
  parts-and-jobs:
    lesson: seed-dispersal
    table: plant-parts
    match: Match each part of a plant to what it does.
    item: part
    answer: job
    hint: Picture where each one sits on the plant, and what reaches it there.
    why: '**{part}.** {job}.'
  label-a-specimen:
    lesson: seed-dispersal
    table: plant-parts
    tap: A label in a botanic garden has lost its heading. The rest reads “{job}”. What was the heading?
    answer: part
    hint: Decide first whether the job is about feeding, protecting, breeding or travelling.
    why: '**{part}.** {job}.'
  seed-to-seed:
    lesson: seed-dispersal
    table: pumpkin-diary
    timeline: A gardener follows one pumpkin plant from sowing to its first ripe fruit. Put her notes in order.
    item: event
    answer: date
    separation: 5%
    hint: Ask what the plant must already have for each thing to happen.
    why: '{note}'
