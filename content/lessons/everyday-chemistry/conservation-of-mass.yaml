takeaway: Reactions only rearrange atoms, so the total mass never changes once you count the gases that come and go.
keywords: [conservation of mass, candle, burning, weight, carbon dioxide, Lavoisier, atoms, gases]
steps:
  missing-candle:
    title: Nothing left but a stub
    text: A candle burns all evening without dripping, and 10 g of wax disappears. Suppose that you could catch everything that rose from the flame. Would it weigh less than 10 g, or the same?
    reveal: Neither. It would weigh **about 44 g**, over four times as much as the wax.
    icon: candle
  ledger:
    text: Wax is made of carbon and hydrogen atoms. In the flame they join oxygen from the air, and drift off as two invisible gases, **carbon dioxide** and **water**. Gases have mass too. Count the oxygen going in, and the books balance exactly.
    figure:
      alt: Two bars of equal length. Before burning there are 10 grams of wax and 34 of oxygen. Afterwards there are 31 grams of carbon dioxide and 13 of water.
      drawing:
        height: 176
        svg: |
          <text x=6 y=12 anchor=start bold>Going in</text><text x=314 y=12 anchor=end bold>44 g</text>
          <rect x=6 y=24 w=69 h=44 rx=4 fill=yellow-mid/><rect x=77 y=24 w=237 h=44 rx=4 fill=red-mid/>
          <icon name=candle x=144 y=88 size=32/><arrow from=172,74 to=172,102/>
          <rect x=6 y=108 w=216 h=44 rx=4 fill=purple-mid/><rect x=224 y=108 w=90 h=44 rx=4 fill=blue-mid/>
          <text x=6 y=165 anchor=start bold>Coming out</text><text x=314 y=165 anchor=end bold>44 g</text>
          <g color=black><text x=40 y=46>Wax<br/><b>10 g</b></text><text x=195 y=46>Oxygen<br/><b>34 g</b></text><text x=114 y=130>Carbon dioxide<br/><b>31 g</b></text><text x=269 y=130>Water<br/><b>13 g</b></text></g>
  gas-stove:
    gap: A stove burns 16 g of natural gas, making 44 g of carbon dioxide and 36 g of water. It must have taken ___ g of oxygen from the air.
    answer: 64
    hint: Add up what came out. The same total went in.
    why: 44 + 36 = 80 g came out. The fuel supplied 16 g, so oxygen supplied the other 64 g.
  sealed:
    title: Shut the door on the gas
    text: A chemical reaction never makes or destroys an atom, so the total mass stays put. This is **conservation of mass**. Antoine Lavoisier showed it in the 1770s by weighing reactions in sealed glass. Try it with fizzing tablets in two bottles of water.
    figure:
      alt: Two bottles with fizzing tablets stand on scales, both starting at 300 grams. The capped bottle stays at 300. The open one loses a fifth of a gram every 10 seconds for a minute.
      caption: Example readings. Sealed bottles can burst, so leave this one to the screen.
      drawing:
        height: 214
        sliders:
          time: { label: Time, min: 0, max: 60, step: 10, value: 20, unit: s }
        svg: |
          <repeat n=2><g transform="translate({84 + i*152} 0)">
            <path d="M-10 36 V52 Q-32 62 -32 82 V146 q0 6 6 6 H26 q6 0 6 -6 V82 Q32 62 10 52 V36" fill=surface stroke=muted/>
            <rect x=-31 y=96 w=62 h=55 rx=4 fill=blue-soft/>
            <rect x=-46 y=153 w=92 h=5 rx=2 fill=grey/><rect x=-54 y=159 w=108 h=32 rx=7 fill=grey-mid/><rect x=-38 y=164 w=76 h=22 rx=3 fill=#DDF3D8/>
          </g></repeat>
          <rect x=71 y=27 w=26 h=13 rx=3 fill=red-mid/><text x=84 y=204 bold>Capped</text><text x=236 y=204 bold>Open</text>
          <repeat n=2 as=j><g transform="translate({84 + j*152} 0)">
            <rect if="time < 60" x={-15 + time/5} y=143 w={30 - time/2.5} h=7 rx=3 fill=orange-mid/>
            <repeat n=7><circle if="time > 0 and time < 60" cx={-16 + noise(i + time)*32} cy={102 + i*5.5} r=2.3 fill=purple-mid/></repeat>
            <repeat n=12><circle if="i < time/5" cx="{j == 0 ? -24 + noise(i + 4)*48 : (noise(i + 4) - 0.5)*(12 + i*8)}" cy="{j == 0 ? 70 + noise(i + 20)*22 : 40 - i*3}" r=2.3 fill=purple-mid/></repeat>
            <text x=0 y=175 mono color=black>{fixed(300 - j*time/50, 1)} g</text>
          </g></repeat>
  escaped-gas:
    estimate: Run these two bottles to the end of the fizzing. What mass of gas escapes from the open one?
    figure: sealed
    answer: 1.2
    unit: g
    hint: The capped bottle shows what the reading would be if nothing left.
    why: The open bottle falls from 300.0 g to 298.8 g. The missing 1.2 g is carbon dioxide, now in the room.
  steel-wool:
    title: Heavier after a fire
    text: Fine steel wool burns with a shower of sparks, and gives off no gas. Burn some on the scales and the reading goes **up**. Why?
    reveal: Oxygen from the air joins the iron, just as it joins wax. But this product is a **solid**, so the oxygen stays on the scales.
    icon: sparkler
  scale-readings:
    match: Each of these happens on a set of scales. Match it to what the reading does.
    answer:
      A log burns to ash in the open: Falls
      A match burns inside a sealed jar: Stays the same
      Hot copper grows a black coat in the air: Rises
    hint: Ask whether any gas leaves the scales, or joins what is on them.
    why: The log's atoms mostly leave as gases. Nothing enters or leaves the jar. The copper captures oxygen, and holds it in a solid coat.
  petrol:
    tap: A report says that burning 1 kg of petrol releases about 3 kg of carbon dioxide. Can that be right?
    answer: Yes, most of that mass comes from the air
    wrong:
      No, the exhaust cannot outweigh the fuel: The fuel is only one ingredient. An engine also gulps oxygen.
      Yes, gases get heavier as they get hotter: Heating spreads a gas out, but adds no atoms to it.
    hint: List everything that goes into an engine.
    why: Each carbon atom from the petrol picks up two oxygen atoms, and each of those is heavier than the carbon itself.
  rubbish:
    tap: A town burns 100 tonnes of rubbish and is left with 20 tonnes of ash. What became of the rest?
    answer: It went into the air
    wrong:
      It was turned into heat: Heat is released as atoms change partners, but every atom is still there afterwards.
      It was squeezed into the ash: Then the ash would still weigh 100 tonnes.
    hint: The atoms must all be somewhere.
    why: The other 80 tonnes left by the chimney, mainly in carbon dioxide and water. Burning moves matter, and never gets rid of it.
