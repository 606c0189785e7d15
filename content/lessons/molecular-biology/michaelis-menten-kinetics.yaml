takeaway: An enzyme's rate levels off because its active sites fill up, with Vmax set by turnover and Km marking half speed.
keywords: [Michaelis-Menten, enzyme kinetics, Km, Vmax, kcat, saturation, steady state, reaction rate]
steps:
  plateau:
    title: More fuel, no faster
    icon: stopwatch
    text: In simple chemistry, doubling a reactant doubles the rate. Yet your liver removes alcohol at nearly the same number of grams an hour after two drinks as after four. Why does the extra alcohol not speed things up?
    reveal: The enzyme is **saturated**. Nearly every active site is already busy.
  scheme:
    text: Enzyme E binds substrate S, and the complex either falls apart or makes product. With far more substrate than enzyme, the amount of complex soon becomes steady. It then forms exactly as fast as it disappears. The rate constants collect into one, the **Michaelis constant**.
    formula:
      - \mathrm{E + S} \underset{k_{-1}}{\overset{k_1}{\rightleftharpoons}} \mathrm{ES} \xrightarrow{k_\text{cat}} \mathrm{E + P}
      - k_1[\mathrm E][\mathrm S] = (k_{-1} + k_\text{cat})[\mathrm{ES}]
      - K_m = \frac{k_{-1} + k_\text{cat}}{k_1} = \frac{[\mathrm E][\mathrm S]}{[\mathrm{ES}]}
    spoken: E and S bind reversibly to form E S, which yields product. In the steady state, K m equals the sum of k sub minus one and k cat, over k one, which equals E times S over E S
  occupancy:
    estimate: In the steady state, [ES]/[E] = [S]/Kₘ, where E is free enzyme. What share of all the enzyme is occupied when [S] is three times Kₘ?
    answer: 75
    unit: '%'
    tolerance: 0.02
    hint: Turn the ratio of occupied to free into a share of the total.
    why: Three molecules are occupied for each free one, which is 3/4. In general, the occupied share is [S]/(Kₘ + [S]).
  curve:
    text: The rate is the top speed times the occupied share. That is the **Michaelis–Menten equation**. Well below Kₘ, the rate is proportional to [S]. At Kₘ it is half of the maximum. Far above, it hardly responds at all.
    formula: v = \frac{V_{\max}[\mathrm S]}{K_m + [\mathrm S]}, \quad V_{\max} = k_\text{cat}[\mathrm E]_\text{total}
    spoken: v equals V max times S over the sum of K m and S, where V max is k cat times the total enzyme
    figure:
      alt: Rate against substrate concentration rises and bends towards a dashed maximum. Sliders set the amount of enzyme and Km, and a point marks half speed.
      plot:
        sliders:
          enzyme: { label: Enzyme, min: 2, max: 10, step: 1, value: 5, unit: nM }
          km: { label: Kₘ, min: 1, max: 10, step: 1, value: 4, unit: mM }
        x: [0, 30, Substrate (mM)]
        y: { min: 0, max: 12, step: 4, title: Rate (µM/s) }
        series: [{ y: enzyme*x/(km + x), color: blue }]
        guides: [{ y: enzyme, label: Vmax }]
        points: [{ x: km, y: enzyme/2, label: Half speed, color: orange, guides: true }]
  more-enzyme:
    tap: You repeat an assay with twice as much enzyme. What happens to the measured constants?
    figure: curve
    answer: Vmax doubles and Kₘ is unchanged
    wrong:
      Vmax and Kₘ both double: Kₘ is made of rate constants, which belong to each molecule.
      Vmax is unchanged and Kₘ halves: Twice as many sites can do twice the work, and each fills just as before.
    hint: Move only the first slider, and watch the half-speed point.
    why: Vmax depends on how much enzyme is in the tube. Kₘ and kcat describe the molecule itself.
  turnover:
    gap: A solution of 2 nM enzyme, with one active site per molecule, has Vmax = 1 µM/s. Each busy site converts ___ molecules a second.
    answer: 500
    hint: Put both concentrations in the same unit, then divide.
    why: kcat = 1,000 nM/s ÷ 2 nM = 500 per second. One catalytic cycle takes 2 milliseconds.
  two-enzymes:
    text: Your body exploits Kₘ. Two enzymes do the same job on glucose. The brain's hexokinase is half saturated at about 0.05 mM, so it stays saturated even when you fast. The liver's glucokinase needs about 8 mM, so it speeds up after a meal and stores the surplus.
    figure:
      alt: Hexokinase is at full speed across the range of blood glucose. Glucokinase is still rising between the fasting level of 4 millimolar and the fed level of 10.
      caption: Glucokinase's real curve is slightly S-shaped.
      plot:
        x: [0, 20, Glucose (mM)]
        y: { min: 0, max: 120, ticks: [0, 50, 100], unit: '%', title: Share of top speed }
        series: [{ y: 100*x/(0.05 + x), label: Brain, color: purple }, { y: 100*x/(8 + x), label: Liver, color: orange }]
        guides: [{ x: 4, label: Fasting }, { x: 10, label: Fed }]
  fastest:
    sort: Equal amounts of three enzymes act on a substrate at 1 mM. Order them by rate.
    answer: ["kcat 1,000 /s, Kₘ 99 mM", "kcat 20 /s, Kₘ 0.001 mM", "kcat 100 /s, Kₘ 1 mM"]
    ends: [Slowest, Fastest]
    hint: Multiply each kcat by the share of sites that is occupied.
    why: The rates per site are 10, 20 and 50 a second. The enzyme with the highest top speed is idle 99% of the time.
  perfection:
    text: When substrate is scarce, the rate is set by the ratio kcat/Kₘ. That cannot exceed the rate at which diffusion brings molecules together, about 10⁸ to 10⁹ per molar per second. A few enzymes come close. They convert a large share of the substrate molecules that they ever bump into.
