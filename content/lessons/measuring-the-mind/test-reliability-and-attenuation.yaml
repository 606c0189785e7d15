takeaway: Reliability is the share of score variance that is not noise, and low reliability both blurs individual scores and shrinks correlations.
keywords: [reliability, measurement error, true score, attenuation, test-retest, regression to the mean, Spearman-Brown, exam, noise]
steps:
  twice:
    title: Two scores, one person
    text: You score 118 on a test, and 109 on an equivalent one next week. You have not become duller. Classical test theory treats each score as a stable **true score** plus independent **error**, from luck, mood and the choice of questions. **Reliability** is the share of variance that is true.
    formula: ['X = T + E', '\rho = \frac{\sigma_T^2}{\sigma_T^2 + \sigma_E^2}']
    spoken: X equals T plus E. Reliability rho is the true variance over the sum of the true and error variances
  share:
    estimate: True scores on a test have a standard deviation of 12, and errors a standard deviation of 6. What is its reliability, as a percentage?
    answer: 80
    unit: '%'
    tolerance: 0.02
    hint: Variances add. Standard deviations do not.
    why: 144 ÷ (144 + 36) = 0.80. The same test would be less reliable in a group whose true scores varied less.
  retest:
    text: True scores are never seen, so how can this be measured? Give the test twice. The two results share only T, so their covariance is the true variance, and their **correlation equals the reliability**. Lower it, and watch the dashed line that predicts the second score from the first.
    figure:
      alt: A scatter of second scores against first scores. At reliability 1 all points lie on the diagonal. As reliability falls, the cloud grows rounder and the prediction line flattens.
      caption: Simulated people.
      drawing:
        height: 226
        sliders:
          reliability: { label: Reliability ρ, min: 0, max: 1, step: 0.1, value: 0.9 }
        svg: |
          <rect x=64 y=6 w=220 h=184 rx=4 fill=surface/><path d="M64 190L284 6" color=muted sw=1/>
          <repeat n=3><text x={100.7+i*73.3} y=201 size=12 color=muted>{70+i*30}</text><text x=58 y={159.3-i*61.3} anchor=end size=12 color=muted>{70+i*30}</text><path d="M{100.7+i*73.3} 6V190M64 {159.3-i*61.3}H284" stroke=line sw=1/></repeat>
          <text x=174 y=217 color=muted>First score</text><text x=20 y=98 rotate=-90 color=muted>Second score</text>
          <repeat n=70><circle cx={174+34*sqrt(-2*ln((i+1)/71))*cos(i*2.4)} cy={98-28.4*sqrt(-2*ln((i+1)/71))*(reliability*cos(i*2.4)+sqrt(abs(1-reliability^2))*sin(i*2.4))} r=3 fill=blue-mid/></repeat>
          <line x1=64 y1={98+92*reliability} x2=284 y2={98-92*reliability} color=orange dashed sw=2.5/>
  regression:
    gap: A test has a mean of 100 and a reliability of 0.5. People who score 130 the first time will average ___ on an equivalent test.
    figure: retest
    answer: 115
    wrong: [65, 100, 130]
    hint: Set the reliability and read the dashed line. Its slope is ρ.
    why: High scorers were, on average, both able and lucky, and the luck does not repeat. They keep ρ of their 30-point lead. This is regression to the mean.
  length:
    text: The cure is more questions. Make a test n times as long, and the true parts add in step, multiplying their variance by n². The errors partly cancel, so theirs is multiplied only by n. That gives the **Spearman–Brown formula**.
    formula: \rho_n = \frac{n\rho}{1 + (n-1)\rho}
    spoken: The new reliability is n rho over the sum of two terms, which are one, and rho times the difference n minus one
  longer-quiz:
    estimate: A 10-question quiz has a reliability of 0.5. How many similar questions are needed for a reliability of 0.9?
    formula: length
    answer: 90
    unit: questions
    tolerance: 0.03
    hint: Solve for the factor n, then multiply by the present length.
    why: With ρ = 0.5 the formula becomes n ÷ (n + 1), which is 0.9 when n = 9. Precision is expensive, and that is why serious tests are long.
  attenuation:
    text: Noise also hides relationships. Errors add nothing to the covariance of two measures, but they inflate both standard deviations. So the correlation that you observe is smaller than the one between the true scores. Charles Spearman called this **attenuation**.
    formula: r_{\text{observed}} = r_{\text{true}}\sqrt{\rho_X\,\rho_Y}
    spoken: The observed correlation is the true correlation times the square root of the product of the two reliabilities
  true-links:
    sort: Each study reports a correlation and the reliabilities of its two measures. Order the studies by the implied true correlation.
    formula: attenuation
    answer: ["r = 0.45, reliabilities 0.9 and 0.9", "r = 0.36, reliabilities 0.9 and 0.4", "r = 0.40, reliabilities 0.5 and 0.5"]
    ends: [Weakest, Strongest]
    hint: Divide each correlation by its square-root factor.
    why: The factors are 0.9, 0.6 and 0.5, giving 0.5, 0.6 and 0.8. The largest observed correlation reflects the weakest link.
  new-trait:
    tap: A new "drive" scale correlates only 0.6 with an old conscientiousness scale, so its author says that it measures something new. Both have a reliability of 0.6. What do these numbers suggest?
    answer: They may measure the very same thing
    wrong:
      About 40% of the new scale is a new trait: The missing 40% is just what noise alone would produce.
      The new scale is more valid than the old: Validity is whether a test measures what it claims to. These figures cannot rank the two.
    hint: How well does either scale correlate with itself?
    why: The implied true correlation is 0.6 ÷ √(0.6 × 0.6) = 1. The scales agree with each other as well as each agrees with itself.
