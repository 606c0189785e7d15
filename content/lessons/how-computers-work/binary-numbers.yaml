takeaway: A long enough row of on-off switches can hold any whole number, because each switch is worth twice as much as the one on its right.
keywords: [binary, bit, ones and zeros, base two, switch, counting, place value, digital]
steps:
  one-hand:
    title: How high can one hand count?
    text: Each finger is either up or down. Most people get to five and stop. How far could you get if every different pattern of fingers meant a different number?
    reveal: "**To 31.** A computer counts the same way, with tiny switches for fingers."
    icon: hand-with-fingers-splayed
  lamps:
    text: Give each switch a value, starting from 1 on the right and **doubling** as you go left. Add up the ones that are on. Write 1 for on and 0 for off, and you have a **binary** number. Each digit is called a **bit**.
    figure:
      alt: Five lamps are worth 16, 8, 4, 2 and 1. The values of the lit lamps add up to the chosen number, and each lamp has a 1 or a 0 under it.
      drawing:
        height: 172
        sliders:
          n: { label: Number, min: 0, max: 31, step: 1, value: 5 }
        readouts: { Sum: '{n - n%16} + {n%16 - n%8} + {n%8 - n%4} + {n%4 - n%2} + {n%2} = {n}' }
        svg: |
          <repeat n=5>
            <g transform="translate({36 + i*62} 0)">
              <text x=0 y=16 bold size=16 color=blue>{2^(4 - i)}</text>
              <circle if="floor(n/2^(4 - i))%2 == 1" cx=0 cy=62 r=29 fill=yellow-soft/>
              <path d="M-8 94 C-8 80 -20 76 -20 62 A20 20 0 0 1 20 62 C20 76 8 80 8 94Z" fill="{floor(n/2^(4 - i))%2 == 1 ? 'yellow-mid' : 'surface'}" stroke="{floor(n/2^(4 - i))%2 == 1 ? 'orange' : 'muted'}" sw=1.5/>
              <path d="M-3 93 L-7 66 l4 4 l3 -5 l3 5 l4 -4 L3 93" color="{floor(n/2^(4 - i))%2 == 1 ? 'black' : 'muted'}" sw=1/>
              <rect x=-8 y=95 w=16 h=13 rx=3 fill=grey-mid/>
              <box x=0 y=144 w=40 h=40 size=22 mono color="{floor(n/2^(4 - i))%2 == 1 ? 'orange' : 'grey'}">{floor(n/2^(4 - i))%2}</box>
            </g>
          </repeat>
  odd-numbers:
    tap: Step through some numbers on these lamps. What do all the odd numbers have in common?
    figure: lamps
    answer: The right-hand lamp is on
    wrong:
      An odd number of lamps is on: Try 3. It is odd, but it lights two lamps.
      The left-hand lamp is on: That lamp is on for everything from 16 up, odd or even.
    hint: Try 1, 3, 7 and 9, and then some even numbers.
    why: The other four lamps are all worth even amounts. Only the lamp worth 1 can make the total odd.
  reading:
    text: You already read numbers like this. In 305, the columns are worth a hundred, ten and one. Binary columns grow by two times instead of ten times. So binary 1101 has an eight, a four, no two and a one.
    formula: 1101 \;\to\; 8 + 4 + 0 + 1 = 13
    spoken: Binary one one zero one is eight plus four plus zero plus one, which is thirteen
  read-four:
    match: Match each binary number to its value.
    answer: { "0011": Three, "0110": Six, "1001": Nine, "1100": Twelve }
    hint: From the left, the four columns are worth 8, 4, 2 and 1.
    why: Each has two bits on, but in different columns. They make 2 + 1, 4 + 2, 8 + 1 and 8 + 4.
  weights:
    title: Going the other way
    text: To write 22 in binary, take the **biggest value that fits**, and repeat with what is left. 16 fits, leaving 6. Then 8 is too big, 4 fits, and 2 finishes the job. Every number can be built in exactly one way.
    figure:
      alt: A strip of 22 squares is covered exactly by strips of 16, 4 and 2. The 8 and the 1 are unused, so 22 is 10110 in binary.
      drawing:
        height: 150
        let:
          bits: [1, 0, 1, 1, 0]
          hues: [blue, grey, green, orange, grey]
        svg: |
          <text x=160 y=12 bold>22 squares</text>
          <repeat n=22><rect x={6 + i*14} y=26 w=13 h=20 rx=2 fill="{i < 16 ? 'blue-mid' : i < 20 ? 'green-mid' : 'orange-mid'}"/></repeat>
          <path d="M7 50 v4 H228 v-4 M118 54 L48 80" color=blue sw=1.5/><path d="M231 50 v4 H284 v-4 M257 54 L170 82" color=green sw=1.5/><path d="M287 50 v4 H312 v-4 M300 54 L232 82" color=orange sw=1.5/>
          <repeat n=5><text x={36 + i*62} y=90 bold color={hues[i]}>{2^(4 - i)}</text><box x={36 + i*62} y=123 w=40 h=40 size=22 mono color={hues[i]}>{bits[i]}</box></repeat>
  write-forty-one:
    gap: Six bits are worth 32, 16, 8, 4, 2 and 1. In binary, 41 is written ___.
    answer: "101001"
    wrong: ["100101", "110001", "101010"]
    hint: Take away the biggest value that fits, then do the same with the remainder.
    why: 32 fits and leaves 9. Then 16 is too big, 8 fits and leaves 1. So only the 32, the 8 and the 1 are on.
  why-two:
    title: Why only two digits?
    text: A circuit could use ten strengths of signal, but a little electrical noise would blur a 6 into a 7. On and off are hard to confuse. And bits add up quickly, since **each extra bit doubles** the number of patterns.
    icon: high-voltage
  two-hands:
    estimate: Five fingers, used as bits, make 32 patterns. How many patterns can ten fingers make?
    answer: 1024
    unit: patterns
    tolerance: 0.03
    hint: Add the fingers one at a time. Each can be up or down with every pattern that you already have.
    why: Five more doublings give 64, 128, 256, 512 and 1,024. One pattern is zero, so two hands count up to 1,023.
  append-zero:
    tap: Binary 111 is seven. You write a 0 on its right-hand end, making 1110. What happens to its value?
    answer: It doubles
    wrong:
      It grows ten times: That happens when each column is worth ten of its neighbour. Here each is worth two.
      It stays the same: The 0 adds nothing itself, but it pushes every 1 into a new column.
    hint: Work out what each 1 is worth before and after.
    why: Every bit moves one column left, so 4 + 2 + 1 becomes 8 + 4 + 2, which is fourteen.
