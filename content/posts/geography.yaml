greenland-fits-fourteen-times:
  date: 2026-11-24
  series: Maps that mislead
  title: Greenland fits into Africa fourteen times
  text: On many world maps they look alike. Mercator's projection pulls the meridians apart near the poles, then stretches north to south by the same amount so that compass bearings stay true. That was ideal for sailors, but at 60° latitude it makes everything four times too big.
  scene: paper globe-showing-europe-africa world-map
  lesson: map-projection-distortion
flights-curve-north:
  date: 2026-11-25
  series: Maps that mislead
  title: The short way from Dubai to San Francisco is north
  text: Both cities are in warm latitudes, yet the direct route passes close to the North Pole. Stretch a thread between them on a globe and you will see why. The great arc on the seat-back screen is the straight path, and it is the flat map that is bent.
  scene: ice airplane compass
  lesson: great-circle-routes
land-does-not-vote:
  date: 2026-11-26
  series: Maps that mislead
  title: A party can win the map and lose the election
  text: Colour each district by its winner, and your eye adds up land instead of people. Australia's seat of Durack covers well over a million square kilometres, while some in Sydney cover under fifty. Each elects one member. That is why some maps draw every seat as an equal hexagon.
  scene: chart game:australia ballot-box-with-ballot
  lesson: reading-choropleth-maps
largest-desert-antarctica:
  date: 2026-11-02
  quiz: Which is the largest desert on Earth?
  answer: Antarctica
  wrong: [The Sahara, The Gobi, The Arabian Desert]
  why: A desert is defined by dryness. Very cold air holds almost no moisture, so the high interior gets the equivalent of only about 50 mm of rain a year. The ice is kilometres thick because what little falls never melts.
  scene: paper world-map magnifying-glass-tilted-left
  lesson: continents-and-oceans
everest-summit-seabed:
  date: 2026-11-05
  title: The top of Everest is an old seabed
  text: The summit is limestone, with fragments of trilobites and sea lilies that lived about 450 million years ago. When India ran into Asia, both were too buoyant to sink far, so the rocks between them were stacked upwards. India is still pushing, by a few centimetres a year.
  scene: mountains game:trilobite spiral-shell
  lesson: plate-boundaries-and-mountains
diomede-islands-tomorrow:
  date: 2026-11-08
  title: From this island you can see tomorrow
  text: Little Diomede, in Alaska, is under four kilometres from Big Diomede, in Russia. The date line runs between them. Clocks gain an hour for each zone eastwards, so somewhere a whole day has to be handed back, and the mid-Pacific was where it would bother the fewest people.
  scene: ice tear-off-calendar telescope
  lesson: international-date-line
clouds-flat-bottoms:
  date: 2026-11-11
  title: Why fluffy clouds all sit on the same invisible shelf
  text: Bubbles of warm air cool by about 1 °C for every 100 metres that they rise. They all left the ground with similar warmth and moisture, so they all begin to condense at the same height. The flat base marks that level. The drier the day, the higher it lies.
  scene: meadow cloud straight-ruler
  lesson: cloud-formation-and-types
china-one-time-zone:
  date: 2026-11-14
  quiz: You step from Afghanistan into China. How far do you move your watch?
  answer: Three and a half hours
  wrong: [Half an hour, One hour, One and a quarter hours]
  why: China is wide enough for five time zones but officially uses only Beijing's. In its far west, the winter Sun rises at about ten. Longitude sets the Sun's time, while governments set the clock's.
  scene: mountains watch passport-control
  lesson: time-zones
sahara-made-by-rainforest-air:
  date: 2026-11-17
  title: Rainforests and deserts are two ends of one machine
  text: Air rises at the equator and drops its water as rain. Wrung dry, it spreads out and sinks about 30° to the north and south, warming and clearing the sky as it falls. There lie the Sahara, Arabia, the Kalahari and the Australian outback.
  scene: desert palm-tree wind-face
  lesson: hadley-cells-and-climate-belts
hawaii-conveyor-belt:
  date: 2026-11-20
  title: Hawaii's islands are lined up in order of age
  text: The Pacific plate slides north-west over a hot spot deep below. Each volcano grows, is carried off its heat source and wears away. Kauai is about five million years old and the Big Island under one million. The next is already growing, a kilometre beneath the waves.
  scene: coast volcano desert-island
  lesson: shield-and-composite-volcanoes
hurricanes-avoid-equator:
  date: 2026-11-29
  quiz: Over which warm seas do tropical cyclones almost never form?
  answer: Those right on the equator
  wrong: [Those east of the Philippines, Those around Madagascar, Those off north-west Australia]
  why: A cyclone needs Earth's rotation to swing inrushing air into a spiral, and that turning effect falls to zero at the equator. It is why Singapore is spared the typhoons that batter Manila.
  scene: coast cyclone palm-tree
  lesson: tropical-cyclones
finland-is-rising:
  date: 2026-12-02
  title: Finland gains land every year without invading anyone
  text: Ice up to three kilometres thick once pressed the region down into the mantle. The ice went about 10,000 years ago, but rock flows back so slowly that parts of the coast still rise nearly a centimetre a year. Harbour towns have had to move to follow the sea.
  scene: ice anchor evergreen-tree
  lesson: glacial-landforms
half-of-humanity-circle:
  date: 2026-12-05
  title: Half of humanity lives inside one circle
  text: Draw it about 3,300 km in radius, centred on eastern Myanmar, and it holds about as many people as the rest of the world. Monsoon rain and silty rivers from the high mountains allow two or three harvests a year there, and have supported dense populations for millennia.
  scene: ripples globe-showing-asia-australia sheaf-of-rice
  lesson: world-population-distribution
rome-level-with-chicago:
  date: 2026-12-08
  quiz: Which North American city is about as far north as Rome?
  answer: Chicago
  wrong: [New Orleans, San Diego, Los Angeles]
  why: Both lie near 42° north, yet Rome's January is about 12 °C warmer. Winds at that latitude blow mostly from the west. They reach Italy across seas that store summer's heat, and Chicago across a frozen continent.
  scene: paper globe-with-meridians round-pushpin
  lesson: latitude-and-longitude
niagara-walks-upstream:
  date: 2026-12-11
  title: Niagara Falls has walked eleven kilometres
  text: The river pours over a hard layer of rock that rests on soft shale. The churning water eats out the shale until the lip snaps off, which keeps the drop vertical as it retreats. The gorge downstream is the trail that it has left in about 12,000 years.
  scene: forest game:waterfall footprints
  lesson: river-meanders
atacama-fog-nets:
  date: 2026-12-14
  title: One of the driest deserts lies beside the biggest ocean
  text: The Andes block moisture from the east, and a cold current chills the Pacific air so that it cannot rise and rain. Parts of Chile's Atacama get about a millimetre a year. Fog does roll in, though, and some villages harvest it with mesh nets.
  scene: desert cactus droplet
  lesson: rain-shadow
mantle-is-solid:
  date: 2026-12-17
  quiz: What is most of Earth's mantle like?
  answer: Solid rock that slowly creeps
  wrong: [A sea of molten lava, Liquid iron, Loose rubble and gas]
  why: Shear waves from earthquakes cannot cross a liquid, yet they pass right through the mantle. Pressure keeps it solid despite the heat, and it flows as a glacier does, by centimetres a year. Only small pockets melt to feed volcanoes.
  scene: space globe-showing-americas pick
  lesson: earth-internal-layers
el-nino-named-for-christmas:
  date: 2026-12-24
  series: The restless ocean
  title: El Niño is the Pacific sloshing back
  text: Trade winds normally pile warm water towards Indonesia, where the sea stands about half a metre higher than off Peru. Every few years they slacken and the warmth slides east, taking the rain with it. Peruvian fishermen named the warm current after the Christ child, since it came near Christmas.
  scene: coast water-wave fish
  lesson: el-nino-southern-oscillation
deep-water-thousand-years:
  date: 2026-12-25
  series: The restless ocean
  title: Some seawater last saw the sky a thousand years ago
  text: When polar seas freeze, the ice leaves most of its salt behind. The cold, briny water beneath grows dense enough to sink to the bottom, and creeps through the world's basins for centuries. Animals in the deep Pacific breathe oxygen that it took down in the Middle Ages.
  scene: sea squid hourglass-not-done
  lesson: thermohaline-circulation
sea-surface-has-hills:
  date: 2026-12-26
  series: The restless ocean
  title: The sea has bumps that copy its floor
  text: An underwater mountain's gravity draws water towards it, raising a gentle mound a metre or so high. No sailor could notice, but satellites with radar can. Most of the seabed on a world map has never been sounded by a ship, and was worked out from those bumps.
  scene: coast satellite water-wave
  lesson: geoid-ellipsoid-and-datums
qatar-lopsided-pyramid:
  date: 2026-12-20
  quiz: Qatar has well over two men for every woman. What is the main reason?
  answer: Migrant workers
  wrong: [Far more boys are born, Many women emigrate, Men live much longer]
  why: Nearly nine in ten residents are foreigners, many of them men on building contracts who leave their families at home. Its population pyramid is even among children, then bulges hugely on one side between the ages of 20 and 50.
  scene: desert bar-chart busts-in-silhouette
  lesson: population-pyramids
bir-tawil-unwanted:
  date: 2026-12-29
  title: The land that two countries insist is not theirs
  text: Egypt follows a border drawn in 1899, and Sudan one from 1902. The lines cross, enclosing a valuable stretch of coast and a patch of desert called Bir Tawil. Each line gives a country one or the other, so claiming the desert would mean giving up the coast.
  scene: desert world-map person-shrugging
  lesson: borders-and-enclaves
rain-begins-as-snow:
  date: 2027-01-08
  title: Much of the rain that hits you began as snow
  text: Even in summer, the upper parts of deep clouds are far below freezing. Ice crystals there grow at the expense of the droplets round them, until they are heavy enough to fall, and melt on the way down. Weather radar shows the melting level as a bright band.
  scene: sky cloud-with-rain snowflake
  lesson: precipitation-types
magnitude-two-steps:
  date: 2027-01-17
  quiz: How much more energy does a magnitude 8 earthquake release than a magnitude 6?
  answer: 1,000 times as much
  wrong: [A third more, 20 times as much, "100,000 times as much"]
  why: Each step on the scale means about 32 times the energy, because a larger area of fault slips further. That is also why small tremors cannot safely let off the strain. It would take a million magnitude 4s to match one 8.
  scene: chart game:earth-crack derelict-house
  lesson: earthquakes-and-elastic-rebound
snow-on-the-equator:
  date: 2027-01-27
  title: The equator crosses a snow-capped volcano
  text: The line runs over the flank of Cayambe, in Ecuador. Air expands and cools as it rises, so temperature drops about 6.5 °C with each kilometre of height. Climbing one kilometre is like travelling a thousand towards a pole, so one small country has both bananas and glaciers.
  scene: mountains snowflake banana
  lesson: altitude-pressure-and-temperature
mississippi-strands-towns:
  date: 2027-02-05
  title: The river moved, and the border stayed behind
  text: Rivers erode the outsides of their bends until a flood cuts through the neck of a loop. By law, a border does not follow such a sudden jump. So the Mississippi is lined with scraps of one state stranded on another's bank, outlining where the water used to run.
  scene: meadow game:river world-map
  lesson: river-meanders
seafloor-magnetic-stripes:
  date: 2027-02-15
  title: The ocean floor recorded its own spreading
  text: Cooling lava locks in the direction of Earth's magnetic field, which flips from time to time. In the 1960s, surveys showed magnetic stripes in mirror image on either side of mid-ocean ridges. New floor had to be forming in the middle and moving apart. Continental drift had its proof.
  scene: sea magnet compass
  lesson: continental-drift-evidence
sink-does-not-know-hemisphere:
  date: 2027-02-24
  quiz: What decides which way the water swirls down an ordinary sink?
  answer: Its shape and how it was filled
  wrong: [Which hemisphere it is in, The phase of the Moon, Earth's magnetic field]
  why: Earth turns only once a day, so its effect builds up over hours and hundreds of kilometres. That is plenty to steer a storm. In a basin that empties in seconds, the faintest leftover current overwhelms it.
  scene: lab droplet cyclone
  lesson: coriolis-effect-and-trade-winds
fall-line-cities:
  date: 2027-03-06
  title: A row of American cities marks a hidden step
  text: Trenton, Washington and Richmond all stand where rivers tumble off hard old rock onto the soft coastal plain. Ships could go no further, so cargo had to be unloaded, and the rapids could drive mills. Join the cities on a map and you have drawn a geological boundary.
  scene: meadow game:waterfall office-building
  lesson: settlement-site-and-situation
population-boom-fewer-deaths:
  date: 2027-03-15
  title: The population soared while families were shrinking
  text: Since 1950, the average number of births per woman has fallen from about five to little over two. Yet the world's population has more than tripled. Clean water, vaccines and food cut deaths first, and birth rates followed a generation or two later. The boom happened in the gap.
  scene: chart baby globe-showing-europe-africa
  lesson: demographic-transition
simeulue-song-saved-island:
  date: 2027-03-25
  title: A story saved an island from the 2004 tsunami
  text: Simeulue lay close to the epicentre, yet only about seven of its 78,000 people died. Since a disaster in 1907, families had taught that if the ground shakes and the sea withdraws, you run uphill. The retreating water is the wave's trough, arriving minutes before its crest.
  scene: coast water-wave person-running
  lesson: tsunami-formation
due-south-of-miami:
  date: 2027-04-03
  quiz: You fly due south from Miami. Which of these do you pass over?
  answer: The Pacific off Chile
  wrong: [Central Brazil, The plains of Argentina, The Atlantic off Uruguay]
  why: Almost all of South America lies east of Florida. Memory tidies maps, sliding the two Americas into a neat column. The same habit makes people place Europe level with the United States, when much of it is level with Canada.
  scene: sky airplane compass
  lesson: compass-directions-and-bearings
okavango-floods-in-drought:
  date: 2027-04-13
  title: This delta floods in the middle of the dry season
  text: Rain falls on Angola's highlands around January. The Okavango carries it into Botswana, where the land is so flat and reedy that the water takes months to spread, peaking around July. It never reaches a sea. One country's great wildlife refuge depends on what another does upstream.
  scene: meadow elephant droplet
  lesson: transboundary-river-basins
planet-breathes-once-a-year:
  date: 2027-04-22
  title: The planet breathes in every northern summer
  text: Carbon dioxide measured in Hawaii peaks each May, falls until about September and climbs again. Most of the world's land is in the north, so its leaves set the rhythm as they grow and rot. Because we burn fossil fuels, each year's peak is higher than the last.
  scene: chart deciduous-tree lungs
  lesson: carbon-cycle-and-keeling-curve
fremantle-doctor:
  date: 2027-05-02
  title: Perth has a doctor who calls most summer afternoons
  text: As the land heats up, the air over it expands and rises, and cooler air flows in from the Indian Ocean to replace it. The breeze brings such relief that it is called the Fremantle Doctor. It is regular enough for cricket captains to plan their bowling round it.
  scene: coast wind-face cricket-game
  lesson: pressure-differences-and-sea-breeze
thundercloud-flat-top:
  date: 2027-05-11
  quiz: Why does a big thundercloud spread out into a flat top?
  answer: It meets air warmer than itself
  wrong: [It reaches the edge of space, Lightning cuts it off, Gravity is weaker there]
  why: A cloud rises only while it is warmer than its surroundings. In the stratosphere, the air stops getting colder with height, so the updraught loses its lift and spreads like smoke under a ceiling. The anvil shows you where that layer begins.
  scene: sky cloud-with-lightning-and-rain
  lesson: thunderstorm-life-cycle
bangladesh-cyclone-deaths-fall:
  date: 2027-05-21
  title: The storms stayed fierce, but the deaths fell 98%
  text: A cyclone in 1970 killed at least 300,000 people in what is now Bangladesh. A similarly powerful one in 2007 killed about 4,000. In between came forecasts, raised concrete shelters and tens of thousands of volunteers with megaphones. Nature supplies the hazard, and preparation decides much of the disaster.
  scene: coast megaphone cyclone
  lesson: hazard-exposure-and-vulnerability
monsoon-return-ticket:
  date: 2027-05-30
  title: The monsoon gave sailors a return ticket
  text: In summer, Asia heats up and draws wind in from the ocean. In winter it cools, and the flow reverses. Traders rode one wind from East Africa to India and the other back, waiting months in port between. The name comes from the Arabic for season.
  scene: coast sailboat cloud-with-rain
  lesson: monsoon-circulation
  also: [history]
greenwich-line-moved:
  date: 2027-06-09
  title: At Greenwich, your phone says that the line is wrong
  text: Zero longitude by satellite lies 102 metres east of the famous strip. Victorian astronomers found the vertical with a basin of mercury, and local gravity tilts it very slightly. Satellites use a plane through Earth's centre instead. Both measured well, from different ideas of down.
  scene: meadow mobile-phone globe-with-meridians
  lesson: geoid-ellipsoid-and-datums
france-longest-border:
  date: 2027-06-18
  quiz: With which country does France share its longest land border?
  answer: Brazil
  wrong: [Spain, Belgium, Germany]
  why: French Guiana, in South America, is legally as much a part of France as Normandy. It uses the euro and elects members of parliament in Paris. By France's official figure, its border with Brazil runs for about 730 km through the rainforest.
  scene: paper game:france passport-control
  lesson: borders-and-enclaves
ice-ages-need-cool-summers:
  date: 2027-06-28
  title: Ice ages begin with cool summers
  text: Northern Canada's winters are always cold enough for snow. What matters is whether any lasts until autumn. When slow changes in Earth's tilt and orbit weaken the summer sunshine, patches survive, reflect more light and cool the land further. Layer by layer, they become an ice sheet.
  scene: ice mammoth sun-behind-cloud
  lesson: milankovitch-cycles
ships-named-after-gaps:
  date: 2027-07-07
  title: The biggest ships are shaped by places
  text: Shipbuilders speak of Panamax, Suezmax and Malaccamax. A larger hull carries cargo more cheaply, until it no longer fits a shortcut and must go thousands of kilometres round. So the Strait of Malacca, about 25 metres deep at its shallowest, sets the depth of tankers built far away.
  scene: coast ship straight-ruler
  lesson: shipping-chokepoints
london-bridge-fell-in-australia:
  date: 2027-07-17
  title: London Bridge fell down in Australia
  text: It was a double arch of rock on the coast of Victoria. In 1990 the span joining it to the land collapsed, leaving two visitors to wait for a helicopter. Waves cut caves, caves meet to make arches, and arches fall to leave stacks. They had witnessed one step.
  scene: coast rock helicopter
  lesson: coastal-erosion-landforms
desert-air-holds-more-water:
  date: 2027-07-26
  quiz: Which holds more water vapour in each cubic metre?
  answer: Desert air at 40 °C and 20% humidity
  wrong: [Fog at 0 °C and 100% humidity, They hold about the same]
  why: The desert air has about 10 grams and the fog about 5. Relative humidity is a share of the maximum, which nearly doubles with every 10 °C. It is also why damp winter air turns so dry once you heat it indoors.
  scene: lab droplet thermometer
  lesson: humidity-and-dew-point
plants-glow-in-infrared:
  date: 2027-08-05
  title: To a satellite, a forest's brightest colour is invisible
  text: Healthy leaves absorb red light but reflect about half of the near infrared, far more than the green that we see. Bare soil reflects both about equally. By comparing the two, satellites track failing crops across the Sahel and warn of hunger before the harvest.
  scene: space satellite herb
  lesson: remote-sensing-and-ndvi
contours-from-weighing-earth:
  date: 2027-08-14
  title: Contour lines helped to weigh the planet
  text: In 1774 astronomers measured how far a Scottish mountain, Schiehallion, pulled a plumb line sideways. To use the result, Charles Hutton needed the mountain's volume, from a jumble of surveyed heights. He joined the points of equal height, slicing it into layers like those on a modern walker's map.
  scene: mountains world-map balance-scale
  lesson: contour-lines
halo-before-rain:
  date: 2027-08-24
  title: A ring round the Moon really can mean rain
  text: A warm front is a very shallow ramp of air, and its top edge runs up to a thousand kilometres ahead of its foot. The first sign is a high veil of ice crystals, which bend light into a halo. The cloud then lowers, and rain often follows within a day.
  scene: night full-moon umbrella
  lesson: warm-and-cold-fronts
gerrymander-nine-voters:
  date: 2027-09-02
  quiz: 25 voters are split into five districts of five. How few supporters could win a party most seats?
  answer: Nine
  wrong: [Six, Eleven, Thirteen]
  why: Put three supporters in each of three districts, and 36% of the votes takes 60% of the seats. Any statistic reported by area, from crime to illness, can change just as much when the boundaries are redrawn.
  scene: chalkboard ballot-box-with-ballot scissors
  lesson: modifiable-areal-unit-problem
greenland-melt-lowers-nearby-sea:
  date: 2027-09-12
  title: When Greenland's ice melts, the sea beside it falls
  text: An ice sheet is so massive that its gravity pulls the ocean towards it. As it shrinks, that pull weakens and water slides away, while the unburdened land rises. The extra water ends up far off, so tropical coasts get more than the average rise.
  scene: ice ice water-wave
  lesson: sea-level-rise-budget
market-towns-day-apart:
  date: 2027-09-21
  title: Why old market towns are so evenly spaced
  text: A farmer had to walk in, trade and get home by dark, which meant about ten kilometres each way. Markets much closer together stole each other's customers, and wider gaps left room for a new one. Similar lattices grew up on the plains of England, Germany and Sichuan.
  scene: meadow houses basket
  lesson: central-place-theory
casiquiare-links-two-basins:
  date: 2027-10-01
  title: One South American river flows into two systems
  text: Streams normally join as they descend, and ridges keep their basins apart. But in southern Venezuela the divide is so flat that the Orinoco spills part of its water sideways. That branch, the Casiquiare, feeds the Amazon, so a boat can pass from one great river to the other.
  scene: forest game:river canoe
  lesson: elevation-models-and-flow-routing
back-to-wind-low-on-left:
  date: 2027-10-10
  quiz: In the northern hemisphere, you stand with your back to the wind. Where is the low pressure?
  answer: On your left
  wrong: [On your right, Straight ahead, Right behind you]
  why: Air sets off towards low pressure, but Earth's rotation swings it to the right until it circles the low instead. That is why winds run nearly along the lines on a weather chart. South of the equator, the sides swap.
  scene: sky wind-face compass
  lesson: reading-synoptic-charts
poorest-migrate-least:
  date: 2027-10-20
  title: The poorest countries do not send the most migrants
  text: Moving abroad takes fares, papers and contacts, which the very poorest lack. Emigration rates are higher in middle-income countries such as Mexico, Morocco and the Philippines. Most people never go at all. Fewer than 4 in 100 live outside the country of their birth.
  scene: sky luggage airplane-departure
  lesson: migration-push-and-pull
ocean-floor-is-young:
  date: 2027-10-29
  title: The oceans are far older than their floors
  text: There have been seas for about four billion years, but hardly any seabed is older than 200 million. Ocean crust grows denser as it cools, and eventually sinks back into the mantle. Continents are too light to follow, so the oldest rocks are all on land.
  scene: sea rock recycling-symbol
  lesson: rock-cycle
london-burials-outran-baptisms:
  date: 2027-11-08
  title: London once grew while burying more than it baptised
  text: Crowding, foul water and infection made big cities deadly, above all for babies. In the early 1700s, London needed thousands of newcomers a year just to stay the same size. Sanitation and medicine have reversed the sum, and many African cities now grow more from births than from migration.
  scene: city luggage headstone
  lesson: urbanisation-and-megacities
fastest-warming-region:
  date: 2027-11-17
  quiz: Which region has warmed fastest since 1980?
  answer: The Arctic
  wrong: [The Sahara Desert, The Amazon basin, Central Australia]
  why: It has warmed about three to four times as fast as the world as a whole. Sea ice reflects most sunlight, while open water absorbs over 90% of it. So melting causes warming, which causes more melting.
  scene: chart thermometer globe-with-meridians
  lesson: climate-feedbacks-and-sensitivity
trade-obeys-gravity:
  date: 2027-11-27
  title: Trade follows something like Newton's law
  text: Multiply the sizes of two economies, divide by the distance between them, and you have a good estimate of how their trade compares with others'. Doubling the distance roughly halves it. Cheap shipping has barely changed that, partly because business still spreads through people who know each other.
  scene: network package red-apple
  lesson: gravity-model-of-spatial-interaction
  also: [economics]
fjord-deeper-than-sea:
  date: 2027-12-06
  title: A fjord can be deeper than the sea outside it
  text: A river cannot cut far below sea level, but a thick glacier keeps grinding until it floats. Norway's Sognefjord plunges to about 1,300 metres well inland. At its mouth, where the ice spread out and thinned, the bottom rises to under 200.
  scene: mountains passenger-ship ice
  lesson: glacial-landforms
sticky-lava-explodes:
  date: 2027-12-16
  quiz: Which kind of magma makes the most violent eruptions?
  answer: Cooler and stickier
  wrong: [Hotter and runnier, The kind with the least gas]
  why: Gas bubbles slip out of runny magma, which pours away in rivers, as in Hawaii. Stiff magma traps them until the pressure shatters it into ash, as at Pinatubo. The steep, graceful cones are often the dangerous ones.
  scene: lava volcano collision
  lesson: shield-and-composite-volcanoes
south-pole-marker-moves:
  date: 2027-12-25
  title: The South Pole has to be moved every year
  text: Or rather, its marker does. The pole itself stays put, but the ice sheet above it, nearly three kilometres thick, spreads under its own weight and slides about ten metres a year. Each New Year's Day, staff at the research station plant a new marker in the right place.
  scene: ice barber-pole compass
  lesson: latitude-and-longitude
