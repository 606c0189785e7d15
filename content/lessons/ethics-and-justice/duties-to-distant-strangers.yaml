takeaway: If you must save a nearby child at modest cost, you need a relevant difference to explain why you need not save a distant one.
keywords: [Peter Singer, drowning child, charity, poverty, distance, giving, duty, strangers, demandingness, Mozi]
steps:
  pond:
    title: Your best shoes
    icon: running-shoe
    text: You pass a shallow pond in which a small child is drowning. Wading in is safe, but will ruin your expensive clothes. May you walk on?
    reveal: Almost nobody thinks so. Saving the child is not generosity. It is a **duty**.
  distance:
    text: Peter Singer drew out the principle in 1972. If you can prevent something very bad without giving up anything comparably important, you ought to. But children far away die of preventable diseases, and money spent on luxuries could save some. Suppose that the cost and the certainty stay the same. Move the child.
    figure:
      alt: You stand on a bank. A child in a pond shrinks into the distance as the slider moves from 10 metres to 10,000 kilometres. The stakes and the cost do not change.
      drawing:
        height: 160
        sliders:
          range: { label: Distance, stages: [10 m, 1 km, 100 km, '10,000 km'] }
        readouts: { At stake: one life, Your cost: the same }
        svg: |
          <rect w=320 h=160 fill=#D5E8F3/><path d="M0 62 Q160 38 320 52 V160 H0Z" fill=#9CC07A/><path d="M40 116 L36 150 M50 116 L56 150" stroke=#2D3142 sw=8/><path d="M34 152 h8 M56 152 h9" stroke=#B5271D sw=6/><rect x=32 y=72 w=26 h=48 rx=9 fill=#35618F/><circle cx=46 cy=58 r=12 fill=#FFD24A/><g transform="translate({164 + range*42} {122 - range*21}) scale({0.52^range})"><ellipse rx=76 ry=24 fill=#4F94C4/><ellipse cy=2 rx=30 ry=8 fill=none stroke=white sw=1.5/><circle cy=-8 r=10 fill=#FFD24A/><path d="M-10 2 L-20 -20 M10 2 L22 -22" stroke=#FFD24A sw=5/></g>
  shrinks:
    gap: Move the child to 10,000 km, with the cost and certainty fixed. Singer would say that the only thing to have shrunk is ___.
    figure: distance
    answer: your sense of urgency
    wrong: [the child's need, the value of the life, your power to help]
    hint: Compare the picture with the read-outs.
    why: Distance explains why we feel less. Singer denies that it is a reason to do less, any more than perspective really makes the child smaller.
  method:
    text: Of course, real giving differs from the pond in many ways. Philosophers test each as a scientist would, by changing one thing at a time. Put the supposed excuse **into the pond story**. If you still have to wade in, then that excuse was not doing the work.
  variants:
    match: Match each reason for not giving to the pond story that tests it.
    answer:
      Others could give too: A crowd stands on the bank, doing nothing
      My gift might not work: You have only an even chance of reaching her
      I cannot end poverty: Ten are drowning, and you can save just one
      They are not my people: The child is a foreign tourist
    hint: Find the story that has the same feature.
    why: Most people still feel bound to wade in every time. A critic may reply that several differences together matter, though none does alone.
  numbers:
    estimate: Real rescues cost more than shoes. Suppose that a health charity saves one life for every £4,000. You give £100 a month for 40 years. How many lives is that?
    answer: 12
    unit: lives
    tolerance: 0
    hint: Find the lifetime total first.
    why: £100 × 12 × 40 = £48,000, or 12 lives on these assumptions. Someone who pulled twelve children out of ponds would be famous.
  demanding:
    text: The deepest difference is that the ponds never end. After each gift, the argument applies again. Singer's principle stops only when giving more would cost you nearly as much as it helps. Many find that too **demanding**, since it leaves no room for a life of your own.
    figure:
      alt: A path passes pond after pond, each with a child in it, all the way to the horizon.
      drawing:
        height: 150
        svg: |
          <rect w=320 h=150 fill=#D5E8F3/><rect y=22 w=320 h=128 fill=#9CC07A/><path d="M158 22 h4 L190 150 H130Z" fill=#E2CFA2/><repeat n=14><g transform="translate({160 + (i % 2 == 0 ? -1 : 1)*98*0.84^i} {22 + 106*0.84^i}) scale({0.75*0.84^i})"><ellipse rx=72 ry=19 fill=#4F94C4/><circle cy=-8 r=10 fill=#FFD24A/><path d="M-10 2 L-20 -20 M10 2 L22 -22" stroke=#FFD24A sw=5/></g></repeat>
  strictness:
    sort: Order these principles by how much they ask of a comfortably off person.
    answer: [Giving is admirable but never required, Give a modest fixed share of your income, Give until more would hurt you as much as it helps]
    ends: [Least, Most]
    hint: Under each, when are you allowed to stop?
    why: The first struggles to explain the pond, and the last is hard to live by. The middle one must say why the line falls just there.
  fair-share:
    tap: '"I need only do my fair share." Ten children are drowning and ten adults are watching. You save one, and the other adults walk away. Why is this a problem for that view?'
    answer: It lets you leave nine whom you could easily save
    wrong:
      It requires you to save all ten by yourself: That is what Singer's view requires. Your share was one.
      It implies that the others have done nothing wrong: It does condemn them, since each has skipped a share.
    hint: According to the view, what do you still owe?
    why: The extra burden is unfair to you, but that hardly seems the children's problem.
  old-debate:
    text: The dispute is ancient. In China, Mozi taught equal concern for everyone, and Confucians answered that love rightly begins with family and spreads outwards. Others today say that the real issue is justice, since unfair rules help to keep people poor. Few of them conclude that we owe strangers nothing.
  target:
    tap: 'Singer argues: you should prevent great harm when the cost is small, donating does that, so you should donate. Which objection attacks his moral premise and leaves the factual one alone?'
    answer: We may favour our own projects even when others need more
    wrong:
      Much aid is wasted before it reaches anyone: That disputes whether donating works.
      Aid can weaken local government and so do more harm than good: That is also a claim about effects, to be settled by evidence.
    hint: Which would still stand if a charity were proved to be perfect?
    why: Doubts about aid are reasons to find a better way to help. Only a challenge to the principle removes the duty itself.
