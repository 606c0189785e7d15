takeaway: Prospect theory values outcomes as gains and losses from a reference point, on a curve that flattens both ways and is steeper for losses.
keywords: [prospect theory, loss aversion, value function, reference point, Kahneman, Tversky, gamble, risk, behavioural economics]
steps:
  coin:
    title: Would you take it?
    text: A fair coin is tossed. Heads, you win 150. Tails, you lose 100. On average you gain 25.
    reveal: Most people refuse. They typically want a prize of **about twice** the possible loss.
    icon: coin
  curve:
    text: Kahneman and Tversky's **prospect theory** describes such choices with a value function. It measures outcomes from a **reference point**, usually what you have now. It flattens in both directions, and it is steeper for losses. Their estimates were α ≈ 0.88 and λ ≈ 2.25.
    formula: v(x) = \begin{cases} x^{\alpha} & x \ge 0 \\ -\lambda\,(-x)^{\alpha} & x < 0 \end{cases}
    symbols: { α: curvature, λ: loss aversion }
    spoken: The value of a gain x is x to the alpha. The value of a loss is minus lambda times its size to the alpha
    figure:
      alt: An S-shaped value curve with a kink at zero. It bends over for gains, and falls more steeply before flattening for losses.
      caption: Scaled so that a gain of 100 has value 1.
      plot:
        height: 230
        sliders:
          curvature: { label: Curvature α, min: 0.4, max: 1, step: 0.1, value: 0.6 }
          lossAversion: { label: Loss aversion λ, min: 1, max: 3, step: 0.25, value: 2 }
        readouts: { Win 150 or lose 100: "{1.5^curvature > lossAversion ? 'accept' : 1.5^curvature == lossAversion ? 'indifferent' : 'refuse'}" }
        x: [-200, 200, Loss or gain]
        y: [-4, 2, Value]
        series:
          - { y: (x/100)^curvature, from: 0, to: 200, color: teal }
          - { y: -lossAversion*(abs(x)/100)^curvature, from: -200, to: 0, color: red }
        points: [[150, 1.5^curvature, Win, teal], [-100, -lossAversion, Lose, red]]
  tipping-point:
    gap: With no curvature, so that α = 1, a person is indifferent to a fair coin toss for +150 or −100 when λ = ___.
    figure: curve
    answer: "1.5"
    accept: ["3/2", "1.50"]
    hint: Set the value of the gain equal to the size of the value of the loss.
    why: 150 = λ × 100 gives λ = 1.5. Anyone more loss averse than that turns down a bet that favours them.
  required-prize:
    estimate: Someone values a gain x at √x, and a loss of x at −2√x. What prize would just make her accept a fair coin toss that risks losing 25?
    answer: 100
    unit: coins
    tolerance: 0.02
    hint: Find the value of the loss, then the gain that offsets it.
    why: The loss is worth −2 × 5 = −10. She needs √x = 10, so x = 100.
  reflection:
    text: Curvature sets the attitude to risk. With a square-root curve, a sure 50 is worth 7.1, while an even chance of 100 is worth only 5. Put minus signs on everything and the ranking reverses. The same person is **cautious about gains and a gambler with losses**.
    formula: ['\sqrt{50} &> \tfrac12\sqrt{100}', '-\lambda\sqrt{50} &< -\tfrac12\lambda\sqrt{100}']
    spoken: Root 50 exceeds half of root 100, so minus lambda root 50 is less than minus half lambda root 100
  shares:
    tap: An investor must sell one of two shares, now equal in price and equally risky. One has risen since she bought it and one has fallen. Her reference points are the purchase prices. What does prospect theory predict?
    answer: She sells the winner and keeps the loser
    wrong:
      She sells the loser and keeps the winner: Selling would make the loss certain, and with losses she prefers a gamble.
      She is indifferent between the two shares: That would hold if only final wealth mattered to her.
    hint: Selling is the sure thing, and holding is the gamble.
    why: She locks in the gain and gambles on recovering the loss. Brokerage records show this pattern, called the disposition effect, though its cause is debated.
  bundles:
    sort: Each separate event is valued at √x for a gain of x and −2√x for a loss of x. Order these days by total value.
    answer: ["Lose 50, then lose 50", Lose 100 at once, "Win 100, then lose 100", Win 100 at once, "Win 50, then win 50"]
    ends: [Worst, Best]
    hint: Value each event on its own, then add.
    why: The totals are −28.3, −20, −10, 10 and 14.1. Losses hurt less in one lump, gains please more in instalments, and ending where you began feels like losing.
  weights:
    text: The theory has a second part. Values are multiplied by **decision weights**, which differ from the probabilities. Small chances count for too much, and near-certainties for too little. This can overturn the usual attitudes to risk when the odds are long.
    figure:
      alt: The decision weight lies above the diagonal for probabilities under about a third, and below it for larger ones.
      caption: Tversky and Kahneman's 1992 estimate for gains. At the dot, 5% counts as 13%.
      plot:
        x: [0, 1, Probability]
        y: [0, 1, Decision weight]
        series:
          - { y: x, dashed: true, color: grey }
          - { y: x^0.61/(x^0.61 + abs(1 - x)^0.61)^(1/0.61), color: purple }
        points: [{ x: 0.05, y: 0.132, color: purple }]
  fourfold:
    match: Match each choice to the prospect that the person faces.
    answer:
      Buys a lottery ticket: Small chance of a gain
      Insures against a rare fire: Small chance of a loss
      Settles a strong claim for too little: Large chance of a gain
      Fights a nearly hopeless fine in court: Large chance of a loss
    hint: In each case an unlikely outcome is being given too much weight.
    why: People gamble on long shots and to escape likely losses. They pay to be safe from rare disasters and to secure likely gains. One model produces all four.
  standing:
    text: A 2020 study in 19 countries reproduced about 90% of the original choice patterns. Open questions remain. Loss aversion can be weak or absent for small stakes, and the theory does not say what sets the reference point. Expectations seem to matter as much as possessions.
  bonus:
    gap: A worker expects a bonus of 500 and takes that as her reference point. She gets 400. Valuing gains at √x and losses at −2√x, she experiences a value of ___.
    answer: "−20"
    wrong: ["+20", "−10", "−40"]
    hint: Measure the outcome from where she expected to be.
    why: It registers as a loss of 100, worth −2 × 10. A colleague who expected nothing values the same 400 at +20.
