takeaway: The habitable zone is where starlight could allow liquid water on a planet's surface, and its distance grows as the square root of the star's power.
keywords: [habitable zone, Goldilocks, life, liquid water, exoplanet, red dwarf, luminosity, Proxima, aliens]
steps:
  proxima:
    title: Too close for comfort?
    icon: fire
    text: The nearest star to the Sun, Proxima Centauri, has a planet eight times closer to it than Mercury is to the Sun. Its year lasts 11 days. Is it roasted?
    reveal: It gets **less** warmth than Earth does. Proxima is a red dwarf, with about 1/600 of the Sun's power.
  flux:
    text: A star's total power is its **luminosity**. The light spreads out as it travels, so twice as far away it is a quarter as strong. Measure everything against the Sun and Earth, and the starlight on a planet is easy to find.
    formula: S = \frac{L}{d^2}
    symbols: { S: "starlight, with Earth's as 1", L: luminosity in Suns, d: distance in AU }
    spoken: S equals L over d squared
  warmth:
    sort: Each star's luminosity is given in Suns. Order these planets by the strength of the starlight that they receive.
    answer: [10 AU from a star of 25 Suns, 0.1 AU from a star of 0.01 Suns, 2 AU from a star of 8 Suns, 0.5 AU from a star of 1 Sun]
    ends: [Weakest, Strongest]
    hint: Divide each luminosity by the distance squared.
    why: They get 0.25, 1, 2 and 4 times as much as Earth. The planet of the brightest star is the coldest.
  zone:
    text: All known life needs liquid water. Climate models suggest that an Earth-like planet can keep seas with between about 0.35 and 1.1 times our sunlight. With more, they evaporate. With less, they freeze. The band of orbits in between is the **habitable zone**. Change the star.
    figure:
      alt: A green ring marks the habitable zone around a star, with planets A, B and C at 0.5, 1 and 2.2 AU. A slider raises the star's luminosity, and the ring moves outwards.
      caption: The edges differ between models.
      drawing:
        height: 180
        sliders:
          power: { label: Luminosity in Suns, min: 0.1, max: 2.5, step: 0.1, value: 1 }
        let: { inner: sqrt(power/1.1), outer: sqrt(power/0.35), orbits: [0.5, 1, 2.2], names: [A, B, C] }
        readouts: { Zone: '{fixed(inner, 2)} to {fixed(outer, 2)} AU' }
        svg: |
          <rect width=320 height=180 fill="#14264D"/>
          <circle cx=26 cy=90 r={104*outer} fill="#2C8558"/><circle cx=26 cy=90 r={104*inner} fill="#6E2F26"/><circle cx=26 cy=90 r={12*power^0.22} fill="#FFD76A"/>
          <repeat n=3><circle cx={26+104*orbits[i]} cy=90 r=4 fill=white/><text x={26+104*orbits[i]} y=73 color=white bold>{names[i]}</text><text x={26+104*orbits[i]} y=108 color=white size=12>{orbits[i]} AU</text></repeat>
  brighter:
    tap: Which of these planets lies in the habitable zone when the star has twice the Sun's luminosity?
    figure: zone
    answer: Only C
    wrong:
      Only B: At 1 AU it would get twice Earth's sunlight, more than Venus does.
      Both B and C: The inner edge moves outwards too, and leaves B behind.
      Only A: A brighter star pushes the zone away from itself.
    hint: Set the slider, and see which dot is on green.
    why: The zone runs from 1.35 to 2.39 AU. Our own Sun is slowly brightening, and its zone will leave Earth behind in a billion years or so.
  same-sunlight:
    estimate: A red dwarf has 1/400 of the Sun's luminosity. At what distance would a planet get exactly as much starlight as Earth?
    answer: 0.05
    unit: AU
    tolerance: 0.04
    hint: The distance squared must shrink as much as the luminosity has.
    why: d = √(1/400) = 1/20 AU. Such close planets transit often, which makes red dwarfs favourite targets.
  no-guarantee:
    text: The zone says where to look, and promises nothing. The Moon is in it, and is dead. A planet also needs a surface and the right atmosphere, and the flares of red dwarfs may strip air away. Meanwhile, icy moons far outside the zone appear to hide oceans warmed by tides.
  checklist:
    match: You are studying a promising planet. Match each measurement to the question that it helps to answer.
    answer:
      Its period and the star's luminosity: Is it in the habitable zone?
      Its transit depth and the star's wobble: Is it dense enough to be rock?
      Colours absorbed around its edge in transit: What is in its air?
    hint: Recall which gives distance, and which give size and mass.
    why: The period gives the orbit's size, and so the warmth. Size and mass give density. Starlight filtered through an atmosphere carries the marks of its gases.
