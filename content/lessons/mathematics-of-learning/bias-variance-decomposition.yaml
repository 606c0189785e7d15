takeaway: Expected squared error is squared bias plus variance plus noise, so accepting a little bias is worthwhile when it removes more variance.
keywords: [bias, variance, trade-off, decomposition, shrinkage, expected error, noise, dartboard]
steps:
  darts:
    title: Train it again, and again
    text: Your training set was one random sample among many. Imagine redrawing it, refitting the model and predicting the same case each time. The predictions scatter like darts. The distance from their **centre** to the truth is the **bias**. Their mean squared distance from their own centre is the **variance**.
    figure:
      alt: Two dartboards. On one, the darts are tightly grouped away from the bullseye. On the other, they are widely scattered around it.
      drawing:
        height: 176
        let: { xs: [-40, 30, 8, -18, 44, -26, 2], ys: [-14, -36, 20, 42, 22, -42, 8] }
        svg: |
          <repeat n=2 as=board><g transform="translate({80+board*160} 72)"><repeat n=4><circle r={68-i*19.5} fill="{i == 3 ? 'red-mid' : i == 1 ? '#B9D6EC' : '#F2EBDA'}" stroke=grey-mid sw=1/></repeat><repeat n=7><circle cx="{board == 0 ? 30+xs[i]*0.27 : xs[i]}" cy="{board == 0 ? ys[i]*0.27-28 : ys[i]}" r=4 fill=black/></repeat></g></repeat>
          <text x=80 y=159><b>High bias</b><br/>low variance</text><text x=240 y=159><b>High variance</b><br/>no bias</text>
  four-fits:
    gap: The true value is 10. Across equally likely training sets, a method predicts 11, 15, 11 and 15. Its variance is ___.
    answer: 4
    accept: [four]
    hint: Variance is measured from the predictions' own mean.
    why: The mean is 13, and each prediction is 2 away. The bias is 3. Notice that the mean squared error, (1 + 25) ÷ 2 = 13, equals 3² + 4.
  derive:
    text: Split the error into three parts, as in the first line, then square and take the expectation. The first part is a constant. The other two have mean zero and are independent. So every cross term **vanishes**, leaving three squares.
    formula:
      - y - \hat f = (f - \bar f) + (\bar f - \hat f) + \varepsilon
      - \mathbb{E}\bigl[(y - \hat f)^2\bigr] = \text{bias}^2 + \operatorname{Var}\hat f + \sigma^2
    symbols: { f: the true value, f̂: the prediction, f̄: its mean over training sets, ε: "fresh noise in y, with variance σ²" }
    spoken: the error is f minus f bar, plus f bar minus f hat, plus noise. Its expected square is bias squared plus variance plus sigma squared
  compare:
    sort: Four methods face the same noise. Order them by expected squared error.
    answer: ["Bias 1, variance 3", "Bias −2, variance 2", "Bias 0, variance 7", "Bias 3, variance 0"]
    ends: [Lowest, Highest]
    hint: One of the two numbers must be squared first.
    why: Before the noise, they give 4, 6, 7 and 9. Neither the unbiased method nor the perfectly steady one wins.
  shrink:
    text: The two can be traded. Suppose that the truth is 3, and an unbiased estimate has variance 6. Multiply the estimate by a factor c below 1. It now averages too low, but its variance is multiplied by c². Near c = 1, the variance falls much faster than the squared bias grows.
    formula: \text{error} = 9\,(1-c)^2 + 6\,c^2
    spoken: the error is nine times the square of one minus c, plus six c squared
    figure:
      alt: As c goes from 0 to 1, squared bias falls from 9 to 0 and variance rises from 0 to 6. Their total dips in between. A slider moves a point along the total.
      plot:
        sliders:
          factor: { label: Factor c, min: 0, max: 1, step: 0.05, value: 1 }
        readouts: { Total error: '{fixed(9*(1-factor)^2 + 6*factor^2, 2)}' }
        x: { min: 0, max: 1, step: 0.25, title: Factor c }
        y: { min: 0, max: 9, step: 3 }
        series:
          - { y: 9*(1-x)^2, label: Bias², color: blue, dashed: true }
          - { y: 6*x^2, color: teal, dashed: true }
          - { y: 9*(1-x)^2 + 6*x^2, label: Total, color: purple }
        points: [{ x: 0.84, y: 2.6, label: Variance, color: teal, dot: false }, { x: factor, y: 9*(1-factor)^2 + 6*factor^2, color: orange }]
  best-factor:
    estimate: A shrunken estimate has error 9(1 − c)² + 6c². Which factor c minimises it?
    figure: shrink
    answer: 0.6
    unit: times
    tolerance: 0.05
    hint: Set the derivative to zero, or find the dip.
    why: −18(1 − c) + 12c = 0 gives c = 0.6, cutting the error from 6 to 3.6. The best factor depends on the unknown truth, so in practice it is chosen by validation.
  levers:
    text: Rigid models tend to have high bias, and flexible ones high variance. The identity itself does not force a trade, though. Averaging n independently trained copies of a model divides the variance by n, and leaves the centre of the darts where it was.
  ensemble:
    tap: A model has squared bias 2, variance 12 and noise 1. What is the expected squared error of the average of four copies, trained on independent data?
    answer: "6"
    wrong:
      "3.75": That divides everything by four, but the copies share their bias and face the same noise.
      "5": The noise in the new measurement is still there.
      "9": That halves the variance. It is the standard deviation that halves.
    hint: Which of the three terms does averaging reach?
    why: 2 + 12 ÷ 4 + 1 = 6. Even infinitely many copies could not get below 3.
