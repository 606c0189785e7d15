takeaway: Python reduces an expression to a single value, one operation at a time, and print shows that value on the screen.
keywords: [Python, coding, programming, print, expression, operator, remainder, modulo, beginner]
steps:
  two-lines:
    title: Two little marks
    icon: snake
    text: A program is a list of instructions, and Python is a language for writing them. The instruction `print` shows something on the screen. What do you expect from `print(6 + 7)`, and from `print("6 + 7")`?
    reveal: The first shows **13**. The second shows **6 + 7**. Quotation marks mean "this is text, so leave it as it is".
  collapse:
    text: Anything that has a value is an **expression**. Python shrinks it one operation at a time until a single value is left. As in arithmetic, brackets go first, then multiplying (`*`) and dividing (`/`), then adding and subtracting. Only after that does `print` get its turn.
    figure:
      alt: In print(2 + 3 * 4), first 3 times 4 becomes 12, then 2 plus 12 becomes 14, and the screen shows 14.
      drawing:
        height: 190
        svg: |
          <rect x=145 y=10 w=76 h=30 rx=8 fill=orange-soft/>
          <rect x=97 y=76 w=106 h=30 rx=8 fill=blue-soft/>
          <g mono size=17>
            <text x=94 y=25 anchor=end>print(</text><text x=110 y=25>2</text><text x=134 y=25>+</text><text x=183 y=25 bold>3 * 4</text><text x=230 y=25>)</text>
            <text x=94 y=91 anchor=end>print(</text><text x=110 y=91 bold>2</text><text x=144 y=91 bold>+</text><text x=183 y=91 bold>12</text><text x=212 y=91>)</text>
            <text x=134 y=157 anchor=end>print(</text><text x=150 y=157 bold color=blue>14</text><text x=171 y=157>)</text>
          </g>
          <arrow from=183,43 to=183,73 color=orange/>
          <arrow from=150,109 to=150,142 color=blue/>
          <arrow from=186,157 to=232,157 color=muted/>
          <rect x=240 y=130 w=70 h=44 rx=6 fill=black stroke=grey-mid sw=3/>
          <path d="M275 175v9M259 185h32" stroke=grey-mid sw=4/>
          <text x=275 y=152 color=white mono size=18 bold>14</text>
  order-values:
    sort: Order these Python expressions by their values.
    answer: ["`10 - 2 * 4`", "`10 + 2 * 4`", "`10 * 2 + 4`", "`(10 - 2) * 4`"]
    ends: [Smallest, Largest]
    hint: Multiply before you add or subtract, unless brackets say otherwise.
    why: They come to 2, 18, 24 and 32. The first and last differ only in their brackets, which force the subtraction to happen early.
  average:
    tap: Ama wants the average of 6 and 10. She writes `print(6 + 10 / 2)` and gets 11.0. Which line gives the true average?
    answer: "`print((6 + 10) / 2)`"
    wrong:
      "`print(6 + (10 / 2))`": The division already went first, so these brackets change nothing.
      '`print("6 + 10 / 2")`': Quotation marks turn the sum into text, and nothing is calculated.
      "`print(10 + 6 / 2)`": Now only the 6 is halved, which gives 13.0.
    hint: Which operation has to happen first in an average?
    why: The inner brackets make 16 before the division, giving 8.0. Python was never wrong. It did what was written, which was not what was meant.
  egg-boxes:
    text: Ordinary division always gives a decimal, so `15 / 6` is 2.5. That is little use for packing eggs. Two more operators help. `//` counts the **full boxes**, and `%` gives the **remainder**. Add eggs, and watch the remainder climb and fall back to zero.
    figure:
      alt: Eggs fill boxes of six. A slider sets the number of eggs, and read-outs give the number of full boxes and the eggs left over.
      drawing:
        height: 140
        sliders:
          eggCount: { label: Eggs, min: 1, max: 24, step: 1, value: 15 }
        readouts: { Full boxes: '{eggCount} // 6 is {floor(eggCount/6)}', Left over: '{eggCount} % 6 is {eggCount % 6}' }
        svg: |
          <repeat n=4>
            <rect x={8+i*78} y=10 w=70 h=104 rx=10 fill="{eggCount >= 6*(i+1) ? 'green-soft' : 'grey-soft'}"/>
            <text x={43+i*78} y=128 color=green bold if="eggCount >= 6*(i+1)">full</text>
          </repeat>
          <repeat n=24><ellipse cx={27+floor(i/6)*78+(i%2)*32} cy={30+floor((i%6)/2)*32} rx=11 ry=14 fill="{i < eggCount ? 'orange-mid' : 'card'}"/></repeat>
  five-left:
    gap: Eggs go into boxes of six. When `eggs // 6` is 3 and `eggs % 6` is 5, there are ___ eggs.
    figure: egg-boxes
    answer: 23
    hint: One number counts full boxes, and the other counts loose eggs.
    why: Three full boxes hold 18 eggs, and 5 more make 23. One extra egg would fill the fourth box and send the remainder back to 0.
  clocks:
    text: Remainders turn up all over programming. A film of 135 minutes lasts `135 // 60` hours and `135 % 60` minutes, which is 2 hours 15. And a whole number is even exactly when dividing it by 2 leaves a remainder of 0.
    icon: alarm-clock
  four-outputs:
    match: Match each line of Python to what it shows.
    answer:
      "`print(19 / 4)`": "4.75"
      "`print(19 // 4)`": "4"
      "`print(19 % 4)`": "3"
      '`print("19 / 4")`': 19 / 4
    hint: Think of 19 eggs in boxes of four, and look out for quotation marks.
    why: Nineteen is four full fours with 3 left over, or 4.75 fours in all. The quoted version is text, so it appears unchanged.
  song:
    estimate: A music player shows a 227-second song as minutes and seconds. It finds the seconds part with `227 % 60`. What does it get?
    answer: 47
    unit: s
    tolerance: 0
    hint: Take away as many whole sixties as will fit.
    why: Three minutes use up 180 seconds and leave 47, so the player shows 3:47.
