takeaway: The Greeks turned spare Phoenician consonant letters into vowels, and both the Latin and Cyrillic alphabets descend from theirs.
keywords: [alphabet, letter A, Greek, Cyrillic, Russian letters, Phoenician, Latin, history of letters, vowels]
steps:
  ox:
    title: Turn an A upside down
    text: You will see a face with two horns. Nearly 4,000 years ago, speakers of a Semitic language in Egypt or Sinai drew an ox's head as a letter. Slide through its history.
    figure:
      alt: An ox's head with two horns becomes three straight strokes lying on their side, and then turns upright as the letter A.
      drawing:
        height: 150
        sliders:
          era: { label: Script, stages: [Sinai, Phoenician, Early Greek, Latin], value: 0 }
        let: { turns: [0, 90, 160, 180], dates: [about 1800 BCE, about 1000 BCE, about 700 BCE, about 100 CE] }
        readouts: { Date: '{dates[era]}' }
        svg: |
          <rect x=84 y=5 w=152 h=140 rx=14 fill=#D9BC94/>
          <g if="era == 0"><path d="M134 58Q160 50 186 58Q186 90 172 124Q160 134 148 124Q134 90 134 58ZM134 58Q108 44 120 18M186 58Q212 44 200 18" fill=none stroke=#4A2F1A sw=6/><circle cx=150 cy=78 r=4 fill=#4A2F1A/><circle cx=170 cy=78 r=4 fill=#4A2F1A/></g>
          <g if="era > 0" transform="translate(160 75) rotate({turns[era]})" color=#4A2F1A sw=7><path d="M-36 -48L0 48L36 -48"/><path d="{era == 1 ? 'M-48 -8H48' : era == 2 ? 'M-26 -20L18 0' : 'M-22 -12H22M-48 -48h24M24 -48h24'}"/></g>
  first-sound:
    text: Each picture stood for the **first sound** of its name. A house, *bet*, was b. Water, *mem*, was m, and you can still see its ripples in M. With one sign for each consonant, fewer than thirty were enough. Phoenician traders later carried a set of 22 around the Mediterranean.
  english-version:
    gap: Invent an alphabet for English in which each picture stands for the first sound of its name. Then a sun, an apple, a net and a dog spell ___.
    answer: sand
    accept: []
    hint: Keep only the start of each word.
    why: The pictures give s, a, n and d. What they show no longer matters at all.
  vowels:
    title: A useful leftover
    text: The ox was *ʾalep*, which began with a catch in the throat, like the middle of "uh-oh". Greek had no such consonant. To Greek ears the name began with *a*, so the letter became a **vowel**, *alpha*. Several other spare letters went the same way.
  names:
    match: The Greeks kept the Phoenician letter names, though these meant nothing in Greek. Match each to its descendant.
    answer: { "bet, house": beta, "dalet, door": delta, "kap, palm of the hand": kappa, "yod, arm": iota }
    hint: Listen for the same consonants. One name lost its first consonant to a vowel.
    why: Names that have meanings only in Phoenician show who borrowed from whom. The first two of them gave us the word *alphabet*.
  family:
    text: A western form of the Greek alphabet reached Italy, and passed through the Etruscans to the Romans. Much later, around 900 CE, scholars in Bulgaria adapted the eastern form for Slavic speech, making **Cyrillic**. That is why the three look partly alike, with some traps.
    figure:
      alt: Greek, Cyrillic and Latin letters for five sounds. P is Π, П, P. R is Ρ, Р, R. S is Σ, С, S. N is Ν, Н, N. F is Φ, Ф, F.
      caption: A, E, K, M, O and T look and sound much the same in all three.
      table: |
        Sound | Greek | Cyrillic | Latin
        p | Π | П | P
        r | Ρ @orange | Р @orange | R
        s | Σ | С @orange | S
        n | Ν | Н @orange | N
        f | Φ | Ф | F
  sign:
    tap: A sign in Moscow says РЕСТОРАН. What would you go in for?
    figure: family
    answer: A meal
    wrong:
      Pest control: The first letter looks like a Latin P, but in Cyrillic, as in Greek, it is *r*.
      A postage stamp: That would begin with the sound *p*, which is written П.
      A train ticket: Sound out all eight letters. The last one is *n*.
    hint: Swap each letter for its sound, watching out for the highlighted ones.
    why: It reads *restoran*. Three of its letter shapes are false friends to a reader of English.
  sport:
    gap: The Russian word СПОРТ, written in Latin letters, is ___.
    figure: family
    answer: sport
    accept: []
    hint: Look up each sign in the Cyrillic column.
    why: The letters are s, p, o, r and t. Its П and Р come straight from the Greek *pi* and *rho*.
  hear-them:
    text: With a handful of new letters, you can already read many borrowed words. Try these before you listen. Cyrillic is also used for Ukrainian, Serbian, Mongolian and dozens of other languages, since a script is a tool that any language can pick up.
    audio:
      - { label: МЕТРО, alt: metro, say: метро, language: ru-RU }
      - { label: КАФЕ, alt: kafe, say: кафе, language: ru-RU }
  descent:
    timeline: Put these steps in the alphabet's history in order.
    answer:
      Pictures stand for their first consonants: about 1800 BCE
      Phoenician traders use 22 simplified letters: about 1000 BCE
      Spare consonant letters become vowels: about 800 BCE
      The Romans take letters from the Etruscans: about 600 BCE
      Greek letters are adapted for Slavic speech: about 900 CE
    hint: Ask what each group of borrowers started from.
    why: Latin and Cyrillic both inherited their vowel letters from Greek, but some 1,500 years apart.
