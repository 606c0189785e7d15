takeaway: A nucleophile's electron pair attacks a slightly positive carbon from behind, pushing out the leaving group and turning the carbon inside out.
keywords: [nucleophile, substitution, SN2, curly arrow, mechanism, leaving group, haloalkane, inversion]
steps:
  swap:
    title: How does it know where to go?
    text: Mix bromomethane with hydroxide ions, and the OH takes the place of the bromine. The equation gives only before and after. What steers the ion to the carbon?
    formula: \ce{HO- + CH3Br -> CH3OH + Br-}
    spoken: Hydroxide plus bromomethane gives methanol plus bromide
    reveal: "**Charge.** Bromine pulls the bond's electrons towards itself and leaves the carbon slightly positive. Hydroxide has a spare pair of electrons."
  arrows:
    text: A **curly arrow** shows a pair of electrons moving. It starts at a lone pair or a bond, and ends where that pair goes. The giver of the pair is a **nucleophile**. Carbon cannot hold five bonds, so as one pair arrives, another departs with the **leaving group**.
    figure:
      alt: One curly arrow runs from the lone pair of hydroxide to the slightly positive carbon. A second runs from the carbon–bromine bond on to the bromine.
      drawing:
        height: 162
        svg: |
          <g size=19 bold><text x=44 y=76 color=red>HO</text><text x=170 y=76>C</text><text x=256 y=76 color=brown>Br</text></g><text x=64 y=58 color=red bold>−</text>
          <circle cx=68 cy=72 r=2.5 fill=blue/><circle cx=68 cy=81 r=2.5 fill=blue/>
          <path d="M184 76H240M165 63L156 36" sw=2.5/><path d="M168 89L158 118L167 120Z" fill=ink/><path d="M160 86L138 106" dashed/>
          <g size=15><text x=152 y=25>H</text><text x=161 y=132>H</text><text x=129 y=114>H</text></g>
          <text x=188 y=96>δ+</text><text x=260 y=98>δ−</text>
          <arrow d="M76 74Q112 36 156 70" color=blue sw=2.5/><arrow d="M210 72C210 34 250 30 254 62" color=orange sw=2.5/>
          <text x=52 y=126 w=90 color=blue>This pair makes a bond</text><text x=258 y=132 w=110 color=orange>The bond's pair leaves with Br</text>
  which-nucleophile:
    tap: Which of these could attack a slightly positive carbon as a nucleophile?
    answer: Ammonia, NH₃
    wrong:
      Methane, CH₄: All its outer electrons are in strong bonds, so it has no pair to offer.
      Ammonium, NH₄⁺: Its nitrogen has already spent its lone pair on a fourth hydrogen.
      Proton, H⁺: It has no electrons at all. It accepts pairs.
    hint: A curly arrow needs somewhere to start.
    why: Nitrogen has five outer electrons and uses three in bonds, which leaves a lone pair. A nucleophile needs a pair to give, but need not be charged.
  products:
    match: Match each nucleophile to what it makes from CH₃Br.
    answer:
      CH₃O⁻: A molecule with a C–O–C link
      HO⁻: An alcohol
      ⁻C≡N, with its pair on carbon: A longer carbon chain
    hint: The atom with the lone pair bonds to the CH₃.
    why: The products are CH₃OCH₃, CH₃OH and CH₃CN. One mechanism covers a whole family of reactions.
  umbrella:
    text: The nucleophile comes in **from behind**, directly opposite the bromine. One bond forms as the other breaks, in a single step, and the other three groups flip like an umbrella in a gale. Chemists call this **SN2**, a nucleophilic substitution in which two particles meet.
    figure:
      alt: OH approaches a carbon from the left as Br leaves to the right. The carbon's three other groups lean left at first, lie flat midway and lean right at the end.
      drawing:
        height: 150
        sliders:
          progress: { label: Progress, min: 0, max: 100, step: 10, value: 0, unit: "%" }
        let: { share: progress/100, lean: 40*share - 20, oxygenX: 30 + 72*share, bromineX: 226 + 66*share }
        svg: |
          <path d="M{oxygenX} 76H160" color=blue sw=6 opacity={share}/><path d="M160 76H{bromineX}" color=orange sw=6 opacity={1 - share}/>
          <path d="M{160 + lean} 22L160 76L{172 + lean} 110" color=grey-mid sw=5/>
          <g stroke=black sw=0.8><circle cx={160 + lean} cy=22 r=11 fill=white/><circle cx={172 + lean} cy=110 r=9 fill=white/></g>
          <path d="M160 76L{150 + lean} 124" color=grey-mid sw=6/>
          <g stroke=black sw=0.8><circle cx=160 cy=76 r=16 fill=grey-mid/><circle cx={150 + lean} cy=124 r=12 fill=white/><circle cx={oxygenX} cy=76 r=18 fill=red-mid/><circle cx={bromineX} cy=76 r=23 fill=brown-mid/></g>
          <g color=black bold><text x=160 y=76>C</text><text x={oxygenX} y=76>OH</text><text x={bromineX} y=76>Br</text></g>
  crowding:
    sort: A nucleophile must reach the back of the carbon that holds the bromine. Order these by how fast they react that way.
    figure: umbrella
    answer: [(CH₃)₃C–Br, (CH₃)₂CH–Br, CH₃CH₂–Br, CH₃–Br]
    ends: [Slowest, Fastest]
    hint: Imagine swapping each small white atom for a bulky CH₃ group.
    why: Three, two, one and no carbon groups guard the approach. With three it is effectively blocked, and that molecule reacts by other mechanisms.
  leaving:
    gap: The bonds C–F, C–Cl, C–Br and C–I take about 485, 340, 285 and 215 kJ/mol to break. Hydroxide reacts fastest with ___.
    answer: CH₃I
    wrong: [CH₃F, CH₃Cl, CH₃Br]
    hint: The old bond has to break during the single step.
    why: The weakest bond gives way most easily. Fluorine makes the carbon the most positive, but holds on so tightly that it hardly ever leaves.
  evidence:
    tap: A pure left-handed molecule has iodine on its stereocentre. It sits among iodide ions, which keep replacing that iodine by attack from behind. What is there in the end?
    answer: Equal amounts of both mirror images
    wrong:
      Only the left-handed form, as before: The atoms are the same, but each swap turns the carbon inside out.
      Only the right-handed form: Right-handed molecules are attacked too, and flip back.
    hint: What does one swap do to the handedness? What does a second do?
    why: Every swap flips a molecule, until the two forms are equally common. Experiments with radioactive iodide in 1935 matched the swaps to the flips, strong evidence for attack from behind.
