takeaway: A country's debt burden depends on the race between its interest rate and its growth rate, together with its budget balance before interest.
keywords: [national debt, deficit, debt to GDP, government borrowing, default, interest, growth, bonds, debt crisis]
steps:
  britain:
    title: Shrinking a debt without repaying it
    text: After the Second World War, Britain's government owed well over twice the country's yearly GDP. Thirty years later it owed about half of GDP. How much of the debt had it paid off?
    reveal: On balance, **none**. The debt in pounds had grown. But growth and inflation had raised GDP far more.
  ratio:
    text: The **deficit** is one year's borrowing, and the **debt** is all the borrowing still owed. A debt is heavy or light only in relation to the income that supports it, so economists divide it by GDP.
  outgrow:
    estimate: A country has a debt of 800 billion and a GDP of 1,000 billion. Over five years it borrows 100 billion more, while GDP rises to 1,250 billion. What is its debt now, as a percentage of GDP?
    answer: 72
    unit: '%'
    tolerance: 0.01
    hint: Update both the top and the bottom of the fraction.
    why: 900 ÷ 1,250 = 72%, down from 80%. It ran deficits throughout, and its burden still fell.
  race:
    text: Interest makes the debt grow at a rate r. GDP, counted in money, grows at a rate g. Suppose that taxes exactly cover all spending except interest. The ratio then depends only on which is faster.
    figure:
      alt: Debt starts at 100 per cent of GDP. Over 30 years it curves upwards if the interest rate exceeds growth, and downwards if growth is higher.
      plot:
        sliders:
          interest: { label: Interest r, min: 1, max: 7, step: 1, value: 5, unit: '%' }
          growth: { label: Growth g, min: 3, max: 7, step: 1, value: 3, unit: '%' }
        readouts: { After 30 years: '{round(100*((100 + interest)/(100 + growth))^30)}%' }
        x: [0, 30, Years]
        y: { min: 0, max: 320, title: Debt as a share of GDP, unit: '%' }
        series:
          - { y: 100*((100 + interest)/(100 + growth))^x, fill: true, color: purple }
  futures:
    sort: Three countries start with the same debt ratio, and borrow only to pay interest. Order them by their ratio after 30 years.
    figure: race
    answer: ["Interest 5%, growth 7%", "Interest 6%, growth 6%", "Interest 4%, growth 3%"]
    ends: [Lowest, Highest]
    hint: Look at the gap between the two rates.
    why: They end near 57%, 100% and 134%. The country with the cheapest loans does worst, because it grows more slowly still.
  equation:
    text: A government can lean against this with a **primary surplus**, which is tax revenue minus all spending other than interest. The yearly change in the debt ratio is then approximately as follows.
    formula: \Delta d \approx (r - g)\,d - s
    symbols: { d: debt as a share of GDP, s: primary surplus as a share of GDP }
    spoken: The change in d is roughly the difference r minus g, times d, minus s
  hold-steady:
    gap: Debt is 150% of GDP, the interest rate is 5% and growth is 3%. To hold the ratio steady, the primary surplus must be about ___% of GDP.
    formula: equation
    answer: 3
    accept: [three, "2.9"]
    hint: Set the change to zero.
    why: 0.02 × 150 = 3. If lenders demanded 9% instead, it would take 9% of GDP, which is more than most countries spend on schools.
  spiral:
    text: The danger is that r depends on trust. Worried lenders charge more, which makes the debt harder to carry, which worries them further. Greece was caught in this loop from 2010. Japan carried a larger debt at tiny rates for decades, borrowing mostly at home, in a currency that it issues.
    figure:
      alt: Lenders' doubt raises interest rates, which makes debt grow faster, which increases the doubt.
      cycle: |
        Lenders worry @worried-face @orange
        Rates rise @chart-increasing @red
        Debt grows @money-bag @purple
  foreign-currency:
    estimate: A country's debt is 40% of its GDP, all owed in US dollars. Its own currency then loses half its value against the dollar, while GDP in that currency is unchanged. What is the debt ratio now?
    answer: 80
    unit: '%'
    tolerance: 0
    hint: How much local money does each dollar of debt now take to repay?
    why: Each dollar costs twice as much, so the burden doubles without any new borrowing. Argentina's debt ratio leapt in this way in 2002.
  threshold:
    tap: A commentator says that any country is doomed once its debt passes 90% of GDP. What is the best reply?
    answer: It depends on interest, growth and the currency owed
    wrong:
      True, since that much can never be paid back: Debt can be renewed and outgrown without ever being paid off.
      False, since no amount of debt can harm a country: Many countries have defaulted, or escaped only through high inflation.
    hint: Think of Britain, Japan and Greece.
    why: No single threshold has held up. High debt does magnify the effect of any rise in interest rates, so it leaves less room for bad luck.
