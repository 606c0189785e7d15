takeaway: The smallest change that you can reliably notice is a roughly constant fraction of the stimulus, and it is read off a smooth curve of performance.
keywords: [Weber's law, just noticeable difference, threshold, psychophysics, psychometric function, Fechner, staircase, perception]
steps:
  dots:
    title: Five more dots
    text: The right-hand panel always has five more dots than the left. With 5 against 10, the difference leaps out. Raise the count, and without counting it becomes impossible to see. The same physical difference is not the same difference to you.
    figure:
      alt: Two panels of scattered dots. The right one has five more. They look very different with few dots and alike with many.
      drawing:
        height: 160
        sliders:
          dotCount: { label: Dots on the left, min: 5, max: 80, step: 5, value: 5 }
        svg: |
          <rect x=4 y=4 w=152 h=152 rx=10 fill=surface/><rect x=164 y=4 w=152 h=152 rx=10 fill=surface/>
          <repeat n=2 as=panel><repeat n=85><circle cx={77+panel*160+66*sqrt((i+0.5)/(dotCount+5*panel))*cos(i*2.4+panel*2)+6*noise(i+panel*90)} cy={77+66*sqrt((i+0.5)/(dotCount+5*panel))*sin(i*2.4+panel*2)+6*noise(i+200+panel*90)} r=3.2 fill=blue-mid if="i < dotCount + 5*panel"/></repeat></repeat>
  weber:
    text: In the 1830s Ernst Weber found the same with lifted weights. The **just noticeable difference**, or JND, is proportional to the starting intensity. The constant k, the **Weber fraction**, differs between senses. The law holds well over middle ranges, and fails for very faint stimuli.
    formula: \frac{\Delta I}{I} = k
    symbols: { ΔI: just noticeable difference, I: starting intensity }
    spoken: Delta I over I equals k
  rucksack:
    estimate: You can just tell 200 g from 210 g. By Weber's law, how much must be added to a 3 kg bag before you notice?
    answer: 150
    unit: g
    tolerance: 0.03
    hint: Find k from the first pair.
    why: k = 10 ÷ 200 = 0.05, and 0.05 × 3,000 g = 150 g. A whole apple could go in almost unnoticed.
  pairs:
    sort: Order these comparisons of dot clouds by how easy Weber's law says they are at a glance.
    answer: [100 against 110, 40 against 48, 15 against 20, 6 against 9]
    ends: [Hardest, Easiest]
    hint: Express each difference as a fraction of the smaller number.
    why: The fractions are 0.10, 0.20, 0.33 and 0.50. The largest absolute difference is the hardest to see.
  curve:
    text: There is no sharp point at which noticing begins, because the senses are noisy. Ask many times which of two weights is heavier, and accuracy climbs smoothly from guessing to certainty. This curve is the **psychometric function**. The JND is defined by convention, here as the difference giving 75% correct.
    figure:
      alt: Accuracy rises from 50 towards 100 per cent as the weight difference grows. For a heavier standard the curve stretches sideways in proportion.
      caption: A model observer with k = 0.05.
      plot:
        sliders:
          standard: { label: Standard weight, min: 100, max: 800, step: 100, value: 200, unit: g }
        x: [0, 60, Difference (g)]
        y: { min: 50, max: 100, title: Correct, unit: '%', ticks: [50, 60, 70, 80, 90, 100] }
        series:
          - { y: 100/(1 + 3^(-x/(0.05*standard))) }
        points: [{ x: 0.05*standard, y: 75, label: JND, guides: true, color: orange }]
  below-threshold:
    tap: An observer's JND at 400 g is 20 g, defined at 75% correct. Over many trials, she must say which of 400 g and 410 g is heavier. How often is she right?
    figure: curve
    answer: About 63%
    wrong:
      Exactly 50%: A difference below the JND still carries information. Only a difference of zero gives chance.
      About 38%: That is half of 75%, but pure guessing already earns 50%.
      About 75%: That needs the full 20 g.
    hint: Set the standard to 400 g and read the curve at half the JND.
    why: Half a JND takes her roughly halfway from 50% to 75%. She may feel that she is guessing, yet she beats chance.
  staircase:
    text: To find a threshold quickly, experimenters use a **staircase**. They shrink the difference after two correct answers in a row, and enlarge it after any error. It settles where steps down and steps up are equally likely, which fixes the accuracy p.
    formula: p^2 = 0.5 \;\Rightarrow\; p \approx 0.707
    spoken: p squared equals one half, so p is about 0.707
  three-down:
    estimate: A staircase gets harder only after three correct answers in a row, and easier after any error. It settles where both moves are equally likely. At what accuracy is that?
    answer: 79.4
    unit: '%'
    tolerance: 0.025
    hint: A run of three must have a probability of one half.
    why: p³ = 0.5 gives p = 0.794. Different rules aim at different points on the curve, so thresholds can be compared only when their definitions match.
  fechner:
    text: Gustav Fechner took a bold further step. If every JND *feels* the same size, sensation can be measured by counting them. Each multiplies intensity by 1 + k, so the count is a logarithm. The assumption is disputed, and direct ratings often follow a power law instead.
    formula: ['I = I_0\,(1+k)^n', 'n = \frac{\ln(I/I_0)}{\ln(1+k)}']
    symbols: { n: number of JNDs above I₀ }
    spoken: I equals I nought times the nth power of the sum one plus k, so n is the log of the ratio of I to I nought, divided by the log of that sum
  candles:
    gap: If sensation grows with the logarithm of intensity, the step from 10 candles to 30 looks as big as the step from 200 candles to ___.
    answer: 600
    accept: [six hundred]
    hint: Equal differences of logarithms mean equal ratios.
    why: Both steps triple the light, so both span the same number of JNDs. Decibels and star magnitudes are logarithmic scales for much the same reason.
