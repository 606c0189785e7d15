2027-01-01:
  title: Ceres was found on New Year's Day
  text: On 1 January 1801, Giuseppe Piazzi noted a faint star from Palermo. The next night it had moved. Ceres was called a planet, then an asteroid, and now a dwarf planet. About 940 km wide, it holds roughly a third of the asteroid belt's mass.
  space: planet grey craters
  source: NASA Dawn mission
  lesson: kuiper-belt-and-dwarf-planets
2027-01-02:
  number: 100,000
  title: Your heartbeats between now and tomorrow
  text: Seventy beats a minute comes to about 100,000 a day. Each pushes out some 70 millilitres, so by this time tomorrow your heart will have moved around 7,000 litres. It is the same five litres, going round about once a minute.
  scene: cells anatomical-heart stopwatch
  source: Guyton and Hall, Textbook of Medical Physiology
  lesson: heart-and-double-circulation
2027-01-03:
  title: The Sun is closest in early January
  text: Around now Earth is 147 million km from the Sun, five million nearer than in July. Yet it is midwinter in the north. The tilt of Earth's axis changes the sunlight a place receives far more than this 3% change in distance does.
  space: star orange flares
  source: US Naval Observatory
  lesson: axial-tilt-and-seasons
2027-01-04:
  title: Meteors named after a lost constellation
  text: The Quadrantids peak around today, for only a few hours, because Earth crosses their narrow stream of dust quickly. They fan out from a patch of northern sky once called Quadrans Muralis. Astronomers left that constellation off their official list in 1922, but the shower kept its name.
  space: meteors
  source: International Meteor Organization
  lesson: meteor-showers
2027-01-05:
  number: 70,000 km
  title: An Arctic tern's yearly round trip
  text: This seabird weighs about as much as a small apple. Terns tracked from Greenland flew to Antarctic waters and back, following winding routes that keep the wind behind them. The reward is two summers a year, with long days for fishing in both.
  scene: ice game:seagull globe-showing-americas
  source: British Antarctic Survey
  lesson: animal-migration-trade-offs
2027-01-06:
  number: 8 × 10⁶⁷
  title: The ways to order one pack of cards
  text: There are 52 choices for the top card, 51 for the next, and so on down. Multiply them and you get a number with 68 digits. Shuffle thoroughly and you almost certainly hold an order that no pack has ever been in.
  scene: chalkboard joker heart-suit diamond-suit
  source: On-Line Encyclopedia of Integer Sequences
  lesson: powers-of-ten
2027-01-07:
  title: The night Galileo saw Jupiter's moons
  text: On 7 January 1610, Galileo noticed three little stars in line with Jupiter. Within a week there were four, changing places from night to night. They were circling the planet, which showed that not everything in the sky goes round Earth.
  space: planet cream rust bands spot moons
  source: Galileo Galilei, Sidereus Nuncius
  lesson: tidal-heating-of-moons
2027-01-08:
  title: Saturn is less dense than water
  text: Saturn has 95 times Earth's mass, spread through more than 760 times its volume. Made mostly of hydrogen and helium, it averages about 690 kg per cubic metre, against water's 1,000. No other planet of the Sun is so light for its size.
  space: planet gold brown bands rings
  source: NASA planetary fact sheets
  lesson: gas-giant-interiors
2027-01-09:
  number: 3 trillion
  title: Earth has more trees than our galaxy has stars
  text: Counts from some 400,000 forest plots, scaled up with satellite maps, give about three trillion trees. The Milky Way has at most around 400 billion stars. The same study estimated that there were nearly twice as many trees before farming began.
  scene: forest deciduous-tree evergreen-tree palm-tree
  source: Yale School of the Environment
  lesson: fermi-estimation
2027-01-10:
  title: A star nursery you can see tonight
  text: The fuzzy middle point of Orion's sword is a cloud of gas about 1,300 light-years away. Gravity is pulling its densest clumps into new stars. The hottest of them flood the cloud with ultraviolet light, which makes its hydrogen glow.
  space: nebula pink cyan
  source: European Southern Observatory
  lesson: star-formation-in-molecular-clouds
2027-01-11:
  number: 2 metres
  title: The DNA folded inside one of your cells
  text: Laid end to end, the 46 DNA molecules in a cell would be taller than most people. They fit in a nucleus less than a hundredth of a millimetre wide because the thread is extremely thin, and is wound round millions of protein spools.
  scene: lab dna straight-ruler
  source: US National Human Genome Research Institute
  lesson: dna-base-pairing-and-replication
2027-01-12:
  title: The Moon's night is lit by Earth
  text: Look at a thin crescent Moon and you can often make out the rest of the disc. That faint glow is sunlight that has bounced off Earth, then off the Moon, and back to you. Leonardo da Vinci worked this out five centuries ago.
  space: moon crescent
  source: NASA Earth Observatory
  lesson: moon-phases
2027-01-13:
  number: 10.9 km
  title: The deepest sea could swallow Everest
  text: Stand Everest in the Pacific's Challenger Deep and two kilometres of water would cover its summit. The trench marks where old, cold, dense sea floor bends and sinks beneath another plate. The pressure at the bottom is over a thousand times that at the surface.
  scene: sea snow-capped-mountain squid
  source: US National Oceanic and Atmospheric Administration
2027-01-14:
  title: On Titan, the rain is methane
  text: On 14 January 2005, the Huygens probe parachuted through the orange haze of Saturn's largest moon and photographed branching river channels. At −179 °C, water there is as hard as rock, while methane can evaporate, form clouds and fall as rain.
  space: planet orange haze
  source: European Space Agency
2027-01-15:
  number: 23 people
  title: Enough for an even chance of a shared birthday
  text: It sounds far too few, because you think of someone matching your own birthday. But any two people will do, and 23 people make 253 different pairs. The chance that at least one pair matches is just over 50%.
  scene: studio birthday-cake balloon party-popper
  source: William Feller, An Introduction to Probability Theory
2027-01-16:
  title: Andromeda's light is older than our species
  text: On a dark evening, the Andromeda galaxy shows as a faint smudge without any telescope. Its light has travelled for 2.5 million years. When it set out, our ancestors in Africa were chipping some of the earliest stone tools.
  space: galaxy blue gold
  source: NASA
  lesson: light-years-and-lookback-time
2027-01-17:
  number: 500 tonnes
  title: The water in one fair-weather cloud
  text: A cumulus cloud a kilometre across, deep and high holds about half a gram of droplets in each of its billion cubic metres. It stays up because the droplets are so small that they sink more slowly than the warm air beneath them rises.
  scene: sky cloud balance-scale
  source: US Geological Survey
  lesson: drag-and-terminal-velocity
2027-01-18:
  title: The Seven Sisters number over a thousand
  text: Most eyes pick out six stars in the Pleiades, but telescopes find more than a thousand. They formed together about 100 million years ago. The blue mist around them is a dust cloud that they happen to be passing through, scattering their light.
  space: cluster open
  source: European Space Agency
  lesson: seasonal-constellations
2027-01-19:
  number: 86 billion
  title: The neurons in a human brain
  text: Neurons are packed too unevenly to count from a slice. So researchers in Brazil dissolved brain tissue into an even soup, counted the cell nuclei in small samples and scaled up. About four in five neurons turned out to be in the little cerebellum, at the back.
  scene: network brain sparkles
  source: Federal University of Rio de Janeiro
  lesson: reflex-arc
2027-01-20:
  title: Venus is hotter than Mercury
  text: Venus is nearly twice as far from the Sun, and its clouds reflect most of the light. Still its surface stays near 465 °C, day and night, hot enough to melt lead. A carbon dioxide atmosphere with about 90 times our air pressure holds the heat in.
  space: planet cream gold bands clouds haze
  source: NASA planetary fact sheets
  lesson: venus-runaway-greenhouse
2027-01-21:
  number: 3,800 years
  title: The Great Pyramid's run as tallest building
  text: Finished around 2560 BCE at about 146 metres, it was not clearly overtaken until medieval Europe's cathedral spires. Its shape is the reason. Most of the stone lies near the ground, and every layer rests on a wider one.
  scene: desert game:great-pyramid camel
  source: Encyclopaedia Britannica
  lesson: nile-flood-and-egyptian-state
2027-01-22:
  title: The bright full Moon is as dark as old asphalt
  text: The Moon's dusty ground reflects only about 12% of the light that strikes it, much like a worn road. It looks brilliant white because it stands in full sunshine against a black sky, and your eyes judge brightness by comparison.
  space: moon haze
  source: NASA planetary fact sheets
  lesson: moon-phases
2027-01-23:
  number: 9,192,631,770
  title: The microwave cycles that make one second
  text: Earth's spin is slightly unsteady, so it makes a poor clock. In 1967 the second was redefined as this many cycles of the radiation that flips a caesium-133 atom between two states. Every such atom is identical, so any laboratory can reproduce it.
  scene: blueprint alarm-clock atom-symbol
  source: International Bureau of Weights and Measures
  lesson: wavelength-frequency-and-speed
2027-01-24:
  title: Uranus goes round the Sun on its side
  text: Its axis is tipped by 98°, perhaps by an ancient collision. An orbit takes 84 years, so each pole has 42 years of daylight and then 42 of darkness. Voyager 2 flew past on 24 January 1986, during the long southern summer.
  space: planet cyan rings tilted
  source: NASA Voyager mission
  lesson: axial-tilt-and-seasons
2027-01-25:
  number: "840"
  title: The languages of Papua New Guinea
  text: More than a tenth of the world's languages are spoken in this one country. People have lived there for over 40,000 years, in communities separated by mountains, swamps and sea. That gave their ways of speaking ample time to drift apart.
  scene: mountains speaking-head speech-balloon
  source: Ethnologue
2027-01-26:
  title: A dead star that spins 30 times a second
  text: In 1054, Chinese astronomers recorded a new star bright enough to see by day. The explosion left a core about 20 km wide and heavier than the Sun. Shrinking made it spin faster, like a skater, and its beams now sweep past us as the Crab pulsar.
  space: pulsar
  source: NASA Chandra X-ray Observatory
  lesson: neutron-stars-and-pulsar-spin
2027-01-27:
  number: 27,000 °C
  title: Lightning is hotter than the Sun's surface
  text: A stroke drives tens of thousands of amperes through a channel of air about as wide as your thumb. For an instant the air is nearly five times as hot as the Sun's surface. It expands violently, and you hear the shock wave as thunder.
  scene: night cloud-with-lightning thermometer
  source: US National Weather Service
  lesson: static-charge
2027-01-28:
  title: A departing comet travels tail first
  text: A comet's tail is not a wake, because there is no air to sweep it backwards. Sunlight and the solar wind push its dust and gas away from the Sun, whichever way the comet is going. On the outward journey, the tail leads.
  space: comet
  source: European Space Agency
  lesson: elliptical-orbits-and-equal-areas
2027-01-29:
  number: 91 cm a day
  title: The pace of the fastest-growing bamboo
  text: That is nearly four centimetres an hour. A bamboo shoot comes out of the ground with all its segments already formed. Many of them lengthen at once, like a telescope being pulled open, fed by stores in the underground stems.
  scene: forest game:bamboo panda
  source: Guinness World Records
2027-01-30:
  title: Four million Suns hide at our galaxy's centre
  text: For decades astronomers tracked stars whipping round an unseen point in Sagittarius. One completes its orbit in just 16 years. The size and period of that orbit reveal the mass that holds it, packed so tightly that it can only be a black hole.
  space: black-hole
  source: European Southern Observatory
  lesson: weighing-sagittarius-a-star
2027-01-31:
  title: The aurora's green is glowing oxygen
  text: Electrons guided by Earth's magnetic field strike oxygen atoms over 100 km up. Each atom takes about a second to release that energy as green light. Lower down, collisions in the thicker air steal the energy first, which helps give the curtains their sharp hem.
  space: aurora
  source: NOAA Space Weather Prediction Center
  lesson: electromagnetic-spectrum
