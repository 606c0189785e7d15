takeaway: To read a picture, describe what is there, work out how its lines, values and spaces steer you, and only then say what it means.
keywords: [Great Wave, Hokusai, formal analysis, Mount Fuji, Japanese print, woodblock, how to look at art, composition]
steps:
  first-look:
    title: What have you been missing?
    text: Hokusai's *Great Wave*, printed in Japan in about 1831, is so familiar that few people look at it. Begin by simply **describing**. Besides water, what is here?
    reveal: Three boats, with rowers crouching low. And a small, snowy peak that is easily mistaken for a wave. It is Mount Fuji.
    figure:
      alt: A huge dark blue wave with claws of white foam curls from the left over three slim boats. Mount Fuji sits in its hollow, an eighth of the picture tall, and the crest is two thirds of the picture above its foot. Overlay 1 traces the curl round to Fuji. Overlay 2 tints the sky. Overlay 3 outlines both Fuji and a small, pointed wave.
      caption: A simplified sketch of the print.
      drawing:
        height: 216
        sliders:
          overlay: { label: Overlay, stages: [None, Overlay 1, Overlay 2, Overlay 3] }
          mirror: { label: View, stages: [As printed, Mirrored] }
        let:
          clawXs: [128, 142, 156, 168, 178, 186, 190, 176, 163, 150, 138, 124, 108, 92, 76, 60, 42, 24]
          clawYs: [22, 25, 30, 38, 48, 59, 71, 70, 63, 58, 54, 52, 53, 59, 69, 80, 89, 94]
        svg: |
          <rect w=320 h=216 fill=#EAD9B5/><repeat n=10><rect y={112 + i*5} w=320 h={70 - i*5} fill=#5F625F opacity=0.09/></repeat>
          <g transform="translate({mirror*320} 0) scale({1 - 2*mirror} 1)">
            <rect if="overlay == 2" w=320 h=216 fill=#F08A4B/>
            <rect x=14 y=10 w=12 h=44 fill=#F8F1DE stroke=#4A4636 sw=0.7/><path d="M20 15 v35" stroke=#4A4636 sw=3 stroke-dasharray="3 2" stroke-linecap=butt/>
            <path d="M176 168 Q194 156 201 141 h6 Q214 156 234 168Z" fill=#27456E/><path d="M191 156 Q198 148 201 141 h6 Q210 149 217 156 l-6 -2 l-3 4 l-4 -4 l-5 4 l-2 -4Z" fill=#FFFDF4/>
            <path d="M0 84 C36 78 62 26 116 19 C156 16 188 44 192 76 C172 62 146 62 134 84 C120 120 150 164 200 167 C250 170 286 138 320 104 V216 H0Z" fill=#FFFDF4 stroke=#1B3560 sw=1/>
            <path d="M0 108 C46 98 72 56 114 52 Q146 50 164 67 Q142 66 134 84 C120 120 150 164 200 167 C250 170 290 146 320 122 V216 H0Z" fill=#1B3560/>
            <path d="M124 70 C102 110 128 164 176 174 M108 70 C84 104 104 150 132 168 M90 80 Q72 102 78 124 M232 184 Q284 176 318 146" fill=none stroke=#4E83B0 sw=5/>
            <repeat n=18><path transform="translate({clawXs[i]} {clawYs[i]}) rotate({i < 7 ? i*12 - 10 : 55})" d="M-8 -4 Q6 -12 14 -2 Q8 -5 5 -3 Q13 0 12 8 Q8 2 3 2 Q7 7 3 12 Q2 5 -8 5" fill=#FFFDF4 stroke=#3D6C99 sw=0.8/></repeat>
            <repeat n=16><circle cx={156 + noise(i)*58} cy={82 + noise(i + 30)*42} r=1.4 fill=white/></repeat>
            <repeat n=2><g transform="translate({i == 0 ? 40 : 262} {i == 0 ? 128 : 160}) rotate({i == 0 ? 24 : -22})"><path d="M-52 -10 Q0 6 50 -6 Q30 10 -4 8 Q-34 6 -52 -10Z" fill=#E2BE86 stroke=#4A3B26 sw=0.7/><repeat n=5 as=j><circle cx={j*7} cy=-2 r=3.6 fill=#35588A/><circle cx={j*7 - 2} cy=-6 r=2 fill=#FFF3DC/></repeat></g></repeat>
            <path d="M0 176 Q54 160 88 116 Q106 156 150 186 Q220 214 320 190 V216 H0Z" fill=#FFFDF4 stroke=#1B3560 sw=1/>
            <path d="M0 200 Q30 192 48 172 l8 8 l10 -18 l9 10 l11 -16 l8 18 l10 -4 Q130 204 190 216 H0Z" fill=#27497A/><path d="M84 176 Q78 200 58 214 M100 186 Q104 204 118 214" fill=none stroke=#4E83B0 sw=4/>
            <g transform="translate(172 188) rotate(14)"><path d="M-62 -12 Q0 6 58 -6 Q36 10 -4 8 Q-40 6 -62 -12Z" fill=#E2BE86 stroke=#4A3B26 sw=0.7/><repeat n=5><circle cx={10 + i*7} cy=-2 r=3.6 fill=#4E83B0/><circle cx={8 + i*7} cy=-6 r=2 fill=#FFF3DC/></repeat></g>
            <arrow if="overlay == 1" d="M8 90 C50 70 70 22 120 22 C180 22 204 76 204 134" color=#E0401F sw=4/>
            <path if="overlay == 3" d="M44 166 L88 114 L126 166Z M180 167 L204 138 L230 167Z" fill=none stroke=#E0401F sw=3/>
          </g>
  three-overlays:
    match: Try the three overlays on the Great Wave. Which device does each one pick out?
    figure: first-look
    answer: { Overlay 1: A leading line, Overlay 2: Negative space, Overlay 3: A repeated shape }
    hint: Ask whether the marks follow an edge, fill a gap or pair two things.
    why: The curl delivers your eye to Fuji. The empty sky hooks under the crest like a second wave, upside down. And the small wave in front copies the mountain's outline.
  analyse:
    icon: magnifying-glass-tilted-left
    text: That was the second stage, **analysing** how the parts work. Value matters too. The darkest blue meets the brightest white along the crest, so you probably look there first. And almost every line slants or curves. Only the mountain sits level on its base.
  wave-and-mountain:
    estimate: Judge by eye. Measured up from the foot of the mountain, about how many times taller than Fuji is the wave in this sketch?
    figure: first-look
    answer: 5.5
    unit: times
    tolerance: 0.3
    hint: Imagine stacking copies of the mountain until they reach the crest.
    why: Between five and six times. Fuji is really 3,776 m high, but distance shrinks it. By putting us down among the boats, Hokusai lets a passing wave dwarf Japan's highest peak.
  how-we-know:
    gap: In this print, the sea cuts across the foot of Mount Fuji. That tells us that the mountain is farther away, by the clue called ___.
    figure: first-look
    answer: overlap
    wrong: [symmetry, rhythm, complementary colour]
    hint: Whose outline is interrupted?
    why: The water hides the mountain's base, so it must be in front. Hokusai then plays with the depth, letting spray fall over the distant peak like snow.
  mirror-it:
    title: Are you looking at it backwards?
    text: English readers tend to enter a picture from the left, and so ride along with the wave. Japanese was read in columns from right to left. Mirror the print. What changes?
    reveal: Many people now feel that they run **into** the wave, as the rowers do. Hokusai's first viewers may have felt that.
    figure: first-look
  the-instant:
    tap: Hokusai shows the wave at its very highest, hanging above the boats. Why is that tenser than showing it after the crash?
    answer: We have to finish the movement ourselves
    wrong:
      It proves that the rowers will all be drowned: The print leaves their fate open, which is the point.
      It makes the design symmetrical: The weight is piled on one side.
      It gives the eye a level line to rest on: Level lines would calm the scene.
    hint: Think about what an unsupported, leaning shape makes you expect.
    why: A shape that cannot stay where it is implies the next moment. This wave has been about to fall for nearly two centuries.
  interpret:
    title: Now say what it means
    text: The last stage is **interpreting**. The print belongs to a series, *Thirty-six Views of Mount Fuji*, and the mountain was sacred. Strip the design to two shapes and one reading appears. Everything is in motion, except one small, lasting thing. Other readings are fair, if you can point to evidence.
    figure:
      alt: The design reduced to a large, toppling spiral and a small, level triangle.
      drawing:
        height: 170
        svg: |
          <rect w=320 h=170 fill=#EAD9B5/><path d="M184 144 L210 112 L236 144Z" fill=#C8452F/>
          <path d="M0 110 C40 90 60 14 124 14 C164 14 188 44 184 72 C170 44 124 46 118 84 C114 130 190 164 320 116 V170 H0Z" fill=#1B3560/>
          <text x=62 y=134 bold color=white>One second</text><text x=244 y=108 bold color=black>Ages</text>
  order-of-looking:
    sort: A visitor makes three remarks about a portrait. Order them from plain description, through analysis, to interpretation.
    answer:
      - A woman in grey sits beside a window
      - The bare wall isolates her, and her gaze leads us outside
      - It is a picture about longing to be elsewhere
    ends: [Describe, Interpret]
    hint: Start with what nobody could dispute.
    why: Description gathers the facts, and analysis shows how they steer the eye. An interpretation built on both is more than a guess.
  best-evidence:
    tap: A friend says that the Great Wave shows people as helpless before nature. Which observation best supports that?
    figure: first-look
    answer: The tiny rowers crouch under a huge crest
    wrong:
      The print was made in about 1831: That is a fact about the object, and nothing that you can see in it.
      Thousands of copies were printed and sold cheaply: Popularity does not tell us what a picture says.
      The title sits in a box at the top: It is visible, but has no bearing on the claim.
    hint: Good evidence is both visible in the picture and relevant to the claim.
    why: The rowers are small, repeated dots, bent low beneath water that towers over them. You can test any claim about any picture in this way, by asking where it shows.
