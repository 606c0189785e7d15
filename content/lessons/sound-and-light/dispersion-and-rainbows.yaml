takeaway: Raindrops send sunlight back most strongly at about 42°, an angle slightly different for each colour, which draws a coloured circle around your shadow's head.
keywords: [rainbow, dispersion, prism, colours, spectrum, raindrop, white light, Newton]
steps:
  prism:
    title: Where do the colours come from?
    text: Sunlight is white and raindrops are clear. Isaac Newton showed that the colours are in the light all along, mixed together. Glass and water slow violet slightly more than red, so they bend it more, and the mixture fans out. This is **dispersion**.
    figure:
      alt: A white beam enters a glass prism and leaves as a fan of colours. Red is bent least, followed by orange, yellow, green, blue and violet.
      caption: The spread is exaggerated.
      drawing:
        height: 176
        let: { colours: ['#FF3B30', '#FF9500', '#FFE135', '#34C759', '#2E8BFF', '#9B59FF'] }
        svg: |
          <rect x=4 y=4 w=312 h=168 rx=12 fill=#12141F/>
          <path d="M140 22L214 150H66Z" fill=#2C3550 stroke=#9FB3D9 sw=1.5/>
          <path d="M14 112L108 78" color=white sw=4/>
          <repeat n=6><path d="M108 78L{170+0.9*i} {74+1.6*i}" color={colours[i]} sw=2/><path d="M{170+0.9*i} {73+1.6*i}L264 {98+7*i}v7.4L{171+0.9*i} {75+1.6*i}Z" fill={colours[i]}/></repeat>
          <g color=white><text x=46 y=76>White</text><text x=270 y=100 anchor=start>Red</text><text x=270 y=138 anchor=start>Violet</text></g>
  second-prism:
    tap: You pick out only the green light from a prism, and send it through a second prism. What comes out?
    answer: Green light, bent again
    wrong:
      A new fan of every colour: That would happen if glass made the colours. It only sorts them.
      White light once again: White needs the other colours, and you have blocked them.
      Green light, not bent at all: Glass slows green light just as it did the first time.
    hint: Does a prism add anything to the light?
    why: There is nothing left to separate, so the beam just bends. Newton used this test to show that a prism does not stain the light.
  drop:
    text: In a raindrop, light bends going in, partly reflects off the back, and bends again coming out. Move the ray from the middle of the drop towards its edge. The angle at which it returns grows, stalls, then shrinks. Where it stalls, many rays leave together, making one bright direction.
    figure:
      alt: A ray of red light enters a round drop, reflects at the back and leaves downwards. Entering halfway out, it returns at 28 degrees. From 82 to 90 per cent of the way out, the angle hardly changes from its greatest value.
      drawing:
        height: 236
        sliders:
          offset: { label: Distance from the middle, min: 30, max: 98, step: 2, value: 60, unit: '%' }
        let:
          incidence: asin(offset/100)
          refracted: asin(offset/133.1)
          returnAngle: 4*refracted - 2*incidence
          exitX: 226 - 72*cos(4*refracted - incidence)
          exitY: 94 + 72*sin(4*refracted - incidence)
        readouts: { Angle to the sunlight: '{fixed(deg(returnAngle), 1)}°' }
        svg: |
          <circle cx=226 cy=94 r=72 color=blue/>
          <path d="M60 94H298" color=muted sw=1 dashed/>
          <icon name=sun x=26 y=48 size=40/>
          <arrow d="M54 {94-0.72*offset}H{226-72*cos(incidence)}L{226+72*cos(2*refracted-incidence)} {94-72*sin(2*refracted-incidence)}L{exitX} {exitY}L{exitX-96*cos(returnAngle)} {exitY+96*sin(returnAngle)}" color=red sw=2.5/>
  greatest-angle:
    estimate: Move the ray across the raindrop. What is the greatest angle at which red light comes back?
    figure: drop
    answer: 42.4
    unit: °
    tolerance: 0.03
    hint: Watch the read-out as the ray nears the edge.
    why: The angle peaks at about 42°, and a wide band of rays all leave close to it. Violet is bent more inside the drop, and peaks at about 40°.
  bow:
    text: Stand with your back to the Sun. Every drop that lies 42° from the shadow of your head flashes red at you, and those at 40° flash violet. Together they form a circle round that shadow, usually cut off by the ground. Each colour reaches you from **different drops**.
    figure:
      alt: Seen from behind, a person faces a rainbow with the Sun at their back. The bow is part of a circle centred on the shadow of their head, 42 degrees away from it, with red outside and violet inside.
      drawing:
        height: 220
        let: { colours: ['#FF3B30', '#FF9500', '#FFE135', '#34C759', '#2E8BFF', '#9B59FF'] }
        svg: |
          <rect x=4 y=4 w=312 h=130 fill=blue-soft/>
          <repeat n=6><arc x=160 y=148 r={132-3.4*i} from=0 to=180 color={colours[i]} sw=3.8/></repeat>
          <rect x=4 y=122 w=312 h=94 fill=green-mid/>
          <g fill=black opacity=0.35><ellipse cx=160 cy=148 rx=5 ry=4/><path d="M153 153H166L140 210H122Z"/></g>
          <circle cx=130 cy=158 r=7 fill=#4A2E1B/><rect x=121 y=166 w=18 h=25 rx=6 fill=red-mid/><path d="M126 191v18M134 191v18" color=#1F3A66 sw=6/>
          <arrow from=164,143 to=250,53 sw=1.5/><text x=190 y=90 bold>42°</text>
          <label x=244 y=180 to=166,150 color=black w=90>Shadow of your head</label>
  sun-height:
    match: The shadow of your head is as far below the horizon as the Sun is above it. A rainbow lies 42° from that shadow. On level ground, match each height of the Sun to the bow.
    answer:
      Sun on the horizon: A full half-circle
      Sun 20° up: An arch 22° high
      Sun 38° up: A sliver 4° high
      Sun 60° up: No bow in the sky
    hint: As the Sun climbs, the centre of the circle sinks.
    why: The top of the bow is 42° minus the Sun's height. That is why tropical rainbows belong to the morning and late afternoon.
  direction:
    gap: The Sun is setting in the west as a shower passes over Hawaii. To find the rainbow, you should face ___.
    answer: east
    wrong: [west, north, south]
    hint: Which way does your shadow point?
    why: Drops send the light back towards the side that it came from, so the bow always stands opposite the Sun.
  no-end:
    text: A rainbow is a direction and has no fixed place. Walk towards it and new drops take over, so you never reach its end. The friend beside you sees a bow of her own. From an aircraft, with rain below, you can sometimes see the whole circle.
    icon: rainbow
