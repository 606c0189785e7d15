takeaway: Fossils with the predicted mix of features, in rocks of the predicted age, show that whales descend from four-legged land mammals.
keywords: [whale evolution, transitional fossil, Pakicetus, Ambulocetus, Basilosaurus, hippo, vestigial, missing link]
steps:
  desert-whale:
    title: Toes in the desert
    icon: desert
    text: In Egypt's Western Desert lie hundreds of whale skeletons, left by a vanished sea. One kind, Basilosaurus, is as long as a bus and a half. Far down its body, diggers found something that no living whale has. What?
    reveal: "**Hind legs**, with knees and toes. They were shorter than your arm, far too small to walk on."
  prediction:
    text: Whales breathe air and suckle their young, so biologists long suspected that they came from land mammals. That idea makes a risky prediction. There must once have been animals partway between, and their bones must lie in rocks of the right age and kind.
  where-to-dig:
    tap: Suppose that whales' relatives lived only on land 55 million years ago, and fully ocean-going whales existed by 40 million. Where would you dig for the forms in between?
    answer: Rock from a shore, 47 million years old
    wrong:
      Rock from a shore, 150 million years old: That is long before the change began.
      Rock from a deep sea, 10 million years old: By then the change was long over.
      Rock from inland dunes, 47 million years old: The age is right, but a half-aquatic animal lived by the water.
    hint: You need both the right time and the right habitat.
    why: Rocks from ancient rivers and shores of about that age lie in Pakistan and India. That is where the walking whales were found.
  series:
    text: Here is what turned up. Each animal has a thick, dense ear bone of a kind that marks out whales and their nearest fossil kin. Watch the hind legs, the tail and the nostril, marked by the arrow.
    figure:
      alt: Four animals in turn. Pakicetus has four long legs. Ambulocetus has short legs with big feet. Dorudon has flippers, tail flukes and tiny hind legs. A modern dolphin has no hind legs. The nostril moves from the snout to the top of the head.
      caption: Sketched reconstructions, not to scale.
      drawing:
        height: 160
        sliders:
          s: { label: Animal, stages: [Pakicetus, Ambulocetus, Dorudon, Dolphin], value: 0 }
        let: { ages: [About 50 million years ago, About 48 million years ago, About 37 million years ago, Today], noseX: [30, 18, 42, 74], noseY: [60, 74, 68, 54] }
        readouts: { Lived: '{ages[s]}' }
        svg: |
          <rect x=4 y="{s == 0 ? 130 : s == 1 ? 76 : 4}" w=312 h="{s == 0 ? 26 : s == 1 ? 80 : 152}" rx=10 fill=blue-soft/>
          <g if="s == 0">
            <path d="M128 88L134 114L130 140h-8M192 84L186 108L198 122L194 140h-9" fill=none stroke="#8A6240" sw=7/>
            <path d="M26 64L66 50L74 42L79 50Q100 56 120 50Q170 42 208 54Q244 68 294 104Q246 86 218 74Q210 96 186 92Q150 100 112 92Q92 78 72 76L28 72Z" fill=brown-mid/>
            <path d="M114 84L116 114L110 140h-9" fill=none stroke=brown-mid sw=9/><path d="M206 76L202 104L218 120L214 140h-11" fill=none stroke=orange-mid sw=9/><circle cx=62 cy=57 r=2.2 fill=black/><path d="M28 69H62" stroke=black sw=1/>
          </g>
          <g if="s == 1">
            <path d="M14 78L66 64Q84 62 100 66Q160 48 214 68Q256 84 308 98Q256 102 218 96Q160 114 106 100Q84 92 64 92L16 87Z" fill=brown-mid/>
            <path d="M112 94L120 114L102 124" fill=none stroke=brown-mid sw=11/><path d="M208 88L202 110L224 120" fill=none stroke=orange-mid sw=12/><path d="M220 114L258 120L250 128L252 138L220 126Z" fill=orange-mid/><circle cx=66 cy=70 r=2.2 fill=black/><path d="M16 83H64" stroke=black sw=1/>
          </g>
          <g if="s == 2">
            <path d="M14 80L62 66Q130 46 200 64Q244 74 274 82Q292 72 310 74L296 86L304 98Q286 98 272 91Q200 108 116 105L128 130Q102 122 94 102Q60 96 16 88Z" fill=grey-mid/>
            <path d="M214 98l3 9l10 4" fill=none stroke=orange-mid sw=5/><circle cx=64 cy=77 r=2.2 fill=black/><path d="M16 85H60" stroke=black sw=1/>
          </g>
          <g if="s == 3"><path d="M22 86L42 80Q48 58 90 56L124 55Q138 36 158 36Q148 48 154 58Q210 64 250 80Q270 74 292 76Q274 82 272 85Q278 90 282 96Q262 94 248 88Q180 100 108 101Q112 112 122 120Q98 116 88 100Q50 96 22 90Z" fill=blue-mid/><circle cx=60 cy=80 r=2.2 fill=black/><path d="M24 88H52" stroke=black sw=1/></g>
          <arrow from={noseX[s]},{noseY[s]-30} to={noseX[s]},{noseY[s]} color=purple/>
  new-finds:
    timeline: Four kinds of whale come from four layers of rock. Use their bodies to put them in their likely order.
    answer:
      Slim running legs, nostrils at the tip: 50 million years ago
      Paddle feet, hips that still bear weight: 47 million years ago
      Tiny legs, hips detached from the spine: 38 million years ago
      No outer legs, blowhole on top: 15 million years ago
    hint: Follow how well each one could move on land.
    why: The hind limbs went from running to paddling to almost nothing, as the tail took over the work of swimming.
  cousins:
    text: These are **transitional fossils**. Each was a successful animal in its own right, and probably a side branch, not a direct ancestor. Early whales also had a double-pulley ankle bone, found otherwise only in even-toed hoofed mammals. Quite separately, DNA picks one of those, the hippo, as the whales' closest living relative.
    figure:
      alt: A tree in which deer branch off first, then hippos, then Pakicetus, Ambulocetus and Dorudon in turn, with living whales last.
      tree:
        direction: right
        outline: |
          .
            Deer @deer
            .
              Hippos @hippopotamus
              .
                Pakicetus @brown
                .
                  Ambulocetus @brown
                  .
                    Dorudon @brown
                    Living whales @whale @blue
  clues:
    match: Match each clue from a fossil whale to what it tells you.
    answer:
      Hips joined firmly to the spine: It could stand on land
      Fish bones where the stomach was: It hunted in water
      A double-pulley ankle bone: It was kin to hoofed mammals
      Nostrils far back on the skull: It could breathe without lifting its snout
    hint: Some clues show how an animal lived, and one shows its family.
    why: Legs can carry a body only through a firm joint with the spine. A last meal shows diet, and nostrils show how it surfaced. The ankle is an inherited family badge.
  generations:
    estimate: The change from wader to ocean-going whale took roughly 10 million years. At 5 years a generation, how many generations is that?
    answer: 2
    unit: million
    tolerance: 0.05
    hint: Divide the whole span by the length of one generation.
    why: There were about 2 million generations. To lose half a metre of leg, the average change need be only a four-thousandth of a millimetre each time. Every calf looked like its mother.
