takeaway: Two gates can add two bits, one giving the sum digit and one the carry, and chains of such circuits add numbers of any size.
keywords: [adder, half adder, binary addition, carry, XOR, calculator, overflow, logic gates, sums]
steps:
  four-facts:
    title: The shortest sums lesson
    text: At school you learnt a hundred addition facts, from 0 + 0 to 9 + 9. A computer has only the digits 0 and 1. How many facts does it need?
    reveal: "**Four.** That is so few that they can be built out of switches."
    icon: abacus
  the-table:
    text: Here they all are. The last looks odd, but two is written 10 in binary. Just as with 5 + 5 on paper, you write 0 and **carry** 1. Now look at each answer column alone, as if it were the output of a logic gate.
    figure:
      alt: 0 plus 0 gives carry 0, sum digit 0. 0 plus 1 and 1 plus 0 give carry 0, sum digit 1. 1 plus 1 gives carry 1, sum digit 0.
      table: |
        A + B | Carry | Sum digit
        0 + 0 | 0 | 0
        0 + 1 | 0 | 1 @purple
        1 + 0 | 0 | 1 @purple
        1 + 1 | 1 @blue | 0
  carry-gate:
    tap: Two bits, A and B, are added. Which rule always gives the carry?
    figure: the-table
    answer: A AND B
    wrong:
      A OR B: That would carry for 0 + 1, which needs no carry.
      NOT (A OR B): That gives 1 only for 0 + 0.
    hint: In which rows is the carry a 1?
    why: There is a carry only when both bits are 1, which is exactly what an AND gate reports.
  half-adder:
    text: The sum digit is 1 when **exactly one** input is 1. The gate for that is called **XOR**, short for "exclusive or". Feed the same two bits to both gates, and you have a **half adder**. No part of it knows any arithmetic, yet it always gets the answer right.
    figure:
      alt: Inputs A and B both run to an XOR gate, which gives the sum digit, and to an AND gate, which gives the carry. Wires that carry a 1 light up.
      drawing:
        height: 164
        sliders:
          a: { label: A, min: 0, max: 1, step: 1, value: 1 }
          b: { label: B, min: 0, max: 1, step: 1, value: 0 }
        let: { wires: [grey-mid, orange], hues: [grey, orange], digit: (a+b)%2, carry: a*b }
        readouts: { In binary: '{a} + {b} = {carry}{digit}' }
        svg: |
          <text x=12 y=30 bold>A</text><text x=12 y=134 bold>B</text><text x=280 y=14 bold>Sum digit</text><text x=280 y=94 bold>Carry</text>
          <path d="M52 30H164M86 30V110H160" color={wires[a]} sw=3/><circle cx=86 cy=30 r=4.5 fill={wires[a]}/>
          <path d="M52 134H160M116 134V118a8 8 0 0 0 0 -16V54H164" color={wires[b]} sw=3/><circle cx=116 cy=134 r=4.5 fill={wires[b]}/>
          <path d="M216 42H266" color={wires[digit]} sw=3/><path d="M210 122H266" color={wires[carry]} sw=3/>
          <path d="M158 18Q202 18 218 42Q202 66 158 66Q172 42 158 18Z" color=purple/><path d="M150 18Q164 42 150 66" color=purple/><text x=187 y=42 bold>XOR</text>
          <path d="M158 98H188a24 24 0 0 1 0 48H158Z" color=blue/><text x=183 y=122 bold>AND</text>
          <g mono size=18><box x=40 y=30 w=30 h=32 color={hues[a]}>{a}</box><box x=40 y=134 w=30 h=32 color={hues[b]}>{b}</box><box x=280 y=42 w=30 h=32 color={hues[digit]}>{digit}</box><box x=280 y=122 w=30 h=32 color={hues[carry]}>{carry}</box></g>
  work-backwards:
    match: You can see only the outputs of this half adder. Match each reading to what it tells you.
    figure: half-adder
    answer:
      Carry 0, sum digit 0: Neither input is on
      Carry 0, sum digit 1: The inputs differ
      Carry 1, sum digit 0: Both inputs are on
      Carry 1, sum digit 1: The circuit is broken
    hint: Try all four settings. Does every reading turn up?
    why: Read together, the outputs count the inputs that are on. Binary 11 is three, and two bits can never add up to three.
  columns:
    title: Longer numbers
    text: Add column by column from the right, as on paper. A column may now hold three bits, counting the carry that comes in. Two half adders and an OR gate can handle that, making a **full adder**. A simple processor has one for each column.
    figure:
      alt: Binary 0110, six, plus 0111, seven, gives 1101, thirteen. Carries pass from the twos column to the fours, and from the fours to the eights.
      caption: In the fours column, 1 + 1 + 1 is three, so write 1 and carry 1.
      drawing:
        height: 176
        let: { top: [0, 1, 1, 0], bottom: [0, 1, 1, 1], total: [1, 1, 0, 1], names: [eights, fours, twos, ones] }
        svg: |
          <repeat n=4><rect x={58+i*48} y=4 w=44 h=168 rx=8 fill=surface/><text x={80+i*48} y=17 size=12 color=muted>{names[i]}</text>
            <g mono size=22><text x={80+i*48} y=74>{top[i]}</text><text x={80+i*48} y=106>{bottom[i]}</text><text x={80+i*48} y=150 color=purple>{total[i]}</text></g></repeat>
          <g color=blue bold><text x=28 y=44>Carry</text><text x=80 y=44>1</text><text x=128 y=44>1</text></g>
          <arrow from=166,52 to=140,45 color=blue sw=1.2/><arrow from=118,52 to=92,45 color=blue sw=1.2/>
          <text x=38 y=106 size=22>+</text><path d="M54 127H250"/>
          <g color=muted anchor=start><text x=260 y=74>six</text><text x=260 y=106>seven</text><text x=260 y=150>thirteen</text></g>
  add-them:
    gap: In binary, 0101 + 0011 = ___.
    answer: "1000"
    wrong: ["0110", "0111", "1110"]
    hint: Start on the right, and pass each carry to the left.
    why: The ones column gives 0 and a carry. That carry makes the next column carry too, and the next. Five plus three is eight.
  gate-count:
    estimate: A full adder is two half adders, of two gates each, plus one OR gate. With a full adder for every column, how many gates does it take to add numbers 32 bits long?
    answer: 160
    unit: gates
    tolerance: 0.03
    hint: Count the gates for one column first.
    why: Each column takes 5 gates, and 32 × 5 = 160. That handful of parts can do any sum with an answer up to about four billion.
  overflow:
    text: The row of adders has to end somewhere. If the last column produces a carry, there is no column left to put it in, and it drops out of the answer. This is **overflow**, and it has caused many real bugs.
    icon: bug
  game-score:
    tap: An old game keeps your coins in eight bits, and ignores overflow. You have 11111111, which is 255, and you collect one more. How many do you have?
    answer: "0"
    wrong:
      "256": That needs a ninth bit, and there are only eight.
      "255": The adder does not know that it is full. It carries on as usual.
      "254": That forgets the carry, which changes every other column too.
    hint: Add 1 on the right, and follow the carry all the way along.
    why: Every column gives 0 and passes a carry on. The last carry is lost, leaving 00000000, like a mileage counter rolling over.
