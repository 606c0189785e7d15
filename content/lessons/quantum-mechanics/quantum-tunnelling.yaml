takeaway: A wavefunction decays exponentially inside a barrier instead of stopping, so a particle can cross with a probability that is extremely sensitive to width and mass.
keywords: [quantum tunnelling, barrier, transmission, exponential decay, scanning tunnelling microscope, alpha decay, through walls]
steps:
  barrier:
    title: Not enough energy to get over
    text: A ball without the energy to climb a hill always rolls back. But where the barrier V exceeds the energy E, the Schrödinger equation still has solutions. They stop oscillating and **decay exponentially**. If the barrier ends before ψ has died away, a wave carries on beyond it.
    figure:
      alt: A wave meets a barrier, decays inside it and continues on the far side with a smaller height and the same spacing of crests. A wider barrier leaves a smaller wave.
      caption: A sketch for a low barrier.
      drawing:
        height: 180
        sliders:
          width: { label: Barrier width, min: 0.2, max: 1.2, step: 0.1, value: 0.5, unit: nm }
        svg: |
          <rect x=130 y=24 w={80*width} h=148 fill=orange-soft/><text x={130+40*width} y=12 color=orange bold>Barrier</text>
          <path d="M4 100H316" color=muted sw=1/>
          <curve x="130+t" y="100-56*(cos(t/8)-0.2*sin(t/8))" from=-124 to=0 color=blue sw=2.5/>
          <curve x="130+t" y="100-56*exp(-t/40)" to="80*width" color=orange sw=3/>
          <curve x="130+80*width+t" y="100-56*exp(-2*width)*(cos(t/8)-0.2*sin(t/8))" to="184-80*width" color=blue sw=2.5/>
  energy-after:
    tap: An electron with 3 eV tunnels through a 5 eV barrier, into a region just like the one that it left. What is its energy there?
    figure: barrier
    answer: Still exactly 3 eV
    wrong:
      Well below 3 eV: The smaller wave means a smaller probability. Energy is shown by the wavelength.
      At least 5 eV: Nothing has supplied any energy. The electron did not go over the top.
      The 2 eV difference: That shortfall sets how fast ψ decays inside the barrier.
    hint: Compare the wavelengths on the two sides.
    why: The wavelength is unchanged, so the momentum and energy are too. Few electrons get through, but each arrives whole and with all its energy.
  transmission:
    text: Substituting a decaying exponential into the equation gives its rate, κ (kappa). Squaring the surviving amplitude gives the chance of crossing, apart from a factor of order one. For an electron, κ is 5.1 per nanometre times the square root of the shortfall in electronvolts.
    formula:
      - \kappa = \frac{\sqrt{2m\,(V - E)}}{\hbar}
      - T \approx e^{-2\kappa L}
    symbols: { T: probability of crossing, L: width of the barrier, V − E: energy shortfall, m: mass }
    spoken: kappa is one over h bar, times the root of the product of two m and the difference V minus E, and T is roughly e to the minus two kappa L
  thicker:
    gap: One electron in 100 tunnels through a thin insulating layer. If the layer is made three times as thick, about one in ___ gets through.
    formula: transmission
    answer: a million
    wrong: ['300', '900', ten thousand]
    hint: Tripling an exponent cubes the result.
    why: Each thickness passes a hundredth of what reaches it, and (1/100)³ = 10⁻⁶. This is why the insulation in a transistor starts to leak so suddenly as it is thinned.
  barriers:
    sort: Order these by the chance of tunnelling. A proton has 1,836 times an electron's mass.
    formula: transmission
    answer: ["Proton, 1 eV short, 0.2 nm wide", "Electron, 1 eV short, 2 nm wide", "Electron, 9 eV short, 0.5 nm wide", "Electron, 1 eV short, 1 nm wide"]
    ends: [Least likely, Most likely]
    hint: Compare width × √(mass × shortfall).
    why: The product width × √(mass × shortfall) is 8.6, 2, 1.5 and 1, and it sits in the exponent. For a person and a wall the exponent is around 10³⁵ or more, so do use the door.
  microscope:
    text: A **scanning tunnelling microscope** turns this sensitivity into sight. A sharp tip hovers under a nanometre above a metal, and electrons tunnel across the gap. Slide it along at a fixed height. One atom stands just 0.1 nm proud of the others.
    figure:
      alt: A tip ending in a single atom passes over a row of atoms, one of them slightly raised. A trace of the current shows small ripples for the ordinary atoms and a tall spike at the raised one.
      caption: A sketch.
      drawing:
        height: 240
        sliders:
          position: { label: Tip position, min: 0, max: 1.8, step: 0.075, value: 0.3, unit: nm }
        let: { tipX: 40+position*400/3, current: '10^(0.15*(cos(2*pi*position/0.3)-1) + exp(-(((position-1.2)/0.15)^2)))' }
        readouts: { Current: '{fixed(current, 1)} nA' }
        svg: |
          <rect x=20 y=122 w=280 h=22 fill=yellow-soft/>
          <repeat n=7><circle cx={40+40*i} cy={i == 4 ? 107 : 120} r=19 fill=yellow-mid/><circle cx={34+40*i} cy={i == 4 ? 100 : 113} r=5 fill=white opacity=0.45/></repeat>
          <path d="M30 232H290" color=muted sw=1/><text x=30 y=196 anchor=start color=purple bold>Current</text>
          <curve x="40+t*400/3" y="232-7.6*10^(0.15*(cos(2*pi*t/0.3)-1) + exp(-(((t-1.2)/0.15)^2)))" to=1.8 color=purple sw=2.5/>
          <g transform="translate({tipX} 0)"><path d="M0 62V{101-13*exp(-(((position-1.2)/0.12)^2))}" fill=none stroke=purple-mid sw={1.5+current} stroke-linecap=butt/><g fill=grey-mid><circle cx=-16 cy=20 r=16/><circle cx=16 cy=20 r=16/><circle cx=0 cy=48 r=16/></g></g>
          <circle cx={tipX} cy={232-7.6*current} r=5 fill=orange/>
  closer:
    estimate: In a tunnelling microscope, κ is 11 per nanometre. By what factor does the current grow when the gap shrinks by 0.2 nm?
    formula: transmission
    answer: 81
    unit: times
    tolerance: 0.25
    hint: Work out the change in 2κL, and raise e to that power.
    why: 2 × 11 × 0.2 = 4.4, and e to that power is about 81. Nearly all the current therefore flows through the tip's single lowest atom, which is why the image is so sharp.
  alpha:
    text: Alpha particles escape from nuclei in the same way, as George Gamow showed in 1928. The electrical barrier slopes away outside the nucleus, so a more energetic particle faces a wall that is both lower and thinner.
    icon: radioactive
  half-lives:
    match: These nuclei decay when an alpha particle tunnels out. Use the particle's energy to match each to its half-life.
    answer:
      Uranium-238, 4.2 MeV: 4.5 billion years
      Radium-226, 4.8 MeV: 1,600 years
      Radon-222, 5.5 MeV: 3.8 days
      Polonium-212, 8.8 MeV: 0.3 microseconds
    hint: An easier barrier means a shorter wait.
    why: Roughly doubling the energy shortens the half-life by more than 23 powers of ten. Only an exponential could turn so small a cause into so large an effect.
