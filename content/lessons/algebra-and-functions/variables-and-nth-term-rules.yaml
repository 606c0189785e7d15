takeaway: A pattern that grows by equal steps has a rule, the step times n plus a fixed part, which jumps straight to any term.
keywords: [algebra, variable, nth term, sequence, pattern, formula, expression, brackets, matchsticks]
steps:
  street-party:
    title: A very long table
    text: For a street party you push square tables into one row. One table seats 4 people, two seat 6 and three seat 8. How many could sit at 100 tables?
    reveal: "**202.** You can see it without counting. Watch which chairs multiply and which do not."
    figure:
      alt: A row of square tables seen from above. Each table has two blue chairs, and the row has one orange chair at each end.
      drawing:
        height: 116
        sliders:
          n: { label: Tables, min: 1, max: 6, step: 1, value: 3 }
        let: { left: 160 - 21*n }
        readouts: { Seats: '2 × {n} + 2 = {2*n+2}' }
        svg: |
          <repeat n={n}>
            <rect x={left+42*i} y=37 w=41 h=42 rx=3 fill=brown-mid/>
            <circle cx={left+42*i+21} cy=47 r=6 fill=white/><circle cx={left+42*i+21} cy=69 r=6 fill=white/>
            <path d="M{left+42*i+8} 33v-12q13 -14 26 0v12ZM{left+42*i+8} 83v12q13 14 26 0v-12Z" fill=blue-mid/>
          </repeat>
          <path d="M{left-4} 45h-12q-14 13 0 26h12ZM{323-left} 45h12q14 13 0 26h-12Z" fill=orange-mid/>
  rule:
    text: Each table brings two blue chairs, and there are always two orange ones. Let the letter n stand for any number of tables. It is a **variable**, and one short rule now covers every party. Each number in the list 4, 6, 8… is a *term*, so this gives the **nth term**.
    formula: \text{seats} = 2n + 2
    symbols: { 2n: '2 × n, the part that grows', '2': the part that stays fixed }
    spoken: seats equals two n plus two
  matches:
    tap: Which rule gives the number of matches in a row of n squares?
    figure:
      alt: Rows of one, two and three squares made of matches. They use 4, 7 and 10 matches.
      drawing:
        height: 88
        let: { lefts: [14, 78, 184] }
        svg: |
          <defs><g id=match><rect x=3 y=-1.8 w=31 h=3.6 fill=brown-mid/><ellipse cx=33 rx=4.5 ry=3.2 fill=red-mid/></g></defs>
          <repeat n=3 as=j>
            <repeat n={j+1}><use href=#match transform="translate({lefts[j]+40*i} 14)"/><use href=#match transform="translate({lefts[j]+40*i} 54)"/></repeat>
            <repeat n={j+2}><use href=#match transform="translate({lefts[j]+40*i} 54) rotate(-90)"/></repeat>
            <text x={lefts[j]+20*(j+1)} y=74 bold>{3*j+4}</text>
          </repeat>
    answer: 3n + 1
    wrong:
      4n: That builds separate squares. In a row, neighbours share a match.
      n + 3: This grows by only 1 for each new square. Adding 3 every time needs 3 × n.
      3n + 4: Test it with one square. It gives 7, so the first square has been paid for twice.
    hint: How many matches does each new square need, and what is left if you remove those from every square?
    why: Start with one upright match. Each square then adds a top, a bottom and a side. With n = 3, that is 3 × 3 + 1 = 10.
  from-numbers:
    text: With no picture, use the numbers. The sequence 5, 9, 13, 17… climbs by 4, just as the four times table does. So begin with 4n and compare. Every term is 1 higher, which makes the rule **4n + 1**.
    figure:
      alt: For n from 1 to 4, the values of 4n are 4, 8, 12 and 16, and the terms of the sequence are 5, 9, 13 and 17.
      table: |
        n | 1 | 2 | 3 | 4
        4n | 4 | 8 | 12 | 16
        Term | 5 @blue | 9 @blue | 13 @blue | 17 @blue
  find-rules:
    match: Match each sequence to its nth term. The first term has n = 1.
    answer:
      7, 9, 11, 13…: 2n + 5
      7, 12, 17, 22…: 5n + 2
      3, 8, 13, 18…: 5n − 2
      3, 1, −1, −3…: 5 − 2n
    hint: The step between terms is the number that multiplies n.
    why: The steps are +2, +5, +5 and −2. Trying n = 1 separates the two that climb by 5, because 5 + 2 = 7 and 5 − 2 = 3.
  theatre:
    estimate: The front row of an open-air theatre has 20 seats. Each row behind has 4 more than the row before. How many seats are in row 50?
    answer: 216
    unit: seats
    tolerance: 0
    hint: Start from 4n, and adjust it so that row 1 comes out right.
    why: 4n gives 4 for the front row, which is 16 too few. So the rule is 4n + 16, and row 50 has 200 + 16 = 216 seats.
  two-views:
    text: How many tiles surround a square pool n tiles wide? Amara sees four sides plus four corners. Ben sees four strips, each one tile longer than a side. Both count the same tiles, so their rules must agree. A number outside a **bracket** multiplies everything inside.
    formula: 4(n + 1) = 4n + 4
    spoken: four times the sum of n and one equals four n plus four
    figure:
      alt: The same pool border coloured in two ways. On the left are four sides of n tiles and four corners. On the right are four strips of n plus 1 tiles.
      drawing:
        height: 172
        svg: |
          <repeat n=2 as=k>
            <rect x={38+156*k} y=30 w=88 h=88 fill=blue-soft/>
            <arrow from={42+156*k},74 to={122+156*k},74 both sw=1.2 color=blue>n</arrow>
          </repeat>
          <repeat n=4 as=j>
            <g transform="translate(82 74) rotate({90*j})"><repeat n=5><rect x={-43+22*i} y=-65 w=20 h=20 rx=2 fill="{i == 4 ? 'orange-mid' : 'grey-mid'}"/></repeat></g>
            <g transform="translate(238 74) rotate({90*j})"><repeat n=5><rect x={-43+22*i} y=-65 w=20 h=20 rx=2 fill="{j%2 == 0 ? 'teal-mid' : 'purple-mid'}"/></repeat></g>
          </repeat>
          <text x=82 y=157 bold>Amara: 4n + 4</text><text x=238 y=157 bold>Ben: 4(n + 1)</text>
  third-view:
    gap: A square pool's border has 4n + 4 tiles. Chen counts four full edges of n + 2 tiles, then removes those counted twice. His rule is 4(n + 2) − ___.
    answer: 4
    accept: [four]
    hint: Multiply out his bracket and compare it with the true total.
    why: 4(n + 2) is 4n + 8, which is 4 too many. Each of the four corners belongs to two edges, so it was counted twice.
