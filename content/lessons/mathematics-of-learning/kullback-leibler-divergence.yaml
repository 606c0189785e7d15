takeaway: KL divergence is the extra surprise that comes from using the wrong distribution, and it is never negative and generally differs when the two are swapped.
keywords: [KL divergence, relative entropy, cross-entropy, information, bits, wrong model, compression, mode seeking]
steps:
  code:
    title: A code for the wrong climate
    text: An ideal code spends −log₂ q bits on an outcome of probability q. A weather station assumes that four kinds of weather are equally likely, and gives each 2 bits. In fact half the days are sunny. A code built on the truth would average only 1.75 bits a day.
    figure:
      alt: Sun has true probability one half and code 0. Cloud has one quarter and code 10. Rain and snow each have one eighth and codes 110 and 111. The station uses 00, 01, 10 and 11.
      table: |
        Weather | Truth | Best code | Station
        Sun | 1/2 | 0 | 00
        Cloud | 1/4 | 10 | 01
        Rain | 1/8 | 110 | 10
        Snow | 1/8 | 111 | 11
  definition:
    text: The wasted 0.25 bits are the **Kullback–Leibler divergence**. It is the cost of coding with the model q, the cross-entropy, minus the unavoidable cost, the entropy. Each outcome's excess is weighted by how often it **really** happens.
    formula: D(p \,\|\, q) = \sum_x p(x) \log_2 \frac{p(x)}{q(x)}
    symbols: { p: the true distribution, q: the model }
    spoken: the divergence of p from q is the sum of p of x times log of p of x over q of x
  sure-thing:
    gap: An eight-sided die is loaded so that it shows only 1 or 2, equally often. A model treats it as fair. D(truth ‖ model) is ___ bits.
    formula: definition
    answer: 2
    accept: [two]
    hint: Outcomes that never happen contribute nothing.
    why: Each real outcome has p ÷ q = 4. The model spends 3 bits where 1 would do.
  never-negative:
    text: The logarithm is concave, so the average of a log is at most the log of the average. That makes the divergence **at least zero**, with equality only when q = p. And since the entropy does not depend on q, minimising cross-entropy in training also minimises the divergence.
    formula: -D = \sum p \log\frac{q}{p} \le \log \sum q \le 0
    spoken: minus D is the sum of p log q over p, which is at most the log of the sum of q, which is at most zero
  asymmetry:
    estimate: A coin is fair, but a model gives heads 99%. The figure shows the divergence in both directions. What is D(fair ‖ model)?
    figure:
      alt: Two curves show the divergence in each direction between a fair coin and a model, against the model's chance of heads. Both are zero at 50%. A slider gives read-outs.
      plot:
        height: 190
        sliders:
          percent: { label: Model's chance of heads, min: 51, max: 99, step: 2, value: 75, unit: '%' }
        let: { heads: percent/100, forward: -1 - 0.5*log2(heads*(1-heads)), reverse: 1 + heads*log2(heads) + (1-heads)*log2(1-heads) }
        readouts: { D(fair ‖ model): '{fixed(forward, 2)}', D(model ‖ fair): '{fixed(reverse, 2)}' }
        x: { min: 0, max: 1, step: 0.25, title: Model's chance of heads }
        y: { min: 0, max: 3, step: 1, title: Bits }
        series:
          - { y: -1 - 0.5*log2(x*(1-x)), from: 0.005, to: 0.995, label: Fair first, color: purple }
          - { y: 1 + x*log2(x) + (1-x)*log2(1-x), from: 0.005, to: 0.995, label: Model first, color: teal }
        points: [{ x: heads, y: forward, color: purple }, { x: heads, y: reverse, color: teal }]
    answer: 2.33
    unit: bits
    tolerance: 0.05
    hint: Half of the real throws are tails, which this model finds astonishing.
    why: ½ log₂(0.5/0.99) + ½ log₂(0.5/0.01) is about 2.33, while the reverse is 0.92. The divergence is not symmetric, so it is not a true distance.
  two-peaks:
    text: The direction matters when a model is too simple. Fit one bell curve to a truth with two distant peaks. D(p ‖ q) punishes **missing** anything real, so q spreads over both. D(q ‖ p) punishes **inventing** anything unreal, so q retreats to a single peak.
    figure:
      alt: The truth has two separate peaks. One fitted bell curve is broad, and highest in the empty gap. The other is narrow and sits on the right-hand peak.
      plot:
        height: 190
        x: { min: -7, max: 7, ticks: none }
        y: { min: 0, max: 0.62, ticks: none }
        series:
          - { y: 0.285*(exp(-((x-3)^2)/0.98) + exp(-((x+3)^2)/0.98)), label: Truth p, color: grey, fill: true }
          - { y: 0.1295*exp(-(x^2)/18.98), label: Covers both, color: purple }
          - { y: 0.57*exp(-((x-3)^2)/0.98), from: 0, label: Picks one, color: teal }
  weather-models:
    sort: Sun and rain each occur half the time, and it never snows. Order these models by D(truth ‖ model).
    formula: definition
    answer: ["Sun 50%, rain 50%", "Sun 80%, rain 20%", "Sun 25%, rain 25%, snow 50%", Sun 100%]
    ends: [Smallest, Largest]
    hint: Only the probabilities given to sun and rain enter the sum.
    why: They cost 0, 0.32, 1 and infinitely many bits. Wasting half of your belief on snow is cheap beside calling rain impossible.
  generator:
    tap: A generator of animal pictures is too simple to match its data. It is trained by maximum likelihood, which minimises D(data ‖ model). What failure should you expect?
    answer: Every species appears, along with odd blends
    wrong:
      Perfect cats, and nothing else: Giving real dogs almost no probability would make this divergence enormous.
      Only exact copies of its training pictures: That is the failure of a model with too much capacity.
    hint: In this direction, is it worse to miss something or to invent something?
    why: It must stretch over all of the data, and so it also covers the empty ground between the species.
