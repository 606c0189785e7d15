takeaway: A perceptron learns only from its mistakes, adding or subtracting the misjudged input from its weights to swing its dividing line.
keywords: [perceptron, learning rule, decision boundary, weights, mistakes, linear classifier, Rosenblatt]
steps:
  motors:
    title: A machine that turned its own knobs
    icon: control-knobs
    text: Around 1960, Frank Rosenblatt's **perceptron** learnt to tell simple shapes apart. Its weights were dials, turned by electric motors whenever it gave a wrong answer. Suppose that it stayed silent when it should have fired. Which dials should turn?
    reveal: Those of the inputs that were **active**. The others played no part in the total.
  rule:
    text: If it should have fired, **add** each input to its weight. If it fired wrongly, **subtract** each input. If it was right, leave everything alone. The bias can be treated as one more weight, with an input that is always 1. We will leave it out here.
    formula: w \leftarrow w + (t - y)\,x
    symbols: { w: a weight, x: its input, t: "the right answer, 1 or 0", y: "the answer given, 1 or 0" }
    spoken: w becomes w plus x times the difference t minus y
  updates:
    match: A perceptron with weights (2, −1) and no bias fires when its total is above zero. Starting afresh each time, match each example to the weights after learning from it.
    answer:
      Input (1, 3), should fire: (3, 2)
      Input (1, 1), should stay silent: (1, −2)
      Input (3, 1), should fire: (2, −1)
      Input (0, 1), should fire: (2, 0)
    hint: First work out whether it gets the example wrong.
    why: The totals are −1, 1, 5 and −1. The third is already right. In the last, the first input is zero, so its weight does not move.
  line:
    text: With two inputs, each example is a point, and the places where the total is zero form a **straight line**. Draw the weights as an arrow. It stands square to the line, pointing to the firing side. Each correction pulls the arrow towards a missed example, or pushes it from a false alarm.
    figure:
      alt: Three dots should fire and three squares should not. The weights go from 2, minus 2 to 3, 0 by adding the dot at 1, 2, and then to 2, 2 by subtracting the square at 1, minus 2. The line then separates them.
      caption: Dots belong in the shaded half. The ring marks the next mistake to correct.
      drawing:
        height: 210
        sliders:
          stage: { label: Training, stages: [Start, One correction, Two corrections], value: 0 }
        let: { firstWeights: [2, 3, 2], secondWeights: [-2, 0, 2], mistakeCounts: [3, 2, 0], xs: [1, 3, -1, 1, -2, -3], ys: [2, 1, 3, -2, -1, 1] }
        readouts: { Weights: '({firstWeights[stage]}, {secondWeights[stage]})', Mistakes: '{mistakeCounts[stage]}' }
        svg: |
          <defs><clipPath id=frame><rect x=30 y=2 w=260 h=206 rx=10/></clipPath></defs><rect x=30 y=2 w=260 h=206 rx=10 fill=surface/>
          <g clip-path="url(#frame)"><g transform="translate(160 105) rotate({45-stage*45})"><rect x=0 y=-180 w=180 h=360 fill=teal-soft/><path d="M0 -180V180" color=teal sw=2.5/></g></g>
          <path d="M30 105H290M160 2V208" color=muted sw=0.7/>
          <repeat n=3><circle cx={160+xs[i]*28} cy={105-ys[i]*28} r=8 fill=teal-mid/><rect x={153+xs[i+3]*28} y={98-ys[i+3]*28} w=14 h=14 fill=red-mid/></repeat>
          <circle cx=188 cy={49+stage*112} r=15 if="stage < 2"/><arrow from=160,105 to={160+firstWeights[stage]*28},{105-secondWeights[stage]*28} color=purple sw=3.5/>
  new-point:
    tap: After two corrections, this perceptron's weights are (2, 2), with no bias. For which new point does it fire?
    figure: line
    answer: (−2, 3)
    wrong:
      (2, −3): The total is 4 − 6 = −2.
      (−3, 2): The total is −6 + 4 = −2.
      (−1, −1): Both weights are positive, so two negative inputs give −4.
    hint: Find the point that lies in the shaded half at the last stage.
    why: The total is −4 + 6 = 2. The line gives an answer for every point in the plane, including ones that it never trained on.
  why-it-works:
    text: Why does adding help? Each weight grows by its input, and is then multiplied by that input again. So the total for that example rises by a sum of **squares**, which cannot be negative. Each nudge goes the right way, although one may not be enough.
    formula: z_{\text{new}} = z_{\text{old}} + x_1^2 + x_2^2
    spoken: the new total equals the old total plus x one squared plus x two squared
  repeats:
    gap: The input (2, 1) should make a perceptron fire, but its total is −12. With no bias, and trained on this example alone, it first fires after ___ corrections.
    answer: 3
    accept: [three]
    hint: Each correction raises the total by the sum of the squared inputs.
    why: Each adds 4 + 1 = 5, so the total goes −7, −2 and then 3.
  guarantee:
    text: Fixing one example can spoil another, so the perceptron goes through them all repeatedly. Remarkably, if **any** straight line separates the two groups with room to spare, a perceptron with a bias is certain to find one after a finite number of mistakes. If none does, it never settles.
  stops:
    tap: A perceptron's line now separates all its examples, but passes very close to one of them. What will 100 more rounds on the same examples do?
    answer: Leave the line and its weights as they are
    wrong:
      Move the line to the middle of the gap: The rule has no notion of a near miss. A narrow success causes no update.
      Make the weights steadily larger: Weights change only after a wrong answer.
    hint: What is t − y when the answer is right?
    why: With no mistakes there are no updates. The perceptron finds a line that works, and not necessarily the safest one.
