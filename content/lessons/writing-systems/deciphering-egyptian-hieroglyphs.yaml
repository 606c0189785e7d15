takeaway: Hieroglyphs were deciphered by using known royal names to find sound values, and then testing those values on new words.
keywords: [hieroglyphs, Egypt, Rosetta Stone, Champollion, cartouche, Cleopatra, decipher, code-breaking]
steps:
  way-in:
    title: Where would you start?
    text: For 1,400 years nobody could read Egyptian hieroglyphs, and most scholars took them for symbols of ideas. Then, in 1799, the Rosetta Stone turned up, with the same decree in Egyptian and in Greek. Which words should sound alike in both?
    reveal: "**Names.** The Greek mentions King Ptolemy, and some groups of hieroglyphs stand out in oval rings, called **cartouches**."
  ptolemy:
    text: Suppose that this cartouche spells the king's Greek name, *Ptolemaios*, by sound. Then the lion has nothing to do with lions or courage. It is simply L. But any name could be forced on to seven signs. The guess needs a test.
    figure:
      alt: A cartouche with seven signs. A square is P, a half-circle T, a looped rope O, a lion L, a flat open bar M, two reeds Y and a folded cloth S.
      caption: Simplified, and set out in a single row.
      drawing:
        height: 112
        let: { xs: [32, 64, 98, 150, 207, 250, 284], letters: [P, T, O, L, M, Y, S] }
        svg: |
          <rect x=6 y=8 w=302 h=72 rx=34 fill=#EBD7A8 stroke=#8A6425 sw=3/><path d="M311 10V78" color=#8A6425 sw=4/>
          <g transform="translate(0 44)"><g fill=#3B2A14>
            <rect x=23 y=-10 w=18 h=20/><path d="M53 7a11 13 0 0 1 22 0Z"/>
            <path transform="translate(150 0)" d="M-28 14v-5h13l-1 -9l-7 -2v-6l5 -6q12 -5 15 10q14 0 22 1q7 5 5 17Z"/>
            <path d="M246 26V-26Q232 -12 236 14L244 17V26ZM262 26V-26Q248 -12 252 14L260 17V26Z"/>
          </g><path d="M102 26Q96 10 100 -10C104 -32 82 -28 88 -12Q92 -2 102 -10M173 4q9 -12 -4 -18M224 -6H198L190 6H224M288 26V-18Q284 -30 279 -18V2" color=#3B2A14 sw=3/></g>
          <repeat n=7><text x={xs[i]} y=98 size=16 bold>{letters[i]}</text></repeat>
  spell-plot:
    sort: Using these guessed values, arrange the signs to spell the English word "plot".
    figure: ptolemy
    answer: [Square, Lion, Looped rope, Half-circle]
    ends: [First, Last]
    hint: Ignore what each sign shows, and use only its sound.
    why: If the signs are really sounds, they can be reused to spell something quite different. That is a prediction, and it can be checked.
  second-name:
    text: The test came from an obelisk whose Greek inscription named a queen, Cleopatra. Her name shares several sounds with Ptolemy's. If the guess was right, the same signs should appear in her cartouche, in just the right places. In 1822, Jean-François Champollion checked.
    figure:
      alt: Nine numbered signs. They are a slope, a lion, a reed, a looped rope, a square, a bird, a hand, a mouth and the same bird.
      caption: Two silent signs that mark a woman's name are left out.
      drawing:
        height: 126
        sliders:
          known: { label: Fill in, stages: [Nothing, Signs from Ptolemy], value: 0 }
        let: { xs: [27, 68, 105, 127, 152, 183, 217, 250, 283], letters: ["?", L, "?", O, P, "?", "?", "?", "?"] }
        svg: |
          <defs><path id=bird d="M-13 -16l5 -6q8 -2 8 8q8 8 15 30l-13 -5v11h-12v-2h4v-13q-5 -8 -2 -22Z" fill=#3B2A14/></defs>
          <rect x=4 y=24 w=307 h=72 rx=30 fill=#EBD7A8 stroke=#8A6425 sw=3/><path d="M314 26V94" color=#8A6425 sw=4/>
          <g transform="translate(0 60)"><g fill=#3B2A14>
            <path d="M16 11Q24 -12 36 -12V11Z"/><path transform="translate(68 0) scale(0.85)" d="M-28 14v-5h13l-1 -9l-7 -2v-6l5 -6q12 -5 15 10q14 0 22 1q7 5 5 17Z"/>
            <path d="M111 26V-26Q97 -12 101 14L109 17V26Z"/><rect x=144 y=-9 w=16 h=18/><path d="M202 2q2 -3 14 -3l-6 -5q10 -2 15 3h6v8h-26Z"/>
          </g><use href=#bird x=183/><use href=#bird x=283/>
          <path d="M132 26Q126 10 130 -10C134 -32 112 -28 118 -12Q122 -2 132 -10M87 4q8 -10 -3 -15M237 0q13 -12 26 0q-13 12 -26 0" color=#3B2A14 sw=2.6/></g>
          <repeat n=9><text x={xs[i]} y=11 size=12 color=muted>{i+1}</text><text if="known == 1" x={xs[i]} y=113 size=16 bold>{letters[i]}</text></repeat>
  bird:
    gap: If these nine signs spell KLEOPATRA, one letter each, then the bird stands for ___.
    figure: second-name
    answer: A
    wrong: [E, K, R]
    hint: The bird comes twice. Which letter does that?
    why: It is the sixth and ninth sign, exactly where the name repeats a sound. With L, O and P also in place, the fit was too good for chance.
  mismatch:
    tap: Ptolemy's T is a half-circle, but Cleopatra's T is a hand. Their L, O and P all match. What is the most reasonable conclusion?
    answer: Two different signs could write the same sound
    wrong:
      The whole theory must be thrown away: Three exact matches would then be an extraordinary accident.
      The queen's name had no T in it: The Greek inscription shows that it did.
      The hand shows that she was a generous ruler: That goes back to reading symbols, when the neighbouring signs are plainly sounds.
    hint: Think of the first sounds of *cat* and *kit*.
    why: Scripts often have spare ways to write a sound. The idea could be checked against further names, and it held.
  third-name:
    tap: Your known signs give a third cartouche as A, L, ?, S, E, ?, T, R, ?. Which ruler of Egypt is it?
    answer: Alexander
    wrong:
      Augustus: His name has no L in second place, and no R.
      Arsinoe: Her name has R second, where this has L.
      Tiberius: The name must begin with A.
    hint: Try K in the first gap and N in the second.
    why: It reads ALKSENTRS, for the Greek *Alexandros*. Each name solved gave new signs with which to attack the next.
  native:
    title: Not only for foreigners
    text: Perhaps only Greek names were spelt by sound? Champollion tried a far older cartouche, with a sun, an unknown sign, and S twice. He knew Coptic, a late form of Egyptian, in which "sun" is *re*. Re-?-s-s had to be **Ramesses**. The script mixed word signs with sound signs.
  steps-taken:
    timeline: Order the stages of the decipherment of hieroglyphs.
    answer:
      A text is found with a Greek translation: 1799 CE
      Sounds are guessed for one royal name: 1810s
      A second name confirms the guesses: 1822 CE
      A grammar of the whole language is published: 1836 CE
    hint: Each stage supplies what the next one needs.
    why: Thomas Young made partly correct guesses at Ptolemy's name. Champollion tested and extended the method, and Coptic led him from names to ordinary words.
  prospects:
    sort: Order these imaginary lost scripts by how hard they would be to decipher.
    answer:
      - Long texts, a translation and a known related language
      - Long texts and a known related language
      - A few short texts in an unknown language
    ends: [Easiest, Hardest]
    hint: Count the ways of making a guess and then testing it.
    why: Egyptian had all three advantages. The Indus script has none of them, and is still unread.
