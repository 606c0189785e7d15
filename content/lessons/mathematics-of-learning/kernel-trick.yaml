takeaway: A kernel gives the dot product of two points in a richer feature space without constructing it, which lets a linear method draw curved boundaries.
keywords: [kernel trick, feature map, polynomial kernel, Gaussian kernel, RBF, higher dimensions, similarity, curved boundary]
steps:
  lift:
    title: Not too hot, not too cold
    text: Seeds sprout at middling temperatures and fail at both extremes. No single cut on the temperature line separates the two outcomes. But give each point a second coordinate, the **square** of the first, and a straight line does the job. Adding features like this is a **feature map**, φ.
    figure:
      alt: On a line, dots at minus 1, 0 and 1 lie between squares at minus 3, minus 2, 2 and 3. A slider lifts each point towards its square, until a level line at height 2.5 separates them.
      drawing:
        height: 198
        sliders:
          lift: { label: Lift, min: 0, max: 100, step: 10, value: 20, unit: '%' }
        svg: |
          <path d="M16 168H304" color=muted/><repeat n=7><text x={40+i*40} y=188 color=muted>{i-3}</text></repeat><path d="M16 125.5H304" color=purple dashed/><text x=160 y=113 color=purple bold>height 2.5</text>
          <path d="M40 {168-1.53*lift}Q160 {168+1.53*lift} 280 {168-1.53*lift}" color=grey-mid sw=1.5/>
          <repeat n=7><g transform="translate({40+i*40} {168-0.17*lift*(i-3)^2})"><circle r=8 fill=teal-mid if="abs(i-3) < 2"/><rect x=-7 y=-7 w=14 h=14 fill=red-mid if="abs(i-3) > 1"/></g></repeat>
  back-down:
    estimate: After the map x → (x, x²), the classes are split by a level line at height 2.5. At what positive x does that boundary fall on the original line?
    figure: lift
    answer: 1.58
    unit: units
    tolerance: 0.06
    hint: Find where the fully lifted curve crosses the dashed line.
    why: x² = 2.5 at x = ±1.58. One flat cut upstairs becomes two cuts downstairs. In a plane, the same idea gives a circle.
  trick:
    text: With many inputs, the products to list become far too numerous. But look at what happens when you square an ordinary dot product. It **is** the dot product of two lifted vectors, obtained without lifting either. A function with this property is a **kernel**.
    formula:
      - (a \cdot b)^2 = a_1^2 b_1^2 + 2a_1 a_2 b_1 b_2 + a_2^2 b_2^2
      - = \varphi(a) \cdot \varphi(b)
      - \varphi(a) = \bigl(a_1^2,\; \sqrt2\,a_1 a_2,\; a_2^2\bigr)
    spoken: a dot b, squared, equals phi of a dot phi of b, where phi of a lists a one squared, root two a one a two, and a two squared
  evaluate:
    gap: A feature map has the kernel (a·b)³. For a = (1, 2, 0, 1) and b = (2, 1, 5, −1), the dot product of the lifted vectors is ___.
    answer: 27
    hint: You do not need to know the features.
    why: a·b = 2 + 2 + 0 − 1 = 3, and 3³ = 27. The lifted vectors have 20 entries each. With 1,000 inputs they would have about 167 million.
  dual:
    text: Dot products are all that a support vector machine needs. Its best weight vector is a weighted sum of the training points, since any other component would add length without changing their scores. So the score of a new point is a sum of **kernel values**, one for each support vector.
    formula: f(x) = \sum_i \alpha_i\, y_i\, K(x_i, x) + b
    symbols: { αᵢ: learnt importance of point i, yᵢ: "its label, +1 or −1", K: the kernel }
    spoken: f of x is the sum of alpha i times y i times K of x i and x, plus b
  gaussian:
    text: The **Gaussian kernel** has a power series with terms of every degree, so its feature space has **infinitely many** dimensions. Yet it just measures closeness. Each training point raises a hill or digs a hollow around itself, and the width σ sets how far its influence reaches.
    formula: K(a, b) = e^{-\|a - b\|^2 / 2\sigma^2}
    spoken: K of a and b is e to the minus squared distance over two sigma squared
    figure:
      alt: The score is a sum of hills at minus 1, 0 and 1 and hollows at minus 3, minus 2, 2 and 3. A slider sets their width.
      caption: Here every α is 1 and b is 0.
      plot:
        height: 170
        sliders:
          width: { label: Width σ, min: 0.1, max: 1, step: 0.1, value: 0.7 }
        let: { rate: -0.5/width^2 }
        x: { min: -4, max: 4, step: 1 }
        y: { min: -2, max: 2, step: 2, title: Score }
        series: [{ y: exp(rate*x^2) + exp(rate*(x-1)^2) + exp(rate*(x+1)^2) - exp(rate*(x-2)^2) - exp(rate*(x+2)^2) - exp(rate*(x-3)^2) - exp(rate*(x+3)^2), color: purple, fill: true }]
  narrow:
    tap: What does a Gaussian-kernel classifier become as its width shrinks towards zero?
    figure: gaussian
    answer: A memory of the training points, and little else
    wrong:
      A single straight boundary: Wide kernels give the smoothest boundaries. Narrow ones give spikes.
      A model that fails on its training data: Each training point sits on its own spike, so all are classified correctly.
    hint: Look at the score halfway between two points of the same class.
    why: Every point resembles only itself, so new points get almost no signal. A space rich enough to separate anything is also rich enough to overfit.
  price:
    match: A kernel method tabulates K(a, b) = (a·b)ᵈ for every pair of training points. Match each change to its effect on the work.
    answer:
      Ten times as many training points: About 100 times as much
      Ten times as many inputs per point: About 10 times as much
      Degree d raised from 2 to 20: Almost unchanged
    hint: Count the entries in the table, and then the cost of one entry.
    why: The size of the feature space no longer matters, but the number of pairs does. That is why exact kernel methods struggle with very large data sets.
