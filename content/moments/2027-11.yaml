2027-11-01:
  number: 9 pm
  title: We know the hour of an earthquake in 1700
  text: Coastal peoples of north-west America told of a winter night when the ground shook and the sea came in. Drowned cedars there grew their last ring in 1699. Japanese officials recorded a tsunami with no earthquake. Subtract its ten-hour crossing, and you get the evening of 26 January.
  scene: night water-wave evergreen-tree
  source: US Geological Survey
  lesson: tsunami-formation
2027-11-02:
  title: One of the biggest spirals went unseen until 1986
  text: Malin 1 is about six times as wide as the Milky Way, but its stars are spread so thinly that its disc is far dimmer than the natural glow of the night sky. Its discovery was a warning that catalogues list what is easy to see.
  space: galaxy purple cream
  source: Anglo-Australian Observatory
  lesson: luminosity-and-apparent-brightness
2027-11-03:
  number: 5 times
  title: Bread wheat has far more DNA than you do
  text: It is three species in one. Two wild grasses crossed, and their offspring kept all the chromosomes of both. Some 9,000 years ago, in farmers' fields, that hybrid crossed with a third. The newcomer brought genes for the stretchy dough that lets a loaf rise.
  scene: meadow bread dna
  source: International Wheat Genome Sequencing Consortium
  lesson: cereal-grain-structure
2027-11-04:
  number: 20 years
  title: Japan's ancient shrine is never allowed to get old
  text: At Ise, carpenters build an exact copy on the plot next door, then take the original down. The custom dates from 690, with one long lapse. Bare cypress posts set in the ground soon decay, but the skills last, because every generation gets to practise them.
  scene: forest shinto-shrine carpentry-saw
  source: Ise Jingu
  lesson: ship-of-theseus
2027-11-05:
  title: The Methuselah star is almost free of iron
  text: HD 140283, just 200 light-years away, has less than a hundredth of the Sun's share. The universe began with no iron at all, and each generation of exploding stars has added some. So this one must have formed very early, around 12 billion years ago or more.
  space: star cream
  source: ESA/Hubble
  lesson: stellar-absorption-lines
2027-11-06:
  number: 400 pixels
  title: An early neural network learned with electric motors
  text: Frank Rosenblatt's Perceptron, demonstrated in 1960, looked at letters through a 20 by 20 grid of light sensors. The strength of each adjustable connection was a knob, and after a wrong answer, motors turned the knobs slightly. Today's networks still learn by nudging weights, billions at a time.
  scene: network control-knobs eye
  source: Smithsonian National Museum of American History
  lesson: perceptron-learning-rule
2027-11-07:
  number: 0.1 grams
  title: Marie Curie's reward for boiling down tonnes of ore
  text: Pitchblende was more radioactive than its uranium could explain, so it had to hide something stronger. Curie, born today in 1867, spent four years extracting this pinch of radium chloride. Radium behaves almost exactly like barium, and only crystallising the mixture over and over would part them.
  scene: lab scientist radioactive
  source: Musée Curie
  lesson: periodic-table-groups-and-trends
2027-11-08:
  title: We have filmed four planets circling HR 8799
  text: Most planets of other stars are lost in the glare. These giants orbit far out, and are so young that they still glow with the heat of their formation. Pictures taken since 2008 show them creeping along, with the inner ones moving fastest, just as Kepler would expect.
  space: planet red brown bands haze
  source: W. M. Keck Observatory
  lesson: keplers-third-law
2027-11-09:
  number: 18 plays
  title: The Shakespeare that we nearly lost
  text: When he died, half his plays had never been printed, including Macbeth, Twelfth Night and The Tempest. Scripts belonged to the acting company, and were working papers that seldom survived. In November 1623, two fellow actors brought them out in one large book, the First Folio.
  scene: stage closed-book performing-arts
  source: Folger Shakespeare Library
  lesson: recurring-imagery-in-macbeth
2027-11-10:
  number: 27,572
  title: The wires in each cable of the Golden Gate Bridge
  text: No crane could have lifted a finished cable, so wheels shuttled across the strait for six months, paying out wire thinner than a pencil. Steel drawn that fine is far stronger than a thick bar. And a crack in one wire has no way to spread into the next.
  scene: coast bridge-at-night thread
  source: Golden Gate Bridge, Highway and Transportation District
  lesson: suspension-bridge-load-path
2027-11-11:
  title: Tycho's star proved that the heavens change
  text: On 11 November 1572, Tycho Brahe saw a new star in Cassiopeia. European scholars held that nothing beyond the Moon could alter. But anything nearer would shift against the other stars as the night wore on, and he measured no shift at all. It was a supernova.
  space: supernova yellow green
  source: Tycho Brahe, De nova stella
  lesson: stellar-parallax
2027-11-12:
  number: 24.2 hours
  title: Your body's day is slightly too long
  text: Volunteers who lived for weeks in dim light, with no clues to the time, kept a rhythm averaging this length. So the clock in your brain needs resetting daily, and morning light does the job. It is one reason that flying west is usually easier than flying east.
  scene: night person-in-bed alarm-clock
  source: Harvard Medical School
  lesson: two-process-model-of-sleep
2027-11-13:
  number: "1648"
  title: A loan written on goatskin is still paying interest
  text: A Dutch water board borrowed for river works that year, and promised interest for ever. The dykes still need tending, so its successor still pays. In 2015, Yale University collected twelve years' worth, €136.20. The sum was fixed, and centuries of inflation have done the rest.
  scene: chart scroll goat euro-banknote
  source: Beinecke Library, Yale University
  lesson: inflation-and-purchasing-power
2027-11-14:
  title: Sedna was last this close when farming began
  text: This deep red world, found on 14 November 2003, takes about 11,000 years to orbit the Sun. It dawdles through the far part of its long oval, and is detectable only during the brief, close swing. Catching one there suggests that many more are out of sight.
  space: planet red rust land gibbous
  source: California Institute of Technology
  lesson: elliptical-orbits-and-equal-areas
2027-11-15:
  number: 30 paintings
  title: Monet could not stop painting one cathedral
  text: In 1892 and 1893 he rented rooms facing Rouen Cathedral, and kept up to 14 canvases going in a day, swapping whenever the light shifted. The stone comes out blue, pink, gold and grey. Holding the building constant let him show his real subject, the light.
  scene: studio church artist-palette sun-behind-cloud
  source: Musée d'Orsay
  lesson: impressionist-light-and-broken-colour
2027-11-16:
  number: 50 micrograms
  title: How far the kilogram drifted from its own copies
  text: From 1889, the kilogram was one metal cylinder in a vault near Paris. Its copies slowly came to disagree with it, yet by definition it could not be wrong. On 16 November 2018, nations voted to base the unit on Planck's constant, which cannot be scratched or get dirty.
  scene: lab balance-scale locked-with-key
  source: International Bureau of Weights and Measures
  lesson: photoelectric-effect
2027-11-17:
  title: The night the Leonids fell like snow
  text: In November 1833, North Americans woke to tens of thousands of meteors an hour. All streamed from one point in Leo, as parallel rails seem to spread from the horizon. That point moved with the stars through the night, showing that meteors come from space, not from the weather.
  space: meteors gold
  source: International Meteor Organization
  lesson: meteor-showers
2027-11-18:
  number: 12 months
  title: The age by which a baby's ears have specialised
  text: At six months, babies in English-speaking homes could tell apart two Hindi t sounds that baffled English-speaking adults. By their first birthday, most no longer did, while Hindi-learning babies still could. The loss is progress. Ignoring differences that never change a word makes words easier to recognise.
  scene: ripples baby ear
  source: Werker and Tees, Infant Behavior and Development
  lesson: phonemes-and-minimal-pairs
2027-11-19:
  title: Janus swaps orbits with its twin every four years
  text: Its path round Saturn is only 50 km from that of Epimetheus, less than the width of either moon. As the inner one catches up, their pull lifts it into a higher, slower orbit and drops the other into a lower, faster one. They part without ever passing.
  space: asteroid silver
  source: NASA Cassini mission
  lesson: keplers-third-law
2027-11-20:
  number: 4 sprouts
  title: Mencius found the start of goodness beside a well
  text: Anyone who saw a child about to fall in, he argued, would feel a jolt of alarm before any thought of reward. So compassion is inborn, along with shame, respect and a sense of right. He saw them as mere beginnings, which wither unless they are tended.
  scene: meadow seedling child
  source: The Mencius
  lesson: confucian-roles-and-ritual
2027-11-21:
  title: A black hole in Perseus hums a B flat
  text: Sound cannot cross a vacuum, but the Perseus cluster of galaxies is filled with thin, hot gas. Jets from its central black hole blow bubbles in it, sending out ripples of pressure about ten million years apart. That is a note 57 octaves below middle C.
  space: black-hole pink purple jets
  source: NASA Chandra X-ray Observatory
  lesson: wavelength-frequency-and-speed
2027-11-22:
  number: 5,040
  title: Bell-ringers play every order instead of a tune
  text: An English church bell swings full circle and takes about two seconds to come round, far too unwieldy for melody. It can only be moved one place earlier or later in the sequence. So ringers weave through all the possible orders of seven bells, which takes three hours.
  scene: sky bell shuffle-tracks-button
  source: Central Council of Church Bell Ringers
  lesson: counting-combinations
2027-11-23:
  title: M49 is golden because it has stopped making stars
  text: Blue stars live only briefly, so a galaxy stays blue only while it keeps replacing them. This giant in Virgo has plenty of gas, but at millions of degrees it is too hot to collapse. What remains is the mellow light of stars billions of years old.
  space: galaxy cream gold elliptical
  source: ESA/Hubble
  lesson: star-colour-and-wiens-law
2027-11-24:
  number: 3.2 million
  title: The years since Lucy walked through Ethiopia
  text: Her skeleton was found on 24 November 1974. Her thigh bone slants inwards to the knee, as yours does, placing the foot under the body at each step. Yet her kind had brains little bigger than a chimpanzee's. Our ancestors stood up long before they grew clever.
  scene: desert footprints bone
  source: National Museum of Ethiopia
  lesson: hominin-evolution
2027-11-25:
  number: 5 solids
  title: There will never be a sixth Platonic solid
  text: At least three identical, regular faces must meet at each corner, with angles totalling less than 360°, or it cannot fold up. That allows three, four or five triangles, three squares or three pentagons, and nothing else. Euclid ended his Elements with this argument, and gamers roll the results.
  scene: chalkboard game-die gem-stone
  source: Euclid, Elements
  lesson: polygon-angles-and-tessellation
2027-11-26:
  title: Biela's Comet split in two, then came back as sparks
  text: In 1846 astronomers watched it become twins, and after 1852 neither was seen again. Then, in late November 1872, Earth crossed its orbit and thousands of meteors fell every hour. Each pass by the Sun had boiled off more of the ice that held it together.
  space: comet gold cyan
  source: Royal Astronomical Society
  lesson: meteor-showers
2027-11-27:
  number: 56 hours
  title: The time it took to crack a government cipher
  text: In 1998, campaigners built a machine that tried 90 billion keys a second against DES, the US standard. Its successor's keys are at least 128 bits long instead of 56. Each extra bit doubles the search, so that machine would now need billions of times the age of the universe.
  scene: circuit unlocked key
  source: Electronic Frontier Foundation
  lesson: symmetric-ciphers-and-key-space
2027-11-28:
  title: The first pulsar was nicknamed Little Green Men
  text: On 28 November 1967, research student Jocelyn Bell resolved a smudge on her radio charts into pulses 1.3 seconds apart. They were so regular that they seemed artificial. Then she found a second source elsewhere in the sky. Two civilisations both signalling to Earth was too much to believe.
  space: pulsar green cyan
  source: University of Cambridge
  lesson: neutron-stars-and-pulsar-spin
2027-11-29:
  number: 10 to 1
  title: A shipwreck carried the recipe for bronze
  text: A vessel that sank off Uluburun, Türkiye, around 1300 BCE held ten tonnes of copper and one of tin, just the proportions for the alloy. The two metals are seldom found together. The region's armies therefore depended on trade routes thousands of kilometres long.
  scene: sea anchor amphora dagger
  source: Institute of Nautical Archaeology
  lesson: late-bronze-age-collapse
2027-11-30:
  title: On HD 80606 b, summer arrives in six hours
  text: This giant planet has an orbit like a comet's. Every 111 days it swoops nearly 30 times closer to its star, so the light on it grows about 800 times stronger. The Spitzer telescope watched its atmosphere heat by some 700 degrees in a quarter of a day.
  space: planet blue red bands haze crescent
  source: NASA Spitzer Space Telescope
  lesson: elliptical-orbits-and-equal-areas
