takeaway: A penalty on squared weights shrinks them smoothly, while a penalty on their absolute values pulls with constant force and sets weak ones exactly to zero.
keywords: [regularisation, ridge, lasso, L1, L2, weight decay, sparsity, feature selection, penalty]
steps:
  thermometers:
    title: Plus 1,000 and minus 998
    text: Two thermometers give almost identical readings. Least squares may weight them +1,000 and −998, to exploit tiny accidental differences. Then a 0.1° wobble in one shifts the prediction by 100. **Regularisation** prevents this by adding a charge for large weights to the loss. There are two classic tariffs.
    formula:
      - \text{ridge:} &\quad L + \tfrac{\lambda}{2} \textstyle\sum_j w_j^2
      - \text{lasso:} &\quad L + \lambda \textstyle\sum_j |w_j|
    symbols: { L: the ordinary loss, λ: strength of the penalty }
    spoken: ridge adds lambda over two times the sum of squared weights, and lasso adds lambda times the sum of their absolute values
  share:
    sort: Two identical features make these pairs of weights fit equally well. Order the pairs by the ridge penalty, which charges for squared weights.
    answer: ["(2, 2)", "(3, 1)", "(4, 0)", "(5, −1)"]
    ends: [Cheapest, Dearest]
    hint: Square each weight before adding.
    why: The sums of squares are 8, 10, 16 and 26, so ridge shares the load evenly. The lasso would charge the same for the first three.
  solve:
    text: Take one weight, with loss ½(w − a)², so that its unpenalised best is a positive number a. Differentiate, and set the result to zero. Ridge pulls with force λw, which fades near zero, so it **divides**. The lasso pulls with constant force λ, so it **subtracts**, stopping at zero.
    formula:
      - w_{\text{ridge}} &= \frac{a}{1+\lambda}
      - w_{\text{lasso}} &= \max(0,\; a - \lambda)
    spoken: the ridge weight is a over the sum of one and lambda. The lasso weight is the larger of zero and a minus lambda
  results:
    match: The penalty strength is λ = 3. Match each case to the weight that results.
    formula: solve
    answer:
      Ridge, with a = 8: "2"
      Lasso, with a = 8: "5"
      Ridge, with a = 2: "0.5"
      Lasso, with a = 2: "0"
    hint: One method takes a fixed share, and the other a fixed amount.
    why: Ridge keeps a quarter of each. The lasso is gentler on the large weight, but wipes out the small one.
  paths:
    text: Here are five uncorrelated features under both penalties. As λ rises, ridge keeps every feature in the model. The lasso drops them one by one, weakest first, so it **selects features** while it fits. The features should be on comparable scales, or the tax depends on their units.
    figure:
      alt: Two sets of five bars begin at 6, 4, 2.5, 1.5 and 0.5. A slider raises lambda. The ridge bars shrink in proportion, and the lasso bars each lose the same amount.
      drawing:
        height: 172
        sliders:
          strength: { label: Penalty λ, min: 0, max: 6, step: 0.25, value: 1 }
        let: { weights: [6, 4, 2.5, 1.5, 0.5] }
        svg: |
          <text x=92 y=12 color=blue bold>Ridge</text><text x=252 y=12 color=orange bold>Lasso</text><repeat n=10><rect x={8+(i%5)*29+floor(i/5)*162} y={146-weights[i%5]*21} w=24 h={weights[i%5]*21} fill=grey-soft/></repeat><path d="M4 146H152M166 146H314" color=muted sw=1.5/>
          <repeat n=5><rect x={8+i*29} y={146-21*weights[i]/(1+strength)} w=24 h={21*weights[i]/(1+strength)} fill=blue-mid/><text x={20+i*29} y=160 size=12>{fixed(weights[i]/(1+strength), 1)}</text><rect x={170+i*29} y="{146-21*max(0, weights[i]-strength)}" w=24 h="{21*max(0, weights[i]-strength)}" fill=orange-mid/><text x={182+i*29} y=160 size=12>{weights[i] > strength ? fixed(weights[i]-strength, 1) : 0}</text></repeat>
  two-left:
    estimate: Unpenalised, five uncorrelated features have weights 6, 4, 2.5, 1.5 and 0.5. What is the smallest λ at which this lasso keeps only two of them?
    figure: paths
    answer: 2.5
    unit: for λ
    tolerance: 0.05
    hint: Which is the last feature that has to go?
    why: A weight reaches zero when λ equals its unpenalised size. The two survivors are shrunk as well, to 3.5 and 1.5.
  geometry:
    text: A penalty is equivalent to a **budget** for the weights. The solution lies where the growing contours of the loss first touch the allowed region. Ridge's region is round. The lasso's has **corners** on the axes, which stick out and are often touched first. At a corner, a weight is exactly zero.
    figure:
      alt: Circular loss contours surround the same best fit in two panels. They touch a round ridge region away from the axes, and touch a diamond-shaped lasso region at its corner on the horizontal axis.
      drawing:
        height: 156
        svg: |
          <circle cx=42 cy=86 r=35 color=blue/><path d="M166 86l35 -35l35 35l-35 35Z" color=orange/><path d="M3 86H152M42 18V128M162 86H316M201 18V128" color=muted sw=1/>
          <repeat n=3><circle cx=112 cy=65 r={38.1*(i+1)/3} fill=none stroke=purple sw=1.3/><circle cx=271 cy=65 r={40.8*(i+1)/3} fill=none stroke=purple sw=1.3/></repeat><g fill=purple><circle cx=112 cy=65 r=2.5/><circle cx=271 cy=65 r=2.5/></g>
          <circle cx=75.5 cy=76 r=5 fill=ink/><circle cx=236 cy=86 r=5 fill=ink/><text x=42 y=9 color=muted>w₂</text><text x=201 y=9 color=muted>w₂</text><text x=78 y=144 color=blue bold>Ridge: w₂ is small</text><text x=240 y=144 color=orange bold>Lasso: w₂ = 0</text>
  choose-lambda:
    tap: A student chooses λ by picking whichever value gives the smallest squared error on the training data. What will they get?
    answer: A value of zero, so no penalty
    wrong:
      The best balance of bias and variance: Variance shows up only on data that the model has not been fitted to.
      The largest penalty on offer: That pushes the weights towards zero, which fits the training data worst.
    hint: Which weights minimise training error, by definition?
    why: Any penalty moves the weights away from the best training fit. Its benefit appears only on held-out data, so that is where λ must be chosen.
