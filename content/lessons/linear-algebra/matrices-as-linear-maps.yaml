takeaway: The columns of a matrix show where the basis vectors land, and that decides where a linear map sends every other vector.
keywords: [matrix, linear map, transformation, rotation, shear, reflection, columns, computer graphics]
steps:
  sprite:
    title: A million points, four numbers
    icon: video-game
    text: A game can spin, stretch or slant a picture of a million points about the origin. How many of those points must you follow to know where all the others go?
    reveal: Just **two**, the tips of the basis vectors e₁ = (1, 0) and e₂ = (0, 1).
  linear:
    text: Such a map is **linear**, meaning that it respects adding and scaling. The grid stays parallel and evenly spaced, with the origin fixed. A point that was x steps along e₁ and y along e₂ ends up x steps along the new blue arrow and y along the new orange one.
    figure:
      alt: A house stands on a grid built from two arrows. Moving the arrows stretches and slants the grid, and the house with it.
      drawing:
        height: 220
        sliders:
          a: { label: Blue across, min: -1.25, max: 1.25, step: 0.25, value: 1.25 }
          c: { label: Blue up, min: -0.5, max: 0.5, step: 0.25, value: 0 }
          b: { label: Orange across, min: -0.5, max: 0.5, step: 0.25, value: 0.25 }
        readouts: { e₁ lands at: '({a}, {c})', e₂ lands at: '({b}, 1)' }
        svg: |
          <path d="M0 156H320M160 0V220" color=muted sw=1/>
          <g stroke=grey-mid sw=0.8 opacity=0.7><repeat n=9>
            <path d="M{160+42*((i-4)*a-4*b)} {156-42*((i-4)*c-4)}l{336*b} -336M{160+42*((i-4)*b-4*a)} {156-42*(i-4-4*c)}l{336*a} {-336*c}"/>
          </repeat></g>
          <g transform="matrix({42*a} {-42*c} {42*b} -42 160 156)">
            <path d="M1.4 2H1.7V2.8H1.4Z" fill=brown-mid/><path d="M0 0H2V2H0Z" fill=yellow-mid/><path d="M0 2H2L1 3Z" fill=red-mid/>
            <path d="M1.2 0H1.7V1.2H1.2Z" fill=brown-mid/><path d="M0.35 1H0.9V1.6H0.35Z" fill=white/>
          </g>
          <arrow if="a != 0 or c != 0" from=160,156 to={160+42*a},{156-42*c} color=blue sw=4/>
          <arrow from=160,156 to={160+42*b},114 color=orange sw=4/>
  roof:
    tap: A linear map sends (1, 0) to (1, 0.5) and sends (0, 1) to (−0.5, 1). Where does it send the roof's peak, (1, 3)?
    figure: linear
    answer: (−0.5, 3.5)
    wrong:
      (2.5, 2.5): That takes three of the first arrow and one of the second.
      (0.5, 1.5): That is where (1, 1) goes. The peak needs three of the second arrow.
      (1.5, 4.5): The arrows replace the original steps, rather than being added to the point.
    hint: Keep the recipe, and use the new ingredients.
    why: The peak is e₁ + 3e₂, so it goes to (1, 0.5) + 3(−0.5, 1) = (−0.5, 3.5).
  matrix:
    text: Write the two landing places side by side as **columns**, and you have the map's **matrix**. Multiplying it by a vector is the calculation that you just did. The vector's entries say how much of each column to take.
    formula: \begin{pmatrix} a & b \\ c & d \end{pmatrix} \begin{pmatrix} x \\ y \end{pmatrix} = x \begin{pmatrix} a \\ c \end{pmatrix} + y \begin{pmatrix} b \\ d \end{pmatrix}
    spoken: the matrix with columns a, c and b, d, times the vector x, y, equals x times the first column plus y times the second
  gallery:
    match: Each matrix is given by its first and second columns. Match it to what it does.
    answer:
      (0, 1) and (−1, 0): A quarter turn anticlockwise
      (0, 1) and (1, 0): A reflection in the line y = x
      (1, 0) and (1, 1): A slant, or shear, to the right
      (1, 0) and (0, 0): A flattening onto the x-axis
    hint: Sketch what happens to an arrow pointing east and an arrow pointing north.
    why: In the turn, east goes to north and north to west. The reflection swaps the two. The shear tips only north, and the flattening sends north to nothing.
  rotation:
    text: You can now build a matrix instead of memorising it. To rotate by θ, follow the two basis vectors round the unit circle. The first reaches (cos θ, sin θ). The second stays a quarter turn ahead, at (−sin θ, cos θ).
    formula: R_\theta = \begin{pmatrix} \cos\theta & -\sin\theta \\ \sin\theta & \cos\theta \end{pmatrix}
    spoken: the rotation matrix has first column cos theta, sin theta, and second column minus sin theta, cos theta
    figure:
      alt: The two basis vectors, each turned anticlockwise by theta on the unit circle, with their new coordinates.
      drawing:
        height: 160
        svg: |
          <arc x=130 y=146 r=110 from=0 to=180 color=line/>
          <path d="M8 146H270M130 146V24" color=muted sw=1/>
          <arc x=130 y=146 r=44 from=0 to=30 color=blue sw=1.5/><arc x=130 y=146 r=44 from=90 to=120 color=orange sw=1.5/>
          <path d="M225 91V146M75 51H130" color=muted dashed sw=1.2/>
          <arrow from=130,146 to=225,91 color=blue sw=3/><arrow from=130,146 to=75,51 color=orange sw=3/>
          <g bold><text x=185 y=132 color=blue>θ</text><text x=116 y=91 color=orange>θ</text><text x=268 y=76 color=blue>(cos θ, sin θ)</text><text x=60 y=28 color=orange>(−sin θ, cos θ)</text></g>
  robot-arm:
    estimate: A robot's hand is at (10, 5) cm. The arm turns anticlockwise about the origin by an angle with cos θ = 0.8 and sin θ = 0.6. What is the hand's new y-coordinate?
    answer: 10
    unit: cm
    tolerance: 0.01
    hint: Combine the two columns of the rotation matrix, and read off the second entry.
    why: 10(0.8, 0.6) + 5(−0.6, 0.8) = (5, 10). The hand is still √125 cm from the origin, as a rotation requires.
  not-linear:
    gap: Of these four moves in the plane, the one that no 2 × 2 matrix can perform is ___.
    answer: sliding everything right by 1
    wrong: [a half turn about the origin, tripling every vector's length, reflecting in the y-axis]
    hint: What does any matrix do to the zero vector?
    why: Taking none of each column always gives zero, so a matrix cannot move the origin. Graphics programs get round this by adding an extra coordinate that always equals 1.
