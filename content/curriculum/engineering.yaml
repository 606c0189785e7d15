- id: everyday-machines
  title: Everyday machines
  level: 1
  icon: bicycle
  goal: See how levers, gears and pistons trade distance for force.
  lessons:
    levers: Lift a rock with a stick
    inclined-planes-and-wedges: The easy way up
    screw-threads: A ramp wrapped round a rod
    wheel-and-axle: Why a big handle helps
    pulley-systems: Hoist a piano by hand
    gear-ratios: Fast gears, strong gears
    bicycle-chain-drive: Pick a gear for the hill
    cranks-and-cams: From spin to back and forth
    hydraulic-force-multiplication: The muscles of a digger
    compound-machine-efficiency: Where the effort gets lost

- id: bridges-and-materials
  title: Why bridges stand
  level: 2
  icon: bridge-at-night
  goal: Follow the forces through a bridge and spot where it could fail.
  lessons:
    tension-and-compression: Pulled or squashed?
    stress-and-cross-section: How thick a cable?
    elastic-and-plastic-deformation: Spring back or stay bent?
    beam-bending-and-i-sections: Why girders look like an I
    column-buckling: When a column bows
    truss-triangulation: The strength of triangles
    reinforced-concrete: Where does the steel go?
    suspension-bridge-load-path: Hang a road from a rope
    fatigue-and-stress-concentration: How a tiny crack grows
    factor-of-safety: How strong is strong enough?

- id: ships-planes-and-rockets
  title: Ships, planes and rockets
  level: 3
  icon: rocket
  goal: Work out what keeps a craft afloat, aloft and on its way to orbit.
  lessons:
    buoyancy-and-displacement: Why steel ships float
    ship-stability-and-righting-moment: Will it capsize?
    submarine-ballast-and-pressure: How a submarine dives
    aerofoil-lift-equation: What holds a plane up?
    angle-of-attack-and-stall: When a wing stalls
    lift-to-drag-and-glide-ratio: If the engines stop
    aircraft-control-surfaces: Pitch, roll and yaw
    rotor-torque-and-quadcopters: How a drone steers
    turbofan-thrust: Inside a jet engine
    rocket-equation-and-staging: Why rockets come in stages

- id: powering-the-world
  title: Powering the world
  level: 3
  icon: electric-plug
  goal: Compare ways to make, move and store energy, and keep a grid running.
  lessons:
    four-stroke-engine: Four strokes of an engine
    steam-cycle-and-carnot-limit: Why power stations waste heat
    fission-reactor-control: Taming a chain reaction
    hydroelectric-head-and-flow: The power of a dam
    wind-turbine-power: Why turbines are so huge
    solar-array-sizing: How many solar panels?
    heat-pump-performance: A fridge that heats a house
    transformers-and-transmission-loss: Why pylons carry high voltage
    grid-energy-storage: Saving sunshine for the night
    grid-frequency-and-load-balancing: When everyone switches on

- id: electronics
  title: Inside your gadgets
  level: 4
  icon: radio
  goal: Design small circuits that sense, time, amplify and transmit.
  lessons:
    voltage-dividers-and-sensors: Turn warmth into a voltage
    diodes-and-led-current-limiting: Light an LED safely
    rc-time-constant: A timer from two parts
    rectifiers-and-smoothing: What a charger does
    rc-low-pass-filter: Filter out the hiss
    mosfet-as-a-switch: A switch with no moving parts
    pulse-width-modulation: Dim a light by blinking it
    op-amp-negative-feedback-gain: Make a whisper bigger
    analogue-to-digital-quantisation: From volts to numbers
    amplitude-and-frequency-modulation: A voice on a radio wave

- id: signals-and-control
  title: Signals and control
  level: 5
  icon: mechanical-arm
  goal: Model a moving system and tune a controller that keeps it stable.
  lessons:
    second-order-damping-ratio: Tune a car’s suspension
    forced-vibration-and-resonance: The frequency that shakes it
    fourier-spectrum-of-vibration: Find the fault in the hum
    nyquist-sampling-and-aliasing: Wheels that spin backwards
    laplace-transfer-functions: A machine as a fraction
    poles-and-stability: Settle down or blow up?
    proportional-control-steady-state-error: Cruise control on a hill
    pid-controller-tuning: Hold a drone steady
    bode-plots-and-phase-margin: Why delay makes it wobble
    scalar-kalman-filter: Trust the sensor or the model?
