takeaway: A carboxylic acid and an alcohol join into an ester by losing water, and water can split the ester again.
keywords: [ester, esterification, banana, flavour, smell, perfume, condensation, hydrolysis, carboxylic acid]
steps:
  banana:
    title: Two bad smells make a good one
    icon: banana
    text: Take the acid from vinegar and a five-carbon alcohol with a choking smell. Warm them with a few drops of sulfuric acid as a catalyst. Within minutes, the room smells of banana sweets. You have made an **ester**, the very same one that a ripening banana makes.
  join:
    text: The acid loses its OH and the alcohol loses an H. Those leave as water, and the two remainders join. Joining by expelling a small molecule is called **condensation**. R stands for the rest of the alcohol, which comes along unchanged.
    figure:
      alt: Ethanoic acid's OH group lies next to the H of an alcohol. They leave together as water, and the alcohol's oxygen bonds to the acid's carbon.
      drawing:
        height: 176
        sliders:
          stage: { label: Stage, stages: [Acid and alcohol, Pick out water, Ester and water], value: 0 }
        let: { slide: "stage == 2 ? 50 : 0" }
        svg: |
          <rect if="stage == 1" x=116 y=60 w=90 h=40 rx=20 color=teal/>
          <g size=18 bold>
            <g color=orange transform="translate({slide} 0)"><text x=30 y=80>H₃C</text><text x=86 y=80>C</text><text x=86 y=30>O</text><path d="M52 80H74M83 67V43M89 67V43" sw=2.5/><g if="stage < 2"><path d="M98 80H120" sw=2.5/><text x=140 y=80>OH</text></g></g>
            <g color=blue transform="translate({-slide} 0)"><text x=236 y=80>O</text><text x=284 y=80>R</text><path d="M249 80H272" sw=2.5/><g if="stage < 2"><path d="M201 80H223" sw=2.5/><text x=189 y=80>H</text></g></g>
            <g if="stage == 2"><path d="M148 80H173" sw=3.5/><rect x=116 y=122 w=90 h=40 rx=20 color=teal/><text x=144 y=142 color=orange>HO</text><path d="M162 142h14" sw=2.5/><text x=187 y=142 color=blue>H</text></g>
          </g>
          <g if="stage < 2"><text x=70 y=120 color=orange>Acid</text><text x=250 y=120 color=blue>Alcohol</text></g>
  mass:
    estimate: Banana ester is made from an acid of 60 g/mol and an alcohol of 88 g/mol. What is its molar mass?
    text: Take H as 1 and O as 16.
    answer: 130
    unit: g/mol
    tolerance: 0.005
    hint: Something leaves when the two join.
    why: The pair loses one H₂O, so 60 + 88 − 18 = 130 g/mol.
  tracer:
    tap: In 1938, chemists made an ester from an alcohol whose oxygen was the heavy isotope oxygen-18. Where should the heavy oxygen turn up?
    figure: { from: join, alt: "An acid in orange and an alcohol in blue join in three stages, with each atom keeping its colour." }
    answer: In the ester
    wrong:
      In the water: The water's oxygen comes from the acid. The alcohol gives only a hydrogen.
      Half in each product: The two oxygens have different jobs, so they do not share fates.
    hint: Follow the blue oxygen through the stages.
    why: The water was ordinary, so the heavy oxygen had gone into the ester. Experiments of this kind are how we know which bonds break, since the equation is the same either way.
  names:
    text: An ester's name lists its parents. The alcohol comes first, ending in -yl, then the acid, ending in -oate. The stems meth-, eth-, prop- and but- mean one to four carbons. The acid's share is always the side with the **C=O**, including that carbon.
    figure:
      alt: Ethyl butanoate has a four-carbon chain ending in C=O, joined through an oxygen to a two-carbon chain.
      molecule: "Ethyl butanoate | smells of pineapple: CCCC(=O)OCC"
  parents:
    match: Match each ester to its name. CO stands for C=O.
    answer:
      CH₃–CO–O–CH₂CH₃: Ethyl ethanoate
      CH₃CH₂–CO–O–CH₃: Methyl propanoate
      H–CO–O–CH₂CH₂CH₃: Propyl methanoate
    hint: Cut at the single oxygen, and count the carbons on each side.
    why: The acid sides have two, three and one carbons, and the alcohol sides two, one and three. All three are isomers of C₄H₈O₂.
  volatile:
    gap: Butanoic acid boils at 164 °C. Its isomer, the ester CH₃–CO–O–CH₂CH₃, boils at 77 °C and soon reaches your nose, because it has no ___ bond.
    answer: O–H
    wrong: [C=O, C–H, C–O]
    hint: What do molecules need in order to hydrogen-bond to each other?
    why: Making an ester removes the O–H of both parents. Without hydrogen bonds between them, small esters evaporate easily.
  reverse:
    text: The reaction runs both ways. Water splits an ester back into acid and alcohol, which is **hydrolysis**. Start with equal amounts of ethanoic acid and ethanol, and progress stops at about two thirds, when splitting keeps pace with joining. To get more ester, chemists remove the water as it forms.
    formula: \text{acid} + \text{alcohol} \rightleftharpoons \text{ester} + \ce{H2O}
    spoken: Acid plus alcohol is in balance with ester plus water
  aspirin:
    tap: Aspirin is an ester of ethanoic acid. An old bottle from a steamy bathroom smells of vinegar. What would have kept it fresh?
    answer: A sachet of drying agent in the bottle
    wrong:
      A drop of acid as a preservative: Acid catalyses the reaction in both directions, so the tablets would spoil sooner.
      A sachet that absorbs only oxygen: Wine turns to vinegar by oxidation, but an ester needs no oxygen to release its acid.
    hint: Read the ester-making equation from right to left.
    why: Moisture slowly hydrolyses aspirin and frees ethanoic acid. With no water, that reaction cannot happen.
