takeaway: A language model's loss has been found to fall predictably with scale, and a fixed computing budget goes furthest when parameters and data grow together.
keywords: [scaling laws, power law, model size, parameters, compute, training data, Chinchilla, bigger models]
steps:
  forecast:
    title: Forecasting a model not yet built
    text: A large training run takes months, so you would like to know the result beforehand. Researchers found that loss falls very regularly with computing effort. Each tenfold increase removes about the same **fraction** of the avoidable loss. That is a **power law**, a straight line on logarithmic axes.
    figure:
      alt: On logarithmic axes, four small training runs lie on a falling straight line. A dashed extension predicts a run a thousand times larger.
      caption: Example values. Avoidable loss is the part above the text's own unpredictability.
      plot:
        height: 200
        x: { min: -0.3, max: 6.6, title: Computing effort, ticks: [[0, 1×], [2, 100×], [4, '10,000×'], [6, million×]] }
        y: { min: 0.2, max: 2.6, log: true, title: Avoidable loss, ticks: [0.25, 0.5, 1, 2] }
        series:
          - { points: [[3, 0.686], [6, 0.235]], dashed: true, color: grey }
          - { points: [[0, 2], [1, 1.4], [2, 0.98], [3, 0.686]], dots: true, color: blue, label: Small runs }
        points: [[6, 0.235, Forecast, orange]]
  extend:
    estimate: Three training runs, each with ten times the computing of the last, have avoidable losses of 1.25, 1.00 and 0.80 bits. What does a power law predict for the next tenfold step?
    answer: 0.64
    unit: bits
    tolerance: 0.02
    hint: Look at the ratios instead of the differences.
    why: Each step keeps 80%, and 0.8 × 0.8 = 0.64. Every gain is smaller than the last and costs ten times as much.
  budget:
    text: Effort can go into a bigger model or into more reading. Each parameter takes about six arithmetic operations for each training token, two going forwards and four in backpropagation. So with a fixed budget, doubling the model means **halving the text** that it sees.
    formula: C \approx 6\,N D
    symbols: { C: operations in training, N: parameters, D: training tokens }
    spoken: C is about six N D
  costs:
    sort: Order these training runs by computing cost. Both numbers are in billions.
    answer: ["50 parameters, 20 tokens", "1 parameter, 2,000 tokens", "10 parameters, 300 tokens", "20 parameters, 400 tokens"]
    ends: [Cheapest, Dearest]
    hint: Cost is proportional to the product.
    why: The products are 1,000, 2,000, 3,000 and 8,000. The biggest model is the cheapest run here, because it reads so little.
  balance:
    text: Every point on this curve costs the same. On the left, a small model reads more than it can absorb. On the right, a giant is stopped before it has learnt much. In 2022, DeepMind's Chinchilla beat a model four times its size on a similar budget, by reading over four times as much.
    figure:
      alt: For a fixed budget, loss forms a valley as the model grows from 1 to 100 billion parameters. A slider sets the size, with read-outs of the tokens read and the loss. The lowest point is at 10 billion parameters and 200 billion tokens.
      caption: An example curve.
      plot:
        height: 190
        sliders:
          size: { label: Parameters, min: 2, max: 60, step: 2, value: 40, unit: billion }
        let: { loss: 1.7 + 0.3*((size/10)^0.34 + (10/size)^0.34) }
        readouts: { Tokens read: '{round(2000/size)} billion', Loss: '{fixed(loss, 3)}' }
        x: { min: 1, max: 100, log: true, title: Parameters (billions) }
        y: { min: 2.25, max: 2.5, ticks: [2.3, 2.4, 2.5], title: Loss }
        series: [{ y: 1.7 + 0.3*((x/10)^0.34 + (10/x)^0.34), color: purple }]
        points: [{ x: size, y: loss, color: orange }]
  ratio:
    gap: At the lowest point of this fixed-budget curve, the model reads about ___ tokens for each of its parameters.
    figure: balance
    answer: 20
    wrong: [1, 5, 200]
    hint: Find the best size, and then divide the tokens by it.
    why: Ten billion parameters read 200 billion tokens. The Chinchilla study found roughly this ratio, so 100 times the budget calls for 10 times the size and 10 times the text.
  serving:
    tap: A company trains a small model on far more than 20 tokens per parameter, although a bigger one would reach the same loss with less training. Why might that be sensible?
    answer: Every reply that it later writes is cheaper to produce
    wrong:
      Extra text costs nothing to train on: Training cost grows in proportion to the tokens.
      Enough text drives any model's loss to zero: A small model levels off, and text is never fully predictable.
      Small models always know more facts: Fewer parameters leave less room for facts.
    hint: Training happens once. What happens billions of times?
    why: The cost of using a model depends on its size, and not on how much it once read. Extra training can repay itself many times.
  caveats:
    text: These "laws" are measured trends, with no guarantee that they continue. They predict average surprise well, but are much less reliable about when a particular skill will appear. They also assume fresh text of steady quality, and the supply of that is finite.
    icon: chart-decreasing
