takeaway: Merely being sorted into a group makes people favour it, sometimes even at a cost to the group, though favouring us is different from hating them.
keywords: [in-group, out-group, us and them, Tajfel, social identity, favouritism, tribalism, teams, prejudice]
steps:
  painters:
    title: How little does it take?
    text: Around 1970, Henri Tajfel showed Bristol schoolboys some abstract paintings and told each that he belonged to the Klee group or the Kandinsky group. The labels were really random. Nobody knew who else was in his group. Would anyone favour a group as empty as this?
    reveal: "**Most did**, when asked to share out points worth money."
    icon: artist-palette
  matrix:
    text: Each boy picked one pair of payments for two anonymous others, one from each group. He got nothing himself. Slide through the thirteen options in one of Tajfel's tables. Notice that the option that pays your own side most is not the one that puts it ahead.
    figure:
      alt: Thirteen options run from 7 points for your group and 1 for theirs, through 13 each, to 19 for yours and 25 for theirs.
      drawing:
        height: 190
        sliders:
          option: { label: Option, min: 1, max: 13, step: 1, value: 4 }
        let: { ownPoints: 6 + option, otherPoints: 2*option - 1 }
        svg: |
          <rect x=30 y=158 w=260 h=5 rx=2 fill=line/>
          <text x=96 y=177 bold color=blue>One of us</text><text x=224 y=177 bold color=orange>One of them</text>
          <repeat n=25><rect x={70+noise(i)*4} y={152-i*5.8} w=48 h=5 rx=2.5 fill=blue-mid if="i < ownPoints"/><rect x={198+noise(i+40)*4} y={152-i*5.8} w=48 h=5 rx=2.5 fill=orange-mid if="i < otherPoints"/></repeat>
          <text x=50 y={157-ownPoints*5.8} bold size=16>{ownPoints}</text><text x=270 y={155-otherPoints*5.8} bold size=16>{otherPoints}</text>
  strategies:
    match: Use the slider. Match each aim to the option that serves it best.
    figure: matrix
    answer:
      Treat the two equally: Option 7
      Get the most for our side: Option 13
      Beat them by the most: Option 1
    hint: Watch the height of the blue pile, and separately the gap between the piles.
    why: Option 7 pays 13 each. Option 13 pays our side 19, but theirs 25. Option 1 pays our side only 7, yet puts it 6 ahead.
  finding:
    text: The boys cared about fairness, and seldom chose the extremes. But on average they leaned towards the options that put their group **ahead**, even though this meant fewer points for it. Such arbitrary categories are called **minimal groups**, and mild favouritism in them has been found many times since.
  price-of-winning:
    estimate: A player could give 19 points to her own group and 25 to the other. Instead she gives 11 to her own and 9 to the other. How many points has her own group given up in order to be ahead?
    answer: 8
    unit: points
    tolerance: 0
    hint: Compare only what her own group receives.
    why: 19 − 11 = 8 points, given up for a lead of 2. Greed for the group cannot explain that choice. Caring about rank can.
  identity:
    text: Tajfel and John Turner proposed that groups form part of who we are, our **social identity**, so we want ours to compare well. A rival account says that we favour our own because we expect them to favour us in return. There is evidence for both.
  separate-theories:
    tap: One theory says that we favour our group in order to feel good about it. Another says that we expect members to repay us. Which change to a point-sharing game best tells them apart?
    answer: Tell players that nobody can give points to them
    wrong:
      Make every point worth twice as much money: Both theories would still predict favouritism.
      Name the groups after colours instead of painters: Neither theory cares what the label is.
    hint: Look for a change that removes the motive in only one of the theories.
    why: With no chance of repayment, the second theory predicts no favouritism, while the first still predicts some. In such tests it tends to shrink, though often not to zero.
  redraw:
    text: You belong to many groups, and which one counts depends on the moment. In a small British study, Manchester United fans who had been thinking about their club mostly helped a fallen jogger only if he wore its shirt. Fans who had been thinking about loving football helped a Liverpool shirt too.
    figure:
      alt: A boundary marked Us surrounds fans of your own club. When the identity changes to football fans, it widens to take in rival fans, but not people in plain shirts.
      drawing:
        height: 150
        sliders:
          identity: { label: I am a, stages: [Fan of my club, Football fan], value: 0 }
        let: { shirts: [red-mid, teal-mid, grey-mid], names: [My club, Rival club, Plain shirt] }
        svg: |
          <rect x=4 y=6 w={102+identity*104} h=138 rx=22 color=blue/>
          <text x={55+identity*52} y=22 bold color=blue>Us</text>
          <repeat n=3 as=group><repeat n=2><g transform="translate({36+group*104+i*38} 48)"><circle r=8 fill=brown-mid/><path d="M-4 40V62M4 40V62" stroke=muted sw=6/><path d="M-8 10H8L17 19L12 25L9 22V42H-9V22L-12 25L-17 19Z" fill={shirts[group]}/><path d="M-4 12V40M4 12V40" stroke=white sw=2 if="group < 2"/></g></repeat><text x={55+group*104} y=128>{names[group]}</text></repeat>
  merger:
    gap: After two hospitals merge, staff keep favouring colleagues from their old site. To redraw the line around "us", the director should set up ___.
    answer: mixed teams with one badge
    wrong: [a contest between the sites, a uniform for each site, a league table of the sites]
    hint: Which choice makes the old category less noticeable?
    why: Contests, uniforms and rankings all keep the old boundary in view and invite comparison across it. A shared identity puts the same favouritism to work for everyone.
  not-hatred:
    tap: When people in minimal groups share out something unpleasant, such as blasts of noise, the bias largely fades. What does that suggest?
    answer: A label creates liking for us more than hatred of them
    wrong:
      A label is enough to make people want to hurt outsiders: Then they would have given the outsiders more noise.
      The earlier results with points must have been a fluke: Those have been repeated many times. Giving and harming simply differ.
    hint: Compare giving extra help with doing extra harm.
    why: Bare categories produce favouritism. Open hostility usually needs more, such as threat, competition or a history of conflict.
