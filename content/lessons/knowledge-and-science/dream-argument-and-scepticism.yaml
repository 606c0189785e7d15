takeaway: The sceptic argues that you know nothing which a perfect dream could fake, and every reply must give up one plausible claim.
keywords: [scepticism, dream argument, Descartes, brain in a vat, simulation, doubt, Moore, closure, am I dreaming, Zhuangzi]
steps:
  butterfly:
    title: Go on, pinch yourself
    icon: butterfly
    text: Zhuangzi dreamed that he was a butterfly, and woke unsure whether he was now a butterfly dreaming that he was Zhuangzi. You are confident that you are awake and reading. What test could prove it?
    reveal: Whatever test you pick, **you could dream that it had been passed**.
  two-causes:
    text: In 1641 René Descartes, sitting by his fire, recalled having dreamed of exactly that while lying in bed. The trouble is that one experience can have more than one cause, and you have only the experience to go on. Change what is really happening.
    figure:
      alt: A thought bubble always shows the same fireplace. Its owner changes from a man in a chair, to a sleeper, to a brain in a vat.
      drawing:
        height: 176
        sliders:
          world: { label: Reality, stages: [Awake, Dreaming, A brain in a vat] }
        svg: |
          <rect x=164 y=6 w=150 h=136 rx=40 color=purple/><circle cx=148 cy=56 r=7 color=purple/><circle cx=130 cy=62 r=4 color=purple/><rect x=196 y=42 w=86 h=76 fill=brown-mid/><rect x=190 y=34 w=98 h=10 rx=2 fill=orange-mid/><path d="M210 118 V80 a29 24 0 0 1 58 0 V118Z" fill=#2B211A/><icon name=fire x=239 y=94 size=44/><text x=239 y=162 bold color=purple>Experience</text><text x=70 y=162 bold>Reality</text><g if="world == 0"><path d="M18 66 V142 M18 116 H54 V142" stroke=brown-mid sw=5 fill=none/><path d="M36 106 H64 V138" stroke=grey-mid sw=11 fill=none/><path d="M36 76 V102" stroke=blue-mid sw=22/><circle cx=40 cy=52 r=12 fill=#E5B48F/><icon name=fire x=110 y=122 size=38/></g><g if="world == 1"><path d="M12 142 V86 M132 142 V106 M12 126 H132" stroke=brown-mid sw=6/><circle cx=32 cy=108 r=12 fill=#E5B48F/><path d="M46 123 V102 Q90 92 128 110 V123Z" fill=blue-mid/><text x=56 y=76 bold color=blue>z z z</text></g><g if="world == 2"><rect x=12 y=56 w=72 h=86 rx=12 color=teal/><icon name=brain x=48 y=104 size=48/><path d="M42 86 C42 24 112 30 112 100 M54 86 C54 40 104 44 104 100" color=red sw=1.5/><rect x=94 y=100 w=32 h=42 rx=4 fill=grey-mid/><path d="M100 112 h20 M100 122 h20" stroke=black opacity=0.4/></g>
  look-closer:
    tap: Try all three realities. Why would studying the fire more carefully not tell you which you are in?
    figure: two-causes
    answer: Each of them predicts the very same experience
    wrong:
      Human eyesight is not quite sharp enough: Perfect eyesight would only supply more experience, which could be faked too.
      You are most probably dreaming: The sceptic need not claim that it is likely, only that you cannot exclude it.
    hint: What changes inside the bubble?
    why: An observation can separate two hypotheses only if they disagree about it. Sceptical scenarios are built so that they never do.
  survives:
    sort: Descartes raised his doubts in stages, from tricks of distance, to dreams, to a demon who meddles with his reasoning. Order these beliefs by how long they hold out.
    answer: [That far-off tower is round, I am sitting by the fire, Two and three make five, I exist]
    ends: [Falls first, Never falls]
    hint: Find the weakest doubt that could threaten each.
    why: Sums hold even in dreams, but a demon might muddle them. To be deceived at all, though, you must exist.
  argument:
    text: |-
      The modern **sceptic** argues:

      1. You do not know that you are not a handless brain in a vat.
      2. If you knew that you had hands, you could know that.

      So you do not know that you have hands.

      Premise 2 rests on **closure**. You can know whatever you see to follow from something you know.
  closure:
    gap: You claim to know that your bicycle is outside, where you left it. By closure, you must also be able to know that ___.
    answer: it has not been stolen
    wrong: [it will be there tomorrow, bicycles are seldom stolen, it is securely locked]
    hint: Which must be true if the bicycle is there now?
    why: Yet that sounds like more than you know. The sceptic's pattern works even with quite ordinary doubts.
  replies:
    text: G. E. Moore ran the argument backwards. I am surer that I have hands than of any premise, so I do know that I am no vat-brain. Fred Dretske denied closure. **Contextualists** say that "know" means ruling out the relevant alternatives, and that conversation changes which ones are relevant.
    figure:
      alt: Three nested regions of alternatives to "That is a zebra". On a day at the zoo, you must rule out an antelope. In a fraud inquiry, also a painted mule. In a philosophy class, also a dream.
      caption: What must you rule out to know that it is a zebra?
      drawing:
        height: 196
        svg: |
          <rect x=4 y=4 w=312 h=188 rx=22 color=purple/><rect x=22 y=50 w=276 h=134 rx=18 color=orange/><rect x=40 y=96 w=240 h=80 rx=14 color=green/><text x=160 y=28><b>Philosophy class:</b> a dream?</text><text x=160 y=74><b>Fraud inquiry:</b> a painted mule?</text><text x=204 y=136><b>Day at the zoo:</b><br/>an antelope?</text><icon name=zebra x=100 y=136 size=58/>
  who-says:
    match: Match each response to its position.
    answer:
      I know that I have hands, so I know that I am in no vat: Moore
      I know that I have hands, but not that I am in no vat: Denying closure
      '"I know" was true at breakfast, but not in this seminar': Contextualism
      I never knew that I had hands: Scepticism
    hint: See which of the sceptic's claims each speaker keeps.
    why: Moore seems to beg the question, denying closure makes deduction unsafe, and contextualism lets the sceptic win whenever he speaks. Each must pay something.
  certainty:
    icon: raised-hand
    text: Hardly anyone accepts the sceptic's conclusion. The argument is valued as a stress test, which shows that something in our idea of knowledge has to give. Most philosophers settle for **fallibilism**. You can know a thing on evidence that does not absolutely guarantee it.
  fallible:
    tap: Which statement would a fallibilist about knowledge accept?
    answer: I know it, though my evidence falls short of proof
    wrong:
      I know it, though it is false: Knowledge still requires truth. It is only the guarantee that is dropped.
      Since nothing is certain, all beliefs are equally reasonable: Evidence can be far better or worse without ever being perfect.
    hint: Which requirement is being relaxed?
    why: If you are in fact awake and your senses are working, that may be enough, without your first proving it.
