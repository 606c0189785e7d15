- id: maps-and-the-globe
  title: Maps and the globe
  level: 1
  icon: world-map
  goal: Locate any place on Earth and read what a map shows and hides.
  lessons:
    continents-and-oceans: A mostly blue planet
    compass-directions-and-bearings: Get your bearings
    latitude-and-longitude: An address for anywhere
    time-zones: What time is it in Tokyo?
    international-date-line: Where tomorrow begins
    map-scale: How far is it really?
    contour-lines: Hills on flat paper
    map-projection-distortion: Is Greenland that big?
    great-circle-routes: Why flights look curved
    reading-choropleth-maps: How a map can mislead

- id: restless-earth
  title: The restless Earth
  level: 2
  icon: volcano
  goal: Explain how moving plates, water and ice shape a landscape.
  lessons:
    earth-internal-layers: Down to the core
    continental-drift-evidence: The jigsaw of continents
    plate-boundaries-and-mountains: Seashells on Everest
    earthquakes-and-elastic-rebound: Why the ground shakes
    tsunami-formation: A wave as fast as a jet
    shield-and-composite-volcanoes: Ooze or explode?
    rock-cycle: Rocks get recycled
    river-meanders: Why rivers wander
    glacial-landforms: Valleys carved by ice
    coastal-erosion-landforms: Cave, arch, stack

- id: weather
  title: Reading the weather
  level: 2
  icon: sun-behind-rain-cloud
  goal: Read clouds, winds and weather maps to make a forecast of your own.
  lessons:
    altitude-pressure-and-temperature: Snow on the equator
    humidity-and-dew-point: Where dew comes from
    cloud-formation-and-types: What the clouds tell you
    precipitation-types: Rain, sleet or snow?
    rain-shadow: A mountain’s dry side
    pressure-differences-and-sea-breeze: What makes the wind blow?
    warm-and-cold-fronts: When air masses meet
    thunderstorm-life-cycle: Inside a thundercloud
    tropical-cyclones: How a hurricane grows
    reading-synoptic-charts: Be the forecaster

- id: people-and-places
  title: People and places
  level: 3
  icon: globe-showing-asia-australia
  goal: Explain where people live, why they move and what they compete for.
  lessons:
    world-population-distribution: Where does everybody live?
    population-pyramids: Young Niger, old Japan
    demographic-transition: Will we keep multiplying?
    migration-push-and-pull: Why people move
    settlement-site-and-situation: Why is Singapore there?
    urbanisation-and-megacities: The rise of the megacity
    borders-and-enclaves: Why borders look so odd
    transboundary-river-basins: Who owns the Mekong?
    shipping-chokepoints: The world’s narrow gates
    hazard-exposure-and-vulnerability: Same storm, different toll

- id: climate-system
  title: The climate system
  level: 4
  icon: thermometer
  goal: Explain the world’s climates and the evidence that people are changing them.
  lessons:
    energy-balance-and-greenhouse-effect: Why Earth is not frozen
    hadley-cells-and-climate-belts: Why deserts lie in belts
    coriolis-effect-and-trade-winds: Winds on a spinning planet
    monsoon-circulation: When the monsoon arrives
    thermohaline-circulation: The ocean’s slow conveyor
    el-nino-southern-oscillation: What El Niño does
    milankovitch-cycles: The rhythm of the ice ages
    carbon-cycle-and-keeling-curve: Where our carbon goes
    climate-feedbacks-and-sensitivity: Warming that feeds itself
    sea-level-rise-budget: Why the sea is rising

- id: spatial-analysis
  title: The science of where
  level: 5
  icon: round-pushpin
  goal: Use satellite data and spatial models to find and test patterns on a map.
  lessons:
    geoid-ellipsoid-and-datums: Height above what?
    remote-sensing-and-ndvi: Watching forests from orbit
    elevation-models-and-flow-routing: Find a river in a grid
    inverse-distance-interpolation: Between the rain gauges
    nearest-neighbour-point-patterns: Cluster or coincidence?
    spatial-autocorrelation-morans-i: Are neighbours alike?
    modifiable-areal-unit-problem: New borders, new answer
    gravity-model-of-spatial-interaction: The pull between two cities
    central-place-theory: Why towns keep their distance
    weighted-overlay-site-selection: Where should the clinic go?
