takeaway: Every circle is about 3.14 times as far round as it is across, and that fixed ratio is the number π.
keywords: [pi, circle, circumference, diameter, radius, wheel, Archimedes, rope round the Earth]
steps:
  tube:
    title: Taller or farther round?
    icon: tennis
    text: Three tennis balls fit snugly in a tube. Which is longer, the height of the tube or the distance round it?
    reveal: The distance **round**. The tube is three ball-widths tall, and a circle is always a little more than three widths round.
  roll:
    text: The distance across a circle, through its centre, is the **diameter**. The distance round is the **circumference**. Roll this wheel through one turn, and it covers about 3.14 diameters. Enlarging a circle stretches both lengths alike, so every circle gives this same number, **π** (say "pie").
    formula: C = \pi \times d
    symbols: { C: circumference, d: diameter, π: about 3.14 }
    spoken: C equals pi times d
    figure:
      alt: A wheel rolls along a line marked in diameters. One full turn carries it just past the third mark.
      drawing:
        height: 140
        sliders:
          turn: { label: Turn, min: 0, max: 360, step: 15, value: 240, unit: ° }
        let: { hub: 44 + 36*rad(turn) }
        readouts: { Rolled: '{fixed(pi*turn/360, 2)} diameters' }
        svg: |
          <path d="M6 92H314" color=muted sw=1.5/>
          <repeat n=4><path d="M{44+72*i} 92v9" color=muted/><text x={44+72*i} y=112>{i}</text></repeat>
          <path d="M270.2 92v9" color=orange/><text x=275 y=112 color=orange bold size=15>π</text>
          <text x=152 y=130 color=muted size=12>diameters</text>
          <path d="M44 92H{hub}" color=orange sw=4/>
          <g transform="translate({hub} 55) rotate({turn})">
            <repeat n=6><line x1={-35*cosd(30*i)} y1={-35*sind(30*i)} x2={35*cosd(30*i)} y2={35*sind(30*i)} stroke=grey-mid sw=1/></repeat>
            <circle r=35 fill=none stroke=blue-mid sw=4/><circle r=4 fill=blue-mid/><circle cy=35 r=5 fill=orange-mid/>
          </g>
  bicycle:
    estimate: A bicycle wheel is 0.7 m across. How far does the bicycle travel in 100 turns of the wheel?
    answer: 220
    unit: m
    tolerance: 0.03
    hint: One turn lays the whole circumference along the road.
    why: One turn covers 3.14 × 0.7 ≈ 2.2 m, so 100 turns cover about 220 m. Simple cycle computers measure distance by counting turns.
  baobab:
    tap: A tape round the trunk of a baobab tree reads 22 m. About how wide is the trunk?
    answer: 7 m
    wrong:
      11 m: Halving gives the distance halfway round, which is longer than the way straight through.
      3.5 m: That is the radius, from the centre to the bark. The width is twice as much.
      69 m: Multiplying by π goes from across to round. Here you need to go back.
    hint: The distance round is a little over three times the distance across.
    why: 22 ÷ 3.14 ≈ 7 m. Foresters find the diameter of a trunk this way without cutting it.
  ribbons:
    sort: Order these cakes by the length of ribbon needed to go once round each.
    answer: ['Round, 24 cm across', 'Square, with 20 cm sides', 'Round, 14 cm from centre to edge']
    ends: [Shortest, Longest]
    hint: For a round cake, make sure that you have the whole way across before you multiply.
    why: The first needs 3.14 × 24 ≈ 75 cm, and the square needs 4 × 20 = 80 cm. The last is 28 cm across, so it needs about 88 cm.
  squeeze:
    text: A tape gives only the first few digits. Around 250 BCE, Archimedes **trapped** the circle between two polygons, whose sides he could calculate. The inner one is too short and the outer one too long. With 96 sides he showed that π lies between 3.140 and 3.143.
    figure:
      alt: A circle between an inner and an outer regular polygon. With six sides they are 3 and 3.464 diameters round. More sides bring both closer to the circle.
      drawing:
        height: 210
        sliders:
          s: { label: Sides, stages: ['6', '12', '24', '48', '96'], value: 0 }
        let: { n: 6*2^s, outer: 86/cosd(180/n) }
        readouts: { Inner: '{fixed(n*sind(180/n), 4)} diameters', Outer: '{fixed(n*tand(180/n), 4)} diameters' }
        svg: |
          <circle cx=160 cy=105 r=86 fill=surface stroke=muted sw=1.5/>
          <path d="M74 105H246" color=muted dashed sw=1.2/><text x=160 y=94 color=muted>1 diameter</text>
          <repeat n={n}>
            <line x1={160+86*cosd(360*i/n)} y1={105+86*sind(360*i/n)} x2={160+86*cosd(360*(i+1)/n)} y2={105+86*sind(360*(i+1)/n)} color=blue/>
            <line x1={160+outer*cosd(360*i/n)} y1={105+outer*sind(360*i/n)} x2={160+outer*cosd(360*(i+1)/n)} y2={105+outer*sind(360*(i+1)/n)} color=orange/>
          </repeat>
  records:
    timeline: Each of these values of π set a record for accuracy. Put them in the order in which they were found.
    answer:
      Archimedes in Sicily reaches 3.14: about 250 BCE
      Zu Chongzhi in China reaches 3.141592: about 480 CE
      Al-Kashi in Samarkand finds 16 decimal places: 1424 CE
      The computer ENIAC finds 2,037 decimal places: 1949 CE
    hint: A new record needs more correct decimal places than the last.
    why: For centuries, most records came from polygons with more sides. Later ones came from new formulas and machines. Nobody will finish, because the digits of π never end or settle into a repeating pattern.
  rope:
    title: A rope round the world
    text: A rope hugs the equator of a smooth Earth, 40,000 km round. You want to raise it 1 m off the ground everywhere. How much extra rope do you need?
    reveal: Just **6.28 m**. The diameter grows by 2 m, and each extra metre across adds π metres round.
    figure:
      alt: A rope circles the Earth one metre above the ground. Its diameter is the Earth's diameter plus one metre on each side.
      caption: The gap is hugely exaggerated.
      drawing:
        height: 190
        svg: |
          <icon name=globe-showing-americas x=160 y=95 size=148/>
          <circle cx=160 cy=95 r=88 fill=none stroke=brown-mid sw=4/>
          <path d="M74 95H95M225 95H246" color=red sw=3/>
          <text x=50 y=95 color=red bold>1 m</text><text x=270 y=95 color=red bold>1 m</text>
  two-tracks:
    gap: Two friends run one lap of a round pond, one keeping 1 m farther out than the other. They repeat this round a huge circular lake. The outer runner's extra distance is now ___.
    answer: the same
    wrong: [much greater, slightly greater, smaller]
    hint: By how much do their two diameters differ in each case?
    why: In both cases the outer circle is 2 m wider, so it is 2 × π ≈ 6.28 m longer. The size of the inner circle never enters the calculation.
