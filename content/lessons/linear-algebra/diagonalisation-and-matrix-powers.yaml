takeaway: In a basis of eigenvectors a matrix only scales each coordinate, so its powers reduce to powers of its eigenvalues.
keywords: [diagonalisation, matrix power, eigenbasis, Fibonacci, golden ratio, dominant eigenvalue, long-term growth]
steps:
  fibonacci:
    title: Skip to the thousandth
    text: In 1, 1, 2, 3, 5, 8…, each Fibonacci number is the sum of the previous two. One matrix carries each pair to the next. Must you apply it a thousand times to get a thousand steps ahead?
    reveal: Not for an **eigenvector**. There, a thousand steps just multiply by λ¹⁰⁰⁰.
    formula: \begin{pmatrix} 1 & 1 \\ 1 & 0 \end{pmatrix} \begin{pmatrix} 5 \\ 3 \end{pmatrix} = \begin{pmatrix} 8 \\ 5 \end{pmatrix}
    spoken: the matrix with rows 1, 1 and 1, 0 sends 5, 3 to 8, 5
  split:
    text: So split the starting vector into eigenvectors, and let each part go its own way. In this simpler example, one part is multiplied by 1.25 at each step and the other by 0.5. The second soon fades, and the point lines up with the first.
    formula: A^n \mathbf x = c_1 \lambda_1^n\, \mathbf v_1 + c_2 \lambda_2^n\, \mathbf v_2
    symbols: { 'c₁, c₂': coordinates of x in the basis of eigenvectors }
    spoken: A to the n times x equals c one lambda one to the n v one, plus c two lambda two to the n v two
    figure:
      alt: A point is the sum of a blue part along one eigenvector and an orange part along another. With each step the blue part grows and the orange part halves.
      drawing:
        height: 200
        sliders:
          n: { label: Steps n, min: 0, max: 8, step: 1, value: 0 }
        let: { growing: 1.25^n, fading: 4*0.5^n, footX: 84 + 36*growing, footY: 182 - 12*growing }
        readouts: { Blue part: '{fixed(growing, 2)}', Orange part: '{fixed(fading, 2)}' }
        svg: |
          <path d="M36 198L318 104" color=blue-mid dashed sw=1.2/><path d="M89 197L26 8" color=orange-mid dashed sw=1.2/>
          <text x=278 y=144 color=blue bold>λ = 1.25</text><text x=32 y=140 color=orange bold>λ = 0.5</text>
          <repeat n=9><circle cx={84+36*1.25^i-48*0.5^i} cy={182-12*1.25^i-144*0.5^i} r=3 fill=grey-mid/></repeat>
          <path d="M84 182L{footX} {footY}" color=blue sw=4/><path d="M{footX} {footY}l{-12*fading} {-36*fading}" color=orange sw=4/>
          <circle cx={footX-12*fading} cy={footY-36*fading} r=6 fill=ink/>
  overtake:
    gap: A vector has a part of size 1 with eigenvalue 1.25, and a part of size 4 with eigenvalue 0.5. It takes ___ steps for the first part to exceed ten times the second.
    figure: split
    answer: 5
    accept: [five]
    hint: Each step multiplies the ratio of the parts by the ratio of the eigenvalues.
    why: The ratio of the first part to the second starts at ¼ and is multiplied by 1.25 ÷ 0.5 = 2.5 each time. It reaches 9.8 after four steps and 24 after five. The eigenvalue of largest size wins, however small its non-zero share at the start.
  factorise:
    text: Put the eigenvectors in the columns of P, and their eigenvalues down the diagonal of D. Then A = PDP⁻¹, its **diagonalisation**. In a power, each inner P⁻¹P cancels. This needs a full basis of eigenvectors, which some matrices, such as shears, do not have.
    formula:
      - A^2 = PD\,\cancel{P^{-1}P}\,DP^{-1} = PD^2P^{-1}
      - A^n = P \begin{pmatrix} \lambda_1^n & 0 \\ 0 & \lambda_2^n \end{pmatrix} P^{-1}
    spoken: A squared is P D squared P inverse, and A to the n is P times the diagonal matrix of eigenvalues to the n, times P inverse
  procedure:
    sort: Order the stages of computing Aⁿx as PDⁿP⁻¹x.
    answer: [Find the eigenvalues and eigenvectors, Rewrite x in the basis of eigenvectors, Multiply each coordinate by its λⁿ, Convert back to ordinary coordinates]
    ends: [First, Last]
    hint: P builds a vector from amounts of its columns. Which factor reaches x first?
    why: Once P and D are known, P⁻¹ finds how much of each eigenvector is in x. Dⁿ scales those amounts, and P reassembles the result.
  four-steps:
    tap: A matrix A multiplies (1, 1) by 2 and multiplies (1, −1) by −1. What is A⁵ applied to (3, 1)?
    answer: (63, 65)
    wrong:
      (65, 63): An odd power of −1 is −1, so the second part ends up reversed.
      (96, 32): That treats (3, 1) as an eigenvector. Its two parts scale differently.
      (31, 33): The starting vector contains two copies of (1, 1), not one.
    hint: First write the starting vector as a combination of the two eigenvectors.
    why: (3, 1) = 2(1, 1) + (1, −1). After five steps that is 64(1, 1) − (1, −1) = (63, 65).
  binet:
    text: The Fibonacci matrix has λ² − λ − 1 = 0. Its eigenvalues are the **golden ratio**, φ ≈ 1.618, and ψ ≈ −0.618. Splitting the starting pair gives an exact formula. The ψ part dies away, so each Fibonacci number is soon almost exactly φ times the last.
    formula: F_n = \frac{\varphi^n - \psi^n}{\sqrt 5}
    spoken: the nth Fibonacci number is phi to the n minus psi to the n, over root five
  seabirds:
    estimate: This matrix updates a model colony's numbers of (young, adult) birds each year. In the long run, by what percentage does the colony grow each year?
    formula: \begin{pmatrix} 0 & 2 \\ 0.3 & 0.7 \end{pmatrix}
    spoken: the matrix with rows 0, 2 and 0.3, 0.7
    answer: 20
    unit: '%'
    tolerance: 0.03
    hint: Solve the characteristic equation, and keep the root of larger size.
    why: λ² − 0.7λ − 0.6 = 0 has roots 1.2 and −0.5. The second part fades, so the colony ends up multiplying by 1.2 a year, whatever its starting mix.
