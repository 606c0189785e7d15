takeaway: Natural deduction lets you suppose anything for a while, and then convert what followed into a conditional, or into a denial if it led to contradiction.
keywords: [natural deduction, reductio ad absurdum, proof by contradiction, assumption, conditional proof, modus ponens, Fitch, inference rules]
steps:
  stones:
    title: An experiment with no apparatus
    text: Suppose, said Galileo, that heavier things fall faster. Tie a small stone to a large one. The small one drags, so the pair falls more slowly than the large one alone. But the pair is heavier, so it falls faster. What has he gained by assuming what he thinks false?
    reveal: A **contradiction**, and so the right to reject the assumption.
    figure:
      alt: A large stone falls with a medium arrow. The same stone tied to a small one has both a shorter arrow, marked slower, and a longer one, marked faster.
      drawing:
        height: 166
        svg: |
          <icon name=rock x=60 y=66 size=52/><arrow from=60,96 to=60,138 sw=3/><path d="M220 20 V50" stroke=brown-mid sw=3/><icon name=rock x=220 y=16 size=24/><icon name=rock x=220 y=66 size=52/><arrow from=206,96 to=206,120 sw=3 color=blue/><arrow from=234,96 to=234,160 sw=3 color=red/><text x=168 y=110 bold color=blue>slower</text><text x=270 y=140 bold color=red>faster</text>
  rules:
    text: "**Natural deduction**, devised in the 1930s, formalises such reasoning. Each connective has rules to introduce and to eliminate it. From A and B, infer A ∧ B. From A ∧ B, infer either part. From A → B and A, infer B. From A and ¬A, infer ⊥, the sign for contradiction."
    formula: \frac{A \to B \qquad A}{B} \qquad\quad \frac{A \qquad \neg A}{\bot}
    spoken: From if A then B, and A, infer B. From A and not A, infer a contradiction.
  direct:
    sort: The premises are P ∧ Q, P → R and R → S. Order these lines into a proof of S ∧ P.
    answer: [P, R, S, S ∧ P]
    hint: Each line may use only the premises and the lines above it.
    why: Take the conjunction apart, follow the two arrows, and then build the new conjunction.
  subproof:
    text: Two rules let you **suppose** something, in an indented subproof. If supposing A leads to B, close the subproof and write A → B. If it leads to ⊥, close it and write ¬A. That is **reductio ad absurdum**. Step through a proof of ¬P from P → Q and ¬Q.
    figure:
      alt: A six-line proof. Lines 1 and 2 are the premises. Line 3 supposes P, line 4 infers Q and line 5 a contradiction. Line 6 closes that subproof and concludes not P.
      drawing:
        height: 200
        sliders:
          lineCount: { label: Line, min: 2, max: 6, step: 1, value: 3 }
        let: { formulas: [P → Q, ¬Q, P, Q, ⊥, ¬P], reasons: [premise, premise, suppose, from 1 and 3, from 2 and 4, 'reductio, 3 to 5'] }
        readouts: { Supposing: "{lineCount > 2 and lineCount < 6 ? 'P' : 'nothing'}" }
        svg: |
          <path d="M40 6 V194" color=muted/><rect if="lineCount > 2" x=62 y=69 w=250 h={(min(lineCount, 5) - 2)*32 - 2} rx=6 color="{lineCount == 6 ? 'grey' : 'orange'}"/><repeat n=6><g if="i < lineCount" opacity="{lineCount == 6 and i > 1 and i < 5 ? 0.5 : 1}"><text x=20 y={20 + i*32} color=muted>{i+1}</text><text x="{i > 1 and i < 5 ? 80 : 52}" y={20 + i*32} anchor=start size=17 bold>{formulas[i]}</text><text x=302 y={20 + i*32} anchor=end>{reasons[i]}</text></g></repeat>
  closed:
    tap: Go to line 6. Someone adds a seventh line, "Q, copied from line 4". What is wrong?
    figure: subproof
    answer: Line 4 held only while P was being supposed
    wrong:
      Line 4 was a faulty inference: It follows correctly from lines 1 and 3.
      No line may be used twice: Lines can be reused freely while they are available.
    hint: What happens to the box at line 6?
    why: Closing a subproof discharges its assumption and seals off its contents. Otherwise you could prove anything by supposing it.
  strategy:
    icon: compass
    text: To find a proof, work backwards from the **shape of the goal**. Its main connective tells you which rule will probably come last, and so what to suppose first. Galileo's case carries a warning, too. A contradiction refutes the supposition only if your other premises are true.
  openings:
    match: Match each goal to the natural first move.
    answer:
      P → Q: Suppose P, and aim for Q
      ¬P: Suppose P, and aim for ⊥
      P ∧ Q: Prove each part separately
      ¬Q → ¬P: Suppose ¬Q, and aim for ¬P
    hint: Find the main connective, and recall the rule that introduces it.
    why: For the last, the new goal ¬P calls for a second supposition inside the first. Subproofs can nest.
  depth:
    estimate: You are proving (P → Q) → (¬Q → ¬P) from no premises, by following the shape of each goal. How many suppositions are open when you reach ⊥?
    answer: 3
    unit: suppositions
    tolerance: 0
    hint: Peel off one main connective at a time, until the goal is a contradiction.
    why: Suppose P → Q, then ¬Q, then P. You get Q and so ⊥. Closing the three subproofs in turn builds the formula from the inside out.
  classical:
    text: Strictly, refuting ¬A gives you only ¬¬A. **Classical** logic adds a rule that cancels the double negation. **Intuitionists** refuse it, because it lets you prove that something exists without any way of finding it. They accept reductio for proving negative claims, but not for positive ones.
    formula: \frac{\neg\neg A}{A}
    spoken: From not not A, infer A
  needs-classical:
    tap: Which proof relies on cancelling a double negation?
    answer: Assume no solution exists, reach ⊥, conclude that one exists
    wrong:
      Assume √2 is a fraction, reach ⊥, conclude that it is not: This goes from A to ¬A, which intuitionists accept.
      Assume P, derive Q, conclude that P implies Q: This is conditional proof, with no negation in it.
    hint: In which does the conclusion have one "not" fewer than the assumption?
    why: The reductio yields "it is not the case that no solution exists". Getting from there to a solution is the classical step.
  explosion:
    gap: Your premises are P and ¬P. Suppose ¬Q, for any Q that you like. The premises give ⊥, so classical logic lets you conclude ___.
    answer: Q
    wrong: [only P, nothing at all]
    hint: Apply reductio to the supposition, and then cancel.
    why: From a contradiction, everything follows. This is called explosion, and it is why one paradox can wreck a whole theory.
