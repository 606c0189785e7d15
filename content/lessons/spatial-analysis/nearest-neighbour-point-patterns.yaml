takeaway: Random points look clumpy, so clustering is judged by comparing nearest-neighbour distances with what chance would give in a stated study area.
keywords: [cluster, random, nearest neighbour, point pattern, Poisson, Clark-Evans, coincidence, cancer cluster, spacing]
steps:
  which-random:
    title: Which one is random?
    text: Londoners in 1944 felt that flying bombs fell in clusters. An actuary later counted hits in part of south London, and found an excellent fit to pure chance. Our eyes are poor judges. In which panel was each point placed independently, at random?
    reveal: "**B**, clumps and all. Many people pick A."
    figure:
      alt: Three squares of 36 points. In A they are fairly evenly spaced. In B there are some close pairs and some empty patches. In C they form three tight groups.
      drawing:
        height: 128
        let: { names: [A, B, C], centreXs: [240, 290, 258], centreYs: [28, 48, 82] }
        svg: |
          <repeat n=3><rect x={4+i*106} y=4 w=100 h=100 rx=4 fill=surface/><text x={54+i*106} y=118 bold>{names[i]}</text></repeat>
          <g fill=blue><repeat n=36><circle cx={9+(i%6)*16+9*noise(i)} cy={9+floor(i/6)*16+9*noise(i+50)} r=2.3/><circle cx={114+92*noise(i+100)} cy={8+92*noise(i+200)} r=2.3/><circle cx={centreXs[i%3]+15*noise(i+300)*cos(i*2.4)} cy={centreYs[i%3]+15*noise(i+300)*sin(i*2.4)} r=2.3/></repeat></g>
  derivation:
    text: So we need a benchmark. Scatter points independently with density λ. A point's nearest neighbour is farther than r only if a circle of area πr² is empty, and the Poisson distribution gives that chance. Integrating it over all r gives the mean distance.
    formula:
      - P(D > r) &= e^{-\lambda \pi r^2}
      - E[D] &= \int_0^\infty e^{-\lambda \pi r^2}\,dr = \frac{1}{2\sqrt{\lambda}}
    symbols: { D: distance to the nearest neighbour, λ: points per unit area }
    spoken: The chance that D exceeds r is e to the minus lambda pi r squared, so the expected distance is one over two root lambda
  expected:
    estimate: A hundred trees stand at random in a plot of 10,000 m². Ignoring edges, what mean distance to the nearest neighbour do you expect?
    answer: 5
    unit: m
    tolerance: 0.04
    hint: Find the density, then take one over twice its square root.
    why: λ = 0.01 per m², so E[D] = 1 ÷ (2 × 0.1) = 5 m. Planted in a square grid, the same trees would be 10 m apart.
  ratio:
    text: The **Clark–Evans ratio** R divides the observed mean distance by the expected one. It is near 1 for randomness, falls towards 0 with clustering, and reaches 2.15 for a perfect triangular lattice. Chance alone moves it a little, so we standardise it. A z beyond ±1.96 is significant at the 5% level.
    formula: R = 2\bar d\sqrt{\lambda}, \qquad z = \frac{(R-1)\sqrt{n}}{0.523}
    symbols: { d̄: observed mean distance, n: number of points }
    spoken: R equals two d bar root lambda, and z equals the difference R minus one, times root n, over 0.523
  processes:
    match: Match each process to the nearest-neighbour ratio that it would tend to give.
    answer:
      Heavy seeds drop beside their parent tree: R = 0.4
      Meteorites land on a plain: R = 1.0
      Nesting gannets stay just out of pecking range: R = 1.9
    hint: Does one point attract, ignore or repel the next?
    why: Attraction shortens the distances, and competition lengthens them. The reverse inference is less safe, because patchy soil could also cluster the trees.
  significance:
    estimate: A survey of 25 burial mounds gives R = 0.85. Using z = (R − 1)√n ÷ 0.523, how many standard errors below randomness is that?
    answer: 1.43
    unit: standard errors
    tolerance: 0.05
    hint: Give the size of z, without its sign.
    why: 0.15 × 5 ÷ 0.523 = 1.43, well within the reach of chance. The same ratio from 100 mounds would give 2.87, which is significant.
  boundary:
    text: The density depends on an area, and somebody has to choose that. These 16 trees are 10 m apart and never move. Change only the boundary of the study. Boundaries cause a second bias too, since points near an edge may have their true nearest neighbour outside it.
    figure:
      alt: Sixteen trees in a square grid, 10 m apart, inside a square boundary whose side can grow from 40 m to 160 m. At 40 m, R is 2.
      drawing:
        height: 204
        sliders:
          side: { label: Side of the study area, min: 40, max: 160, step: 10, value: 40, unit: m }
        readouts: { R: '{fixed(80/side, 2)}' }
        svg: |
          <rect x={160-0.6*side} y={102-0.6*side} w={1.2*side} h={1.2*side} fill=surface stroke=orange dashed/>
          <repeat n=16><circle cx={142+(i%4)*12} cy={84+floor(i/4)*12} r=4 fill=green/></repeat>
  looks-random:
    gap: This perfectly regular orchard scores exactly as a random pattern would when the study area has a side of ___ m.
    figure: boundary
    answer: 80
    hint: Find the boundary at which R equals 1.
    why: At that size the expected distance is also 10 m. The trees are regular at one scale and clustered at another, and one number cannot say both. Ripley's K function tests many distances at once.
  illness:
    tap: The homes of patients with a rare illness give a nearest-neighbour ratio of 0.4 across a province, which is highly significant. What should be done before looking for a local cause?
    answer: Compare them with a sample of healthy people's homes
    wrong:
      Collect more cases, to make the result more significant: That would reject the same irrelevant benchmark more firmly.
      Draw a tight boundary round the densest clump and retest: Choosing the target after seeing the shots invalidates the test.
      Nothing, since chance has already been ruled out: Only an even scatter has been ruled out, and nobody expected one.
    hint: How are homes in general arranged?
    why: People live in towns, so any sample of homes is clustered. The useful question is whether cases are more clustered than the population at risk.
