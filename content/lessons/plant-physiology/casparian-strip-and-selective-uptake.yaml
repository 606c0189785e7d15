takeaway: A waterproof band in the root's endodermis blocks the route through cell walls, so that whatever enters the xylem must first cross a selective membrane.
keywords: [root, Casparian strip, endodermis, apoplast, symplast, mineral uptake, active transport, root pressure, guttation]
steps:
  dye:
    title: The dye that stops halfway
    icon: microscope
    text: Stand a young root in a dye that cannot cross cell membranes. It soaks inwards through the cell walls, layer after layer, as ink spreads in paper. Then it stops dead at a ring one cell thick, just short of the xylem. That ring is the **endodermis**.
  routes:
    text: There are two ways in. The **apoplast** is the porous network of walls, open to anything small. The **symplast** is the linked interiors of living cells, entered only across a membrane. In the endodermis, a belt of lignin, the **Casparian strip**, seals the walls like grout between tiles.
    figure:
      alt: Rows of root cells between the soil and the xylem. A route along the cell walls ends at a seal in the endodermis. A route through the cell interiors reaches the xylem.
      drawing:
        height: 196
        sliders:
          progress: { label: Journey, min: 10, max: 100, step: 10, value: 40, unit: '%' }
          strip: { label: Casparian strip, stages: [Intact, Missing], value: 0 }
        svg: |
          <rect x=4 y=28 w=34 h=132 fill=brown-soft/><rect x=38 y=28 w=236 h=132 fill=grey-soft/><rect x=274 y=28 w=40 h=132 fill=blue-mid/>
          <repeat n=2 as=row><path d="M60 {61+row*66}H250" stroke=green-mid sw=12/><repeat n=4><rect x={44+i*58} y={34+row*66} w=48 h=54 rx=9 fill="{i == 2 ? 'teal-mid' : 'green-mid'}"/></repeat></repeat>
          <text x=21 y=16>Soil</text><text x=96 y=16>Cortex</text><text x=184 y=16 bold>Endodermis</text><text x=293 y=16>Xylem</text>
          <text x=40 y=180 color=purple bold>Symplast</text><text x=116 y=180 color=orange bold>Apoplast</text>
          <g if="strip == 0"><rect x=175 y=88 w=18 h=12 fill=ink/><rect x=175 y=28 w=18 h=6 fill=ink/><rect x=175 y=154 w=18 h=6 fill=ink/><label x=250 y=182 to=190,159 w=110>Casparian strip</label></g>
          <arrow from=12,61 to={16+progress*2.8},61 color=purple sw=3/>
          <arrow from=12,94 to="{min(16+progress*2.8, strip == 0 ? 174 : 300)},94" color=orange sw=3/>
  mutant:
    tap: A plant keeps its xylem sap much richer in potassium than the soil water. What happens in a mutant with gaps in its Casparian strip?
    figure: routes
    answer: Potassium leaks back out to the soil
    wrong:
      Extra potassium diffuses in from the soil: Diffusion runs from high concentration to low, and the inside is richer.
      Water cannot reach the xylem: The gaps add a route for water and block none.
    hint: An open path can be travelled in both directions.
    why: The strip keeps good things in as well as bad things out. Such mutants do run short of potassium.
  transporters:
    text: At a membrane, the plant can choose. Ions cross only through **transport proteins**, each suited to particular ions. Driven by proton pumps that burn ATP, they can haul a scarce nutrient far up its concentration gradient. That ATP comes from respiration, so uptake needs both sugar and oxygen.
    figure:
      alt: With equal potassium and sodium of 1 millimole per litre outside, root cells hold about 100 of potassium but only 5 of sodium.
      caption: Example values for a crop root.
      bar:
        title: Concentration (mmol/L)
        series: [Soil water, Root cell]
        bars: [[Potassium, 1, 100], [Sodium, 1, 5]]
  concentration:
    estimate: Soil water holds 2 µmol/L of phosphate, and a root cell holds 6 mmol/L. How many times more concentrated is it inside?
    answer: 3000
    unit: times
    tolerance: 0.05
    hint: Put both in micromoles first.
    why: 6,000 ÷ 2 = 3,000. Diffusion could never do that. It takes active transport.
  diagnose:
    match: Match each observation to its explanation.
    answer:
      Mineral uptake falls in waterlogged soil: The pumps are short of ATP
      Adding phosphate cuts uptake of lookalike arsenate: Two ions compete for one transporter
      Wall dye gets in where a side root breaks out: The seal is briefly torn
      Uptake levels off however much nutrient is added: Every transporter is busy
    hint: Think about energy, shape, the barrier and capacity.
    why: These are the marks of uptake through proteins. It needs energy, can be fooled by similar ions and has a top speed. Only a break in the seal bypasses it.
  root-pressure:
    icon: droplet
    text: The seal has a visible side effect. At night, with stomata shut, roots go on loading ions into the xylem. The ions cannot leak back, so water follows and builds a gentle **root pressure**. By dawn it may squeeze beads of sap from the tips of grass blades.
  guttation:
    timeline: Order the events of a still, humid night in a strawberry plant.
    answer:
      Stomata close and the sap slows: Dusk
      Ions build up in the root xylem: Late evening
      Incoming water makes the pressure positive: Midnight
      Drops hang from the teeth of the leaves: Dawn
    hint: Ions can accumulate only once the daytime stream stops sweeping them away.
    why: This is guttation. Unlike dew, which forms anywhere on a leaf, the drops appear in a neat row at the ends of the veins.
