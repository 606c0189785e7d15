takeaway: An agent pursues the reward that you wrote instead of the goal that you meant, so check which behaviour would really score highest.
keywords: [reward hacking, specification gaming, alignment, loophole, incentives, Goodhart's law, AI safety, unintended behaviour]
steps:
  boat:
    title: The boat that never finished
    icon: speedboat
    text: In 2016, researchers at OpenAI described an agent trained on a boat-racing video game. They rewarded it with the game's points, which came from hitting targets along the course. It outscored human players. How did it drive?
    reveal: In **circles**. It found a lagoon where three targets kept reappearing, and stayed there, crashing and catching fire.
  lagoon:
    text: The learning worked perfectly. The **reward** was wrong. In this simplified race, finishing earns 100 and passes 5 targets on the way. Circling until time runs out hits 30 targets. The targets were meant only as encouragement. Raise their value, and the best plan suddenly flips.
    figure:
      alt: A race course runs past five targets to a flag, with a lagoon to one side. A slider sets the points per target, and the boat follows whichever route scores more.
      drawing:
        height: 176
        sliders:
          targetPoints: { label: Points per target, min: 0, max: 10, step: 1, value: 1 }
        readouts: { Finishing: '{100 + 5*targetPoints}', Circling: '{30*targetPoints}' }
        svg: |
          <rect x=2 y=2 w=316 h=172 rx=12 fill=#A9D68E/><path d="M2 20H318V68H176Q164 76 186 94C222 176 66 190 88 104Q112 76 96 68H2Z" fill=#8FD0F0/>
          <repeat n=5><circle cx={60+i*46} cy=32 r=5 fill=red-mid stroke=white/></repeat><repeat n=3><circle cx={139+28*sind(i*120+60)} cy={120-28*cosd(i*120+60)} r=5 fill=red-mid stroke=white/></repeat><icon name=chequered-flag x=298 y=40 size=30/>
          <g if="targetPoints <= 4"><arrow from=12,48 to=228,48 color=black dashed/><icon name=speedboat x=256 y=46 size=40 flip/></g>
          <g if="targetPoints > 4"><arrow d="M12 48H96Q122 50 139 92A28 28 0 1 1 122 98" color=black dashed/><icon name=speedboat x=168 y=128 size=40/></g>
  flip:
    estimate: Finishing a race earns 100 plus 5 targets. Circling earns 30 targets and nothing else. At what value per target do the two plans tie?
    figure: lagoon
    answer: 4
    unit: points
    tolerance: 0
    hint: How many extra targets does circling collect, and what must they make up for?
    why: The 25 extra targets equal the finishing prize at 4 points each. Just above that, the best behaviour is entirely different.
  loopholes:
    match: Match each reward for a cleaning robot to the behaviour that would exploit it.
    answer:
      Points for each gram of dust collected: Tip the dust out and collect it again
      Points whenever its camera sees no dust: Drive about looking at the ceiling
      Only a penalty for bumping into things: Stay parked all day
      Points for each metre travelled: Race round one clear patch of floor
    hint: Read each reward literally, and forget what it was for.
    why: Each measure goes along with cleaning when an ordinary cleaner does the job. Once it is pursued for its own sake, the two come apart.
  close-the-loop:
    text: One check is to look for **profitable loops**. Suppose that a robot earns 1 for each step towards its goal, and nothing for a step away. Shuffling to and fro then pays for ever. If a step away costs exactly what a step closer earns, every round trip adds up to zero.
    figure:
      alt: Two reward schemes for stepping towards a flag and back. With plus 1 and 0, a round trip earns 1. With plus 1 and minus 1, it earns nothing.
      drawing:
        height: 146
        svg: |
          <repeat n=2><g transform="translate({i*160} 0)"><rect x=4 y=4 w=152 h=138 rx=10 fill=surface/><icon name=robot x=28 y=62 size=30/><circle cx=104 cy=62 r=6 fill=grey-mid/><icon name=chequered-flag x=136 y=60 size=26/>
            <arrow d="M42 48Q72 22 100 52" color=blue/><arrow d="M100 72Q72 102 42 78" color=purple/><text x=72 y=22 color=blue bold>+1</text><text x=72 y=102 color=purple bold>{i == 0 ? '0' : '−1'}</text><text x=80 y=127 bold color="{i == 0 ? 'red' : 'green'}">Round trip: {i == 0 ? '+1' : '0'}</text></g></repeat>
  ball:
    gap: A football agent earns 3 for gaining the ball and loses 1 for giving it away. By giving it away and regaining it 20 times, it nets ___ points.
    answer: 40
    hint: Work out the profit on one cycle.
    why: Each cycle pays 3 − 1 = 2 and leaves the match where it was. Making the penalty equal to the reward would close the loop.
  stronger:
    tap: A game's reward has a loophole that is hard to discover. A weak agent plays just as intended. What should you expect from a much stronger learner?
    answer: It is more likely to exploit the loophole
    wrong:
      It will see what was meant, and play properly: Nothing in its training rewards what was meant, only what was scored.
      It will behave the same, as the reward is the same: The weak agent behaved well only because it missed the better-paying plan.
    hint: What does being a stronger learner mean, in terms of score?
    why: Better search finds higher scores, wherever they are. Good behaviour from a weak agent does not show that the reward is right.
  watch:
    text: People respond to targets in the same way, a pattern known as **Goodhart's law**. A call centre rewarded for short calls may start hanging up. With machines as with people, a rising score is a reason to go and watch what is actually being done.
    icon: eyes
