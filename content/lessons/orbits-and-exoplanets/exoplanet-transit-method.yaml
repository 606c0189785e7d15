takeaway: A planet crossing its star dims it by the ratio of their areas, so repeated dips reveal the planet's size and year.
keywords: [exoplanet, transit, light curve, dip, Kepler telescope, planet size, starlight, finding planets]
steps:
  moth:
    title: Finding what you cannot see
    icon: telescope
    text: Even in a large telescope, almost every star is just a point of light, and its planets are lost in the glare. Yet thousands of planets have been found, and their widths measured. How?
    reveal: By their **shadows**. If a planet passes in front of its star, the point dims slightly for a few hours.
  crossing:
    text: Such a crossing is a **transit**, and a graph of the star's brightness is its **light curve**. We never see the upper picture, only the graph. Move the planet across, and then change its size.
    figure:
      alt: A dark planet crosses a bright star above a graph of brightness, which dips during the crossing. Sliders set the planet's position and its width as a share of the star's.
      drawing:
        height: 250
        sliders:
          position: { label: Time, min: -4, max: 4, step: 0.5, value: -1, unit: h }
          size: { label: Planet's width ÷ star's, min: 0.05, max: 0.3, step: 0.05, value: 0.15 }
        let: { r: 60*size, depth: 900*size^2, cover: 'clamp((60 + r - abs(position*28))/(2*r), 0, 1)' }
        readouts: { Brightness: '{fixed(100 - 100*cover*size^2, 2)}%' }
        svg: |
          <rect width=320 height=140 rx=12 fill="#101833"/><circle cx=176 cy=70 r=60 fill="#FFD76A"/>
          <repeat n=3><path d="M48 {158+i*36}H312" color=line sw=1/><text x=42 y={158+i*36} anchor=end size=12 color=muted>{100-4*i}%</text></repeat>
          <circle cx={176+position*28} cy=70 r={r} fill=black stroke="#56618A" sw=1/>
          <path d="M48 158H{116-r}l{2*r} {depth}H{236-r}l{2*r} {-depth}H312" color=blue sw=2.5/><circle cx={176+position*28} cy={158+depth*cover} r=5 fill=orange-mid/>
  four-percent:
    gap: A star dims by 4% during a transit. The planet's width is ___ of the star's.
    figure: crossing
    answer: a fifth
    wrong: [a twenty-fifth, a tenth, a quarter]
    hint: Put the planet in the middle, and adjust its size until 96% is left.
    why: A disc a fifth as wide covers 1/25 of the area, which is 4%.
  depth:
    text: The planet hides a share of the star's disc, so the depth of the dip is the ratio of their areas. Jupiter is a tenth as wide as the Sun, and would dim it by 1%. The time from one dip to the next is the planet's year.
    formula: \text{depth} = \left(\frac{R_\text{planet}}{R_\text{star}}\right)^2
    spoken: the depth equals the planet's radius over the star's radius, squared
  earth-dip:
    estimate: Earth is about a hundredth as wide as the Sun. To a distant astronomer, by how many parts in a million does it dim the Sun?
    answer: 100
    unit: parts per million
    tolerance: 0.18
    hint: Square the ratio of the widths.
    why: (1/100)² is one part in 10,000. Our twinkling air hides so small a change, which is why planet hunters use telescopes in space.
  read-curve:
    tap: Two planets transit this star. What can you conclude?
    figure:
      alt: A light curve has dips of 0.25 per cent on days 2, 7, 12, 17, 22 and 27, and dips of 1 per cent on days 9 and 24.
      caption: An example light curve.
      plot:
        height: 180
        x: [0, 30, Days]
        y: { min: 98.8, max: 100.2, ticks: [99, 99.5, 100], unit: '%' }
        series:
          - { y: '100 - (abs(x % 5 - 2) < 0.3 ? 0.25 : 0) - (abs(x % 15 - 9) < 0.4 ? 1 : 0)', color: blue }
    answer: The outer planet is twice as wide as the inner
    wrong:
      The outer planet is four times as wide as the inner: Its dip is four times as deep, but depth measures area.
      The inner planet is the wider of the two: The frequent dips belong to the inner planet, and they are the shallow ones.
      The outer planet has four times the mass: A shadow shows size, and says nothing directly about mass.
    hint: Use the spacing to tell the planets apart, and the depth to size them.
    why: The deep dips repeat every 15 days, and the shallow ones every 5. The slower planet is farther out, and four times the depth means twice the width.
  luck:
    text: Transits need luck, because the orbit must be almost edge-on to us. The chance is about the star's radius divided by the orbit's. For a planet like Earth, that is 1 in 200. So the Kepler telescope watched 150,000 stars at once, and each find implies many unseen planets.
  what-if:
    match: A planet makes regular dips in its star's light. Match each imagined change to its effect.
    answer:
      The planet orbits a little farther out: The dips come less often
      The star is a little narrower: The dips get deeper
      The planet is half as wide: The dips get shallower
      We view the orbit from above: The dips vanish
    hint: Depth depends on two sizes, and spacing on the orbit.
    why: A wider orbit means a longer year. A narrower star loses a bigger share of its light, and a narrower planet blocks less. From above, the planet never crosses the star.
  easiest:
    sort: Order these planets by how easily a transit search would find them.
    answer: [Earth-sized with a 1-year orbit of a Sun-like star, Earth-sized with a 3-day orbit of a Sun-like star, Jupiter-sized with a 3-day orbit of a Sun-like star]
    ends: [Hardest, Easiest]
    hint: Think about how deep the dips are, and how often they come.
    why: Close planets line up more often and repeat sooner, and big ones block more light. Early lists were full of hot giants, although such planets are rare.
