takeaway: When each player has a move that is best whatever the other does, both can choose rationally and still end up worse off than if they had cooperated.
keywords: [prisoner's dilemma, game theory, dominant strategy, payoff matrix, cooperation, cartel, arms race, betrayal]
steps:
  offer:
    title: Two cells, one offer
    text: You and an accomplice are questioned separately. If both stay silent, each gets 1 year. If just one confesses, that one goes free and the other gets 10. If both confess, each gets 6. You care only about your own sentence. What should you do?
    icon: police-officer
  matrix:
    text: You cannot know the other's choice, so take each possibility in turn and compare your two options. A move that is best in every case is a **dominant strategy**. Here you do not need to predict your partner at all.
    figure:
      alt: A grid of sentences. If your partner is silent, you get 1 year for silence or none for confessing. If your partner confesses, you get 10 years for silence or 6 for confessing.
      caption: Years in prison. Yours are at the lower left of each cell.
      drawing:
        height: 200
        sliders:
          partner: { label: Suppose your partner, stages: [Stays silent, Confesses], value: 0 }
        let: { yourYears: [1, 10, 0, 6], partnerYears: [1, 0, 10, 6], moves: [Silent, Confess] }
        readouts: { You compare: '{yourYears[partner]} with {yourYears[partner + 2]}' }
        svg: |
          <text x=204 y=11 bold color=orange>Partner</text><text x=14 y=120 rotate=-90 bold color=blue>You</text>
          <repeat n=2><text x={148+i*112} y=31 color=orange>{moves[i]}</text><text x=58 y={80+i*78} color=blue>{moves[i]}</text></repeat>
          <repeat n=4><g transform="translate({95+(i%2)*112} {44+floor(i/2)*78})" opacity="{i%2 == partner ? 1 : 0.4}"><path d="M0 0L106 72H0Z" fill=blue-soft/><path d="M0 0H106V72Z" fill=orange-soft/><rect w=106 h=72 stroke=muted sw=1 fill=none/><text x=30 y=48 size=20 bold color=blue>{yourYears[i]}</text><text x=78 y=24 size=20 color=orange>{partnerYears[i]}</text></g></repeat>
  promise:
    tap: Your partner has sworn to stay silent, and you are certain that she will. If you care only about your own sentence, what is your best move?
    figure: matrix
    answer: Confess
    wrong:
      Stay silent: That gets you 1 year, when you could have had none.
      Toss a coin: Mixing in a worse option can only lengthen your expected sentence.
    hint: Look only at the column in which she is silent.
    why: Even perfect trust does not help. She reasons in the same way, so you both get 6 years when you could both have had 1. That is the prisoner's dilemma.
  airlines:
    text: The story hardly matters. Any game with this ranking is a prisoner's dilemma. Cheating alone is best, then cooperating together, then cheating together, and being cheated is worst. Here two airlines choose their fares. Each cell gives the row player's profit first.
    figure:
      alt: If both airlines charge high fares, each earns 50. If both charge low fares, each earns 30. If only one charges low, it earns 70 and the other 10.
      table: |
        _ | Rival high | Rival low
        You high | 50, 50 | 10, 70
        You low | 70, 10 | 30, 30
  doping:
    sort: Two equal cyclists may take a drug that harms their health. A lone doper is sure to win. Each cares about health, but more about the chance of winning. Order the outcomes for one rider.
    answer: [Only my rival dopes, We both dope, Neither of us dopes, Only I dope]
    ends: [Worst for me, Best for me]
    hint: When both do the same, the race is even.
    why: If both dope, the race is as even as before and both are harmed. Yet doping is each rider's best reply to anything.
  fine:
    estimate: The two airlines want a contract that fines whoever charges a low fare. Above what size of fine does a high fare become each one's best move?
    figure: airlines
    answer: 20
    unit: units of profit
    tolerance: 0.06
    hint: How much does undercutting gain, in each column?
    why: Undercutting gains 20 whatever the rival does, so a larger fine removes the temptation. Passengers benefit from this dilemma, which is why such contracts are illegal.
  one-sided:
    text: Often only one player has a dominant strategy. The other can then count on it, and choose the best reply. In this game, a big firm and a small one each decide whether to pay for research that both could use.
    figure:
      alt: Profits are given for Big and then Small. Both research gives 5 and 1. Only Big gives 4 and 4. Only Small gives 9 and minus 1. Neither gives 0 and 0.
      caption: Big's profit is listed first.
      table: |
        _ | Small pays | Small waits
        Big pays | 5, 1 | 4, 4
        Big waits | 9, −1 | 0, 0
  solve:
    gap: If both firms are rational and know it, the research will be paid for by ___.
    figure: one-sided
    answer: Big alone
    wrong: ["Small alone", "both firms", "neither firm"]
    hint: Start with the player whose best move never changes.
    why: Small does better by waiting in both rows, since 4 beats 1 and 0 beats −1. Knowing that, Big chooses between 4 and 0, and pays.
  escapes:
    text: Real people cooperate in such games quite often, because guilt, loyalty and reputation are part of their payoffs. That points to the general cure. Cleverer play cannot escape a true dilemma, so you have to change the game.
