takeaway: Jupiter has no surface, because its hydrogen thickens gradually with depth from gas to a hot liquid and then to a liquid metal.
keywords: [Jupiter, gas giant, interior, metallic hydrogen, pressure, Galileo probe, Saturn, landing, density]
steps:
  probe:
    title: A one-way trip
    icon: parachute
    text: In 1995 a probe from the Galileo spacecraft parachuted into Jupiter's clouds. It sent back readings for 58 minutes, sinking about 140 km, and then fell silent. What had it hit?
    reveal: "**Nothing.** It was overcome by heat, at over 150 °C and 22 times Earth's air pressure. There is no ground to hit."
  scratch:
    estimate: A probe sank about 140 km into Jupiter, whose centre is about 70,000 km down. What percentage of the way did it get?
    answer: 0.2
    unit: '%'
    hint: First find 1% of the whole distance.
    why: One per cent is 700 km, and 140 km is a fifth of that. On an apple, the probe would not have got through the skin.
  dive:
    text: Jupiter is mostly hydrogen. Each layer is squeezed by the weight of all those above, so the gas grows denser and hotter until it is more like a liquid. There is **no boundary** on the way, and no splash. Deeper still, electrons are squeezed free and the hydrogen becomes a **liquid metal**.
    figure:
      alt: Jupiter with half cut away. A slider moves a marker from the clouds, through fluid hydrogen and metallic hydrogen, to a blurred core.
      caption: Deep values are rough estimates from models.
      drawing:
        height: 220
        sliders:
          s: { label: Dive, stages: [Cloud tops, Thick gas, Liquid-like hydrogen, Metallic hydrogen, Core], value: 0 }
        let: { depths: [0, 1000, 8000, 30000, 68000], densities: [0.0002, 0.03, 0.5, 2, over 4] }
        readouts: { Depth: '{depths[s]} km', One litre weighs: '{densities[s]} kg' }
        svg: |
          <defs><radialGradient id=inside><stop offset=0.1 stop-color="#5A3423"/><stop offset=0.45 stop-color="#8791A8"/><stop offset=0.76 stop-color="#A9B4CB"/><stop offset=0.85 stop-color="#E39A52"/><stop offset=1 stop-color="#F8E6C8"/></radialGradient><clipPath id=half><path d="M160 10a100 100 0 0 0 0 200Z"/></clipPath></defs>
          <rect width=320 height=220 rx=12 fill="#101833"/><circle cx=160 cy=110 r=100 fill="url(#inside)"/>
          <g clip-path="url(#half)"><rect x=58 y=8 w=104 h=204 fill="#EBD5B3"/><repeat n=5><rect x=58 y={22+i*39} w=104 h={12+8*(i%2)} fill="#B9825A"/></repeat><ellipse cx=116 cy=156 rx=16 ry=9 fill="#C4552F"/></g>
          <circle cx={260-depths[s]/700} cy=110 r=5 fill=white stroke=black/>
  float:
    tap: An uncrushable, heatproof ball weighs 1 kg per litre. Things sink until their surroundings are as dense as they are. Where in Jupiter does it stop?
    figure: dive
    answer: Between 8,000 and 30,000 km down
    wrong:
      On top of the clouds: The clouds are only mist, in gas thinner than our air.
      Less than 1,000 km below the clouds: The fluid there is still far lighter than the ball.
      At the very centre: The deep layers are much denser than the ball, and would push it up.
    hint: Dive until a litre of Jupiter outweighs a litre of the ball.
    why: The density passes 1 kg per litre between those depths. The ball would hang there, with nothing solid beneath it.
  how-we-know:
    text: Nobody has seen inside, so how do we know? The orbits of Jupiter's moons give its mass. With its size, that gives an average density far too low for rock. Tiny changes in a spacecraft's speed then reveal how the mass is arranged. They suggest a core with no sharp edge.
    figure:
      alt: A litre of Earth weighs 5.5 kilograms on average, a litre of Jupiter 1.3, water 1 and Saturn 0.7.
      bar:
        title: Average mass of one litre
        unit: kg
        bars: [[Earth, 5.5], [Jupiter, 1.3], [Water, 1], [Saturn, 0.7]]
        highlight: Jupiter
  new-planets:
    sort: Three planets are found around another star. Order them by density, from most like Saturn to most like Earth.
    answer: ["100 Earth masses in 800 Earth volumes", "18 Earth masses in 60 Earth volumes", "2 Earth masses in 2 Earth volumes"]
    ends: [Least dense, Densest]
    hint: Divide each mass by its volume.
    why: They have an eighth, three tenths and all of Earth's density. Mass and size alone can tell a gas giant from a rocky world.
  magnet:
    gap: A planet makes a magnetic field by churning a fluid that conducts electricity. Jupiter's huge field comes mainly from its ___.
    answer: metallic hydrogen
    wrong: [icy cloud tops, thin outer gas, solid iron crust]
    hint: Which layer both flows and has free electrons?
    why: Free electrons carry electric current, and the layer is vast and always moving. It gives Jupiter the strongest magnetic field of any of the Sun's planets.
  fate:
    text: And the probe? It kept sinking after its radio died. Over the next hours its parachute would have melted, then its aluminium, then its titanium. The droplets evaporated as they fell. Its atoms are now part of Jupiter, and it never landed at all.
