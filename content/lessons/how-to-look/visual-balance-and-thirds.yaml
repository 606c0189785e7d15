takeaway: A picture can balance like a seesaw, with a small, striking shape far from the centre answering a large one close to it.
keywords: [balance, rule of thirds, composition, visual weight, symmetry, off centre, horizon, photography, framing]
steps:
  seesaw:
    title: Can a picture tip over?
    text: With everything on one side, this view feels lopsided. Artists say that shapes have **visual weight**, meaning their pull on your attention. Suppose that the island pulls three times as hard as the boat. Sail the boat across and see whether it can even things up.
    figure:
      alt: A picture rests on a pivot. A large island stands 1 step left of centre. A small red boat can move from the centre to 4 steps right, and the picture tilts towards the heavier side.
      caption: The seesaw is an analogy. Artists judge this by eye.
      drawing:
        height: 216
        sliders:
          distance: { label: Boat's steps from the centre, max: 4, step: 0.5, value: 0.5 }
        readouts: { Picture: "{distance == 3 ? 'balanced' : distance < 3 ? 'heavy on the left' : 'heavy on the right'}" }
        svg: |
          <path d="M160 180 l18 32 h-36Z" fill=grey-mid/>
          <g transform="translate(160 178) rotate({(distance - 3)*2})">
            <rect x=-138 y=-156 w=276 h=154 fill=#FBE9C8/><rect x=-138 y=-54 w=276 h=52 fill=#9CC7CC/>
            <path d="M-70 -42 Q-62 -66 -58 -96 Q-52 -134 -32 -132 Q-12 -128 -10 -92 Q2 -84 8 -42Z" fill=#35594D/><path d="M-66 -36 H4 M-54 -29 H-8" stroke=#6C9C9A sw=3/>
            <g transform="translate({distance*30} -22)"><path d="M-13 0 h26 l-5 6 h-16Z" fill=#3A2A1E/><path d="M-1 -2 V-28 Q12 -18 12 -2Z M-3 -2 V-19 L-12 -2Z" fill=#D8402F/></g>
            <rect x=-138 y=-156 w=276 h=154 fill=none stroke=#9A6B3A sw=5/>
          </g>
  level-it:
    gap: The island is 1 step left of centre, and has three times the boat's visual weight. The picture balances with the boat ___ steps to the right.
    figure: seesaw
    answer: 3
    accept: [three]
    hint: Think of a child balancing an adult on a seesaw.
    why: A third of the weight needs three times the distance. This is why one small figure near an edge can hold its own against a mountain.
  what-weighs:
    icon: balance-scale
    text: Size is only one source of weight. Strong contrast, vivid colour and fine detail all add to it, and a face adds a great deal. Matching halves give **symmetrical** balance, which feels still and formal. Unlike things that offset each other give **asymmetrical** balance, which feels more alive.
  weigh-the-shapes:
    sort: Order these three discs by visual weight.
    figure:
      alt: On a cream ground, disc A is large and nearly black, disc B is small and pale beige, and disc C is small and nearly black.
      drawing:
        height: 126
        svg: |
          <rect w=320 h=102 rx=6 fill=#F3EBDA/><circle cx=66 cy=51 r=38 fill=#24304F/><circle cx=170 cy=51 r=16 fill=#DDD0B4/><circle cx=262 cy=51 r=16 fill=#24304F/>
          <g bold size=15><text x=66 y=115>A</text><text x=170 y=115>B</text><text x=262 y=115>C</text></g>
    answer: [Disc B, Disc C, Disc A]
    ends: [Lightest, Heaviest]
    hint: Half close your eyes, and see which disappears first.
    why: B and C are the same size, but C contrasts far more with the ground. A has both contrast and size.
  thirds:
    text: Where should an off-centre subject go? One handy starting point is the **rule of thirds**. Divide the picture into three each way. Lay the horizon along one line, and put the subject where two lines cross. Someone who is moving usually gets the open space in front of them.
    figure:
      alt: A grid of thirds over a savannah at sunset. The horizon follows the lower line, a giraffe stands on the left line facing right, and a small sun sits at the upper right crossing.
      drawing:
        height: 210
        svg: |
          <linearGradient id=dusk x1=0 y1=0 x2=0 y2=1><stop offset=0 stop-color=#D9683F/><stop offset=1 stop-color=#F9CE7A/></linearGradient>
          <rect w=320 h=140 fill=url(#dusk)/><rect y=140 w=320 h=70 fill=#A8702F/><circle cx=213 cy=70 r=14 fill=#FFF3C9/>
          <path d="M107 0 V210 M213 0 V210 M0 70 H320 M0 140 H320" color=white dashed sw=1.2/>
          <path d="M80 134 Q80 120 104 114 L120 72 L126 68 L140 77 L138 81 L127 79 L119 124 Q118 140 102 139 L86 141Z" fill=#2E1D14/><path d="M84 136 L78 176 M91 138 L95 176 M108 136 L106 176 M115 132 L124 175" stroke=#2E1D14 sw=3.5/><path d="M123 70 l-2 -7 M127 69 v-7 M81 128 l-7 20" stroke=#2E1D14 sw=1.8/>
          <path d="M286 141 v-10 l-7 -8 m7 8 l7 -8" fill=none stroke=#5A3820/><path d="M266 124 Q286 110 306 124Z" fill=#5A3820/>
  place-the-horizon:
    estimate: Your canvas is 60 cm tall, and your real subject is a towering storm cloud. By the rule of thirds, how far above the bottom edge should the horizon go?
    answer: 20
    unit: cm
    tolerance: 0.08
    hint: There are two possible lines. Give the larger share to what matters.
    why: The lower line, at 20 cm, gives the sky two thirds of the canvas. A horizon across the middle would not say which half to look at.
  running-room:
    tap: You are photographing a cyclist riding towards the right. You want the feeling of a long, open road ahead. Where do you place her?
    answer: On the left third line
    wrong:
      On the right third line: Most of the space would lie behind her, suggesting a journey nearly over.
      In the exact centre: Equal space on both sides tends to make her look parked.
      At the right edge: She would seem about to hit the frame.
    hint: The viewer's eye runs on ahead of anything that moves.
    why: The empty two thirds become the place that she is heading for. That space draws attention, so it also balances her.
  not-a-law:
    title: Is the centre wrong, then?
    icon: framed-picture
    text: Many Tibetan paintings of the Buddha place him exactly in the middle, with matching figures on each side. Is that a mistake?
    reveal: No. They aim at perfect stillness, and symmetry delivers it. Thirds are a rule of thumb. Even imbalance is useful, when you want a viewer to feel uneasy.
  choose-a-layout:
    match: Match each layout to the job that it suits.
    answer:
      Subject centred, with matching sides: A solemn portrait of an emperor
      Subject on a third, answered by a small shape: A relaxed country scene
      Everything crammed into one corner: An unsettling thriller poster
    hint: Decide whether each layout feels fixed, easy or about to tip.
    why: Symmetry suggests permanence, and an offset balance feels natural. A picture that refuses to balance keeps you on edge.
