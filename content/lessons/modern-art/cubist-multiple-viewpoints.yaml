takeaway: Cubism gave up the single viewpoint and built objects from fragments and signs, which the viewer has to put together.
keywords: [Cubism, Picasso, Braque, multiple viewpoints, collage, facets, still life, Cézanne]
steps:
  mug:
    title: What shape is the top of a mug?
    icon: hot-beverage
    text: You would say that it is round. But unless you are directly above it, you see an oval. Your idea of a mug is assembled from many glances. Perspective shows just one, through a single motionless eye. From about 1908, Pablo Picasso and Georges Braque gave that rule up.
  assemble:
    text: Building on Paul Cézanne, they combined views, then broke object and background alike into tilted **facets**. Until 1912 they worked mostly in browns and greys. This phase is called **Analytic Cubism**. It was done by feel, and no geometry will turn the pieces back into one view.
    figure:
      alt: A mug on a table in three stages. First it is in perspective. Then it has a circular top, a flat base and an upright table. Finally its parts are shifted among overlapping shaded facets.
      caption: An original demonstration.
      drawing:
        height: 220
        sliders:
          stage: { label: Stage, stages: [One view, Several views, Facets], value: 0 }
        svg: |
          <defs><linearGradient id=facet><stop offset=0 stop-color=#3d3222 stop-opacity=0.75/><stop offset=1 stop-color=#3d3222 stop-opacity=0/></linearGradient><linearGradient id=pale><stop offset=0 stop-color=#efe4c4/><stop offset=1 stop-color=#efe4c4 stop-opacity=0/></linearGradient></defs>
          <rect x=0 y=0 w=320 h=220 fill=#b0a484/>
          <g if="stage == 0"><path d="M70 130H250L300 200H20Z" fill=#85653c/><path d="M194 92C244 86 240 148 194 146" fill=none stroke=#e6dcc0 sw=10/><path d="M110 76V164A43 13 0 0 0 196 164V76Z" fill=#e6dcc0/><path d="M110 76V164A43 13 0 0 0 196 164V76Z" fill="url(#facet)" opacity=0.5/><ellipse cx=153 cy=76 rx=43 ry=12 fill=#4a3420 stroke=#f2ead4 sw=3/></g>
          <g if="stage == 1"><path d="M50 50L264 40L272 204H44Z" fill=#85653c/><path d="M194 102C244 96 240 158 194 156" fill=none stroke=#e6dcc0 sw=10/><rect x=110 y=70 w=86 h=108 fill=#e6dcc0/><rect x=153 y=70 w=43 h=108 fill="url(#facet)"/><circle cx=153 cy=70 r=42 fill=#4a3420 stroke=#f2ead4 sw=4/></g>
          <g if="stage == 2"><repeat n=35><g transform="translate({10+(i%7)*44+noise(i)*18} {floor(i/7)*42-6}) rotate({(noise(i+9)-0.5)*70})"><path d="M0 0H54L40 64H0Z" fill="{i%3 == 0 ? 'url(#pale)' : 'url(#facet)'}" opacity=0.7/><path d="M26 0H0V50" fill=none stroke=#2c2418 sw=1/></g></repeat>
            <path d="M106 84L150 76L156 172L114 184Z" fill="url(#pale)"/><path d="M160 98H202V166H160Z" fill="url(#pale)"/><path d="M148 28A40 40 0 0 0 148 108Z" fill=#4a3420 stroke=#efe4c4 sw=3/><g fill=none stroke=#211a10 sw=3><path d="M158 66A44 14 0 0 1 158 94M106 92L114 184L156 172M202 92V166M162 186Q192 188 204 174"/><path d="M212 104C262 98 256 160 212 158M212 116C242 114 240 146 212 146"/></g></g>
  which-view:
    match: Go to the middle stage. Match each part of the mug to the viewpoint that it needs.
    figure: assemble
    answer:
      The perfectly round opening: Directly overhead
      The perfectly straight base: Level with the table
      The oval opening of the first stage: Slightly above
    hint: Think how a coin changes shape as you raise it to your eye.
    why: A circle looks round from above, oval from an angle and straight from its own level. The middle picture puts your eye in two places at once.
  clues:
    text: By 1911 the pictures were close to unreadable. But neither painter wanted pure abstraction. They planted small, clear clues, such as a moustache, the scroll of a violin or a few stencilled letters. Once you find one, the facets around it begin to settle into a subject.
  find-subject:
    gap: Among brown facets you spot six parallel lines, a dark circle and a double curve like a waist. The subject is a ___.
    answer: guitar
    wrong: [bottle, newspaper, pipe]
    hint: Which object has all three features, wherever they are placed?
    why: Strings, sound hole and outline are enough, even when scattered. The parts work like words, by standing for the thing.
  collage:
    text: If signs are enough, why paint them? In 1912 they began gluing in newspaper and imitation wood-grain wallpaper. This **collage** led to **Synthetic Cubism**, which builds an object up from flat, often colourful shapes, instead of breaking one down.
    figure:
      alt: A guitar suggested by a curved piece of wood-grain paper, a blue rectangle, a white disc and a few lines, beside a scrap of newspaper.
      caption: An original sketch of a collage.
      drawing:
        height: 190
        svg: |
          <rect x=50 y=0 w=220 h=190 fill=#ddcba0/><repeat n=30><path d="M{68+(i%6)*37} {14+floor(i/6)*38}l5 6l-5 6l-5 -6Z" fill=#c4ac78/></repeat>
          <path d="M152 56Q108 50 116 88Q128 104 110 120Q92 166 152 172Z" fill=#a86a34/><path d="M142 60q-8 50 0 108M130 62q-8 16 2 40q-14 34 -4 62" fill=none stroke=#6f4018 sw=1.2/>
          <path d="M156 12L186 16L180 104L150 100Z" fill=#4a7cb8/><path d="M150 146H216Q204 182 158 176Z" fill=#221e1c/><circle cx=166 cy=112 r=17 fill=#f8f4e8/><path d="M192 60Q222 64 208 98Q232 118 222 142M162 20L158 142M169 20L165 142M176 20L172 142" fill=none stroke=#221e1c sw=1.3/>
          <g transform="rotate(-10 90 34)"><rect x=62 y=16 w=56 h=38 fill=#efe8d4/><text x=90 y=28 color=black bold size=16>JOU</text><path d="M66 41h48M66 46h48" stroke=#77705e sw=1.5/></g>
  phases:
    timeline: Order these four still lifes.
    answer:
      Solid apples on a slightly tipped-up table: about 1895
      Blocky fruit, simplified but easy to name: "1908"
      A haze of brown facets with one clear pipe: "1911"
      A bottle cut from newspaper, on blue card: "1913"
    hint: Objects are first loosened, then dissolved and then rebuilt.
    why: The order runs from Cézanne through early and Analytic Cubism to collage. The pictures are imagined, with typical dates.
  africa:
    text: Picasso also learnt from African sculpture, which had reached Paris through colonial trade and conquest. He owned a mask from Côte d'Ivoire whose eyes are projecting cylinders, and he gave a sculpted guitar a projecting tube for its hole. Collectors rarely recorded the carvers' names, or what the works meant.
  mask-lesson:
    tap: A mask shows eye sockets as tubes that stick out, and we still see eyes. What principle could a Cubist take from it?
    answer: A sign need not resemble what it stands for
    wrong:
      Sculpture should copy anatomy more closely: The mask does the opposite, and works.
      Art is stronger when it has no subject at all: The mask has a very clear subject, a face.
    hint: A hollow has been shown by a bump.
    why: Its position in the whole makes the tube an eye. That freed artists to invent forms rather than imitate them.
