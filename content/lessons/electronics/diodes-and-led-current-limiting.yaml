takeaway: An LED's current soars once its forward voltage is reached, so a series resistor must take the leftover voltage and set the current.
keywords: [LED, diode, resistor, forward voltage, current limiting, burn out, load line, light, polarity]
steps:
  pop:
    title: One bright flash
    icon: light-bulb
    text: Connect a red LED to 1.5 V and it stays dark. Try 2 V and it shines nicely. Try a sturdy 3 V supply and it may flash once and never work again. A resistor would have taken just twice the current that it took at 1.5 V.
  curve:
    text: An LED is a **diode**, and does not obey Ohm's law. Backwards, it passes almost nothing. Forwards, its current grows exponentially, and shoots up near a **forward voltage** of about 2 V for red or 3 V for blue. Ordinary silicon diodes do the same at about 0.7 V.
    figure:
      alt: Current against voltage for three diodes. Each curve lies flat along zero, then turns almost vertical, at about 0.7 volts for silicon, 2 for a red LED and 3 for a blue one.
      caption: Idealised curves.
      plot:
        x: { min: 0, max: 4, step: 1, title: Voltage (V) }
        y: { min: 0, max: 40, step: 10, title: Current (mA) }
        series:
          - { y: 10*exp((x - 0.7)/0.045), to: 0.762, color: grey, label: Silicon }
          - { y: 10*exp((x - 2)/0.07), to: 2.097, color: red, label: Red }
          - { y: 10*exp((x - 3)/0.08), to: 3.11, color: blue, label: Blue }
  steep:
    gap: Near its working point, an LED's current quadruples for each extra 0.1 V. It takes 10 mA at 2.0 V, so at 2.2 V it takes ___ mA.
    answer: 160
    wrong: [11, 40, 80]
    hint: There are two steps, and each one multiplies.
    why: 10 × 4 × 4 = 160 mA, from only 10% more voltage. Warmth shifts the curve too, so no fixed voltage is safe. You have to set the current instead.
  resistor:
    text: Turn that steepness to your advantage. At any sensible current the LED takes nearly the same voltage. Add a resistor in series, and it must take **whatever is left**. Ohm's law then fixes the current through both.
    formula: I = \frac{V_{\text{supply}} - V_{\text{LED}}}{R}
    spoken: current equals supply voltage minus LED voltage, over R
    figure:
      alt: A 5 volt battery drives a resistor and a red LED in series. The LED takes about 2 volts and the resistor about 3. Lowering the resistance makes the LED brighter.
      drawing:
        height: 170
        sliders:
          resistance: { label: Resistor, min: 50, max: 1000, step: 50, value: 600, unit: Ω }
        let: { current: 3000/resistance }
        readouts: { Current: '{fixed(current, 1)} mA' }
        svg: |
          <circle cx=232 cy=100 r={16+4*sqrt(current)} fill=red-mid opacity={min(0.6, 0.12+current/70)}/>
          <path d="M62 94V42H232V156H62V106M44 94H80"/><path d="M53 106H71" sw=5/><text x=24 y=100 bold>5 V</text><text x=78 y=80>+</text>
          <rect x=116 y=31 w=64 h=22 color=blue/><text x=148 y=16 color=blue bold>about 3 V</text>
          <path d="M217 88H247L232 112Z" fill=red-mid stroke=ink sw=2/><path d="M217 113H247"/>
          <arrow from=210,98 to=194,108 sw=1.3/><arrow from=213,108 to=197,118 sw=1.3/><text x=296 y=100 color=red bold>about<br/>2 V</text>
          <text x=148 y=42 size=12>{resistance} Ω</text>
  smallest:
    tap: This LED is rated for at most 20 mA. Which resistor makes it brightest without going over?
    figure: resistor
    answer: 150 Ω
    wrong:
      100 Ω: That divides the LED's 2 V by the current. The resistor has 3 V across it, and would pass 30 mA.
      250 Ω: That divides the whole 5 V by the current. It is safe, but gives only 12 mA.
      50 Ω: That passes 60 mA, three times the rating.
    hint: Use the voltage across the resistor itself.
    why: The resistor takes 5 − 2 = 3 V, and 3 V ÷ 0.02 A = 150 Ω.
  strip:
    estimate: A light strip has three white LEDs in series on 12 V. Each takes 3 V. What series resistor sets the current to 15 mA?
    answer: 200
    unit: Ω
    tolerance: 0.03
    hint: In series the voltages add, while the current is the same throughout.
    why: The LEDs take 9 V and leave 3 V, and 3 ÷ 0.015 = 200 Ω. This is why 12 V strips can be cut after every third LED.
  faults:
    match: A red LED takes 2 V. Match each circuit to its current.
    answer:
      9 V and 1 kΩ: 7 mA
      9 V and 1 kΩ, with the LED reversed: Almost 0 mA
      9 V and 1 kΩ, with two LEDs in series: 5 mA
      3 V and 100 Ω: 10 mA
    hint: Subtract what the LEDs take, provided that they can conduct at all.
    why: The resistor is left with 7 V, with 5 V for two LEDs, or with 1 V on the small supply. Reversed, the diode blocks, though too much reverse voltage can damage it.
  headroom:
    text: The resistor's share is wasted as heat, so it is tempting to leave it very little. But that share is also your cushion. When it is small, a slight change in the supply becomes a large change in the current.
  sag:
    tap: Two torches run a 3 V LED at 20 mA. One uses a 3.4 V battery and the other a 9 V battery, each with a suitable resistor. Both batteries sag by 0.2 V. What happens?
    answer: The first loses half its current, and the second 3%
    wrong:
      The first loses 6% of its current, and the second 2%: Those are the changes in the supplies. The current follows only the resistor's share.
      Neither changes, as the LEDs still take 3 V: They do, so the whole 0.2 V comes off the resistor's share.
    hint: Compare the voltage left for each resistor before and after.
    why: The first resistor drops from 0.4 V to 0.2 V, and the second from 6 V to 5.8 V. Good lamps avoid both waste and fading with a circuit that regulates the current.
