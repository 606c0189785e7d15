takeaway: Water moves towards lower water potential, which solutes lower and pressure raises, and the pressure that builds inside cells keeps soft tissue firm.
keywords: [water potential, osmosis, turgor, wilting, lettuce, plasmolysis, cell wall, salt]
steps:
  salad:
    title: A leaf is an inflatable
    icon: leafy-green
    text: Limp lettuce turns crisp in a bowl of water, then collapses again in salty dressing. Nothing solid has changed. A crisp leaf is held up by water pressing on its cell walls, called **turgor**. How does that compare with the 0.2 MPa in a car tyre?
    reveal: It is typically **two to five times higher**.
  potential:
    text: Water crosses a membrane from higher to lower **water potential**, Ψ. Pure water in an open dish is defined as zero. Dissolved substances, or solutes, lower Ψ, and pressure raises it. At room temperature, each mole of dissolved particles per litre contributes about −2.5 MPa.
    formula:
      - \Psi &= \Psi_s + \Psi_p
      - \Psi_s &= -RTc
    symbols: { Ψs: solute potential, Ψp: pressure above that of the air, RT: about 2.5 MPa litres per mole, c: concentration of particles }
    spoken: Psi equals psi s plus psi p, and psi s equals minus R T c
  dressing:
    estimate: A dressing holds 0.3 mol of salt per litre, and each unit of salt splits into two ions. With RT = 2.5 MPa litres per mole, how far below zero is its water potential?
    answer: 1.5
    unit: MPa
    tolerance: 0.08
    hint: Count particles, not formula units.
    why: There are 0.6 mol of ions per litre, so Ψ = −2.5 × 0.6 = −1.5 MPa. That is well below a lettuce cell's, so water leaves the leaf.
  cell-in-bath:
    text: This cell's sap has Ψs = −0.8 MPa. In pure water it swells until the wall pushes back with 0.8 MPa, making Ψ zero inside too. Add solute to the bath. The pressure falls, and once it is gone the living contents shrink from the wall, which is **plasmolysis**.
    figure:
      alt: A plant cell in a bath. As the bath's water potential falls, the bulging wall relaxes, and then the membrane pulls away from it.
      caption: The bulge is exaggerated. The sap concentrates noticeably only once turgor is lost.
      drawing:
        height: 180
        sliders:
          bath: { label: Ψ of the bath, min: -1.6, max: 0, step: 0.1, value: 0, unit: MPa }
        let: { turgor: "max(0, bath+0.8)", sap: "min(-0.8, bath)", shrink: sqrt(-0.8/sap), bulge: turgor*26 }
        readouts: { Sap Ψs: '{fixed(sap,1)} MPa', Turgor Ψp: '{fixed(turgor,1)} MPa' }
        svg: |
          <rect x=4 y=4 w=312 h=172 rx=10 fill=blue-soft/>
          <repeat n=48><circle if="i < -bath*30" cx={12+noise(i)*296} cy={12+noise(i+60)*156} r=2 fill=purple-mid/></repeat>
          <g transform="translate(160 90)">
            <path d="M-80 -56Q0 {-56-bulge} 80 -56Q{80+bulge} 0 80 56Q0 {56+bulge} -80 56Q{-80-bulge} 0 -80 -56Z" fill="{bath > -0.85 ? '#b5dd9c' : 'none'}" stroke=green sw=6/>
            <rect x={-77*shrink} y={-53*shrink} w={154*shrink} h={106*shrink} rx={4+(1-shrink)*150} fill=#b5dd9c/>
            <ellipse cx=0 cy=0 rx={58*shrink+bulge/2} ry={38*shrink+bulge/2} fill=#d9ecfb/>
            <repeat n=12><circle cx={12*shrink*sqrt(i+0.5)*cosd(i*137.5)} cy={8*shrink*sqrt(i+0.5)*sind(i*137.5)} r=2 fill=purple-mid/></repeat>
            <g if="turgor > 0.05" color=black sw={1+turgor*2}><arrow from=54,0 to={74+bulge/2},0/><arrow from=-54,0 to={-74-bulge/2},0/><arrow from=0,34 to=0,{51+bulge/2}/><arrow from=0,-34 to=0,{-51-bulge/2}/></g>
          </g>
  remaining-turgor:
    gap: This cell settles in a bath at −0.3 MPa. Net flow has stopped, although the sap is still more concentrated than the bath. The difference is balanced by a pressure of ___ MPa.
    figure: cell-in-bath
    answer: 0.5
    wrong: [0.3, 0.8, 1.1]
    hint: The two parts of the cell's Ψ must add up to the bath's Ψ.
    why: −0.8 + 0.5 = −0.3 MPa. Osmosis equalises water potential, not concentration.
  two-cells:
    tap: Cell A has Ψs = −1.2 MPa and Ψp = +0.9 MPa. Its neighbour B has Ψs = −0.7 MPa and Ψp = +0.1 MPa. Which way does water cross their membranes?
    answer: From A to B
    wrong:
      From B to the saltier A: A has more solute, but its high pressure more than makes up for that.
      Neither way overall: Flow stops only when the totals are equal.
    hint: Add the two parts for each cell.
    why: A totals −0.3 MPa and B −0.6 MPa. Water moves to the lower value, even though that means leaving the stronger solution.
  potato:
    text: You can measure Ψ with a kitchen scale. Soak pieces of potato in a range of sugar solutions. They gain mass in some and lose it in others. The solution that causes no change has the same water potential as the tissue.
    figure:
      alt: Potato pieces gain 14% in pure water and lose more and more in stronger sugar solutions. The curve crosses zero at 0.3 moles per litre.
      caption: Example results. Here Ψ is about −2.5 × 0.3 = −0.75 MPa.
      plot:
        height: 180
        x: { min: 0, max: 0.8, title: Sugar (mol per litre) }
        y: { min: -20, max: 20, step: 10, title: Change in mass, unit: '%' }
        series: [{ points: [[0, 14], [0.2, 5], [0.4, -5], [0.6, -13], [0.8, -18]], smooth: true, dots: true }]
        points: [[0.3, 0, No change, orange]]
  downhill:
    sort: Water moves passively through a sunflower on a dry afternoon. Order these by water potential.
    answer: [Moist soil, Xylem in the root, A leaf cell, The outside air]
    ends: [Closest to zero, Most negative]
    hint: Water always moves towards the lower value, so follow its route.
    why: Typical values are −0.05, −0.4, −1 and about −100 MPa. Water climbs the plant by running downhill in Ψ all the way.
