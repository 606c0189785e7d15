takeaway: A radiocarbon age must be converted through a curve of past atmospheric carbon-14, whose flat stretches blur dates, and it dates when carbon left the air, not the event of interest.
keywords: [radiocarbon, carbon dating, carbon-14, calibration, tree rings, half-life, Hallstatt plateau, reservoir effect, archaeology]
steps:
  clock:
    title: A clock that ran wrong
    text: Living things take in radioactive carbon-14, and after death it decays. The fraction left gives an age. But in the 1950s, carbon dates for early Egyptian tombs kept coming out centuries younger than the king lists implied. The historians turned out to be nearer the truth.
    formula: t = -8033 \,\ln F
    symbols: { t: radiocarbon years before 1950 (BP), F: carbon-14 as a fraction of the standard level, "8033": conventional mean life in years }
    spoken: t equals minus 8033 times the natural logarithm of F
  raw-age:
    estimate: A charred seed has 73% of the standard level of carbon-14. Using t = −8033 ln F, what is its radiocarbon age?
    answer: 2528
    unit: years BP
    tolerance: 0.03
    hint: The natural logarithm of 0.73 is about −0.315.
    why: ln 0.73 is about −0.315, and 8033 × 0.315 ≈ 2,530. The calculation assumes that the seed began with exactly the standard level, and that is the weak point.
  curve:
    text: The air's carbon-14 has varied with the Sun, Earth's magnetic field and the oceans. So laboratories measured tree rings of known age, counted year by year, to build a **calibration curve**. To date a sample, find every calendar year where the curve lies within your measurement's band.
    figure:
      alt: A calibration curve falls steeply from 2,700 BP at 830 BCE to about 2,480 BP at 760 BCE. It then stays near 2,460 BP until about 410 BCE, and falls steeply again. A horizontal band marks the measurement.
      caption: A simplified sketch of the real curve. The band is ±40 years.
      plot:
        height: 230
        sliders:
          measuredAge: { label: Measured age, min: 2300, max: 2700, step: 20, value: 2620, unit: BP }
        x: { min: -900, max: -300, title: Calendar year BCE, ticks: [[-900, "900"], [-800, "800"], [-700, "700"], [-600, "600"], [-500, "500"], [-400, "400"], [-300, "300"]] }
        y: { min: 2100, max: 2800, step: 200, title: Radiocarbon age (BP) }
        series:
          - { y: measuredAge+40, fill: measuredAge-40, color: orange, line: false }
          - { color: blue, points: [[-900, 2760], [-860, 2735], [-830, 2700], [-800, 2620], [-780, 2540], [-760, 2485], [-735, 2450], [-700, 2465], [-670, 2485], [-650, 2460], [-610, 2490], [-560, 2480], [-520, 2440], [-480, 2430], [-445, 2450], [-410, 2420], [-395, 2330], [-370, 2255], [-340, 2200], [-300, 2190]] }
  plateau:
    estimate: A bone measures 2,460 ± 40 BP. On this curve, about how long is the span of calendar years that fits it?
    figure: curve
    answer: 350
    unit: years
    tolerance: 0.15
    hint: Move the band, and read off where the curve enters it and finally leaves it.
    why: Everything from about 760 to 410 BCE fits. At 2,620 BP, an equally precise measurement gives a span of only some 25 years.
  slope:
    text: This is the **Hallstatt plateau**. For over three centuries the air's carbon-14 fell at about the rate of decay, so things that died at different times now hold the same amount. Where the curve is roughly straight, the error in the date is the laboratory's error divided by the slope.
    formula: \sigma_{\text{cal}} \approx \frac{\sigma_{\text{lab}}}{\lvert\, dr/dt \,\rvert}
    symbols: { σ: uncertainty, dr/dt: radiocarbon years per calendar year }
    spoken: The calendar uncertainty is about the laboratory uncertainty divided by the absolute slope of the curve
  better:
    tap: A timber with 200 rings has been dated from one sample, which falls on a long plateau of the calibration curve. What would narrow its date most?
    answer: Date several rings at known intervals and fit their pattern to the curve
    wrong:
      Measure the same sample again with twice the precision: A thinner band still runs along the whole plateau.
      Report the midpoint of the plateau as the best estimate: That hides the uncertainty without reducing it.
      Recalculate the age with a more accurate value for the half-life: The curve uses the same convention, so any such change cancels out.
    hint: One point can slide along a flat stretch. What could not?
    why: Counting rings fixes the gaps between samples, so together they form a shape that matches the curve in only one place. This wiggle-matching can give dates to within a decade or so.
  what-dated:
    text: A perfect calibration can still answer the wrong question. The clock starts when carbon leaves the atmosphere. A tree's inner rings did so long before it was felled. Ocean carbon has been out of contact for centuries, so fish, and people who eat them, look too old by up to about 400 years, or more locally.
    figure:
      alt: A cut log. Its centre grew in 900 CE and its outermost ring in 1150 CE, when it was felled. The house built from it burnt in 1300 CE.
      caption: An example of the old-wood problem.
      drawing:
        height: 170
        svg: |
          <circle cx=86 cy=85 r=77 fill=#6f4e2e/><circle cx=86 cy=85 r=71 fill=#e2bf88/>
          <repeat n=13><circle cx=86 cy=85 r={4+i*5.1+2*noise(i)} fill=none stroke=#a97c45 sw=1.1/></repeat>
          <label x=246 y=30 to=138,38 w=130>Felled in <b>1150</b></label><label x=246 y=85 to=86,85 w=130>Grew in <b>900</b></label>
          <icon name=fire x=186 y=140 size=26/><text x=202 y=141 anchor=start>Burnt in <b>1300</b></text>
  samples:
    timeline: A house was built in 1150 and burnt in 1300. Order these charred samples from it by the date that each would give.
    answer: { The heart of a 200-ring post: about 950, The outer ring of that post: about 1150, Thatch renewed 20 years before the fire: about 1280, Grain from the last harvest: about 1300 }
    hint: When did each stop taking carbon from the air?
    why: All four burnt on the same day, yet their dates span 350 years. Excavators prefer short-lived material such as seeds and twigs.
  fish:
    gap: Suppose that marine carbon looks 400 years too old. A Viking got a quarter of his bone carbon from seafood. His skeleton will date about ___ years too early.
    answer: 100
    wrong: [25, 300, 400]
    hint: The offset is roughly in proportion to the marine share.
    why: A quarter of 400 is 100. A mass grave at Repton in England seemed too early for the Viking army that wintered there in 873, until diet was allowed for.
