takeaway: An agent judges a plan by adding up its future rewards, each shrunk by a discount factor for every move of delay.
keywords: [reward, return, discount factor, gamma, reinforcement learning, delayed reward, patience, long-term planning]
steps:
  dawdle:
    title: Why hurry?
    icon: robot
    text: In **reinforcement learning**, nobody shows an agent the right moves. It just receives numbers called **rewards**, and tries to collect as much as possible. A robot earns 10 for leaving a maze. It takes 5,000 moves on a 20-move trip. Has it done anything wrong?
    reveal: Not by that score. **Ten is ten**, whenever it arrives.
  discount:
    text: So we shrink a reward by a **discount factor**, γ or gamma, for each move of delay. With γ = 0.9, a reward of 10 is worth 9 one move away and 8.1 two moves away. The sum of all the discounted rewards is the **return**.
    formula: G = r_0 + \gamma\, r_1 + \gamma^2 r_2 + \dots
    symbols: { G: the return, "r₀, r₁": "rewards now, after one move and so on", γ: a number from 0 to 1 }
    spoken: G equals r nought plus gamma r one plus gamma squared r two and so on
  compute:
    estimate: An agent gets 2 points now, nothing after one move, 8 after two moves and 16 after three. With a discount factor of 0.5, what is the return?
    answer: 6
    unit: points
    tolerance: 0
    hint: Halve a reward once for every move of delay.
    why: 2 + 0 + 8 ÷ 4 + 16 ÷ 8 = 6. From here, the three rewards look exactly the same size.
  two-prizes:
    text: The discount sets the agent's character. This robot can take one prize, either a coin worth 4 that is one move away, or a gem worth 10 that is five moves away. The bars show each prize fading with distance. Compare the two that stand above the robot.
    figure:
      alt: A corridor has a coin worth 4 one square left of a robot, and a gem worth 10 five squares right. A slider sets the discount, and bars show each prize's discounted value at the squares on the way.
      drawing:
        height: 188
        sliders:
          discount: { label: Discount γ, min: 0.5, max: 1, step: 0.05, value: 0.65 }
        readouts: { Coin: '{fixed(4*discount, 2)}', Gem: '{fixed(10*discount^5, 2)}' }
        svg: |
          <repeat n=7><rect x={7+i*44} y=140 w=42 h=42 rx=6 fill=grey-soft/></repeat><icon name=coin x=28 y=161 size=30/><icon name=robot x=72 y=161 size=32/><icon name=gem-stone x=292 y=161 size=30/>
          <text x=19 y=78 color=orange bold>4</text><text x=301 y=12 color=blue bold>10</text>
          <repeat n=2><rect x={11+i*44} y={134-44*discount^i} w=16 h={44*discount^i} rx=2 fill=orange-mid/></repeat>
          <repeat n=6><rect x={293-i*44} y={134-110*discount^i} w=16 h={110*discount^i} rx=2 fill=blue-mid/></repeat>
  switch:
    gap: A prize of 4 is one move away, and a prize of 10 is five moves away. The agent values them about equally when the discount factor is ___.
    figure: two-prizes
    answer: "0.8"
    wrong: ["0.5", "0.65", "0.95"]
    hint: Slide until the two bars above the robot are level.
    why: 4 × 0.8 = 3.2, and 10 × 0.8⁵ is about 3.3. The world is unchanged, but one number decides which behaviour counts as best.
  plans:
    sort: Each plan lists its rewards now, after one move and after two. With a discount factor of 0.5, order the plans by return.
    answer: ["−2, 0, 32", "5, 0, 0", "0, 8, 0", "8, 0, −20"]
    ends: [Highest, Lowest]
    hint: Weight the three rewards by one, a half and a quarter.
    why: The returns are 6, 5, 4 and 3. The best plan starts with a loss, like a sacrifice in chess, and the worst has the most tempting first step.
  for-ever:
    text: Discounting also tames endless games. With γ below 1, a reward of 1 on every move for ever has a finite return. At γ = 0.9 it is 10, as if only the next ten moves counted. That number is a rough guide to how far ahead the agent cares.
    formula: 1 + \gamma + \gamma^2 + \dots = \frac{1}{1 - \gamma}
    spoken: one plus gamma plus gamma squared and so on equals one over the difference one minus gamma
  horizons:
    match: Match each discount factor to roughly how many moves ahead the agent cares about.
    formula: for-ever
    answer:
      γ = 0.5: 2 moves
      γ = 0.8: 5 moves
      γ = 0.98: 50 moves
      γ = 0.99: 100 moves
    hint: Look at how far each falls short of 1.
    why: The tiny change from 0.98 to 0.99 doubles the horizon, because it halves the loss per move.
  distant-goal:
    tap: A robot with γ = 0.9 ignores a reward of 1,000 that is 100 moves away, and takes a reward of 1 next door instead. It can have only one. Why?
    answer: The big prize is discounted to less than the small one
    wrong:
      It must have a bug, since 1,000 is worth far more than 1: It is maximising exactly the return that it was given.
      Rewards over ten moves away count as zero: They fade smoothly. The same prize at 30 moves would win easily.
    hint: Ten moves of delay leave about a third of a reward. What do ten such stretches leave?
    why: 1,000 × 0.9¹⁰⁰ is about 0.03. For long tasks, γ must be very close to 1.
