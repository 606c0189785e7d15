takeaway: A resource boom lifts a country's currency and wages, which can wipe out its other exporters unless the windfall is spent slowly.
keywords: [Dutch disease, resource curse, oil, natural gas, Norway, sovereign wealth fund, boom and bust, Nigeria]
steps:
  gas:
    title: An unlucky piece of luck
    text: In 1959 the Netherlands found one of the world's largest gas fields. By the 1970s, gas money was pouring in, and Dutch factories were shedding jobs. Journalists named the suspected link **Dutch disease**. How could one successful export harm the others?
    reveal: Foreigners buying the gas push up the **currency**, which makes everything else that the country sells dearer.
  squeeze:
    text: Each of these imaginary businesses sells a crate abroad for $10, and pays its costs in pesos. With no oil, a dollar is worth 10 pesos, so a crate brings in 100. Turn on the oil. As dollars flood in, each one fetches fewer pesos.
    figure:
      alt: A crate costs 55 pesos to produce for tools, 65 for cocoa, 75 for fish and 85 for shirts. A line shows the pesos earned per crate, which falls from 100 to 50 as oil exports grow from 0 to 5 billion.
      drawing:
        height: 216
        sliders:
          oilExports: { label: Oil exports, min: 0, max: 5, step: 1, value: 0, unit: billion }
        let: { earnings: 100 - 10*oilExports, icons: [hammer-and-wrench, chocolate-bar, fish, t-shirt] }
        readouts: { Pesos per dollar: '{10 - oilExports}' }
        svg: |
          <repeat n=4><rect x={8+i*64} y={87.5-i*15} w=58 h={82.5+i*15} rx=3 fill="{55+i*10 < earnings ? 'teal-mid' : 'grey-mid'}"/><text x={37+i*64} y=156 color=black size=12 bold>Cost {55+i*10}</text><icon name={icons[i]} x={37+i*64} y=193 size=36 opacity="{55+i*10 < earnings ? 1 : 0.2}"/></repeat>
          <repeat n=5><icon name=oil-drum x=294 y={193-i*36} size=36 if="i < oilExports"/></repeat>
          <path d="M4 {170-earnings*1.5}H262" color=orange sw=2.5/><text x=8 y={160-earnings*1.5} anchor=start bold color=orange halo>Earns {earnings}</text>
  survivors:
    gap: When oil exports reach 3 billion, ___ of these four industries can still cover their costs.
    figure: squeeze
    answer: 2
    accept: [two]
    hint: Find what $10 is now worth in pesos.
    why: A crate earns 70 pesos, which is below the costs of fish and shirts. Those firms are as efficient as ever, and the world price has not changed.
  wages:
    text: The squeeze also comes through wages. Oil money is spent on building and services, which hire workers away from other industries. A restaurant can pass higher wages on to its customers. A cocoa farm, facing a world price, cannot. Nigeria's farm exports withered during its 1970s oil boom.
  fortunes:
    match: An oil boom strengthens the currency and raises local spending. Match each business to its fate.
    answer:
      A house builder: Thrives, with no foreign rivals
      A coffee exporter: Earns less for each sack
      A shoemaker who sells locally: Is undercut by cheaper imports
    hint: Ask whether each competes with producers abroad.
    why: Anything that can be traded suffers, whether it is exported or sold at home. Things that cannot be traded boom.
  bust:
    text: So far the country is still richer overall. The trouble is that oil prices crash and wells run dry, while lost industries take their skills and customers with them. They cannot simply be switched back on.
  cycle:
    timeline: Order the stages of a badly managed resource boom.
    answer: { Oil exports begin: Year 0, The currency and wages climb: Year 2, Other exporters close: Year 6, "Oil slumps, with little else left to sell": Year 12 }
    hint: The damage is done in the good years and discovered in the bad ones.
    why: By the 2010s oil made up over 90% of Venezuela's exports, so the price fall of 2014 left it with almost nothing to fall back on.
  norway:
    text: Norway treats the cause. Its state oil income goes into a fund that invests **only abroad**, so the dollars are not turned into kroner. The government aims to spend just the fund's expected real return, about 3% a year.
    figure:
      alt: Oil income rises to a peak and falls to nothing over 40 years. Spending from a fund rises slowly and then stays level for good.
      caption: A sketch.
      plot:
        height: 180
        x: [0, 70, Years]
        y: { min: 0, max: 11, ticks: none }
        series:
          - { y: "x < 40 ? 10*sin(x*pi/40)^2 : 0", label: Oil income, color: orange }
          - { y: "x < 40 ? 0.03*(5*x - 100/pi*sin(x*pi/20)) : 6", label: Spending from fund, color: teal }
  for-ever:
    estimate: A country saves 400 billion of oil income in a fund that earns 3% a year after inflation. How much can it spend every year without ever shrinking the fund?
    answer: 12
    unit: billion
    tolerance: 0
    hint: Spend the return, and leave the rest.
    why: 3% of 400 is 12 billion. A temporary flood has become a permanent stream, small enough for other exporters to live with.
  best-policy:
    tap: Which use of a copper windfall would put the least pressure on a country's other exporters?
    answer: Paying off debts owed abroad
    wrong:
      Doubling civil servants' pay: They would spend much of it locally, bidding up wages and prices.
      Building stadiums in every city: Construction pulls workers away from other industries.
      Cutting local taxes: That also turns the dollars into spending at home.
    hint: In which case do the dollars never enter the local economy?
    why: Dollars go straight back out, so neither the currency nor wages are pushed up. A poor country may still have good reasons to invest some at home.
