takeaway: Because real loads and real strengths both vary, engineers make a part stronger than it seems to need, and leave more margin where they know less.
keywords: [factor of safety, safety margin, overload, working load, uncertainty, redundancy, lift cable, weight limit]
steps:
  lift:
    title: The ninth passenger
    icon: elevator
    text: A sign in a lift says 8 people. A ninth squeezes in. How close are the steel ropes to snapping?
    reveal: Nowhere near. Lift ropes are typically made **ten or more times** as strong as the fully loaded car requires. An alarm objects long before they would.
  ratio:
    text: That multiple is the **factor of safety**. A factor of 1 means that the part fails at exactly the load that it is meant to carry. A factor of 2 means that it would take twice as much.
    formula: \text{factor of safety} = \frac{\text{failure load}}{\text{working load}}
    spoken: factor of safety equals failure load divided by working load
  sling:
    estimate: A crane's sling breaks at 30 tonnes. The rules demand a factor of safety of 5. What working load should its label show?
    answer: 6
    unit: tonnes
    tolerance: 0.02
    hint: The breaking load must be five times the number on the label.
    why: 30 ÷ 5 = 6 tonnes. The margin covers jerks, wear and badly guessed loads, so it is not spare capacity.
  overlap:
    text: Why not just use 1.01? Because neither number is really known. Some bridges will meet a heavier load than expected, and some are built weaker than planned. Failure lives where the two spreads **overlap**, when an unusually heavy load finds an unusually weak part. Pull them apart.
    figure:
      alt: Two bell-shaped spreads, one of loads centred on 100 tonnes and one of strengths. Raising the factor of safety moves the strengths to the right and shrinks the overlap. The spreads coincide at a factor of 1, share about a tenth of their area at 1.5 and barely touch at 2.
      caption: An invented example.
      plot:
        sliders:
          factor: { label: Factor of safety, min: 1, max: 2.5, step: 0.1, value: 1.4 }
        let: { strength: 100*factor }
        x: { min: 40, max: 300, step: 50, title: Tonnes }
        y: { min: 0, max: 1.3, ticks: none, title: How likely }
        series:
          - { y: exp(-((x-100)/22)^2), color: orange, to: 170 }
          - { y: exp(-((x-strength)/22)^2), color: teal }
          - { y: 'min(exp(-((x-100)/22)^2), exp(-((x-strength)/22)^2))', color: purple, fill: true, line: false }
        points:
          - { x: 82, y: 1.02, label: Load, color: orange, dot: false }
          - { x: strength + 12, y: 1.02, label: Strength, color: teal, dot: false }
  diminishing:
    tap: Each of these changes adds the same amount of steel. Which one removes the most risk?
    figure: overlap
    answer: From 1.0 to 1.5
    wrong:
      From 1.5 to 2.0: This helps, but most of the overlap has already gone by 1.5.
      From 2.0 to 2.5: Here the spreads barely touch, so there is little risk left to remove.
      All remove the same: The cost rises steadily, but the overlap does not shrink steadily.
    hint: Watch how much shaded area disappears over each range.
    why: The first margin removes most of the overlap, and each further step buys less. At some point the money would save more lives if spent on something else.
  choices:
    text: So the factor measures doubt as well as danger. An airliner gets only 1.5 on the worst load that it should ever meet. It can afford that because its metal is tested, its loads are measured and it is inspected all its life. A sling gets dragged, kinked and jerked.
    figure:
      alt: Typical factors of safety. Airliner structure 1.5, steel building about 2, wire sling 5 and lift ropes 12.
      caption: Typical values. Rules differ between countries.
      bar:
        title: Factor of safety
        horizontal: true
        bars: [[Airliner, 1.5], [Steel building, 2], [Wire sling, 5], [Lift ropes, 12]]
  doubt:
    sort: Three footbridges will carry the same crowd. Order their beams by the factor of safety that they need on their average strength.
    answer: [New steel with every batch tested, New timber with some knots, Salvaged timber of unknown history]
    ends: [Smallest factor, Largest factor]
    hint: For which material could one beam be furthest below the average?
    why: Tested steel varies little. Knots make timber less predictable, and old timber may hide rot or damage. A wider spread needs a bigger gap to keep its weakest pieces clear of the load.
  own-weight:
    gap: A bridge would fail under a total of 900 tonnes, which includes its own weight of 300 tonnes. With a factor of safety of 2 on the total, it may carry ___ tonnes of traffic.
    answer: 150
    hint: Find the total allowed first. The bridge has to carry itself out of that.
    why: 900 ÷ 2 = 450 tonnes in all, and the bridge itself takes 300. Long bridges spend most of their strength on holding themselves up.
  second-path:
    text: No factor covers everything. A hidden crack can take away nearly all of one part's strength. The defence is **redundancy**, a second path for the load, so that one broken part means a repair instead of a collapse.
  hangers:
    tap: A 10-tonne walkway can hang from one rod that breaks at 30 tonnes, or from six that each break at 5 tonnes. Which is safer?
    figure:
      alt: Two equal walkways. One hangs from a single thick rod, and the other from six thin rods.
      drawing:
        height: 140
        svg: |
          <rect x=10 y=8 w=136 h=12 fill=grey-mid/><rect x=174 y=8 w=136 h=12 fill=grey-mid/>
          <rect x=74 y=20 w=8 h=66 fill=blue-mid/>
          <repeat n=6><rect x={200+i*16} y=20 w=3.3 h=66 fill=blue-mid/></repeat>
          <rect x=22 y=86 w=112 h=24 rx=3 fill=brown-mid/><rect x=186 y=86 w=112 h=24 rx=3 fill=brown-mid/>
          <text x=78 y=98 color=black bold>10 t</text><text x=242 y=98 color=black bold>10 t</text>
          <text x=78 y=126>1 × 30 t</text><text x=242 y=126>6 × 5 t</text>
    answer: Six, since the rest hold if one cracks
    wrong:
      One, since it has fewer parts to fail: A failure is a little less likely, but it would bring the whole walkway down.
      Neither, since both factors are 3: The factors match only while every rod is sound.
    hint: Suppose that one rod in each design has a hidden flaw.
    why: With one thin rod gone, five remain and can hold up to 25 tonnes, and someone can spot the break. With the thick rod gone, nothing remains.
