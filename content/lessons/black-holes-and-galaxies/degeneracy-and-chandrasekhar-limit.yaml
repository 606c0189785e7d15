takeaway: A white dwarf is held up by electrons forced into fast motion, and this support fails near 1.4 solar masses as they approach light speed.
keywords: [white dwarf, Chandrasekhar limit, degeneracy pressure, exclusion principle, electrons, dead star, collapse, Type Ia supernova]
steps:
  cold-support:
    title: Pressure without heat
    icon: white-circle
    text: An ordinary star is held up by hot gas, and shrinks if its lost heat is not replaced. A white dwarf loses heat for billions of years, yet keeps almost the same size. What holds it up?
    reveal: Electrons that **cannot slow down**, even at absolute zero.
  exclusion:
    text: No two electrons can share a quantum state. The slowest states fill first, two to a level, and the other electrons must take faster ones. Squeezing the gas shortens every electron's wavelength, which raises its momentum. The resulting push is **degeneracy pressure**.
    figure:
      alt: Eight electrons fill four levels in a box, each level drawn as a standing wave. A slider narrows the box, and every level rises to a higher momentum.
      drawing:
        height: 220
        sliders:
          width: { label: Width of the box, min: 50, max: 100, step: 5, value: 100, unit: '%' }
        svg: |
          <arrow from=36,208 to=36,14 color=muted sw=1.5/><text x=20 y=110 rotate=-90 color=muted>Momentum</text>
          <path d="M{176-width} 8V208H{176+width}V8" fill=surface stroke=grey sw=4/>
          <repeat n=4><curve x="176 + width*(2*t - 1)" y="208 - 2250*(i + 1)/width - 7*sin(pi*(i + 1)*t)" color=blue/><circle cx={188+width} cy={208-2250*(i+1)/width} r=4.5 fill=orange-mid/><circle cx={200+width} cy={208-2250*(i+1)/width} r=4.5 fill=orange-mid/></repeat>
  cooling:
    tap: A white dwarf cools to half its temperature. What happens to the pressure that supports it?
    answer: It barely changes
    wrong:
      It halves: That is true of an ordinary gas, whose particles slow down as it cools.
      It doubles: Cooling gives the electrons no extra momentum.
    hint: Are there any empty slow states for the electrons to drop into?
    why: The slower states are all taken. Degeneracy pressure depends on how tightly the electrons are packed, and hardly at all on temperature.
  mass-radius:
    text: To carry more weight, the electrons must be squeezed harder. So a heavier white dwarf is **smaller**. Add mass to this one, and notice what happens towards the end of the curve.
    figure:
      alt: A white dwarf's radius falls as its mass rises, and plunges to zero near 1.4 solar masses. A slider moves a point along the curve, and a dashed line marks Earth's radius.
      caption: An idealised, cold white dwarf.
      plot:
        sliders:
          mass: { label: Mass in Suns, min: 0.3, max: 1.4, step: 0.1, value: 0.5 }
        let: { radius: 7.83*sqrt((1.44/mass)^(2/3) - (mass/1.44)^(2/3)) }
        readouts: { Radius: '{round(radius*10)*100} km' }
        x: { min: 0, max: 1.6, step: 0.4, title: Mass (Suns) }
        y: { min: 0, max: 16, step: 4, title: Radius (thousand km) }
        series: [{ y: '7.83*sqrt(max(0, (1.44/x)^(2/3) - (x/1.44)^(2/3)))', from: 0.2, to: 1.44, color: blue }]
        guides: [{ y: 6.37, label: Earth }]
        points: [{ x: mass, y: radius, color: orange }]
  earth-sized:
    estimate: What is the mass of a white dwarf that is the same size as Earth, about 6,400 km in radius?
    figure: mass-radius
    answer: 0.89
    unit: Suns
    tolerance: 0.08
    hint: Move the point onto the dashed line.
    why: About 0.9 Suns. Sirius B, at just over one solar mass, is indeed slightly smaller than Earth.
  limit:
    text: Pressure depends on how much momentum the electrons carry and how fast they deliver it. Squeezing normally raises both. But in 1930, the 19-year-old Subrahmanyan Chandrasekhar saw that the speed cannot pass that of light. Near it, shrinking raises the pressure **no faster** than gravity's demand.
    formula:
      - \text{needed} &\propto M^2/R^4
      - \text{slow electrons} &\propto M^{5/3}/R^5
      - \text{near light speed} &\propto M^{4/3}/R^4
    spoken: the pressure needed goes as M squared over R to the fourth. Slow electrons supply M to the five thirds over R to the fifth, and fast ones M to the four thirds over R to the fourth
  halving:
    gap: A star's electrons, moving at almost light speed, supply 90% of the pressure needed to hold it up. Supply and need both vary with its radius as 1/R⁴. After the radius halves, they supply ___% of what is needed.
    answer: 90
    hint: By what factor does each pressure grow?
    why: Both grow 16-fold, so the shortfall remains and the collapse goes on. Slow electrons would have gained 32-fold, and stopped it.
  fates:
    text: With the radius cancelled out, only mass decides the contest. The crossover, about **1.4 Suns**, is the **Chandrasekhar limit**. An iron core that reaches it collapses. A white dwarf of carbon is still full of fuel, which can ignite as it nears the limit and destroy it in a **Type Ia supernova**.
  outcomes:
    match: Match each object to its fate.
    answer:
      A lone carbon dwarf of 1.0 Suns: Cools at a fixed size
      A carbon dwarf fed from 0.7 to 0.8 Suns: Shrinks, but stays stable
      A carbon dwarf fed to nearly 1.4 Suns: Ignites and blows apart
      An iron core that grows past the limit: Collapses to a far denser object
    hint: Check whether the mass changes, whether it nears the limit, and whether there is fuel left.
    why: Below the limit, extra mass only means a smaller radius. At the limit, the outcome depends on whether fusion can still release energy.
