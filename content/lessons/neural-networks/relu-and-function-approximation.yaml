takeaway: Each ReLU neuron contributes one bend, and enough bends added together can follow any continuous curve over a chosen range.
keywords: [ReLU, activation function, non-linear, approximation, curve fitting, hinge, universal approximation]
steps:
  collapse:
    title: A hundred layers of nothing
    icon: straight-ruler
    text: To predict amounts instead of yes or no, we might let each neuron pass on its total unchanged. One layer doubles its input and adds 1. The next triples that. What shapes can a hundred such layers make?
    reveal: Only a **straight line**. 3 × (2x + 1) is just 6x + 3, and any number of layers collapses likewise.
  hinge:
    text: Each neuron needs a kink, called an **activation function**. A favourite is the **ReLU**, or rectified linear unit. It passes positive totals through and turns negative ones into zero. The result is a hinge, which lies flat until the total reaches zero and then rises steadily.
    formula: \operatorname{ReLU}(z) = \max(0, z)
    spoken: ReLU of z is the larger of zero and z
  bend-point:
    gap: A neuron outputs ReLU(2x − 6). Its graph bends at x = ___.
    answer: 3
    accept: [three]
    hint: Where does the total change from negative to positive?
    why: 2x − 6 is zero at 3. Changing the bias slides the bend sideways, so a network can learn where to put it.
  tent:
    text: Now add hinges together, each with its own weight. The first starts the line climbing. At x = 2, another with weight −2 switches on, turning a slope of +1 into −1. At x = 4, a third levels it off. Each neuron **changes the slope** from its bend onwards.
    formula:
      - y = {} &\operatorname{ReLU}(x) - 2\operatorname{ReLU}(x-2)
      - '&+ \operatorname{ReLU}(x-4)'
    spoken: y equals ReLU of x, minus two times ReLU of the difference x minus two, plus ReLU of the difference x minus four
    figure:
      alt: A slider adds three neurons in turn. One gives a ramp from 0. Two give a peak at 2 that falls away. Three give a tent that returns to zero at 4 and stays there.
      plot:
        height: 180
        sliders:
          stage: { label: Neurons, stages: [One, Two, Three], value: 2 }
        x: { min: -1, max: 6, step: 1 }
        y: { min: -2, max: 4, step: 2 }
        series: [{ y: 'max(0, x) - min(stage, 1)*2*max(0, x-2) + max(0, stage-1)*max(0, x-4)', to: 'stage == 0 ? 4 : 6', color: purple, fill: true }]
  shapes:
    match: Match each sum of ReLUs to the shape of its graph.
    answer:
      ReLU(x) + ReLU(−x): A letter V
      ReLU(x) − ReLU(x − 1): Flat, then a ramp up, then flat
      −ReLU(x): Flat, then falling for ever
      ReLU(x) − ReLU(−x): One straight line
    hint: Try x = −2, 0, 1 and 2 in each.
    why: ReLU(−x) is a hinge that rises to the left. Adding it makes a V, and subtracting it continues the line downwards. In the second, the later hinge cancels the earlier slope.
  tariff:
    estimate: A water bill in dollars is 2 × ReLU(x) + 3 × ReLU(x − 10), for x cubic metres. What is the bill for 14 cubic metres?
    answer: 40
    unit: dollars
    tolerance: 0
    hint: Both neurons are active, but the second sees only the part above its bend.
    why: 2 × 14 + 3 × 4 = 40. The price is $2 a cubic metre up to ten, and $5 beyond, because the slopes add.
  any-curve:
    text: With enough short, straight pieces you can trace anything smooth. One hidden layer can match **any continuous curve**, over a limited range, as closely as you like. This is the **universal approximation theorem**. It says that suitable weights exist, though not that training will find them.
    figure:
      alt: A smooth wave is traced by straight pieces that join points on it. A slider sets the number of neurons, one for each piece.
      drawing:
        height: 160
        sliders:
          neuronCount: { label: Neurons, min: 3, max: 20, step: 1, value: 5 }
        svg: |
          <curve x="14+292*t" y="80-62*sind(500*t)" color=grey-mid sw=6 opacity=0.5/>
          <repeat n=20><g if="i < neuronCount"><path d="M{14+292*i/neuronCount} {80-62*sind(500*i/neuronCount)}L{14+292*(i+1)/neuronCount} {80-62*sind(500*(i+1)/neuronCount)}" color=purple sw=2.5/><circle cx={14+292*i/neuronCount} cy={80-62*sind(500*i/neuronCount)} r=4 fill=orange-mid/></g></repeat>
  beyond:
    tap: A ReLU network has learnt this stretch of a wave almost perfectly. What does it predict far to the right, beyond its last bend?
    figure: any-curve
    answer: One endless straight line
    wrong:
      More waves of the same size: Each turn needs its own neurons. Nothing in the network says "repeat".
      Always exactly zero: Hinges that have switched on keep rising or falling, unless they happen to cancel.
      Random values: The output is a fixed sum, and is perfectly regular.
    hint: The slope changes only where a neuron switches on or off.
    why: After the last bend, the slope never changes again. The network has traced the wave without learning that waves repeat.
