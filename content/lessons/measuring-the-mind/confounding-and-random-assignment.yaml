takeaway: A difference between groups is the causal effect plus selection bias, and random assignment removes the bias even from causes that nobody measured.
keywords: [confounding, correlation, causation, random assignment, experiment, selection bias, Simpson's paradox, control group]
steps:
  therapy:
    title: Does therapy make you worse?
    text: In surveys, people who have had therapy are more depressed than people who have not. In trials, therapy reduces depression. Both results are correct. How?
    reveal: Being depressed leads people to therapy and also predicts later depression. A common cause of treatment and outcome is a **confounder**.
  decomposition:
    text: Give each person two potential outcomes, Y₁ with treatment and Y₀ without. Only one is ever observed. Comparing groups gives the true effect on the treated, plus whatever gap there would have been with no treatment at all. That second term is **selection bias**.
    formula: ['\text{gap} &= \text{effect} + \text{bias}', '\text{bias} &= \bar Y_0^{\,\text{treated}} - \bar Y_0^{\,\text{untreated}}']
    spoken: The gap is the effect plus the bias. The bias is the mean untreated outcome of the treated group minus that of the untreated group
  hidden-effect:
    estimate: After therapy, clients average 18 on a symptom scale, against 12 for non-clients. Without therapy, the clients would have averaged 25. How large is the selection bias?
    answer: 13
    unit: points
    tolerance: 0
    hint: Compare the two groups in a world where nobody is treated.
    why: The bias is 25 − 12 = 13. The effect is 18 − 25 = −7, and together they give the misleading gap of +6.
  mix:
    text: Here severe cases score 30 and mild ones 10, and treatment always removes exactly 5 points. Change who ends up treated. The bias is the confounder's effect on the outcome, 20 points, times the difference between the groups' shares of severe cases.
    figure:
      alt: Two groups of ten share ten severe and ten mild cases. The more severe cases are in the treated group, the worse its average looks.
      drawing:
        height: 170
        sliders:
          severeCount: { label: Severe cases treated, min: 0, max: 10, step: 1, value: 8 }
        readouts: { Observed gap: '{4*severeCount - 25}', True effect: '−5' }
        svg: |
          <rect x=4 y=4 w=152 h=136 rx=10 fill=surface/><rect x=164 y=4 w=152 h=136 rx=10 fill=surface/>
          <text x=80 y=19 bold>Treated</text><text x=240 y=19 bold>Untreated</text><text x=120 y=157 bold color=red>Severe</text><text x=200 y=157 bold color=teal>Mild</text>
          <repeat n=2 as=group><repeat n=10><g transform="translate({26+group*160+(i%5)*27} {44+floor(i/5)*38})" fill="{i < (group == 0 ? severeCount : 10 - severeCount) ? 'red-mid' : 'teal-mid'}"><circle r=6.5/><path d="M-10 24a10 16 0 0 1 20 0Z"/></g></repeat></repeat>
          <text x=80 y=124>Mean score {5+2*severeCount}</text><text x=240 y=124>Mean score {30-2*severeCount}</text>
  appearances:
    match: This treatment always lowers symptoms by 5 points. Match the number of severe cases in the treated group to how the treatment appears.
    figure: mix
    answer:
      2 of the 10: Far better than it is
      5 of the 10: Exactly as good as it is
      6 of the 10: Nearly useless
      9 of the 10: Harmful
    hint: A negative gap means fewer symptoms in the treated group.
    why: The gaps are −17, −5, −1 and +11. Confounding can inflate an effect, hide it or reverse it.
  adjusting:
    text: You can compare like with like, severe with severe and mild with mild. But that works only for confounders that you have thought of and measured well. A noisy measure removes only part of the bias, and the remainder still looks like an effect.
  music:
    tap: Children who take music lessons get better marks, even after adjusting for a rough three-level rating of family income. The study is repeated with a million children. What does the larger sample do?
    answer: It measures the same biased gap more precisely
    wrong:
      It averages away the remaining confounding: Only random error averages away. A bias points the same way in every sample.
      It shows causation, provided that p is small enough: A small p counts against chance as the source of the gap. It says nothing about confounding.
    hint: Would more children make the two groups' families any more alike?
    why: Within each income band, musical families still differ in wealth, ambition and much else. Well-controlled trials find little or no effect of music lessons on marks.
  coin:
    text: A coin toss is unrelated to everything about you, measured or not. So **random assignment** makes the expected bias zero. Any one trial still has chance imbalances, but their size is known, and they shrink as the groups grow.
    formula: \text{SE} = \sigma\sqrt{2/n}
    symbols: { SE: typical chance gap between the groups, σ: standard deviation, n: people per group }
    spoken: The standard error is sigma times the square root of two over n
  imbalance:
    estimate: IQ has a standard deviation of 15. How many people must be randomised to each of two groups for the standard error of the gap in mean IQ to be 1.5 points?
    formula: coin
    answer: 200
    unit: people
    tolerance: 0.02
    hint: Divide by σ and square both sides.
    why: √(2/n) = 0.1 gives n = 200. The same groups are balanced equally well on motivation, genes and every trait that has no name yet.
  trial-order:
    timeline: Order the steps of a trial so that nobody's choices can create a difference between the groups.
    answer: { Decide who is eligible and enrol them: Week 0, Let a random draw assign each person: Week 1, Deliver the treatment or the control: Week 2, "Assess everyone, including those who quit": Week 12 }
    hint: Could someone who knew the next assignment use it when deciding whom to admit?
    why: Enrolment must come before the draw, or staff could steer promising patients into treatment. Everyone is assessed because quitting is a choice too. The weeks are examples.
  dropouts:
    gap: In a randomised trial of a useless exercise plan, the most depressed people quit the exercise group. Nobody quits the control group. Comparing only those who finished makes the plan look ___.
    answer: helpful
    wrong: [harmful, useless]
    hint: Who is left in each group?
    why: The exercise group has shed its worst cases, so selection bias is back. Trials therefore compare groups as they were assigned, which is called intention to treat.
