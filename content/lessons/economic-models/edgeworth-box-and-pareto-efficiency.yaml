takeaway: Two people can gain from trade until their rates of substitution are equal, and competitive prices lead to such an efficient point without making it fair.
keywords: [Edgeworth box, Pareto efficiency, contract curve, general equilibrium, welfare theorem, exchange, barter, fairness]
steps:
  box:
    title: Every possible division
    text: Ana has 8 fish and 2 bowls of rice. Ben has 2 and 8. Each has utility equal to fish times rice. Measure Ana's goods from the bottom left and Ben's from the top right, and one point describes the whole economy. Move it to make both better off.
    figure:
      alt: A box is 10 fish wide and 10 rice tall. Ana's and Ben's indifference curves through the starting point enclose a shaded lens around the centre.
      caption: Each person's utility is fish times rice. The curves are their indifference curves through the start, with utility 16.
      drawing:
        height: 260
        sliders:
          fish: { label: Ana's fish, min: 0, max: 10, step: 1, value: 8 }
          rice: { label: Ana's rice, min: 0, max: 10, step: 1, value: 2 }
        readouts: { Ana's utility: '{fish*rice}', Ben's utility: '{(10 - fish)*(10 - rice)}' }
        svg: |
          <rect x=55 y=18 w=210 h=210 fill=surface stroke=muted sw=1.5/>
          <curve x="55+21*t" y="228-336/t" y2="18+336/(10-t)" from=2 to=8 fill=green-mid opacity=0.4/>
          <curve x="55+21*t" y="228-336/t" from=1.6 to=10 color=blue/><curve x="55+21*t" y="18+336/(10-t)" from=0 to=8.4 color=orange/>
          <text x=30 y=238 bold color=blue>Ana</text><text x=290 y=14 bold color=orange>Ben</text>
          <repeat n=5><text x={97+i*42} y=238 size=12 color=blue>{2+i*2}</text><text x=49 y={186-i*42} anchor=end size=12 color=blue>{2+i*2}</text></repeat>
          <text x=160 y=252 size=12 color=muted>Fish</text><text x=18 y=123 rotate=-90 size=12 color=muted>Rice</text>
          <path d="M55 {228-21*rice}H{55+21*fish}V228" color=blue dashed sw=1/><path d="M265 {228-21*rice}H{55+21*fish}V18" color=orange dashed sw=1/>
          <circle cx={55+21*fish} cy={228-21*rice} r=6 fill=purple stroke=card/>
  moves:
    match: Ana and Ben share 10 fish and 10 rice, and each starts with utility 16. Match each new basket for Ana to its effect.
    figure: box
    answer:
      5 fish and 5 rice: Both gain
      8 fish and 7 rice: Only Ana gains
      3 fish and 3 rice: Only Ben gains
      9 fish and 1 rice: Both lose
    hint: Ben has whatever Ana does not. Multiply each person's two amounts.
    why: Only the points in the shaded lens lie on the better side of both curves.
  efficiency:
    text: An allocation is **Pareto efficient** if nobody can gain without someone losing. There must be no lens left, so the two indifference curves touch, and the marginal rates of substitution are equal. These points form the **contract curve**. With these tastes it is the diagonal from Ana's corner to Ben's.
    formula: \frac{y_A}{x_A} = \frac{10 - y_A}{10 - x_A} \;\Rightarrow\; y_A = x_A
    symbols: { x: fish, y: rice }
    spoken: Ana's rice over her fish equals Ben's rice over his fish, so Ana's rice equals her fish
  best-for-ana:
    gap: Ana makes a take-it-or-leave-it offer on the contract curve, leaving Ben with exactly his starting utility of 16. Her own utility is then ___.
    figure: box
    answer: 36
    accept: []
    hint: On the diagonal, each person has equal amounts of the two goods.
    why: Ben needs 4 of each, which leaves her 6 of each. Voluntary trade can end anywhere on the diagonal between 4 and 6.
  everything:
    tap: Ana has all the fish and all the rice, and always prefers more of each. Ben has nothing. Is this Pareto efficient?
    answer: Yes, because helping Ben would hurt Ana
    wrong:
      No, because it is grossly unfair: It is unfair, but the definition says nothing about fairness.
      No, because Ben would gain more than Ana lost: The Pareto test never weighs one person's gain against another's loss.
    hint: Look for a change that leaves nobody worse off.
    why: Efficiency means only that nothing is being wasted. The contract curve runs all the way from one corner to the other.
  prices:
    text: Now replace haggling with a price p, in rice per fish. Ana's goods are worth 8p + 2 and Ben's 2p + 8. With these tastes, each spends half on fish. The market clears when they demand exactly the 10 fish that exist.
    formula: \frac{8p+2}{2p} + \frac{2p+8}{2p} = 10 \;\Rightarrow\; p = 1
    spoken: Ana's demand plus Ben's demand equals ten, which gives p equals one
  scarce-fish:
    estimate: An island has 10 fish and 30 bowls of rice in total. Everyone spends half of the value of their goods on fish. What price clears the market?
    answer: 3
    unit: rice per fish
    tolerance: 0
    hint: Total wealth is 10p + 30.
    why: (10p + 30)/(2p) = 10 gives p = 3. The rice market then clears automatically, since everyone is spending exactly their budget.
  theorems:
    text: Each person sets her own rate of substitution equal to the same price, so the rates equal each other. A competitive equilibrium is therefore efficient. This **first welfare theorem** assumes no market power, no externalities and no hidden information. *Which* efficient point results depends on who owned what.
  endowments:
    sort: Fish trades at 3 rice, and Ana can buy or sell as much as she likes. Order her possible starting baskets by how well off she ends up.
    answer: [1 fish and 12 rice, 4 fish and 6 rice, 7 fish and no rice]
    ends: [Worst off, Best off]
    hint: With a market, only the value of a basket matters.
    why: They are worth 15, 18 and 21 rice. In this model, society can choose a fairer efficient outcome by moving wealth, and leaving prices alone.
