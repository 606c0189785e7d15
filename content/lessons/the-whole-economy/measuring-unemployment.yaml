takeaway: The unemployment rate counts only people who are looking for work, so it can fall for bad reasons and rise for good ones.
keywords: [unemployment, jobless rate, labour force, jobs, discouraged workers, employment rate, participation, statistics]
steps:
  puzzle:
    title: Good news?
    text: A town's unemployment rate falls from 25% to 10% in a year. Yet not one person has found a job, and nobody has moved away. How?
    reveal: People **stopped looking**. To count as unemployed, it is not enough to have no job.
  definitions:
    text: Most countries use a survey with the same rules. You are **employed** if you did even one hour of paid work last week, or were on leave. You are **unemployed** if you have no job, have recently looked for work and could start. Everyone else is **outside the labour force**.
  classify:
    match: Match each person to their official status.
    answer:
      An engineer who drove a taxi for three hours last week: Employed
      A graduate sending applications every day: Unemployed
      A miner who wants work but gave up asking: Outside the labour force
    hint: Ask about paid work first, and then about searching.
    why: All three would like a proper job, but only one counts as unemployed.
  town:
    text: The rate is the unemployed as a share of the **labour force**, which means the employed plus the unemployed. Here are the town's 30 adults. Let some jobseekers give up.
    formula: \text{rate} = \frac{\text{unemployed}}{\text{employed} + \text{unemployed}}
    spoken: The rate is the unemployed divided by the sum of the employed and the unemployed
    figure:
      alt: Of 30 adults, 18 are employed, 6 are looking for work and 6 are outside the labour force. A slider moves jobseekers outside it.
      drawing:
        height: 180
        sliders:
          discouraged: { label: Give up looking, min: 0, max: 6, step: 1, value: 0 }
        readouts: { Unemployment rate: '{round(100*(6 - discouraged)/(24 - discouraged))}%', Adults in work: 60% }
        svg: |
          <rect x=4 y=4 w=220 h=172 rx=12 fill=surface stroke=muted sw=1.5/><text x=114 y=20 bold>Labour force</text><text x=274 y=20 bold color=muted>Outside</text>
          <text x=80 y=160 bold color=teal>Employed</text><text x=186 y=160 bold color=orange>Looking</text>
          <repeat n=18><g transform="translate({24+(i%6)*22} {44+floor(i/6)*36})" fill=teal-mid><circle r=6/><path d="M-9 23a9 15 0 0 1 18 0Z"/></g></repeat>
          <repeat n=6><g transform="translate({175+(i%2)*22} {44+floor(i/2)*36})" fill=orange-mid if="i < 6 - discouraged"><circle r=6/><path d="M-9 23a9 15 0 0 1 18 0Z"/></g></repeat>
          <repeat n=12><g transform="translate({242+(i%4)*21.5} {44+floor(i/4)*36})" fill="{i < 6 ? 'grey-mid' : 'orange-mid'}" if="i < 6 + discouraged"><circle r=6/><path d="M-9 23a9 15 0 0 1 18 0Z"/></g></repeat>
  how-many-quit:
    gap: This town has 18 people in work and 6 looking. Its unemployment rate falls to 10% if ___ of them give up.
    figure: town
    answer: 4
    accept: [four]
    hint: Each one who gives up leaves both the top and the bottom of the fraction.
    why: Two are left looking, in a labour force of 20. The share of adults in work has not moved, which is why economists watch that too.
  country:
    estimate: A country has 50 million adults. Of these, 27 million have jobs and 3 million are looking for one. What is its unemployment rate?
    answer: 10
    unit: '%'
    tolerance: 0.02
    hint: Find the labour force first.
    why: 3 out of 30 million is 10%. The other 20 million, including students, carers and retired people, are not in the calculation.
  recovery:
    tap: In one month, a country gains 200,000 jobs and its unemployment rate goes up. What could explain this?
    answer: Hopeful people began searching again
    wrong:
      The new jobs were all part-time: Part-time workers count as employed, so that would lower the rate.
      Many jobseekers lost heart and stopped: That would lower the rate as well.
    hint: Where else can newly unemployed people come from, apart from jobs?
    why: Good news draws people in from outside the labour force, and they count as unemployed until they find something.
  flows:
    text: Even a healthy economy has some unemployment, because finding the right job takes time. That is **frictional** unemployment. It is **structural** when people's skills or locations no longer fit the jobs, and **cyclical** when a slump leaves too few jobs everywhere.
  kinds:
    match: Match each situation to the help that fits it best.
    answer:
      Cooks and cafés are slow to find each other: A better jobs website
      The mines have closed, and clinics need staff: Retraining
      Every industry is laying people off: A boost to total spending
    hint: Do suitable jobs already exist?
    why: These are frictional, structural and cyclical. The same headline rate can call for quite different cures.
  poor-country:
    tap: Some very poor countries, with no unemployment benefit, report jobless rates of only 1 or 2%. What is the likeliest reason?
    answer: Few people can afford a week with no work at all
    wrong:
      Good jobs are easy to find there: Most of the work is insecure and badly paid.
      Street selling is not counted as employment: It is counted, which is part of why the rate is so low.
    hint: How much work does it take to count as employed?
    why: Without savings or benefits, people take any scrap of work. There, low earnings reveal hardship better than unemployment does.
