takeaway: When being predictable loses, choose at random in the proportions that leave your opponent with no better reply.
keywords: [mixed strategy, penalty kick, football, randomise, bluffing, minimax, rock paper scissors, unpredictable]
steps:
  penalty:
    title: Your best side
    text: You shoot better to the left. The numbers show how often you score, depending on whether the keeper dives the same way. She must choose before she sees the ball. Should you always shoot left?
    reveal: No. She would always dive there, and you would score only **60%**. Any fixed plan can be exploited.
    figure:
      alt: A goal with a keeper. Shots to the left score 60 per cent if she guesses correctly and 90 if not. Shots to the right score 45 per cent if she guesses correctly and 90 if not.
      caption: Example figures. Left and right are as you see them.
      drawing:
        height: 196
        svg: |
          <rect x=0 y=0 w=320 h=120 fill=#24425E/><rect x=0 y=120 w=320 h=76 fill=#3F9448/>
          <g stroke=white opacity=0.13 sw=1><repeat n=19><path d="M{25+i*15} 18V120"/></repeat><repeat n=7><path d="M12 {28+i*14}H308"/></repeat></g>
          <path d="M12 122V16H308V122" fill=none stroke=white sw=5/><path d="M0 122H320" stroke=white sw=1.5/>
          <circle cx=160 cy=54 r=8 fill=#C68A5B/><path d="M156 92L148 118M164 92L172 118" stroke=#C68A5B sw=7/><path d="M160 71V88" stroke=#FFD21F sw=16/><path d="M153 68L138 76L130 64M167 68L182 76L190 64" fill=none stroke=#FFD21F sw=6/>
          <g color=white><text x=70 y=48 bold>Guessed 60%</text><text x=70 y=72>Open 90%</text><text x=250 y=48 bold>Guessed 45%</text><text x=250 y=72>Open 90%</text><arrow from=146,164 to=78,96 dashed/><arrow from=174,164 to=242,96 dashed/></g>
          <icon name=soccer-ball x=160 y=174 size=28/>
  coin:
    estimate: You toss a fair coin to choose your side. The keeper always dives left. What percentage of your penalties score?
    figure: penalty
    answer: 75
    unit: '%'
    tolerance: 0.01
    hint: Half of your shots are guessed, and half find an open side.
    why: Half of 60 plus half of 90 is 75%. But she can do better. Diving right would hold you to 67.5%.
  lines:
    text: Choosing at random with set probabilities is a **mixed strategy**. Assume that the keeper studies your record and picks the dive that is worse for you, which is the lower line. Find the mix that makes your worst case as good as possible.
    figure:
      alt: As your share of left shots grows, your scoring rate falls from 90 to 60 per cent if she dives left, and rises from 45 to 90 if she dives right.
      plot:
        sliders:
          leftShare: { label: Shots to the left, min: 0, max: 100, step: 5, value: 90, unit: '%' }
        let: { worstCase: 'min(90 - 0.3*leftShare, 45 + 0.45*leftShare)' }
        readouts: { You score: '{fixed(worstCase, 1)}%' }
        x: { min: 0, max: 100, title: Shots to the left, unit: '%', step: 20 }
        y: { min: 40, max: 100, title: Goals, unit: '%' }
        series:
          - { y: 90 - 0.3*x, label: She dives left, color: blue }
          - { y: 45 + 0.45*x, label: She dives right, color: purple }
        points: [{ x: leftShare, y: worstCase, color: orange }]
  best-mix:
    gap: Against a keeper who exploits any habit, you score most by shooting left ___% of the time.
    figure: lines
    answer: 60
    accept: [sixty]
    hint: Climb the lower line until it turns down.
    why: At 60% you score 72% whichever way she dives. You could announce this plan, and she could do nothing with it.
  indifference:
    text: So you choose your mix to make **your opponent indifferent**. She does the same to you, and together the two mixes form a Nash equilibrium. John Nash proved that every finite game has an equilibrium, once mixing is allowed.
    formula: 60p + 90(1-p) = 90p + 45(1-p)
    symbols: { p: probability of shooting left }
    spoken: 60 p plus 90 times the difference one minus p, equals 90 p plus 45 times the difference one minus p
  inspector:
    estimate: A tram ticket costs 3 coins. A passenger caught without one pays 60 in all. On what percentage of trips must tickets be checked to make a passenger indifferent between paying and dodging?
    answer: 5
    unit: '%'
    tolerance: 0
    hint: Set the expected cost of dodging equal to the fare.
    why: 60p = 3 gives p = 5%. The inspector's mix comes from the passenger's payoffs, and the checks must be truly unpredictable.
  bigger-fine:
    tap: Inspectors check just often enough to keep passengers indifferent about dodging. Passengers dodge just often enough to keep inspectors indifferent about checking. The fine doubles, but inspectors' own payoffs stay the same. What changes in equilibrium?
    answer: Checks halve, and dodging is unchanged
    wrong:
      Dodging halves, and checks are unchanged: With less dodging, checking would not be worth the effort, and dodging would return.
      Both dodging and checks are halved: The rate of dodging is set by the inspectors' payoffs, which have not moved.
    hint: Each side's mix is fixed by the other side's payoffs.
    why: In this simple model, a harsher penalty buys cheaper enforcement instead of more honesty.
  evidence:
    text: The theory makes a sharp prediction. Every option in use should succeed equally often, or the player would shift towards the better one. In a study of 1,417 professional penalties, kickers scored about 80% of the time on either side, while favouring their stronger side about 60 to 40.
  coach:
    match: A coach reviews three tennis players' serves. Match each record to the right advice.
    answer:
      Wide serves win 75%, central ones 55%: Serve wide more often
      Wide serves win 50%, central ones 70%: Serve centrally more often
      Both win 65%, though she serves wide twice as often: Keep the same mix
    hint: Compare success rates, and ignore how often each serve is used.
    why: Unequal success shows that opponents are leaning one way. Shift towards the better serve until they adjust and the gap closes.
