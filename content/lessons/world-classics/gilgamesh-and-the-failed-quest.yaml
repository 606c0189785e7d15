takeaway: A quest can fail and still make a complete story, because the hero comes home without the prize but with a new understanding.
keywords: [Gilgamesh, Enkidu, epic, quest, immortality, death, Mesopotamia, Uruk, oldest story, ring composition]
steps:
  grief:
    title: The one thing a king cannot have
    icon: crown
    text: Gilgamesh, king of Uruk, can beat anyone. Then his friend Enkidu falls ill and dies, and he grasps that he will die too. In this poem, copied on clay in Iraq some 3,000 years ago, he sets out to win everlasting life. Does he?
    reveal: "**No.** He is given two chances, and loses both."
  loaves:
    text: At the world's edge he finds Utnapishtim, a man whom the gods made immortal. The old man sets a test. Stay awake for a week. Gilgamesh nods off at once, so each day the old man's wife bakes a loaf and leaves it beside him.
    figure:
      alt: Gilgamesh sleeps on a mat. One loaf is added for each day, and the older loaves turn pale, mouldy and finally dark and dry.
      drawing:
        height: 170
        sliders:
          day: { label: Day, min: 1, max: 7, step: 1, value: 4 }
        let: { crusts: ['#F0B356', '#E0A552', '#C9B48A', '#A9B596', '#8F9470', '#85704F', '#64523E'] }
        svg: |
          <rect w=320 h=170 rx=10 fill=#F3E3C3/><rect x=30 y=82 w=260 h=8 rx=4 fill=#B89452/><rect x=46 y=70 w=44 h=12 rx=6 fill=#A9573C/>
          <path d="M196 72 L230 62 L262 76 l7 -9" stroke=#B97A50 sw=10 fill=none/><path d="M104 68 H196" stroke=#2F5D9B sw=28/><path d="M108 62 L136 70 L154 56" stroke=#B97A50 sw=8 fill=none/>
          <circle cx=68 cy=59 r=15 fill=#2B211A/><circle cx=73 cy=55 r=13 fill=#B97A50/><path d="M79 44 L102 50 L98 62 L76 67Z" fill=#2B211A/><path d="M69 47 q3 3 0 6" stroke=#2B211A sw=1.5 fill=none/>
          <text x=104 y=24 size=16 bold color=#2F5D9B>z z z</text>
          <repeat n=7><g if="i < day"><path d="M{16 + i*42} 134 q0 -24 18 -24 t18 24Z" fill={crusts[max(0, day-1-i)]}/><path d="M{27 + i*42} 122 l4 -6 m5 7 l4 -6" stroke=white opacity=0.5 fill=none/><text x={34 + i*42} y=151 size=12 color=black>Day {i+1}</text></g></repeat>
  why-sleep:
    tap: Gilgamesh asks how to escape death, and is told first to stay awake for a week. Why is that a fitting test?
    answer: Sleep resembles death, and even sleep defeats him
    wrong:
      It measures how strong he is in a fight: His strength is already famous. The test picks something that muscle cannot help with.
      A king has to guard his city through the night: He has come to ask about dying, not about ruling.
    hint: What does a sleeper look like to someone watching?
    why: If he cannot hold off death's small likeness for a week, he can hardly hold off the real thing for ever. He wakes claiming that he barely dozed, and the loaves prove him wrong.
  snake:
    icon: snake
    text: As a parting gift, he learns of a plant under the water that makes the old young. He dives and gets it. On the way home he stops to bathe. A snake smells the plant, carries it off and sheds its skin as it goes. Gilgamesh sits down and weeps.
  shrinking:
    sort: Gilgamesh's hopes shrink as his quest goes on. Order them from the greatest victory over death to the smallest.
    answer: [Never dying at all, Growing young one more time, Dying but being remembered]
    ends: [Greatest, Smallest]
    hint: How many extra years would each one give him?
    why: The first gives endless years, the second some and the third none. The poem takes away one hope at a time, until only the ordinary human one is left.
  walls:
    text: The poem opens by inviting you to climb Uruk's wall and admire its brickwork. When Gilgamesh gets home, he invites the boatman to do just that, in almost the same words. Ending where you began is called **ring composition**. The view is unchanged, so you notice the change in the man.
    figure:
      alt: A circular path leaves the brick walls of Uruk, passes Enkidu's death, the sleep test and the snake, and returns to the same walls.
      drawing:
        height: 236
        svg: |
          <path d="M126 46 V32 H138 V20 H150 V8 H170 V20 H182 V32 H194 V46Z" fill=brown-mid/><rect x=100 y=46 w=120 h=40 fill=orange-mid/><repeat n=8><rect x={100 + i*15.7} y=39 w=10 h=8 fill=orange-mid/></repeat>
          <repeat n=4><path d="M100 {54 + i*8} h120" stroke=black opacity=0.2 sw=1/></repeat><path d="M150 86 V68 a10 10 0 0 1 20 0 V86Z" fill=black opacity=0.6/><text x=160 y=100 bold>The walls of Uruk</text><text x=160 y=117 color=muted>start and finish</text>
          <g color=purple><arrow d="M228 60 Q266 70 272 104"/><arrow d="M262 172 Q244 198 192 194"/><arrow d="M128 194 Q76 198 58 172"/><arrow d="M48 104 Q54 70 92 60"/></g>
          <icon name=broken-heart x=272 y=126 size=34/><text x=272 y=156>Enkidu dies</text><icon name=bread x=160 y=190 size=38/><text x=160 y=222>He falls asleep</text><icon name=snake x=48 y=126 size=36/><text x=48 y=156>Plant is lost</text>
  what-changed:
    tap: Gilgamesh abandoned his city in terror of death. He returns empty-handed and proudly shows off its walls. Which reading best fits that ending?
    answer: He now values human work that will outlast him
    wrong:
      He believes that the walls can keep death out: Enkidu died inside those walls, and the quest has shown that nothing keeps death out.
      He is exactly the man that he was when he left: The man who left could find no comfort in Uruk at all.
      He has secretly become immortal after all: The poem takes care to make him lose both chances.
    hint: Compare how much the city meant to him on leaving and on returning.
    why: The poem never states a moral, but many readers find one here. He will die, while the city and his story go on.
  prize-and-gain:
    match: A failed quest swaps a prize for an understanding. Match each new story to what its hero might learn.
    answer:
      A climber gives up the summit to save a rival: People matter more than winning
      A woman finds her childhood village gone: The past cannot be re-entered
      A gold hunter returns poor to a thriving farm: There was enough at home
    hint: Ask what each failure forces the hero to look at.
    why: In each case the lesson grows out of the particular loss. Success would have let the hero avoid it.
  close-the-ring:
    gap: A story opens with a girl scowling at her tiny harbour town. She leaves to become a star, and fails. For ring composition, the last scene should show her ___.
    answer: looking at the harbour
    wrong: [at one more audition, in a new country, meeting a famous singer]
    hint: What shape does the name of the technique suggest?
    why: Repeating the first view gives the reader a fixed point. If she now smiles at it, we can measure what the failure has done for her.
