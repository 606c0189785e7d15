takeaway: Acceleration tells you how much the speed changes each second, which is a different thing from how fast you are going.
keywords: [acceleration, speeding up, slowing down, take-off, plane, runway, speed graph, braking]
steps:
  still-tea:
    title: Can you feel speed?
    icon: airplane
    text: An airliner cruises at 250 m/s, and you feel as still as in your kitchen. Earlier, on the runway, at a tenth of that speed, the seat was pressing hard into your back. Your body cannot feel steady motion at all. It notices only when the motion is **changing**.
  runway-dials:
    text: Watch the speed as the take-off run begins. Every second adds another 2 m/s. That gain per second is the **acceleration**. Here it is 2 metres per second, per second, written **2 m/s²**.
    figure:
      alt: An airliner on a runway above four speed dials. At 0, 1, 2 and 3 seconds they read 0, 2, 4 and 6 metres per second.
      drawing:
        height: 226
        svg: |
          <rect x=4 y=4 w=312 h=108 rx=12 fill=blue-soft/>
          <path d="M4 96 H316 V100 Q316 112 304 112 H16 Q4 112 4 100Z" fill=grey-mid/>
          <repeat n=7><path d="M{22 + i*42} 104 h22" color=white/></repeat>
          <!-- Airliner -->
          <path d="M18 58 h22 M26 68 h34 M44 78 h30" color=blue-mid/>
          <path d="M154 74 V90 M240 74 V90" color=grey sw=3/>
          <g fill=black stroke=grey-mid sw=1.5><circle cx=149 cy=91 r=4.5/><circle cx=159 cy=91 r=4.5/><circle cx=240 cy=92 r=3.5/></g>
          <path d="M66 53 L54 16 H68 L104 53Z" fill=orange-mid/>
          <path d="M58 52 H234 Q250 52 259 60 Q274 66 270 70 Q266 75 246 75 H116 Q88 73 58 58Z" fill=white stroke=grey-mid sw=1.2/>
          <path d="M246 57 h7 l5 5 h-12Z" fill=blue-mid/>
          <repeat n=15><rect x={108 + i*8.6} y=58 w=4 h=5 rx=2 fill=blue-mid/></repeat>
          <path d="M70 61 L48 50 H60 L92 61Z M194 71 Q172 77 150 74 L118 63 H130Z" fill=grey-mid/>
          <path d="M170 77 Q182 72 198 74 V87 Q182 89 170 84Z" fill=orange-mid/>
          <!-- Dials: 30 degrees per m/s -->
          <repeat n=4 as=second>
            <g transform="translate({37 + second*82} 170)">
              <text x=0 y=-40 color=muted>{second} s</text>
              <circle r=27 fill=surface stroke=grey-mid sw=1.5/>
              <repeat n=5><path d="M0 -23 v4" transform="rotate({-120 + i*60})" color=muted sw=1.5/></repeat>
              <path d="M-3 0 L0 -21 L3 0Z" transform="rotate({-120 + second*60})" fill=blue/>
              <circle r=4 fill=blue/>
              <text x=0 y=42 color=blue bold>{2*second} m/s</text>
              <arrow from=31,4 to=52,4 color=orange bold if="second < 3">+2</arrow>
            </g>
          </repeat>
  lift-off:
    estimate: An airliner starts from rest and accelerates at a steady 2 m/s². It can lift off at 76 m/s. How long is its take-off run in seconds?
    answer: 38
    unit: s
    tolerance: 0.05
    hint: How many one-second gains does it take to build that speed?
    why: Each second adds 2 m/s, so it takes 76 ÷ 2 = 38 s. Count on your next flight and you will often get something close.
  acceleration-rule:
    text: To measure an acceleration along a straight line, find how much the speed changed and share that among the seconds. A bus that goes from 5 m/s to 11 m/s has gained 6 m/s. If that took 4 seconds, its acceleration was 1.5 m/s².
    formula: \text{acceleration} = \frac{\text{change in speed}}{\text{time}}
    spoken: Acceleration equals change in speed divided by time
  quickest-gain:
    sort: Order these by their acceleration. All move in a straight line.
    answer:
      - "Jet: a steady 250 m/s"
      - "Train: 40 to 50 m/s in 20 s"
      - "Car: 10 to 25 m/s in 5 s"
      - "Cheetah: 0 to 12 m/s in 2 s"
    icons: [airplane, high-speed-train, automobile, leopard]
    ends: [Least, Greatest]
    hint: For each one, work out the speed gained in a single second.
    why: Each second the jet gains nothing, the train 0.5 m/s, the car 3 m/s and the cheetah 6 m/s. Here the slowest mover has the greatest acceleration.
  pulling-away:
    text: Here is a scooter pulling away, pictured once a second. Its speed arrow grows by equal amounts, so each second carries it farther than the one before. Try a gentler start, then a fiercer one.
    figure:
      alt: A scooter starting from rest, shown at 0, 1, 2, 3 and 4 seconds with its speed. A slider sets the acceleration, and a read-out gives the distance after 4 seconds.
      drawing:
        height: 226
        sliders:
          acceleration: { label: Acceleration, min: 0.5, max: 3, step: 0.5, value: 2, unit: m/s² }
        let: { startX: 62, pixelsPerMetre: 7 }
        readouts: { Distance after 4 s: '{8*acceleration} m' }
        svg: |
          <repeat n=5>
            <rect x=38 y={4 + i*44} w=278 h=40 rx=8 fill=surface/>
            <text x=18 y={24 + i*44} color=muted>{i} s</text>
          </repeat>
          <repeat n=5>
            <path d="M{startX} {41 + i*44} h{pixelsPerMetre*acceleration*i^2/2}" color=orange-mid sw=3/>
            <g transform="translate({startX + pixelsPerMetre*acceleration*i^2/2} {23 + i*44})">
              <icon name=motor-scooter x=0 y=0 size=36 flip/>
              <arrow from=22,9 to={22 + 5*acceleration*i},9 color=blue sw=3 if="i > 0"/>
              <text x=22 y=-6 anchor=start color=blue bold>{acceleration*i} m/s</text>
            </g>
          </repeat>
  clear-the-junction:
    gap: To get across a 20 m junction in exactly 4 seconds from rest, this scooter must accelerate at ___ m/s².
    figure: pulling-away
    answer: 2.5
    wrong: [1.25, 3, 5]
    hint: Move the slider and watch the distance read-out.
    why: Crossing 20 m in 4 s means averaging 5 m/s. Starting from zero, the scooter must finish at twice that, 10 m/s. It therefore gains 2.5 m/s each second.
  metro-graph:
    text: This graph shows a metro train's **speed** between two stations. A rising line means speeding up, and a steeper line means a quicker change. Here a flat line means a steady speed. Braking counts as acceleration too, with a minus sign, because speed is being taken away.
    figure:
      alt: A train's speed rises from 0 to 20 metres per second in 20 seconds, stays level for 40 seconds, then falls to zero in 20 seconds.
      caption: An example trip.
      plot:
        height: 190
        x: { min: 0, max: 80, step: 20, unit: s }
        y: { min: 0, max: 25, ticks: [0, 10, 20], title: Speed (m/s) }
        series:
          - { points: [[0, 0], [20, 20]], color: green, fill: true }
          - { points: [[20, 20], [60, 20]], color: blue, fill: true }
          - { points: [[60, 20], [80, 0]], color: red, fill: true }
        points:
          - { x: 12, y: 2, label: +1 m/s², color: green, dot: false }
          - { x: 40, y: 2, label: 0 m/s², color: blue, dot: false }
          - { x: 68, y: 2, label: −1 m/s², color: red, dot: false }
  pressed-hardest:
    tap: A car follows this graph along a straight, level road. When does the seat press hardest into the driver's back?
    figure:
      alt: A graph of speed against time. Part A rises from 0 to 12 metres per second in 3 seconds. Part B rises from 12 to 28 in 11 seconds. Part C stays at 28.
      caption: An example drive.
      plot:
        height: 190
        x: { min: 0, max: 20, step: 5, unit: s }
        y: { min: 0, max: 34, ticks: [0, 10, 20, 30], title: Speed (m/s) }
        series:
          - { points: [[0, 0], [3, 12]], color: blue }
          - { points: [[3, 12], [14, 28]], color: orange }
          - { points: [[14, 28], [20, 28]], color: purple }
        points:
          - { x: 2.6, y: 5, label: A, color: blue, dot: false }
          - { x: 9, y: 16, label: B, color: orange, dot: false }
          - { x: 17, y: 24, label: C, color: purple, dot: false }
    answer: In A, where the line is steepest
    wrong:
      In B, where it gains the most speed: B gains more in total, but spreads the gain thinly over 11 seconds.
      In C, where the car is moving fastest: The speed is high but steady, like that of a cruising airliner.
    hint: Your body notices how much the speed changes in each second.
    why: In A the car gains 12 m/s in 3 s, which is 4 m/s². In B it manages about 1.5 m/s², and in C none. The strongest shove comes while the car is slowest.
