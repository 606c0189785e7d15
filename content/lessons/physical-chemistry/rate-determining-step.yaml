takeaway: When one step of a mechanism is much slower than the rest, the rate law reflects only that step and what comes before it.
keywords: [rate-determining step, mechanism, intermediate, bottleneck, elementary step, pre-equilibrium, rate law, kinetics]
steps:
  missing:
    title: The reactant that does not matter
    text: This reaction consumes carbon monoxide. Yet below about 500 K, doubling the CO leaves the rate unchanged. How can a reactant have no say?
    formula:
      - \ce{NO2 + CO -> NO + CO2}
      - \text{rate} = k\,[\ce{NO2}]^2
    spoken: N O 2 plus C O gives N O plus C O 2. The rate is k times N O 2 squared
    reveal: It joins in **after the bottleneck**. More people drying dishes will not help if one person is slowly washing them.
  two-steps:
    text: Most reactions are a chain of **elementary steps**, each a single molecular event. Here A slowly becomes an **intermediate**, I, which quickly becomes the product, P. Try speeding up each step in turn.
    figure:
      alt: Reactant A falls, intermediate I stays low and product P rises over 30 seconds. Sliders set the rate constants of the two steps, and a read-out gives the product after 10 seconds.
      plot:
        sliders:
          first: { label: "k₁, A → I", min: 0.02, max: 0.2, step: 0.02, value: 0.04, unit: /s }
          second: { label: "k₂, I → P", min: 0.5, max: 5, step: 0.5, value: 1, unit: /s }
        readouts: { P after 10 s: '{round(100*(1 - (second*exp(-10*first) - first*exp(-10*second))/(second - first)))}%' }
        x: { min: 0, max: 30, step: 10, title: Time (s) }
        y: { min: 0, max: 100, step: 25, title: Share (%) }
        series:
          - { y: 100*exp(-first*x), label: A, color: blue }
          - { y: 100*first*(exp(-first*x) - exp(-second*x))/(second - first), label: I, color: orange }
          - { y: 100*(1 - (second*exp(-first*x) - first*exp(-second*x))/(second - first)), label: P, color: green }
  invest:
    tap: In A → I → P, k₁ is 0.04 per second and k₂ is 1 per second. Which change gives more product after 10 seconds?
    figure: two-steps
    answer: Doubling k₁
    wrong:
      Multiplying k₂ by five: The second step already uses I almost as soon as it appears. The yield goes only from 30% to 32%.
      Both about equally: The steps are in series, so the one with the long wait dominates.
    hint: Try each change separately, from the same starting values.
    why: A molecule waits 25 s on average for the first step, and 1 s for the second. Halving the long wait lifts the yield from 30% to 51%.
  mechanism:
    text: For an elementary step, and only then, you can read the orders from the equation. A collision of two NO₂ molecules goes as [NO₂]². If that is the slow, **rate-determining step**, the puzzle is solved. CO merely mops up the intermediate.
    formula:
      - \ce{NO2 + NO2 ->[slow] NO3 + NO}
      - \ce{NO3 + CO ->[fast] NO2 + CO2}
    spoken: Slowly, two N O 2 give N O 3 and N O. Quickly, N O 3 and C O give N O 2 and C O 2
    figure:
      alt: An energy profile climbs a tall first hill to a shallow dip, where the intermediate NO₃ sits, then crosses a small second hill and falls to the products.
      caption: Sketch of the energy along the route.
      drawing:
        height: 172
        svg: |
          <path d="M10 116H36C72 116 76 26 104 26S132 76 154 76S176 56 194 56C226 56 230 146 272 146H310V168H10Z" fill=blue-soft/><path d="M10 116H36C72 116 76 26 104 26S132 76 154 76S176 56 194 56C226 56 230 146 272 146H310" color=blue sw=2.5/>
          <circle cx=154 cy=69 r=6 fill=orange-mid/><text x=104 y=12 bold>Slow</text><text x=196 y=42 bold>Fast</text><text x=154 y=92>NO₃</text><text x=44 y=132>Reactants</text><text x=284 y=128>Products</text>
  laws:
    match: The overall reaction is 2X + Y → Z. Match each possible slow first step to the rate law that it predicts.
    answer:
      X collides with X: k[X]²
      X collides with Y: k[X][Y]
      Y falls apart by itself: k[Y]
      X changes shape by itself: k[X]
    hint: Include one concentration for each particle in the slow step.
    why: One overall equation is compatible with all four laws. Measuring the orders tells you which mechanisms to discard.
  pre-equilibrium:
    text: If the slow step comes second, a fast first step has time to reach equilibrium. Suppose that 2NO ⇌ N₂O₂, and then N₂O₂ slowly reacts with O₂. Use the equilibrium constant to replace the intermediate. A third-order law appears, as observed, with no three-way collision needed.
    formula:
      - '[\ce{N2O2}] &= K\,[\ce{NO}]^2'
      - \text{rate} &= k_2\,[\ce{N2O2}][\ce{O2}]
      - '&= k_2 K\,[\ce{NO}]^2[\ce{O2}]'
    spoken: N 2 O 2 equals K times N O squared. The rate is k 2 times N 2 O 2 times O 2, which is k 2 K times N O squared times O 2
  half-order:
    gap: A fast equilibrium Cl₂ ⇌ 2Cl is followed by a slow step between one Cl atom and CHCl₃. Nine times the Cl₂ multiplies the rate by ___.
    answer: 3
    accept: [three]
    hint: Solve K = [Cl]² ÷ [Cl₂] for the concentration of atoms.
    why: "[Cl] goes as the square root of [Cl₂], and so does the rate. An order of one half is a strong clue that a molecule splits in two first."
  colder:
    tap: Oddly, 2NO + O₂ slows down on warming. Suppose that its rate constant is k₂K, where K belongs to the exothermic pairing 2NO ⇌ N₂O₂. What explains this?
    answer: K falls by a larger factor than k₂ rises
    wrong:
      Warm molecules collide less often: They collide more often, and harder.
      Both K and k₂ rise with temperature: Then the reaction would speed up. Heat lowers K for an exothermic step.
    hint: Apply van 't Hoff to one factor and Arrhenius to the other.
    why: Warming breaks up the pairs that the slow step needs. A simple climb over one barrier could not behave like this, so it is evidence of a hidden step.
  proof:
    icon: magnifying-glass-tilted-left
    text: A rate law can **refute** a mechanism but never prove one, since different mechanisms may predict the same law. A fast pairing of NO with O₂, followed by a slow attack on a second NO, fits equally well. To choose, chemists try to catch the intermediate in a spectrum.
