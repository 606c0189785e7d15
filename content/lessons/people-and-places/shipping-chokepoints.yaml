takeaway: World trade squeezes through a few straits and canals, and the harm from closing one depends on how much passes through and how long the way round is.
keywords: [shipping, Suez Canal, Panama Canal, Hormuz, Malacca, chokepoint, container ship, trade, strait, supply chain]
steps:
  stuck:
    title: One ship, sideways
    text: In March 2021 the container ship *Ever Given* wedged itself across the Suez Canal. For six days, about a tenth of world trade had no way through, and some 400 ships queued. Oceans are wide, but the shortest routes between them pass through a few narrow gates, called **chokepoints**.
    figure:
      alt: From above, a ship 400 metres long lies diagonally across a canal about 300 metres wide, with its bow in one bank and its stern at the other.
      drawing:
        height: 180
        let: { containerColors: ["#c9493d", "#2f7d5b", "#e9e2cf", "#35589a"] }
        svg: |
          <rect x=0 y=0 w=320 h=180 fill=#e3c992/><rect x=0 y=26 w=320 h=128 fill=#3e9bb5/>
          <g transform="translate(176 88) rotate(-50) scale(1.06)"><path d="M-86 -13H66Q84 -10 90 0Q84 10 66 13H-86Z" fill=#1f3d33/><repeat n=48><rect x={-82+floor(i/3)*9.4} y={-10.5+(i%3)*7.2} w=8.2 h=6.4 fill={containerColors[floor(3.99*noise(i))]}/></repeat><rect x=20 y=-14 w=6 h=28 fill=white/></g>
          <arrow from=40,28 to=40,152 both stroke=black sw=1.5/><text x=72 y=90 fill=black bold>about<br/>300 m</text><text x=240 y=112 fill=black bold>400 m ship</text>
  detour:
    text: Ships carry about four-fifths of traded goods by weight. When a gate closes, they must take the next best route. From Singapore to Rotterdam, that means going round Africa. Most container lines did so from late 2023, when ships were attacked at the southern entrance to the Red Sea.
    figure:
      alt: From Singapore to Rotterdam is about 15,400 km through the Suez Canal and about 21,800 km round the Cape of Good Hope.
      map:
        region: 40S 25W to 57N 110E
        places: |
          Rotterdam: 51.9N 4.3E
          Singapore: 1.3N 103.8E
          Suez: 30.3N 32.4E @red
          Hormuz: 26.5N 56.4E @red
        routes: |
          Singapore -- 6N 95E -- 5.3N 80E -- 13N 53E -- 12.6N 43.5E -- 21N 38E -- Suez -- 35N 21E -- 37.8N 9E -- 36N 6W -- 38N 10.5W -- 44N 10W -- 49.5N 4W -- Rotterdam: 15,400 km @blue
          6N 95E -- 12S 72E -- 29S 47E -- 36.5S 20E -- 18S 3E -- 12N 20W -- 29N 19W -- 44N 10W: 21,800 km @orange
  extra-days:
    estimate: Singapore to Rotterdam is 15,400 km by Suez and 21,800 km round Africa. At 30 km/h, day and night, how many days does the detour add?
    answer: 8.9
    unit: days
    hint: Find the extra distance, and the distance sailed in a day.
    why: 6,400 km ÷ 720 km a day is about 9 days, with fuel and wages to pay for each.
  fleet:
    text: The delay is only half of the problem. A shipping line is a conveyor belt. To offer one departure every week, it needs one ship for each week of the round trip. Lengthen the loop.
    figure:
      alt: Ships are spaced one week apart around a loop between Asia and Europe. A ten-week round trip takes ten ships, and each added week takes one more.
      drawing:
        height: 170
        sliders:
          weeks: { label: Round trip, min: 10, max: 15, step: 1, value: 10, unit: weeks }
        let: { radiusY: 26+(weeks-10)*8 }
        readouts: { Trips per ship each year: '{fixed(52/weeks, 1)}' }
        svg: |
          <text x=26 y=85 bold>Europe</text><text x=300 y=85 bold>Asia</text>
          <ellipse cx=166 cy=85 rx=100 ry={radiusY} fill=none stroke=blue-mid dashed/>
          <repeat n={weeks}><g transform="translate({166+100*cos(2*pi*i/weeks)} {85+radiusY*sin(2*pi*i/weeks)})"><path d="M-12 0H12L8 6H-10Z" fill=ink/><rect x=-8 y=-7 w=16 h=6 fill="{i < 10 ? 'teal-mid' : 'orange-mid'}"/></g></repeat>
  capacity:
    estimate: A detour lengthens a round trip from 10 weeks to 13, and no spare ships exist. By what percentage does the cargo delivered each year fall?
    figure: fleet
    answer: 23
    unit: "%"
    hint: Compare the trips that one ship makes in a year.
    why: Trips fall from 5.2 to 4 a year, or by 23%. It is as if nearly a quarter of the fleet had vanished.
  far-away:
    tap: The Suez route closes. Why might it soon cost more to ship goods from China to Peru, across the Pacific?
    answer: Ships are drawn away to fill gaps on the longer route
    wrong:
      Ships bound for Peru normally go through Suez: They cross the Pacific directly.
      The canal's owners charge a fee on every ocean: They charge only the ships that use the canal.
      The Pacific becomes too crowded to sail quickly: There is no shortage of room on the open ocean.
    hint: Where do the extra vessels come from?
    why: The world shares one fleet. A detour anywhere makes ships scarcer everywhere.
  ranking:
    text: So traffic alone does not tell you how critical a gate is. You must ask about the alternative. The Strait of Malacca is among the busiest, but other Indonesian straits add only a few days. The **Strait of Hormuz** carried about a fifth of the world's oil in the early 2020s, and is the Persian Gulf's only exit.
  worst:
    sort: Order these closures by how badly each would disrupt a tanker that normally uses it.
    answer: ["Malacca, sailing from Arabia to Japan", "Suez, sailing from India to Italy", "Hormuz, sailing from Kuwait to anywhere"]
    ends: [Least, Most]
    hint: Look for the way round in each case.
    why: The first goes past another island, and the second round a continent. The third cannot leave at all, and pipelines can carry only part of the oil.
  panama:
    gap: The Panama Canal lifts ships 26 m through locks, using about 200 million litres from a lake for each crossing. In 2023 it had to cut traffic by about a third because of a ___.
    answer: drought
    wrong: [high tide, rise in sea level, fuel shortage]
    hint: What refills the lake?
    why: Each ship sends fresh water down to the sea, and only rain replaces it. A canal between two oceans can run short of water.
  insurance:
    text: Countries buy insurance against their chokepoints. They lay pipelines around them, store months of oil and station warships nearby. Tiny Djibouti, at the mouth of the Red Sea, has rented military bases to France, the United States, Japan, Italy and China.
    icon: anchor
