tables:
  devices:
    columns: device | machine
    rows: |
      A crowbar lifting a slab | Lever
      A spoon prising off a lid | Lever
      A seesaw raising an adult | Lever
      An axe head splitting a log | Wedge
      A chisel’s edge parting wood | Wedge
      A knife’s edge entering a yam | Wedge
      A zigzag road up the Andes | Ramp
      A sloping plank up to a lorry | Ramp
      A jar lid drawn down as it turns | Screw
      A nut creeping along a bolt | Screw
      A round doorknob on its spindle | Wheel and axle
      A fat handle turning a thin shaft | Wheel and axle
      A flag rising as you pull down | Pulley
      A crane hook hung on six strands | Pulley
      Brake fluid pressing a pad | Hydraulics
      Oil driving a digger’s ram | Hydraulics
      Meshed teeth slowing a clock hand | Gears
      Meshed teeth speeding up a whisk | Gears
      A spinning lobe nudging a valve | Cam
      An egg-shaped disc making a toy nod | Cam
    notes:
      Lever: A lever turns about a pivot, trading distance for force.
      Wedge: A wedge is a moving ramp that pushes things apart.
      Ramp: A ramp spreads a lift over a longer distance.
      Screw: A thread turns a long twist into a short, strong push.
      Wheel and axle: A wide part fixed to a narrow one multiplies your force.
      Pulley: A rope over wheels redirects a pull or shares out a load.
      Hydraulics: Trapped liquid passes pressure on to a piston.
      Gears: Gears pass tooth for tooth, so different sizes turn at different speeds.
      Cam: A cam’s outline sets a pattern of rises and drops.
  hoists:
    columns: hoist | date | working
    rows: |
      2 strands, 2 m lift | 4 s | 2 × 2 = 4
      5 strands, 1 m lift | 5 s | 5 × 1 = 5
      3 strands, 2 m lift | 6 s | 3 × 2 = 6
      1 strand, 7 m lift | 7 s | 1 × 7 = 7
      4 strands, 2 m lift | 8 s | 4 × 2 = 8
      3 strands, 3 m lift | 9 s | 3 × 3 = 9
      2 strands, 5 m lift | 10 s | 2 × 5 = 10
      1 strand, 11 m lift | 11 s | 1 × 11 = 11
      6 strands, 2 m lift | 12 s | 6 × 2 = 12
      2 strands, 7 m lift | 14 s | 2 × 7 = 14
      5 strands, 3 m lift | 15 s | 5 × 3 = 15
      4 strands, 4 m lift | 16 s | 4 × 4 = 16
      2 strands, 9 m lift | 18 s | 2 × 9 = 18
      4 strands, 5 m lift | 20 s | 4 × 5 = 20
      3 strands, 7 m lift | 21 s | 3 × 7 = 21
      6 strands, 4 m lift | 24 s | 6 × 4 = 24
      5 strands, 5 m lift | 25 s | 5 × 5 = 25
      3 strands, 9 m lift | 27 s | 3 × 9 = 27
      2 strands, 15 m lift | 30 s | 2 × 15 = 30
      4 strands, 8 m lift | 32 s | 4 × 8 = 32
templates:
  lever-effort:
    lesson: levers
    values: { load: [rock, paving slab, log], arm: 10 to 40 by 10, k: 2 to 6, effort: 50 to 250 by 25 }
    estimate: A {load} presses on a lever with {effort * k} N, {arm} cm from the pivot. You push {arm * k} cm from the pivot. What effort balances it?
    answer: effort
    unit: N
    hint: Force multiplied by arm must be the same for effort and load.
    why: Your arm is {k} times as long, so you need {effort * k} ÷ {k} = {answer} N.
  seesaw:
    lesson: levers
    values:
      a: [20, 30, 40, 60]
      b: [20, 30, 40, 60]
      x: 1 to 3 by 0.5
      y: 1 to 3 by 0.5
      result: "a * x > b * y ? 'The left end sinks' : a * x < b * y ? 'The right end sinks' : 'It stays level'"
    require: (a - b) * (x - y) < 0
    tap: A level seesaw is released with {a} kg sitting {x} m left of the pivot and {b} kg sitting {y} m right of it. What happens?
    answer: '{result}'
    options:
      The left end sinks: That needs a larger load × arm on the left.
      The right end sinks: That needs a larger load × arm on the right.
      It stays level: That needs the same load × arm on both sides.
    hint: Weight alone does not decide it. Multiply each load by its arm.
    why: On the left, {a} × {x} = {a * x}. On the right, {b} × {y} = {b * y}. {result}.
  rank-ramps:
    lesson: inclined-planes-and-wedges
    values: { a: 2 to 9, b: 2 to 9, c: 2 to 9, d: 2 to 9 }
    sort: You roll the same barrel up four ramps. Ignoring friction, order them by the push needed, gentlest first.
    items:
      '{a} m long, 1 m high': -a
      '{2 * b} m long, 2 m high': -b
      '{3 * c} m long, 3 m high': -c
      '{d / 2} m long, 0.5 m high': -d
    separation: 1
    ends: [Gentlest push, Hardest push]
    hint: Compare each ramp’s length with its own height.
    why: A ramp divides the push by length ÷ height. From the lowest ramp to the highest, that is {d}, {a}, {b} and {c}. The largest ratio needs the gentlest push.
  pulley-rope:
    lesson: pulley-systems
    values: { load: [piano, sail, hay bale], strands: 2 to 6, height: 2 to 9 }
    gap: A {load} hangs from a pulley block held up by {strands} strands of one rope. To raise it {height} m, you pull in ___ m of rope.
    answer: '{strands * height}'
    hint: Every supporting strand has to get shorter by the full lift.
    why: Each of the {strands} strands shortens by {height} m, so you pull {answer} m. In return, the force is divided by {strands}.
  gear-speed:
    lesson: gear-ratios
    values: { a: [12, 24, 36, 48], b: [12, 24, 48, 60], rpm: 20 to 120 by 20 }
    require: a != b
    estimate: A gear with {a} teeth turns at {rpm} rpm and drives a gear with {b} teeth. How fast does the driven gear turn?
    answer: rpm * a / b
    unit: rpm
    hint: The same number of teeth passes the meeting point on both gears.
    why: '{a} × {rpm} = {a * rpm} teeth pass each minute. Dividing by {b} gives {answer} rpm.'
  hydraulic-jack:
    lesson: hydraulic-force-multiplication
    values: { area: 2 to 6, k: [5, 10, 20, 25, 40], force: 40 to 200 by 20 }
    estimate: In a hydraulic jack you push a piston of {area} cm² with {force} N. What force does the oil exert on a piston of {area * k} cm²?
    answer: force * k
    unit: N
    hint: Every square centimetre of either piston feels the same push.
    why: The large piston has {k} times the area, so it feels {k} × {force} = {answer} N.
  cable-stress:
    lesson: stress-and-cross-section
    values: { area: [50, 100, 200, 250, 400, 500], stress: 40 to 240 by 20 }
    estimate: A steel rod with a cross-section of {area} mm² carries {area * stress / 1000} kN. What is the stress in it?
    answer: stress
    unit: N/mm²
    hint: Convert the load to newtons and share it over the cross-section.
    why: '{area * stress} N ÷ {area} mm² = {answer} N/mm².'
  barge-draught:
    lesson: buoyancy-and-displacement
    values: { length: 20 to 50 by 10, width: [4, 5, 8, 10], depth: 0.2 to 1.2 by 0.1 }
    estimate: A box-shaped barge is {length} m long and {width} m wide. It takes on {length * width * depth} tonnes of grain. A cubic metre of river water has a mass of one tonne. How much lower does it float?
    answer: depth
    unit: m
    hint: It sinks until the extra water pushed aside weighs as much as the cargo.
    why: It must displace {length * width * depth} m³ more. Spread over {length * width} m², that is {answer} m.
  carnot-limit:
    lesson: steam-cycle-and-carnot-limit
    values: { hot: 400 to 900 by 50, cold: 280 to 320 by 20 }
    estimate: An engine takes in heat at {hot - 273} °C and gives it out at {cold - 273} °C. What is the highest efficiency that it could have?
    answer: 100 * (1 - cold / hot)
    unit: '%'
    hint: Convert to kelvin, then compare the temperature drop with the hot temperature.
    why: In kelvin the Carnot limit is 1 − {cold} ÷ {hot}, or about {answer}%.
  voltage-divider:
    lesson: voltage-dividers-and-sensors
    values: { supply: [5, 9, 12, 24], top: 1 to 9, bottom: 1 to 9 }
    require: (supply * bottom * 10) % (top + bottom) == 0
    estimate: A divider has {top} kΩ from a {supply} V supply to its output, and {bottom} kΩ from the output to ground. With no load, what is the output voltage?
    answer: supply * bottom / (top + bottom)
    unit: V
    hint: The resistors share the supply in proportion to their resistance.
    why: The lower resistor takes {supply} × {bottom} ÷ {top + bottom} = {answer} V.
  damping-ratio:
    lesson: second-order-damping-ratio
    values: { m: [2, 4, 5, 10], w: [2, 5, 10, 20], zeta: [0.1, 0.2, 0.25, 0.5, 0.7] }
    estimate: A mass of {m} kg sits on a spring of stiffness {m * w ^ 2} N/m. Given ζ = c ÷ (2√(km)), what damping coefficient c makes ζ = {zeta}?
    answer: 2 * m * w * zeta
    unit: N s/m
    hint: Find the critical damping first.
    why: Critical damping is 2√({m * w ^ 2} × {m}) = {2 * m * w} N s/m. Multiplying by {zeta} gives {answer} N s/m.
  loads-arrive:
    lesson: pulley-systems
    table: hoists
    timeline: Four loads hang from pulleys on the strands given. Their ropes are all hauled in at 1 m a second, starting together. In what order do the lifts finish?
    item: hoist
    answer: date
    separation: 5%
    hint: Every strand that holds the load must shorten by the whole height.
    why: '**{hoist}**: {working} m of rope to pull.'
  spot-the-machine:
    lesson: hydraulic-force-multiplication
    table: devices
    match: Match each example to the kind of machine at work.
    item: device
    answer: machine
    hint: Follow the movement from where the effort goes in to where the load moves.
    why: '{note}'
