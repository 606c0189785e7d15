takeaway: Holding prices fixed shows how much more a country really produces, and holding a basket fixed shows how much prices have risen.
keywords: [real GDP, nominal, consumer price index, CPI, inflation, basket, cost of living, deflator, growth]
steps:
  island:
    title: Growth of 80%?
    text: An island produces only coconuts. Last year it sold 10 crates at 10 coins each. This year it sold 12 at 15 each. GDP has leapt from 100 to 180. How much better off are the islanders?
    reveal: They have **20%** more coconuts. The rest of the leap is just higher prices.
    icon: coconut
  rectangle:
    text: Output at current prices is **nominal** GDP, the whole rectangle. Value the same output at an earlier year's prices and you get **real** GDP, which can grow only when more is produced. When the news reports growth, it means real growth.
    figure:
      alt: A rectangle's width is the number of crates and its height is their price. The part below the old price of 10 is real GDP, and the part above it is due to higher prices.
      caption: Height is the price. The dashed box is last year's GDP.
      drawing:
        height: 200
        sliders:
          crates: { label: Crates, min: 8, max: 14, step: 1, value: 12 }
          price: { label: Price, min: 10, max: 20, step: 1, value: 15, unit: coins }
        readouts: { Nominal GDP: '{crates*price}', Real GDP: '{crates*10}' }
        svg: |
          <repeat n=3><text x=26 y={170-i*76} anchor=end size=12 color=muted>{i*10}</text></repeat>
          <rect x=32 y={170-price*7.6} w={crates*20} h={price*7.6} fill=orange-mid/><rect x=32 y=94 w={crates*20} h=76 fill=teal-mid/>
          <rect x=32 y=94 w=200 h=76 dashed sw=1.5/><text x=112 y=132 bold color=black>At last year's price</text>
          <text x=112 y={132-price*3.8} bold color=black if="price > 11">Price rise</text>
          <repeat n=14><icon name=coconut x={42+i*20} y=185 size=19 if="i < crates"/></repeat>
  three-years:
    sort: Last year an island sold 10 crates at 10 coins. Order these possible results for this year by real GDP.
    figure: rectangle
    answer: [8 crates at 20 coins, 10 crates at 14 coins, 13 crates at 10 coins]
    ends: [Lowest, Highest]
    hint: Value each at the old price.
    why: Real GDP is 80, 100 and 130. Nominal GDP runs the other way, so the best-looking year is really a deep recession.
  two-goods:
    estimate: Last year a village produced 100 fish at 2 coins and 50 nets at 4. This year it produced 110 fish at 3 coins and 60 nets at 5. By what percentage did real GDP grow, using last year's prices?
    answer: 15
    unit: '%'
    tolerance: 0.04
    hint: You will not need this year's prices.
    why: Last year's output was worth 400. This year's, at the same prices, is 220 + 240 = 460.
  basket:
    text: To measure prices, do the reverse and hold the quantities fixed. Statisticians price the same basket of goods every month, and scale its cost to start at 100. That is the **consumer price index**. Each item counts in proportion to its share of spending, so real households' inflation differs.
    figure:
      alt: A poorer household spends 60 per cent on food, 25 on housing and 15 on other things. A richer one spends 20 on food, 30 on housing and 50 on other things.
      caption: Two example budgets.
      bar:
        title: Share of spending
        unit: '%'
        stacked: true
        series: [Food, Housing, Other]
        bars: [[Poorer household, 60, 25, 15], [Richer household, 20, 30, 50]]
  whose-inflation:
    match: One price changes, and the others stay put. Match each case to the rise in the household's cost of living.
    figure: basket
    answer:
      Food up 20%, poorer household: 12%
      Food up 20%, richer household: 4%
      Housing up 20%, poorer household: 5%
      Housing up 20%, richer household: 6%
    hint: Multiply the price rise by the item's share of the budget.
    why: The same rise in food prices hits the poorer household three times as hard. The official rate is an average that may fit nobody exactly.
  deflating:
    text: An index lets you compare money across time. Divide any sum by the index for its year, and multiply by 100. The method is imperfect, because products improve and people switch to cheaper ones, so statisticians keep updating the basket.
    formula: \text{real} = \frac{\text{nominal}}{\text{index}} \times 100
    spoken: The real value is the nominal value divided by the index, times 100
  wage:
    gap: A teacher's pay rose from 2,000 to 2,700 while the price index rose from 100 to 150. In the money of the first year, she now earns ___.
    answer: 1800
    accept: ["1,800"]
    hint: Each coin buys only two-thirds of what it did.
    why: 2,700 ÷ 150 × 100 = 1,800. Her 35% rise is a real cut of 10%.
  slowing:
    tap: A price index reads 100, 110 and 113 in three successive years. A headline says "Inflation plunges". What is happening to prices?
    answer: They are rising more slowly
    wrong:
      They are falling back towards 100: That would need the index itself to fall.
      They are rising faster, so the headline is false: The rise was 10% and then under 3%.
    hint: Inflation is the yearly percentage change in the index.
    why: Inflation fell from 10% to 2.7%, yet things have never been dearer. Lower inflation does not undo earlier rises.
