takeaway: Arabic and Hebrew write mainly consonants, which carry a word's root meaning, and readers supply the short vowels from grammar and context.
keywords: [Arabic, Hebrew, abjad, vowels, consonants, root, right to left, Semitic]
steps:
  no-vowels:
    title: Cn y rd ths?
    text: "\"Th chldrn wlkd t schl.\" You probably managed that sentence. Now try a single English word with its vowels removed, \"bt\". What is it?"
    reveal: It could be *bat*, *bit*, *boat*, *about* or *beauty*, which have nothing in common. In Arabic, words with the same consonants are usually **relatives**.
  root:
    text: An Arabic word typically has a **root** of three consonants. The root k-t-b is about writing. A **pattern** of vowels, sometimes with an extra consonant, is woven through it to say who, where or what. Change the pattern, and the root stays put.
    figure:
      alt: The consonants k, t, b stay fixed while other sounds slot between them. Kataba is he wrote, kātib is writer, maktab is office and maktūb is written.
      drawing:
        height: 140
        sliders:
          pattern: { label: Pattern, stages: [He did it, The doer, The place, The thing done], value: 0 }
        let:
          roots: [k, t, b]
          fills: [x, a, a, a, x, ā, i, x, ma, x, a, x, ma, x, ū, x]
          words: ["kataba, he wrote", "kātib, writer", "maktab, office", "maktūb, written"]
        svg: |
          <path d="M78 12H250" color=blue-mid sw=6/>
          <repeat n=3><path d="M{78+i*86} 12V40" color=blue-mid sw=6/><rect x={58+i*86} y=34 w=40 h=44 rx=7 fill=blue-mid/><text x={78+i*86} y=56 size=24 bold color=black>{roots[i]}</text></repeat>
          <path d="M35 98H293" color=orange-mid sw=6/>
          <repeat n=4><g if="fills[pattern*4+i] != 'x'"><path d="M{35+i*86} 98V70" color=orange-mid sw=6/><rect x={15+i*86} y=34 w=40 h=44 rx=7 fill=orange-mid/><text x={35+i*86} y=56 size=21 color=black>{fills[pattern*4+i]}</text></g></repeat>
          <text x=160 y=123 size=17 bold>{words[pattern]}</text>
    audio:
      - { label: All four words, alt: "kataba, kātib, maktab, maktūb", say: "كَتَبَ، كَاتِب، مَكْتَب، مَكْتُوب", language: ar-SA }
  cooking:
    match: The Arabic root ṭ-b-kh is about cooking, and l-ʿ-b is about playing. Match each word to its meaning.
    figure: root
    answer: { ṭabakha: he cooked, maṭbakh: kitchen, maṭbūkh: cooked food, lāʿib: player, malʿab: playground }
    hint: Find the k-t-b word with the same vowels.
    why: The same patterns work on root after root. The one that makes a place for writing also makes a place for cooking or playing.
  abjad:
    text: So it makes sense to write the consonants and leave out the short vowels. Such a script is an **abjad**. Arabic and Hebrew are both abjads, and both run from **right to left**. Here is the same root in each. Arabic letters change shape as they join up.
    figure:
      alt: From right to left, the letters k, t and b. In Arabic they are ك, ت and ب, joined as كتب. In Hebrew they are כ, ת and ב, written כתב.
      drawing:
        height: 166
        let: { arabic: [ك, ت, ب], hebrew: [כ, ת, ב], sounds: [k, t, b] }
        svg: |
          <rect x=6 y=32 w=308 h=62 rx=10 fill=surface/><rect x=6 y=100 w=308 h=60 rx=10 fill=surface/>
          <text x=306 y=63 anchor=end size=12 bold>Arabic</text><text x=306 y=130 anchor=end size=12 bold>Hebrew</text>
          <repeat n=3><text x={226-i*46} y=16 size=16 bold color=blue>{sounds[i]}</text><text x={226-i*46} y=60 size=32>{arabic[i]}</text><text x={226-i*46} y=130 size=32>{hebrew[i]}</text></repeat>
          <arrow from=304,16 to=252,16 color=blue/><text x=52 y=16 color=muted>as a word</text><text x=52 y=60 size=32 color=blue>&#x202D;&#xFE90;&#xFE98;&#xFEDB;</text><text x=52 y=130 size=32 color=blue>&#x202D;&#x5D1;&#x5EA;&#x5DB;</text>
  king:
    gap: In Hebrew, ג is *g*, מ is *m* and ל is *l*. Reading from right to left, גמל is the word ___.
    answer: gamal
    wrong: [lemeg, magal, golem]
    hint: Get the three consonants in order. The vowels are not on the page.
    why: The letters are g-m-l. *Gamal* means "camel", and the English word comes from the same Semitic source.
  context:
    text: Arabic does show its **long** vowels with letters, but one spelling can still have several readings. The letters k-t-b might be *kataba*, "he wrote", or *kutub*, "books". The sentence decides, just as it tells you how to say *read* in "I read it yesterday".
  choose-reading:
    tap: An Arabic sentence says "The shelf is full of k-t-b". How does the reader pronounce the last word?
    answer: "*kutub*, books"
    wrong:
      "*kataba*, he wrote": The letters fit, but the sentence needs a noun here.
      "*kutiba*, it was written": The letters fit, but a shelf cannot be full of a verb.
      "*maktab*, office": That has an extra consonant, *m*, which would be written.
    hint: The word must fit both the letters and the sentence.
    why: Grammar rules out the verbs. Fluent readers do this instantly, which is why you must know the language to read it aloud.
  dots:
    text: When it matters, both scripts can add the missing vowels as small marks above and below the letters. With marks, *kataba* is كَتَبَ and *kutub* is كُتُب. They slow the writer down, and most adults do without them.
  who-needs-marks:
    tap: Which Arabic text is most likely to have every vowel marked?
    answer: A storybook for six-year-old children
    wrong:
      A daily newspaper: Its readers know the words well enough to supply the vowels.
      A text message to a friend: Speed matters, and the context is shared.
      A long novel for adults: It might mark an occasional ambiguous word, but no more.
    hint: Who is least able to predict the words?
    why: Beginners need the help. The Qur'an and printed Hebrew Bibles are fully marked too, because exact pronunciation matters there.
