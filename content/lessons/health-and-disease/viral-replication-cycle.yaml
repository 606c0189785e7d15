takeaway: A virus is a packaged set of instructions that a cell is tricked into copying, so drugs mostly target the few steps that the virus does for itself.
keywords: [virus, infection, receptor, replication, antiviral, capsid, HIV, flu, host cell]
steps:
  vanishing:
    title: The virus that disappears
    icon: microbe
    text: Infect some cells with a virus, wait a short while, then break them open. You find no infectious virus at all. Wait longer, and each cell yields hundreds. No bacterium behaves like this. Where does the virus go?
    reveal: It **comes apart**. A virus does not grow and divide. It is dismantled, and new ones are assembled from parts.
  cycle:
    text: A virus is a small set of genes in a protein shell, sometimes wrapped in stolen membrane. It has no ribosomes and no energy supply. Its surface proteins fit a **receptor**, a molecule that the cell uses for some purpose of its own. Follow it from there.
    figure:
      alt: A spiked virus attaches to a receptor, releases its genes inside the cell, has its genes and proteins copied, is assembled into new particles and leaves.
      drawing:
        height: 200
        sliders:
          s: { label: Stage, stages: [Attach, Uncoat, Copy, Assemble, Release], value: 0 }
        svg: |
          <defs><g id=virus><repeat n=10><g transform="rotate({i*36})"><path d="M0 15v7" stroke=red-mid/><circle cy=23 r=3 fill=red-mid/></g></repeat><circle r=16 fill=orange-mid/><path d="M-10 0q3 -10 7 0t7 0t6 0" fill=none stroke=black/></g></defs>
          <rect x=4 y=74 w=312 h=122 rx=26 color=teal sw=4/><text x=46 y=180 color=teal bold>Host cell</text>
          <repeat n=3><path d="M{56+i*44} 74V62m-6 -8q0 8 6 8t6 -8" color=teal sw=3/></repeat>
          <repeat n=3><ellipse cx={132+i*32} cy=172 rx=9 ry=7 fill=purple-mid/><ellipse cx={132+i*32} cy=181 rx=7 ry=4 fill=purple-mid/></repeat><text x=252 y=178 color=purple>Ribosomes</text>
          <g if="s == 0"><use href="#virus" x=56 y=33/><label x=206 y=40 to=146,62>Receptor</label></g>
          <g if="s == 1"><path d="M54 102a16 16 0 0 0 0 32M70 96a16 16 0 0 1 14 26" fill=none stroke=orange-mid sw=6/><path d="M70 140q4 -12 9 0t9 0t9 0"/><text x=150 y=138>Viral genes</text></g>
          <g if="s == 2"><repeat n=6><path d="M{70+(i%3)*44} {102+floor(i/3)*20}q4 -12 9 0t9 0t9 0"/><path d="M{122+i*22} {152-(i%2)*8}q7 -8 14 0" fill=none stroke=orange-mid sw=5/></repeat></g>
          <g if="s == 3"><repeat n=3><use href="#virus" x={150+i*58} y=120/></repeat></g>
          <g if="s == 4"><repeat n=3><use href="#virus" x={186+i*50} y={72-i*21}/></repeat></g>
  growth-curve:
    timeline: Order these observations of one infected cell.
    answer: { Particles are stuck to its surface: 0 hours, It holds viral genes but no viral copies yet: 1 hour, Loose shell proteins pile up: 4 hours, New particles infect its neighbours: 10 hours }
    hint: The parts have to be made before they can be put together.
    why: The genes must be unpacked before they can be read. Shell proteins come next, and only assembled particles can infect another cell. The times are only an example.
  receptor-test:
    tap: Poliovirus cannot infect ordinary mouse cells. If its bare genes are put inside one, the cell makes new virus, which fails to spread to other mouse cells. What do mouse cells lack?
    answer: The right receptor
    wrong:
      Ribosomes that can read viral genes: The cell made complete viruses, so its ribosomes worked.
      The raw materials for the shell: New particles were assembled, so nothing was missing there.
    hint: Which step did the experiment skip?
    why: Everything after entry works. Only attachment fails. Receptors are a large part of why a virus infects some species and tissues and not others.
  burst:
    text: Assembly makes viruses multiply in leaps. A dividing bacterium becomes two. An infected cell releases hundreds or thousands of particles, and often dies doing so. Many symptoms come from that damage, and many more from your immune system's response.
    figure:
      alt: Infectious particles per cell fall to almost none in the first hours, then climb to about a thousand by ten hours.
      caption: A sketch of one round of infection.
      plot:
        height: 190
        x: [0, 12, Hours]
        y: { min: 0.01, max: 10000, log: true, title: Infectious particles per cell }
        series:
          - { points: [[0, 5], [1, 0.2], [2, 0.03], [3.5, 0.03], [5, 2], [7, 200], [10, 1000], [12, 1100]], smooth: true, color: red }
  rounds:
    estimate: Each infected cell releases enough virus to infect 50 more, and a round takes 8 hours. With one cell infected at hour 0, how many are newly infected at 24 hours?
    answer: 125000
    unit: cells
    tolerance: 0.05
    hint: Count the rounds, and multiply once for each.
    why: Three rounds give 50³ = 125,000. This is why antiviral drugs work best when taken early.
  drugs:
    text: Most of the machinery in this cycle is yours, so poisoning it would poison you. An **antiviral** usually has to hit one of the virus's own few proteins. These differ from one virus to the next, which is why most antivirals work against only one family.
  diagnose:
    match: Cells are treated with three different antivirals. Match each result to the step that was blocked.
    answer:
      Particles drift past and never stick: Attachment
      One set of viral genes lies inside, and stays one: Copying
      Finished particles stay tethered to the cell: Release
    hint: Find the last thing that worked in each case.
    why: All three kinds of drug exist. Maraviroc blocks a receptor used by HIV, aciclovir halts the copying of herpes DNA, and oseltamivir stops flu from cutting itself free.
