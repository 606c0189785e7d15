takeaway: The number of protons decides which element an atom is, while the number of neutrons decides only which isotope.
keywords: [atomic number, mass number, isotope, proton, neutron, gold, alchemy, heavy water, atomic mass]
steps:
  alchemists:
    title: Lead into gold
    icon: coin
    text: For centuries, alchemists in China, Egypt, Persia and Europe roasted, boiled and dissolved cheap metals in the hope of making gold. Why did no recipe ever work?
    reveal: Gold is any atom with **79 protons**. Lead has 82. Flames and acids only rearrange electrons, and never reach the nucleus.
  builder:
    text: The count of protons is the **atomic number**, and it names the element. Protons and neutrons together give the **mass number**, written after the name. Try each slider, and see which one changes the element.
    figure:
      alt: A nucleus beside its chemical symbol. Five, six, seven and eight protons give boron, carbon, nitrogen and oxygen. Adding neutrons raises only the mass number.
      caption: Some of these nuclei are unstable and do not last.
      drawing:
        height: 160
        sliders:
          protons: { label: Protons, min: 5, max: 8, step: 1, value: 6 }
          neutrons: { label: Neutrons, min: 5, max: 9, step: 1, value: 6 }
        let: { names: [Boron, Carbon, Nitrogen, Oxygen], letters: [B, C, N, O] }
        svg: |
          <rect x=186 y=14 w=116 h=104 rx=12 color=purple/>
          <repeat n=9><g stroke=black sw=0.6>
            <circle if="8 - i < neutrons" cx="{88 + 11*sqrt(17.5 - 2*i)*cos((17 - 2*i)*2.4)}" cy="{68 + 11*sqrt(17.5 - 2*i)*sin((17 - 2*i)*2.4)}" r=14 fill=grey-mid/>
            <circle if="8 - i < protons" cx="{88 + 11*sqrt(16.5 - 2*i)*cos((16 - 2*i)*2.4)}" cy="{68 + 11*sqrt(16.5 - 2*i)*sin((16 - 2*i)*2.4)}" r=14 fill=red-mid/>
          </g></repeat>
          <text x=260 y=66 size=52 bold>{letters[protons - 5]}</text>
          <text x=216 y=46 size=18 bold>{protons + neutrons}</text><text x=220 y=88 size=18 color=red bold>{protons}</text>
          <text x=244 y=142 bold size=15>{names[protons - 5]}-{protons + neutrons}</text>
          <text x=88 y=142><tspan color=red>{protons} protons</tspan>, {neutrons} neutrons</text>
  gold-neutrons:
    gap: Gold has atomic number 79. An atom of gold-197 contains ___ neutrons.
    answer: 118
    hint: The number after the name counts everything in the nucleus.
    why: 197 particles less 79 protons leaves 118 neutrons.
  heavy-ice:
    text: Atoms with the same protons but different neutrons are **isotopes**. They hold the same electrons, so their chemistry is almost identical. Their masses differ. Hydrogen-2 makes water that looks and freezes much like any other, but its ice is heavy enough to sink in ordinary water.
    figure:
      alt: Two glasses of ordinary water. Ice made with hydrogen-1, whose nucleus is a lone proton, floats. Ice made with hydrogen-2, a proton and a neutron, lies at the bottom.
      drawing:
        height: 184
        svg: |
          <repeat n=2><g transform="translate({i*150} 0)"><path d="M46 36H124L117 122H53Z" fill=blue-mid opacity=0.45/><path d="M44 10L53 122H117L126 10" color=muted/></g></repeat>
          <g fill=white stroke=blue-mid sw=1.5 opacity=0.9><rect x=68 y=32 w=34 h=34 rx=6/><rect x=218 y=86 w=34 h=34 rx=6/></g>
          <circle cx=85 cy=144 r=9 fill=red-mid/><circle cx=228 cy=144 r=9 fill=red-mid/><circle cx=243 cy=144 r=9 fill=grey-mid/>
          <text x=85 y=170 bold>Hydrogen-1 ice</text><text x=235 y=170 bold>Hydrogen-2 ice</text>
  find-pair:
    tap: Which two of these atoms belong to the same element?
    figure:
      alt: Atom A has 18 protons and 22 neutrons, B has 20 and 20, C has 20 and 22, and D has 19 and 20.
      table: |
        Atom | Protons | Neutrons
        A | 18 | 22
        B | 20 | 20
        C | 20 | 22
        D | 19 | 20
    answer: B and C
    wrong:
      A and B: Both have mass number 40, but A is argon, a gas, and B is calcium, a metal.
      A and C: They share a neutron count, which does not name an element.
      B and D: One proton fewer turns calcium into potassium.
    hint: Only one of the columns decides an atom's identity.
    why: Both have 20 protons. They are calcium-40 and calcium-42, and your bones use either.
  edits:
    match: Start each time from carbon-12, with 6 protons and 6 neutrons. Match each change to its result.
    text: Boron has atomic number 5 and nitrogen has 7.
    answer:
      Add one neutron: Carbon-13
      Add one proton: Nitrogen-13
      Remove one proton: Boron-11
      Turn a neutron into a proton: Nitrogen-12
    hint: Find the element from the protons, then total the nucleus.
    why: Any change of protons changes the name. Swapping a neutron for a proton changes the name and leaves the total at 12.
  half-neutron:
    text: Tables give the mass of a chlorine atom as 35.5, on a scale where a proton or neutron is about 1. Does chlorine contain half a neutron?
    reveal: No. It is an **average**. About three atoms in four are chlorine-35 and the other is chlorine-37, and (35 + 35 + 35 + 37) ÷ 4 = 35.5.
  boron:
    estimate: Out of every five boron atoms, one is boron-10 and four are boron-11. What is their average mass?
    answer: 10.8
    unit: mass units
    tolerance: 0.008
    hint: Total the masses of five atoms and share the total equally.
    why: (10 + 4 × 11) ÷ 5 = 10.8. The average lies nearer the commoner isotope.
  real-gold:
    tap: Nuclear physicists really can make a little gold, which has 79 protons. What must happen to an atom of mercury, which has 80?
    answer: Its nucleus must end up with one proton fewer
    wrong:
      It must lose one of its 80 electrons: That leaves a charged mercury atom. The nucleus is unchanged.
      It must shed neutrons to match gold's mass: That only makes a lighter isotope of mercury.
    hint: What do all gold atoms have in common?
    why: Only the proton count matters. It has been done in reactors and accelerators, at a cost far above the value of the gold.
