takeaway: The three angles of any flat triangle can be laid side by side along a straight line, so they add up to 180°.
keywords: [triangle, angles, 180 degrees, proof, isosceles, equilateral, missing angle, sphere]
steps:
  stubborn-total:
    title: Try to change the total
    text: Push the top of this triangle from side to side. All three angles change, yet whatever one corner gains, the others lose. The total will not budge. But there are endlessly many triangles, and nobody can measure them all. How could we be sure?
    figure:
      alt: A triangle whose top corner slides sideways. Its three angles change, and their sum stays at 180 degrees.
      drawing:
        height: 190
        sliders:
          a: { label: Left angle, min: 35, max: 110, step: 5, value: 70, unit: ° }
        let:
          top: 75 + 120/tand(a)
          b: deg(atan2(120, 255 - top))
        readouts: { Total: '{a}° + {round(b)}° + {180-a-round(b)}° = 180°' }
        svg: |
          <polygon points="75,155 255,155 {top},35" fill=surface/>
          <sector x=75 y=155 r=28 from=0 to={a} color=orange/>
          <sector x=255 y=155 r=28 from={180-b} to=180 color=blue/>
          <sector x={top} y=35 r=28 from={180+a} to={360-b} color=green/>
          <polygon points="75,155 255,155 {top},35"/>
          <text x=75 y=172 color=orange bold>{a}°</text>
          <text x=255 y=172 color=blue bold>{round(b)}°</text>
          <text x={top} y=20 color=green bold>{180-a-round(b)}°</text>
  proof:
    text: One extra line settles it. Draw it through the top corner, **parallel to the base**. Each sloping side now makes a Z, which copies a bottom angle up to the top. There the three angles sit together on a straight line. No measuring was needed, so this holds for every flat triangle.
    figure:
      alt: A line through a triangle's top corner runs parallel to its base. Copies of the base angles a and b lie on either side of the top angle c, and the three fill a straight line.
      drawing:
        height: 170
        sliders:
          s: { label: Step, stages: [Draw the parallel, Copy a, Copy b], value: 2 }
        svg: |
          <sector x=50 y=150 r=40 from=0 to=56.3 color=orange/>
          <sector x=280 y=150 r=44 from=141.3 to=180 color=blue/>
          <sector x=130 y=30 r=40 from=236.3 to=321.3 color=green/>
          <g bold><text x=74 y=137>a</text><text x=250 y=140>b</text><text x=134 y=53>c</text></g>
          <g if="s > 0"><sector x=130 y=30 r=40 from=180 to=236.3 color=orange/><text x=106 y=42 bold>a</text></g>
          <g if="s > 1"><sector x=130 y=30 r=40 from=321.3 to=360 color=blue/><text x=159 y=40 bold>b</text><text x=130 y=14 bold>a + c + b = 180°</text></g>
          <path d="M14 30H306" color=purple sw=2.5/>
          <polygon points="50,150 280,150 130,30"/>
  sail:
    estimate: A triangular sail has angles of 90° and 58° at its two lower corners. The top corner is out of reach, up the mast. What is its angle?
    answer: 32
    unit: degrees
    tolerance: 0
    hint: How much of the triangle's total have the lower corners used?
    why: 90° + 58° = 148°, which leaves 180° − 148° = 32° for the top.
  impossible:
    tap: Which of these could never be cut from a flat sheet of card?
    answer: A triangle with two right angles
    wrong:
      A triangle with an angle of 178°: It is very thin, but 178°, 1° and 1° make a true triangle.
      A triangle with three equal angles: Three angles of 60° do it. That is an equilateral triangle.
      A triangle with no angle above 70°: 70°, 60° and 50° would work.
    hint: For each, see what is left over for the remaining corners.
    why: Two angles of 90° use up all 180° and leave nothing for the third. The two sides would be parallel and never meet.
  isosceles:
    text: Sometimes one angle is enough. A triangle with two equal sides is **isosceles**. Fold it down the middle and the halves match, so the two angles facing those sides are equal. This tent has 70° at the top, leaving 110° to share, or 55° each.
    figure:
      alt: A tent with two equal sloping sides. Its top angle is 70 degrees and both angles at the ground are 55 degrees.
      drawing:
        height: 176
        svg: |
          <rect x=4 y=134 w=312 h=38 rx=10 fill=green-soft/>
          <polygon points="130,21 214,14 296,138 225,157" fill=orange-mid/>
          <polygon points="35,157 130,21 225,157" color=orange/>
          <path d="M130 82V157" color=muted dashed sw=1.2/>
          <path d="M76 84l13 10M184 84l-13 10"/>
          <arc x=130 y=21 r=28 from=235 to=305 color=blue/>
          <arc x=35 y=157 r=26 from=0 to=55 color=blue/><arc x=225 y=157 r=26 from=125 to=180 color=blue/>
          <g bold><text x=131 y=63>70°</text><text x=78 y=140>55°</text><text x=184 y=140>55°</text></g>
  stepladder:
    gap: The two equal legs of a stepladder meet at 36° at the top. Each leg meets the level floor at ___°.
    answer: 72
    hint: Take the top angle from the total, then share what remains.
    why: 180° − 36° = 144°. The legs are equal, so the two angles at the floor are equal, at 144° ÷ 2 = 72° each.
  globe:
    title: Now break the rule
    text: Start at the North Pole and go straight to the equator. Turn 90° and travel a quarter of the way round the world. Turn 90° again and go home. What do the angles of your triangle add up to?
    reveal: "**270°.** Our proof needed parallel lines. On a ball there are none, because any two straight routes eventually cross."
    figure:
      alt: A triangle on a globe, with one corner at the North Pole and two on the equator. Both corners on the equator are right angles.
      drawing:
        height: 220
        svg: |
          <circle cx=160 cy=118 r=96 color=blue/>
          <path d="M64 118A96 33 0 0 0 256 118" color=blue sw=1.5/>
          <path d="M64 118A96 33 0 0 1 256 118" color=blue sw=1 dashed opacity=0.5/>
          <g color=orange sw=4>
            <curve x="160-67.9*cosd(t)" y="118+23.3*cosd(t)-90.2*sind(t)" to=90/>
            <curve x="160+67.9*cosd(t)" y="118+23.3*cosd(t)-90.2*sind(t)" to=90/>
            <path d="M92.1 141.3A96 33 0 0 0 227.9 141.3"/>
          </g>
          <path d="M93 127l13 4l-1 14M227 127l-13 4l1 14" sw=1.5/>
          <circle cx=160 cy=28 r=4 fill=ink/>
          <text x=160 y=11 bold>North Pole</text>
          <text x=124 y=127 bold>90°</text><text x=198 y=127 bold>90°</text>
          <text x=160 y=166>Equator</text>
  polar-trips:
    sort: Each polar triangle has one corner at the North Pole and two right angles on the equator. Order these triangles by the sum of their angles.
    answer: [Flat triangle with a 150° corner, Polar triangle with 10° at the pole, Polar triangle with 60° at the pole, Polar triangle with three right angles]
    ends: [Smallest sum, Largest sum]
    hint: Add all three corners of each. Does a wide corner change a flat triangle's total?
    why: Any flat triangle totals 180°. The polar ones use 180° on the equator alone, so they total 190°, 240° and 270°. The more of the globe a triangle covers, the bigger its sum.
