takeaway: The spaces around and between things are shapes too, and artists use them to draw accurately and to set a mood.
keywords: [negative space, figure and ground, Rubin's vase, empty space, silhouette, optical illusion, drawing, background]
steps:
  vase:
    title: What else is here?
    text: You probably see a pale vase. Now look at the darkness on each side of it, and move the slider.
    reveal: Two faces, nose to nose. The outline never changed. **Every edge makes two shapes**, and your mind usually notices only one of them.
    figure:
      alt: A pale vase on a dark ground. As the slider moves, the vase's decoration fades and eyes appear in the dark areas, which become two faces in profile, nose to nose across the vase's stem. The edges stay fixed.
      caption: After the psychologist Edgar Rubin, 1915.
      drawing:
        height: 220
        sliders:
          emphasis: { label: From vase to background, max: 10, step: 1, value: 0 }
        svg: |
          <rect x=20 w=280 h=220 fill=#F3E7CC/>
          <path d="M90 22 H230 M90 30 H230 M60 200 H260 M100 60 l10 -10 l10 10 l10 -10 l10 10 l10 -10 l10 10 l10 -10 l10 10 l10 -10 l10 10 l10 -10 l10 10" fill=none stroke=#C4623A sw=3 opacity={1 - emphasis/10}/>
          <repeat n=2><g transform="translate({i*320} 0) scale({1 - 2*i} 1)">
            <path d="M20 0 H86 C112 16 122 40 122 66 Q122 74 119 81 Q128 98 142 112 Q145 120 127 124 Q126 131 133 137 Q132 142 123 144 Q132 147 130 152 Q121 157 123 164 Q130 184 108 187 Q78 188 74 220 H20Z" fill=#24304F/>
            <g opacity={emphasis/10} stroke=#AEB9D6><path d="M88 86 Q98 78 106 82 L105 91 Q96 92 88 86 M84 72 Q98 65 111 70 M42 92 C22 82 22 116 42 124 M123 144 l-12 1" fill=none/><circle cx=102 cy=86 r=2 fill=#AEB9D6/></g>
          </g></repeat>
          <path d="M20 0 H300 V10 H20Z M20 210 H300 V220 H20Z" fill=#24304F opacity={1 - emphasis/10}/>
  longer-noses:
    tap: Use the slider to find both pictures. If you gave the two faces longer noses, what would happen to the vase?
    figure: vase
    answer: Its stem would get thinner
    wrong:
      Its stem would get much thicker: The noses grow into the space that the vase occupies.
      Its rim would spread wider apart: The rim is drawn by the foreheads, which have not moved.
      It would stay exactly as it is: The faces and the vase share an edge, so neither can change alone.
    hint: Find the part of the vase that lies between the tips of the noses.
    why: Whatever one shape gains, its neighbour loses. An artist who draws an object is always drawing the space beside it too.
  draw-the-gaps:
    text: Objects are **positive shapes**, and the gaps around them are **negative space**. Art teachers often say to draw the gaps. You think that you know what a chair looks like, so you stop looking. But you have no ready-made idea of these odd patches, so you copy what is really there.
    figure:
      alt: A wooden chair, beside a picture in which only the spaces around it and between its rails are painted blue. The chair appears in the unpainted paper.
      drawing:
        height: 196
        svg: |
          <repeat n=2><g transform="translate({4 + i*160} 2)">
            <rect w=152 h=168 fill="{i == 0 ? '#FBF6EA' : '#3F7FC1'}"/>
            <path d="M40 14 V146 M92 8 V134 M40 26 L92 20 M40 50 L92 44 M64 98 V160 M118 90 V150 M40 120 L64 134 L118 125" fill=none stroke="{i == 0 ? '#9A6233' : '#FBF6EA'}" sw=7/>
            <path d="M36 80 L93 72 L123 87 v7 L63 104 L36 87Z" fill="{i == 0 ? '#DDB04E' : '#FBF6EA'}"/>
          </g></repeat>
          <text x=80 y=185 bold>Paint the chair</text><text x=240 y=185 bold>Paint only the gaps</text>
  name-the-gap:
    match: Picture each of these as a silhouette. What shape is the negative space that it traps?
    answer:
      A hand on a hip, elbow out: A triangle
      A ladder, seen straight on: A stack of rectangles
      A mug with a curved handle: A letter D
      A cartwheel: A ring of wedges
    hint: Imagine colouring in only the patches where the background shows through.
    why: These simple shapes are easy to judge. Get the triangle inside an arm right, and the angle of the elbow takes care of itself.
  fix-the-drawing:
    gap: You are drawing two bottles. Each looks right, but the gap between them is fatter than in life. You have drawn them too ___.
    answer: far apart
    wrong: [close together, dark, wide]
    hint: The bottles' own shapes are correct, so what else sets the size of the gap?
    why: Checking the objects one at a time would never find this mistake. Negative space records how things stand in relation to each other.
  angler:
    title: Painting with nothing
    text: Around 1200, a Chinese painter, thought to be Ma Yuan, drew one fisherman and a few ripples. He left the rest of the silk bare, and you turn it into a vast, cold lake. Give this boat more room and feel the mood change.
    figure:
      alt: A hunched fisherman in a small boat. A tight frame makes him the whole subject. As the frame widens he is left alone in a great emptiness.
      caption: A sketch after Angler on a Wintry Lake.
      drawing:
        height: 200
        sliders:
          margin: { label: Empty space, max: 10, step: 1, value: 1 }
        svg: |
          <rect x={90 - margin*9} y={70 - margin*7} w={140 + margin*18} h={60 + margin*14} fill=#DCC9A0/>
          <path d="M116 104 Q160 116 218 100 Q206 118 160 119 Q130 119 116 104Z" fill=#6B5638/><path d="M166 110 Q168 92 182 92 H194 Q204 94 204 105Z" fill=#98825A stroke=#4A3B26 sw=1/>
          <path d="M127 108 Q126 92 137 92 Q148 96 148 111Z" fill=#F1E8D2 stroke=#4A3B26 sw=1/><circle cx=129 cy=89 r=4.5 fill=#4A3B26/>
          <path d="M130 102 L102 88 Q96 100 100 118" fill=none stroke=#4A3B26 sw=1/><path d="M94 120 q8 -3 16 0 M122 123 q12 -3 24 0 t24 0 M184 122 q12 -4 28 -2" fill=none stroke=#8C7853 sw=1/>
  how-much-is-empty:
    estimate: A silk painting is 50 cm wide and 25 cm tall. Its only subject, a boat, fits into a patch 20 cm by 5 cm. What percentage of the silk lies outside that patch?
    answer: 92
    unit: '%'
    tolerance: 0.03
    hint: Work out both areas, and compare what is left with the whole.
    why: The boat takes 100 of 1,250 cm², or 8%. The other 92% does the work of water, mist and silence.
  room-to-breathe:
    sort: Order these portraits of one person from most hemmed in to most alone.
    answer:
      - Her face presses against all four edges
      - Her head and shoulders have a comfortable margin
      - She is a speck at the foot of a blank wall
    ends: [Hemmed in, Alone]
    hint: Estimate how much of each picture is negative space.
    why: The sitter has not changed her expression. Too little space tends to feel trapped or intense, and a great deal feels quiet or lonely.
