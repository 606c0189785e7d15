takeaway: The Calvin cycle spends 3 ATP and 2 NADPH on each CO₂, and must recycle five of every six sugars that it makes to keep running.
keywords: [Calvin cycle, carbon fixation, RuBP, G3P, ATP, NADPH, glucose, dark reactions, sugar]
steps:
  five-seconds:
    title: Stop the clock at five seconds
    icon: stopwatch
    text: Melvin Calvin, Andrew Benson and James Bassham fed algae radioactive CO₂, then dropped them into hot alcohol seconds later. The label appeared first in a three-carbon acid, **PGA**. How many carbons would you expect in the molecule that had captured the CO₂?
    reveal: They searched for one with two. It has **five**. The six-carbon product splits in half at once.
  bookkeeping:
    text: The acceptor is **RuBP**. Follow three of them. **Fixation** adds CO₂ and costs nothing. **Reduction** turns each PGA into the sugar **G3P**, for one ATP and one NADPH. **Regeneration** reshuffles five G3P into three RuBP, for one ATP per RuBP.
    figure:
      alt: Eighteen carbon atoms as beads. Three chains of five and three single carbons become six chains of three. After reduction, these are rearranged into three chains of five and one spare chain of three.
      caption: Each bead is a carbon atom.
      drawing:
        height: 156
        sliders:
          stage: { label: Stage, stages: [Start, Fixed, Reduced, Regenerated], value: 0 }
        let: { atpCounts: [0, 0, 6, 9], nadphCounts: [0, 0, 6, 6], hues: [teal, purple, orange, teal] }
        readouts: { ATP spent: '{atpCounts[stage]}', NADPH spent: '{nadphCounts[stage]}' }
        svg: |
          <g if="stage == 0 or stage == 3"><repeat n=3 as=row><path d="M36 {28+row*38}h112" color=muted sw=3/><repeat n=5><circle cx={36+i*28} cy={28+row*38} r=11 fill=teal-mid/></repeat></repeat><text x=92 y=138 bold>3 RuBP</text></g>
          <g if="stage == 0"><repeat n=3><circle cx=250 cy={28+i*38} r=11 fill=grey-mid/></repeat><text x=250 y=138 bold>3 CO₂</text></g>
          <g if="stage == 1 or stage == 2"><repeat n=6 as=chain><path d="M{72+(chain%2)*120} {28+floor(chain/2)*38}h56" color=muted sw=3/><repeat n=3><circle cx={72+(chain%2)*120+i*28} cy={28+floor(chain/2)*38} r=11 fill={hues[stage]}-mid/></repeat></repeat><text x=160 y=138 bold>{stage == 1 ? '6 PGA, an acid' : '6 G3P, a sugar'}</text></g>
          <g if="stage == 3"><path d="M222 66h56" color=muted sw=3/><repeat n=3><circle cx={222+i*28} cy=66 r=11 fill=orange-mid/></repeat><text x=250 y=138 bold>1 G3P to spare</text></g>
  sucrose:
    estimate: Step through the cycle to find the cost of one spare G3P. How much ATP does the cycle spend to supply the 12 carbons of one sucrose?
    figure: bookkeeping
    answer: 36
    unit: ATP
    tolerance: 0.03
    hint: Work out how many three-carbon sugars are needed.
    why: Four G3P at 9 ATP each make 36, along with 24 NADPH. That is 3 ATP and 2 NADPH per carbon.
  greedy:
    tap: A chloroplast exports two of every six G3P instead of one. What happens to its rate of fixation?
    answer: It dwindles as RuBP runs out
    wrong:
      It doubles along with the export: The output would rise for one turn, at the cost of the acceptor for the next.
      It is unchanged, but costs more ATP: ATP cannot replace missing carbon atoms.
    hint: Count the carbons that are left for regeneration.
    why: Twelve carbons rebuild only 2.4 RuBP from every 3, so the pool shrinks by a fifth each turn. Exporting less does the opposite, which is how the cycle builds up speed at dawn.
  efficiency:
    text: Two NADPH carry the four electrons needed to reduce one carbon from CO₂ to the level of sugar. In a working chloroplast, ATP is worth about 50 kJ/mol and NADPH about 220. One mole of glucose stores about 2,870 kJ.
    formula:
      - 6\,\mathrm{CO_2} + 18\,\mathrm{ATP} + 12\,\mathrm{NADPH}
      - \longrightarrow \text{one glucose}
    spoken: Six carbon dioxide, eighteen ATP and twelve NADPH make one glucose
  how-efficient:
    estimate: One mole of glucose stores 2,870 kJ. It costs 18 mol of ATP at 50 kJ each and 12 mol of NADPH at 220 kJ each. How efficient is the cycle?
    answer: 81
    unit: '%'
    tolerance: 0.03
    hint: Divide what is stored by the total spent.
    why: The cost is 900 + 2,640 = 3,540 kJ, and 2,870 ÷ 3,540 = 81%. Most of sunlight's energy is lost before this stage.
  lights-off:
    text: How do you prove that a pathway is a cycle? Block one step and watch the queue. When the light goes off, ATP and NADPH run out. Fixation needs neither, so it carries on briefly, turning the remaining RuBP into PGA that cannot be reduced.
    figure:
      alt: PGA and RuBP are steady in the light. When the light goes off, PGA rises and RuBP falls almost to zero.
      caption: A sketch of the first minute or so.
      plot:
        height: 170
        x: { min: 0, max: 10, title: Time, ticks: none }
        y: { min: 0, max: 10, title: Amount, ticks: none }
        series:
          - { y: "x < 4 ? 4 : 8.6-4.6*exp(4-x)", label: PGA, color: purple }
          - { y: "x < 4 ? 2.5 : 0.2+2.3*exp(4-x)", label: RuBP, color: teal }
        guides: [{ x: 4, label: Light off }]
  no-carbon:
    gap: The light stays on, but the supply of CO₂ is suddenly cut. In the next seconds, ___.
    answer: RuBP rises and PGA falls
    wrong: [PGA rises and RuBP falls, both RuBP and PGA rise, both RuBP and PGA fall]
    hint: Find the blocked step. What lies just before it?
    why: PGA is still reduced and recycled into RuBP, which now has nothing to react with. With the light-off result, this shows that each is made from the other.
  tracer:
    timeline: A lit leaf is given labelled CO₂. Order the places in which the label first becomes plentiful.
    answer:
      PGA: Within seconds
      Sugar phosphates of the cycle: Within a minute
      Sucrose in the leaf: Within minutes
      Starch in the roots: After hours
    hint: Each compound is made from the one before.
    why: Stopping the reaction after different delays turns a list of compounds into a sequence.
