takeaway: One option can win in every group yet lose overall when it gets more of the hard cases, so check the mix before comparing totals.
keywords: ["Simpson's paradox", misleading statistics, confounding, weighted average, success rate, league tables, randomised trial, kidney stones]
steps:
  stones:
    title: Which treatment would you pick?
    text: A 1986 study compared treatments for kidney stones. Open surgery succeeded in 78% of 350 cases, and keyhole surgery in 83% of another 350. Keyhole looks better. Which do you think did better for small stones, and which for large?
    reveal: Open surgery did better for small stones. It **also** did better for large ones.
    icon: hospital
  split:
    text: There is no slip in the arithmetic. Look at the lengths of the bars. Open surgery was given mostly large stones, which are harder to treat. Keyhole surgery got mostly small ones. A comparison that reverses when groups are combined is **Simpson's paradox**.
    figure:
      alt: For small stones, open surgery succeeded in 81 of 87 cases (93%) and keyhole in 234 of 270 (87%). For large stones, open surgery succeeded in 192 of 263 (73%) and keyhole in 55 of 80 (69%).
      caption: A bar's length shows its patients. The coloured part shows successes.
      drawing:
        height: 196
        let:
          patients: [87, 270, 263, 80]
          successes: [81, 234, 192, 55]
          tops: [28, 60, 128, 160]
        svg: |
          <g anchor=start bold><text x=6 y=13>Small stones</text><text x=6 y=113>Large stones</text></g>
          <repeat n=4>
            <text x=6 y={tops[i]+13} anchor=start>{i%2 == 0 ? 'Open' : 'Keyhole'}</text>
            <rect x=64 y={tops[i]} w={0.74*patients[i]} h=26 fill=grey-mid opacity=0.45/>
            <rect x=64 y={tops[i]} w={0.74*successes[i]} h=26 fill="{i%2 == 0 ? 'orange-mid' : 'teal-mid'}"/>
            <text x=69 y={tops[i]+13} anchor=start color=black bold>{round(100*successes[i]/patients[i])}%</text>
            <text x={70+0.74*patients[i]} y={tops[i]+13} anchor=start color=muted>of {patients[i]}</text>
          </repeat>
  kicker:
    estimate: A rugby player scores with 90% of her 10 short kicks and 40% of her 40 long kicks. What is her overall success rate?
    answer: 50
    unit: '%'
    tolerance: 0.01
    hint: Count the successful kicks, rather than averaging the two rates.
    why: She scores 9 + 16 = 25 times in 50 kicks, or 50%. That is well below 65%, the midpoint of her two rates, because most of her kicks are long.
  mix:
    text: An overall rate is a **weighted average**. It slides towards whichever group is bigger. In this example, hospital A beats hospital B by 10 points on both mild and severe cases. Only a tenth of B's cases are severe. Send A more of the severe ones, and watch its total.
    figure:
      alt: Hospital A cures 50% of severe cases and 90% of mild ones. Hospital B cures 40% and 80%, and 76% overall. A slider sets the share of A's cases that are severe.
      caption: Invented cure rates. Each large dot is a hospital's overall rate.
      drawing:
        height: 164
        sliders:
          severe: { label: Severe cases at A, min: 0, max: 100, step: 5, value: 10, unit: '%' }
        let: { overall: 90 - 0.4*severe }
        svg: |
          <text x=14 y=40 color=blue bold size=17>A</text><text x=14 y=122 color=orange bold size=17>B</text>
          <path d="M96 40H280" color=blue sw=3/><path d="M50 122H234" color=orange sw=3/>
          <path d="M96 33v14M280 33v14" color=blue/><path d="M50 115v14M234 115v14" color=orange/>
          <g size=12><text x=96 y=60>Severe 50%</text><text x=280 y=60>Mild 90%</text><text x=50 y=103>Severe 40%</text><text x=252 y=103>Mild 80%</text></g>
          <path d="M215.6 30V122" color=muted dashed sw=1.2/>
          <circle cx=215.6 cy=122 r=9 fill=orange-mid/><text x=215.6 y=146 color=orange bold>76%</text>
          <circle cx={50+4.6*(overall-40)} cy=40 r=9 fill=blue-mid/><text x={50+4.6*(overall-40)} y=17 color=blue bold>{overall}%</text>
  tipping-point:
    gap: Hospital A cures 90% of mild cases and 50% of severe ones. Its overall rate drops to equal hospital B's 76% when ___% of its cases are severe.
    figure: mix
    answer: 35
    hint: Slide A's dot until it sits directly above B's.
    why: 0.65 × 90% + 0.35 × 50% = 76%. With any more severe cases than that, the better hospital ranks lower in a table of totals.
  falling-marks:
    tap: A school's average mark rose among its beginners and rose among its advanced students. It has no others, and advanced students score higher. Yet its overall average fell. What must have happened?
    answer: Beginners became a larger share of the school
    wrong:
      Advanced students became a larger share of the school: More weight on the higher-scoring group would lift the total further.
      Both groups grew by the same percentage: That leaves the mix unchanged, so the total would rise with the groups.
      Somebody made an arithmetic error: All three statements can be true together.
    hint: The total depends on the groups' averages and on one other thing.
    why: Both averages rose, so only the weights can have pulled the total down. The school may be teaching everyone better while attracting more newcomers.
  confounder:
    text: Stone size affected both which treatment was used and how well things went. A factor like that is a **confounder**. You can compare like with like by splitting the data, but only for confounders that you know about. Assigning treatments **at random** cuts the left-hand arrow for all of them at once.
    figure:
      alt: Arrows run from stone size to the treatment chosen, and from stone size to success. A third arrow, from treatment to success, is the effect in question.
      drawing:
        height: 140
        svg: |
          <box x=160 y=24 w=110 h=34 color=purple bold>Stone size</box>
          <box x=58 y=112 w=100 h=34 color=blue bold>Treatment</box><box x=262 y=112 w=100 h=34 color=green bold>Success</box>
          <g color=purple><arrow from=132,45 to=72,90/><arrow from=188,45 to=248,90/></g>
          <arrow from=114,112 to=206,112 dashed bold>?</arrow>
  spot-it:
    match: Match each comparison to the confounder that you should check first.
    answer:
      Patients flown to hospital die more often: How badly they were hurt
      A rich country has more deaths per 1,000 people: How old its people are
      One airline has more late flights: The weather at its airports
      One group of applicants gets fewer offers: Which courses they chose
    hint: Look for something that differs between the groups and also affects the result.
    why: In each case, one side may simply hold more of the hard cases. The gravely injured, the elderly, foggy airports and oversubscribed courses all drag a total down.
  fair-trial:
    timeline: Order the stages of a trial that stops doctors from steering hard cases to one treatment.
    answer:
      Accept a patient into the trial: Day 1
      Let chance choose the treatment: Day 2
      Carry out the treatment: Day 7
      Record whether it worked: Day 90
    hint: If doctors knew the treatment in advance, could that sway whom they accept?
    why: The patient is accepted before anyone knows the treatment. Otherwise a doctor could turn away hard cases whenever one treatment was next, and the unequal mix would return. The days are examples.
