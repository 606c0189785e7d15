takeaway: An if, elif and else chain runs only the first branch whose condition is true, so the order of the tests matters.
keywords: [Python, if, else, elif, condition, decision, boolean, indentation, comparison]
steps:
  battery:
    title: How does a phone decide?
    text: Your phone warns you only when its battery is low. Somewhere inside is a **condition**, a question whose value is `True` or `False`. The indented lines under `if` run only when the answer is `True`. The first unindented line runs either way.
    figure:
      alt: If battery is less than 20, two indented lines print Battery low and Dimming screen. An unindented line then prints Ready.
      code:
        language: python
        mark: 2-3
        source: |
          if battery < 20:
              print("Battery low")
              print("Dimming screen")
          print("Ready")
  exactly-twenty:
    tap: The variable `battery` is exactly 20. What does this program print?
    figure: battery
    answer: Only "Ready"
    wrong:
      All three messages: 20 is not less than 20. Including it would take `<=`.
      Nothing at all: The last line is not indented, so it does not depend on the condition.
      The last two messages: Both indented lines belong to the `if`, so they are skipped together.
    hint: Decide whether the condition holds, then look at the indentation.
    why: "`20 < 20` is false, so Python jumps over the whole indented block and carries on below it."
  comparisons:
    text: Since `=` already means "assign", asking whether two things are equal takes `==`. "Not equal" is `!=`, and `>=` means "at least". You can also join conditions. With `and`, both must hold. With `or`, one is enough.
  who-passes:
    match: Match each condition to the only one of these ages that makes it true.
    answer:
      "`age > 12 and age < 18`": "15"
      "`age < 12 or age > 65`": "70"
      "`age + 6 == 18`": "12"
      "`age >= 18 and age != 70`": "18"
    hint: Try each age in each condition, and take care at the boundaries.
    why: Neither 12 nor 18 lies strictly between 12 and 18. The age 70 passes the `or` through its second half, but fails `age != 70`.
  sorter:
    text: For more than two outcomes, add `elif` ("else if") and a final `else`. The chain works like a fruit grader. An orange rolls along and drops through the **first** gap that it fits. It would fit the later gaps too, but it never reaches them.
    figure:
      alt: An orange rolls down a rail with a 60 mm gap and then an 80 mm gap, above crates marked small, medium and large. A slider sets its width, and it lands in one crate.
      drawing:
        height: 196
        sliders:
          size: { label: Size, min: 40, max: 95, step: 5, value: 50, unit: mm }
        let: { crateIndex: 'size < 60 ? 0 : size < 80 ? 1 : 2', names: [small, medium, large], fruitX: 62 + crateIndex*102, radius: size/4 }
        svg: |
          <g mono size=12><text x=62 y=22><b>if</b><br/>size &lt; 60</text><text x=164 y=22><b>elif</b><br/>size &lt; 80</text><text x=266 y=14 bold>else</text></g>
          <path d="M6 68L45 71M79 73L142 78M186 81L236 85" stroke=grey-mid sw=6/>
          <repeat n=3><path d="M{22+i*102} 122v46h80v-46" fill=none stroke=brown-mid sw=5/><text x={62+i*102} y=185 bold>{names[i]}</text></repeat>
          <arrow d="M8 52L{fruitX-18} {55+crateIndex*7}Q{fruitX} {57+crateIndex*7} {fruitX} {78+crateIndex*7}V{160-2*radius}" color=orange dashed/>
          <circle cx={fruitX} cy={165-radius} r={radius} fill=orange-mid/>
          <circle cx={fruitX-radius/3} cy={165-radius*1.35} r={radius/4} fill=white opacity=0.4/>
  boundary-orange:
    gap: A grader tests `size < 60` for small, then `size < 80` for medium, and calls the rest large. An orange of size 80 is graded ___.
    figure: sorter
    answer: large
    wrong: [small, medium, medium and large]
    hint: Is a number less than itself?
    why: Both tests are false for 80, so the orange reaches the `else`. A chain that ends in `else` always runs exactly one branch.
  no-gold:
    tap: A player scores 95. What does this medal program print?
    figure:
      alt: If score is at least 50, print Bronze. Elif it is at least 70, print Silver. Elif it is at least 90, print Gold.
      code:
        language: python
        source: |
          if score >= 50:
              print("Bronze")
          elif score >= 70:
              print("Silver")
          elif score >= 90:
              print("Gold")
    answer: Bronze
    wrong:
      Gold: Python does not look for the best fit. It stops at the first true condition.
      All three medals: That would take three separate `if` statements. An `elif` is tried only when everything above it was false.
    hint: Read from the top, and stop as soon as a test succeeds.
    why: 95 passes the first test, so the others are never tried. Nobody can win silver or gold here. It is a grader with its widest gap first.
  narrowest-first:
    text: That program has no error message to give it away. It simply hands out the wrong medals. The cure is a habit. When conditions overlap, put the **hardest to satisfy** at the top and the most general at the bottom.
    icon: 1st-place-medal
  wind-chain:
    sort: Order these tests of wind speed so that each branch can be reached in an `if` and `elif` chain.
    answer: ["`speed > 117`", "`speed > 88`", "`speed > 61`", "`speed >= 0`"]
    ends: [Tested first, Tested last]
    hint: A hurricane passes every one of these tests. Where should it be caught?
    why: Each test must take only the speeds that the ones above it have let through. Putting `speed >= 0` any higher would swallow every case below it.
