takeaway: Grammar grows out of ordinary words, which lose their concrete meaning and wear down in sound as they are used for a new job.
keywords: [grammaticalisation, gonna, future tense, where grammar comes from, French pas, bleaching, suffix, slang]
steps:
  gonna:
    title: A rule that nobody taught you
    text: You can shorten "I'm going to sleep" to "I'm gonna sleep". Now try shortening "I'm going to London". If *gonna* is just lazy speech, why does it fail?
    audio:
      - { label: Hear both, alt: "The first sounds natural, and the second impossible.", say: "I'm gonna sleep. I'm gonna London.", language: en-GB }
    reveal: There are now **two** kinds of *going to*. One is a verb of movement. The other has become a future marker, and only that one shrinks.
  bridge:
    text: Someone who is travelling in order to do something will do it soon. Listeners drew that inference so often that it became the meaning, and the travelling faded away. A word's passage from vocabulary into grammar is called **grammaticalisation**.
    figure:
      alt: A walker heads for a shop. Through four stages the walker and shop fade, while a clock appears, and the sentence changes from I am going to market to It's gonna rain.
      drawing:
        height: 156
        sliders:
          stage: { label: Stage, stages: [Movement, Purpose, Intention, Future], value: 1 }
        let: { examples: ["I am going to market.", "I am going to buy bread.", "I am going to stay here.", "It’s gonna rain."], fades: [1, 1, 0.3, 0.06] }
        svg: |
          <arrow from=20,102 to=304,102 color=muted sw=3/>
          <g opacity={fades[stage]}><circle cx=62 cy=22 r=9 fill=orange-mid/><path d="M60 38L57 64" color=orange-mid sw=12/><path d="M58 66L72 78L76 96M56 66L50 82L38 94M61 40L70 54L82 58M58 40L46 50L42 62" color=orange-mid sw=6/><icon name=convenience-store x=262 y=66 size=68/></g>
          <icon name=alarm-clock x=162 y=60 size=58 opacity={stage/3}/>
          <text x=160 y=134 size=17 bold>{examples[stage]}</text>
  proof:
    tap: You are searching old letters for proof that *going to* had become a future marker. Which sentence would settle it?
    figure: bridge
    answer: The old wall is going to fall
    wrong:
      I am going to visit my aunt in York: The writer might really be on the road.
      She is going to fetch water: That can still describe a walk with a purpose.
      We are going to the fair: That is plain movement to a place.
    hint: Find one in which nobody could be travelling.
    why: A wall can neither travel nor intend anything. Ambiguous sentences let the change begin, and sentences like this show that it has happened.
  symptoms:
    text: The signs are the same in language after language. The meaning is **bleached**, the word spreads to new settings, and heavy use **erodes** its sound. It may finally fuse to a neighbour. Latin *cantare habeo*, "I have to sing", ended as French *chanterai*, "I will sing".
  tok-pisin:
    sort: In Tok Pisin, of Papua New Guinea, an English phrase became a future marker. Order its forms.
    answer: [by and by, baimbai, bai, "bə, leaning on the next word"]
    ends: [Oldest, Newest]
    hint: Erosion runs in one direction.
    why: Three words became one, then one syllable, and in quick speech hardly that. The whole journey took little more than a century.
  sources:
    match: Unrelated languages recruit the same kinds of word for the same jobs. Match each source to the grammar that it typically becomes.
    answer:
      A verb meaning “want”: A future marker
      A verb meaning “finish”: A marker of completed action
      The number “one”: An article like “a”
      A noun meaning “back”: A preposition like “behind”
    hint: What would a listener usually infer from each?
    why: English *will* once meant "want", and so did the source of the Swahili future *-ta-*. English *an* is a worn-down *one*.
  pas:
    title: How “step” came to mean “not”
    text: Old French speakers strengthened *ne*, "not", with small nouns, as in "I don't walk a **step**", *pas*. The emphasis wore off, and *pas* became required with any verb. Today's speakers often drop *ne*, leaving the old noun to do the whole job.
    figure:
      alt: Three ways to say I don't know. In je ne sais, ne is the negative. In je ne sais pas, ne and pas share the job. In je sais pas, pas does it alone.
      drawing:
        height: 150
        svg: |
          <path d="M10 28H310V100H10Z" fill=blue-mid/><path d="M40 100C130 100 110 64 160 62S220 28 310 30V100Z" fill=orange-mid/>
          <g size=20 bold color=black><text x=56 y=58>ne</text><text x=264 y=72>pas</text></g><text x=160 y=14 color=muted>Which word signals “not”? (a sketch)</text>
          <g bold><text x=48 y=116>je ne sais</text><text x=160 y=116>je ne sais pas</text><text x=272 y=116>je sais pas</text></g><arrow from=20,138 to=304,138 color=muted sw=1.5/>
    audio:
      - { label: Formal and casual French, alt: "zhuh nuh say pah, then zhuh say pah", say: "Je ne sais pas. Je sais pas.", language: fr-FR }
  english-not:
    timeline: English negation went through the same cycle as French *ne … pas*, and then shrank again. Order these forms.
    answer:
      Ic ne secge: about 900 CE
      I ne seye not: about 1300 CE
      I say not: about 1500 CE
      I don't say: about 1700 CE
    hint: A reinforcing word joins the old negative, replaces it, and then wears down in its turn.
    why: "*Not* began as a word for \"nothing\". Now that it has eroded to *-n't*, speakers reinforce it again, with phrases like \"at all\"."
  mente:
    gap: Latin *clara mente* meant "with a clear mind". It gave Spanish *claramente*, "clearly". The best sign that *-mente* has been bleached is its use in describing how ___.
    answer: a river flows
    wrong: [a judge decides, a pupil thinks, a friend advises]
    hint: Where would the original meaning be absurd?
    why: A river can flow *lentamente*, slowly, although it has no mind. The noun has become a plain ending, like English *-ly*.
