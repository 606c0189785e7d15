takeaway: Extra substrate overcomes a competitive inhibitor but not a noncompetitive one, so the first raises the apparent Km and the second lowers Vmax.
keywords: [enzyme inhibitor, competitive, noncompetitive, Lineweaver-Burk, Ki, drug, methanol, antidote, allosteric]
steps:
  antidote:
    title: Alcohol as an antidote
    icon: hospital
    text: Methanol blinds and kills because a liver enzyme starts turning it into formic acid. One hospital treatment is a carefully measured drip of ordinary alcohol, ethanol. How can a second poison help?
    reveal: Ethanol **occupies the same active site**. While the enzyme is busy with it, the methanol can be removed unchanged.
  two-ways:
    text: A **competitive** inhibitor binds only to the free enzyme, usually in the active site, so it and the substrate exclude each other. A pure **noncompetitive** inhibitor binds elsewhere, equally well with or without substrate, and stops the catalysis.
    figure:
      alt: On the left, an inhibitor sits in the active site and the substrate is shut out. On the right, the substrate is bound, but an inhibitor sits in a second site underneath.
      drawing:
        height: 190
        svg: |
          <repeat n=2><path transform="translate({80+i*160} 0)" d="M-22 62L0 96L22 62Q58 58 58 104Q56 146 14 150A14 14 0 0 0 -14 150Q-56 146 -58 104Q-58 58 -22 62Z" fill=purple-mid/></repeat>
          <path d="M60 62L80 93L100 62Q80 44 60 62Z" fill=red-mid/><path d="M220 54v8L240 93L260 62v-8Z" fill=teal-mid/><path d="M108 8v8L128 47L148 16v-8Z" fill=teal-mid/><circle cx=240 cy=150 r=12.5 fill=red-mid/>
          <g color=black bold><text x=80 y=68>I</text><text x=240 y=150>I</text><text x=240 y=68>S</text><text x=128 y=22>S</text></g>
          <text x=80 y=178 bold>Competitive</text><text x=240 y=178 bold>Noncompetitive</text>
  lookalike:
    tap: An enzyme grips succinate by its two negative ends. Which of the other molecules is most likely to inhibit it competitively?
    figure:
      alt: Succinate has two carboxylate ends joined by two carbons. Malonate has two joined by one carbon. Butane is a plain four-carbon chain. Putrescine is a four-carbon chain with two positive ends.
      drawing:
        height: 170
        let:
          names: [Succinate, Malonate, Butane, Putrescine]
          lefts: [⁻OOC, ⁻OOC, H₃C, ⁺H₃N]
          rights: [COO⁻, COO⁻, CH₃, NH₃⁺]
          middles: [CH₂–CH₂, CH₂, CH₂–CH₂, (CH₂)₄]
          hues: [red, red, grey, blue]
        svg: |
          <path d="M8 44H312" color=line sw=1/>
          <repeat n=4><g transform="translate(0 {22+i*42})"><text x=10 y=0 anchor=start bold>{names[i]}</text><path d="M140 0H260" sw=1.5/><rect x="{i == 1 ? 184 : 168}" y=-8 w="{i == 1 ? 32 : 64}" h=16 fill=card/><text x=200 y=0>{middles[i]}</text><box x="{i == 1 ? 146 : 130}" y=0 w=60 h=28 color={hues[i]}>{lefts[i]}</box><box x="{i == 1 ? 254 : 270}" y=0 w=60 h=28 color={hues[i]}>{rights[i]}</box></g></repeat>
    answer: Malonate
    wrong:
      Butane: It has four carbons, but none of the charges that the site holds on to.
      Putrescine: Its charges have the wrong sign, so the site repels it.
    hint: Look for the features that the active site recognises.
    why: Malonate has both negative ends, but lacks the CH₂–CH₂ bond that the enzyme works on. It binds and does nothing.
  equations:
    text: Let α measure the dose of inhibitor. Competition means that α times as much substrate is needed to reach any given speed. Noncompetitive binding leaves only 1/α of the enzyme working, whatever the substrate does. Compare the curves at high [S].
    formula:
      - \alpha &= 1 + [\mathrm I]/K_i
      - v_\text{comp} &= \frac{V_{\max}[\mathrm S]}{\alpha K_m + [\mathrm S]}
      - v_\text{non} &= \frac{(V_{\max}/\alpha)[\mathrm S]}{K_m + [\mathrm S]}
    symbols: { Kᵢ: dissociation constant of the inhibitor }
    spoken: alpha is one plus the ratio of I to K i. A competitive inhibitor multiplies K m by alpha, and a noncompetitive one divides V max by alpha
    figure:
      alt: Rate against substrate on a logarithmic axis. A competitive inhibitor slides the curve to the right, and a noncompetitive one lowers its plateau. A slider sets the dose.
      caption: The dashed curve has no inhibitor.
      plot:
        sliders:
          dose: { label: '[I] ÷ Kᵢ', min: 0, max: 9, step: 1, value: 2 }
        x: { min: 0.1, max: 1000, log: true, title: '[S] ÷ Kₘ' }
        y: { min: 0, max: 100, step: 25, unit: '%', title: Rate }
        series:
          - { y: 100*x/(1 + x), color: grey, dashed: true }
          - { y: 100*x/(1 + dose + x), color: blue, label: Competitive }
          - { y: 100*x/(1 + x)/(1 + dose), color: orange, label: Noncompetitive }
  quarter:
    gap: With substrate in vast excess, a noncompetitive inhibitor holds the rate to 25% of the original Vmax when [I] is ___ times Kᵢ.
    figure: equations
    answer: 3
    accept: [three]
    hint: Adjust the dose until the lower plateau sits on the grid line.
    why: The plateau is Vmax/α, so α = 4 and [I] = 3Kᵢ. The same dose of a competitive inhibitor has almost no effect there.
  compute:
    estimate: An enzyme has Vmax = 60 µM/s and Kₘ = 2 mM. A competitive inhibitor is present at 4 times its Kᵢ. What is the rate with 5 mM substrate?
    answer: 20
    unit: µM/s
    tolerance: 0.03
    hint: Find α, then the apparent Kₘ.
    why: α = 5, so the apparent Kₘ is 10 mM. Then v = 60 × 5/(10 + 5) = 20 µM/s, down from 43.
  reciprocal:
    text: Plateaus are hard to judge by eye. Invert the rate equation and it becomes a straight line, the **Lineweaver–Burk plot**. It meets the vertical axis at 1/Vmax, which stands for infinite substrate. It meets the horizontal axis at −1/Kₘ.
    formula: \frac{1}{v} = \frac{K_m}{V_{\max}}\cdot\frac{1}{[\mathrm S]} + \frac{1}{V_{\max}}
    spoken: one over v equals K m over V max times one over S, plus one over V max
  read-lines:
    match: One enzyme was measured alone and with two inhibitors. Match each line to its condition.
    figure:
      alt: Three lines of one over v against one over S. B is the shallowest. C crosses B on the vertical axis. A crosses B on the horizontal axis.
      plot:
        x: { min: -1, max: 2, step: 1, title: '1/[S]' }
        y: { min: 0, max: 8, step: 2, title: 1/v }
        series:
          - { y: 2.5 + 2.5*x, label: A, color: purple }
          - { y: 1 + x, label: B, color: teal }
          - { y: 1 + 2.2*x, from: -0.4545, label: C, color: brown }
    answer: { Line A: Noncompetitive inhibitor, Line B: No inhibitor, Line C: Competitive inhibitor }
    hint: A higher line means a slower reaction. Which intercept does each pair share?
    why: B is fastest. C shares its Vmax but has a larger apparent Kₘ. A shares its Kₘ but has a lower Vmax.
  real-drugs:
    text: Pure noncompetitive inhibition is an ideal case, and many real inhibitors are **mixed**, changing both constants. The distinction still matters in a cell. Block an enzyme and its substrate piles up, which wears down a competitive drug's effect but not a noncompetitive one's.
