takeaway: The product AB is the single matrix that does B first and then A, so changing the order usually changes the result.
keywords: [matrix multiplication, composition, order, commutative, rotate then stretch, row times column, transformations]
steps:
  two-edits:
    title: Same edits, different picture
    text: You make two edits to a drawing of a boat. **S** stretches it to twice the width. **R** gives it a quarter turn anticlockwise. Will the order matter? Step through both routes.
    reveal: Yes. Stretching first lengthens the **hull**. Turning first lays the mast along the stretch, so it lengthens the **mast**.
    figure:
      alt: Two copies of a sailing boat. One is stretched and then turned, ending with a long hull. The other is turned and then stretched, ending with a long mast.
      drawing:
        height: 180
        sliders:
          s: { label: Edits made, stages: [None, One, Both], value: 0 }
        svg: |
          <defs><g id=boat><path d="M-32 16H34L22 30H-24Z" fill=red-mid/><rect x=-1 y=-32 w=2.5 h=48 fill=brown-mid/><path d="M-3 -30V12H-28Z" fill=blue-mid/><path d="M4 -22Q22 -8 26 12H4Z" fill=teal-mid/></g></defs>
          <rect x=4 y=26 w=152 h=150 rx=10 fill=surface/><rect x=164 y=26 w=152 h=150 rx=10 fill=surface/>
          <text x=80 y=12 bold>Stretch, then turn</text><text x=240 y=12 bold>Turn, then stretch</text>
          <use href=#boat transform="translate(80 101) rotate({s > 1 ? -90 : 0}) scale({s > 0 ? 2 : 1} 1)"/>
          <use href=#boat transform="translate(240 101) scale({s > 1 ? 2 : 1} 1) rotate({s > 0 ? -90 : 0})"/>
  product:
    text: One linear map after another is again linear, so it has a matrix, the **product**. Since R(Sv) applies S first, products read **right to left**. To find each column, follow a basis vector through both maps. S sends e₁ to (2, 0), and R turns that to (0, 2).
    formula:
      - RS = \begin{pmatrix} 0 & -1 \\ 1 & 0 \end{pmatrix} \begin{pmatrix} 2 & 0 \\ 0 & 1 \end{pmatrix} = \begin{pmatrix} 0 & -1 \\ 2 & 0 \end{pmatrix}
    spoken: R times S is the matrix with first column 0, 2 and second column minus 1, 0
  other-order:
    tap: R is a quarter turn anticlockwise, and S doubles every x-coordinate. Where does the product SR send (0, 1)?
    answer: (−2, 0)
    wrong:
      (−1, 0): That applies S first. The matrix nearest the vector acts first.
      (2, 0): An anticlockwise turn takes north to west, not east.
      (0, 2): That is where RS sends (1, 0).
    hint: Work outwards from the vector in SRv.
    why: R turns (0, 1) to (−1, 0), and S stretches that to (−2, 0). RS gives (−1, 0) instead, so SR and RS are different matrices.
  row-column:
    text: So each column of AB is A times that column of B. Entry by entry, this becomes the familiar rule. Take the **dot product of a row of A with a column of B**. The rule looks arbitrary, but it is the only one that makes multiplying match doing one map after another.
    figure:
      alt: The matrix with rows 1, 2 and 3, 4 times the matrix with rows 5, 6 and 7, 8. Each entry of the product is highlighted with the row and column that make it.
      drawing:
        height: 130
        sliders:
          s: { label: Entry, stages: [Top left, Top right, Bottom left, Bottom right], value: 1 }
        let: { row: floor(s/2), column: s%2, products: [19, 22, 43, 50] }
        svg: |
          <repeat n=3><path d="M{20+110*i} 12q-14 38 0 76M{82+110*i} 12q14 38 0 76" sw=1.5/></repeat>
          <text x=216 y=50 size=17>=</text>
          <rect x=21 y={20+32*row} w=60 h=28 rx=8 color=blue sw=1.2/><rect x={131+32*column} y=20 w=28 h=60 rx=8 color=orange sw=1.2/><rect x={240+32*column} y={20+32*row} w=30 h=28 rx=8 color=purple sw=1.2/>
          <g size=16><repeat n=4><text x={35+32*(i%2)} y={34+32*floor(i/2)}>{i+1}</text><text x={145+32*(i%2)} y={34+32*floor(i/2)}>{i+5}</text><text x={255+32*(i%2)} y={34+32*floor(i/2)}>{products[i]}</text></repeat></g>
          <text x=160 y=114 bold size=15>{1+2*row} × {5+column} + {2+2*row} × {7+column} = {products[s]}</text>
  entry:
    gap: In this product, the entry in row 2 and column 1 is ___.
    formula: \begin{pmatrix} 2 & 0 \\ 3 & -1 \end{pmatrix} \begin{pmatrix} 4 & 1 \\ 5 & 2 \end{pmatrix}
    spoken: the matrix with rows 2, 0 and 3, minus 1, times the matrix with rows 4, 1 and 5, 2
    answer: 7
    accept: [seven]
    hint: Take the row from the left matrix and the column from the right one.
    why: (3, −1) · (4, 5) = 12 − 5 = 7. Multiplying the two entries in that position would give 15, which does not describe the combined map.
  pipeline:
    sort: A game computes PVRSx for each point x of a model. In what order do the four maps act on the point?
    answer: [S scales the model, R rotates it, V switches to the camera's axes, P projects it onto the screen]
    ends: [First, Last]
    hint: Put in brackets, starting next to the vector.
    why: PVRSx means P(V(R(Sx))). The game can multiply the four matrices once, in that arrangement, and then use the single result on millions of points.
  shapes:
    text: Brackets can move freely, since (AB)C and A(BC) both mean C, then B, then A. Matrices also need not be square. An m × n matrix has n columns of length m, so it maps ℝⁿ to ℝᵐ. A product exists only when the first map's output fits the second one's input.
    formula: \underbrace{A}_{m \times n}\; \underbrace{B}_{n \times p} = \underbrace{AB}_{m \times p}
    spoken: an m by n matrix times an n by p matrix is an m by p matrix
  sizes:
    match: A is a 2 × 3 matrix and B is 3 × 2. Match each product to what it does.
    answer:
      AB: Maps ℝ² to ℝ²
      BA: Maps ℝ³ to ℝ³
      ABA: Maps ℝ³ to ℝ²
      AA: Is not defined
    hint: Feed a vector in from the right, and track how many coordinates it has.
    why: A turns three coordinates into two, and B turns two into three. So AB and BA are not even the same size, and A cannot accept its own output.
