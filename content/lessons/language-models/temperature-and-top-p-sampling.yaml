takeaway: A model's next token is drawn by lottery, in which temperature sharpens or flattens the odds and top-p removes the unlikely tail.
keywords: [temperature, top-p, nucleus sampling, randomness, greedy decoding, creativity, regenerate, chatbot settings]
steps:
  regenerate:
    title: Same question, new answer
    icon: game-die
    text: Press "regenerate" and a chatbot says something different, although neither its weights nor your prompt have changed. Where does the variety come from?
    reveal: From **outside the network**. The network only scores the possible next tokens. A separate step draws one at random, and everything afterwards builds on that draw.
  temperature:
    text: Before softmax, every score is divided by a **temperature**, T. A low temperature stretches the gaps, so the favourite takes nearly everything. A high one shrinks them, so that outsiders get a chance. At T = 1 you have the model's own probabilities.
    formula: p_i \propto e^{\,z_i / T}
    symbols: { z: a token's score, ∝: is proportional to }
    spoken: p i is proportional to e to the z i over T
    figure:
      alt: Bars show the chances of tea, coffee, water, soup and gravel after "She poured a cup of". Their scores are 4, 3, 2, 1 and minus 1. A slider sets the temperature.
      caption: Example scores.
      drawing:
        height: 180
        sliders:
          temperature: { label: Temperature, min: 0.25, max: 4, step: 0.25, value: 1 }
        let: { words: [tea, coffee, water, soup, gravel], scores: [4, 3, 2, 1, -1], total: exp(4/temperature) + exp(3/temperature) + exp(2/temperature) + exp(1/temperature) + exp(-1/temperature) }
        svg: |
          <text x=160 y=14 size=15 bold>She poured a cup of…</text><repeat n=5><text x=56 y={47+i*29} anchor=end>{words[i]}</text><rect x=64 y={36+i*29} w=200 h=22 rx=4 fill=surface/></repeat>
          <repeat n=5><rect x=64 y={36+i*29} w={200*exp(scores[i]/temperature)/total} h=22 fill="{i == 4 ? 'red-mid' : 'teal-mid'}"/><text x=314 y={47+i*29} anchor=end bold>{fixed(100*exp(scores[i]/temperature)/total, 1)}%</text></repeat>
  overtake:
    tap: '"Tea" has a higher score than "coffee". At what temperature does "coffee" become the more likely?'
    figure: temperature
    answer: At no temperature whatsoever
    wrong:
      At any temperature above 1: The gap narrows, but tea stays ahead.
      At a temperature close to 0: That gives the favourite almost all of the probability.
      Only at a very high temperature: The two approach a tie, and never cross.
    hint: Can dividing two numbers by the same positive amount change which is larger?
    why: Temperature never changes the ranking. It adds no new ideas, and only alters how often the lower-ranked ones are picked.
  halve:
    estimate: Halving the temperature squares the ratio between any two probabilities. Just two tokens are possible, at 75% and 25% when T = 1. What chance has the favourite when T = 0.5?
    answer: 90
    unit: "%"
    tolerance: 0.01
    hint: Write the chances as a ratio first, and turn it back into shares at the end.
    why: A ratio of 3 to 1 becomes 9 to 1. As T nears zero, the favourite always wins, which is called greedy decoding.
  tail:
    text: Always picking the favourite tends to give flat, repetitive text. But a full lottery includes thousands of absurd tokens, whose tiny chances add up. **Top-p** sampling lines the tokens up from the likeliest, keeps the fewest whose total reaches p, and shares the probability out among those in proportion.
    figure:
      alt: Two bars are divided among tokens, with a line at 90%. After "Buenos", one token passes the line alone. After "My favourite", nine tokens are needed.
      caption: Example probabilities. Grey tokens are dropped.
      drawing:
        height: 146
        let: { edges: [0, 20, 35, 47, 57, 66, 74, 81, 87, 92, 96, 98.5, 100] }
        svg: |
          <text x=10 y=24 anchor=start bold>Buenos…</text><rect x=10 y=36 w=287 h=30 rx=3 fill=teal-mid/><rect x=299 y=36 w=10 h=30 rx=3 fill=grey-mid/><text x=140 y=51 color=black>Aires</text>
          <text x=10 y=90 anchor=start bold>My favourite…</text><repeat n=12><rect x={10+edges[i]*3} y=102 w={(edges[i+1]-edges[i])*3-1.5} h=30 rx=3 fill="{i < 9 ? 'teal-mid' : 'grey-mid'}"/></repeat><text x=39 y=117 color=black>food</text><text x=92 y=117 color=black>film</text>
          <path d="M280 24V140" color=orange dashed/><text x=280 y=12 color=orange bold>p = 0.9</text>
  survivors:
    sort: Each list gives the percentage chances of all the possible next tokens. Order the lists by how many tokens survive top-p with p = 0.8.
    answer: ["85, 5, 4, 3, 2, 1", "55, 30, 10, 5", "40, 35, 25", "25, 25, 25, 15, 10"]
    ends: [Fewest, Most]
    hint: Add from the left until you reach or pass 80.
    why: They keep 1, 2, 3 and 4. The shortlist adapts, staying narrow when the model is sure and widening when many words would do.
  reshare:
    gap: Four tokens have chances of 60%, 20%, 12% and 8%. After top-p with p = 0.7, the first is drawn ___% of the time.
    answer: 75
    hint: Find the survivors, and then divide by their total.
    why: The first two survive, with 80% between them, and 60 ÷ 80 = 0.75. Their ratio of 3 to 1 is unchanged.
  not-truth:
    text: A low temperature suits copying a date out of a letter, and a higher one suits brainstorming. But low means **repeatable**, which is different from true. If the model's favourite answer is wrong, greedy decoding gives you that wrong answer every time.
    icon: thermometer
