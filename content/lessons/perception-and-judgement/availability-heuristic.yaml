takeaway: We judge how common something is by how easily examples come to mind, which misleads us when the rare cases are the memorable ones.
keywords: [availability, heuristic, sharks, risk, fear, news, plane crash, bias, memory]
steps:
  deadliest:
    title: Name a deadly animal
    text: You may have thought of a shark, a crocodile or a lion. Roughly how many people do sharks kill in a year, in all the world's seas?
    reveal: "**About ten.** Diseases carried by mosquitoes kill that many in under ten minutes."
    icon: shark
  real-toll:
    text: Nobody carries these numbers around. Asked how common something is, you answer an easier question, which is how quickly examples come to mind. A mental short cut is called a heuristic, and this one is the **availability heuristic**.
    figure:
      alt: Rough yearly human deaths are 700,000 from mosquitoes, 100,000 from snakes, 60,000 from dogs through rabies, 1,000 from crocodiles and 10 from sharks.
      caption: Rough estimates, including the diseases that each animal carries.
      bar:
        title: People killed in a year
        horizontal: true
        bars: [[Mosquitoes, 700000], [Snakes, 100000], [Dogs, 60000], [Crocodiles, 1000], [Sharks, 10]]
  shark-years:
    estimate: Snakes kill roughly 100,000 people a year and sharks roughly 10. How long would sharks take to kill as many people as snakes do in one day?
    answer: 27
    unit: years
    tolerance: 0.15
    hint: Find the daily toll from snakes first.
    why: 100,000 ÷ 365 is about 270 a day. At 10 a year, sharks would need 27 years. Most snakebite victims live in poor rural areas, and their deaths seldom make the news.
  news-filter:
    text: The short cut often works, since common things do leave more memories. It fails when something filters what reaches you. In this imaginary town, falls injure 95 people and fires 5. Every fire is reported. Choose how many falls make the news.
    figure:
      alt: A grid of 100 accidents holds 5 fires and 95 falls. Beside it are the reported accidents. When few falls are reported, fires make up half of the news or more.
      drawing:
        height: 190
        sliders:
          reportedFalls: { label: Falls reported, min: 0, max: 95, step: 5, value: 5 }
        readouts: { Fires in real life: '5%', Fires in the news: '{round(500/(5 + reportedFalls))}%' }
        svg: |
          <text x=74 y=12 bold>What happens</text><text x=246 y=12 bold>What you hear of</text>
          <rect x=4 y=24 w=140 h=140 rx=8 fill=surface/><rect x=176 y=24 w=140 h=140 rx=8 fill=surface/>
          <repeat n=100><circle cx={15.5+(i%10)*13} cy={35.5+floor(i/10)*13} r=5 fill="{i < 5 ? 'red-mid' : 'blue-mid'}"/></repeat>
          <arrow from=148,94 to=172,94 color=muted/>
          <circle cx=104 cy=178 r=5 fill=red-mid/><text x=114 y=178 anchor=start>Fire</text>
          <circle cx=180 cy=178 r=5 fill=blue-mid/><text x=190 y=178 anchor=start>Fall</text>
          <repeat n=100><circle cx={187.5+(i%10)*13} cy={35.5+floor(i/10)*13} r=5 fill="{i < 5 ? 'red-mid' : 'blue-mid'}" if="i < 5 + reportedFalls"/></repeat>
  crime-news:
    gap: A city has 20 armed robberies and 980 petty thefts. The paper reports every robbery but only 5 of the thefts. Robberies are 2% of these crimes and ___% of the stories.
    answer: 80
    accept: [eighty]
    hint: Count all the stories, then find the share that are robberies.
    why: There are 25 stories and 20 are robberies, which is 80%. Every story is true, yet a reader who judges from memory gets the city badly wrong.
  other-filters:
    text: News is only one filter. Memory also favours what is recent, what is vivid and what happened to you. When couples are asked separately for their own share of a household chore, the two answers tend to add up to more than 100%. Each saw all of their own work.
    icon: broom
  which-filter:
    match: Match each mistaken judgement to what made its examples so easy to recall.
    answer:
      I do most of the work in our team: You witness all your own effort
      Lottery wins must be fairly common: Only the lucky are interviewed
      Floods feel likelier this month than last year: One has just happened
      My queue is always the slow one: Annoyance is memorable
    hint: For each one, think about which cases leave no trace in memory.
    why: You miss your teammates' late nights, the millions of losing tickets, the long dry years and the queues that moved. The sample in your head is lopsided.
  when-it-works:
    tap: For which question is "whichever comes to mind more easily" most likely to give the right answer?
    answer: Are there more pigeons or more crows on my street?
    wrong:
      Do more people die in storms or from asthma?: Storms make headlines. Asthma kills far more people, quietly.
      Do most actors become rich or stay poor?: The actors that you can name are the few who succeeded.
    hint: Look for the case in which nothing selects the examples for you.
    why: You see your own street directly, and neither bird gets special publicity. With a fair sample, ease of recall tracks real frequency.
  after-the-crash:
    tap: After a week of news about one air crash, a friend plans to drive 1,500 km instead of flying. Which figures would settle which is safer?
    answer: Deaths per kilometre for each
    wrong:
      Deaths in the worst accident of each kind: That measures how dramatic an accident is, and not how likely.
      News reports about each this year: Road deaths are too common to be widely reported.
    hint: A risk is a count of bad outcomes out of all the chances for one.
    why: Dividing by distance travelled counts all the uneventful journeys that nobody remembers. By that measure, airlines are many times safer than cars.
  flood-memory:
    timeline: A town's chance of flooding is the same every year, but its people judge the risk from memory. Order the story of one flood and the dry decades that follow.
    answer: { The river bursts its banks: Year 0, Sales of flood insurance peak: Year 1, Many people stop renewing: Year 5, Hardly anyone remembers the flood: Year 50 }
    hint: Follow how easily a flood comes to mind as time passes.
    why: The felt risk leaps after a flood and then fades with the memory, while the real risk stays put. The years are illustrative, but insurance sales really do rise and fall like this.
