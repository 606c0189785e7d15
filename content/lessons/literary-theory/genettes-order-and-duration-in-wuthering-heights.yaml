takeaway: Genette compares the time of events with the time of their telling, so that a narrative's order and speed can be described exactly.
keywords: [Genette, narratology, Wuthering Heights, Emily Brontë, analepsis, flashback, duration, ellipsis, pace, story and discourse]
steps:
  late-arrival:
    title: Thirty years late
    icon: derelict-house
    text: Emily Brontë's *Wuthering Heights* opens in 1801. A visitor, Lockwood, finds a savage household and guesses its relationships wrongly. Only then does the housekeeper, Nelly, begin at 1771, when the orphan Heathcliff arrived. What would be lost by starting there?
    reveal: "**The riddle.** We meet the damage first, and read the past as its explanation."
  graph:
    text: In 1972 Gérard Genette gave such effects a geometry. **Story** is the events in their own order, and **discourse** is the text that presents them. Plot one against the other. A jump back is an **analepsis**, a leap ahead to tell something early is a **prolepsis**, and the distance is its **reach**.
    figure:
      alt: Story year against chapter. Chapters 1 to 3 are in 1801. Chapter 4 drops to 1771. The line climbs to 1780 by Chapter 9 and 1784 by Chapter 17, jumps to 1797 in Chapter 18 and reaches 1802 at Chapter 31.
      caption: Simplified, with the commonly reconstructed dates.
      plot:
        height: 230
        sliders:
          chapter: { label: Chapter, min: 1, max: 34, step: 1, value: 3 }
        let: { years: [1801, 1801, 1801, 1771, 1777, 1777, 1777, 1778, 1780, 1783, 1784, 1784, 1784, 1784, 1784, 1784, 1784, 1797, 1797, 1797, 1800, 1800, 1800, 1800, 1801, 1801, 1801, 1801, 1801, 1801, 1802, 1802, 1802, 1802] }
        readouts: { Story year: '{years[chapter-1]}' }
        x: { min: 0, max: 35, title: Discourse (chapter) }
        y: { min: 1768, max: 1805, title: Story (year), ticks: [[1770, '1770'], [1780, '1780'], [1790, '1790'], [1800, '1800']] }
        series:
          - { points: [[1, 1801], [3, 1801]], color: blue }
          - { points: [[3, 1801], [4, 1771]], color: grey, dashed: true }
          - { points: [[4, 1771], [5, 1777], [7, 1777], [8, 1778], [9, 1780], [10, 1783], [11, 1784], [17, 1784], [18, 1797], [20, 1797], [21, 1800], [24, 1800], [25, 1801], [30, 1801], [31, 1802], [34, 1802]], color: blue }
        points: [{ x: chapter, y: 'years[chapter-1]', color: orange }]
  reach:
    estimate: Nelly is speaking in 1801. Slide to Chapter 9, in which Heathcliff runs away. How far back does her narrative reach at that point?
    figure: graph
    answer: 21
    unit: years
    tolerance: 0.05
    hint: Read off the story year, and subtract it from the year of telling.
    why: 1801 − 1780 = 21 years. The reach shrinks as she talks, until her tale catches up with the household that Lockwood met.
  reorder:
    timeline: '"Mei burned the letter. She would regret it in old age. It had come that morning from the man whom she had refused at twenty." Recover the story order.'
    answer: { She refuses him: Far analepsis, The letter arrives: Near analepsis, She burns it: The narrative present, She regrets it: Prolepsis }
    hint: The tenses tell you which way each jump goes.
    why: Numbered by story, the discourse runs 3, 4, 2, 1. Genette analysed sentences of Proust in just this way.
  speed:
    text: The slope of the graph is **speed**, which Genette studied under the name of duration. In a **scene**, such as dialogue, telling roughly keeps pace with happening. A **summary** goes faster. An **ellipsis** skips time with no text at all. A **pause** spends text, on description or comment, while no time passes.
    formula: v = \frac{\text{story time}}{\text{length of text}}
    spoken: Speed equals story time divided by length of text
    figure:
      alt: On axes of story time against text, a pause is flat, a scene rises gently, a summary rises steeply and an ellipsis is vertical.
      drawing:
        height: 170
        svg: |
          <arrow from=28,148 to=28,6 color=muted sw=1.5/><arrow from=28,148 to=312,148 color=muted sw=1.5/><text x=13 y=78 rotate=-90 size=12 color=muted>Story time</text><text x=170 y=161 size=12 color=muted>Text</text><g sw=4><path d="M36 134 H110" color=purple/><path d="M110 134 L204 114" color=teal/><path d="M204 114 L236 60" color=orange/><path d="M236 60 V12" color=red dashed/></g><g bold><text x=72 y=118 color=purple>Pause</text><text x=152 y=108 color=teal>Scene</text><text x=264 y=94 color=orange>Summary</text><text x=272 y=34 color=red>Ellipsis</text></g>
  rank-speeds:
    sort: Order these pieces of narrative by speed.
    answer: [The house had six narrow windows and a carved door., '"Come in," she said. "Sit down."', For ten years they farmed and quarrelled., A blank between two chapters hides a decade]
    ends: [Slowest, Fastest]
    hint: For each, divide the time that passes by the words spent.
    why: Pause, scene, summary, ellipsis. The speed runs from zero to infinity.
  ratio:
    estimate: Roughly, Chapters 11 to 17 of Wuthering Heights cover 9 months, and Chapter 18 covers 13 years. In months per chapter, how many times faster is Chapter 18?
    answer: 121
    unit: times
    tolerance: 0.1
    hint: Chapters 11 to 17 make seven chapters. Find each speed, then divide.
    why: 156 ÷ (9 ÷ 7) is about 120. Nelly calls twelve of those years "the happiest of my life". Happiness gives this novel almost nothing to tell.
  hole:
    icon: hole
    text: Heathcliff runs off a penniless farmhand and returns three years later with money and manners. Lockwood asks whether he studied, went to America or robbed travellers. Nelly does not know. Such gaps in a novel are often filled later by an analepsis. This one never is.
  effect:
    tap: An imagined edition of Wuthering Heights adds a chapter showing how Heathcliff earned his fortune as a wool merchant. What would it chiefly destroy?
    answer: The sense that he might be capable of anything
    wrong:
      The order in which the story's events happen: Filling a gap changes the discourse. The story's order stays the same.
      The proof that his money came from crime: There was never any proof, only room for suspicion.
    hint: What do readers put into a blank?
    why: The gap lets him seem a criminal or even a demon. Genette's terms locate such choices precisely, though saying what they mean is still the critic's job.
