takeaway: A shoot's tip senses blue light and shifts auxin to the shaded side, where cells lengthen more and bend the shoot towards the light.
keywords: [phototropism, auxin, bending to light, windowsill, hormone, Darwin, seedling, cell elongation]
steps:
  hats:
    title: Seedlings in hats
    text: In 1880 Charles Darwin and his son Francis described grass seedlings lit from one side. The shoots bent towards the light, some way below the tip. Covering that lower region made little difference. But a tiny lightproof cap on the tip kept the shoot nearly straight.
    figure:
      alt: Four seedlings lit from the left. An uncovered one bends, one with a dark cap stays straight, one with a clear cap bends, and one with its base covered bends.
      drawing:
        height: 166
        let: { names: [Bare, Dark cap, Clear cap, Base hidden] }
        svg: |
          <icon name=sun x=20 y=24 size=34/><rect x=30 y=122 w=286 h=10 rx=5 fill=brown-soft/>
          <repeat n=4><g transform="translate({70+i*70} 120)"><path d="{i == 1 ? 'M0 0V-84' : 'M0 0V-28Q0 -56 -22 -78'}" fill=none stroke=green-mid sw=10/><text x=0 y=28 w=66 size=12>{names[i]}</text></g></repeat>
          <path d="M132 52V34a8 8 0 0 1 16 0V52Z" fill=black stroke=grey sw=1/>
          <path d="M-8 16V-2a8 8 0 0 1 16 0V16Z" transform="translate(188 42) rotate(-42)" fill=none stroke=blue/><rect x=271 y=80 w=17 h=44 rx=2 fill=black stroke=grey sw=1/>
  infer:
    tap: A dark cap on a seedling's tip stops the stem below from bending towards light, but a clear cap does not. What does that suggest?
    answer: A signal travels down from the tip
    wrong:
      The bending cells sense the light themselves: They were still lit under the dark cap, and did not respond.
      A cap is too heavy to bend under: The clear cap controls for that, and the shoot bent.
    hint: Compare where the light is needed with where the response happens.
    why: Sensing and responding happen in different places, so something must carry a message between them.
  agar:
    text: In the 1920s Frits Went caught the messenger. He stood cut tips on jelly, then set a block of that jelly off-centre on a beheaded seedling. In total darkness, the side under the block grew faster. The substance was named **auxin**.
  blocks:
    match: Beheaded oat seedlings are kept in the dark. Match each treatment to the result.
    answer:
      Auxin block on the left edge: Bends to the right
      Auxin block on the right edge: Bends to the left
      Auxin block in the centre: Grows straight up
      Plain jelly on the left edge: Hardly grows
    hint: The longer side forms the outside of a curve.
    why: Auxin moves straight down and lengthens the cells beneath it, pushing the top over the other way. Plain jelly shows that the block itself does nothing.
  unequal-growth:
    text: In an intact shoot, blue-light receptors called **phototropins** cause auxin to be moved towards the shaded side. There it makes cells pump acid into their walls. The acid activates proteins that loosen the wall, and turgor stretches it. A small difference in length makes a large bend.
    figure:
      alt: A shoot made of two columns of cells, lit from the left. As the shaded side's share of auxin rises, its cells lengthen, the lit side's are shorter, and the shoot curves towards the light.
      caption: A model shoot, 2 mm wide.
      drawing:
        height: 210
        sliders:
          share: { label: Auxin on the shaded side, min: 50, max: 70, step: 2, value: 58, unit: '%' }
        let: { bend: "max(0.002, (share-50)*0.06)", radius: 160/bend }
        readouts: { Lit side: '{fixed(10-bend,1)} mm', Shaded side: '{fixed(10+bend,1)} mm', Bend: '{round(deg(bend))}°' }
        svg: |
          <icon name=sun x=30 y=50 size=40/><rect x=100 y=196 w=190 h=10 rx=5 fill=brown-soft/>
          <repeat n=2 as=side><repeat n=8><path d="M{196-radius+(radius-16+side*16)*cos(bend*i/8)} {196-(radius-16+side*16)*sin(bend*i/8)}l{16*cos(bend*i/8)} {-16*sin(bend*i/8)}L{196-radius+(radius+side*16)*cos(bend*(i+1)/8)} {196-(radius+side*16)*sin(bend*(i+1)/8)}l{-16*cos(bend*(i+1)/8)} {16*sin(bend*(i+1)/8)}Z" fill="{side == 0 ? '#a9d98a' : '#4a9a58'}" stroke=#1f5a30 sw=1/></repeat></repeat>
          <path d="M-16 0Q-14 -26 0 -28Q14 -26 16 0Z" transform="translate({196-radius+radius*cos(bend)} {196-radius*sin(bend)}) rotate({-deg(bend)})" fill=#a9d98a stroke=#1f5a30 sw=1/>
  small-difference:
    estimate: Bend this shoot by about 55°. How much longer is its shaded side than its lit side?
    figure: unequal-growth
    answer: 2
    unit: mm
    tolerance: 0.15
    hint: Set the angle, then subtract one length from the other.
    why: About 11 − 9 = 2 mm. The difference equals the width times the angle in radians, so a thinner shoot needs even less.
  moved-or-destroyed:
    text: For years there was a rival idea, that light *destroys* auxin on the lit side. That would also leave the shaded side with more. To decide, Winslow Briggs collected auxin from maize tips, and split some of them from top to bottom with a thin barrier.
  barrier:
    gap: A tip yields 100 units of auxin in the dark. Lit from one side, it yields 35 on the lit side and 65 on the shaded. With a barrier between its halves, the shaded side should yield ___ units.
    answer: 50
    wrong: [35, 65, 100]
    hint: Did the light change the total? What does a barrier prevent?
    why: The total is still 100, so auxin is moved, not destroyed. Block the sideways route and each half keeps its own 50, which is the pattern that Briggs found.
