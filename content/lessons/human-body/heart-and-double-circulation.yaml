takeaway: The right side of your heart pumps blood through the lungs, and the stronger left side pumps it round the rest of the body.
keywords: [heart, circulation, heartbeat, pulse, artery, vein, valve, blood flow, pump]
steps:
  lub-dub:
    title: What makes the sound?
    text: Your heart is a fist-sized bag of muscle. But clench any other muscle and you hear nothing. So what is the "lub-dub"?
    reveal: "**Doors slamming.** One-way flaps called **valves** snap shut, first behind the blood entering the pumping chambers and then behind the blood leaving."
    audio:
      - { label: A resting heart, alt: "An imitation heartbeat, a low thud and a higher one followed by a pause", notes: "(G3:0.35! C4:0.25 r:0.4)*6", instrument: drum, tempo: 66 }
  two-loops:
    text: The heart is really **two pumps** with a wall between them. The right one sends blood to the lungs for oxygen. Squeezing through the lungs uses up that push, so the blood returns to the left pump for a fresh one. Follow a drop round.
    figure:
      alt: Blood flows from the right side of the heart to the lungs, back to the left side, out to the body and back to the right side. The left side has the thicker wall.
      caption: Drawn as if facing you. Blue marks oxygen-poor blood, which is really dark red.
      drawing:
        height: 280
        sliders:
          s: { label: The drop is in, stages: [Right pump, Artery to lungs, Lungs, Vein from lungs, Left pump, Artery to body, Body, Vein from body], value: 0 }
        let:
          xs: [138, 76, 160, 222, 177, 256, 160, 40]
          ys: [164, 80, 40, 76, 164, 208, 244, 190]
          oxygen: [low, low, loading, high, high, high, unloading, low]
        readouts: { Its oxygen: '{oxygen[s]}' }
        svg: |
          <path d="M160 108 C140 84 100 96 102 134 C104 176 140 204 166 212 C200 198 220 170 218 132 C216 96 180 84 160 108Z" fill=#8A3350/>
          <g color=blue-mid sw=11><path d="M130 244 H56 Q40 244 40 228 V136 Q40 122 56 122 H126"/></g>
          <path d="M76 136 V108" color=card sw=18/>
          <path d="M132 164 H92 Q76 164 76 148 V56 Q76 40 92 40 H130" color=blue-mid sw=11/>
          <path d="M190 40 H206 Q222 40 222 56 V86 Q222 100 192 120 M182 164 H240 Q256 164 256 180 V228 Q256 244 240 244 H190" color=red-mid sw=11/>
          <g fill=blue-mid><ellipse cx=133 cy=121 rx=22 ry=15/><path d="M112 143 H155 V197 Q122 180 112 143Z"/><rect x=124 y=130 w=20 h=16/></g>
          <g fill=red-mid><ellipse cx=187 cy=121 rx=22 ry=15/><path d="M167 143 H200 Q196 178 169 192Z"/><rect x=174 y=130 w=20 h=16/></g>
          <path d="M123 138 l8 11 M145 138 l-8 11 M173 138 l8 11 M195 138 l-8 11" color=white sw=2/>
          <icon name=lungs x=160 y=36 size=72/>
          <rect x=120 y=226 w=80 h=36 rx=14 fill=purple-soft/><path d="M120 244 Q160 214 200 244 Q160 274 120 244 H200" color=purple-mid sw=2.5/>
          <g color=white sw=2><path d="M72 62 l4 -6 l4 6 M218 56 l4 6 l4 -6 M252 186 l4 6 l4 -6 M36 166 l4 -6 l4 6"/></g>
          <text x=228 y=16 bold>Lungs</text><text x=160 y=271 bold>Body</text><text x=96 y=194 bold color=blue>Right</text><text x=222 y=194 bold color=red>Left</text>
          <circle cx={xs[s]} cy={ys[s]} r=9 fill=yellow-mid stroke=black/>
  toe-to-brain:
    sort: A blood cell has just given up its oxygen in your toe. Its next delivery is to your brain. Order its stops.
    answer: [A vein in the leg, The right side of the heart, The lungs, The left side of the heart, The brain]
    ends: [First, Last]
    hint: It must reload before delivering, and it needs a push before each loop.
    why: There is no short cut from toe to brain. Blood passes through the heart twice between one delivery and the next.
  vessels:
    text: Vessels that lead **away** from the heart are **arteries**. They have thick, springy walls, and you feel each surge in them as your pulse. They branch into hair-fine **capillaries**, where oxygen seeps out. **Veins** then carry the blood gently back.
    figure:
      alt: A thick-walled artery branches into a net of fine capillaries among cells. They join again into a thin-walled vein.
      drawing:
        height: 146
        svg: |
          <repeat n=12><circle cx={127 + i%3*33} cy={29 + floor(i/3)*22} r=7.5 color=pink sw=1/></repeat>
          <repeat n=5><path d="M76 62 C100 62 92 {18 + i*22} 126 {18 + i*22} H160" color=red-mid sw=4/><path d="M244 62 C220 62 228 {18 + i*22} 194 {18 + i*22} H160" color=blue-mid sw=4/><path d="M146 {18 + i*22} h28" color=purple-mid sw=4/></repeat>
          <rect x=6 y=42 w=76 h=40 rx=8 fill=#8A3350/><rect x=6 y=52 w=80 h=20 fill=red-mid/>
          <rect x=238 y=43 w=76 h=38 rx=4 fill=#8A3350/><rect x=236 y=46 w=78 h=32 rx=3 fill=blue-mid/>
          <arrow from=20,62 to=66,62 color=white sw=3/><arrow from=260,62 to=290,62 color=white/>
          <g bold><text x=44 y=130>Artery</text><text x=160 y=130>Capillaries</text><text x=276 y=130>Vein</text></g>
  odd-artery:
    tap: A friend says that every artery carries oxygen-rich blood. Which vessel proves them wrong?
    figure: two-loops
    answer: The one from the heart to the lungs
    wrong:
      The one from the lungs to the heart: That leads towards the heart, so it is a vein, and it is rich in oxygen.
      The one from the heart to the body: That is an artery, but its blood has just been loaded with oxygen.
    hint: Follow the drop, and check its oxygen each time that it leaves the heart.
    why: Arteries are named for their direction. This one leads away from the heart, carrying blood that is on its way to collect oxygen.
  thick-wall:
    tap: In a sheep's heart, one pumping chamber has a wall three times as thick as the other's. Why?
    answer: It drives blood round the whole body
    wrong:
      It pumps three times as much blood per beat: Whatever one side pumps arrives at the other, so both must move the same amount.
      It drives blood into the lungs: The lungs are close by and delicate. They need only a gentle push.
    hint: More muscle means a harder squeeze. Which loop needs it?
    why: The left pump must reach your scalp and your toes. It moves the same amount as the right, at a much higher pressure.
  output:
    text: At rest, each side pushes out about 70 millilitres a beat, 70 times a minute. That is about **5 litres**, or all the blood you have, every minute. When you run, the heart beats both faster and more fully.
    formula: \text{flow} = \text{beats} \times \text{blood per beat}
    spoken: Flow equals the number of beats times the blood per beat
    audio:
      - { label: A running heart, alt: The same double thud at 150 beats a minute with almost no pause, notes: "(G3:0.45! C4:0.35 r:0.2)*12", instrument: drum, tempo: 150 }
  runner:
    estimate: A runner's heart beats 150 times a minute, sending 100 millilitres to her body each time. How many litres is that a minute?
    answer: 15
    unit: litres
    tolerance: 0.05
    hint: A litre is 1,000 millilitres.
    why: 150 × 100 = 15,000 millilitres. She has no more blood than before, but it goes round three times as often.
  heart-faults:
    match: Match each heart problem to its direct result.
    answer:
      A valve does not close: Blood slips backwards
      The middle wall has a hole: Rich and poor blood mix
      The left pump is weak: Blood backs up in the lungs
      The right pump is weak: Blood backs up in the legs
    hint: A queue forms behind a slow pump. Where does each side get its blood from?
    why: Valves keep the flow one-way, and the wall keeps the loops apart. The left pump drains the lungs, while the right one drains the body.
