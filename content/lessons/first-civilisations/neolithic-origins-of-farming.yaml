takeaway: Farming crept in over thousands of years, and because it fed more people from the same land, there was soon no way back.
keywords: [farming, agriculture, Neolithic, wheat, domestication, hunter-gatherers, Fertile Crescent, crops, Stone Age]
steps:
  two-skeletons:
    title: A strange kind of progress
    text: "Until about 12,000 years ago, everyone was a **forager**, living on wild plants and animals. Then some began to farm. Whose skeletons look healthier: the last foragers' or the first farmers'?"
    reveal: Usually the **foragers'**. Early farmers were often shorter, with worse teeth. So why did anyone change?
    icon: bone
  two-ears:
    text: It began with small steps. Ripe wild wheat falls apart, but a rare plant holds on to its grain. Harvesters brought home more of that kind, simply because it was still on the stalk. Once they sowed part of each harvest, it slowly took over. The wheat had become **domesticated**.
    figure:
      alt: A wild ear of wheat sheds its grains, each with a smooth scar at its base. A domesticated ear stays whole, and its grains have a torn scar from being beaten off.
      drawing:
        height: 290
        svg: |
          <defs>
            <g id=grain>
              <path d="M0 -23L0 -46" stroke=yellow sw=0.8 fill=none/>
              <path d="M0 0C-8 -6 -7 -17 0 -25C7 -17 8 -6 0 0Z" fill=yellow-mid stroke=black stroke-opacity=0.45 sw=1/>
            </g>
            <g id=stalk>
              <path d="M0 0V-54" stroke=yellow sw=2.5 fill=none/>
              <path d="M0 -6Q-12 -36 -36 -34Q-16 -26 0 -6Z" fill=yellow-mid stroke=yellow sw=1/>
            </g>
          </defs>
          <text x=80 y=14 bold size=15>Wild</text>
          <text x=240 y=14 bold size=15>Domesticated</text>
          <rect x=8 y=196 w=304 h=6 rx=3 fill=brown-mid/>
          <use href=#stalk x=80 y=196/>
          <repeat n=5><use href=#grain transform="translate(80 {118+i*7.5}) rotate({i%2 == 0 ? 24 : -24})"/></repeat>
          <use href=#grain transform="translate(76 82) rotate(-14)"/>
          <use href=#grain transform="translate(100 72) rotate(34)"/>
          <use href=#grain transform="translate(42 108) rotate(-28)"/>
          <use href=#grain transform="translate(124 134) rotate(16)"/>
          <use href=#grain transform="translate(26 186) rotate(-12)"/>
          <use href=#grain transform="translate(98 193) rotate(78)"/>
          <use href=#stalk x=240 y=196/>
          <repeat n=11><use href=#grain transform="translate(240 {73+i*7.5}) rotate({i == 0 ? 0 : i%2 == 0 ? 24 : -24})"/></repeat>
          <circle cx=42 cy=247 r=34 fill=surface stroke=muted sw=1.5/>
          <path d="M22 222Q42 208 62 222Q58 244 53 260H31Q26 244 22 222Z" fill=yellow-mid stroke=yellow sw=1.2/>
          <ellipse cx=42 cy=260 rx=11 ry=7 color=brown/>
          <text x=84 y=247 anchor=start>Falls off:<br/><b>smooth</b><br/>scar</text>
          <circle cx=198 cy=247 r=34 fill=surface stroke=muted sw=1.5/>
          <path d="M178 222Q198 208 218 222Q214 244 209 258H187Q182 244 178 222Z" fill=yellow-mid stroke=yellow sw=1.2/>
          <path d="M186 254l5 3l4 -5l5 5l4 -4l6 2l-1 14l-5 -6l-3 9l-5 -9l-4 6l-2 -6l-3 3Z" color=brown sw=1.5/>
          <text x=240 y=247 anchor=start>Beaten off:<br/><b>torn</b><br/>scar</text>
      caption: The scar under each husk shows which kind it was, even after 10,000 years.
  rubbish-heaps:
    sort: Wild wheat husks have smooth scars, and domesticated ones have torn scars. These samples come from a village that slowly domesticated its wheat. Put them in their likeliest order.
    answer: ["60 smooth, 2 torn", "90 smooth, 30 torn", "20 smooth, 20 torn", "3 smooth, 27 torn"]
    ends: [Oldest, Newest]
    hint: The samples differ in size. Compare the share that is torn in each.
    why: The torn share climbs from almost none to a quarter, a half and nine tenths. At real sites the change took 2,000 years or more, too slow for anyone to notice in a lifetime.
  many-beginnings:
    text: Wheat farming began around 9500 BCE in the **Fertile Crescent**, an arc of rain-fed hills in the Middle East, and spread from there. But people in other places, most of whom had never heard of wheat, tamed their own local plants.
    figure:
      alt: A world map of six birthplaces of crops. Wheat comes from the Middle East, rice from China, taro from New Guinea, sorghum from Sudan, maize from Mexico and potatoes from the Andes.
      caption: Some of the places where wild plants became crops.
      map:
        region: world
        places: |
          Wheat: 37N 39E @orange
          Rice: 30N 118E @green
          Taro: 5.8S 144.3E @green
          Sorghum: 15N 35E @green
          Maize: 18N 99.5W @green
          Potato: 15.5S 70W @green
  borrowed-or-invented:
    tap: You are digging up a region's earliest farms. Which find would best show that farming was brought in from elsewhere?
    answer: A crop that appears suddenly and has no wild relatives nearby
    wrong:
      A crop that changes slowly from a wild plant of the region: A slow change on the spot is the mark of people taming a plant for themselves.
      Grinding stones worn down by many years of use: Foragers ground wild seeds too. The stones do not say where a crop came from.
      Storage pits large enough to hold a whole harvest: Any farmers need storage, whether they tamed their crop or borrowed it.
    hint: What would be missing if the taming had happened somewhere else?
    why: Taming needs a wild ancestor and leaves in-between forms. Wheat turns up in Britain around 4000 BCE with neither, so it must have been carried there.
  valley:
    title: More food, if not better food
    text: Little in a wild landscape is edible, while a field grows almost nothing else. In this valley, each patch of land feeds **1** person if left wild, or **20** if farmed. Clear a few patches and watch the camp become a village.
    figure:
      alt: A valley of 40 patches. All wild, it feeds 40 people. Each patch turned into a field feeds 20 people instead of one, and more huts appear.
      caption: Example numbers. One hut stands for about 20 people.
      drawing:
        height: 196
        sliders:
          farmed: { label: Patches farmed, max: 20, step: 1, value: 2 }
        let:
          people: 40 + 19*farmed
        readouts:
          People fed: "{people}"
        svg: |
          <defs>
            <g id=wood>
              <rect w=28 h=28 rx=4 fill=green-soft/>
              <rect x=12.5 y=16 w=3 h=8 fill=brown-mid/>
              <path d="M9 19a5 5 0 0 1 -1 -9a6 6 0 0 1 12 0a5 5 0 0 1 -1 9Z" fill=green-mid/>
            </g>
            <g id=field>
              <rect w=28 h=28 rx=4 fill=yellow-mid/>
              <path d="M8 24V5m-3 2l3 3l3 -3m-6 5l3 3l3 -3M20 24V5m-3 2l3 3l3 -3m-6 5l3 3l3 -3" fill=none stroke=black sw=1.2 opacity=0.55/>
            </g>
            <g id=hut>
              <rect x=4 y=13 w=20 h=12 fill=brown-mid/>
              <polygon points="0,14 14,1 28,14" fill=brown/>
              <path d="M11 25v-6a3 3 0 0 1 6 0v6Z" fill=black opacity=0.6/>
            </g>
          </defs>
          <repeat n=40><use href=#wood x={11+i%10*30} y={6+floor(i/10)*30}/></repeat>
          <repeat n=20><use if="i < farmed" href=#field x={11+floor(i/4)*30} y={96-i%4*30}/></repeat>
          <repeat n=21><use if="i < round(people/20)" href=#hut x={11+i*13.5} y={134+i%2*29}/></repeat>
  feed-the-village:
    gap: A valley has 40 patches. Each feeds 1 person if wild, or 20 if farmed. To feed 230 people, at least ___ patches must be farmed.
    figure: valley
    answer: 10
    accept: [ten]
    hint: Add fields until the valley feeds enough. The wild patches still count.
    why: Ten fields feed 200 people, and the 30 wild patches feed 30 more. A quarter of the land now gives most of the food.
  no-way-back:
    tap: A valley once fed 40 foragers, and could feed no more. Their 400 descendants farm it, and are tired of the toil. What most stops them all from going back to foraging?
    answer: There are too many of them for the wild food
    wrong:
      Their bodies can no longer digest wild food: Farmers went on eating wild nuts, fish and game whenever they could get them.
      Foraging would give each a poorer diet: Foragers usually ate a more varied diet, so long as there was enough to go round.
      Farmers no longer know how to hunt: Early farming villages are full of the bones of hunted animals.
    hint: Compare the two numbers.
    why: Left wild, the valley would feed one in ten of them. Settled families had more children, more children needed more fields, and each small step shut the door behind it.
  wheat-story:
    timeline: Each of these steps in the story of wheat made the next possible. Put them in order.
    answer:
      Foragers gather wheat that sowed itself: about 21,000 BCE
      People begin to sow wild wheat: about 9500 BCE
      Wheat that holds its grain takes over the first fields: about 7000 BCE
      Fully domesticated wheat reaches Britain: about 4000 BCE
    hint: Did people sow wheat because it had changed, or did it change because they sowed it?
    why: Gathering came long before sowing. Only sowing, year after year, could favour plants that held their grain. The changed crop then travelled with farmers across Europe.
