takeaway: CIELAB places colours in a space where distance roughly matches how different they look, so a change can be measured as ΔE.
keywords: [CIELAB, Lab colour, delta E, colour difference, lightness, middle grey, colorimetry, measuring colour]
steps:
  middle-grey:
    title: Halfway from black to white
    text: Has this painting changed since it went on loan? Memory cannot say, so conservators measure. But raw amounts of light are a poor guide to appearance. Adjust the middle patch until it looks halfway between its neighbours.
    reveal: Most people stop well below 50%. We are far more sensitive to changes among dark tones.
    figure:
      alt: A grey patch between a black and a white one. A slider sets the share of light that it reflects, and a read-out gives its lightness.
      drawing:
        height: 110
        sliders:
          reflectance: { label: Light reflected, min: 2, max: 90, step: 2, value: 50, unit: '%' }
        let: { level: 255*(1.055*(reflectance/100)^(1/2.4)-0.055) }
        readouts: { Lightness L: '{round(116*cbrt(reflectance/100)-16)}' }
        svg: |
          <rect x=10 y=6 w=100 h=98 fill=#000000/><rect x=210 y=6 w=100 h=98 fill=#ffffff/><rect x=110 y=6 w=100 h=98 fill={rgb(level,level,level)}/><rect x=10 y=6 w=300 h=98 fill=none stroke=grey sw=1/>
  lightness:
    text: The **CIELAB** system of 1976 allows for this with a cube root. Its lightness scale runs from 0 for black to 100 for white, in steps that look roughly equal. Its three coordinates formally carry stars, which we will drop in the text.
    formula: L^* = 116\,\sqrt[3]{Y/Y_n} - 16
    symbols: { Y/Yn: "luminance relative to white, if above about 0.01" }
    spoken: L star equals 116 times the cube root of Y over Y n, minus 16
  find-fifty:
    estimate: Use the slider. What share of the light does a grey with a lightness of 50 reflect?
    figure: middle-grey
    answer: 18.4
    unit: '%'
    tolerance: 0.1
    hint: Slide until the read-out is halfway up its scale.
    why: (66 ÷ 116)³ = 0.184. A photographer's mid-grey card likewise reflects 18%.
  plane:
    text: The other two axes follow the way that vision sets colours in opposition. Coordinate **a** runs from green (negative) to red (positive), and **b** from blue (negative) to yellow (positive). Greys lie at the centre, and colours grow more vivid outwards.
    figure:
      alt: A grid of colour patches, grey in the middle, redder to the right, greener to the left, yellower upwards and bluer downwards.
      caption: An approximate slice at one lightness.
      drawing:
        height: 216
        svg: |
          <repeat n=7 as=row><repeat n=7><rect x={76+i*24} y={24+row*24} w=23 h=23 rx=3 fill={rgb(160+(i-3)*21-(row-3)*9,158-(i-3)*8,158+(row-3)*24)}/></repeat></repeat>
          <text x=160 y=11 bold>+b yellow</text><text x=160 y=205 bold>−b blue</text><text x=38 y=108 bold>−a green</text><text x=276 y=108 bold>+a red</text>
  diagnose:
    match: Match each change in a painting to its main signature in CIELAB.
    answer:
      A clear varnish yellows: b rises
      Soot settles on a grey wall: L falls
      A red tint fades out of a grey: a falls
      A green turns brown, no darker or yellower: a rises
    hint: Positive a is red, positive b is yellow, and L is lightness.
    why: The direction of a shift points to its cause. Losing green and gaining red are the same move along one axis.
  distance:
    text: The size of a change is the straight-line distance between two points, **ΔE**. As a rule of thumb, about 1 to 2 is just visible when two patches touch, and 5 is obvious.
    formula: \Delta E = \sqrt{\Delta L^{*2} + \Delta a^{*2} + \Delta b^{*2}}
    spoken: Delta E is the square root of the sum of the squares of delta L, delta a and delta b
  loan:
    estimate: Before a loan, a pink measures (L, a, b) = (60, 30, 10). Afterwards it is (62, 24, 13). What is ΔE?
    answer: 7
    unit: ΔE units
    tolerance: 0.03
    hint: Use Pythagoras on the three differences.
    why: √(4 + 36 + 9) = 7. It is lighter, less red and yellower, which is what you would expect of a fading red dye.
  best-retouch:
    sort: Four trial retouchings differ from the original by these amounts (ΔL, Δa, Δb). Order them by ΔE.
    answer: ["(1, 1, 1)", "(0, 0, −2)", "(2, −2, 1)", "(0, 4, 0)"]
    ends: [Closest, Farthest]
    hint: Compare the sums of squares. Signs do not cancel.
    why: The distances are 1.7, 2, 3 and 4. One large error counts for more than several small ones.
  limits:
    text: The space is only roughly uniform. It overstates differences between vivid colours, which newer formulas such as CIEDE2000 correct. Values also depend on the chosen illuminant, and on finding exactly the same spot of a very uneven surface.
  noise:
    tap: Lifting and replacing the instrument on one spot gives readings up to ΔE = 0.9 apart. After a year, the spot differs by 0.6. What should you report?
    answer: No change has been detected
    wrong:
      It is fading by 0.6 a year: A difference that large turns up within minutes, with no fading at all.
      The paint is proved to be perfectly stable: A small real change could be hidden in the scatter.
    hint: Compare the result with the method's own repeatability.
    why: A difference smaller than the noise is not evidence either way. Averaging repeated readings, or waiting longer, would settle it.
