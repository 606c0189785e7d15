takeaway: The determinant is the factor by which a matrix scales area, with a minus sign for a mirror image and zero for a collapse.
keywords: [determinant, area, volume, scale factor, orientation, ad minus bc, singular matrix, flip]
steps:
  leaf:
    title: One square speaks for all
    icon: maple-leaf
    text: A matrix stretches and slants a picture of a maple leaf. How could you find the leaf's new area without measuring its ragged outline?
    reveal: Follow **one unit square**. Every grid square becomes the same parallelogram, and any shape can be filled with tiny squares, so all areas scale alike.
  derive:
    text: The unit square becomes the parallelogram on the matrix's columns, (a, c) and (b, d). Box it in a rectangle of area (a + b)(c + d). Remove the blue triangles (ac), the orange triangles (bd) and the two corners (2bc). What remains is the **determinant**.
    formula: \det \begin{pmatrix} a & b \\ c & d \end{pmatrix} = ad - bc
    spoken: the determinant of the matrix with rows a, b and c, d is a d minus b c
    figure:
      alt: A parallelogram inside a rectangle of width a plus b and height c plus d, surrounded by two pairs of triangles and two small rectangles of area b c.
      drawing:
        height: 196
        svg: |
          <g stroke=card sw=1.5>
            <path d="M34 170H214V122ZM94 58V10H274Z" fill=blue-mid/>
            <path d="M34 170V58H94ZM214 122H274V10Z" fill=orange-mid/>
            <path d="M214 122h60v48h-60ZM34 10h60v48h-60Z" fill=grey-soft/>
          </g>
          <polygon points="34,170 214,122 274,10 94,58" color=purple/>
          <text x=154 y=90 bold size=16>ad − bc</text><text x=64 y=34>bc</text><text x=244 y=146>bc</text>
          <g bold><text x=124 y=184>a</text><text x=244 y=184>b</text><text x=288 y=146>c</text><text x=288 y=66>d</text></g>
  new-leaf:
    estimate: A picture of a leaf covers 12 cm². What is its area after this matrix is applied?
    formula: \begin{pmatrix} 3 & 1 \\ 2 & 4 \end{pmatrix}
    spoken: the matrix with rows 3, 1 and 2, 4
    answer: 120
    unit: cm²
    tolerance: 0.01
    hint: Find what happens to the area of a unit square.
    why: The determinant is 3 × 4 − 1 × 2 = 10, so every area is multiplied by 10.
  flip:
    text: The formula can go negative. Keep the first column at (4, 2), and slide the second, (2, k), downwards. The parallelogram thins, vanishes, and reopens with its letter **mirrored**. The determinant's size is the area, and its sign says whether the plane has been flipped.
    figure:
      alt: A parallelogram marked with the letter F is spanned by the columns 4, 2 and 2, k. A slider changes k.
      drawing:
        height: 224
        sliders:
          k: { label: k, min: -2, max: 3, step: 0.5, value: 3 }
        readouts: { Determinant: '{4*k-4}' }
        svg: |
          <g color=line sw=1><repeat n=11><path d="M{10+30*i} 0V224"/></repeat><repeat n=8><path d="M0 {7+30*i}H320"/></repeat></g>
          <path d="M0 157H320M70 0V224" color=muted sw=1/>
          <g transform="matrix(120 -60 60 {-30*k} 70 157)">
            <path d="M0 0H1V1H0Z" fill="{k > 1 ? 'teal-mid' : 'pink-mid'}"/>
            <path d="M0.25 0.15V0.85H0.8V0.7H0.43V0.57H0.7V0.43H0.43V0.15Z" fill=white/>
          </g>
          <arrow from=70,157 to=190,97 color=blue sw=3/><arrow from=70,157 to=130,{157-30*k} color=orange sw=3/>
  flatten:
    gap: A matrix has columns (4, 2) and (2, k). It squashes the whole plane onto a line when k = ___.
    figure: flip
    answer: 1
    accept: [one]
    hint: A line has no area.
    why: The determinant is 4k − 4, which is zero at k = 1. The second column is then half of the first. A zero determinant always means dependent columns.
  by-sight:
    match: Match each map of the plane to its determinant, by picturing a unit square.
    answer:
      Rotate by 40°: '1'
      Reflect in the x-axis: '−1'
      Double every vector: '4'
      Project onto the y-axis: '0'
    hint: Ask how the area changes, and whether a letter would be mirrored.
    why: Turning keeps area, and reflecting keeps it with a flip. Doubling acts on both sides of the square, and projecting leaves no area at all.
  products:
    text: If B triples areas and A then doubles them, together they multiply areas by six. So **determinants multiply**, a fact that is tedious to check by algebra and almost obvious from the picture. In three dimensions everything carries over, with volume in place of area.
    formula: \det(AB) = \det(A)\, \det(B)
    spoken: the determinant of A B equals the determinant of A times the determinant of B
  doubled:
    tap: A is a 3 × 3 matrix with determinant 5. What is the determinant of 2A, in which every entry is doubled?
    answer: 40
    wrong:
      10: That would double only one column. Here all three are doubled.
      20: That would be right for a 2 × 2 matrix. This one scales volumes.
      30: Three doublings multiply together, rather than adding.
    hint: What happens to a box when each of its edges doubles?
    why: The unit cube becomes a slanted box of volume 5. Doubling its three edges multiplies that by 2³ = 8, giving 40.
  animations:
    timeline: Three animations each apply one matrix to a shape once a second. In what order do the shapes reach 64 times their starting area?
    answer:
      Columns (3, 1) and (1, 3): 2 s
      Columns (2, 0) and (0, 2): 3 s
      Columns (5, 4) and (7, 6): 6 s
    hint: Each application multiplies the area by the determinant again.
    why: The determinants are 8, 4 and 2, and 8² = 4³ = 2⁶ = 64. The matrix with the largest entries is slowest, because its columns are nearly parallel.
