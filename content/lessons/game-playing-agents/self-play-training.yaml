takeaway: Playing against itself gives a program an evenly matched opponent at every stage, and looking ahead supplies better moves for it to learn from.
keywords: [self-play, AlphaZero, AlphaGo, training, opponent, reinforcement learning, Go, rock paper scissors]
steps:
  teacher:
    title: Who should a beginner play?
    icon: trophy
    text: A program learns by repeating what it did in wins and avoiding what it did in losses. It starts out moving at random. Would the world champion be its ideal practice partner?
    reveal: No. It would lose **every** game, after good moves and bad moves alike. The results would tell it nothing.
  even-match:
    text: Learning needs **contrast**, a win to set beside a loss. Take any two games. The chance that they end differently depends on how often you win. A copy of yourself keeps you near the top of this curve automatically, because it improves exactly as fast as you do.
    formula: \text{chance of contrast} = 2p\,(1-p)
    symbols: { p: "chance of winning a game, with no draws" }
    spoken: the chance of contrast is two p times the difference one minus p
    figure:
      alt: An arch shows the chance that two games end differently. It is zero at win rates of 0% and 100%, and highest in the middle. A slider moves a point along it.
      plot:
        height: 190
        sliders:
          winRate: { label: Win rate, min: 0, max: 100, step: 5, value: 30, unit: '%' }
        readouts: { One win and one loss: '{fixed(winRate*(100-winRate)/50, 1)}% of pairs' }
        x: { min: 0, max: 100, step: 25, unit: '%', title: Win rate }
        y: { min: 0, max: 60, step: 20, unit: '%' }
        series: [{ y: x*(100-x)/50, fill: true, color: teal }]
        points: [{ x: winRate, y: winRate*(100-winRate)/50, color: orange }]
  weak-partner:
    estimate: A learner beats its practice partner 90% of the time, and there are no draws. What share of pairs of games contain one win and one loss?
    figure: even-match
    answer: 18
    unit: "%"
    tolerance: 0.03
    hint: The loss could come first or second.
    why: 2 × 0.9 × 0.1 = 0.18. An opponent that is too weak is as uninformative as one that is too strong.
  partners:
    sort: Order these practice partners by how often two games against them give contrasting results.
    answer: [You win 45% of games, You win 70% of games, You win 15% of games, You win 99% of games]
    ends: [Most often, Least often]
    hint: Measure each one's distance from an even match.
    why: They give about 50%, 42%, 26% and 2%. Any fixed opponent drifts towards the useless end as you improve.
  loop:
    text: Where do better moves come from, with no teacher? From **search**. A network suggests moves and judges positions at a glance. Looking ahead with its help plays better than the glance alone. So train the network to predict what the search chose, and who won. The next search then starts from better hunches.
    figure:
      alt: A loop. A network guides a search, the search plays games against itself, and the games train the network.
      cycle: |
        Network | quick hunches @brain @purple: guides
        Search | better moves @magnifying-glass-tilted-left @blue: plays
        Games | with results @chess-pawn @green: train
  generations:
    timeline: Order these events in self-play training.
    answer:
      The first network is given random weights: Start
      Search with the first network plays itself: Round 1
      Those games are used to train a second network: End of round 1
      Search with the second network plays itself: Round 2
      A third network learns from the stronger games: End of round 2
    hint: Games need a network, and a better network needs games.
    why: In 2017, AlphaGo Zero used this loop with no human games. After three days it beat the earlier version that had defeated the champion Lee Sedol.
  flat-score:
    tap: After a week of self-play, a program still wins only 50% of its games against its current self. How can you tell whether it has improved?
    answer: Play it against a saved copy from last week
    wrong:
      Wait for the rate to pass 50%: Each of its wins is also its own loss, so the rate cannot move.
      You can already tell that it has not: Two beginners and two champions both split their games evenly.
    hint: You need a ruler that does not grow with the thing being measured.
    why: Progress shows only against a fixed opponent.
  circles:
    text: Self-play can also chase its own tail. In rock, paper, scissors, a version that loves rock is replaced by one that loves paper, and that by one that loves scissors. Each beats its parent, and none is better. The remedy is to train against a **mixture** of past versions.
    icon: victory-hand
  tenth-version:
    gap: Version 1 always plays rock. Each later version always plays whatever beats the one before it. Version 11 plays ___.
    answer: paper
    wrong: [rock, scissors, each at random]
    hint: The pattern repeats every three versions.
    why: Versions 1, 4, 7 and 10 play rock. Version 11 has ten victories in its ancestry, and is identical to version 2.
