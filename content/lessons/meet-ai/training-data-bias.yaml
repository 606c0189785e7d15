takeaway: A model serves best the people its examples cover and copies any unfairness in its labels, so its results must be checked group by group.
keywords: [bias, fairness, training data, accent, face recognition, discrimination, accuracy, hiring, representative]
steps:
  two-error-rates:
    title: Accurate for whom?
    text: In 2018, Joy Buolamwini and Timnit Gebru tested three commercial systems that guessed gender from a face. Each was right about nine times in ten overall. Then they split the results by group.
    figure:
      alt: The highest error rate among the three systems was 0.8% for lighter-skinned men and 34.7% for darker-skinned women.
      bar:
        title: Highest error rate among the three
        unit: '%'
        horizontal: true
        bars: [[Lighter-skinned men, 0.8], [Darker-skinned women, 34.7]]
        highlight: Darker-skinned women
  change-the-mix:
    text: Nobody has to intend such a gap. Training cuts the **total** number of mistakes, so a group with few examples has little pull on the dials. This voice assistant learns from 100 speakers with two accents. Change the mix, and keep an eye on the overall score.
    figure:
      alt: With 5 island speakers in 100, accuracy is 97% for the city accent and 66% for the island accent. Island accuracy is 85% with 20 speakers, 88% with 25, 90% with 30 and 95% with 50. City accuracy stays at 95% or more.
      caption: Example figures. The overall score uses the same mix of speakers.
      drawing:
        height: 190
        sliders:
          islandCount: { label: Island speakers, min: 0, max: 50, step: 5, value: 5 }
        let:
          islandScores: [55, 66, 74, 80, 85, 88, 90, 92, 93, 94, 95]
          cityScores: [97, 97, 97, 97, 97, 97, 96, 96, 96, 96, 95]
          island: islandScores[islandCount/5]
          city: cityScores[islandCount/5]
        readouts: { Overall score: '{round((island*islandCount + city*(100 - islandCount))/100)}%' }
        svg: |
          <text x=82 y=12 bold>Training voices</text><text x=248 y=12 bold>Words understood</text>
          <text x=216 y=180 color=blue bold>City</text><text x=280 y=180 color=orange bold>Island</text>
          <repeat n=100><circle cx={15 + (i%10)*15} cy={170 - floor(i/10)*15} r=6 fill="{i < islandCount ? 'orange-mid' : 'blue-mid'}"/></repeat>
          <rect x=194 y={168 - city*1.25} w=44 h={city*1.25} rx=4 fill=blue-mid/><text x=216 y={158 - city*1.25}>{city}%</text>
          <rect x=258 y={168 - island*1.25} w=44 h={island*1.25} rx=4 fill=orange-mid/><text x=280 y={158 - island*1.25}>{island}%</text>
  enough-voices:
    gap: For this assistant to understand 90% of islanders' words, at least ___ of its 100 training voices must be from the island.
    figure: change-the-mix
    answer: 30
    accept: [thirty]
    hint: Follow the island bar and ignore the overall score.
    why: Going from 5 to 30 voices lifts islanders from 66% to 90%. The overall score barely moves, so it would never have revealed either the problem or the cure.
  hidden-in-average:
    estimate: A pedestrian detector is tested on 950 adults and 50 children. It spots every adult but only 10 of the children. What is its overall score?
    answer: 96
    unit: '%'
    tolerance: 0.005
    hint: Add up everyone spotted, out of everyone tested.
    why: It spots 960 of 1,000 people, or 96%, while missing four children in five. A small group can vanish inside an average.
  who-is-missing:
    match: Match each set of training examples to the case that it is likely to get wrong.
    answer:
      Roads filmed in sunny Arizona: A lane covered in snow
      Roads filmed only in Finnish winters: A dusty desert track
      Voices of adult newsreaders: A chattering seven-year-old
      Voices from a primary school: A man of ninety
    hint: Look for what each collection never contains.
    why: A model is dependable only across the range of cases that it has learnt from. Asking who or what is missing predicts many failures in advance.
  copied-prejudice:
    title: When the labels are unfair
    text: Suppose that a firm long favoured men, and trains a model on its past hiring decisions. It deletes the gender column first. Is the model now fair?
    reveal: "**No.** Other details, called **proxies**, give gender away. Amazon reportedly dropped a trial hiring tool that marked down applications containing the word \"women's\"."
    figure:
      alt: Two applications have gender blacked out and the same grade and experience. One lists chess club and is accepted. The other lists women's chess club and is rejected.
      caption: An invented pair of applications.
      drawing:
        height: 176
        svg: |
          <repeat n=2>
            <g transform="translate({6 + i*158} 4)">
              <path d="M0 0 H130 L150 20 V168 H0Z" fill=surface stroke=muted sw=1/><path d="M130 0 V20 H150" color=muted sw=1/>
              <g anchor=start><text x=10 y=26>Gender:</text><text x=10 y=50>Grade: A</text><text x=10 y=74>Experience: 5 years</text></g><rect x=64 y=18 w=52 h=16 fill=ink/>
            </g>
          </repeat>
          <text x=16 y=102 anchor=start>Chess club</text><text x=174 y=102 anchor=start><tspan color=red><b>Women's</b></tspan> chess club</text>
          <box x=81 y=142 color=green bold rotate=-6>Interview</box><box x=239 y=142 color=red bold rotate=-6>Reject</box>
  find-the-proxy:
    tap: A bank long refused loans unfairly to one community, which lives mostly in one district. Its new model never sees anyone's community. Which feature could most easily carry the old bias?
    answer: The applicant's postcode
    wrong:
      The day of the application: People from every community apply on every day.
      The applicant's month of birth: Birthdays are spread in much the same way in every group.
      None, as the model only does sums: The sums were tuned to reproduce the old decisions.
    hint: Which detail would let you guess the hidden one?
    why: The address stands in for the community. By marking down that district, the model can match the unfair labels without ever being told who lives there.
  audit:
    sort: A team suspects that its skin-rash app is unfair. Order the steps of putting it right.
    answer:
      - Split the current test results by skin tone
      - Notice that it fails most on dark skin
      - Collect well-labelled photos of the group that it fails
      - Train on the enlarged collection
      - Check that the gap has closed
    hint: You cannot know which examples to gather until you know where it fails.
    why: Measure by group, fill the gap and measure again. Simply adding more of the same photos would leave the same people out.
