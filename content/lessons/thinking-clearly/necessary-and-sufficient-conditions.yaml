takeaway: A necessary condition is one that you cannot do without, a sufficient condition is one that guarantees the result, and neither implies the other.
keywords: [necessary, sufficient, condition, needed, enough, requirement, guarantee, only if, logic]
steps:
  lottery:
    title: A broken promise?
    icon: ticket
    text: A poster says, "You can't win without a ticket!" Ravi buys a ticket, wins nothing, and complains that the poster lied. Did it?
    reveal: "**No.** It said that a ticket was needed. Ravi heard that a ticket was enough."
  two-words:
    text: A **necessary** condition is one that you cannot do without. A **sufficient** condition guarantees the result. To be in Kenya, it is necessary to be in Africa, but that is not enough. Being in Nairobi is sufficient, but not needed, since Mombasa would do too.
    figure:
      alt: Nairobi and Mombasa are points inside Kenya, which is one country within Africa.
      map:
        region: 20S 5E to 18N 58E
        highlight: |
          Kenya @green
        places: |
          Nairobi: 1.29S 36.82E @purple
          Mombasa: 4.04S 39.67E @purple
        labels: |
          Africa: 8N 20E
          Kenya: 2N 38E @green
  nested:
    sort: Order these facts about a pet so that each is sufficient for the next.
    answer: [It is a poodle, It is a dog, It is a mammal, It is an animal]
    ends: [Guarantees the rest, Guarantees none]
    hint: Which fact, by itself, would tell you all of the others?
    why: Being in a smaller group guarantees being in the larger one around it. Read the list backwards, and each fact is necessary for the one that follows.
  exam:
    text: Two searches tell them apart. A success **without** the condition shows that it is not necessary. A failure **with** it shows that it is not sufficient. Here are six people who took a test, with a pass mark of 50. Check each condition against them.
    figure:
      alt: Ada, Ben and Chen passed with 95, 70 and 55. Dev, Eva and Femi failed with 45, 30 and 10. All but Ben and Femi revised.
      drawing:
        height: 210
        sliders:
          s: { label: Condition, stages: [Scored over 20, Scored over 90, Scored 50 or more, Revised], value: 0 }
        let:
          names: [Ada, Ben, Chen, Dev, Eva, Femi]
          scores: [95, 70, 55, 45, 30, 10]
          meets: [1, 1, 1, 1, 1, 0, 1, 0, 0, 0, 0, 0, 1, 1, 1, 0, 0, 0, 1, 0, 1, 1, 1, 0]
        svg: |
          <text x=34 y=44 bold color=green>Passed</text><text x=34 y=138 bold color=red>Failed</text><path d="M8 91H312" color=line/>
          <rect x=84 y=191 w=14 h=14 rx=4 color=purple/><text x=106 y=198 anchor=start color=muted>Meets the condition</text>
          <repeat n=6><g transform="translate({108+i%3*83} {44+floor(i/3)*94})">
            <rect if="meets[s*6+i] == 1" x=-36 y=-39 w=72 h=78 rx=12 color=purple/>
            <path d="M-18 -31h27l9 9v36h-36Z" fill=white stroke=grey-mid sw=1.2/><path d="M-11 1h22M-11 7h15" color=grey-mid sw=1.5/><text x=0 y=-13 bold size=16 color=black>{scores[i]}</text><text x=0 y=27>{names[i]}</text>
          </g></repeat>
  four-kinds:
    match: The pass mark is 50. Match each condition to how it relates to passing.
    figure: exam
    answer:
      Scoring over 20: Necessary but not sufficient
      Scoring over 90: Sufficient but not necessary
      Scoring 50 or more: Both
      Revising: Neither
    hint: For each, look for a pass without it and a failure with it.
    why: Dev scored over 20 yet failed, and Ben passed without topping 90. Ben also passed without revising, while Eva revised and failed. Only "50 or more" picks out exactly the passes.
  still-matters:
    title: Neither is not nothing
    text: Revising is neither necessary nor sufficient for passing, and it is still an excellent idea. Most causes in life are like this. They make a result **more likely**, without being required for it or guaranteeing it.
    icon: books
  grandfather:
    tap: '"My grandfather smoked all his life and never got lung cancer." What does this case show about smoking and that disease?'
    answer: Smoking is not sufficient for it
    wrong:
      Smoking is not necessary for it: To show that, you would need someone who got the disease without smoking.
      Smoking does not make it more likely: One lucky case says almost nothing about the odds, which smoking raises enormously.
    hint: Is this the condition without the result, or the result without the condition?
    why: He had the condition and escaped the result, so smoking does not guarantee cancer. No doctor ever claimed that it did.
  only-if:
    text: One small word flips the meaning. "You'll get in **if** you have a ticket" makes the ticket sufficient. "You'll get in **only if** you have a ticket" makes it necessary, and you might still be turned away for wearing sandals.
    icon: admission-tickets
  job:
    gap: '"We hire a pilot only if she has good eyesight." Noor has perfect eyesight. From this rule alone, she ___ be hired.'
    answer: may or may not
    wrong: [will certainly, will certainly not]
    hint: Does the rule name a requirement, or make a promise?
    why: Good eyesight is necessary, so Noor has cleared one hurdle. The airline may also want her to know how to fly.
