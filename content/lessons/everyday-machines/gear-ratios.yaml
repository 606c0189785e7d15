takeaway: Meshed gears pass tooth for tooth, so a gear with three times the teeth turns a third as fast, with three times the torque.
keywords: [gears, cogs, teeth, gear ratio, gearbox, torque, speed, clock, idler]
steps:
  tiny-motor:
    title: Too fast and too feeble
    text: The motor in a cordless drill spins about 20,000 times a minute, with too little twist to drive a big screw. Yet the drill turns slowly, and hard enough to wrench your wrist. What lies in between?
    reveal: "**A few gears**, swapping the speed that you do not need for the twist that you do."
    icon: gear
  tooth-for-tooth:
    text: Gear teeth cannot slip, so each tooth of the **driver** pushes along exactly one tooth of its neighbour. This driver has 12. Turn it, and watch the white dots. Then give the other gear more teeth.
    figure:
      alt: An orange driver with 12 teeth turns clockwise and turns a blue gear anticlockwise. With 24 teeth, the blue gear makes half a turn for each turn of the driver.
      drawing:
        height: 184
        sliders:
          passed: { label: Teeth pushed along, min: 0, max: 36, step: 1, value: 0 }
          n: { label: Teeth on blue gear, min: 12, max: 36, step: 6, value: 24 }
        let: { r: n*2.2 }
        readouts: { Driver: '{fixed(passed/12, 2)} turns', Blue gear: '{fixed(passed/n, 2)} turns' }
        svg: |
          <text x=62 y=142 bold color=orange>Driver</text><arrow d="M50 62A42 42 0 0 1 94 52" color=orange/>
          <g transform="translate(80 92) rotate({passed*30})" fill=orange-mid><circle r=21.5/><repeat n=12><path d="M20 -3.6L26.4 -3.1L30.6 -1.4V1.4L26.4 3.1L20 3.6Z" transform="rotate({i*30})"/></repeat><circle r=4 fill=black/><circle cy=-14 r=4 fill=white/></g>
          <g transform="translate({106.4+r} 92) rotate({-passed*360/n})" fill=blue-mid><circle r={r-5}/><repeat n={n}><path d="M{r-6} -4L{r} -3.1L{r+4.2} -1.5V1.5L{r} 3.1L{r-6} 4Z" transform="rotate({(i+0.5)*360/n})"/></repeat><circle r={r*0.45} fill=black opacity=0.15/><circle r=4 fill=black/><circle cy={12-r} r=4 fill=white/></g>
  one-big-turn:
    gap: A driver with 12 teeth must turn ___ times to take a gear with 30 teeth round once.
    figure: tooth-for-tooth
    answer: 2.5
    wrong: [0.4, 3, 18]
    hint: How many teeth must go by, and how many does one turn of the driver supply?
    why: 30 teeth must pass, at 12 for each turn, and 30 ÷ 12 = 2.5.
  ratio:
    text: That number is the **gear ratio**. A gear with three times the teeth is also three times as wide, so the same push on its teeth acts three times as far from its centre. It turns a third as fast, with three times the turning effect, or **torque**.
    formula: \text{ratio} = \frac{\text{teeth on driven gear}}{\text{teeth on driver}}
    spoken: The ratio equals the teeth on the driven gear divided by the teeth on the driver
  whisk:
    estimate: In a hand whisk, you turn a gear with 60 teeth twice a second. It drives a gear with 12 teeth on the beater. How fast does the beater spin?
    answer: 10
    unit: turns a second
    tolerance: 0.03
    hint: Count how many teeth go by in one second.
    why: 120 teeth pass each second, and 120 ÷ 12 = 10. A big gear driving a small one gains speed and loses torque, so a whisk is good for eggs and useless for dough.
  strongest:
    sort: The same motor turns the first gear of each pair. Order the pairs by the torque of the second gear.
    answer: [40 teeth drive 10, 50 teeth drive 50, 30 teeth drive 60, 8 teeth drive 40]
    ends: [Weakest, Strongest]
    hint: It is the ratio that counts, not the size of either gear.
    why: The torque is multiplied by a quarter, 1, 2 and 5. The order of their speeds is exactly the reverse.
  idler:
    title: A gear in the middle
    text: Neighbouring gears always turn in opposite directions. Put a third between two others, and it simply hands each tooth along, one for one. Whatever its size, it changes the final **direction** and nothing else.
    figure:
      alt: Three gears in a row, with 12, 24 and 12 teeth. The first turns clockwise, the middle anticlockwise at half the speed, and the last clockwise at the speed of the first.
      drawing:
        height: 172
        svg: |
          <repeat n=2 as=j><g transform="translate({80.8+j*158.4} 80)" fill="{j == 0 ? 'orange-mid' : 'blue-mid'}"><circle r=21.5/><repeat n=12><path d="M20 -3.6L26.4 -3.1L30.6 -1.4V1.4L26.4 3.1L20 3.6Z" transform="rotate({i*30})"/></repeat><circle r=4 fill=black/></g>
          <arrow d="M{56+j*166} 48A42 42 0 0 1 {98+j*166} {42+j*6}" color="{j == 0 ? 'orange' : 'blue'}"/><text x={72+j*176} y=152>12 teeth<br/><b>2 turns</b></text></repeat>
          <g transform="translate(160 80)" fill=grey-mid><circle r=47.8/><repeat n=24><path d="M46.8 -4L52.8 -3.1L57 -1.5V1.5L52.8 3.1L46.8 4Z" transform="rotate({i*15+7.5})"/></repeat><circle r=24 fill=black opacity=0.15/><circle r=4 fill=black/></g>
          <arrow d="M186 18A68 68 0 0 0 134 18" color=muted/><text x=160 y=155>24 teeth<br/><b>1 turn</b></text>
  ring-of-three:
    tap: A poster about teamwork shows three gears in a triangle, each meshed with both of the others. What happens if you try to turn one?
    answer: They jam
    wrong:
      All three turn the same way: Meshed neighbours cannot turn the same way.
      Two turn one way, and one the other: The two that turn alike would be meshed with each other too.
    hint: Call the first clockwise, and work your way round.
    why: The first gear turns both of the others anticlockwise. But those two also mesh, so they must turn opposite ways. Nothing can move.
  stages:
    text: For a really big ratio, fix a small gear to the **same shaft** as a large one, and let it drive the next. Each such stage slows things again, so the ratios multiply. Two stages of 5 make 25.
    icon: mantelpiece-clock
  clock:
    tap: A clock's hour hand must turn 12 times more slowly than its minute hand. In the first stage, 10 teeth drive 30. Which second stage finishes the job?
    answer: 10 teeth drive 40
    wrong:
      10 teeth drive 90: Ratios multiply rather than add. 3 × 9 would make 27.
      10 teeth drive 120: That is 12 by itself. With the first stage it would make 36.
      40 teeth drive 10: That would speed the hand up again.
    hint: What must the first ratio be multiplied by?
    why: The first stage has a ratio of 3, and 3 × 4 = 12. Many real clocks have just such a pair of stages behind the dial.
