takeaway: Distant parts of the sky match although they seem never to have been in contact, which a brief early burst of accelerating expansion would explain.
keywords: [inflation, horizon problem, flatness problem, early universe, e-folds, CMB, quantum fluctuations, Big Bang]
steps:
  agreement:
    title: A suspicious agreement
    icon: thermometer
    text: Allowing for our motion, microwaves from opposite sides of the sky match in temperature to a few parts in 100,000. They only now meet, after travelling for almost the universe's whole age. So when did their sources have a chance to even out?
    reveal: In a universe of only radiation and matter, **never**. This is the **horizon problem**.
  cones:
    text: In this diagram the expansion is factored out, and time is scaled so that light moves at 45°. A and B are two sources of the background. Only events in the triangle below each could have affected it. Try giving light more room before the hot Big Bang.
    figure:
      alt: Our past light cone reaches back to two points, A and B, just after the hot Big Bang. Their own past cones are tiny and far apart. A slider extends the diagram downwards, and their cones widen.
      caption: The gap between A and B and the hot Big Bang is exaggerated.
      drawing:
        height: 240
        sliders:
          extra: { label: Extra reach (our view is 1), min: 0, max: 1.4, step: 0.2, value: 0 }
        let: { depth: 8 + 76*extra }
        readouts: { Shared past: "{depth > 76 ? 'yes' : 'no'}" }
        svg: |
          <path d="M84 104L160 28L236 104" color=yellow/><circle cx=160 cy=28 r=5 fill=ink/><text x=160 y=12 bold>Us, now</text><text x=74 y=92 bold>A</text><text x=246 y=92 bold>B</text>
          <rect x=0 y={104+depth} w=320 h={136-depth} fill=grey-soft/>
          <path d="M84 104l{depth} {depth}h{-2*depth}Z" fill=orange-mid opacity=0.7/><path d="M236 104l{depth} {depth}h{-2*depth}Z" fill=blue-mid opacity=0.7/>
          <text if="extra < 1.3" x=160 y={172+depth/2} color=muted>No earlier time</text>
          <path d="M0 112H320" color=muted dashed sw=1/><text x=160 y=101 size=12 color=muted>Hot Big Bang</text>
  enough:
    tap: Measured on this diagram, how far must light have been able to travel before the hot Big Bang for A and B to share a past?
    figure: cones
    answer: About as far as in all the time since
    wrong:
      About a fifth as far as in all the time since: The two triangles are then still far apart.
      Infinitely far: A finite extension is enough to make the triangles overlap.
    hint: Extend the diagram until the two triangles touch.
    why: Each cone must reach the midpoint, which is our own position. That seems to need a great deal of time, unless the universe was then extremely small.
  inflation:
    text: "**Inflation** proposes that the energy of some field briefly acted like a huge cosmological constant. The scale factor grew exponentially, by at least 60 factors of e, in perhaps 10⁻³² s. Everything that we see began as one patch, small enough for light to cross."
    formula: a \propto e^{Ht}, \qquad N = H\,\Delta t \gtrsim 60
    symbols: { N: number of e-folds, Δt: duration of inflation }
    spoken: a grows as e to the H t, and the number of e-folds, H delta t, is at least about sixty
  growth:
    estimate: A patch 10⁻²⁷ m wide inflates by 60 e-folds. Given that e⁶⁰ is about 10²⁶, how wide does it become?
    answer: 10
    unit: cm
    tolerance: 0.16
    hint: Add the exponents, then convert from metres.
    why: It becomes 0.1 m wide, like a grapefruit. In many models, a patch of about this size went on to become our whole observable universe.
  flatness:
    text: The same burst would explain why space is flat. Rearranged, the Friedmann equation says that Ω departs from 1 in proportion to 1/(aH)². While expansion slows, aH falls and any departure grows. During inflation H is steady and a soars, so curvature is ironed out.
    formula: \Omega - 1 = \frac{k c^2}{a^2 H^2}
    spoken: Omega minus one equals k c squared over a squared H squared
    figure:
      alt: Three equal windows show a sphere as it grows. The small sphere is plainly curved, and the surface of the largest looks flat.
      drawing:
        height: 110
        svg: |
          <repeat n=3><rect x={6+i*105} y=6 w=98 h=98 fill=surface/></repeat><circle cx=55 cy=74 r=26 fill=teal-mid/><path d="M111 104V62.5A90 90 0 0 1 209 62.5V104ZM216 104V49A900 900 0 0 1 314 49V104Z" fill=teal-mid/>
          <repeat n=3><icon name=ant x={55+i*105} y=38 size=26/></repeat>
  ironed:
    gap: During inflation, H stays constant while the scale factor grows by 10²⁶. The departure of Ω from 1 shrinks by a factor of 10 to the power ___.
    formula: flatness
    answer: 52
    hint: Look at the power of a in the formula.
    why: The scale factor is squared, so the factor is 10⁵². Almost any starting curvature would be undetectable today.
  seeds:
    text: Inflation would also stretch quantum fluctuations into slight ripples of density, nearly equally strong on all scales. The microwave background shows just such ripples. Still, inflation is not proven. The field is unidentified, and the gravitational waves that many versions predict have not been found.
  story:
    sort: According to inflation, how did a cluster of galaxies come to be? Order the steps.
    answer: [A quantum fluctuation arises in a tiny region, It is stretched until light can no longer cross it, The field's energy turns into hot particles, Gravity draws matter into the slightly denser patch]
    hint: The stretching has to happen while inflation is still going on.
    why: Once stretched so far, a ripple cannot smooth itself out. If this is right, the largest structures in the universe are enlarged quantum noise.
