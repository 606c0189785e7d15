takeaway: Distant supernovae are fainter than a slowing universe allows, which shows that the expansion has sped up, as negative pressure would make it do.
keywords: [accelerating universe, dark energy, Type Ia supernova, standard candle, cosmological constant, negative pressure, expansion]
steps:
  brakes:
    title: Measuring the brakes
    icon: collision
    text: In the 1990s, two rival teams set out to measure how quickly gravity is slowing the expansion. They used Type Ia supernovae, whose peak power can be worked out from how fast they fade. In 1998, both announced their answer.
    reveal: It had the **wrong sign**. The expansion is speeding up.
  logic:
    text: A supernova's redshift says how much the universe has grown since the explosion. Its faintness says how far the light has come. If expansion used to be slower than now, that growth took longer. The light then travelled farther, and the supernova looks **fainter**.
    figure:
      alt: Two histories of the scale factor have the same slope today. The slowing one was half its present size 6 billion years ago, and the accelerating one nearly 8 billion years ago.
      plot:
        x: { min: -14, max: 0, step: 2, title: Billions of years from now }
        y: { min: 0, max: 1, step: 0.5, title: Scale factor }
        series:
          - { y: 'max(0, 1 + x/9.33)^(2/3)', from: -9.33, color: teal, label: Matter only }
          - { y: '0.754*sinh(max(0, (x + 13.5)/11.16))^(2/3)', from: -13.5, color: purple, label: With Λ }
        points: [{ x: -6.03, y: 0.5, color: teal }, { x: -7.73, y: 0.5, color: purple }]
  three-universes:
    sort: Three universes have the same expansion rate today. Order them by how bright a standard supernova at z = 0.5 looks.
    answer: [Expansion has been speeding up, Expansion has been steady, Expansion has been slowing down]
    ends: [Faintest, Brightest]
    hint: In which did growing by half take longest?
    why: A slowing universe was faster in the past, so it reached today's size sooner and the light had less far to come.
  fit:
    text: In flat space, the distance inferred from brightness is an integral over the history of H. The graph shows how much it exceeds that in a universe of matter alone. Replace some of the matter with dark energy.
    formula: d_L = (1+z)\,c\int_0^z \frac{dz'}{H(z')}
    spoken: the luminosity distance is one plus z, times c, times the integral of d z over H
    figure:
      alt: Supernova distances exceed the matter-only prediction by about 10 per cent at redshift 0.2, 20 per cent at 0.5 and 32 per cent at 1. A slider sets the share of dark energy and lifts a model curve. At redshift 1, the curve reaches 6 per cent with a share of 20 per cent, 25 with a share of 60 and 41 with a share of 80.
      caption: Illustrative points that follow the measured trend.
      plot:
        sliders:
          share: { label: Dark energy, min: 0, max: 100, step: 10, value: 20, unit: '%' }
        let: { dark: share/100 }
        x: [0, 1, Redshift]
        y: { min: 0, max: 60, step: 20, unit: '%', title: Extra distance }
        series:
          - { y: 100*(x/6*(1 + 4/sqrt((1 - dark)*(1 + x/2)^3 + dark) + 1/sqrt((1 - dark)*(1 + x)^3 + dark))/(2 - 2/sqrt(1 + x)) - 1), from: 0.01, color: purple }
          - { points: [[0.08, 4], [0.2, 10], [0.35, 14.5], [0.5, 20.5], [0.65, 23.5], [0.8, 29], [0.97, 31]], line: false, dots: true, color: orange }
  best-fit:
    gap: These supernova distances are best fitted, to the nearest 10%, when dark energy is ___% of today's total.
    figure: fit
    answer: 70
    hint: Raise the curve until it runs through the dots.
    why: The same share is needed, independently, to make up the density of flat space.
  dimmer:
    estimate: A supernova is 25% farther away than a matter-only universe predicts. What percentage of the predicted brightness does it have?
    answer: 64
    unit: '%'
    tolerance: 0.03
    hint: Use the inverse-square law.
    why: 1/1.25² = 0.64. The teams had to rule out other ways of losing that much light, such as dust.
  pressure:
    text: How can gravity push? In general relativity, **pressure** gravitates as well as density. Energy that keeps a constant density as space grows has a negative pressure, p = −ρc². That turns the bracket below negative, and the acceleration positive.
    formula: \frac{\ddot a}{a} = -\frac{4\pi G}{3}\left(\rho + \frac{3p}{c^2}\right)
    spoken: a double dot over a equals minus four pi G over three, times the sum of rho and three p over c squared
  switch-over:
    tap: Matter has no pressure, and Λ has p = −ρc². When did the expansion change from slowing to speeding up?
    formula: pressure
    answer: When matter was twice as dense as Λ
    wrong:
      When matter and Λ were exactly as dense as each other: Λ contributes ρ − 3ρ, so it counts double.
      When matter was only half as dense as Λ: By then the expansion had been accelerating for billions of years.
    hint: Add up ρ + 3p/c² for both, and set the total to zero.
    why: The bracket is the matter density minus twice that of Λ. It passed zero about six billion years ago. Very distant supernovae show the earlier slowing, which simple dust could not mimic.
  unknown:
    text: Dark energy is a name for whatever does this, and nobody knows what it is. A cosmological constant is the simplest candidate, but no accepted theory explains its tiny value. Large surveys are testing whether it changes with time.
