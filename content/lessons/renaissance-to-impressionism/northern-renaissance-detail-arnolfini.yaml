takeaway: Jan van Eyck made a room convincing by recording how light behaves on every surface, where Italian painters relied on geometry.
keywords: [Van Eyck, Arnolfini Portrait, mirror, Northern Renaissance, Flemish, oil paint, detail, Bruges]
steps:
  room:
    title: How many people are here?
    text: In Bruges in 1434, Jan van Eyck painted a couple, probably an Italian merchant named Arnolfini and his wife. The panel is only 82 cm tall. On the back wall hangs a bulging mirror, its glass under 6 cm wide in the painting. Go closer.
    figure:
      alt: A man in a large hat and a woman in green join hands in a bedroom. Zooming in on the round mirror between them shows their backs and, beyond them, two small figures in a doorway.
      caption: A simplified sketch of the Arnolfini Portrait.
      drawing:
        height: 270
        sliders:
          zoom: { label: Zoom, min: 1, max: 6, step: 0.5, value: 1, unit: × }
        svg: |
          <defs><clipPath id=panel><rect x=60 y=0 w=200 h=270/></clipPath></defs>
          <g clip-path="url(#panel)"><g transform="translate(160 {82+(zoom-1)*10}) scale({zoom})">
            <rect x=-100 y=-82 w=200 h=270 fill=#5d5140/><path d="M-100 130L-60 80H100V188H-100Z" fill=#8a7250/><path d="M-100 -70L-80 -56V30L-100 40Z" fill=#dfe3d2/><path d="M-100 -34L-80 -26M-90 -62V34" stroke=#4a3c2a/>
            <path d="M44 -82H100V120H30V50H70V-40H44Z" fill=#9c2a22/>
            <path d="M0 -82V-42M-24 -60q10 20 24 6q14 14 24 -6M-12 -64q4 12 12 6q8 6 12 -6" fill=none stroke=#c9a548/><path d="M-24 -61v-8" stroke=#f0e6c8 sw=2/><ellipse cx=-24 cy=-73 rx=1.6 ry=3 fill=#ffd35a/><path d="M-18 -27q3 -6 5 0t5 0t5 0t5 0t5 0t5 0t5 0" fill=none stroke=#241c14 sw=0.7/>
            <circle cx=0 cy=0 r=16 fill=#3b2c1e/><repeat n=10><circle cx={14.4*cosd(i*36+18)} cy={14.4*sind(i*36+18)} r=2.6 fill=#8c8f9a stroke=#3b2c1e sw=1.4/></repeat>
            <circle cx=0 cy=0 r=11 fill=#7d7662/><path d="M-7 -7Q-11 -1 -8 5L-6 4Q-8 -1 -5 -6Z" fill=#f0f2e6/><path d="M6 -8Q13 0 7 7L5 4Q8 -1 4 -6Z" fill=#9c2a22/><rect x=-2 y=-4 w=4 h=6 fill=#c9c0a4/>
            <path d="M-0.9 -1.2v2.6" stroke=#2f5fc4 sw=1.4/><path d="M0.9 -1.2v2.6" stroke=#c8352a sw=1.4/><circle cx=-0.9 cy=-2.4 r=0.6 fill=#8a5636/><circle cx=0.9 cy=-2.4 r=0.6 fill=#8a5636/>
            <path d="M-6 8L-5.4 0L-4.8 -1.4H-6L-4.2 -3.4L-2.4 -1.4H-3.6L-2.8 0L-2.2 8Z" fill=#2c2026/><path d="M1 9L3 0H5L7 8Z" fill=#3f7d3a/><circle cx=4 cy=-0.8 r=1.3 fill=#f0ebdc/>
            <path d="M-58 136v22M-42 136v20" stroke=#1c1618 sw=7/><path d="M-58 2Q-78 8 -80 50L-84 138H-18L-24 44Q-26 8 -42 2Z" fill=#3f2a32/><path d="M-28 28L-8 46" stroke=#221a1e sw=10/><ellipse cx=-50 cy=-10 rx=9 ry=13 fill=#e2c2a2/><ellipse cx=-50 cy=-22 rx=25 ry=7 fill=#1c1618/><path d="M-62 -24L-65 -42Q-50 -48 -35 -42L-38 -24Z" fill=#1c1618/><path d="M-48 34V20" stroke=#e2c2a2 sw=5/>
            <path d="M38 12Q28 30 30 44Q12 70 16 160Q60 176 100 166V140Q70 100 66 40Q66 18 56 12Z" fill=#3f7d3a/><path d="M36 60L30 156M44 62L52 162M54 70L80 158" stroke=#28561f sw=3/><path d="M58 36Q68 80 60 126" fill=none stroke=#e6dfcb sw=4/><path d="M30 20Q28 -16 46 -16T66 24L46 10Z" fill=#f0ebdc/><ellipse cx=44 cy=0 rx=8 ry=11 fill=#ecd0b4/><path d="M30 36L14 46" stroke=#3a5aa0 sw=7/><path d="M-5 47H11" stroke=#e8c9aa sw=5/>
            <path d="M-14 170H8M-12 172v10M6 172v10M10 168l4 -8" fill=none stroke=#5a4028 sw=6/><circle cx=-17 cy=163 r=6 fill=#5a4028/>
          </g></g>
  head-count:
    estimate: Zoom in on the mirror. How many different people does the whole picture show?
    figure: { from: room, alt: "A couple in a room. The mirror behind them reflects their backs, a figure in blue and a figure in red." }
    answer: 4
    unit: people
    tolerance: 0
    hint: Do not count anyone's back as a new person.
    why: Two visitors stand in the doorway, just where you are. One may be the painter. Above the mirror he wrote, in Latin, "Jan van Eyck was here".
  surfaces:
    text: Van Eyck did not invent oil paint, but he used its slow blending and clear layers as nobody had before. He saw that we recognise a material by its **highlights**. These three balls have the same basic colour. Only the way that they return the light differs.
    figure:
      alt: Three golden-brown balls. The clay one has soft shading, the brass one has a sharp window-shaped highlight, and the velvet one is dark in the middle and pale at its rim.
      drawing:
        height: 140
        svg: |
          <defs><radialGradient id=clay cx=0.35 cy=0.3 r=0.8><stop offset=0 stop-color=#c39a4c/><stop offset=1 stop-color=#5a4018/></radialGradient><radialGradient id=velvet><stop offset=0.5 stop-color=#5a4018/><stop offset=0.85 stop-color=#96702c/><stop offset=1 stop-color=#e0c283/></radialGradient></defs>
          <rect x=0 y=0 w=320 h=140 rx=8 fill=#26221e/><circle cx=58 cy=60 r=42 fill="url(#clay)"/><circle cx=160 cy=60 r=42 fill="url(#clay)"/><circle cx=262 cy=60 r=42 fill="url(#velvet)"/>
          <path d="M122 66Q160 84 196 50Q196 84 162 90Q134 90 122 66Z" fill=#33230a/><path d="M138 92Q170 106 194 78" fill=none stroke=#e2b85a sw=3/><path d="M140 32l8 -3l-2 10l-9 3ZM151 28h8v10h-10ZM136 45l10 -3l-1 10l-10 2ZM149 41h10v10h-11Z" fill=#fffbe8/>
          <g color=white><text x=58 y=122>Clay</text><text x=160 y=122>Brass</text><text x=262 y=122>Velvet</text></g>
  materials:
    match: Match each thing to the way in which a painter would show it.
    answer:
      A polished steel helmet: A tiny, sharp image of the window
      A plaster wall: A slow fade, with no highlight
      A velvet sleeve: Dark centres and glowing edges
      A glass bead: A bright spot inside its own shadow
    hint: Smooth things mirror light, rough things scatter it, and clear things pass it on.
    why: With such cues, Van Eyck could paint convincing gold using only brown, yellow and white.
  north-south:
    text: Extend the floorboards and ceiling beams of this room, and they miss any single vanishing point. In Florence at the same date, painters were building exact geometric spaces, but with fairly plain, matt surfaces. This **Northern Renaissance** reached realism by another road. Within decades, each side was borrowing from the other.
  place-panel:
    gap: A panel from about 1440 shows every hair of a fur collar and a window reflected in an eye, but its floor tilts oddly. It was probably painted in ___.
    answer: Bruges
    wrong: [Florence, Constantinople, Rome]
    hint: Is its strength surface or geometry?
    why: Minute effects of light in oil, with space judged by eye, point north.
  symbols:
    icon: dog
    text: Does every detail mean something? A famous reading of 1934 saw a wedding, with the dog for faithfulness and the single candle for God. Others see a display of wealth, with its furs and imported oranges, or a memorial to a dead wife. Even the couple's identity is disputed.
  safe-claim:
    tap: Which statement about the Arnolfini Portrait is an observation rather than an interpretation?
    answer: One candle is burning in daylight
    wrong:
      The dog stands for the loyalty of the wife: It may, or it may be a costly pet. The picture does not say.
      The visitors are legal witnesses to a marriage: We see two figures, but their role is a guess.
    hint: Which could be checked just by looking?
    why: The lit candle is there for anyone to see. What it means is a theory, and needs evidence from outside the picture.
