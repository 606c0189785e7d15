takeaway: A reaction stops when one reactant runs out, and you find which by dividing each amount in moles by its coefficient.
keywords: [limiting reactant, limiting reagent, excess, yield, leftovers, mole ratio, baking soda, vinegar]
steps:
  bicycles:
    title: Ten frames, twelve wheels
    icon: bicycle
    text: A workshop has 10 bicycle frames and 12 wheels. It has fewer frames than wheels. Which part stops production?
    reveal: The **wheels**, after six bicycles. What matters is the supply compared with what each bicycle needs.
  balloons:
    text: Five bottles hold the same amount of vinegar. Each gets more baking soda than the last, and a balloon to catch the gas. At first, more soda means more gas. Then the balloons stop growing. The reactant that runs out, and so fixes the result, is the **limiting reactant**.
    figure:
      alt: Bottles with 1, 2, 3, 4 and 5 spoons of soda. The first three balloons grow in turn, and the last three are equal. Unused powder lies in bottles 4 and 5.
      caption: An example experiment.
      drawing:
        height: 188
        svg: |
          <repeat n=5><g transform="translate({34 + i*63} 78)">
            <g transform="scale({cbrt(min(i + 1, 3)/3)})"><path d="M-5 2C-8 -10 -28 -20 -28 -42A28 28 0 0 1 28 -42C28 -20 8 -10 5 2Z" fill=pink-mid/><ellipse cx=-11 cy=-50 rx=5 ry=8 fill=white opacity=0.45/></g>
            <rect x=-17 y=42 w=34 h=28 fill=blue-mid opacity=0.5/><path if="i > 2" d="M{3 - i*4.6} 70Q0 {96 - i*14} {i*4.6 - 3} 70Z" fill=white/>
            <path d="M-6 4V16Q-17 22 -17 34V70H17V34Q17 22 6 16V4" color=muted/><rect x=-7.5 y=0 w=15 h=8 rx=2 fill=pink-mid/><text x=0 y=83 bold>{i + 1}</text>
          </g></repeat>
          <text x=160 y=179 color=muted>Spoons of baking soda</text>
  revive:
    tap: Equal amounts of vinegar have finished reacting with 1 to 5 spoons of soda. You now add more vinegar to every bottle. Which will fizz again?
    figure: balloons
    answer: Bottles 4 and 5
    wrong:
      Bottles 1 and 2: These already have spare vinegar. It was their soda that ran out.
      All five: Fizzing needs both reactants, and three of the bottles have no soda left.
    hint: Which bottles still hold the other reactant?
    why: Vinegar was limiting in the last two, which left soda in excess. Only adding the limiting reactant makes more product.
  rule:
    text: To predict which runs out, divide each amount in moles by its coefficient. That gives the number of batches that it could supply, and the smaller number wins. Here, 4 mol of N₂ could supply 4 batches, but 9 mol of H₂ only 3. You get 6 mol of ammonia at most.
    formula: \ce{N2 + 3H2 -> 2NH3}
    spoken: N 2 plus three H 2 gives two N H 3
  best-mix:
    gap: A tube holds 12 molecules in all, to react by 2H₂ + O₂ → 2H₂O. You get the most water when ___ of them are hydrogen.
    figure:
      alt: A mixture of 12 hydrogen and oxygen molecules, and the water and leftovers after it reacts. A slider sets how many are hydrogen.
      drawing:
        height: 178
        sliders:
          hydrogen: { label: H₂ molecules, min: 0, max: 12, step: 2, value: 4 }
        let: { batches: "min(hydrogen/2, 12 - hydrogen)" }
        readouts: { Water: '{2*batches}', H₂ left: '{hydrogen - 2*batches}', O₂ left: '{12 - hydrogen - batches}' }
        svg: |
          <defs>
            <g id=h2 stroke=black sw=0.7><circle cx=-5 r=6 fill=white/><circle cx=5 r=6 fill=white/></g>
            <g id=o2 stroke=black sw=0.7><circle cx=-7 r=9 fill=red-mid/><circle cx=7 r=9 fill=red-mid/></g>
            <g id=h2o stroke=black sw=0.7><circle cx=-10 cy=6 r=6 fill=white/><circle cx=10 cy=6 r=6 fill=white/><circle r=9 fill=red-mid/></g>
          </defs>
          <rect x=4 y=24 w=134 h=148 rx=12 fill=blue-soft/><rect x=182 y=24 w=134 h=148 rx=12 fill=blue-soft/>
          <text x=71 y=11 bold>Before</text><text x=249 y=11 bold>After</text><arrow from=144,98 to=176,98 sw=3/>
          <repeat n=12><g transform="translate({29 + i%3*42} {46 + floor(i/3)*34})">
            <use if="i < hydrogen" href=#h2 /><use if="i >= hydrogen" href=#o2 />
            <g transform="translate(178 0)"><use if="i < 2*batches" href=#h2o /><use if="i >= 2*batches and i < hydrogen" href=#h2 /><use if="i >= hydrogen and i < 12 - batches" href=#o2 /></g>
          </g></repeat>
    answer: 8
    accept: [eight]
    hint: Look for the mixture that leaves nothing over.
    why: Eight H₂ and four O₂ match the equation's ratio of two to one, so both run out together. A half-and-half mixture wastes three O₂.
  ammonia:
    sort: Order these mixtures by the most ammonia that they could make by N₂ + 3H₂ → 2NH₃.
    answer: [10 mol N₂ and 3 mol H₂, 2 mol N₂ and 20 mol H₂, 3 mol N₂ and 9 mol H₂, 5 mol N₂ and 12 mol H₂]
    ends: [Least, Most]
    hint: Divide the hydrogen by three, compare with the nitrogen and keep the smaller.
    why: They supply 1, 2, 3 and 4 batches. The largest mixture is not the most productive, since most of its hydrogen has no partner.
  grams-trap:
    text: Thermite welds railway track by 2Al + Fe₂O₃ → 2Fe + Al₂O₃. You mix 81 g of aluminium (27 g/mol) with 160 g of iron oxide (160 g/mol). Which runs out?
    reveal: The **iron oxide**, though it weighs twice as much. It is 1 mol and needs only 2 of the 3 mol of aluminium. Always convert to moles first.
  magnesium:
    estimate: 48 g of magnesium burns in 48 g of oxygen by 2Mg + O₂ → 2MgO. What mass of MgO forms?
    text: In g/mol, Mg is 24, O₂ is 32 and MgO is 40.
    answer: 80
    unit: g
    tolerance: 0.03
    hint: Convert both to moles, and work from the one that runs out.
    why: 2 mol of Mg needs just 1 of the 1.5 mol of O₂. It makes 2 mol of MgO, or 80 g, and 16 g of oxygen is left.
