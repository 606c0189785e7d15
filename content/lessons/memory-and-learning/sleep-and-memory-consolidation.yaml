takeaway: Sleep protects and strengthens what you learnt that day, partly because the brain replays it, and prepares you to learn again.
keywords: [sleep, memory, consolidation, all-nighter, replay, hippocampus, nap, revision, brain]
steps:
  two-students:
    title: Eight hours later
    text: In 1924, two American students lived in a laboratory, learning lists of ten nonsense syllables. Sometimes they then went about their day, and sometimes they went straight to bed. The same hours passed, with very different results. Many larger studies have since found a benefit too, though usually a smaller one.
    figure:
      alt: After 1, 2, 4 and 8 hours asleep, about 7, 5.4, 5.5 and 5.6 syllables were recalled. After the same times awake, about 4.6, 3.1, 2.2 and 0.9 were.
      caption: Results of John Jenkins and Karl Dallenbach.
      plot:
        x: { min: 0, max: 8, title: Hours since learning, step: 2 }
        y: { min: 0, max: 10, title: Syllables recalled, step: 2 }
        series:
          - { points: [[0, 10], [1, 7], [2, 5.4], [4, 5.5], [8, 5.6]], dots: true, label: Asleep, color: blue }
          - { points: [[0, 10], [1, 4.6], [2, 3.1], [4, 2.2], [8, 0.9]], dots: true, label: Awake, color: orange }
  twelve-hours:
    tap: Two equally alert people learn the same list equally well. Asha learns at 9 am and is tested at 9 pm. Ben learns at 9 pm and is tested at 9 am. Who probably recalls more?
    answer: Ben
    wrong:
      Asha: Her twelve hours are full of new experiences, and include no sleep.
      Neither: The delay is equal, but what happens during it matters too.
    hint: How does each of them spend the twelve hours?
    why: Ben sleeps through most of his delay. Forgetting depends on what the brain is doing, not only on the clock.
  replay:
    title: More than a quiet room
    text: Sleep shields memories from new distractions, but it also works on them. In a brain area called the **hippocampus**, a rat has cells that each fire at one spot on a track. Run this rat along, and then let it sleep.
    figure:
      alt: As a rat runs along a track, cells A, B, C and D fire one after another. When it sleeps, the same four fire in the same order, in quick repeated bursts.
      caption: A sketch. Each tick is one signal from a cell.
      drawing:
        height: 190
        sliders:
          s: { label: The rat, stages: [Sets off, Halfway, At the end, Asleep], value: 0 }
        let: { hues: [blue, teal, orange, purple], fills: [blue-mid, teal-mid, orange-mid, purple-mid], names: [A, B, C, D], reached: [1, 2, 4, 0] }
        svg: |
          <repeat n=4><rect x={60+i*62} y=52 w=61 h=9 rx=3 fill={fills[i]}/><text x=28 y={86+i*24} bold color={hues[i]}>Cell {names[i]}</text><path d="M60 {86+i*24}H308" color=line sw=1/></repeat>
          <text x=160 y=180 size=12 color=muted>Time</text><arrow from=180,180 to=220,180 color=muted sw=1.2/>
          <icon name=rat x="{s == 3 ? 28 : 28+reached[s]*62}" y=34 size=42 flip/><icon if="s == 3" name=zzz x=58 y=16 size=24/>
          <repeat n=4><repeat n=6 as=j><path if="i < reached[s]" d="M{68+i*62+j*8+noise(i*6+j)*4} {78+i*24}v16" color={hues[i]}/><path if="s == 3" d="M{80+floor(j/2)*80+i*8+j%2*3.5} {78+i*24}v16" color={hues[i]}/></repeat></repeat>
  what-changes:
    gap: Compare the rat's run with its sleep. In sleep, the four cells fire in ___.
    figure: { from: replay, alt: "During a run, cells A, B, C and D each fire in turn, filling the whole time line. During sleep, the sequence A, B, C, D fits into the time line three times with room to spare." }
    answer: the same order, but faster
    wrong: ["the same order, but slower", a new order each time]
    hint: Look at the last two positions of the slider.
    why: The sleeping brain runs through the route again and again, at many times the real speed. It is a kind of practice, with no track.
  roses:
    text: The settling of a new memory into a lasting one is called **consolidation**. To test whether replay helps it, researchers in Germany had people learn the positions of cards while smelling roses. They remembered more next morning if the scent was given again during deep sleep.
    icon: rose
  control:
    tap: People learn with a rose scent, smell it again while asleep, and remember more. A critic says that roses might simply improve sleep. Which result would answer her?
    answer: The scent does nothing unless it was there during learning
    wrong:
      Most sleepers say that they enjoy the smell of roses: That fits her explanation just as well.
      The result appears again with more people: That shows that the effect is real, but not what causes it.
    hint: Find a case in which a reminder and a sleeping aid would give different results.
    why: A sleeping aid should work either way, but a reminder works only if it is linked to the cards. The researchers ran this check, and the scent alone did not help.
  life-of-a-memory:
    timeline: Follow one memory of a new route through town. Put its stages in order.
    answer:
      Attention picks out the landmarks: Day 1, noon
      A fresh, fragile trace waits: Day 1, evening
      Replay strengthens the trace: That night
      You retrieve the route with no map: Day 2
    hint: A memory must be taken in before it can be settled.
    why: Learning, consolidating and retrieving are separate steps, and a memory can fail at any of them. Sleep cannot strengthen what you never took in.
  before-too:
    text: Sleep matters **before** learning as well. After a night without it, attention wanders and new memories form less well. So staying up to study charges you twice, once on yesterday's learning and once on tomorrow's.
    icon: sleeping-face
  three-plans:
    match: Match each plan for the night before a language class to its likely result.
    answer:
      Study the words, then sleep well: Taken in, and then strengthened
      Study the words until dawn: Taken in, but left fragile
      Skip studying, and play them while asleep: Hardly taken in at all
    hint: Check each plan for both steps, learning while awake and settling while asleep.
    why: Sleep works on what you have already learnt. Recordings played to a sleeper give no usable knowledge of a new language.
