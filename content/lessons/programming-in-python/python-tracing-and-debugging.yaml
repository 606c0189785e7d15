takeaway: To find a bug, choose a small input whose answer you know, follow the variables, and look for the first place where they differ from what you expected.
keywords: [Python, bug, debugging, error message, trace, traceback, test, fix code, crash]
steps:
  warm-antarctic:
    title: A warm day in Antarctica
    text: This function finds the highest temperature in a list. It has worked in Cairo for years. Then a station in Antarctica gives it `[-31, -24, -28]`, and it reports **0**. There is no error message. Staring at code seldom helps, but following its variables does.
    figure:
      alt: The function find_highest sets highest to 0 on line 2. Line 3 loops over the readings. Line 4 tests whether the reading is greater than highest, and line 5 stores it if so. Line 6 returns highest.
      code:
        language: python
        numbers: true
        source: |
          def find_highest(readings):
              highest = 0
              for reading in readings:
                  if reading > highest:
                      highest = reading
              return highest
  trace:
    text: Recording each variable after each pass is called **tracing**. Do it on paper, or add a temporary `print` inside the loop. Here `highest` ought to follow the warmest reading so far. It parts company with that expectation at the very first pass.
    figure:
      alt: Three thermometers read minus 31, minus 24 and minus 28. The expected values of highest are minus 31, minus 24 and minus 24. The actual value is 0 every time.
      drawing:
        height: 218
        let: { readings: [-31, -24, -28], expected: [-31, -24, -24] }
        svg: |
          <repeat n=3>
            <text x={120+i*74} y=12 color=muted>Pass {i+1}</text>
            <rect x={112+i*74} y=26 w=16 h=110 rx=8 fill=grey-soft/>
            <rect x={116+i*74} y={44-readings[i]*2.2} w=8 h={92+readings[i]*2.2} fill=blue-mid/>
            <circle cx={120+i*74} cy=138 r=12 fill=blue-mid/>
            <text x={147+i*74} y={44-readings[i]*2.2} color=blue bold>{readings[i]}</text>
            <text x={120+i*74} y=176 color=teal bold>{expected[i]}</text>
            <text x={120+i*74} y=202 color=red bold>0</text>
          </repeat>
          <path d="M96 44H306" color=red dashed sw=1.5/><text x=10 y=44 anchor=start mono color=red bold>highest</text>
          <text x=10 y=106 anchor=start mono color=blue bold>reading</text>
          <path d="M8 162H312M8 189H312" color=line sw=1/>
          <text x=10 y=176 anchor=start color=teal bold>Expected</text><text x=10 y=202 anchor=start color=red bold>Actual</text>
  real-fix:
    tap: This function wrongly returns 0 for `[-31, -24, -28]`. Which change makes it right for every non-empty list of numbers?
    figure: warm-antarctic
    answer: Start with `highest = readings[0]`
    wrong:
      Start with `highest = -40`: That cures this example, but the bug returns on a day when every reading is below −40.
      Change `>` to `<` on line 4: Then it would track the lowest reading and return −31.
      Change `>` to `>=` in the test on line 4: No reading here equals 0 either, so nothing would change.
    hint: The starting value competes with the real data. What could it safely be?
    why: Starting at 0 slips an invented reading into the contest. Starting with a real one means that the winner always comes from the list.
  revealing-input:
    gap: A faulty function looks for the lowest number in a list, but starts from `lowest = 0`. The test list ___ would expose the bug.
    answer: "[4, 9, 2]"
    wrong: ["[3, 0, 8]", "[-5, -1, -7]", "[6, -2, 5]"]
    hint: Find the list in which the invented starting value beats all the real ones.
    why: When every number is positive, nothing beats 0, so the function returns 0 instead of 2. The other three tests pass, bug and all.
  messages:
    text: A crash is the kinder sort of bug, because Python gives a line number and a reason. Read the message from the **bottom**, where the error is named. A `TypeError`, for example, means that an operation was given the wrong kind of value.
    icon: lady-beetle
  diagnose:
    match: 'Given `scores = [7, 9]` and `ages = {"Li": 15}`, match each slip to the error that it causes.'
    answer:
      "`scores[2]`": IndexError
      "`score[0]`": NameError
      '`ages["Lee"]`': KeyError
      '`"Age " + 15`': TypeError
    hint: Ask what Python fails to find, or cannot combine, in each case.
    why: The list ends at index 1. No variable is called `score`. The dictionary has no such key. And a string cannot be joined to a number.
  upstream:
    text: The line that crashes is only where the trouble was **noticed**. If `total / count` divides by zero, the division is probably innocent. Ask how `count` came to be zero, and trace backwards. Change one thing at a time, and rerun the failing example after each change.
  method:
    timeline: Put one careful bug hunt in order.
    answer:
      A user reports a wrong total: "09:00"
      You find a tiny input that also goes wrong: "09:10"
      You trace that input to the first wrong value: "09:20"
      You change the line that made that value: "09:25"
      You rerun the tiny input and older tests: "09:30"
    hint: Each move needs what the previous one produced.
    why: Reproduce, locate, fix, confirm. The older tests matter because a fix for one case can quietly break another. The times are only an example.
  skipped-item:
    estimate: A program should add up `masses = [5, 8, 2, 6]`, in kilograms. Starting from 0, it adds `masses[index]` for each `index` in `range(1, len(masses))`. What total does it really get?
    answer: 16
    unit: kg
    tolerance: 0
    hint: Write down the indexes that the range gives, then the item at each.
    why: The indexes are 1, 2 and 3, so the first item is skipped and the total is 8 + 2 + 6. This slip is so common that it has a name, the off-by-one error.
