takeaway: In a hot, humid climate a house should store little heat, shade its walls and let the breeze straight through, as the Queenslander does.
keywords: [Queenslander, veranda, Australia, shade, cross-ventilation, breeze, humid, tropical house, timber]
steps:
  sticky:
    title: When the night brings no relief
    text: On Australia's north-east coast, summer days are about 31 °C, nights 24 °C, and the air is thick with moisture. Heavy walls would only hold the heat into bedtime. From the late 1800s, builders here made the opposite, a thin timber box on stumps, called a **Queenslander**.
    figure:
      alt: A timber house raised on stumps, with a steep metal roof, a roof vent, a railed veranda across the whole front and a central stair.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=4 w=312 h=182 rx=8 fill=#A9CFE8/><rect x=4 y=168 w=312 h=18 fill=#7DB26F/>
          <repeat n=7><rect x={41+i*38.5} y=136 w=7 h=34 fill=#5B4632/></repeat><rect x=74 y=80 w=172 h=56 fill=#C9BC98/><repeat n=3><rect x={93+i*57} y=96 w=20 h=40 fill=#4D5A55/></repeat>
          <path d="M32 88L76 72L138 28H182L244 72L288 88Z" fill=#B5482F/><repeat n=13><path d="M{139+i*3.5} 29L{76+i*14} 72L{40+i*20} 88" fill=none stroke=black opacity=0.15 sw=1/></repeat><path d="M155 28V20H150L160 12L170 20H165V28Z" fill=#6B7280/>
          <g fill=none stroke=#FFFDF5><repeat n=6><path d="M{42+i*47.2} 89V136" sw=3.5/></repeat><path d="M42 118H136M184 118H278M40 136H280" sw=3/><repeat n=15><path d="M{47+i*6} 118v18M{189+i*6} 118v18" sw=1.3/></repeat><repeat n=5><path d="M{140-i} {142+i*7}h{40+2*i}" sw=4/></repeat></g>
  bedtime:
    tap: After a hot day, the evening air cools by just a few degrees. Which bedroom follows it down soonest?
    answer: One of thin boards
    wrong:
      One of solid brick: Brick stores a great deal of heat, and gives it out for hours.
      One of thick stone: Stone feels cool at noon for the same reason that it stays warm at midnight.
    hint: Which has the least stored heat to get rid of?
    why: A light wall holds very little heat, so it cools almost with the air. The catch is that it also heats up within minutes if the sun strikes it.
  hat:
    text: So the walls wear a wide-brimmed hat. A **veranda** stops sunshine before it reaches them, and lets doors stay open through a downpour. It is a room as well, used for eating and, on the worst nights, for sleeping.
    figure:
      alt: A slice through a veranda beside a wall 3 m high. Sliders set the veranda's depth and the sun's height, and the sunlit part of the wall is marked.
      drawing:
        height: 200
        sliders:
          depth: { label: Veranda, min: 0, max: 4, step: 0.5, value: 1, unit: m }
          sun: { label: Height of sun, min: 15, max: 75, step: 15, value: 45, unit: ° }
        let: { edge: 220 - 30*depth, shade: 'min(3, depth*tand(sun))' }
        readouts: { Wall in shade: '{round(100*shade/3)}%' }
        svg: |
          <rect x=4 y=186 w=312 h=10 fill=green-soft/><rect x=220 y=72 w=96 h=90 fill=surface/><path d="M220 72L300 24H316V72Z" fill=red-mid/><path d="M224 162V188M300 162V188" color=brown sw=6/>
          <path d="M{edge} 72H220V{72+30*shade}H{edge+30*shade/tand(sun)}Z" fill=grey-mid opacity=0.45/>
          <path d="M{edge} 164H316M{edge+2} 72V187" fill=none stroke=brown-mid sw=4/><path d="M{edge} 71H224" fill=none stroke=red-mid sw=5/>
          <rect x=220 y=73 w=7 h=89 fill=brown-mid/><rect x=218 y={72+30*shade} w=9 h={90-30*shade} fill=yellow-mid/>
          <path d="M{edge-40*cosd(sun)} {72-40*sind(sun)}L{edge+30*shade/tand(sun)} {72+30*shade}" color=orange dashed/><icon name=sun x={edge-54*cosd(sun)} y={72-54*sind(sun)} size=32/>
  depth:
    gap: With the sun 45° up, a veranda must be at least ___ m deep to shade the whole of this 3 m wall.
    figure: hat
    answer: 3
    accept: [three]
    hint: Deepen the veranda until the bright strip is gone.
    why: At 45° a shadow drops one metre for each metre of roof. Many real verandas are about this deep.
  west:
    estimate: Late in the day, the sun is only 15° up. What share of this wall does a 3 m veranda shade?
    figure: hat
    answer: 27
    unit: "%"
    tolerance: 0.12
    hint: Set both sliders.
    why: Low sun slides under any roof. That is why the western veranda is often closed in with lattice, slats or blinds.
  breeze:
    text: Shade stops a room getting hotter than the air. To feel cooler than that, you need a **breeze**, which helps sweat to dry. But air will not enter a room unless it can also leave. Queenslanders line up their doors front to back, with fretwork panels above the inner ones.
    figure:
      alt: Three room plans with wind from the left. A has openings in the left and right walls. B has one opening, in the left wall. C has two openings close together at the top-left corner.
      drawing:
        height: 130
        svg: |
          <repeat n=3><rect x={32+i*102} y=22 w=72 h=72 fill=surface/><arrow from={6+i*102},{i == 2 ? 40 : 58} to={28+i*102},{i == 2 ? 40 : 58} color=blue sw=2.5/><rect x={56+i*102} y=48 w=32 h=20 rx=3 fill=purple-mid/><rect x={79+i*102} y=51 w=7 h=14 rx=2 fill=white/></repeat>
          <path d="M32 46V22H100V30M100 52V94H32V70M134 46V22H202V94H134V70M236 30V22H244M266 22H304V94H236V52" sw=4 stroke-linecap=butt/>
          <g bold size=15><text x=66 y=114>A</text><text x=168 y=114>B</text><text x=270 y=114>C</text></g>
  rooms:
    match: The wind blows from the left, and each room has a bed in the middle. Match each to what the air does.
    figure: breeze
    answer:
      Room A: Sweeps across the bed
      Room B: Hardly enters
      Room C: Cuts across one corner
    hint: Draw the shortest line from a way in to a way out.
    why: Air takes the easy route between two openings, so the bed must lie between them. This is cross-ventilation, and a gentle draught can feel about 3 °C cooler.
  stumps:
    text: The stumps lift the house into a better breeze and above floods, and metal caps on them force termites into view. A Queenslander is so light that owners sometimes jack it up to add a floor beneath, or have it driven to a new street on a lorry.
    icon: delivery-truck
