takeaway: Selfish players can sustain cooperation when they are likely enough to meet again, because cheating today forfeits the gains of tomorrow.
keywords: [repeated game, cooperation, tit for tat, trust, reputation, Axelrod, grim trigger, reciprocity]
steps:
  trenches:
    title: Aiming to miss
    text: On quiet stretches of the First World War's trenches, enemies often spared each other's mealtimes and fired at predictable, harmless spots. No treaty bound them. But the same units faced each other for weeks on end, and whatever one side did today could be answered tomorrow.
  trade-off:
    text: Take a dilemma in which cooperating pays 3 each, and mutual cheating 1 each. A lone cheat gets 5, and the victim 0. Your partner will cooperate until you cheat once, and then never again. Each bar is a round's payoff, multiplied by the chance of getting that far.
    figure:
      alt: Cooperating yields 3 in each round. Cheating yields 5 and then 1 in each round. Later bars shrink with the chance that the relationship has ended.
      drawing:
        height: 200
        sliders:
          chance: { label: Chance of another round, min: 0, max: 90, step: 10, value: 80, unit: '%' }
        let: { survival: chance/100 }
        readouts: { Cooperating totals: '{fixed(3/(1 - survival), 1)}', Cheating totals: '{fixed(5 + survival/(1 - survival), 1)}' }
        svg: |
          <text x=312 y=12 anchor=end bold color=teal>Always cooperate</text><text x=312 y=112 anchor=end bold color=red>Cheat now</text>
          <path d="M6 70H314M6 168H314" color=muted sw=1/><repeat n=10><text x={21+i*31} y=178 size=12 color=muted>{i+1}</text></repeat><text x=160 y=192 size=12 color=muted>Round</text>
          <repeat n=10><rect x={8+i*31} y={70-48*survival^i} w=26 h={48*survival^i} fill=teal-mid/><rect x={8+i*31} y="{168-(i == 0 ? 80 : 16*survival^i)}" w=26 h="{i == 0 ? 80 : 16*survival^i}" fill=red-mid/></repeat>
  threshold:
    gap: In this game, cooperating and cheating are equally good when the chance of another round is ___%.
    figure: trade-off
    answer: 50
    accept: [fifty]
    hint: Cheating gains 2 now, and loses 2 in every later round.
    why: At 50% you expect one more round, so the loss just matches the gain. With any higher chance, honesty is the selfish choice.
  condition:
    text: In general, if play continues with probability δ, you expect δ/(1 − δ) more rounds. Cooperation can last when the one-off gain from cheating is no more than the stream of losses that follows.
    formula: T - R \;\le\; \frac{\delta}{1-\delta}\,(R - P)
    symbols: { T: payoff from cheating alone, R: when both cooperate, P: when both cheat }
    spoken: T minus R is at most delta over the difference one minus delta, times the difference R minus P
  supplier:
    estimate: A supplier earns 10 on each honest order. He could earn 50 once by sending fakes, and nothing ever after. What is the lowest chance of a further order that keeps him honest?
    formula: condition
    answer: 80
    unit: '%'
    tolerance: 0.02
    hint: How many future orders must he expect, to outweigh the gain?
    why: Cheating gains 40, so he must expect four more orders. δ/(1 − δ) = 4 gives δ = 0.8.
  tit-for-tat:
    text: Around 1980, Robert Axelrod invited computer programs to play this game against each other. The winner was among the simplest. **Tit for tat** cooperates first, then copies the other's last move. It punishes at once and forgives at once. But look at what one accident does between two such players.
    figure:
      alt: Two players cooperate for two rounds. In round 3, A cheats by mistake. B cheats in round 4, A in round 5 and B in round 6, while the other cooperates.
      caption: C is cooperate and X is cheat.
      drawing:
        height: 136
        svg: |
          <text x=14 y=50 bold>A</text><text x=14 y=110 bold>B</text>
          <repeat n=6><text x={52+i*48} y=14 color=muted>{i+1}</text></repeat>
          <repeat n=2 as=player><repeat n=6><circle cx={52+i*48} cy={50+player*60} r=16 fill="{i > 1 and i%2 == player ? 'red-mid' : 'teal-mid'}"/><text x={52+i*48} y={50+player*60} bold color=black>{i > 1 and i%2 == player ? 'X' : 'C'}</text></repeat></repeat>
          <repeat n=3><arrow from={160+i*48},{65+(i%2)*30} to={184+i*48},{95-(i%2)*30} color=red/></repeat>
  echo:
    tap: Two tit-for-tat players are trading punishments after a single mistake. Which change of rule would restore cooperation, without inviting endless exploitation?
    figure: tit-for-tat
    answer: Now and then, let a cheat go unpunished
    wrong:
      Punish every cheat twice over: The punishments would then overlap, and both would cheat for ever.
      Always cooperate, whatever happens: That ends the feud, but a real cheat could then take 5 every round.
    hint: Somebody has to absorb one blow without returning it.
    why: Where mistakes happen, a little generosity beats strict retaliation.
  last-round:
    text: For purely selfish players, the future must be open-ended. If both know that round 100 is the last, neither has a reason to cooperate in it. Then nothing is at stake in round 99 either, and so on back. In experiments, people mostly cooperate for a while and defect near the end.
  honest-trader:
    sort: Order these sellers by how strongly repetition alone pushes them to treat a customer well.
    answer: [A stall serving tourists who never return, A mechanic whom you visit once a year, A grocer whom you visit every day]
    ends: [Weakest, Strongest]
    hint: How much future business is at stake, compared with one sale?
    why: Frequent small dealings make each temptation tiny beside the relationship. Online reviews work by letting future strangers do the punishing for you.
