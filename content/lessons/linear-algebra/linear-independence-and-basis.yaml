takeaway: A basis spans a space with no redundant vector, so every vector in the space has exactly one set of coordinates.
keywords: [linear independence, basis, dimension, coordinates, redundant, change of basis, vector space, stereo]
steps:
  third-control:
    title: A control too many
    text: A rover can drive along **u** = (3, 1) and **v** = (−1, 2). An engineer adds a third control, **w** = (−1, −5). No two of them are parallel. Does the new one let the rover go anywhere new?
    reveal: No. The trip u + 2v + w is a **closed loop**, so w only does what −u − 2v already did.
    figure:
      alt: The vector u, two copies of v and then w, joined tip to tail, form a triangle that returns to the origin.
      drawing:
        height: 190
        svg: |
          <g color=line sw=1><repeat n=11><path d="M{10+30*i} 0V190"/></repeat><repeat n=6><path d="M0 {20+30*i}H320"/></repeat></g>
          <arrow from=130,170 to=220,140 color=blue sw=3/><arrow from=220,140 to=190,80 color=orange sw=3/><arrow from=190,80 to=160,20 color=orange sw=3/><arrow from=160,20 to=131,166 color=purple sw=3/>
          <circle cx=130 cy=170 r=4 fill=ink/>
          <g bold halo size=15><text x=182 y=168 color=blue>u</text><text x=220 y=104 color=orange>v</text><text x=190 y=44 color=orange>v</text><text x=128 y=92 color=purple>w</text><text x=115 y=176>0</text></g>
  independent:
    text: Vectors are **linearly independent** when no such loop exists. The only combination that makes zero is the one with every scalar zero. Equivalently, none of them lies in the span of the others.
    formula:
      - c_1 \mathbf v_1 + \dots + c_n \mathbf v_n = \mathbf 0
      - \implies c_1 = \dots = c_n = 0
    spoken: if c one v one plus up to c n v n equals zero, then every c is zero
  dependent:
    gap: The vectors (1, 0, 2), (0, 1, 3) and (2, 1, k) are linearly dependent when k = ___.
    answer: 7
    accept: [seven]
    hint: Try to build the last vector from the others. Its first coordinates dictate the scalars.
    why: Twice the first plus the second is (2, 1, 7). For any other k, the third vector sticks out of their plane and the three are independent.
  basis:
    text: A **basis** is a set that both spans a space and is independent. Spanning gives every vector a recipe. Independence makes it unique, since subtracting two different recipes would give a loop. All bases of a space have the same number of vectors, its **dimension**.
  verdicts:
    match: Match each set of vectors in the plane ℝ² to its description.
    answer:
      (1, 2), (2, 1): A basis
      (1, 0), (0, 1), (1, 1): Spans, but is dependent
      (3, 4) alone: Independent, but does not span
      (1, 2), (2, 4): Dependent, and does not span
    hint: Ask two separate questions. Is anything out of reach, and is anything redundant?
    why: A basis of the plane needs exactly two non-parallel vectors. Three must contain a loop, one cannot leave its line, and two parallel ones have both faults.
  stereo:
    text: Why use any basis but the usual axes? A stereo sample is a vector (left, right), and the two are often nearly equal. In the basis **m** = (1, 1), **s** = (1, −1), the sample (5, 3) becomes 4m + 1s. The second **coordinate** is usually small, so audio formats can store it cheaply.
    figure:
      alt: A point with left and right coordinates is reached along a diagonal grid, by a long arrow in the direction 1, 1 and a shorter one in the direction 1, minus 1.
      drawing:
        height: 224
        sliders:
          left: { label: Left, min: 1, max: 6, step: 1, value: 5 }
          right: { label: Right, min: 1, max: 6, step: 1, value: 3 }
        let: { mid: (left + right)/2, side: (left - right)/2 }
        readouts: { Amount of m: '{mid}', Amount of s: '{side}' }
        svg: |
          <defs><clipPath id=frame><rect x=66 y=6 w=196 h=196/></clipPath></defs>
          <g clip-path=url(#frame) color=line sw=1.2><repeat n=8><path d="M{-102+56*i} 202l196 -196M{66+56*i} 202l-196 -196"/></repeat></g>
          <arrow from=66,202 to=274,202 color=muted sw=1.5/><arrow from=66,202 to=66,4 color=muted sw=1.5/>
          <g color=muted size=12><text x=294 y=202>Left</text><text x=40 y=12>Right</text><repeat n=3><text x={122+56*i} y=215>{2*i+2}</text><text x=55 y={146-56*i}>{2*i+2}</text></repeat></g>
          <circle cx={66+28*left} cy={202-28*right} r=5 fill=ink/>
          <arrow from=66,202 to={66+28*mid},{202-28*mid} color=blue sw=3/>
          <arrow if="side != 0" from={66+28*mid},{202-28*mid} to={66+28*left},{202-28*right} color=orange sw=3/>
  side-signal:
    estimate: A stereo signal is (left, right) = (9, 4) volts. It is rewritten as a(1, 1) + b(1, −1). What is b?
    answer: 2.5
    unit: volts
    tolerance: 0
    hint: Write one equation for each channel, and subtract them.
    why: a + b = 9 and a − b = 4, so 2b = 5. The coordinates are (6.5, 2.5). The vector is the same, and only its description has changed.
  polynomials:
    text: Vectors need not be arrows. Anything that adds and scales by the same rules will do. Polynomials of degree at most 2 form a **vector space**, with the basis 1, x and x². Their coefficients are their coordinates.
    formula: 4 - x + 3x^2 \;\longleftrightarrow\; (4,\, -1,\, 3)
    spoken: four minus x plus three x squared corresponds to the coordinates 4, minus 1, 3
  four-quadratics:
    tap: You are handed four different polynomials, each of degree at most 2. What can you say without looking at them?
    answer: One is a combination of the others
    wrong:
      Together they span all such polynomials: They could all be multiples of x, and then they would span only a line.
      One is a multiple of another: 1, x, x² and 1 + x are dependent, yet none is a multiple of another.
      They are linearly independent: Being different is much weaker than being independent.
    hint: What is the dimension of this space?
    why: The space of such polynomials has dimension 3, so no more than three of its vectors can be independent. Any four must contain a loop.
