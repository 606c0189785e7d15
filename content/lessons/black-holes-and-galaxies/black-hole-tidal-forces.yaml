takeaway: A falling body feels only the difference in gravity across it, which is lethal outside a small black hole and gentle at a huge one's horizon.
keywords: [spaghettification, tidal force, falling into a black hole, event horizon, supermassive, stretching, tidal disruption]
steps:
  choose:
    title: Pick your black hole
    icon: astronaut
    text: You must fall into a black hole, and would like to be alive as you cross the horizon. One has the mass of ten Suns, and the other of a billion. Which do you choose?
    reveal: The **giant**. You would feel nothing at its horizon. The small one would kill you long before you got there.
  stretch:
    text: In free fall you cannot feel gravity itself, however strong. You feel only its **differences**. Your feet, being closer, are pulled harder than your head. Your two sides fall along lines that converge. So you are stretched lengthways and squeezed sideways, which is known as **spaghettification**.
    figure:
      alt: A loose ball of pebbles falls towards a black hole. Far away it is round. Closer in, it is drawn out along the line of fall and narrowed across it.
      drawing:
        height: 150
        let: { centres: [44, 126, 220], lengths: [23, 32, 46], widths: [23, 16, 8] }
        svg: |
          <rect width=320 height=150 rx=12 fill="#1D2850"/><path d="M10 49L296 75L10 101" fill=none stroke="#56618A" dashed sw=1/><circle cx=296 cy=75 r=14 fill=black stroke="#FFB36B" sw=1.5/>
          <repeat n=3 as=j><repeat n=14><circle cx={centres[j]+lengths[j]*cos(i*pi/7)} cy={75+widths[j]*sin(i*pi/7)} r=2.6 fill="#DDF3FF"/></repeat></repeat>
          <arrow from=168,106 to=186,106 color="#FFB36B"/><arrow from=244,106 to=300,106 color="#FFB36B"/><g color=white size=12><text x=172 y=126>Weaker pull</text><text x=268 y=126>Stronger pull</text></g>
  two-balls:
    tap: Two balls are released side by side, a metre apart, and fall towards a black hole. As seen by someone falling with them, what do they do?
    answer: Drift towards each other
    wrong:
      Drift away from each other: That happens when one starts closer to the hole than the other.
      Stay a metre apart: Their paths would have to be parallel for that.
    hint: Draw a line from each ball to the centre of the hole.
    why: Both head for the same point, so their paths converge. That is the sideways squeeze.
  formula:
    text: Gravity falls off as 1/r², so its change across a short length falls off as 1/r³. This difference is the **tidal acceleration**. Coming ten times closer makes it a thousand times stronger.
    formula: \Delta a \approx \frac{2\,G M\,\ell}{r^3}
    symbols: { M: mass of the hole, ℓ: your length, r: distance from its centre }
    spoken: delta a is about two G M times your length, over r cubed
  closer:
    estimate: At 8,000 km from a black hole of ten Suns, the stretch between your head and feet is about 1 g, the strength of Earth's gravity. What is it at 2,000 km?
    answer: 64
    unit: g
    tolerance: 0.05
    hint: Cube the factor by which the distance shrinks.
    why: The stretch goes as one over the distance cubed, so a quarter of the distance gives 4³ = 64 g. The horizon, at 30 km, is still far below you.
  at-horizon:
    text: A heavier hole pulls harder, but its horizon is also farther from the centre, in proportion to its mass. At the horizon, then, the stretch goes as M/M³, or **1/M²**. Raise the mass and see.
    figure:
      alt: On logarithmic axes, the stretch on a person at the horizon falls in a straight line as the black hole's mass rises. A slider sets the mass.
      caption: For a body 2 m long.
      plot:
        sliders:
          power: { label: Mass in Suns (power of ten), min: 1, max: 7, step: 1, value: 1 }
        let: { mass: 10^power, stretch: 2.1*10^9/mass^2 }
        readouts: { Mass: '{mass} Suns', Stretch: '{stretch} g' }
        x: { min: 1, max: 100000000, log: true, title: Mass (Suns) }
        y: { min: 0.000001, max: 1000000000, log: true, title: Stretch at the horizon (g) }
        series: [{ y: 2.1*10^9/x^2, from: 5, to: 20000000, color: red }]
        points: [{ x: mass, y: stretch, color: blue }]
  comfortable:
    gap: The lightest black hole on this slider with a stretch below 1 g at its horizon has ___ solar masses.
    figure: at-horizon
    answer: "100,000"
    wrong: ["100", "10,000", "10,000,000"]
    hint: Each step to the right divides the stretch by a hundred.
    why: The stretch there is about 0.2 g. At the horizon of our galaxy's central black hole, it is about a ten-thousandth of a g.
  shredded-stars:
    text: It is only a reprieve, since the stretch keeps growing inside. Stars face the same test. One that is torn apart outside a horizon makes a flare that telescopes can see for months. Above roughly 100 million solar masses, a hole swallows a Sun-like star before it can shred it.
  encounters:
    match: Match each encounter of a Sun-like star to what astronomers would see.
    answer:
      It plunges towards a hole of a million Suns: A brilliant flare
      It plunges towards a hole of five billion Suns: It vanishes quietly
      It passes a light-year from either hole: It swings by unharmed
    hint: Does the tide become too strong outside the horizon, inside it, or never?
    why: Only debris outside the horizon can shine for us. Such flares are indeed found mostly in galaxies with lighter central black holes.
