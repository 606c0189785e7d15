takeaway: Dividing a mass by the molar mass counts particles in moles, which lets you turn an equation into amounts that you can weigh.
keywords: [mole, molar mass, Avogadro, amount of substance, grams, atomic mass, counting atoms, reacting masses]
steps:
  bolts:
    title: Count without counting
    icon: nut-and-bolt
    text: A bolt weighs 12 g and a nut weighs 1 g. You have 12 kg of bolts. How can you get exactly one nut for each, without counting anything?
    reveal: Weigh out **1 kg** of nuts. When two heaps have masses in the same ratio as their pieces, they hold the same number.
  heaps:
    text: A carbon atom is 12 times as heavy as a hydrogen atom, so 12 g of carbon and 1 g of hydrogen hold equally many. That number, 6.02 × 10²³, is one **mole** (mol). The mass of one mole, the **molar mass**, is just the atomic mass in grams.
    figure:
      alt: Three balances show 12 g of carbon, 32 g of sulfur and 63.5 g of copper. Each heap holds the same number of atoms.
      drawing:
        height: 166
        let: { names: [Carbon, Sulfur, Copper], masses: [12, 32, 63.5], hues: [grey, yellow, orange], sizes: [0.75, 1.05, 0.82] }
        svg: |
          <repeat n=3><g transform="translate({56 + i*104} 56)">
            <g transform="scale({sizes[i]})"><path d="M-36 0Q-18 -14 -8 -34Q0 -44 8 -34Q18 -14 36 0Z" fill={hues[i]}-mid/><path d="M0 -39Q4 -39 8 -34Q18 -14 36 0H10Q10 -22 0 -39Z" fill=black opacity=0.2/></g>
            <rect x=-42 y=0 w=84 h=5 rx=2 fill=grey/><rect x=-7 y=5 w=14 h=5 fill=grey/><path d="M-40 10H40L46 44H-46Z" fill=blue-mid/>
            <rect x=-28 y=17 w=56 h=20 rx=4 fill=white/><text x=0 y=27 color=black bold>{masses[i]} g</text><text x=0 y=58 bold>{names[i]}</text>
          </g></repeat>
          <path d="M14 128v7H306v-7" color=muted sw=1.2/><text x=160 y=152>6.02 × 10²³ atoms in each heap</text>
  most-atoms:
    sort: You have 10 g of each metal. Order the samples by the number of atoms that they contain.
    answer: ["Gold, 197 g/mol", "Silver, 108 g/mol", "Iron, 56 g/mol", "Aluminium, 27 g/mol"]
    ends: [Fewest atoms, Most atoms]
    hint: Does a kilogram hold more bolts or more nuts?
    why: Lighter atoms mean more of them in the same mass. The aluminium has about seven times as many as the gold.
  convert:
    text: For a molecule, add up its atoms. Water is 1 + 1 + 16 = 18 g/mol, so a 180 g glassful is 10 mol. That is more molecules than there are glassfuls in all the oceans.
    formula: n = \frac{m}{M}
    symbols: { n: amount in mol, m: mass in g, M: molar mass in g/mol }
    spoken: n equals mass divided by molar mass
  extinguisher:
    estimate: A fire extinguisher holds 2,200 g of CO₂. How many moles is that?
    text: Carbon is 12 g/mol and oxygen atoms are 16 g/mol.
    answer: 50
    unit: mol
    tolerance: 0.03
    hint: Find the mass of one mole of the whole molecule first.
    why: CO₂ is 12 + 2 × 16 = 44 g/mol, and 2,200 ÷ 44 = 50 mol.
  bridge:
    text: Equations count particles, and balances read grams, so go by way of moles. In CH₄ + 2O₂ → CO₂ + 2H₂O, each methane makes two waters. That doubles the **moles**. It does not double the grams.
    figure:
      alt: 48 g of methane divided by 16 is 3 mol. Doubling gives 6 mol of water, and multiplying by 18 gives 108 g of water.
      drawing:
        height: 200
        svg: |
          <box x=66 y=22 w=116 color=blue bold>48 g of CH₄</box><box x=250 y=22 w=124 color=teal bold>108 g of H₂O</box>
          <arrow from=36,44 to=36,88/><text x=46 y=66 anchor=start>÷ 16 g/mol</text><arrow from=284,88 to=284,44/><text x=274 y=66 anchor=end>× 18 g/mol</text>
          <rect x=8 y=94 w=116 h=100 rx=10 fill=blue-soft/><rect x=188 y=94 w=124 h=100 rx=10 fill=teal-soft/>
          <g stroke=black sw=0.7>
            <repeat n=3 as=j><g transform="translate({32 + j*34} {120 + j%2*26})"><repeat n=4><circle cx={12*cosd(45 + i*90)} cy={12*sind(45 + i*90)} r=5 fill=white/></repeat><circle r=9 fill=grey-mid/></g></repeat>
            <repeat n=6><g transform="translate({212 + i%3*38} {116 + floor(i/3)*31})"><circle cx=-9 cy=7 r=5 fill=white/><circle cx=9 cy=7 r=5 fill=white/><circle r=8.5 fill=red-mid/></g></repeat>
          </g>
          <text x=66 y=180 bold>3 mol</text><text x=250 y=180 bold>6 mol</text><arrow from=130,146 to=182,146 color=orange bold>× 2</arrow>
  rocket:
    tap: A rocket engine runs on 2H₂ + O₂ → 2H₂O. What mass of oxygen reacts with 4 g of hydrogen?
    text: H₂ is 2 g/mol and O₂ is 32 g/mol.
    answer: 32 g
    wrong:
      2 g: The ratio of two to one counts molecules, not grams.
      64 g: That is 2 mol of O₂, but each O₂ serves two H₂.
      16 g: That is a mole of single oxygen atoms. The equation needs a mole of O₂.
    hint: Go from grams to moles, across the equation, and back to grams.
    why: 4 g is 2 mol of H₂, which needs 1 mol of O₂, or 32 g. Most of a fuelled hydrogen rocket's mass is oxygen.
  cement:
    estimate: Cement kilns roast limestone by CaCO₃ → CaO + CO₂. What mass of CO₂ comes out of 250 kg of limestone?
    text: CaCO₃ is 100 g/mol and CO₂ is 44 g/mol.
    answer: 110
    unit: kg
    tolerance: 0.03
    hint: Each mole of limestone gives one mole of gas.
    why: 250 kg is 2,500 mol, and 2,500 × 44 g = 110 kg. Making cement would release this CO₂ even if the kiln burned no fuel.
