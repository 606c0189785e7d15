takeaway: On a spacetime diagram, an event's light cone divides what it can affect from what it cannot, and all observers agree on the interval between events.
keywords: [spacetime, light cone, worldline, interval, causality, Minkowski, past, future, light year]
steps:
  worldlines:
    title: A whole journey in one line
    text: Draw space across the page and time up it. A point is an **event**, and an object's history is a **worldline**. Even sitting still, you travel straight up. Measure in years and light years, and light always runs at 45°.
    figure:
      alt: Four worldlines leave the origin. After 5 years A has gone 3 light years left, B has not moved, C has gone 1.5 light years right and D has gone 5 light years right.
      plot:
        equal: true
        x: { min: -4, max: 6, step: 2, title: Distance (light years) }
        y: { min: 0, max: 6, step: 2, title: Time (years) }
        series:
          - { points: [[0, 0], [-3, 5]], color: purple }
          - { points: [[0, 0], [0, 5]], color: blue }
          - { points: [[0, 0], [1.5, 5]], color: teal }
          - { points: [[0, 0], [5, 5]], color: orange }
        points: [[-3, 5, A, purple], [0, 5, B, blue], [1.5, 5, C, teal], [5, 5, D, orange]]
  speeds:
    sort: Order these four worldlines by speed.
    figure: worldlines
    answer: [Line B, Line C, Line A, Line D]
    ends: [Slowest, Fastest]
    hint: Compare the distance that each covers in the same time, in either direction.
    why: B is at rest, C moves at 0.3c, A at 0.6c and D at c. The more a worldline leans, the faster the motion.
  cone:
    text: No signal leans further than light does. So the light rays through your here and now fence off a **light cone**. You can affect only events in its upper half, and be affected only by those in its lower half. Everything outside is **elsewhere**.
    figure:
      alt: Two 45 degree lines cross at here and now. Event P is 3 years later and 1 light year to the left. Q is 2 years later and 4 light years to the right. R is 3 years earlier and 2 light years to the right.
      caption: Each square is one year by one light year.
      drawing:
        height: 220
        svg: |
          <path d="M160 110L56 6H264Z" fill=yellow-soft/><path d="M160 110L56 214H264Z" fill=blue-soft/>
          <g color=grey sw=0.6 opacity=0.35><repeat n=11><path d="M{30+26*i} 6V214"/></repeat><repeat n=9><path d="M30 {6+26*i}H290"/></repeat></g>
          <path d="M56 6L264 214M264 6L56 214" color=orange/>
          <g bold><text x=186 y=20>Future</text><text x=140 y=198>Past</text><text x=72 y=110 color=muted>Elsewhere</text><label x=236 y=110 to=160,110>Here, now</label></g>
          <circle cx=160 cy=110 r=5 fill=ink/>
          <g fill=purple><circle cx=134 cy=32 r=5/><circle cx=264 cy=58 r=5/><circle cx=212 cy=188 r=5/></g>
          <g color=purple bold><text x=120 y=32>P</text><text x=278 y=58>Q</text><text x=198 y=188>R</text></g>
  regions:
    match: You are at the centre of the diagram. Match each event to what is possible.
    figure: cone
    answer: { Event P: You could travel there in time to attend, Event Q: Not even a radio message could get there in time, Event R: You could already have heard about it }
    hint: Would a line between you and the event lean more or less than a light ray?
    why: P needs only a third of c. News of R could have reached you a year ago. Q is 4 light years off and only 2 years ahead, so nothing that you do now can change it.
  rover:
    tap: Mars is 10 light minutes away. You calculate that a rover there will reach a cliff edge 6 minutes from now. Where does its fall lie, relative to your here and now?
    answer: Outside your light cone
    wrong:
      Inside your future light cone: It is later by your clock, but a signal would need 10 minutes to get there.
      Inside your past light cone: No news of the fall can have reached you yet.
    hint: Compare the time available with the time that light needs.
    why: A stop command would arrive 4 minutes late. The fall has not yet happened in your frame, but it is already beyond your influence.
  interval:
    text: Observers moving at different speeds give the same event different times and distances. Watch it slide along a curve that never crosses the light cone. One combination stays fixed for everyone, the **interval**. Inside the cone, it is the time shown by a clock that coasts from the origin to the event.
    formula: \tau^2 = t^2 - (x/c)^2
    symbols: { τ: the interval as a proper time, t: time between the events, x: distance between them }
    spoken: tau squared equals t squared minus x over c, squared
    figure:
      alt: One event, plotted for observers at different speeds, moves along a hyperbola inside the light cone. At rest it is at 5 years and 3 light years. At 0.6c it is at 4 years and zero distance.
      plot:
        sliders:
          speed: { label: Observer's speed, min: -0.2, max: 0.9, step: 0.05, value: 0, unit: c }
        let: { gamma: 1/sqrt(1-speed^2), eventTime: gamma*(5-3*speed), eventDistance: gamma*(3-5*speed) }
        readouts: { Time: '{fixed(eventTime, 2)} years', Distance: '{fixed(abs(eventDistance), 2)} light years', Interval: 4 years }
        equal: true
        x: { min: -6, max: 6, step: 3, title: Distance (light years) }
        y: { min: 0, max: 7, step: 2, title: Time (years) }
        series:
          - { points: [[-6, 6], [0, 0], [6, 6]], color: orange }
          - { y: sqrt(16+x^2), from: -5.6, to: 5.6, color: purple, dashed: true }
          - { points: [[0, 0], [eventDistance, eventTime]], color: purple }
        points: [{ x: eventDistance, y: eventTime, color: purple }]
  probe:
    estimate: In Earth's frame, a probe coasts 12 light years to the star Tau Ceti in 13 years. How much time passes on the probe's own clock?
    formula: interval
    answer: 5
    unit: years
    tolerance: 0.03
    hint: It works like Pythagoras, with a minus sign.
    why: 13² − 12² = 25, so τ = 5 years. You get the time dilation without ever working out γ.
  light-interval:
    gap: Light leaves a star 8 light years away and reaches your eye 8 years later. The interval between those two events is ___ years.
    answer: 0
    accept: [zero]
    hint: Subtract the squares.
    why: 8² − 8² = 0. Since every frame agrees on the interval, every frame finds that distance and time match for light. That is the constancy of c, written as geometry.
