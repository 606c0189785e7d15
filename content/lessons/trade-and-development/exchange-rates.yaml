takeaway: An exchange rate is the price of one money in another, and a fall makes imports dearer while helping those who earn from abroad.
keywords: [exchange rate, currency, depreciation, weak currency, dollar, imports, exports, holiday money, devaluation]
steps:
  headline:
    title: Up means down
    text: Suppose that South Africa's rand goes from 15 to the dollar to 20 to the dollar. The number has risen. Has the rand got stronger or weaker?
    reveal: "**Weaker.** It now takes more rand to buy one dollar. Such a fall is called a **depreciation**."
    icon: currency-exchange
  two-tags:
    text: A crate of South African oranges costs 300 rand, and an American laptop costs $600. Neither seller changes the price. Yet when the exchange rate moves, each looks different from across the ocean.
    figure:
      alt: Oranges priced at 300 rand go to America, and a laptop priced at 600 dollars goes to South Africa. Each converted price changes with the exchange rate.
      drawing:
        height: 180
        sliders:
          rate: { label: Rand per dollar, min: 10, max: 30, step: 1, value: 15 }
        svg: |
          <rect x=4 y=4 w=112 h=172 rx=10 fill=green-soft/><rect x=204 y=4 w=112 h=172 rx=10 fill=blue-soft/>
          <text x=60 y=20 bold>South Africa</text><text x=260 y=20 bold>United States</text>
          <icon name=tangerine x=160 y=48 size=36/><arrow from=122,74 to=198,74 color=muted/><icon name=laptop x=160 y=116 size=38/><arrow from=198,142 to=122,142 color=muted/>
          <text x=60 y=74 size=16>R300</text><text x=260 y=142 size=16>$600</text>
          <path d="M212 74L226 58H308V90H226Z" fill=yellow-mid/><path d="M108 142L94 126H12V158H94Z" fill=yellow-mid/>
          <text x=265 y=74 size=16 bold color=black>${fixed(300/rate, 2)}</text><text x=55 y=142 size=16 bold color=black>R{600*rate}</text>
  crates:
    estimate: A crate of oranges costs 300 rand and a laptop $600. At 25 rand to the dollar, how many crates must South Africa export to pay for one laptop?
    figure: two-tags
    answer: 50
    unit: crates
    tolerance: 0
    hint: Put both prices into the same currency.
    why: The laptop costs 15,000 rand, or 50 crates. At 15 to the dollar it took only 30. A weak currency wins customers by making the country's work cheap.
  winners:
    match: The rand falls sharply. Match each South African to the effect.
    answer:
      Runs a safari lodge for foreigners: Gets more bookings
      Buys imported diesel for a lorry: Has higher running costs
      Is sent $100 a month by a daughter abroad: Receives more rand for the same gift
      Earns rand but borrowed dollars: Owes more than before
    hint: Is each one receiving foreign money, or paying it out?
    why: A fall is neither simply good nor simply bad. It moves income towards people who earn foreign currency, and away from those who need it.
  why-moves:
    text: A floating currency is priced by supply and demand. Foreigners need rand to buy the country's goods, or to invest there. Locals sell rand to buy imports, or to move their savings out. Over days and months, the investors' flows usually dominate.
    figure:
      alt: Demand for rand shifts left when investors lose interest, and the price of a rand in dollars falls.
      caption: When foreign investors lose confidence, demand for rand falls.
      plot:
        height: 190
        x: { min: 0, max: 10, title: Rand traded, ticks: none }
        y: { min: 0, max: 10, title: Dollars per rand, ticks: none }
        series:
          - { y: x, from: 1, to: 9, label: Supply, color: green }
          - { y: 12 - x, from: 3, to: 9.5, label: Demand, color: blue }
          - { y: 8 - x, from: 0.7, to: 7, dashed: true, color: blue }
        points: [[6, 6, Before, grey], [4, 4, After, orange]]
  rate-rise:
    gap: Interest rates rise in the United States, and nothing changes in Mexico. As savers chase the better return, the Mexican peso will tend to ___ against the dollar.
    answer: weaken
    wrong: [strengthen, hold steady]
    hint: What must a saver sell, and buy, to move money north?
    why: Savers sell pesos to buy dollars. That is why a decision in Washington can raise the price of imports around the world.
  erosion:
    text: The boost to exporters may not last. Dearer imports push up local prices and then wages. What matters for competing is the **real exchange rate**, which allows for prices in both countries.
    formula: \text{real rate} = \text{rate} \times \frac{\text{US prices}}{\text{local prices}}
    spoken: The real rate is the rate in local money per dollar, times US prices, divided by local prices
  cancelled-out:
    tap: A currency falls from 10 to 20 to the dollar, while all local prices double. American prices are unchanged. How does a hotel room there now look to an American?
    answer: The same price as before
    wrong:
      Half the price: That ignores the doubling of the hotel's own price.
      Twice the price: That ignores the extra local money that each dollar buys.
    hint: Try a room that used to cost 500.
    why: 500 ÷ 10 and 1,000 ÷ 20 are both $50. The real exchange rate has not moved.
  peg:
    estimate: A central bank holds its currency up by buying it with dollars. It has $12 billion in reserve, and must spend $400 million a day. How long can it keep this up?
    answer: 30
    unit: days
    tolerance: 0
    hint: It can print its own money, but not dollars.
    why: 12,000 ÷ 400 = 30 days. Traders can do this sum too, and sell sooner. Thailand had to let its currency fall in 1997 when its usable reserves ran low.
