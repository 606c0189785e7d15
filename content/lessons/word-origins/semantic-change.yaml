takeaway: Meanings shift in small steps, growing wider, narrower, kinder or harsher, so a word's origin does not settle what it means today.
keywords: [meaning change, semantic change, nice, silly, narrowing, broadening, metaphor, etymological fallacy]
steps:
  small-deer:
    title: A strange diet
    text: In Shakespeare's *King Lear*, a man posing as a beggar says that he has lived on "mice and rats and such small deer". Did Shakespeare think that a mouse was a kind of deer?
    reveal: In the old sense, it was. *Deer* once meant **any animal**, as its German cousin *Tier* still does.
  fence:
    text: Think of a meaning as a fence round a set of things. Over the centuries, the fence can move. When it closes in, as it did for *deer*, that is **narrowing**. When it spreads, that is **broadening**. A *bird* was once only a chick. Slide through time.
    figure:
      alt: In the year 1000, the word deer encloses a deer, a mouse, a boar and a hedgehog, while bird encloses only a chick. By 1700, deer encloses one animal and bird encloses all birds.
      caption: The dates are rough, and old and new senses overlapped.
      drawing:
        height: 186
        sliders:
          year: { label: Year, min: 1000, max: 1700, step: 50, value: 1000 }
        let:
          beasts: [deer, mouse, boar, hedgehog]
          birds: [baby-chick, duck, owl, swan]
          shift: clamp((year-1150)/450, 0, 1)
        svg: |
          <text x=14 y=13 anchor=start bold size=16 color=orange>deer</text><text x=14 y=105 anchor=start bold size=16 color=blue>bird</text>
          <rect x=10 y=26 w={300-225*shift} h=62 rx=20 color=orange/><rect x=10 y=118 w={75+225*shift} h=62 rx=20 color=blue/>
          <repeat n=4><icon name={beasts[i]} x={47+i*75} y=57 size=44/><icon name={birds[i]} x={47+i*75} y=149 size=44/></repeat>
  like-deer:
    tap: Which word has changed in the same way as *deer*?
    figure: fence
    answer: "*Meat*, which once meant any food"
    wrong:
      "*Holiday*, which once meant a holy day": It now covers any day off, so it has broadened.
      "*Arrive*, which once meant to reach the shore": You can now arrive anywhere, so it has broadened.
      "*Barn*, once a store for barley": A barn can now hold almost anything, so it has broadened.
    hint: Look for a word that covers less than it used to.
    why: Its fence closed in to just one kind of food. The old sense survives in *sweetmeat*.
  nice:
    title: From insult to compliment
    text: Words also rise and fall in the world. Around 1300, *nice* meant "foolish". It drifted to "fussy", then to "precise", as in *a nice distinction*, and by the late 1700s to "pleasant". Nobody decided this. Each step was small enough for listeners to follow.
  silly:
    timeline: "*Silly* made the opposite journey, from praise to insult. Order its meanings so that each is a small step from the last."
    answer:
      Blessed: about 1200 CE
      Innocent and harmless: about 1300 CE
      Weak and simple: about 1500 CE
      Foolish: about 1600 CE
    hint: Begin with the highest praise, and go gently downhill.
    why: The blessed are innocent, the innocent seem helpless, and the helpless get called fools. The dates are rough, since the senses overlapped.
  metaphor:
    text: A word can also jump to something that merely resembles its old meaning. This is **metaphor**, and it usually runs from the body and the physical world to newer or more abstract things. You *grasp* an idea, and *see* what someone means.
    figure:
      alt: A bottle labelled with words for parts of the body, its mouth, neck, shoulder and body.
      drawing:
        height: 170
        svg: |
          <path d="M149 14H171V52Q172 62 184 70Q196 78 196 94V154Q196 164 186 164H134Q124 164 124 154V94Q124 78 136 70Q148 62 149 52Z" fill=green-mid/><rect x=146 y=8 w=28 h=10 rx=4 fill=green-mid/><path d="M135 96V150" color=white opacity=0.5 sw=5/>
          <g bold><label x=70 y=16 to=152,11>mouth</label><label x=250 y=40 to=166,40>neck</label><label x=60 y=70 to=136,76>shoulder</label><label x=256 y=124 to=186,124>body</label></g>
  classify:
    match: Match each history to its kind of change.
    answer:
      "Starve: to die, then to die of hunger": Narrowing
      "Box: a boxwood case, then any case": Broadening
      "Villain: a farm worker, then a criminal": A fall in status
      "Knight: a servant boy, then a noble": A rise in status
      "Mouse: a rodent, then a computer device": Metaphor
    hint: Ask whether the set shrank, grew, changed in respect, or jumped by resemblance.
    why: The same few paths turn up in language after language. The fall of *villain* records what the rich thought of the poor.
  decimate:
    estimate: To *decimate* a Roman army unit was to kill one man in ten. Today it suggests destroying most of something. In the Roman sense, how many of 480 men would survive?
    answer: 432
    unit: men
    tolerance: 0.01
    hint: Take away a tenth.
    why: 48 would die and 432 survive. A modern listener, told that the unit was decimated, would picture far fewer.
  fallacy:
    tap: A friend insists that a word's oldest meaning is its only correct one. Which example best shows the trouble with that?
    answer: December would have to be month ten
    wrong:
      A triangle would have to have three angles: It does, so here the origin and the modern meaning agree.
      A bicycle would have to have two wheels: It does, so your friend would be happy with this one.
    hint: Look for a word whose parts no longer tell the truth.
    why: Latin *decem* is ten, but everyone uses the word for month twelve. Treating origin as true meaning is called the **etymological fallacy**.
