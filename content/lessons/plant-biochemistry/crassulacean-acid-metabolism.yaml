takeaway: CAM plants collect CO₂ as malic acid in the cool of the night and refix it by day behind closed stomata, saving water at the cost of speed.
keywords: [CAM, crassulacean acid metabolism, pineapple, cactus, agave, malic acid, night, water use efficiency]
steps:
  sour-morning:
    title: Sour at breakfast
    icon: pineapple
    text: In India in the early 1800s, Benjamin Heyne chewed the leaves of a succulent. They were as sharp as sorrel in the morning and bland by afternoon. What had the plant been collecting overnight?
    reveal: "**Carbon dioxide**, stored as malic acid. Pineapples, agaves and cacti share this **crassulacean acid metabolism**, or CAM."
  why-night:
    text: An open stoma loses water in proportion to the difference in vapour pressure between the saturated leaf interior and the air. Saturation pressure nearly doubles with every 10 °C. The CO₂ gradient is much the same at any hour, so carbon is far cheaper when the leaf is cool.
    formula: \frac{E}{A} = 1.6\,\frac{e_i - e_a}{p_a - p_i}
    symbols: { E/A: water lost per CO₂ gained, e: vapour pressure inside (i) and in the air (a), p: partial pressure of CO₂, "1.6": how much faster water diffuses }
    spoken: E over A equals 1.6 times the vapour pressure difference over the carbon dioxide pressure difference
    figure:
      alt: Vapour pressure inside a leaf curves steeply upwards with temperature, above a level line for desert air at 1 kilopascal.
      plot:
        sliders:
          temperature: { label: Leaf temperature, min: 10, max: 40, step: 1, value: 25, unit: °C }
        let: { inside: 0.611*exp(17.27*temperature/(temperature+237.3)) }
        readouts: { Difference: '{fixed(inside-1,2)} kPa' }
        height: 180
        x: { min: 10, max: 40, title: Leaf temperature (°C) }
        y: { min: 0, max: 8, title: Vapour pressure (kPa) }
        series:
          - { y: 0.611*exp(17.27*x/(x+237.3)), label: In the leaf, color: blue }
          - { y: 1, label: Desert air, color: brown }
          - { points: [[temperature, 1], [temperature, inside]], color: orange, dots: true }
  saving:
    estimate: A desert leaf is at 35 °C by day and 15 °C by night. For the same CO₂ gradient, how many times more water does each CO₂ cost by day?
    figure: why-night
    answer: 6.5
    unit: times
    tolerance: 0.08
    hint: Read the vapour pressure difference at both temperatures.
    why: 4.62 ÷ 0.71 is about 6.5. CAM plants lose roughly 50 to 100 water molecules per CO₂, against 400 or more for a typical C₃ plant.
  shifts:
    text: But the Calvin cycle needs light. So at night, PEP carboxylase fixes carbon onto a carrier made from stored starch, and the acid is pumped into the **vacuole**. By day the stomata shut, the acid gives up its CO₂, and rubisco works in an enriched atmosphere.
    figure:
      alt: One cell at night and by day. At night carbon dioxide enters and acid fills the vacuole. By day the entrance is closed and carbon dioxide passes from the vacuole to the chloroplast.
      drawing:
        height: 196
        svg: |
          <repeat n=2><g transform="translate({10+i*156} 46)"><rect x=0 y=0 w=144 h=120 rx=18 color=green/><rect x=10 y=14 w=124 h=52 rx=20 color=blue/><ellipse cx=72 cy=101 rx=42 ry=13 fill=green-mid/></g></repeat>
          <icon name=crescent-moon x=26 y=20 size=26/><icon name=sun x=184 y=20 size=30/>
          <arrow from=82,8 to=82,62 color=orange sw=3/><text x=108 y=20 color=orange bold>CO₂</text>
          <repeat n=16><circle cx={33+(i%8)*14} cy={72+floor(i/8)*28} r=4 fill=orange-mid/></repeat><text x=82 y=86>Acid builds up</text>
          <arrow from=82,134 to=82,114/><text x=82 y=147 color=black>Starch</text>
          <path d="M222 40h32" sw=5/><repeat n=3><circle cx={222+i*16} cy=100 r=4 fill=orange-mid/></repeat><text x=238 y=82>Acid runs down</text>
          <arrow from=238,112 to=238,136 color=orange sw=3/><text x=264 y=123 color=orange bold>CO₂</text><text x=238 y=147 color=black>Rubisco</text>
          <text x=82 y=182 bold>Stomata open</text><text x=238 y=182 bold>Stomata shut</text>
  one-day:
    timeline: Order a night and the following day in a CAM leaf, starting after dark.
    answer:
      PEP carboxylase is filling the vacuole: Midnight
      The sap is at its most acidic: Sunrise
      Internal CO₂ soars behind shut stomata: Late morning
      The starch store is fully rebuilt: Sunset
    hint: Starch and acid take turns as the store.
    why: Starch supplies the carrier for the night's fixation. By day the carrier is rebuilt into starch, and the new carbon is the profit.
  tank-size:
    estimate: A square metre of CAM leaf holds 2 litres of sap, whose malic acid rises by 0.1 mol/L overnight. Each acid molecule stores one CO₂. At 12 g/mol, how much carbon is that?
    answer: 2.4
    unit: g
    tolerance: 0.05
    hint: Volume times concentration gives moles.
    why: 0.2 mol × 12 = 2.4 g, while a well-watered wheat leaf can fix about 10 g. The size of the tank caps the day's gain, so CAM leaves are thick and often slow-growing.
  switching:
    text: CAM and C₄ share their chemistry. C₄ separates the two fixations in **space**, and CAM separates them in **time**. Some species keep CAM in reserve. The ice plant of southern Africa grows quickly as a C₃ plant in the rains, and switches over as drought or salt sets in.
  identify:
    match: Match each leaf's gas exchange to its metabolism.
    answer:
      Takes up CO₂ by day, faster in low oxygen: C₃
      Takes up CO₂ by day, whatever the oxygen: C₄
      Takes up CO₂ mainly at night, all year: Permanent CAM
      Shifts its uptake to the night as soil dries: Optional CAM
    hint: Timing reveals storage, and a response to oxygen reveals an unprotected rubisco.
    why: Two simple measurements separate the pathways without grinding up a single cell.
  starved:
    gap: An agave is kept in complete darkness for several days. Its nightly uptake of CO₂ fades away, because it has run out of ___.
    answer: stored carbohydrate
    wrong: [rubisco, oxygen, chlorophyll]
    hint: What is the night-time carrier made from?
    why: Fixation in the dark runs on the previous day's sunlight, banked as starch or sugar. CAM shifts the timing of gas exchange, but cannot do without light.
