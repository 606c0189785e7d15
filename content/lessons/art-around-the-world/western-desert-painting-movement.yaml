takeaway: Western Desert paintings show land and ancestral journeys through the marks left on the ground, and their full meaning belongs to those entitled to know it.
keywords: [Aboriginal art, dot painting, Australia, Papunya, Dreaming, Country, symbols, Western Desert]
steps:
  sit-in-sand:
    title: What mark do you leave?
    icon: desert
    text: Sit cross-legged on soft sand, then get up and look down. What shape have you left?
    reveal: A **U**. In the art of Australia's Western Desert, that is the sign for a person. Things are shown by the traces that they leave on the ground.
  signs:
    text: These signs come from people who are expert trackers, and who draw in the sand as they tell a story. One sign can have several meanings. Rings may be a waterhole, a camp or a fire, and only the story settles which.
    figure:
      alt: Six signs. A U is a seated person, rings are a place, wavy lines are water, three-toed arrows are an emu, paired ticks are a kangaroo and straight lines are a route.
      caption: Widely shared public signs. Meanings vary between communities.
      drawing:
        height: 190
        svg: |
          <rect x=0 y=0 w=320 h=190 rx=8 fill=#8a3f22/>
          <g fill=none stroke=#f6e7c8 sw=3.5><path d="M38 20V42a17 17 0 0 0 34 0V20" sw=7/><repeat n=3><circle cx=160 cy=40 r={7+i*9}/><path d="M230 {26+i*14}q9 -10 18 0t18 0t18 0t18 0"/></repeat>
            <repeat n=2><path transform="translate({24+i*38} {124+i*14})" d="M26 0H0M18 -12L0 0L18 12"/><path transform="translate(144 {122+i*18}) scale(1 {1-2*i})" d="M34 0H0L16 -10"/><path d="M232 {125+i*12}H300"/></repeat></g>
          <g color=white><text x=55 y=82>Person</text><text x=160 y=82>Place</text><text x=266 y=82>Water</text><text x=55 y=170>Emu</text><text x=160 y=170>Kangaroo</text><text x=266 y=170>Route</text></g>
  read-scene:
    tap: In desert signs, a U is a seated person and rings are a place. An emu's three toes point the way that it walks. What does this diagram show?
    figure:
      alt: Three U shapes surround rings on the left. Three-toed tracks lie between these and a second set of rings on the right, with their toes spreading towards the right.
      caption: A practice diagram, not a real painting or story.
      drawing:
        height: 150
        svg: |
          <rect x=0 y=0 w=320 h=150 rx=8 fill=#8a3f22/>
          <g fill=none stroke=#f6e7c8 sw=3><repeat n=3><circle cx=74 cy=75 r={6+i*8}/><circle cx=278 cy=75 r={6+i*10}/><path transform="translate(74 75) rotate({i*90})" d="M-12 34V46a12 12 0 0 0 24 0V34" sw=6/></repeat>
          <repeat n=4><path transform="translate({114+i*32} {67+(i%2)*16})" d="M22 0H0M15 -10L0 0L15 10" stroke=#f0b64a/></repeat></g>
    answer: An emu leaving a place where three people sit
    wrong:
      An emu nearing a place where three people sit down: The marks look like arrows pointing left, but they are feet. The toes spread forwards.
      Four emus standing between two hills: The marks alternate left and right, as one bird's footsteps do.
    hint: Read the marks as footprints, not as arrows.
    why: The toes point away from the group. Tracks let a still picture record a journey through time.
  no-horizon:
    text: The subject is **Country**, the land to which a person belongs, with its stories and law. Ancestral beings shaped it as they travelled, and remain present in it. English calls this the Dreaming. Painters usually sit on the ground and work on the canvas from all sides. There is no horizon.
  which-way-up:
    gap: A gallery asks which edge of a Western Desert canvas is the top. Often any edge will do, because the land is shown ___.
    answer: from above
    wrong: [from the side, at night, in a mirror]
    hint: From where do you see tracks?
    why: Like the ground itself, the picture has directions but no top or bottom.
  papunya:
    text: The designs are old, but the canvases are recent. In 1971, men at Papunya, a government settlement far from many of their homelands, painted a mural on the school and began using boards and acrylics. They formed their own company the next year. Dots echoed the tufts of plant down used in ceremonies.
  movement:
    timeline: Order these stages of Western Desert art.
    answer:
      Designs are made only on ground, rock, objects and skin: Long before canvas
      A mural is painted on the Papunya school: "1971"
      The painters set up a company to sell their work: "1972"
      A Papunya canvas sells for over two million Australian dollars: "2007"
    hint: The tradition came first, and the market last.
    why: That canvas was Clifford Possum Tjapaltjarri's Warlugulong. The movement is both a very old tradition and a part of contemporary art.
  layers:
    text: Some early boards showed sacred things meant only for initiated men, and other desert people objected. Painters then left those out and, by many accounts, veiled some with dots. A painting has a public story, and deeper ones that outsiders are not told. The right to paint each story is inherited.
  who-knows:
    sort: Order these statements about a desert painting by how much knowledge each needs.
    answer: [It has rings joined by lines, Rings usually stand for places, "These rings are one named waterhole, says the artist", The waterhole has a meaning taught only in ceremony]
    ends: [Anyone can see it, Few may know it]
    hint: Move from the eye, to a general key, to the painter's own knowledge.
    why: A chart of signs takes you only one step. For the rest, rely on what the artist chooses to tell.
  labels:
    match: Match each visitor's remark about a Western Desert painting to the fact that corrects it.
    answer:
      It is just an abstract pattern: It refers to real places
      Canvases like this are prehistoric: The movement began in the 1970s
      Anyone may copy the design: Stories have inherited owners
      A symbol chart explains it all: One sign has many meanings
    hint: Find the fact about the same topic as each remark.
    why: The link to land is so exact that paintings have been presented as evidence in Aboriginal land claims.
