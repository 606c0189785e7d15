takeaway: Foreshadowing plants early hints of what is coming, which builds dread beforehand and makes the outcome feel inevitable afterwards.
keywords: [foreshadowing, The Monkey's Paw, suspense, hint, clue, three wishes, plant and payoff, Chekhov's gun, ghost story]
steps:
  third-wish:
    title: Would you make a wish?
    icon: candle
    text: In W. W. Jacobs's "The Monkey's Paw" (1902), a soldier shows the White family a charm that grants three wishes. What did its first owner ask for?
    reveal: |-
      "I don't know what the first two were, but the third was for death." Nothing has gone wrong yet, and already you are sure that it will.
  plants:
    text: A hint of what lies ahead is **foreshadowing**. Mr White wishes for £200. Next day his son Herbert is killed by machinery at work, and the firm offers compensation of exactly £200. Now look back at three passing moments, and see what each was preparing.
    figure:
      alt: Three arcs link early moments to later ones. At chess Mr White sees "a fatal mistake after it was too late", as he will with his wish. Herbert says "I don't see the money, and I bet I never shall", and he dies before it comes. Wishes are said to come true "so naturally" that they look like coincidence, and the money comes as compensation.
      drawing:
        height: 230
        sliders:
          hintIndex: { label: Hint, stages: [The chess game, Herbert's joke, The soldier's remark] }
        let:
          icons: [chess-pawn, speech-balloon, military-medal, gear, pound-banknote, broken-heart]
          payoffXs: [280, 188, 234]
          iconHintIndexes: [0, 1, 2, 1, 2, 0]
          plants: ['Mr White sees “a fatal mistake after it was too late”', '“I don’t see the money… and I bet I never shall.”', 'Wishes come true “so naturally” that they look like coincidence']
          payoffs: [He understands his wish only when it cannot be undone, Herbert is dead before the money comes, An ordinary accident brings the £200]
        svg: |
          <arrow from=4,88 to=318,88 color=muted/>
          <repeat n=3><path d="M{28 + i*46} 68 Q{(28 + i*46 + payoffXs[i])/2} {i == 0 ? -56 : -12} {payoffXs[i]} 68" color="{i == hintIndex ? 'purple' : 'line'}" sw=3/></repeat>
          <repeat n=6><circle cx={28 + i*46 + floor(i/3)*22} cy=88 r=19 fill=#F3EBDA stroke="{iconHintIndexes[i] != hintIndex ? 'line' : i < 3 ? 'blue' : 'red'}" sw=3/><icon name={icons[i]} x={28 + i*46 + floor(i/3)*22} y=88 size=25/></repeat>
          <box x=160 y=144 w=310 h=48 color=blue><b>Early:</b> {plants[hintIndex]}</box><box x=160 y=200 w=310 h=48 color=red><b>Later:</b> {payoffs[hintIndex]}</box>
  second-meaning:
    tap: Move to Herbert's joke about the £200. What makes it foreshadowing?
    figure: plants
    answer: It comes true in a way that he never meant
    wrong:
      It shows that he knows he is going to die: He is cheerfully mocking the paw. The dark meaning is the author's.
      It causes the accident at the factory: A hint points to an event without making it happen.
      It tells us exactly how the story is going to end: On a first reading it passes as a joke.
    hint: Compare what he intends with what happens.
    why: He means that the money will not come. It does come, and he is not alive to see it. Good hints have an innocent meaning to hide behind.
  plant-and-payoff:
    match: Writers call the hint a plant and its result the payoff. Match these from other stories.
    answer:
      A girl wins a breath-holding game: An escape through a flooded cave
      The dog growls at the charming lodger: A trusted friend proves a thief
      Grandfather's clock stops for no reason: A death in the family
      The third stair always creaks: A midnight escape is overheard
    hint: A plant may set up a skill or an object, sound a warning or act as an omen.
    why: Each plant looks like passing detail. When the payoff comes, you feel that you should have known.
  the-walk:
    text: Days after the funeral, Mrs White makes her husband wish Herbert alive again. Nothing happens, and they go back to bed. Some time later comes a quiet knock. Jacobs has already mentioned, in passing, that the cemetery is "some two miles distant".
    figure:
      alt: At night, a long road winds from a distant cemetery to the door of a lone house beside a street lamp.
      drawing:
        height: 170
        svg: |
          <rect w=320 h=170 fill=#39456B/><circle cx=132 cy=28 r=14 fill=#E9EDF5/><path d="M0 62 Q50 44 120 68 T320 76 V170 H0Z" fill=#1D2438/>
          <repeat n=4><path d="M{16 + i*17} 58 v-11 a5 5 0 0 1 10 0 v11Z" fill=#A9B1C6/></repeat>
          <path d="M46 62 C130 78 10 102 90 128 Q150 144 250 144 V164 Q120 166 66 140 C-10 102 110 80 40 62Z" fill=#6A7390/>
          <rect x=222 y=82 w=84 h=66 fill=#0F1322/><path d="M214 84 L264 48 L282 61 V48 h10 V68 L314 84Z" fill=#0F1322/><rect x=234 y=112 w=20 h=36 fill=#6B4428/><rect x=272 y=92 w=18 h=20 fill=#FFC247/>
          <circle cx=186 cy=92 r=20 fill=#FFC247 opacity=0.2/><path d="M186 140 V98" stroke=#0B0E18 sw=3/><path d="M180 86 h12 l-2 13 h-8Z" fill=#FFD77A/>
  why-the-delay:
    estimate: In "The Monkey's Paw", the cemetery is about 3 km from the house. If something left it at the moment of the wish, walking at 4 km/h, how long until the knock?
    answer: 45
    unit: min
    tolerance: 0.1
    hint: Find what fraction of an hour the walk takes.
    why: Three quarters of an hour. Jacobs gives no time, but Mrs White draws the same conclusion, that the silence was a long walk home. One planted detail turns relief into horror.
  never-shown:
    title: What is at the door?
    text: Mrs White struggles with the bolt. Her husband, who saw what the machinery did, finds the paw and makes his last wish.
    reveal: The door opens on "a quiet and deserted road". We **never see** anything. The hints have done all the work, including the first owner's third wish.
  trail-of-hints:
    timeline: In "The Monkey's Paw", each event prepares the next. Put them in order.
    answer:
      A soldier warns that the paw brings sorrow: First evening
      Mr White ignores him and wishes for money: Later that night
      The money arrives as compensation: Next day
      A grieving mother demands a second wish: Ten days on
      Something knocks: Later still
    hint: Warnings come before the deeds that they warn against.
    why: The first wish teaches us that the paw gives what is asked in the cruellest way. That lesson foreshadows the second wish, so a mere knock is terrifying.
  fix-the-ending:
    gap: Your heroine escapes by picking a lock, and readers call it a cheat. The subtlest fix is to mention early on that she ___.
    answer: grew up in a locksmith's shop
    wrong: [will one day pick a vital lock, has always been lucky, dislikes locked rooms]
    hint: The plant should explain her skill while seeming to be about something else.
    why: It passes as background, then clicks into place. With no plant the escape feels unfair, and with an announcement it is no surprise.
