takeaway: A randomised trial shows whether a treatment works, but how much it helps you depends on your risk without it.
keywords: [clinical trial, relative risk, absolute risk, number needed to treat, placebo, randomised, headline, side effects]
steps:
  headline:
    title: “New pill halves your risk”
    icon: newspaper
    text: Suppose that the headline is perfectly true. If 100 people take this pill for five years, how many of them will it save from a heart attack?
    reveal: You **cannot tell**. It could be twenty, or not even one. Half of what?
  fair-test:
    text: First, the claim needs a fair test. People who choose a treatment differ from those who do not, so a trial assigns it **at random**. The rest get a dummy, a **placebo**, or the usual care. Ideally the trial is **blind**, with neither patients nor assessors knowing who got which.
  flaws:
    match: Match each flaw in a study to the safeguard against it.
    answer:
      Doctors gave the drug to their fittest patients: Random assignment
      Most people recover from this illness anyway: A comparison group
      Hopeful assessors scored the treated more kindly: Blinding
      With six patients, it could all be luck: A larger sample
    hint: Ask what else could have produced the good result.
    why: Each safeguard removes one rival explanation, until the treatment is the only one left.
  hundred:
    text: Here are 100 people, and a drug that really does halve the risk. That is its **relative** effect. The **absolute** effect is the number of people in every 100 whose fate it changes. Lower the starting risk and watch them dwindle, while the headline stays the same.
    figure:
      alt: A grid of 100 people. Some fall ill despite the drug, an equal number are spared by it, and the rest would have been well anyway. A slider sets the risk without the drug.
      drawing:
        height: 216
        sliders:
          risk: { label: Risk without the drug, min: 2, max: 40, step: 2, value: 40, unit: '%' }
        readouts: { Relative reduction: 50%, Spared: '{risk/2} in 100' }
        svg: |
          <circle cx=218 cy=50 r=7 fill=red-mid/><circle cx=218 cy=104 r=7 fill=blue-mid/><circle cx=218 cy=158 r=7 fill=line/>
          <g anchor=start><text x=232 y=50>Sick even<br/>with it</text><text x=232 y=104 bold>Spared by<br/>the drug</text><text x=232 y=158>Well either<br/>way</text></g>
          <repeat n=100><path d="M{10+(i%10)*19} {25+floor(i/10)*20}a7 8 0 0 1 14 0Zm7 -8a4.2 4.2 0 1 1 0.1 0Z" fill="{i < risk/2 ? 'red-mid' : i < risk ? 'blue-mid' : 'line'}"/></repeat>
  low-risk:
    gap: A drug halves the risk of a stroke. Among people whose risk is 4% without it, one is spared for every ___ who take it.
    figure: hundred
    answer: 50
    accept: [fifty]
    hint: Find how many in 100 are spared, then share the 100 among them.
    why: The risk falls from 4 in 100 to 2 in 100. Two are spared, which is one for every 50 treated.
  measures:
    text: That figure is the **number needed to treat**, or NNT. It is one divided by the absolute risk reduction. The relative reduction divides the same difference by the starting risk, which is why it can sound large when the benefit is small.
    formula:
      - \text{absolute} &= c - t
      - \text{relative} &= (c - t)/c
      - \text{NNT} &= 1/(c - t)
    symbols: { c: risk in the comparison group, t: risk in the treated group }
    spoken: the absolute reduction is c minus t, the relative reduction is that divided by c, and the number needed to treat is one over the absolute reduction
  read-a-trial:
    estimate: In a trial, 160 of 2,000 people on a placebo broke a hip, against 120 of 2,000 on the drug. What is the relative risk reduction?
    answer: 25
    unit: '%'
    tolerance: 0.02
    hint: What share of the expected fractures did not happen?
    why: The risk fell from 8% to 6%, which is a quarter of 8. The same result is an absolute reduction of 2 percentage points.
  most-helped:
    sort: Order these treatments by how many people they help for every 1,000 treated.
    answer: [Cuts a 0.1% risk by 90%, Cuts a 2% risk by 50%, Cuts a 30% risk by 10%, Cuts a 20% risk by 25%]
    ends: [Fewest, Most]
    hint: Multiply each starting risk by its relative reduction.
    why: They help about 1, 10, 30 and 50 people. The most impressive percentage belongs to the smallest benefit.
  weigh-harm:
    tap: A drug cuts the risk of a clot by a quarter, but causes an equally serious bleed in 1 of every 100 users. For whom does it do more good than harm?
    answer: People whose clot risk is over 4%
    wrong:
      Everyone, since 25% is more than 1%: The 25% is relative and the 1% is absolute, so they cannot be compared directly.
      People whose clot risk is over 1%: At a risk of 2%, it prevents only half a clot for each bleed.
      Nobody, since it can cause harm: At a risk of 20%, it prevents five clots for each bleed.
    hint: At what starting risk does it prevent one clot in 100 users?
    why: A quarter of 4% is 1%, which just balances the harm. The same drug can be right for one patient and wrong for another.
