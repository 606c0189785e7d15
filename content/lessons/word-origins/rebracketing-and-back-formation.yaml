takeaway: Listeners sometimes cut speech in the wrong place, or strip off an ending that was never there, and the mistake becomes a new word.
keywords: [rebracketing, back-formation, apron, nickname, hamburger, pea, mishearing, word boundaries]
steps:
  napron:
    title: The missing n
    text: A *napkin* and an *apron* are close relatives, both from an old French word for a tablecloth. In the 1300s, a cook wore a *napron*. Say "a napron" aloud. Where did the *n* go?
    audio:
      - { label: Hear it, alt: It sounds just like “an apron”., say: a napron, language: en-GB }
    reveal: Nowhere. It is still there, on the end of **an**.
  cut:
    text: Speech has no spaces. Listeners must decide for themselves where one word stops, and when few people could read, there was no spelling to correct them. Moving the boundary is called **rebracketing**. It can go either way. An *eke name* was an "also name".
    figure:
      alt: Letter tiles with a movable gap. A napron becomes an apron, a nadder becomes an adder, and an ekename becomes a nekename.
      drawing:
        height: 126
        sliders:
          word: { label: Word, stages: [apron, adder, nickname], value: 0 }
          later: { label: Time, stages: [Before, After], value: 0 }
        let:
          letters: [a, n, a, p, r, o, n, x, x, a, n, a, d, d, e, r, x, x, a, n, e, k, e, n, a, m, e]
          count: "word == 2 ? 9 : 7"
          cut: "word == 2 ? 2-later : 1+later"
          left: 148-count*15.5
        svg: |
          <repeat n={count}><rect x={left+i*31+(i < cut ? 0 : 26)} y=62 w=29 h=40 rx=6 fill="{i == 1 ? 'orange-mid' : 'blue-mid'}"/><text x={left+14.5+i*31+(i < cut ? 0 : 26)} y=82 size=20 bold color=black>{letters[word*9+i]}</text></repeat>
          <path d="M{left+cut*31+12} 50V118" color=muted dashed/><icon name=scissors x={left+cut*31+12} y=26 size=38/>
  newt:
    gap: The newt got its name in the same way as *nickname* did. Before that, the little creature was called "an ___".
    figure: cut
    answer: ewt
    wrong: [newt, anewt, wet]
    hint: In this case the noun gained a letter from the word in front.
    why: "*An ewt* was heard as *a newt*. The older form survives in *eft*, a name for a young newt."
  burger:
    text: Cuts move inside words too. A *Hamburg-er* was named after the city of Hamburg. English speakers spotted *ham* at the front, although there is none in it, and took the leftover *burger* for a word. Soon there were *cheeseburgers*.
  same-slip:
    tap: Which word was built on a wrongly placed cut, as *cheeseburger* was?
    answer: workaholic
    wrong:
      homework: It joins two whole words at their true boundary.
      unworkable: Its prefix and suffix are both ordinary ones.
      worker: The ending *-er* has been a real suffix since Old English.
    hint: Look for an ending that was torn out of the middle of another word.
    why: "*Alcoholic* is *alcohol* plus *-ic*. Speakers cut it in a new place, and made *-aholic* into a suffix meaning \"addict\"."
  pease:
    title: The first pea
    text: One of these used to be called a *pease*. But that sounds like a plural. If *bees* means more than one *bee*, people reasoned, then one of these must be a *pea*. Making a word by removing an imagined ending is **back-formation**.
    figure:
      alt: Three bees lead to one bee by removing a real plural ending. A pod labelled pease leads to one pea by the same step.
      drawing:
        height: 178
        svg: |
          <repeat n=3><icon name=honeybee x={42+i*40} y=30 size=36/></repeat><icon name=honeybee x=256 y=30 size=36/>
          <path d="M14 112Q80 92 150 112Q128 146 80 144Q34 144 14 112Z" fill=green-mid/><path d="M24 115Q80 102 140 115Q120 137 80 136Q42 136 24 115Z" fill=black opacity=0.4/><repeat n=4><circle cx={49+i*22} cy=121 r=10 fill=green-mid/></repeat><circle cx=256 cy=121 r=11 fill=green-mid/><circle cx=252 cy=117 r=3 fill=white opacity=0.6/>
          <arrow from=166,32 to=220,32 color=muted/><arrow from=166,122 to=220,122 color=orange/>
          <g size=16 bold><text x=82 y=66>bees</text><text x=256 y=66>bee</text><text x=82 y=162>pease</text><text x=256 y=162 color=orange>pea</text></g>
  imagined:
    match: Each word on the left was the source of a back-formation. What did speakers take its ending to be?
    answer:
      cherise, which gave cherry: A plural, as in berries
      burglar, which gave burgle: A doer, as in singer
      television, which gave televise: An action, as in revision
      greedy, which gave greed: A quality, as in dusty
    hint: See what was removed, and find the word that ends with the same sound.
    why: Each time, people ran a familiar pattern backwards. If a singer sings, then surely a burglar burgles.
  evidence:
    tap: "*Act* and *actor* look just like *edit* and *editor*. What would show that *edit* is a back-formation?"
    answer: "*Editor* appears in documents long before *edit* does"
    wrong:
      "*Edit* is the shorter of the two words": So is *sing*, and that came before *singer*.
      "*Edit* is more common than *editor* today": How often a word is used now says nothing about its age.
    hint: The finished pairs look alike. Only their histories differ.
    why: "*Editor* is recorded in the 1600s, and the verb in its modern sense only in the 1790s. Dates reveal which way the word was made."
  burger-order:
    sort: Put these in the order in which they must have arisen.
    answer: ["Hamburg", "Hamburger steak", "hamburger", "veggie burger"]
    ends: [First, Last]
    hint: Each needs the one before it.
    why: The city named a steak, and the phrase was shortened. Only then could the word be cut in a new place.
