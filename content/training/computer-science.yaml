tables:
  bit-patterns:
    columns: bits | number | working
    rows: |
      `00011` | 3 | 2 + 1
      `00101` | 5 | 4 + 1
      `00110` | 6 | 4 + 2
      `00111` | 7 | 4 + 2 + 1
      `01001` | 9 | 8 + 1
      `01010` | 10 | 8 + 2
      `01011` | 11 | 8 + 2 + 1
      `01100` | 12 | 8 + 4
      `01101` | 13 | 8 + 4 + 1
      `01110` | 14 | 8 + 4 + 2
      `01111` | 15 | 8 + 4 + 2 + 1
      `10001` | 17 | 16 + 1
      `10010` | 18 | 16 + 2
      `10011` | 19 | 16 + 2 + 1
      `10100` | 20 | 16 + 4
      `10101` | 21 | 16 + 4 + 1
      `10110` | 22 | 16 + 4 + 2
      `11000` | 24 | 16 + 8
      `11010` | 26 | 16 + 8 + 2
      `11100` | 28 | 16 + 8 + 4
  downloads:
    columns: download | date | working
    rows: |
      1 MB at 500 kB a second | 2 s | 1000 kB ÷ 500 kB
      900 kB at 300 kB a second | 3 s | 900 kB ÷ 300 kB
      1 GB at 250 MB a second | 4 s | 1000 MB ÷ 250 MB
      50 MB at 10 MB a second | 5 s | 50 MB ÷ 10 MB
      3 MB at 500 kB a second | 6 s | 3000 kB ÷ 500 kB
      700 MB at 100 MB a second | 7 s | 700 MB ÷ 100 MB
      2 MB at 250 kB a second | 8 s | 2000 kB ÷ 250 kB
      1 GB at 100 MB a second | 10 s | 1000 MB ÷ 100 MB
      60 MB at 5 MB a second | 12 s | 60 MB ÷ 5 MB
      3 MB at 200 kB a second | 15 s | 3000 kB ÷ 200 kB
      800 kB at 50 kB a second | 16 s | 800 kB ÷ 50 kB
      4 GB at 200 MB a second | 20 s | 4000 MB ÷ 200 MB
      100 MB at 4 MB a second | 25 s | 100 MB ÷ 4 MB
      3 GB at 100 MB a second | 30 s | 3000 MB ÷ 100 MB
      4 MB at 100 kB a second | 40 s | 4000 kB ÷ 100 kB
      90 MB at 2 MB a second | 45 s | 90 MB ÷ 2 MB
      1 GB at 20 MB a second | 50 s | 1000 MB ÷ 20 MB
      600 kB at 10 kB a second | 60 s | 600 kB ÷ 10 kB
      2 GB at 25 MB a second | 80 s | 2000 MB ÷ 25 MB
      5 MB at 50 kB a second | 100 s | 5000 kB ÷ 50 kB
  expressions:
    columns: code | result | reason
    rows: |
      `2 + 3 * 4` | 14 | multiplying comes before adding
      `(2 + 3) * 4` | 20 | the brackets make 5 first
      `10 - 2 * 3` | 4 | multiplying comes before subtracting
      `(10 - 2) * 3` | 24 | the brackets make 8 first
      `17 // 5` | 3 | three whole fives fit
      `17 % 5` | 2 | that is left after taking away 15
      `18 % 6` | 0 | six divides it exactly
      `19 // 2` | 9 | nine whole twos fit
      `19 % 2` | 1 | that is left after taking away 18
      `23 // 4` | 5 | five whole fours fit
      `23 % 4` | 3 | that is left after taking away 20
      `47 % 10` | 7 | that is left after taking away 40
      `47 // 10` | 4 | four whole tens fit
      `75 % 60` | 15 | that is left after taking away 60
      `75 // 60` | 1 | only one whole sixty fits
      `3 * 3 - 1` | 8 | multiplying comes before subtracting
      `3 * (3 - 1)` | 6 | the brackets make 2 first
      `1 + 5 * 2` | 11 | multiplying comes before adding
      `(1 + 5) * 2` | 12 | the brackets make 6 first
      `5 // 8` | 0 | no whole eight fits
templates:
  read-binary:
    lesson: binary-numbers
    values: { a: 0 to 1, b: 0 to 1, c: 0 to 1, d: 0 to 1, e: 0 to 1 }
    gap: The binary number `1{a}{b}{c}{d}{e}` is ___ in ordinary digits.
    answer: '{32 + 16 * a + 8 * b + 4 * c + 2 * d + e}'
    hint: Column values double as you move left. Add those that are switched on.
    why: From the left, the columns contribute 32 + {16 * a} + {8 * b} + {4 * c} + {2 * d} + {e} = {answer}.
  write-binary:
    lesson: binary-numbers
    values: { a: 0 to 1, b: 0 to 1, c: 0 to 1, d: 0 to 1, e: 0 to 1, lead: "a == 1 ? '1' : ''" }
    require: a + b > 0
    gap: Written in binary, {16 * a + 8 * b + 4 * c + 2 * d + e} is ___.
    answer: '{lead}{b}{c}{d}{e}'
    hint: Take the biggest column value that fits, and repeat with what is left.
    why: In the columns 16, 8, 4, 2 and 1 it splits into {16 * a} + {8 * b} + {4 * c} + {2 * d} + {e}, which is `{answer}`.
  photos-on-a-card:
    lesson: bytes-and-file-sizes
    values: { space: [2, 4, 8, 16, 32, 64], size: [2, 4, 5, 8, 10] }
    estimate: A memory card has {space} GB free, and each photo takes {size} MB. With 1000 MB in a GB, how many photos fit?
    answer: space * 1000 / size
    unit: photos
    hint: Put both sizes in the same unit first.
    why: '{space} GB is {space * 1000} MB, and {space * 1000} ÷ {size} = {answer}.'
  letter-code:
    lesson: character-encoding
    values:
      letters: "['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J', 'K', 'L', 'M', 'N', 'O', 'P', 'Q', 'R', 'S', 'T', 'U', 'V', 'W', 'X', 'Y', 'Z']"
      i: 0 to 19
      offset: 2 to 6
    gap: Capital letters are numbered in alphabetical order. If `{letters[i]}` is stored as {65 + i}, then `{letters[i + offset]}` is stored as ___.
    answer: '{65 + i + offset}'
    hint: Count the steps along the alphabet.
    why: '`{letters[i + offset]}` comes {offset} letters later, and {65 + i} + {offset} = {answer}.'
  rank-image-sizes:
    lesson: pixels-and-rgb
    values: { a: 20 to 60 by 10, b: 40 to 90 by 10, c: 10 to 40 by 10, d: 10 to 90 by 20 }
    sort: A colour pixel takes three bytes and a grey pixel takes one. Order these uncompressed images, smallest first.
    items:
      Colour, {a} × {a} pixels: 3 * a * a
      Grey, {b} × {b} pixels: b * b
      Colour, 100 × {c} pixels: 300 * c
      Grey, 100 × {d} pixels: 100 * d
    separation: 10%
    ends: [Smallest, Largest]
    hint: Multiply width by height, then by the bytes for each dot.
    why: The colour images take {3 * a * a} bytes (square) and {300 * c} bytes (wide). The grey ones take {b * b} bytes (square) and {100 * d} bytes (wide).
  gates-in-a-row:
    lesson: logic-gates
    values: { a: 0 to 1, b: 0 to 1, c: 0 to 1, x: 0 to 1, y: 0 to 1, z: 0 to 1, gate | needed | rule: [AND | 2 | both inputs are, OR | 1 | at least one input is] }
    require:
      - a != x or b != y or c != z
      - a * x + b * y + c * z > 0
    tap: Three {gate} gates combine `{a}{b}{c}` with `{x}{y}{z}`, one gate for each column. What comes out?
    answer: '`{a + x >= needed ? 1:0}{b + y >= needed ? 1:0}{c + z >= needed ? 1:0}`'
    options:
      '`{a * x}{b * y}{c * z}`': That is what AND gates would give.
      '`{max(a, x)}{max(b, y)}{max(c, z)}`': That is what OR gates would give.
      '`{1 - a}{1 - b}{1 - c}`': That is the first input passed through NOT gates.
    hint: Line the patterns up and apply the gate’s rule to each column separately.
    why: An {gate} gate is on only when {rule} on. Column by column, that makes {answer}.
  trace-assignments:
    lesson: python-variables-and-assignment
    values: { a: 2 to 9, b: 2 to 9, k: 2 to 5 }
    gap: Python runs `x = {a}`, then `y = x * {k}`, then `x = x + {b}`. Now `print(x + y)` shows ___.
    answer: '{a + b + a * k}'
    hint: An assignment stores a value at that moment. It does not update later.
    why: '`y` became {a * k} and stays so when `x` changes to {a + b}. Their sum is {answer}.'
  count-packets:
    lesson: packet-switching
    values: { payload: [500, 1000, 1200, 1400], full: 3 to 12, rest: 100 to 400 by 100 }
    gap: A message of {payload * full + rest} bytes is sent in packets that each carry at most {payload} bytes of it. That takes at least ___ packets.
    answer: '{full + 1}'
    hint: A leftover piece still needs a packet to itself.
    why: '{full} full packets carry {payload * full} bytes. The last {rest} bytes need one more, making {answer}.'
  halving-steps:
    lesson: binary-search
    values: { n: 20 to 2000 by 20, steps: floor(log2(n)) + 1 }
    gap: Binary search looks for a name in a sorted list of {n}. In the worst case it looks at ___ names.
    answer: '{steps}'
    hint: Keep halving, rounding down, until nothing is left.
    why: '{steps - 1} looks can settle a list of up to {2 ^ (steps - 1) - 1} names, and {steps} looks a list of up to {2 ^ steps - 1}.'
  hash-collision:
    lesson: hash-tables-and-collisions
    values: { size: [7, 9, 11, 13], key: 15 to 60, k: 2 to 4 }
    tap: A hash table puts each key in bucket (key mod {size}). Which key collides with {key}?
    answer: '{key + k * size}'
    options:
      '{key + k * size}': It leaves the same remainder.
      '{key + 10}': The same last digit is not enough. That goes in bucket {(key + 10) % size}.
      '{key + 1}': Neighbouring keys separate. That goes in bucket {(key + 1) % size}.
      '{key + 5 * size - 1}': That goes in bucket {(key - 1) % size}.
    hint: Divide each key by the table size and compare the remainders.
    why: '{key} and {answer} differ by {k} × {size}, so both go in bucket {key % size}.'
  automaton-state:
    lesson: deterministic-finite-automata
    values: { n: 3 to 7, ones: 8 to 30, zeros: 2 to 9 }
    gap: An automaton has states 0 to {n - 1} in a ring, and starts in state 0. Reading `a` moves it to the next state, and `b` leaves it in place. After a string with {ones} of `a` and {zeros} of `b`, it is in state ___.
    answer: '{ones % n}'
    hint: Whole laps of the ring change nothing.
    why: Only `a` moves it. {ones} = {floor(ones / n)} × {n} + {ones % n}, so it ends in state {answer}.
  pair-the-bits:
    lesson: binary-numbers
    table: bit-patterns
    match: Match each row of bits to the number that it holds.
    item: bits
    answer: number
    hint: Start at the right, and double the worth of each switch as you move left.
    why: '{bits} is {working} = {number}.'
  downloads-finish:
    lesson: bytes-and-file-sizes
    table: downloads
    timeline: Four phones start these downloads together. In what order do they finish?
    item: download
    answer: date
    separation: 15%
    hint: Put the size and the speed in the same unit before you divide.
    why: '**{download}**: {working} gives {date}.'
  evaluate-expressions:
    lesson: python-print-and-expressions
    table: expressions
    match: Match each Python expression to its value.
    item: code
    answer: result
    hint: Brackets go first. A double slash counts full boxes, and a percent sign gives what is left over.
    why: '{code} is {result}, because {reason}.'
