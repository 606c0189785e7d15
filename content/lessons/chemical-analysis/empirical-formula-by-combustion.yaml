takeaway: Weighing the carbon dioxide and water from a burnt sample counts its carbon and hydrogen atoms, and gives their simplest ratio.
keywords: [empirical formula, combustion analysis, molecular formula, elemental analysis, Liebig, mole ratio, vitamin C, burning]
steps:
  destroy:
    title: Destroy the evidence
    icon: fire
    text: You have a pinch of white powder from a plant, and want its formula. The classic method, perfected by Justus Liebig in 1831, is to burn it. How can that help?
    reveal: Burning **sorts the atoms**. Every carbon ends up in carbon dioxide and every hydrogen in water, and those can be caught and weighed.
  train:
    text: Oxygen sweeps the fumes through two weighed traps. The first holds a drying agent, which takes only water. The second holds an alkali, which takes CO₂ and would take water too. Each mole of CO₂ means one mole of carbon. Each mole of water means **two** of hydrogen.
    figure:
      alt: Oxygen flows over a heated 3.0 g sample and through two U-shaped tubes. The water trap gains 1.8 g and the carbon dioxide trap gains 4.4 g.
      drawing:
        height: 170
        svg: |
          <path d="M30 44H156M196 44H244M284 44H312" color=grey-mid sw=5/>
          <rect x=40 y=28 w=88 h=32 rx=14 fill=surface stroke=muted sw=2/><path d="M72 50Q84 32 96 50Z" fill=yellow-mid/><path d="M66 49h36l-5 8H71Z" fill=grey-mid/><icon name=fire x=84 y=84 size=40/>
          <arrow from=4,44 to=28,44 color=red/><text x=16 y=26 color=red bold>O₂</text>
          <repeat n=2><g transform="translate({156 + i*88} 0)"><path d="M0 40V90a20 20 0 0 0 40 0V40" color=muted sw=20/><path d="M0 40V90a20 20 0 0 0 40 0V40" stroke=surface fill=none sw=16/><path d="M0 62V90a20 20 0 0 0 40 0V62" fill=none stroke="{i == 0 ? 'blue-mid' : 'purple-mid'}" sw=11 stroke-dasharray="0.1 9.8"/><rect x=-10 y=27 w=20 h=10 rx=2 fill=brown-mid/><rect x=30 y=27 w=20 h=10 rx=2 fill=brown-mid/></g></repeat>
          <text x=84 y=146>Sample<br/><b>3.0 g</b></text><text x=176 y=146 color=blue>Water trap<br/><b>+1.8 g</b></text><text x=264 y=146 color=purple>CO₂ trap<br/><b>+4.4 g</b></text>
  hydrocarbons:
    match: Four hydrocarbons are burned. Match each one's products to its simplest formula.
    answer:
      1 mol CO₂ and 2 mol H₂O: CH₄
      2 mol CO₂ and 3 mol H₂O: CH₃
      2 mol CO₂ and 2 mol H₂O: CH₂
      2 mol CO₂ and 1 mol H₂O: CH
    hint: Double the water to count hydrogen, then divide by the carbon.
    why: The ratios of carbon to hydrogen are 1 to 4, 2 to 6, 2 to 4 and 2 to 2.
  oxygen:
    text: Our 3.0 g sample gave 0.1 mol each of CO₂ and water. So it held 1.2 g of carbon and 0.2 g of hydrogen. If no other element is present, the **missing mass** is oxygen. Converted to moles, the simplest ratio is CH₂O. That is the **empirical formula**.
    figure:
      alt: By mass the sample is 1.2 g carbon, 0.2 g hydrogen and 1.6 g oxygen. By moles it is 0.1 carbon, 0.2 hydrogen and 0.1 oxygen, so the thinnest slice becomes the widest.
      drawing:
        height: 180
        svg: |
          <text x=10 y=11 anchor=start color=muted>Grams</text><text x=10 y=169 anchor=start color=muted>Moles</text>
          <path d="M10 58H130L85 120H10Z" fill=grey-soft/><path d="M130 58H150L235 120H85Z" fill=blue-soft/><path d="M150 58H310V120H235Z" fill=red-soft/>
          <path d="M10 24h120v34H10ZM10 120h75v34H10Z" fill=grey-mid/><path d="M130 24h20v34h-20ZM85 120h150v34H85Z" fill=blue-mid/><path d="M150 24h160v34H150ZM235 120h75v34h-75Z" fill=red-mid/>
          <text x=140 y=12 color=blue bold>H 0.2</text><g color=black bold><text x=70 y=41>C 1.2</text><text x=230 y=41>O 1.6</text><text x=47 y=137>C 0.1</text><text x=160 y=137>H 0.2</text><text x=272 y=137>O 0.1</text></g>
          <text x=56 y=90>÷ 12</text><text x=148 y=90>÷ 1</text><text x=256 y=90>÷ 16</text>
  find-oxygen:
    estimate: A 4.6 g sample holds only C, H and O. Burning it gives 0.2 mol of CO₂ and 0.3 mol of H₂O. What mass of oxygen was in the sample?
    text: Take C as 12 and H as 1.
    answer: 1.6
    unit: g
    tolerance: 0.04
    hint: The products' oxygen came partly from the gas supply, so work by subtraction.
    why: Carbon is 2.4 g and hydrogen 0.6 g, which leaves 1.6 g, or 0.1 mol. The empirical formula is C₂H₆O.
  swapped:
    tap: Burning a sample to find its formula, a student connects the alkali trap, which absorbs both CO₂ and water, ahead of the water trap. What will the analysis suggest?
    answer: Too much carbon and hardly any hydrogen
    wrong:
      Too much hydrogen and little carbon: The water never reaches the trap whose gain is counted as water.
      The right formula, as nothing escapes: The total is right, but the method needs the two gases weighed apart.
    hint: Which trap gains the water's mass, and what is that gain taken to mean?
    why: Both gases are weighed as CO₂, while the water trap gains almost nothing.
  multiples:
    text: A ratio is not yet a molecule. These three very different substances all burn as CH₂O. To choose between them you need the **molar mass**, which tells you how many 30 g/mol units make one molecule.
    figure:
      alt: Methanal is 30 g/mol, ethanoic acid is 60 and lactic acid is 90.
      molecule: |
        Methanal | 30 g/mol: C=O
        Ethanoic acid | 60 g/mol: CC(=O)O
        Lactic acid | 90 g/mol: CC(O)C(=O)O
  vitamin:
    gap: Vitamin C has the empirical formula C₃H₄O₃ and a molar mass of 176 g/mol. One molecule holds ___ hydrogen atoms.
    text: C is 12, H 1 and O 16.
    answer: 8
    accept: [eight]
    hint: Find the mass of the simplest unit, and see how many fit.
    why: One C₃H₄O₃ unit weighs 36 + 4 + 48 = 88, and two make 176. Vitamin C is C₆H₈O₆.
