takeaway: In an allegory the characters and events line up with a second story, as Monkey's adventures line up with the training of a restless mind.
keywords: [Journey to the West, Monkey King, Sun Wukong, allegory, China, Buddha, mind, pilgrimage, hidden meaning]
steps:
  why-walk:
    title: Why not just jump?
    icon: monkey
    text: In the Chinese novel *Journey to the West*, printed in 1592, a monk spends fourteen years travelling to the Buddha's mountain. The road is 108,000 *li* long. His bodyguard, the Monkey King, can somersault through the clouds. How far does one somersault take him?
    reveal: "**Exactly 108,000 li.** That looks like a clue."
  mind-monkey:
    text: What else can be there in an instant, while the rest of you plods behind? A thought. The chapter titles even call him the **Mind Monkey**, an old Buddhist image for attention that will not sit still. On one traditional reading, the whole party is a single person.
    figure:
      alt: Inside the outline of one human head are Monkey as the mind, Pigsy as appetite and the horse as the will.
      drawing:
        height: 226
        svg: |
          <path d="M104 222 V188 Q58 160 58 100 Q58 8 160 8 Q252 8 254 96 L272 134 L254 142 V172 Q254 192 214 190 V222Z" color=purple/>
          <icon name=monkey-face x=158 y=44 size=46/><text x=158 y=79><b>Monkey</b>: mind</text>
          <icon name=pig-face x=114 y=116 size=40/><text x=118 y=154><b>Pigsy</b><br/>appetite</text><icon name=horse-face x=202 y=116 size=42/><text x=202 y=154><b>Horse</b><br/>will</text>
  inner-party:
    match: Monkey stands for the darting mind, Pigsy for appetite and the horse for steady will. You are revising for an exam. Who is speaking?
    answer:
      I wonder how deep the sea is. And who invented zips?: Monkey
      Surely it is time for a snack and a lie-down.: Pigsy
      One more page, and then the next.: The horse
    hint: Sort the voices into leaping, wanting and plodding.
    why: A quarrel on the road can be read as a quarrel inside one person. A story that keeps up such a second meaning is an allegory.
  palm:
    text: Before the journey, Monkey wrecks Heaven. The Buddha bets that he cannot jump off his hand. Monkey flies to five pillars at the end of the world, scribbles on one and comes back to boast. Step back and see where he was.
    figure:
      alt: Monkey stands before huge pillars among clouds. Seen from farther away, the pillars are the fingers of one open hand.
      drawing:
        height: 210
        sliders:
          distance: { label: Step back, min: 0, max: 10, step: 1, value: 0 }
        svg: |
          <rect w=320 h=210 fill=#BFDDF0/>
          <g transform="translate(160 {150 - distance*6.5}) scale({2.3 - distance*0.135})">
            <path d="M-26 20 V-50 M0 20 V-60 M26 20 V-52 M51 24 V-32 M-30 84 Q-56 60 -54 -14" stroke=#E3AE55 sw=21 fill=none/><path d="M-37 10 H62 V60 Q62 92 42 104 V140 H-24 V104 Q-44 84 -37 10Z" fill=#E3AE55/><path d="M-20 44 Q16 56 50 38 M-24 56 Q0 70 -4 94" stroke=#B9832F fill=none sw=1.5/><path d="M-4 -44 h8 m-4 -3 v9 m-4 4 h8 m-7 4 l6 4 m0 -4 l-6 4" stroke=#2B211A sw=1 fill=none/>
            <g opacity={1 - distance/10}><repeat n=8><circle cx={-70 + i*20} cy={22 + (i % 2)*4} r=19 fill=white/></repeat></g><icon name=monkey x=4 y=0 size=28/>
          </g>
  palm-meaning:
    tap: Step back from the pillars. If Monkey stands for the clever mind, what does the episode suggest?
    figure: palm
    answer: Cleverness can mistake its own limits for the world's
    wrong:
      With more effort, the mind could get anywhere: He makes his greatest leap and has not even left the hand.
      Travelling is a poor way to learn anything: The rest of the book is a journey that teaches him a great deal.
    hint: What did he believe that the pillars were?
    why: He is sure that he has reached the edge of everything, while he stands inside something too large for him to see. Speed is not wisdom.
  headband:
    icon: ring
    text: Monkey is pinned under a mountain, then freed to serve the monk. A gold band on his head tightens whenever the monk recites a spell, and he cannot pull it off. At the journey's end, now enlightened, he asks for it to be removed. He is told to feel his head.
    reveal: It has **already gone**.
  band-means:
    gap: A band hurts the Mind Monkey when he runs wild, and vanishes once he has mastered himself. In the allegory it is best read as ___.
    answer: discipline
    wrong: [wealth, old age, royal power]
    hint: The meaning has to fit both the pain and the vanishing.
    why: Rules pinch while you still need them, and stop being felt once they have become your character. A good reading explains several details at once.
  test-of-allegory:
    icon: key
    text: One symbol does not make an allegory. The **relations** have to carry over too, so that who helps, fights or controls whom is true in both stories. Nor must you read this way. The scholar Hu Shih argued in the 1920s that the novel is above all good fun.
  spot-allegory:
    tap: Which of these stories is an allegory?
    answer: Rumour outruns Truth, who limps into town a day late
    wrong:
      A talking cat goes to market and buys a new pair of boots: Talking animals make a fantasy, but no second story lines up with this one.
      A widow keeps a rose that reminds her of home: The rose is one symbol inside an ordinary story.
    hint: Try translating every character and action into a general statement.
    why: Both characters and the race between them translate. False reports spread faster than corrections.
  write-one:
    sort: Turn this into an allegory. "I felt a small worry, kept dwelling on it, was overwhelmed, and recovered by telling a friend." Order the scenes.
    answer: [A cub scratches at my door, I feed it every night, A tiger fills the house, A neighbour helps me lead it out]
    hint: Find the scene that stands for each part of the sentence.
    why: The animal is the worry, and feeding is dwelling on it. The cause and effect hold in both stories.
