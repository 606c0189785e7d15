takeaway: A beam is squeezed along its top and stretched along its bottom, and because stone resists stretching badly, stone columns must stand close together.
keywords: [post and lintel, beam, column, span, Stonehenge, temple, tension, compression, stone]
steps:
  forest-of-columns:
    title: Why fill a hall with columns?
    text: The great hall at Karnak in Egypt has 134 columns, so thick and close that you can hardly see across it. Why not leave more room?
    reveal: The roof would have snapped. Each stone beam, or **lintel**, can bridge only a short gap between two **posts**. That gap is its **span**.
    figure:
      alt: Four massive Egyptian columns carry short stone beams that meet over their tops. A tiny person stands between two of them.
      drawing:
        height: 210
        svg: |
          <rect y=196 w=320 h=10 fill=#B8965E/>
          <repeat n=4><g transform="translate({43 + i*78} 0)">
            <rect x=-14 y=42 w=28 h=10 fill=#C9A468/><path d="M-29 52 H29 Q16 62 15 78 L18 184 L15 191 H-15 L-18 184 L-15 78 Q-16 62 -29 52Z" fill=#E0BF85/>
            <path d="M14 52 H29 Q16 62 15 78 L18 184 L15 191 H8 V78Z" fill=black opacity=0.12/><rect x=-23 y=190 w=46 h=6 fill=#C9A468/>
            <path d="M-14 80 h28 M-14 90 h28 M-16 160 h32" stroke=#2F7F8A sw=2.5/><path d="M-14 85 h28 M-16 165 h32" stroke=#B4513A sw=2.5/>
            <rect x=-6 y=104 w=12 h=42 rx=6 fill=none stroke=#9A7740 sw=1/><path d="M-3 114 h6 M0 121 v8 M-3 136 l3 -3 l3 3" stroke=#9A7740 sw=1.2/>
          </g></repeat>
          <repeat n=5><rect x={-34 + i*78} y=22 w=76 h=20 fill="{i == 2 ? '#F0A04B' : '#D4B074'}"/></repeat>
          <text x=160 y=10 bold color=orange>Lintel</text><arrow from=139,130 to=181,130 both color=orange sw=1.5/><text x=160 y=115 bold color=orange>Span</text>
          <circle cx=82 cy=183 r=2 fill=ink/><path d="M82 187 v4 M81 191 v5 M83 191 v5" sw=2/>
  bending:
    text: Every beam sags a little, even under its own weight. Sagging shortens its top and lengthens its underside. Squeezing is **compression** and stretching is **tension**. Stone is roughly ten times weaker in tension. Widen the span until it fails, then try a deeper beam.
    figure:
      alt: A stone beam on two posts is squeezed along the top and stretched along the bottom. The tension, as a percentage of its limit, is twice the span squared divided by the depth. Above 100% it cracks.
      caption: An example of a weak stone, with the sag exaggerated.
      drawing:
        height: 176
        sliders:
          span: { label: Span, min: 3, max: 8, step: 1, value: 4, unit: m }
          depth: { label: Beam depth, min: 0.4, max: 1.2, step: 0.2, value: 0.6, unit: m }
        let: { tension: 2*span^2/depth, halfLength: span*16 + 24, sag: 'min(tension, 160)*0.12', thickness: depth*32 }
        readouts: { Tension: '{round(tension)}% of the limit', Beam: "{tension > 100 ? 'cracks' : 'holds'}" }
        svg: |
          <rect y=166 w=320 h=8 fill=grey-mid/>
          <g transform="translate(160 72)">
            <rect x={-halfLength} w=24 h=94 fill=#B8965E/><rect x={halfLength - 24} w=24 h=94 fill=#B8965E/>
            <path d="M{-halfLength} 0 Q0 {sag*2} {halfLength} 0 v{-thickness} Q0 {sag*2 - thickness} {-halfLength} {-thickness}Z" fill=#E0BF85/>
            <path d="M{-halfLength} {-thickness} Q0 {sag*2 - thickness} {halfLength} {-thickness}" color=blue sw=3.5/><path d="M{-halfLength} 0 Q0 {sag*2} {halfLength} 0" color=red sw=3.5/>
            <path if="tension > 100" d="M-7 {sag + 3} l5 {-thickness*0.5} l-2 -2 l5 {-thickness*0.45} l1 {thickness*0.45} l5 {thickness*0.5 + 2}Z" fill=card/>
            <text x=0 y={sag - thickness - 18} bold color=blue>Squeezed</text><text x=0 y={sag + 18} bold color=red>Stretched</text>
          </g>
  deep-enough:
    estimate: Set this beam's span to 6 m. Its depth goes up in steps of 0.2 m. What is the shallowest depth at which it holds?
    figure: bending
    answer: 0.8
    unit: m
    tolerance: 0.05
    hint: Deepen the beam until the tension drops below its limit.
    why: At 0.6 m the tension is 120% of the limit, and at 0.8 m it is 90%. Longer spans need deeper stones, which soon become too heavy to quarry and lift.
  double-span:
    gap: Keep this beam 1 m deep and double its span from 3 m to 6 m. The tension becomes ___ times as great.
    figure: bending
    answer: 4
    accept: [four]
    hint: Read the tension at both spans and divide.
    why: It climbs from 18% to 72%. There is twice as much stone to hold up, and it hangs twice as far from the posts.
  better-beams:
    icon: shinto-shrine
    text: Wood is light and its fibres resist stretching, so the timber halls of China and Japan have slim posts set wide apart. Steel is far stronger again. Concrete behaves like stone, so builders bury **steel bars** in it just where it will be stretched.
  read-the-spacing:
    sort: Three halls have flat roofs on beams of the same depth. Order them by how far apart their columns can stand.
    answer: [Sandstone beams, Timber beams, Steel beams]
    ends: [Closest, Farthest apart]
    hint: Hardness is no help. What matters is how well the underside resists being pulled.
    why: Stone outlasts timber, but it is heavy and weak in tension. You can often guess what a roof is made of from the spacing of its columns alone.
  place-the-steel:
    tap: A concrete lintel rests on the walls at each side of a garage door. Where do its steel bars do most good?
    answer: Along the bottom
    wrong:
      Along the top: The top is squeezed, which concrete handles well unaided.
      Along the centre line: Halfway up, the beam is neither squeezed nor stretched.
      Upright, at the two ends: The worst stretching is at mid-span, and it runs lengthwise.
    hint: Where would a crack first open?
    why: The underside is in tension. Steel takes that pull while the concrete above takes the squeeze.
  balcony:
    title: Take one post away
    text: A balcony is a beam held at one end only, called a **cantilever**. Its free end droops. Which face is stretched now?
    reveal: The **top**. The curve is the other way up, so the steel must move to the top as well.
    figure:
      alt: A slab sticks out from a wall and curves down towards its free end, where a potted plant stands.
      caption: The droop is exaggerated.
      drawing:
        height: 130
        svg: |
          <rect x=40 y=4 w=44 h=122 fill=#B95F3E/><repeat n=8><path d="M40 {18 + i*14} h44 M{54 + (i%2)*16} {4 + i*14} v14" stroke=#EFE5D3 sw=1/></repeat>
          <path d="M40 54 H84 Q170 54 268 82 L262 103 Q168 76 84 76 H40Z" fill=grey-mid/>
          <icon name=potted-plant x=246 y=51 size=50 rotate=14/>
  where-it-cracks:
    match: Match each piece of a building to the way that it is strained.
    answer:
      A shelf resting on a bracket at each end: Stretched along its underside
      A diving board: Stretched along its top
      A column under a centred load: Squeezed throughout
    hint: Picture each one bending. The outside of a curve is the part that lengthens.
    why: The shelf sags like a lintel, and the board droops like a balcony. The column does not bend, which is why stone makes excellent posts.
