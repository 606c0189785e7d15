- id: number-sense
  title: A feel for numbers
  level: 1
  icon: abacus
  goal: Size up shares, discounts and huge numbers without a calculator.
  lessons:
    place-value-and-zero: Why zero matters
    negative-numbers: Below zero
    area-model-of-multiplication: Multiply in your head
    prime-factorisation: The atoms of arithmetic
    comparing-fractions: Which slice is bigger?
    fractions-as-decimals: Between 0 and 1
    percentage-change: 50% off, then 50% on
    ratio-and-proportion: Scale up the recipe
    powers-of-ten: A million or a billion?
    fermi-estimation: Guess almost anything

- id: geometry
  title: Shapes and space
  level: 2
  icon: triangular-ruler
  goal: Find angles, areas and heights that you cannot measure directly.
  lessons:
    angles-and-parallel-lines: Where lines cross
    triangle-angle-sum: Why always 180°?
    polygon-angles-and-tessellation: Which shapes tile a floor?
    triangle-and-parallelogram-area: Cut, slide and measure
    pi-and-circumference: Where π comes from
    area-of-a-circle: One big pizza or two small?
    volume-of-cylinders-and-cones: How much does it hold?
    pythagorean-theorem: The short cut across the park
    similar-triangles: Measure a tree by its shadow
    trigonometric-ratios: From an angle to a height

- id: algebra-and-functions
  title: Algebra and graphs
  level: 3
  icon: chart-increasing
  goal: Turn a real problem into an equation or a graph, and solve it.
  lessons:
    variables-and-nth-term-rules: A rule for the pattern
    solving-linear-equations: Keep the scales level
    gradient-and-intercept: A taxi fare as a line
    simultaneous-equations: Two clues, two unknowns
    quadratic-graphs-and-vertex: The biggest field for a fence
    completing-the-square: Al-Khwarizmi’s square
    arithmetic-series: Add 1 to 100 in seconds
    exponential-growth: Fold paper to the Moon
    logarithms: How many doublings?
    infinite-geometric-series: A sum that never ends

- id: probability-and-statistics
  title: Chance and data
  level: 3
  icon: game-die
  goal: Work out the odds and spot when a statistic misleads.
  lessons:
    sample-spaces-with-two-dice: Why seven comes up most
    independent-events: A coin has no memory
    counting-combinations: Your odds in the lottery
    birthday-problem-complement-rule: The shared birthday
    expected-value: Why the house wins
    bayes-rule-and-false-positives: The test says positive
    mean-versus-median: Which average?
    normal-distribution-and-spread: The bell curve
    sampling-and-margin-of-error: Can 1,000 speak for millions?
    simpsons-paradox: When the totals mislead

- id: calculus
  title: Calculus
  level: 4
  icon: roller-coaster
  goal: Use derivatives and integrals to describe anything that changes.
  lessons:
    limits-of-functions: Closer and closer
    derivative-as-tangent-gradient: The slope at a single point
    power-rule: A short cut for slopes
    chain-rule: Rates within rates
    optimisation-with-stationary-points: Fold the biggest box
    derivative-of-exponential-and-e: What is special about e?
    riemann-sums-and-definite-integrals: Area in thin slices
    fundamental-theorem-of-calculus: Slopes and areas meet
    first-order-differential-equations: From a rate to a forecast
    taylor-series: A sine wave made of powers

- id: linear-algebra
  title: Linear algebra
  level: 5
  icon: input-numbers
  goal: Read a matrix as a transformation, then invert it and find its eigenvectors.
  lessons:
    linear-combinations-and-span: Where two arrows can reach
    linear-independence-and-basis: Just enough directions
    dot-product-and-projection: The shadow of a vector
    matrices-as-linear-maps: Four numbers move a plane
    matrix-product-as-composition: Why AB is not BA
    determinant-as-area-scale: Stretch, flip or flatten
    invertibility-rank-and-null-space: Can it be undone?
    eigenvectors-and-eigenvalues: Arrows that hold their line
    diagonalisation-and-matrix-powers: A thousand steps at once
    markov-chain-steady-state: Where a random walk settles
