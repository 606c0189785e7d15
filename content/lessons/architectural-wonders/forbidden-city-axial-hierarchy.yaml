takeaway: The Forbidden City shows rank through position on one central line, a long sequence of gates, and a code of roofs, widths and platforms.
keywords: [Forbidden City, Beijing, China, palace, emperor, axis, courtyard, gates, roof, hierarchy]
steps:
  low:
    title: Power without height
    text: China's emperors ruled from a palace whose greatest hall has a single storey. The Forbidden City in Beijing, finished in 1420, impresses by **depth** instead. Its main gates and halls stand on one line, the **axis**, and each hides the next. Walk in from the south.
    figure:
      alt: A plan of a walled, moated palace. From the south, a straight route passes the Meridian Gate, a court with a stream, a second gate and a vast court before the throne hall. Smaller, tightly packed private courts lie beyond.
      caption: A simplified plan. The walls enclose 961 m by 753 m.
      drawing:
        height: 256
        sliders:
          stop: { label: Walk north, stages: [Meridian Gate, Second gate, Throne hall, Inner Court], value: 0 }
        let:
          positions: [236, 192, 134, 68]
          notes: [High walls close in on three sides, Beyond it opens a court for thousands, The emperor sits above three marble terraces, Only his household may enter]
        svg: |
          <rect x=4 y=4 w=196 h=248 rx=5 fill=blue-mid/><rect x=12 y=12 w=180 h=228 fill=#E9E0CE stroke=#B5482F sw=4/><rect x=86 y=238 w=32 h=14 fill=#E9E0CE/>
          <path d="M72 238V96H132V238M72 192H132M72 136H132M84 96V24H120V96M12 96H192" fill=none stroke=#B5482F sw=2/><path d="M72 216Q102 202 132 216" fill=none stroke=blue-mid sw=3/><path d="M84 150V126H92V112H86V100H118V112H112V126H120V150Z" fill=white/>
          <g fill=#E8A917><path d="M82 250V230H122V250H115V239H89V250Z"/><rect x=90 y=188 w=24 h=8/><rect x=87 y=129 w=30 h=12/><rect x=98 y=116 w=8 h=8/><rect x=90 y=102 w=24 h=8/><rect x=92 y=64 w=20 h=7/><rect x=99 y=54 w=6 h=6/><rect x=92 y=43 w=20 h=7/>
            <repeat n=15><rect x={22+20*(i%3)} y={24+14*floor(i/3)} w=13 h=5/><rect x={129+20*(i%3)} y={24+14*floor(i/3)} w=13 h=5/></repeat><repeat n=4><rect x=33 y={116+i*30} w=17 h=6/><rect x=154 y={116+i*30} w=17 h=6/></repeat></g>
          <path d="M102 252V{positions[stop]}" fill=none stroke=#7A3FD0 sw=2.5/><circle cx=102 cy={positions[stop]} r=5 fill=#7A3FD0 stroke=white/><text x=260 y={min(positions[stop], 220)} w=104 bold>{notes[stop]}</text>
  access:
    sort: Each gate of the Forbidden City let fewer people through. Order these people by how far in they could go.
    figure: low
    answer: [A Beijing shopkeeper, A junior official attending a ceremony, A prince standing on the throne hall's terrace, The empress]
    ends: [Stopped soonest, Furthest in]
    hint: The plan runs from public ceremony in the south to private life in the north.
    why: Commoners stayed outside, which is why it was called forbidden. Officials stood in the great court by rank, princes nearer the throne, and the family lived behind it all.
  tunnel:
    tap: Visitors pass through a long, dark tunnel in the first gate before stepping into a wide courtyard. What does the tunnel do to the experience?
    answer: It makes the court seem even larger
    wrong:
      It gives an early view of the throne: A tunnel narrows the view, and another gate still blocks the way.
      It makes the court seem cosy: After a tight space, an open one feels bigger, not smaller.
    hint: Think of walking out of a stadium's tunnel.
    why: We judge a space against the one before. Squeezing and releasing the visitor, again and again, builds up more awe than a single view could.
  code:
    text: Nearly all the buildings are the same kind of timber hall, so small differences show rank, like stripes on a uniform. A higher hall has more **bays**, the gaps between its columns. It also stands on a taller platform and may wear a double roof.
    figure:
      alt: Three halls. A has five bays, one roof and one terrace. B has eleven bays, a double roof and three terraces. C has three bays, one roof and no terrace.
      drawing:
        height: 214
        let: { bays: [5, 11, 3], centres: [84, 160, 244], bases: [58, 178, 64], terraces: [1, 3, 0], names: [A, B, C] }
        svg: |
          <repeat n=3 as=hall><g transform="translate({centres[hall]} {bases[hall]})">
            <rect x={-8*bays[hall]} y=-24 w={16*bays[hall]} h=24 fill=#5E2A20/>
            <repeat n={bays[hall]+1}><rect x={-8*bays[hall]+16*i-2} y=-24 w=4 h=24 fill=#D2452F/></repeat>
            <path d="M{-8*bays[hall]-16} -27q18 -2 28 -18H{8*bays[hall]-12}q10 16 28 18l-6 4H{-8*bays[hall]-10}Z" fill=#E8A917/>
            <g if="hall == 1"><rect x=-76 y=-48 w=152 h=8 fill=#2E7D74/><path d="M-96 -52Q-66 -56 -50 -80H50Q66 -56 96 -52L90 -47H-90Z" fill=#E8A917/></g>
            <repeat n=3><rect if="i < terraces[hall]" x={-8*bays[hall]-10-i*12} y={i*8} w={16*bays[hall]+20+i*24} h=8 fill=#E9E0CE stroke=#8C7C5E sw=1/></repeat>
            <text x={-8*bays[hall]-28} y=-14 bold size=15>{names[hall]}</text>
          </g></repeat>
  halls:
    match: Match each of these palace halls to its likely use.
    figure: code
    answer:
      Hall A: A consort's reception room
      Hall B: Enthroning an emperor
      Hall C: Lodging for servants
    hint: Count bays, roofs and terraces.
    why: B has the marks of the Hall of Supreme Harmony, with eleven bays, two roofs and three terraces. Building above your rank was against the law.
  odd:
    text: The centre line itself belonged to the emperor. The middle doorway of the first gate was his, with rare exceptions, such as an empress on her wedding day. His throne stands exactly on the axis, facing south.
    icon: crown
  columns:
    gap: A symmetrical hall must have a doorway, and no column, exactly on its centre line. Its front could have ___ columns.
    answer: 10
    wrong: [7, 9, 11]
    hint: Sketch a short row of evenly spaced posts. When is there a gap in the middle?
    why: An even number of columns leaves an odd number of bays, with one in the centre. That is why halls have 3, 5, 7, 9 or 11 bays.
  whole-city:
    text: The line does not stop at the moat. It runs for nearly 8 km through old Beijing, from the southern city gate to the Bell Tower, with the throne along the way. When the city built its park for the 2008 Olympics, it placed it on the same axis, further north.
    icon: compass
