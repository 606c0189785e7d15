takeaway: A smooth quantity is greatest or least either where its derivative is zero or at an end of its range, so only those points need checking.
keywords: [optimisation, maximum, minimum, stationary point, turning point, second derivative, biggest box, best value]
steps:
  card:
    title: Cut, fold, fill
    text: Cut a square from each corner of a sheet of card 30 cm square, and fold up the sides. Small cuts make a wide, shallow tray. Large cuts make a tall, narrow tube. Somewhere between lies the box that holds the most. Can you find it?
    figure:
      alt: A square sheet with its corners cut out, beside the open box that it folds into. A slider sets the size of the cut.
      drawing:
        height: 170
        sliders:
          cut: { label: Cut x, min: 1, max: 13, step: 1, value: 8, unit: cm }
        let: { flap: 4*cut, base: 120 - 8*cut, across: 0.74*base, down: 0.37*base }
        readouts: { Volume: '{cut} × {30-2*cut} × {30-2*cut} = {cut*(30-2*cut)^2} cm³' }
        svg: |
          <rect x=10 y=24 w=120 h=120 fill=none stroke=muted dashed sw=1/><text x=70 y=158>30 cm</text>
          <rect x={10+flap} y=24 w={base} h=120 fill=orange-mid/><rect x=10 y={24+flap} w=120 h={base} fill=orange-mid/>
          <rect x={10+flap} y={24+flap} w={base} h={base} fill=white fill-opacity=0.3 stroke=black stroke-opacity=0.4 sw=1/>
          <text x={10+flap/2} y=13 bold>x</text>
          <g transform="translate(228 {86-flap/2})">
            <path d="M0 {-down}L{across} 0v{flap}L0 {down+flap}L{-across} {flap}V0Z" fill=orange-mid/>
            <path d="M0 {-down}L{across} 0L0 {down}L{-across} 0Z" fill=white opacity=0.3/>
            <path d="M0 {-down}v{flap}L{-across} {flap}V0Z" fill=black opacity=0.35/><path d="M0 {-down}v{flap}L{across} {flap}V0Z" fill=black opacity=0.15/>
            <path d="M{-across} 0L0 {down}L{across} 0v{flap}L0 {down+flap}L{-across} {flap}Z" fill=orange-mid/>
            <path d="M0 {down}L{across} 0v{flap}L0 {down+flap}Z" fill=black opacity=0.2/>
          </g>
  level-top:
    text: The volume is V = x(30 − 2x)². Wherever its graph slopes, a step uphill gives a better box. So at the best box the graph must be **level**. A point where the derivative is zero is called **stationary**. Here they are x = 5, the best cut, and x = 15, which leaves no box.
    formula:
      - V &= 4x^3 - 120x^2 + 900x
      - V' &= 12x^2 - 240x + 900
      - '&= 12(x - 5)(x - 15)'
    spoken: V prime equals twelve x squared minus 240 x plus 900, whose factors are twelve, x minus five, and x minus fifteen
    figure:
      alt: Volume rises to 2,000 cubic centimetres at a cut of 5 centimetres, where the tangent is level, and falls to zero at 15.
      plot:
        height: 180
        x: { min: 0, max: 15.5, step: 5, title: Cut x (cm) }
        y: { min: 0, max: 2500, step: 1000, title: Volume (cm³) }
        series:
          - { y: x*(30 - 2*x)^2, to: 15, color: blue }
          - { y: 2000, from: 2.5, to: 7.5, color: orange }
        points: [[5, 2000, V′ = 0, orange], { x: 15, y: 0, color: orange }]
  which-way:
    tap: A bakery's profit P depends smoothly on the price of a loaf. At today's price, P is large and its derivative P′ is negative. What would raise the profit?
    answer: A slightly lower price
    wrong:
      A slightly higher price: A negative derivative means that profit falls as the price rises.
      Nothing, as this is the peak: At a smooth peak the derivative would be zero.
    hint: Sketch a graph that slopes downwards. Which way is uphill?
    why: The graph slopes down to the right, so uphill is to the left. The sign of the derivative shows which way to move, even when you cannot see the peak.
  beam:
    estimate: A beam of width w cm is cut from a round log. Its strength is proportional to 1,200w − w³. Which width makes the strongest beam?
    answer: 20
    unit: cm
    tolerance: 0.02
    hint: Differentiate, and find the positive width that makes the result zero.
    why: The derivative 1,200 − 3w² is zero when w² = 400, so w = 20 cm. It is positive before that and negative after, so this is a peak.
  second:
    text: Level ground may be a peak, a trough or just a pause on a slope. Differentiate again to get the **second derivative**. If it is negative, the gradient is falling and you are on a peak. If positive, you are in a trough. If zero, check the gradient on each side.
    figure:
      alt: Three curves with level tangents. The gradient goes from positive to negative at a maximum, from negative to positive at a minimum, and stays positive either side of a pause.
      drawing:
        height: 132
        svg: |
          <g color=blue sw=3><curve x="54+42*t" y="34+58*t^2" from=-1/><curve x="160+42*t" y="88-58*t^2" from=-1/><curve x="266+42*t" y="60-40*t^3" from=-1/></g>
          <path d="M30 34h48M136 88h48M242 60h48" color=orange/>
          <g fill=orange><circle cx=54 cy=34 r=4/><circle cx=160 cy=88 r=4/><circle cx=266 cy=60 r=4/></g>
          <g bold size=16><text x=12 y=60>+</text><text x=97 y=60>−</text><text x=139 y=44>−</text><text x=182 y=44>+</text><text x=244 y=86>+</text><text x=287 y=32>+</text></g>
          <text x=54 y=118>Maximum</text><text x=160 y=118>Minimum</text><text x=266 y=118>Neither</text>
  classify:
    match: Match each function to what it does at x = 0.
    answer:
      4 − x²: Has a maximum
      3x² − 1: Has a minimum
      x³ + 2: Levels off, then keeps rising
      x² + 5x: Is not stationary
    hint: Find each derivative, and check its sign just before and just after zero.
    why: The derivatives are −2x, 6x, 3x² and 2x + 5. The first turns from positive to negative, and the second the other way. The third only touches zero, and the last equals 5.
  ends:
    icon: straight-ruler
    text: Stepping uphill is possible only if there is room to step. Suppose that your box must pass through a slot 3 cm high. The best cut is then 3 cm, where the graph is still climbing. Always compare the stationary points with the **ends of the allowed range**.
  with-ends:
    gap: For x between −2 and 3 inclusive, the greatest value of f(x) = x³ − 3x is ___.
    answer: 18
    wrong: [1, 2, 24]
    hint: Work out f at both stationary points and at both ends.
    why: The stationary points are x = −1 and 1, giving 2 and −2. The ends give −2 and 18. The peak at x = −1 is highest only in its own neighbourhood.
