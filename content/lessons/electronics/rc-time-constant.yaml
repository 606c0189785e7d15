takeaway: A capacitor charging through a resistor closes 63% of the remaining gap in every interval of R times C, which makes the pair a timer.
keywords: [capacitor, time constant, RC circuit, timer, delay, charging, exponential, blink, farad]
steps:
  glow:
    title: The light that lingers
    text: Unplug a laptop charger and its little light may glow on for seconds. Inside is a **capacitor**, two metal sheets separated by an insulator. It stores charge in proportion to its voltage, Q = CV. Fill or drain one through a resistor, and you have a way of measuring time.
    figure:
      alt: A 10 volt battery, a switch, a resistor R and a capacitor C are joined in one loop. Positive charge gathers on the capacitor's upper plate and negative on its lower.
      drawing:
        height: 150
        svg: |
          <path d="M66 78V32H92L122 18M124 32H244V76M244 92V136H66V90M48 78H84"/><path d="M57 90H75" sw=5/><circle cx=92 cy=32 r=3.5 fill=ink/><circle cx=124 cy=32 r=3.5 fill=ink/>
          <rect x=152 y=22 w=56 h=20 color=orange/><text x=180 y=56 bold color=orange>R</text><text x=24 y=84 bold>10 V</text>
          <path d="M216 77H272M216 91H272" color=blue sw=4/><text x=292 y=84 bold color=blue>C</text>
          <g bold color=blue><text x=228 y=64>+ +</text><text x=260 y=64>+ +</text><text x=228 y=103>− −</text><text x=260 y=103>− −</text></g>
  current:
    tap: An empty capacitor charges from a 10 V battery through a resistor. When it has reached 8 V, how does the current compare with its starting value?
    figure: glow
    answer: It is a fifth as large
    wrong:
      It is four fifths as large: The current follows the voltage across the resistor, not the capacitor.
      It is the same: The battery is unchanged, but the capacitor now pushes back against it.
      It has stopped: It stops only when the capacitor matches the battery.
    hint: How much voltage is left across the resistor at each moment?
    why: The resistor starts with all 10 V, and now has only 2 V. The fuller the capacitor gets, the more slowly it fills.
  tau:
    text: Since the rate is proportional to the gap that remains, the gap shrinks exponentially. A bigger resistor slows the flow, and a bigger capacitor takes more filling. Their product is the **time constant**, τ. In each τ, the gap falls to 1/e, or 37%, of what it was.
    formula:
      - \tau &= R\,C
      - V &= V_0\,(1 - e^{-t/\tau})
    symbols: { τ: seconds, R: ohms, C: farads, V₀: supply voltage }
    spoken: tau equals R C, and V equals V nought times the difference one minus e to the minus t over tau
    figure:
      alt: The capacitor's voltage rises quickly and then levels off towards 10 volts. It passes 6.3 volts after one time constant. Sliders set the resistance and capacitance.
      plot:
        sliders:
          resistance: { label: R, min: 5, max: 50, step: 5, value: 20, unit: kΩ }
          capacitance: { label: C, min: 50, max: 200, step: 50, value: 100, unit: µF }
        let: { timeConstant: resistance*capacitance/1000 }
        readouts: { Time to 6.3 V: '{timeConstant} s' }
        x: { min: 0, max: 12, step: 2, title: Time (s) }
        y: { min: 0, max: 10, step: 2, title: Capacitor (V) }
        series: [{ y: 10*(1 - exp(-x/timeConstant)), color: blue }]
        points: [{ x: timeConstant, y: 6.32, color: orange, guides: true }]
  wiper:
    gap: A windscreen wiper sweeps each time a 200 µF capacitor reaches 63% of the supply. For a 7-second pause, the resistor should be ___ kΩ.
    figure: tau
    answer: 35
    hint: That level is reached after exactly one time constant. A microfarad is a millionth of a farad.
    why: R = 7 s ÷ 0.0002 F = 35,000 Ω. In older cars, the knob that sets the wiper delay is just a variable resistor.
  pairs:
    sort: Order these pairs by their time constants.
    answer: [1 MΩ and 1 nF, 100 Ω and 100 µF, 10 kΩ and 10 µF, "1 kΩ and 1,000 µF"]
    ends: [Fastest, Slowest]
    hint: Mega is 10⁶, kilo 10³, micro 10⁻⁶ and nano 10⁻⁹.
    why: They give 1 ms, 10 ms, 100 ms and 1 s. The same two kinds of part can time anything from nanoseconds to minutes.
  drain:
    text: Draining is the mirror image, with the voltage itself as the shrinking gap. It never quite reaches zero, but after five time constants less than 1% is left. Large capacitors with nothing to drain them can hold a dangerous charge long after the plug is pulled.
    figure:
      alt: A falling curve passes 37% after one time constant, 13.5% after two, 5% after three and 0.7% after five.
      plot:
        height: 180
        x: { min: 0, max: 5.5, ticks: [[0, "0"], [1, τ], [2, 2τ], [3, 3τ], [4, 4τ], [5, 5τ]] }
        y: { min: 0, max: 100, step: 50, unit: "%", title: Voltage left }
        series: [{ y: 100*exp(-x), color: purple, fill: true }]
        points: [[1, 36.8, 37%], [2, 13.5, 13.5%], [3, 5, 5%], [5, 0.7, 0.7%]]
  bleeder:
    estimate: A 100 µF capacitor at 300 V drains through 100 kΩ. What is its voltage 20 s later?
    answer: 40.6
    unit: V
    tolerance: 0.06
    hint: Count the time constants. Each leaves 37% of what it started with.
    why: τ is 10 s, so two have passed, and 300 × 0.37 × 0.37 is about 41 V.
  flat-battery:
    tap: A timer fires when its capacitor reaches two thirds of the supply voltage. Its battery fades from 9 V to 6 V. What happens to the delay?
    answer: It stays the same
    wrong:
      It gets half as long again: The current is smaller, but the target has shrunk in the same proportion.
      It gets a third shorter: The target is lower, but the capacitor also fills more slowly.
      The timer never fires: The target is a fraction of the supply, so it drops to 4 V.
    hint: Does the supply voltage appear in the time constant?
    why: The whole curve scales with the supply, so any given fraction is reached at the same moment, here 1.1 RC. The famous 555 timer chip relies on this.
  milestones:
    timeline: An empty capacitor starts charging from 10 V, with a time constant of 1 s. Order these moments.
    answer:
      The current has fallen to half: 0.7 s
      The capacitor reaches 7 V: 1.2 s
      The resistor has only 1 V across it: 2.3 s
      The current is 1% of its first value: 4.6 s
    hint: Turn each one into a voltage on the capacitor.
    why: The capacitor is at 5, 7, 9 and 9.9 V. The last 0.9 V of those takes as long as the first 9 V did.
