2027-09-01:
  title: The storm that took the aurora to the tropics
  text: On 1 September 1859, Richard Carrington saw a white flash on the Sun. Within a day, skies glowed red over Cuba and Hawaii. Earth's shaken magnetic field drove such currents through telegraph wires that two operators disconnected their batteries and carried on sending.
  space: aurora red pink
  source: Royal Astronomical Society
  lesson: faradays-law-of-induction
2027-09-02:
  number: 16 metres
  title: The tide that could cover a five-storey building
  text: In mid-ocean, tides rise less than a metre. But the water in Canada's Bay of Fundy and the gulf beyond it naturally sloshes once every 13 hours or so, almost in step with the Moon's pull. Each tide arrives like a well-timed push on a swing.
  scene: coast water-wave full-moon
  source: Canadian Hydrographic Service
  lesson: lunar-tides
2027-09-03:
  number: $1 million
  title: The prize for a program that Netflix never used
  text: In 2009, after three years, a team finally predicted viewers' ratings 10% better than the company could. It blended hundreds of models, since their different mistakes partly cancel out. The full blend was too intricate to be worth running, though two earlier ingredients went into service.
  scene: chart clapper-board trophy
  source: Netflix Technology Blog
  lesson: collaborative-filtering
2027-09-04:
  title: Delta Cephei throbs like a lid on a boiling pan
  text: This star brightens and fades every 5.4 days. When it shrinks, a layer of helium inside turns more opaque and traps heat, until the pressure lifts it. Then the layer clears, the heat escapes, and it sinks again. John Goodricke, deaf and just 20, found the rhythm in 1784.
  space: star yellow
  source: American Association of Variable Star Observers
  lesson: cepheid-period-luminosity-relation
2027-09-05:
  number: 639 years
  title: The concert that is due to end in 2640
  text: John Cage asked for one piece to be played as slowly as possible. A piano note dies away, but an organ pipe sounds for as long as air flows. So a church in Halberstadt, Germany, took him at his word on 5 September 2001. The opening rest lasted 17 months.
  scene: stage church musical-note snail
  source: John Cage Organ Foundation, Halberstadt
  lesson: amplitude-envelopes
2027-09-06:
  number: 1 day
  title: What the first crew to circle the world mislaid
  text: Eighteen survivors of Magellan's fleet reached Spain on 6 September 1522. At Cape Verde they had been told that it was Thursday, when their careful diary said Wednesday. Sailing west had made each day slightly longer, and over one full lap they had seen one sunrise fewer.
  scene: coast sailboat tear-off-calendar
  source: Antonio Pigafetta, The First Voyage Around the World
  lesson: international-date-line
2027-09-07:
  title: The Helix is a preview of the Sun's farewell
  text: This giant eye, 650 light-years away, was an ordinary star. It was too light to explode. In old age it swelled until its gravity could barely hold its surface, which drifted off into space. The glow will fade within some tens of thousands of years.
  space: nebula red cyan ring
  source: European Southern Observatory
  lesson: red-giants-and-white-dwarfs
2027-09-08:
  number: 35 years
  title: How long David's marble lay waiting in a yard
  text: Other sculptors had started on the tall, thin block and given up, which is why the figure is so shallow from front to back. Michelangelo took it on at 26. Meant for the cathedral roof, the statue was unveiled at street level instead, on 8 September 1504.
  scene: studio rock hammer
  source: Galleria dell'Accademia, Florence
  lesson: greek-contrapposto
2027-09-09:
  title: Amalthea was the last moon discovered by eye
  text: For 282 years, Jupiter was thought to have four moons. On 9 September 1892, Edward Barnard glimpsed a fifth, a dark red lump hugging the planet's glare. Every moon since has been found with cameras, which can add up faint light for hours, as an eye cannot.
  space: asteroid red
  source: Lick Observatory
  lesson: photographic-aperture-and-shutter
2027-09-10:
  number: 272+ years
  title: The age of a shark, read from its eye
  text: Greenland sharks have no hard bones with growth rings to count. But the centre of the eye's lens forms before birth and is never renewed, so it can be carbon-dated. One five-metre female was estimated to be at least this old, and possibly nearer 400.
  scene: sea shark eye
  source: University of Copenhagen
  lesson: radioactive-half-life
2027-09-11:
  number: 7 answers
  title: Jain logic goes well beyond yes and no
  text: Is a pot permanent? As clay, yes. As a pot, no. Taken both ways at once, it cannot be put into words. Jain philosophers counted every combination of those three verdicts, and prefaced each with “in some respect”, since every claim is made from a standpoint.
  scene: ripples amphora red-question-mark
  source: Stanford Encyclopedia of Philosophy
  lesson: false-dilemmas
2027-09-12:
  title: A small galaxy gave us a ruler for the universe
  text: A star may look bright merely because it is near. But those in the Small Magellanic Cloud are all about equally far away. So when Henrietta Leavitt saw that its brighter variable stars pulsed more slowly, she knew that a star's rhythm reveals its true power.
  space: galaxy blue cyan elliptical
  source: Harvard College Observatory
  lesson: cepheid-period-luminosity-relation
2027-09-13:
  number: 3.75 MB
  title: The first hard drive held one phone photo's worth
  text: IBM's machine of September 1956 weighed about a tonne and spun fifty discs, each 61 cm wide. Tape could already store as much. The marvel was that an arm could jump to any record in under a second, without winding past all the others.
  scene: circuit computer-disk delivery-truck
  source: Computer History Museum
  lesson: memory-versus-storage
2027-09-14:
  title: Two black holes collided, and we caught the chirp
  text: On 14 September 2015, two 4 km detectors in the USA quivered, seven milliseconds apart. Over a billion years earlier, merging black holes had turned three Suns' worth of mass into ripples in space. The signal rose in pitch because they circled ever faster as they closed in.
  space: black-hole purple
  source: LIGO Scientific Collaboration
  lesson: gravitational-wave-chirps
2027-09-15:
  number: 10 ng a litre
  title: The trace of wet earth that your nose can find
  text: The smell after rain is largely geosmin, a molecule made by soil bacteria. People notice it in water at about a teaspoon in 200 Olympic pools. Raindrops trap tiny bubbles against the ground, which burst and fling it into the air. It also gives beetroot its earthy taste.
  scene: meadow nose cloud-with-rain
  source: American Chemical Society
  lesson: concentration-and-titration
2027-09-16:
  number: 2½ × 20
  title: How to say fifty in Danish
  text: The word halvtreds is worn down from a phrase meaning “half-third times twenty”. Half-third was an old way of saying halfway from two to three. Danes do no sums when they say it, any more than you think “fourteen nights” when you say fortnight.
  scene: paper abacus speech-balloon
  source: Danish Language Council
  lesson: compounds-blends-and-clippings
2027-09-17:
  title: We know what is in the air of WASP-39b
  text: This puffy planet is 700 light-years away, and no telescope can show it. But when it crosses its star, a little light filters through its atmosphere. It looks slightly bigger at just the wavelength that carbon dioxide blocks, which is how the Webb telescope found that gas in 2022.
  space: planet purple orange bands haze crescent
  source: Space Telescope Science Institute
  lesson: infrared-spectroscopy
2027-09-18:
  number: 2 days
  title: How soon London's new footbridge had to close
  text: In June 2000, crowds set the Millennium Bridge swaying sideways. Walkers keep their balance by adjusting where they plant each foot, and those little shoves fed the motion. The wider the sway, the harder they shoved. Engineers cured it by fitting about 90 dampers to soak up the energy.
  scene: sky game:suspension-bridge person-walking
  source: Institution of Structural Engineers
  lesson: second-order-damping-ratio
2027-09-19:
  number: 270 metres
  title: The petition that won New Zealand's women the vote
  text: Opponents claimed that women did not want it. So Kate Sheppard pasted together over 500 sheets of signatures, and an ally sent the roll down the floor of Parliament. On 19 September 1893, the country became the first self-governing one in which women, Māori included, could vote nationally.
  scene: paper scroll ballot-box-with-ballot
  source: Archives New Zealand
2027-09-20:
  title: In 47 Tucanae, the heavy stars sink
  text: The stars of this southern cluster swarm like bees, swapping energy whenever two pass close. Light ones tend to come away faster and heavy ones slower. Over billions of years, the heavyweights have settled in the middle, as the Hubble telescope confirmed by tracking some 15,000 stars.
  space: cluster yellow red
  source: ESA/Hubble
  lesson: kinetic-energy
2027-09-21:
  number: 18 kg
  title: One seed can weigh as much as a full suitcase
  text: The coco de mer of the Seychelles takes six years or more to ripen, and is too dense to float away. It drops into its mother's shade, on poor soil. The huge food store keeps the seedling going for years, while it pushes giant leaves up towards the light.
  scene: coast coconut luggage
  source: Royal Botanic Gardens, Kew
  lesson: seed-anatomy
2027-09-22:
  number: 23 h 56 min
  title: The time that Earth really takes to turn once
  text: While it spins, it also moves about a degree along its orbit, so it must turn four minutes more to face the Sun again. The stars keep the true time. That is why they rise a little earlier each night, and why each season has its own constellations.
  scene: space globe-showing-americas stopwatch
  source: US Naval Observatory
  lesson: seasonal-constellations
2027-09-23:
  title: Neptune was found with a pen
  text: Uranus kept straying from its predicted path, so Urbain Le Verrier calculated where an unknown planet would have to be to pull it so. His letter reached the Berlin Observatory on 23 September 1846. They found Neptune that same night, within a degree of the spot.
  space: planet blue cyan clouds haze
  source: Paris Observatory
  lesson: universal-gravitation
2027-09-24:
  number: 10,000
  title: The pictures shown once each in a memory test
  text: Lionel Standing's volunteers saw each slide for five seconds, over five days. Then, shown an old picture beside a new one, they chose correctly about 83% of the time. Recognising is far easier than recalling, which is why rereading your notes can feel deceptively like knowing them.
  scene: ripples film-projector brain
  source: Quarterly Journal of Experimental Psychology
  lesson: retrieval-practice
2027-09-25:
  number: 11 metres
  title: Great Zimbabwe's wall stands tall without mortar
  text: Ancestors of the Shona built the Great Enclosure some 700 years ago, from nearly a million blocks. The local granite peels off the hills in even sheets, which break into natural bricks. Laid in level courses, thick below and narrower above, they stay put by weight alone.
  scene: meadow game:stone-wall hut
  source: UNESCO World Heritage Centre
  lesson: load-bearing-walls-and-brick-bonds
2027-09-26:
  title: Dimorphos is the first world we moved on purpose
  text: On 26 September 2022, NASA flew a probe into this 150-metre moonlet, and cut its 12-hour orbit by about half an hour. The collision alone would have done far less. Rubble blasted out of the surface acted like a rocket's exhaust, roughly tripling the shove.
  space: asteroid silver
  source: NASA DART mission
  lesson: newtons-third-law
2027-09-27:
  number: 4 million t
  title: The mass that the Sun turns into light each second
  text: A helium nucleus weighs 0.7% less than the four hydrogen nuclei that made it, and the difference leaves as energy. Einstein's paper linking the two reached its journal on 27 September 1905. In its whole life, the Sun has shone away less than a two-thousandth of itself.
  space: star yellow flares spots
  source: NASA Sun fact sheet
  lesson: proton-proton-fusion
2027-09-28:
  title: Fomalhaut's famous planet faded away
  text: In 2008, a dot beside this bright white star was hailed as a photograph of a planet. But it gave off no detectable heat, and over the years it spread out and vanished. Astronomers had probably caught something rarer, the dust cloud from two icy bodies smashing together.
  space: star white dwarf
  source: ESA/Hubble
  lesson: planet-formation-and-frost-line
2027-09-29:
  number: 31 moves
  title: A hundred fairy tales turned out to share one plot
  text: In 1928, Vladimir Propp sorted Russian tales by what each event does for the story. A gift of a horse and a gift of a magic ring count as the same move. He needed only this many kinds. Tales skipped some, but told the rest in nearly the same order.
  scene: forest castle magic-wand wolf
  source: Vladimir Propp, Morphology of the Folktale
  lesson: propps-functions-in-folktales
2027-09-30:
  title: The bar in NGC 1300 is a conveyor belt
  text: Its arms spring from the ends of a straight band of stars, whose stretched orbits have lined up. As the bar turns, its pull robs nearby gas of spin, so the gas slides inwards. Two dark lanes of dust mark the routes down to the core.
  space: galaxy cyan orange barred
  source: ESA/Hubble
  lesson: galaxy-rotation-curves
