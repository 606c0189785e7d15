takeaway: A guide RNA tells Cas9 where to cut, and the cell's own repair of that cut decides whether a gene is broken or rewritten.
keywords: [CRISPR, Cas9, gene editing, guide RNA, PAM, DNA repair, knockout, off-target, sickle cell]
steps:
  archive:
    title: A bacterium's wanted posters
    icon: scissors
    text: Many bacteria keep scraps of virus DNA filed in their own genome, in a region called CRISPR. What use is a collection of pieces of your enemies?
    reveal: It is an **immune memory**. RNA copies of the scraps guide an enzyme to cut any matching DNA. Supply a different RNA, and it cuts a sequence of your choice.
  target:
    text: The enzyme **Cas9** first looks for a short tag in the DNA, the **PAM**. For the usual Cas9 this is any base followed by GG. It then unzips the 20 bases before the tag and tests them against its **guide RNA**. If they pair, it cuts both strands.
    figure:
      alt: Cas9 holds DNA open while a guide RNA pairs with 20 bases of one strand, beside a PAM. A slider introduces faults. A mismatch far from the PAM is often still cut, a mismatch near it is rarely cut, and a site with no PAM is ignored.
      drawing:
        height: 190
        sliders:
          s: { label: Site, stages: [Perfect match, Mismatch far from PAM, Mismatch near PAM, No PAM], value: 0 }
        let: { paired: [20, 18, 2, 0], results: [Cut, Often still cut, Rarely cut, Ignored], left: '226 - 7.5*paired[s]', lift: 'min(40, 5*paired[s])' }
        readouts: { Result: '{results[s]}' }
        svg: |
          <path d="M50 100Q44 22 150 20Q276 14 276 96Q282 180 160 182Q52 184 50 100Z" fill=purple-soft/><text x=160 y=36 color=purple bold>Cas9</text><text x=24 y=80 color=blue bold>DNA</text>
          <path d="M4 96H{left-14}l14 {-lift}H222L234 96H316M4 108H{left-14}l14 {lift/2}H222L234 108H316" color=blue sw=3.5/>
          <g if="s < 3"><rect x=236 y=90 w=28 h=12 rx=3 fill=yellow-mid/><text x=252 y=78 bold>PAM</text></g>
          <repeat n=20><path if="i < paired[s]" d="M{221-i*7.5} {98+lift/2}v9" color=orange sw=1.5/></repeat>
          <path if="s < 2" d="M76 {116-s*12}L92 116H226Q236 130 232 164q8 14 14 0V138" color=orange sw=3.5/><path if="s > 1" d="M76 146H190L{s == 2 ? 212 : 200} {s == 2 ? 102 : 146}H224L232 164q8 14 14 0V138" color=orange sw=3.5/>
          <text x=150 y=162 color=orange bold>Guide RNA</text>
          <path if="s < 2" d="M196 40h12l-6 13ZM196 144h12l-6 -13Z" fill=red/>
  off-target:
    sort: Cas9 checks for a PAM, then pairs its guide outwards from there. Order these sites by how likely they are to be cut.
    figure: { from: target, alt: "Cas9 and its guide on DNA. A slider chooses among four kinds of site, and a read-out gives the result." }
    answer: ["All 20 bases match, with no PAM", "PAM, with a mismatch 3 bases from it", "PAM, with a mismatch 19 bases from it", "PAM, and all 20 bases match"]
    ends: [Least likely, Most likely]
    hint: How far does the checking get before it meets the fault?
    why: An early mismatch stops the pairing before it is stable, while a late one is often tolerated. Such near-matches cause unwanted, off-target cuts.
  chance-matches:
    estimate: A genome offers 6 × 10⁹ positions, counting both strands. Treating it as random, how many match a given 12 bases and also have GG in the right place?
    answer: 22.4
    unit: sites
    tolerance: 0.12
    hint: Each specified base matches one time in four, and 4¹⁰ is about a million.
    why: Fourteen bases match once in 4¹⁴, or 2.7 × 10⁸, giving about 22 sites. The full 20 bases are usually unique, but partial matches always need checking.
  repair:
    text: Cas9 only cuts. The **cell** does the editing. Usually it sticks the ends together by **end joining**, which sometimes adds or drops a few bases. In dividing cells it may instead copy from a matching template, by **homology-directed repair**. You can supply that template, with your change in it.
    figure:
      alt: Cut DNA is repaired in one of two ways. End joining leaves a small random scar. Repair from a supplied template inserts a chosen sequence.
      drawing:
        height: 180
        svg: |
          <path d="M70 18H152M70 28H152M168 18H250M168 28H250M14 124H146M14 134H146M174 124H306M174 134H306" color=blue sw=4/>
          <arrow from=144,42 to=88,110 color=muted/><arrow from=176,42 to=228,110 color=muted/>
          <path d="M230 80H306" color=grey sw=4/><path d="M258 80h20" color=green sw=6/><text x=268 y=64 color=muted>Template</text>
          <rect x=74 y=119 w=10 h=20 fill=red-mid/><rect x=228 y=119 w=24 h=20 fill=green-mid/>
          <text x=80 y=160><b>End joining</b><br/>A random scar</text><text x=240 y=160><b>Template repair</b><br/>A chosen change</text>
  recut:
    tap: End joining often repairs a cut perfectly. Yet after days with active Cas9, nearly every copy of the target is mutated. Why?
    answer: A perfect repair restores the target, so it is cut again
    wrong:
      Cas9 writes new bases into the gap: It has no way to build DNA.
      The guide RNA is pasted into the gene: The guide stays in the enzyme, and only pairs with the DNA.
    hint: Which outcome ends the process?
    why: Cutting and mending repeat until a mistake spoils the match. Errors accumulate because they are the only way out.
  knockout:
    gap: Suppose that two thirds of repair scars shift the reading frame. Both copies of a gene are scarred independently. Both are frameshifted in ___ of the cells.
    answer: 4/9
    wrong: [1/9, 2/3, 8/9]
    hint: Two independent events must both happen.
    why: (2/3)² = 4/9. The other cells keep at least one in-frame copy that may still work, so edited cells have to be sequenced.
  designs:
    match: Match each aim to the way to achieve it.
    answer:
      Disable a gene as simply as possible: One guide to an early exon
      Remove a whole stretch of 5,000 bases: Two guides, one on each side
      Restore one exact base: One guide and a template
    hint: Decide how many cuts each aim needs, and whether a random repair will do.
    why: A frameshift needs one cut, and a deletion needs two. Only a template can dictate the exact result, which makes correction the hardest job.
  therapy:
    text: Breaking is easier than mending, and the first approved CRISPR therapy, in 2023, makes use of that. It treats sickle-cell disease without correcting the faulty gene. In the patient's blood stem cells, it breaks a switch that keeps fetal haemoglobin turned off. The edit is not passed to children.
