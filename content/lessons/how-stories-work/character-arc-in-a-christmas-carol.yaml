takeaway: A character arc is an inner change, made believable by small steps and proved when the character meets an old situation in a new way.
keywords: [character arc, Scrooge, A Christmas Carol, Dickens, change, ghosts, redemption, character development]
steps:
  overnight:
    title: A new man by breakfast
    icon: ghost
    text: In Dickens's *A Christmas Carol* (1843), Scrooge goes to bed a miser, "solitary as an oyster". He wakes up laughing and giving money away. Why do we believe it?
    reveal: Because it does not happen in one jump. Three spirits move him **one step at a time**, and we watch every step.
  thaw:
    text: The first spirit shows Scrooge his own lonely boyhood. The second shows his clerk's frail son, Tiny Tim. The third shows a death that nobody mourns, his own. Listen to him after each. Such an inner journey is a **character arc**.
    figure:
      alt: Scrooge's scowl softens by stages. At first he says that the poor had better die "and decrease the surplus population". With the Past he says of a carol singer, "I should like to have given him something". With the Present, "tell me if Tiny Tim will live". With the Future, "I will honour Christmas in my heart". Finally, "I'll raise your salary".
      drawing:
        height: 196
        sliders:
          stage: { label: Moment, stages: [Christmas Eve, The Past, The Present, The Future, Afterwards] }
        let:
          leads: ['Let the poor die, and', 'Of a carol singer:', 'To the spirit:', 'At his own grave:', 'To his clerk:']
          quotes: [decrease the surplus population, I should like to have given him something, tell me if Tiny Tim will live, I will honour Christmas in my heart, I’ll raise your salary]
          browTilts: [7, 0, -4, -7, -2]
          mouthCurves: [-10, -4, -2, 3, 16]
        svg: |
          <rect x=2 y=2 w=148 h=192 rx=10 fill="{rgb(150 + stage*26, 190 + stage*5, 225 - stage*26)}"/>
          <repeat n=9><path if="stage < 4" d="M{9 + i*15} 2 h14 l-7 {(14 + noise(i)*26)*(1 - stage/4)}Z" fill=white/></repeat>
          <g transform="translate(76 112)">
            <path d="M-58 82 Q-54 40 0 38 Q54 40 58 82Z" fill=#33303B/><path d="M-16 36 L0 70 L16 36Z" fill=white/>
            <ellipse cx=-31 cy=2 rx=9 ry=22 fill=#EDEDED/><ellipse cx=31 cy=2 rx=9 ry=22 fill=#EDEDED/><ellipse rx=30 ry=42 fill="{rgb(222 + stage*7, 214 - stage*3, 208 - stage*9)}"/>
            <path d="M-27 -30 l-4 -46 h62 l-4 46Z" fill=#26232D/><path d="M-42 -29 H42" stroke=#26232D sw=7/>
            <circle cx=-12 cy=-3 r=2.6 fill=black/><circle cx=12 cy=-3 r=2.6 fill=black/>
            <path d="M-21 -14 l15 {browTilts[stage]} M21 -14 l-15 {browTilts[stage]}" stroke=#6B6B6B sw=3.5/>
            <path d="M0 -2 l7 16 h-8" fill=none stroke=#9A7A66/><path d="M-12 {26 - stage} q12 {mouthCurves[stage]} 24 0" fill=none stroke=#7A3B3B sw=2.5/>
          </g>
          <text x=238 y=48 color=muted>{leads[stage]}</text><text x=238 y=106 w=150 size=16 bold>“{quotes[stage]}”</text>
  what-each-adds:
    match: Listen to Scrooge at each moment. What new thing do his words show?
    figure: thaw
    answer:
      The Past: Regret for a small unkindness
      The Present: Fear for someone else's life
      The Future: A promise to change
      Afterwards: A generous act
    hint: Notice whether he is looking back, looking on, vowing or doing.
    why: Pity for his younger self opens him to pity for others. Feeling becomes a decision, and the decision becomes action. Each step is only a little beyond the last.
  skip-two-ghosts:
    tap: Suppose that Dickens had kept only the last spirit, who frightens Scrooge with his own neglected grave. How would his sudden generosity look?
    answer: Self-interested
    wrong:
      Even more heartfelt: We would never have seen him care about anyone but himself.
      Exactly the same: The gifts would be the same, but we judge them by what led up to them.
      Like love for Tiny Tim: Without the second spirit, he would never have watched the boy at home.
    hint: What would be his only reason for changing?
    why: Fear alone can alter behaviour while leaving a person the same. The earlier visits make him care first, so the grave finishes a change that has already begun.
  two-fires:
    text: How do you prove that someone has changed? **Run the same test twice.** At the start, the clerk's fire is so small that it "looked like one coal". At the end, in the same office, Scrooge cries, "Make up the fires". With everything else held still, the difference must be him.
    figure:
      alt: The same fireplace twice. At the start it holds a single glowing coal, and at the end a heaped, blazing fire.
      drawing:
        height: 156
        svg: |
          <repeat n=2><g transform="translate({2 + i*162} 2)">
            <rect w=154 h=130 rx=8 fill="{i == 0 ? '#8496AB' : '#F6C679'}"/><rect x=24 y=28 w=106 h=102 fill=#6B4A35/><rect x=16 y=20 w=122 h=10 rx=2 fill=#4A3122/><path d="M42 130 V76 a35 32 0 0 1 70 0 V130Z" fill=#1D1A1E/>
            <circle if="i == 0" cx=77 cy=108 r=5 fill=#E8632B/><icon if="i == 1" name=fire x=77 y=84 size=62/>
            <path d="M52 104 l4 14 h42 l4 -14 M66 108 v10 M88 108 v10 M60 118 v10 M94 118 v10" fill=none stroke=#8B8B93 sw=3/>
          </g></repeat>
          <text x=79 y=146 bold>First chapter</text><text x=241 y=146 bold>Last chapter</text>
  mirror-scene:
    tap: A film opens with Dev hogging the ball and missing the winning goal. His arc is about learning to trust others. Which ending proves it?
    answer: With the goal in sight, he passes to a teammate
    wrong:
      With the goal in sight, he shoots and scores: His luck has changed, but he has made the same choice.
      He tells a reporter that he has changed: A claim is weaker than a choice under pressure.
      He is signed by a much bigger club: That changes his circumstances. An arc changes the person.
    hint: Set the same test, and look for a different choice.
    why: Repeating the opening situation lets us measure the change. It would work even if the teammate missed.
  build-an-arc:
    sort: Arrange these moments into a believable arc for a proud chef.
    answer:
      - She boasts that she has never needed advice
      - Her tables empty, and she blames the customers
      - Alone, she tastes her trainee's soup and begins to doubt
      - She asks the trainee to teach her
    hint: People usually resist the evidence before they give in to it.
    why: First comes the flaw, then pressure and denial, then a private crack. Last is a choice that the woman at the start could never have made.
  other-arcs:
    icon: chart-decreasing
    text: Arcs can run downhill too. The first spirit shows one, as a warm young Scrooge slowly comes to love money. Other characters stay **flat**. His nephew Fred is cheerful in the first chapter and the last, a fixed post against which we see Scrooge move.
  fortune-or-character:
    gap: A kind farm boy wins a kingdom, and grows crueller with every victory. His fortune rises, and his character arc ___.
    answer: runs downhill
    wrong: [rises with it, stays flat]
    hint: Track who he is separately from what he has.
    why: Plot follows what happens to someone, and an arc follows what happens inside them. The two can run in opposite directions.
