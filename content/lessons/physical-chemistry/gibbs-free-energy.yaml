takeaway: At constant temperature and pressure, a change can go by itself when ΔH − TΔS is negative, because total entropy then rises.
keywords: [Gibbs free energy, spontaneous, entropy, enthalpy, feasibility, cold pack, limestone, temperature]
steps:
  freezing:
    title: Two changes that should not happen
    icon: snowflake
    text: An instant cold pack takes in heat all by itself, so falling energy cannot be what drives change. A puddle freezes all by itself and loses entropy, so rising entropy seems to fail too. What has been left out?
    reveal: The **surroundings**. Heat from the freezing puddle raises their entropy, and it is the total that must rise.
  derive:
    text: At constant pressure, the surroundings receive heat −ΔH and gain entropy −ΔH/T. Add the system's own change, then multiply by −T. The result is the change in **Gibbs energy**. It is negative exactly when total entropy rises, and it needs only the system's properties.
    formula:
      - \Delta S_{\text{total}} &= \Delta S - \Delta H / T
      - \Delta G &= \Delta H - T\,\Delta S
    spoken: The total entropy change is delta S minus delta H over T. Delta G is delta H minus T delta S
  cold-pack:
    gap: Dissolving a cold pack's ammonium nitrate has ΔH = +26 kJ/mol and ΔS = +110 J/(mol K). At 300 K, ΔG is ___ kJ/mol.
    answer: −7
    wrong: ["+7", "+59", "−32,974"]
    hint: Put both terms in kilojoules before subtracting.
    why: 26 − 300 × 0.110 = −7 kJ/mol. The scattering ions gain more entropy than the chilled surroundings lose.
  line:
    text: ΔH and ΔS vary only slowly with temperature, so ΔG is nearly a straight line. It starts at ΔH and has slope −ΔS. **Enthalpy decides when it is cold, and entropy when it is hot.** Try all four combinations of sign.
    figure:
      alt: A straight line of Gibbs energy change against temperature, over a shaded region below zero. Sliders set the enthalpy change, its intercept, and the entropy change, which tilts it.
      plot:
        sliders:
          enthalpy: { label: ΔH, min: -100, max: 100, step: 20, value: 60, unit: kJ/mol }
          entropy: { label: ΔS, min: -150, max: 150, step: 50, value: 150, unit: J/(mol K) }
        x: { min: 0, max: 1000, step: 250, title: Temperature (K) }
        y: { min: -250, max: 250, ticks: [-200, -100, 0, 100, 200], title: ΔG (kJ/mol) }
        series:
          - { y: -250, color: green, fill: true, line: false }
          - { y: enthalpy - x*entropy/1000, color: blue }
        points: [{ x: 250, y: -215, label: Can go by itself, color: green, dot: false }]
  four-cases:
    match: Match each pair of signs to the temperatures at which the change can go by itself.
    figure: line
    answer:
      ΔH negative, ΔS positive: At any temperature
      ΔH positive, ΔS negative: At no temperature
      Both positive: Only when hot enough
      Both negative: Only when cold enough
    hint: See where the line lies below zero.
    why: When the two terms agree, temperature cannot change the verdict. When they compete, the line crosses zero at T = ΔH/ΔS.
  kiln:
    estimate: For CaCO₃ → CaO + CO₂, ΔH° = +178 kJ/mol and ΔS° = +160 J/(mol K). Above what temperature does limestone give off CO₂ at 1 bar?
    answer: 1113
    unit: K
    tolerance: 0.05
    hint: Find where the Gibbs energy change passes through zero.
    why: 178,000 ÷ 160 is about 1,110 K, or 840 °C. Real lime kilns run at 900 °C or more.
  melting:
    text: A melting point is such a crossing. Each phase has its own G = H − TS, and the lower one is stable. Liquid water has more entropy than ice, so its line falls more steeply and overtakes at 273 K. There ΔG is zero, and the two coexist.
    figure:
      alt: The Gibbs energies of ice and liquid both fall with temperature. Ice is lower below 273 K and liquid is lower above it.
      caption: Sketch.
      plot:
        height: 180
        x: { min: 233, max: 313, ticks: [[273, 273 K]], title: Temperature }
        y: { min: 0, max: 9, ticks: none, title: Gibbs energy }
        series:
          - { y: 4.8 - 0.035*(x - 273), label: Ice, color: purple }
          - { y: 4.8 - 0.09*(x - 273), label: Liquid, color: teal }
        guides: [{ x: 273 }]
        points: [{ x: 273, y: 4.8 }]
  boiling:
    estimate: Water boils at 373 K, taking in 40.7 kJ/mol. How much entropy does it gain?
    answer: 109
    unit: J/(mol K)
    tolerance: 0.04
    hint: At the boiling point, neither phase is favoured.
    why: With ΔG = 0, ΔS = ΔH/T = 40,700 ÷ 373 = 109 J/(mol K). The surroundings lose exactly as much.
  diamonds:
    tap: At room conditions, turning diamond into graphite has ΔG = −2.9 kJ/mol. Why do diamonds last?
    answer: ΔG says nothing about speed
    wrong:
      A negative ΔG favours the starting material: Negative favours the product. Graphite really is the stable form.
      The change would lower the total entropy: A negative ΔG means that total entropy would rise.
    hint: What would have to break along the way?
    why: Gibbs energy compares only the two ends. Between them lies a huge barrier of bonds to break, so the change is allowed but immeasurably slow.
