takeaway: Temperature reflects how vigorously particles jiggle, so there is a lowest possible temperature, −273 °C, where no more energy can be removed.
keywords: [temperature, absolute zero, kelvin, celsius, cold, particles, gas pressure, thermometer]
steps:
  floor:
    title: A scale with one end
    text: A candle flame passes 1,000 °C, and the centre of the Sun is at 15 million. Could a good enough freezer reach −1,000 °C?
    reveal: "**No.** Nothing can be cooled below about −273 °C. The reason lies in what temperature is."
    icon: thermometer
  jiggle:
    text: Everything is made of particles in ceaseless, random motion. In a gas, **temperature** measures their average kinetic energy. Cooling adds no substance called cold. It only takes motion away. The particles then hit the walls more gently and less often, so the gas's push, its **pressure**, drops.
    figure:
      alt: Gas particles fly about in a sealed jar beside a thermometer. As the temperature falls, their motion trails shorten and the pressure drops.
      drawing:
        height: 190
        sliders:
          celsius: { label: Temperature, min: -250, max: 300, step: 25, value: 100, unit: °C }
        let: { trail: 26*sqrt((celsius+273)/573) }
        readouts: { Pressure: '{round(100*(celsius+273)/273)} kPa' }
        svg: |
          <rect x=26 y=22 w=200 h=162 rx=18 fill=surface stroke=grey sw=3/>
          <rect x=44 y=8 w=164 h=15 rx=4 fill=grey-mid/>
          <rect x=266 y=14 w=14 h=150 rx=7 fill=surface stroke=grey sw=1.5/>
          <circle cx=273 cy=168 r=13 fill=red-mid/>
          <rect x=269.5 y={152-(celsius+273)*0.23} w=7 h={8+(celsius+273)*0.23} fill=red-mid/>
          <repeat n=12>
            <g transform="translate({56+42*(i%4)+16*noise(i)} {52+42*floor(i/4)+18*noise(i+20)}) rotate({137*i})">
              <path d="M0 0h{trail*(0.6+0.5*noise(i+40))}" stroke=blue sw=5 opacity=0.3 fill=none/><circle cx=0 cy=0 r=5 fill=blue/>
            </g>
          </repeat>
  tyre:
    tap: A bicycle tyre has no leak, yet it feels softer on a frosty morning. What has happened to the air particles inside?
    answer: They are moving more slowly
    wrong:
      They have each shrunk a little: Particles keep their size. Only their motion changes.
      There are now fewer of them: With no leak, every particle is still in there.
      Cold has seeped in among them: Cold is not a substance. Energy has left, and nothing has entered.
    hint: What holds the wall of a tyre out?
    why: The tyre is held firm by particles drumming on its wall. Slower particles drum more weakly, so the pressure falls.
  lines:
    text: Seal different amounts of gas in three jars, and measure their pressures between ice water and boiling water. Each gives a straight line. Now extend the lines backwards. They all reach zero pressure at the same temperature, **−273 °C**.
    figure:
      alt: Pressure against temperature for three sealed jars. Three straight lines of different slopes, extended to the left, meet at zero pressure and minus 273 degrees Celsius.
      caption: Example jars. A real gas turns liquid before the end of its line.
      plot:
        x: { min: -300, max: 120, title: Temperature (°C), ticks: [-273, -200, -100, 0, 100] }
        y: { min: 0, max: 220, step: 50, title: Pressure (kPa) }
        series:
          - { y: 150*(x+273)/273, from: -273, to: 0, color: orange, dashed: true }
          - { y: 100*(x+273)/273, from: -273, to: 0, color: blue, dashed: true }
          - { y: 50*(x+273)/273, from: -273, to: 0, color: teal, dashed: true }
          - { points: [[0, 150], [50, 177.5], [100, 205]], dots: true, color: orange }
          - { points: [[0, 100], [50, 118.3], [100, 136.6]], dots: true, color: blue }
          - { points: [[0, 50], [50, 59.2], [100, 68.3]], dots: true, color: teal }
  kelvin:
    text: This is **absolute zero**, where particles have no energy left to give up. The **kelvin** scale starts there, with steps the same size as Celsius degrees. Only on such a scale does double the temperature mean double the particles' energy.
    formula: T_{\text{kelvin}} = T_{\text{Celsius}} + 273
    spoken: the temperature in kelvin is the temperature in Celsius plus 273
  nitrogen:
    gap: Liquid nitrogen boils at −196 °C, which is ___ K.
    answer: 77
    hint: How many degrees above absolute zero is it?
    why: −196 + 273 = 77 K. At that temperature, gas particles have about a quarter of the kinetic energy that they have in a warm room.
  cold-places:
    sort: Order these by temperature.
    answer: ["Pluto's surface, 40 K", "Antarctica's record low, −89 °C", "A kitchen freezer, 255 K", "Melting ice, 0 °C", "Your body, 310 K"]
    ends: [Coldest, Warmest]
    hint: Put them all on one scale by adding 273 to the Celsius values.
    why: In kelvin they run 40, 184, 255, 273 and 310.
  twice-as-hot:
    tap: A sealed steel tank of gas is at 27 °C. At what temperature would its particles have twice as much kinetic energy?
    answer: 327 °C
    wrong:
      54 °C: That doubles the Celsius number, whose zero is only where water freezes. The energy rises by 9%.
      108 °C: That is 381 K, only about a quarter more than at the start.
      600 °C: The answer is 600 in kelvin. It still has to be turned back into Celsius.
    hint: Do the doubling on the scale that starts at absolute zero.
    why: 27 °C is 300 K. Twice that is 600 K, which is 327 °C. The pressure in the tank doubles as well.
  coldest:
    text: The faint glow left by the Big Bang keeps deep space at 2.7 K. Laboratories do far better, using lasers and magnets to cool atoms to less than a billionth of a kelvin. Each stage removes only part of what is left, so zero itself stays out of reach.
    icon: snowflake
