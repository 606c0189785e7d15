takeaway: Breaking bonds always costs energy and making them always releases it, so a reaction gives out heat when its new bonds are stronger in total.
keywords: [bond energy, enthalpy, exothermic, endothermic, heat, fuel, burning, hydrogen, energy change]
steps:
  myth:
    title: Does snapping a bond release energy?
    icon: magnet
    text: People often say that fuel releases energy when its bonds break. Think of two magnets stuck together. Do you gain energy by pulling them apart?
    reveal: No, you **spend** it. Energy comes out when they snap together. Bonds are the same, so a flame's heat must come from **making** bonds.
  ledger:
    text: Treat burning hydrogen as two stages. First pay to pull every molecule into atoms. Then collect as the atoms join up into water. Real flames take a messier route, but the balance is the same. More comes back than went in, and the surplus is heat.
    figure:
      alt: Two H₂ and one O₂ climb 1,370 kJ to separate atoms, then fall 1,856 kJ to two water molecules, ending 486 kJ lower than they began.
      caption: For 2 mol of H₂ and 1 mol of O₂, making steam.
      drawing:
        height: 232
        svg: |
          <path d="M76 40H244M8 151H112M206 190H312" sw=3/><path d="M112 151H172M148 190H206" color=muted dashed sw=1/>
          <g stroke=black sw=0.7>
            <repeat n=4><circle cx={92 + i*24} cy=22 r=6 fill=white/><circle cx={18 + i*10 + floor(i/2)*9} cy=170 r=6 fill=white/></repeat>
            <repeat n=2><circle cx={196 + i*32} cy=22 r=10 fill=red-mid/><circle cx={83 + i*15} cy=170 r=10 fill=red-mid/><g transform="translate({236 + i*46} 207)"><circle cx=-11 cy=8 r=6 fill=white/><circle cx=11 cy=8 r=6 fill=white/><circle r=10 fill=red-mid/></g></repeat>
          </g>
          <arrow from=96,148 to=96,44 color=blue sw=3/><arrow from=224,44 to=224,186 color=orange sw=3/>
          <text x=48 y=92 color=blue>Break<br/>2 H–H, 1 O=O<br/><b>1,370 kJ in</b></text><text x=272 y=110 color=orange>Make<br/>4 O–H<br/><b>1,856 kJ out</b></text>
          <arrow from=160,153 to=160,188/><text x=160 y=138 bold>486 kJ of heat</text>
  sum:
    gap: Breaking a mole of C–H bonds takes 413 kJ on average. Pulling a mole of methane, CH₄, completely into atoms takes ___ kJ.
    answer: 1652
    accept: ["1,652"]
    hint: How many bonds does each molecule have?
    why: Four bonds cost 4 × 413 = 1,652 kJ. Far from releasing energy, breaking up a fuel is expensive.
  enthalpy:
    text: The balance is the **enthalpy change**, ΔH. For burning hydrogen it is 1,370 − 1,856 = −486 kJ. A negative value means that the chemicals lose energy and warm their surroundings, which is **exothermic**. A positive value means that they take heat in, which is **endothermic**.
    formula: \Delta H = E_{\text{broken}} - E_{\text{made}}
    spoken: Delta H equals the energy of the bonds broken minus the energy of the bonds made
  chlorine:
    estimate: How much heat is given out when one mole of hydrogen reacts by H₂ + Cl₂ → 2HCl?
    figure:
      alt: Bond energies in kJ per mole are Cl–Cl 243, H–Cl 432, H–H 436, O=O 498, the bond in NO 631, and N≡N 945.
      bar:
        title: Energy to break (kJ/mol)
        horizontal: true
        bars: [[Cl–Cl, 243], [H–Cl, 432], [H–H, 436], [O=O, 498], [Bond in NO, 631], [N≡N, 945]]
    answer: 185
    unit: kJ
    tolerance: 0.03
    hint: Two bonds break and two form. Total each pair.
    why: Breaking costs 436 + 243 = 679 kJ, and making returns 2 × 432 = 864 kJ. So ΔH = −185 kJ.
  air:
    tap: Air is mostly nitrogen and oxygen. Could a large enough spark set it alight, by N₂ + O₂ → 2NO?
    figure: chlorine
    answer: No, because the reaction takes in 181 kJ
    wrong:
      Yes, because the reaction gives out 181 kJ: Check the direction. The bonds broken total more than the bonds made.
      No, because it takes in 812 kJ: Two molecules of NO form, so count their bond twice.
    hint: A flame spreads only if it makes more heat than it uses.
    why: Breaking costs 945 + 498 = 1,443 kJ, and making returns only 1,262 kJ. Lightning does make some NO, but the reaction stops when the heat does.
  averages:
    icon: fire
    text: Fuels burn so well because oxygen's double bond is fairly weak for a double bond, and the bonds in CO₂ and water are strong. Those products are already at the bottom of the slope. Tables list average bond energies, so expect such sums to be close rather than exact.
  water-car:
    tap: An inventor's car splits water into hydrogen and oxygen, then burns them back to water. With perfect equipment, how much energy is left to turn the wheels?
    answer: None
    wrong:
      All the heat of burning: The splitting must be paid for first.
      About half: Nothing is left to share. The bonds made are exactly the bonds that were broken.
    hint: Compare the bonds at the very start and the very end.
    why: Reversing a reaction only flips the sign of ΔH. Hydrogen can store energy from another source, but water is not a fuel.
  signs:
    match: An H–H bond is worth 436 kJ/mol, F–F 158 and H–F 568. Match each change to its ΔH.
    answer:
      H₂ → 2H: +436 kJ
      2H → H₂: −436 kJ
      H₂ + F₂ → 2HF: −542 kJ
      2HF → H₂ + F₂: +542 kJ
    hint: Count breaking as positive and making as negative.
    why: Making HF gives 436 + 158 − 2 × 568 = −542 kJ. Each reverse change has the same size and the opposite sign.
