takeaway: Inverse distance weighting estimates a value as an average that favours nearby measurements, so it can never exceed them and should be tested by leaving points out.
keywords: [interpolation, IDW, inverse distance, rain gauge, weighted average, kriging, cross-validation, rainfall map, GIS]
steps:
  farm:
    title: A map made mostly of guesses
    text: A rainfall map colours every point, yet all of a country's gauges together would fit on a tennis court or two. The rest is **interpolation**. The simplest sensible guess is an average of the gauges, in which nearer ones count for more.
    formula: \hat z = \frac{\sum_i w_i z_i}{\sum_i w_i}, \qquad w_i = \frac{1}{d_i^{\,p}}
    symbols: { zᵢ: reading at gauge i, dᵢ: distance to it, p: "power, often 2" }
    spoken: The estimate is the sum of weights times readings, over the sum of weights, where each weight is one over distance to the power p
  worked:
    text: This is **inverse distance weighting**. With p = 2, gauges at 1, 2 and 2 km get weights of 1, ¼ and ¼. The farm's estimate is (12 + 6 + 9) ÷ 1.5 = 18 mm. The plain average would be 24.
    figure:
      alt: A farm is 1 km from a gauge reading 12 mm, and 2 km from gauges reading 24 mm and 36 mm.
      drawing:
        height: 180
        let: { gaugeXs: [66, 254, 254], gaugeYs: [90, 36, 144], readings: [12, 24, 36] }
        svg: |
          <rect x=4 y=4 w=312 h=172 rx=10 fill=surface/>
          <repeat n=3><path d="M132 90L{gaugeXs[i]} {gaugeYs[i]}" color=teal sw={i == 0 ? 8 : 2}/><g transform="translate({gaugeXs[i]} {gaugeYs[i]})"><rect x=-9 y=-18 w=18 h=38 fill=card/><rect x=-9 y={20-readings[i]*0.8} w=18 h={readings[i]*0.8} fill=blue-mid/><path d="M-14 -24L-9 -16V20H9V-16L14 -24" fill=none stroke=ink sw=1.5/><text x={i == 0 ? -34 : 36} y=0 bold>{readings[i]}<br/>mm</text></g></repeat>
          <icon name=house-with-garden x=132 y=86 size=36/><text x=96 y=110>1 km</text><text x=190 y=48>2 km</text><text x=190 y=134>2 km</text>
  two-gauges:
    estimate: A village is 1 km from a gauge reading 10 mm and 3 km from one reading 50 mm. What does inverse distance weighting give, with a power of 2?
    answer: 14
    unit: mm
    tolerance: 0.03
    hint: The weights are in the ratio of nine to one.
    why: (10 + 50/9) ÷ (1 + 1/9) = 14 mm. With a power of 1 it would be 20 mm, so the choice of power matters.
  power:
    text: Here are four gauges along a road. The power decides how quickly influence fades. Try both extremes, and notice what the curve never does.
    figure:
      alt: Gauges at 1, 4, 6 and 9 km read 10, 34, 26 and 14 mm. A low power gives a nearly level line with spikes at the gauges. A high power gives flat terraces with steps halfway between gauges.
      plot:
        sliders:
          power: { label: Power p, min: 0.5, max: 10, step: 0.5, value: 2 }
        x: { min: 0, max: 10, step: 2, unit: km }
        y: { min: 0, max: 40, step: 10, title: Rain (mm) }
        series:
          - y: (10/(abs(x-1)+0.00001)^power+34/(abs(x-4)+0.00001)^power+26/(abs(x-6)+0.00001)^power+14/(abs(x-9)+0.00001)^power)/(1/(abs(x-1)+0.00001)^power+1/(abs(x-4)+0.00001)^power+1/(abs(x-6)+0.00001)^power+1/(abs(x-9)+0.00001)^power)
        points: [[1, 10], [4, 34], [6, 26], [9, 14]]
  limits:
    match: Match each case of inverse distance weighting to the estimate that it approaches.
    figure: power
    answer:
      The power becomes very large: The nearest gauge's reading
      The power approaches zero: The mean of all the gauges
      Power 1, on the line between just two gauges: A straight ramp from one to the other
    hint: Ask what happens to the ratio between the weights.
    why: A high power lets the smallest distance swamp the rest. At zero, all weights are 1. With two gauges and a power of 1, each share changes linearly along the line.
  summit:
    tap: Rain increases with height. Four valley gauges around an ungauged mountain read 800 to 1,000 mm. What will inverse distance weighting give for the summit?
    answer: Something between 800 and 1,000 mm
    wrong:
      Well over 1,000 mm, as it is higher: That is the likely truth, but height appears nowhere in the formula.
      Under 800 mm, as it is far from every gauge: The weights are divided by their sum, so distance does not shrink the estimate.
      About 3,600 mm, from all four together: It is an average, not a total.
    hint: Can an average with positive weights leave the range of its inputs?
    why: The method can put peaks and hollows only at gauges. Here it will badly underestimate the water reaching the rivers. Modelling rain against height first would fix that.
  validation:
    text: How do you choose the power, when the truth between gauges is unknown? Hide one gauge, predict it from the others, and note the error. Repeat for each gauge. This **leave-one-out cross-validation** scores each setting by its root-mean-square error.
    formula: \text{RMSE} = \sqrt{\tfrac{1}{n}\textstyle\sum_i (\hat z_{-i} - z_i)^2}
    spoken: The root mean square error is the square root of the mean squared difference between each left-out prediction and its reading
  rank-powers:
    sort: In inverse distance weighting, three powers give these leave-one-out errors at four gauges, in mm. Order them by root-mean-square error.
    answer: ["Power 2: +2, +2, −2, +2", "Power 1: +3, −3, +3, −3", "Power 6: 0, 0, 0, +8"]
    ends: [Best, Worst]
    hint: Square before averaging, so that signs cannot cancel.
    why: The scores are 2, 3 and 4 mm. Power 1 has a mean error of zero yet is always wrong, and squaring punishes power 6 for its one large miss.
  cluster:
    gap: A site is equally far from five gauges. Four stand together in one town and read 10 mm. The fifth, on the opposite side, reads 30 mm. Inverse distance weighting gives ___ mm.
    answer: 14
    hint: Equal distances mean equal weights.
    why: (4 × 10 + 30) ÷ 5 = 14. But the four are really one piece of information repeated, so about 20 would be a better guess.
  kriging:
    text: "**Kriging**, developed for South African gold mines, repairs this. It first measures from the data how quickly similarity fades with distance. It then discounts gauges that duplicate each other, and reports an uncertainty for every point, which shows where the next gauge should go."
    icon: pick
