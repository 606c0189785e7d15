takeaway: An elevation shows one face of a building straight on and to scale, while a section slices it from roof to ground to show the spaces inside.
keywords: [section, elevation, cross-section, architectural drawing, ceiling height, cutaway, blueprint, storeys]
steps:
  no-photo:
    title: Why not just take a photo?
    text: In a photograph, distant windows shrink, so a builder cannot measure from it. An **elevation** draws every part of a wall as though you were floating directly in front of it. Nobody ever sees a building like that, but equal things come out equal.
    figure:
      alt: A row of windows shrinks into the distance in a perspective view. In the elevation of the same wall, all the windows are the same size.
      drawing:
        height: 168
        let: { edges: [16, 40, 54, 72, 84, 98, 107, 118] }
        svg: |
          <rect x=2 y=4 w=138 h=138 fill=blue-soft/><path d="M2 142 V100 H140 V142Z" fill=grey-soft/>
          <path d="M8 14 L124 60 V110 L8 134Z" fill=#E3B778/><path d="M6 13 L126 60" stroke=#A5522F sw=4/>
          <repeat n=4><repeat n=2 as=j><path d="M{edges[2*i]} {93 + (-62 + j*52)*(207 - edges[2*i])/199} v{30*(207 - edges[2*i])/199} L{edges[2*i + 1]} {93 + (-32 + j*52)*(207 - edges[2*i + 1])/199} v{-30*(207 - edges[2*i + 1])/199}Z" fill=#35566F/></repeat></repeat>
          <rect x=160 y=40 w=152 h=94 fill=#E3B778/><path d="M158 39 H314" stroke=#A5522F sw=4/><path d="M152 135 H318" sw=3/>
          <repeat n=8><rect x={172 + (i%4)*36} y={53 + floor(i/4)*41} w=20 h=24 fill=#35566F/></repeat>
          <text x=71 y=157 bold>Photograph</text><text x=236 y=157 bold>Elevation</text>
  twin-towers:
    tap: Two towers are equally tall, but one stands 50 m farther back on level ground. How does the front elevation show the far one?
    answer: Just as tall
    wrong:
      A little shorter: That is perspective, which an elevation leaves out.
      Higher up the page: Both stand on the same ground line, whatever their distance.
      With a dashed outline: Dashes mark hidden things. A visible tower has solid lines.
    hint: A builder must be able to measure both with the same scale.
    why: An elevation keeps heights and widths true and discards depth. To learn which tower is nearer, you look at the plan.
  move-the-cut:
    text: To see inside, cut downwards as you would a cake, and look at the cut face. That is a **section**. Sliced walls, floors and roofs are drawn solid. A line on the plan records where the knife went. Move it along this house.
    figure:
      alt: A plan of a house 10 metres long, and its section. The left end is one tall room open to the roof. A loft begins 3.5 metres along, and a cellar begins 6.5 metres along. Both run to the right end.
      drawing:
        height: 226
        sliders:
          cut: { label: Cut from left end, min: 1, max: 9, step: 1, value: 2, unit: m }
        svg: |
          <text x=68 y=216 bold>Plan</text><text x=234 y=216 bold>Section</text>
          <rect x=8 y=76 w=120 h=72 fill=surface/><path d="M32 148 H8 V76 H128 V148 H44" sw=4 stroke-linecap=butt stroke-linejoin=miter/>
          <path d="M33 146 v-11 a11 11 0 0 1 11 11" color=orange sw=1/><repeat n=2><rect x={6 + i*120} y=98 w=4 h=28 color=blue sw=1/></repeat>
          <rect x=150 y=150 w=168 h=54 fill=brown-soft/>
          <path d="M177 150 V80 L234 23 L291 80 V150Z" fill=blue-soft stroke=ink sw=6 stroke-linejoin=miter/><path d="M164 91 L234 21 L304 91" sw=7 stroke-linecap=butt stroke-linejoin=miter/>
          <defs><g id=person><circle cy=-30 r=4 fill=orange/><path d="M0 -22 V-14" color=orange sw=7/><path d="M-2 -14 V-1 M2 -14 V-1" color=orange sw=3/></g></defs>
          <use href=#person x=212 y=147/>
          <rect if="cut == 3" x=287 y=106 w=8 h=41 fill=blue-soft/>
          <g if="cut > 3"><rect x=178 y=92 w=112 h=6 fill=ink/><use href=#person x=238 y=92/></g>
          <g if="cut > 6"><rect x=177 y=150 w=114 h=48 fill=blue-soft stroke=ink sw=6 stroke-linejoin=miter/><use href=#person x=260 y=195/></g>
          <path d="M{5 + cut*12} 58 V166" color=red dashed/><arrow from={5 + cut*12},58 to={23 + cut*12},58 color=red/><arrow from={5 + cut*12},166 to={23 + cut*12},166 color=red/>
  three-levels:
    gap: Move the cut along this house from the left, one whole metre at a time. The first section to show three levels, one above another, is at ___ m.
    figure: move-the-cut
    answer: 7
    accept: [seven]
    hint: Count the floors that someone could stand on, including any below ground.
    why: At 7 m the cut passes through loft, ground floor and cellar. One building has many different sections, so architects choose the cuts that reveal most.
  slice-things:
    match: Three everyday objects have been cut straight down through the middle. Match each section to its object.
    figure:
      alt: Section A is two separate solid circles side by side. Section B is a thin, closed ring. Section C is a thin curve, open at the top.
      drawing:
        height: 112
        svg: |
          <repeat n=3><rect x={4 + i*106} y=4 w=100 h=84 rx=8 fill=surface/></repeat>
          <circle cx=28 cy=48 r=15 fill=ink/><circle cx=80 cy=48 r=15 fill=ink/>
          <circle cx=160 cy=46 r=27 sw=6/>
          <path d="M229 30 A37 37 0 0 0 303 30 M254 70 h24" sw=6/>
          <g bold size=15><text x=54 y=101>A</text><text x=160 y=101>B</text><text x=266 y=101>C</text></g>
    answer: { Section A: A ring doughnut lying flat, Section B: A tennis ball, Section C: A rice bowl }
    hint: Only the material that the knife passes through is drawn solid.
    why: The knife meets a doughnut twice, once on each side of the hole. The ring belongs to the hollow ball. A section can look quite unlike the outside.
  ceiling-height:
    estimate: On a 1:200 section of a mosque in Istanbul, the top of the dome is 21.5 cm above the floor. How high is it really?
    answer: 43
    unit: m
    tolerance: 0.03
    hint: Each centimetre on the paper stands for 200 real ones.
    why: 21.5 × 200 = 4,300 cm, or 43 m. Scale works for heights on a section exactly as it does for lengths on a plan.
  three-drawings:
    title: What shape is this building?
    icon: triangular-ruler
    text: Its plan is a circle. Is it a tower, a dome or a cone?
    reveal: You cannot tell. Each drawing drops one dimension, so you need them **together**. A rectangular elevation would make it a tower, a half circle a dome and a triangle a cone.
  which-drawing:
    match: Which drawing best answers each question?
    answer:
      Is there a route from the kitchen to the garden?: Plan
      How thick is the floor between two flats?: Section
      How are the windows arranged on the street front?: Elevation
    hint: Do you need to look down, look inside from the side, or look from outside?
    why: Plans show how rooms connect, sections show how they stack, and elevations show the face that a building turns to the world.
  name-the-solid:
    gap: A monument has a square plan, and all four of its elevations are triangles. It is a ___.
    answer: pyramid
    wrong: [cone, cube, ridge tent]
    hint: Picture the base first, then make every side view taper.
    why: A cone has triangular elevations too, but its plan is round. A ridge tent looks triangular only from its two ends.
