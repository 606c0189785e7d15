takeaway: Exponential growth multiplies by the same factor at every step, so it eventually overtakes anything that only adds a fixed amount.
keywords: [exponential growth, doubling, powers, folding paper, Moon, growth factor, decay, percentage]
steps:
  fold:
    title: How many folds?
    icon: crescent-moon
    text: A sheet of paper is 0.1 mm thick. Each fold doubles the thickness. Real paper soon refuses, but imagine that you could carry on. How many folds would reach the Moon, 384,000 km away?
    reveal: Just **42**.
  ladder:
    text: After n folds, the thickness has been multiplied by 2 a total of n times, which we write 2ⁿ. Ten doublings multiply by 1,024. So every ten folds turn millimetres into metres, or metres into kilometres. Growth by repeated multiplying is **exponential**.
    figure:
      alt: Folded paper beside a familiar object. It matches a mug after 10 folds, a tall building after 20, the edge of space after 30, and passes the Moon after 42.
      drawing:
        height: 190
        sliders:
          s: { label: Folds, stages: ['10', '20', '30', '42'], value: 0 }
        let:
          heights: [10 cm, 105 m, 107 km, '440,000 km']
          names: [A mug, A 30-storey tower, The edge of space, Beyond the Moon]
        svg: |
          <rect x=100 y=20 w=26 h=140 fill=orange-mid/><repeat n=27><path d="M100 {25+5*i}h26" fill=none stroke=white sw=0.8 opacity=0.5/></repeat>
          <arrow from=90,20 to=90,160 both sw=1.2/><path d="M20 161H300" color=muted/>
          <g if="s == 0"><path d="M262 52q40 0 36 36t-36 36" fill=none stroke=blue-mid sw=12/><path d="M156 26H264V146q0 14 -14 14H170q-14 0 -14 -14Z" fill=blue-mid/><rect x=168 y=36 w=9 h=108 rx=4 fill=white opacity=0.3/></g>
          <g if="s == 1"><rect x=194 y=24 w=48 h=136 fill=blue-mid/><repeat n=30><path d="M199 {27+4.4*i}h10m4 0h10m4 0h10" fill=none stroke=white sw=1.6 opacity=0.7/></repeat><icon name=deciduous-tree x=260 y=150 size=22/><icon name=deciduous-tree x=176 y=151 size=20/></g>
          <g if="s == 2"><rect x=140 y=29 w=160 h=131 fill=blue-soft/><path d="M140 29H300" color=blue dashed/><path d="M160 160l14 -11l8 6l7 -4l12 9Z" fill=grey-mid/><icon name=airplane x=250 y=143 size=18/><text x=220 y=42 color=blue>100 km</text></g>
          <g if="s == 3"><icon name=full-moon x=218 y=38 size=18/><icon name=globe-showing-asia-australia x=218 y=152 size=28/><path d="M218 52V134" color=muted dashed sw=1.2/></g>
          <text x=45 y=90 bold size=12>{heights[s]}</text><text x=218 y=178>{names[s]}</text>
  halfway:
    tap: Weed on a lake doubles its area every day, and covers the whole lake on day 30. When did it cover a quarter?
    answer: On day 28
    wrong:
      On day 7 or 8: That assumes equal growth each day. By then it covered less than a millionth of the lake.
      On day 15: Fifteen doublings were still to come, so it covered about one part in 33,000.
      On day 26: Four doublings multiply by 16, not by 4.
    hint: Run time backwards, halving as you go.
    why: It covered half on day 29 and a quarter on day 28. With doubling, each step adds as much as everything that came before.
  factor:
    text: The multiplier need not be 2. Growing by 10% means keeping what you have and adding a tenth, so multiplying by **1.1**. Any steady percentage growth is exponential, because each rise is taken from a bigger amount.
    formula: y = a \times b^{\,n}
    symbols: { a: starting amount, b: growth factor, n: number of steps }
    spoken: y equals a times b to the power n
  rabbits:
    estimate: A colony of 800 rabbits grows by 50% each year. How many rabbits are there after 3 years?
    answer: 2700
    unit: rabbits
    tolerance: 0.02
    hint: Turn the percentage into a growth factor, and apply it once for each year.
    why: Multiplying by 1.5 gives 1,200, then 1,800, then 2,700. Adding the first year's 400 three times would give only 2,000.
  race:
    text: Two towns start with 1,000 people. One gains 200 people a year. The other grows by a percentage. At 8% it gains only 80 in the first year, and trails for two decades. But **multiplying always wins in the end**. A smaller percentage only delays the moment.
    figure:
      alt: A straight line rises by 200 people a year from 1,000. An exponential curve starts at the same point, lags behind and then overtakes it. A slider sets its growth rate. At 5%, the curve is at about 2,700 after 20 years, 7,000 after 40 and 14,600 after 55.
      plot:
        sliders:
          rate: { label: Yearly growth, min: 5, max: 15, step: 1, value: 8, unit: '%' }
        x: { min: 0, max: 55, step: 10, title: Years }
        y: { min: 0, max: 14, step: 2, title: People (thousands) }
        series:
          - { y: 1 + 0.2*x, color: blue, label: Adding }
          - { y: (1 + rate/100)^x, color: orange, label: Multiplying }
  overtake:
    gap: Two towns start with 1,000 people. One adds 200 a year and the other grows by 5% a year. The second catches up after about ___ years.
    figure: race
    answer: 50
    wrong: [4, 20, 35]
    hint: Set the slider, and find where the curve meets the line again.
    why: After 50 years the first town has 11,000 people. The second has 1,000 × 1.05⁵⁰, about 11,500, and is gaining over 550 a year.
  decay:
    icon: chart-decreasing
    text: A factor below 1 gives **exponential decay**. A car that loses 20% of its value each year keeps 80%, so its factor is 0.8. Is it worthless after five years?
    reveal: No. Each loss is smaller than the last, and 0.8⁵ leaves about **a third** of its value.
  four-accounts:
    sort: Four amounts each start at 100. Order them by their size after three steps.
    answer: [Subtract 30 each step, Lose 30% each step, Add 30 each step, Gain 30% each step]
    ends: [Smallest, Largest]
    hint: A percentage is taken afresh from the current amount each time.
    why: They end at 10, then 100 × 0.7³ = 34.3, then 190, then 100 × 1.3³ = 219.7. Percentage losses ease off, while percentage gains speed up.
