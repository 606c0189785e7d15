takeaway: Most of the 12.5 million Africans forced across the Atlantic were taken to sugar colonies, where deaths outran births and planters kept buying replacements.
keywords: [slavery, slave trade, sugar, plantation, Middle Passage, Brazil, Caribbean, abolition, Africa, triangular trade]
steps:
  where:
    title: Where the ships went
    text: Between 1501 and 1866, about **12.5 million** Africans were forced onto slave ships. About 10.7 million survived the crossing. Historians have traced some 36,000 of the voyages through port records and account books, and the destinations surprise many people.
    figure:
      alt: About 4.8 million people were landed in Brazil, 4.7 million in the Caribbean, 0.8 million elsewhere and 0.4 million in what became the United States.
      caption: Rounded estimates, based on the Slave Voyages database.
      bar:
        title: People landed (millions)
        horizontal: true
        bars: [[Brazil, 4.8], [Caribbean, 4.7], [Elsewhere, 0.8], [Today's United States, 0.4]]
  us-share:
    estimate: Of 10.7 million Africans who survived the Atlantic crossing, about 0.4 million were landed directly in what is now the United States. What percentage is that?
    answer: 3.7
    unit: "%"
    tolerance: 0.12
    hint: Divide the part by the whole.
    why: 0.4 ÷ 10.7 is under 4%. The small island of Barbados alone received more. To see why, look at what it grew.
  sugar:
    text: Brazil and the Caribbean grew **sugar**. Cut cane spoils within a day or two, so at harvest the mills and boiling houses ran day and night. Few free people would stay in such work. Europeans shipped cloth, metal and guns to African rulers and merchants, who sold them captives taken in wars and raids.
    figure:
      alt: Goods go from Europe to West Africa. Enslaved people are taken from West Africa to the Caribbean and from Angola to Brazil. Sugar goes from the Americas to Europe.
      caption: Many Brazilian ships sailed directly to Africa and back.
      map:
        region: 26S 90W to 58N 22E
        routes: |
          49N 7W -> 30N 17W -> 12N 20W -> 3N 9W -> 4.5N 0E: Cloth, metal, guns @blue
          3N 4E -> 0N 18W -> 14N 60W: Enslaved people @red
          9S 12E -> 12S 12W -> 14S 37W @red
          21N 73W -> 38N 50W -> 50N 12W: Sugar @teal
        labels: |
          Brazil: 10S 52W
          Angola: 14S 17E
  replacement:
    text: On sugar estates, overwork, hunger and disease meant that more people died each year than were born. Planters knew it, and many judged it cheaper to buy adults than to keep children alive. See what a small yearly gap between births and deaths does, if no ships come.
    figure:
      alt: A population of 1,000 over 70 years. Shrinking by 3% a year, it falls to about 740 in 10 years, 540 in 20 and 400 in 30. Growing by 2% a year, it doubles in 35 years.
      caption: A simple model.
      plot:
        sliders:
          growthRate: { label: Births minus deaths, min: -4, max: 2, step: 1, value: -1, unit: "% a year" }
        x: [0, 70, Years]
        y: { min: 0, max: 2000, step: 500, title: People }
        series:
          - { y: 1000*(1+growthRate/100)^x, fill: true }
  halving:
    estimate: On a sugar island, the enslaved population shrinks by 3% a year. With no new arrivals, about how long does it take to halve?
    figure: replacement
    answer: 23
    unit: years
    tolerance: 0.15
    hint: Set the rate, and find where the curve crosses 500.
    why: About 23 years. A sugar colony had to keep importing people merely to stay the same size, which is why the trade was so vast.
  two-countries:
    tap: Jamaica received about a million Africans, and had 310,000 enslaved people in 1834. The United States received about 400,000, and had 4 million in 1860. What explains the contrast?
    answer: Births exceeded deaths in one, but not in the other
    wrong:
      Most of Jamaica's captives had been freed by then: Free people of colour numbered only tens of thousands.
      Slavery in the United States was not passed on to children: It was. Every child of an enslaved mother was enslaved, and many were sold away.
      Most of Jamaica's captives had sailed back to Africa: Almost nobody was able to return.
    hint: Apart from ships, what changes the size of a population?
    why: Tobacco and cotton slavery was brutal too, but with more food and less tropical disease the population grew. Sugar consumed lives faster than they were replaced.
  ending:
    text: Enslaved people resisted throughout, with revolts on perhaps one voyage in ten. Survivors such as Olaudah Equiano published their stories, and British campaigners petitioned and boycotted sugar. Britain banned its trade in 1807. It voted to end slavery itself in 1833, after a great rising in Jamaica. Brazil held out until 1888.
  abolition:
    timeline: Order these steps in the ending of Atlantic slavery.
    answer:
      Equiano's book strengthens the campaign against the trade: 1789
      Britain bans the trade, but not slavery: 1807
      Tens of thousands rise up in Jamaica: 1831
      Britain passes a law to end colonial slavery: 1833
      Brazil is the last in the Americas to abolish it: 1888
    hint: Pressure came before each law, and the ships were stopped before the plantations.
    why: Ending the trade freed nobody already enslaved. That took another generation of resistance and campaigning in British colonies, and longer elsewhere.
  compensation:
    gap: British law had treated enslaved people as property. So when Parliament ended slavery and paid £20 million in compensation, the money went to the ___.
    answer: slave owners
    wrong: ["freed people", "African kingdoms", "campaigners"]
    hint: In the eyes of that law, who had lost something?
    why: The sum was about 40% of a year's government spending. The freed received nothing, and most had to work unpaid for four more years.
  legacy:
    text: To justify treating people as property, colonists wrote laws that tied slavery to African descent, and promoted theories that ranked humanity by colour. Those ideas long outlasted the plantations. So did the music, religions and cooking that the survivors created across the Americas.
