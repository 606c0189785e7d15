takeaway: Every current is circled by a magnetic field, and coiling the wire adds those fields into a magnet that you can switch, reverse and adjust.
keywords: [electromagnet, magnetic field, solenoid, coil, compass, right-hand rule, Ørsted, scrapyard]
steps:
  compasses:
    title: The needle that twitched
    text: In 1820, Hans Christian Ørsted saw a compass needle swing when he connected a nearby wire to a battery. Here the wire comes straight up out of the screen, with compasses all round it. Turn up the current, then reverse it. The needles line up in a **circle** around the wire.
    figure:
      alt: Eight compasses surround a wire seen end on. With no current they all point north. A strong current towards you lines them up anticlockwise round the wire, and a current away from you lines them up clockwise.
      caption: A dot means current towards you, and a cross means away. Red ends point along the field.
      drawing:
        height: 220
        sliders:
          current: { label: Current towards you, min: -30, max: 30, step: 3, value: 0, unit: A }
        svg: |
          <arrow from=22,62 to=22,28 color=muted/><text x=22 y=16 bold color=muted>N</text>
          <circle cx=160 cy=110 r=82 fill=none stroke=line dashed/>
          <repeat n=8><circle cx={160+82*cosd(45*i)} cy={110-82*sind(45*i)} r=21 fill=surface stroke=grey/></repeat>
          <circle cx=160 cy=110 r=15 fill=orange-mid/>
          <circle cx=160 cy=110 r=4 fill=black if="current > 0"/><path d="M154 104l12 12m0 -12l-12 12" color=black sw=2.5 if="current < 0"/>
          <repeat n=8>
            <g transform="translate({160+82*cosd(45*i)} {110-82*sind(45*i)}) rotate({-deg(atan2(1+current/4*cosd(45*i), -current/4*sind(45*i)))})"><path d="M0 -5L18 0L0 5Z" fill=red-mid/><path d="M0 -5L-18 0L0 5Z" fill=grey-mid/></g>
          </repeat>
  grip:
    text: A current makes a **magnetic field** in rings around itself. Point your right thumb along the current, and your fingers curl the way that the field goes. It grows in proportion to the current, and halves when you go twice as far from the wire.
    icon: thumbs-up
  four-sides:
    match: A very large current flows straight down a lightning conductor. Seen from above, it is going away from you. Match each compass to the way that it points.
    figure: { from: compasses, alt: "Eight compasses surround a wire seen end on, with north at the top. A slider sets the size and direction of the current. A strong current towards you lines them up anticlockwise round the wire." }
    answer: { North of the conductor: Points east, East of the conductor: Points south, South of the conductor: Points west, West of the conductor: Points north }
    hint: Push your right thumb into the screen, or set a large negative current.
    why: A current going away from you has a clockwise field. Clockwise means east at the top of the circle, south on the right, and so on round.
  coil:
    text: Wind the wire into a coil, and the rings from every turn run the same way through the middle. They add up to the field of a bar magnet. An iron core can make it hundreds of times stronger, because iron's own atomic magnets swing into line. This is an **electromagnet**.
    figure:
      alt: A wire is coiled round an iron bar, with the current running down the front of each turn. Field lines leave the right-hand, north end, loop round outside and enter the south end.
      drawing:
        height: 200
        svg: |
          <g color=purple sw=1.5>
            <path d="M236 84C300 70 270 26 160 26S20 70 84 84M236 108C300 122 270 166 160 166S20 122 84 108"/>
            <arrow from=168,26 to=150,26/><arrow from=168,166 to=150,166/><arrow from=240,96 to=310,96/><arrow from=10,96 to=70,96/>
          </g>
          <repeat n=6><path d="M{113+17*i} 121L{122+17*i} 71" color=brown sw=4/></repeat>
          <rect x=76 y=78 w=168 h=36 rx=4 fill=grey-mid/>
          <path d="M98 190V118M98 76Q100 68 105 70M215 120V190" fill=none stroke=orange-mid sw=4/>
          <repeat n=7><path d="M{105+17*i} 70Q{114+17*i} 92 {113+17*i} 122" fill=none stroke=orange-mid sw=5/><path d="M{107+17*i} 93l4.5 6l3.5 -7" color=black sw=1.5/></repeat>
          <g color=black bold size=16><text x=88 y=96>S</text><text x=231 y=96>N</text></g>
          <arrow from=86,192 to=86,168 color=orange/><arrow from=227,168 to=227,192 color=orange/><text x=50 y=182 color=orange bold>Current</text><text x=276 y=26 color=purple bold>Field</text>
  crane:
    tap: A scrapyard crane must lift a car and then let it go. Which core should its coil have?
    answer: Soft iron, which loses its magnetism easily
    wrong:
      Hard steel, which keeps its magnetism: It would go on holding scrap after the current was switched off.
      Copper, which conducts very well: The current runs in the coil and not in the core. Copper adds nothing to the field.
    hint: The core has a job to do when the switch is on, and another when it is off.
    why: Soft iron's atomic magnets line up while the current flows, and fall out of line as soon as it stops.
  strength:
    text: Field strength is measured in **teslas** (T). The Earth's is about 0.00005 T. Inside a long coil with no core, it depends only on the current and on how tightly the turns are packed.
    formula: B = \mu_0\, \frac{N}{L}\, I
    symbols: { B: field in teslas, μ₀: 1.26 × 10⁻⁶ T m/A, N: number of turns, L: length of the coil in metres, I: current in amperes }
    spoken: B equals mu nought times the number of turns over the length, times the current
  coils:
    sort: Order these long, narrow coils by the field inside them.
    answer: ["400 turns over 40 cm, 1 A", "200 turns over 10 cm, 1 A", "100 turns over 10 cm, 3 A", "500 turns over 20 cm, 2 A"]
    ends: [Weakest, Strongest]
    hint: Multiply the turns in each centimetre by the current.
    why: The products are 10, 20, 30 and 50. Extra turns help only if they are packed into the same length.
  scanner:
    estimate: Treat a hospital MRI scanner as a long coil with 2,400 turns in each metre, carrying 500 A. With μ₀ = 1.26 × 10⁻⁶ T m/A, what is the field inside?
    answer: 1.5
    unit: T
    tolerance: 0.05
    hint: Multiply the constant, the turns per metre and the current.
    why: 1.26 × 10⁻⁶ × 2,400 × 500 ≈ 1.5 T, about 30,000 times the Earth's field. The wire is a superconductor, so this huge current makes no heat.
  earth:
    text: Even with his battery disconnected, Ørsted's compass was responding to a current. The Earth's core is far too hot to be a permanent magnet. Its field comes from electric currents in churning liquid iron, some 3,000 km beneath your feet.
    icon: compass
