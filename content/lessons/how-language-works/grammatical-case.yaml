takeaway: Case marks each noun with its role in the sentence, which frees word order to do other jobs.
keywords: [case, nominative, accusative, dative, genitive, Latin, German, word endings, who or whom]
steps:
  wolf:
    title: Who sees whom?
    text: In English, "the wolf sees the lamb" and "the lamb sees the wolf" are different events. In Latin, *lupus agnum videt* and *agnum lupus videt* both mean that the wolf does the seeing. How could a Roman tell?
    reveal: By the endings. Here **-us** marks the subject and **-um** the object. Marking a noun for its role is called **case**.
  badges:
    text: A case ending is like a badge that a word wears wherever it stands. The subject's case is the **nominative**, and the object's is the **accusative**. One of these sliders changes the event, and the other changes only the emphasis.
    figure:
      alt: A wolf and a lamb, with an arrow from the one who sees. Reordering the Latin words leaves the arrow alone. Swapping the endings us and um reverses it.
      drawing:
        height: 150
        sliders:
          order: { label: First word, stages: [Wolf, Lamb, Sees], value: 0 }
          swap: { label: Ending -us on, stages: [Wolf, Lamb], value: 0 }
        let: { slots: [0, 1, 2, 1, 0, 2, 1, 2, 0], endings: [us, um] }
        svg: |
          <icon name=wolf x=60 y=46 size=64/><icon name=ewe x=260 y=46 size=64/><text x=160 y=28 bold>sees</text>
          <arrow from={106+108*swap},48 to={214-108*swap},48 color=orange sw=4/>
          <g size=19><box x={58+102*slots[order*3]} y=118 w=96 h=42 color="{swap == 0 ? 'orange' : 'blue'}">lup<b>{endings[swap]}</b></box><box x={58+102*slots[order*3+1]} y=118 w=96 h=42 color="{swap == 1 ? 'orange' : 'blue'}">agn<b>{endings[1-swap]}</b></box><box x={58+102*slots[order*3+2]} y=118 w=96 h=42 color=grey>videt</box></g>
  bear:
    tap: In Latin, *urs-* is "bear", *equ-* is "horse" and *terret* is "frightens". What does *ursum terret equus* mean?
    figure: badges
    answer: The horse frightens the bear
    wrong:
      The bear frightens the horse: That follows English word order. The bear has the object's ending.
      The bear and the horse are frightened: Their different endings give them different roles.
      It could mean either: The endings leave no doubt, however unlikely the event.
    hint: Find the word with the subject's ending.
    why: "*Equus* is nominative, so it is the subject even though it comes last."
  orders:
    estimate: A Latin sentence has four words, which are a subject, an object, a receiver and a verb. Case keeps their roles clear in any order. How many orders are possible?
    answer: 24
    unit: orders
    tolerance: 0
    hint: There are four choices for the first word, then three for the next.
    why: 4 × 3 × 2 × 1 = 24. Some were much more usual than others, but poets made full use of the freedom.
  more-cases:
    text: Other roles can have cases too. The **dative** marks a receiver, and the **genitive** an owner. The badge need not be an ending. Japanese puts a little word after each noun. German mostly changes the word for "the", as it does here with a masculine noun.
    figure:
      alt: The subject is marked by ga in Japanese and der in German, the object by o and den, the receiver by ni and dem, and the owner by no and des.
      table: |
        Role | Japanese | German
        Subject | inu ga | der Hund
        Object | inu o | den Hund
        Receiver | inu ni | dem Hund
        Owner | inu no | des Hundes
      caption: Both nouns mean “dog”.
    audio:
      - { label: The German forms, alt: "dair hunt, dayn hunt, daym hunt, dess HUN-dess", say: "der Hund, den Hund, dem Hund, des Hundes", language: de-DE }
  japanese:
    match: A Japanese sentence runs *Ken ni Yumi no hon o Aki ga ageta*. *Hon* is "book", and *ageta* is "gave". Match each noun to its role.
    figure: more-cases
    answer: { Aki: The giver, Ken: The receiver, Yumi: The owner, hon: The thing given }
    hint: Read the little word that follows each noun.
    why: Aki gave Yumi's book to Ken. The giver is mentioned last, but *ga* identifies her.
  german:
    gap: The German *Den Hund beißt der Mann* has the words for "dog", "bites" and "man" in that order. The one who gets bitten is the ___.
    figure: more-cases
    answer: dog
    wrong: [man]
    hint: Look at the two forms of "the".
    why: "*Den* marks the object. Putting it first adds emphasis, as in \"It's the dog that the man is biting\"."
  english:
    title: What English has left
    text: Old English had cases much like German's. As its endings wore away, word order became stricter, and words like *to* and *of* took over their work. The old contrast survives in a few pronouns, such as *I* and *me*, *they* and *them*, and *who* and *whom*.
  poet:
    tap: A poet scrambles English word order. In which line can you still be sure who did the loving?
    answer: Him the queen loved
    wrong:
      The king the queen loved: Neither noun shows its role, so it could go either way.
      You the queen loved: The word *you* has the same form as subject and as object.
      The queen it loved: The word *it* does not change for case.
    hint: Look for a word that can only be an object.
    why: "*Him* still wears its badge, so the queen must be the subject."
