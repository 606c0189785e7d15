takeaway: A well-mixed Markov chain settles on the eigenvector with eigenvalue 1, and its other eigenvalues set how quickly it forgets its start.
keywords: [Markov chain, steady state, stationary distribution, transition matrix, random walk, PageRank, bike sharing, long run]
steps:
  bikes:
    title: Where do the bicycles end up?
    text: A town has 300 hire bicycles. Each day, 20% of those on the hill are left at the beach, and 10% of those at the beach are left on the hill. Will the hill eventually run out?
    reveal: No. It settles at about **100**, with 200 at the beach. Then 20 bicycles travel each way every day.
    figure:
      alt: Two stations, Hill and Beach. A bicycle on the hill stays with probability 0.8 and moves with probability 0.2. One at the beach stays with probability 0.9 and moves with probability 0.1.
      drawing:
        height: 140
        svg: |
          <circle cx=88 cy=70 r=36 color=green/><circle cx=232 cy=70 r=36 color=blue/>
          <icon name=mountain x=88 y=58 size=34/><icon name=beach-with-umbrella x=232 y=58 size=34/><icon name=bicycle x=160 y=68 size=32/>
          <text x=88 y=88 bold>Hill</text><text x=232 y=88 bold>Beach</text>
          <g color=green bold><arrow d="M116 42Q160 12 204 42"/><text x=160 y=14>0.2</text><arrow d="M56 48C4 20 4 120 56 92"/><text x=26 y=30>0.8</text></g>
          <g color=blue bold><arrow d="M204 98Q160 128 116 98"/><text x=160 y=127>0.1</text><arrow d="M264 48C316 20 316 120 264 92"/><text x=294 y=30>0.9</text></g>
  transition:
    text: A process whose next step depends only on its present state is a **Markov chain**. Each column of its *transition matrix* lists where one state's bicycles go, so it adds up to 1. Multiplying today's (hill, beach) numbers by M gives tomorrow's expected numbers.
    formula: M = \begin{pmatrix} 0.8 & 0.1 \\ 0.2 & 0.9 \end{pmatrix}
    spoken: M has first column 0.8, 0.2 and second column 0.1, 0.9
  tomorrow:
    estimate: Each day, 20% of the hill's bicycles move to the beach and 10% of the beach's move to the hill. Today there are 250 on the hill and 50 at the beach. How many do you expect on the hill tomorrow?
    answer: 205
    unit: bicycles
    tolerance: 0
    hint: Add those that stay to those that arrive.
    why: 0.8 × 250 + 0.1 × 50 = 205. That is the first row of the transition matrix, dotted with today's numbers.
  steady:
    text: A **steady state** is unchanged by M, so it is an eigenvector with eigenvalue 1. One always exists. Each column of M − I adds to zero, so its rows are dependent and it sends some non-zero vector to zero. With two states, the equation just says that the two flows balance.
    formula:
      - M\mathbf s = \mathbf s
      - 0.2 \times \text{hill} = 0.1 \times \text{beach}
    spoken: M s equals s, so 0.2 times the hill's number equals 0.1 times the beach's
  weather:
    gap: In a weather model, a dry day is followed by a wet one with probability 0.1, and a wet day by a dry one with probability 0.3. In the long run, ___% of days are wet.
    answer: 25
    hint: Changes from dry to wet must be as frequent as changes back.
    why: 0.1 × dry = 0.3 × wet, so dry days are three times as common. The shares add to 1, making them 75% and 25%.
  forgetting:
    text: Why does the town settle there? M's other eigenvector is (1, −1), a surplus at one station and a shortage at the other. Its eigenvalue is 1 − 0.2 − 0.1 = **0.7**. Any start is the steady state plus such a surplus, and only 70% of the surplus survives each day.
    figure:
      alt: The expected number of bicycles on the hill over 14 days. From any starting number set by the slider, it approaches 100.
      plot:
        sliders:
          start: { label: On the hill at first, min: 0, max: 300, step: 20, value: 300 }
        readouts: { Surplus on day 0: '{start-100}', On day 2: '{fixed(0.49*(start-100), 1)}', On day 4: '{fixed(0.2401*(start-100), 1)}' }
        x: { min: 0, max: 14, step: 2, title: Day }
        y: { min: 0, max: 300, step: 100, title: Bicycles on the hill }
        series: [{ y: 100 + (start - 100)*0.7^x, color: green }]
        points: [[0, start], [2, 100 + 0.49*(start - 100)], [4, 100 + 0.2401*(start - 100)]]
        guides: [{ y: 100 }]
  three-towns:
    timeline: In each of three towns, a station starts with a surplus of bicycles over its steady state. Each town's Markov chain has its own second eigenvalue λ. In what order do their expected surpluses shrink to 1 bicycle or fewer?
    answer:
      Surplus 90, λ = 0.1: Day 2
      Surplus 30, λ = 0.5: Day 5
      Surplus 4, λ = 0.9: Day 14
    hint: Multiply each surplus by its eigenvalue again and again.
    why: 90 × 0.1² = 0.9, then 30 × 0.5⁵ ≈ 0.94, and 4 × 0.9¹⁴ ≈ 0.92. The nearer the second eigenvalue's size is to 1, the longer a chain remembers its start.
  swap:
    tap: A town has two bicycle stations, and every bicycle changes station every day. It starts with 200 on the hill and 100 at the beach. What happens?
    answer: The numbers swap back and forth for ever
    wrong:
      The numbers settle at 150 in each station: That is a steady state, but nothing draws the town towards it.
      The numbers stay at 200 and 100: The flows are 200 one way and 100 the other, so they do not balance.
      All the bicycles end up on the hill: Whatever is on the hill leaves it the next day.
    hint: What does one day do to the surplus (1, −1)?
    why: The second eigenvalue is −1, so the difference between the stations flips without fading. Having a steady state does not guarantee reaching it.
  pagerank:
    icon: globe-with-meridians
    text: If every transition has a positive probability, the chain always settles, and on just one steady state. Google's original **PageRank** used this. Imagine a reader who follows random links, and sometimes jumps to any page at all. A page's rank is its share of the steady state, one entry in an enormous eigenvector.
