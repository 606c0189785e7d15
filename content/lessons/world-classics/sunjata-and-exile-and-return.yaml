takeaway: In a story of exile and return, being driven out gives the hero exactly what is needed to come back and lead.
keywords: [Sunjata, Sundiata, Mali, griot, West Africa, oral epic, exile, return, underdog, baobab]
steps:
  unlikely:
    title: The prince who crawled
    icon: lion
    text: A prophecy says that Sunjata will be the greatest king of the Mande people of West Africa. But at seven he still cannot walk. When his mother asks a rival queen for a few baobab leaves, the queen sneers that her own son can pick them. What does the boy do?
    reveal: He sends to the smiths for **an iron bar**.
  rising:
    text: This scene has been performed for centuries by **jeliw**, or griots, hereditary singers of history. Each tells it a little differently. Here is one well-known version.
    figure:
      alt: Sunjata crawls near a baobab. He hauls himself upright on an iron bar, which bends into a bow. Then he lifts the whole tree.
      drawing:
        height: 216
        sliders:
          stage: { label: Scene, stages: [Mocked, Rising, The reply] }
        let: { notes: [His mother has to beg for leaves, The iron bends into a bow, He brings her the whole tree] }
        svg: |
          <rect w=320 h=176 fill=#F6D9A0/><circle cx=40 cy=34 r=18 fill=#F2A03D/><rect y=156 w=320 h=20 fill=#C0803F/>
          <g transform="{stage == 2 ? 'translate(96 86) rotate(76)' : 'translate(244 158)'}"><path d="M-22 0 Q-14 -40 -16 -78 H16 Q14 -40 22 0Z" fill=#86624A/><path d="M-11 -76 L-36 -100 M-3 -76 L-12 -112 M5 -76 L16 -110 M11 -76 L38 -98" stroke=#86624A sw=8/><repeat n=4><ellipse cx={-39 + i*26} cy="{i == 0 or i == 3 ? -105 : -119}" rx=18 ry=9 fill=#5F8A45/></repeat><path if="stage == 2" d="M-16 0 l-8 14 M0 0 v18 M16 0 l8 14" stroke=#86624A sw=4/></g>
          <g if="stage == 0"><path d="M122 132 L126 154 M94 134 L98 154 H74" stroke=#5C3A24 sw=7 fill=none/><path d="M96 131 H120" stroke=#2F6FA8 sw=16/><circle cx=138 cy=121 r=10 fill=#5C3A24/></g>
          <g if="stage == 1"><path d="M136 78 Q176 114 142 156" stroke=#454B55 sw=5 fill=none/><path d="M104 122 L112 138 L104 154 M100 122 L88 154 M112 98 L138 82" stroke=#5C3A24 sw=7 fill=none/><path d="M110 98 L102 120" stroke=#2F6FA8 sw=17/><circle cx=112 cy=78 r=10 fill=#5C3A24/></g>
          <g if="stage == 2"><ellipse cx=244 cy=161 rx=26 ry=5 fill=#6B4423/><path d="M126 138 L118 156 M134 138 L144 156 M124 122 L112 114 V100 M136 122 L150 110 V92" stroke=#5C3A24 sw=7 fill=none/><path d="M130 124 V136" stroke=#2F6FA8 sw=17/><circle cx=131 cy=107 r=9 fill=#5C3A24/></g>
          <box x=160 y=197 w=300 color=orange>{notes[stage]}</box>
  small-model:
    tap: Step through the scene. It is often read as the whole epic in miniature. If so, what should happen later?
    figure: rising
    answer: He will be humiliated, then come back far greater
    wrong:
      He will rise steadily, admired by everyone: The scene begins with scorn, and the scorn is what gets him up.
      He will overreach, then lose all that he has gained: That is the shape of a tragedy. This scene runs from low to high.
    hint: Describe the scene's shape without mentioning leaves or iron.
    why: An insult meant to keep him down makes him stand, and his answer is far bigger than the request. The epic repeats that on the scale of a kingdom.
  exile:
    text: Now he is dangerous, and the rival queen drives his family out. For years they move from court to court. He befriends princes, and at Mema he learns war and becomes the king's deputy. Meanwhile the sorcerer-king Sumanguru conquers his homeland. Messengers set out to beg the outcast to return.
    figure:
      alt: In West Africa, a route runs north from Manden to Wagadu and east to Mema. The return runs south-west through Kirina.
      caption: Traditional sites, placed approximately.
      map:
        region: 8N 18W to 19N 1W
        places: |
          Manden | home: 11.4N 8.7W @green
          Wagadu: 15.8N 8W
          Mema: 15N 5.3W
          Kirina | battle: 12.5N 7.9W @red
        routes: |
          Manden -> 12N 11W -> 14.5N 10.3W -> Wagadu -> Mema: Exile @blue
          Mema -> 13.6N 6.3W -> Kirina: Return @red
        labels: |
          Atlantic: 9.5N 16.3W @blue
  gains:
    match: Sunjata's years away equip him to come back. Match each hardship to what it gives him.
    answer:
      Seeking shelter at many courts: Allies in many lands
      Serving in another king's wars: Skill as a commander
      Being far off when his home falls: Escape from the conqueror
    hint: Ask what he would have missed by staying at home.
    why: The queen meant exile to finish him. It keeps him alive, trains him and gives him an army.
  return:
    icon: bow-and-arrow
    text: He returns with his hosts' soldiers and defeats Sumanguru at Kirina, in about 1235. The allied kings accept him as their overlord, and the Mali Empire begins. Sunjata was a real ruler, though the epic mixes history with marvels. Its pattern is called **exile and return**.
  new-exile:
    timeline: Here is a new story of exile and return. Put its events in order.
    answer:
      A jealous chef sacks a young cook: Year 1
      She learns new dishes in ships' kitchens: Years 2 to 8
      The failing restaurant writes to beg for her help: Year 9
      She takes charge and fills every table: Year 10
    hint: Each event should make the next one possible.
    why: Cast out, trained, recalled, triumphant. The place that rejected her ends up needing what the rejection taught her.
  why-begged:
    tap: Sunjata does not march home on his own account. He waits until his people come and plead. What does that do for his image as king?
    answer: His power looks like a rescue, not a grab
    wrong:
      It shows that he is afraid of the sorcerer: He is already a proven commander, and sets out once he is asked.
      It shows that he has no claim to rule by birth: He is a king's son. The plea adds a second claim to that one.
    hint: Imagine the same army arriving uninvited.
    why: An epic about a founder also explains why he deserved to rule. Being sent for shows that the people chose him.
  same-pattern:
    gap: Of these well-known figures, the one whose story follows exile and return is ___.
    text: Moses flees Egypt, then comes back to free his people. Icarus flies too high and falls. Aeneas leaves Troy for ever and settles in Italy.
    answer: Moses
    wrong: [Icarus, Aeneas]
    hint: Leaving is only half of the pattern.
    why: Moses goes back to the place that he fled, changed and with a task. Aeneas is an exile too, but he never returns.
