takeaway: A multiplication is a rectangle, so you can cut it into easy pieces, work out each one and add them up.
keywords: [multiplication, mental maths, times tables, area model, grid method, distributive law, tricks, rectangle]
steps:
  courtyard:
    title: Nobody learns the 17 times table
    text: A courtyard in Marrakesh has 6 rows of 17 tiles. You can count them without knowing 6 × 17. Cut the floor into two pieces and count each. Slide the cut until both sums are easy.
    figure:
      alt: A floor of 6 rows of 17 tiles is cut into a blue piece and an orange piece. The cut can move along the rows.
      drawing:
        height: 166
        sliders:
          cut: { label: Cut after column, min: 3, max: 14, step: 1, value: 13 }
        readouts: { Tiles: '{6*cut} + {6*(17 - cut)} = 102' }
        svg: |
          <text x=12 y=76 bold size=15>6</text>
          <repeat n=102><rect x="{26 + i%17*16 + (i%17 < cut ? 0 : 8)}" y={28 + floor(i/17)*16} w=14.5 h=14.5 rx=2 fill="{i%17 < cut ? 'blue-mid' : 'orange-mid'}"/></repeat>
          <g bold color=blue><text x={25 + cut*8} y=14 size=15>{cut}</text><text x={25 + cut*8} y=145>6 × {cut}<br/>= {6*cut}</text></g>
          <g bold color=orange><text x={169 + cut*8} y=14 size=15>{17 - cut}</text><text x={169 + cut*8} y=145>6 × {17 - cut}<br/>= {6*(17 - cut)}</text></g>
  move-the-cut:
    tap: Move the cut in this floor one column to the left. What happens to the two pieces?
    figure: courtyard
    answer: Blue loses 6 and orange gains 6
    wrong:
      Blue loses 1 and orange gains 1: One column moves, but a column holds a tile from every row.
      Blue loses 17 and orange gains 17: That would be a whole row. The cut moves a column.
      Blue loses 6 and orange is unchanged: The tiles have to go somewhere. They join the other piece.
    hint: Watch both counts as you move the slider by one step.
    why: A column of six tiles changes sides, and the total stays at 102. You may cut wherever suits you.
  cut-at-ten:
    text: Any cut gives the same total, so choose the laziest. That is usually at the **tens**, because multiplying by ten only shifts digits. Each piece keeps the full height of the rectangle.
    formula:
      - 6 \times 17 &= (6 \times 10) + (6 \times 7)
      - '&= 60 + 42 = 102'
    spoken: Six times seventeen is six times ten plus six times seven, which is sixty plus forty-two, or 102
  bus-seats:
    gap: Seven buses each carry 43 people. In your head, that makes ___ people.
    answer: 301
    hint: Cut 43 into tens and ones, and multiply both pieces.
    why: 7 × 40 = 280 and 7 × 3 = 21. Together they make 301.
  four-pieces:
    title: Cut both ways
    text: For 13 × 14, it is tempting to do 10 × 10 and 3 × 4, and answer 112. The rectangle shows what that misses. Two cuts make **four** pieces, and the two long strips matter. The total is 100 + 40 + 30 + 12 = 182.
    figure:
      alt: A rectangle 13 high and 14 wide is cut into a 10 by 10 square of 100, strips of 40 and 30, and a corner of 12.
      drawing:
        height: 204
        svg: |
          <rect x=76 y=26 w=130 h=130 fill=blue-mid/><rect x=209 y=26 w=52 h=130 fill=orange-mid/><rect x=76 y=159 w=130 h=39 fill=orange-mid/><rect x=209 y=159 w=52 h=39 fill=green-mid/>
          <g opacity=0.35><repeat n=13><path d="M{89 + i*13 + (i > 9 ? 3 : 0)} 26 V198" color=card sw=1/></repeat><repeat n=12><path d="M76 {39 + i*13 + (i > 9 ? 3 : 0)} H261" color=card sw=1/></repeat></g>
          <g bold size=15><text x=141 y=13>10</text><text x=235 y=13>4</text><text x=60 y=91>10</text><text x=62 y=179>3</text></g>
          <g bold size=20 color=black><text x=141 y=91>100</text><text x=235 y=91>40</text><text x=141 y=179>30</text><text x=235 y=179>12</text></g>
  missing-strips:
    tap: A friend works out 21 × 32 as 20 × 30 plus 1 × 2, and gets 602. Which pieces are missing?
    answer: 20 × 2 and 1 × 30
    wrong:
      20 × 1 and 30 × 2: 20 and 1 lie along the same side. Each piece pairs a part of one side with a part of the other.
      Only 20 × 2: That is one strip. Two cuts leave four pieces, so there is another.
    hint: Sketch a rectangle with 20 and 1 down the side, and 30 and 2 along the top.
    why: Every part of 21 must meet every part of 32. The missing strips add 40 and 30, making 672.
  overshoot:
    title: Borrow a column
    text: Sometimes it is easier to build too much and trim. For 6 × 19, lay 6 × 20 = 120 tiles, then take away the one extra **column** of 6. That leaves 114.
    figure:
      alt: Six rows of 19 tiles, with a dashed twentieth column that is added and then taken away.
      drawing:
        height: 142
        svg: |
          <repeat n=114><rect x={26 + i%19*14} y={32 + floor(i/19)*14} w=12.5 h=12.5 rx=2 fill=blue-mid/></repeat>
          <repeat n=6><rect x=293 y={32.5 + i*14} w=11.5 h=11.5 rx=2 color=red sw=1 stroke-dasharray="2 2"/></repeat>
          <path d="M26 27 v-5 H305 v5" color=muted sw=1.5/><text x=165 y=11 bold>20</text><text x=12 y=74 bold>6</text>
          <path d="M26 120 v5 H290 v-5" color=blue sw=1.5/><text x=158 y=134 bold color=blue>19</text><text x=304 y=132 bold color=red>−6</text>
  tickets:
    gap: Eight tickets cost 99 pesos each. Altogether they cost ___ pesos.
    answer: 792
    hint: Pretend that each costs a round number, then take off what you overpaid.
    why: 8 × 100 = 800. You counted one peso too many on each of eight tickets, so take off 8.
  halve-and-double:
    text: You can also **move** a piece. Cut a rectangle in half and lay the halves end to end. It is now half as tall and twice as long, with every tile still there. So 6 × 5 = 3 × 10, and likewise 14 × 35 = 7 × 70.
    figure:
      alt: A block of 6 rows of 5 tiles is cut across the middle and rearranged as 3 rows of 10.
      drawing:
        height: 124
        svg: |
          <repeat n=30><rect x={14 + i%5*16} y={6 + floor(i/5)*16} w=14.5 h=14.5 rx=2 fill="{i < 15 ? 'orange-mid' : 'blue-mid'}"/><rect x={150 + i%10*16} y={54 + floor(i/10)*16} w=14.5 h=14.5 rx=2 fill="{i%10 < 5 ? 'blue-mid' : 'orange-mid'}"/></repeat>
          <arrow d="M102 24 Q250 0 268 46" color=orange/>
          <text x=53 y=114 bold>6 × 5</text><text x=229 y=114 bold>3 × 10</text>
  pick-a-shortcut:
    match: Match each product to a short cut with the same answer.
    answer:
      16 × 25: 4 × 100
      16 × 19: 320 − 16
      16 × 21: 320 + 16
      16 × 15: 8 × 30
    hint: Two of them sit next to 16 × 20. For the others, halve one side and double the other.
    why: 19 and 21 are one column short of 20 and one over. Halving and doubling turns 16 × 15 into 8 × 30, and doing it twice turns 16 × 25 into 4 × 100.
  orchard:
    estimate: An orchard has 31 rows of 52 mango trees. Roughly how many trees is that?
    answer: 1612
    unit: trees
    tolerance: 0.08
    hint: Start with the biggest of the four pieces, the tens times the tens.
    why: The big piece alone, 30 × 50 = 1,500, is already close. The strips and corner add 60, 50 and 2, for exactly 1,612.
