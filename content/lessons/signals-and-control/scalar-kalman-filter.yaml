takeaway: A Kalman filter repeatedly blends a prediction with a measurement, weighting each by how certain it is, and ends up surer than either.
keywords: [Kalman filter, sensor fusion, GPS, estimate, variance, noise, prediction, navigation, uncertainty]
steps:
  two-answers:
    title: Where is the train?
    icon: train
    text: Counting wheel turns puts a train at 100 m along the track, but wheels slip. Satellite positioning says 110 m, but it is noisy. Should you simply believe whichever is usually more accurate?
    reveal: You can do better. Their errors are independent and partly cancel, so the right **blend** beats both.
  blend:
    text: Draw each as a bell curve whose width is its uncertainty. Multiplying the curves gives the combined belief. It lies between the two, nearer the more certain one, and it is always **narrower than either**.
    figure:
      alt: A prediction centred on 100 m with a standard deviation of 4 m, a measurement centred on 110 m with an adjustable one, and a taller, narrower combined curve between them.
      caption: The prediction has a standard deviation of 4 m.
      plot:
        sliders:
          spread: { label: Sensor's deviation, min: 1.5, max: 10, step: 0.5, value: 5, unit: m }
        let: { gain: 16/(16 + spread^2), mean: 100 + 10*gain, variance: 16*(1 - gain) }
        readouts: { Estimate: '{fixed(mean, 1)} m', Deviation: '{fixed(sqrt(variance), 1)} m' }
        x: { min: 88, max: 124, ticks: [90, 100, 110, 120], title: Position (m) }
        y: { min: 0, max: 0.74, ticks: none }
        series:
          - { y: exp(-(x - 100)^2/32)/4, color: blue, label: Prediction }
          - { y: exp(-(x - 110)^2/(2*spread^2))/spread, color: orange, label: Sensor }
          - { y: exp(-(x - mean)^2/(2*variance))/sqrt(variance), color: purple, fill: true, label: Blend }
  twice-as-good:
    tap: The prediction is 100 m, with a deviation of 4 m. The sensor reads 110 m, with a deviation of 2 m. Where is the best estimate?
    figure: blend
    answer: 108 m
    wrong:
      105 m: A plain average is best only when both are equally certain.
      106.7 m: That gives the sensor twice the weight. The weights follow the squares of the deviations.
      110 m: Even a poorer source holds some information.
    hint: Set the slider, and notice how the gap is divided.
    why: Half the deviation is a quarter of the variance, so the sensor gets four times the weight. The estimate moves four fifths of the way towards it.
  gain:
    text: Move a fraction K of the way from prediction to measurement. If their variances are P and R, the blend has variance (1 − K)²P + K²R. Setting its derivative to zero gives the best fraction, the **Kalman gain**.
    formula:
      - K &= \frac{P}{P + R}
      - x_{\text{new}} &= x + K\,(z - x)
      - P_{\text{new}} &= (1 - K)\,P
    symbols: { x: prediction, z: measurement, P: variance of x, R: variance of z }
    spoken: K is P over the sum of P and R, the new x is x plus K times the difference z minus x, and the new P is P times the difference one minus K
  altitude:
    estimate: A drone predicts its height as 50 m, with variance 1 m². Its barometer reads 54 m, with variance 3 m². What is the updated estimate?
    formula: gain
    answer: 51
    unit: m
    tolerance: 0.004
    hint: Find the gain, then take that share of the disagreement.
    why: K = 1 ÷ 4, so it moves a quarter of the 4 m gap. Its variance falls to 0.75 m².
  predict:
    text: Then time passes. The filter moves its estimate forwards using a model, and adds a variance Q for whatever the model misses. So uncertainty **grows with each prediction and shrinks with each measurement**. Two numbers, x and P, carry everything that it needs from the whole past.
    figure:
      alt: Variance follows a sawtooth. It peaks at 12, drops at each measurement and climbs by 2 between them, soon repeating between 2 and 4.
      caption: One measurement a second, with Q = 2 and R = 4.
      plot:
        height: 180
        x: { min: 0, max: 6, step: 1, title: Time (s) }
        y: { min: 0, max: 12, step: 4, title: Variance P (m²) }
        series: [{ points: [[0, 10], [1, 12], [1, 3], [2, 5], [2, 2.22], [3, 4.22], [3, 2.05], [4, 4.05], [4, 2.01], [5, 4.01], [5, 2], [6, 4]], color: purple }]
  tunnel:
    gap: A train enters a tunnel with a position variance of P = 2 m², which grows by 2 m² each second. After 17 s it gets a fix with variance R = 4 m². The Kalman gain is ___.
    answer: 0.9
    hint: Let the variance grow first, with no measurements to shrink it.
    why: P reaches 36 m², so K = 36 ÷ 40. After a long spell of guessing, the filter leans heavily on the first fix, which is why the dot on a map jumps.
  trust:
    sort: A Kalman filter's prediction has variance P, and its measurement has variance R. Order these cases by how far it moves towards the measurement.
    answer: ["P = 1, R = 99", "P = 20, R = 60", "P = 0.1, R = 0.1", "P = 9, R = 1"]
    ends: [Almost ignores it, Almost adopts it]
    hint: Only the ratio of the two variances matters.
    why: The gains are 0.01, 0.25, 0.5 and 0.9.
  smug:
    tap: A Kalman filter's designer sets Q, the variance added at each prediction, to 0, claiming that the model is perfect. It is not. What happens after many measurements?
    answer: The filter ignores the sensor and drifts away
    wrong:
      The filter copies every jitter of the sensor: That happens when the gain is near 1, with a large Q or a tiny R.
      The filter notices its errors and raises P: P is computed from Q and R alone. The measured values never enter it.
    hint: With nothing added, what happens to P, and then to K?
    why: P only ever shrinks, so the gain tends to zero. The filter becomes certain and stops listening. It needs some doubt in order to keep learning.
