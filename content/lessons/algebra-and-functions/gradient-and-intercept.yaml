takeaway: A straight line y = mx + c is fixed by its starting value c and its gradient m, the change in y for each step in x.
keywords: [gradient, slope, intercept, straight line, graph, y = mx + c, rate, taxi fare]
steps:
  two-rides:
    title: Twice as far, twice the fare?
    icon: taxi
    text: A 4 km taxi ride costs $11. The next day, in the same taxi, 8 km costs only $19. Did the driver give you a discount?
    reveal: No. The meter **starts at $3** and adds $2 for each kilometre. Doubling the distance does not double the starting charge.
  line:
    text: Plot fare against distance and you get a straight line. The starting charge is where it meets the upright axis, the **intercept**. The price per kilometre is its steepness, the **gradient**. Try both sliders. One lifts the line, and the other tilts it.
    formula: y = m x + c
    symbols: { y: fare, x: distance, m: gradient, c: intercept }
    spoken: y equals m x plus c
    figure:
      alt: A graph of fare against distance. One slider sets the starting charge and another the price per kilometre.
      plot:
        sliders:
          c: { label: Starting charge ($), min: 0, max: 8, step: 1, value: 3 }
          m: { label: Price per km ($), min: 0, max: 3, step: 0.5, value: 2 }
        readouts: { Rule: 'y = {m}x + {c}' }
        x: [0, 9, Distance (km)]
        y: [0, 36, Fare ($)]
        series: [{ y: m*x + c, color: blue }]
        points: [[0, c, '${c}', orange], [4, 4*m + c, '${4*m+c}', blue], [8, 8*m + c, '${8*m+c}', blue]]
  night-fee:
    tap: At night, a taxi firm adds a flat $4 to every ride. What happens to its graph of fare against distance?
    figure: line
    answer: It moves up and keeps the same slope
    wrong:
      It gets steeper from the same start: That would add more to long rides than to short ones.
      It moves up and also gets steeper: An extra kilometre still costs what it did by day.
    hint: Does the extra charge depend on how far you go?
    why: Every point rises by the same $4, so only the intercept changes. Lines with equal gradients are parallel.
  rise-over-run:
    text: Two points are enough to uncover the rule. Between the two rides, 4 extra kilometres cost $8 extra, so the gradient is 2. Now wind back to the start. The first ride's 4 km account for $8 of its $11, which leaves an intercept of 3.
    formula: m = \frac{\text{change in } y}{\text{change in } x} = \frac{19 - 11}{8 - 4} = 2
    spoken: m equals the change in y over the change in x, which is 8 over 4, or 2
  plumber:
    estimate: A plumber charges a fixed call-out fee plus an hourly rate. A 2-hour job costs $110 and a 5-hour job costs $215. What is the call-out fee?
    answer: 40
    unit: dollars
    tolerance: 0
    hint: Use the extra hours to find the rate, then wind back to zero hours.
    why: Three extra hours cost $105, so the rate is $35 an hour. Two hours of work account for $70 of the $110, which leaves $40.
  candles:
    text: When something shrinks steadily, its line runs downhill and its gradient is **negative**. The thin candle starts at 20 cm and loses 4 cm an hour, so y = 20 − 4x. The thick one starts lower but falls gently. A high line and a steep line are different things.
    figure:
      alt: A thin candle's height falls from 20 centimetres to zero in 5 hours. A thick candle's falls from 12 centimetres to zero in 8 hours.
      plot:
        x: { min: 0, max: 9, step: 1, title: Hours alight }
        y: { min: 0, max: 22, step: 4, title: Height (cm) }
        series:
          - { y: 20 - 4*x, to: 5, label: Thin, color: orange }
          - { y: 12 - 1.5*x, to: 8, label: Thick, color: purple }
  mountain:
    gap: One day on Kilimanjaro it is 24 °C at 1 km above sea level, and 12 °C at 3 km. If the line continues, the air reaches 0 °C at a height of ___ km.
    answer: 5
    accept: [five]
    hint: Find the change in temperature for each kilometre of height.
    why: The gradient is −12 ÷ 2 = −6 °C per kilometre. Losing the last 12 °C takes 2 km more, which brings you to 5 km.
  tanks:
    match: In each rule, y is the number of litres in a tank after x minutes. Match the rule to its tank.
    answer:
      y = 5x + 40: Starts with plenty and fills slowly
      y = 40x + 5: Starts nearly empty and fills fast
      y = 40 − 5x: Runs dry in eight minutes
      y = 40: Neither fills nor drains
    hint: The number attached to x is the rate. The number on its own is the starting amount.
    why: The gradients are 5, 40, −5 and 0 litres a minute. A gradient of zero makes a level line, and at −5 a minute, 40 litres last eight minutes.
