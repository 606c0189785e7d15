takeaway: Russell analysed "the F is G" as three claims, of existence, uniqueness and predication, so that it can be meaningful even when there is no F.
keywords: [Bertrand Russell, definite descriptions, king of France, On Denoting, reference, logical form, scope, presupposition, meaning of the]
steps:
  bald:
    title: Bald or not?
    text: '"The present king of France is bald." France has no king, yet you understand the sentence. Logic says that either it or its negation is true. But list the bald things and then the non-bald things, Bertrand Russell observed in 1905, and he is on neither list.'
    figure:
      alt: One group of heads is bald and another has hair. A crown hovers between the groups over an empty outline.
      drawing:
        height: 132
        svg: |
          <repeat n=2 as=j><rect x={4 + j*200} y=6 w=112 h=120 rx=14 color="{j == 0 ? 'blue' : 'teal'}"/><text x={60 + j*200} y=22 bold>{j == 0 ? 'Bald' : 'Not bald'}</text><repeat n=4><g transform="translate({38 + j*200 + (i % 2)*44} {58 + floor(i/2)*42})"><circle r=15 fill="{i % 3 == 0 ? '#E5B48F' : '#B97A50'}"/><path if="j == 1" d="M-16 2 a16 18 0 1 1 32 0 q-6 -12 -16 -10 t-16 10Z" fill=#6B4423/><circle cx=-5 cy=2 r=1.5 fill=black/><circle cx=5 cy=2 r=1.5 fill=black/></g></repeat></repeat><circle cx=160 cy=78 r=20 fill=none stroke=muted dashed/><icon name=crown x=160 y=46 size=36/><text x=160 y=80 bold size=18 color=muted>?</text>
  analysis:
    text: Must there be a shadowy, non-existent king for the sentence to be about? Russell said that grammar misleads us. "The king" looks like a name, but the sentence really makes three general claims. There is **at least one** king of France, there is **at most one**, and whoever is king is **bald**.
    formula: \exists x\, \big(Kx \land \forall y\,(Ky \to y = x) \land Bx\big)
    symbols: { Kx: x is king of France, Bx: x is bald }
    spoken: There is an x such that x is king, anything that is king is x, and x is bald
  model:
    tap: Set the number of kings to two, with everyone bald. On Russell's analysis, why is "The king is bald" false there?
    figure:
      alt: Three men, of whom none, one or two wear crowns. They can be bald or have hair. A read-out gives the truth value of "The king is bald".
      drawing:
        height: 124
        sliders:
          kingCount: { label: Kings, min: 0, max: 2, step: 1, value: 1 }
          hair: { label: Heads, stages: [Bald, Hairy] }
        readouts: { The king is bald: "{kingCount == 1 and hair == 0 ? 'true' : 'false'}" }
        svg: |
          <repeat n=3><g transform="translate({64 + i*96} 62)"><path d="M-32 60 q0 -38 32 -38 t32 38Z" fill="{i < kingCount ? 'purple-mid' : 'grey-mid'}"/><circle r=23 fill=#D9A273/><path if="hair == 1" d="M-25 6 a25 27 0 1 1 50 0 q-8 -20 -25 -17 t-25 17Z" fill=#6B4423/><circle cx=-8 cy=3 r=2 fill=black/><circle cx=8 cy=3 r=2 fill=black/><path d="M-6 13 h12" stroke=black sw=1.5/><icon if="i < kingCount" name=crown x=0 y=-38 size=36/></g></repeat>
    answer: Uniqueness fails
    wrong:
      Existence fails: There is at least one king. Indeed there are two.
      Baldness fails: Every king there is bald.
      All three of the claims fail: Two of them hold. One false part is enough.
    hint: Check the three claims one at a time.
    why: '"The" promises exactly one. With no king it is existence that fails. In every case the sentence has a truth value, and no ghostly king is needed.'
  failures:
    match: On Russell's analysis of "the", match each false sentence to the claim that fails in it.
    answer:
      The largest prime number is odd: At least one
      The moon of Mars is small: At most one
      The capital of Japan is in Africa: The thing has the property
    hint: Count the things that fit each description. Mars has Phobos and Deimos.
    why: There is no largest prime, and there are two Martian moons. Only the last sentence picks something out and then misdescribes it.
  scope:
    text: Now the puzzle dissolves. "The king is not bald" is ambiguous in **scope**. With a narrow "not", it says that there is a unique king, who is non-bald. With a wide "not", it denies the whole three-part claim. Only the wide reading is the true negation. Here Ux abbreviates "x alone is king".
    formula:
      - \text{narrow:}\quad & \exists x\,(Ux \land \neg Bx)
      - \text{wide:}\quad & \neg\, \exists x\,(Ux \land Bx)
    spoken: Narrow, there is a unique king who is not bald. Wide, it is not the case that there is a unique king who is bald.
  which-true:
    gap: France has no king. Of the two readings of "The king of France is not bald", Russell counts ___ as true.
    formula: scope
    answer: only the wide
    wrong: [only the narrow, both, neither]
    hint: Which of them asserts that something exists?
    why: The sentence is false and its real negation is true, so logic is safe. He is missing from both lists because "is bald" and "is non-bald" both claim that he exists.
  informative:
    icon: books
    text: The theory also explains how an identity can be news. George IV wondered whether Scott was the author of *Waverley*. If that description were just another name for Scott, he would have been wondering whether Scott was Scott. On Russell's account, he was asking whether Scott alone wrote a certain book.
  unpack:
    sort: Order these claims so that each says everything that the one before does, and more.
    answer: [Someone wrote Waverley, Exactly one person wrote Waverley, The author of Waverley was Scottish, The author of Waverley was a Scottish poet]
    ends: [Weakest, Strongest]
    hint: Expand "the" into its three claims.
    why: For Russell, a sentence about the author logically implies that there is exactly one, which implies that there is at least one.
  critics:
    text: P. F. Strawson objected in 1950 that a speaker does not assert that there is a king, but **presupposes** it. If there is none, the question of truth does not arise. Keith Donnellan added that "the man drinking champagne" can successfully point someone out even if his glass holds water.
  verdicts:
    match: You say, "The woman with the violin is famous." You mean a famous woman who is holding a viola, and nobody has a violin. Match each verdict to its source.
    answer:
      False, since nobody fits the description: Russell
      Neither true nor false, since a presupposition fails: Strawson
      You said something true of the person you meant: Donnellan
    hint: Is the description part of the claim, a precondition of it or just a pointer?
    why: Russell's defenders reply that what your words say can be false while what you mean is true. All sides keep his lesson that grammar can hide logical form.
