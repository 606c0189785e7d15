takeaway: Behaviour grows when it brings something good or ends something bad, and occasional rewards make it especially slow to fade.
keywords: [reinforcement, reward, punishment, Skinner, operant conditioning, tantrum, training, extinction, slot machine]
steps:
  checkout:
    title: Who is training whom?
    text: At the checkout, a boy screams for sweets. His father hands some over, and the screaming stops. Next week both do the same again, only sooner. What has each of them learnt?
    reveal: The boy has learnt that screaming brings sweets. The father has learnt that **sweets bring silence**. Each has trained the other.
    figure:
      alt: A loop runs from the boy screaming, to the father giving sweets, to the boy going quiet, to the next shopping trip.
      cycle: |
        Boy screams @loudly-crying-face @red
        Dad gives in @candy @orange
        Peace @relieved-face @teal
        Next trip @shopping-cart @blue
  four-kinds:
    text: Learning from consequences is **operant conditioning**. Whatever makes a behaviour more frequent is **reinforcement**, and whatever makes it rarer is **punishment**. Each is called *positive* if something is added and *negative* if something is taken away. So the father's relief is negative reinforcement.
  classify:
    match: Match each case to its kind of consequence.
    answer:
      Your joke gets a laugh, so you tell more: Positive reinforcement
      Buckling up stops the beep, so you do it sooner: Negative reinforcement
      The cactus pricks you, so you stop touching it: Positive punishment
      Fouling costs you playing time, so you foul less: Negative punishment
    hint: First ask whether the behaviour grows. Then ask whether something began or ended.
    why: Jokes and buckling increase, so both are reinforced. The laugh and the prick are added, while the beep and the playing time are removed.
  sent-out:
    tap: A pupil who dreads reading aloud is sent out of class whenever he is disruptive. His disruptions become more frequent. What is being sent out, for him?
    answer: Negative reinforcement
    wrong:
      Negative punishment: The teacher means it as a punishment, but punishment makes a behaviour rarer.
      Positive punishment: His disruptions are increasing, so nothing is punishing them.
      No consequence at all: His behaviour is changing, so something is acting on it.
    hint: Go by the effect on his behaviour, whatever the teacher intends.
    why: Disruption lets him escape something that he dreads. Consequences are defined by what they do, which is why rewards so often teach the wrong thing.
  extinction:
    text: Stop the reward and the behaviour fades, often after a brief flare-up. This is **extinction**. You might expect a rarely rewarded habit to fade fastest. B. F. Skinner and others found the opposite. If rewards were always rare, a long dry run looks like business as usual.
    figure:
      alt: After rewards stop, responding flares briefly and then declines. It dies away quickly if every try used to be rewarded, and slowly if only one in many was.
      caption: A sketch. The dashed curve is a habit that was rewarded every time.
      plot:
        sliders:
          triesPerReward: { label: Tries per reward before, min: 1, max: 10, step: 1, value: 3 }
        x: [0, 60, Tries since rewards stopped]
        y: { min: 0, max: 1.5, title: Strength of habit, ticks: none }
        series:
          - { y: (1 + x)*exp(-x/2), color: grey, dashed: true }
          - { y: (1 + x/triesPerReward)*exp(-x/(2*triesPerReward)), color: orange }
  machines:
    sort: Three machines all break and stop paying out. Order them by how long a regular user will keep trying.
    figure: { from: extinction, alt: The strength of a habit over tries after rewards stop. }
    answer: [A drinks machine that always worked, A ticket machine that worked 1 time in 3, An arcade claw that won 1 time in 10]
    ends: [Gives up first, Gives up last]
    hint: How many failures does it take before anything seems to have changed?
    why: One or two failures expose the drinks machine. Twenty in a row are nothing unusual for the claw. Gambling machines rely on this.
  dry-run:
    estimate: A mother gives in to one whine in five, at random. Even if she changes nothing, what is the chance that three whines in a row all fail?
    answer: 51
    unit: '%'
    tolerance: 0.05
    hint: Multiply the chances of failure together.
    why: 0.8 × 0.8 × 0.8 is about 51%. So when she resolves to stand firm, three refusals tell her child nothing. Giving in occasionally teaches persistence.
  shaping:
    text: Punishment and extinction only say what not to do. To build a new behaviour, reward a rough attempt straight away, then gradually ask for more. This is **shaping**. It is how zoo keepers teach an elephant to offer its foot for inspection.
    icon: elephant
  dog:
    timeline: You are shaping a dog to close a door. Order the behaviours that earn a treat as training goes on.
    answer: { Looking towards the door: Day 1, Walking up to the door: Day 2, Touching it with her nose: Day 4, Pushing until it clicks: Day 7 }
    hint: Each step must be something that the previous one makes likely to happen by chance.
    why: If you waited for the whole act, there would never be anything to reward. Each stage brings the next within reach.
  quiet-child:
    gap: A girl's parents ignore her when she plays quietly and rush over when she shouts. She loves their attention. To get less shouting, they should start giving attention to her ___.
    answer: quiet play
    wrong: [loudest shouts only, every fifth shout]
    hint: Whatever earns the attention will grow.
    why: Answering only the loudest shouts would shape louder ones, and answering every fifth would make them persistent. Reward the behaviour that you want in its place.
