takeaway: A lever multiplies your force when you push farther from the pivot than the load, and you pay by moving farther.
keywords: [lever, pivot, fulcrum, crowbar, seesaw, wheelbarrow, leverage, mechanical advantage, effort, load]
steps:
  seesaw:
    title: Can a child lift an adult?
    text: A girl of 25 kg and her father of 75 kg climb on a seesaw. Where must he sit for her to hold him up?
    reveal: "**Close to the middle**, at a third of her distance. What a push can do depends on where it acts."
    icon: balance-scale
  move-the-pivot:
    text: A **lever** is a stiff bar that turns on a **pivot**. This rock presses down with 600 newtons (N), the weight of about 60 kg. Slide the pivot towards it and watch the push that you need shrink.
    figure:
      alt: A bar 200 centimetres long has a 600 newton rock on one end and a push on the other. The closer the pivot is to the rock, the smaller the push.
      caption: The bar's own weight is ignored.
      drawing:
        height: 204
        sliders:
          d: { label: Pivot to rock, min: 20, max: 120, step: 10, value: 100, unit: cm }
        let: { push: 600*d/(200 - d), pivotX: 40 + d*1.2 }
        readouts: { Your push: '{round(push)} N' }
        svg: |
          <rect x=4 y=154 w=312 h=12 rx=4 fill=green-soft/>
          <path d="M22 114 L10 96 L18 72 L42 62 L66 74 L72 98 L58 114Z" fill=grey-mid stroke=grey/>
          <text x=41 y=92 bold color=black>600 N</text>
          <rect x=28 y=114 w=260 h=8 rx=3 fill=brown-mid stroke=brown sw=1/>
          <path d="M{pivotX} 122 l19 32 h-38Z" fill=teal-mid stroke=teal/>
          <arrow from=280,{102 - push*0.1} to=280,112 color=orange sw=4/>
          <text x=266 y=98 anchor=end bold color=orange>Push</text>
          <path d="M40 171 v8 m0 -4 H{pivotX} m0 -4 v8" color=blue/><path d="M{pivotX} 175 H280 m0 -4 v8" color=orange/>
          <text x={(40 + pivotX)/2} y=191 color=blue bold>{d} cm</text><text x={(280 + pivotX)/2} y=191 color=orange bold>{200 - d} cm</text>
  weak-push:
    gap: You can push with only 150 N. To hold up this 600 N rock, the pivot can be at most ___ cm from it.
    figure: move-the-pivot
    answer: 40
    hint: Slide the pivot until the push drops to what you can manage.
    why: With 40 cm on the rock's side, you have 160 cm on yours. Your side is four times as long, so a quarter of the force is enough.
  lever-rule:
    text: Your push is the **effort**, and the thing that you move is the **load**. Each has an **arm**, its distance from the pivot. The lever balances when force times arm is the same for both. Triple your arm, and a third of the effort will do.
    formula: \text{effort} \times \text{its arm} = \text{load} \times \text{its arm}
    spoken: Effort times its arm equals load times its arm
  paint-tin:
    estimate: You prise open a paint tin with a screwdriver. Your hand presses with 20 N, 18 cm from the rim. The tip is 1 cm past the rim. How hard is the lid pushed?
    answer: 360
    unit: N
    tolerance: 0.05
    hint: The rim is the pivot. Compare the lengths of the two arms.
    why: Your arm of the lever is 18 times as long as the lid's, so the lid gets 18 × 20 = 360 N.
  the-price:
    title: What is the catch?
    text: Watch the two ends move. The long end sweeps a long way while the short end barely rises. A lever that gives **three times the force** makes you push **three times as far**. Every machine in this course strikes the same bargain.
    figure:
      alt: A lever with one arm three times as long as the other. The long end moves down 30 centimetres while the rock on the short end rises 10 centimetres.
      drawing:
        height: 160
        svg: |
          <rect x=4 y=140 w=312 h=12 rx=4 fill=green-soft/>
          <path d="M112 80 L64 96 V64Z" fill=blue-soft/><path d="M112 80 L256 32 V128Z" fill=orange-soft/>
          <path d="M64 96 L256 32" color=muted dashed/>
          <path d="M112 83 l22 57 h-44Z" fill=teal-mid stroke=teal/>
          <path d="M64 64 L256 128" color=brown-mid sw=7/>
          <path d="M62 59 L57 42 L68 26 L88 25 L101 40 L97 58 L84 66Z" fill=grey-mid stroke=grey/>
          <arrow from=52,96 to=52,64 color=blue sw=3/><text x=24 y=82 bold color=blue>10 cm</text>
          <arrow from=268,32 to=268,128 color=orange sw=3/><text x=296 y=80 bold color=orange>30 cm</text>
  advert:
    tap: An advert shows a lever that turns 100 N into 500 N. It says that pushing the handle 20 cm lifts the load 20 cm. What would really happen?
    answer: The load would rise 4 cm
    wrong:
      The load would rise 100 cm: That would multiply both force and distance, giving something for nothing.
      Just what the advert says: Equal movements need equal arms, and equal arms do not multiply force.
    hint: Whatever a lever gains in force, it gives up in distance.
    why: Five times the force means a fifth of the movement, and 20 ÷ 5 = 4 cm.
  wheelbarrow:
    text: The pivot need not be in the middle. A wheelbarrow turns about its axle, with the load and your hands on the same side. The rule still holds, as long as you measure **both arms from the pivot**.
    figure:
      alt: A wheelbarrow with a 300 newton load 40 centimetres from its axle. Hands 120 centimetres from the axle lift with 100 newtons.
      drawing:
        height: 212
        svg: |
          <rect x=4 y=150 w=312 h=8 rx=4 fill=green-soft/>
          <path d="M66 56 Q92 22 124 24 Q160 24 184 56Z" fill=brown-mid/>
          <path d="M44 124 L200 100 L284 78 M176 104 L196 144 L208 98" color=grey sw=5/>
          <path d="M50 54 H200 L180 101 L92 114Z" fill=green-mid stroke=green/>
          <path d="M268 82 L292 76" color=ink sw=8/>
          <circle cx=44 cy=124 r=22 fill=none stroke=ink sw=7/><path d="M24 124 h40 M44 104 v40 M30 110 l28 28 M58 110 l-28 28" color=muted sw=1.2/><circle cx=44 cy=124 r=6 fill=teal/>
          <text x=24 y=86 bold color=teal>Pivot</text>
          <arrow from=124,74 to=124,146 color=blue sw=4/><text x=131 y=128 anchor=start bold color=blue>300 N</text>
          <arrow from=284,70 to=284,44 color=orange sw=4/><text x=284 y=30 bold color=orange>100 N</text>
          <path d="M44 166 v8 m0 -4 H124 m0 -4 v8" color=blue/><text x=132 y=170 anchor=start bold color=blue>40 cm</text>
          <path d="M44 182 v8 m0 -4 H284 m0 -4 v8" color=orange/><text x=164 y=200 bold color=orange>120 cm</text>
  load-the-barrow:
    sort: Each load is placed in the same wheelbarrow, at the given distance from the axle. Order them by the lift needed at the handles.
    answer: [500 N at 20 cm, 200 N at 60 cm, 600 N at 30 cm, 400 N at 60 cm]
    ends: [Easiest, Hardest]
    hint: The handles stay the same, so compare each load multiplied by its arm.
    why: Load times arm comes to 10,000, 12,000, 18,000 and 24,000. A heavy load over the wheel can be easier than a light one near your hands.
  scissors:
    tap: Your scissors are struggling with thick card. What gives the strongest cut?
    answer: Card near the screw, fingers at the ends of the handles
    wrong:
      Card near the tips, fingers at the ends of the handles: The tips move farthest, so they press with the least force.
      Card near the screw, fingers close to the screw as well: That shortens your own arm of the lever, and throws the gain away.
    hint: The screw is the pivot. Which arm should be long, and which short?
    why: A long effort arm and a short load arm multiply your force most. Bolt cutters take this to the extreme, with huge handles and stubby jaws.
