takeaway: Avoidance keeps a fear alive by preventing its test, while facing the cue safely builds a new memory that competes with the old one.
keywords: [exposure therapy, avoidance, extinction, phobia, overcoming fear, anxiety, relapse, safety behaviour]
steps:
  twenty-years:
    title: Twenty years without a bite
    text: A dog bit Nadia when she was eight. She has crossed the road to avoid every dog since, and has never been bitten again. Why have twenty safe years not cured her fear?
    reveal: Her belief is that dogs bite **if she goes near**. Twenty years have not tested it once.
    icon: dog
  trials:
    text: A learnt fear fades when its cue keeps appearing and nothing bad follows. This is **extinction**, and it is thought to run on prediction error. Escape removes the error, and the relief rewards escaping. Choose the encounter at which Nadia starts to stay.
    figure:
      alt: Twelve bars show expected danger at each encounter with a dog. They remain at 80 per cent while she escapes, and fall by a quarter after each encounter in which she stays.
      caption: A simple model. Each bar shows her expectation just before that encounter.
      drawing:
        height: 186
        sliders:
          firstStay: { label: First stays at encounter, min: 1, max: 12, step: 1, value: 9 }
        svg: |
          <text x=8 y=12 anchor=start color=muted>Expected chance of a bite</text>
          <repeat n=3><text x=34 y={146-i*56} anchor=end size=12 color=muted>{i*40}%</text></repeat>
          <repeat n=12><text x={50+i*23} y=158 size=12 color=muted>{i+1}</text></repeat>
          <text x=110 y=177 bold color=orange>Escapes</text><text x=230 y=177 bold color=teal>Stays</text>
          <repeat n=12><rect x={41+i*23} y={146-112*0.75^max(0,i+1-firstStay)} w=18 h={112*0.75^max(0,i+1-firstStay)} rx=2 fill="{i+1 < firstStay ? 'orange-mid' : 'teal-mid'}"/></repeat>
  after-ten:
    estimate: Nadia puts the chance of a bite at 80%. Each time she stays near a dog unharmed, her estimate falls by a quarter of its value. Escaping changes nothing. What is it after eight escapes and two stays?
    figure: trials
    answer: 45
    unit: '%'
    tolerance: 0.03
    hint: Only some of the ten encounters teach her anything.
    why: 80% falls to 60% and then to 45%. Two real tests achieve what eight escapes could not.
  exposure:
    text: "**Exposure therapy** arranges those tests, with things that are actually safe and at a pace that the person agrees to. It helps most people with a specific phobia. One thing that can undermine it is a **safety behaviour**, a small precaution that takes the credit when nothing goes wrong."
  lectern:
    tap: Omar fears that he will collapse while speaking. He has given 30 talks, always gripping the lectern, and is as afraid as ever. What should he try next?
    answer: A talk with his hands free
    wrong:
      Thirty more talks in the same way: Each would again seem to prove that gripping saved him.
      A talk while seated, to be safe: That is a stronger precaution, so it tests even less.
    hint: How does he explain to himself why he has never collapsed?
    why: He predicts collapse only if he lets go. Until he does, no talk can surprise him.
  not-erased:
    text: Does extinction erase the fear? Train a rat to fear a tone in one cage, and extinguish the fear in another. Back in the first cage, the fear returns. So the old memory survives. Extinction adds a second memory, "safe here, now", through which the prefrontal cortex restrains the amygdala.
    figure:
      alt: Fear rises during pairings in cage A and falls when the tone is played alone in cage B. Back in cage A, it jumps most of the way up again without any new shock.
      caption: A sketch. No shocks are given after the first phase.
      plot:
        x: { min: 0, max: 15, ticks: [[2.5, Cage A], [8, Cage B], [13, Cage A]] }
        y: { min: 0, max: 11, title: Fear of the tone, ticks: none }
        series:
          - { points: [[0.5, 0.5], [1.5, 4.5], [2.5, 7], [3.5, 8.3], [4.5, 9]], dots: true, color: orange }
          - { points: [[5.5, 8.5], [6.5, 6], [7.5, 3.8], [8.5, 2.3], [9.5, 1.4], [10.5, 1]], dots: true, color: teal }
          - { points: [[12, 7], [13, 6], [14, 4.8]], dots: true, color: orange }
        guides: [{ x: 5 }, { x: 11 }]
  returns:
    match: Extinguished fears return in three known ways. Match each case to its trigger.
    answer:
      Calm with spiders at the clinic, afraid in the shed: A change of place
      Calm in March, uneasy after a summer with no spiders: The passing of time
      Calm in lifts until a frightening fall on the stairs: A fresh scare
    hint: What has changed since the safety was learnt?
    why: These are called renewal, spontaneous recovery and reinstatement. None means that the therapy was wasted, because the safety memory is still there to be strengthened.
  plans:
    sort: Order these plans by how well they should protect against a fear of dogs returning.
    answer: [Six talks about how rarely dogs bite, Six meetings with one dog in one room, Six meetings with different dogs in different places]
    ends: [Weakest, Strongest]
    hint: Safety has to be experienced, and it tends to stay attached to its setting.
    why: Facts alone usually do less than experience. One dog teaches "this dog is safe here". Variety leaves "dogs are usually safe" as the simplest lesson.
  best-session:
    gap: Before four exposure tasks, a man rates the chance of disaster. He completes them all, and nothing bad happens. By the prediction-error account, he learns most from the one that he rated ___.
    answer: 80%
    wrong: [0%, 10%, 40%]
    hint: Learning depends on the gap between expectation and outcome.
    why: The most surprising success teaches most. On this view, a session can work even if he feels anxious throughout, provided that his prediction fails.
