takeaway: Spreading money over investments that do not fail together makes the result steadier, and need not lower its average.
keywords: [diversification, investing, shares, stocks, risk, portfolio, index fund, eggs in one basket]
steps:
  island:
    title: Two gambles
    icon: sun-behind-rain-cloud
    text: Buying a **share** makes you part-owner of a business. An island has two. The ice-cream maker gains 30% in a sunny year, and loses 10% in a wet one. The umbrella maker does the reverse. Half of years are wet. Can you invest without gambling?
    reveal: "**Yes, by buying both.** Two risky things can add up to a safe one."
  mix:
    text: Split 100 coins between the two firms, and see what you would gain in each kind of year. Keep an eye on the average too.
    figure:
      alt: With all 100 coins in ice cream, you gain 30 in a sunny year and lose 10 in a wet one. Every 10 coins moved to umbrellas take 4 off the sunny result and add 4 to the wet one.
      drawing:
        height: 204
        sliders:
          u: { label: Coins in umbrellas, min: 0, max: 100, step: 5, value: 0 }
        let: { sunny: 30 - u*2/5, wet: u*2/5 - 10 }
        readouts: { Average gain: '{(sunny + wet)/2} coins' }
        svg: |
          <icon name=soft-ice-cream x=24 y=22 size=32/><icon name=umbrella x=296 y=22 size=32/><rect x=48 y=12 w=224 h=20 fill=pink-mid/>
          <icon name=sun x=40 y=118 size=40/><text x=40 y=148>Sunny</text><icon name=cloud-with-rain x=280 y=118 size=40/><text x=280 y=148>Wet</text>
          <rect if="u > 0" x={272-u*2.24} y=12 w={u*2.24} h=20 fill=purple-mid/>
          <repeat n=2><g transform="translate({116+i*88} 154)">
            <path d="M-28 0v{-3*(i == 0 ? sunny : wet)}h56V0Z" fill="{(i == 0 ? sunny : wet) < 0 ? 'red-mid' : 'teal-mid'}"/>
            <text x=0 y="{-3*(i == 0 ? sunny : wet) + ((i == 0 ? sunny : wet) < 0 ? 11 : -11)}" bold size=15>{(i == 0 ? sunny : wet) > 0 ? '+' : ''}{i == 0 ? sunny : wet}</text>
          </g></repeat>
          <path d="M76 154H244" color=muted sw=1.5/>
  never-lose:
    gap: On this island, to be sure of never making a loss, you must put at least ___ of your 100 coins into umbrellas.
    figure: mix
    answer: 25
    hint: Slide until the wet year's bar reaches zero.
    why: In a wet year, 25 coins in umbrellas gain 7.5, just cancelling the loss on 75 in ice cream. At 50 you gain 10 whatever the weather, and the average has not dropped at all.
  different:
    text: Spreading your money like this is **diversification**. Real firms are never perfect opposites, but they do not need to be. It helps whenever they do not all stumble at the same moment. The less their fortunes are linked, the more it helps.
    icon: basket
  baskets:
    sort: Order these holdings by how well they spread the risk.
    answer: [One coffee farm, Ten coffee farms in one valley, Ten coffee farms on three continents, Ten kinds of business on three continents]
    ends: [Least spread, Most spread]
    hint: For each, think of single events that would hit everything at once.
    why: One bad manager can sink one farm. One frost can hit a whole valley. One fall in the price of coffee hits every coffee farm on Earth.
  one-fails:
    estimate: You spread £6,000 equally over 40 companies. One goes bust, and its shares become worthless. The rest are unchanged. What percentage of your money have you lost?
    answer: 2.5
    unit: "%"
    tolerance: 0.04
    hint: What share of the whole was in that company?
    why: You lose £150, which is one-fortieth, or 2.5%. You have also given up the chance of getting rich from one lucky pick. Both extremes shrink.
  floor:
    title: The risk that stays
    text: A **fund** lets you buy a sliver of hundreds of firms at once. Their private mishaps then mostly cancel out. But a slump hits nearly all businesses together, and no number of shares removes that. In 2008, the world's stock markets lost about 40% of their value.
    figure:
      alt: Risk falls steeply as the number of companies grows from one to about ten, then flattens towards a floor, which is the risk shared by the whole market.
      caption: A sketch of the usual pattern.
      plot:
        x: { min: 1, max: 40, title: Companies owned, ticks: [1, 10, 20, 30, 40] }
        y: { min: 0, max: 50, title: Size of the ups and downs, ticks: none }
        height: 190
        series:
          - { y: sqrt(324 + 1700/x), fill: "18", color: blue }
          - { y: "18", fill: true, color: orange, dashed: true }
        points:
          - { x: 20, y: 8, label: Shared risk, dot: false, color: orange }
          - { x: 12, y: 29, label: Each firm's own luck, dot: false, color: blue }
  shocks:
    match: You own a fund of 2,000 firms of every kind, from all over the world. Match each event to its likely effect on you.
    answer:
      One firm's factory burns down: Too small to notice
      Oil gets dearer: Some holdings gain while others lose
      A worldwide slump begins: Most holdings fall together
    hint: How many of the firms does each event touch, and in which direction?
    why: Diversification all but erases the first, and softens the second, since oil producers gain while airlines suffer. It cannot save you from the third.
  employer:
    tap: Kwame works for a mining company, and puts all his savings into its shares. Why is that riskier for him than for an outsider?
    answer: His job depends on the same firm
    wrong:
      Employees' shares fall further than other people's: A share is worth the same whoever owns it.
      It is not, since he knows the firm well: Knowing a mine does not let him foresee the price of copper.
    hint: Think about everything that he would lose if the mine closed.
    why: One event could take his wages and his savings together, just when he needed the savings most. Your job is one of your baskets too.
