takeaway: A square matrix can be undone exactly when it sends no non-zero vector to zero, and the dimensions kept and lost always add up to those put in.
keywords: [inverse matrix, invertible, rank, null space, kernel, rank-nullity, singular, solve equations, undo]
steps:
  grey-photo:
    title: Some edits are for ever
    icon: framed-picture
    text: Swapping a photograph's red and blue channels is a linear map. So is averaging its three channels to make grey. One can be undone perfectly. Why can no calculation undo the other?
    reveal: Many different colours become the **same grey**. Once two inputs share an output, nothing can tell which one you began with.
  inverse:
    text: The **inverse** A⁻¹ is the map that undoes A, so Av = w has the single solution v = A⁻¹w. For a 2 × 2 matrix, swap a and d, negate b and c, and divide by the determinant. That last step fails exactly when A flattens the plane.
    formula: \begin{pmatrix} a & b \\ c & d \end{pmatrix}^{-1} = \frac{1}{ad - bc} \begin{pmatrix} d & -b \\ -c & a \end{pmatrix}
    spoken: the inverse of the matrix with rows a, b and c, d is one over the difference a d minus b c, times the matrix with rows d, minus b and minus c, a
  decode:
    tap: This matrix sent a secret vector to (7, 10). What was the vector?
    formula: A = \begin{pmatrix} 3 & 1 \\ 4 & 2 \end{pmatrix}
    spoken: A has rows 3, 1 and 4, 2
    answer: (2, 1)
    wrong:
      (4, 2): You still need to divide by the determinant.
      (31, 48): That applies A a second time instead of undoing it.
      (12, 29): The two off-diagonal entries must change sign.
    hint: Apply the inverse, then check by sending your answer through A.
    why: The determinant is 2, so x = (2 × 7 − 10) ÷ 2 = 2 and y = (−4 × 7 + 3 × 10) ÷ 2 = 1.
  collapse:
    text: The matrix with columns (1, 1) and (2, 2) has no inverse. All its outputs lie on one line, its **column space**, whose dimension is the **rank**. It also sends a whole line of inputs to zero, its **null space**. Move the input parallel to that line, and the output never notices.
    figure:
      alt: On the left, an input slides along a line parallel to the null space, which has direction 2, minus 1. On the right, its output stays at one point of the column space.
      drawing:
        height: 200
        sliders:
          along: { label: Along the null space, min: -1.5, max: 1.5, step: 0.25, value: 1 }
          across: { label: Away from it, min: -1.5, max: 1.5, step: 0.5, value: 1.5 }
        readouts: { Input: '({2*along}, {across-along})', Output: '({2*across}, {2*across})' }
        svg: |
          <rect x=4 y=26 w=144 h=144 rx=6 fill=surface/><rect x=172 y=26 w=144 h=144 rx=6 fill=surface/>
          <path d="M4 98H148M76 26V170M172 98H316M244 26V170" color=grey-mid sw=1/>
          <path d="M4 62L148 134" color=red sw=3/><path d="M176 166L312 30" color=teal sw=3/>
          <arrow from=151,98 to=169,98/>
          <g bold><text x=76 y=12>Input</text><text x=244 y=12>Output</text><text x=76 y=186 color=red>Null space</text><text x=244 y=186 color=teal>Column space</text></g>
          <path d="M4 {62-18*across}l144 72" color=purple dashed sw=1.5/>
          <circle cx={76+36*along} cy={98-18*(across-along)} r=6 fill=purple stroke=card sw=1.5/><circle cx={244+36*across} cy={98-36*across} r=6 fill=purple stroke=card sw=1.5/>
  targets:
    match: A has columns (1, 1) and (2, 2). Match each equation to its set of solutions.
    figure: collapse
    answer:
      Ax = (0, 0): A line through the origin
      Ax = (2, 2): A line that misses the origin
      Ax = (2, 3): No solutions
    hint: First ask whether the target lies in the column space.
    why: The first is the null space itself. The second is one solution, such as (0, 1), plus anything in the null space. The third target is off the line of possible outputs.
  rank-nullity:
    text: Every input dimension is either kept or crushed. This is the **rank–nullity theorem**. Turning colour to grey takes in three dimensions and keeps one, so a whole plane of colour changes is lost. A square matrix is invertible exactly when its nullity is zero.
    formula: \text{rank} + \text{nullity} = n
    symbols: { nullity: dimension of the null space, n: number of columns }
    spoken: rank plus nullity equals n
  scanner:
    estimate: A scanner takes 60 linear measurements of an image with 100 unknown pixel values. What is the smallest possible dimension of the space of changes that it cannot detect?
    answer: 40
    unit: dimensions
    tolerance: 0
    hint: How large can the rank be, given the number of outputs?
    why: The rank is at most 60, so the nullity is at least 100 − 60 = 40. Without further assumptions about the image, endlessly many pictures fit the same scan.
  invisible:
    text: Here is a tiny scanner that reports only the row and column totals of four pixels. That is four measurements for four unknowns, yet these two images give identical readings. Their difference, a chequerboard of +1 and −1, lies in the null space.
    figure:
      alt: One 2 by 2 image has rows 1, 4 and 3, 2. Another has rows 2, 3 and 2, 3. Both have row totals 5 and 5 and column totals 4 and 6.
      drawing:
        height: 130
        let: { pixels: [1, 4, 3, 2, 2, 3, 2, 3] }
        svg: |
          <repeat n=2 as=j><g transform="translate({16+164*j} 6)">
            <repeat n=4><rect x={42*(i%2)} y={42*floor(i/2)} w=40 h=40 rx=4 fill=blue-mid opacity={0.2*pixels[4*j+i]}/><text x={20+42*(i%2)} y={20+42*floor(i/2)} size=16 bold>{pixels[4*j+i]}</text></repeat>
            <repeat n=2><arrow from=86,{20+42*i} to=104,{20+42*i} color=orange sw=1.5/><text x=114 y={20+42*i} color=orange bold>5</text><arrow from={20+42*i},86 to={20+42*i},103 color=orange sw=1.5/><text x={20+42*i} y=114 color=orange bold>{4+2*i}</text></repeat>
          </g></repeat>
  tiny-rank:
    gap: A scanner reports the row and column totals of a 2 × 2 image. The only changes that it misses are multiples of a single chequerboard pattern. Its 4 × 4 matrix has rank ___.
    answer: 3
    accept: [three]
    hint: What is the dimension of the null space?
    why: The nullity is 1, so the rank is 4 − 1 = 3. One measurement is redundant, because the row totals and the column totals must add up to the same number.
