takeaway: A straight line fitted to past examples turns them into two numbers that predict new cases, most safely within the range already seen.
keywords: [linear regression, line of best fit, slope, intercept, prediction, forecast, extrapolation, machine learning]
steps:
  dinner:
    title: Your food arrives in 24 minutes
    icon: motor-scooter
    text: The app has never delivered to your door, 3.5 km from the kitchen. So where does its forecast come from?
    reveal: From **other** deliveries. Their times rise with distance, and a line drawn through them fills in every distance between.
  fit:
    text: Here are six past deliveries. A straight line has two settings, called **parameters**. The **intercept** is its height at zero distance, and the **slope** is how much it rises per kilometre. Adjust both until the red gaps are small. Choosing them from data is **linear regression**.
    figure:
      alt: Deliveries of 1 to 6 km took 16, 15, 23, 27, 27 and 36 minutes. Two sliders move a straight line, and red gaps join each point to it.
      caption: Example data.
      drawing:
        height: 220
        sliders:
          intercept: { label: Intercept, min: 0, max: 20, step: 2, value: 18, unit: min }
          slope: { label: Slope, min: 0, max: 6, step: 0.5, value: 0.5, unit: min/km }
        let: { times: [16, 15, 23, 27, 27, 36] }
        svg: |
          <repeat n=5><path d="M36 {184-i*38}H312" color=line sw=1/><text x=28 y={184-i*38} anchor=end color=muted>{i*10}</text></repeat>
          <repeat n=7><text x={36+i*42} y=196 color=muted>{i}</text></repeat><text x=8 y=12 anchor=start color=muted bold>Minutes</text><text x=174 y=212 color=muted bold>Distance (km)</text>
          <path d="M36 {184-intercept*3.8}l273 {-slope*6.5*3.8}" color=orange sw=3/>
          <repeat n=6><path d="M{78+i*42} {184-times[i]*3.8}V{184-(intercept+slope*(i+1))*3.8}" color=red sw=1.5 dashed/><circle cx={78+i*42} cy={184-times[i]*3.8} r=5.5 fill=blue-mid/></repeat>
  best-line:
    tap: Which settings make the line fit these deliveries best?
    figure: fit
    answer: Intercept 10, slope 4
    wrong:
      Intercept 16, slope 4: The tilt is right, but the line passes above every point.
      Intercept 0, slope 6: This hits the last point, but badly underestimates the short trips.
      Intercept 20, slope 1: This is too high on the left and too low on the right.
    hint: Look for small gaps on both sides of the line, all the way along.
    why: That line touches none of the points, yet misses none by more than 3 minutes. It follows the trend and ignores the luck of each trip.
  meaning:
    text: The six examples can now be put away, because the **model** is just two numbers. Each has a meaning. The intercept suggests about 10 minutes for cooking and handing over. The slope says that each kilometre adds about 4 minutes.
    formula: \text{time} = 10 + 4 \times \text{distance}
    spoken: time equals ten plus four times distance
  bamboo:
    estimate: A line fitted to a bamboo shoot's height gives 50 cm on day 2 and 110 cm on day 5. What does it predict for day 6?
    answer: 130
    unit: cm
    tolerance: 0.01
    hint: Find the rise for a single day first.
    why: It rises 60 cm in three days, so the slope is 20 cm a day. One more day gives 130 cm.
  read-models:
    match: Match each situation to the line that would model it.
    answer:
      A candle's height as it burns: Starts above zero, slopes down
      The cost of loose rice, by mass: Starts at zero, slopes up
      A taxi fare with a starting charge, by distance: Starts above zero, slopes up
      Adults' heights, by house number: Starts above zero, stays level
    hint: Ask what the value is when the input is zero, and which way it then moves.
    why: A slope can be negative. A slope of zero means that the line ignores the input and predicts the same for everyone.
  too-far:
    text: A line goes on for ever, but the evidence for it does not. Between the ages of 4 and 10, children grow about 6 cm a year, and a line fits well. The same line makes a 40-year-old over **three metres** tall. Predicting outside the data is called **extrapolation**.
    figure:
      alt: Heights from age 4 to 10 lie on a straight line. Extended to age 40, the line reaches 318 cm, while real height levels off near 170 cm.
      caption: Approximate heights.
      plot:
        x: { min: 0, max: 42, step: 10, title: Age (years) }
        y: { min: 0, max: 340, step: 100, title: Height (cm) }
        series:
          - { y: 78 + 6*x, from: 4, to: 40, label: The line, color: orange, dashed: true }
          - { points: [[10, 138], [13, 156], [16, 168], [20, 170], [40, 170]], smooth: true, label: Reality, color: teal }
          - { points: [[4, 102], [6, 115], [8, 127], [10, 138]], dots: true, line: false, color: blue }
  trust:
    sort: A line fits a café's iced-tea sales well on days from 15 °C to 30 °C. Order its forecasts by how far you should trust them.
    answer: [A day of 23 °C, A day of 33 °C, A day of −10 °C]
    ends: [Most trust, Least trust]
    hint: How far is each from the days that the line has seen?
    why: The first is surrounded by examples and the second is just beyond them. At −10 °C the line may well predict selling a negative number of teas.
