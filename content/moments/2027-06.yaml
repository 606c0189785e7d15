2027-06-01:
  number: 11.9 metres
  title: A year's rain in Mawsynram, India
  text: That is about twenty times London's, and most falls between June and September. Monsoon winds cross the warm Bay of Bengal and flat Bangladesh, then meet the steep Khasi Hills. Forced upwards, the air cools and drops its water on the same villages, day after day.
  scene: mountains cloud-with-rain umbrella
  source: India Meteorological Department
  lesson: monsoon-circulation
2027-06-02:
  title: A message is on its way to the Hercules Cluster
  text: In 1974 the Arecibo dish beamed 1,679 bits towards these stars, some 25,000 light-years away. The number was the instruction manual. It is 23 times 73, both primes, so there are only two ways to lay the bits out as a grid. One makes a picture.
  space: cluster white gold
  source: Arecibo Observatory
  lesson: prime-factorisation
2027-06-03:
  number: 0.00001 s
  title: The delay between your ears that you can detect
  text: A sound from slightly to one side reaches the nearer ear first. Practised listeners can use a lead this tiny, a hundredth of the length of one nerve impulse. Cells in the brainstem compare the two arrival times, and you experience the result as a direction.
  scene: ripples ear stopwatch
  source: Acoustical Society of America
  lesson: webers-law-and-psychometric-functions
2027-06-04:
  number: 32,767
  title: The limit that destroyed a rocket
  text: On 4 June 1996, the first Ariane 5 broke up about 40 seconds into its flight. Software reused from a slower rocket squeezed a measure of sideways speed into 16 bits, and the value no longer fitted. The backup computer, running identical code, had already failed the same way.
  scene: circuit rocket collision
  source: European Space Agency
  lesson: binary-numbers
2027-06-05:
  title: Enceladus sprays its ocean into space
  text: Saturn's tides flex this 500 km moon, working open long cracks at its south pole. The Cassini probe flew through the jets and tasted salt, a sign of liquid water that has touched rock. Some spray falls back as snow, and the rest feeds one of Saturn's rings.
  space: planet white blue cracks haze
  source: NASA Cassini mission
  lesson: tidal-heating-of-moons
2027-06-06:
  number: 3 pages
  title: The paper that broke the definition of knowledge
  text: Knowledge seemed to be true belief with good reasons. In 1963 Edmund Gettier gave two cases where all that holds by sheer luck, rather like reading the right time from a stopped clock. One good counterexample sinks a definition, and philosophers still dispute the repair.
  scene: library page-facing-up mantelpiece-clock
  source: Edmund Gettier, Analysis
  lesson: gettier-cases
2027-06-07:
  title: Antares would swallow the orbit of Mars
  text: The red heart of the Scorpion is about 700 times as wide as the Sun, with only a dozen or so times the mass. As its core ran short of hydrogen, its outer layers ballooned. On average, the star is thousands of times thinner than the air you breathe.
  space: star red flares
  source: European Southern Observatory
  lesson: hertzsprung-russell-diagram
2027-06-08:
  number: 30%
  title: The rise in ocean acidity since industry began
  text: Surface seawater has gone from about pH 8.2 to 8.1, which sounds trivial. But each whole step on that scale is a factor of ten. The cause is dissolved carbon dioxide, which also uses up the carbonate that corals and shellfish build with.
  scene: sea oyster coral
  source: US National Oceanic and Atmospheric Administration
  lesson: acids-alkalis-and-ph-scale
2027-06-09:
  number: 3 days
  title: The time it takes to weave a bridge from grass
  text: Each June, four Quechua communities in Peru remake the Q'eswachaka, which spans nearly 30 metres of gorge. They twist grass into cords, cords into ropes and ropes into cables. Pulling on twisted fibres squeezes them together, so the greater the load, the harder they grip.
  scene: mountains game:rope-bridge sheaf-of-rice
  source: UNESCO Intangible Cultural Heritage
  lesson: suspension-bridge-load-path
2027-06-10:
  title: The Pillars of Creation are leftovers
  text: Ultraviolet light from young stars is boiling away the Eagle Nebula. Here and there a dense knot resists, and shelters the gas behind it, as a boulder protects a column of soil from the rain. That is why the pillars, light-years tall, all point towards those stars.
  space: nebula green rust
  source: ESA/Hubble
  lesson: star-formation-in-molecular-clouds
2027-06-11:
  number: 570 patches
  title: The Sistine ceiling keeps a diary of its painting
  text: Fresco colour binds only while the plaster is damp, so Michelangelo had just one day's worth laid at a time. The seams still show, and restorers have counted about this many sections. Adam took four of them. Which edge overlaps which even reveals the order.
  scene: studio paintbrush backhand-index-pointing-right
  source: Vatican Museums
  lesson: buon-fresco-and-giornate
2027-06-12:
  title: Callisto has no room left for new craters
  text: Almost any fresh impact here wipes out an older one. Callisto orbits too far from Jupiter for tides to warm it much, so no volcano or shifting ice has repaved the ground. Its face is a record of four billion years of being hit.
  space: moon brown grey
  source: NASA Galileo mission
  lesson: crater-counting-and-surface-age
2027-06-13:
  number: 7 seconds
  title: The drum solo heard in thousands of tracks
  text: In 1969 Gregory Coleman played four bars alone in the middle of a B-side called Amen, Brother. With no other instrument in the way, they were perfect for sampling. Looped, chopped and speeded up, they ran through hip-hop and became the backbone of jungle. He received no royalties.
  scene: stage drum optical-disk
  source: The Winstons, Amen, Brother
  lesson: rhythm-versus-beat
2027-06-14:
  number: 115 days
  title: An emperor penguin father's winter without food
  text: He walks across the sea ice, courts, and then balances an egg on his feet for two months, losing some 40% of his weight. Alone, he would run out of fat. Huddling hides most of each bird's surface from the cold, and the middle can pass 30 °C.
  scene: ice penguin egg
  source: Australian Antarctic Division
  lesson: surface-area-to-volume-in-animals
2027-06-15:
  title: The black hole that Hawking bet against
  text: In Cygnus X-1, a blue supergiant is swung round every 5.6 days by something small that blazes in X-rays. It is far too heavy to be a neutron star. Stephen Hawking wagered that it was no black hole, as consolation in case his life's work was wasted. He paid up.
  space: black-hole red blue jets
  source: NASA Chandra X-ray Observatory
  lesson: schwarzschild-radius
2027-06-16:
  number: 265,000 words
  title: What James Joyce spent on one ordinary day
  text: Ulysses follows a few Dubliners through 16 June 1904, and takes longer to read aloud than its events take to happen. Little occurs beyond errands, a funeral and some drinking. The length comes from following their thoughts, which run faster than any voice.
  scene: city green-book thought-balloon
  source: James Joyce, Ulysses
  lesson: stream-of-consciousness-in-mrs-dalloway
2027-06-17:
  title: A spoonful of Ryugu held ingredients of life
  text: In 2020 Japan's Hayabusa2 dropped 5.4 grams of this black asteroid into the Australian outback. Inside were amino acids and uracil, one of the letters of RNA. Meteorites can pick those up after landing, but these grains were sealed in space, so the chemistry happened out there.
  space: asteroid grey
  source: Japan Aerospace Exploration Agency
  lesson: planet-formation-and-frost-line
2027-06-18:
  number: 26%
  title: Ireland's growth in a year when little changed
  text: That was the official leap in GDP announced for 2015. Multinational firms had moved the ownership of patents to Ireland, so income earned from them worldwide suddenly counted as Irish output. Households were nothing like a quarter richer, and the statisticians had to invent a new measure.
  scene: chart shamrock chart-increasing
  source: Central Statistics Office, Ireland
  lesson: gdp-and-value-added
2027-06-19:
  number: "1 : 2 : 4"
  title: One brick shape across a whole civilisation
  text: Some 4,500 years ago, Indus towns hundreds of kilometres apart made bricks in the same proportions. A brick twice as long as it is wide can be laid lengthways or crossways, locking a wall together. We cannot read their script, but the bricks show that they shared standards.
  scene: ruins brick straight-ruler
  source: Harappa Archaeological Research Project
  lesson: indus-valley-civilisation
2027-06-20:
  title: The Sun has lapped the Milky Way about 20 times
  text: You are travelling round our galaxy at some 230 km a second, and feel nothing, because everything near you is falling along the same curve. Even so, one circuit takes about 230 million years. One lap ago, the first dinosaurs were just appearing.
  space: galaxy blue gold barred
  source: European Space Agency Gaia mission
  lesson: galaxy-rotation-curves
2027-06-21:
  number: 7.2°
  title: The shadow that measured the planet
  text: At midsummer noon, the Sun stood overhead at Syene, in southern Egypt, but this far from overhead at Alexandria. Eratosthenes saw that, with parallel rays, the difference must be the curve of the ground. It is a fiftieth of a circle, so Earth is fifty such journeys round.
  scene: desert game:obelisk triangular-ruler
  source: Cleomedes, On the Heavens
  lesson: angles-and-parallel-lines
2027-06-22:
  title: Pluto seems to be spray-painting its moon
  text: Charon, found on 22 June 1978, is grey ice with a dark red north pole. The likely source is methane leaking from Pluto's atmosphere. Some freezes on to the pole during a winter that lasts over a century, and ultraviolet light turns it into a residue too heavy to evaporate.
  space: planet grey brown cracks craters
  source: NASA New Horizons mission
  lesson: kuiper-belt-and-dwarf-planets
2027-06-23:
  number: 47,176,870
  title: The longest run of a five-state program that stops
  text: Start a five-state, two-symbol Turing machine on a blank tape. If it has not stopped after this many steps, it never will. No method can find such limits for every size, because it would tell us which programs halt. Alan Turing, born today in 1912, ruled that out.
  scene: circuit beaver stop-sign
  source: On-Line Encyclopedia of Integer Sequences
  lesson: halting-problem
2027-06-24:
  number: 30 °C
  title: A lotus flower keeps itself warm all night
  text: Even when the air drops to 10 °C, a sacred lotus in bloom stays at least this warm. Its cells burn starch for heat, and burn it faster as the night cools. The warmth spreads its scent, and keeps visiting beetles ready to fly on with its pollen.
  scene: night lotus thermometer
  source: University of Adelaide
  lesson: wind-and-animal-pollination
2027-06-25:
  title: Barnard's Star will not stay put
  text: The constellations seem fixed only because stars are so far away. This red dwarf is both close, at six light-years, and unusually quick. It crosses a full Moon's width of sky in about 180 years, faster than any other star, and amateurs can photograph it moving.
  space: star rust dwarf
  source: European Southern Observatory
  lesson: stellar-parallax
2027-06-26:
  number: 4,000 rules
  title: Sanskrit was written up like a computer program
  text: Some 2,400 years ago, Panini described the language in about this many terse rules that build correct words from roots. He used abbreviations, and rules about which rule wins in a clash. It had to be compact, because students carried the whole thing in memory.
  scene: paper scroll gear
  source: Panini, Ashtadhyayi
  lesson: phonological-rule-ordering
2027-06-27:
  title: The Ring Nebula's colours map its energy
  text: A dying star has shed its outer layers and bared a core at over 100,000 °C. Its harshest light is used up nearby, making helium glow blue. Gentler rays get further and light oxygen in green, and the weakest leave a red rim of nitrogen and hydrogen.
  space: nebula orange blue ring
  source: ESA/Hubble
  lesson: red-giants-and-white-dwarfs
2027-06-28:
  number: 1.8 metres
  title: The walls at the foot of a brick skyscraper
  text: Chicago's Monadnock Building of 1891 rises 16 storeys on masonry. Each level must carry all those above, so the walls thicken on the way down, eating the most valuable floor space. An extension two years later hung part of its walls on a steel frame instead.
  scene: city office-building brick
  source: Chicago Architecture Center
  lesson: load-bearing-walls-and-brick-bonds
2027-06-29:
  number: 1 a second
  title: The muons passing through your open hand
  text: These particles are made about 15 km up and last two millionths of a second, enough to travel only some 660 metres. They reach you anyway. At nearly the speed of light, their time runs many times slower than ours, just as relativity says.
  scene: night palm-up-hand sparkles
  source: Particle Data Group
  lesson: time-dilation-and-lorentz-factor
2027-06-30:
  title: The Tunguska fireball left no crater
  text: On 30 June 1908, something about 50 metres wide flattened 2,000 square kilometres of Siberian forest. It never reached the ground. Air piling up in front crushed it, releasing its energy several kilometres up. Directly below, where the blast came straight down, bare trunks were left standing.
  space: comet orange yellow
  source: NASA Center for Near-Earth Object Studies
  lesson: kinetic-energy
