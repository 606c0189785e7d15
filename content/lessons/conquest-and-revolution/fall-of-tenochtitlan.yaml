takeaway: Tenochtitlan fell to an army that was overwhelmingly made up of Indigenous enemies of the Aztecs, aided by Spanish weapons and a smallpox epidemic.
keywords: [Aztecs, Mexica, Tenochtitlan, Cortés, Moctezuma, Tlaxcala, conquistador, smallpox, Mexico, Malintzin]
steps:
  legend:
    title: A story that does not add up
    text: The usual tale is that Hernán Cortés and a few hundred Spaniards overthrew an empire of millions in 1521. Steel swords and horses helped, but not that much. Here is the army that actually besieged the Aztec capital.
    figure:
      alt: A hundred dots stand for the besieging army. One is Spanish and ninety-nine are Indigenous allies.
      caption: Each dot is roughly 1,000 people. Estimates of the allies vary widely.
      drawing:
        height: 124
        svg: |
          <repeat n=100><circle cx={17+(i%20)*15} cy={42+floor(i/20)*16} r=6 fill="{i == 0 ? 'red-mid' : 'teal-mid'}"/></repeat>
          <text x=10 y=18 anchor=start bold color=red>Spaniards</text><text x=310 y=18 anchor=end bold color=teal>Tlaxcalans and other allies</text>
  spanish-share:
    estimate: About 900 Spaniards besieged Tenochtitlan. Take a cautious figure of 75,000 for their Indigenous allies. What percentage of the army was Spanish?
    answer: 1.2
    unit: "%"
    tolerance: 0.2
    hint: Divide the Spaniards by the whole army.
    why: 900 ÷ 75,900 is about 1.2%. The question becomes why so many local people wanted the city destroyed.
  tribute:
    text: The Aztecs, who called themselves **Mexica**, had built their empire in under a century. They left defeated cities their own kings and warriors, and demanded cloth, cacao and food under threat of attack. Captives were sacrificed. Nearby **Tlaxcala** remained unconquered, but was surrounded and cut off from trade.
  who-joins:
    sort: A new armed force offers to fight the Mexica. Order these states by how readily you would expect them to join it.
    answer: [A blockaded enemy that has fought them for decades, A conquered town that resents tribute but fears reprisals, A partner city that receives a share of the tribute]
    ends: [Most readily, Least readily]
    hint: Weigh what each has to gain against what it has to lose.
    why: Tlaxcala fought the Spaniards, then recruited them. Many subject towns waited to see who was winning. Even a partner city, Texcoco, changed sides near the end.
  driven-out:
    text: Negotiating through **Malintzin**, an enslaved Nahua woman, Cortés entered the capital as a guest in 1519 and, he claimed, soon seized its ruler, Moctezuma. In June 1520 the city rose and killed more than half of the Spaniards as they fled. That autumn smallpox swept the valley. It killed the new ruler, and the allies' people too.
  guns:
    tap: In 1520 the Spaniards, with steel, horses and guns, were routed from Tenochtitlan. In 1521, with the same kinds of weapon, they won. What does the comparison suggest?
    answer: Weapons alone cannot explain the victory
    wrong:
      Spanish weapons gave no advantage at all: They did, which is why Tlaxcala valued the alliance. An advantage need not be decisive.
      The Mexica took the Spaniards for gods: That story was written down decades later. In 1520 they fought them as men.
      Gunpowder decided the war: The Spaniards had gunpowder when they lost, too.
    hint: Something present both times cannot account for the difference.
    why: What changed between defeat and victory was an epidemic, many more allies and a plan for a siege.
  siege:
    text: Tenochtitlan stood on an island in a lake too salty to drink. Three main causeways tied it to the shore, an aqueduct brought spring water, and canoes brought food. The lake made the city hard to storm. With enough people, it could be turned into a trap.
    figure:
      alt: An island city with causeways to the north, west and south, an aqueduct from the south-west and canoes on the lake. In turn the aqueduct is cut, the causeways are blocked and sailing ships stop the canoes.
      caption: A sketch, not to scale.
      drawing:
        height: 220
        sliders:
          stage: { label: Siege, stages: [Before, Aqueduct cut, Causeways held, Ships launched], value: 0 }
        svg: |
          <rect x=4 y=4 w=312 h=212 rx=10 fill=green-soft/>
          <path d="M70 44Q130 16 210 24Q300 16 306 90Q312 180 236 194Q140 208 92 176Q48 120 70 44Z" fill=blue-mid opacity=0.45/>
          <path d="M156 100L146 20M156 106L54 92M158 110L164 202" stroke=brown-mid sw=6 fill=none/>
          <path d="M50 166L92 120L130 116" stroke=blue sw=3 fill=none/><circle cx=50 cy=166 r=6 fill=blue/><text x=42 y=186>Spring</text>
          <rect x=124 y=72 w=68 h=70 rx=16 fill=yellow-mid/><path d="M138 122h40l-3 -8h-3l-2 -8h-3l-2 -8h-2v-8h-10v8h-2l-2 8h-3l-2 8h-3Z" fill=brown-mid/>
          <path d="M62 136l16 16M78 136l-16 16" color=red sw=4 if="stage > 0"/>
          <g if="stage > 1"><icon name=crossed-swords x=146 y=22 size=28/><icon name=crossed-swords x=50 y=92 size=28/><icon name=crossed-swords x=164 y=198 size=28/></g>
          <repeat n=3><icon name="{stage == 3 ? 'sailboat' : 'canoe'}" x={250+(i%2)*18} y={62+i*46} size=32/><arrow from={228+(i%2)*18},{68+i*40} to=200,{86+i*22} color=ink sw=1.5 if="stage < 3"/></repeat>
  lifelines:
    match: Match each move in the siege of Tenochtitlan to what it denied the defenders.
    figure: siege
    answer:
      Breaking the aqueduct: Fresh water
      Camping on the causeways: A way out on foot
      Launching thirteen armed boats: Food brought by canoe
      Winning over the lakeside towns: Allies to come to the rescue
    hint: Follow each link between the island and the shore.
    why: Every move depended on local people. Thousands of Tlaxcalans even carried the boats over the mountains in pieces. The starving city fell in August 1521.
  authors:
    gap: The best-known account of the conquest is in Cortés's letters to his king, from whom he wanted a governorship. We should expect it to play down the part of ___.
    answer: his local allies
    wrong: [his own daring, his loyalty to Spain, the enemy's numbers]
    hint: Which detail would make him seem less deserving?
    why: Sharing the credit meant sharing the reward. Tlaxcala painted its own history, showing itself as a conqueror, and used it to claim privileges from Spain.
  aftermath:
    text: To the allies, this probably looked like their own victory. But they had removed the power best able to resist Spain, and Spanish ships kept coming while epidemics kept returning. Within a generation, victors and vanquished alike were subjects of a colony. Mexico City stands on the ruins.
