takeaway: Ashoka carved his regret for a war, and a code of decent conduct, across South Asia, and those messages were also a way of holding his empire together.
keywords: [Ashoka, Maurya, India, Kalinga, edicts, pillar, Buddhism, dhamma, inscription, apology]
steps:
  victory-notice:
    title: A strange victory notice
    icon: rock
    text: Around 260 BCE the Indian emperor Ashoka conquered Kalinga. He had the figures carved in rock, with 100,000 killed and 150,000 carried off. Ancient kings often boasted like this. What did he carve next?
    reveal: That he felt **deep remorse**, and that even a thousandth part of such suffering would now weigh on him.
  edict-map:
    text: Ashoka's grandfather Chandragupta had founded the **Mauryan empire** some sixty years before. Ashoka, now a devoted Buddhist, covered it with messages called **edicts**. Most are in Prakrit, the everyday speech of the north. At Kandahar, where Alexander had left settlers, one is in Greek and Aramaic.
    figure:
      alt: Edict sites range from Kandahar in Afghanistan to Girnar in western India and Erragudi in the south. The capital Pataliputra is on the Ganges, and Kalinga is on the east coast.
      caption: A few of the several dozen edict sites.
      map:
        region: 7N 60E to 37N 94E
        places: |
          Pataliputra: 25.6N 85.15E @crown
          Kandahar: 31.6N 65.7E @orange
          Shahbazgarhi: 34.2N 72.2E @orange
          Kalsi: 30.5N 77.85E @orange
          Girnar: 21.5N 70.5E @orange
          Sanchi: 23.5N 77.7E @orange
          Erragudi: 15.2N 77.6E @orange
          Dhauli: 20.2N 85.85E @orange
        areas: |
          21.8N 87.3E; 21.3N 84.6E; 18N 82.3E; 17.3N 83.8E; 19.6N 87E: Kalinga @purple
  mapping-empire:
    tap: No map of Ashoka's empire survives. His edicts are cut into cliffs and boulders over 2,000 km apart. Why are they better evidence of his reach than finds of Mauryan coins?
    answer: A cliff cannot have been carried there
    wrong:
      A king would not exaggerate in stone: He might. It is where the words are that counts here, whatever they say.
      Coins rarely last for two thousand years: Mauryan silver coins survive in their thousands.
      Everyone nearby must have been able to read: Few people could. The edicts were meant to be read aloud.
    hint: How might each object have reached the spot where it was found?
    why: A coin can travel far beyond a border in a merchant's purse. An edict on a cliff shows that the king's officials worked at that very place, though not that they controlled all the land between sites.
  pillar:
    text: The edicts teach what he called **dhamma**. Respect your parents, treat servants decently, spare animals and honour other people's religions. Hardly any of it is specially Buddhist. Some edicts stand on polished pillars, each shaft a single stone, hauled for up to hundreds of kilometres.
    figure:
      alt: A smooth stone pillar about 12 metres tall, topped with a seated lion, towers over a person. The inscription is on the lower shaft.
      drawing:
        height: 250
        svg: |
          <rect x=4 y=234 w=312 h=12 rx=6 fill=green-soft/>
          <g fill=#cfa670><path d="M141 234L144 72H156L159 234Z"/><path d="M138 73Q142 68 142 60Q150 53 158 60Q158 68 162 73Z"/><rect x=135 y=50 w=30 h=7 rx=2/>
          <path d="M139 50V30L150 24Q162 36 163 50Z"/></g>
          <circle cx=144 cy=22 r=10 fill=#a87d48/><path d="M142 16L132 19V26L142 28Q148 22 142 16Z" fill=#cfa670/><circle cx=138 cy=20 r=1 fill=black/>
          <path d="M144 50V38M150 50q0 -9 8 -8M146 60l-2 12M150 59v13M154 60l2 12" fill=none stroke=black sw=1 opacity=0.3/>
          <path d="M153 73H156L159 234H154Z" fill=black opacity=0.15/>
          <repeat n=9><path d="M144 {158+i*4}h12" stroke=black sw=1.2 stroke-dasharray="1 2" fill=none opacity=0.6/></repeat>
          <circle cx=184 cy=205 r=3.5 fill=muted/><path d="M184 212v9l-3 12M184 221l3 12M184 213l-8 -5" color=muted sw=3.5/>
          <arrow from=104,234 to=104,12 both color=muted sw=1.2/><text x=58 y=122 bold>about 12 m</text>
          <label x=240 y=32 to=160,36>Carved lion</label><label x=240 y=104 to=157,110>One piece of sandstone</label><label x=244 y=168 to=158,172>Edict, to be read aloud</label>
  audiences:
    match: Ashoka's empire was huge and varied. Match each obstacle to the way that his edicts dealt with it.
    answer:
      Most people could not read: Officials recited the words
      Some subjects spoke Greek: The message was translated
      People followed many religions: The rules suited almost any faith
      Palm leaves and cloth soon rot: The text was cut in stone
    hint: Each obstacle stops a message from being heard, understood, accepted or kept.
    why: The edicts were designed to reach everyone. A code that all could share gave very different peoples something in common, with the emperor at its centre.
  small-print:
    title: Read the small print
    text: Ashoka did not give Kalinga back. The edict that expresses his remorse also warns the forest peoples that he still has power to punish. And his set of rock edicts was carved in Kalinga too, with changes. What was left out there?
    reveal: "**The apology.** Whether from shame, tact or calculation, the conquered were not shown it."
  how-sure:
    sort: Ashoka's remorse for the Kalinga war is known only from his own inscriptions, which also warn the forest peoples that he can still punish them. Order these claims by how well the evidence supports them.
    answer: [He wanted to be seen as sorry, He privately felt sorry, He gave up all use of force]
    ends: [Certain, Contradicted]
    hint: A public notice shows one thing for sure. What does a warning show?
    why: Publishing the regret proves that he wanted it known. His feelings may well have matched, but we cannot check. His own threat to the forest peoples shows that he kept force in reserve.
  forgotten:
    text: The empire fell apart within fifty years of his death, and in time nobody could read his script. It was deciphered in 1837. When India became independent in 1947, it put the wheel from one of his pillars in the middle of its flag.
    icon: wheel-of-dharma
  long-echo:
    timeline: Put the story of Ashoka's message in order.
    answer:
      Chandragupta founds the Mauryan empire: about 321 BCE
      Kalinga is conquered: about 260 BCE
      Remorse is carved on rocks: about 256 BCE
      The last Mauryan king is overthrown: about 185 BCE
      The forgotten script is read again: 1837
    hint: Each event needs the one before it.
    why: Ashoka inherited an empire, enlarged it and then regretted the cost. His stones outlasted both the dynasty and the knowledge of how to read them.
