takeaway: A Spanish word's last letter tells you which syllable to stress, and a written accent marks the words that break the rule.
keywords: [Spanish, stress, accent mark, syllable, pronunciation, papá, tilde, emphasis]
steps:
  potato:
    title: Dad or a potato?
    text: In Latin America, one of these words means "potato", and the other means "dad". Their vowels and consonants are the same. What differs?
    reveal: Which beat, or **syllable**, is stronger. That is the **stress**. English does it too, in "a PREsent" and "to preSENT".
    audio:
      - { label: papa (potato), alt: PAH-pah, say: papa, language: es-MX }
      - { label: papá (dad), alt: pah-PAH, say: papá, language: es-MX }
    figure:
      alt: Papa, a potato, has a big first syllable and a small second one. Papá, a father, has a small first syllable and a big second one.
      drawing:
        height: 136
        svg: |
          <icon name=potato x=80 y=32 size=52/><icon name=man x=240 y=32 size=52/>
          <circle cx=58 cy=98 r=31 fill=orange-mid/><circle cx=112 cy=98 r=19 fill=grey-soft/><circle cx=208 cy=98 r=19 fill=grey-soft/><circle cx=262 cy=98 r=31 fill=orange-mid/>
          <text x=58 y=97 size=26 bold color=black>pa</text><text x=112 y=97 size=16>pa</text><text x=208 y=97 size=16>pa</text><text x=262 y=97 size=26 bold color=black>pá</text>
  two-rules:
    text: In Spanish you never have to guess. With no accent mark, look at the **last letter**. If it is a vowel, n or s, stress the next-to-last syllable. If it is anything else, stress the last. Step through these words, saying each aloud.
    audio:
      - { label: All five words, alt: "ah-MEE-go, ah-MEE-goss, ek-SAH-men, ah-nee-MAL, ah-nee-MAH-less", say: "amigo. amigos. examen. animal. animales.", language: es-ES }
    figure:
      alt: Five words split into syllables, with the stressed one enlarged. They are a-MI-go, a-MI-gos, e-XA-men, a-ni-MAL and a-ni-MA-les.
      drawing:
        height: 130
        sliders:
          s: { label: Word, stages: [amigo, amigos, examen, animal, animales], value: 0 }
        let:
          parts: [a, mi, go, _, a, mi, gos, _, e, xa, men, _, a, ni, mal, _, a, ni, ma, les]
          counts: [3, 3, 3, 3, 4]
          strong: [1, 1, 1, 2, 2]
          notes: ["Ends in a vowel, so next-to-last", "Ends in s, so next-to-last", "Ends in n, so next-to-last", "Ends in another letter, so last", "Ends in s, so next-to-last"]
        svg: |
          <repeat n={counts[s]}><g transform="translate({160+(i-(counts[s]-1)/2)*68} 48)"><circle r="{i == strong[s] ? 38 : 25}" fill="{i == strong[s] ? 'orange-mid' : 'grey-soft'}"/><text x=0 y=0 bold size="{i == strong[s] ? 28 : 17}" color="{i == strong[s] ? 'black' : 'ink'}">{parts[s*4+i]}</text></g></repeat>
          <text x=160 y=112 bold>{notes[s]}</text>
  plurals:
    tap: Compare *amigo* with *amigos*, and *animal* with *animales*. What does making these words plural do to the stress?
    figure: two-rules
    answer: It stays on the very same vowel
    wrong:
      It moves to the new ending: A final s puts the stress on the next-to-last syllable, not the last.
      It moves towards the start: Check which vowel is in the big circle before and after.
    hint: Watch the big circle as you slide from singular to plural.
    why: The i of *amigo* and the second a of *animal* stay strong. Grouping s with the vowels lets one rule cover singulars and plurals alike.
  unseen-words:
    match: Use the last letter of each Spanish word to find its stressed syllable.
    answer: { tomate: ma, total: tal, tomas: to, hoteles: te }
    hint: Split each into syllables, then check for a final vowel, n or s.
    why: They are to-MA-te, to-TAL, TO-mas and ho-TE-les. Only *total* ends in something other than a vowel, n or s.
  accent:
    title: A flag for rule-breakers
    text: When a word is stressed somewhere else, it carries a **written accent** on the stressed vowel. The mark does not change that vowel's sound. It just says, "Forget the rule, and lean here." Without it, *café* would be read as CA-fe.
    audio:
      - { label: café, alt: kah-FEH, say: café, language: es-ES }
      - { label: árbol (tree), alt: AR-bol, say: árbol, language: es-ES }
      - { label: música, alt: MOO-see-kah, say: música, language: es-ES }
  cities:
    sort: Each of these cities has three syllables. Order them by where the stress falls.
    answer: [Córdoba, Caracas, Bogotá]
    ends: [First syllable, Last syllable]
    hint: An accent wins. Where there is none, use the last letter.
    why: CÓR-do-ba and Bo-go-TÁ break the rule, so they are marked. Ca-RA-cas ends in s and follows it.
  spell-it:
    gap: The Spanish for "sugar" is said ah-SOO-kar, so it must be written ___.
    audio:
      - { label: The word, alt: ah-SOO-kar, say: azúcar, language: es-MX }
    answer: azúcar
    wrong: [azucar, azucár, ázucar]
    accents: true
    hint: Where would the rule put the stress in a word ending in r? Is that what you hear?
    why: A final r would make the last syllable strong. The stress is on the middle one instead, so that vowel needs the mark.
  twins:
    text: On a few short words, the accent has a second job, which is to tell twins apart in writing. *Sí* is "yes" and *si* is "if". *Tú* is "you" and *tu* is "your". Question words such as *qué* (what) wear one too.
    audio:
      - { label: sí, alt: see, say: sí, language: es-ES }
      - { label: "¿qué?", alt: keh, say: "¿qué?", language: es-ES }
  needs-a-mark:
    tap: The capitals show how these Spanish words are stressed. Which one needs a written accent?
    answer: li-MON (lemon)
    wrong:
      li-MO-nes (lemons): It ends in s and is stressed next-to-last, just as the rule says.
      co-LOR (colour): It ends in r, so the rule already stresses the last syllable.
    hint: Apply the rule to each word, and find the one that disobeys.
    why: A word ending in n should be stressed next-to-last, so *limón* is marked. Its plural, *limones*, obeys the rule and loses the accent.
