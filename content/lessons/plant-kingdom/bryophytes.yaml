takeaway: Mosses stay low because they lack lignin pipes and their sperm must swim, and they survive drought by drying out and reviving.
keywords: [moss, liverwort, bryophyte, sphagnum, peat, spores, capillary action, damp]
steps:
  dry-moss:
    title: Dead, or waiting?
    icon: droplet
    text: After a month of hot weather, the moss on a wall is brown and crumbles like tea leaves. You pour water on it. How long until it is green and working again?
    reveal: "**Minutes to hours.** Most plants fight to stay wet inside. Many mosses simply dry out, shut down and restart."
  body:
    text: Mosses, liverworts and hornworts are the **bryophytes**. A moss has no roots, only anchoring threads called **rhizoids**, and no pipes stiffened with lignin. Its leaves are mostly one cell thick and drink directly. The stalked capsule sheds dust-fine **spores** instead of seeds.
    figure:
      alt: Three leafy moss shoots, anchored by fine threads. One carries a long bare stalk with a capsule that sheds spores.
      drawing:
        height: 220
        svg: |
          <rect x=4 y=188 w=190 h=28 rx=6 fill=grey-soft/>
          <path d="M100 118Q94 50 108 30" fill=none stroke=orange-mid sw=2.5/><ellipse cx=119 cy=26 rx=14 ry=7 fill=orange-mid/>
          <repeat n=14><circle cx={138+i*3.4} cy={26+(noise(i)-0.5)*(6+i*2)} r=1.4 fill=brown/></repeat>
          <repeat n=3 as=shoot><g transform="translate({52+shoot*48} 188)"><path d="M0 0V-74" color=green/><path d="M0 0l-12 16M0 0l-3 20M0 0l6 19M0 0l14 13" color=brown sw=1/>
            <repeat n=14><path d="M0 0Q6 -16 21 -17Q15 -2 0 0Z" transform="translate(0 {-4-i*5}) scale({i%2 == 0 ? 1 : -1} 1)" fill=green-mid/></repeat></g></repeat>
          <text x=198 y=26 anchor=start>Spores</text><label x=200 y=68 to=121,30>Capsule</label><label x=252 y=134 to=162,140>Leaves one cell thick</label><label x=246 y=200 to=158,199>Rhizoids</label>
  feed-moss:
    tap: Scientists measure air pollution by analysing the metals in moss. Why is moss better for this than grass?
    answer: It feeds on rain and dust, not soil
    wrong:
      Its rhizoids reach deeper into the ground: Rhizoids are short anchors. Reaching into soil would confuse the measurement.
      Its thick cuticle seals the metals in: Its cuticle is very thin, which lets substances straight in.
    hint: By what route does each plant take things in?
    why: With no roots and almost no waterproofing, moss records what falls from the air. Metals in grass might have come from the rock below.
  wick:
    text: Water creeps up the *outside* of most mosses, through the narrow gaps between their leaves, as it does in a paper towel. This is **capillary action**. A narrower gap lifts water higher, but carries far less of it. High up, evaporation outruns the trickle.
    figure:
      alt: Water rises between two close surfaces. It climbs 1.5 cm in a gap of 1 mm, 3 cm in 0.5 mm and 7.5 cm in 0.2 mm.
      caption: Two ideal wettable surfaces. The gap is exaggerated.
      drawing:
        height: 200
        sliders:
          gap: { label: Gap, min: 0.2, max: 1.5, step: 0.1, value: 1, unit: mm }
        let: { rise: 1.5/gap }
        svg: |
          <rect x=60 y=172 w=200 h=22 rx=6 fill=blue-mid/>
          <rect x={150-gap*14} y={172-rise*20} w={gap*28} h={rise*20+2} fill=blue-mid/>
          <rect x={142-gap*14} y=10 w=8 h=174 rx=3 fill=green-mid/><rect x={150+gap*14} y=10 w=8 h=174 rx=3 fill=green-mid/>
          <arrow from=196,171 to=196,{172-rise*20} color=blue sw=1.5/><text x=206 y={172-rise*20} anchor=start color=blue bold>{fixed(rise,1)} cm</text>
  gap-needed:
    estimate: Use the slider. What is the widest gap that would lift water to the top of a moss shoot 5 cm tall?
    figure: wick
    answer: 0.3
    unit: mm
    tolerance: 0.15
    hint: Halving the gap doubles the height.
    why: A gap of 0.3 mm lifts water 5 cm. That is one reason why mosses crowd into tight cushions. A shoot on its own dries far faster.
  swimmers:
    text: Sex ties a moss to water too. Its sperm have tails, like those of its algal ancestors, and must swim through a film of rain or dew to an egg. They usually manage a few centimetres. The fertilised egg grows into the stalk and capsule, perched on its mother.
  no-capsules:
    gap: One moss has separate male and female plants. A damp female patch 10 m from the nearest male grows well, but produces no ___.
    answer: spore capsules
    wrong: [leaves, rhizoids, eggs]
    hint: Which structure needs a sperm to have arrived?
    why: Capsules grow only from fertilised eggs, and the sperm cannot cross 10 m. Such a patch can still spread from broken fragments.
  moss-year:
    sort: Order one turn of a moss's life, beginning after a spore lands.
    answer: [A green thread buds into leafy shoots, Sperm swim through rainwater, A stalk rises from a shoot's tip, Dry wind empties the capsule]
    hint: The leafy plant makes the sperm and eggs.
    why: Fertilisation needs wet weather close to the ground. Dispersal needs dry, moving air, which is what the stalk reaches for.
  peat:
    icon: globe-showing-americas
    text: Small does not mean minor. Bog moss, *Sphagnum*, holds up to about twenty times its dry weight in water and turns it acid, so dead plants barely rot. They pile up as peat. Peatlands cover about 3% of the land, yet hold more carbon than all the world's trees.
