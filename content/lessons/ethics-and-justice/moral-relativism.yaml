takeaway: That cultures disagree does not prove that right is whatever a culture approves, and that theory has trouble with reformers and with tolerance itself.
keywords: [moral relativism, culture, custom, objective morality, tolerance, Herodotus, disagreement, moral progress, who's to say]
steps:
  darius:
    title: Two ways to be horrified
    icon: funeral-urn
    text: Herodotus tells how King Darius of Persia asked some Greeks what he must pay them to eat their dead fathers. No sum would do. Then he asked the Callatiae, who reportedly did eat theirs, what they would take to burn them, as Greeks did.
    reveal: They **begged him not to say such a thing**.
  two-claims:
    text: |-
      Custom is king, Herodotus concluded. Many people go further:

      1. Cultures disagree about right and wrong.
      2. So "right" is only ever right-for-a-culture, and none is more correct than another.

      The first line is an observation. The second is a theory, **moral relativism**.
  parallel:
    tap: '"Cultures disagree about morals, so there is no universal moral truth." Which fact shows that this form of argument is invalid?'
    answer: Cultures have disagreed about what causes disease
    wrong:
      Cultures disagree about which side to drive on: That really is just convention, so it fits the argument.
      Cultures all agree that the Sun is hot: A case of agreement cannot test what follows from disagreement.
    hint: You need disagreement together with a right answer.
    why: People can disagree because some are mistaken. Relativism might still be true, but it needs a better argument.
  roots:
    text: The disagreement may also be shallower than it looks. Greeks and Callatiae were horrified for the **same reason**. A practice grows from a value together with local beliefs and conditions, so one value can bear very different fruit.
    figure:
      alt: One tree has a trunk marked "Honour the dead". Its three branches are burning, burying and eating the body.
      drawing:
        height: 184
        let: { names: [Burn them, Bury them, Eat them] }
        svg: |
          <path d="M160 150 V56 M160 126 Q150 96 66 76 M160 126 Q170 96 254 76" stroke=brown-mid sw=12 fill=none/><path d="M140 154 Q154 140 152 116 h16 Q166 140 180 154Z" fill=brown-mid/><repeat n=3><g transform="translate({58 + i*102} {i == 1 ? 36 : 60})"><ellipse rx=48 ry=22 fill=green-mid/><circle cx=-16 cy=-14 r=18 fill=green-mid/><circle cx=14 cy=-15 r=18 fill=green-mid/><text x=0 y=-2 bold color=black>{names[i]}</text></g></repeat><box x=160 y=166 w=200 color=brown bold>Honour the dead</box><text x=260 y=124 size=12 color=muted>local beliefs<br/>and conditions</text>
  shared:
    match: Match each pair of opposite customs to the value that they share.
    answer:
      Clear your plate, or leave a little: Show the host that you were well fed
      Bare your head in a holy place, or cover it: Show reverence
      Keep frail parents at home, or find expert nursing: Care for the old
    hint: Ask what each side would say that it was doing.
    why: Not every dispute dissolves like this. Societies have differed deeply over who counts as an equal.
  reformer:
    text: Now test the simplest relativism, on which right means approved by most of your society. Here is an imaginary slave-owning country. One woman says that slavery is wrong, and slowly persuades the others. Her words never change, and nor does slavery.
    figure:
      alt: A speaker faces 24 fellow citizens. As more agree with her, the theory's verdict on her claim flips from false to true once 13 of the 25 oppose slavery.
      drawing:
        height: 168
        sliders:
          convinced: { label: People persuaded, min: 0, max: 24, step: 1, value: 2 }
        readouts: { The theory says she is: "{convinced + 1 > 12 ? 'correct' : 'mistaken'}" }
        svg: |
          <box x=54 y=30 w=96 color=teal bold>Slavery is wrong!</box><circle cx=50 cy=80 r=10 fill=teal-mid/><path d="M34 136 q0 -44 16 -44 t16 44Z" fill=teal-mid/><path d="M56 102 L78 86" stroke=teal-mid sw=6/><rect x=24 y=136 w=52 h=24 fill=brown-mid/><repeat n=24><g transform="translate({134 + (i % 6)*33} {16 + floor(i/6)*39})" fill="{i < convinced ? 'teal-mid' : 'grey-mid'}"><circle r=7/><path d="M-11 26 q0 -18 11 -18 t11 18Z"/></g></repeat>
  tipping:
    estimate: A society has 25 members, including one reformer. If right means approved by the majority, how many others must she persuade before her claim becomes true?
    figure: { from: reformer, alt: A reformer faces 24 fellow citizens. A slider sets how many agree with her. }
    answer: 12
    unit: people
    tolerance: 0
    hint: She counts towards the majority herself.
    why: With 12 others she has 13 of 25. So the theory says that her first eleven converts were talked into a falsehood, and that every reformer starts out wrong.
  tolerance:
    icon: handshake
    text: People are often drawn to relativism by something admirable. Empires did great harm while sure that their own customs were the moral law. So it is tempting to say, "Morality is relative, and therefore nobody should impose their values on others."
  self-defeat:
    gap: A warlike culture wholly approves of forcing its ways on others. According to simple relativism, its conquests are ___.
    answer: right for that culture
    wrong: [wrong for everyone, wrong for that culture]
    hint: Apply the theory, and not your own view.
    why: '"Nobody should impose" is a universal rule, just what relativism denies. To insist on tolerance, you need at least one value that is not merely local.'
  options:
    text: The debate is not over. Subtler relativists, such as David Wong, hold that human needs rule out some moralities while leaving several equally good ones. And those who believe in one **objective** morality still have to explain what makes it true, and how anyone could know.
  spectrum:
    sort: Order these views by how many moral codes they allow to be correct.
    answer: [One code is true for everyone, 'Several codes are sound, but some are not', Any code is right for the society that holds it]
    ends: [Fewest, Most]
    hint: Ask what each view would rule out.
    why: The middle view can condemn slavery while accepting that societies may balance freedom and family differently.
