takeaway: Cancer arises when one line of cells collects several mutations that jam growth signals on and knock out both copies of its brakes.
keywords: [cancer, oncogene, tumour suppressor, mutation, p53, two-hit, BRCA, tumour, age, inherited risk]
steps:
  age:
    title: Why mostly the old?
    text: If one unlucky mutation caused cancer, it would strike about as often at 20 as at 70. Instead, the rate of many common cancers climbs roughly as the fifth power of age. What does so steep a curve suggest?
    reveal: That **several** rare events must pile up in the same line of cells.
    figure:
      alt: The yearly risk of a typical adult cancer stays near zero until about 40, then climbs ever more steeply to 80.
      caption: The fifth-power pattern, sketched.
      plot:
        height: 170
        x: [0, 80, Age]
        y: { min: 0, max: 1.05, title: Yearly risk, ticks: none }
        series: [{ y: (x/80)^5, color: red, fill: true }]
  twice-the-age:
    estimate: The yearly risk of a cancer rises as the fifth power of age. How many times higher is it at 80 than at 40?
    answer: 32
    unit: times
    tolerance: 0.03
    hint: The age has doubled. Apply the power to that factor.
    why: 2⁵ = 32. Much of the rise in cancer over the past century comes from more people living to old age.
  pedals:
    text: The mutations hit two kinds of gene. Some tell a cell to divide. Jammed on, such a gene becomes an **oncogene**. Others, the **tumour suppressors**, halt division. A cell has two copies of each gene. Damage them one at a time.
    figure:
      alt: Two copies of a growth gene and two copies of a brake gene on paired chromosomes. Sliders mutate them. One mutant growth gene gives a constant signal, but the brake fails only when both copies are lost.
      drawing:
        height: 190
        sliders:
          jammed: { label: Growth copies jammed, min: 0, max: 2, step: 1, value: 0 }
          broken: { label: Brake copies broken, min: 0, max: 2, step: 1, value: 1 }
        svg: |
          <text x=82 y=12 bold>Growth gene</text><text x=238 y=12 bold>Brake gene</text>
          <repeat n=4><rect x={46+(i%2)*48+floor(i/2)*156} y=26 w=24 h=34 rx=12 fill=grey-mid/><rect x={46+(i%2)*48+floor(i/2)*156} y=58 w=24 h=74 rx=12 fill=grey-mid/></repeat>
          <repeat n=2>
            <circle cx={58+i*48} cy=94 r=17 fill="{i < jammed ? 'red-mid' : 'teal-mid'}"/><path if="i >= jammed" d="M{53+i*48} 86l13 8l-13 8Z" fill=black/><path if="i < jammed" d="M{48+i*48} 86l11 8v-8l11 8l-11 8v-8l-11 8Z" fill=black/>
            <circle cx={214+i*48} cy=94 r=17 fill="{i < broken ? 'red-mid' : 'teal-mid'}"/><path if="i >= broken" d="M{209+i*48} 88v12m10 0v-12" stroke=black sw=4/><path if="i < broken" d="M{207+i*48} 87l14 14m0 -14l-14 14" stroke=black sw=3/>
          </repeat>
          <box x=82 y=162 w=140 color="{jammed > 0 ? 'red' : 'teal'}">{jammed > 0 ? 'Always on' : 'On when needed'}</box><box x=238 y=162 w=140 color="{broken > 1 ? 'red' : 'teal'}">{broken > 1 ? 'No brake' : 'Brake works'}</box>
  classify:
    tap: In tumour after tumour, both copies of a certain gene are deleted or cut short. What is its normal job likely to be?
    answer: Restraining the cell's division
    wrong:
      Driving cell division: Losing such a gene would slow a cell down. Tumours make those genes overactive.
      Supplying the cell with energy: A cell that lost that would be at a disadvantage, and would not take over.
    hint: The cells that lost it outgrew their neighbours.
    why: If losing a gene helps a tumour, the gene was a brake. Oncogenes show the opposite pattern, with one copy altered at a precise spot or present in excess.
  two-hits:
    text: In 1971 Alfred Knudson studied a childhood eye cancer, retinoblastoma. Children from affected families got it early, often in both eyes. Others got a single tumour, later. He reasoned that it takes **two hits**, and that the first group is born with one already in every cell.
  expected-tumours:
    gap: Suppose that a retina has 3 million growing cells, each with a one in a million chance of losing a given copy of a brake gene. A child born with just one working copy can expect about ___ tumours in that retina.
    answer: 3
    accept: [three]
    hint: How many more hits does each cell need?
    why: One more hit is enough, so 3 million × one in a million gives 3. With two good copies, both must fail in the same cell, so a tumour is very unlikely.
  evolution:
    text: Most adult cancers need more steps. Each mutation that helps a cell to outgrow its neighbours makes a larger clone, and so a larger target for the next. About half of cancers lose **p53**, a suppressor that makes cells with damaged DNA stop or self-destruct.
  bowel:
    timeline: Order the steps of a typical bowel cancer.
    answer:
      One cell loses both copies of a brake gene: Age 40
      Its clone forms a small, harmless polyp: Age 45
      A polyp cell gains an oncogene, and the polyp enlarges: Age 53
      After further hits, cells invade the bowel wall: Age 63
    hint: Each enlarged clone supplies the cell in which the next mutation happens.
    why: The ages are examples, but the process usually takes decades. That is why finding and removing polyps prevents cancer.
  risks:
    match: Match each risk factor to the way that it shortens the road to cancer.
    answer:
      Tobacco smoke: Raises the rate of new mutations
      One faulty BRCA1 copy from a parent: Supplies a first hit at conception
      A papillomavirus protein that destroys p53: Removes a brake without a mutation
    hint: One acts on DNA, one is inherited, and one acts on a protein.
    why: None makes cancer certain. Each reduces the number of accidents still needed, or makes them come faster.
