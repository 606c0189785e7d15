takeaway: To judge a positive result, compare the true alarms with the false ones, because a rare condition can be outnumbered by a good test's mistakes.
keywords: [Bayes, false positive, medical test, screening, base rate, conditional probability, false alarm, evidence]
steps:
  letter:
    title: How worried should you be?
    icon: test-tube
    text: One person in 100 has a certain illness. A test catches 90% of cases, and wrongly flags 10% of healthy people. You are screened at random, and test positive. What is the chance that you are ill?
    reveal: About **8%**, nowhere near 90%.
  crowd:
    text: Picture 1,000 people. Ten are ill, and the test catches 9 of them. The other 990 are healthy, and it wrongly flags 99. A positive result tells you only that you are one of these 108 people, and just **9 of the 108** are ill.
    figure:
      alt: A grid of 1,000 people. Nine are ill and flagged, one is ill and missed, 99 are healthy but flagged, and 891 are healthy and cleared.
      drawing:
        height: 240
        svg: |
          <g transform="translate(10 4) scale(7.5)">
            <rect x=0 y=0 w=40 h=25 fill=grey-mid opacity=0.4/>
            <rect x=0 y=0 w=1 h=9 fill=red-mid/><rect x=0 y=9 w=1 h=1 fill=ink/>
            <rect x=1 y=0 w=11 h=9 fill=blue-mid/>
          </g>
          <g stroke=card sw=1.5><repeat n=39><line x1={17.5+7.5*i} y1=4 x2={17.5+7.5*i} y2=192/></repeat><repeat n=24><line x1=10 y1={11.5+7.5*i} x2=310 y2={11.5+7.5*i}/></repeat></g>
          <rect x=10 y=203 w=10 h=10 fill=red-mid/><rect x=10 y=223 w=10 h=10 fill=ink/><rect x=150 y=203 w=10 h=10 fill=blue-mid/><rect x=150 y=223 w=10 h=10 fill=grey-mid opacity=0.4/>
          <g anchor=start><text x=26 y=208>9 ill, flagged</text><text x=26 y=228>1 ill, missed</text><text x=166 y=208>99 healthy, flagged</text><text x=166 y=228>891 healthy, cleared</text></g>
  fraud:
    estimate: A bank checks 10 fraudulent payments and 2,000 honest ones. Its alarm flags all the frauds, and 2% of the honest payments. What share of the alarms are real?
    answer: 20
    unit: '%'
    tolerance: 0.03
    hint: Count the false alarms, then all the alarms together.
    why: 2% of 2,000 is 40 false alarms. With 10 true ones, that makes 50 alarms, of which 10 ÷ 50 = 20% are real.
  rule:
    text: That calculation is **Bayes' rule**. The upright bar means "given". The chance of a positive given illness was 90%, while the chance of illness given a positive was 8%. They share the same nine people, but divide them by different crowds.
    formula:
      - P(\text{ill} \mid +) &= \frac{P(+ \mid \text{ill}) \times P(\text{ill})}{P(+)}
      - '&= \frac{0.9 \times 0.01}{0.108} \approx 0.08'
    spoken: the chance of illness given a positive equals the chance of a positive given illness, times the chance of illness, over the chance of a positive
  courtroom:
    tap: One of a town's 100,000 people left a trace that matches 1 innocent person in 1,000. A man tested at random matches it. With no other evidence, how likely is it that he left it?
    answer: About 1%
    wrong:
      About 99.9%: That is the chance that an innocent person does not match, which is a different question.
      About 50%: There are two possibilities, but many more innocent matchers than guilty ones.
      About 0.001%: That was his chance before the test. The match does narrow the field.
    hint: How many people in the town would match?
    why: About 100 innocent people match, as well as the one who left the trace. He is one of roughly 101. Swapping the two conditional chances is known as the prosecutor's fallacy.
  base-rate:
    text: What a result means depends on how common the illness is among those tested, the **base rate**. Keep the same test, right 90% of the time for both the ill and the healthy. Among patients who already have symptoms, the base rate is higher and a positive means far more.
    figure:
      alt: The chance of illness after a positive result rises steeply with the base rate and then levels off. A slider sets the base rate.
      plot:
        sliders:
          rate: { label: Base rate, min: 1, max: 40, step: 1, value: 1, unit: '%' }
        let: { chance: 900*rate/(100 + 8*rate) }
        readouts: { 'True alarms in 1,000': '{9*rate}', 'False alarms in 1,000': '{100-rate}' }
        x: { min: 0, max: 42, step: 10, unit: '%', title: Base rate }
        y: { min: 0, max: 100, step: 20, unit: '%', title: Chance of illness if positive }
        series: [{ y: 900*x/(100 + 8*x), color: blue }]
        points: [[rate, chance, '{round(chance)}%', red]]
  toss-up:
    gap: A test flags 90% of ill people and 10% of healthy ones. A positive result is as likely to be false as true when ___% of those tested are ill.
    figure: base-rate
    answer: 10
    wrong: [5, 25, 50]
    hint: Find where the two kinds of alarm are equally common.
    why: With 100 ill people in 1,000, there are 90 true alarms. The 900 healthy people also give 90 false ones.
  retest:
    text: The first test was not useless. It lifted your chance from 1% to 8%, and that becomes the base rate for the next. Give the 108 a second test whose errors are independent, and about 8 ill and 10 healthy people are flagged again. This is why screening is **followed up**.
  evidence:
    sort: An illness affects 1% of people. Each test is right 90% of the time, for ill and healthy alike, and errors are independent. Order these people by their chance of being ill.
    answer: [One negative result, Not tested, One positive result, Two positive results]
    ends: [Lowest, Highest]
    hint: Start from the base rate, and let each result push it up or down.
    why: The chances are about 0.1%, 1%, 8% and 45%. Each result updates what you believed before, and none replaces it.
