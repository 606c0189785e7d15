takeaway: A loss turns all of a model's misses into one score, and squaring the misses stops them cancelling and makes the big ones count most.
keywords: [loss function, mean squared error, least squares, error, outlier, average, scoring predictions]
steps:
  cancel:
    title: Perfect on average
    icon: sun-behind-rain-cloud
    text: A forecaster is 10 degrees too high on Monday, and 10 too low on Tuesday. His average error is zero. What is wrong with that score?
    reveal: The misses **cancel**. A computer needs a score that is zero only when every prediction is right. Such a score is called a **loss**.
  recipe:
    text: The most popular loss **squares** each miss, which makes it positive, and then averages the results. The forecaster's misses of +10 and −10 both become 100, so his **mean squared error** is 100. Lower is better.
    formula: \text{loss} = \frac{e_1^2 + e_2^2 + \dots + e_n^2}{n}
    symbols: { e: "an error, prediction minus truth", n: number of examples }
    spoken: the loss is the sum of the squared errors divided by n
  compute:
    gap: A model predicts 5, 8 and 10 goals for three players. They score 4, 9 and 14. Its mean squared error is ___.
    answer: 6
    accept: [six]
    hint: Find each miss, square it, and then average.
    why: The errors are 1, −1 and −4. Their squares are 1, 1 and 16, and 18 ÷ 3 = 6. One player accounts for nearly all of it.
  squares:
    text: You can see the loss. Each miss is the side of a real square, and the loss is their **average area**. Tilting the line shrinks some squares and swells others. "Best fit" now has an exact meaning, the setting with the least area.
    figure:
      alt: Three points lie at x values 2, 4 and 6, with heights 3, 2 and 7. A slider tilts a line through the origin, and a square is drawn on each point's vertical miss.
      caption: Example data.
      drawing:
        height: 216
        sliders:
          slope: { label: Slope, min: 0.5, max: 1.3, step: 0.1, value: 0.7 }
        let: { targets: [3, 2, 7] }
        readouts: { Loss: '{fixed(((2*slope-3)^2 + (4*slope-2)^2 + (6*slope-7)^2)/3, 2)}' }
        svg: |
          <repeat n=9><path d="M28 {204-i*24}H292" color=line sw=0.8/></repeat><repeat n=12><path d="M{28+i*24} 12V204" color=line sw=0.8/></repeat><path d="M28 12V204H292" color=muted fill=none/>
          <repeat n=3><rect x={76+i*48} y="{204-24*max(targets[i], slope*(2+2*i))}" w={24*abs(targets[i]-slope*(2+2*i))} h={24*abs(targets[i]-slope*(2+2*i))} fill=purple-mid opacity=0.5/></repeat>
          <path d="M28 204l{min(250, 196/slope)} {-min(250*slope, 196)}" color=orange sw=3/>
          <repeat n=3><circle cx={76+i*48} cy={204-24*targets[i]} r=6 fill=blue-mid stroke=card/></repeat>
  least-area:
    tap: Which slope gives these three points the smallest mean squared error?
    figure: squares
    answer: "1.0"
    wrong:
      "0.5": This passes exactly through one point, but leaves a huge square at another.
      "0.8": The right-hand square is still large. The loss here is 2.75.
      "1.2": This nearly hits the top point, but the middle square has swollen.
    hint: Watch the read-out fall, and stop before it rises again.
    why: The squares are 1, 4 and 1, for a loss of 2. Hitting one point exactly earns no special prize.
  rank-errors:
    sort: Four models each make four predictions, with these errors. Order them by mean squared error.
    answer: ["1, 1, 1, 1", "0, 0, 0, 3", "2, −2, 2, −2", "0, 0, 0, −5"]
    ends: [Lowest loss, Highest loss]
    hint: Square first, and add afterwards.
    why: The squares add up to 4, 9, 16 and 25. This loss would rather have many small misses than one large one.
  outlier:
    text: Squaring makes the loss sensitive to freak values, or **outliers**. If you must predict one number for every case, squared error is least at the **mean**. Five bus waits of 2 to 6 minutes have a mean of 4. Mistype the 6 as 36, and the best guess is dragged beyond all the real waits.
    figure:
      alt: On a number line, waits of 2, 3, 4 and 5 minutes sit together and a typing error sits at 36. The best guess has moved from 4 to 10.
      numberline:
        min: 0
        max: 40
        step: 10
        points: [[2], [3], [4], [5], [10, new best guess, orange], [36, typo, red]]
  best-constant:
    estimate: Four parcels weigh 1, 2, 2 and 15 kg. Which single prediction, used for all four, has the smallest mean squared error?
    answer: 5
    unit: kg
    tolerance: 0.05
    hint: Share the total mass equally.
    why: The mean is 20 ÷ 4 = 5, with a loss of 33.5. Guessing the typical 2 kg scores 42.5. A model learns whatever its loss rewards, so the choice of loss matters.
