takeaway: Runny magma lets its gas escape and spreads into broad shields, while sticky magma traps gas, explodes and builds steep cones.
keywords: [volcano, lava, magma, eruption, shield, composite, Hawaii, Fuji, ash, pyroclastic flow]
steps:
  two-eruptions:
    title: Watch or run?
    icon: volcano
    text: When Kīlauea in Hawaii erupts, crowds often come to watch. When Pinatubo in the Philippines erupted in 1991, it blasted ash 35 km high and cooled the whole planet. Both were fed by melted rock, or **magma**. What powers the blast?
    reveal: "**Gas**, mostly steam. It fizzes out of rising magma like bubbles from an opened bottle."
  stickiness:
    text: What matters is whether the bubbles can get out. Magma with little **silica**, the main ingredient of glass, is runny, so gas slips free and lava flows far. More silica makes it stiff. Gas is trapped until it shatters the magma into ash, and any lava piles up near the vent.
    figure:
      alt: With 50% silica, a volcano is low and wide, with long lava flows. As silica rises it becomes steep, its flows shorten and from about 57% a tall ash cloud appears.
      caption: A sketch of the trend, for magma that holds plenty of gas.
      drawing:
        height: 220
        sliders:
          silica: { label: Silica, min: 48, max: 68, step: 2, value: 50, unit: "%" }
        let:
          stiffness: (silica-48)/20
          halfWidth: 154-62*stiffness
          summitY: 152-62*stiffness
          bend: 0.5-0.12*stiffness
          bendY: summitY+(180-summitY)*(0.2+0.5*stiffness)
        readouts: { Gas: "{silica < 57 ? 'escapes easily' : 'is trapped, then bursts out'}" }
        svg: |
          <rect x=4 y=180 w=312 h=38 fill=brown-soft/>
          <g if="silica > 56" fill=grey-mid><path d="M155 {summitY}L144 {summitY-54*stiffness}H176L165 {summitY}Z"/><repeat n=7><circle cx={160+(i-3)*17*stiffness} cy={summitY-56*stiffness-10*noise(i)} r={(22-2.5*abs(i-3))*stiffness}/></repeat></g>
          <path d="M{160-halfWidth} 180Q{160-halfWidth*bend} {bendY} 152 {summitY}H168Q{160+halfWidth*bend} {bendY} {160+halfWidth} 180Z" fill=brown-mid/>
          <curve x="(1-t)^2*166+2*t*(1-t)*(160+halfWidth*bend)+t^2*(160+halfWidth)" y="(1-t)^2*summitY+2*t*(1-t)*bendY+t^2*180" to="1-0.85*stiffness" stroke=red-mid sw={4+4*stiffness}/>
          <rect x=155 y={summitY} w=10 h={196-summitY} fill=red-mid/><ellipse cx=160 cy=201 rx=40 ry=13 fill=red-mid/>
          <repeat n={2+round(6*stiffness)}><circle cx={158+4*noise(i)} cy={summitY+8+i*10} r=2.5 fill=white/></repeat>
          <repeat n=5><circle cx={148+i*6} cy={summitY-16+abs(i-2)*5} r=2.5 fill=red-mid if="silica < 57"/></repeat>
  flows:
    sort: Three lavas pour onto the same slope. Order them by how far they are likely to flow.
    figure: stickiness
    answer: ["Dacite, 66% silica", "Andesite, 58% silica", "Basalt, 50% silica"]
    ends: [Shortest, Furthest]
    hint: Watch the red flow as you change the silica.
    why: Silica links up into chains that stiffen the melt. Basalt can run for tens of kilometres, while dacite may barely leave the vent.
  shapes:
    text: So you can read a volcano's habits from its outline. Thousands of thin, runny flows build a broad **shield volcano**. Layers of ash and stiff lava build a steep **composite volcano**. These mostly stand above sinking plates, which supply their magma with extra water.
    figure:
      alt: At one scale, Mauna Loa is a very wide, gentle dome 4.2 km high. Fuji is almost as high, at 3.8 km, but far narrower, with a pointed top.
      caption: Height above the sea, stretched three times for both.
      drawing:
        height: 126
        svg: |
          <path d="M4 82C60 72 84 50 120 50S180 72 236 82Z" fill=brown-mid/><path d="M236 82Q266 76 274 53h4Q286 76 316 82Z" fill=grey-mid/><rect x=4 y=82 w=312 h=6 fill=blue-mid/>
          <text x=120 y=28 bold>Shield</text><text x=274 y=28 bold>Composite</text><text x=120 y=106>Mauna Loa, 4.2 km</text><text x=272 y=106>Fuji, 3.8 km</text>
  quiet-cone:
    tap: A steep volcano, built from thick layers of ash, has been silent for 400 years. What should the town below plan for?
    answer: A violent eruption
    wrong:
      Slow rivers of lava: Those would have built a broad, gentle mountain with little ash.
      Nothing, as it is extinct: Pinatubo had been quiet for about 500 years before 1991.
      Only harmless puffs of steam: Each layer of ash records a past explosion.
    hint: The mountain is made of its own past eruptions.
    why: Steep sides and ash mean sticky, gassy magma. Such volcanoes often rest for centuries between eruptions.
  hazards:
    text: Lava destroys buildings but can usually be avoided on foot. The great killer is the **pyroclastic flow**, an avalanche of scorching gas and ash that moves at 100 km/h or more. Ash mixed with rain or melted snow also makes mudflows, which can bury towns far down a valley.
  minutes:
    estimate: A pyroclastic flow races down a volcano at 120 km/h. How long does it take to reach a village 8 km away?
    answer: 4
    unit: minutes
    tolerance: 0.05
    hint: How far does it go in one minute?
    why: It covers 2 km a minute, so it arrives in 4. The only protection is to leave before the eruption.
  warnings:
    text: Luckily, magma rarely rises without giving itself away. At Pinatubo, scientists read the signs and had the area cleared in time, saving at least 5,000 lives.
    icon: satellite-antenna
  signs:
    match: Match each warning sign at a volcano to its cause.
    answer:
      Swarms of tiny earthquakes: Rock is cracking as magma forces a path
      The slopes tilt outwards: The mountain is swelling as it fills
      A growing smell of sulphur: Gas is fizzing out near the surface
    hint: One sign is felt, one is measured by its shape and one is in the air.
    why: Rising magma must break rock, take up room and lose gas. When all three signs increase together, an eruption may be close.
