takeaway: Solve a game of turns from the end backwards, and believe only those threats that would be worth carrying out when the time came.
keywords: [backward induction, credible threat, game tree, commitment, bluff, price war, think ahead, subgame perfect]
steps:
  matches:
    title: Start at the end
    text: Two players take turns removing 1, 2 or 3 matches, and whoever takes the last one wins. Facing 4, you lose, since your opponent can take whatever you leave. So from 5, 6 or 7 you win by leaving 4. Reasoning from the end like this is **backward induction**.
    figure:
      alt: A row of up to eight matches, arranged in groups of four. The player to move wins unless there are exactly four or eight.
      drawing:
        height: 120
        sliders:
          matchCount: { label: Matches left, min: 1, max: 8, step: 1, value: 6 }
        readouts: { Player to move: "{matchCount%4 == 0 ? 'loses' : 'wins'}" }
        svg: |
          <rect x=4 y=4 w=312 h=112 rx=10 fill=surface/>
          <repeat n=8><g transform="translate({42+i*30+floor(i/4)*26} {i >= matchCount - matchCount%4 ? 20 : 34})" if="i < matchCount"><rect x=-3 y=0 w=6 h=72 rx=1.5 fill=#DDB270/><ellipse rx=6 ry=9 fill=red-mid/><ellipse cx=-2 cy=-3 rx=1.5 ry=3 fill=white opacity=0.5/></g></repeat>
  fifteen:
    gap: Players take 1, 2 or 3 matches in turn, and taking the last one wins. There are 15, and it is your move. To be sure of winning, take ___.
    answer: 3
    wrong: [1, 2]
    hint: Continue the list of losing positions that begins with four.
    why: The losing positions are 4, 8 and 12. Leave 12, and after that make each pair of turns add up to four.
  tree:
    text: Now a business game. You may open a café beside a big chain, which threatens a ruinous price war if you do. A **game tree** shows who moves when. Work back from the chain's decision.
    figure:
      alt: You stay out, for payoffs of 0 to you and 10 to the chain, or enter. The chain then fights, for minus 2 and 2, or shares, for 3 and 5.
      caption: Your profit is listed first.
      drawing:
        height: 196
        sliders:
          stage: { label: Solve, stages: [The game, Chain's choice, Your choice], value: 0 }
        svg: |
          <path d="M110 24L48 96" color=muted sw=2.5 opacity="{stage == 2 ? 0.25 : 1}"/><path d="M110 24L210 90" color="{stage == 2 ? 'blue' : 'muted'}" sw="{stage == 2 ? 6 : 2.5}"/>
          <path d="M210 90L150 168" color=muted sw=2.5 opacity="{stage > 0 ? 0.25 : 1}"/><path d="M210 90L272 168" color="{stage > 0 ? 'orange' : 'muted'}" sw="{stage > 0 ? 6 : 2.5}"/>
          <box x=110 y=22 w=64 h=32 rx=16 color=blue bold>You</box><box x=210 y=90 w=70 h=32 rx=16 color=orange bold>Chain</box>
          <text x=42 y=56>Stay out</text><text x=186 y=46>Enter</text><text x=156 y=124>Fight</text><text x=272 y=124>Share</text>
          <box x=48 y=104 w=64 h=32 color=grey bold>0, 10</box><box x=150 y=174 w=64 h=32 color=grey bold>−2, 2</box><box x=272 y=174 w=64 h=32 color="{stage == 2 ? 'green' : 'grey'}" bold>3, 5</box>
  reason:
    tap: The chain swears that it will fight if you enter. Which comparison tells you whether to believe it?
    figure: tree
    answer: Its 2 from fighting against its 5 from sharing
    wrong:
      Its 10 if you stay out against its 5 from sharing: That shows why it makes the threat. Once you have entered, 10 is no longer available.
      Your −2 from a fight against your 0 outside: That shows that a fight would hurt you, but not that one would happen.
    hint: Stand at the moment when the chain must actually choose.
    why: Fighting would cost the chain 3 and gain it nothing, so the threat is not credible. You should enter.
  commitment:
    text: The chain can make its threat real by changing its own future payoffs, publicly and irreversibly. It might sign a contract with a penalty for ever losing market share. This is **commitment**. Oddly, it can gain by making one of its own options worse.
  penalty:
    estimate: If a rival enters its market, a chain of shops earns 2 by fighting and 5 by sharing. It signs a contract to pay a penalty if it shares. Above what penalty does its threat to fight become credible?
    answer: 3
    unit: units of profit
    tolerance: 0.04
    hint: Sharing must become the worse of its two options.
    why: With a penalty above 3 it really would fight, so you stay out. The chain keeps its whole market, and never pays the penalty.
  believable:
    match: Each attempt at commitment fails. Match it to its flaw.
    answer:
      A general secretly burns the bridge behind his army: The other side cannot see it
      A firm signs a pledge that it may cancel at will: It can be undone
      A fine of 1 backs a promise that pays 50 to break: It is too small
    hint: A commitment has to change what the other player expects you to do.
    why: To work, it must be visible, binding and large enough to reverse your choice when the moment comes.
  promises:
    text: Promises face the same test as threats. And real payoffs include anger, pride and reputation, so people do sometimes carry out costly threats. Backward induction is only as good as your knowledge of what the other player cares about.
  loan:
    tap: A lender can give you 100, which you would turn into 150. You would then choose whether to repay 120. Both of you care only about money, and will never meet again. Which change makes you better off?
    answer: A law that lets her take you to court
    wrong:
      A law that cancels all your debts: She would foresee that you will keep everything, and not lend.
      A heartfelt promise to repay: It leaves your payoffs unchanged, so she has no reason to believe it.
    hint: Solve your last move first, and then hers.
    why: If you cannot be forced to repay, there is no loan and you get nothing. Being open to a lawsuit earns you 30.
