takeaway: In Indian dramatic theory, a scene blends causes, gestures and passing moods so that the audience can savour an emotion without suffering it.
keywords: [rasa, Kalidasa, Shakuntala, Sanskrit drama, Natyashastra, emotion, Indian theatre, acting, why we enjoy sad stories]
steps:
  puzzle:
    title: Why pay to cry?
    icon: crying-face
    text: Nobody enjoys being bereaved or terrified. Yet people queue for plays about both. The *Natyashastra*, an Indian handbook of theatre about 2,000 years old, explains this with a comparison from the kitchen.
    reveal: The character suffers an emotion. The spectator **tastes** it. That flavour is called **rasa**.
  faces:
    text: The handbook lists eight rasas, each with its own look and colour. Here are five. The others are the comic, the heroic and the disgusting. Actors train their brows, eyes and lips until each can be read from the back row.
    figure:
      alt: An actor's face changes. Love has a sidelong glance and a small smile. Sorrow has lowered lids and a drooping mouth. Fury has brows pulled down. Fear has wide eyes darting aside. Wonder has high brows and parted lips.
      drawing:
        height: 196
        sliders:
          mood: { label: Rasa, stages: [Love, Sorrow, Fury, Fear, Wonder] }
        let:
          grounds: ['#2E6B5E', '#8D919B', '#B92F2A', '#17151C', '#EBC441']
          innerBrows: [74, 68, 83, 64, 64]
          outerBrows: [76, 82, 68, 76, 68]
          openings: [5, 3.5, 7, 10, 10]
          glances: [7, 0, 0, -7, 0]
          mouths: ['M-15 134 Q0 147 15 134 Q0 138 -15 134Z', 'M-15 142 Q0 130 15 142 Q0 138 -15 142Z', 'M-18 140 Q0 132 18 140 Q0 142 -18 140Z', 'M-16 144 Q0 124 16 144Z', 'M-8 138 a8 8 0 1 0 16 0 a8 6 0 1 0 -16 0Z']
        svg: |
          <rect w=320 h=196 rx=10 fill={grounds[mood]}/><g transform="translate(160 0)"><path d="M-76 196 Q-70 168 -18 166 V150 H18 V166 Q70 168 76 196Z" fill=#B97A50/><path d="M-26 168 Q0 200 26 168" stroke=#F2CF63 sw=6 fill=none/><ellipse cy=78 rx=60 ry=66 fill=#33262A/><path d="M-50 84 Q-40 50 0 38 Q40 50 50 84 Q52 154 0 162 Q-52 154 -50 84Z" fill=#D29868/><path d="M-52 80 Q-42 48 0 36 Q42 48 52 80 M0 14 V44" stroke=#F2CF63 sw=4 fill=none/><circle cy=60 r=3.5 fill=#B3202C/><path d="M-6 118 q6 5 12 0" stroke=#8A5A38 fill=none/>
          <repeat n=2><g transform="scale({i*2 - 1} 1)"><circle cx=54 cy=126 r=8 fill=#F2CF63/><path d="M9 {innerBrows[mood]} Q24 {(innerBrows[mood] + outerBrows[mood])/2 - (mood % 4 == 0 ? 8 : 0)} 38 {outerBrows[mood]}" stroke=#1E1512 sw=3 fill=none/><ellipse cx=23 cy=93 rx=14 ry={openings[mood]} fill=white stroke=#1E1512 sw=2/><circle cx={23 + glances[mood]*(i*2 - 1)} cy=93 r={min(5, openings[mood])} fill=#1E1512/></g></repeat><path d={mouths[mood]} fill=#5A1820 stroke=#B3202C sw=3/></g>
  direct-face:
    gap: Try the five faces. A director asks for "eyes wide and darting to one side, with the mouth open and pulled down". She wants the rasa of ___.
    figure: faces
    answer: fear
    wrong: [wonder, sorrow, fury]
    hint: Two of the faces have wide eyes. Where is each looking?
    why: Wonder stares at its object, while fear looks for a way out. Nobody has to announce the feeling.
  recipe:
    text: Like a dish, a rasa is blended. In Kalidasa's *Shakuntala*, from about 400 CE, a king meets a girl in a forest hermitage. As she leaves, she pretends that her dress has caught on a branch, so as to look back at him. Here is the recipe.
    figure:
      alt: Three bowls pour into one pot. The cause is the king in a flowering grove, the outward sign is a backward glance, and the passing mood is shyness. Together they make the rasa of love.
      drawing:
        height: 214
        let: { names: [Cause, Outward sign, Passing mood], details: ['the king,', a backward, her sudden], more: [the grove, glance, shyness], hues: [green, orange, purple] }
        svg: |
          <repeat n=3><g transform="translate({54 + i*106} 0)"><text x=0 y=12 bold color={hues[i]}>{names[i]}</text><text x=0 y=38 size=12>{details[i]}<br/>{more[i]}</text><path d="M-22 78 Q0 46 22 78Z" fill={hues[i]}-mid/><path d="M-30 76 h60 q-4 24 -30 24 t-30 -24Z" fill=grey-mid/></g><arrow from={68 + i*92},106 to={128 + i*32},132 color={hues[i]}/></repeat>
          <path d="M112 140 h96 l-8 12 q26 18 10 42 q-10 14 -50 14 t-50 -14 q-16 -24 10 -42Z" fill=yellow-mid/><ellipse cx=160 cy=141 rx=48 ry=5 fill=pink-mid/><text x=160 y=178 bold color=black>Rasa of love</text>
  new-recipe:
    match: You are staging a frightening scene. Match each ingredient to its place in the recipe.
    answer:
      Footsteps in an empty house: The cause
      The candle shakes in her hand: An outward sign
      A moment's doubt that it is only the cat: A passing mood
      The audience's delicious dread: The rasa
    hint: Separate what starts the feeling, what shows it, what flickers through it and who tastes it.
    why: The first three are put on the stage. The last happens only in the spectators, and only if the blend is right.
  fawn:
    icon: deer
    text: In Act 4, Shakuntala leaves her forest home to join the king. She says goodbye to a vine that she has tended. Then something tugs at her dress, and this time she is not pretending.
    reveal: It is **a fawn** that she raised by hand. Tradition counts this act as the finest in the play.
  no-naming:
    tap: Later Indian critics held that simply naming an emotion cannot produce its rasa. Which stage moment would they prefer for sorrow?
    answer: A mother lays four plates, then puts one back
    wrong:
      A mother says that her grief is deeper than any sea: This names the emotion and leaves the audience nothing to blend.
      A narrator explains that the mother is very sad: That gives information. It is like reading a menu.
    hint: Look for an outward sign from which you can infer a cause.
    why: Like the fawn's tug, the plate lets the feeling form in you. You cannot taste the word "sweet".
  distance:
    icon: ring
    text: The philosopher Abhinavagupta later explained the pleasure. In the theatre a grief is not yours, and you need do nothing about it, so you can attend to it fully. A play keeps one main rasa and seasons it with others. Here a curse makes the king forget Shakuntala until he sees his ring, which she has lost.
  menu:
    timeline: A curse makes the king forget Shakuntala until he sees a lost ring. Order the flavours of the play.
    answer:
      Delight, as the two fall in love: Act 1
      Anger, as he treats her as a stranger: Act 5
      Remorse, when the ring turns up in a fish: Act 6
      Wonder, as they are reunited: Act 7
    hint: Work out what he must remember, or not, for each feeling.
    why: Love stays the main flavour throughout. The bitter middle is love in separation, which makes the ending sweeter.
  too-close:
    tap: On Abhinavagupta's account, rasa needs both sympathy and distance. Which spectator is tasting it?
    answer: One who weeps, and hopes that the scene will not end
    wrong:
      One who runs on stage to tell the king the truth: He has lost the distance, and treats it as a real emergency.
      One who calmly notes the cost of the costumes: She has distance but no sympathy.
    hint: Check each person for both conditions.
    why: Nobody wants real grief to last. Wanting more shows that the sorrow has become something to savour.
