takeaway: To remember a list in order, picture each item doing something vivid at a fixed stop along a route that you know well.
keywords: [memory palace, method of loci, mnemonic, shopping list, imagery, memorise, speech, memory champion]
steps:
  champions:
    title: Born with it?
    icon: trophy
    text: Memory champions can learn a shuffled pack of cards in under a minute. Researchers in London tested ten outstanding memorisers, and scanned their brains. What set them apart?
    reveal: "**A technique.** Their general intelligence and brain structure were unremarkable. Nine of the ten used a method that Roman speakers knew."
  palace:
    text: Try it on a shopping list. Walk through this house one stop at a time. At each, spend a few seconds really imagining the scene, with its sound, its smell and its mess.
    figure:
      alt: A house with five stops in order. Eggs smash on the front door. A fish lounges on the sofa. Honey pours down the stairs. Carrots splash in the bath. A loaf snores in the bed.
      drawing:
        height: 236
        sliders:
          stop: { label: Stop, min: 1, max: 5, step: 1, value: 1 }
        let:
          items: [egg, fish, honey-pot, carrot, bread]
          xs: [46, 136, 246, 178, 76]
          ys: [164, 162, 152, 80, 84]
          scenes: [Eggs smash against the door, A wet fish lounges on the sofa, Honey oozes down the stairs, Carrots splash in the bath, A loaf snores in the bed]
        svg: |
          <rect x=16 y=44 w=288 h=160 fill=surface stroke=brown-mid sw=4/><path d="M4 46L60 6H260L316 46Z" fill=red-mid/><path d="M16 124H240M288 124h16" color=brown-mid sw=5/>
          <rect x=28 y=140 w=36 h=62 rx=2 fill=teal-mid/><circle cx=58 cy=176 r=2.5 fill=yellow-mid/>
          <rect x=100 y=162 w=72 h=30 rx=8 fill=purple-mid/><path d="M97 178V195H175V178" color=purple-mid sw=12/><path d="M104 185h64M136 166v19" color=black opacity=0.25 sw=1.2/>
          <path d="M202 202v-13h14v-13h14v-13h14v-13h14v-13h14v-14h30v79Z" fill=brown-mid/>
          <path d="M140 92h78q0 24 -16 24H156q-16 0 -16 -24Z" fill=white stroke=grey-mid/><path d="M154 116v5M204 116v5M213 92V76q-2 -7 -10 -2" color=grey-mid sw=3/>
          <path d="M32 80v41M120 96v25" color=brown-mid sw=5/><rect x=35 y=92 w=22 h=10 rx=5 fill=white stroke=grey-mid sw=1/><rect x=34 y=100 w=84 h=14 rx=3 fill=blue-mid/>
          <repeat n=5><icon if="i < stop" name={items[i]} x={xs[i]} y={ys[i]} size="{i == stop-1 ? 44 : 26}"/></repeat>
          <text x=160 y=223 bold>{scenes[stop-1]}</text>
  walk-back:
    sort: A list was placed around a house as eggs on the door, a fish on the sofa, honey on the stairs, carrots in the bath and bread in the bed. Walk back from the bedroom. What do you meet?
    answer: [Bread, Carrots, Honey, Fish, Eggs]
    ends: [Bedroom, Front door]
    hint: Try it without rereading. Picture each place, and see what is there.
    why: Saying a memorised list backwards is usually hard. Here you just turn round, because the order is held by the house.
  why-it-works:
    text: This is the **method of loci**, from the Latin for "places", or a memory palace. Forgotten items are often still stored, with nothing to call them up. The palace gives each item a reminder, or **cue**, that you cannot lose, because you already know your own home by heart.
    icon: classical-building
  best-image:
    tap: The next stop in your memory palace is a mirror, and the item is milk. Which image will work best?
    answer: Milk gushing out of the mirror
    wrong:
      A carton of milk somewhere near the mirror: Things that merely sit side by side are weakly linked. Make them interact.
      A huge purple cow dancing on the Moon: It is vivid, but nothing ties it to the mirror, so the mirror will not call it up.
    hint: Later you will have only the place to start from.
    why: The image has to bind the item to its cue. Experiments suggest that interaction matters more than strangeness.
  training:
    text: It takes no rare gift. In a 2017 study, people with no special skill practised the method for half an hour a day, for about six weeks. They were tested on lists of 72 words.
    figure:
      alt: Two grids of 72 squares. Before training, about 26 are filled. After training, about 62 are filled.
      caption: Approximate averages. Each square is one word.
      drawing:
        height: 152
        svg: |
          <repeat n=2 as=j><repeat n=72><rect x={12+j*162+i%9*15} y={111-floor(i/9)*15} w=13 h=13 rx=3 fill="{i < 26+j*36 ? 'teal-mid' : 'line'}"/></repeat></repeat>
          <text x=78 y=140>Before, <b>26 words</b></text><text x=240 y=140>After, <b>62 words</b></text>
  rooms-needed:
    estimate: You want to memorise a pack of 52 cards. You can fit two cards into each image, with one image at each stop. How many stops does your route need?
    answer: 26
    unit: stops
    tolerance: 0
    hint: Count the images first.
    why: 52 ÷ 2 = 26, which is about five stops in each of five rooms. Champions combine chunking with the palace in just this way.
  repairs:
    match: Match each memory palace problem to its cure.
    answer:
      I reach a stop and find nothing there: Make the item act on the place
      I get the items, but in a muddled order: Always follow one fixed route
      Yesterday's list keeps turning up: Use a different building
      I cannot picture "justice": Let an object stand for it
    hint: Decide whether the link, the route, the reuse or the image is at fault.
    why: Interaction makes the link, and the route holds the order. Old images linger at their stops for a while. An abstract word needs a stand-in, such as a pair of scales.
  limits:
    gap: A memory palace stores items and their order. So it would be least useful for ___.
    answer: grasping why tides happen
    wrong: [listing the planets, recalling a speech's topics, learning a recipe's steps]
    hint: Which of these is not a list?
    why: The palace ties facts to furniture, not to each other. It is a fine tool for lists, but understanding comes from thinking about meaning.
