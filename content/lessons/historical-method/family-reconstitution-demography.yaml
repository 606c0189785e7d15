takeaway: Linking baptisms, marriages and burials into families yields ages and rates without any census, provided that you correct for the people who moved out of view.
keywords: [parish register, family reconstitution, demography, genealogy, marriage age, infant mortality, life expectancy, censoring, baptism]
steps:
  juliet:
    title: How old was the bride?
    icon: ring
    text: Shakespeare's Juliet is married at thirteen. England had no census then, and its marriage registers give no ages. Yet we know the average age of first-time brides in the 1600s. What would you guess?
    reveal: About **26**. Many people spent years in service, saving to set up a household.
  linking:
    text: The figure comes from **family reconstitution**, developed by Louis Henry in France and applied to England by the Cambridge Group. A parish kept three lists in date order. Link the entries that belong to one person, and ages and intervals appear that nobody ever wrote down.
    figure:
      alt: Register entries are linked to one life line. Ann Webb is baptised in 1641 and marries John Cole in 1667. Their children are baptised in 1668, 1671 and 1674. Ann Cole is buried in 1702.
      caption: An invented family.
      drawing:
        height: 196
        svg: |
          <g fill=#ecdcb4><rect x=4 y=24 w=96 h=58 rx=3/><rect x=108 y=24 w=104 h=58 rx=3/><rect x=220 y=24 w=96 h=58 rx=3/></g>
          <g bold><text x=52 y=11>Baptisms</text><text x=160 y=11>Marriages</text><text x=268 y=11>Burials</text></g>
          <g fill=black size=12><text x=52 y=53><b>1641</b><br/>Ann, daughter<br/>of Tho. Webb</text><text x=160 y=53><b>1667</b><br/>John Cole and<br/>Ann Webb</text><text x=268 y=53><b>1702</b><br/>Ann, wife of<br/>John Cole</text></g>
          <path d="M52 84L22 126M160 84L139 126M268 84L296 126" color=muted dashed sw=1.2/>
          <path d="M22 132H296" stroke=teal-mid sw=6/><circle cx=22 cy=132 r=6 fill=teal/><circle cx=139 cy=132 r=6 fill=teal/><circle cx=296 cy=132 r=6 fill=teal/>
          <repeat n=3><path d="M{144+i*13.5} 138v20" color=orange sw=1.2/><circle cx={144+i*13.5} cy=162 r=4.5 fill=orange-mid/></repeat>
          <text x=80 y=148>26 years</text><text x=160 y=182 color=orange>Children baptised 1668, 1671, 1674</text>
  which-mary:
    tap: Mary Hart marries in 1690 and has her last child in 1706. The register has four baptisms of that name. Which is the best link?
    answer: Baptised 1665, with no burial recorded
    wrong:
      Baptised 1648, with no burial recorded: She would have been 58 at the last birth.
      Baptised 1663, buried as an infant: Parents often reused a dead child's name, so burials must be linked first.
      Baptised 1680, with no burial recorded: She would have been a bride of ten.
    hint: Test each against the limits of a human life.
    why: She would be 25 at marriage and 41 at the last birth. Links must rest on what is possible. Choosing whichever age looks typical would build the answer into the data.
  rates:
    text: A rate needs a denominator, the people at risk. With no census, reconstitution uses only families known to be present, or **in observation**. An infant counts if some later entry, independent of its own fate, shows that the family stayed through its first year.
    formula: q_0 = \frac{\text{deaths before age 1}}{\text{births in observation}}
    spoken: q nought equals deaths before age one divided by births in observation
  infant-rate:
    estimate: A register has 500 baptisms. For 100, the family cannot be shown to have stayed. Among the rest, 68 infants are buried before their first birthday. What is the infant mortality rate?
    answer: 170
    unit: per 1,000
    tolerance: 0.03
    hint: Count only those whose deaths you would have seen.
    why: 68 ÷ 400 = 170 per 1,000. Dividing by 500 gives 136, and silently treats every child who left as a survivor.
  expectancy:
    gap: In a simplified parish, 40% of people die in childhood, at an average age of 2. The rest die at an average of 57. Life expectancy at birth is ___ years.
    answer: 35
    hint: Weight each age at death by its share.
    why: 0.4 × 2 + 0.6 × 57 = 35. That is close to the real figure for England then, and it does not mean that adults were old at 35.
  censoring:
    text: Migration sets a subtler trap. We learn a bride's age only if she marries where she was baptised. The longer she stays single, the more time she has to move away. Here equal numbers marry at 20, 25 and 30, and moving has nothing to do with marrying.
    figure:
      alt: Three equal groups of women marry at 20, 25 and 30. As yearly migration rises, fewer of each are seen marrying at home, and the latest-marrying group shrinks most.
      caption: A model in which women may leave each year from age 15.
      drawing:
        height: 176
        sliders:
          leavingRate: { label: Leaving each year, min: 0, max: 12, step: 1, value: 0, unit: "%" }
        let: { stayingShare: (1-leavingRate/100)^5 }
        readouts: { True mean age: "25.0", Observed: '{fixed((20+25*stayingShare+30*stayingShare^2)/(1+stayingShare+stayingShare^2), 1)}' }
        svg: |
          <repeat n=3><rect x={36+i*92} y=26 w=64 h=120 rx=4 fill=surface/><text x={68+i*92} y=162>Marry at {20+i*5}</text></repeat>
          <repeat n=3><rect x={36+i*92} y={146-120*stayingShare^(i+1)} w=64 h={120*stayingShare^(i+1)} rx=4 fill=teal-mid/><text x={68+i*92} y=13 bold>{round(100*stayingShare^(i+1))}% seen</text></repeat>
  parishes:
    sort: Women in three parishes really marry at the same ages. Order the parishes by the mean age at marriage that reconstitution would report.
    figure: censoring
    answer: [A suburb that 12% leave each year, A market town that 6% leave each year, An island that almost nobody leaves]
    ends: [Youngest, Oldest]
    hint: Whose weddings go missing when people move?
    why: Late marriers are lost most often, so mobility lowers the observed mean, by about two years at 12%. A difference between parishes can be produced entirely by this censoring.
  payoff:
    text: Handled carefully, the registers overturned an assumption. England's population boom in the 1700s had been credited mainly to falling death rates. Reconstitution showed that brides' ages fell by two to three years, and rising fertility did more of the work.
  extra-births:
    estimate: Married women give birth about every 30 months until age 40. If the age at marriage falls from 26 to 23.5, by what percentage do births per woman rise?
    answer: 18
    unit: "%"
    hint: Compare the years of marriage before 40 in the two cases.
    why: The span grows from 14 years to 16.5, so births rise from 5.6 to 6.6, or 18%. Without contraception, the timing of weddings was a society's main control on its growth.
