takeaway: Pluto was reclassified because it proved to be one of many bodies in the Kuiper belt, while each of the eight planets dominates its orbit.
keywords: [Pluto, dwarf planet, Kuiper belt, Eris, Ceres, definition of a planet, Neptune, asteroid belt]
steps:
  ceres:
    title: It had happened before
    icon: telescope
    text: In 1801 astronomers found a new planet between Mars and Jupiter, and named it Ceres. It stayed in the textbooks for about half a century. Why did you never learn it as one?
    reveal: They kept finding **more**, in similar orbits. Ceres turned out to be the largest member of the asteroid belt.
  crowd:
    text: Pluto, found in 1930, also seemed to be alone. Then, from 1992, better cameras began to pick out other icy bodies beyond Neptune. Thousands are now known. They form the **Kuiper belt**, made of leftovers that never gathered into a large planet.
    figure:
      alt: The orbits of the four giant planets, with Pluto's oval orbit reaching beyond Neptune's. As a slider advances the year, a broad ring of dots fills the region around Pluto.
      caption: A sketch. Each dot stands for many discoveries.
      drawing:
        height: 240
        sliders:
          s: { label: Year, stages: ['1990', '2000', '2010', '2020'], value: 0 }
        let: { counts: [0, 20, 70, 150] }
        svg: |
          <rect width=320 height=240 rx=12 fill="#101833"/><circle cx=160 cy=120 r=3 fill="#FFC53D"/>
          <g fill=none stroke="#56618A" sw=1><circle cx=160 cy=120 r=12/><circle cx=160 cy=120 r=22/><circle cx=160 cy=120 r=44/><circle cx=160 cy=120 r=69 stroke="#6CB4FF"/><ellipse cx=183 cy=120 rx=91 ry=88 stroke="#FF9F5A"/></g>
          <circle cx=160 cy=189 r=4 fill="#6CB4FF"/><text x=160 y=175 color="#6CB4FF" size=12>Neptune</text><text x=282 y=58 color="#FF9F5A" bold>Pluto</text>
          <repeat n=150><circle if="i < counts[s]" cx={160+(86+28*noise(i))*cos(i*2.4)} cy={120+(86+28*noise(i))*sin(i*2.4)} r=1.5 fill="#DDF3FF"/></repeat><circle cx=253 cy=64 r=3.5 fill="#FF9F5A"/>
  story:
    timeline: Each of these events led to the next. Put them in order.
    answer:
      A lone body beyond Neptune is called a planet: 1930
      Small bodies begin to turn up in the same region: 1992
      The search reveals Eris, about as big as Pluto: 2005
      Astronomers vote on what a planet is: 2006
    hint: A definition was needed only when there was an awkward case.
    why: Eris forced the question. If Pluto was a planet then so was Eris, with perhaps dozens more to come.
  rules:
    text: The vote set three tests. A **planet** orbits the Sun. It is massive enough for gravity to pull it round. And it dominates its zone, having swept up, thrown out or taken control of its neighbours. A body that passes just the first two is a **dwarf planet**.
  classify:
    match: Match each body to its class.
    answer:
      "Makemake: round, circles the Sun in a crowd": Dwarf planet
      "Ganymede: wider than Mercury, circles Jupiter": Moon
      "Mercury: round, rules its path around the Sun": Planet
      "Arrokoth: snowman-shaped, circles the Sun": Small body
    hint: Apply the three tests in turn, and stop at the first failure.
    why: Size alone does not decide it. Ganymede is wider than a planet, but does not orbit the Sun directly. Arrokoth is too small to pull itself round.
  dominance:
    text: Is the third test a close call? Divide each body's mass by that of everything else sharing its zone. Even Mars outweighs its neighbours thousands of times over. Pluto and Ceres are outweighed by theirs. Nothing known lies in between.
    figure:
      alt: On a scale where each step is a hundredfold, Pluto at 0.08 and Ceres at 0.3 lie below 1. All eight planets lie between several thousand and about two million.
      caption: Rough values. Each tick is 100 times the last.
      drawing:
        height: 130
        let: { ticks: ['0.01', '1', '100', '10,000', 1 million] }
        svg: |
          <text x=160 y=12 color=muted>Mass ÷ mass of its neighbours</text><path d="M16 90H308" color=muted/>
          <repeat n=5><path d="M{28+i*62} 85v10" color=muted/><text x={28+i*62} y=110 size=12>{ticks[i]}</text></repeat>
          <rect x=204 y=80 w=84 h=20 rx=10 fill=blue-mid/><text x=246 y=62 color=blue bold>All eight planets</text>
          <circle cx=56 cy=90 r=6 fill=orange-mid/><circle cx=75 cy=90 r=6 fill=orange-mid/><text x=44 y=70 color=orange bold>Pluto</text><text x=90 y=70 color=orange bold>Ceres</text>
  ceres-ratio:
    estimate: Suppose that a round body holds 40% of all the mass in its belt. What is its mass divided by that of all its neighbours?
    answer: 0.67
    unit: times
    tolerance: 0.06
    hint: What share is left for the neighbours?
    why: 40 ÷ 60 is about 0.67. It may be easily the biggest thing in the belt, yet it is nowhere near dominating as a planet does.
  what-changed:
    tap: Pluto was called a planet in 1990 and a dwarf planet in 2010. Which discovery lay behind the change?
    answer: It has many neighbours
    wrong:
      It is not really round: Pluto is round, and passes that test easily.
      It is really a moon of Neptune: Pluto orbits the Sun, and has five moons of its own.
      It has been steadily shrinking: Estimates of its size shrank as measurements improved, but Pluto did not.
    hint: Which of the three tests does it fail?
    why: Some scientists still prefer to call every round world a planet. Either way, Pluto was the first glimpse of a whole new region of the Solar System.
