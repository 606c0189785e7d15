takeaway: If words denote individuals and functions, a sentence's truth conditions can be calculated by applying one to another, following the tree.
keywords: [semantics, lambda calculus, compositionality, truth conditions, types, quantifier, meaning, logic]
steps:
  new-sentence:
    title: A sentence that you have never met
    text: "\"Every purple walrus admires Ada.\" You do not know whether that is true. Yet you know exactly what the world would have to be like for it to be true. How, if you have never heard it before?"
    reveal: You calculate those **truth conditions** from the words and their grouping. This is the principle of **compositionality**.
  functions:
    text: Let a name denote an individual, of type *e*, and a sentence a truth value, of type *t*. Then *sleeps* is a function from individuals to truth values, of type ⟨e,t⟩. The λ marks a slot. To apply the function, drop the λx, and put the argument in place of x.
    formula:
      - '[\![\text{sleeps}]\!] = \lambda x.\,\text{sleep}(x)'
      - '(\lambda x.\,\text{sleep}(x))(\text{ada}) = \text{sleep}(\text{ada})'
    symbols: { ⟦ ⟧: the meaning of, λx.: the function that takes x and returns what follows }
    spoken: The meaning of sleeps is lambda x, sleep of x. Applied to Ada, it gives sleep of Ada
  reduce:
    tap: What does (λx. admire(x, x))(bo) say, where admire(a, b) means that a admires b?
    answer: Bo admires himself
    wrong:
      Bo admires someone or other: The argument replaces every x, so no slot is left open.
      Everyone admires Bo: A lambda marks a slot. It does not mean "every".
      Bo is admired: That fills only the second position.
    hint: Substitute the argument for each occurrence of the variable.
    why: It reduces to admire(bo, bo). This step is called beta reduction.
  transitive:
    text: A transitive verb takes its arguments one at a time, as the tree dictates. It combines first with its **object**, so the outer λ is the object's slot. The result is a function of the same type as *sleeps*, still waiting for a subject. Climb the tree.
    figure:
      alt: A tree for Ada likes Bo. Likes is lambda y, lambda x, like of x and y. Applied to Bo it gives lambda x, like of x and Bo. Applied to Ada, that gives like of Ada and Bo.
      drawing:
        height: 208
        sliders:
          stage: { label: Calculated, stages: [Words, Verb phrase, Sentence], value: 1 }
        svg: |
          <path d="M130 36L36 156M130 36L210 90L156 156M210 90L284 156" color=muted/>
          <box x=36 y=164 w=54 h=34 size=15 color=teal>ada</box><box x=158 y=164 w=146 h=34 size=15 color=blue>λy. λx. like(x, y)</box><box x=284 y=164 w=54 h=34 size=15 color=orange>bo</box>
          <g bold><text x=36 y=196>Ada</text><text x=158 y=196>likes</text><text x=284 y=196>Bo</text></g>
          <box x=210 y=94 w=140 h=34 size=15 color="{stage > 0 ? 'blue' : 'grey'}">{stage > 0 ? 'λx. like(x, bo)' : '?'}</box><box x=130 y=24 w=140 h=34 size=15 color="{stage > 1 ? 'green' : 'grey'}">{stage > 1 ? 'like(ada, bo)' : '?'}</box>
  who-chases:
    gap: Let chase(a, b) mean that a chases b. In (λy. λx. chase(x, y))(rex)(tom), the one doing the chasing is ___.
    figure: transitive
    answer: Tom
    wrong: [Rex]
    hint: The first argument goes to the outermost lambda.
    why: Rex fills y, giving λx. chase(x, rex). Then Tom fills x, giving chase(tom, rex).
  quantifiers:
    title: Who is “no dog”?
    text: "*No dog* and *every dog* are not individuals, so they cannot fill the slot in *sleeps*. Instead, the roles reverse. The subject takes the verb phrase as **its** argument, and says something about that set. *Every* checks that one set lies inside another."
    formula: '\lambda P.\,\lambda Q.\,\forall x\,(P(x) \to Q(x))'
    symbols: { P: "the noun's property", Q: "the verb phrase's property", ∀x: for every x, →: if … then }
    spoken: Every means lambda P, lambda Q, for all x, if P of x then Q of x
  determiners:
    match: Treat the noun P and the verb phrase Q as sets. Match each word to the condition that it imposes.
    answer:
      every: Nothing is in P but outside Q
      some: P and Q overlap
      "no": Nothing is in both P and Q
      most: More of P is inside Q than outside it
    hint: Try each with P as the dogs, and Q as the sleepers.
    why: Each of these words is a relation between two sets, and so all four have the same type.
  evaluate:
    tap: Which formula is true in this small world?
    figure:
      alt: A region labelled sleep contains two dogs and one cat. Another cat is outside it.
      drawing:
        height: 130
        svg: |
          <rect x=8 y=8 w=222 h=114 rx=26 color=purple/><text x=119 y=24 bold color=purple>sleep</text>
          <icon name=dog x=52 y=66 size=52/><icon name=dog x=119 y=66 size=52/><icon name=cat x=186 y=66 size=52/><icon name=cat x=276 y=66 size=52/>
          <text x=52 y=105>dog</text><text x=119 y=105>dog</text><text x=186 y=105>cat</text><text x=276 y=105>cat</text>
    answer: ∀x (dog(x) → sleep(x))
    wrong:
      ∀x (sleep(x) → dog(x)): That says that every sleeper is a dog, but one is a cat.
      ∀x (cat(x) → sleep(x)): One cat is outside the set of sleepers.
      ∀x (dog(x) and sleep(x)): That says that everything in the world is a sleeping dog.
    hint: Look for a single counterexample to each.
    why: The dogs are a subset of the sleepers. The sleeping cat is irrelevant, because the condition tests only things that are dogs.
  derive:
    sort: Order the steps in calculating "Every dog sleeps".
    answer: ["λP. λQ. ∀x (P(x) → Q(x))", "λQ. ∀x (dog(x) → Q(x))", "∀x (dog(x) → sleep(x))"]
    ends: [First, Last]
    hint: Each application uses up one lambda.
    why: The determiner takes its noun, and then the verb phrase. When no slot is left, the result has type *t*, and is true or false.
  meanings:
    estimate: A world has 5 individuals. A meaning of type ⟨e,t⟩ assigns true or false to each one. How many different such functions are there?
    answer: 32
    unit: functions
    tolerance: 0
    hint: Each individual is an independent two-way choice.
    why: 2⁵ = 32, one for each subset of the individuals. That is why such a function can be treated as a set.
