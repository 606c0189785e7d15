takeaway: Voltage is the difference in energy per coulomb between two points, and only a difference can drive a current through something.
keywords: [voltage, potential difference, volt, bird, power line, battery, electric shock, voltmeter]
steps:
  birds:
    title: Perched on 11,000 volts
    text: This power line is bare metal, with no plastic coat, and a bird's feet conduct well enough. Why does the bird feel nothing?
    reveal: "**Both feet are at the same voltage.** Like water on a high, level shelf, charge has no reason to flow from one to the other."
    figure:
      alt: A bird stands with both feet on one bare wire at 11,000 volts. The wire rests on an insulator on top of a metal pole, which is at 0 volts like the ground.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=160 w=312 h=26 rx=6 fill=green-soft/>
          <path d="M254 94h12l4 68h-20Z" fill=grey-mid/><rect x=236 y=88 w=48 h=7 rx=2 fill=grey/>
          <repeat n=4><ellipse cx=260 cy={66+6*i} rx=10 ry=3.4 fill=teal-mid/></repeat>
          <path d="M4 60H316" color=red sw=3/>
          <path d="M106 48v12M116 48v12" color=orange/>
          <path d="M68 50L94 30Q106 20 118 20Q122 8 133 12Q141 16 138 26Q136 50 108 51L94 46Z" fill=blue-mid/>
          <path d="M90 40Q104 24 122 30Q116 46 90 40Z" fill=black opacity=0.25/><path d="M138 17l10 4l-10 3Z" fill=orange-mid/><circle cx=132 cy=18 r=1.8 fill=black/>
          <text x=110 y=78 color=red bold>Wire, 11,000 V</text>
          <label x=176 y=108 to=249,78 color=teal>Insulator</label>
          <text x=130 y=173 bold>Ground and pole, 0 V</text>
  volts:
    text: Electric **potential** is like height for charge. The **potential difference**, or voltage, between two points is the energy that each coulomb gives up in going from one to the other. One **volt** is one joule for each coulomb.
    formula: V = \frac{E}{Q}
    symbols: { V: potential difference in volts, E: energy in joules, Q: charge in coulombs }
    spoken: potential difference equals energy divided by charge
  danger:
    tap: A bare wire at 11,000 V is carried on an earthed metal pole at 0 V. Which animal is in danger?
    answer: An eagle on the pole, one wing on the wire
    wrong:
      A fruit bat hanging from the wire by both feet: All of the bat is at the wire's potential, so there is no difference across it.
      A rain-soaked crow on the wire, near the pole: Being wet makes it a better conductor, but nothing drives a current through it.
      A stork on the pole, its beak on a bolt in the pole: The pole and its bolt are both at 0 V.
    hint: Look for a body that touches two different potentials.
    why: The eagle has the full 11,000 V across its body. Poles in eagle country are often built with wide gaps or covers for this reason.
  starter:
    estimate: Starting a car moves 300 C of charge through the starter motor, across a potential difference of 12 V. How much energy is delivered?
    answer: 3600
    unit: J
    tolerance: 0.03
    hint: The voltage tells you the joules carried by each coulomb.
    why: 300 C × 12 J for each coulomb = 3,600 J.
  landscape:
    text: Walk a probe round a circuit, and plot the potential like a landscape. The battery lifts each coulomb. Good wires are level paths, and each lamp is a drop. You finish where you started, so **the drops must add up to the lift**.
    figure:
      alt: A circuit with a 9 volt battery and lamps A and B, above a graph of potential. It rises from 0 to 9 volts at the battery, stays level along wires, falls to 3 volts at lamp A and to 0 at lamp B.
      drawing:
        height: 220
        sliders:
          along: { label: Probe position, min: 0, max: 26, step: 1, value: 8 }
        let: { probeX: 30+10*along, potential: '9*clamp((probeX-55)/20, 0, 1) - 6*clamp((probeX-145)/30, 0, 1) - 3*clamp((probeX-225)/30, 0, 1)' }
        readouts: { Potential at the probe: '{fixed(potential, 1)} V' }
        svg: |
          <path d="M59 56H20V12H300V56H71"/><path d="M59 47v18" sw=5/><path d="M71 39v34" sw=2.5/><text x=84 y=38 bold>+</text>
          <repeat n=2><circle cx={160+80*i} cy=56 r=15 fill=yellow-mid stroke=ink/><path d="M{150+80*i} 46l20 20m0 -20l-20 20" color=black/></repeat>
          <text x=160 y=28 bold>A</text><text x=240 y=28 bold>B</text>
          <path d="M55 200L75 101H145L175 167H225L255 200Z" fill=blue-soft/><path d="M20 200H55L75 101H145L175 167H225L255 200H300" color=blue sw=3/>
          <text x=112 y=160 color=blue bold>Potential</text>
          <path d="M{probeX} 56V{200-11*potential}" color=orange dashed sw=1.5/><circle cx={probeX} cy=56 r=5 fill=orange/><circle cx={probeX} cy={200-11*potential} r=6 fill=orange/>
  across:
    match: Use the probe to match each pair of points to the potential difference between them.
    figure: landscape
    answer: { Either side of the battery: 9 V, Either side of lamp A: 6 V, Either side of lamp B: 3 V, The two ends of the wire from A to B: 0 V }
    hint: Read the potential at both points and subtract.
    why: The lamps' drops of 6 V and 3 V use up the battery's 9 V. The wire between them is at 3 V all along, so it has no difference across it, like the bird's perch.
  reversed:
    gap: A toy takes four 1.5 V cells in a row. One has been put in backwards, so it lowers the potential instead of raising it. The row supplies ___ V.
    answer: 3
    wrong: ['0', '4.5', '6']
    hint: Walk along the row, adding each step up and subtracting each step down.
    why: 1.5 + 1.5 + 1.5 − 1.5 = 3 V. The reversed cell fails to help, and cancels one of the others as well.
  eel:
    text: The electric eel of the Amazon stacks its lifts in the same way. Each of its special cells makes only about 0.15 V. With some thousands of them in a row, its head and tail can differ by 600 V.
    icon: high-voltage
