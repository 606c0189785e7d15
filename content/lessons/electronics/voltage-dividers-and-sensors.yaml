takeaway: Two resistors in series share a voltage in proportion to their resistances, which turns a sensor's changing resistance into a voltage that a chip can read.
keywords: [voltage divider, potential divider, thermistor, sensor, thermostat, resistor, light sensor, loading, circuit]
steps:
  language:
    title: The chip cannot feel warmth
    icon: thermometer
    text: A typical digital thermometer holds a **thermistor**, a bead whose resistance falls as it warms. But the chip beside it can measure only voltage. Connect the bead straight across a 3 V battery. What voltage is across it as it warms?
    reveal: "**Always 3 V.** To get a voltage that changes, the bead needs something to compete with."
  divider:
    text: Put two resistors in series. The same current flows through both, so by V = IR each takes a share of the supply in proportion to its resistance. Tap the point between them, and you have a **voltage divider**. Its output is the lower resistor's share.
    formula: V_{\text{out}} = V_{\text{in}}\,\frac{R_2}{R_1 + R_2}
    symbols: { R₁: upper resistor, R₂: lower resistor }
    spoken: V out equals V in times R two, over the sum of R one and R two
    figure:
      alt: Resistors of 1 and 2 kilohms stand in series between 9 volts and 0 volts. They take 3 and 6 volts, so the point between them is at 6 volts.
      drawing:
        height: 186
        svg: |
          <path d="M50 16H130V170H50M130 88H186"/><circle cx=130 cy=88 r=4 fill=ink/>
          <rect x=120 y=30 w=20 h=44 color=orange/><rect x=120 y=106 w=20 h=44 color=blue/>
          <g bold><text x=28 y=16>9 V</text><text x=28 y=170>0 V</text><text x=218 y=88>6 V out</text></g>
          <text x=78 y=52 color=orange>R₁ = 1 kΩ</text><text x=78 y=128 color=blue>R₂ = 2 kΩ</text>
          <rect x=264 y=16 w=44 h=50 fill=orange-mid/><rect x=264 y=68 w=44 h=102 fill=blue-mid/><text x=286 y=41 color=black bold>3 V</text><text x=286 y=119 color=black bold>6 V</text>
  battery-monitor:
    estimate: A chip monitors a 12 V battery through a divider, with 30 kΩ on top and 10 kΩ below. What voltage does it see?
    answer: 3
    unit: V
    tolerance: 0.03
    hint: What fraction of the total resistance is the lower one?
    why: The lower resistor is 10 of the 40 kΩ, so it takes a quarter of 12 V.
  ratios:
    sort: Four dividers share the same supply. Order them by their output voltage.
    answer: ["90 kΩ above, 10 kΩ below", "2 MΩ above, 1 MΩ below", "100 Ω above, 100 Ω below", "1 kΩ above, 4 kΩ below"]
    ends: [Lowest, Highest]
    hint: Only the ratio matters, however large the values.
    why: They give a tenth, a third, a half and four fifths of the supply.
  sensor:
    text: Now make the thermistor the upper resistor. As it warms, it claims less of the supply, and the output climbs. The graph is steepest, and so the thermometer most sensitive, roughly where the **two resistances are equal**. Changing the fixed resistor slides that steep part along.
    figure:
      alt: A thermistor above a fixed resistor, on 5 volts, beside an S-shaped graph of output against temperature. The thermistor has about 100 kilohms at minus 20 degrees, 10 at 25 degrees and 1 at 90 degrees.
      drawing:
        height: 196
        sliders:
          temperature: { label: Temperature, min: -40, max: 100, step: 5, value: 25, unit: °C }
          choice: { label: Fixed resistor, stages: [1 kΩ, 10 kΩ, 100 kΩ], value: 1 }
        let:
          lower: 10^choice
          upper: 10*exp(3900/(temperature + 273) - 3900/298)
          output: 5*lower/(lower + upper)
        readouts: { Thermistor: '{upper} kΩ', Output: '{fixed(output, 2)} V' }
        svg: |
          <path d="M40 24V168M28 24H52M28 168H52M40 96H84"/><circle cx=40 cy=96 r=4 fill=ink/>
          <rect x=31 y=38 w=18 h=42 color=orange/><path d="M18 78H26L58 40" color=orange/><rect x=31 y=112 w=18 h=42 color=blue/>
          <text x=40 y=12 bold>5 V</text><text x=40 y=182 bold>0 V</text><text x=74 y=84 size=12>Out</text>
          <path d="M128 18V164H308" color=muted sw=1.2/><g size=12 color=muted><text x=112 y=24>5 V</text><text x=112 y=160>0 V</text><text x=130 y=180>−40</text><text x=178 y=180>0</text><text x=228 y=180>40</text><text x=284 y=180>80 °C</text></g>
          <curve x="178+1.25*t" y="164-140*lower/(lower+10*exp(3900/(t+273)-3900/298))" from=-40 to=100 color=purple sw=2.5/>
          <circle cx={178+1.25*temperature} cy={164-28*output} r=6 fill=orange-mid/>
  freezer:
    tap: You are building an alarm for a freezer at −20 °C. Which fixed resistor gives the biggest change in output for each degree?
    figure: sensor
    answer: 100 kΩ
    wrong:
      1 kΩ: The cold thermistor dwarfs it, so the output is stuck near 0 V.
      10 kΩ: That suits a living room. At −20 °C its curve is only starting to rise.
      All give the same change: The thermistor changes by the same amount, but its share of the total does not.
    hint: Set the temperature, then see which resistor puts the point on the steepest slope.
    why: At −20 °C the thermistor has about 100 kΩ. An equal partner puts the output in mid-range, where it responds most.
  night-light:
    gap: A light sensor's resistance rises in the dark. For a divider whose output rises at dusk, the sensor should be ___.
    answer: the lower resistor
    wrong: [the upper resistor, either resistor]
    hint: The output is the share taken by one of the two.
    why: In the dark the sensor takes more of the supply. The output is measured across the lower position, so it must sit there. Swapping the two reverses the response.
  loading:
    text: One catch remains. Whatever you connect to the output sits in parallel with the lower resistor, and drags the voltage down. The formula holds only if that load has a far higher resistance. So a divider can pass on a signal, but it makes a poor power supply.
  loaded:
    estimate: Two 10 kΩ resistors divide 6 V down to 3 V. You then connect a 10 kΩ load across the lower one. What is the output now?
    answer: 2
    unit: V
    tolerance: 0.03
    hint: Two equal resistors in parallel act as one of half the value.
    why: The lower pair acts as 5 kΩ, so the output is 6 × 5 ÷ 15 = 2 V. A chip's input has millions of ohms, and barely disturbs it.
