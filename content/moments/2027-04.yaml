2027-04-01:
  title: Hale–Bopp stayed in sight for 18 months
  text: Most bright comets come and go in weeks. This one, nearest the Sun on 1 April 1997, doubled the record for visibility without a telescope. Its icy core was some 60 km wide, and poured out gas and dust even beyond the orbit of Jupiter.
  space: comet cream blue
  source: European Southern Observatory
  lesson: elliptical-orbits-and-equal-areas
2027-04-02:
  number: 50 words
  title: The whole vocabulary of Green Eggs and Ham
  text: Dr Seuss's publisher bet that he could not write a book with so few. The limit forced him to bring the same words back in ever longer chains, which is just what a beginning reader needs. Only one of them, “anywhere”, has more than one syllable.
  scene: paper green-book cooking
  source: Encyclopaedia Britannica
  lesson: rhyme-schemes-in-christina-rossetti
2027-04-03:
  number: 28 million t
  title: The Saharan dust that lands on the Amazon yearly
  text: That is one satellite estimate of what the trade winds deliver across the Atlantic. The dust contains phosphorus, which heavy rain keeps washing out of the forest's old soils. So the largest hot desert helps to fertilise the largest rainforest, though by how much is debated.
  scene: desert wind-face palm-tree
  source: NASA Goddard Space Flight Center
  lesson: coriolis-effect-and-trade-winds
2027-04-04:
  title: Polaris is only the Pole Star for now
  text: The Sun and Moon tug on Earth's bulging middle, making its axis swing round like a spinning top's, once in 26,000 years. The pyramid builders had a different pole star, Thuban. In about 12,000 years, the nearest bright one will be Vega.
  space: star cream dwarf
  source: Royal Observatory Greenwich
  lesson: finding-the-celestial-poles
2027-04-05:
  number: 95%
  title: The share of moai carved at a single quarry
  text: Nearly all of Rapa Nui's giant statues came from the volcano Rano Raraku, whose hardened ash was soft enough to shape with stone picks. Almost 400 are still there. The famous heads on its slopes have whole bodies, buried by centuries of soil and rubble.
  scene: coast moai volcano
  source: Easter Island Statue Project
2027-04-06:
  number: 1,700 times
  title: How much water swells when it boils
  text: The molecules stay the same size, but fly about twelve times as far apart in every direction. A popcorn kernel's hull holds its moisture in until around 180 °C. Then it splits, and the water flashes to steam, blowing the soft starch into foam.
  scene: lab popcorn dashing-away
  source: US National Institute of Standards and Technology
  lesson: particle-model-of-states
2027-04-07:
  title: A magnetic clue gave away Europa's ocean
  text: As Jupiter's magnetic field sweeps past this icy moon, Europa answers with a field of its own. That takes a layer that conducts electricity, and salt water fits best. The hidden sea probably holds twice as much water as all Earth's oceans.
  space: planet cream rust cracks
  source: NASA Galileo mission
  lesson: tidal-heating-of-moons
2027-04-08:
  number: 5 birds
  title: All the black robins alive in 1980
  text: Only one female of this Chatham Islands species was breeding successfully. New Zealand conservationists moved her eggs into other birds' nests, because a robin that loses a clutch lays another. It worked. Every black robin alive today descends from her, a bird called Old Blue.
  scene: forest blackbird nest-with-eggs
  source: New Zealand Department of Conservation
  lesson: habitat-fragmentation-and-extinction
2027-04-09:
  number: 148 years
  title: The wait to hear one of the first recorded songs
  text: On 9 April 1860, Édouard-Léon Scott de Martinville sang Au clair de la lune into a horn, while a bristle traced the vibrations on sooty paper. He meant them to be read by eye. In 2008, researchers scanned the wavy line and turned it back into sound.
  scene: stage studio-microphone crescent-moon
  source: Lawrence Berkeley National Laboratory
  lesson: pitch-high-and-low
2027-04-10:
  title: It took an Earth-sized telescope to see this
  text: The black hole in the galaxy M87 looks as small from here as an orange on the Moon. Sharpness depends on a telescope's width, so astronomers combined radio dishes from Spain to Hawaii to Chile. They unveiled its glowing ring on 10 April 2019.
  space: black-hole orange blue jets
  source: Event Horizon Telescope Collaboration
  lesson: schwarzschild-radius
2027-04-11:
  number: 5 minutes
  title: The driving lesson that taught a van to steer
  text: Around 1990, a small neural network called ALVINN learned by watching a person drive. There was a catch. Good drivers never stray, so it never saw how to recover. Its makers shifted the camera's pictures sideways to fake mistakes, and paired each with the right correction.
  scene: network minibus video-camera
  source: Carnegie Mellon University
  lesson: shortcut-learning-and-distribution-shift
2027-04-12:
  number: 108 minutes
  title: The whole of the first human spaceflight
  text: On 12 April 1961, Yuri Gagarin went round the planet in less time than a typical film lasts. He could not have dawdled. At that height, a craft must cover nearly eight kilometres a second for the ground to curve away as fast as it falls.
  scene: space astronaut globe-showing-asia-australia
  source: European Space Agency
  lesson: circular-orbits-and-weightlessness
2027-04-13:
  title: Apophis will pass beneath our TV satellites
  text: Two years from today, on 13 April 2029, this 340-metre asteroid will miss the ground by about 32,000 km. People in Africa and Europe should see it without a telescope. Radar echoes have fixed its orbit so precisely that an impact is ruled out for at least a century.
  space: asteroid brown
  source: NASA Center for Near-Earth Object Studies
  lesson: gravity-assist
2027-04-14:
  number: "27"
  title: The body parts in one way of counting
  text: The Oksapmin of Papua New Guinea start at one thumb, travel up the arm, cross the face and go down the other side. Each number is named after its stopping place, so the word for fourteen is “nose”. The fixed order is all that counting needs.
  scene: mountains raised-hand nose
  source: Geoffrey Saxe, Cultural Development of Mathematical Ideas
  lesson: semantic-change
2027-04-15:
  title: The Whirlpool's arms are traffic jams
  text: In 1845, this became the first galaxy seen to be a spiral. Its arms are crowded zones that stars and gas drift into and out of, stirred up by a passing companion. The squeeze sets off the birth of brilliant blue stars, which outline the jam.
  space: galaxy blue cream
  source: ESA/Hubble
  lesson: galaxy-rotation-curves
2027-04-16:
  number: 1 teaspoon
  title: The spoonful of oil that calmed a pond
  text: Benjamin Franklin tried it in London, and watched some 2,000 square metres turn as smooth as glass. The oil keeps spreading until it is about one molecule thick. Divide its volume by the area, and you have roughly measured a molecule with a spoon.
  scene: meadow spoon duck
  source: Philosophical Transactions of the Royal Society
  lesson: soap-and-micelles
2027-04-17:
  number: 150 million
  title: The francs that Haiti was charged for its freedom
  text: Enslaved Haitians had won independence in 1804. On 17 April 1825, France named its price for recognising that, as compensation for the former slaveholders, and sent warships. Haiti had to borrow from French banks to pay. Though later reduced, the debt drained it for generations.
  scene: coast broken-chain money-bag
  source: Bibliothèque nationale de France
  lesson: haitian-revolution
2027-04-18:
  title: Mimas clears a gap in rings that it never touches
  text: Ice at the inner edge of the widest gap in Saturn's rings orbits exactly twice for each lap of this small, battered moon. So it gets tugged at the same point again and again. The tugs add up instead of cancelling, and drive it out.
  space: planet silver craters gibbous
  source: NASA Cassini mission
  lesson: planetary-rings-and-roche-limit
2027-04-19:
  number: 37%
  title: How long to look before you choose
  text: Suppose that you view 100 flats in random order, and must take or lose each on the spot. Let the first 37 go, then grab the next that beats them all. That balances knowing too little against waiting too long, and finds the very best over a third of the time.
  scene: city house-with-garden magnifying-glass-tilted-left
  source: Thomas Ferguson, Statistical Science
  lesson: exploration-versus-exploitation
2027-04-20:
  title: Omega Centauri may be a swallowed galaxy's core
  text: Some ten million stars crowd into this ball, which southern observers can see unaided. A cluster's stars normally share one dose of iron, having formed together. These have many different doses, as a galaxy's do. The Milky Way seems to have stripped off the rest.
  space: cluster gold orange
  source: European Southern Observatory
  lesson: stellar-absorption-lines
2027-04-21:
  number: 53 million
  title: The olive oil jars that became a hill in Rome
  text: Monte Testaccio is 35 metres high, and by one estimate holds this many smashed amphorae, mostly from Spain. Oil soaked into the clay and turned rancid, making them hard to reuse. Their painted labels, with weights and merchants' names, make the dump an archive of imperial trade.
  scene: ruins amphora olive
  source: University of Barcelona
  lesson: stratigraphy-and-harris-matrix
2027-04-22:
  title: China recorded these meteors 2,700 years ago
  text: A chronicle for 687 BCE says that stars fell like rain. They are thought to have been the Lyrids, which peak around tonight. Their comet returns only every four centuries, but its dust is strewn round the whole orbit, so Earth meets some every year.
  space: meteors white
  source: International Meteor Organization
  lesson: meteor-showers
2027-04-23:
  number: 30 cm
  title: The orchid that made Darwin predict a moth
  text: In 1862 he was sent a flower from Madagascar with nectar at the bottom of a tube this long. Nectar is payment for pollination, he reasoned, so some moth must have a tongue to match. It was described in 1903, twenty-one years after his death.
  scene: night blossom butterfly
  source: Royal Botanic Gardens, Kew
  lesson: wind-and-animal-pollination
2027-04-24:
  number: 0.002 mm
  title: The error that blurred the Hubble telescope
  text: Launched on 24 April 1990, its mirror was too flat at the edge by a small fraction of a hair's width. A wrongly assembled testing device had guided the polishing. Because the mistake was so exact, astronauts could cancel it with small mirrors that had the opposite error.
  scene: space telescope glasses
  source: NASA
  lesson: law-of-reflection
2027-04-25:
  title: The Boomerang Nebula is colder than space
  text: The afterglow of the Big Bang keeps even empty space at 2.7 degrees above absolute zero. This cloud is at about one degree. A dying star is flinging it outwards so fast that the gas chills as it expands, like the spray from an aerosol can.
  space: nebula blue cyan lobes
  source: ALMA Observatory
  lesson: temperature-and-absolute-zero
2027-04-26:
  number: 58 boxes
  title: The cargo that shrank the world
  text: On 26 April 1956, a converted tanker left New Jersey carrying containers lifted straight off lorries. Loading sacks and crates by hand had cost nearly six dollars a ton. This cost about 16 cents. In time, factories no longer needed to be near their customers.
  scene: coast ship package
  source: Marc Levinson, The Box
  lesson: comparative-advantage
2027-04-27:
  title: Kepler-16b has two sunsets
  text: This planet, about the size of Saturn, circles an orange star and a red one together. They swing round each other every 41 days. Its orbit is stable because it keeps about three times as far out as they are apart, where their pulls almost blend into one.
  space: star orange red pair
  source: NASA Kepler mission
  lesson: exoplanet-transit-method
2027-04-28:
  number: 3,500 steps
  title: The well that you walk down into
  text: Chand Baori, in Rajasthan, descends 13 storeys in a lattice of criss-crossing stairs. The water rises with the monsoon and sinks through the dry months, so its builders made every level a shore. The shaded bottom is several degrees cooler than the street.
  scene: desert hindu-temple bucket
  source: Archaeological Survey of India
  lesson: human-scale-and-stair-dimensions
2027-04-29:
  number: 74% longer
  title: You cannot switch off your ability to read
  text: In 1935 John Ridley Stroop reported that students took 63 seconds to name the colours of 100 squares. When the ink spelled out other colours, such as “red” printed in blue, they took 110. Years of practice make a word's meaning arrive uninvited, and holding it back takes time.
  scene: paper input-latin-letters artist-palette
  source: Stroop, Journal of Experimental Psychology
  lesson: attention-and-task-switching
2027-04-30:
  title: The brightest new star in recorded history
  text: Around 30 April 1006, observers from Egypt to Japan saw a star appear that was bright enough to light the ground. It was 7,000 light-years away. A white dwarf had fed on a companion, or merged with one, until its carbon ignited and tore it apart.
  space: supernova gold blue
  source: NASA Chandra X-ray Observatory
  lesson: degeneracy-and-chandrasekhar-limit
