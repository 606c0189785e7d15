takeaway: High Renaissance painters grouped lively figures inside a stable pyramid, which makes a scene feel both natural and calm.
keywords: [Raphael, Madonna, triangle, pyramid, composition, High Renaissance, balance, harmony]
steps:
  meadow:
    title: Two toddlers, perfect calm
    text: A woman minds two small children in a field. It ought to be chaos. Yet Raphael's *Madonna of the Meadow*, from about 1506, feels as steady as a building. Mary's foot stretches oddly far out to the right. Reveal the reason.
    figure:
      alt: Mary, in red and blue, sits in a meadow with two infants at her knees. An overlay shows that her head, her outstretched foot and the kneeling child form a triangle.
      caption: A sketch of the composition.
      drawing:
        height: 250
        sliders:
          overlay: { label: Show, stages: [Picture, Outline, Glances], value: 0 }
        svg: |
          <rect x=50 y=0 w=220 h=250 fill=#bcd6e4/><path d="M50 84Q90 66 130 82T270 76V120H50Z" fill=#8fb0bd/><rect x=50 y=102 w=220 h=148 fill=#8a9456/>
          <path d="M138 100Q114 150 112 222Q170 236 232 226Q222 180 196 140L192 84Z" fill=#27508f/><path d="M170 150Q196 186 222 220M160 180L180 226" fill=none stroke=#1a3768 sw=3/>
          <path d="M142 68Q164 60 186 70L188 122Q160 134 138 120Z" fill=#bb3a2e/><path d="M146 66Q164 84 182 66L168 58H158Z" fill=#eccaa6/><path d="M184 78L190 116L164 150M142 78L134 116L140 148" fill=none stroke=#a93026 sw=11/>
          <g transform="rotate(-16 160 44)"><ellipse cx=161 cy=41 rx=14 ry=16 fill=#a8743c/><ellipse cx=159 cy=46 rx=11 ry=14 fill=#eccaa6/><path d="M151 45q2 2 5 0M161 45q2 2 5 0M156 54h5" fill=none stroke=#7a4a26 sw=1/></g><path d="M230 226l16 6" stroke=#eccaa6 sw=8/>
          <g stroke=#f2d2b0 fill=none><path d="M150 156V184" sw=20/><path d="M145 190L142 226M156 190L160 226M144 156L122 164" sw=9/></g><circle cx=146 cy=135 r=11 fill=#c8964e/><circle cx=144 cy=138 r=9.5 fill=#f2d2b0/>
          <g stroke=#dfb58c fill=none><path d="M100 178L94 202" sw=19/><path d="M94 206L98 228H76M98 204L114 206L112 228M104 180L120 178" sw=8/></g><circle cx=102 cy=157 r=11 fill=#8a5a2c/><circle cx=105 cy=160 r=9 fill=#dfb58c/><path d="M120 226L122 126M114 136h16" stroke=#5a3a1e sw=1.8/>
          <path if="overlay == 1" d="M160 4L262 236H58Z" fill=none stroke=#fff2a8 sw=3/>
          <g if="overlay == 2" color=#fff2a8 sw=2.5><arrow from=150,56 to=106,144/><arrow from=113,155 to=137,141 both/></g>
  foot:
    tap: Show the outline. What would be lost if Mary tucked her foot under her robe?
    figure: { from: meadow, alt: "Mary sits with two infants. One kneels at the lower left, and her foot reaches to the lower right. The outline is a triangle round the whole group, with her head at the top." }
    answer: The corner that balances the kneeling child
    wrong:
      The sense of depth in the distant landscape: Depth there comes from the pale blue hills.
      The link between the children: They are joined by their glances and the cross.
    hint: Compare the two ends of the group's base.
    why: The foot completes a wide base under her head. Without it, the group would be lopsided.
  stability:
    text: Raphael learnt this **pyramidal composition** from Leonardo. We judge painted shapes as if they had weight, and a pyramid cannot topple. Inside it, bodies can twist freely, and glances keep our attention circling. Push the peak sideways, and the calm drains away.
    figure:
      alt: A triangle with a plumb line hanging from its centre of weight. A slider moves its peak to the right. The base is 14 units wide, and each step moves the plumb line one unit from the middle.
      drawing:
        height: 170
        sliders:
          lean: { label: Push the peak, min: 0, max: 10, step: 1, value: 0, unit: steps }
        svg: |
          <path d="M10 150H310" color=muted/>
          <path d="M40 150H140L{90+lean*21.4} 16Z" fill=blue-mid/><circle cx={90+lean*7.14} cy=105 r=5 fill=ink/><arrow from={90+lean*7.14},105 to={90+lean*7.14},166 sw=1.5/>
  tipping:
    estimate: The arrow hangs from this shape's centre of weight. After how many steps does it reach the edge of the base?
    figure: stability
    answer: 7
    unit: steps
    tolerance: 0.15
    hint: Watch the arrow approach the right-hand corner.
    why: At 7 it would be on the point of falling, and it looks restless well before that. Painters of the 1600s used leaning shapes on purpose, to suggest action.
  calm-order:
    sort: Order these family photographs from the calmest composition to the most dynamic.
    answer: ["Grandmother central, children seated on both sides", "Grandmother off centre, children heaped to one side", "Everyone straining along one slant in a tug of war"]
    ends: [Calmest, Most dynamic]
    hint: Draw a line round each group, and ask whether the shape could stand up.
    why: An even triangle rests, an uneven one stirs, and a diagonal has to keep moving.
  ideal:
    text: The years from about 1495 to 1520 are called the **High Renaissance**. Its painters had mastered anatomy and perspective, and used them to show an ideal world of flawless faces and even light. The next generation, the **Mannerists**, deliberately upset the balance with stretched bodies and crowded, lopsided spaces.
  madonnas:
    timeline: Order these four Madonnas by their likely dates.
    answer:
      Solid and enthroned on gold, with stacked angels: about 1310
      Crisply outlined, amid a row of saints in a measured hall: about 1445
      Softly shaded, in a pyramid with two children: about 1506
      Swan-necked, with angels crammed on one side: about 1535
    hint: Weight came first, then space, then unity, and then rule-breaking.
    why: These describe works by Giotto, Domenico Veneziano, Raphael and Parmigianino. The subject stayed the same, which makes the changes of style easy to see.
  pieta:
    gap: Michelangelo had to carve a grown man lying across Mary's lap, yet keep the group a calm pyramid. So he made her draped knees unusually ___.
    answer: wide
    wrong: [narrow, high, smooth]
    hint: Which part of a pyramid makes it stable?
    why: In his Pietà, a vast spread of robe supports the body. As with Raphael's foot, anatomy gives way to the composition, and few viewers notice.
