takeaway: A protein folds because burying its oily side chains frees water, a gain that only just outweighs the chain's loss of freedom.
keywords: [protein folding, hydrophobic effect, free energy, Anfinsen, Levinthal, entropy, amino acid, stability, shape]
steps:
  refold:
    title: A chain that remembers
    icon: yarn
    text: Around 1960, Christian Anfinsen unravelled the enzyme ribonuclease with chemicals until it was a floppy, useless chain. Then he removed the chemicals. No cell, template or fuel was present. What did the chain do?
    reveal: It **folded itself** and worked again. Its sequence alone specifies its shape, which is the one of lowest free energy.
  water:
    text: Some side chains, such as leucine's, are oily and cannot form hydrogen bonds. Water next to them has fewer ways to arrange its own bonds, and so less entropy. Packing the oily groups together releases that water. This **hydrophobic effect** is the main force behind folding.
    figure:
      alt: A chain of sixteen beads, four oily and twelve polar. In the open chain, each oily bead is ringed by constrained water. In the folded chain, the four oily beads form a buried core.
      caption: Orange is oily and teal is polar. Dots are constrained water.
      drawing:
        height: 190
        sliders:
          s: { label: Chain, stages: [Open, Collapsing, Folded], value: 0 }
        let:
          columns: [0,0,1,2,2,3,4,4,5,6,6,7,8,8,9,9, 3,3,4,4,5,5,6,6,6,5,5,5,6,7,8,9, 3,3,4,4,5,5,6,6,5,5,4,4,3,3,2,2]
          rows: [3,2,2,2,1,1,1,2,2,2,3,3,3,2,2,1, 0,1,1,0,0,1,1,2,3,3,4,5,5,5,5,5, 1,2,2,1,1,2,2,3,3,4,4,3,3,4,4,3]
          waters: [8,8,8,8, 3,3,8,8, 0,0,0,0]
        svg: |
          <repeat n=15><path d="M{25+30*columns[s*16+i]} {18+30*rows[s*16+i]}L{25+30*columns[s*16+i+1]} {18+30*rows[s*16+i+1]}" color=muted sw=3/></repeat>
          <repeat n=16><circle cx={25+30*columns[s*16+i]} cy={18+30*rows[s*16+i]} r="{i%3 == 2 and i < 12 ? 12 : 8}" fill="{i%3 == 2 and i < 12 ? 'orange-mid' : 'teal-mid'}"/></repeat>
          <repeat n=4><repeat n=8 as=j><circle if="j < waters[s*4+i]" cx={25+30*columns[s*16+i*3+2]+18*cosd(45*j+22)} cy={18+30*rows[s*16+i*3+2]+18*sind(45*j+22)} r=3 fill=blue/></repeat></repeat>
  mutations:
    tap: Leucine and valine are oily. Lysine and aspartate are charged. Which mutation is most likely to unfold a water-soluble protein?
    answer: A buried leucine becomes aspartate
    wrong:
      A buried leucine becomes valine: That leaves a small cavity, but the core is still oily.
      A surface lysine becomes aspartate: Either charge is comfortable in water.
      A surface valine becomes lysine: That replaces an exposed oily group with one that suits water.
    hint: Which change puts a group in the surroundings that suit it least?
    why: Folding would now strip a charge of its water, and gain nothing from burying an oily group. That can cost more than the protein's whole stability.
  balance:
    text: Folding has a large cost too, since the chain gives up a vast number of shapes. Gains and costs each run to hundreds of kilojoules per mole, and nearly cancel. The margin is typically just 20 to 60 kJ/mol. It sets the ratio of folded to unfolded molecules.
    formula:
      - \Delta G &= \Delta H - T\Delta S
      - \frac{[\text{folded}]}{[\text{unfolded}]} &= e^{-\Delta G/RT}
    symbols: { ΔG: free energy of folding, ΔH: enthalpy change, ΔS: entropy change of chain and water, RT: 2.5 kJ/mol at room temperature }
    spoken: delta G equals delta H minus T delta S, and the ratio of folded to unfolded is e to the minus delta G over R T
  ratio:
    estimate: A protein folds with ΔG = −20 kJ/mol. With RT = 2.5 kJ/mol, how many molecules are folded for each unfolded one?
    answer: 2981
    unit: molecules
    hint: Find −ΔG/RT, then take its exponential.
    why: e⁸ is about 3,000. Even a stable protein spends a little of its time unfolded.
  cliff:
    text: Because the relation is exponential, stability has a cliff edge. Start at −20 kJ/mol and add mutations that each cost 5 kJ/mol. The first few seem harmless, but they use up the margin.
    figure:
      alt: The folded share is near 100 per cent at strongly negative free energy and falls steeply through zero. A slider adds mutations, moving a point along the curve.
      plot:
        height: 190
        sliders:
          count: { label: Mutations, min: 0, max: 6, step: 1, value: 1 }
        let: { energy: 5*count - 20, folded: 100/(1 + exp(energy/2.5)) }
        readouts: { Folded: '{fixed(folded, 2)}%' }
        x: { min: -25, max: 15, title: ΔG of folding (kJ/mol) }
        y: { min: 0, max: 100, step: 50, unit: '%' }
        series: [{ y: 100/(1 + exp(x/2.5)), color: purple }]
        points: [{ x: energy, y: folded, color: orange }]
  half-folded:
    gap: A protein folds with ΔG = −20 kJ/mol, and each mutation costs 5 kJ/mol. Exactly half of its molecules are unfolded after ___ mutations.
    figure: cliff
    answer: 4
    accept: [four]
    hint: What must ΔG be for the two states to be equally likely?
    why: Four mutations bring ΔG to zero, and e⁰ = 1. After two, the protein was still 98% folded.
  funnel:
    text: A chain of 100 residues with three positions each has 3¹⁰⁰ shapes. Trying them at random would outlast the universe, yet many small proteins fold in milliseconds. Partly correct shapes already have lower energy, so the chain is funnelled downhill. In crowded cells, **chaperone** proteins shield exposed oily patches meanwhile.
  consequences:
    match: Match each protein to the arrangement of its oily side chains.
    answer:
      An enzyme dissolved in the cytoplasm: Hidden in its own core
      A helix that crosses a membrane: Facing outwards into lipid
      Egg white after boiling: Stuck to those of other chains
    hint: In each case, find the nearest way to avoid water.
    why: One effect explains all three. Heat exposes the cores, which then clump together, and that is why a cooled egg does not refold.
