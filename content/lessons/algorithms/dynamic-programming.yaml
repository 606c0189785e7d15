takeaway: When a problem breaks into smaller ones that keep recurring, solve each once and store its answer, and exponential work can shrink to a short table.
keywords: [dynamic programming, memoisation, subproblem, Fibonacci, staircase, coin change, cache, table]
steps:
  stairs:
    title: One stair or two
    icon: ladder
    text: You climb a staircase taking one or two stairs at a time. In how many ways can you reach stair n? Think about your **last** stride. It came from one stair below or from two below, so add the ways of reaching those.
    formula:
      - W(n) = W(n-1) + W(n-2)
      - W(1) = 1 \qquad W(2) = 2
    symbols: { W(n): ways to reach stair n }
    spoken: W of n equals W of n minus one plus W of n minus two, with W of one equal to one and W of two equal to two
  seven-stairs:
    gap: Taking one or two stairs at a time, there are 3 ways to reach stair 3 and 5 ways to reach stair 4. There are ___ ways to reach stair 7.
    answer: 21
    hint: Work upwards. Each count comes from the two before it.
    why: Stair 5 has 3 + 5 = 8 ways, stair 6 has 5 + 8 = 13, and stair 7 has 8 + 13 = 21.
  waste:
    text: You probably worked upwards and reused your answers. A plain recursive function does not. For stair 6, it solves stair 4 twice and stair 3 three times. For stair 50 it makes about **25 billion** calls, although there are only 50 different questions.
    figure:
      alt: The tree of calls for stair 6 has 15 nodes. Stair 5 appears once, stair 4 twice, stair 3 three times, stair 2 five times and stair 1 three times.
      caption: Each circle is one call. Equal colours repeat the same work.
      drawing:
        height: 200
        let:
          stairs: [6, 5, 4, 4, 3, 3, 2, 3, 2, 2, 1, 2, 1, 2, 1]
          xs: [184, 112, 262, 70, 156, 232, 294, 44, 96, 136, 176, 212, 252, 22, 66]
          depths: [0, 1, 1, 2, 2, 2, 2, 3, 3, 3, 3, 3, 3, 4, 4]
          parents: [0, 0, 0, 1, 1, 2, 2, 3, 3, 4, 4, 5, 5, 7, 7]
          hues: [grey, grey, teal, orange, purple, blue, green]
        svg: |
          <repeat n=14><path d="M{xs[i+1]} {20+depths[i+1]*40}L{xs[parents[i+1]]} {depths[i+1]*40-20}" color=muted sw=1.5/></repeat>
          <repeat n=15><circle cx={xs[i]} cy={20+depths[i]*40} r=14 fill={hues[stairs[i]]}-mid/><text x={xs[i]} y={20+depths[i]*40} color=black bold>{stairs[i]}</text></repeat>
  table:
    text: Storing each answer for reuse is **dynamic programming**. It also solves the coin problem that defeated greed. With coins of 1, 3 and 4, the last coin must be one of those three. So look 1, 3 and 4 cells back, take the smallest count, and add one.
    figure:
      alt: A table of the fewest coins for each amount, filled from left to right. Arrows lead to the current cell from the cells 1, 3 and 4 places earlier. Amounts 0 to 6 need 0, 1, 2, 1, 1, 2 and 2 coins.
      drawing:
        height: 152
        sliders:
          amount: { label: Amount, min: 1, max: 10, step: 1, value: 6 }
        let: { counts: [0, 1, 2, 1, 1, 2, 2, 2, 2, 3, 3], coins: [1, 3, 4], bestCoins: [0, 1, 1, 3, 4, 4, 3, 4, 4, 4, 4] }
        readouts: { Fewest coins: '{counts[amount - bestCoins[amount]]} + 1 = {counts[amount]}' }
        svg: |
          <repeat n=11><text x={20+i*28} y=118 color=muted>{i}</text></repeat><text x=160 y=140 color=muted>Amount to pay</text>
          <repeat n=11><rect x={7+i*28} y=70 w=26 h=36 rx=5 fill="{i == amount ? 'orange-soft' : i == amount - bestCoins[amount] ? 'green-soft' : i < amount ? 'blue-soft' : 'surface'}"/><text x={20+i*28} y=88 size=16 bold if="i <= amount">{counts[i]}</text></repeat>
          <repeat n=3><arrow d="M{20+(amount-coins[i])*28} 68C{20+(amount-coins[i])*28} {52-coins[i]*14} {12+amount*28+i*8} {52-coins[i]*14} {12+amount*28+i*8} 68" color="{coins[i] == bestCoins[amount] ? 'green' : 'muted'}" sw=1.6 if="coins[i] <= amount"/></repeat>
  eleven:
    estimate: Coins are worth 1, 3 and 4. Fill this table up to 10, and then work out the next cell. What is the fewest coins that make 11?
    figure: table
    answer: 3
    unit: coins
    tolerance: 0
    hint: Which earlier amounts are exactly one coin away from 11?
    why: Amounts 10, 8 and 7 need 3, 2 and 2 coins. The best of those plus one is 3, as in 4 + 4 + 3. Each cell takes three look-ups, however large the amount.
  city-blocks:
    match: You walk a street grid, only east or north. The routes to a corner equal those to the corner west of it plus those to the corner south of it. Match each destination to its number of routes.
    answer:
      4 east, 0 north: "1"
      2 east, 1 north: "3"
      3 east, 1 north: "4"
      2 east, 2 north: "6"
    hint: Sketch the grid. Every corner due east or due north of the start has a single route.
    why: The bottom row is 1, 1, 1, 1, 1. The next is 1, 2, 3, 4, and the one above is 1, 3, 6. Each entry reuses two stored answers.
  when-useful:
    tap: Storing answers hugely speeds up a recursive count of the ways to climb stairs one or two at a time, yet does almost nothing for merge sort. Why?
    answer: Merge sort never meets the same piece twice
    wrong:
      Merge sort does not use recursion: It does, calling itself on each half.
      A sorted list cannot be stored for later use: It can be stored. It would just never be asked for again.
      Merge sort has no base case: A list of one item is its base case.
    hint: Picture each tree of calls. Where are the repeats?
    why: Its two halves are separate jobs. Dynamic programming pays only when subproblems overlap, so that a stored answer is needed again.
  uses:
    text: The craft lies in asking, "What could the last step have been?" For turning one word into another, it is an insertion, a deletion or a substitution. The resulting table lets a spelling checker rank its suggestions, and lets biologists line up two strands of DNA.
    icon: dna
