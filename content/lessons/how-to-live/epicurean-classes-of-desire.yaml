takeaway: Epicurus sorted desires by whether they have a natural stopping point, and advised dropping those that can never be filled.
keywords: [Epicurus, pleasure, desire, enough, simple living, happiness, hedonism, contentment, money, needs and wants]
steps:
  feast:
    title: The pleasure expert's feast
    icon: cheese-wedge
    text: Epicurus taught that pleasure is the goal of life, and rumours flew about what went on in his garden outside Athens, around 300 BCE. One letter does ask a friend to send supplies, so that he can have a feast whenever he likes. What did he order?
    reveal: "**A small pot of cheese.** Mostly he lived on bread and water."
  ceiling:
    text: He was not being strict with himself. He thought that pleasure reaches its peak once nothing hurts and nothing worries you. Bread takes a hungry person all the way there. A banquet can **vary** the pleasure, but cannot raise it any higher.
    figure:
      alt: Contentment rises steeply from hungry to fed, and then stays level through a good dinner and a banquet.
      caption: A sketch of Epicurus's claim, not a measurement.
      drawing:
        height: 166
        svg: |
          <arrow from=28,140 to=28,8 color=muted sw=1.5/><arrow from=28,140 to=312,140 color=muted sw=1.5/><text x=13 y=76 rotate=-90 size=12 color=muted>Contentment</text><text x=284 y=155 size=12 color=muted>Expense</text><path d="M28 140 C50 70 66 54 96 54 H306 V140Z" fill=green-soft/><path d="M28 140 C50 70 66 54 96 54 H306" color=green sw=3/><path d="M96 54 V140" color=green dashed sw=1.5/><text x=96 y=155 bold color=green>Enough</text><icon name=bread x=96 y=32 size=34/><icon name=pot-of-food x=180 y=32 size=34/><icon name=lobster x=254 y=32 size=34/><icon name=shortcake x=288 y=32 size=34/>
  second-job:
    tap: Ravi has enough plain food. He could afford nightly banquets by taking a stressful second job. How would Epicurus rate the trade?
    answer: A loss, since it disturbs his peace of mind
    wrong:
      A gain, since finer food gives more pleasure: On his view it gives a different pleasure, but no more of it.
      Wicked, since enjoying good food is wrong: He has nothing against enjoyment. It is his whole goal.
    hint: Count what is added, and what is taken away.
    why: Ravi would gain only variety, and pay with his peace of mind. Epicurus objects to luxury when it is a bad bargain.
  three-kinds:
    text: So he sorts desires into three kinds. Some are **natural and necessary**, like those for food, shelter and friends. Some are **natural but unnecessary**, like wanting the food to be fancy. Others, like craving fame or limitless riches, are **empty**. Pour some effort into each.
    figure:
      alt: Three jars. A small one for needs fills in two hours. A large one for luxuries fills slowly. A cracked one for fame leaks and never fills.
      caption: His follower Lucretius used the image of a leaking jar. The amounts are illustrative.
      drawing:
        height: 186
        sliders:
          effort: { label: Effort, min: 0, max: 12, step: 1, value: 1, unit: h }
        let: { heights: [44, 110, 110], names: [Needs, Luxuries, Fame] }
        svg: |
          <repeat n=3><g transform="translate({52 + i*102} 156)"><rect x=-28 y={-(i == 0 ? min(44, effort*22) : i == 1 ? min(110, effort*11) : min(16, effort*8))} w=56 h={i == 0 ? min(44, effort*22) : i == 1 ? min(110, effort*11) : min(16, effort*8)} fill=blue-mid/><path d="M-36 {-heights[i] - 6} l7 6 V-8 q0 9 9 9 h40 q9 0 9 -9 V{-heights[i]} l7 -6 M-30 {-heights[i] + 8} q-20 10 0 26" stroke=brown-mid sw=6 fill=none/><text x=0 y=20 bold>{names[i]}</text><text if="(i == 0 and effort >= 2) or (i == 1 and effort >= 10)" x=0 y={-heights[i] - 16} bold color=green>Full</text></g></repeat><path d="M280 130 l10 4 l-10 5 l10 4" stroke=card sw=4 fill=none/><g if="effort > 1"><path d="M284 141 q16 0 20 18" stroke=blue-mid sw={1 + effort*0.4} fill=none/><ellipse cx=302 cy=162 rx={4 + effort} ry=3 fill=blue-mid/></g>
  free-hours:
    estimate: In this picture you have 12 hours to spend. If you stop as soon as the jar of needs is full, how many hours are left for friends and rest?
    figure: three-kinds
    answer: 10
    unit: hours
    tolerance: 0
    hint: Find the least effort that fills the first jar.
    why: Needs are met after 2 hours, which leaves 10. Luxuries would leave only 2, and fame takes all 12 without ever filling.
  classify:
    match: It is a cold night. Match each desire to its kind.
    answer:
      To have a warm coat: Natural and necessary
      To have a coat of especially soft wool: Natural but unnecessary
      To have a coat that everyone envies: Empty
    hint: Would you suffer without it? And is there a point at which it is satisfied?
    why: The object is a coat each time. What differs is the reason for wanting it, and whether anything could finally count as enough.
  advice:
    icon: people-hugging
    text: His advice is to meet the first kind, enjoy the second when it turns up, and uproot the third. Empty desires are often real needs gone astray. People chase wealth and power in order to feel safe, he thought, when a few loyal friends would do that far better.
  spot-empty:
    tap: Which goal has no natural stopping point?
    answer: Earning more than the people around me
    wrong:
      Earning enough to cover the rent: The rent is a definite sum.
      Sleeping until I am rested: The body tells you when this is done.
      Tasting a ripe mango: It is unnecessary, but one mango satisfies it.
    hint: Which target moves as you approach it?
    why: Each rise puts you among richer people. A desire that depends on comparison refills itself.
  real-need:
    gap: Zoe checks her follower count hourly because she is afraid of being alone. Epicurus would tell her to put that time into ___.
    answer: a few close friends
    wrong: [gaining more followers, needing nobody, buying small treats]
    hint: Find the necessary desire under the empty one.
    why: The need for company is real and can be filled. No number of strangers will fill it.
  objection:
    icon: mountain
    text: Not everyone is persuaded. A scientist or a reformer may lose years of sleep over a goal with no end, and think it the best part of her life. Is an untroubled life the same as a good one?
    reveal: Epicurus says yes. If you disagree, you value **something besides peace of mind**, and it is worth knowing what.
