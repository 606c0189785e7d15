takeaway: A for loop runs the same lines once for each item, and a variable set up before the loop can carry a result from one pass to the next.
keywords: [Python, for loop, repeat, iteration, range, total, accumulator, nested loops]
steps:
  running-total:
    title: Three lines for any number of days
    text: You walked 3, 5, 2 and 6 km on four days. A **for loop** adds them as you would, keeping a running total. It gives the name `km` to each item in turn, and runs the indented line once for each. Step through the passes.
    figure:
      alt: A loop moves along the list 3, 5, 2, 6. With each pass a bar grows by the current item, and the total goes 0, 3, 8, 10, 16.
      drawing:
        height: 214
        sliders:
          passCount: { label: Passes done, min: 0, max: 4, step: 1, value: 2 }
        let: { distances: [3, 5, 2, 6], totals: [0, 3, 8, 10, 16], hues: [blue, orange, teal, purple] }
        readouts: { total: '{totals[passCount]}' }
        svg: |
          <rect x=8 y=4 w=304 h=76 rx=10 fill=surface/>
          <g mono size=14 anchor=start><text x=22 y=20>total = 0</text><text x=22 y=42>for km in [3, 5, 2, 6]:</text><text x=56 y=64>total = total + km</text></g>
          <repeat n=4><box x={76+i*56} y=142 w=48 h=36 color={hues[i]} size=17 bold>{distances[i]}</box></repeat>
          <rect x=16 y=178 w=288 h=26 rx=4 fill=surface/>
          <repeat n=4><rect x={16+totals[i]*18} y=178 w={distances[i]*18-2} h=26 rx=4 fill={hues[i]}-mid if="i < passCount"/></repeat>
          <g if="passCount > 0"><text x={20+passCount*56} y=94 mono bold>km</text><arrow from={20+passCount*56},103 to={20+passCount*56},121/></g>
  third-pass:
    estimate: This loop adds up four walks. What does `total` hold just before the last pass begins?
    figure: { from: running-total, alt: "A loop starts total at 0 and adds each item of the list 3, 5, 2, 6. A slider sets how many passes are done.", values: { passCount: 0 } }
    answer: 10
    unit: km
    tolerance: 0
    hint: Which items have had their turn by then?
    why: Three passes are complete, so the total is 3 + 5 + 2. The variable is the loop's only memory of the items behind it.
  reset-inside:
    tap: A loop should add up `[4, 7, 5]`. By mistake, `total = 0` is placed inside the loop, just above `total = total + number`. What is `total` at the end?
    answer: "5"
    wrong:
      "16": That needs the total to survive between passes, but each pass now begins by wiping it.
      "0": The reset comes before the addition, so the last addition survives.
      "4": The loop does not stop after one pass. It wipes the 4 and carries on.
    hint: Every indented line runs on every pass.
    why: Each pass sets the total to zero and adds one item. Only the last item is left. Starting values belong before the loop.
  range:
    text: To repeat something a set number of times, loop over a **range**. `range(4)` gives 0, 1, 2, 3. `range(2, 6)` gives 2, 3, 4, 5. Like a slice, it stops just *before* its end. A third number sets the stride, so `range(0, 10, 5)` gives 0, 5.
  ranges:
    match: Match each range to the numbers that it gives.
    answer:
      "`range(3)`": 0, 1, 2
      "`range(1, 3)`": 1, 2
      "`range(1, 4)`": 1, 2, 3
      "`range(1, 4, 2)`": 1, 3
    hint: The start is included, and the stop never is.
    why: A lone number is the stop, and counting begins at 0. To reach 3 you must stop at 4, and a stride of 2 skips every other number.
  nested:
    text: A loop can sit inside another. For **each** pass of the outer loop, the inner one runs from start to finish. That is how a program visits every seat in a cinema or every pixel in a photo. The numbers show the order of the visits.
    figure:
      alt: An outer loop over 3 rows holds an inner loop over 5 seats. The seats are visited 1 to 5 along row 0, then 6 to 10 along row 1, then 11 to 15 along row 2.
      drawing:
        height: 226
        let: { hues: [blue, teal, purple] }
        svg: |
          <rect x=8 y=4 w=304 h=76 rx=10 fill=surface/>
          <g mono size=14 anchor=start><text x=22 y=20>for row in range(3):</text><text x=56 y=42>for seat in range(5):</text><text x=90 y=64>print(row, seat)</text></g>
          <repeat n=3 as=row>
            <text x=34 y={110+row*45} color={hues[row]} bold>row {row}</text>
            <repeat n=5>
              <rect x={76+i*48} y={92+row*45} w=32 h=30 rx=9 fill={hues[row]}-mid/>
              <path d="M{73+i*48} {109+row*45}v17h38v-17" fill=none stroke=grey-mid sw=4/>
              <text x={92+i*48} y={107+row*45} color=black bold>{row*5+i+1}</text>
            </repeat>
          </repeat>
  label-order:
    sort: An outer loop takes `letter` from `["A", "B"]`. Inside it, a loop takes `digit` from `["1", "2"]` and prints `digit + letter`. Order the output.
    answer: [1A, 2A, 1B, 2B]
    ends: [Printed first, Printed last]
    hint: The outer variable waits while the inner one runs through all its values.
    why: The letter stays at A until both digits have been used. Only then does it move to B, and the digits start again.
  clock-lines:
    gap: A program has `for hour in range(24):` with `for minute in range(0, 60, 15):` inside it. The inner loop prints one line a pass, making ___ lines in all.
    answer: 96
    hint: Count the inner passes for a single hour first.
    why: The minutes are 0, 15, 30 and 45, so there are 4 lines for each of 24 hours. Nested loops multiply.
