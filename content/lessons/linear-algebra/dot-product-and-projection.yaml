takeaway: The dot product measures how far one vector points along another, which gives angles, a test for right angles and the nearest point on a line.
keywords: [dot product, projection, orthogonal, perpendicular, angle between vectors, shadow, least squares, inner product]
steps:
  barge:
    title: How much of the pull counts?
    text: A rope pulls a barge at an angle to its canal. Only part of the force drives it forwards. That part is the force's **shadow** on the canal's direction, its length times cos θ. Swing the rope past a right angle, and the shadow turns negative.
    figure:
      alt: A force of 500 newtons pulls on a barge at an adjustable angle to the canal. Its shadow along the canal is the forward part of the force.
      drawing:
        height: 190
        sliders:
          angle: { label: Angle θ, min: 0, max: 180, step: 10, value: 40, unit: ° }
        let: { tipX: 160 + 125*cosd(angle), tipY: 146 - 125*sind(angle) }
        readouts: { Forward pull: '500 × cos {angle}° = {round(500*cosd(angle))} N' }
        svg: |
          <rect x=0 y=112 w=320 h=70 fill=blue-soft/><path d="M0 112H320M0 182H320" color=green-mid sw=4/>
          <path d="M70 131H134Q152 134 160 146Q152 158 134 161H70Q60 146 70 131Z" fill=brown-mid/><rect x=76 y=136 w=16 h=20 rx=2 fill=white opacity=0.6/><rect x=98 y=136 w=34 h=20 rx=2 fill=black opacity=0.2/>
          <path d="M{tipX} {tipY}V146" color=muted dashed sw=1.5/>
          <arrow if="angle != 90" from=160,146 to={tipX},146 color=orange sw=5/>
          <arrow from=160,146 to={tipX},{tipY} color=purple sw=3/>
          <text x={tipX} y={tipY-12} color=purple bold halo>500 N</text>
  dot:
    text: The **dot product** of two vectors is one's shadow times the other's length. Shadows of vectors joined tip to tail add up, so it can be computed axis by axis, with no angle needed. Multiply matching coordinates and add. This works in any number of dimensions.
    formula:
      - \mathbf v \cdot \mathbf w &= \|\mathbf v\|\, \|\mathbf w\| \cos\theta
      - '&= v_1 w_1 + \dots + v_n w_n'
    symbols: { ‖v‖: 'length of v, which is √(v · v)', θ: angle between the vectors }
    spoken: v dot w equals the length of v times the length of w times cos theta, which equals the sum of the products of matching coordinates
  angles:
    sort: The vectors v and w have fixed, non-zero lengths. Order these angles between them by the dot product that results.
    figure: barge
    answer: [170°, 110°, 90°, 20°]
    ends: [Lowest, Highest]
    hint: Follow the shadow, and keep its sign.
    why: The cosines are about −0.98, −0.34, 0 and 0.94. A zero dot product means a right angle, and such vectors are called orthogonal.
  cube-angle:
    estimate: Two diagonals on neighbouring faces of a cube leave one corner along (1, 1, 0) and (1, 0, 1). What is the angle between them?
    answer: 60
    unit: degrees
    tolerance: 0.02
    hint: Divide the dot product by both lengths to get the cosine.
    why: The dot product is 1 and each length is √2, so cos θ = ½ and θ = 60°. A third diagonal completes an equilateral triangle.
  nearest:
    text: Which multiple c**a** comes nearest to a point **b**? At the nearest point, the leftover b − ca must be **orthogonal** to a, so their dot product is zero. Solving for c gives the **projection** of b onto the line. Here c = 10 ÷ 5 = 2.
    formula:
      - \mathbf a \cdot (\mathbf b - c\,\mathbf a) = 0
      - c = \frac{\mathbf a \cdot \mathbf b}{\mathbf a \cdot \mathbf a}
    spoken: the dot product of a with the difference b minus c a is zero, so c equals a dot b over a dot a
    figure:
      alt: The vector b, 3, 4, drops at a right angle onto the line through a, 2, 1. It lands at 2a, which is 4, 2.
      drawing:
        height: 196
        svg: |
          <g color=line sw=1><repeat n=9><path d="M{16+36*i} 0V196"/></repeat><repeat n=5><path d="M0 {28+36*i}H320"/></repeat></g>
          <path d="M10 193L316 40" color=muted sw=1.5/>
          <path d="M160 28L196 100" color=red dashed/><path d="M190.600 89.300l10.700 -5.400l5.400 10.700" sw=1.2/>
          <arrow from=52,172 to=196,100 color=orange sw=4/><arrow from=52,172 to=124,136 color=blue sw=4/><arrow from=52,172 to=160,28 color=purple sw=3/>
          <g bold halo><text x=156 y=14 color=purple>b = (3, 4)</text><text x=132 y=164 color=blue>a = (2, 1)</text><text x=226 y=118 color=orange>2a = (4, 2)</text><text x=206 y=54 color=red>b − 2a</text></g>
  road:
    tap: A straight road runs through the origin along (1, 2). Which point on it is nearest to a village at (7, 4)?
    answer: (3, 6)
    wrong:
      (2, 4): That is level with the village, but the link to it does not meet the road at a right angle.
      (15, 30): That uses the dot product without dividing by a · a.
      (4, −2): That is the leftover, the vector from the road to the village.
    hint: Find the multiple of the road's direction that leaves an orthogonal remainder.
    why: c = (7 + 8) ÷ (1 + 4) = 3, giving (3, 6). The leftover (4, −2) has a zero dot product with (1, 2), as it should.
  least-squares:
    text: Projection also fits data. Loads of **a** = (1, 2, 3) kg stretch a spring by three measured amounts, **b**. With noisy readings, no rule b = ca is exact. But squared distance is the sum of the squared errors, so the projection gives the best c. This is the method of **least squares**.
    icon: straight-ruler
  spring:
    gap: Loads a = (1, 2, 3) kg stretch a spring by b = (6, 8, 16) mm. The least-squares fit b ≈ ca has c = ___ mm per kg.
    answer: 5
    accept: [five, '5.0']
    hint: Project the vector of readings onto the vector of loads.
    why: a · b = 6 + 16 + 48 = 70 and a · a = 14, so c = 5. The errors (1, −2, 1) are orthogonal to a, so no other multiple can do better.
