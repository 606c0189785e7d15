takeaway: A proton NMR spectrum has one signal for each hydrogen environment, whose position shows the surroundings and whose area counts the hydrogens.
keywords: [NMR, nuclear magnetic resonance, chemical shift, integration, proton, shielding, MRI, magnet, ppm]
steps:
  radio:
    title: Nuclei on the radio
    icon: magnet
    text: A hydrogen nucleus is a tiny magnet. Put it in a strong field and it responds to one radio frequency, which is how an MRI scanner sees your insides. If every hydrogen responded at exactly the same frequency, chemists would learn nothing. They differ by a few parts in a million.
  shielding:
    text: Electrons partly **shield** a nucleus from the field. A nearby atom that pulls electrons away leaves it more exposed, and raises its frequency. The rise is the **chemical shift**, in parts per million (ppm). Measuring it is nuclear magnetic resonance, or **NMR**. Change the neighbour of this CH₃ group.
    figure:
      alt: The signal of a CH₃ group lies near 0.9 ppm beside a plain carbon, 2.1 beside C=O, 3.1 beside chlorine, 3.4 beside oxygen and 4.3 beside fluorine. Its electron cloud thins as the signal moves left.
      drawing:
        height: 190
        sliders:
          partner: { label: Neighbour, stages: [Carbon, C=O, Chlorine, Oxygen, Fluorine], value: 0 }
        let: { shifts: [0.9, 2.1, 3.1, 3.4, 4.3], letters: [C, C=O, Cl, O, F], shift: "shifts[partner]" }
        readouts: { Shift: '{shift} ppm' }
        svg: |
          <path d="M20 160H290" color=muted sw=1.3/><repeat n=6><path d="M{280 - i*50} 160v5" color=muted sw=1/><text x={280 - i*50} y=176 size=12 color=muted>{i}</text></repeat><text x=303 y=176 size=12 color=muted>ppm</text>
          <circle cx=124 cy=46 r={42 - shift*4} fill=blue-mid opacity={0.5 - shift*0.08}/><circle cx=196 cy=46 r={36 + shift*1.7} fill=blue-mid opacity={0.4 + shift*0.04}/>
          <text x=124 y=46 size=17 bold>H₃C</text><path d="M146 46H174" sw=2.5/><text x=196 y=46 size=17 bold>{letters[partner]}</text>
          <path d="M{268 - shift*50} 160q11 0 12 -62q1 62 12 62Z" color=orange/>
  chlorines:
    sort: Chlorine pulls electrons towards itself. Order these molecules by the chemical shift of their hydrogens.
    answer: [CH₄, CH₃Cl, CH₂Cl₂, CHCl₃]
    ends: [Lowest shift, Highest shift]
    hint: Which hydrogens are left with the least shielding?
    why: Each extra chlorine strips away more cover. The shifts are about 0.2, 3.1, 5.3 and 7.3 ppm.
  environments:
    text: Hydrogens in identical surroundings share one signal, and the **area** under it is proportional to how many there are. This old petrol additive has twelve hydrogens but only two signals. Its three left-hand CH₃ groups are interchangeable, so they count as one **environment**.
    figure:
      alt: A carbon bears three blue CH₃ groups and an oxygen that leads to one orange CH₃. The spectrum has an orange signal of area 1 at 3.2 ppm and a blue one of area 3 at 1.2 ppm.
      drawing:
        height: 200
        svg: |
          <g size=15 bold><g color=blue><text x=26 y=52>H₃C</text><text x=82 y=14>CH₃</text><text x=82 y=90>CH₃</text></g><text x=73 y=52>C</text><text x=113 y=52>O</text><text x=161 y=52 color=orange>CH₃</text></g><path d="M44 52H63M83 52H103M123 52H143M73 41V25M73 63V79"/>
          <path d="M20 172H290" color=muted sw=1.3/><repeat n=5><path d="M{280 - i*50} 172v5" color=muted sw=1/><text x={280 - i*50} y=188 size=12 color=muted>{i}</text></repeat><text x=303 y=188 size=12 color=muted>ppm</text>
          <path d="M108 172q11 0 12 -44q1 44 12 44Z" color=orange/><path d="M208 172q11 0 12 -132q1 132 12 132Z" color=blue/><text x=150 y=140 color=orange>Area 1</text><text x=252 y=76 color=blue>Area 3</text>
  signals:
    match: Match each molecule to the areas of its NMR signals.
    answer:
      CH₃–O–CH₃: One signal only
      CH₃–CH₂–OH: Three signals, 3 to 2 to 1
      CH₃–CH₂–CH₃: Two signals, 3 to 1
      CH₃–CH₂–CH₂–CH₃: Two signals, 3 to 2
    hint: Look for symmetry, then total the hydrogens of each kind.
    why: Propane has six end hydrogens and two middle ones, and butane six and four. The two molecules with oxygen are isomers, which NMR tells apart at a glance.
  ratios:
    text: Areas give only **ratios**. Signals in the ratio 3 to 1 might mean three hydrogens and one, or nine and three. The molecular formula settles it, since the counts must add up to the total.
  share-out:
    gap: A compound C₄H₁₀O shows two signals, with areas of 24 and 36 units. The smaller signal comes from ___ hydrogens.
    answer: 4
    accept: [four]
    hint: Find how much area one hydrogen is worth.
    why: Sixty units for ten hydrogens is six each, so the signals hold four and six. The molecule is CH₃CH₂–O–CH₂CH₃.
  solvent:
    tap: A solvent shows just two signals, of equal area, near 2.1 and 3.7 ppm. Which is it?
    figure: shielding
    answer: CH₃–CO–O–CH₃
    wrong:
      CH₃–CO–CH₃: Its two CH₃ groups are identical, so they give one signal.
      CH₃–O–CH₂–O–CH₃: That gives areas of 3 to 1, and nothing near 2.1.
      CH₃–CO–CH₂–CH₃: That has three environments, and none is joined to oxygen.
    hint: Use the slider to find the neighbour that comes nearest to each shift.
    why: One CH₃ sits beside C=O and the other beside oxygen. Three hydrogens each give equal areas.
