takeaway: GDP adds up the value that each producer in a country adds, which equals both total income and spending on the country's final output.
keywords: [GDP, gross domestic product, value added, economy size, national income, imports, growth, double counting]
steps:
  bread:
    title: How much was produced?
    text: A farmer sells wheat to a miller for 30. The miller sells the flour to a baker for 50. The baker sells the bread for 100. Sales come to 180. Has the village produced 180 worth of things?
    reveal: No, just **100**. Adding up sales counts the wheat three times and the milling twice.
  value-added:
    text: To avoid double counting, take each firm's sales minus what it bought from other firms and used up. That is its **value added**. The total for a country over a year is its **gross domestic product**, or GDP.
    figure:
      alt: Wheat is worth 30. Flour is that 30 plus 20 added by the miller. Bread is those 50 plus 50 added by the baker.
      drawing:
        height: 214
        let: { added: [30, 20, 50], totals: [30, 50, 100], hues: [green-mid, blue-mid, orange-mid], names: [Wheat, Flour, Bread] }
        svg: |
          <repeat n=3 as=stage><repeat n={stage+1}><rect x={22+stage*100} y={188-totals[i]*1.4} w=76 h={added[i]*1.4-1} rx=3 fill={hues[i]} opacity="{i == stage ? 1 : 0.3}"/></repeat><text x={60+stage*100} y={188-totals[stage]*1.4+added[stage]*0.7} bold color=black>+{added[stage]}</text><text x={60+stage*100} y=202 bold>{names[stage]} {totals[stage]}</text></repeat>
          <icon name=sheaf-of-rice x=60 y=122 size=42/><icon name=bread x=260 y=25 size=42/>
          <path d="M151 74H169L165 82Q180 92 176 114H144Q140 92 155 82Z" fill=#E8D9B5 stroke=brown-mid sw=1.5/><path d="M154 82H166" stroke=brown-mid sw=3/>
  chocolate:
    estimate: A factory in Ghana buys cocoa for 400 and imported sugar for 100. It pays 300 in wages, and sells the chocolate for 900. What is its value added?
    answer: 400
    unit: cedis
    tolerance: 0
    hint: Subtract only what came from other firms.
    why: 900 − 400 − 100 = 400. Wages are not subtracted, since they are paid out of the value added. The other 100 is profit, so value added is also somebody's income.
  merger:
    tap: A mill sells flour to a bakery for 50, and the bakery sells the bread for 100. The two firms merge, so the flour is no longer sold. What happens to GDP?
    answer: It stays the same
    wrong:
      It falls by 50: Total sales fall, but the flour was never counted separately from the bread.
      It rises by 50: The bakery's bill disappears, but so does the mill's income.
    hint: Is there any more or less to eat?
    why: The merged firm adds what the two added before. GDP does not depend on how often things change hands.
  spending:
    text: You can reach the same total by adding up spending on finished goods and services. Some of that spending goes on things made abroad, so imports must be taken back out. Investment here means new buildings, machines and stocks of goods, and does not mean buying shares.
    formula: \text{GDP} = C + I + G + X - M
    symbols: { C: household spending, I: investment, G: government purchases, X: exports, M: imports }
    spoken: GDP equals consumption plus investment plus government purchases plus exports minus imports
  phone:
    gap: A shop in Chile imports a phone for 300 and sells it to a local customer for 380. Chile's GDP rises by ___.
    answer: 80
    accept: [eighty]
    hint: Record the change in household spending, and the change in imports.
    why: C rises by 380 and M by 300. The difference is the shop's own service. Imports are subtracted only because they were included in the spending.
  blind-spots:
    text: GDP per person goes closely with health and schooling, but it measures production and not wellbeing. It ignores who gets the income, and what is destroyed along the way. It also leaves out unpaid housework and care. Move these ten hours of childcare from home to a paid nursery.
    figure:
      alt: Ten hours of childcare are split between home and a nursery. Only the nursery's hours lie inside the boundary of GDP.
      drawing:
        height: 150
        sliders:
          paidHours: { label: Paid hours, min: 0, max: 10, step: 1, value: 2 }
        readouts: { Care given: 10 hours, Counted in GDP: '{paidHours} of 10' }
        svg: |
          <path d="M8 50L80 10L152 50V142H8Z" color=grey dashed/><path d="M168 50L240 10L312 50V142H168Z" color=green/>
          <text x=80 y=50 bold>Home</text><text x=240 y=50 bold>Nursery</text>
          <repeat n=10><icon name=baby-bottle x="{28+(i%5)*26+(i < paidHours ? 160 : 0)}" y={84+floor(i/5)*34} size=26/></repeat>
  contributions:
    sort: Order these by how much each adds to this year's GDP.
    answer: ["Selling your old car to a friend for 5,000", A haircut for 20, "A dealer buys a used car for 4,000 and resells it for 4,500", "A new table, all locally made, sold for 900"]
    ends: [Adds least, Adds most]
    hint: Count only what was produced this year.
    why: The old car was counted when it was built, so it adds nothing. The haircut adds 20, the dealer's service 500 and the table 900.
