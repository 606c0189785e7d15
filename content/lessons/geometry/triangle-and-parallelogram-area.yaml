takeaway: A parallelogram rearranges into a rectangle and a triangle is half of one, so only the base and the upright height decide their areas.
keywords: [area, triangle, parallelogram, base times height, square metres, field, trapezium, perpendicular height]
steps:
  books:
    title: Lean the pile
    text: Area counts the unit squares that would cover a shape. Seen from the side, a neat pile of books is a rectangle, 20 cm by 15 cm, or 300 cm². Push it into a slant and its sides get longer. Does the area grow?
    reveal: "**No.** You can see exactly the same books as before."
    figure:
      alt: A pile of ten books slides into a slant. Its base stays 20 centimetres and its height stays 15 centimetres.
      drawing:
        height: 170
        sliders:
          push: { label: Push, min: 0, max: 10, step: 1, value: 6, unit: cm }
        let: { hues: [blue, orange, teal, pink, purple] }
        svg: |
          <rect x=40 y=136 w=274 h=6 rx=3 fill=brown-mid/>
          <arrow from=48,16 to=48,134 both sw=1.2/><text x=23 y=76 size=12 bold>15 cm</text>
          <text x=142 y=156 bold>20 cm</text>
          <repeat n=10>
            <rect x={62+push*8*i/9} y={124-12*i} w=160 h=11.4 rx=2 fill={hues[i%5]}-mid/>
            <path d="M{74+push*8*i/9} {126-12*i}v7m136 0v-7m-92 3.500h{34+noise(i)*26}" fill=none stroke=white opacity=0.6/>
          </repeat>
  cut:
    text: A slanted rectangle, with opposite sides parallel, is a **parallelogram**. Cut a triangle off one end, slide it to the other, and you have a rectangle again. So its area is **base × height**, with the height measured at right angles to the base.
    figure:
      alt: A triangle is cut from the left end of a parallelogram and slid to the right end, making a rectangle with the same base and height.
      drawing:
        height: 150
        sliders:
          s: { label: Slide, min: 0, max: 100, step: 10, value: 0, unit: '%' }
        svg: |
          <polygon points="40,120 100,20 100,120" stroke=muted fill=none dashed sw=1/>
          <polygon points="100,20 280,20 220,120 100,120" fill=blue-mid/>
          <arrow from=110,22 to=110,118 both color=black sw=1.2/><text x=138 y=56 color=black bold>height</text>
          <polygon transform="translate({1.8*s} 0)" points="40,120 100,20 100,120" fill=orange-mid/>
          <arrow from={40+0.6*s},128 to={220+0.6*s},128 both sw=1.2/><text x={130+0.6*s} y=140 bold>base</text>
  parking:
    tap: What is the area of this slanted parking bay?
    figure:
      alt: A parking bay shaped like a parallelogram, with a base of 3 metres, a slanted side of 6 metres and a height of 5 metres at right angles to the base.
      drawing:
        height: 176
        svg: |
          <rect x=4 y=4 w=312 h=168 rx=10 fill=grey-soft/>
          <polygon points="70,145 145,145 228,20 153,20" color=blue sw=3/>
          <path d="M145 145H228V20" color=muted dashed sw=1.5/><path d="M216 145v-12h12" color=muted sw=1.5/>
          <g bold><text x=107 y=159>3 m</text><text x=90 y=76>6 m</text><text x=248 y=84>5 m</text></g>
    answer: 15 m²
    wrong:
      18 m²: That uses the slanted side. Leaning makes a side longer without adding any area.
      7.5 m²: Nothing is halved here. The whole bay rearranges into a rectangle.
      30 m²: The 5 m is measured at right angles to the 3 m side, so it pairs with that one.
    hint: Picture the rectangle that you would get by cutting and sliding.
    why: The bay has the area of a rectangle 3 m wide and 5 m high, which is 15 m². The 6 m side plays no part.
  twin:
    text: Now take any triangle. Make a copy and give it half a turn. The pair always forms a parallelogram with the same base and height, and the triangle is exactly **half** of it.
    formula: A = \tfrac{1}{2} \times b \times h
    symbols: { A: area of the triangle, b: base, h: height at right angles to the base }
    spoken: A equals half times b times h
    figure:
      alt: A triangle and an upside-down copy fit together into a parallelogram of base b and height h.
      drawing:
        height: 146
        svg: |
          <polygon points="35,118 215,118 105,16" color=green/>
          <polygon points="108,16 288,16 218,118" color=grey dashed/>
          <path d="M105 16V118" dashed sw=1.5/><path d="M105 107h11v11" sw=1.2/>
          <text x=116 y=72 bold>h</text><text x=125 y=133 bold>b</text><text x=204 y=50 color=muted>copy</text>
  dhow:
    estimate: A triangular sail has a bottom edge 6 m long. Its tip is 9 m above that edge, measured at right angles. How much cloth does it take?
    answer: 27
    unit: m²
    tolerance: 0.02
    hint: Two such sails would make a parallelogram.
    why: Two sails would cover 6 × 9 = 54 m², so one takes 27 m².
  three-plots:
    sort: Three plots of land lie between a straight road and a parallel canal. Order them by area.
    figure:
      alt: Three plots span the same gap between a road and a canal. A is a triangle with a base of 40 metres. B is a parallelogram with a base of 25 metres. C is a strongly leaning triangle with a base of 30 metres.
      drawing:
        height: 160
        svg: |
          <rect x=0 y=6 w=320 h=20 fill=blue-soft/><text x=160 y=16 size=12 color=blue>Canal</text>
          <rect x=0 y=126 w=320 h=26 fill=grey-soft/>
          <polygon points="10,126 90,126 50,26" color=green/>
          <polygon points="104,126 154,126 184,26 134,26" color=orange/>
          <polygon points="172,126 232,126 314,26" color=purple/>
          <g bold><text x=50 y=94>A</text><text x=144 y=76>B</text><text x=228 y=106>C</text></g>
          <text x=50 y=139>40 m</text><text x=129 y=139>25 m</text><text x=202 y=139>30 m</text>
    answer: [Plot C, Plot A, Plot B]
    ends: [Smallest, Largest]
    hint: All three have the same height. Choose any number for it and compare.
    why: Each area is the shared height times something. For triangle C that is half of 30, or 15. For triangle A it is 20. The parallelogram keeps its whole base, 25.
  any-field:
    text: Any shape with straight sides can be cut into triangles, so you can now measure them all. This field has two parallel sides, 30 m apart. One cut makes two triangles, each 30 m high. Together they cover 900 + 450 = 1,350 m².
    figure:
      alt: A field with parallel sides of 60 and 30 metres, 30 metres apart, is cut along a diagonal into triangles of 900 and 450 square metres.
      drawing:
        height: 172
        svg: |
          <polygon points="14,146 254,146 184,26" color=green/>
          <polygon points="14,146 64,26 184,26" color=teal/>
          <arrow from=268,26 to=268,146 both sw=1.2/>
          <text x=294 y=86>30 m</text><text x=124 y=13>30 m</text><text x=134 y=160>60 m</text>
          <text x=156 y=110 bold>900 m²</text><text x=94 y=56 bold>450 m²</text>
  gable:
    gap: The end wall of a house is a rectangle 8 m wide and 3 m high, with a triangle on top. The peak is 5 m above the ground. The whole wall covers ___ m².
    answer: 32
    hint: Work out the two parts separately. How tall is the triangle alone?
    why: The rectangle is 8 × 3 = 24 m². The triangle is only 5 − 3 = 2 m high, so it adds ½ × 8 × 2 = 8 m², making 32 m².
