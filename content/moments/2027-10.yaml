2027-10-01:
  number: 15 metres
  title: A bullet train's long nose is there for the quiet
  text: A fast train entering a tunnel acts like a piston, sending a pressure wave ahead that bursts from the far end with a boom. Japan's engineers stretched the nose into a shape like a kingfisher's bill. It pushes the air aside gradually, so the wave never gets steep.
  scene: mountains high-speed-train bird
  source: Railway Technical Research Institute, Japan
  lesson: speed-of-sound-and-echoes
2027-10-02:
  number: 2,000 years
  title: The date stone that sprouted after a very long wait
  text: Dug from the fortress of Masada, by the Dead Sea, it was planted in 2005 and grew into a palm. A ripe seed dries until its insides set like glass, which slows its chemistry almost to a halt. The desert had kept it that way.
  scene: desert palm-tree seedling
  source: Arava Institute for Environmental Studies
  lesson: germination-conditions
2027-10-03:
  title: To see the Triangulum Galaxy, look away from it
  text: Nearly three million light-years off, it is among the farthest things visible without a telescope, given a perfectly dark sky. Stare at it and it disappears. The centre of your retina is packed with daylight cells, while those that work in dim light lie off to the side.
  space: galaxy cyan white
  source: European Southern Observatory
  lesson: light-years-and-lookback-time
2027-10-04:
  number: 35,786 km
  title: The height at which a satellite seems to stand still
  text: Sputnik, launched on 4 October 1957, flew low and lapped Earth in 96 minutes. Higher orbits take longer, and at this height above the equator, one lap matches one turn of the planet. That is why a television dish can be bolted to a wall.
  scene: space satellite globe-showing-europe-africa
  source: European Space Agency
  lesson: keplers-third-law
2027-10-05:
  number: 323 years
  title: The wait to test a philosopher's question on sight
  text: In 1688 William Molyneux asked whether someone born blind, on gaining vision, would recognise shapes known by touch. In 2011, researchers reported on five young people treated in India. At first they did little better than guessing. Within days they improved, suggesting that the link is learned.
  scene: ripples eye blue-circle orange-square
  source: Project Prakash, Massachusetts Institute of Technology
  lesson: knowledge-argument-and-qualia
2027-10-06:
  title: 51 Pegasi b was a planet in the wrong place
  text: The first planet found round a Sun-like star, announced on 6 October 1995, is a gas giant with a four-day year. Giants were supposed to form far out, in the cold. It probably did, then spiralled inwards through its birth disc. Planets, it turned out, can migrate.
  space: planet orange rust bands haze half
  source: Geneva Observatory
  lesson: exoplanet-radial-velocity-method
2027-10-07:
  number: 58 hours
  title: The work that once bought one bulb-hour of light
  text: Economist William Nordhaus burned firewood beside a light meter to estimate this Stone Age price. With tallow candles, the same light cost about five hours' wages. By the 1990s it cost under a second's. Tracking the prices of candles and bulbs, he argued, misses most of that progress.
  scene: night light-bulb candle fire
  source: US National Bureau of Economic Research
  lesson: price-indices-and-real-gdp
2027-10-08:
  title: The Double Cluster is younger than the apes
  text: These two knots of stars in Perseus, visible without a telescope, formed only about 14 million years ago. The evidence is that they still have brilliant blue members. The heaviest stars burn out first, so the biggest survivor tells a cluster's age, like a candle burning down.
  space: cluster open white cyan
  source: NSF NOIRLab
  lesson: stellar-mass-and-lifetime
2027-10-09:
  number: 5 shapes
  title: Korean consonants grew from sketches of the mouth
  text: King Sejong's alphabet of 1446, celebrated today, came with an explanation of its design. The basic letters show the lips, a tooth, the throat and two positions of the tongue. Adding a stroke marks a stronger sound made in the same place, so related sounds look related.
  scene: paper mouth writing-hand
  source: National Institute of Korean Language
  lesson: korean-hangul-featural-design
2027-10-10:
  number: 3.7 metres
  title: The tube coiled up inside a French horn
  text: So long a pipe has a very deep basic note, and the player works far above it, among the high harmonics. Up there the available notes lie close together. That let horns play tunes before valves existed, and still makes it notoriously easy to hit the wrong one.
  scene: stage postal-horn straight-ruler
  source: Grove Music Online
  lesson: harmonic-series
2027-10-11:
  title: The Demon Star winks every 69 hours
  text: Algol, from the Arabic for “the ghoul”, fades to a third of its brightness and recovers within a night. You can watch without a telescope. It is a close pair whose orbit we see edge-on, so a dim orange star keeps passing in front of a brilliant blue-white one.
  space: star orange cyan pair
  source: American Association of Variable Star Observers
  lesson: luminosity-and-apparent-brightness
2027-10-12:
  number: 50+ kg a day
  title: You get through about your own weight in cell fuel
  text: Muscles and nerves run on a molecule called ATP, yet you hold only a few minutes' supply. Using it snaps off one phosphate group. Tiny rotary motors in your mitochondria press the group back on, so each molecule is recharged hundreds of times a day.
  scene: cells battery counterclockwise-arrows-button
  source: Alberts and others, Molecular Biology of the Cell
  lesson: chemiosmosis-and-atp-synthase
2027-10-13:
  number: 250 words
  title: The demo that made translation look nearly solved
  text: In 1954, a computer with this vocabulary and six grammar rules turned chosen Russian sentences into English. Its makers predicted success within five years. But words shift their meaning with context, and every rule needed endless exceptions. Good translation waited six decades, for programs that learn from examples.
  scene: network speech-balloon printer
  source: Georgetown University and IBM
  lesson: rules-versus-learning-from-examples
2027-10-14:
  title: A star blinked, and showed Makemake has little air
  text: In 2011, this frosty, reddish dwarf planet passed in front of a star for about a minute. An atmosphere like Pluto's would have dimmed the starlight gradually. Instead it snapped off and on again, so any gas there must be extremely thin.
  space: planet rust cream land
  source: European Southern Observatory
  lesson: kuiper-belt-and-dwarf-planets
2027-10-15:
  number: 6,600 years
  title: Australia has eel farms older than the pyramids
  text: At Budj Bim, the Gunditjmara people cut channels and built weirs in an old lava flow, steering eels into ponds where they could be caught as needed. Charcoal in the channels gives the date. Their descendants still know how to weave the long baskets that trap the eels.
  scene: meadow game:eel basket
  source: UNESCO World Heritage Centre
  lesson: neolithic-origins-of-farming
2027-10-16:
  title: This cloud seemed to grow faster than light
  text: After the star V838 Monocerotis flared in 2002, a shell around it appeared to widen by light-years within months. In fact the dust was hardly moving. The flash was lighting up one part after another, and light that took the longer detours reached us later, as an echo.
  space: nebula brown red ring
  source: ESA/Hubble
  lesson: light-years-and-lookback-time
2027-10-17:
  number: 1.8 metres
  title: Australia had to move itself on the map
  text: The continent drifts north-north-east at seven centimetres a year, faster than any other. Its official coordinates had been fixed in 1994, so satellite positioning disagreed with them more each year. With tractors now steering themselves, that mattered, and every point was shifted to its 2020 position.
  scene: chart globe-showing-asia-australia kangaroo
  source: Geoscience Australia
  lesson: geoid-ellipsoid-and-datums
2027-10-18:
  number: 2 people
  title: All who stand out in a photo of a crowded street
  text: Louis Daguerre's view of a Paris boulevard, from about 1838, looks deserted. The exposure lasted several minutes, so carriages and walkers left no trace. Only a man having his boots polished, and the person polishing them, kept still for long enough to show up clearly.
  scene: paper camera mans-shoe
  source: Bavarian National Museum
  lesson: photographic-aperture-and-shutter
2027-10-19:
  title: ‘Oumuamua was only passing through
  text: Spotted from Hawaii on 19 October 2017, this tumbling, reddish object was the first known visitor from another star. Its speed gave it away. Nothing that merely falls from the edge of our Solar System can go so fast, and the Sun cannot pull it back.
  space: asteroid rust
  source: University of Hawaii Institute for Astronomy
  lesson: escape-velocity
2027-10-20:
  number: 75 metres
  title: One radius shapes every sail of Sydney's opera house
  text: For years, nobody could find an affordable way to build Jørn Utzon's freehand curves. Then he cut them all from one imaginary sphere, like pieces of orange peel. A sphere curves equally everywhere, so the same moulds could cast every rib. It opened on 20 October 1973.
  scene: coast game:sydney-opera-house tangerine
  source: Sydney Opera House Trust
  lesson: sydney-opera-house-shell-geometry
2027-10-21:
  title: Sunshine is pushing Bennu off course
  text: This 500-metre asteroid is warmest on its afternoon side, and the heat that it radiates gives a tiny recoil, about the weight of three grapes. Acting without a break, that shifted it 160 km in twelve years. Forecasts of asteroid impacts have to allow for it.
  space: asteroid grey
  source: NASA OSIRIS-REx mission
  lesson: thermal-radiation
2027-10-22:
  number: 36%
  title: The psychology findings that passed a second test
  text: In 2015, teams reported repeating 100 published studies. Only about a third gave a statistically clear result again, and effects were half as large on average. Journals had favoured surprising successes, so flukes got printed while failures stayed in drawers. Many researchers now register their plans in advance.
  scene: lab clipboard repeat-button
  source: Open Science Collaboration
  lesson: p-hacking-and-replication
2027-10-23:
  number: 6 × 10²³
  title: The molecules in one gulp of water
  text: That is 18 grams, which chemists call one mole. There are more molecules in that gulp than there are gulps in all the oceans. The unit exists because reactions pair up molecules by number, and weighing is the only practical way to count so many.
  scene: lab droplet water-wave
  source: International Union of Pure and Applied Chemistry
  lesson: moles-and-molar-mass
2027-10-24:
  title: Luhman 16B is a star that never caught light
  text: Just 6.5 light-years away, this brown dwarf and its partner went unnoticed until 2013. At about 30 times Jupiter's mass, it cannot squeeze its core hot enough to keep hydrogen fusing. It glows with leftover warmth, through patchy clouds made of hot mineral grains.
  space: planet rust purple bands clouds haze
  source: European Southern Observatory
  lesson: proton-proton-fusion
2027-10-25:
  number: 1 copy
  title: Beowulf reached us by the narrowest of margins
  text: The poem survives in a single manuscript, about a thousand years old, which was scorched in a library fire in October 1731. Its brittle edges went on crumbling. Some words are now known only because a visiting Icelandic scholar had it copied out in the 1780s.
  scene: library dragon scroll fire
  source: British Library
  lesson: beowulf-and-three-fight-structure
2027-10-26:
  title: In the Bullet Cluster, gravity left the gas behind
  text: Two clusters of galaxies collided here. Their hot gas, which is most of their ordinary matter, crashed and stalled in the middle. Yet the bending of background light shows that most of the mass sailed straight on. Whatever it is, it passes through itself like a ghost.
  space: deep-field pink blue
  source: NASA Chandra X-ray Observatory
  lesson: gravitational-lensing
2027-10-27:
  number: 38 µs a day
  title: The time that a GPS satellite gains on you
  text: Being higher in Earth's gravity speeds its clock by 45 millionths of a second daily, and its motion slows it by seven. Radio signals cover 11 km in the time left over. So the clocks are built to tick slightly slow on the ground, and come right in orbit.
  scene: space satellite watch
  source: US National Institute of Standards and Technology
  lesson: gravitational-time-dilation
2027-10-28:
  title: Comet Holmes briefly grew wider than the Sun
  text: In October 2007, this faint comet brightened about half a million times in two days. Something, probably trapped gas, had burst its crust. Its core is under 4 km wide, but ground into fine dust, a little material offers an enormous area to catch sunlight.
  space: comet cream green
  source: University of Hawaii Institute for Astronomy
2027-10-29:
  number: 800 times
  title: How much the early internet slowed itself down
  text: In October 1986, a link in California fell from 32,000 bits a second to 40. Computers were resending delayed packets, which caused more delay and more resending. The cure still runs on your phone. Speed up gently, and cut back sharply whenever a packet goes missing.
  scene: circuit globe-with-meridians turtle
  source: Lawrence Berkeley National Laboratory
  lesson: tcp-acknowledgements
2027-10-30:
  number: 4 colours
  title: Enough for any map that you could ever draw
  text: However you divide a page into regions, four inks will keep all neighbours distinct. A student noticed this in 1852, and proving it took 124 years. The proof reduced every possible map to nearly 2,000 patterns, so many that only a computer could check them.
  scene: studio world-map crayon
  source: University of Illinois
  lesson: depth-first-backtracking
2027-10-31:
  title: A teacher found the green ghost of a quasar
  text: In 2007, Hanny van Arkel was sorting galaxy pictures online when she asked about a strange blob. Hanny's Voorwerp is a galaxy-sized cloud, lit by a quasar next door that has since faded. The light took tens of thousands of years to get there, so the cloud glows on.
  space: nebula green green
  source: Galaxy Zoo
  lesson: accretion-power-and-quasars
