takeaway: The derivative is the limit of average rates over ever shorter intervals, and on a graph it is the gradient of the tangent.
keywords: [derivative, tangent, gradient, slope, instantaneous speed, rate of change, differentiation, speedometer]
steps:
  instant:
    title: Speed in no time
    icon: stopwatch
    text: Speed is distance divided by time. But in a single instant, no time passes and nothing moves. So what can a speedometer mean by your speed *right now*?
    reveal: It means a **limit**. Measure over shorter and shorter intervals, and see what the average speeds close in on.
  chord:
    text: A ball on a ramp has rolled t² metres after t seconds. Between 1 s and 3 s it covers 8 m, averaging 4 m/s. That is the gradient of the orange line. Shrink the interval, and the line swings towards the dashed **tangent**, which matches the curve's direction at 1 s.
    figure:
      alt: The curve of distance equals time squared. A line through the points at 1 second and a later time approaches the tangent, of gradient 2, as the interval shrinks.
      plot:
        sliders:
          h: { label: Interval h, min: 0.05, max: 2, step: 0.05, value: 2, unit: s }
        readouts: { Average speed: '{fixed(2+h, 2)} m/s' }
        x: { min: 0, max: 3.2, step: 1, title: Time (s) }
        y: { min: 0, max: 10, step: 2, title: Distance (m) }
        series:
          - { y: x^2, color: blue }
          - { y: 2*x - 1, from: 0.5, color: grey, dashed: true }
          - { y: 1 + (2 + h)*(x - 1), color: orange }
        points: [[1, 1], { x: 1 + h, y: (1 + h)^2, color: orange }]
  short-interval:
    estimate: A ball has rolled t² metres after t seconds. What is its average speed between t = 3 and t = 3.1?
    answer: 6.1
    unit: m/s
    tolerance: 0.01
    hint: Divide the extra distance by the extra time. You will need 31 × 31 = 961.
    why: It moves from 9 m to 9.61 m in 0.1 s, which is 6.1 m/s. Over a hundredth of a second, the average would be 6.01 m/s.
  definition:
    text: Do it for any time t and any interval h. The average speed simplifies to 2t + h, so as h shrinks to nothing it approaches **2t**. This limit is the **derivative**. If the distance is y = f(t), we write the derivative as f′(t) or dy/dt.
    formula:
      - \frac{(t + h)^2 - t^2}{h} = \frac{2th + h^2}{h} = 2t + h
      - f'(t) = \lim_{h \to 0} \frac{f(t + h) - f(t)}{h}
    spoken: the change in t squared over h is two t plus h. In general, f prime of t is the limit, as h approaches zero, of f of t plus h minus f of t, over h
  stone:
    gap: A stone falls 5t² metres in t seconds. Between times 2 and 2 + h, it falls 20h + 5h² metres. At exactly 2 s, its speed is ___ m/s.
    answer: 20
    accept: [twenty]
    hint: Divide by the length of the interval first, and only then let it shrink.
    why: The average speed is (20h + 5h²) ÷ h = 20 + 5h. As h approaches 0, that approaches 20 m/s.
  reading:
    text: A smooth curve has a gradient at every point, so the derivative is a **new function**. It is positive where the track climbs, negative where it drops, and zero where it is level. Ride along and compare the two graphs. The derivative knows how steep you are, but not how high.
    figure:
      alt: A car rides a roller-coaster track over a hill and through a dip. Below it, a graph of the track's gradient crosses zero under the hilltop and under the bottom of the dip.
      drawing:
        height: 244
        sliders:
          position: { label: Position, min: 0, max: 24, step: 1, value: 3 }
        let: { phase: position*pi/12, carX: 28 + 42*phase, carY: 74 - 42*sin(phase), gradient: cos(phase) }
        readouts: { Gradient: '{round(100*gradient)/100}' }
        svg: |
          <repeat n=17><path d="M{28+16.5*i} {74-42*sin(i*pi/8)}V136" color=line/></repeat>
          <path d="M14 136H306" color=line/>
          <curve x="28+42*t" y="74-42*sin(t)" from=-0.3 to=6.6 color=blue sw=3/>
          <path d="M14 200H306" color=muted sw=1/><text x=8 y=200 color=muted size=12>0</text>
          <curve x="28+42*t" y="200-34*cos(t)" to=6.283 color=orange sw=3/>
          <text x=226 y=24 color=blue bold>Height f</text><text x=160 y=160 color=orange bold halo>Gradient f′</text>
          <path d="M{carX} {carY}V{200-34*gradient}" color=muted dashed sw=1/>
          <g transform="translate({carX} {carY}) rotate({-deg(atan(gradient))})">
            <path d="M-32 0H32" color=orange/><circle cx=-2 cy=-20 r=4 fill=ink/>
            <path d="M-13 -5V-16H7L14 -9V-5Z" fill=red-mid/><circle cx=-7 cy=-4 r=3 fill=ink/><circle cx=8 cy=-4 r=3 fill=ink/>
          </g>
          <circle cx={carX} cy={200-34*gradient} r=5 fill=orange/>
  rank-points:
    sort: Order the marked points by the value of the derivative there.
    figure:
      alt: An arch-shaped curve. A is low on its left side, B is at the top, C is a little to the right of the top, and D is a little to the left of the top.
      plot:
        height: 170
        x: { min: 0, max: 6, ticks: none }
        y: { min: 0, max: 11, ticks: none }
        series: [{ y: x*(6 - x), color: blue }]
        points: [[0.5, 2.75, A], [3, 9, B], [4.3, 7.31, C], [1.9, 7.79, D]]
    answer: [Point C, Point B, Point D, Point A]
    ends: [Lowest, Highest]
    hint: Lay an imaginary ruler against the curve at each point. Downhill counts as negative.
    why: The curve falls at C, is level at B, rises gently at D and rises steeply at A. The lowest of the four points has the greatest derivative.
  reservoir:
    tap: A reservoir is D(t) metres deep on day t. You learn that D(10) = 30 and D′(10) = −0.2. What does that mean?
    answer: On day 10 the level is falling at 0.2 m a day
    wrong:
      The level fell by 0.2 m over the first ten days: A derivative is a rate at one moment, not a total change.
      The level has fallen by 0.2 m on each day so far: It describes day 10 only. The level might have been rising earlier.
      On day 10 the level is 0.2 m below normal: That would be a depth, in metres. The derivative is in metres per day.
    hint: What are the units of a change in depth divided by a change in time?
    why: D′ is the rate of change at that instant. If it holds for a day, the depth on day 11 will be about 29.8 m.
