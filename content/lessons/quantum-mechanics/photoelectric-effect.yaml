takeaway: Light delivers its energy in photons of size hf, so its frequency sets the energy of each ejected electron and its intensity sets only their number.
keywords: [photoelectric effect, photon, work function, Planck constant, threshold frequency, electronvolt, stopping voltage, quantum]
steps:
  plate:
    title: When brighter does not help
    text: Light can knock electrons out of a metal. A classical wave's energy depends on its intensity, so brighter light should eject faster electrons, and any colour should work in the end. Test both predictions on this sodium plate. Energies are in electronvolts, where 1 eV is 1.6 × 10⁻¹⁹ J.
    figure:
      alt: Light falls on sodium. Long wavelengths eject nothing at any brightness. At 500 nanometres electrons leave with up to 0.18 electronvolts, and at 400 with 0.8. More brightness gives more electrons of the same energy.
      drawing:
        height: 180
        sliders:
          wavelength: { label: Wavelength, min: 380, max: 680, step: 10, value: 420, unit: nm }
          brightness: { label: Brightness, min: 1, max: 5, step: 1, value: 3 }
        let: { kinetic: 1240/wavelength - 2.3, hue: 'clamp((640-wavelength)*1.2, 0, 280)' }
        readouts: { Fastest electron: "{kinetic > 0 ? fixed(kinetic, 2) : 'none'}{kinetic > 0 ? ' eV' : ''}" }
        svg: |
          <rect x=60 y=136 w=200 h=38 rx=5 fill=grey-mid/><text x=160 y=156 color=black bold>Sodium</text>
          <repeat n=5>
            <g if="i < brightness" transform="translate({96+34*i} 134)">
              <g transform="rotate(-35)"><curve x="5*sin(2*pi*t*2600/wavelength)" y="-6-124*t" fill=none stroke="{hsl(hue, 85, 55)}" sw=2.2/></g>
              <g if="kinetic > 0" transform="rotate(35)"><path d="M0 0V{-8-100*sqrt(max(kinetic, 0))}" color=muted dashed sw=1.2/><circle cx=0 cy={-8-100*sqrt(max(kinetic, 0))} r=7 fill=orange-mid/></g>
            </g>
          </repeat>
  controls:
    match: Violet light of 420 nm is ejecting electrons from sodium. Match each change to its result.
    figure: plate
    answer:
      Brighter, still at 420 nm: More electrons, with the same energy
      Dimmer, at 380 nm: Fewer electrons, with more energy
      Brighter, at 650 nm: No electrons at all
    hint: Change one slider at a time, and see what each controls.
    why: Intensity controls the number, and wavelength controls the energy. Both classical predictions fail.
  einstein:
    text: In 1905 Einstein proposed that light is absorbed in lumps, now called **photons**. One photon gives all its energy to one electron. Escaping the metal costs at least φ, the **work function**, and the electron keeps the change. If one photon cannot pay, nothing escapes.
    formula:
      - E = hf = \frac{1240\ \text{eV nm}}{\lambda}
      - K_{\max} = hf - \phi
    symbols: { h: "Planck's constant, 6.63 × 10⁻³⁴ J s", f: frequency, λ: wavelength, K: kinetic energy of the electron, φ: work function }
    spoken: a photon's energy is h f, or 1240 electronvolt nanometres over the wavelength. The greatest kinetic energy is h f minus phi
  zinc:
    estimate: Ultraviolet of 200 nm falls on zinc, whose work function is 4.3 eV. Taking hc = 1,240 eV nm, what is the greatest kinetic energy of the electrons?
    answer: 1.9
    unit: eV
    tolerance: 0.04
    hint: Find the energy of one photon, and pay the cost of escape.
    why: 1,240 ÷ 200 = 6.2 eV, and 6.2 − 4.3 = 1.9 eV. An opposing voltage of 1.9 V would just stop them, which is how the energy is measured.
  lines:
    text: The theory makes a sharp prediction. Plot energy against frequency, and every metal must give a straight line with the **same slope**, h. Robert Millikan disbelieved in photons and spent years testing this. In 1916 he reported the predicted slope, to within about 1%.
    figure:
      alt: Greatest electron energy against frequency. Sodium's line starts at 5.6 and zinc's at 10.4, in units of ten to the fourteen hertz. The two lines are parallel.
      plot:
        x: { min: 0, max: 16, step: 4, title: Frequency (10¹⁴ Hz) }
        y: { min: 0, max: 5, step: 1, title: Greatest kinetic energy (eV) }
        series:
          - { y: 0.4136*x - 2.3, from: 5.56, color: orange, label: Sodium }
          - { y: 0.4136*x - 4.3, from: 10.4, color: blue, label: Zinc }
  doubled:
    tap: Photons of 3 eV eject electrons with up to 1 eV from a metal. You double the frequency. What is the greatest energy now?
    answer: 4 eV
    wrong:
      2 eV: The photon's energy doubles, but the cost of escape does not.
      1 eV: That would be the result of doubling the intensity.
      6 eV: That is the whole photon. Part of it is spent on getting out.
    hint: Use the first measurement to find the work function.
    why: φ = 3 − 1 = 2 eV, and 6 − 2 = 4 eV. The line is straight, but it does not pass through the origin.
  threshold:
    gap: A light sensor's coating has a work function of 2.0 eV. Taking hc = 1,240 eV nm, it is blind to wavelengths longer than ___ nm.
    answer: 620
    hint: At the limit, an electron escapes with nothing to spare.
    why: 1,240 ÷ 2.0 = 620 nm. It responds to a faint blue glow, and ignores a bright, deep red lamp.
  smooth:
    text: Light seems smooth only because its lumps are so many. A 1 mW red laser pointer sends out about 3 × 10¹⁵ photons a second. Yet that same light still interferes like a wave, and the rest of quantum mechanics is about how both can be true.
    icon: flashlight
