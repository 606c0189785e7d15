takeaway: Most languages put the subject first, and whether the verb comes before or after its object predicts much of the rest of their word order.
keywords: [word order, subject, verb, object, SOV, SVO, Japanese grammar, typology, postposition]
steps:
  normal:
    title: Which order is normal?
    text: In "Cats eat fish", *cats* is the **subject** (S), *eat* is the **verb** (V) and *fish* is the **object** (O). Three things can be arranged in six ways. Is English's order, SVO, the commonest among the world's languages?
    reveal: It comes second in the best-known survey. More languages say "Cats fish eat".
  shuffle:
    text: Each order feels like plain common sense to its speakers. Here is the same event in the **basic order** of four languages, the one used for a neutral statement. Many languages allow other orders for emphasis.
    figure:
      alt: A cat, a mouth and a fish change places. English has subject, verb, object. Japanese has subject, object, verb. Irish has verb, subject, object. Malagasy has verb, object, subject.
      drawing:
        height: 120
        sliders:
          language: { label: Language, stages: [English, Japanese, Irish, Malagasy], value: 1 }
        let:
          slots: [0, 1, 2, 0, 2, 1, 1, 0, 2, 2, 0, 1]
          icons: [cat, mouth, fish]
          words: [S · cats, V · eat, O · fish]
          hues: [blue, red, green]
        svg: |
          <repeat n=3><g transform="translate({58+102*slots[language*3+i]} 0)"><rect x=-47 y=8 w=94 h=104 rx=14 color={hues[i]}/><icon name={icons[i]} x=0 y=48 size=54/><text x=0 y=94 size=15 bold>{words[i]}</text></g></repeat>
    audio:
      - { label: Japanese, alt: "neko ga sakana o taberu: cat, fish, eat", say: 猫が魚を食べる, language: ja-JP }
  irish:
    sort: In Irish, *ólann* is "drinks", *Seán* is a name and *bainne* is "milk". Say "Seán drinks milk".
    figure: shuffle
    answer: ["ólann", "Seán", "bainne"]
    ends: [First, Last]
    hint: Label each word S, V or O, and find Irish on the slider.
    why: Irish is VSO, like Welsh, Māori and Classical Arabic.
  census:
    text: The six orders are far from equally popular. This count covers nearly 1,200 languages that have one dominant order. Two tendencies stand out. The subject usually comes before the object, and the object usually stays next to its verb.
    figure:
      alt: SOV has 564 languages, SVO 488, VSO 95, VOS 25, OVS 11 and OSV 4.
      caption: From the World Atlas of Language Structures. Another 189 have no dominant order.
      bar:
        title: Languages
        bars: [[SOV, 564], [SVO, 488], [VSO, 95], [VOS, 25], [OVS, 11], [OSV, 4]]
  subject-first:
    estimate: In what percentage of these 1,187 languages does the subject come somewhere before the object?
    figure: census
    answer: 97
    unit: '%'
    tolerance: 0.025
    hint: Three of the six orders qualify, including one that starts with the verb.
    why: 564 + 488 + 95 = 1,147, or about 97%. Chance alone would give 50%.
  mirror:
    title: One choice predicts others
    text: Languages that put the verb **after** its object tend to put other governing words last too. Japanese says "Tokyo to", with a **postposition**, where English uses a preposition. It also puts helpers like "can" and "want" after the main verb. Whole phrases come out mirrored.
    figure:
      alt: English want, go, to, Tokyo is linked by crossing lines to Japanese Tōkyō, ni, iki, tai, in exactly the reverse order.
      drawing:
        height: 140
        let: { english: [want to, go, to, Tokyo], japanese: [-tai, iki, ni, Tōkyō], hues: [purple, red, orange, green] }
        svg: |
          <repeat n=4><path d="M{43+i*78} 42L{277-i*78} 98" color={hues[i]}/><box x={43+i*78} y=24 w=72 h=34 bold color={hues[i]}>{english[i]}</box><box x={277-i*78} y=116 w=72 h=34 bold color={hues[i]}>{japanese[i]}</box></repeat>
  predict-hindi:
    tap: Hindi is an SOV language. Translated word for word, how would you expect it to say "Mira reads books in Delhi"?
    answer: Mira Delhi in books reads
    wrong:
      Mira in Delhi books reads: The verb is right, but verb-final languages usually have postpositions.
      Mira reads books Delhi in: That has the verb before its object.
      Reads Mira books in Delhi: That is the pattern of a verb-first language.
    hint: Put both the verb and the word for "in" after the nouns that they govern.
    why: Hindi says *Dillī meṁ*, "Delhi in". It is unrelated to Japanese, yet follows the same tendency. There are exceptions, such as Persian.
  amazon:
    gap: In Hixkaryana, spoken in Brazil, *toto yonoye kamara* is word for word "man ate jaguar". It means that the jaguar ate the man. Its order is ___.
    answer: OVS
    wrong: [SVO, VOS, OSV]
    hint: Decide who did the eating before you label anything.
    why: The eater comes last, and the eaten first. Some linguists doubted that any language worked like this until it was described in the 1970s.
  why:
    text: Why are the patterns so lopsided? Perhaps speakers like to start with the doer, and find consistent ordering easier to process. Shared ancestry and contact also inflate some counts. The tendencies are well established, but their causes are still debated.
