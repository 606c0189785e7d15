takeaway: We read other people's behaviour as character and allow too little for their situation, so ask how others would act in the same place.
keywords: [attribution, fundamental attribution error, correspondence bias, rude, blame, character, situation, judging people]
steps:
  waiter:
    title: One rude waiter
    text: A waiter slams down your plate and walks off. In a moment you have an explanation, that he is a rude man. Explaining behaviour is called **attribution**. What evidence did you have?
    reveal: A few seconds of one day. You saw the person, but not the double shift or the phone call from the hospital. **Situations are often invisible.**
    icon: fork-and-knife-with-plate
  essays:
    text: We underrate situations even when told about them. In 1967, American students read an essay for or against Fidel Castro and guessed its writer's real view. Some were told that the writer had been **assigned** a side. An assigned essay reveals little, so that pair of bars should be nearly level.
    figure:
      alt: When the side was chosen, pro and anti writers were rated 60 and 17. When it was assigned, they were still rated 44 and 23.
      caption: Jones and Harris, rounded. The scale runs from 10 to 70.
      bar:
        title: Writer's guessed support for Castro
        series: [Essay for, Essay against]
        colors: [orange, blue]
        bars: [[Side chosen, 60, 17], [Side assigned, 44, 23]]
  surviving-gap:
    estimate: Readers guessed how much essay writers really supported Castro. Compare the gap between the two kinds of writer in each condition. What percentage of the gap survived when readers knew that the side was assigned?
    figure: essays
    answer: 49
    unit: '%'
    hint: Subtract within each pair of bars, then compare the two differences.
    why: The gap fell from 43 points to 21, and 21 ÷ 43 is 49%. Readers did allow for the situation, but went only about halfway.
  bias:
    text: Assuming that an act reflects character, even when the situation would explain it, is the **correspondence bias**, also called the fundamental attribution error. Its strength varies. In one comparison, adults in India explained everyday acts by circumstances much more often than Americans did.
  quiz:
    tap: A coin toss makes Ama the quizmaster and Ben the contestant. Ama writes ten hard questions about her own hobbies, and Ben gets three right. What can you conclude about who knows more in general?
    answer: Almost nothing
    wrong:
      Ama knows more: Observers usually say so. But anyone can write questions that stump others, and Ben could have too.
      They know the same: The coin made the roles fair. It did not make the people equal.
    hint: Imagine that the coin had landed the other way.
    why: The role gave Ama the advantage of choosing the ground. With the roles swapped Ben would look just as clever, so the result does not tell them apart.
  two-questions:
    text: Harold Kelley described what fair evidence would look like. Ask whether **other people** act this way in the same situation, and whether **this person** acts this way in other situations. You saw Raj lose his temper in a queue. Reveal what the rest of the picture might be.
    figure:
      alt: A grid of three people in three situations. At first only Raj in the queue is known, and he is angry. An angry row would point to Raj. An angry column would point to the queue.
      drawing:
        height: 200
        sliders:
          evidence: { label: Evidence, stages: [One glimpse, Pattern A, Pattern B], value: 0 }
        let: { people: [Lin, Raj, Eva], situations: [At work, In the queue, At home] }
        svg: |
          <repeat n=3><text x={102+i*86} y=14 bold size=12>{situations[i]}</text><text x=28 y={56+i*56} bold>{people[i]}</text></repeat>
          <repeat n=9><rect x={62+(i%3)*86} y={30+floor(i/3)*56} w=80 h=50 rx=8 fill="{i == 4 or (evidence == 1 and floor(i/3) == 1) or (evidence == 2 and i%3 == 1) ? 'red-soft' : 'surface'}"/>
            <icon name=pouting-face x={102+(i%3)*86} y={55+floor(i/3)*56} size=36 if="i == 4 or (evidence == 1 and floor(i/3) == 1) or (evidence == 2 and i%3 == 1)"/>
            <icon name=slightly-smiling-face x={102+(i%3)*86} y={55+floor(i/3)*56} size=36 if="(evidence == 1 and floor(i/3) != 1) or (evidence == 2 and i%3 != 1)"/>
            <text x={102+(i%3)*86} y={55+floor(i/3)*56} size=20 color=muted if="evidence == 0 and i != 4">?</text>
          </repeat>
  read-the-grid:
    match: Slide through the evidence about Raj. Match each setting to the prediction that it supports.
    figure: { from: two-questions, alt: "A grid of Lin, Raj and Eva in three situations. One glimpse shows only Raj angry in the queue. In pattern A, Raj's whole row is angry. In pattern B, the queue's whole column is." }
    answer:
      One glimpse: No safe prediction yet
      Pattern A: Raj may well snap at a party
      Pattern B: You might snap in that queue
    hint: See whether the anger follows the person or the place.
    why: A row follows Raj from place to place, so it tells you about him. A column catches everyone, so it tells you about the queue. The single glimpse fits both.
  against-pressure:
    text: People do have stable traits. The skill is knowing which acts reveal them. When a situation pushes everyone one way, going along tells you little. An act tells you most when it goes **against** the push.
  friendliness:
    sort: Three people greet a stranger warmly. Order them by how much this tells you about their own friendliness.
    answer: [A receptionist whose boss is watching, A passer-by with time to spare, A traveller about to miss her train]
    ends: [Tells you least, Tells you most]
    hint: In each situation, how many people would do the same?
    why: Nearly any receptionist would smile. The passer-by is under no pressure either way. The traveller has a good reason not to stop, so the warmth must be her own.
  late-reports:
    gap: Four clerks in a row have been sacked from the same post for late reports. All four were punctual in their other jobs. The manager should look for the cause in ___.
    answer: the post's workload
    wrong: [the clerks' laziness, the clerks' upbringing, sheer coincidence]
    hint: Does the lateness follow the people or the place?
    why: Different people fail in one place, and the same people succeed elsewhere. That pattern points to the situation, and a fifth clerk will probably be late too.
