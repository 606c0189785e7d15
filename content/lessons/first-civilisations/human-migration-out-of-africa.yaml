takeaway: Our species arose in Africa and spread in small groups, on foot and by boat, leaving a trail that still shows in our DNA.
keywords: [migration, out of Africa, early humans, Homo sapiens, ice age, land bridge, DNA, ancestors, Stone Age]
steps:
  most-varied:
    title: A clue in every cell
    text: DNA, the set of instructions that you inherit from your parents, differs a little from person to person. On which continent do you think it varies most?
    reveal: "**Africa**, by a clear margin. Africa also has the oldest bones of our species, about 300,000 years old. The two facts are connected."
    icon: dna
  handfuls:
    text: Picture the versions of a piece of DNA as beads. A small group leaving home takes only a handful, so some kinds get left behind. Its numbers grow again, but from fewer kinds. Variety drops with each move, and human variety does just that along the routes out of Africa.
    figure:
      alt: Three groups of twelve beads. The homeland has five kinds. A few leave and grow into a group with three kinds. A few of those leave and grow into a group with two.
      drawing:
        height: 182
        let:
          kinds: ["#round", "#square", "#triangle", "#diamond", "#cross"]
          beads: [0, 3, 1, 2, 4, 0, 1, 3, 2, 0, 4, 1, 0, 1, 2, 2, 0, 1, 0, 2, 1, 0, 2, 1, 0, 2, 0, 2, 0, 2, 2, 0, 2, 0, 0, 2]
          names: [Homeland, First move, Second move]
          counts: [5, 3, 2]
        svg: |
          <defs>
            <circle id=round r=6.5 fill=blue-mid/>
            <rect id=square x=-6 y=-6 w=12 h=12 rx=2 fill=green-mid/>
            <polygon id=triangle points="0,-7 7.5,6 -7.5,6" fill=orange-mid/>
            <polygon id=diamond points="0,-8 6.5,0 0,8 -6.5,0" fill=purple-mid/>
            <path id=cross d="M-2.5 -7h5v4.5h4.5v5h-4.5v4.5h-5v-4.5h-4.5v-5h4.5Z" fill=red-mid/>
          </defs>
          <repeat n=3 as=group>
            <circle cx={52+group*108} cy=94 r=43 fill=surface stroke=muted sw=1.5/>
            <repeat n=3><use href={kinds[beads[group*12+i]]} x={52+group*108+11*sind(i*120)} y={94-11*cosd(i*120)}/></repeat>
            <repeat n=9><use href={kinds[beads[group*12+3+i]]} x={52+group*108+30*sind(20+i*40)} y={94-30*cosd(20+i*40)}/></repeat>
            <text x={52+group*108} y=152 bold>{names[group]}</text>
            <text x={52+group*108} y=169 color=muted>{counts[group]} kinds</text>
          </repeat>
          <arrow d="M72 50Q106 18 140 50"/>
          <use href=#round x=88 y=18/><use href=#square x=106 y=18/><use href=#triangle x=124 y=18/>
          <arrow d="M180 50Q214 18 248 50"/>
          <use href=#round x=205 y=18/><use href=#triangle x=223 y=18/>
  island-chain:
    sort: Four islands were settled in a chain, each by a few families from the one before. Work out the likeliest order.
    text: Each shape stands for one version of a piece of DNA.
    figure:
      alt: Gull Island has circles, squares and triangles. Palm Island has only triangles. Seal Island has circles, squares, triangles and diamonds. Crab Island has squares and triangles.
      caption: An invented example.
      drawing:
        height: 212
        let:
          kinds: ["#round", "#square", "#triangle", "#diamond"]
          beads: [0, 2, 1, 0, 1, 0, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 3, 0, 2, 1, 1, 2, 3, 0, 1, 2, 2, 1, 2, 1, 2, 1]
          names: [Gull Island, Palm Island, Seal Island, Crab Island]
        svg: |
          <defs>
            <circle id=round r=6.5 fill=blue-mid/>
            <rect id=square x=-6 y=-6 w=12 h=12 rx=2 fill=green-mid/>
            <polygon id=triangle points="0,-7 7.5,6 -7.5,6" fill=orange-mid/>
            <polygon id=diamond points="0,-8 6.5,0 0,8 -6.5,0" fill=purple-mid/>
          </defs>
          <rect x=0 y=0 w=320 h=212 rx=10 fill=blue-soft/>
          <repeat n=4 as=island>
            <g transform="translate({82+island%2*156} {46+floor(island/2)*102})">
              <path d="M-58 2C-64 -20 -40 -34 -18 -29S14 -38 36 -29S66 -10 58 8S42 34 16 30S-14 36 -34 29S-54 16 -58 2Z" transform="scale({island%2 == 0 ? 1 : -1} {island > 1 ? -1 : 1})" fill=card stroke=brown-mid sw=3/>
              <repeat n=8><use href={kinds[beads[island*8+i]]} x={-33+i%4*22} y={-11+floor(i/4)*22}/></repeat>
              <text x=0 y=47 bold>{names[island]}</text>
            </g>
          </repeat>
    answer: [Seal Island, Gull Island, Crab Island, Palm Island]
    ends: [Settled first, Settled last]
    hint: Settlers can take only the kinds that their home island has.
    why: Seal has four kinds, Gull three, Crab two and Palm one. Each set is a handful taken from the one before, so the most varied island is the homeland.
  routes:
    text: Bones and campsites add dates to the trail. People left Africa more than once, but the move that lasted began roughly 60,000 years ago. They reached Australia long before the Americas, which lay beyond the bitter cold of Siberia. Remote Pacific islands came last.
    figure:
      alt: A world map. Routes lead from Africa through southern Asia to Australia by 50,000 years ago, to Europe by 45,000, and through Siberia into the Americas by 15,000.
      caption: People were there by about this many years ago. Routes are sketched, and earlier arrivals are debated.
      map:
        region: 50S 20W to 75N 32W
        routes: |
          5N 37E -> 27N 42E -> 24N 76E -> 17N 100E -> 3S 113E -> 19S 132E @orange
          27N 42E -> 40N 34E -> 48N 12E @orange
          17N 100E -> 38N 112E -> 60N 138E -> 66N 175W -> 58N 130W -> 40N 112W -> 14N 88W -> 25S 66W @orange
        labels: |
          Africa: 16S 20E | 300,000 @orange
          Europe: 66N 36E | 45,000 @orange
          Australia: 34S 84E | 50,000 @orange
          Americas: 8N 138W | 15,000 @orange
  slow-walk:
    estimate: Suppose that each generation of a people camps just 20 km beyond its parents, and that a generation is 25 years. How long do they take to spread 12,000 km, from Africa to South-East Asia?
    answer: 15000
    unit: years
    hint: First find how many generations the distance needs.
    why: 12,000 ÷ 20 = 600 generations, and 600 × 25 = 15,000 years. A people can cross continents without anyone moving more than a day's walk from home.
  falling-sea:
    title: What about the sea?
    text: In the last ice age, so much water lay frozen on land that the sea fell by as much as 120 m. Lower it yourself, and compare the way to America with the way to Australia.
    figure:
      alt: Two slices through the sea. The floor between Siberia and Alaska is about 50 m deep. The channel between the island of Timor and Australia is more than 1,000 m deep. A slider lowers the sea by up to 120 m.
      caption: A sketch. The dashed line is today's sea level.
      drawing:
        height: 252
        sliders:
          fall: { label: Fall in sea level, max: 120, step: 10, value: 0, unit: m }
        let:
          drop: fall*0.5
        readouts:
          To Alaska: "{fall >= 50 ? 'dry land' : 'open water'}"
          To Australia: open water
        svg: |
          <rect if="fall < 50" x=8 y={42+drop} w=304 h={40-drop} fill=blue-mid/>
          <path d="M8 28Q40 24 62 40C84 58 92 67 124 67H196C228 67 238 56 258 40Q282 22 312 28V98H8Z" color=brown sw=1.5/>
          <line x1=66 y1=42 x2=254 y2=42 color=blue dashed sw=1.2/>
          <text x=42 y=80 bold>Siberia</text>
          <text x=278 y=80 bold>Alaska</text>
          <icon name=person-walking x="{fall >= 50 ? 160 : 42}" y="{fall >= 50 ? 53 : 16}" size=28 flip/>
          <rect x=8 y={146+drop} w=304 h={102-drop} fill=blue-mid/>
          <path d="M8 132Q40 126 60 144C78 164 86 206 92 248H8Z" color=brown sw=1.5/>
          <path d="M312 134Q286 134 268 146C246 162 222 176 186 186C172 192 168 220 164 248H312Z" color=brown sw=1.5/>
          <line x1=64 y1=146 x2=266 y2=146 color=blue dashed sw=1.2/>
          <text x=42 y=228 bold>Timor</text>
          <text x=270 y=228 bold>Australia</text>
          <text x=128 y=228 size=12 color=black>Over<br/>1,000 m</text>
          <icon name=person-walking x=40 y=119 size=28 flip/>
  reaching-australia:
    tap: People reached Australia from Asia during the last ice age, when the sea was at most 120 m lower. Every route crossed a deep channel like the one off Timor. What follows?
    figure: falling-sea
    answer: They had boats or rafts
    wrong:
      They walked over dry seabed: That was possible between Siberia and Alaska. A 120 m fall cannot empty a channel 1,000 m deep.
      They crossed on frozen sea: These waters are tropical. They stayed warm even in the ice age.
      They waded over at low tide: Tides move the sea by a few metres, and this channel is hundreds of times deeper.
    hint: Lower the sea as far as it goes and see what is left.
    why: Tens of kilometres of open sea always remained. No vessel survives from that time, but the people got there, so they must have built some.
  arrivals:
    timeline: Our species spread outwards from its homeland. Order these firsts.
    answer:
      People live in Africa: about 300,000 years ago
      People land in Australia: about 50,000 years ago
      People camp in southern Chile: about 14,500 years ago
      People sail to New Zealand, far out in the Pacific: about 750 years ago
    hint: Trace the route to each place, and ask how hard its worst barrier was to cross.
    why: Australia took short sea crossings from warm coasts. Chile lay beyond Siberia and the whole length of the Americas. New Zealand needed ships that could cross thousands of kilometres of ocean.
  share-in-africa:
    gap: Our species is about 300,000 years old, and its lasting spread beyond Africa began about 60,000 years ago. Told in ten equal chapters, our story would reach that spread only after ___ chapters.
    answer: 8
    accept: [eight]
    hint: Work out how many years one chapter covers.
    why: Each chapter covers 30,000 years, so the spread across the world fills only the last two. Every farm and city belongs to the second half of chapter ten.
