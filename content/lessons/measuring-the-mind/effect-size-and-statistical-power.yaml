takeaway: The sample needed grows with the inverse square of the effect size, and underpowered studies both miss real effects and exaggerate those they find.
keywords: [statistical power, effect size, Cohen's d, sample size, significance, winner's curse, type II error, study design]
steps:
  twenty:
    title: A true idea, fairly tested
    text: Your study method really does raise marks by 4 points, on a test with a standard deviation of 10. You try it on 20 people, with 20 controls. How likely are you to get a statistically significant result?
    reveal: Only about **one time in four**. That probability is the study's **power**.
  cohens-d:
    text: To compare effects across different scales, divide the difference in means by the standard deviation. This is **Cohen's d**. Your method has d = 0.4, which is typical of psychology. The two groups overlap a great deal. For men's and women's heights, d is nearly 2.
    formula: d = \frac{\mu_1 - \mu_0}{\sigma}
    spoken: d is the difference between the means divided by sigma
    figure:
      alt: Two bell curves of individual marks, centred on 60 and 64 with a standard deviation of 10, overlap almost entirely.
      plot:
        height: 160
        x: [30, 95, Individual marks]
        y: { min: 0, max: 1.15, ticks: none }
        series:
          - { y: exp(-((x - 60)^2)/200), label: Control, color: grey, fill: true }
          - { y: exp(-((x - 64)^2)/200), label: Method, color: blue, fill: true }
  rank-effects:
    sort: Order these effects by Cohen's d.
    answer: ["20 ms faster, with SD 100 ms", "6 IQ points higher, with SD 15", "3 more words, with SD 5", "0.5 hours more sleep, with SD 0.5"]
    ends: [Smallest, Largest]
    hint: Measure each in its own standard deviations.
    why: They are 0.2, 0.4, 0.6 and 1.0. The raw numbers run in exactly the opposite order.
  sampling:
    text: A study's estimate of d varies around the truth, with a standard error of about √(2/n). It counts as significant if it lands more than 1.96 standard errors from zero. Power is the shaded share of the blue curve. More people narrow both curves and pull the cut-off inwards.
    figure:
      alt: Two bell curves show estimates of d when there is no effect and when the effect is real. The part of the second beyond the significance cut-off is shaded, and grows with sample size.
      caption: Normal approximation. Curves are drawn at equal height.
      drawing:
        height: 180
        sliders:
          groupSize: { label: People per group, min: 10, max: 200, step: 10, value: 20 }
          effect: { label: True d, min: 0.2, max: 0.8, step: 0.1, value: 0.4 }
        let: { standardError: sqrt(2/groupSize), cutoff: 1.96*standardError, powerZ: effect/standardError - 1.96 }
        readouts: { Power: '{round(50 + 50*tanh(0.7979*(powerZ + 0.0447*powerZ^3)))}%', Cut-off: 'd = {fixed(cutoff, 2)}' }
        svg: |
          <line x1=4 y1=140 x2=316 y2=140 color=muted sw=1/><repeat n=5><text x={46+i*60} y=152 size=12 color=muted>{(i-1)/2}</text></repeat><text x=160 y=170 color=muted>Estimated d</text>
          <text x=6 y=14 anchor=start bold color=muted>No effect</text><text x=314 y=14 anchor=end bold color=blue>Real effect</text>
          <curve x="106+120*t" y="140-108*exp(-(((t-effect)/standardError)^2)/2)" y2="140" from={cutoff} to=1.75 fill=blue-mid opacity=0.55/>
          <curve x="106+120*t" y="140-108*exp(-((t/standardError)^2)/2)" from=-0.85 to=1.75 color=grey/><curve x="106+120*t" y="140-108*exp(-(((t-effect)/standardError)^2)/2)" from=-0.85 to=1.75 color=blue/>
          <path d="M{106+120*cutoff} 24V140" color=orange dashed/>
  find-n:
    estimate: With a true effect of d = 0.4, about how many people per group give 80% power?
    figure: sampling
    answer: 100
    unit: people
    hint: Add people until four-fifths of the blue curve is shaded.
    why: About 100 in each group, five times the 20 that was once customary.
  rule:
    text: For 80% power, the true effect must lie 0.84 standard errors beyond the cut-off, and so 2.8 from zero. Solving for n gives a rule that you can use in your head. Halving the effect quadruples the sample.
    formula: ['d &= (1.96 + 0.84)\sqrt{2/n}', 'n &\approx 16/d^2']
    spoken: d equals 2.8 times the root of two over n, so n is about 16 over d squared
  small-effect:
    gap: A nudge should raise scores by 1.5 points on a test with a standard deviation of 15. Using n ≈ 16/d², you need ___ people per group.
    answer: 1600
    accept: ["1,600"]
    hint: Standardise the effect first.
    why: d = 0.1, and 16 ÷ 0.01 = 1,600. A cheap nudge of that size may be worth having, but no small study can see it.
  curse:
    text: Low power does worse than miss things. With 20 per group, no estimate below about 0.62 can be significant. If the truth is 0.4, every study that succeeds has overestimated it, by half or more. If only successes are published, the literature is inflated. This is the **winner's curse**.
  plan-replication:
    tap: A published study with 20 per group reports d = 0.7, just significant. You plan a replication with 16 ÷ 0.7² ≈ 33 per group. What is your real power likely to be?
    answer: Well under 80%
    wrong:
      Almost exactly 80%: That assumes that 0.7 is the truth, but the study could only have been significant with an estimate about that large.
      Over 80%, as your sample is larger: Larger than a tiny sample can still be far too small.
    hint: What filter did the published estimate pass through?
    why: If the true effect is 0.4, then 33 per group gives about 37% power. It is safer to plan for the smallest effect that would matter.
  two-studies:
    estimate: Two independent studies test the same real effect, each with 50% power. How often will one be significant and the other not?
    answer: 50
    unit: '%'
    tolerance: 0.02
    hint: List the four equally likely pairs of outcomes.
    why: Two of the four outcomes are split. Underpowered research produces "conflicting findings" even when everyone is studying the same true effect.
