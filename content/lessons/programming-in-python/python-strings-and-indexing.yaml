takeaway: A string is a row of characters, and an index counts how far a character lies from the start, which is why the first is number 0.
keywords: [Python, string, text, index, slice, characters, counting from zero, concatenation]
steps:
  twenty-two:
    title: When 2 and 2 make 22
    icon: input-latin-letters
    text: Text in quotation marks is called a **string**, because it is characters strung together. What does Python make of `"2" + "2"`?
    reveal: 'It gives `"22"`. Between strings, `+` means **join**, and `*` with a number means **repeat**. To calculate with digits held as text, convert them first: `int("2")` is the number 2.'
  join-or-add:
    match: Match each expression to what `print` would show for it.
    answer:
      '`"4" + "3"`': "43"
      '`"4" * 3`': "444"
      '`int("4") + 3`': "7"
      '`int("4") * 3`': "12"
    hint: Decide first whether the 4 is text or a number.
    why: Strings join and repeat, while numbers add and multiply. The same operator does a different job for each type of value.
  ruler:
    text: Square brackets pick out one character by its **index**. An index is a distance from the start, so the first character is `city[0]`. This string has length 7, which `len(city)` will tell you, yet its last index is 6. Negative indexes count back from the end.
    figure:
      alt: The letters of Nairobi in seven cells, numbered 0 to 6 above and minus 7 to minus 1 below.
      drawing:
        height: 136
        let: { letters: [N, a, i, r, o, b, i] }
        svg: |
          <text x=160 y=14 mono size=15>city = "Nairobi"</text>
          <repeat n=7>
            <text x={40+i*40} y=47 color=blue bold>{i}</text>
            <rect x={22+i*40} y=60 w=36 h=42 rx=6 color=blue/>
            <text x={40+i*40} y=81 mono size=20 bold>{letters[i]}</text>
            <text x={40+i*40} y=118 color=purple bold>{i-7}</text>
          </repeat>
  past-the-end:
    tap: After `city = "Lima"`, what does `city[4]` give?
    answer: An error
    wrong:
      The letter a: That is the fourth letter, but counting from 0 makes its index 3.
      The letter L: Indexes do not wrap round to the start when they pass the end.
      A blank space: No space is stored after the last letter. There is nothing there at all.
    hint: Number the letters, starting where Python starts.
    why: The four letters have indexes 0, 1, 2 and 3. Asking for index 4 stops the program with an `IndexError`.
  slice:
    text: A **slice** takes several characters. Picture the numbers as marks on a ruler, lying *between* the letters. Then `word[1:4]` means "cut at 1 and cut at 4". The piece holds 4 − 1 = 3 characters, and the character at index 4 is left out.
    figure:
      alt: The word pineapple lies along a ruler marked 0 to 9 between its letters. Two sliders set where the slice starts and stops.
      drawing:
        height: 132
        sliders:
          startIndex: { label: Start, min: 0, max: 9, step: 1, value: 1 }
          stopIndex: { label: Stop, min: 0, max: 9, step: 1, value: 4 }
        let: { letters: [p, i, n, e, a, p, p, l, e] }
        readouts: { Characters: '{max(0, stopIndex - startIndex)}' }
        svg: |
          <rect x=6 y=86 w=308 h=38 rx=4 fill=yellow-mid/>
          <repeat n=10><path d="M{16+i*32} 86v12" stroke=black sw=1.5/><text x={16+i*32} y=110 color=black bold>{i}</text></repeat>
          <repeat n=9>
            <rect x={18+i*32} y=44 w=28 h=38 rx=5 fill="{i >= startIndex and i < stopIndex ? 'green-soft' : 'surface'}"/>
            <text x={32+i*32} y=62 mono size=19 bold color="{i >= startIndex and i < stopIndex ? 'green' : 'muted'}">{letters[i]}</text>
          </repeat>
          <path d="M{16+startIndex*32} 32V96M{16+stopIndex*32} 32V96" color=red sw=2.5/>
          <text x=160 y=14 mono size=16>word[{startIndex}:{stopIndex}]</text>
  find-app:
    gap: With `word = "pineapple"`, the slice ___ gives `"app"`.
    figure: slice
    answer: word[4:7]
    wrong: ["word[4:6]", "word[5:7]", "word[5:8]"]
    hint: Put one cut just before the a and the other just after the second p.
    why: Four letters come before the first cut, and the piece is three letters long, so the second cut falls at 4 + 3 = 7.
  new-strings:
    text: A string can never be altered, so `word[0] = "b"` is an error. You build a new one from pieces instead. If `word` is `"cold"`, then `"b" + word[1:4]` is `"bold"`. Leave a number out, as in `word[1:]`, and the slice runs to that end.
  word-surgery:
    gap: With `word = "planet"`, the line `print(word[0:4] + word[-1])` shows ___.
    answer: plant
    accept: ['"plant"']
    hint: Work out each piece, then join them with no gap.
    why: The slice takes the first four letters, p, l, a and n. Index −1 is the last letter, t.
  slice-lengths:
    sort: With `city = "Kathmandu"`, order these by how many characters they give.
    answer: ["`city[3:3]`", "`city[8]`", "`city[6:8]`", "`city[:3]`", "`city[3:]`"]
    ends: [Fewest, Most]
    hint: A slice's length is the distance between its two cuts. The whole name has nine letters.
    why: Two cuts in the same spot give an empty string. Then come "u", "nd", "Kat" and "hmandu". The last two join up to make the whole name.
