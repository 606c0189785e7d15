takeaway: Breadth-first search explores a network in rings of increasing distance, so the first route that it finds to anything has the fewest links.
keywords: [breadth-first search, BFS, graph, queue, shortest path, degrees of separation, network, friends]
steps:
  introductions:
    title: How many handshakes away?
    text: Ana wants an introduction to Gus, through as few people as possible. Draw people as **nodes** and friendships as **edges**, and you have a **graph**. She should try all her own friends, then all their friends, and so on outwards. That is **breadth-first search**.
    figure:
      alt: Ana knows Bo and Cy. Bo knows Dev and Eli. Cy knows Eli and Fay. Eli knows Gus. A slider gives each person a turn, and shows who is waiting in the queue.
      caption: Green has had its turn. Orange is waiting.
      drawing:
        height: 228
        sliders:
          turnCount: { label: Turns taken, min: 0, max: 7, step: 1, value: 2 }
        let: { names: [Ana, Bo, Cy, Dev, Eli, Fay, Gus], xs: [40, 120, 120, 200, 200, 200, 280], ys: [100, 70, 130, 48, 100, 152, 100], foundCounts: [1, 3, 5, 6, 6, 7, 7, 7] }
        svg: |
          <repeat n=4><rect x={6+i*80} y=2 w=68 h=178 rx=12 fill=surface/><text x={40+i*80} y=15 color=muted size=12>{i} away</text></repeat>
          <path d="M200 48L120 70L40 100L120 130L200 152M120 70L200 100L120 130M200 100H280" color=muted fill=none/>
          <text x=8 y=206 anchor=start bold>Queue</text>
          <repeat n=7>
            <circle cx={xs[i]} cy={ys[i]} r=20 color="{i < turnCount ? 'green' : i < foundCounts[turnCount] ? 'orange' : 'grey'}"/><text x={xs[i]} y={ys[i]}>{names[i]}</text>
            <box x={88+(i-turnCount)*54} y=206 w=50 h=30 color=orange if="i >= turnCount and i < foundCounts[turnCount]">{names[i]}</box>
          </repeat>
  queue:
    text: A **queue** keeps the order. Take the node at the front, and add its **unseen** neighbours to the back. Newcomers wait behind everyone found earlier, so one ring is finished before the next begins. If a shorter route to a node existed, an earlier ring would have found it.
  visit-order:
    sort: A breadth-first search starts at station S, and adds neighbours to its queue alphabetically. Order these stations by when they are found.
    figure:
      alt: S links to D and F. D links to S and E. F links to S, A and E. E links to D, F and C. A links to F and B. C links to E and B.
      drawing:
        height: 140
        let: { names: [S, D, F, E, A, C, B], xs: [28, 100, 100, 190, 190, 284, 284], ys: [70, 26, 114, 26, 114, 26, 114] }
        svg: |
          <path d="M28 70L100 26H284V114H100ZM100 114L190 26" fill=none stroke=teal-mid sw=5/>
          <repeat n=7><circle cx={xs[i]} cy={ys[i]} r=16 color="{i == 0 ? 'orange' : 'teal'}"/><text x={xs[i]} y={ys[i]} bold>{names[i]}</text></repeat>
    answer: [D, F, E, A, C, B]
    ends: [First, Last]
    hint: Write the queue down. Whoever was found first gets the next turn.
    why: S finds D and F. D finds E, and F then finds A. Since E is ahead of A in the queue, its neighbour C is found before B.
  no-marks:
    tap: A breadth-first search of two-way friendships forgets to record whom it has seen. It seeks someone who is not connected at all. What happens?
    answer: It never finishes
    wrong:
      It ends with "not found": That needs the queue to empty, but friends keep adding each other back.
      It reports a route that does not exist: It still follows only real edges.
      It stops after the first ring: Nothing tells it to stop while people are waiting.
    hint: Ana adds Bo to the queue. Whom does Bo add?
    why: Bo adds Ana, who adds Bo again. Marking nodes as seen means that each joins the queue once, so the work is proportional to the nodes plus the edges.
  ripple:
    text: A floor plan is a graph too. Each square is a node, joined to the squares beside, above and below it. The search spreads like spilt water, flowing round the wall, and labels each square with its true walking distance from the robot.
    figure:
      alt: A grid 7 wide and 5 high. A robot is in row 2, column 2, and a battery in row 2, column 6. A wall fills the top four squares of column 4. A slider spreads numbered rings from the robot.
      drawing:
        height: 208
        sliders:
          ringCount: { label: Rings, min: 0, max: 12, step: 1, value: 4 }
        let: { distances: [2,1,2,-1,10,11,12, 1,0,1,-1,9,10,11, 2,1,2,-1,8,9,10, 3,2,3,-1,7,8,9, 4,3,4,5,6,7,8] }
        svg: |
          <repeat n=35>
            <rect x={21+(i%7)*40} y={5+floor(i/7)*40} w=38 h=38 rx=5 fill="{distances[i] < 0 ? 'brown-mid' : distances[i] == ringCount ? 'orange-soft' : distances[i] < ringCount ? 'blue-soft' : 'surface'}"/>
            <text x={40+(i%7)*40} y={24+floor(i/7)*40} if="distances[i] > 0 and distances[i] <= ringCount and i != 12">{distances[i]}</text>
          </repeat>
          <icon name=robot x=80 y=64 size=30/><icon name=battery x=240 y=64 size=30/>
  to-battery:
    estimate: The robot moves one square up, down, left or right at a time. How long is its shortest route to the battery?
    figure: ripple
    answer: 10
    unit: moves
    tolerance: 0
    hint: Add rings until one of them covers the battery.
    why: It goes three down, four across and three up. To recover the route, start at the battery and keep stepping to a square with a smaller number.
  puzzles:
    text: The graph need not be drawn, or even stored. In a puzzle, each **position** is a node and each **legal move** is an edge. Breadth-first search generates the positions one move away, then two, and so finds a solution with the fewest moves.
    icon: puzzle-piece
  number-puzzle:
    gap: Start at 1. Each move either adds 1 or doubles the number. The fewest moves that reach 10 is ___.
    answer: 4
    accept: [four]
    hint: List every new number that you can reach in one move, then in two, and so on.
    why: The rings are {2}, then {3, 4}, then {5, 6, 8}, and doubling 5 gives 10. Doubling all the way to 8 looks quicker, but takes five moves in all.
