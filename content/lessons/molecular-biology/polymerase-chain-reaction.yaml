takeaway: Two primers and repeated heating and cooling double one chosen stretch of DNA in every cycle, and the cycles needed reveal how much there was.
keywords: [PCR, polymerase chain reaction, primer, Taq, DNA copying, Ct value, qPCR, swab test, forensics]
steps:
  hot-spring:
    title: An enzyme from a hot spring
    icon: hot-springs
    text: A swab may hold only a few copies of the DNA that you want, among billions of other bases. The method that finds them depends on a bacterium from Yellowstone's hot springs. What does it offer?
    reveal: A DNA polymerase, **Taq**, that survives being nearly boiled, over and over again.
  cycle:
    text: Polymerase cannot start a strand. It can only extend the 3′ end of one that is already paired. So you choose what is copied by supplying two **primers**, about 20 bases each, that bind opposite strands and point towards each other. Temperature does the rest.
    figure:
      alt: Double-stranded DNA separates at 95 degrees. At 55 degrees a primer binds each strand. At 72 degrees each primer is extended across the target, giving two double strands.
      drawing:
        height: 180
        sliders:
          s: { label: Step, stages: [Start, Melt at 95 °C, Anneal at 55 °C, Extend at 72 °C], value: 2 }
        let: { gap: 's == 0 ? 8 : 50' }
        svg: |
          <rect x=80 y=26 w=160 h=146 rx=8 fill=surface/><text x=160 y=14 color=muted>Target</text>
          <repeat n=2 as=j><g transform="rotate({j*180} 160 100)">
            <path d="M30 {100-gap}H290" color=blue sw=4/><repeat n=26><path d="M{35+i*10} {100-gap}v7" color=blue sw=1.5/></repeat>
            <arrow if="s == 3" from=206,66 to=30,66 color=teal sw=4/><arrow if="s == 2" from=240,66 to=200,66 color=orange sw=4/><path if="s == 3" d="M240 66H204" color=orange sw=4/>
          </g></repeat>
          <g size=12><text x=16 y={100-gap}>5′</text><text x=304 y={100-gap}>3′</text><text x=16 y={100+gap}>3′</text><text x=304 y={100+gap}>5′</text></g>
          <text if="s == 2" x=220 y=84 color=orange bold>Primer</text>
  first-cycles:
    timeline: Follow one strand of sample DNA through the start of a PCR. Put these events in order.
    answer: { It parts from its original partner: 30 s, A primer pairs with it: 60 s, A new strand is built along it: 120 s, That new strand binds the other primer: 180 s }
    hint: A primer can bind only to a single strand that already exists.
    why: The first cycle melts, anneals and extends. In the second, the new strand is itself a template, and its copy runs exactly from one primer to the other. The times are only an example.
  reverse-primer:
    tap: A target's top strand ends with 5′-…GGATCA-3′. Which primer binds there and is extended back across the target? Only six bases are shown.
    answer: 5′-TGATCC-3′
    wrong:
      5′-CCTAGT-3′: These are the right partners, but paired strands run in opposite directions.
      5′-GGATCA-3′: This matches the top strand, so it binds the bottom one and points away.
      5′-ACTAGG-3′: This is reversed but not complemented.
    hint: Write the partner of each base, then read it from its own 5′ end.
    why: The partner strand is 3′-CCTAGT-5′, which is written 5′-TGATCC-3′. Its 3′ end points into the target.
  doubling:
    text: Each new strand includes the binding site for the other primer, so products become templates. That makes it a **chain reaction**. Thirty perfect cycles, at a few minutes each, multiply the target by a billion. In practice, growth levels off as the ingredients run low.
    formula: N = N_0\,(1 + E)^{\,n}
    symbols: { N₀: starting copies, E: "efficiency, 1 for perfect doubling", n: cycles }
    spoken: N equals N nought times the nth power of the sum one plus E
  one-primer:
    estimate: By mistake, only one of the two primers is added to 100 double-stranded templates. How many new strands have been made after 30 perfect cycles?
    answer: 3000
    unit: strands
    tolerance: 0.04
    hint: Can this primer bind to the strands that it produces?
    why: Only the 100 original matching strands are ever copied, once in each cycle. Growth is linear, and gives 3,000 instead of about 10¹¹.
  real-time:
    text: Add a dye that glows on double-stranded DNA, and you can watch the product appear. Every positive sample ends at about the same plateau. What differs is the cycle at which the glow crosses a threshold, the **Ct value**.
    figure:
      alt: Fluorescence stays flat, rises steeply and levels off over 40 cycles. A slider raises the starting number of copies in powers of ten, moving the rise earlier.
      caption: An ideal reaction. The dashed curve starts from 10 copies.
      plot:
        height: 190
        sliders:
          power: { label: Starting copies (power of ten), min: 1, max: 7, step: 1, value: 3 }
        readouts: { Copies: '{10^power}', Ct: '{fixed(log2(10^(10 - power)), 1)}' }
        x: [0, 40, Cycle]
        y: { min: 0, max: 1.1, title: Glow, ticks: none }
        series:
          - { y: 1/(1 + 9*10^9/2^x), color: grey, dashed: true }
          - { y: 1/(1 + 9*10^(10 - power)/2^x), color: green }
        guides: [{ y: 0.1, label: Threshold }]
  viral-load:
    gap: One swab has a Ct of 20 and another a Ct of 30, in the same test. The first held about ___ target as the second.
    figure: real-time
    answer: 1,000 times as much
    wrong: [10 times as much, two thirds as much, a thousandth as much]
    hint: Each cycle saved is one doubling that was not needed.
    why: Ten cycles are a factor of 2¹⁰, or about 1,000. A lower Ct means more starting material.
  troubleshoot:
    match: Match each PCR fault to its symptom.
    answer:
      Annealing is far too cool: Extra products of the wrong lengths
      The melting step never gets hot enough: No product in any tube
      Yesterday's product got into the water: Product in the tube with no sample
    hint: Think about where the primers can bind in each case.
    why: Cool primers tolerate mismatches, and unmelted DNA gives them nowhere to bind. A method that can detect one molecule also detects one stray molecule, so every run needs a blank.
