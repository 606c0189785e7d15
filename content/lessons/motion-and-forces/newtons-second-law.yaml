takeaway: Acceleration is the net force divided by the mass, so twice the mass needs twice the force to keep up.
keywords: [Newton's second law, force, mass, acceleration, F = ma, net force, weight, trolley, heavy]
steps:
  full-trolley:
    title: The weekly shop
    icon: shopping-cart
    text: An empty trolley darts off at a touch. Loaded with sacks of rice, it needs a heave. Would perfect, frictionless wheels make the two equally easy to start?
    reveal: "**No.** Even floating in space, the full one would be sluggish. Mass itself resists any change of speed."
  push-and-load:
    text: This trolley has perfect wheels. It has a mass of 10 kg, and so does each sack. Double the push, and it gains speed twice as quickly. Now double the mass instead. The acceleration **halves**.
    figure:
      alt: A shopping trolley with sliders for the push and the total mass. Sacks fill it as the mass rises. A bar shows its acceleration, which grows with the push and shrinks with the mass.
      drawing:
        height: 220
        sliders:
          push: { label: Push, min: 10, max: 60, step: 10, value: 20, unit: N }
          mass: { label: Total mass, min: 10, max: 60, step: 10, value: 20, unit: kg }
        let: { acceleration: push/mass, sackCount: mass/10 - 1 }
        svg: |
          <rect x=4 y=146 w=312 h=10 rx=5 fill=grey-soft/>
          <rect x=16 y=184 w=288 h=14 rx=4 fill=surface/>
          <repeat n=7><text x={16 + i*48} y=210 size=12 color=muted>{i}</text></repeat>
          <!-- Sacks: three in the bottom row, two in the top row -->
          <repeat n={sackCount}>
            <g transform="translate({i < 3 ? 164 + i*35 : 76 + i*35} {i < 3 ? 101 : 66})">
              <path d="M-13 0 Q-18 0 -17 -10 Q-16 -24 -5 -30 L-9 -37 H9 L5 -30 Q16 -24 17 -10 Q18 0 13 0Z" fill=yellow-mid stroke=yellow sw=1/>
              <path d="M-5 -30 H5" color=brown sw=2.5/>
            </g>
          </repeat>
          <!-- Trolley -->
          <repeat n=6><path d="M{150 + i*19.5} {45 + i} L{158 + i*16} 103" color=grey sw=1/></repeat>
          <path d="M135 64 L262 68 M139 84 L258 86" color=grey sw=1/>
          <path d="M112 30 L128 34 L142 103 H254 L266 51 L130 44 M142 103 L136 126 H256" color=grey sw=3.5/>
          <path d="M106 28 L118 31" color=red-mid sw=8/>
          <repeat n=2><circle cx={146 + i*100} cy=136 r=7.5 fill=card stroke=ink sw=4/></repeat>
          <arrow from={98 - 1.4*push},29 to=98,29 color=teal sw=5/>
          <text x=92 y=50 anchor=end color=teal bold>{push} N</text>
          <text x=290 y=92 bold>{mass} kg</text>
          <rect x=16 y=184 w={48*acceleration} h=14 rx=4 fill=orange-mid/>
          <text x=16 y=172 anchor=start color=orange bold>Acceleration {fixed(acceleration, 2)} m/s²</text>
  double-both:
    tap: You push a 20 kg trolley with 20 N. Then you triple both its mass and your push. What happens to the acceleration?
    text: Decide first, then try it.
    figure: push-and-load
    answer: It stays as it was
    wrong:
      It triples: It would if only the push had changed, but there is more to move as well.
      It is nine times as big: The two changes work against each other, so they do not multiply up.
      It falls to a third: It would if only the mass had changed, but you also push harder.
    hint: How many newtons does each kilogram get, before and after?
    why: 20 N on 20 kg and 60 N on 60 kg both give each kilogram one newton. It is like three of the original trolleys rolling side by side, each with its own push.
  second-law:
    text: What counts is the force for each kilogram. That is **Newton's second law**, and it also defines the newton. One newton is the force that gives one kilogram an acceleration of 1 m/s².
    formula: a = \frac{F}{m} \qquad \text{or} \qquad F = m\, a
    symbols: { a: acceleration in m/s², F: force in newtons, m: mass in kilograms }
    spoken: a equals F divided by m, or F equals m times a
  off-the-mark:
    sort: Each of these gets the unbalanced force shown. Order them by acceleration.
    answer:
      - "Train: 200,000 N on 400,000 kg"
      - "Car: 3,000 N on 1,000 kg"
      - "Sprinter: 480 N on 60 kg"
      - "Football: 200 N on 0.4 kg"
    icons: [high-speed-train, automobile, person-running, soccer-ball]
    ends: [Least, Greatest]
    hint: Share each force among the kilograms that it has to move.
    why: Force ÷ mass gives 0.5 m/s² for the train, 3 for the car, 8 for the sprinter and 500 for the ball. The smallest force wins because it has so little to move.
  net-force:
    text: When forces pull opposite ways, only what is left over counts. It is called the **net force**. This boat's propeller drives it with 900 N while the water resists with 600 N. The spare 300 N, acting on 300 kg, gives 1 m/s².
    figure:
      alt: A 300 kilogram motor boat with a forward force of 900 newtons and a backward force of 600 newtons, which leave a net force of 300 newtons forwards.
      drawing:
        height: 200
        svg: |
          <!-- Boat -->
          <path d="M124 58 L126 40" color=purple-mid sw=16/>
          <path d="M122 40 L110 50 L100 48" color=purple-mid sw=6/>
          <circle cx=128 cy=20 r=9 fill=brown-mid/>
          <path d="M119 18 Q120 8 130 10 Q136 11 137 15 L144 18Z" fill=yellow-mid/>
          <path d="M84 54 V96 h-8 M90 48 H100" color=grey sw=4/>
          <rect x=70 y=38 w=24 h=18 rx=6 fill=grey/>
          <path d="M90 58 Q190 60 256 44 Q240 86 200 90 H94Z" fill=teal-mid/>
          <path d="M90 58 Q190 60 256 44" color=teal sw=4/>
          <path d="M4 82 q13 -6 26 0 t26 0 t26 0 t26 0 t26 0 t26 0 t26 0 t26 0 t26 0 t26 0 t26 0 t26 0 V102 Q316 110 308 110 H12 Q4 110 4 102Z" fill=blue-mid opacity=0.45/>
          <ellipse cx=74 cy=96 rx=2.5 ry=9 fill=grey/>
          <repeat n=5><circle cx={62 - i*10} cy={93 + (i % 2)*7} r={3 - i*0.35} fill=white/></repeat>
          <text x=176 y=70 color=black bold>300 kg</text>
          <!-- Forces: 0.2 px per newton -->
          <path d="M124 122 V190 M184 150 V190 M304 122 V164" color=line sw=1/>
          <arrow from=124,130 to=304,130 color=teal sw=5/>
          <arrow from=304,156 to=184,156 color=red sw=5/>
          <arrow from=124,182 to=184,182 color=ink sw=5/>
          <g anchor=end bold>
            <text x=114 y=130 color=teal>Drive 900 N</text>
            <text x=114 y=156 color=red>Water 600 N</text>
            <text x=114 y=182 color=ink>Net 300 N</text>
          </g>
  rickshaw:
    estimate: An auto-rickshaw in Delhi has a mass of 500 kg with its passengers. It is driven forwards with 800 N against 200 N of resistance. What is its acceleration?
    answer: 1.2
    unit: m/s²
    tolerance: 0.05
    hint: Find the force that is left over before you divide.
    why: The net force is 800 − 200 = 600 N, and 600 N ÷ 500 kg = 1.2 m/s².
  falling-explained:
    title: Why everything falls together
    text: On Earth, gravity pulls each kilogram with about 10 N. That pull is an object's **weight**. A 4 kg stone is pulled four times as hard as a 1 kg stone, and has four times the mass to move. Divide one by the other, and you always get the same acceleration.
    figure:
      alt: A 1 kilogram stone has a weight arrow of 10 newtons. A 4 kilogram stone has an arrow four times as long, 40 newtons. Both accelerate at 10 metres per second squared.
      drawing:
        height: 210
        svg: |
          <arrow from=80,76 to=80,100 color=purple sw=4/>
          <arrow from=232,76 to=232,166 color=purple sw=4/>
          <icon name=rock x=80 y=55 size=52/>
          <icon name=rock x=232 y=42 size=82/>
          <g bold>
            <text x=34 y=56>1 kg</text>
            <text x=172 y=56>4 kg</text>
            <text x=92 y=92 anchor=start color=purple>10 N</text>
            <text x=244 y=122 anchor=start color=purple>40 N</text>
            <box x=80 y=188 w=140 color=orange>10 ÷ 1 = 10 m/s²</box>
            <box x=232 y=188 w=140 color=orange>40 ÷ 4 = 10 m/s²</box>
          </g>
  moon-rock:
    gap: On the Moon, everything falls at 1.6 m/s². So the Moon pulls on a 5 kg rock with a force of ___ N.
    answer: 8
    accept: [eight]
    hint: You know the mass and the acceleration. Which form of Newton's second law gives the force?
    why: F = 5 kg × 1.6 m/s² = 8 N. On Earth the same rock weighs about 50 N. Its weight depends on where it is, but its mass is 5 kg everywhere.
  burning-fuel:
    tap: In deep space, a rocket's engine pushes with a constant force while it burns through tonnes of fuel. How does the rocket move?
    answer: It gains speed more and more quickly
    wrong:
      It gains speed at a constant rate: That needs a constant mass, and the burnt fuel is leaving through the nozzle.
      It travels at one constant speed: A constant speed needs no force. An unbalanced force keeps adding speed.
      It slows down as the tanks empty: The push is as strong as ever until the fuel is gone, and nothing pushes back.
    hint: In a = F ÷ m, which quantity is changing?
    why: The same force acts on less and less mass, so the acceleration climbs. Some crewed rockets turn their engines down late in the burn to keep it bearable.
