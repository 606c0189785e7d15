takeaway: A recursive function solves a problem by calling itself on a smaller one, until it reaches a base case that it can answer directly.
keywords: [recursion, base case, call stack, factorial, Tower of Hanoi, stack overflow, function calls itself]
steps:
  queue:
    title: Where am I in this queue?
    icon: person-standing
    text: You cannot see the front. So you ask the person ahead for their position, planning to add one. They do not know either, and do exactly what you did. Why does this ever produce an answer?
    reveal: The question reaches someone who **need not ask**. They say "first", and the answers ripple back.
  factorial:
    text: That is **recursion**. It needs a **base case**, answered directly, and a step that moves towards it. The factorial 4! means 4 × 3 × 2 × 1, which is just 4 × 3!. So the function can hand most of its job to itself.
    figure:
      alt: The function compute_factorial takes n. If n equals 1 it returns 1. Otherwise it returns n times compute_factorial of n minus 1.
      code:
        language: python
        mark: [2-3 @green]
        source: |
          def compute_factorial(n):
              if n == 1:  # Base case
                  return 1
              return n * compute_factorial(n - 1)
  never-arrives:
    tap: Someone calls this function with n = 0. What happens?
    figure: factorial
    answer: It calls itself until Python gives up
    wrong:
      It returns 0: Multiplying by 0 has to wait for the inner call, which never returns.
      It returns 1: The base case tests for exactly 1, and n starts below that.
      It stops when n reaches −1: Nothing in the code treats negative numbers specially.
    hint: Write down the values of n in the next few calls.
    why: The calls go 0, −1, −2 and so on, away from the base case. Python stops after about 1,000 nested calls with a `RecursionError`.
  stack:
    text: Each call has its **own** n, and waits for the call that it made. The waiting calls pile up on the **call stack**. On the way in, nothing is multiplied. All the arithmetic happens on the way back, and the first call to begin is the last to finish.
    figure:
      alt: Calls for 4, 3, 2 and 1 pile up, each waiting for the one above. The top call returns 1, and the others then finish in turn with 2, 6 and 24.
      drawing:
        height: 176
        sliders:
          tick: { label: Step, min: 1, max: 7, step: 1, value: 3 }
        let: { topIndex: 3 - abs(tick - 4), results: [24, 6, 2, 1, 1] }
        svg: |
          <rect x=20 y=162 w=280 h=7 rx=3 fill=grey-mid/>
          <repeat n=4><g if="i <= topIndex">
            <rect x=36 y={124-i*39} w=248 h=35 rx=7 color="{tick >= 4 and i == topIndex ? 'green' : 'blue'}"/>
            <text x=50 y={141-i*39} anchor=start bold>n = {4-i}</text>
            <text x=270 y={141-i*39} anchor=end if="tick < 4 or i < topIndex">waiting: {4-i} × ?</text>
            <text x=270 y={141-i*39} anchor=end bold if="tick > 4 and i == topIndex">returns {4-i} × {results[i+1]} = {results[i]}</text>
          </g></repeat>
          <text x=270 y=24 anchor=end bold if="tick == 4">base case: returns 1</text>
  print-order:
    timeline: "`visit_floor(n)` does nothing if n is 0. Otherwise it prints \"In n\", calls `visit_floor(n - 1)`, and then prints \"Out n\". Order the output of `visit_floor(2)`."
    answer: { In 2: Outer call starts, In 1: Inner call starts, Out 1: Inner call ends, Out 2: Outer call ends }
    hint: A call cannot reach its last line until its inner call has completely finished.
    why: The whole of the call for 1 happens in the middle of the call for 2, like one pair of brackets inside another.
  hanoi:
    title: Trust the smaller call
    text: In the Tower of Hanoi, you move a tower one disc at a time, never putting a larger disc on a smaller. It looks tangled until you **assume that you can already move a smaller tower**. Move that aside, move the biggest disc, and move the smaller tower back on top.
    figure:
      alt: Four discs start on the left peg. The top three move to the middle peg, the biggest moves to the right peg, and the three move on top of it.
      drawing:
        height: 128
        sliders:
          stage: { label: Stage, stages: [Start, Move 3 aside, Move the biggest, Move 3 back], value: 1 }
        let: { smallX: [58, 160, 160, 262], largeX: [58, 58, 262, 262] }
        svg: |
          <repeat n=3><rect x={54+i*102} y=14 w=8 h=98 rx=4 fill=brown-mid/></repeat><rect x=4 y=108 w=312 h=12 rx=5 fill=brown-mid/>
          <rect x={largeX[stage]-47} y=90 w=94 h=17 rx=8 fill=orange-mid/>
          <repeat n=3><rect x={smallX[stage]-37+i*10} y="{(stage == 0 or stage == 3 ? 72 : 90)-i*18}" w={74-i*20} h=17 rx=8 fill=blue-mid/></repeat>
  five-discs:
    estimate: A Hanoi tower is moved by shifting all but its biggest disc aside, moving that disc, and shifting the rest back on top. Three discs take 7 moves. How many do five take?
    figure: hanoi
    answer: 31
    unit: moves
    tolerance: 0
    hint: Work out four discs first.
    why: Four discs take 7 + 1 + 7 = 15, so five take 15 + 1 + 15 = 31. A function that calls itself twice can double its work at each level.
  mystery-sum:
    gap: "`add_down(n)` returns 0 if n is 0 or less. Otherwise it returns `n + add_down(n - 2)`. So `add_down(7)` is ___."
    answer: 16
    hint: Follow the calls down to the base case, then add on the way back.
    why: It is 7 + 5 + 3 + 1 + 0. The calls jump from 1 to −1, so a base case that tested for exactly 0 would have been missed.
