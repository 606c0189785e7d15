takeaway: Both Russian governments of 1917 fell when soldiers stopped obeying them, and the Bolsheviks won by promising the peace and land that their rivals postponed.
keywords: [Russian Revolution, "1917", Lenin, Bolsheviks, tsar, Nicholas II, soviet, communism, Petrograd, October]
steps:
  bread-queues:
    title: One week
    icon: bread
    text: In February 1917, after years of disastrous war, women in Russia's capital, Petrograd, struck over bread shortages. A week later the tsar abdicated, ending three centuries of Romanov rule. Where was Lenin, the Bolshevik leader?
    reveal: In **Switzerland**, where he learnt of it from the newspapers. No party had planned this revolution.
  compare:
    tap: In 1905 Russia had a lost war, mass strikes and hunger, and the tsar survived. In 1917 it had the same, the capital's garrison joined the crowds, and he fell. Which cause does the comparison single out?
    answer: The loyalty of the troops
    wrong:
      The suffering of the workers: Workers suffered and struck in both years.
      Humiliation on the battlefield: Japan had humiliated Russia in 1905 too.
      The character of the tsar: Nicholas II was on the throne both times.
    hint: Look for the factor that differs.
    why: Anger makes a crisis, but a regime usually lasts while its soldiers will shoot. By 1917 the old regular army was largely dead, and the garrison was full of reluctant conscripts.
  dual-power:
    text: Two bodies replaced the tsar. Liberal politicians formed a **Provisional Government**, to rule until elections. Workers and soldiers elected a council, or **soviet**. The Petrograd Soviet at once told troops to obey the politicians only where their orders did not contradict its own.
    figure:
      alt: The Provisional Government gives orders to the soldiers, but the soldiers elect the Soviet, which can veto those orders.
      drawing:
        height: 200
        svg: |
          <box x=72 y=36 w=128 h=56 color=blue><b>Provisional Government</b></box><box x=248 y=36 w=128 h=56 color=red><b>Petrograd<br/>Soviet</b></box>
          <repeat n=9><g transform="translate({64+i*24} 156)"><circle cx=0 cy=-12 r=5 fill=brown-mid/><path d="M-7 18L-6 -3Q0 -8 6 -3L7 18Z" fill=brown-mid/><path d="M9 16V-20" color=muted sw=1.5/></g></repeat>
          <text x=160 y=188 bold>Soldiers</text>
          <arrow from=72,68 to=102,128 color=blue dashed/><text x=52 y=102 color=blue>orders</text>
          <arrow from=190,128 to=216,68 color=red/><text x=180 y=96 color=red>elect</text>
          <arrow from=256,68 to=230,128 color=red sw=3.5/><text x=280 y=104 color=red>final<br/>word</text>
  postponing:
    text: The government granted free speech and votes for women. But it kept fighting Germany, out of duty to its allies, and left land reform to a future assembly. Most soldiers were peasants, who wanted to go home and share out the estates. Lenin returned in April, and the Bolsheviks offered everything at once.
  slogans:
    match: Match each Bolshevik demand to the listener at whom it was aimed.
    answer:
      Peace: A conscript awaiting the next offensive
      Land: A villager renting from a noble
      Bread: A mother queueing in Petrograd
      All power to the soviets: A factory delegate who distrusts ministers
    hint: Find each person's most urgent grievance.
    why: The other main socialist parties had joined the government and shared the blame for its delays. The Bolsheviks were the one large party outside it.
  october:
    text: A summer offensive failed. Then General Kornilov moved troops towards the capital, and the frightened government let Bolshevik workers arm to stop him. They kept the guns, and won control of the Soviet. In October their forces occupied Petrograd's bridges, stations and Winter Palace. Almost nobody defended the government.
  year:
    timeline: Order the events of 1917. The dates follow Russia's calendar of the time.
    answer:
      The garrison mutinies: 27 February 1917
      The tsar abdicates: 2 March 1917
      Lenin returns from exile: 3 April 1917
      Workers are armed against Kornilov: 28 August 1917
      Bolsheviks seize the capital: 25 October 1917
    hint: The first revolution opened the way for the exile, and the guns came before their use.
    why: February was a mass rising with no plan. October was a planned seizure by a few thousand, made possible because the masses had abandoned the government.
  election:
    text: The promised election went ahead in November, and over 40 million people voted. The Bolsheviks did well in the big cities and among nearby troops. The countryside chose the peasants' party, the Socialist Revolutionaries. The assembly met for one day in January 1918, and then Bolshevik guards locked it out.
    figure:
      alt: The Bolsheviks won about 24% of the vote in all Russia, 45% in Petrograd and 79% in the Petrograd garrison.
      caption: Approximate results, November 1917.
      bar:
        title: Bolshevik share of the vote
        unit: "%"
        horizontal: true
        bars: [[All Russia, 24], [Petrograd, 45], [Petrograd's soldiers, 79]]
        colors: [red, red, red]
  others:
    estimate: About 44 million Russians voted in November 1917, and 24% chose the Bolsheviks. How many voted for other parties?
    answer: 33.4
    unit: million
    tolerance: 0.04
    hint: Start from the share that did not choose them.
    why: 76% of 44 million is about 33 million. They were scattered across a continent, while Bolshevik voters stood armed in the capital. It took a civil war, costing millions of lives, to settle the matter.
  label:
    gap: Historians argue over whether October was a coup or a popular revolution. The election gives each side something, since Bolshevik support was real but ___.
    answer: highly concentrated
    wrong: [mainly rural, evenly spread, a national majority]
    hint: Compare 24% nationally with 79% among the capital's soldiers.
    why: They had mass backing exactly where power could be seized, and lacked it in the country as a whole. Closing the assembly was a decisive step towards one-party rule.
