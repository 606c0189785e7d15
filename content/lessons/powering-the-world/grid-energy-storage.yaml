takeaway: A store is described by how much energy it holds, how fast it can deliver it and how much it loses, and different jobs need very different mixes.
keywords: [battery, storage, pumped hydro, solar at night, megawatt-hour, round-trip efficiency, grid, hydrogen, renewable]
steps:
  mismatch:
    title: Noon's power, wanted at night
    text: An island uses a steady 10 MW, day and night. It builds a solar farm. Make the farm as big as you like, and the lights still go out at sunset. More panels only pile up a surplus at midday. Something has to carry that surplus across to the dark hours.
    figure:
      alt: Over 24 hours, demand is level at 10 megawatts. Solar output is a hump between 6 and 18 hours, whose height is set by a slider. Each megawatt of panels makes 6 megawatt-hours a day.
      caption: An invented island on a clear day.
      plot:
        sliders:
          peak: { label: Solar farm, min: 10, max: 60, step: 5, value: 25, unit: MW }
        readouts: { Made in a day: '{6*peak} MWh' }
        x: { min: 0, max: 24, step: 6, title: Hour of the day }
        y: { min: 0, max: 60, title: Power (MW) }
        series:
          - { y: 10, color: blue, fill: true, label: Demand }
          - { y: peak*sin(pi*(x - 6)/12)^2, from: 6, to: 18, color: orange, fill: true, label: Solar }
  enough:
    gap: This island uses 10 MW around the clock. Even with a perfect store, it needs a solar farm of at least ___ MW.
    figure: mismatch
    answer: 40
    accept: [forty]
    hint: A store makes no energy. How many megawatt-hours does the island use in a day?
    why: It uses 10 × 24 = 240 MWh a day, which takes a 40 MW farm. The areas under the two curves are then equal.
  two-numbers:
    text: A store has two sizes, like a water tank and its tap. Its **energy**, in megawatt-hours, is how much it holds. Its **power**, in megawatts, is how fast it can pour. Divide one by the other to find how long it lasts at full flow.
    formula: \text{hours} = \frac{\text{energy (MWh)}}{\text{power (MW)}}
    spoken: hours equals energy in megawatt-hours over power in megawatts
  duration:
    sort: Order these stores by how long they last at full power.
    answer: ["Flywheels, 5 MWh and 20 MW", "Grid battery, 600 MWh and 300 MW", "Home battery, 12 kWh and 3 kW", "Mountain lake, 9,000 MWh and 900 MW"]
    ends: [Shortest, Longest]
    hint: A bigger store is not always a longer one.
    why: They last 15 minutes, 2 hours, 4 hours and 10 hours. A headline that gives only megawatts has told you half the story.
  pumped:
    text: The biggest stores are pairs of lakes. In **pumped storage**, spare electricity drives water uphill, and later the same machines run backwards as turbines. Each conversion loses a little. The share that comes back is the **round-trip efficiency**, about 75 to 80% here and 85 to 90% for lithium batteries.
    figure:
      alt: A slice through a mountain with a high lake and a low lake, joined by a tunnel through a pump-turbine. Water is pumped up at midday and runs down in the evening.
      drawing:
        height: 196
        svg: |
          <rect x=14 y=34 w=90 h=34 fill=blue-mid/><rect x=226 y=148 w=88 h=32 fill=blue-mid/>
          <path d="M4 22L14 28Q30 68 60 64Q92 64 102 28L116 24L160 72L190 100L228 144Q244 180 276 178Q304 176 316 142V192H4Z" fill=brown-soft/>
          <path d="M66 60V80L140 166H248" fill=none stroke=blue-mid sw=9/>
          <circle cx=172 cy=166 r=14 fill=grey-mid/><path d="M162 166h20M167 157l10 18M177 157l-10 18" fill=none stroke=black sw=2.5/>
          <arrow from=104,148 to=66,104 color=orange sw=3/><text x=48 y=158 color=orange bold>Pump at<br/>midday</text>
          <arrow from=102,96 to=140,140 color=blue sw=3/><label x=236 y=70 to=126,118 color=blue bold>Generate after dark</label>
  round-trip:
    estimate: A town needs 120 MWh from its store each night. The round-trip efficiency is 80%. How much energy must go in during the day?
    answer: 150
    unit: MWh
    tolerance: 0.02
    hint: What comes out is four fifths of what went in.
    why: 120 ÷ 0.8 = 150 MWh. The missing 30 MWh becomes heat in the pumps, pipes and generators.
  profit:
    tap: A pumped store returns only 75% of the energy that it takes. It buys at 30 coins per MWh. Above what selling price does the trade gain money?
    answer: 40 coins
    wrong:
      30 coins: It has less energy to sell than it bought, so the same price makes a loss.
      22.5 coins: That is 75% of the buying price. Losses push the selling price up, not down.
      120 coins: That would be right if it lost 75%. It loses only a quarter.
    hint: Buy four megawatt-hours. How many can you sell?
    why: Four MWh cost 120 coins and leave three to sell, at 40 each to break even. A store consumes energy, and is useful because electricity is worth more at some hours than others.
  seasons:
    text: A battery that fills and empties daily earns its keep 365 times a year. One that saves summer for winter earns it once, so its capacity must be extremely cheap. Hydrogen kept in salt caverns is one candidate, even though only about 35 to 40% of the electricity comes back.
    icon: battery
  jobs:
    match: Match each job to the quality that matters most in its store.
    answer:
      Cover a failed power station for 30 seconds: High power, instantly
      Shift noon to evening, every day: Low losses over many cycles
      Keep a reserve for one windless fortnight a year: Very cheap capacity
    hint: For each job, think about how much energy is held and how often it is used.
    why: Thirty seconds takes little energy but a huge tap. Daily use pays for its losses every day. A rare, long reserve needs an enormous tank that mostly sits idle.
