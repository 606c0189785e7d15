takeaway: When the winner pays the second-highest bid, your bid decides only whether you win, so bidding your true value is a dominant strategy.
keywords: [auction, second price, Vickrey, bidding, sealed bid, winner's curse, online auction, mechanism design]
steps:
  envelope:
    title: What do you write?
    text: A vase is worth 60 to you. Bids are sealed, and the highest bidder pays her bid. Bidding 60 gains you nothing, so you must bid less and guess at your rivals. In 1961 William Vickrey analysed a rule that removes the guesswork. The highest bidder wins, but pays the **second-highest** bid.
    icon: amphora
  try-it:
    text: The vase is still worth 60 to you. For any bid of yours, the chart shows your gain against every possible top rival bid. Try to collect all of the green and none of the red.
    figure:
      alt: Your gain is 60 minus the top rival bid whenever you outbid it, and otherwise zero. Bidding under 60 gives up some gains. Bidding over 60 adds some losses.
      plot:
        sliders:
          bid: { label: Your bid, min: 10, max: 100, step: 5, value: 85 }
        x: [0, 100, Top rival bid]
        y: [-40, 60, Your gain]
        series:
          - { y: 60 - x, dashed: true, color: grey }
          - { y: 60 - x, from: 0, to: 'min(bid, 60)', fill: true, color: green }
          - { y: 60 - x, from: 60, to: 'max(bid, 60.01)', fill: true, color: red }
        guides: [{ x: bid, label: Your bid }]
  cases:
    match: A vase is worth 60 to you, and the winner pays the second-highest bid. Match each case to your result.
    figure: try-it
    answer:
      You bid 60, and the top rival 45: You gain 15
      You bid 40, and the top rival 45: You gain nothing
      You bid 80, and the top rival 70: You lose 10
      You bid 80, and the top rival 20: You gain 40
    hint: First see who wins. The price is the loser's bid.
    why: Underbidding lost you a bargain, and overbidding won you a bad deal. In the last case, an honest bid would have gained the same 40.
  dominant:
    text: Your bid never sets your price. It only says which prices you accept, and you want to accept exactly those below your value. So honesty is never worse than any other bid, and is sometimes better. It is a **weakly dominant** strategy, whatever your rivals do.
  spy:
    tap: You know what a painting is worth to you, and it is being sold by second-price auction. A spy offers to reveal all the other bids. How much could that add to your gain?
    answer: Nothing
    wrong:
      The gap between the top two bids: That would be true if winners paid their own bids. Here you get that gap anyway.
      More, the more rivals there are: However many there are, your best bid stays the same.
    hint: Would any news change your best bid?
    why: An honest bid already wins exactly when winning is worthwhile, and at the lowest price that could win.
  ascending:
    text: You have seen this auction before. When an auctioneer calls rising prices, each bidder stays in up to her value. The bidding stops as the **runner-up** drops out, so the winner pays about the second-highest value.
    figure:
      alt: Four bidders value a vase at 30, 75, 45 and 90. Each holds up a paddle until the price reaches that value.
      drawing:
        height: 130
        sliders:
          price: { label: Price called, min: 20, max: 75, step: 5, value: 20 }
        let: { values: [30, 75, 45, 90] }
        readouts: { Auctioneer: "{price == 75 ? 'Sold!' : 'Any more?'}" }
        svg: |
          <repeat n=4><g transform="translate({34+i*78} 62)"><g fill="{price < values[i] ? 'blue-mid' : 'grey-mid'}"><circle r=11/><path d="M-19 40a19 26 0 0 1 38 0Z"/></g><g if="price < values[i]"><path d="M13 24L27 2" stroke=blue-mid sw=7/><path d="M27 2V-22" stroke=brown-mid sw=3/><circle cx=27 cy=-34 r=14 fill=yellow-mid/></g><text x=0 y=55 size=12>Value {values[i]}</text></g></repeat>
  revenue:
    text: Is the seller giving money away? No, because people who must pay their own bids bid lower. With n bidders whose values are independent and spread evenly from zero, the equilibrium bid is (n − 1)/n of one's value. For risk-neutral bidders, both rules raise the same on average.
  shading:
    estimate: In a pay-your-own-bid auction with n bidders, each bids (n − 1)/n of her value. Four bidders have values of 20, 40, 60 and 80. What does the seller receive?
    answer: 60
    unit: coins
    tolerance: 0
    hint: Only the keenest bidder's bid matters.
    why: Three-quarters of 80 is 60, just what a second-price auction would raise from these typical values. Each bidder is in effect estimating the runner-up's value.
  curse:
    text: All this assumes that you know your own value. If everyone is guessing at the *same* unknown value, such as the oil under a field, the winner tends to be whoever overestimated most. That is the **winner's curse**, and the remedy is to bid below your estimate.
  jar:
    gap: A jar holds 50 coins. Five people guess 30, 40, 50, 62 and 68, and each bids that guess in a second-price auction. The winner loses ___ coins.
    answer: 12
    accept: [twelve]
    hint: Find the price paid, and compare it with the contents.
    why: She pays 62 for 50. The guesses were right on average, but an auction does not pick the average guesser.
