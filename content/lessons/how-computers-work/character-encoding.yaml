takeaway: Text is stored as numbers, and it reads correctly only when the writer and the reader use the same table of characters.
keywords: [text, letters, ASCII, Unicode, UTF-8, emoji, encoding, garbled text, character code]
steps:
  garbled:
    title: Welcome to the cafÃ©
    text: You may have seen an email in which "café" turned into "cafÃ©". Was the message damaged on its way?
    reveal: "**No. Every bit arrived safely.** The sender and the receiver simply disagreed about what the bits meant."
    icon: e-mail
  the-table:
    text: A computer stores only numbers, so every character is given one. In a table from the 1960s called **ASCII**, A is 65, B is 66, and so on in order. Small letters have a run of their own. Slide along and compare the two.
    figure:
      alt: A capital letter and its small form, each with its number and eight bits. A is 65 and a is 97. Both numbers go up by one for each step along the alphabet.
      drawing:
        height: 140
        sliders:
          n: { label: Letter of the alphabet, min: 1, max: 26, step: 1, value: 1 }
        let:
          capitals: [A, B, C, D, E, F, G, H, I, J, K, L, M, N, O, P, Q, R, S, T, U, V, W, X, Y, Z]
          smalls: [a, b, c, d, e, f, g, h, i, j, k, l, m, n, o, p, q, r, s, t, u, v, w, x, y, z]
        svg: |
          <text x=82 y=14 size=12 color=muted>Number</text>
          <repeat n=8><text x={126+i*25} y=14 size=12 color=muted>{2^(7-i)}</text></repeat>
          <repeat n=2 as=j><g transform="translate(0 {52+j*56})">
            <rect x=6 y=-22 w=44 h=46 rx=8 fill=grey-mid/><rect x=10 y=-19 w=36 h=36 rx=6 fill=white/>
            <text x=28 y=-1 size=22 bold color=black>{j == 0 ? capitals[n-1] : smalls[n-1]}</text>
            <text x=82 y=0 size=18 bold color=blue>{64+n+j*32}</text>
            <repeat n=8><box x={126+i*25} y=0 w=22 h=28 rx=5 mono color="{floor((64+n+j*32)/2^(7-i))%2 == 1 ? 'orange' : 'grey'}">{floor((64+n+j*32)/2^(7-i))%2}</box></repeat>
          </g></repeat>
  decode:
    match: In ASCII, A is 65 and the capitals follow in order. Match each list of numbers to its word.
    answer: { "66, 65, 68": BAD, "66, 69, 68": BED, "67, 65, 66": CAB, "68, 65, 66": DAB }
    hint: Write out the first five letters with their numbers.
    why: A to E are 65 to 69. A text file is just such a list, one number after another.
  shift:
    gap: To turn any capital letter into its small form, a computer adds ___ to its ASCII number.
    figure: the-table
    answer: 32
    hint: Compare the two rows for a few different letters.
    why: A small letter is always 32 higher, so the two patterns differ in just one bit. Changing case means flipping a single switch.
  sorting:
    text: Numbering letters in order makes sorting easy, since the computer need only compare numbers. But it knows nothing about words. Digits are characters too, numbered 48 to 57, and every capital comes before every small letter.
    figure:
      alt: A line of ASCII numbers. The digits run from 48 to 57, the capitals from 65 to 90, and the small letters from 97 to 122.
      numberline:
        min: 40
        max: 130
        ticks: [48, 57, 65, 90, 97, 122]
        ranges: [[48, 57, 0 to 9, purple], [65, 90, A to Z, blue], [97, 122, a to z, teal]]
  file-list:
    sort: A simple program sorts names by the number of their first character. Digits are 48 to 57, A to Z are 65 to 90, and a to z are 97 to 122. What order does it give?
    answer: ["7 wonders", "Mango", "Zebra", "apple"]
    ends: [First, Last]
    hint: Forget the dictionary. Find which range each first character lies in.
    why: The first characters are 55, 77, 90 and 97. That is why some file lists put Zebra ahead of apple.
  unicode:
    title: One table for the world
    text: ASCII has only 128 characters. **Unicode** extends it to over 150,000, from Arabic to emoji. One byte cannot count so high, so the usual scheme, **UTF-8**, uses up to four. A program that wrongly reads each byte as a whole character turns é into Ã©.
    figure:
      alt: In UTF-8, the letter e takes one byte, e with an accent takes two, the euro sign three and the owl emoji four.
      caption: Each box is one byte, shown as an ordinary number.
      drawing:
        height: 168
        let: { bytes: [101, 0, 0, 0, 195, 169, 0, 0, 226, 130, 172, 0, 240, 159, 166, 137], signs: [e, é, €], hues: [blue, teal, purple, orange] }
        svg: |
          <repeat n=3><text x=34 y={24+i*40} size=24 bold>{signs[i]}</text></repeat><icon name=owl x=34 y=144 size=32/>
          <repeat n=4 as=j><arrow from=58,{24+j*40} to=84,{24+j*40} color=muted sw=1.5/>
            <repeat n=4><box if="i <= j" x={118+i*56} y={24+j*40} w=50 h=30 mono color={hues[j]}>{bytes[j*4+i]}</box></repeat>
          </repeat>
  summer:
    estimate: In UTF-8, é takes two bytes and a plain letter takes one. An old program shows every byte as a separate character. How many characters does it show for the French word "été"?
    answer: 5
    unit: characters
    tolerance: 0
    hint: Add up the bytes, letter by letter.
    why: There are 2 + 1 + 2 = 5 bytes, so it shows Ã©tÃ©. The t survives, because both tables agree about plain English letters.
  empty-box:
    tap: You send a brand-new emoji. Your friend's old phone shows the rest of the message, with an empty box in its place. Why?
    answer: Her phone has no drawing for that number
    wrong:
      The picture was too large to receive: No picture was sent. An emoji travels as a few bytes, like any other character.
      The number was scrambled on the way: The same message would look fine on a newer phone.
    hint: What actually travels, and who supplies the shape?
    why: Only the number is sent. Each phone looks it up in its own set of drawings, which is also why one emoji looks different on different makes.
