takeaway: Sinking starch grains tell a plant which side is lower, and the auxin sent there slows a root's growth but speeds a shoot's.
keywords: [gravitropism, gravity, roots grow down, statolith, root cap, auxin, starch, space plants]
steps:
  upside-down:
    title: No wrong way to plant a bean
    icon: beans
    text: Bury a seed any way up, in darkness and evenly damp soil, and its root turns down. Remove just the **root cap**, the last half millimetre. Does the root stop growing?
    reveal: It keeps growing, but **no longer turns down**. The cap holds the gravity sensor.
  statoliths:
    text: Cells in the cap contain dense, starch-filled bodies, the **statoliths**. Tilt the root and they slide to the new floor within minutes. Auxin exporters then gather on that side of the cell, sending more auxin back along the root's lower flank.
    figure:
      alt: A root tip with one cap cell enlarged. As the root is tilted, the statoliths slide to whichever part of the cell is lowest, and the stream of auxin on the lower side thickens.
      caption: One cap cell is drawn much enlarged.
      drawing:
        height: 220
        sliders:
          tilt: { label: Tilt, min: 0, max: 90, step: 15, value: 0, unit: ° }
        svg: |
          <arrow from=290,30 to=290,80 color=muted/><text x=288 y=18 color=muted>Gravity</text>
          <text x=36 y=18 color=orange bold>Auxin</text><text x=50 y=38 color=purple bold>Statoliths</text>
          <g transform="translate(190 150) rotate({-tilt})">
            <path d="M-40 -142V-20Q-40 40 0 54Q40 40 40 -20V-142Z" fill=#e9d9b5/><path d="M-42 -40Q-48 44 0 60Q48 44 42 -40Q0 -18 -42 -40Z" fill=brown-mid/>
            <rect x=-22 y=-18 w=44 h=48 rx=6 fill=#f9f3e2 stroke=#6b4423/>
            <repeat n=4><circle cx={max(-15,15-i*10-tilt*0.39)} cy={23+min(0,30-i*10-tilt*0.39)} r=5 fill=purple-mid/></repeat>
            <arrow from=-27,-42 to=-27,-122 color=#d9631a sw={3.5+2*sind(tilt)}/><arrow from=27,-42 to=27,-122 color=#d9631a sw={3.5-2.3*sind(tilt)}/>
          </g>
  deduce:
    tap: Tilt the root to 90° and see which flank gets more auxin. A real root then curves downwards. What must extra auxin do to root cells?
    figure: statoliths
    answer: Slow their lengthening
    wrong:
      Speed up their lengthening: A longer lower flank would curl the root upwards.
      Weigh them down on that side: Auxin is present in traces. Roots actively force their way down, even into dense mercury.
    hint: In a downward curve, is the lower flank the longer or the shorter one?
    why: The lower flank gets more auxin and forms the inside of the curve, so it must be growing less.
  sensitivity:
    text: In a fallen shoot, auxin also gathers on the lower side, yet the shoot curves up. The signal is the same, and the tissues differ. Each has an optimum dose, and a root's is far lower. At natural levels, roots are already past their peak, while shoots are below theirs.
    figure:
      alt: Growth against auxin on a logarithmic scale. The root's curve peaks at a low dose and the shoot's at a much higher one. At the natural level, the root's curve is falling and the shoot's is rising.
      caption: A sketch.
      plot:
        height: 180
        x: { min: 0, max: 10, title: Auxin (logarithmic scale), ticks: none }
        y: { min: 0, max: 1.3, title: Growth rate, ticks: none }
        series:
          - { y: 0.8*exp(-((x-3)^2)/5), label: Root, color: brown }
          - { y: exp(-((x-7)^2)/5), label: Shoot, color: green }
        guides: [{ x: 4.7, label: Natural level }]
  response:
    timeline: A seedling is laid on its side. Order the events in its root.
    answer:
      Statoliths begin to slide: Within seconds
      Auxin builds up along the lower flank: Within minutes
      A clear downward curve has formed: After an hour or two
      The tip is vertical and auxin is even again: After many hours
    hint: Sensing comes before signalling, and signalling before growth.
    why: The response removes its own cause. As the tip turns down, the statoliths roll back and the bending stops, which is negative feedback.
  experiments:
    match: Match each experiment to the behaviour that the statolith idea predicts.
    answer:
      A mutant makes no starch: Roots turn down, but sluggishly
      Seedlings ride a fast horizontal turntable: Roots grow away from the hub
      Seeds sprout in the dark in orbit: Roots share no common direction
    hint: Ask where the statoliths would settle, and how firmly.
    why: Without starch the bodies are lighter and give a weak signal. Spinning flings them outwards, as Thomas Knight's wheel did in 1806. In free fall they settle nowhere.
  any-acceleration:
    text: A statolith cannot tell gravity from any other acceleration. On a turntable it settles along the sum of the two, and the root follows.
    formula: \tan\theta = \frac{\omega^2 r}{g}
    symbols: { θ: angle from the vertical, ω: spin in radians per second, r: distance from the hub, g: 9.8 m/s² }
    spoken: tan theta equals omega squared r over g
  turntable:
    estimate: A bean sprouts 0.2 m from the hub of a level turntable that spins at 7 radians per second. With tan θ = ω²r/g and g = 9.8 m/s², how far from vertical does its root grow?
    answer: 45
    unit: degrees
    tolerance: 0.05
    hint: Compare the outward acceleration with g.
    why: 7² × 0.2 = 9.8 m/s², equal to gravity, so the root heads out and down at 45°. The shoot leans inwards by the same angle.
