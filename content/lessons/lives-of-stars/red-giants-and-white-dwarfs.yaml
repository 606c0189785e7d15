takeaway: When its core runs out of hydrogen, the Sun will swell into a red giant, shed its outer layers and leave a cooling, Earth-sized white dwarf.
keywords: [red giant, white dwarf, end of the Sun, planetary nebula, helium fusion, death of a star, fate of Earth]
steps:
  empty:
    title: Running on empty
    icon: sunset
    text: In about five billion years, the Sun's core will have turned all of its hydrogen into helium. A fire dies down as its fuel runs out. What will the Sun do?
    reveal: Slowly grow over **2,000 times brighter**, and more than 100 times wider.
  shell:
    text: With no fusion to keep it up, the helium core shrinks and heats. That ignites the untouched hydrogen just outside it, in a **shell** that burns far more fiercely than the core did. The outer layers balloon out and cool. The star has become a **red giant**.
    figure:
      alt: Today the Sun fuses hydrogen in its core. As a red giant it has a small, idle helium core inside a bright fusing shell, within a huge envelope.
      caption: Not to scale. The giant's core is really far smaller.
      drawing:
        height: 200
        svg: |
          <circle cx=48 cy=104 r=32 fill="#FFC53D"/><circle cx=48 cy=104 r=11 fill="#FFF9E0"/><text x=48 y=152 bold>Today</text><label x=50 y=36 to=48,100 w=80>Core fuses hydrogen</label>
          <circle cx=218 cy=100 r=94 fill="#F08050"/><circle cx=218 cy=100 r=18 fill="#FFF9E0"/><circle cx=218 cy=100 r=9 fill="#5A6FB0"/><path d="M218 84V58M218 102V138" stroke=black sw=1/>
          <g color=black><text x=218 y=40>Shell fuses<br/>hydrogen</text><text x=218 y=148>Idle helium core</text></g>
  cooler-brighter:
    tap: As a red giant, the Sun's surface will be only about half as hot as it is now. Why will it scorch the planets?
    answer: Its surface area will be enormously larger
    wrong:
      Red light carries more heat than white: Each square metre of a cooler surface gives out less energy.
      It will have become much more massive: It gains no matter by swelling, and in fact loses some.
    hint: Luminosity depends on two things.
    why: Each square metre gives about a sixteenth as much, but there are tens of thousands of times as many of them.
  stages:
    text: At 100 million K the helium ignites, making carbon and oxygen, and the Sun shrinks for a while. When that runs out too, it swells again, and its loosely held outer layers drift away. The bare core lights them up as a **planetary nebula**, which has nothing to do with planets.
    figure:
      alt: The Sun is shown against the orbits of Mercury, Venus and Earth. A slider moves through five stages, and a read-out gives its radius.
      caption: Today's orbits. The real nebula is far larger.
      drawing:
        height: 220
        sliders:
          s: { label: Stage, stages: [Today, Red giant, Helium burning, Nebula, White dwarf], value: 1 }
        let: { radii: [1, 190, 10, 0.1, 0.01], tints: ['#FFF0B8', '#F08050', '#FFB860', '#CFDDFF', '#FFFFFF'], orbits: [39, 72, 100], names: [Mercury, Venus, Earth] }
        readouts: { Radius: 'about {radii[s]} × today' }
        svg: |
          <defs><radialGradient id=nebula><stop offset=0.1 stop-color="#101833"/><stop offset=0.55 stop-color="#2A8FA0"/><stop offset=0.78 stop-color="#C0604A"/><stop offset=1 stop-color="#101833"/></radialGradient></defs>
          <rect width=320 height=220 rx=12 fill="#101833"/><circle if="s == 3" cx=160 cy=110 r=108 fill="url(#nebula)"/><circle cx=160 cy=110 r="{max(s > 2 ? 0.9 : 1.6, radii[s]/2.15)}" fill={tints[s]}/>
          <g if="s == 4"><path d="M163 107L204 76" stroke="#56618A" sw=1/><rect x=196 y=14 w=112 h=62 rx=8 fill="#222D52"/><circle cx=228 cy=38 r=17 fill="#E8F0FF"/><circle cx=278 cy=38 r=12 fill="#3F8FE0"/><g color=white size=12><text x=228 y=66>Sun</text><text x=278 y=66>Earth</text></g></g>
          <repeat n=3><g if="s < 3"><circle cx=160 cy=110 r={orbits[i]} fill=none stroke=white sw=0.8 opacity=0.6/><text x="{i == 2 ? 282 : 160}" y="{i == 2 ? 110 : 101 - orbits[i]}" size=12 color="{s == 1 and i < 2 ? 'black' : 'white'}">{names[i]}</text></g></repeat>
  swallowed:
    gap: The Sun's radius is 1/215 of the distance to Earth. Mercury orbits at 0.39 of that distance, and Venus at 0.72. At 190 times its present radius, the Sun covers ___ of the planets' present orbits.
    answer: 2
    accept: [two]
    hint: What fraction of the way to Earth does it then reach?
    why: 190 ÷ 215 = 0.88, past Mercury and Venus. Whether it will grow enough to swallow the Earth too is uncertain.
  dwarf:
    text: The Sun is too light to ignite its carbon. What remains is a **white dwarf**, with about half of the Sun's mass in a ball roughly the size of the Earth. Its tightly packed electrons refuse to be squeezed further. It makes no new energy, and simply cools for billions of years.
  teaspoon:
    estimate: A white dwarf packs 200,000 Earth masses into Earth's volume. On average, 1 cm³ of Earth weighs 5.5 g. How much does 1 cm³ of the white dwarf weigh?
    answer: 1100
    unit: kg
    tolerance: 0.05
    hint: Scale up the grams, then convert them.
    why: 5.5 g × 200,000 = 1,100,000 g. A piece the size of a sugar cube would outweigh a car.
  future:
    timeline: Put the Sun's future in order.
    answer:
      The core runs out of hydrogen: In 5 billion years
      A fusing shell swells the Sun into a giant: In 7 billion years
      Helium starts turning into carbon: In 7.6 billion years
      The outer layers drift off and glow: In 7.8 billion years
      The bare core fades: In 10 billion years
    hint: The ash of one stage is the fuel of the next.
    why: Each exhausted fuel lets the core shrink and heat further, until it can shrink no more. Over 95% of all stars will end as white dwarfs.
