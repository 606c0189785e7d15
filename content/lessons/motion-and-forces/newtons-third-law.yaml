takeaway: Whatever you push on pushes back on you just as hard, and the two forces never cancel because they act on different things.
keywords: [force, push, pull, Newton's third law, action and reaction, newton, rocket, recoil, skating]
steps:
  one-pushes:
    title: Only one of them pushes
    icon: ice-skate
    text: Amara and Ben stand palm to palm on ice skates. Ben just holds his arms stiff. Amara shoves. Who moves?
    reveal: "**Both do.** Ben glides one way and Amara the other. From their tracks alone, you could never tell who did the shoving."
  equal-arrows:
    text: A push or pull is a **force**, measured in **newtons** (N). Holding up a small apple takes about 1 N. Try to make Amara push Ben harder than he pushes her. It cannot be done. Forces come in equal and opposite pairs, which is **Newton's third law**.
    figure:
      alt: Two skaters stand palm to palm. The force on Amara and the force on Ben point in opposite directions, and stay equal as her push changes.
      drawing:
        height: 214
        sliders:
          push: { label: Amara’s push, min: 20, max: 120, step: 10, value: 80, unit: N }
        svg: |
          <defs>
            <!-- The origin is on the ice. Shapes without a style take the colour of the use element. -->
            <g id=skater>
              <path d="M-2 -52 L8 -32 L3 -13 M-6 -52 L-10 -31 L-20 -13" color=grey sw=10/>
              <path d="M1 -8 h10 M-22 -8 h10" color=ink sw=7/>
              <path d="M-3 -1 h18 M1 -1 v-3 M11 -1 v-3 M-26 -1 h18 M-22 -1 v-3 M-12 -1 v-3" color=grey sw=1.5/>
              <path d="M-9 -55 L-3 -85 L7 -84 L2 -55Z"/>
              <path d="M4 -82 L22 -71 M22 -71 L38 -77"/>
              <ellipse cx=44 cy=-80 rx=4 ry=7 fill=brown-mid/>
              <circle cx=6 cy=-102 r=11 fill=brown-mid/>
              <path d="M-2 -108 Q4 -116 12 -111Z"/>
              <circle cx=1 cy=-120 r=4 fill=yellow-mid/>
              <circle cx=12 cy=-101 r=1.3 fill=black/>
            </g>
          </defs>
          <ellipse cx=160 cy=184 rx=154 ry=26 fill=blue-soft/>
          <use href=#skater transform="translate(112 178)" fill=purple-mid stroke=purple-mid sw=9/>
          <use href=#skater transform="translate(208 178) scale(-1 1)" fill=orange-mid stroke=orange-mid sw=9/>
          <text x=106 y=194 bold>Amara</text>
          <text x=214 y=194 bold>Ben</text>
          <arrow from=130,40 to={130 - push},40 color=purple sw=5/>
          <arrow from=190,40 to={190 + push},40 color=orange sw=5/>
          <text x=132 y=18 anchor=end color=purple bold>{push} N on Amara</text>
          <text x=188 y=18 anchor=start color=orange bold>{push} N on Ben</text>
  pool-wall:
    gap: A swimmer's feet push the pool wall westwards with 400 N. The wall pushes her with ___.
    answer: 400 N eastwards
    wrong: [400 N westwards, 200 N eastwards, no force at all]
    hint: Think about both the size and the direction of the partner force.
    why: The wall pushes back equally hard in the opposite direction. It needs no muscles to do so. It squashes by an invisible amount, like a very stiff spring, and that push is what launches her.
  moth-and-lorry:
    tap: A moth hits the windscreen of a speeding lorry. Which of them feels the bigger force?
    answer: Neither, as the forces are equal
    wrong:
      The moth, as the lorry is heavier: The moth suffers more, but that is because it is tiny and fragile.
      The moth, as the lorry is faster: More speed makes both forces bigger together.
      The lorry, as it has more surface: They touch over the same small patch, and press on each other equally there.
    hint: A collision is a single push with two ends.
    why: The forces are a pair, so they match exactly. A force big enough to flatten a moth is far too small to slow a lorry noticeably.
  unequal-results:
    title: Same force, different result
    text: Equal forces need not have equal effects. The more **mass** something has, in kilograms, the less a push changes its speed. Change Ben's mass and see how the skaters part. At twice Amara's mass, he glides off at half her speed.
    figure:
      alt: Two skaters glide apart after the same shove. Amara, at 50 kilograms, moves at 1.2 metres per second. Ben moves at 2.4 when his mass is 25 kilograms and at 0.6 when it is 100.
      drawing:
        height: 204
        sliders:
          mass: { label: Ben’s mass, min: 25, max: 100, step: 25, value: 100, unit: kg }
        let: { benSpeed: 60/mass, benX: 196 + 22*benSpeed, benScale: 0.8*cbrt(mass/50) }
        svg: |
          <defs>
            <g id=skater>
              <path d="M-2 -52 L8 -32 L3 -13 M-6 -52 L-10 -31 L-20 -13" color=grey sw=10/>
              <path d="M1 -8 h10 M-22 -8 h10" color=ink sw=7/>
              <path d="M-3 -1 h18 M1 -1 v-3 M11 -1 v-3 M-26 -1 h18 M-22 -1 v-3 M-12 -1 v-3" color=grey sw=1.5/>
              <path d="M-9 -55 L-3 -85 L7 -84 L2 -55Z"/>
              <path d="M4 -82 L22 -77 M22 -77 L38 -78"/>
              <ellipse cx=44 cy=-80 rx=4 ry=7 fill=brown-mid/>
              <circle cx=6 cy=-102 r=11 fill=brown-mid/>
              <path d="M-2 -108 Q4 -116 12 -111Z"/>
              <circle cx=1 cy=-120 r=4 fill=yellow-mid/>
              <circle cx=12 cy=-101 r=1.3 fill=black/>
            </g>
          </defs>
          <ellipse cx=160 cy=176 rx=156 ry=26 fill=blue-soft/>
          <use href=#skater transform="translate(90 168) scale(0.8)" fill=purple-mid stroke=purple-mid sw=9/>
          <text x=88 y=183 bold>50 kg</text>
          <arrow from=112,30 to=64,30 color=blue sw=3 bold>1.2 m/s</arrow>
          <use href=#skater transform="translate({benX} 168) scale({-benScale} {benScale})" fill=orange-mid stroke=orange-mid sw=9/>
          <text x={benX} y=183 bold>{mass} kg</text>
          <arrow from={benX - 20*benSpeed},30 to={benX + 20*benSpeed},30 color=blue sw=3 bold>{benSpeed} m/s</arrow>
  leaving-the-canoe:
    estimate: A 60 kg woman steps off a still, 20 kg canoe, moving towards the bank at 0.5 m/s. How fast does the canoe shoot backwards?
    text: Ignore the water's resistance.
    answer: 1.5
    unit: m/s
    tolerance: 0.05
    hint: Both get the same push. How many times lighter is the canoe?
    why: The canoe has a third of her mass, so the same force gives it three times her speed, 1.5 m/s. This is how people end up in the water beside the bank.
  rocket:
    text: To go forwards, push something backwards. Your foot pushes the ground, and a paddle pushes water. A rocket in empty space has nothing around it to push, so it carries its own supply. It hurls gas out behind, and **the gas pushes the rocket** ahead.
    figure:
      alt: A rocket in space. One arrow shows the rocket pushing its exhaust gas backwards, and an equal arrow shows the gas pushing the rocket forwards.
      drawing:
        height: 170
        svg: |
          <rect x=4 y=4 w=312 h=162 rx=12 fill=#0B1226/>
          <repeat n=22><circle cx={14 + (i*i*37 + i*53) % 292} cy={12 + (i*41) % 96} r={0.6 + (i % 3)*0.3} fill=white opacity=0.6/></repeat>
          <!-- Exhaust -->
          <path d="M148 50 Q84 30 18 62 Q84 94 148 74Z" fill=orange-mid/>
          <path d="M148 55 Q108 46 66 62 Q108 78 148 69Z" fill=yellow-mid/>
          <!-- Rocket -->
          <path d="M166 55 L146 48 V76 L166 69Z" fill=#8B94A3/>
          <path d="M204 44 L174 22 H156 L170 46Z M204 80 L174 102 H156 L170 78Z" fill=purple-mid/>
          <path d="M164 46 Q216 36 262 46 V78 Q216 88 164 78Z" fill=white/>
          <path d="M262 46 Q286 51 302 62 Q286 73 262 78Z" fill=purple-mid/>
          <circle cx=236 cy=62 r=9 fill=blue-mid stroke=#8B94A3 sw=3/>
          <path d="M162 62 H196" color=purple-mid sw=4/>
          <arrow from=146,120 to=46,120 color=#FDBA74 sw=5/>
          <arrow from=174,120 to=274,120 color=#C4B5FD sw=5/>
          <text x=148 y=144 anchor=end color=#FDBA74 bold>Rocket pushes gas</text>
          <text x=172 y=144 anchor=start color=#C4B5FD bold>Gas pushes rocket</text>
  adrift:
    tap: An astronaut floats at rest, just out of reach of her spacecraft's hatch. She holds a heavy tool bag. What will get her back?
    answer: Throwing the bag away from the hatch
    wrong:
      Throwing the bag towards the hatch: The bag would get home, but its push would send her the other way.
      Swimming with her arms and legs: Swimming needs water or air to push backwards, and here there is none.
    hint: She needs something to push her towards the spacecraft. Which way must she push it?
    why: While she pushes the bag away from the hatch, the bag pushes her towards it. For a moment she is a rocket, with the bag as her exhaust.
  why-anything-moves:
    text: When you kick a ball, it pushes back on your foot just as hard. Why don't the two forces cancel and leave the ball where it is?
    reveal: They act on **different things**. The ball feels only the push on the ball, so off it goes. The other force is the sting in your foot.
    icon: soccer-ball
  find-the-partner:
    match: A cat sits on a stool. Match each force with its equal and opposite partner.
    answer:
      Gravity pulls the cat down: The cat pulls the Earth up
      The stool holds the cat up: The paws press the seat down
      The stool presses the floor down: The floor pushes the legs up
    hint: Name the two things involved in each force, then swap them round. What is doing the pulling in gravity?
    why: A pair always links the same two things. Gravity is the Earth pulling the cat, so its partner is the cat pulling the whole Earth, exactly as hard.
