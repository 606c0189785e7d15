takeaway: The enslaved people of Saint-Domingue forced France to abolish slavery, then won independence as Haiti when Napoleon threatened to bring it back.
keywords: [Haiti, Saint-Domingue, Toussaint Louverture, Dessalines, slave revolt, Napoleon, independence, abolition, debt]
steps:
  colony:
    title: Free and equal?
    text: In 1789 France declared that men are born free and equal. Its richest colony, **Saint-Domingue** in the Caribbean, grew about half of Europe's coffee and much of its sugar. These were the people who lived there. Each group heard the declaration differently.
    figure:
      alt: Of 56 figures, 3 stand for white colonists, 3 for free people of colour and 50 for enslaved people.
      caption: Each figure is about 10,000 people.
      drawing:
        height: 186
        svg: |
          <defs><g id=person><circle cx=0 cy=-9 r=4.5 fill=teal-mid/><path d="M-5 13V-1Q0 -6 5 -1V13Z" fill=teal-mid/></g></defs>
          <repeat n=6><g transform="translate({18+(i%3)*17} {20+floor(i/3)*34})" fill="{i < 3 ? 'orange-mid' : 'purple-mid'}"><circle cx=0 cy=-9 r=4.5/><path d="M-5 13V-1Q0 -6 5 -1V13Z"/></g></repeat>
          <text x=70 y=21 anchor=start bold color=orange>White colonists</text><text x=70 y=55 anchor=start bold color=purple>Free people of colour</text>
          <repeat n=50><use href=#person x={16+(i%25)*12} y={122+floor(i/25)*34}/></repeat>
          <text x=10 y=92 anchor=start bold color=teal>Enslaved people, most born in Africa</text>
  ratio:
    estimate: Saint-Domingue had about 500,000 enslaved people, 30,000 white colonists and 30,000 free people of colour. How many were enslaved for each free person?
    answer: 8.3
    unit: people
    hint: Both of the smaller groups were free.
    why: 500,000 ÷ 60,000 is over 8. So small a minority could keep control only through terror, and only while it stayed united.
  split:
    text: The free did not stay united. White planters wanted to run the colony themselves. Free people of colour, some of them slave owners, demanded the equal rights that whites denied them. While the two fought, enslaved workers on the northern plain planned in secret. In August 1791 they rose, and soon numbered tens of thousands.
  meanings:
    match: Match each group to what it hoped for from the French Revolution.
    answer:
      White planters: Less interference from Paris
      Free people of colour: The same rights as white citizens
      Enslaved workers: An end to being owned
      Merchants in French ports: Colonial trade kept for themselves
    hint: Ask what each lacked, or feared losing.
    why: The same words about liberty served opposite aims. At first only the enslaved were fighting against slavery itself.
  emancipation:
    text: In 1793 Britain and Spain attacked, hoping to seize the colony. France's officials there had few troops, and only one thing to offer the rebels. They proclaimed freedom, and in 1794 Paris extended it to all French colonies. The ablest rebel general, **Toussaint Louverture**, once enslaved himself, joined France and fought the invaders off.
    figure:
      alt: Saint-Domingue, today's Haiti, is the western third of an island. Spanish Santo Domingo lies to its east and British Jamaica across the sea to its west. Attacks come from both.
      map:
        region: 16N 79W to 22.5N 67.5W
        highlight: |
          Haiti: Saint-Domingue, now Haiti @teal
        routes: |
          18N 76.3W -> 18.9N 74.8W -> 18.8N 73.2W: British attack @red
          19N 70.3W -> 19.4N 71.1W -> 19.4N 72.1W: Spanish attack @purple
        labels: |
          Jamaica: 17.3N 77.2W
          Cuba: 20.7N 76.5W
          Santo Domingo: 17.7N 69.8W
  who-freed:
    tap: Saint-Domingue's enslaved people rose in 1791. French officials there declared them free in 1793, and Paris abolished slavery in 1794. Which reading fits that order?
    answer: Paris confirmed what the rebels had already forced
    wrong:
      The law from Paris inspired the rising: The rising came three years before the law.
      The declaration of 1789 had freed them automatically: France kept slavery for five years after that declaration.
      The officials were carrying out the law from Paris: They acted months before any such law existed.
    hint: A cause cannot come after its effect.
    why: Ideals mattered, but France acted on them when armed former slaves had become the only force that could save its colony.
  napoleon:
    text: In 1802 Napoleon sent an army to regain control. Toussaint and his generals submitted, but he was seized and died in a French prison. Then came news that France was restoring slavery in its other colonies. The population rose again, while yellow fever ravaged the French. On 1 January 1804, Jean-Jacques Dessalines proclaimed independent **Haiti**.
  two-struggles:
    timeline: Haitians fought first for freedom and only later for independence. Order the events.
    answer:
      The northern plantations rise: 1791
      France abolishes slavery in its colonies: 1794
      Toussaint, now a French general, expels the British: 1798
      Napoleon's army arrests Toussaint: 1802
      Haiti declares independence: 1804
    hint: They fought for France for as long as France guaranteed their freedom.
    why: Independence became the goal once it looked like the only way to stay free. It is the one slave revolt known to have founded a lasting state.
  price:
    text: Slave-owning powers shunned the new state. In 1825 France sent warships and named its price for recognition, 150 million francs, to compensate the former colonists. The sum was later cut to 90 million. Haiti borrowed from French banks to pay, and the burden lasted for generations.
  indemnity:
    gap: France demanded 150 million francs from Haiti in five equal yearly payments. If Haiti's government took in about 15 million a year, each payment was ___ times its whole income.
    answer: 2
    accept: [two]
    hint: Find the size of one payment first.
    why: 150 ÷ 5 = 30 million, twice the assumed income, and some estimates of that income are lower still. Haiti had to borrow even the first instalment.
