takeaway: Wu wei is acting with the grain of a situation, so that close attention and good timing do the work that force would botch.
keywords: [Daoism, Taoism, wu wei, Zhuangzi, Laozi, effortless action, flow, trying too hard, Cook Ding]
steps:
  knife:
    title: The knife that stays sharp
    icon: kitchen-knife
    text: An ordinary cook needs a new knife every month, says Cook Ding, and a good cook every year. He has carved thousands of oxen with his, over nineteen years, and it is as keen as new. The story is in the *Zhuangzi*, a Chinese classic begun around 300 BCE. His secret?
    reveal: He cuts **where there is nothing to cut**.
  joint:
    text: Every joint has a space in it, he explains, and the edge of a blade has almost no thickness. He does not decide where the ox should come apart. He finds where it already does. Move the knife.
    figure:
      alt: Two bones meet at a joint, with a narrow gap to the right of centre. A knife above them meets bone at every position except position 7, where it slips through.
      drawing:
        height: 176
        sliders:
          position: { label: Knife position, min: 1, max: 10, step: 1, value: 3 }
        readouts: { Force needed: "{position == 7 ? 'almost none' : 'enormous'}" }
        svg: |
          <rect w=320 h=176 rx=10 fill=#5C4A3E/><path d="M0 112 H136 Q152 112 160 100 C184 84 196 108 186 126 C196 146 184 166 160 152 Q152 140 136 140 H0Z" fill=#F1E7D0/><path d="M320 112 H254 Q240 112 232 100 C208 84 198 108 204 126 C198 146 208 166 232 152 Q240 140 254 140 H320Z" fill=#F1E7D0/><g transform="translate({20 + position*25} {position == 7 ? 166 : position == 6 or position == 8 ? 95 : 111})"><path d="M0 0 Q-8 -30 -5 -62 H4 V-8Z" fill=#C9D1DC/><rect x=-5 y=-90 w=10 h=30 rx=3 fill=#C4772B/><path if="position != 7" d="M-10 -4 l-10 -8 M10 -4 l10 -8 M-14 2 h-10 M14 2 h10" stroke=#F2C14E sw=2.5/></g>
  find-gap:
    gap: Slide the knife along the bones. Cook Ding would cut at position ___.
    figure: { from: joint, alt: 'Two bones lie end to end under ten knife positions. The left bone runs from 1 to 6, and the right from 8 to 10.' }
    answer: 7
    accept: [seven]
    hint: Watch the force that is needed.
    why: Nine positions call for strength, and one calls for none. The skill lies in the looking, and a stronger arm would only ruin the knife sooner.
  wu-wei:
    text: Daoists call this **wu wei**, literally "not doing". It means not forcing. The **Dao** is the way that things go by themselves, and a wise person works with it. Their favourite teacher is water, which gives way to every rock and still reaches the sea.
    figure:
      alt: A stream winds between three boulders and flows on past them.
      drawing:
        height: 130
        svg: |
          <rect w=320 h=130 rx=10 fill=green-soft/><path d="M-10 50 C30 50 40 96 80 96 S124 34 164 34 S208 96 248 96 S290 56 330 56" stroke=blue-mid sw=32 fill=none/><path d="M6 48 q4 -4 8 0 t8 0 M64 92 q4 -4 8 0 t8 0 M80 102 q4 -4 8 0 t8 0 M148 30 q4 -4 8 0 t8 0 M166 40 q4 -4 8 0 t8 0 M232 92 q4 -4 8 0 t8 0 M246 102 q4 -4 8 0 t8 0 M296 62 q4 -4 8 0 t8 0" stroke=white opacity=0.7 sw=1.5 fill=none/><icon name=rock x=80 y=50 size=52/><icon name=rock x=164 y=80 size=56/><icon name=rock x=248 y=50 size=50/>
  which-one:
    tap: A toddler refuses to leave the park. Which parent is practising wu wei?
    answer: One who sees his urge to run, and races him to the gate
    wrong:
      One who drags him out screaming: That is hacking through the bone.
      One who gives up and sits there until dark: That is plain inaction. The cook does get the ox carved.
    hint: Who gets the job done by using what is already moving?
    why: The child's own energy carries him out. From outside it hardly looks as though the parent did anything.
  with-grain:
    match: Match each way of forcing to its unforced partner.
    answer:
      Yanking at a knot: Finding the loop that is already loose
      Rowing against the tide: Setting out when it turns
      Tugging seedlings to make them taller: Watering, and leaving them alone
      Shouting down an angry man: Letting him finish first
    hint: In each case, ask what would happen without the struggle.
    why: Each unforced act needs more knowledge than the forced one. You have to understand knots, tides, plants or people.
  prize:
    icon: bullseye
    text: The obstacle is often yourself. Play for cheap tiles, says the *Zhuangzi*, and you aim with skill. Play for a fine buckle, and you are nervous. Play for gold, and you go to pieces. Your ability is the same, but part of your attention has left the task for the prize.
  backfire:
    tap: Some goals retreat when you strain for them. For which is "try harder" the worst advice?
    answer: Falling asleep
    wrong:
      Carrying a suitcase upstairs: More effort really does help here.
      Checking a bill for errors: Extra concentration pays off in this case.
    hint: Where is the effort itself the thing in the way?
    why: You can darken the room, and then you have to let it happen. The same goes for being natural, funny or liked.
  years:
    icon: ox
    text: None of this is a short cut. At first, Cook Ding says, he saw only a whole ox. After three years he saw its structure. Now he hardly uses his eyes. And at a knotty place he still slows down, takes great care and moves the knife very slightly.
  learning:
    timeline: Order a surfer's progress on the pattern of Cook Ding's.
    answer:
      Every wave looks alike, and she fights them all: First month
      She can work out where each will break: Third year
      She is moving before she has thought about it: Tenth year
    hint: Deliberate understanding comes in the middle.
    why: The beginner and the master both act without analysing. The difference is all the attention paid in between.
  knives:
    estimate: An ordinary cook hacks, and wears out a knife every month. How many does he get through in the 19 years for which Cook Ding uses one?
    answer: 228
    unit: knives
    tolerance: 0.03
    hint: Turn the years into months.
    why: 19 × 12 = 228. The lord who is watching says that he has learned how to care for life. On a common reading, you are the knife, and forcing wears you out.
