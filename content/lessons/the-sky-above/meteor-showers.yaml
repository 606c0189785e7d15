takeaway: A shooting star is a speck of grit hitting the air at huge speed, and showers return when Earth crosses a comet's dusty trail.
keywords: [shooting star, meteor, meteor shower, comet, Perseids, meteorite, radiant, falling star]
steps:
  how-big:
    title: How big is a shooting star?
    text: A streak of light crosses the sky, bright enough to see from 100 km below. Is the thing that made it the size of a house, a football or a grain of rice?
    reveal: Usually **the grain of rice, or smaller**. It has nothing to do with stars, and its proper name is a **meteor**.
    icon: shooting-star
  speed:
    text: The secret is speed. The grain meets our air at tens of kilometres a **second**. The collision boils it away and leaves a long trail of glowing gas, which is what you see. Only much bigger lumps survive to land as **meteorites**.
    icon: collision
  moon-meteors:
    tap: An astronaut stands on the airless Moon at night as a swarm of space grit arrives. What happens?
    answer: The grit hits the ground without a streak
    wrong:
      She sees brighter streaks than on Earth: The glow comes from hitting air, and there is none.
      The grit drifts gently down: Nothing is there to slow it, so it arrives at full speed.
    hint: What does a grain have to run into before it glows?
    why: With no air there are no meteors. Each grain strikes the surface and digs a tiny crater.
  comet-trail:
    text: Much of the grit comes from **comets**, lumps of dusty ice that crumble near the Sun. The crumbs spread along the comet's whole orbit. If Earth's path crosses that trail, we drive through it on the **same dates every year**, and get a meteor shower.
    figure:
      alt: A comet's long, narrow orbit is strewn with dust. Earth's round orbit meets it at one point.
      caption: The trail is tilted, so at the other crossing it passes clear of our orbit.
      drawing:
        height: 190
        svg: |
          <rect x=0 y=0 w=320 h=190 rx=12 fill=#111A33/>
          <circle cx=76 cy=96 r=62 fill=none stroke=#4BA3EE sw=1.2/>
          <repeat n=260><circle cx={180 + 116*cosd(i*1.385) + (noise(i) - 0.5)*10} cy={96 + 51*sind(i*1.385) + (noise(i + 300) - 0.5)*10} r=0.9 fill=#E6CFA3/></repeat>
          <circle cx=76 cy=96 r=7 fill=#FFD45E/><circle cx=120 cy=52 r=8 fill=#4BA3EE stroke=white sw=1/>
          <path d="M180 147 L222 158 L214 174Z" fill=#BFE9FF opacity=0.5/><circle cx=180 cy=147 r=5 fill=white/>
          <text x=138 y=28 color=#8CC8FA bold>Earth</text><text x=166 y=170 color=white bold>Comet</text><text x=244 y=96 color=#E6CFA3 bold>Dust trail</text><text x=102 y=96 color=#FFD45E>Sun</text>
  trail-width:
    estimate: Earth travels about 2.6 million km a day. A shower lasts 10 days. How many million kilometres of dust trail do we cross?
    answer: 26
    unit: million km
    hint: Earth keeps moving for the whole time that the shower lasts.
    why: 10 × 2.6 = 26 million km, nearly 70 times the distance to the Moon. The trail is huge, but very thinly spread.
  comet-gone:
    gap: The Perseid shower peaks around 12 August. Its comet passed in 1992 and takes 133 years to orbit. You can see the shower ___.
    answer: every August
    wrong: [only around 2125, once every month]
    hint: Do we run into the comet, or into what it left behind?
    why: The dust lies all along the comet's orbit, and Earth returns to the crossing once a year.
  radiant:
    text: The grains in a trail travel side by side. Like straight railway tracks, their paths seem to spread out from one distant point. That point is the **radiant**, and a shower is named after the constellation that holds it. The Perseids fan out from Perseus.
    icon: railway-track
  odd-one-out:
    tap: You sketch five meteors in one night. Trace their paths backwards. Which one does not belong to the shower?
    figure:
      alt: Five meteor streaks. Traced backwards, A on the left leads right, B at lower left leads up and right, C at lower right leads up and right, D on the right leads left, and E at the bottom leads up.
      drawing:
        height: 210
        sliders:
          trace: { label: Trace backwards, min: 0, max: 100, step: 10, value: 0, unit: '%' }
        let:
          startX: [80, 110, 220, 240, 176]
          startY: [70, 120, 128, 70, 126]
          endX: [31, 86, 196, 294, 189]
          endY: [84, 162, 152, 82, 164]
          sourceX: [150, 150, 306, 150, 150]
          sourceY: [50, 50, 42, 50, 50]
        svg: |
          <rect x=0 y=0 w=320 h=210 rx=12 fill=#111A33/>
          <repeat n=44><circle cx={8 + noise(i)*304} cy={8 + noise(i + 60)*176} r=0.8 fill=#7F90B8/></repeat>
          <path d="M0 192 Q70 176 150 192 T320 186 V198 q0 12 -12 12 H12 q-12 0 -12 -12Z" fill=#24402F/>
          <repeat n=5><path d="M{startX[i]} {startY[i]} L{endX[i]} {endY[i]}" color=#BFE9FF sw=1.5/><path d="M{(startX[i] + endX[i])/2} {(startY[i] + endY[i])/2} L{endX[i]} {endY[i]}" color=white sw=2.6/><circle cx={endX[i]} cy={endY[i]} r=2.8 fill=white/></repeat>
          <g color=white bold size=15><text x=34 y=102>A</text><text x=72 y=160>B</text><text x=222 y=150>C</text><text x=292 y=100>D</text><text x=172 y=164>E</text></g>
          <repeat n=5><path if="trace > 0" d="M{startX[i]} {startY[i]} L{lerp(startX[i], sourceX[i], trace/100)} {lerp(startY[i], sourceY[i], trace/100)}" color=#FFD45E dashed sw=1/></repeat>
    answer: Meteor C
    wrong:
      Meteor A: It flies left, but its path leads back to the shared point.
      Meteor B: Its path meets three of the others at one point.
      Meteor D: It flies the opposite way to A, yet both come from the same point.
    hint: Members of a shower all lead back to a single spot.
    why: Four paths meet at the radiant. C was a stray grain on its own orbit, and a few of those appear every hour on any dark night.
  windscreen:
    title: The front of the planet
    text: A car collects more insects on its windscreen than on its back window. Earth has a front too, as it races round the Sun. At dusk you are on the trailing side. By **dawn**, Earth's spin has carried you round to face forwards.
    icon: automobile
  best-watch:
    sort: Most meteors are faint. Order these clear nights by how many you would expect to see in an hour.
    answer: ["City centre, early evening, full Moon", "Countryside, early evening, full Moon", "Countryside, early evening, no Moon", "Countryside, before dawn, no Moon"]
    ends: [Fewest, Most]
    hint: You need a dark sky, and it helps to face the way that Earth is going.
    why: Street lights and moonlight drown faint streaks. Before dawn you are also on the side of Earth that sweeps up the most grit.
