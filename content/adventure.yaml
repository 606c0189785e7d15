commands:
  move: Walk one square forwards.
  turn_left: Turn left on the spot.
  turn_right: Turn right on the spot.
  fly: Fly over one square of water and land just behind it.
  pick_up: Pick up the key on this square.
  unlock: Use up one key to open the gate ahead.
  at_nest: True when your owl is in the nest.
  path_ahead: True when the square ahead is free to walk on.
  path_left: True when the square on your owl's left is free.
  path_right: True when the square on your owl's right is free.
  water_ahead: True when the square ahead is water.
  gate_ahead: True when a locked gate is ahead.
  on_key: True when there is a key on this square.
  read_sign: The number on this square, or 0 if there is none.
  position: Where your owl is, as a column and a row.
chapters:
  One step at a time:
    adventure-first-steps:
      title: First steps
      introduces: move
      explanation: >
        Your owl does exactly what your Python says, one line after another. `move()` walks one square in the direction of the arrow.
      task: Walk all the way to the nest.
      hint: Count the squares between your owl and the nest, including the nest itself. Each one needs its own line.
      grid: |
        ######
        #>..N#
        ######
      starter: |
        move()
      solution: |
        move()
        move()
        move()
    adventure-corner:
      title: Round the corner
      introduces: turn_left
      explanation: >
        `turn_left()` turns your owl on the spot. It doesn't go anywhere until the next `move()`.
      task: Follow the path round the bend.
      hint: Your owl already reaches the corner. Turn there, and then keep walking.
      grid: |
        ###N#
        ###.#
        #>..#
        #####
      starter: |
        move()
        move()
      solution: |
        move()
        move()
        turn_left()
        move()
        move()
    adventure-zigzag:
      title: Zigzag
      introduces: turn_right
      explanation: >
        `turn_right()` turns the other way. Order matters: the same lines in a different order lead somewhere else.
      task: Take both bends to reach the nest.
      hint: Write a few lines, run them, and see where the arrow points before you add more.
      grid: |
        #####
        #>.##
        ##.##
        ##.N#
      starter: |
        move()
      solution: |
        move()
        turn_right()
        move()
        move()
        turn_left()
        move()
    adventure-whose-left:
      title: Whose left?
      explanation: >
        A mistake in a program is called a **bug**. Watch the highlighted line as the code runs, and spot where the plan goes wrong.
      task: One line has a bug. Find it and fix it.
      hint: Left and right are your owl's, not yours. Imagine walking down the screen yourself.
      grid: |
        ###v#
        ###.#
        #N..#
        #####
      starter: |
        move()
        move()
        turn_left()
        move()
        move()
      solution: |
        move()
        move()
        turn_right()
        move()
        move()
    adventure-streams:
      title: Two streams
      introduces: fly
      explanation: >
        Owls don't like wet feet. From the bank, `fly()` crosses one square of water and lands on the square behind it.
      task: Cross both streams.
      hint: After the first flight, look at what is straight ahead before you take another step.
      grid: |
        ##~#~##
        >.~.~.N
        ##~#~##
      starter: |
        move()
        move()
      solution: |
        move()
        fly()
        fly()
        move()
    adventure-gate:
      title: The locked gate
      introduces: [pick_up, unlock]
      explanation: >
        Stand **on** a key to `pick_up()`. Stand **in front of** a gate to `unlock()` it.
      task: Collect the key and get through the gate.
      hint: Unlocking doesn't move your owl. The open gateway is still a square to walk across.
      grid: |
        #######
        #>k.GN#
        #######
      starter: |
        move()
        move()
        unlock()
      solution: |
        move()
        pick_up()
        move()
        unlock()
        move()
        move()
  Loops:
    adventure-long-path:
      title: The long path
      explanation: >
        `for step in range(3):` repeats the indented line below it three times. That is a **loop**.
      task: Reach the nest without adding a line.
      hint: Only the number needs to change. Count the squares.
      grid: |
        #########
        >.......N
        ###~~~###
      starter: |
        for step in range(3):
            move()
      solution: |
        for step in range(8):
            move()
    adventure-islands:
      title: Island hopping
      explanation: >
        A loop can repeat several lines. Everything indented beneath it belongs to it, and runs in order each time round.
      task: Find the pattern that repeats, and put all of it in the loop.
      hint: Each island takes one step to reach the bank, and then something else.
      grid: |
        ##~~~~~~~#
        >.~..~..~N
        ##~~~~~~~#
      starter: |
        for island in range(3):
            move()
      solution: |
        for island in range(3):
            move()
            fly()
    adventure-stairs:
      title: The staircase
      explanation: >
        A pattern only repeats neatly if your owl ends each round facing the way it started.
      task: Climb all four stairs with one loop.
      hint: One stair is across and then up. After going up, get ready to go across again.
      grid: |
        ####N
        ###..
        ##..#
        #..##
        >.###
      starter: |
        for stair in range(4):
            move()
            turn_left()
      solution: |
        for stair in range(4):
            move()
            turn_left()
            move()
            turn_right()
    adventure-lakeside:
      title: Along the lake
      explanation: >
        A line that isn't indented is outside the loop. It runs once, after the loop has finished.
      task: Turn only at the corner, then walk down the other shore.
      hint: Move the turn out of the first loop by removing its indent. The second shore can have a loop of its own.
      grid: |
        >......
        #~~~~#.
        #~~~~#.
        ##~~##.
        ######N
      starter: |
        for step in range(6):
            move()
            turn_right()
      solution: |
        for step in range(6):
            move()
        turn_right()
        for step in range(4):
            move()
    adventure-pond:
      title: Round the pond
      explanation: >
        Loops can go inside loops. The inner one runs all the way through on **every** round of the outer one.
      task: This code walks one side. Repeat it for all three.
      hint: Put a new loop above everything, and indent all three lines one level further.
      grid: |
        >....
        #~~~.
        #~~~.
        #~~~.
        N....
      starter: |
        for step in range(4):
            move()
        turn_right()
      solution: |
        for side in range(3):
            for step in range(4):
                move()
            turn_right()
    adventure-spiral:
      title: The snail shell
      explanation: >
        The name after `for` is a **variable** that counts the rounds. With `range(1, 6)` it is 1, then 2, and so on up to 5.
      task: Each side is one square longer than the last. Use the variable.
      hint: The inner loop always takes one step. What could stand in place of that number?
      grid: |
        .....N
        .#####
        .#>.##
        .##.##
        ....##
      starter: |
        for length in range(1, 6):
            for step in range(1):
                move()
            turn_right()
      solution: |
        for length in range(1, 6):
            for step in range(length):
                move()
            turn_right()
  Conditions:
    adventure-are-we-there:
      title: Are we there yet?
      introduces: at_nest
      explanation: >
        Your owl can sense things. `at_nest()` answers `True` or `False`. A `while` loop repeats as long as its test is true, and `not` flips the answer.
      task: Keep flying until you're home, without counting.
      hint: The loop never starts, because its test is false at the beginning. You want the opposite test.
      grid: |
        #~~~~~~~#
        >~.~.~.~N
        #~~~~~~~#
      starter: |
        while at_nest():
            fly()
      solution: |
        while not at_nest():
            fly()
    adventure-look-ahead:
      title: Look ahead
      introduces: path_ahead
      explanation: >
        `path_ahead()` is true while the next square is free. A loop that tests it walks a path of any length, and stops safely at the end.
      task: Walk both stretches without using a number.
      hint: When the first loop stops, your owl is at the corner. Turn, and use the same idea again.
      grid: |
        ####~~#N
        #####~#.
        #######.
        >.......
      starter: |
        while path_ahead():
            move()
      solution: |
        while path_ahead():
            move()
        turn_left()
        while path_ahead():
            move()
    adventure-marsh:
      title: The marsh
      introduces: water_ahead
      explanation: >
        `if water_ahead():` runs its indented lines only when there is water. An `else:` below it says what to do when there isn't.
      task: The puddles follow no pattern. Decide at every step.
      hint: Inside the loop, choose between flying and walking. Each choice is indented twice.
      grid: |
        ##~##~#~##
        >.~..~.~.N
        #~~##~~~##
      starter: |
        while not at_nest():
            move()
      solution: |
        while not at_nest():
            if water_ahead():
                fly()
            else:
                move()
    adventure-gatekeeper:
      title: Gate after gate
      introduces: [on_key, gate_ahead]
      explanation: >
        Two separate `if` lines are both checked, so both can happen on the same square. Try `on_key()` and `gate_ahead()`.
      task: Pick up every key and open every gate on the way.
      hint: Add a second question after the first one, and ask it before your owl steps forwards.
      grid: |
        ##########
        >k.GkkG.GN
        ##########
      starter: |
        while not at_nest():
            if on_key():
                pick_up()
            move()
      solution: |
        while not at_nest():
            if on_key():
                pick_up()
            if gate_ahead():
                unlock()
            move()
    adventure-coil:
      title: Into the thicket
      explanation: >
        One simple rule, repeated, can replace a long list of directions. Look at what all the corners here have in common.
      task: Find one rule that leads to the middle.
      hint: Walk when you can. When you can't, there is only one way that this path ever bends.
      grid: |
        >......
        ######.
        .....#.
        .###N#.
        .#####.
        .......
      starter: |
        while not at_nest():
            move()
      solution: |
        while not at_nest():
            if path_ahead():
                move()
            else:
                turn_right()
    adventure-winding:
      title: The winding way
      introduces: [path_left, path_right]
      explanation: >
        `elif` adds another test between `if` and `else`. `path_left()` and `path_right()` look sideways without turning.
      task: This path bends both ways. Stop your owl from turning back.
      hint: When the way ahead is blocked, check one side before settling for the other.
      grid: |
        >..#...#
        ##.#.#.#
        #..#.#..
        #.##.##.
        #....##N
      starter: |
        while not at_nest():
            if path_ahead():
                move()
            else:
                turn_right()
      solution: |
        while not at_nest():
            if path_ahead():
                move()
            elif path_left():
                turn_left()
            else:
                turn_right()
  Functions:
    adventure-about-turn:
      title: A new command
      explanation: >
        `def` teaches your owl a new command, called a **function**. Its indented lines run whenever you use its name. `pass` means "do nothing".
      task: Replace `pass`, so that `turn_around()` works.
      hint: How many quarter turns make a half turn?
      grid: |
        ########
        #NG.>.k#
        ########
      starter: |
        def turn_around():
            pass

        move()
        move()
        pick_up()
        turn_around()
        while not at_nest():
            if gate_ahead():
                unlock()
            move()
      solution: |
        def turn_around():
            turn_left()
            turn_left()

        move()
        move()
        pick_up()
        turn_around()
        while not at_nest():
            if gate_ahead():
                unlock()
            move()
    adventure-detours:
      title: Three detours
      explanation: >
        A function lets you solve a small problem once and then forget the details. The main program stays short enough to read like a plan.
      task: Finish `go_round()`. It should end just behind the tree, facing the way it started.
      hint: Your owl has stepped up beside the tree. It still has to go along two squares, come back down and straighten up.
      grid: |
        ...#...#...
        >#...#...#N
        ~~~~~~~~~~~
      starter: |
        def go_round():
            turn_left()
            move()

        for tree in range(3):
            go_round()
            while path_ahead():
                move()
      solution: |
        def go_round():
            turn_left()
            move()
            turn_right()
            move()
            move()
            turn_right()
            move()
            turn_left()

        for tree in range(3):
            go_round()
            while path_ahead():
                move()
    adventure-how-far:
      title: Say how far
      explanation: >
        A **parameter** makes a function flexible. When you call `walk(5)`, the name `steps` stands for 5 inside the function.
      task: Make `walk` use its parameter, then finish the route.
      hint: The function needs a loop that repeats as often as it was told. There are five stretches in all.
      grid: |
        >.....#
        #####.#
        ##....#
        ##.####
        ##....N
      starter: |
        def walk(steps):
            move()

        walk(5)
        turn_right()
        walk(2)
      solution: |
        def walk(steps):
            for step in range(steps):
                move()

        walk(5)
        turn_right()
        walk(2)
        turn_right()
        walk(3)
        turn_left()
        walk(2)
        turn_left()
        walk(4)
    adventure-signposts:
      title: Follow the signs
      introduces: read_sign
      explanation: >
        `read_sign()` **returns** the number that your owl is standing on. You can hand that answer straight to another function.
      task: Each sign says how far to walk before turning right. Follow them.
      hint: The 5 is only right for the first sign. Let your owl read the distance for itself.
      grid: |
        >5....4.
        #~~~~#.#
        #~~N~#.#
        #~~.~#.#
        ...2..3.
      starter: |
        def walk(steps):
            for step in range(steps):
                move()

        move()
        while not at_nest():
            walk(5)
            turn_right()
      solution: |
        def walk(steps):
            for step in range(steps):
                move()

        move()
        while not at_nest():
            walk(read_sign())
            turn_right()
    adventure-errands:
      title: Running errands
      explanation: >
        Functions can call other functions. A tidy one leaves your owl where it began and facing the same way, so that the caller can carry on.
      task: Write `fetch_key()`, which gets the key on your owl's left and comes back.
      hint: Go in, take the key, turn around and come out. Your owl is then facing down, so it needs one last turn.
      grid: |
        #k##k##k##
        >.G..G..GN
        ##########
      starter: |
        def turn_around():
            turn_left()
            turn_left()

        def fetch_key():
            pass

        while not at_nest():
            if gate_ahead():
                fetch_key()
                unlock()
            move()
      solution: |
        def turn_around():
            turn_left()
            turn_left()

        def fetch_key():
            turn_left()
            move()
            pick_up()
            turn_around()
            move()
            turn_left()

        while not at_nest():
            if gate_ahead():
                fetch_key()
                unlock()
            move()
    adventure-new-sense:
      title: A new sense
      explanation: >
        Your own functions can answer questions too, with `return`. Joining two tests with `or` gives `True` when either one is true.
      task: Water is no dead end for an owl. Improve `can_go()`.
      hint: There are two kinds of square that your owl can get past. The function only asks about one.
      grid: |
        >.~..#
        ####~#
        #N##.#
        #~##.#
        #..~.#
      starter: |
        def can_go():
            return path_ahead()

        while not at_nest():
            if not can_go():
                turn_right()
            elif water_ahead():
                fly()
            else:
                move()
      solution: |
        def can_go():
            return path_ahead() or water_ahead()

        while not at_nest():
            if not can_go():
                turn_right()
            elif water_ahead():
                fly()
            else:
                move()
  Mazes:
    adventure-right-wing:
      title: A wing on the wall
      explanation: >
        Keep your right wing on the hedge and you'll get out of every dead end. Go right if you can, otherwise straight on, otherwise turn left.
      task: Turn that rule into code.
      hint: Add a first branch for an opening on the right. It has to turn and then step into the opening.
      grid: |
        >..#...
        .#.#.#.
        .#...#.
        .###.#.
        ...#.#N
      starter: |
        while not at_nest():
            if path_ahead():
                move()
            else:
                turn_left()
      solution: |
        while not at_nest():
            if path_right():
                turn_right()
                move()
            elif path_ahead():
                move()
            else:
                turn_left()
    adventure-dizzy:
      title: The dizzy owl
      explanation: >
        The left wing works just as well as the right. But this version has a bug that sends your owl up and down for ever.
      task: Watch what happens at the first junction, and fix it.
      hint: After turning towards an opening, your owl looks left again and sees the way it came. Don't give it the chance.
      grid: |
        v#.....#N
        .#.###.#.
        ...#...#.
        .###.###.
        ...#.....
      starter: |
        while not at_nest():
            if path_left():
                turn_left()
            elif path_ahead():
                move()
            else:
                turn_right()
      solution: |
        while not at_nest():
            if path_left():
                turn_left()
                move()
            elif path_ahead():
                move()
            else:
                turn_right()
    adventure-flooded:
      title: The flooded maze
      explanation: >
        Your owl can only sense water straight ahead. So here is the wall rule in a new form: turn right, then keep turning left until there is a way on.
      task: Teach this version to cross water.
      hint: Two places need to know about water. One is the test that ends the turning, and the other is the step that follows.
      grid: |
        >.~...#N
        .####.#.
        ~#..#~#~
        .#.##.#.
        ...#....
      starter: |
        def can_go():
            return path_ahead()

        while not at_nest():
            turn_right()
            while not can_go():
                turn_left()
            move()
      solution: |
        def can_go():
            return path_ahead() or water_ahead()

        while not at_nest():
            turn_right()
            while not can_go():
                turn_left()
            if water_ahead():
                fly()
            else:
                move()
    adventure-key-ring:
      title: Count your keys
      explanation: >
        No command tells you how many keys you hold, so keep count in a variable. `keys += 1` adds one, and `and` requires two tests to be true.
      task: Treat a gate as a wall until you have a key for it.
      hint: Change the count whenever a key is picked up or used, and check it before unlocking.
      grid: |
        >....#k
        .###.#.
        G#k....
        .######
        ..G...N
      starter: |
        keys = 0
        while not at_nest():
            if on_key():
                pick_up()
            turn_right()
            while not path_ahead():
                if gate_ahead():
                    unlock()
                else:
                    turn_left()
            move()
      solution: |
        keys = 0
        while not at_nest():
            if on_key():
                pick_up()
                keys += 1
            turn_right()
            while not path_ahead():
                if gate_ahead() and keys > 0:
                    unlock()
                    keys -= 1
                else:
                    turn_left()
            move()
    adventure-circles:
      title: Going in circles
      introduces: position
      explanation: >
        The hedge round this nest isn't joined to the outer wall, so the wall rule goes round for ever. A **set** can remember each `position()`, and notice when one comes up again.
      task: The code stops after one lap. From there, follow the other wall.
      hint: Write a mirror image of the function, with left and right swapped, and repeat it until your owl is home.
      grid: |
        >......
        .#####.
        .#N..#.
        .###.#.
        .......
      starter: |
        def follow_right():
            turn_right()
            while not path_ahead():
                turn_left()
            move()

        seen = set()
        while position() not in seen:
            seen.add(position())
            follow_right()
      solution: |
        def follow_right():
            turn_right()
            while not path_ahead():
                turn_left()
            move()

        def follow_left():
            turn_left()
            while not path_ahead():
                turn_right()
            move()

        seen = set()
        while position() not in seen:
            seen.add(position())
            follow_right()
        while not at_nest():
            follow_left()
    adventure-any-maze:
      title: Any maze at all
      explanation: >
        Try each direction. If the square is new, explore from there in the same way, then step back. A function that calls itself is **recursive**, and this way of exploring is called depth-first search.
      task: Your owl only peeks at its neighbours. Make it explore every new square.
      hint: Between stepping forwards and stepping back, ask whether this square has been seen. If it hasn't, you already have a function for the job.
      grid: |
        >........
        .###.###.
        .#.....#.
        .#.###.#.
        .#.#N..#.
        .#.#####.
        .........
      starter: |
        seen = set()

        def step_back():
            turn_left()
            turn_left()
            move()
            turn_left()
            turn_left()

        def explore():
            seen.add(position())
            for side in range(4):
                if path_ahead():
                    move()
                    step_back()
                turn_right()

        explore()
      solution: |
        seen = set()

        def step_back():
            turn_left()
            turn_left()
            move()
            turn_left()
            turn_left()

        def explore():
            seen.add(position())
            for side in range(4):
                if path_ahead():
                    move()
                    if position() not in seen:
                        explore()
                    step_back()
                turn_right()

        explore()
