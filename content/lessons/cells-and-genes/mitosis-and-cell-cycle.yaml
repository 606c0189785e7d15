takeaway: A cell copies each chromosome, keeps the copies joined until they are lined up, then pulls one into each of two identical daughter cells.
keywords: [mitosis, cell division, cell cycle, chromosome, chromatid, spindle, interphase, growth]
steps:
  sorting:
    title: A sorting problem
    icon: socks
    text: Your DNA comes in 46 pieces, the **chromosomes**. Before dividing, a cell copies them all. It must then give each daughter exactly one of each. How would you share out new pairs of socks in the dark?
    reveal: Keep each pair **clipped together**, then pull it apart, one sock to each side. A cell does just that.
  stages:
    text: The two joined copies are **sister chromatids**. In **mitosis**, they coil up tightly and fibres reach in from opposite ends of the cell. The tug of war lines them up in the middle. Then the joins are cut, all at once.
    figure:
      alt: A cell with four chromosomes. In prophase each is a pair of joined sisters. In metaphase they line up on fibres. In anaphase the sisters part. In telophase two nuclei form, each with four chromosomes.
      caption: A cell with just four chromosomes.
      drawing:
        height: 200
        sliders:
          s: { label: Stage, stages: [Prophase, Metaphase, Anaphase, Telophase], value: 0 }
        let: { hues: [red-mid, blue-mid, yellow-mid, teal-mid], spread: [2, 2, 62, 78], notes: [Chromosomes coil up, They line up, Sisters are pulled apart, Two nuclei form] }
        readouts: { Now: '{notes[s]}' }
        svg: |
          <ellipse if="s < 3" cx=160 cy=100 rx={124+s*10} ry=92 fill=surface stroke=pink sw=3/>
          <path if="s == 3" d="M160 76C130 -4 10 14 10 100S130 204 160 124C190 204 310 186 310 100S190 -4 160 76Z" fill=surface stroke=pink sw=3/>
          <circle if="s == 0" cx=160 cy=100 r=64 fill=none stroke=purple dashed/>
          <repeat n=2 as=j>
            <circle if="s == 3" cx={82+j*156} cy=100 r=48 color=purple/>
            <repeat n=4>
              <path if="s == 1 or s == 2" d="M{44+j*232} 100L{160+(2*j-1)*spread[s]} {43+i*38}" color=muted sw=1/>
              <g transform="translate({160 + (s == 0 or s == 3 ? (i%2)*40 - 20 : 0) + (s == 3 ? (2*j-1)*74 : 0)} {s == 0 or s == 3 ? 80 + floor(i/2)*42 : 43 + i*38}) rotate({s == 0 ? i*50 - 30 : 0}) scale({2*j-1} 1)">
                <path d="M{(s == 3 ? 0 : spread[s]) + (s == 2 ? -16 : 7)} {-15+i*2}L{s == 3 ? 0 : spread[s]} 0l{s == 2 ? -16 : 7} {15-i*2}" fill=none stroke={hues[i]} sw=6/>
              </g>
            </repeat>
          </repeat>
  film:
    timeline: These frames come from a film of one dividing cell. Put them in order.
    answer: { Threads thicken inside the nucleus: 0 min, X shapes form a single row: 30 min, V shapes move in opposite directions: 45 min, The cell pinches in at its waist: 55 min }
    hint: The copies must be lined up before they can be shared out.
    why: Coiling makes the chromosomes portable, lining up attaches them to both ends, and only after they part is it safe to split the cell. The times are illustrative.
  dog:
    gap: A dog's skin cell has 78 chromosomes. After it copies them and divides by mitosis, each daughter cell has ___.
    answer: 78
    hint: Count the chromatids before the split, then share them out.
    why: Copying gives 156 chromatids, and each daughter gets one from every pair. Both are genetically the same as the parent.
  cycle:
    text: Mitosis is a brief part of the **cell cycle**. The rest is **interphase**, in which the cell grows (G₁), copies its DNA (S) and gets ready to divide (G₂). Checkpoints halt the cycle if the DNA is damaged, or if any chromosome is not yet attached to fibres from both ends.
    figure:
      alt: DNA per cell is steady for 11 hours in G1, doubles over 8 hours in S, stays doubled for 4 hours in G2 and 1 hour of mitosis, and halves at division.
      caption: A typical human cell growing in a dish.
      plot:
        x: { min: 0, max: 28, step: 4, title: Hours }
        y: { min: 0, max: 2.6, title: DNA in the cell, ticks: [[1, 1×], [2, 2×]] }
        series:
          - { points: [[0, 1], [11, 1], [19, 2], [24, 2], [24.01, 1], [28, 1]], color: purple, fill: true }
        points: [{ x: 5, y: 1.05, label: G₁, dot: false }, { x: 14, y: 1.5, label: S, dot: false }, { x: 20.5, y: 2.05, label: G₂, dot: false }, [24, 1, Divides, orange]]
  snapshot:
    estimate: In a slice of onion root tip, 30 out of 300 cells are caught in mitosis. The whole cycle takes 20 hours. How long does mitosis last?
    answer: 2
    unit: hours
    tolerance: 0.03
    hint: The longer a stage lasts, the more cells a snapshot catches in it.
    why: A tenth of the cells are in mitosis, so it takes about a tenth of the cycle. A still picture can measure time.
  drug:
    tap: A drug from the autumn crocus stops cells from building the fibres that pull chromosomes. What piles up in a treated root?
    figure: stages
    answer: Cells with coiled chromosomes, sisters still joined
    wrong:
      Cells that have not copied their DNA: Copying happens earlier, and needs no fibres.
      Cells with sisters halfway to each end: With no fibres, nothing can start to pull them.
    hint: Find the last stage that can be reached without fibres.
    why: The cells copy and coil their DNA, then wait at the checkpoint for an attachment that never comes. Several cancer drugs halt division by attacking these fibres.
  same-genes:
    text: Millions of your cells divide every second, mostly to replace blood cells and the lining of your gut. Because each division hands on a full set, a nerve cell and a skin cell hold the same genes. They differ in which ones they use.
