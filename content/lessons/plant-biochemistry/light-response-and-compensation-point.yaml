takeaway: A leaf breaks even where photosynthesis equals respiration, so a cheap, low-capacity leaf wins in shade and a costly, high-capacity one wins in sun.
keywords: [light response curve, compensation point, shade plant, houseplant, respiration, quantum yield, saturation, canopy]
steps:
  dim-corner:
    title: Starving in a bright room
    icon: potted-plant
    text: Full sun delivers about 2,000 µmol of usable photons per square metre each second. How much reaches a plant in a comfortably lit room, away from the window?
    reveal: About **5 to 10**. Your eyes adapt and hide the difference. A leaf there may be burning sugar faster than it makes it.
  curve:
    text: Three numbers describe a leaf's response. In darkness it releases CO₂ at its respiration rate, R. In dim light each photon adds a fixed gain, φ. In bright light the enzymes saturate at a capacity, P. One convenient curve joins these limits.
    formula: A = P\left(1 - e^{-\phi I/P}\right) - R
    symbols: { A: net CO₂ uptake in µmol/m²/s, I: photon flux in µmol/m²/s, φ: about 0.05 CO₂ per photon }
    spoken: A equals P times a bracket, minus R. The bracket is one minus the exponential of minus phi I over P
    figure:
      alt: Net uptake starts below zero in darkness, climbs in a straight line through zero and levels off in bright light.
      plot:
        height: 190
        x: { min: 0, max: 1000, step: 250, title: Light (µmol/m²/s) }
        y: { min: -4, max: 12, step: 4, title: Net CO₂ uptake }
        series:
          - { y: 12*(1-exp(-0.05*x/12))-2, color: green }
          - { y: 0.05*x-2, to: 260, color: grey, dashed: true, label: Slope φ }
        points: [[44, 0, Break-even, orange]]
        guides: [{ y: 10, label: P − R }]
  compensation:
    estimate: In dim light, net uptake is close to φI − R. A leaf has φ = 0.05 and R = 1.2 µmol/m²/s. At what light level does it break even?
    answer: 24
    unit: µmol/m²/s
    tolerance: 0.06
    hint: Set net uptake to zero and solve for I.
    why: I = R/φ = 24. This is the light compensation point. Since φ is similar in most healthy C₃ leaves, the only way to lower it much is to respire less.
  two-designs:
    text: Capacity is not free. A **sun leaf** is thick and packed with enzymes that need constant upkeep, so its R is high. A **shade leaf** is thin and cheap. A beech tree builds both kinds, according to the light in each part of its crown.
    figure:
      alt: Light response curves of a sun leaf, which starts at minus 2 and climbs high, and a shade leaf, which starts at minus 0.4 and levels off early.
      caption: Example leaves with the same φ.
      plot:
        sliders:
          light: { label: Light, min: 0, max: 400, step: 20, value: 300, unit: µmol/m²/s }
        let: { sunUptake: 30*(1-exp(-light/600))-2, shadeUptake: 8*(1-exp(-light/160))-0.4 }
        readouts: { Sun leaf: '{fixed(sunUptake,1)}', Shade leaf: '{fixed(shadeUptake,1)}' }
        x: { min: 0, max: 400, step: 100, title: Light (µmol/m²/s) }
        y: { min: -4, max: 14, step: 4, title: Net CO₂ uptake }
        series:
          - { y: 30*(1-exp(-x/600))-2, label: Sun, color: orange }
          - { y: 8*(1-exp(-x/160))-0.4, label: Shade, color: teal }
        points: [{ x: light, y: sunUptake, color: orange }, { x: light, y: shadeUptake, color: teal }]
  crossing:
    estimate: Above what light level does the sun leaf gain more than the shade leaf?
    figure: two-designs
    answer: 140
    unit: µmol/m²/s
    tolerance: 0.15
    hint: Find where the two read-outs agree.
    why: They cross near 140, only 7% of full sun. Below that, the sun leaf's extra enzymes stand idle and still have to be paid for.
  overnight:
    tap: A plant is lit at exactly its leaves' compensation point for 12 hours a day. What happens over the following months?
    answer: It slowly starves
    wrong:
      It holds its mass steady: The leaves break even only while lit. Nights, stems and roots are unpaid for.
      It grows very slowly: Growth needs a surplus, and there is none even by day.
    hint: Add up the whole plant over 24 hours.
    why: The leaves alone would need about twice the compensation level to cover the night, and the roots need more on top.
  canopy:
    text: The same sum limits how leafy a crop or forest can be. Light fades exponentially with the **leaf area index** L, the square metres of leaf above each square metre of ground. Leaves too deep to pay their way tend to be dismantled and shed.
    formula: I = I_0\,e^{-kL}
    symbols: { I₀: light above the canopy, k: "about 0.8 for level leaves and 0.4 for upright ones" }
    spoken: I equals I nought times e to the minus k L
  deepest-leaf:
    gap: Light fades as exp(−kL) with k = 0.5. The top of a canopy gets 1,000 units, and a leaf needs 50 to pay its way. The deepest useful leaves lie at about L = ___.
    answer: 6
    wrong: [3, 10, 20]
    hint: Take the natural logarithm of the factor by which the light may fall.
    why: ln 20 = 3.0, and 3.0 ÷ 0.5 = 6. Dense crops and forests do level off at around this value.
  share-light:
    sort: A leaf's uptake saturates in bright light. Order these ways of sharing 2,000 units of light among four identical leaves by total uptake.
    answer: ["2,000, 0, 0 and 0", "1,000, 1,000, 0 and 0", "1,000, 500, 500 and 0", 500 each]
    ends: [Least, Most]
    hint: Is an extra photon worth more to a bright leaf or to a dim one?
    why: On a curve that flattens, moving light from a brighter leaf to a dimmer one always gains. Modern rice and maize have upright top leaves that let light through to those below.
