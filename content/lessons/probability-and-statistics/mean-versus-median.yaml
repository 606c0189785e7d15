takeaway: The mean is the balance point and follows extreme values, while the median is the middle value and ignores how extreme they are.
keywords: [mean, median, mode, average, outlier, skew, salary, typical]
steps:
  advert:
    title: A truthful advert
    icon: briefcase
    text: A firm of seven people advertises an average salary of $60,000. You visit, and find that six of the seven earn $50,000 or less. Did the advert lie?
    reveal: No. The owner takes **$210,000**, and there is more than one kind of average.
  seesaw:
    text: The **mean** is the total shared equally, which is also where the values would balance on a plank. The **median** is the middle value when they are lined up in order. Change the owner's pay. The balance point chases it, while the person in the middle stays the same.
    figure:
      alt: Salaries of 20, 30, 30, 40, 40 and 50 thousand dollars sit on a plank with the owner's far to the right. The plank balances at the mean. The median is 40 thousand.
      caption: Salaries in thousands of dollars.
      drawing:
        height: 160
        sliders:
          owner: { label: Owner's pay, min: 56, max: 210, step: 7, value: 210 }
        let:
          mean: (210 + owner)/7
          salaries: [20, 30, 30, 40, 40, 50]
          levels: [0, 0, 1, 0, 1, 0]
        svg: |
          <rect x=10 y=74 w=304 h=6 rx=3 fill=brown-mid/>
          <repeat n=6><circle cx={12+1.36*salaries[i]} cy={67-13.5*levels[i]} r=6.5 fill=blue-mid/></repeat>
          <arrow from=66.4,24 to=66.4,43 color=blue/><text x=66 y=13 color=blue bold>Median 40</text>
          <path d="M12 132H312" color=muted sw=1/>
          <repeat n=5><path d="M{12+68*i} 132v5" color=muted sw=1/><text x={12+68*i} y=148 size=12 color=muted>{50*i}</text></repeat>
          <circle cx={12+1.36*owner} cy=67 r=6.5 fill=purple-mid/><text x={min(294,max(104,12+1.36*owner))} y=48 color=purple>Owner</text>
          <path d="M{12+1.36*mean} 80l-13 24h26Z" fill=orange-mid/><text x={12+1.36*mean} y=117 color=orange bold>Mean {mean}</text>
  waits:
    gap: Five buses are late by 3, 41, 2, 8 and 6 minutes. The median delay is ___ minutes.
    answer: 6
    accept: [six]
    hint: Put them in order first.
    why: In order they are 2, 3, 6, 8 and 41, so the middle is 6. The mean is 12, which is worse than four of the five buses.
  raise:
    tap: In a firm of seven, the best-paid person gets a rise of $70,000. Nobody else's pay changes. What happens to the averages?
    figure: seesaw
    answer: The mean rises by $10,000 and the median stays
    wrong:
      The mean and the median both rise by $10,000: The person in the middle has had no rise.
      The mean rises by $70,000 and the median stays: The mean shares the extra money among all seven.
      The median rises by $10,000 and the mean stays: The total has grown, so the mean must move.
    hint: Which average uses the total, and which uses only the order?
    why: The total grows by $70,000, or $10,000 a head. The order of the salaries is unchanged, so the middle one is too.
  skew:
    text: Incomes, house prices and waiting times have a floor but no ceiling, so they trail off in a long tail. Such data is **skewed**, and the tail usually drags the mean towards it. Most people then really are below average. The peak, or commonest value, is a third average called the **mode**.
    figure:
      alt: A sketch of incomes, with an early peak and a long right tail. The mode is at the peak, the median is to its right, and the mean is farther right again.
      caption: A sketch. The median splits the area in half.
      drawing:
        height: 186
        svg: |
          <curve x="14+80*t" y="160-175*exp(-(ln(t)^2)/1.28)/(2.005*t)" y2="160" from=0.01 to=1 fill=blue-soft/>
          <curve x="14+80*t" y="160-175*exp(-(ln(t)^2)/1.28)/(2.005*t)" y2="160" from=1 to=3.7 fill=grey-soft/>
          <curve x="14+80*t" y="160-175*exp(-(ln(t)^2)/1.28)/(2.005*t)" from=0.01 to=3.7/>
          <arrow from=14,160 to=316,160 color=muted sw=1.5/><text x=284 y=175 color=muted>Income</text>
          <path d="M56 160V26" color=teal/><path d="M94 160V52" color=blue/><path d="M124 160V82" color=orange/>
          <g bold><text x=56 y=15 color=teal>Mode</text><text x=110 y=42 color=blue>Median</text><text x=138 y=72 color=orange>Mean</text></g>
  shapes:
    match: Match each set of data to where its mean is likely to lie.
    answer:
      Video views, where a few go viral: Above the median
      Marks in an easy test that a few fail badly: Below the median
      Heights, spread symmetrically about the middle: Very near the median
    hint: On which side are the extreme values?
    why: The mean is pulled towards the long tail. That is upwards for viral videos and downwards for the few very low marks. Symmetrical data balances at its middle.
  totals:
    text: The median is not always the better choice. It describes a typical case, but it throws away the size of the extremes. When you need a **total**, to fill a tank or set a budget, only the mean will give it back.
    formula: \text{total} = \text{mean} \times \text{number of values}
    spoken: the total equals the mean times the number of values
  water:
    estimate: A village has 200 households. Their daily water use has a median of 300 litres and a mean of 450 litres. How much water does the village use each day?
    answer: 90000
    unit: litres
    tolerance: 0.01
    hint: One of the two averages takes account of the few heavy users.
    why: 200 × 450 = 90,000 litres. Planning from the median would supply only 60,000, because it ignores how much the thirstiest households take.
