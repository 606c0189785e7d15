takeaway: Q-learning nudges each move's value towards its reward plus the best value available next, so knowledge of a prize spreads backwards one step at a time.
keywords: [Q-learning, reinforcement learning, gridworld, trial and error, value, maze, robot, temporal difference]
steps:
  credit:
    title: Which move deserves the credit?
    text: A robot with no map stumbles on a prize after 40 random moves. Which of them helped? It keeps a table with one number, **Q**, for each move from each square. Q estimates the discounted return of making that move and playing well afterwards. Once the table is right, it simply follows the largest.
    figure:
      alt: A robot's square has four arrows. Up is worth 6, right 8, down minus 10, towards a fire, and left 4.
      caption: Example values for one square, after some learning.
      drawing:
        height: 196
        svg: |
          <repeat n=12><rect x={33+(i%4)*64} y={3+floor(i/4)*64} w=62 h=62 rx=6 fill=surface/></repeat><icon name=robot x=128 y=98 size=36/><icon name=fire x=128 y=172 size=30/><icon name=gem-stone x=256 y=34 size=34/>
          <arrow from=150,98 to=188,98 color=green sw=5/><arrow from=128,76 to=128,44 color=blue sw=3/><arrow from=106,98 to=76,98 color=blue/><arrow from=128,120 to=128,152 color=red/>
          <g bold size=15><text x=202 y=98 color=green>8</text><text x=128 y=30 color=blue>6</text><text x=62 y=98 color=blue>4</text><text x=108 y=142 color=red>−10</text></g>
  target:
    text: Every entry starts at zero. After a move, the robot forms a better guess, the **target**. That is the reward just received, plus the discounted value of the **best** move from the square where it landed. It learns one estimate from the next, without waiting for the game to end.
    formula: \text{target} = r + \gamma \max Q_{\text{next}}
    symbols: { r: reward for this move, γ: discount factor }
    spoken: the target equals r plus gamma times the largest Q of the next square
  compute-target:
    gap: A move through mud earns −1. The moves from the new square have Q-values of 2, 10, −6 and 4. With γ = 0.9, the Q-learning target is ___.
    answer: 8
    accept: [eight]
    hint: Only one of the four next moves counts.
    why: −1 + 0.9 × 10 = 8. The −6 does not matter, because the robot need not choose it.
  ripple:
    text: Watch a robot walk this corridor again and again, replacing each Q with its target. On the first trip, only the last move learns anything, since every other move lands among zeros. On the second, the move before it finds something to copy. Value **seeps backwards** from the prize.
    figure:
      alt: Squares A to E lead to a gem. A slider counts the trips made, and bars show the value of moving right from each square.
      caption: Reaching the gem earns 100, other moves earn nothing, and γ is 0.9.
      drawing:
        height: 168
        sliders:
          tripCount: { label: Trips completed, min: 0, max: 6, step: 1, value: 2 }
        let: { names: [A, B, C, D, E] }
        svg: |
          <repeat n=6><rect x={5+i*52} y=120 w=50 h=44 rx=6 fill=grey-soft/></repeat><icon name=gem-stone x=290 y=142 size=32/>
          <repeat n=5><text x={19+i*52} y=142 bold>{names[i]}</text><arrow from={30+i*52},142 to={52+i*52},142 color=muted/></repeat>
          <repeat n=5><rect x={14+i*52} y={114-90*0.9^(4-i)} w=32 h={90*0.9^(4-i)} rx=4 fill=teal-mid if="4-i < tripCount"/><text x={30+i*52} y="{4-i < tripCount ? 102-90*0.9^(4-i) : 106}" bold>{4-i < tripCount ? round(100*0.9^(4-i)) : 0}</text></repeat>
  value-at-start:
    estimate: In this corridor, the move from E earns 100, and the discount is 0.9. After many trips, what is the Q-value of moving right from A?
    figure: ripple
    answer: 65.6
    unit: points
    tolerance: 0.03
    hint: Each square further back takes nine-tenths of the next one's value.
    why: 100 × 0.9⁴ is about 66, and it first appears on trip five. The values form a slope that the robot can climb, although it still has no map.
  learning-order:
    timeline: A robot repeatedly walks from the gate through the yard, hall and kitchen to its charger, the only reward. Order the moves by when their Q-values first rise above zero.
    answer: { Kitchen to charger: Trip 1, Hall to kitchen: Trip 2, Yard to hall: Trip 3, Gate to yard: Trip 4 }
    hint: A move learns only from a reward, or from a square that has already learnt.
    why: Learning runs in the opposite direction to walking. That is why games with one distant reward take so much practice.
  rate:
    text: In a world with luck in it, one experience should not wipe out all the others. So **Q-learning** moves only part of the way to the target, by a **learning rate**, α. The bracket measures the surprise. With no surprise, nothing changes.
    formula: Q \leftarrow Q + \alpha\,(\text{target} - Q)
    spoken: Q becomes Q plus alpha times the difference target minus Q
  updates:
    match: With a learning rate of 0.25, match each experience to the new Q-value.
    formula: rate
    answer:
      Old value 0, target 20: "5"
      Old value 20, target 0: "15"
      Old value 8, target 8: "8"
      Old value 8, target 16: "10"
    hint: Go a quarter of the way from the old value towards the target.
    why: Good surprises raise the value and bad ones lower it. Over many visits, it settles near the average target.
  stuck:
    tap: A Q-learner has found a long route to the prize, and now always takes its highest-valued move. There is a shortcut that it has never tried. What happens?
    answer: It keeps to the long route
    wrong:
      Value seeps into the shortcut over time: Only moves that are actually made get updated.
      The discount draws it to the shortcut: The shortcut's entry is still zero, and the long route's is positive.
    hint: What is the Q-value of a move that has never been made?
    why: The table can be no better than the experience behind it. Q-learning finds the best route only if it goes on exploring.
