2027-02-01:
  number: 5 years
  title: How long Oxford's dictionary took to reach “ant”
  text: The whole work was meant to take ten years. Its first instalment, published on 1 February 1884, got only this far, because every sense of every word was traced through quotations posted in by volunteers. The last instalment came out in 1928.
  scene: meadow open-book ant
  source: Oxford English Dictionary
  lesson: semantic-change
2027-02-02:
  title: The brightest night star has a tiny, heavy partner
  text: Sirius weaves as it crosses the sky, so in 1844 Friedrich Bessel argued that something unseen was tugging it. The culprit, Sirius B, is the bare core of a dead star. It packs the mass of the Sun into a ball the size of Earth.
  space: star cyan white pair
  source: ESA/Hubble
  lesson: red-giants-and-white-dwarfs
2027-02-03:
  number: 180 litres
  title: What your kidneys will filter today
  text: That is a bathful, and they take about 99% of it back. It looks wasteful, but it means that they need not recognise every possible poison. They let small molecules of all kinds out of the blood, then reclaim the ones worth keeping.
  scene: cells bathtub droplet
  source: Guyton and Hall, Textbook of Medical Physiology
  lesson: kidney-filtration
2027-02-04:
  title: Young stars blew the hole in the Rosette
  text: The Rosette Nebula is a wreath of glowing hydrogen over 100 light-years wide. In its hollow middle sits a cluster of hot stars that formed from the cloud. Their winds and fierce light are now driving away the very gas that made them.
  space: nebula red pink ring
  source: NSF NOIRLab
  lesson: star-formation-in-molecular-clouds
2027-02-05:
  number: "304"
  title: The matchboxes that learned noughts and crosses
  text: In 1961 Donald Michie gave each board position a matchbox of coloured beads, one colour for each move. To play, he drew a bead at random. Wins earned extra beads of the colours played, and defeats lost them. Good moves grew likelier, with no computer involved.
  scene: paper card-file-box cross-mark hollow-red-circle
  source: Donald Michie, The Computer Journal
  lesson: q-learning-in-a-gridworld
2027-02-06:
  title: A ring of fire crosses South America today
  text: The Moon passes squarely in front of the Sun over Chile and Argentina, yet fails to cover it. It is near the far end of its oval orbit, so it looks slightly too small. The ring that remains is bright enough to damage eyes without eclipse glasses.
  space: eclipse annular
  source: NASA eclipse catalogue
  lesson: solar-and-lunar-eclipses
2027-02-07:
  number: 6 months
  title: Ireland's banks shut, and its pubs stepped in
  text: A pay dispute closed the main banks from May to November 1970. People went on paying each other with cheques that no bank would clear. Shopkeepers and publicans knew their customers well enough to judge whose promises were good, so trade carried on with surprisingly little damage.
  scene: meadow beer-mug receipt
  source: Antoin Murphy, The Manchester School
  lesson: functions-of-money
2027-02-08:
  number: 74%
  title: Nobody can stack oranges better than a greengrocer
  text: Nestle each layer into the hollows of the one below, and equal spheres fill this much of the space. Kepler claimed in 1611 that no arrangement beats it. The proof took until 1998, because it also had to rule out every possible irregular jumble.
  scene: chalkboard tangerine basket
  source: Thomas Hales, Annals of Mathematics
2027-02-09:
  title: When Betelgeuse hid behind its own dust
  text: By February 2020, the red star on Orion's shoulder had lost over half its brightness, and people wondered whether it would explode. It had thrown off a huge blob of gas, which cooled into dust and blocked our view. By April it was back to normal.
  space: star red spots
  source: European Southern Observatory
  lesson: stellar-mass-and-lifetime
2027-02-10:
  number: 18 tonnes
  title: The pull inside a silent piano
  text: A piano has about 230 strings, each stretched as if an adult were hanging from it. Heavy strings give a louder sound, but need more tension to reach the same pitch. Wooden frames warped under the growing load, so makers turned to cast iron.
  scene: stage musical-keyboard elephant
  source: Fletcher and Rossing, The Physics of Musical Instruments
  lesson: vibrating-strings-mersennes-laws
2027-02-11:
  number: 2 km
  title: How far Chimborazo beats Everest
  text: Measure from the centre of Earth, and the highest summit is a volcano in Ecuador. The spinning planet bulges at the equator, where its radius is 21 km greater than at the poles. Chimborazo stands almost on top of that bulge.
  scene: mountains snow-capped-mountain llama
  source: US National Oceanic and Atmospheric Administration
  lesson: geoid-ellipsoid-and-datums
2027-02-12:
  title: A probe with no legs landed on Eros
  text: NEAR Shoemaker was built only to orbit this 34 km asteroid. On 12 February 2001, its work done, controllers lowered it to the ground anyway. Gravity there is so feeble that small thrusters slowed it to walking pace, and it kept transmitting for two weeks.
  space: asteroid gold
  source: Johns Hopkins Applied Physics Laboratory
  lesson: universal-gravitation
2027-02-13:
  number: 12,000
  title: The sea snails behind a pinch of purple
  text: In 1909 the chemist Paul Friedländer reported using this many to get just 1.4 grams of the ancient dye Tyrian purple. Each snail has one tiny gland, whose fluid turns purple in air and light. That is why the colour came to mean an emperor.
  scene: coast spiral-shell purple-circle crown
  source: Royal Society of Chemistry
  lesson: pigments-and-binders
2027-02-14:
  title: Earth, smaller than a single pixel
  text: On 14 February 1990, Voyager 1 looked back from six billion kilometres away and caught our planet as a pale blue speck. Within the hour its cameras were switched off for good, to save power, since it would never pass close to anything again.
  space: planet blue green land clouds ice haze
  source: NASA Voyager mission
  lesson: solar-system-scale-and-au
2027-02-15:
  number: 30 votes
  title: The swing that would have saved Socrates
  text: Some 500 Athenians judged him in a single day in 399 BCE, and a simple majority was enough. In Plato's account, he is surprised that it was so close. Invited to propose his own penalty, he first suggests free meals at the city's expense.
  scene: ruins amphora balance-scale
  source: Plato, Apology
  lesson: socratic-examination
2027-02-16:
  title: On Miranda, a fall from a cliff takes minutes
  text: This patchwork moon of Uranus, found on 16 February 1948, is only 470 km wide. Yet it has an ice cliff several times as tall as the Grand Canyon is deep. Gravity is under 1% of Earth's, which lets the cliff stand and makes any drop very slow.
  space: moon silver grey cracks
  source: NASA Voyager mission
  lesson: free-fall
2027-02-17:
  number: 83%
  title: The radiologists who missed a gorilla
  text: Researchers pasted a matchbox-sized gorilla into a lung scan and asked 24 specialists to look for nodules. Twenty never noticed it, although eye tracking showed that most of those looked right at it. Attention tuned to small, pale blobs filters out a big, dark ape.
  scene: lab x-ray gorilla
  source: Drew, Võ and Wolfe, Psychological Science
  lesson: inattentional-blindness
2027-02-18:
  title: Pluto's heart keeps wiping itself clean
  text: Pluto was found on 18 February 1930, but its pale heart went unseen until 2015. The western half is a plain of frozen nitrogen with no visible craters. Faint warmth from below makes the soft ice churn, a few centimetres a year, erasing every scar.
  space: planet cream brown land
  source: NASA New Horizons mission
  lesson: crater-counting-and-surface-age
2027-02-19:
  number: 14 steps
  title: The stairs added as Mexico City sank
  text: The Angel of Independence opened in 1910 with nine steps at its base. It rests on deep piles, while the streets rest on an old lake bed, whose clay shrinks as water is pumped out. The city has dropped, and the staircase has had to follow it down.
  scene: city classical-building ladder
  source: National Autonomous University of Mexico
  lesson: foundations-and-settlement
2027-02-20:
  number: 20 minutes
  title: The coffee break that taught computers to navigate
  text: Edsger Dijkstra worked out his route-finding method on an Amsterdam café terrace in 1956, without a pencil. Spread out from the start, always settling the nearest remaining town next. No later discovery can improve on it, because any other way there begins by going further.
  scene: circuit hot-beverage world-map
  source: Communications of the ACM
  lesson: dijkstras-shortest-path
2027-02-21:
  title: A near miss set the Cigar Galaxy alight
  text: A few hundred million years ago, M82 swung past its bigger neighbour, whose pull sent gas pouring into its centre. Stars are now forming there about ten times as fast as in our whole galaxy. Their winds and explosions blast red plumes out of both faces.
  space: galaxy cyan red edge-on
  source: ESA/Hubble
  lesson: star-formation-in-molecular-clouds
2027-02-22:
  number: 96 ml
  title: What 50 ml of water and 50 ml of alcohol make
  text: Nothing has escaped, and the mixture weighs exactly as much as its ingredients did. Hydrogen bonds hold water in a roomy, open network. Ethanol molecules bond into that network and pack more closely than either liquid does alone. Mass adds up, but volume need not.
  scene: lab pouring-liquid test-tube
  source: CRC Handbook of Chemistry and Physics
  lesson: hydrogen-bonding-in-water
2027-02-23:
  title: This supernova was detected underground first
  text: On 23 February 1987, buried detectors in Japan, the USA and the Soviet Union caught about two dozen neutrinos. Hours later, a star flared in the southern sky. The neutrinos had flown straight out of its collapsing core, while the blast was still fighting towards the surface.
  space: supernova pink red
  source: Kamioka Observatory
  lesson: core-collapse-supernovae
2027-02-24:
  number: 600 km
  title: The roots of a single rye plant
  text: In the 1930s, Howard Dittmer grew one plant for four months in a box of soil, washed it clean and estimated that it had nearly 14 million roots. Minerals barely move through soil, so a plant must keep branching to reach them.
  scene: meadow sheaf-of-rice straight-ruler
  source: American Journal of Botany
  lesson: roots-and-root-hairs
2027-02-25:
  number: 10 metres
  title: The tallest straw that anyone could drink through
  text: Sucking does not pull water up. It lowers the pressure in the straw, and the atmosphere pushes the drink in from below. Air at sea level can support a column only about this high, so even a perfect vacuum pump could do no better.
  scene: coast cup-with-straw palm-tree
  source: UK National Physical Laboratory
  lesson: altitude-pressure-and-temperature
2027-02-26:
  title: Seven worlds huddle round TRAPPIST-1
  text: All seven are about Earth's size, and all their orbits would fit far inside Mercury's. The longest year lasts 19 days. Yet several get only mild warmth, because their star is a dim red dwarf, barely wider than Jupiter.
  space: star red transit flares
  source: NASA Exoplanet Archive
  lesson: habitable-zone
2027-02-27:
  number: 100 trillion
  title: The sonnets in one ten-page book
  text: In 1961 Raymond Queneau published ten sonnets with the same rhyme sounds, and had each line cut into its own strip. Ten choices for each of 14 lines multiply up enormously. Reading a poem a minute, without sleep, would take you 190 million years.
  scene: library blue-book scissors
  source: Raymond Queneau, Cent mille milliards de poèmes
  lesson: sonnet-volta-in-the-new-colossus
2027-02-28:
  number: 445 days
  title: The longest year in Roman history
  text: Rome's calendar needed priests to slip in an extra month now and then. Amid politics and civil war they let it slide, until festivals fell in the wrong season. Julius Caesar stretched 46 BCE to catch up, then introduced a leap day every fourth year.
  scene: ruins spiral-calendar hourglass-done
  source: Censorinus, De die natali
  lesson: roman-republic-to-principate
