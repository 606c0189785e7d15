takeaway: A tableau searches systematically for a counterexample, so it ends either by displaying one or by proving that none exists.
keywords: [semantic tableaux, truth tree, counterexample, validity, open branch, satisfiable, proof search, logic]
steps:
  too-many:
    title: A billion rows
    icon: deciduous-tree
    text: An argument with 30 sentence letters has a truth table of over a billion rows. Yet you care about only one kind of row, with true premises and a false conclusion. Could you go straight to it?
    reveal: "**Assume that it exists**, and work out what it must look like. Either you build it, or every attempt collapses."
  start:
    tap: You want a counterexample to the argument "A, B, therefore C". Which formulas should you try to make true together?
    answer: A, B and ¬C
    wrong:
      A, B and C: A case in which everything is true does not show that the conclusion has to be.
      ¬A, ¬B and ¬C: An argument promises nothing when its premises are false.
    hint: What exactly does validity rule out?
    why: The argument is valid just if its premises and the negation of its conclusion cannot all hold.
  rules:
    text: A **tableau**, or truth tree, breaks each formula into what its truth requires. If it needs two things, **stack** them on the same branch. If either of two will do, **split** the branch. A branch that contains a formula and its negation is impossible, and is **closed** with a cross.
    figure:
      alt: Six rules. A and B stacks A, B. Not A-or-B stacks not A, not B. Not if-A-then-B stacks A, not B. A or B splits into A and B. Not A-and-B splits into not A and not B. If A then B splits into not A and B.
      drawing:
        height: 190
        let: { stacked: [A ∧ B, ¬(A ∨ B), ¬(A → B)], firsts: [A, ¬A, A], seconds: [B, ¬B, ¬B], split: [A ∨ B, ¬(A ∧ B), A → B], lefts: [A, ¬A, ¬A], rights: [B, ¬B, B] }
        svg: |
          <repeat n=3><g transform="translate({54 + i*106} 0)" size=15><rect x=-50 y=4 w=100 h=90 rx=10 fill=blue-soft/><text x=0 y=20 bold>{stacked[i]}</text><path d="M0 33 v12" color=blue/><text x=0 y=58>{firsts[i]}</text><text x=0 y=79>{seconds[i]}</text><rect x=-50 y=100 w=100 h=86 rx=10 fill=orange-soft/><text x=0 y=118 bold>{split[i]}</text><path d="M-24 156 L0 132 L24 156" color=orange/><text x=-26 y=170>{lefts[i]}</text><text x=26 y=170>{rights[i]}</text></g></repeat>
  apply:
    match: Match each formula to what it adds to a branch. Double negations are cancelled.
    answer:
      ¬P → Q: Split into P and Q
      ¬(P → ¬Q): Stack P and Q
      ¬(¬P ∨ Q): Stack P and ¬Q
      ¬(P ∧ ¬Q): Split into ¬P and Q
    hint: Ask whether there is one way for it to be true, or two.
    why: A true conditional has a false first part or a true second. A false one has exactly one shape, and so does a false "or".
  grow:
    text: Test the argument "P → Q, P ∨ R, therefore Q". Write down the premises and the negated conclusion, and grow the tree. When every formula has been used, any branch still **open** describes a counterexample. Read the letters along it.
    figure:
      alt: The trunk has P arrow Q, P or R, and not Q. It splits into not P and Q, and Q closes. Not P splits into P, which closes, and R, which stays open.
      drawing:
        height: 226
        sliders:
          stage: { label: Step, stages: [The trunk, Use line 1, Use line 2] }
        svg: |
          <g size=16 bold><text x=180 y=14>P → Q</text><text x=180 y=38>P ∨ R</text><text x=180 y=62>¬Q</text></g><g size=12 color=muted anchor=start><text x=6 y=14>1. premise</text><text x=6 y=38>2. premise</text><text x=6 y=62>3. conclusion denied</text></g><g if="stage > 0"><path d="M120 104 L180 76 L240 104" color=muted/><text x=120 y=118 size=16 bold>¬P</text><text x=240 y=118 size=16 bold>Q</text><path d="M233 134 l14 14 m0 -14 l-14 14" color=red sw=3/></g><g if="stage > 1"><path d="M72 164 L120 132 L168 164" color=muted/><text x=72 y=178 size=16 bold>P</text><text x=168 y=178 size=16 bold>R</text><path d="M65 196 l14 14 m0 -14 l-14 14" color=red sw=3/><box x=168 y=207 h=26 color=green>open</box></g>
  read-off:
    gap: Grow the whole tree. In the counterexample that it finds, the true letters are ___.
    figure: grow
    answer: R alone
    wrong: [P and R, Q and R, P alone]
    hint: Follow the open branch all the way up to the top.
    why: The branch holds R, ¬P and ¬Q. Then P → Q is vacuously true, P ∨ R is true and Q is false, so the argument is invalid.
  repair:
    tap: Which extra premise would close this tree's last open branch, and so make the argument valid?
    figure: { from: grow, values: { stage: 2 }, alt: 'A finished tree whose only open branch holds not Q, not P and R.' }
    answer: R → Q
    wrong:
      Q → R: This splits into ¬Q and R, and both fit the branch.
      ¬P ∧ R: The branch already contains both parts.
      ¬P: That is on the branch already, so it clashes with nothing.
    hint: Every way of making the new premise true must clash with the branch.
    why: It splits into ¬R, which clashes with R, and Q, which clashes with ¬Q. With all branches closed, no counterexample exists.
  guarantee:
    text: Each rule yields simpler formulas, so the tree must end. The method is **sound**, since a closed tree means a valid argument, and **complete**, since every valid argument's tree closes. So provability (⊢) and validity (⊨) coincide. To save work, stack before you split.
    formula: \Gamma \vdash C \quad\Longleftrightarrow\quad \Gamma \vDash C
    symbols: { Γ: the premises, C: the conclusion }
    spoken: C is provable from the premises if and only if it is true in every case in which they are
  worst-case:
    estimate: A trunk holds six formulas of the form A ∨ B, with twelve different letters and no negations. How many branches does the finished tree have?
    answer: 64
    unit: branches
    tolerance: 0
    hint: Each formula must be split on every open branch, and none can close.
    why: Six doublings give 64. Trees are often far quicker than tables, but no known method avoids exponential growth in the worst case.
  outcomes:
    match: Match each result to what it shows about a formula F.
    answer:
      The tree for ¬F closes: F is true in every case
      The tree for F closes: F is true in no case
      Both trees stay open: F is true in some cases only
    hint: A closed tree means that its trunk cannot be made true.
    why: An open tree for F shows only that F is possible. To prove a tautology, you must fail to make it false.
