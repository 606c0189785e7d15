takeaway: The Nile gave Egypt's kings a harvest that they could predict and tax, and a two-way road on which to collect it.
keywords: [Egypt, Nile, flood, pharaoh, river, tax, state, harvest, scribes, boats]
steps:
  green-ribbon:
    title: Farms without rain
    text: Most of Egypt gets almost no rain, yet it was famous for its grain. Stranger still, its river rose over the fields in the fiercest heat of summer. Where did the water come from?
    reveal: From summer rain on the **mountains of Ethiopia**, some 2,000 km to the south.
    figure:
      alt: A map with north at the top. The Nile runs through desert from Aswan in the south, past Thebes and then Memphis, to a green delta on the Mediterranean coast.
      caption: North is at the top.
      map:
        region: 22.8N 25.5E to 32.6N 37.5E
        places: |
          Memphis: 29.85N 31.25E @orange
          Thebes: 25.7N 32.64E @orange
          Aswan: 24.09N 32.9E @orange
        areas: |
          29.9N 31.2E; 31.2N 29.8E; 31.8N 31E; 31.3N 32.4E @green
        routes: |
          22.8N 32.5E -- Aswan -- 25N 32.85E -- Thebes -- 26.15N 32.7E -- 26.1N 32.15E -- 27.2N 31.2E -- 28.1N 30.75E -- 29.1N 31.1E -- Memphis -- 30.2N 31.1E -- 30.8N 30.78E -- 31.45N 30.4E @blue
          30.2N 31.1E -- 30.9N 31.25E -- 31.5N 31.8E @blue
        labels: |
          Sahara: 26N 28E @brown
          Nile: 27.9N 30E @blue
          Delta: 32N 31.1E @green
          Red Sea: 25.4N 35.9E @blue
  black-land:
    text: Egyptians called their country the **Black Land**, after the fresh, fertile mud that each flood left behind. Farmers trapped the water behind low banks, let it soak in, and sowed as it drained away. Slide through their three seasons.
    figure:
      alt: One field in three seasons. From about July it lies under water. From November, seedlings grow in a new layer of dark mud. From March, ripe grain stands beside a low river.
      drawing:
        height: 176
        sliders:
          season: { label: Season, stages: [Flood, Growing, Harvest], value: 0 }
        let:
          levels: [84, 126, 146]
          months: [About July to October, About November to February, About March to June]
        svg: |
          <text x=136 y=16 bold>{months[season]}</text>
          <rect x=4 y={levels[season]} w="{season == 0 ? 270 : 90}" h={170-levels[season]} fill=blue-mid/>
          <path d="M4 162Q44 168 58 144L78 102Q85 92 92 102L100 118H244L266 76H316V172H4Z" fill=brown-mid stroke=brown sw=1.5/>
          <icon name=palm-tree x=290 y=52 size=48/>
          <path if="season > 0" d="M96 110H248L244 119H100Z" fill=#33261C stroke=brown sw=1.5/>
          <g if="season == 0">
            <repeat n=26><circle cx={106+i*5.3} cy={103+10*sin(i*2.4)} r=1.6 fill=#33261C/></repeat>
            <text x=176 y=144 color=black>Mud settles from the water</text>
          </g>
          <g if="season == 1">
            <repeat n=9><path d="M{108+i*16} 110v-16m0 11q-1 -8 -6 -10m6 8q1 -8 6 -10" color=green/></repeat>
            <text x=176 y=144 color=black>Seed sprouts in the wet mud</text>
          </g>
          <g if="season == 2">
            <repeat n=9>
              <path d="M{108+i*16} 110v-34m0 24l5 -9M{108+i*16} 62v-14m-2 15l-3 -12m7 12l3 -12" color=yellow sw=1.2/>
              <ellipse cx={108+i*16} cy=70 rx=4 ry=11 fill=yellow-mid stroke=yellow sw=1/>
            </repeat>
            <text x=180 y=144 color=black>Grain ripens as the soil dries</text>
          </g>
  farming-year:
    timeline: Order one farming year in ancient Egypt, starting as the Nile rises.
    answer:
      Let the river into the fields: August
      Drain off the standing water: October
      Scatter seed on the fresh mud: November
      Cut the ripe barley: April
    hint: Here the soil got its water before it got its seed.
    why: One long soaking watered and fertilised the land together. Seed went in once the water had gone, and the crop was cut before the river rose again.
  flood-height:
    title: One number ruled the year
    text: No two floods were alike. Land that the water missed grew nothing, and houses of dried mud collapsed if it reached them. Try to find the flood that a farmer would pray for.
    figure:
      alt: Six fields rise in steps from the river to a village. The lowest is watered by a flood of 5.5 m, and each further half metre reaches one more. At 9 m the water enters the village.
      caption: A simplified valley with example heights.
      drawing:
        height: 186
        sliders:
          flood: { label: Flood height, min: 4, max: 10, step: 0.5, value: 6, unit: m }
        let:
          level: 224 - 18*flood
          watered: clamp(2*flood - 10, 0, 6)
        readouts:
          Fields watered: "{watered} of 6"
          Village: "{flood >= 9 ? 'flooded' : 'dry'}"
        svg: |
          <g fill=brown-mid stroke=brown sw=1.2>
            <rect x=256 y=40 w=26 h=27/><rect x=284 y=28 w=26 h=39/>
          </g>
          <path d="M265 67v-14h8v14ZM293 67v-14h8v14ZM290 36h5v5h-5ZM299 36h5v5h-5Z" fill=black opacity=0.6/>
          <text x=282 y=14 bold>Village</text>
          <rect x=44 y={level} w=272 h={180-level} fill=blue-mid opacity=0.8/>
          <path d="M44 172Q84 178 94 156L104 129.5h23v-9h23v-9h23v-9h23v-9h23v-9h23L252 66.5H316V182H44Z" color=brown sw=1.5/>
          <repeat n=6><rect x={104+i*23} y={129.5-i*9} w=23 h=7 fill="{i < watered ? 'green-mid' : 'brown-mid'}"/></repeat>
          <line x1=44 y1=38 x2=44 y2=182/>
          <repeat n=7><line x1=39 y1={152-i*18} x2=49 y2={152-i*18} sw=1.5/></repeat>
          <repeat n=4><text x=35 y={152-i*36} anchor=end size=12>{4+i*2} m</text></repeat>
          <text x=194 y=134 bold>Fields</text>
  read-the-gauge:
    match: You read the Nile's height at the peak of the flood. Match each reading to your forecast for this village.
    figure: flood-height
    answer:
      5 m: No crop at all
      6.5 m: Half a harvest
      8 m: A full harvest and dry homes
      9.5 m: Homes and grain stores ruined
    hint: Set each height, then check both the fields and the houses.
    why: At 5 m the river stays in its bed. At 6.5 m it reaches three fields, and at 8 m all six. Any more adds no farmland, and by 9 m it is in the houses.
  counting-ahead:
    text: From about 3100 BCE one king, later called the **pharaoh**, ruled the whole valley. His scribes recorded each flood's height, which told them months ahead roughly how much grain he could demand. A ruler, officials and taxes over a wide land make a **state**, and Egypt was among the first.
    icon: scroll
  set-the-tax:
    estimate: You are a pharaoh's scribe. Your district has 600 fields, and this year's flood reaches two thirds of them. Suppose that a watered field yields 10 sacks and the king takes one sack in five. What tax do you expect?
    answer: 800
    unit: sacks
    tolerance: 0.05
    hint: Go from watered fields to the whole harvest, then to the king's share.
    why: 400 watered fields yield 4,000 sacks, and a fifth of that is 800. You know it before a seed is sown, so a village would find it hard to hide its harvest.
  two-way-road:
    title: A road that runs both ways
    text: Tax is no use unless it can be fetched. Here Egypt was lucky twice over. The Nile flows **north**, while the wind usually blows towards the **south**. Nearly everyone lived close to the river, so the king's boats could reach almost every barn.
    figure:
      alt: Two Egyptian boats. One, loaded with sacks and with no sail up, rides the current north. The other spreads a square sail and is blown south.
      drawing:
        height: 206
        svg: |
          <defs>
            <path id=hull d="M-64 -22Q-40 -6 0 -6Q40 -6 64 -22Q48 10 0 10Q-48 10 -64 -22Z" fill=brown-mid stroke=brown sw=1.5/>
          </defs>
          <text x=8 y=14 anchor=start bold size=15>North</text>
          <text x=312 y=14 anchor=end bold size=15>South</text>
          <arrow d="M70 56q25 -9 50 0t56 0" color=teal sw=2.5/>
          <text x=122 y=37 color=teal bold>Wind</text>
          <repeat n=4><path d="M{48+i*16} 140q-4 -16 5 -22l-2 -5h8l-2 5q9 6 5 22Z" fill=yellow-mid stroke=yellow sw=1/></repeat>
          <use href=#hull x=80 y=142/>
          <line x1=238 y1=138 x2=238 y2=38 color=brown sw=3/>
          <path d="M208 46L268 52Q286 82 270 112L208 116Q224 82 208 46Z" fill=white stroke=brown sw=1.5/>
          <path d="M228 48Q245 82 229 114M248 50Q266 82 250 113" fill=none stroke=brown-mid sw=0.8/>
          <path d="M203 45.5L273 52.5M203 116L275 112" color=brown sw=3/>
          <path d="M206 47L180 122" color=muted sw=1/>
          <use href=#hull x=240 y=142/>
          <path d="M0 148q10 -5 20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0t20 0V206H0Z" fill=blue-soft/>
          <path d="M122 110L143 150M198 110L177 150" color=brown/>
          <path d="M141 146l7 14M179 146l-7 14" color=brown sw=6/>
          <arrow from=220,176 to=100,176 color=blue sw=2.5/>
          <text x=162 y=193 color=blue bold>Current</text>
  which-way:
    tap: The Nile flows north, and Egypt's wind usually blows towards the south. A tomb painting shows a boat leaving Thebes with its sail spread. Where is it most likely heading?
    figure: green-ribbon
    answer: Aswan
    wrong:
      Memphis: Memphis is north of Thebes. A crew going there would lower the sail and ride the current.
      The delta: The delta is downstream, to the north. A sail would catch a wind blowing the wrong way.
      The Red Sea: Desert lies between Thebes and the Red Sea. Goods crossed it by donkey.
    hint: A sail helps only if the wind is going your way. Find that direction on the map.
    why: A spread sail means south, and Aswan is south of Thebes. Egyptians even wrote "travel south" with a picture of a boat under sail, and "travel north" with a boat without one.
