takeaway: Languages are shown to be related by sound correspondences that recur across basic words, and not by a few words that look alike.
keywords: [cognate, related languages, sound correspondence, language family, coincidence, Romance languages, comparative method]
steps:
  dog:
    title: A dog in Queensland
    text: In Mbabaram, an Aboriginal language of Australia, the word for a dog was *dog*. It was not borrowed, but developed regularly from an older word, *gudaga*. Does that make Mbabaram a relative of English?
    reveal: No. It is pure coincidence, and such coincidences are far more likely than they seem.
  chance:
    text: Languages have few sounds and thousands of words. Suppose that two unrelated words for the same thing have a small chance, p, of sounding alike. Compare enough meanings, and a match is almost guaranteed. Loosening your idea of "alike" raises p.
    figure:
      alt: The chance of finding at least one lookalike rises towards 100% as more words are compared, and faster when each match is more likely.
      plot:
        height: 180
        sliders:
          p: { label: Chance for one word, min: 0.2, max: 3, step: 0.2, value: 1, unit: '%' }
        x: [0, 500, Words compared]
        y: { min: 0, max: 100, title: At least one lookalike, unit: '%' }
        series: [{ y: 100*(1-(1-p/100)^x), fill: true }]
    formula: P = 1 - (1 - p)^n
    spoken: The chance of at least one match in n words is one minus the nth power of the difference one minus p
  expected:
    estimate: An enthusiast compares 1,500 meanings in two unrelated languages. By his generous standards, each pair has a 2% chance of looking alike. How many "matches" should he expect?
    figure: chance
    answer: 30
    unit: matches
    tolerance: 0.03
    hint: Multiply the number of tries by the chance of each.
    why: 1,500 × 0.02 = 30. A list that long looks impressive, and can be made for any two languages.
  pattern:
    text: Real evidence looks different. Wherever Italian has *tt* in these words, Spanish has *ch*, Portuguese *it* and Romanian *pt*. That is a **regular correspondence**. It arises because a sound change affects every word that has the sound in the right setting. Words inherited from one ancestor are **cognates**.
    figure:
      alt: Eight, night and milk are otto, notte, latte in Italian. They are ocho, noche, leche in Spanish, oito, noite, leite in Portuguese, and opt, noapte, lapte in Romanian.
      drawing:
        height: 178
        let:
          names: [Italian, Spanish, Portuguese, Romanian]
          senses: [eight, night, milk]
          starts: [o, no, la, o, no, le, o, no, le, o, noa, la]
          middles: [tt, ch, it, pt]
          ends: [o, e, e]
        svg: |
          <repeat n=3><text x={132+i*74} y=14 color=muted>{senses[i]}</text></repeat>
          <repeat n=4 as=row><rect x=4 y={28+row*37} w=312 h=33 rx=7 fill=surface/><text x=12 y={45+row*37} anchor=start bold>{names[row]}</text>
          <repeat n=3><text x={132+i*74} y={45+row*37} size=18>{starts[row*3+i]}<tspan color=orange><b>{middles[row]}</b></tspan>{row == 3 and i == 0 ? '' : ends[i]}</text></repeat></repeat>
    audio:
      - { label: Italian, alt: "OT-to, NOT-teh, LAT-teh", say: "otto, notte, latte", language: it-IT }
      - { label: Spanish, alt: "O-cho, NO-cheh, LEH-cheh", say: "ocho, noche, leche", language: es-ES }
  chest:
    gap: The Italian for "chest" is *petto*, and the Portuguese is *peito*. The Spanish cognate should be ___.
    figure: pattern
    answer: pecho
    accept: []
    hint: Keep the beginning and the end, and swap the middle.
    why: A true correspondence predicts words that you have not seen. In all these words, Latin had *ct*, as in *octo* and *pectus*.
  f-and-h:
    match: Italian *f* at the start of a word often corresponds to a silent Spanish *h*, and Italian *gli* to Spanish *j*. Pair the cognates.
    answer: { "figlio, son": hijo, "foglia, leaf": hoja, "filo, thread": hilo, "aglio, garlic": ajo }
    hint: Apply both swaps wherever you can.
    why: "*Figlio* and *hijo* share no consonant, yet they match perfectly by rule. Cognates need not look alike."
  loans:
    text: Borrowing also creates lookalikes, sometimes by the thousand. So linguists lean on **basic vocabulary**, such as pronouns, low numbers and body parts, which is borrowed less often. Shared irregular grammar is better still. English *good, better* matches German *gut, besser*.
  evidence:
    sort: Order these findings by how strongly they show that two languages have a common ancestor.
    answer:
      - Similar words for coffee, radio and taxi
      - Two similar-looking words for body parts
      - Regular correspondences across 80 basic words
    ends: [No evidence, Strong evidence]
    hint: Ask how easily borrowing or chance could explain each.
    why: Words for traded things travel everywhere. Two basic lookalikes might be luck. Eighty words that obey the same rules need a historical explanation.
  much:
    tap: Spanish *mucho* comes from Latin *multus*. English *much* comes from Old English *micel*. Why do linguists conclude that they are not cognates?
    answer: They grow less alike as you trace them back
    wrong:
      English and Spanish are unrelated languages: They are distant relatives, and share many true cognates.
      Their meanings are too different: The meanings are nearly identical.
      True cognates always have the same number of syllables: Sound changes often remove whole syllables.
    hint: What should two branches do as you approach the trunk?
    why: Real cognates converge on one ancestral form. These two began far apart, and drifted together by chance.
