takeaway: Personality is better described by positions on five continuous scales than by types, because most people are near the middle of each.
keywords: [personality, Big Five, introvert, extravert, traits, Myers-Briggs, personality test, types, OCEAN]
steps:
  which-are-you:
    title: Introvert or extravert?
    text: If people came in two types, their scores on a sociability questionnaire would form two humps, with few in between. What shape appears when thousands are tested?
    reveal: "**One hump**, like height. The commonest place to be is the middle."
  cut:
    text: A type test cuts that hump down the centre, just where people are most crowded. Scores also wobble by a few points from one week to the next. Move your score, and see when the wobble changes your "type".
    figure:
      alt: A bell curve of extraversion scores is cut at 50 into introverts and extraverts. A marker shows your score with a wobble of 5 points each way.
      drawing:
        height: 186
        sliders:
          score: { label: Your score, min: 20, max: 80, step: 2, value: 62 }
        readouts: { Type on a retest: "{abs(score - 50) < 5 ? 'could be either' : score > 50 ? 'extravert' : 'introvert'}" }
        svg: |
          <curve x="160+4*t" y="150-120*exp(-t*t/288)" y2="150" from=-38 to=0 fill=blue-soft/><curve x="160+4*t" y="150-120*exp(-t*t/288)" y2="150" from=0 to=38 fill=orange-soft/>
          <curve x="160+4*t" y="150-120*exp(-t*t/288)" from=-38 to=38 color=muted/>
          <path d="M8 150H312" color=muted sw=1/><path d="M160 14V150" dashed sw=1.5/>
          <text x=62 y=40 bold color=blue>“Introverts”</text><text x=258 y=40 bold color=orange>“Extraverts”</text>
          <repeat n=7><text x={40+i*40} y=172 size=12 color=muted>{20+i*10}</text></repeat>
          <rect x={140+4*(score-50)} y=143 w=40 h=14 rx=7 fill=purple-mid opacity=0.6/><circle cx={160+4*(score-50)} cy=150 r=6 fill=purple/><text x={160+4*(score-50)} y=130 bold halo color=purple>You</text>
  most-alike:
    tap: A test calls anyone above 50 an extravert. Ali scores 24, Bea 48, Cai 52 and Dee 78. Which two are likely to behave most alike at a party?
    answer: Bea and Cai
    wrong:
      Ali and Bea: They share a label, but are 24 points apart.
      Cai and Dee: Both are called extraverts, but they are 26 points apart.
    hint: Ignore the labels and compare the distances.
    why: The two most similar people have been given opposite types. A score keeps the information that a label throws away.
  flip:
    sort: A type test splits people at a score of 50. Order these people by how likely they are to get a different type next month.
    figure: cut
    answer: [Scores 22, Scores 66, Scores 44, Scores 52]
    ends: [Least likely, Most likely]
    hint: Only the distance from the cut matters.
    why: They are 28, 16, 6 and 2 points from the line. Since so many people are near the middle, a test with four such cuts often changes someone's type within weeks.
  five:
    text: Which scales, then? Researchers had people rate themselves on hundreds of adjectives, and looked for those that go together. The talkative tend to be bold, but are no more tidy than anyone else. Five largely separate clusters kept appearing, the **Big Five**.
    figure:
      alt: One person's profile on five scales. She is high in openness, fairly low in conscientiousness, in the middle on extraversion, fairly high in agreeableness and a little below the middle in neuroticism.
      caption: An example profile.
      drawing:
        height: 236
        let: { traits: [Openness, Conscientiousness, Extraversion, Agreeableness, Neuroticism], lows: [Traditional, Careless, Reserved, Harsh, Calm], highs: [Curious, Organised, Outgoing, Kind, Anxious], scores: [84, 32, 52, 68, 42], hues: [purple, blue, orange, green, pink] }
        svg: |
          <repeat n=5><text x=160 y={14+i*46} bold color={hues[i]}>{traits[i]}</text><text x=8 y={14+i*46} anchor=start size=12 color=muted>{lows[i]}</text><text x=312 y={14+i*46} anchor=end size=12 color=muted>{highs[i]}</text><rect x=8 y={29+i*46} w=304 h=8 rx=4 fill={hues[i]}-soft/><circle cx={8+scores[i]*3.04} cy={33+i*46} r=8 fill={hues[i]}-mid/></repeat>
  holiday:
    match: Five friends go on holiday. Match each behaviour to the trait on which it suggests a high score.
    answer:
      Seeks out strange food and modern art: Openness
      Packs a week early, from a list: Conscientiousness
      Chats to the entire train: Extraversion
      Gives up the best bed without a murmur: Agreeableness
      Lies awake dreading the flight: Neuroticism
    hint: Think of curiosity, order, sociability, kindness and worry.
    why: The scales are largely separate, so one person could do all five. Each act is only a hint, because a trait describes an average over many occasions.
  how-many-types:
    estimate: Suppose that you kept types but were a little fairer, rating each of five traits as low, middle or high. How many different types would you need?
    answer: 243
    unit: types
    tolerance: 0.02
    hint: Each added trait multiplies the number of combinations.
    why: 3 × 3 × 3 × 3 × 3 = 243. Even this crude scheme needs far more boxes than any popular test offers. Five numbers are simpler.
  change:
    text: The five appear in many countries, though less clearly in some small societies, such as the Tsimane of Bolivia. Traits are fairly stable without being fixed. On average, people grow more conscientious and calmer through adulthood, while keeping roughly their rank among people of their age.
  reunion:
    gap: At 20, Jo is among the least organised in her class. If she changes in the typical way, at the reunion 30 years later she will be ___.
    answer: tidier, but still below average
    wrong: [exactly as she was at 20, among the tidiest in the class, even less organised than before]
    hint: Her classmates have been changing too.
    why: The whole group moves up, like people on an escalator. Jo can change a good deal and still hold a similar place in the line.
