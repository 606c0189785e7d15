takeaway: Any gap between supply and demand is paid from the spin of the grid's generators, so frequency falls or rises until the two are matched again.
keywords: [grid, frequency, 50 hertz, blackout, power cut, demand, inertia, kettle, load shedding]
steps:
  kettles:
    title: A million kettles
    icon: teapot
    text: When England's World Cup semi-final ended in 1990, Britain got up to make tea, and demand leapt by about 2,800 MW. Wires store almost no energy, and nobody rings the power station before switching on. In the first second, where does a kettle's energy come from?
    reveal: From **spinning metal**. Every generator on the grid slows down a tiny bit.
  spin:
    text: A grid's big generators turn in step, and their speed sets the frequency of the mains, 50 Hz in most countries. Turbines drive them, and everything plugged in brakes them. So the frequency is a live gauge of the balance, which can be read at any socket.
    figure:
      alt: A balance weighs a supply of 30 gigawatts against a demand set by a slider. Its pointer shows the frequency five seconds later, below 50 hertz when demand is greater and above when it is less.
      caption: An example grid, if nothing responds.
      drawing:
        height: 200
        sliders:
          demand: { label: Demand, min: 28.4, max: 31.6, step: 0.2, value: 30.6, unit: GW }
        let: { tilt: 9*(30 - demand), rise: 108*sind(tilt) }
        readouts: { After 5 seconds: '{fixed(50 + 0.625*(30 - demand), 2)} Hz' }
        svg: |
          <path d="M160 104L140 192H180Z" fill=grey-mid/><arc x=160 y=104 r=78 from=62 to=118 color=muted/><path d="M160 20V32" color=muted/>
          <text x=160 y=10 bold size=12>50 Hz</text><text x=94 y=34 size=12 color=muted>Slower</text><text x=226 y=34 size=12 color=muted>Faster</text>
          <g transform="rotate({tilt} 160 104)"><path d="M52 104H268" color=muted sw=5/><arrow from=160,104 to=160,32 color=red sw=3/></g><circle cx=160 cy=104 r=6 fill=ink/>
          <g transform="translate(54 {104-rise})"><path d="M0 0V-6M-36 -6H36" color=muted sw=4/><icon name=houses x=0 y=-32 size=50/><text x=0 y=32 bold>Demand<br/>{fixed(demand, 1)} GW</text></g>
          <g transform="translate(266 {104+rise})"><path d="M0 0V-6M-36 -6H36" color=muted sw=4/><icon name=factory x=4 y=-30 size=46/><text x=0 y=32 bold>Supply<br/>30.0 GW</text></g>
  missing:
    estimate: This grid was balanced at 50 Hz. Five seconds later it is at 49.25 Hz. By how much does demand exceed supply?
    figure: spin
    answer: 1.2
    unit: GW
    tolerance: 0.05
    hint: Find the demand that gives this reading, and compare it with the supply.
    why: A demand of 31.2 GW against a supply of 30 gives that fall. From the slope of the frequency alone, a control room can tell how much power is missing.
  inertia:
    text: The energy stored in all that rotation gives the grid **inertia**. The more there is, the slower the frequency falls, and the longer there is to react. Solar panels and most wind turbines connect through electronics, and add none unless they are designed to imitate it.
    formula: \text{fall per second} = \frac{f \times \text{shortfall}}{2 \times \text{spin energy}}
    symbols: { f: frequency of the grid }
    spoken: the fall per second equals the frequency times the shortfall, over twice the spin energy
  time-left:
    gap: A 50 Hz grid holds 100 GJ of spin energy and suddenly loses a 1 GW station. If nothing responds, it falls to 49 Hz in about ___ seconds.
    formula: inertia
    answer: 4
    accept: [four]
    hint: A gigawatt is one gigajoule each second. Find the fall per second first.
    why: 50 × 1 ÷ 200 = 0.25 Hz each second, so 1 Hz takes 4 seconds. That is too quick for a person, so the first response has to be automatic.
  trace:
    text: Here a large station fails. Batteries add power within a second, and turbine valves open wider over the next few, which stops the fall. Slower reserves, such as hydro and gas, then supply a little extra to spin everything back up.
    figure:
      alt: Frequency is level at 50 hertz at point A, falling steeply at B, at the bottom of its dip at C, and climbing slowly at D.
      caption: A sketch of a typical event.
      plot:
        x: { min: -15, max: 60, step: 15, title: Seconds after the failure }
        y: { min: 49.4, max: 50.1, step: 0.2, title: Frequency (Hz) }
        series: [{ y: 'x < 0 ? 50 : 50 - 0.7*(exp(-x/45) - exp(-x/4))', color: blue }]
        points: [[-8, 50, A, orange], [2, 49.755, B, orange], [10.6, 49.496, C, orange], [36, 49.686, D, orange]]
  surplus:
    tap: At which marked moment is supply greater than demand?
    figure: trace
    answer: D
    wrong:
      A: The frequency is highest here, but it is steady, so the two are equal.
      B: The generators are slowing, so they are giving out more than they are getting.
      C: The fall has just stopped, so supply has only just caught up with demand.
    hint: Look at the slope of the line rather than its height.
    why: Frequency rises only while spare power is going into the spin. At D it is still below 50 Hz, yet there is already a surplus.
  shedding:
    text: If reserves run out, generators must disconnect to protect themselves, and each one that leaves deepens the shortfall. To head off that cascade, relays at around 49 Hz deliberately cut off whole districts. This **load shedding** darkens some homes for an hour, where a full collapse could take days to undo.
    icon: candle
  defence:
    timeline: A big power station suddenly fails. Order the grid's lines of defence.
    answer:
      Spinning generators give up some of their speed: 0 s
      Batteries detect the fall and switch on: 1 s
      Running steam turbines open their valves wider: 10 s
      Standby gas turbines start from cold: 600 s
    hint: One of these needs no signal at all. The others take longer the more they have to move or heat.
    why: Inertia acts at once, electronics within a second, valves in several seconds, and a cold engine in minutes. Each buys time for the next. The times are typical, not exact.
