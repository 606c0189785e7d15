takeaway: Any mass squeezed inside about 3 km for each solar mass becomes a black hole, from which not even light can return.
keywords: [black hole, event horizon, Schwarzschild radius, escape velocity, light, point of no return, gravity, density]
steps:
  swap:
    title: If the Sun became a black hole
    icon: hole
    text: Suppose that the Sun were replaced tonight by a black hole of the same mass. How long would it take to suck the Earth in?
    reveal: It **never would**. We would freeze, but our orbit would not change. A black hole's gravity is extreme only because you can get so close to all of its mass.
  squeeze:
    text: Escaping from the Sun's surface takes 618 km/s. Squeeze the same mass smaller, and the surface lies deeper in its gravity well. Here the Sun has already been crushed to the size of a city. Keep going.
    figure:
      alt: Escape velocity for one solar mass rises as the radius shrinks, until it reaches the speed of light. A slider sets the radius.
      plot:
        sliders:
          radius: { label: Radius, min: 3, max: 30, step: 1, value: 24, unit: km }
        readouts: { Escape velocity: '{round(100*sqrt(3/radius))}% of light speed' }
        x: [0, 30, Radius (km)]
        y: { min: 0, max: 125, ticks: [0, 25, 50, 75, 100], unit: '%', title: Escape velocity }
        series: [{ y: 100*sqrt(3/x), from: 3, color: purple }]
        guides: [{ y: 100, label: Speed of light }]
        points: [{ x: radius, y: 100*sqrt(3/radius), color: orange }]
  half-light:
    gap: For one solar mass, the escape velocity is half the speed of light at a radius of ___ km.
    figure: squeeze
    answer: 12
    accept: [twelve]
    hint: Move the slider until the read-out is 50%.
    why: Half the speed means four times the critical radius. That is about the size of a neutron star, which is not far from being a black hole.
  horizon:
    text: Setting the escape velocity equal to c gives the **Schwarzschild radius**. Einstein's theory gives the same formula with a stronger meaning. Light does not rise and fall back. Inside this boundary, the **event horizon**, every possible path leads inwards, so no rocket or rope can help.
    formula: r_s = \frac{2GM}{c^2} \approx 3\ \text{km} \times \frac{M}{M_\text{Sun}}
    spoken: r s equals two G M over c squared, about three kilometres for each solar mass
    figure:
      alt: Flashes of light spread as circles from points near a black hole. Far away, the circle is centred on its point. Nearer, it is dragged inwards. At the horizon, no part of the circle gets outside.
      caption: Each ring is a flash of light, a moment after leaving its dot.
      drawing:
        height: 170
        svg: |
          <rect width=320 height=170 rx=12 fill="#1D2850"/><circle cx=84 cy=85 r=72 fill=black stroke=white dashed sw=1.2/><text x=180 y=24 color=white>Horizon</text>
          <g fill=none stroke="#FFD76A"><circle cx=284 cy=85 r=16/><circle cx=212 cy=85 r=16/><circle cx=140 cy=85 r=16/><circle cx=84 cy=52 r=16/></g>
          <g fill=white><circle cx=287 cy=85 r=2.5/><circle cx=221 cy=85 r=2.5/><circle cx=156 cy=85 r=2.5/><circle cx=84 cy=29 r=2.5/></g>
  earth:
    estimate: One solar mass has a Schwarzschild radius of 3 km. Earth has 1/333,000 of that mass. To what radius must Earth be squeezed to become a black hole?
    answer: 9
    unit: mm
    tolerance: 0.05
    hint: The radius is proportional to mass, and a kilometre is a million millimetres.
    why: 3,000,000 mm ÷ 333,000 = 9 mm, the size of a marble. Nothing in nature is known to squeeze a planet so far.
  which-is:
    tap: The Schwarzschild radius is 3 km for each solar mass. Which of these must be a black hole?
    answer: 10 Suns within a radius of 25 km
    wrong:
      2 Suns within a radius of 12 km: This is the densest, but it is still twice its critical radius of 6 km.
      1,000 Suns within a radius of 9,000 km: This is the heaviest, but its critical radius is only 3,000 km.
    hint: Work out the critical radius for each mass.
    why: Ten Suns have a horizon at 30 km, so this mass lies inside it. What counts is mass divided by radius.
  not-dense:
    text: That has an odd result. Double a black hole's mass and its radius doubles, so a ball of that size has eight times the volume. The bigger the mass, the **less** it needs to be compressed. Several billion Suns would form a black hole at about the density of air.
  compress:
    sort: Order these masses by the density that they must reach to become black holes.
    answer: [A billion stars, One heavy star, The Earth, A mountain]
    ends: [Lowest density, Highest density]
    hint: The volume inside the critical radius grows as the cube of the mass.
    why: The density needed falls as one over the mass squared. That is why collapsing stars make black holes and collapsing mountains do not.
