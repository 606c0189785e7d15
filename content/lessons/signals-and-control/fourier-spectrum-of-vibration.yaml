takeaway: Multiplying a signal by a test wave and averaging reveals how much of that frequency it holds, and each peak in the resulting spectrum points to a moving part.
keywords: [Fourier transform, spectrum, FFT, vibration, frequency, hum, gearbox, bearing, fault diagnosis, harmonics]
steps:
  hum:
    title: Which part is failing?
    text: A sensor on a sealed machine records one wiggly line, the sum of everything that shakes inside. Each part repeats at its own rate, so if you could unmix the sum by frequency, you could examine the parts one at a time. Your ear does this already.
    audio:
      - { label: Healthy, alt: A steady low hum, notes: "250Hz:3", instrument: sine }
      - { label: Something wrong, alt: The same hum with a higher whine added, notes: ["250Hz:3", { notes: "890Hz:3", volume: 0.5 }], instrument: sine }
  probe:
    text: To test for one frequency, **multiply the signal by a test wave, and average**. If the signal contains that frequency, the two keep agreeing in sign, and the product is mostly positive. Every other component drifts in and out of step, and averages to zero.
    figure:
      alt: An irregular signal, a test sine wave and their product, over 0.2 seconds. The product's average is 1 at 10 hertz, 0.5 at 35 hertz and zero at every other setting.
      drawing:
        height: 240
        sliders:
          frequency: { label: Test wave, min: 5, max: 50, step: 5, value: 10, unit: Hz }
        readouts: { Average of product: "{frequency == 10 ? '1.0' : frequency == 35 ? '0.5' : '0'}" }
        svg: |
          <path d="M62 44H314M62 110H314M62 188H314" color=line sw=1/>
          <g bold size=12 anchor=start><text x=4 y=44 color=blue>Signal</text><text x=4 y=110 color=orange>× Test</text><text x=4 y=188 color=purple>Product</text></g>
          <curve x="62+1260*t" y="44-13*(2*sin(20*pi*t)+sin(70*pi*t))" to=0.2 color=blue/>
          <curve x="62+1260*t" y="110-13*sin(2*pi*frequency*t)" to=0.2 color=orange/>
          <curve x="62+1260*t" y="188-16*(2*sin(20*pi*t)+sin(70*pi*t))*sin(2*pi*frequency*t)" y2="188" to=0.2 fill=purple-mid/>
  second:
    tap: This signal has a 10 Hz component of amplitude 2. What else does it contain?
    figure: { from: probe, alt: "An irregular signal, a test sine wave and their product. A slider sets the test frequency, and a read-out gives the average of the product." }
    answer: 35 Hz, with amplitude 1
    wrong:
      35 Hz, with amplitude 0.5: The average of sin² is a half, so the read-out is only half of the amplitude.
      20 Hz, with amplitude 1: At 20 Hz the positive and negative areas cancel exactly.
      50 Hz, with amplitude 2: A busy product is not enough. Its average must differ from zero.
    hint: Sweep the test wave, and use the known component to calibrate the read-out.
    why: The average is non-zero only at 10 and 35 Hz. Amplitude 2 gave an average of 1, so an average of 0.5 means amplitude 1.
  transform:
    text: A sine test would miss a cosine, so the **Fourier transform** tests with both at once, as a complex exponential. The size of X(f), plotted against frequency, is the **spectrum**. To read one, count events per turn. Imbalance tugs once, each blade passes once, and each gear tooth meshes once.
    formula: X(f) = \int x(t)\, e^{-2\pi i f t}\, dt
    spoken: X of f is the integral of x of t times e to the minus two pi i f t
  peaks:
    match: A shaft turns at 1,500 rpm, carrying a 6-bladed fan and a 16-tooth gear. A pit in its bearing would be struck 3.6 times a turn. Match each peak to its source.
    figure:
      alt: A spectrum with peak A at 25 hertz, B at 90, C at 150 and D at 400.
      caption: An invented machine.
      plot:
        height: 180
        x: { min: 0, max: 450, step: 100, title: Frequency (Hz) }
        y: { min: 0, max: 5, ticks: none, title: Amplitude }
        series: [{ y: 0.12 + 3.6*exp(-((x-25)/4)^2) + 1.5*exp(-((x-90)/4)^2) + 2.4*exp(-((x-150)/4)^2) + 1.9*exp(-((x-400)/4)^2), color: blue, fill: true }]
        points: [[25, 3.72, A, orange], [90, 1.62, B, orange], [150, 2.52, C, orange], [400, 2.02, D, orange]]
    answer: { Peak A: Imbalance, Peak B: Pitted bearing, Peak C: Fan blades, Peak D: Gear teeth }
    hint: Convert the shaft speed to turns per second first.
    why: The shaft turns at 25 Hz, giving 25 × 3.6 = 90 Hz, 25 × 6 = 150 Hz and 25 × 16 = 400 Hz. A peak that is no whole multiple of the shaft speed often betrays a bearing.
  teeth:
    gap: A sealed gearbox whines at 740 Hz when its input shaft turns at 1,200 rpm. The gear on that shaft has ___ teeth.
    answer: 37
    hint: How many whine cycles fit into one turn?
    why: 1,200 rpm is 20 Hz, and 740 ÷ 20 = 37. You have counted the teeth without opening the box.
  resolution:
    text: Two close frequencies take a long time to drift out of step. To cancel in the average, they must slip by a whole cycle during the recording. So the finest detail in a spectrum is set by how **long** you listen, however good the sensor.
    formula: \Delta f \approx \frac{1}{T}
    symbols: { Δf: smallest gap that can be resolved, T: length of the recording }
    spoken: delta f is about one over T
  how-long:
    estimate: A motor's electrical hum is at 100 Hz, and a suspected mechanical fault at 99.6 Hz. About how long must you record, at least, to separate them?
    answer: 2.5
    unit: s
    tolerance: 0.05
    hint: How long does one take to gain a full cycle on the other?
    why: They differ by 0.4 Hz, and 1 ÷ 0.4 = 2.5 s. Sampling faster would not help at all.
