takeaway: Because A pairs with T and C with G, each strand of DNA is a template for rebuilding the other.
keywords: [DNA, double helix, base pairing, replication, polymerase, template, Meselson and Stahl, copying genes]
steps:
  clue:
    title: A strange coincidence
    icon: dna
    text: DNA is a chain of four **bases**, called A, T, C and G. Erwin Chargaff found that the mixture varies between species, yet there is always as much A as T, and as much C as G. Why?
    reveal: They come in **pairs**. Across DNA's two strands, A always faces T, and C always faces G.
  unzip:
    text: In 1953 Watson and Crick, drawing on Rosalind Franklin's X-ray data, worked out this twisted ladder. Here it is untwisted. Weak bonds join the pairs, so the strands can be unzipped. An enzyme, **DNA polymerase**, then gives each exposed base its one possible partner.
    figure:
      alt: A ladder of nine base pairs. A slider unzips it from the left, and a new orange strand forms against each old grey strand, making two identical ladders.
      caption: Old strands are grey and new ones orange. Simplified.
      drawing:
        height: 220
        sliders:
          opened: { label: Unzip, min: 0, max: 12, step: 1, value: 6 }
        let: { letters: [A, C, G, T], hues: [green-mid, blue-mid, yellow-mid, pink-mid], bases: [0, 3, 2, 1, 1, 0, 2, 3, 0] }
        svg: |
          <repeat n=2 as=j>
            <curve x="32 + 32*t" y="110 + (2*j - 1)*(27 + 56*clamp((opened - t)/3, 0, 1))" from=-0.5 to=8.5 color=grey sw=6/>
            <repeat n=9>
              <g transform="translate({32+32*i} {110 + (2*j - 1)*56*clamp((opened - i)/3, 0, 1)})">
                <rect x=-10 y={j*26 - 25} w=20 h=24 rx=4 fill="{hues[j == 0 ? bases[i] : 3 - bases[i]]}"/><text x=0 y={j*26 - 13} color=black bold>{letters[j == 0 ? bases[i] : 3 - bases[i]]}</text>
                <g if="opened - i >= 3"><rect x=-10 y={1 - j*26} w=20 h=24 rx=4 fill="{hues[j == 1 ? bases[i] : 3 - bases[i]]}"/><text x=0 y={13 - j*26} color=black bold>{letters[j == 1 ? bases[i] : 3 - bases[i]]}</text><path d="M-16 {27 - j*54}h32" color=orange sw=6/></g>
              </g>
            </repeat>
          </repeat>
  partner:
    gap: One strand of DNA reads GGATC. Written directly beneath it, base for base, its partner reads ___.
    answer: CCTAG
    wrong: [GGATC, AAGCT, TTCGA]
    hint: Replace each base with the one that it pairs with.
    why: G faces C, A faces T, T faces A and C faces G. Either strand holds all the information needed to rebuild the other.
  shares:
    estimate: In a sample of double-stranded DNA, 30% of the bases are A. What percentage are G?
    answer: 20
    unit: '%'
    tolerance: 0
    hint: Work out T first, and see what is left for the other pair.
    why: T must also be 30%. That leaves 40% to be shared equally between C and G.
  weigh-it:
    text: If this is right, each copy is **half old and half new**. In 1958 Meselson and Stahl tested that. They grew bacteria on heavy nitrogen, then moved them to light nitrogen, so that new strands would be lighter. Spun in a tube, DNA settles at a level set by its density.
    figure:
      alt: Three tubes. At the start there is one low band of heavy DNA. After one round of copying there is one band halfway up. The tube for two rounds is marked with a question mark.
      drawing:
        height: 176
        let: { names: [Start, One round, Two rounds], levels: [Light, Half and half, Heavy] }
        svg: |
          <repeat n=3><path d="M{106+i*76} 10V124a20 20 0 0 0 40 0V10" fill=blue-soft stroke=grey-mid/><text x={126+i*76} y=162 size=12 bold>{names[i]}</text></repeat>
          <repeat n=3><text x=92 y={44+i*34} anchor=end color=muted>{levels[i]}</text><path d="M97 {44+i*34}H250" color=muted dashed sw=0.8/></repeat>
          <rect x=109 y=107 w=34 h=10 rx=4 fill=purple/><rect x=185 y=73 w=34 h=10 rx=4 fill=purple/><text x=278 y=78 size=24 bold>?</text>
  second-round:
    tap: Every DNA molecule in a culture has one heavy strand and one light strand. Each is copied once more, using only light material. What does the tube show?
    figure: weigh-it
    answer: A half-and-half band and a light band
    wrong:
      One band, three quarters of the way to light: That would happen if old material were scattered through both strands. Old strands stay whole.
      A heavy band and a light band: Two heavy strands never get back together. Each is given a light partner.
      Only a light band: The heavy strands are not destroyed.
    hint: Separate the two strands, and give each a new partner.
    why: The heavy strand gains a light partner, and so does the light strand. Those two bands are exactly what Meselson and Stahl saw.
  originals:
    gap: One DNA molecule goes through five rounds of copying, making 32 molecules. Of these, ___ contain a strand from the original.
    answer: 2
    accept: [two]
    hint: How many strands were there to begin with, and can a strand be split?
    why: The two original strands survive whole, each in a different molecule. This way of copying is called semi-conservative replication.
  accuracy:
    text: Pairing also makes mistakes easy to spot, because a wrong base does not fit. Polymerase checks as it goes, and repair enzymes follow behind. A dividing human cell copies about six billion base pairs, and typically leaves only a handful of errors.
