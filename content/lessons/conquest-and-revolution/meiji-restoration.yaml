takeaway: To avoid being dominated by the West, Japan's new leaders abolished their own samurai order and borrowed foreign institutions selectively, all in the name of an ancient emperor.
keywords: [Meiji, Japan, samurai, shogun, Perry, black ships, modernisation, emperor, unequal treaties, industrialisation]
steps:
  black-ships:
    title: Ships that ignored the wind
    text: In 1853 four American warships, two driven by steam, entered the bay of today's Tokyo and demanded that Japan open its ports. For over two centuries its military rulers, the **shoguns**, had tightly limited foreign contact. They knew that British steamers had recently humbled China. They gave in.
    figure:
      alt: A black paddle steamer, about 78 metres long, with three masts and a smoking funnel, dwarfs a Japanese coastal ship of about 25 metres with one sail.
      drawing:
        height: 170
        svg: |
          <rect x=0 y=0 w=320 h=170 fill=#e9e2cf/><path d="M190 126L252 66H266L320 118V126Z" fill=#b9c2cc/><path d="M238 80L252 66H266L281 80L268 77L259 83L250 77Z" fill=white/>
          <path d="M56 106V30M140 106V20M186 106V40M40 46h32M36 68h40M122 38h36M118 62h44M174 56h24M170 76h32M26 104L4 92" stroke=#3b2f26 sw=2/>
          <path d="M4 92L56 30L140 20L186 40L214 102" fill=none stroke=#3b2f26 sw=0.6/>
          <repeat n=5><circle cx={100+i*9} cy={56-i*9} r={5+i*1.5} fill=#555555 opacity={0.6-i*0.1}/></repeat><rect x=93 y=62 w=10 h=44 fill=#222222/>
          <path d="M20 101Q110 110 216 100L210 128H32Z" fill=#222222/><circle cx=112 cy=119 r=17 fill=#222222 stroke=#c0483e sw=2/><repeat n=6><path d="M96 119h32" transform="rotate({i*30} 112 119)" stroke=#c0483e sw=1.2/></repeat>
          <path d="M274 118V84" stroke=#3b2f26/><path d="M262 88h24q3 13 0 25h-24q3 -12 0 -25Z" fill=white stroke=#8d8778 sw=0.8/><path d="M242 112Q270 122 304 112L298 128H254Z" fill=#a87d48/>
          <rect x=0 y=126 w=320 h=44 fill=#2f5d8a/><text x=118 y=148 fill=white bold>Steam frigate, 78 m</text><text x=270 y=148 fill=white bold>Coaster</text>
  treaties:
    text: The **unequal treaties** that followed capped Japan's import taxes and put foreigners beyond its courts. Furious samurai rallied to the cry "Revere the emperor, expel the barbarians". In 1868 they overthrew the shogun in the name of the teenage Emperor Meiji. By then, Western warships had shelled the rebels' home ports.
  reversal:
    tap: The samurai who seized power in 1868 had vowed to expel foreigners. They then hired thousands of foreign experts. What best explains this?
    answer: They kept their goal of independence and changed their method
    wrong:
      Western powers had conquered Japan and gave the orders: Japan was never colonised. It chose, paid and dismissed the experts itself.
      They had stopped caring about the unequal treaties: Revising the treaties remained their chief aim for decades.
      The young emperor forced it on them against their own wishes: He was a symbol. A small group of samurai made the decisions.
    hint: What had the shelling of their ports taught them?
    why: Swords could not expel steamships. Their new slogan was "rich country, strong army", and the experts were sent home once Japanese pupils could replace them.
  domains:
    text: Japan had been split into some 260 domains, each with its own lord, taxes and samurai. In 1871 the new government abolished them all. It brought in a national land tax, schools for every child and an army of conscripted commoners. But it had also inherited the duty of paying every samurai family a hereditary income.
    figure:
      alt: Samurai families were about 6% of Japan's people, but their stipends took about 30% of government spending.
      caption: Approximate shares in the early 1870s.
      drawing:
        height: 170
        svg: |
          <circle cx=82 cy=78 r=60 fill=grey-soft/><sector x=82 y=78 r=60 from=68.4 to=90 fill=red-mid/><text x=82 y=102 bold color=red>Samurai 6%</text>
          <circle cx=238 cy=78 r=60 fill=grey-soft/><sector x=238 y=78 r=60 from=-18 to=90 fill=red-mid/><text x=234 y=108 bold color=red>Samurai 30%</text>
          <text x=82 y=156 bold>People</text><text x=238 y=156 bold>State spending</text>
  freed-budget:
    estimate: Samurai stipends take 30 of every 100 yen that the state spends. If they are abolished and the total stays the same, by what percentage can all other spending rise?
    answer: 43
    unit: "%"
    tolerance: 0.07
    hint: Compare the money freed with what other things got before.
    why: Other spending goes from 70 to 100, a rise of 30 ÷ 70, or 43%. The real saving was smaller, since in 1876 the stipends were swapped for government bonds.
  shopping:
    text: Samurai who rebelled in 1877 were beaten by the conscripts. Meanwhile Japan's leaders had toured the West for nearly two years, comparing. They took Britain's navy as one model and French law as another. Their army followed France at first, until they absorbed the lesson of Prussia's crushing victory over it.
  army-model:
    gap: Meiji Japan copied whichever country seemed best at each thing. After France lost a war in 1871, Japan's army gradually replaced its French advisers with ___ ones.
    answer: German
    wrong: [Chinese, Dutch, Spanish]
    hint: Who had just beaten France?
    why: Prussia had won the war and united Germany. Its constitution, with a strong monarch and a weak parliament, appealed to Japan's leaders too.
  reforms:
    match: Match each weakness of Japan in 1868 to the reform aimed at it.
    answer:
      Soldiers were loyal to local lords: National conscription
      Revenue in rice varied with the harvest: A fixed land tax in cash
      Foreigners refused to trust its courts: Western-style law codes
      Imported machines had to be paid for: Silk mills working for export
    hint: One is about loyalty, one budgeting, one law and one trade.
    why: Each reform served independence. Farmers paying the tax and young women working long shifts in the mills bore most of the cost.
  empire:
    text: It worked. Foreigners came under Japanese courts in 1899, and in 1905 Japan defeated Russia, thrilling people under European rule across Asia. But Japan had copied empire too. It forced an unequal treaty on Korea, took Taiwan, and in 1910 annexed Korea outright.
  half-century:
    timeline: Order these steps in Japan's transformation.
    answer:
      American steamships arrive: 1853
      The shogun, blamed for the treaties, is overthrown: 1868
      The new government starts conscripting commoners: 1873
      Conscripts defeat rebel samurai: 1877
      Japan defeats a European great power: 1905
    hint: The threat came first, then a new government, then its reforms and their tests.
    why: The whole change fitted into one lifetime. A boy who watched the black ships could have commanded a battleship against Russia.
