takeaway: We read a repeated shape as one thing at several moments, and the spacing of the repeats sets its speed.
keywords: [movement, repetition, rhythm, motion lines, comics, Futurism, Balla, Muybridge, animation, speed]
steps:
  many-legs:
    title: How many legs has this dog?
    text: In 1912, Giacomo Balla painted a dachshund with a blur of legs and a fan of tails. Nobody sees a monster. We take a repeated shape to be **one thing at several moments**. Add some copies and set this dog trotting.
    figure:
      alt: A dachshund on a lead stands still. As faint copies of its legs, tail, ear and lead fan out, it seems to scurry.
      caption: Our own dog, using Balla's idea.
      drawing:
        height: 180
        sliders:
          copyCount: { label: Copies, min: 1, max: 7, step: 1, value: 3 }
        svg: |
          <rect w=320 h=180 fill=#F1E6D2/>
          <repeat n=7><g if="i < copyCount" opacity={1/sqrt(copyCount)} stroke=#33231C>
            <repeat n=2 as=j><path transform="translate({98 + j*102} 116) rotate({(i - (copyCount - 1)/2)*20})" d="M0 0 L-2 34 h8" fill=none sw=8/></repeat>
            <path transform="translate(82 98) rotate({(i - (copyCount - 1)/2)*15})" d="M0 0 Q-28 -4 -42 -28" fill=none sw=5/>
            <path d="M216 82 Q{160 + (i - (copyCount - 1)/2)*12} {58 - (i - (copyCount - 1)/2)*12} 140 0" fill=none sw=1.2/>
          </g></repeat>
          <path d="M78 104 Q78 86 104 88 H200 L222 62 Q238 50 252 66 L284 78 Q286 88 272 90 L238 92 Q228 130 196 130 Q140 120 104 124 Q78 124 78 104Z" fill=#33231C/>
          <repeat n=7><ellipse if="i < copyCount" transform="translate(230 64) rotate({15 + (i - (copyCount - 1)/2)*16})" cy=17 rx=7 ry=18 fill=#9A6238 opacity={1/sqrt(copyCount)}/></repeat><circle cx=249 cy=72 r=2.4 fill=white/>
  what-stays-single:
    tap: Turn up the copies. The dog's legs and tail multiply, but its body stays single. What does that suggest?
    figure: many-legs
    answer: We are moving along beside it, keeping pace
    wrong:
      It is shooting past while we stand still: Then the body would be repeated across the picture too.
      Several dogs are standing in a row: Several dogs would need several bodies.
      It has been frozen in one instant: A single instant would show each leg once.
    hint: Only things that change position in our view get repeated.
    why: The body holds its place in the frame while the legs whirl, just as it would if you walked alongside. Choosing what to repeat tells the viewer what is moving.
  from-cameras:
    icon: camera
    text: Balla took this idea from photographers. In 1878 Eadweard Muybridge caught a galloping horse in a row of separate pictures. Étienne-Jules Marey then recorded many instants on **one** plate, at equal intervals of time. In such a picture, wide gaps mean fast movement and narrow gaps mean slow.
  read-the-spacing:
    match: Each ball is rolling to the right, and is shown at equal intervals of time. Match each row to its motion.
    figure:
      alt: In row A the gaps between copies shrink towards the right. In row B they are equal. In row C they grow.
      drawing:
        height: 150
        svg: |
          <repeat n=3><path d="M30 {40 + i*50} H316" color=line/></repeat>
          <repeat n=6><g opacity={0.25 + i*0.15}><circle cx={300 - 254*((5 - i)/5)^1.8} cy=26 r=13 fill=orange-mid/><circle cx={46 + i*50.8} cy=76 r=13 fill=orange-mid/><circle cx={46 + 254*(i/5)^1.8} cy=126 r=13 fill=orange-mid/></g></repeat>
          <g bold size=15><text x=12 y=26>A</text><text x=12 y=76>B</text><text x=12 y=126>C</text></g>
    answer: { Row A: Slowing down, Row B: Keeping a steady speed, Row C: Speeding up }
    hint: Each gap is the distance covered in the same length of time.
    why: Growing gaps mean more ground covered at each tick. Animators plan a movement by drawing exactly this kind of chart.
  count-the-time:
    estimate: A photograph shows one pole-vaulter 11 times, from take-off to landing. The exposures were 0.2 seconds apart. How much time does this still picture hold?
    answer: 2
    unit: s
    tolerance: 0.04
    hint: Count the gaps between the figures.
    why: Eleven figures have ten gaps, and 10 × 0.2 = 2 seconds. Your eye replays them as it travels along the row.
  idea-travels:
    timeline: Put these stages in the picturing of movement in order.
    answer:
      Early cameras need minutes, so moving things vanish: 1830s
      Fast cameras freeze a gallop in separate pictures: 1878
      Many instants are overlaid in one photograph: 1882
      A painter overlays many instants on canvas: 1912
    hint: You must be able to catch one instant before you can combine several.
    why: Photography showed people stages of movement that the eye cannot separate. Within a generation, painters and cartoonists had made them a language.
  rhythm:
    title: Movement with nothing moving
    text: Repetition can stir even an abstract pattern. Identical repeats give a steady beat, called **rhythm**. Let them change a little each time and the eye is swept along. The painter Bridget Riley made flat canvases seem to roll in this way.
    figure:
      alt: Rows of dark wavy lines, each shifted slightly from the one above, seem to ripple diagonally like cloth.
      caption: Our own pattern. Every line is the same curve, slightly shifted.
      drawing:
        height: 160
        svg: |
          <rect w=320 h=160 fill=#F6F1E6/>
          <repeat n=19><path d="M{-110 + 34*sin(i*0.42)} {-10 + i*10} q25 -18 50 0 t50 0 t50 0 t50 0 t50 0 t50 0 t50 0 t50 0 t50 0 t50 0" fill=none stroke=#24304F sw=4/></repeat>
  which-way:
    gap: A comic shows a solid fist, with fainter and fainter copies trailing off to its right. The fist is moving ___.
    answer: to the left
    wrong: [to the right, towards you, up and down]
    hint: The faint copies are like fading memories.
    why: We read the strongest image as now, and the faint ones as where it has been. Without the fading, the direction would be unclear.
  liveliest-birds:
    sort: Order these designs for a printed cloth by how much movement they suggest.
    answer:
      - One bird, perched upright
      - One bird, tilted in flight
      - Nine tilted birds on a curve, with wings a little higher each time
    ends: [Stillest, Liveliest]
    hint: Look for diagonals, and for repetition with gradual change.
    why: A diagonal pose hints at the next moment. A changing series supplies the moments themselves, and reads as a single beating flight.
