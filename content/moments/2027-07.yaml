2027-07-01:
  number: 2,750 to 1
  title: Brazil beat inflation with an imaginary currency
  text: In early 1994, prices were rising over 40% a month, partly because everyone expected them to. So goods were labelled in a steady, made-up unit, and paid for in old money at a daily rate. On 1 July, with people used to stable labels, that unit became a currency, the real.
  scene: chart label money-with-wings
  source: Central Bank of Brazil
  lesson: money-printing-and-hyperinflation
2027-07-02:
  title: From Alpha Centauri, the Sun is part of Cassiopeia
  text: Travel to the nearest star system and most constellations would look much the same, because their stars are tens or hundreds of times further off than your journey. But Cassiopeia's W would have gained an extra stroke, ending in a bright yellowish star. You would be looking at home.
  space: star yellow orange pair
  source: European Space Agency Hipparcos mission
  lesson: stellar-parallax
2027-07-03:
  number: 26 million
  title: The knots in the Ardabil Carpet
  text: Finished in Iran around 1540, it has over 50 hand-tied knots in each square centimetre. A knot works like a pixel, so smooth curves demand a great many. Coarser rugs favour diamonds and zigzags for the same reason that early video games looked blocky.
  scene: studio yarn knot
  source: Victoria and Albert Museum
  lesson: islamic-geometric-patterns
2027-07-04:
  title: NASA hit Comet Tempel 1 to see inside it
  text: On 4 July 2005, a 370 kg probe struck it at ten kilometres a second, throwing up ice and dust as fine as talc. The probe was weighted with copper. Comets contain hardly any, so scientists could ignore that metal's signature in the light of the debris.
  space: comet silver white
  source: NASA Deep Impact mission
  lesson: flame-tests-and-atomic-emission
2027-07-05:
  number: 190 a second
  title: A bat's calls in the instant before a catch
  text: Each echo is one snapshot of a dodging insect. As the gap closes, echoes return sooner, so the bat can call more often without confusing them. Daubenton's bat drives this final buzz with throat muscles among the fastest known in any mammal.
  scene: night bat mosquito
  source: University of Southern Denmark
  lesson: speed-of-sound-and-echoes
2027-07-06:
  number: "641"
  title: The divisor that proved Fermat wrong
  text: Start with 2, keep squaring, and add one to each result. You get 3, 5, 17, 257 and 65,537, all prime, and Fermat believed that the pattern never failed. In 1732 Euler split the very next one, 4,294,967,297. Five examples in a row are not a proof.
  scene: chalkboard divide collision
  source: Hardy and Wright, An Introduction to the Theory of Numbers
  lesson: prime-factorisation
2027-07-07:
  title: The Cartwheel Galaxy is a ripple from a direct hit
  text: Some 400 million years ago, a smaller galaxy plunged through the middle of a spiral. Its gravity sent a wave spreading outwards, as a stone does in a pond. The wave squeezes gas into hot new stars, making a blue ring wider than the Milky Way.
  space: nebula blue gold ring
  source: ESA/Hubble
  lesson: star-formation-in-molecular-clouds
2027-07-08:
  number: 24 of 256
  title: The forms of syllogism that actually work
  text: Using “all”, “no”, “some” and “some are not”, there are 256 ways to build the classic argument of two premises and a conclusion. Traditional logic accepts fewer than a tenth. Many of the rest sound fine, because we tend to check whether we like the conclusion, not whether it follows.
  scene: ruins puzzle-piece check-mark-button
  source: Stanford Encyclopedia of Philosophy
  lesson: validity-and-soundness
2027-07-09:
  title: Nobody can predict next year's sunrise on Hyperion
  text: This spongy-looking moon of Saturn has no steady spin. It is lopsided, and Titan keeps its orbit oval, so Saturn twists it differently on every pass. The tiniest error in measuring its tumble grows until, within months, the forecast is worthless.
  space: asteroid gold
  source: NASA Cassini mission
  lesson: elliptical-orbits-and-equal-areas
2027-07-10:
  number: 660 tonnes
  title: The steel ball that steadies a skyscraper
  text: It hangs near the top of Taipei 101, on cables cut to make it swing at the tower's own natural rhythm. When a typhoon sets the building swaying, the ball lags behind and pumps giant shock absorbers. They turn the unwanted motion into heat.
  scene: sky office-building yellow-circle
  source: Council on Tall Buildings and Urban Habitat
  lesson: forced-vibration-and-resonance
2027-07-11:
  number: 25,000 streets
  title: Learning London reshapes a taxi driver's brain
  text: Trainees spend three or four years memorising the city. Researchers scanned a group before and after. In those who qualified, the back of the hippocampus, which handles mental maps, had grown. It had been no bigger at the start, so the studying came first.
  scene: city taxi brain
  source: University College London
  lesson: cortical-maps-and-plasticity
2027-07-12:
  title: Vega is hotter at its poles than its equator
  text: The Sun takes nearly a month to turn, but Vega takes less than a day. The spin makes its middle bulge, lifting that gas further from the core and leaving it over 1,000 degrees cooler. It looks round only because one pole points almost straight at us.
  space: star cyan
  source: Georgia State University CHARA Array
  lesson: star-colour-and-wiens-law
2027-07-13:
  number: 150,000
  title: The flowers picked for one kilogram of saffron
  text: The spice is only the crocus's three red stigmas, the parts that catch pollen, and each is plucked by hand. They never get to do their job anyway. With three sets of chromosomes, the plant cannot make seed, so growers multiply it by dividing its corms.
  scene: meadow tulip curry-rice
  source: Royal Botanic Gardens, Kew
  lesson: flower-anatomy
2027-07-14:
  number: 7 prisoners
  title: All that the crowd found inside the Bastille
  text: On 14 July 1789, the dreaded fortress held four forgers, two men judged insane and one aristocrat locked up at his family's request. Freeing them was never the main aim. Parisians had seized thousands of muskets that morning, and the Bastille was where the gunpowder was.
  scene: paper castle old-key
  source: Bibliothèque nationale de France
  lesson: french-revolution
2027-07-15:
  title: On Mars, the sunsets are blue
  text: The daytime sky is the colour of butterscotch, because the thin air is full of rusty dust. Those grains are just the right size to scatter blue light forwards, close to its original path. So when the Sun is low, it sinks inside a cool blue halo.
  space: planet rust brown land ice
  source: NASA Jet Propulsion Laboratory
  lesson: rayleigh-scattering
2027-07-16:
  number: 99%
  title: The share of a proton's mass that is not its quarks
  text: Add up the three quarks in a proton and you get about one hundredth of its mass. The rest is energy, in their frantic motion and in the field that traps them. Energy has mass, as Einstein said, and that is most of what your bathroom scales measure.
  scene: chalkboard atom-symbol balance-scale
  source: CERN
  lesson: mass-energy-equivalence
2027-07-17:
  title: Jupiter tore this comet up, then swallowed it
  text: In 1992, Shoemaker–Levy 9 passed so close that Jupiter pulled noticeably harder on its near side than its far side. It came apart into 21 pieces. This week in 1994 they struck one after another, leaving dark bruises as wide as Earth.
  space: comet rust cream
  source: NASA Jet Propulsion Laboratory
  lesson: planetary-rings-and-roche-limit
2027-07-18:
  number: 72 scales
  title: South India's complete table of parent ragas
  text: Carnatic theorists built it by pure counting. Fix the first and fifth notes. There are six ways to choose the second and third, two for the fourth, and six for the last pair. Multiplying produced scales that nobody had yet sung, and composers then wrote for them.
  scene: stage long-drum musical-score
  source: Grove Music Online
  lesson: hindustani-raga
2027-07-19:
  title: The Trifid shows three kinds of nebula at once
  text: Its pink part is hydrogen, made to glow by a very hot star. Its blue part is dust, which merely scatters starlight. The black lanes that split it are dust too, lying in front of the glow. What a cloud looks like depends on where the lamp is.
  space: nebula blue pink
  source: European Southern Observatory
  lesson: rayleigh-scattering
2027-07-20:
  number: 4 kilobytes
  title: The working memory that landed on the Moon
  text: On 20 July 1969, Apollo 11's computer was swamped by needless radar signals, and raised five alarms during the descent. Its software had been designed to restart, drop the least important jobs and carry on with steering. So Mission Control could tell the crew to keep going.
  scene: space full-moon pager
  source: MIT Instrumentation Laboratory
  lesson: operating-system-time-slicing
2027-07-21:
  number: −89.2 °C
  title: The coldest air that a thermometer has recorded
  text: It was measured at Vostok Station, Antarctica, on 21 July 1983. The site is 3,500 metres up, far from the sea, and had seen no sun for three months. With no cloud to send heat back and little wind to stir the air, the snow just kept radiating.
  scene: ice cold-face thermometer
  source: World Meteorological Organization
  lesson: altitude-pressure-and-temperature
2027-07-22:
  number: 80+ clicks
  title: One language has more clicks than English has sounds
  text: Taa, spoken in Botswana and Namibia, starts from five basic clicks. A click uses only air trapped in the mouth, which leaves the throat and nose free. So each can be voiced, hummed, breathed or cut short, and every combination counts towards a different word.
  scene: desert speaking-head speaker-high-volume
  source: Ladefoged and Maddieson, The Sounds of the World's Languages
  lesson: consonant-place-manner-and-voicing
2027-07-23:
  title: KELT-9b is a planet hotter than most stars
  text: It circles a blue-white star every 36 hours, always showing it the same face. That side reaches about 4,300 °C, while the commonest stars manage only 3,000 or so. Molecules are ripped apart there, and iron drifts through the sky as a gas.
  space: planet yellow orange bands haze gibbous
  source: NASA Exoplanet Archive
  lesson: thermal-radiation
2027-07-24:
  number: 60%
  title: The share of Machu Picchu's work that is hidden
  text: By engineers' estimates, most of the effort went underground, into foundations and drains. The ridge gets nearly two metres of rain a year. Each terrace is layered with soil, sand and broken rock, so water sinks away gently instead of carrying the town down the mountain.
  scene: mountains rock cloud-with-rain llama
  source: American Society of Civil Engineers
  lesson: inca-dry-stone-masonry
2027-07-25:
  number: 14 million
  title: The pictures sorted by hand so machines could see
  text: For ImageNet, begun in 2007, about 49,000 online workers labelled photographs. Fei-Fei Li's bet was that learning programs were starved of examples. In 2012 a neural network of a decades-old kind, trained on over a million of them, beat every rival by a wide margin.
  scene: network camera dog-face cat-face
  source: Stanford Vision Lab
  lesson: features-and-labels
2027-07-26:
  title: The cluster M4 is dated by its cinders
  text: A white dwarf makes no new heat, so it cools at a predictable rate, like a cup of tea. The Hubble telescope stared at this cluster for days to find the dimmest ones. They gave an age of 12 to 13 billion years, and the universe must be older still.
  space: cluster orange white
  source: Space Telescope Science Institute
  lesson: red-giants-and-white-dwarfs
2027-07-27:
  number: 0.03 seconds
  title: The time that an airbag takes to fill
  text: No pump is that quick, so the gas is made on the spot. In the classic design, a spark sets off a handful of sodium azide, which falls apart into some 60 litres of nitrogen. The bag is already deflating as you hit it, which is what cushions you.
  scene: lab automobile balloon
  source: American Chemical Society
  lesson: ideal-gas-law
2027-07-28:
  number: 282 nights
  title: The oldest big copy of the Nights stops early
  text: The Syrian manuscript behind Europe's first translation breaks off in mid-story. “A thousand and one” may just have meant “endless”, but readers wanted the full count, so editors went looking for more. Aladdin and Ali Baba came from Hanna Diyab, a young storyteller from Aleppo, in 1709.
  scene: night person-genie open-book
  source: Bibliothèque nationale de France
  lesson: thousand-and-one-nights-frame-story
2027-07-29:
  title: Eris is the reason that Pluto was demoted
  text: Announced on 29 July 2005, this frosty world is nearly Pluto's size and 27% heavier. Either it was a tenth planet, with more sure to follow, or Pluto was not a ninth. After the quarrel, it was named for the Greek goddess of discord.
  space: planet white silver land
  source: International Astronomical Union
  lesson: kuiper-belt-and-dwarf-planets
2027-07-30:
  number: 5% to 0
  title: Mobile phones stopped Kerala wasting its fish
  text: Sardine boats used to guess which beach market to land at. One would be glutted, with fish dumped, while buyers went without a few kilometres away. From 1997, as phone masts spread along the coast, crews rang ahead. Prices evened out and the waste all but vanished.
  scene: coast fish mobile-phone
  source: Robert Jensen, Quarterly Journal of Economics
  lesson: market-equilibrium
2027-07-31:
  title: One of Stephan's Quintet is an impostor
  text: Five galaxies seem to huddle together in Pegasus. Four really are tangling with one another, about 290 million light-years away. The fifth has a far smaller redshift, which puts it seven times closer. It merely happens to lie along the same line of sight.
  space: deep-field gold cyan
  source: ESA/Hubble
  lesson: hubble-lemaitre-law
