takeaway: Flu returns each year because its surface slowly mutates, and causes pandemics when it acquires a surface that almost nobody has met.
keywords: [flu, influenza, antigenic drift, antigenic shift, pandemic, flu jab, H1N1, vaccine, mutation]
steps:
  yearly:
    title: Why a new jab every year?
    icon: syringe
    text: Two doses of measles vaccine usually protect for life. Flu vaccine is remade every year, and you can catch flu many times. Does your immune system simply forget it?
    reveal: Protection does fade, but that is not the main trouble. You remember the old flu, and **the virus has changed**.
  drift:
    text: Your best antibodies against flu grip the head of a surface spike called haemagglutinin, or **H**. The virus copies its genes without proofreading, so variants keep appearing. Those with an altered head slip past existing immunity and spread. This gradual change is **antigenic drift**.
    figure:
      alt: A flu spike has five patches on its head, each gripped by an antibody. As years pass, the patches change shape one by one and their antibodies no longer hold.
      caption: A sketch. The real pace is uneven.
      drawing:
        height: 210
        sliders:
          years: { label: Years since infection, min: 0, max: 10, step: 2, value: 0 }
        readouts: { Antibodies that still fit: '{5 - years/2} of 5' }
        svg: |
          <path d="M40 208Q160 164 280 208Z" fill=grey-mid/><rect x=148 y=116 w=24 h=76 rx=8 fill=blue-mid/><circle cx=160 cy=96 r=36 fill=blue-mid/><text x=160 y=98 color=black bold>Head</text><label x=236 y=166 to=166,160>Stalk</label>
          <repeat n=5><g transform="translate(160 96) rotate({-96+i*48})">
            <circle if="(i*2)%5 >= years/2" cy=-37 r=8 fill=teal-mid/><path if="(i*2)%5 < years/2" d="M-10 -30v-16h20v16Z" fill=red-mid/>
            <path d="M-10 -42L0 -56L10 -42M0 -56V-72" transform="translate(0 {(i*2)%5 < years/2 ? -16 : 0})" color=orange sw=4 opacity="{(i*2)%5 < years/2 ? 0.25 : 1}"/>
          </g></repeat>
  protection:
    sort: One subtype of flu drifts steadily. Order these unvaccinated people by how well their antibodies should fit this winter's strain.
    figure: drift
    answer: [Has never met this subtype, Last caught it eight years ago, Last caught it four years ago, Caught it last winter]
    ends: [Worst fit, Best fit]
    hint: How much has the spike changed since each person saw it?
    why: Changes accumulate, so protection wears away by degrees. Partial immunity across the population keeps ordinary winters from becoming pandemics.
  shift:
    text: Flu can also leap. Its genes come in **eight separate pieces**. Wild birds carry many types of H that people have never met. If a bird strain and a human strain happen to infect one cell, perhaps in a pig, their offspring get a mixture. A wholly new H is an **antigenic shift**.
    figure:
      alt: A human flu virus with eight blue gene pieces and a bird virus with eight orange ones give rise to a virus with six blue pieces, two orange pieces and orange spikes.
      drawing:
        height: 210
        let: { centreX: [62, 258, 160], centreY: [70, 70, 140] }
        svg: |
          <repeat n=3 as=j><g transform="translate({centreX[j]} {centreY[j]})">
            <repeat n=14><path d="M0 35v9" transform="rotate({i*360/14})" stroke="{j == 0 ? 'blue-mid' : 'orange-mid'}" sw=5/></repeat><circle r=35 fill=surface stroke=grey-mid sw=3/>
            <repeat n=8><path d="M{-24.5+i*7} {-20+abs(i-3.5)*3}V{20-abs(i-3.5)*3}" stroke="{j == 1 or (j == 2 and (i == 1 or i == 3)) ? 'orange-mid' : 'blue-mid'}" sw=4/></repeat>
          </g></repeat>
          <arrow from=102,98 to=120,112 color=muted/><arrow from=218,98 to=200,112 color=muted/>
          <g bold><text x=62 y=12>Human strain</text><text x=258 y=12>Bird strain</text><text x=160 y=199>A mixture</text></g>
  mixtures:
    estimate: A new flu particle takes each of its 8 gene pieces from either of two parent strains. How many combinations are there, counting the two parents?
    answer: 256
    unit: combinations
    tolerance: 0.01
    hint: Each piece is a separate two-way choice.
    why: 2⁸ = 256. Most mixtures work badly, which is one reason that pandemics are rare.
  history:
    text: Subtypes are named for H and a second spike, N. H1N1 caused the pandemic of 1918. In 1957 it was displaced by H2N2, and in 1968 that gave way to H3N2. Each newcomer swept the world, then settled down to drift as ordinary seasonal flu.
  return-of-h1:
    tap: H1N1 flu vanished from people in 1957. In 1977 it reappeared, almost unchanged from the strains of about 1950. Who mostly fell ill?
    answer: People under about 25
    wrong:
      People over about 65: The old are usually most at risk, but they had met this very virus.
      People of all ages equally: That would be expected only if the virus were new to everyone.
    hint: Who could have memory cells for it?
    why: Older people were still protected after more than 20 years. Immune memory of flu lasts well, provided that the virus stays the same.
  which-change:
    match: Match each report to its explanation.
    answer:
      This winter's H3 differs by four amino acids: Drift
      A human strain now carries a duck virus's H gene: Shift
      A 1960s measles vaccine still works: A surface that cannot change much
    hint: Is the change small, wholesale or absent?
    why: Point mutations cause drift, and swapped pieces cause shift. Measles mutates too, but changes that would evade antibodies tend to wreck its surface proteins.
  universal:
    gap: The head of flu's H spike changes quickly, and its stalk very slowly. A vaccine meant to last for many years should steer antibodies towards ___.
    answer: the stalk
    wrong: [this year's head, last year's head]
    hint: Which target will still look the same in ten years?
    why: A part that the virus can hardly alter makes a lasting target. Researchers are trying this, though the immune system tends to favour the exposed head.
