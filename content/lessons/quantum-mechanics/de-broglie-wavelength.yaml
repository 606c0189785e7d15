takeaway: Every particle has a wavelength equal to Planck's constant divided by its momentum, which for electrons is small enough to diffract from atoms.
keywords: [de Broglie, matter wave, electron diffraction, momentum, wavelength, electron microscope, wave-particle duality]
steps:
  proposal:
    title: Turning Einstein round
    text: Light waves come as particles, each with momentum h/λ. In his 1924 thesis, Louis de Broglie proposed that the relation also runs backwards, so that every particle has a wavelength. What experiment could show that something is a wave?
    reveal: "**Diffraction.** Send it through a fine enough grating. For electrons, the rows of atoms in a crystal will do."
    formula: \lambda = \frac{h}{p}
    symbols: { λ: wavelength, h: 6.63 × 10⁻³⁴ J s, p: "momentum, mv at low speeds" }
    spoken: wavelength equals Planck's constant over momentum
  electron:
    estimate: An electron of mass 9.11 × 10⁻³¹ kg moves at 2.0 × 10⁶ m/s. With h = 6.63 × 10⁻³⁴ J s, what is its wavelength in nanometres?
    answer: 0.364
    unit: nm
    tolerance: 0.06
    hint: Find the momentum first. A nanometre is 10⁻⁹ m.
    why: p = 1.82 × 10⁻²⁴ kg m/s, so λ = 3.6 × 10⁻¹⁰ m. That is about the spacing of the atoms in a solid.
  rings:
    text: Fire electrons through a thin film of graphite, and they land in **rings**, as X-rays do. Each ring marks an angle at which waves from successive rows of atoms arrive in step, and its radius is proportional to λ. Raise the accelerating voltage and watch.
    figure:
      alt: Two green rings around a bright spot on a screen. They shrink as the voltage rises. The inner ring's radius is 24.6 millimetres at 1 kilovolt and 17.4 at 2 kilovolts.
      drawing:
        height: 216
        sliders:
          kilovolts: { label: Voltage, min: 1, max: 6, step: 0.25, value: 1, unit: kV }
        let: { wavelength: 1.226/sqrt(1000*kilovolts), spacings: [0.213, 0.123] }
        readouts: { Inner radius: '{fixed(135*wavelength/0.213, 1)} mm' }
        svg: |
          <circle cx=160 cy=108 r=102 fill=#0B1710 stroke=grey-mid sw=5/>
          <circle cx=160 cy=108 r=13 fill=#54F08A opacity=0.3/><circle cx=160 cy=108 r=7 fill=#D6FFE3/>
          <repeat n=2><circle cx=160 cy=108 r={290*wavelength/spacings[i]} fill=none stroke=#54F08A sw=10 opacity=0.2/><circle cx=160 cy=108 r={290*wavelength/spacings[i]} fill=none stroke=#54F08A sw=3 opacity={1-0.3*i}/></repeat>
  halve:
    gap: To halve the size of an electron diffraction pattern, you multiply the accelerating voltage by ___.
    figure: rings
    answer: 4
    accept: [four]
    hint: The voltage sets the kinetic energy, which is p²/2m.
    why: Half the wavelength needs twice the momentum, and so four times the kinetic energy.
  energy:
    text: Writing the momentum in terms of kinetic energy gives the working formula. Heavier or more energetic particles have shorter waves. That is the point of an electron microscope, whose wavelength of a few picometres is a hundred thousand times shorter than light's.
    formula: \lambda = \frac{h}{\sqrt{2\, m\, K}}
    symbols: { m: mass, K: "kinetic energy, well below mc²" }
    spoken: wavelength equals h over the square root of two m K
  particles:
    sort: Order these by de Broglie wavelength. A proton has 1,836 times the mass of an electron.
    formula: energy
    answer: [A served tennis ball, A 1 eV proton, A 100 eV electron, A 1 eV electron]
    ends: [Shortest, Longest]
    hint: The larger the product of mass and energy, the shorter the wave.
    why: They are about 10⁻³⁴ m, 0.029 nm, 0.12 nm and 1.2 nm. No slit is remotely narrow enough to diffract the ball.
  orbit:
    text: De Broglie's waves also hinted at why atoms have only certain energies. Wrap a wave round an orbit, and it must join up with itself after a **whole number** of wavelengths. Real atoms have no such orbits, but the lesson survives. Confined waves come in a discrete set.
    figure:
      alt: A wave wrapped round a circle. With a whole number of wavelengths its two ends join smoothly. Otherwise they fail to meet.
      drawing:
        height: 196
        sliders:
          count: { label: Wavelengths round the ring, min: 3, max: 6, step: 0.1, value: 4.5 }
        readouts: { The ends: "{abs(count-round(count)) < 0.01 ? 'join up' : 'do not match'}" }
        svg: |
          <circle cx=160 cy=98 r=72 fill=none stroke=line dashed/><circle cx=160 cy=98 r=8 fill=red-mid/>
          <curve x="160+(72+16*cos(count*t))*cos(t)" y="98-(72+16*cos(count*t))*sin(t)" to="2*pi" color="{abs(count-round(count)) < 0.01 ? 'green' : 'purple'}" sw=3/>
          <circle cx=248 cy=98 r=4.5 fill=orange/><circle cx={232+16*cos(2*pi*count)} cy=98 r=4.5 fill=orange/>
  ring-momentum:
    tap: A particle moves round a ring of fixed circumference C. Its wave must fit a whole number n of times. Which momenta can it have?
    answer: p = nh/C
    wrong:
      p = h/(nC): Fitting in more waves makes each shorter, which means more momentum.
      p = n²h/C: The square belongs to the kinetic energy. Momentum goes as 1/λ.
      p = nC/h: A bigger ring allows longer waves, and so smaller momenta.
    hint: Write the wavelength in terms of the circumference, then use de Broglie's relation.
    why: λ = C/n, so p = nh/C. With C = 2πr, the angular momentum pr is a whole multiple of h/2π. That unit is written ħ, "h-bar".
  story:
    timeline: Each of these advances built on the one before. Put them in order.
    answer:
      Light waves are proposed to come in particles: '1905'
      The idea is reversed to give electrons a wavelength: '1924'
      Crystals are shown to diffract electrons as predicted: '1927'
      Molecules a million times heavier are diffracted too: '1999'
    hint: A prediction comes before its test, and shorter waves are harder to detect.
    why: Davisson and Germer, and separately George Thomson, confirmed de Broglie's formula within three years. Molecules of 60 carbon atoms, with wavelengths of a few picometres, needed seven more decades of technique.
