takeaway: The graph of a quadratic is a symmetrical parabola, so its highest or lowest point lies halfway between its two zeros.
keywords: [quadratic, parabola, vertex, roots, maximum, symmetry, fence, best price]
steps:
  river-pen:
    title: Forty metres of fence
    text: You have 40 m of fence to make a rectangular goat pen beside a river. The river guards one side for free. Every metre that you go out from the bank costs two metres of length along it. Is a square the best shape?
    reveal: No. A square pen gives about 178 m², and you can reach **200 m²**.
    figure:
      alt: A pen beside a river, fenced on three sides with 40 metres of fence. As it gets deeper it also gets narrower.
      drawing:
        height: 196
        sliders:
          depth: { label: Depth x, min: 3, max: 18, step: 1, value: 6, unit: m }
        let: { span: 40 - 2*depth, left: 150 - 3.6*span }
        readouts: { Area: '{depth} × {span} = {depth*span} m²' }
        svg: |
          <rect x=0 y=4 w=320 h=34 fill=blue-soft/>
          <repeat n=6><path d="M{16+52*i} {16+10*(i%2)}q6 -5 12 0t12 0" color=blue-mid sw=1.5/></repeat>
          <rect x={left} y=38 w={7.2*span} h={7.2*depth} fill=green-soft/>
          <path d="M{left} 38v{7.2*depth}h{7.2*span}V38" color=brown sw=3.5/>
          <icon name=goat x=150 y={37+3.6*depth} size={min(26,depth*6)}/>
          <text x=150 y={52+7.2*depth} bold>{span} m</text><text x={307-left} y={38+3.6*depth} anchor=start bold>{depth} m</text>
  parabola:
    text: Two sides use x metres each, leaving 40 − 2x for the third. The area is x(40 − 2x), or 40x − 2x². A rule whose highest power is x² is a **quadratic**. Its graph is a **parabola**, with mirror symmetry about its turning point, the **vertex**.
    figure:
      alt: Area against depth makes an arch. It is zero at depths of 0 and 20 metres, 150 square metres at both 5 and 15, and peaks at 200 at a depth of 10.
      plot:
        x: { min: 0, max: 21, step: 5, title: Depth x (m) }
        y: { min: 0, max: 240, step: 50, title: Area (m²) }
        series:
          - { y: x*(40 - 2*x), to: 20, color: green }
          - { points: [[5, 150], [15, 150]], color: grey, dashed: true, dots: true }
          - { points: [[10, 0], [10, 200]], color: orange, dashed: true }
        points: [[10, 200, Vertex, orange], [0, 0], [20, 0]]
  ball:
    gap: The height of a kicked ball is a quadratic in time. It passes a balcony going up at 0.5 s, and again coming down at 3.5 s. It is highest at ___ s.
    answer: 2
    accept: [two, '2.0']
    hint: Points at the same height are mirror images.
    why: The vertex lies midway between any two points of equal height, and (0.5 + 3.5) ÷ 2 = 2 s.
  roots:
    text: So find the best pen from the two worst. A product is zero only when one of its factors is zero. Here that means no depth, or no fence left for the length. These two values of x are the **roots**, and the vertex lies halfway between them.
    formula:
      - x(40 - 2x) = 0
      - x = 0 \quad\text{or}\quad x = 20
    spoken: x times the difference 40 minus two x is zero when x is zero or x is twenty
  locate:
    sort: Order these parabolas by the x value of their vertex.
    answer: [y = (x + 6)(x − 2), y = (x − 3)(x + 3), y = x(8 − 2x), y = (x − 1)(x − 5)]
    ends: [Farthest left, Farthest right]
    hint: Find the value of x that makes each factor zero, then go halfway.
    why: The roots are −6 and 2, then −3 and 3, then 0 and 4, then 1 and 5. Their midpoints are −2, 0, 2 and 3.
  tickets:
    icon: admission-tickets
    text: The same tug of war appears whenever raising one factor lowers the other. A cinema that charges nothing takes no money. One that charges so much that nobody comes takes none either. If sales fall steadily as the price rises, its takings trace a parabola between those extremes.
  best-price:
    estimate: At a price of p dollars, a cinema sells 600 − 25p tickets, so it takes p(600 − 25p) dollars. Which price brings in the most?
    answer: 12
    unit: dollars
    tolerance: 0
    hint: At which two prices are the takings zero?
    why: The roots are p = 0 and p = 600 ÷ 25 = 24. Halfway is $12, which sells 300 tickets and takes $3,600.
  valley:
    text: When the x² term is positive, the parabola opens upwards and its vertex is the **lowest** point. Here is y = x² − 6x + c. Changing c only slides the curve up or down. Watch what that does to the roots, where it meets the x-axis.
    figure:
      alt: An upward-opening parabola with its vertex at x equals 3. A slider raises it, which brings its two crossings of the x-axis closer together.
      plot:
        sliders:
          c: { label: c, min: 0, max: 13, step: 1, value: 5 }
        x: { min: -1, max: 7, step: 1, title: x }
        y: { min: -10, max: 15, step: 5, title: y }
        series: [{ y: x^2 - 6*x + c, color: purple }]
        points: [{ x: 3, y: c - 9, color: orange }]
  one-root:
    tap: For which value of c does x² − 6x + c = 0 have exactly one solution?
    figure: valley
    answer: c = 9
    wrong:
      c = 0: The curve then crosses the axis twice, at 0 and 6.
      c = 3: That is the x value of the vertex. Its height is still −6, so there are two crossings.
      c = 12: The whole curve is then above the axis, so no real number solves the equation.
    hint: Make the curve just touch the x-axis.
    why: At the vertex, x = 3 and y = 9 − 18 + c. That is zero when c = 9, and the two roots merge into one.
