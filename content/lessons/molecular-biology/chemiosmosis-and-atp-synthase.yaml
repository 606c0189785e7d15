takeaway: Mitochondria use energy from food to pump protons across a membrane, and the returning protons turn a rotary enzyme that makes ATP.
keywords: [ATP synthase, chemiosmosis, mitochondria, proton gradient, electron transport chain, respiration, brown fat, energy]
steps:
  missing-link:
    title: The molecule that was never found
    icon: battery
    text: For twenty years, biochemists hunted for a compound that carried energy from the burning of food to the making of ATP. Oddly, the process worked only in sealed membrane sacs. In 1961 Peter Mitchell explained why.
    reveal: There is no such compound. The energy is stored as a **gradient of protons** across the membrane.
  circuit:
    text: Electrons from food, carried by NADH, pass down a chain of complexes to oxygen. Each pair drives about ten protons out across the mitochondrion's inner membrane. The easy way back is through **ATP synthase**, where protons turn a ring. Its axle forces three catalytic sites to release ATP in turn.
    figure:
      alt: Three complexes in a membrane pump protons upwards. The protons return through a ring joined by an axle to a round head. A slider passes protons, turning the ring, and three ATP appear for eight protons.
      drawing:
        height: 230
        sliders:
          passed: { label: Protons through, min: 0, max: 8, step: 1, value: 3 }
        readouts: { Rotation: '{passed*45}°', ATP made: '{floor(passed*3/8)}' }
        svg: |
          <rect x=4 y=72 w=312 h=36 fill=brown-soft/><path d="M4 72H316M4 108H316" stroke=brown-mid sw=3/>
          <repeat n=18><circle cx={14+i*17} cy={10+18*noise(i)} r=4 fill=red-mid/></repeat><text x=184 y=48 color=red bold>H⁺</text>
          <repeat n=3><rect x={20+i*50} y=62 w=36 h="{i == 0 ? 84 : 58}" rx=13 fill=teal-mid/><arrow from={38+i*50},112 to={38+i*50},38 color=red/></repeat>
          <arrow d="M38 160Q44 130 88 132T140 152" color=blue dashed/><text x=36 y=172 bold>NADH</text><text x=90 y=146 color=blue>e⁻</text><text x=138 y=168 bold>O₂</text><text x=40 y=214 color=muted>Matrix</text>
          <path d="M274 100Q296 190 240 208" fill=none stroke=grey-mid sw=7/><rect x=264 y=66 w=18 h=48 rx=8 fill=grey-mid/>
          <ellipse cx=214 cy=174 rx=19 ry=29 fill=purple-mid/><ellipse cx=254 cy=174 rx=19 ry=29 fill=purple-mid/><path d="M234 110V160" stroke=orange-mid sw=9/><ellipse cx=234 cy=178 rx=18 ry=30 fill=purple-mid stroke=card/>
          <rect x=206 y=66 w=56 h=48 rx=6 fill=brown-mid/><arrow from=266,36 to=266,136 color=red/>
          <repeat n=8><rect if="cosd((i+passed)*45+20) > 0" x={227+23*sind((i+passed)*45+20)} y=64 w=14 h=52 rx=7 fill="{i%4 == 0 ? 'yellow-mid' : 'orange-mid'}" stroke=card sw=1/></repeat>
          <repeat n=3><text if="i < floor(passed*3/8)" x={180-i*34} y=208 color=purple bold>ATP</text></repeat>
  yield:
    estimate: Each NADH sends out 10 protons. Use the figure to find how many protons the synthase needs per ATP, and add one more for transport. How many ATP does one NADH yield?
    figure: { from: circuit, alt: "A membrane with proton pumps and ATP synthase. A slider passes protons, and read-outs give the rotation and the ATP made." }
    answer: 2.7
    unit: ATP
    tolerance: 0.08
    hint: Turn the ring through one full circle.
    why: Eight protons make 3 ATP, so each costs 8/3 + 1 = 3.7 protons, and 10 ÷ 3.7 = 2.7. A shared gradient needs no whole-number ratio.
  force:
    text: A returning proton is pulled by the voltage and pushed by the difference in concentration. Together they make the **proton-motive force**. About 150 mV and half a pH unit give 180 mV, which is 17 kJ for each mole of protons.
    formula:
      - \Delta p &= \Delta\psi + (60\ \text{mV})\,\Delta\text{pH}
      - \Delta G &= -F\,\Delta p
    symbols: { Δψ: "voltage, outside minus inside", ΔpH: "pH inside minus pH outside", F: 96.5 kJ/mol per volt }
    spoken: delta p equals delta psi plus sixty millivolts times delta p H, and delta G equals minus F delta p
  membranes:
    sort: Each pH unit is worth 60 mV. Order these membranes by the force driving protons into the compartment where ATP is made.
    answer: ["180 mV, opposed by 2 pH units", "140 mV, with no pH difference", "No voltage, helped by 3 pH units", "150 mV, helped by 1 pH unit"]
    ends: [Weakest, Strongest]
    hint: Convert each pH difference to millivolts, and mind its sign.
    why: The totals are 60, 140, 180 and 210 mV. Mitochondria rely mostly on voltage, while chloroplasts lean more on pH.
  evidence:
    text: A decisive test came in 1974. Racker and Stoeckenius made artificial vesicles with just two machines. One was a light-driven proton pump from a salt-loving microbe, and the other was ATP synthase from a cow's heart. With no food and no electron chain, light made ATP.
  leak:
    tap: In a baby's brown fat, a protein lets protons back into the mitochondria without passing through ATP synthase. What happens when it opens?
    answer: Oxygen use rises, and the energy becomes heat
    wrong:
      Oxygen use stops, because hardly any ATP is being made: The chain is held back by the gradient. A leak frees it to run faster.
      ATP output rises, because more protons are flowing: Only protons that turn the ring make ATP.
    hint: What normally makes it hard for the chain to pump?
    why: The leak uncouples burning from ATP synthesis. Fuel is consumed at full speed and warms the baby.
  poisons:
    match: Match each treatment of working mitochondria to its effect.
    answer:
      Block the passing of electrons to oxygen: Oxygen use stops and the gradient fades
      Jam the ring of ATP synthase: Oxygen use slows and the gradient grows
      Supply more ADP to the synthase: Oxygen use and ATP output both rise
    hint: Picture a pump filling a reservoir that drains through a turbine.
    why: With the outlet jammed, back pressure stalls the pumps. With more ADP, the outlet opens and they speed up. That is how oxygen use follows demand.
  gearing:
    gap: One turn of ATP synthase makes 3 ATP, and uses one proton for each subunit of its ring. A microbe with a weak proton-motive force needs a ring with ___ subunits.
    answer: more
    wrong: [fewer, exactly three]
    hint: Each proton brings less energy, but an ATP costs the same.
    why: A bigger ring is a lower gear, spending more protons on each ATP. Mammals have 8 subunits, spinach chloroplasts 14 and some bacteria 15.
