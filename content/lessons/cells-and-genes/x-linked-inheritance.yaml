takeaway: A male has only one X chromosome, from his mother, so a single recessive allele on it is enough to show.
keywords: [colour blindness, X-linked, sex chromosomes, carrier, haemophilia, pedigree, family tree, XX, XY]
steps:
  lopsided:
    title: One man in twelve
    icon: artist-palette
    text: Among people of northern European descent, about 1 man in 12 has trouble telling red from green. Only about 1 woman in 200 does. Their eyes are built in the same way. Why the difference?
    reveal: The genes for sensing red and green lie on the **X chromosome**, and men have no spare.
  no-backup:
    text: Females typically have two X chromosomes, and males one X and one Y. The small Y lacks nearly all of the X's 800 or so genes. A woman with one faulty allele usually has a working one to cover for it, and is a **carrier**. A man has nothing to mask his.
    figure:
      alt: A woman has two long X chromosomes, one with a faulty gene and one with a working gene. A man has one X with the faulty gene, and a short Y with no copy of it.
      drawing:
        height: 200
        let: { positions: [56, 104, 216] }
        svg: |
          <repeat n=3><rect x={positions[i]-12} y=26 w=24 h=48 rx=12 fill=grey-mid/><rect x={positions[i]-12} y=72 w=24 h=82 rx=12 fill=grey-mid/><rect x={positions[i]-12} y=126 w=24 h=18 fill="{i == 1 ? 'blue-mid' : 'orange-mid'}"/><text x={positions[i]} y=13 bold>X</text></repeat>
          <rect x=252 y=56 w=24 h=18 rx=9 fill=grey-mid/><rect x=252 y=72 w=24 h=34 rx=12 fill=grey-mid/><text x=264 y=42 bold>Y</text>
          <path d="M51 130l10 10m0 -10l-10 10M211 130l10 10m0 -10l-10 10M98 135l4 5l8 -10" fill=none stroke=black/>
          <text x=80 y=178><b>Carrier</b><br/>One working copy</text><text x=240 y=178><b>Colour-blind</b><br/>No working copy</text>
  single-x:
    gap: Some women are born with just one X chromosome, and no Y. Colour blindness among them should be about as common as in ___.
    answer: men
    wrong: [other women, carrier women]
    hint: Count the copies of the gene that could cover for a faulty one.
    why: With a single X, one faulty allele is enough. What matters is the number of X chromosomes, and the Y plays no part.
  children:
    text: Every child gets an X from the mother. The father gives his X to each daughter and his Y to each son. Here an orange bar with a cross is an X with the faulty allele. Choose the parents, and compare the daughters with the sons.
    figure:
      alt: A grid of two possible daughters and two possible sons, each with their sex chromosomes and their vision. Sliders set the mother and the father.
      drawing:
        height: 204
        sliders:
          mother: { label: Mother, stages: [Not a carrier, Carrier, Colour-blind], value: 1 }
          father: { label: Father, stages: [Unaffected, Colour-blind], value: 0 }
        let: { states: [Unaffected, Carrier, Colour-blind], hues: [blue-mid, orange-mid] }
        svg: |
          <text x=82 y=12 bold>Daughters</text><text x=238 y=12 bold>Sons</text>
          <repeat n=2><repeat n=2 as=j>
            <g transform="translate({6+j*156} {26+i*88})">
              <rect w=152 h=84 rx=10 fill=surface/>
              <rect x=12 y=14 w=16 h=56 rx=8 fill={hues[floor((mother+i)/2)]}/><path if="mother + i > 1" d="M16 52l8 8m0 -8l-8 8" stroke=black/>
              <rect x=34 y={14+j*14} w=16 h={56-j*30} rx=8 fill="{j == 1 ? 'grey-mid' : hues[father]}"/><path if="j == 0 and father == 1" d="M38 52l8 8m0 -8l-8 8" stroke=black/>
              <text x=102 y=42>{states[j == 0 ? floor((mother+i)/2) + father : 2*floor((mother+i)/2)]}</text>
            </g>
          </repeat></repeat>
  families:
    match: Match each couple to what you would expect of their children's colour vision.
    figure: children
    answer:
      Colour-blind father, non-carrier mother: No child is affected
      Unaffected father, carrier mother: Half of the sons, and no daughters
      Unaffected father, colour-blind mother: All of the sons, and no daughters
      Colour-blind father, carrier mother: Half of the sons and half of the daughters
    hint: A son needs one faulty X, and a daughter needs two.
    why: Sons depend only on their mother's X chromosomes. A daughter can be affected only if her father is too.
  two-copies:
    estimate: In one population, 5% of X chromosomes carry a certain recessive allele, so 500 men in every 10,000 show the trait. How many women in 10,000 show it?
    answer: 25
    unit: women
    tolerance: 0.02
    hint: A woman has to draw the allele twice.
    why: 0.05 × 0.05 = 0.0025, or 25 in 10,000. The rarer the allele, the more lopsided the sexes become.
  pedigree:
    text: In a family tree, squares are males, circles are females and filled shapes are affected. An X-linked recessive trait often jumps from a grandfather to a grandson. The bleeding disorder haemophilia is inherited this way, and spread from Queen Victoria, a carrier, into the royal families of Spain and Russia.
    figure:
      alt: An affected man and his wife Ada have an unaffected daughter, Bea, and an unaffected son, Carl. Bea and her unaffected husband have an affected son, Dev, and a daughter, Eva.
      drawing:
        height: 206
        svg: |
          <path d="M150 26H220M185 26V62M130 84V62H250V84M50 100H130M90 100V136M50 152V136H130V152" color=muted/>
          <g stroke=ink fill=card><rect x=134 y=10 w=32 h=32 fill=orange-mid/><circle cx=220 cy=26 r=17/><circle cx=130 cy=100 r=17/><rect x=234 y=84 w=32 h=32/><rect x=34 y=84 w=32 h=32/><rect x=34 y=152 w=32 h=32 fill=orange-mid/><circle cx=130 cy=168 r=17/></g>
          <text x=258 y=26>Ada</text><text x=168 y=100>Bea</text><text x=288 y=100>Carl</text><text x=50 y=196>Dev</text><text x=130 y=196>Eva</text>
  who-carries:
    sort: Filled squares are males with an X-linked recessive condition. Order their unaffected relatives by the chance of carrying the allele.
    figure: pedigree
    answer: [Carl, Eva, Bea]
    ends: [Impossible, Certain]
    hint: Work out where each person's X chromosomes came from.
    why: Carl has one X and is unaffected, so he lacks it. Bea must have her father's X. Eva got one of Bea's two, so her chance is a half.
  rule-out:
    tap: Barring new mutations, which family would show that a condition is NOT X-linked recessive?
    answer: An affected girl with an unaffected father
    wrong:
      An affected boy with two unaffected parents: His mother could be a carrier.
      An affected man with only unaffected sons: That is expected, since his sons get his Y.
    hint: For each affected person, ask who supplied the X chromosomes.
    why: An affected girl needs a faulty X from each parent. Her father has only one X, so he would have to be affected too.
