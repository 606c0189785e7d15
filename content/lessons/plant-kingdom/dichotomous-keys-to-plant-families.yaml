takeaway: A key names a plant through a chain of two-way choices, and works best with features that are easy to see and do not depend on growing conditions.
keywords: [identify a plant, dichotomous key, plant families, mint, pea, cabbage, daisy, grass, field guide]
steps:
  twenty-questions:
    title: Twenty questions
    icon: magnifying-glass-tilted-left
    text: There are roughly 350,000 species of flowering plant. If every yes-or-no question cut the possibilities in half, how many questions would you need to name any one of them?
    reveal: Only **19**, because 2¹⁹ is 524,288. A chain of such two-way choices is a **dichotomous key**.
  island-key:
    estimate: An island has 500 plant species. If every choice in a key splits the remaining species evenly, how many choices are needed at most?
    answer: 9
    unit: choices
    tolerance: 0
    hint: Keep doubling from 2 until you pass the number of species.
    why: Eight choices separate 256 species and nine separate 512. Doubling the flora adds just one more question.
  small-key:
    text: Botanists aim first for the **family**, because a few big ones turn up almost everywhere. This small key separates six. Start at the top, read both choices, and follow the one that fits. A mirror flower has only one line of symmetry, like a face.
    figure:
      alt: A key. Parallel veins lead to the grass family if there are no petals and the lily family if there are six. Netted veins lead to the daisy family if flowers are in heads. Otherwise four equal petals mean the cabbage family, and a mirror flower means mint if leaves are opposite or pea if alternate.
      table: |
        Step | If you see | Go to
        1 | Parallel veins | 2
        _ | Netted veins | 3
        2 | No petals | Grass @green
        _ | Six petals | Lily @green
        3 | Florets on one base | Daisy @green
        _ | Separate flowers | 4
        4 | Four equal petals | Cabbage @green
        _ | Mirror flower | 5
        5 | Opposite leaves | Mint @green
        _ | Alternate leaves | Pea @green
  key-out:
    match: Use the key to place each plant in its family.
    figure: small-key
    answer:
      "Rocket: netted veins, four petals in a cross": Cabbage
      "Rooibos: netted veins, mirror flowers, alternate leaves": Pea
      "Bamboo: parallel veins, no petals": Grass
      "Lettuce: netted veins, florets packed on one base": Daisy
    hint: Begin at step 1 every time, and ignore what the plant is used for.
    why: Lettuce looks like a cabbage but is a cousin of the dandelion, and a 20 m bamboo is a grass. Flowers reveal kinship better than overall looks.
  specimen:
    gap: Four equal petals mean the cabbage family. A mirror flower means the mint family if leaves are opposite, or the pea family if they are alternate. This plant is in the ___ family.
    figure:
      alt: A stem with two leaves at each joint. Its flower, seen from the front, has a hood above and a broad three-lobed lip below.
      drawing:
        height: 190
        svg: |
          <path d="M90 186V22" stroke=green-mid sw=5/>
          <repeat n=6><g transform="translate(90 {164-floor(i/2)*46}) scale({(i%2 == 0 ? 1 : -1)*(1-floor(i/2)*0.16)} {1-floor(i/2)*0.16}) rotate(-10)"><path d="M10 0Q22 -28 74 0Q22 28 10 0Z" fill=green-mid/><path d="M0 0H66M22 0l10 -10M22 0l10 10M38 0l9 -7M38 0l9 7" fill=none stroke=#1f6b36 sw=1.2/></g></repeat>
          <repeat n=6><ellipse cx={81+(i%2)*18} cy={20+floor(i/2)*13} rx=8 ry=4.5 fill=purple-mid/></repeat>
          <circle cx=246 cy=86 r=64 color=muted fill=none sw=1 dashed/><path d="M110 34L186 62" color=muted dashed sw=1/>
          <path d="M228 84Q216 36 246 34Q276 36 264 84Q292 88 286 106Q272 112 262 104Q280 138 252 138L246 132L240 138Q212 138 230 104Q220 112 206 106Q200 88 228 84Z" fill=purple-mid/>
          <ellipse cx=246 cy=82 rx=10 ry=15 fill=black opacity=0.35/><path d="M242 84V56M250 84V56" stroke=white sw=1.5/>
          <text x=246 y=168 color=muted>One flower</text>
    answer: mint
    wrong: [pea, cabbage]
    hint: Count the flower's lines of symmetry, then the leaves at each joint.
    why: The flower has one line of symmetry and the leaves are paired. Basil, sage and lavender share the plan, usually with a square stem and scented leaves.
  good-questions:
    text: A good key uses features that two strangers would score alike, and that stay the same in sun or shade, rich soil or poor. Counts and arrangements are good. Words such as "large" are useless without a measurement, and height changes with age.
  best-couplet:
    tap: You are writing a key. Which pair of choices will be most reliable?
    answer: Four stamens, or ten stamens
    wrong:
      Tall plant, or short plant: Height depends on age and soil, and people disagree about what counts as tall.
      Hairy leaves, or yellow flowers: A plant could have both or neither. The choices must exclude each other.
      Flowers in May, or flowers in June: That shifts with the weather and the hemisphere.
    hint: Which could not be changed by the site or by the observer's opinion?
    why: A count of flower parts is inherited, objective and cannot be both things at once.
  limits:
    icon: warning
    text: A key knows only the plants that it was written for. Give ours a snapdragon and it will confidently hand you the wrong family. So finish by checking a full description, and never eat a wild plant on a key's word. The carrot family includes both parsley and deadly hemlock.
  field-method:
    sort: Order the steps of a careful identification.
    answer: [Choose a key that covers the region, Follow its choices to a family, Follow that family's key to a species, Compare the plant with the full description]
    hint: Move from the widest set of possibilities to a final test.
    why: Each stage narrows the search, and the last one catches a wrong turn or a plant that the key left out.
