- id: reading-buildings
  title: How to read a building
  level: 1
  icon: house
  goal: Look at any building and see how it stands up and how it is meant to be used.
  lessons:
    reading-floor-plans: A house seen from above
    sections-and-elevations: Slice a building open
    human-scale-and-stair-dimensions: Built to fit your body
    foundations-and-settlement: Why Pisa’s tower leans
    load-bearing-walls-and-brick-bonds: Patterns in a brick wall
    post-and-lintel: Two posts and a beam
    masonry-arches: Why an arch stays up
    domes-and-outward-thrust: Spin an arch, get a dome
    roof-forms-and-pitch: What a roof tells you
    facade-symmetry-and-rhythm: The face of a building

- id: architectural-wonders
  title: Wonders of the world
  level: 2
  icon: mosque
  goal: Explain the design idea at the heart of ten great buildings.
  lessons:
    egyptian-pyramid-development: Getting the pyramid right
    parthenon-and-classical-orders: Read a Greek temple
    colosseum-crowd-circulation: Seating 50,000 Romans
    hagia-sophia-pendentives: A round dome on a square room
    japanese-pagoda-timber-frame: The pagoda that sways
    angkor-wat-temple-mountain-plan: Angkor’s map of the cosmos
    lalibela-rock-hewn-churches: Churches carved downwards
    forbidden-city-axial-hierarchy: Gate after gate in Beijing
    inca-dry-stone-masonry: Inca walls without mortar
    taj-mahal-and-charbagh-plan: The geometry of the Taj Mahal

- id: homes-around-the-world
  title: Homes around the world
  level: 2
  icon: hut
  goal: Work out why a home has its shape from its climate, materials and way of life.
  lessons:
    igloo-cold-trap-and-insulation: Warm in a house of snow
    mongolian-ger-portable-frame: A home that folds up
    sahel-mud-brick-thermal-mass: Cool walls of mud
    persian-windcatchers: Towers that catch the wind
    amazon-stilt-and-floating-houses: Living with the flood
    queenslander-verandas-and-shade: A house wrapped in shade
    moroccan-courtyard-privacy: The house that looks inwards
    japanese-tatami-module: Rooms measured in mats
    fujian-tulou-communal-plan: A village in one building
    chilean-incremental-housing: Half a good house

- id: architectural-styles
  title: From cathedral to skyscraper
  level: 3
  icon: office-building
  goal: Date a building by its style and explain what made that style possible.
  lessons:
    romanesque-barrel-and-groin-vaults: Thick walls, small windows
    gothic-ribs-and-flying-buttresses: How walls turned to glass
    renaissance-palladian-proportion: Palladio’s perfect villa
    baroque-spatial-drama: Walls that ripple
    iron-and-glass-prefabrication: A palace from a kit
    steel-frame-and-lift-skyscrapers: What made towers possible?
    gaudi-catenary-forms: Gaudí designs upside down
    modernist-five-points: A machine for living in
    brutalism-and-exposed-structure: Why all that concrete?
    sydney-opera-house-shell-geometry: Sails cut from a sphere

- id: designing-cities
  title: Designing cities
  level: 4
  icon: cityscape
  goal: Measure what makes a street or district work, and improve its design.
  lessons:
    figure-ground-plans: A city in black and white
    street-grids-and-connectivity: Grid or cul-de-sac?
    street-enclosure-ratio: A street like a room
    floor-area-ratio-and-density: Dense need not mean tall
    mixed-use-and-active-frontages: Eyes on the street
    public-square-design: Why some squares stay empty
    street-space-and-transport-capacity: Who gets the road?
    transit-oriented-development: Curitiba grows along the bus
    urban-heat-island-design: Cooling a hot city
    sponge-city-runoff: A city that soaks up rain

- id: building-science
  title: The science of buildings
  level: 5
  icon: building-construction
  goal: Calculate the heat, light, air, sound and carbon of a building you design.
  lessons:
    operative-temperature-and-comfort: Why 21 °C can feel cold
    u-values-of-layered-walls: Heat through a wall
    linear-thermal-bridges: The balcony that leaks heat
    interstitial-condensation: Damp inside the wall
    solar-geometry-and-overhang-sizing: Winter sun, summer shade
    daylight-factor: How deep does daylight go?
    stack-ventilation-flow: Fresh air without a fan
    sabine-reverberation-time: Tune a concert hall
    degree-days-and-heating-demand: A house with hardly a heater
    embodied-and-operational-carbon: Rebuild or refit?
