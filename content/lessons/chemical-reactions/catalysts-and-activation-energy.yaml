takeaway: A catalyst speeds a reaction by opening a route with a lower energy barrier, without being used up or changing the heat released.
keywords: [catalyst, activation energy, catalytic converter, enzyme, platinum, energy profile, exhaust, barrier]
steps:
  lighter:
    title: Fire without a spark
    icon: fire
    text: Hydrogen and air can sit together for years. But in 1823, Johann Döbereiner blew hydrogen over a scrap of cold, spongy platinum, and it burst into flame. Afterwards the platinum was still there, ready to do it again. He turned the trick into a popular lighter.
  hill:
    text: Old bonds must stretch before new ones can form, so even a downhill reaction begins with a climb. Its height is the **activation energy**. A **catalyst** offers a different route with a lower summit, which far more collisions can cross.
    figure:
      alt: An energy curve rises from reactants at 100 kJ/mol over a hill and falls to products at 40. Without a catalyst the summit is at 220. A slider lowers it to 180 with a fair catalyst and 140 with a good one.
      caption: An example reaction. Real catalysed routes usually have several small humps.
      plot:
        sliders:
          route: { label: Catalyst, stages: [None, Fair, Good], value: 1 }
        let: { summit: 220 - 40*route }
        x: { min: 0, max: 10, ticks: none, title: Progress of reaction }
        y: { min: 0, max: 240, ticks: [40, 100, 140, 180, 220], title: Energy (kJ/mol) }
        series:
          - { y: "x < 5 ? 100 + 120*exp(-((x - 5)^2)/2) : 40 + 180*exp(-((x - 5)^2)/2)", color: grey, dashed: true }
          - { y: "x < 5 ? 100 + (summit - 100)*exp(-((x - 5)^2)/2) : 40 + (summit - 40)*exp(-((x - 5)^2)/2)", color: teal }
        points: [{ x: 1.5, y: 100, label: Reactants }, { x: 9, y: 40, label: Products }]
  barrier:
    estimate: Set the slider to the good catalyst. What is the activation energy by that route?
    figure: hill
    answer: 40
    unit: kJ/mol
    hint: Measure the climb from the reactants, not from the bottom of the graph.
    why: The route climbs from 100 to 140 kJ/mol. With no catalyst, the climb is three times as high.
  more-heat:
    tap: One mole reacts slowly with no catalyst, and another reacts quickly with one. Which gives out more heat in total?
    figure: hill
    answer: They give out the same
    wrong:
      The catalysed one: Its heat arrives sooner, so it feels hotter, but the total is no greater.
      The uncatalysed one: It falls from a higher summit, but first had to climb there.
    hint: Move the slider and watch the two ends of the curve.
    why: The heat is the drop from reactants to products, 60 kJ/mol by any route.
  converter:
    text: In a car's catalytic converter, platinum turns poisonous CO into CO₂. The hard part is breaking O₂. On the metal, new bonds to the surface form as the old bond breaks, which pays much of the cost. Step through it.
    figure:
      alt: Oxygen and carbon monoxide approach a platinum surface. They stick, and the oxygen splits into atoms. Each atom joins a CO, and two carbon dioxide molecules leave the surface bare.
      drawing:
        height: 164
        sliders:
          stage: { label: Stage, stages: [Arrive, Stick and split, Join, Leave], value: 0 }
        let: { atomX: [9, 30, 63, 71], atomY: [36, 92, 90, 32], carbonX: [96, 90, 82, 90], carbonY: [52, 92, 90, 32], tilt: [20, 0, 50, 90] }
        svg: |
          <repeat n=21><circle cx={10 + i%11*30 + floor(i/11)*15} cy={117 + floor(i/11)*26} r=15 fill=blue-mid stroke=card sw=1/></repeat>
          <box x=160 y=142 color=blue bold>Platinum</box>
          <repeat n=2><g stroke=black sw=0.7 transform="translate(160 0) scale({1 - 2*i} 1)"><circle cx={atomX[stage]} cy={atomY[stage]} r=11 fill=red-mid/><g transform="translate({carbonX[stage]} {carbonY[stage]}) rotate({tilt[stage]})"><circle cy=-19 r=11 fill=red-mid/><circle r=11 fill=grey-mid/></g></g></repeat>
          <g if="stage == 0" bold><text x=160 y=14>O₂</text><text x=28 y=48>CO</text><text x=292 y=48>CO</text></g><g if="stage == 3" bold><text x=70 y=58>CO₂</text><text x=250 y=58>CO₂</text></g>
  ammonia:
    timeline: Iron catalyses N₂ + 3H₂ → 2NH₃ on its surface. Put the life of one nitrogen atom in order.
    answer:
      It lands as half of an N₂ molecule: Step 1
      It sits alone, bonded only to iron: Step 2
      It is part of an NH group on the iron: Step 3
      It drifts away in NH₃: Step 4
    hint: The old partnership must end before new ones build up.
    why: The molecule sticks and splits. Each atom then collects hydrogens one at a time and leaves, freeing the site for another.
  reused:
    icon: recycling-symbol
    text: A catalyst takes part, but is **handed back** at the end. That is why a few grams of precious metal can clean a car's exhaust for its whole life. Your body's catalysts, the **enzymes**, are reused in the same way, some of them millions of times a second.
  ozone:
    gap: High in the atmosphere, ozone is destroyed in these two steps. The catalyst is ___.
    formula:
      - \ce{Cl + O3 -> ClO + O2}
      - \ce{ClO + O -> Cl + O2}
    spoken: C l plus O 3 gives C l O plus O 2. Then C l O plus O gives C l plus O 2
    answer: Cl
    wrong: [O₃, O₂, O]
    hint: What goes in at the start and comes back out at the end?
    why: The chlorine atom is returned, and can destroy many thousands of ozone molecules. That is why small amounts of CFC gases did so much harm.
  lead:
    tap: A few tanks of leaded petrol can ruin a catalytic converter, although all of its platinum is still there. What is the likeliest reason?
    answer: Lead sticks to the surface and never leaves
    wrong:
      Lead changes the energy of CO₂: A product's energy does not depend on what else is nearby.
      The platinum has run out of stored energy: A catalyst supplies no energy, so it has none to run out of.
    hint: What must be free before the next molecule can react?
    why: Only the surface works. A good catalyst grips molecules firmly enough to loosen their bonds, and then lets go. Anything that stays put poisons it.
