takeaway: Swap the -ar of a Spanish verb for -o, -as, -a, -amos or -an, and the ending tells you who is doing it.
keywords: [Spanish, verbs, present tense, conjugation, hablar, endings, I speak, ar verbs]
steps:
  one-word:
    title: A sentence in one word
    icon: speaking-head
    text: "*Hablo* means \"I speak\", and *hablamos* means \"we speak\". *Canto* means \"I sing\". How would you say \"we sing\"?"
    reveal: "**Cantamos.** The front of the word says what is done, and the ending says who does it."
    audio:
      - { label: "hablo, hablamos", alt: "AH-blo, ah-BLAH-moss", say: "hablo, hablamos", language: es-MX }
  machine:
    text: A dictionary lists these verbs as *hablar* (to speak) and *cantar* (to sing). Take off the **-ar** to get the **stem**, and plug in an ending. The same endings fit thousands of verbs.
    audio:
      - { label: All five forms, alt: "AH-blo, AH-blahss, AH-blah, ah-BLAH-moss, AH-blan", say: "hablo, hablas, habla, hablamos, hablan", language: es-MX }
    figure:
      alt: Two jigsaw pieces, a stem and an ending. The stems are habl (speak), cant (sing) and bail (dance). The endings are o for I, as for you, a for he or she, amos for we and an for they.
      caption: Spain also has -áis, for talking to several friends.
      drawing:
        height: 136
        sliders:
          who: { label: Who, stages: [I, you, he or she, we, they], value: 0 }
          verb: { label: Verb, stages: [hablar, cantar, bailar], value: 0 }
        let: { stems: [habl, cant, bail], meanings: [speak, sing, dance], icons: [speech-balloon, microphone, ballet-shoes], endings: [o, as, a, amos, an], people: [I, you, he or she, we, they] }
        svg: |
          <path d="M76 14H180V38c22 -14 22 38 0 24V86H76q-8 0 -8 -8V22q0 -8 8 -8Z" fill=teal-mid/><path d="M184 14H300q8 0 8 8V78q0 8 -8 8H184V68c22 6 22 -42 0 -36Z" fill=orange-mid/>
          <icon name={icons[verb]} x=34 y=50 size=46/>
          <text x=172 y=50 anchor=end size=30 bold color=black>{stems[verb]}</text><text x=208 y=50 anchor=start size=30 bold color=black>{endings[who]}</text>
          <text x=184 y=114 size=17 bold><tspan color=orange>{people[who]}</tspan> <tspan color=teal>{meanings[verb]}{who == 2 ? 's' : ''}</tspan></text>
  who-works:
    match: "*Trabajar* means \"to work\". Match each form to its meaning."
    figure: machine
    answer: { trabajan: They work, trabajo: I work, trabajas: You work, trabajamos: We work, trabaja: She works }
    hint: Cover up the stem, and find each ending on the slider.
    why: The stem *trabaj-* never changes. You have just read five forms of a verb that you had never met.
  we-cook:
    gap: "*Cocinar* means \"to cook\". In one Spanish word, \"we cook\" is ___."
    answer: cocinamos
    accept: []
    hint: Remove the last two letters, and add the same ending as for "we speak".
    why: The stem is *cocin-*, and the ending for "we" is *-amos*.
  no-do:
    text: One Spanish form covers "I speak", "I am speaking" and "I do speak". There is no helper word like "do" in questions or denials. That gives you two of a traveller's most useful sentences.
    audio:
      - { label: "¿Hablas inglés?", alt: AH-blahss een-GLESS, say: "¿Hablas inglés?", language: es-MX }
      - { label: No hablo español., alt: no AH-blo es-pah-NYOL, say: No hablo español., language: es-MX }
    figure:
      alt: In "¿Hablas inglés?", the one word hablas stands for "Do you speak". In "No hablo español", no stands for "do not" and hablo for both "I" and "speak".
      drawing:
        height: 190
        svg: |
          <g size=16><box x=112 y=20 h=28 color=teal>Do you speak</box><box x=224 y=20 h=28 color=grey>English?</box><box x=112 y=66 h=28 color=teal bold>¿Hablas</box><box x=224 y=66 h=28 color=grey bold>inglés?</box>
          <box x=28 y=120 w=30 h=28 color=teal>I</box><box x=88 y=120 h=28 color=red>do not</box><box x=168 y=120 h=28 color=teal>speak</box><box x=258 y=120 h=28 color=grey>Spanish.</box><box x=88 y=172 h=28 color=red bold>No</box><box x=168 y=172 h=28 color=teal bold>hablo</box><box x=258 y=172 h=28 color=grey bold>español.</box></g>
          <path d="M112 35v16M168 135v22M28 135Q30 146 90 146T156 157" color=teal/><path d="M224 35v16M258 135v22" color=grey-mid/><path d="M88 135v22" color=red/>
  reply:
    tap: At a party in Cali, someone asks you "¿Bailas salsa?" You do dance it. What do you answer?
    audio:
      - { label: The question, alt: BY-lahss SAL-sah, say: "¿Bailas salsa?", language: es-MX }
    answer: Sí, bailo salsa.
    wrong:
      Sí, bailas salsa.: Echoing the verb says "Yes, you dance salsa."
      Sí, soy bailar salsa.: That is "I am to dance". The ending alone does the job of "I".
    hint: The question was about "you". Who is the answer about?
    why: The question ends in *-as* for "you", so your answer ends in *-o* for "I".
  names:
    text: When you name the people, the verb still needs its ending. Ask yourself which little word could replace them. *Rosa* is "she", so *Rosa canta*. *Rosa y Juan* are "they", so *Rosa y Juan cantan*.
    audio:
      - { label: Both sentences, alt: RRO-sah KAN-tah. RRO-sah ee hwan KAN-tan, say: Rosa canta. Rosa y Juan cantan., language: es-MX }
  rosa-and-i:
    gap: "*Yo* means \"I\", and *estudiar* is \"to study\". Rosa y yo ___ español."
    answer: estudiamos
    wrong: [estudio, estudian, estudia]
    hint: Which one English word could replace "Rosa and I"?
    why: Rosa and I are "we". The verb matches the whole group, not just the nearest word.
  the-cats:
    sort: Build the Spanish for "The cats do not speak English", starting with the cats.
    answer: ["Los", "gatos", "no", "hablan", "inglés"]
    ends: [First word, Last word]
    hint: There is no word for "do". Where does the denial go?
    why: "*Los gatos no hablan inglés.* The cats are \"they\", so the verb ends in *-an*, with *no* just before it."
