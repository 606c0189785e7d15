takeaway: Each parent passes on one of its two alleles at random, so a recessive trait can stay hidden and then reappear in a predictable share of offspring.
keywords: [Mendel, dominant, recessive, allele, Punnett square, carrier, peas, heredity, genotype]
steps:
  vanishing:
    title: The colour that came back
    text: Gregor Mendel crossed purple-flowered peas with white ones. The offspring were not pale mauve. Every one was fully purple. But when those plants bred among themselves, white returned, as pure as ever. He counted 705 purple and 224 white. Where had the white been?
    figure:
      alt: A purple and a white parent give four purple offspring. The next generation has three purple flowers for every white one.
      drawing:
        height: 200
        let: { flowerX: [180, 236, 124, 180, 236, 292, 124, 180, 236, 292], rows: [Parents, Offspring, Next] }
        svg: |
          <repeat n=3><text x=10 y={32+i*68} anchor=start bold>{rows[i]}</text></repeat><text x=204 y=32>×</text>
          <arrow from=204,52 to=204,76 color=muted/><arrow from=204,120 to=204,144 color=muted/>
          <repeat n=10>
            <g transform="translate({flowerX[i]-4} {32+floor((i+2)/4)*68})">
              <path d="M0 10q0 10 -5 16" color=green/>
              <path d="M0 -14C-26 -28 -26 10 0 8C26 10 26 -28 0 -14Z" fill="{i == 1 or i == 9 ? '#FFFFFF' : '#B57BE0'}" stroke=grey sw=1/><path d="M0 -4C-14 -4 -12 16 0 14C12 16 14 -4 0 -4V14" fill="{i == 1 or i == 9 ? '#F1F1EA' : '#7E3FB3'}" stroke=grey sw=1/>
            </g>
          </repeat>
  alleles:
    text: A plant has two copies of the colour gene, and the gene comes in two versions, or **alleles**. Allele **A** lets the flower make pigment, and **a** does not. One working copy is enough, so Aa looks just like AA. A is called **dominant**, and the hidden a is **recessive**.
  certain-genotype:
    tap: In peas, purple (A) is dominant over white (a). For which plants can you tell both alleles just by looking?
    answer: White ones
    wrong:
      Purple ones: A purple plant might be AA or Aa.
      Plants of either colour: A dominant allele can hide its partner.
    hint: List the pairs of alleles that could lie behind each colour.
    why: A single A would make the flower purple, so a white plant must be aa.
  square:
    text: Each egg or pollen grain gets one of its parent's two alleles, at random. A **Punnett square** lists one parent's along the top and the other's down the side. The four boxes are equally likely. Choose the parents.
    figure:
      alt: A two-by-two grid of offspring. Two sliders set each parent to AA, Aa or aa. Boxes with at least one A are purple, and aa boxes are white.
      drawing:
        height: 190
        sliders:
          top: { label: Top parent, stages: [AA, Aa, aa], value: 1 }
          side: { label: Side parent, stages: [AA, Aa, aa], value: 1 }
        let: { alleles: [A, a], genotypes: [AA, Aa, aa] }
        svg: |
          <repeat n=2>
            <text x={136+i*78} y=16 size=20 bold>{alleles[floor((top+i)/2)]}</text><text x=78 y={70+i*78} size=20 bold>{alleles[floor((side+i)/2)]}</text>
            <repeat n=2 as=j>
              <rect x={99+i*78} y={33+j*78} w=74 h=74 rx=10 fill="{top + i > 1 and side + j > 1 ? '#FFFFFF' : '#B57BE0'}" stroke=grey sw=1/>
              <text x={136+i*78} y={70+j*78} size=20 color=black bold>{genotypes[floor((top+i)/2) + floor((side+j)/2)]}</text>
            </repeat>
          </repeat>
  crosses:
    sort: Only aa pea plants have white flowers. Order these crosses by the share of white offspring.
    figure: square
    answer: ["AA × aa", "Aa × Aa", "Aa × aa", "aa × aa"]
    ends: [None white, All white]
    hint: Set up each cross and count the white boxes.
    why: The shares are none, a quarter, a half and all. A white plant needs an a from each of its parents.
  expected-count:
    estimate: Two Aa pea plants produce 600 offspring. A gives purple flowers and is dominant. About how many offspring are purple but carry a hidden a?
    answer: 300
    unit: plants
    tolerance: 0.03
    hint: In how many of the four boxes do the two alleles differ?
    why: Two boxes of the four are Aa, so about 300. Another 150 or so are AA, and about 150 are white.
  test-cross:
    gap: A purple pea plant could be AA or Aa. A hidden a would show up in the largest share of its offspring if you crossed it with ___.
    answer: a white plant
    wrong: [a pure-bred purple plant, a known carrier, itself]
    hint: Choose a partner that cannot mask anything.
    why: A white plant always gives a, so half of the offspring of an Aa plant would be white. This is called a test cross.
  carriers:
    text: Some human conditions work the same way. Cystic fibrosis appears only in people with two faulty copies of one gene. Someone with a single faulty copy is a healthy **carrier**. The allele can travel unseen through a family for centuries, until two carriers have a child.
  fourth-child:
    tap: Two carriers of a recessive condition have three unaffected children. What is the chance that their fourth child has the condition?
    answer: 1 in 4
    wrong:
      It is certain: One in four is a chance for each child, not a quota for the family.
      1 in 2: That is the chance of getting the allele from one parent. It must come from both.
      Zero: The parents still carry the allele, however their earlier children turned out.
    hint: Does an egg or a sperm know what happened before?
    why: Each parent passes on the allele half of the time, and ½ × ½ = ¼ for every child. Mendel's ratios appear reliably only in large numbers.
  many-genes:
    text: Mendel chose traits that hinge on one gene. Most do not. Height, skin colour and even eye colour depend on many genes, each passed on by these same rules. Their small effects add up, which is why inheritance so often looks like blending.
