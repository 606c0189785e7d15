takeaway: If each term is the same fraction r of the one before, endlessly many terms add up to a finite total, the first term divided by 1 − r.
keywords: [geometric series, infinite sum, infinity, Zeno, converge, recurring decimal, 0.999, bouncing ball]
steps:
  door:
    title: Can you ever reach the door?
    icon: door
    text: To cross a room you must go half the way, then half of what remains, then half again, without end. Zeno of Elea used such arguments to make motion look impossible. Must endlessly many distances add up to an endless distance?
    reveal: No. These add up to exactly **one room**.
  square:
    text: Fill half of a square, then a quarter, then an eighth. You never spill outside it. And the empty corner halves each time, so it becomes smaller than any size you care to name. That is what it means to say that the sum **converges** to 1.
    figure:
      alt: A square is filled by pieces of one half, one quarter, one eighth and so on. The unfilled corner halves with every piece.
      drawing:
        height: 212
        sliders:
          n: { label: Pieces, min: 1, max: 12, step: 1, value: 4 }
        let: { hues: [blue, teal, orange, pink] }
        readouts: { Total: '{fixed(1 - 0.5^n, 4)}', Still empty: '1/{2^n}' }
        svg: |
          <rect x=59 y=5 w=202 h=202 fill=surface stroke=muted sw=1.5/>
          <repeat n={n}>
            <rect x={260-200/2^ceil(i/2)} y={206-200/2^floor(i/2)} w={100/2^floor(i/2)} h={200/2^ceil(i/2)} fill={hues[i%4]}-mid/>
            <text if="i < 4" x={260-200/2^ceil(i/2)+50/2^floor(i/2)} y={206-200/2^floor(i/2)+100/2^ceil(i/2)} color=black bold>1/{2^(i+1)}</text>
          </repeat>
  how-close:
    gap: Add 1/2 + 1/4 + 1/8 + … one piece at a time. The total first passes 0.99 after ___ pieces.
    figure: square
    answer: 7
    accept: [seven]
    hint: The empty part must fall below one hundredth.
    why: Six pieces leave 1/64 empty, and seven leave 1/128. Any target short of 1 is passed sooner or later.
  trick:
    text: In a **geometric series**, each term is the last one times a fixed ratio r. Multiply the whole sum by r and you get the same list without its first term. Subtract, and the endless tail cancels. This works when r lies between −1 and 1, so that the terms die away.
    formula:
      - S &= a + ar + ar^2 + \dots
      - rS &= \phantom{a + {}} ar + ar^2 + \dots
      - S &= \frac{a}{1 - r}
    symbols: { S: the sum, a: first term, r: ratio }
    spoken: S minus r S leaves only a, so S equals a over the difference one minus r
  post:
    estimate: A hammer's first blow drives a post 10 cm into the ground. Each later blow drives it 80% as far as the one before. What depth does the post approach?
    answer: 50
    unit: cm
    tolerance: 0.02
    hint: Identify the first term and the ratio.
    why: 10 ÷ (1 − 0.8) = 50 cm. If the post needs to go in 60 cm, no amount of such hammering will do it.
  nonsense:
    tap: Someone puts a = 1 and r = 2 into a ÷ (1 − r), and claims that 1 + 2 + 4 + 8 + … = −1. Where is the mistake?
    answer: The terms grow, so there is no sum to find
    wrong:
      The sign is wrong, and the true sum is +1: The first two terms alone already make 3.
      The ratio should have been ½: Each term is twice the one before, so the ratio really is 2.
      No endless list of numbers can ever have a sum: Some do. Halves, quarters and eighths add up to 1.
    hint: Write out the running totals. Do they close in on anything?
    why: The totals 1, 3, 7, 15… pass every number. The formula was derived by assuming that a finite S exists, and here none does.
  bounce:
    text: An ideal ball keeps a fixed share of its speed at each bounce. Here the first hop lasts 1 s, and each hop lasts three quarters as long as the last. It makes infinitely many hops, and yet it is lying still after 1 ÷ ¼ = **4 seconds**.
    figure:
      alt: The height of a bouncing ball over time. The hops get lower and shorter, and crowd together just before 4 seconds.
      drawing:
        height: 168
        svg: |
          <repeat n=16><path d="M{20+280*(1-0.75^i)} 136q{35*0.75^i} {-220*0.5625^i} {70*0.75^i} 0" color=orange/></repeat>
          <path d="M10 137H312" color=muted sw=1.5/>
          <repeat n=5><path d="M{20+70*i} 137v6" color=muted sw=1.5/><text x={20+70*i} y=155>{i} s</text></repeat>
          <icon name=basketball x=55 y=22 size=24/><icon name=basketball x=300 y=125 size=24/>
  three-balls:
    timeline: Three ideal balls start hopping together. Each hop lasts a fixed fraction of the one before. In what order do they come to rest?
    answer:
      First hop 2 s, ratio 1/3: 3 s
      First hop 3 s, ratio 1/2: 6 s
      First hop 1 s, ratio 9/10: 10 s
    hint: Total each series. The first hop is only part of the story.
    why: 2 ÷ (2/3) = 3 s, 3 ÷ (1/2) = 6 s and 1 ÷ (1/10) = 10 s. A ratio near 1 gives a very long tail.
  nines:
    text: Recurring decimals are geometric series too. The number 0.999… means 0.9 + 0.09 + 0.009 + …, with a ratio of 0.1. How far short of 1 does it fall?
    reveal: Not at all. 0.9 ÷ (1 − 0.1) is **exactly 1**. They are two ways of writing one number.
  fractions:
    match: Match each endless sum to its value.
    answer:
      0.4 + 0.04 + 0.004 + …: 4/9
      0.45 + 0.0045 + 0.000045 + …: 5/11
      1/4 + 1/16 + 1/64 + …: 1/3
      1 − 1/2 + 1/4 − 1/8 + …: 2/3
    hint: Divide the second term by the first to get the ratio, keeping its sign.
    why: They are 0.4 ÷ 0.9, then 0.45 ÷ 0.99, then ¼ ÷ ¾. In the last, r = −½, so the sum is 1 ÷ 1.5.
