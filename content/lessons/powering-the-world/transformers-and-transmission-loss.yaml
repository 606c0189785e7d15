takeaway: Raising the voltage tenfold sends the same power with a tenth of the current, which cuts the heat wasted in the wires a hundredfold.
keywords: [pylon, high voltage, transformer, power line, grid, transmission, current, losses, alternating current]
steps:
  danger:
    title: Why make it so dangerous?
    text: Sockets in most countries give about 230 volts, yet big pylons carry 400,000, high overhead on long insulators. The voltage is raised at the power station only to be lowered again near your home. All that trouble is about the wire in between.
    figure:
      alt: A power station at 20,000 volts feeds a transformer. Pylons carry 400,000 volts to a second transformer, which supplies a house at 230 volts.
      caption: Real grids step down in several stages.
      drawing:
        height: 156
        svg: |
          <rect x=4 y=122 w=312 h=8 rx=4 fill=green-soft/><icon name=factory x=28 y=100 size=46/><icon name=house x=294 y=103 size=40/>
          <repeat n=2><path transform="translate({122+i*80} 0)" d="M-15 122L-4 62L0 30L4 62L15 122M-20 50H20L0 42ZM-16 66H16L0 58ZM-6 72L9 90L-12 106L15 122M6 72L-9 90L12 106L-15 122" color=muted sw=1.4/></repeat>
          <path d="M74 98Q92 84 102 54Q142 76 182 54M142 54Q182 76 222 54Q232 84 250 98" color=orange sw=1.8/><path d="M48 112H64M260 112H278" color=blue sw=3/>
          <repeat n=2><rect x={62+i*176} y=100 w=24 h=22 rx=3 fill=teal-mid/><path d="M{68+i*176} 104v14m6 0v-14m6 0v14" fill=none stroke=black opacity=0.4 sw=1.5/></repeat>
          <text x=162 y=16 bold color=orange>400,000 V</text><text x=36 y=143 bold color=blue>20,000 V</text><text x=290 y=143 bold color=blue>230 V</text>
  two-laws:
    text: The power sent is voltage times current, so you may choose a big current at low voltage or a small one at high voltage. The wire cares only about the current. The heat wasted in its resistance grows with the **current squared**.
    formula:
      - P_{\text{sent}} &= V I
      - P_{\text{lost}} &= I^2 R
    symbols: { V: voltage of the line, I: current, R: resistance of the wires }
    spoken: power sent equals V times I, and power lost equals I squared R
  loss:
    estimate: A station sends 10 MW down a line at 20,000 V. The wires have a resistance of 10 Ω. How much power is lost as heat?
    formula: two-laws
    answer: 2.5
    unit: MW
    tolerance: 0.03
    hint: Find the current first. A megawatt is a million watts.
    why: The current is 10,000,000 ÷ 20,000 = 500 A. The loss is 500² × 10 = 2.5 MW, so a quarter of the station's output warms the birds' feet.
  raise:
    tap: This line loses 25% of its power at 20 kV. What is the lowest voltage that cuts the loss to 1%?
    figure:
      alt: The share of power lost in a 10-ohm line that carries 10 megawatts falls steeply as the voltage rises. A slider moves a point along the curve.
      plot:
        sliders:
          voltage: { label: Voltage, min: 20, max: 200, step: 10, value: 20, unit: kV }
        readouts: { Current: '{round(10000/voltage)} A', Lost: '{fixed(10000/voltage^2, 2)}%' }
        x: { min: 0, max: 200, step: 50, title: Voltage (kV) }
        y: { min: 0, max: 30, unit: "%", title: Power lost }
        series: [{ y: 10000/x^2, from: 18.5, color: orange, fill: true }]
        points: [{ x: voltage, y: 10000/voltage^2, color: blue }]
    answer: 100 kV
    wrong:
      40 kV: Doubling the voltage quarters the loss, to about 6%.
      200 kV: That is more than enough, with a loss of 0.25%.
      500 kV: The loss must fall 25 times, but the voltage need not rise that much.
    hint: The loss depends on the square of the current.
    why: Five times the voltage means a fifth of the current, and a twenty-fifth of the loss. Getting the same saving from thicker wires would take 25 times the metal.
  transformer:
    text: A **transformer** makes the swap. Alternating current in one coil sets up a changing magnetic field in an iron ring. That induces the same voltage in every turn of a second coil, so more turns give more volts. Power is not multiplied, because the current falls in the same ratio.
    formula: \frac{V_{\text{out}}}{V_{\text{in}}} = \frac{\text{turns out}}{\text{turns in}}
    spoken: V out over V in equals turns out over turns in
    figure:
      alt: An iron ring carries an input coil of 3 turns and an output coil of 9. An input of 100 volts and 6 amps gives an output of 300 volts and 2 amps.
      drawing:
        height: 180
        svg: |
          <rect x=112 y=22 w=96 h=124 rx=6 fill=none stroke=grey-mid sw=24/><rect x=112 y=22 w=96 h=124 rx=6 fill=none stroke=white dashed sw=1.2/>
          <repeat n=3><path d="M96 {62+i*18}q16 10 32 6" color=blue sw=6/></repeat><path d="M66 62H96M66 114H99" color=blue sw=6/>
          <repeat n=9><path d="M224 {44+i*9}q-16 7 -32 4" color=orange sw=3/></repeat><path d="M224 44H256M221 126H256" color=orange sw=3/>
          <text x=36 y=88 bold color=blue>100 V<br/>6 A</text><text x=278 y=86 bold color=orange>300 V<br/>2 A</text>
          <text x=88 y=170 size=12 color=blue>3 turns</text><text x=234 y=170 size=12 color=orange>9 turns</text>
  street:
    gap: A street transformer takes 11,500 V on a coil of 2,000 turns. To supply 230 V, its other coil needs ___ turns.
    answer: 40
    accept: [forty]
    hint: By what factor must the voltage fall?
    why: 11,500 ÷ 230 = 50, so it needs a fiftieth of the turns. That coil carries fifty times the current, so it is wound from much thicker metal.
  outputs:
    match: Each ideal transformer has 100 turns on its input coil. Match the set-up to its steady output.
    answer:
      12 V alternating in, 500 turns out: 60 V
      12 V alternating in, 50 turns out: 6 V
      120 V alternating in, 10 turns out: 12 V
      12 V battery in, 1,000 turns out: 0 V
    hint: Use the ratio of turns, but remember what induction needs.
    why: A battery's steady current makes a steady field, which induces nothing. This is why grids grew up on alternating current. Only much later could electronics change the voltage of direct current efficiently.
  far:
    text: The further the journey, the higher the voltage that pays. One line in China runs for about 3,300 km at 1.1 million volts, using direct current with electronic converters at each end. The limit is insulation, since at such voltages the air itself begins to conduct.
    icon: high-voltage
