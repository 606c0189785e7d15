takeaway: X-ray fluorescence identifies the elements in paint from their characteristic energies, and the newest original pigment sets the earliest possible date.
keywords: [XRF, X-ray fluorescence, pigment, forgery, titanium white, Moseley's law, Beltracchi, anachronism]
steps:
  wrong-white:
    title: One tube of paint
    icon: magnifying-glass-tilted-right
    text: In 2006 a painting dated 1914, supposedly by Heinrich Campendonk, sold for nearly three million euros. A laboratory then found a little titanium white in it. Why did that help to send Wolfgang Beltracchi to prison?
    reveal: Titanium white reached artists only around **1920**. A picture cannot be older than its paint.
  moseley:
    text: Elements can be identified without touching the picture. In **X-ray fluorescence** (XRF), a beam knocks an electron out of an atom's innermost shell. Another drops in from the next shell, emitting an X-ray. That electron feels the nuclear charge Z, screened by the one inner electron that remains.
    formula:
      - E &\approx 13.6\,\mathrm{eV}\,(Z-1)^2\left(1 - \tfrac{1}{4}\right)
      - '&= 10.2\,\mathrm{eV}\,(Z-1)^2'
    spoken: E is about 13.6 electronvolts times three quarters times the square of the difference Z minus one, or 10.2 electronvolts times that square
    figure:
      alt: An incoming X-ray ejects an electron from an atom's inner shell. An electron from the second shell drops into the gap, and a new X-ray leaves.
      drawing:
        height: 160
        svg: |
          <circle cx=150 cy=88 r=30 fill=none stroke=muted sw=1/><circle cx=150 cy=88 r=64 fill=none stroke=muted sw=1/><circle cx=150 cy=88 r=13 fill=red-mid/><text x=150 y=88 color=black bold>Z</text>
          <repeat n=8><circle cx={150+64*cosd(i*45)} cy={88+64*sind(i*45)} r=5 fill=blue-mid/></repeat><circle cx=150 cy=118 r=5 fill=blue-mid/><circle cx=150 cy=58 r=5 fill=card stroke=blue/>
          <arrow from=14,72 to=140,59 color=purple sw=3/><text x=40 y=90 color=purple bold>Beam</text>
          <arrow from=145,52 to=106,12 color=muted dashed/><text x=72 y=14 color=muted>Ejected</text><arrow from=189,45 to=158,56 color=blue/>
          <arrow from=178,58 to=300,70 color=orange sw=3/><text x=268 y=44 color=orange bold>Energy E</text>
  predict-line:
    estimate: Copper has Z = 29. Using E = 10.2 eV × (Z − 1)², where should a copper blue give its main peak?
    answer: 8
    unit: keV
    tolerance: 0.03
    hint: Square 28, and remember that a keV is 1,000 eV.
    why: 10.2 × 784 is almost exactly 8,000 eV, and the measured value is 8.05 keV. Chemical bonds barely affect inner shells, so every copper compound gives this peak.
  spectrum:
    text: Here is a spectrum from a pale blue sky. The pair of peaks on the right belongs to lead, from vacancies in its second shell. Slide the marker through the elements to identify the tall peak on the left.
    figure:
      alt: A spectrum with an unknown peak at 6.9 keV and lead peaks at 10.5 and 12.6 keV. A marker shows the predicted energy for each atomic number.
      caption: A simplified spectrum. The small peak comes from the same element as its tall neighbour.
      plot:
        sliders:
          atomicNumber: { label: Atomic number Z, min: 20, max: 30, step: 1, value: 22 }
        let:
          elements: [Calcium, Scandium, Titanium, Vanadium, Chromium, Manganese, Iron, Cobalt, Nickel, Copper, Zinc]
          energy: 0.0102*(atomicNumber-1)^2
        readouts: { Element: '{elements[atomicNumber-20]}', Predicted: '{fixed(energy,1)} keV' }
        height: 180
        x: { min: 2, max: 14, step: 2, title: Energy (keV) }
        y: { min: 0, max: 1.1, title: Counts, ticks: none }
        series:
          - { y: 0.03+0.7*exp(-(((x-6.92)/0.17)^2))+0.11*exp(-(((x-7.65)/0.17)^2))+0.95*exp(-(((x-10.55)/0.2)^2))+0.66*exp(-(((x-12.61)/0.2)^2)), color: blue, fill: true }
        guides: [{ x: energy, color: orange }]
  identify:
    gap: Line the marker up with the tall peak near 7 keV. Besides lead, this paint contains ___.
    figure: spectrum
    answer: cobalt
    wrong: [iron, copper, titanium]
    hint: Change Z until the predicted energy matches.
    why: Z = 27 gives 6.9 keV. The sky is lead white, tinted with a blue that contains cobalt.
  calendar:
    text: Pigments have birthdays. The newest one in the original paint gives a **terminus post quem**, a date after which the work was made. But XRF finds elements, not compounds, and it sums over all the layers, including repairs.
    figure:
      alt: Lead white is ancient. Smalt, with cobalt and silicon, was common from about 1500. Prussian blue, with iron, dates from about 1710, cobalt blue from 1802, zinc white from 1834 and titanium white from about 1920.
      table: |
        Pigment | Elements | In use from
        Lead white | Pb | Antiquity
        Smalt | Co, Si, K | c. 1500
        Prussian blue | Fe | c. 1710
        Cobalt blue | Co, Al | 1802
        Zinc white | Zn | 1834
        Titanium white | Ti | c. 1920
  earliest:
    timeline: Order these paintings by their earliest possible dates, given the pigments in their original layers.
    figure: calendar
    answer:
      Smalt and lead white: about 1500
      Lead white and Prussian blue: about 1710
      Cobalt blue and zinc white: "1834"
      Smalt, lead white and titanium white: about 1920
    hint: Only the youngest ingredient matters.
    why: Old pigments stay available, so they prove nothing about age. A careful forger can pass this test, and only a careless one fails it.
  too-quick:
    tap: XRF finds cobalt all over the sky of a picture dated 1650, and titanium in one small spot. What is the sound conclusion?
    figure: calendar
    answer: It could be genuine, with one modern repair
    wrong:
      The cobalt proves a date after 1802: Smalt also contains cobalt, and was common in 1650.
      The titanium proves a date after 1920: It dates that spot, which may be a restorer's.
    hint: Is there an innocent source for each element?
    why: An anachronism counts only if the compound is identified and lies in the original paint. A cross-section or Raman spectroscopy would be the next step.
