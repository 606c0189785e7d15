takeaway: When a ship leans, its upthrust shifts towards the low side, and it rights itself only if that shift outruns its centre of gravity.
keywords: [capsize, stability, Vasa, ballast, centre of gravity, metacentre, righting moment, boat, top-heavy]
steps:
  vasa:
    title: A voyage of 1,300 metres
    icon: sailboat
    text: In 1628 the Swedish warship Vasa set sail for the first time, with two decks of bronze cannon. A gust leaned her over, water poured in at the gunports, and she sank within sight of the quay. She had plenty of upthrust. What she lacked was a way back upright.
  couple:
    text: Weight pulls down through the centre of gravity, **G**. Upthrust pushes up through **B**, the centre of the underwater shape. When the ship leans, B moves towards the side that has gone deeper. If B ends up further out than G, the pair of forces twists the ship upright.
    figure:
      alt: The cross-section of a ship leaning 20 degrees to the right. Upthrust acts up through B, and its line crosses the ship's centre line at M, 5.2 m above the keel. A slider raises G along the centre line.
      drawing:
        height: 226
        sliders:
          height: { label: G above the keel, min: 2.5, max: 7.5, step: 0.5, value: 3, unit: m }
        let:
          gravityX: 160 + 17*(height - 4)*sind(20)
          gravityY: 112 - 17*(height - 4)*cosd(20)
          arm: (5.2 - height)*sind(20)
        readouts: { Lever arm: '{fixed(arm, 2)} m', Ship: "{arm > 0 ? 'swings back' : 'leans further'}" }
        svg: |
          <rect x=4 y=112 w=312 h=110 rx=6 fill=blue-soft/>
          <g transform="translate(160 112) rotate(20)">
            <path d="M-102 -68H102V58q0 10 -10 10H-92q-10 0 -10 -10Z" fill=surface stroke=grey-mid sw=5/>
            <path d="M-40 -70V-92H40V-70Z" fill=grey-mid/><repeat n=5><rect x={-33+i*14} y=-86 w=10 h=8 fill=white/></repeat>
            <path d="M0 -66V66" color=muted dashed sw=1.2/>
          </g>
          <path d="M4 112H316" color=blue sw=1.2/>
          <path d="M167 150V80" color=teal sw=1.2/><arrow from=167,192 to=167,152 color=teal sw=4/>
          <circle cx=167 cy=147 r=5 fill=teal/><text x=182 y=148 color=teal bold>B</text>
          <circle cx=167 cy=93 r=3.5 fill=ink/><text x=153 y=86 bold>M</text>
          <arrow from={gravityX},{gravityY} to={gravityX},{gravityY+42} color=red sw=4/>
          <circle cx={gravityX} cy={gravityY} r=5 fill=red/><text x="{gravityX + (height < 5 ? -15 : 15)}" y={gravityY} color=red bold halo>G</text>
  limit:
    tap: Cargo is stacked higher and higher on this ship. Which is the highest of these positions of G at which it still swings back?
    figure: couple
    answer: 4.5 m
    wrong:
      2.5 m: That is very stable, but G can go much higher. It does not need to be near B.
      3.5 m: The waterline, at 4 m, is not the limit. Try going above it.
      6.5 m: Here the weight acts outside the upthrust, and drags the ship further over.
    hint: Raise G and watch for its arrow to cross the line of the upthrust.
    why: The ship recovers until G passes the point M, just over 5 m up. On most ships G is well above B, and they are stable all the same.
  metacentre:
    text: The line of the upthrust crosses the centre line at **M**, the metacentre, which hardly moves for small leans. The ship behaves as if it hung from M. The further G is below M, the longer the lever between the two forces, and the bigger the **righting moment**.
    formula: \text{moment} = W \times GM \times \sin\theta
    symbols: { W: weight of the ship, GM: height of M above G, θ: angle of lean }
    spoken: the righting moment equals W times G M times sine theta
  trawler:
    estimate: A trawler weighs 2,000 kN, and its metacentre is 0.8 m above its centre of gravity. What is its righting moment when it leans 10°?
    text: Take sin 10° as 0.174.
    answer: 278
    unit: kN m
    tolerance: 0.04
    hint: The lever arm is GM × sin θ. Multiply it by the weight.
    why: The righting lever, GM × sin θ, is 0.8 × 0.174 = 0.139 m, and 2,000 × 0.139 = 278 kN m. The boat's safety rests on a lever shorter than your hand.
  width:
    text: You can lower G with ballast, or raise M with width. When a wide hull tilts, a big wedge goes under on one side and another lifts out, so B moves a long way. For a box of a given draught, doubling the width puts M **four times** as far above B.
    figure:
      alt: A narrow hull and a hull twice as wide lean by the same angle. The wedge that goes under water on the wide hull is much bigger and further from the centre.
      drawing:
        height: 160
        svg: |
          <rect x=4 y=70 w=312 h=86 rx=6 fill=blue-soft/>
          <repeat n=2><g transform="translate({60+i*156} 70) rotate(14)">
            <rect x={-40-40*i} y=-30 w={80+80*i} h=60 rx=4 fill=grey-mid/>
            <path d="M0 0H{40+40*i}V{-10-10*i}Z" fill=teal-mid stroke=black sw=0.8/><path d="M0 0H{-40-40*i}V{10+10*i}Z" fill=orange-mid stroke=black sw=0.8/>
          </g></repeat>
          <label x=106 y=12 to=148,63 color=orange bold>Lifts out</label><label x=272 y=22 to=282,77 color=teal bold>Goes under</label>
          <text x=60 y=140>Narrow</text><text x=216 y=140>Twice as wide</text>
  ballast:
    gap: A 900-tonne ship has its centre of gravity 6 m above the keel. Adding 100 tonnes of ballast, centred 1 m above the keel, brings it down to ___ m.
    answer: 5.5
    hint: Take an average of the two heights, weighted by mass.
    why: (900 × 6 + 100 × 1) ÷ 1,000 = 5.5 m. Empty cargo ships pump seawater into low tanks for this reason.
  stowage:
    sort: A fishing boat gains 5 tonnes. Order the places where that mass might be by how stable they leave the boat.
    answer: [Ice frozen on the mast, Nets on the wheelhouse roof, Fish on the deck, Fish at the bottom of the hold]
    ends: [Least stable, Most stable]
    hint: The centre of gravity moves towards any added mass.
    why: The higher the mass, the closer G creeps to M. Freezing spray can capsize a boat that was safe when it left port, so Arctic crews hammer the ice off.
  slow-roll:
    tap: A captain notices that the ship's roll has become slow and lazy, lingering at each side. What does this suggest?
    answer: G has risen close to M
    wrong:
      G has sunk far below M: A long lever snaps a ship upright, giving a quick, jerky roll.
      The upthrust has weakened: While the ship floats, the upthrust equals its weight.
    hint: Would a strong or a weak righting moment bring it back slowly?
    why: A small GM gives a feeble righting moment and a slow return. The ride feels most comfortable just when the ship is closest to capsizing.
