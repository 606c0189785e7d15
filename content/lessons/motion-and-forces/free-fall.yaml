takeaway: Without air in the way, everything near the Earth gains about 10 m/s for each second that it falls, whatever it weighs.
keywords: [free fall, gravity, falling, drop, heavy, light, Galileo, hammer and feather, Moon]
steps:
  hammer-and-feather:
    title: A hammer and a feather
    text: In 1971 the astronaut David Scott stood on the Moon, held out a hammer and a falcon's feather, and let both go at once. Which reached the dust first?
    reveal: They landed **together**. On Earth a feather loses only because air holds it back, and the Moon has no air.
    figure:
      alt: An astronaut on the Moon holds a hammer and a feather at the same height.
      drawing:
        height: 200
        svg: |
          <rect x=4 y=4 w=312 h=192 rx=12 fill=#0B1226/>
          <path d="M4 146 Q40 104 84 126 T170 132 Q230 96 270 120 T316 128 V170 H4Z" fill=#667085/>
          <path d="M4 154 Q160 140 316 154 V184 Q316 196 304 196 H16 Q4 196 4 184Z" fill=#AEB5C1/>
          <g fill=#8B94A3><ellipse cx=42 cy=176 rx=22 ry=5/><ellipse cx=284 cy=168 rx=16 ry=4/><ellipse cx=164 cy=181 rx=38 ry=6/></g>
          <!-- Astronaut -->
          <rect x=133 y=42 w=54 h=66 rx=8 fill=#AEB5C1/>
          <path d="M149 118 L146 168 M171 118 L174 168" color=white sw=19/>
          <path d="M140 76 L120 90 L100 80 M180 76 L200 90 L220 80" color=white sw=14/>
          <rect x=138 y=64 w=44 h=60 rx=12 fill=white/>
          <g fill=#667085><rect x=132 y=168 w=24 h=13 rx=5/><rect x=164 y=168 w=24 h=13 rx=5/><rect x=148 y=80 w=24 h=16 rx=3/></g>
          <path d="M140 113 H180 M140 144 h15 M165 144 h15" stroke=#CBD2DC/>
          <circle cx=155 cy=88 r=3 fill=red-mid/><circle cx=165 cy=88 r=3 fill=blue-mid/>
          <circle cx=160 cy=46 r=21 fill=white/>
          <rect x=145 y=35 w=30 h=23 rx=11 fill=#D9A021/>
          <path d="M151 44 q2 -4 7 -4" color=white/>
          <icon name=hammer x=84 y=66 size=48 rotate=20/>
          <icon name=feather x=240 y=60 size=48 rotate=-10/>
          <g fill=#CBD2DC><circle cx=92 cy=77 r=7/><circle cx=227 cy=78 r=7/></g>
          <g color=yellow-mid dashed><arrow from=86,100 to=86,172/><arrow from=234,100 to=234,172/></g>
  two-iron-balls:
    tap: A 2 kg iron ball falls from a balcony in 1.2 seconds. How long does a 6 kg iron ball take from the same balcony?
    text: Air barely affects either of them.
    answer: About 1.2 seconds
    wrong:
      About 0.4 seconds: Aristotle thought that three times the weight meant three times the speed. Experiment says otherwise.
      About 0.9 seconds: Extra weight gives no head start. Even a feather keeps up when air plays no part.
      About 3.6 seconds: The heavy ball is harder to get moving, but gravity also pulls it harder.
    hint: Think of a hammer and a feather where there is no air.
    why: Gravity pulls three times as hard on the bigger ball, but there is three times as much iron to get moving. The two effects cancel, and the balls fall side by side.
  leaning-tower:
    text: Legend has Galileo testing this from the Leaning Tower of Pisa. Drop a ball yourself. It gains about **10 m/s every second**, so each second takes it farther than the last. This acceleration is called **g**. Measured more exactly, it is 9.8 m/s².
    figure:
      alt: A ball falls beside the Leaning Tower of Pisa. After 1, 2 and 3 seconds it has dropped 5, 20 and 45 metres and moves at 10, 20 and 30 metres per second.
      drawing:
        height: 272
        sliders:
          time: { label: Time, min: 0, max: 3, step: 0.1, value: 2, unit: s }
        let: { releaseY: 50, pixelsPerMetre: 4.4, drop: 5*time^2 }
        readouts: { Fallen: '{fixed(drop, 1)} m', Speed: '{round(10*time)} m/s' }
        svg: |
          <!-- Tower: belfry, six galleries and ground storey -->
          <g transform="translate(52 256) rotate(4)">
            <rect x=-23 y=-236 w=46 h=34 color=brown sw=1.2/>
            <repeat n=3><path d="M{-17 + i*13} -208 v-15 a4 4 0 0 1 8 0 v15Z" fill=brown-mid/></repeat>
            <rect x=-26 y=-239 w=52 h=4 rx=1 color=brown sw=1.2/>
            <rect x=-32 y=-202 w=64 h=206 color=brown sw=1.2/>
            <repeat n=6 as=storey>
              <repeat n=6><path d="M{-28.5 + i*10} {-179 + storey*25} v-14 a3.5 3.5 0 0 1 7 0 v14Z" fill=brown-mid/></repeat>
            </repeat>
            <repeat n=7><rect x=-35 y={-204 + i*25} w=70 h=4 rx=1 color=brown sw=1.2/></repeat>
            <repeat n=3><path d="M{-27 + i*18} 2 v-36 a9 9 0 0 1 18 0 v36" color=brown sw=1.2/></repeat>
            <rect x=-5 y=-22 w=10 h=24 fill=brown-mid/>
          </g>
          <rect x=4 y=255 w=312 h=12 rx=6 fill=green-mid/>
          <g color=muted size=12><text x=172 y=24>Time</text><text x=222 y=24>Fallen</text><text x=282 y=24>Speed</text></g>
          <path d="M118 {releaseY} v{drop*pixelsPerMetre}" color=orange-mid dashed sw=1.5/>
          <repeat n=4>
            <g transform="translate(0 {releaseY + 5*i^2*pixelsPerMetre})">
              <circle cx=118 cy=0 r=6 color=orange sw=1/>
              <path d="M130 0 H154" color=line sw=1.5/>
              <text x=172 y=-2>{i} s</text>
              <text x=222 y=-2 color=orange bold>{time >= i ? 5*i^2 : '?'} m</text>
              <text x=282 y=-2 color=blue bold>{time >= i ? 10*i : '?'} m/s</text>
            </g>
          </repeat>
          <circle cx=118 cy={releaseY + drop*pixelsPerMetre} r=7 fill=orange-mid stroke=orange sw=1.5/>
  cliff-diver:
    gap: A cliff diver in Acapulco drops for 2.5 seconds. With g at 10 m/s², she meets the water at ___ m/s.
    answer: 25
    hint: She starts from rest, and every second adds the same amount of speed.
    why: 10 m/s gained each second, for 2.5 seconds, makes 25 m/s. That is 90 km/h, the speed of a car on the open road.
  halfway-down:
    tap: A ball takes 3 seconds to fall 45 m. Where is it when half of that time has passed?
    text: Make a prediction, then test it with the slider.
    figure: leaning-tower
    answer: A quarter of the way down
    wrong:
      Exactly halfway down: That needs a steady speed. The ball is much slower early in its fall.
      A third of the way down: A third would be 15 m. Set the time to 1.5 s and compare.
      Three quarters of the way down: The fast part of a fall comes at the end.
    hint: Find the distance fallen at 1.5 s and compare it with the whole drop.
    why: After 1.5 s it has fallen about 11 m of the 45. It has had half the time, at half the average speed, and half of a half is a quarter.
  drop-rule:
    text: Time counts twice in a fall. A longer drop has more seconds, and they are faster seconds. So the distance depends on time × time, written t². For a 3-second fall, it is ½ × 10 × 3 × 3 = 45 m.
    formula: y = \tfrac{1}{2}\, g\, t^2
    symbols: { y: distance fallen in metres, g: about 10 m/s², t: time in seconds }
    spoken: y equals half g t squared
  stone-in-gorge:
    estimate: A stone drops from a bridge, and you see the splash 4 seconds later. How high is the bridge?
    text: Take g as 10 m/s² and ignore the air.
    answer: 80
    unit: m
    tolerance: 0.05
    hint: Multiply the time by itself, then by half of g.
    why: ½ × 10 × 4 × 4 = 80 m. As a check, the speed grows from 0 to 40 m/s, so it averages 20 m/s for 4 seconds.
  hear-gravity:
    title: Hear it speed up
    text: Tie four metal nuts at equal gaps along a string, dangle it over a baking tray and let go. The clicks crowd together, because each nut covers the last gap faster than the one before it.
    audio:
      - label: Equal gaps, slowed down
        alt: Four clicks, each following sooner than the last
        tempo: 40
        instrument: click
        notes: x:0.414 x:0.318 x:0.268 x:0.3
  steady-clicks:
    tap: Each string of metal nuts is dropped onto a tray. Which one clicks with a steady beat?
    figure:
      alt: Three hanging strings. On A the nuts are 40, 80, 120 and 160 centimetres above the tray. On B they are at 10, 40, 90 and 160. On C they are at 70, 120, 150 and 160.
      caption: Heights above the tray.
      drawing:
        height: 276
        let:
          names: [A, B, C]
          heights: [40, 80, 120, 160, 10, 40, 90, 160, 70, 120, 150, 160]
          pixelsPerCentimetre: 1.42
        svg: |
          <repeat n=3 as=column>
            <g transform="translate({46 + column*104} 242)">
              <path d="M0 0 V-238" color=brown sw=1.5/>
              <path d="M-34 -4 l5 6 H49 l5 -6" color=grey sw=3/>
              <repeat n=4>
                <g transform="translate(0 {-pixelsPerCentimetre*heights[column*4 + i]})">
                  <path d="M-7.5 0 L-3.7 -6.4 H3.7 L7.5 0 L3.7 6.4 H-3.7Z" fill=blue-mid/>
                  <circle r=2.6 fill=card/>
                  <text x=13 y=0 anchor=start size=12 color=muted>{heights[column*4 + i]} cm</text>
                </g>
              </repeat>
              <text x=10 y=20 size=15 bold>{names[column]}</text>
            </g>
          </repeat>
    audio:
      - { label: A steady beat, alt: Four evenly spaced clicks, tempo: 80, instrument: click, notes: x x x x }
    answer: String B
    wrong:
      String A: Equal gaps pass more and more quickly as the string speeds up.
      String C: The top nuts arrive fastest, so crowding them makes the clicks rush even more.
    hint: The second nut must fall for twice as long as the first. How much farther will it go?
    why: Falling for 2, 3 and 4 times as long takes 4, 9 and 16 times the height. With the first nut at 10 cm, the others belong at 40, 90 and 160 cm.
