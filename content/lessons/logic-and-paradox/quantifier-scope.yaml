takeaway: The order of "every" and "some" decides whether a choice may vary from case to case, and swapping them can turn a truth into a falsehood.
keywords: [quantifiers, scope, for all, there exists, predicate logic, ambiguity, quantifier shift, everybody loves somebody, Frege]
steps:
  joke:
    title: That poor man
    icon: bicycle
    text: '"In this city, someone has a bicycle stolen every ten minutes. And he is getting very tired of it." No word in the first sentence has two meanings. So where does the second reading come from?'
    reveal: From **order**. For every ten minutes there is a victim, or there is a victim for every ten minutes.
  notation:
    text: Modern logic, founded by Gottlob Frege in 1879, makes the order explicit with **quantifiers**. ∀x means "for every x", and ∃y means "there is a y". Write Lxy for "x loves y". A quantifier governs what follows it, its **scope**. In the first formula, y may depend on x. In the second, it may not.
    formula:
      - \forall x\, \exists y\; Lxy &\quad \text{each loves someone}
      - \exists y\, \forall x\; Lxy &\quad \text{one is loved by all}
    spoken: For every x there is a y such that x loves y. There is a y such that, for every x, x loves y.
  worlds:
    tap: Each arrow means "loves". In which world is ∀x ∃y Lxy true, but ∃y ∀x Lxy false?
    figure:
      alt: Four people. In world 1, A, B and D love C, who loves nobody. In world 2, A loves B, B loves C, C loves D and D loves A. In world 3, all four love C. A grid shows the same facts, with lovers as rows.
      drawing:
        height: 176
        sliders:
          world: { label: World, stages: [World 1, World 2, World 3] }
        let: { names: [A, B, C, D], xs: [28, 118, 118, 28], ys: [40, 40, 130, 130], targets: [2, 2, 4, 2, 1, 2, 3, 0, 2, 2, 2, 2], targetXs: [28, 118, 118, 28, 0], targetYs: [40, 40, 130, 130, 0] }
        svg: |
          <text x=258 y=12 size=12 color=muted>loved (y)</text><text x=172 y=102 size=12 color=muted rotate=-90>lover (x)</text><repeat n=16><rect x={202 + (i % 4)*28} y={46 + floor(i/4)*28} w=26 h=26 rx=5 fill="{targets[world*4 + floor(i/4)] == i % 4 ? 'pink-mid' : 'surface'}"/></repeat><repeat n=4><text x={215 + i*28} y=33 bold>{names[i]}</text><text x=191 y={59 + i*28} bold>{names[i]}</text><circle cx={xs[i]} cy={ys[i]} r=17 color=blue/><text x={xs[i]} y={ys[i]} bold>{names[i]}</text><arrow if="targets[world*4+i] != i and targets[world*4+i] < 4" from={lerp(xs[i], targetXs[targets[world*4+i]], 0.22)},{lerp(ys[i], targetYs[targets[world*4+i]], 0.22)} to={lerp(xs[i], targetXs[targets[world*4+i]], 0.78)},{lerp(ys[i], targetYs[targets[world*4+i]], 0.78)} color=pink sw=2.5/></repeat><arrow if="world == 2" d="M137 130 C172 140 136 186 120 150" color=pink sw=2.5/>
    answer: World 2
    wrong:
      World 1: C loves nobody, so both formulas are false.
      World 3: Everyone loves C, including C, so both are true.
    hint: One formula needs a mark in every row, and the other a full column.
    why: Each has someone, but nobody has everyone. A full column guarantees a mark in every row, so ∃∀ implies ∀∃. The reverse fails.
  game:
    text: Think of a game. Reading from the left, an opponent picks a value for each ∀, and you pick for each ∃. The sentence is true if you can always win. Over the whole numbers, "for every x there is a greater y" is easy, because you move second.
    figure:
      alt: On a number line, the opponent picks 3 and you answer 4. The opponent picks 7 and you answer 8.
      numberline: { min: 0, max: 10, step: 1, points: [[3, x, red], [4, y, teal], [7, x, red], [8, y, teal]], jumps: [[3, 4, '+1', teal], [7, 8, '+1', teal]] }
  play:
    match: The numbers are 0, 1, 2 and so on. Match each sentence to how its game goes.
    answer:
      ∀x ∃y (y = 2x): You win by doubling the opponent's pick
      ∃y ∀x (y ≤ x): You win by opening with zero
      ∃y ∀x (y ≥ x): You lose, as the opponent goes one higher
      ∀x ∃y (y < x): You lose, as the opponent opens with zero
    hint: Work out who has to commit first.
    why: Moving first, you need one choice that beats every reply. There is a least number, but no greatest.
  shift:
    icon: chains
    text: Sliding from ∀∃ to ∃∀ is the **quantifier shift fallacy**. "Everyone has a mother, so someone is everyone's mother" fools nobody. But Aristotle has been accused of arguing that every action aims at some good, so there is one good at which all actions aim.
  spot:
    tap: Which argument commits the quantifier shift fallacy?
    answer: Every event has a cause, so something causes every event
    wrong:
      One key opens every door, so every door has a key that opens it: This goes from ∃∀ to ∀∃, which is the valid direction.
      Every cat purrs, so no cat fails to purr: These are equivalent, and involve just one quantifier.
    hint: Look for many separate things being merged into one.
    why: Each event might have a different cause. An argument for a single first cause needs some further premise.
  count:
    estimate: Each of three people loves exactly one of the three, possibly themselves. That allows 27 worlds, and ∀x ∃y Lxy holds in them all. In how many is someone loved by all three?
    answer: 3
    unit: worlds
    tolerance: 0
    hint: Once the favourite is chosen, is anything left to decide?
    why: There is one such world for each possible favourite. Swapping two symbols has thrown out 24 of the 27.
  negation:
    text: Negation has scope too. "Not all" differs from "all not". As ¬ moves inwards past a quantifier, it flips it, because the players swap roles. So to deny that everybody loves somebody is to say that somebody loves nobody.
    formula: \neg\, \forall x\, \exists y\; Lxy \;\equiv\; \exists x\, \forall y\; \neg Lxy
    spoken: Not, for every x there is a y that x loves, is equivalent to, there is an x such that for every y, x does not love y
  deny:
    gap: 'To say that no single key opens every lock is to say exactly that "every key ___".'
    answer: fails on some lock
    wrong: [fails on every lock, opens some lock, fails on the same lock]
    hint: Push the negation past both quantifiers, flipping each.
    why: ¬∃k ∀l becomes ∀k ∃l ¬. Each key has a lock that defeats it, and that lock may differ from key to key.
