takeaway: A support vector machine picks the boundary with the widest empty margin by minimising the length of its weight vector, and only the nearest points determine it.
keywords: [support vector machine, SVM, margin, hinge loss, hyperplane, classifier, widest gap]
steps:
  street:
    title: Which of the perfect lines?
    text: Many lines separate these two classes without error. But one that shaves past a point could be crossed by its near twin. So widen the line into a **street**, until it touches a point on each side. A **support vector machine** chooses the direction that allows the widest street.
    figure:
      alt: Four dots lie to the upper right and four squares to the lower left. A slider turns an empty street between them, and a read-out gives its width.
      drawing:
        height: 204
        sliders:
          angle: { label: Tilt from vertical, min: 0, max: 65, step: 5, value: 55, unit: ° }
        let: { xs: [1.3, 0.2, 3, 3.6], ys: [0.75, 3.1, -1, 2], halfWidth: 'min(1.5*cosd(angle-30), 0.2*cosd(angle) + 3.1*sind(angle), 3*cosd(angle) - sind(angle))' }
        readouts: { Width: '{fixed(2*halfWidth, 2)}' }
        svg: |
          <defs><clipPath id=frame><rect x=20 y=2 w=280 h=200 rx=10/></clipPath></defs><rect x=20 y=2 w=280 h=200 rx=10 fill=surface/>
          <g clip-path="url(#frame)"><g transform="translate(160 102) rotate({-angle})"><rect x={-halfWidth*28} y=-200 w={halfWidth*56} h=400 color=purple sw=1.5/><path d="M0 -200V200" color=purple dashed/></g></g>
          <repeat n=4><circle cx={160+xs[i]*28} cy={102-ys[i]*28} r=6.5 fill=teal-mid/><rect x={154-xs[i]*28} y={96+ys[i]*28} w=12 h=12 fill=red-mid/></repeat>
  widest:
    gap: The street between these two classes is widest at a tilt of ___°.
    figure: street
    answer: 30
    wrong: [5, 15, 60]
    hint: No street can be wider than the distance between the closest opposing points.
    why: There it runs square to the line joining the closest pair, and uses the whole of their gap of 3.
  derive:
    text: Write the boundary as w·x + b = 0, and scale w so that the score is ±1 at the kerbs. The score changes by ‖w‖ per unit of distance across the street, so the width is **2 ÷ ‖w‖**. The widest street therefore has the smallest weights.
    formula:
      - \min_{w,\,b}\; \tfrac12 \|w\|^2 \quad \text{subject to}
      - y_i\,(w \cdot x_i + b) \ge 1
    symbols: { yᵢ: "the label, +1 or −1", ‖w‖: length of the weight vector }
    spoken: minimise half the squared length of w, subject to y i times the sum of w dot x i and b being at least one
  width:
    estimate: A support vector machine has w = (0.3, 0.4), with scores of ±1 at the edges of the empty street between its classes. How wide is that street?
    answer: 4
    unit: units
    tolerance: 0.02
    hint: How far must you walk along w for the score to go from −1 to +1?
    why: ‖w‖ = 0.5, so a change of 2 in score takes a distance of 4.
  support:
    text: The solution rests only on points that touch the kerbs, the **support vectors**. Every other point satisfies its constraint with room to spare. You could delete those, or add a million more behind them, and the street would not move.
  one-dimension:
    tap: On a line, the negative examples are at −20, 0 and 2, and the positive ones at 8 and 9. Where is the maximum-margin boundary?
    answer: At 5
    wrong:
      At 1.25: That is midway between the class means, and it misclassifies the point at 2.
      At 3: This separates them, but passes much closer to one class.
      At −0.2: That is the mean of all five points. Distant points have no say.
    hint: Find the support vectors first.
    why: Only 2 and 8 matter, and the boundary is halfway between them.
  hinge:
    text: Real classes overlap, so a **soft margin** lets points trespass, for a fine. This **hinge loss** is zero beyond a point's own kerb, and grows steadily inside it. The constant C sets the price. A small C buys a wide street with many trespassers.
    formula: \tfrac12\|w\|^2 + C \sum_i \max(0,\; 1 - y_i f_i)
    symbols: { fᵢ: the score w·xᵢ + b }
    spoken: half the squared length of w, plus C times the sum of the larger of zero and one minus y i f i
    figure:
      alt: The hinge loss falls in a straight line as label times score rises, passing 1 at the boundary and reaching 0 at the kerb, after which it is flat.
      plot:
        height: 170
        x: { min: -2, max: 3, step: 1, title: Label × score }
        y: { min: 0, max: 3, step: 1, title: Hinge loss }
        series: [{ points: [[-2, 3], [1, 0], [3, 0]], color: purple }]
        points: [[0, 1, on the boundary, orange], [1, 0, on the kerb, teal]]
  fines:
    sort: Order these points by their hinge loss, max(0, 1 − label × score).
    answer: ["Label −1, score −4", "Label +1, score 0.6", "Label −1, score 0.2", "Label +1, score −1"]
    ends: [Smallest, Largest]
    hint: The product is positive when a point is on its own side.
    why: The losses are 0, 0.4, 1.2 and 2. The second point is classified correctly, but is still fined for standing in the street.
