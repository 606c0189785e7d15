takeaway: The Colosseum handled 50,000 people by splitting them into dozens of small crowds, each with its own numbered gate and stairs hidden beneath the seats.
keywords: [Colosseum, Rome, amphitheatre, stadium, crowd, exits, vomitorium, arches, gladiators, seating]
steps:
  gates:
    title: A town's worth of people, all leaving at once
    text: Rome's Colosseum opened in 80 CE with room for roughly 50,000. A temple or palace would have had one grand entrance. But suppose that only 50 people a minute can pass through a gateway and its stairs. Try giving this crowd more ways out.
    figure:
      alt: An oval amphitheatre from above. A slider adds gates around its rim, dividing the seats into ever thinner wedges.
      caption: A simple model, with 50 people a minute at each gate.
      drawing:
        height: 220
        sliders:
          gates: { label: Gates, min: 4, max: 80, step: 4, value: 8 }
        readouts: { People per gate: '{round(50000/gates)}', Time to empty: '{1000/gates} min' }
        svg: |
          <ellipse cx=160 cy=110 rx=113 ry=94 fill=#D8C3A0/><repeat n=4><ellipse cx=160 cy=110 rx={113-i*16} ry={94-i*16} fill=none stroke=black opacity=0.2 sw=1.2/></repeat>
          <ellipse cx=160 cy=110 rx=50 ry=31 fill=#F0DFA8 stroke=#8C7C5E/><text x=160 y=110 color=black>Arena</text>
          <repeat n=80><g if="i < gates"><path d="M{160+52*cosd(360*i/gates)} {110+33*sind(360*i/gates)}L{160+113*cosd(360*i/gates)} {110+94*sind(360*i/gates)}" fill=none stroke=black opacity=0.35 sw=1/><circle cx={160+116*cosd(360*(i+0.5)/gates)} cy={110+97*sind(360*(i+0.5)/gates)} r=3.4 fill=teal-mid/></g></repeat>
  target:
    gap: At 50 people a minute through each gate, emptying 50,000 people in 25 minutes takes ___ gates.
    figure: gates
    answer: 40
    accept: [forty]
    hint: How many people can one gate pass in that time?
    why: Each gate passes 1,250 people in 25 minutes, and 50,000 ÷ 1,250 = 40. The Romans built twice as many.
  wedges:
    text: The whole ground floor is a ring of **80 arches**. Four were kept for dignitaries and performers, and the other 76 had numbers carved above them, some still readable. Your number led to your own wedge of seats. The great crowd was largely sorted out before it left the street.
    icon: admission-tickets
  wedge-size:
    estimate: About 50,000 spectators shared 76 numbered gates. Roughly how many used each?
    answer: 660
    unit: people
    tolerance: 0.1
    hint: Round the number of gates to make the division easy.
    why: 50,000 ÷ 76 is about 660, the size of a school. One impossible crowd became 76 ordinary ones.
  section:
    text: Greek theatres were cut into solid hillsides, so people had to file along the seating itself. The Colosseum's slope is an artificial hill of arches and concrete vaults, and it is **hollow**. Corridors and stairs run beneath the seats, and deliver you through an opening near your row, a *vomitorium*.
    figure:
      alt: A slice through one side. Seats slope up from the arena over three storeys of vaulted corridors. Route A runs level to the front seats, B climbs one stair to the middle, and C zigzags to the top.
      caption: A simplified slice.
      drawing:
        height: 222
        svg: |
          <rect x=4 y=192 w=312 h=8 fill=#F0DFA8/>
          <path d="M56 192V174h12v-7h12v-7h12v-7h12v-7h12v-7h12v-7h12v-7h12v-7h12v-7h12v-7h12V84h12v-7h12v-7h12v-7h12V50h12v-7h12v-7h18V12h10V192Z" fill=#D8C3A0/>
          <g fill=#6E6250><repeat n=3><path d="M226 {192-i*44}v-24a11 11 0 0 1 22 0v24ZM256 {192-i*44}v-24a11 11 0 0 1 22 0v24Z"/></repeat><path d="M92 192v-14a9 9 0 0 1 18 0v14ZM140 192v-24a11 11 0 0 1 22 0v24ZM172 192V134L216 110V192Z"/></g>
          <arrow d="M312 187H80V152" color=#7A3FD0 sw=2.5/><arrow d="M312 180H214L164 134H146V114" color=#0B9C8C sw=2.5/><arrow d="M312 173H268L236 142L268 112L236 88L254 66V32" color=#E8641B sw=2.5/>
          <g bold><text x=80 y=138 color=purple>A</text><text x=146 y=102 color=teal>B</text><text x=254 y=20 color=orange>C</text></g><text x=30 y=211>Arena</text><text x=292 y=211>Street</text>
  ranks:
    match: Roman law seated people by rank, with the highest closest to the arena. Match each spectator to a route.
    figure: section
    answer:
      A senator: Route A
      An ordinary citizen in a toga: Route B
      An enslaved porter: Route C
    hint: Follow each arrow to where it comes out.
    why: Senators walked in on the level, while the poor, the enslaved and most women climbed to the top. The same stairs that prevented a crush also kept the classes apart.
  bottleneck:
    text: A route is like a chain of pipes, and its **narrowest point** sets the flow. Widening anything else only brings people to the queue sooner. That is how crushes form, so modern stadium rules require an exit route not to narrow on the way out.
  improve:
    tap: A stadium's exit route is a tunnel that passes 90 people a minute, then a stair that passes 40, then a gate that passes 70. Which change empties it fastest?
    answer: Widen the stair to pass 60
    wrong:
      Widen the gate to pass 200: The gate already waits for the stair, which feeds it only 40 a minute.
      Widen the tunnel to pass 150: That packs more people against the top of the stair, which is dangerous.
    hint: Where does the queue form?
    why: The route passes 40 a minute until the stair is improved, and then 60. A small change at the bottleneck beats a large one anywhere else.
