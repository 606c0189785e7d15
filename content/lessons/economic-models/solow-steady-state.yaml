takeaway: Because capital has diminishing returns and wears out, more saving raises the level of income, but only rising productivity can sustain its growth.
keywords: [Solow model, steady state, economic growth, saving rate, depreciation, convergence, golden rule, catch-up, investment]
steps:
  for-ever:
    title: Can thrift go on for ever?
    text: Saving buys machines, machines raise output, and more output means more saving. It sounds like a recipe for endless growth. In 1956 Robert Solow showed why it is not. Each year a share s of output is invested, while a share δ of the existing capital wears out.
    formula: \Delta k = s\sqrt{k} - \delta k
    symbols: { k: capital per worker, √k: output per worker }
    spoken: The change in k equals s times the square root of k, minus delta k
  first-year:
    estimate: Capital per worker is 4, the saving rate is 20% and depreciation is 5%. By what percentage does capital grow this year?
    formula: for-ever
    answer: 5
    unit: '%'
    tolerance: 0.02
    hint: Find investment and wear separately, and compare the difference with k.
    why: Output is 2, so investment is 0.4, while 0.2 wears out. The gain of 0.2 is 5% of 4.
  diagram:
    text: Investment follows output, so it bends over. Wear is proportional to capital, so it does not. Sooner or later they meet, and all investment goes on replacing what wears out. That is the **steady state**.
    formula: s\sqrt{k} = \delta k \;\Rightarrow\; k^* = (s/\delta)^2
    spoken: Investment equals depreciation when k star is s over delta, all squared
    figure:
      alt: A curved investment line starts above a straight depreciation line and then crosses it. A higher saving rate moves the crossing to the right.
      caption: Depreciation is 5% a year.
      plot:
        sliders:
          savingRate: { label: Saving rate s, min: 10, max: 70, step: 5, value: 40, unit: '%' }
        let: { output: savingRate/5 }
        readouts: { Steady output: '{output}', Steady consumption: '{fixed(output*(1 - savingRate/100), 2)}' }
        x: [0, 200, Capital per worker]
        y: [0, 10, Per worker per year]
        series:
          - { y: 0.05*x, label: Wear, color: red }
          - { y: savingRate*sqrt(x)/100, label: Investment, color: blue }
        points: [{ x: output^2, y: 0.05*output^2, guides: true, color: purple }]
  save-more:
    timeline: A Solow economy in its steady state permanently raises its saving rate from 20% to 30%. Order what follows.
    answer: { "Consumption drops, with output unchanged": Year 0, "Output is growing, but consumption is still below its old level": Year 5, Consumption passes its old level: About year 13, Growth has all but stopped: Year 150 }
    hint: Capital cannot jump, so the sacrifice has to come first.
    why: Output climbs from 4 towards 6, and then stays there. Higher saving raises the level of income for good, but its growth rate only for a while.
  golden-rule:
    gap: In this economy, steady-state consumption is highest at a saving rate of ___%.
    figure: diagram
    answer: 50
    accept: [fifty]
    hint: Steady consumption is (1 − s) times s/δ.
    why: s(1 − s) peaks at one half. Beyond this golden rule, extra machines cost more to maintain than they produce. In general, the best rate equals capital's exponent.
  catch-up:
    text: The further an economy is below its own steady state, the faster it grows, because scarce capital is very productive. That fits the rapid recoveries of Japan and West Germany after 1945. It does not say that every poor country catches up, since steady states differ.
    figure:
      alt: Two economies with the same steady state start at outputs of 1 and 3. Both approach 4, the poorer one more steeply.
      caption: The model with s = 20% and δ = 5%.
      plot:
        height: 180
        x: [0, 120, Years]
        y: [0, 5, Output per worker]
        series:
          - { y: 4 - 3*exp(-0.025*x), color: orange }
          - { y: 4 - exp(-0.025*x), color: blue }
        guides: [{ y: 4, label: Steady state }]
  speeds:
    sort: Capital grows at the rate s/√k − δ, and δ = 5% everywhere. Order these economies by that growth rate.
    answer: ["k = 25, saving 20%", "k = 4, saving 10%", "k = 25, saving 40%", "k = 4, saving 30%"]
    ends: [Slowest, Fastest]
    hint: Being poor is not enough. Compare each with its own steady state.
    why: The rates are −1%, 0%, 3% and 10%. The second is poor but already at its steady state. Convergence is conditional.
  technology:
    text: Yet income per person in the United States has grown at nearly 2% a year for 150 years. In the model, only rising **productivity** can do that, by lifting the investment curve again and again. Solow's model shows that this is the engine, without explaining where it comes from.
  gift:
    tap: A poor Solow economy in its steady state receives a large one-off gift of machines. Its saving rate and productivity are unchanged. What happens to output?
    answer: It jumps, then slides all the way back
    wrong:
      It jumps, and stays at the higher level: Above the steady state, wear exceeds investment.
      It jumps, and then keeps on growing by itself: Diminishing returns rule that out here.
    hint: Has either curve moved?
    why: The country cannot afford to maintain the extra capital. A lasting gain needs something that moves the steady state itself.
