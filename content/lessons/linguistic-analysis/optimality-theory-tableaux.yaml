takeaway: In Optimality Theory, the pronunciation that wins is the one that best satisfies a ranking of conflicting constraints, and languages differ in that ranking.
keywords: [Optimality Theory, tableau, constraint, ranking, markedness, faithfulness, loanwords, phonology]
steps:
  repairs:
    title: One problem, several cures
    text: Hawaiian syllables never end in a consonant. Borrowing English words, it sometimes adds a vowel, so that *soap* becomes *kopa*. Other languages with the same ban drop the consonant instead. Adding and deleting are opposite operations. What do they share?
    reveal: A **goal**. Optimality Theory, proposed by Alan Prince and Paul Smolensky in 1993, builds grammars from goals, called **constraints**.
  constraints:
    text: "**Markedness** constraints demand easy outputs. NoCoda, for example, penalises each syllable that ends in a consonant. **Faithfulness** constraints demand that the output match the stored input. Max penalises each deleted sound, and Dep each inserted one. For an input like /pat/, no output can satisfy all three."
  violations:
    match: The input is /tak/. NoCoda bans closed syllables, Max bans deletion and Dep bans insertion. Match each candidate to what it violates.
    answer: { tak: NoCoda only, ta: Max only, ta.ki: Dep only, ta.kit: Dep and NoCoda }
    hint: Compare each with the input, and then look at how its syllables end.
    why: Every candidate breaks something. The last pays for insertion and still has a coda, so no ranking of these three could make it win.
  tableau:
    text: Each language **ranks** the constraints. In a **tableau**, they run from highest on the left to lowest on the right, and a star marks a violation. Work from the left, discarding any candidate that does worse than a surviving rival. An exclamation mark shows the fatal blow. Try other rankings.
    figure:
      alt: A tableau for the input pat. The candidate pat violates NoCoda, pa violates Max, and pa.ta violates Dep. A slider reorders the columns, and an arrow marks the winner.
      drawing:
        height: 170
        sliders:
          lowest: { label: Lowest constraint, stages: [NoCoda, Max, Dep], value: 0 }
        let: { names: [NoCoda, Max, Dep], candidates: [pat, pa, pa.ta] }
        svg: |
          <rect x=6 y=6 w=308 h=38 fill=surface/><rect x=6 y={44+lowest*40} w=308 h=40 fill=green-soft/>
          <path d="M6 6H314V164H6ZM6 44H314M6 84H314M6 124H314M104 6V164M174 6V164M244 6V164" fill=none stroke=muted sw=1/><text x=62 y=25 size=16 bold>/pat/</text>
          <repeat n=3><text x=68 y={64+i*40} size=16>{candidates[i]}</text><text x={139+70*((i+2-lowest)%3)} y=25 bold>{names[i]}</text><text x={139+70*((i+2-lowest)%3)} y={66+i*40} size=22 bold color="{i == lowest ? 'ink' : 'red'}">{i == lowest ? '*' : '*!'}</text></repeat>
          <arrow from=14,{64+lowest*40} to=40,{64+lowest*40} color=green sw=3/>
  japanese:
    gap: Japanese borrows *bus* as *basu*. Of the three constraints in this tableau, it must rank ___ lowest.
    figure: tableau
    audio:
      - { label: Bus in Japanese, alt: bah-soo, say: バス, language: ja-JP }
    answer: Dep
    wrong: [Max, NoCoda]
    hint: Which constraint does the winning form break?
    why: The winner has an inserted vowel, so insertion must be cheaper than either keeping this coda or deleting it.
  strict:
    title: No adding up
    text: Domination is **strict**. One violation of a higher constraint outweighs any number of violations of lower ones. It works like alphabetical order, in which *azzz* still comes before *baaa*. Lower constraints matter only for breaking ties.
    formula: \text{NoCoda} \gg \text{Max} \gg \text{Dep}
    symbols: { ≫: strictly outranks }
    spoken: NoCoda outranks Max, which outranks Dep
  harmony:
    sort: NoCoda outranks Max (no deletion), which outranks Dep (no insertion). Order these candidates for the input /maktub/.
    answer: [ma.ki.tu.bi, ma.ki.tu, ma.tu, mak.tu.bi, mak.tub]
    ends: [Best, Worst]
    hint: Sort by the number of codas, and break ties by the number of deletions.
    why: The first three have no codas, with none, one and two deletions. The last two have one coda and two. The winner's two insertions never count against it.
  typology:
    text: If all languages share the constraints, then every ranking should be a possible language, and every language some ranking. That makes predictions. No constraint demands a coda, so there should be languages that ban codas, but none that require them in every syllable. Clear counterexamples are very scarce.
  rankings:
    estimate: Add two more constraints to NoCoda, Max and Dep. How many complete rankings of the five are there?
    answer: 120
    unit: rankings
    tolerance: 0
    hint: Choose the top one, then the next, and so on.
    why: 5! = 120. Many give identical outputs, so the number of distinct languages predicted is much smaller.
  harmless:
    tap: The input is /pa/, and the only constraints are NoCoda, Max and Dep. Under which ranking does the output [pat] win?
    answer: Under none
    wrong:
      When Dep is lowest: A low constraint still counts if a rival breaks nothing.
      When NoCoda is lowest: The candidate would also have to pay for its inserted *t*.
      When Max is highest: Nothing is deleted in either form, so Max cannot choose.
    hint: List the violations of the unchanged candidate.
    why: The faithful [pa] violates nothing. A form changes only when the change satisfies some higher constraint.
  limits:
    text: The classic theory judges only outputs, with no intermediate steps. So it struggles with opaque patterns, such as Canadian *writer*, where the reason for a change is no longer audible. Rules handle those easily but miss shared goals, and phonologists still argue over how to get both.
