takeaway: A reduction translates one problem into another, and an NP-complete problem is one in NP into which every problem in NP can be translated efficiently.
keywords: [NP-complete, reduction, SAT, Cook-Levin theorem, independent set, NP-hard, satisfiability, hard problems]
steps:
  disguise:
    title: Two puzzles, or one?
    text: One puzzle asks you to make a logical formula true. Another asks you to invite k guests, no two of whom are enemies. A solver for the second can solve the first. All it takes is a **reduction**, a polynomial-time translation that keeps the yes-or-no answer.
    formula: A \le_p B \colon \quad x \in A \iff f(x) \in B
    symbols: { "≤ₚ": reduces to, f: the translation, x: an instance of A }
    spoken: A reduces to B when x is in A if and only if f of x is in B
  sat:
    text: The first puzzle is **3-SAT**. A formula is a list of **clauses**, each offering three **literals**, which are variables or their negations. Can you set each variable to true or false so that every clause has at least one true literal?
    formula: (x \lor y \lor z) \land (\lnot x \lor \lnot y \lor z)
    symbols: { ∨: or, ∧: and, ¬: not }
    spoken: x or y or z, and, not x or not y or z
  assignments:
    gap: Of the eight ways to set x, y and z, exactly ___ make this formula true.
    formula: sat
    answer: 6
    accept: [six]
    hint: Count the settings that make a whole clause false.
    why: The first clause fails only when all three are false. The second fails only when x and y are true and z is false. That leaves 8 − 2.
  gadget:
    text: Make each literal a guest. Join the three in each clause as enemies, and join every literal to its negations. Now ask for as many guests as clauses. Such an **independent set** must take one literal from each triangle, with no contradictions. Making those literals true satisfies the formula, and the converse holds too.
    figure:
      alt: A triangle of x, y and z faces a triangle of not x, not y and z. Red edges join x to not x and y to not y. The nodes x and not y are chosen.
      caption: Choosing the green nodes sets x true and y false.
      drawing:
        height: 164
        let: { names: [x, y, z, ¬x, ¬y, z], xs: [112, 112, 30, 208, 208, 290], ys: [26, 118, 72, 26, 118, 72] }
        svg: |
          <path d="M112 26V118L30 72ZM208 26V118L290 72Z" fill=surface stroke=muted sw=2.5/><path d="M112 26H208M112 118H208" color=red sw=3/>
          <repeat n=6><circle cx={xs[i]} cy={ys[i]} r=19 fill="{i == 0 or i == 4 ? 'green-mid' : 'grey-mid'}"/><text x={xs[i]} y={ys[i]-1} color=black size=16 bold>{names[i]}</text></repeat>
          <text x=72 y=152 color=muted>Clause 1</text><text x=248 y=152 color=muted>Clause 2</text>
  edge-count:
    estimate: Each clause of a formula becomes a triangle, and each literal is joined to every occurrence of its negation. There are 5 clauses. Only x appears both ways, 3 times plain and twice negated, all in different clauses. How many edges result?
    answer: 21
    unit: edges
    tolerance: 0
    hint: Count the triangles' sides, then the contradictory pairs.
    why: 5 × 3 + 3 × 2 = 21. The graph grows at most quadratically, and building it does not require solving the formula.
  cook-levin:
    text: In the early 1970s, Stephen Cook and Leonid Levin showed that **every** NP problem reduces to satisfiability. A verifier's whole run can be written as a formula, with the certificate as its unknowns. A problem in NP with this property is **NP-complete**. Reductions chain together, so the property spreads.
    figure:
      alt: Every NP problem reduces to 3-SAT, which reduces to independent set, three-colouring and subset sum.
      flow:
        direction: down
        edges: |
          Every NP problem @grey -> 3-SAT @orange: Cook–Levin
          3-SAT -> Independent set @teal
          3-SAT -> 3-colouring @teal
          3-SAT -> Subset sum @teal
  direction:
    tap: Your timetabling problem is in NP. What else would prove it NP-complete?
    answer: Reducing 3-SAT to it
    wrong:
      Reducing it to 3-SAT: Every NP problem reduces to 3-SAT, including the easy ones.
      Reducing a problem in P to it: That shows only that it is at least as hard as something easy.
      Counting exponentially many timetables: A map has exponentially many routes, yet finding the shortest is easy.
    hint: You must show that a solver for yours could solve a known hard problem.
    why: Hardness flows along the translation, from the old problem to the new. Every NP problem then reaches yours by way of 3-SAT.
  consequences:
    match: Problem A reduces to problem B in polynomial time, and both are in NP. Match each discovery to what follows.
    answer:
      B is in P: A is in P
      A is NP-complete: B is NP-complete
      A is in P: Nothing new about the other's difficulty
    hint: The reduction says that A is no harder than B.
    why: A fast solver for B solves A too, so easiness flows backwards and hardness forwards. An easy problem can be translated into a hard one, which proves nothing.
  living-with-it:
    text: Thousands of problems are NP-complete, and a polynomial algorithm for any one would give P = NP. But the label describes only **worst cases**. Modern SAT solvers often handle industrial formulas with millions of variables, so engineers translate their problems into SAT on purpose.
    icon: gear
