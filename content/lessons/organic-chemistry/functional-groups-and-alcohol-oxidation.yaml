takeaway: A functional group decides how a molecule reacts, and an alcohol can be oxidised once for each hydrogen on the carbon that holds its OH.
keywords: [functional group, alcohol, aldehyde, ketone, carboxylic acid, oxidation, wine, vinegar, ethanol]
steps:
  sour:
    title: The open bottle
    icon: wine-glass
    text: Leave wine open and it first smells of bruised apples, then of vinegar. Air and bacteria are rebuilding its ethanol. Through both changes, one end of the molecule is untouched. Reactions happen at particular small clusters of atoms, called **functional groups**.
  ladder:
    text: Watch the right-hand carbon. At each stage it trades a bond to hydrogen for a bond to oxygen, which is **oxidation**. An **alcohol** has C–OH. An **aldehyde** has C=O with a hydrogen on that carbon. A **carboxylic acid** has both C=O and OH on one carbon.
    figure:
      alt: Ethanol becomes ethanal and then ethanoic acid. The CH₃ end never changes. The other carbon has one, then two, then three bonds to oxygen, and two, one, then no hydrogens.
      drawing:
        height: 186
        sliders:
          stage: { label: Oxidise, stages: [Alcohol, Aldehyde, Carboxylic acid], value: 0 }
        let: { names: [Ethanol in wine, Ethanal smells of apples, Ethanoic acid in vinegar] }
        readouts: { Bonds to O: '{stage + 1}', Bonds to H: '{2 - stage}' }
        svg: |
          <rect x=134 y=6 w=118 h=146 rx=16 fill=teal-soft/><path d="M108 80H148" sw=2.5/>
          <g size=19 bold><text x=84 y=80>H₃C</text><text x=162 y=80>C</text>
            <g if="stage == 0"><path d="M162 66V42M162 94V118M176 80H200" sw=2.5/><text x=162 y=28 color=blue>H</text><text x=162 y=132 color=blue>H</text><text x=220 y=80 color=red>OH</text></g>
            <g if="stage > 0"><path d="M167 66L183 40M173 69L189 43M170 93L186 118" sw=2.5/><text x=194 y=28 color=red>O</text><text if="stage == 1" x=194 y=132 color=blue>H</text><text if="stage == 2" x=201 y=132 color=red>OH</text></g>
          </g>
          <text x=160 y=171 bold>{names[stage]}</text>
  spot:
    match: Match each natural molecule to the functional group that holds its oxygen.
    figure:
      alt: Cut grass has a six-carbon chain ending in OH. Rancid butter has a four-carbon chain whose last carbon has both a double-bonded O and an OH. Almond has a ring joined to a CH with a double-bonded O.
      molecule: |
        Cut grass: CC/C=C\CCO
        Rancid butter: CCCC(=O)O
        Almond: O=Cc1ccccc1
    answer: { Cut grass: Alcohol, Rancid butter: Carboxylic acid, Almond: Aldehyde }
    hint: Ignore the skeleton. Count one carbon's bonds to oxygen.
    why: One, two and three bonds to oxygen mark the alcohol, the aldehyde and the acid. A group behaves much the same on any skeleton.
  methanol:
    timeline: Some bacteria live on methane, oxidising it one step at a time. Order the molecules that one carbon atom passes through.
    answer: { CH₄: Start, CH₃OH: Step 1, H₂C=O: Step 2, HCOOH: Step 3, O=C=O: Step 4 }
    hint: Count the carbon's bonds to oxygen in each.
    why: The number of bonds from carbon to oxygen rises from none to four. It is the same journey as burning, taken in small steps.
  dead-ends:
    text: Each trade needs a hydrogen **on the carbon that holds the oxygen**. At the end of a chain there are two. In the middle there is one, so oxidation stops at a C=O between two carbons, a **ketone**. At a branch point there is none, and mild oxidation cannot start.
    figure:
      alt: Three isomers of butanol, with the OH on a carbon that is joined to one, two or three other carbons.
      molecule: |
        End | becomes an acid: CCCCO
        Middle | stops at a ketone: CCC(C)O
        Branch point | resists: CC(C)(C)O
  rubbing-alcohol:
    tap: Rubbing alcohol is CH₃–CH(OH)–CH₃. What does it become with plenty of a mild oxidiser?
    answer: A ketone
    wrong:
      A carboxylic acid: That takes two trades, and the middle carbon has only one hydrogen.
      An aldehyde: An aldehyde's C=O is at the end of a chain. This oxygen is in the middle.
      Nothing new: The middle carbon does carry one hydrogen, so one step is possible.
    hint: Count the hydrogens joined directly to the middle carbon.
    why: One hydrogen allows one step. The product is CH₃–CO–CH₃, or acetone, the solvent in nail varnish remover.
  liver:
    icon: beer-mug
    text: Your liver climbs the same ladder as the vinegar bacteria, with one enzyme for each step. The acid is harmless, but the aldehyde is toxic, and causes flushing and nausea. Many people, especially of East Asian descent, inherit a very slow version of one of those enzymes.
  flush:
    gap: The liver turns ethanol into toxic ethanal, then into harmless ethanoic acid. The toxin piles up most when the two steps are ___.
    answer: fast, then slow
    wrong: ["slow, then fast", both fast]
    hint: Think of a basin with a tap and a drain.
    why: Ethanal is made by the first step and removed by the second. With a slow second enzyme, even a small drink brings a red face.
  vinegar-mass:
    estimate: Bacteria oxidise 46 g of ethanol, which is one mole, all the way to ethanoic acid. What mass of acid do they make?
    text: Hydrogen atoms are 1 g/mol and oxygen atoms 16 g/mol.
    figure: ladder
    answer: 60
    unit: g
    tolerance: 0.02
    hint: Compare the first and last stages. Which atoms are lost, and which gained?
    why: Overall each molecule loses two hydrogens and gains one oxygen, so 46 − 2 + 16 = 60 g.
