takeaway: Eukaryotic genes come in pieces, and by joining different exons a cell can make several proteins from one gene.
keywords: [splicing, intron, exon, isoform, spliceosome, alternative splicing, mRNA, exon skipping, reading frame]
steps:
  loops:
    title: Loops with nothing to pair with
    text: In 1977, researchers let a messenger RNA pair with the DNA of its own gene, and looked with an electron microscope. They expected one smooth double strand. Instead, great loops of DNA hung out. What were they?
    reveal: Stretches **missing from the message**. These **introns** are cut out of the RNA, and the remaining **exons** are joined.
    figure:
      alt: A straight orange RNA lies along a blue DNA strand. In three places the DNA bulges away in a large unpaired loop.
      drawing:
        height: 150
        svg: |
          <path d="M8 84Q14 112 34 112H70C20 40 124 40 76 112H146C70 -16 236 -16 152 112H232C190 52 284 52 238 112H286Q306 112 312 84" color=blue sw=3/><path d="M34 122H286" color=orange sw=3/>
          <repeat n=32><path d="M{36+i*8} 114v6" color=muted sw=1/></repeat><text x=28 y=68 color=blue bold>DNA</text><text x=160 y=138 color=orange bold>Messenger RNA</text>
  kept:
    estimate: The human dystrophin gene is about 2,200,000 bases long. Its finished message has about 14,000. What share of the first RNA copy is kept?
    answer: 0.64
    unit: '%'
    hint: Divide the message by the gene.
    why: Only about 0.6% is exon. This gene is extreme, but introns make up over nine tenths of a typical human gene.
  spliceosome:
    text: The **spliceosome**, a machine of RNA and protein, recognises a GU at an intron's start and an AG at its end. An adenosine inside the intron attacks the start, closing a loop called a **lariat**. The freed exon then attacks the next one, joining them and releasing the lariat.
  chemistry:
    sort: Order the events in the removal of one intron.
    answer: [The spliceosome assembles on the intron, The intron's start is joined to an internal adenosine, The first exon's free end bonds to the second exon, The released loop is broken down]
    hint: An exon cannot attack anything until its end has been freed.
    why: Each of the two reactions swaps one bond for another. The first makes the lariat and frees the exon, which carries out the second.
  choices:
    text: Proteins bound to the RNA can hide or highlight an exon, so different tissues keep different ones. The resulting proteins are **isoforms**. Over 90% of human genes with introns are spliced in more than one way. But exons need not end between codons. Try skipping each.
    figure:
      alt: A gene with five exons. The middle three are 90, 100 and 50 bases long. A slider skips exons, and the joined message shows whether the reading frame is kept.
      caption: An example gene. Numbers are lengths in bases.
      drawing:
        height: 180
        sliders:
          s: { label: Skip, stages: [Nothing, Exon 2, Exon 3, Exons 3 and 4], value: 1 }
        let:
          hues: [blue-mid, green-mid, orange-mid, pink-mid, purple-mid]
          lengths: [90, 100, 50]
          first: 's == 1 ? 1 : 2'
          count: 's == 0 ? 0 : s == 3 ? 2 : 1'
          removed: [0, 90, 100, 150]
        readouts: { Bases removed: '{removed[s]}', Frame: "{s == 2 ? 'shifted' : 'kept'}" }
        svg: |
          <path d="M20 56H300" color=muted/><repeat n=3><text x={96+i*64} y=82 color=muted>{lengths[i]}</text></repeat><arrow from=160,96 to=160,122 color=muted/>
          <repeat n=5><g opacity="{i >= first and i < first + count ? 0.3 : 1}"><rect x={14+i*64} y=42 w=36 h=28 rx=4 fill={hues[i]}/><text x={32+i*64} y=56 color=black bold>{i+1}</text></g></repeat>
          <repeat n=4><path if="i < first or i >= first + count" d="M{50+i*64} 42l{i == first - 1 ? 14 + 32*count : 14} -24l{i == first - 1 ? 14 + 32*count : 14} 24" sw=1.5/></repeat>
          <repeat n=5><g if="i < 5 - count" transform="translate({70+count*18+i*36} 132)"><rect w=36 h=28 fill="{hues[i < first ? i : min(4, i + count)]}"/><text x=18 y=14 color=black bold>{s == 2 and i > 1 ? '?' : i < first ? i + 1 : i + count + 1}</text></g></repeat>
  isoform-count:
    gap: A fruit fly gene has four slots. Each message uses one exon from 12 choices, one from 48, one from 33 and one from 2. That allows ___ isoforms.
    answer: "38,016"
    wrong: ["95", "380", "1,584"]
    hint: The four choices are made independently.
    why: 12 × 48 × 33 × 2 = 38,016, more than twice the number of genes in the fly. This gene, Dscam, helps each neuron to tell its own branches from its neighbours'.
  skipping-drug:
    tap: A patient's gene has lost a 109-base exon, which shifts the reading frame. A drug can make the spliceosome skip one adjacent exon as well. Which length would restore the frame?
    answer: 233 bases
    wrong:
      150 bases: That is a multiple of three by itself, so the existing shift remains.
      109 bases: Removing 218 in all still leaves a remainder of two.
      118 bases: Removing 227 in all still leaves a remainder of two.
    hint: Add the two lengths together.
    why: 109 + 233 = 342, which is exactly 114 codons. Drugs for Duchenne muscular dystrophy use this idea to obtain small amounts of a shortened dystrophin.
  faults:
    match: Match each mutation to its likely effect on the message.
    answer:
      The signals that mark one exon are destroyed: It becomes shorter
      New splice sites appear deep in an intron: It gains an extra piece
      A base changes in an intron, far from any signal: It is unchanged
    hint: The spliceosome follows signals, and knows nothing about meaning.
    why: An unmarked exon is discarded with its introns, and a marked piece of intron is kept. So a mutation can cause disease without touching any codon.
