takeaway: Without engines a plane glides forwards as many metres per metre of height as its lift is times its drag, and one speed makes that ratio best.
keywords: [glide, glider, engine failure, drag, lift-to-drag ratio, glide ratio, albatross, wingspan, range]
steps:
  azores:
    title: Silence over the Atlantic
    icon: airplane
    text: In 2001 a fuel leak stopped both engines of an airliner about 10 km above the ocean, with 306 people aboard. The nearest runway, in the Azores, was roughly 120 km away. How far short did it fall?
    reveal: It arrived **too high**, and had to circle to lose height. Everyone survived.
  slope:
    text: Engines do not hold a plane up. They only cancel drag. Without them the plane tips downhill, and a little of its weight does that job, as for a freewheeling cyclist. The less drag there is for each newton of lift, the gentler the slope can be.
    formula: \frac{\text{distance}}{\text{height lost}} = \frac{\text{lift}}{\text{drag}}
    spoken: distance over height lost equals lift over drag
    figure:
      alt: A glider descends a slope. Lift acts at right angles to its path, drag acts back along it, and weight acts straight down. The slope falls 1 for every 4 forwards, and drag is a quarter of lift.
      caption: A very steep glide, with lift only 4 times drag.
      drawing:
        height: 196
        svg: |
          <path d="M14 134L294 64V134Z" fill=blue-soft/><path d="M14 134L294 64" color=blue dashed sw=1.2/>
          <g transform="translate(166 96) rotate(-14)">
            <path d="M-52 1Q-40 -9 -16 -7L52 -2L60 -20H67L65 2L-10 7Q-42 9 -52 1Z" fill=grey-mid/><path d="M-42 -4Q-30 -14 -16 -7Z" fill=blue-mid/><path d="M55 -21H72M-10 -3H14" sw=2.5/>
            <arrow from=0,0 to=0,-78 color=green sw=3/><arrow from=68,0 to=88,0 color=orange sw=3/>
          </g>
          <arrow from=166,96 to=166,176 color=purple sw=3/>
          <g bold><text x=126 y=24 color=green>Lift</text><text x=252 y=94 color=orange>Drag</text><text x=200 y=178 color=purple>Weight</text><text x=90 y=148 color=blue>4 along</text><text x=306 y=100 color=blue>1</text></g>
  reach:
    estimate: An airliner's lift is 17 times its drag. Its engines stop 11 km up. How far can it glide in still air?
    answer: 187
    unit: km
    tolerance: 0.04
    hint: Each kilometre of height buys a fixed distance.
    why: 17 × 11 = 187 km, which takes about twenty minutes. This number, 17, is its glide ratio.
  contest:
    sort: Order these glides in still air by the distance that they cover.
    answer: ["Wingsuit, ratio 2.5, from 3,000 m", "Paraglider, ratio 9, from 1,000 m", "Vulture, ratio 15, from 800 m", "Sailplane, ratio 50, from 400 m"]
    ends: [Shortest, Longest]
    hint: Multiply each height by its glide ratio.
    why: They reach 7.5, 9, 12 and 20 km. The lowest start wins.
  two-drags:
    text: Drag has two sources. Shoving through the air costs more the faster you go. Making lift costs more the **slower** you go, because the wing meets less air and must throw it down harder. This second part is called induced drag. Their sum has a lowest point.
    figure:
      alt: For a plane weighing 10,000 newtons, friction and shape drag rise with speed while induced drag falls. Their total is a U-shaped curve.
      caption: An example plane weighing 10,000 N.
      plot:
        sliders:
          speed: { label: Speed, min: 25, max: 70, step: 2.5, value: 60, unit: m/s }
        let: { drag: 400*(speed/40)^2 + 400*(40/speed)^2 }
        readouts: { Total drag: '{round(drag)} N', Glide ratio: '{fixed(10000/drag, 1)}' }
        x: { min: 20, max: 70, step: 10, title: Speed (m/s) }
        y: { min: 0, max: 1600, title: Drag (N) }
        series:
          - { y: 400*(x/40)^2 + 400*(40/x)^2, from: 23, label: Total, color: purple }
          - { y: 400*(x/40)^2, from: 23, label: Friction and shape, color: orange, dashed: true }
          - { y: 400*(40/x)^2, from: 23, label: Induced, color: teal, dashed: true }
        points: [{ x: speed, y: drag, color: purple }]
  stretch:
    tap: This plane's engine fails 1,000 m up, and a runway lies 12 km away. Which speed gets it there in still air?
    figure: two-drags
    answer: 40 m/s
    wrong:
      25 m/s: Holding the nose up feels like saving height, but induced drag soars. It reaches only 8.5 km.
      55 m/s: Friction and shape drag dominate here, and it reaches about 10 km.
      70 m/s: Hurrying costs height. It comes down after about 7 km.
    hint: It needs a glide ratio of at least 12.
    why: At 40 m/s drag is lowest, at 800 N, so the ratio is 12.5 and the reach 12.5 km. Pilots learn their plane's best glide speed by heart.
  span:
    text: Long wings cut induced drag. They reach a wider band of air, so they need only nudge it down gently. That is why albatrosses and sailplanes look alike. The ratio matters with engines running too, because in level flight thrust equals drag while lift equals weight.
    figure:
      alt: Seen from above at the same scale, a light plane has short, broad wings and a glide ratio near 9. A sailplane has long, slender wings and a ratio near 50.
      drawing:
        height: 132
        svg: |
          <g fill=orange-mid><path d="M62 8q7 2 7 24l-5 62h-4l-5 -62q0 -22 7 -24Z"/><path d="M6 30L38 27H86L118 30V41L86 45H38L6 41Z"/><rect x=44 y=80 w=36 h=11 rx=4/></g><path d="M52 9H72"/><path d="M57 21h10l1 6h-12Z" fill=black opacity=0.5/>
          <g fill=teal-mid><path d="M222 14q4 2 4 20l-3 54h-2l-3 -54q0 -18 4 -20Z"/><path d="M130 37L222 33L314 37V40L222 42L130 40Z"/><rect x=209 y=82 w=26 h=5 rx=2/></g><ellipse cx=222 cy=25 rx=2.2 ry=6 fill=black opacity=0.5/>
          <text x=62 y=114>Light plane<br/><b>about 9</b></text><text x=222 y=114>Sailplane<br/><b>about 50</b></text>
  thrust:
    gap: An airliner weighs 1,800 kN and has a lift-to-drag ratio of 18. To cruise level, its engines must supply ___ kN of thrust.
    answer: 100
    hint: Thrust has to match the drag, not the weight.
    why: The drag is 1,800 ÷ 18 = 100 kN. The wings turn each newton of push into 18 newtons of support.
