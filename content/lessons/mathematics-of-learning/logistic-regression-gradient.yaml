takeaway: Logistic regression makes the log-odds a linear function of the inputs, and the gradient of its loss is simply the prediction error times the input.
keywords: [logistic regression, sigmoid, log-odds, cross-entropy, gradient, classifier, probability of passing]
steps:
  odds:
    title: A 130% chance of passing
    text: Fit a straight line to exam passes against hours of study, and it will soon predict impossible probabilities. But the **odds**, p ÷ (1 − p), can be any positive number, and their logarithm can be anything at all. **Logistic regression** makes *that* linear. Solving for p gives the **sigmoid**, σ.
    formula:
      - \ln\frac{p}{1-p} = z = wx + b
      - p = \sigma(z) = \frac{1}{1 + e^{-z}}
    spoken: the log odds equal z, which is w x plus b, so p equals one over the sum of one and e to the minus z
  two-more-hours:
    estimate: In a logistic model, each hour of study doubles the odds of passing. A student's chance is now 20%. What is it after three more hours?
    answer: 66.7
    unit: "%"
    tolerance: 0.02
    hint: Convert to odds, multiply, and convert back.
    why: Odds of 1 to 4 become 8 to 4, a probability of two-thirds. Adding w to the log-odds multiplies the odds by exp(w).
  derive:
    text: For a label y of 1 or 0, the negative log-likelihood is the **cross-entropy** loss. Its derivative with respect to p has p(1 − p) underneath. The sigmoid's own derivative is exactly p(1 − p). In the chain rule they **cancel**.
    formula:
      - L &= -y\ln p - (1-y)\ln(1-p)
      - \frac{\partial L}{\partial w} &= \frac{p-y}{\cancel{p(1-p)}} \cdot \cancel{p(1-p)} \cdot x
      - '&= (p-y)\,x'
    spoken: L is minus the sum of two terms. The first is y log p. The second is the difference one minus y, times the log of the difference one minus p. Its derivative with respect to w simplifies to x times the difference p minus y
  step:
    gap: A logistic model has w = 0 and b = 0. It takes one gradient step on the example x = 4, y = 1, with learning rate 0.1. The new w is ___.
    formula: derive
    answer: 0.2
    accept: ["1/5"]
    hint: What probability does the model give when z is zero?
    why: With p = 0.5, the gradient is (0.5 − 1) × 4 = −2. Subtracting 0.1 times that raises w to 0.2.
  pulls:
    sort: The gradient from one example is (p − y)x. Order these examples by the size of their pull on the weight.
    answer: ["x = 2, y = 0, p = 0.9", "x = 2, y = 1, p = 0.5", "x = 10, y = 1, p = 0.99", "x = 0, y = 1, p = 0.1"]
    ends: [Strongest, Weakest]
    hint: A pull needs both an error and an input.
    why: The sizes are 1.8, 1, 0.1 and 0. Confident mistakes dominate, and examples that are already right fall almost silent.
  why-not-squares:
    text: With squared error there would be no cancellation. The factor p(1 − p) would survive, and it is nearly zero when the model is **confidently wrong**. Learning would stall exactly where it is most needed. Cross-entropy keeps a steady slope there, and is convex in the weights, so it has no false valleys.
    figure:
      alt: For a true label of 1, cross-entropy rises in a straight line as z becomes more negative, while squared error flattens out at 1.
      plot:
        height: 190
        x: { min: -6, max: 4, step: 2, title: 'Score z, when y = 1' }
        y: { min: 0, max: 6, step: 2, title: Loss }
        series:
          - { y: ln(1 + exp(-x)), label: Cross-entropy, color: teal }
          - { y: (1/(1 + exp(x)))^2, label: Squared error, color: orange }
  separable:
    text: One trap remains. In this small class, everyone who studied less than average failed, and everyone who studied more passed. Raise the weight, and look for the value at which the loss is smallest.
    figure:
      alt: Failures lie at minus 3, minus 2 and minus 1 hours from the average, and passes at 1, 2 and 3. A slider steepens a sigmoid between them, with a read-out of the loss.
      plot:
        height: 170
        sliders:
          weight: { label: Weight w, min: 0, max: 8, step: 0.5, value: 1 }
        readouts: { Total loss: '{fixed(2*(ln(1+exp(-weight)) + ln(1+exp(-2*weight)) + ln(1+exp(-3*weight))), 4)}' }
        x: { min: -4, max: 4, step: 2, title: Hours above the average }
        y: { min: 0, max: 1, step: 0.5, title: Chance of passing }
        series: [{ y: 1/(1 + exp(-weight*x)), color: purple }]
        points: [{ x: -3, y: 0, color: red }, { x: -2, y: 0, color: red }, { x: -1, y: 0, color: red }, { x: 1, y: 1, color: teal }, { x: 2, y: 1, color: teal }, { x: 3, y: 1, color: teal }]
  runaway:
    tap: Gradient descent runs indefinitely on these perfectly separated examples, with no penalty on the weight. What does w do?
    figure: separable
    answer: It grows without limit, ever more slowly
    wrong:
      It stops once every example is classified correctly: That is the perceptron. Here p never quite equals y, so the gradient never vanishes.
      It settles at a finite best value: Any larger weight has a lower loss still.
      It swings to and fro: Every example pulls the same way, on every step.
    hint: Can the sigmoid ever output exactly 1?
    why: The loss approaches zero but has no minimum. The model heads for total certainty on six examples, so practical versions penalise large weights.
