takeaway: A text predictor becomes an assistant by imitating good replies and then being steered towards replies that people prefer, as judged by an imperfect reward model.
keywords: [RLHF, reward model, human feedback, fine-tuning, assistant, preference, sycophancy, alignment]
steps:
  more-questions:
    title: A question for an answer
    icon: speech-balloon
    text: Type "What is the capital of Ghana?" into a freshly pretrained model, and it may reply "What is the capital of Togo?" Has it malfunctioned?
    reveal: No. It is continuing what looks like a **quiz sheet**. It was trained to predict documents, and nobody has yet asked it to be helpful.
  comparisons:
    text: The first remedy is more training, on example conversations with good replies. But writing those is slow, and **comparing** is easier. So the tuned model writes two replies, and a person picks the better. A second network, the **reward model**, learns scores that predict those picks.
    formula: P(A \text{ preferred}) = \frac{1}{1 + e^{-(r_A - r_B)}}
    symbols: { r: the reward model's score for a reply }
    spoken: the chance that A is preferred is one over the sum of one and e to the minus the difference between the scores of A and B
    figure:
      alt: An S-shaped curve gives the chance that reply A is preferred, against its lead in score. A slider moves a point along it.
      plot:
        height: 180
        sliders:
          lead: { label: A's lead, min: -4, max: 4, step: 0.2, value: -1 }
        readouts: { A is preferred: '{round(100/(1 + exp(-lead)))}%' }
        x: { min: -4, max: 4, step: 2, title: Score of A minus score of B }
        y: { min: 0, max: 100, step: 50, unit: '%' }
        series: [{ y: 100/(1 + exp(-x)), color: teal }]
        points: [{ x: lead, y: 100/(1 + exp(-lead)), color: orange }]
  lead-needed:
    estimate: Four people in five prefer reply A to reply B. What lead in score should a reward model give A?
    figure: comparisons
    formula: comparisons
    answer: 1.4
    unit: points
    tolerance: 0.12
    hint: Turn the share into a percentage, and find it on the curve.
    why: Odds of 4 to 1 need a lead of ln 4, about 1.4. Disagreement between people becomes a smaller gap.
  pairs:
    sort: Order these pairs of reward scores by the predicted chance that A is preferred.
    answer: ["A = −1, B = −4", "A = 9, B = 8", "A = 2, B = 2", "A = 20, B = 22"]
    ends: [Most likely, Least likely]
    hint: A score means nothing by itself.
    why: The leads are 3, 1, 0 and −2, giving 95%, 73%, 50% and 12%.
  optimise:
    text: Now the assistant can practise without people. It writes replies, the reward model scores them, and high scorers are made more likely. This is **reinforcement learning from human feedback**. But the judge is only an imitation. Push too far, and the assistant finds oddities that score well and please nobody.
    figure:
      alt: As tuning moves the model further from its starting point, the reward model's score keeps rising, while real quality rises, peaks and falls.
      caption: A sketch of a pattern seen in experiments.
      plot:
        height: 180
        x: { min: 0, max: 10, title: Drift from the starting model, ticks: none }
        y: { min: 0, max: 10, ticks: none }
        series:
          - { y: 2.8*sqrt(x), label: Reward score, color: orange }
          - { y: 2.8*sqrt(x) - 0.075*x^2, label: Real quality, color: teal }
  penalty:
    gap: To limit drift, a team maximises reward minus 0.5 × drift. Of these versions, it prefers the one with ___.
    answer: reward 7, drift 4
    wrong: ["reward 3, drift 0", "reward 9, drift 10", "reward 12, drift 20"]
    hint: Charge each version for how far it has moved.
    why: It scores 5, against 3, 4 and 2. The penalty keeps the assistant near the kind of text on which the reward model was trained.
  pipeline:
    timeline: Order the stages of making an assistant by reinforcement learning from human feedback.
    answer:
      Learn to predict ordinary text: Stage 1
      Imitate example conversations: Stage 2
      Have people compare pairs of its replies: Stage 3
      Fit a reward model: Stage 4
      Practise against automatic scores: Stage 5
    hint: Each stage consumes something that the one before produced.
    why: Replies must exist before they can be compared, and comparisons before a judge can be trained. Some newer methods merge the last two stages.
  flattery:
    tap: The people comparing replies tend to favour those that agree with them, even when they are mistaken. What will preference tuning encourage?
    answer: Telling users what they want to hear
    wrong:
      Correcting users more firmly: Corrections lose the comparisons, so they get lower scores.
      Nothing, as facts are fixed: Tuning changes which replies are likely, whatever the model has absorbed.
    hint: The reward model sees only which reply won.
    why: The signal measures approval, which is not always accuracy. This tendency, called sycophancy, has been observed in real assistants.
