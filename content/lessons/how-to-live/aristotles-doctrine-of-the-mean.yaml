takeaway: For Aristotle, a virtue is the trained habit of responding neither too much nor too little, where the right amount depends on the situation.
keywords: [Aristotle, golden mean, virtue, courage, character, habit, moderation, balance, virtue ethics]
steps:
  opposite:
    title: What is the opposite of courage?
    icon: lion
    text: Cowardice, obviously. But picture a man who cannot swim, leaping into a flooded river to rescue a hat. He is certainly no coward. Is he brave?
    reveal: Aristotle would call him **rash**. Courage has two opposites, one on each side.
  mean:
    text: Aristotle, teaching in Athens in the fourth century BCE, found this pattern all through character. A feeling like fear or anger is not bad in itself. You can have too much or too little. A **virtue** is the settled habit of hitting the **mean** between them, as an archer hits a target.
    figure:
      alt: Three arrows fly at a target. One falls short, marked cowardly. One sails over, marked rash. One strikes the centre, marked brave.
      drawing:
        height: 182
        svg: |
          <rect x=4 y=164 w=312 h=12 rx=6 fill=green-soft/><path d="M256 126 L244 166 M268 126 L284 166" stroke=brown-mid sw=5/><ellipse cx=260 cy=92 rx=22 ry=44 fill=blue-mid/><ellipse cx=260 cy=92 rx=15 ry=30 fill=red-mid/><ellipse cx=260 cy=92 rx=7 ry=14 fill=yellow-mid/><path d="M20 70 Q56 104 28 148" stroke=brown-mid sw=4 fill=none/><path d="M20 70 L28 148" color=muted sw=1/>
          <arrow d="M42 104 Q170 -16 306 34" color=orange dashed/><arrow d="M42 106 Q150 56 258 92" color=green sw=3/><arrow d="M42 108 Q120 104 178 162" color=purple dashed/><text x=112 y=26 bold color=orange>Rash</text><text x=180 y=63 bold color=green>Brave</text><text x=98 y=144 bold color=purple>Cowardly</text>
  middles:
    match: Match each pair of faults to the virtue between them.
    answer:
      Stingy and wasteful: Generous
      Surly and fawning: Friendly
      Humourless and clownish: Witty
      Self-belittling and boastful: Truthful about yourself
    hint: Work out what each pair has too little and too much of.
    why: All four are on Aristotle's own list. In each area of life there are two ways to miss.
  moving:
    text: This is not advice to be lukewarm. The mean is whatever **fits**, and it moves. Aristotle says that a meal too big for a beginner may be too small for a champion wrestler. Try it with anger.
    figure:
      alt: A dial runs from calm to furious. The fitting zone is near calm for a bump on a bus, in the middle for a friend's lie, and near furious for cruelty to a child. A needle stays fixed at halfway.
      caption: An illustration. Aristotle says that no formula gives the exact amount.
      drawing:
        height: 174
        sliders:
          offence: { label: What happened, stages: [Bumped on a bus, A friend lies to you, Cruelty to a child] }
        let: { direction: 160 - offence*68 }
        svg: |
          <sector x=160 y=140 r=108 from=0 to={direction - 16} fill=orange-mid stroke=card/><sector x=160 y=140 r=108 from={direction + 16} to=180 fill=purple-mid stroke=card/><sector x=160 y=140 r=116 from={direction - 16} to={direction + 16} fill=green-mid stroke=card/><path d="M96 141 a64 64 0 0 1 128 0Z" fill=card/><text x={160 + 134*cosd(direction)} y={140 - 128*sind(direction)} bold color=green>Fits</text><path d="M155 140 L160 50 L165 140Z" fill=ink/><circle cx=160 cy=140 r=8 fill=ink/><text x=72 y=158>Calm</text><text x=248 y=158>Furious</text><text x=160 y=162 bold>Sam’s anger</text>
  always-half:
    tap: Sam gets moderately angry at everything. Try all three events. What would Aristotle say of him?
    figure: moving
    answer: He is sometimes too angry, and sometimes not angry enough
    wrong:
      He is virtuous, since he always avoids both extremes: The middle of the dial fits only one of the three events.
      He would be better if he never felt any anger: Staying calm about cruelty is a fault too, in Aristotle's view.
    hint: Compare the needle with the green zone each time.
    why: The aim is to be angry with the right person, at the right time and to the right degree. Sometimes the right degree is very high.
  practice:
    icon: violin
    text: Since no rule gives the answer, you need an eye for it, which he calls **practical wisdom**. It comes as any skill does. People become builders by building, and brave by doing brave things. At first you force yourself. You have the virtue once you act well gladly.
  stages:
    timeline: Order the stages by which, on Aristotle's account, Lina becomes generous.
    answer:
      She shares only when she is told to: Age 5
      She makes herself share, though it stings: Age 12
      She sees what is needed, and enjoys giving it: Age 30
    hint: The actions come first, and the feelings follow.
    why: Many people admire the struggle most. Aristotle thinks that it shows the training is unfinished, as with a pianist who still hunts for the keys. The ages are examples.
  warped:
    icon: wood
    text: There is a catch. From where you stand, the mean looks like the opposite fault. To a miser, a generous person seems wasteful. So Aristotle advises finding which way you lean and pulling hard the other way, as people do when they straighten warped timber.
  shy:
    gap: Omar is far too timid in meetings. When he first speaks up exactly the right amount, it will probably feel ___ to him.
    answer: pushy
    wrong: [timid, just right]
    hint: He measures from his own habit.
    why: The target lies on the bold side of what he is used to. Feeling that he has overdone it is no proof that he has.
  no-mean:
    tap: Someone argues, "Everything in moderation, so a moderate amount of cruelty is a virtue." What is the mistake?
    answer: Cruelty is already the name of a fault
    wrong:
      The right amount of cruelty depends on the person: No situation makes it fitting. Firmness can be, but that is something else.
      Nothing, since every action has its own proper mean: Aristotle denies this, and gives murder and theft as examples.
    hint: Is cruelty a whole dial, or one of the bad zones on a dial?
    why: There is no right amount of "too much". The doctrine helps you to aim, but it relies on your judgement of what is good.
