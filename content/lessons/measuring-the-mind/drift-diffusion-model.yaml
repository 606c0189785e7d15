takeaway: A quick decision can be modelled as noisy evidence building up to a boundary, which separates the quality of the evidence from the caution of the decider.
keywords: [drift diffusion, reaction time, speed accuracy trade-off, decision making, evidence accumulation, random walk, Ratcliff, caution]
steps:
  slower:
    title: Slow, or careful?
    text: Two people judge whether a swarm of dots is drifting left or right. One takes 0.5 s and is right 80% of the time. The other takes 1 s and is right 95% of the time. Who sees better? Neither measure can say alone. You need a model that produces both.
  walk:
    text: In the **drift diffusion model**, you keep a running total of noisy evidence. It drifts towards the correct answer at an average rate v, and you respond when it first touches a boundary at +a or −a. Here is one trial. Move the boundaries.
    figure:
      alt: A jagged evidence path first dips to −0.5, towards the wrong boundary, and then climbs. Narrow boundaries catch the dip and give a fast error. Wider ones give a slower, correct answer.
      caption: An example trial.
      drawing:
        height: 210
        sliders:
          boundary: { label: Boundary a, min: 0.25, max: 1.5, step: 0.25, value: 1 }
        let:
          evidence: [0, 0.1, -0.12, -0.05, -0.25, -0.18, -0.38, -0.5, -0.3, -0.36, -0.08, 0.12, 0.02, 0.3, 0.22, 0.52, 0.4, 0.62, 0.75, 0.58, 0.68, 0.9, 0.8, 1, 0.86, 1.1, 1.02, 1.25, 1.12, 1.36, 1.28, 1.5]
          hitIndices: [4, 7, 18, 23, 27, 31]
          hitIndex: hitIndices[boundary*4 - 1]
        readouts: { Response: "{boundary > 0.5 ? 'correct' : 'wrong'}", Decision time: '{hitIndex*40} ms' }
        svg: |
          <arrow from=14,105 to=312,105 color=muted sw=1/><text x=294 y=94 size=12 color=muted halo>Time</text>
          <repeat n=31><line x1={14+i*8.4} y1={105-evidence[i]*54} x2={22.4+i*8.4} y2={105-evidence[i+1]*54} color=purple sw=2.5 opacity="{i < hitIndex ? 1 : 0.15}"/></repeat>
          <path d="M14 {105-boundary*54}H276" color=teal/><path d="M14 {105+boundary*54}H276" color=red/>
          <text x=14 y={94-boundary*54} anchor=start bold color=teal>Correct</text><text x=274 y={117+boundary*54} anchor=end bold color=red>Wrong</text>
          <circle cx={14+hitIndex*8.4} cy={105-evidence[hitIndex]*54} r=6 fill=orange-mid/>
  least-caution:
    gap: On this trial, the narrowest boundary on the slider that gives a correct response is a = ___.
    figure: walk
    answer: "0.75"
    wrong: ["0.25", "0.5", "1.5"]
    hint: The boundary must lie beyond the early run of bad luck.
    why: Noise drags the total to −0.5 before the drift wins. Drift builds up in proportion to time, but noise only with its square root, so waiting favours the truth.
  accuracy:
    text: Take the noise to have a variance of 1 per second. A total of x is then exp(2vx) times likelier if the drift is +v than if it is −v. You stop at x = a, so those are your odds of being right. The mean decision time follows too.
    formula: ['P(\text{correct}) = \frac{1}{1 + e^{-2va}}', 'T = \frac{a}{v}\tanh(va)']
    symbols: { v: drift rate, a: boundary, T: mean decision time }
    spoken: The probability of being correct is one over the sum of one and e to the minus two v a. T is a over v times the hyperbolic tangent of v a
  compute:
    estimate: An observer has drift rate v = 2 and boundary a = 0.5. How often is she correct?
    formula: accuracy
    answer: 88
    unit: '%'
    tolerance: 0.02
    hint: Work out the exponent first. You may use e² ≈ 7.4.
    why: 2va = 2, so the odds are 7.4 to 1, and 7.4 ÷ 8.4 = 88%.
  double-caution:
    estimate: In the diffusion model, the odds of being correct are exp(2va). An observer is right 75% of the time. He then doubles his boundary a. What is his new accuracy?
    answer: 90
    unit: '%'
    tolerance: 0.01
    hint: Turn the percentage into odds. What does doubling an exponent do?
    why: Odds of 3 to 1 are squared to 9 to 1. Doubling again gives 81 to 1, or 98.8%. Each extra point of accuracy costs more time than the last.
  signatures:
    text: So caution moves you along a **speed–accuracy curve**, and drift decides which curve you are on. Response time also includes a **non-decision time**, for seeing the stimulus and moving the finger. It shifts the curve sideways and has no effect on accuracy.
    figure:
      alt: Accuracy rises with response time from 50 per cent at 0.3 seconds. The curve for drift 2 rises much faster than the curve for drift 1. Dots mark the chosen boundary on each.
      caption: Non-decision time is 0.3 s.
      plot:
        sliders:
          boundary: { label: Boundary a, min: 0.1, max: 1.3, step: 0.1, value: 0.6 }
        x: [0, 1.5, Mean response time (s)]
        y: { min: 50, max: 100, title: Correct, unit: '%' }
        series:
          - { x: 0.3 + t*tanh(t), y: 100/(1 + exp(-2*t)), to: 1.36, label: v = 1, color: blue }
          - { x: 0.3 + t/2*tanh(2*t), y: 100/(1 + exp(-4*t)), to: 2.4, label: v = 2, color: orange }
        points:
          - { x: 0.3 + boundary*tanh(boundary), y: 100/(1 + exp(-2*boundary)), color: blue }
          - { x: 0.3 + boundary/2*tanh(2*boundary), y: 100/(1 + exp(-4*boundary)), color: orange }
  diagnose:
    match: One parameter of the diffusion model has changed. Match each pattern to the change.
    answer:
      Slower and more accurate: Wider boundaries
      Slower and less accurate: Lower drift rate
      Slower and equally accurate: Longer non-decision time
      Faster and more accurate: Higher drift rate
    hint: Caution trades one measure for the other. Better evidence improves both.
    why: Three different changes all make people slower. Only their accuracy tells you which has happened.
  ageing:
    text: Roger Ratcliff and colleagues fitted this model to older adults, who respond more slowly on almost everything. In many tasks, such as telling words from non-words, their drift rates matched those of students. They had wider boundaries and longer non-decision times.
  brain-training:
    tap: An app claims to speed up your thinking. After training, mean response time falls from 700 to 550 ms, and accuracy from 95% to 88%. What is the simplest explanation?
    answer: Users have become less cautious
    wrong:
      Users now take in evidence faster: A higher drift rate would have raised their accuracy.
      Users now move their fingers faster: A shorter non-decision time would have left accuracy alone.
    hint: Which parameter lowers time and accuracy together?
    why: Narrower boundaries give just this pattern, and a request to hurry achieves it without any training. A response time means little without its error rate.
