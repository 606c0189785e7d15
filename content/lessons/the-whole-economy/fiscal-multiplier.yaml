takeaway: Extra spending becomes income that is partly spent again, so its total effect depends on how much leaks away and on whether resources are idle.
keywords: [multiplier, stimulus, government spending, fiscal policy, austerity, Keynes, marginal propensity to consume, tax cut]
steps:
  road:
    title: Follow the money
    text: In a slump, a government pays an unemployed builder 100 to mend a road. She spends 60 of it at the tailor's, who spends 36 at the café. How much new work has the 100 paid for so far?
    reveal: "**196.** There is a mended road, a shirt and several meals, and the chain has not ended."
    icon: construction
  rounds:
    text: At each round, some income **leaks** out of the chain into savings, taxes and imports. The rest is spent again on local output. Choose the share that is passed on.
    figure:
      alt: Twelve bars show successive rounds of spending, starting at 100. Each is a fixed share of the one before. The total is 200 for a share of 50%, and 250 for 60%.
      drawing:
        height: 180
        sliders:
          share: { label: Share passed on, min: 0, max: 90, step: 5, value: 60, unit: '%' }
        readouts: { Total of all rounds: '{round(10000/(100 - share))}' }
        svg: |
          <repeat n=12><text x={19+i*25.6} y=154 size=12 color=muted>{i+1}</text></repeat><text x=160 y=171 color=muted size=12>Round</text>
          <text x=314 y=10 anchor=end bold color=muted>Grey leaks away</text><text x=19 y=12 bold size=12>100</text>
          <repeat n=12><rect x={8+i*25.6} y={142-120*(share/100)^max(0,i-1)} w=22 h={120*(share/100)^max(0,i-1)} fill=grey-soft/><rect x={8+i*25.6} y={142-120*(share/100)^i} w=22 h={120*(share/100)^i} fill="{i == 0 ? 'orange-mid' : 'blue-mid'}"/></repeat>
  target:
    gap: For spending of 100 to add 400 to total income in this model, people must pass on ___% of each extra coin.
    figure: rounds
    answer: 75
    accept: []
    hint: The chain ends when all of the original 100 has leaked away.
    why: If a quarter leaks at each round, it takes 400 of income for the leaks to add up to the original 100.
  formula:
    text: Call the share passed on c. The rounds form a geometric series with a finite sum, the **multiplier**. With c = 0.6 it is 2.5. It applies to any change in spending, by anyone, and in either direction.
    formula: 1 + c + c^2 + \dots = \frac{1}{1-c}
    spoken: One plus c plus c squared and so on equals one over the difference one minus c
  tourism:
    estimate: An island loses 30 million of income from tourists. Of each coin of income, islanders pay 20% in tax, save 10% and spend 30% on imports. The rest is spent locally. How far does total income fall?
    answer: 50
    unit: million
    tolerance: 0.03
    hint: Add up the leaks to find what is passed on.
    why: The leaks total 0.6, so the multiplier is 1 ÷ 0.6, and 30 ÷ 0.6 = 50 million.
  who-gets-it:
    text: The first round matters too. Buying a road adds its full cost to output at once. A tax cut or a cash gift adds nothing until it is spent, and people who are short of money spend more of a windfall than those who are not.
  best-stimulus:
    sort: Order these uses of 1 million by how much they add to a country's own GDP in a slump.
    answer: [Buying a foreign-built aircraft, A gift to people who spend a fifth of it locally, A gift to people who spend four-fifths of it locally, Hiring idle local workers to repair schools]
    ends: [Adds least, Adds most]
    hint: How much local output does each buy in the first round?
    why: The first rounds are 0, 0.2, 0.8 and 1 million. Each is then multiplied in the same way.
  crowding-out:
    text: The simple model assumes that idle workers are waiting. If they are not, the government's builder must be drawn from another job, and prices and interest rates rise instead. This is **crowding out**. Measured multipliers are disputed, and mostly lie between 0.5 and 2.
  when:
    tap: When should a new railway project raise total output the most?
    answer: When many are jobless and interest rates stay low
    wrong:
      When firms are already struggling to find workers: The railway would take workers from other projects.
      When the central bank raises rates in response: Dearer loans would cut private spending and offset it.
    hint: The extra output has to be made by somebody.
    why: With spare capacity and no offsetting rise in rates, new spending adds to what was being produced instead of replacing it.
  austerity:
    estimate: In a slump, a government cuts its spending by 10 billion. The multiplier is 1.5, and it collects 40% of GDP in tax. By how much does its deficit really shrink?
    answer: 4
    unit: billion
    tolerance: 0
    hint: Find the fall in GDP, and then the tax that is lost.
    why: GDP falls by 15 billion, which costs 6 billion in tax. Only 4 of the 10 is saved, and that is why the multiplier's size is argued over so fiercely.
