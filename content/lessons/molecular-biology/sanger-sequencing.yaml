takeaway: Sanger sequencing stops DNA copies at random with labelled bases, then sorts them by length so that their last letters spell the sequence.
keywords: [DNA sequencing, Sanger, dideoxy, chain termination, electrophoresis, gel, chromatogram, genome, reading DNA]
steps:
  too-small:
    title: Reading what you cannot see
    icon: magnifying-glass-tilted-left
    text: The bases of DNA are a third of a nanometre apart, far too close to read under a microscope. In 1977 Frederick Sanger turned the question "which letter comes next?" into one that a laboratory could answer easily.
    reveal: "**How long is this fragment?** If a copy that stops at an A is 7 bases long, then base 7 is A."
  terminator:
    text: Polymerase attaches each new nucleotide to the 3′ hydroxyl of the last. A **dideoxy** nucleotide lacks that one oxygen. It is added normally, but nothing can follow it. Mix in a small share of these terminators, and different copies stop at different positions.
    figure:
      alt: Two five-sided sugar rings, each with phosphates and a base. The normal one has OH at its 3 prime corner. The dideoxy one has only H there.
      drawing:
        height: 176
        svg: |
          <repeat n=2><g transform="translate({88+i*156} 80)">
            <path d="M0 -22L30 0L18 30H-18L-30 0ZM-30 0V-22L-42 -36M30 0V-30M-18 30V44"/><circle cy=-22 r=9 fill=card/><text x=0 y=-22>O</text>
            <repeat n=3 as=j><circle cx={-44-j*13} cy={-40-j*13} r=9 fill=yellow-mid/><text x={-44-j*13} y={-40-j*13} size=12 color=black>P</text></repeat>
            <rect x=8 y=-56 w=46 h=26 rx=6 fill=blue-mid/><text x=31 y=-43 color=black>Base</text><text x=-36 y=28 color=muted>3′</text>
          </g></repeat>
          <text x=75 y=135 color=teal bold size=16>OH</text><text x=226 y=135 color=red bold size=16>H</text><text x=84 y=163 bold>Chain continues</text><text x=240 y=163 bold>Chain ends</text>
  too-much:
    tap: A technician adds fifty times too much dideoxy terminator to a sequencing reaction. What goes wrong?
    answer: Only the first bases can be read
    wrong:
      Only the most distant bases can be read: Hardly any copy gets that far.
      The copies contain many wrong bases: Terminators still pair correctly. They only end the chain.
    hint: What happens to the chance of stopping at each step?
    why: Nearly every copy stops close to the primer. With a stopping chance p at each base, only (1 − p)ⁿ of the copies get beyond base n.
  gel:
    text: Sanger ran four reactions, each with one kind of terminator. DNA is negatively charged, so a voltage drags it through a gel, and shorter pieces move faster. Run this gel until the bands separate. Each band is millions of copies that stopped at the same base.
    figure:
      alt: A gel with lanes for A, C, G and T. When it has run, the bands from the wells downwards lie in lanes C, G, T, T, C, A and G.
      drawing:
        height: 230
        sliders:
          run: { label: Running time, min: 0, max: 60, step: 5, value: 30, unit: min }
        let: { letters: [A, C, G, T], lanes: [2, 0, 1, 3, 3, 2, 1] }
        svg: |
          <rect x=60 y=26 w=208 h=198 rx=6 fill=blue-soft/>
          <repeat n=4><text x={92+i*48} y=13 bold size=15>{letters[i]}</text><rect x={74+i*48} y=32 w=36 h=8 fill=card/></repeat>
          <text x=34 y=36 size=18 bold>−</text><text x=34 y=214 size=18 bold>+</text><arrow from=34,54 to=34,196 color=muted/>
          <repeat n=7><rect x={75+lanes[i]*48} y={33+run*(2.9-i*0.38)} w=34 h=6 rx=3 fill=ink/></repeat>
  read-gel:
    gap: Each lane holds the copies that ended with its letter. Starting from the primer, the new strand reads ___.
    figure: gel
    answer: GACTTGC
    wrong: [CGTTCAG, CTGAACG, ACCGGTT]
    hint: Which band holds the shortest fragments?
    why: The shortest fragment travels farthest, and ends at the first base added. Read upwards from the bottom, changing lanes as needed.
  reach:
    estimate: At each base, a growing copy has a 0.5% chance of being terminated. What share of the copies gets beyond 600 bases?
    answer: 4.94
    unit: '%'
    hint: For small p, (1 − p)ⁿ is close to e to the power −pn.
    why: 0.995⁶⁰⁰ is about e⁻³, or 5%. Long fragments are scarce, and also hard to separate, so one read ends before about 1,000 bases.
  trace:
    text: Modern machines give each terminator its own fluorescent colour, and run everything down one thin tube past a laser. The result is a row of peaks. A person's sample contains both copies of a gene, and this one shows something odd at the fifth position.
    figure:
      alt: A row of coloured peaks reads A, C, G, A, then two overlapping half-height peaks for C and T, then G, T, A.
      drawing:
        height: 140
        let: { letters: [A, C, G, A, C/T, G, T, A], hues: [green, blue, grey, green, blue, grey, red, green] }
        svg: |
          <repeat n=8><path d="M{10+i*36} 126c16 0 16 {i == 4 ? -46 : -88} 24 {i == 4 ? -46 : -88}s8 {i == 4 ? 46 : 88} 24 {i == 4 ? 46 : 88}" color={hues[i]} sw=2.5/><text x={34+i*36} y=18 bold>{letters[i]}</text></repeat>
          <path d="M155 126c16 0 16 -39 24 -39s8 39 24 39" color=red sw=2.5/>
  genotypes:
    match: Both copies of a person's gene are sequenced together. Match each trace to its cause.
    answer:
      Single peaks throughout: The two copies are the same
      One double peak among single ones: The copies differ by a substitution
      Single peaks, then mostly double to the end: One copy has lost a base
    hint: Write one sequence above the other, and compare them position by position.
    why: A substitution affects one position. After a deletion, one copy runs a step ahead of the other, so they disagree at most positions.
  genomes:
    text: The first human genome was pieced together from tens of millions of overlapping Sanger reads, and took over a decade. Newer machines read billions of fragments side by side, and finish in about a day. Sanger's method is still used to check a single gene.
