takeaway: A bankrupt monarchy had to ask its subjects for help just as bread prices soared, and the king's resistance to sharing power turned reform into revolution.
keywords: [French Revolution, "1789", Bastille, Louis XVI, Third Estate, bread, guillotine, Terror, Napoleon, France]
steps:
  loyal:
    title: Nobody asked for a republic
    icon: crown
    text: In spring 1789, communities across France drew up some 60,000 lists of grievances. They attack taxes and nobles' privileges, and speak warmly of Louis XVI. Within four years he was beheaded. Why had he asked for their opinions?
    reveal: He was **out of money**. Wars, most recently in America, had left debts that swallowed half his spending.
  estates:
    text: The rich could have paid more, but nobles and clergy had many exemptions and blocked reform. So Louis summoned the **Estates-General**, an assembly that had not met since 1614. It had three parts. The Third Estate, speaking for about 98% of the people, got half the seats. But how would votes be counted?
    figure:
      alt: An assembly of about 300 clergy, 300 nobles and 600 commoners. Counted by estate, the commoners hold one vote in three. Counted by head, they hold half.
      caption: Each dot is about 20 deputies.
      drawing:
        height: 168
        sliders:
          method: { label: Count the votes, stages: [By estate, By head], value: 0 }
        let: { shareWidth: "method == 0 ? 100 : 75" }
        svg: |
          <repeat n=15><circle cx={30+(i%3)*17} cy={34+floor(i/3)*17} r=7 fill=purple-mid/><circle cx={112+(i%3)*17} cy={34+floor(i/3)*17} r=7 fill=orange-mid/></repeat>
          <repeat n=30><circle cx={202+(i%6)*17} cy={34+floor(i/6)*17} r=7 fill=teal-mid/></repeat>
          <text x=47 y=12 bold color=purple>Clergy</text><text x=129 y=12 bold color=orange>Nobles</text><text x=244 y=12 bold color=teal>Third Estate</text>
          <rect x=10 y=128 w={shareWidth-2} h=30 rx=4 fill=purple-mid/><rect x={10+shareWidth} y=128 w={shareWidth-2} h=30 rx=4 fill=orange-mid/><rect x={10+2*shareWidth} y=128 w={300-2*shareWidth} h=30 rx=4 fill=teal-mid/>
          <repeat n=2><text x={9+(i+0.5)*shareWidth} y=143 fill=black bold>{method == 0 ? '1 vote' : '300'}</text></repeat><text x={160+shareWidth} y=143 fill=black bold>{method == 0 ? '1 vote' : '600'}</text>
  vote:
    tap: A reform is backed by all 600 commoners, 100 of the 300 clergy and 50 of the 300 nobles. What happens to it?
    figure: estates
    answer: It fails by estate, but passes by head
    wrong:
      It passes by estate, but fails by head: It has a majority in only one estate of the three.
      It passes on either count: Its supporters are outvoted inside both the clergy and the nobility.
      It fails on either count: Add up the individuals, and compare the total with half of 1,200.
    hint: First find who wins within each estate, then count everyone together.
    why: It loses two estates to one, yet wins 750 to 450. Deadlocked over this very rule, the commoners declared themselves the National Assembly in June 1789.
  bread:
    text: The king gathered troops, and could probably have dismissed a few hundred lawyers. But the 1788 harvest had failed, and Paris was desperate. A labourer's family ate about two large loaves a day, and a loaf normally cost 8 or 9 sous. By July 1789 it cost 14½.
    figure:
      alt: A family's daily income of 36 coins. Two loaves take 18 of them at 9 sous each, and more as the price rises.
      caption: An example family, earning 36 sous a day.
      drawing:
        height: 140
        sliders:
          loafPrice: { label: Price of a loaf, min: 8, max: 15, step: 0.5, value: 9, unit: sous }
        readouts: { Left for everything else: '{36-2*loafPrice} sous' }
        svg: |
          <repeat n=2><g transform="translate(44 {42+i*44})"><path d="M-34 8Q-34 -20 0 -20Q34 -20 34 8Q0 20 -34 8Z" fill=#c98a45/><path d="M-18 -2l8 -10M-4 0l8 -12M10 1l8 -10" stroke=#f3dcae sw=3/></g></repeat>
          <text x=150 y=128 bold color=orange>Spent on bread</text><text x=266 y=128 bold color=teal>Left over</text>
          <repeat n=36><circle cx={106+(i%9)*24.5} cy={20+floor(i/9)*26} r=10.5 fill="{i < 2*loafPrice ? 'orange-mid' : 'teal-mid'}"/><circle cx={106+(i%9)*24.5} cy={20+floor(i/9)*26} r=7 fill=none stroke=black sw=1 opacity=0.25/></repeat>
  bread-share:
    estimate: A Paris family earns 36 sous a day and needs two loaves. What percentage of its income goes on bread at 14½ sous a loaf?
    figure: bread
    answer: 81
    unit: "%"
    tolerance: 0.05
    hint: Find the daily bread bill, then compare it with the income.
    why: 29 ÷ 36 is about 81%, before rent or fuel. On 14 July, crowds fearing both hunger and the troops stormed the Bastille fortress for its gunpowder. The king backed down.
  flight:
    text: The Assembly abolished noble privileges and declared men free and equal in rights. It still wanted a king, bound by a constitution. Louis agreed in public. Then in June 1791 he fled towards the border in disguise, leaving a letter that denounced the Revolution. He was caught and brought back.
  roles:
    match: Match each cause to the part that it played in the French Revolution.
    answer:
      Royal debt: Forced the king to call an assembly
      The quarrel over voting: Turned deputies into rebels
      The price of bread: Brought crowds onto the streets
      The king's flight: Destroyed trust in the monarchy
    hint: Each cause acted on a different group or at a different moment.
    why: France had survived debts and famines before. In 1789 a political crisis and a food crisis coincided, and each made the other harder to put down.
  terror:
    text: In 1792 France went to war with Austria, the queen's homeland. As invaders advanced, Louis looked like an enemy agent. He was overthrown, then executed. The besieged republic turned on suspected traitors, and some 17,000 were condemned to death in the **Terror**. In 1799 a general, Napoleon Bonaparte, seized power.
  radicalising:
    timeline: Order the steps by which France turned on its king.
    answer:
      The Estates-General meets to discuss money: 5 May 1789
      Paris rises to defend the new Assembly: 14 July 1789
      Louis is caught trying to escape: 21 June 1791
      With invaders advancing, he is overthrown: 10 August 1792
      He is executed for treason: 21 January 1793
    hint: Trust was lost one step at a time.
    why: Few people planned a republic. Each crisis made the previous compromise look unsafe, and war made suspicion deadly.
