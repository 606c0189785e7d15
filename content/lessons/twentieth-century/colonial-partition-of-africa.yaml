takeaway: Europe seized most of Africa within thirty years because new technology made conquest cheap just as rivalry made each power afraid to wait.
keywords: [Scramble for Africa, colonialism, Berlin Conference, imperialism, Congo, Ethiopia, Adwa, quinine, borders]
steps:
  sudden:
    title: Why so late, and so fast?
    text: Europeans had traded on Africa's coasts for four centuries, yet in 1880 they ruled only about a tenth of the continent. By 1914 they claimed all of it except Ethiopia and Liberia. Greed and racial contempt were not new. A sudden change needs a cause that also changed.
    figure:
      alt: Africa in 1914. France holds most of the west and north-west, and Britain a belt from Egypt to the Cape. Germany, Portugal, Belgium, Italy and Spain hold the rest, apart from Ethiopia and Liberia.
      caption: The main ruler in 1914, shown on today's borders.
      map:
        region: africa
        highlight: |
          Morocco, Algeria, Tunisia, Mauritania, Senegal, Mali, Guinea, Côte d'Ivoire, Burkina Faso, Benin, Niger, Chad, Central African Republic, Gabon, Congo, Madagascar, Djibouti: France @blue
          Egypt, Sudan, South Sudan, Uganda, Kenya, Nigeria, Ghana, Sierra Leone, Zambia, Zimbabwe, Malawi, Botswana, South Africa, Lesotho, Eswatini, Gambia, Somaliland: Britain @red
          Togo, Cameroon, Namibia, Tanzania, Rwanda, Burundi: Germany @brown
          Angola, Mozambique, Guinea-Bissau: Portugal @purple
          Democratic Republic of the Congo: Belgium @yellow
          Libya, Eritrea, Somalia: Italy @teal
          Western Sahara, Equatorial Guinea: Spain @grey
          Ethiopia, Liberia: Independent @green
  means:
    text: One change was the cost. Around 1825, malaria and other fevers killed nearly half of the British soldiers in Sierra Leone each year. Later, quinine and better hygiene cut tropical deaths steeply. Steamboats opened the rivers. And while most African armies had muskets, Europeans acquired repeating rifles and machine guns.
    figure:
      alt: A musket fires about 2 shots a minute, a repeating rifle about 15 and a Maxim gun about 500.
      caption: Rough rates of fire.
      bar:
        title: Shots a minute
        horizontal: true
        bars: [[Musket, 2], ["Repeating rifle, 1880s", 15], ["Maxim gun, 1884", 500]]
  garrison:
    estimate: A garrison of 1,000 loses half of its remaining men to fever each year. With better medicine it would lose 5% a year. How many more men would then be alive after three years?
    answer: 732
    unit: men
    tolerance: 0.04
    hint: Apply each survival rate three times over, then compare.
    why: 1,000 × 0.95³ = 857, against 1,000 × 0.5³ = 125. Once officers could survive, they recruited armies that consisted mostly of Africans.
  adwa:
    tap: Emperor Menelik of Ethiopia united his regional lords and imported tens of thousands of modern rifles. In 1896 he destroyed an Italian army at Adwa. Which account of the conquests elsewhere does this exception support?
    answer: They relied on a gap in arms and on divided opponents
    wrong:
      They happened because other Africans did not resist: The Asante, the Zulu, Samori Ture and many others fought long and hard.
      They relied on Europeans outnumbering their opponents: European forces were usually far smaller.
      They were bound to follow once malaria could be treated: Italy had quinine, and the Ethiopian highlands were fairly healthy. It still lost.
    hint: What was present in Ethiopia and missing in most other places?
    why: Where both advantages were removed, the result reversed. The powers understood this, and had agreed in 1890 to restrict sales of modern guns across much of Africa.
  race:
    text: The other change was rivalry. Newly united Germany and Italy wanted empires, and King Leopold of Belgium wanted a private one. Each power feared that land left alone would be taken by another and closed to its traders. Even near-worthless desert became worth claiming, just in case.
  dilemma:
    gap: A minister thinks that a territory is best left open to all traders, second best ruled by his country, and worst ruled by a rival. Once he expects the rival to move, he will ___.
    answer: claim it first
    wrong: [leave it open, wait and see, withdraw his traders]
    hint: Which of his three outcomes are still available?
    why: With his favourite outcome gone, he takes the second to avoid the third. His rival reasons the same way, so mutual suspicion alone can start a race.
  berlin:
    text: In 1884 and 1885, fourteen states met in Berlin, with no African invited. They drew few borders there. They set rules for the race, so as to avoid fighting each other. Lines were then agreed in pairs, often across lands that no European had seen, and imposed through decades of war.
  order:
    timeline: Order these stages in the partition of Africa.
    answer:
      Quinine gets a steamer's crew up the Niger with no deaths: 1854
      Rival powers agree rules for making claims: 1885
      Italy tries to enforce a paper claim, and fails at Adwa: 1896
      Only two African states remain independent: 1914
    hint: Means came before claims, and claims before conquest.
    why: The map was mostly coloured in before the land was occupied. Turning claims into rule took much longer and met constant resistance.
  cheap-rule:
    text: Colonies were expected to pay for themselves, which often meant forced labour. In Leopold's Congo, villages that missed rubber quotas faced hostage-taking, mutilation and massacre, and the population probably fell by millions. In Namibia, Germany committed genocide against the Herero and Nama. Most of the borders are still in use.
  kinds-of-cause:
    match: Historians separate causes by the work that they do. Match each to its role in the partition.
    answer:
      Demand for rubber, gold and markets: Motive
      Quinine, steamers and machine guns: Means
      A rival's sudden claim next door: Trigger
      Talk of a civilising mission: Justification
    hint: Ask why they wanted to, how they could, why just then, and what they told the public.
    why: Motives explain the direction, means the possibility and triggers the timing. Justifications, often sincerely believed, won consent at home.
