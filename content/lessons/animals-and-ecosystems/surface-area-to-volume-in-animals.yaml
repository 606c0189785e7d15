takeaway: Volume grows faster than surface, so large animals struggle to lose heat and small ones struggle to keep it.
keywords: [elephant, ears, surface area, volume, body heat, size, shrew, fox, penguin huddle]
steps:
  ears:
    title: Ears the size of a door
    icon: elephant
    text: An African elephant's ear can be well over a metre across. The hotter the day, the more the elephant flaps it. What is such a huge ear for?
    reveal: It is a **radiator**. Warm blood flows through the thin flap and comes back cooler. An elephant needs one because, for its size, it has very little skin.
  cube:
    text: Build an animal from blocks, each 1 cm wide. Every block **makes** heat, but only the outside faces can **lose** it. As the animal grows, more and more blocks are buried inside. Watch how much skin each block is left with.
    figure:
      alt: A cube built from 1 cm blocks. A slider sets its width, and read-outs give its skin area, its volume and the skin for each block.
      drawing:
        height: 200
        sliders:
          n: { label: Width, min: 1, max: 6, step: 1, value: 2, unit: cm }
        let: { side: 22*n, depth: 8*n, left: 160 - 15*n, top: 100 - 7*n }
        readouts: { Skin: '{6*n^2} cm²', Volume: '{n^3} cm³', Skin per block: '{6/n} cm²' }
        svg: |
          <g transform="translate({left} {top})">
            <path d="M0 0l{depth} {-depth}h{side}v{side}l{-depth} {depth}H0Z" fill=orange-mid/>
            <path d="M0 0l{depth} {-depth}h{side}l{-depth} {depth}Z" fill=white opacity=0.35/>
            <path d="M{side} 0l{depth} {-depth}v{side}l{-depth} {depth}Z" fill=black opacity=0.2/>
            <repeat n=7><path if="i <= n" d="M{22*i} {side}V0l{depth} {-depth}M0 {22*i}H{side}l{depth} {-depth}M{8*i} {-8*i}h{side}v{side}" fill=none stroke=black sw=1 opacity=0.4/></repeat>
          </g>
  doubling:
    tap: A cube-shaped animal grows from 3 cm wide to 6 cm wide. What happens to the skin available to cool each block?
    figure: cube
    answer: It halves
    wrong:
      It doubles: The width doubles, but the number of blocks that share the skin grows eightfold.
      It stays the same: The shape is the same, but skin and volume do not grow at the same rate.
      It is multiplied by four: That is the total skin, which now serves eight times as many blocks.
    hint: Compare the last read-out at the two widths.
    why: The skin grows 4 times, from 54 to 216 cm². The volume grows 8 times, from 27 to 216 cm³. Each block's share falls from 2 cm² to 1 cm².
  ratio:
    text: Skin divided by bulk is the **surface area to volume ratio**. A shrew has a very high one, so heat pours out of it. To stay warm it must eat close to its own weight every day. An elephant gets by on about a twentieth of its weight.
  cooling-order:
    sort: Four mammals stand in the same cold wind. Order them by how much skin they have for each kilogram of body.
    answer: [Bison, Sheep, Rabbit, Mouse]
    ends: [Least, Most]
    icons: [bison, ewe, rabbit, mouse]
    hint: In which animal is most of the body buried far from the surface?
    why: The bison has the most skin in total, but the least for each kilogram. No part of a mouse is more than a centimetre or two from the cold air.
  flatten:
    estimate: Eight 1 cm blocks packed into a cube have 24 cm² of surface. The same blocks are laid out as a flat slab, 4 cm by 2 cm and 1 cm thick. What is its surface?
    answer: 28
    unit: cm²
    tolerance: 0.02
    hint: Add up all six faces, which come in three equal pairs.
    why: Top and bottom give 2 × 8, the long sides 2 × 4 and the ends 2 × 2, making 28 cm². The thinner the slab, the more surface it gains. An ear is a very thin slab.
  foxes:
    text: So shape matters too. Thin parts that stick out add surface and almost no volume. The fennec of the Sahara has enormous ears and slender legs. The Arctic fox has short ears, a short muzzle and a rounded body. Many groups of related animals follow this pattern.
    figure:
      alt: A sandy fennec's head with ears longer than its face, beside a round white Arctic fox's head with small ears.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=4 w=152 h=156 rx=12 fill=orange-soft/><rect x=164 y=4 w=152 h=156 rx=12 fill=blue-mid opacity=0.55/>
          <repeat n=2>
            <g transform="translate(80 0) scale({1 - 2*i} 1)">
              <path d="M8 86Q22 34 62 16Q72 72 32 104Z" fill="#E3B574"/><path d="M18 86Q30 48 56 30Q60 70 32 96Z" fill="#F6D5C0"/>
              <path d="M-1 80Q30 80 40 112Q20 126 6 146H-1Z" fill="#E3B574"/><path d="M40 112Q20 126 6 146H-1V132Q12 112 40 112Z" fill="#FFF4E0"/>
              <ellipse cx=15 cy=108 rx=4 ry=3.4 fill=black/>
            </g>
            <g transform="translate(240 0) scale({1 - 2*i} 1)">
              <path d="M12 66Q24 44 38 38Q48 56 42 80Z" fill=white/><path d="M23 64L36 47L38 69Z" fill="#C9CFD8"/>
              <path d="M-1 60Q42 60 50 92L60 104L50 107L54 116Q26 124 8 141H-1Z" fill=white/><path d="M8 138Q12 120 13 106" fill=none stroke="#C9CFD8"/>
              <ellipse cx=18 cy=102 rx=4.5 ry=3.2 fill=black/>
            </g>
          </repeat>
          <ellipse cx=80 cy=141 rx=5 ry=4 fill=black/><ellipse cx=240 cy=135 rx=5 ry=4 fill=black/>
          <text x=80 y=176 bold>Fennec sheds heat</text><text x=240 y=176 bold>Arctic fox keeps it</text>
  tricks:
    match: Match each behaviour to what it does for the animal.
    answer:
      A husky curls into a ball: Hides part of its own surface
      Penguins pack into a crowd: Makes many bodies act as one big one
      A toucan sends blood to its huge bill: Brings heat to a large, bare surface
      A shrew feeds day and night: Replaces heat that leaks away
    hint: For each, ask whether it saves heat, sheds heat or makes heat.
    why: Curling up and huddling both cut the exposed surface. The toucan's bill works like an elephant's ear. The shrew cannot fix its ratio, so it burns more fuel.
  no-tiny-whales:
    gap: Water drains heat much faster than air. That helps to explain why no mammal that lives all its life at sea is very ___.
    answer: small
    wrong: [large, round, fat]
    hint: Which kind of body has the most skin for its bulk?
    why: A mouse-sized whale could not eat fast enough to stay warm. Even the smallest adult porpoises weigh about 30 kg or more.
