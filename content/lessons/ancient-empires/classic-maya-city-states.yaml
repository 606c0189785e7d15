takeaway: The Classic Maya never formed one empire, and their dated monuments reveal dozens of kingdoms tied into rival networks by war, marriage and patronage.
keywords: [Maya, Tikal, Calakmul, city-state, glyphs, stela, Mexico, Guatemala, collapse, pyramid]
steps:
  emperor:
    title: Who was the Maya emperor?
    text: Between 250 and 900 CE, millions of Maya lived in the forests of Mexico and Central America. They shared gods, a calendar and a script, and raised temples like this one at Tikal. Who ruled them all?
    reveal: "**No one.** There were dozens of kingdoms, each a city with its farmland and its own holy lord."
    figure:
      alt: A steep pyramid of nine terraces with one central stair, topped by a shrine and a tall crest. It is 47 metres high and rises above the trees.
      drawing:
        height: 200
        svg: |
          <repeat n=10><circle cx={20+i*31} cy={158-14*noise(i)} r=24 fill=green-mid opacity=0.55/></repeat>
          <rect x=0 y=164 w=320 h=32 rx=6 fill=green-mid/>
          <repeat n=9><rect x={90+i*5} y={174-i*12} w={140-i*10} h=12 fill=#c9bda0/><rect x={90+i*5} y={183-i*12} w={140-i*10} h=3 fill=black opacity=0.2/></repeat>
          <path d="M138 78V50H143L147 14Q160 6 173 14L177 50H182V78Z" fill=#c9bda0/><path d="M138 57H182M143 49H177M152 22h16v18h-16Z" fill=none stroke=black sw=1.5 opacity=0.25/><rect x=154 y=62 w=12 h=16 fill=black opacity=0.7/>
          <path d="M145 186L150 78H170L175 186Z" fill=#e4dac2/><repeat n=21><path d="M{150-i*0.23} {82+i*5}h{20+i*0.46}" fill=none stroke=black sw=0.7 opacity=0.3/></repeat>
          <text x=250 y=44>Temple I, Tikal<br/><b>47 m</b></text>
  numbers:
    text: We know their politics because kings put up carved stones, called **stelae**, recording births, wars and coronations to the exact day. Scholars cracked the numbers first. A dot is one and a bar is five.
    figure:
      alt: Three dots make 3. One bar with two dots makes 7. Two bars with four dots make 14.
      drawing:
        height: 110
        let: { values: [3, 7, 14] }
        svg: |
          <repeat n=3 as=column><g transform="translate({58+column*102} 0)">
            <rect x=-44 y=6 w=88 h=72 rx=16 color=brown/>
            <repeat n={floor(values[column]/5)}><rect x=-32 y={56-i*15} w=64 h=10 rx=4 fill=brown/></repeat>
            <repeat n={values[column]%5}><circle cx={(i-(values[column]%5-1)/2)*17} cy={58-floor(values[column]/5)*15} r=6 fill=brown/></repeat>
            <text x=0 y=96 size=16 bold>{values[column]}</text>
          </g></repeat>
  read-number:
    gap: In Maya numerals, a dot is 1, and 7 is one bar and two dots. A date on a stela includes three bars and three dots, which is the number ___.
    answer: 18
    accept: [eighteen]
    hint: Work out what one bar is worth, then add everything up.
    why: Three fives and three ones make 18. Exact dates let historians line up one city's account of a war with its enemy's.
  network:
    text: When the words were deciphered too, small phrases proved revealing. Some kings were crowned "under the supervision of" another. A victor rarely annexed a city. He left its king in place, owing tribute. In this way the Snake kings, who came to rule from **Calakmul**, built a ring of partners around their great rival, **Tikal**.
    figure:
      alt: Tikal is ringed by partners of Calakmul, which lies to its north. El Perú is to the west, Dos Pilas to the south-west, Naranjo to the east and Caracol to the south-east.
      caption: The 600s CE. Allegiances often shifted.
      drawing:
        height: 250
        svg: |
          <rect x=4 y=4 w=312 h=242 rx=12 fill=surface/>
          <path d="M146 36L86 124M146 36Q104 130 96 224M146 36L204 136M146 36Q290 90 220 178" color=purple dashed sw=1.5/>
          <circle cx=146 cy=36 r=17 color=purple/><icon name=snake x=146 y=36 size=24/><text x=90 y=30 bold color=purple>Calakmul</text>
          <g fill=purple-mid><circle cx=86 cy=124 r=8/><circle cx=96 cy=224 r=8/><circle cx=204 cy=136 r=8/><circle cx=220 cy=178 r=8/></g>
          <text x=50 y=124>El Perú</text><text x=140 y=226>Dos Pilas</text><text x=198 y=155>Naranjo</text><text x=226 y=197>Caracol</text>
          <circle cx=162 cy=127 r=14 fill=orange-mid/><text x=154 y=103 bold color=orange>Tikal</text>
          <path d="M250 232h46" color=muted/><text x=273 y=220 size=12 color=muted>50 km</text>
  phrases:
    match: Here are four statements of the kind found on Maya monuments. Match each to the tie between the cities.
    answer:
      Our king was crowned under the eye of theirs: We are their subordinates
      Their lord brought our king cloth and cacao: They pay us tribute
      Our king's mother was their princess: We are linked by marriage
      Our king brought down their flint and shield: We beat them in war
    hint: Notice who acts, and who gives or receives.
    why: No Maya text sets out the whole system. Historians pieced it together from hundreds of brief statements like these.
  silence:
    tap: An altar at Caracol records a defeat of Tikal in 562. At Tikal itself, no dated stela is known from the next 130 years. What is the best reading of the two facts together?
    answer: The defeat was probably real, and weakened Tikal's kings
    wrong:
      Caracol invented it, since Tikal never mentions a defeat: Kings did not carve their own humiliations. Silence is what a loser's record looks like.
      Everyone in Tikal was killed or driven away in that year: Stelae show royal success. People went on living and burying their rulers there.
      The people of Tikal had forgotten how to read and write: Painted pots from those years carry writing. It is royal monuments that are missing.
    hint: What does a king need in order to put up monuments?
    why: A boast alone might be empty, but a gap at the other city is separate evidence that fits it. Tikal recovered, and defeated Calakmul in 695.
  ending:
    text: Neither side ever won for good. After 695 the networks frayed and wars multiplied. In the 800s severe droughts struck a crowded land, and one southern city after another stopped carving and emptied. How these causes combined is debated. The kings vanished, but millions of people speak Mayan languages today.
  rivalry:
    timeline: Order these stages in the story of Tikal.
    answer:
      Tikal's early kings put up their first stelae: about 292 CE
      A defeat begins a long gap in its monuments: 562 CE
      Tikal strikes back and beats Calakmul: 695 CE
      Amid drought and war, its last stela is carved: 869 CE
    hint: A gap needs monuments on both sides of it.
    why: Power that rests on personal ties between kings can swing quickly. Tikal rose, fell and rose again, but never turned its rivals into provinces.
