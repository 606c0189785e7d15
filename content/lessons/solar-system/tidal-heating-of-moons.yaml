takeaway: A moon on an oval orbit is flexed by its planet's changing pull, and the friction can power volcanoes or keep an ocean liquid.
keywords: [Europa, Io, Enceladus, tidal heating, ocean, ice, moons of Jupiter, volcanoes, resonance]
steps:
  io:
    title: Too small to be so hot
    icon: volcano
    text: Our Moon's volcanoes died long ago, because small worlds cool quickly. Jupiter's moon Io is almost the same size, and five times as far from the Sun. It has about 400 active volcanoes. What keeps it hot?
    reveal: It is being **kneaded**. Bend a paper clip back and forth, and it warms up in the same way.
  flex:
    text: Jupiter pulls harder on a moon's near side than on its far side, which stretches the moon. If the orbit is oval, the stretch grows and shrinks on every lap, and friction inside makes heat. This is **tidal heating**. Send the moon round, then try a circular orbit.
    figure:
      alt: A stretched moon orbits Jupiter. One slider moves it round its orbit, and another makes the orbit circular or oval. A read-out gives the stretch.
      caption: The oval and the stretch are greatly exaggerated.
      drawing:
        height: 230
        sliders:
          angle: { label: Position, min: 0, max: 360, step: 15, value: 0, unit: ° }
          oval: { label: Orbit, stages: [Circle, Oval], value: 1 }
        let: { ecc: 0.25*oval, reach: 90*(1 - ecc^2)/(1 + ecc*cosd(angle)), pull: (90/reach)^3 }
        readouts: { Stretch: '{fixed(pull, 1)}' }
        svg: |
          <rect width=320 height=230 rx=12 fill="#101833"/><circle cx=170 cy=115 r=28 fill="#EBD5B3"/><path d="M147 105h46M146 122h48" stroke="#B9825A" sw=6/>
          <ellipse cx={170-90*ecc} cy=115 rx=90 ry={90*sqrt(1-ecc^2)} fill=none stroke="#56618A" sw=1.5/>
          <ellipse transform="translate(170 115) rotate({-angle})" cx={reach} rx={12*(1+0.3*pull)} ry={12/sqrt(1+0.3*pull)} fill="#F2D857"/>
  circle:
    tap: A moon always keeps one face towards its planet. Its orbit becomes a perfect circle. What happens to its tidal heating?
    figure: flex
    answer: It stops, since the stretch no longer changes
    wrong:
      It stops, since the moon is not stretched: The moon is still stretched, but by a fixed amount.
      It continues, since the planet still pulls: A paper clip that is held bent does not get any warmer.
    hint: Choose the circle, and watch the read-out through one lap.
    why: Friction needs movement. A steady stretch makes no heat, however strong it is.
  rhythm:
    text: Left alone, Io's orbit would have become circular long ago. But it keeps time with two other moons. For each lap of Ganymede, Europa makes two and Io makes four. Their tugs repeat at the same places, like pushes on a swing, and keep the orbits slightly oval.
  laps:
    estimate: Io makes four laps of Jupiter in the time that Europa makes two. Io's lap takes 42.5 hours. How long does Europa's take?
    answer: 85
    unit: hours
    tolerance: 0.03
    hint: Fewer laps in the same time means longer laps.
    why: Europa takes twice as long, 85 hours. So it is squeezed and released about twice a week.
  three-moons:
    match: Tidal heating fades quickly with distance. Match each of Jupiter's moons to its surface.
    answer:
      Io, 420,000 km out: Lakes of lava
      Europa, 670,000 km out: Young, cracked ice
      Callisto, 1,880,000 km out: Ancient ice, full of craters
    hint: The more heat inside, the faster a surface is renewed.
    why: Io is heated enough to melt rock. Europa gets enough to keep its ice shifting. Callisto is hardly flexed, and has changed little for billions of years.
  ocean:
    text: Europa's gentler warmth appears to keep an **ocean** liquid beneath its ice. A passing spacecraft found that the moon disturbs Jupiter's magnetic field just as a layer of salt water would. It may hold twice as much water as all of Earth's seas.
    figure:
      alt: A slice of Europa. A cracked shell of ice, perhaps 20 kilometres thick, lies over an ocean perhaps 100 kilometres deep, above a floor of rock.
      caption: The thicknesses are uncertain.
      drawing:
        height: 190
        svg: |
          <rect width=320 height=190 fill="#101833"/><path d="M0 40Q160 4 320 40V190H0Z" fill="#E3F1F7"/><path d="M0 64Q160 28 320 64V190H0Z" fill="#1F66A8"/><path d="M0 168Q160 136 320 168V190H0Z" fill="#7A5238"/>
          <path d="M50 31l5 9l-4 6l4 8M262 30l-4 9l5 6l-3 8M286 34l2 12" fill=none stroke="#A9714B"/>
          <text x=160 y=35 color=black bold>Ice, 20 km</text><text x=160 y=98 color=white bold>Salt water, 100 km</text><text x=160 y=172 color=white bold>Rock</text>
          <arrow d="M56 152q-8 -14 0 -26t0 -30" color="#FFB36B"/><arrow d="M264 152q-8 -14 0 -26t0 -30" color="#FFB36B"/>
  enceladus:
    gap: Saturn's small moon Enceladus sprays water through cracks in its ice. If tides work those cracks, the spray should rise and fall once every ___.
    answer: lap around Saturn
    wrong: [lap around the Sun, day on Earth]
    hint: How often does the stretch go through its cycle?
    why: The Cassini spacecraft saw the plume brighten and fade with each 33-hour orbit. Liquid water, and perhaps a home for life, need not be near a star.
