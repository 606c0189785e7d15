2027-03-01:
  number: 2 a minute
  title: A diving blue whale's slowest heartbeats
  text: Researchers stuck a heart monitor to a wild blue whale with suction cups. At depth its pulse all but stopped, stretching one breath by cutting the blood supply to organs that could wait. Back at the surface, it raced to 37 beats a minute to reload with oxygen.
  scene: sea whale anatomical-heart
  source: Stanford University
  lesson: heart-and-double-circulation
2027-03-02:
  title: One of the heavenly twins is a sextuplet
  text: Castor, in Gemini, looks like one star. A telescope splits it into three. Spread out the light of each, and its spectral lines swing to and fro within hours or days, the sign of two stars circling too closely to separate. That makes six.
  space: star white cyan pair
  source: NASA Jet Propulsion Laboratory
  lesson: doppler-effect
2027-03-03:
  number: 50 and 60 Hz
  title: Japan's power grid is split down the middle
  text: In the 1890s Tokyo bought German generators and Osaka bought American ones, which ran at a different frequency. Each network grew until they met. To this day, power crossing between east and west has to pass through a handful of converter stations.
  scene: blueprint map-of-japan electric-plug
  source: Federation of Electric Power Companies of Japan
  lesson: grid-frequency-and-load-balancing
2027-03-04:
  number: 2.4 million
  title: The enormous poll that picked the wrong president
  text: In 1936, a US magazine counted this many replies and forecast defeat for Roosevelt. He won 46 of 48 states. Its mailing lists leaned towards the well-off, and his opponents were keener to answer. Making a biased sample bigger only makes you more confident of the wrong result.
  scene: chart ballot-box-with-ballot envelope
  source: Freedman, Pisani and Purves, Statistics
  lesson: sampling-and-margin-of-error
2027-03-05:
  title: Eta Carinae blew up and survived
  text: In March 1843 it was the second brightest star in the night sky, despite lying 7,500 light-years away. It had hurled out at least ten Suns' worth of gas. That debris formed two dusty lobes, which hid the star so well that it faded from sight.
  space: nebula orange cream lobes
  source: ESA/Hubble
  lesson: stellar-mass-and-lifetime
2027-03-06:
  number: 5.9 g/cm³
  title: Mendeleev corrected a metal he had never seen
  text: When gallium was discovered in 1875, its density was measured as 4.7. Mendeleev wrote to say that this must be wrong. He had predicted the element from its neighbours around a gap in his periodic table. The discoverer purified his sample, measured again, and agreed.
  scene: lab alembic envelope
  source: Royal Society of Chemistry
  lesson: periodic-table-groups-and-trends
2027-03-07:
  number: 85 signs
  title: The script made by a man who could not read
  text: Sequoyah saw that marks on paper could carry speech, and spent about twelve years working out how. He tried a sign for each word, then one for each Cherokee syllable. It fitted so well that speakers learned it in weeks. By 1828 they had a newspaper.
  scene: paper feather newspaper
  source: US Library of Congress
  lesson: japanese-kana-syllabary
2027-03-08:
  title: Io's volcanoes were predicted with days to spare
  text: In March 1979, three scientists published a calculation. Jupiter's tides knead this moon so hard, they said, that it should be molten inside. On 8 March, Voyager 1 took a navigation picture, and engineer Linda Morabito found a plume in it nearly 300 km high.
  space: planet yellow rust land spot
  source: NASA Voyager mission
  lesson: tidal-heating-of-moons
2027-03-09:
  number: 48,000 pins
  title: A day's work for ten people who split the job
  text: The Wealth of Nations, published on 9 March 1776, opens in a pin workshop. Working alone, Adam Smith reckoned, an untrained person could not make twenty a day. Dividing the work builds skill, saves switching between tools and makes each step simple enough for a machine.
  scene: chart round-pushpin factory
  source: Adam Smith, The Wealth of Nations
  lesson: division-of-labour-and-productivity
2027-03-10:
  number: 10 million
  title: The unlabelled images in which a network found cats
  text: In 2012, researchers fed a network this many stills from online videos, without saying what any showed. Its only task was to summarise each image well enough to rebuild it. Common patterns make useful shorthand, so one artificial neuron came to respond to human faces, and another to cats.
  scene: network cat-face film-frames
  source: Stanford University and Google
  lesson: pooling-and-feature-hierarchies
2027-03-11:
  title: The Sombrero's brim is made of smoke-fine dust
  text: We see this galaxy from just six degrees above its edge, so its ring of dust stands out against the glow of billions of old stars. The grains are about as small as light waves, which makes a little dust remarkably good at blocking the view.
  space: galaxy gold cream edge-on
  source: ESA/Hubble
  lesson: electromagnetic-spectrum
2027-03-12:
  number: 240 km a day
  title: The speed of the Inca post, without horses
  text: Runners called chasquis waited in huts a few kilometres apart along the Andean roads. Each raced one short stretch, then passed on the spoken message and its knotted cords. Nobody ran far enough to tire, so the news never had to rest.
  scene: mountains person-running knot
  source: Smithsonian National Museum of the American Indian
  lesson: inca-roads-and-labour-tax
2027-03-13:
  title: Halley's Comet is as black as coal
  text: On the night of 13 March 1986, the Giotto probe flew into the comet's glowing head and found a lump that reflects just 4% of light. Escaping ice has left a crust of carbon-rich dust. All the splendour comes from jets that burst through it.
  space: comet white blue
  source: European Space Agency
  lesson: elliptical-orbits-and-equal-areas
2027-03-14:
  number: 15 decimals
  title: All the pi that NASA needs to cross space
  text: Pi has been calculated to trillions of digits, but interplanetary navigators stop at 3.141592653589793. Each extra digit cuts the error about tenfold. With these, a circle as far out as Voyager 1 comes out wrong by roughly the width of a finger.
  scene: space pie satellite
  source: NASA Jet Propulsion Laboratory
  lesson: pi-and-circumference
2027-03-15:
  number: 2 men
  title: The guardsmen who were cut off The Night Watch
  text: In 1715 Rembrandt's painting was moved to Amsterdam's town hall, where it did not fit between two doors. So it was trimmed, mostly on the left. That pushed the captain to the centre, and took away the space that he had been striding into.
  scene: studio framed-picture scissors
  source: Rijksmuseum
  lesson: visual-balance-and-thirds
2027-03-16:
  title: The faint star that outshone whole galaxies
  text: Nobody could read the spectrum of 3C 273 until 1963, when Maarten Schmidt recognised ordinary hydrogen, stretched by 16%. That put it some two billion light-years away. It is a quasar, lit by gas that heats up as it spirals into a giant black hole.
  space: black-hole cyan blue jets
  source: California Institute of Technology
  lesson: accretion-power-and-quasars
2027-03-17:
  number: 3 in 120
  title: How many tapped-out songs were recognised
  text: In a Stanford study, people drummed the rhythm of well-known tunes on a table and predicted that listeners would name half. The tappers could hear the melody in their heads, while the listeners got only knocks. Once you know something, it is hard to imagine not knowing it.
  scene: ripples backhand-index-pointing-down musical-notes
  source: Elizabeth Newton, Stanford University
  lesson: theory-of-mind-false-belief
2027-03-18:
  title: On Mercury, a day lasts two years
  text: Mercury turns exactly three times for every two trips round the Sun, locked in that rhythm by the Sun's tides. Its rush along the orbit cancels most of the effect of its spin. From one sunrise to the next takes 176 Earth days, and its year only 88.
  space: planet grey craters gibbous
  source: NASA MESSENGER mission
  lesson: earth-rotation-day-and-night
2027-03-19:
  number: 6,000 jacks
  title: Chicago lifted a street while the shops stayed open
  text: The city lay too low for sewers to drain, so it laid them on the surface and raised everything else. In 1860, 600 men lifted a whole row of brick and stone buildings by over a metre. They turned the screws in unison, so that no wall bent.
  scene: city department-store nut-and-bolt
  source: Chicago History Museum
  lesson: foundations-and-settlement
2027-03-20:
  number: 137.5°
  title: The turn between one sunflower seed and the next
  text: Each new bud forms where there is most room, and that settles into this angle. A simple fraction of a turn would line the seeds up in spokes, with gaps between. This one stays far from every simple fraction, so the head fills evenly.
  scene: meadow sunflower triangular-ruler
  source: Prusinkiewicz and Lindenmayer, The Algorithmic Beauty of Plants
  lesson: inflorescences-and-composite-flowers
2027-03-21:
  title: Up close, the Tarantula would cast shadows
  text: This nebula lies in another galaxy, 160,000 light-years off, and southern stargazers can still see it unaided. It is lit by some of the heaviest stars known, several of over 100 Suns. Moved as near as the Orion Nebula, it would light up the ground at night.
  space: nebula rust cream
  source: European Southern Observatory
  lesson: luminosity-and-apparent-brightness
2027-03-22:
  number: One fifth
  title: Baikal's share of all fresh lake and river water
  text: This Siberian lake holds about as much as all five North American Great Lakes together. It fills a rift where Asia is slowly tearing apart. Most lakes silt up and vanish, but Baikal's floor keeps dropping, so after 25 million years it is 1,642 metres deep.
  scene: ice droplet seal
  source: UNESCO World Heritage Centre
  lesson: plate-boundaries-and-mountains
2027-03-23:
  title: A deep blue planet with no sea at all
  text: When HD 189733 b slipped behind its star, the Hubble telescope saw blue light drop while other colours held steady. So the planet is blue. At around 1,000 °C it can have no oceans. The likely cause is a haze of silicate, the stuff of glass.
  space: planet blue cyan bands haze gibbous
  source: ESA/Hubble
  lesson: exoplanet-transit-method
2027-03-24:
  number: 1,000 sides
  title: The shape you can understand but not picture
  text: Imagine a triangle. Now imagine a chiliagon, which has a thousand sides. Descartes noticed that his blurry image would do just as well for ten thousand, yet he could reason about either exactly. Understanding, he concluded, must be something different from imagining.
  scene: chalkboard thinking-face white-circle red-triangle
  source: René Descartes, Meditations on First Philosophy
  lesson: dualism-and-interaction-problem
2027-03-25:
  number: 0.1 mm/s
  title: The crawl of electrons along a wire
  text: In a typical copper lead carrying one ampere, electrons drift more slowly than a snail. A lamp still lights at once, because the wire is already full of them. The electric field that sets them all moving travels at a large fraction of the speed of light.
  scene: circuit snail light-bulb
  source: Halliday, Resnick and Walker, Fundamentals of Physics
  lesson: electric-current
2027-03-26:
  title: Little Chariklo has rings of its own
  text: In 2013, telescopes across South America watched this 250 km body pass in front of a star. The star blinked twice just before it vanished, and twice just after. Two narrow rings were the explanation, the first found round anything smaller than a giant planet.
  space: planet grey craters rings
  source: European Southern Observatory
  lesson: planetary-rings-and-roche-limit
2027-03-27:
  number: 1,000 drachmas
  title: The fine for a play that made Athens weep
  text: After Persia sacked Miletus in 494 BCE, Phrynichus put the disaster on stage. The Athenians burst into tears, says Herodotus, then fined him for reminding them of their own troubles and banned the play. Nearly every surviving Greek tragedy keeps a safer distance, in the world of myth.
  scene: ruins performing-arts coin
  source: Herodotus, Histories
  lesson: reversal-and-recognition-in-oedipus
2027-03-28:
  number: 30%
  title: How much of a QR code's data can be lost
  text: At its strongest setting, a QR code devotes more space to checking than to the message. The extra values are calculated from the data, so a phone can solve for the missing pieces. A logo in the middle is simply damage, which gets repaired on every scan.
  scene: circuit mobile-phone adhesive-bandage
  source: International Organization for Standardization
  lesson: parity-and-check-digits
2027-03-29:
  title: Pieces of Vesta sit in museum drawers
  text: No probe has brought back a sample of this asteroid, found on 29 March 1807. None needed to. A collision dug a crater nearly as wide as Vesta itself, and the splinters still reach us. About one in twenty meteorites seen to fall matches its minerals.
  space: asteroid silver
  source: NASA Dawn mission
  lesson: planet-formation-and-frost-line
2027-03-30:
  number: 10 violins
  title: What it takes to sound twice as loud as one
  text: A second violin doubles the sound energy, but adds only three decibels. Your hearing squeezes a vast range of intensities into a narrow range of sensations, and needs about ten times the energy to report double. It is one reason that orchestras hire so many violinists.
  scene: stage violin speaker-high-volume
  source: Thomas Rossing, The Science of Sound
  lesson: decibels-and-loudness
2027-03-31:
  title: Some stars in M3 look far too young
  text: This cluster is over 11 billion years old, so its hot blue stars should have died long ago. In 1953 Allan Sandage found some anyway. These blue stragglers got a second youth by pulling fresh fuel off a companion, or by merging with one.
  space: cluster cream blue
  source: ESA/Hubble
  lesson: hertzsprung-russell-diagram
