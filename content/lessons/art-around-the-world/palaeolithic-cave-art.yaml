takeaway: Evidence can tell us how and when Ice Age people painted caves, but not for certain why.
keywords: [cave painting, Ice Age, Lascaux, Sulawesi, hand stencil, ochre, prehistoric, Stone Age]
steps:
  stencil:
    title: Someone stood here
    text: In caves on Sulawesi, in Indonesia, are outlines of hands some 40,000 years old. Much the same outlines appear in Spain, Australia and Argentina. The paint is **ochre**, a red earth, ground up and mixed with water. No brush was needed.
    figure:
      alt: A hand is pressed on a rock wall, red paint is sprayed over it, and the hand is lifted to leave a pale hand shape in a red cloud.
      drawing:
        height: 200
        sliders:
          stage: { label: Step, stages: [Press, Blow the paint, Lift], value: 2 }
        let: { handColors: ['#8a5a3a', '#93452c', '#d6bf98'] }
        svg: |
          <defs><radialGradient id=spray><stop offset=0.45 stop-color=#a5371f stop-opacity=0.95/><stop offset=1 stop-color=#a5371f stop-opacity=0/></radialGradient></defs>
          <rect x=0 y=0 w=320 h=200 rx=8 fill=#d6bf98/><path d="M18 10l16 50l-10 44l22 70M296 20l-20 46l14 60" fill=none stroke=#b49c74/>
          <g if="stage > 0"><circle cx=160 cy=98 r=100 fill="url(#spray)"/><repeat n=50><circle cx={160+(66+30*noise(i))*cosd(i*47)} cy={98+(62+30*noise(i))*sind(i*47)} r=1.1 fill=#a5371f/></repeat></g>
          <g stroke={handColors[stage]} fill={handColors[stage]}><path d="M136 100L116 62M149 94L141 42M164 92L166 36M179 96L191 46M182 132L214 102" sw=13/><path d="M134 98L182 94L186 134L174 152H146L136 134Z" sw=10/><path d="M143 148H177L181 200H139Z" sw=0.1/></g>
  print-or-stencil:
    tap: On another wall is a solid red hand, with clean rock all around it. How was that one made?
    answer: A painted palm was pressed on the rock
    wrong:
      Paint was blown over a clean hand: That colours the rock around the hand and leaves the hand shape bare.
      The paint around a stencil faded away: Then nothing would be left. A stencil has no paint inside it.
    hint: Did the hand carry the paint, or block it?
    why: This is a print, the opposite of a stencil. A mark often records the action that made it.
  horse:
    text: The painters also drew animals, from memory, by the light of fat-burning lamps. At Lascaux in France, roughly 20,000 years ago, they needed only red and yellow earths and a black mineral. Nearly every animal is in **profile**, the side view that makes its outline easiest to recognise.
    figure:
      alt: A trotting horse in profile, with a plump yellow body, a small dark head, a black mane and short thin legs.
      caption: A sketch after a horse at Lascaux.
      drawing:
        height: 176
        svg: |
          <rect x=0 y=0 w=320 h=176 rx=8 fill=#e2d0ae/>
          <path d="M64 70Q84 46 128 56Q166 64 190 48Q218 28 246 42L280 72Q282 84 270 82L240 72Q228 84 222 104Q196 134 150 134Q112 132 98 112Q62 110 64 70Z" fill=#cf8f35 stroke=#2b2019 sw=2.5/>
          <path d="M104 110Q130 96 150 112Q180 98 208 112Q184 133 150 132Q118 130 104 110Z" fill=#ecdfc4/>
          <g fill=none stroke=#2b2019><path d="M216 106L246 116L266 136M206 116L222 136L220 156M74 100L58 122L40 138M96 110L86 134L98 154" sw=5/><path d="M66 66Q36 68 20 106" sw=4/></g>
          <path d="M180 54Q212 14 248 36L252 28L255 46L280 72Q282 84 270 82L246 70L238 48Q214 38 180 54Z" fill=#2b2019/>
  menu:
    text: Why did they do it? An old idea is hunting magic, in which you paint what you hope to catch. That can be tested, because people left food bones in the cave. About nine in ten of those at Lascaux are reindeer. Among some 600 identified animal pictures, just one may be a reindeer.
  expected-reindeer:
    estimate: Nine in ten food bones in a cave are reindeer. If its painters had simply pictured their diet, how many of their 600 animals would be reindeer?
    answer: 540
    unit: pictures
    tolerance: 0.03
    hint: Apply the share among the bones to the pictures.
    why: You would expect 540, and Lascaux has perhaps one. Most are horses. The walls were not a menu, though whether they held myths, lessons or something else is unknown.
  crust:
    text: How do we know the ages? Charcoal can be dated directly, because it was once alive. Ochre cannot. But dripping water slowly coats cave walls with a mineral crust, and that can be dated. Paint must be older than any crust that has grown over it.
  bracket:
    gap: A painted pig lies on top of a crust 44,000 years old and under one 36,000 years old. It could be ___ years old.
    answer: 40,000
    wrong: ["8,000", "30,000", "50,000"]
    hint: The painter came after one layer and before the other.
    why: The paint is sandwiched, so its age lies between the two. With only an upper crust, scientists can say no more than "at least this old".
  wall-history:
    timeline: On one wall, a black bison overlaps a red hand. A bear's claw marks cut through the bison, and an unbroken crust covers the scratches. Order the events.
    answer:
      The hand is stencilled: about 37,000 years ago
      The bison is drawn: about 33,000 years ago
      The bear scratches the wall: about 30,000 years ago
      The crust forms: about 12,000 years ago
    hint: Whatever covers or cuts another mark came after it.
    why: The dates here are examples, but the order is certain. Real cave walls were sometimes added to over thousands of years.
