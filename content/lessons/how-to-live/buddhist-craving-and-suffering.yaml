takeaway: Buddhism traces much suffering to craving, the demand that a feeling stay or go, and trains people to notice the feeling without obeying the demand.
keywords: [Buddhism, Buddha, craving, suffering, four noble truths, second arrow, mindfulness, attachment, dukkha]
steps:
  arrows:
    title: Shot twice
    icon: bow-and-arrow
    text: The Buddha, who taught in northern India about 2,400 years ago, said that wise people feel pain just as others do. But an untrained person in pain is like someone struck by an arrow and then at once by a second. Who fires the second arrow?
    reveal: "**You do.** It is the anguish of \"Why me? Make it stop!\""
  second:
    tap: You are lying awake at three in the morning. Which of these is the second arrow?
    answer: Raging that you simply must get to sleep
    wrong:
      The heavy ache behind your eyes: That is the plain unpleasant feeling, the first arrow.
      The dog barking next door: That is an outside cause of the first arrow.
    hint: Which part is your mind's reaction?
    why: The tiredness is given. The struggle against it is added, and it even keeps you awake.
  craving:
    text: The reaction is called **craving**, literally "thirst". It is the demand that an unpleasant feeling go, or that a pleasant one stay. Since everything changes, the demand keeps being refused. Think of a rope that is being pulled through your hand, whatever you do.
    figure:
      alt: A rope slides steadily through a hand. As the fingers tighten, a red burn spreads, and the rope moves just as before.
      caption: A modern teaching image.
      drawing:
        height: 164
        sliders:
          grip: { label: Grip, min: 0, max: 10, step: 1, value: 8 }
        readouts: { Rope: still moving, Burn: "{grip == 0 ? 'none' : grip < 6 ? 'mild' : 'fierce'}" }
        svg: |
          <path d="M128 64 H194 Q198 116 180 128 V164 H140 V128 Q122 112 128 64Z" fill=#D9A273/><path d="M136 116 L{104 + grip*2} {92 + grip*0.6}" stroke=#D9A273 sw=16/><ellipse cx=160 cy=88 rx=32 ry={12 + grip*1.4} fill=#E2352B opacity={grip*0.08}/><path d="M0 84 H320" stroke=#B99555 sw=12/><repeat n=32><path d="M{i*10} 89 l7 -10" stroke=#7A5A2E sw=1.5/></repeat><repeat n=4><path d="M{135 + i*17} 66 V{(i == 0 or i == 3 ? 26 : 14)*(1 - grip/10) + grip*5.4} V{(i == 0 or i == 3 ? 26 : 14)*(1 - grip/10) + grip*9}" stroke=#C98E5E sw=15 fill=none/></repeat><arrow from=228,60 to=300,60 color=blue sw=3>change</arrow>
  loosen:
    match: Tighten and loosen the grip. Match each part of the picture to what it stands for.
    figure: craving
    answer:
      The moving rope: Experiences come and go
      The tight fist: Insisting that they stay
      The burn: Suffering
      The open hand: Feeling things without clinging
    hint: Notice what the slider changes, and what it cannot.
    why: The burn needs both the movement and the grip, and only one of those is optional. The open hand still touches the rope.
  truths:
    icon: stethoscope
    text: The teaching is summed up in **four noble truths**, often compared to a doctor's report. Life as we usually live it is unsatisfying, or *dukkha*. This arises from craving. It ends when craving ends. And there is a path to that, through ethical conduct, meditation and understanding.
  doctor:
    sort: Put this small case in the order of the four noble truths.
    answer: [I am restless all evening., It comes from itching for new messages., Without that itch I would be at ease., So each day I will practise letting it pass.]
    hint: Symptom, cause, outlook, treatment.
    why: The third step is the hopeful one. If a trouble has a cause, then removing the cause removes the trouble.
  loop:
    text: Why not just satisfy the craving? Because relief is brief, and each round deepens the habit, like scratching a bite. The loop has one weak link. Feelings arrive by themselves, but with practice you can watch one closely without being pulled along. This attention is **mindfulness**.
    figure:
      alt: A loop runs from a feeling to craving, to grasping, to brief relief and back to a feeling.
      cycle: |
        A feeling | it itches @blue
        Craving | it must stop @red
        Grasping | scratch @orange
        Brief relief | soon fades @green
  mindful:
    tap: You feel a strong urge to buy something that you do not need. Which response is mindful?
    answer: Notice the urge, and watch it change
    wrong:
      Buy it, so that the urge will go away: That completes the loop and strengthens it.
      Hate yourself for having the urge at all: Demanding that a feeling vanish is craving too.
    hint: There is a third choice besides obeying and fighting.
    why: An urge is also something that changes. Left unfed, it rises, peaks and passes.
  all-wanting:
    icon: lotus
    text: But is wanting to be free of craving just one more craving? And should you stop wanting your friend to get well?
    reveal: Buddhists distinguish craving from **wholesome wishes**, such as kindness and resolve. You can work hard for something without the clenched "I cannot be all right unless".
  holiday:
    gap: On the best day of her holiday, Mei is miserable because it will end. On the Buddhist account, her misery comes from ___.
    answer: needing it to last
    wrong: [enjoying it too much, too short a holiday, a painful sensation]
    hint: Would an extra week cure it, or only postpone it?
    why: Nothing hurts yet, so there is no first arrow at all. Clinging can spoil a pleasure while it is still going on.
