earth-hangs-still-in-lunar-sky:
  date: 2026-11-03
  title: From the Apollo landing sites, Earth never rises
  text: The Moon turns exactly once per orbit, keeping the same face towards us. So from most of that face, Earth hangs near one spot in the sky and goes through its phases there. The famous Earthrise photograph was taken from a moving spacecraft.
  space: planet blue green land clouds haze half
  lesson: moon-phases
gravity-at-space-station:
  date: 2026-11-06
  quiz: How strong is Earth's gravity at the height of the International Space Station?
  answer: About 90% of ours
  wrong: [Practically zero, About 10% of ours, About half of ours]
  why: The station is only 400 km up, barely further from Earth's centre than you are. Its crew float because they and the station are falling together, while moving sideways so fast that the ground curves away beneath them.
  scene: space astronaut satellite
  lesson: circular-orbits-and-weightlessness
brake-to-catch-up-in-orbit:
  date: 2026-11-12
  series: Driving in orbit
  title: To overtake in orbit, hit the brakes
  text: Fire your engine to chase a station ahead, and you climb into a bigger, slower orbit and fall behind. Brake, and you drop on to a shorter, quicker track. The crew of Gemini 4 tried flying straight at their target in 1965, and watched it drift away.
  scene: space rocket satellite
  lesson: hohmann-transfer
sun-harder-than-escape:
  date: 2026-11-13
  series: Driving in orbit
  title: It is easier to leave the Sun than to hit it
  text: Anything launched from Earth is already moving sideways round the Sun at 30 km a second. To fall in, it must cancel nearly all of that. To escape the Solar System for ever, it needs to add only 12.
  scene: space sun rocket
  lesson: escape-velocity
voyager-slowed-jupiter:
  date: 2026-11-14
  series: Driving in orbit
  title: Voyager stole its speed from Jupiter
  text: By swinging behind the moving planet, each probe was towed along and flung onwards, like a ball bouncing off a moving train. The energy came out of Jupiter's orbit. Being over a trillion trillion times as massive, the planet has not noticed.
  space: planet cream rust bands spot crescent
  lesson: gravity-assist
planets-hardly-twinkle:
  date: 2026-11-17
  title: If it shines steadily, it is probably a planet
  text: A star is so distant that its light reaches you as one thin beam, which moving air knocks about. A planet is a tiny disc, sending many beams by slightly different paths. They all flicker, but at different moments, so the total holds steady.
  scene: night glowing-star ringed-planet
  lesson: planets-and-retrograde-motion
closest-planet-on-average:
  date: 2026-11-21
  quiz: Averaged over time, which planet is closest to Earth?
  answer: Mercury
  wrong: [Venus, Mars, Jupiter]
  why: Venus comes nearest, but also spends long spells far away on the other side of the Sun. Mercury's small orbit never takes it far from the middle. For the same reason, it is on average the closest planet to Neptune too.
  scene: space globe-showing-americas straight-ruler
  lesson: solar-system-scale-and-au
eclipsed-moon-lit-by-sunsets:
  date: 2026-11-24
  title: An eclipsed Moon is lit by every sunset on Earth
  text: In Earth's shadow it ought to go black. But our atmosphere bends a little sunlight round the planet's edge, scattering the blue away en route. An astronaut looking back would see a thin red ring, made of all the world's dawns and dusks at once.
  space: moon rust brown
  lesson: solar-and-lunar-eclipses
sun-core-gentler-than-body:
  date: 2026-11-27
  title: Litre for litre, you make more heat than the Sun
  text: The very centre of the Sun makes about 0.3 watts per litre, while your body gives off more than one. Fusion there is so difficult that a typical proton waits billions of years for its turn. The Sun is brilliant only because it is enormous.
  space: star yellow orange flares
  lesson: proton-proton-fusion
hottest-star-colour:
  date: 2026-11-30
  quiz: Which colour are the hottest stars?
  answer: Blue
  wrong: [Red, Yellow, Orange]
  why: The hotter something is, the shorter the waves in which it glows most. A red star's surface is near 3,000 °C, and a blue one's can pass 30,000 °C. The sky uses the opposite colour code to your taps.
  scene: night telescope thermometer
  lesson: star-colour-and-wiens-law
coral-records-shorter-days:
  date: 2026-12-04
  title: Fossil corals remember a 400-day year
  text: Corals lay down a fine line each day, and those from 380 million years ago show about 400 a year. Earth spun faster then, with days of 22 hours. The tides have been acting as a brake ever since, and pushing the Moon further away.
  scene: sea coral full-moon
  lesson: lunar-tides
sun-swapped-for-black-hole:
  date: 2026-12-07
  quiz: If the Sun were swapped for a black hole of the same mass, what would Earth do?
  answer: Keep the same orbit
  wrong: [Spiral slowly inwards, Fall straight in, Be torn apart]
  why: At a given distance, the same mass has the same pull. A black hole is extreme only because it is small enough to approach very closely. This one would be 6 km wide, and we would circle it in the dark.
  space: black-hole
  lesson: schwarzschild-radius
asteroid-belt-is-empty:
  date: 2026-12-10
  title: You could cross the asteroid belt and see nothing
  text: All of its rocks together have about 3% of the Moon's mass, spread round a ring wider than the gap between Earth and the Sun. Sizeable asteroids are typically around a million kilometres apart. A probe has to aim carefully to meet even one.
  space: asteroid grey
  lesson: solar-system-scale-and-au
full-moon-rises-at-sunset:
  date: 2026-12-13
  quiz: At roughly what time does a full Moon rise?
  answer: Sunset
  wrong: [Midnight, Noon, It can be any time]
  why: We see the Moon fully lit only when it is opposite the Sun in our sky. So the two behave like the ends of a seesaw, one coming up as the other goes down. The Moon's shape always tells you its timetable.
  space: moon cream craters
  lesson: moon-phases
star-sign-hidden-on-birthday:
  date: 2026-12-16
  title: You cannot see your star sign on your birthday
  text: The signs were named for the constellations that lay behind the Sun at each time of year. They have slipped by about one place since, but yours is still lost in or near the glare. Wait six months, until Earth's night side faces it.
  scene: night birthday-cake sparkles
  lesson: seasonal-constellations
hydrogen-from-big-bang:
  date: 2026-12-20
  series: Where your atoms came from
  title: Part of every sip is 13.8 billion years old
  text: The hydrogen nuclei in water formed within the universe's first second. A few minutes later, a quarter of all ordinary matter had fused into helium, and then expansion cooled things too much to continue. The leftovers have come down to your glass unchanged.
  scene: space droplet collision
  lesson: big-bang-nucleosynthesis
carbon-needs-three-heliums:
  date: 2026-12-21
  series: Where your atoms came from
  title: Your carbon took a near-impossible triple collision
  text: Two helium nuclei stick together for less than a millionth of a billionth of a second. To make carbon, a third must strike before they part. Only the cores of ageing stars stay hot and crowded for long enough to make that routine.
  space: star red orange spots
  lesson: red-giants-and-white-dwarfs
iron-ends-a-star:
  date: 2026-12-22
  series: Where your atoms came from
  title: The metal in your blood is fatal to stars
  text: A massive star holds itself up by fusing ever heavier elements, until it reaches iron. Fusing iron releases no energy. The core collapses in under a second, and the blast that follows forges fresh iron and scatters it into the clouds that make planets.
  space: supernova red orange
  lesson: core-collapse-supernovae
heavy-stars-die-young:
  date: 2026-12-25
  quiz: The Sun will shine for 10 billion years in all. How long does a star with ten times its mass last?
  answer: About 25 million years
  wrong: [About 100 billion years, About 10 billion years, About 1 billion years]
  why: It has ten times the fuel, but its extra weight makes the core hotter, and fusion is extremely sensitive to temperature. It shines thousands of times as brightly. Every such star now shining nearby was born after the dinosaurs died.
  space: star blue white
  lesson: stellar-mass-and-lifetime
pole-star-gives-latitude:
  date: 2026-11-09
  title: Your fist can tell you how far north you are
  text: Polaris lies almost on Earth's axis, so it stands overhead at the North Pole and on the horizon at the equator. In between, its height equals your latitude. A fist at arm's length spans about 10°. Arab navigators measured it with a card on a knotted string.
  scene: night raised-fist glowing-star
  lesson: finding-the-celestial-poles
dark-sky-shows-beginning:
  date: 2026-12-28
  title: The night is dark because the universe had a start
  text: In an endless, ageless universe, every line of sight would end on a star, as every view in a deep forest ends on a trunk. The whole sky would blaze. But light has had only 13.8 billion years to travel, so most directions show no star.
  space: deep-field
  lesson: particle-and-cosmic-event-horizons
meteors-are-grains:
  date: 2026-12-31
  title: Most shooting stars are smaller than a pea
  text: A grain of comet dust can meet the air at 60 km a second. At that speed, each gram carries hundreds of times the energy of a gram of TNT. What you see, from 100 km below, is the trail of glowing gas that it leaves.
  space: meteors
  lesson: meteor-showers
moon-upside-down-in-south:
  date: 2027-01-05
  title: Argentina and Canada see the Moon opposite ways up
  text: The Moon orbits roughly above the tropics, so northerners face south to see it and southerners face north. They are like two people looking at a ceiling painting from opposite ends of a room. A waxing crescent is lit on the right for one, and the left for the other.
  space: moon craters crescent
  lesson: moon-phases
two-tides-a-day:
  date: 2027-01-14
  title: The Moon also raises a tide on the side facing away
  text: Its gravity weakens with distance. It pulls the near ocean more than it pulls the solid Earth, and the solid Earth more than the far ocean, which gets left behind. The planet is stretched both ways, so most coasts get two high tides a day.
  scene: night water-wave full-moon
  lesson: lunar-tides
far-side-gets-sunlight:
  date: 2027-01-24
  quiz: For how much of the time is the middle of the Moon's far side in sunlight?
  answer: About half
  wrong: [Never, Only during eclipses, Nearly always]
  why: The far side is hidden from Earth, but not from the Sun. It has two weeks of day and two of night, just like the near side. When we see a dark new Moon, it is noon over there.
  scene: space game:moon satellite
  lesson: moon-phases
mercury-polar-ice:
  date: 2027-02-02
  title: The planet nearest the Sun has ice
  text: Noon on Mercury can reach 430 °C. But its axis is almost perfectly upright, so sunlight never reaches the floors of craters at its poles. With no air to carry heat in, they stay cold enough to keep ice for billions of years.
  space: planet grey craters half
  lesson: axial-tilt-and-seasons
venus-morning-and-evening:
  date: 2027-02-12
  title: The morning star and the evening star are one planet
  text: Venus orbits inside Earth's path, so it never appears more than about 47° from the Sun. For months it trails the sunset, then it overtakes us and leads the dawn. Maya astronomers tabulated the whole 584-day cycle.
  space: planet cream haze crescent
  lesson: planets-and-retrograde-motion
mars-backs-up:
  date: 2027-02-21
  title: Every two years or so, Mars goes into reverse
  text: It normally creeps eastwards among the stars. But every 26 months, Earth overtakes it on the inside lane, and it seems to slip back like a lorry that you pass on a motorway. That is also when it is nearest, and so at its brightest.
  space: planet rust brown land ice
  lesson: planets-and-retrograde-motion
nearest-star-scale-model:
  date: 2027-03-03
  quiz: Shrink the Sun to a grapefruit, and Earth is 15 m away. How far off is the next star?
  answer: "4,000 km"
  wrong: [4 km, 150 km, "400,000 km"]
  why: The nearest star is about 270,000 times as far away as the Sun. Picture one grapefruit in Lagos and the next in Nairobi. On this scale, light itself would crawl along at three centimetres a second.
  scene: space tangerine glowing-star
  lesson: light-years-and-lookback-time
io-runs-late-light-speed:
  date: 2027-03-12
  title: A moon that ran late revealed the speed of light
  text: Io slips into Jupiter's shadow every 42 hours. In 1676, Ole Rømer noticed that these eclipses fell behind schedule as Earth moved away, and caught up as it returned. Io was punctual. The news simply had further to travel.
  space: moon yellow orange land
  lesson: light-years-and-lookback-time
south-pole-one-sunset:
  date: 2027-03-22
  title: The South Pole gets just one sunset a year
  text: There, Earth's spin merely carries the Sun round and round the horizon. Only our tilted journey along the orbit can raise or lower it. It spirals down for three months, takes more than a day to disappear in March, and is not seen again until September.
  scene: ice sun snowflake
  lesson: axial-tilt-and-seasons
moon-lacks-iron:
  date: 2027-03-31
  title: The Moon is missing most of its iron
  text: Earth's metal core is a third of its mass, but the Moon's is only about 2%. The leading explanation is a giant collision, after Earth's iron had already sunk. The Moon formed from the splash, which came mostly from the rocky outer layers.
  space: moon silver craters gibbous
  lesson: giant-impact-origin-of-the-moon
naked-eye-stars-still-exist:
  date: 2027-04-10
  quiz: How many of the stars that you can see unaided have died since their light set out?
  answer: Probably none
  wrong: [About a tenth, About half, Nearly all of them]
  why: Nearly all lie within a few thousand light-years, so their light is at most a few thousand years old. Stars live for millions or billions. It is like worrying that a friend has died of old age since texting this morning.
  space: cluster open white
  lesson: light-years-and-lookback-time
rockets-launch-eastwards:
  date: 2027-04-19
  title: A rocket in French Guiana is speeding before it starts
  text: Earth's spin carries the ground near the equator eastwards at about 1,670 km/h. Launch in that direction and you keep it, getting nearly 6% of orbital speed for free. That is one reason why Europe's main spaceport is in South America.
  scene: coast rocket palm-tree
  lesson: earth-rotation-day-and-night
olympus-mons-stayed-put:
  date: 2027-04-29
  title: Mars grew a giant volcano by keeping still
  text: On Earth, a moving plate slides over a hot spot and leaves a chain of volcanoes, like Hawaii. Mars has no moving plates, so the lava piled up in one place. Helped by weak gravity, Olympus Mons reached two and a half times the height of Everest.
  scene: desert volcano
  lesson: mars-water-and-atmosphere-loss
sun-moon-same-apparent-size:
  date: 2027-05-08
  title: Total eclipses will not last for ever
  text: The Sun is about 400 times as wide as the Moon and, by chance, about 400 times as far away, so one just covers the other. But the Moon is receding by nearly 4 cm a year. In many hundreds of millions of years, it will always look too small.
  space: eclipse
  lesson: solar-and-lunar-eclipses
heavier-white-dwarf-smaller:
  date: 2027-05-18
  quiz: A white dwarf gains extra mass from a neighbouring star. What happens to its size?
  answer: It shrinks
  wrong: [It grows, It stays the same]
  why: It is held up by tightly packed electrons, which push back harder only when squeezed closer. More weight therefore means a smaller star. At about 1.4 times the Sun's mass, as Chandrasekhar calculated, no amount of squeezing is enough.
  space: star white blue dwarf
  lesson: degeneracy-and-chandrasekhar-limit
sunspots-are-bright:
  date: 2027-05-27
  title: A sunspot on its own would outshine the full Moon
  text: Strong magnetic fields there choke the flow of hot gas from below, so the patch cools to about 3,500 °C. That is still hotter than a light bulb's filament. It looks black only beside the 5,500 °C surface around it.
  space: star orange yellow spots
  lesson: star-colour-and-wiens-law
neutrinos-shine-up-at-night:
  date: 2027-06-06
  title: At midnight, the Sun shines up through your bed
  text: Fusion in its core makes neutrinos, and about 60 billion cross your thumbnail every second. They have no charge and hardly interact with anything, so the whole Earth barely dims them. A detector in Japan has made a picture of the Sun by looking through the planet.
  scene: night bed sun
  lesson: proton-proton-fusion
payne-stars-are-hydrogen:
  date: 2027-06-15
  title: A student discovered what stars are made of
  text: Sunlight is crossed by so many lines from iron and calcium that astronomers assumed an Earth-like recipe. In 1925, Cecilia Payne allowed for how temperature changes the strength of each line. The metals were mere traces, and the stars were overwhelmingly hydrogen and helium.
  scene: night rainbow glowing-star
  lesson: stellar-absorption-lines
sun-pulls-moon-harder:
  date: 2027-06-25
  quiz: Which pulls harder on the Moon?
  answer: The Sun
  wrong: [Earth, They pull equally]
  why: The Sun's huge mass more than makes up for its distance, giving it about twice Earth's pull. It does not steal the Moon because it accelerates Earth almost identically. The two fall round the Sun together.
  space: moon craters half
  lesson: universal-gravitation
jupiter-metallic-hydrogen:
  date: 2027-07-04
  title: The Solar System's biggest ocean is liquid metal
  text: Descend into Jupiter and the hydrogen thickens into a fluid, with no surface to land on. Deeper still, the pressure frees its electrons, and it conducts like a metal. Currents in that vast layer drive the strongest magnetic field of any of the Sun's planets.
  space: planet cream brown bands spot half
  lesson: gas-giant-interiors
saturn-rings-thin:
  date: 2027-07-14
  title: Saturn's rings are thinner, to scale, than paper
  text: They span 270,000 km, yet in many places are only about ten metres thick. Any chunk of ice on a tilted orbit must pass through the crowd twice a lap. Collisions cancel its up-and-down motion and leave only the circling.
  space: planet gold cream bands rings gibbous
  lesson: planetary-rings-and-roche-limit
parallax-too-small-for-greeks:
  date: 2027-07-23
  title: There was once a good reason to think Earth stood still
  text: If we circle the Sun, nearby stars should shift through the year, as your thumb does when you swap eyes. Nobody could see any shift. The logic was sound, but the stars were unimaginably far away. The first reliable measurement, in 1838, matched a coin seen from several kilometres.
  scene: night thumbs-up glowing-star
  lesson: stellar-parallax
where-big-bang-happened:
  date: 2027-08-02
  quiz: Distant galaxies are rushing away in every direction. Where did the Big Bang happen?
  answer: Everywhere
  wrong: [Near our own galaxy, Beyond the furthest galaxy, In a void]
  why: All of space was hot and dense, and all of it has been stretching since. When every distance grows in proportion, observers in any galaxy see the others receding, like raisins in rising dough. It happened where you are sitting, too.
  space: deep-field orange
  lesson: hubble-lemaitre-law
earth-carbon-locked-in-rock:
  date: 2027-08-11
  title: Earth has its own Venus, locked up in limestone
  text: The two planets have broadly similar stocks of carbon dioxide. Here, rain and oceans dissolved it and laid it down as rock. Venus lost its water, so the gas stayed overhead, pressing down with 90 times the weight of our air.
  space: planet cream gold clouds haze
  lesson: venus-runaway-greenhouse
emu-in-the-sky-dust:
  date: 2027-08-21
  title: A constellation made of darkness
  text: Many Aboriginal Australian peoples trace a great emu in the black patches of the Milky Way, where the Inca saw a llama. Those patches are full of stars. They look empty because nearer clouds of dust, the raw material of future suns, block the light.
  space: galaxy edge-on cream brown
  lesson: star-formation-in-molecular-clouds
frost-line-built-giants:
  date: 2027-08-30
  title: The giant planets began where water could freeze
  text: Near the young Sun, only rock and metal could be solid, and those were scarce. Further out, abundant water froze into building material too. Planets there grew heavy enough to grab gas before it blew away, which is why ours come in two such different sizes.
  scene: space ringed-planet snowflake
  lesson: planet-formation-and-frost-line
bigger-black-hole-gentler:
  date: 2027-09-09
  quiz: Which black hole could you fall into without being torn apart at its horizon?
  answer: One of a billion Suns
  wrong: [One of ten Suns, One with the mass of Earth]
  why: What stretches you is the difference in pull between your head and feet. A giant hole's horizon is so far from its centre that two metres hardly matter. You would cross without feeling a thing, though never come back.
  space: black-hole gold
  lesson: black-hole-tidal-forces
craters-are-a-clock:
  date: 2027-09-18
  title: Earth has been hit more often than the Moon
  text: It is a bigger target with stronger gravity. Yet we know only about 200 craters here, because rain, ice and moving plates keep erasing them. A battered face means an old surface, so counting craters lets astronomers date ground that nobody has visited.
  space: moon grey craters
  lesson: crater-counting-and-surface-age
jupiter-swings-the-sun:
  date: 2027-09-28
  title: Jupiter does not quite go round the Sun
  text: Both circle their shared balance point, which lies just outside the Sun's surface. So our star swings round a small loop every 12 years, at about the speed of a top sprinter. Distant astronomers could discover Jupiter from that wobble alone.
  space: star yellow transit
  lesson: exoplanet-radial-velocity-method
most-planets-never-transit:
  date: 2027-10-07
  title: Most alien astronomers would never see Earth transit
  text: We find most planets when they cross in front of their stars. But Earth's orbit appears edge-on from only about one direction in 200. The same odds work against us, so each Earth-like orbit that we catch implies a couple of hundred that we miss.
  space: star orange transit
  lesson: exoplanet-transit-method
weight-on-uranus:
  date: 2027-10-17
  quiz: Uranus has 14.5 times Earth's mass. What would you weigh on a platform at its cloud tops?
  answer: A bit less than on Earth
  wrong: [About 4 times as much, About 14 times as much, About twice what you do now]
  why: Uranus is also four times as wide, so you would stand four times as far from its centre. Gravity weakens with the square of distance, and dividing 14.5 by 16 leaves about 90% of your usual weight.
  space: planet cyan haze rings tilted
  lesson: universal-gravitation
outer-stars-orbit-too-fast:
  date: 2027-10-26
  title: The edges of galaxies refuse to slow down
  text: Neptune travels far more slowly than Mercury, because the Sun's pull fades with distance. Vera Rubin and others found that the outskirts of spiral galaxies move just as fast as the inner parts. Most astronomers conclude that a halo of unseen matter is holding them in.
  space: galaxy blue cream
  lesson: galaxy-rotation-curves
falling-beats-fusion:
  date: 2027-11-05
  title: The brightest steady lights are powered by falling
  text: Fusion releases 0.7% of hydrogen's mass as energy. Gas spiralling into a black hole rubs and heats so fiercely that it can radiate 10% before it vanishes. By swallowing a few Suns a year, a quasar outshines its entire galaxy.
  space: black-hole jets
  lesson: accretion-power-and-quasars
webb-sees-stretched-light:
  date: 2027-11-14
  title: To see the first galaxies, a telescope must be frozen
  text: Their light set out as ultraviolet, but expanding space has stretched it more than tenfold, into infrared. Anything warm glows in infrared too. So the James Webb telescope hides behind a sunshade as big as a tennis court, at below −220 °C.
  space: deep-field red
  lesson: scale-factor-and-redshift
star-heats-as-it-loses-energy:
  date: 2027-11-24
  quiz: A newborn star has no fusion yet, and keeps radiating heat into space. What does its core do?
  answer: It gets hotter
  wrong: [It gets cooler, It stays the same]
  why: Losing energy lets gravity squeeze the star smaller, and the squeezing releases more heat than was lost. So the more it radiates, the hotter it becomes. That goes on until the core is hot enough for fusion to begin.
  space: nebula lobes orange blue
  lesson: star-formation-in-molecular-clouds
neutron-star-see-its-back:
  date: 2027-12-03
  title: You could see the back of a neutron star from the front
  text: It packs more than the Sun's mass into a ball as wide as a city. Gravity there is so strong that light leaving part of the far side curves round towards you. About three-quarters of its surface is in view at once, including both poles.
  space: pulsar
  lesson: gravitational-lensing
faint-supernovae-acceleration:
  date: 2027-12-13
  title: They tried to measure the universe's brakes
  text: In the 1990s, two teams used exploding stars of known brightness to find how quickly gravity was slowing cosmic expansion. The distant ones were too faint, and so too far away. The expansion was speeding up. The cause, named dark energy, is still unexplained.
  space: supernova blue white
  lesson: supernova-evidence-for-acceleration
northern-winter-is-shortest:
  date: 2027-12-22
  title: The four seasons are not the same length
  text: From the December solstice to the March equinox is 89 days, while June's solstice to September's equinox takes nearly 94. Earth is on the part of its oval orbit nearest the Sun, where it moves fastest. The north gets a shorter winter, and the south a shorter summer.
  space: planet blue green land clouds ice tilted
  lesson: elliptical-orbits-and-equal-areas
