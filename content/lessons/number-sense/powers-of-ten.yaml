takeaway: Each extra zero makes a number ten times bigger, so a billion is a thousand millions, and counting zeros tames huge numbers.
keywords: [million, billion, trillion, powers of ten, zeros, big numbers, exponent, scientific notation]
steps:
  seconds:
    title: They sound so alike
    text: A million seconds is about 12 days. So how long is a billion seconds? Go with your first feeling.
    reveal: About **32 years**. A billion is a thousand millions. A trillion is a thousand times more again.
    icon: hourglass-not-done
  zoom-out:
    text: The orange stretch is always **one million**. Each step of the slider makes the whole line stand for ten times as much. See what has become of the million by the time the line reaches a billion.
    figure:
      alt: A bar stands for one million, ten million, a hundred million or a billion. The part that stands for one million is orange.
      drawing:
        height: 112
        sliders:
          s: { label: The whole line, stages: [1 million, 10 million, 100 million, 1 billion], value: 1 }
        let:
          totals: ["1,000,000", "10,000,000", "100,000,000", "1,000,000,000"]
        svg: |
          <rect x=10 y=40 w=300 h=36 fill=blue-soft/>
          <repeat n=11><path d="M{10 + i*30} 78 v6" color=muted sw=1.5/></repeat>
          <text x=10 y=98 bold>0</text><text x=24 y=14 anchor=start bold color=orange>One million</text>
          <rect x=10 y=40 w={300/10^s} h=36 fill=orange/>
          <arrow from=40,23 to={10 + min(30, 150/10^s)},38 color=orange sw=1.5/>
          <text x=314 y=98 anchor=end bold>{totals[s]}</text>
  on-a-ruler:
    tap: A line one metre long runs from zero to a billion. How far along it is one million?
    figure: zoom-out
    answer: 1 millimetre
    wrong:
      1 centimetre: That is a hundredth of the way, which is ten million.
      10 centimetres: That is a tenth of the way, which is a hundred million.
      Halfway: A million sounds like the stop before a billion, but halfway is 500 million.
    hint: Count how many times the orange part shrinks to a tenth.
    why: A million is a thousandth of a billion, and a thousandth of a metre is a millimetre. Take a million from a billion and you still have almost a billion.
  seconds-ago:
    timeline: A million seconds is about 12 days. Put these moments in order, earliest first.
    answer:
      A trillion seconds ago: about 32,000 years ago
      The Great Pyramid is built: about 4,600 years ago
      Ten billion seconds ago: about 320 years ago
      The first aeroplane flies: about 120 years ago
      A billion seconds ago: about 32 years ago
    hint: Multiply by a thousand to get from a million to a billion, and again to reach a trillion.
    why: A billion seconds is about 32 years, so ten billion is about 320. A trillion reaches back to the Ice Age, long before any pyramid.
  count-zeros:
    text: Long rows of zeros are hard to read, so we count them instead. A small raised number, the **power**, says how many tens are multiplied together. A thousand is 10³, a million is 10⁶, a billion is 10⁹ and a trillion is 10¹².
    formula: 10^3 = 10 \times 10 \times 10 = 1{,}000
    spoken: Ten to the power three equals ten times ten times ten, which is one thousand
    figure:
      alt: A rod of ten small cubes, a slab of a hundred and a block of a thousand.
      drawing:
        height: 150
        svg: |
          <g stroke=black sw=0.5>
            <rect x=32 y=40 w=8 h=80 fill=green-mid/><path d="M32 40 l3 -3 h8 v80 l-3 3 V40Z" fill=green-mid/>
            <rect x=84 y=40 w=80 h=80 fill=blue-mid/><path d="M84 40 l3 -3 h80 v80 l-3 3 V40Z" fill=blue-mid/>
            <rect x=196 y=40 w=80 h=80 fill=orange-mid/><path d="M196 40 l30 -30 h80 v80 l-30 30 V40Z" fill=orange-mid/>
          </g>
          <repeat n=10><path d="M32 {40 + i*8} h8 l3 -3 M84 {40 + i*8} h80 l3 -3 M{92 + i*8} 120 V40 l3 -3 M196 {40 + i*8} h80 l30 -30 M{204 + i*8} 120 V40 l30 -30 M{196 + i*3} {40 - i*3} h80 v80" color=black sw=0.5/></repeat>
          <g bold><text x=37 y=137>10¹ = 10</text><text x=125 y=137>10² = 100</text><text x=244 y=137>10³ = 1,000</text></g>
  name-the-power:
    match: Match each amount to its power of ten.
    answer: { Ten thousand: 10⁴, A hundred thousand: 10⁵, Ten million: 10⁷, A hundred million: 10⁸, Ten billion: 10¹⁰ }
    hint: A thousand, a million and a billion have 3, 6 and 9 zeros.
    why: Putting "ten" in front adds one zero, and "a hundred" adds two.
  add-the-zeros:
    title: Multiply by adding
    text: Three tens multiplied by six more tens make nine tens in a row. So to multiply powers of ten, **add** the powers. To divide, subtract them. Any digits in front are handled separately, so 2 thousand times 4 million is 8 billion.
    formula: (2 \times 10^3) \times (4 \times 10^6) = 8 \times 10^9
    spoken: Two times ten to the three, multiplied by four times ten to the six, equals eight times ten to the nine
  millimetre-cubes:
    gap: A box is 1,000 mm long, 1,000 mm wide and 1,000 mm tall. It holds one ___ cubes that are 1 mm on each side.
    answer: billion
    wrong: [thousand, million, trillion]
    hint: Multiply the three sides by counting their zeros.
    why: 10³ × 10³ × 10³ = 10⁹. A billion coarse grains of sand would fit in a box one metre across.
  per-person:
    icon: newspaper
    text: Huge sums in the news all sound alike until you ask **how much each?** Shared among 10 million people, 20 million dollars is 2 dollars each. But 20 billion is 2,000 each.
  railway:
    estimate: A country of 30 million people spends 6 billion dollars on a railway. How much is that for each person?
    answer: 200
    unit: dollars
    tolerance: 0.05
    hint: Rewrite the billions as thousands of millions, then cancel the millions.
    why: 6 billion is 6,000 million, and 6,000 ÷ 30 = 200.
