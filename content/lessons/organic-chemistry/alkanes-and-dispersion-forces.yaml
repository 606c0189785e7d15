takeaway: Flickering charges make all molecules slightly sticky, so alkanes with more surface in contact boil at higher temperatures.
keywords: [alkane, dispersion forces, London forces, van der Waals, boiling point, crude oil, petrol, wax, hydrocarbon]
steps:
  family:
    title: One family, three states
    text: Camping gas, petrol and candle wax are all rich in **alkanes**, chains of singly bonded carbon coated with hydrogen. Their molecules have no charged ends and no hydrogen bonds. Yet something holds them together, and it grows with every carbon.
    figure:
      alt: Boiling points of straight alkanes rise from minus 162 degrees for one carbon to minus 1 for four, 36 for five, 69 for six, 126 for eight and 174 for ten. Seven carbons is left out.
      plot:
        x: { min: 0, max: 11, ticks: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10], title: Carbon atoms }
        y: { min: -200, max: 200, step: 100, title: Boiling point (°C) }
        series: [{ points: [[1, -162], [2, -89], [3, -42], [4, -1], [5, 36], [6, 69], [8, 126], [9, 151], [10, 174]], dots: true, line: false, color: blue }]
        guides: [{ y: 20, label: Room temperature }]
  heptane:
    estimate: The straight alkane with six carbons boils at 69 °C, and the one with eight at 126 °C. Predict the boiling point of the one with seven.
    figure: family
    answer: 98
    unit: °C
    tolerance: 0.06
    hint: The points lie on a smooth curve.
    why: Heptane boils at 98 °C, almost exactly midway. With no hydrogen bonds at all, it boils at almost the same temperature as water.
  flicker:
    text: Electrons never keep still. For an instant, one end of a molecule has a few too many. That pushes away the electrons of its neighbour, so opposite charges face each other. The pattern flickers, but both molecules flicker in step. The resulting attraction is a **dispersion force**.
    figure:
      alt: Two neighbouring electron clouds. When the electrons of the first shift to one side, those of the second shift the same way, so a slightly negative end always faces a slightly positive one.
      drawing:
        height: 116
        sliders:
          sway: { label: Electrons shift, min: -3, max: 3, step: 1, value: 3 }
        svg: |
          <repeat n=2><ellipse cx={78 + i*164} cy=48 rx=68 ry=36 color=blue sw=1/></repeat>
          <repeat n=2><repeat n=3 as=j><ellipse cx={78 + i*164 + sway*(6 + j*3)} cy=48 rx={46 - j*12} ry={28 - j*5} fill=blue-mid opacity=0.35/></repeat><g if="sway != 0" bold><text x={78 + i*164 + 48*sign(sway)} y=100 color=blue>δ−</text><text x={78 + i*164 - 48*sign(sway)} y=100 color=red>δ+</text></g></repeat>
          <path if="sway != 0" d="M149 36h22M149 48h22M149 60h22" color=orange sw={abs(sway)}/>
  reverse:
    tap: The electrons of one molecule swing over to its opposite end. What happens to the force between it and its neighbour?
    figure: { from: flicker, alt: Two neighbouring electron clouds. A slider shifts the electrons of the first from side to side. }
    answer: It is still an attraction, as the neighbour follows
    wrong:
      It becomes a repulsion, so the average is zero: That would be so only if the neighbour's electrons stayed where they were.
      It vanishes, as both molecules are neutral: They are neutral overall, but their nearest ends are not.
    hint: Move the slider to each end, and compare the facing charges.
    why: Whichever way the first molecule leans, it makes its neighbour lean to match. The charges average to nothing, but the attraction does not.
  contact:
    text: Dispersion forces fade within a few atoms' width, so what counts is **surface in contact**. Long chains can lie side by side, like the two strips of a hook-and-loop fastener. The same atoms bunched into a ball barely touch.
    figure:
      alt: Two straight C₅H₁₂ molecules touch along their whole length and boil at 36 degrees. Two ball-shaped, branched C₅H₁₂ molecules touch at one spot and boil at 10 degrees.
      drawing:
        height: 150
        svg: |
          <repeat n=2><rect x=12 y={10 + i*48} w=128 h=38 rx=19 fill=blue-soft/><path d="M32 {35 + i*48}l22 -13l22 13l22 -13l22 13"/><circle cx={197 + i*80} cy=53 r=35 fill=blue-soft/><path d="M{179 + i*80} 35l36 36m0 -36l-36 36"/></repeat>
          <repeat n=8><path d="M{31 + i*13} 48v10" color=orange sw=3/></repeat><path d="M232 47h10M232 59h10" color=orange sw=3/>
          <text x=76 y=124><b>Straight C₅H₁₂</b><br/>boils at 36 °C</text><text x=237 y=124><b>Branched C₅H₁₂</b><br/>boils at 10 °C</text>
  rank:
    sort: Order these alkanes by boiling point.
    answer: ["C₃H₈", "C₄H₁₀, branched", "C₄H₁₀, straight", "C₈H₁₈, highly branched", "C₈H₁₈, straight"]
    ends: [Lowest, Highest]
    hint: Go by size first, then by shape.
    why: More carbons give more surface, and among isomers the straight chain has the most. The two butanes, for instance, boil at −12 and −1 °C.
  refinery:
    match: Crude oil vapour cools as it rises up a refinery tower, and each alkane condenses when it is cool enough. Match each to its fate.
    answer:
      3 carbons: Leaves the top, still a gas
      8 carbons: Condenses high up, for petrol
      16 carbons: Condenses lower down, for diesel
      60 carbons: Never boils, and drains from the base
    hint: The stickier the molecule, the hotter the place in which it can be liquid.
    why: Longer chains have stronger dispersion forces and drop out sooner. A refinery tower sorts molecules by size without breaking any.
  mountain:
    gap: A camping stove works only if its liquid fuel boils inside the canister. Butane, C₄H₁₀, fails on a frosty night in Patagonia, so campers choose a blend rich in ___.
    answer: propane, C₃H₈
    wrong: ["pentane, C₅H₁₂", "octane, C₈H₁₈"]
    hint: Do you need the molecules to cling more or less?
    why: A shorter chain has weaker dispersion forces. Propane keeps boiling down to −42 °C, whereas butane stops near 0 °C.
