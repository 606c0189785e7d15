train-wheels-are-cones:
  date: 2026-11-01
  title: Trains steer because their wheels are cones
  text: Both wheels are fixed to one axle, yet on a bend the outer one must travel further. So each is slightly tapered. As the train drifts outwards, the outer wheel rides on its wider part and the inner on its narrower part, and the pair turns itself.
  scene: mountains locomotive
  lesson: wheel-and-axle
boat-on-an-aqueduct:
  date: 2026-11-04
  quiz: A 20-tonne boat glides on to a canal bridge. How much extra weight does the bridge carry?
  answer: None at all
  wrong: [20 tonnes, About 10 tonnes, 40 tonnes]
  why: A floating boat pushes aside exactly its own weight of water, which moves off along the canal. The depth on the bridge stays the same, so the pressure on its floor does too.
  scene: meadow motor-boat
  lesson: buoyancy-and-displacement
quebec-bridge-own-weight:
  date: 2026-11-07
  series: Learning from failure
  title: The bridge that could not carry itself
  text: The designers of the Quebec Bridge lengthened its span by 61 metres without recalculating its weight. In 1907, during construction, its lower struts began to bow. A squeezed strut that bends gives the load more leverage to bend it further. They buckled, and 75 workers died.
  scene: blueprint building-construction balance-scale
  lesson: column-buckling
welded-tanker-cold-steel:
  date: 2026-11-08
  series: Learning from failure
  title: The new ship that snapped in half at the dock
  text: On a cold night in 1943, the tanker Schenectady broke in two in calm water. Its steel turned brittle at low temperatures, and its hull was welded into one piece. In a riveted ship, a crack usually stops at the edge of a plate.
  scene: ice ship snowflake
  lesson: elastic-and-plastic-deformation
walkway-rod-doubled-load:
  date: 2026-11-09
  series: Learning from failure
  title: Two short rods are not the same as one long one
  text: Two hotel walkways in Kansas City were meant to hang from the same long rods, like climbers gripping one rope. A late change hung the lower from the upper, like one climber gripping the other's ankles. The load on the top joints doubled. In 1981 they failed, killing 114.
  scene: blueprint nut-and-bolt warning
  lesson: factor-of-safety
bookcase-back-panel:
  date: 2026-11-13
  title: Why a flimsy back panel holds up your bookcase
  text: A rectangle can lean into a diamond without any side changing length, so only its joints resist. To lean, though, one diagonal must grow. A thin sheet nailed across the back refuses to stretch, which turns the wobbly rectangle into rigid triangles.
  scene: blueprint books triangular-ruler
  lesson: truss-triangulation
airliner-glide-distance:
  date: 2026-11-16
  quiz: An airliner loses all engine power at a height of 10 km. Roughly how far can it glide?
  answer: 150 km
  wrong: [5 km, 25 km, "1,000 km"]
  why: Wings need airflow, and a gentle descent supplies it. An airliner's lift is 15 to 20 times its drag, so it travels that many metres for each one it sinks. In 2001, a jet with no fuel glided about 120 km to the Azores.
  scene: sky airplane
  lesson: lift-to-drag-and-glide-ratio
toughened-glass-is-squeezed:
  date: 2026-11-19
  title: Toughened glass is at war with itself
  text: Its surfaces are chilled first. The core then cools and shrinks, squeezing them so tightly that scratches cannot open into cracks. But if one does reach the stretched core, all the stored energy is released, and the whole pane bursts into little cubes.
  scene: blueprint window hammer
  lesson: tension-and-compression
lift-counterweight:
  date: 2026-11-22
  title: An empty lift would fall upwards
  text: At the other end of its cables hangs a counterweight as heavy as the car plus nearly half a full load. The motor then has to move only the difference. With few passengers, its hard work is in pulling you down.
  scene: city elevator balance-scale
  lesson: pulley-systems
heat-pump-output:
  date: 2026-11-25
  quiz: A typical heat pump uses 1 kWh of electricity. How much heat does it deliver?
  answer: About 3 kWh
  wrong: [About 0.5 kWh, About 0.9 kWh, Just 1 kWh]
  why: It moves heat as well as making it. A fluid colder than the outdoor air soaks up warmth, and compressing that fluid makes it hot enough to heat a room. The extra energy comes from outside, even in winter.
  scene: ice house electric-plug
  lesson: heat-pump-performance
zip-is-three-wedges:
  date: 2026-11-28
  title: A zip is three wedges in a box
  text: Its teeth are very hard to join or part with your fingers. Inside the slider, two angled walls press them together, and a central wedge prises them apart on the way back. Each turns a long, gentle pull into a short, strong sideways push.
  scene: studio game:zipper jeans
  lesson: inclined-planes-and-wedges
spokes-work-by-pulling:
  date: 2026-11-29
  title: You ride on wires that you could bend by hand
  text: A bicycle spoke would buckle under a few kilograms. So each is tightened until it pulls with the weight of about 100 kg. When you climb on, the lowest spokes merely lose some of that tension. They never have to push at all.
  scene: sky bicycle
  lesson: tension-and-compression
left-pedal-reverse-thread:
  date: 2026-12-01
  title: Your bicycle's left pedal screws in backwards
  text: As you ride, each pedal's spindle rolls very slightly round inside its threaded hole, like a pencil stirred inside a loose fist. On the right, this creeping tightens an ordinary thread. On the left it would undo one, so that thread is cut the other way.
  scene: meadow bicycle wrench
  lesson: screw-threads
dam-thickness-and-lake-length:
  date: 2026-12-04
  quiz: Two identical dams hold equally deep lakes, 1 km and 100 km long. Which is pushed harder?
  answer: Both are pushed equally
  wrong: [The one with the long lake, The one with the short lake]
  why: The pressure of still water depends only on depth. Water far upstream is held up by the lake bed and adds nothing to the push. Depth is also why a dam is thickest at the bottom.
  scene: mountains water-wave brick
  lesson: hydroelectric-head-and-flow
grid-frequency-shows-demand:
  date: 2026-12-07
  series: Balancing the grid
  title: Your kettle slows every generator on the grid
  text: Wires store almost no energy, so the instant you switch on, the extra comes from the spin of the power stations' generators. They all slow by a tiny amount. Controllers watch the mains frequency sag, and add power to bring it back.
  scene: city teapot high-voltage
  lesson: grid-frequency-and-load-balancing
pumped-storage-mountain:
  date: 2026-12-08
  series: Balancing the grid
  title: The power station that uses more than it makes
  text: Dinorwig, inside a Welsh mountain, was built to pump water uphill when electricity is plentiful and let it fall when demand jumps. About a quarter of the energy is lost. It is worth it, because falling water can reach full power in seconds.
  scene: mountains battery droplet
  lesson: grid-energy-storage
black-start-small-generator:
  date: 2026-12-09
  series: Balancing the grid
  title: Most power stations cannot start without power
  text: Their pumps, fans and controls all run on electricity. So after a total blackout, the grid is relit like a fire. A small diesel generator starts a hydroelectric plant, which wakes a bigger station, while customers are added gradually to keep supply and demand matched.
  scene: night candle factory
  lesson: grid-frequency-and-load-balancing
plank-on-edge-stiffness:
  date: 2026-12-13
  quiz: A plank is four times as wide as it is thick. How much stiffer is it when turned on its edge?
  answer: 16 times
  wrong: [4 times, 2 times, No stiffer]
  why: Bending stretches one face and squeezes the other. On edge, the wood is four times as far from the middle, so it must stretch four times as much and resists with four times the leverage. Floor joists stand on edge for this reason.
  scene: blueprint wood carpentry-saw
  lesson: beam-bending-and-i-sections
cars-built-to-crumple:
  date: 2026-12-17
  title: A safe car is designed to be wrecked
  text: In a crash, you must lose all your speed in whatever distance is available. A front end that folds by 60 cm stops the cabin with a sixth of the average force of one that gives only 10 cm. The passenger cell behind it is built to stay rigid.
  scene: blueprint automobile collision
  lesson: elastic-and-plastic-deformation
quadcopter-turns-by-torque:
  date: 2026-12-21
  quiz: A four-rotor drone has no rudder. How does it turn on the spot?
  answer: Two rotors speed up and two slow
  wrong: [All four rotors tilt a little sideways, A weight spins inside it, One rotor reverses]
  why: Two rotors spin clockwise and two anticlockwise, and each twists the body the opposite way. Normally the twists cancel. Speed up one pair while slowing the other, and the lift is unchanged but the drone rotates.
  scene: sky game:delivery-drone
  lesson: rotor-torque-and-quadcopters
dimmed-led-is-blinking:
  date: 2026-12-26
  title: A dimmed LED is often just blinking
  text: Many lamps dim by switching fully on and off hundreds of times a second, and your eye averages the flashes. A switch wastes almost no energy in either position, unlike a resistor. Wave a pencil under one and you may see a fan of separate pencils.
  scene: circuit light-bulb pencil
  lesson: pulse-width-modulation
wind-doubles-power-eightfold:
  date: 2026-12-30
  title: Twice the wind carries eight times the power
  text: Twice as much air passes through a turbine each second, and every kilogram of it has four times the energy. That cube law is why it pays to build taller towers, or go out to sea, for a slightly stronger breeze.
  scene: coast game:wind-turbine leaf-fluttering-in-wind
  lesson: wind-turbine-power
chinese-wheelbarrow-central-wheel:
  date: 2027-01-09
  title: China put the wheelbarrow's wheel in the middle
  text: With the wheel at the front, a barrow is a lever that leaves your arms holding a good share of the load. The traditional Chinese design balances the cargo on either side of one large wheel. The axle takes nearly everything, so one person could carry several passengers.
  scene: meadow wheel sheaf-of-rice
  lesson: levers
bulbous-bow-cancels-wave:
  date: 2027-01-19
  title: A ship's big nose makes a wave on purpose
  text: Much of a ship's fuel goes into making waves. The bulb under the bow raises an extra one, placed so that its trough lands on the crest made by the hull. The two partly cancel, though only near the speed for which the bulb was designed.
  scene: coast ship water-wave
  lesson: buoyancy-and-displacement
cooling-tower-plume:
  date: 2027-01-28
  quiz: What is the white plume above a power station's wide cooling tower?
  answer: Water droplets
  wrong: [Carbon dioxide, Fine ash, Sulphur fumes]
  why: It is an ordinary cloud. A steam turbine works only if one end is kept cold, and more than half of the fuel's heat is typically thrown away there. The tower gets rid of it by evaporating water.
  scene: meadow factory
  lesson: steam-cycle-and-carnot-limit
concrete-sets-under-water:
  date: 2027-02-07
  title: Concrete does not harden by drying
  text: Cement reacts with water, growing a mesh of minerals that locks the sand and stones together. If it dries too soon, the reaction stops and leaves it weak. Builders cover fresh slabs to keep them wet, and concrete sets perfectly well under the sea.
  scene: city building-construction droplet
  lesson: reinforced-concrete
bolt-is-a-spring:
  date: 2027-02-16
  title: A tight bolt is a stretched spring
  text: Turning the nut lengthens the bolt by about the width of a hair, and it pulls back with a force of tonnes. That clamps the parts so hard that friction stops them sliding. A car's wheel is driven by this grip, with hardly any sideways load on its bolts.
  scene: blueprint nut-and-bolt wrench
  lesson: screw-threads
gear-teeth-share-no-factor:
  date: 2027-02-26
  title: Why a gear might have 41 teeth and not 40
  text: Pair a 40-tooth gear with a 20, and each tooth meets the same partners for ever, so one flaw grinds away at the same spots. With 41, the counts share no factor. Every tooth meets every other in turn, and the wear spreads evenly.
  scene: blueprint gear wrench
  lesson: gear-ratios
rocket-mass-mostly-propellant:
  date: 2027-03-07
  quiz: On the launch pad, how much of a typical orbital rocket's mass is propellant?
  answer: About 90%
  wrong: [About 30%, About 50%, About 70%]
  why: The fuel burned last has to be lifted by fuel burned earlier, which needs still more fuel to lift it. Only a few per cent of the mass reaches orbit as cargo. Even empty tanks are too costly to keep, so they are dropped.
  scene: sky rocket
  lesson: rocket-equation-and-staging
steer-left-to-turn-right:
  date: 2027-03-17
  title: To turn a bicycle right, you first steer left
  text: A bike can turn only while leaning. A brief nudge to the left moves the wheels out from under you, so you tip to the right and can follow the curve. Your hands learned this without telling you. It is why riding close beside a kerb feels like a trap.
  scene: meadow person-biking left-right-arrow
  lesson: poles-and-stability
panama-locks-run-on-rain:
  date: 2027-03-26
  title: Rain lifts ships over Panama
  text: The canal's locks raise vessels 26 metres without pumping. Water simply flows down from a lake at the top, filling each chamber and floating the ship higher. A crossing through the original locks spends about 200 million litres, so a drought means fewer ships.
  scene: forest ship cloud-with-rain
  lesson: buoyancy-and-displacement
rope-turns-multiply-grip:
  date: 2027-04-05
  title: Three turns of rope let a child hold a boat
  text: Friction round a post removes the same fraction of a rope's tension with every turn. If one turn cuts the pull to a fifth, two cut it to a twenty-fifth and three to a 125th. A tonne at one end feels like eight kilograms at the other.
  scene: coast sailboat knot
  lesson: pulley-systems
solar-panel-best-weather:
  date: 2027-04-14
  quiz: In equally bright sunshine, when does a solar panel give the most power?
  answer: On a frosty day
  wrong: [On a scorching day, On a mild day, Always the same]
  why: Panels run on light, and heat only gets in the way by lowering their voltage. Silicon cells lose about 0.4% of their output for each degree warmer, so they do splendidly on cold, clear mountains.
  scene: sky game:solar-power thermometer
  lesson: solar-array-sizing
cabin-door-held-by-pressure:
  date: 2027-04-24
  title: The air itself locks an airliner's door
  text: At cruising height, the cabin air presses outwards with about five tonnes on every square metre. Most passenger doors must move inwards, or lift clear of their stops, before they can swing out. The pressure holds them far more firmly than anyone could pull.
  scene: sky airplane door
  lesson: stress-and-cross-section
sausages-split-lengthways:
  date: 2027-05-03
  title: Sausages and pipes burst the same way
  text: In any thin tube under pressure, the stress running round the wall is twice the stress running along it. The skin therefore gives way with a lengthwise split. Look at a frozen water pipe or an overcooked sausage, and you will see the same tear.
  scene: blueprint hot-dog wrench
  lesson: stress-and-cross-section
noise-cancelling-low-hum:
  date: 2027-05-13
  title: Why headphones cancel an engine but not a shriek
  text: They play a mirror image of the noise, and it must line up with the original. A tenth of a millisecond's error barely matters to a slow rumble. At 5,000 Hz it is half a cycle, so the correction would make the sound louder.
  scene: night headphone airplane
  lesson: bode-plots-and-phase-margin
turbofan-air-bypasses-core:
  date: 2027-05-22
  quiz: How much of the air entering a modern airliner's engine goes through the part that burns fuel?
  answer: About a tenth
  wrong: [About half, About three-quarters, All of it]
  why: The hot core mainly drives the big fan, which blows the rest of the air round the outside. Pushing a lot of air gently gives the same thrust as pushing a little violently, with less fuel and far less noise.
  scene: sky airplane-departure
  lesson: turbofan-thrust
welded-rails-are-stretched:
  date: 2027-06-01
  title: Where the railway's clickety-clack went
  text: The sound came from gaps left for rails to expand. Modern rails are welded together, then fastened down while stretched to the length they would have on a warm day. Summer heat mostly just relaxes that tension. Only an extreme heatwave squeezes them enough to buckle.
  scene: desert high-speed-train thermometer
  lesson: column-buckling
shower-delay-oscillation:
  date: 2027-06-10
  title: Why a strange shower swings from icy to scalding
  text: The water you feel left the tap seconds ago, so you keep turning after you have already done enough. Then you overcorrect the other way. Any feedback system with a delay can oscillate like this. The engineer's cure is to make smaller changes and wait.
  scene: lab shower thermometer
  lesson: pid-controller-tuning
natural-reactor-in-gabon:
  date: 2027-06-20
  title: Gabon had nuclear reactors two billion years ago
  text: Uranium ore was then as rich in uranium-235 as reactor fuel is today. At Oklo, groundwater seeped in and slowed neutrons enough to start a chain reaction. When it grew too hot, the water boiled off and the reaction paused. It regulated itself for many thousands of years.
  scene: forest radioactive rock
  lesson: fission-reactor-control
helicopter-engine-stops:
  date: 2027-06-29
  quiz: A helicopter's only engine fails in flight. What can the pilot do?
  answer: Glide down on the spinning rotor
  wrong: [Lock the blades to use them as wings, Fly on with the tail rotor, Nothing but brace]
  why: As the helicopter sinks, air rushing up through the rotor keeps it turning, like a sycamore seed. Just above the ground, the pilot steepens the blades and trades their stored spin for a last burst of lift.
  scene: sky helicopter
  lesson: rotor-torque-and-quadcopters
wheels-spin-backwards-on-film:
  date: 2027-07-09
  title: Why wheels spin backwards on film
  text: A camera takes only 24 or so pictures a second. If each spoke moves almost to the next one's position between frames, your brain assumes the shorter journey, a small step back. Any signal sampled too slowly can masquerade as a different one. Engineers call it aliasing.
  scene: desert wheel movie-camera
  lesson: nyquist-sampling-and-aliasing
drink-can-strength-from-pressure:
  date: 2027-07-18
  title: A drinks can borrows its strength from the fizz
  text: Its wall is about as thin as a hair, and an empty one crumples at the first dent. Gas pressure keeps a full can stretched tight, so dents cannot start. Still drinks get a drop of liquid nitrogen before sealing, to do the same job.
  scene: ripples game:soda-can bubbles
  lesson: column-buckling
phone-accelerometer-moving-part:
  date: 2027-07-28
  title: Your phone has a tiny weight on springs
  text: It is carved from silicon and is about the size of a grain of sand. Tilt the phone and the weight sags, shifting comb-like teeth closer to fixed ones. A circuit senses the change in capacitance, works out which way is down, and turns the screen.
  scene: lab mobile-phone gear
  lesson: voltage-dividers-and-sensors
pylon-cables-are-aluminium:
  date: 2027-08-06
  quiz: Which metal carries the current in most cables strung between pylons?
  answer: Aluminium
  wrong: [Copper, Stainless steel, Silver]
  why: Copper conducts better for its thickness, but aluminium conducts twice as well for its weight. When a cable has to hold itself up for hundreds of metres, weight matters more. Lighter lines need fewer, cheaper towers.
  scene: meadow high-voltage electric-plug
  lesson: transformers-and-transmission-loss
too-hot-to-take-off:
  date: 2027-08-16
  title: It can be too hot for a plane to take off
  text: Hot air is thinner, so wings lift less at a given speed and engines push less too. The aircraft needs more runway, or fewer passengers. Height has the same effect, which is why the airport above La Paz in Bolivia has a runway 4 km long.
  scene: desert airplane-departure thermometer
  lesson: aerofoil-lift-equation
shallow-water-capsizes-ferry:
  date: 2027-08-25
  title: A shallow flood can capsize a huge ferry
  text: On a wide, open car deck, a slight tilt sends all the water to the low side. Its weight increases the tilt, which draws more water over. Tankers carry vastly more liquid in safety, because walls divide it and stop it running across the ship.
  scene: coast ferry water-wave
  lesson: ship-stability-and-righting-moment
diesel-ignites-by-squeezing:
  date: 2027-09-04
  quiz: What lights the fuel in a diesel engine once it is running?
  answer: Compressed air
  wrong: [A spark plug, A pilot flame, The hot exhaust pipe]
  why: Squeezing air into about a twentieth of its volume heats it past 500 °C, so fuel ignites as it is sprayed in. People in South-East Asia lit tinder the same way, with hand-held fire pistons, long before the engine existed.
  scene: desert articulated-lorry fuel-pump
  lesson: four-stroke-engine
bridge-cables-must-sag:
  date: 2027-09-13
  title: No force can pull a cable perfectly level
  text: A cable pulls only along its own length, so it needs some slope to hold up any weight, even its own. Halve the sag and the tension roughly doubles. Suspension bridges have such tall towers so that their cables can droop generously.
  scene: night bridge-at-night
  lesson: suspension-bridge-load-path
brakes-fail-with-bubbles:
  date: 2027-09-23
  title: A few bubbles can defeat a car's brakes
  text: The pedal works because liquid barely compresses, so your push arrives at the wheels. On a long descent, hot brakes can boil that liquid. Now the pedal merely squashes vapour and sinks to the floor. Mountain road signs tell you to use a low gear for good reason.
  scene: mountains automobile bubbles
  lesson: hydraulic-force-multiplication
tibet-railway-keeps-ground-frozen:
  date: 2027-10-02
  title: The railway to Tibet refrigerates its own ground
  text: It rests on frozen soil that would slump if it thawed. Sealed tubes of ammonia stand beside the track. In winter the liquid boils underground and condenses in the colder air, carrying heat out. In summer it just sits at the bottom, so little heat returns.
  scene: mountains train snowflake
  lesson: heat-pump-performance
submarine-sinks-faster-deeper:
  date: 2027-10-12
  quiz: A perfectly balanced steel submarine drifts a little deeper. What happens to its buoyancy?
  answer: It decreases
  wrong: [It increases, It stays exactly the same]
  why: The extra pressure squeezes the hull slightly smaller, while the water's density hardly changes. The boat displaces less, sinks further and is squeezed again. Unless it meets a denser layer, holding a depth takes constant correction.
  scene: sea game:submarine fish
  lesson: submarine-ballast-and-pressure
led-works-as-solar-cell:
  date: 2027-10-21
  title: Every LED is also a tiny solar panel
  text: Both are diodes. In one, electrons drop across an energy gap and give out light. In the other, light lifts electrons back across. Shine a bright torch on an LED and it makes a voltage. Feed current into a solar panel and it glows in infrared.
  scene: circuit light-bulb sun
  lesson: diodes-and-led-current-limiting
shock-absorbers-stop-bounce:
  date: 2027-10-31
  title: A car's springs alone would make you seasick
  text: A spring stores the energy of a bump and hands it straight back, so the car would bounce down the road. Dampers force oil through small holes, turning that motion into heat. After a fast drive on a rough track, they can be too hot to touch.
  scene: desert sport-utility-vehicle
  lesson: second-order-damping-ratio
washing-machine-shudders-midway:
  date: 2027-11-09
  title: A washing machine shakes less when it spins faster
  text: The drum hangs on springs that have a natural rhythm. As the spin passes through that rate, each turn of the uneven load adds to the last, and the machine shudders. At full speed, the pushes reverse too quickly for the heavy drum to follow.
  scene: lab game:washing-machine socks
  lesson: forced-vibration-and-resonance
lightning-crackles-on-am:
  date: 2027-11-19
  quiz: Which kind of radio broadcast crackles most during a thunderstorm?
  answer: AM
  wrong: [FM, Both equally]
  why: Lightning adds sudden spikes to the strength of a radio wave. AM carries its sound as changes in strength, so it plays every spike. FM uses changes in frequency, and the receiver can simply clip the spikes off.
  scene: night radio cloud-with-lightning
  lesson: amplitude-and-frequency-modulation
charger-light-lingers:
  date: 2027-11-28
  title: Why a charger's light stays on after you unplug it
  text: Mains voltage drops to zero 100 or 120 times a second, and electronics need a steady supply. Capacitors inside the charger fill up and cover the gaps. With nothing left to feed but one small LED, their reserve can last for many seconds.
  scene: lab electric-plug light-bulb
  lesson: rectifiers-and-smoothing
golf-ball-dimples-cut-drag:
  date: 2027-12-08
  title: A smooth golf ball would fly about half as far
  text: Air peels away early from a smooth sphere, leaving a wide wake that drags it back. Dimples stir the layer next to the surface, helping it cling further round the ball. The wake narrows, and the rougher ball slips through more easily.
  scene: meadow person-golfing dashing-away
  lesson: lift-to-drag-and-glide-ratio
pilot-recovers-from-stall:
  date: 2027-12-17
  quiz: A plane's wings stall and it starts to drop. What must the pilot do first?
  answer: Lower the nose
  wrong: [Pull the nose up, Lower the wheels, Bank hard]
  why: A stall means that the wing meets the air at too steep an angle, and the flow has broken away from its top. Pulling up makes that worse. Lowering the nose lets the air grip again, and the lift returns.
  scene: sky small-airplane warning
  lesson: angle-of-attack-and-stall
engineers-listen-to-bearings:
  date: 2027-12-27
  title: A failing machine names its own broken part
  text: A chipped gear tooth clicks once per turn, and a pitted bearing ticks each time a ball rolls over the pit. Every fault has its own rate. Split the machine's vibration into frequencies, and a growing peak identifies the culprit, often weeks before anything breaks.
  scene: lab stethoscope gear
  lesson: fourier-spectrum-of-vibration
