- id: the-sky-above
  title: The sky above you
  level: 1
  icon: crescent-moon
  goal: Explain the changes you see in the Sun, Moon and stars with your own eyes.
  lessons:
    earth-rotation-day-and-night: Why the Sun seems to rise
    axial-tilt-and-seasons: Why we have seasons
    moon-phases: The changing Moon
    solar-and-lunar-eclipses: When shadows line up
    lunar-tides: Why two tides a day?
    finding-the-celestial-poles: Steer by the stars
    seasonal-constellations: Where does Orion go?
    planets-and-retrograde-motion: When Mars goes backwards
    meteor-showers: What is a shooting star?
    light-years-and-lookback-time: Looking into the past

- id: solar-system
  title: The Solar System
  level: 2
  icon: ringed-planet
  goal: Explain why the worlds around our Sun turned out so differently.
  lessons:
    solar-system-scale-and-au: If the Sun were a football
    planet-formation-and-frost-line: Rock inside, giants outside
    giant-impact-origin-of-the-moon: Where the Moon came from
    crater-counting-and-surface-age: Telling age by craters
    venus-runaway-greenhouse: Why Venus is hottest
    mars-water-and-atmosphere-loss: Where did Mars’s water go?
    gas-giant-interiors: Could you land on Jupiter?
    tidal-heating-of-moons: An ocean under the ice
    planetary-rings-and-roche-limit: Why Saturn has rings
    kuiper-belt-and-dwarf-planets: What happened to Pluto?

- id: orbits-and-exoplanets
  title: Orbits and other worlds
  level: 3
  icon: satellite
  goal: Use gravity to plan a space flight and find planets around other stars.
  lessons:
    universal-gravitation: Your weight on other worlds
    circular-orbits-and-weightlessness: Why astronauts float
    elliptical-orbits-and-equal-areas: Why comets rush past the Sun
    keplers-third-law: How long is a planet’s year?
    escape-velocity: Fast enough to leave
    hohmann-transfer: The cheap route to Mars
    gravity-assist: Stealing speed from Jupiter
    exoplanet-transit-method: A dip in the starlight
    exoplanet-radial-velocity-method: The star that wobbles
    habitable-zone: Where could life survive?

- id: lives-of-stars
  title: The lives of stars
  level: 3
  icon: glowing-star
  goal: Read a star’s distance, temperature and fate from its light.
  lessons:
    stellar-parallax: How far is that star?
    luminosity-and-apparent-brightness: Bright, or just close?
    star-colour-and-wiens-law: Blue stars are hotter
    stellar-absorption-lines: What are stars made of?
    hertzsprung-russell-diagram: Every star on one chart
    star-formation-in-molecular-clouds: A star is born
    proton-proton-fusion: Why the Sun shines
    stellar-mass-and-lifetime: Big stars die young
    red-giants-and-white-dwarfs: How the Sun will end
    core-collapse-supernovae: Why giant stars explode

- id: black-holes-and-galaxies
  title: Black holes and galaxies
  level: 4
  icon: milky-way
  goal: Weigh dead stars, black holes and galaxies from the signals they send.
  lessons:
    degeneracy-and-chandrasekhar-limit: Too heavy to hold itself up
    neutron-stars-and-pulsar-spin: A city-sized spinning star
    schwarzschild-radius: The point of no return
    black-hole-tidal-forces: What if you fell in?
    gravitational-wave-chirps: When black holes collide
    weighing-sagittarius-a-star: The giant at our galaxy’s core
    accretion-power-and-quasars: Brighter than a galaxy
    cepheid-period-luminosity-relation: Leavitt’s cosmic ruler
    galaxy-rotation-curves: The case for dark matter
    gravitational-lensing: Weighing with bent light

- id: cosmology
  title: The whole universe
  level: 5
  icon: telescope
  goal: Model the expanding universe from its first minutes to its far future.
  lessons:
    hubble-lemaitre-law: Farther means faster
    scale-factor-and-redshift: Light stretched by space
    friedmann-equation-and-critical-density: An equation for the universe
    radiation-matter-and-lambda-eras: Three ages of the cosmos
    big-bang-nucleosynthesis: Why a quarter is helium
    recombination-and-microwave-background: The oldest light
    acoustic-peaks-and-spatial-curvature: Is space flat?
    horizon-problem-and-inflation: Why is the sky so even?
    supernova-evidence-for-acceleration: The expansion speeds up
    particle-and-cosmic-event-horizons: How far can we ever see?
