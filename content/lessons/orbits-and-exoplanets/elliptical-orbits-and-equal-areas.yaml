takeaway: Orbits are ellipses with the Sun at one focus, and a body moves fastest when it is closest, sweeping out equal areas in equal times.
keywords: [Kepler, ellipse, comet, Halley, equal areas, perihelion, aphelion, eccentricity, orbit]
steps:
  halley:
    title: A flying visit
    icon: comet
    text: Halley's comet takes about 76 years to travel from inside the Earth's orbit to beyond Neptune's, and back. How much of that time does it spend closer to the Sun than we are?
    reveal: About **11 weeks**. It races through the near end of its orbit, and dawdles for decades at the far end.
  ellipse:
    text: In 1609 Johannes Kepler showed that orbits are **ellipses**. You can draw one with a loop of string round two pins. Each pin is a **focus**. The Sun sits at one, and the other is empty. The nearest point is **perihelion**, and the farthest is **aphelion**.
    figure:
      alt: An ellipse with the Sun at its left focus. Lines join both foci to a point on the curve. Perihelion is at the left end and aphelion at the right.
      drawing:
        height: 190
        svg: |
          <ellipse cx=160 cy=92 rx=110 ry=76 fill=none stroke=blue/><path d="M80.5 92L215 26.2L239.5 92Z" fill=none stroke=muted sw=1.2/>
          <circle cx=80.5 cy=92 r=10 fill=yellow-mid/><circle cx=239.5 cy=92 r=3 fill=muted/><circle cx=215 cy=26.2 r=6 fill=blue-mid/><text x=84 y=114 bold>Sun</text><text x=220 y=110 color=muted>Empty focus</text>
          <label x=40 y=176 to=50,92>Perihelion</label><label x=282 y=176 to=270,92>Aphelion</label>
  long-axis:
    estimate: The long axis of a comet's ellipse measures 20 AU from end to end. At perihelion the comet is 2 AU from the Sun. How far away is it at aphelion?
    text: One AU is Earth's average distance from the Sun.
    figure: ellipse
    answer: 18
    unit: AU
    tolerance: 0
    hint: The Sun lies on the long axis, between the two ends.
    why: The two distances add up to the long axis, so 20 − 2 = 18 AU. The Sun is far from the centre of so stretched an orbit.
  sweep:
    text: Kepler also found the rule for speed. The line from the Sun to the orbiting body sweeps out **equal areas in equal times**. This comet takes 12 years to go round. Each wedge is one year's travel, and all of the wedges have the same area.
    figure:
      alt: A comet on an ellipse, with a shaded wedge for one year of its motion. A slider picks one of its 12 years. The comet is closest to the Sun in the middle of year 1. Near the Sun the wedge is short and wide, and far away it is long and thin.
      drawing:
        height: 220
        sliders:
          year: { label: Year, min: 1, max: 12, step: 1, value: 1 }
        let:
          startMean: (year - 1.5)*pi/6
          endMean: (year - 0.5)*pi/6
          startGuess: startMean + 0.6*sin(startMean)/sqrt(1.36 - 1.2*cos(startMean))
          endGuess: endMean + 0.6*sin(endMean)/sqrt(1.36 - 1.2*cos(endMean))
          start: startGuess - (startGuess - 0.6*sin(startGuess) - startMean)/(1 - 0.6*cos(startGuess))
          end: endGuess - (endGuess - 0.6*sin(endGuess) - endMean)/(1 - 0.6*cos(endGuess))
        svg: |
          <rect width=320 height=220 rx=12 fill="#101833"/><ellipse cx=160 cy=110 rx=125 ry=100 fill=none stroke="#56618A" sw=1.5/>
          <path d="M85 110L{160-125*cos(start)} {110+100*sin(start)}A125 100 0 0 0 {160-125*cos(end)} {110+100*sin(end)}Z" fill="#3FA7D6" opacity=0.7/>
          <circle cx=85 cy=110 r=8 fill="#FFC53D"/><circle cx={160-125*cos(end)} cy={110+100*sin(end)} r=5 fill=white/>
  distances:
    sort: Order these years by the distance that the comet travels along its orbit.
    figure: sweep
    answer: [Year 7, Year 10, Year 2, Year 1]
    ends: [Shortest, Longest]
    hint: Compare the curved edges of the wedges.
    why: A short wedge must be wide to have the same area. The comet gains speed all the way in as it falls towards the Sun, and loses it climbing out.
  ends:
    text: At each end of the orbit, a brief wedge is a thin triangle. Its area is half the distance from the Sun times the distance travelled. The areas are equal, so distance times speed is the same at both ends.
    formula: r_\text{near}\,v_\text{near} = r_\text{far}\,v_\text{far}
    spoken: r times v at the near end equals r times v at the far end
  slow-end:
    gap: Halley's comet passes perihelion, 0.6 AU from the Sun, at about 54 km/s. At aphelion, 35 AU out, it moves at about ___ km/s.
    answer: 0.9
    wrong: [0.015, 7, 54]
    hint: By what factor has its distance grown?
    why: It is about 60 times as far away, so it moves about 60 times more slowly.
  short-season:
    tap: Earth is closest to the Sun in early January. The equinoxes, in March and September, lie on exactly opposite sides of the Sun. Which stretch takes fewer days?
    answer: September to March
    wrong:
      March to September: That half includes aphelion, where Earth moves most slowly.
      Neither, as each is half a turn: The angles are equal, but the areas swept out are not.
    hint: In which half does Earth move faster?
    why: September to March takes about 179 days, and March to September 186. You can check Kepler's law with a calendar.
