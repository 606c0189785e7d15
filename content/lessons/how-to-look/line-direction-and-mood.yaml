takeaway: We often read lines as if gravity acted on them, so level ones tend to rest, upright ones stand firm and slanting ones seem to move.
keywords: [line, horizontal, vertical, diagonal, curve, mood, composition, drawing, calm, drama]
steps:
  tip-the-boat:
    title: Can you make a storm without a cloud?
    text: Here is a quiet evening at sea. Move the slider. The colours stay the same and nothing is added. Only the **direction of the lines** changes.
    figure:
      alt: A sailing boat on level bands of sea. As the slider moves, the bands become steep slanting waves and the mast leans over.
      drawing:
        height: 210
        sliders:
          tilt: { label: Tilt, min: 0, max: 30, step: 3, value: 0, unit: ° }
        let:
          blues: ['#5B9DB8', '#3B7C9E', '#265D82', '#173F61']
        svg: |
          <rect w=320 h=210 fill=#FBE3BD/>
          <circle cx=62 cy=62 r=20 fill=#F4A259/>
          <g transform="rotate({-tilt*0.6} 160 135)">
            <rect x=-80 y=128 w=480 h=200 fill=#8DBFCD/>
            <g transform="rotate({-tilt*0.4} 170 138)">
              <path d="M170 128 V34" stroke=#4A2C1A sw=3/>
              <path d="M166 38 V120 H116Z" fill=#FFFDF6/><path d="M174 46 V120 H214Z" fill=#C8452F/>
              <path d="M112 126 H224 L206 146 H126Z" fill=#4A2C1A/>
            </g>
            <repeat n=4><path d="M{-130 + (i%2)*42} {143 + i*19 + tilt*0.4} l70 {-tilt} l20 {tilt} l70 {-tilt} l20 {tilt} l70 {-tilt} l20 {tilt} l70 {-tilt} l20 {tilt} l70 {-tilt} l20 {tilt} l70 {-tilt} l20 {tilt} V330 H-130Z" fill={blues[i]}/></repeat>
          </g>
  lines-have-weight:
    text: Why should a slant feel exciting? One common explanation is your own body. Lying flat, you cannot fall. Standing upright, you are balanced and alert. But nobody can hold a steep lean. A **diagonal** body is running or toppling, so we expect something to happen next.
    figure:
      alt: Three people, each on a coloured line. One lies along a horizontal, one stands along a vertical, and one sprints along a diagonal.
      drawing:
        height: 180
        svg: |
          <path d="M14 120 H106" color=blue-soft sw=22/><path d="M152 20 V122" color=green-soft sw=30/><path d="M212 122 L294 28" color=orange-soft sw=26/>
          <path d="M4 134 H316" color=muted sw=1.5/>
          <circle cx=20 cy=122 r=9 fill=blue/><path d="M38 124 H64" color=blue sw=15/><path d="M64 127 H102 l2 -6" color=blue sw=8/>
          <circle cx=152 cy=32 r=9 fill=green/><path d="M152 51 V82" color=green sw=16/><path d="M148 84 V129 M157 84 V129" color=green sw=7/><path d="M143 49 L138 84 M161 49 L166 84" color=green sw=5/>
          <circle cx=282 cy=44 r=9 fill=orange/><path d="M268 59 L248 83" color=orange sw=15/><path d="M247 85 L230 108 L211 128 M250 85 L274 96 L260 118" color=orange sw=8/><path d="M268 60 L282 76 L298 66 M266 57 L244 54 L232 68" color=orange sw=5/>
          <g bold><text x=58 y=150 color=blue>Horizontal</text><text x=152 y=150 color=green>Vertical</text><text x=256 y=150 color=orange>Diagonal</text></g>
          <g color=muted><text x=58 y=168>rests</text><text x=152 y=168>stands firm</text><text x=256 y=168>moves</text></g>
  three-sketches:
    match: A designer has roughed out three posters using only lines. Match each sketch to its client.
    figure:
      alt: Sketch A has steep slanting streaks. Sketch B has long level bands. Sketch C has thick upright bars.
      drawing:
        height: 150
        svg: |
          <repeat n=3><rect x={4 + i*107} y=4 w=98 h=120 rx=3 fill=#F3EBDA/></repeat>
          <g stroke=#33302B stroke-linecap=butt>
            <path d="M14 106 L84 20" sw=9/><path d="M38 112 L94 43 M12 74 L54 22" sw=4/><path d="M66 110 L94 76 M12 46 L32 21" sw=2/>
            <path d="M120 104 H200" sw=9/><path d="M120 86 H200 M130 72 H200" sw=4/><path d="M120 61 H184 M146 52 H196" sw=2/>
            <repeat n=4><path d="M{237 + i*20} 18 V112" sw=10/></repeat>
          </g>
          <g bold size=15><text x=53 y=138>A</text><text x=160 y=138>B</text><text x=267 y=138>C</text></g>
    answer:
      Sketch A: A downhill ski race
      Sketch B: An app that helps you sleep
      Sketch C: A law court that wants to look unshakeable
    hint: Imagine your own body taking the direction of each set of lines.
    why: Slants suggest speed, level bands suggest rest and uprights suggest strength. The mood arrives before there is any subject to recognise.
  what-the-storm-loses:
    tap: Take this seascape from 0° to 30° of tilt. Which change does most to remove its calm?
    figure: tip-the-boat
    answer: No line is left level or upright
    wrong:
      The sky turns darker: Compare the two ends. The sky keeps exactly the same colour.
      The boat comes much closer: The boat keeps its size. It only turns.
      The sun disappears: The sun stays put, as peaceful as before.
    hint: Follow the horizon and the mast.
    why: The level horizon and upright mast told you that everything was in balance. Once both lean, the eye finds nowhere to rest. Film-makers tilt the camera for the same effect.
  smooth-or-sharp:
    title: Which is Kiki?
    text: One of these shapes is called Bouba and the other Kiki. Which is which?
    reveal: Across many languages, most people call the **spiky** one Kiki. A line's way of turning has character too. Sudden angles tend to feel sharp and tense, and slow curves gentle.
    figure:
      alt: A shape with soft, rounded lobes beside a shape with sharp spikes.
      drawing:
        height: 140
        svg: |
          <path d="M62 40 C58 6 104 4 102 38 C102 50 140 32 142 62 C144 86 112 76 114 92 C122 130 80 138 74 108 C70 92 44 124 26 102 C12 82 46 78 40 68 C8 50 30 24 50 42 Q62 52 62 40Z" color=purple sw=3/>
          <path d="M232 48 L242 8 L254 50 L302 26 L270 68 L310 94 L262 90 L260 132 L236 94 L194 124 L214 78 L176 58 L216 56 L202 18Z" color=purple sw=3 stroke-linejoin=miter/>
  redraw-the-tree:
    gap: An illustrator's haunted tree looks too friendly. She should redraw its branches as ___.
    answer: slanting zigzags
    wrong: [slow and rounded curves, level bands, evenly spaced uprights]
    hint: Combine the least stable direction with the least gentle way of turning.
    why: Diagonals look unsteady and sudden angles look as if they could scratch. Animators often build villains from spikes and their lovable characters from circles.
  hidden-lines:
    text: The strongest lines are often never drawn. In Géricault's *The Raft of the Medusa* (1819), shipwrecked people pile towards a man waving at a distant ship. Your eye joins them into one **implied line**, a diagonal that climbs from the dead to the hopeful.
    figure:
      alt: A sketch of the raft. Bodies lie at the lower left, others kneel and reach in the middle, and one man waves a cloth at the upper right. A dashed arrow climbs through them.
      caption: A simplified sketch of the composition.
      drawing:
        height: 220
        svg: |
          <linearGradient id=sky x1=0 y1=0 x2=0.6 y2=1><stop offset=0 stop-color=#6B6244/><stop offset=1 stop-color=#EBCF8C/></linearGradient>
          <rect w=320 h=110 fill=url(#sky)/>
          <path d="M0 62 Q26 52 48 84 Q70 104 130 100 H320 V220 H0Z" fill=#34504C/>
          <path d="M20 182 L110 138 L296 150 L236 212Z" fill=#5B3D22/>
          <path d="M56 187 L140 141 M100 193 L178 143 M146 199 L218 146 M192 205 L256 148" stroke=#35220F sw=1.5/>
          <path d="M112 150 L92 4" stroke=#2A1B0E sw=4/><path d="M94 14 L14 170 M94 14 L186 130" stroke=#2A1B0E sw=1/>
          <path d="M56 22 L126 12 Q104 46 124 84 L72 92 Q34 62 56 22Z" fill=#7B5A32/>
          <path d="M92 164 L112 108 L146 104 L176 116 L216 82 L246 86 L268 152 L190 180Z" fill=#33241A/>
          <rect x=226 y=108 w=26 h=36 rx=7 fill=#7B5A32/>
          <g stroke=#E0C492 sw=11><path d="M52 174 L76 178 M156 190 L180 198 M132 160 L152 148 M172 146 L188 126 M204 122 L212 100 M248 126 L254 108 M84 156 L86 138 M128 118 L130 102"/></g>
          <g stroke=#E0C492 sw=5><path d="M78 179 L102 184 L124 196 M78 180 L100 192 L112 204 M54 178 L46 194 M156 190 L142 176 L130 186 M130 162 L110 170 M154 147 L174 134 M172 148 L180 166 L158 170 M190 125 L212 116 M204 124 L210 144 L200 158 M214 98 L228 88 M256 106 L276 88 M248 128 L258 148 M88 140 L76 148 L78 132 M84 158 L102 158 M132 101 L160 92"/></g>
          <g fill=#E0C492><circle cx=39 cy=173 r=6/><circle cx=193 cy=203 r=6/><circle cx=158 cy=136 r=6/><circle cx=192 cy=113 r=6/><circle cx=212 cy=87 r=6/><circle cx=254 cy=95 r=6/><circle cx=83 cy=125 r=6/><circle cx=130 cy=89 r=6/></g>
          <path d="M77 121 Q88 110 95 126 L100 152 L90 146 L88 124Z" fill=#A5301F/>
          <path d="M234 82 L235 60" stroke=#5C3720 sw=12/><path d="M232 84 L230 108 M238 84 L242 106 M238 57 L248 42 L250 28 M230 60 L220 72" stroke=#5C3720 sw=5/><circle cx=233 cy=46 r=6 fill=#5C3720/>
          <path d="M250 28 Q262 14 282 26 Q268 26 264 40 Q258 30 250 28Z" fill=#B93A24/><path d="M276 88 Q290 78 298 92 Q286 90 282 100Z" fill=#FFF8E6/>
          <path d="M307 99 v-6 l3 6Z" fill=#2A1B0E/>
          <arrow from=26,204 to=226,56 color=white dashed sw=2.5/>
  calm-the-raft:
    tap: You are painting shipwreck survivors who have given up, in a scene of utter stillness. How should you arrange the bodies?
    answer: Lying in a low, level row
    wrong:
      Climbing towards one corner: That builds a rising diagonal, which suggests effort and hope.
      Standing tall, side by side: Uprights look alert and defiant, far from defeated.
      Leaning in all directions: Clashing diagonals would suggest panic or struggle.
    hint: Join the figures into one line. Which direction has no energy left in it?
    why: Bodies in a level row imply a horizontal, the line of sleep and of death. Line supplies the stillness, and the subject tells us whether it is peaceful or bleak.
  rank-the-forests:
    sort: Order these three woods from stillest to most turbulent.
    figure:
      alt: In wood A the trunks all lean slightly one way on level ground. In B they lean steeply across each other on a slope. In C they stand upright on level ground.
      drawing:
        height: 146
        let:
          angles: [12, 12, 12, 34, -28, -14, 0, 0, 0]
        svg: |
          <repeat n=3><rect x={4 + i*107} y=4 w=98 h=116 fill=#E3EFE6/><path d="M{4 + i*107} {i == 1 ? 114 : 102} l98 {i == 1 ? -26 : 0} V120 h-98Z" fill=#7FA268/></repeat>
          <repeat n=9>
            <g transform="translate({24 + floor(i/3)*107 + (i%3)*28 - (i < 3 ? 5 : 0)} {floor(i/3) == 1 ? 112 - (i%3)*7 : 105}) rotate({angles[i]})">
              <path d="M0 -84 L8 -60 H4 L11 -38 H-11 L-4 -60 H-8Z" fill=#2E6247/><path d="M0 0 V-38" stroke=#54381F sw=4/>
            </g>
          </repeat>
          <g bold size=15><text x=53 y=134>A</text><text x=160 y=134>B</text><text x=267 y=134>C</text></g>
    answer: [Wood C, Wood A, Wood B]
    ends: [Stillest, Most turbulent]
    hint: Look at how far the lines lean, and whether they agree with each other.
    why: Uprights on level ground are at rest. A shared lean suggests one steady breeze. Steep diagonals that collide, with no level ground beneath, suggest chaos.
