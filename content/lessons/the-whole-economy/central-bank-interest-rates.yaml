takeaway: A central bank fights inflation by raising the real cost of borrowing, which slows spending and, after a long delay, prices.
keywords: [interest rates, central bank, inflation target, monetary policy, mortgage, real interest rate, rate rise, borrowing]
steps:
  odd-cure:
    title: An odd sort of help
    text: Prices are rising fast and families are struggling. The central bank responds by making their mortgages dearer too. Why?
    reveal: Inflation persists when spending outruns what the economy can make. The bank cannot make more goods, so it **slows the spending**.
    icon: bank
  projects:
    text: The central bank sets the rate at which banks borrow and lend overnight, and other rates follow. Here are five plans, each with the yearly return that it should earn. A plan goes ahead only if it beats the cost of borrowing.
    figure:
      alt: A lorry returns 11 per cent, a tractor 9, a shop 7, a house 5 and a hotel 3. Plans below the chosen interest rate are greyed out.
      caption: Example plans, each costing 2 million.
      drawing:
        height: 200
        sliders:
          rate: { label: Interest rate, min: 2, max: 12, step: 2, value: 2, unit: '%' }
        let: { icons: [delivery-truck, tractor, convenience-store, house, hotel] }
        svg: |
          <repeat n=5><rect x={10+i*61} y={8+i*26} w=56 h={143-i*26} rx=3 fill="{11-2*i > rate ? 'green-mid' : 'grey-mid'}"/><text x={38+i*61} y=140 bold color=black>{11-2*i}%</text><icon name={icons[i]} x={38+i*61} y=176 size=40 opacity="{11-2*i > rate ? 1 : 0.2}"/></repeat>
          <path d="M4 {151-rate*13}H316" color=orange sw=2.5/>
  shelved:
    estimate: Each of these plans costs 2 million. How much spending is cancelled when the interest rate rises from 2% to 8%?
    figure: projects
    answer: 6
    unit: million
    tolerance: 0
    hint: Count the plans whose returns lie between the two rates.
    why: The shop, the house and the hotel no longer pay. Builders with emptier order books then find it harder to raise their prices.
  channels:
    match: Interest rates rise. Match each person to the reason why they spend less.
    answer:
      A family with a variable-rate mortgage: Less is left after repayments
      A saver with no debts: Waiting is better rewarded
      A firm planning a new factory: The return no longer covers the loan
    hint: Think about whether each has borrowed, has lent or is about to borrow.
    why: One lever pulls on many decisions at once. Higher rates also tend to lift the currency, which makes imports cheaper.
  real-rate:
    text: What counts is the **real** interest rate. If you borrow at 10% while prices and wages rise by 10%, the loan costs you nothing in goods. So when inflation rises by one point, the bank must raise its rate by *more* than one point to press the brake.
    formula: \text{real rate} \approx \text{rate} - \text{inflation}
    spoken: The real rate is roughly the interest rate minus inflation
  tightest:
    sort: Order these countries by how strongly their interest rates discourage borrowing.
    answer: ["Rate 20%, inflation 30%", "Rate 8%, inflation 8%", "Rate 3%, inflation 1%", "Rate 10%, inflation 4%"]
    ends: [Loosest, Tightest]
    hint: Work out each real rate.
    why: The real rates are roughly −10%, 0%, 2% and 6%. The country with the highest rate is in effect paying people to borrow.
  lags:
    text: The brake is slow. Loans come up for renewal gradually, and firms review prices only now and then. So a central bank must steer by its forecast. Many aim for inflation of about 2%, an approach that New Zealand pioneered in 1990.
    figure:
      alt: After a rate rise, output dips most at about one year and inflation at about two years.
      caption: A sketch. The delays vary.
      plot:
        height: 190
        x: { min: 0, max: 48, title: Months after a rate rise, step: 12 }
        y: { min: -1.2, max: 0.3, title: Effect, ticks: [[0, None], [-1, Lower]] }
        series:
          - { y: -((x/12)^2)*exp(2 - x/6), label: Output, color: blue }
          - { y: -0.8*((x/24)^5)*exp(5 - x/4.8), label: Inflation, color: orange }
  sequence:
    timeline: Order the effects of a rise in the central bank's rate.
    answer: { Banks charge more for new loans: Within days, Fewer homes and machines are ordered: After months, Hiring and pay rises slow: After a year, The effect on inflation peaks: After about two years }
    hint: Follow the chain from finance, through spending, to costs.
    why: The pain arrives before the benefit, which is one reason why many countries keep the decision away from politicians facing elections.
  impatient:
    tap: Three months after a large rate rise, inflation is unchanged. An adviser wants to raise rates every month until it reaches the target. What is the main danger?
    answer: A needless slump once all the rises take effect
    wrong:
      None, since the first rise has plainly failed: Three months is far too soon to tell.
      Inflation will stay high for ever, whatever is done: High enough real rates do bring it down. The risk is overdoing it.
    hint: Think of turning a shower tap when the water is slow to respond.
    why: By the time inflation reaches the target, a year or two of further braking would already be on its way.
