takeaway: Meiosis gives each egg or sperm a random half of a parent's chromosomes, after swapping pieces between them, so no two are alike.
keywords: [meiosis, siblings, egg, sperm, gamete, crossing over, recombination, independent assortment, chromosomes]
steps:
  siblings:
    title: Same parents, different children
    icon: people-hugging
    text: Two sisters each got half of their DNA from the same mother and half from the same father. Why are they not identical?
    reveal: They got **different halves**. Every egg and every sperm is a fresh selection.
  halving:
    text: Your 46 chromosomes form 23 matching pairs, with one of each pair from each parent. Partners carry the same genes, often in different versions. **Meiosis** makes eggs or sperm, the **gametes**. The DNA is copied once, but the cell divides twice. First the partners separate, and then the copies do.
  horse:
    gap: A horse's body cells have 64 chromosomes, and a donkey's have 62. A mule, made from one gamete of each, has ___.
    answer: 63
    hint: Each gamete carries one chromosome from every pair.
    why: 32 + 31 = 63. The two sets do not match well enough to pair up in meiosis, which is why mules are almost always sterile.
  assortment:
    text: Before the first division, partners line up side by side. Which one faces which way is chance, and each pair settles that separately. This is **independent assortment**. Here are three pairs, orange from the person's mother and blue from their father. Try each line-up.
    figure:
      alt: Three pairs of chromosomes line up in a cell, and a gamete receives one copy of each chromosome on the right. A slider runs through the possible line-ups, giving different mixtures of orange and blue.
      drawing:
        height: 200
        sliders:
          n: { label: Line-up, min: 1, max: 8, step: 1, value: 3 }
        let: { hues: [orange-mid, blue-mid] }
        svg: |
          <circle cx=96 cy=100 r=88 fill=surface stroke=pink sw=3/><path d="M96 16V184" color=muted dashed sw=1/>
          <arrow from=190,100 to=218,100 color=muted/><circle cx=268 cy=100 r=44 fill=surface stroke=pink sw=3/><text x=268 y=162 bold>Gamete</text>
          <repeat n=3>
            <repeat n=2 as=j><path d="M{70+j*36} {36+i*55}l16 {42-i*10}m0 {i*10-42}l-16 {42-i*10}" fill=none stroke={hues[(floor((n-1)/2^i)+j)%2]} sw=7/></repeat>
            <path d="M{248+i*20} {79+i*5}v{42-i*10}" stroke={hues[(floor((n-1)/2^i)+1)%2]} sw=7/>
          </repeat>
  pea:
    estimate: Three pairs of chromosomes can be dealt into 8 different gametes. A pea plant has 7 pairs. How many different gametes can it make by this shuffling alone?
    figure: assortment
    answer: 128
    unit: gametes
    tolerance: 0
    hint: What does each extra pair do to the number of possibilities?
    why: Each pair doubles the count, so there are 2⁷ = 128. Your 23 pairs give more than 8 million.
  crossing-over:
    text: There is a second shuffle. While partners lie together, they break at matching points and swap pieces. This **crossing over** happens about one to three times in each human pair. A chromosome that you pass on is usually a patchwork of your mother's and your father's.
    figure:
      alt: An orange chromosome carrying A, B and C crosses a blue one carrying a, b and c. They swap their lower ends, giving one with A, B, c and one with a, b, C.
      caption: Only the two copies that swap are shown.
      drawing:
        height: 170
        svg: |
          <g fill=none sw=20><path d="M34 22V148M144 22V80L176 112V148" stroke=orange-mid/><path d="M66 22V148M176 22V80L144 112V148" stroke=blue-mid/><path d="M254 22V86M286 106V148" stroke=orange-mid/><path d="M286 22V86M254 106V148" stroke=blue-mid/></g>
          <path d="M244 84h20v12h-20ZM276 96h20v12h-20Z" fill=orange-mid/><path d="M276 84h20v12h-20ZM244 96h20v12h-20Z" fill=blue-mid/>
          <arrow from=88,86 to=120,86 color=muted/><arrow from=200,86 to=232,86 color=muted/>
          <g color=black bold><repeat n=2><text x={34+i*220} y=28>A</text><text x={34+i*220} y=48>B</text><text x={66+i*220} y=28>a</text><text x={66+i*220} y=48>b</text></repeat><text x=34 y=140>C</text><text x=66 y=140>c</text><text x=254 y=140>c</text><text x=286 y=140>C</text></g>
  linkage:
    sort: Genes P, Q and R lie 10, 12 and 40 units along one chromosome. Crossovers fall at random. Order the pairs by how often a crossover separates them.
    answer: [P and Q, Q and R, P and R]
    ends: [Least often, Most often]
    hint: A crossover separates two genes only if it falls between them.
    why: The gaps are 2, 28 and 30 units. Close neighbours are nearly always inherited together. Counting separations gave geneticists the first maps of chromosomes.
  grandmother:
    tap: Leaving aside the sex chromosomes, how much of your chromosomal DNA came from your mother's mother?
    answer: Roughly a quarter, varying by chance
    wrong:
      Exactly a quarter, the same as for everyone: Your mother's egg was a random mixture of her two sets, not an even split.
      Either a half or none: That would need her two sets to be passed on whole, with no shuffling.
    hint: Think about how the egg that made you was filled.
    why: Exactly half came from your mother, but the share of that half from each of her parents was left to assortment and crossing over.
  which-process:
    match: Match each event to the process behind it.
    answer:
      A cut heals with identical cells: Mitosis
      A cell with 46 chromosomes yields sperm with 23: Meiosis
      Two sets of 23 come together: Fertilisation
    hint: Is the number of chromosomes kept, halved or doubled?
    why: Meiosis halves the number and fertilisation restores it. Mitosis then copies that new, unique set into every cell of the body.
