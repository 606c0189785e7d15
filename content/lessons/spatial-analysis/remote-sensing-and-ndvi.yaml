takeaway: Leaves absorb red light and reflect near-infrared, so a normalised ratio of the two tracks vegetation from orbit, though it saturates over dense forest.
keywords: [satellite, remote sensing, NDVI, infrared, vegetation, deforestation, Landsat, pixel, reflectance, crops]
steps:
  pitches:
    title: Two green pitches
    icon: satellite
    text: One football pitch is grass and the next is plastic, dyed exactly the same green. From 700 km up, a satellite tells them apart at a glance. How?
    reveal: Just beyond red, in the **near-infrared**, living leaves are dazzlingly bright. Most green plastic is not.
  spectrum:
    text: Chlorophyll absorbs red light to power photosynthesis. Near-infrared is no use for that, and the air spaces inside a leaf scatter about half of it back. The result is a cliff in the spectrum near 700 nm, the **red edge**, which soil and water lack.
    figure:
      alt: A leaf reflects 5% of red light at 660 nm and 50% of near-infrared at 850 nm. Soil rises gently from 20% to 26%. Water falls from 3% to 1%.
      caption: Typical spectra.
      plot:
        x: { min: 450, max: 950, step: 100, title: Wavelength (nm) }
        y: { min: 0, max: 0.6, step: 0.2, title: Reflectance }
        series:
          - { label: Leaf, color: green, y: 0.045+0.07*exp(-(((x-550)/35)^2))+0.455/(1+exp((718-x)/12)) }
          - { label: Soil, color: brown, smooth: true, points: [[450, 0.1], [660, 0.2], [850, 0.26], [950, 0.28]] }
          - { label: Water, color: blue, smooth: true, points: [[450, 0.06], [660, 0.03], [850, 0.01], [950, 0.005]] }
        guides: [{ x: 660, label: Red, color: red }, { x: 850, label: NIR, color: purple }]
  band:
    gap: You must map the shore of a dark lake in a dark green forest, using one band. The sharpest contrast will be at ___ nm.
    figure: spectrum
    answer: 850
    wrong: [470, 550, 660]
    hint: Find where the two curves are farthest apart.
    why: In visible light both surfaces reflect only a few per cent. In the near-infrared, leaves are about fifty times as bright as water.
  index:
    text: Raw brightness also depends on slope and the height of the Sun. So analysts divide the difference between the two bands by their sum. This **normalised difference vegetation index** runs from −1 to 1. Multiplying both bands by the same factor leaves it unchanged.
    formula: \text{NDVI} = \frac{\text{NIR} - \text{Red}}{\text{NIR} + \text{Red}}
    spoken: N D V I equals the difference near-infrared minus red, over the sum of near-infrared and red
  shade:
    estimate: A sunlit forest returns 0.45 in the near-infrared and 0.05 in the red. On a dim slope, the same forest returns 40% as much in each band. What is its NDVI there?
    answer: 0.8
    unit: NDVI
    tolerance: 0.03
    hint: Divide the difference by the sum, and see what happens to the common factor.
    why: (0.18 − 0.02) ÷ (0.18 + 0.02) = 0.8, just as in full sun. Haze adds light instead of multiplying it, so it does not cancel and must be corrected first.
  pixels:
    match: Match each pixel's reflectances to the surface.
    answer:
      Red 0.04, near-infrared 0.48: Rainforest
      Red 0.22, near-infrared 0.28: A ploughed field
      Red 0.03, near-infrared 0.01: A deep lake
      Red 0.80, near-infrared 0.78: Thick cloud
    hint: Work out the index, and use overall brightness as a second clue.
    why: The indices are 0.85, 0.12, −0.5 and about 0. Since cloud lowers the index over plants, keeping each pixel's highest value in a month gives a nearly cloud-free map.
  saturation:
    text: The index has a blind spot. **Leaf area index** is the area of leaves stacked above each square metre of ground. The first few layers absorb almost all the red, so further layers have little left to change.
    figure:
      alt: NDVI rises from 0.13 on bare soil to 0.56 at a leaf area index of 1, 0.75 at 2, 0.83 at 3, 0.86 at 4 and 0.88 at 6.
      caption: A simple canopy model.
      plot:
        height: 190
        sliders:
          leafArea: { label: Leaf area index, min: 0, max: 6, step: 0.5, value: 1 }
        let: { redBand: 0.03+0.17*exp(-0.9*leafArea), infraredBand: 0.5-0.24*exp(-0.45*leafArea), vegetationIndex: (infraredBand-redBand)/(infraredBand+redBand) }
        readouts: { NDVI: '{fixed(vegetationIndex, 2)}' }
        x: { min: 0, max: 6, step: 1, title: Leaf area index }
        y: { min: 0, max: 1, step: 0.25, title: NDVI }
        series:
          - { color: green, y: (0.47-0.24*exp(-0.45*x)-0.17*exp(-0.9*x))/(0.53-0.24*exp(-0.45*x)+0.17*exp(-0.9*x)) }
        points: [{ x: leafArea, y: vegetationIndex, guides: true }]
  missed:
    tap: Each of these changes in leaf area index happens between two satellite images. Which is NDVI most likely to miss?
    figure: saturation
    answer: Logging thins a rainforest from 6 to 4
    wrong:
      Drought thins a pasture from 1 to 0.5: That is on the steep part of the curve, and shows clearly.
      Seedlings take a field from 0 to 0.5: The index is most sensitive of all near bare soil.
      Insects thin a crop from 2 to 1: The index falls by about 0.2, which is easily seen.
    hint: Compare the change in the read-out, not in the leaves.
    why: The largest loss of leaves moves the index by only about 0.02. NDVI detects clearing well, and degradation of dense forest poorly.
  series:
    text: One image rarely settles what a pixel is. A soya field at its peak can be as green as the forest that it replaced. Time separates them, since evergreen forest stays high all year while a crop rises and crashes. Brazil uses frequent satellite passes to flag new clearings within days.
  clearing:
    timeline: A patch of evergreen forest is felled, left to dry, burnt and sown with grass. Order these example NDVI readings.
    answer:
      Steady at 0.85: May
      Sliding through 0.45: July
      Close to 0.05, and very dark: September
      Climbing through 0.45: December
    hint: Dying leaves lose their chlorophyll gradually.
    why: The same value, 0.45, appears twice with opposite meanings. A pixel's history identifies what a single date cannot. The months are illustrative.
