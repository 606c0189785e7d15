takeaway: The Friedmann equation ties the expansion rate to density and curvature, and space is flat at a critical density of a few atoms per cubic metre.
keywords: [Friedmann equation, critical density, Omega, curvature, fate of the universe, Big Crunch, expansion rate, flat universe]
steps:
  stone:
    title: Will it all fall back?
    text: A thrown stone either escapes or returns. Ask the same about a receding galaxy. Draw a sphere around us with that galaxy on its edge. In a uniform universe, the matter outside has no net effect, and the matter inside pulls as if it were all at the centre.
    figure:
      alt: A uniform field of galaxies with a sphere of radius R drawn in it. A galaxy on the edge moves outwards at speed H times R, and is pulled inwards by the mass inside.
      drawing:
        height: 190
        svg: |
          <rect width=320 height=190 rx=12 fill="#101833"/><circle cx=124 cy=95 r=80 fill="#263468" stroke="#7C89BD" sw=1/>
          <repeat n=60><circle cx={8+304*((i*0.7549)%1)} cy={8+174*((i*0.5698)%1)} r=1.5 fill="#FFE9B8" opacity=0.55/></repeat>
          <path d="M124 95L67 39" stroke=white sw=1/><circle cx=124 cy=95 r=3 fill=white/><text x=104 y=58 color=white bold>R</text><circle cx=204 cy=95 r=6 fill="#FFE9B8"/>
          <arrow from=212,95 to=282,95 color="#FFB36B" sw=3/><text x=250 y=77 color="#FFB36B" bold>v = HR</text><arrow from=196,95 to=158,95 color="#6CD4FF" sw=3/><text x=168 y=114 color="#6CD4FF" bold>Gravity</text>
  derive:
    text: The galaxy's energy per kilogram, E, is constant. Put in v = HR and the sphere's mass, then divide by R²/2. Since R grows with the scale factor a, the energy term becomes a constant over a². General relativity gives this same **Friedmann equation**.
    formula:
      - \tfrac12 v^2 - \frac{GM}{R} = E
      - M = \tfrac43 \pi R^3 \rho
      - H^2 = \frac{8\pi G}{3}\rho - \frac{k c^2}{a^2}
    symbols: { ρ: average density, k: a constant with the opposite sign to E }
    spoken: half v squared minus G M over R equals E, which gives H squared equals eight pi G rho over three, minus k c squared over a squared
  denser:
    gap: Take k = 0. When the universe was 100 times as dense as today, H was ___ times its present value.
    formula: derive
    answer: 10
    accept: [ten]
    hint: Which power of H is proportional to density?
    why: H² is proportional to ρ. The dense early universe expanded at a far higher rate.
  critical:
    text: With k = 0, every galaxy has exactly escape speed. That happens at one **critical density**, which today is about 9 × 10⁻²⁷ kg/m³. The real density is quoted as a fraction of it, called **Ω**.
    formula: \rho_c = \frac{3H^2}{8\pi G}, \qquad \Omega = \frac{\rho}{\rho_c}
    spoken: the critical density is three H squared over eight pi G, and Omega is the density divided by it
  atoms:
    estimate: The critical density is 9.2 × 10⁻²⁷ kg/m³, and a hydrogen atom has a mass of 1.67 × 10⁻²⁷ kg. How many atoms in each cubic metre would supply it?
    answer: 5.5
    unit: atoms
    hint: The powers of ten cancel.
    why: About five or six. That is far emptier than any vacuum made in a laboratory.
  fates:
    text: Here are universes that contain only matter. All have the same size and expansion rate today, and differ only in Ω. Look both ahead and behind.
    figure:
      alt: Scale factor against time for a universe of matter, passing through 1 today. A slider sets Omega. Low values expand for ever, and high values reach a peak and collapse.
      plot:
        sliders:
          omega: { label: Ω, min: 0.25, max: 3, step: 0.25, value: 1 }
        let:
          w: omega + 0.001
          gap: abs(w - 1)
          u: 2/w - 1
          now: 'w > 1 ? acos(u) : ln(u + sqrt(u^2 - 1))'
          span: 7*w/gap^1.5
          age: 'span*(w > 1 ? now - sin(now) : sinh(now) - now)'
        readouts: { Age today: '{fixed(age, 1)} billion years' }
        x: { min: -20, max: 80, step: 20, title: Billions of years from now }
        y: { min: 0, max: 4, step: 1, title: Scale factor }
        series:
          - { x: 'span*(w > 1 ? t - sin(t) : sinh(t) - t) - age', y: 'w/(2*gap)*(w > 1 ? 1 - cos(t) : cosh(t) - 1)', to: 'min(2*pi, 6.3*sqrt(gap))', color: purple }
        points: [[0, 1, Now, orange]]
  turnaround:
    tap: A universe of matter has Ω = 2 today. What is its future?
    figure: { from: fates, alt: "Scale factor against time for a universe of matter, with a slider for Omega." }
    answer: It doubles in size, then collapses
    wrong:
      It starts to collapse at once: It is still expanding, and gravity needs time to stop it.
      It slows, and settles at a fixed size: Gravity still acts at the peak, just as on a stone at the top of its flight.
      It expands for ever: That needs Ω to be 1 or less.
    hint: Set the slider, and follow the curve to the right.
    why: The density term falls as 1/a³, and the k term only as 1/a². Starting twice as large, the first is cancelled by the second at a = 2.
  ages:
    sort: These universes contain only matter, and all expand at the same rate today. Order them by age.
    answer: [Ω = 3, Ω = 1, Ω = 0.25, Almost empty]
    ends: [Youngest, Oldest]
    hint: Which one was expanding fastest in the past?
    why: More braking means a faster start, and less time to reach today's size. Ω = 1 gives 9.3 billion years, less than the age of the oldest stars, so matter cannot be the whole story.
  geometry:
    text: Einstein's theory adds two things. All energy counts towards ρ, including that of light and of empty space. And k is the **curvature** of space, which is flat when Ω = 1. With dark energy included, Ω still fixes the geometry, but no longer the fate.
