takeaway: The kings of Kush took up the gods and customs of their former Egyptian rulers, then used them to claim Egypt itself.
keywords: [Kush, Nubia, Sudan, pharaoh, pyramids, Piye, Taharqa, Meroë, Nile, legitimacy]
steps:
  most-pyramids:
    title: The land of pyramids
    icon: desert
    text: Egypt has roughly 120 ancient royal pyramids. One of its neighbours has more than 200. Which?
    reveal: "**Sudan.** They were built by the rulers and nobles of **Kush**, a kingdom that Egypt once conquered and that later conquered Egypt."
  corridor:
    text: Kush lay upstream, in the region called Nubia. Its deserts held gold. Ivory and ebony from farther south also had to pass through, because the Nile was the one well-watered road across the Sahara. Around 1500 BCE Egypt seized that road, and kept it for four centuries.
    figure:
      alt: The Nile runs north from Meroë, past Napata in Kush, to Thebes and Memphis in Egypt. Goldfields lie in the desert between Napata and Thebes.
      map:
        region: 13N 21E to 33N 43E
        places: |
          Memphis: 29.85N 31.25E
          Thebes: 25.7N 32.6E
          Napata: 18.53N 31.83E @purple
          Meroë: 16.94N 33.72E @purple
        routes: |
          13.2N 32.7E -- 15.6N 32.5E -- Meroë -- 18N 34E -- 19.5N 33.3E -- Napata -- 18.1N 30.9E -- 19.6N 30.4E -- 21N 30.6E -- 23N 32.8E -- Thebes -- 27.5N 30.9E -- Memphis -- 31.4N 30.6E: The Nile @blue
        areas: |
          23N 33.4E; 22.6N 35.4E; 20N 35.6E; 20.4N 32.6E: Goldfields @yellow
        labels: |
          Egypt: 27N 26.5E
          Kush: 18.5N 26.5E @purple
  tusk:
    sort: A tusk travels down the Nile from the African grasslands towards the Mediterranean. Order the cities that it passes.
    figure: { from: corridor, alt: "A map of the Nile, which flows north. Memphis is at 30° north, Meroë at 17°, Thebes at 26° and Napata at 18.5°." }
    answer: [Meroë, Napata, Thebes, Memphis]
    ends: [First, Last]
    hint: A river flows towards its sea, even when that is up the page.
    why: The Nile flows north, so southern goods reached the Kushite cities first. Whoever ruled there could tax the trade or stop it.
  amun:
    text: The Egyptians built a temple at Napata to their great god Amun. Long after they left, Kushite kings honoured him and wrote in hieroglyphs. Meanwhile Egypt split among rival princes. Around 728 BCE King **Piye** of Kush sailed north and defeated them, declaring that Amun had sent him.
  piye-choice:
    tap: On his way to conquer Egypt, King Piye of Kush halted at Thebes to celebrate a festival of the Egyptian god Amun. What could that win him that a battle could not?
    answer: Acceptance as a proper pharaoh
    wrong:
      The advantage of surprise: A public festival gave his enemies more warning, not less.
      New converts to a Kushite god: Egyptians had worshipped Amun for over a thousand years already.
      Control of the Nubian goldfields: Those lay behind him, in his own kingdom.
    hint: Think how Egyptian priests would see a king who kept their rites.
    why: An army can force a surrender, but ruling is far cheaper when people believe that you have the right to rule. That belief is called legitimacy.
  two-cobras:
    text: Kushite kings ruled Egypt for some sixty years. Their statues follow Egyptian rules, with a difference. A pharaoh usually wore one rearing cobra on his brow. The Kushites wore two, on a close-fitting cap, probably to stand for their two kingdoms.
    figure:
      alt: Two royal heads. The Egyptian king wears a striped headcloth with one cobra. The Kushite king wears a close cap with two cobras.
      drawing:
        height: 190
        svg: |
          <path d="M52 42Q82 14 112 42L138 108L112 122V156H52V122L26 108Z" fill=yellow-mid/>
          <g stroke=blue-mid sw=4 fill=none><repeat n=6><path d="M{49-i*3.9} {54+i*10}H{115+i*3.9}"/></repeat><repeat n=3><path d="M54 {128+i*10}H110"/></repeat></g>
          <repeat n=2><g transform="translate({82+i*156} 0)">
            <rect x=-14 y=110 w=28 h=46 fill=brown-mid/>
            <ellipse cx=-29 cy=84 rx=5 ry=9 fill=brown-mid/><ellipse cx=29 cy=84 rx=5 ry=9 fill=brown-mid/>
            <ellipse cx=0 cy=85 rx=28 ry=36 fill=brown-mid/>
            <path d="M-20 80q7 -6 14 0q-7 4 -14 0M6 80q7 -6 14 0q-7 4 -14 0M-5 97q5 3 10 0M-9 106q9 4 18 0M-14 117q14 9 28 0" fill=none stroke=black sw=1.5 opacity=0.6/>
          </g></repeat>
          <path d="M52 68Q52 40 82 40Q112 40 112 68Z" fill=yellow-mid/>
          <path d="M192 156Q196 136 224 132H252Q280 136 284 156Z" fill=brown-mid/>
          <path d="M208 72Q206 38 238 38Q270 38 268 72Q238 62 208 72Z" fill=yellow-mid/>
          <path d="M209 63Q238 54 267 63" fill=none stroke=black opacity=0.3/>
          <repeat n=3><path transform="translate({i == 0 ? 82 : 215+i*15} 64)" d="M-2 0V-12Q-10 -24 -3 -30Q-4 -37 0 -37Q4 -37 3 -30Q10 -24 2 -12V0Z" fill=red-mid/></repeat>
          <text x=82 y=174 bold>Egyptian king</text><text x=238 y=174 bold>Kushite king</text>
  read-finds:
    match: Match each find to the part of Kush's story that it is evidence for.
    answer:
      An Egyptian governor's house in Nubia: Egypt ruled Kush
      A two-cobra royal statue at Memphis: Kush ruled Egypt
      A Kushite queen's prayer to Amun: The two shared a religion
      A storeroom of tusks beside a quay: Goods moved along the river
    hint: Notice who made each thing, and whose land it was found in.
    why: Officials and royal statues mark who was in charge of a place. A prayer shows belief, and stockpiled ivory shows trade.
  meroe:
    text: Assyrian invaders drove the Kushites from Egypt by about 660 BCE. Yet Kush lived on, centred later on **Meroë**, until about 350 CE. It made its own script, fought Rome, and went on burying its rulers under small, steep pyramids long after Egypt's kings had stopped.
    figure:
      alt: Drawn to one scale, the Great Pyramid of Giza is 147 metres tall and broad. A row of pyramids at Meroë are under 30 metres tall and much steeper.
      drawing:
        height: 176
        svg: |
          <rect x=4 y=144 w=312 h=28 rx=6 fill=brown-soft/>
          <path d="M10 144L108 19L206 144Z" fill=yellow-mid/><path d="M108 19L206 144H150Z" fill=black opacity=0.15/>
          <repeat n=3><g transform="translate({232+i*30} 144)"><path d="M-9 0L0 -24L9 0Z" fill=orange-mid/><path d="M0 -24L9 0H4Z" fill=black opacity=0.2/><rect x=-4 y=-6 w=7 h=6 fill=brown-mid/></g></repeat>
          <text x=108 y=158 bold>Giza, 147 m</text><text x=262 y=158 bold>Meroë</text><text x=262 y=104>under 30 m</text>
  afterlife:
    estimate: Kush lost Egypt in about 660 BCE and came to an end in about 350 CE. For roughly how long did it outlast that defeat?
    answer: 1010
    unit: years
    tolerance: 0.05
    hint: The two dates lie on opposite sides of the start of the calendar.
    why: 660 + 350 is about 1,000 years. Ruling Egypt was one short chapter in a very long history.
  whole-story:
    timeline: Each stage of Kush's history prepared the next. Put them in order.
    answer:
      Egypt seizes Nubia and its gold: about 1500 BCE
      Free again, Kush's kings take up the worship of Amun: about 800 BCE
      Piye claims Egypt in Amun's name: about 728 BCE
      Assyria pushes the Kushites back south: about 660 BCE
    hint: A god must arrive before he can be adopted, and a land must be won before it is lost.
    why: Egyptian rule brought Amun to Napata. Kush made him its own, which gave Piye a claim that Egyptians could accept, until a stronger army arrived.
