takeaway: Doubling a car's speed doubles the distance covered while the driver reacts, and quadruples the distance needed to brake.
keywords: [stopping distance, braking distance, thinking distance, reaction time, car, brakes, speed limit, icy road, driving]
steps:
  fallen-rock:
    title: A rock in the road
    text: Two drivers spot a rockfall just over 20 m ahead. The one doing 10 m/s (36 km/h) stops with almost nothing to spare. The other is doing 20 m/s. How fast is that car going after the same 20 m?
    reveal: "**Still 20 m/s.** Reacting takes about a second, so the driver's foot has only just reached the brake."
    figure:
      alt: Seen from above, two cars are side by side, 20 metres from rocks that block the road. One moves at 10 metres per second and the other at 20.
      drawing:
        height: 156
        svg: |
          <defs>
            <!-- The origin is the front bumper. The body takes the fill of the use element. -->
            <g id=car>
              <path d="M-44 -12 H-10 Q0 -11 0 -4 V4 Q0 11 -10 12 H-44 Q-50 12 -50 5 V-5 Q-50 -12 -44 -12Z M-19 -15 h3 v30 h-3Z"/>
              <path d="M-21 -8 L-14 -10 Q-10 0 -14 10 L-21 8Z M-38 -8 L-44 -9 Q-46 0 -44 9 L-38 8Z" fill=#1E293B/>
              <path d="M-4 -8 l1.5 3 M-4 8 l1.5 -3" color=white/>
            </g>
          </defs>
          <rect x=4 y=4 w=312 h=116 rx=12 fill=green-soft/>
          <rect x=4 y=16 w=312 h=92 fill=#475262/>
          <repeat n=8><path d="M{12 + i*40} 62 h18" color=white sw=1.5/></repeat>
          <use href=#car transform="translate(62 39)" fill=teal-mid/>
          <use href=#car transform="translate(62 85)" fill=yellow-mid/>
          <g color=white bold anchor=start>
            <arrow from=68,39 to=108,39 sw=3/><text x=114 y=39>10 m/s</text>
            <arrow from=68,85 to=148,85 sw=3/><text x=154 y=85>20 m/s</text>
          </g>
          <icon name=rock x=294 y=36 size=38/><icon name=rock x=300 y=63 size=22 flip/><icon name=rock x=293 y=88 size=34 flip/>
          <path d="M62 124 V146 M274 124 V146" color=muted sw=1/>
          <arrow from=144,136 to=62,136 color=muted sw=1.5/><arrow from=192,136 to=274,136 color=muted sw=1.5/>
          <text x=168 y=136 bold>20 m</text>
  thinking-distance:
    icon: stopwatch
    text: An alert driver needs roughly a second to notice a danger, decide and move a foot. All that time, the car rolls on at full speed. The road used up is the **thinking distance**, which is the speed multiplied by the reaction time.
  phone-glance:
    estimate: A driver doing 14 m/s (50 km/h) looks at a phone just as a dog runs out. He looks up 2 seconds later, then takes 1 second to react. How far does he travel before braking?
    answer: 42
    unit: m
    tolerance: 0.05
    hint: Add up all the time in which the car is not slowing.
    why: For 3 seconds nothing slows the car, so it covers 14 × 3 = 42 m. That is about ten car lengths.
  braking-distance:
    text: Then friction takes over. From twice the speed, the car takes twice as long to stop, and moves twice as fast on average while it does. So the **braking distance** is **four times** as long. On a speed graph, distance is the area under the line. Count the triangles.
    figure:
      alt: Speed graphs of two braking cars. Stopping from 10 metres per second takes 2 seconds and makes one triangle, worth 10 metres. Stopping from 20 takes 4 seconds and makes four such triangles.
      caption: Both cars lose 5 m/s every second.
      drawing:
        height: 190
        svg: |
          <!-- Axes: 40 px per second, 6.4 px per m/s -->
          <g size=12 color=muted>
            <text x=6 y=12 anchor=start>Speed (m/s)</text>
            <repeat n=3>
              <text x=22 y={164 - i*64} anchor=end>{i*10}</text>
              <path d="M30 {164 - i*64} H312" color=line sw=1/>
              <text x={142 + i*80} y=179>{i*2} s</text>
            </repeat>
            <text x=34 y=179>0 s</text><text x=112 y=179>2 s</text>
          </g>
          <path d="M32 164 v-64 l80 64Z" color=teal sw=1/>
          <path d="M32 100 l80 64" color=teal sw=3.5/>
          <path d="M142 164 v-128 l160 128Z" color=yellow sw=1/>
          <path d="M142 100 h80 v64 L142 100" color=yellow sw=1/>
          <path d="M142 36 l160 128" color=yellow sw=3.5/>
          <text x=56 y=148>10 m</text>
          <text x=166 y=84>10 m</text><text x=166 y=148>10 m</text><text x=198 y=117>10 m</text><text x=246 y=148>10 m</text>
          <text x=76 y=84 color=teal bold>10 m in all</text>
          <text x=246 y=66 color=yellow bold>40 m in all</text>
  half-the-speed:
    tap: A van's braking distance is 24 m at 60 km/h. What is it at 30 km/h on the same road?
    answer: 6 m
    wrong:
      12 m: The braking time halves, but so does the average speed during it.
      18 m: The distance falls to a quarter, which is much more than falling by a quarter.
      24 m: The brakes are the same, but they have less speed to remove.
    hint: Halving the speed changes both how long the braking lasts and how fast the van moves meanwhile.
    why: Half the time at half the average speed is a quarter of the distance, and 24 ÷ 4 = 6 m. This is one reason for low speed limits outside schools.
  whole-stop:
    text: Add the two parts and you have the **stopping distance**. Grip sets how quickly the brakes can remove speed. It is roughly 7 m/s² on a dry road, 5 m/s² on a wet one and only 1 m/s² on ice.
    formula: d = \underbrace{v\, t}_{\text{thinking}} + \underbrace{\frac{v^2}{2a}}_{\text{braking}}
    symbols: { d: stopping distance, v: starting speed, t: reaction time, a: speed lost each second }
    spoken: d equals v times t for thinking, plus v squared over two a for braking
  safe-on-ice:
    estimate: On a wet road, this car can just stop for the deer from 20 m/s. What is the highest speed from which it can stop in time on ice?
    text: Change the road, then find the speed.
    figure:
      alt: A car stops for a deer just over 60 metres ahead, with bars for its thinking and braking distances. The driver reacts in 1 second. Sliders set the speed and the road, where braking removes 5 metres per second each second if wet, 7 if dry and 1 if icy.
      drawing:
        height: 168
        sliders:
          speed: { label: Speed, min: 4, max: 24, step: 1, value: 20, unit: m/s }
          road: { label: Road, stages: [Dry, Wet, Icy], value: 1 }
        let:
          decelerations: [7, 5, 1]
          roadColors: [grey-mid, blue-mid, teal-soft]
          startX: 36
          pixelsPerMetre: 3.8
          thinkingDistance: speed
          brakingDistance: speed^2/(2*decelerations[road])
          stoppingDistance: thinkingDistance + brakingDistance
          brakeX: startX + pixelsPerMetre*thinkingDistance
          stopX: startX + pixelsPerMetre*stoppingDistance
          isSafe: stoppingDistance <= 60
        readouts: { Speedometer: '{round(3.6*speed)} km/h', Needs: '{round(stoppingDistance)} m' }
        svg: |
          <icon name=deer x=290 y=54 size=46/>
          <repeat n=4>
            <path d="M{startX + i*20*pixelsPerMetre} 88 V118" color=line sw=1/>
            <text x={startX + i*20*pixelsPerMetre} y=128 size=12 color=muted>{i*20} m</text>
          </repeat>
          <rect x=4 y=74 w=312 h=10 rx=5 fill={roadColors[road]}/>
          <rect x={startX} y=92 w={brakeX - startX} h=18 fill=purple-mid/>
          <rect x={brakeX} y=92 w={min(stopX, 306) - brakeX} h=18 fill=red-mid/>
          <path d="M305.5 92 l10 9 l-10 9Z" fill=red-mid if="stopX > 306"/>
          <icon name=automobile x={min(stopX, 264) - 19} y=55 size=44 flip/>
          <path d="M212 50 h-20 M216 58 h-32 M212 66 h-20" color=red if="not isSafe"/>
          <text x=160 y=16 size=15 bold color="{isSafe ? 'green' : 'red'}">{isSafe ? 'Stops in time' : 'Still moving at 60 m'}</text>
          <text x=36 y=154 anchor=start color=purple bold>Thinking {thinkingDistance} m</text>
          <text x=170 y=154 anchor=start color=red bold>Braking {round(brakingDistance)} m</text>
    answer: 10
    unit: m/s
    tolerance: 0.05
    hint: Set the road to Icy, and lower the speed until the bar ends before the deer.
    why: At 10 m/s the car needs 10 m for thinking and 50 m for braking. That is only 36 km/h. From 20 m/s, the stop would take 220 m.
  what-changes:
    match: Match each change to its effect on an emergency stop.
    answer:
      A drowsy driver: Only the thinking distance grows
      Oil on the road: Only the braking distance grows
      A higher speed: Both distances grow
      Tyres with better grip: Only the braking distance shrinks
    hint: Ask whether each one matters before the brakes go on, afterwards, or all the way through.
    why: The driver's alertness matters until the pedal is pressed, and grip matters only after that. Speed is the one thing that appears in both parts.
  emergency-stop:
    timeline: A driver doing 20 m/s sees a fallen tree. She reacts in 1 second, then brakes at 5 m/s² and stops in 60 m. Put these moments in order.
    answer:
      The brakes begin to bite: 1 s
      The car has covered half of the 60 m: 1.5 s
      The speed is down to half: 3 s
      The car enters its last metre: 4.4 s
    hint: Work out how much road a car still needs once it has slowed to 10 m/s.
    why: Braking starts at 20 m, and the 30 m mark flashes by half a second later. The speed is not halved until 50 m. The whole of the other half goes in the last 10 m.
  outback-night:
    gap: At night in Australia, headlights show a kangaroo 100 m ahead. The car is doing 30 m/s, the driver reacts in 1 second, and braking removes 5 m/s each second. Stopping takes ___ m.
    answer: 120
    hint: Find the thinking distance. Then find how long the braking lasts, and the average speed during it.
    why: Thinking takes 30 m. Braking lasts 6 s at an average of 15 m/s, which adds 90 m. At 120 m in all, the car cannot stop in time. A safe speed lets you stop within the distance that you can see.
