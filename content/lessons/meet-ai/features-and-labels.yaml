takeaway: A model never meets the real thing, only numbers called features, from which it learns to predict an answer called the label.
keywords: [feature, label, data, measurement, mango, ripe, pixels, classification, how computers see]
steps:
  market-stall:
    title: Is this mango ripe?
    icon: mango
    text: A fruit seller in Mumbai takes one look and gives one gentle squeeze. A computer has only arithmetic. How could you hand it a mango?
    reveal: Turn the look and the squeeze into **numbers**. Score yellowness from 0 to 10, and softness too.
  mango-map:
    text: Each measurement is a **feature**. The answer that we want, ripe or unripe, is the **label**. Two features turn a mango into a point on a map. Someone has tasted fourteen mangoes to label them, and training has drawn a line between the groups. Try a mango of your own.
    figure:
      alt: A chart of softness against yellowness, each from 0 to 10. Ripe mangoes lie towards the upper right. A slanting line calls a mango ripe when its two scores add up to more than 10.
      caption: Example data. The ring is your mango.
      drawing:
        height: 236
        sliders:
          yellowness: { label: Yellowness, max: 10, step: 1, value: 2 }
          softness: { label: Softness, max: 10, step: 1, value: 1 }
        let:
          ripeXs: [3, 5, 7, 8, 9, 6, 9]
          ripeYs: [9, 8, 8, 5, 7, 6, 4]
          unripeXs: [1, 2, 3, 5, 7, 4, 1]
          unripeYs: [3, 5, 3, 2, 1, 4, 6]
        readouts: { Model says: "{yellowness + softness > 10 ? 'ripe' : 'unripe'}" }
        svg: |
          <rect x=126 y=14 w=180 h=180 fill=green-soft/><path d="M135 14 H306 V185Z" fill=orange-soft/><path d="M135 14 L306 185" dashed/>
          <repeat n=7><circle cx={126 + ripeXs[i]*18} cy={194 - ripeYs[i]*18} r=5.5 fill=orange/><rect x={121 + unripeXs[i]*18} y={189 - unripeYs[i]*18} w=10 h=10 fill=green/></repeat>
          <text x=280 y=27 bold color=orange>Ripe</text><text x=208 y=184 bold color=green>Unripe</text>
          <g size=12 color=muted><repeat n=3><text x={126 + i*90} y=208>{i*5}</text><text x=118 y={192 - i*88} anchor=end>{i*5}</text></repeat><text x=216 y=226>Yellowness</text><text x=97 y=104 rotate=-90>Softness</text></g>
          <path d="M44 48 C80 46 88 90 70 120 C58 140 30 148 18 136 C10 128 20 118 15 98 C8 72 18 49 44 48Z" fill="{hsl(105 - yellowness*6.5, 60 + yellowness*3, 40 + yellowness*1.5)}"/>
          <path d="M27 80 Q27 63 40 59" color=white opacity=0.5 sw=4/><path d="M44 49 l2 -12" color=brown sw=3/><path d="M46 39 Q60 20 82 32 Q66 46 46 39Z" fill=green-mid/>
          <text x=44 y=168 size=17 bold>({yellowness}, {softness})</text>
          <circle cx={126 + yellowness*18} cy={194 - softness*18} r=8 sw=3/>
  soft-enough:
    gap: Scores are whole numbers, and a greenish mango has a yellowness of 4. This model first calls it ripe when its softness reaches ___.
    figure: mango-map
    answer: 7
    accept: [seven]
    hint: Set the colour, then raise the softness until the ring crosses the line.
    why: The point (4, 7) is the first on the ripe side. The line slants because the model weighs both features, so extra softness can make up for a green skin.
  bus-model:
    match: A city trains a model to predict how late each bus will be. Match each item to its role.
    answer:
      One journey made last Monday: An example
      Rainfall when the bus sets off: A feature
      Minutes late at the last stop: The label
    hint: Which is known beforehand, which is the thing to predict, and which holds both?
    why: Each past journey is one example. Its features are the clues available in advance, and its label is how things turned out.
  choose-well:
    icon: magnifying-glass-tilted-left
    text: Whatever you do not measure does not exist for the model. It cannot smell the mango or notice a bruise. So features must be chosen well. A useful one **differs between the labels**. A useless one looks the same on both sides.
  rank-features:
    sort: Three features were measured on the same good and rotten eggs. Order the features by how well they tell the two apart.
    figure:
      alt: Along feature A the order is good, good, good, rotten, good, rotten, rotten, rotten. Along B they are thoroughly mixed. Along C four good eggs come first, then a gap, then four rotten ones.
      caption: Example data.
      drawing:
        height: 156
        let:
          goodXs: [56, 92, 130, 190, 58, 160, 192, 292, 54, 76, 98, 122]
          rottenXs: [160, 224, 256, 290, 92, 126, 226, 258, 222, 246, 270, 294]
        svg: |
          <circle cx=96 cy=14 r=7 fill=blue-mid/><text x=108 y=14 anchor=start>Good</text><rect x=176 y=7 w=14 h=14 fill=orange-mid/><text x=196 y=14 anchor=start>Rotten</text>
          <g bold size=15><text x=16 y=52>A</text><text x=16 y=94>B</text><text x=16 y=136>C</text></g>
          <repeat n=3><arrow from=36,{52 + i*42} to=316,{52 + i*42} color=muted sw=1.2/></repeat>
          <repeat n=12><circle cx={goodXs[i]} cy={52 + floor(i/4)*42} r=8 fill=blue-mid/><rect x={rottenXs[i] - 7} y={45 + floor(i/4)*42} w=14 h=14 fill=orange-mid/></repeat>
    answer: [Feature B, Feature A, Feature C]
    ends: [Least useful, Most useful]
    hint: Try to cut each line once, leaving one kind of egg on each side.
    why: One cut separates C perfectly. The best cut in A leaves one mistake. In B the eggs are so mixed that the measurement tells you almost nothing.
  pixels:
    title: A photo is numbers too
    text: A picture is a grid of tiny squares called **pixels**, each stored as a brightness. This one has 25 features. Nobody can draw a map with 25 directions, but the arithmetic works just as it does with two.
    figure:
      alt: A five by five picture of a white 7 on black, beside the same grid as numbers, with 0 for black and 9 for white.
      drawing:
        height: 164
        let:
          levels: [6, 9, 9, 9, 7, 0, 0, 1, 8, 3, 0, 0, 7, 5, 0, 0, 3, 9, 0, 0, 0, 8, 4, 0, 0]
        svg: |
          <repeat n=25>
            <rect x={8 + (i%5)*26} y={6 + floor(i/5)*26} w=26 h=26 fill="{hsl(0, 0, levels[i]*11)}" stroke=#555555 sw=0.5/>
            <rect x={182 + (i%5)*26} y={6 + floor(i/5)*26} w=26 h=26 fill=surface stroke=line sw=1/><text x={195 + (i%5)*26} y={19 + floor(i/5)*26} mono>{levels[i]}</text>
          </repeat>
          <arrow from=146,71 to=174,71/><text x=73 y=152>What you see</text><text x=247 y=152>What it gets</text>
  count-features:
    estimate: A small colour photo is 100 pixels wide and 100 tall. Each pixel holds three numbers, for red, green and blue. How many features is that?
    answer: 30000
    unit: features
    tolerance: 0.02
    hint: Count the pixels in the grid first.
    why: 100 × 100 × 3 = 30,000 numbers for a thumbnail. A full phone photo holds tens of millions.
  hidden-worm:
    tap: A model judges mangoes by yellowness and softness alone. Two both score (8, 7), but one has a worm inside. What does the model do?
    answer: It gives both of them exactly the same verdict
    wrong:
      It is less sure about the wormy one: Its confidence also comes from the two numbers, which are identical.
      It spots the worm if trained for longer: No amount of training can recover what was never measured.
      It reports that a feature is missing: It has no idea that anything exists beyond its inputs.
    hint: Write down everything that the model receives about each fruit.
    why: The same numbers go in, so the same answer comes out. Finding worms needs a new feature, such as a scan of the inside.
