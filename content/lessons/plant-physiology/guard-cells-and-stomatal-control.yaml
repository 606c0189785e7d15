takeaway: Guard cells open a stoma by taking in ions and then water, and adjust it to trade water lost against carbon dioxide gained.
keywords: [stomata, guard cells, leaf pores, transpiration, potassium, abscisic acid, drought, humidity]
steps:
  bad-exchange:
    title: A terrible exchange rate
    icon: leaf-fluttering-in-wind
    text: A leaf opens its pores, the **stomata**, to let carbon dioxide in. But its interior is wet, and CO₂ is only 0.04% of the air. How many water molecules typically escape for each CO₂ captured?
    reveal: About **400**. So a plant adjusts its pores from minute to minute.
  bowing:
    text: Each pore lies between two **guard cells**. They are joined at both ends and wrapped in hoops of cellulose. When they take in water, the hoops stop them from fattening, so they lengthen instead. With their ends pinned, they can only bow apart.
    figure:
      alt: Two sausage-shaped guard cells with hoops around them. As they gain potassium ions they swell and curve apart, opening a pore between them.
      caption: Dots are potassium ions. Values are illustrative.
      drawing:
        height: 196
        sliders:
          potassium: { label: Potassium inside, min: 100, max: 600, step: 50, value: 400, unit: mmol/L }
        let: { opening: (potassium-100)/500 }
        readouts: { Pore width: '{fixed(opening*10,0)} µm' }
        svg: |
          <rect x=4 y=4 w=312 h=188 rx=10 fill=green-soft/>
          <path d="M4 60q24 -20 44 0t60 0M4 140q24 20 44 0t60 0M316 60q-24 -20 -44 0t-60 0M316 140q-24 20 -44 0t-60 0M160 4V20M160 176V192" color=green sw=1/>
          <ellipse cx=160 cy=98 rx=34 ry=52 fill=#15281b/>
          <repeat n=2 as=side><g transform="translate(160 98) scale({1-2*side} 1)">
            <path d="M0 -78C{72+opening*34} -84 {72+opening*34} 84 0 78V46C{opening*32} 36 {opening*32} -36 0 -46Z" fill=green-mid stroke=#1f6b36/>
            <repeat n=5><path d="M{opening*24*(1-(i-2)^2*0.11)} {(i-2)*16}L{(54+opening*25.5)*(1-(i-2)^2*0.068)} {(i-2)*28}" stroke=#1f6b36 sw=1/></repeat>
            <repeat n=12><circle if="i < potassium/50" cx={(16+opening*23+floor(i/4)*12)*(1-abs(i%4-1.5)*0.16)} cy={(i%4-1.5)*(20+floor(i/4)*3)} r=3.2 fill=purple-mid stroke=white sw=1/></repeat>
          </g></repeat>
  ion-pull:
    estimate: Find the potassium levels at which this pore is shut and 8 µm wide. Each K⁺ comes with one negative ion, and 1,000 mmol/L of particles lowers solute potential by 2.5 MPa. By how much does it fall?
    figure: bowing
    answer: 2
    unit: MPa
    tolerance: 0.08
    hint: Take the rise in potassium, and double it to count the partner ions.
    why: Potassium rises from 100 to 500 mmol/L, adding 800 mmol/L of particles. That is 2 MPa, so water floods in and turgor soars.
  pump:
    text: Guard cells cannot pump water directly, so they move ions and let water follow. Blue light switches on a pump that spends ATP to push protons (H⁺) out. That makes the inside more negative, which draws potassium ions (K⁺) in through channels.
  dawn:
    sort: Order the events that open a stoma at dawn.
    answer: [Protons are pumped out, The cell's interior grows more negative, Potassium ions flow in, Water enters by osmosis, The cells bow apart]
    hint: Each step creates the gradient that drives the next.
    why: The pump turns ATP into voltage, voltage gathers solute, solute draws water, and water pressure does the mechanical work.
  closing:
    text: Guard cells weigh several signals. Low CO₂ inside the leaf means that photosynthesis wants more, and they open. Water shortage raises the hormone **abscisic acid** (ABA), which opens exit channels for ions and overrides the light. Closing has a cost, because evaporation is also how a leaf keeps cool.
    figure:
      alt: In moist soil, stomata open after dawn and stay open until evening. In dry soil they open in the morning, nearly close at midday and reopen slightly later.
      caption: A sketch of two sunny days.
      plot:
        height: 170
        x: { min: 5, max: 19, ticks: [[6, Dawn], [12, Noon], [18, Dusk]] }
        y: { min: 0, max: 1.2, title: Opening, ticks: none }
        series:
          - { y: 1-((x-12)/6)^4, from: 6, to: 18, label: Moist soil, color: blue }
          - { y: (1-((x-12)/6)^4)*(0.1+0.5*exp(-((x-8.3)^2)/2.5)+0.2*exp(-((x-16)^2)/2)), from: 6, to: 18, label: Dry soil, color: orange }
  predict:
    match: Match each treatment of a sunlit leaf to its result.
    answer:
      A fungal toxin jams the proton pump on: Pores gape even at night
      The leaf is sprayed with ABA: Ions leave and pores shut within minutes
      The air's CO₂ is doubled: Pores narrow, yet carbon gain holds up
    hint: Trace each one to the ion content of the guard cells.
    why: A jammed pump keeps loading ions, and the plant wilts. ABA dumps them. With richer air, a smaller opening admits enough CO₂ and saves water.
  thermal-camera:
    tap: A thermal camera on a drone shows that one patch of a sunlit vineyard has leaves 4 °C warmer than the rest. What is the likeliest cause?
    answer: Its irrigation pipe is blocked
    wrong:
      Its stomata are wider open: Wider pores mean more evaporation, which cools a leaf.
      It is photosynthesising faster than the rest: Fast photosynthesis needs open pores, and so goes with cooler leaves.
    hint: What normally carries heat away from a leaf?
    why: Thirsty vines close their stomata and lose their evaporative cooling. The heat shows before any leaf wilts.
