takeaway: A carbon with four different groups comes in two mirror-image forms, which behave differently only towards other handed things.
keywords: [chirality, enantiomer, mirror image, left-handed, stereocentre, optical isomer, spearmint, thalidomide]
steps:
  two-smells:
    title: One structure, two smells
    icon: herb
    text: Spearmint and caraway seed owe their very different smells to a molecule called carvone. The two carvones have the same atoms, joined in the same order. They even boil at the same temperature. What is left to differ?
    reveal: The same thing that differs between your hands. They are **mirror images**.
  twist:
    tap: Each of these mirror-image carbons holds four different groups. Spin the right-hand one. At best, how many groups match the positions on the left?
    figure:
      alt: Two tetrahedral molecules with groups A, B, C and D face each other across a mirror. A is on top of both. A slider spins the right-hand one about its upright bond.
      drawing:
        height: 168
        sliders:
          spin: { label: Spin, min: 0, max: 360, step: 20, value: 0, unit: ° }
        let: { hues: [orange, teal, purple], letters: [B, C, D] }
        svg: |
          <path d="M160 8V160" color=muted dashed sw=1.2/>
          <repeat n=2 as=m><g transform="translate({80 + m*160} 82)">
            <ellipse cy=32 rx=56 ry=28 fill=surface/><path d="M0 0V-56" color=grey-mid sw=6/><circle cy=-56 r=14 fill=yellow-mid/><text x=0 y=-56 bold color=black>A</text>
            <repeat n=3><line x1=0 y1=0 x2="{56*sind((1 - 2*m)*i*120 + m*spin)}" y2="{32 + 28*cosd((1 - 2*m)*i*120 + m*spin)}" color=grey-mid sw=6/><g transform="translate({56*sind((1 - 2*m)*i*120 + m*spin)} {32 + 28*cosd((1 - 2*m)*i*120 + m*spin)})"><circle r="{14 + 2*cosd((1 - 2*m)*i*120 + m*spin)}" fill={hues[i]}-mid/><text x=0 y=0 bold color=black>{letters[i]}</text></g></repeat>
            <circle r=14 fill=grey-mid stroke=black sw=0.7/>
          </g></repeat>
    answer: Two
    wrong:
      All four: Whenever one of the lower groups lines up, the other two are swapped.
      Three: If three matched, the last would have nowhere else to be.
      One: A always matches, and you can line up one more with it.
    hint: Try 0°, 120° and 240°, and remember to count the top group.
    why: B, C and D run clockwise on one molecule and anticlockwise on the other. No turning changes that, so these are different substances.
  chiral:
    text: A shape that differs from its mirror image is **chiral**, and the two forms are **enantiomers**. The usual cause is a carbon with **four different groups**, a stereocentre. Compare whole groups, not just their first atoms. If any two are identical, swapping them changes nothing.
  find-chiral:
    tap: Which of these alcohols comes in left-handed and right-handed forms?
    figure:
      alt: P is a three-carbon chain with OH on the middle carbon. Q is a four-carbon chain with OH on the second. R is a five-carbon chain with OH on the third.
      molecule: |
        P: CC(O)C
        Q: CC(O)CC
        R: CCC(O)CC
    answer: Q
    wrong:
      P: Its middle carbon holds two identical CH₃ groups.
      R: The two-carbon chains on either side are the same.
    hint: List the four groups on the carbon with the OH, including its hidden hydrogen.
    why: In Q that carbon holds H, OH, a one-carbon group and a two-carbon group. All four differ.
  receptor:
    text: Either hand fits a bucket, but only one fits a given glove. Your receptors and enzymes are gloves, because proteins are built from one enantiomer of their amino acids. In this simple model, a receptor grips three groups, and the mirror image cannot match all three.
    figure:
      alt: Two identical receptors have three lettered patches. One enantiomer sets B, C and D on their matching patches. Its mirror image matches B but has C and D swapped.
      drawing:
        height: 192
        let: { hues: [orange, teal, purple, orange, purple, teal], letters: [B, C, D, B, D, C] }
        svg: |
          <repeat n=2 as=m><g transform="translate({80 + m*160} 52)">
            <ellipse cy=80 rx=74 ry=34 fill=grey-soft/><path d="M0 0V-34" color=grey-mid sw=5/><circle cy=-34 r=11 fill=yellow-mid/><text x=0 y=-34 bold color=black>A</text>
            <repeat n=3><line x1=0 y1=0 x2={48*sind(i*120)} y2={26 + 18*cosd(i*120)} color=grey-mid sw=5/><g transform="translate({48*sind(i*120)} {26 + 18*cosd(i*120)})"><path if="m == 0 or i == 0" d="M0 12V42" color={hues[i]} dashed/><ellipse cy=52 rx=19 ry=10 fill={hues[i]}-mid/><text x=0 y=52 color=black bold>{letters[i]}</text><circle r=12 fill={hues[i + 3*m]}-mid/><text x=0 y=0 bold color=black>{letters[i + 3*m]}</text></g></repeat>
            <circle r=11 fill=grey-mid stroke=black sw=0.7/><text x=0 y=128 bold>{m == 0 ? 'Fits' : 'Does not fit'}</text>
          </g></repeat>
  separate:
    gap: You have an equal mixture of two enantiomers. You could remove just one of them with ___.
    answer: an enzyme
    wrong: [careful distillation, a very fine sieve, a fast centrifuge]
    hint: Which tool is itself handed?
    why: Enantiomers have identical boiling points, sizes and masses. Only something chiral treats them differently.
  thalidomide:
    icon: pill
    text: Reactions with no handed ingredient make both enantiomers equally. Thalidomide was sold as such a mixture from 1957, and caused severe birth defects in thousands of babies. One form binds its target protein much more tightly. Would selling only the other have been safe?
    reveal: No. In the body, the two forms of this drug **turn into each other** within hours.
  count-forms:
    estimate: The open chain of glucose has four stereocentres, and each can be left-handed or right-handed independently. How many different sugars does that allow?
    answer: 16
    unit: sugars
    tolerance: 0.01
    hint: Each extra centre doubles the possibilities.
    why: 2 × 2 × 2 × 2 = 16. Just one is the glucose in your blood. Its mirror image tastes sweet, but your enzymes cannot use it for energy.
