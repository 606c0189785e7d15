takeaway: An estimate is pulled towards whatever number you considered first, so work out your own figure before you hear anyone else's.
keywords: [anchoring, bias, estimate, first offer, haggling, sale price, negotiation, Kahneman, Tversky]
steps:
  five-seconds:
    title: Five seconds to guess
    text: Without working it out, guess the answer to 1 × 2 × 3 × 4 × 5 × 6 × 7 × 8.
    reveal: It is **40,320**. Students given five seconds typically guessed 512. Others saw the same numbers starting 8 × 7 × 6, and typically guessed 2,250. The first few steps set the scale.
  wheel:
    text: Amos Tversky and Daniel Kahneman also tried a plainly useless number. They spun a wheel, rigged to stop at 10 or 65. People said whether Africa's percentage of United Nations members was higher or lower than that, and then estimated it. The wheel acted as an **anchor**.
    figure:
      alt: People whose wheel stopped at 10 typically estimated 25 per cent. People whose wheel stopped at 65 typically estimated 45 per cent.
      caption: The middle estimate in each group, published in 1974.
      drawing:
        height: 180
        let: { anchors: [10, 65], estimates: [25, 45], hues: [blue, orange] }
        svg: |
          <repeat n=2 as=row>
            <repeat n=10><sector x=48 y={48+row*88} r=36 from={i*36} to={i*36+36} fill={hues[row]}-mid opacity="{i%2 == 0 ? 1 : 0.55}"/></repeat>
            <circle cx=48 cy={48+row*88} r=17 fill=white/>
            <path d="M42 {5+row*88}h12l-6 14Z" fill=ink/>
            <text x=48 y={48+row*88} color=black bold size=16>{anchors[row]}</text>
            <text x=104 y={30+row*88} anchor=start color=muted>Typical estimate</text>
            <rect x=104 y={42+row*88} w={estimates[row]*3.7} h=24 rx=4 fill={hues[row]}-mid/>
            <text x={110+estimates[row]*3.7} y={54+row*88} anchor=start bold>{estimates[row]}%</text>
          </repeat>
  baobab:
    sort: Three groups estimate the age of the same baobab tree, each after a different first question. Order the groups by their likely average estimate.
    answer: ["Is it older or younger than 50?", "Is it older or younger than 600?", "Is it older or younger than 4,000?"]
    ends: [Lowest estimate, Highest estimate]
    hint: People reject a silly number, but where do they start from?
    why: Each group moves away from its anchor and stops too soon. Even a number that everyone rejects leaves its mark.
  adjusting:
    text: Why? One explanation is that you have only a range of believable answers. You start at the anchor and stop as soon as you reach that range. Another is that the anchor brings to mind facts that fit it. Both probably happen. Try the first with more and less knowledge.
    figure:
      alt: On a number line, arrows run from a low anchor and a high anchor to the near edges of a believable range. With more knowledge the range narrows and the two estimates come together.
      caption: A sketch of the idea.
      drawing:
        height: 140
        sliders:
          knowledge: { label: Knowledge, min: 0, max: 10, step: 1, value: 2 }
        let: { halfWidth: 80 - 7.5*knowledge }
        readouts: { Low-anchor guess: '{round(50 - halfWidth/3.2)}', High-anchor guess: '{round(50 + halfWidth/3.2)}' }
        svg: |
          <line x1=10 y1=84 x2=310 y2=84 color=muted/>
          <icon name=anchor x=32 y=82 size=34/><icon name=anchor x=288 y=82 size=34/>
          <text x=32 y=114 bold color=blue>10</text><text x=288 y=114 bold color=orange>90</text>
          <text x=160 y=114 color=green bold>Believable range</text>
          <rect x={160-halfWidth} y=72 w={2*halfWidth} h=24 rx=5 color=green/>
          <arrow d="M36 60Q{(196-halfWidth)/2} 4 {160-halfWidth} 68" color=blue/>
          <arrow d="M284 60Q{(444+halfWidth)/2} 4 {160+halfWidth} 68" color=orange/>
  most-movable:
    tap: Which of these answers could an anchor shift the most?
    figure: { from: adjusting, alt: Arrows run from a low and a high anchor to the edges of a believable range. }
    answer: The number of ants in a nest
    wrong:
      The number of days in a fortnight: You know this exactly, so there is no range to slide along.
      The height of a kitchen table: Daily experience keeps your range narrow.
      Your best friend's age: You know it, or very nearly.
    hint: For which one is your believable range widest?
    why: Hundreds of ants or hundreds of thousands both sound possible, so where you start decides where you stop.
  measuring:
    text: You can measure the pull. Divide the gap between two groups' estimates by the gap between their anchors. For the wheel, that is 20 ÷ 55, or 36%. Anchoring by a higher-or-lower question has held up in large repeat studies, though plainly random anchors pull less reliably.
    formula: \text{pull} = \frac{45 - 25}{65 - 10} \approx 36\%
    spoken: The pull is the difference 45 minus 25, over the difference 65 minus 10, which is about 36 per cent
  rug:
    estimate: A trader opens at 200 dirhams with some customers and 1,000 with others, for the same rug. On average the two groups value it at 250 and 650. What is the gap in valuations as a percentage of the gap in anchors?
    answer: 50
    unit: '%'
    tolerance: 0.04
    hint: Find the two gaps by subtracting, and then divide.
    why: The valuations differ by 400 and the anchors by 800. Half of every extra dirham asked ended up in the customer's own sense of the rug's worth.
  in-shops:
    match: Each message plants an anchor. Match it to the judgement that it pulls.
    answer:
      Was 120, now 59: What the coat is worth
      Limit of 12 tins each: How many to buy
      Most guests leave 20%: How much to tip
      Minimum payment 25: How much debt to clear
    hint: Ask which number you would be working out when you met each one.
    why: Each offers a starting point just when you are unsure. The first three tend to pull you up. A minimum payment pulls repayments down.
  defence:
    text: Knowing about anchors does little to protect you, and estate agents and judges have been swayed in experiments too. Two things help. Narrow your range with real evidence before a number is mentioned. If it is too late for that, list reasons why the number is wrong.
  bicycle:
    tap: You are going to haggle for a second-hand bicycle. Which plan best protects you from anchoring?
    answer: Look up similar bikes and fix a limit first
    wrong:
      Hear the price, then offer half of it: Half of an anchor is still set by the anchor. The seller need only start higher.
      Hear the price, then try to forget it: People who are told to ignore an anchor are still pulled by it.
    hint: In which plan does your number not depend on the seller's?
    why: Evidence gathered beforehand narrows your believable range and gives you a starting point of your own.
