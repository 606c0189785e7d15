takeaway: Electrolysis uses a current to force a redox reaction uphill, and the moles of electrons that flow fix the moles of product.
keywords: [electrolysis, cathode, anode, splitting water, hydrogen, Faraday, aluminium, electroplating, current]
steps:
  unburn:
    title: Unburning water
    icon: battery
    text: Water is what is left when hydrogen has burned, and it will never turn back by itself. But dissolve some washing soda in it to carry a current, dip in two platinum wires and connect a battery. Both start to bubble. This forced reversal is **electrolysis**.
  cell:
    text: The battery is an electron pump. At the negative electrode, the **cathode**, it pushes electrons on to water and makes hydrogen. At the positive **anode**, it pulls electrons off water and makes oxygen. Ions drifting through the liquid complete the circuit.
    figure:
      alt: Two upturned tubes stand over platinum electrodes wired to a battery. As time passes, hydrogen collects above the negative electrode and oxygen above the positive one.
      drawing:
        height: 226
        sliders:
          minutes: { label: Time, min: 0, max: 10, step: 1, value: 4, unit: min }
        readouts: { Hydrogen: '{2*minutes} mL', Oxygen: '{minutes} mL' }
        svg: |
          <rect x=76 y=112 w=168 h=62 fill=blue-mid opacity=0.4/><path d="M76 96V174H244V96" color=muted/>
          <path d="M120 174V206H138M182 206H200V174"/><rect x=136 y=196 w=44 h=20 rx=3 fill=orange-mid/><rect x=180 y=202 w=4 h=8 fill=grey-mid/><text x=145 y=206 color=black bold>−</text><text x=171 y=206 color=black bold>+</text>
          <arrow from=108,210 to=108,182 color=blue/><arrow from=212,182 to=212,210 color=blue/><text x=70 y=198 color=blue>electrons</text>
          <text x=62 y=30 bold>Hydrogen</text><text x=252 y=30 bold>Oxygen</text>
          <repeat n=2><g transform="translate({120 + i*80} 0)">
            <rect x=-15 y={12 + minutes*(9 - 4.5*i)} w=30 h={100 - minutes*(9 - 4.5*i)} fill=blue-mid opacity=0.4/><path d="M-15 156V18q0 -7 7 -7H8q7 0 7 7V156" color=muted/><rect x=-4 y=136 w=8 h=40 rx=2 fill=grey/>
            <repeat n=6 as=j><circle if="minutes > 0 and j%(i + 1) == 0" cx={noise(j + 3)*16 - 8} cy={132 - j*5} r=2.5 fill=white/></repeat>
          </g></repeat>
          <label x=36 y=150 to=116,164 w=64>Cathode (−)</label><label x=284 y=150 to=204,164 w=52>Anode (+)</label>
  electrons-each:
    gap: The same number of electrons passes through both electrodes. Making one H₂ takes two electrons, so the gas volumes show that making one O₂ releases ___ electrons.
    figure: cell
    answer: 4
    accept: [four]
    hint: Equal volumes of gas hold equal numbers of molecules. Compare the tubes.
    why: The same electrons yield only half as many oxygen molecules, so each must involve twice as many. Overall, 2H₂O → 2H₂ + O₂.
  spoon:
    tap: You want to coat a steel spoon with silver from a solution of Ag⁺ ions. How should you connect the spoon?
    answer: To the negative terminal, to give the ions electrons
    wrong:
      To the positive terminal, to take the ions' electrons: Ag⁺ has already lost an electron. It needs one back to become metal.
      To either terminal, as the current is the same: The current is equal, but electrons enter the liquid at only one electrode.
    hint: What must happen to Ag⁺ for it to become Ag?
    why: Positive ions are reduced to metal at the cathode. A silver anode dissolves at the same pace and keeps the solution topped up.
  faraday:
    text: Electrons are a reactant, and you can count them with a meter and a clock. Current multiplied by time gives charge, in coulombs. One mole of electrons carries about 96,500 coulombs, the **Faraday constant**.
    formula: n_{\text{electrons}} = \frac{I\,t}{F}
    symbols: { I: current in amperes, t: time in seconds, F: "96,500 C/mol" }
    spoken: Moles of electrons equal current times time divided by F
  copper:
    estimate: A current of 10 A flows for 1,930 s through a solution of Cu²⁺. What mass of copper (63.5 g/mol) is deposited?
    text: One mole of electrons is 96,500 C.
    answer: 6.35
    unit: g
    tolerance: 0.04
    hint: Find the moles of electrons, and remember that each ion needs two.
    why: 19,300 C is 0.2 mol of electrons. That reduces 0.1 mol of copper ions, which weighs 6.35 g.
  aluminium:
    icon: canned-food
    text: Aluminium clings to oxygen so tightly that the metal was once a luxury, priced like silver. In 1886, Charles Hall and Paul Héroult each found how to electrolyse its oxide, dissolved in a molten mineral. Smelters need so much current that many stand beside hydroelectric dams.
  same-charge:
    sort: Three moles of electrons pass through each of four molten salts. Order the metals by the mass produced.
    answer: ["Al³⁺, 27 g/mol", "Mg²⁺, 24 g/mol", "Ca²⁺, 40 g/mol", "Na⁺, 23 g/mol"]
    ends: [Least mass, Most mass]
    hint: Divide the electrons by the ion's charge to get the moles of metal.
    why: You get 1 mol of aluminium (27 g), 1.5 mol of magnesium (36 g), 1.5 mol of calcium (60 g) and 3 mol of sodium (69 g).
  recycling:
    tap: Recycling an aluminium can takes about a twentieth of the energy of making it from ore. What is the main saving?
    answer: Its atoms have already been given back their electrons
    wrong:
      Used aluminium melts at a far lower temperature: Old and new aluminium both melt at about 660 °C.
      Nothing has to be dug up and shipped overseas: That helps a little, but electrolysis uses far more energy than mining.
    hint: Compare the charge on aluminium in the ore and in the can.
    why: Ore holds Al³⁺, and forcing three electrons on to every ion is the costly step. Scrap is already metal and needs only melting.
