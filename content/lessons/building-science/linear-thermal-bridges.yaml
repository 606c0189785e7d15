takeaway: Where a conductor crosses the insulation, heat takes a short cut, adding a loss for each metre of junction and leaving a cold strip where mould can grow.
keywords: [thermal bridge, cold bridge, balcony, psi value, heat loss, mould, insulation gap, thermal break, junction]
steps:
  fin:
    title: A cooling fin on every flat
    text: On a winter night, a thermal camera shows bright stripes across many blocks of flats. Each is a floor slab that runs straight out to form a balcony. Reinforced concrete conducts about sixty times as well as the insulation that it interrupts. Such a short cut is a **thermal bridge**.
    figure:
      alt: A slice through a wall, floor and balcony. With a continuous slab, lines of heat flow crowd through the gap in the insulation. With an insulating block in the slab, only a trickle passes.
      drawing:
        height: 200
        sliders:
          detail: { label: Detail, stages: [Continuous slab, Thermal break], value: 0 }
        svg: |
          <rect x=4 y=4 w=124 h=192 fill=orange-soft/><rect x=128 y=4 w=188 h=192 fill=blue-soft/><rect x=156 y=4 w=26 h=192 fill=yellow-mid/><path d="M124 4H156V86H296V114H156V196H124V114H4V86H124Z" fill=grey-mid/><path d="M292 86V30h-10" color=muted sw=3/>
          <text x=44 y=20 bold>Inside</text><text x=240 y=20 bold>Outside</text><label x=246 y=178 to=172,168>Insulation</label>
          <g if="detail == 0" color=red><arrow d="M84 62Q104 92 168 92Q214 92 222 58"/><arrow d="M84 138Q104 108 168 108Q214 108 222 142"/><arrow d="M36 70Q60 98 168 97Q256 98 266 62"/><arrow d="M36 130Q60 102 168 103Q256 102 266 138"/></g>
          <g if="detail == 1"><rect x=156 y=84 w=26 h=32 fill=yellow-mid/><path d="M130 92H208M146 108H192" fill=none stroke=black sw=1.5/><arrow d="M84 62Q104 100 168 100Q214 100 222 62" color=red sw=1 dashed/></g>
  psi:
    text: U-values assume that heat flows straight through, but at a junction it spreads in two dimensions. So the junction is simulated, and its extra loss is quoted per metre of length, as **ψ** (psi). A bare balcony slab has about 0.8 W/mK, and one with an insulating break about 0.2.
    formula: H = \sum U A + \sum \psi\, L
    symbols: { H: heat loss in W per kelvin, A: area of each surface, L: length of each junction }
    spoken: H equals the sum of U A plus the sum of psi L
  equivalent:
    estimate: A balcony 6 m long has ψ = 0.8 W/mK. What area of wall, with U = 0.15 W/m²K, loses heat at the same rate?
    answer: 32
    unit: m²
    tolerance: 0.03
    hint: Find the junction's loss in watts per kelvin first.
    why: 4.8 W/K ÷ 0.15 = 32 m². A strip 20 cm high leaks more than a small flat's whole outside wall.
  share:
    text: Bridges were once a minor correction, because the walls leaked so much anyway. But thickening the insulation does almost nothing to a path that goes around it. The better the wall, the more the junctions dominate.
    figure:
      alt: Heat loss against insulation thickness. The wall's part falls towards zero, but the total levels off above a constant 4.8 watts per kelvin from the balcony.
      caption: 24 m² of wall, and a 6 m balcony with ψ held at 0.8.
      plot:
        sliders:
          thickness: { label: Insulation, min: 20, max: 400, step: 20, value: 60, unit: mm }
        let: { wall: 24/(0.5 + thickness/40) }
        readouts: { Balcony's share: '{round(480/(wall + 4.8))}%' }
        x: { min: 0, max: 400, step: 100, title: Insulation (mm) }
        y: { min: 0, max: 30, step: 10, title: Heat loss (W/K) }
        series:
          - { y: 4.8 + 24/(0.5 + x/40), from: 20, color: blue, fill: "4.8", label: Wall }
          - { y: 4.8, from: 20, color: red, fill: true, label: Balcony }
        points: [{ x: thickness, y: wall + 4.8, color: blue }]
  half:
    gap: This balcony accounts for half of all the loss once the wall has ___ mm of insulation.
    figure: share
    answer: 180
    hint: Find where the two bands are equally deep.
    why: At 180 mm the wall has U = 0.2 and loses 4.8 W/K, the same as the balcony. Even infinite insulation could now save only half.
  options:
    sort: A flat has 24 m² of wall with U = 0.2, and a 6 m balcony with ψ = 0.8. Order these changes by the heat saved.
    answer: [Make the balcony 5 m long, Improve the wall to U = 0.1, Fit a thermal break with ψ = 0.2, "Stand the balcony on its own posts, with ψ = 0"]
    ends: [Saves least, Saves most]
    hint: Work out the change in UA or in ψL for each.
    why: They save 0.8, 2.4, 3.6 and 4.8 W/K. One well-drawn detail beats doubling the insulation.
  mould:
    text: A bridge also chills the surface indoors. Its **temperature factor**, f, says where that surface lies between outdoors, at 0, and indoors, at 1. Air beside a cold surface is more humid, so homes usually need f of at least 0.7 to 0.75 to keep mould away.
    formula: f = \frac{T_{\text{surface}} - T_{\text{out}}}{T_{\text{in}} - T_{\text{out}}}
    spoken: f equals the difference between the surface and outdoor temperatures, over the difference between the indoor and outdoor temperatures
  ceiling:
    estimate: The ceiling beside a balcony has a temperature factor of 0.6. It is 20 °C indoors and −5 °C outdoors. How warm is that strip of ceiling?
    answer: 10
    unit: °C
    tolerance: 0.03
    hint: Go that fraction of the way up from the outdoor temperature.
    why: −5 + 0.6 × 25 = 10 °C. The owner will see a black line along the ceiling, and probably blame a leak.
  pen:
    tap: An old block has concrete floors built into its brick walls. Which way of insulating it leaves the fewest thermal bridges?
    answer: One layer over the outside
    wrong:
      A layer inside each room: Every floor and cross-wall then passes through it to the cold brick.
      A double layer inside each room: Thicker insulation does not close the gaps where the floors cross it.
    hint: On a drawing, could you trace the insulation without lifting your pen?
    why: An outer coat passes unbroken over the ends of the floors. Designers really do make that pen test on every section drawing.
