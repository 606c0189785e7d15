takeaway: A line crosses parallel lines at the same angle, so an angle that you can reach tells you one that you cannot.
keywords: [angles, degrees, parallel lines, alternate angles, corresponding angles, vertically opposite, Eratosthenes, size of the Earth]
steps:
  stick:
    title: An angle that nobody can visit
    icon: globe-showing-europe-africa
    text: More than 2,200 years ago, a librarian in Egypt found the size of an angle at the very centre of the Earth. What equipment would you need for that?
    reveal: An upright stick and **its shadow**. Parallel lines can carry a copy of an angle to somewhere more convenient.
  scissors:
    text: An angle measures turning. A full turn is 360°, so neighbours along a straight line share half a turn, **180°**. Open these scissors. The blades and the handles each take whatever the blue angle leaves of 180°, so **opposite angles are equal**.
    figure:
      alt: Scissors form two crossing lines. The angle between the blades always equals the angle between the handles, and either one adds to 180 degrees with the angle beside it.
      drawing:
        height: 220
        sliders:
          a: { label: Opening, min: 30, max: 90, step: 5, value: 50, unit: ° }
        readouts: { Neighbours: '{a}° + {180-a}° = 180°' }
        svg: |
          <sector x=165 y=110 r=52 from={-a/2} to={a/2} color=orange/>
          <sector x=165 y=110 r=38 from={180-a/2} to={180+a/2} color=orange/>
          <sector x=165 y=110 r=32 from={a/2} to={180-a/2} color=blue/>
          <repeat n=2>
            <g transform="translate(165 110) scale(1 {1-2*i}) rotate({-a/2})">
              <path d="M-84 -2H-12L8 -9Q90 -12 136 0L0 3H-84Z" fill=grey-mid/>
              <ellipse cx=-110 cy=3 rx=26 ry=14 fill=none stroke=teal-mid sw=7/>
            </g>
          </repeat>
          <circle cx=165 cy=110 r=3.5 fill=black/>
          <text x=240 y=110 color=orange bold>{a}°</text>
          <text x=108 y=110 color=orange bold>{a}°</text>
          <text x=165 y=64 color=blue bold>{180-a}°</text>
  crossroads:
    estimate: Two straight roads cross. One of the four corners has an angle of 65°. What is the angle of the corner next to it?
    answer: 115
    unit: degrees
    tolerance: 0
    hint: Two neighbouring corners lie along one straight road.
    why: Neighbours make a straight line, so the angle is 180° − 65° = 115°. Going round, the four corners are 65°, 115°, 65° and 115°.
  rails:
    text: "**Parallel** lines run in the same direction, like rails. A path across them therefore makes the same crossing twice. Every orange angle here is equal. Look especially at the pair inside the rails, tucked into the bends of a Z. These are called **alternate angles**."
    figure:
      alt: A straight line crosses two parallel rails. Four equal angles are marked, two at each crossing, and they stay equal as the line turns.
      drawing:
        height: 200
        sliders:
          a: { label: Angle, min: 30, max: 80, step: 5, value: 50, unit: ° }
        let: { offset: 42/tand(a) }
        svg: |
          <repeat n=9><rect x={14+i*35} y=46 w=12 h=108 rx=2 fill=surface/></repeat>
          <repeat n=2>
            <sector x={160+offset} y=58 r=28 from={180*i} to={180*i+a} color=orange/>
            <sector x={160-offset} y=142 r=28 from={180*i} to={180*i+a} color=orange/>
          </repeat>
          <path d="M6 58H314M6 142H314" color=grey sw=3/>
          <line x1={160-88/tand(a)} y1=188 x2={160+88/tand(a)} y2=12 color=blue sw=3/>
          <text x={112+offset} y=71 color=orange bold>{a}°</text>
          <text x={210-offset} y=129 color=orange bold>{a}°</text>
  gate:
    gap: This gate has parallel top and bottom bars, and its brace meets the bottom bar at 28°. The angle marked x is ___°.
    figure:
      alt: A gate with a diagonal brace that rises to the right at 28 degrees from the bottom bar. The angle x is the wide angle under the top bar, on the right of the brace.
      drawing:
        height: 160
        svg: |
          <g fill=brown-mid><rect x=10 y=16 w=14 h=138 rx=3/><rect x=296 y=16 w=14 h=138 rx=3/></g>
          <sector x=60 y=128 r=52 from=0 to=28 color=orange/>
          <sector x=233 y=36 r=30 from=208 to=360 color=blue/>
          <path d="M20 36H300M20 128H300M60 128L233 36" fill=none stroke=brown-mid sw=7/>
          <text x=132 y=111 color=orange bold>28°</text>
          <text x=244 y=78 color=blue bold size=16>x</text>
    answer: 152
    hint: First use the Z to find the narrow angle under the top bar.
    why: The narrow angle at the top is an alternate angle, so it is 28° too. It shares the straight top bar with x, which leaves 180° − 28° = 152°.
  shelves:
    tap: A straight pole crosses two long shelves, one above the other. On the pole's right, the angle above one shelf is 90°, and above the other 88°. What does that show?
    answer: The shelves are not parallel
    wrong:
      The shelves are parallel, but the pole leans: A leaning pole would still cross parallel shelves at equal angles.
      One shelf is longer than the other: An angle depends on direction only. Length makes no difference.
    hint: What would the two crossings look like if the shelves ran in the same direction?
    why: Parallel lines give identical crossings, however the pole leans. These differ by 2°, so the shelves would meet if they were long enough.
  eratosthenes:
    text: Now for that librarian, Eratosthenes. At midsummer noon the Sun stood almost straight above Syene. In Alexandria, to the north, its rays made about 7.2° with an upright stick. The rays are parallel, and upright things point to the Earth's centre. Find the Z, and you have both angles.
    figure:
      alt: Parallel sunbeams reach the Earth. The beam at Syene points at the centre. At Alexandria, the angle between a stick and the beam equals the angle between the two cities at the Earth's centre.
      caption: The angle and the stick are exaggerated.
      drawing:
        height: 210
        svg: |
          <sector x=40 y=170 r=150 from=-12 to=98 color=teal/>
          <sector x=40 y=170 r=42 from=0 to=30 color=orange/>
          <sector x=213 y=70 r=34 from=180 to=210 color=orange/>
          <path d="M170 95L40 170H190" color=muted dashed sw=1.5/>
          <line x1=170 y1=95 x2=213 y2=70 color=brown sw=5/>
          <g color=yellow sw=2.5><arrow from=312,70 to=153,70/><arrow from=312,170 to=195,170/><arrow from=312,24 to=120,24/></g>
          <circle cx=170 cy=95 r=4 fill=ink/><circle cx=190 cy=170 r=4 fill=ink/><circle cx=40 cy=170 r=3 fill=ink/>
          <text x=184 y=105 anchor=start bold>Alexandria</text>
          <text x=198 y=186 anchor=start bold>Syene</text>
          <text x=34 y=188>Centre</text>
          <text x=104 y=155 color=orange bold>7.2°</text>
          <text x=190 y=57 color=orange bold>7.2°</text>
          <text x=280 y=46 color=muted>Sunlight</text>
  fifty-slices:
    text: 7.2° fits into a full turn 50 times. So the gap between the cities, roughly 800 km, fits round the Earth 50 times. He worked in stadia, whose exact length is disputed, but in modern units his method lands very near the truth.
    formula: 50 \times 800\ \text{km} = 40{,}000\ \text{km}
    spoken: fifty times 800 kilometres equals forty thousand kilometres
  mars:
    estimate: On Mars, the noon Sun is straight above one rover. A second rover, 590 km due north, finds that the rays make 10° with its upright mast. How far is it round Mars?
    answer: 21240
    unit: km
    tolerance: 0.03
    hint: The same angle lies at the planet's centre. How many such slices make a full turn?
    why: 360° ÷ 10° = 36 slices, and 36 × 590 km = 21,240 km. Mars is a little over half as far round as the Earth.
