takeaway: A digit's column sets its value, and zero holds an empty column open so that the other digits stay where they belong.
keywords: [zero, place value, digits, tens, hundreds, Roman numerals, Maya numbers, multiply by ten]
steps:
  three-eights:
    title: Fifteen letters, or four digits
    text: In Roman numerals, 3,888 is MMMDCCCLXXXVIII. Our version gets away with writing the same 8 three times. Do those three 8s mean the same thing?
    reveal: No. They mean **800, 80 and 8**. Where a digit stands tells you what it counts.
    icon: classical-building
  blocks:
    text: Ten ones make a rod, and ten rods make a square of a hundred. Each digit counts one size of bundle, so ten different digits are enough for any number. This is **place value**. Now slide the tens down to none.
    figure:
      alt: Three columns hold squares of a hundred, rods of ten and single cubes. The digit under each column counts its pieces, and an empty column gets a zero.
      drawing:
        height: 218
        sliders:
          hundreds: { label: Hundreds, min: 1, max: 9, step: 1, value: 3 }
          tens: { label: Tens, min: 0, max: 9, step: 1, value: 4 }
          ones: { label: Ones, min: 0, max: 9, step: 1, value: 5 }
        readouts: { Total: '{hundreds*100} + {tens*10} + {ones} = {hundreds*100 + tens*10 + ones}' }
        svg: |
          <g fill=surface><rect x=4 y=26 w=148 h=146 rx=8/><rect x=158 y=26 w=94 h=146 rx=8/><rect x=258 y=26 w=58 h=146 rx=8/></g>
          <g bold><text x=78 y=13 color=blue>Hundreds</text><text x=205 y=13 color=green>Tens</text><text x=287 y=13 color=orange>Ones</text></g>
          <repeat n=9>
            <g if="i < hundreds" transform="translate({12 + i%3*46} {33 + floor(i/3)*46})">
              <rect x=0 y=0 w=40 h=40 fill=blue-mid/>
              <path d="M4 0v40M8 0v40M12 0v40M16 0v40M20 0v40M24 0v40M28 0v40M32 0v40M36 0v40M0 4h40M0 8h40M0 12h40M0 16h40M0 20h40M0 24h40M0 28h40M0 32h40M0 36h40" color=surface sw=0.5/>
            </g>
            <g if="i < tens" transform="translate({167 + i*9} 79)">
              <rect x=0 y=0 w=4 h=40 fill=green/>
              <path d="M0 4h4M0 8h4M0 12h4M0 16h4M0 20h4M0 24h4M0 28h4M0 32h4M0 36h4" color=surface sw=0.5/>
            </g>
            <rect if="i < ones" x={274 + i%3*11} y={86 + floor(i/3)*11} w=4.5 h=4.5 fill=orange/>
          </repeat>
          <g bold size=30><text x=78 y=196 color=blue>{hundreds}</text><text x=205 y=196 color=green>{tens}</text><text x=287 y=196 color=orange>{ones}</text></g>
  swap-digits:
    gap: Build 274, then swap its first two digits to make 724. The number grows by ___.
    figure: blocks
    answer: 450
    hint: Count the squares that you gain and the rods that you lose.
    why: You gain five hundreds and lose five tens, and 500 − 50 = 450. The digits are the same, but the 7 now counts bigger bundles.
  empty-column:
    title: A mark for nothing
    text: Three hundreds and five ones is 305. Leave out the zero and the 3 slips into the tens column, losing nine tenths of its value. Zero adds nothing itself. Its job is to **hold the other digits in place**.
    figure:
      alt: In 305 the 3 stands in the hundreds column. With the zero removed, the 3 slides into the tens column and the number is 35.
      drawing:
        height: 156
        svg: |
          <repeat n=3><rect x={8 + i*74} y=26 w=68 h=126 rx=8 fill=surface/></repeat>
          <g color=muted><text x=42 y=13>Hundreds</text><text x=116 y=13>Tens</text><text x=190 y=13>Ones</text></g>
          <g size=24 bold>
            <box x=42 y=56 w=42 h=44 color=blue>3</box><box x=116 y=56 w=42 h=44 color=grey>0</box><box x=190 y=56 w=42 h=44 color=orange>5</box>
            <box x=116 y=122 w=42 h=44 color=blue>3</box><box x=190 y=122 w=42 h=44 color=orange>5</box>
          </g>
          <arrow d="M42 84 Q44 122 89 122" color=blue/>
          <text x=272 y=56>The 3 means<br/><b>300</b></text><text x=272 y=122>The 3 means<br/><b>30</b></text>
  egg-order:
    tap: A farm sends out 6 pallets of a thousand eggs and 4 boxes of ten. Which number belongs on the bill?
    answer: 6,040
    wrong:
      "64": That is six tens and four ones. Nothing keeps the 6 in the thousands column.
      6,400: That 4 stands in the hundreds column, so it would mean forty boxes.
      6,004: That 4 stands in the ones column, so it means four loose eggs.
    hint: Give thousands, hundreds, tens and ones a digit each, even if there are none.
    why: There are 6 thousands, no hundreds, 4 tens and no ones. Both empty columns need a zero.
  times-ten:
    text: Why does multiplying a whole number by ten put a zero on the end? Every one becomes a ten, and every ten a hundred. **All the digits move one column left**, and a zero fills the column that they leave empty.
    formula:
      - 47 &= 4\text{ tens} + 7\text{ ones}
      - 470 &= 4\text{ hundreds} + 7\text{ tens}
    spoken: 47 is 4 tens and 7 ones. 470 is 4 hundreds and 7 tens.
  bundles:
    sort: Order these amounts by size.
    answer: [95 ones, 3 hundreds and 9 ones, 32 tens, 1 thousand and 2 tens, 11 hundreds]
    ends: [Smallest, Largest]
    hint: Write each one in digits, with a zero in every empty column.
    why: In digits they are 95, 309, 320, 1,020 and 1,100. Ten of any bundle make one of the next size up.
  maya:
    title: Invented more than once
    text: Our zero came from India, by way of Arabic mathematics. The Maya of Central America had their own. They stacked their places, with **twenties above ones**. A dot meant one, a bar meant five, and a shell held an empty place open.
    figure:
      alt: Three Maya numbers. One dot above three dots is 23. One dot above a shell is 20. Two dots above a bar with two dots is 47.
      drawing:
        height: 164
        svg: |
          <repeat n=3><rect x={80 + i*80} y=6 w=72 h=52 rx=8 fill=teal-soft/><rect x={80 + i*80} y=62 w=72 h=52 rx=8 fill=orange-soft/></repeat>
          <text x=70 y=32 anchor=end color=teal bold>Twenties</text><text x=70 y=88 anchor=end color=orange bold>Ones</text>
          <g fill=ink>
            <circle cx=116 cy=32 r=5/><repeat n=3><circle cx={101 + i*15} cy=88 r=5/></repeat>
            <circle cx=196 cy=32 r=5/>
            <repeat n=2><circle cx={268 + i*16} cy=32 r=5/><circle cx={268 + i*16} cy=80 r=5/></repeat><rect x=252 y=90 w=48 h=9 rx=3/>
          </g>
          <path d="M170 88 C180 69 212 69 222 88 C212 107 180 107 170 88Z" fill=card stroke=ink/>
          <path d="M170 88 Q196 95 222 88 M186 76 q-4 7 -2 14 M197 74 q-3 8 -1 17 M208 77 q-2 7 0 13" sw=1.5/>
          <g color=muted><text x=116 y=128>20 + 3</text><text x=196 y=128>20 + 0</text><text x=276 y=128>40 + 7</text></g>
          <g bold size=18><text x=116 y=150>23</text><text x=196 y=150>20</text><text x=276 y=150>47</text></g>
  read-maya:
    gap: In Maya numerals a dot is one, a bar is five and a shell is zero. This number is ___.
    figure:
      alt: A Maya number with one dot and one bar in the twenties place, and a shell in the ones place.
      drawing:
        height: 120
        svg: |
          <rect x=124 y=6 w=72 h=52 rx=8 fill=teal-soft/><rect x=124 y=62 w=72 h=52 rx=8 fill=orange-soft/>
          <text x=114 y=32 anchor=end color=teal bold>Twenties</text><text x=114 y=88 anchor=end color=orange bold>Ones</text>
          <circle cx=160 cy=24 r=5 fill=ink/><rect x=136 y=34 w=48 h=9 rx=3 fill=ink/>
          <path d="M134 88 C144 69 176 69 186 88 C176 107 144 107 134 88Z" fill=card stroke=ink/>
          <path d="M134 88 Q160 95 186 88 M150 76 q-4 7 -2 14 M161 74 q-3 8 -1 17 M172 77 q-2 7 0 13" sw=1.5/>
    answer: 120
    hint: Read the upper digit first, then ask what size of bundle it counts.
    why: A bar and a dot make six, and six twenties are 120. Without the shell below them, the same marks would mean just 6.
  idle-zero:
    tap: A car's distance counter shows 05080. Which zero could you rub out, closing the gap, without changing the number?
    answer: The first
    wrong:
      The middle one: The 5 would slip from the thousands to the hundreds, leaving 580.
      The last one: Every other digit would slip one column right, leaving 508.
      Any of them: A zero is worth nothing, but it can still be holding another digit in its column.
    hint: Columns are counted from the right. Try each zero and see whether the 5 or the 8 moves.
    why: The first zero has no digit to its left, so it holds nothing in place. That is why we normally leave such zeros off.
