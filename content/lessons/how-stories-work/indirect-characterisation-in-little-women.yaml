takeaway: Writers reveal character through what people say and do, and readers believe most firmly what they have worked out for themselves.
keywords: [characterisation, show don't tell, Little Women, Alcott, dialogue, character, inference, Jo March]
steps:
  four-lines:
    title: Four sisters in four sentences
    text: Louisa May Alcott's *Little Women* (1868) opens with four sisters facing a Christmas without money. She has not described any of them yet. Read what they say, and see how much you already know.
    figure:
      alt: Jo says, "Christmas won't be Christmas without any presents." Meg says, "It's so dreadful to be poor!" Amy says, "I don't think it's fair for some girls to have plenty of pretty things". Beth says, "We've got father and mother and each other."
      drawing:
        height: 276
        let:
          names: [Jo, Meg, Amy, Beth]
          hues: [red, purple, blue, green]
          hairColors: ['#7A3B1C', '#5E4028', '#E2B33C', '#8C6840']
          mouthCurves: [0, -3, -5, 5]
          quotes: ['Christmas won’t be Christmas without any presents.', 'It’s so dreadful to be poor!', 'I don’t think it’s fair for some girls to have plenty of pretty things…', 'We’ve got father and mother and each other.']
        svg: |
          <repeat n=4><g transform="translate(30 {22 + i*69})">
            <ellipse cy=2 rx=17 ry=20 fill={hairColors[i]}/><path d="M-24 42 V30 Q-22 16 0 16 Q22 16 24 30 V42Z" fill={hues[i]}-mid/>
            <ellipse cy=2 rx=12 ry=14 fill=#F6D3B3/><path d="M-14 0 Q-14 -16 0 -15 Q14 -16 14 0 Q4 -4 0 -10 Q-4 -4 -14 0Z" fill={hairColors[i]}/>
            <circle cx=-5 cy=2 r=1.4 fill=black/><circle cx=5 cy=2 r=1.4 fill=black/><path d="M-4 10 q4 {mouthCurves[i]} 8 0" fill=none stroke=#9A3B32 sw=1.5/>
            <text x=0 y=32 bold color=black>{names[i]}</text>
            <path d="M26 10 l14 -7 v14Z" fill={hues[i]}-soft/><rect x=38 y=-15 w=250 h=52 rx=12 fill={hues[i]}-soft/><text x=163 y=11 w=230>{quotes[i]}</text>
          </g></repeat>
  predict-a-sister:
    tap: Go by these four remarks alone. Which sister is likeliest to go on quietly visiting a sick neighbour when the others make excuses?
    figure: four-lines
    answer: Beth
    wrong:
      Jo: She proves generous too, but this remark shows only blunt grumbling.
      Meg: Her remark dwells on the comforts that she misses.
      Amy: She speaks of fairness, but her mind is on pretty things.
    hint: Three of them think about things. Who thinks about people?
    why: Later in the novel Beth does exactly that. One line of speech has let you predict her.
  show-and-tell:
    icon: magnifying-glass-tilted-left
    text: Alcott could have **told** us that Meg cares about appearances. Instead Meg sighs, "looking down at her old dress". That is **showing**, or indirect characterisation. The writer supplies evidence and you reach the verdict, just as you do with people in real life.
  read-the-evidence:
    match: Here are four strangers at a dinner. Match each action to what it shows.
    answer:
      He checks his hair in the back of a spoon: Vanity
      She slips out just before the bill comes: Meanness
      He eats the wrong dish and says nothing: Timidity
      She changes the subject when a guest blushes: Tact
    hint: Ask why someone would do each thing.
    why: None of the four sentences names a quality, yet each gives one away. A small, exact action can do the work of a paragraph.
  show-it:
    tap: Which sentence shows that Kwame is nervous, without telling us?
    answer: Kwame folded his ticket smaller and smaller.
    wrong:
      Kwame felt terribly, horribly nervous.: Stronger words still hand us the verdict.
      Kwame waited anxiously by the door.: The word "anxiously" does the telling.
      Kwame had a ticket in his coat pocket.: This is a concrete detail, but it is evidence of nothing.
    hint: Which could a camera film, and leave you guessing his feelings correctly?
    why: We see restless hands and supply the feeling ourselves. Showing needs a detail that points somewhere.
  jos-hair:
    title: When the evidence disagrees
    text: Jo sells her long hair to help her sick father. By day she shrugs it off. That night Meg hears her sobbing. Which do you believe?
    reveal: The sob, because it was meant for nobody. Together, the two moments show that the loss hurts **and** that she hides it to spare her family.
    figure:
      alt: By day, short-haired Jo smiles and says, "It doesn't affect the fate of the nation". At night she weeps on her pillow and says, "My, my hair!"
      drawing:
        height: 186
        svg: |
          <rect x=2 y=2 w=154 h=126 rx=8 fill=#FCE7BE/><rect x=164 y=2 w=154 h=126 rx=8 fill=#232C54/><icon name=sun x=24 y=24 size=28/><icon name=crescent-moon x=296 y=24 size=26/>
          <path d="M38 128 Q40 88 79 88 Q118 88 120 128Z" fill=#B8443C/><path d="M66 88 l13 14 l13 -14Z" fill=white/><rect x=180 y=44 w=96 h=64 rx=18 fill=#C8CDE4/>
          <defs><g id=head><ellipse rx=23 ry=27 fill=#F6D3B3/><path d="M-25 2 Q-30 -32 0 -32 Q30 -32 25 2 l-6 -15 l-7 3 l-6 -6 l-8 5 l-7 -5 l-9 5Z" fill=#7A3B1C/></g></defs>
          <use href=#head x=79 y=62/><circle cx=70 cy=63 r=2.2 fill=black/><circle cx=88 cy=63 r=2.2 fill=black/><path d="M70 75 q9 8 18 0" fill=none stroke=#9A3B32/>
          <g transform="translate(230 74) rotate(-24)"><use href=#head/><path d="M-14 1 q5 4 10 0 M4 1 q5 4 10 0 M-7 18 q7 -7 14 0" fill=none stroke=#6B2B22/><path d="M-13 6 q-6 10 0 10 q6 0 0 -10Z" fill=#4C9BE8/></g>
          <path d="M204 128 Q226 92 280 88 Q318 90 318 110 V128Z" fill=#5D6BA8/>
          <text x=79 y=156 w=146>“It doesn’t affect the fate of the nation”</text><text x=241 y=156>“My—my hair!”</text>
  says-and-does:
    gap: '"I never give that prize a thought," said Uncle Leo, who had mentioned it four times since lunch. The writer is showing that Leo is ___.'
    answer: secretly proud of it
    wrong: [modest about it, tired of hearing about it, unaware of it]
    hint: When speech and behaviour disagree, trust the behaviour.
    why: His words show how he wishes to be seen, and his behaviour shows what he feels. The character lies in the gap between them.
  strength-of-evidence:
    sort: Order these by how firmly they would convince a reader that Rosa is honest.
    answer:
      - Rosa announces that she is very honest
      - Rosa hands in a lost purse while her boss is watching
      - Hungry and unseen, Rosa hands in a lost purse
    ends: [Weakest evidence, Strongest evidence]
    hint: In which case could she have no other motive?
    why: Words are cheap, and a watched action may be a performance. A costly choice made in private reveals the most.
  when-to-tell:
    icon: open-book
    text: Telling is no crime. It is quick, and Alcott does plenty of it. But when a writer slows down to show you a glance or a gesture, treat it as a clue that was put there for you.
