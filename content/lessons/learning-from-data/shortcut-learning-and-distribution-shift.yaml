takeaway: A model uses whatever separates its training examples most easily, so it can score well for the wrong reason and fail when circumstances change.
keywords: [shortcut learning, distribution shift, spurious correlation, background, robustness, AI mistakes, cow on a beach]
steps:
  cows:
    title: What did it really learn?
    text: A model learns to tell cows from camels using photos like these. It scores 95% on more photos from the same collection. You would say that it knows the animals. But there is a much easier rule that fits just as well.
    reveal: "**Green means cow.** An easy clue that happens to work in the training data is called a **shortcut**."
    figure:
      alt: Three pictures of cows, all on green grass, and three of camels, all on yellow sand.
      drawing:
        height: 170
        svg: |
          <repeat n=6><g transform="translate({6+(i%3)*104} {4+floor(i/3)*84})"><rect w=100 h=78 fill=#BFE3F5/><path d="M0 {22+noise(i)*14}Q30 {8+noise(i+9)*20} 55 28T100 {20+noise(i+4)*12}V78H0Z" fill="{i < 3 ? '#5DB85B' : '#F2D28B'}"/><icon name="{i < 3 ? 'cow' : 'camel'}" x={32+noise(i+20)*36} y=48 size={42+(i%3)*5}/></g></repeat>
  revealing-photo:
    tap: A model was trained on cows on grass and camels on sand. Which new photo best tests whether it looks at the animal?
    answer: A cow on a beach
    wrong:
      A cow in a different meadow: The animal and the background would both say "cow", so you could not tell which it used.
      A camel on a larger sand dune: Both clues still agree.
      A sharper photo of a camel in a desert: Better quality does not separate the two clues.
    hint: Make the two possible rules give different answers.
    why: If it says "camel", it is reading the ground. A test reveals a shortcut only when the shortcut and the truth disagree.
  shift:
    text: A shortcut works as long as the world resembles the training data. Move the camera to a coast with a zoo, and more animals appear on the "wrong" ground. Such a change is a **distribution shift**. Compare the shortcut with a clumsier model that really looks at shape.
    figure:
      alt: As the share of animals on unusual ground rises, the background model's accuracy falls in a straight line from 100%. The shape model stays at 85%. A slider sets the share.
      caption: An idealised example.
      plot:
        sliders:
          share: { label: On unusual ground, min: 0, max: 60, step: 5, value: 5, unit: '%' }
        readouts: { Background model: '{100 - share}%', Shape model: '85%' }
        x: { min: 0, max: 60, step: 20, unit: '%', title: Animals on unusual ground }
        y: { min: 30, max: 100, ticks: [40, 60, 80, 100], unit: '%', title: Accuracy }
        series:
          - { y: 100 - x, label: Background, color: orange }
          - { y: 85, label: Shape, color: teal }
        points: [{ x: share, y: 100 - share, color: orange }, { x: share, y: 85, color: teal }]
  break-even:
    estimate: One model judges only by the ground, so it fails on every animal that is on unusual ground. Another is always 85% accurate. At what share of such animals do they tie?
    figure: shift
    answer: 15
    unit: "%"
    tolerance: 0.05
    hint: What share of all photos does the second model get wrong?
    why: Each is then wrong 15% of the time. With only 5% unusual photos in its test set, the shortcut would have looked like the better model.
  real-cases:
    text: This happens outside farms. Models for reading chest X-rays have been caught recognising which **hospital** took the picture, from markings in its corner. Some hospitals had more pneumonia cases, so that clue raised the score. It was no help at other hospitals.
    icon: x-ray
  break-the-link:
    match: Match each flawed training set to the extra examples that would spoil its shortcut.
    answer:
      Only the diseased leaves were photographed indoors: Healthy leaves on a laboratory bench
      Only the diseased leaves have a ruler beside them: Healthy leaves being measured
      Only the healthy leaves were photographed wet: Diseased leaves after rain
    hint: The accidental clue should appear with both labels.
    why: Once a clue turns up equally on both sides, it stops paying. The model must then look at the leaf.
  life-story:
    timeline: Order this imagined story of a model that learnt "snow means wolf" from winter photos.
    answer:
      Wolves are photographed on snow, and dogs on lawns: January
      The model passes a test drawn from those photos: February
      In use, it starts to miss wolves as the snow melts: April
      It is retrained with wolves on grass: June
      The new version passes a test covering all seasons: July
    hint: The flaw enters early, but cannot be seen until conditions change.
    why: The first test shared the training set's accident, so it could not expose it. Models need checking after launch as well as before.
  how-far:
    sort: A road-sign model was trained on sunny days in one city. Order these test sets by how much they differ from its training data.
    answer: [Other sunny photos of the same streets, Rainy nights on the same streets, Rainy nights in another country]
    ends: [Smallest shift, Largest shift]
    hint: Count the conditions that have changed.
    why: The first changes almost nothing, the second changes light and weather, and the third changes the signs too. A test should resemble the place where the model will work.
