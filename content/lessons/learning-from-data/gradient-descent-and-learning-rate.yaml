takeaway: Gradient descent improves a model by repeatedly stepping downhill on its loss, with a learning rate that must be neither too small nor too large.
keywords: [gradient descent, learning rate, training, slope, downhill, local minimum, optimisation, how AI learns]
steps:
  fog:
    title: Too many settings to try
    icon: fog
    text: Trying ten values for each of 20 parameters means a hundred billion billion combinations. Real models have millions of parameters. It is like seeking a valley in thick fog. What can a walker still do?
    reveal: Feel the **slope underfoot**, step downhill, and repeat. That is **gradient descent**.
  rule:
    text: The walker's position is a parameter, and her height is the loss. A positive slope means that raising the parameter makes things worse, so she **subtracts**. Steep ground gives a long stride, and level ground none. A number called the **learning rate** scales every stride.
    formula: \text{new} = \text{old} - \text{rate} \times \text{slope}
    spoken: the new value equals the old value minus the rate times the slope
  one-step:
    gap: A parameter is 5, the slope of the loss there is −20, and the learning rate is 0.1. After one step of gradient descent, the parameter is ___.
    formula: rule
    answer: 7
    accept: [seven]
    hint: A negative slope means that the ground falls away to the right.
    why: 5 − 0.1 × (−20) = 7. Subtracting the slope moves you downhill, whichever way that is.
  valley:
    text: Here are five steps in a bowl-shaped loss, starting from the orange dot. With a small rate, the steps shorten by themselves as the ground flattens. Now raise the rate. The direction is still downhill each time, but a long stride can carry you right across the valley.
    figure:
      alt: Five steps of gradient descent on a bowl-shaped loss, starting at 3 with the bottom at 0. A slider sets the learning rate.
      plot:
        sliders:
          rate: { label: Learning rate, min: 0.05, max: 1.05, step: 0.05, value: 0.15 }
        let: { factor: 1 - 2*rate }
        readouts: { Loss at the start: '9', After five steps: '{fixed(9*factor^10, 2)}' }
        x: { min: -5.2, max: 5.2, step: 2, title: Parameter }
        y: { min: 0, max: 26, step: 10, title: Loss }
        series:
          - { y: x^2, from: -5, to: 5, color: grey, fill: true }
          - { points: [[3, 9], [3*factor, 9*factor^2], [3*factor^2, 9*factor^4], [3*factor^3, 9*factor^6], [3*factor^4, 9*factor^8], [3*factor^5, 9*factor^10]], dots: true, color: blue }
        points: [{ x: 3, y: 9, color: orange }]
  rates:
    match: Try each learning rate in this valley, and match it to what happens.
    figure: valley
    answer:
      Rate 0.05: Creeps down one side
      Rate 0.5: Lands at the bottom in one step
      Rate 0.85: Zigzags down
      Rate 1.05: Zigzags upwards
    hint: Watch whether the steps cross the middle, and whether they end lower than they began.
    why: Too small wastes time, and too large lands higher up the far side on each step. The ideal rate depends on the valley, so in practice it is found by experiment.
  exploding:
    tap: During training, a model's loss reads 4, 9, 21, 50, 118. What should you try first?
    answer: A smaller learning rate
    wrong:
      A larger learning rate: Longer strides would overshoot even further.
      Many more steps: Each step is making things worse, and by more each time.
      Adding the slope instead of subtracting it: That would walk uphill on purpose.
    hint: What makes a step that sets off downhill finish higher up?
    why: A loss that multiplies like this is the usual sign of overshooting. Each landing is on steeper ground, which makes the next leap longer still.
  local:
    text: The walker stops wherever the ground is level. That may be a small hollow, a **local minimum**, with a deeper valley hidden beyond the ridge. Gradient descent promises no more than that. One remedy is to try again from a different starting point.
    figure:
      alt: A landscape has a shallow valley on the left and a deep valley on the right. A is on the far left slope, B is just left of the ridge, and C is high on the far right slope.
      drawing:
        height: 176
        svg: |
          <path d="M0 30C40 40 44 116 82 116S124 66 150 66S190 158 228 158S280 30 320 14V176H0Z" fill=green-soft/><path d="M0 30C40 40 44 116 82 116S124 66 150 66S190 158 228 158S280 30 320 14" color=green sw=2.5 fill=none/>
          <g fill=orange-mid stroke=card><circle cx=42 cy=77 r=7/><circle cx=127 cy=82 r=7/><circle cx=294 cy=43 r=7/></g>
          <g bold size=15><text x=54 y=62>A</text><text x=115 y=67>B</text><text x=281 y=29>C</text></g><text x=82 y=134 size=12>local minimum</text><text x=228 y=124 size=12>lowest<br/>loss</text>
  which-start:
    gap: Taking small downhill steps, only the walker who starts at ___ reaches the lowest loss.
    figure: local
    answer: point C
    wrong: [point A, point B]
    hint: Let a marble roll gently from each dot.
    why: C starts with the worst loss, but on the slope of the deepest valley. B would have to climb the ridge first, and descent never chooses to climb.
