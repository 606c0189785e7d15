2027-12-01:
  number: 36 cm
  title: The error when the Channel Tunnel's halves met
  text: British and French crews met on 1 December 1990, after boring 38 km under the sea. Satellite signals cannot reach down there. Surveyors carried their bearings in from each coast with lasers, and checked them with gyroscopes, which find true north by sensing Earth's spin.
  scene: blueprint metro handshake
  source: Institution of Civil Engineers
  lesson: compass-directions-and-bearings
2027-12-02:
  title: Deneb only pretends to be an ordinary star
  text: It looks a little fainter than Altair, its neighbour in the sky. But Altair is 17 light-years away, and Deneb roughly a hundred times further. Light thins with the square of distance, so to keep up appearances it must outshine tens of thousands of Suns.
  space: star white dwarf
  source: European Space Agency Hipparcos mission
  lesson: luminosity-and-apparent-brightness
2027-12-03:
  number: 200 million
  title: The protein shapes predicted by one program
  text: Sixty years of laboratory work had revealed under 200,000. AlphaFold learned from those, and from a clue left by evolution. When two parts of a protein keep mutating in step across species, they probably touch. By 2022 it had offered a shape for nearly every catalogued protein.
  scene: network dna robot
  source: European Bioinformatics Institute
  lesson: protein-folding-and-hydrophobic-effect
2027-12-04:
  title: Kepler-51d is about as dense as candyfloss
  text: The starlight that it blocks shows it to be roughly Saturn's size. Yet it tugs its neighbouring planets so feebly that it can weigh only a few Earths. It seems to be a small core inside an enormously puffed-up coat of hydrogen and helium.
  space: planet pink cream bands clouds haze
  source: Space Telescope Science Institute
  lesson: gas-giant-interiors
2027-12-05:
  number: 12% v 99%
  title: Two neighbours, and one box on a form
  text: A 2003 study found these shares of Germans and Austrians counted as willing organ donors. Germans had to opt in, and Austrians had to opt out. Most people in both simply left things as they were. Actual transplant rates differ far less, since families and hospitals matter too.
  scene: paper check-box-with-check anatomical-heart
  source: Johnson and Goldstein, Science
  lesson: framing-effect
2027-12-06:
  number: 2.8 kg
  title: The precious aluminium on the Washington Monument
  text: Before it was set in place on 6 December 1884, the tip was displayed at a New York jeweller's. Aluminium is the commonest metal in Earth's crust, but grips oxygen too tightly for ordinary smelting. Two years later, chemists freed it cheaply with electricity. Now we wrap sandwiches in it.
  scene: meadow game:obelisk sandwich
  source: US National Park Service
  lesson: electrolysis
2027-12-07:
  title: Hektor shares Jupiter's orbit and never gets hit
  text: This dark red asteroid travels about a sixth of a lap ahead of the giant planet. There, the pulls of the Sun and Jupiter combine to carry it round at exactly Jupiter's pace. Thousands of others, the Trojans, keep it company or trail the same distance behind.
  space: asteroid rust
  source: NASA
  lesson: universal-gravitation
2027-12-08:
  number: 11 lines
  title: The scrap of code that thousands of projects needed
  text: In 2016, a programmer withdrew left-pad, a tiny free routine that adds spaces to the start of some text. Within minutes, software teams round the world could no longer assemble their programs. Most had never heard of it. They used code that used code that used it.
  scene: circuit broken-chain laptop
  source: npm, Inc.
  lesson: python-functions-and-return
2027-12-09:
  title: Kepler-10b probably has an ocean of lava
  text: Its size and mass showed it to be solid rock, the first such planet that the Kepler telescope confirmed. But it orbits over twenty times closer to its star than Mercury does to ours. The side in permanent daylight is hot enough to melt iron, let alone stone.
  space: planet brown orange land cracks haze gibbous
  source: NASA Kepler mission
  lesson: habitable-zone
2027-12-10:
  number: 10 of 1,800
  title: The poems that Emily Dickinson saw reach print
  text: All appeared without her name, and editors tidied her odd rhymes and punctuation. Dickinson, born today in 1830, preferred to post poems to friends, and to sew hundreds into booklets that her sister found after her death. A full edition with her dashes restored took until 1955.
  scene: paper sewing-needle page-with-curl
  source: Emily Dickinson Museum
  lesson: metaphor-in-dickinson
2027-12-11:
  title: The supernova that gave a repeat performance
  text: In 2014, Supernova Refsdal appeared in four places at once, its light bent along different routes by galaxies in front. Astronomers calculated that another route should take about a year longer. On 11 December 2015 they looked, and the same explosion was there again.
  space: supernova cyan gold
  source: ESA/Hubble
  lesson: gravitational-lensing
2027-12-12:
  number: 58 metres
  title: The sea level rise locked up in Antarctica
  text: Floating ice already displaces its own weight, so melting it barely changes the sea's level. But most of Antarctica's ice rests on rock, piled about two kilometres thick. Losing it all would take thousands of years. Losing 2% would raise the average sea level by about a metre.
  scene: ice ice water-wave
  source: British Antarctic Survey
  lesson: sea-level-rise-budget
2027-12-13:
  number: 3 a second
  title: The sluggish enzyme that feeds the world
  text: Nearly all the carbon in your body was captured from the air by rubisco. Many enzymes handle a thousand molecules a second, and it manages about three. Plants make up for that with sheer quantity, so it may be the most abundant protein on Earth.
  scene: forest leafy-green sloth
  source: RCSB Protein Data Bank
  lesson: rubisco-and-photorespiration
2027-12-14:
  title: The Geminids are crumbs from an asteroid
  text: Most meteor showers come from icy comets, but tonight's follows the orbit of Phaethon, a rock about 6 km wide that swings scorchingly close to the Sun. Its grit is denser than fluffy comet dust, so these meteors plunge deeper into the air before they burn out.
  space: meteors yellow
  source: International Meteor Organization
  lesson: meteor-showers
2027-12-15:
  number: 379 pages
  title: The run-up to proving that one and one make two
  text: Whitehead and Russell got this far into Principia Mathematica before noting that the result would follow, once they had defined addition. Nobody doubted the sum. They were trying to build all mathematics from pure logic, so they first had to say what “one” means without using numbers.
  scene: library books plus
  source: Whitehead and Russell, Principia Mathematica
  lesson: russells-paradox
2027-12-16:
  title: Comet Lovejoy flew through the Sun's atmosphere
  text: On 16 December 2011, this lump of ice passed through gas at a million degrees and came out the other side. The corona is so thin that it delivers little heat. Sunlight was the real danger, and days later the baked core crumbled, leaving a magnificent tail.
  space: comet white gold
  source: NASA Solar Dynamics Observatory
  lesson: thermal-radiation
2027-12-17:
  number: 9 drops
  title: All that fell from a funnel in its first 84 years
  text: Pitch shatters under a hammer, yet a sample in Brisbane has been dripping since 1930. Its tangled molecules cannot rearrange during a quick blow, but given years they slide past one another. Whether something counts as solid can depend on how long you are willing to watch.
  scene: lab alembic hourglass-not-done
  source: University of Queensland
  lesson: particle-model-of-states
2027-12-18:
  title: Hubble stared at nothing and found 3,000 galaxies
  text: Starting on 18 December 1995, it spent ten days on a blank speck of sky, the size of a tennis ball seen from 100 metres. The spot was chosen for being ordinary. If so much hides there, then about as much must hide behind every other speck.
  space: deep-field
  source: Space Telescope Science Institute
  lesson: light-years-and-lookback-time
2027-12-19:
  number: 12 cameras
  title: What it took to show painters how horses gallop
  text: For centuries, artists drew them flying with legs stretched out like a rocking horse's, since the eye cannot follow the real motion. In 1878 Eadweard Muybridge had a horse trip a row of shutters. All four hooves do leave the ground, but only when tucked underneath.
  scene: meadow horse-racing camera-with-flash
  source: US Library of Congress
  lesson: repetition-and-implied-movement
2027-12-20:
  title: Spacecraft steer by Canopus
  text: A probe that locks on to the Sun can still roll about that line, so it needs a second landmark. Canopus is the second brightest night star, and lies far south of the plane of the planets. Wherever the probe goes, the star stays well clear of the Sun's glare.
  space: star cream
  source: NASA Jet Propulsion Laboratory
  lesson: finding-the-celestial-poles
2027-12-21:
  number: 17 minutes
  title: The midwinter sunlight inside Newgrange
  text: At dawn around today, a beam creeps 19 metres up the passage of this Irish tomb, built 5,200 years ago. The floor slopes upwards, so light from the doorway falls short. The builders added a slot above the door, level with the floor of the inner chamber.
  scene: meadow sun rock
  source: National Monuments Service, Ireland
  lesson: solar-geometry-and-overhang-sizing
2027-12-22:
  number: 1,729
  title: The taxi number that was not dull after all
  text: G. H. Hardy remarked that his cab's number seemed boring. Srinivasa Ramanujan, born today in 1887, replied that it is the smallest that is a sum of two positive cubes in two ways, 1³ + 12³ and 9³ + 10³. His notebooks show that he had met it years before.
  scene: chalkboard oncoming-taxi notebook
  source: G. H. Hardy, Ramanujan
2027-12-23:
  title: The Antennae are colliding, but their stars all miss
  text: These two galaxies have been ploughing through each other for hundreds of millions of years. If stars were grains of sand, they would lie kilometres apart, so hardly any will ever touch. Gas clouds are far bigger targets, and those crash head-on.
  space: galaxy pink gold
  source: ESA/Hubble
  lesson: solar-system-scale-and-au
2027-12-24:
  number: 1.4%
  title: The mismatch that keeps every piano out of tune
  text: Climb twelve pure fifths and you should land on the same note as seven octaves. But multiplying by 1.5 twelve times gives 129.7, and doubling seven times gives 128. No tuning can satisfy both. Tuners hide the difference by making every fifth very slightly narrow.
  scene: stage musical-keyboard wrench
  source: Grove Music Online
  lesson: pythagorean-comma
2027-12-25:
  title: The Christmas Tree Cluster's lights really flicker
  text: This triangle of stars is only a few million years old, and many of its members are still growing. They flare as gas crashes down on them, and dim as clumps in their dusty discs pass in front. Those discs are where planets are made.
  space: cluster open white blue
  source: NASA Spitzer Space Telescope
  lesson: star-formation-in-molecular-clouds
2027-12-26:
  number: 8%
  title: The share of your DNA that came from viruses
  text: Retroviruses paste their genes into the cells that they infect. When that happened in an ancestor's egg or sperm, the insert was inherited. Most are now broken, but a few were put to work. One that once fused viruses to cells now helps to build the placenta.
  scene: cells dna microbe baby
  source: US National Human Genome Research Institute
  lesson: viral-replication-cycle
2027-12-27:
  title: A starquake across the galaxy jolted our atmosphere
  text: On 27 December 2004, a flash of gamma rays swamped satellites and disturbed Earth's upper air. It came from SGR 1806−20, a neutron star with a magnetic field strong enough to crack its crust. In a fifth of a second, it released more than the Sun does in 100,000 years.
  space: pulsar orange pink
  source: NASA Goddard Space Flight Center
  lesson: neutron-stars-and-pulsar-spin
2027-12-28:
  number: 12 km
  title: All the paved road that Botswana had in 1966
  text: It began independence among the poorest countries, then grew faster than almost any other for three decades. Diamonds paid for it, but diamonds have ruined other states. Botswana made mineral rights national, kept its officials accountable and put the income into schools, roads and savings.
  scene: desert gem-stone motorway
  source: World Bank
  lesson: institutions-and-growth
2027-12-29:
  number: About 90
  title: Counting the signs helped to crack a lost script
  text: An alphabet needs a few dozen signs, and word-writing needs thousands. Crete's Linear B used about ninety for sounds, so each was probably a syllable. In 1952, building on Alice Kober's patterns, Michael Ventris tried fitting in local place names. To his surprise, out came Greek.
  scene: ruins magnifying-glass-tilted-left input-symbols
  source: John Chadwick, The Decipherment of Linear B
  lesson: deciphering-egyptian-hieroglyphs
2027-12-30:
  title: GN-z11 is further away than its light has travelled
  text: We see this small, young galaxy as it was 13.4 billion years ago, some 400 million years after the Big Bang. Yet it now lies about 32 billion light-years off. All the while that its light was on the way, the space already crossed kept on stretching.
  space: galaxy orange red elliptical
  source: ESA/Hubble
  lesson: scale-factor-and-redshift
2027-12-31:
  number: 940 million km
  title: How far you have travelled this year
  text: That is one lap of the Sun, at 30 kilometres every second. It took no fuel, because there is almost nothing in space to slow a planet down, and gravity only has to bend the path. You covered about 400 km more while reading this.
  scene: space globe-showing-europe-africa sun party-popper
  source: NASA planetary fact sheets
  lesson: circular-orbits-and-weightlessness
