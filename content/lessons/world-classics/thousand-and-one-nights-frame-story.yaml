takeaway: A frame story gives other stories a teller, a listener and a purpose, so each inner tale also acts on the world outside it.
keywords: [Arabian Nights, Thousand and One Nights, Shahrazad, Scheherazade, frame story, cliffhanger, story within a story, genie]
steps:
  volunteer:
    title: A plan with no weapon
    icon: crescent-moon
    text: Betrayed by his queen, King Shahriyar marries a new woman each night and has her killed in the morning. Then Shahrazad, who has read a great many books, volunteers. That night she starts a story. How does that save her?
    reveal: "**Dawn comes before the ending.** To hear it, he must let her live one more day."
  where-to-stop:
    tap: You are Shahrazad, and the sky is getting light. After which sentence should you stop?
    answer: The jinni raised his sword over the merchant.
    wrong:
      There was once a merchant with business abroad.: The king has nothing to worry about yet.
      The jinni forgave him, and the merchant went home.: The question is answered, so the king no longer needs you.
    hint: When would the listener find it hardest to walk away?
    why: Her first night really does break off at this raised sword. Stopping with a question wide open is now called a cliffhanger.
  nesting:
    text: Her story is a **frame**, a tale that holds other tales. It let Arabic storytellers gather material from India, Persia, Iraq and Egypt for centuries. And her characters tell stories too. Go down through one famous set.
    figure:
      alt: Arches stand one inside another. Shahrazad, whose king means to kill her, tells of a jinni who means to kill the fisherman who freed him. The fisherman tells of King Yunan, who kills his healer. Yunan tells of a man who kills his truthful parrot.
      caption: The innermost tale varies between versions.
      drawing:
        height: 250
        sliders:
          depth: { label: Depth, min: 1, max: 4, step: 1, value: 2 }
        let:
          hues: [purple, teal, orange, green]
          icons: [crescent-moon, man-genie, crown, parrot]
          names: [Shahrazad, The fisherman, King Yunan, The parrot]
          notes: ['A king means to kill his blameless bride. She tells him of…', 'a jinni who means to kill his rescuer. The fisherman tells him of…', 'a king who kills his own healer, and dies. Earlier, that king tells of…', 'a man who kills his truthful parrot, and is sorry.']
        svg: |
          <repeat n=4><g if="i < depth"><path d="M{8 + i*33} 196 V{62 + i*32} Q{8 + i*33} {22 + i*38} {110 + i*8} {14 + i*40} Q150 {10 + i*40} 160 {2 + i*41} Q170 {10 + i*40} {210 - i*8} {14 + i*40} Q{312 - i*33} {22 + i*38} {312 - i*33} {62 + i*32} V196Z" color={hues[i]}/><text x=160 y={28 + i*40} bold color={hues[i]}>{names[i]}</text></g></repeat>
          <icon name={icons[depth-1]} x=160 y={96 + depth*20} size={96 - depth*16}/><box x=160 y=225 w=312 h=44 color={hues[depth-1]}>{notes[depth-1]}</box>
  closing-order:
    sort: Shahrazad tells of a fisherman, who tells of King Yunan, who tells of a parrot. In what order must the four stories end?
    answer: [The parrot's story, King Yunan's story, The fisherman's story, Shahrazad's story]
    ends: [Ends first, Ends last]
    hint: A teller's own story is on hold until he or she stops speaking.
    why: The last to open is the first to close. So even when Shahrazad finishes one tale, others are still hanging, and she is still needed.
  common-thread:
    tap: Look at all four depths. What situation keeps coming back?
    figure: nesting
    answer: Someone powerful turns on one who did no wrong
    wrong:
      Someone poor is rewarded for years of hard work: Only the fisherman is poor, and his first reward is a death threat.
      Someone guilty is caught and justly punished by a king: The bride, the rescuer, the healer and the parrot are all innocent.
    hint: At each depth, ask who is threatened and what they did to deserve it.
    why: The inner tales mirror the frame. Night after night, the king hears about people like himself and is invited to side with their victims.
  two-audiences:
    text: So a line in an inner tale has two audiences. When the healer begs King Yunan to spare him, and warns that God destroys killers, the words come out of Shahrazad's mouth, in the bedroom of another king.
    figure:
      alt: Inside Shahrazad's speech bubble, a healer says "Spare me" to King Yunan. Below, the same words pass from Shahrazad to King Shahriyar.
      drawing:
        height: 202
        svg: |
          <path d="M44 6 H276 q14 0 14 14 V78 q0 14 -14 14 H92 L62 118 L68 92 H44 q-14 0 -14 -14 V20 q0 -14 14 -14Z" color=orange/>
          <icon name=man-wearing-turban-medium x=76 y=38 size=42/><text x=76 y=74>Healer</text><icon name=crown x=240 y=38 size=38/><text x=240 y=74>King Yunan</text><arrow from=108,48 to=210,48 color=orange/><text x=158 y=32 bold color=orange>“Spare me”</text>
          <icon name=woman-with-headscarf-medium x=50 y=148 size=54/><text x=50 y=188 bold>Shahrazad</text><icon name=prince-medium x=268 y=148 size=54/><text x=268 y=188 bold>Shahriyar</text><arrow from=88,158 to=230,158 color=purple dashed/><text x=158 y=142 bold color=purple>“Spare me”</text>
  why-indirect:
    gap: Telling a tyrant "you are unjust" could be fatal. A tale about another unjust king is safer, because he gives his verdict before he sees that it applies to ___.
    answer: himself
    wrong: [the storyteller, his enemies, nobody real]
    hint: Whom does the king in the tale resemble?
    why: People judge a stranger's case more fairly than their own. In the traditional ending, after 1,001 nights, Shahriyar gives up his vow.
  new-frames:
    match: The same tale changes with its frame. A mouse frees a lion that once spared it. What does each teller mean by it?
    answer:
      A prisoner tells it to a judge: Show mercy, and I will repay you
      A small girl tells it to a team captain: Pick me, for I can be useful
      A man tells it to a friend he once rescued: It is your turn to help
    hint: Ask what each teller needs from that listener.
    why: Not a word of the tale has changed. Knowing who tells it to whom gives it a second meaning, and that is what a frame adds.
