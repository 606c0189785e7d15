takeaway: Maximum likelihood picks the parameters under which the observed data is most probable, and familiar losses are its negative logarithm under particular kinds of noise.
keywords: [maximum likelihood, MLE, log-likelihood, estimation, Gaussian noise, least squares, best explanation]
steps:
  pin:
    title: Ten throws of a drawing pin
    text: A pin lands point up 7 times in 10. Its true chance, θ, is unknown, but for any candidate we can compute the probability of exactly that sequence. Read as a function of θ, with the data held fixed, this is the **likelihood**. Its peak is the **maximum likelihood estimate**.
    formula: L(\theta) = \theta^{k}\,(1-\theta)^{n-k}
    symbols: { n: independent throws, k: throws landing point up }
    spoken: L of theta is the product of two powers. The first is theta to the k. The second has base one minus theta and exponent n minus k
    figure:
      alt: The likelihood, scaled to a peak of 1, is a hump over theta with its top at 0.7. A slider raises the number of throws, keeping 70% point up.
      caption: In every case, 70% of the throws land point up.
      plot:
        height: 180
        sliders:
          throwCount: { label: Throws, min: 10, max: 200, step: 10, value: 10 }
        readouts: { L(0.7) ÷ L(0.5): '{(1.4^0.7*0.6^0.3)^throwCount}' }
        x: { min: 0, max: 1, step: 0.25, title: θ }
        y: { min: 0, max: 1.05, step: 0.5, title: Relative likelihood }
        series: [{ y: ((x/0.7)^0.7*((1-x)/0.3)^0.3)^throwCount, from: 0.001, to: 0.999, fill: true, color: purple }]
  evidence:
    estimate: With 7 successes in 10, θ = 0.7 has about 2.28 times the likelihood of θ = 0.5. What is that ratio with 35 successes in 50?
    figure: pin
    answer: 61
    unit: times
    hint: The likelihoods of independent batches multiply.
    why: Five such batches give 2.28⁵, about 61. More data leaves the peak where it is, and makes the alternatives fall away.
  logarithm:
    text: Products are awkward, so take the logarithm. It turns them into sums without moving the peak. Differentiating and setting the result to zero confirms what the picture suggested.
    formula:
      - \ell &= k \ln\theta + (n-k)\ln(1-\theta)
      - \ell' &= \frac{k}{\theta} - \frac{n-k}{1-\theta} = 0
      - \hat\theta &= k/n
    spoken: the log likelihood is k log theta, plus the difference n minus k, times the log of the difference one minus theta. Its derivative is zero when theta is k over n
  buses:
    gap: Waiting times have density λ·exp(−λt). You observe independent waits of 1, 4 and 7 minutes. The maximum likelihood estimate of λ is ___ per minute.
    answer: 0.25
    accept: ["1/4"]
    hint: Multiply the three densities, take the logarithm and differentiate.
    why: The log-likelihood is 3 ln λ − 12λ. Its derivative, 3/λ − 12, vanishes at λ = 1/4, which is one over the mean wait.
  gaussian:
    text: Now suppose that each measurement is a model's prediction plus **Gaussian** noise of fixed spread. Each point's density contains exp(−error²/2σ²), so the negative log-likelihood is a sum of squares. Least squares turns out to be maximum likelihood, with an assumption about the noise built in.
    formula: -\ell = \frac{1}{2\sigma^2}\sum_i \bigl(y_i - f(x_i)\bigr)^2 + c
    symbols: { σ: spread of the noise, c: a constant }
    spoken: the negative log likelihood is the sum of squared errors over two sigma squared, plus a constant
    figure:
      alt: Three sideways bell curves are centred on a rising line. A data point lies on the base of each, and a bar shows the density there, longest for the point nearest the line.
      caption: The likelihood is the product of the orange lengths.
      drawing:
        height: 184
        let: { errors: [16, -3, -27] }
        svg: |
          <repeat n=3><g transform="translate({54+i*92} {126-i*34})"><curve x="50*exp(-t*t/578)" y="t" from=-52 to=52 fill=purple-soft stroke=purple sw=1.5/><path d="M0 -54V54" color=muted sw=1/></g></repeat><path d="M8 143L307 32.5" color=blue sw=2.5/>
          <repeat n=3><path d="M{54+i*92} {126-i*34-errors[i]}h{50*exp(-(errors[i]^2)/578)}" color=orange sw=3.5/><circle cx={54+i*92} cy={126-i*34-errors[i]} r=5 fill=ink/></repeat>
  noise-models:
    match: Match each density for an error r to the loss given by its negative logarithm, ignoring constants.
    answer:
      Proportional to exp(−|r|): Grows in step with the error's size
      Proportional to exp(−r²): Quadruples when the error doubles
      Proportional to 1 ÷ (1 + r²): Grows only logarithmically for large errors
      Flat from −1 to 1, and zero outside: Is zero for small errors, then infinite
    hint: Take minus the logarithm of each expression.
    why: Choosing a loss means choosing a belief about noise. A density with heavy tails expects occasional wild errors, so its loss lets outliers pull less.
  three-throws:
    tap: A pin is thrown three times, and always lands point up. What probability does the maximum likelihood model give to "point down" on the next throw?
    answer: Zero
    wrong:
      One in eight: That is the chance of three ups with a fair coin, which is a different question.
      One in four: No "down" has been observed to put on top of the fraction.
      One in two: The method uses only the data, and has no leaning towards fairness.
    hint: Where is θ³ largest?
    why: The estimate is θ = 1, so an ordinary event is declared impossible. Maximum likelihood overfits small samples.
  recipe:
    text: This gives a recipe used throughout machine learning. Write down how probable the data is under your model, take the negative logarithm, and minimise it. The losses of regression, classifiers and language models all come from those three steps.
