takeaway: To balance an equation, change how many of each molecule take part, never their formulas, until every element has the same count on both sides.
keywords: [balancing equations, chemical equation, coefficient, reactant, product, stoichiometry, gas stove, combustion]
steps:
  faulty:
    title: Something is missing
    text: A gas stove turns methane and oxygen into carbon dioxide and water. Every formula below is right, yet the line describes something impossible. Can you see what?
    formula: \ce{CH4 + O2 -> CO2 + H2O}
    spoken: C H 4 plus O 2 gives C O 2 plus H 2 O
    reveal: Two hydrogen atoms **vanish**, and an oxygen atom **appears from nowhere**. A reaction can only regroup the atoms that it starts with.
  stove:
    gap: Adjust the sliders until every atom is accounted for. Burning one methane molecule takes ___ molecules of O₂.
    figure:
      alt: One methane molecule and some oxygen molecules on the left become one carbon dioxide and some water molecules on the right. Counts of C, H and O atoms compare the two sides.
      drawing:
        height: 196
        sliders:
          oxygen: { label: O₂ molecules, min: 1, max: 4, step: 1, value: 1 }
          water: { label: H₂O molecules, min: 1, max: 4, step: 1, value: 1 }
        svg: |
          <arrow from=138,72 to=176,72 sw=3/>
          <g stroke=black sw=0.7>
            <repeat n=4><circle cx={38 + 16*cosd(45 + i*90)} cy={72 + 16*sind(45 + i*90)} r=7 fill=white/></repeat><circle cx=38 cy=72 r=12 fill=grey-mid/>
            <circle cx=208 cy=52 r=11 fill=red-mid/><circle cx=208 cy=92 r=11 fill=red-mid/><circle cx=208 cy=72 r=12 fill=grey-mid/>
            <repeat n=4><g if="i < oxygen" transform="translate(96 {88 + i*32 - oxygen*16})"><circle cx=-9 r=11 fill=red-mid/><circle cx=9 r=11 fill=red-mid/></g>
            <g if="i < water" transform="translate(270 {88 + i*32 - water*16})"><circle cx=-12 cy=8 r=7 fill=white/><circle cx=12 cy=8 r=7 fill=white/><circle r=11 fill=red-mid/></g></repeat>
          </g>
          <box x=56 y=170 w=96 color=green><b>C</b> 1 = 1</box>
          <box x=160 y=170 w=96 color="{water == 2 ? 'green' : 'grey'}"><b>H</b> 4 {water == 2 ? '=' : '≠'} {2*water}</box>
          <box x=264 y=170 w=96 color="{2*oxygen == 2 + water ? 'green' : 'grey'}"><b>O</b> {2*oxygen} {2*oxygen == 2 + water ? '=' : '≠'} {2 + water}</box>
    answer: 2
    accept: [two]
    hint: Settle the hydrogen first, and only then count the oxygen.
    why: Four hydrogen atoms make two waters. Those and the CO₂ hold four oxygen atoms, which is two molecules of O₂.
  coefficients:
    text: A number in front, a **coefficient**, counts whole molecules and multiplies every atom in them. A small number below is part of the substance's identity. You may choose the first kind, but nature has fixed the second.
    formula: \ce{CH4 + 2O2 -> CO2 + 2H2O}
    spoken: C H 4 plus two O 2 gives C O 2 plus two H 2 O
  shortcut:
    tap: Asked for the equation for making water, a student writes H₂ + O₂ → H₂O₂. What is wrong with it?
    answer: The product is not water
    wrong:
      The oxygen does not balance: There are two oxygen atoms on each side.
      Two molecules cannot become one: They can. Atoms are conserved, but the count of molecules is not.
    hint: Which kind of number did the student change?
    why: H₂O₂ is hydrogen peroxide, a bleach. Keeping the true formula gives 2H₂ + O₂ → 2H₂O.
  method:
    text: For a fuel, balance carbon, then hydrogen, and leave oxygen until last, since changing O₂ disturbs nothing else. Propane is C₃H₈. Its three carbons make three CO₂, and its eight hydrogens make four H₂O. Now count the red atoms to see what the air must supply.
    figure:
      alt: Three carbon dioxide molecules hold six oxygen atoms and four water molecules hold four. Ten oxygen atoms make five O₂.
      drawing:
        height: 172
        svg: |
          <g stroke=black sw=0.7>
            <repeat n=3><g transform="translate({40 + i*68} 28)"><circle cx=-17 r=10 fill=red-mid/><circle cx=17 r=10 fill=red-mid/><circle r=11 fill=grey-mid/></g></repeat>
            <repeat n=4><g transform="translate({33 + i*50} 74)"><circle cx=-11 cy=8 r=6 fill=white/><circle cx=11 cy=8 r=6 fill=white/><circle r=10 fill=red-mid/></g></repeat>
            <repeat n=5><circle cx={18 + i*42} cy=140 r=10 fill=red-mid/><circle cx={33 + i*42} cy=140 r=10 fill=red-mid/></repeat>
          </g>
          <path d="M8 108H312" color=muted sw=1/>
          <text x=268 y=28><b>3 CO₂</b><br/>six O atoms</text><text x=268 y=76><b>4 H₂O</b><br/>four O atoms</text><text x=268 y=140 color=red><b>5 O₂</b><br/>ten O atoms</text>
  fuels:
    match: Each fuel burns completely to CO₂ and H₂O. Match one molecule of it to the oxygen that it needs.
    answer:
      Ethene, C₂H₄: 3 O₂
      Propyne, C₃H₄: 4 O₂
      Butene, C₄H₈: 6 O₂
      Pentane, C₅H₁₂: 8 O₂
    hint: Find the products first, then halve their total of oxygen atoms.
    why: Each carbon uses one O₂, and every four hydrogens use another. For pentane that makes 5 + 3 = 8.
  halves:
    text: Lighter fuel, C₄H₁₀, makes 4 CO₂ and 5 H₂O, which hold 13 oxygen atoms. That is six and a half O₂. An equation states a **ratio**, so double everything to clear the half.
    formula: \ce{2C4H10 + 13O2 -> 8CO2 + 10H2O}
    spoken: Two C 4 H 10 plus thirteen O 2 gives eight C O 2 plus ten H 2 O
  glucose:
    gap: "Your cells burn glucose, which brings some oxygen of its own. Balance it: C₆H₁₂O₆ + ___ O₂ → 6CO₂ + 6H₂O."
    answer: 6
    accept: [six]
    hint: Count the oxygen atoms on the right, then subtract those already in the fuel.
    why: The products hold 18 oxygen atoms. Glucose supplies 6, and the other 12 arrive as 6 O₂.
  furnace:
    tap: A blast furnace turns iron ore and carbon monoxide into iron and carbon dioxide. Which equation balances?
    answer: Fe₂O₃ + 3CO → 2Fe + 3CO₂
    wrong:
      Fe₂O₃ + CO → 2Fe + 2CO₂: The oxygen balances, but one carbon atom has become two.
      Fe₂O₃ + 2CO → 2Fe + 2CO₂: Five oxygen atoms go in and only four come out.
      2Fe₂O₃ + 3CO → 4Fe + 3CO₂: Nine oxygen atoms go in and only six come out.
    hint: Each CO can carry away one more oxygen atom.
    why: The ore has three oxygen atoms to lose, so it needs three CO. Each side has 2 Fe, 3 C and 6 O.
