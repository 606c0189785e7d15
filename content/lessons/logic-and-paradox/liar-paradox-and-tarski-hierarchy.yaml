takeaway: The liar shows that a classical language able to describe its own sentences cannot contain its own truth predicate, so Tarski placed truth one level up.
keywords: [liar paradox, this sentence is false, Tarski, truth, metalanguage, self-reference, hierarchy, T-schema]
steps:
  liar:
    title: Four words
    icon: lying-face
    text: '"This sentence is false." If it is true, then things are as it says, so it is false. If it is false, then things are as it says, so it is true. Could we simply ban sentences that mention themselves?'
    reveal: That is **not enough**. Several sentences can do it between them.
  loops:
    text: In this ring, each card says only "The next card is false". No card mentions itself. Suppose that the top one is true, and follow the consequences clockwise. Whether they clash when you get back depends on the size of the ring.
    figure:
      alt: A ring of two to seven cards, marked alternately true and false from the top. The last arrow returns to the top card, and agrees with it in rings of two, four and six, but clashes in rings of three, five and seven.
      drawing:
        height: 210
        sliders:
          cardCount: { label: Cards, min: 2, max: 7, step: 1, value: 4 }
        let: { stepAngle: 360/cardCount }
        svg: |
          <repeat n=7><g if="i < cardCount"><arrow d="M{160 + 82*sind(i*stepAngle + 17)} {105 - 82*cosd(i*stepAngle + 17)} A82 82 0 0 1 {160 + 82*sind((i+1)*stepAngle - 17)} {105 - 82*cosd((i+1)*stepAngle - 17)}" color="{i == cardCount - 1 and cardCount % 2 == 1 ? 'red' : 'grey'}" sw=2.5/><box x={160 + 82*sind(i*stepAngle)} y={105 - 82*cosd(i*stepAngle)} w=34 h=30 bold color="{i % 2 == 0 ? 'teal' : 'purple'}">{i % 2 == 0 ? 'T' : 'F'}</box></g></repeat><text x=160 y=105 size=15 bold color="{cardCount % 2 == 1 ? 'red' : 'teal'}">{cardCount % 2 == 1 ? 'Clash' : 'Consistent'}</text>
  ring-size:
    tap: Try several rings, in which each card calls the next one false. Which of these larger rings is paradoxical?
    figure: loops
    answer: 51 cards
    wrong:
      50 cards: Alternating true and false fits perfectly, in either of two ways.
      100 cards: Size is not the issue. An even ring can alternate all the way round.
      8 cards: Eight reversals bring you back to the value that you started with.
    hint: Each arrow reverses the value.
    why: An odd number of reversals makes a card equivalent to its own negation. The original liar is a ring of one.
  schema:
    text: In the 1930s Alfred Tarski isolated the ingredients. Any account of truth should yield every instance of the **T-schema**, such as “‘Snow is white’ is true if and only if snow is white”. Add a sentence L that says that L is not true, and classical logic does the rest.
    formula:
      - T(\ulcorner L \urcorner) &\leftrightarrow L
      - L &\leftrightarrow \neg T(\ulcorner L \urcorner)
      - T(\ulcorner L \urcorner) &\leftrightarrow \neg T(\ulcorner L \urcorner)
    symbols: { T: is true, ⌜L⌝: a name of the sentence L }
    spoken: L is true if and only if L. L if and only if L is not true. So L is true if and only if it is not true.
  assignments:
    sort: Order these sentences by how many of the two truth values each could consistently have.
    answer: [This sentence is not true, This sentence has five words, This sentence is true]
    ends: [None, Both]
    hint: Suppose that each is true, and then false, and look for a clash.
    why: The liar can have neither. The second is simply true, so self-reference can be harmless. The "truth-teller" could be either, and nothing decides which.
  revenge:
    gap: Someone declares that "This sentence is not true" is neither true nor false. But then it is not true, which is just what it says. So it seems to be ___.
    answer: true after all
    wrong: [safely meaningless, merely unknown]
    hint: What do we call a sentence when things are as it says?
    why: This is the revenge problem. A new category for the liar tends to supply the words for a new liar.
  hierarchy:
    text: Tarski concluded that a consistent formal language of this kind **cannot contain its own truth predicate**. Truth for an **object language** is defined in a richer **metalanguage**. Level 0 talks about snow. Level 1 adds "true₀", for sentences of level 0. Level 2 adds "true₁", and so on upwards.
    figure:
      alt: Three steps of a staircase. Level 0 says that snow is white. Level 1 calls that sentence true-zero. Level 2 calls the level 1 sentence true-one. Arrows point only downwards.
      drawing:
        height: 176
        let: { sentences: ['A: Snow is white', 'B: A is true₀', 'C: B is true₁'], hues: [teal, blue, purple] }
        svg: |
          <repeat n=3><box x={150 + i*40} y={148 - i*58} w=160 h=40 size=15 color={hues[i]}>{sentences[i]}</box><text x={36 + i*40} y={148 - i*58} bold color={hues[i]}>Level {i}</text></repeat><arrow d="M296 54 Q298 88 274 90" color=purple/><arrow d="M256 112 Q258 146 234 148" color=blue/>
  level:
    estimate: Ana says, "Snow is white", at level 0. Ben says that her remark is true. Cai says that Ben's is false. Dev says that Ana's and Cai's are not both true. In Tarski's hierarchy, what is the lowest level for Dev's remark?
    answer: 3
    unit: levels up
    tolerance: 0
    hint: A remark must sit above every remark whose truth it discusses.
    why: Ben is at 1 and Cai at 2, so Dev needs 3. A liar sentence would have to sit above itself, so it cannot even be written.
  kripke:
    icon: left-speech-bubble
    text: That works for mathematics, but Saul Kripke argued that it misdescribes English. We often call remarks true without knowing their level. He proposed a single predicate with gaps. A sentence gets a value only if it is **grounded**, so that tracing its truth eventually reaches facts that are not about truth.
  mutual:
    tap: Two rivals each say, "Everything that my opponent says is false", meaning to include that very remark. Why can Tarski's levels not represent this?
    answer: Each remark would have to be above the other
    wrong:
      Both remarks would have to go at level 0: Level 0 has no word for truth or falsity.
      The levels do not allow anything to be called false: They do, from one level up.
    hint: Try giving one of them a number.
    why: Yet if each has also said one ordinary true thing, both remarks are simply false. The hierarchy bans harmless talk along with the paradoxes.
  exits:
    match: Match each response to the liar with what it gives up.
    answer:
      Use a ladder of languages: One word "true" for all sentences
      Allow gaps: Every sentence is true or false
      Accept the liar as both true and false: No contradiction is true
    hint: Find the principle that each directly denies.
    why: The last view, dialetheism, must also change logic so that contradictions do not imply everything. After some 2,300 years, no option is agreed.
