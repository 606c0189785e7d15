takeaway: Each person is less likely to help when others are present, although someone in a crowd usually does, and naming one helper breaks the hesitation.
keywords: [bystander effect, helping, emergency, crowd, diffusion of responsibility, Kitty Genovese, first aid, pluralistic ignorance]
steps:
  story:
    title: The 38 witnesses
    text: In 1964 a newspaper reported that 38 New Yorkers had watched the murder of Kitty Genovese and done nothing. The story was badly exaggerated. Few saw much, and some did try to help. But it led two psychologists to ask whether having more witnesses could make each one less likely to act.
  intercom:
    text: John Darley and Bibb Latané put students in separate booths, talking by intercom. One voice, really a recording, seemed to have a seizure. The more listeners a student believed there were, the less often that student went for help in time. This is the **bystander effect**.
    figure:
      alt: 85 per cent sought help when they thought they were the only listener, 62 per cent with one other and 31 per cent with four others.
      caption: Published in 1968.
      bar:
        title: Sought help before the voice cut off
        unit: '%'
        bars: [[Only listener, 85], [One other, 62], [Four others, 31]]
  smoke:
    tap: Smoke seeps into a waiting room. Three strangers each feel alarmed, keep a straight face and glance at the others. What is each likely to conclude?
    answer: The others know that it is harmless
    wrong:
      The others are hiding their alarm too: That is the truth, but each can see only two calm faces.
      The others do not care if there is a fire: Their own lives are at stake, so indifference is a poor explanation.
    hint: What evidence does each person actually have?
    why: Each takes the others' calm at face value, while supplying the same false signal. This is pluralistic ignorance. In a real test, people alone reported smoke much sooner than groups did.
  hurdles:
    text: So a crowd can stop you at several points. You must notice the event, read it as an emergency, feel that it is your job, and know what to do. Calm faces block the second step. Other possible helpers block the third, by **diffusion of responsibility**.
  which-hurdle:
    match: A man lies on a pavement. Match each passer-by's thought to the step at which helping failed.
    answer:
      What man? I was texting: Noticing
      Nobody looks worried, so he's asleep: Seeing an emergency
      He's ill, but someone will have phoned: Taking responsibility
      I'd step in, but I never learnt first aid: Knowing what to do
    hint: Work out how far along each person got.
    why: None of the four is heartless. Each stopped at a different step, and failing any one is enough.
  victim-view:
    text: The victim's question is different. Will **anyone** help? If each of n people acts independently with probability p, help fails only when all of them hold back. Try a crowd in which each person is far less willing than a lone witness.
    formula: P(\text{someone helps}) = 1 - (1-p)^n
    spoken: The probability that someone helps is one minus the nth power of the difference one minus p
    figure:
      alt: Up to ten bystanders stand behind a person on the ground. A bar shows that the chance of at least one helping grows with the crowd.
      drawing:
        height: 170
        sliders:
          crowdSize: { label: Bystanders, min: 1, max: 10, step: 1, value: 5 }
          helpPercent: { label: Chance for each, min: 10, max: 90, step: 10, value: 30, unit: '%' }
        let: { anyHelp: 1 - (1 - helpPercent/100)^crowdSize }
        svg: |
          <rect x=4 y=62 w=312 h=48 rx=8 fill=surface/>
          <circle cx=118 cy=92 r=8 fill=orange-mid/><path d="M135 93H160" stroke=orange-mid sw=14/><path d="M162 90L180 82L196 94M162 97H198M137 98L152 105" fill=none stroke=orange-mid sw=6/>
          <rect x=10 y=142 w=300 h=20 rx=5 fill=surface/>
          <repeat n=10><g transform="translate({160+(i-(crowdSize-1)/2)*30} 14)" if="i < crowdSize"><circle r=7 fill=blue-mid/><path d="M0 15V32" stroke=blue-mid sw=12/><path d="M-3 34V56M3 34V56M-7 14L-9 33M7 14L9 33" stroke=blue-mid sw=4.5/></g></repeat>
          <rect x=10 y=142 w={300*anyHelp} h=20 rx=5 fill=green-mid/>
          <text x=10 y=128 anchor=start bold>At least one helps: {round(100*anyHelp)}%</text>
  three-witnesses:
    estimate: Three witnesses each have a 50% chance of helping, independently. What is the chance that at least one helps?
    answer: 87.5
    unit: '%'
    tolerance: 0.02
    hint: Find the chance that all three hold back.
    why: All three hold back with probability 0.5 × 0.5 × 0.5 = 0.125, so help comes 87.5% of the time. Each can be less willing while the victim is no worse off.
  break-even:
    gap: A lone witness helps 80% of the time. In a crowd, each person's chance drops to 20%. Acting independently, it takes at least ___ bystanders to beat the lone witness.
    figure: victim-view
    answer: 8
    accept: [eight]
    hint: Set each person's chance, then add people until the bar passes the lone witness.
    why: Seven give 1 − 0.8⁷ = 79%, and eight give 83%. Numbers can make up for reluctance, but it takes a lot of them.
  cameras:
    text: Real streets are encouraging. Researchers studied security footage of 219 public conflicts in Amsterdam, Lancaster and Cape Town. Someone stepped in about nine times in ten, and more often when the crowd was larger. The bystander effect tends to be weaker when danger is unmistakable.
  what-to-shout:
    tap: You feel a crushing pain in your chest in a busy market. Which words are most likely to bring help?
    answer: You in the green hat, it's my heart, call an ambulance!
    wrong:
      Somebody, anybody, please call an ambulance for me!: That shows an emergency, but leaves the job shared among everyone.
      You in the green hat, do you have a moment?: That picks a person, but does not say that anything is wrong.
    hint: You need to clear the doubt about what is happening, and about whose job it is.
    why: One sentence names the emergency, gives it to one person and says what to do. Once one person moves, others tend to follow.
