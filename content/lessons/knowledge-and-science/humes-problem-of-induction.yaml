takeaway: Reasoning from past to future assumes that nature stays uniform, and Hume argued that neither logic nor experience can justify that without circularity.
keywords: [induction, David Hume, problem of induction, sunrise, prediction, uniformity of nature, grue, habit, past and future]
steps:
  chicken:
    title: A well-informed chicken
    icon: chicken
    text: Every morning of its life, the farmer has brought the chicken food. Each day adds to its evidence. In Bertrand Russell's example, one morning he wrings its neck instead. On which day was its evidence strongest?
    reveal: "**That one.** Is your evidence about tomorrow's sunrise of a different kind?"
  curves:
    text: Reasoning from observed cases to unobserved ones is **induction**. Unlike deduction, it can lead from true premises to a false conclusion. Here are six days of measurements, and a theory that fits every one exactly. Try some other theories.
    figure:
      alt: Six points lie on a level line up to today. A curve passes through all of them, and after today it can bend up, stay level or bend down.
      plot:
        height: 190
        sliders:
          bend: { label: Theory, min: -4, max: 4, step: 1, value: 0 }
        readouts: { Past data fitted: 6 of 6, Forecast for day 10: '{5 + bend}' }
        x: { min: 0, max: 10, title: Day }
        y: { min: 0, max: 10, title: Reading }
        series: [{ y: '5 + bend*max(0, x - 6)^2/16', color: purple }]
        points: [{ x: 1, y: 5 }, { x: 2, y: 5 }, { x: 3, y: 5 }, { x: 4, y: 5 }, { x: 5, y: 5 }, { x: 6, y: 5 }]
        guides: [{ x: 6, label: Today }]
  surviving:
    estimate: Try every whole-number setting, from −4 to 4. How many of these theories agree with all the observations so far?
    figure: curves
    answer: 9
    unit: theories
    tolerance: 0
    hint: Watch the first read-out, and do not forget zero.
    why: All nine. More data would remove these rivals, but new ones would branch off from the new today. Something besides the data makes you prefer the straight line.
  fork:
    text: Behind every such forecast, said David Hume in 1739, is the assumption that **the unobserved resembles the observed**. How could it be justified? Not by pure logic, since a change in nature is no contradiction. And not by experience, since any argument from experience already assumes it.
    figure:
      alt: The claim that nature is uniform could be supported by logic or by experience. Logic fails because change is conceivable. Experience fails because it assumes the claim.
      tree: |
        Why expect uniformity?
          By logic @blue
            Change is conceivable @red
          By experience @teal
            That assumes uniformity @red
  conceivable:
    tap: Which of these can be denied without contradicting yourself?
    answer: Dropped stones will fall tomorrow
    wrong:
      Every triangle will have three sides tomorrow: A triangle without three sides is a contradiction.
      Tomorrow it will either rain or not: This is true whatever the weather does.
    hint: Try to imagine each one failing, in detail.
    why: You can picture the stone hovering. It would break a law of physics, but our belief that those laws will hold is the very thing in question.
  worked:
    gap: '"Induction has always worked before, so it will work again." This defence is ___.'
    answer: itself an induction
    wrong: [a valid deduction, a self-contradiction, a direct observation]
    hint: Look at the tenses on each side of "so".
    why: It moves from past success to future success, which is the step that it was meant to justify.
  counter:
    icon: upside-down-face
    text: To feel the circle, meet a counter-inductivist, who expects the future to be the opposite of the past. You point out that his method has nearly always failed. What does he say?
    reveal: '"Exactly. **So it is bound to work next time.**" His method endorses itself just as yours does.'
  grue:
    tap: Nelson Goodman added a twist. Call a gem "grue" if it is first examined before 2100 and green, or not examined by then and blue. Which description fits every emerald examined so far?
    answer: Both green and grue
    wrong:
      Green, but not grue: Each was examined before 2100 and is green, which is one way of being grue.
      Grue only: They are certainly green as well.
    hint: Apply the definition to an emerald dug up last year.
    why: The same evidence suggests that emeralds first seen in 2101 will be green, and that they will be blue. "The future resembles the past" is empty until you say in which respects.
  responses:
    icon: sunrise
    text: Hume did not tell us to stop. He concluded that induction rests on **habit**, which nature has wisely not left to reason. P. F. Strawson replied that following the evidence is just what "reasonable" means. Hans Reichenbach offered a wager. If any method of prediction works, induction will eventually catch on to it.
  who:
    match: Match each remark about expecting the sunrise to its thinker.
    answer:
      I cannot prove it, and cannot help expecting it: Hume
      Asking if that is rational is like asking if law is legal: Strawson
      There may be no fish, but casting the net is my best bet: Reichenbach
    hint: One appeals to human nature, one to meaning and one to strategy.
    why: None of them claims to show that the future will resemble the past. They differ over whether we need that shown.
  steps-of-argument:
    sort: Follow a defender of induction round the circle, starting from the prediction. Each claim is defended by the next.
    answer: [This bread will nourish me, 'For bread always has, and nature is uniform', For nature has been uniform so far, 'And "so far" is a good guide, for nature is uniform']
    hint: After each line, ask "Why believe that?"
    why: The principle turns up in its own defence. If Hume is right, all of science leans on a step that it cannot underwrite.
