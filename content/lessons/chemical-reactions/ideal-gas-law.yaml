takeaway: The equation pV = nRT links a gas's pressure, volume and kelvin temperature to its amount in moles, whatever the gas is.
keywords: [ideal gas law, pressure, volume, kelvin, airbag, Boyle, Avogadro, gas constant, tyre]
steps:
  airbag:
    title: Sixty litres from a handful
    icon: automobile
    text: An airbag fills in about 30 milliseconds, with gas made on the spot from a handful of solid. Too little, and the driver hits the wheel. Too much, and the bag is as hard as the wheel. The designer needs a way to turn litres into moles.
  piston:
    text: Pressure is molecules drumming on the walls. Squeeze them into less room, and they hit more often. Heat them, and they hit both harder and more often. Temperature here is in **kelvin**, counted from absolute zero. Add 273 to a Celsius reading.
    figure:
      alt: Gas molecules in a cylinder with a piston and a pressure gauge. Sliders set the volume and temperature, and the gauge responds.
      drawing:
        height: 166
        sliders:
          volume: { label: Volume, min: 10, max: 40, step: 5, value: 30, unit: L }
          temperature: { label: Temperature, min: 150, max: 600, step: 50, value: 300, unit: K }
        let: { pressure: 10*temperature/volume, wall: 14 + volume*6 }
        readouts: { Pressure: '{round(pressure)} kPa' }
        svg: |
          <rect x=39 y=50 w=8 h=16 fill=grey-mid/><circle cx=43 cy=29 r=24 fill=white stroke=grey-mid sw=4/>
          <repeat n=7><path d="M43 9v5" stroke=black sw=1.2 transform="rotate({i*40 - 120} 43 29)"/></repeat>
          <rect x=14 y=66 w={volume*6} h=92 fill=blue-soft/>
          <repeat n=20><g transform="translate({26 + noise(i)*(volume*6 - 24)} {78 + noise(i + 40)*68}) rotate({i*77})"><path d="M0 0h{sqrt(temperature)*0.6}" color=orange-mid sw=2/><circle r=4 fill=blue/></g></repeat>
          <rect x={wall} y=66 w=12 h=92 fill=grey-mid/><rect x={wall} y=107 w=58 h=10 rx=3 fill=grey-mid/>
          <path d="M280 65H13V159H280" sw=3/><path d="M43 29V12" stroke=red-mid sw=3 transform="rotate({pressure*0.4 - 120} 43 29)"/>
  both:
    gap: You halve the volume of a trapped gas and double its kelvin temperature. Its pressure is multiplied by ___.
    figure: piston
    answer: 4
    accept: [four]
    hint: Make one change at a time and watch the gauge.
    why: Half the volume doubles the pressure, and twice the temperature doubles it again.
  law:
    text: More molecules also mean more hits. One equation holds all three effects. Notice what it leaves out, which is **the kind of gas**. At the same temperature heavy molecules move more slowly, and the two differences cancel. It works well unless a gas is highly compressed or nearly condensing.
    formula: pV = nRT
    symbols: { p: pressure in kPa, V: volume in litres, n: amount in mol, R: 8.31 J/(mol K), T: temperature in K }
    spoken: p V equals n R T
  two-balloons:
    tap: Two balloons have the same volume, pressure and temperature. One holds helium (4 g/mol) and the other CO₂ (44 g/mol). Which holds more particles?
    answer: They hold the same number
    wrong:
      The helium, as its atoms are smaller: A gas is about 99.9% empty space, so the size of its particles hardly matters.
      The CO₂, as it weighs more: It weighs more because each particle is heavier, not because there are more.
    hint: Solve pV = nRT for n. Does anything differ between the balloons?
    why: Equal p, V and T give equal n. The CO₂ weighs 11 times as much, so its balloon sinks while the other rises.
  fill:
    estimate: An airbag must hold 60 L of nitrogen at 125 kPa and 300 K. How much gas is that?
    text: With kPa and litres, R = 8.31.
    answer: 3
    unit: mol
    tolerance: 0.05
    hint: Divide pV by RT.
    why: (125 × 60) ÷ (8.31 × 300) = 7,500 ÷ 2,493, which is 3.0 mol.
  azide:
    text: Many older airbags made their nitrogen from sodium azide, which falls apart when an igniter heats it. Other ingredients mopped up the sodium. With the amount of gas known, the equation says how much solid to pack.
    formula: \ce{2NaN3 -> 2Na + 3N2}
    spoken: Two sodium azide gives two sodium plus three N 2
  charge:
    estimate: A passenger airbag needs 6 mol of N₂ from 2NaN₃ → 2Na + 3N₂. What mass of sodium azide (65 g/mol) must it carry?
    answer: 260
    unit: g
    tolerance: 0.03
    hint: Use the equation's ratio to find the moles of solid.
    why: Six moles of gas need 4 mol of azide, and 4 × 65 = 260 g. Less than a cupful of solid becomes over 100 L of gas.
  hot-tyre:
    tap: The air in a tyre is at a total pressure of 300 kPa at 20 °C. A long drive warms it to 40 °C, with the volume unchanged. What is the pressure now?
    answer: About 320 kPa
    wrong:
      About 600 kPa: The Celsius reading doubled, but the gas responds to kelvin.
      Still 300 kPa: No air was added, but the same molecules now hit harder and more often.
      About 280 kPa: That has the ratio upside down. Warming raises the pressure.
    hint: Convert both temperatures before comparing them.
    why: From 293 K to 313 K is a rise of only 7%, and 300 × 313 ÷ 293 = 320 kPa.
