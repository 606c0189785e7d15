- id: how-to-look
  title: How to look at a picture
  level: 1
  icon: framed-picture
  goal: See how line, light, colour and layout steer your eye through a picture.
  lessons:
    line-direction-and-mood: What a line can say
    negative-space: The shapes in between
    tonal-value-and-form: Turn a circle into a ball
    colour-wheel-and-paint-mixing: Round the colour wheel
    complementary-colour-contrast: Why orange loves blue
    focal-point-and-leading-lines: Where do you look first?
    visual-balance-and-thirds: Off centre, yet balanced
    overlap-and-pictorial-planes: Near, middle, far
    repetition-and-implied-movement: Make a still picture move
    formal-analysis-of-the-great-wave: A long look at the Great Wave

- id: art-around-the-world
  title: Art around the world
  level: 2
  icon: moai
  goal: Recognise ten artistic traditions and the ideas behind their look.
  lessons:
    palaeolithic-cave-art: Hands on a cave wall
    egyptian-composite-view: Why Egyptians stand sideways
    greek-contrapposto: The statue that relaxed
    nazca-geoglyphs: Drawings as big as a field
    chola-nataraja-iconography: Reading a dancing god
    chinese-landscape-handscrolls: A landscape you unroll
    islamic-geometric-patterns: Stars from a compass
    benin-plaques-and-hierarchical-scale: Benin’s court in brass
    northwest-coast-formline: A raven in flowing lines
    western-desert-painting-movement: Painting Country in Australia

- id: artists-techniques
  title: In the artist’s studio
  level: 2
  icon: paintbrush
  goal: Work out how a drawing, painting, print or sculpture was made.
  lessons:
    drawing-facial-proportions: The eyes go in the middle
    one-point-perspective: Where the lines meet
    two-point-perspective: Draw a street corner
    pigments-and-binders: What is paint made of?
    buon-fresco-and-giornate: A race against wet plaster
    oil-glazing-and-impasto: Thin glaze, thick paint
    relief-and-intaglio-printing: Cut, ink, press
    lost-wax-casting: From wax to bronze
    batik-resist-dyeing: Drawing with wax and dye
    photographic-aperture-and-shutter: Freeze it or blur it?

- id: renaissance-to-impressionism
  title: From Giotto to Van Gogh
  level: 3
  icon: artist-palette
  goal: Place a painting in its period by how it treats space, light and subject.
  lessons:
    giotto-and-early-naturalism: Giotto gives saints weight
    northern-renaissance-detail-arnolfini: A room in a mirror
    leonardo-sfumato: The Mona Lisa’s smile
    high-renaissance-pyramidal-composition: Raphael’s calm triangles
    baroque-tenebrism: Gentileschi’s spotlight
    dutch-vanitas-still-life: Why a skull among the flowers?
    romantic-sublime-landscape: Tiny people, vast skies
    realism-and-hierarchy-of-genres: The scandal of ordinary life
    impressionist-light-and-broken-colour: Monet chases the light
    van-gogh-and-japonisme: What Van Gogh took from Japan

- id: modern-art
  title: Making sense of modern art
  level: 4
  icon: large-orange-diamond
  goal: Explain what modern artists were trying to do, and argue about the results.
  lessons:
    fauvist-and-expressionist-colour: Why paint a face green?
    cubist-multiple-viewpoints: Every side at once
    mondrian-path-to-abstraction: How a tree became a grid
    dada-readymade: A urinal enters a show
    surrealist-juxtaposition: The logic of dreams
    mexican-muralism: Mexico’s talking walls
    action-painting-and-all-over-composition: Could anyone drip like that?
    pop-art-and-seriality: Thirty-two tins of soup
    conceptual-instruction-art: When the idea is the artwork
    installation-art-and-the-viewer: Art you walk into

- id: science-of-art
  title: The museum laboratory
  level: 5
  icon: magnifying-glass-tilted-right
  goal: Use optics and material evidence to date, conserve and authenticate a painting.
  lessons:
    reflectance-spectra-and-metamerism: A match only in this light
    cielab-colour-difference: Put a number on a colour
    refractive-index-and-hiding-power: Why chalk turns clear in oil
    paint-cross-section-analysis: The layers in a speck of paint
    infrared-reflectography: The drawing underneath
    x-radiography-and-pentimenti: The painter’s second thoughts
    xrf-pigment-identification: A white from the wrong century
    dendrochronology-of-panels: The date hidden in the oak
    light-dose-and-pigment-fading: The purple that turned blue
    attribution-and-provenance-evidence: Master, pupil or forger?
