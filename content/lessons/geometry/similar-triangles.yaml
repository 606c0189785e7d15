takeaway: Triangles with the same angles are scaled copies of each other, so a small one that you can measure gives the sides of a large one.
keywords: [similar triangles, shadow, height of a tree, scale factor, proportion, enlargement, river width, eclipse]
steps:
  shadows:
    title: No climbing needed
    text: Stand a 2 m pole near a tree on a sunny day. As the Sun sinks, both shadows lengthen. Move the slider until the pole's shadow is as long as the pole. How tall must the tree be?
    reveal: "**8 m.** At that moment everything upright is as tall as its shadow is long."
    figure:
      alt: A tree and a 2 metre pole cast shadows under parallel sunbeams. The tree's shadow is always four times as long as the pole's.
      drawing:
        height: 176
        sliders:
          shadow: { label: Pole's shadow, min: 1, max: 3, step: 0.25, value: 2.5, unit: m }
        svg: |
          <rect x=4 y=142 w=312 h=30 rx=8 fill=green-soft/>
          <rect x=46 y=110 w=8 h=32 fill=brown-mid/>
          <path d="M50 22L64 56H57L72 88H62L80 122H20L38 88H28L43 56H36Z" fill=green-mid/>
          <path d="M50 22L64 56H57L72 88H62L80 122H50Z" fill=black opacity=0.12/>
          <path d="M260 142V112" color=blue sw=4/><text x=260 y=99 color=blue bold>2 m</text>
          <path d="M50 143h{60*shadow}M260 143h{15*shadow}" color=grey sw=4/>
          <path d="M50 22l{60*shadow} 120M260 112l{15*shadow} 30" color=orange dashed/>
          <text x={50+30*shadow} y=159 bold>{4*shadow} m</text><text x={262+7*shadow} y=159 bold>{shadow} m</text>
  similar:
    text: You need not wait for that moment. Pole and tree both stand upright, and sunlight strikes both at one angle. Triangles with matching angles are **similar**, meaning that one is an enlargement of the other. Every side is multiplied by the same **scale factor**.
    figure:
      alt: A triangle with sides 3, 4 and 5 beside one with sides 9, 12 and 15. Their angles match, and the scale factor is 3.
      drawing:
        height: 166
        svg: |
          <polygon points="24,140 24,98 80,140" color=blue/><polygon points="142,140 142,14 310,140" color=blue/>
          <sector x=80 y=140 r=20 from=143.1 to=180 color=orange/><sector x=310 y=140 r=30 from=143.1 to=180 color=orange/>
          <path d="M24 131h9v9M142 128h12v12" sw=1.2/>
          <g bold><text x=13 y=119>3</text><text x=52 y=154>4</text><text x=60 y=109>5</text><text x=130 y=90>9</text><text x=226 y=154>12</text><text x=240 y=66>15</text></g>
          <arrow d="M44 84Q66 46 122 50" color=purple/><text x=68 y=40 color=purple bold>× 3</text>
  minaret:
    estimate: A person 1.8 m tall casts a shadow 1.2 m long. At the same moment, on the same level square, a minaret's shadow is 24 m long. How tall is the minaret?
    answer: 36
    unit: m
    tolerance: 0.02
    hint: Compare the two shadows to find the scale factor.
    why: The minaret's shadow is 24 ÷ 1.2 = 20 times as long, so the minaret is 20 times as tall. 20 × 1.8 m = 36 m.
  same-shape:
    tap: A triangle has sides of 4, 6 and 8 cm. Which of these has exactly the same angles?
    answer: 6, 9 and 12 cm
    wrong:
      6, 8 and 10 cm: Adding 2 to each side stretches the short side by a half, but the long one by only a quarter.
      8, 12 and 14 cm: Two sides have doubled, but the third has not.
      2, 4 and 5 cm: The shortest side has halved, and the other two have not.
    hint: Divide each new side by the matching old one.
    why: Every side is multiplied by 1.5. Enlarging means multiplying all the sides by one number, never adding one number to them.
  river:
    text: No sunshine? Make your own triangles. Start opposite a rock across a river, walk along the bank and plant a stick. Walk a little farther, then turn inland until the stick lines up with the rock. Both triangles have a right angle, and their opposite angles at the stick match.
    figure:
      alt: A rock lies straight across a river from the start. A stick is 30 metres along the bank. The walker goes 10 metres farther and 8 metres inland, where the stick lines up with the rock.
      drawing:
        height: 220
        svg: |
          <rect x=0 y=34 w=320 h=120 fill=blue-soft/>
          <repeat n=4><path d="M{190+26*i} {52+22*i-24*(i%2)}q6 -5 12 0t12 0" color=blue-mid sw=1.5/></repeat>
          <sector x=200 y=154 r=24 from=141.3 to=180 color=orange/><sector x=200 y=154 r=22 from=321.3 to=360 color=orange/>
          <path d="M50 154V34L250 194" dashed sw=1.5/>
          <path d="M50 154H250V194" color=purple sw=3/><path d="M50 143h11v11M241 154v9h9" sw=1.2/>
          <icon name=rock x=50 y=20 size=32/><circle cx=200 cy=154 r=4.5 fill=ink/><circle cx=250 cy=194 r=5 fill=purple/>
          <g bold><text x=36 y=94 size=16>?</text><text x=118 y=168>30 m</text><text x=228 y=142>10 m</text><text x=272 y=174>8 m</text></g>
          <g color=muted><text x=46 y=168>Start</text><text x=186 y=172>Stick</text><text x=250 y=210>You</text></g>
  river-width:
    gap: The two triangles in this survey are similar. The river is ___ m wide.
    figure: river
    answer: 24
    hint: The two stretches along the bank are matching sides. So are the river's width and the walk inland.
    why: 30 m matches 10 m, so the scale factor is 3. The width matches the 8 m walk inland, so it is 3 × 8 = 24 m.
  eclipse:
    text: The same idea reaches into space. A bead 1 cm wide, held about 110 cm from your eye, just covers the Moon. The two thin triangles are similar, so the Moon too must be about **110 of its own widths** away.
    figure:
      alt: Two sight lines from an eye pass the edges of a small bead and carry on to the edges of the Moon, making two similar triangles.
      caption: Not to scale.
      drawing:
        height: 126
        svg: |
          <polygon points="36,56 276,20 276,92" fill=blue-soft stroke=blue sw=1.2/>
          <icon name=eye x=22 y=56 size=32/>
          <circle cx=106 cy=56 r=10 fill=orange-mid/>
          <circle cx=276 cy=56 r=35.5 fill=grey-mid/>
          <g fill=black opacity=0.15><circle cx=266 cy=42 r=10/><circle cx=290 cy=56 r=7/><circle cx=268 cy=72 r=6/></g>
          <text x=106 y=84 bold>Bead</text><text x=276 y=108 bold>Moon</text>
  sun-size:
    tap: In a total solar eclipse the Moon just covers the Sun. The Sun is about 400 times as far from us as the Moon is. How does its width compare with the Moon's?
    answer: About 400 times as wide
    wrong:
      About the same width: They only look alike. The farther one must be bigger to fill the same angle.
      About 20 times as wide: No square root is needed. Distance and width are both lengths, so they scale alike.
      About 160,000 times as wide: Squaring the scale factor compares areas, not widths.
    hint: The same two sight lines touch the edges of both.
    why: Lines from your eye past both edges of the Moon also graze the Sun. They make two similar triangles with a scale factor of 400. Every length in the larger one is 400 times as long, including the width.
