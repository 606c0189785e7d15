takeaway: A planet swings its star around their shared centre of mass, and the resulting Doppler shift reveals the planet's year and minimum mass.
keywords: [radial velocity, wobble, Doppler shift, exoplanet, centre of mass, hot Jupiter, 51 Pegasi, planet mass]
steps:
  hammer:
    title: The Sun does not sit still
    icon: sun
    text: Swing a child around you, and you have to lean back and shuffle in a small circle yourself. Jupiter does the same to the Sun. Both orbit their shared balance point, the **centre of mass**. A star that wobbles is giving away a companion.
  doppler:
    text: The wobble shows in the star's light, which is crossed by sharp dark lines at known colours. While the star approaches, its waves are squeezed and the lines shift towards blue. While it recedes, they shift towards red. This **Doppler shift** measures motion along our line of sight only.
    figure:
      alt: A star and a planet circle a common centre, on opposite sides of it. Earth is below. As a slider turns them, dark lines in the star's spectrum slide towards red and then towards blue.
      caption: Triangles mark the unshifted lines. The effects are hugely exaggerated.
      drawing:
        height: 250
        sliders:
          angle: { label: Orbit, min: 0, max: 360, step: 15, value: 0, unit: ° }
        readouts: { Star: "{cosd(angle) > 0.1 ? 'receding' : cosd(angle) < -0.1 ? 'approaching' : 'moving sideways'}" }
        svg: |
          <defs><linearGradient id=rainbow><stop offset=0 stop-color="#6A4BE0"/><stop offset=0.25 stop-color="#38A8F0"/><stop offset=0.5 stop-color="#52D060"/><stop offset=0.72 stop-color="#FFD83D"/><stop offset=1 stop-color="#F0402F"/></linearGradient></defs>
          <rect width=320 height=250 rx=12 fill="#101833"/><g fill=none stroke="#56618A" sw=1><circle cx=160 cy=92 r=78/><circle cx=160 cy=92 r=22/></g><path d="M156 92h8m-4 -4v8" stroke=white sw=1/>
          <arrow from=282,140 to=282,184 color=white sw=1.5/><text x=282 y=128 color=white>To Earth</text><rect x=20 y=196 w=280 h=30 fill="url(#rainbow)"/><repeat n=3><path d="M{80+i*60+i*i*12} 230l-5 9h10Z" fill=white/></repeat>
          <g transform="rotate({-angle} 160 92)"><circle cx=182 cy=92 r=15 fill="#FFD76A"/><arrow from=182,75 to=182,52 color="#FFD76A"/><circle cx=82 cy=92 r=6 fill="#C9A27A"/></g>
          <repeat n=3><rect x={78+i*60+i*i*12+16*cosd(angle)} y=196 w=4 h=30 fill=black/></repeat>
  one-lap:
    timeline: A planet with an 8-day orbit has just passed in front of its star. Order what the star's spectral lines do next.
    figure: doppler
    answer: { Reach their greatest blueshift: Day 2, "Show no shift, with the planet behind": Day 4, Reach their greatest redshift: Day 6, "Show no shift, with the planet in front": Day 8 }
    hint: The star always moves the opposite way to its planet.
    why: After passing in front, the planet swings away from us, so the star swings towards us. When they line up with Earth, both move sideways and there is no shift.
  seesaw:
    text: The two bodies have equal and opposite momentum. We can estimate the star's mass from its light, and get the planet's speed from its period. So measuring the star's speed **weighs the planet**.
    formula: m_\text{planet}\,v_\text{planet} = M_\text{star}\,v_\text{star}
    spoken: the planet's mass times its speed equals the star's mass times its speed
  sun-speed:
    estimate: Jupiter orbits at 13 km/s, and the Sun is about 1,000 times as massive. How fast does Jupiter make the Sun move?
    answer: 13
    unit: m/s
    tolerance: 0.05
    hint: Equal momentum means that the heavier body is slower in proportion.
    why: 13,000 m/s ÷ 1,000 = 13 m/s, about the speed of city traffic. Earth moves the Sun at just 9 cm/s.
  pegasi:
    text: In 1995 Michel Mayor and Didier Queloz reported this wobble in the Sun-like star 51 Pegasi. It implied about half the mass of Jupiter, or more. The shock was the time axis. Here was a giant planet with a year of four days, far closer to its star than Mercury is to ours.
    figure:
      alt: The velocity of 51 Pegasi swings between plus and minus 56 metres per second every 4.2 days.
      caption: The curve that fits the measurements.
      plot:
        height: 180
        x: [0, 10, Days]
        y: { min: -80, max: 80, step: 40, title: Speed away from us (m/s) }
        series: [{ y: 56*sin(2*pi*x/4.23), color: purple }]
  twins:
    gap: Two identical stars wobble with the same period, and we see both orbits edge-on. One reaches 10 m/s and the other 40 m/s. The second planet has ___ times the mass of the first.
    answer: 4
    accept: [four]
    hint: The same period around the same kind of star means the same planet speed.
    why: With everything else equal, the star's speed is proportional to the planet's mass.
  tilt:
    tap: An astronomer weighs a planet from its star's Doppler shift, assuming an edge-on orbit. The orbit is really tilted, closer to face-on. What is the true mass?
    answer: Greater than she calculated
    wrong:
      Less than she calculated: A tilt can only hide motion from us, never add to it.
      Just what she calculated: Motion across our view gives no Doppler shift, so she missed some.
    hint: How much of the star's motion is now towards or away from us?
    why: She saw only part of the wobble, so the method gives a minimum mass. If the planet also transits, the orbit must be edge-on, and we get its true mass and density.
