takeaway: How long a child waits for a treat reflects tactics, trust and habit, and predicts much less about later life once background is allowed for.
keywords: [marshmallow test, willpower, self-control, delayed gratification, Mischel, patience, trust, replication]
steps:
  offer:
    title: One now, or two later
    text: A four-year-old is left alone with a marshmallow. She may eat it, or wait about 15 minutes and get two. Walter Mischel ran such tests around 1970, and later found that children who had waited did better in exams as teenagers. The popular moral was that willpower decides your future.
    figure:
      alt: One marshmallow sits on a plate marked now. Two sit on a plate marked in 15 minutes.
      drawing:
        height: 120
        let: { treatX: [70, 230, 270] }
        svg: |
          <repeat n=2><ellipse cx={70+i*180} cy=68 rx=62 ry=21 fill=blue-mid/><ellipse cx={70+i*180} cy=66 rx=46 ry=13 fill=white opacity=0.3/></repeat>
          <repeat n=3><path d="M{treatX[i]-17} 34v28a17 7 0 0 0 34 0v-28Z" fill=#F6CFD8/><ellipse cx={treatX[i]} cy=34 rx=17 ry=7 fill=#FFE9EE stroke=#E5B3BF sw=1/></repeat>
          <icon name=hourglass-not-done x=160 y=52 size=36/>
          <text x=70 y=106 bold>Now</text><text x=250 y=106 bold>In 15 minutes</text>
  tactics:
    text: Mischel's own experiments told a subtler story. The children who lasted did not stare the treat down. They covered their eyes, sang or turned away. Children waited far longer when the treat was hidden, or when told to imagine it as a cloud, than when thinking about its taste.
  phone:
    tap: Going by what helped children to wait for a treat, what is your best way to resist your phone while studying?
    answer: Leave it in another room
    wrong:
      Keep it in view to build up your resolve: Children with the treat in view gave in sooner.
      Think about how good the messages will be: Dwelling on the tempting qualities shortened the wait.
    hint: Did the successful children fight temptation or avoid feeling it?
    why: Much of what looks like strong will is arranging not to need it.
  promises:
    text: Waiting also depends on trust. In a small 2013 study, an adult first promised children better crayons and stickers. For half of them she kept her word, and for half she came back empty-handed. Then she offered the marshmallow deal.
    figure:
      alt: Children waited about 12 minutes on average after kept promises, and about 3 minutes after broken ones.
      caption: Kidd, Palmeri and Aslin, with 28 children.
      bar:
        title: Average wait
        unit: min
        horizontal: true
        bars: [[Promises kept, 12], [Promises broken, 3]]
        colors: [teal, orange]
  worth-waiting:
    estimate: In one boy's experience, waiting pays two sweets 30% of the time. The rest of the time someone takes the sweet, and he gets none. On average, how many sweets does waiting earn him?
    answer: 0.6
    unit: sweets
    tolerance: 0.03
    hint: Multiply the prize by its chance.
    why: 0.3 × 2 = 0.6, which is less than the one sweet in front of him. In an unreliable world, eating it at once is the sensible choice.
  background:
    text: That raises a doubt about the famous prediction. A secure, well-off home might produce both long waits and good marks. In this invented sample, waiting makes no difference within either kind of home. Increase the advantage of the better-off homes, and watch the overall trend.
    figure:
      alt: Two clouds of children each show no link between waiting and marks. As one cloud moves up and to the right, the line through all the children tilts upwards.
      drawing:
        height: 200
        sliders:
          advantage: { label: Home advantage, min: 0, max: 10, step: 1, value: 7 }
        let: { offsetX: [-42, -42, -20, -20, 0, 0, 0, 20, 20, 42, 42], offsetY: [-9, 12, -22, 5, -8, 24, 11, -17, 0, 16, -13], shiftX: advantage*7, shiftY: advantage*4.4, slope: shiftX*shiftY/(787 + shiftX^2) }
        svg: |
          <arrow from=26,176 to=312,176 color=muted sw=1.5/><arrow from=26,176 to=26,8 color=muted sw=1.5/>
          <text x=170 y=190 color=muted>Time waited</text><text x=12 y=92 rotate=-90 color=muted>Later marks</text>
          <text x=40 y=16 anchor=start bold color=teal>Better-off homes</text><text x=308 y=162 anchor=end bold color=orange>Poorer homes</text>
          <repeat n=11><circle cx={168+shiftX+offsetX[i]} cy={92-shiftY+offsetY[i]} r=5 fill=teal-mid/><circle cx={168-shiftX+offsetX[i]} cy={92+shiftY-offsetY[i]} r=5 fill=orange-mid/></repeat>
          <line x1=48 y1={92+120*slope} x2=288 y2={92-120*slope} dashed/>
  train-waiting:
    gap: In this invented sample, waiting and marks are linked only through the home. If you trained a child to wait longer and changed nothing else, her marks would ___.
    figure: background
    answer: stay the same
    wrong: [rise along the dashed line, match the better-off group, fall a little]
    hint: Move to the right while staying inside one cloud.
    why: Each cloud is flat. The dashed line slopes only because it joins two different groups, and training does not move a child from one home to the other.
  revisited:
    text: The real data lie in between. Mischel's best-known follow-up tracked fewer than 200 children from one university nursery. A 2018 study of about 900 more varied children found a link half as strong. Allowing for family background and early ability removed about two-thirds of that.
  what-is-left:
    estimate: One study linked waiting for a treat to later marks. A new study finds a link half as strong. Allowing for background then removes two-thirds of it. What percentage of the original link is left?
    answer: 17
    unit: '%'
    tolerance: 0.06
    hint: Take the fraction that remains at each step.
    why: A third of a half is a sixth, about 17%. Self-control may well matter in life, but one test at four says little about one child.
  customs:
    tap: Japanese children are used to waiting before meals, and American children to waiting before opening presents. If habit shapes waiting, what should a test with both food and gifts find?
    answer: Each group waits longer for a different thing
    wrong:
      Japanese children wait longer for both things: That would suggest a general difference in willpower.
      All the children wait longer for the food: That would point to the reward itself, whatever the upbringing.
    hint: A habit belongs to the situation in which it was practised.
    why: A 2022 study found this crossover. Children in Japan waited longer for food, and children in the United States longer for gifts.
