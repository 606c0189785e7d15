takeaway: In an abugida, each consonant letter comes with a built-in vowel, and regular marks change that vowel or remove it.
keywords: [abugida, Devanagari, Hindi, Ethiopic, Amharic, India, Ethiopia, vowel marks, Sanskrit]
steps:
  lotus:
    title: Three letters, five sounds
    text: Hindi is written in the **Devanagari** script. The word कमल, *kamal*, means "lotus". It has three letters hanging from a line, for k, m and l. Where are the vowels?
    audio:
      - { label: कमल, alt: kuh-mul, say: कमल, language: hi-IN }
    reveal: Built in. A plain letter is read with a short *a*, so क by itself is **ka**. Hindi drops that vowel at the end of a word.
  marks:
    text: For any other vowel, you add a mark. It may go after, before, below or above the letter, but it is always pronounced after it. Change the consonant, and the same marks still work. A script built like this is an **abugida**.
    figure:
      alt: The letters ka क, ma म, la ल and na न take vowel marks. With k they are का kā, कि ki, कु ku and के ke.
      drawing:
        height: 144
        sliders:
          consonant: { label: Consonant, stages: [k, m, l, n], value: 0 }
          vowel: { label: Vowel, stages: [a, ā, i, u, e], value: 2 }
        let:
          letters: ['M-4 0H64M30 0V54M30 22C18 8 2 18 4 30C6 44 24 42 30 28C40 12 60 20 54 36Q52 41 48 45', 'M-4 0H64M46 0V54M15 0V34C15 46 0 40 3 32Q6 29 15 30H46', 'M-4 0H64M46 0V54M22 53C0 40 0 16 16 16Q28 16 27 32Q30 16 46 18', 'M-4 0H64M46 0V54M46 24H10C0 24 4 38 12 38Q17 36 15 24']
          stem: "consonant == 0 ? 30 : 46"
          consonants: [k, m, l, n]
          vowels: [a, ā, i, u, e]
        svg: |
          <rect x=20 y=6 w=108 h=104 rx=14 fill=surface/><rect x=192 y=6 w=108 h=104 rx=14 fill=orange-soft/><arrow from=138,58 to=182,58 color=muted/>
          <path transform="translate(44 32)" d={letters[consonant]} sw=4.5/>
          <g transform="translate(216 32)"><g color=orange sw=4.5>
            <path if="vowel == 1" d="M62 0H78M69 0V54"/><path if="vowel == 2" d="M-20 0H0M-12 54V0C-22 -28 {stem-6} -26 {stem} 0"/>
            <path if="vowel == 3" d="M{stem-5} 56c20 -5 20 17 1 16q-12 -1 -22 -12"/><path if="vowel == 4" d="M{stem} 0q-6 -24 -24 -20"/>
          </g><path d={letters[consonant]} sw=4.5/></g>
          <text x=74 y=127 size=18 bold>{consonants[consonant]}a</text><text x=246 y=127 size=18 bold color=orange>{consonants[consonant]}{vowels[vowel]}</text>
  read-hindi:
    match: Use the sliders to read these Hindi words.
    figure: marks
    answer: { केला: "kelā, banana", नाम: "nām, name", माला: "mālā, garland", नमक: "namak, salt" }
    hint: Work from left to right, one consonant with its mark at a time.
    why: An upright stroke after a letter makes *ā*, and a slanting one on top makes *e*. The word for salt needs no marks at all.
  new-letter:
    gap: You have not met प before. It is *pa*. So पु must be ___.
    figure: marks
    answer: pu
    wrong: [pi, pe, pau]
    hint: Find the vowel whose mark hangs underneath.
    why: The curl below replaces the built-in vowel. In a syllabary such as Japanese kana, you could not have guessed.
  ethiopia:
    title: The same idea in Africa
    text: The Ethiopic script, used for Amharic and Tigrinya, once wrote only consonants. By the fourth century CE, scribes were adding vowels by attaching small strokes or shortening a leg. The word *abugida* comes from four of its letters. Compare the rows.
    figure:
      alt: An Ethiopic chart with columns ä, u, i and a. The b row is በ ቡ ቢ ባ. The s row is ሰ ሱ ሲ ሳ. The k row starts ከ, and the rest is blank.
      drawing:
        height: 190
        let:
          signs: [በ, ቡ, ቢ, ባ, ሰ, ሱ, ሲ, ሳ, ከ, "?", "?", "?"]
          vowels: [ä, u, i, a]
          rows: [b, s, k]
        svg: |
          <repeat n=4><text x={78+i*66} y=13 size=16 bold color=green>{vowels[i]}</text></repeat><repeat n=3><text x=22 y={52+i*54} size=16 bold color=green>{rows[i]}</text></repeat>
          <repeat n=12><rect x={47+(i%4)*66} y={27+floor(i/4)*54} w=62 h=50 rx=8 fill="{i%4 == 0 ? 'green-soft' : 'surface'}"/><text x={78+(i%4)*66} y={52+floor(i/4)*54} size="{i > 8 ? 18 : 34}">{signs[i]}</text></repeat>
  fill-row:
    sort: Complete the k row of this Ethiopic chart, in the order ku, ki, ka.
    figure: ethiopia
    answer: [ኩ, ኪ, ካ]
    ends: [ku, ka]
    hint: Look at what happens on the right-hand side in each column.
    why: A stroke halfway up gives *u*, and one at the foot gives *i*. For *a*, the left leg is shortened.
  no-vowel:
    text: A built-in vowel creates a problem of its own. How do you write two consonants together? Devanagari often cuts the first letter in half and joins it to the next. So स *sa* and त *ta* become स्त *sta*, as in the greeting नमस्ते, *namaste*.
    audio:
      - { label: नमस्ते, alt: nuh-muh-stay, say: नमस्ते, language: hi-IN }
  saving:
    estimate: A language has 30 consonants and 10 vowels, so a syllabary would need 300 signs. How many letters and vowel marks in all does an abugida need for the same syllables?
    answer: 39
    unit: shapes
    tolerance: 0
    hint: One of the vowels comes free.
    why: It needs 30 letters and 9 marks, because the built-in vowel has none.
  diagnose:
    tap: In an unknown script, *ta* is ▢, *ti* is ▢ with a dot, *ma* is △ and *mi* is △ with a dot. What type of script is it?
    answer: An abugida
    wrong:
      A syllabary: Then *ta* and *ti* would have unrelated shapes.
      An alphabet: Then *a* would have a letter of its own.
      A consonant-only script: Then *ta* and *ti* would be written identically.
    hint: What does a shape say when it has no mark?
    why: The bare shape includes a vowel, and a regular mark changes it. Thai, Tibetan, Bengali and Tamil all work in this way.
