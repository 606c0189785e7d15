takeaway: An assignment works out the value on the right, once, and then attaches the name on the left to it.
keywords: [Python, variable, assignment, equals sign, name, value, swap, score]
steps:
  impossible:
    title: An impossible equation?
    icon: label
    text: In maths, no number equals itself plus one. Yet nearly every game has a line like `score = score + 1`. What can it mean?
    reveal: In Python, `=` is an **instruction**. Work out the right side, then give the result the name on the left. If `score` was 4, it is now 5.
  name-tags:
    text: A name for a value is a **variable**, and giving the name is **assignment**. Step through this program. Line 2 points `best` at the value that `score` has at that moment. When line 3 moves `score` on, `best` stays where it was.
    figure:
      alt: Three lines run in turn. First score points to 4. Then best points to the same 4. Then score points to 5 while best still points to 4.
      drawing:
        height: 200
        sliders:
          lineIndex: { label: After, stages: [Line 1, Line 2, Line 3] }
        svg: |
          <rect x=8 y=6 w=304 h=84 rx=10 fill=surface/>
          <rect x=14 y={12+lineIndex*24} w=292 h=24 rx=6 fill=blue-soft/>
          <g mono size=14 anchor=start><text x=24 y=24>score = 4</text><text x=24 y=48>best = score</text><text x=24 y=72>score = score + 1</text></g>
          <path d="M30 106h66l14 15l-14 15h-66Z" fill=blue-mid/><text x=65 y=121 mono bold color=black>score</text>
          <circle cx=250 cy=172 r=20 color=grey/><text x=250 y=172 size=18 bold>4</text>
          <arrow from=114,121 to="226,{lineIndex == 2 ? 121 : 163}" color=blue/>
          <g if="lineIndex > 0"><path d="M30 158h66l14 15l-14 15h-66Z" fill=orange-mid/><text x=65 y=173 mono bold color=black>best</text><arrow from=114,173 to=226,175 color=orange/></g>
          <g if="lineIndex > 1"><circle cx=250 cy=121 r=20 color=grey/><text x=250 y=121 size=18 bold>5</text></g>
  coins:
    estimate: A game runs `coins = 7`, then `coins = coins * 2`, then `coins = coins - 3`. How many coins does the player end with?
    answer: 11
    unit: coins
    tolerance: 0
    hint: Each line uses the value left by the line before.
    why: The name points first to 7, then to 14, then to 11. Each assignment replaces the one before it.
  stale-total:
    tap: What does this ticket program print?
    figure:
      alt: The program sets price to 5, sets total to price times 3, sets price to 8 and prints total.
      code:
        language: python
        source: |
          price = 5
          total = price * 3
          price = 8
          print(total)
    answer: "15"
    wrong:
      "24": That is how a spreadsheet behaves. Python worked out the total once, while the price was still 5.
      total: There are no quotation marks, so Python prints the value that the name points to.
      "8": That is the new price. The last line asks for a different variable.
    hint: What was the price at the moment when line 2 ran?
    why: A variable holds a result, and keeps no memory of the formula that made it. To update the total, the program would have to calculate it again.
  top-down:
    text: Lines run from top to bottom, and a name means nothing until it has been assigned. Use it too early and Python stops with a `NameError`. Capitals count too, so `Total` and `total` are strangers. Choose names that say what they hold, such as `ticket_count`.
  order-lines:
    sort: Arrange these lines so that the program runs without a `NameError`.
    answer: ["`days = 3`", "`hours = days * 24`", "`minutes = hours * 60`", "`print(minutes)`"]
    ends: [First line, Last line]
    hint: A name must appear on the left of an equals sign before anything uses it.
    why: Each line needs the name made by the line above it. The program prints 4320.
  swap:
    title: Swapping two values
    text: To swap the drinks in two glasses you need a third glass. Variables have the same trouble, because an assignment lets go of the old value. So first save one value under a spare name. Then it is safe to overwrite.
    figure:
      alt: Glasses named left and right hold different drinks, with an empty spare glass below. Move 1 goes from left to spare, move 2 from right to left and move 3 from spare to right.
      drawing:
        height: 200
        svg: |
          <path d="M37 42h46l-5 46h-36Z" fill=orange-mid/><path d="M35 26l7 63h36l7 -63" color=muted fill=none/>
          <path d="M237 42h46l-5 46h-36Z" fill=purple-mid/><path d="M235 26l7 63h36l7 -63" color=muted fill=none/>
          <path d="M135 108l7 63h36l7 -63" color=muted fill=none/>
          <g mono bold><text x=60 y=12>left</text><text x=260 y=12>right</text><text x=160 y=187>spare</text></g>
          <arrow d="M60 98Q64 142 128 144" color=orange/><text x=66 y=142 bold color=orange size=16>1</text>
          <arrow from=226,58 to=94,58 color=purple/><text x=160 y=44 bold color=purple size=16>2</text>
          <arrow d="M192 144Q256 142 260 98" color=orange/><text x=254 y=142 bold color=orange size=16>3</text>
  failed-swap:
    gap: With `left` at 2 and `right` at 9, a careless swap runs `left = right` and then `right = left`. Now `left + right` is ___.
    answer: 18
    hint: After the first assignment, does any name still point to the 2?
    why: The first line makes both names point to 9, and the 2 is lost. The second line changes nothing, so the sum is 9 + 9.
  effects:
    match: Each line starts afresh with `lives` at 3 and `bonus` at 5. Match it to its effect.
    answer:
      "`lives = bonus`": Both are 5
      "`bonus = lives`": Both are 3
      "`lives + bonus`": Neither changes
      "`lives = lives + bonus`": One of them becomes 8
    hint: Only a name on the left of an equals sign can change.
    why: Values travel from right to left. With no equals sign, Python works out the sum and then throws it away.
