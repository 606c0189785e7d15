takeaway: English has a Germanic core overlaid with French and Latin, so it often has a homely word and a grander one for the same thing.
keywords: [Norman Conquest, "1066", French words, Old English, Anglo-Saxon, beef, synonyms, history of English, formal]
steps:
  menu:
    title: Renamed on the way to the table
    text: In English, a cow turns into *beef*, a pig into *pork* and a sheep into *mutton*. Listen to the French words for the living animals. What do you notice?
    audio:
      - { label: "Ox, pig and sheep in French", alt: "berf, por, moo-TON", say: "bœuf, porc, mouton", language: fr-FR }
    figure:
      alt: Cow, pig and sheep come from Old English. Beef, pork and mutton come from French.
      drawing:
        height: 172
        let: { animals: [cow, pig, ewe], english: [cow, pig, sheep], french: [beef, pork, mutton] }
        svg: |
          <rect x=8 y=6 w=304 h=86 rx=12 fill=green-soft/>
          <repeat n=3><icon name={animals[i]} x={62+i*98} y=38 size=54/><text x={62+i*98} y=78 bold>{english[i]}</text><arrow from={62+i*98},96 to={62+i*98},116 color=muted/>
          <ellipse cx={62+i*98} cy=143 rx=44 ry=23 fill=white stroke=grey-mid/><ellipse cx={62+i*98} cy=143 rx=33 ry=15 fill=none stroke=blue-mid sw=1/><text x={62+i*98} y=143 color=black bold>{french[i]}</text></repeat>
    reveal: The meats are the **French** animals. English is two vocabularies in one.
  conquest:
    text: Old English was a **Germanic** language, a close relative of Dutch and German. In 1066, French-speaking Normans conquered England. For about three centuries, French was the language of the court, the law and grand kitchens, while most people went on farming and raising families in English.
  guess-source:
    tap: Three of these sets of words come from Old English. Which set did England's Norman rulers bring from French?
    answer: judge, jury, prison
    wrong:
      plough, field, barn: Farm work stayed in the hands of English speakers.
      mother, child, home: Family words are learnt in the cradle, and are rarely replaced.
      eat, sleep, drink: The most basic actions kept their old names.
    hint: Which part of life did the newcomers control?
    why: Borrowing follows power. The courts worked in French, and so English also gained *crime*, *justice* and *verdict*.
  layers:
    title: Three layers
    text: Scholars also took words straight from Latin, above all in the 1500s and 1600s. The older words survived, so many ideas now have three. The Old English one tends to feel plain, the French one more formal, and the Latin one learned or official.
    figure:
      alt: Three layers like rock strata. Old English at the bottom has ask, kingly and rise. French above has question, royal and mount. Latin on top has interrogate, regal and ascend.
      drawing:
        height: 168
        sliders:
          idea: { label: Idea, stages: [Seek an answer, Like a monarch, Go up], value: 0 }
        let: { words: [interrogate, question, ask, regal, royal, kingly, ascend, mount, rise], names: [Latin, French, Old English] }
        svg: |
          <path d="M8 14Q90 0 170 12T312 8V162H8Z" fill=purple-mid/><path d="M8 60Q80 70 160 58T312 62V162H8Z" fill=blue-mid/><path d="M8 114Q90 102 170 114T312 108V162H8Z" fill=green-mid/>
          <repeat n=3><text x=20 y={37+i*50} anchor=start color=black>{names[i]}</text><text x=210 y={37+i*50} size=20 bold color=black>{words[idea*3+i]}</text></repeat>
  new-triplet:
    match: Going by their tone, assign these three related words to their layers.
    figure: layers
    answer: { fire: Old English, flame: French, conflagration: Latin }
    hint: Which would a small child learn first, and which last?
    why: You shout the Old English word in an emergency. The French one suits a poem, and the Latin one an official report.
  plain-partners:
    match: Match each word from French to its plainer Old English partner.
    answer: { commence: begin, purchase: buy, conceal: hide, desire: wish, aid: help }
    hint: Imagine saying each one to a friend at breakfast.
    why: Each pair means much the same, but differs in tone. Swapping one way makes your writing friendlier, and the other way more formal.
  counting:
    text: So is English now mostly French and Latin? In a big dictionary, over half the words are. But a dictionary lists *the* only once. Count words as people actually use them, and the old core wins easily. Nearly all of the hundred commonest are Germanic.
  sentence-share:
    estimate: In "The old man and his wife ate beef at the palace", only *beef* and *palace* are from French. What percentage of the sentence's words are Germanic?
    answer: 82
    unit: '%'
    tolerance: 0.04
    hint: Count every word, including repeats.
    why: Nine of the eleven words, or about 82%, are Germanic. The borrowed nouns sit in a frame of small native words.
  arrival:
    timeline: Use the sound and subject of each group to put them in order of arrival in England.
    answer:
      bread, house, water: 5th century
      baron, feast, noble: 13th century
      exaggerate, meditate, vacuum: 16th century
    hint: Think of settlers, then conquerors, then scholars.
    why: Germanic settlers brought the daily words, Norman lords the words of rank, and Renaissance writers the bookish ones. The dates are rough.
  caution:
    text: A popular tale says that English peasants named the animals while French lords named the meat. It is probably too tidy. For centuries, *beef* and *mutton* could mean the living animals too, and the neat split settled only later.
