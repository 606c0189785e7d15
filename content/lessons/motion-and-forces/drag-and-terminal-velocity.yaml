takeaway: Air pushes back harder the faster you fall, and once that drag equals your weight, your speed stops growing.
keywords: [drag, air resistance, terminal velocity, skydiver, parachute, raindrop, top speed, falling]
steps:
  gentle-rain:
    title: Why doesn't rain hurt?
    icon: cloud-with-rain
    text: Without air, rain from 2 km up would arrive at 200 m/s, as fast as an airgun pellet. Yet even a big drop lands at only about **9 m/s**. It reaches that speed within the first 20 metres or so, and then gets no faster, although gravity never stops pulling.
  sweeping-air:
    text: To move through air, you must knock it out of the way, and it pushes back. That force is **drag**. At twice the speed you hit twice as much air each second, and hit it twice as hard. So drag grows **four times**. A broader shape meets more air too.
    figure:
      alt: Two balls, each behind the tube of air that it will hit in the next moment. The ball with twice the speed has a tube twice as long and a drag arrow four times as long.
      caption: Each tube holds the air that the ball will hit in the next moment.
      drawing:
        height: 176
        let: { speedLabels: [10 m/s, 20 m/s], dragLabels: [Drag, 4 × drag] }
        svg: |
          <repeat n=2 as=row>
            <g transform="translate(112 {54 + row*88})">
              <path d="M0 -22 h{96*(row + 1)} a8 22 0 0 1 0 44 H0Z" fill=blue-soft/>
              <ellipse cx={96*(row + 1)} cy=0 rx=8 ry=22 stroke=blue-mid sw=1/>
              <repeat n={24*(row + 1)}><circle cx={3 + i*3.9} cy={-17 + (i*21.6) % 35} r=1.8 fill=blue-mid/></repeat>
              <arrow from=-22,0 to={-22 - 20*(row + 1)^2},0 color=red sw=4/>
              <text x=-28 y=-18 anchor=end color=red bold>{dragLabels[row]}</text>
              <icon name=basketball x=0 y=0 size=50/>
              <arrow from=0,-34 to={36*(row + 1)},-34 color=blue sw=3/>
              <text x={36*(row + 1) + 6} y=-34 anchor=start color=blue bold>{speedLabels[row]}</text>
            </g>
          </repeat>
  downhill-cyclist:
    gap: A cyclist feels 6 N of drag at 5 m/s. Racing downhill at 15 m/s in the same position, she feels ___ N.
    answer: 54
    wrong: [16, 18, 24]
    hint: How many times as much air does she hit, and how many times as hard?
    why: At three times the speed, she hits three times as much air, three times as hard. The drag is 3 × 3 × 6 = 54 N, which is why racers crouch.
  skydiver:
    text: Follow a skydiver who drops from a balloon. Her weight never changes, but drag grows with her speed and cancels more and more of it. Once the two **balance**, she stops gaining speed. She has reached her **terminal velocity**, about 50 m/s.
    figure:
      alt: A skydiver falls face down with a constant weight of 800 newtons. A slider sets the time. Her speed and her upward drag arrow grow quickly at first, then level off at 50 metres per second and 800 newtons.
      drawing:
        height: 236
        sliders:
          time: { label: Time, min: 0, max: 20, step: 0.5, value: 7, unit: s }
        let: { speed: 50*tanh(time/5), drag: 800*(speed/50)^2, roundedDrag: 10*round(drag/10) }
        readouts: { Speed: '{round(speed)} m/s', Net force: '{800 - roundedDrag} N' }
        svg: |
          <rect x=4 y=4 w=312 h=228 rx=12 fill=blue-soft/>
          <g fill=white opacity=0.5>
            <path d="M26 62 a11 11 0 0 1 4 -21 a16 16 0 0 1 30 -4 a13 13 0 0 1 8 25Z"/>
            <path d="M40 214 a9 9 0 0 1 3 -17 a13 13 0 0 1 24 -3 a10 10 0 0 1 7 20Z"/>
          </g>
          <arrow from=156,132 to=156,216 color=purple sw=5/>
          <text x=170 y=196 anchor=start color=purple bold>Weight 800 N</text>
          <!-- Skydiver: far limbs, then body, then near limbs -->
          <path d="M138 118 L110 108 L100 84 M182 116 L198 98 L218 90" stroke=#C2570F sw=9/>
          <path d="M100 81 l-9 -3" color=ink sw=8/>
          <rect x=142 y=98 w=38 h=18 rx=7 fill=grey/>
          <path d="M138 120 Q160 126 182 118" color=orange-mid sw=20/>
          <path d="M136 122 L102 121 L82 100" color=orange-mid sw=12/>
          <path d="M80 97 l-11 0" color=ink sw=8/>
          <path d="M148 113 v18 M172 112 l2 18" color=grey sw=3/>
          <circle cx=203 cy=111 r=10 fill=brown-mid/>
          <path d="M193 117 A12 12 0 1 1 214 106 L203 108 L200 118Z" fill=yellow-mid/>
          <path d="M207 110 h6" color=black sw=3.5/>
          <path d="M182 121 L204 134 L228 124" color=orange-mid sw=9/>
          <circle cx=233 cy=122 r=4.5 fill=brown-mid/><circle cx=223 cy=88 r=4.5 fill=brown-mid/>
          <arrow from=156,98 to=156,{98 - 84*drag/800} color=red sw=5 if="time > 0"/>
          <text x=170 y=56 anchor=start color=red bold>Drag {roundedDrag} N</text>
          <path d="M30 160 v{-speed} M50 140 v{-speed} M270 150 v{-speed} M292 124 v{-speed}" color=blue-mid sw=1.5 if="time > 0"/>
  half-her-weight:
    estimate: This skydiver weighs 800 N. How fast is she falling when drag cancels half of her weight?
    figure: skydiver
    answer: 35
    unit: m/s
    hint: Move the slider until the drag arrow is half as long as the weight arrow, then read the speed.
    why: Drag reaches 400 N at about 35 m/s, which is 70% of her top speed. At half of her top speed it is only a quarter of her weight.
  two-balls-in-air:
    tap: Two smooth balls of the same size, one wooden and one iron, fall from a great height through air. Why does the iron one land first?
    answer: Drag matches its weight only at a higher speed
    wrong:
      Gravity alone gives heavy things more acceleration: Both start at 10 m/s². Without air they would stay side by side.
      Air pushes less on iron at the same speed: The air meets only the outside. The same size, shape and speed give the same drag.
      It is too heavy to have any top speed: Drag keeps growing with speed, so in a long enough fall it matches any weight.
    hint: At the speed where drag equals the wooden ball's weight, what is the net force on the iron one?
    why: The drag that balances the wooden ball cancels only a small part of the iron ball's weight, so the iron keeps accelerating. This is why heavy things so often do fall faster in daily life.
  second-balance:
    text: A parachute catches far more air. For a few seconds drag is much **greater** than weight, so the skydiver slows. As she slows the drag shrinks, until the forces balance again at a gentle 5 m/s.
    figure:
      alt: A graph of a skydiver's downward speed. It rises and levels off at 50 metres per second, drops sharply when the parachute opens at 30 seconds, then levels off at 5.
      caption: A sketch of one jump.
      drawing:
        height: 210
        svg: |
          <!-- Axes: 5.4 px per second, 2.6 px per m/s -->
          <g size=12 color=muted>
            <text x=8 y=12 anchor=start>Downward speed (m/s)</text>
            <repeat n=3><text x=28 y={184 - i*65} anchor=end>{i*25}</text></repeat>
            <repeat n=5><text x={36 + i*54} y=199>{i*10} s</text></repeat>
          </g>
          <curve x="36 + 5.4*t" y="184 - 2.6*(t < 30 ? 50*tanh(t/5) : 5 + 45*exp(-((t - 30)^2)/5))" y2=184 to=51 fill=blue-soft/>
          <path d="M36 30 V184 H312" color=muted sw=1.5/>
          <curve x="36 + 5.4*t" y="184 - 2.6*(t < 30 ? 50*tanh(t/5) : 5 + 45*exp(-((t - 30)^2)/5))" to=51 color=blue sw=3/>
          <text x=144 y=41 color=blue bold>Balanced</text>
          <text x=272 y=158 color=blue bold>Balanced</text>
          <circle cx=198 cy=54 r=5 fill=orange stroke=card/>
          <text x=208 y=46 anchor=start color=orange bold>Parachute<br/>opens</text>
          <icon name=parachute x=272 y=114 size=64/>
  under-the-canopy:
    tap: A skydiver falls at a steady 50 m/s. Later she drifts down under her parachute at a steady 5 m/s. When is the total drag greater?
    answer: It is the same both times
    wrong:
      With the parachute wide open: Drag is greater only for the few seconds in which she is slowing.
      During the fast, steady fall: She is faster then, but also a much smaller target for the air.
    hint: What must the drag equal whenever her speed is steady?
    why: At any steady speed, drag equals her weight, and her weight has not changed. The parachute's job is to supply that same force at a speed that she can land at.
  whole-jump:
    timeline: Put these moments of a parachute jump from a balloon in order.
    answer:
      No drag, and the speed grows fastest: 0 s
      Drag is about half of the weight: 4 s
      Drag equals weight at high speed: 20 s
      Drag is far greater than weight: 32 s
      Drag equals weight at low speed: 40 s
    hint: Drag follows the speed, except at the moment when the parachute changes the shape.
    why: Drag builds from nothing until it balances the weight. The opening parachute makes it leap, and the skydiver slows until it has shrunk back to her weight.
