takeaway: A logarithm counts how many times you must multiply by a base to reach a number, which turns multiplication into addition.
keywords: [logarithm, log, doubling time, exponent, powers, slide rule, log scale, how long to grow]
steps:
  tournament:
    title: A tournament for everyone
    icon: trophy
    text: All eight billion people on Earth enter a knockout contest of rock, paper, scissors. Every round halves the field. How many rounds must the champion get through?
    reveal: Only **33**, because 33 doublings take you from 1 to more than eight billion.
  definition:
    text: A power asks where some number of doublings will take you. A **logarithm** asks the reverse, how many doublings it takes to get there. The number that you keep multiplying by is the **base**. With base 10, the log of 1,000 is 3.
    formula:
      - 2^5 = 32 &\iff \log_2 32 = 5
      - 10^3 = 1000 &\iff \log_{10} 1000 = 3
    spoken: two to the fifth is 32, so log base two of 32 is five. Ten cubed is a thousand, so log base ten of a thousand is three
    figure:
      alt: The graph of log base 2. It rises by one each time x doubles, through 2, 4, 8, 16 and 32, so it grows ever more slowly.
      plot:
        height: 190
        x: { min: 0, max: 34, ticks: [1, 4, 8, 16, 32], title: Number }
        y: { min: 0, max: 5.5, step: 1, title: Doublings from 1 }
        series: [{ y: log2(x), from: 1, color: blue }]
        points: [[1, 0], [2, 1], { x: 4, y: 2, guides: true }, { x: 8, y: 3, guides: true }, { x: 16, y: 4, guides: true }, { x: 32, y: 5, guides: true }]
  values:
    sort: Order these logarithms by size.
    answer: [log₁₀ 100, log₂ 8, 'log₁₀ 50,000', log₂ 64]
    ends: [Smallest, Largest]
    hint: For each, count how many times the base must be multiplied in. The count need not be whole.
    why: They are 2, 3, about 4.7, and 6. The number 50,000 lies between 10⁴ and 10⁵, so its logarithm lies between 4 and 5.
  slide-rule:
    text: Three doublings and then two more make five, so 8 × 4 = 32. **Multiplying numbers adds their logarithms.** On these rulers, each number's distance from 1 is its logarithm. Sliding one along the other adds two distances, and so multiplies. Engineers used such *slide rules* for three centuries.
    formula: \log(ab) = \log a + \log b
    spoken: log of a times b equals log a plus log b
    figure:
      alt: Two rulers with logarithmic scales. With the upper ruler's 1 above the lower ruler's 3, its 2 lies above 6 and its 4 above 12.
      drawing:
        height: 124
        sliders:
          k: { label: Multiply by, min: 1, max: 5, step: 0.5, value: 3 }
        let: { marks: [1, 2, 3, 4, 5, 6, 8, 10, 12, 16, 20], shift: 216*log10(k) }
        readouts: { Under the 2: '{k} × 2 = {2*k}', Under the 4: '{k} × 4 = {4*k}' }
        svg: |
          <rect x=6 y=62 w=308 h=36 rx=4 color=blue sw=1/>
          <repeat n=20><path d="M{18+216*log10(i+1)} 62v9" sw=1.2/></repeat>
          <repeat n=11><text x={18+216*log10(marks[i])} y=84 size=12>{marks[i]}</text></repeat>
          <g transform="translate({shift} 0)">
            <rect x=6 y=26 w=154 h=36 rx=4 color=orange sw=1/>
            <repeat n=4><path d="M{18+216*log10(i+1)} 62v-9" sw=1.2/><text x={18+216*log10(i+1)} y=41 size=12>{i+1}</text></repeat>
            <path d="M18 16H83" color=orange sw=4/><text x=90 y=14 anchor=start color=orange bold>log 2</text>
          </g>
          <path d="M18 108h{shift}" color=blue sw=4/><text x={25+shift} y=110 anchor=start color=blue bold>log {k}</text>
  combine:
    tap: In base 10, log 2 ≈ 0.30 and log 3 ≈ 0.48. What is log 12?
    answer: 1.08
    wrong:
      0.78: That is log 2 + log 3, which is log 6. One more doubling is needed.
      1.80: That is six lots of log 2, which stands for six doublings, or 64.
      0.04: That multiplies the logarithms. When numbers multiply, their logarithms add.
    hint: Write 12 as a product of twos and threes.
    why: 12 = 2 × 2 × 3, so its logarithm is 0.30 + 0.30 + 0.48 = 1.08. That is a little over 1, as 12 is a little over 10.
  solve:
    text: Multiplying by the same number n times adds its logarithm n times. That brings an unknown power down to where you can divide. How long does something growing by 7% a year take to double?
    formula:
      - 1.07^{\,n} &= 2
      - n \log 1.07 &= \log 2
      - n &= 0.301 \div 0.0294 \approx 10
    spoken: 1.07 to the n equals two, so n log 1.07 equals log two, and n is about ten years
  thousandfold:
    estimate: A town's solar power grows by 26% a year. In base 10, log 1.26 ≈ 0.1. How long would it take to grow a thousandfold?
    answer: 30
    unit: years
    tolerance: 0.04
    hint: Each year adds the same amount to the logarithm. What is the logarithm of a thousand?
    why: log 1,000 = 3, and each year supplies 0.1 of that, so it takes 3 ÷ 0.1 = 30 years.
  log-scales:
    text: Logarithms also squeeze huge ranges into handy numbers. On Richter's original earthquake scale, the magnitude is a base-10 logarithm of how far a seismograph's trace swings. Adding 1 to the magnitude means a swing **ten times** as large.
  quake:
    gap: Richter magnitude rises by 1 for each tenfold rise in a seismograph's swing. At the same distance, a magnitude 6 quake gives ___ times the swing of a magnitude 3 quake.
    answer: 1,000
    wrong: [2, 30, 300]
    hint: Count the steps in magnitude. Each one multiplies.
    why: Three steps multiply the swing by 10 × 10 × 10. On a logarithmic scale, equal differences stand for equal ratios.
  four-cultures:
    timeline: Four cultures each start from one cell at the same moment. Put these events in the order in which they happen.
    answer:
      Doubling every 20 min, one passes 1,000 cells: 200 min
      Doubling every 60 min, one reaches 32 cells: 300 min
      Doubling every 20 min, one passes a million cells: 400 min
      Doubling every 120 min, one reaches 16 cells: 480 min
    hint: Count the doublings, and multiply by the time for each. Ten doublings make about a thousand.
    why: They need 10, 5, 20 and 4 doublings. A million takes only twice as long as a thousand, so the doubling time matters far more than the size of the target.
