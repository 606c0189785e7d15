takeaway: The material conditional is false only when its first part is true and its second false, which suits proofs but fits everyday "if" imperfectly.
keywords: [truth table, material conditional, if then, implication, vacuous truth, propositional logic, tautology, validity]
steps:
  cheese:
    title: True, apparently
    icon: cheese-wedge
    text: '"If the Moon is made of cheese, then seven is even." Both halves are false, and they have nothing to do with each other. What does standard logic say of the whole sentence?'
    reveal: It is **true**. And given one assumption, logic has no choice.
  functions:
    text: The assumption is that connectives are **truth functions**. The truth of a compound depends only on the truth of its parts. So "not" (¬), "and" (∧) and "or" (∨) can each be defined by a **truth table**, with one row for every possible case.
    figure:
      alt: A truth table. Not P reverses P. P and Q is true only when both are. P or Q is false only when both are false.
      table: |
        P | Q | ¬P | P ∧ Q | P ∨ Q
        T | T | F | T @green | T @green
        T | F | F | F | T @green
        F | T | T @green | F | T @green
        F | F | T @green | F | F
  rows:
    estimate: In how many of the eight rows for P, Q and R is the formula (P ∨ Q) ∧ ¬R true?
    answer: 3
    unit: rows
    tolerance: 0
    hint: Start with the rows that the last part allows.
    why: R must be false, which leaves four rows. P ∨ Q fails in just one of those.
  forced:
    text: What table should "if" (→) have? Take a claim that is certainly true of **every** whole number. If n is divisible by 4, then n is even. Since it holds for all n, each instance must count as true. See which rows the instances land in.
    figure:
      alt: Four rows combine whether n is divisible by 4 with whether it is even. Multiples of 4 land in true-true, other even numbers in false-true and odd numbers in false-false.
      drawing:
        height: 176
        sliders:
          number: { label: n, min: 1, max: 12, step: 1, value: 8 }
        let: { row: "number % 4 == 0 ? 0 : number % 2 == 0 ? 2 : 3" }
        svg: |
          <text x=130 y=14 bold>Divisible by 4</text><text x=250 y=14 bold>Even</text><repeat n=4><rect x=62 y={30 + i*36} w=250 h=31 rx=8 fill="{i == row ? 'green-soft' : 'surface'}" stroke="{i == row ? 'green' : 'surface'}"/><text x=130 y={46 + i*36} size=15>{i < 2 ? 'True' : 'False'}</text><text x=250 y={46 + i*36} size=15>{i % 2 == 0 ? 'True' : 'False'}</text></repeat><circle cx=30 cy={46 + row*36} r=18 fill=green-mid/><text x=30 y={46 + row*36} size=16 bold color=black>{number}</text>
  missing-row:
    tap: For every n, it is true that if n is divisible by 4, then n is even. Try all the numbers. Which is the only row in which a conditional can be allowed to be false?
    figure: { from: forced, alt: Four rows combine whether n is divisible by 4 with whether it is even. A slider sets n and highlights its row. }
    answer: First part true, second false
    wrong:
      First part false, second true: 6 lands there, and 6 is no counterexample.
      Both of the parts false: 7 lands there, and 7 is no counterexample.
    hint: Which row does no number ever reach?
    why: The other three rows all contain true instances. If "if" is a truth function, it must be true in those rows always, even for cheese.
  material:
    text: The result is the **material conditional**. It says only that you do not have P without Q. When P is false, it is **vacuously true**. In a picture of the possibilities, it excludes just one region.
    formula: P \to Q \;\equiv\; \neg(P \land \neg Q) \;\equiv\; \neg P \lor Q
    spoken: If P then Q is equivalent to not both P and not Q, and to not P or Q
    figure:
      alt: Two overlapping circles, P and Q. Everything is shaded as true except the part of P that lies outside Q.
      drawing:
        height: 140
        svg: |
          <rect x=4 y=4 w=312 h=132 rx=12 fill=teal-soft/><circle cx=126 cy=70 r=56 fill=red-mid/><circle cx=194 cy=70 r=56 fill=teal-soft stroke=ink/><circle cx=126 cy=70 r=56/><text x=62 y=26 bold size=16>P</text><text x=258 y=26 bold size=16>Q</text><text x=104 y=70 bold color=black>False</text><text x=160 y=70>True</text><text x=216 y=70>True</text><text x=284 y=116>True</text>
  vacuous:
    gap: My pocket is empty. Read materially, "If anything is a coin in my pocket, then it is gold" is ___.
    answer: 'true'
    wrong: ['false', neither true nor false]
    hint: What would a counterexample have to be?
    why: To refute it you would need a non-gold coin from my pocket. By the same reasoning, all the coins there are also chocolate.
  validity:
    icon: abacus
    text: Tables give a mechanical test. An argument is **valid** if no row makes its premises true and its conclusion false. A formula true in every row is a **tautology**. The fewer rows a formula allows, the more it says.
  strength:
    sort: Order these formulas by the number of rows in which they are true.
    answer: [¬(P → Q), (P → Q) ∧ (Q → P), P → Q, (P → Q) ∨ (Q → P)]
    ends: [Fewest, Most]
    hint: Each arrow fails in exactly one of the four rows, and not the same one.
    why: They hold in 1, 2, 3 and 4 rows. The last is a tautology, so of any two statements whatever, one materially implies the other.
  doubts:
    text: Is that really English "if"? Denying "If I jump, I will fly" would commit you to jumping. H. P. Grice defended the table, saying that such odd conditionals are true but misleading to assert. Others disagree. Nearly all accept that **counterfactuals**, about what would have happened, need a different treatment.
  counterfactual:
    tap: A glass was never dropped. "Had it been dropped, it would have fallen" is true, and "Had it been dropped, it would have sung" is false. What does this pair show?
    answer: This kind of "if" is not a truth function
    wrong:
      This kind of "if" is the material conditional: Then both would be true, since the first part is false.
      The table's last row should be changed to false: Then both would be false.
    hint: The glass neither fell nor sang. Which row is each sentence in?
    why: Both have a false first part and a false second part, yet they differ in truth. No table can give two outputs for one row.
