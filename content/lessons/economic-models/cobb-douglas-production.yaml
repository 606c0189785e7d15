takeaway: In the Cobb–Douglas model each input has diminishing returns and earns a fixed share of output, and whatever inputs cannot explain is productivity.
keywords: [Cobb-Douglas, production function, capital, labour, diminishing returns, marginal product, total factor productivity, growth accounting, wages]
steps:
  workshop:
    title: Twice the machines
    text: Build an exact copy of a workshop, workers included, and output should double. Double only the machines, and it should rise by less. In 1928 Charles Cobb and Paul Douglas fitted a formula with both properties to American manufacturing. Economists now often take α to be about a third.
    formula: Y = A\,K^{\alpha}L^{1-\alpha}
    symbols: { Y: output, A: productivity, K: capital, L: labour }
    spoken: Y equals A times K to the alpha times L to the power of the difference one minus alpha
  explore:
    text: Here A = 10 and α = ⅓. Add machines alone, and each adds less than the one before. That is **diminishing returns**. Scale up both inputs together, and output keeps pace, because the exponents sum to one. That is **constant returns to scale**.
    figure:
      alt: A workshop has up to eight machines and eight workers. A bar shows output, from 10 with one of each to 80 with eight of each.
      drawing:
        height: 156
        sliders:
          capital: { label: Machines K, min: 1, max: 8, step: 1, value: 2 }
          labour: { label: Workers L, min: 1, max: 8, step: 1, value: 2 }
        let: { output: 10*cbrt(capital*labour^2) }
        svg: |
          <rect x=4 y=4 w=312 h=96 rx=10 fill=surface/><rect x=8 y=128 w=304 h=22 rx=5 fill=surface/>
          <repeat n=8><g transform="translate({27+i*38} 28)" if="i < capital"><path d="M-14 -14H14V11H6V-5H-7V0H-14Z" fill=purple-mid/><path d="M-10.5 0V9" sw=1.5/><rect x=-16 y=11 w=32 h=5 rx=1 fill=grey-mid/><rect x=3 y=-20 w=5 h=6 fill=yellow-mid/></g><g transform="translate({27+i*38} 62)" fill=blue-mid if="i < labour"><circle r=8/><path d="M-13 30a13 19 0 0 1 26 0Z"/></g></repeat>
          <rect x=8 y=128 w={output*3.8} h=22 rx=5 fill=green-mid/><text x=8 y=115 anchor=start bold>Output {fixed(output, 1)}</text>
  double-output:
    gap: With α = ⅓, one worker with one machine makes 10 shirts. To make 20 on her own, she needs ___ machines.
    figure: explore
    answer: 8
    accept: [eight]
    hint: Output grows with the cube root of capital.
    why: The cube root of 8 is 2. One more worker with one more machine would have achieved the same.
  wages:
    text: A competitive firm hires until the wage equals what one more worker adds, the **marginal product**. Differentiating shows that this is a fixed fraction of output per worker. So wages in total take 1 − α of output, and capital gets α. Real labour shares were long fairly steady, though many have fallen since 1980.
    formula: ['w = \frac{\partial Y}{\partial L} = (1-\alpha)\frac{Y}{L}', '\frac{\partial Y}{\partial K} = \alpha\,\frac{Y}{K}']
    spoken: The wage is the difference one minus alpha, times Y over L. The marginal product of capital is alpha times Y over K
  find-wage:
    estimate: A competitive Cobb–Douglas economy with α = ⅓ produces 900 with 20 workers. What is the wage?
    formula: wages
    answer: 30
    unit: per worker
    tolerance: 0
    hint: Find labour's total share first.
    why: Labour receives two-thirds of 900, and 600 ÷ 20 = 30.
  plague:
    tap: A plague kills a third of the workers, and leaves land and tools intact. What does the Cobb–Douglas model predict?
    answer: Output falls and wages rise
    wrong:
      Output and wages both fall: Total output falls, but each survivor has more capital to work with.
      Output falls by exactly a third: That would need capital to fall by a third as well.
    hint: What happens to capital per worker?
    why: Output falls by about 24%, so output per worker and wages rise by about 14%. Wages in much of western Europe did rise after the Black Death.
  accounting:
    text: Take logarithms and differentiate over time, and growth splits into three parts. Output, capital and labour can be measured. A, called **total factor productivity**, is found as whatever is left over, so it includes technology, organisation and every error of measurement.
    formula: g_Y = g_A + \alpha\,g_K + (1-\alpha)\,g_L
    symbols: { g: growth rate }
    spoken: Output growth equals productivity growth plus alpha times capital growth, plus labour growth times the difference one minus alpha
  residuals:
    sort: Take α = ⅓. Order these economies by their growth in total factor productivity.
    formula: accounting
    answer: ["Output 7%, capital 15%, labour 3%", "Output 2%, capital 3%, labour 0%", "Output 6%, capital 6%, labour 3%"]
    ends: [Slowest, Fastest]
    hint: Subtract each input's weighted growth from the growth of output.
    why: The residuals are 0%, 1% and 2%. The fastest-growing economy is simply piling up inputs.
  gaps:
    text: Per worker, output is A times the cube root of capital. Even 27 times the capital explains only a threefold gap in income. Actual gaps between countries reach thirtyfold and more, so most of the explanation must lie in skills and productivity.
    figure:
      alt: Output per worker against capital per worker. Raising capital from 1 to 27 lifts output from 1 to 3 along a low curve. A curve with four times the productivity reaches 12.
      plot:
        x: [0, 30, Capital per worker]
        y: [0, 14, Output per worker]
        series:
          - { y: cbrt(x), label: A = 1, color: orange }
          - { y: 4*cbrt(x), label: A = 4, color: blue }
        points: [{ x: 1, y: 1, color: orange }, { x: 27, y: 3, color: orange }, { x: 27, y: 12, color: blue }]
  implied:
    estimate: One country has 20 times the output per worker of another, and 64 times the capital per worker. With α = ⅓, how many times higher is its productivity A?
    answer: 5
    unit: times
    tolerance: 0.02
    hint: Divide out the part that capital explains.
    why: Capital accounts for a factor of 4, which leaves 20 ÷ 4 = 5.
