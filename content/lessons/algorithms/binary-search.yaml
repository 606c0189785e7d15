takeaway: In sorted data, checking the middle item rules out half of what is left, so doubling the data costs only one more check.
keywords: [binary search, algorithm, guessing game, higher or lower, halving, sorted list, logarithm]
steps:
  million:
    title: Higher or lower?
    icon: thinking-face
    text: A friend picks a whole number from 1 to 1,000,000, and answers each guess with "higher", "lower" or "yes". How many guesses do you need to be certain of hitting it?
    reveal: Just **20**, if you follow the right **algorithm**, a method precise enough for a machine.
  halving:
    text: Counting up from the start rules out one candidate per check. Checking the **middle** rules out half. Here we seek 47 among 15 sorted numbers. The middle one is too small, so everything to its left must be too. Repeating this is **binary search**.
    figure:
      alt: Fifteen bars hold 4, 9, 13, 18, 22, 29, 33, 38, 42, 45, 47, 56, 61, 70 and 78. A search for 47 checks 38, then 56, then 45, then 47, and the bars that are ruled out fade.
      drawing:
        height: 172
        sliders:
          checkIndex: { label: Check, stages: [First, Second, Third, Fourth], value: 0 }
        let:
          values: [4, 9, 13, 18, 22, 29, 33, 38, 42, 45, 47, 56, 61, 70, 78]
          lows: [0, 8, 8, 10]
          highs: [14, 14, 10, 10]
          verdicts: [too small, too big, too small, found]
          middle: (lows[checkIndex] + highs[checkIndex])/2
        readouts: { Candidates: '{highs[checkIndex] - lows[checkIndex] + 1}' }
        svg: |
          <repeat n=15><text x={13+i*21} y=160 size=12>{values[i]}</text></repeat>
          <repeat n=15><rect x={4+i*21} y={148-values[i]*1.4} w=18 h={values[i]*1.4} rx=3 fill="{i == middle ? 'orange-mid' : (i >= lows[checkIndex] and i <= highs[checkIndex]) ? 'blue-mid' : 'grey-soft'}"/></repeat>
          <text x={13+middle*21} y=14 color=orange bold>{values[middle]} is {verdicts[checkIndex]}</text>
          <arrow from={13+middle*21},26 to={13+middle*21},{143-values[middle]*1.4} color=orange/>
  seek-22:
    sort: A binary search of these 15 numbers looks for 22. Order the numbers that it checks.
    text: 4, 9, 13, 18, 22, 29, 33, 38, 42, 45, 47, 56, 61, 70, 78
    answer: ["38", "18", "29", "22"]
    ends: [First, Last]
    hint: After each check, keep one side and go to its middle.
    why: 38 is too big, leaving the seven on its left. Their middle, 18, is too small, leaving 22, 29 and 33. Then 29 is too big, and one candidate remains.
  unsorted:
    tap: Someone runs binary search for 3 on the unsorted list [8, 1, 5, 9, 3]. What happens?
    answer: It reports that 3 is not in the list
    wrong:
      It finds the 3, but slowly: A half that is thrown away is never looked at again.
      It finds the 3 as fast as ever: The first check sends it to the left, away from the 3.
      It runs for ever: The range still shrinks at each check, so it ends.
    hint: It starts at the middle item. Which side does it keep?
    why: Since 3 is less than 5, it discards the right-hand side, where the 3 is. Skipping unseen items is safe only when they are in order.
  doubling:
    text: One check settles a list of 1. Two checks settle 3, a middle item with one on each side. Three settle 7, and four settle 15. Each extra check roughly **doubles** the reach, so the checks needed grow like the **logarithm** of the size. Twenty reach 1,048,575.
    formula: n = 2^k - 1 \qquad k \approx \log_2 n
    symbols: { n: items that can be searched, k: checks at worst }
    spoken: n equals two to the k minus one, so k is about log base two of n
    figure:
      alt: Every possible search of the 15 numbers as a tree. The first check has one possible number, the second two, the third four and the fourth eight.
      drawing:
        height: 168
        let: { values: [38, 18, 56, 9, 29, 45, 70, 4, 13, 22, 33, 42, 47, 61, 78], hues: [orange, purple, blue, teal] }
        svg: |
          <path d="M122 62L186 20L250 62M90 104L122 62L154 104M218 104L250 62L282 104" color=muted fill=none sw=1.5/>
          <repeat n=4><path d="M{74+i*64} 146l16 -42l16 42" color=muted fill=none sw=1.5/><text x=4 y={20+i*42} anchor=start size=12 color={hues[i]} bold>Check {i+1}</text></repeat>
          <repeat n=4 as=depth><repeat n={2^depth}><circle cx={58+(i+0.5)*256/2^depth} cy={20+depth*42} r=14 color={hues[depth]}/><text x={58+(i+0.5)*256/2^depth} y={20+depth*42}>{values[2^depth-1+i]}</text></repeat></repeat>
  eight-million:
    gap: Binary search needs at most 20 checks for a sorted list of one million names. For eight million it needs at most ___.
    answer: 23
    hint: How many halvings bring the big list down to the size of the small one?
    why: Three checks take eight million to four, two and one million, and 20 more finish the job. Everyone on Earth would need about 33.
  bad-edit:
    text: You do not need a list of numbers. Any yes-or-no question will do, provided that its answer **switches once** along a line. Programmers use this to find which of hundreds of edits broke a program. They test the middle version, and learn which half to suspect.
  stolen-bike:
    estimate: A bicycle is there at the start of 512 minutes of video, and gone at the end. How many single frames must you view to be sure of the minute in which it vanished?
    answer: 9
    unit: frames
    tolerance: 0
    hint: Any frame tells you whether to look earlier or later.
    why: The interval shrinks to 256, 128, 64, 32, 16, 8, 4, 2 and 1 minute. Nine glances replace more than eight hours of watching.
