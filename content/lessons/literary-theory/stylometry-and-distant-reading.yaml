takeaway: Writers use small common words at steady personal rates, so counting them can identify an author where reading for ideas cannot.
keywords: [stylometry, distant reading, authorship, Federalist Papers, function words, word frequency, Burrows's Delta, digital humanities, who wrote it]
steps:
  dispute:
    title: Two men, twelve essays
    icon: scroll
    text: The *Federalist* essays of 1787–88 appeared under one pen name. Twelve were later claimed for both Alexander Hamilton and James Madison, whose opinions and rolling sentences were much alike. In the 1960s, the statisticians Frederick Mosteller and David Wallace found a telling word. Was it "liberty"?
    reveal: It was "**upon**".
  scatter:
    text: "**Stylometry** measures style. Its best evidence is **function words**, such as \"by\", \"of\" and \"upon\". They are frequent, depend little on the topic and are chosen without thought. Each dot here is one essay."
    figure:
      alt: Rates of upon and by. Hamilton's essays use upon about 1.5 to 5 times per thousand words. Madison's and the disputed essays mostly never use it, and tend to use by more.
      caption: Counted from a public-domain edition. Hamilton's first 14 essays are shown.
      scatter:
        height: 240
        x: { min: -0.3, max: 5, step: 1, title: “upon” per 1000 words }
        y: { min: 0, max: 20, title: “by” per 1000 words }
        series:
          - { label: Hamilton, color: blue, points: [[3.7, 8.7], [2.0, 5.1], [4.8, 12.2], [1.5, 5.4], [2.0, 6.5], [2.4, 7.9], [3.2, 6.9], [2.0, 5.0], [3.2, 10.3], [2.9, 6.2], [3.7, 5.6], [3.0, 10.9], [3.7, 8.5], [3.8, 5.9]] }
          - { label: Madison, color: orange, points: [[0, 12.8], [0, 8.3], [0.4, 10.9], [1.2, 11.0], [0, 12.5], [0, 18.0], [0, 9.5], [0.7, 11.7], [0, 14.1], [0, 9.6], [0, 5.1], [0, 7.9], [0, 15.1], [0, 14.6]] }
          - { label: Disputed, color: grey, points: [[0, 10.0], [0.9, 9.7], [0, 11.7], [0, 11.8], [0, 14.1], [1.0, 12.8], [0, 6.7], [0, 6.2], [0, 11.0], [0, 10.3], [0, 11.7], [0, 16.7]] }
  marker:
    tap: You want to know which of two novelists wrote an anonymous sea story. Which measurement is the best evidence?
    answer: The rates of "but", "of" and "which"
    wrong:
      The rates of "ship", "mast" and "captain": Those follow the subject. Anyone's sea story would be full of them.
      Whether one striking rare word appears: A single occurrence may be chance, and is easy to imitate.
    hint: You need something plentiful that survives a change of topic.
    why: Content words show what a text is about. Function words are a better guide to who is writing.
  poisson:
    text: Hamilton uses "upon" about 3.3 times per 1,000 words, and Madison about 0.2. If occurrences are independent, the count in a passage follows a Poisson distribution. Then the chance of finding none falls exponentially with length. Lengthen the sample.
    formula: P(0) = e^{-rn}
    symbols: { r: 'the author''s rate per 1,000 words', n: length in thousands of words }
    spoken: The probability of no occurrences is e to the minus r n
    figure:
      alt: The chance of a passage with no upon, against its length. Madison's curve falls slowly. Hamilton's drops to 19% at 500 words and almost zero by 2,000.
      plot:
        sliders:
          wordCount: { label: Sample, min: 100, max: 2000, step: 100, value: 200, unit: words }
        readouts: { Madison: '{fixed(100*exp(-0.0002*wordCount), 1)}%', Hamilton: '{fixed(100*exp(-0.0033*wordCount), 1)}%' }
        x: { min: 0, max: 2000, step: 500, title: Words }
        y: { min: 0, max: 100, unit: '%', title: Chance of no “upon” }
        series:
          - { y: 100*exp(-0.0002*x), label: Madison, color: orange }
          - { y: 100*exp(-0.0033*x), label: Hamilton, color: blue }
        points: [{ x: wordCount, y: 100*exp(-0.0002*wordCount), color: orange }, { x: wordCount, y: 100*exp(-0.0033*wordCount), color: blue }]
  likelihood:
    estimate: A passage of 1,000 words never uses "upon". Set the slider. How many times likelier is that if Madison wrote it than if Hamilton did?
    figure: poisson
    answer: 22
    unit: times
    tolerance: 0.1
    hint: Divide one probability by the other.
    why: 81.9 ÷ 3.7 is about 22. At 100 words the ratio is only 1.4, which is why short texts are hard to attribute. Combining 30 words, the study favoured Madison for all twelve essays.
  delta:
    text: John Burrows's **Delta** uses many common words at once. Turn each word's rate into a z-score, the number of standard deviations by which it differs from the average in a reference collection. Then average the gaps between the unknown text and a candidate. The smallest Delta marks the closest style.
    formula: \Delta = \frac{1}{m}\sum_{i=1}^{m} \left| z_i(\text{text}) - z_i(\text{author}) \right|
    symbols: { m: number of words compared, z: a word's standardised rate }
    spoken: Delta is the mean, over m words, of the absolute difference between the text's z-score and the author's
  compute-delta:
    estimate: For three words, a text has z-scores of 1.0, −0.5 and 0.0. A candidate author has 0.5, 0.5 and −0.3. What is Delta, the mean absolute difference?
    answer: 0.6
    unit: standard deviations
    tolerance: 0.03
    hint: Find the three gaps, ignore their signs and average them.
    why: The gaps are 0.5, 1.0 and 0.3, and 1.8 ÷ 3 = 0.6. Standardising stops a very common word like "the" from swamping the rest.
  closed-set:
    gap: You compute Delta for five candidates, but the true author is a sixth person. The lowest score will point to ___.
    answer: the nearest wrong author
    wrong: [the true author, nobody at all]
    hint: Does a list of five numbers always have a smallest?
    why: The method ranks the suspects that it is given. Choosing them is a job for historical evidence.
  distant:
    icon: books
    text: Counting can also survey a whole literature. Franco Moretti called this **distant reading**. Scholars study a few hundred Victorian novels out of tens of thousands, so claims about "the novel" rest on a tiny, unusual sample. A computer can cover far more, but only by measuring a stand-in for what you care about.
  pitfalls:
    match: Match each imagined study to its weakness.
    answer:
      Attributes a 40-word note: The sample is too short
      Compares one writer's plays with another's sermons: Genre is confused with author
      Measures happiness by counting "happy": The stand-in misses irony and negation
      Surveys only books still in print: The collection is biased to survivors
    hint: Ask what else could have produced each result.
    why: A count is evidence only once someone has judged what it measures. Distant reading finds patterns, and close reading is needed to learn what they mean.
