takeaway: The name of a person, place or brand becomes an ordinary word when people start using it for a whole kind of thing.
keywords: [eponym, toponym, named after, sandwich, denim, jeans, boycott, brand names, turkey]
steps:
  two-cities:
    title: Two cities in your wardrobe
    icon: jeans
    text: If you own a pair of denim jeans, you are wearing the names of a French city and an Italian one. Can you hear them?
    audio:
      - { label: “From Nîmes” in French, alt: duh NEEM, say: de Nîmes, language: fr-FR }
      - { label: “Genoa” in French, alt: zhen, say: Gênes, language: fr-FR }
    reveal: "*Denim* is from *serge de Nîmes*, a cloth of Nîmes. *Jean* was a tough cloth from Genoa."
  cloth-map:
    text: Merchants labelled goods by where they came from. "Cloth of Damascus" was shortened to *damask*, and in time meant that kind of weave, wherever it was made. A place name is a **toponym**, and the ones in a fabric shop trace centuries of trade.
    figure:
      alt: Fabrics and their namesakes. Denim is from Nîmes, damask from Damascus, muslin from Mosul, cashmere from Kashmir and calico from Calicut in India.
      map:
        region: 4N 8W to 52N 92E
        places: |
          Nîmes (denim): 43.8N 4.4E @blue
          Damascus (damask): 33.5N 36.3E @purple
          Mosul (muslin): 36.3N 43.1E @teal
          Kashmir (cashmere): 34.1N 74.8E @orange
          Calicut (calico): 11.3N 75.8E @green
  hidden-places:
    match: Match each food to the place hidden in its name.
    answer:
      tangerine: A port in Morocco
      currant: Corinth, in Greece
      peach: Persia
      mocha: A coffee port in Yemen
    hint: Say each aloud, and allow for centuries of wear.
    why: Tangerines were shipped from Tangier, and currants were "raisins of Corinth". The Romans called the peach a Persian apple, though it first grew in China.
  turkey:
    tap: One bird is *turkey* in English, *dinde* ("from India") in French and *peru* in Portuguese. It was really domesticated in Mexico. What does that show?
    answer: A name records where people thought a thing came from
    wrong:
      The bird was tamed separately in all of those countries: It was unknown outside the Americas before about 1500.
      The three languages borrowed their word from each other: The three words are quite different.
      The countries were named after the bird: All three place names are older than the bird's.
    hint: What did European shoppers really know about it?
    why: Buyers named it after a faraway place that they linked with exotic goods. A name is a clue to an origin, but not proof.
  boycott:
    title: How to become a verb
    text: In 1880, an Irish community protested against a land agent by refusing to work for him, serve him or speak to him. He was Charles Boycott. The tactic had no handy name, and within months newspapers were using his. A word from a person's name is an **eponym**.
  losing-the-capital:
    sort: Order these uses to show a name turning into an ordinary word.
    answer:
      - The Earl of Sandwich called for bread and meat
      - I'll have what Sandwich has
      - She ate a cheese sandwich
      - My car was sandwiched between two lorries
    ends: [Just a name, Furthest from the name]
    hint: Watch the man, and then the bread, fade from the picture.
    why: The name passes from the man to his snack, loses its capital, and finally becomes a verb that needs neither earl nor bread.
  brands:
    text: The same thing happens to brands. *Escalator* was once a trademark of the Otis company. It became everyone's word for any moving staircase, and in 1950 Otis lost its sole right to the name in the United States. The verb *escalate* was made from it.
    figure:
      alt: A person rides a moving staircase. The word goes from Escalator, one firm's product, to escalator, any moving stairs, to escalate, to rise or intensify.
      drawing:
        height: 180
        svg: |
          <path d="M8 172V156H40v-16h18v-16h18v-16h18v-16h18v-16h18v-16h40V76H146L46 172Z" fill=grey-mid/>
          <circle cx=86 cy=46 r=8 fill=orange-mid/><path d="M86 60V82" color=orange-mid sw=12/><path d="M83 84V105M90 84V105M88 62L100 72" color=orange-mid sw=5/>
          <path d="M22 150C4 150 4 126 22 126H36L140 34H158C176 34 176 56 158 56" sw=4/>
          <g size=16 bold><text x=250 y=16>Escalator™</text><text x=250 y=80>escalator</text><text x=250 y=144>escalate</text></g>
          <g size=12 color=muted><text x=250 y=34>one firm’s product</text><text x=250 y=98>any moving stairs</text><text x=250 y=162>to rise or intensify</text><arrow from=250,46 to=250,68/><arrow from=250,110 to=250,132/></g>
  lawyer:
    tap: You make a scooter called the Zoomo, and want to keep the name as your trademark. Which overheard remark should worry you most?
    answer: “Which brand of zoomo is that?”
    wrong:
      “My Zoomo scooter keeps breaking.”: That is bad for sales, but the name still points to your firm.
      “Is that a real Zoomo or a copy?”: This speaker knows that only one maker's product counts.
      “I've never heard of Zoomo.”: An unknown name is in no danger of becoming everyone's word.
    hint: Who is using the name for a whole kind of thing?
    why: For this speaker, the name now means any such scooter. A brand can be lost through its own success.
  inventors:
    timeline: Each of these is named after a person. Use what you know of the things to put the words in order.
    answer:
      July, for a Roman ruler: 44 BCE
      Guillotine, for a doctor in the French Revolution: 1790s
      Diesel, for the inventor of an engine: 1890s
      Moog, for the maker of an electronic synthesiser: 1960s
    hint: A word cannot be older than the thing that it names.
    why: Julius Caesar, Joseph-Ignace Guillotin, Rudolf Diesel and Robert Moog span two thousand years. Eponyms are among the few words whose birth can be dated closely.
