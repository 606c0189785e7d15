takeaway: Each layer of a solution absorbs the same fraction of light, so absorbance, a logarithm, is proportional to concentration and path length.
keywords: [Beer-Lambert law, absorbance, colorimetry, spectrophotometer, concentration, calibration curve, dye, transmittance]
steps:
  two-glasses:
    title: Half, and then?
    icon: tropical-drink
    text: A glass of blue sports drink stops half of a beam of orange light. You stand a second, identical glass behind it. Is the beam now gone?
    reveal: No, a **quarter** gets through. The second glass stops half of what reaches it. Doubling the dye in one glass has the same effect.
  beam:
    text: Fractions that multiply are awkward, so chemists count tenfold dimmings instead. This is **absorbance**. An absorbance of 1 lets through a tenth of the light, and 2 lets through a hundredth. Change the dye and the width, and see which read-out behaves simply.
    figure:
      alt: An orange beam passes from a lamp through a cell of blue dye to a detector. It leaves dimmer when the dye is more concentrated or the cell is wider.
      drawing:
        height: 136
        sliders:
          dye: { label: Concentration, min: 0, max: 10, step: 1, value: 3, unit: µmol/L }
          path: { label: Width, min: 1, max: 3, step: 1, value: 1, unit: cm }
        let: { absorbance: dye*path/10, left: 160 - path*24 }
        readouts: { Light through: '{100*10^(-absorbance)}%', Absorbance: '{fixed(absorbance, 1)}' }
        svg: |
          <path d="M6 50H26L42 40V88L26 78H6Z" fill=grey-mid/><rect x=282 y=38 w=26 h=52 rx=5 fill=grey-mid/><text x=26 y=106>Lamp</text><text x=288 y=106>Detector</text>
          <rect x={left} y=24 w={path*48} h=98 fill=blue-mid opacity={0.06 + dye*0.08}/><path d="M{left} 10V122h{path*48}V10" color=muted/>
          <rect x=42 y=44 w={left - 42} h=40 fill=orange-mid/>
          <curve x="left + path*48*t" y="64 - 20*10^(-absorbance*t)" y2="64 + 20*10^(-absorbance*t)" fill=orange-mid/>
          <rect x={320 - left} y="{64 - 20*10^(-absorbance)}" w={left - 38} h="{40*10^(-absorbance)}" fill=orange-mid/>
  dimmest:
    sort: Order these samples of one dye by how much light gets through.
    figure: beam
    answer: ["1 µmol/L, 3 cm wide", "5 µmol/L, 1 cm wide", "7 µmol/L, 1 cm wide", "4 µmol/L, 2 cm wide"]
    ends: [Most light, Least light]
    hint: What matters is how many dye molecules lie in the beam's way.
    why: Concentration times width gives 3, 5, 7 and 8. A wide, weak sample can be darker than a narrow, strong one.
  law:
    text: Absorbance is proportional to both concentration and path length. This is the **Beer–Lambert law**, and it holds well for dilute solutions. The constant ε says how strongly the substance absorbs at the chosen wavelength.
    formula: A = \log_{10}\frac{I_0}{I} = \varepsilon\, c\, l
    symbols: { I₀: light going in, I: light coming out, ε: molar absorption coefficient, c: concentration, l: path length }
    spoken: A equals log of I nought over I, which equals epsilon c l
  triple:
    gap: A dye solution lets 10% of the light through. At twice the concentration, it lets through ___%.
    answer: 1
    accept: [one]
    hint: Think of two identical samples, one behind the other.
    why: The absorbance doubles from 1 to 2. A tenth of a tenth gets through, not half of a tenth.
  calibrate:
    text: In practice, you measure a few solutions of known strength, draw the straight line and read your unknown from it. Colourless substances can be made to form a dye first. That is how laboratories measure nitrate in rivers and glucose in blood.
    figure:
      alt: Absorbances of 0.15, 0.30, 0.45 and 0.60 at 1, 2, 3 and 4 mg/L lie on a straight line through zero.
      caption: Example calibration for a blue food dye.
      plot:
        x: { min: 0, max: 5, step: 1, title: Dye (mg/L) }
        y: { min: 0, max: 0.75, ticks: [0, 0.15, 0.3, 0.45, 0.6, 0.75], title: Absorbance }
        series: [{ y: 0.15*x, color: blue }]
        points: [[1, 0.15], [2, 0.3], [3, 0.45], [4, 0.6]]
  drink:
    estimate: A drink is too dark to measure, so you dilute 10 mL of it to 50 mL. The diluted sample has an absorbance of 0.45. How much dye is in the original drink?
    figure: calibrate
    answer: 15
    unit: mg/L
    tolerance: 0.05
    hint: Read the line, then undo the dilution.
    why: The line gives 3 mg/L. The drink was five times as concentrated.
  lamp:
    tap: A dye looks blue because it lets blue light through and absorbs orange. Which lamp best detects small changes in its concentration?
    answer: Orange
    wrong:
      Blue: Blue passes almost untouched, however much dye there is.
      Bright white: Most of its wavelengths are not absorbed, and they drown the change.
    hint: You want ε to be as large as possible.
    why: Measure with the colour that the sample removes. The calibration line is then at its steepest.
