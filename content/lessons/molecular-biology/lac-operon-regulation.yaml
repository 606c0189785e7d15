takeaway: The lac genes run at full speed only when lactose lifts a repressor and a lack of glucose supplies an activator.
keywords: [lac operon, gene regulation, repressor, operator, promoter, lactose, E. coli, CAP, cis and trans, gene switch]
steps:
  pause:
    title: A pause between courses
    text: In the 1940s, Jacques Monod fed bacteria a mixture of glucose and lactose. They grew, stopped for a while, then grew again. What were they doing in the pause?
    reveal: "**Retooling.** They ate the glucose first, and only then made the enzymes for lactose. They had carried the genes all along."
    figure:
      alt: Bacterial growth rises on glucose, flattens for a time, then rises again more slowly on lactose.
      caption: A sketch.
      plot:
        height: 170
        x: [0, 8, Hours]
        y: { min: 0, max: 6, title: Cells (log scale), ticks: none }
        series:
          - { points: [[0, 0.5], [3, 3]], color: blue, label: Glucose }
          - { points: [[3, 3], [4, 3.05]], color: grey }
          - { points: [[4, 3.05], [7, 5], [8, 5.05]], color: orange, label: Lactose }
  switch:
    text: In *E. coli*, three lactose genes share one promoter, forming an **operon**. A **repressor** sits on the neighbouring **operator** and obstructs RNA polymerase. Allolactose, made from lactose, pulls it off. The promoter is weak, though. It needs the activator **CAP**, which binds when scarce glucose raises the signal cAMP.
    figure:
      alt: DNA with a CAP site, promoter, operator and the genes Z, Y and A. Sliders set lactose and glucose, and the repressor, CAP, polymerase and transcripts respond.
      drawing:
        height: 200
        sliders:
          lactose: { label: Lactose, stages: [Absent, Present], value: 0 }
          glucose: { label: Glucose, stages: [Absent, Present], value: 0 }
        let: { genes: [Z, Y, A] }
        svg: |
          <path d="M4 122H316" color=muted sw=4/><rect x=12 y=112 w=42 h=20 fill=green-mid/><rect x=58 y=112 w=72 h=20 fill=blue-mid/><rect x=134 y=112 w=44 h=20 fill=red-mid/>
          <repeat n=3><rect x={186+i*43} y=112 w=40 h=20 fill=yellow-mid/><text x={206+i*43} y=122 color=black bold>{genes[i]}</text></repeat>
          <g size=12><text x=30 y=144>CAP site</text><text x=94 y=144>Promoter</text><text x=156 y=144>Operator</text></g>
          <g transform="translate(32 {92-glucose*64})"><circle r=20 fill=green-mid/><text x=0 y=0 color=black bold>CAP</text></g>
          <g transform="translate(96 {48+lactose*42})"><ellipse rx=43 ry=22 fill=blue-mid/><text x=0 y=0 color=black size=12 bold>Polymerase</text></g>
          <g transform="translate({156+lactose*70} {97-lactose*60})"><rect x=-36 y=-15 w=72 h=30 rx=9 fill=red-mid/><text x=0 y=0 color=black size=12 bold>Repressor</text><path if="lactose == 1" d="M-8 -19l4 -7h8l4 7l-4 7h-8Z" fill=yellow-mid/></g>
          <repeat n=5><path if="i < lactose*(5 - 4*glucose)" d="M190 {148+i*10}q10 -7 20 0t20 0t20 0t20 0t20 0t20 0" color=orange/></repeat>
          <text if="lactose == 1" x=158 y=172 color=orange bold>mRNA</text>
  diets:
    sort: Order these diets by how strongly the lac genes are transcribed.
    figure: switch
    answer: [Glucose only, Glucose and lactose, Lactose only]
    ends: [Weakest, Strongest]
    hint: Set each combination, and check both the repressor and CAP.
    why: Lactose releases the brake, and a lack of glucose presses the accelerator. The switch computes "lactose AND NOT glucose". Glucose also hinders the uptake of lactose, which sharpens the effect.
  occupancy:
    text: Off is never quite off. The repressor binds and falls away like any other ligand, and the genes can be read whenever the operator is free. The trickle matters, because gene Y codes for the protein that lets lactose into the cell in the first place.
    formula: f_\text{free} = \frac{1}{1 + [\mathrm R]/K_d}
    symbols: { f: share of the time that the operator is free, R: active repressor, Kd: its dissociation constant }
    spoken: the free fraction equals one over the sum of one and the ratio of R to K d
  fold-change:
    estimate: In a cell, active repressor is at 999 times its dissociation constant for the operator. An inducer lowers that to 4 times. By what factor does transcription rise?
    formula: occupancy
    answer: 200
    unit: times
    tolerance: 0.03
    hint: Find the free fraction before and after.
    why: The operator goes from being free 1/1,000 of the time to 1/5, a 200-fold rise.
  cis-trans:
    text: Jacob and Monod worked this out from mutants, adding a second copy of the region to see what it could repair. The repressor is a protein, so it diffuses to any operator in the cell, acting in **trans**. The operator is a place, so it controls only the adjoining genes, in **cis**.
  mutants:
    match: Glucose is absent. Match each mutation to the behaviour of the lac genes.
    answer:
      The repressor cannot bind DNA: Fully on, with or without lactose
      The repressor cannot bind allolactose: Off, with or without lactose
      CAP is missing: Responds to lactose, but only weakly
    hint: For each, decide whether the operator is ever blocked and whether it can be cleared.
    why: The first repressor never blocks, and the second never lets go. Without CAP the switch works, but the promoter stays feeble.
  rescue:
    tap: Two mutants make lactose enzymes all the time. One has no repressor, and the other has a broken operator. Each is given an extra, normal lac region. Which regains control?
    answer: Only the one with no repressor
    wrong:
      Only the one with the broken operator: A good operator on another piece of DNA cannot block these genes.
      Both of them: No amount of repressor can bind the broken operator, so its genes stay on.
    hint: Which of the two parts can travel?
    why: Repressor made from the new DNA diffuses to both operators. A broken binding site cannot be replaced from a distance.
  changeover:
    timeline: A culture is growing on a mixture of glucose and lactose. Order the events of its changeover.
    answer: { The last glucose is used up: 0 min, CAP binds beside the promoter: 2 min, Lac mRNA becomes plentiful: 10 min, Enough enzyme builds up for growth to resume: 40 min }
    hint: Follow the signal from the food to the DNA, and from the DNA to protein.
    why: Hunger raises cAMP, which activates CAP, while lactose lifts the repressor. Transcription and translation then take time, which accounts for the pause. The times are rough.
