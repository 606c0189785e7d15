takeaway: Things keep the same speed and direction by themselves, and it takes an unbalanced force to change either.
keywords: [inertia, Newton's first law, balanced forces, bus, lurch, seat belt, steady speed, coasting]
steps:
  the-lurch:
    title: Who pushed you?
    icon: bus
    text: You are standing on a bus when the driver brakes hard, and you stumble towards the front. What pushed you forwards?
    reveal: "**Nothing did.** You were already moving as fast as the bus. The brakes slowed the bus, and you carried on."
  from-the-pavement:
    text: Watch from the pavement as a bus brakes with a wheeled suitcase aboard. To the passengers, the case seems to leap forwards. Now compare the arrows. The case is the one thing whose speed **never changes**. This tendency to carry on is **inertia**.
    figure:
      alt: A cutaway bus slows from 4 metres per second to rest in 2 seconds. A wheeled suitcase inside keeps moving at 4 metres per second, so it rolls from the back towards the front.
      drawing:
        height: 204
        sliders:
          time: { label: Time braking, min: 0, max: 2, step: 0.1, value: 0.5, unit: s }
        let:
          pixelsPerMetre: 22
          busSpeed: 4 - 2*time
          busX: 8 + pixelsPerMetre*(4*time - time^2)
          caseX: 66 + pixelsPerMetre*4*time
        svg: |
          <rect x=4 y=150 w=312 h=12 rx=4 fill=grey-mid/>
          <repeat n=8><path d="M{14 + i*39} 156 h18" color=white sw=1.5/></repeat>
          <!-- Bus -->
          <g transform="translate({busX} 0)">
            <path d="M10 50 H196 Q208 50 210 62 L216 104 V130 Q216 138 208 138 H8 Q0 138 0 130 V60 Q0 50 10 50Z" fill=yellow-mid/>
            <rect x=8 y=58 w=168 h=62 rx=5 fill=surface/>
            <repeat n=4><rect x={14 + i*40} y=63 w=35 h=24 rx=4 fill=blue-soft/></repeat>
            <path d="M16 90 L19 108 H34 M26 108 V118" color=teal-mid sw=5/>
            <path d="M183 58 H197 Q203 58 204 65 L209 100 H183Z" fill=blue-soft/>
            <circle cx=192 cy=78 r=6 fill=brown-mid/>
            <path d="M185 100 V92 Q191 82 197 91 L204 95 V100Z" fill=teal-mid/>
            <rect x=-2 y=108 w=6 h=15 rx=2 fill=red-mid/>
            <rect x=209 y=114 w=7 h=9 rx=2 fill=white/>
            <repeat n=2>
              <circle cx={44 + i*130} cy=137 r=13 fill=#1E293B stroke=grey-mid sw=1/>
              <circle cx={44 + i*130} cy=137 r=5.5 fill=#CBD2DC/>
            </repeat>
            <arrow from=58,176 to={58 + 15*busSpeed},176 color=blue sw=4 if="busSpeed > 0.5"/>
            <text x=56 y=194 anchor=start color=blue bold>Bus {busSpeed} m/s</text>
          </g>
          <!-- Suitcase -->
          <g transform="translate({caseX} 0)">
            <path d="M-4 90 V78 H4 V90" color=grey/>
            <rect x=-10 y=89 w=20 h=26 rx=4 fill=purple-mid/>
            <path d="M-4 94 v16 M4 94 v16" color=purple sw=1/>
            <circle cx=-6 cy=117.5 r=2.5 fill=ink/><circle cx=6 cy=117.5 r=2.5 fill=ink/>
            <path d="M0 36 V72" color=purple dashed sw=1/>
            <arrow from=0,34 to=60,34 color=purple sw=4/>
            <text x=-2 y=15 anchor=start color=purple bold>Case 4 m/s</text>
          </g>
  ball-in-the-aisle:
    match: A ball lies in the aisle of a train. Match what the train does to what the passengers see the ball do.
    answer:
      Pulls out of a station: Rolls towards the back
      Brakes for a signal: Rolls towards the front
      Curves to the left: Rolls towards the right
      Runs straight at a steady 80 m/s: Stays where it is
    hint: The ball keeps doing what it was doing. Work out how the train moves around it.
    why: The ball holds its speed and direction while the train pulls ahead of it, drops behind it or turns away from it. When the train holds its own motion too, they stay together.
  galileo-ramps:
    text: Galileo found this by imagining ramps. Without friction, a ball released on one climbs another until it regains its starting height. Lower the second ramp and it must travel farther to get there. Now make the ramp flat. When will the ball stop?
    reveal: "**Never.** Everyday things stop only because something, usually friction, stops them."
    figure:
      alt: A ball runs down one ramp and up another to its starting height. The gentler the second ramp, the farther it goes. When that ramp is flat, the ball rolls on without end.
      drawing:
        height: 140
        sliders:
          stage: { label: Second ramp, stages: [Steep, Medium, Gentle, Flat] }
        let:
          slopes: [50, 27, 17, 0]
          slope: slopes[stage]
          isFlat: slope == 0
          rampEndX: "isFlat ? 314 : min(314, 96 + 76/tand(slope))"
          rampEndY: 116 - (rampEndX - 96)*tand(slope)
          ballX: "isFlat ? 244 : 96 + (66 - 9*cosd(slope))/tand(slope) - 9*sind(slope)"
        readouts: { The ball: "{isFlat ? 'never regains its height' : 'climbs to its starting height'}" }
        svg: |
          <text x=34 y=20 anchor=start size=12 color=muted>Starting height</text>
          <path d="M6 40 L56 104 Q65 116 78 116 H82 Q96 116 {96 + 14*cosd(slope)} {116 - 14*sind(slope)} L{rampEndX} {rampEndY} H314 V134 H6Z" fill=brown-soft/>
          <path d="M6 40 L56 104 Q65 116 78 116 H82 Q96 116 {96 + 14*cosd(slope)} {116 - 14*sind(slope)} L{rampEndX} {rampEndY} H314" color=brown sw=2.5/>
          <path d="M26 50 H314 M60 30 V48" color=muted dashed sw=1/>
          <circle cx=26 cy=50 r=8 color=orange sw=1.5/>
          <arrow d="M40 66 L62 94 Q70 104 84 104" color=orange-mid sw=1.5/>
          <circle cx={ballX} cy="{isFlat ? 107 : 50}" r=8 fill=orange-mid stroke=orange sw=1.5/>
          <arrow from=258,104 to=308,104 color=blue sw=3 if="isFlat"/>
  voyager:
    tap: The probe Voyager 1 is leaving the Solar System at about 17 km every second. What keeps it going?
    answer: Nothing, as no force is needed
    wrong:
      A small, steady engine: With nothing to resist it, a steady push would make it go faster and faster.
      Force left from its launch: A force cannot be stored. It ends the moment that the pushing stops.
      The gravity of the Sun: The Sun is behind it, and pulls it very faintly backwards.
    hint: Turn the question round. What is out there to stop it?
    why: Motion needs no cause to continue. Space has no road or air to rub against, and the Sun's pull out there is tiny, so the probe coasts.
  balanced-forces:
    text: Then why must a cyclist keep pedalling? Only to cancel the air and friction that hold her back. When the forces are **balanced**, it is as if there were none. This is **Newton's first law**. Speed and direction stay the same unless an unbalanced force acts.
    figure:
      alt: A moving cyclist meets 30 newtons of resistance. With a smaller forward force she slows, with exactly 30 newtons she holds her speed, and with more she speeds up.
      drawing:
        height: 164
        sliders:
          drive: { label: Forward force, min: 0, max: 50, step: 10, value: 30, unit: N }
        readouts:
          Forces: "{drive == 30 ? 'balanced' : 'unbalanced'}"
          Speed: "{drive == 30 ? 'steady' : drive > 30 ? 'rising' : 'falling'}"
        svg: |
          <rect x=4 y=148 w=312 h=12 rx=6 fill=grey-soft/>
          <!-- Bicycle -->
          <repeat n=2 as=wheel>
            <g transform="translate({114 + wheel*82} 121)">
              <repeat n=6><path d="M-24 0 H24" transform="rotate({i*30})" color=grey-mid sw=0.6/></repeat>
              <circle r=25 sw=3.5/>
            </g>
          </repeat>
          <path d="M138 68 L156 92 L141 112 h8" color=grey-mid sw=8/>
          <path d="M114 121 L139 84 H184 L148 123Z M148 123 L136 76 M196 121 L181 72 H191" stroke=teal-mid sw=3.5/>
          <!-- Rider -->
          <path d="M137 68 L161 96 L154 128" color=grey sw=10/>
          <path d="M152 133 h11" color=ink sw=5/>
          <path d="M138 63 L162 40" color=purple-mid sw=17/>
          <path d="M164 41 L172 60 L186 69" color=purple-mid sw=7/>
          <circle cx=189 cy=71 r=4 fill=brown-mid/>
          <circle cx=176 cy=24 r=10 fill=brown-mid/>
          <path d="M162 22 Q166 8 179 11 Q188 13 189 22Z" fill=yellow-mid/>
          <arrow from=104,66 to=44,66 color=red sw=5/>
          <text x=106 y=38 anchor=end color=red bold>Resistance<br/>30 N</text>
          <arrow from=210,66 to={210 + 2*drive},66 color=teal sw=5 if="drive > 0"/>
          <text x=208 y=38 anchor=start color=teal bold>Forward force<br/>{drive} N</text>
  rising-lift:
    gap: Gravity pulls a lift down with 8,000 N. While the lift rises at a steady speed, its cable pulls up with ___ 8,000 N.
    text: Ignore friction and the air.
    answer: exactly
    wrong: [more than, less than]
    hint: Is the lift's speed or direction changing?
    why: A steady speed in a straight line means balanced forces, even on the way up. The cable pulls harder only while the lift gathers speed, which is the moment when you feel heavy.
  string-snaps:
    tap: A puck is whirling in a circle on smooth ice when its string snaps. Which path does it take?
    figure:
      alt: From above, a puck circles clockwise and is at the top of its circle, moving right. Path A points directly away from the centre. Path B runs straight to the right. Path C bends on round to the right and downwards.
      caption: Seen from above.
      drawing:
        height: 220
        svg: |
          <rect x=4 y=4 w=312 h=212 rx=12 fill=blue-soft/>
          <circle cx=124 cy=142 r=62 stroke=blue-mid dashed sw=1.5/>
          <arrow d="M62 142 A62 62 0 0 1 98 85.7" color=blue sw=3/>
          <path d="M124 142 V118 l-3 -5 M124 80 V100 l3 5" color=brown sw=2.5/>
          <path d="M112 108 h-6 M136 110 h6 M114 102 l-4 -4 M134 116 l4 4" color=red sw=1.5/>
          <circle cx=124 cy=142 r=5 fill=grey/>
          <g color=ink>
            <arrow from=124,80 to=124,18/>
            <arrow from=124,80 to=266,80/>
            <arrow d="M124 80 Q226 80 246 168"/>
          </g>
          <circle cx=124 cy=80 r=10 fill=orange-mid stroke=orange/>
          <g size=15 bold><text x=142 y=24>A</text><text x=280 y=80>B</text><text x=250 y=186>C</text></g>
    answer: Path B
    wrong:
      Path A: Nothing flings the puck outwards. The string was pulling it inwards, and that pull has simply ended.
      Path C: The puck has no memory of curving. A bend needs a sideways force at every moment.
    hint: Which way is the puck moving at the instant when the force disappears?
    why: The string's pull was all that bent the path. Without it, the puck keeps the speed and direction that it had at that instant, and slides off in a straight line.
  seat-belt:
    icon: automobile
    text: When a car stops suddenly, nothing throws the passengers forwards. They just keep going until something stops them too. A seat belt makes sure that the something is a broad, slightly stretchy strap, instead of the windscreen.
