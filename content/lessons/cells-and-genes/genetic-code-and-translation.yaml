takeaway: A gene is copied into messenger RNA, which a ribosome reads three bases at a time to string amino acids into a protein.
keywords: [genetic code, codon, mRNA, tRNA, ribosome, transcription, translation, amino acid, protein, gene]
steps:
  four-letters:
    title: Four letters, twenty meanings
    icon: dna
    text: A protein is a chain built from 20 kinds of **amino acid**. A gene spells out their order using only four bases. How many bases does it take to name one amino acid?
    reveal: "**Three.** Pairs would give only 4 × 4 = 16 words. Triplets, called **codons**, give 64, which is enough with some to spare."
  transcription:
    text: The DNA stays in the nucleus, so the cell first makes a working copy of the gene. This step, **transcription**, builds a strand of **messenger RNA** by pairing bases against one DNA strand. RNA pairs like DNA, except that it uses U in place of T.
  transcribe:
    gap: RNA is built by pairing against a DNA strand that reads TACGGA. The RNA reads ___.
    answer: AUGCCU
    wrong: [ATGCCT, UACGGA, AUGGGU]
    hint: Find each base's partner, remembering which letter RNA lacks.
    why: T is paired with A, A with U, C with G and G with C. The message is the partner of the strand that it was built on.
  ribosome:
    text: Next comes **translation**. A ribosome starts at the codon AUG and moves along the message. Adapters called **transfer RNAs** each carry one amino acid, and have three bases that pair with one codon. Whichever fits adds its amino acid to the chain.
    figure:
      alt: A ribosome moves along the message AUG, GCU, AAA, UGG, UAA. At each codon a matching transfer RNA adds an amino acid, making the chain Met, Ala, Lys, Trp. At UAA the chain is released.
      caption: The ribosome is purple, and the transfer RNA is teal.
      drawing:
        height: 200
        sliders:
          n: { label: Codon, min: 1, max: 5, step: 1, value: 2 }
        let: { codons: [AUG, GCU, AAA, UGG, UAA], anticodons: [UAC, CGA, UUU, ACC, Stop], acids: [Met, Ala, Lys, Trp], hues: [green-mid, yellow-mid, blue-mid, pink-mid], siteX: 56*n - 8 }
        svg: |
          <ellipse cx={siteX} cy=106 rx=44 ry=44 fill=purple-soft/><ellipse cx={siteX} cy=156 rx=40 ry=22 fill=purple-soft/>
          <path d="M10 157H310" color=orange sw=4/><text x=160 y=190 color=orange bold>Messenger RNA</text>
          <repeat n=5><rect x={24+i*56} y=134 w=48 h=22 rx=4 fill=orange-mid/><text x={48+i*56} y=145 color=black bold mono>{codons[i]}</text></repeat>
          <path if="n < 5" d="M{siteX-22} 131v-20h16V94h-12a6 6 0 0 1 0 -12h12V50h12V82h12a6 6 0 0 1 0 12h-12v17h16v20Z" fill=teal-mid/>
          <text x={siteX} y=121 color="{n < 5 ? 'black' : 'ink'}" bold mono>{anticodons[n-1]}</text>
          <repeat n=4><g if="i < n" transform="translate({siteX - (n-1-i)*35} {36 - ((n-1-i)%2)*10})"><circle r=19 fill={hues[i]}/><text x=0 y=0 color=black bold>{acids[i]}</text></g></repeat>
  adapters:
    match: A transfer RNA has three bases that pair with a codon. Match each codon to the bases that line up against it.
    figure: ribosome
    answer: { UUU: AAA, GCA: CGU, CGU: GCA, AAG: UUC }
    hint: Watch how the letters face each other inside the ribosome.
    why: A pairs with U, and C with G. The ribosome never examines the amino acid. It simply accepts the adapter that pairs.
  code:
    text: The full dictionary is the **genetic code**. Here is part of it. With 64 codons for 20 amino acids, most have several spellings. Three codons have no adapter, and mean **stop**. The finished chain then folds into a shape that depends on its sequence.
    figure:
      alt: AUG means Met and start. UUU and UUC mean Phe. AAA and AAG mean Lys. GGU and GGC mean Gly. UAA, UAG and UGA mean stop.
      table: |
        Codons | Meaning
        AUG | Met (start) @green
        UUU, UUC | Phe
        AAA, AAG | Lys
        GGU, GGC | Gly
        UAA, UAG, UGA | Stop @red
  translate:
    tap: Which chain does a ribosome make from the message AUGAAGUUCUGAGGU?
    figure: code
    answer: Met–Lys–Phe
    wrong:
      Met–Lys–Phe–Gly: The ribosome lets go at UGA, and never reaches GGU.
      Met–Phe–Lys: The codons are read in order, and AAG comes before UUC.
      Met alone: The letters UGA do appear early, but they straddle two codons.
    hint: Split the message into threes from the start.
    why: The codons are AUG, AAG, UUC and UGA. The fourth means stop, so the chain has three amino acids.
  length:
    estimate: A message runs for 450 bases, from the first base of its start codon to the last base of its stop codon. How many amino acids are joined?
    answer: 149
    unit: amino acids
    tolerance: 0
    hint: Count the codons. Does every one of them add something?
    why: There are 450 ÷ 3 = 150 codons. The start codon adds Met, but the stop codon adds nothing, which leaves 149.
  universal:
    text: Almost every living thing uses this same code, inherited from a common ancestor. So a bacterium given the coding sequence for human insulin builds the human protein. Much of the world's insulin is made in just that way.
