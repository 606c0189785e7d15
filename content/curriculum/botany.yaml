- id: how-plants-live
  title: From seed to seed
  level: 1
  icon: seedling
  goal: Follow a plant through its life and say what each part does.
  lessons:
    seed-anatomy: What is inside a seed?
    germination-conditions: What wakes a seed?
    roots-and-root-hairs: The hidden half
    stems-xylem-and-phloem: Plumbing in a stem
    photosynthesis-inputs-and-outputs: A tree is made of air
    root-respiration-and-overwatering: Can you drown a houseplant?
    flower-anatomy: Take a flower apart
    wind-and-animal-pollination: Bee, bird or breeze?
    ovary-to-fruit: Is a tomato a fruit?
    seed-dispersal: How seeds travel

- id: plant-survival
  title: How plants survive
  level: 2
  icon: cactus
  goal: Read a plant’s shape for clues to the dangers it has to survive.
  lessons:
    succulent-water-storage: A year without rain
    deciduous-leaf-fall: Why leaves turn and fall
    alpine-cushion-plants: Keeping warm in the Andes
    mangrove-salt-tolerance: Trees that stand in the sea
    fire-adaptation-and-serotiny: Seeds that wait for fire
    climbers-and-epiphytes: Short cuts to the sunlight
    plant-defences-against-herbivores: Thorns, stings and poisons
    carnivorous-plant-traps: Why a flytrap eats flies
    parasitic-plants: A giant flower with no leaves
    mycorrhizal-exchange: A bargain with a fungus

- id: plants-we-eat
  title: The plants we eat
  level: 2
  icon: ear-of-corn
  goal: Explain how people turned wild plants into crops and keep them growing.
  lessons:
    tubers-bulbs-and-storage-roots: A potato is not a root
    cereal-grain-structure: Brown rice, white rice
    maize-domestication-traits: From wild grass to maize
    brassica-selective-breeding: One plant, six vegetables
    vegetative-propagation: Bananas without seeds
    grafting-fruit-trees: Two trees in one
    mineral-nutrient-deficiencies: What a yellow leaf tells you
    legumes-and-crop-rotation: Beans that feed the soil
    ethylene-and-fruit-ripening: Ripen an avocado faster
    crop-diversity-and-seed-banks: Why keep seeds in the Arctic?

- id: plant-kingdom
  title: Know the plant kingdom
  level: 3
  icon: evergreen-tree
  goal: Place an unfamiliar plant in its group from its leaves, wood and flowers.
  lessons:
    algae-to-land-plants: How plants came ashore
    bryophytes: Why moss stays small
    fern-alternation-of-generations: The double life of a fern
    gymnosperm-cones: Inside a pine cone
    angiosperm-double-fertilisation: Fertilised twice
    monocots-and-eudicots: One seed leaf or two?
    cambium-and-tree-rings: Why a palm has no rings
    leaf-shape-and-arrangement: Leaf or leaflet?
    inflorescences-and-composite-flowers: A daisy is not one flower
    dichotomous-keys-to-plant-families: Name that plant

- id: plant-physiology
  title: Inside a living plant
  level: 4
  icon: sunflower
  goal: Explain how plants move water and sugar and sense light, gravity and season.
  lessons:
    water-potential-and-turgor: Why lettuce goes limp
    cohesion-tension-theory: How water climbs a redwood
    guard-cells-and-stomatal-control: Pores that open and shut
    casparian-strip-and-selective-uptake: The checkpoint in a root
    phloem-pressure-flow: Sugar under pressure
    auxin-and-phototropism: Bending towards the light
    statoliths-and-gravitropism: Which way is down?
    phytochrome-and-shade-avoidance: Plants can spot a neighbour
    photoperiodism-and-florigen: Measuring the night
    gibberellin-and-abscisic-acid-in-dormancy: To sprout or to wait?

- id: plant-biochemistry
  title: Sunlight into sugar
  level: 5
  icon: leaf-fluttering-in-wind
  goal: Track energy and carbon through a leaf and calculate what limits a harvest.
  lessons:
    pigment-absorption-and-action-spectra: Why leaves are green
    photosystems-and-z-scheme: An electron’s two lifts
    calvin-cycle-stoichiometry: The price of one sugar
    rubisco-and-photorespiration: An enzyme’s costly mistake
    c4-carbon-concentration: Sugar cane’s carbon pump
    crassulacean-acid-metabolism: The pineapple’s night shift
    light-response-and-compensation-point: When a leaf breaks even
    non-photochemical-quenching: Too much sun
    farquhar-model-and-co2-response: What holds a leaf back?
    radiation-use-efficiency-and-yield: The biggest possible harvest
