takeaway: A rate constant depends exponentially on activation energy divided by temperature, so slight warming greatly speeds up reactions with high barriers.
keywords: [Arrhenius equation, activation energy, temperature, rate constant, Boltzmann factor, fridge, pressure cooker, shelf life]
steps:
  cooker:
    title: Five per cent hotter, four times as fast
    icon: pot-of-food
    text: A pressure cooker raises boiling water from 373 K to about 393 K. The molecules' average energy goes up by only 5%, yet beans cook in about a quarter of the time. Reactions, it turns out, care very little about the average molecule.
  tail:
    text: Only collisions above the activation energy can react, and they lie far out in the **tail** of the energy distribution. Warming shifts the bulk a little, but multiplies the tail. The share of collisions that are hard enough is about exp(−Eₐ/RT).
    figure:
      alt: The spread of molecular energies peaks at low energy and has a long tail. The part beyond a barrier at 10 kJ/mol is shaded, and grows quickly as the temperature rises.
      caption: A very low barrier, so that the tail is visible. The dashed curve is 300 K. The shading shows the trend, not the read-out's value.
      plot:
        sliders:
          temperature: { label: Temperature, min: 300, max: 700, step: 25, value: 500, unit: K }
        let: { thermal: 0.008314*temperature }
        readouts: { exp(−Eₐ/RT): '{fixed(100*exp(-10/thermal), 1)}%' }
        x: { min: 0, max: 20, step: 5, title: Energy (kJ/mol) }
        y: { min: 0, max: 0.2, ticks: none, title: Share of molecules }
        series:
          - { y: 1.128*sqrt(x)*exp(-x/2.494)/2.494^1.5, color: grey, dashed: true }
          - { y: 1.128*sqrt(x)*exp(-x/thermal)/thermal^1.5, to: 10, color: blue }
          - { y: 1.128*sqrt(x)*exp(-x/thermal)/thermal^1.5, from: 10, color: orange, fill: true }
        guides: [{ x: 10, label: Barrier }]
  doubling:
    estimate: With a barrier of 10 kJ/mol, you double the temperature from 300 K to 600 K. By what factor does exp(−Eₐ/RT) grow?
    figure: tail
    answer: 7.4
    unit: times
    tolerance: 0.08
    hint: Take the read-out at each temperature, and divide.
    why: It rises from 1.8% to 13.5%. For a more typical barrier, five times as high, the factor would be 7.4⁵, over 20,000.
  equation:
    text: Multiply that share by A, which counts suitably aimed collisions, and you have the **Arrhenius equation**. A varies little with temperature, so it cancels when you compare two temperatures. Near 300 K, a barrier of about 50 kJ/mol gives the familiar doubling for ten degrees.
    formula:
      - k &= A\,e^{-E_a/RT}
      - \ln\frac{k_2}{k_1} &= \frac{E_a}{R}\left(\frac{1}{T_1} - \frac{1}{T_2}\right)
    spoken: k equals A e to the minus E a over R T. The log of k 2 over k 1 is E a over R, times the difference one over T 1 minus one over T 2
  higher-barrier:
    tap: Warming by 10 K doubles the rate of one reaction. What does the same warming do to a reaction whose barrier is three times as high?
    answer: Multiplies it by 8
    wrong:
      Multiplies it by 6: The barrier is in the exponent, so tripling it cubes the factor.
      Doubles it as well: Doubling is a rule of thumb for one size of barrier.
      Raises it by about a quarter: A high barrier makes a reaction slow, but more sensitive to heat rather than less.
    hint: The logarithm of the speed-up is proportional to Eₐ.
    why: The logarithm of the speed-up is proportional to the barrier. It goes from ln 2 to 3 ln 2, so the factor is 2³. The slowest reactions often gain the most from heat.
  straight:
    text: To measure a barrier, plot ln k against 1/T. The slope is −Eₐ/R. Drug makers use this to estimate shelf life. They time a medicine's decay in warm ovens, then extend the line to room temperature, assuming that the mechanism stays the same.
    figure:
      alt: Log k falls in a straight line through minus 3 at 1/T of 0.0029, minus 4 at 0.0030 and minus 5 at 0.0031. A dashed extension reaches minus 8 at 0.0034, room temperature.
      caption: Example data, with k per day.
      plot:
        x: { min: 2.8, max: 3.5, ticks: [[2.9, "0.0029"], [3.1, "0.0031"], [3.4, "0.0034"]], title: 1/T (per kelvin) }
        y: { min: -9, max: -2, step: 1, title: ln k }
        series:
          - { points: [[2.9, -3], [3, -4], [3.1, -5]], dots: true, color: orange, label: Ovens }
          - { y: 26 - 10*x, from: 3.1, to: 3.4, dashed: true, color: grey }
        points: [[3.4, -8, 21 °C, blue]]
  barrier:
    estimate: For a medicine's decay, ln k falls from −3 to −5 as 1/T rises from 0.0029 to 0.0031 per kelvin. What is the activation energy?
    text: R = 8.31 J/(mol K).
    answer: 83
    unit: kJ/mol
    tolerance: 0.04
    hint: Find the slope, then multiply by −R.
    why: The slope of ln k against 1/T is −2 ÷ 0.0002 = −10,000 K. That equals −Eₐ/R, so Eₐ = 83,100 J/mol.
  fastest:
    sort: Four reactions share the same factor A. Order them by rate constant.
    answer: [90 kJ/mol at 300 K, 100 kJ/mol at 500 K, 45 kJ/mol at 300 K, 60 kJ/mol at 600 K]
    ends: [Slowest, Fastest]
    hint: Only the ratio of barrier to temperature matters.
    why: Eₐ/T is 300, 200, 150 and 100 J/(mol K). A catalyst that halves a barrier does as much as doubling the kelvin temperature.
