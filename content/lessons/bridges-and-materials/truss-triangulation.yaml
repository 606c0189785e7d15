takeaway: A triangle cannot change shape unless a side changes length, so a frame of triangles carries loads by pure pulling and pushing.
keywords: [truss, triangle, brace, diagonal, railway bridge, rigid, frame, gate, wobble]
steps:
  push:
    title: Four bars or three?
    text: Bolt some strips together loosely, so that every corner is a hinge, and push from the side. The square folds while all its bars keep their length. The triangle has no such way out. Three lengths fit together in **only one shape**.
    figure:
      alt: A hinged square and a hinged triangle are pushed sideways. The square leans further and further, and the triangle does not move.
      drawing:
        height: 150
        sliders:
          push: { label: Push, min: 0, max: 10, step: 1, value: 6 }
        let: { shift: 78*sind(push*4.5), top: 122 - 78*cosd(push*4.5) }
        svg: |
          <rect x=4 y=127 w=312 h=12 rx=4 fill=grey-soft/>
          <path d="M42 122V44H120V122" color=line dashed/>
          <path d="M216 122L261 44L306 122Z" fill=none stroke=teal-mid sw=8/>
          <g fill=ink><circle cx=216 cy=122 r=3/><circle cx=261 cy=44 r=3/><circle cx=306 cy=122 r=3/></g>
          <path d="M42 122L{42+shift} {top}h78L120 122Z" fill=none stroke=orange-mid sw=8/>
          <g fill=ink><circle cx=42 cy=122 r=3/><circle cx=120 cy=122 r=3/><circle cx={42+shift} cy={top} r=3/><circle cx={120+shift} cy={top} r=3/></g>
          <g if="push > 0" color=red sw=3><arrow from={18+shift-push*3},{top} to={34+shift},{top}/><arrow from={236-push*3},44 to=252,44/></g>
  shelves:
    tap: A set of open metal shelves sways from side to side. You have one spare bar and two bolts. Where should it go?
    answer: Corner to corner across the back
    wrong:
      Level across the middle of the back: That makes more rectangles, and they can all lean together.
      Upright, as a fifth leg at the back: Another leg carries weight, but it can lean over with the others.
    hint: Which bar would have to change length when the shelves lean?
    why: Leaning lengthens one diagonal and shortens the other. A bar fixed there forbids it, by splitting the rectangle into two triangles.
  hexagon:
    gap: Six bars are hinged into a flat six-sided ring. To make it rigid, you add bars from one corner to other corners. You need at least ___ extra bars.
    answer: 3
    accept: [three]
    hint: Sketch it, and keep adding bars until only triangles are left.
    why: Bars from one corner to the three corners that are not its neighbours cut the ring into four triangles. With any fewer, a four-sided gap remains and can fold.
  truss:
    text: A row of triangles is a **truss**. Loaded at its joints, its bars hardly bend. Each is simply pulled or pushed, and even a thin bar resists that well. The whole acts as a very deep beam that is mostly holes, squashed along the top and stretched along the bottom.
    figure:
      alt: A truss bridge with a load at its middle. The top bars are in compression, the bottom bars are in tension, and the diagonals alternate, with the two that meet at the load in tension.
      drawing:
        height: 178
        svg: |
          <rect x=30 y=132 w=260 h=16 fill=blue-soft/>
          <path d="M4 92H34L44 148H4ZM316 92H286L276 148H316Z" fill=grey-mid/>
          <path d="M24 88H296M58 26L92 88M126 26L160 88L194 26M228 88L262 26" fill=none stroke=blue-mid sw=4/>
          <path d="M24 88L58 26H262L296 88M92 88L126 26M194 26L228 88" fill=none stroke=red-mid sw=7/>
          <repeat n=9><circle cx={24+i*34} cy={88-62*(i%2)} r=4 fill=ink/></repeat>
          <path d="M160 88V102"/><path d="M140 126L145 102H175L180 126Z" fill=grey-mid/><text x=160 y=115 size=12 color=black>Load</text>
          <path d="M40 165h24" fill=none stroke=red-mid sw=7/><text x=72 y=165 anchor=start>Compression</text>
          <path d="M190 165h24" fill=none stroke=blue-mid sw=4/><text x=222 y=165 anchor=start>Tension</text>
  cable-swap:
    tap: A truss bridge rests on its two ends and carries a load in the middle. Which bars could be replaced by cables?
    answer: The bottom row
    wrong:
      The top row: The top of a sagging truss gets shorter. A cable there would go slack.
      The top and bottom rows: One row is pushed while the other is pulled, and a cable cannot push.
      None of them: A triangle's side need not be stiff if it is only ever pulled.
    hint: As the bridge sags, which edge gets longer?
    why: The bottom bars are in tension, so cables would do. On old iron bridges you can often spot the ties, which are slim rods, and the struts, which are stout to resist buckling.
  depth:
    text: The top and bottom bars work like two hands on a steering wheel, one pushing and one pulling. The further apart they are, the more leverage they have, and the less force they need. For one load at the middle of a span, the largest force is this.
    formula: \text{force} = \frac{\text{load} \times \text{span}}{4 \times \text{depth}}
    spoken: force equals load times span, divided by four times depth
  chord-force:
    estimate: A truss spans 40 m and is 5 m deep. A 100 kN lorry stands at its middle. Using force = load × span ÷ (4 × depth), what pull does it add to the middle of the bottom row?
    text: A kilonewton, kN, is 1,000 N.
    answer: 200
    unit: kN
    tolerance: 0.03
    hint: Work out the top and bottom of the fraction separately.
    why: 100 × 40 ÷ 20 = 200 kN, twice the lorry's weight. A truss only 1 m deep would have to carry 1,000 kN.
  designs:
    sort: Four trusses each carry the same load at the middle. Order them by the largest force in their top and bottom bars.
    answer: ["20 m span, 5 m deep", "60 m span, 10 m deep", "40 m span, 4 m deep", "30 m span, 2 m deep"]
    ends: [Smallest force, Largest force]
    hint: Divide each span by its depth.
    why: Span ÷ depth is 4, 6, 10 and 15. A short, shallow truss can work harder than a long, deep one, which is why long railway bridges tower over their trains.
