takeaway: Populations boom because deaths fall before births do, and as families shrink almost everywhere, world growth is expected to end this century.
keywords: [population growth, overpopulation, birth rate, death rate, fertility, demographic transition, family size, ten billion]
steps:
  puzzle:
    title: More people, fewer babies
    icon: baby
    text: Between 1800 and 2022 the world went from one billion people to eight billion. Over that time, did the average woman come to have more children, or fewer?
    reveal: "**Far fewer**, down from nearly six to about 2.3. The boom came because far more children survived."
  rates:
    text: Leaving migration aside, a population changes by births minus deaths, each counted per 1,000 people a year. For most of history both were near 40, and almost half of all children died. Then clean water, more food and vaccines cut deaths. Births stayed high for a while, and later fell too.
    figure:
      alt: The death rate falls from 40 to 10 per 1,000. The birth rate makes the same fall after a delay. The gap between the curves is shaded, and grows with the delay. The population multiplies by 2.1 for a delay of 25 years, and by 6.0 for 60.
      caption: A model of the demographic transition.
      plot:
        sliders:
          delay: { label: Births fall later by, min: 0, max: 70, step: 5, value: 25, unit: years }
        readouts: { Population multiplied by: '{fixed(exp(0.03*delay), 1)}' }
        x: { min: 0, max: 180, step: 60, title: Years }
        y: { min: 0, max: 50, step: 10, title: "Per 1,000 people a year" }
        series:
          - { y: 10+30/(1+exp((x-50-delay)/10)), fill: 10+30/(1+exp((x-50)/10)), label: Births, color: teal }
          - { y: 10+30/(1+exp((x-50)/10)), label: Deaths, color: red }
  growth:
    gap: A country has 42 births and 12 deaths for every 1,000 people each year. Without migration, it grows by ___% a year.
    answer: 3
    accept: [three]
    hint: Find the gain per thousand, then turn it into a gain per hundred.
    why: 30 per 1,000 is 3%. At that rate a population doubles in about 23 years.
  long-delay:
    estimate: In this model, two countries start with 10 million people. Births fall 25 years after deaths in one, and 60 years after in the other. How many more people does the second end up with?
    figure: rates
    answer: 39
    unit: million
    hint: Read the multiplier for each delay.
    why: They end at about 21 million and 60 million. Both start and finish with the same rates. The size of the boom depends on how long the gap stays open.
  why-fall:
    text: Why do births follow? Parents who expect every child to live need fewer. In cities, children cost years of schooling instead of helping on the farm. Educated women marry later and have more choices, including contraception. Latecomers have made the change far faster than the pioneers.
    figure:
      alt: Between 1960 and 2020, children per woman fell from 6.8 to 2.1 in Bangladesh, 6.1 to 1.6 in Brazil, 7.3 to 1.7 in Iran and 7.6 to 3.4 in Kenya.
      caption: Rounded estimates.
      bar:
        title: Children per woman
        series: ["1960", "2020"]
        colors: [grey, teal]
        bars: [[Bangladesh, 6.8, 2.1], [Brazil, 6.1, 1.6], [Iran, 7.3, 1.7], [Kenya, 7.6, 3.4]]
  stages:
    timeline: These births and deaths per 1,000 come from one example country. Put them in order.
    answer:
      Births 44, deaths 40: "1900"
      Births 44, deaths 20: "1950"
      Births 26, deaths 9: "1985"
      Births 11, deaths 9: "2020"
    hint: One of the rates starts to fall before the other.
    why: Growth goes from 0.4% to 2.4%, 1.7% and 0.2%. The country moves from one near-balance to another, with a boom in between.
  saving-lives:
    tap: Someone argues that saving children's lives in poor countries will make the population grow for ever. What does the record of other countries show?
    answer: Growth speeds up, then slows as families shrink
    wrong:
      Growth stops as soon as fewer children die: Births take a generation or so to respond, so there is a boom first.
      Family size is fixed by religion and hardly changes: Catholic Brazil and Muslim Iran both went from over six children to under two.
      Families shrink only when a government forces them to: Brazil had no such policy, and its births fell about as far as China's.
    hint: Think of both curves, not just the first.
    why: Almost every country with very few child deaths has seen its families get much smaller. Survival is the first step towards a stable population.
  peak:
    text: A generation replaces itself at about **2.1** children per woman. Some two-thirds of people now live in countries below that level. The United Nations projects a peak of a little over 10 billion in the 2080s, with most of the growth in Africa. Some researchers expect an earlier, lower peak.
  grandchildren:
    estimate: In a country where couples average one child, start with 1,000 young adults. Ignoring migration and early deaths, how many are in their grandchildren's generation?
    answer: 250
    unit: people
    tolerance: 0.03
    hint: It takes two people to make each couple.
    why: 1,000 adults have 500 children, who have 250. South Korea's rate has fallen below even this. Nothing in the transition guarantees that births stop falling at replacement level.
