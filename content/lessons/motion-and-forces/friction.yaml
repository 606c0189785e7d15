takeaway: Friction matches your push up to a limit, which depends on the two surfaces and on how hard they are pressed together.
keywords: [friction, grip, slide, slip, rough, static friction, sliding friction, ice, moving furniture]
steps:
  stubborn-crate:
    title: What is pushing back?
    text: You lean on a crate and nothing happens. The floor looks smooth, but magnify it and you find a mountain range. Crate and floor touch only at their highest peaks, and there they snag and cling. That resistance to sliding is **friction**.
    figure:
      alt: A crate on a floor, with the contact magnified. Both surfaces are jagged, and they touch at only three small peaks.
      drawing:
        height: 196
        svg: |
          <clipPath id=lens><circle cx=228 cy=86 r=80/></clipPath>
          <rect x=4 y=150 w=136 h=16 rx=4 fill=grey-mid/>
          <!-- Crate -->
          <rect x=24 y=70 w=80 h=80 rx=3 fill=brown-mid/>
          <rect x=34 y=80 w=60 h=60 color=brown sw=1/>
          <path d="M49 80 v60 M64 80 v60 M79 80 v60" color=brown sw=1/>
          <path d="M33 141 L95 79" color=brown-mid sw=10/>
          <path d="M88 142 L176 25 M95 159 L224 166" color=muted dashed sw=1/>
          <circle cx=94 cy=150 r=9/>
          <!-- Magnified contact -->
          <g clip-path=url(#lens)>
            <rect x=146 y=4 w=164 h=164 fill=surface/>
            <path d="M146 4 V76 L158 70 L168 78 L176 90 H184 L192 74 L202 78 L212 66 L222 74 L229 84 H237 L246 70 L256 76 L264 70 L276 92 H284 L294 76 L310 80 V4Z" fill=brown-mid/>
            <path d="M146 168 V100 L158 108 L168 102 L176 90 H184 L194 106 L204 100 L214 108 L229 84 H237 L246 102 L256 98 L266 110 L276 92 H284 L296 106 L310 98 V168Z" fill=grey-mid/>
          </g>
          <path d="M176 90 h8 M229 84 h8 M276 92 h8" color=red sw=5/>
          <circle cx=228 cy=86 r=80/>
          <text x=228 y=40 color=black bold>Crate</text>
          <text x=228 y=136 color=black bold>Floor</text>
          <path d="M168 184 h8" color=red sw=5/>
          <text x=184 y=184 anchor=start color=red bold>Real contact</text>
  push-harder:
    text: Push a little harder each time. At first friction **matches you exactly**, so the crate stays put. But the peaks can take only so much. Past that limit they tear free, and friction drops to a lower, steady value. That is why heavy furniture starts with a jerk.
    figure:
      alt: A person pushes a crate, above a graph of friction against push. Friction equals the push up to 200 newtons. Beyond that the crate slides and friction stays at 150 newtons.
      drawing:
        height: 280
        sliders:
          push: { label: Push, min: 0, max: 300, step: 20, value: 140, unit: N }
        let:
          isSliding: push > 200
          friction: "isSliding ? 150 : push"
          offsetX: "isSliding ? (push - 150)/6 : 0"
        readouts: { Friction: '{friction} N', Crate: "{isSliding ? 'sliding' : 'stuck'}" }
        svg: |
          <rect x=4 y=108 w=312 h=26 rx=6 fill=grey-soft/>
          <!-- Graph: 0.8 px per newton of push, 0.4 px per newton of friction -->
          <path d="M54 244 L214 164 V184 H294 V244Z" fill=red-soft/>
          <path d="M54 158 V244 H304" color=muted sw=1.5/>
          <path d="M54 244 L214 164 V184 H294" color=red sw=2.5/>
          <path d="M214 188 V244" color=red dashed sw=1/>
          <g size=12 color=muted>
            <repeat n=4><text x={54 + i*80} y=256>{i*100}</text></repeat>
            <repeat n=2><text x=46 y={204 - i*40} anchor=end>{(i + 1)*100}</text></repeat>
            <text x=20 y=147 anchor=start>Friction (N)</text>
            <text x=174 y=271>Push (N)</text>
          </g>
          <text x=170 y=226>Stuck</text>
          <text x=254 y=226>Sliding</text>
          <g transform="translate({offsetX} 0)">
            <!-- Person -->
            <path d="M62 64 L44 84 L24 101 M64 64 L78 82 L68 102" color=grey sw=10/>
            <path d="M20 103 l9 2 M66 105 h11" color=ink sw=6/>
            <path d="M65 60 L86 38" color=teal-mid sw=18/>
            <path d="M88 39 L102 53 L118 50" color=teal-mid sw=8/>
            <ellipse cx=123 cy=48 rx=3.5 ry=6 fill=brown-mid/>
            <circle cx=100 cy=22 r=10 fill=brown-mid/>
            <path d="M90 24 A10.5 10.5 0 0 1 108 15 Q98 16 95 26Z" fill=#5B3A1E/>
            <circle cx=106 cy=23 r=1.3 fill=black/>
            <!-- Crate -->
            <rect x=126 y=34 w=74 h=74 rx=3 fill=brown-mid/>
            <rect x=135 y=43 w=56 h=56 color=brown sw=1/>
            <path d="M149 43 v56 M163 43 v56 M177 43 v56" color=brown sw=1/>
            <path d="M134 100 L192 42" color=brown-mid sw=9/>
            <g if="push > 0">
              <arrow from=202,68 to={202 + 0.3*push},68 color=teal sw=4/>
              <text x=206 y=50 anchor=start color=teal bold>Push</text>
              <arrow from=163,119 to={163 - 0.3*friction},119 color=red sw=4/>
              <text x=171 y=120 anchor=start color=red bold>Friction</text>
            </g>
          </g>
          <circle cx={54 + 0.8*push} cy={244 - 0.4*friction} r=6 fill=red stroke=card/>
  wardrobe:
    tap: A wardrobe starts to slide only when pushed with more than 300 N. You push it with 100 N. How strong is the friction?
    answer: 100 N
    wrong:
      300 N: That is the most it can give. If friction beat your push, the wardrobe would slide towards you.
      200 N: That is how much grip is still in reserve.
      0 N: With no friction, even your gentle push would set it moving.
    hint: Does the wardrobe move? What does that tell you about the forces on it?
    why: Until its limit is reached, friction supplies just enough force to prevent sliding. It answers your 100 N with 100 N, and vanishes when you let go.
  force-to-spare:
    gap: Push this crate with 280 N, and your push beats friction by ___ N.
    figure: push-harder
    answer: 130
    hint: Set the push with the slider, and see what friction does once the crate is moving.
    why: Sliding friction stays at 150 N however hard you push. That leaves 280 − 150 = 130 N to speed the crate up.
  grip-number:
    text: Sliding friction is a roughly fixed share of the force pressing the surfaces together. The share is called **μ** ("mew"), and it depends on both materials. A wooden crate pressing on floorboards with 500 N meets 0.3 × 500 = 150 N.
    formula: \text{friction} = \mu \times \text{pressing force}
    spoken: Friction equals mu times the pressing force
    figure:
      alt: Typical values of mu are 0.7 for a tyre on a dry road, 0.5 on a wet road, 0.3 for wood on wood, 0.1 for a tyre on ice and 0.05 for a ski on snow.
      caption: Rough values. Real surfaces vary.
      bar:
        title: μ while sliding
        horizontal: true
        bars: [[Tyre on dry road, 0.7], [Tyre on wet road, 0.5], [Wood on wood, 0.3], [Tyre on ice, 0.1], [Ski on snow, 0.05]]
        highlight: Wood on wood
  dog-sledge:
    estimate: A loaded sledge in Greenland presses on the snow with 4,000 N, and μ is 0.05. Ten dogs share the pull. How much friction must each dog overcome?
    answer: 20
    unit: N
    tolerance: 0.05
    hint: Find the friction on the whole sledge first, then share it out.
    why: The friction is 0.05 × 4,000 = 200 N, or 20 N a dog. You use about that much force to hold a two-litre bottle of water.
  brick-on-end:
    title: Flat or on end?
    text: Leonardo da Vinci wondered whether a block drags more easily on a smaller face. Does it?
    reveal: "**No, the friction is about the same.** On end, the weight rests on fewer peaks but squashes them more. The area in real contact, which is what grips, hardly changes."
    figure:
      alt: Two identical bricks are pulled along a floor. One lies on its largest face and the other stands on its end.
      drawing:
        height: 156
        svg: |
          <path d="M4 130 L30 92 H316 L296 130Z" fill=grey-soft/>
          <g stroke=#7C2D12 sw=1>
            <path d="M26 120 h84 v-26 h-84Z" fill=#D2603A/>
            <path d="M26 94 l14 -18 h84 l-14 18Z" fill=#EC906B/>
            <path d="M110 120 l14 -18 v-26 l-14 18Z" fill=#A94524/>
            <path d="M206 120 h26 v-84 h-26Z" fill=#D2603A/>
            <path d="M206 36 l14 -18 h26 l-14 18Z" fill=#EC906B/>
            <path d="M232 120 l14 -18 v-84 l-14 18Z" fill=#A94524/>
          </g>
          <repeat n=3>
            <ellipse cx={52 + i*23} cy=85 rx=7 ry=3.5 fill=#7C2D12/>
            <ellipse cx=239 cy={46 + i*21} rx=3 ry=6.5 fill=#7C2D12/>
          </repeat>
          <g color=teal sw=3 bold size=15><arrow from=118,100 to=166,100>?</arrow><arrow from=240,102 to=288,102>?</arrow></g>
          <text x=70 y=144>Lying flat</text>
          <text x=222 y=144>On end</text>
  four-loads:
    sort: Identical wooden blocks slide along a level surface. Order these by their friction.
    text: For these blocks, μ is 0.3 on floorboards and 0.05 on ice.
    answer:
      - A stack of four, on ice
      - One lying flat, on floorboards
      - A stack of two on end, on floorboards
      - A stack of three lying flat, on floorboards
    ends: [Least friction, Most friction]
    hint: Multiply μ by the number of blocks pressing down. Does it matter which face is underneath?
    why: Counting in block weights, the friction is 4 × 0.05 = 0.2 on ice, then 0.3, 0.6 and 0.9 on the boards. Load and materials matter, while the face underneath does not.
  friction-walks:
    icon: person-walking
    text: Friction also gets you home. With each step your shoe tries to slide backwards, and friction stops it by pushing you **forwards**. On ice the limit is so low that an ordinary stride exceeds it, which is why you shuffle.
