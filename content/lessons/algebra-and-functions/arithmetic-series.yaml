takeaway: To add evenly spaced numbers, multiply how many there are by the average of the first and the last.
keywords: [arithmetic series, sum, Gauss, 1 to 100, triangular numbers, sequence, adding quickly, staircase]
steps:
  schoolroom:
    title: Finished already?
    icon: abacus
    text: A much-told story, probably embellished, has a teacher asking his class to add every number from 1 to 100. The young Carl Friedrich Gauss answers almost at once. What might he have noticed?
    reveal: 1 + 100, 2 + 99 and 3 + 98 all make 101. There are fifty such pairs, so the total is **5,050**.
  staircase:
    text: Draw 1 + 2 + … + n as a staircase. An upside-down copy fits on top, because one rises exactly as fast as the other falls. Together they make a rectangle n wide and n + 1 high. Your sum is **half of it**.
    formula: 1 + 2 + \dots + n = \frac{n(n + 1)}{2}
    spoken: the sum from one to n equals half of n, times the sum of n and one
    figure:
      alt: A blue staircase of blocks and an inverted orange copy form a rectangle that is n blocks wide and n plus 1 high.
      drawing:
        height: 226
        sliders:
          n: { label: Steps n, min: 2, max: 12, step: 1, value: 6 }
        let: { cell: 'min(26, 195/(n + 1))', left: 160 - cell*n/2 }
        readouts: { Blue blocks: '{n} × {n+1} ÷ 2 = {n*(n+1)/2}' }
        svg: |
          <repeat n={n}><repeat n={n+1} as=j><rect x={left+cell*i} y={202-cell*(j+1)} w={cell-1.5} h={cell-1.5} rx=2 fill="{j <= i ? 'blue-mid' : 'orange-mid'}"/></repeat></repeat>
          <text x=160 y=214 bold>{n} wide</text><text x={left-8} y={202-cell*(n+1)/2} anchor=end bold>{n+1} high</text>
  logs:
    gap: A triangular stack has 20 logs in its bottom row, 19 in the next, and so on up to a single log. It holds ___ logs.
    answer: 210
    hint: Imagine a second stack upside down beside it. How long would each row be?
    why: Two stacks would make 20 rows of 21, or 420 logs. One stack has half as many, 210.
  twice-as-tall:
    tap: A staircase of blocks has columns 1, 2, 3… high. Roughly how many times as many blocks does it take to build 200 steps as to build 100?
    figure: staircase
    answer: Four times
    wrong:
      Twice: There are twice as many columns, but the new ones are also taller.
      Three times: That is about what the second hundred columns need on their own.
      A hundred times: A hundred more columns does not mean a hundred times the blocks. Compare 6 steps with 12.
    hint: What happens to both sides of the rectangle?
    why: The rectangle becomes twice as wide and about twice as high. The exact totals are 5,050 and 20,100.
  any-steps:
    text: The trick needs only **equal steps**. Such a sum is an **arithmetic series**. In 4 + 7 + 10 + 13 + 16, whatever the tall columns have above the middle is just what the short ones lack. So it equals five columns of 10, the average of the two ends.
    formula: S = n \times \frac{\text{first} + \text{last}}{2}
    symbols: { S: the sum, n: the number of terms }
    spoken: S equals n times half the sum of the first and last terms
    figure:
      alt: Columns of 4, 7, 10, 13 and 16. The parts of the last two above a height of 10 exactly fill the gaps above the first two.
      drawing:
        height: 190
        svg: |
          <repeat n=5><rect x={42+48*i} y={166-9*min(10,4+3*i)} w=42 h={9*min(10,4+3*i)} fill=blue-mid/><text x={63+48*i} y=179 bold>{4+3*i}</text></repeat>
          <rect x=186 y=49 w=42 h=27 fill=teal-mid/><rect x=234 y=22 w=42 h=54 fill=orange-mid/>
          <rect x=43 y=76 w=40 h=53 color=orange dashed sw=1.5/><rect x=91 y=76 w=40 h=26 color=teal dashed sw=1.5/>
          <arrow d="M226 30Q100 -4 64 68" color=orange/><arrow d="M180 56Q134 36 113 68" color=teal/>
  training:
    estimate: A runner covers 12 km in her first week of training, and 2 km more in each week than in the one before. How far has she run in total after 15 weeks?
    answer: 390
    unit: km
    tolerance: 0.01
    hint: Find the last week first. How many increases lie between week 1 and week 15?
    why: Fourteen increases bring week 15 to 12 + 28 = 40 km. The average week is (12 + 40) ÷ 2 = 26 km, and 15 × 26 = 390 km.
  odd-numbers:
    text: The odd numbers climb in equal steps too, and their running totals are 1, 4, 9, 16, 25. The first n of them have an average of n, so they add up to **n²**. Each new odd number wraps one more layer round a square.
    figure:
      alt: A 5 by 5 square of dots built from L-shaped layers of 1, 3, 5, 7 and 9 dots.
      drawing:
        height: 166
        let: { hues: [purple, orange, teal, pink, blue] }
        svg: |
          <repeat n=5>
            <repeat n=5 as=j><circle cx={106+27*i} cy={126-27*j} r=11 fill={hues[max(i,j)]}-mid/></repeat>
            <text x={106+27*i} y=153 color={hues[i]} bold>{2*i+1}</text>
          </repeat>
  totals:
    match: Match each sum to its total.
    answer:
      1 + 3 + 5 + … + 39: 400
      2 + 4 + 6 + … + 40: 420
      31 + 32 + 33 + … + 40: 355
      10 + 20 + 30 + … + 90: 450
    hint: Count the terms carefully, then multiply by the average of the ends.
    why: They are 20 terms averaging 20, then 20 averaging 21, then 10 averaging 35.5, and 9 averaging 50.
