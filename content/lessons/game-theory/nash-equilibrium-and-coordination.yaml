takeaway: In a Nash equilibrium nobody gains by changing alone, and when a game has several, expectations decide which one people end up in.
keywords: [Nash equilibrium, coordination, convention, driving side, stag hunt, network effects, tipping point, best response]
steps:
  sweden:
    title: The morning Sweden changed sides
    text: Early on 3 September 1967, all traffic in Sweden stopped, crossed from the left of the road to the right, and set off again. Neither side is better in itself. Which is best for you depends entirely on what everyone else does.
    figure:
      alt: Your car faces ten oncoming cars in two lanes. A slider sets how many of them keep to their own right. You keep to your right.
      drawing:
        height: 130
        sliders:
          rightCount: { label: Others keeping right, min: 0, max: 10, step: 1, value: 8 }
        readouts: { Your safer side: "{rightCount > 5 ? 'right' : rightCount < 5 ? 'left' : 'neither'}" }
        svg: |
          <rect x=0 y=4 w=320 h=122 fill=#6FAE5E/><rect x=0 y=22 w=320 h=86 fill=#4A5058/><path d="M0 65H320" stroke=white stroke-dasharray="12 12"/>
          <rect x=8 y=78 w=28 h=16 rx=5 fill=#FFD21F/><rect x=25 y=80 w=5 h=12 rx=2 fill=black opacity=0.6/><arrow from=40,86 to=58,86 color=white/><text x=24 y=117 bold color=black>You</text>
          <repeat n=10><g transform="translate({68+i*25} {(i*3)%10 < rightCount ? 37 : 79})"><rect w=22 h=14 rx=5 fill="{(i*3)%10 < rightCount ? '#6CB4FF' : '#FF6B5E'}"/><rect x=4 y=2 w=4 h=10 rx=2 fill=black opacity=0.6/></g></repeat>
  definition:
    text: There is no dominant strategy here, so we need another idea. A **Nash equilibrium** is a set of choices in which each is a best reply to the others. To test an outcome, ask whether any one player would gain by switching *alone*. "All left" passes, and so does "all right".
  find:
    tap: Two friends would rather be together than apart, but have different tastes. Which outcomes are Nash equilibria?
    figure:
      alt: Payoffs for Ada and then Bo. Both at the film gives 3 and 2. Both at the match gives 2 and 3. Ada at the film and Bo at the match gives 1 each. The reverse gives 0 each.
      caption: Ada's payoff is listed first.
      table: |
        _ | Bo at film | Bo at match
        Ada at film | 3, 2 | 1, 1
        Ada at match | 0, 0 | 2, 3
    answer: Both at the film, and both at the match
    wrong:
      Only both at the film: Test the match too. Leaving it alone would take Ada from 2 to 1.
      Ada at the film and Bo at the match: Each has a favourite event, but either would gain by joining the other.
      There is none, since one of them is always disappointed: Wishing for another cell is not enough. You must be able to reach it alone.
    hint: From each cell, let Ada change row, and then let Bo change column.
    why: At the film, Bo would prefer that both went to the match. But going there alone gets him 1 instead of 2, so he stays.
  stag:
    text: An equilibrium need not be good. Two hunters can share a stag, worth 10 each, but only if both turn up. A hare, worth 7, can be caught alone. Both hunting stag is an equilibrium, and so is both hunting hare. Your choice depends on your confidence in the other.
    figure:
      alt: The payoff from hunting hare is a level line. The expected payoff from hunting stag rises from 0 to 10 with the chance that your partner comes.
      plot:
        sliders:
          hare: { label: Value of a hare, min: 1, max: 9, step: 1, value: 7 }
        x: { min: 0, max: 100, title: Chance that your partner hunts stag, unit: '%', step: 20 }
        y: [0, 10, Your expected payoff]
        series:
          - { y: x/10, label: Stag, color: brown }
          - { y: hare, label: Hare, color: teal }
        points: [{ x: 10*hare, y: hare, guides: true, color: orange }]
  confidence:
    estimate: A stag is worth 10 if your partner joins you, and nothing otherwise. A hare is worth 4 for certain. How likely must your partner be to join for the stag to be an equally good choice?
    figure: stag
    answer: 40
    unit: '%'
    tolerance: 0.03
    hint: Set the two expected payoffs equal.
    why: 10p = 4 gives p = 40%. Unlike in the prisoner's dilemma, nobody is tempted to cheat, so a simple promise can be enough.
  tipping:
    text: Languages, plugs and messaging apps all work like this. Each is more useful the more people choose it, so a better newcomer can fail just because nobody expects others to switch. Past a **tipping point**, the same force works in its favour.
  new-app:
    gap: An old app gives you 1 point for each friend on it. A new one gives 3 for each friend on it. Your 40 friends each use just one. The two apps are equally good once ___ have switched.
    answer: 10
    accept: [ten]
    hint: If n switch, compare 3n with the number left behind.
    why: 3n = 40 − n gives n = 10. Even an app that is three times as good is useless to the first person who tries it.
  adoption:
    timeline: Order the stages by which a better app could displace an established one.
    answer: { Nobody wants to be first on the new app: Month 0, Gifts lure a first group across: Month 2, The tipping point is passed: Month 6, Even those who liked the old app move: Month 12 }
    hint: Outside help is needed only until switching becomes a best reply.
    why: A temporary push can make a permanent change, because the new equilibrium enforces itself.
  which-game:
    match: Match each situation to what it needs.
    answer:
      Each fisher gains by overfishing, whatever others do: Lasting enforcement
      Each worker will strike only if the others do: Assurance that others will join
      Two lost friends would be happy to meet anywhere: One obvious landmark
    hint: Is the desired outcome an equilibrium? If so, is it risky, or just one of many?
    why: Restraint in fishing is not an equilibrium, so it must be policed. The strike is a stag hunt. The friends need only a focal point that each expects the other to think of.
