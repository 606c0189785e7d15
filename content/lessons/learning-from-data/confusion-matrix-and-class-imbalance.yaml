takeaway: When one outcome is rare, accuracy can hide total failure, so count the misses and the false alarms separately.
keywords: [accuracy, confusion matrix, false positive, false negative, class imbalance, rare events, false alarm, baseline]
steps:
  lazy:
    title: A detector with no camera
    text: One egg in a hundred is cracked. A salesman offers a crack detector that is **99% accurate**, and he is telling the truth. Inside the box there is nothing but a label that says "fine". It is right about 99 eggs, and has never found a crack.
    figure:
      alt: A hundred eggs in rows. Just one is cracked.
      drawing:
        height: 122
        svg: |
          <repeat n=100><ellipse cx={13+(i%20)*15.5} cy={15+floor(i/20)*23} rx=6.5 ry=9 fill="{i == 53 ? 'red-mid' : '#D9B48A'}"/></repeat>
          <path d="M208 60l4 -3l2 6l3 -6l4 4" stroke=black sw=1.3 fill=none/><circle cx=214.5 cy=61 r=15 fill=none stroke=red sw=2.5/>
  baseline:
    estimate: A desert town has rain on 18 days in 360. A model always predicts "dry". What is its accuracy?
    answer: 95
    unit: "%"
    tolerance: 0.005
    hint: Accuracy is the share of all predictions that are right.
    why: It is right on 342 of 360 days. Always guessing the commonest answer is the **baseline**, against which any impressive-sounding score should be compared.
  matrix:
    text: To see what a model really does, count four outcomes in a **confusion matrix**. Here a real detector has checked 1,000 eggs. Rows show the truth, and columns what the detector said. A miss is also called a **false negative**, and a false alarm a **false positive**.
    figure:
      alt: Of 10 cracked eggs, 8 are caught and 2 missed. Of 990 sound eggs, 28 cause false alarms and 962 are passed.
      caption: Example results.
      drawing:
        height: 186
        let: { counts: [8, 2, 28, 962], names: [caught, missed, false alarms, passed], hues: [teal, red, red, teal] }
        svg: |
          <text x=136 y=14 bold>Said “cracked”</text><text x=256 y=14 bold>Said “fine”</text>
          <repeat n=2><path d="M38 {36+i*78}c16 0 26 42 0 42s-16 -42 0 -42Z" fill=#D9B48A/></repeat><path d="M24 58l7 -5l5 9l6 -10l5 7l5 -3" stroke=black sw=1.5 fill=none/><text x=38 y=91>Cracked</text><text x=38 y=169>Sound</text>
          <repeat n=4><g transform="translate({136+(i%2)*120} {66+floor(i/2)*78})"><rect x=-58 y=-37 w=116 h=74 rx=10 fill={hues[i]}-soft/><text x=0 y=-11 size=22 bold color={hues[i]}>{counts[i]}</text><text x=0 y=17>{names[i]}</text></g></repeat>
  real-accuracy:
    gap: This egg detector's accuracy is ___%.
    figure: matrix
    answer: 97
    hint: Add the two cells in which it was right, out of 1,000 eggs.
    why: 8 + 962 = 970 are right. That is lower than the 99% scored by always saying "fine", yet this detector catches eight cracks in ten.
  smoke:
    match: A smoke alarm's "positive" is to ring, and "true" means that it was right. Match each event to its name.
    answer:
      It rings for a fire: True positive
      It rings for shower steam: False positive
      It stays silent during a fire: False negative
      It stays silent on an ordinary night: True negative
    hint: The second word is what the alarm said. The first is whether that was correct.
    why: Accuracy would count the steam and the unnoticed fire as one mistake each. Their consequences could hardly be more different.
  costs:
    text: So which egg detector is better? That depends on what each mistake **costs**. A false alarm may mean a second look. A miss may mean a leaking box and a lost customer. Multiply each count by its cost, and you have a score that reflects what you care about.
    icon: balance-scale
  cheapest:
    sort: A missed fault costs a factory $50, and a false alarm costs $1. Order these detectors by the total cost of their mistakes.
    answer: ["1 miss, 40 false alarms", "3 misses, 5 false alarms", "0 misses, 300 false alarms", "10 misses, 0 false alarms"]
    ends: [Cheapest, Dearest]
    hint: Price the two kinds of mistake separately, then add.
    why: They cost $90, $155, $300 and $500. The cheapest makes 41 mistakes, while the dearest makes only 10.
  best-question:
    tap: An advert says that an app is 99.8% accurate at spotting a disease that affects 1 person in 1,000. What can you conclude?
    answer: It might be finding no cases at all
    wrong:
      It finds 99.8% of the people who are ill: Accuracy is dominated by the healthy majority, and says little about the ill.
      Nearly all of its alarms are real: With so few ill people, even rare false alarms could outnumber them.
      It beats always saying "healthy": That would score 99.9%.
    hint: Work out the score of an app that does nothing.
    why: Two errors in 1,000 could be two false alarms, or one false alarm and the only real case missed. You need the four separate counts.
