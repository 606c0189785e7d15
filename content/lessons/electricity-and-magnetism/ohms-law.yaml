takeaway: The current through something is the voltage across it divided by its resistance, which depends on its material, shape and temperature.
keywords: [Ohm's law, resistance, ohm, resistor, volts, amps, wet hands, filament, LED]
steps:
  terminals:
    title: One battery, two results
    text: A mechanic's dry hands touch both terminals of a 12 V car battery, and she feels nothing. Her steel spanner falls across the same terminals, and it spits sparks and glows. The voltage was the same. What was different?
    reveal: The **resistance**. Her body let through about a ten-thousandth of an ampere. The spanner let through hundreds of amperes.
    icon: wrench
  graph:
    text: Voltage is the push, and current is the result. For a metal at a steady temperature, doubling one doubles the other. This is **Ohm's law**. Resistance, in **ohms** (Ω), is the number of volts needed for each ampere.
    formula: I = \frac{V}{R}
    symbols: { I: current in amperes, V: voltage in volts, R: resistance in ohms }
    spoken: current equals voltage divided by resistance
    figure:
      alt: Current against voltage is a straight line through the origin, which gets shallower as the resistance rises. A marked measurement lies at 9 volts and 1.5 amperes.
      plot:
        sliders:
          resistance: { label: Resistance, min: 2, max: 20, step: 1, value: 12, unit: Ω }
        readouts: { Current at 12 V: '{fixed(12/resistance, 2)} A' }
        x: { min: 0, max: 12, step: 3, title: Voltage (V) }
        y: { min: 0, max: 3, step: 0.5, title: Current (A) }
        series: [{ y: x/resistance, to: 'min(12, 3*resistance)', color: blue }]
        points: [[9, 1.5, Measured, orange]]
  unknown:
    gap: The orange point was measured on a coil of wire. The coil's resistance is ___ Ω.
    figure: graph
    answer: 6
    accept: [six]
    hint: Swing the line until it passes through the point, or divide volts by amperes.
    why: 9 V ÷ 1.5 A = 6 Ω. A steeper line means more current for each volt, and so less resistance.
  wet-hands:
    estimate: Wet skin can bring a body's resistance down to about 1,000 Ω. What current would 230 V mains then drive through it, in milliamperes? (1 A is 1,000 mA.)
    answer: 230
    unit: mA
    tolerance: 0.03
    hint: Find the current in amperes first.
    why: 230 V ÷ 1,000 Ω = 0.23 A. Even 50 mA through the chest can be fatal, which is why mains sockets are kept away from baths.
  shape:
    text: Drifting electrons keep being knocked off course by the metal's vibrating atoms. A wire twice as long has twice the resistance. One with twice the cross-sectional area offers twice as many routes, and has half the resistance.
    figure:
      alt: Three wires of the same metal. The first has a resistance of 4 ohms. One twice as long has 8 ohms. One of the original length but twice the area has 2 ohms.
      drawing:
        height: 170
        let: { lengths: [110, 220, 110], radii: [9, 9, 12.7], names: [4 Ω, 8 Ω, 2 Ω], notes: [A wire, Twice the length, Twice the area] }
        svg: |
          <repeat n=3>
            <text x=20 y={12+53*i} anchor=start color=muted>{notes[i]}</text>
            <g transform="translate(26 {25+53*i+radii[i]})">
              <ellipse cx=0 cy=0 rx=5 ry={radii[i]} fill=orange-mid/><rect x=0 y={-radii[i]} w={lengths[i]} h={2*radii[i]} fill=orange-mid/>
              <rect x=0 y={-0.65*radii[i]} w={lengths[i]} h=3 fill=white opacity=0.4/><ellipse cx={lengths[i]} cy=0 rx=5 ry={radii[i]} color=orange sw=1.2/>
              <text x={lengths[i]+34} y=0 bold size=15>{names[i]}</text>
            </g>
          </repeat>
  cables:
    sort: Four copper cables have these lengths and cross-sectional areas. Order them by resistance.
    answer: ["10 m long, 4 mm²", "5 m long, 1 mm²", "20 m long, 2 mm²", "10 m long, 0.5 mm²"]
    ends: [Lowest, Highest]
    hint: Compare length divided by area.
    why: Length ÷ area gives 2.5, 5, 10 and 20. A long extension lead needs thicker wire to keep its resistance down.
  filament:
    tap: This graph is for a filament lamp, which gets hotter as the voltage rises. What does its resistance do?
    figure:
      alt: Current against voltage for a lamp. The curve starts steeply and flattens, passing through 1 ampere at 3 volts and 2 amperes at 12 volts.
      caption: An example lamp.
      plot:
        height: 190
        x: { min: 0, max: 13, step: 3, title: Voltage (V) }
        y: { min: 0, max: 2.5, step: 1, title: Current (A) }
        series: [{ y: 'x/sqrt(3*x+0.15)', color: orange }]
        points: [{ x: 3, y: 1, guides: true }, { x: 12, y: 2, guides: true }]
    answer: It rises
    wrong:
      It falls steadily: The curve flattens because each extra volt gains less current, which means more resistance.
      It stays the same: A fixed resistance would give a straight line through the origin.
    hint: Divide volts by amperes at each of the two dots.
    why: It goes from 3 Ω at the first dot to 6 Ω at the second. Hotter atoms vibrate more and obstruct the electrons more, so the lamp does not follow Ohm's law.
  resistors:
    text: A **resistor** is a part that is there to set a current. A red LED needs one, because it holds about 2 V across itself and then lets through almost any current, until it burns out. The resistor takes the rest of the supply's voltage.
    icon: light-bulb
  led:
    estimate: An LED and a resistor are in one loop with a 5 V supply. The LED takes 2 V and should carry 0.02 A. What resistance do you need?
    answer: 150
    unit: Ω
    tolerance: 0.03
    hint: Use only the voltage that is left across the resistor.
    why: The resistor has 5 − 2 = 3 V across it and carries the same current as the LED. 3 V ÷ 0.02 A = 150 Ω.
