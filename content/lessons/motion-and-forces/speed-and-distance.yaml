takeaway: Speed is the distance covered in each second, so any two of speed, distance and time give you the third.
keywords: [speed, distance, time, fast, slow, average speed, metres per second, graph, race]
steps:
  who-is-faster:
    title: Who is faster?
    icon: kangaroo
    text: A champion sprinter covers 100 metres in 10 seconds. A kangaroo covers 60 metres in 4 seconds. One went farther, and the other finished sooner.
    reveal: The **kangaroo**. To compare them fairly, give each the same time. In one second the sprinter covers 10 metres and the kangaroo 15.
  each-second:
    text: The distance covered in each second is the **speed**. The kangaroo's is 15 metres per second, written **15 m/s**. Run the clock and watch its lead grow by 5 metres with every tick.
    figure:
      alt: A sprinter and a kangaroo on parallel tracks. Each second adds a 10 metre block to the sprinter's track and a 15 metre block to the kangaroo's.
      drawing:
        height: 204
        sliders:
          time: { label: Time, min: 0, max: 4, step: 1, value: 3, unit: s }
        let: { startX: 30, pixelsPerMetre: 4.3, sprinterStep: 10*pixelsPerMetre, kangarooStep: 15*pixelsPerMetre }
        readouts: { Sprinter: '{10*time} m', Kangaroo: '{15*time} m' }
        svg: |
          <rect x=8 y=54 w=304 h=26 rx=8 fill=blue-soft/>
          <rect x=8 y=140 w=304 h=26 rx=8 fill=orange-soft/>
          <repeat n=7>
            <path d="M{startX + i*10*pixelsPerMetre} 172 v6" color=muted sw=1.5/>
            <text x={startX + i*10*pixelsPerMetre} y=190 size=12 color=muted>{i*10} m</text>
          </repeat>
          <repeat n={time}>
            <rect x={startX + i*sprinterStep + 1} y=57 w={sprinterStep - 2} h=20 rx=5 fill=blue-mid/>
            <text x={startX + (i + 0.5)*sprinterStep} y=67 size=12 color=black bold>10 m</text>
            <rect x={startX + i*kangarooStep + 1} y=143 w={kangarooStep - 2} h=20 rx=5 fill=orange-mid/>
            <text x={startX + (i + 0.5)*kangarooStep} y=153 size=12 color=black bold>15 m</text>
          </repeat>
          <icon name=person-running x={startX + time*sprinterStep} y=32 size=50 flip/>
          <icon name=kangaroo x={startX + time*kangarooStep} y=118 size=50 flip/>
  oil-drips:
    sort: Four leaky scooters each drip oil once a second. Order them by speed.
    figure:
      alt: Four equal stretches of road with evenly spaced oil spots. Scooter A left 6 spots, B left 3, C left 11 and D left 4.
      drawing:
        height: 184
        let: { names: [A, B, C, D], spotCounts: [6, 3, 11, 4] }
        svg: |
          <repeat n=4 as=row>
            <text x=14 y={23 + row*46} size=15 bold>{names[row]}</text>
            <rect x=30 y={4 + row*46} w=284 h=38 rx=8 fill=grey-soft/>
            <repeat n={spotCounts[row]}>
              <ellipse cx={46 + i*216/(spotCounts[row] - 1)} cy={30 + row*46} rx=5.5 ry=3.5 fill=brown/>
            </repeat>
            <icon name=motor-scooter x=288 y={21 + row*46} size=36 flip/>
          </repeat>
    answer: [Scooter C, Scooter A, Scooter D, Scooter B]
    ends: [Slowest, Fastest]
    hint: How much time passes between one spot and the next?
    why: Every gap is one second of travel, so wider gaps mean more speed. B crossed this stretch in 2 seconds. C needed 10, which gave it time to leave the most spots.
  speed-rule:
    text: To find a speed, share the distance out among the seconds. The rule also runs backwards. Keep up 15 m/s for 4 seconds and you lay four lots of 15 metres end to end.
    formula:
      - \text{speed} &= \frac{\text{distance}}{\text{time}}
      - \text{distance} &= \text{speed} \times \text{time}
    spoken: Speed equals distance divided by time, and distance equals speed times time
  long-yawn:
    estimate: You are on a Japanese bullet train doing 80 m/s. How far do you travel during a 5-second yawn?
    answer: 400
    unit: m
    tolerance: 0.05
    hint: Each second of the yawn carries you the same distance.
    why: 80 m/s × 5 s = 400 m. That is a full lap of a running track in one yawn.
  ferry-crossing:
    gap: A ferry in Istanbul has 1,200 m of water to cross. At a steady 6 m/s, it needs ___ seconds.
    answer: 200
    hint: Each second uses up 6 m of the crossing.
    why: Count how many lots of 6 m fit into the distance. 1,200 ÷ 6 = 200 seconds, a little over three minutes.
  hare-and-tortoise:
    title: A race in one picture
    text: The hare dashes off, naps, and wakes too late. Run the race and watch the graph record it. **The steeper the line, the greater the speed.** A flat line means that time passes while the distance stays the same.
    figure:
      alt: A 60 metre race above its graph of distance against time. The tortoise's line climbs steadily and finishes at 10 minutes. The hare's climbs steeply, lies flat for 9 minutes, then climbs again to finish at 11.
      drawing:
        height: 270
        sliders:
          time: { label: Time, min: 0, max: 11, step: 0.5, value: 8, unit: min }
        let:
          tortoiseDistance: min(6*time, 60)
          hareDistance: 30*min(time, 1) + 30*max(time - 10, 0)
          timeX: 48 + 23*time
          napY: 244 - 66*min(time, 1)
        svg: |
          <rect x=8 y=6 w=304 h=38 rx=8 fill=orange-soft/>
          <rect x=8 y=48 w=304 h=38 rx=8 fill=green-soft/>
          <!-- Finish line -->
          <rect x=290 y=6 w=16 h=80 fill=white/>
          <repeat n=10><rect x={290 + (i % 2)*8} y={6 + i*8} w=8 h=8 fill=black/></repeat>
          <!-- Axes: 23 px per minute, 2.2 px per metre -->
          <repeat n=3>
            <path d="M48 {244 - i*66} H308" color=line sw=1/>
            <text x=40 y={244 - i*66} anchor=end size=12 color=muted>{i*30} m</text>
            <text x={48 + i*115} y=260 size=12 color=muted>{i*5} min</text>
          </repeat>
          <path d="M48 104 V244 H308" color=muted sw=1.5/>
          <path d="M48 244 L{min(timeX, 71)} {napY} H{min(timeX, 278)} L{timeX} {244 - 2.2*hareDistance}" color=orange sw=3/>
          <path d="M48 244 L{min(timeX, 278)} {244 - 2.2*tortoiseDistance}" color=green sw=3/>
          <circle cx={timeX} cy={244 - 2.2*hareDistance} r=5 fill=orange/>
          <circle cx={min(timeX, 278)} cy={244 - 2.2*tortoiseDistance} r=5 fill=green/>
          <text x=110 y=165 color=orange bold if="time > 2">Hare naps</text>
          <text x=146 y=214 color=green bold if="time > 2">Tortoise</text>
          <icon name=rabbit x={28 + 4.1*hareDistance} y=25 size=36 flip/>
          <icon name=turtle x={28 + 4.1*tortoiseDistance} y=61 size=38 flip/>
  journey-to-school:
    match: This graph shows Mei's journey to school. What is she doing in each part?
    figure:
      alt: A graph of distance against time. Part A rises 400 metres in 5 minutes, part B stays level for 4 minutes, and part C rises 1,500 metres in 3 minutes.
      caption: An example journey.
      plot:
        height: 190
        x: { min: 0, max: 12, step: 2, title: Time (minutes) }
        y: { min: 0, max: 2000, step: 500, title: Distance from home (m) }
        series:
          - { points: [[0, 0], [5, 400]], color: blue }
          - { points: [[5, 400], [9, 400]], color: orange }
          - { points: [[9, 400], [12, 1900]], color: purple }
        points:
          - { x: 2.5, y: 450, label: A, color: blue, dot: false }
          - { x: 7, y: 640, label: B, color: orange, dot: false }
          - { x: 9.9, y: 1270, label: C, color: purple, dot: false }
    answer: { Part A: Walking, Part B: Waiting, Part C: Riding a bus }
    hint: Compare how much distance one minute adds in each part.
    why: A gains 80 m a minute, a walking pace. B gains nothing, so Mei is standing at the stop. C is the steepest, at 500 m a minute.
  average-speed:
    text: The hare had the higher top speed, but races are won on **average speed**, the whole distance divided by the whole time. Every minute counts equally, and the hare spent nine of its eleven asleep.
  up-and-down:
    tap: You cycle 600 m up a hill at 2 m/s, then 600 m down at 6 m/s. What is your average speed?
    figure:
      alt: A hill with two slopes of 600 metres. A cyclist climbs one at 2 metres per second and descends the other at 6.
      drawing:
        height: 140
        svg: |
          <path d="M8 124 L140 74 Q160 66 180 74 L312 124 V134 H8Z" fill=green-soft/>
          <path d="M8 124 L140 74 Q160 66 180 74 L312 124" color=green sw=2.5/>
          <icon name=person-biking x=60 y=80 size=46 rotate=-21 flip/>
          <icon name=person-biking x=248 y=75 size=46 rotate=21 flip/>
          <arrow from=42,52 to=63,44 color=blue sw=3/>
          <text x=48 y=30 color=blue bold>2 m/s</text>
          <arrow from=230,32 to=293,56 color=blue sw=3/>
          <text x=274 y=26 color=blue bold>6 m/s</text>
          <text x=104 y=112 bold>600 m</text>
          <text x=216 y=112 bold>600 m</text>
    answer: 3 m/s
    wrong:
      4 m/s: That would need equal times at the two speeds, but the climb lasts much longer.
      5 m/s: The fast part is over quickly, so it counts for less than the slow part.
      8 m/s: Adding the speeds gives more than you ever reached.
    hint: Work out how long each slope takes, then use the whole distance and the whole time.
    why: The climb takes 300 s and the descent 100 s, so the average is 1,200 m ÷ 400 s = 3 m/s. Half of the road is slow, but it takes three quarters of your time.
