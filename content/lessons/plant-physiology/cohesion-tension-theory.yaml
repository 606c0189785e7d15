takeaway: Evaporation from tiny pores in leaf cell walls pulls unbroken threads of water up a tree, under a tension that grows with height.
keywords: [transpiration, xylem, cohesion, tension, redwood, tall trees, sap, cavitation, negative pressure]
steps:
  straw:
    title: Ten times too tall
    icon: evergreen-tree
    text: No suction pump can lift water more than about 10 m, because it relies on the atmosphere pushing from below. A Californian redwood lifts water over 110 m, through dead pipes, with no moving parts. Is the water pushed or pulled?
    reveal: "**Pulled**, like a rope. Water molecules cling together so strongly that a thin, bubble-free thread can bear real tension."
  meniscus:
    text: The pull starts in the leaf. Its wet cell walls are a mesh with pores only nanometres wide. Evaporation hollows the water in each pore into a curve, and surface tension tugs on the water behind. **Cohesion** passes that tug down to the roots. The Sun supplies the energy.
    figure:
      alt: Water fills the gaps between fibres of a cell wall. Its surface sags between them as vapour leaves, and water is drawn up from the xylem beneath.
      drawing:
        height: 170
        svg: |
          <path d="M24 66H44A22 26 0 0 0 88 66H116A22 26 0 0 0 160 66H188A22 26 0 0 0 232 66H252V112Q160 112 156 132V166H120V132Q116 112 24 112Z" fill=blue-mid/>
          <repeat n=4><circle cx={30+i*72} cy=66 r=15 fill=green-mid stroke=green/></repeat>
          <repeat n=3><arrow from={66+i*72},74 to={66+i*72},28 color=blue dashed/></repeat><text x=138 y=14 color=blue bold>Evaporation</text>
          <arrow from=138,160 to=138,110 color=black/><text x=166 y=150 anchor=start>From the xylem</text>
          <label x=280 y=28 to=250,60>Wall fibre</label>
    formula: P = -\frac{2\gamma}{r}
    symbols: { P: lowest pressure that a pore can hold, γ: "surface tension, 0.072 N/m", r: pore radius }
    spoken: P equals minus two gamma over r
  pore-strength:
    estimate: A wall pore has a radius of 10 nm, or 10⁻⁸ m. With γ = 0.072 N/m, what tension 2γ/r can it hold?
    answer: 14.4
    unit: MPa
    tolerance: 0.06
    hint: The formula gives pascals. A million of them make one MPa.
    why: 0.144 ÷ 10⁻⁸ = 14.4 million Pa, enough to hold up over a kilometre of water. The xylem pipes are thousands of times wider, and their own capillary lift is under a metre.
  climb:
    text: Holding water up against gravity takes 0.01 MPa for every metre. Dragging it through narrow pipes takes more, so tension peaks when the leaves are losing water fastest. Climbers who sampled redwood twigs before dawn found just the gradient that gravity predicts.
    figure:
      alt: A gauge moves up a 110 m redwood. Before dawn, the pressure in the xylem is −0.1 MPa at the ground and falls by 0.1 for every 10 m. At midday it is −0.4 MPa at the ground and falls by 0.13 for every 10 m.
      caption: Rounded values for a tree in moist soil.
      drawing:
        height: 220
        sliders:
          twigHeight: { label: Height, min: 0, max: 110, step: 10, value: 30, unit: m }
          time: { label: Time, stages: [Before dawn, Midday], value: 0 }
        let: { pressure: -0.1 - 0.01*twigHeight - time*(0.3+0.003*twigHeight), gaugeY: 202 - twigHeight*1.7 }
        svg: |
          <rect x=4 y=204 w=150 h=10 rx=5 fill=brown-soft/><path d="M70 205L79 14H81L90 205Z" fill=brown-mid/>
          <repeat n=10><path d="M80 {12+i*13}l{10+i*2} 22l{-10-i*2} -7l{-10-i*2} 7Z" fill=green-mid/></repeat>
          <icon name="{time == 0 ? 'crescent-moon' : 'sun'}" x=28 y=26 size=32/>
          <path d="M80 {gaugeY}H170" color=blue dashed/><circle cx=80 cy={gaugeY} r=5 fill=blue-mid stroke=white/>
          <box x=224 y={gaugeY} w=104 h=26 color=blue bold>{fixed(pressure,2)} MPa</box>
  leaf-turgor:
    gap: At midday, a leaf cell 100 m up is in balance with the xylem beside it. Its sap has a solute potential of −2.0 MPa. Its turgor is ___ MPa.
    figure: climb
    answer: 0.3
    wrong: [0.9, 1.7, 3.7]
    hint: Read the gauge. Solute potential plus turgor must equal that value.
    why: The xylem is at −1.7 MPa, and −2.0 + 0.3 = −1.7. Cells need turgor to expand, so the topmost leaves are tiny. This probably helps to set the height limit of trees.
  trunk-width:
    tap: A precise gauge is clamped around a trunk. If sap is pulled rather than pumped, what should it show on a sunny day?
    answer: The trunk is thinnest in the afternoon
    wrong:
      The trunk is fattest in the afternoon: That is what a pump would do, as pressure swells a hose.
      The trunk is thinnest just before dawn: Tension is weakest then, because almost no water is evaporating.
    hint: What happens to a soft straw when you suck hard?
    why: Tension draws the pipe walls inwards and pulls water from the bark. Trunks really do shrink slightly by day and recover at night.
  embolism:
    text: A stretched thread can snap. If tension gets too high, air is sucked in through a pore and fills that pipe, an **embolism**. Fine membranes between pipes hold the bubble back from its neighbours. In a severe drought so many pipes fail that the tree dies.
  drought:
    sort: Order the chain of events by which drought can kill a tree.
    answer: [The soil's water potential falls, Xylem tension rises past a safe level, Air enters the most vulnerable pipes, The remaining pipes carry more and fail too]
    hint: Begin outside the tree.
    why: Each lost pipe adds resistance, so the same flow needs still more tension. Trees break this vicious circle by closing their stomata or shedding leaves.
