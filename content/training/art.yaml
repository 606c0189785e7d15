tables:
  scenes:
    columns: scene | line
    rows: |
      a still sea meeting the sky | Horizontal
      a sleeper stretched out on a mat | Horizontal
      a flat plain that runs to the distance | Horizontal
      level bands of mist over a lake | Horizontal
      a guard standing to attention | Vertical
      a row of temple columns | Vertical
      the trunks in a tall pine forest | Vertical
      a lighthouse | Vertical
      a sprinter leaning out of the blocks | Diagonal
      a mast heeling over in a gale | Diagonal
      a felled tree halfway to the ground | Diagonal
      a ladder propped against a wall | Diagonal
      a river winding through meadows | Curved
      the neck of a swan | Curved
      softly rolling hills | Curved
      a ribbon drifting in a breeze | Curved
      a bolt of lightning | Jagged
      the edge of a smashed window | Jagged
      a row of shark’s teeth | Jagged
      a ridge of splintered peaks | Jagged
    notes:
      Horizontal: Horizontal lines have nowhere to fall, so they tend to feel restful.
      Vertical: Vertical lines stand balanced, so they tend to feel firm and alert.
      Diagonal: Diagonal lines seem about to tip, so they suggest movement.
      Curved: Curved lines turn gradually, so they tend to feel gentle.
      Jagged: Jagged lines turn abruptly, so they tend to feel harsh.
    similar:
      - Diagonal | a bolt of lightning | the edge of a smashed window | a row of shark’s teeth | a ridge of splintered peaks
  colours:
    columns: thing | colour | opposite
    rows: |
      poppy | red | green
      scarf | red | green
      parrot | green | red
      bottle | green | red
      door | blue | orange
      fishing boat | blue | orange
      pumpkin | orange | blue
      goldfish | orange | blue
      lemon | yellow | violet
      raincoat | yellow | violet
      iris | violet | yellow
      cloak | violet | yellow
      roof | red-orange | blue-green
      ember | red-orange | blue-green
      lagoon | blue-green | red-orange
      marigold | yellow-orange | blue-violet
      mango | yellow-orange | blue-violet
      bluebell | blue-violet | yellow-orange
      pear | yellow-green | red-violet
      orchid | red-violet | yellow-green
    similar:
      - red | red-orange
      - red | red-violet
      - green | blue-green
      - green | yellow-green
      - blue | blue-green
      - blue | blue-violet
      - yellow | yellow-green
      - yellow | yellow-orange
  paintings:
    columns: work | date | style
    rows: |
      Giotto’s Scrovegni Chapel frescoes | c. 1305 | solid figures, before the Renaissance
      Van Eyck’s Arnolfini Portrait | 1434 | northern detail in oil
      Botticelli’s Birth of Venus | c. 1485 | the early Renaissance in Florence
      Leonardo’s Last Supper | c. 1498 | the start of the High Renaissance
      Leonardo’s Mona Lisa | c. 1505 | High Renaissance sfumato
      Raphael’s Madonna of the Meadow | c. 1506 | a High Renaissance pyramid
      Raphael’s School of Athens | 1511 | High Renaissance balance
      Michelangelo’s Sistine ceiling | 1512 | High Renaissance fresco
      Caravaggio’s Calling of Saint Matthew | 1600 | Baroque light and darkness
      Artemisia Gentileschi’s Judith | c. 1620 | Baroque drama
      Claesz’s Dutch vanitas with a skull | 1630 | still life in the Dutch Republic
      Friedrich’s Monk by the Sea | 1810 | Romantic emptiness
      Friedrich’s Wanderer above the Sea of Fog | c. 1818 | the Romantic sublime
      Turner’s Fighting Temeraire | 1839 | Romantic light
      Courbet’s Stone Breakers | 1849 | Realism
      Millet’s Gleaners | 1857 | Realism
      Monet’s Impression, Sunrise | 1872 | the picture that named Impressionism
      Morisot’s Summer’s Day | c. 1879 | Impressionist brushwork
      Van Gogh’s Sunflowers | 1888 | strong colour after Impressionism
      Van Gogh’s Starry Night | 1889 | expressive strokes after Impressionism
  world-works:
    columns: clue | region
    rows: |
      A painted official with his head in profile and his shoulders from the front | Egypt
      Harvest scenes in rows on a tomb wall, among hieroglyphs | Egypt
      A god with a falcon’s head, drawn side-on | Egypt
      A marble athlete resting his weight on one leg | Greece
      A nude bronze warrior whose hips and shoulders tilt opposite ways | Greece
      A stiff marble youth, called a kouros | Greece
      A hummingbird as big as a field, made by moving desert stones | Peru
      A giant monkey with a spiral tail, drawn on the ground | Peru
      A huge spider outlined by one walkable line | Peru
      A four-armed bronze god dancing in a ring of flames | India
      A bronze Shiva made for Chola temple processions | India
      A dancing god who holds a drum and a flame | India
      An ink river landscape of the Song dynasty, unrolled bit by bit | China
      A silk handscroll of misty peaks, stamped with emperors’ seals | China
      A brass palace plaque in which the Oba towers over his attendants | Nigeria
      A cast head of a queen mother from Benin City | Nigeria
      A Haida raven built from swelling black lines and ovoids | Canada
      A cedar chest painted with red and black formlines | Canada
      A dotted acrylic painting of ancestral desert country | Australia
      Waterholes shown as rings by a painter from Papunya | Australia
    notes:
      Egypt: Ancient Egyptian artists showed each part of a body from its clearest side.
      Greece: Greek sculptors moved from stiff poses to the relaxed stance called contrapposto.
      Peru: The Nazca people of Peru drew on the desert by uncovering paler ground.
      India: Chola sculptors in southern India cast Shiva in bronze, often as lord of the dance.
      China: Chinese handscrolls lead the viewer through a landscape a section at a time.
      Nigeria: The court of Benin, in today’s Nigeria, recorded its rulers in cast brass.
      Canada: Formline design belongs to the peoples of North America’s Northwest Coast.
      Australia: Western Desert painters in Australia map country and its stories.
  modern-works:
    columns: clue | movement
    rows: |
      a portrait of 1905 with a bold green stripe down the face | Fauvism
      a harbour with pink water and pure red masts | Fauvism
      a sunny wood with scarlet trunks in unmixed paint | Fauvism
      a violin broken into brown facets, seen from several sides | Cubism
      a sitter dissolved into overlapping grey planes | Cubism
      a café table shown from above and from the side at once | Cubism
      a shop-bought snow shovel presented as art in 1915 | Dada
      a signed urinal sent to an exhibition | Dada
      a bottle rack chosen, not made, by the artist | Dada
      carefully painted watches melting by the sea | Surrealism
      a steam train emerging from a fireplace | Surrealism
      men in bowler hats hanging in the sky like rain | Surrealism
      a huge web of paint dripped on to a canvas on the floor | Action painting
      flung and poured lines with no centre and no subject | Action painting
      splashes that record the sweep of the painter’s whole arm | Action painting
      rows of almost identical soup cans | Pop art
      a comic-strip frame enlarged, dots and all | Pop art
      a film star’s photograph screen-printed fifty times | Pop art
      a nation’s history frescoed up a government staircase | Muralism
      farmers and revolutionaries painted across a ministry’s walls | Muralism
    notes:
      Fauvism: The Fauves freed colour from describing how things look.
      Cubism: Cubists combined several viewpoints in one picture.
      Dada: Dada’s readymades made choosing an object the artistic act.
      Surrealism: Surrealists put familiar things together with the logic of a dream.
      Action painting: Action painters let the marks record their own movement.
      Pop art: Pop artists borrowed the images and repetition of mass production.
      Muralism: Mexico’s muralists painted public history on public walls.
  techniques:
    columns: term | meaning
    rows: |
      Pigment | The coloured powder in paint
      Binder | The glue in paint
      Buon fresco | Painting into wet plaster
      Giornata | One day’s patch of a wall painting
      A secco | Painting on dry plaster
      Glaze | A thin, see-through layer of paint
      Impasto | Paint heaped up in ridges
      Relief printing | Taking ink from a raised surface
      Intaglio | Taking ink from cut grooves
      Etching | Biting lines into metal with acid
      Lost-wax casting | Replacing a melted model with metal
      Core | The filling that keeps a bronze hollow
      Batik | Patterning cloth with wax and dye
      Canting | A spouted tool for drawing in wax
      Vanishing point | The spot where receding edges meet
      Horizon | The line at your eye level
      Aperture | The opening in a lens
      Shutter time | How long light enters a camera
      Depth of field | The range of distances that look sharp
      Tempera | Paint made with egg yolk
    similar:
      - Intaglio | Etching
templates:
  main-line:
    lesson: line-direction-and-mood
    table: scenes
    tap: You sketch {scene} in a few strokes. Which kind of line carries the picture?
    answer: line
    hint: Trace the subject in the air with your finger, and notice how your hand moves.
    why: '{note}'
  line-for-a-mood:
    lesson: line-direction-and-mood
    values:
      mood | line: [deep rest | horizontals, a windless calm | horizontals, sleepy stillness | horizontals, upright dignity | verticals, steady watchfulness | verticals, proud firmness | verticals, headlong speed | diagonals, a moment of toppling | diagonals, a sudden lunge | diagonals]
      job: [poster, book cover, stage backdrop]
    tap: Your {job} should suggest {mood}. Which lines would you rely on?
    answer: Long {line}
    options:
      Long horizontals: These recall a body lying down, which cannot fall.
      Long verticals: These recall a body standing, balanced and alert.
      Long diagonals: These recall a body running or falling.
    hint: Act out the mood with your whole body, and notice its angle.
    why: We tend to read lines as we read a body’s pose, and {line} match the pose of {mood}.
  gaps-in-a-fence:
    lesson: negative-space
    values: { bar: [2, 3, 4, 6], space: [2, 4, 6, 9, 12, 14, 16, 18] }
    require: (100 * space) % (bar + space) == 0 or space > 2 * bar
    estimate: You draw a long railing whose bars are {bar} cm wide and {space} cm apart. How much of it is negative space?
    answer: 100 * space / (bar + space)
    unit: '%'
    hint: Look at a single repeat, a bar together with the gap beside it.
    why: Each repeat is {bar + space} cm wide, and {space} cm of that is the shape in between. That is about {answer}%.
  rank-greys:
    lesson: tonal-value-and-form
    values: { a: 1 to 3, b: 1 to 4, c: 1 to 9, d: 1 to 19 by 2 }
    sort: You mix four greys to shade a ball. Order them from the lit side to the deepest shadow.
    items:
      '{a} [part/parts] black, {4 - a} white': a * 25
      '{b} [part/parts] black, {5 - b} white': b * 20
      '{c} [part/parts] black, {10 - c} white': c * 10
      '{d} [part/parts] black, {20 - d} white': d * 5
    separation: 10
    ends: [Lightest, Darkest]
    hint: Compare the share of dark paint in each whole mixture.
    why: From the smallest batch to the largest, black makes up {a * 25}%, {b * 20}%, {c * 10}% and {d * 5}%. A surface darkens as it turns from the light.
  complementary-background:
    lesson: complementary-colour-contrast
    table: colours
    tap: The {thing} in your picture is {colour}. Which background is its complement on the painter’s colour wheel?
    answer: opposite
    hint: Go straight across the wheel.
    why: On the painter’s wheel, {opposite} lies opposite {colour}.
  horizon-on-a-third:
    lesson: visual-balance-and-thirds
    values: { height: 24 to 90 by 6, subject | thirds | line: [sky | 1 | lower, land | 2 | upper] }
    gap: Your canvas is {height} cm high, and the {subject} should dominate. By the rule of thirds, the horizon goes ___ cm above the bottom edge.
    answer: '{height * thirds / 3}'
    hint: Split the height into equal bands, and give most of them to the main subject.
    why: Each third is {height / 3} cm. A horizon on the {line} line gives two of them to the {subject}.
  where-from:
    lesson: western-desert-painting-movement
    table: world-works
    tap: '{clue}. In which of these present-day countries was it most likely made?'
    answer: region
    hint: Use the material and the subject as your clues.
    why: '{note}'
  shrinking-posts:
    lesson: one-point-perspective
    values: { near: 2 to 6, k: 2 to 6, drawn: [6, 12, 18, 24] }
    estimate: In a perspective drawing, a post {near} m ahead of you is {drawn} cm tall. How tall do you draw an identical post {near * k} m ahead?
    answer: drawn / k
    unit: cm
    hint: Drawn height falls in proportion as distance grows.
    why: It is {k} times as far away, so it is drawn {drawn} ÷ {k} = {answer} cm tall.
  paintings-in-order:
    lesson: van-gogh-and-japonisme
    table: paintings
    timeline: Put these works in the order in which they were painted.
    item: work
    answer: date
    separation: 60
    hint: Name the movement behind each, then order the movements.
    why: '**{work}**: {style}.'
  name-the-movement:
    lesson: pop-art-and-seriality
    table: modern-works
    tap: You come across {clue}. Which movement does it suggest?
    answer: movement
    hint: Ask which old rule the artist is breaking.
    why: '{note}'
  light-dose:
    lesson: light-dose-and-pigment-fading
    values: { lux: [100, 150, 200, 300, 500], weeks: 2 to 12 by 2 }
    gap: With the same opening hours, a watercolour shown at {lux} lux for {weeks} weeks gets the same light dose as it would at 50 lux in ___ weeks.
    answer: '{weeks * lux / 50}'
    hint: Dose is brightness multiplied by time.
    why: The light is {lux / 50} times as strong, so each week counts as {lux / 50}. {weeks} × {lux / 50} = {answer}.
  studio-words:
    lesson: photographic-aperture-and-shutter
    table: techniques
    match: You overhear these words in an art school. Match each to its meaning.
    item: term
    answer: meaning
    hint: First decide which kind of artist would use each word.
    why: '**{term}.** {meaning}.'
  finish-the-glossary:
    lesson: photographic-aperture-and-shutter
    table: techniques
    gap: 'Complete this line in a gallery guide. {meaning}: ___.'
    answer: term
    hint: Picture the tools and materials that go with each word.
    why: '**{term}.** {meaning}.'
