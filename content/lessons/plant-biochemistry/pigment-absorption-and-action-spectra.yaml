takeaway: Chlorophyll absorbs blue and red most strongly, but a whole leaf uses most green light too, and photosynthesis counts photons rather than their energy.
keywords: [why leaves are green, chlorophyll, absorption spectrum, action spectrum, photon, carotenoid, grow light, wavelength]
steps:
  engelmann:
    title: Bacteria as an oxygen meter
    icon: microscope
    text: In 1882 Theodor Engelmann cast a tiny spectrum along a filament of green alga, and added bacteria that swim towards oxygen. Where did they gather?
    reveal: In the **red and the blue**. They had plotted an **action spectrum**, the rate of a process against wavelength.
  spectra:
    text: An action spectrum points to the pigment responsible, since only absorbed light can act. Chlorophyll *a* absorbs near 430 and 662 nm. Chlorophyll *b* and the carotenoids narrow the gap between those peaks and pass their energy on. Green is absorbed least, so it dominates the light that escapes.
    figure:
      alt: Chlorophyll a has absorption peaks at 430 and 662 nm, chlorophyll b at 453 and 642 nm, and carotenoids a broad band from 420 to 500 nm. All are low from 520 to 600 nm.
      caption: Simplified spectra of extracted pigments.
      plot:
        x: { min: 400, max: 700, step: 50, title: Wavelength (nm) }
        y: { min: 0, max: 1.3, title: Absorption, ticks: none }
        series:
          - { y: 0.02+0.85*exp(-(((x-431)/14)^2))+0.5*exp(-(((x-408)/18)^2))+0.12*exp(-(((x-615)/22)^2))+0.76*exp(-(((x-662)/12)^2)), label: Chl a, color: green }
          - { y: 0.03+1.05*exp(-(((x-454)/14)^2))+0.3*exp(-(((x-428)/16)^2))+0.42*exp(-(((x-642)/12)^2)), label: Chl b, color: blue }
          - { y: 0.5*exp(-(((x-448)/30)^2))+0.36*exp(-(((x-483)/16)^2)), to: 540, label: Carotenoids, color: orange, dashed: true }
  red-algae:
    gap: A red seaweed contains chlorophyll *a*, yet its action spectrum peaks near 560 nm. It must have another pigment that ___.
    answer: absorbs green light
    wrong: [reflects green light, absorbs only red light, emits blue light]
    hint: Light can drive chemistry only if something captures it.
    why: The pigment, phycoerythrin, captures green and hands the energy down to chlorophyll. That suits coastal water, where green light penetrates deepest.
  two-levels:
    text: The two peaks are two excited states. A blue photon lifts chlorophyll to the higher one, but within a picosecond it drops to the lower, shedding the difference as heat. All chemistry starts from there. So an absorbed blue photon achieves no more than a red one.
    figure:
      alt: An energy diagram. Blue light raises chlorophyll to a high state, from which heat loss takes it to the lower excited state. Red light reaches that state directly. Chemistry starts there.
      drawing:
        height: 176
        svg: |
          <path d="M84 156H236M84 70H236M84 24H236" sw=3/>
          <g anchor=end size=12 color=muted><text x=76 y=156>Ground</text><text x=76 y=70>176 kJ/mol</text><text x=76 y=24>272 kJ/mol</text></g>
          <arrow from=98,154 to=98,28 color=blue sw=3/><text x=128 y=116 color=blue bold>440 nm</text>
          <arrow from=184,154 to=184,74 color=red sw=3/><text x=214 y=116 color=red bold>680 nm</text>
          <arrow from=132,28 to=132,66 color=muted dashed/><text x=156 y=46 color=muted>Heat</text>
          <arrow from=240,70 to=306,70 color=green sw=3/><text x=276 y=52 color=green bold>Chemistry</text>
    formula: E = \frac{N_A h c}{\lambda} \approx \frac{119\,600}{\lambda/\mathrm{nm}}\ \mathrm{kJ/mol}
    spoken: The energy of a mole of photons is about 119,600 kilojoules divided by the wavelength in nanometres
  grow-lamp:
    estimate: Two lamps each emit 100 W of light, one at 450 nm and one at 660 nm. How many times as many photons does the red lamp emit?
    answer: 1.47
    unit: times
    tolerance: 0.04
    hint: The energy of a photon is inversely proportional to its wavelength.
    why: 660 ÷ 450 = 1.47. This is one reason why grow lamps are mostly red, and why plant scientists measure light in moles of photons rather than in watts.
  depth:
    text: Weak absorption is not no absorption. Light fades roughly exponentially inside a leaf, and scattering between cells lengthens its path. A typical leaf ends up absorbing 70 to 80% of green light, against over 90% of red and blue.
    figure:
      alt: Beams of red and green light narrow as they pass down through a leaf. A slider moves a probe through the depth and reads how much of each remains.
      caption: A simple model that ignores reflection.
      drawing:
        height: 180
        sliders:
          depth: { label: Depth in the leaf, min: 0, max: 100, step: 10, value: 20, unit: '%' }
        readouts: { Red left: '{round(100*exp(-0.04*depth))}%', Green left: '{round(100*exp(-0.016*depth))}%' }
        svg: |
          <repeat n=12><rect x={16+i*24} y=16 w=22 h=64 rx=9 color=green sw=1/></repeat>
          <repeat n=24><ellipse cx={30+(i%8)*35+(floor(i/8)%2)*14} cy={96+floor(i/8)*26} rx=14 ry=11 color=green sw=1/></repeat>
          <g transform="translate(96 16) rotate(90)"><curve x="144*t" y="40*exp(-4*t)" y2="-40*exp(-4*t)" fill=#e0483c/></g>
          <g transform="translate(224 16) rotate(90)"><curve x="144*t" y="40*exp(-1.6*t)" y2="-40*exp(-1.6*t)" fill=#27a54a/></g>
          <path d="M6 {16+depth*1.44}H314" dashed/>
  lower-half:
    estimate: In this model leaf, what share of the incoming green light is absorbed in the lower half?
    figure: depth
    answer: 25
    unit: '%'
    tolerance: 0.08
    hint: Subtract what leaves the bottom from what reaches the middle.
    why: 45 − 20 = 25%, about twice the figure for red. Green light feeds the deep chloroplasts that red and blue hardly reach.
  extra-light:
    tap: In full sun, the chloroplasts near a leaf's upper surface are already working at top speed. Which extra light raises its photosynthesis most, per photon?
    answer: Green, at 550 nm
    wrong:
      Red, at 660 nm: Most of it is absorbed near the top, where it cannot be used.
      Blue, at 440 nm: It is absorbed even nearer the surface, and its extra energy becomes heat.
      Infrared, at 900 nm: It penetrates well, but has too little energy to excite chlorophyll.
    hint: Which chloroplasts still have spare capacity, and what reaches them?
    why: Only the shaded lower chloroplasts can go faster, and weakly absorbed light is what gets to them.
