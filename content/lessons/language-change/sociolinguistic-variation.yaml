takeaway: A change in progress shows up as variation that is patterned by age, social group and situation, so it can be measured by counting.
keywords: [sociolinguistics, accent, Labov, variation, class, apparent time, New York, young people, prestige]
steps:
  fourth-floor:
    title: “Fourth floor”
    text: In 1962, some New Yorkers pronounced the *r* in *floor*, some dropped it, and most did both. It seemed random. William Labov went round three department stores, asking staff for goods that he knew were on one particular floor. Why?
    audio:
      - { label: With r, alt: An American voice sounds both r's., say: fourth floor, language: en-US }
      - { label: Without r, alt: "A southern English voice drops both, as many New Yorkers did.", say: fourth floor, language: en-GB }
    reveal: To make 264 people say "fourth floor" naturally, with no idea that their speech was being studied.
  stores:
    text: The staff all did similar jobs, but the grander the store, the more *r* he heard. He also pretended not to hear, and the careful repeat tended to have more *r*. A feature with competing forms is a **variable**, and what matters is how **often** each is used.
    figure:
      alt: About 62% of staff used some r at Saks, the expensive store, 51% at mid-priced Macy's and 21% at the cheap S. Klein.
      bar:
        title: Staff who used r at least once
        unit: '%'
        bars: [[Saks (expensive), 62], [Macy’s (middle), 51], [S. Klein (cheap), 21]]
  rate:
    estimate: In a recording, a speaker says *-in'*, as in *walkin'*, 42 times. She says *-ing* 18 times. What is her rate of *-in'*?
    answer: 70
    unit: '%'
    tolerance: 0.02
    hint: Count every place where either form could have occurred.
    why: 42 out of 60 is 70%. Counting the opportunities lets you compare a chatty speaker with a quiet one.
  styles:
    sort: People use more of a prestigious form when they attend to their speech. Order these situations by how much of it you would expect.
    answer: [Telling friends an exciting story, Answering an interviewer's questions, Reading a list of single words aloud]
    ends: [Least, Most]
    hint: When is pronunciation furthest from the speaker's mind?
    why: Everyone shifts style. That poses a problem for researchers, who want to observe how people talk when they are not being observed.
  apparent-time:
    title: A time machine
    text: People's accents mostly settle by about twenty. So an eighty-year-old is roughly a recording of speech sixty years ago, and one survey of all ages can reveal a change. This is the **apparent-time** method. Repeat this imaginary survey in later years, under two different explanations.
    figure:
      alt: Use of a new form is high among the young and low among the old. If the language is changing, the curve moves towards older ages in later surveys. If it is a habit of youth, the curve stays still.
      caption: Invented data.
      plot:
        height: 190
        sliders:
          later: { label: Years later, min: 0, max: 40, step: 10, value: 0 }
          habit: { label: Explanation, stages: [Real change, Habit of youth], value: 0 }
        x: [20, 90, Age of speaker]
        y: { min: 0, max: 100, title: Use of the new form, unit: '%' }
        series:
          - { y: 100/(1+exp((x-40)/8)), color: grey, dashed: true }
          - { y: 100/(1+exp((x-40-later*(1-habit))/8)), color: purple }
  cohort:
    gap: Today, 40-year-olds use a new form half of the time. If this is a real change, and individuals stay stable, then in 30 years that rate will be found at age ___.
    figure: apparent-time
    answer: 70
    accept: [seventy]
    hint: Follow the same people.
    why: Each generation carries its own rate through life. The community changes as older speakers are replaced, even if no adult changes at all.
  age-grading:
    tap: A 1990 survey finds a form common among teenagers, and rare at 45. A 2020 survey finds exactly the same. What is the best conclusion?
    answer: People drop the form as they grow up
    wrong:
      The form is spreading through the language: Then the teenagers of 1990 would still be using it at 45.
      The form is dying out: Today's teenagers use it as much as ever.
      One of the two surveys must be mistaken: The results fit together if individuals change with age.
    hint: How old were the first survey's teenagers by the second?
    why: This is **age-grading**, in which individuals change while the community stays the same. Only a repeat survey can tell it from real change.
  identity:
    text: Prestige is not the only pull. On the island of Martha's Vineyard, Labov found an old local vowel growing stronger among those who most wanted to stay, and who resented the summer visitors. People drift towards the speech of the group that they want to belong to.
  read-patterns:
    match: Match each survey result to the explanation that it suggests.
    answer:
      A form increases when people read aloud: It is felt to be correct
      Each generation uses it more, and keeps it: The language is changing
      It is strongest among those proudest of their town: It signals local identity
    hint: Does the rate depend on the situation, the date of birth or the attitude?
    why: The sounds have no merit of their own. Dropping *r* was looked down on in New York, while in London it was the prestigious form.
