takeaway: Rubisco sometimes adds O₂ instead of CO₂, and salvaging the product releases fixed carbon, a loss that grows with heat and shrinks with more CO₂.
keywords: [rubisco, photorespiration, oxygenation, specificity, enzyme, heat, carbon dioxide, C3 plants]
steps:
  less-oxygen:
    title: Take away the oxygen
    icon: leaf-fluttering-in-wind
    text: You lower the oxygen around a sunlit wheat leaf from 21% to 2%, and change nothing else. What happens to its uptake of CO₂?
    reveal: It **jumps by a third or more**. The enzyme that fixes carbon, **rubisco**, also reacts with oxygen.
  competition:
    text: The two gases compete for the same activated RuBP. Rubisco strongly prefers CO₂, by a **specificity factor** of about 90. But it evolved when the air had almost no oxygen. In a chloroplast today, dissolved O₂ outnumbers CO₂ by about thirty to one.
    formula: \frac{v_c}{v_o} = S\,\frac{[\mathrm{CO_2}]}{[\mathrm{O_2}]}
    symbols: { vc: rate of carboxylation, vo: rate of oxygenation, S: specificity factor }
    spoken: v c over v o equals S times the ratio of carbon dioxide to oxygen
  odds:
    estimate: A chloroplast holds 8 µmol/L of CO₂ and 240 µmol/L of O₂. Its rubisco has a specificity factor of 90. What share of its reactions are oxygenations?
    answer: 25
    unit: '%'
    tolerance: 0.05
    hint: Find the ratio of the two rates, then turn it into a share of the total.
    why: 90 × 8 ÷ 240 = 3 carboxylations per oxygenation, so one reaction in four goes wrong.
  salvage:
    text: Oxygenation gives one useful PGA and a toxic two-carbon fragment, phosphoglycolate. A salvage route through three organelles, **photorespiration**, joins two fragments and recovers three of their four carbons. The fourth escapes, so each oxygenation loses half a CO₂ and costs energy as well.
    figure:
      alt: Two fragments of two carbons leave the chloroplast and pass through a peroxisome to a mitochondrion. One carbon leaves as carbon dioxide, and three return to the chloroplast.
      drawing:
        height: 176
        svg: |
          <ellipse cx=56 cy=92 rx=50 ry=56 color=green/><circle cx=158 cy=92 r=42 color=purple/><rect x=222 y=46 w=84 h=92 rx=38 color=orange/>
          <repeat n=4><circle cx={48+(i%2)*14} cy={62+floor(i/2)*18} r=7 fill=grey-mid stroke=ink sw=1/></repeat>
          <repeat n=3><circle cx={42+i*14} cy=114 r=7 fill=grey-mid stroke=ink sw=1/></repeat>
          <arrow d="M78 72H244Q268 72 268 93T244 114H84"/><arrow from=258,74 to=272,28 color=red/>
          <circle cx=275 cy=17 r=7 fill=grey-mid stroke=ink sw=1/><text x=248 y=17 color=red bold>CO₂</text>
          <g size=12><text x=56 y=163>Chloroplast</text><text x=158 y=163>Peroxisome</text><text x=264 y=163>Mitochondrion</text></g>
    formula: A = v_c - \tfrac{1}{2}v_o
    symbols: { A: "net fixation, ignoring ordinary respiration" }
    spoken: A equals v c minus half v o
  break-even:
    gap: Each oxygenation by rubisco leads to the loss of half a CO₂. Net fixation is zero when there are ___ oxygenations per carboxylation.
    answer: 2
    accept: [two]
    hint: How many halves cancel one whole?
    why: At that ratio every fixed carbon is lost again. The CO₂ level at which this happens is called Γ* (gamma star), about 42 ppm at 25 °C.
  heat:
    text: At a chloroplast CO₂ level C, the share of fixed carbon lost is Γ*/C. Warming raises it in two ways. Rubisco discriminates less well, and CO₂ loses solubility faster than O₂ does. Drought makes things worse, because closing the stomata lowers C.
    figure:
      alt: The share of fixed carbon lost to photorespiration rises with leaf temperature. A slider for the carbon dioxide in the air lowers the whole curve. A point marks 35 degrees.
      caption: A model with chloroplast CO₂ at 60% of the air's. The dashed line is the loss at 25 °C and 420 ppm.
      plot:
        sliders:
          carbonDioxide: { label: CO₂ in the air, min: 280, max: 1000, step: 20, value: 420, unit: ppm }
        let: { lossAt25: 7000/carbonDioxide }
        readouts: { Lost at 35 °C: '{fixed(lossAt25*exp(0.5),1)}%' }
        x: { min: 10, max: 40, title: Leaf temperature (°C) }
        y: { min: 0, max: 60, step: 20, title: Fixed carbon lost, unit: '%' }
        series: [{ y: lossAt25*exp(0.05*(x-25)), color: red, fill: true }]
        points: [{ x: 35, y: lossAt25*exp(0.5), color: red }]
        guides: [{ y: 16.7 }]
  offset-heat:
    estimate: At 25 °C and 420 ppm, this leaf loses 16.7% of its fixed carbon. What CO₂ level gives the same loss at 35 °C?
    figure: heat
    answer: 690
    unit: ppm
    tolerance: 0.06
    hint: Bring the marked point down to the dashed line.
    why: Ten degrees raise Γ* by about 65%, so CO₂ must rise by 65% as well. Greenhouse growers enrich their warm air for this reason.
  worst-case:
    sort: Order these wheat leaves by the share of fixed carbon that they lose to photorespiration.
    answer: ["15 °C, in air with doubled CO₂", "15 °C, in normal air", "35 °C, in normal air, well watered", "35 °C, in normal air, stomata nearly shut"]
    ends: [Least, Most]
    hint: Temperature sets Γ*, and supply sets C.
    why: Heat raises the numerator of Γ*/C, and drought lowers the denominator. Hot, dry places are where an alternative pays best.
  why-not-fixed:
    text: Why has evolution not cured this? CO₂ and O₂ are both small and featureless, and across species the more selective rubiscos tend to be slower. How strict that trade-off is remains debated. At only about three reactions a second per site, plants compensate with quantity. Rubisco can be half a leaf's soluble protein.
