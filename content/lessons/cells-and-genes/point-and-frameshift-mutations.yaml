takeaway: Swapping a base changes at most one codon, but adding or losing one shifts the reading frame and garbles everything after it.
keywords: [mutation, frameshift, substitution, deletion, sickle cell, codon, silent mutation, genetic disease]
steps:
  sickle:
    title: One letter in three billion
    text: Sickle-cell disease comes from a single changed base in a gene for haemoglobin. One codon now names a different amino acid, which leaves a sticky patch on the protein. The molecules clump into rods that bend the cell. Yet most single changes do nothing at all. What decides?
    figure:
      alt: The codon GAG gives the amino acid Glu and a round red cell. The codon GUG gives Val and a sickle-shaped cell.
      drawing:
        height: 160
        svg: |
          <text x=44 y=42 size=22 bold mono>GAG</text><text x=44 y=118 size=22 bold mono>G<tspan color=red>U</tspan>G</text>
          <repeat n=2><arrow from=78,{42+i*76} to=116,{42+i*76} color=muted/><arrow from=176,{42+i*76} to=214,{42+i*76} color=muted/></repeat>
          <circle cx=146 cy=42 r=20 fill=blue-mid/><circle cx=146 cy=118 r=20 fill=yellow-mid/><text x=146 y=42 color=black bold>Glu</text><text x=146 y=118 color=black bold>Val</text>
          <circle cx=264 cy=42 r=30 fill=red-mid/><circle cx=264 cy=42 r=14 fill=black opacity=0.15/><path d="M222 132Q274 128 300 86Q302 158 222 132Z" fill=red-mid/>
  substitutions:
    text: Swapping one base for another is a **substitution**. If the new codon means the same amino acid, the change is **silent**. If it means a different one, it is **missense**. If it means stop, it is **nonsense**, and the protein is cut short.
  classify:
    match: The codon UAC suffers three different substitutions. Match each new codon to its effect.
    figure:
      alt: UAU and UAC mean Tyr. UGU and UGC mean Cys. UAA and UAG mean stop.
      table: |
        Codons | Meaning
        UAU, UAC | Tyr
        UGU, UGC | Cys
        UAA, UAG | Stop
    answer:
      UAU: The protein is unchanged
      UGC: One amino acid is replaced
      UAG: The protein ends early
    hint: Look up the original codon, then each new one.
    why: UAU still means Tyr, so that change is silent. UGC is a missense change to Cys. UAG is a nonsense change.
  frame:
    text: Losing a base is another matter. The message has no spaces, and the ribosome just counts in threes. Delete letters from this sentence of three-letter words, and see it as a ribosome would. When the grouping slips, the mutation is a **frameshift**. Inserting a base does the same.
    figure:
      alt: The sentence THE BIG OLD RED CAT ATE THE RAT is shown in groups of three. A slider deletes letters from the start of the second word, and the rest are regrouped in threes.
      drawing:
        height: 126
        sliders:
          lost: { label: Letters deleted, min: 0, max: 6, step: 1, value: 0 }
        let: { letters: [T, H, E, B, I, G, O, L, D, R, E, D, C, A, T, A, T, E, T, H, E, R, A, T] }
        svg: |
          <path d="M76 6h12l-6 12Z" fill=red/><text x=94 y=11 anchor=start size=12 color=red>Deleted here</text>
          <repeat n=8><rect if="i*3 < 24 - lost" x={8+(i%4)*78} y={24+floor(i/4)*50} w=70 h=42 rx=8 fill="{i == 0 or lost%3 == 0 ? 'teal-soft' : 'red-soft'}"/></repeat>
          <repeat n=24><text if="i < 24 - lost" x={24+(floor(i/3)%4)*78+(i%3)*19} y={45+floor(i/12)*50} size=20 bold mono>{letters[i < 3 ? i : min(23, i + lost)]}</text></repeat>
  in-frame:
    gap: Of these deletions from the middle of a gene, the loss of ___ bases leaves the later codons readable.
    figure: frame
    answer: 6
    wrong: [1, 2, 4]
    hint: Try each amount, and look at the end of the sentence.
    why: Losing a multiple of three removes whole amino acids but keeps the frame. So a larger deletion can do less damage than a smaller one.
  intact:
    estimate: A gene codes for 300 amino acids. Counting from the start codon, its 91st base is deleted. How many amino acids are read correctly before the frame slips?
    answer: 30
    unit: amino acids
    tolerance: 0
    hint: How many whole codons lie before the missing base?
    why: The first 90 bases make 30 intact codons. After that the sequence is garbled, and a stop codon usually turns up by chance before long.
  damage:
    sort: A gene has 400 codons. Order these mutations by how many of its amino acids end up wrong or missing.
    answer: [A silent swap in codon 5, A missense swap in codon 50, One base lost from codon 390, One base added to codon 12]
    ends: [Fewest, Most]
    hint: A frameshift affects only what comes after it.
    why: The counts are none, one, about 10 and nearly 390. An early frameshift almost always destroys a protein.
  rescue:
    tap: A gene has been wrecked by one extra base. A second mutation deletes one base, three codons further on. What is the protein like now?
    answer: Normal, apart from a few amino acids
    wrong:
      Garbled from the first change on: The deletion pulls the grouping back into step.
      Exactly like the original: The codons between the two mutations are still misread.
    hint: Track the grouping before, between and after the two changes.
    why: One base gained and one lost restore the frame. In 1961, Crick, Brenner and their colleagues combined such mutations to show that the code is read in threes.
  inherited:
    text: Mutations come from copying errors, and from damage by things such as ultraviolet light and tobacco smoke. Only those in eggs or sperm reach the next generation. You carry roughly 60 that neither parent was born with, and very probably none of them does anything noticeable.
