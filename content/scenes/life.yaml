- name: Glider gun
  note: Bill Gosper's gun of 1970 fires a glider every 30 generations. Draw something in their way.
  grid: |
    ........................x...........
    ......................x.x...........
    ............xx......xx............xx
    ...........x...x....xx............xx
    xx........x.....x...xx..............
    xx........x...x.xx....x.x...........
    ..........x.....x.......x...........
    ...........x...x....................
    ............xx......................
- name: Glider
  note: Five cells that rebuild themselves one square along the diagonal every four generations.
  grid: |
    .x.
    ..x
    xxx
- name: Spaceship
  note: The lightweight spaceship travels sideways, two squares in every four generations.
  grid: |
    .x..x
    x....
    x...x
    xxxx.
- name: Pulsar
  note: Forty-eight cells that return to the same shape every three generations.
  grid: |
    ..xxx...xxx..
    .............
    x....x.x....x
    x....x.x....x
    x....x.x....x
    ..xxx...xxx..
    .............
    ..xxx...xxx..
    x....x.x....x
    x....x.x....x
    x....x.x....x
    .............
    ..xxx...xxx..
- name: Pentadecathlon
  note: An oscillator with a long routine that repeats every 15 generations.
  grid: |
    ..x....x..
    xx.xxxx.xx
    ..x....x..
- name: Still lifes
  note: Block, beehive, loaf and boat never change. Add one cell and see what happens.
  grid: |
    xx....xx.....xx....xx.
    xx...x..x...x..x...x.x
    ......xx.....x.x....x.
    ..............x.......
- name: R-pentomino
  note: On an endless grid these five cells take 1,103 generations to settle down.
  grid: |
    .xx
    xx.
    .x.
- name: Acorn
  note: Seven cells that grow into a forest of hundreds.
  grid: |
    .x.....
    ...x...
    xx..xxx
- name: Diehard
  note: It struggles on for 130 generations, then vanishes without a trace.
  grid: |
    ......x.
    xx......
    .x...xxx
