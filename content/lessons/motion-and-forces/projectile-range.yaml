takeaway: A thrown ball moves steadily sideways while it falls, so its range is its sideways speed multiplied by its time in the air.
keywords: [projectile, throw, range, launch angle, ball, kick, trajectory, parabola, 45 degrees]
steps:
  two-balls:
    title: Which lands first?
    icon: tennis
    text: Two balls leave the edge of a table at the same instant. One simply drops. The other is flicked sideways and sails across the room.
    reveal: They land **together**. Try it with two coins and listen. You will hear them strike the floor as one.
  strobe:
    text: Here are both balls, pictured every tenth of a second. Change the flick as much as you like, and they stay **level with each other** all the way down. Gravity pulls only downwards, and it takes no notice of sideways motion.
    figure:
      alt: A dropped ball and a flicked ball fall from a table, shown at five equal time steps. At every step they are at the same height, while the flicked ball moves equal distances sideways.
      drawing:
        height: 204
        sliders:
          speed: { label: Flick, min: 0.5, max: 2.5, step: 0.5, value: 2, unit: m/s }
        let: { startX: 86, startY: 32, pixelsPerMetre: 180 }
        readouts: { Lands: '{fixed(0.4*speed, 1)} m out' }
        svg: |
          <rect x=4 y=184 w=312 h=12 rx=6 fill=grey-soft/>
          <!-- Table -->
          <path d="M4 48 H62 L58 184 H51 L48 62 H4Z" fill=brown-mid/>
          <rect x=4 y=40 w=72 h=9 rx=3 fill=brown/>
          <repeat n=4>
            <path d="M{startX} {startY + 9*(i + 1)^2} H276" color=grey-mid dashed sw=1/>
            <text x=314 y={startY + 9*(i + 1)^2 - 1} anchor=end size=12 color=muted>{(i + 1)/10} s</text>
          </repeat>
          <repeat n=5><circle cx={startX} cy={startY + 9*i^2} r=8 fill=purple-mid stroke=card sw=1.5/></repeat>
          <curve x="startX + pixelsPerMetre*speed*t" y="startY + pixelsPerMetre*5*t^2" to=0.4 color=orange-mid sw=1.5/>
          <repeat n=5><circle cx={startX + pixelsPerMetre*speed*i/10} cy={startY + 9*i^2} r=8 fill=orange-mid stroke=card sw=1.5/></repeat>
          <arrow from={startX},14 to={startX + 26*speed},14 color=blue sw=3/>
          <text x={startX + 26*speed + 6} y=14 anchor=start color=blue bold>{speed} m/s</text>
  twice-as-fast:
    tap: A ball is flicked off a level table. A second ball is flicked off twice as fast. How long does its fall last?
    text: Ignore the air.
    answer: Just as long
    wrong:
      Twice as long: Sideways speed holds nothing up. The ball goes farther in the same time.
      Half as long: It moves faster sideways, but no faster downwards.
      Slightly longer: Its path is longer, but the drop is the same, and only the drop sets the time.
    hint: Does a sideways flick change anything about the downward motion?
    why: Both balls start with no downward speed and have the same height to fall. The faster one lands twice as far out, after exactly the same time.
  equations:
    text: A flight is two simple motions at once. Sideways, the ball keeps a steady speed. Downwards, it is in free fall. The two share nothing but the clock, and together they trace a curve called a **parabola**.
    formula:
      - x &= v\, t
      - y &= \tfrac{1}{2}\, g\, t^2
    symbols: { x: distance sideways, v: sideways speed, t: time in the air, y: distance fallen, g: about 10 m/s² }
    spoken: x equals v times t, and y equals half g t squared
  landing:
    estimate: A ball rolls off a table at 3 m/s and falls for 0.4 s. How far out does it land?
    answer: 1.2
    unit: m
    tolerance: 0.05
    hint: The sideways speed stays steady for the whole fall.
    why: 3 m/s × 0.4 s = 1.2 m. Gravity decides when the flight ends, and the sideways speed decides how far the ball has got by then.
  best-angle:
    tap: Which angle throws the ball farthest?
    text: Every throw leaves level ground at 20 m/s, with no air to slow it. Drag the slider and watch.
    figure:
      alt: The arc of a ball thrown at 20 metres per second, with its landing distance marked. A slider sets the launch angle. The ball lands at 26 metres for 20 or 70 degrees, at 35 metres for 30 or 60, and at 40 metres for 40 or 50. A dashed arc shows a throw at 20 degrees for comparison.
      caption: The dashed arc is a throw at 20°.
      plot:
        sliders:
          angle: { label: Angle, min: 10, max: 80, step: 5, value: 60, unit: ° }
        let: { range: 400*sind(2*angle)/9.8, referenceRange: 400*sind(40)/9.8 }
        equal: true
        x: { min: 0, max: 46, step: 10, unit: m }
        y: { min: 0, max: 23, step: 10 }
        series:
          - { y: x*tand(20)*(1 - x/referenceRange), to: referenceRange, color: grey, dashed: true }
          - { y: x*tand(angle)*(1 - x/range), to: range, color: blue, fill: true }
        points:
          - { x: range, y: 0, color: orange }
          - { x: range + 1.5, y: 0, label: '{round(range)} m', color: orange, dot: false }
    answer: 45°
    wrong:
      30°: This throw moves forwards quickly, but comes down too soon. It reaches 35 m.
      60°: This throw stays up longer, but moves forwards too slowly. It reaches 35 m.
      75°: Nearly all of the speed goes into climbing, so it lands only 20 m away.
    hint: Sweep from low to high, and watch for where the landing point turns back.
    why: At 45° the ball reaches about 41 m. Any flatter and it lands too soon. Any steeper and it spends its long flight making little headway.
  trade-off:
    text: The angle splits one throw into two speeds. The upward part buys **time in the air**, and the sideways part turns that time into distance, the **range**. More of one means less of the other. The range peaks where they are equal, and shrinks evenly on either side.
    figure:
      alt: A launch arrow of 20 metres per second with its upward and sideways parts. As the angle rises, the upward part grows and the sideways part shrinks. They are equal at 45 degrees.
      drawing:
        height: 216
        sliders:
          angle: { label: Angle, min: 15, max: 75, step: 5, value: 35, unit: ° }
        let:
          sidewaysSpeed: 20*cosd(angle)
          upwardSpeed: 20*sind(angle)
          flightTime: 2*upwardSpeed/9.8
          tipX: 92 + 7.5*sidewaysSpeed
          tipY: 172 - 7.5*upwardSpeed
        readouts: { Time in the air: '{fixed(flightTime, 1)} s', Range: '{round(sidewaysSpeed*flightTime)} m' }
        svg: |
          <rect x=4 y=184 w=312 h=28 rx=8 fill=green-soft/>
          <arc x=92 y=172 r=150 from=0 to=90 color=line sw=1.5/>
          <path d="M92 {tipY} H{tipX} V172" color=grey-mid dashed sw=1.5/>
          <angle x=92 y=172 r=36 to={angle}/>
          <arrow from=92,172 to={tipX},172 color=teal sw=3/>
          <arrow from=92,172 to=92,{tipY} color=purple sw=3/>
          <arrow from=92,172 to={tipX},{tipY} color=blue sw=4/>
          <text x={tipX + 8} y={tipY - 11} anchor=start color=blue bold halo>20 m/s</text>
          <text x=80 y={(160 + tipY)/2} anchor=end color=purple bold>Upward<br/>{fixed(upwardSpeed, 1)} m/s</text>
          <text x=108 y=198 anchor=start color=teal bold>Sideways {fixed(sidewaysSpeed, 1)} m/s</text>
          <icon name=soccer-ball x=92 y=172 size=28/>
  ranges:
    sort: Four balls leave level ground at the same speed, with no air. Order their launch angles by how far they fly.
    answer: [10°, 70°, 30°, 45°]
    ends: [Shortest, Longest]
    hint: How many degrees is each one from the best angle?
    why: Range falls away evenly on both sides of 45°. The 30° throw misses that by 15°, the 70° throw by 25° and the 10° throw by 35°.
  twin-angle:
    gap: On level ground with no air, a throw at 30° lands in the same spot as an equally fast, steeper throw at ___°.
    answer: 60
    accept: [sixty]
    hint: Go equally far to the other side of the best angle.
    why: 30° and 60° lie 15° either side of 45°. Their upward and sideways speeds are swapped, so what one throw gains in time it loses in pace.
  two-routes:
    text: So there are two ways to hit any spot short of your longest throw. A fielder in a hurry picks the flat one. A footballer with defenders to clear picks the lob. Real air shortens both, and usually brings the best angle somewhat below 45°.
    figure:
      alt: Two throws at 20 metres per second land 35 metres away. The flat one at 30 degrees takes 2.0 seconds and the lob at 60 degrees takes 3.5 seconds.
      caption: Both leave at 20 m/s. The dots are a quarter of a second apart.
      drawing:
        height: 180
        let: { pixelsPerMetre: 7.8, angles: [30, 60], hues: [orange, purple], dotCounts: [9, 15] }
        svg: |
          <rect x=4 y=152 w=312 h=24 rx=8 fill=green-soft/>
          <g transform="translate(22 152)">
            <repeat n=2 as=route>
              <curve x="pixelsPerMetre*20*cosd(angles[route])*t" y="pixelsPerMetre*(4.9*t^2 - 20*sind(angles[route])*t)" to="20*sind(angles[route])/4.9" color={hues[route]} sw=1.5/>
              <repeat n={dotCounts[route]}>
                <circle cx={pixelsPerMetre*20*cosd(angles[route])*i/4} cy={pixelsPerMetre*(4.9*(i/4)^2 - 20*sind(angles[route])*i/4)} r=4 fill={hues[route]}-mid/>
              </repeat>
            </repeat>
            <icon name=soccer-ball x=0 y=-3 size=18/>
            <icon name=soccer-ball x=275 y=-3 size=18/>
          </g>
          <text x=160 y=15 color=purple bold>60° takes 3.5 s</text>
          <text x=160 y=95 color=orange bold>30° takes 2.0 s</text>
          <text x=160 y=164 bold>35 m</text>
          <g color=green sw=1.5><arrow from=136,164 to=22,164/><arrow from=184,164 to=298,164/></g>
