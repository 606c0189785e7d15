takeaway: With tax bands, a higher rate applies only to the slice of income above its threshold, so crossing one never lowers your pay after that tax.
keywords: [income tax, tax bands, tax bracket, pay rise, marginal rate, average rate, take-home pay, salary]
steps:
  refuse-the-rise:
    title: Should she turn it down?
    icon: briefcase
    text: In an imaginary country, the tax rate jumps from 20% to 40% at an income of 40,000 crowns. Farah earns 39,000, and is offered 41,000. A colleague warns that the higher rate will leave her poorer. Is he right?
    reveal: "**No.** The 40% applies only to her last 1,000 crowns. She will take home 1,400 more."
  jars:
    text: Picture income pouring into a row of jars, called **bands**. The first holds 10,000 and is tax-free. The overflow goes into the second, which holds 30,000. Only what overflows again reaches the third. Each jar is taxed at its own rate. Raise the income, and watch the earlier jars.
    figure:
      alt: Three jars fill in turn. The first 10,000 is taxed at 0%, the next 30,000 at 20%, and anything above 40,000 at 40%. An orange strip in each jar shows the share taken.
      caption: Orange is tax, and green is yours.
      drawing:
        height: 196
        sliders:
          income: { label: Income (thousands), min: 5, max: 70, step: 5, value: 25 }
        let: { starts: [0, 10, 40], sizes: [10, 30, 34], names: ["First 10,000", "Next 30,000", "Above 40,000"], tax: "clamp(income - 10, 0, 30)*200 + max(income - 40, 0)*400" }
        readouts: { Tax: '{tax}', You keep: '{income*1000 - tax}' }
        svg: |
          <repeat n=3><text x={56+i*104} y=166 size=12>{names[i]}</text><text x={56+i*104} y=184 bold size=15 color=orange>{i*20}%</text></repeat>
          <arrow d="M60 96Q66 8 118 14" color=muted sw=1.5/><arrow d="M182 20Q200 0 232 14" color=muted sw=1.5/>
          <repeat n=3><g transform="translate({16+i*104} 150) scale(1 -1)">
            <rect if="income > starts[i]" w=80 h="{min(income - starts[i], sizes[i])*4}" fill=green-mid/><rect if="income > starts[i] and i > 0" x={80-i*16} w={i*16} h="{min(income - starts[i], sizes[i])*4}" fill=orange-mid/>
            <path d="M-5 {sizes[i]*4+3}l4 -3V-1H81V{sizes[i]*4}l4 3" color=grey sw=2.5/>
          </g></repeat>
  earlier-jars:
    tap: In this tax system, your income rises from 40,000 to 60,000. What happens to the tax on your first 40,000?
    figure: jars
    answer: It stays at 6,000
    wrong:
      It rises to 16,000: That would put all of it in the top jar. Only the extra income goes there.
      It rises to 12,000: The second jar keeps its own rate, however full the third one gets.
    hint: Slide past 40, and watch the first two jars.
    why: Full jars never change. The new rate touches only the extra 20,000, and you keep 60% of that.
  new-country:
    estimate: A country taxes the first $20,000 at 0%, the next $30,000 at 10%, and the rest at 30%. How much tax is due on $60,000?
    answer: 6000
    unit: dollars
    tolerance: 0.02
    hint: Cut the income into three slices, and tax each separately.
    why: The slices are $20,000, $30,000 and $10,000. They pay nothing, $3,000 and $3,000.
  two-rates:
    text: So everyone has two tax rates. Your **marginal** rate is the share taken from the next crown that you earn. Your **average** rate is your total tax as a share of your total income. The average is lower, because it includes the cheap early bands.
    figure:
      alt: The marginal rate jumps from 0 to 20% at 10,000 and to 40% at 40,000. The average rate rises smoothly beneath it, reaching 15% at 40,000 and 30% at 100,000.
      plot:
        x: { min: 0, max: 100, title: Income (thousands of crowns), step: 20 }
        y: { min: 0, max: 50, title: Tax rate, unit: "%", step: 10 }
        series:
          - { points: [[0, 0], [10, 0], [10, 20], [40, 20], [40, 40], [100, 40]], label: Marginal, color: orange }
          - { y: "(clamp(x - 10, 0, 30)*20 + max(x - 40, 0)*40)/x", from: 1, label: Average, color: blue }
  complaint:
    gap: Dev earns 50,000 crowns and pays 10,000 in tax. He grumbles that he is "a 40% taxpayer". His average rate is really ___%.
    answer: 20
    accept: [twenty]
    hint: Compare his whole tax bill with his whole income.
    why: 10,000 out of 50,000 is 20%. The 40% is his marginal rate, which matters when he is deciding whether to work an extra shift.
  extra-shift:
    sort: Tax is 0% up to 10,000, then 20% up to 40,000, then 40%. Four people each get a rise of 2,000. Order their old incomes by how much of the rise they keep.
    answer: ["55,000", "39,000", "20,000", "6,000"]
    ends: [Keeps least, Keeps most]
    hint: Which band or bands does each extra 2,000 fall into?
    why: They keep 1,200, 1,400, 1,600 and 2,000. All four are better off, including the one who crosses a threshold.
  cliffs:
    text: Real traps do exist, but they come from other rules. If a grant or benefit stops all at once above a certain income, a small rise can lose you the whole of it. That is called a **cliff edge**, and it is worth checking for where you live.
    icon: warning
