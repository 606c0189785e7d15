takeaway: A pidgin is a makeshift second language, while a creole is a full native language, usually with one group's words and a grammar of its own.
keywords: [pidgin, creole, Tok Pisin, Haitian, new language, language contact, Papua New Guinea, broken English]
steps:
  grass:
    title: Grass belong head
    text: In Tok Pisin, the most widely spoken language of Papua New Guinea, *gras bilong het* means "hair". Most of its words come from English. So could an English speaker follow *Mipela bin lukim ol*?
    reveal: Hardly. It means "We saw them", with a "we" that leaves you out. The words have been rebuilt into a new grammar.
  pidgin:
    text: In the 1800s, Pacific islanders with dozens of different languages were recruited, and sometimes kidnapped, to work on plantations. They made a common tongue out of scraps of English. Such a **pidgin** is nobody's first language. It starts with few words, and almost no endings.
  decode:
    match: A small vocabulary has to stretch. Say these Tok Pisin expressions aloud, and match them to their meanings.
    answer: { haus sik: hospital, haus moni: bank, mausgras: moustache, gras bilong pisin: feather }
    hint: The spelling follows the sound. *Pisin* is from "pigeon", and means any bird.
    why: They are "house sick", "house money", "mouth grass" and "grass of bird". A few hundred roots can name almost anything.
  we:
    text: As the pidgin became a language of daily life, its grammar grew. Its pronouns now make distinctions that English lacks. There is one "we" that includes the listener, and another that does not, and each has a special form for exactly two people.
    figure:
      alt: A speaker, a listener and two others. Speaker and listener are yumitupela. With others too, they are yumi. The speaker and one other are mitupela. The speaker and several others are mipela.
      drawing:
        height: 156
        sliders:
          listener: { label: Listener, stages: [Left out, Included], value: 1 }
          many: { label: Group, stages: [Two, More], value: 0 }
        let:
          words: [mitupela, mipela, yumitupela, yumi]
          first: "many == 1 ? 0 : 2+listener"
          last: 3+listener
        svg: |
          <rect x={12+first*60} y=6 w={(last-first+1)*60-4} h=106 rx=18 color=orange/>
          <repeat n=5><g transform="translate({40+i*60} 0)" fill="{i == 3 ? 'blue-mid' : i == 4 ? 'green-mid' : 'grey-mid'}"><circle cx=0 cy=30 r=12/><path d="M-17 84V62Q-17 45 0 45T17 62V84Z"/></g></repeat>
          <text x=220 y=98 bold>me</text><text x=280 y=98 bold>you</text><text x=160 y=136 size=22 bold color=orange>{words[listener*2+many]}</text>
  not-invited:
    tap: You and four friends are off to a party. You tell a neighbour, who is not invited, "We are going." Which Tok Pisin word avoids inviting him by accident?
    figure: we
    answer: mipela
    wrong:
      yumi: That includes the listener, so he would fetch his coat.
      mitupela: That leaves him out, but means only two people.
      yumitupela: That means just you and him.
    hint: You need a large group that leaves out the listener.
    why: It is built from English *me* and *fellow*, but expresses a distinction that English cannot make in one word.
  source:
    gap: English has only one "we". The islanders' own languages distinguish "we with you" from "we without you". So Tok Pisin most likely took this piece of grammar from ___.
    answer: the workers' languages
    wrong: [the overseers' English, written textbooks, baby talk]
    hint: Who would have felt that something was missing?
    why: The language that supplies the words is the **lexifier**. The speakers' earlier languages, the **substrate**, often supply patterns.
  creole:
    title: A first language
    text: When a contact language becomes a community's mother tongue, it is called a **creole**. Haitian Creole arose among enslaved Africans on French plantations, and has over ten million speakers. It dropped French verb endings, and built a tidy new system from small words placed before the verb.
    figure:
      alt: In Haitian Creole, li ap manje is she is eating, li te manje is she ate, and li pa manje is she does not eat.
      table: |
        Haitian | English | From French
        li ap manje | she is eating | après
        li te manje | she ate | été, était
        li pa manje | she doesn’t eat | pas
  haitian:
    sort: In Haitian Creole, negation comes before tense, and tense comes before the marker of ongoing action. Say "She was not eating".
    figure: creole
    answer: [li, pa, te, ap, manje]
    ends: [First, Last]
    hint: Work out what each little word contributes in the table.
    why: "*Li pa te ap manje* is usually shortened to *li pa t ap manje*. The order is strict, and it is not the order of French."
  debate:
    text: Linguists disagree about how creoles get their grammar. Some stress the substrate, some the dialects of the colonists, and some the creativity of children. Some doubt that every creole began as a pidgin. They agree that a creole is a complete language, and not a broken form of another.
  life-story:
    timeline: Order the stages in the growth of Tok Pisin.
    answer:
      Scraps of English are used in trade with passing ships: 1840s
      Plantation workers settle on a shared pidgin: 1880s
      Returning workers have spread it between villages: 1920s
      Many town children speak it as their first language: 1970s
    hint: At each stage, it is used for more of life.
    why: Its grammar grew along with its uses. Much of that growth came from adults, before it had many native speakers.
