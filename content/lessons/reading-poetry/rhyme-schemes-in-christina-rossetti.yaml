takeaway: A rhyme scheme sets how long the ear must wait for each sound to return, and that wait shapes how a stanza feels.
keywords: [rhyme, rhyme scheme, ABAB, couplet, stanza, quatrain, Christina Rossetti, verse, Remember]
steps:
  guess:
    title: You know the last word
    icon: leaf-fluttering-in-wind
    text: |-
      *Who has seen the wind?*
      *Neither I nor you:*
      *But when the leaves hang trembling*
      *The wind is passing …*

      "By" would make perfect sense. Is that what Christina Rossetti wrote?
    reveal: She wrote "**through**". Your ear had been holding on to "you", waiting for its partner.
  letters:
    text: To map the rhymes, call the first line's end sound A. Give each new sound the next letter, and reuse a letter when its sound returns. The result is the **rhyme scheme** of that group of lines, or **stanza**.
    figure:
      alt: The line endings wind, you, trembling and through are lettered A, B, C and B. An arc joins you and through.
      drawing:
        height: 140
        let: { lines: ['Who has seen the wind?', 'Neither I nor you:', But when the leaves hang trembling, The wind is passing through.], letters: [A, B, C, B], hues: [grey, orange, grey, orange] }
        svg: |
          <repeat n=4><text x=250 y={22 + i*32} anchor=end>{lines[i]}</text><circle cx=272 cy={22 + i*32} r=13 color={hues[i]}/><text x=272 y={22 + i*32} bold>{letters[i]}</text></repeat><path d="M287 54 C316 54 316 118 287 118" color=orange sw=3/>
  map-them:
    match: Here are the end words of four stanzas. Match each to its rhyme scheme.
    answer:
      sea, free, stone, alone: AABB
      rain, door, lane, shore: ABAB
      night, snow, slow, white: ABBA
      cough, tree, bough, key: ABCB
    hint: Say the words aloud, since spelling can mislead.
    why: Rain and lane rhyme though they look different. Cough and bough look alike and do not rhyme, so they get separate letters.
  three-schemes:
    text: The first word of a rhyme is a small promise, and the second keeps it. A scheme decides **how long you wait**. Here are three stanzas by Rossetti. Read each aloud and follow the arcs.
    figure:
      alt: In "What are heavy?", sorrow, tomorrow, youth and truth rhyme in neighbouring pairs. In "Up-Hill", way, end, day and friend alternate. In "Remember", away and stay enclose land and hand.
      drawing:
        height: 176
        sliders:
          poem: { label: Poem, stages: ['What are heavy?', Up-Hill, Remember] }
        let:
          lines: ['What are heavy? sea-sand and sorrow:', 'What are brief? today and tomorrow:', 'What are frail? Spring blossoms and youth:', 'What are deep? the ocean and truth.', 'Does the road wind up-hill all the way?', 'Yes, to the very end.', 'Will the day’s journey take the whole long day?', 'From morn to night, my friend.', 'Remember me when I am gone away,', 'Gone far away into the silent land;', 'When you can no more hold me by the hand,', 'Nor I half turn to go yet turning stay.']
          hues: [blue, blue, orange, orange, blue, orange, blue, orange, blue, orange, orange, blue]
          firstArcs: ['M284 20 c18 0 18 32 0 32', 'M284 20 c30 0 30 64 0 64', 'M284 20 c42 0 42 96 0 96']
          secondArcs: ['M284 84 c18 0 18 32 0 32', 'M284 52 c30 0 30 64 0 64', 'M284 52 c18 0 18 32 0 32']
          names: ['Couplets: AABB', 'Alternating: ABAB', 'Enclosed: ABBA']
        svg: |
          <repeat n=4><text x=274 y={20 + i*32} anchor=end size=12>{lines[poem*4 + i]}</text><circle cx=284 cy={20 + i*32} r=5 fill={hues[poem*4 + i]}/></repeat><path d={firstArcs[poem]} stroke=blue fill=none sw=3/><path d={secondArcs[poem]} stroke=orange fill=none sw=3/><box x=160 y=156 w=180 color=grey bold>{names[poem]}</box>
  waiting:
    sort: Compare the three stanzas. Order them by how long the first line waits for its rhyme.
    figure: three-schemes
    answer: ['What are heavy?', Up-Hill, Remember]
    ends: [Shortest wait, Longest wait]
    hint: Follow the blue arc down from line 1.
    why: The waits are one, two and three lines. Couplets click shut like answers to riddles. In "Remember", the first sound seems gone and then turns back, like the speaker who half turns to go.
  two-voices:
    tap: In "Up-Hill", a traveller asks and a guide answers, line by line. What does the ABAB scheme add?
    figure: { from: three-schemes, values: { poem: 1 }, alt: 'Two questions end in way and day. Their answers end in end and friend.' }
    answer: Each speaker keeps a sound of their own
    wrong:
      Each answer rhymes with the question before it: That would be AABB. Here "end" does not echo "way".
      The traveller gets both the first sound and the last: That would be ABBA. Here the guide has the last word.
    hint: Check who speaks the A lines and who the B lines.
    why: Questions rhyme with questions and answers with answers. You can tell the voices apart by ear, and they alternate like footsteps.
  pairs:
    icon: link
    text: Rhyme also makes you compare two meanings. Read only the end words of "Remember", a poem about dying, and you find *away* tied to *stay*. The whole struggle of the poem is in that pair. In "Up-Hill", the frightening *end* is answered by *friend*.
  close-it:
    gap: Finish this new stanza so that it rhymes ABBA. The last word is ___.
    text: |-
      *I left a lamp beside the door*
      *And listened to the rain all night.*
      *The morning came, and it was light.*
      *No muddy footprints marked the …*
    answer: floor
    wrong: [white, stair, lane]
    hint: Which line is still waiting for a partner?
    why: Night and light have already closed the inner pair, so the last line must reach back to "door".
  count-sounds:
    estimate: The first eight lines of "Remember" end in away, land, hand, stay, day, planned, understand and pray. How many different letters does their scheme need?
    answer: 2
    unit: letters
    tolerance: 0
    hint: Start a new letter only for a sound that you have not heard yet.
    why: The scheme is ABBA ABBA. Eight lines circle round just two sounds, which suits a speaker who cannot let go.
