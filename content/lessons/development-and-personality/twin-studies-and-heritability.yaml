takeaway: Comparing identical with fraternal twins estimates how much of the variation in a population is genetic, which says nothing about whether a trait can change.
keywords: [twins, heritability, nature and nurture, genes, environment, identical, fraternal, inherited]
steps:
  families:
    title: It runs in the family
    text: Musical parents have musical children. But they hand down both their genes and their piano, so the resemblance cannot tell you which matters. Twins offer a way in. Both kinds share a home and a birthday, but they differ in how many genes they share.
    figure:
      alt: Identical twins come from one egg that splits, and match in all of eight gene variants. Fraternal twins come from two eggs, and match in four of eight.
      caption: Bands stand for genes that vary between people.
      drawing:
        height: 206
        let: { variants: [0,1,1,0,1,0,0,1, 0,1,1,0,1,0,0,1, 0,1,1,0,1,0,0,1, 0,0,1,1,1,1,0,0], twinX: [50, 110, 210, 270] }
        svg: |
          <text x=80 y=12 bold>Identical</text><text x=240 y=12 bold>Fraternal</text>
          <g fill=pink-mid><circle cx=80 cy=40 r=14/><circle cx=210 cy=40 r=14/><circle cx=270 cy=40 r=14/></g><g fill=black opacity=0.3><circle cx=80 cy=40 r=5/><circle cx=210 cy=40 r=5/><circle cx=270 cy=40 r=5/></g>
          <g color=muted sw=1.5><arrow from=71,55 to=54,76/><arrow from=89,55 to=106,76/><arrow from=210,57 to=210,76/><arrow from=270,57 to=270,76/></g>
          <repeat n=32><rect x={twinX[floor(i/8)]-14} y={82+(i%8)*12} w=28 h=11 rx=3 fill="{variants[i] == 1 ? 'blue-mid' : 'orange-mid'}"/></repeat>
          <repeat n=8><path d="M69 {87.5+i*12}h22" color=muted sw=1.2/><path d="M229 {87.5+i*12}h22" color=muted sw=1.2 if="variants[16+i] == variants[24+i]"/></repeat>
          <text x=80 y=193>All shared</text><text x=240 y=193>Half, on average</text>
  language:
    tap: Identical twins raised together nearly always speak the same first language. So do fraternal twins. What does that suggest about which language people speak?
    answer: It comes from the home
    wrong:
      It is strongly genetic: Then fraternal twins, with fewer shared genes, would match less often.
      It is half genes and half home: Halving the shared genes made no difference at all.
    hint: Look at the gap between the two kinds of twin.
    why: Similar identical twins prove nothing alone. The sign of genetic influence is that they are more alike than fraternal twins.
  formula:
    text: Likeness is measured by a correlation, r, from 0 for none to 1 for perfect. The gap between the two kinds of twin comes from half of the genes, so doubling it estimates the effect of all of them. The result is **heritability**, the genetic share of the differences between people.
    formula: h^2 = 2\,(r_{\text{identical}} - r_{\text{fraternal}})
    spoken: Heritability equals twice the difference between the identical and fraternal correlations
    figure:
      alt: Identical twins correlate at 0.8. Their bar is made of genes and shared home. The fraternal bar has the same home part and half the genetic part. A lower fraternal correlation implies a larger genetic part.
      drawing:
        height: 160
        sliders:
          fraternal: { label: Fraternal r, min: 0.4, max: 0.8, step: 0.05, value: 0.65 }
        let: { genes: 2*(0.8 - fraternal), home: 'max(0, 0.8 - genes)' }
        readouts: { Genes: '{round(100*genes)}%', Shared home: '{round(100*home)}%', Everything else: 20% }
        svg: |
          <text x=10 y=14 anchor=start bold>Identical twins: r = 0.80</text>
          <rect x=10 y=26 w=300 h=28 rx=3 fill=surface/><rect x=10 y=90 w=300 h=28 rx=3 fill=surface/>
          <rect x=50 y=137 w=12 h=12 fill=teal-mid/><text x=68 y=143 anchor=start>Shared home</text><rect x=174 y=137 w=12 h=12 fill=purple-mid/><text x=192 y=143 anchor=start>Shared genes</text>
          <text x=10 y=78 anchor=start bold>Fraternal twins: r = {fixed(fraternal, 2)}</text>
          <repeat n=2><rect x=10 y={26+i*64} w={300*home} h=28 fill=teal-mid/><rect x={10+300*home} y={26+i*64} w={abs(300*genes/(i+1))} h=28 fill=purple-mid/></repeat>
  compute:
    estimate: On a measure of shyness, identical twins correlate at 0.50 and fraternal twins at 0.28. Estimate its heritability.
    answer: 44
    unit: '%'
    tolerance: 0.03
    hint: The gap between them reflects half of the genetic effect.
    why: 2 × (0.50 − 0.28) = 0.44. Twin studies put most personality traits at around 40 to 50%.
  rank-traits:
    sort: Each pair gives the correlations for identical and then fraternal twins. Order the traits by heritability.
    figure: formula
    answer: [0.80 and 0.75, 0.40 and 0.25, 0.80 and 0.55, 0.80 and 0.40]
    ends: [Lowest, Highest]
    hint: The size of the gap matters, and the size of the first number does not.
    why: Doubling the gaps gives 10%, 30%, 50% and 80%.
  assumption:
    text: The method assumes that identical twins are not treated more alike in ways that affect the trait. If they are, it overstates heritability. And the result describes a population. A heritability of 80% for height does not mean that 80% of your centimetres came from genes.
  two-trays:
    text: Sow one packet of mixed seed in two trays. Within each tray the soil is uniform, so every difference in height is genetic, and heritability is 100%. Yet the gap *between* the trays is entirely due to soil. Heritability within groups cannot tell you what causes a difference between them.
    figure:
      alt: Five plants of varied heights grow in rich soil. Five with the same variety are all much shorter in poor soil.
      drawing:
        height: 186
        let: { heights: [92, 118, 78, 108, 98], soils: ['#6B4423', '#C9A877'], names: [Rich soil, Poor soil] }
        svg: |
          <repeat n=2 as=tray><repeat n=5><g transform="translate({28+tray*160+i*26} {136-heights[i]+tray*52})"><path d="M0 0V{heights[i]-tray*52}" stroke=green-mid sw=3/><path d="M0 20q-13 0 -12 -11q11 0 12 11q13 0 12 -11q-11 0 -12 11Z" fill=green-mid/><circle r=7 fill=yellow-mid/><circle r=3 fill=brown-mid/></g></repeat>
          <path d="M{10+tray*160} 136h140l-8 26h-124Z" fill={soils[tray]}/><text x={80+tray*160} y=175 bold>{names[tray]}</text></repeat>
  korea:
    tap: Height is about 80% heritable. Yet South Korean women grew about 20 cm taller on average in a century. How can both be true?
    answer: Better conditions lifted everyone, while genes still set who is taller
    wrong:
      Genes for tallness must have spread quickly through the population: Four generations are far too few for a change of that size.
      Genes supplied 16 cm of the gain, and food supplied the other 4 cm: Heritability divides up differences within a population at one time. It does not divide up a change.
    hint: Think of the two generations as two trays.
    why: Food and health changed the soil. Highly heritable does not mean unchangeable.
  equal-schools:
    gap: A country with very unequal schools makes all of them equally excellent. The heritability of reading skill there will probably ___.
    answer: rise
    wrong: [fall, stay fixed, drop to zero]
    hint: Heritability is a share of the differences. Which differences have been removed?
    why: With less variation from schooling, genes account for a larger share of what remains, even though everyone may read better.
