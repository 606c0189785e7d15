takeaway: Errors such as "goed" show that children extract patterns from what they hear, and do not simply imitate.
keywords: [child language, toddler, learning to talk, goed, irregular verbs, wug test, overregularisation, grammar mistakes]
steps:
  backwards:
    title: Is she getting worse?
    icon: child
    text: At two, a girl says "Daddy went out". At three, she sometimes says "Daddy goed out". No adult around her talks like that. Should her parents worry?
    reveal: They should be impressed. She cannot have copied *goed*. She has worked out that *-ed* makes the past tense.
  invented-words:
    text: Applying a pattern to its exceptions is **overregularisation**. In 1958, Jean Berko tested children's patterns directly, by showing them invented creatures with invented names. Most could supply a plural that they had never heard. Here is a puzzle in the same style.
    figure:
      alt: One round purple creature is labelled This is a zib. Two of them are labelled Now there are two, followed by a blank.
      drawing:
        height: 136
        let: { xs: [64, 200, 268] }
        svg: |
          <repeat n=3><g transform="translate({xs[i]} 62)"><path d="M-10 22V38h-8M10 22V38h8M0 -26Q-2 -42 10 -46" color=purple-mid sw=4/><circle cx=12 cy=-46 r=5 fill=orange-mid/><ellipse cx=0 cy=0 rx=28 ry=27 fill=purple-mid/><circle cx=-9 cy=-6 r=7 fill=white/><circle cx=9 cy=-6 r=7 fill=white/><circle cx=-8 cy=-5 r=3 fill=black/><circle cx=10 cy=-5 r=3 fill=black/><path d="M-8 10q8 8 16 0" color=black/></g></repeat>
          <text x=64 y=122 bold>This is a zib.</text><text x=232 y=122 bold>Now there are two …</text>
  why-invent:
    tap: Why test a child's grammar with an invented word like *zib*, instead of a real one like *dog*?
    answer: She could have memorised *dogs* whole
    wrong:
      Invented words are easier to pronounce: They are no easier, and ease is not what is being tested.
      Real words have too many irregular plurals: "*Dogs* is perfectly regular, and would still prove nothing."
      It measures the size of her vocabulary: An invented word is in nobody's vocabulary.
    hint: In how many ways could she get the real word right?
    why: A child who says *zibs* cannot be remembering it. She must be extending a pattern.
  u-shape:
    text: A child's success with irregular verbs often follows a shallow **U**. At first she repeats each form as she heard it. Then she finds the pattern, and sometimes overuses it. Finally the exceptions win back their places. Even in the dip, most of her irregular verbs are right.
    figure:
      alt: Correct use of irregular past tenses starts high at age two, dips around three to four and recovers by eight. Use of the ed ending on regular verbs climbs steeply as the dip begins.
      caption: A sketch. Children vary a great deal.
      plot:
        sliders:
          age: { label: Age, min: 2, max: 8, step: 0.5, value: 2, unit: years }
        readouts: { You might hear: "{age < 2.5 ? 'went, walk' : age < 6 ? 'went, goed, walked' : 'went, walked'}" }
        x: [2, 8, Age (years)]
        y: { min: 0, max: 115, title: Correct, ticks: none }
        series:
          - { y: 100 - 20*((x-2)/1.5*exp(1-(x-2)/1.5))^3, label: Irregular verbs, color: orange }
          - { y: 15 + 82/(1+exp(-3*(x-3))), label: Adding -ed, color: blue, dashed: true }
        guides: [{ x: age }]
  what-coincides:
    gap: A child's mistakes with irregular verbs begin when her use of *-ed* on regular verbs is ___.
    figure: { from: u-shape, alt: "Two curves against age, one for irregular verbs and one for adding the ending ed." }
    answer: rising quickly
    wrong: [falling, not yet started, long since perfect]
    hint: Move to where the solid line first drops, and look at the dashed one.
    why: The new skill and the new errors arrive together, because they have the same cause.
  diary:
    timeline: Put these entries from a parent's diary in their most likely order.
    answer:
      “Feet!” and “Two shoe”: Age 2
      “My foots are in my shoes”: Age 3
      “My feet are too big for these shoes”: Age 6
    hint: When does the regular plural ending first appear?
    why: The early *feet* is a memorised lump, from before any plural pattern. The later *feet* is a known exception.
  memory:
    title: A race with memory
    text: Correction seems to play little part, and children often ignore it. What helps is hearing *went* again and again, until it comes to mind before *goed* can be built. Whether the pattern is a mental rule or a very strong analogy is still debated.
  last-to-go:
    sort: An irregular form becomes secure by being heard often. Order a child's regularised forms by how soon you would expect them to vanish.
    answer: ["“haved” for had", "“digged” for dug", "“strived” for strove"]
    ends: [Soonest, Latest]
    hint: How often does each verb come up at home?
    why: The rarer the verb, the weaker the memory. Many adults say *strived*, and this is how rare verbs turn regular. The past of *help* was once *holp*.
  error-rate:
    estimate: In a week of recordings, a boy uses irregular verbs in the past tense correctly 228 times, and overregularises them 12 times. What is his error rate?
    answer: 5
    unit: '%'
    tolerance: 0.03
    hint: Divide by all of his attempts.
    why: 12 out of 240 is 5%, which is in the range that real studies find. Parents remember the errors because they stand out.
  everywhere:
    text: Children do this in many other languages too. Spanish-speaking children say *sabo* for "I know", on the model of ordinary verbs, where adults say *sé*. Each generation rebuilds the grammar for itself, from the examples that it hears.
