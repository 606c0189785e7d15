takeaway: Thousands of tiny pixel changes, all chosen to push the same way, can overturn a network's answer while the picture looks unchanged.
keywords: [adversarial example, fooling AI, noise, robustness, pixels, panda, optical illusion, adversarial training]
steps:
  panda:
    title: The panda that became a gibbon
    icon: panda
    text: In a well-known 2014 experiment, a network correctly labelled a photo of a panda. Researchers then altered each pixel by an amount too small to see. The network said "gibbon", with 99% confidence. Would random speckle of that size do the same?
    reveal: Almost never. The changes were tiny, but each had a carefully chosen **direction**.
  one-neuron:
    text: Consider a single neuron that scores "gibbon". To raise its total, brighten every pixel whose weight is positive, and darken every pixel whose weight is negative. Now **every** change adds to the score, and none cancels another.
    formula: \text{rise} = \varepsilon\,\bigl(|w_1| + |w_2| + \dots + |w_n|\bigr)
    symbols: { ε: the change allowed in each pixel, "|w|": "the size of a weight, ignoring its sign" }
    spoken: the rise equals epsilon times the sum of the sizes of the weights
  nudges:
    sort: A neuron has weights 3, −2 and 1. Order these changes to its three inputs by how much they raise its total.
    answer: ["+1, −1, +1", "+1, −1, −1", "+1, +1, +1", "−1, +1, +1"]
    ends: [Most, Least]
    hint: Multiply each change by its weight. Two negatives make a positive.
    why: They give 6, 4, 2 and −4. All are the same size, but the first copies the signs of the weights.
  adding-up:
    text: Random changes are like a crowd pulling in all directions. They mostly cancel, and their typical effect grows only as the **square root** of the number of pixels. Aligned changes pull together, so their effect grows in **proportion** to it. Add pixels, and watch the gap open.
    figure:
      alt: As pixels are added, the effect of aligned nudges climbs in a steep straight line, while the typical effect of random ones stays near the floor. A slider sets the number of pixels.
      caption: Each pixel's nudge moves the score by 1, up or down.
      plot:
        height: 200
        sliders:
          pixelCount: { label: Pixels, min: 25, max: 400, step: 25, value: 100 }
        readouts: { Aligned: '{pixelCount}', 'Random, typically': '{fixed(sqrt(pixelCount), 0)}' }
        x: { min: 0, max: 420, step: 100, title: Pixels nudged }
        y: { min: 0, max: 420, step: 100, title: Change in score }
        series:
          - { y: x, label: Aligned, color: red }
          - { y: sqrt(x), label: Random, color: teal }
        points: [{ x: pixelCount, y: pixelCount, color: red }, { x: pixelCount, y: sqrt(pixelCount), color: teal }]
  advantage:
    gap: Aligned nudges add up in proportion to the number of pixels, and random ones as its square root. With 400 pixels, the aligned effect is about ___ times the random one.
    figure: adding-up
    answer: 20
    accept: [twenty]
    hint: Divide one read-out by the other.
    why: 400 ÷ 20 = 20. With a million pixels the factor is 1,000, so a model can shrug off noise and still be easy to mislead.
  enough:
    estimate: A neuron reads 50,000 pixels, with weights of average size 0.02. Each pixel is changed by 0.01, in the direction that raises the total. How much does the total rise?
    answer: 10
    unit: points
    tolerance: 0.02
    hint: Find one pixel's contribution, and remember that none cancel.
    why: 50,000 × 0.02 × 0.01 = 10. In softmax, ten extra points multiply a class's odds by about 22,000.
  boundary:
    text: A deep network is no single neuron, but backpropagation reveals its most sensitive direction just the same. The result is an **adversarial example**. Adding-up is one leading explanation, and the full story is still debated. What is clear is that ordinary pictures lie surprisingly near the network's boundaries.
    figure:
      alt: A panda photo is a point in a region labelled panda. Short steps in most directions stay inside it, but one step of the same length crosses into a narrow tongue of the gibbon region.
      caption: A sketch. Real pictures can change in many thousands of directions.
      drawing:
        height: 164
        svg: |
          <rect x=4 y=4 w=312 h=156 fill=teal-soft/><path d="M316 4H262Q256 62 160 68Q128 82 160 96Q250 102 244 160H316Z" fill=red-soft/><path d="M262 4Q256 62 160 68Q128 82 160 96Q250 102 244 160" color=red fill=none/>
          <repeat n=7><arrow from={108+24*cosd(45+i*45)},{82+24*sind(45+i*45)} to={108+60*cosd(45+i*45)},{82+60*sind(45+i*45)} color=teal sw=1.5/></repeat><arrow from=132,82 to=168,82 color=red sw=3/><icon name=panda x=108 y=82 size=38/>
          <text x=40 y=18 color=teal bold>“Panda”</text><text x=266 y=82 color=red bold>“Gibbon”</text>
  safety-test:
    tap: A road-sign reader keeps 99% accuracy when faint random speckle is added to its test photos. What does that show about faint changes that are chosen deliberately?
    answer: It shows very little about them
    wrong:
      They will fool it only 1% of the time: Random speckle almost never lines up with the model's most sensitive direction.
      They would have to be large enough to see: Aligned changes can be far smaller than random ones, and still do more.
      They are impossible: The test sampled typical changes, and never searched for the worst.
    hint: Does the test measure the average case or the worst case?
    why: Surviving accidents and surviving a search are different properties. Engineers must test their own models with the worst changes that they can find.
  defence:
    text: One of the most dependable defences is **adversarial training**. During training, each picture is nudged in its most misleading direction, and the network must still give the right label. This helps, but it takes much more computing and often costs some accuracy on ordinary pictures.
    icon: shield
