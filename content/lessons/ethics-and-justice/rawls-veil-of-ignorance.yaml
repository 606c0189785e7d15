takeaway: Rawls argued that fair rules are those that you would choose without knowing who you will be, and that you would then protect the worst off.
keywords: [John Rawls, veil of ignorance, justice, fairness, inequality, difference principle, maximin, original position, Nozick]
steps:
  cake:
    title: Fairness from greed
    icon: birthday-cake
    text: A greedy child is to cut a cake for five. You cannot make her care about the others. What one rule will get you five equal slices?
    reveal: "**She cuts without knowing which slice will be hers**, because the others choose first."
  veil:
    text: In 1971 John Rawls applied this to society. Imagine choosing its basic rules behind a **veil of ignorance**. You know how economies and people work. You do not know your class, sex, race, talents or religion. Since you might be anyone, you cannot rig the rules.
    figure:
      alt: A featureless figure stands before a curtain. Behind it are six people whom the figure might turn out to be, of different ages, jobs and abilities.
      drawing:
        height: 164
        let: { icons: [woman-judge-dark, man-farmer-medium, person-in-manual-wheelchair-light, old-woman-medium-light, baby-medium-dark, man-cook-light] }
        svg: |
          <circle cx=48 cy=60 r=17 fill=grey-mid/><path d="M22 138 q0 -58 26 -58 t26 58Z" fill=grey-mid/><text x=48 y=60 size=20 bold color=black>?</text><text x=48 y=152 bold>You</text><repeat n=6><icon name={icons[i]} x={186 + (i % 3)*52} y={52 + floor(i/3)*62} size=44/></repeat><path d="M98 10 H152 V152 q-9 10 -18 0 t-18 0 t-18 0Z" fill=purple-mid/><path d="M110 12 V148 M126 12 V146 M142 12 V152" stroke=black opacity=0.18 sw=4/><path d="M90 9 H160" stroke=brown-mid sw=5/>
  allowed:
    tap: Which argument could someone make behind the veil of ignorance?
    answer: '"Protect every faith, since mine may be a small one."'
    wrong:
      '"Keep taxes low, since I am going to earn a great deal."': You do not know your talents or your prospects.
      '"Favour farmers, since my parents farm."': You do not know who your parents are.
    hint: Which needs no fact about the speaker?
    why: Nobody would gamble with their freedom of conscience. So Rawls's first principle is equal basic liberties for all, and he adds fair opportunity.
  societies:
    text: What about money? You get one life, with no second draw. Rawls argues that you would look at the **worst position** in each society, and choose the one where that is best. This rule is called **maximin**.
    figure:
      alt: Incomes of three equal groups. In society A they are 10, 10 and 10. In B they are 16, 25 and 40. In C they are 5, 30 and 85.
      caption: Example incomes for three groups of equal size.
      bar:
        series: [Poorest, Middle, Richest]
        bars: [[A, 10, 10, 10], [B, 16, 25, 40], [C, 5, 30, 85]]
  maximin:
    sort: Rank these societies by the maximin rule, which looks only at the worst position.
    figure: societies
    answer: [Society C, Society A, Society B]
    ends: [Worst, Best]
    hint: Compare one bar from each group.
    why: The poorest get 5, 10 and 16. Perfect equality does not win, since everyone in B is better off than anyone in A.
  average:
    estimate: The economist John Harsanyi argued that you should choose the best average. A society's three equal groups get 5, 30 and 85. What is your expected income there?
    answer: 40
    unit: units
    tolerance: 0
    hint: You are equally likely to land in each group.
    why: 120 ÷ 3 = 40, against 27 for a society of 16, 25 and 40. So the veil alone does not settle things. It matters how you treat the risk of getting 5.
  difference:
    text: Rawls's answer is the **difference principle**. Inequalities are just only if they work to the greatest benefit of the least advantaged. Higher pay may draw people into surgery or invention, and so enlarge the cake for all. Past some point, it may only enlarge the top slice.
    figure:
      alt: As the level of inequality rises from 0 to 10, the richest group's income climbs steadily. The poorest group's rises from 10 to a peak of 18 and then falls to zero.
      caption: An invented economy.
      plot:
        sliders:
          level: { label: Inequality, min: 0, max: 10, step: 1, value: 0 }
        readouts: { Poorest: '{10 + 4*level - level^2/2}', Richest: '{10 + 6*level}' }
        x: { min: 0, max: 10, title: Level of inequality }
        y: { min: 0, max: 70, title: Income }
        series:
          - { y: 10 + 6*x, label: Richest, color: purple }
          - { y: 10 + 4*x - x^2/2, label: Poorest, color: teal }
        points: [{ x: level, y: 10 + 6*level, color: purple }, { x: level, y: 10 + 4*level - level^2/2, color: teal }]
  choose-level:
    gap: In this invented economy, the difference principle selects inequality level ___.
    figure: difference
    answer: 4
    accept: [four]
    hint: Watch only one of the two read-outs.
    why: The poorest peak at 18. At level 7 they still do better than under equality, but the extra gains at the top now come at their expense.
  nozick:
    icon: basketball
    text: But have the talented not earned their rewards? Rawls replies that nobody earns their talents. His colleague Robert Nozick objected that wealth is not a cake waiting to be cut. If a million fans each freely pay to watch a star, the result is just, however unequal, because of **how it came about**.
  theories:
    match: A tax on high earners is proposed. Match each question to the thinker who would ask it.
    answer:
      Will it improve the lot of the worst off?: Rawls
      Will it raise well-being on average?: Harsanyi
      Was the money gained by free and fair exchange?: Nozick
    hint: One looks at the floor, one at the mean and one at the history.
    why: The first two accept the veil and choose differently behind it. The third denies that justice is about choosing a pattern at all.
  use-it:
    tap: Housemates must set rents for one large room and one tiny one. Which procedure uses Rawls's idea?
    answer: Agree the rents, then toss for rooms
    wrong:
      Toss for rooms, then bargain over the rents: By then each knows which side to argue for.
      Let whoever arrived first decide both: That person can tailor the rule to suit herself.
    hint: When should the rule be fixed, before or after you know your place?
    why: Not knowing which room will be yours, you want a price at which you could accept either.
