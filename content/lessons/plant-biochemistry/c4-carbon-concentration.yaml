takeaway: C₄ plants spend two extra ATP per carbon to concentrate CO₂ around rubisco, which pays when it is hot or CO₂ is scarce.
keywords: [C4 photosynthesis, sugar cane, maize, bundle sheath, Kranz anatomy, PEP carboxylase, tropical grass, carbon isotopes]
steps:
  wrong-product:
    title: The wrong first product
    icon: ear-of-corn
    text: When researchers in Hawaii gave sugar cane labelled CO₂, it appeared first in **four-carbon** acids, not in three-carbon PGA. Maize and sorghum do the same. Have these **C₄ plants** found a replacement for rubisco?
    reveal: No. They still use rubisco and the Calvin cycle, like ordinary **C₃ plants**. They have fitted a pump in front of it.
  pump:
    text: In the outer **mesophyll** cells, PEP carboxylase attaches bicarbonate to a three-carbon carrier. It ignores oxygen. The resulting acid diffuses into the thick-walled **bundle sheath** around a vein and releases CO₂ at up to ten times the usual level. Only there is rubisco kept. Recharging the carrier costs two ATP.
    figure:
      alt: Carbon dioxide enters a mesophyll cell and joins a three-carbon carrier. The four-carbon acid moves to a bundle sheath cell and releases the carbon beside rubisco. The carrier returns, at a cost of two ATP.
      drawing:
        height: 190
        svg: |
          <rect x=36 y=28 w=124 h=150 rx=18 color=green/><rect x=166 y=30 w=146 h=146 rx=18 color=teal sw=6/>
          <text x=98 y=14 bold>Mesophyll</text><text x=238 y=14 bold>Bundle sheath</text>
          <circle cx=14 cy=60 r=6 fill=orange-mid/><text x=18 y=40 size=12>CO₂</text><arrow from=24,60 to=66,60 color=orange/>
          <repeat n=4><circle cx={78+i*12} cy=60 r=6 fill="{i == 0 ? 'orange-mid' : 'grey-mid'}"/></repeat><text x=102 y=78 size=12>Malate</text>
          <arrow d="M126 60H176Q200 60 200 100T176 140H128"/><arrow d="M80 140Q56 136 58 104Q58 84 70 72"/>
          <repeat n=3><circle cx={92+i*12} cy=140 r=6 fill=grey-mid/></repeat><text x=104 y=160 size=12>Pyruvate</text><text x=86 y=110 color=purple bold>2 ATP</text>
          <arrow from=200,88 to=226,82 color=orange/><repeat n=9><circle cx={240+(i%3)*20+(floor(i/3)%2)*8} cy={56+floor(i/3)*18} r=6 fill=orange-mid/></repeat>
          <box x=258 y=134 color=blue bold>Rubisco</box>
  route:
    sort: Order the forms that a carbon atom takes in a maize leaf.
    answer: [Bicarbonate in the mesophyll, Part of a four-carbon acid, CO₂ in the bundle sheath, Part of PGA, Sucrose in the vein]
    hint: It is fixed, released and then fixed again.
    why: The first fixation is only transport. No carbon is gained until rubisco captures the released CO₂.
  leak:
    estimate: The C₄ pump costs 2 ATP per CO₂ delivered, but a fifth of that CO₂ leaks back out. The Calvin cycle costs 3 ATP per CO₂ fixed. What is the total per CO₂ fixed?
    answer: 5.5
    unit: ATP
    tolerance: 0.015
    hint: How many must be delivered for one to stay?
    why: The pump must run 1 ÷ 0.8 = 1.25 times, costing 2.5 ATP. Adding 3 gives 5.5, which is why a gas-tight sheath matters.
  crossover:
    text: A C₄ leaf pays a flat fee. A C₃ leaf pays through photorespiration, a tax that rises with heat and falls with CO₂. Compare their **quantum yields**, the carbon fixed per photon absorbed in dim light. Where the lines cross, the pump starts to pay.
    figure:
      alt: Quantum yield against temperature. The C4 line is flat, and the C3 curve falls through it. They cross at about 24 °C with 420 ppm of carbon dioxide, 18 °C with 300 ppm and 10 °C with 200 ppm.
      caption: A simplified model.
      plot:
        sliders:
          carbonDioxide: { label: CO₂ in the air, min: 200, max: 1000, step: 20, value: 420, unit: ppm }
        x: { min: 5, max: 40, step: 5, title: Leaf temperature (°C) }
        y: { min: 0, max: 8, step: 2, title: CO₂ per 100 photons }
        series:
          - { y: 8*(0.7*carbonDioxide-42*exp(0.05*(x-25)))/(0.7*carbonDioxide+84*exp(0.05*(x-25))), label: C₃, color: blue }
          - { y: 5.4, label: C₄, color: orange }
  preindustrial:
    estimate: Set the air to its pre-industrial 280 ppm. Above what temperature does the C₄ leaf win in this model?
    figure: crossover
    answer: 16
    unit: °C
    tolerance: 0.13
    hint: Read the temperature below the crossing.
    why: About 16 °C, against 24 °C at 420 ppm. At 1,000 ppm the pump hardly ever pays. C₄ evolved over 60 times, mostly after CO₂ fell some 30 million years ago.
  low-oxygen:
    tap: Two unknown grasses are moved from 21% to 2% oxygen. Photosynthesis rises by 40% in grass X and is unchanged in grass Y. What follows?
    answer: X is C₃ and Y is C₄
    wrong:
      X is C₄ and Y is C₃: A C₄ leaf has already suppressed oxygenation, so it has little to gain.
      Both of them are C₄: A large response reveals photorespiration, which the pump would have prevented.
    hint: Which kind of leaf was being held back by oxygen?
    why: Removing oxygen helps only where rubisco was reacting with it. In Y's bundle sheath, CO₂ was already crowding oxygen out.
  isotopes:
    icon: honey-pot
    text: The pump leaves a fingerprint. Rubisco favours light ¹²C over ¹³C, but in a sealed sheath it must take nearly all that arrives. On the standard δ¹³C scale, C₃ sugars measure about −26 parts per thousand and C₄ sugars about −12. Mixtures fall proportionally between.
  honey:
    gap: Clover honey should have a δ¹³C of −26, and cane syrup has −12. A jar that measures −22.5 is about ___ syrup.
    answer: 25%
    wrong: [10%, 50%, 75%]
    hint: How far along the gap between the two pure values does it lie?
    why: It has moved 3.5 of the 14 units, a quarter of the way. Food laboratories use this test, and archaeologists use the same signal in bones to trace the spread of maize.
