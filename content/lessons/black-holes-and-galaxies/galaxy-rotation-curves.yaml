takeaway: The outskirts of galaxies orbit too fast for their visible matter, which points to a large halo of unseen mass.
keywords: [dark matter, rotation curve, galaxy, Vera Rubin, halo, missing mass, orbital speed, spiral]
steps:
  expectation:
    title: The edges go too fast
    icon: cyclone
    text: Neptune moves more slowly than Earth, because it is farther from the Sun's mass. A galaxy's light is concentrated towards its centre, so its outer stars should be slow too. In the 1970s, Vera Rubin, Kent Ford and radio astronomers measured the outskirts. What did they find?
    reveal: The speeds **did not drop**, even far beyond the visible edge.
  weigh:
    text: Doppler shifts give the speed of orbiting gas at each radius. A graph of those speeds is a **rotation curve**. Each point on it is a weighing. Treating the galaxy as roughly round, it gives the mass inside that orbit.
    formula: M(r) = \frac{v^2\, r}{G}
    symbols: { M: mass inside radius r, v: orbital speed there }
    spoken: the mass inside r equals v squared times r over G
  flat:
    estimate: Gas 30,000 light-years from a galaxy's centre orbits a mass of 100 billion Suns. Gas at 120,000 light-years moves just as fast. What mass does it orbit?
    answer: 400
    unit: billion Suns
    tolerance: 0.03
    hint: With the speed fixed, how does the enclosed mass depend on radius?
    why: Four times the radius means four times the mass. Three quarters of it lies in a region that gives out very little light.
  halo:
    text: Stars and gas alone predict the dashed curve. To reach the measurements, add a round **halo** of matter that neither shines nor blocks light. It is called **dark matter**.
    figure:
      alt: Measured speeds stay near 200 kilometres per second out to 100,000 light-years, while the curve for visible matter falls to about 110. A slider adds dark matter and lifts the end of the curve, to 154 with as much dark matter as visible, 188 with twice as much and 217 with three times as much.
      caption: An example galaxy.
      plot:
        sliders:
          dark: { label: Dark ÷ visible mass, min: 0, max: 5, step: 0.5, value: 0.5 }
        x: { min: 0, max: 105, step: 25, title: Radius (thousand light-years) }
        y: { min: 0, max: 300, step: 100, title: Speed (km/s) }
        series:
          - { y: 1100*x/(x^2 + 144)^0.75, color: grey, dashed: true }
          - { y: sqrt(1210000*x^2/(x^2 + 144)^1.5 + dark*13700*x^2/(x^2 + 1600)), color: purple }
          - { points: [[6, 137], [15, 208], [28, 209], [42, 210], [56, 204], [70, 207], [85, 203], [100, 204]], line: false, dots: true, color: orange }
  fit:
    gap: To fit this galaxy's measured speeds, it needs about ___ times as much dark matter as visible matter.
    figure: halo
    answer: 2.5
    wrong: [0.5, 1, 5]
    hint: Adjust the slider until the solid curve passes through the dots.
    why: That counts only the region that was measured. Haloes reach much farther, and in all they usually outweigh the stars ten times or more.
  shapes:
    match: Match each arrangement of mass to the way that orbital speed changes with radius.
    formula: weigh
    answer:
      Nearly all of it at the centre: Falls
      Enclosed mass in proportion to radius: Stays level
      The same density everywhere: Rises
    hint: Speed squared is proportional to the enclosed mass divided by the radius.
    why: With fixed mass, v falls as 1/√r. With uniform density, the mass grows as r³, so v grows in step with r. A flat curve lies in between.
  bullet:
    text: Could our law of gravity be wrong instead? Some researchers pursue that. But in the Bullet Cluster, two clusters of galaxies have passed through each other. Their hot gas, which is most of the ordinary matter, collided and lagged behind. Bent light shows that most of the **mass** sailed on.
    figure:
      alt: Two pink clouds of hot gas lie near the centre. Two blue regions, where most of the mass is, lie farther out on each side, around the galaxies.
      caption: A sketch of the Bullet Cluster.
      drawing:
        height: 170
        svg: |
          <defs><radialGradient id=mass><stop offset=0.3 stop-color="#4F7BFF" stop-opacity=0.85/><stop offset=1 stop-color="#4F7BFF" stop-opacity=0/></radialGradient><radialGradient id=gas><stop offset=0.3 stop-color="#FF5C9A"/><stop offset=1 stop-color="#FF5C9A" stop-opacity=0/></radialGradient></defs>
          <rect width=320 height=170 rx=12 fill="#0B1024"/><circle cx=72 cy=76 r=62 fill="url(#mass)"/><circle cx=254 cy=76 r=48 fill="url(#mass)"/><ellipse cx=132 cy=76 rx=38 ry=52 fill="url(#gas)"/><ellipse cx=200 cy=76 rx=30 ry=26 fill="url(#gas)"/>
          <repeat n=22><ellipse cx={(i < 14 ? 46 : 230)+50*noise(i)} cy={48+56*noise(i+40)} rx=2.6 ry=1.6 fill="#FFF0C8"/></repeat>
          <g bold><text x=66 y=150 color="#9DB8FF">Mass</text><text x=164 y=150 color="#FF9CC2">Hot gas</text><text x=258 y=150 color="#9DB8FF">Mass</text></g>
  what-it-shows:
    tap: When two galaxy clusters collide, their gas is slowed, but most of their mass passes straight through. What does that suggest about dark matter?
    answer: It hardly bumps into anything
    wrong:
      It is just gas that is too cold to shine: Gas of any temperature would have been caught in the crash.
      It is not affected by gravity: Gravity is how we find it, and what gathers it into clusters.
    hint: What slowed the gas down?
    why: Dark matter has mass, but passes through gas and through itself. It is probably an unknown kind of particle, though none has yet been detected in a laboratory.
