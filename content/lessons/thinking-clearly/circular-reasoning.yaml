takeaway: An argument is circular when you would have to accept its conclusion already in order to accept its premises.
keywords: [circular reasoning, begging the question, going in circles, fallacy, evidence, sources, independent, trust]
steps:
  stranger:
    title: References available
    icon: handshake
    text: A stranger asks to borrow money. "You can trust me. My friend here will vouch for me." You ask why you should trust the friend. "Oh, I can vouch for him." How much evidence have you been given?
    reveal: "**None.** To accept the reason, you would already have to trust the stranger."
  no-ground:
    text: A good argument starts from something that the listener can accept without the conclusion. In **circular reasoning**, you follow the reasons back and arrive at the very claim that was in doubt. Making the circle bigger hides this, but adds no support. Let the stranger bring more friends.
    figure:
      alt: A ring of people, each with an arrow vouching for the next. You stand outside the ring, and no arrow joins you to anyone in it.
      caption: Each arrow means "vouches for".
      drawing:
        height: 204
        sliders:
          n: { label: People, min: 2, max: 8, step: 1, value: 2 }
        let: { faces: [disguised-face, man, woman, old-man, person-beard, old-woman, person-curly-hair, person], gap: 360/n }
        svg: |
          <icon name=thinking-face x=36 y=96 size=40/><text x=36 y=130 bold>You</text>
          <repeat n={n}>
            <icon name={faces[i]} x={204-80*cosd(i*gap)} y={102-80*sind(i*gap)} size=32/>
            <arrow d="M{204-80*cosd(i*gap+14)} {102-80*sind(i*gap+14)}A80 80 0 0 1 {204-80*cosd((i+1)*gap-14)} {102-80*sind((i+1)*gap-14)}" color=purple/>
          </repeat>
  way-in:
    tap: In this ring of strangers, each vouches for the next. Which change would give you a real reason to trust them?
    figure: no-ground
    answer: An old friend whom you trust vouches for one of them
    wrong:
      The ring grows from two people to eight: Eight swindlers could say exactly the same things.
      Each of them also vouches for the one behind: Every arrow would still start from someone whom you have no reason to trust.
    hint: Where would an arrow have to start?
    why: Support has to enter from outside the circle, from something that you already have reason to believe.
  disguise:
    title: The same thing twice
    text: The smallest circle just repeats the conclusion in other words. In a comedy by Molière, a medical student is asked why opium puts people to sleep. Because it has a "dormitive power", he says, and the examiners cheer. "Dormitive" means "putting to sleep".
    icon: performing-arts
  spot-it:
    tap: Which argument is circular?
    answer: The film is popular, since so many people like it
    wrong:
      The film is popular, since every seat was sold: You can count the seats without first believing that it is popular.
      The film is popular, since its poster is a lovely green: That is a poor reason, but it is a different claim from the conclusion.
    hint: Could a doubter agree with the reason and still doubt the conclusion?
    why: Being liked by many people is just what "popular" means. Anyone who doubted the conclusion would doubt the reason equally.
  valid-but:
    gap: '"The Moon is round, therefore the Moon is round." Its premise could not be true with its conclusion false, so this useless argument is ___.'
    answer: valid
    wrong: [invalid, persuasive, self-contradictory]
    hint: Recall the name for an argument whose premises guarantee its conclusion.
    why: It is valid, and even sound. So a good argument needs one more thing, which is premises that are easier to accept than its conclusion.
  wiki:
    text: Circles can form with nobody meaning to cheat. Someone adds a made-up fact to an online encyclopedia. A hurried journalist repeats it. Later, an editor looks for a source, and finds the newspaper. This has really happened, many times.
    figure:
      alt: An encyclopedia page and a newspaper both state that a mayor keeps twelve llamas. Each has got the claim from, or credits it to, the other.
      caption: An invented example.
      drawing:
        height: 176
        svg: |
          <repeat n=2><rect x={8+i*184} y=36 w=120 h=104 rx=5 fill=white stroke=grey-mid sw=1.5/><path d="M{18+i*184} 64h100M{18+i*184} 118h100M{18+i*184} 127h70" color=#C5CAD3 sw=3/><rect x={15+i*184} y=73 w=106 h=36 rx=3 fill=#FFF0A8/><text x={68+i*184} y=91 color=black size=12>The mayor keeps<br/>twelve llamas</text></repeat>
          <text x=68 y=51 bold color=black>Encyclopedia</text><text x=252 y=51 bold color=black>DAILY NEWS</text>
          <arrow d="M100 32Q160 12 220 32" color=purple sw=2.5/><text x=160 y=10 color=purple bold>is copied by</text>
          <arrow d="M220 144Q160 164 100 144" color=purple sw=2.5/><text x=160 y=167 color=purple bold>becomes the source for</text>
  rumour:
    timeline: A false claim about a mayor ends up looking well sourced. Put the events in order.
    answer:
      A prankster edits an encyclopedia: Day 1
      A reporter reads the page: Day 5
      A newspaper prints the claim: Day 6
      The page cites the newspaper as proof: Day 20
    hint: Nothing can be copied or cited before it exists.
    why: The dates give the circle away. The supposed source appeared after the claim that it is meant to support.
  count-sources:
    estimate: Five websites report a fire. A's reporter saw it. B copied A, and C copied B. D's reporter saw it too. E copied both C and D. How many independent sources are there?
    answer: 2
    unit: sources
    tolerance: 0
    hint: Follow each report back until it reaches someone who looked.
    why: Only A and D touch the fire itself. Repeating a claim, in a chain or in a circle, adds no evidence for it.
