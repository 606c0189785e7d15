takeaway: A reflexive needs an antecedent that c-commands it within its clause, while an ordinary pronoun must not have one there.
keywords: [c-command, binding, reflexive, pronoun, herself, antecedent, anaphor, syntax tree]
steps:
  sister:
    title: Who is in the mirror?
    icon: mirror
    text: "\"Ana's sister admires herself.\" Two women are mentioned, and both come before *herself*. Could it mean that the sister admires Ana? Now try \"The sister of Ana admires herself\", where Ana is nearer."
    reveal: In both, it can only be the sister. Neither coming first nor being nearest matters. The rule is about the **tree**.
  c-command:
    text: A node **c-commands** its sister in the tree, and everything inside that sister. To find its territory, go up one branch, and then down the other side as far as you like. Choose a node, and see what it reaches.
    figure:
      alt: A tree for Ana's sister admires herself. The sentence splits into a subject NP and a VP. The subject splits into Ana's and sister. The VP splits into admires and herself.
      caption: The orange node c-commands the green ones.
      drawing:
        height: 176
        sliders:
          node: { label: Node, stages: [Ana’s, Ana’s sister, admires], value: 0 }
        let:
          xs: [160, 80, 240, 42, 118, 200, 280]
          ys: [22, 86, 86, 152, 152, 152, 152]
          names: [S, NP, VP, Ana’s, sister, admires, herself]
          states: [0, 0, 0, 1, 2, 0, 0, 0, 1, 2, 0, 0, 2, 2, 0, 0, 0, 0, 0, 1, 2]
          hues: [grey, orange, green]
        svg: |
          <path d="M160 30L80 80L42 146M80 80L118 146M160 30L240 80L200 146M240 80L280 146" color=muted/>
          <repeat n=7><box x={xs[i]} y={ys[i]} w="{i < 3 ? 48 : 72}" h=34 bold color={hues[states[node*7+i]]}>{names[i]}</box></repeat>
  count-nodes:
    gap: In this tree, the VP node c-commands ___ other nodes.
    figure: c-command
    answer: 3
    accept: [three]
    hint: Go up to S, and down the other branch.
    why: It c-commands the subject NP and the two nodes inside it. A node does not c-command its own parts, or the nodes above it.
  principle-a:
    text: A phrase **binds** another if it c-commands it and they refer to the same individual. **Principle A** says that a reflexive must be bound nearby, roughly within its own clause. *Ana* is buried inside the subject, so only the whole subject can bind *herself*.
  who:
    tap: "\"Mia said that Zoe's mother blamed herself.\" Who was blamed?"
    answer: Zoe's mother
    wrong:
      Zoe: She is in the right clause, but is buried inside its subject.
      Mia: She c-commands the reflexive, but from outside its clause.
      Either Mia or Zoe's mother: Both c-command it, but only one is close enough.
    hint: The antecedent has to pass two tests.
    why: Only the subject of the lower clause both c-commands *herself* and shares its clause.
  principle-b:
    text: Ordinary pronouns are the mirror image. **Principle B** says that a pronoun must **not** be bound within its clause. In "Ana admires her", *her* cannot be Ana. In "Ana's sister admires her", it can, precisely because *Ana* does not c-command it.
  candidates:
    estimate: "\"Mia's aunt said that Zoe's mother blamed her.\" Four women are mentioned. How many of them could *her* refer to?"
    answer: 3
    unit: women
    tolerance: 0
    hint: Rule out only a phrase that c-commands the pronoun inside its own clause.
    why: Only Zoe's mother is excluded. Mia, her aunt and Zoe are all possible, and context must choose.
  principle-c:
    title: Pronouns that come first
    text: "**Principle C** says that a name must not be bound at all. So in \"She said that Ana won\", *she* is someone else. But order is not the reason. In \"After she won, Ana smiled\", *she* can be Ana, because the pronoun is tucked inside its own clause."
    figure:
      alt: A tree for After she won, Ana smiled. She is inside the after-phrase, and its only sister is won.
      tree: |
        Sentence
          Adjunct @grey
            After
            Clause
              she @orange
              won @green
          Main clause @grey
            Ana
            smiled
  backwards:
    tap: In which sentence can the pronoun refer to Leo?
    answer: His teacher praised Leo
    wrong:
      He praised Leo's teacher: The subject *he* c-commands everything in the verb phrase, including the name.
      He thinks Leo will win: Principle C applies across any number of clauses.
      Leo praised him: Inside its own clause, *him* cannot be bound by *Leo*.
    hint: Find a pronoun that is buried inside a larger phrase.
    why: "*His* c-commands only *teacher*, so the name is not bound."
  diagnose:
    match: In each sentence, all the words for a male are meant to refer to Leo. Match it to the verdict.
    answer:
      Leo thinks that Ana likes himself: Reflexive not bound in its clause
      Leo cut him while shaving: Pronoun bound in its clause
      He hopes that Leo is invited: Name is bound
      Leo hopes that he is invited: No principle is broken
    hint: For each, find what c-commands what, and where the clauses begin.
    why: The first three break Principles A, B and C. In the last, the pronoun is bound only from outside its clause, which is allowed.
  variation:
    text: The details vary. Mandarin *zìjǐ*, "self", can be bound from a higher clause, and English has exceptions in phrases like "a picture of myself". But c-command turns up in language after language, which is strong evidence that speakers compute trees, and not just strings.
