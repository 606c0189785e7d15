takeaway: Mass gives the formula, infrared the functional group and NMR the connections, and a structure is accepted only when it fits them all.
keywords: [structure determination, spectra, unknown compound, NMR, infrared, mass spectrum, identify, ester, puzzle]
steps:
  drum:
    title: The unlabelled drum
    icon: oil-drum
    text: A drum of clear liquid washes up on a beach. Burning a drop gives the empirical formula C₂H₄O. Dozens of substances fit that, some harmless and some not. No single instrument will name it, but each one can cross suspects off the list.
  formula:
    gap: A liquid has the empirical formula C₂H₄O, and its mass spectrum has a molecular ion at 88. Each molecule has ___ carbon atoms.
    text: C weighs 12, H 1 and O 16.
    answer: 4
    accept: [four]
    hint: How many of the simplest units make up the whole mass?
    why: One unit weighs 44, so the molecule is two units, C₄H₈O₂.
  line-up:
    text: Here are four of the suspects, all C₄H₈O₂. Infrared comes next, since it is quick. The liquid absorbs strongly near 1,740 cm⁻¹, the mark of C=O. It has no broad O–H dip.
    figure:
      alt: A is butanoic acid, CH₃CH₂CH₂COOH. B is a ring of four CH₂ groups and two oxygens. C is the ester CH₃–CO–O–CH₂CH₃. D is the ester CH₃CH₂–CO–O–CH₃.
      molecule: |
        A: CCCC(=O)O
        B: C1COCCO1
        C: CC(=O)OCC
        D: CCC(=O)OC
  infrared:
    tap: An unknown's infrared spectrum shows C=O but no O–H. Which of these suspects remain?
    figure: line-up
    answer: C and D
    wrong:
      A, C and D: A has a C=O, but its O–H would make a very broad dip.
      B only: B has no O–H, but it has no C=O either.
      B, C and D: Having oxygen is not enough. B has only single bonds.
    hint: A suspect must explain both what is there and what is missing.
    why: Only the two esters have a C=O without an O–H.
  nmr:
    text: Now NMR. The quartet and triplet make an ethyl group, and the singlet is a CH₃ with no neighbours. Both esters have exactly those pieces. What differs is **which piece touches the oxygen**. Hydrogens on a carbon joined to an ester's oxygen appear near 4 ppm, and those beside C=O near 2.
    figure:
      alt: A quartet worth two hydrogens at 4.1 ppm, a singlet worth three at 2.0 and a triplet worth three at 1.3.
      drawing:
        height: 176
        svg: |
          <path d="M45.5 148v-10M51.5 148v-30M57.5 148v-30M63.5 148v-10M170 148v-120M202.5 148v-30M208.5 148v-60M214.5 148v-30" color=purple sw=2.5/>
          <path d="M16 149H290" color=muted sw=1.5/><repeat n=5><path d="M{280 - i*55} 149v5" color=muted sw=1/><text x={280 - i*55} y=165 size=12 color=muted>{i}</text></repeat><text x=303 y=165 size=12 color=muted>ppm</text>
          <g bold><text x=55 y=104>2 H</text><text x=170 y=15>3 H</text><text x=209 y=75>3 H</text></g>
  verdict:
    tap: In an ester, hydrogens on the carbon joined to O appear near 4 ppm, and those beside C=O near 2. Which ester gave this spectrum?
    figure: nmr
    answer: CH₃–CO–O–CH₂CH₃
    wrong:
      CH₃CH₂–CO–O–CH₃: Here the lone CH₃ touches oxygen, so the singlet would be the signal near 4.
      H–CO–O–CH₂CH₂CH₃: That has four environments, and no three-hydrogen singlet.
    hint: Is the signal near 4 ppm the singlet or the quartet?
    why: The quartet is at 4.1, so the ethyl group's CH₂ is on the oxygen. The liquid is ethyl ethanoate, a common solvent in glue and nail varnish.
  check:
    icon: magnifying-glass-tilted-left
    text: A good identification predicts something that you have not yet used. Esters tend to snap between the C=O and the oxygen. Ours should therefore give a tall CH₃CO⁺ peak at mass 43, where its rival would give 57. Back to the mass spectrum. Which is there?
    reveal: The tallest peak is at **43**. The case is closed.
  next-case:
    match: Three unlabelled drums hold isomers of C₃H₈O. Match each set of clues to its structure.
    answer:
      No O–H dip, and a three-hydrogen singlet: CH₃–O–CH₂CH₃
      An O–H dip, and a six-hydrogen doublet: (CH₃)₂CH–OH
      An O–H dip, and a three-hydrogen triplet: CH₃CH₂CH₂–OH
    hint: Use infrared to find the alcohols, then count the neighbours of each CH₃.
    why: A CH₃ on oxygen has no neighbours. Two CH₃ groups beside one CH make a doublet, and one beside CH₂ makes a triplet.
  solo:
    gap: An unknown has mass 86, a sharp infrared dip at 1,715 cm⁻¹, and just two NMR signals, a quartet and a triplet. It is ___.
    answer: CH₃CH₂–CO–CH₂CH₃
    wrong: [CH₃CH₂–O–CH₂CH₃, CH₃–CO–CH₂CH₂CH₃, CH₃–CO–CH(CH₃)₂]
    hint: So few signals from so heavy a molecule suggest symmetry.
    why: The dip shows C=O (28), and the NMR shows only ethyl groups (29 each). Two of them bring the mass to 86.
