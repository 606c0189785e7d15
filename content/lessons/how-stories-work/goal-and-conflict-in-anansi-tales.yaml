takeaway: A story runs on conflict, which appears when a character wants something, meets an obstacle and has something to lose.
keywords: [Anansi, conflict, goal, obstacle, stakes, trickster, spider, Ghana, folk tale, protagonist]
steps:
  no-stories:
    title: A world with no stories
    icon: spider
    text: Once, say the Akan people of Ghana, the sky god Nyame owned every story. Anansi the spider asked for them. Suppose that Nyame had answered, "Of course, help yourself." What would be lost?
    reveal: This story. A wish that is granted at once leaves **nothing to tell**.
  build-the-engine:
    text: Instead, Nyame names a price that whole kingdoms have failed to pay. Anansi must capture a python, a swarm of hornets, a leopard and a forest spirit. A **goal** that meets an **obstacle** makes **conflict**. What can be won or lost is called the **stakes**. Add them one by one.
    figure:
      alt: A spider alone makes us ask "So what?" With a chest of stories in the sky we ask "Why not just fetch it?" With four creatures in the way we ask "How can he do it?" With danger added we ask "What if he fails?"
      drawing:
        height: 232
        sliders:
          part: { label: Add, stages: [A character, A goal, Obstacles, Stakes] }
        let:
          creatures: [snake, honeybee, leopard, woman-fairy-dark]
          questions: ['So what?', 'Why not just fetch it?', 'How can he do it?', 'What if he fails?']
        svg: |
          <rect w=320 h=186 rx=10 fill=#FCE7BE/><path d="M0 186 V160 Q70 146 150 166 T320 158 V186Z" fill=#6FA35A/>
          <icon name=palm-tree x=284 y=136 size=60/><icon name=spider x=34 y=142 size=40/>
          <g if="part > 0">
            <path d="M52 134 L250 50" stroke=#8A6A3A dashed/><path d="M238 66 a12 12 0 0 1 10 -20 h56 a11 11 0 0 1 2 20Z" fill=white/>
            <path d="M254 52 V28 q0 -13 13 -13 h20 q13 0 13 13 V52Z" fill=#E0A21B/><path d="M254 32 h46 M264 16 v36 M290 16 v36 M277 29 v9" stroke=#8A5A0A/>
          </g>
          <repeat n=4><g if="part > 1"><circle cx={84 + i*44} cy={120 - i*18.5} r=22 fill=white/><icon name={creatures[i]} x={84 + i*44} y={120 - i*18.5} size=32/></g></repeat>
          <g if="part > 2" color=black anchor=start><text x=12 y=20><b>Win:</b> stories for everyone</text><text x=12 y=40><b>Lose:</b> he may be eaten</text></g>
          <box x=160 y=211 w=308 h=34 color=purple>We ask: <b>{questions[part]}</b></box>
  how-question:
    gap: Add the parts of Anansi's story in turn. We first start asking "how?" when it gains ___.
    figure: build-the-engine
    answer: obstacles
    wrong: [a character, a goal, stakes]
    hint: Watch the listener's question change at each step.
    why: A goal gives a story its direction, and stakes make us care. Only something in the way creates a puzzle about how the hero can succeed.
  python:
    icon: snake
    text: A spider cannot wrestle a python. So, on his wife Aso's advice, Anansi wonders aloud whether the snake is really as long as a palm branch. The python stretches out beside it to prove that he is, and Anansi ties him to it. The obstacle has shown us **who Anansi is**.
  plan-the-tricks:
    match: Anansi turns each creature's own habits against it. Match the creature to the trick.
    answer:
      Hornets who hate getting wet: Sprinkle water and offer a hollow gourd
      A leopard who always takes one path: Dig a pit and cover it with leaves
      A spirit who slaps anyone rude: Set out a silent doll coated in gum
    hint: In each trap, the victim does the work.
    why: The hornets fly in to shelter, the leopard walks into the pit, and the spirit slaps the doll that will not answer her. A stronger hero would have needed no ideas.
  raise-the-stakes:
    sort: Nadia is running for the last ferry. Order these versions by their stakes.
    answer:
      - If she misses it, she can stroll over the bridge
      - If she misses it, she must pay for a hotel
      - If she misses it, she loses her job
      - If she misses it, her son goes without life-saving medicine
    ends: [Lowest stakes, Highest stakes]
    hint: The goal never changes. What does failure cost?
    why: The same run along the same quay becomes trivial or unbearable, depending on what hangs on it.
  pot-of-wisdom:
    title: Who is the enemy here?
    text: In another tale Anansi hoards all wisdom in a pot, ties it to his belly and cannot climb a tree to hide it. His little son suggests wearing it behind. Furious, Anansi drops it.
    reveal: "**Anansi himself.** Conflict can come from others, from nature or from within, and here his pride defeats him."
    figure:
      alt: A spider tries to climb a tree, but a large pot tied in front keeps his legs from the trunk. A small spider on the ground calls "Put it on your back!"
      drawing:
        height: 186
        svg: |
          <rect w=320 h=186 fill=#FCE7BE/><path d="M0 168 Q160 154 320 168 V186 H0Z" fill=#6FA35A/>
          <path d="M226 170 Q242 150 240 20 H276 Q274 150 296 170Z" fill=#7A5230/><repeat n=4><circle cx={196 + i*38} cy={4 + (i%2)*6} r=32 fill=#3E7D46/></repeat>
          <circle cx=215 cy=102 r=26 fill=#C4623A/><path d="M202 80 l-4 -10 h34 l-4 10Z" fill=#A34B28/><path d="M193 108 l7 7 l7 -7 l7 7 l7 -7 l7 7 l7 -7" fill=none stroke=#FCE7BE/>
          <path d="M176 88 Q190 48 222 58 M176 92 Q198 74 226 86 M176 100 Q184 142 222 136 M174 104 Q166 152 206 152 M174 88 Q156 58 176 48 M172 92 Q142 72 146 58 M172 96 Q140 92 136 112 M172 102 Q142 120 150 146" fill=none stroke=#2E2438 sw=3/>
          <ellipse cx=175 cy=110 rx=14 ry=20 fill=#2E2438/><circle cx=177 cy=82 r=11 fill=#2E2438/><circle cx=175 cy=79 r=3 fill=white/><circle cx=183 cy=79 r=3 fill=white/><path d="M162 104 L240 96" stroke=#E0A21B sw=3/>
          <icon name=spider x=52 y=154 size=26/><path d="M46 118 l6 18 l10 -18Z" fill=white/><rect x=12 y=74 w=102 h=46 rx=12 fill=white/><text x=63 y=97 color=black>Put it on<br/>your back!</text>
  kinds-of-conflict:
    match: Each of these characters wants to reach a mountain top. Where does the conflict come from?
    answer:
      A rival has cut Pemba's rope: Another person
      A blizzard has buried Inés's trail: Nature
      Tom freezes whenever he looks down: The character's own mind
      The law forbids women like Sara to climb: The rules of society
    hint: Name the thing that would have to change for each to succeed.
    why: One goal gives four different stories. The kind of obstacle decides whether the hero needs cunning, endurance, courage or defiance.
  which-has-engine:
    tap: Which opening already contains a conflict?
    answer: Jun needs the key, and the dog is asleep on it.
    wrong:
      A volcano erupts on an island where nothing lives.: It is spectacular, but nobody wants anything.
      Lola longs for a bicycle, and gets one that day.: There is a goal, but nothing stands in its way.
      Omar is the tallest, bravest sailor in the whole fleet.: This is a character still waiting for something to want.
    hint: Look for both a want and something in its way.
    why: Conflict needs no violence. A goal and one sleeping dog are enough to make you wonder what happens next.
