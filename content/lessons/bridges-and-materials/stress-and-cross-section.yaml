takeaway: A material breaks when the force on each square millimetre, the stress, passes its strength, so a cable twice as wide holds four times the load.
keywords: [stress, strength, cable, thickness, area, megapascal, snap, steel, cross-section]
steps:
  hair:
    title: Is hair stronger than a rope?
    icon: knot
    text: One human hair snaps under about 1 newton, the weight of a small apple. A thick rope can hold a car. That seems to settle it, but the contest is unfair. What would a fair one look like?
    reveal: Compare **equal thicknesses**. In principle, the 100,000 hairs on one head, sharing a load evenly, could hold about 10 tonnes.
  sharing:
    text: Slice across a rod and look at the cut face, its **cross-section**. Every square millimetre there takes an equal share of the pull. That share is the **stress**. One newton per square millimetre is also called a megapascal, MPa.
    formula: \text{stress} = \frac{\text{force}}{\text{area}}
    spoken: stress equals force divided by area
    figure:
      alt: A square rod with a cut face of nine one-millimetre squares. A pull of 900 newtons gives each square 100 newtons.
      drawing:
        height: 172
        svg: |
          <path d="M34 58L134 14H230V110L130 154H34Z" fill=blue-mid/>
          <path d="M34 58L134 14H230L130 58Z" fill=white opacity=0.3/><path d="M130 58L230 14V110L130 154Z" fill=black opacity=0.25/>
          <rect x=34 y=58 w=96 h=96 fill=white opacity=0.55/>
          <path d="M66 58v96M98 58v96M34 90h96M34 122h96M66 58l100 -44M98 58l100 -44M130 90l100 -44M130 122l100 -44" fill=none stroke=black sw=1 opacity=0.4/>
          <repeat n=9><text x={50+32*(i%3)} y={74+32*floor(i/3)} size=12 color=black>100</text></repeat>
          <text x=274 y=54 bold>900 N<br/>on 9 mm²</text>
          <text x=250 y=150 bold color=blue>100 N on each mm²</text>
  hanger:
    estimate: A steel rod under a footbridge has a cross-section of 200 mm² and carries 30,000 N. What is the stress in it?
    answer: 150
    unit: N/mm²
    tolerance: 0.03
    hint: Share the force equally among the square millimetres.
    why: 30,000 ÷ 200 = 150 N/mm², or 150 MPa.
  strength:
    text: Each material gives way at its own stress, called its **strength**. A thread and a thick bar of the same steel break at very different forces, but at about the same stress. So a test on one small sample tells you about a whole bridge.
    figure:
      alt: Rough strengths in tension, in newtons per square millimetre. Concrete 3, pine along the grain 80, building steel 450 and bridge wire 1,800.
      caption: Typical values. Grades vary.
      bar:
        title: Strength when pulled (N/mm²)
        horizontal: true
        bars: [[Concrete, 3], [Knot-free pine, 80], [Building steel, 450], [Bridge wire, 1800]]
  closest-to-breaking:
    sort: Four rods are made of the same steel. Order them by how close they are to breaking.
    answer: ["50,000 N on 1,000 mm²", "2,000 N on 20 mm²", "20,000 N on 100 mm²", "600 N on 2 mm²"]
    ends: [Safest, Closest to breaking]
    hint: The biggest force need not give the biggest share per square millimetre.
    why: The stresses are 50, 100, 200 and 300 N/mm². The rod with the smallest load is in the most danger.
  elephant:
    tap: This steel breaks at 450 N/mm². Which is the thinnest of these square bars that can hold a 50,000 N elephant?
    figure:
      alt: An elephant hangs on a platform from one square steel bar. A slider sets the bar's width, and a magnified grid shows its cross-section in square millimetres.
      drawing:
        height: 200
        sliders:
          side: { label: Width of bar, min: 4, max: 20, step: 1, value: 6, unit: mm }
        readouts: { Area: '{side^2} mm²', Stress: '{round(50000/side^2)} N/mm²' }
        svg: |
          <rect x=14 y=6 w=130 h=10 fill=grey-mid/>
          <path d="M22 184L34 102L79 76L124 102L136 184" color=muted sw=1.5/>
          <icon name=elephant x=79 y=148 size=80/>
          <rect x=16 y=183 w=126 h=8 rx=2 fill=brown-mid/>
          <text x=238 y=186 color=muted size=12>Cut face, magnified</text>
          <rect x={79-side/4} y=16 w={side/2} h=62 fill=blue-mid/>
          <rect x={238-3.6*side} y={92-3.6*side} w={7.2*side} h={7.2*side} fill=blue-mid/>
          <repeat n=19><path if="i+1 < side" d="M{238-3.6*side+7.2*(i+1)} {92-3.6*side}v{7.2*side}M{238-3.6*side} {92-3.6*side+7.2*(i+1)}h{7.2*side}" fill=none stroke=white sw=0.8 opacity=0.7/></repeat>
    answer: 11 mm wide
    wrong:
      8 mm wide: That gives only 64 mm², so the stress is 781 N/mm².
      10 mm wide: Close, but 100 mm² leaves a stress of 500 N/mm².
      16 mm wide: This holds, at 195 N/mm², but so does a thinner one.
    hint: Widen the bar until the stress drops below the strength.
    why: 11 × 11 = 121 mm², and 50,000 ÷ 121 is 413 N/mm². A bar as slim as a finger just holds an elephant, though no engineer would cut it so fine.
  squared:
    text: Width counts twice, because a thicker bar grows both from side to side and from front to back. Double the width, of a square bar or a round one, and there are **four times** as many square millimetres to share the load.
  triple-width:
    gap: A round wire 1 mm across can just hold 100 kg. A wire of the same metal 3 mm across can just hold ___ kg.
    answer: 900
    hint: How many times larger is the cut face?
    why: Three times the width gives 3 × 3 = 9 times the area, and so nine times the load.
  longer:
    tap: A 1 m length of steel wire snaps under 200 kg. What load snaps a 2 m length from the same reel?
    text: Ignore the wire's own small weight.
    answer: About 200 kg
    wrong:
      About 100 kg: The longer wire stretches further, but each slice of it carries the same pull as before.
      About 400 kg: There is twice as much steel, but it is added end to end. Only steel side by side shares a load.
    hint: Which measurements does the stress in the wire depend on?
    why: Every slice of a hanging wire carries the whole load, and the slices are no bigger or smaller. The stress depends on force and area alone.
