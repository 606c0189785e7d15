takeaway: Heating lowers the equilibrium constant of an exothermic reaction, so ammonia plants trade yield for speed and win it back with pressure.
keywords: [Haber process, ammonia, van 't Hoff equation, fertiliser, equilibrium, temperature, pressure, nitrogen, yield]
steps:
  dilemma:
    title: Bread from air
    text: Nearly half of humanity is fed by crops grown with ammonia from this reaction. At room temperature, K is about 600,000, but nitrogen's triple bond makes the rate practically zero. The obvious cure is heat. Heat turns out to have a price.
    formula:
      - \ce{N2 + 3H2 <=> 2NH3}
      - \Delta H^\circ = \pu{-92 kJ/mol}
    spoken: N 2 plus three H 2 gives two N H 3, with a standard enthalpy change of minus 92 kilojoules per mole
  equation:
    text: Set −RT ln K equal to ΔH° − TΔS°, and divide by −RT. If ΔH° and ΔS° stay roughly constant, ln K against 1/T is a straight line of slope −ΔH°/R. This is the **van 't Hoff equation**. For ammonia, heating to 700 K cuts K more than a billionfold.
    formula: \ln K = -\frac{\Delta H^\circ}{R}\cdot\frac{1}{T} + \frac{\Delta S^\circ}{R}
    spoken: Log K equals minus delta H over R, times one over T, plus delta S over R
    figure:
      alt: For ammonia, log K rises in a straight line with one over temperature, from about minus 8 at 700 K to 13 at 298 K.
      caption: Hotter is to the left.
      plot:
        height: 180
        x: { min: 1, max: 3.6, ticks: [1, 2, 3], title: 1000 K ÷ T }
        y: { min: -15, max: 20, ticks: [-10, 0, 10, 20], title: ln K }
        series: [{ y: 11.07*x - 23.8, color: blue }]
        points: [[1.429, -8, 700 K, orange], [3.356, 13.3, 298 K, blue]]
  signs:
    match: Three equilibria are warmed from 300 K to 350 K. Match each result to the reaction's enthalpy change.
    answer:
      K goes from 0.001 to 0.02: Endothermic
      K goes from 900 to 40: Exothermic
      K stays close to 4: ΔH° near zero
    hint: Look at the direction of change, not the size of K.
    why: Heating shrinks the term −ΔH°/RT towards zero. That helps a reaction that takes in heat, and hinders one that gives it out.
  slope:
    estimate: For N₂O₄ ⇌ 2NO₂, a plot of ln K against 1/T has a slope of −6,900 K. What is ΔH°?
    text: R = 8.31 J/(mol K).
    answer: 57
    unit: kJ/mol
    tolerance: 0.04
    hint: The slope is −ΔH°/R.
    why: 6,900 × 8.31 = +57,000 J/mol. You have found a heat of reaction from compositions alone, with no calorimeter.
  pressure:
    text: An iron catalyst leaves K alone, but gives a usable rate from about 400 °C. **Pressure** then rescues the yield. It leaves K alone too, but four moles of gas become two, so compression pushes Q below K. Fritz Haber used high pressure in 1909, and Carl Bosch built vessels to survive it.
    figure:
      alt: The equilibrium share of ammonia falls as temperature rises from 300 to 600 degrees. A slider raises the pressure, which lifts the whole curve. A read-out gives the share at 450 degrees.
      caption: Calculated for ideal gases, starting from N₂ + 3H₂.
      plot:
        sliders:
          pressure: { label: Pressure, min: 10, max: 300, step: 10, value: 30, unit: bar }
        let: { share: "100*(1 - 2/(1 + sqrt(1 + 1.3*pressure*exp(6315/723 - 13.65))))" }
        readouts: { At 450 °C: '{fixed(share, 1)}%' }
        x: { min: 300, max: 600, step: 100, title: Temperature (°C) }
        y: { min: 0, max: 80, step: 20, title: Ammonia at equilibrium (%) }
        series: [{ y: "100*(1 - 2/(1 + sqrt(1 + 1.3*pressure*exp(6315/(x + 273) - 13.65))))", color: teal, fill: true }]
        points: [{ x: 450, y: share, color: orange }]
  design:
    estimate: An ammonia reactor runs at 450 °C. What pressure makes the equilibrium mixture one quarter ammonia?
    figure: pressure
    answer: 190
    unit: bar
    tolerance: 0.1
    hint: Raise the pressure, and watch the marked point.
    why: It takes nearly 200 bar, the pressure 2 km down in the sea. Many real plants work close to these conditions.
  better-catalyst:
    tap: A catalyst cannot change K. How could a much more active one still raise an ammonia reactor's equilibrium yield?
    answer: By letting the reactor run at a lower temperature
    wrong:
      By speeding up only the forward reaction: A lower barrier is lower from both sides.
      By making the reaction more exothermic: ΔH° depends only on the reactants and products.
    hint: Why was the reactor hot in the first place?
    why: The heat is there only for speed. At 300 °C and 200 bar, equilibrium would give over 60% ammonia.
  loop:
    icon: recycling-symbol
    text: One pass converts only a fraction of the gas, yet a plant ends up using about 97% of it. The trick is that hydrogen bonds make ammonia easy to liquefy, while nitrogen and hydrogen stay gases. Removing the product resets Q to far below K.
  one-lap:
    timeline: Order one lap of an ammonia plant, starting with fresh nitrogen and hydrogen.
    answer:
      The gases are compressed and heated: Step 1
      Over hot iron, Q climbs towards K: Step 2
      Chilling turns the ammonia to liquid: Step 3
      The leftover gas is sent round again: Step 4
    hint: Recycling is useful only after the product has been taken out.
    why: Away from the catalyst, the mixture can be chilled and its ammonia drained. The rest returns ready to react again.
