takeaway: A game tree lists every way that play could go, and its size is multiplied by the number of choices at each turn.
keywords: [game tree, branching factor, chess computer, looking ahead, ply, exponential, Go, noughts and crosses]
steps:
  stones:
    title: A whole game on one page
    text: Four stones lie on a table. You and a rival take turns removing one or two, and whoever takes the last stone wins. This **game tree** shows every possible future. Each circle is a position, labelled with the stones left, and each line is a move.
    figure:
      alt: From 4 stones you can leave 3 or 2. From 3, the next player can leave 2 or 1. From 2, they can leave 1 or 0. From 1, they must leave 0.
      caption: Your moves are blue, and your rival's are orange.
      drawing:
        height: 212
        let:
          stoneCounts: [4, 3, 2, 2, 1, 1, 0, 1, 0, 0, 0, 0]
          xs: [176, 106, 250, 62, 154, 216, 288, 30, 96, 154, 216, 30]
          depths: [0, 1, 1, 2, 2, 2, 2, 3, 3, 3, 3, 4]
          parents: [0, 0, 0, 1, 1, 2, 2, 3, 3, 4, 5, 7]
        svg: |
          <repeat n=11><path d="M{xs[i+1]} {18+depths[i+1]*44}L{xs[parents[i+1]]} {depths[i+1]*44-26}" stroke="{depths[i+1]%2 == 1 ? 'blue-mid' : 'orange-mid'}" sw=4/></repeat>
          <repeat n=12><circle cx={xs[i]} cy={18+depths[i]*44} r=14 color="{stoneCounts[i] == 0 ? 'green' : 'grey'}"/><text x={xs[i]} y={18+depths[i]*44} bold>{stoneCounts[i]}</text></repeat>
  your-wins:
    gap: You move first, and whoever takes the last stone wins. Of the five complete games in this tree, you win ___.
    figure: stones
    answer: 3
    accept: [three]
    hint: Each path from the top to a 0 is one game. Look at who made its last move.
    why: You win the games that last exactly three moves. Whether you can force one of those is a separate question, since your rival also chooses.
  explosion:
    text: One player's turn is a **ply**, and the number of choices per turn is the **branching factor**. Every position sprouts that many more, so each ply **multiplies** the count. This tree looks only three plies ahead. Add just a few choices per turn.
    formula: \text{lines of play} = b^{\,d}
    symbols: { b: branching factor, d: depth in plies }
    spoken: the number of lines of play is b to the power d
    figure:
      alt: A tree spreads outwards from a central position through three rings. A slider sets the number of branches at each position, from 1 to 5.
      drawing:
        height: 232
        sliders:
          branchCount: { label: Branching factor, min: 1, max: 5, step: 1, value: 3 }
        readouts: { Positions in the outer ring: '{branchCount^3}' }
        svg: |
          <repeat n=3><circle cx=160 cy=116 r={37*(i+1)} fill=none stroke=line sw=1/></repeat>
          <repeat n=3 as=ply><repeat n={5^(ply+1)}><path d="M{160+37*ply*sind(360*(floor(i/branchCount)+0.5)/branchCount^ply)} {116+37*ply*cosd(360*(floor(i/branchCount)+0.5)/branchCount^ply)}L{160+37*(ply+1)*sind(360*(i+0.5)/branchCount^(ply+1))} {116+37*(ply+1)*cosd(360*(i+0.5)/branchCount^(ply+1))}" color="{ply == 1 ? 'orange' : 'blue'}" sw={3.4-ply} if="i < branchCount^(ply+1)"/></repeat></repeat>
          <circle cx=160 cy=116 r=6 fill=ink/>
  double-choices:
    tap: A program looks three plies ahead. If the branching factor rises from 2 to 4, what happens to the number of lines of play?
    figure: explosion
    answer: It grows eightfold
    wrong:
      It doubles: It doubles at each ply, and there are three plies.
      It grows fourfold: That would be true at a depth of two.
      It grows sixfold: The three doublings multiply instead of adding.
    hint: Compare the outer rings for the two settings.
    why: The count goes from 2³ = 8 to 4³ = 64.
  wide-or-deep:
    sort: Order these searches by their number of lines of play.
    answer: ["20 choices, 2 plies", "10 choices, 3 plies", "5 choices, 5 plies", "2 choices, 20 plies"]
    ends: [Fewest, Most]
    hint: Raise the choices to the power of the plies.
    why: They give 400, 1,000, 3,125 and 1,048,576. Depth is the exponent, so it soon outweighs width.
  real-games:
    text: Noughts and crosses has 255,168 possible games, which a phone can list in moments. Chess offers about 35 choices a turn for about 80 plies, giving over 10¹²⁰ games. The observable universe has only about 10⁸⁰ atoms. In Go, the branching factor is around 250.
    icon: chess-pawn
  faster-chip:
    estimate: A chess program examines every line 6 plies deep, with about 32 choices per ply. On a computer 1,000 times as fast, how deep can it go in the same time?
    answer: 8
    unit: plies
    tolerance: 0.03
    hint: How much more work does one extra ply take? And two?
    why: 32 × 32 is about 1,000, so a thousandfold speed-up buys one more move for each player. Good programs must choose what not to look at.
  choose:
    text: So a machine that plays faces two questions. Given a tree, how should it choose a move when its opponent chooses every other one? And what should it do when the tree is too big to finish?
    icon: thinking-face
