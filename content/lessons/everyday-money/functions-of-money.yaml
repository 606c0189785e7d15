takeaway: Money is whatever people expect others to accept, and it lets us trade, compare prices and save for later.
keywords: [money, barter, banknote, currency, trust, medium of exchange, unit of account, store of value, cash]
steps:
  paper-for-lunch:
    title: Lunch for a scrap of paper?
    icon: dollar-banknote
    text: You cannot eat a banknote, and no central bank will swap it for gold. Why does a cook hand over a real meal for one?
    reveal: Because she expects **the next person** to take it too. To see why that is so useful, imagine a market without it.
  stuck-market:
    text: The baker wants fish, but the fisher has no use for bread. A direct swap, or **barter**, needs each person to want what the other has. Here no pair does. Now give the baker one coin, and follow it round.
    figure:
      alt: A baker wants fish, a fisher wants shoes and a cobbler wants bread. A coin passes from baker to fisher to cobbler to baker, paying for fish, then shoes, then bread.
      drawing:
        height: 240
        sliders:
          trades: { label: Purchases, min: 0, max: 3, step: 1, value: 0 }
        let:
          xs: [160, 264, 56]
          ys: [66, 168, 168]
          labelYs: [10, 212, 212]
          goods: [bread, fish, mans-shoe]
          names: [Baker, Fisher, Cobbler]
          needs: [fish, shoes, bread]
        svg: |
          <repeat n=3><circle cx={xs[i]} cy={ys[i]} r=29 fill=surface stroke=line/><icon name={goods[i]} x={xs[i]} y={ys[i]} size=36/><text x={xs[i]} y={labelYs[i]} bold>{names[i]}</text></repeat>
          <repeat n=3><text x={xs[i]} y={labelYs[i] + 16} color="{trades > i ? 'green' : 'red'}">{trades > i ? 'has' : 'wants'} {needs[i]}</text></repeat>
          <arrow from=188,92 to=238,142 color="{trades > 0 ? 'green' : 'line'}" sw=3/>
          <arrow from=226,172 to=96,172 color="{trades > 1 ? 'green' : 'line'}" sw=3/>
          <arrow from=82,142 to=132,92 color="{trades > 2 ? 'green' : 'line'}" sw=3/>
          <icon name=coin x="{xs[trades%3] + (trades == 2 ? -32 : 34)}" y={ys[trades%3] - 14} size=30/>
  after-the-round:
    tap: Move the coin through all three purchases in this market. What has changed by the end?
    figure: stuck-market
    answer: All three have the goods that they wanted
    wrong:
      The market has more money in it than before: There is still one coin. It was simply used three times.
      The baker is a coin poorer: The cobbler's purchase brings the coin back to the baker.
    hint: Compare the start and the end. Look at the coin, then at the labels.
    why: The coin ends where it began, yet everyone is better off. It served as a **medium of exchange**, something that you accept only in order to pass it on.
  too-many-prices:
    text: Barter has a second problem. Every pair of goods needs its own rate, such as fish for bread or bread for shoes. Six goods need 15 rates, and 100 goods need 4,950. With money each good needs just one price. Money is a shared measuring stick, a **unit of account**.
    figure:
      alt: Six goods joined to each other by 15 lines, beside the same six goods each joined to a central coin by one line.
      drawing:
        height: 176
        let: { goods: [bread, fish, mans-shoe, egg, banana, amphora] }
        svg: |
          <repeat n=6><repeat n=6 as=j><line if="j > i" x1={80 + 58*sind(i*60)} y1={78 - 58*cosd(i*60)} x2={80 + 58*sind(j*60)} y2={78 - 58*cosd(j*60)} color=red sw=1.3/></repeat>
          <line x1=240 y1=78 x2={240 + 58*sind(i*60)} y2={78 - 58*cosd(i*60)} color=green/></repeat>
          <repeat n=2 as=j><repeat n=6><circle cx={80 + j*160 + 58*sind(i*60)} cy={78 - 58*cosd(i*60)} r=17 fill=surface/><icon name={goods[i]} x={80 + j*160 + 58*sind(i*60)} y={78 - 58*cosd(i*60)} size=24/></repeat></repeat>
          <icon name=coin x=240 y=78 size=34/>
          <text x=80 y=166 bold color=red>15 swap rates</text><text x=240 y=166 bold color=green>6 prices</text>
  hat-in-mangoes:
    estimate: At a market in Mexico, a hat costs 180 pesos and a mango costs 12. How many mangoes must a grower sell to buy the hat?
    answer: 15
    unit: mangoes
    tolerance: 0.02
    hint: Both are measured in the same unit, so you can divide.
    why: 180 ÷ 12 = 15. Nobody had to set a rate between hats and mangoes. Two money prices were enough to compare them.
  keeps-overnight:
    icon: spiral-shell
    text: A fisher cannot save fish for her old age. She can sell them and keep the money, a **store of value**. Good money lasts, is easy to carry and count, and is hard to get more of. Cowrie shells did the job for centuries across much of Africa and Asia.
  three-jobs:
    match: Which job is money doing in each case?
    answer:
      Handing over a bus fare: Medium of exchange
      Comparing two price tags: Unit of account
      Filling a jar for next year: Store of value
    hint: Is the money moving, measuring or waiting?
    why: The fare changes hands, and the jar carries buying power into the future. The price tags only measure, so you can compare them with empty pockets.
  leaf-money:
    gap: A forest village makes ordinary pebbles its money. They last well and are easy to count, but the plan fails because they are not ___.
    answer: scarce
    wrong: [edible, beautiful, made of metal]
    hint: Would you give up a day's catch for something that you could pick up off the path?
    why: Nobody works for what they can gather freely. Banknotes are neither food nor metal, but they are deliberately hard to copy.
  stone-money:
    title: Money at the bottom of the sea
    text: On the Pacific island of Yap, huge stone discs changed owners without being moved. One, the story goes, sank in a storm on its way there. Was its owner ruined?
    reveal: "**No.** Everyone agreed that it still counted. Your bank balance is similar: a trusted record of who has what."
  what-kills-money:
    tap: Which event would do most to stop a country's banknotes working as money?
    answer: People expect shops to refuse them
    wrong:
      The central bank sells all of its gold: Modern notes are not claims on gold. Canada has sold virtually all of its own, and its dollar still works.
      They are printed on cheaper material: A note's material is already worth almost nothing.
      The leader pictured on them dies: The portrait is decoration. The notes go on being accepted.
    hint: Why did you accept the last note that you were given?
    why: You take money today because you expect to spend it tomorrow. Laws and taxes support that expectation, but if it collapses, people switch to something else.
