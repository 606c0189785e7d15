takeaway: A narrow wavefunction must be built from a wide range of wavelengths, so no state has both a sharp position and a sharp momentum.
keywords: [uncertainty principle, Heisenberg, wave packet, momentum, position, Fourier, h-bar, size of atoms]
steps:
  blip:
    title: What pitch is a click?
    text: A long note has a clear pitch but no exact moment. Cut it shorter and shorter, and it gains a moment but loses its pitch. That is no fault of your ear. A brief wave really is a mixture of many frequencies. For a particle, wavelength means **momentum**.
    audio:
      - { label: One second, alt: A steady tone with a clear pitch, notes: '600Hz:1', instrument: sine, tempo: 60 }
      - { label: A hundredth of a second, alt: Three blips that sound more like clicks than notes, notes: '(600Hz:0.01 r:0.5)*3', instrument: sine, tempo: 60 }
  packet:
    text: To confine a wavefunction, you must add waves that agree in one place and cancel everywhere else. The narrower the packet, the wider the range of wavelengths that this takes. Squeeze this electron's position, and watch its spread of momentum.
    figure:
      alt: A wave packet above its momentum distribution. As the packet narrows from 0.5 to 0.1 nanometres, the momentum distribution becomes broader and lower.
      drawing:
        height: 236
        sliders:
          spread: { label: Spread in position, min: 0.1, max: 0.5, step: 0.025, value: 0.4, unit: nm }
        readouts: { Spread in momentum: '{fixed(0.5/spread, 2)} ħ/nm' }
        svg: |
          <text x=8 y=12 anchor=start color=blue bold>Real part of ψ</text><text x=8 y=140 anchor=start color=orange bold>Probability</text>
          <arrow from=8,64 to=314,64 color=muted sw=1/><arrow from=8,210 to=314,210 color=muted sw=1/>
          <text x=312 y=104 anchor=end color=muted>Position</text><text x=312 y=225 anchor=end color=muted>Momentum</text>
          <curve x="160+80*t" y="64-46*exp(-(t^2)/(4*spread^2))*cos(16*t)" from=-1.8 to=1.8 color=blue/>
          <curve x="160+10*t" y="210-164*spread*exp(-2*(t*spread)^2)" y2="210" from="-1.45/spread" to="1.45/spread" fill=orange-mid/>
  squeeze:
    gap: You squeeze this wave packet from 0.5 nm to 0.1 nm. Its spread in momentum is multiplied by ___.
    figure: packet
    answer: 5
    accept: [five]
    hint: Multiply the two spreads together at any setting.
    why: The spread goes from 1 to 5 ħ/nm. The product of the two spreads stays at ħ/2.
  inequality:
    text: This bell-shaped packet is the best possible, and every other shape has a larger product. Each Δ is a standard deviation, over many identically prepared particles. The limit belongs to the state itself, however gentle or precise your instruments are.
    formula: \Delta x\, \Delta p \ge \frac{\hbar}{2}
    symbols: { Δx: spread in position, Δp: spread in momentum along the same axis, ħ: "h/2π, or 1.05 × 10⁻³⁴ J s" }
    spoken: delta x times delta p is at least h bar over two
  atom-speed:
    estimate: An electron (9.1 × 10⁻³¹ kg) is confined to Δx = 10⁻¹⁰ m, the size of an atom. With ħ = 1.05 × 10⁻³⁴ J s, what is the least possible spread in its velocity, in km/s?
    formula: inequality
    answer: 577
    unit: km/s
    tolerance: 0.08
    hint: Find the least Δp, and divide by the mass.
    why: Δp = 5.25 × 10⁻²⁵ kg m/s, so Δv ≈ 580 km/s. For a 1 g bead confined just as tightly, it is about 5 × 10⁻²² m/s.
  loophole:
    tap: You prepare 2,000 electrons identically. You measure only position on half, and only momentum on the rest, with perfect instruments. What do you find for Δx Δp?
    answer: It is still at least ħ/2
    wrong:
      It is zero, as the instruments are perfect: Each reading is sharp, but the readings differ from one electron to the next.
      It can beat ħ/2, as none is measured twice: The spreads are in the wavefunction before any measurement disturbs it.
    hint: Does the limit come from clumsy measuring, or from the shape of a wave?
    why: This procedure is exactly what the inequality describes. No preparation gives narrow results in both sets.
  atom:
    text: This is why atoms do not collapse. Confining an electron within a radius r gives it momentum of roughly ħ/r, and a kinetic energy that grows as 1/r². The nucleus's attraction deepens only as 1/r. Below a certain size, shrinking costs more than it gains.
    formula: E(r) \approx \frac{\hbar^2}{2 m r^2} - \frac{k e^2}{r}
    spoken: the energy is roughly h bar squared over two m r squared, minus k e squared over r
    figure:
      alt: Energy against radius for hydrogen. A positive confinement term and a negative attraction term add to a curve with one minimum. With r in picometres, the total in electronvolts is 38,100 over r squared, minus 1,440 over r.
      plot:
        sliders:
          radius: { label: Radius, min: 23, max: 148, step: 5, value: 118, unit: pm }
        let: { total: 38100/radius^2 - 1440/radius }
        readouts: { Total energy: '{fixed(total, 2)} eV' }
        x: { min: 0, max: 160, step: 40, title: Radius (pm) }
        y: { min: -40, max: 40, step: 20, title: Energy (eV) }
        series:
          - { y: 38100/x^2, from: 31, color: orange, dashed: true, label: Confinement }
          - { y: -1440/x, from: 36, color: blue, dashed: true, label: Attraction }
          - { y: 38100/x^2 - 1440/x, from: 18, color: purple }
        points: [{ x: radius, y: total, color: purple }]
  bohr:
    estimate: Find the radius at which this model of a hydrogen atom has its lowest total energy.
    figure: atom
    answer: 53
    unit: pm
    tolerance: 0.1
    hint: Shrink the atom until the read-out stops falling.
    why: The minimum is −13.6 eV at 53 pm, which are hydrogen's real binding energy and Bohr radius. Such an exact match from a rough argument is partly luck.
  confined:
    sort: Order these by the least kinetic energy that their confinement forces on them. A proton has 1,836 times an electron's mass.
    answer: [A proton within 0.1 nm, An electron within 1 nm, An electron within 0.1 nm, "A proton within a nucleus, 0.00001 nm"]
    ends: [Least, Most]
    hint: The energy goes as one over mass × size².
    why: ħ²/2mr² gives about 0.002 eV, 0.04 eV, 4 eV and 200,000 eV. Tight confinement is why nuclear energies dwarf chemical ones.
