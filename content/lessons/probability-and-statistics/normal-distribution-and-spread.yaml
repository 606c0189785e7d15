takeaway: Many small independent effects add up to a bell curve, in which about 68% of values lie within one standard deviation of the mean and 95% within two.
keywords: [normal distribution, bell curve, standard deviation, spread, z-score, Galton board, height, Gaussian]
steps:
  board:
    title: Order out of accidents
    text: A ball bounces left or right at random at every peg. Only one route leads to each end, but many mixtures of left and right lead to the middle. Add rows, and the piles take on a shape that you may recognise.
    figure:
      alt: Balls fall through a triangle of pegs into bins. With six rows, the numbers of routes to the bins are 1, 6, 15, 20, 15, 6 and 1, making a bell shape.
      caption: The numbers count the routes to each pile.
      drawing:
        height: 250
        sliders:
          n: { label: Rows of pegs, min: 2, max: 10, step: 1, value: 6 }
        let: { pitch: 100/n, peak: n!/((floor(n/2))!*(ceil(n/2))!) }
        svg: |
          <circle cx=160 cy=11 r=6 fill=orange-mid/>
          <repeat n={n} as=j><repeat n={j+1}><circle cx={160+28*(i-j/2)} cy={24+pitch*j} r=2.8 fill=muted/></repeat></repeat>
          <repeat n={n+2}><path d="M{146+28*(i-n/2)} 128V228" color=line sw=1.5/></repeat>
          <repeat n={n+1}>
            <path d="M{149+28*(i-n/2)} 228v{-96*n!/(i!*(n-i)!)/peak}h22V228Z" fill=orange-mid/>
            <text x={160+28*(i-n/2)} y=240 size=12>{n!/(i!*(n-i)!)}</text>
          </repeat>
  normal:
    icon: bell
    text: That bell is the **normal distribution**. It tends to appear whenever many small, independent effects are **added together**, because they mostly cancel. The heights of adult women come close to it, being nudged up or down by thousands of genetic variants and by childhood conditions.
  which-bell:
    tap: You record each of these thousands of times. Which gives a bell-shaped pile?
    answer: The total of twenty dice
    wrong:
      The score on a single die: Every face is equally likely, so the pile is flat.
      The highest of twenty dice: This is nearly always a six. The dice are not being added, so nothing cancels.
      The rolls needed to get a six: One roll is the commonest result, followed by a long tail.
    hint: Look for many small effects being added.
    why: High and low rolls mostly cancel, so totals cluster round 70. An extreme total needs nearly all the dice to agree.
  spread:
    text: Two numbers describe any normal curve. The mean gives its centre, and the **standard deviation** (SD) gives its width, a typical distance from the mean. About **68%** of values lie within one SD of the mean, and **95%** within two. Here a machine fills bags of rice.
    figure:
      alt: A bell curve of bag masses centred on 1,020 grams. An inner band covers one standard deviation either side and an outer band covers two. A slider changes the spread.
      caption: The inner band reaches one SD from the mean, and the outer band two.
      drawing:
        height: 200
        sliders:
          sd: { label: Standard deviation, min: 8, max: 20, step: 2, value: 14, unit: g }
        readouts: { 68% of bags: '{1020-sd} to {1020+sd} g', 95% of bags: '{1020-2*sd} to {1020+2*sd} g' }
        svg: |
          <repeat n=5><path d="M{60+50*i} 170v5" color=muted sw=1.5/><text x={60+50*i} y=187 size=12>{980+20*i} g</text></repeat>
          <curve x="160+2.5*sd*t" y="170-1300/sd*exp(-(t^2)/2)" y2="170" from=-2 to=2 fill=blue-soft/>
          <curve x="160+2.5*sd*t" y="170-1300/sd*exp(-(t^2)/2)" y2="170" from=-1 to=1 fill=blue-mid/>
          <curve x="160+2.5*t" y="170-1300/sd*exp(-((t/sd)^2)/2)" from=-60 to=60 color=blue/>
          <path d="M8 170H312" color=muted sw=1.5/>
          <path d="M110 170V44" color=red dashed/><text x=104 y=52 anchor=end color=red bold>Under 1 kg</text>
          <text x=160 y=146 color=black bold>68%</text>
  rice:
    gap: Bags of rice have normally distributed masses with a mean of 1,020 g. For only about 2.5% to fall below 1,000 g, the standard deviation should be ___ g.
    figure: spread
    answer: 10
    wrong: [5, 20, 40]
    hint: If 95% lie in the central band, how much is in each tail? Put the band's edge on the limit.
    why: The 5% beyond two SDs is split equally between the tails. So the 20 g margin must be two SDs, making each 10 g.
  tall:
    estimate: In one country, women's heights are normal with a mean of 162 cm and a standard deviation of 7 cm. About what percentage are taller than 169 cm?
    answer: 16
    unit: '%'
    tolerance: 0.07
    hint: Remove the central band, and use the symmetry of what remains.
    why: 169 cm is one SD above the mean. About 68% lie within one SD, and half of the other 32% lie above, which is 16%.
  z-score:
    text: Counting in standard deviations lets you compare unlike things. The count is called a **z-score**. On a normal curve, 1 is ordinary, 2 is unusual, and only about one value in 740 lies above 3. Skewed data, such as wealth, does not follow these figures.
    formula: z = \frac{\text{value} - \text{mean}}{\text{standard deviation}}
    spoken: z equals the value minus the mean, over the standard deviation
  exams:
    sort: Order Kofi's marks by how well he did compared with his class.
    answer: ['Art 80 (mean 85, SD 5)', 'History 75 (mean 60, SD 15)', 'Music 58 (mean 50, SD 4)', 'Physics 66 (mean 60, SD 2)']
    ends: [Weakest, Strongest]
    hint: Measure each distance from the mean in that subject's standard deviations.
    why: The z-scores are −1, 1, 2 and 3. His highest mark is his weakest result, and a small lead counts for a lot when everyone else is tightly bunched.
