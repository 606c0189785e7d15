takeaway: Adding the square of half the x coefficient turns x² + bx into a perfect square, and then a square root solves the equation.
keywords: [completing the square, quadratic equation, quadratic formula, Al-Khwarizmi, algebra, square root, solve]
steps:
  baghdad:
    title: A puzzle from Baghdad
    text: Around 820, al-Khwarizmi wrote the book that gave algebra its name. One of its problems, in our symbols, is shown here. The unknown appears twice, so you cannot simply undo one step after another. How did he get at it?
    reveal: He **drew it**. The x² is a real square, and 10x is a rectangle.
    formula: x^2 + 10x = 39
    spoken: x squared plus ten x equals 39
  build:
    text: Together the pieces cover 39. Cut the rectangle into two strips, each 5 wide, and move one underneath. The shape is now a square with a corner missing. That corner is 5 × 5, whatever x may be. Fill it, and the whole square covers 39 + 25 = **64**.
    figure:
      alt: A square of side x has a 10 by x rectangle beside it. The rectangle is halved and one half moves below the square. A 5 by 5 corner completes a square of side x plus 5.
      drawing:
        height: 198
        sliders:
          s: { label: Step, stages: [Draw it, Halve the rectangle, Move one half, Fill the corner], value: 0 }
        readouts: { Total area: "{s == 3 ? '39 + 25 = 64' : '39'}" }
        svg: |
          <g transform="translate({s < 2 ? 34 : 84} 28)" bold size=15>
            <rect x=0 y=0 w=60 h=60 color=blue/><text x=30 y=30>x²</text><text x=30 y=-13>x</text><text x=-13 y=30>x</text>
            <g if="s == 0"><rect x=60 y=0 w=200 h=60 color=teal/><text x=160 y=30>10x</text><text x=160 y=-13>10</text></g>
            <g if="s > 0"><rect x=60 y=0 w=100 h=60 color=teal/><text x=110 y=30>5x</text><text x=110 y=-13>5</text></g>
            <g if="s == 1"><rect x=168 y=0 w=100 h=60 color=teal/><text x=218 y=30>5x</text><text x=218 y=-13>5</text><arrow d="M218 70Q200 124 56 112" color=muted/></g>
            <g if="s > 1"><rect x=0 y=60 w=60 h=100 color=teal/><text x=30 y=110>5x</text><text x=-13 y=110>5</text></g>
            <path if="s == 2" d="M160 60V160H60" color=muted dashed/>
            <g if="s == 3"><rect x=60 y=60 w=100 h=100 color=orange/><text x=110 y=110>25</text></g>
          </g>
  corner:
    tap: What must be added to x² + 12x to complete a square?
    answer: 36
    wrong:
      6: That is the width of each strip. The missing corner is a square of that width.
      144: The rectangle is split in two first, so each strip is only half of 12 wide.
      24: The corner's area comes from multiplying its sides, not from adding all four.
    hint: Share the 12x between two sides of the square, and look at the gap between the strips.
    why: Split 12x into two strips, each 6 wide, along two sides of the x² square. The missing corner is 6 × 6 = 36. Then x² + 12x + 36 = (x + 6)².
  finish:
    text: Now x appears only once. A square of area 64 has side 8, so x + 5 = 8 and **x = 3**. Al-Khwarizmi stopped there, as he used only positive numbers. But −8 also squares to 64, which gives a second solution, x = −13.
    formula:
      - (x + 5)^2 &= 64
      - x + 5 &= \pm 8
      - x &= 3 \text{ or } {-13}
    symbols: { ±: plus or minus }
    spoken: x plus five, all squared, equals 64, so x plus five is plus or minus eight, and x is three or minus thirteen
  working:
    sort: Put the lines in order to solve x² + 8x − 20 = 0 by completing the square.
    answer: [x² + 8x = 20, x² + 8x + 16 = 36, (x + 4)² = 36, x + 4 = ±6, x = 2 or x = −10]
    ends: [First, Last]
    hint: Clear the plain number to the right before you add the corner.
    why: Move the 20 across, add the corner 4² to both sides, write the left as a square, take the root, and subtract 4.
  carpet:
    estimate: A carpet is 2 m longer than it is wide and covers 11.25 m², so x² + 2x = 11.25. How wide is it?
    answer: 2.5
    unit: m
    tolerance: 0.02
    hint: Add the corner to both sides. It may help to know that 35 × 35 = 1,225.
    why: Adding 1 gives (x + 1)² = 12.25, so x + 1 = 3.5 and x = 2.5 m. The other solution, −4.5, cannot be a width.
  general:
    text: Do the same thing once with letters, and you have solved every quadratic. For ax² + bx + c = 0, divide by a, complete the square and take the root. Out comes the **quadratic formula**.
    formula:
      - \left(x + \frac{b}{2a}\right)^2 = \frac{b^2 - 4ac}{4a^2}
      - x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}
    spoken: x plus b over two a, all squared, equals b squared minus four a c, all over four a squared. So x equals minus b, plus or minus the root of b squared minus four a c, all over two a
  lowest:
    text: The completed square also shows a graph's vertex. Since x² − 4x + 4 is (x − 2)², the curve y = x² − 4x + 7 is (x − 2)² + 3. A square is never negative, so y never drops below 3. This curve has no real roots.
    figure:
      alt: The parabola y equals x squared, and the same curve moved 2 to the right and 3 up, so that its vertex is at 2, 3.
      plot:
        x: { min: -3, max: 5, step: 1, title: x }
        y: { min: 0, max: 10, step: 2, title: y }
        series:
          - { y: x^2, color: grey, dashed: true, label: x² }
          - { y: (x - 2)^2 + 3, color: blue, label: (x − 2)² + 3 }
        points: [[2, 3, '(2, 3)', orange]]
  minimum:
    gap: Whatever real number x is, x² + 6x + 14 can never be less than ___, and it does reach that value.
    answer: 5
    accept: [five]
    hint: How much of the 14 is needed to complete the square?
    why: Completing the square takes 9 of the 14, so the expression is (x + 3)² + 5. Its lowest value comes at x = −3, when the square is zero and 5 remains.
