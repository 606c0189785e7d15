takeaway: Crossing two factors reveals whether the effect of one depends on the other, and this interaction is measured as a difference between differences.
keywords: [interaction, factorial design, main effect, two by two, ANOVA, moderator, it depends, experiment]
steps:
  divers:
    title: Learning under water
    text: In a 1975 study, divers learnt words on land or under water, and were tested on land or under water. Trying every combination of two factors is a **factorial design**. So which is the better place to be tested?
    reveal: "**It depends** on where you learnt. (A recent repeat did not find this, and context effects are usually smaller.)"
    figure:
      alt: Words learnt on land were recalled 13.5 on land and 8.6 under water. Words learnt under water were recalled 8.4 on land and 11.4 under water.
      caption: Godden and Baddeley.
      bar:
        title: Words recalled
        series: [Tested on land, Tested in water]
        colors: [orange, blue]
        bars: [[Learnt on land, 13.5, 8.6], [Learnt in water, 8.4, 11.4]]
  effects:
    text: A factor's effect at one level of the other is a **simple effect**. Testing under water changed recall by −4.9 for land learners and +3.0 for water learners. Their average, about −1, is the **main effect**. Their difference, 7.9, is the **interaction**.
    formula: I = (m_{22} - m_{21}) - (m_{12} - m_{11})
    symbols: { m: the mean of one of the four cells }
    spoken: The interaction is the difference within the second row minus the difference within the first row
  worked-examples:
    estimate: Novices score 40 after solving problems and 60 after studying worked examples. Experts score 85 after solving problems and 80 after worked examples. How large is the interaction, ignoring its sign?
    answer: 25
    unit: points
    tolerance: 0
    hint: Find the effect of worked examples for each group, keeping the signs, and subtract.
    why: The simple effects are +20 and −5, which differ by 25. The main effect of +7.5 describes neither group.
  lines:
    text: Plot the four means as two lines, and an interaction shows as a **difference in slope**. Parallel lines mean that the effects simply add, however far apart the lines are. Set coffee's effect for each group in this invented experiment.
    figure:
      alt: Two lines show scores with decaf and with coffee, for rested people starting at 70 and tired people starting at 40. Each line's slope is adjustable.
      plot:
        sliders:
          restedEffect: { label: Effect when rested, min: -20, max: 20, step: 5, value: 5 }
          tiredEffect: { label: Effect when tired, min: -20, max: 20, step: 5, value: 20 }
        readouts: { Main effect of coffee: '{(restedEffect + tiredEffect)/2}', Interaction: '{tiredEffect - restedEffect}' }
        x: { min: 0, max: 3, ticks: [[0.8, Decaf], [2.4, Coffee]] }
        y: [10, 100, Score]
        series:
          - { points: [[0.8, 70], [2.4, 70 + restedEffect]], dots: true, label: Rested, color: blue }
          - { points: [[0.8, 40], [2.4, 40 + tiredEffect]], dots: true, label: Tired, color: orange }
  patterns:
    match: Match coffee's effects on rested and tired people to the right description.
    figure: lines
    answer:
      +10 and +10: Main effect only
      −10 and +10: Interaction only
      0 and +20: Main effect and interaction
      0 and 0: Neither
    hint: Take the average of each pair, and then its difference.
    why: With −10 and +10, a study that ignored tiredness would report that coffee does nothing, although it affects everyone.
  additive:
    gap: Patients improve by 4 points with neither treatment, 10 with a drug alone and 12 with therapy alone. With no interaction, both together would give ___ points.
    answer: 18
    accept: [eighteen]
    hint: Add each treatment's own effect to the baseline.
    why: The drug adds 6 and therapy adds 8, so 4 + 6 + 8 = 18. A combination can beat either treatment without any interaction.
  noise:
    text: Interactions are hard to establish. With n people in each cell, the contrast adds the noise of four means. A main effect, being an average of two differences, has half that standard error. An interaction therefore needs its own test, and usually a much larger sample.
    formula: ['\text{SE}_{\text{interaction}} &= 2\sigma/\sqrt{n}', '\text{SE}_{\text{main}} &= \sigma/\sqrt{n}']
    spoken: The standard error of the interaction is two sigma over root n. That of a main effect is sigma over root n
  sixteen:
    estimate: An interaction has twice the standard error of a main effect. You expect it to be half as large too. Standard errors fall with √n. How many times the sample do you need to detect it equally well?
    answer: 16
    unit: times
    tolerance: 0
    hint: By what factor has the ratio of effect to standard error fallen?
    why: The ratio is four times worse, and restoring it takes 4² = 16 times as many people. Subgroup findings from ordinary samples deserve suspicion.
  significant-in-one:
    tap: A course raises girls' scores by 5 points (p = 0.04) and boys' scores by 4 points (p = 0.10). The authors say that it works better for girls. What is the flaw?
    answer: They never tested the 1-point difference
    wrong:
      They should have said that it does not work for boys: A non-significant result does not show that an effect is zero.
      There is none, since only one result is significant: Nearly identical effects can land on opposite sides of 0.05.
    hint: Which contrast corresponds to "works better for"?
    why: The claim is an interaction. Each estimate has a standard error of about 2.4, so a gap of 1 between them is well within noise.
  ceiling:
    tap: On a 20-item test, training lifts weak readers from 10 to 15 and strong readers from 19 to 20. Why should you doubt this interaction?
    answer: The test left strong readers no room to gain
    wrong:
      The two lines do not cross each other: Lines need only differ in slope to show an interaction.
      Both of the groups improved: Both can improve, by different amounts.
    hint: What is the most that each group could have gained?
    why: A ceiling can bend parallel lines. Interactions in which an effect reverses are more convincing, since no stretching of the scale can remove them.
