takeaway: Multiply each outcome by its probability and add to get the expected value, the average result that a long run will approach.
keywords: [expected value, casino, roulette, house edge, gambling, average, fair price, insurance]
steps:
  wheel:
    title: An honest wheel
    text: Bet $1 on red in European roulette, and you either win $1 or lose it. The wheel is perfectly fair to every pocket, and red and black have 18 each. So where does the casino's profit come from?
    reveal: The **single green pocket**. You have 18 ways to win and 19 ways to lose.
    figure:
      alt: A roulette wheel with 18 red pockets, 18 black pockets and one green pocket marked zero.
      drawing:
        height: 220
        svg: |
          <circle cx=160 cy=110 r=106 fill=#7A4A28/>
          <repeat n=37><sector x=160 y=110 r=96 from={90+(i-0.5)*360/37} to={90+(i+0.5)*360/37} fill="{i == 0 ? '#15803D' : i%2 == 0 ? '#D62F2F' : '#1B1B1F'}" stroke=#E5C57A sw=0.8/></repeat>
          <circle cx=160 cy=110 r=76 fill=black fill-opacity=0.15 stroke=#E5C57A sw=1/>
          <circle cx=160 cy=110 r=58 fill=#9A6236 stroke=#E5C57A sw=2/>
          <path d="M138 88l44 44M182 88l-44 44" fill=none stroke=#E5C57A sw=5/><circle cx=160 cy=110 r=12 fill=#E5C57A/>
          <circle cx=160 cy=43 r=4.5 fill=white/><text x=160 y=24 color=white bold>0</text>
  weigh:
    text: Over 37 typical spins you win $18 and lose $19, so you lose 2.7 cents a spin on average. That is the bet's **expected value**. To find one, multiply each outcome by its probability and add. No single spin ever costs 2.7 cents, but a long run behaves almost as if each did.
    formula: E = \tfrac{18}{37} \times 1 + \tfrac{19}{37} \times (-1) = -\tfrac{1}{37}
    spoken: E equals 18 over 37 times one, plus 19 over 37 times minus one, which is minus one thirty-seventh
  scratchcard:
    estimate: A scratchcard pays $100 with a probability of 1%, $5 with a probability of 10%, and otherwise nothing. What is its expected payout?
    answer: 1.5
    unit: dollars
    tolerance: 0.01
    hint: Imagine buying a hundred typical cards.
    why: 0.01 × $100 + 0.10 × $5 = $1.50. If the card sells for $2, the seller keeps 50 cents a card on average.
  single-number:
    tap: In roulette, a $1 bet on red loses 1/37 of a dollar on average. A $1 bet on one of the 37 numbers wins $35 if it comes up, and otherwise loses the dollar. How does its expected value compare?
    answer: It is the same, despite the prize
    wrong:
      It is better, as the prize is bigger: The prize is 35 times as big, but it is rare, and you lose far more often.
      It is worse, as you seldom win: You seldom win, but the size of the prize counts as well.
    hint: Total the wins and losses over 37 typical spins.
    why: One win of $35 and 36 losses of $1 leave you $1 down in 37 spins, just as with red. The ride is wilder, and the average is identical.
  long-run:
    text: A small edge is easily hidden by luck, for a while. The expected loss grows in step with the number of bets, while typical luck grows only with its square root. A visitor makes a hundred bets and may well leave ahead. The casino takes **millions**.
    figure:
      alt: A band of likely results surrounds a falling line. After 100 bets the band reaches well above zero. After 10,000 bets it ends entirely below zero.
      caption: $1 bets on red. About 95% of players end inside the band.
      drawing:
        height: 214
        sliders:
          s: { label: Bets, stages: ['100', '1,000', '10,000', '100,000'], value: 0 }
        let: { n: 100*10^s, loss: n/37, luck: 2*sqrt(n), scale: 108/(loss + luck) }
        readouts: { Expected loss: '${round(loss)}', Luck: '± ${round(luck)}' }
        svg: |
          <curve x="60+244*t^2" y="88+scale*(loss*t^2-luck*t)" y2="88+scale*(loss*t^2+luck*t)" fill=blue-soft/>
          <path d="M60 88L304 {88+scale*loss}" color=blue sw=3/>
          <path d="M60 8V198" color=muted sw=1.5/><arrow from=60,88 to=316,88 color=muted sw=1.5/>
          <g anchor=end><text x=53 y=46 color=green bold>Ahead</text><text x=53 y=88>$0</text><text x=53 y=140 color=red bold>Behind</text></g>
          <text x=180 y=205 color=muted size=12>From the first bet to the last</text>
  hopeless:
    gap: For $1 bets on red in roulette, the whole band of likely results first ends below zero at the slider's setting of ___ bets.
    figure: { from: long-run, alt: 'A band of likely results surrounds a falling line. A slider sets the number of bets, and read-outs give the expected loss and the range of luck.' }
    answer: 10,000
    wrong: ['100', '1,000', '100,000']
    hint: Look for the point where the expected loss outgrows the luck.
    why: After 1,000 bets, luck of ±$63 can still cover a $27 loss. After 10,000, luck of ±$200 cannot cover $270.
  three-players:
    timeline: Three players start together. The house's edge is the share of each stake that it keeps on average. In what order do their expected losses reach $60?
    answer:
      $1 stakes, 600 an hour, 10% edge: 1 hour
      $20 stakes, 50 an hour, 2% edge: 3 hours
      $4 stakes, 10 an hour, 25% edge: 6 hours
    hint: Find how much each stakes in an hour, then take the house's share of that.
    why: They expect to lose $60, $20 and $10 an hour. The smallest stake costs the most, because a fast game applies its edge so many times.
  insurance:
    icon: house
    text: Insurers work the same way. If a $200,000 house has a 1 in 1,000 chance of burning down this year, the expected loss is $200. Is it foolish to pay $300 for cover?
    reveal: Not at all. You have **one house, not a long run**. It can be worth $100 to avoid a loss that would ruin you.
  offers:
    sort: You may play one of these free games thousands of times. Order them by expected winnings.
    answer: ['$1,000 with a chance of 1 in 500', $3 for certain, $8 if a coin lands heads, $30 if a die shows six]
    ends: [Lowest, Highest]
    hint: Multiply each prize by its chance.
    why: They are worth $2, $3, $4 and $5 a game. Neither the biggest prize nor the surest one is best in the long run.
