takeaway: Low unemployment pushes inflation above what people expected, so once expectations catch up there is no lasting trade-off between the two.
keywords: [Phillips curve, inflation, unemployment, expectations, natural rate, stagflation, Friedman, sacrifice ratio, credibility]
steps:
  menu:
    title: The menu that vanished
    text: In the 1960s, American inflation and unemployment traced a neat downward curve, like the one that A. W. Phillips had found for British wages. It looked like a menu, offering more jobs in return for a little more inflation. Then came years with more of both.
    figure:
      alt: In the 1960s, inflation rose from 1 to over 5 per cent as unemployment fell from 6.7 to 3.5. Points from 1974 to 1981 lie far above and to the right.
      caption: United States, selected years.
      scatter:
        x: { min: 3, max: 9, title: Unemployment, unit: '%' }
        y: { min: 0, max: 15, title: Inflation, unit: '%' }
        series:
          - { label: 1961 to 1969, color: blue, points: [[6.7, 1.0], [5.7, 1.3], [5.2, 1.3], [4.5, 1.6], [3.8, 2.9], [3.6, 4.2], [3.5, 5.5]] }
          - { label: 1974 to 1981, color: orange, points: [[5.6, 11.0], [8.5, 9.1], [7.7, 5.8], [7.1, 6.5], [6.1, 7.6], [7.1, 13.5], [7.6, 10.3]] }
  expectations:
    text: Milton Friedman and Edmund Phelps had predicted this. Workers and firms care about real pay, so they start from the inflation that they **expect**. A tight labour market adds to that. The unemployment rate at which inflation just matches expectations is called the **natural rate**.
    formula: \pi = \pi^e - b\,(u - u^*)
    symbols: { π: inflation, πᵉ: expected inflation, u: unemployment, "u*": natural rate, b: slope }
    spoken: Inflation equals expected inflation minus b times the gap between unemployment and its natural rate
  compute:
    estimate: People expect inflation of 9%. Unemployment is 8%, the natural rate is 5% and b = 0.5. What is inflation?
    formula: expectations
    answer: 7.5
    unit: '%'
    tolerance: 0.01
    hint: Start from expectations, then allow for the slack.
    why: 9 − 0.5 × 3 = 7.5%. High unemployment and high inflation can coexist when expectations are high.
  accelerate:
    text: Suppose that people expect last year's inflation to continue. Each surprise is then built into next year's starting point. Here the natural rate is 5%, b = 0.5, and inflation begins at 2%. Hold unemployment down, and let the years pass.
    figure:
      alt: A downward-sloping Phillips curve shifts upwards in each year that unemployment is held below the natural rate of 5 per cent.
      plot:
        sliders:
          unemployment: { label: Unemployment held at, min: 2, max: 5, step: 0.5, value: 3, unit: '%' }
          year: { label: Year, min: 1, max: 7, step: 1, value: 1 }
        let: { expected: 2 + 0.5*(5 - unemployment)*(year - 1), inflation: expected + 0.5*(5 - unemployment) }
        readouts: { Expected: '{fixed(expected, 2)}%', Actual: '{fixed(inflation, 2)}%' }
        x: { min: 1, max: 9, title: Unemployment, unit: '%' }
        y: { min: 0, max: 14, title: Inflation, unit: '%' }
        series:
          - { y: 2 - 0.5*(x - 5), color: grey, dashed: true }
          - { y: expected - 0.5*(x - 5), color: blue }
        guides: [{ x: 5, label: Natural rate }]
        points: [{ x: unemployment, y: inflation, color: orange }]
  sixth-year:
    gap: Inflation is 2% in year 0, and people always expect last year's rate. The natural rate is 5% and the slope b is 0.5. With unemployment held at 3% from year 1, inflation in year 6 is ___%.
    figure: accelerate
    answer: 8
    accept: [eight]
    hint: Find how much each year adds to the one before.
    why: Two points below the natural rate adds one point every year. The price of staying there is inflation that keeps rising.
  disinflation:
    text: The logic also runs in reverse. If expectations only follow experience, bringing inflation down takes a spell of high unemployment. American inflation fell from 13.5% in 1980 to about 3% in 1983, while unemployment rose above 10%.
  sacrifice:
    estimate: People expect last year's inflation, and b = 0.5. A central bank holds unemployment 4 points above the natural rate. How long does it take to cut inflation from 12% to 2%?
    formula: expectations
    answer: 5
    unit: years
    tolerance: 0
    hint: Work out the fall in each year.
    why: Inflation falls by 2 points a year, so 10 points take five years.
  credibility:
    sort: Inflation is 10%, and a central bank announces a target of 2%. Order these cases by the unemployment needed to hit it next year.
    answer: [Everyone believes the bank, Half of wage setters believe it, Nobody believes it]
    ends: [Least, Most]
    hint: Slack has to do whatever expectations do not.
    why: If expected inflation drops straight to 2%, no extra unemployment is needed. That is why central banks guard their credibility so closely.
  caveats:
    text: The natural rate is neither fixed nor directly observable, and estimates of it are often revised. The slope varies too. Supply shocks, such as the oil price rises of the 1970s, add to inflation at any level of unemployment.
  infer:
    tap: Unemployment has stayed at 4% for years, with no supply shocks. Inflation has been steady, and equal to what people expected. Officials had put the natural rate at 6%. What does the model suggest?
    answer: The true natural rate is much nearer 4%
    wrong:
      The natural rate is above 6%: Then the labour market would be even tighter, and inflation would overshoot by more.
      A permanent trade-off has been found: No extra inflation is being paid for the low unemployment.
    hint: When does the equation give inflation equal to expectations?
    why: With a sloping curve, π = πᵉ only when u = u*. Overestimating the natural rate is costly, since it keeps people out of work for nothing.
