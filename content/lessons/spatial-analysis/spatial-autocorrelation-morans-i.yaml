takeaway: Moran's I measures whether neighbouring places deviate from the mean together, and when they do, a map holds fewer independent observations than it seems to.
keywords: [Moran's I, spatial autocorrelation, neighbours, Tobler, hot spot, clustering, weights, permutation test, statistics]
steps:
  same-histogram:
    title: Same numbers, different maps
    text: Each of these maps has eight rich districts and eight poor ones. Their means, variances and histograms are identical, so ordinary statistics cannot tell them apart. The difference lies in the 24 borders. Count how many join like with like.
    figure:
      alt: Four arrangements of a four by four grid. Two halves have 20 like borders and 4 unlike. Four blocks have 16 and 8. Stripes have 12 and 12. A chessboard has 0 and 24.
      drawing:
        height: 176
        sliders:
          pattern: { label: Pattern, stages: [Two halves, Four blocks, Stripes, Chessboard], value: 0 }
        let: { likeCounts: [20, 16, 12, 0] }
        readouts: { Like borders: '{likeCounts[pattern]}', Unlike borders: '{24-likeCounts[pattern]}' }
        svg: |
          <repeat n=4 as=row><repeat n=4 as=column><rect x={77+column*42} y={5+row*42} w=40 h=40 rx=3 fill="{(pattern == 0 ? floor(column/2) : pattern == 1 ? floor(column/2)+floor(row/2) : pattern == 2 ? column : column+row)%2 == 0 ? 'orange-mid' : 'blue-mid'}"/></repeat></repeat>
  definition:
    text: Subtract the mean from each value, and multiply the deviations across each border. Two highs or two lows give a positive product, and a mismatch a negative one. **Moran's I** is the average of those products, divided by the variance. It behaves much like a correlation between places and their neighbours.
    formula: I = \frac{\sum_{i,j} w_{ij} z_i z_j \,/\, \sum_{i,j} w_{ij}}{\sum_i z_i^2 \,/\, n}
    symbols: { z: deviation from the mean, wᵢⱼ: "1 if i and j are neighbours, otherwise 0", n: number of places }
    spoken: I is the weighted mean of z i times z j over neighbouring pairs, divided by the mean of z squared
  halves:
    estimate: Give rich districts a deviation of +1 and poor ones −1, so that the variance is 1. What is Moran's I for the pattern of two halves?
    figure: same-histogram
    answer: 0.67
    unit: (no unit)
    tolerance: 0.05
    hint: Each like border contributes +1 and each unlike border −1. Take the average.
    why: (20 − 4) ÷ 24 = 0.67. The four blocks give 0.33 and the chessboard −1.
  stripes:
    tap: The striped map has a Moran's I of exactly 0. What does that show?
    figure: same-histogram
    answer: Likeness in one direction cancels contrast in the other
    wrong:
      The districts have been arranged at random: Stripes are highly ordered. A single average can hide that.
      Rich and poor districts are equal in number: That is true of all four maps, whatever their I.
      No district resembles any of its neighbours: Each matches those above and below it. Total mismatch gives −1.
    hint: Look at vertical and horizontal neighbours separately.
    why: Counting only north–south neighbours would give +1, and only east–west ones −1. The result always depends on the weights, which the analyst chooses.
  shuffle:
    text: Is an observed I more than luck? Shuffle the same values among the places many times, recomputing I each time. That shows what no spatial pattern looks like. Its average is −1/(n − 1), just below zero. The p-value is the share of all arrangements tried, including the real one, that score at least as high.
  p-value:
    gap: A map of house prices has a Moran's I of 0.31. Of 999 random shuffles, 19 score at least as high. Counting the real map too, the p-value is ___.
    answer: 0.02
    accept: ["2%", ".02"]
    hint: Add one to both counts.
    why: (19 + 1) ÷ (999 + 1) = 0.02. Positive autocorrelation is very common. Waldo Tobler's first law of geography says that near things are more related than distant ones.
  scatterplot:
    text: To see where the pattern lies, plot each place's deviation against the average for its neighbours. When each place's weights sum to 1, the slope of the fitted line is I. Points at the upper right are **hot spots**, and those at the lower left cold spots. The other two corners hold spatial outliers.
    figure:
      alt: A scatter with an upward trend. A is high with high neighbours. B is low with low neighbours. C is high with low neighbours. D is low with high neighbours.
      caption: Example incomes, as deviations from the mean.
      plot:
        x: { min: -3, max: 3, step: 1, title: The district itself }
        y: { min: -2, max: 2, step: 1, title: Its neighbours }
        series:
          - { y: 0.35*x, color: grey, dashed: true }
          - { line: false, dots: true, color: blue, points: [[-1.8, -1.1], [-1.3, -0.5], [-1, -0.9], [-0.6, -0.1], [-0.3, -0.5], [0.2, 0.4], [0.5, -0.1], [0.9, 0.8], [1.4, 0.6], [1.8, 1.2]] }
        points: [[2.3, 1.5, A, orange], [-2.3, -1.5, B, orange], [1.7, -1.2, C, orange], [-1.6, 1.2, D, orange]]
  quadrants:
    match: Match each labelled point on this plot of incomes to its district.
    figure: { from: scatterplot, alt: "Own value is plotted across and neighbours' value up. A is at 2.3, 1.5. B is at −2.3, −1.5. C is at 1.7, −1.2. D is at −1.6, 1.2." }
    answer:
      Point A: The heart of a wealthy suburb
      Point B: The middle of a depressed region
      Point C: A gated estate among shanty towns
      Point D: A poor block ringed by mansions
    hint: Read across for the place and up for its surroundings.
    why: A and B raise I, while C and D lower it. Testing every district separately needs care, since one in twenty will look significant by chance.
  redundancy:
    text: Autocorrelation matters even if you do not care about maps. Standard tests assume independent observations, but similar neighbours partly repeat each other. Errors then look smaller than they are. For the mean of a long line of samples, where correlation fades geometrically with distance, the loss is easy to state.
    formula: n_{\text{eff}} \approx n\,\frac{1-\rho}{1+\rho}
    symbols: { ρ: correlation between adjacent samples }
    spoken: The effective sample size is about n times the difference one minus rho, over the sum one plus rho
  effective:
    estimate: You take 180 soil samples along a line, and adjacent ones have a correlation of 0.8. Using n(1 − ρ)/(1 + ρ), how many independent samples are they worth?
    answer: 20
    unit: samples
    tolerance: 0.05
    hint: Work out the fraction first.
    why: 180 × 0.2 ÷ 1.8 = 20. With a ninth of the information, the true standard error is three times what a naive calculation reports.
