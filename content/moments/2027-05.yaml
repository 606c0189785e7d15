2027-05-01:
  number: 410 days
  title: The time taken to raise the Empire State Building
  text: It opened on 1 May 1931, having climbed at up to four and a half storeys a week. The site ran like an assembly line. Floors repeated the same parts, and each steel beam arrived numbered for its position, ready to be hoisted straight off the lorry.
  scene: city building-construction stopwatch
  source: The Skyscraper Museum
  lesson: steel-frame-and-lift-skyscrapers
2027-05-02:
  title: Ganymede is a moon bigger than a planet
  text: Jupiter's largest moon is nearly 400 km wider than Mercury, yet has less than half its mass. Mercury is mostly iron, while Ganymede is about half ice. It formed far enough from the Sun for frozen water to be a building material.
  space: moon silver brown ice
  source: NASA Galileo mission
  lesson: planet-formation-and-frost-line
2027-05-03:
  number: 0.1 + 0.2
  title: The sum that most computers get slightly wrong
  text: Ask Python or JavaScript, and the answer is 0.30000000000000004. In binary, a tenth repeats for ever, as a third does in decimal, so it has to be rounded to fit. That is why careful programmers count money in whole cents.
  scene: circuit laptop abacus
  source: IEEE Standard for Floating-Point Arithmetic
  lesson: binary-numbers
2027-05-04:
  number: 5 minutes
  title: You cannot prove that the world is older than this
  text: Suppose, said Bertrand Russell, that everything sprang into being moments ago, complete with memories and worn shoes. Any evidence that you offer against it exists now, and would be just the same. He did not believe it. His point was that logic alone cannot vouch for the past.
  scene: ripples hourglass-not-done globe-showing-europe-africa
  source: Bertrand Russell, The Analysis of Mind
  lesson: dream-argument-and-scepticism
2027-05-05:
  title: With radio eyes, this galaxy would dwarf the Moon
  text: In ordinary light, Centaurus A is a smudge crossed by a dark band of dust. But its central black hole fires out jets of electrons, which give off radio waves as they spiral in magnetic fields. The plumes span as much sky as 16 full Moons in a row.
  space: galaxy rust white edge-on
  source: CSIRO Australia Telescope National Facility
  lesson: accretion-power-and-quasars
2027-05-06:
  number: 2 leaves
  title: All that a welwitschia needs for 1,000 years
  text: This plant of the Namib Desert grows one pair of true leaves and never replaces them. They lengthen from the base, like fingernails, while the wind shreds the old ends. What looks like a heap of ribbons is the same pair, centuries on.
  scene: desert seedling hourglass-done
  source: South African National Biodiversity Institute
  lesson: gymnosperm-cones
2027-05-07:
  title: The nearest night star is too faint to see
  text: Proxima Centauri is just 4.2 light-years away, yet nobody noticed it until 1915. With an eighth of the Sun's mass, it burns its hydrogen very gently. Such thrift should keep it shining for trillions of years, long after every bright star in our sky has gone.
  space: star red dwarf
  source: European Southern Observatory
  lesson: stellar-mass-and-lifetime
2027-05-08:
  number: 16 horses
  title: The team that lost a tug of war with the air
  text: In the 1650s, Otto von Guericke put two copper bowls rim to rim and pumped out the air. Horses strained in vain to part them. Nothing held them but the atmosphere, pressing from outside with nothing pressing back. When he opened a valve, they fell apart.
  scene: meadow horse brown-circle
  source: Deutsches Museum
  lesson: inertia-and-balanced-forces
2027-05-09:
  number: 2 notes
  title: What each of these ancient Chinese bells can play
  text: The bronze bells buried with Marquis Yi around 433 BCE are almond-shaped in cross-section. Strike one in the middle and it flexes one way. Strike it near the side and it flexes another, sounding a third higher. Inscriptions on the bells name both pitches.
  scene: stage bell musical-notes
  source: Hubei Provincial Museum
  lesson: chinese-pentatonic-scale
2027-05-10:
  title: Haumea has spun itself into an egg
  text: A day on this dwarf planet beyond Neptune lasts under four hours. At that rate its gravity cannot hold it in a ball, and it has stretched to about twice as long as it is thick. Its brightness rises and falls as it shows us side, then end.
  space: asteroid white
  source: NASA
  lesson: kuiper-belt-and-dwarf-planets
2027-05-11:
  number: 549 moves
  title: The forced checkmate that no human can follow
  text: Computers have solved every chess position with seven pieces or fewer, by starting from all the checkmates and working backwards. One win takes this long, if you ignore the fifty-move rule. For hundreds of turns the pieces seem to wander aimlessly. The table gives perfect moves, but no reasons.
  scene: chart chess-pawn desktop-computer
  source: Lomonosov Moscow State University
  lesson: minimax-search
2027-05-12:
  title: The Coma galaxies move too fast to stay together
  text: In 1933 Fritz Zwicky found them milling about at some 1,000 km a second. The gravity of their visible stars was far too weak to hold such a swarm, which should have scattered long ago. Something unseen had to be gripping it. He called it dark matter.
  space: deep-field gold cream
  source: ESA/Hubble
  lesson: galaxy-rotation-curves
2027-05-13:
  number: 17 years
  title: The wait before these cicadas see daylight
  text: They feed on tree roots in the eastern USA, then surface all together, sometimes hundreds to a square metre. They are clumsy and defenceless, and it hardly matters. Every bird soon has more than it can eat, and no predator can specialise in so rare a meal.
  scene: meadow deciduous-tree spiral-calendar
  source: Smithsonian National Museum of Natural History
  lesson: predator-prey-cycles
2027-05-14:
  number: 7,000 km
  title: How far Malagasy is from its closest relatives
  text: Madagascar lies just off Africa, but its language is most like those of southern Borneo. Everyday words match, with regular shifts of sound, which chance cannot explain. Settlers must have crossed the Indian Ocean over a thousand years ago, and DNA has since confirmed it.
  scene: coast sailboat speech-balloon
  source: Robert Blust, The Austronesian Languages
  lesson: cognates-and-sound-correspondences
2027-05-15:
  title: The Cat's Eye glowed with an element that wasn't
  text: In 1864 William Huggins found a green line in this nebula's light that matched nothing on Earth. It was put down to a new element, nebulium. Six decades later it proved to be oxygen, shining in a way that is possible only in extremely thin gas.
  space: nebula red green ring
  source: Royal Astronomical Society
  lesson: flame-tests-and-atomic-emission
2027-05-16:
  number: 0.0001 mm
  title: The thickness of gold leaf
  text: Gold's atoms slide past one another without breaking apart, and no brittle tarnish forms, so one gram can be beaten out to half a square metre. That is how painters could afford whole skies of it. Held up to the light, the leaf glows blue-green.
  scene: studio hammer sparkles framed-picture
  source: Victoria and Albert Museum
  lesson: giotto-and-early-naturalism
2027-05-17:
  title: Iapetus is dark in front and bright behind
  text: In the 1670s, Giovanni Cassini could see this moon on only one side of Saturn. Its leading face sweeps up dark dust, and so absorbs more sunlight. Ice there turns to vapour and settles on the colder parts, making the dark side darker and the bright side brighter.
  space: moon cream brown half
  source: NASA Cassini mission
  lesson: thermal-radiation
2027-05-18:
  number: 59%
  title: The most that any turbine can take from the wind
  text: To capture all the energy, the blades would have to stop the air dead, and then no more could get through. Slow it too little, and most of the energy blows past. The best compromise leaves the wind with a third of its speed.
  scene: sky game:wind-turbine wind-face
  source: US Department of Energy
  lesson: wind-turbine-power
2027-05-19:
  title: Two dead stars are closing in by metres a year
  text: The Hulse–Taylor pulsar circles another neutron star every eight hours, ticking like a clock. The ticks show the orbit shrinking by about 3.5 metres a year. That matches the energy that Einstein's theory says should leave as gravitational waves, and was the first evidence for them.
  space: pulsar white blue
  source: Nobel Foundation
  lesson: gravitational-wave-chirps
2027-05-20:
  number: 400 per cm³
  title: The Big Bang's light still fills all of space
  text: Every sugar-cube volume of open space holds about this many photons from the young universe. They set out as an orange glow, when the cosmos first turned transparent. Space has since expanded about 1,100 times, stretching them into microwaves, so the night looks black.
  scene: space satellite-antenna sparkles
  source: European Space Agency Planck mission
  lesson: recombination-and-microwave-background
2027-05-21:
  number: 2 words
  title: Most of the world says either tea or cha
  text: Both come from China. Dutch ships traded with speakers of coastal Min, who said te, and spread that form round western Europe. Overland caravans and the Portuguese picked up cha, which became chai in much of Asia. Your word is a record of a trade route.
  scene: paper teapot world-map
  source: World Atlas of Language Structures
  lesson: loanword-routes
2027-05-22:
  title: Itokawa is a heap of rubble, barely held together
  text: Japan's Hayabusa probe measured this 535-metre asteroid's pull, and found it much too light for solid rock. About 40% of it is empty space. It is the wreckage of a larger body, whose fragments drifted back together under their own faint gravity.
  space: asteroid cream
  source: Japan Aerospace Exploration Agency
  lesson: universal-gravitation
2027-05-23:
  number: 27 v 25
  title: Why three dice make ten more often than nine
  text: Italian gamblers were puzzled, since each total can be made from six sets of numbers. Galileo pointed out that the sets are not equally likely. Three threes can fall only one way, but three different numbers can fall in six. Count every order, and ten comes out ahead.
  scene: chalkboard game-die keycap-10
  source: Galileo Galilei, Sopra le scoperte dei dadi
  lesson: sample-spaces-with-two-dice
2027-05-24:
  title: WASP-12b is spiralling into its star
  text: This giant planet's year lasts 26 hours, and it keeps crossing its star slightly ahead of schedule. It raises tides in the star, which drain energy from its orbit. At the present rate, it has about three million years left.
  space: star yellow transit
  source: Princeton University
  lesson: exoplanet-transit-method
2027-05-25:
  number: 17 countries
  title: Africa's new nations in the single year 1960
  text: Ghana's independence in 1957 had shown what a mass movement could win. France, already at war in Algeria, chose to negotiate elsewhere, and 14 of the new states were its former territories. That December, their votes helped the United Nations to declare that colonial rule must end.
  scene: sky globe-showing-europe-africa ballot-box-with-ballot
  source: UNESCO General History of Africa
  lesson: decolonisation-india-and-ghana
2027-05-26:
  number: 8,000
  title: The atoms that decay inside you every second
  text: You are mildly radioactive, and always have been. About one potassium atom in 8,500 is an unstable kind left over from before Earth formed, and your food also contains carbon-14. Your body takes them in because isotopes of an element have almost identical chemistry.
  scene: lab radioactive banana
  source: Health Physics Society
  lesson: atomic-number-and-isotopes
2027-05-27:
  title: Light from Arcturus once switched on a fair
  text: On 27 May 1933, telescopes focused this orange star on to photocells, and the current lit up Chicago's World's Fair. It was chosen because its light was thought to have set out during the city's previous fair, 40 years before. The true figure is nearer 37.
  space: star orange
  source: Yerkes Observatory
  lesson: light-years-and-lookback-time
2027-05-28:
  number: 70 years
  title: How long a Coca-Cola cost five cents
  text: The US price held from 1886 into the 1950s, through wars and inflation. Early contracts and painted advertisements fixed it. Later, vending machines took only a single coin, and the next coin up would have doubled the price. Economists call such prices sticky.
  scene: chart cup-with-straw coin
  source: Levy and Young, Journal of Money, Credit and Banking
  lesson: inflation-and-purchasing-power
2027-05-29:
  title: The Hyades made Einstein famous
  text: On 29 May 1919, the eclipsed Sun stood in front of this bright cluster. Teams in Brazil and on the African island of Príncipe photographed its stars, and found them slightly out of place. The Sun's gravity had bent their light, as his theory predicted.
  space: cluster open gold orange
  source: Royal Astronomical Society
  lesson: gravitational-lensing
2027-05-30:
  number: 795 poems
  title: The verses tucked inside The Tale of Genji
  text: At the Japanese court a thousand years ago, noblewomen stayed behind screens and bluntness was vulgar. People courted, complained and apologised in poems of 31 syllables. So Murasaki Shikibu had to compose in each character's voice, including deliberately bad verse for the clumsy ones.
  scene: paper folding-hand-fan love-letter
  source: Murasaki Shikibu, The Tale of Genji
  lesson: tale-of-genji-and-impermanence
2027-05-31:
  title: The Black Eye Galaxy turns both ways at once
  text: The gas in the outer part of M64 circles in the opposite direction to the gas and stars further in. It probably came from a smaller galaxy that fell in backwards. Where the two streams rub together, clouds are squeezed and new stars light up.
  space: galaxy silver rust
  source: ESA/Hubble
  lesson: galaxy-rotation-curves
