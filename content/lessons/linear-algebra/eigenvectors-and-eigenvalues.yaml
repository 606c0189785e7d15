takeaway: An eigenvector is a direction that a matrix only scales, and the scale factors are the values of λ that make A − λI collapse.
keywords: [eigenvector, eigenvalue, characteristic equation, lambda, trace, axis of rotation, stretch direction]
steps:
  hunt:
    title: Find the arrow that does not turn
    text: This matrix knocks most vectors off their line. Swing the blue input round and watch the orange output. At a few special angles the two line up, and the matrix acts like plain multiplication by a number.
    formula: A = \begin{pmatrix} 2 & 1 \\ 1 & 2 \end{pmatrix}
    spoken: A has rows 2, 1 and 1, 2
    figure:
      alt: A unit vector v turns round a circle while its image A v moves round a tilted ellipse. Read-outs give the angle between them and the stretch.
      drawing:
        height: 226
        sliders:
          angle: { label: Direction of v, min: 0, max: 180, step: 5, value: 0, unit: ° }
        let:
          inputX: cosd(angle)
          inputY: sind(angle)
          outputX: 2*inputX + inputY
          outputY: inputX + 2*inputY
        readouts: { Turned by: '{round(abs(deg(atan2(cosd(2*angle), 2+sind(2*angle)))))}°', Stretched by: '{fixed(hypot(outputX, outputY), 2)}' }
        svg: |
          <path d="M30 113H290M160 2V224" color=line sw=1.5/>
          <circle cx=160 cy=113 r=46 fill=none stroke=blue-mid sw=1/>
          <curve x="160+46*(2*cos(t)+sin(t))" y="113-46*(cos(t)+2*sin(t))" to=6.284 color=orange-mid sw=1/>
          <text x=14 y=16 anchor=start color=blue bold>Input v</text><text x=14 y=36 anchor=start color=orange bold>Output Av</text>
          <path d="M{160-100*inputX} {113+100*inputY}l{200*inputX} {-200*inputY}" color=muted dashed sw=1/>
          <arrow from=160,113 to={160+46*outputX},{113-46*outputY} color=orange sw=4.5/>
          <arrow from=160,113 to={160+46*inputX},{113-46*inputY} color=blue sw=3/>
  second-line:
    estimate: This matrix keeps a vector at 45° on its own line, and triples it. At what other angle between 0° and 180° does a vector stay on its line?
    figure: hunt
    formula: hunt
    answer: 135
    unit: degrees
    tolerance: 0.02
    hint: Look for where the turn drops to nothing again.
    why: At 135°, the direction (−1, 1) is sent to (−2 + 1, −1 + 2), which is itself. Its scale factor is 1.
  definition:
    text: A non-zero vector that stays on its line is an **eigenvector**, and its scale factor λ is the **eigenvalue**. Rearranged, the definition says that A − λI crushes v to zero. A matrix that crushes something has zero determinant, which gives an equation for λ alone.
    formula:
      - A\mathbf v &= \lambda \mathbf v
      - (A - \lambda I)\,\mathbf v &= \mathbf 0
      - \det(A - \lambda I) &= 0
    symbols: { I: 'the identity matrix, with 1s on its diagonal and 0s elsewhere' }
    spoken: A v equals lambda v, so A minus lambda I, times v, is zero, and the determinant of A minus lambda I is zero
  worked:
    text: For our matrix, this **characteristic equation** gives λ = 3 and λ = 1. Put each back to find its direction. With λ = 3, both rows of (A − 3I)v = 0 say that x = y, so the eigenvectors are the non-zero multiples of (1, 1).
    formula:
      - \det \begin{pmatrix} 2 - \lambda & 1 \\ 1 & 2 - \lambda \end{pmatrix} = 0
      - (2 - \lambda)^2 - 1 = (\lambda - 3)(\lambda - 1) = 0
    spoken: two minus lambda, all squared, minus one equals zero. Its factors are lambda minus three and lambda minus one
  solve:
    gap: The larger eigenvalue of this matrix is ___.
    formula: \begin{pmatrix} 4 & 1 \\ 2 & 3 \end{pmatrix}
    spoken: the matrix with rows 4, 1 and 2, 3
    answer: 5
    accept: [five]
    hint: Subtract λ from both diagonal entries, and set the determinant to zero.
    why: (4 − λ)(3 − λ) − 2 = λ² − 7λ + 10, with roots 5 and 2. As a check, eigenvalues multiply to the determinant, 10, and add to the diagonal's total, 7.
  direction:
    tap: Which of these is an eigenvector of this matrix with eigenvalue 2?
    formula: \begin{pmatrix} 4 & 1 \\ 2 & 3 \end{pmatrix}
    spoken: the matrix with rows 4, 1 and 2, 3
    answer: (1, −2)
    wrong:
      (1, 1): It is an eigenvector, but it goes to (5, 5).
      (−2, 1): This goes to (−7, −1), which is off its line.
      (0, 0): Zero satisfies Av = λv for every λ, which is why it never counts as an eigenvector.
    hint: Multiply each by the matrix, and compare the result with twice the input.
    why: It goes to (4 − 2, 2 − 6) = (2, −4), exactly twice itself.
  geometry:
    text: Often you can see the eigenvectors without algebra. A mirror leaves vectors along it alone, so λ = 1. It reverses vectors at right angles to it, which still keeps them on their line, with λ = −1. Every other direction is knocked off course.
    figure:
      alt: A sloping mirror line. A vector along it is unchanged, and a vector perpendicular to it is reflected to its own negative.
      drawing:
        height: 170
        svg: |
          <path d="M20 141L300 29" color=grey-mid sw=5/><text x=44 y=153 color=muted>Mirror</text>
          <arrow from=160,85 to=245,51 color=blue sw=3.5/>
          <arrow from=160,85 to=134,20 color=orange sw=3.5/><arrow from=160,85 to=186,150 color=orange dashed sw=2.5/>
          <circle cx=160 cy=85 r=4 fill=ink/>
          <g bold><text x=250 y=74 color=blue>λ = 1</text><text x=120 y=26 color=orange>v</text><text x=196 y=148 anchor=start color=orange>−v, so λ = −1</text></g>
  spectra:
    match: Match each map of the plane to its real eigenvalues.
    answer:
      Projection onto the x-axis: 1 and 0
      A half turn: Only −1
      A quarter turn: None
      A shear along the x-axis: Only 1
    hint: Picture which lines through the origin are carried into themselves.
    why: Projection keeps one direction and crushes another. A half turn reverses everything, while a quarter turn moves every line (its eigenvalues are the complex numbers ±i). A shear tilts everything except its own axis.
