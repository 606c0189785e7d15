takeaway: In a right-angled triangle the squares on the two short sides add up to the square on the long side, so any two sides give the third.
keywords: [Pythagoras, right angle, hypotenuse, diagonal, square root, short cut, ladder, 3 4 5 triangle]
steps:
  park:
    title: How much do you save?
    text: A rectangular park is 400 m long and 300 m wide. Going round the edge to the opposite corner takes 700 m. How long do you think the worn path across the grass is?
    reveal: Exactly **500 m**. Adding the lengths does not find it, but adding their *squares* does.
    figure:
      alt: A rectangular park, 400 by 300 metres, with a path along its diagonal.
      drawing:
        height: 196
        svg: |
          <rect x=36 y=10 w=212 h=159 fill=green-soft/>
          <path d="M36 169L248 10" fill=none stroke=brown-mid sw=6/>
          <path d="M36 169H248V10" color=blue sw=4/><path d="M234 169v-14h14" color=blue sw=1.5/>
          <icon name=deciduous-tree x=70 y=48/><icon name=deciduous-tree x=114 y=38 size=30/><icon name=evergreen-tree x=202 y=122/>
          <text x=142 y=185 color=blue bold>400 m</text><text x=278 y=90 color=blue bold>300 m</text><text x=128 y=80 bold size=17>?</text>
  proof:
    text: Four copies of a right-angled triangle lie in a square tray. The empty space is a square on their longest side, c. Now slide them. The space becomes two squares, on the sides a and b. Nothing has left the tray, so the **empty area is unchanged**.
    formula: a^2 + b^2 = c^2
    symbols: { 'a, b': the sides that meet at the right angle, c: the longest side (the hypotenuse) }
    spoken: a squared plus b squared equals c squared
    figure:
      alt: Four equal right-angled triangles in a square tray surround a tilted square of area c squared. Slid into two rectangles, they leave squares of area a squared and b squared.
      drawing:
        height: 226
        sliders:
          s: { label: Slide, min: 0, max: 100, step: 5, value: 0, unit: '%' }
        let:
          first: clamp(s/35, 0, 1)
          second: clamp((s - 35)/30, 0, 1)
          third: clamp((s - 65)/35, 0, 1)
        svg: |
          <rect x=62 y=22 w=196 h=196 fill=surface stroke=ink sw=2/>
          <text x=104 y=10 bold>a</text><text x=202 y=10 bold>b</text>
          <g transform="translate(62 22)" stroke=card sw=1>
            <path d="M84 0H196V84Z" fill=blue-mid/>
            <path d="M0 0H84L0 112Z" fill=orange-mid transform="translate({112*first} {84*first})"/>
            <path d="M196 84V196H112Z" fill=purple-mid/>
            <path d="M0 112V196H112Z" fill=teal-mid transform="translate({84*third} {-112*second})"/>
          </g>
          <g if="s == 0"><text x=160 y=120 size=22 bold>c²</text><text x=194 y=74>c</text></g>
          <g if="s == 100" size=22 bold><text x=104 y=64>a²</text><text x=118 y=162>b²</text><path d="M62 106H146" color=muted dashed sw=1.5/></g>
  square-areas:
    tap: Squares are drawn on all three sides of a right-angled triangle. The two smaller squares cover 36 cm² and 64 cm². How long is the triangle's longest side?
    answer: 10 cm
    wrong:
      100 cm: 100 cm² is the area of the big square. You need the length of its side.
      14 cm: That is 6 + 8, the way round the corner. The direct way is shorter.
      50 cm: A square's side is not half its area. Which number times itself gives the area?
    hint: Find the area of the biggest square first.
    why: The big square covers 36 + 64 = 100 cm². Its side is 10 cm, because 10 × 10 = 100.
  roots:
    text: Going from a square's area back to its side is taking the **square root**, written √. Here is the park, in hundreds of metres. The rule carries the name of Pythagoras, but Babylonian scribes used it over a thousand years before him.
    formula:
      - c^2 &= 4^2 + 3^2 = 16 + 9 = 25
      - c &= \sqrt{25} = 5
    spoken: c squared equals 16 plus 9, which is 25, so c is the square root of 25, which is 5
  canoe:
    estimate: A canoe sails 12 km east and then 5 km north. How far is it from its starting point in a straight line?
    answer: 13
    unit: km
    tolerance: 0.02
    hint: East and north meet at a right angle. Square, add, then take the root.
    why: 12² + 5² = 144 + 25 = 169, and 13 × 13 = 169.
  ladder:
    text: If you already know the longest side, **subtract** instead. This 10 m ladder stands 6 m from the wall, so the height squared is 100 − 36 = 64, and the height is 8 m. Move the foot. Its first 2 m cost barely 20 cm of height.
    figure:
      alt: A 10 metre ladder leans on a wall. With its foot 6 metres out it reaches 8 metres up. With its foot 2 metres out it reaches 9.8 metres.
      drawing:
        height: 210
        sliders:
          foot: { label: Foot from wall, min: 1, max: 9, step: 1, value: 6, unit: m }
        let: { reach: sqrt(100 - foot^2), tilt: 'deg(atan2(reach, foot))' }
        svg: |
          <rect x=220 y=6 w=24 h=176 fill=orange-mid/>
          <repeat n=16><path d="M220 {6+11*i}h24m{-8-8*(i%2)} 0v11" fill=none stroke=black opacity=0.25 sw=1/></repeat>
          <rect x=20 y=182 w=280 h=5 rx=2 fill=grey-mid/>
          <g transform="translate({220-17*foot} 182) rotate({-tilt})" color=blue>
            <path d="M0 -1H170M0 -10H170"/><repeat n=12><path d="M{8+14*i} -1v-9"/></repeat>
          </g>
          <text x={220-8.5*foot} y=199 bold>{foot} m</text>
          <text x=252 y={182-8.5*reach} anchor=start bold>{fixed(reach, 1)} m</text>
          <text x={184-8.5*foot} y={166-8.5*reach} color=blue bold>10 m</text>
  kite:
    gap: A kite flies on 25 m of taut string pegged to level ground. It is directly above a spot 15 m from the peg. The kite is ___ m high.
    answer: 20
    hint: Which side faces the right angle? That square is the total of the other two.
    why: The string is the hypotenuse. So the height squared is 625 − 225 = 400, and the height is 20 m.
  reverse:
    icon: building-construction
    text: The rule also works backwards, as a test for right angles. Builders mark 3 m along one wall and 4 m along the other. If the marks are exactly 5 m apart, the corner is square. Opening the corner wider pulls the marks apart.
  corners:
    match: Each set gives the lengths along two walls, then the distance between their ends. Match it to the angle between the walls.
    answer:
      8 m, 15 m and 17 m: Exactly 90°
      6 m, 8 m and 11 m: More than 90°
      7 m, 7 m and 9 m: Less than 90°
    hint: Add the squares of the first two lengths, and compare with the square of the third.
    why: 64 + 225 = 289, exactly 17². Next, 36 + 64 = 100, but 11² is 121, so that corner is too wide. Last, 49 + 49 = 98, but 9² is only 81, so it is too narrow.
