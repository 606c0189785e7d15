takeaway: Samples can represent only frequencies below half the sampling rate, and anything faster masquerades as a slower signal unless it is filtered out first.
keywords: [aliasing, sampling, Nyquist, wagon wheel effect, frame rate, sample rate, anti-aliasing filter, strobe, digital audio]
steps:
  wheel:
    title: Forwards, but apparently backwards
    text: On film, a speeding car's wheels often creep backwards. The camera sees only snapshots, and your brain assumes the smallest movement that explains them. This wheel turns 330° clockwise between frames. Nothing in the pictures can distinguish that from 30° the other way.
    figure:
      alt: Four film frames of a wheel with one marked spoke. The mark starts at the top and appears 30 degrees further anticlockwise in each frame.
      drawing:
        height: 112
        svg: |
          <rect x=2 y=4 w=316 h=104 fill=black/><repeat n=20><path d="M{7+i*15.7} 9h8v6h-8ZM{7+i*15.7} 97h8v6h-8Z" fill=white/></repeat>
          <repeat n=4 as=frame>
            <rect x={6+frame*78} y=20 w=74 h=72 rx=3 fill=surface/>
            <g transform="translate({43+frame*78} 56) rotate({-30*frame})"><circle cx=0 cy=0 r=28 fill=none stroke=grey-mid sw=7/><path d="M0 0L23 13M0 0L-23 13" fill=none stroke=grey-mid sw=4/><path d="M0 0V-26" fill=none stroke=orange-mid sw=6/><circle cx=0 cy=0 r=5 fill=ink/></g>
          </repeat>
  spokes:
    estimate: A turning wheel has 8 identical spokes and is filmed at 24 frames a second. What is the slowest rotation at which it appears to stand still?
    answer: 3
    unit: turns a second
    tolerance: 0.02
    hint: It need not make a whole turn to look the same again.
    why: An eighth of a turn per frame puts each spoke where its neighbour was, and 24 ÷ 8 = 3. A little slower than that, it seems to run backwards.
  samples:
    text: Every digital sensor has the same blind spot. Here a wave is sampled ten times a second. Raise its frequency, and at some point the dots also fit a slower wave perfectly. That impostor is an **alias**.
    figure:
      alt: A cosine wave with a dot at every tenth of a second. As its frequency rises, the dots trace a wave that first speeds up and then slows down again.
      plot:
        height: 180
        sliders:
          frequency: { label: True frequency, min: 1, max: 12, step: 0.5, value: 9, unit: Hz }
        let: { alias: abs(frequency - 10*round(frequency/10)), phase: 36*frequency }
        readouts: { Samples suggest: '{alias} Hz' }
        x: { min: 0, max: 1, step: 0.2, title: Time (s) }
        y: { min: -1.2, max: 1.2, step: 1 }
        series:
          - { y: cos(2*pi*frequency*x), color: grey }
          - { y: cos(2*pi*alias*x), color: orange }
          - points: [[0, 1], [0.1, cosd(phase)], [0.2, cosd(2*phase)], [0.3, cosd(3*phase)], [0.4, cosd(4*phase)], [0.5, cosd(5*phase)], [0.6, cosd(6*phase)], [0.7, cosd(7*phase)], [0.8, cosd(8*phase)], [0.9, cosd(9*phase)], [1, cosd(10*phase)]]
            line: false
            dots: true
            color: blue
  highest:
    gap: With ten samples a second, the highest frequency that the samples ever suggest is ___ Hz.
    figure: samples
    answer: 5
    accept: [five]
    hint: Sweep upwards and find where the read-out turns back.
    why: At 5 Hz the samples alternate between high and low, and no list of numbers can change faster than that. Beyond it, the apparent frequency folds back down.
  theorem:
    text: Adding the sampling rate to a frequency adds exactly one whole cycle between samples, which changes none of them. Only below **half the sampling rate**, the Nyquist frequency, is there no ambiguity. The sampling theorem says that a signal confined there can be rebuilt exactly, even between its samples.
    formula: f_{\text{seen}} = |f - n f_s|
    symbols: { f: true frequency, fₛ: sampling rate, n: the whole number that gives the smallest result }
    spoken: the frequency seen is the size of f minus n times the sampling rate
  folded:
    match: A logger takes 1,000 samples a second. Match each true vibration to the frequency that it reports.
    answer:
      600 Hz: 400 Hz seen
      700 Hz: 300 Hz seen
      "1,050 Hz": 50 Hz seen
      "1,800 Hz": 200 Hz seen
    hint: Find the distance to the nearest multiple of the sampling rate.
    why: All are above the Nyquist frequency of 500 Hz. They lie 400 and 300 below 1,000, 50 above it, and 200 below 2,000.
  ghost:
    tap: A thermometer samples 49.9 times a second, and picks up 50 Hz mains hum. Its log shows a false swing every 10 s, mixed with real changes just as slow. What is the cure?
    answer: A low-pass filter before the sampler
    wrong:
      A software filter that removes 50 Hz: The log holds no 50 Hz any more. The hum is now at 0.1 Hz.
      A converter with more bits: That records the alias more precisely.
      A software filter that removes 0.1 Hz: That would remove the real changes at that frequency too.
    hint: At what point are the hum and the real signal still different?
    why: After sampling, the hum is indistinguishable from a true 0.1 Hz signal. It must be removed while it is still at 50 Hz, by an analogue anti-aliasing filter.
  margin:
    text: Real filters need room to fade out, so designers sample somewhat faster than the theorem demands. Hearing ends near 20 kHz, and a CD takes 44,100 samples a second. Telephone speech is cut at 3.4 kHz and sampled 8,000 times a second.
    icon: optical-disk
