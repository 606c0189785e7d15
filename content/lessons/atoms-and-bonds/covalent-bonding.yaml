takeaway: A covalent bond is a pair of electrons attracted by two nuclei at once, and an atom typically makes one for each space in its outer shell.
keywords: [covalent bond, molecule, shared electrons, double bond, triple bond, hydrogen, nitrogen, bond length]
steps:
  stalemate:
    title: When neither will give
    icon: handshake
    text: Two hydrogen atoms meet. Each has one electron and room for another, and they pull equally hard. Neither can take from the other. Why do they still stick together?
    reveal: Both electrons gather **between the nuclei**, and each nucleus is attracted to the pair. A shared pair is a **covalent bond**.
  approach:
    estimate: Two hydrogen atoms settle at the distance where their energy is lowest. Slide them together to find that bond length.
    text: A picometre (pm) is a billionth of a millimetre.
    figure:
      alt: Two hydrogen atoms with overlapping electron clouds, above a curve of their energy against distance. The curve falls into a dip and then climbs steeply at short distance. It is equally high at 55 and 105 picometres.
      drawing:
        height: 226
        sliders:
          distance: { label: Distance, min: 35, max: 245, step: 10, value: 205, unit: pm }
        svg: |
          <arrow from=30,208 to=30,94 color=muted sw=1.3/><arrow from=30,208 to=310,208 color=muted sw=1.3/>
          <text x=14 y=150 rotate=-90 color=muted>Energy</text><text x=274 y=196 color=muted>Distance</text>
          <curve x="30 + t" y="196 - 76*(1 - exp(-0.0194*(t - 74)))^2" from=34 to=270 color=blue sw=2.5/>
          <repeat n=4><circle cx={160 - distance*0.35} cy=46 r={42 - i*8} fill=blue-mid opacity=0.18/><circle cx={160 + distance*0.35} cy=46 r={42 - i*8} fill=blue-mid opacity=0.18/></repeat>
          <circle cx={160 - distance*0.35} cy=46 r=5 fill=red-mid/><circle cx={160 + distance*0.35} cy=46 r=5 fill=red-mid/>
          <circle cx={30 + distance} cy="{196 - 76*(1 - exp(-0.0194*(distance - 74)))^2}" r=6 fill=orange-mid/>
    answer: 74
    unit: pm
    tolerance: 0.15
    hint: Watch for the orange dot to reach the bottom of the dip.
    why: At about 74 pm the forces balance. Farther apart, the shared electrons draw the nuclei in. Any closer, and the two positive nuclei push each other away.
  spaces:
    text: Each shared pair fills one space in the outer shell of both atoms. So **spaces count bonds**. Hydrogen has one space and makes one bond. Oxygen makes two, nitrogen three and carbon four.
    figure:
      alt: Outer electrons in water, ammonia and methane. Oxygen shares pairs with two hydrogens, nitrogen with three and carbon with four. Each central atom ends up with eight electrons round it.
      caption: Outer shells only. Orange electrons came from hydrogen.
      drawing:
        height: 144
        let: { letters: [O, N, C], names: ["Water, H₂O", "Ammonia, NH₃", "Methane, CH₄"] }
        svg: |
          <repeat n=3 as=m><g transform="translate({54 + m*106} 58)">
            <circle r=24 fill=blue-soft stroke=blue-mid sw=1.2/><text x=0 y=0 bold size=15>{letters[m]}</text>
            <repeat n=4>
              <g if="i < m + 2"><circle cx={-34*cosd(i*90)} cy={34*sind(i*90)} r=16 fill=none stroke=orange-mid sw=1.2/><text x={-37*cosd(i*90)} y={37*sind(i*90)} bold>H</text></g>
              <g transform="rotate({-i*90})"><circle cx=-22 cy=-4.5 r=3.4 fill=blue/><circle cx=-22 cy=4.5 r=3.4 fill="{i < m + 2 ? 'orange' : 'blue'}"/></g>
            </repeat>
            <text x=0 y=72 size=12 bold>{names[m]}</text>
          </g></repeat>
  phosphine:
    gap: Phosphorus has five outer electrons, in a shell that fills at eight. One phosphorus atom bonds to ___ hydrogen atoms.
    answer: 3
    accept: [three]
    hint: Count the spaces rather than the electrons.
    why: Five electrons leave three spaces, and each hydrogen fills one. PH₃ is built just like ammonia, NH₃.
  multiple:
    text: Chemists draw each shared pair as a line. Two atoms may share more than one pair. In the air, oxygen atoms make their two bonds with each other, a **double bond**. Nitrogen makes a **triple bond**. More shared pairs generally hold more tightly.
    formula: \ce{H-H} \qquad \ce{O=O} \qquad \ce{N#N}
    spoken: H single bond H, O double bond O, N triple bond N
  cyanide:
    tap: Hydrogen makes one bond, carbon four and nitrogen three. Which drawing of hydrogen cyanide satisfies all three atoms?
    answer: H–C≡N
    wrong:
      H–C–N: Carbon has only two bonds here, and nitrogen one.
      H=C=N: Carbon has four, but hydrogen cannot make two.
      H–N=C: Nitrogen has three, but carbon is left with only two.
    hint: Count the lines that touch each letter.
    why: Hydrogen touches one line and nitrogen three. Carbon, in the middle, touches all four.
  strengths:
    sort: Order these carbon-to-carbon links by the energy needed to pull the two carbon atoms completely apart.
    answer: ["Ethane, H₃CCH₃", "Ethene, H₂CCH₂", "Ethyne, HCCH"]
    ends: [Easiest, Hardest]
    hint: Each carbon makes four bonds. How many are left after its hydrogens?
    why: Three hydrogens leave a single bond, two leave a double bond and one leaves a triple bond. The triple bond takes more than twice the energy of the single.
  strong-yet-gas:
    text: The triple bond in nitrogen is among the strongest known, and survives an ordinary flame. Yet liquid nitrogen boils at −196 °C. How can both be true?
    reveal: Boiling only parts **one molecule from another**. The bonds inside each are strong, but the attraction between neighbouring molecules is feeble.
  dry-ice:
    tap: Dry ice is solid carbon dioxide, O=C=O. What drifts away when it turns to gas?
    answer: Whole CO₂ molecules
    wrong:
      Separate carbon and oxygen atoms: That would mean breaking double bonds, which takes thousands of degrees.
      Carbon ions and oxide ions: The electrons are shared, so there are no ions to release.
    hint: Which gives way first, the links within molecules or those between them?
    why: Only the weak attractions between molecules give way, which happens at −78 °C. Every covalent bond stays intact.
