takeaway: An overall impression leaks into our ratings of unrelated qualities, so fair judging means scoring each quality separately and blind.
keywords: [halo effect, first impression, interview, marking, attractiveness, horns effect, bias, ratings]
steps:
  officers:
    title: Too consistent to be true
    text: In 1920 Edward Thorndike studied how army officers rated their men on physique, intelligence, leadership and character. They had been told to judge each separately. Yet a man rated high on one tended strongly to be rated high on the rest. Were the strong really cleverer and more honest?
    icon: military-medal
  leak:
    text: Thorndike suspected that each officer formed one overall feeling and let it colour every rating. He called it a **halo**. Here is an imaginary candidate with real strengths and weaknesses. Let the interviewer's delight at her charm leak into the other scores.
    figure:
      alt: A candidate's true scores are 9 for charm, 3 for accuracy, 7 for ideas and 5 for timekeeping. As the halo grows, all the ratings rise towards 9.
      caption: A simple model. Dashes mark her true scores.
      drawing:
        height: 196
        sliders:
          leak: { label: Halo, min: 0, max: 100, step: 10, value: 0, unit: '%' }
        let: { trueScores: [9, 3, 7, 5], qualities: [Charm, Accuracy, Ideas, Timekeeping] }
        svg: |
          <repeat n=4><rect x={18+i*76} y={166-trueScores[i]*15} w=48 h={trueScores[i]*15} fill=blue-mid/><text x={42+i*76} y=181 size=12>{qualities[i]}</text></repeat>
          <repeat n=4>
            <rect x={18+i*76} y={166-lerp(trueScores[i],9,leak/100)*15} w=48 h={(9-trueScores[i])*leak*0.15} fill=yellow-mid/>
            <path d="M{12+i*76} {166-trueScores[i]*15}h60" dashed sw=1.5/>
            <text x={42+i*76} y={154-lerp(trueScores[i],9,leak/100)*15} bold>{fixed(lerp(trueScores[i],9,leak/100),1)}</text>
          </repeat>
  half-halo:
    estimate: A candidate's charm deserves 9 and her accuracy 3. The interviewer's halo pulls every rating 50% of the way towards the charm score. What accuracy rating does she get?
    figure: leak
    answer: 6
    unit: points
    tolerance: 0.03
    hint: Find the point halfway between the two scores.
    why: Halfway from 3 to 9 is 6. A real weakness now looks acceptable. The halo does most harm where the truth is least like the first impression.
  spot-the-rater:
    tap: Three judges scored the same two singers on unrelated qualities. Whose scores look most like a halo at work?
    figure:
      alt: For tuning, costume and lyrics, judge A gave Mia 9, 4, 6 and Tom 5, 8, 6. Judge B gave Mia 9, 9, 8 and Tom 4, 4, 4. Judge C gave Mia 10, 6, 8 and Tom 7, 10, 8.
      table: |
        _ | Tuning | Costume | Lyrics
        A on Mia | 9 | 4 | 6
        A on Tom | 5 | 8 | 6
        B on Mia | 9 | 9 | 8
        B on Tom | 4 | 4 | 4
        C on Mia | 10 | 6 | 8
        C on Tom | 7 | 10 | 8
    answer: Judge B
    wrong:
      Judge A: A finds a strength and a weakness in each singer.
      Judge C: C is generous to both, but still tells the qualities apart.
    hint: A halo flattens the differences within one person.
    why: B's scores all follow tuning, although the others agree that Tom has the better costume. A halo can drag ratings down too, which is called the horns effect.
  lecturer:
    text: In a 1977 experiment, students watched the same lecturer act either warm or cold. The warm version's looks, gestures and accent were rated more appealing. Students denied that liking had affected these ratings. Those who saw the cold version even said that his accent and looks had made them dislike him.
  why-experiment:
    tap: Students randomly shown a lecturer acting warmly rated his accent more highly than those shown him acting coldly. Why is this better evidence of a halo than finding that well-liked lecturers get good accent ratings?
    answer: The accent itself was the same for both groups
    wrong:
      The students could explain how they had decided: They could not. Many had the cause backwards.
      A film is more realistic than a live lecture: It is less so. Its advantage is control over what varies.
    hint: In a survey of many lecturers, what else could explain the link?
    why: Across real lecturers, a pleasant accent might cause the liking. With one man and one accent, a difference in ratings has to come from his manner.
  order:
    text: Early information has extra power, because it shapes how you read what follows. Solomon Asch described someone as intelligent, industrious, impulsive, critical, stubborn and envious. Others heard the list reversed, and formed a worse impression. After "intelligent", "stubborn" can sound like determination.
  second-essay:
    sort: Three pupils hand in an identical, middling second essay. A teacher marks each pupil's paper straight through. Order the marks that the second essay is likely to get.
    answer: [After a muddled first essay, After an average first essay, After a brilliant first essay]
    ends: [Lowest, Highest]
    hint: Who gets the benefit of the doubt over a vague sentence?
    why: The first essay sets an impression, and unclear passages in the second are read to fit it. In effect, the first essay is counted twice.
  barriers:
    text: Since you cannot feel the leak, trying harder is a weak cure. It works better to arrange things so that there is nothing to leak. Hide what is irrelevant, and make each judgement before you know the others.
  block-the-leak:
    match: Match each safeguard to the leak that it blocks.
    answer:
      Mark everyone's question 1 before any question 2: From one answer to the next
      Audition behind a screen: From looks to playing
      Pour the drinks into plain glasses: From brand to taste
      Score privately before the panel talks: From one judge to another
    hint: Ask what the rater no longer has in mind at the moment of rating.
    why: Each safeguard keeps two pieces of evidence apart, so that one impression cannot be counted several times over.
