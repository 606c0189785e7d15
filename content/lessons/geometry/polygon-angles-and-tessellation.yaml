takeaway: Tiles fit round a point only if their corners total 360°, so triangles, squares and hexagons are the only regular shapes that tile alone.
keywords: [polygon, interior angle, tessellation, tiles, hexagon, pentagon, honeycomb, floor pattern]
steps:
  tile-shop:
    title: The missing tile
    icon: honeybee
    text: Tile shops sell triangles, squares and the hexagons that bees use. These shapes can be **regular**, with all their sides and angles equal. That covers three, four and six sides. Why is there no floor of regular five-sided tiles?
    reveal: They **cannot fit together**. To see why, we need the size of their corners.
  fan:
    text: A shape with straight sides is a **polygon**. Cut this one into triangles from one corner. You always get two fewer triangles than sides. Their angles make up the polygon's corners exactly, and each triangle brings 180°.
    figure:
      alt: A regular polygon cut into a fan of triangles. A pentagon holds three triangles, so its angles total 540 degrees, or 108 degrees each.
      drawing:
        height: 190
        sliders:
          n: { label: Sides, min: 3, max: 9, step: 1, value: 5 }
        let: { hues: [blue, teal, green, orange, pink, purple, brown] }
        readouts: { All corners: '{n-2} × 180° = {(n-2)*180}°', Each corner: '{(n-2)*180/n}°' }
        svg: |
          <repeat n={n-2}>
            <polygon points="160,10 {160+88*sind(360*(i+1)/n)},{98-88*cosd(360*(i+1)/n)} {160+88*sind(360*(i+2)/n)},{98-88*cosd(360*(i+2)/n)}" fill={hues[i]}-mid stroke=card sw=2/>
          </repeat>
          <circle cx=160 cy=10 r=4 fill=ink/>
  coin:
    estimate: Australia's 50-cent coin is a regular polygon with 12 sides. What is the angle at each corner?
    answer: 150
    unit: degrees
    tolerance: 0
    hint: Count the triangles, total their angles, and share the total among the corners.
    why: Twelve sides make 10 triangles, and 10 × 180° = 1,800°. Shared among 12 equal corners, that is 150° each.
  round-a-point:
    text: Where the corners of tiles meet, they must fill one whole turn, **exactly 360°**. Try each shape. Three pentagons make 3 × 108° = 324°, which leaves a gap too narrow for a fourth.
    figure:
      alt: Regular polygons packed round a point. Six triangles, four squares or three hexagons close up exactly. Pentagons, heptagons and octagons leave a gap.
      drawing:
        height: 230
        sliders:
          n: { label: Sides, min: 3, max: 8, step: 1, value: 5 }
        let:
          corner: 180 - 360/n
          count: floor(360/corner + 0.001)
          gap: 360 - count*corner
        readouts: { Corners: '{count} × {corner}°', Gap: '{round(gap)}°' }
        svg: |
          <sector if="gap > 1" x=160 y=115 r=50 from={-gap/2} to={gap/2} color=red/>
          <repeat n={count} as=j>
            <g transform="translate(160 115) rotate({gap/2+corner*(j+0.5)})">
              <repeat n={n}><polygon points="55,0 {55-55*cosd(360*i/n)},{55*sind(360*i/n)} {55-55*cosd(360*(i+1)/n)},{55*sind(360*(i+1)/n)}" fill=teal-mid stroke=teal-mid sw=0.8/></repeat>
              <repeat n={n}><line x1={55-55*cosd(360*i/n)} y1={55*sind(360*i/n)} x2={55-55*cosd(360*(i+1)/n)} y2={55*sind(360*(i+1)/n)} stroke=card sw=2.5/></repeat>
            </g>
          </repeat>
          <circle cx=160 cy=115 r=4 fill=ink/>
  many-sides:
    tap: Could some regular polygon with very many sides, such as 36 or 360, tile a floor by itself?
    answer: No, two corners would leave a gap and three would overlap
    wrong:
      Yes, if its number of sides divides into 360: It is the corner angle that must divide into 360°, not the number of sides.
      Yes, provided that the tiles are small enough: Shrinking a tile leaves its angles unchanged.
      No, each corner would be wider than 180°: The corners creep towards 180°, but never reach it.
    hint: A hexagon's corner is 120°. What happens round a point when the corners are wider?
    why: Beyond six sides, every corner lies between 120° and 180°. Two total less than 360° and three total more, so the hexagon is the last regular shape that works.
  mixing:
    text: Mixing shapes opens new possibilities. Two octagons meet with 135° + 135° = 270°, and the remaining 90° is just right for a square. A pattern that covers a surface with no gaps or overlaps is a **tessellation**.
    figure:
      alt: A floor of octagons with small squares between them. At one meeting point, angles of 135, 135 and 90 degrees are marked.
      drawing:
        height: 200
        svg: |
          <defs><clipPath id=floor><rect x=4 y=4 w=312 h=192 rx=10/></clipPath></defs>
          <g clip-path=url(#floor)>
            <rect x=4 y=4 w=312 h=192 fill=orange-mid/>
            <repeat n=4><repeat n=2 as=j><path transform="translate({-80+i*120} {-20+j*120})" d="M35 0H85L120 35V85L85 120H35L0 85V35Z" fill=blue-mid stroke=white sw=3/></repeat></repeat>
          </g>
          <circle cx=160 cy=65 r=13 fill=none stroke=black sw=1.5/><circle cx=160 cy=65 r=3.5 fill=black/>
          <g color=black bold><text x=126 y=56>135°</text><text x=196 y=56>135°</text><text x=161 y=94>90°</text></g>
  fill-the-gap:
    match: Regular corners are 60° for a triangle, 90° for a square, 120° for a hexagon and 150° for a 12-sided tile. Match each group round a point to the one tile that completes it.
    answer:
      Two 12-sided tiles: A triangle
      Three triangles and a square: A square
      A hexagon and two triangles: A hexagon
      A square and a hexagon: A 12-sided tile
    hint: Add the corners already there, and see what is missing from a full turn.
    why: The groups total 300°, 270°, 240° and 210°. They leave gaps of 60°, 90°, 120° and 150°.
  football:
    icon: soccer-ball
    text: Suppose the corners fall short of 360°, and you stitch the edges together anyway. What happens to the surface?
    reveal: It **curls up**, as paper does when you cut out a wedge and make a cone. Repeat that at every corner and it can close into a ball.
  football-gap:
    gap: At every corner of a classic football, two regular hexagons (120° each) meet one regular pentagon (108°). Laid flat, they would leave a gap of ___°.
    answer: 12
    hint: Total the three corners and compare with a full turn.
    why: 120° + 120° + 108° = 348°, which is 12° short. Closing that small gap at each of its 60 corners is what makes the ball round.
