takeaway: A building's carbon is what was emitted to make it plus what is emitted to run it, so an efficient replacement can take decades to beat a refit.
keywords: [embodied carbon, operational carbon, retrofit, demolition, climate, concrete, timber, payback, life cycle, emissions]
steps:
  debt:
    title: In debt on opening day
    text: A new office may boast that it needs almost no energy. But kilns and furnaces have already burnt fuel to make it, and turning limestone into cement releases CO₂ by chemistry alone. This is **embodied carbon**, and most of it is in parts that nobody sees.
    figure:
      alt: A cutaway office block. Its frame and floors hold about 45% of its embodied carbon, foundations 20%, facade 15%, and services and finishes 20%.
      caption: Example shares for a concrete office.
      drawing:
        height: 206
        svg: |
          <rect x=4 y=150 w=170 h=52 fill=brown-soft/><rect x=24 y=14 w=128 h=136 fill=surface/>
          <repeat n=4><path d="M24 {14+i*34}H152" fill=none stroke=grey-mid sw=6/><path d="M40 {24+i*34}H138" fill=none stroke=orange-mid sw=3/></repeat><path d="M30 14V150M88 14V150M146 14V150" fill=none stroke=grey-mid sw=6/>
          <path d="M20 153H156M30 153V196M88 153V196M146 153V196" fill=none stroke=brown-mid sw=10/><path d="M19 12V146M157 12V146" fill=none stroke=blue-mid sw=4/>
          <label x=248 y=24 to=130,24 w=130>Services and finishes <b>20%</b></label><label x=248 y=72 to=124,82 w=130>Frame and floors <b>45%</b></label><label x=248 y=124 to=158,128 w=130>Facade <b>15%</b></label><label x=248 y=176 to=148,176 w=130>Foundations <b>20%</b></label>
  slab:
    estimate: A floor slab covers 500 m² and is 0.25 m thick. Making reinforced concrete emits about 400 kg of CO₂ per cubic metre. What is the slab's embodied carbon?
    answer: 50
    unit: tonnes
    tolerance: 0.03
    hint: Multiply the quantity of material by its carbon factor.
    why: 125 m³ × 400 kg = 50 tonnes, or 100 kg for each square metre. A whole building typically comes to 500 to 1,000 kg per square metre.
  beams:
    sort: Three example beams can do the same job. Order them by embodied carbon, given each one's mass and its kilograms of CO₂ per kilogram.
    answer: [Recycled steel of 300 kg at 0.5, Reinforced concrete of 1500 kg at 0.18, New steel of 300 kg at 2.0]
    ends: [Lowest, Highest]
    hint: A low factor is no use if you need a great deal of the material.
    why: They come to 150, 270 and 600 kg. Concrete has the lowest factor but not the lowest total, so always compare whole parts that do the same job.
  total:
    text: Then comes **operational carbon**, from the energy used each year. Plotted against time, embodied carbon is the intercept and operational carbon the slope. Here are three futures for a leaky old office. A refit keeps its frame and foundations, and so starts far lower than a rebuild.
    formula: C(t) = C_0 + E\, f\, t
    symbols: { C₀: embodied carbon, E: energy a year, f: carbon per unit of energy }
    spoken: C of t equals C nought plus E f t
    figure:
      alt: Total carbon over 60 years. Leaving the building starts at zero and climbs steeply. A refit starts at 200 and a rebuild at 800, both climbing gently. Cleaner energy flattens all three lines.
      caption: An example. Per m², they use 200, 80 and 50 kWh a year.
      plot:
        sliders:
          factor: { label: Carbon per kWh, min: 0.05, max: 0.8, step: 0.05, value: 0.2, unit: kg }
        readouts: { Rebuild beats refit after: '{round(20/factor)} years' }
        x: { min: 0, max: 60, step: 20, title: Years from now }
        y: { min: 0, max: 3500, step: 1000, title: CO₂ (kg per m²) }
        series:
          - { y: 200*factor*x, color: grey, label: Leave }
          - { y: 200 + 80*factor*x, color: teal, label: Refit }
          - { y: 800 + 50*factor*x, color: orange, label: Rebuild }
  payback:
    gap: A refit emits 200 kg of CO₂ per m², and saves 100 kWh per m² each year. At 0.25 kg per kWh, it repays its carbon in ___ years.
    answer: 8
    accept: [eight]
    hint: Divide the step in the intercept by the change in the slope.
    why: It saves 25 kg a year, and 200 ÷ 25 = 8. Doing nothing is rarely the greenest choice for a leaky building.
  cleaner:
    tap: The energy supply is expected to get much cleaner. What does that do to the case for rebuilding rather than refitting?
    figure: total
    answer: It weakens, as each kWh saved avoids less carbon
    wrong:
      It strengthens, as the new building runs cleaner: So does the refitted one. The gap between their slopes narrows.
      Nothing, as both use the same supply: The extra embodied carbon is emitted now, while the yearly saving shrinks.
    hint: Lower the carbon per kWh, and watch where the two lines cross.
    why: At 0.5 kg per kWh the rebuild catches up in 40 years, and at 0.1 it takes 200. As energy gets cleaner, materials become most of the problem.
  sunk:
    text: Notice that the old building's own embodied carbon appears nowhere. It was emitted decades ago, and no decision can change it. An existing frame is valuable because keeping it **avoids making another**.
    icon: building-construction
  crossings:
    timeline: Per m², leaving an office emits 50 kg a year. A refit emits 200 kg, then 20 a year. A rebuild emits 800 kg, then 10 a year. Order these moments.
    answer:
      The refit's total drops below leaving it: Year 7
      The refit's running emissions equal its embodied carbon: Year 10
      The rebuild's total drops below leaving it: Year 20
      The rebuild's total drops below the refit's: Year 60
    hint: For each, divide a one-off amount by a yearly one.
    why: They come at 200 ÷ 30, 200 ÷ 20, 800 ÷ 40 and 600 ÷ 10 years. A developer who compares a rebuild only with doing nothing has left out its strongest rival.
  last:
    text: Many buildings are demolished while still sound, because they no longer suit anyone. So generous ceilings, good daylight and a simple frame are climate measures too. A mill that became offices, and then flats, has done the work of three buildings.
