takeaway: The Laplace transform turns differentiation into multiplication by s, so a linear machine becomes a fraction and machines in a chain simply multiply.
keywords: [Laplace transform, transfer function, block diagram, differential equation, first-order, step response, gain, time constant, motor]
steps:
  chain:
    title: Three equations in a row
    text: In a robot's joint, a command drives an amplifier, whose voltage drives a motor, whose speed moves an arm. Each link has its own equation, and the solution of one is the input to the next. There is a way to replace all that calculus with multiplying fractions.
    figure:
      alt: An amplifier is wired to a motor, which turns a robot arm. Beneath them, three blocks in a row are joined by signals named volts, speed and angle.
      drawing:
        height: 180
        svg: |
          <path d="M8 70H30M72 70H116" color=muted/><path d="M28 44V96L76 70Z" fill=blue-mid/>
          <rect x=114 y=48 w=62 h=44 rx=8 fill=teal-mid/><repeat n=4><path d="M122 {57+i*9}h46" fill=none stroke=black opacity=0.25/></repeat><path d="M176 70H232" color=muted sw=6/>
          <path d="M222 102L228 70H252L258 102Z" fill=grey-mid/><path d="M240 70L268 24L296 36" fill=none stroke=orange-mid sw=14/><path d="M312 34L302 30L296 46L306 50" color=muted sw=3/><circle cx=240 cy=70 r=12 fill=orange-mid/><circle cx=240 cy=70 r=4 fill=black/><circle cx=268 cy=24 r=3 fill=black/>
          <box x=48 y=152 w=48 h=36 color=blue bold>G₁</box><box x=144 y=152 w=48 h=36 color=teal bold>G₂</box><box x=240 y=152 w=48 h=36 color=orange bold>G₃</box>
          <g size=12><arrow from=4,152 to=22,152/><arrow from=74,152 to=118,152>volts</arrow><arrow from=170,152 to=214,152>speed</arrow><arrow from=266,152 to=314,152>angle</arrow></g>
  transform:
    text: Differentiating eˢᵗ just multiplies it by s. The **Laplace transform** describes a signal in terms of such exponentials, and integrating by parts shows that the rule carries over. For a system that starts from rest, every derivative becomes a factor of s, and every integral a factor of 1/s.
    formula:
      - Y(s) = \int_0^\infty y(t)\, e^{-st}\, dt
      - \dot y \;\longrightarrow\; sY(s) - y(0)
    spoken: Y of s is the integral of y times e to the minus s t, and y dot transforms to s Y minus y of zero
  first-fraction:
    tap: A motor starts from rest, and its speed y obeys 2ẏ + y = 5u, where u is the voltage. After transforming, what is Y ÷ U?
    answer: 5 / (2s + 1)
    wrong:
      (2s + 1) / 5: That is input over output, U ÷ Y.
      5 / (s + 2): The 2 multiplies the derivative, so it goes with the s.
      5s / (2 + s): That treats the derivative as dividing by s, which is what an integral does.
    hint: Replace the derivative, then take Y outside a bracket.
    why: The equation becomes 2sY + Y = 5U, so (2s + 1)Y = 5U. The ratio is the same whatever the input may be.
  transfer:
    text: That ratio is the **transfer function**, G(s). You can read it without solving anything. Once all has settled, derivatives vanish, so setting s = 0 gives the steady gain, K. With the constant below scaled to 1, the coefficient of s is the time constant, τ.
    formula: G(s) = \frac{K}{\tau s + 1}
    spoken: G of s equals K over the sum of tau s and one
    figure:
      alt: Measured dots rise after a one-unit step, passing 1.9 at 1.5 seconds and levelling at 3. A model curve can be fitted to them with sliders for K and tau.
      caption: The dots are example measurements after a step input of 1.
      plot:
        sliders:
          gain: { label: K, min: 1, max: 5, step: 0.5, value: 4.5 }
          lag: { label: τ, min: 0.5, max: 4, step: 0.5, value: 3, unit: s }
        x: { min: 0, max: 8, step: 2, title: Time (s) }
        y: { min: 0, max: 5, step: 1, title: Output }
        series:
          - { y: gain*(1 - exp(-x/lag)), color: teal }
          - { points: [[0.5, 0.85], [1, 1.46], [1.5, 1.9], [2, 2.21], [3, 2.59], [4, 2.79], [5, 2.89], [6, 2.95], [7, 2.97]], line: false, dots: true, color: orange }
  identify:
    gap: The machine that produced these dots has the transfer function ___.
    figure: transfer
    answer: 6 / (3s + 2)
    wrong: [3 / (s + 1.5), 1.5 / (3s + 1), 6 / (1.5s + 1)]
    hint: Fit the curve, then scale each fraction so that its lower constant is one.
    why: The fit gives K = 3 and τ = 1.5 s, so G = 3/(1.5s + 1). Doubling the top and bottom changes nothing.
  multiply:
    text: Since each block's output is its G times its input, blocks in a chain **multiply**, provided that one does not load the one before. The robot arm's angle is the integral of its speed, so that last block is just 1/s.
    formula: G = 4 \cdot \frac{5}{2s + 1} \cdot \frac{1}{s} = \frac{20}{s\,(2s + 1)}
    spoken: four, times five over the sum two s plus one, times one over s, equals twenty over the product of s and that sum
  oven:
    estimate: A heater turns volts into watts as 200/(s + 2). It feeds an oven that turns watts into degrees of warming as 0.3/(50s + 1). What is the final warming from a steady 5 V?
    answer: 150
    unit: °C
    tolerance: 0.02
    hint: Multiply the blocks, and ask what s is when nothing changes any more.
    why: At s = 0 the gains are 100 W/V and 0.3 °C/W, so 5 V gives 5 × 100 × 0.3 = 150 °C.
  machines:
    match: Match each system to its transfer function from force to position.
    answer:
      A spring alone: 1 / k
      A damper alone: 1 / (cs)
      A free mass: 1 / (ms²)
      A mass on a spring: 1 / (ms² + k)
    hint: Write the force in terms of x, with one s for each derivative.
    why: The forces are kx, cẋ, mẍ and mẍ + kx. These become kX, csX, ms²X and (ms² + k)X, and each transfer function is X divided by that.
