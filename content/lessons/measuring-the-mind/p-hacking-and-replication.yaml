takeaway: Flexible analysis and selective publication can fill a literature with false positives, and fixing the plan before seeing the data prevents it.
keywords: [p-hacking, replication crisis, false positive, p-value, publication bias, preregistration, reproducibility, open science]
steps:
  younger:
    title: A song that makes you younger
    text: In 2011, three psychologists reported that listening to a Beatles song made people a year and a half younger, with p < 0.05. The data were real and the conclusion was impossible. That was their point. They had tried many analyses and reported one, as was then common.
  many-tries:
    text: When there is no effect, a test gives p < 0.05 one time in twenty. That promise covers **one** test, chosen in advance. Try several outcomes, subgroups or rules for outliers, and each is another roll of the die. Keeping whichever works is **p-hacking**, and it is often done in good faith.
    formula: P(\text{at least one}) = 1 - 0.95^{k}
    symbols: { k: independent tests }
    spoken: The chance of at least one false positive is one minus 0.95 to the power k
    figure:
      alt: One hundred studies of an effect that does not exist. With one analysis each, five find it. With more analyses each, the number climbs steeply.
      caption: 100 studies of nothing. Orange ones find something to report.
      drawing:
        height: 136
        sliders:
          testCount: { label: Analyses per study, min: 1, max: 20, step: 1, value: 1 }
        let: { positiveCount: round(100*(1 - 0.95^testCount)) }
        readouts: { False discoveries: '{positiveCount} in 100' }
        svg: |
          <repeat n=100><path d="M{6+(i%20)*15.5} {6+floor(i/20)*26}h8l5 5v15h-13Z" fill="{(i*37+11)%100 < positiveCount ? 'orange-mid' : 'grey-soft'}"/></repeat>
  even-odds:
    estimate: There is no real effect. How many independent analyses must a researcher try for a better than even chance of at least one p < 0.05?
    figure: many-tries
    answer: 14
    unit: analyses
    tolerance: 0.08
    hint: Find when the chance that all of them fail drops below a half.
    why: 0.95¹⁴ = 0.49. Five outcomes in three separate age groups already make fifteen.
  peeking:
    tap: A researcher tests her data after every ten participants, and stops as soon as p < 0.05. There is no real effect. What is her chance of a false positive?
    answer: Well above 5%
    wrong:
      Exactly 5%: That holds for one look. The p-value wanders, and she stops whenever it happens to dip.
      Below 5%: More data would help only if the stopping point did not depend on the result.
    hint: How many chances does luck get?
    why: Five looks raise the rate to about 14%. With unlimited looks, she is certain to reach significance in the end.
  base-rate:
    text: Nor does p < 0.05 mean that a finding is 95% likely to be true. That depends on how many tested ideas are right, and on power. Here nobody cheats, yet only 40 of the 85 significant results are real. Journals have mostly printed those 85.
    figure:
      alt: Of 1,000 ideas, 100 are true and 900 false. With 40 per cent power, 40 true ones are significant. At a 5 per cent false-positive rate, 45 false ones are.
      caption: An example with assumed rates.
      tree: |
        1,000 ideas
          100 true @teal
            40 significant: power 40%
          900 false @orange
            45 significant: error rate 5%
  hacked-field:
    gap: A field tests 1,000 ideas, of which 200 are true. It detects 80% of those. Through p-hacking, 30% of the false ideas also reach significance. Then ___% of its significant findings are real.
    answer: 40
    accept: [forty]
    hint: Count the true positives and the false positives.
    why: There are 160 true positives and 240 false ones, so 160 of 400. At an honest 5%, it would be 160 of 200.
  reckoning:
    text: In 2015, a large collaboration reported repeats of 100 published psychology studies. Of the originals, 97% had been significant. Of the repeats, 36% were, and effects were about half as large. A failed repeat does not prove a finding false, but this is the pattern that selection predicts.
  remedies:
    match: Match each problem to the reform aimed most directly at it.
    answer:
      Choosing the analysis after seeing the data: Publish the plan in advance
      Journals rejecting null results: Accept papers before results exist
      Too few participants: Pool many laboratories
      Errors that nobody can check: Share data and code
    hint: One problem lies with the analyst, one with the editor, one with the sample and one with secrecy.
    why: Preregistration restores the one-test promise. Acceptance in advance removes the filter on outcomes, large teams supply power, and open data allows checking.
  registered-report:
    timeline: A Registered Report is designed so that neither the analysis nor the decision to publish can depend on the results. Order its stages.
    answer: { Authors write the hypothesis and analysis plan: Month 1, Reviewers judge the plan: Month 2, The journal commits to publishing: Month 4, The data are collected and analysed: Month 10 }
    hint: Every decision must be made while the outcome is still unknown.
    why: The months are examples. In one comparison, 96% of standard papers supported their first hypothesis, against 44% of Registered Reports. Exploring data is still welcome, so long as it is labelled as exploration.
  too-good:
    estimate: A paper reports five independent studies, all significant. Even if the effect is real, each had only 50% power. What was the chance of five successes out of five?
    answer: 3.1
    unit: '%'
    hint: Multiply the five probabilities.
    why: 0.5⁵ is about 3%. A flawless run of small studies suggests that failures went unreported. Honest evidence usually looks a little untidy.
