takeaway: An object's mass measures all the energy that it holds at rest, so anything that gives out energy loses mass, whether it is a star or a cup of tea.
keywords: [E=mc2, mass, energy, rest energy, nuclear, fusion, antimatter, Sun, Einstein]
steps:
  phone:
    title: Does a charged phone weigh more?
    text: You charge your phone. Not one particle is added to it, since as many electrons leave as enter. Only energy goes in. Is it heavier?
    reveal: "**Yes**, by about half a billionth of a gram. Einstein's equation applies to every kind of stored energy, and not just the nuclear kind."
    icon: mobile-phone
  equation:
    text: Mass is a measure of the energy that something holds while at rest. Heat it, wind its spring or charge it, and it becomes harder to accelerate, and heavier. We miss this only because c² is so large.
    formula: E_0 = m\, c^2
    symbols: { E₀: energy at rest in joules, m: mass in kilograms, c²: 9 × 10¹⁶ J for each kilogram }
    spoken: rest energy equals mass times the speed of light squared
  sun:
    estimate: The Sun radiates 3.8 × 10²⁶ J each second. With c² = 9 × 10¹⁶ J/kg, how much mass does that remove each second, in billions of kilograms?
    answer: 4.2
    unit: billion kg
    tolerance: 0.06
    hint: Divide the energy by c². A billion is 10⁹.
    why: 3.8 × 10²⁶ ÷ (9 × 10¹⁶) = 4.2 × 10⁹ kg. Even so, shining has cost the Sun well under a thousandth of its mass.
  fusion:
    text: The Sun builds helium from hydrogen. Particles that bind together give out energy, so the product has less mass than its ingredients. Here 0.7% goes missing. A fire does the same with chemical bonds, but loses only about one part in ten billion.
    figure:
      alt: A balance tips towards four hydrogen atoms, with a total of 4.031 atomic mass units, and away from one helium atom of 4.003 units.
      caption: Masses of whole atoms, in atomic mass units. Only the nuclei are drawn.
      drawing:
        height: 190
        svg: |
          <path d="M156 30h8l4 138h-16Z" fill=grey-mid/><rect x=124 y=166 w=72 h=9 rx=4 fill=grey/>
          <path d="M66 42L254 18" color=grey sw=5/><circle cx=160 cy=30 r=7 fill=grey/>
          <path d="M18 124L66 42L114 124M206 100L254 18L302 100" color=muted sw=1/>
          <path d="M14 124H118Q66 150 14 124ZM202 100H306Q254 126 202 100Z" fill=yellow-mid/>
          <repeat n=4><circle cx={36+20*i} cy=115 r=8.5 fill=red-mid/></repeat>
          <circle cx=247 cy=79 r=8.5 fill=grey-mid/><circle cx=261 cy=79 r=8.5 fill=red-mid/><circle cx=247 cy=91 r=8.5 fill=red-mid/><circle cx=261 cy=91 r=8.5 fill=grey-mid/>
          <text x=66 y=162>4 hydrogen<br/><b>4.031</b></text><text x=254 y=138>1 helium<br/><b>4.003</b></text>
  sealed:
    tap: A firework goes off inside a perfect box that lets out nothing, not even heat or light. What happens to the mass of the box and its contents?
    answer: It stays exactly the same
    wrong:
      It falls, as mass became energy: The heat and light are still inside, and they count towards the box's mass.
      It rises, as it is hotter: The heat came from chemical energy that was already in the box.
    hint: Has the total energy inside changed?
    why: The energy has only changed form. The mass would fall later, if the heat were allowed to leak out.
  water:
    sort: Exactly the same water molecules are sealed in a flask in four different states. Order them by mass.
    answer: [Ice at −20 °C, Ice at 0 °C, Liquid at 0 °C, Liquid at 80 °C]
    ends: [Least mass, Most mass]
    hint: Which changes need energy to be put in?
    why: Warming and melting both add energy, and so add mass. Melting a kilogram of ice adds about four billionths of a gram.
  moving:
    text: A moving object has γ times its rest energy, and the extra is its kinetic energy. At low speeds that extra matches Newton's ½mv². Near c it grows without limit, so no amount of energy can bring a mass up to the speed of light.
    formula: E_k = (\gamma - 1)\, m\, c^2
    spoken: kinetic energy equals gamma minus one, times m c squared
    figure:
      alt: Kinetic energy against speed. Einstein's curve follows Newton's at low speeds, then climbs ever more steeply near c, while Newton's reaches only half the rest energy.
      caption: The dashed curve is Newton's ½mv².
      plot:
        sliders:
          speed: { label: Speed, min: 0.08, max: 0.96, step: 0.04, value: 0.84, unit: c }
        let: { kinetic: 1/sqrt(1-speed^2) - 1 }
        readouts: { Einstein: '{fixed(kinetic, 3)} mc²', Newton: '{fixed(speed^2/2, 3)} mc²' }
        x: { min: 0, max: 1, step: 0.2, title: Speed (c) }
        y: { min: 0, max: 3, step: 1, title: Kinetic energy (mc²) }
        series:
          - { y: x^2/2, color: grey, dashed: true }
          - { y: 1/sqrt(1-x^2) - 1, to: 0.968, color: purple, label: Einstein }
        points: [{ x: speed, y: kinetic, color: orange }]
  therapy:
    gap: A hospital's proton beam gives each proton a kinetic energy of one quarter of its rest energy. The protons travel at ___.
    figure: moving
    answer: 0.6c
    wrong: [0.25c, 0.5c, 0.71c]
    hint: Find where Einstein's value, and not Newton's, reaches a quarter.
    why: γ − 1 = 0.25 gives γ = 1.25, which is 0.6c. Newton's formula would predict 0.71c, and a machine designed with it would not work.
  you:
    text: Your own mass is mostly of this kind. The three quarks in a proton supply only about 1% of its mass. The rest is the energy of their motion and of the field that confines them. Bathroom scales are, for the most part, weighing trapped energy.
    icon: balance-scale
