takeaway: A historical comparison works only with comparable units and a known date of divergence, and it is better at eliminating explanations than at proving one.
keywords: [Great Divergence, China, Britain, Pomeranz, comparative history, Yangzi delta, real wages, Mill's methods, industrialisation]
steps:
  units:
    title: An unfair race
    text: Why did modern growth begin in England and not China? Older answers listed whatever Europe had and China lacked. In 2000 Kenneth Pomeranz objected to the pairing itself. In 1750 England had 6 million people and China over 200 million. One was its continent's leading region, and the other a continent's worth of regions.
    figure:
      alt: Two rows of dots show regional incomes with the same spread. England is at the top of Europe's row and the Yangzi delta at the top of China's. Comparing England with China's average shows a gap that is due only to the choice of units.
      caption: Invented incomes, to show the trap.
      drawing:
        height: 180
        let: { incomes: [78, 96, 108, 122, 136, 150, 172, 204] }
        svg: |
          <text x=8 y=44 anchor=start bold>Europe</text><text x=8 y=112 anchor=start bold>China</text>
          <repeat n=8><circle cx={incomes[i]} cy=44 r=6 fill=blue-mid opacity=0.5/><circle cx={incomes[i]+6*noise(i)-3} cy=112 r=6 fill=red-mid opacity=0.5/></repeat>
          <circle cx=266 cy=44 r=8 fill=blue-mid/><circle cx=262 cy=112 r=8 fill=red-mid/><text x=266 y=22 bold color=blue>England</text><text x=262 y=134 bold color=red>Yangzi delta</text>
          <path d="M146 98v28" color=red/><text x=146 y=136 color=red>average</text>
          <arrow from=254,50 to=152,96 both dashed color=muted sw=1.5/><arrow from=265,56 to=263,100 both sw=1.5/>
          <arrow from=70,154 to=306,154 color=muted sw=1.2/><text x=188 y=168 color=muted>Income per person</text>
  false-gap:
    estimate: Two continents are identical. In each, a tenth of the people live in a core with an income of 200, and the rest have 100. By what percentage does one's core exceed the other's average?
    answer: 82
    unit: "%"
    tolerance: 0.04
    hint: Find the weighted average first.
    why: The average is 0.1 × 200 + 0.9 × 100 = 110, and 200 ÷ 110 = 1.82. A large gap appears between two identical places, purely from mismatched units.
  difference:
    text: So Pomeranz compared England with China's richest region, the Yangzi delta. This is John Stuart Mill's **method of difference**. Find cases that are alike in as many ways as possible but differ in outcome. Whatever they share cannot, by itself, explain the difference.
    figure:
      alt: England and the Yangzi delta both had active markets, rural textile industry and a growing shortage of land. Only England had accessible coal and American colonies, and only England industrialised early.
      caption: The cases in about 1750, as Pomeranz saw them.
      table: |
        _ | England | Yangzi delta
        Active markets | Yes | Yes
        Rural textile industry | Yes | Yes
        Land running short | Yes | Yes
        Coal within reach | Yes @orange | No @orange
        American colonies | Yes @orange | No @orange
        Early factories | Yes @teal | No @teal
  markets:
    tap: Suppose that England and the Yangzi delta both had well-developed markets, and only England industrialised. What follows about markets?
    answer: They were not sufficient
    wrong:
      They were not necessary: That would need a case that industrialised without them.
      They made no contribution: A shared factor can still be an essential part of the cause, as oxygen is for a fire.
      They held the delta back: Nothing here suggests that. England had them too.
    hint: You have a case with the factor and without the outcome.
    why: Markets alone did not produce industry. The comparison leaves open whether industry could have arisen without them.
  ghost-acres:
    text: Both regions, he argued, were running out of land for food, fuel and fibre. England escaped through two windfalls. Coal replaced forests, and American plantations worked by enslaved people supplied cotton and sugar. He measured them in **ghost acres**, the land that Britain would have needed to grow substitutes.
  forest:
    gap: Britain mined about 16 million tonnes of coal a year around 1815, on a low estimate. If a hectare of woodland yields the heat of 2 tonnes a year, coal replaced ___ million hectares.
    answer: 8
    accept: [eight]
    hint: Divide the output by the yield of one hectare.
    why: That is about a third of the whole island, and more than all its ploughland. An economy fuelled by wood could not have grown the same way.
  timing:
    text: His critics attacked the premise that the two were level. Wages can be compared without exchange rates, by asking how many bare subsistence baskets a labourer's pay would buy for a family. By that measure London was far ahead well before 1800. Defenders reply that wage labourers were rare and untypically poor in China.
    formula: W = \frac{\text{daily wage} \times \text{days worked}}{\text{family's yearly basket}}
    symbols: { W: "welfare ratio, where 1 is bare subsistence" }
    spoken: The welfare ratio is the daily wage times days worked, divided by the yearly cost of a family's basket
  ratios:
    sort: In three example cities, labourers work 250 days a year. Order the cities by welfare ratio. All amounts are grams of silver.
    answer: ["Wage 4 a day, basket 1,000 a year", "Wage 3 a day, basket 500 a year", "Wage 10 a day, basket 1,250 a year", "Wage 9 a day, basket 750 a year"]
    ends: [Poorest, Best off]
    hint: A high silver wage means little where prices are high too.
    why: The ratios are 1, 1.5, 2 and 3. Much of Europe's lead in silver wages disappears once Asia's cheaper food is counted, though for London and Amsterdam not all of it.
  small-n:
    text: Many now date the parting to around 1700, which puts earlier causes back in play, such as science and state finance. And two cases cannot separate several differences. More cases can. The Dutch had colonies and rich markets, but little coal, and industrialised late. Belgium, with coal and as yet no colonies, industrialised early.
  inferences:
    match: Match each kind of case to what it shows about a proposed cause.
    answer:
      Cause present, outcome absent: It is not sufficient
      Cause absent, outcome present: It is not necessary
      Outcome began before the cause: It was not the origin
      Second case copied the first: The cases are not independent
    hint: Work out which claim each case would contradict.
    why: The last is the historian's special difficulty. Belgium borrowed British machines, so it shows what was needed to follow, and the world has only one case of going first.
