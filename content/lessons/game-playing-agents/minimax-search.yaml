takeaway: Minimax values each move by the opponent's strongest reply, working up from the ends of the tree, and picks the move whose worst outcome is best.
keywords: [minimax, game AI, best reply, strategy, worst case, zero-sum, chess engine, look ahead]
steps:
  bags:
    title: You pick the bag, I pick the coin
    icon: money-bag
    text: Bag A holds coins worth 1 and 50. Bag B holds 5 and 10. Bag C holds 2 and 20. You choose a bag, and then I choose which of its coins to give you. I hate losing money. Which bag do you take?
    reveal: "**Bag B.** You will never see the 50."
  back-up:
    text: You reasoned from the end backwards. I am the **minimiser**, so each bag is worth its smallest coin. You are the **maximiser**, so you take the largest of those. Passing values up a tree in this way is **minimax**. It suits any game in which your gain is my loss.
    figure:
      alt: A tree with three bags, holding 1 and 50, 5 and 10, and 2 and 20. The minimiser's choices give the bags values 1, 5 and 2. The maximiser takes the 5.
      drawing:
        height: 186
        sliders:
          stage: { label: Work upwards, stages: [Outcomes, Minimise, Maximise], value: 1 }
        let: { coins: [1, 50, 5, 10, 2, 20] }
        svg: |
          <path d="M78 92L174 30L270 92M174 30V92" color=muted fill=none sw=1.5/><repeat n=3><path d="M{54+i*96} 162l24 -70l24 70" color=muted fill=none sw=1.5/></repeat>
          <text x=6 y=28 anchor=start color=blue bold>Max</text><text x=6 y=92 anchor=start color=orange bold>Min</text>
          <path d="M174 30V92" stroke=blue-mid sw=5 if="stage > 1"/>
          <repeat n=3><path d="M{54+i*96} 162l24 -70" stroke=orange-mid sw=5 if="stage > 0"/><path d="M{54+i*96} 78h48l-24 40Z" color=orange/><text x={78+i*96} y=91 bold>{stage > 0 ? coins[i*2] : '?'}</text></repeat>
          <path d="M150 44h48l-24 -40Z" color=blue/><text x=174 y=31 bold>{stage > 1 ? 5 : '?'}</text>
          <repeat n=6><circle cx={54+i*48} cy=162 r=17 fill=yellow-mid/><text x={54+i*48} y=162 color=black bold>{coins[i]}</text></repeat>
  rank-moves:
    sort: After each of your four possible moves, your opponent picks one of the scores shown. You want a high score. Order the moves by minimax value.
    answer: ["4, 5, 4", "9, 3, 8", "7, 7, 0", "99, −2, 60"]
    ends: [Best, Worst]
    hint: Only one number in each group will ever happen.
    why: They are worth 4, 3, 0 and −2. Averages are irrelevant, because your opponent chooses instead of rolling dice.
  deeper:
    text: For a longer game, keep alternating. On your turns take the largest value below, and on your opponent's take the smallest. The number that reaches the top is the result if **both** play perfectly.
    formula: V = \max_{\text{your move}} \; \min_{\text{reply}} \; \max_{\text{your move}} \text{score}
    spoken: V is the maximum over your moves of the minimum over replies of the maximum over your next moves of the score
  three-plies:
    estimate: What is the minimax value at the top of this tree?
    figure:
      alt: A maximiser chooses left or right, a minimiser chooses next, and the maximiser chooses last. The final pairs on the left are 3, 9 and 4, 1. On the right they are 6, 2 and 5, 8.
      drawing:
        height: 184
        let: { scores: [3, 9, 4, 1, 6, 2, 5, 8], players: [Max, Min, Max], hues: [blue, orange, blue] }
        svg: |
          <repeat n=3 as=ply><text x=4 y={22+ply*48} anchor=start color={hues[ply]} bold>{players[ply]}</text><repeat n={2^ply}><g transform="translate({44+(i+0.5)*272/2^ply} {22+ply*48})"><path d="M{-68/2^ply} 48L0 0L{68/2^ply} 48" color=muted fill=none sw=1.5/><path d="{ply == 1 ? 'M-15 -10h30l-15 25Z' : 'M-15 10h30l-15 -25Z'}" color={hues[ply]}/></g></repeat></repeat>
          <repeat n=8><box x={61+i*34} y=166 w=28 h=28 color=grey bold>{scores[i]}</box></repeat>
    answer: 6
    unit: points
    tolerance: 0
    hint: Start with the bottom row of triangles, and go up one row at a time.
    why: The bottom choices give 9, 4, 6 and 8. The minimiser holds the left side to 4 and the right to 6. So you go right.
  blunder:
    tap: Minimax has searched a whole game, and values your position at 3. You keep following its advice, but your opponent plays carelessly. What will you score?
    answer: At least 3
    wrong:
      Exactly 3, whatever happens: That is the result against perfect play. Mistakes can hand you more.
      At most 3: Your opponent was already assumed to be holding you as low as possible.
      Possibly less than 3, as the plan is upset: Every reply was examined, including the careless ones.
    hint: The value assumed the reply that is worst for you. What are the other replies like?
    why: The value is a guarantee. Any departure from your opponent's best line leads to a position that is as good for you or better.
  stones:
    text: Return to the game of taking one or two stones, where taking the last one wins. Facing 1 or 2, you win at once. Facing 3, both moves hand your rival a win. So a position is **won** if some move leaves a lost one, and **lost** if none does.
    icon: rock
  eight-stones:
    gap: Players take one or two stones in turn, and taking the last wins. Whoever faces 3 loses to best play. Facing 8, you should leave ___ stones.
    answer: 6
    accept: [six]
    hint: Work upwards, marking each pile as won or lost for the player who faces it.
    why: Piles of 4 and 5 are won, by leaving 3. So 6 is lost, since it must become 4 or 5. Minimax uncovers a rule, which is to leave a multiple of three.
