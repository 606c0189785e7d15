takeaway: A toddler uses a trusted carer as a base for exploring, and the clearest sign of that trust is being soothed when the carer returns.
keywords: [attachment, Strange Situation, Ainsworth, Bowlby, secure base, toddler, parenting, Harlow, separation]
steps:
  monkeys:
    title: Is love just about milk?
    text: Psychologists once thought that babies love whoever feeds them. In the 1950s, in experiments now seen as cruel, Harry Harlow raised infant monkeys with two dummy mothers. A wire one gave milk and a cloth one gave nothing. Which did they run to when frightened?
    reveal: The **cloth** one. Comfort is a need of its own.
    icon: monkey
  secure-base:
    text: John Bowlby argued that infants evolved to stay near a protector. Watching families in Uganda, Mary Ainsworth saw how this works. A child who feels safe ranges outwards and checks back. Alarm pulls the child in. She called the carer a **secure base**.
    figure:
      alt: Looping paths run from a carer out to toys and back. As the child's alarm rises, the loops shrink until the child stays beside the carer.
      caption: A sketch of a toddler's trips around a room.
      drawing:
        height: 190
        sliders:
          alarm: { label: Alarm, min: 0, max: 10, step: 1, value: 0 }
        let: { reach: 1 - alarm*0.088 }
        svg: |
          <rect x=4 y=4 w=312 h=182 rx=12 fill=surface/>
          <icon name=teddy-bear x=264 y=30 size=36/><icon name=soccer-ball x=294 y=96 size=28/><icon name=locomotive x=264 y=160 size=36/>
          <path d="M20 84V136M20 112H48V136" fill=none stroke=brown-mid sw=4/>
          <circle cx=34 cy=60 r=10 fill=purple-mid/><path d="M32 80V102" stroke=purple-mid sw=17/><path d="M34 105H55V133M35 80L48 93L62 90" fill=none stroke=purple-mid sw=7/>
          <text x=38 y=154 bold>Carer</text>
          <repeat n=3><path d="M0 0C{250*reach} {-50*reach} {250*reach} {50*reach} 0 0" transform="translate(70 96) rotate({(i-1)*19})" fill=none stroke=teal dashed sw=1.5/></repeat>
          <g transform="translate({56+204*reach} 84)"><circle r=8 fill=orange-mid/><path d="M0 13V22" stroke=orange-mid sw=11/><path d="M-3 24L-5 35M3 24L6 35M-4 12L-11 19M4 12L12 17" stroke=orange-mid sw=4.5/></g>
  ranging:
    sort: Order these situations by how freely a one-year-old is likely to explore.
    answer: ["A strange clinic, and Dad has just left", "A strange clinic, with Dad close by", "Her own living room, with Dad close by"]
    ends: [Explores least, Explores most]
    hint: Count the reasons for alarm, and check whether the base is there.
    why: A new place raises alarm a little, and losing the base raises it a lot. Having someone to depend on is what frees a child to be independent.
  procedure:
    text: Ainsworth turned this into a 20-minute test, the **Strange Situation**. A one-year-old plays in an unfamiliar room, and the carer twice leaves briefly and returns. Crying during the absence depends partly on temperament, so observers focus on the **reunion**. She found three patterns.
    figure:
      alt: Visible distress over time. The secure child's rises during separation and falls quickly at reunion. The resistant child's stays high after reunion. The avoidant child shows little throughout.
      caption: A sketch of typical cases.
      plot:
        x: { min: 0, max: 9, ticks: [[1.5, Together], [4.5, Apart], [7.5, Reunion]] }
        y: { min: 0, max: 10, title: Visible distress, ticks: none }
        series:
          - { points: [[0, 1.2], [3, 1.4], [4, 5], [6, 6.5], [7, 2.6], [9, 1.6]], smooth: true, label: Secure, color: teal }
          - { points: [[0, 2.6], [3, 3], [4, 7.5], [6, 8.8], [7, 8.2], [9, 7.4]], smooth: true, label: Resistant, color: orange }
          - { points: [[0, 0.5], [3, 0.5], [4, 1], [6, 1.3], [7, 0.9], [9, 0.6]], smooth: true, label: Avoidant, color: purple }
        guides: [{ x: 3 }, { x: 6 }]
  reunions:
    match: A carer comes back into the room. Match each child's response to its attachment pattern.
    answer:
      Runs for a hug, calms down and plays again: Secure
      Turns away and fiddles with a toy: Avoidant
      Demands to be held, then squirms and wails: Resistant
    hint: Does the child seek comfort? If so, does the comfort work?
    why: The secure child seeks comfort and is settled by it. The avoidant child does not seek it. The resistant child seeks it but cannot be settled.
  nursery:
    tap: A boy sobs when left at nursery. When his mother returns he hugs her, and a minute later is happily showing her a toy. She fears that he is insecurely attached. What does this behaviour suggest?
    answer: Security, since her return settles him
    wrong:
      Insecurity, since he cries when left: Many secure children cry at partings. The reunion is what tells the patterns apart.
      Avoidance, since he soon goes back to the toys: He greets her first and then shares his play. An avoidant child would turn away.
    hint: Which moment do trained observers weigh most?
    why: Protest, comfort and a return to exploring are the secure base doing its job.
  causes:
    text: More than half of children in most samples are secure, and researchers later added a fourth, disorganised pattern. Security is more common when carers notice and answer a baby's signals, though the link is modest. The test may also mean something different where babies are almost never left alone.
  two-parents:
    gap: The same child is quite often secure with one parent and avoidant with the other. This suggests that the Strange Situation mainly measures ___.
    answer: a particular relationship
    wrong: [an inborn temperament, the child's intelligence, a fixed personality type]
    hint: What differs between the two tests, and what stays the same?
    why: Temperament, intelligence and personality come into the room both times. Only the partner has changed.
  not-destiny:
    text: Popular accounts say that your attachment style is fixed in infancy and rules your adult romances. Studies that follow people for decades find only a weak link. Later relationships keep revising what we expect of others.
  coaching:
    tap: Responsive parents tend to have secure babies. But perhaps easy babies simply make parents responsive. Which finding would show that parenting is a cause?
    answer: Parents picked at random for coaching have more secure babies
    wrong:
      The same link turns up in dozens of countries around the world: A link found everywhere could still run from baby to parent everywhere.
      Secure babies smile at their parents more: That fits the idea that babies shape their parents just as well.
    hint: You need a change in parenting that the baby cannot have caused.
    why: Random assignment spreads easy and difficult babies evenly across the groups. Such trials have been run, and coaching does raise security somewhat.
