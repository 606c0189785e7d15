takeaway: An either-or argument works only if its options cover every possibility, so check for a middle, a both, or something else entirely.
keywords: [false dilemma, either or, black and white, choices, options, fallacy, elimination, middle ground]
steps:
  with-us:
    title: Pick a side
    icon: crossed-swords
    text: '"Either you are with us or you are against us. You are not with us. So you are against us." The logic is valid. Must you accept the conclusion?'
    reveal: "**No.** You might be undecided, or half agree, or never have heard of them. The first premise left those out."
  elimination:
    text: Ruling out one option to prove the other is fine reasoning, provided that the list is **complete**. A tracker who finds no prints on the left path concludes that the fox went right. A **false dilemma** offers two options when there are more.
    figure:
      alt: A path forks left and right, and the left branch is crossed out. A third, faint trail leads straight on between bushes, and the fox is at the end of it.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=4 w=312 h=182 rx=12 fill=green-soft/>
          <path d="M160 176V136Q150 104 44 66M160 136Q170 104 276 66" color=#D9B678 sw=20/>
          <path d="M160 118Q152 90 162 54" color=brown dashed sw=2.5/>
          <icon name=fox x=162 y=32 size=36/>
          <icon name=deciduous-tree x=128 y=66 size=46/><icon name=deciduous-tree x=192 y=68 size=46/><icon name=evergreen-tree x=42 y=146 size=44/><icon name=evergreen-tree x=282 y=146 size=44/>
          <icon name=detective x=160 y=158 size=38/>
          <path d="M58 63l20 20m0 -20l-20 20" color=#C62F2F sw=4/><text x=52 y=38 bold>Not left</text><text x=268 y=38 bold>So right?</text>
  real-dilemma:
    tap: Which of these either-or claims really does cover every possibility?
    answer: A whole number is either odd or even
    wrong:
      A football team either wins or loses: It can draw.
      A person either loves jazz or hates it: Many people do not mind it either way.
      A witness is either right or telling a lie: A witness can be honestly mistaken.
    hint: Try to invent a third case for each.
    why: No whole number escapes both options. So "it is not odd" really does prove that it is even. Not every dilemma is false.
  opposites:
    title: Opposite is not the same as "not"
    text: Many false dilemmas use a pair of opposites, such as cold and hot. Opposites are the two **ends** of a scale, and leave a gap between them. "Cold" and "not cold" leave no gap. Change this bath's temperature, and see which pair always has a word for it.
    figure:
      alt: A temperature scale from 5 to 50 degrees. On one bar, cold runs up to 22 and hot starts at 38, with a gap between. On another, cold runs up to 22 and not cold covers all the rest.
      caption: The exact boundaries are only an example.
      drawing:
        height: 156
        sliders:
          c: { label: Bath water, min: 5, max: 50, step: 5, value: 10, unit: °C }
        let: { x: 10 + c*5.6 }
        readouts: { Cold or hot: "{c < 22 ? 'cold' : c > 38 ? 'hot' : 'neither'}", Cold or not cold: "{c < 22 ? 'cold' : 'not cold'}" }
        svg: |
          <rect x=16 y=16 w=292 h=16 rx=8 fill=surface stroke=grey-mid/><circle cx=20 cy=24 r=14 fill=red-mid/>
          <rect x=16 y=56 w=117 h=34 rx=6 fill=blue-mid/><rect x=223 y=56 w=85 h=34 rx=6 fill=orange-mid/>
          <rect x=16 y=110 w=117 h=34 rx=6 fill=blue-mid/><rect x=133 y=110 w=175 h=34 rx=6 fill=yellow-mid/>
          <g bold color=black><text x=74 y=75>Cold</text><text x=265 y=75>Hot</text><text x=74 y=129>Cold</text><text x=220 y=129>Not cold</text></g>
          <path d="M24 24H{x}" color=red-mid sw=8/><path d="M{x-7} 45h14l-7 12ZM{x-7} 99h14l-7 12Z" fill=ink/>
  lukewarm:
    gap: '"The bath is not cold, so it must be hot." On this scale, water at ___ °C proves that wrong.'
    figure: opposites
    answer: 30
    wrong: [10, 20, 45]
    hint: You need the premise to be true and the conclusion false.
    why: At 30 °C the water is neither cold nor hot. The same gap lies between genius and fool, or between triumph and disaster.
  three-exits:
    text: There are three common ways out. There may be something **in between**. You may be able to have **both**. Or the answer may be **something else** that is not on the scale at all.
    icon: door
  exits:
    match: Match each false dilemma to the most natural way out.
    answer:
      Either run every day or never exercise: Something in between
      Is she a scientist, or is she a mother?: Both at once
      He is late, so he is either lazy or rude: Another explanation altogether
    hint: Is it a scale, a pair that can go together, or a list that is too short?
    why: You can run twice a week. Scientists can have children. And his bus may simply have broken down.
  count-options:
    estimate: A mayor says, "Either we build the school, the clinic and the bridge, or we build nothing." In fact each can be built or not, separately. How many possible plans are there, counting her two?
    answer: 8
    unit: plans
    tolerance: 0
    hint: Each yes-or-no choice doubles the number of plans.
    why: There are 2 × 2 × 2 = 8, so she has hidden six. Bundling choices together is a quiet way to make a dilemma.
  salesman:
    tap: You are only browsing when a seller asks, "Will you take the blue one or the black one?" Which option has the question hidden?
    answer: Buying nothing
    wrong:
      Taking the cheaper one: That is still one of the two on offer.
      Letting the seller choose: You would still walk out with the blue or the black.
    hint: What do both of the offered answers have in common?
    why: Both answers assume that you are buying. Whoever writes the menu has great power over the choice, so read it before you pick.
