takeaway: A petrol engine's piston draws in, squeezes, is pushed by and expels its gas, so only one stroke in four gives power and the rest prepare for it.
keywords: [engine, four-stroke, piston, petrol, car, cylinder, compression, spark plug, crankshaft]
steps:
  one-in-four:
    title: Idle three quarters of the time
    text: Burn petrol in a closed tube and the hot gas shoves a piston, once. To do it again, you must clear out the burnt gas and reload. A car engine makes the piston do these chores itself. Turn the crank, and watch the two valves at the top.
    figure:
      alt: A cutaway cylinder. From 0 to 180 degrees the piston descends with the inlet open. It rises with both valves shut until 360, descends with both shut after a spark until 540, and rises with the exhaust open until 720.
      drawing:
        height: 270
        sliders:
          crank: { label: Crank angle, min: 0, max: 700, step: 20, value: 100, unit: ° }
        let:
          stroke: floor(crank/180)
          names: [Intake, Compression, Power, Exhaust]
          notes: [Air and fuel are drawn in, The mixture is squeezed, Hot gas drives the piston, Burnt gas is pushed out]
          hues: [blue-soft, blue-mid, orange-mid, brown-soft]
          pinX: 110 + 30*sind(crank)
          pinY: 222 - 30*cosd(crank)
          pistonY: pinY - sqrt(96^2 - (30*sind(crank))^2)
        svg: |
          <path d="M22 36H70Q88 36 88 58M198 36H150Q132 36 132 58" fill=none stroke=grey-mid sw=24 stroke-linecap=butt/>
          <path d="M22 36H70Q88 36 88 58" fill=none stroke=blue-soft sw=15 stroke-linecap=butt/><path d="M198 36H150Q132 36 132 58" fill=none stroke=brown-soft sw=15 stroke-linecap=butt/>
          <path d="M66 172V54H80V60H73V172ZM154 172V54H140V60H147V172ZM96 54H124V60H96Z" fill=grey-mid/>
          <rect x=106 y=32 w=8 h=26 rx=2 fill=muted/><circle cx=110 cy=222 r=42 fill=grey-soft/>
          <text x=40 y=12 size=12>Inlet</text><text x=176 y=12 size=12>Exhaust</text>
          <rect x=73 y=60 w=74 h={pistonY-76} fill={hues[stroke]}/>
          <path d="M88 {stroke == 0 ? 67 : 59}v-42m-9 42h18" sw=3/><path d="M132 {stroke == 3 ? 67 : 59}v-42m-9 42h18" sw=3/>
          <arrow if="stroke == 0" from=28,36 to=66,36 color=blue/><arrow if="stroke == 3" from=154,36 to=194,36 color=brown/>
          <icon if="crank == 360 or crank == 380" name=collision x=110 y=66 size=26/>
          <path d="M110 222L{pinX} {pinY}" color=muted sw=15/>
          <rect x=74 y={pistonY-22} w=72 h=36 rx=3 fill=grey-mid/><path d="M74 {pistonY-16}h72m0 5h-72" fill=none stroke=black opacity=0.4 sw=1.5/>
          <path d="M110 {pistonY}L{pinX} {pinY}" fill=none stroke=teal-mid sw=11/><circle cx=110 cy={pistonY} r=3 fill=black/><circle cx={pinX} cy={pinY} r=3 fill=black/>
          <text x=240 y=112 bold size=16>{names[stroke]}</text><text x=240 y=144 w=120>{notes[stroke]}</text>
  clues:
    match: You glimpse the inside of a running engine. Match each sight to the stroke under way.
    answer:
      Piston falling, one valve open: Intake
      Piston rising, both valves shut: Compression
      Piston falling, both valves shut: Power
      Piston rising, one valve open: Exhaust
    hint: Is the space growing or shrinking, and can gas get in or out?
    why: With a valve open, the piston is just a pump, drawing in as it falls and pushing out as it rises. With both shut, it either squeezes the gas or is driven by it.
  sparks:
    estimate: Each stroke takes half a turn of the crank. A four-stroke engine turns at 3,000 revolutions a minute. How often does one spark plug fire?
    answer: 25
    unit: times a second
    tolerance: 0.03
    hint: Find the turns in a second, then the turns in one whole cycle.
    why: That is 50 turns a second. Four strokes take two turns, so there are 25 sparks a second.
  flywheel:
    text: Only the power stroke gives energy. The other three borrow it from a heavy spinning **flywheel**, which is why a one-cylinder motorbike thumps. Most cars put several pistons on one crankshaft, each at a different point in its cycle, so that they take turns to push.
    icon: motorcycle
  six:
    gap: A six-cylinder four-stroke engine spaces its sparks evenly. One comes every ___° of the crank's rotation.
    figure: one-in-four
    answer: 120
    hint: How far does the crank turn before one cylinder fires again?
    why: Each cylinder fires once in 720°, and 720 ÷ 6 = 120°. A power stroke lasts 180°, so the pushes overlap and the engine runs smoothly.
  why-squeeze:
    text: Why spend effort on squeezing? Because gas that starts in a tenth of the space can expand tenfold, pushing and cooling all the way. The more it cools, the more of its heat has become work. On this graph, the engine's profit is the area between the two strokes.
    figure:
      alt: Pressure against volume. The compression stroke climbs a low curve to the left, burning raises the pressure sharply, and the power stroke follows a higher curve back to the right. The area between them is shaded.
      caption: An idealised cycle. The lower curve is the compression stroke, and the upper one is the power stroke.
      plot:
        x: { min: 0, max: 520, step: 100, title: Volume of gas (cm³) }
        y: { min: 0, max: 80, title: Pressure (atmospheres) }
        series:
          - { y: 3.5*(500/x)^1.3, from: 50, to: 500, color: orange, fill: (500/x)^1.3 }
          - { y: (500/x)^1.3, from: 50, to: 500, color: blue }
          - { points: [[50, 20], [50, 70]], color: purple, arrow: true, label: Burning }
  knock:
    tap: Squeezing a gas heats it. What stops designers of petrol engines from squeezing the mixture thirty times instead of ten?
    answer: It would explode by itself, at the wrong moment
    wrong:
      The squeeze would cost more than it returned: The work of squeezing comes back on the power stroke, with more besides.
      There would be too little oxygen left: Squeezing removes nothing. The same oxygen is in a smaller space.
      The mixture would be too cold to light: It gets hotter, as a bicycle pump does.
    hint: Fuel and air are already mixed during the squeeze.
    why: Hot enough, the mixture ignites without waiting for the spark, and hammers the engine. A diesel squeezes plain air instead, then sprays fuel into it. That lets it squeeze harder and go further on a litre.
  heat:
    text: Even so, a typical petrol engine at its best turns only about a third of its fuel's energy into work. The rest leaves through the exhaust pipe and the radiator. A car's heater runs on that waste.
    icon: automobile
  after-the-spark:
    timeline: In a fast engine, each stroke lasts just 10 milliseconds. A spark has just fired. Order what follows in that cylinder.
    answer:
      Flame shoves the piston past halfway: 5 ms
      The exhaust valve is wide open: 15 ms
      The inlet valve is wide open: 25 ms
      The flywheel forces the piston up against trapped gas: 35 ms
    hint: The old gas has to leave before the new can enter.
    why: Power, exhaust, intake and compression follow in turn. The next spark comes 40 ms after the last, in less time than a blink.
