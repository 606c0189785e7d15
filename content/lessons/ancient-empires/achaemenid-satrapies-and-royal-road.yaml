takeaway: Persia's kings ruled a huge empire by leaving local life to governors and local custom, then using fast relays and inspectors to keep the governors loyal.
keywords: [Persia, Iran, Achaemenid, Darius, Cyrus, satrap, Royal Road, messenger, post, province]
steps:
  three-months:
    title: Three months from the king
    text: Around 500 BCE, Darius of Persia ruled from Egypt to the Indus, the largest empire yet seen. The Greek historian Herodotus reckoned that the **Royal Road** from Sardis to the palace at Susa took 90 days to walk. How do you govern a city when an answer takes half a year?
    figure:
      alt: The Persian empire stretches from Egypt and western Turkey to the Indus. The Royal Road from Sardis to Susa crosses less than half of its width.
      map:
        region: 20N 22E to 45N 76E
        areas: |
          41.5N 26E; 41.5N 41E; 40.5N 50E; 42N 60E; 41N 70E; 34N 73E; 24.5N 68.5E; 25N 58E; 29N 48E; 32.5N 40E; 28.5N 35E; 24N 34E; 24N 30E; 31N 26E; 36N 27E: Persian empire, roughly @purple
        places: |
          Sardis: 38.5N 28E
          Susa: 32.2N 48.25E
        routes: |
          Sardis -- 39.6N 32.5E -- 38.3N 38.3E -- 36.2N 44E -- Susa: Royal Road @orange
  satraps:
    text: The first answer was to decide very little from the centre. The empire had about twenty provinces, each under a governor called a **satrap**. He sent the king taxes and soldiers. Beyond that, Egyptians, Babylonians and Judaeans mostly kept their own laws, languages and gods.
  what-alarms:
    tap: The Persian king wanted taxes, soldiers and quiet from his provinces. Which report would alarm him most?
    answer: A governor is hiring troops with this year's tax silver
    wrong:
      Babylon is holding a great festival for its own god: Local worship cost the king nothing, and Persian kings often paid for it.
      Egyptian judges are settling cases by old Egyptian law: An Egyptian text says that Darius himself ordered Egypt's laws to be collected and written down.
      Hardly anyone in Sardis has learnt to speak any Persian: Nobody was required to. Even officials mostly wrote in Aramaic.
    hint: Which one touches the things that he asked for?
    why: A distant governor with money and an army is very nearly a king. That was the price of handing power to the provinces, and satraps did sometimes rebel.
  relay:
    text: The second answer was speed. One horse tires within a day, so the kings kept fresh horses and riders at stations all along the road. Each carried the letter for one stage and passed it on. The horses rested, and the message did not.
    figure:
      alt: A walker and a relay rider set out along a road of 2,700 km. The walker covers 30 km a day and the relay 300 km a day.
      caption: Round figures. The relay's speed is a modern estimate.
      drawing:
        height: 170
        sliders:
          day: { label: Day, min: 0, max: 15, step: 1, value: 4 }
        let: { walkerDistance: 30*day, relayDistance: "min(300*day, 2700)" }
        readouts: { Walker: '{walkerDistance} km', Relay: '{relayDistance} km' }
        svg: |
          <rect x=25 y=58 w=270 h=7 rx=3 fill=brown-mid/><rect x=25 y=124 w=270 h=7 rx=3 fill=brown-mid/>
          <repeat n=19><path d="M{21+i*15} 143v-6l4 -4l4 4v6Z" fill=orange-mid/></repeat>
          <text x=8 y=158 anchor=start bold>Sardis</text><text x=312 y=158 anchor=end bold>Susa</text><text x=160 y=158 color=muted>stations with fresh horses</text>
          <path d="M295 14V124" color=muted dashed sw=1/>
          <icon name=person-walking x={25+walkerDistance/10} y=38 size=40 flip/>
          <icon name=horse-racing x={25+relayDistance/10} y=103 size=44 flip/>
  walker-position:
    estimate: A walker (30 km a day) and a relay (300 km a day) leave Sardis together for Susa, 2,700 km away. How far has the walker gone when the letter arrives?
    figure: relay
    answer: 270
    unit: km
    tolerance: 0.05
    hint: First find the day on which the rider reaches the end.
    why: The relay needs 2,700 ÷ 300 = 9 days. By then the walker has covered 9 × 30 = 270 km, a tenth of the road.
  warning:
    gap: A rebel army needs 90 days to march from Sardis to Susa. News of its departure gets there in 9. The king has ___ days to prepare.
    answer: 81
    hint: He can start only once he has heard.
    why: 90 − 9 = 81 days, enough to summon troops from other provinces. What mattered was that news moved much faster than armies.
  watchers:
    text: Fast post is useful only if someone tells you the truth. So the king had several sources in a province. Greek writers describe royal secretaries, fortress commanders who answered straight to him, and travelling inspectors nicknamed the **King's Eye**.
    figure:
      alt: The satrap, the fortress commander and the inspector each report to the king by a separate line.
      flow:
        direction: up
        edges: |
          Satrap | taxes, courts @purple -> King @crown @yellow
          Commander | the fortress @red -> King
          Inspector | visits @teal -> King
  problems:
    match: Match each problem of a huge empire to Persia's remedy.
    answer:
      The king cannot judge every local quarrel: A satrap in each province
      A governor may lie in his reports: Inspectors sent from the court
      News is stale when it arrives: Fresh horses at every station
      Conquered people resent foreign ways: Local gods and laws left alone
    hint: Ask whether each problem is about workload, trust, time or feeling.
    why: The parts depend on each other. Delegating solves the workload but creates a problem of trust, which inspectors and quick messages then reduce.
  last-use:
    text: The system held for two centuries. Then Alexander of Macedon invaded, marching along its excellent roads. What did he do with the satrapies once he had won?
    reveal: He **kept them**, and even left some Persians in charge. He had no better way to run such a place.
    icon: crown
