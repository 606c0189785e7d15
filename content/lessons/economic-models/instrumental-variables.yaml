takeaway: If something as good as random nudges people into a treatment and affects nothing else, dividing its effect on the outcome by its effect on treatment reveals the cause.
keywords: [instrumental variables, natural experiment, draft lottery, Wald estimator, exclusion restriction, compliers, Angrist, causal inference]
steps:
  draft:
    title: A lottery of birthdays
    text: Does military service lower later earnings? Comparing veterans with others will not tell you, since different kinds of people enlist. But during the Vietnam War, the United States chose whom to call up by drawing birthdays at random. Many who were drawn never served, and many others volunteered. Can the lottery still help?
  graph:
    text: It can, as an **instrument**. It must really shift the treatment, which is **relevance**. It must be unrelated to hidden causes, which is **independence**. And it must reach the outcome only through the treatment, which is **exclusion**. The missing arrows are the assumptions.
    figure:
      alt: The lottery points to service, which points to earnings. Hidden background points to both service and earnings. No arrow joins the lottery to background or directly to earnings.
      drawing:
        height: 170
        svg: |
          <box x=216 y=24 w=150 h=34 color=grey dashed>Hidden background</box>
          <arrow from=198,44 to=172,80 color=muted dashed/><arrow from=236,44 to=262,80 color=muted dashed/>
          <circle cx=44 cy=110 r=30 color=purple/><circle cx=160 cy=110 r=30 color=green/><circle cx=276 cy=110 r=30 color=orange/>
          <icon name=game-die x=44 y=110 size=36/><icon name=military-helmet x=160 y=110 size=38/><icon name=money-bag x=276 y=110 size=36/>
          <arrow from=78,110 to=126,110 color=purple sw=3/><arrow from=194,110 to=242,110 color=green sw=3/>
          <g bold><text x=44 y=156>Lottery</text><text x=160 y=156>Service</text><text x=276 y=156>Earnings</text></g>
  broken:
    match: Each is proposed as an instrument for the effect of university on earnings. Match it to the condition that it most clearly fails.
    answer:
      The last digit of a passport number: Relevance
      Whether parents chose to live near a campus: Independence
      A lottery for both a place and a job afterwards: Exclusion
    hint: Ask whether each changes attendance, whether it is random, and whether it has a second route to pay.
    why: The digit is random but moves nobody. Families who choose to live near campuses differ in other ways. The lottery is random, but the job affects earnings directly.
  wald:
    text: Being drawn raised the share who served from about 19% to 35%. Among white men born in 1950, Joshua Angrist found, the drawn group later earned about $440 a year less. If that whole gap comes from the extra 16% who served, each lost about $2,750, or roughly 15% of earnings.
    formula: \text{effect} = \frac{\text{gap in outcome}}{\text{gap in treatment}} = \frac{-440}{0.16}
    spoken: The effect is the gap in outcome divided by the gap in treatment, which is minus 440 over 0.16
  vouchers:
    estimate: In an imaginary lottery for school vouchers, 80% of winners and 30% of losers attend private school. Winners as a whole score 4 points higher than losers. What is the estimated effect of attending?
    answer: 8
    unit: points
    tolerance: 0
    hint: For what share of children did winning change anything?
    why: Winning changed the school of half of them, so the effect is 4 ÷ 0.5 = 8.
  compliers:
    text: Some people take the treatment whatever the draw, and some never do. They are alike in both groups, so they cancel. The estimate describes only the **compliers**, whom the instrument moves. When there are few of them, you divide by a small number, and any error is magnified.
    figure:
      alt: Two rows of twenty people, drawn and not drawn. Four in each row always serve. A slider sets how many more serve only when drawn.
      caption: Coloured figures serve. We assume that nobody does the opposite of the draw.
      drawing:
        height: 156
        sliders:
          complierShare: { label: Compliers, min: 5, max: 80, step: 5, value: 20, unit: '%' }
        readouts: { Errors are multiplied by: '{100/complierShare}' }
        svg: |
          <rect x=67 y=22 w={complierShare*3.1} h=108 rx=5 fill=purple-soft/>
          <text x=6 y=12 anchor=start bold>Drawn</text><text x=6 y=144 anchor=start bold>Not drawn</text><text x=36 y=76 size=12 color=green bold>Always</text><text x=70 y=76 anchor=start size=12 color=purple bold>Compliers</text><text x=314 y=76 anchor=end size=12 color=muted bold if="complierShare < 70">Never</text>
          <repeat n=2 as=row><repeat n=20><g transform="translate({13+i*15.5} {34+row*62})" fill="{i < 4 ? 'green-mid' : row == 0 and i < 4 + complierShare/5 ? 'purple-mid' : 'grey-mid'}"><circle r=4.5/><path d="M-6 26V12a6 6 0 0 1 12 0V26Z"/></g></repeat></repeat>
  weak:
    gap: A treatment has no effect, but its instrument directly adds 0.3 points to the outcome. Only 5% of people are compliers. The estimated effect will be ___ points.
    figure: compliers
    answer: 6
    accept: [six]
    hint: The method credits the whole gap to the compliers.
    why: 0.3 ÷ 0.05 = 6. With a weak instrument, a tiny breach of exclusion becomes a large false finding.
  whom:
    tap: The draft lottery suggests that service cut the earnings of white American men by about 15% a decade later. To whom does that estimate most directly apply?
    answer: Men whom the draw pushed into serving
    wrong:
      Men who would have volunteered in any case: The lottery did not change their service, so it reveals nothing about them.
      All men whose birthdays came up in the lottery: Most of them never served. Their average loss was far smaller.
    hint: Whose behaviour differs between the two groups?
    why: This is called a local average treatment effect. Volunteers might well gain from a career that they chose.
  precision:
    sort: Three studies measure the gap in outcomes equally precisely. Each line gives the share treated with and without the instrument. Order them by the precision of the final estimate.
    answer: [95% against 90%, 25% against 5%, 70% against 20%]
    ends: [Least precise, Most precise]
    hint: Only the difference between the two shares matters.
    why: The gaps are 5, 20 and 50 points, so noise is multiplied by 20, 5 and 2. An ordinary experiment is the special case in which everyone complies.
