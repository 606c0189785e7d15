takeaway: A quantum oscillator has evenly spaced energy levels, ħω apart, and even the lowest keeps half a step of zero-point energy.
keywords: [harmonic oscillator, zero-point energy, ground state, vibration, molecule, spring, infrared spectrum, helium]
steps:
  helium:
    title: The liquid that will not freeze
    text: Cool helium as close to absolute zero as you like, and at ordinary pressure it stays liquid. Its atoms are too restless to settle into a crystal. With no heat left, what keeps them from sitting still?
    reveal: "**Uncertainty.** Resting at the bottom of a well would need a sharp position and a sharp momentum at once."
    icon: snowflake
  ladder:
    text: Near its bottom, almost any smooth well is a parabola, V = ½mω²x², like a spring's. Solving the Schrödinger equation there gives a ladder with **equal steps**. A box's levels spread apart, but this well widens as you climb, which keeps the spacing even.
    formula: E_n = \left(n + \tfrac{1}{2}\right)\hbar\omega, \quad n = 0, 1, 2, \ldots
    symbols: { ω: "the classical angular frequency, √(k/m)", k: stiffness of the spring }
    spoken: E n equals n plus a half, times h bar omega, for n from zero upwards
    figure:
      alt: A parabolic well with evenly spaced levels. The probability density of level n has n plus 1 humps, with tails reaching beyond the parabola. The lowest peaks in the centre, and higher ones peak near the edges.
      caption: The shaded curve is |ψ|², drawn on its energy level.
      drawing:
        height: 236
        sliders:
          level: { label: Level n, min: 0, max: 5, step: 1, value: 0 }
        let: { norms: [1, 2, 8, 48, 384, 3840] }
        readouts: { Energy: '{level+0.5} ħω' }
        svg: |
          <repeat n=6><path d="M{160-33*sqrt(2*i+1)} {212-32*i}h{66*sqrt(2*i+1)}" color=grey-mid sw=1.2/></repeat>
          <curve x="160+33*t" y="228-16*t^2" from=-3.7 to=3.7 color=grey sw=3/>
          <curve x="160+33*t" y="212-32*level-56*exp(-(t^2))*(level == 0 ? 1 : level == 1 ? 2*t : level == 2 ? 4*t^2-2 : level == 3 ? 8*t^3-12*t : level == 4 ? 16*t^4-48*t^2+12 : 32*t^5-160*t^3+120*t)^2/norms[level]" y2="212-32*level" from="-sqrt(2*level+1)-1.3" to="sqrt(2*level+1)+1.3" fill=purple-mid fill-opacity=0.6 stroke=purple sw=1.5/>
  rungs:
    estimate: A vibrating molecule has a ground-state energy of 0.13 eV, measured from the bottom of its parabolic well. What is the energy of its n = 2 level?
    answer: 0.65
    unit: eV
    tolerance: 0.03
    hint: The ground state, n = 0, lies half a step up.
    why: ½ħω = 0.13 eV, so each step is 0.26 eV, and 2.5 steps make 0.65 eV.
  swing:
    tap: A classical pendulum spends most of its time near the ends of its swing, where it is slowest. Which quantum states come closest to that?
    figure: { from: ladder, alt: "A parabolic well with evenly spaced levels. The probability density of level n has n plus 1 humps, placed symmetrically about the centre." }
    answer: Those with large n
    wrong:
      The ground state: It is most likely to be found at the centre, the opposite of a swinging pendulum.
      All of them equally: The shape of the density changes greatly as you climb.
    hint: Climb the ladder, and watch where the tallest humps go.
    why: High levels pile up near the turning points, and their ripples become too fine to see. A real pendulum has n of around 10³⁰ or more.
  ground:
    text: The lowest state is a compromise. Narrowing ψ saves potential energy but costs kinetic energy, since Δp is at least ħ/2Δx. The sum is least when the two are equal, at ¼ħω each. That total, ½ħω, is the **zero-point energy**, and no cooling can remove it.
    formula: E = \frac{\hbar^2}{8 m\,\Delta x^2} + \tfrac{1}{2} m \omega^2 \Delta x^2
    spoken: the energy is h bar squared over eight m delta x squared, plus half m omega squared delta x squared
    figure:
      alt: Energy against the width of the wavefunction. Kinetic energy falls and potential energy rises. They cross at a quarter of h bar omega, where their total has its minimum of one half.
      plot:
        x: { min: 0, max: 2.4, step: 0.5, title: Width compared with the ground state }
        y: { min: 0, max: 1.5, step: 0.5, title: Energy (ħω) }
        series:
          - { y: 0.25/x^2, from: 0.41, color: orange, dashed: true, label: Kinetic }
          - { y: 0.25*x^2, color: blue, dashed: true, label: Potential }
          - { y: 0.25/x^2 + 0.25*x^2, from: 0.42, to: 2.4, color: purple }
        points: [[1, 0.5, Least total, purple]]
  isotopes:
    sort: Order these oscillators by their zero-point energy, given that ω = √(k/m).
    answer: ["Stiffness k, mass 4m", "Stiffness k, mass 2m", "Stiffness 3k, mass 3m", "Stiffness 4k, mass m"]
    ends: [Lowest, Highest]
    hint: The zero-point energy is proportional to the frequency.
    why: The frequencies go as 0.5, 0.71, 1 and 2. Light atoms are the most restless, and helium's weak attractions cannot hold its light atoms in place.
  deuterium:
    gap: Swap a bond's hydrogen atom for deuterium, which is twice as heavy but feels the same potential well. Starting from the ground state, breaking the bond now takes ___ energy.
    answer: more
    wrong: [less, exactly the same]
    hint: Which atom starts higher up the well?
    why: The heavier atom has less zero-point energy, so it has farther to climb. Reactions that break such a bond can be several times slower with deuterium.
  spectra:
    match: Each system's first four energies are given in units of its lowest. Match them to the system.
    answer:
      1, 3, 5, 7: A mass on a spring
      1, 4, 9, 16: A particle between hard walls
      1, 2.9, 4.7, 6.4: A bond that softens as it stretches
    hint: Look at whether the gaps stay equal, grow or shrink.
    why: Half-integers are in the ratio 1, 3, 5, 7, and a box goes as n². A real bond's well widens faster than a parabola, so its steps slowly shrink.
  fields:
    text: Each standing wave of the electromagnetic field is also an oscillator, with this same ladder. Its energy can change only in equal steps of ħω, which is hf. To say that it is on rung n is to say that it holds **n photons**.
    icon: ladder
