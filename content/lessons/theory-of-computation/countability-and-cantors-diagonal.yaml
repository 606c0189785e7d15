takeaway: Programs can be listed one after another but yes-or-no problems cannot, so there are problems that no program solves.
keywords: [countable, uncountable, Cantor, diagonal argument, infinity, enumeration, uncomputable]
steps:
  list-programs:
    title: Every program has a number
    icon: infinity
    text: A set is **countable** if you can list it so that every member turns up at some finite position. Programs are finite strings of bits. List the strings of length 1, then length 2, and so on. Every program that will ever be written is somewhere on that list.
  position:
    gap: Binary strings are listed by length and then in numerical order, as 0, 1, 00, 01, 10, 11, 000 and so on. The string 0000 is at position ___.
    answer: 15
    hint: Count all of the shorter strings first.
    why: There are 2 + 4 + 8 = 14 shorter strings. Dictionary order would fail, since 0, 00, 000 and their successors would keep 1 waiting for ever.
  pairs:
    text: Even infinitely many infinite lists can be merged into one. Going along the first row of this grid, you would never reach the second. Sweep the short diagonals instead, and every pair of whole numbers gets its turn. Fractions are such pairs, so they are countable too.
    figure:
      alt: An endless grid is numbered along its diagonals. The corner is 1, the next diagonal holds 2 and 3, the next 4, 5 and 6, and the next 7 to 10.
      drawing:
        height: 190
        let: { hues: [orange, purple, blue, teal] }
        svg: |
          <repeat n=3><path d="M64 {64+i*42}L{120+i*56} 22" stroke={hues[i+1]}-mid sw=4/></repeat>
          <repeat n=4 as=row><text x=278 y={20+row*42} color=muted bold>…</text><text x={64+row*56} y=178 color=muted bold rotate=90>…</text><repeat n=4>
            <circle cx={64+i*56} cy={22+row*42} r=15 color="{i+row < 4 ? hues[min(3, i+row)] : 'grey'}"/><text x={64+i*56} y={22+row*42} bold if="i+row < 4">{(i+row)*(i+row+1)/2+i+1}</text>
          </repeat></repeat>
  sweep-order:
    sort: An endless grid is swept one short diagonal at a time, starting from the corner at row 1, column 1. Order these cells by when they are reached.
    answer: ["Row 2, column 2", "Row 4, column 1", "Row 3, column 3", "Row 1, column 7"]
    ends: [First, Last]
    hint: What do the row and column numbers along one diagonal have in common?
    why: Row plus column is constant along a diagonal, and here those sums are 4, 5, 6 and 8. Only finitely many cells have a smaller sum than any given one, so each is reached in finite time.
  diagonal:
    text: Now try listing all **infinite** sequences of bits. Given any such list, Georg Cantor builds a sequence that it has missed. Go down the diagonal, flipping each bit. The result differs from row 1 in position 1, from row 2 in position 2, and from **every** row somewhere.
    formula: d_n = 1 - s_{n,n}
    symbols: { d: the new sequence, "sₙ,ₙ": bit n of row n }
    spoken: d n equals one minus s n n
    figure:
      alt: Five rows of bits begin 01101, 11000, 00111, 10101 and 01110. A slider flips the diagonal bits one by one to build a new row beginning 10011.
      drawing:
        height: 212
        sliders:
          flipCount: { label: Rows ruled out, min: 0, max: 5, step: 1, value: 3 }
        let: { bits: [0,1,1,0,1, 1,1,0,0,0, 0,0,1,1,1, 1,0,1,0,1, 0,1,1,1,0] }
        svg: |
          <path d="M20 166H300" color=muted sw=1.5/><text x=48 y=190 color=orange bold>New</text>
          <repeat n=5><text x=48 y={20+i*31} color=muted>Row {i+1}</text><text x=292 y={18+i*31} color=muted>…</text></repeat>
          <repeat n=5><g if="i < flipCount"><circle cx={104+i*38} cy={20+i*31} r=14 color=blue/><circle cx={104+i*38} cy=190 r=14 color=orange/><text x={104+i*38} y=190 size=15 bold>{1-bits[i*6]}</text></g></repeat>
          <repeat n=25><text x={104+(i%5)*38} y={20+floor(i/5)*31} size=15>{bits[i]}</text></repeat>
  build-one:
    gap: The first four rows of a list begin 1010…, 0011…, 1101… and 0111…. The flipped diagonal begins ___.
    answer: "0110"
    wrong: ["1001", "0101", "1000"]
    hint: Take bit 1 of row 1, bit 2 of row 2 and so on, then change each.
    why: The diagonal reads 1, 0, 0, 1. Flipping it guarantees one disagreement with each row.
  add-it:
    tap: A sceptic takes the sequence that Cantor's diagonal produced, and inserts it at the top of the list. Is the list now complete?
    answer: No, the new list has a diagonal of its own
    wrong:
      Yes, the only missing sequence has been added: The argument found one missing sequence. It never said that there was just one.
      It will be after infinitely many such repairs: The result would still be a list, and the argument applies to every list.
      No, an infinite list has no room for more: There is room. Move every row down by one.
    hint: Did the argument depend on which list it was given?
    why: The construction defeats any list at all. So infinite bit sequences are uncountable, a strictly larger infinity.
  problems:
    text: A yes-or-no problem about whole numbers **is** such a sequence. "Is n prime?" is 0, 1, 1, 0, 1, 0, 1 and so on. So there are uncountably many problems. Each program solves at most one, and programs are countable. Some problems, indeed all but countably many, have **no program**.
  sizes:
    match: Match each set to its size.
    answer:
      All files smaller than a terabyte: Finite
      All finite texts in English: Countably infinite
      All sets of whole numbers: Uncountable
    hint: Is each member's description bounded, finite but unbounded, or an endless run of choices?
    why: A size limit leaves finitely many files. Texts can be listed by length. A set of numbers is an endless sequence of in-or-out choices, so the diagonal applies.
  printable-reals:
    tap: Some real numbers, such as π, have a program that prints their digits for ever. How many real numbers are like that?
    answer: Countably infinitely many
    wrong:
      Only finitely many: Every whole number has such a program, for a start.
      Uncountably many, but not all: Each needs its own program, and there are not that many programs.
      All of them: The real numbers are uncountable, by the same diagonal argument.
    hint: Count the programs instead of the digits.
    why: The output is infinite, but each program is a finite string. Most real numbers therefore cannot be computed.
