takeaway: Electrical power is voltage times current, and the heat made in a wire grows with the square of the current through it.
keywords: [electrical power, Joule heating, toaster, watts, power lines, high voltage, heating element, pylon]
steps:
  toaster:
    title: Same current, different fate
    text: The wire inside a toaster glows orange. The flex that feeds it stays cool enough to hold. They are in series, so exactly the same current runs through both. Why does only one get hot?
    reveal: Nearly all the **resistance** is in the element, so that is where nearly all the voltage is dropped, and the energy with it.
    figure:
      alt: A cutaway toaster with a glowing zigzag element of 57 ohms. Its flex has a resistance of 0.05 ohms. A current of 4 amperes flows through both.
      drawing:
        height: 190
        svg: |
          <path d="M56 50V28q-10 -18 14 -20h70q24 2 14 20V50Z" fill=brown-mid/><path d="M63 50V26q-6 -11 9 -12h66q15 1 9 12V50Z" fill=white opacity=0.4/>
          <path d="M196 136C236 136 226 88 276 88" color=ink sw=4/><rect x=272 y=76 w=24 h=24 rx=6 fill=grey/><path d="M296 82h13M296 94h13" color=grey sw=3/>
          <path d="M16 148V70q0 -28 28 -28H168q28 0 28 28V148Z" fill=grey-mid/><rect x=12 y=144 w=188 h=10 rx=4 fill=grey/><rect x=196 y=68 w=14 h=8 rx=3 fill=grey/>
          <rect x=34 y=60 w=144 h=72 rx=8 fill=#241A18/>
          <repeat n=8><path d="M{42+16*i} 122l8 -52l8 52" color=#FF7A2E sw=2.5/></repeat>
          <label x=96 y=175 to=98,120 color=orange bold w=150>Element, 57 Ω, 4 A</label>
          <label x=252 y=175 to=232,114 bold w=124>Flex, 0.05 Ω, 4 A</label>
  power:
    text: Volts are joules for each coulomb, and amperes are coulombs each second. Multiply them and you get joules each second, which are watts. Replace V with I × R, and you have the rate at which a resistance makes heat.
    formula: P = V\, I = I^2 R
    symbols: { P: power in watts, V: voltage across the part, I: current through it, R: its resistance }
    spoken: power equals voltage times current, which equals current squared times resistance
  flex:
    estimate: A toaster draws 4 A through a flex whose resistance is 0.05 Ω. How much power heats the flex?
    answer: 0.8
    unit: W
    tolerance: 0.05
    hint: You know the current and the resistance, and the current counts twice.
    why: 4² × 0.05 = 0.8 W, spread along a metre of cable. The same sum for a 57 Ω element gives over 900 W.
  currents:
    sort: Order these by the current that they draw.
    answer: [A 460 W blender on 230 V, A 60 W headlamp on 12 V, "A 2,300 W kettle on 230 V", "A 1,200 W kettle on Japan's 100 V"]
    ends: [Least, Most]
    hint: Divide each power by its voltage.
    why: They draw 2, 5, 10 and 12 A. At a low voltage each coulomb carries little energy, so even modest power needs a large current.
  shortened:
    tap: Someone mends a heater by cutting out a broken part of its element, leaving it shorter. It is plugged into the same mains voltage. What happens to its power?
    answer: It rises, as a larger current now flows
    wrong:
      It falls, as there is less resistance: That would be true at a fixed current. Here the voltage is fixed, and the current goes up.
      It is unchanged, as the voltage is the same: Power depends on the current too, and that has changed.
    hint: Which quantity does the mains hold steady? Work out the other one from it.
    why: Less resistance at the same voltage means more current, so V × I grows. More heat in less wire makes this repair a fire risk.
  grid:
    text: A power line is a very long flex. This one has a resistance of 5 Ω, and is fed 100 megawatts (MW). The same power can travel as a big current at a low voltage, or as a small current at a high one. Only the current heats the line.
    figure:
      alt: Pylons carry 100 megawatts from a power station to a town. At 25 kilovolts the line wastes 80 megawatts. At 50 kilovolts it wastes 20, and the waste keeps shrinking as the voltage rises.
      drawing:
        height: 180
        sliders:
          kilovolts: { label: Line voltage, min: 25, max: 400, step: 25, value: 50, unit: kV }
        let: { current: 100000/kilovolts, loss: 5*current^2/1000000 }
        readouts: { Current: '{round(current)} A' }
        svg: |
          <rect x=4 y=102 w=312 h=10 rx=4 fill=green-soft/>
          <icon name=factory x=32 y=80 size=48/><icon name=houses x=288 y=82 size=48/>
          <repeat n=2><path transform="translate({116+88*i} 0)" d="M-15 102L0 14L15 102M-18 32H18M-14 46H14M-6 48L9 68L-12 86L15 102M6 48L-9 68L12 86L-15 102" color=grey sw=1.5/></repeat>
          <rect x=20 y=126 w=280 h=20 fill=green-mid/>
          <path d="M52 68Q84 66 116 34Q160 62 204 34Q236 66 268 70" fill=none stroke=red-mid sw={2+sqrt(loss)} opacity=0.6/><path d="M52 68Q84 66 116 34Q160 62 204 34Q236 66 268 70" sw=1.5/>
          <rect x={300-2.8*loss} y=126 w={2.8*loss} h=20 fill=red-mid/>
          <text x=20 y=162 anchor=start color=green bold>{fixed(100-loss, 2)} MW arrives</text><text x=300 y=162 anchor=end color=red bold>{fixed(loss, 2)} MW lost</text>
  step-up:
    gap: A line carries the same power at 400 kV instead of 100 kV. The heat wasted in it is divided by ___.
    figure: grid
    answer: 16
    accept: [sixteen]
    hint: What happens to the current, and so to its square?
    why: Four times the voltage needs a quarter of the current, and I²R falls to a sixteenth.
  china:
    text: That square is why pylons carry such dangerous voltages. One line in China runs at 1,100,000 V, and brings power more than 3,000 km from the western deserts to the cities of the east.
    icon: high-voltage
