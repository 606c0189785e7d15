tables:
  monuments:
    columns: name | date | feature
    rows: |
      Egypt’s first flat-topped royal tombs | c. 3000 BCE | single blocks of mud brick
      Djoser’s step pyramid | c. 2650 BCE | stacked stone platforms in Egypt
      The Bent Pyramid | c. 2600 BCE | an Egyptian slope changed partway up
      The Red Pyramid | c. 2580 BCE | an Egyptian tomb with a cautious slope
      The Great Pyramid of Giza | c. 2560 BCE | a smooth-sided royal tomb
      The Parthenon | 432 BCE | a Doric temple in Athens
      The Colosseum | 80 CE | an arena on Roman arches
      Ancient Rome’s Pantheon | c. 125 CE | an unreinforced concrete dome
      Hagia Sophia | 537 CE | a Byzantine dome on pendentives
      The pagoda of Hōryū-ji | c. 700 CE | a Japanese timber frame
      Angkor Wat | c. 1150 | a Khmer temple mountain
      The churches of Lalibela | c. 1200 | carved from Ethiopian rock
      The Forbidden City | 1420 | a Ming palace on one axis
      The Inca estate of Machu Picchu | c. 1450 | stonework high in the Andes
      The Inca walls of Cusco | c. 1450 | blocks fitted without mortar
      Humayun’s tomb in Delhi | c. 1570 | a Mughal tomb at the centre of its garden
      The Taj Mahal | c. 1650 | a Mughal tomb in marble
      The Eiffel Tower, of factory-made iron | 1889 | a wrought-iron lattice
      The Empire State Building, a skyscraper | 1931 | 102 storeys on a steel frame
      The modern Sydney Opera House | 1973 | shells of precast concrete
  drawings:
    columns: need | drawing
    rows: |
      which way each door swings | A floor plan
      the route from the kitchen to the dining room next to it | A floor plan
      both the length and the width of a bedroom | A floor plan
      whether a courtyard is square or oblong | A floor plan
      how many rooms open off a corridor | A floor plan
      where twelve tables could stand in a café | A floor plan
      the whole grid of columns in a prayer hall | A floor plan
      the pattern of windows facing the street | An elevation
      whether the front of a palace is symmetrical | An elevation
      where brick gives way to timber on the garden side | An elevation
      how a sign will look above a shop window | An elevation
      the carving around a temple’s front door | An elevation
      the bands of tiles on the outside of a tower | An elevation
      the headroom above a staircase | A section
      how thick each floor is | A section
      the gap between an inner and an outer dome | A section
      how far a cellar lies below the hall | A section
      how steeply the seats rise inside a theatre | A section
      whether you could stand upright in the attic | A section
      how light falls from a skylight through three storeys | A section
    notes:
      A floor plan: A floor plan looks down on one sliced storey, so it shows layout but no heights.
      An elevation: An elevation shows one face straight on, but nothing behind it.
      A section: A section cuts from roof to ground, so it shows heights and thicknesses inside.
  building-parts:
    columns: term | meaning
    rows: |
      Lintel | A beam across an opening
      Post | An upright that carries a beam
      Span | The distance between two supports
      Cantilever | A beam held at one end only
      Pile | A long leg down to firm ground
      Stretcher | A brick laid along the wall
      Header | A brick laid across the wall
      Bond | The pattern in which bricks overlap
      Thrust | The outward push of an arch
      Abutment | A mass that stops an arch spreading
      Gable | A triangle of wall under a roof
      Hip roof | A covering that slopes on all sides
      Pitch | The steepness of a roof
      Eaves | The overhanging edges of a roof
      Facade | The face of a building
      Bay | One repeated unit of a front
      Riser | The upright part of a step
      Tread | The level part of a step
      Compression | The squeezing of a material
      Tension | The stretching of a material
    similar:
      - Post | Pile
      - Span | Bay
templates:
  measure-a-plan:
    lesson: reading-floor-plans
    values: { room: [kitchen, classroom, courtyard, workshop], scale: [20, 50, 100, 200], metres: 3 to 12 }
    estimate: On a plan drawn at 1:{scale}, a {room} is {metres * 100 / scale} cm long. How long is the real one?
    answer: metres
    unit: m
    hint: Multiply by the scale, then turn centimetres into metres.
    why: '{metres * 100 / scale} cm × {scale} = {metres * 100} cm, which is {answer} m.'
  rank-drawn-walls:
    lesson: reading-floor-plans
    values: { a: 10 to 30 by 5, b: 6 to 18 by 2, c: 3 to 10, d: 1 to 6 }
    sort: These walls come from four different plans. Order them by their real length, shortest first.
    items:
      '{a} cm at 1:20': a * 20
      '{b} cm at 1:50': b * 50
      '{c} cm at 1:100': c * 100
      '{d} cm at 1:200': d * 200
    separation: 100
    ends: [Shortest, Longest]
    hint: A long line can be a short wall. Apply each plan’s own scale.
    why: The walls are {a / 5} m (1:20), {b / 2} m (1:50), {c} m (1:100) and {d * 2} m (1:200).
  count-steps:
    lesson: human-scale-and-stair-dimensions
    values: { rise: 15 to 19, steps: 14 to 20 }
    require: rise * steps >= 250
    gap: One floor is {rise * steps / 100} m above another. If every step rises {rise} cm, you step up ___ times.
    answer: '{steps}'
    hint: Put both heights in centimetres first.
    why: '{rise * steps} cm ÷ {rise} cm = {steps}. Equal rises matter, because feet expect each step to match the last.'
  footing-area:
    lesson: foundations-and-settlement
    values: { ground | limit: [soft clay | 5, firm clay | 10, sand | 20, gravel | 40], area: 2 to 9 }
    estimate: A column carries {limit * area} tonnes. The {ground} below can safely bear {limit} tonnes on each square metre. What is the smallest area for its footing?
    answer: area
    unit: m²
    hint: Spread the load until no patch of ground carries more than its limit.
    why: '{limit * area} ÷ {limit} = {answer} m². Weaker ground needs a wider footing.'
  row-of-posts:
    lesson: post-and-lintel
    values: { span: [2, 2.5, 3, 4], bays: 4 to 12 }
    gap: Your stone lintels can span at most {span} m from the centre of one post to the next. A straight row {span * bays} m long needs at least ___ posts.
    answer: '{bays + 1}'
    hint: Count the lintels first. Remember that both ends need holding up.
    why: It takes {span * bays} ÷ {span} = {bays} lintels. A row has one more post than it has lintels.
  rank-roofs:
    lesson: roof-forms-and-pitch
    values: { a: 1 to 3, b: 1 to 5, c: 1 to 6, d: 1 to 9 }
    sort: Each roof slope is measured from its lower edge to the ridge. Order them from shallowest to steepest.
    items:
      Rises {a} m over 2 m: a / 2
      Rises {b} m over 4 m: b / 4
      Rises {c} m over 5 m: c / 5
      Rises {d} m over 10 m: d / 10
    separation: 15%
    ends: [Shallowest, Steepest]
    hint: Work out how far each climbs for a single metre across.
    why: From the narrowest roof to the widest, the rise for each metre is {a / 2}, {b / 4}, {c / 5} and {d / 10} m.
  monuments-in-order:
    lesson: taj-mahal-and-charbagh-plan
    table: monuments
    timeline: Put these buildings in the order in which they were built.
    item: name
    answer: date
    separation: 450
    hint: Ask which civilisation made each, and what it could build with.
    why: '**{name}**: {feature}.'
  tatami-room:
    lesson: japanese-tatami-module
    values: { a: 3 to 8, b: 4 to 10 by 2 }
    gap: A tatami mat measures 0.9 m by 1.8 m. A room {a * 0.9} m by {b * 0.9} m takes ___ mats.
    answer: '{a * b / 2}'
    hint: Measure each wall in mats instead of metres.
    why: The room is {a} mat widths by {b / 2} mat lengths, and {a} × {b / 2} = {answer}.
  round-vault:
    lesson: romanesque-barrel-and-groin-vaults
    values: { width: 5 to 12, wall: 8 to 18 }
    estimate: A semicircular barrel vault springs from walls {wall} m high and {width} m apart. How high is its top above the floor?
    answer: wall + width / 2
    unit: m
    hint: A semicircle rises by its radius.
    why: The vault rises by half its span, {width / 2} m. On top of {wall} m of wall, that makes {answer} m.
  floor-area-ratio:
    lesson: floor-area-ratio-and-density
    values: { plot: 400 to 2000 by 400, cover: [20, 25, 50], floors: 2 to 20 by 2 }
    gap: A plot of {plot} m² allows a floor area ratio of {floors * cover / 100}. If each floor covers {plot * cover / 100} m², the building can have ___ floors.
    answer: '{floors}'
    hint: The ratio compares all the floors added together with the plot.
    why: The plot allows {floors * cover / 100} × {plot} = {plot * floors * cover / 100} m² in all. That is {floors} floors of {plot * cover / 100} m².
  wall-u-value:
    lesson: u-values-of-layered-walls
    values: { base: 0.4 to 1 by 0.1, thickness: 40 to 240 by 20, added: thickness / 40 }
    estimate: A wall’s resistance is {base} m²K/W, surfaces included. You add {thickness} mm of insulation with a conductivity of 0.04 W/(m K). What is the new U-value?
    answer: 1 / (base + added)
    unit: W/(m²K)
    hint: Resistances add up. The U-value is the reciprocal of their total.
    why: The insulation adds {thickness / 1000} ÷ 0.04 = {added} m²K/W. Then U = 1 ÷ {base + added}, or about {answer}.
  choose-a-drawing:
    lesson: sections-and-elevations
    table: drawings
    tap: You want to check {need}. Which drawing shows it best?
    answer: drawing
    hint: Decide where you would have to stand, and whether anything must be sliced open.
    why: '{note}'
  parts-of-a-building:
    lesson: facade-symmetry-and-rhythm
    table: building-parts
    match: A builder uses these words on site. Match each to its meaning.
    item: term
    answer: meaning
    hint: Picture a house from the ground up, and start with the word that you know best.
    why: '**{term}.** {meaning}.'
  label-the-drawing:
    lesson: facade-symmetry-and-rhythm
    table: building-parts
    gap: 'Complete the note on an architect’s sketch. {meaning}: ___.'
    answer: term
    hint: Ask where in a building you would point for each word.
    why: '**{term}.** {meaning}.'
