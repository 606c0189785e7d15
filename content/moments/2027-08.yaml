2027-08-01:
  number: 162 enclaves
  title: The night that India and Bangladesh tidied the map
  text: Old estates had become scraps of each country stranded inside the other. One was a piece of India, within Bangladesh, within India, within Bangladesh. Neither state could reach its own people with schools or power lines, so on 1 August 2015 they swapped almost all of them.
  scene: paper world-map nesting-dolls
  source: Ministry of External Affairs, India
  lesson: borders-and-enclaves
2027-08-02:
  title: Today Luxor gets six minutes of night at midday
  text: The Moon's shadow sweeps from southern Spain across North Africa to Arabia. This total eclipse is unusually long because the Moon is near its closest, and looks large, while the Sun is near its farthest. Outside the minutes of totality, looking is safe only through eclipse glasses.
  space: eclipse
  source: NASA eclipse catalogue
  lesson: solar-and-lunar-eclipses
2027-08-03:
  number: 959 cells
  title: The worm that is built to an exact parts list
  text: Leaving aside eggs and sperm, a typical adult C. elegans has precisely this many. The worm is transparent, so biologists watched every division. Another 131 cells are made and then die on cue. The genes that order those deaths have counterparts in you, which fail in some cancers.
  scene: cells worm microscope
  source: MRC Laboratory of Molecular Biology
  lesson: mitosis-and-cell-cycle
2027-08-04:
  title: The Veil Nebula's threads are really sheets
  text: A star exploded in Cygnus over 10,000 years ago, and its blast wave is still spreading, lighting up the gas that it hits. The glowing layer is too thin to see face on. It shows only where a wrinkle turns edge-on to us, like a fold in a net curtain.
  space: nebula cyan red
  source: ESA/Hubble
  lesson: core-collapse-supernovae
2027-08-05:
  number: 20 moves
  title: Enough to solve any Rubik's Cube
  text: There are 43 quintillion ways to scramble it, yet none is further than this from solved. Each turn offers over a dozen fresh choices, so the positions within reach multiply at a furious rate. Checking that none escapes took 35 years of processor time, in 2010.
  scene: chalkboard game:cube counterclockwise-arrows-button
  source: Society for Industrial and Applied Mathematics
  lesson: exponential-growth
2027-08-06:
  title: Comet 67P would smell of rotten eggs and almonds
  text: The Rosetta probe arrived on 6 August 2014 and sniffed the escaping gas by weighing its molecules. Among the water it found hydrogen sulphide, ammonia and hydrogen cyanide. Such substances boil away easily, so the comet must have stayed deeply frozen ever since the planets formed.
  space: comet grey silver
  source: European Space Agency Rosetta mission
  lesson: mass-spectrometry
2027-08-07:
  number: 4.3 out of 5
  title: How well one horoscope fitted a whole class
  text: In 1948 Bertram Forer gave 39 students a personal character sketch, and they rated it highly accurate. All had the same text, largely from an astrology book. Say that someone is sometimes sociable and sometimes reserved, and they will supply the matching memories themselves.
  scene: ripples crystal-ball clipboard
  source: Journal of Abnormal and Social Psychology
  lesson: confirmation-bias
2027-08-08:
  number: 25 cm per km
  title: The slope of the aqueduct that fed Roman Nîmes
  text: The spring was less than 13 metres higher than the town, and the route wound for 50 km. With no pumps, the channel had to fall all the way. The towering Pont du Gard exists just to get across one valley without losing that precious height.
  scene: ruins game:aqueduct droplet
  source: UNESCO World Heritage Centre
  lesson: masonry-arches
2027-08-09:
  title: TrES-2b is blacker than coal
  text: This Jupiter-sized planet reflects less than 1% of the light that falls on it. It is too hot for the bright ammonia clouds that make Jupiter shine, and vapours such as sodium soak up the starlight. Up close, it would glow a dim red, like an ember.
  space: planet brown red bands crescent
  source: NASA Kepler mission
  lesson: exoplanet-transit-method
2027-08-10:
  number: 4 minutes
  title: How fast a terracotta warrior can lose its colour
  text: China's buried army was painted in pink, green, red and purple, over a coat of lacquer. After 2,200 years in damp soil, the lacquer shrinks and curls as soon as it meets dry air, taking the paint with it. Excavators now keep each find moist.
  scene: ruins artist-palette hourglass-not-done
  source: Emperor Qinshihuang's Mausoleum Site Museum
  lesson: pigments-and-binders
2027-08-11:
  number: 7%
  title: The share of written English that is just “the”
  text: In a classic million-word sample, “of” came second with about half as many uses, and a mere 135 words made up half the text. They are mostly the glue of grammar, needed whatever the topic. The words that carry the subject matter are each rare.
  scene: library input-latin-lowercase bar-chart
  source: Brown University Standard Corpus of American English
  lesson: germanic-and-norman-vocabulary
2027-08-12:
  title: The Perseids are best just before dawn
  text: Tonight's meteors are specks like grains of sand, hitting the air at 59 km a second. In the evening you are on the trailing side of Earth. After midnight it turns you to face the way that it is travelling, and you collect more, as a windscreen collects more rain.
  space: meteors green
  source: International Meteor Organization
  lesson: meteor-showers
2027-08-13:
  number: 116 metres
  title: The tallest tree is thirsty at the top
  text: A coast redwood has no pump. Evaporation from its leaves hauls unbroken threads of water up from the roots, against their own weight. Near the crown, the strain is so great that leaves cannot swell properly, and stay as tiny as a desert plant's.
  scene: forest evergreen-tree droplet
  source: US National Park Service
  lesson: cohesion-tension-theory
2027-08-14:
  number: 44,100
  title: The measurements in each second of a CD
  text: To capture a wave, you must sample it more than twice per cycle. Young ears hear up to about 20,000 cycles a second, so a little over 40,000 will do. The odd exact figure is what fitted neatly on the videotape used to store early digital recordings.
  scene: ripples optical-disk videocassette
  source: Audio Engineering Society
  lesson: nyquist-sampling-and-aliasing
2027-08-15:
  title: Mira vanishes and returns every eleven months
  text: This red giant can fade a thousandfold to our eyes, though its total output changes only two or three times. It swells and shrinks, and in the cool phase titanium oxide forms in its atmosphere and blocks visible light. The energy escapes as infrared instead.
  space: star rust white pair
  source: American Association of Variable Star Observers
  lesson: red-giants-and-white-dwarfs
2027-08-16:
  number: 25,000 words
  title: The philosophy that one man carved on a town wall
  text: In the second century, Diogenes of Oenoanda, in today's Türkiye, had the teachings of Epicurus cut along some 80 metres of public colonnade. Fear of death and the gods spread like a plague, he explained. There were too many sufferers to treat one at a time.
  scene: ruins classical-building hammer-and-pick
  source: British Institute at Ankara
  lesson: epicurean-classes-of-desire
2027-08-17:
  title: The collision that probably forged gold
  text: On 17 August 2017, detectors felt two neutron stars spiral together, and about 70 observatories turned to look. The debris glowed and reddened just as freshly made heavy elements should. Building such atoms takes a flood of neutrons, and here was matter made of little else.
  space: supernova gold red
  source: LIGO and Virgo collaborations
  lesson: gravitational-wave-chirps
2027-08-18:
  number: 27 years
  title: Helium was known in the Sun long before on Earth
  text: An eclipse seen from India on 18 August 1868 led astronomers to a yellow line that no known element made. Chemists did not isolate the gas until 1895. It had hidden well, since it forms no minerals and is light enough to leak away into space.
  scene: sky sun balloon
  source: Royal Society of Chemistry
  lesson: flame-tests-and-atomic-emission
2027-08-19:
  title: Phobos rises in the west, twice a day
  text: This moon circles Mars in under eight hours, faster than the planet turns, so it overtakes the ground. That also dooms it. The tidal bulge that it raises lags behind and drags it lower, by nearly two metres a century. It has perhaps 50 million years left.
  space: asteroid brown
  source: NASA Mars Exploration Program
  lesson: planetary-rings-and-roche-limit
2027-08-20:
  number: 42°
  title: Every rainbow is the same size
  text: Sunlight that bounces once inside a raindrop comes out bunched at this angle. So the bow is always a circle of that radius round the shadow of your head. When the Sun is higher than 42°, the whole circle lies below the horizon. So summer rainbows come early or late.
  scene: sky rainbow triangular-ruler
  source: UK Met Office
  lesson: dispersion-and-rainbows
2027-08-21:
  number: 81,258
  title: The wooden blocks that Korea carved against invasion
  text: With Mongol armies ravaging the country in the 1230s, the court sought the Buddha's protection by cutting the entire scriptures for printing. The blocks are usable still. Their storehouses at Haeinsa have windows of different sizes, front and back, which keep dry air moving.
  scene: mountains wood scroll
  source: UNESCO Memory of the World
  lesson: mongol-empire
2027-08-22:
  title: Star clusters showed that we live in the suburbs
  text: Dust hides most of the Milky Way, so we seem to sit near its middle. But in 1918 Harlow Shapley mapped the globular clusters, which ride above the murk. They swarm round a distant point in Sagittarius. That is the true centre, now measured at about 26,000 light-years away.
  space: galaxy blue cream edge-on
  source: Mount Wilson Observatory
  lesson: cepheid-period-luminosity-relation
2027-08-23:
  number: 1 bit
  title: The surprise in each letter of English
  text: Picking among 27 symbols should take nearly five yes-or-no questions. But when Claude Shannon had people guess a text letter by letter, context made most of them obvious, leaving about one question's worth. Language models are trained, and scored, on the same guessing game.
  scene: network input-latin-letters game-die
  source: Claude Shannon, Prediction and Entropy of Printed English
  lesson: pretraining-loss-and-perplexity
2027-08-24:
  number: 8 sides
  title: Barcelona's city blocks have their corners cut off
  text: In his plan of 1859, Ildefons Cerdà sliced every corner at 45°. He expected steam-driven vehicles in the streets, and wanted room for them to turn and see one another. The result is that each of hundreds of crossroads opens into a small, sunlit square.
  scene: city houses tram-car
  source: Barcelona History Museum
  lesson: street-grids-and-connectivity
2027-08-25:
  title: Triton goes round Neptune the wrong way
  text: A moon that forms beside its planet orbits the way that the planet spins. Triton is the only large one that does not, so it must have been captured. When Voyager 2 passed on 25 August 1989, it was really looking at a stolen cousin of Pluto.
  space: planet silver cream land cracks ice
  source: NASA Voyager mission
  lesson: kuiper-belt-and-dwarf-planets
2027-08-26:
  number: "32"
  title: The gap between A and a inside your phone
  text: Capital A is stored as 65 and small a as 97, and every English letter follows suit. The designers of ASCII chose a power of two on purpose. The two cases differ in a single bit, so a simple circuit could switch between them, or ignore the difference.
  scene: circuit input-latin-uppercase input-latin-lowercase
  source: The Unicode Standard
  lesson: character-encoding
2027-08-27:
  number: 4,800 km
  title: How far away Krakatoa was heard
  text: On 27 August 1883, the police chief of Rodrigues, across the Indian Ocean, noted what sounded like distant guns. The noise had left Indonesia four hours earlier. Air absorbs deep sounds very weakly, and barometers caught the pulse circling the globe more than three times.
  scene: lava volcano ear
  source: Royal Society Krakatoa Committee
  lesson: shield-and-composite-volcanoes
2027-08-28:
  title: Ida was the first asteroid seen to have a moon
  text: The Galileo probe flew by on 28 August 1993, and its pictures showed a companion just 1.4 km wide. Little Dactyl was a gift, because an orbit depends on the mass at its centre. It let astronomers weigh Ida, and rule out an interior rich in metal.
  space: asteroid cream
  source: NASA Galileo mission
  lesson: keplers-third-law
2027-08-29:
  number: 97%
  title: The share of British money that nobody printed
  text: Notes and coins make up only about 3% of what people hold. The rest is bank deposits, mostly created by lending. A bank that grants a loan simply adds the sum to the borrower's account. When the loan is repaid, that money ceases to exist.
  scene: chart bank pound-banknote
  source: Bank of England
  lesson: bank-money-creation
2027-08-30:
  title: The first confirmed exoplanets orbit a dead star
  text: The pulsar PSR B1257+12 flashes 161 times a second, with superb regularity. In 1992, astronomers reported that its pulses ran a millisecond or so early, then late, in repeating cycles. Unseen planets were tugging the dead star towards us and away again.
  space: pulsar purple green
  source: Arecibo Observatory
  lesson: exoplanet-radial-velocity-method
2027-08-31:
  number: 70+ names
  title: The authors who were all Fernando Pessoa
  text: The Portuguese poet gave his chief inventions their own biographies, styles and opinions, and had them criticise one another. One was an unschooled countryman, another a naval engineer. A pen name only hides a writer. These let him write sincerely from beliefs that he did not hold.
  scene: library disguised-face fountain-pen
  source: Casa Fernando Pessoa
  lesson: polyphony-in-crime-and-punishment
