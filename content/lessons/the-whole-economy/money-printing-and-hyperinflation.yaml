takeaway: Printing money creates no goods, so a government that keeps paying its bills that way taxes money's holders and can set off runaway inflation.
keywords: [hyperinflation, printing money, Zimbabwe, Weimar, quantity theory, velocity, inflation tax, banknotes]
steps:
  trillion:
    title: A hundred trillion dollars
    text: In 2009, Zimbabwe issued a banknote for 100,000,000,000,000 dollars. A few months earlier, prices had been doubling about once a day. Everyone was a billionaire, and the shops were empty. Why does more money not make a country richer?
    icon: money-with-wings
  island:
    text: Take an island that bakes 12 loaves a week. If it has 12 notes, each spent once a week, a loaf costs one note. Print more notes, or let them change hands faster, and see what happens to the price and to the bread.
    figure:
      alt: A growing pile of banknotes stands beside twelve loaves that never change.
      drawing:
        height: 170
        sliders:
          noteCount: { label: Notes, min: 12, max: 48, step: 6, value: 12 }
          velocity: { label: Times each is spent, min: 1, max: 4, step: 1, value: 1 }
        readouts: { Weekly spending: '{noteCount*velocity}', Price of a loaf: '{noteCount*velocity/12}' }
        svg: |
          <repeat n=3><rect x=172 y={52+i*50} w=144 h=5 rx=2 fill=brown-mid/></repeat>
          <repeat n=12><icon name=bread x={191+(i%4)*35} y={37+floor(i/4)*50} size=33/></repeat>
          <repeat n=48><g transform="translate({6+(i%4)*38} {148-floor(i/4)*13})" if="i < noteCount"><rect w=35 h=11.5 rx=2 fill=green-mid/><circle cx=17.5 cy=5.7 r=4 fill=white opacity=0.6/></g></repeat>
  both:
    gap: An island's only product is 12 loaves a week. With 36 notes, each spent twice a week, a loaf costs ___ notes.
    figure: island
    answer: 6
    accept: [six]
    hint: Divide total spending by the number of loaves.
    why: 72 notes' worth of spending chases 12 loaves. Money tripled, but prices rose sixfold, and nobody has more to eat.
  equation:
    text: That is the **equation of exchange**. In a slump, new money may sit idle or put jobless people to work, and prices need not rise much. But output can grow by only a few per cent a year. When money keeps doubling, prices have to follow.
    formula: M \times V = P \times Y
    symbols: { M: money, V: how often it is spent, P: price level, Y: real output }
    spoken: M times V equals P times Y
  japan:
    tap: In the 2010s, Japan's central bank more than tripled the money that it issues. Prices and output rose only slightly. By MV = PY, what must have happened?
    answer: The money changed hands far more slowly
    wrong:
      The money changed hands far more quickly: That would have raised spending even more.
      The equation stopped being true: V is defined as spending divided by money, so the equation always holds.
    hint: M rose a lot, while the right-hand side barely moved.
    why: Most of the new money sat in banks' reserve accounts. Money raises prices only when it is spent.
  spiral:
    text: Hyperinflations usually begin with a government that can neither tax nor borrow enough, often after war or collapse. Printing pays its bills by shrinking everyone else's cash. People respond by spending their pay within hours, so prices outrun the presses, and it must print faster still.
    figure:
      alt: A budget gap leads to printing, which raises prices. People get rid of cash and taxes lose value, which widens the gap.
      cycle: |
        Budget gap @classical-building @purple
        Print money @dollar-banknote @green
        Prices soar @chart-increasing @red
        Cash and taxes buy less @money-with-wings @orange
  monthly:
    estimate: Hyperinflation is usually defined as prices rising by 50% a month or more. At that rate, what does a loaf that costs 1 coin today cost after 12 months?
    answer: 130
    unit: coins
    tolerance: 0.15
    hint: Prices multiply by 1.5 each month, which is about 11.4 in six months.
    why: 1.5¹² is about 130. Adding 50% twelve times would suggest only 7, but each rise builds on the last.
  losers:
    sort: Prices unexpectedly rise a thousandfold. Order these people by how they fare.
    answer: [Keeps her life savings in cash, "Owns a farm, with no savings or debts", Owns a farm bought with a large fixed-rate loan]
    ends: [Loses most, Gains most]
    hint: Anything fixed in money terms all but disappears.
    why: The savings vanish, the farm keeps its real value, and the debt vanishes too. Germany's inflation of 1923 ruined savers in just this way.
  ending:
    text: Such inflations can end remarkably fast. In 1985, Bolivia's prices were rising at over 10,000% a year. The government raised fuel prices and other revenue, cut spending and stopped relying on the presses. The measures were painful, but the hyperinflation was broken within months.
  cure:
    tap: A country is in hyperinflation. Which step tackles the cause?
    answer: Closing the budget gap
    wrong:
      Striking six zeros off the notes: That changes the labels. Zimbabwe did something similar three times.
      Making price rises illegal: With printing still going on, goods just vanish into black markets.
    hint: Why is the money being printed?
    why: Only when the government can pay its way without the presses will people believe that money will hold its value.
