takeaway: When a search cannot reach the end of a game, it scores positions by a rough rule, which is safest to apply when nothing dramatic is about to happen.
keywords: [evaluation function, heuristic, chess, piece values, horizon effect, who is winning, search depth, rule of thumb]
steps:
  glance:
    title: Judging an unfinished game
    icon: chess-pawn
    text: A chess program must stop searching long before checkmate. So it **estimates** who is ahead, using an **evaluation function**. The simplest counts a pawn as 1, a knight or bishop as 3, a rook as 5 and a queen as 9. It subtracts Black's total from White's.
  material:
    sort: Count a pawn as 1, a knight or bishop 3, a rook 5 and a queen 9. Order these endgames by their score for White, whose pieces come first.
    answer: [Rook against knight, Two rooks against queen, Bishop against three pawns, Rook against two bishops]
    ends: [Best for White, Worst for White]
    hint: Add up each side, then subtract.
    why: They score +2, +1, 0 and −1. These are rules of thumb, or heuristics, and a real position may defy them.
  features:
    text: Counting pieces is no use in noughts and crosses. A better **feature** is the number of winning lines that each player could still complete. Every line through your mark is one that your opponent has lost. Compare the three kinds of opening move.
    figure:
      alt: A noughts and crosses board with one cross. A slider puts it on an edge, in a corner or in the centre, and the winning lines through it are highlighted.
      drawing:
        height: 172
        sliders:
          square: { label: First move, stages: [Edge, Corner, Centre], value: 1 }
        let: { markX: 'square == 1 ? 106 : 160', markY: 'square == 2 ? 86 : 32' }
        readouts: { Lines denied to O: '{square + 2} of 8' }
        svg: |
          <path d="M133 6V166M187 6V166M80 59H240M80 113H240" color=muted sw=3/>
          <g stroke=teal-mid sw=12 opacity=0.4><path d="M90 {markY}H230M{markX} 16V156"/><path d="M92 18L228 154" if="square > 0"/><path d="M228 18L92 154" if="square > 1"/></g>
          <path d="M{markX-14} {markY-14}l28 28m0 -28l-28 28" color=blue sw=6/>
  open-lines:
    gap: X is in the centre and O is in a corner. Of the eight winning lines, the number that X could still complete minus the number that O could is ___.
    figure: features
    answer: 1
    accept: [one, "+1"]
    hint: Each player has lost every line that passes through the other's mark.
    why: The corner denies X three lines, leaving 5. The centre denies O four, leaving 4. The function favours the centre without being told to.
  weights:
    text: Real evaluations add up many features, such as material, freedom of movement and the king's safety, each multiplied by a **weight**. Minimax then treats these estimates as if they were final scores. The weights were once tuned by experts, and are now usually learnt from games.
    formula: E = w_1 f_1 + w_2 f_2 + \dots
    symbols: { f: "a feature, mine minus yours", w: its weight }
    spoken: E equals w one f one plus w two f two and so on
  sacrifice:
    estimate: A program values each pawn at 1 and each available move at 0.125. How many extra available moves would exactly make up for giving away two pawns?
    answer: 16
    unit: moves
    tolerance: 0
    hint: Find how many moves are worth one pawn.
    why: 2 ÷ 0.125 = 16. Weights are exchange rates, and raising this one would make the program readier to give up pawns for active play.
  horizon:
    text: An estimate taken in mid-fight can be absurd. Here White's queen captures a rook, and a search that stops there reports a gain of 5. One ply later, a pawn takes the queen. Misjudging what lies just beyond the search is called the **horizon effect**.
    figure:
      alt: White's score is 0 now, plus 5 after queen takes rook, and minus 4 after pawn takes queen. The search horizon falls just before the last of these.
      drawing:
        height: 190
        svg: |
          <rect x=210 y=22 w=106 h=164 rx=8 fill=grey-soft/><path d="M210 20V186" color=purple dashed/><text x=210 y=10 color=purple bold>The search stops here</text>
          <path d="M10 98H310" color=muted sw=1.5/><rect x=32 y=96 w=52 h=4 fill=grey-mid/><rect x=132 y=48 w=52 h=50 fill=teal-mid/><rect x=236 y=98 w=52 h=40 fill=red-mid/>
          <g bold size=16><text x=58 y=82>0</text><text x=158 y=36 color=teal>+5</text><text x=262 y=84 color=red>−4</text></g>
          <text x=58 y=164>Now</text><text x=158 y=164>Queen<br/>takes rook</text><text x=262 y=164>Pawn<br/>takes queen</text>
  quiet:
    tap: A chess program keeps misjudging captures made on the last ply of its search. Which change addresses the cause?
    answer: Follow each line until the captures die down
    wrong:
      Always search two plies deeper: That moves the horizon, and new captures will sit on the new one.
      Raise the value of the queen: The program never sees the queen being lost, so its value does not enter.
      Never capture on any move: It would then turn down pieces that really are free.
    hint: In what kind of position does counting pieces give a fair picture?
    why: The evaluation is trustworthy only in quiet positions. Chess programs extend the violent lines and stop early in the calm ones.
