takeaway: Each language groups sounds into its own categories, called phonemes, and carrying those categories into a new language gives you an accent.
keywords: [accent, phoneme, minimal pair, allophone, aspiration, pronunciation, language learning, babies]
steps:
  puff:
    title: Two sounds that you think are one
    text: Hold your palm close to your lips. Say "pin", and then "spin". Is the *p* the same in both?
    audio:
      - { label: "Pin, spin", alt: "The first p has a puff of air, and the second has none.", say: "pin, spin", language: en-GB }
    reveal: For most English speakers, only *pin* has a puff of air. Linguists write that sound [pʰ], and the plain one [p].
  pairs:
    text: In English, swapping them never changes the word, so they count as one **phoneme**. In Hindi, *pal* means "moment" and *pʰal* means "fruit". Two words that differ in just one sound are a **minimal pair**, and prove that those sounds are separate phonemes.
    audio:
      - { label: "Hindi pal, phal", alt: "Moment, with a plain p, then fruit, with a puff.", say: "पल, फल", language: hi-IN }
  find-pair:
    tap: Which is a minimal pair for the English sounds *s* and *z*?
    answer: race and raise
    wrong:
      sip and zap: The vowels differ too, so the consonant might not be what separates them.
      seen and scene: These differ only in spelling.
      sue and zoom: The second word also has an extra sound at the end.
    hint: Ignore the spelling, and count the sounds that differ.
    why: Spoken aloud, they are identical until the last sound. That one difference changes the meaning.
  boundary:
    text: The puff is really a delay between opening your lips and starting your voice. It can have any length, and the voice can even start first. Each language cuts this smooth range into categories at different points. Move one sound along, and see what three listeners hear.
    figure:
      alt: A scale of voicing delay from minus 100 to plus 100 milliseconds. English divides b from p near plus 25, and Spanish near zero. Thai has three categories, b, p and aspirated p.
      caption: The boundaries are approximate.
      drawing:
        height: 170
        sliders:
          delay: { label: Voice starts after, min: -90, max: 90, step: 10, value: 70, unit: ms }
        svg: |
          <g anchor=start bold><text x=4 y=36>English</text><text x=4 y=78>Spanish</text><text x=4 y=120>Thai</text></g>
          <g fill=blue-mid><rect x=70 y=20 w=149 h=32 rx=6/><rect x=70 y=62 w=113 h=32 rx=6/><rect x=70 y=104 w=90 h=32 rx=6/></g>
          <g fill=orange-mid><rect x=221 y=20 w=89 h=32 rx=6/><rect x=185 y=62 w=125 h=32 rx=6/><rect x=162 y=104 w=70 h=32 rx=6/></g><rect x=234 y=104 w=76 h=32 rx=6 fill=green-mid/>
          <g color=black bold size=17><text x=124 y=36>b</text><text x=124 y=78>b</text><text x=124 y=120>b</text><text x=256 y=36>p</text><text x=256 y=78>p</text><text x=196 y=120>p</text><text x=256 y=120>pʰ</text></g>
          <g size=12 color=muted><text x=82 y=158>−90</text><text x=190 y=158>0</text><text x=298 y=158>90</text></g>
          <path d="M{190+delay*1.2} 10V144" sw=2.5/><circle cx={190+delay*1.2} cy=10 r=6 fill=ink/>
  misheard:
    gap: A Spanish speaker says the English word *pat*, starting her voice 10 ms after her lips open. An English listener may hear ___.
    figure: boundary
    answer: bat
    wrong: [fat, mat, pad]
    hint: Set that delay, and compare the top two rows.
    why: The same sound is a good *p* in Spanish, but falls on the *b* side of the English line. Much of an accent is old boundaries in a new language.
  allophones:
    text: The variants of one phoneme are its **allophones**. You can spot them because their surroundings decide which one appears. English uses plain [p] after *s*, and [pʰ] at the start of a stressed syllable. They never compete for the same slot, so they cannot form a minimal pair.
  korean:
    tap: Korean has *mul* (water), *pal* (foot) and *tal* (moon), but *tari* (leg), *saram* (person) and *nara* (country). What do these words suggest about [l] and [r]?
    answer: One phoneme, said as [r] between vowels
    wrong:
      One phoneme, said as [r] after the vowel a: The words *pal* and *tal* have [l] after that vowel.
      Two phonemes, since tal and tari differ in meaning: Those also differ by a final vowel, so they are not a minimal pair.
    hint: List what comes before and after each sound.
    why: Here [l] always ends a word, and [r] always stands between vowels. That is why Korean learners must work at English *light* and *right*.
  babies:
    title: Learning what to ignore
    text: At six months old, babies can tell apart many sounds from languages that they have never heard. By about their first birthday, they have become better at their own language's contrasts and worse at the others. Adults can relearn a lost contrast, but it takes practice.
  growing-up:
    timeline: Order these moments in the life of someone raised with English.
    answer:
      She easily notices the difference between two Hindi t sounds: 6 months
      She no longer reacts to that difference: 12 months
      She learns to write both kinds of English p with one letter: 5 years
      With training, she hears the Hindi contrast again: 20 years
    hint: Listening narrows before reading begins.
    why: Her ears have not got worse. Her brain has learnt which differences matter, and an alphabet needs letters only for those.
  count-phonemes:
    estimate: You note 30 different consonant sounds in a language. Among them, five separate pairs turn out to be allophones, and so does one set of three. How many consonant phonemes are there?
    answer: 23
    unit: phonemes
    tolerance: 0
    hint: Each group of variants counts only once.
    why: The five pairs remove five from the total, and the set of three removes two, leaving 23.
