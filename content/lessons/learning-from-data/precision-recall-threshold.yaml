takeaway: Lowering a model's threshold catches more real cases but raises more false alarms, a trade that recall and precision measure.
keywords: [precision, recall, threshold, spam filter, false alarm, trade-off, screening, score]
steps:
  scores:
    title: Who decides what counts as spam?
    icon: e-mail
    text: A spam filter does not really say yes or no. It gives each email a **score**, and flags those above a **threshold** that a person has chosen. Some honest emails look fishy and some spam looks innocent, so wherever the threshold goes, something lands on the wrong side.
  two-measures:
    text: Two questions judge the result. Of the emails flagged, how many were really spam? That share is the **precision**. Of all the real spam, how much was flagged? That share is the **recall**. They count the same catches, and divide by different totals.
    formula:
      - \text{precision} &= \frac{\text{correct flags}}{\text{all flags}}
      - \text{recall} &= \frac{\text{correct flags}}{\text{all real cases}}
    spoken: precision is correct flags over all flags, and recall is correct flags over all real cases
  jaguars:
    match: A camera trap's photos include 40 of jaguars. A model flags 50 photos, and 30 of those really show a jaguar. Match each measure to its value.
    answer:
      Precision: 60%
      Recall: 75%
      Share of jaguars missed: 25%
      Share of flags that are false: 40%
    hint: Decide whether each one is a share of the flags or a share of the jaguars.
    why: Of the 50 flags, 30 are right and 20 are false. Of the 40 jaguars, 30 are found and 10 are missed.
  slide:
    text: Here are ten emails, placed by score. Everything to the right of the line is flagged. Slide it left, and more spam is caught, along with more honest mail. The model and its scores have **not changed** at all.
    figure:
      alt: Spam emails score 35, 55, 75, 85 and 95. Honest emails score 5, 15, 25, 45 and 65. A slider sets the threshold, with read-outs of precision and recall.
      caption: Example scores.
      drawing:
        height: 148
        sliders:
          threshold: { label: Threshold, min: 0, max: 90, step: 10, value: 70 }
        let: { isSpam: [0, 0, 0, 1, 0, 1, 0, 1, 1, 1], caughtCounts: [5, 5, 5, 5, 4, 4, 3, 3, 2, 1], caughtCount: 'caughtCounts[threshold/10]', cutX: 58 + threshold*2.45 }
        readouts: { Precision: '{round(100*caughtCount/(10-threshold/10))}%', Recall: '{caughtCount*20}%' }
        svg: |
          <text x=2 y=48 anchor=start color=red bold>Spam</text><text x=2 y=96 anchor=start color=teal bold>Honest</text><text x=303 y=11 anchor=end color=purple bold>Flagged</text>
          <rect x=58 y=22 w=245 h=100 fill=surface/><repeat n=6><text x={58+i*49} y=137 color=muted>{i*20}</text></repeat>
          <rect x={cutX} y=22 w={303-cutX} h=100 fill=purple-soft/>
          <repeat n=10><g transform="translate({70.25+i*24.5} {96-isSpam[i]*48})"><rect x=-10 y=-8 w=20 h=16 rx=2 fill="{isSpam[i] == 1 ? 'red-mid' : 'teal-mid'}"/><path d="M-9 -6l9 7l9 -7" fill=none stroke=white sw=1.4/></g></repeat>
          <path d="M{cutX} 20V124" color=purple sw=3/>
  full-recall:
    estimate: Find the highest threshold at which this filter catches all five spam emails. What is its precision there?
    figure: slide
    answer: 71
    unit: "%"
    tolerance: 0.02
    hint: The line must sit just left of the lowest-scoring spam. Count what is flagged.
    why: At 30, seven emails are flagged and five are spam, which is 71%. Catching the last piece of spam costs two honest messages.
  flag-everything:
    gap: Among 200 payments, 10 are frauds. A system reaches 100% recall by flagging every payment. Its precision is ___%.
    answer: 5
    accept: [five]
    hint: How many flags are there, and how many are deserved?
    why: Ten of 200 flags are right. Either measure is easy to push up alone, which is why they are reported together.
  choose:
    text: The right threshold depends on what happens next. If a flag leads only to a quick second check, and a miss is serious, set it **low**. If a flag triggers something drastic that nobody reviews, set it **high**. Data cannot settle that choice for you.
    icon: level-slider
  low-threshold:
    tap: Which system most needs high recall, even at the cost of many false alarms?
    answer: Picking aircraft parts for a second inspection
    wrong:
      Deleting suspected spam without telling anyone: A false alarm destroys a real message, while a miss is a small nuisance.
      Closing accounts for suspected cheating: Each false alarm punishes an innocent person.
      Choosing five songs to recommend: Missing some good songs hardly matters, as long as these five are good.
    hint: Look for a cheap false alarm and a terrible miss.
    why: An unnecessary inspection costs minutes, and a missed crack could cost lives. The threshold should be low.
