takeaway: Softmax turns a network's raw scores into shares that add up to one, and those shares depend only on the gaps between the scores.
keywords: [softmax, probability, logits, confidence, classification, scores, image recognition]
steps:
  raw-scores:
    title: Cat 2, dog 1, owl −3
    icon: cat-face
    text: A network has one output neuron for each animal, and these are their totals for a photo. You would like percentages. Why not divide each score by the sum of all three?
    reveal: These add up to **zero**. And whatever the sum, a negative score could become a negative probability.
  recipe:
    text: First make every score positive, by raising e, about 2.718, to its power. **Then** divide by the total. This is **softmax**. Scores of 2, 1 and −3 become 7.39, 2.72 and 0.05, whose shares are about 73%, 27% and 0.5%.
    formula: p_i = \frac{e^{z_i}}{e^{z_1} + e^{z_2} + e^{z_3}}
    symbols: { z: "a raw score, also called a logit", p: its probability }
    spoken: p i equals e to the z i, divided by the sum of e to each score
  compute:
    estimate: The scores are cat 0, dog 0 and owl 1. Using softmax, with e about 2.7, what probability does the owl get?
    answer: 57.5
    unit: "%"
    tolerance: 0.04
    hint: Any number to the power zero is one.
    why: The powers are 1, 1 and 2.7, so the owl gets 2.7 ÷ 4.7. A score of zero does not mean "impossible".
  compete:
    text: The classes **compete** for a fixed 100%. Raise the owl's score, and the cat and dog both shrink, although their own scores have not moved. Watch how they shrink compared with each other.
    figure:
      alt: A pie is shared among cat, with score 2, dog, with score 1, and owl, whose score is set by a slider. Each animal's percentage is listed.
      drawing:
        height: 170
        sliders:
          owlScore: { label: Owl's score, min: -3, max: 6, step: 0.5, value: 0.5 }
        let: { total: exp(2) + exp(1) + exp(owlScore), catShare: exp(2)/total, dogShare: exp(1)/total }
        svg: |
          <icon name=cat-face x=214 y=34 size=36/><icon name=dog-face x=214 y=85 size=36/><icon name=owl x=214 y=136 size=36/>
          <circle cx=92 cy=85 r=77 fill=purple-mid/><sector x=92 y=85 r=78 from=90 to={90+360*catShare} fill=orange-mid stroke=card/><sector x=92 y=85 r=78 from={90+360*catShare} to={90+360*(catShare+dogShare)} fill=teal-mid stroke=card/>
          <g size=17 bold anchor=start><text x=244 y=34 color=orange>{fixed(100*catShare, 1)}%</text><text x=244 y=85 color=teal>{fixed(100*dogShare, 1)}%</text><text x=244 y=136 color=purple>{fixed(100*(1-catShare-dogShare), 1)}%</text></g>
  ratio:
    tap: The cat scores 2 and the dog 1. As the owl's score rises, what happens to the cat's probability divided by the dog's?
    figure: compete
    answer: It stays the same
    wrong:
      It falls towards 1: The difference between them shrinks, but one remains 2.7 times the other.
      It grows without limit: Both are divided by the same growing total.
    hint: Compare the two percentages at a low setting and at a high one.
    why: The total cancels out of the ratio, leaving e² ÷ e = e. Every point of lead multiplies the odds by about 2.7.
  gaps:
    text: So only the **gaps** between scores matter. Adding 100 to every score multiplies the top and bottom of the fraction by the same amount, and changes nothing. Equal scores give equal shares, whether they are all high or all low.
    formula: \frac{p_1}{p_2} = e^{\,z_1 - z_2}
    spoken: p one over p two equals e to the power of the difference z one minus z two
  most-confident:
    sort: Each list gives the scores for cat, dog and owl. Order them by the probability that softmax gives the cat.
    answer: ["−1, −6, −6", "3, 2, 2", "50, 50, 50", "98, 100, 100"]
    ends: [Highest, Lowest]
    hint: Look at the cat's lead over the others.
    why: The leads are 5, 1, 0 and −2, giving about 99%, 58%, 33% and 6%. The lowest cat score makes the most confident "cat".
  toaster:
    title: Now show it a teapot
    icon: teapot
    text: The shares must still add up to 100%, because "none of these" is not on the list. If all three scores are low, but the cat's leads by five points, the network announces "cat, 99%". A confident output is not proof of a good match.
  calibration:
    gap: On 200 test photos, a network gives its answer a probability of 90%. If that confidence is honest, about ___ of those answers will be wrong.
    answer: 20
    accept: [twenty]
    hint: What share of such answers should fail?
    why: One in ten should be wrong. Counting the real errors tests whether a model is **calibrated**, and large image networks have often proved overconfident.
