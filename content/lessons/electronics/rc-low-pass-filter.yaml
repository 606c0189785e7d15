takeaway: A resistor and capacitor pass slow signals and shrink fast ones, with a cut-off at 1 over 2πRC and a tenfold drop for each tenfold rise beyond it.
keywords: [filter, low-pass, cut-off frequency, hiss, noise, tone control, treble, bass, reactance, capacitor]
steps:
  tone-knob:
    title: What the tone knob does
    text: One wire carries a guitar's deep notes and its fizzy overtones, all added into a single voltage. Yet a knob can remove the fizz and leave the note. Behind it are just a resistor and a capacitor. How can they tell high from low?
    audio:
      - { label: Bright, alt: A buzzy tune full of high overtones, notes: "A3 C4 E4 A4:2", instrument: sawtooth, tempo: 150 }
      - { label: Overtones removed, alt: The same tune sounds smooth and dull, notes: "A3 C4 E4 A4:2", instrument: sine, tempo: 150 }
    figure:
      alt: A jagged wave enters a resistor. A capacitor joins the far end of the resistor to zero volts, and a smooth wave leaves from that point.
      drawing:
        height: 140
        svg: |
          <path d="M88 44H236M196 44V76M196 88V116M180 116H212"/><circle cx=196 cy=44 r=4 fill=ink/><rect x=112 y=34 w=52 h=20 color=orange/><path d="M176 76H216M176 88H216" color=blue sw=4/>
          <text x=138 y=20 bold color=orange>R</text><text x=160 y=82 bold color=blue>C</text><text x=196 y=129 size=12>0 V</text>
          <curve x="8+72*t" y="44-20*sin(2*pi*t)-6*sin(22*pi*t)" color=purple sw=1.5/><curve x="244+68*t" y="44-19*sin(2*pi*t)" color=purple/><text x=44 y=90>In</text><text x=278 y=90>Out</text>
  follow:
    text: The capacitor takes time to fill. Given a slow wave, it keeps up, and the output copies the input. A fast wave reverses before much charge has arrived, so the output hardly moves. This is a **low-pass filter**.
    figure:
      alt: Two cycles of an input wave and the filter's output. At low frequency they coincide. As frequency rises, the output shrinks and lags behind. A read-out gives its size.
      caption: The time axis zooms to show two cycles.
      plot:
        height: 190
        sliders:
          octave: { label: Frequency, stages: [125 Hz, 250 Hz, 500 Hz, 1 kHz, 2 kHz, 4 kHz, 8 kHz, 16 kHz], value: 1 }
        let: { ratio: 2^octave/8, gain: 1/sqrt(1 + ratio^2) }
        readouts: { Output size: '{fixed(100*gain, 0)}% of input' }
        x: { min: 0, max: 2, ticks: none, title: Time }
        y: { min: -1.1, max: 1.1, step: 1, unit: V }
        series:
          - { y: sin(2*pi*x), color: grey, dashed: true, label: In }
          - { y: gain*sin(2*pi*x - atan(ratio)), color: purple, label: Out }
  octave:
    gap: At the high end of this filter's range, each doubling of the frequency leaves the output about ___ as large.
    figure: follow
    answer: half
    wrong: [a quarter, a tenth, nine tenths]
    hint: Compare 4, 8 and 16 kHz.
    why: The output goes from 24% to 12% to 6%. Each swing lasts half as long, so it delivers half the charge.
  cutoff:
    text: Think of it as a voltage divider whose lower part depends on frequency. A capacitor opposes a wave with a **reactance** of 1/(2πfC) ohms. The **cut-off frequency** is where that equals R. The output there is 71% rather than half, because the two voltages peak at different moments.
    formula:
      - f_c &= \frac{1}{2\pi R C}
      - \frac{V_{\text{out}}}{V_{\text{in}}} &= \frac{1}{\sqrt{1 + (f/f_c)^2}}
    spoken: the cut-off is one over two pi R C, and the gain is one over the square root of the sum of one and the square of the ratio f over f c
  compute:
    estimate: A filter uses 8 kΩ and 10 nF. What is its cut-off frequency?
    text: A nanofarad is 10⁻⁹ F.
    formula: cutoff
    answer: 1990
    unit: Hz
    tolerance: 0.05
    hint: Find RC in seconds first.
    why: RC is 0.00008 s, and 1 ÷ (2π × 0.00008) is about 2,000 Hz.
  tones:
    match: Four 1 V tones enter a low-pass filter with a cut-off of 200 Hz. Match each to its output.
    formula: cutoff
    answer:
      20 Hz: Almost 1 V
      200 Hz: 0.71 V
      "2,000 Hz": 0.1 V
      "20,000 Hz": 0.01 V
    hint: Far above the cut-off, the 1 under the square root hardly matters.
    why: Well above the cut-off, ten times the frequency gives a tenth of the output. The filter is a gentle slope rather than a wall.
  pulse:
    tap: A pulse sensor's signal lies below 3 Hz, and it picks up hum at 50 Hz. Which cut-off keeps the pulse and removes most of the hum?
    answer: 5 Hz
    wrong:
      0.3 Hz: The hum all but vanishes, but a 3 Hz signal shrinks to a tenth as well.
      45 Hz: Being just past the cut-off does little. Two thirds of the hum gets through.
      500 Hz: Both frequencies pass almost untouched.
    hint: The signal should be below the cut-off, and the noise as far above it as possible.
    why: With a 5 Hz cut-off, 86% of a 3 Hz signal survives and only 10% of the hum. Simple filters work when signal and noise are far apart.
  swap:
    text: Whatever the capacitor does not take appears across the resistor. So swap the two parts, taking the output across the resistor, and you get a **high-pass filter** with the same cut-off.
  offset:
    tap: A microphone gives a steady 2 V with a small 1,000 Hz wiggle on top. What comes out of a high-pass filter with a 20 Hz cut-off?
    answer: The wiggle, now centred on 0 V
    wrong:
      The steady 2 V, with no wiggle: That is what a low-pass filter would leave.
      The wiggle, still on top of 2 V: A steady voltage charges the capacitor once, and then drives no current through the resistor.
    hint: What is the frequency of a steady voltage?
    why: A steady level is 0 Hz, so it is blocked completely, while 1,000 Hz passes. Audio circuits use this between stages to hand on the sound alone.
