takeaway: Light changes direction when it crosses at a slant into a material where its speed is different, so underwater things are not where they seem.
keywords: [refraction, bending light, water, straw, glass, refractive index, swimming pool, optical fibre]
steps:
  straw:
    title: Broken at the waterline
    text: A straw in a glass of water seems to kink at the surface. Pull it out and it is straight, so it must be the light that bends. What could water do to light to make it turn?
    reveal: "**Slow it down.** Light crosses water at only three-quarters of its speed in air."
    icon: cup-with-straw
  wavefronts:
    text: Picture rows of marchers crossing at a slant from road into mud. One end of each row slows first, so the row swings round. The crests of a light wave do the same. This is **refraction**. On slowing, light turns towards the **normal**, the line square to the surface.
    figure:
      alt: A beam of light enters water from air. Its crests are closer together in the water, and the beam runs nearer to the upright normal. At 20 degrees in air it continues at 15, and at 60 degrees it continues at 41.
      drawing:
        height: 220
        sliders:
          incidence: { label: Angle in air, min: 0, max: 70, step: 5, value: 50, unit: ° }
        let: { refracted: deg(asin(sind(incidence)/1.333)), airRun: 106*tand(incidence), waterRun: 106*tand(refracted) }
        readouts: { Angle in water: '{round(refracted)}°', Turned by: '{incidence-round(refracted)}°' }
        svg: |
          <rect x=0 y=110 w=320 h=106 fill=blue-soft/>
          <text x=304 y=94 anchor=end bold>Air, fast</text><text x=14 y=128 anchor=start bold color=blue>Water, slow</text>
          <clipPath id=air><path d="M126 110h68l{-airRun} -106h-68Z"/></clipPath>
          <clipPath id=water><path d="M126 110h68l{waterRun} 106h-68Z"/></clipPath>
          <path d="M{126-airRun} 4h68L194 110l{waterRun} 106h-68L126 110Z" fill=yellow-mid opacity=0.35/>
          <g clip-path=url(#air)><g transform="translate(160 110) rotate({-incidence})"><repeat n=12><path d="M-40 {20-20*i}h80" color=orange/></repeat></g></g>
          <g clip-path=url(#water)><g transform="translate(160 110) rotate({-refracted})"><repeat n=13><path d="M-40 {15*i-15}h80" color=orange/></repeat></g></g>
          <path d="M160 8V212" color=muted dashed sw=1.2/>
          <arrow d="M{160-96*sind(incidence)} {110-96*cosd(incidence)}L160 110L{160+96*sind(refracted)} {110+96*cosd(refracted)}" sw=2.5/>
  head-on:
    tap: A ray shines straight down into a pond, along the normal. What happens as it enters the water?
    figure: wavefronts
    answer: It slows but does not turn
    wrong:
      It slows and turns: Turning needs one end of a crest to arrive first. Here both ends arrive together.
      It neither slows nor turns: Look at the spacing of the crests. The water slows light at every angle.
      It turns but keeps the same speed: Without a change of speed, nothing would make it turn.
    hint: Set the angle to zero, and look at both the direction and the crests.
    why: The whole of each crest enters at once and slows together, so nothing swings it round.
  index:
    text: A material's **refractive index** says how many times slower light goes in it than in empty space. Air's is almost exactly 1 and water's is 1.33. The bigger the change of index at a surface, the sharper the bend.
    formula: n = \frac{c}{v}
    symbols: { n: refractive index, c: 'speed of light in empty space, 300,000 km/s', v: speed in the material }
    spoken: the refractive index equals the speed of light in empty space divided by its speed in the material
  bends:
    sort: A ray meets each of these boundaries at 40° from the normal. Order them by how much it bends.
    text: The refractive index is 1 for air, 1.33 for water, 1.5 for glass and 2.4 for diamond.
    answer: [Water into glass, Air into water, Air into glass, Air into diamond]
    ends: [Least, Most]
    hint: What matters is how different the two sides are.
    why: From water to glass the speed hardly changes, which is why a glass is hard to see in a full sink. In an oil of the same index, it vanishes.
  fish:
    text: Light leaving the water speeds up, and bends *away* from the normal. Your eye traces it back in a straight line, to a point that is too high. The underwater half of a straw is lifted in this way. From directly above, things appear at three-quarters of their true depth.
    figure:
      alt: A ray from a fish bends at the surface, away from the upright, and reaches an eye. A dashed line continues the ray straight back to a faint fish above the real one.
      drawing:
        height: 216
        svg: |
          <rect x=4 y=76 w=312 h=136 rx=6 fill=blue-soft/>
          <path d="M118 34V126" color=muted sw=1 dashed/>
          <icon name=eye x=30 y=20 size=30/>
          <icon name=fish x=208 y=182 size=40/><icon name=fish x=208 y=131 size=40 opacity=0.4/>
          <path d="M118 76L192 126" color=orange dashed sw=1.5/>
          <arrow d="M194 172L118 76L46 28" color=orange sw=3/>
          <text x=236 y=131 anchor=start color=muted bold>Seems here</text><text x=236 y=182 anchor=start bold>Is here</text>
  pool:
    estimate: Seen from above, water appears to have three-quarters of its true depth. A clear pool in Yucatán looks 1.5 m deep. How deep is it really?
    answer: 2
    unit: m
    tolerance: 0.04
    hint: The true depth must be the larger number.
    why: 1.5 m is three-quarters of 2 m. Water that looks shallow enough to stand in can be well over your head.
  archerfish:
    gap: An archerfish looks up at a slant towards a beetle on a leaf. Light from the beetle bends towards the normal as it enters the water. So the beetle looks ___ than it really is.
    answer: higher
    wrong: [lower, no higher or lower]
    hint: The ray is steeper under water. Extend that part straight back into the air.
    why: Tracing the steeper ray backwards leads to a point above the beetle. Archerfish allow for this, and still knock insects down with a jet of water.
  fibre:
    text: If light inside glass meets the surface at a glancing enough angle, it cannot bend far enough to get out, and all of it reflects. This **total internal reflection** traps light inside the hair-thin glass fibres that carry the internet under the oceans.
    icon: globe-with-meridians
