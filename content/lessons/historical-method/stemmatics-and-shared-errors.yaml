takeaway: Shared copying errors reveal how manuscripts are related, and that family tree shows which witnesses count, so readings are weighed by branch instead of counted by copy.
keywords: [manuscript, stemma, textual criticism, scribe, copying errors, archetype, Lachmann, edition, family tree]
steps:
  majority:
    title: Three against two
    icon: scroll
    text: Almost no ancient book survives in its author's hand. We have copies of copies, and they disagree. Three manuscripts of a chronicle say that a king had 900 ships, and two say 90. Should the editor follow the majority?
    reveal: "**Not yet.** If the three descend from one careless copy, they are a single witness speaking three times."
  eye-skip:
    text: Relationships are found from mistakes. A scribe's eye jumps from a word to the same word lower down, and a line vanishes. Every copy made from his inherits the gap. An error that two scribes would be unlikely to make independently is called **conjunctive**, because it joins manuscripts into a family.
    figure:
      alt: The model reads "They sailed to the island, and after a hard winter they left the island, and came home." The copy jumps from the first "island" to the second, and reads "They sailed to the island and came home."
      caption: An invented example.
      drawing:
        height: 206
        svg: |
          <rect x=10 y=6 w=300 h=112 rx=4 fill=#ecdcb4/><rect x=10 y=136 w=300 h=64 rx=4 fill=#ecdcb4/>
          <g fill=black anchor=end size=15><text x=244 y=26>They sailed to the <b>island</b></text><text x=244 y=50>and after a hard winter</text><text x=244 y=74>they left the <b>island</b></text><text x=244 y=98>and came home</text><text x=244 y=156>They sailed to the <b>island</b></text><text x=244 y=180>and came home</text></g>
          <path d="M252 26C292 26 292 74 254 74m8 -6l-8 6l8 6" fill=none stroke=#b3261e sw=2.5/>
          <g fill=#6b5630 anchor=start size=12 bold><text x=18 y=104>MODEL</text><text x=18 y=186>COPY</text></g>
  diagnostic:
    sort: Two manuscripts agree on something. Order these agreements by how strongly they show a common ancestor below the original.
    answer: [Both have the author's correct wording, Both have the same easy misspelling, Both put the same two pages in the wrong chapter]
    ends: [No evidence, Strong evidence]
    hint: How easily could each arise without any special relationship?
    why: Any copy can inherit the truth, so shared correct readings group nothing. Easy slips recur by chance. A freak error almost certainly happened once.
  stemma:
    text: The resulting tree is a **stemma**. Roman letters are surviving manuscripts. Greek letters are lost ones, inferred from shared errors. At the top is the **archetype**, ω, the latest common ancestor of all survivors. Move an error around and see who inherits it.
    figure:
      alt: The archetype omega has three branches, lost beta, D and E. Beta has two children, A and lost gamma. Gamma has two children, B and C. An error passes to every descendant of the copy where it arose.
      drawing:
        height: 204
        sliders:
          origin: { label: Error first made in, stages: [B, γ, β, ω], value: 1 }
        let:
          sigla: [B, γ, C, β, A, ω, D, E]
          nodeXs: [102, 138, 174, 92, 46, 180, 200, 276]
          nodeYs: [180, 128, 180, 76, 128, 22, 76, 76]
          firstStages: [0, 1, 1, 2, 2, 3, 3, 3]
        svg: |
          <path d="M180 22L92 76L46 128M92 76L138 128L102 180M138 128L174 180M180 22L200 76M180 22L276 76" color=muted sw=1.5/>
          <circle cx=228 cy=180 r=7 color=red/><text x=240 y=180 anchor=start size=12>has the error</text>
          <repeat n=8><circle cx={nodeXs[i]} cy={nodeYs[i]} r=17 color="{origin >= firstStages[i] ? 'red' : 'grey'}"/><text x={nodeXs[i]} y={nodeYs[i]} bold size=15>{sigla[i]}</text></repeat>
  locate:
    gap: In this stemma, an omission is found in A, B and C, but not in D or E. It most probably arose in ___.
    figure: stemma
    answer: β
    wrong: [γ, ω, A]
    hint: Find the one copy whose descendants are exactly those three.
    why: One slip in β explains all three. Any other account needs the same error to be made twice, or to be repaired twice.
  ships:
    tap: In this stemma, A, B and C read "900 ships". D and E read "90 ships". What did the archetype ω most probably read?
    figure: stemma
    answer: 90, which two independent branches attest
    wrong:
      900, which most of the manuscripts attest: Those three all derive from β, so together they have one vote.
      900, which the longest branch attests: More generations of copying add errors, not authority.
      Either, since the evidence is evenly split: It would be even if D and E shared a lost parent, but each descends separately.
    hint: Count how many separate mistakes each possibility requires.
    why: If ω had 90, only β need have erred. If it had 900, D and E must have made the same slip independently. Two manuscripts outweigh three.
  odds:
    text: The weighing can be made explicit. Let each branch make one particular slip with a small probability, equal in both directions, and let both readings be equally plausible beforehand. Then compare one error with two.
    formula: \frac{P(\text{data} \mid 90)}{P(\text{data} \mid 900)} = \frac{\varepsilon(1-\varepsilon)^2}{\varepsilon^2(1-\varepsilon)} = \frac{1-\varepsilon}{\varepsilon}
    symbols: { ε: chance of that slip in one branch }
    spoken: The likelihood ratio is epsilon times the square of the difference one minus epsilon, over the product of epsilon squared and that difference. This equals one minus epsilon, all over epsilon
  ratio:
    estimate: Two independent branches agree against a third. Each branch has a 2% chance of making this particular slip. How many times likelier is the evidence if the pair is right?
    answer: 49
    unit: times
    tolerance: 0.05
    hint: One account needs one slip and two faithful copies. The other needs the reverse.
    why: One account needs one slip and the other needs two, so the ratio is 0.98 ÷ 0.02 = 49. With only two branches, one against one, the ratio would be 1, and the stemma could not decide.
  limits:
    text: Then judgement takes over. Scribes tend to replace odd words with familiar ones, so editors often prefer the harder reading. And the method assumes one model per copy. A scribe who consulted two causes **contamination**, which blurs the tree. Biologists face the same problems with genes, and editors now borrow their software.
  patterns:
    match: Match each pattern of errors to what it suggests.
    answer:
      Q has all of P's errors, plus some more: Q descends from P
      P and Q share errors, and each has its own: They have a common lost parent
      Q has errors typical of two separate families: Its scribe used two models
      Every manuscript has the same nonsense: The archetype was already corrupt
    hint: Errors are inherited downwards, and accumulate.
    why: A descendant of a surviving copy adds nothing and can be set aside. Shared nonsense shows that the archetype is not the original, and only conjecture can go further back.
