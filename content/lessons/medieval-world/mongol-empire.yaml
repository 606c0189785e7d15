takeaway: The Mongols turned the everyday skills of herders into a fast, disciplined army, and borrowed from conquered peoples whatever skills they lacked.
keywords: [Mongols, Genghis Khan, Chinggis, Kublai, horse, steppe, nomad, archer, Mongolia, empire]
steps:
  outnumbered:
    title: One against a hundred
    text: In 1206 the herders of Mongolia, perhaps a million people, accepted one leader, **Chinggis (Genghis) Khan**. China alone had a hundred times as many. By 1279 his family ruled from Korea to Ukraine, the largest unbroken land empire in history.
    figure:
      alt: The Mongol empire covers China, Central Asia, Iran and southern Russia. Japan, Vietnam, India and Egypt lie outside it.
      map:
        region: 8N 24E to 60N 142E
        areas: |
          56N 32E; 58N 55E; 56N 85E; 56N 112E; 51N 136E; 42N 132E; 34N 128E; 23N 118E; 22N 106E; 23N 98E; 29N 88E; 34N 76E; 30N 68E; 25N 61E; 29N 48E; 35N 41E; 38N 32E; 46N 29E: Mongol lands in 1279, roughly @orange
        places: |
          Karakorum: 47.2N 102.8E
          Baghdad: 33.3N 44.4E
          Kyiv: 50.45N 30.5E
          Beijing: 39.9N 116.4E
  herders:
    text: A farming state had to take men from the fields, train them and cart food after them. On the grassland, or **steppe**, ordinary life was the training. Children rode and shot from an early age. Families moved their homes with the seasons, and hunted in huge, coordinated rings of riders.
  skills:
    match: Match each part of a Mongol herder's life to its use in war.
    answer:
      Driving game into a closing ring: Surrounding an army
      Living on milk and meat from the herd: Needing few supply carts
      Shooting marmots and deer: Killing from a distance
      Packing up the tent each season: Shifting camp at short notice
    hint: Imagine the same action with an enemy nearby.
    why: Nearly every grown man was already a mounted archer who could feed himself. A small people could therefore field a very large army.
  remounts:
    text: Each rider brought about five horses and changed as they tired, so that an army could dash 100 km in a day. But the horses ran on grass. See how much land 10,000 riders strip each day as the grazing gets poorer.
    figure:
      alt: A grid of square kilometres. Fifty thousand horses need 300 tonnes of grass a day. At 60 tonnes to the square kilometre they graze 5 squares, and poorer land takes more.
      caption: Example figures. The horses need 300 tonnes of grass a day.
      drawing:
        height: 170
        sliders:
          grassYield: { label: Tonnes of grass per km², min: 5, max: 60, step: 5, value: 60 }
        let: { grazedArea: round(300/grassYield) }
        readouts: { Grazed each day: '{grazedArea} km²' }
        svg: |
          <text x=160 y=156 color=muted>Each square is 1 km²</text>
          <repeat n=60><rect x={5+(i%12)*26} y={8+floor(i/12)*26} w=24 h=24 rx=4 fill="{i < grazedArea ? 'brown-soft' : 'green-mid'}" opacity="{i < grazedArea ? 1 : 0.25+grassYield/80}"/><icon name=horse x={17+(i%12)*26} y={20+floor(i/12)*26} size=20 if="i < grazedArea"/></repeat>
  dry-land:
    estimate: A Mongol force's horses eat 300 tonnes of grass a day. It camps for a week in dry country with 10 tonnes on each square kilometre. How much land do they strip?
    figure: remounts
    answer: 210
    unit: km²
    tolerance: 0.05
    hint: Find the area for one day first.
    why: 300 ÷ 10 = 30 km² a day, or 210 km² in a week. On poor land the army had to keep moving or split up. Some historians think that this helped to save Syria.
  terrain:
    sort: Order these targets by how well they suited an army of horsemen that lived off grass.
    answer: [The open grasslands of Kazakhstan, The flooded rice fields of southern China, The islands of Japan]
    ends: [Best suited, Worst suited]
    hint: Ask whether horses can graze there, gallop there and walk there.
    why: The steppe fell quickly. Southern China took over forty years and a navy. Both seaborne invasions of Japan failed.
  borrowing:
    text: Horses cannot climb walls, so the Mongols drafted Chinese and Persian siege engineers. Cities that surrendered were usually spared. Those that resisted were often massacred, apart from useful craftsmen, and the dead ran into millions. The Mongols took care that the news travelled ahead of them.
  terror:
    tap: The Mongols were few, and a long siege used up their grazing. Why did they let survivors of a massacre flee to the next city?
    answer: So that it would surrender at once
    wrong:
      Their horses were too slow to catch them: Hardly anything on land moved faster than Mongol riders.
      So that it would have time to prepare a fair fight: A prepared city was exactly what they wished to avoid.
      Their law forbade killing civilians: They killed civilians in enormous numbers.
    hint: What would the refugees tell the people there?
    why: Terror was a calculated policy. Every city that opened its gates in fear saved men and time that the Mongols could not spare.
  after:
    text: Ruling needed borrowed skills too, such as Uighur scribes and Persian tax officials. From 1260 the empire split among Chinggis's descendants into four realms. Even so, for about a century merchants such as Marco Polo could often cross Asia under one family's protection.
  growth:
    timeline: The Mongols expanded outwards from the steppe, learning new ways to fight. Order these events.
    answer:
      The steppe tribes unite: 1206
      Beijing, just beyond the steppe, falls: 1215
      Far-off Baghdad is stormed with siege engines: 1258
      A Mongol navy finishes off southern China: 1279
    hint: Each stage needed a skill gained in the one before, and ships came last.
    why: Horsemen won northern China, which supplied engineers for the great sieges in the west. Fighting on water was furthest from steppe life and took longest to learn.
