takeaway: Once one reply shows a move to be worse than an option that you already have, its other replies can be skipped without changing the decision.
keywords: [alpha-beta pruning, minimax, cut-off, move ordering, chess engine, search, refutation]
steps:
  enough:
    title: One bad reply is enough
    icon: scissors
    text: You have found a chess move that keeps the game level. You start examining another, and see that it allows instant checkmate. Your opponent would have 30 other possible replies. How many of those do you need to study?
    reveal: "**None.** However pleasant they are, your opponent need not play them."
  cut:
    text: Move A guarantees you 5. Now examine move B, where your opponent will pick the **smallest** score. If the first reply scores 3, then B is worth 3 *or less*, and cannot beat A. Skipping the rest is **alpha-beta pruning**. Change that first reply, and see when you must keep looking.
    figure:
      alt: Move A has replies scoring 7, 5 and 8. A slider sets the first reply to move B. B's other two replies are either cut off or uncovered.
      drawing:
        height: 186
        sliders:
          firstReply: { label: First reply to B, min: 0, max: 9, step: 1, value: 3 }
        let: { scores: [7, 5, 8], hiddenScores: [9, 7] }
        readouts: { Replies examined: '{firstReply > 5 ? 6 : 4} of 6' }
        svg: |
          <path d="M32 162L80 92L160 30L240 92L192 162M80 162V92L128 162" color=muted fill=none sw=1.5/><text x=108 y=52 bold>A</text><text x=212 y=52 bold>B</text>
          <repeat n=3><box x={32+i*48} y=164 w=34 h=32 color=grey bold>{scores[i]}</box></repeat>
          <path d="M52 78h56l-28 42Z" color=orange/><text x=80 y=91 bold>5</text><path d="M136 44h48l-24 -40Z" color=blue/>
          <g opacity="{firstReply > 5 ? 1 : 0.35}"><path d="M240 162V92L288 162" color=muted fill=none sw=1.5/><repeat n=2><box x={240+i*48} y=164 w=34 h=32 color=grey bold>{firstReply > 5 ? hiddenScores[i] : '?'}</box></repeat></g>
          <g if="firstReply < 6"><path d="M228 134H284" color=red dashed/><icon name=scissors x=298 y=130 size=24 rotate=90/></g>
          <path d="M212 78h56l-28 42Z" color=orange/><text x=240 y=91 bold>{firstReply > 5 ? '' : '≤ '}{min(firstReply, 7)}</text><box x=192 y=164 w=34 h=32 color=purple bold>{firstReply}</box><text x=160 y=31 bold>{clamp(firstReply, 5, 7)}</text>
  must-look:
    gap: Move A guarantees 5, and scores are whole numbers. The smallest first reply to move B that forces you to examine more of B's replies is ___.
    figure: cut
    answer: 6
    accept: [six]
    hint: You keep looking only while B might still be strictly better.
    why: After a 5, B can at best tie, so it can be dropped. After anything higher, B might be the better move, depending on the other replies.
  alpha:
    text: The best score that you can already guarantee is called **alpha**. It rises whenever you find a better move, making later moves easier to dismiss. Your opponent keeps a matching limit, **beta**, for dismissing their own options deeper in the tree.
  count-skips:
    estimate: Your four moves have replies scoring (4, 6, 5), (2, 9, 8), (7, 8, 9) and (9, 6, 1). Your opponent minimises. Reading from left to right, how many replies does alpha-beta skip?
    answer: 3
    unit: replies
    tolerance: 0
    hint: Keep track of your best guarantee, and abandon a move as soon as one reply fails to beat it.
    why: The first move sets alpha to 4. The 2 dismisses the second, saving two. The third raises alpha to 7, so the 6 dismisses the fourth, saving one more.
  same-answer:
    tap: Compared with full minimax to the same depth, how good is the move that alpha-beta chooses?
    answer: Exactly as good
    wrong:
      Slightly worse, as it may skip a brilliant line: A skipped line lies behind a reply that your opponent could use to avoid it.
      Better, as it ignores the bad moves: Minimax rejects those moves too. It just takes longer to do so.
      As good only against a perfect opponent: Both methods assume best replies and compute the same value.
    hint: Could any number in a skipped branch change the value at the top?
    why: It skips only what provably cannot matter. The saving in time costs no accuracy at all.
  ordering:
    text: The saving depends on **order**. Look at the best moves first, and each rival is dismissed by a single reply. With perfect ordering, the positions examined fall to roughly the **square root** of the full count. The same effort then reaches almost twice as deep.
    formula: b^{\,d} \;\longrightarrow\; \text{roughly } b^{\,d/2}
    symbols: { b: branching factor, d: depth }
    spoken: b to the d falls to roughly b to the d over two
    figure:
      alt: Two grids of six moves by six replies. In the worst order, all 36 cells are examined. In the best order, only the first row and first column are, making 11.
      caption: Each row is one of your moves, and each cell a reply.
      drawing:
        height: 164
        svg: |
          <text x=78 y=12 bold>Worst order: 36</text><text x=242 y=12 bold>Best order: 11</text>
          <repeat n=36><rect x={13+(i%6)*22} y={28+floor(i/6)*22} w=20 h=20 rx=4 fill=orange-mid/><rect x={177+(i%6)*22} y={28+floor(i/6)*22} w=20 h=20 rx=4 fill="{i < 6 or i%6 == 0 ? 'teal-mid' : 'grey-soft'}"/></repeat>
  orders:
    sort: Each bracket holds the replies to one of your moves, read from left to right, and your opponent minimises. Order these arrangements by how many replies alpha-beta examines.
    answer: ["(6, 8) (4, 7) (2, 9)", "(6, 8) (4, 7) (9, 2)", "(2, 9) (4, 7) (6, 8)"]
    ends: [Fewest, Most]
    hint: A cut needs a good guarantee already in hand, and the damaging reply to come first.
    why: They examine 4, 5 and 6 replies for the very same game. Programs often run a quick shallow search just to guess a good order.
  verdicts:
    match: You can already guarantee 10. Another move has three replies, and your opponent minimises. Match what you have seen of them to what you should do.
    answer:
      14, with two unseen: Keep examining it
      14 and 8, with one unseen: Abandon it
      14, 12 and 15: Make it your new best move
    hint: Unseen replies can only lower a move's value.
    why: One low reply condemns a move, but every reply must be checked before it can be trusted. The last case raises alpha to 12.
