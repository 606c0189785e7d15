takeaway: A unanimous group can make people deny what they plainly see, but most answers stay independent and one ally removes most of the pressure.
keywords: [Asch, conformity, peer pressure, line experiment, majority, dissent, fitting in, group]
steps:
  lines:
    title: An easy question
    text: Which line matches the one on the left? Alone, people get this right over 99% of the time. But you are in Solomon Asch's laboratory in the 1950s, and the six people before you have each calmly said "A". They are actors. Now it is your turn.
    figure:
      alt: One card shows a single line. Another shows lines A, B and C. A is clearly shorter than the single line, B matches it and C is longer.
      drawing:
        height: 170
        svg: |
          <rect x=12 y=6 w=112 h=158 rx=6 fill=#FFFDF5 stroke=grey-mid/><rect x=148 y=6 w=160 h=158 rx=6 fill=#FFFDF5 stroke=grey-mid/>
          <path d="M68 134V42M184 134V64M228 134V42M272 134V20" stroke=black sw=5 stroke-linecap=butt/>
          <g color=black bold><text x=184 y=149>A</text><text x=228 y=149>B</text><text x=272 y=149>C</text></g>
  results:
    text: On the rigged rounds, about **37%** of answers went along with the group. Three people in four gave in at least once. That is the famous half of the result. The other half is that most answers were correct, and a quarter of people never gave in at all.
  headline:
    tap: In Asch's study, 75% of people conformed at least once in 12 rigged rounds, and 37% of all answers conformed. Which summary is accurate?
    answer: Most people gave in sometimes, but most answers were honest
    wrong:
      Three-quarters of people always followed the crowd: The 75% includes everyone who gave in just once.
      Only 37% of people could be swayed by the group at all: The 37% counts answers. Twice that share of people were swayed at some point.
    hint: One figure counts people and the other counts answers.
    why: Pressure touched most people, yet 63% of answers defied a unanimous group. Asch himself stressed the independence as well as the yielding.
  group-size:
    text: Asch then varied the group. One opponent has almost no effect, and three have nearly the full effect. Beyond that, extra voices add little. Change the number of actors who give the wrong answer.
    figure:
      alt: Actors at a table all say A before your turn. Conforming answers are about 4 per cent with one actor, 14 with two, 32 with three, and 35 to 37 with four to seven.
      caption: Approximate rates, after Asch (1955).
      drawing:
        height: 170
        sliders:
          actorCount: { label: Actors, min: 1, max: 7, step: 1, value: 1 }
        let: { rates: [0, 4, 14, 32, 35, 35, 35, 37] }
        svg: |
          <circle cx=294 cy=56 r=9 fill=teal-mid/><path d="M279 88a15 20 0 0 1 30 0Z" fill=teal-mid/><text x=294 y=30 bold color=teal>You</text>
          <rect x=4 y=86 w=312 h=10 rx=4 fill=brown-mid/>
          <text x=10 y=120 anchor=start color=muted>Answers that conform</text>
          <rect x=10 y=134 w=300 h=24 rx=5 fill=surface/>
          <repeat n=7><g if="i < actorCount"><circle cx={24+i*38} cy=56 r=9 fill=orange-mid/><path d="M{9+i*38} 86a15 18 0 0 1 30 0Z" fill=orange-mid/><path d="M{12+i*38} 10h24v22h-8l-4 8l-4 -8h-8Z" color=orange sw=1.2/><text x={24+i*38} y=21 bold>A</text></g></repeat>
          <rect x=10 y=134 w={rates[actorCount]*3} h=24 rx=5 fill=orange-mid/>
          <text x={18+rates[actorCount]*3} y=146 anchor=start bold>{rates[actorCount]}%</text>
  added-voice:
    sort: Use the slider. Order these changes to the group by how much extra conformity each produces.
    figure: group-size
    answer: [From 4 actors to 7, From 1 actor to 2, From 2 actors to 3]
    ends: [Smallest rise, Largest rise]
    hint: Compare the rate before and after each change.
    why: The rises are about 2, 10 and 18 points. One or two people might be odd. Three already look like everybody.
  two-motives:
    text: There are two reasons to follow a group. You may think that they know something, which is **informational** influence. Or you may want to avoid standing out, which is **normative** influence. When Asch let people write their answers privately, conformity fell by about two-thirds, so his effect was mostly normative.
  which-motive:
    match: Match each case to what is going on.
    answer:
      Lost in a station, you follow the crowd to the exit: Informational influence
      You laugh along at a joke that you dislike: Normative influence
      You feel rain and open your umbrella, as others do: No influence, just a shared cause
    hint: Would you still do it if the others could not see you? What if they were not there at all?
    why: You would follow the crowd even unseen, because they know the way. You laugh only because they can see you. The umbrella would go up on an empty street.
  ally:
    text: One small change had a large effect. When just one actor gave the right answer, conformity fell to about a quarter of its usual level. Even an actor who gave a *different wrong* answer helped greatly. What holds people is **unanimity**.
  with-ally:
    estimate: Facing a unanimous group, people conform on about 36 of every 100 rounds. One ally cuts this to a quarter. With an ally, on how many of 100 rounds do they resist the majority?
    answer: 91
    unit: rounds
    tolerance: 0.02
    hint: Find how many rounds still conform, and take them away.
    why: A quarter of 36 is 9, which leaves 91. The majority is barely smaller, but you are no longer alone.
  not-fixed:
    text: The study has been repeated in many countries, and the effect nearly always appears. Its size is not fixed. It has tended to be larger in societies that put more weight on group harmony, where agreeing in public can be a courtesy.
  meeting:
    gap: An engineer suspects that her team privately doubts a plan that all of them praise aloud. To find out what they think, she should ask for ___.
    answer: unsigned written views
    wrong: [a show of hands, views in order of rank, a larger meeting]
    hint: The pressure depends on being seen to disagree.
    why: Private answers remove the cost of standing out. Hands and spoken turns let each person see an apparently unanimous group first.
