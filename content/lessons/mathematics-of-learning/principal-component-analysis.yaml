takeaway: The directions that keep the most variance are the leading eigenvectors of the covariance matrix, and their eigenvalues say how much each keeps.
keywords: [PCA, principal component, eigenvector, covariance, dimensionality reduction, variance, projection, compression]
steps:
  shadow:
    title: Two numbers for the price of one
    text: Tall people tend to have long arms, so one number could nearly replace both measurements. Centre the data, choose a line, and keep only each point's **shadow** on it. A good line keeps the shadows spread out. Notice what the red gaps do as the spread grows.
    figure:
      alt: Six points form a long, thin cloud that slants upwards at 30°. A slider turns a line through their centre, and each point is joined to its projection. Read-outs give the variance kept and lost.
      caption: Example data.
      drawing:
        height: 210
        sliders:
          angle: { label: Direction, min: 0, max: 170, step: 10, value: 70, unit: ° }
        let: { alongs: [-3, -2, -1, 1, 2, 3], acrosses: [0.5, -1, 0.5, 0.5, -1, 0.5], turn: angle - 30, kept: 14/3*cosd(turn)^2 + 0.5*sind(turn)^2 }
        readouts: { Variance kept: '{fixed(kept, 2)}', Mean squared gap: '{fixed(31/6 - kept, 2)}' }
        svg: |
          <path d="M30 105H290M160 2V208" color=line sw=1/>
          <g transform="translate(160 105) rotate({-angle})"><path d="M-103 0H103" color=purple sw=2.5/>
            <repeat n=6><g transform="translate({31*(alongs[i]*cosd(turn) + acrosses[i]*sind(turn))} 0)"><path d="M0 0V{31*(alongs[i]*sind(turn) - acrosses[i]*cosd(turn))}" color=red sw=1.3/><circle r=4 fill=purple/><circle cy={31*(alongs[i]*sind(turn) - acrosses[i]*cosd(turn))} r=6.5 fill=teal-mid/></g></repeat></g>
  worst-direction:
    gap: For this cloud, the direction that keeps the least variance is ___°.
    figure: shadow
    answer: 120
    accept: [-60, 300]
    hint: Find the best direction first. How must the worst be related to it?
    why: It is at right angles to the best direction, and 30° + 90° = 120°. By Pythagoras, kept and lost always add to the same total, so maximising the spread also minimises the gaps.
  eigen:
    text: For a unit vector u, the shadows have variance uᵀΣu. Maximise that with a Lagrange multiplier for the constraint, and the condition that drops out is the definition of an **eigenvector**. Its variance is its eigenvalue, λ. The one with the largest λ is the **first principal component**.
    formula:
      - \nabla_u \bigl[u^\top \Sigma u - \lambda\,(u^\top u - 1)\bigr] = 0
      - \Sigma u = \lambda u, \qquad u^\top \Sigma u = \lambda
    symbols: { Σ: the covariance matrix of the data }
    spoken: setting the gradient of u transpose sigma u minus lambda times the constraint to zero gives sigma u equals lambda u, and the variance is lambda
  matrices:
    match: Each covariance matrix is given row by row. Match it to the direction of its first principal component.
    answer:
      (9, 0) and (0, 1): Along (1, 0)
      (2, 0) and (0, 7): Along (0, 1)
      (5, 3) and (3, 5): Along (1, 1)
      (5, −3) and (−3, 5): Along (1, −1)
    hint: Multiply the matrix by each direction. Which is stretched most, without being turned?
    why: With no covariance, the axis with more variance wins. The last two both have eigenvalues 8 and 2, and the sign of the covariance decides which diagonal gets the 8.
  scree:
    text: Because Σ is symmetric, its eigenvectors can be chosen at right angles, and the eigenvalues add up to the total variance. So each component has a **share**. When the first few shares are large, many measurements can be replaced by a few with little loss.
    figure:
      alt: Six components have eigenvalues 12, 5, 1.4, 0.8, 0.5 and 0.3.
      bar:
        title: Eigenvalues in an example data set
        xTitle: Component
        bars: [[1st, 12], [2nd, 5], [3rd, 1.4], [4th, 0.8], [5th, 0.5], [6th, 0.3]]
  flat-map:
    estimate: This six-dimensional data is drawn as a flat map, using its first two principal components. What share of the variance does the map keep?
    figure: scree
    answer: 85
    unit: "%"
    tolerance: 0.02
    hint: Add up all six eigenvalues first.
    why: (12 + 5) ÷ 20 = 85%. No other flat projection keeps more.
  units:
    tap: An analyst runs PCA on people's heights in metres and masses in kilograms. She repeats it with the heights in millimetres. What happens to the first component?
    answer: It swings from nearly all mass to nearly all height
    wrong:
      Nothing, as the people are the same: PCA sees only numbers, and the variance of height has grown a millionfold.
      It gets longer but keeps its direction: It is always a unit vector. Stretching one axis changes the cloud's shape.
    hint: Compare spreads of about 0.1 m and 15 kg, and then 100 mm and 15 kg.
    why: The largest numbers win. When features have different units, they are usually scaled to equal variance first.
  no-labels:
    text: PCA never looks at labels, so the biggest variation need not be the useful one. In photos of faces, the leading components often describe the **lighting**. The differences that identify a person can lie further down the list.
