takeaway: Pretraining minimises a model's average surprise at each real next token, and perplexity restates that surprise as a number of equally likely choices.
keywords: [pretraining, cross-entropy, perplexity, loss, surprise, bits, next-token prediction, self-supervised]
steps:
  free-exam:
    title: An exam with its own answers
    icon: books
    text: Nobody could label a trillion examples. But any text is already a quiz. Cover the next token, predict it, and uncover it. **Pretraining** does this at every position of an enormous collection of text. The model answers with probabilities, so how should we mark it?
  surprise:
    text: Look only at the probability that it gave to the token that **really came**. Its **surprise** is the number of halvings needed to get from 1 down to that probability, measured in bits. A sure thing costs nothing. Calling the truth nearly impossible costs a great deal.
    formula: \text{surprise} = -\log_2 p
    symbols: { p: probability given to the real token }
    spoken: surprise equals minus log base two of p
    figure:
      alt: In "Once upon a time, a walrus", upon has probability one half and costs 1 bit. A and time cost almost nothing. The second a has one quarter and costs 2 bits. Walrus has 1 in 4,096 and costs 12.
      caption: Example values, with bits above and probabilities below.
      drawing:
        height: 190
        let: { words: [upon, a, 'time,', a, walrus], bits: [1, 0, 0, 2, 12], chances: [1/2, ≈ 1, ≈ 1, 1/4, 1/4096] }
        svg: |
          <text x=26 y=156 size=15 color=muted>Once</text>
          <repeat n=5><rect x={60+i*52} y={140-bits[i]*9.5} w=36 h={2+bits[i]*9.5} rx=2 fill="{i == 4 ? 'orange-mid' : 'blue-mid'}"/><text x={78+i*52} y={129-bits[i]*9.5} bold>{bits[i]}</text><text x={78+i*52} y=156 size=15 bold>{words[i]}</text><text x={78+i*52} y=178 size=12 color=muted>{chances[i]}</text></repeat>
  average:
    estimate: A model gives three real tokens the probabilities 1/2, 1/8 and 1/32. What is its average surprise?
    answer: 3
    unit: bits
    tolerance: 0.02
    hint: Count the halvings in each.
    why: (1 + 3 + 5) ÷ 3 = 3. This average, the cross-entropy, is the loss that pretraining reduces.
  honesty:
    text: Why not bet everything on the likeliest token? Suppose that after "a cup of", the training text says "tea" 70% of the time and "coffee" otherwise. More confidence makes each "tea" a little cheaper, but each "coffee" much dearer. Find the bet with the lowest average.
    figure:
      alt: Average surprise forms a valley as the probability given to tea varies, rising steeply towards both ends. A slider moves a point along it.
      plot:
        height: 190
        sliders:
          percent: { label: Probability given to tea, min: 10, max: 95, step: 5, value: 30, unit: '%' }
        let: { loss: -0.7*log2(percent/100) - 0.3*log2(1 - percent/100) }
        readouts: { Average surprise: '{fixed(loss, 3)} bits' }
        x: { min: 0, max: 100, step: 25, unit: '%' }
        y: { min: 0, max: 3, step: 1, title: Bits }
        series: [{ y: -0.7*log2(x/100) - 0.3*log2(1 - x/100), from: 6, to: 99.8, color: purple }]
        points: [{ x: percent, y: loss, color: orange }]
  best-bet:
    tap: The next word is "tea" 70% of the time and "coffee" 30%. Which probability for "tea" gives the lowest average surprise?
    figure: honesty
    answer: 70%
    wrong:
      50%: That costs exactly 1 bit every time, and ignores what is known.
      95%: Each "coffee" would then cost over 4 bits.
      100%: The first "coffee" would bring infinite surprise.
    hint: Move the slider to the bottom of the valley.
    why: The loss is least when the probabilities equal the true frequencies. Even then it is 0.88 bits, because the text itself is uncertain.
  perplexity:
    text: Bits are hard to picture, so the loss is often converted to **perplexity**. A perplexity of 6 means that the model is, on average, as unsure as someone guessing the roll of a fair die. A perfect prophet would score 1.
    formula: \text{perplexity} = 2^{\,\text{average surprise}}
    spoken: perplexity equals two to the power of the average surprise
  perplexities:
    match: Match each model to its perplexity.
    answer:
      Always gives the real token 25%: "4"
      Averages 4 bits of surprise: "16"
      Guesses evenly among 25 tokens: "25"
      Always gives the real token 100%: "1"
    hint: Ask how many equally likely options would cause the same surprise.
    why: A chance of one in four costs 2 bits, and 2² = 4. Four bits mean 2⁴ = 16 options. Blind guessing scores the size of the vocabulary.
  one-bit:
    gap: Training lowers a model's average surprise by one bit. If its perplexity was 40, it is now ___.
    answer: 20
    accept: [twenty]
    hint: What does subtracting one from the exponent do?
    why: Each bit halves the effective number of choices. Small-looking drops in loss can be large gains in skill.
  what-it-takes:
    text: The first bits are saved by learning spelling and grammar. Saving more takes facts, arithmetic and keeping track of who said what, because those also help to predict text. But the loss rewards what people **write**, whether or not it is true.
