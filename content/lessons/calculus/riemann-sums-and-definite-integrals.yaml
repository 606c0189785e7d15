takeaway: An integral adds up rate times time over ever thinner slices, so the total change is the signed area under the graph of the rate.
keywords: [integral, area under a curve, Riemann sum, rectangles, distance from speed, integration, signed area]
steps:
  tram:
    title: Only a speedometer
    icon: tram
    text: At a steady 10 m/s for 6 s, a tram covers 60 m. On a graph of speed against time, that is the area of a rectangle. How could you find the distance if the speed never stopped changing?
    reveal: Cut the time into slices so short that the speed is **almost steady** in each, and add up the rectangles.
  by-hand:
    estimate: A cyclist's speed is 3, 5, 6 and 8 m/s at the start of four successive 10-second intervals. Treating each speed as steady for its interval, how far does she ride?
    answer: 220
    unit: m
    tolerance: 0.01
    hint: Each interval is a rectangle, with a speed for its height and a time for its width.
    why: 30 + 50 + 60 + 80 = 220 m. A total of rectangles like this is called a Riemann sum.
  squeeze:
    text: This tram speeds up smoothly for 6 s. Using each slice's lowest speed gives too little distance, and using its highest gives too much. The truth is trapped between them. Cut thinner slices, and the orange uncertainty shrinks towards nothing.
    figure:
      alt: Rectangles stand under a rising speed curve, with orange caps that reach just above it. More slices bring the lower and upper totals together.
      drawing:
        height: 204
        sliders:
          n: { label: Slices, min: 3, max: 60, step: 3, value: 6 }
        let: { lower: 36 - 27/n - 9/n^2, upper: lower + 54/n }
        readouts: { At least: '{fixed(lower, 2)} m', At most: '{fixed(upper, 2)} m', Gap: '{fixed(54/n, 2)} m' }
        svg: |
          <path d="M34 24V174H310" color=muted sw=1.5/>
          <g color=muted size=12><text x=8 y=11 anchor=start bold>Speed (m/s)</text><repeat n=4><text x=22 y={174-48*i}>{3*i}</text><text x={34+90*i} y=191>{2*i} s</text></repeat></g>
          <repeat n={n}>
            <path d="M{34+270*i/n} 174V{30+144*(1-(i+1)/n)^2}h{270/n-0.7}V174Z" fill=orange-mid/>
            <path d="M{34+270*i/n} 174V{30+144*(1-i/n)^2}h{270/n-0.7}V174Z" fill=blue-mid/>
          </repeat>
          <path d="M34 174Q169 30 304 30"/>
  precision:
    gap: With 6 slices, the upper and lower estimates of this tram's distance differ by 9 m. To narrow the gap to exactly 1 m takes ___ slices.
    figure: squeeze
    answer: 54
    hint: See what doubling the number of slices does to the gap.
    why: Slide the orange caps sideways and they stack into one column, 9 m/s tall and one slice wide. Slices nine times thinner make it nine times smaller, so you need 6 × 9 = 54.
  braking:
    sort: A train slows throughout one minute. Order these figures for the distance that it covers.
    answer: ['3 slices, using each final speed', '30 slices, using each final speed', The true distance, '30 slices, using each starting speed', '3 slices, using each starting speed']
    text: The slices in each estimate are equally wide.
    ends: [Smallest, Largest]
    hint: When a train is slowing, which end of a slice has the higher speed?
    why: Final speeds are the lowest in each slice, so they fall short. Starting speeds overshoot. Thinner slices bring both estimates nearer the truth.
  notation:
    text: Both estimates close in on 36 m, the exact area under the curve. This limit is the **definite integral**. Its symbol is a long S, for sum. Read it as adding speed × a sliver of time, from t = 0 to t = 6.
    formula: \int_0^6 v(t)\, dt = \lim_{\Delta t \to 0} \sum v(t)\, \Delta t
    symbols: { v(t): height of a slice, Δt: its width, Σ: add all the slices }
    spoken: the integral from zero to six of v of t d t is the limit of the sum of v times delta t
  meanings:
    match: An area under a graph has the units of its height times its width. Match each graph to what its area measures.
    answer:
      Litres per second against seconds: A volume of water
      Joules per second against seconds: An amount of energy
      Kilograms per metre against metres: The mass of a cable
      Metres per second² against seconds: A change in velocity
    hint: Multiply the two units and cancel what you can.
    why: The products are litres, joules, kilograms and metres per second. Integrating a rate gives back an amount of whatever was accumulating.
  signed:
    text: A rate can be negative. A home battery charges from solar panels at noon, and supplies the house as the light fades. Slices below the axis have negative heights, so they **subtract**. The integral gives the net change, which here is 6 − 1.5 = 4.5 kWh.
    figure:
      alt: The power into a battery falls in a straight line from 3 kilowatts to minus 1.5 over six hours, crossing zero at four hours. The area above the axis is 6 and the area below is 1.5.
      caption: An invented afternoon.
      plot:
        height: 190
        x: { min: 0, max: 6, step: 1, title: Hours after noon }
        y: { min: -2, max: 3, step: 1, title: Power into the battery (kW) }
        series:
          - { y: 3 - 0.75*x, to: 4, fill: true, color: teal }
          - { y: 3 - 0.75*x, from: 4, fill: true, color: red }
        points: [{ x: 0.7, y: 0.6, label: +6 kWh, color: teal, dot: false }, { x: 4, y: -1.6, label: −1.5 kWh, color: red, dot: false }]
  lift:
    tap: A lift's velocity counts as positive upwards. Its integral over one minute is zero. What must be true?
    answer: The lift ended at the height where it began
    wrong:
      The lift stood still for the whole minute: It may have, but going up and coming back down also gives zero.
      The lift was at rest when the minute ended: That concerns the graph's last height, not its area.
      It spent equal times going up and down: A slow climb can be cancelled by a short, fast descent.
    hint: What do the areas above and below the axis each stand for?
    why: The area above the axis is the distance climbed, and the area below is the distance descended. A total of zero means that they are equal.
