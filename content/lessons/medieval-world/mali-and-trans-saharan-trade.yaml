takeaway: Mali grew rich by protecting and taxing the routes on which Saharan salt was exchanged for West African gold.
keywords: [Mali, Mansa Musa, gold, salt, Timbuktu, Sahara, caravan, camel, West Africa, richest man]
steps:
  cairo:
    title: A very generous visitor
    icon: coin
    text: In 1324 **Mansa Musa**, ruler of Mali in West Africa, stopped in Cairo on his pilgrimage to Mecca. He spent and gave away gold by the camel load. What effect was he still blamed for twelve years later?
    reveal: "**Gold had lost value.** So reported the scholar al-Umari. With more gold about, each coin bought less. Historians debate Musa's part."
  between:
    text: Mali lay between two things that people badly wanted. To the south were goldfields that supplied much of the Mediterranean's coinage. To the north, in the Sahara, salt was so plentiful that the miners of Taghaza built houses from it. Farmers in the hot south had almost none.
    figure:
      alt: Mali stretches across West Africa south of the Sahara. A route runs from Sijilmasa in Morocco through the salt mine of Taghaza to Timbuktu, and on to goldfields in the south. Another leads to Cairo.
      map:
        region: 4N 19W to 37N 35E
        areas: |
          16N 17W; 18N 8W; 18N 1E; 14.5N 2E; 12N 5W; 10.5N 10W; 12N 17W: Mali, roughly @purple
        places: |
          Sijilmasa: 31.3N 4.3W
          Taghaza: 23.6N 5W @salt
          Timbuktu: 16.8N 3W
          Goldfields: 10.8N 9W @coin
          Cairo: 30N 31.2E
        routes: |
          Sijilmasa -- Taghaza -- Timbuktu -- 13.9N 4.8W -- Goldfields: Trade routes @orange
          Timbuktu -- 26N 2E -- 28.5N 15E -- Cairo @orange
  salt-price:
    sort: A slab of salt is carried south across the Sahara. Order these places by how much gold it would fetch there.
    figure: { from: between, alt: "A map. Taghaza is in the middle of the Sahara, Timbuktu at its southern edge and the goldfields farther south." }
    answer: [The mine at Taghaza, Timbuktu, A village in the goldfields]
    ends: [Least gold, Most gold]
    hint: Think about where each of the two goods is scarce.
    why: Every day's travel made salt rarer and gold commoner. People at both ends gave what they had plenty of for what they lacked, so both gained.
  caravan:
    text: The crossing took about two months, with up to ten days between wells. Only camels could do it. The traveller Ibn Battuta went in 1352. He noted that a load of salt sold for 8 to 10 measures of gold at the desert's southern edge, and 20 to 30 in Mali's capital.
    figure:
      alt: Three camels cross dunes in a line, each with flat slabs of rock salt roped to its sides.
      drawing:
        height: 150
        svg: |
          <rect x=0 y=0 w=320 h=150 fill=#fbe9c6/><circle cx=280 cy=26 r=14 fill=#f7b733/>
          <path d="M0 96Q70 56 150 92Q240 60 320 90V150H0Z" fill=#f0cd8e/><path d="M0 124Q160 112 320 124V150H0Z" fill=#dfae62/>
          <repeat n=3><g transform="translate({46+i*92} 128)">
            <path d="M-22 -38L-27 -18L-25 0M-16 -38L-14 -18L-17 0M10 -38L8 0M15 -38L20 -18L21 0M-28 -50q-6 6 -5 18" fill=none stroke=#9a6a38 sw=4/>
            <path d="M-29 -46Q-26 -60 -16 -63Q-6 -80 6 -63Q14 -56 22 -54Q30 -56 30 -72Q32 -79 40 -77L49 -72Q49 -67 39 -67Q40 -42 18 -37Q-8 -30 -26 -36Z" fill=#ab7843/>
            <rect x=-23 y=-61 w=36 h=20 rx=2 fill=#f7f5ef stroke=#8d8778 sw=1/><path d="M-14 -41V-62L-5 -72L4 -62V-41" fill=none stroke=#5b4126 sw=1.2/>
          </g></repeat>
          <path d="M279 58Q286 90 296 98" fill=none stroke=#5b4126 sw=1/><circle cx=301 cy=80 r=5 fill=#34478f/><path d="M297 86h8l5 42h-18Z" fill=#34478f/>
          <text x=12 y=22 anchor=start fill=black bold>Salt travelled in solid slabs</text>
  profit:
    estimate: A trader buys 20 loads of salt at the desert's edge for 9 measures of gold each. He sells them in Mali's capital for 25 each. What does he gain, before costs?
    answer: 320
    unit: measures
    tolerance: 0.03
    hint: Find the gain on a single load first.
    why: 20 × (25 − 9) = 320 measures, about 1.4 kg of gold. With gains like that, merchants could afford to pay the king for safe roads.
  taxes:
    text: Mali's kings did not run the gold mines. Arab writers were told that output fell whenever a ruler tried to take them over. Instead the kings took tribute from the miners, taxed goods passing through, and kept order with cavalry. Ibn Battuta found that travellers had nothing to fear from robbers.
  bandits:
    tap: Mali's kings lived largely from taxing trade. Which news would threaten their income most?
    answer: Caravans are switching to a route outside Mali
    wrong:
      Foreign merchants are making big profits: Profits bring merchants back, with more goods to tax.
      The miners refuse to take up the king's religion: The kings tolerated that, as long as the gold kept coming.
      Cities in Europe have begun to mint many more gold coins: That raised the demand for gold, and so the traffic through Mali.
    hint: Their advantage was their position.
    why: A middleman is rich only while the trade passes through him. In the 1400s Mali lost Timbuktu, Portuguese ships began buying gold on the coast, and the empire shrank.
  gold-glut:
    gap: By al-Umari's account, a measure of gold in Cairo fetched 25 silver coins before Mansa Musa's visit and 22 afterwards. It had lost ___% of its value.
    answer: 12
    accept: [twelve]
    hint: Compare the drop with the starting price.
    why: 3 ÷ 25 = 12%. Online claims that he wrecked Egypt's economy, or was the richest person ever, go well beyond the evidence.
  books:
    text: More than goods crossed the desert. Musa came home with scholars and books, and is credited with a great mosque at **Timbuktu**. The city became a centre of law, astronomy and medicine. Its families still guard many thousands of old manuscripts.
    icon: books
