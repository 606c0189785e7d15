takeaway: The Stoics advise staking your happiness on your own judgements and choices, which are up to you, and not on outcomes, which are not.
keywords: [Stoicism, Epictetus, control, worry, anxiety, calm, acceptance, archer, resilience]
steps:
  singer:
    title: Why is the musician nervous?
    icon: musical-notes
    text: A musician plays beautifully alone, yet trembles on stage. His hands and his instrument are the same. Epictetus, a Stoic teacher who was born a slave in the Roman Empire, had a diagnosis. What is different?
    reveal: On stage he also wants **applause**, and that is not his to produce.
  divide:
    text: Epictetus divides everything in two. **Up to us** are our judgements, aims and choices. **Not up to us** are reputation, possessions and even health. You can influence those, but something else can always overrule you. The Stoics pictured an archer. Let the wind blow after she shoots.
    figure:
      alt: An archer makes the same careful shot each time. Depending on a gust of wind, the arrow strikes the target or misses above or below it.
      drawing:
        height: 190
        sliders:
          gust: { label: Sudden gust, min: -4, max: 4, step: 1, value: 0 }
        readouts: { Her shot: careful, Result: "{gust == 0 ? 'bullseye' : abs(gust) < 3 ? 'off centre' : 'miss'}" }
        svg: |
          <rect w=108 h=190 rx=10 fill=teal-soft/><rect x=112 w=208 h=190 rx=10 fill=surface/><text x=54 y=16 bold color=teal>Up to her</text><text x=200 y=16 bold color=muted>Not up to her</text><path d="M42 134 L32 174 M52 134 L62 174 M50 96 L92 94 M44 96 L24 92 L52 88" stroke=#B97A50 sw=6 fill=none/><path d="M38 90 h18 l8 52 h-34Z" fill=teal-mid/><circle cx=36 cy=68 r=6 fill=#5A3D28/><circle cx=47 cy=75 r=11 fill=#B97A50/><path d="M76 54 Q112 94 76 134" stroke=brown-mid sw=4 fill=none/><path d="M76 54 V134" color=muted sw=1/><path d="M288 126 L278 174 M294 126 L306 174" stroke=brown-mid sw=4/><ellipse cx=290 cy=94 rx=17 ry=38 fill=blue-mid/><ellipse cx=290 cy=94 rx=11 ry=24 fill=red-mid/><ellipse cx=290 cy=94 rx=5 ry=10 fill=yellow-mid/><repeat n=3><arrow if="gust != 0" from={156 + i*22},{152 + gust*5} to={156 + i*22},{152 - gust*5} color=blue/></repeat><arrow d="M98 94 Q210 88 290 {94 - gust*16}" sw=2.5/>
  judge-shot:
    tap: Try a calm moment and a strong gust that nobody could foresee. How should a Stoic archer rate her two performances?
    figure: divide
    answer: As equally good
    wrong:
      The bullseye as better: The difference was made wholly by the wind.
      Both as pointless, since luck decides: Her care is real, and makes hits more likely. It just cannot guarantee them.
    hint: Does anything change on her side of the picture?
    why: She aims at the target, but her goal is to shoot well. That is complete the moment the arrow leaves.
  reword:
    match: Turn each hope into a goal that is up to you.
    answer:
      I must get the job: I will prepare well for the interview
      They must like me: I will be kind and honest
      I must never fall ill: I will choose sensible meals
      Our team must win: I will try for every ball
    hint: Find your own contribution to each outcome.
    why: The second list takes just as much effort. But no rival, germ or referee can make you fail at choosing it.
  judgements:
    text: People are upset, says Epictetus, not by things but by their **judgements** about things. A first jolt of alarm is automatic. After that you add a verdict, such as "this is terrible", and the verdict can be questioned.
    figure:
      alt: One event, a cancelled train, leads through two different judgements to two feelings, rage and calm.
      flow: |
        Train cancelled @train @grey -> “My day is ruined” @red
        Train cancelled -> “I have an hour to read” @teal
        “My day is ruined” -> Rage @red
        “I have an hour to read” -> Calm @teal
  added:
    sort: Order these thoughts by how much judgement has been added to the bare event.
    answer: [She has not replied since noon., She is ignoring me., 'She is ignoring me, and I cannot bear it.']
    ends: [Bare event, Most added]
    hint: Separate what happened, a guess at why, and a verdict on how bad it is.
    why: Only the first was given to you. A Stoic practises stopping there, and inspecting each addition before agreeing to it.
  tally:
    estimate: Before an exam, Ana worries for 20 minutes about which questions will come up, 15 about the marker's mood and 10 about her rivals. She spends 5 deciding what to revise. What percentage of that time went on something up to her?
    answer: 10
    unit: '%'
    tolerance: 0
    hint: Only one of the four is a choice of hers.
    why: It is 5 minutes out of 50. The other 45 could not change anything.
  not-passive:
    icon: crown
    text: Is this just giving up? Stoics ran households, opposed tyrants and, in the case of Marcus Aurelius, governed an empire. Acting justly is up to you, so it is required. A harder objection is that loving someone seems to mean letting your happiness depend on what you cannot control.
  campaign:
    gap: Your town plans to close its clinic, which you think unjust. A Stoic would ___.
    answer: campaign, and face either result
    wrong: ['do nothing, and stay calm', 'campaign, and despair at defeat']
    hint: One part of this is your action, and another is the council's decision.
    why: Doing nothing neglects what is yours. Needing to win hands your peace to the council. The Stoic shoots as well as possible, and lets the arrow go.
