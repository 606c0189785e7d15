takeaway: There can be no set of all the sets that are not members of themselves, so not every condition defines a set.
keywords: [Russell's paradox, set theory, barber paradox, self-reference, Frege, comprehension, diagonal argument, set of all sets]
steps:
  letter:
    title: A short letter
    icon: envelope
    text: In 1902 Gottlob Frege was about to publish the second volume of his life's work, which derived arithmetic from logic. Then a letter arrived from Bertrand Russell, who agreed with nearly everything and had met just one difficulty.
    reveal: In a few lines, it showed that the system **contradicted itself**.
  comprehension:
    text: The culprit seems harmless. **Naive comprehension** says that for any condition φ, there is a set of exactly the things that meet it. Some such sets would contain themselves. The set of all sets is a set, for instance. Most would not, since the set of teacups is no teacup.
    formula: \exists S\; \forall x\, \big(x \in S \leftrightarrow \varphi(x)\big)
    symbols: { ∈: is a member of, ↔: if and only if }
    spoken: There is a set S such that any x is in S if and only if x meets the condition phi
  self-member:
    tap: If every condition defined a set, which of these would be a member of itself?
    answer: The set of all things that are not cats
    wrong:
      The set of all cats: A set is not a cat.
      The set of all sets with exactly one member: There are many such sets, so this one has far more than one member.
    hint: Test each set against its own entry condition.
    why: It is a set, so it is not a cat, so it qualifies.
  paradox:
    text: Now let R be the set of all sets that are **not** members of themselves. The first line below holds for every x, so it holds when x is R. If R is in R, it fails the condition. If it is not, it meets it.
    formula:
      - x \in R &\leftrightarrow x \notin x
      - R \in R &\leftrightarrow R \notin R
    spoken: x is in R if and only if x is not in x. So R is in R if and only if R is not in R.
  diagonal:
    tap: Each row shows a set's members. R is made by reversing the diagonal. Compare R with each set. Where is it guaranteed to differ from set D?
    figure:
      alt: A membership grid for five sets, A to E, with the diagonal outlined. A row for R below has a member wherever the diagonal has none. A slider highlights one set's row.
      drawing:
        height: 236
        sliders:
          row: { label: Compare R with, stages: [A, B, C, D, E] }
        let: { names: [A, B, C, D, E], members: [1, 0, 1, 0, 0, 0, 0, 1, 0, 1, 1, 1, 0, 0, 1, 0, 1, 1, 1, 1, 0, 1, 0, 1, 0] }
        svg: |
          <text x=52 y=14 size=12 color=muted>contains</text><rect x=20 y={27 + row*32} w=272 h=32 rx=8 fill=orange-soft/><rect x=20 y=198 w=272 h=32 rx=8 fill=purple-soft/><text x=52 y=214 bold color=purple>Set R</text><repeat n=25><circle cx={110 + (i % 5)*40} cy={43 + floor(i/5)*32} r=8 fill="{members[i] == 1 ? 'blue-mid' : 'card'}" stroke=grey-mid sw=1/></repeat><repeat n=5><text x={110 + i*40} y=14 bold>{names[i]}</text><text x=52 y={43 + i*32} bold>Set {names[i]}</text><rect x={96 + i*40} y={29 + i*32} w=28 h=28 rx=6 fill=none stroke="{i == row ? 'orange' : 'muted'}" sw="{i == row ? 3 : 1}"/><circle cx={110 + i*40} cy=214 r=8 fill="{members[i*6] == 0 ? 'purple-mid' : 'card'}" stroke=grey-mid sw=1/></repeat><rect x={96 + row*40} y=200 w=28 h=28 rx=6 fill=none stroke=orange sw=3/>
    answer: On whether D is a member
    wrong:
      On whether A is a member: They agree there. That column is where R is made to differ from A.
      On every single member: They agree in four of the five columns.
    hint: Which cell of that row was used in building R?
    why: R disagrees with each set about that very set. So it cannot be any row of the table, even if the table lists every set that there is.
  barber:
    icon: barber-pole
    text: Compare a village barber who shaves all and only the villagers who do not shave themselves. Does he shave himself? Here we just conclude that there is no such villager. Pure logic says that nothing bears any relation to exactly the things that do not bear it to themselves. The shock was that Frege's axiom promised one.
  catalogue:
    gap: A library wants a catalogue, kept on its own shelves, of all and only its catalogues that do not list themselves. The one entry that cannot be got right is for ___.
    answer: the new catalogue
    wrong: [the oldest catalogue, any self-listing catalogue, an empty catalogue]
    hint: Where does the diagonal cross the new row?
    why: Every other volume is simply in or out. Keep the new one in another building and the trouble vanishes, which hints at the cure.
  separation:
    text: The standard cure, from Ernst Zermelo in 1908, is **separation**. A condition may only carve a subset out of a set A that you already have. Sets are now pictured as built in stages, each stage holding every set of things from the one below. The stages never end, and no set contains itself.
    formula: R_A = \{\, x \in A \mid x \notin x \,\}
    spoken: R sub A is the set of those x in A that are not members of themselves
    figure:
      alt: A widening cone of stages, open at the top. Stage 1 has one set, stage 2 has two, stage 3 has four and stage 4 has sixteen.
      drawing:
        height: 176
        let: { counts: [1, 2, 4, 16] }
        svg: |
          <path d="M60 10 L188 174 L316 10" fill=blue-soft stroke=blue/><arrow from=188,28 to=188,4 color=blue/><repeat n=4 as=j><text x=6 y={146 - j*35} anchor=start size=12 color=muted>Stage {j+1}</text><repeat n={counts[j]}><circle cx={188 + (i - (counts[j] - 1)/2)*11.6} cy={146 - j*35} r=4.5 fill=blue-mid/></repeat></repeat>
  stage-five:
    estimate: Each stage consists of all the subsets of the stage below. Stages 1 to 4 hold 1, 2, 4 and 16 sets. How many does stage 5 hold?
    answer: 65536
    unit: sets
    tolerance: 0.02
    hint: To form a subset, decide in or out for each thing.
    why: 2¹⁶ = 65,536. A collection always has more subsets than members, as Cantor proved by the diagonal argument that led Russell to his paradox.
  no-universe:
    sort: The paradox now becomes a theorem. Order this proof that there is no set of all sets.
    answer: [Suppose that a set V contains every set, 'Separate out R, its members that are not self-members', 'R is a set, so it is in V', Then R is in R exactly if it is not, So there is no such V]
    hint: It is a reductio. The condition applies to R only once R is known to be a candidate.
    why: For any ordinary set A, the same reasoning just shows that its Russell subset lies outside A. Every set leaves something out.
  allowed:
    match: Match each definition to its fate under separation.
    answer:
      The whole numbers that are even: Allowed, and has members
      The whole numbers that differ from themselves: Allowed, but empty
      All things whatever that equal themselves: Not a set
    hint: Is there an existing set to carve from? Does anything meet the condition?
    why: An impossible condition is harmless, and gives the empty set. The danger lay in collecting from everything at once.
