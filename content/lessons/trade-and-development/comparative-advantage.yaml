takeaway: Two parties gain from trade whenever their opportunity costs differ, even if one of them is better at making everything.
keywords: [comparative advantage, trade, Ricardo, opportunity cost, specialisation, absolute advantage, imports, exports]
steps:
  castaways:
    title: What use is Ben?
    text: Two castaways live on fish and coconuts. Ana is better at getting both, so she has an **absolute advantage** in each. It looks as though she has nothing to gain from dealing with Ben.
    figure:
      alt: In one day, Ana can get 12 fish or 12 coconuts. Ben can get 2 fish or 8 coconuts.
      drawing:
        height: 196
        let: { titles: ["Ana’s day: 12 fish or 12 coconuts", "Ben’s day: 2 fish or 8 coconuts"], fishCounts: [12, 2], coconutCounts: [12, 8] }
        svg: |
          <repeat n=2 as=person><g transform="translate(0 {person*98})"><rect x=2 y=2 w=316 h=92 rx=10 fill=surface/><text x=12 y=17 anchor=start bold>{titles[person]}</text><repeat n={fishCounts[person]}><icon name=fish x={22+i*25} y=44 size=24/></repeat><repeat n={coconutCounts[person]}><icon name=coconut x={22+i*25} y=74 size=23/></repeat></g></repeat>
  bens-cost:
    gap: Time spent fishing is time not spent gathering. Each fish costs Ana 1 coconut. Each fish costs Ben ___ coconuts.
    figure: castaways
    answer: 4
    accept: [four]
    hint: What could he gather in the half day that one fish takes him?
    why: He gives up 8 coconuts to get 2 fish. Turn that round, and a coconut costs Ben only a quarter of a fish, while it costs Ana a whole one.
  deal:
    text: So Ben is the cheaper source of coconuts, precisely because he is so bad at fishing. Having the lower opportunity cost is a **comparative advantage**. Let Ana catch an extra fish and sell it to Ben for coconuts. Find the prices that suit them both.
    figure:
      alt: Two bars show each castaway's gain from trading one fish. Ana gains the price minus 1 coconut. Ben gains 4 coconuts minus the price.
      drawing:
        height: 140
        sliders:
          price: { label: Coconuts per fish, min: 0, max: 5, step: 0.5, value: 0.5 }
        readouts: { Result: "{price < 1 ? 'Ana refuses' : price > 4 ? 'Ben refuses' : price == 1 or price == 4 ? 'only one gains' : 'both gain'}" }
        svg: |
          <text x=8 y=12 anchor=start color=muted>Gain per fish traded, in coconuts</text>
          <text x=8 y=56 anchor=start bold>Ana</text><text x=8 y=106 anchor=start bold>Ben</text>
          <rect x={96+44*min(0,price-1)} y=40 w={44*abs(price-1)} h=32 fill="{price > 1 ? 'teal-mid' : 'red-mid'}"/><text x={102+44*max(0,price-1)} y=56 anchor=start bold>{price-1}</text>
          <rect x={96+44*min(0,4-price)} y=90 w={44*abs(4-price)} h=32 fill="{price < 4 ? 'teal-mid' : 'red-mid'}"/><text x={102+44*max(0,4-price)} y=106 anchor=start bold>{4-price}</text>
          <path d="M96 30V132" sw=1.5/>
  prices:
    match: A fish costs Ana 1 coconut to catch, and costs Ben 4. Match each price for Ana's fish to the result.
    figure: deal
    answer:
      Half a coconut: Ana would rather gather her own
      2 coconuts: Both gain, Ben the most
      3 coconuts: Both gain, Ana the most
      5 coconuts: Ben would rather fish himself
    hint: Each compares the price with the cost of doing it alone.
    why: Any price between their two opportunity costs helps both. Each fish traded saves 3 coconuts' worth of effort, and the price divides that gain.
  countries:
    text: David Ricardo showed in 1817 that the same holds for countries. No country can have a comparative advantage in everything, since being relatively better at one thing means being relatively worse at another. Here are two imaginary countries.
    figure:
      alt: In a week, a worker in Norland makes 60 shirts or 6 phones. A worker in Sunland makes 30 shirts or 1 phone.
      caption: What one worker can make in a week.
      table: |
        _ | Shirts @t-shirt | or phones @mobile-phone
        Norland | 60 | 6
        Sunland | 30 | 1
  who-exports:
    tap: If these two countries trade, what pattern benefits both?
    figure: countries
    answer: Sunland sells shirts and buys phones
    wrong:
      Norland sells both shirts and phones: It would want something in return, and each shirt that it makes costs it phones.
      Sunland sells phones and buys shirts: A phone costs Sunland 30 shirts, and costs Norland only 10.
      Neither trades, as Norland is better at both: Gains come from different opportunity costs, which these countries have.
    hint: Work out the cost of a phone, in shirts, in each country.
    why: At 20 shirts a phone, Norland gets twice the shirts that it could have sewn, and Sunland gets phones for two-thirds of its own cost.
  extra-shirts:
    estimate: Norland moves one worker from shirts to phones. Sunland moves six workers from phones to shirts, so the world has as many phones as before. How many more shirts does it have each week?
    figure: countries
    answer: 120
    unit: shirts
    tolerance: 0
    hint: Count the shirts gained in one country and lost in the other.
    why: Sunland gains 180 shirts and Norland loses 60. Nobody works longer or learns anything new, yet there are 120 more.
  losers:
    text: Each country gains in total, but not every person does. Norland's shirt makers lose their jobs, and studies of real factory towns show that recovery can take many years. Advantage is not fixed either. Countries change it by investing and learning.
  surgeon:
    tap: A surgeon types twice as fast as any secretary that she could hire. Should she type her own letters?
    answer: No, because typing costs her operations
    wrong:
      Yes, because she would finish in half the time: An hour of her time is worth far more than two hours of typing.
      Yes, because it would cost her nothing: It costs whatever else she would have done in that time.
    hint: Compare what each of them gives up.
    why: She has the absolute advantage in typing, but the secretary has the comparative one.
