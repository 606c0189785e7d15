takeaway: As Mughal power fragmented, the East India Company gained the right to tax Bengal, and used Indian revenue and Indian soldiers to conquer the rest.
keywords: [East India Company, Mughal, India, Bengal, Plassey, Clive, sepoy, British Empire, "1857", colonialism]
steps:
  shareholders:
    title: An army with shareholders
    icon: office-building
    text: In the 1680s a London trading firm picked a fight with India's Mughal emperor. It was crushed, and begged for pardon. By 1803 the same firm had about 200,000 soldiers and held the emperor's capital. Where did it find them?
    reveal: "**In India.** The great majority were Indians, and Indian taxpayers paid their wages."
  fragments:
    text: Around 1700, Mughal India made perhaps a quarter of the world's manufactures. The **East India Company** came to buy its cotton cloth, paying in silver. But after Emperor Aurangzeb died in 1707, governors kept their provinces' taxes, rivals rose, and a Persian army sacked Delhi. One giant became several competing states.
    figure:
      alt: India in about 1760, divided among Bengal in the east, Awadh in the north, the Marathas in the west and centre, and Hyderabad and Mysore in the south. The Company holds the ports of Calcutta, Madras and Bombay.
      caption: Main powers in about 1760, roughly. Company ports are in red.
      map:
        region: 6N 64E to 32N 95E
        areas: |
          27N 84.6E; 26N 90E; 22N 92E; 21.5N 87E; 24.5N 84E @green
          28.6N 80E; 27.4N 83.8E; 25.2N 83.2E; 26.3N 80E @purple
          26N 75E; 24.5N 80E; 21N 85E; 19.8N 78E; 16N 75.5E; 16N 73E; 22N 72.5E @orange
          19.3N 77.5E; 18.8N 81.5E; 15.6N 80E; 15.8N 76.6E @teal
          14.6N 75.5E; 14N 78.2E; 11.2N 78E; 11.8N 76E @yellow
        places: |
          Delhi: 28.6N 77.2E
          Calcutta: 22.57N 88.36E @red
          Madras: 13.1N 80.3E @red
          Bombay: 19N 72.85E @red
        labels: |
          Bengal: 25N 88E
          Awadh: 26.8N 81.7E
          Marathas: 22.7N 77.5E
          Hyderabad: 17.4N 79E
          Mysore: 12.8N 76.5E
  plassey:
    tap: At Plassey in 1757, the Company's 3,000 men beat the ruler of Bengal's 50,000, most of whom never fought. Days later, one of his generals took the throne. What is the likeliest explanation?
    answer: A deal had been struck beforehand
    wrong:
      Indian armies had never met gunpowder: The Mughals had used cannon for over two centuries, and Bengal had more guns on the field.
      The British navy bombarded the field: Plassey lies far inland, and that would not explain the general's promotion.
      Bengal was too poor to arm its soldiers: It was the richest province in India.
    hint: Ask who gained from standing still.
    why: Robert Clive had plotted with the general, Mir Jafar, and Bengal's leading bankers. They thought that they were using the Company to change rulers.
  engine:
    text: After another victory, the Company made the emperor grant it Bengal's land taxes in 1765. This changed its nature. It could now buy Indian cloth with Indian taxes, and hire Indian soldiers, called **sepoys**. Because it paid on time, soldiers and bankers often preferred it to its rivals.
    figure:
      alt: A loop in which territory yields land tax, tax pays sepoys, sepoys win wars and wars bring more territory.
      cycle: |
        Territory @world-map @green
        Land tax @coin @yellow
        Paid sepoys @military-helmet @blue
        Victories @crossed-swords @red
  sepoys:
    estimate: Suppose that a newly won province yields £2 million a year, half of it goes on the army, and a sepoy costs £20 a year. How many more sepoys can the Company keep?
    answer: 50000
    unit: sepoys
    tolerance: 0.03
    hint: Find the army's share, then divide by the cost of one man.
    why: £1,000,000 ÷ £20 = 50,000. Each conquest helped to pay for the next, at little cost to taxpayers in Britain.
  famine:
    text: A government that answered to shareholders was a dangerous thing. When drought struck Bengal in 1769 and 1770, the Company gave little relief and kept collecting. The dead numbered in the millions, by most estimates. Its officials reported that the revenue had been kept up.
  silver:
    gap: Before 1757 the Company shipped silver from Britain to pay for Bengal's cloth. Once it collected Bengal's taxes, those shipments ___.
    answer: almost stopped
    wrong: [roughly doubled, stayed the same, were sent to Delhi]
    hint: What could it now use to pay the weavers?
    why: Bengal's own taxes now bought Bengal's exports, so goods left and little came back. Indian critics later called this the drain of wealth.
  rebellion:
    text: The Company defeated Mysore and the Marathas in turn, each time with Indian allies. But its strength was also its weak point. In 1857 sepoys across the north rebelled, joined by princes and peasants. The rising was put down with great brutality, and the British Crown took over.
    figure:
      alt: The Company's army grew from about 3,000 in 1750 to 26,000 in 1763, 115,000 in 1782 and 280,000 in 1857.
      caption: Approximate. In 1857, about five soldiers in six were Indian.
      bar:
        title: Soldiers in British service in India (thousands)
        bars: [["1750", 3], ["1763", 26], ["1782", 115], ["1857", 280]]
  stages:
    timeline: Order the stages by which a trading company became an empire, and then lost it.
    answer:
      Aurangzeb dies, and Mughal provinces drift apart: 1707
      The Company installs its own ruler in Bengal: 1757
      It takes over Bengal's taxes itself: 1765
      Its enlarged army enters Delhi: 1803
      Its own soldiers rebel: 1857
    hint: Opportunity led to influence, influence to money, and money to conquest.
    why: Division let the Company act as kingmaker, and taxes then made it a state. Its rule depended all along on Indians being willing to serve it.
