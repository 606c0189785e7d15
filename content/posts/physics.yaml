feather-on-a-falling-book:
  date: 2026-11-02
  title: Make a feather fall as fast as a book
  text: Lay it on top of the book and drop them together. With the air pushed out of its way, the feather keeps up all the way down. Gravity pulls harder on the book, but the book is harder to accelerate by exactly the same factor.
  scene: sky feather closed-book
  lesson: free-fall
ice-melts-on-metal-or-wood:
  date: 2026-11-05
  quiz: In the same room, where does an ice cube melt fastest?
  answer: On a metal tray
  wrong: [On a wooden board, On a wool scarf, Equally on all three]
  why: All three are at room temperature. Metal feels coldest because it conducts heat out of your warmer hand so quickly. It conducts heat into the colder ice just as well.
  scene: lab ice stopwatch
  lesson: conduction-and-convection
mirror-swaps-front-and-back:
  date: 2026-11-11
  series: Mirror puzzles
  title: A mirror does not swap left and right
  text: Point left, and your reflection points to the same wall. Point up, and so does it. Now point at the mirror, and it points the opposite way. Only front and back are reversed. You see a left–right swap because you imagine turning round to stand there.
  scene: ripples mirror backhand-index-pointing-left
  lesson: law-of-reflection
half-height-mirror:
  date: 2026-11-12
  series: Mirror puzzles
  title: Stepping back shows you no more of yourself
  text: Light from your feet reaches your eyes by bouncing off an upright mirror at a point halfway between them in height. That is true at any distance. So a mirror half your height can show all of you, and a shorter one never will.
  scene: studio mirror person-standing
  lesson: law-of-reflection
one-way-mirror-is-lighting:
  date: 2026-11-13
  series: Mirror puzzles
  title: A one-way mirror works both ways
  text: It lets the same share of light through in each direction. The trick is to keep one room bright and the other dark, so that on the bright side the reflection drowns out the view. Your own windows do it every night.
  scene: night window detective
  lesson: law-of-reflection
braking-leftover-speed:
  date: 2026-11-15
  quiz: Braking from 50 km/h, a car stops just at a wall. Braking at the same spot from 70, it hits at…
  answer: About 50 km/h
  wrong: [About 20 km/h, About 10 km/h, About 30 km/h]
  why: Kinetic energy goes with speed squared, so at 70 km/h the car has almost twice as much. The brakes remove the same amount over the same distance. What remains is nearly all that the slower car started with.
  scene: city automobile brick
  lesson: stopping-distance
bird-on-a-power-line:
  date: 2026-11-19
  title: A bird can perch on 11,000 volts
  text: Current flows only when there is a difference in voltage, and two feet on the same wire are at almost exactly the same one. The danger lies in touching something else as well. That is why power lines kill wide-winged eagles far more often than sparrows.
  scene: sky bird high-voltage
  lesson: potential-difference
open-fridge-warms-room:
  date: 2026-11-23
  quiz: You leave a running fridge open in a sealed kitchen all day. What happens to the room?
  answer: It gets warmer
  wrong: [It gets cooler, It stays the same]
  why: A fridge only moves heat, from its inside to the coils at the back. With the door open, that heat goes round in a circle. Meanwhile, all the electricity that runs the motor ends up as extra heat.
  scene: lab door thermometer
  lesson: entropy-and-second-law
whip-breaks-sound-barrier:
  date: 2026-11-26
  title: The crack of a whip is a sonic boom
  text: A flick sends a loop rolling down the tapering lash. Its energy is handed to less and less material, so it moves faster and faster, until the end outruns sound. Herders were breaking the sound barrier long before any pilot.
  scene: desert cowboy-hat-face collision
  lesson: kinetic-energy
microwave-door-mesh:
  date: 2026-11-29
  title: Why you can watch your food without being cooked
  text: Light and microwaves are the same kind of wave in very different sizes. An oven's microwaves are 12 cm long, so the metal mesh in the door reflects them like a solid sheet. Light waves are thousands of times smaller than the holes and pass straight through.
  scene: blueprint popcorn eyes
  lesson: electromagnetic-spectrum
balloon-in-accelerating-car:
  date: 2026-12-02
  quiz: A helium balloon floats on a string in a closed car. Which way does it lean as the car speeds up?
  answer: Forwards
  wrong: [Backwards, It stays upright]
  why: The air in the car is denser than the balloon and piles up slightly at the back, just as you press into your seat. The higher pressure behind pushes the balloon towards the windscreen.
  scene: city automobile balloon
  lesson: equivalence-principle
thunder-rumbles-from-length:
  date: 2026-12-05
  title: Why one flash makes a long rumble
  text: A lightning bolt is kilometres long, and all of it bangs at almost the same instant. But sound takes three seconds to cover a kilometre. You hear the nearest part first, then ever more distant parts. The rumble is the shape of the bolt, played out in time.
  scene: night cloud-with-lightning ear
  lesson: speed-of-sound-and-echoes
fly-and-lorry-equal-force:
  date: 2026-12-08
  quiz: A fly hits the windscreen of a lorry. Which feels the greater force?
  answer: Neither
  wrong: [The fly, The lorry]
  why: A force is one interaction with two ends, and it is always equally strong at both. What differs is the effect. The same push that flings a fly to motorway speed makes no noticeable change to 40 tonnes.
  scene: desert articulated-lorry fly
  lesson: newtons-third-law
blue-eyes-have-no-blue:
  date: 2026-12-11
  title: Blue eyes contain no blue pigment
  text: The front of the iris is a mesh of tiny, colourless fibres. They scatter short blue waves back out more than long red ones, much as air does in the sky. Brown eyes have the same mesh, with melanin that absorbs the light.
  scene: sky eyes blue-circle
  lesson: rayleigh-scattering
chasing-a-light-beam:
  date: 2026-12-15
  series: Einstein's strange rules
  title: You cannot gain on a beam of light
  text: Chase a car at nearly its own speed, and it creeps away from you. Chase light at 99% of its speed, and it still leaves at the full 300,000 km a second. Speed is distance over time, and your motion changes how you measure both.
  scene: space flashlight rocket
  lesson: invariance-of-light-speed
light-clock-runs-slow:
  date: 2026-12-16
  series: Einstein's strange rules
  title: Why a moving clock must run slow
  text: Picture a clock that ticks as light bounces between a floor and a ceiling. If it flies past you, the light traces a longer, zigzag path. Light cannot speed up to compensate, so each tick takes longer. Every other clock on board keeps step, including heartbeats.
  scene: space alarm-clock rocket
  lesson: time-dilation-and-lorentz-factor
charged-battery-weighs-more:
  date: 2026-12-17
  series: Einstein's strange rules
  title: Your phone is heavier when it is charged
  text: Charging adds no particles, only energy. But E = mc² says that stored energy has mass. A full battery holds about 50,000 joules, which comes to roughly half a billionth of a gram. A wound spring and a hot drink gain mass too.
  scene: chalkboard battery balance-scale
  lesson: mass-energy-equivalence
fingers-find-balance-point:
  date: 2026-12-20
  title: Your fingers can find a broom's balance point blind
  text: Rest it across two outstretched fingers and slide them slowly together. The finger nearer the centre of mass carries more weight, so it has more friction and sticks while the other slips. They keep swapping roles until they meet, right under the balance point.
  scene: studio broom index-pointing-up
  lesson: friction
snow-is-clear:
  date: 2026-12-24
  title: Snow is made of something transparent
  text: Light bends or reflects a little at every surface between ice and air, and a snowdrift has billions of them. After many deflections, most of the light comes back out, with all its colours mixed. Sugar, foam and clouds are white for the same reason.
  scene: night snowman snowflake
  lesson: refraction
magnet-snapped-in-half:
  date: 2026-12-27
  quiz: You snap a bar magnet halfway between its poles. What do you get?
  answer: Two complete magnets
  wrong: [A north piece and a south piece, Two plain bars]
  why: A magnet is made of countless atomic magnets, all pointing the same way. Wherever you break it, one new face shows their north ends and the other their south ends. Nobody has ever found a pole on its own.
  scene: blueprint magnet hammer
  lesson: magnetic-field-of-a-current
sparkler-sparks-little-heat:
  date: 2026-12-29
  title: A 1,000 °C spark can land on you unnoticed
  text: Temperature says how energetic the atoms are, but a burn depends on the total energy delivered. A sparkler's spark is a speck of metal with too few atoms to warm your skin. The wire is just as hot and far more massive, and burns badly.
  scene: night sparkles thermometer
  lesson: specific-heat-capacity
dropped-slinky-hovers:
  date: 2026-11-08
  title: Drop a dangling spring and its bottom hovers
  text: Let a Slinky hang, then release the top. For a moment, the lowest coil does not move at all. The stretched coils above are still pulling it up as hard as gravity pulls it down, and nothing changes until the collapse arrives.
  scene: sky game:spring stopwatch
  lesson: inertia-and-balanced-forces
doorknob-spark-voltage:
  date: 2027-01-02
  title: You have probably survived 10,000 volts
  text: Shuffling over a carpet on a dry day can charge you to that. But voltage is energy per unit of charge, and you hold only about a millionth of a coulomb. It is gone in under a microsecond. Mains electricity is deadly because the current keeps coming.
  scene: night high-voltage socks
  lesson: static-charge
clear-nights-bring-frost:
  date: 2027-01-11
  title: Frost can form when the air is above freezing
  text: Everything radiates heat, and a clear night sky sends little back. So a car roof can fall several degrees below the air around it. Park under a tree, which radiates heat down to the car, and the windscreen often stays clear.
  scene: night automobile snowflake
  lesson: thermal-radiation
twice-as-hot-as-ten:
  date: 2027-01-21
  quiz: A gas is at 10 °C. At what temperature do its molecules have twice the kinetic energy?
  answer: 293 °C
  wrong: [20 °C, 40 °C, 100 °C]
  why: The Celsius scale starts at the freezing point of water, where molecules still have plenty of energy. Counted from absolute zero, 10 °C is 283 kelvins. Double that is 566 kelvins, hotter than most ovens.
  scene: lab thermometer
  lesson: temperature-and-absolute-zero
magnet-drifts-down-copper:
  date: 2027-01-30
  title: A magnet falls slowly through a copper pipe
  text: Copper is not attracted to magnets. But a moving magnet drives currents round the pipe, and their own magnetic field opposes the motion. The faster it falls, the harder they push back. Roller coasters use the effect for brakes that need no power and never touch.
  scene: blueprint magnet roller-coaster
  lesson: faradays-law-of-induction
head-ages-faster-than-feet:
  date: 2027-02-09
  title: Your head is ageing faster than your feet
  text: Light loses frequency as it climbs against gravity, so anything happening below looks slowed from above, and it really is. The best atomic clocks detect the change when raised by 30 cm. Over a lifetime, your head gains a few hundred billionths of a second.
  scene: sky person-standing hourglass-not-done
  lesson: gravitational-time-dilation
steam-scalds-worse:
  date: 2027-02-18
  title: Steam burns worse than water at the same temperature
  text: Boiling away a gram of water takes over five times the energy needed to heat it from freezing to boiling. Steam carries all of that without being any hotter. When it condenses on skin, it hands the lot back at once.
  scene: lab teapot warning
  lesson: latent-heat
jump-inside-a-train:
  date: 2027-02-28
  quiz: You jump straight up inside a train doing a steady 300 km/h. Where do you land?
  answer: On the same spot
  wrong: [A little further back, Metres behind, A little further forward]
  why: You were already doing 300 km/h, and nothing slows you while you are in the air. You and the floor both travel about 40 metres during the jump. No experiment inside a smoothly moving carriage can reveal its speed.
  scene: mountains bullet-train
  lesson: inertial-frames
third-filter-lets-light-through:
  date: 2027-03-09
  title: Adding a dark filter can let more light through
  text: Two polarising filters at right angles block everything. Slide a third between them at 45°, and light reappears. A filter does more than select. Whatever passes comes out aligned with it, so the middle one leaves light that the last can partly accept.
  scene: sky sunglasses sun
  lesson: stern-gerlach-spin-measurement
pool-deeper-than-it-looks:
  date: 2027-03-19
  title: A pool is a third deeper than it looks
  text: Light from the bottom bends as it speeds up on leaving the water. Your brain traces the rays back in straight lines, and places the floor too high. Water that seems 1.5 metres deep from above is really two, enough to cover your head.
  scene: sea person-swimming straight-ruler
  lesson: refraction
compass-north-is-south:
  date: 2027-03-28
  title: The Arctic holds a magnetic south pole
  text: The north end of a magnet was named for the way it points. But opposite poles attract, so whatever draws it northwards must be a south pole. By a physicist's definition, Earth's north magnetic pole lies off the coast of Antarctica.
  scene: ice compass polar-bear
  lesson: magnetic-field-of-a-current
raindrop-landing-speed:
  date: 2027-04-07
  quiz: A large raindrop falls from 2 km up. About how fast is it going when it lands?
  answer: 30 km/h
  wrong: [3 km/h, 200 km/h, 700 km/h]
  why: With no air, it would arrive at about 700 km/h. But drag grows with speed, and within the first 20 metres or so it matches the drop's weight. From then on, extra height makes no difference.
  scene: sky umbrella-with-rain-drops
  lesson: drag-and-terminal-velocity
bubble-colours-measure-thickness:
  date: 2027-04-16
  title: A bubble's colours show how thick it is
  text: Light reflects from both the outside and the inside of the film. Depending on the gap, some colours come back out of step and cancel. As the film drains, the colours shift. A patch that turns black is thinner than any light wave, and about to burst.
  scene: night bubbles
  lesson: wave-interference
farmers-ice-their-blossom:
  date: 2027-04-26
  title: Farmers fight frost by coating blossom in ice
  text: Water gives out heat as it freezes. As long as sprinklers keep adding more, the wet ice stays at 0 °C, however cold the air. The buds are damaged only a couple of degrees below that, so they survive inside their glassy shells.
  scene: ice cherry-blossom droplet
  lesson: latent-heat
sun-dapples-are-images:
  date: 2027-05-05
  title: The spots of light under a tree are pictures of the Sun
  text: The gaps between leaves are ragged, yet the bright patches are rounded. Each small gap acts as a pinhole camera, sending light from each part of the Sun to a different place. During a partial eclipse, the ground fills with crescents.
  scene: forest deciduous-tree sun
  lesson: converging-lenses
half-covered-lens:
  date: 2027-05-15
  quiz: A lens projects a picture on to a wall. You cover the top half of the lens. What happens?
  answer: The whole picture dims
  wrong: [The top half vanishes, The bottom half vanishes, The picture shrinks]
  why: Light from every point of the scene passes through every part of the lens. The uncovered half still forms a complete image, with half the light. A camera's aperture and your own pupil rely on this.
  scene: stage film-projector
  lesson: converging-lenses
cyclist-versus-kettle:
  date: 2027-05-24
  title: It takes twenty cyclists to run one kettle
  text: Steady pedalling gives about 100 watts, and a kettle draws 2,000. Heating water is astonishingly expensive. The energy that brings a litre from room temperature to the boil could lift that same litre 34 km straight up.
  scene: meadow person-biking teapot
  lesson: power-in-watts
sand-hot-sea-cold:
  date: 2027-06-03
  title: Same sunshine, scorching sand and chilly sea
  text: A kilogram of water needs about five times as much energy as a kilogram of sand to warm by one degree. The sea also stirs that heat through metres of depth, while sand keeps it in the top few centimetres. Dig your toes in and feel.
  scene: coast beach-with-umbrella sun
  lesson: specific-heat-capacity
road-mirage-is-sky:
  date: 2027-06-12
  title: The puddle on a hot road is a piece of sky
  text: Light travels slightly faster in the hot, thin air just above the tarmac. Rays skimming down from the sky curve back upwards into your eyes. You see blue on the ground and assume water. It is no trick of the mind, and cameras record it too.
  scene: desert automobile droplet
  lesson: refraction
kettle-boils-on-everest:
  date: 2027-06-22
  quiz: At about what temperature does water boil on the summit of Everest?
  answer: 70 °C
  wrong: [30 °C, 100 °C, 120 °C]
  why: Water boils when its vapour can push back the surrounding air, and up there the air presses only a third as hard. Extra heat just makes more steam, so the water never gets hot enough to cook rice properly.
  scene: mountains teapot snow-capped-mountain
  lesson: latent-heat
interleaved-books-grip:
  date: 2027-07-01
  title: Two books can tow a car, with no glue
  text: Interleave the pages of two thick paperbacks and pull on the spines. The outer pages slope inwards, so pulling squeezes the stack. That squeeze creates friction at hundreds of surfaces at once. The harder you pull, the harder they grip.
  scene: library books automobile
  lesson: friction
red-light-cannot-sunburn:
  date: 2027-07-11
  title: A bonfire will never give you a tan
  text: Light arrives in packets, and each acts on a molecule alone. One ultraviolet packet has enough energy to damage DNA, which triggers tanning. A fire's red and infrared packets fall short, however many arrive. It is also why you can get sunburnt on a cold day.
  scene: coast fire sun
  lesson: photoelectric-effect
tsunami-jet-speed:
  date: 2027-07-20
  title: A tsunami can pass under a ship unnoticed
  text: In deep ocean it may be under a metre high and 200 km long, travelling as fast as an airliner. Such waves slow down in shallow water. The back catches up with the front, and the same energy is squeezed into a much taller wave.
  scene: coast water-wave ship
  lesson: wavelength-frequency-and-speed
ball-acceleration-at-top:
  date: 2027-07-30
  quiz: You throw a ball straight up. What is its acceleration at the very top?
  answer: 9.8 m/s² down
  wrong: [Exactly zero, 9.8 m/s² up, It depends on the throw]
  why: Its speed is zero for an instant, but its velocity is still changing, from upwards to downwards. Gravity does not switch off at the top. If the acceleration were zero too, the ball would stay there.
  scene: sky baseball
  lesson: acceleration
sound-carries-over-lakes:
  date: 2027-08-08
  title: Be careful what you say beside a lake at night
  text: Sound travels faster in warm air. When cool air lies on the water with warmer air above, the top of each sound wave runs ahead and bends it back down. Words that would have been lost to the sky land on the far shore.
  scene: night canoe speech-balloon
  lesson: speed-of-sound-and-echoes
underwater-blur-cornea:
  date: 2027-08-18
  title: Flat goggles fix your sight with nothing but air
  text: About two-thirds of your eye's focusing happens where light passes from air into the curved cornea. Water slows light almost exactly as much as the cornea does, so under water that bending nearly vanishes. A mask simply puts the air back.
  scene: sea diving-mask tropical-fish
  lesson: converging-lenses
stacked-balls-bounce:
  date: 2027-08-27
  title: Make a ball bounce far higher than you dropped it
  text: Rest a tennis ball on a basketball and let both fall, outdoors. The big ball rebounds first and hits the small one like a rising bat. No energy is created. Watch the basketball, which pays for the launch with a lower bounce.
  scene: sky basketball tennis
  lesson: conservation-of-energy
current-after-the-bulb:
  date: 2027-09-06
  quiz: A current of 2 amps flows into a glowing bulb. How much flows out?
  answer: Exactly 2 amps
  wrong: [A little under 2 amps, About 1 amp, None]
  why: Charge is never used up. It goes round like a bicycle chain, with as many links returning as leaving. What the bulb takes is energy, and that shows as a drop in voltage across it.
  scene: circuit light-bulb battery
  lesson: electric-current
radar-doppler-speed:
  date: 2027-09-15
  title: A speed camera listens to the pitch of its echo
  text: An approaching car meets radar waves slightly more often than they were sent, and reflects them bunched closer still. At 100 km/h the frequency rises by under one part in five million. Mixing the echo with the original gives a beat that reveals the speed.
  scene: city racing-car satellite-antenna
  lesson: doppler-effect
why-atoms-do-not-collapse:
  date: 2027-09-25
  title: Uncertainty is what gives atoms their size
  text: The nucleus attracts an electron, so why does it not fall in? Confine an electron to a smaller space and its momentum must spread more widely, which costs energy. An atom settles at the size where squeezing further would cost more than the attraction repays.
  scene: chalkboard atom-symbol
  lesson: heisenberg-uncertainty-principle
thermal-camera-bin-bag:
  date: 2027-10-04
  title: A thermal camera sees through a bin bag but not a window
  text: Transparency depends on wavelength. The bonds in glass vibrate at the frequencies of your body's infrared glow and absorb it, while thin polythene lets most of it pass. In a thermal portrait, ordinary spectacles look like sunglasses.
  scene: lava window camera
  lesson: electromagnetic-spectrum
standing-on-a-swing:
  date: 2027-10-14
  quiz: Which change makes a playground swing go back and forth in less time?
  answer: Standing up on the seat
  wrong: [Holding a heavy bag on your lap, Starting a bit higher]
  why: Extra mass adds pull and inertia equally, and a wider swing adds speed along with distance. What matters is the length from the pivot to your centre of mass. Standing up shortens it.
  scene: meadow child stopwatch
  lesson: newtons-second-law
electron-microscope-short-waves:
  date: 2027-10-23
  title: We can see viruses because electrons are waves
  text: An ordinary microscope blurs anything much smaller than a wave of light, and most viruses are smaller. A fast electron has a wavelength about 100,000 times shorter. Focus a beam of them with magnets, and even single atoms can come into view.
  scene: lab microscope microbe
  lesson: de-broglie-wavelength
balloon-beats-the-planet:
  date: 2027-11-02
  title: A rubbed balloon can outpull the whole Earth
  text: It lifts a scrap of paper against the gravity of an entire planet. Between two protons, the electric force is about 10³⁶ times as strong as gravity. We seldom notice, because positive and negative charges almost perfectly cancel, while mass only ever adds up.
  scene: sky balloon globe-showing-americas
  lesson: coulombs-law-and-electric-fields
single-electrons-make-stripes:
  date: 2027-11-11
  title: Opening a second door can stop an electron arriving
  text: Fire electrons one at a time through a slit, and some reach a certain spot on a screen. Open another slit beside it, and none do. Each electron's two possible routes combine like waves, and at that spot a crest meets a trough.
  scene: chalkboard door atom-symbol
  lesson: double-slit-probability-amplitudes
helium-never-freezes:
  date: 2027-11-21
  quiz: At normal pressure, which stays liquid however close to absolute zero you cool it?
  answer: Helium
  wrong: [Hydrogen, Mercury, Neon]
  why: Quantum physics never lets confined atoms be perfectly still. Helium's are so light, and attract each other so feebly, that this leftover motion shakes any crystal apart. Freezing it takes about 25 atmospheres of pressure.
  scene: ice thermometer snowflake
  lesson: quantum-harmonic-oscillator
bulbs-blow-at-switch-on:
  date: 2027-11-30
  title: Why old light bulbs died just as you switched them on
  text: A cold tungsten filament has only about a fifteenth of its hot resistance. So for an instant it carries many times its normal current. Any spot worn thin heats fastest, and melts before the rest has warmed enough to limit the surge.
  scene: night light-bulb collision
  lesson: ohms-law
smoke-alarm-tunnelling:
  date: 2027-12-10
  title: Some smoke alarms rely on an impossible escape
  text: They sense smoke using alpha particles from a speck of americium. Those particles lack the energy to climb out of the nucleus. But their quantum waves leak through the barrier, giving each a tiny chance of appearing outside. A typical wait is centuries.
  scene: lab radioactive bell
  lesson: quantum-tunnelling
scales-in-a-steady-lift:
  date: 2027-12-19
  quiz: You stand on scales in a lift that is rising fast at a steady speed. What do they show?
  answer: Your usual weight
  wrong: [More than your usual weight, Less than usual]
  why: Keeping a steady speed takes no extra force, so the floor only has to balance gravity. The reading rises as the lift sets off upwards and dips as it slows. Your stomach, likewise, notices only the changes.
  scene: blueprint elevator person-standing
  lesson: inertia-and-balanced-forces
entanglement-sends-no-message:
  date: 2027-12-29
  title: Entangled particles cannot send a message
  text: Measure a pair far apart, and the results match more closely than any prearranged plan allows. But neither person can choose their result, so each sees pure randomness. The pattern appears only when they compare notes, which can travel no faster than light.
  scene: network game-die link
  lesson: entanglement-and-bell-inequality
