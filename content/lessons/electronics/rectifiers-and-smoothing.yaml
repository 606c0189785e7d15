takeaway: Four diodes fold alternating current into one-way humps, and a capacitor bridges the gaps, leaving a ripple that grows with the load.
keywords: [charger, rectifier, AC to DC, diode bridge, smoothing, ripple, power supply, capacitor, adapter]
steps:
  wrong-way:
    title: Half the time it flows backwards
    text: The mains reverses 100 or 120 times a second, but a battery must be charged one way. A single diode would throw half of the wave away. A **bridge rectifier** uses four, so that whichever wire is positive gets steered to the top of the load. Current follows the triangles.
    figure:
      alt: Four diodes form a diamond. A leads from the left input to the top and B from the right input to the top. C leads from the bottom to the left input and D from the bottom to the right input. The load joins top to bottom.
      drawing:
        height: 206
        sliders:
          half: { label: Input, stages: [Left is positive, Right is positive], value: 0 }
        let: { names: [A, B, C, D], angles: [45, -45, -45, 45], active: [0, 1, 1, 0] }
        svg: |
          <path d="M120 22L200 102L120 182L40 102Z" fill=none stroke=muted/>
          <path d="M40 102H200M{40+160*half} 102L120 22H266V182H120L{200-160*half} 102" color=orange sw=3.5/>
          <circle cx=120 cy=102 r=18 fill=card stroke=ink sw=2/><path d="M109 102q5.5 -13 11 0t11 0"/>
          <text x={88+64*half} y=90 bold size=16>+</text><text x={152-64*half} y=90 bold size=16>−</text>
          <rect x=255 y=76 w=22 h=52 color=blue/><text x=298 y=102 size=12>Load</text><arrow from=240,82 to=240,124 color=orange/>
          <repeat n=4>
            <g transform="translate({80+80*(i%2)} {62+80*floor(i/2)}) rotate({angles[i]})"><path d="M-11 9H11L0 -10Z" fill="{active[i] == half ? 'orange-mid' : 'card'}" stroke=ink sw=1.5/><path d="M-11 -10H11"/></g>
            <text x={58+124*(i%2)} y={42+120*floor(i/2)} bold>{names[i]}</text>
          </repeat>
  broken:
    tap: Diode B burns out and stops conducting. On 50 Hz mains, what does the load now receive?
    figure: wrong-way
    answer: 50 forward pulses a second
    wrong:
      100 smaller pulses a second: The half-cycle that needed B has no other route, so it vanishes altogether.
      No current at all: A and D still form a complete path whenever the left side is positive.
      Alternating current: The remaining diodes still block every backward route.
    hint: Trace the path for each half of the cycle, and see which one needs B.
    why: Only the half-cycles that use A and D get through. The bridge has become a half-wave rectifier, with long gaps between its pulses.
  peak:
    gap: An alternating supply peaks at 12 V. Each conducting diode takes 0.7 V. After a bridge rectifier, the peak is ___ V.
    answer: 10.6
    wrong: [11.3, 9.2, 12]
    hint: How many of the four diodes does the current pass through at any one time?
    why: It goes through one diode on the way out and another on the way back, so 12 − 1.4 = 10.6 V.
  reservoir:
    text: The humps still fall to zero, which would reset any chip. So put a capacitor across the load. Each peak tops it up, and it alone feeds the load until the next. The small sag that remains is the **ripple**.
    figure:
      alt: Rectified humps peak at 10 volts every 10 milliseconds. The capacitor's voltage slopes down from each peak until the next hump catches it. More capacitance or less load makes the line flatter.
      plot:
        sliders:
          capacitance: { label: Capacitor, min: 500, max: 5000, step: 500, value: 1000, unit: µF }
          current: { label: Load, min: 100, max: 500, step: 100, value: 300, unit: mA }
        let: { slope: current/capacitance }
        readouts: { Falls at: '{fixed(slope, 2)} V per ms' }
        x: { min: 0, max: 30, step: 10, title: Time (ms) }
        y: { min: 0, max: 12, step: 2, title: Voltage (V) }
        series:
          - { y: 10*abs(cos(pi*x/10)), color: grey, dashed: true }
          - { y: 'max(10*abs(cos(pi*x/10)), 10 - slope*(x % 10))', color: blue }
  ripple:
    text: Between peaks the load takes a charge of I × t, and since Q = CV, the voltage drops by that charge over C. On 50 Hz mains with a bridge, the peaks are 10 ms apart. This slightly overestimates the ripple, which errs on the safe side.
    formula: \Delta V \approx \frac{I\,t}{C}
    symbols: { ΔV: ripple, I: load current, t: time between peaks, C: capacitance }
    spoken: the ripple is about I times t over C
  choose:
    estimate: A radio draws 400 mA from this supply, whose peaks are 10 ms apart. What capacitor keeps the ripple to about 1 V?
    figure: reservoir
    answer: 4000
    unit: µF
    tolerance: 0.15
    hint: The voltage may fall by only a tenth of a volt each millisecond.
    why: C = 0.4 A × 0.01 s ÷ 1 V = 0.004 F. When such a capacitor dries out with age, the ripple grows and the radio hums at 100 Hz.
  supplies:
    sort: Order these power supplies by their ripple.
    answer: ["1 A, 100 µF, peaks 0.01 ms apart", "0.1 A, 2,000 µF, peaks 10 ms apart", "0.1 A, 2,000 µF, peaks 20 ms apart", "1 A, 5,000 µF, peaks 10 ms apart"]
    ends: [Smoothest, Roughest]
    hint: Multiply current by time, and divide by capacitance.
    why: The ripples are 0.1, 0.5, 1 and 2 V. The smallest capacitor wins, because it is refilled so often.
  switch-mode:
    text: That is the secret of a modern charger. It rectifies and smooths the mains directly, then chops the result at around 100,000 Hz. Each cycle need carry only a tiny parcel of energy, so a transformer the size of a sugar lump replaces half a kilogram of iron and copper.
    icon: electric-plug
  inside:
    match: Match each part of a phone charger to what comes out of it.
    answer:
      Diode bridge on the mains: High-voltage humps
      Chopping transistor: Fast high-voltage pulses
      Small transformer: Fast low-voltage pulses
      Last diode and capacitor: A steady 5 V
    hint: Each part changes one thing, whether direction, frequency, size or smoothness.
    why: The power is rectified twice. The chopping in between is needed because a transformer works only on a changing current, and a fast one can be small.
