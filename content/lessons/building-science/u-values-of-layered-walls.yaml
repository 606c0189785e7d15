takeaway: A wall's layers add up as thermal resistances in series, and its U-value, the reciprocal of their sum, gives the heat lost per square metre per degree.
keywords: [U-value, insulation, R-value, heat loss, wall, thermal conductivity, resistance, brick, double glazing]
steps:
  castle:
    title: A castle wall or a paperback?
    icon: castle
    text: Which lets less heat through, a metre of solid granite or a slab of mineral wool as thick as a paperback, 2 cm?
    reveal: The **wool**, narrowly. Granite conducts heat about seventy times as well, and is only fifty times as thick.
  resistance:
    text: By Fourier's law, the heat flux through a layer is proportional to the temperature drop across it. That is Ohm's law in disguise, so each layer has a **thermal resistance**. It is the thickness divided by the material's conductivity, λ.
    formula: q = \frac{\Delta T}{R} \qquad R = \frac{d}{\lambda}
    symbols: { q: heat flux in W/m², R: resistance in m²K/W, d: thickness in m, λ: conductivity in W/mK }
    spoken: q equals delta T over R, and R equals d over lambda
  layers:
    sort: Order these layers by their thermal resistance.
    answer: ["300 mm of concrete, λ = 2.0", "220 mm of brick, λ = 0.77", "65 mm of pine, λ = 0.13", "40 mm of mineral wool, λ = 0.04"]
    ends: [Lowest, Highest]
    hint: Convert to metres, then divide by the conductivity.
    why: The resistances are 0.15, 0.29, 0.5 and 1.0 m²K/W, exactly the reverse of their thicknesses.
  series:
    text: In a steady state the same flux crosses every layer, so their resistances add. The two surfaces contribute as well, about 0.13 indoors and 0.04 outdoors. The reciprocal of the total is the **U-value**. Each layer takes a share of the temperature drop in proportion to its resistance.
    formula: U = \frac{1}{R_{si} + \sum R + R_{se}}
    spoken: U equals one over the sum of the inside surface, layer and outside surface resistances
    figure:
      alt: Temperature through a plastered brick wall, from 20 degrees indoors to 0 outdoors. As insulation is added outside, the brick becomes warm and almost the whole drop moves into the insulation.
      caption: The bare wall totals 0.5 m²K/W. The insulation has λ = 0.04.
      drawing:
        height: 196
        sliders:
          thickness: { label: Insulation, min: 0, max: 240, step: 20, value: 60, unit: mm }
        let: { total: 0.5 + thickness/40, edge: 160 + 0.42*thickness }
        readouts: { U-value: '{fixed(1/total, 2)} W/m²K', Inner surface: '{fixed(20 - 2.6/total, 1)} °C' }
        svg: |
          <rect x=62 y=8 w=6 h=164 fill=grey-mid/><rect x=68 y=8 w=92 h=164 fill=orange-soft/><repeat n=7><path d="M68 {8+i*23.4}h92m{-46*(i%2)} 0v23" color=orange sw=0.7/></repeat>
          <text x=28 y=16 bold>20 °C</text><text x=296 y=146 bold>0 °C</text><text x=28 y=185 size=12>Inside</text><text x=114 y=185 size=12>Brick</text><text x=290 y=185 size=12>Outside</text>
          <rect x=160 y=8 w={0.42*thickness} h=164 fill=teal-soft/><repeat n=16><path d="M160 {10+i*10}L{edge} {15+i*10}L160 {20+i*10}" color=teal sw=0.6/></repeat>
          <path d="M8 30H48L62 {30+130*0.13/total}L160 {30+130*0.46/total}L{edge} {160-130*0.04/total}L{edge+12} 160H314" color=purple sw=3.5/>
  target:
    gap: To bring this wall's U-value from 2.0 down to 0.2 W/m²K takes ___ mm of insulation.
    figure: series
    answer: 180
    hint: Find the total resistance needed, and subtract what the wall already has.
    why: It needs 5.0 m²K/W and has 0.5. The other 4.5 takes 4.5 × 0.04 = 0.18 m.
  returns:
    tap: The first 20 mm of insulation halves this wall's heat loss. How much more must be added to halve it again?
    figure: series
    answer: 40 mm
    wrong:
      20 mm: That takes the resistance from 1.0 to 1.5, which cuts the loss by only a third.
      10 mm: Each layer saves less than the one before, not more.
      80 mm: That would be needed for the halving after this one.
    hint: Halving U means doubling the whole resistance.
    why: The total must go from 1.0 to 2.0 m²K/W. Each halving takes twice the material and saves half as much, so insulate the worst surface first.
  watts:
    text: To get watts, multiply each element's U-value by its area and by the temperature difference. Walls, windows and roof are side by side, in parallel, so now it is the **losses** that add. Single glazing has a U-value near 5.7, good double glazing 1.2, and triple about 0.7.
    formula: Q = \sum U A\,\Delta T
    spoken: Q equals the sum of U A times delta T
  facade:
    estimate: A house front has 40 m² of wall with U = 0.2, and 10 m² of window with U = 1.2. How fast does it lose heat when it is 20 degrees colder outside?
    answer: 400
    unit: W
    tolerance: 0.03
    hint: Treat the wall and the windows separately, then add.
    why: (8 + 12) × 20 = 400 W. The windows are a fifth of the area and three fifths of the loss.
  thick-glass:
    tap: A 4 mm pane has λ = 1.0, and its surfaces add 0.17 m²K/W. What does doubling the thickness of the glass do to its heat loss?
    answer: Cuts it by about 2%
    wrong:
      Cuts it by about 50%: That would be true only if the glass were the whole resistance.
      Cuts it by about 25%: Work out the pane's own resistance. It is tiny.
    hint: Compare d/λ with the surface resistances.
    why: The total goes from 0.174 to 0.178. Nearly all the resistance is at the surfaces, so double glazing works by adding a gap of gas, rather than by adding glass.
