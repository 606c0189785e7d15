takeaway: The span of some vectors is everything that scaling and adding them can reach, which is always a flat space through the origin.
keywords: [vector, linear combination, span, scalar, subspace, plane, arrows, linear algebra]
steps:
  rover:
    title: A rover with two moves
    icon: robot
    text: A faulty rover has two controls. One drives it along the vector **v** = (2, 1), two east for each one north. The other drives it along **w** = (−1, 1). Both work forwards or backwards, for any distance. Which places can it never reach?
    reveal: None. Two different lines of travel are enough for the **whole plane**.
  combine:
    text: Scale each vector by a number, or *scalar*, and join the results tip to tail. That is a **linear combination**, and it is computed one coordinate at a time. Nearly everything in linear algebra is built from these two operations.
    formula: a \begin{pmatrix} 2 \\ 1 \end{pmatrix} + b \begin{pmatrix} -1 \\ 1 \end{pmatrix} = \begin{pmatrix} 2a - b \\ a + b \end{pmatrix}
    spoken: a times 2, 1 plus b times minus 1, 1 equals two a minus b, a plus b
    figure:
      alt: On a grid, a multiple of v, which is 2, 1, is followed by a multiple of w, which is minus 1, 1. A ring marks a target at 5, 1.
      drawing:
        height: 230
        sliders:
          a: { label: a, min: -2, max: 2.5, step: 0.5, value: 1.5 }
          b: { label: b, min: -2, max: 2, step: 0.5, value: 2 }
        let: { midX: 148 + 46*a, midY: 120 - 23*a, endX: midX - 23*b, endY: midY - 23*b }
        readouts: { av + bw: '({2*a-b}, {a+b})' }
        svg: |
          <g color=line sw=1><repeat n=14><path d="M{10+23*i} 0V230"/></repeat><repeat n=10><path d="M0 {5+23*i}H320"/></repeat></g>
          <path d="M0 120H320M148 0V230" color=muted sw=1/>
          <circle cx=263 cy=97 r=9 color=green/><text x=268 y=76 color=green bold halo>(5, 1)</text>
          <text x=30 y=17 color=blue bold halo>av</text><text x=60 y=17 color=orange bold halo>bw</text>
          <circle cx={endX} cy={endY} r=4 fill=ink/>
          <arrow if="a != 0" from=148,120 to={midX},{midY} color=blue sw=3/>
          <arrow if="b != 0" from={midX},{midY} to={endX},{endY} color=orange sw=3/>
  target:
    tap: With v = (2, 1) and w = (−1, 1), which combination reaches (5, 1)?
    figure: combine
    answer: 2v − w
    wrong:
      5v + w: The target's coordinates are not the scalars. This lands at (9, 6).
      2v + w: That lands at (3, 3). The second control needs reversing.
      3v + w: The first coordinate is right, but this lands at (5, 4).
    hint: Each coordinate gives one equation in a and b.
    why: For av + bw to equal (5, 1), we need 2a − b = 5 and a + b = 1. Adding gives 3a = 6, so a = 2 and b = −1. Solving simultaneous equations is finding a linear combination.
  span:
    text: The set of all linear combinations of some vectors is their **span**. It always contains the origin, since every scalar may be zero. If one of two vectors is a multiple of the other, both drive along the same track, and their span shrinks from a plane to a line.
    formula: \operatorname{span}\{\mathbf v, \mathbf w\} = \{\, a\mathbf v + b\mathbf w \mid a, b \in \mathbb R \,\}
    spoken: the span of v and w is the set of all a v plus b w, for real a and b
  collapse:
    gap: The vectors (2, −3) and (−4, k) span the whole plane for every value of k except ___.
    answer: 6
    accept: [six, '+6']
    hint: When is the second a multiple of the first?
    why: With k = 6, the second vector is −2 times the first. Pointing the opposite way adds nothing, because negative scalars were already allowed.
  sheet:
    text: In three dimensions, written ℝ³, two non-parallel vectors still span only a flat sheet through the origin. Take (1, 0, 1) and (0, 1, 1). Every combination is (a, b, a + b), so a point is reachable only if its third coordinate is the sum of the other two.
    figure:
      alt: Two arrows from the origin generate a tilted, gridded sheet. One point lies on the sheet, and another floats above it, out of reach.
      caption: A sketch. The sheet extends for ever.
      drawing:
        height: 190
        svg: |
          <path d="M10 124L200 179L310 94L120 39Z" fill=teal-soft/>
          <g stroke=teal-mid sw=1><repeat n=6><path d="M{10+38*i} {124+11*i}l110 -85M{10+22*i} {124-17*i}l190 55"/></repeat></g>
          <arrow from=70,118 to=146,140 color=blue sw=3/><arrow from=70,118 to=114,84 color=orange sw=3/>
          <circle cx=70 cy=118 r=4 fill=ink/><circle cx=190 cy=106 r=5 fill=teal/>
          <path d="M212 30V89" color=red dashed sw=1.5/><circle cx=212 cy=26 r=5 fill=red/>
          <g bold halo><text x=56 y=122>0</text><text x=108 y=143 color=blue>v</text><text x=84 y=92 color=orange>w</text><text x=218 y=113 color=teal>v + w</text><text x=266 y=24 color=red>Out of reach</text></g>
  fertiliser:
    estimate: Two fertilisers supply (nitrogen, phosphorus, potassium) of (2, 1, 0) and (0, 1, 3) grams per scoop. A blend of them has 8 g of nitrogen and 15 g of potassium. How much phosphorus must it have?
    answer: 9
    unit: g
    tolerance: 0
    hint: Two of the nutrients reveal the two numbers of scoops.
    why: It needs 4 scoops of the first and 5 of the second, giving (8, 9, 15). Two vectors leave only two free choices, so the third coordinate is forced.
  sizes:
    sort: Order these sets of vectors in ℝ³ by the number of dimensions in their span.
    answer: ['(0, 0, 0)', '(1, 1, 1), (2, 2, 2), (5, 5, 5)', '(1, 0, 0), (1, 1, 0)', '(1, 0, 0), (0, 2, 0), (0, 0, 3)']
    ends: [Fewest, Most]
    hint: Count new directions, rather than vectors.
    why: They span a point, a line, a plane and all of space. The second set has three vectors, but they all lie along one line.
