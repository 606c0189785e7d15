- id: motion-and-forces
  title: Motion and forces
  level: 1
  icon: racing-car
  goal: Predict how things speed up, fall, fly and stop.
  lessons:
    speed-and-distance: Speed and distance
    acceleration: Speeding up
    free-fall: Free fall
    projectile-range: How far does it fly?
    newtons-third-law: Forces in pairs
    friction: Friction
    inertia-and-balanced-forces: Why you lurch on the bus
    newtons-second-law: Same push, heavier trolley
    drag-and-terminal-velocity: A skydiver’s top speed
    stopping-distance: Can the car stop in time?

- id: energy-and-heat
  title: Energy and heat
  level: 2
  icon: fire
  goal: Follow energy from a roller coaster to a cooling cup of tea.
  lessons:
    work-and-gravitational-energy: The cost of a climb
    kinetic-energy: The energy of speed
    conservation-of-energy: A coaster with no engine
    power-in-watts: Could you power a kettle?
    temperature-and-absolute-zero: How cold can it get?
    specific-heat-capacity: Hot sand, cool sea
    latent-heat: Why sweat cools you
    conduction-and-convection: Why metal feels cold
    thermal-radiation: You glow in the dark
    entropy-and-second-law: Why tea never reheats itself

- id: sound-and-light
  title: Sound and light
  level: 2
  icon: rainbow
  goal: Use waves and rays to explain echoes, sirens, lenses and rainbows.
  lessons:
    wavelength-frequency-and-speed: What travels in a wave?
    speed-of-sound-and-echoes: How far off is the storm?
    doppler-effect: The passing siren
    wave-interference: Two sounds make silence
    law-of-reflection: Behind the mirror
    refraction: The straw that looks broken
    converging-lenses: How a lens makes a picture
    dispersion-and-rainbows: Inside a rainbow
    rayleigh-scattering: Why is the sky blue?
    electromagnetic-spectrum: The light you cannot see

- id: electricity-and-magnetism
  title: Electricity and magnetism
  level: 3
  icon: high-voltage
  goal: Work out simple circuits and explain how magnets and currents drive each other.
  lessons:
    static-charge: Why a balloon sticks
    coulombs-law-and-electric-fields: A push across empty space
    electric-current: What flows in a wire?
    potential-difference: Why birds survive on wires
    ohms-law: Volts, amps and ohms
    series-and-parallel-circuits: When one bulb blows
    electrical-power-and-joule-heating: Why a toaster glows
    magnetic-field-of-a-current: A magnet with a switch
    motor-effect: What makes a motor turn?
    faradays-law-of-induction: Electricity from motion

- id: relativity
  title: Einstein’s relativity
  level: 4
  icon: hourglass-not-done
  goal: Calculate how speed and gravity change time, length and energy.
  lessons:
    inertial-frames: Which train is moving?
    invariance-of-light-speed: Chasing a beam of light
    relativity-of-simultaneity: Whose “now” is it?
    time-dilation-and-lorentz-factor: Moving clocks run slow
    length-contraction: The muon’s short cut
    spacetime-diagrams-and-light-cones: A map of space and time
    twin-paradox: The younger twin
    mass-energy-equivalence: What E = mc² really says
    equivalence-principle: Inside a falling lift
    gravitational-time-dilation: Why satnav needs Einstein

- id: quantum-mechanics
  title: Quantum mechanics
  level: 5
  icon: atom-symbol
  goal: Use wavefunctions and amplitudes to predict what a measurement will show.
  lessons:
    photoelectric-effect: Light comes in lumps
    de-broglie-wavelength: The wavelength of an electron
    double-slit-probability-amplitudes: One particle, two slits
    born-rule-and-normalisation: Where will you find it?
    heisenberg-uncertainty-principle: The price of pinning it down
    schrodinger-equation-infinite-well: A particle in a box
    quantum-harmonic-oscillator: Never quite at rest
    quantum-tunnelling: Through the wall
    stern-gerlach-spin-measurement: Up, down and nothing between
    entanglement-and-bell-inequality: Putting entanglement to the test
