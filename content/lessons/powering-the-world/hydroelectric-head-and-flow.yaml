takeaway: The power of falling water is set by its flow multiplied by its drop, so a mountain stream can match a great slow river.
keywords: [dam, hydroelectric, water power, turbine, head, flow, reservoir, Itaipu, renewable]
steps:
  dam:
    title: What is the wall for?
    text: A river loses height gradually, wasting its energy on swirls and stones. A dam saves up many kilometres of that descent and spends it in one place. The drop from the lake's surface to the river below is the **head**. The volume passing through each second is the **flow**.
    figure:
      alt: A slice through a dam. Water from a deep lake runs down a pipe through the wall, spins a turbine under a generator, and joins the river below. The head is the height between the two water surfaces.
      drawing:
        height: 206
        svg: |
          <rect x=4 y=36 w=104 h=144 fill=blue-soft/><rect x=230 y=152 w=86 h=28 fill=blue-soft/><path d="M4 36H104M236 152H316" color=blue/>
          <rect x=4 y=180 w=312 h=22 fill=brown-mid/>
          <path d="M100 22H122L182 112V100H238V180H100Z" fill=grey-mid/><rect x=189 y=107 w=42 h=32 fill=surface/>
          <path d="M98 96H116Q126 96 134 108L160 148Q166 158 180 158H210Q216 170 240 168" fill=none stroke=blue-mid sw=15 stroke-linecap=butt/>
          <path d="M210 128V156" sw=4/><rect x=196 y=116 w=28 h=18 rx=3 fill=orange-mid/><path d="M210 158l-13 -7v14l26 -14v14Z" fill=black/>
          <arrow from=52,96 to=92,96 color=blue sw=3 bold>Flow</arrow><arrow from=246,168 to=280,168 color=blue sw=3/>
          <path d="M134 36H304" color=muted dashed sw=1.2/><arrow from=298,38 to=298,150 both color=purple/><text x=272 y=98 bold color=purple>Head</text>
          <label x=206 y=66 to=210,120>Generator</label><text x=210 y=191 color=black>Turbine</text>
  formula:
    text: A cubic metre of water is 1,000 kg, so each metre that it falls releases about 10 kJ. Multiply by the metres of head and by the cubic metres each second, and you have the power. A good turbine and generator capture about 90% of it.
    formula: P = \eta\,\rho\, g\, Q\, H
    symbols: { P: power, η: efficiency, ρg: about 10 kN per m³, Q: flow in m³/s, H: head in m }
    spoken: power equals efficiency times rho g times flow times head
  itaipu:
    estimate: At Itaipu, between Brazil and Paraguay, one turbine takes about 650 m³/s with a head of 120 m. At 90% efficiency, what power does it give?
    formula: formula
    answer: 700
    unit: MW
    tolerance: 0.05
    hint: With ρg as 10, the result is in kilowatts. A megawatt is 1,000 of those.
    why: Each cubic metre of water weighs about 10 kN, so the power is 0.9 × 10 × 650 × 120 = 702,000 kW, or about 700 MW. Itaipu has twenty such turbines.
  swap:
    text: Head and flow count equally, like the sides of a rectangle whose area is the power. A village in the Himalayas can pipe a brook down a mountainside. A town on a plain must pass much of a river through a low weir to get the same.
    figure:
      alt: A rectangle whose width is the flow and whose height is the head. A dashed curve joins all the combinations that give 900 kilowatts.
      caption: At 90% efficiency.
      plot:
        sliders:
          flow: { label: Flow, min: 1, max: 20, step: 1, value: 2, unit: m³/s }
          head: { label: Head, min: 5, max: 100, step: 5, value: 50, unit: m }
        readouts: { Power: '{9*flow*head} kW' }
        x: { min: 0, max: 21, step: 5, title: Flow (m³/s) }
        y: { min: 0, max: 105, step: 25, title: Head (m) }
        series:
          - { points: [[0, head], [flow, head], [flow, 0]], color: blue, fill: true }
          - { y: 100/x, from: 1, to: 21, color: purple, dashed: true, label: 900 kW }
        points: [{ x: flow, y: head, color: blue }]
  weir:
    gap: A mountain scheme drops 2 m³/s through 50 m. To match its power, a weir 5 m high needs a flow of ___ m³/s.
    figure: swap
    answer: 20
    accept: [twenty]
    hint: Keep the area of the rectangle the same.
    why: A tenth of the head needs ten times the flow, as 2 × 50 = 20 × 5. The pipes and turbine must be far bigger, so high sites tend to give cheaper power.
  sites:
    sort: Order these sites by the power that they could give.
    answer: ["Waterfall, 0.1 m³/s falling 400 m", "Mill stream, 20 m³/s falling 4 m", "Hill river, 5 m³/s falling 60 m", "Lowland river, 300 m³/s falling 2 m"]
    ends: [Least, Most]
    hint: Neither number decides alone.
    why: Flow × head gives 40, 80, 300 and 600. The spectacular waterfall gives the least.
  lake:
    text: The size of the lake is missing from the formula. A lake is a store of energy, and decides how **long** the turbines can run. Operators can hold water back for months, then reach full power in a minute or two. The price is a drowned valley and a blocked river.
    icon: national-park
  big-lake:
    tap: Two dams have the same head and identical pipes and turbines. One holds back a lake ten times as long. What does it gain?
    answer: It can run for longer without rain
    wrong:
      Ten times the pressure at its turbines: Water pressure depends only on depth, however far the lake stretches.
      Ten times the power at full flow: The head and the flow are the same, so the power is too.
      Faster water in its pipes: The speed comes from the drop, which is the same for both.
    hint: Power is a rate, and energy is an amount.
    why: Each cubic metre delivers the same energy at either dam. The longer lake simply holds more of them.
  bucket:
    estimate: A phone battery holds 50 kJ. Lowering 1 tonne of water by 1 m releases 10 kJ. How much water must fall from a roof 5 m high to charge the phone once, with no losses?
    answer: 1
    unit: tonnes
    tolerance: 0.05
    hint: Find what each tonne gives over the whole drop.
    why: Each tonne gives 10 × 5 = 50 kJ, so one charge takes a thousand litres. Gravity stores very little energy per kilogram, which is why useful dams are so vast.
