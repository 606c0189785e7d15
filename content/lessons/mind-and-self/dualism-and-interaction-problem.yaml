takeaway: If the mind is not physical, it is hard to see how it could move the body, and each escape from that problem has a price.
keywords: [dualism, Descartes, Elisabeth of Bohemia, mind and body, soul, interaction problem, physicalism, brain, causal closure]
steps:
  floating:
    title: You, minus your body
    icon: thought-balloon
    text: A thousand years ago, Ibn Sina imagined a man created in mid-air, unable to see, and touching nothing, not even himself. He would have no idea that he had a body. Would he know anything?
    reveal: "**That he exists.** So perhaps the self is something other than the body."
  descartes:
    text: In 1641 René Descartes argued similarly. I can clearly conceive of my mind without my body, so they could exist apart, so they are two things. Body takes up space and does not think. Mind thinks and takes up no space. This is **dualism**.
  traffic:
    match: Descartes holds that mind and body affect each other. Match each event to its kind of cause and effect.
    answer:
      A stubbed toe hurts: Body to mind
      A decision lifts an arm: Mind to body
      One thought suggests another: Mind to mind
      A muscle pulls a bone: Body to body
    hint: Classify the cause first, and then the effect.
    why: Two of the four cross the divide, and they happen at every waking moment.
  elisabeth:
    text: In 1643 Princess Elisabeth of Bohemia wrote to ask how. On Descartes's own physics, a thing is moved by being pushed. Pushing needs contact, and contact needs a surface. We tend to picture the mind as a faint sort of stuff. Take away its size, as the theory demands.
    figure:
      alt: A ball labelled mind is toppling the first of three dominoes, labelled brain, nerve and arm. As its size falls to zero, nothing is left to touch the domino.
      drawing:
        height: 160
        sliders:
          extent: { label: Size of the mind, min: 0, max: 10, step: 1, value: 10 }
        readouts: { Can push: "{extent > 0 ? 'yes' : 'no'}", Takes up space: "{extent > 0 ? 'yes' : 'no'}" }
        let: { names: [Brain, Nerve, Arm] }
        svg: |
          <rect x=6 y=126 w=308 h=6 rx=3 fill=line/><text x=76 y=146 bold color=purple>Mind</text><repeat n=3><text x={140 + i*62} y=146 bold>{names[i]}</text><g transform="translate({152 + i*62} 126) rotate({extent > 0 ? 24 - i*10 : 0})"><rect x=-24 y=-88 w=24 h=88 rx=4 fill=teal-mid/><path d="M-20 -44 h16" stroke=white/><circle cx=-12 cy=-66 r=3 fill=white/><circle cx=-12 cy=-30 r=3 fill=white/><circle cx=-12 cy=-16 r=3 fill=white/></g></repeat><circle if="extent > 0" cx={150 - extent*3.65} cy={71 - extent*1.63} r={extent*4} fill=purple-mid opacity=0.7/><text if="extent == 0" x=100 y=70 size=26 bold color=purple>?</text>
  dilemma:
    tap: Try every size. For Descartes, whatever takes up space is a body. What dilemma does that leave him?
    figure: elisabeth
    answer: Either the mind cannot push, or it is a body
    wrong:
      Either the mind is very small, or it is very weak: Even a tiny mind would take up space, and so be a body.
      Either the mind is in the brain, or it is in the heart: Naming a place, as he did with the pineal gland, does not explain how it acts there.
    hint: Is there any setting at which the two read-outs differ?
    why: Elisabeth said that she would find it easier to grant the soul matter and extension than to see how something immaterial could move a body.
  closure:
    text: Physics no longer requires contact, but the problem has returned in a new form. Trace a raised arm backwards, and you find muscles, nerves and earlier brain activity. Nobody has found a gap. If every physical effect has a sufficient physical cause, which is called **causal closure**, what is left for a separate mind to do?
    figure:
      alt: An unbroken chain runs from eye to brain to muscle. Above it, a wish to wave has only a dashed arrow with a question mark.
      drawing:
        height: 168
        svg: |
          <rect x=4 y=82 w=312 h=82 rx=12 fill=teal-soft/><box x=160 y=22 color=purple bold>The wish to wave</box><arrow from=160,42 to=160,92 color=purple dashed/><text x=176 y=62 bold size=17 color=purple>?</text><icon name=eye x=48 y=116/><icon name=brain x=160 y=116 size=44/><icon name=waving-hand-medium x=272 y=116/><arrow from=76,116 to=130,116 color=teal sw=3/><arrow from=190,116 to=244,116 color=teal sw=3/><g size=12><text x=50 y=151>Light arrives</text><text x=160 y=151>Neurons fire</text><text x=268 y=151>Muscles pull</text></g>
  trace:
    timeline: A driver brakes for a red light. Order the physical chain, in which a dualist must find room for the mind.
    answer:
      Light strikes the retina: 0 s
      The brain's visual areas respond: About 0.1 s
      The motor areas send a command: About 0.4 s
      The foot presses the pedal: About 0.7 s
    hint: Follow the signal in, across and out.
    why: Each stage seems to be brought about by the one before. If a non-physical mind steps in, some neurons must do what their physical causes would not have made them do.
  triad:
    text: |-
      Unless actions are always caused twice over, you cannot keep all three of these:

      1. The mind is not physical.
      2. The mind causes bodily movements.
      3. Bodily movements have sufficient physical causes.

      **Physicalists** drop the first, **epiphenomenalists** the second and **interactionists** the third.
  exits:
    match: Match each remark to its position.
    answer:
      My decision just is a brain event: Physicalism
      Feelings are like an engine's whistle, and drive nothing: Epiphenomenalism
      Brain science will one day find unexplained gaps: Interactionism
    hint: Does the speaker give up the mind's separateness, its power or the completeness of physics?
    why: Each has a cost. The physicalist's is to explain how a brain event can feel like anything.
  idle:
    gap: If feelings cause nothing physical, then when you say "That hurts!", the pain itself is ___ of your words.
    answer: not a cause
    wrong: [the only cause, one of two causes]
    hint: Speaking is a movement of the body.
    why: You would have said just the same without it. Many find that incredible, and it is one reason why most philosophers of mind are now physicalists, though the debate goes on.
