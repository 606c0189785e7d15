takeaway: The eye reduces a whole spectrum to three numbers, so two different paints can match under one light and separate under another.
keywords: [metamerism, reflectance, spectrum, colour matching, retouching, restoration, lighting, cones]
steps:
  patch:
    title: The repair that came back
    text: By a north window, a restorer fills a hole in an old blue sky, and the match is perfect. Under the gallery's warm tungsten lamps, the repair shows as a purplish blot. Neither paint has changed. Lower the lamp's colour temperature to make its light redder.
    figure:
      alt: A painted sky looks uniform in daylight. As the lamp gets warmer, an irregular purplish patch appears in it.
      caption: An exaggerated simulation.
      drawing:
        height: 150
        sliders:
          temperature: { label: Lamp, min: 2500, max: 6500, step: 500, value: 6500, unit: K }
        let: { warmth: (6500/temperature-1)/1.6 }
        svg: |
          <rect x=0 y=0 w=320 h=150 fill={rgb(84+8*warmth,134-6*warmth,186-30*warmth)}/>
          <path d="M176 30l26 -8l22 12l18 -2l6 24l-18 22l-30 -4l-14 8l-16 -26Z" fill={rgb(84+38*warmth,134-16*warmth,186-24*warmth)}/>
          <path d="M30 62q-4 -18 16 -18q10 -22 32 -8q24 -6 24 14q16 2 10 12Z" fill={rgb(240,238-10*warmth,230-36*warmth)}/><path d="M0 150V122Q70 96 150 124T320 112V150Z" fill={rgb(96+16*warmth,116,72-14*warmth)}/>
  spectra:
    text: A paint's physical colour is its **reflectance spectrum**, the fraction that it returns at each wavelength. The old sky is azurite. The repair contains cobalt blue, which also reflects strongly in the deep red. Tungsten light is rich in just those wavelengths.
    figure:
      alt: Both paints reflect most near 460 nm and little near 600 nm. Beyond 650 nm the repair's reflectance climbs steeply, while the original's stays low.
      caption: Sketched spectra.
      plot:
        height: 190
        x: { min: 400, max: 720, step: 100, title: Wavelength (nm) }
        y: { min: 0, max: 0.8, step: 0.2, title: Reflectance }
        series:
          - { y: 0.14+0.32*exp(-(((x-465)/62)^2)), label: Original, color: blue }
          - { y: 0.1+0.38*exp(-(((x-462)/66)^2))+0.62/(1+exp((678-x)/13)), label: Repair, color: pink }
  best-lamp:
    tap: You want to reveal this repair using light of one wavelength. Which gives the most contrast?
    figure: spectra
    answer: 700 nm
    wrong:
      460 nm: Both paints are bright there, but almost equally so.
      530 nm: The curves nearly coincide there.
    hint: Look for the largest gap between the curves, not the highest point.
    why: In deep red light, the repair returns over four times as much as the original and stands out as a pale patch.
  three-numbers:
    text: How could they ever match? The eye has three kinds of cone, and each reports one weighted sum over all wavelengths. Countless spectra share the same three sums. Two that do so are **metamers**. The lamp is inside the integral, so changing it can break the tie.
    formula: c_k = \int E(\lambda)\,R(\lambda)\,s_k(\lambda)\,d\lambda
    symbols: { c: signal from cone type k, E: the lamp's spectrum, R: reflectance, s: the cone's sensitivity }
    spoken: The signal of cone k is the integral over wavelength of E times R times s k
  toy-match:
    gap: A model sensor adds two bands equally, and the lamp gives 100 units in each. Paint A reflects 0.4 and 0.4. Paint B reflects 0.2 in the first band, and matches A if it reflects ___ in the second.
    answer: 0.6
    accept: [".6", "0.60", 60%]
    hint: The two totals must be equal.
    why: A gives 40 + 40 = 80, and B gives 20 + 60 = 80. The sensor cannot tell which band the light came from.
  toy-break:
    estimate: A sensor adds two bands equally. Paint A reflects 0.4 and 0.4, and paint B 0.2 and 0.6. A warm lamp gives 50 units in the first band and 150 in the second. By what percentage does B's signal exceed A's?
    answer: 25
    unit: '%'
    tolerance: 0.04
    hint: Multiply lamp by reflectance in each band, then add.
    why: A gives 20 + 60 = 80, and B gives 10 + 90 = 100. B's excess and deficit no longer cancel.
  observers:
    text: The observer is inside the integral too. A camera's filters differ from your cones, and one person's cones and lenses differ from another's. The only match that survives every lamp and every observer is one between identical spectra, so restorers choose pigments by their curves.
  failures:
    match: Match each event to its explanation.
    answer:
      A repair shows only under the evening lamps: E has changed
      A repair shows only in photographs: s has changed
      A repair shows after fifty years, in the same light: R has changed
    hint: E is the lamp, R is the paint's reflectance and s is the sensor.
    why: The first two are failures of a metameric match. The third is real ageing, which is one reason why modern retouching is made easy to remove.
  safest:
    sort: Three repairs all match the original in daylight. Order them by the risk of showing under other lamps.
    answer: [Its spectrum is identical, Its spectrum weaves within 0.02 of the original, Its spectrum swings 0.3 above and below]
    ends: [Safest, Riskiest]
    hint: A new lamp reweights whatever differences exist.
    why: Large differences that happen to cancel are a delicate balance. Where the difference is zero everywhere, there is nothing to reweight.
