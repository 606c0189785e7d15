takeaway: Backpropagation finds how every weight affects the error by multiplying local effects backwards from the output, all in one sweep.
keywords: [backpropagation, chain rule, gradient, training, error, blame, vanishing gradient, deep learning]
steps:
  million-knobs:
    title: Whose fault was it?
    text: A network with a million weights gives a wrong answer. You could nudge each weight and rerun it, a million times. But think of gears. If the first drives the second twice as fast, and the second drives the third 1.5 times as fast, you know the overall effect without trying. **Effects along a chain multiply.**
    figure:
      alt: Three meshing gears have 24, 12 and 8 teeth. One turn of the first gives two of the second and three of the third.
      drawing:
        height: 172
        let: { radii: [66, 33, 22], xs: [84, 183, 238], toothCounts: [24, 12, 8], phases: [0, 15, 0], hues: [blue, purple, orange] }
        svg: |
          <repeat n=3 as=gear><g transform="translate({xs[gear]+16} 76)" fill={hues[gear]}-mid><circle r={radii[gear]-5}/><repeat n={toothCounts[gear]}><path d="M{radii[gear]-7} -5.5l11 3v5l-11 3Z" transform="rotate({phases[gear]+i*360/toothCounts[gear]})"/></repeat><circle r={radii[gear]*0.55} fill=black opacity=0.15/><circle r=5 fill=card/></g></repeat>
          <g bold><text x=100 y=160>1 turn</text><text x=196 y=130>2 turns</text><text x=262 y=118>3 turns</text></g>
  forward:
    text: Here is a tiny network with two weights. The input 2 is multiplied by 3, and then by 0.5, giving 3. The right answer was 1. We use half the squared error as the loss, because its slope is then simply the error, **+2**. Call each value's slope its **blame**.
    figure:
      alt: An input of 2 passes through weight 3 to a hidden value of 6, then through weight 0.5 to an output of 3. A slider sends blame backwards. The output gets 2, the second weight 12, the hidden value 1 and the first weight 2.
      caption: Blame is shown in red.
      drawing:
        height: 156
        sliders:
          stage: { label: Blame reaches, stages: [Output, Second weight, Hidden value, First weight], value: 0 }
        let: { values: [2, 6, 3], names: [Input, Hidden, Output], weights: [3, 0.5] }
        svg: |
          <repeat n=2><arrow from={50+i*128},52 to={136+i*128},52 color=blue/><box x={90+i*128} y=52 w=50 h=26 color=purple bold>× {weights[i]}</box></repeat>
          <repeat n=3><circle cx={30+i*128} cy=52 r=20 color=blue/><text x={30+i*128} y=52 size=16 bold>{values[i]}</text><text x={30+i*128} y=16 color=muted>{names[i]}</text></repeat>
          <g color=red bold><text x=286 y=92>2</text>
            <g if="stage > 0"><path d="M218 68V124" dashed sw=1/><text x=218 y=138>2 × 6 = 12</text></g>
            <g if="stage > 1"><arrow from=274,92 to=200,92/><text x=158 y=92>2 × 0.5 = 1</text></g>
            <g if="stage > 2"><path d="M90 68V124" dashed sw=1/><text x=90 y=138>1 × 2 = 2</text></g></g>
  nudge:
    estimate: A network multiplies its input of 2 by a first weight of 3, then by a second weight of 0.5. If the second weight rises by 0.1, how much does the output rise?
    figure: forward
    answer: 0.6
    unit: units
    tolerance: 0.02
    hint: What number does that weight multiply?
    why: It multiplies the hidden value 6, so the output rises by 6 × 0.1. A weight matters in proportion to the signal passing through it.
  backward:
    text: That gives two rules. A **weight's** blame is the blame after it, times the value going into it. A **hidden value's** blame is the blame after it, times the connecting weight. Applying these from the output back to the input is **backpropagation**. Gradient descent then moves each weight against its blame.
    formula: \frac{\partial L}{\partial w_1} = (y - t) \times w_2 \times x
    symbols: { ∂L/∂w₁: "the first weight's blame, or gradient", y − t: output minus target, x: the input }
    spoken: the gradient of the loss with respect to w one is the difference y minus t, times w two, times x
  new-network:
    match: An input of 5 is multiplied by a first weight of 2, then a second of 3. The output is 30, but should be 26. Match each part to its blame.
    answer:
      The output: "4"
      The hidden value: "12"
      The second weight: "40"
      The first weight: "60"
    text: The loss is half the squared error, and a part's blame is the slope of the loss as that part changes.
    hint: Start from the error, and multiply your way back. The hidden value is ten.
    why: The error is 4. The second weight gets 4 × 10 and the hidden value 4 × 3. The first weight reuses that result, getting 12 × 5.
  one-step:
    timeline: Order one step of training a deep network.
    answer:
      Values flow from input to output: Forward pass
      The output is compared with the target: Loss
      Blame reaches the last hidden layer: Backward pass begins
      Blame reaches the first hidden layer: Backward pass ends
      The first layer's weights are adjusted: Update
    hint: Each layer's blame is made from the blame of the layer after it.
    why: Because each result is reused by the layer before, one backward sweep serves every weight. It costs only about twice as much as the forward pass.
  fading:
    text: Multiplying has a danger. If every layer passes back only half of its blame, the early layers of a deep network receive almost none, and barely learn. This is the **vanishing gradient**. ReLUs help, because an active one has a slope of exactly 1.
    icon: ghost
  silent-relu:
    tap: On one example, a ReLU neuron's total is −5, so it outputs 0. The network's answer is badly wrong. How much blame do the weights feeding that neuron get?
    answer: None
    wrong:
      The same as all the other weights: Blame is not shared equally. It measures what a small change would do.
      A large amount, for staying silent: A small nudge leaves the total negative, and the output still 0.
    hint: What is the slope of the flat part of a ReLU?
    why: One zero in a chain makes the whole product zero, like a gear out of mesh. Those weights learn only from examples that activate the neuron.
