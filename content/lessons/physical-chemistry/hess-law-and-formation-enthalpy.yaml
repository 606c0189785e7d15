takeaway: An enthalpy change depends only on the start and the end, so you can calculate it along any convenient route, such as through the elements.
keywords: [Hess's law, enthalpy of formation, state function, thermochemistry, heat of reaction, energy cycle, calories]
steps:
  unmeasurable:
    title: A heat that nobody can measure
    icon: fire
    text: Burn carbon in a little oxygen, hoping for pure carbon monoxide, and you always get some dioxide too. Yet data books give the heat of making CO to a tenth of a kilojoule. The figure comes from two other reactions, both of which are easy to run.
  cycle:
    text: Enthalpy, H, is a **state function**. Like altitude, it depends on where you are and not on how you came. So every route between the same two states has the same total ΔH, which is **Hess's law**. Here the unknown step must be −393.5 − (−283.0) = −110.5 kJ/mol.
    figure:
      alt: Carbon and oxygen fall 393.5 kJ/mol directly to carbon dioxide. A second route falls by an unknown amount to carbon monoxide, then by 283.0.
      drawing:
        height: 216
        svg: |
          <arrow from=26,190 to=26,20 color=muted sw=1.3/><text x=11 y=104 rotate=-90 color=muted>Enthalpy (kJ/mol)</text>
          <path d="M46 30H230M170 75H308M46 190H230" sw=3/><text x=138 y=15 bold>C + O₂</text><text x=268 y=61 bold>CO + ½O₂</text><text x=138 y=205 bold>CO₂</text>
          <arrow from=70,34 to=70,186 color=blue sw=3/><text x=80 y=112 anchor=start color=blue bold>−393.5</text>
          <arrow from=200,34 to=200,72 color=orange sw=3/><text x=184 y=52 color=orange bold size=16>?</text><arrow from=200,79 to=200,186 color=teal sw=3/><text x=210 y=132 anchor=start color=teal bold>−283.0</text>
  diamond:
    tap: Burning graphite to CO₂ has ΔH = −393.5 kJ/mol, and burning diamond has −395.4 kJ/mol. What is ΔH for turning graphite into diamond?
    answer: +1.9 kJ/mol
    wrong:
      −1.9 kJ/mol: Diamond falls farther to reach the same CO₂, so it must start higher.
      −788.9 kJ/mol: The second leg runs from CO₂ back to diamond, so its sign must flip.
    hint: Go down to carbon dioxide by one route, and back up by the other.
    why: −393.5 + 395.4 = +1.9 kJ/mol. Two burnings give the heat of a change that needs tens of thousands of atmospheres.
  formation:
    text: Altitudes need a sea level. Chemists assign zero to each element in its standard form, and tabulate the **enthalpy of formation** of a mole of each compound from those. Any reaction can then detour through the elements. Unmake the reactants, then make the products.
    formula:
      - \Delta_r H^\circ = {}&\textstyle\sum \nu\,\Delta_f H^\circ(\text{products})
      - '&-\textstyle\sum \nu\,\Delta_f H^\circ(\text{reactants})'
    symbols: { ν: coefficient in the equation, °: "standard state, at 1 bar" }
    spoken: The standard reaction enthalpy is the sum of the products' formation enthalpies minus the sum of the reactants', each times its coefficient
  thermite:
    estimate: How much heat is released by 2Al + Fe₂O₃ → Al₂O₃ + 2Fe, for each mole of iron oxide?
    figure:
      alt: The elements lie at zero. Forming Fe₂O₃ goes down to minus 824 kJ/mol, and forming Al₂O₃ goes down to minus 1,676.
      drawing:
        height: 206
        svg: |
          <path d="M14 30H306M14 104H130M190 180H306" sw=3/><path d="M130 104H168M148 180H190" color=muted dashed sw=1/>
          <text x=160 y=15 bold>Elements, 0</text><text x=68 y=120 bold>2Al + Fe₂O₃</text><text x=250 y=195 bold>Al₂O₃ + 2Fe</text>
          <arrow from=36,34 to=36,100 color=blue/><text x=44 y=66 anchor=start color=blue>−824 kJ/mol</text><arrow from=290,34 to=290,176 color=blue/><text x=282 y=66 anchor=end color=blue>−1,676 kJ/mol</text>
          <arrow from=158,106 to=158,178 color=orange sw=3/><text x=174 y=142 color=orange bold size=16>?</text>
    answer: 852
    unit: kJ
    tolerance: 0.02
    hint: The two metals are elements, and contribute nothing.
    why: ΔH = −1,676 − (−824) = −852 kJ, enough to leave the iron molten.
  scaling:
    match: Forming one mole of liquid water from its elements has ΔH = −286 kJ, and forming steam has −242 kJ. Match each change to its ΔH.
    answer:
      H₂O(l) → H₂O(g): +44 kJ
      H₂O(g) → H₂O(l): −44 kJ
      2H₂O(l) → 2H₂ + O₂: +572 kJ
      2H₂ + O₂ → 2H₂O(g): −484 kJ
    hint: Take products minus reactants, and mind the coefficients and the states.
    why: Reversing flips the sign and doubling doubles the size. The 44 kJ/mol from steam turning liquid is the bonus that a condensing boiler collects.
  calories:
    icon: candy
    text: Your cells oxidise glucose in dozens of enzyme steps, at body temperature. A laboratory burns it in one flash. Why can the flash tell you its calories?
    reveal: Both start with glucose and oxygen and end with CO₂ and water, so **ΔH is the same**. If routes differed, you could go down one and up the other, and create energy.
  same-products:
    sort: Each fuel below gives 2 CO₂ and 2 H₂O when one molecule burns. Use the enthalpies of formation to order them by heat released per mole.
    answer: ["Ethanoic acid, −484 kJ/mol", "Ethanal, −166 kJ/mol", "Epoxyethane, −53 kJ/mol", "Ethene, +52 kJ/mol"]
    ends: [Least heat, Most heat]
    hint: They all land on the same level, and oxygen counts as zero.
    why: The higher a fuel starts, the farther it falls. Ethene starts above its own elements, so it gives more heat than they would.
