takeaway: Two photosystems in series lift each electron from water to NADPH, and its fall between them pumps the protons that make ATP.
keywords: [light reactions, photosystem, Z scheme, electron transport, NADPH, ATP, oxygen, thylakoid, redox]
steps:
  emerson:
    title: When one plus one makes three
    icon: light-bulb
    text: In the 1950s Robert Emerson lit algae with red light, then with far-red, then with both. The two beams together gave more oxygen than the sum of each alone. What kind of machine behaves like that?
    reveal: One with **two stages in series**. Far-red drives mainly one of them, which stalls unless the other keeps pace.
  the-hill:
    text: The task is to move electrons from water, which grips them tightly, to NADP⁺, which holds them loosely. Their reduction potentials are +0.82 V and −0.32 V. Electrons flow spontaneously towards more positive potentials, so this transfer runs 1.14 V uphill.
    formula: \Delta G = -nF\,\Delta E
    symbols: { n: moles of electrons, F: 96.5 kJ per volt per mole, ΔE: acceptor's potential minus donor's }
    spoken: Delta G equals minus n F delta E
  cost:
    estimate: Making one NADPH moves two electrons 1.14 V uphill. With F = 96.5 kJ per volt per mole, how much free energy is stored?
    answer: 220
    unit: kJ/mol
    tolerance: 0.03
    hint: Multiply charge by potential difference.
    why: 2 × 96.5 × 1.14 = 220 kJ/mol. The four red photons that pay for it carry about 700 kJ/mol. Some of the rest makes ATP, and some is spent on making each step irreversible.
  z-scheme:
    text: In **photosystem II**, light makes the chlorophyll P680 give up an electron, and the hole is refilled from water. The electron runs downhill through plastoquinone (PQ) and cytochrome *b₆f* to P700, in **photosystem I**. A second photon lifts it high enough to reduce ferredoxin (Fd) and then NADP⁺.
    figure:
      alt: The Z scheme, with more negative potentials higher up. An electron goes from water to P680, is lifted by light, falls through PQ and b6f to P700, is lifted again and falls through ferredoxin to NADPH.
      caption: Approximate potentials. A star marks an excited state.
      drawing:
        height: 250
        sliders:
          hop: { label: Step, min: 0, max: 8, step: 1, value: 0 }
        let:
          positions: [62, 102, 102, 136, 168, 204, 204, 246, 288]
          potentials: [0.82, 1.2, -0.6, 0.1, 0.3, 0.45, -1.3, -0.43, -0.32]
          carriers: [Water, P680, Excited P680, Plastoquinone, Cytochrome b₆f, P700, Excited P700, Ferredoxin, NADPH]
        readouts: { Electron on: '{carriers[hop]}', Potential: '{fixed(potentials[hop],2)} V' }
        svg: |
          <path d="M40 14V236" color=muted sw=1/><repeat n=3><path d="M40 {48+i*80}H312" color=line sw=1/></repeat>
          <g anchor=end size=12 color=muted><text x=35 y=48>−1 V</text><text x=35 y=128>0</text><text x=35 y=208>+1 V</text></g>
          <path d="M62 194L102 224M102 80L136 136L168 152L204 164M204 24L246 94L288 102" color=blue/>
          <arrow from=102,218 to=102,88 color=orange sw=3/><arrow from=204,158 to=204,32 color=orange sw=3/>
          <repeat n=9><circle cx={positions[i]} cy={128+80*potentials[i]} r=4 fill=blue/></repeat>
          <g size=12><text x=62 y=176>H₂O</text><text x=130 y=226>P680</text><text x=102 y=62>P680*</text><text x=150 y=119>PQ</text><text x=162 y=170>b₆f</text><text x=232 y=166>P700</text><text x=172 y=22>P700*</text><text x=240 y=112>Fd</text><text x=288 y=83>NADPH</text></g>
          <g color=orange bold><text x=78 y=146>PS II</text><text x=182 y=86>PS I</text></g>
          <circle cx={positions[hop]} cy={128+80*potentials[hop]} r=8 fill=yellow-mid stroke=ink sw=1.5/>
  first-lift:
    gap: Step the electron through photosystem II. The photon shifts its potential by about ___ V.
    figure: z-scheme
    answer: 1.8
    wrong: [0.6, 1.2, 2.5]
    hint: Read the potential just before and just after the first upward arrow.
    why: From +1.2 to −0.6 V is 1.8 V, the energy of a 680 nm photon in electronvolts. The full span from P680 to excited P700 is 2.5 V, more than any one red photon can supply.
  herbicide:
    tap: The weedkiller diuron stops photosystem II from reducing plastoquinone. In the light, what happens to P700?
    answer: It is left oxidised
    wrong:
      It is left reduced: Carriers fill up before a block. P700 lies after this one.
      It takes electrons from water instead: At +0.45 V it is far too weak an oxidant to take them from water, at +0.82 V.
    hint: Light goes on removing its electrons. Are they replaced?
    why: Everything downstream of a block drains of electrons. The order of the chain was worked out largely from effects like this.
  protons:
    text: The chain sits in the membrane of a closed sac, the **thylakoid**. For each O₂, splitting water releases 4 protons inside, and *b₆f* moves in 8 more. They escape through ATP synthase, which in spinach makes 3 ATP for every 14 protons.
    figure:
      alt: Photosystem II, cytochrome b6f, photosystem I and ATP synthase sit in a membrane. The first two add 4 and 8 protons to the inside, and protons leave through the synthase.
      drawing:
        height: 166
        svg: |
          <rect x=4 y=94 w=312 h=68 rx=6 fill=blue-soft/><rect x=4 y=68 w=312 h=28 fill=grey-mid/>
          <rect x=22 y=56 w=54 h=52 rx=14 fill=green-mid/><rect x=102 y=56 w=44 h=52 rx=14 fill=purple-mid/><rect x=172 y=56 w=54 h=52 rx=14 fill=green-mid/>
          <rect x=262 y=50 w=28 h=54 rx=8 fill=orange-mid/><ellipse cx=276 cy=44 rx=24 ry=16 fill=orange-mid/>
          <g color=black bold><text x=49 y=82>PS II</text><text x=124 y=82>b₆f</text><text x=199 y=82>PS I</text><arrow from=78,82 to=100,82/><arrow from=148,82 to=170,82/></g>
          <g color=blue bold><arrow from=49,110 to=49,130/><text x=49 y=142>4 H⁺</text><arrow from=124,110 to=124,130/><text x=124 y=142>8 H⁺</text><arrow from=276,132 to=276,106/><text x=276 y=142>H⁺</text></g>
          <arrow from=199,54 to=199,28/><text x=199 y=16 bold>2 NADPH</text><text x=276 y=16 bold>ATP</text><text x=200 y=142 color=muted>Inside</text><text x=40 y=20 color=muted>Stroma</text>
  atp-yield:
    estimate: Releasing one O₂ puts 12 protons inside the thylakoid. ATP synthase makes 3 ATP per 14 protons. How many ATP are made per O₂?
    answer: 2.57
    unit: ATP
    tolerance: 0.04
    hint: Find the fraction of a full 14-proton turn.
    why: 12 × 3 ÷ 14 = 2.57. Carbon fixation needs 3 for the same 2 NADPH. Some electrons therefore loop from photosystem I back through b₆f, pumping protons without making NADPH.
  outputs:
    match: Match each mode of a lit chloroplast to what it produces.
    answer:
      Straight through, from water to NADP⁺: O₂, NADPH and ATP
      Looping from photosystem I back to b₆f: ATP only
      Straight through, with a membrane that leaks protons: O₂ and NADPH only
    hint: Oxygen needs photosystem II, NADPH needs electrons to leave the chain, and ATP needs a gradient.
    why: Electron flow and ATP synthesis are linked only by the proton gradient, so a leak stops the ATP but not the electrons. The loop bypasses both water and NADP⁺.
