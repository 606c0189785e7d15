takeaway: Sentences are built from nested groups of words, which you can detect by replacing or moving them, and two groupings give two meanings.
keywords: [syntax, tree, constituent, ambiguity, phrase, parsing, noun phrase, sentence structure, telescope]
steps:
  telescope:
    title: Who has the telescope?
    icon: telescope
    text: "\"Ada saw the man with the telescope.\" Perhaps Ada looked through it, or perhaps the man was carrying it. The words and their order are the same both times. Where can the difference be?"
    reveal: In how the words are **grouped**. A group that acts as a unit is a **constituent**.
  trees:
    text: A **tree** shows the grouping. Everything that hangs from one node is a constituent, named after its main word, as a noun phrase (NP), verb phrase (VP) or prepositional phrase (PP). Attach the PP to the seeing, or to the man, and the meaning follows.
    figure:
      alt: Two trees for saw the man with the telescope. In one, saw the man is a verb phrase, and the prepositional phrase joins it. In the other, the man with the telescope is a single noun phrase.
      drawing:
        height: 190
        sliders:
          low: { label: Telescope held by, stages: [Ada, The man], value: 0 }
        svg: |
          <g color=muted sw=1.5><path d="M34 134V158M110 134L82 158H138ZM236 134L176 158H296Z" fill=none/></g>
          <g bold size=15><text x=34 y=122>V</text><text x=110 y=122>NP</text><text x=236 y=122 color=orange>PP</text><text x=130 y=14>VP</text></g>
          <g size=15><text x=34 y=172>saw</text><text x=110 y=172>the man</text><text x=236 y=172 color=orange>with the telescope</text></g>
          <g if="low == 0"><path d="M130 26L74 56M72 80L34 110M72 80L110 110" color=muted sw=1.5/><path d="M130 26L236 110" color=orange sw=3/><text x=72 y=68 bold size=15 color=blue>VP</text></g>
          <g if="low == 1"><path d="M130 26L34 110M130 26L170 56M172 80L110 110" color=muted sw=1.5/><path d="M172 80L236 110" color=orange sw=3/><text x=172 y=68 bold size=15 color=blue>NP</text></g>
  only-one:
    tap: Which string is a constituent when Ada holds the telescope, but not when the man does?
    figure: trees
    answer: saw the man
    wrong:
      with the telescope: That is a PP in both trees.
      the man with the telescope: That has a node of its own only when the man holds it.
      man with the: No node covers exactly these words in either tree.
    hint: Look at the node that changes, and read everything under it.
    why: Only the first tree has a node that covers exactly those words. In the second, the smallest node above them includes the PP as well.
  tests:
    text: Trees are hypotheses, and there are experiments to test them. A constituent can often be **replaced** by one word, such as *him*, *there* or *so*. It can often be **moved** as a block, as in "It was … that Ada saw". And it can **stand alone** as an answer.
  disambiguate:
    gap: "\"It was the man with the telescope that Ada saw.\" Only a single constituent fits between *it was* and *that*. So here the telescope is with ___."
    answer: the man
    wrong: ["Ada", "either of them"]
    hint: In which tree do all of the moved words form one unit?
    why: The ambiguity vanishes, exactly as the trees predict. Moving the five words together forces them to be a single NP.
  substitutes:
    match: Take the sentence "The new chef sliced the onions in the kitchen". Match each constituent to what can replace it.
    answer: { the new chef: she, the onions: them, in the kitchen: there, sliced the onions: did so }
    hint: Try each replacement in the full sentence.
    why: Pronouns stand in for NPs, *there* for a PP, and *did so* for a VP. Nothing can stand in for *chef sliced the*.
  lookalikes:
    title: Same surface, different tree
    text: Compare "She ran up the hill" with "She ran up the bill". You can say "Up the hill she ran", but not "Up the bill she ran". So *up the hill* is a phrase, while in the second sentence *up* belongs with the verb.
  particle:
    tap: In which sentence do the last three words form a constituent?
    answer: They turned down the lane
    wrong:
      They turned down the offer: “It was down the offer that they turned” fails.
      They turned off the radio: “Off the radio they turned” fails. Compare “turned the radio off”.
      They gave up the plan: “Up the plan” cannot be moved, or stand as an answer.
    hint: Try moving those words to the front.
    why: "\"Down the lane they turned\" works, and so does \"Where did they turn? Down the lane.\" Passing a test is good evidence, though failing one is less conclusive."
  recursion:
    text: An NP can contain a PP, which contains another NP, and so on without limit. This **recursion** makes ambiguity explode. After a verb and its object, one PP allows 2 trees, and two PPs allow 5. The counts follow the Catalan numbers.
    formula: C_n = \frac{(2n)!}{(n+1)!\; n!}
    symbols: { Cₙ: number of trees, n: one more than the number of PPs }
    spoken: C n is the factorial of two n, over the product of n factorial and the factorial of the sum n plus one
  catalan:
    estimate: "\"Ada saw the man on the hill with the telescope near the river\" has three PPs. With n = 4, how many trees does (2n)! ÷ ((n + 1)! × n!) give?"
    answer: 14
    unit: trees
    tolerance: 0
    hint: Cancel the larger factorial first, leaving 8 × 7 × 6 on top.
    why: 8! ÷ (5! × 4!) = 336 ÷ 24 = 14. People notice only one or two, because they use context to discard the rest. A parsing program must cope with them all.
  nest:
    sort: In "Ada saw the man with the telescope", the man has the telescope. Order these nodes so that each is inside the next.
    answer: [The NP naming the instrument, The PP, The NP that is the object, The VP, The whole sentence]
    ends: [Innermost, Outermost]
    hint: Start at the last two words, and climb the tree.
    why: "*The telescope* is inside *with the telescope*, which is inside the object. One noun phrase contains another."
