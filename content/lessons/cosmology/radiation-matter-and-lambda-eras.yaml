takeaway: Radiation, matter and dark energy thin out at different rates, so each in turn has dominated the universe and set how it expands.
keywords: [radiation era, matter era, dark energy, cosmological constant, Lambda, energy density, history of the universe, equality]
steps:
  budget:
    title: The least shall be first
    icon: light-bulb
    text: Today the universe's energy is about 70% dark energy and 30% matter. Radiation makes up less than 0.01%. Yet for its first 50,000 years, radiation outweighed everything else. How did it lose such a lead?
    reveal: Expansion dilutes the three at **different rates**.
  dilution:
    text: Double every length. Particles of matter spread through eight times the volume. So do photons, and each also has its wavelength doubled and its energy halved. The simplest dark energy, a **cosmological constant** Λ, belongs to space itself and is not diluted at all.
    formula: \rho_m \propto a^{-3}, \quad \rho_r \propto a^{-4}, \quad \rho_\Lambda \propto a^{0}
    spoken: matter density goes as a to the minus three, radiation as a to the minus four, and Lambda is constant
    figure:
      alt: A small box and one twice as wide hold the same four particles and two waves. In the larger box the waves are twice as long, and the background tint is unchanged.
      caption: Dots are matter, waves are radiation, and the tint is Λ.
      drawing:
        height: 190
        svg: |
          <arrow from=104,126 to=132,126 color=muted/>
          <repeat n=2 as=j><g transform="translate({14+j*126} {182-(j+1)*70})">
            <path d="M0 0l14 -14h70v70l-14 14H0ZM0 0H70V70M70 0l14 -14" transform="scale({j+1})" fill=purple-soft stroke=purple sw={1.5/(j+1)}/>
            <repeat n=4><circle cx={(12+i*15)*(j+1)} cy={(10+((i*25)%75))*(j+1)} r=4.5 fill=ink/></repeat>
            <repeat n=2><curve x="(j + 1)*(34 - i*26 + 28*t)" y="(j + 1)*(24 + i*24) + 4*sin(6*pi*t)" color="{j == 0 ? 'blue' : 'red'}"/></repeat>
          </g></repeat>
  tenth:
    match: Go back to when the scale factor was a tenth of today's. Match each quantity to its value then, compared with now.
    answer:
      Density of matter: 1,000 times
      Energy density of radiation: 10,000 times
      Energy of one photon: 10 times
      Density of Λ: The same
    hint: Count one factor of ten for each dimension, and one for wavelength where it applies.
    why: Radiation has the three factors that matter has, plus one for the energy of each photon. Far enough back, it must win.
  crossings:
    text: On logarithmic axes, the three laws are straight lines with different slopes, so they have to cross. Whichever is on top dominates the Friedmann equation. Slide back through time and watch the shares change hands.
    figure:
      alt: Three straight lines show density against scale factor on logarithmic axes. Radiation is highest at first, then matter, then Lambda. A slider picks a moment, and read-outs give the three shares.
      plot:
        sliders:
          n: { label: log₁₀ of scale factor, min: -6, max: 1, step: 0.25, value: 0 }
        let: { radiation: 0.00009/10^(4*n), matter: 0.3/10^(3*n), total: radiation + matter + 0.7 }
        readouts: { Radiation: '{round(100*radiation/total)}%', Matter: '{round(100*matter/total)}%', Λ: '{round(70/total)}%' }
        height: 240
        x: { min: -6, max: 1, step: 1, title: log₁₀ of scale factor }
        y: { min: -10, max: 20, step: 10, title: log₁₀ of density }
        series:
          - { y: -4.05 - 4*x, color: orange, label: Radiation }
          - { y: -0.52 - 3*x, color: teal, label: Matter }
          - { y: -0.155, color: purple, label: Λ }
        guides: [{ x: n }]
  equality:
    gap: Matter and radiation had equal densities when the universe was about ___ times smaller than today.
    figure: crossings
    answer: "3,000"
    wrong: ["30", "300", "300,000"]
    hint: Find where the two shares are level, then undo the logarithm.
    why: The lines cross near log a = −3.5. Matter leads by about 3,300 today, and that ratio is proportional to a.
  lambda-takes-over:
    estimate: Today Λ has 7/3 of the density of matter. At what percentage of today's scale factor were the two equal?
    answer: 75.4
    unit: '%'
    tolerance: 0.04
    hint: Matter must be 7/3 times as dense as it is now.
    why: a³ = 3/7, so a = 0.75. That was only about 3.5 billion years ago.
  growth:
    text: Each era has its own law of growth. In flat space, H is proportional to √ρ. If ρ falls as a to the power −n, integrating gives a power of time. Radiation gives the square root, and matter the two-thirds power. Constant density means constant H, and exponential growth.
    formula:
      - \dot a / a \propto a^{-n/2} \;\Rightarrow\; a \propto t^{2/n}
      - n = 0 \;\Rightarrow\; a \propto e^{Ht}
    spoken: if density goes as a to the minus n, then a grows as t to the two over n. If n is zero, a grows exponentially
  matter-growth:
    tap: During the matter era, the universe's age increases eightfold. By what factor do distances grow?
    formula: growth
    answer: "4"
    wrong:
      "8": That would be coasting, with no gravity to slow the expansion.
      "2.8": That is √8, the result for radiation.
      "2": That is the cube root of 8. The exponent is 2/3.
    hint: For matter, n = 3.
    why: 8 to the power 2/3 is 4. Distances grow more slowly than time, so the expansion is decelerating.
  history:
    timeline: Put these energy budgets in the order in which the universe has them.
    answer:
      Almost all radiation: 1 year
      Half radiation and half matter: 50,000 years
      Almost all matter: 500 million years
      Half matter and half Λ: 10 billion years
      Almost all Λ: 50 billion years
    hint: Whatever thins out fastest matters earliest.
    why: If dark energy is really constant, its era never ends, because nothing else can overtake it.
