takeaway: A star forms when a cold, dense clump of gas collapses under its own gravity and heats up until fusion begins.
keywords: [star formation, nebula, molecular cloud, protostar, gravity, collapse, brown dwarf, Orion, star birth]
steps:
  emu:
    title: The dark shapes in the Milky Way
    icon: milky-way
    text: Many Aboriginal Australian peoples see a great emu in the dark patches of the Milky Way. Those patches are clouds of gas and dust, at about −260 °C. Few places are colder. Why are stars born there, of all places?
    reveal: Warm gas pushes back. Only in **cold** gas is the pressure weak enough for gravity to win.
  contest:
    text: In these **molecular clouds**, each clump is a contest. Gravity pulls inwards, and is stronger if more mass is packed into the same space. The jostling of the molecules pushes outwards, and is stronger if they are warmer. This clump has a fixed width.
    figure:
      alt: A round clump of gas with inward arrows for gravity and outward arrows for pressure. Sliders set its mass and temperature, and a read-out says whether it collapses. That takes 2 Suns at 10 K and 4 Suns at 20 K.
      caption: A simple model of a clump about half a light-year wide.
      drawing:
        height: 220
        sliders:
          mass: { label: Mass in Suns, min: 1, max: 10, step: 1, value: 3 }
          temperature: { label: Temperature, min: 10, max: 50, step: 10, value: 20, unit: K }
        readouts: { The clump: "{mass > 0.19*temperature ? 'collapses' : 'holds up'}" }
        svg: |
          <defs><radialGradient id=gas><stop offset=0 stop-color="#B07AD0"/><stop offset=1 stop-color="#101833"/></radialGradient></defs>
          <rect width=320 height=220 rx=12 fill="#101833"/><text x=10 y=16 anchor=start color="#6CD4FF" bold>Gravity</text><text x=310 y=16 anchor=end color="#FFB36B" bold>Pressure</text>
          <circle cx=160 cy=112 r=100 fill="url(#gas)" opacity={0.4+mass*0.06}/>
          <repeat n=6><g transform="translate(160 112) rotate({i*60})"><arrow from={66+mass*4},0 to=58,0 color="#6CD4FF" sw=2.5/><arrow from={46-temperature*0.76},0 to=54,0 color="#FFB36B" sw=2.5/></g></repeat>
  least-mass:
    gap: At 30 K, the lightest clump on this slider that collapses has ___ times the Sun's mass.
    figure: contest
    answer: 6
    accept: [six]
    hint: Set the temperature, then add mass until the read-out changes.
    why: It takes 6 Suns at 30 K, but only 2 at 10 K. Dust helps stars to form by shading the gas from starlight.
  which-first:
    sort: These clumps all have the same mass. Order them by how readily they collapse.
    answer: [100 K and 5 light-years wide, 10 K and 5 light-years wide, 10 K and half a light-year wide]
    ends: [Least readily, Most readily]
    hint: Gravity is stronger when the same matter is closer together.
    why: Cold weakens the push, and compactness strengthens the pull. A shock wave that squeezes a cloud can tip it over the edge.
  collapse:
    text: Falling gas gains speed, and its collisions turn that into heat. Once the centre is too dense for heat to escape easily, it glows as a **protostar**, powered by gravity. Any slight spin speeds up as the clump shrinks, and spreads the leftovers into a disc.
    figure:
      alt: A clump of gas shrinks, then forms a glowing protostar inside a disc with two jets, and finally becomes a star with planets.
      caption: Not to scale.
      drawing:
        height: 160
        svg: |
          <defs><radialGradient id=gas><stop offset=0 stop-color="#B07AD0"/><stop offset=1 stop-color="#101833"/></radialGradient></defs>
          <rect width=320 height=160 rx=12 fill="#101833"/><circle cx=54 cy=70 r=48 fill="url(#gas)"/><repeat n=4><g transform="rotate({45+i*90} 54 70)"><arrow from=94,70 to=72,70 color=white sw=1.2/></g></repeat>
          <path d="M160 70L153 14H167ZM160 70L153 126H167Z" fill="#6CD4FF" opacity=0.7/><ellipse cx=160 cy=70 rx=46 ry=13 fill="#8A4F3A"/><ellipse cx=160 cy=70 rx=26 ry=7 fill="#D9813F"/><circle cx=160 cy=67 r=8 fill="#FFB070"/>
          <g fill=none stroke="#56618A" sw=1><ellipse cx=268 cy=70 rx=42 ry=16/><ellipse cx=268 cy=70 rx=26 ry=10/></g><circle cx=268 cy=69 r=7 fill="#FFF0B8"/><circle cx=294 cy=70 r=2 fill="#6CB4FF"/><circle cx=240 cy=82 r=3 fill="#E2BE94"/>
          <g color=white><text x=54 y=142>Clump</text><text x=160 y=142>Protostar</text><text x=268 y=142>Star</text></g>
  heat-source:
    tap: A protostar can outshine the Sun before any hydrogen fusion has begun in it. Where does the energy come from?
    answer: Matter falling inwards
    wrong:
      Hydrogen burning in oxygen: There is far too little oxygen, and chemical energy is far too weak.
      Heat stored in the original cloud: The cloud began only about ten degrees above absolute zero.
    hint: Think of what drives a hydroelectric power station.
    why: Anything that falls releases energy. A Sun's worth of gas falling together releases enough to shine for millions of years.
  ignition:
    text: The shrinking goes on until the core reaches about 10 million K. Hydrogen then fuses fast enough to replace the heat that leaks away, and the star settles. Below about 8% of the Sun's mass, the core never gets hot enough. The result is a slowly fading **brown dwarf**.
  jupiters:
    estimate: A star needs at least 8% of the Sun's mass. Jupiter has 0.1% of the Sun's mass. How many Jupiters would it take to make a star?
    answer: 80
    unit: Jupiters
    tolerance: 0.05
    hint: How many times does one share fit into the other?
    why: 8 ÷ 0.1 = 80. Jupiter has the right ingredients, but it was never close.
  sun-birth:
    timeline: Order the stages in the birth of a star like the Sun.
    answer:
      A cold clump begins to shrink: 0 years
      A warm centre glows, hidden in dust: 100,000 years
      The dust clears from a still shrinking star: 3 million years
      Fusion halts the shrinking: 40 million years
    hint: The centre gets steadily denser and hotter.
    why: The times are rough. The early stages are hidden from ordinary telescopes, but infrared light gets through the dust.
