takeaway: Two different clues can fix two unknowns, because subtracting matching parts removes one unknown, and the answer lies where their lines cross.
keywords: [simultaneous equations, elimination, two unknowns, system of equations, crossing lines, prices, puzzle]
steps:
  tea-stall:
    title: A stall with no price list
    text: At a stall in Mumbai, two teas and three samosas cost 90 rupees. Two teas and one samosa cost 50. Neither order gives away a price. What do they tell you together?
    reveal: The orders differ by **two samosas and 40 rupees**. So a samosa is 20, which leaves 30 for two teas, or 15 each.
    figure:
      alt: Two orders, one above the other. Both have two teas and a samosa. The 90 rupee order has two more samosas than the 50 rupee order.
      drawing:
        height: 140
        svg: |
          <defs>
            <g id=tea><path d="M-14 -20H14L10 20H-10Z" fill=grey-soft stroke=grey sw=1.5/><path d="M-11.500 -10H11.500L8.500 18H-8.500Z" fill=#C68A4E/><path d="M-4 -6V15M4 -6V15" fill=none stroke=white opacity=0.4/></g>
            <g id=samosa><path d="M-20 16Q-14 -4 0 -20Q15 -4 20 16Q0 23 -20 16Z" fill=#E5A63B/><path d="M0 -20Q15 -4 20 16Q12 19 5 19Q7 0 0 -20Z" fill=black opacity=0.16/></g>
          </defs>
          <rect x=144 y=6 w=102 h=58 rx=10 color=blue dashed/>
          <repeat n=2 as=j><repeat n=2><use href=#tea transform="translate({28+40*i} {35+68*j})"/></repeat><use href=#samosa transform="translate(116 {35+68*j})"/></repeat>
          <use href=#samosa transform="translate(171 35)"/><use href=#samosa transform="translate(219 35)"/>
          <g size=18 bold><text x=282 y=35>= 90</text><text x=282 y=103>= 50</text></g>
  elimination:
    text: Write t and s for the two prices. The equations must hold at the same time, so they are called **simultaneous**. Subtract one from the other and the teas vanish, leaving a single unknown. This is **elimination**.
    formula:
      - 2t + 3s &= 90
      - 2t + s &= 50
      - 2s &= 40
    spoken: two t plus three s equals 90, and two t plus s equals 50, so two s equals 40
  ferry:
    estimate: On a ferry, 2 adults and 5 children pay $38. On the same ferry, 2 adults and 2 children pay $26. What is the fare for one adult?
    answer: 9
    unit: dollars
    tolerance: 0
    hint: The difference gives you a child's fare. Put that back into either clue.
    why: Three extra children cost $12, so a child pays $4. Two adults then pay 26 − 8 = $18, or $9 each.
  scale-first:
    text: What if nothing matches? Make it match. Suppose that x + y = 10 and 2x + 5y = 32. Doubling a true clue gives another true clue, so double the first. Now both contain 2x, and subtracting leaves 3y = 12. So y = 4 and x = 6.
    formula:
      - 2x + 5y &= 32
      - 2x + 2y &= 20
      - 3y &= 12
    spoken: two x plus five y equals 32, and two x plus two y equals 20, so three y equals 12
  cage:
    gap: An old Chinese puzzle puts pheasants and rabbits in one cage. There are 35 heads and 94 feet, so p + r = 35 and 2p + 4r = 94. The cage holds ___ rabbits.
    answer: 12
    accept: [twelve]
    hint: Double the first equation so that the pheasants match.
    why: Doubling gives 2p + 2r = 70. Subtracting leaves 2r = 24, so there are 12 rabbits and 23 pheasants. If every animal stood on two feet, the 24 spare feet would all be rabbits'.
  crossing:
    text: Why does it take two clues? Many pairs of numbers satisfy x + y = 10, and together they form a line. The other clue has a line of its own. Slide along the first until the second is true as well. The solution is **where the lines cross**.
    figure:
      alt: The lines x plus y equals 10 and 2x plus 5y equals 32 cross at x equals 6, y equals 4. A point slides along the first line.
      plot:
        sliders:
          guess: { label: x, min: 0, max: 10, step: 1, value: 2 }
        readouts: { x + y: '10', 2x + 5y: "{50-3*guess}{guess == 6 ? ', as required' : ', not 32'}" }
        x: [0, 11, x]
        y: [0, 11, y]
        series:
          - { y: 10 - x, to: 10, label: x + y = 10, color: blue }
          - { y: (32 - 2*x)/5, label: 2x + 5y = 32, color: orange }
        points: [{ x: guess, y: 10 - guess, color: blue, guides: true }]
  no-news:
    tap: One pen and two notebooks cost $7. Three pens and six notebooks cost $21. What can you say about the price of a pen?
    answer: These clues are not enough to settle it
    wrong:
      It must be $1: That fits if notebooks are $3. But $3 pens and $2 notebooks fit too.
      It must be $3: That fits if notebooks are $2. But $1 pens and $3 notebooks fit too.
      No price fits both of the clues: They agree perfectly. Try tripling the first.
    hint: Scale up the first order until the pens match, then subtract.
    why: The second clue is just the first one tripled. Subtracting leaves 0 = 0. Both describe the same line, so they single out no point on it.
  how-many:
    match: Start with the clue x + y = 6. Match each second clue to what their two lines do.
    answer:
      x + 2y = 8: Cross once, giving one solution
      2x + 2y = 10: Never meet, giving no solution
      3x + 3y = 18: Coincide, giving endless solutions
    hint: Try to eliminate x, and see whether what remains is useful, impossible or always true.
    why: The first gives y = 2 and x = 4. The second says that x + y = 5, which contradicts 6, so the lines are parallel. The third only repeats the starting clue.
