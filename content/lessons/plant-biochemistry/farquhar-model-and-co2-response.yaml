takeaway: A C₃ leaf fixes carbon at the lower of two rates, one set by rubisco and one by electron transport, and its CO₂ response shows which is in charge.
keywords: [Farquhar model, limiting factor, CO2 response, Vcmax, electron transport, A/Ci curve, rubisco, climate models]
steps:
  two-workers:
    title: Two workers, one production line
    icon: factory
    text: Rubisco uses up RuBP, and light-driven reactions remake it. The line runs at the pace of the slower worker. In 1980 Graham Farquhar, Susanne von Caemmerer and Joseph Berry turned that thought into equations, which now describe the leaves in many global climate models.
    formula: A = \min(A_c,\ A_j) - R_d
    symbols: { Ac: rate that rubisco allows, Aj: rate that electron transport allows, Rd: respiration in the light }
    spoken: A equals the minimum of A c and A j, minus R d
  rubisco-limit:
    text: With plenty of RuBP, rubisco follows Michaelis–Menten kinetics, V·C/(C + K), where K is inflated by competition from oxygen. Photorespiration then takes back a share Γ*/C. Multiplying by the share that remains gives the first limit.
    formula: A_c = V_{c\max}\,\frac{C - \Gamma^*}{C + K}
    symbols: { Vcmax: rubisco capacity, C: CO₂ inside the leaf, Γ*: about 42 ppm, K: about 710 ppm at 25 °C }
    spoken: A c equals V c max times the difference C minus gamma star, over the sum of C and K
  compute-rubisco:
    estimate: A leaf has Vcmax = 100 µmol/m²/s, C = 290 ppm, Γ* = 42 ppm and K = 710 ppm. What rate does its rubisco allow?
    formula: rubisco-limit
    answer: 24.8
    unit: µmol/m²/s
    tolerance: 0.03
    hint: Work out the fraction first.
    why: 100 × 248 ÷ 1,000 = 24.8. In today's air, rubisco delivers only a quarter of its capacity.
  electron-limit:
    text: Now let electrons be scarce. Each carboxylation needs four, and so does each oxygenation, of which there are 2Γ*/C per carboxylation. Divide the electron flow J by that total cost, and subtract photorespiration as before. The leaf follows whichever curve is lower.
    formula: A_j = \frac{J}{4}\cdot\frac{C - \Gamma^*}{C + 2\Gamma^*}
    spoken: A j equals J over four, times the difference C minus gamma star, over the sum of C and two gamma star
    figure:
      alt: Two curves of fixation against internal carbon dioxide. The rubisco curve is lower on the left, and the flatter electron curve is lower on the right. The area under the lower one is shaded, with a point at 290 ppm.
      caption: Rates in µmol/m²/s, before respiration.
      plot:
        sliders:
          capacity: { label: Rubisco capacity, min: 40, max: 120, step: 10, value: 80 }
          electronFlow: { label: Electron flow J, min: 40, max: 200, step: 10, value: 160 }
        let: { rate: "min(capacity*0.248, electronFlow*248/1496)" }
        readouts: { Rate at 290 ppm: '{fixed(rate,1)}' }
        x: { min: 0, max: 1000, step: 250, title: Internal CO₂ (ppm) }
        y: { min: 0, max: 50, step: 10 }
        series:
          - { y: "min(capacity*(x-42)/(x+710), electronFlow*(x-42)/(4*x+336))", from: 42, color: green, fill: true, line: false }
          - { y: capacity*(x-42)/(x+710), from: 42, label: Rubisco, color: blue }
          - { y: electronFlow*(x-42)/(4*x+336), from: 42, label: Electrons, color: orange }
        points: [{ x: 290, y: rate, color: green }]
  balance-point:
    estimate: Keep rubisco capacity at 80 and dim the light by lowering J. Below what J does the rate at 290 ppm start to fall?
    figure: electron-limit
    answer: 120
    unit: µmol/m²/s
    tolerance: 0.09
    hint: Find where the two curves cross at the marked point.
    why: At J = 120 both limits give about 19.8. Any more of either would be wasted, and real leaves tend to divide their nitrogen so as to sit near this balance.
  cloudy-crop:
    tap: Engineers give a leaf 30% more rubisco and change nothing else. According to the Farquhar model, where will it gain most?
    answer: In bright light with scarce CO₂
    wrong:
      In dim light with high CO₂: Electron transport is the limit there, so the extra enzyme waits for RuBP.
      Equally under all conditions: The model takes a minimum, not a sum. Raising the higher rate changes nothing.
    hint: Under which conditions is rubisco's curve the lower one?
    why: Bright light lifts the electron curve, and low CO₂ keeps rubisco slow. Only there does its capacity set the pace.
  diagnosis:
    text: In practice you clamp a leaf in a chamber, step through CO₂ levels and fit both curves. The initial slope gives rubisco capacity, and the upper part gives J. Plotting against *internal* CO₂ takes the stomata out of the picture. They only decide where on the curve the leaf sits.
  read-curves:
    match: Match each change in a leaf's curve of uptake against internal CO₂ to its cause.
    answer:
      Shallower start, same upper part: Less active rubisco
      Same start, lower upper part: Less light
      Same curve, but the leaf sits farther left: Stomata partly closed
      The curve starts from nearer zero CO₂: Less oxygen
    hint: Decide whether Vcmax, J, C or Γ* has changed.
    why: Each parameter has its own signature, so one curve can tell a thirsty leaf from one that is short of enzyme.
  ceiling:
    gap: Each CO₂ fixed needs four electrons. If J is 160 µmol/m²/s, no amount of extra CO₂ can push fixation above ___ µmol/m²/s.
    answer: 40
    accept: [forty]
    hint: At very high CO₂, no electrons are spent on photorespiration.
    why: The rate tends to J/4. On this branch extra CO₂ helps only by suppressing photorespiration, so the benefit of rising CO₂ diminishes.
