takeaway: Overlap, shrinking size and haze sort a flat picture into foreground, middle ground and background.
keywords: [depth, overlap, foreground, middle ground, background, landscape, atmospheric perspective, distance, haze]
steps:
  flat-things:
    title: How far away is a painted mountain?
    icon: mount-fuji
    text: Exactly as far as the painted flower in front of it, since both lie on one flat surface. So what makes you see kilometres between them?
    reveal: A few clues that you also use outdoors. The strongest is **overlap**. A shape that interrupts another's outline is in front.
  order-the-fruit:
    sort: Use overlap alone to order these four things by distance.
    figure:
      alt: A blue jug hides part of a green bottle. An orange hides part of a white bowl. The bowl hides part of the jug.
      drawing:
        height: 170
        svg: |
          <rect w=320 h=170 fill=#E6D8BC/><rect y=150 w=320 h=20 fill=#8A5E38/>
          <path d="M62 150 V76 Q62 60 78 52 V14 h16 V52 Q110 60 110 76 V150Z" fill=#3E7A52/>
          <path d="M160 62 C204 52 200 100 170 110" fill=none stroke=#3566A8 sw=8/><path d="M106 150 Q76 108 114 70 L102 44 H164 L158 70 Q192 108 166 150Z" fill=#3566A8/>
          <path d="M140 102 H252 Q248 136 216 145 v5 h-40 v-5 Q144 136 140 102Z" fill=#FFFDF6/><path d="M144 112 H248" stroke=#C4623A sw=3/>
          <circle cx=242 cy=127 r=23 fill=#F0861F/><path d="M242 106 q8 -12 18 -8 q-6 10 -18 8Z" fill=#3E7A52/>
    answer: [The orange, The bowl, The jug, The bottle]
    ends: [Nearest, Farthest]
    hint: Wherever two outlines meet, see which one carries on unbroken.
    why: Only the orange is complete, so it is in front. Overlap gives you the order, although it cannot say how big the gaps are.
  size-and-height:
    text: Two more clues supply the distances. A thing **twice as far away looks half as tall**. And on level ground, its base sits higher in the picture, closer to the horizon. Painters often group things into three layers, called foreground, middle ground and background.
    figure:
      alt: Three llamas on a plain. The nearest is large and low in the picture. The second is half its size and higher up. The third is a quarter of its size and close to the horizon.
      drawing:
        height: 200
        let: { names: [Foreground, Middle ground, Background], labelYs: [172, 112, 74] }
        svg: |
          <rect w=320 h=200 fill=#D5EAF6/><path d="M0 62 L44 24 L80 48 L130 14 L190 52 L240 28 L320 58 V64 H0Z" fill=#AFC0DA/>
          <rect y=60 w=320 h=140 fill=#DCE0B8/><rect y=98 w=320 h=102 fill=#BCCB84/><rect y=140 w=320 h=60 fill=#93B25C/>
          <repeat n=3><icon name=llama x={224 - 164/2^i} y={60 + 76/2^i} size={108/2^i}/><text x=314 y={labelYs[i]} anchor=end bold color=black>{names[i]}</text></repeat>
  paint-the-walker:
    estimate: In your painting, a woman 5 m away is 24 cm tall. How tall should you paint her twin, who is 20 m away?
    answer: 6
    unit: cm
    tolerance: 0.05
    hint: How many times farther away is the twin?
    why: Four times the distance means a quarter of the height, or 6 cm. Viewers will see a distant woman, and never a tiny one.
  haze:
    title: Paint the air
    text: Over long distances the air itself shows. It scatters daylight into your view, laying a thin veil over everything, and more air means more veils. This is **atmospheric perspective**. These ridges start out almost the same green. Add some air.
    figure:
      alt: Four overlapping mountain ridges in dark green. As haze is added, the farthest becomes pale blue like the sky, the middle ones change less, and the nearest keeps its dark colour.
      drawing:
        height: 200
        sliders:
          haze: { label: Haze, max: 10, step: 1, value: 1 }
        let:
          ridges: ['M0 76 Q24 20 48 56 Q70 84 96 44 Q116 8 140 56 Q160 84 196 52 Q226 6 250 54 Q280 80 320 44', 'M0 96 Q30 110 56 78 Q76 52 98 96 Q130 122 166 84 Q186 60 208 98 Q250 118 276 80 Q298 62 320 100', 'M0 124 Q40 96 76 130 Q120 156 170 132 Q220 96 256 128 Q290 146 320 126', 'M0 150 Q60 146 120 176 Q220 196 320 168']
        svg: |
          <rect w=320 h=200 fill=#DCEAF5/>
          <repeat n=4><path d="{ridges[i]} V200 H0Z" fill="{rgb(lerp(28, 186, haze*(3 - i)/33), lerp(66, 218, haze*(3 - i)/33), lerp(44, 252, (haze*(3 - i)/33)^0.7))}"/></repeat>
          <repeat n=3><path transform="translate({22 + i*26} {154 + i*5})" d="M0 -48 L9 -28 H5 L13 -10 H2 V0 H-2 V-10 H-13 L-5 -28 H-9Z" fill=#1C422C/></repeat>
  what-air-does:
    gap: Turn up the haze. The farther away a ridge is, the ___ it becomes.
    figure: { from: haze, alt: "Four overlapping mountain ridges in dark green under a light blue sky. As a slider adds haze, the nearest ridge stays as it was, and each one behind takes on more of the sky's colour." }
    answer: paler and bluer
    wrong: [darker and bluer, paler and yellower, darker and greener]
    hint: Compare each ridge with the sky.
    why: Distant things drift towards the colour of the sky, and lose their contrast and detail. Australia's Blue Mountains are covered in green trees.
  three-layers:
    match: You are painting a forest that stretches for many kilometres. Match each layer to its treatment.
    answer:
      Foreground: Single leaves, with deep shadows
      Middle ground: Whole trees, in softer greens
      Background: One flat band of blue-grey
    hint: Both detail and contrast fade with distance.
    why: Keeping the darkest darks and the sharpest edges for the front pushes everything else away.
  clues-disagree:
    tap: A painter draws a cat taller than a mountain. The mountain hides its paws, and haze turns its fur pale blue. What do viewers see?
    answer: A gigantic cat, far off behind the mountain
    wrong:
      An ordinary cat, very close to them: A near cat would overlap the mountain and have crisp, strong colours.
      A cat beside a toy mountain: A tabletop holds too little air to make anything hazy.
    hint: Work out the distance from overlap and haze first, then judge the size.
    why: Two clues put the cat beyond the mountain, so it must be enormous. Film-makers use just this trick to make monsters look huge.
