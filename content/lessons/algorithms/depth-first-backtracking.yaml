takeaway: Depth-first search follows one path as far as it can, and at a dead end undoes only its most recent choice.
keywords: [depth-first search, DFS, backtracking, maze, sudoku, queens puzzle, dead end, pruning]
steps:
  thread:
    title: A ball of thread
    text: Inside a maze you cannot spread out in rings. Instead, unwind a thread and keep taking unexplored passages. At a dead end, wind it back to the **nearest** junction with an untried way. This is **depth-first search**. The mouse here prefers right, then down, then left, then up.
    figure:
      alt: A mouse crosses a hedge maze in 15 moves, entering and leaving two dead ends that are each two squares long. A thread marks its current route, and dots mark abandoned squares.
      drawing:
        height: 216
        sliders:
          moveCount: { label: Moves, min: 0, max: 15, step: 1, value: 3 }
        let:
          columns: [0,1,2,2,2,1,1,1,2,3,4,4,4,3,3,4]
          rows: [0,0,0,1,0,0,1,2,2,2,2,1,2,2,3,3]
          undoneAt: [99,5,4,0,0,99,99,99,99,13,12,0,0,99,99]
        svg: |
          <rect x=30 y=3 w=260 h=210 rx=10 fill=green-mid/>
          <path d="M24 33H160V83M110 33V133H260V83M260 33H210V183H296M110 83H60V183H160" fill=none stroke=card sw=36/>
          <icon name=cheese-wedge x=300 y=183 size=28/>
          <path d="M16 33H60" color=red sw=3/>
          <repeat n=15>
            <path d="M{60+columns[i]*50} {33+rows[i]*50}L{60+columns[i+1]*50} {33+rows[i+1]*50}" color=red sw=3 if="i < moveCount and moveCount < undoneAt[i]"/>
            <circle cx={60+columns[i+1]*50} cy={33+rows[i+1]*50} r=5 fill=grey-mid if="undoneAt[i] > 0 and moveCount >= undoneAt[i]"/>
          </repeat>
          <icon name=mouse-face x={60+columns[moveCount]*50} y={33+rows[moveCount]*50} size=30/>
  thread-left:
    estimate: The mouse reaches the last square after 15 moves, having gone into two dead ends of two squares each. How many moves long is the route that its thread marks?
    figure: thread
    answer: 7
    unit: moves
    tolerance: 0
    hint: Each step into a dead end is paid for twice.
    why: The dead ends cost four moves in and four out, and 15 − 8 = 7. Winding back erases them, so the thread is always a clean route from the start.
  not-shortest:
    tap: A maze has a short route and a long route to its exit. Which does depth-first search find first?
    answer: Whichever it enters first
    wrong:
      Always the short one: That is the promise of breadth-first search, which tries nearer squares first.
      Always the long one: It has no preference for length. It simply persists with its current path.
      Neither, as they form a loop: Marking visited squares stops it from circling.
    hint: Does it ever compare two routes?
    why: It abandons a path only when stuck. So it will find an exit if there is one, but with no promise that the route is short.
  queens:
    text: Any puzzle made of choices is a maze. Try placing four queens so that none shares a row, column or diagonal. Go row by row, taking the leftmost safe square. After two queens, all of row 3 is attacked. So undo the **latest** choice and try its next option. This is **backtracking**.
    figure:
      alt: A four by four board with columns A to D. Queens stand at A in row 1 and C in row 2. All four squares of row 3 are crossed out.
      drawing:
        height: 204
        let: { letters: [A, B, C, D] }
        svg: |
          <repeat n=16><rect x={84+(i%4)*44} y={24+floor(i/4)*44} w=44 h=44 fill="{(i+floor(i/4))%2 == 0 ? '#F0DDB8' : '#C39A6B'}"/></repeat>
          <repeat n=4><text x={106+i*44} y=12 bold>{letters[i]}</text><text x=54 y={46+i*44}>Row {i+1}</text><path d="M{97+i*44} 125l18 18m0 -18l-18 18" stroke=#B3261E sw=4/></repeat>
          <path d="M106 46V120M106 46L182 122M194 90V120M194 90L162 122M194 90L226 122" stroke=#B3261E sw=1.2 dashed/>
          <repeat n=2><g transform="translate({106+i*88} {46+i*44})" fill=black><path d="M-11 10L-15 -8L-6 1L0 -12L6 1L15 -8L11 10ZM-12 12h24v4h-24Z"/><circle cx=-15 cy=-9 r=2.6/><circle cx=0 cy=-13 r=2.6/><circle cx=15 cy=-9 r=2.6/></g></repeat>
  next-steps:
    sort: A backtracking search for four non-attacking queens is stuck in row 3 of this board. Order what it does next.
    figure: queens
    answer: [Move the row 2 queen to D, Put a queen on B in row 3, Find no safe square in row 4, Move the row 1 queen to B]
    ends: [First, Last]
    hint: An early choice is changed only when every later option has failed.
    why: Row 2 still has an untried square, which opens B in row 3. That fails in row 4, and rows 3 and 2 have nothing left. Only then does the first queen move.
  pruning:
    text: The power lies in failing **early**. Two queens that attack each other will still do so however the other rows are filled. Rejecting that start throws away every board that begins with it, without building any of them. This is called **pruning**.
    icon: scissors
  boards-skipped:
    gap: A 6 × 6 board gets one queen in each row, on any of six squares. Rejecting one clashing placement of the first two queens rules out ___ complete boards.
    answer: 1296
    accept: ["1,296"]
    hint: In how many ways could the remaining rows have been filled?
    why: Four rows remain, with six choices each, so one check disposes of 6⁴ = 1,296 boards. The earlier the clash is seen, the more it saves.
  sudoku:
    text: A simple sudoku solver works in just this way. It pencils a legal digit into an empty square and carries on. When some square has no legal digit, it rubs out its latest guess. Written recursively, it needs no thread, because the call stack remembers the way back.
    icon: pencil
