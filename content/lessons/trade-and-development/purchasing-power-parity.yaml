takeaway: Local services are cheaper in poorer countries, so living standards should be compared by what money buys and not at market exchange rates.
keywords: [purchasing power parity, PPP, cost of living, India, comparing incomes, haircut, cheap countries, Big Mac index]
steps:
  income:
    title: Living on $2,500 a year
    text: In the early 2020s, India's GDP per person was roughly 200,000 rupees. At a market rate of about 80 rupees to the dollar, that is $2,500, which might cover a month's rent in New York. How can it support someone for a year?
    reveal: It is spent **in India**, where the same money buys about four times as much.
  price-tags:
    text: Not everything is cheaper. Here are some illustrative prices, converted at the market rate. A phone can be shipped, so traders would soon close any large price gap. A haircut cannot, so its price follows local wages.
    figure:
      alt: With New York's price as the full bar, Delhi's is about the same for a phone, half for a shirt, a fifth for a café lunch and a tenth for a haircut.
      caption: Illustrative. The full bar is the New York price.
      drawing:
        height: 190
        let: { icons: [mobile-phone, t-shirt, curry-rice, scissors], items: [Phone, Shirt, Café lunch, Haircut], shares: [100, 50, 20, 10] }
        svg: |
          <repeat n=4><icon name={icons[i]} x=24 y={26+i*46} size=34/><text x=52 y={12+i*46} anchor=start bold>{items[i]}</text><text x=312 y={12+i*46} anchor=end color=muted>{shares[i]}% in Delhi</text><rect x=52 y={23+i*46} w=260 h=18 rx=4 fill=grey-soft/><rect x=52 y={23+i*46} w={shares[i]*2.6} h=18 rx=4 fill=orange-mid/></repeat>
  nairobi:
    sort: Order these by how much cheaper, in percentage terms, you would expect them to be in Nairobi than in Zurich.
    answer: [A gram of gold, A pizza made with imported cheese, An hour of babysitting]
    ends: [About the same, Far cheaper]
    hint: How much of each is local labour?
    why: Gold is easily shipped and has one world price. Babysitting is all local labour, and the pizza is a mixture.
  parity:
    text: To compare living standards, statisticians price the same basket in both countries. The ratio is the **purchasing power parity**, or PPP, exchange rate. The answer depends on what goes in. In this example, goods cost the same at 80 rupees to the dollar, and services at 8.
    figure:
      alt: A basket that costs 100 dollars in America is split between traded goods and local services. The more services it holds, the less it costs in India.
      drawing:
        height: 150
        sliders:
          serviceShare: { label: Services in basket, min: 0, max: 100, step: 5, value: 20, unit: '%' }
        let: { rupees: 80*(100 - serviceShare) + 8*serviceShare }
        readouts: { PPP rate: '{rupees/100} rupees per dollar' }
        svg: |
          <text x=10 y=14 anchor=start bold>In America: $100</text><rect x=10 y=26 w=300 h=28 fill=teal-mid/>
          <text x=90 y=136 bold color=purple>Traded goods</text><text x=226 y=136 bold color=teal>Local services</text>
          <text x=10 y=76 anchor=start bold>In India: {rupees} rupees</text>
          <rect x=10 y=26 w={300-3*serviceShare} h=28 fill=purple-mid/><rect x=10 y=88 w={rupees*0.0375} h=28 fill=teal-mid/><rect x=10 y=88 w={300-3*serviceShare} h=28 fill=purple-mid/>
  all-traded:
    gap: The market rate is 80 rupees to the dollar. The PPP rate equals it when local services make up ___% of the basket.
    figure: parity
    answer: 0
    wrong: [20, 50, 100]
    hint: For which things does trade keep prices in line?
    why: Market rates roughly equalise the prices of things that can be traded. Much of what people really buy, such as housing, schooling and transport, cannot be.
  salary:
    estimate: A basket costs $50 in the United States and 600 pesos in another country, where a teacher earns 180,000 pesos a year. The market rate is 30 pesos to the dollar. What is her pay at PPP?
    answer: 15000
    unit: dollars
    tolerance: 0.02
    hint: Work out how many baskets she can buy, and price them in dollars.
    why: She can buy 300 baskets, worth $15,000. The market rate would suggest only $6,000.
  still-large:
    text: PPP narrows the gap between rich and poor countries, without closing it. At market rates, American GDP per person is about 30 times India's. At PPP it is about 8 times. Haircuts are cheap in Delhi *because* barbers there earn so little.
  which-rate:
    tap: For which question is the market exchange rate the right one to use?
    answer: Can a student from Delhi afford fees in Toronto?
    wrong:
      Do nurses live better in Delhi or in Toronto?: Each nurse spends at local prices, so this needs PPP.
      How many people in each country cannot afford the basics?: Basics are bought locally, which is why world poverty lines use PPP.
    hint: In which case is money really exchanged?
    why: No bank will change her rupees at the PPP rate. Money that crosses the border leaves its extra purchasing power behind.
  catching-up:
    timeline: A poor country's export factories become much more productive. Order what follows.
    answer: { Factories can afford higher wages: Year 1, Barbers start leaving for factory jobs: Year 3, Salons raise their pay and their prices: Year 5, Visitors no longer find the country cheap: Year 20 }
    hint: Barbers and factories hire from the same pool of people.
    why: A barber is no faster than before, yet earns more and charges more. That is the standard explanation of why rich countries are expensive.
