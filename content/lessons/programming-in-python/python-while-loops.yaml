takeaway: A while loop repeats as long as its condition is true at the start of a pass, so something inside it must move towards making that condition false.
keywords: [Python, while loop, repeat until, infinite loop, condition, frozen program, bouncing ball, Collatz]
steps:
  bounces:
    title: How many bounces?
    text: A ball dropped from 160 cm rebounds to half its height each time. How many bounces until it rises no more than 15 cm? You cannot loop a set number of times, because that number is the question. A **while loop** repeats for as long as a condition holds.
    figure:
      alt: Height starts at 160 and bounce count at 0. While height is greater than 15, height is halved and the count rises by one. Then the count is printed.
      code:
        language: python
        mark: 3
        source: |
          height = 160
          bounce_count = 0
          while height > 15:
              height = height * 0.5
              bounce_count = bounce_count + 1
          print(bounce_count)
  ball:
    text: Python tests the condition **before each pass**. The heights 160, 80, 40 and 20 all pass, and 10 fails, so the loop runs four times. Try a bouncier ball. The same few lines then make more passes.
    figure:
      alt: A ball dropped from 160 cm makes smaller and smaller arcs until one stays under a line at 15 cm. A slider sets the share of height kept at each bounce, and a read-out counts the passes.
      drawing:
        height: 196
        sliders:
          percent: { label: Height kept, min: 30, max: 80, step: 5, value: 50, unit: '%' }
        let: { ratio: percent/100, passCount: ceil(ln(15/160)/ln(ratio)), arcWidth: 'min(54, 226/passCount)' }
        readouts: { Passes: '{passCount}', Final height: '{fixed(160*ratio^passCount, 1)} cm' }
        svg: |
          <rect x=4 y=180 w=312 h=10 rx=5 fill=grey-soft/>
          <path d="M8 165H268" color=red dashed sw=1.5/><text x=294 y=165 color=red bold>15 cm</text>
          <path d="M18 20Q29 20 38 180" color=blue/>
          <icon name=basketball x=18 y=18 size=24/><text x=64 y=16 bold>160 cm</text>
          <repeat n=11><path d="M{38+i*arcWidth} 180q{arcWidth/2} {-320*ratio^(i+1)} {arcWidth} 0" color="{i == passCount-1 ? 'green' : 'blue'}" if="i < passCount"/></repeat>
  seven-passes:
    estimate: A loop shrinks `height` from 160 while `height > 15`. What share of its height must the ball keep on each bounce for the loop to make exactly 7 passes?
    figure: ball
    answer: 70
    unit: "%"
    tolerance: 0.04
    hint: Slide until there are seven arcs.
    why: Keeping 70% gives 112, 78, 55, 38, 27, 19 and 13 cm. The seventh value is the first to fail the test.
  overshoot:
    gap: A program sets `cells = 3`. Then, `while cells < 20:`, it runs `cells = cells * 2`. When the loop ends, `cells` is ___.
    answer: 24
    hint: The test happens before the doubling, and a pass that has begun is always finished.
    why: The values are 3, 6, 12 and 24. Since 12 passes the test, it is doubled once more. A loop ends on the first value that fails.
  never-ends:
    title: Jumping over the exit
    text: Set `fuel = 7`, and subtract 2 `while fuel != 0:`. The fuel goes 7, 5, 3, 1, −1 and never lands on zero. This is an **infinite loop**, one reason that apps freeze. The condition `fuel > 0` is safer, because it cannot be jumped over.
    figure:
      alt: On a number line, jumps of minus 2 go from 7 to 5, 3, 1, minus 1 and minus 3, passing over the exit at 0.
      numberline:
        min: -4
        max: 8
        step: 1
        points: [[7, start, blue], [0, exit, red]]
        jumps: [[7, 5], [5, 3], [3, 1], [1, -1], [-1, -3]]
  pass-counts:
    match: In each loop, `count` starts at 0 and rises by 3 on every pass. Match the condition to the number of passes.
    answer:
      "`while count < 10:`": Four
      "`while count != 9:`": Three
      "`while count > 10:`": Zero
      "`while count != 10:`": It never stops
    hint: The values tested are 0, 3, 6, 9, 12 and so on. Find the first that fails.
    why: The first loop stops at 12 and the second at 9. The third fails its very first test. The fourth waits for a 10 that never comes.
  stuck-password:
    tap: A program asks for a password once. Then, `while guess != password:`, it prints "Try again". After one wrong guess the message pours out for ever. What is the fix?
    answer: Ask for a new guess inside the loop
    wrong:
      Ask again after the loop: Lines after the loop are never reached while it is stuck.
      Change `!=` to `==`: Then a correct guess would loop for ever and a wrong one would get in.
      Remove the message: The loop would be silent, but just as endless.
    hint: What could make the condition give a different result next time?
    why: Nothing in the loop changes either variable, so the condition stays true. Each pass must have a chance of bringing the end closer.
  collatz:
    title: A loop that nobody understands
    text: Take a positive whole number. While it is not 1, halve it if it is even, and otherwise triple it and add 1. From 6 you get 3, 10, 5, 16, 8, 4, 2, 1. Does this loop stop for every starting number?
    reveal: "**Nobody knows.** This is the Collatz problem, still unsolved."
