takeaway: Light in a vacuum has the same speed for every inertial observer, so velocities cannot simply add, and nothing can be pushed past that speed.
keywords: [speed of light, invariance, Michelson-Morley, ether, velocity addition, faster than light, speed limit, Einstein]
steps:
  chase:
    title: A race that you cannot even narrow
    text: A flash of light leaves Earth at 300,000 km/s, a speed called **c**. You set off after it at 299,000 km/s. Measured with the rulers and clocks on your ship, how fast is it pulling away from you?
    reveal: "**300,000 km/s**, exactly as if you had stayed at home. This sounds impossible, so it needs good evidence."
    icon: rocket
  michelson:
    text: Light was thought to move at c through a fixed medium, the ether. Then the Earth's motion should make a round trip along it slower than one across it. In 1887 Michelson and Morley raced two beams, and turned their apparatus to swap the lanes. They found **no such difference**.
    figure:
      alt: Light from a lamp meets a half-silvered mirror and splits along two equal arms at right angles. Mirrors return both beams, which recombine at a detector. One arm lies along the Earth's motion.
      drawing:
        height: 230
        svg: |
          <rect x=14 y=6 w=256 h=218 rx=12 fill=surface/>
          <icon name=light-bulb x=38 y=136 size=34/><arrow from=56,136 to=124,136 color=orange sw=3/>
          <rect x=114 y=22 w=40 h=7 fill=grey/><rect x=241 y=116 w=7 h=40 fill=grey/>
          <arrow d="M131 134V30H137V120" color=teal/><arrow d="M136 133H240V139H150" color=purple/>
          <path d="M131 140V192" color=teal/><path d="M137 140V192" color=purple/>
          <path d="M116 154L152 118" fill=none stroke=blue-mid sw=5/>
          <rect x=110 y=194 w=48 h=20 rx=3 fill=black/><repeat n=5><rect x={114+9*i} y=196 w=4 h=16 fill=yellow-mid/></repeat>
          <text x=186 y=25>Mirror</text><text x=166 y=204 anchor=start>Beams<br/>compared</text><label x=66 y=84 to=128,140 w=90>Half-silvered mirror</label>
          <arrow from=200,88 to=306,88 sw=2.5/><text x=252 y=68 bold halo>Earth’s motion</text>
  six-months:
    tap: A critic says that the Earth just happened to be at rest in the ether on the day when light's speed was compared in two directions. What would test that?
    answer: Repeat it six months later
    wrong:
      Repeat it with a brighter lamp: Brightness does not affect the speed, or the Earth's motion.
      Repeat it with the two mirrors swapped: If the Earth were at rest, swapping them would show nothing either.
    hint: Can an orbiting planet stay at rest in any one inertial frame?
    why: Half an orbit later, the Earth's velocity differs by 60 km/s. Modern versions run all year, at vastly greater precision, and still find nothing.
  pions:
    gap: At CERN in 1964, particles moving at 0.99975c gave off flashes of gamma rays in the forward direction. In the laboratory, those flashes were timed at ___.
    answer: c
    wrong: [1.99975c, 0.00025c, 1.5c]
    hint: Gamma rays are light. Is the laboratory an inertial frame like any other?
    why: Light is not thrown forwards like a ball from a train. Its speed depends on neither the source nor the observer.
  addition:
    text: So adding velocities cannot be quite right. The correct rule divides the sum by a factor that is almost exactly 1 for trains and aircraft, which is why nobody had noticed. Put in w = c, and the answer is c for any v.
    formula: u = \frac{v + w}{1 + v\,w / c^2}
    symbols: { v: speed of a ship past you, w: speed of a probe fired forwards from it, u: speed of the probe past you }
    spoken: u equals the sum of v and w, divided by the sum of one and v w over c squared
  half-and-half:
    estimate: A ship passes you at 0.5c and fires a probe forwards at 0.5c in its own frame. How fast does the probe pass you, as a fraction of c?
    formula: addition
    answer: 0.8
    unit: c
    tolerance: 0.02
    hint: With speeds written as fractions of c, the denominator is 1 + v × w.
    why: (0.5 + 0.5) ÷ (1 + 0.25) = 0.8.
  ceiling:
    text: Try to break the limit. Choose any speed for the ship, and read along the curve for any speed of the probe. Simple addition would sail past c, but the true curve bends over and reaches c only when the probe is itself a flash of light.
    figure:
      alt: The probe's speed past you against its speed from the ship. A dashed straight line for simple addition rises above c. The true curve starts at the ship's speed and ends at exactly c.
      plot:
        sliders:
          ship: { label: Ship's speed, min: 0, max: 0.95, step: 0.05, value: 0.6, unit: c }
        x: { min: 0, max: 1, step: 0.2, title: Probe's speed from the ship (c) }
        y: { min: 0, max: 2, step: 0.5, title: Speed past you (c) }
        series:
          - { y: ship + x, color: grey, dashed: true, label: Simple sum }
          - { y: (ship + x)/(1 + ship*x), color: blue, label: True speed }
  race:
    sort: Each ship flies away from you and fires something forwards. Order the fired things by their speed in your frame.
    figure: ceiling
    answer: [A 0.4c probe from a 0.4c ship, A 0.6c probe from a 0.6c ship, A 0.2c probe from a 0.9c ship, A laser pulse from a 0.1c ship]
    ends: [Slowest, Fastest]
    hint: Simple sums will mislead you. A probe always beats its own ship, and never beats light.
    why: They travel at 0.69c, 0.88c, 0.93c and c.
  price:
    text: A speed is a distance divided by a time. If two observers in relative motion get the same speed for the same flash, they cannot also agree about distances and times. The rest of relativity works out how they differ.
    icon: stopwatch
