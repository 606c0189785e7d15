takeaway: A few extra digits, calculated from a message, reveal accidental errors, and overlapping checks can even show which bit to repair.
keywords: [parity bit, check digit, error detection, error correction, checksum, barcode, typo, noise]
steps:
  one-more-bit:
    title: A wrong bit looks like any other
    icon: high-voltage
    text: Interference can turn a 0 into a 1 on its way to you. How could you tell, without seeing the original? The sender adds one **parity bit**, chosen to make the number of 1s **even**. So 1011 is sent as 1011**1**. Any single flip makes the count odd.
  damaged-byte:
    tap: These four groups were each sent with an even number of 1s. Which has certainly been damaged?
    answer: "10110110"
    wrong:
      "11000011": This has four 1s, an even number.
      "01111110": This has six 1s, an even number.
      "00010001": This has two 1s. Ending in a 1 does not matter.
    hint: Count the 1s in each group.
    why: Five 1s is odd, so something flipped. The check cannot say which bit, so the receiver would need the group sent again.
  flips-missed:
    gap: A single even-parity check would fail to notice it if exactly ___ bits in a group flipped.
    answer: two
    wrong: [three, five, seven]
    hint: Each flip switches the count between even and odd.
    why: One flip makes the count of 1s odd, and a second makes it even again. Real networks use longer checks, such as a 32-bit one on each Wi-Fi frame, which random damage almost never satisfies.
  grid:
    text: Lay the bits out in a square, and give every row **and** every column a parity bit. Now one flip spoils exactly one row and one column, and they cross at the culprit. Flip it back, and the message is repaired with nothing resent.
    figure:
      alt: A four by four grid of bits with a parity bit for each row and column. A slider flips one bit, and its row and column are marked odd.
      caption: Parity bits are blue.
      drawing:
        height: 206
        sliders:
          flippedBit: { label: Bit to flip (0 for none), min: 0, max: 16, step: 1, value: 7 }
        let:
          bits: [1,0,1,1,1, 0,1,1,0,0, 1,1,0,1,1, 0,1,0,0,1, 0,1,0,0,1]
          badRow: 'flippedBit == 0 ? -1 : floor((flippedBit-1)/4)'
          badColumn: 'flippedBit == 0 ? -1 : (flippedBit-1) % 4'
        svg: |
          <g if="flippedBit > 0" fill=red-soft><rect x=52 y={6+badRow*35} w=230 h=34 rx=8/><rect x={55+badColumn*37} y=3 w=36 h=200 rx=8/></g>
          <repeat n=25>
            <circle cx={73+(i%5)*37} cy={23+floor(i/5)*35} r=14 fill="{i == badRow*5+badColumn ? 'red-mid' : (i%5 == 4 or i > 19) ? 'blue-mid' : 'grey-mid'}"/>
            <text x={73+(i%5)*37} y={23+floor(i/5)*35} color=black bold>{i == badRow*5+badColumn ? 1-bits[i] : bits[i]}</text>
          </repeat>
          <repeat n=5>
            <text x=260 y={23+i*35} size=12 color="{i == badRow ? 'red' : 'muted'}">{i == badRow ? 'odd' : 'even'}</text>
            <text x={73+i*37} y=191 size=12 color="{i == badColumn ? 'red' : 'muted'}">{i == badColumn ? 'odd' : 'even'}</text>
          </repeat>
  find-flip:
    tap: Every row and column of this block was sent with an even number of 1s. One bit has flipped. Which?
    figure:
      alt: Columns A to D. Row 1 is 1, 0, 1, 0. Row 2 is 0, 1, 1, 0. Row 3 is 1, 1, 0, 1. Row 4 is 0, 1, 0, 1.
      table: |
        _ | A | B | C | D
        Row 1 | 1 | 0 | 1 | 0
        Row 2 | 0 | 1 | 1 | 0
        Row 3 | 1 | 1 | 0 | 1
        Row 4 | 0 | 1 | 0 | 1
    answer: Row 3, column B
    wrong:
      Row 3, column C: That is the right row, but column C has two 1s and is fine.
      Row 2, column B: That is the right column, but row 2 has two 1s and is fine.
      Row 4, column D: Both that row and that column are even.
    hint: Find the odd row, then the odd column.
    why: Row 3 and column B each hold three 1s. Changing the bit where they cross to 0 makes both even.
  overhead:
    estimate: A square of 10 × 10 data bits gets a parity bit for each row, one for each column and one in the corner. How many extra bits is that?
    answer: 21
    unit: bits
    tolerance: 0
    hint: The square grows by one row and one column.
    why: Ten rows, ten columns and the corner make 21. Sending everything three times and taking a vote would also repair one flip, but would cost 200 extra bits.
  barcode:
    text: People make different errors, such as swapping neighbouring digits, which a plain sum would miss. So a barcode multiplies its digits by 3 and 1 in turn. The final **check digit** brings the total to a multiple of 10. A swap usually changes that total.
    figure:
      alt: The barcode digits 2, 0, 4, 1, 5, 3, 1 are multiplied by 3 and 1 in turn, giving 6, 0, 12, 1, 15, 3, 3. These add to 40, so the check digit is 0.
      caption: An example eight-digit code. The bars are a sketch.
      drawing:
        height: 172
        let: { digits: [2, 0, 4, 1, 5, 3, 1, 0] }
        svg: |
          <rect x=12 y=4 w=296 h=88 rx=8 fill=white stroke=line/>
          <repeat n=34><rect x={26+i*8} y=12 w={1.5+floor(noise(i)*3)*2} h=50 fill=black/></repeat>
          <circle cx=279 cy=77 r=12 fill=orange-mid/>
          <repeat n=8>
            <text x={41+i*34} y=77 color=black size=17 bold>{digits[i]}</text>
            <text x={41+i*34} y=106 color=muted>×{i%2 == 0 ? 3 : 1}</text>
            <text x={41+i*34} y=128 bold color="{i == 7 ? 'orange' : 'blue'}">{digits[i]*(i%2 == 0 ? 3 : 1)}</text>
          </repeat>
          <path d="M28 139v5H292v-5" color=muted fill=none sw=1.2/><text x=160 y=159 bold>Total 40, a multiple of 10</text>
  check-digits:
    match: Multiply each code's three digits by 3, 1 and 3, and add. Match it to the check digit that makes the total a multiple of 10.
    answer:
      1 2 3: Check digit 6
      2 1 3: Check digit 4
      1 2 4: Check digit 3
      1 2 5: Check digit 0
    hint: Find each weighted sum, then count up to the next ten, unless you are already on one.
    why: The sums are 14, 16, 17 and 20. The first two codes differ only by a swap, and the weights still tell them apart.
