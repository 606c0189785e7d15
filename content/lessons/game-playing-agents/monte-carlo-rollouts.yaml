takeaway: Playing many random games from a position estimates how good it is, using no knowledge beyond the rules.
keywords: [Monte Carlo, rollout, random playout, simulation, Go, tree search, MCTS, win rate, sampling]
steps:
  no-rule:
    title: When nobody can write the rule
    icon: game-die
    text: In Go, counting stones says little about who is winning, and for decades nobody could write a good evaluation function. Around 2006, programs improved sharply using an idea that sounds foolish.
    reveal: Finish the game with **random moves**, thousands of times, and count the wins. A strong position tends to survive equal incompetence on both sides.
  rollouts:
    text: Each random game is a **rollout**. It needs only the rules, since a finished game is easy to score. One rollout means almost nothing, but the **share** of wins is an estimate of a move's worth. Methods that use chance like this are named **Monte Carlo**, after the casino.
    figure:
      alt: From the current position, moves A and B each lead to six wandering random games. Two of A's end in wins, and four of B's.
      drawing:
        height: 204
        let: { wins: [0, 1, 0, 0, 1, 0, 1, 1, 0, 1, 0, 1], names: [A, B] }
        svg: |
          <path d="M80 52L160 16L240 52" color=muted fill=none sw=2.5/><box x=160 y=16 w=54 h=26 color=grey>Now</box>
          <repeat n=12>
            <curve x="80+floor(i/6)*160+((i%6)-2.5)*24*t+6*sin(t*(14+noise(i)*10)+i)*sin(pi*t)" y="56+t*98" color="{wins[i] == 1 ? 'teal' : 'muted'}" sw=1.3/>
            <circle cx={20+floor(i/6)*160+(i%6)*24} cy=162 r=11 fill="{wins[i] == 1 ? 'teal-mid' : 'grey-mid'}"/><text x={20+floor(i/6)*160+(i%6)*24} y=162 size=12 color=black bold>{wins[i] == 1 ? 'W' : 'L'}</text>
          </repeat>
          <repeat n=2><circle cx={80+i*160} cy=52 r=15 color=blue/><text x={80+i*160} y=52 bold>{names[i]}</text><text x={80+i*160} y=191 bold>{2+i*2} wins in 6</text></repeat>
  win-rates:
    sort: Order these moves by their estimated chance of winning.
    answer: [30 wins in 40 rollouts, 120 wins in 200 rollouts, 45 wins in 90 rollouts, 200 wins in 500 rollouts]
    ends: [Highest, Lowest]
    hint: The moves were tried different numbers of times.
    why: The rates are 75%, 60%, 50% and 40%. The move with most wins was merely the one tried most often.
  noise:
    text: Like an opinion poll, the estimate has a **margin of error**. The true rate is very likely to lie within about 100 ÷ √n percentage points of the measured one. Suppose that two moves have measured 45% and 55%. While their bands overlap widely, the difference could be luck.
    figure:
      alt: Two bands of uncertainty are centred on 45% and 55%. A slider adds rollouts, and the bands narrow.
      drawing:
        height: 126
        sliders:
          rolloutCount: { label: Rollouts per move, min: 25, max: 900, step: 25, value: 50 }
        let: { margin: 100/sqrt(rolloutCount), hues: [purple, teal] }
        readouts: { Margin: '± {fixed(margin, 1)} points' }
        svg: |
          <repeat n=5><path d="M{44+i*58} 8V100" color=line sw=1/><text x={44+i*58} y=114 color=muted>{30+i*10}%</text></repeat>
          <repeat n=2><rect x={131+i*58-margin*5.8} y={20+i*36} w={margin*11.6} h=32 rx=6 color={hues[i]}/><circle cx={131+i*58} cy={36+i*36} r=6 fill={hues[i]}/></repeat>
  separate:
    estimate: Two moves measure 45% and 55%, each with a margin of 100 ÷ √n points. At how many rollouts per move do their bands just stop overlapping?
    figure: noise
    answer: 400
    unit: rollouts
    tolerance: 0.1
    hint: Each band may stretch halfway across the gap.
    why: The margin must be 5 points, so √n = 20 and n = 400.
  halve-margin:
    gap: With 1,000 rollouts, the margin of error is about 3 points. Halving that margin takes ___ rollouts in all.
    answer: "4,000"
    wrong: ["1,500", "2,000", "10,000"]
    hint: The margin shrinks with the square root of the count.
    why: To double √n you must quadruple n. Precision is expensive, so it should not be wasted on moves that are clearly bad.
  trap:
    tap: After a certain move, your opponent has 20 replies. One wins for them at once, and the other 19 lose at once. What do purely random rollouts say about the move?
    answer: It wins about 95% of the time
    wrong:
      It always loses: That is true against a good opponent, but a random one seldom finds the winning reply.
      It wins about half the time: The replies are equally likely, and nearly all of them lose.
      It looks good at first, then sinks towards 0%: More rollouts only measure random play more precisely.
    hint: How often does a random player pick that one reply?
    why: The estimate is accurate for random play and badly wrong for real play. More samples remove noise, but cannot remove this bias.
  tree-search:
    text: "**Monte Carlo tree search** repairs this. It keeps win counts for the replies too, and for the replies to those. Each new rollout favours the moves that have done well **for whoever is choosing**. Once the deadly reply turns up, it is tried more and more, and the move's rating collapses."
    icon: deciduous-tree
  discovery:
    timeline: Order the way in which Monte Carlo tree search sees through a tempting move that has one deadly reply.
    answer:
      Early rollouts miss the reply and rate the move highly: Rollout 10
      The deadly reply is tried for the first time: Rollout 40
      That reply becomes the opponent's usual choice: Rollout 300
      The move's win rate falls below another move's: Rollout 900
    hint: A reply must be found before it can be favoured, and favoured before it can shift an average.
    why: Given enough rollouts, the estimates approach the minimax values, with most of the effort spent on lines that matter. The rollout numbers are only an example.
