takeaway: Spare grain freed some of Uruk's people from farming, and the work of collecting and sharing it gave rise to officials and writing.
keywords: [Uruk, first city, Mesopotamia, Sumer, surplus, jobs, barley, clay tablet, writing, Iraq]
steps:
  ugly-bowl:
    title: A very ugly bowl
    text: By 3100 BCE, Uruk in Iraq was probably the largest city on Earth, with tens of thousands of people. It had skilled potters, yet it turned out this rough bowl in heaps. What for?
    reveal: Perhaps **pay**. Its use is debated, but many archaeologists think that it held a worker's ration of barley or bread.
    figure:
      alt: A thick, lumpy clay bowl with sloping sides, about 18 cm across. Stacks of the same bowl stand farther back.
      drawing:
        height: 164
        svg: |
          <defs>
            <path id=bowl d="M-25 0L-22 -4H22L25 0L13 26H-13Z" fill=brown-mid stroke=brown sw=1.5/>
          </defs>
          <polygon points="24,96 320,96 320,160 0,160" fill=surface/>
          <repeat n=6><use href=#bowl x=226 y={20+i*12}/></repeat>
          <repeat n=4><use href=#bowl x=284 y={44+i*12}/></repeat>
          <path d="M20 68Q34 100 46 120L58 142Q100 153 142 142L157 114Q170 94 180 68Z" fill=brown-mid stroke=brown/>
          <path d="M20 68Q22 52 62 48Q102 43 140 48Q178 53 180 68Q174 84 136 87Q98 91 62 87Q24 83 20 68Z" fill=brown-mid stroke=brown/>
          <path d="M33 67Q44 55 100 54Q156 55 167 67Q156 79 100 80Q46 79 33 67Z" fill=black opacity=0.4/>
          <path d="M52 102q8 6 17 4M122 108q11 1 19 -5M78 128q10 4 19 2M104 91l-3 9l4 7M122 131l8 -2" stroke=black fill=none sw=1.3 opacity=0.3/>
          <arrow from=20,28 to=180,28 both color=muted sw=1.2/>
          <text x=100 y=14 color=muted>about 18 cm</text>
  two-rivers:
    text: To pay workers in food, someone must grow more than they eat. That extra is a **surplus**. Uruk stood in Mesopotamia, "the land between the rivers", where ditches carried river water to deep, rich soil. The barley harvests were huge.
    figure:
      alt: The Tigris and the Euphrates run south-east through Mesopotamia to the Persian Gulf. Uruk lies on the lower Euphrates.
      caption: Today's coast. The Gulf then reached much closer to Uruk.
      map:
        region: 27N 33E to 39.5N 54E
        places: |
          Uruk: 31.32N 45.64E @orange
        routes: |
          38.8N 38.8E -- 37N 38E -- 35.9N 38.6E -- 35.3N 40.2E -- 34.4N 41.2E -- 33.6N 42.9E -- 32.5N 44.3E -- 31.3N 45.4E -- 31N 47.4E -- 30N 48.5E @blue
          38.3N 39.7E -- 37.6N 41.7E -- 36.3N 43.1E -- 34.6N 43.7E -- 33.3N 44.4E -- 32.5N 45.8E -- 31.9N 47.1E -- 31N 47.4E @blue
        labels: |
          Euphrates: 33.2N 39.6E @blue
          Tigris: 35.6N 45.2E @blue
          Persian Gulf: 28.2N 50.3E @blue
  spare-hands:
    gap: A town has 30 families, and each eats 10 sacks of barley a year. For 10 families to give up farming, each of the rest must grow at least ___ sacks.
    text: Raise the harvest and see who can leave the fields.
    figure:
      alt: Thirty families, who need 300 sacks in all. As the harvest of each farming family rises, fewer have to farm, and the rest become potters, weavers, builders, smiths and traders.
      caption: Example numbers. Each tile is one family.
      drawing:
        height: 226
        sliders:
          harvest: { label: Sacks grown by each farming family, min: 10, max: 20, step: 1, value: 11 }
        let:
          farmers: ceil(300/harvest)
          trades: [sailboat, hammer, brick, thread, amphora]
        readouts:
          Farming: "{farmers} families"
          Other work: "{30 - farmers} families"
        svg: |
          <defs>
            <g id=barley>
              <path d="M0 17V-17M-3 -8L-6 -17M3 -8L6 -17" color=yellow sw=1/>
              <repeat n=4><path d="M0 {9-i*4.5}q-6 -1 -5 -7q5 1 5 7q0 -6 5 -7q1 6 -5 7Z" fill=yellow-mid stroke=black stroke-opacity=0.45 sw=0.7/></repeat>
            </g>
          </defs>
          <repeat n=30>
            <rect x={12+i%6*50} y={4+floor(i/6)*44} w=46 h=40 rx=8 fill=yellow-soft/>
            <use href=#barley transform="translate({35+i%6*50} {24+floor(i/6)*44}) rotate(25)"/>
          </repeat>
          <repeat n=15 as=j>
            <g if="j + 15 >= farmers" transform="translate({12+(j+15)%6*50} {4+floor((j+15)/6)*44})">
              <rect w=46 h=40 rx=8 color=blue/>
              <icon name={trades[j%5]} x=23 y=20 size=28/>
            </g>
          </repeat>
    answer: 15
    accept: [fifteen]
    hint: Everyone still eats. Share the town's whole need among those left farming.
    why: The town needs 300 sacks, and 20 farming families must grow them, which is 15 each. Every two farms then have enough to spare for one family of potters, weavers or builders.
  storehouse:
    text: People who do one job all day, **specialists**, get very good at it. But they cannot eat pots or cloth. In Uruk, great households, probably temples, gathered in farmers' surplus and handed it out again. Whoever ran the storehouse now had power over other people's dinner.
    figure:
      alt: Barley goes from farmers into the temple storehouse, and out as rations to potters, weavers and builders.
      flow: |
        Farmers @sheaf-of-rice @yellow -> Temple storehouse @brown: surplus
        Temple storehouse -> Potters @amphora @blue
        Temple storehouse -> Weavers @thread @blue: rations
        Temple storehouse -> Builders @brick @blue
  find-the-specialists:
    tap: You dig up four ancient settlements. Which one most likely had full-time specialists?
    answer: One with a single huge kiln yard and the same pots in every home
    wrong:
      One where each home made pots in a style of its own: If every family makes its own pots, nobody is living by pottery.
      One with sickles and grinding stones in every home: That suggests that every family grew and prepared its own food.
      One where the homes were rebuilt for 1,000 years: A village can last for ages with everyone still farming.
    hint: Look for a sign that a few people made things for everyone else.
    why: One workshop supplying a whole town means that some people spent their days making pots. Others must have grown their food.
  clay-accounts:
    title: Too much to remember
    text: No one can keep thousands of deliveries in their head. Around 3300 BCE, Uruk's officials began pressing numbers into damp clay, beside a sign for the thing counted. This is among the oldest writing in the world, and most of it is accounts.
    figure:
      alt: A clay tablet with two round holes, three small notches and a cross in a circle, meaning 23 sheep. A key shows that a small notch is 1, a round hole 10 and a large notch 60.
      caption: An example tablet using real signs.
      drawing:
        height: 184
        svg: |
          <rect x=12 y=18 w=184 h=130 rx=28 fill=brown/>
          <rect x=8 y=12 w=184 h=130 rx=28 fill=brown-mid/>
          <g opacity=0.65>
            <repeat n=2><circle cx={52+i*28} cy=55 r=9 fill=black/></repeat>
            <repeat n=3><path d="M{36+i*24} 90q6 -5 12 0q0 12 -6 19q-6 -7 -6 -19Z" fill=black/></repeat>
            <circle cx=144 cy=77 r=25 fill=none stroke=black sw=3/>
            <path d="M119 77h50M144 52v50" fill=none stroke=black sw=3/>
          </g>
          <text x=102 y=168 bold size=15>23 sheep</text>
          <path d="M228 16q6 -5 12 0q0 12 -6 19q-6 -7 -6 -19Z" fill=brown/>
          <circle cx=234 cy=58 r=9 fill=brown/>
          <path d="M222 86q12 -10 24 0q0 24 -12 38q-12 -14 -12 -38Z" fill=brown/>
          <circle cx=234 cy=152 r=14 fill=none stroke=brown/>
          <path d="M220 152h28M234 138v28" color=brown/>
          <g anchor=start bold>
            <text x=262 y=24>1</text><text x=262 y=58>10</text><text x=262 y=101>60</text><text x=262 y=152>sheep</text>
          </g>
  read-the-tablet:
    estimate: In Uruk's accounts, a large notch is 60, a round hole 10 and a small notch 1. A herder owes the temple 100 sheep, and this tablet records what he brought. How many does he still owe?
    figure:
      alt: A clay tablet with one large notch, two round holes, four small notches and the sign for sheep.
      drawing:
        height: 144
        svg: |
          <rect x=40 y=12 w=244 h=126 rx=28 fill=brown/>
          <rect x=36 y=6 w=244 h=126 rx=28 fill=brown-mid/>
          <g opacity=0.65>
            <path d="M58 50q14 -11 28 0q0 28 -14 44q-14 -16 -14 -44Z" fill=black/>
            <repeat n=2><circle cx=112 cy={52+i*34} r=9 fill=black/></repeat>
            <repeat n=4><path d="M{138+i%2*22} {44+floor(i/2)*34}q6 -5 12 0q0 12 -6 19q-6 -7 -6 -19Z" fill=black/></repeat>
            <circle cx=228 cy=69 r=25 fill=none stroke=black sw=3/>
            <path d="M203 69h50M228 44v50" fill=none stroke=black sw=3/>
          </g>
    answer: 16
    unit: sheep
    tolerance: 0
    hint: Add up the marks first, then compare the total with the debt.
    why: The tablet shows 60 + 20 + 4 = 84 sheep, so 16 are missing. An official who had never met the herder could check that years later, and so can you.
  road-to-writing:
    timeline: Each of these developments in southern Mesopotamia grew out of the one before. Put them in order.
    answer:
      Villagers water their fields and reap a surplus: about 5500 BCE
      Uruk grows into a town of specialists: about 3800 BCE
      Officials invent written signs for their accounts: about 3300 BCE
      Scribes write down poems and proverbs: about 2600 BCE
    hint: Ask what problem each step solved, and what had caused that problem.
    why: Surplus fed specialists, and supplying them called for records. Writing served for accounts and word lists for some 700 years before we find it used for literature.
