takeaway: The Moon's small iron core and Earth-like rock are best explained if it formed from debris after a young planet struck the Earth.
keywords: [Moon, origin, giant impact, Theia, Apollo, Moon rocks, iron core, collision, evidence]
steps:
  missing-iron:
    title: Where is the Moon's iron?
    text: When the young Earth melted, its iron sank to form a core, which holds about a third of its mass. The Moon's core is only 1 or 2% of its mass. Any story of where the Moon came from has to explain that.
    figure:
      alt: Earth and the Moon cut open at the same scale. Earth's iron core is over half as wide as the planet. The Moon's is a fifth as wide as the Moon.
      drawing:
        height: 200
        svg: |
          <circle cx=104 cy=98 r=88 fill=brown-mid stroke=blue-mid sw=4/><circle cx=104 cy=98 r=49 fill=yellow-mid/><text x=104 y=98 color=black bold>Iron</text><text x=104 y=32 color=black bold>Rock</text>
          <circle cx=258 cy=98 r=24.5 fill=brown-mid/><circle cx=258 cy=98 r=5 fill=yellow-mid/><text x=258 y=138 bold>Moon</text><text x=196 y=178 bold>Earth</text>
  samples:
    text: Rocks brought back by astronauts added a second clue. Oxygen atoms come in lighter and heavier forms, and the mixture differs between worlds, like a fingerprint. Meteorites from Mars are easy to tell from ours. Moon rocks match the Earth's almost exactly.
  rivals:
    match: Match each old idea about the Moon to the fact that counts most directly against it.
    answer:
      It grew beside Earth, from the same ingredients: It has far less iron than Earth
      It formed far away, from other ingredients: Its oxygen matches Earth's
      It was flung off a wildly spinning Earth: The pair has too little spin today
    hint: Work out what each idea predicts.
    why: A twin should have a similar core, and a stranger should have a different fingerprint. Flinging off a moon needs a day only two or three hours long.
  impact:
    text: The leading explanation is a **giant impact**. About 4.5 billion years ago, a planet roughly the size of Mars, nicknamed Theia, struck the Earth a glancing blow. Follow the yellow iron and the brown rock separately.
    figure:
      alt: Theia approaches Earth and strikes it. Its iron sinks to join Earth's core, while rock is sprayed into a ring. The ring gathers into the Moon.
      caption: An illustration of the standard model.
      drawing:
        height: 190
        sliders:
          s: { label: Stage, stages: [Approach, Impact, Ring of debris, Moon], value: 1 }
        svg: |
          <rect width=320 height=190 rx=12 fill="#101833"/><circle cx=140 cy=104 r=48 fill="#B9824F"/><circle cx=140 cy=104 r="{s < 2 ? 24 : 27}" fill="#FFC53D"/>
          <g if="s == 0"><circle cx=262 cy=48 r=26 fill="#9A6A45"/><circle cx=262 cy=48 r=13 fill="#FFC53D"/><arrow from=230,50 to=192,54 color=white/></g>
          <g if="s == 1"><ellipse cx=150 cy=52 rx=34 ry=21 fill="#9A6A45"/><path d="M112 66Q150 84 182 66" fill=none stroke="#FF6B35" sw=5/><ellipse cx=148 cy=58 rx=16 ry=9 fill="#FFC53D"/><repeat n=44><circle cx={122-i*2.2} cy={44+i*i/50+(noise(i)-0.5)*(14+i)} r={1+2*noise(i+50)} fill="#D99A62"/></repeat></g>
          <repeat n=90><circle if="s == 2 and (sind(i*4) > 0 or abs(cosd(i*4)) > 0.5)" cx={140+(84+36*noise(i))*cosd(i*4)} cy={104+(30+16*noise(i))*sind(i*4)} r={1+1.6*noise(i+9)} fill="#D99A62"/></repeat>
          <circle if="s == 3" cx=284 cy=104 r=13 fill="#D99A62"/>
  why-no-iron:
    tap: How does a giant impact explain the Moon's shortage of iron?
    figure: { from: impact, alt: "Four stages of a collision between two planets, each with an iron core inside a layer of rock." }
    answer: The debris came mostly from the planets' outer layers
    wrong:
      The heat turned the iron into rock: Heat can melt or boil iron, but it stays iron.
      Earth's magnetism later pulled the iron back: Earth's magnetic field is far too weak to drag metal out of a moon.
    hint: Where was the iron before the crash?
    why: Both planets' iron had already sunk to their centres, and the two cores merged. What splashed into orbit was mainly rock.
  molten:
    text: A Moon built so violently should have begun molten. It seems that it did. Its bright highlands are made of a pale, lightweight mineral that floats in liquid rock. They are the frozen scum of an ocean of magma. The dark patches are lava that flooded big craters much later.
  history:
    timeline: Put the events of the giant-impact story in order.
    answer:
      Earth's iron starts sinking to form a core: 4550 million years ago
      Theia strikes: 4500 million years ago
      A pale crust floats on the molten Moon: 4400 million years ago
      Dark lava fills craters in that crust: 3500 million years ago
    hint: The story explains the missing iron only if one event came before the crash.
    why: The dates are approximate. The core had to form first, and a crust had to exist before it could be cratered and flooded.
  receding:
    estimate: The Moon formed close to Earth and is still moving away, now at 3.8 cm a year. How much farther will it get in an 80-year life?
    answer: 3.04
    unit: m
    tolerance: 0.05
    hint: Multiply, then turn centimetres into metres.
    why: 3.8 × 80 = 304 cm. The drift is measured by bouncing lasers off reflectors left on the Moon.
  loose-end:
    gap: Simulations often build the Moon mostly from Theia's rock. That leaves a puzzle, because the Moon's ___ is so like the Earth's.
    answer: oxygen fingerprint
    wrong: [share of iron, overall size]
    hint: Which clue identifies the world that a rock came from?
    why: Theia should have left its own signature. Perhaps the crash mixed the two planets thoroughly. Most scientists accept an impact, but its details are still debated.
