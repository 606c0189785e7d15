takeaway: Apartheid ended by negotiation because resistance and isolation produced a stalemate that neither side could win, and each offered the other a future that it could accept.
keywords: [apartheid, South Africa, Mandela, ANC, de Klerk, Soweto, sanctions, "1994", segregation, reconciliation]
steps:
  refusal:
    title: The prisoner who said no
    icon: locked
    text: In 1985 Nelson Mandela had been in prison for over 22 years. South Africa's president offered to free him if he renounced armed struggle. What did he answer?
    reveal: He **refused**, while his movement was banned and his people had no vote. Five years later the government released him without conditions.
  system:
    text: From 1948, **apartheid** classified every South African by race. Only whites chose the government. Black Africans were assigned to scattered rural "homelands", needed passes to be anywhere else, and were forcibly moved in their millions. After police killed at least 69 protesters at Sharpeville in 1960, Mandela's African National Congress (ANC) was banned and took up sabotage.
    figure:
      alt: Around 1980, Black Africans were about 72% of the population, but the homelands assigned to them made up 13% of the land.
      caption: Approximate shares around 1980.
      drawing:
        height: 184
        svg: |
          <repeat n=100><circle cx={22+(i%10)*13} cy={131-floor(i/10)*13} r=5.3 fill="{i < 72 ? 'teal-mid' : 'line'}"/><rect x={176+(i%10)*13} y={125-floor(i/10)*13} w=12 h=12 fill="{i < 13 ? 'teal-mid' : 'line'}"/></repeat>
          <text x=80 y=162><b>72% of the people</b><br/>were Black Africans</text><text x=240 y=162><b>13% of the land</b><br/>was assigned to them</text>
  land:
    estimate: Under apartheid, 72% of the people were assigned 13% of the land. The other 87% was controlled by whites, who were about 16%. How many times as much land per person did whites control?
    answer: 30
    unit: times
    hint: Work out land divided by people for each group, then compare.
    why: 87 ÷ 16 = 5.4 and 13 ÷ 72 = 0.18, a ratio of about 30. The homelands could not feed their people, which forced them to seek work in white-owned mines and farms.
  pressure:
    text: That was the system's weak point. It excluded the very people on whose work it ran. Schoolchildren rose in Soweto in 1976. Black trade unions grew, and from 1984 the townships were in continual revolt. In 1985 foreign banks refused to renew loans, and governments added sanctions to long-running boycotts.
    figure:
      alt: South Africa's economy grew by about 5.5% a year in the 1960s, 3.3% in the 1970s and 1.5% in the 1980s, while the population grew by about 2.5% a year throughout.
      caption: Approximate. Gold prices and world recessions mattered too.
      bar:
        title: Growth per year
        unit: "%"
        series: [Economy, Population]
        colors: [orange, grey]
        bars: [[1960s, 5.5, 2.6], [1970s, 3.3, 2.5], [1980s, 1.5, 2.4]]
  levers:
    match: Match each form of pressure on apartheid to what it threatened.
    answer:
      A miners' strike: The output of gold
      Banks calling in loans: The state's ability to borrow
      A ban from world rugby and cricket: White voters' sense of normality
      Township rent boycotts and revolt: Everyday local government
    hint: Each touched a different thing that the system needed.
    why: No one of these was decisive, and the weight of sanctions is still debated. Together they made the future under apartheid look steadily worse, even to its supporters.
  stalemate:
    tap: By 1989 the ANC's guerrillas had no prospect of beating South Africa's army, and the army could not restore order or growth. Why does such a position favour talks?
    answer: Neither side expects to gain by waiting
    wrong:
      Both sides have come to trust each other's intentions: Distrust stayed deep, and some 14,000 died in political violence during the talks.
      The weaker side has no choice left but to surrender: Neither was defeated. Each could block the other indefinitely.
      Each side expects to win outright before very long: A side that expects victory has reason to keep fighting.
    hint: What does either get from five more years of the same?
    why: Scholars call this a mutually hurting stalemate. The end of the Cold War helped too, removing both the ANC's Soviet backer and the government's fear of communism.
  bargain:
    text: In 1990 President F. W. de Klerk lifted the ban and freed Mandela. Four years of bargaining followed. The ANC won one person, one vote. The old rulers got protection for property, job guarantees and a temporary share in government. Those who fully confessed political crimes could seek amnesty from a **Truth and Reconciliation Commission**.
  generals:
    gap: Police and army chiefs could have wrecked South Africa's transition if they had expected prison. The part of the settlement aimed at that danger was ___.
    answer: conditional amnesty
    wrong: [universal suffrage, property rights, a new flag]
    hint: What did those men personally fear?
    why: People who hold guns rarely hand over power in order to be jailed. Many victims felt that justice had been traded for peace, and land and wealth remain very unequal.
  path:
    timeline: Order these stages in the struggle over apartheid.
    answer:
      Peaceful protest is met with bullets, and the ANC is banned: 1960
      A new generation rises in Soweto: 1976
      Township revolt frightens off foreign banks: 1985
      Mandela is freed to negotiate: 1990
      All adults vote, and Mandela becomes president: 1994
    hint: Unrest at home produced pressure from abroad, and both preceded the talks.
    why: Repression bought the government about fifteen quiet years after 1960, and less each time afterwards. In 1994 nearly 20 million people voted, most for the first time.
