takeaway: Chromatography separates substances by the share of time that each spends moving, and the retention factor measures that share.
keywords: [chromatography, retention factor, Rf, ink, dye, solvent, forensic, separation, mobile phase]
steps:
  note:
    title: Black is not one colour
    icon: fountain-pen
    text: An unsigned note, three suspects and three black pens. The inks look identical. But let a drop of water fall on felt-tip writing, and it often bleeds blue and pink. Black ink is usually a blend of dyes, and each maker has its own recipe.
  race:
    text: In **chromatography**, a solvent creeps up paper past a spot of ink. Each dye molecule keeps switching between riding in the solvent and sticking to the paper. Dyes that spend more of their time stuck fall behind.
    figure:
      alt: A paper strip stands in solvent. As the solvent front rises, a black spot separates into yellow, pink and blue spots. Read-outs give the distances of the blue and pink spots.
      drawing:
        height: 232
        sliders:
          front: { label: Solvent front, min: 0, max: 10, step: 1, value: 5, unit: cm }
        let: { shares: [0.2, 0.5, 0.8], hues: [yellow, pink, blue] }
        readouts: { Blue: '{fixed(front*0.8, 1)} cm', Pink: '{fixed(front*0.5, 1)} cm' }
        svg: |
          <rect x=126 y=6 w=68 h=212 fill=#F6F2E8 stroke=grey-mid sw=1/><rect x=92 y=204 w=136 h=22 fill=blue-mid opacity=0.4/><path d="M92 130V226H228V130" color=muted/><path d="M126 186h68" stroke=black sw=1/>
          <repeat n=6><path d="M197 {186 - i*34}h5" color=muted sw=1/><text x=206 y={186 - i*34} anchor=start size=12 color=muted>{i*2}{i == 5 ? ' cm' : ''}</text></repeat>
          <label x=44 y=186 to=130,186>Start line</label><label x=276 y=214 to=220,214>Solvent</label>
          <rect x=126 y={186 - front*17} w=68 h={18 + front*17} fill=blue-mid opacity=0.15/><path d="M126 {186 - front*17}h68" color=blue-mid dashed sw=1.5/>
          <repeat n=3><ellipse cx=160 cy={186 - front*17*shares[i]} rx=11 ry={7 + front*shares[i]*0.5} fill={hues[i]}-mid opacity=0.85/></repeat><ellipse if="front == 0" cx=160 cy=186 rx=11 ry=7 fill=black/>
  longer-strip:
    estimate: On a longer strip of the same paper, the solvent front runs 15 cm. How far does the blue dye go?
    figure: race
    answer: 12
    unit: cm
    tolerance: 0.03
    hint: Compare the dye's distance with the solvent's at several settings.
    why: The blue dye always covers 0.8 of the solvent's distance, as though it rides for 80% of the time. So it goes 0.8 × 15 = 12 cm.
  factor:
    text: That steady fraction is the **retention factor**. It runs from 0, for a dye that never lets go of the paper, to 1, for a dye that never sticks. With the same paper and solvent, a substance keeps its value however long you wait.
    formula: R_f = \frac{\text{distance moved by spot}}{\text{distance moved by solvent}}
    spoken: R f equals the distance moved by the spot over the distance moved by the solvent
  stickiest:
    sort: Four dyes were run for different times, on the same paper with the same solvent. Order them by how strongly they cling to the paper.
    answer: ["Spot 3 cm, solvent 4 cm", "Spot 6 cm, solvent 10 cm", "Spot 2 cm, solvent 5 cm", "Spot 4 cm, solvent 16 cm"]
    ends: [Clings least, Clings most]
    hint: Raw distances mislead. Compare fractions.
    why: The retention factors are 0.75, 0.6, 0.4 and 0.25. The lower the value, the more of its time the dye spends stuck.
  suspects:
    tap: Ink from a note is run beside ink from three pens. What does the result justify?
    figure:
      alt: The note has yellow, pink and blue spots at 0.2, 0.5 and 0.8. Pen A has those colours at 0.2, 0.35 and 0.62. Pen B has pink and blue at 0.5 and 0.8. Pen C has the three colours at 0.2, 0.5 and 0.8.
      drawing:
        height: 196
        let: { shares: [0.2, 0.5, 0.8, 0.2, 0.35, 0.62, 0, 0.5, 0.8, 0.2, 0.5, 0.8], hues: [yellow, pink, blue], names: [Note, Pen A, Pen B, Pen C] }
        svg: |
          <rect x=20 y=4 w=280 h=188 rx=4 fill=#F6F2E8 /><path d="M20 162H300" stroke=black sw=1/><path d="M20 18H300" color=blue-mid dashed sw=1.5/>
          <repeat n=4><text x={58 + i*68} y=178 color=black bold>{names[i]}</text></repeat>
          <repeat n=12><ellipse if="shares[i] > 0" cx={58 + floor(i/3)*68} cy={162 - shares[i]*144} rx=12 ry=9 fill={hues[i%3]}-mid/></repeat>
    answer: A and B are ruled out, and C is possible
    wrong:
      Pen C certainly wrote the note: Thousands of other pens hold the same ink.
      A and C are both possible, as their colours match: Two of A's dyes travel differently, so they are different substances.
    hint: Think about what a mismatch proves, and then about what a match proves.
    why: A different pattern excludes a pen. The same pattern shows only that the inks may share a recipe.
  solvent:
    text: Ink from a permanent marker sits on the start line as a single black spot while water climbs past. Does that prove it is one pure dye?
    reveal: No. Its dyes **do not dissolve in water**, so all of them score zero. Ethanol may pull them apart. A retention factor belongs to a substance and a solvent together.
  faults:
    match: Match each failed chromatogram to its likely cause.
    answer:
      Every spot stays on the start line: The solvent dissolves the dyes too poorly
      Every spot rides at the solvent front: The dyes hardly stick to the paper at all
      The spots vanish and the pool turns grey: The start line was below the liquid
      The start line itself splits into colours: It was drawn in pen, not pencil
    hint: A good separation needs each dye to divide its time between paper and solvent.
    why: Always stuck and never stuck both give no separation. A submerged spot washes away, and an inked line joins the race.
