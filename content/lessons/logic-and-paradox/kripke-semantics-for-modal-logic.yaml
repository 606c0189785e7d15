takeaway: In Kripke semantics, "necessarily" means true in every accessible world, and the shape of the accessibility relation decides which modal laws hold.
keywords: [modal logic, possible worlds, Kripke, necessity, possibility, accessibility, box and diamond, S5, must and might]
steps:
  must:
    title: Two kinds of "must"
    icon: milky-way
    text: If seven must be prime, then it is prime. If drivers must stop at red lights, does it follow that they do?
    reveal: Sadly not. The two behave alike in many ways, yet obey **different laws**. Around 1960, Saul Kripke and others found one picture that explains both.
  semantics:
    text: Take some **possible worlds**, with arrows showing which are **accessible** from which. Write □p for "necessarily p" and ◇p for "possibly p". At a given world, □p is true if p holds at **every** world that its arrows reach. ◇p is true if p holds at **some** such world. Change your standpoint.
    figure:
      alt: Four worlds. The letter p is true at B and C, and false at A and D. A has arrows to B and C. B has arrows to C and D. C has an arrow to itself. D has no arrows out.
      drawing:
        height: 204
        sliders:
          world: { label: Stand at, stages: [A, B, C, D] }
        let: { names: [A, B, C, D], xs: [44, 160, 160, 276], ys: [96, 36, 156, 36] }
        svg: |
          <circle cx={xs[world]} cy={ys[world]} r=32 fill=none stroke=orange sw=3/><g color="{world == 0 ? 'orange' : 'grey'}" sw="{world == 0 ? 4 : 1.5}"><arrow from=74,80 to=130,52/><arrow from=74,112 to=130,140/></g><g color="{world == 1 ? 'orange' : 'grey'}" sw="{world == 1 ? 4 : 1.5}"><arrow from=160,70 to=160,122/><arrow from=194,36 to=242,36/></g><arrow d="M192 142 C252 116 252 196 194 170" color="{world == 2 ? 'orange' : 'grey'}" sw="{world == 2 ? 4 : 1.5}"/><repeat n=4><circle cx={xs[i]} cy={ys[i]} r=26 color="{i % 3 == 0 ? 'grey' : 'teal'}"/><text x={xs[i]} y={ys[i] - 9} bold>{names[i]}</text><text x={xs[i]} y={ys[i] + 8} size=15>{i % 3 == 0 ? '¬p' : 'p'}</text></repeat>
  contingent:
    gap: Stand at each world in turn. Both ◇p and ◇¬p are true at world ___.
    figure: semantics
    answer: B
    wrong: [A, C, D]
    hint: You need two arrows that end in worlds of different kinds.
    why: B reaches C, where p holds, and D, where it fails. From there, p could go either way.
  box-count:
    estimate: At how many of these four worlds is □p true?
    figure: semantics
    answer: 3
    unit: worlds
    tolerance: 0
    hint: It fails only where some arrow leads to a world without p.
    why: It holds at A, at C and, vacuously, at D, which has no arrows. Notice that at A, □p is true although p is false.
  frames:
    text: If every world has an arrow to itself, then whatever holds everywhere accessible holds here, so □p implies p. This is the central discovery. Laws of modal logic correspond to **shapes** of the accessibility relation. In each sketch, the shape demands the dashed arrow.
    figure:
      alt: Reflexive, each world sees itself, gives box p implies p. Transitive, two steps can be made in one, gives box p implies box box p. Symmetric, every arrow has a return, gives p implies box diamond p.
      drawing:
        height: 196
        svg: |
          <g fill=blue-mid><circle cx=60 cy=34 r=10/><circle cx=18 cy=110 r=10/><circle cx=76 cy=110 r=10/><circle cx=134 cy=110 r=10/><circle cx=38 cy=166 r=10/><circle cx=114 cy=166 r=10/></g><arrow from=30,110 to=64,110/><arrow from=88,110 to=122,110/><arrow d="M50 172 Q76 186 102 172"/><g color=orange dashed><arrow d="M70 26 C116 0 116 68 72 42"/><arrow d="M24 98 Q76 62 128 98"/><arrow d="M102 160 Q76 146 50 160"/></g><g anchor=start><text x=178 y=22 bold>Reflexive</text><text x=178 y=44 size=16>□p → p</text><text x=178 y=88 bold>Transitive</text><text x=178 y=110 size=16>□p → □□p</text><text x=178 y=154 bold>Symmetric</text><text x=178 y=176 size=16>p → □◇p</text></g>
  obligation:
    tap: Read □ as "it is obligatory that", so that the accessible worlds are those where all duties are done. Why must this relation not be reflexive?
    answer: Duties go undone in our world
    wrong:
      There is no world in which all duties are done: Then everything would be vacuously obligatory.
      Whatever is obligatory is permitted: That needs only some arrow out of each world, and loops would not harm it.
    hint: What would an arrow from our world to itself say about us?
    why: If every world were accessible from itself, □p → p would say that whatever ought to happen does. One missing arrow explains why the two kinds of "must" differ.
  countermodel:
    sort: World 1 sees only 2, and 2 sees only 3. Suppose that p holds at 2 but not at 3. Order this reasoning, so that each line uses the one before.
    answer: [p is false at 3, So □p is false at 2, So □□p is false at 1, So □p → □□p is false at 1]
    hint: Work back along the arrows, adding one box at each step.
    why: □p holds at 1, since 1 sees only 2. Adding the short cut from 1 to 3 would make it false there, and the counterexample would vanish.
  duality:
    text: So □ and ◇ are "every" and "some" in disguise, and negation flips them in the same way. With all three shapes you get the logic **S5**, often used for absolute necessity. For knowledge, the accessible worlds are those that your evidence leaves open. For time, they are the later moments.
    formula: \Diamond p \;\equiv\; \neg \Box \neg p
    spoken: Possibly p is equivalent to not necessarily not p
  knowledge:
    match: Read □ as "I know that". Match each formula to its meaning.
    answer:
      □p → p: What I know is true
      □p → □□p: When I know, I know that I know
      ¬□p → □¬□p: When I do not know, I know that I do not
      ◇p: For all I know, p
    hint: Translate from left to right, one symbol at a time.
    why: The first is accepted, and the second disputed. The third fails whenever you wrongly think that you know, so S5 is too strong for human knowledge.
  fatalism:
    icon: crystal-ball
    text: The notation exposes an old fallacy. "If it is already true that you will have tea, then you must have tea. So you have no choice." English hides where the "must" goes. It may govern the whole conditional, or only its second half.
    formula: \Box(p \to q) \quad\text{versus}\quad p \to \Box q
    spoken: Necessarily, if p then q, versus, if p then necessarily q
  bachelor:
    tap: '"If Tom is a bachelor, he must be unmarried." Let b be "Tom is a bachelor" and u be "Tom is unmarried". Which formula is the truth being expressed?'
    answer: □(b → u)
    wrong:
      b → □u: That says that a bachelor could not possibly have married.
      □b ∧ □u: That makes Tom a bachelor in every accessible world.
    hint: Is it his being unmarried that is necessary, or a connection?
    why: In every world where he is a bachelor, he is unmarried. In other worlds he marries. The fatalist likewise slides from a necessary link to a necessary outcome.
