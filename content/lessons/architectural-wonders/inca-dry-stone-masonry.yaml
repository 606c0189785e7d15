takeaway: Inca masons pounded each stone to fit its neighbours, and their interlocking, inward-leaning walls ride out earthquakes without any mortar.
keywords: [Inca, stone wall, Machu Picchu, Cusco, Peru, masonry, earthquake, dry stone, trapezoid]
steps:
  cusco:
    title: The older wall stayed up
    text: In 1950 an earthquake wrecked the church of Santo Domingo in Cusco, Peru. The Inca temple walls on which it was built were barely harmed. Inca masons of the 1400s used no mortar in their finest work, yet you often cannot slip a knife blade between the stones.
    figure:
      alt: An Inca wall of large, many-sided stones with rounded faces. Each is a different shape, notched to fit those around it.
      drawing:
        height: 176
        svg: |
          <g fill=#A39E92 stroke=#45413A sw=2.5>
            <path d="M8 8H70L74 50L52 58L8 54Z"/><path d="M70 8H138L134 40L104 42L102 54L74 50Z" fill=#B3AC9C/><path d="M138 8H204L208 52L184 54L180 38L134 40Z"/><path d="M204 8H262L256 66L228 68L226 52H208Z" fill=#948F85/><path d="M262 8H312V60L256 66Z" fill=#B3AC9C/>
            <path d="M8 54L52 58L74 50L102 54L94 112L56 118L54 106L8 110Z" fill=#948F85/><path d="M104 42L180 38L184 54L226 52L228 68L236 122L168 130L96 124L94 112Z" fill=#BDB5A2/><path d="M228 68L312 60V104L280 108L276 124L236 122Z"/>
            <path d="M8 110L54 106L56 118L62 168H8Z" fill=#B3AC9C/><path d="M56 118L94 112L96 124L140 127.7L136 168H62Z"/><path d="M140 127.7L168 130L222 123.6L228 168H136Z" fill=#948F85/><path d="M222 123.6L236 122L276 124L280 108L312 104V168H228Z" fill=#B3AC9C/>
          </g>
          <path d="M112 52Q108 80 104 108M18 66V98M18 18V44M72 126V156M148 138V158M240 78L243 108M146 16L144 30" fill=none stroke=white opacity=0.3 sw=5/><g fill=black opacity=0.22><ellipse cx=86 cy=156 rx=6 ry=4/><ellipse cx=116 cy=156 rx=6 ry=4/><ellipse cx=268 cy=154 rx=7 ry=4/></g>
  pounding:
    text: They had no iron tools. In the 1980s the architect Jean-Pierre Protzen showed that river cobbles will do. He pounded a block to shape, lowered it onto its bed, and lifted it off. Squashed dust marked the high spots, which he pounded away before trying again.
    figure:
      alt: A stone with a curved underside rests on a bumpy lower stone. With each round of fitting the bumps shrink, and the gap between the two closes.
      caption: An example in which every round halves the gap.
      drawing:
        height: 170
        sliders:
          rounds: { label: Rounds of fitting, min: 0, max: 7, step: 1, value: 0 }
        let: { gap: 22/2^rounds }
        readouts: { Widest gap: '{32/2^rounds} mm' }
        svg: |
          <curve x="50+220*t" y="100+64*t*(1-t)-gap*sin(3*pi*t)^2" y2="164" fill=#948F85/>
          <path transform="translate(0 {-gap})" d="M50 100Q160 132 270 100V46Q270 30 254 30H66Q50 30 50 46Z" fill=#BDB5A2 stroke=#45413A sw=1/>
  rounds:
    gap: Two stones start with a 32 mm gap, and each round of pounding halves it. The gap is down to 1 mm after ___ rounds.
    figure: pounding
    answer: 5
    accept: [five]
    hint: Keep halving, and count.
    why: It goes to 16, 8, 4, 2 and 1 mm. The fit needs no lost secret, only repeated trials and a state that could call on thousands of workers.
  evidence:
    tap: Which find best supports the idea that the Incas really did shape their blocks by pounding?
    answer: Battered cobbles among pitted, half-made blocks
    wrong:
      Finished joints too tight to take the blade of a knife: That shows how good the result was, but not how it was reached.
      A modern copy made with steel chisels: That shows a method which the Incas did not have.
    hint: Look for traces of the work itself.
    why: Inca quarries contain worn hammerstones brought from rivers, and the blocks carry small pits like those that the experiments made.
  lock:
    text: In an earthquake, weak mortar cracks and a wall slides apart along its straight joints. Here each stone sits in a hollow shaped for it alone. It can jiggle, but to slide it must climb, so its own weight tends to settle it back.
  slide:
    sort: Order these mortarless walls by how well they resist their stones sliding sideways.
    answer: [Polished flat blocks in level rows, Rough flat blocks in level rows, Rough blocks notched into each other]
    ends: [Slides most easily, Holds best]
    hint: What has to be overcome before each can move?
    why: Smooth beds have little friction, and rough ones have more. Notched stones cannot move without lifting everything above them.
  lean:
    text: The walls also lean inwards by a few degrees, and are thickest at the bottom. Doors and niches narrow towards the top. This **trapezoid** is the Inca signature from Ecuador to Chile, and it shortens the lintel, the one stone that has to span a gap.
    figure:
      alt: A stone wall with sloping ends has a doorway and two niches, all narrower at the top. One long stone bridges the doorway.
      drawing:
        height: 170
        svg: |
          <path d="M14 160L28 10H292L306 160Z" fill=#A39E92/>
          <repeat n=6 as=row><path d="M{26-row*2.3} {35+row*25}H{294+row*2.3}" fill=none stroke=#45413A sw=1.2/><repeat n=6><path d="M{46+i*42+18*(row%2)+6*noise(i+row*7)} {10+row*25}v25" fill=none stroke=#45413A sw=1.2/></repeat></repeat>
          <path d="M128 161L139 52H181L192 161ZM58 110L63 60H87L92 110ZM228 110L233 60H257L262 110Z" fill=#2B2823/><rect x=118 y=30 w=84 h=23 rx=3 fill=#C9C1AE stroke=#45413A sw=1.5/><text x=160 y=42 color=black size=12>Lintel</text>
  lintel:
    estimate: An Inca doorway is 120 cm wide at the floor and 2 m high. Each side leans in by 10 cm for every metre of height. How wide is the gap at the top?
    answer: 80
    unit: cm
    tolerance: 0.03
    hint: There are two sides, and both lean.
    why: Each side comes in by 20 cm, leaving 80 cm. Stone is weak when it spans, so a gap a third shorter is much safer.
