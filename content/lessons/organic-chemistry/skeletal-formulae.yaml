takeaway: In a skeletal formula every bare corner or line end is a carbon atom, carrying enough hidden hydrogens to make four bonds.
keywords: [skeletal formula, structure, zigzag, organic molecule, carbon chain, isomer, hexagon, chemical drawing]
steps:
  no-letters:
    title: Where are the atoms?
    text: This is menthol, which makes mint feel cool. Its formula is C₁₀H₂₀O, so it has 31 atoms. The drawing names only two of them, and yet a chemist can read off every one.
    figure:
      alt: Menthol drawn as a hexagon with one short branch, one forked branch and an OH group.
      molecule: "Menthol: CC(C)C1CCC(C)CC1O"
  strip:
    text: Carbon and hydrogen are so common in these molecules that writing them hides everything else. A **skeletal formula** drops the hydrogens on carbon, and then the letter C. Every **bare corner or line end** is a carbon. Other atoms keep their letters, and their hydrogens.
    figure:
      alt: Butanol is simplified in three stages, from every atom shown, to four Cs and an OH, to a zigzag of four lines ending in OH.
      drawing:
        height: 168
        sliders:
          stage: { label: Show, stages: [Every atom, Hide H on carbon, Skeleton], value: 0 }
        svg: |
          <path d="M66 98L116 70L166 98L216 70L254 91" sw=2.5/><text x=257 y=99 anchor=start size=17 bold color=red>OH</text>
          <g if="stage == 0" color=muted><path d="M66 98L40 83"/><text x=31 y=78 size=15>H</text>
            <repeat n=4><g transform="translate({66 + i*50} {98 - i%2*28})"><path d="M-13 {28 - i%2*56}L0 0L13 {28 - i%2*56}"/><text x=-18 y={39 - i%2*78} size=15>H</text><text x=18 y={39 - i%2*78} size=15>H</text></g></repeat>
          </g>
          <repeat n=4><g if="stage < 2"><circle cx={66 + i*50} cy={98 - i%2*28} r=12 fill=blue-soft/><text x={66 + i*50} y={98 - i%2*28} size=17 bold>C</text></g></repeat>
  count-carbons:
    sort: Order these molecules by their number of carbon atoms.
    figure:
      alt: A is a hexagon. B is a zigzag of two lines with OH at one end. C is a plain zigzag of four lines. D is three lines meeting at a point.
      molecule:
        style: skeletal
        smiles: |
          A: C1CCCCC1
          B: CCO
          C: CCCCC
          D: CC(C)C
    answer: [B, D, C, A]
    ends: [Fewest, Most]
    hint: Count corners and free ends, but not an end that has a letter.
    why: B has two carbons, D four, C five and A six. The lines are bonds, so counting lines gives the wrong total.
  hidden:
    text: Nothing is lost, because carbon makes **four bonds**. Count the lines that meet at a carbon, and hydrogens make up the rest. A double bond counts as two lines.
    figure:
      alt: A branched skeleton. A free end with one line is CH₃, a corner with two is CH₂, and a branch point with three is CH. A carbon with a double bond and two single bonds has no hydrogen.
      drawing:
        height: 180
        svg: |
          <path d="M40 106L88 78L136 106L184 78L232 106L280 78M88 78V30M229 105V146M235 105V146" sw=2.5/><text x=232 y=159 size=17 bold color=red>O</text>
          <g fill=blue-mid><circle cx=40 cy=106 r=5/><circle cx=88 cy=78 r=5/><circle cx=136 cy=106 r=5/><circle cx=232 cy=106 r=5/></g>
          <g color=blue><text x=40 y=134>1 line<br/><b>CH₃</b></text><text x=126 y=60>3 lines<br/><b>CH</b></text><text x=136 y=134>2 lines<br/><b>CH₂</b></text><text x=232 y=70>4 lines<br/><b>no H</b></text></g>
  isoprene:
    gap: Trees release this molecule, isoprene, on hot days. It has ___ hydrogen atoms.
    figure:
      alt: A chain of four carbons with a double bond at each end, and a one-carbon branch on the second carbon.
      molecule: C=C(C)C=C
    answer: 8
    accept: [eight]
    hint: Visit all five carbons, and subtract the lines at each from four.
    why: The two double-bonded ends carry two each, the branch carries three and one inner carbon carries one. The formula is C₅H₈.
  impossible:
    tap: In a sketch of a new drug, one double bond and three single bonds meet at a bare corner. What can you conclude?
    answer: The sketch is wrong
    wrong:
      That carbon has no hydrogens: It has four neighbours, but the double bond makes five bonds in all.
      That carbon has one hidden hydrogen: Hydrogens only top a carbon up to four bonds.
    hint: Add up the bonds at that corner.
    why: Two plus three is five, and carbon has room for only four shared pairs.
  isomers:
    text: Why draw at all, when a formula is shorter? Both of these are C₂H₆O. One is the alcohol in wine, and the other is a gas used in aerosol cans. Molecules with the same atoms joined differently are **isomers**.
    figure:
      alt: In ethanol the oxygen is at the end of a two-carbon chain. In dimethyl ether it lies between the two carbons.
      molecule:
        style: skeletal
        smiles: |
          Ethanol | boils at 78 °C: CCO
          Dimethyl ether | boils at −25 °C: COC
  formulas:
    match: Each of these skeletal formulas has only single lines and no letters. Match it to its molecular formula.
    answer:
      A letter V: C₃H₈
      A triangle: C₃H₆
      A letter W: C₅H₁₂
      A pentagon: C₅H₁₀
    hint: A free end is CH₃ and a corner is CH₂.
    why: A V has two ends and a corner, and a W has two ends and three corners. Closing either into a ring makes one more bond and costs two hydrogens.
