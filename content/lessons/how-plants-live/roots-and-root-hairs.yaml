takeaway: Roots grow at their tips, where countless fine hairs give them a huge surface for taking in water and minerals.
keywords: [roots, root hairs, root cap, soil, water, minerals, surface area, transplanting, watering]
steps:
  rye:
    title: How long are one plant's roots?
    text: In 1937, the botanist Howard Dittmer described one rye plant, grown for four months in a box of soil about knee high. He washed out its roots and estimated their length, laid end to end.
    reveal: "**About 600 km.** Most of it was as fine as thread."
    icon: sheaf-of-rice
  root-tip:
    text: Thick old roots hold a plant steady. The drinking is done mostly near the young tips, by **root hairs**. Each is a thin tube that grows from a single cell and slips between the grains of soil. It takes in the water that clings there, along with dissolved **minerals**.
    figure:
      alt: A magnified root tip among soil grains, each with a film of water. A cap covers the very end. Above it is a bare stretch, and above that many hairs reach out between the grains.
      drawing:
        height: 220
        svg: |
          <rect x=4 y=4 w=206 h=212 rx=10 fill=brown-soft/>
          <repeat n=32><ellipse cx="{(i%4 < 2 ? 28 : 84)+i%4*34+noise(i)*6-3}" cy={22+floor(i/4)*25} rx={11+noise(i+9)*4} ry={7+noise(i+40)*2} fill=brown-mid stroke=blue-mid sw=2.5/></repeat>
          <repeat n=4><path d="M92 {35+i*25}q-20 -3 -38 0t{-40+i*i*4} 0M122 {35+i*25}q20 3 38 0t{40-i*i*4} 0" color=#8A6D3B sw=5.5/></repeat>
          <path d="M90 4V160Q91 194 107 197Q123 194 124 160V4" fill=#F6ECCB stroke=#8A6D3B sw=1.2/>
          <repeat n=4><path d="M92 {35+i*25}q-20 -3 -38 0t{-40+i*i*4} 0M122 {35+i*25}q20 3 38 0t{40-i*i*4} 0" color=#F6ECCB sw=3.2/></repeat>
          <path d="M89 170Q90 204 107 210Q124 204 125 170Q118 190 107 191Q96 190 89 170Z" fill=orange-mid/>
          <arrow from=107,112 to=107,14 color=#2B78C5 sw=3/>
          <label x=268 y=30 to=192,34>Root hair</label>
          <label x=268 y=84 to=194,97>Soil grain in a film of water</label>
          <label x=268 y=150 to=114,158>Bare stretch</label>
          <label x=268 y=196 to=114,200>Protective cap</label>
  hair-length:
    estimate: One centimetre of young root carries 2,000 hairs, each half a millimetre long. Laid end to end, how many centimetres would the hairs stretch?
    answer: 100
    unit: cm
    tolerance: 0.05
    hint: Find the total in millimetres first. Ten of those make a centimetre.
    why: 2,000 × 0.5 mm = 1,000 mm, or 100 cm. The hairs add a whole metre of drinking tube to each centimetre of root.
  moved-seedling:
    tap: You pull up a seedling, shake it clean and replant it in damp soil. Its main roots look whole, yet it droops for days. Why?
    answer: Its root hairs were torn off with the soil
    wrong:
      The new soil has no food ready for it: Drooping is a sign of thirst. Soil supplies water and minerals, not food.
      Its thick roots are no longer anchored: A loose plant may lean, but its leaves would not go limp.
    hint: Which parts do the drinking, and how sturdy are they?
    why: The hairs cling to the grains and rip away unseen. Until new ones grow, the plant cannot drink enough. Gardeners move plants with a ball of soil for this reason.
  ink-marks:
    title: Where does a root grow?
    text: Here is an old way to find out. Paint evenly spaced ink marks on a bean's young root, and wait a day. Wherever the root lengthens, the marks will move apart.
    figure:
      alt: A bean root with eight evenly spaced ink marks. Over 24 hours the marks near the bean stay where they were, while those just behind the tip spread far apart.
      caption: A sketch, with the root drawn on its side.
      drawing:
        height: 130
        sliders:
          hours: { label: Time, min: 0, max: 24, step: 2, value: 0, unit: h }
        let: { shifts: [0, 0, 0, 0, 0.04, 0.25, 0.72, 0.98], growth: hours*4.6 }
        svg: |
          <path d="M40 22C64 22 70 44 64 60C60 70 68 80 64 94C58 114 30 114 20 96C8 72 12 22 40 22Z" fill=#A5432F/>
          <path d="M26 44Q20 64 26 86" color=white opacity=0.3 sw=4/>
          <text x=100 y=108 color=muted>Older part</text>
          <repeat n=14><path d="M{72+i*4.5} 54l{noise(i)*4-2} -13M{72+i*4.5} 76l{noise(i+20)*4-2} 13" color=brown-mid sw=1/></repeat>
          <path d="M62 54H{172+growth}q24 2 28 11q-4 9 -28 11H62Z" fill=#F6ECCB stroke=#8A6D3B sw=1.2/>
          <repeat n=8><path d="M{80+i*14.5+shifts[i]*growth} 57v16" color=#24356B sw=2.5/></repeat>
          <text x={190+growth} y=108 color=muted>Tip</text>
  thread:
    gap: You tie a thread round the old part of a root, 2 cm from the seed. The root then grows 10 cm longer. The thread is now ___ cm from the seed.
    figure: { from: ink-marks, alt: A growing bean root with ink marks. Only the marks just behind its tip spread apart. }
    answer: 2
    wrong: [4, 7, 12]
    hint: Move the slider and watch the marks nearest the bean.
    why: All the new length is added just behind the tip. The older part never moves, so its hairs and side roots are not dragged through the soil.
  spreading:
    text: So the drinking tips creep ever farther from the stem. A tree's roots are rarely a mirror image of its branches. Most lie in the top metre of soil, and they often spread well beyond the leaves.
    figure:
      alt: A tree with a wide, shallow plate of roots. Point A is against the trunk, B is under the edge of the branches, and C is far down beneath the trunk.
      drawing:
        height: 196
        svg: |
          <rect x=4 y=124 w=312 h=68 rx=6 fill=brown-soft/>
          <repeat n=2 as=j><g transform="translate(160 124) scale({j*2-1} 1)" color=brown>
            <path d="M2 0Q16 10 48 9M2 2Q8 18 30 21" sw=4/>
            <path d="M48 9Q90 5 144 9M30 21Q70 24 116 19M44 9Q70 17 128 14" sw=1.5/>
            <repeat n=16><path d="M{54+i*5.5} {8+i%3*5}l{4+noise(i)*5} {i%2*12-5}" sw=0.8/></repeat>
          </g></repeat>
          <path d="M148 127Q155 110 154 70h12Q165 110 172 127Z" fill=brown-mid/>
          <g fill=green-mid><circle cx=160 cy=40 r=34/><circle cx=124 cy=54 r=28/><circle cx=196 cy=54 r=28/><circle cx=100 cy=70 r=18/><circle cx=220 cy=70 r=18/><ellipse cx=160 cy=72 rx=60 ry=18/></g>
          <box x=186 y=110 w=24 h=22 color=blue bold>A</box><box x=246 y=110 w=24 h=22 color=blue bold>B</box><box x=160 y=177 w=24 h=22 color=blue bold>C</box>
  where-to-water:
    tap: A big garden tree is suffering in a drought. Where will water do it most good?
    figure: spreading
    answer: At B, under the outer branches
    wrong:
      At A, right against the trunk: The roots there are old and covered in bark. They anchor well but drink little.
      At C, piped deep below the trunk: Few roots reach so far down, so most of the water would drain away unused.
    hint: Look for the place with the most young tips.
    why: The fine, young roots lie in a wide, shallow ring. Watering around the edge of the branches reaches far more of them.
  root-jobs:
    match: Each part of a root works like a piece of equipment. Match them.
    answer:
      The cap on the tip: A hard hat
      The stretch behind the tip: An extending pole
      The fuzz of hairs: A sponge
      The thick old roots: Tent pegs
    hint: Think about what each part does, not how it looks.
    why: The cap takes the knocks, the stretch behind it lengthens and pushes it on, the hairs soak up water, and the old roots hold the plant against the wind.
