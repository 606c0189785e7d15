takeaway: Shortages push a price up and unsold goods push it down, until the amount that buyers want equals the amount that sellers offer.
keywords: [equilibrium, supply and demand, market price, shortage, surplus, competition, who sets prices, fish market]
steps:
  beach:
    title: Who sets the price of fish?
    text: Picture a beach in Senegal, where hundreds of boats land their catch and hundreds of traders haggle for it. Nobody is in charge. Yet before long, nearly everyone is paying about the same price. How do they find it?
    icon: fish
  gap:
    text: Put buyers and sellers on one chart, and try a price. Too high, and sellers have fish left over, so they undercut each other. Too low, and buyers go without, so they offer more. The pressure stops at just one price, the **equilibrium**.
    figure:
      alt: Demand falls from 120 baskets at a price of zero to none at 12. Supply rises by 10 baskets for each coin. A line at the chosen price shows the gap between them.
      caption: An imaginary fish market.
      plot:
        sliders:
          price: { label: Price, min: 2, max: 10, step: 1, value: 9, unit: coins }
        readouts: { Buyers want: '{120 - 10*price}', Sellers offer: '{10*price}', Price will: "{price > 6 ? 'fall' : price < 6 ? 'rise' : 'stay'}" }
        x: [0, 120, Baskets of fish]
        y: [0, 12, Price (coins)]
        series:
          - { y: 12 - x/10, label: Demand, color: blue }
          - { y: x/10, label: Supply, color: green }
          - { points: [[120 - 10*price, price], [10*price, price]], color: orange, dots: true }
  shortage:
    estimate: In this market the price is 4 coins. By how many baskets does the amount wanted exceed the amount offered?
    figure: gap
    answer: 40
    unit: baskets
    tolerance: 0.05
    hint: Set the price and compare the two quantities.
    why: Buyers want 80 and sellers offer 40. Some of those left out would gladly pay more than 4, and their offers push the price up.
  morning:
    timeline: Sellers open a market with too high a price. Order what follows.
    answer: { Few people buy and stock piles up: 7 am, One worried seller cuts her price: 8 am, Rivals lose customers and follow her: 9 am, Sales keep pace with deliveries: 10 am }
    hint: Each person reacts to a problem of their own.
    why: Nobody is trying to find the equilibrium. Each seller only wants to avoid being left with stock.
  eggs:
    gap: In this egg market, the price will settle at ___ coins a tray.
    figure:
      alt: At prices of 2, 3, 4, 5 and 6 coins, buyers want 90, 75, 60, 45 and 30 trays. Sellers offer 15, 25, 35, 45 and 55.
      table: |
        Price | Trays wanted | Trays offered
        2 | 90 | 15
        3 | 75 | 25
        4 | 60 | 35
        5 | 45 | 45
        6 | 30 | 55
    answer: 5
    accept: [five]
    hint: Look for the row with neither a shortage nor leftovers.
    why: At 5 coins, 45 trays are wanted and 45 are offered. Every other row leaves someone with a reason to change the price.
  classroom:
    text: Does it really work? In the 1950s Vernon Smith gave each of his students a secret cost or a secret spending limit, and let them call out offers. Nobody could see the curves. Within a few rounds, trades clustered close to the price at which they crossed.
  everyone-happy:
    tap: A fish market is in equilibrium at 6 coins a basket. Which statement must be true?
    answer: Anyone willing to pay 6 can get fish
    wrong:
      Everyone who needs fish gets some: People who can pay only 5 go without, however hungry they are.
      Buyers and sellers all agree that 6 is fair: Buyers would love a lower price and sellers a higher one. Neither can get it.
    hint: Equilibrium is about quantities matching.
    why: There is no queue and no unsold pile. That makes the price stable, which is different from making it fair.
  kerala:
    text: Markets can balance only if people know the prices. In Kerala, India, fishermen once had to guess which beach to land at. Fish were dumped on one while buyers waited on the next. After mobile phones arrived in 1997, price gaps between beaches shrank and the waste almost vanished.
    figure:
      alt: A boat with a phone lies between two beaches. One has a heap of fish and a price of 2. The other has one fish and a price of 10.
      caption: Example prices.
      drawing:
        height: 160
        svg: |
          <rect x=0 y=0 w=320 h=160 fill=#8FCBEA/><path d="M0 70Q70 56 120 96Q160 124 200 96Q250 56 320 70V160H0Z" fill=#F0DBA8/>
          <icon name=sailboat x=156 y=42 size=58/><icon name=mobile-phone x=196 y=22 size=26/>
          <repeat n=6><icon name=fish x={30+(i%3)*26+floor(i/3)*8} y={112-floor(i/3)*18} size=28/></repeat><icon name=fish x=224 y=110 size=28/>
          <repeat n=3><circle cx={254+i*22} cy=94 r=6 fill=#7A4FC9/><path d="M{245+i*22} 120a9 18 0 0 1 18 0Z" fill=#7A4FC9/></repeat>
          <text x=62 y=144 bold color=black>North: 2 coins</text><text x=256 y=144 bold color=black>South: 10 coins</text>
  two-beaches:
    tap: Fish sells for 2 coins at North beach and 10 at South beach. Crews at sea can now phone ahead, and both beaches are equally near. What happens to the prices?
    answer: North's rises and South's falls
    wrong:
      Both of them rise to 10: Boats heading south add to the supply there, so 10 cannot last.
      Both of them fall to 2: Boats leaving the north make fish scarcer there.
    hint: Where will the boats go, and what does that do to each beach's supply?
    why: Boats keep switching south until there is nothing to gain. By chasing the price gap, they close it.
