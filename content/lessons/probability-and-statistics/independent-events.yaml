takeaway: When one event tells you nothing about another, their probabilities multiply, and past results never make anything due.
keywords: [independent events, coin toss, "gambler's fallacy", streak, law of averages, multiply probabilities, roulette, luck]
steps:
  streak:
    title: Is tails due?
    icon: coin
    text: A fair coin has landed heads five times running. Six heads in a row happens only once in 64 attempts, on average. So how likely is heads on the next toss?
    reveal: Still **one half**. The unlikely part has already happened, and the coin keeps no record of it.
  square:
    text: Events are **independent** when knowing one does not change the chance of the other. Let this square hold every possibility. Event A takes a share of its width, and B takes the same share of the height whether A happens or not. The chance of both is the overlap, so **multiply**.
    formula: P(A \text{ and } B) = P(A) \times P(B)
    spoken: the probability of A and B equals the probability of A times the probability of B
    figure:
      alt: A square with an upright band for event A and a level band for event B. Their overlap is the product of their chances.
      drawing:
        height: 208
        sliders:
          a: { label: Chance of A, min: 10, max: 90, step: 10, value: 50, unit: '%' }
          b: { label: Chance of B, min: 10, max: 90, step: 10, value: 50, unit: '%' }
        readouts: { Both: '{a/100} × {b/100} = {a*b/100}%' }
        svg: |
          <rect x=70 y=6 w=180 h=180 fill=surface/>
          <rect x=70 y=6 w={1.8*a} h=180 fill=blue-mid opacity=0.4/>
          <rect x=70 y={186-1.8*b} w=180 h={1.8*b} fill=pink-mid opacity=0.4/>
          <rect x=70 y={186-1.8*b} w={1.8*a} h={1.8*b} fill=purple-mid/>
          <repeat n=9><path d="M{88+18*i} 6v180M70 {24+18*i}h180" fill=none stroke=card sw=1/></repeat>
          <text x={70+0.9*a} y=198 color=blue bold>A</text><text x=58 y={186-0.9*b} color=pink bold>B</text>
  commute:
    estimate: Your bus is on time on 80% of days. Independently, your ferry is on time on 70% of days. On what share of days are both on time?
    figure: square
    answer: 56
    unit: '%'
    tolerance: 0.01
    hint: Of the days when the bus behaves, what share does the ferry behave on?
    why: 0.8 × 0.7 = 0.56. Needing both to go well is harder than needing either one.
  sequences:
    tap: You toss a fair coin six times. Which exact sequence is more likely, HHHHHH or HTTHTH?
    answer: They are equally likely
    wrong:
      HTTHTH, as it is mixed: Mixed sequences are common as a group because there are so many. This is just one of them.
      HHHHHH, as it is a run: A head does nothing to encourage another head.
    hint: Multiply the chances toss by toss.
    why: Each needs six particular results, so each has a chance of (½)⁶ = 1/64. One merely looks more special to us.
  dilution:
    text: Expecting luck to correct itself is the **gambler's fallacy**. Then why does the share of heads settle near 50%? Suppose that you start with ten heads. On average that surplus of ten never goes away. It is simply **swamped** by the tosses that follow.
    figure:
      alt: After ten opening heads, the expected share of heads is 100% at 10 tosses, 75% at 20, 55% at 100 and 52.5% at 200.
      caption: The average result, given that the first ten tosses are heads.
      plot:
        x: { min: 0, max: 210, step: 50, title: Tosses so far }
        y: { min: 40, max: 105, step: 10, unit: '%', title: Share of heads }
        series: [{ y: 50 + 500/x, from: 10, color: blue }]
        points: [[10, 100, 10 heads to 0], [20, 75, 15 to 5], [100, 55, 55 to 45], [200, 52.5, 105 to 95]]
        guides: [{ y: 50 }]
  surplus:
    gap: The first 20 tosses of a fair coin give 17 heads. You toss it 80 more times. On average, you should expect ___ heads among all 100 tosses.
    answer: 57
    wrong: [50, 67, 85]
    hint: Keep what has happened, and treat the remaining tosses as a fresh start.
    why: The next 80 tosses average 40 heads, whatever came before. Adding the 17 that you have makes 57.
  shared-cause:
    icon: electric-plug
    text: Multiplying is safe only if the events really are independent. Two generators that each fail 1 time in 100 might fail together only 1 time in 10,000. But put both in the same basement, and one flood stops them both. A **shared cause** ties their chances together.
  second-chance:
    match: Match each situation to the chance that the same thing happens on the next try.
    answer:
      A fair die has shown three sixes running: 1/6
      Drew red from 2 red and 2 blue beads, and put it back: 1/2
      Drew red from 2 red and 2 blue beads, and kept it: 1/3
    hint: Has anything physically changed before the next try?
    why: The die and the refilled bag are just as they were, so the tries are independent. Keeping the bead leaves one red among three, so that bag does have a memory.
