takeaway: Warm indoor air is lighter than the air outside, which drives a flow from low openings to high ones that grows with their area and the square root of height.
keywords: [stack effect, natural ventilation, chimney, fresh air, buoyancy, atrium, air flow, neutral plane, vents]
steps:
  candle:
    title: A candle in the doorway
    icon: candle
    text: Open the door between a warm room and a cold hall by a crack. Near the floor, a candle flame leans into the room. What does it do at the top of the door?
    reveal: It leans **out**. Halfway up, it stands straight. The room is breathing, with no wind or fan.
  pressure:
    text: Air pressure falls with height at a rate ρg. Warm air is less dense, so its pressure falls more slowly. The two pressures can match at only one level, the **neutral plane**. Below it, air is pushed in, and above it, out. Since density varies as 1/T, the total **stack pressure** follows.
    formula: \Delta p = \Delta\rho\, g H \approx \rho\, g H\,\frac{\Delta T}{T}
    symbols: { H: height between openings, ΔT: indoor minus outdoor, T: about 293 K, ρ: 1.2 kg/m³ }
    spoken: delta p is about rho g H times delta T over T
    figure:
      alt: Height against pressure. The line for cold outdoor air and the steeper line for warm indoor air cross at a neutral plane. Outdoor pressure is greater below it, and indoor pressure above.
      caption: The difference in slope is exaggerated.
      plot:
        height: 180
        x: { min: 0, max: 10, ticks: none, title: Pressure }
        y: { min: 0, max: 10, ticks: none, title: Height }
        series:
          - { points: [[9, 0], [1, 10]], color: blue, label: Outdoors }
          - { points: [[6.5, 0], [3.5, 10]], color: orange, label: Indoors }
        guides: [{ y: 5, label: Neutral plane }]
  tower:
    estimate: A lift shaft is 200 m tall, and 25 K warmer than the winter air. What is the stack pressure over its height?
    formula: pressure
    answer: 200
    unit: Pa
    tolerance: 0.1
    hint: It comes to about 0.04 Pa for each metre and each kelvin.
    why: 1.2 × 9.8 × 200 × 25 ÷ 293 is about 200 Pa. Half of that on a 2 m² door is a 200 N shove, one reason why skyscrapers have revolving doors.
  flow:
    text: With two equal openings, each takes half of the pressure. Bernoulli's equation turns that into a speed, √(Δp/ρ). The jet narrows as it passes a sharp edge, so only about 0.6 of each opening's area counts.
    formula: Q = 0.6\, A\sqrt{g H\,\frac{\Delta T}{T}}
    symbols: { Q: flow in m³/s, A: area of each opening }
    spoken: Q equals nought point six A times the square root of g H delta T over T
    figure:
      alt: A classroom with a low inlet and a chimney. Sliders set the chimney's height and the temperature difference, and a read-out gives the flow.
      caption: Each opening is 0.5 m².
      drawing:
        height: 226
        sliders:
          height: { label: Height H, min: 3, max: 12, step: 1, value: 3, unit: m }
          difference: { label: Warmer inside by, min: 0, max: 12, step: 1, value: 4, unit: K }
        let: { flow: 300*sqrt(9.8*height*difference/293), top: 204 - 14.5*height }
        readouts: { Flow: '{round(flow)} litres a second' }
        svg: |
          <rect x=4 y=212 w=312 h=10 fill=green-soft/><rect x=70 y=168 w=190 h=44 fill=orange-soft/><repeat n=5><circle cx={112+i*22} cy=191 r=3.5 fill=muted/><path d="M{112+i*22} 198V209" color=muted sw=6/></repeat>
          <rect x=232 y={top} w=28 h={170-top} fill=orange-soft/><path d="M70 196V168H232V{top}M260 {top}V212H70" fill=none stroke=grey-mid sw=5/><arrow from=284,204 to=284,{top} both sw=1.2/><text x=298 y={(204+top)/2} bold>H</text>
          <g if="difference > 0" sw={1+flow/160}><arrow from=24,204 to=96,204 color=blue/><arrow d="M130 179H226Q246 179 246 160V{top-22}" color=orange/></g>
  double:
    gap: To double the flow that a 3 m stack gives, with nothing else changed, it must be ___ m tall.
    figure: flow
    answer: 12
    accept: [twelve]
    hint: Height is under the square root.
    why: Twice the flow takes four times the height. Doubling the area of the openings would do the same far more cheaply.
  vents:
    estimate: A class of 30 needs 0.3 m³ of fresh air a second. Its stack is 6 m tall, and the room is 5 K warmer than outdoors. How big must each opening be?
    formula: flow
    answer: 0.5
    unit: m²
    tolerance: 0.06
    hint: Work out the square root first, with T = 293 K.
    why: With T = 293 K, √(gH ΔT/T) comes to 1.0 m/s, so A = 0.3 ÷ 0.6. The pupils' own body heat, about 2.5 kW, can supply the warmth that drives it.
  cases:
    match: A tall hall has vents at the floor and in the roof, and there is no wind. Match each case to the flow.
    answer:
      22 °C inside, 2 °C outside: Strong, and upwards
      22 °C inside, 20 °C outside: Weak, and upwards
      28 °C inside, 28 °C outside: None
      24 °C inside, 36 °C outside: Downwards
    hint: Compare the weights of the two columns of air.
    why: A cool interior spills out at the bottom and draws hot air in at the top. The stack is strongest in winter, just when you want the least of it.
  night:
    text: So in hot weather, stacks work best after dark. The Eastgate Centre in Harare, helped by fans, flushes its heavy concrete floors with cool night air, which leaves by rows of chimneys. By day the chilled structure keeps the offices comfortable without conventional air conditioning.
    icon: night-with-stars
  cycle:
    timeline: A heavy building is cooled by night ventilation. Starting from mid-afternoon, order its daily cycle.
    answer:
      Outdoor air drops below the indoor temperature: 4 hours
      The stack flow peaks in the cold before dawn: 14 hours
      The vents close as the morning warms: 18 hours
      Cool slabs soak up the midday heat: 21 hours
    hint: The flow follows the difference between indoors and outdoors.
    why: The vents open only while the outdoor air is the cooler. The building's mass carries that coolness into the hours when the stack would stall or reverse. The times are examples.
