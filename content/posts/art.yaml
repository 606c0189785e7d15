ultramarine-from-one-valley:
  date: 2026-11-02
  series: Colours with a past
  title: Europe's best blue came from one Afghan valley
  text: Ultramarine means “from beyond the sea”. It was made from lapis lazuli, mined in Badakhshan, and each stone gave only a little good pigment. It could cost as much as gold, so Renaissance contracts named the grade, and painters saved it for the Virgin's robe.
  scene: mountains gem-stone paintbrush
  lesson: pigments-and-binders
cochineal-red-from-insects:
  date: 2026-11-03
  series: Colours with a past
  title: The Old Masters' crimson was crushed insects
  text: Cochineal insects live on prickly pear cactus and make a red acid that repels ants. People in Mexico and Peru dyed with it long before Spain arrived. It was so much stronger than Europe's insect reds that it became colonial Mexico's most valuable export after silver.
  scene: desert cactus artist-palette
  lesson: pigments-and-binders
prussian-blue-accident:
  date: 2026-11-04
  series: Colours with a past
  title: The Great Wave's blue began as a failed red
  text: Around 1706, a Berlin colour maker used potash tainted with animal remains in a batch of red. It reacted with iron in the recipe and turned deep blue. Strong, cheap and slow to fade, Prussian blue later reached Japan, where Hokusai's publisher advertised it as a selling point.
  scene: paper water-wave test-tube
  lesson: formal-analysis-of-the-great-wave
  also: [chemistry]
eyes-halfway-down-head:
  date: 2026-11-07
  quiz: You are drawing an adult's head from the front. How far down do the eyes go?
  answer: About halfway
  wrong: [About a quarter, About a third, About two-thirds]
  why: Beginners nearly always put them too high. We attend to eyes, nose and mouth, and overlook the large, blank dome of forehead and hair. Measure a photograph from crown to chin and you will find as much head above the eyes as below.
  scene: studio pencil straight-ruler
  lesson: drawing-facial-proportions
egyptian-impossible-pose:
  date: 2026-11-10
  title: Nobody ever walked like an Egyptian
  text: Tomb painters showed each body part from its clearest side, with head and legs in profile but eye and shoulders from the front. The picture had to serve its owner for eternity, so completeness mattered more than a passing view. The system lasted about 3,000 years.
  scene: desert game:egyptian-walk
  lesson: egyptian-composite-view
mona-lisa-empty-wall:
  date: 2026-11-13
  title: Crowds queued to see where the Mona Lisa wasn't
  text: In 1911 a former Louvre workman walked out with the painting. It was already admired, but now newspapers round the world printed the face day after day, and Parisians lined up to stare at four bare hooks. It came back two years later as a global celebrity.
  scene: library game:mona-lisa newspaper
  lesson: leonardo-sfumato
marble-statue-tree-stump:
  date: 2026-11-16
  quiz: Why do so many Roman marble athletes stand beside a tree stump?
  answer: To stop their ankles snapping
  wrong: [To honour a forest god, To show their height, To hide a water pipe]
  why: Many are versions of Greek bronzes. Hollow bronze is light and tough enough to balance on slim legs. Solid marble is heavy and brittle, so carvers added a third support. Most of the bronze originals were later melted down.
  scene: ruins game:discobolus wood
  lesson: greek-contrapposto
van-gogh-bedroom-was-violet:
  date: 2026-11-19
  title: Van Gogh's blue bedroom used to be violet
  text: His letters describe pale violet walls, which would have glowed against the yellow bed. He mixed that violet from blue and a red pigment that light destroys. The red has since faded, leaving the blue behind. Specks of it survive inside the paint, where light never reached.
  scene: studio bed chair
  lesson: light-dose-and-pigment-fading
nazca-drawn-by-subtraction:
  date: 2026-11-22
  title: The Nazca lines were drawn by tidying up
  text: Stones on this Peruvian desert have weathered to a dark rust colour, while the ground just beneath is pale. Move the stones aside and you have a line. With almost no rain to wash it away, a hummingbird over 90 metres long has lasted more than 1,500 years.
  scene: desert game:hummingbird rock
  lesson: nazca-geoglyphs
impressionism-began-as-insult:
  date: 2026-11-25
  quiz: What do the names Impressionism, Fauvism and Cubism have in common?
  answer: They grew out of critics' jibes
  wrong: [One dealer invented all of them, They began as titles of manifestos, They honour Paris cafés]
  why: One reviewer mocked Monet's sunrise as a mere impression. Another called Matisse and his friends fauves, or wild beasts, and later said that Braque reduced everything to cubes. A good jibe picks out exactly what is new, so the names stuck.
  scene: studio framed-picture artist-palette
  lesson: fauvist-and-expressionist-colour
chola-bronze-one-off:
  date: 2026-11-28
  title: To see this bronze, you must destroy its mould
  text: South India's Chola sculptors modelled a dancing Shiva in wax and packed it in clay. Heat drained the wax, molten metal took its place, and the clay was smashed off. Both model and mould are lost along the way, so no two of these bronzes are identical.
  scene: lava candle hammer
  lesson: lost-wax-casting
portrait-eyes-follow-you:
  date: 2026-12-01
  title: Why a portrait's eyes follow you round the room
  text: Step to one side of a real person and you see more cheek and less of the far eye. A flat picture cannot change like that. If the sitter was painted looking straight out, every position gets that same view. Any passport photo can do it.
  scene: library framed-picture eyes
  lesson: overlap-and-pictorial-planes
night-watch-not-night:
  date: 2026-12-04
  quiz: How did Rembrandt's The Night Watch get its name?
  answer: Its varnish darkened
  wrong: [He painted it by candlelight, It shows a midnight patrol, It hung in an unlit cellar]
  why: The militiamen are stepping out of a shadowy gateway into daylight. Layers of varnish yellowed and gathered grime until, more than a century later, viewers took it for a night scene. Cleaning brought back the light, but the nickname stayed.
  scene: studio framed-picture drum
  lesson: baroque-tenebrism
titanium-white-exposes-forger:
  date: 2026-12-07
  series: How forgers get caught
  title: One tube of white paint ended a forger's career
  text: Wolfgang Beltracchi fooled experts for decades. Then a laboratory tested one of his pictures, supposedly from 1914, and found titanium white, which painters could not yet buy in that year. A painting can be no older than its newest original ingredient. He was jailed in 2011.
  scene: lab paintbrush microscope
  lesson: xrf-pigment-identification
cuneiform-typo-exposes-forger:
  date: 2026-12-08
  series: How forgers get caught
  title: Undone by a spelling mistake in cuneiform
  text: For 17 years Shaun Greenhalgh made fake treasures at his parents' home in Bolton. Then the family offered the British Museum some Assyrian reliefs. Specialists noticed odd horse harnesses and an error in the inscription, unlikely in work for a king. A forger has to be right about everything.
  scene: ruins game:broken-tablet magnifying-glass-tilted-left
  lesson: attribution-and-provenance-evidence
van-meegeren-proves-guilt:
  date: 2026-12-09
  series: How forgers get caught
  title: The forger who had to prove that he was one
  text: In 1945 Han van Meegeren was arrested for selling a Vermeer to the Nazi leader Göring. Collaboration could mean death, so he confessed that he had painted it himself. To convince the doubters, he made another under guard. He was sentenced to one year, for forgery and fraud.
  scene: studio artist balance-scale
  lesson: attribution-and-provenance-evidence
handscroll-never-seen-whole:
  date: 2026-12-13
  title: A painting that was never meant to be seen at once
  text: A Chinese handscroll can be over ten metres long, but you open only a shoulder's width, unrolling with the left hand and rolling up with the right. That gives the painter control of time. A path can vanish into mist and arrive, an arm's length later, at a village.
  scene: mountains scroll paintbrush
  lesson: chinese-landscape-handscrolls
black-and-yellow-make-green:
  date: 2026-12-17
  quiz: You stir a little black paint into lemon yellow. What do you get?
  answer: Olive green
  wrong: [Deep gold, Warm orange, Neutral grey]
  why: Yellow paint reflects plenty of green light as well as red, and many blacks are slightly bluish. Besides, olive is simply how a dim yellow looks to us. Landscape painters use the mixture for foliage, and shade their lemons with browns instead.
  scene: studio lemon paintbrush
  lesson: colour-wheel-and-paint-mixing
paint-tube-goes-outdoors:
  date: 2026-12-21
  title: Impressionism came out of a tube
  text: Oil paint used to be stored in pouches of pig's bladder, which leaked and dried out once pricked. In 1841 John Goffe Rand patented a squeezable tin tube. A whole palette could now travel to a riverbank, making it far easier to finish a picture in the light that it showed.
  scene: meadow artist-palette sun
  lesson: impressionist-light-and-broken-colour
benin-brass-from-bracelets:
  date: 2026-12-24
  title: Many Benin Bronzes are made of melted money
  text: Portuguese traders paid in West Africa with manillas, brass rings shipped by the million to buy pepper, ivory and enslaved people. Benin's royal casters melted them into plaques for the palace. Lead isotopes in the metal trace much of it to mines in Germany's Rhineland.
  scene: lava game:torc leopard
  lesson: benin-plaques-and-hierarchical-scale
batik-wax-marks-what-stays:
  date: 2026-12-27
  quiz: A batik artist draws a bird in wax on white cloth, dyes it blue and boils it. The bird is now what?
  answer: White
  wrong: [Dark blue, Pale blue, Invisible]
  why: Wax soaks into the fibres and keeps the dye out, then melts away in the boiling water. So Javanese batik makers think in reverse. Before every dye bath, they draw over whatever must not change.
  scene: studio bird candle
  lesson: batik-resist-dyeing
duchamp-fountain-lost:
  date: 2026-12-30
  title: Modern art's most famous object is missing
  text: Fountain, the urinal that Marcel Duchamp submitted to a New York exhibition in 1917, vanished soon after being photographed. Those in museums are replicas, approved decades later. It hardly matters, because the work was the act of choosing an object and calling it art.
  scene: studio toilet white-question-mark
  lesson: dada-readymade
great-wave-price-of-noodles:
  date: 2027-01-03
  title: The Great Wave cost about as much as lunch
  text: There is no single original. Hokusai's drawing was pasted onto wood and destroyed as the carver cut through it. Thousands of prints followed, each priced like a large helping of noodles. Experts now spot the earliest by their crisp lines, because the blocks chipped with use.
  scene: paper water-wave steaming-bowl
  lesson: formal-analysis-of-the-great-wave
cave-art-dated-by-crust:
  date: 2027-01-13
  title: Cave paintings are dated by what grew over them
  text: Red ochre holds no carbon to date. But seeping water leaves a mineral crust on top, with traces of uranium that decay at a known rate. The picture must be older than its crust. That is how a painted pig on Sulawesi proved to be at least 45,000 years old.
  scene: forest boar raised-hand
  lesson: palaeolithic-cave-art
contrapposto-higher-hip:
  date: 2027-01-22
  quiz: A Greek statue rests its weight on a straight right leg. What do its hips do?
  answer: The right hip sits higher
  wrong: [The left hip sits higher, Both hips stay exactly level]
  why: Try it. The straight leg props up its side of the pelvis, the relaxed side drops, and your shoulders tilt the other way to balance. Greek sculptors began carving this chain reaction around 480 BCE, and their figures suddenly looked able to move.
  scene: ruins classical-building hammer
  lesson: greek-contrapposto
green-faces-in-altarpieces:
  date: 2027-02-01
  title: Why so many medieval saints look seasick
  text: Italian painters laid green earth under every face, then brushed thin pinks on top. The opposite colours muted each other into lifelike skin with cool shadows. Centuries of fading and cleaning have thinned the pink, and the sturdy green undercoat now shows through.
  scene: studio nauseated-face paintbrush
  lesson: giotto-and-early-naturalism
early-photos-blank-skies:
  date: 2027-02-10
  title: Why early photographs have no clouds
  text: The plates responded mainly to blue light, so by the time the land had registered, the sky was burned to a blank. In the 1850s Gustave Le Gray printed sea and sky from separate negatives. The very same clouds hang over several of his seascapes.
  scene: coast camera cloud
  lesson: photographic-aperture-and-shutter
fresco-has-no-glue:
  date: 2027-02-20
  title: A fresco is painted with no glue at all
  text: The painter brushes just pigment and water onto damp lime plaster. As the wall dries, the lime takes carbon dioxide from the air and turns into calcium carbonate, locking the grains among its crystals. The picture ends up inside a thin skin of limestone.
  scene: ruins paintbrush brick
  lesson: buon-fresco-and-giornate
  also: [chemistry]
nataraja-tramples-dwarf:
  date: 2027-03-01
  quiz: In South Indian bronzes, the dancing Shiva stands on a small figure. What does it represent?
  answer: Ignorance
  wrong: [Poverty, A rival king, Old age]
  why: The dwarf is Apasmara, and the rest of the statue can be read just as closely. One hand beats the drum of creation and another holds the fire of destruction. A third says “fear not”, while the fourth points to the lifted foot, which promises release.
  scene: stage hindu-temple fire
  lesson: chola-nataraja-iconography
papunya-seated-person:
  date: 2027-03-11
  title: In desert painting, a person is shaped like a U
  text: Artists of Australia's Western Desert often show things by the marks that they leave on the ground. A U is the print of someone sitting in sand, and an arrow shape is an emu's foot. The view is from above, so many canvases have no horizon and no fixed top.
  scene: desert footprints paintbrush
  lesson: western-desert-painting-movement
impossible-dutch-bouquets:
  date: 2027-03-20
  title: Those Dutch bouquets could never have existed
  text: Seventeenth-century flower paintings put spring tulips beside summer roses and autumn fruit. Artists such as Rachel Ruysch built them up from separate studies, made as each plant came into season. The buyer got something that no garden could supply, often with a fallen petal as a reminder of time.
  scene: library bouquet tulip
  lesson: dutch-vanitas-still-life
distant-hills-painted-blue:
  date: 2027-03-30
  title: To push a hill away, paint it blue
  text: Air scatters blue light towards you, and the more air lies in front of a dark hill, the paler and bluer it looks. Leonardo turned this into a recipe. Whatever is to seem five times as far off, he advised, should be made five times as blue.
  scene: mountains paintbrush artist-palette
  lesson: leonardo-sfumato
intaglio-prints-reversed:
  date: 2027-04-08
  quiz: You scratch your name normally into a copper plate, ink it and print it. How does it come out?
  answer: Dark and mirror-reversed
  wrong: [Dark and readable, White and mirror-reversed, White and readable]
  why: The plate is wiped clean, so ink stays only in the grooves and your lines print dark. Paper meets the plate face to face, which swaps left and right. Even Rembrandt sometimes ended up with a backwards signature.
  scene: paper black-nib page-with-curl
  lesson: relief-and-intaglio-printing
benin-size-shows-rank:
  date: 2027-04-18
  title: The small figures are neither children nor far away
  text: On the brass plaques of Benin, a king can tower over grown men who stand right beside him. Size records rank, so a viewer can read the court's pecking order at a glance. Egyptian reliefs and medieval altarpieces use the same code, and so does many a film poster.
  scene: ruins crown busts-in-silhouette
  lesson: benin-plaques-and-hierarchical-scale
mondrian-grids-from-trees:
  date: 2027-04-27
  title: Mondrian's grids grew out of trees
  text: Between 1908 and 1913 he painted trees again and again. The branches flatten into arcs, the arcs stiffen into short lines, and the gaps become as solid as the wood. He was after the order beneath appearances, and kept subtracting until only verticals and horizontals remained.
  scene: studio deciduous-tree red-square blue-square
  lesson: mondrian-path-to-abstraction
tree-rings-date-paintings:
  date: 2027-05-07
  title: The edge of a painting can hold a calendar
  text: Many northern European pictures are on oak boards. Good and bad summers leave wide and narrow rings, in a sequence as distinctive as a barcode. Match it to a dated record and you know when the tree was still growing. No painter who died before then can have used it.
  scene: forest wood framed-picture
  lesson: dendrochronology-of-panels
horizon-cuts-through-heads:
  date: 2027-05-16
  quiz: You stand on a flat beach drawing people of your own height. Where does the horizon cross them?
  answer: At everyone's eyes
  wrong: [At everyone's waist, Lower on the distant ones, At their feet]
  why: The horizon always lies at your own eye level, and their eyes are at that level too. Distant figures shrink, with their feet climbing up the page, but the heads stay on one line like coats on a rail.
  scene: coast pencil beach-with-umbrella
  lesson: one-point-perspective
chevreul-innocent-dye:
  date: 2027-05-26
  title: A complaint about wool changed painting
  text: Weavers at the Gobelins tapestry works in Paris said that their black thread looked feeble. The chemist Chevreul found nothing wrong with the dye. Neighbouring blues and violets were tinting it in the viewer's eye. His 1839 book on colour contrast became a guide for painters such as Seurat.
  scene: studio yarn eye
  lesson: complementary-colour-contrast
rivera-mural-painted-twice:
  date: 2027-06-04
  title: The mural that was smashed and painted again
  text: Diego Rivera added Lenin to his fresco for New York's Rockefeller Center and refused to remove him. In 1934 it was chiselled off the wall. An assistant had secretly photographed it, and Rivera remade it in Mexico City, this time adding the teetotal Rockefeller in a nightclub.
  scene: city paintbrush hammer
  lesson: mexican-muralism
ghosts-rise-through-oil-paint:
  date: 2027-06-14
  title: Old paintings slowly confess their mistakes
  text: One of Velázquez's royal horses has more than four legs. He changed its pose and covered the first attempt. But ageing oil bends light more like the pigment within it, and lead white slowly reacts away, so the top layer scatters less and turns translucent.
  scene: studio horse ghost
  lesson: refractive-index-and-hiding-power
dali-clocks-from-cheese:
  date: 2027-06-23
  quiz: What did Salvador Dalí say had inspired his melting clocks?
  answer: A runny Camembert
  wrong: [Einstein's relativity, A fire at his parents' house, A dripping candle]
  why: He recalled sitting at the table after dinner, pondering the softness of the cheese, then adding limp watches to an unfinished landscape. Giving a hard, exact object the properties of something quite different is a basic Surrealist move.
  scene: desert melting-face mantelpiece-clock
  lesson: surrealist-juxtaposition
bentwood-box-one-plank:
  date: 2027-07-03
  title: Four sides of this box are a single plank
  text: Haida and Tlingit carvers cut three grooves across a cedar board, steam it until it softens, and fold it round. Only one corner needs joining. The creatures painted on such boxes are unfolded too, split and spread so that both sides of the body show at once.
  scene: forest wood game:raven
  lesson: northwest-coast-formline
matisse-draws-with-scissors:
  date: 2027-07-12
  title: Matisse found a new art when he could barely stand
  text: After major surgery in 1941, he spent much of his life in bed or a wheelchair. Assistants painted sheets of paper, he cut shapes from them, and they pinned the pieces wherever he pointed. One stroke of the scissors now made outline and colour together.
  scene: studio scissors herb
  lesson: negative-space
lewitt-sells-instructions:
  date: 2027-07-22
  quiz: A museum buys a Sol LeWitt wall drawing. What does it receive?
  answer: A certificate and a diagram
  wrong: [A slab of his studio wall, A roll of wallpaper, A set of metal stencils]
  why: LeWitt held that the idea is the artwork, much as a score is the music. Other people follow his instructions to draw it on a wall, and paint over it when the show ends. His drawings have gone on appearing since his death.
  scene: studio classical-building pencil
  lesson: conceptual-instruction-art
star-pattern-from-compass:
  date: 2027-07-31
  title: A dazzling star pattern needs no measuring
  text: A compass, kept at the same opening, steps round its own circle exactly six times. Join those points and you have a star, and each point can centre another circle. From Morocco to Uzbekistan, designers grew whole walls from such constructions, then removed the circles that explain them.
  scene: blueprint mosque triangular-ruler
  lesson: islamic-geometric-patterns
  also: [mathematics]
arnolfini-mirror-visitors:
  date: 2027-08-10
  title: There are four people in the Arnolfini double portrait
  text: Behind the couple, Jan van Eyck painted a mirror smaller than your palm. Because it bulges, it takes in the whole room, including two figures in the doorway, just where you are standing. Above it he wrote, in Latin, “Jan van Eyck was here, 1434”.
  scene: library mirror candle
  lesson: northern-renaissance-detail-arnolfini
last-supper-flaked-early:
  date: 2027-08-19
  title: The Last Supper was flaking while Leonardo lived
  text: True fresco must be finished before the plaster dries, and Leonardo liked to ponder, blend and revise. So he tried painting on a dry wall instead. The paint never bonded with it, and the wall was damp. Within about 20 years a visitor noted that it was decaying.
  scene: ruins bread wine-glass
  lesson: buon-fresco-and-giornate
infrared-sees-sketch:
  date: 2027-08-29
  quiz: Which kind of light best reveals a charcoal sketch hidden under oil paint?
  answer: Infrared
  wrong: [Ultraviolet, X-rays, Bright blue]
  why: Infrared slips through many paints and bounces off the white ground beneath, except where carbon absorbs it. The drawing shows up dark. X-rays pass straight through charcoal and mostly reveal lead, while ultraviolet gets little further than the varnish.
  scene: lab framed-picture magnifying-glass-tilted-left
  lesson: infrared-reflectography
anatsui-bottle-top-cloth:
  date: 2027-09-07
  title: These shimmering cloths are made of bottle tops
  text: The Ghanaian sculptor El Anatsui has thousands of liquor caps flattened and stitched with copper wire. He chose them partly because alcohol was traded for enslaved people. The sheets fold like fabric and he lets each museum drape them, so a work changes shape at every showing.
  scene: studio game:bottle-cap thread
  lesson: installation-art-and-the-viewer
friedrich-figure-from-behind:
  date: 2027-09-17
  title: This hero turns his back so that you can be him
  text: A figure who faces you is someone to look at. In Caspar David Friedrich's Wanderer above the Sea of Fog, the man faces away, so you look where he looks and lend him your own feelings. Video games put you behind their heroes to much the same effect.
  scene: mountains bust-in-silhouette cloud
  lesson: romantic-sublime-landscape
warhol-32-cans:
  date: 2027-09-26
  quiz: Why did Andy Warhol paint exactly 32 Campbell's soup cans?
  answer: There were 32 flavours
  wrong: [A delivery crate held 32 cans, He had 32 days to fill a gallery, Each can cost 32 cents]
  why: He worked through the company's product list, one canvas for each variety. In 1962 they were shown on a narrow shelf, like groceries. Letting a manufacturer make the artistic decisions was part of the point.
  scene: studio canned-food shopping-cart
  lesson: pop-art-and-seriality
holbein-stretched-skull:
  date: 2027-10-06
  title: The smear that turns into a skull
  text: A grey streak crosses the floor in Holbein's The Ambassadors, of 1533. Stand far to the right and foreshortening squeezes it into a skull, while the two rich men blur away. Words painted on roads are stretched for the same reason, to look correct from a shallow angle.
  scene: library skull framed-picture
  lesson: two-point-perspective
van-gogh-looks-for-japan:
  date: 2027-10-15
  title: Van Gogh went south to look for Japan
  text: He owned hundreds of Japanese prints, and took their flat, bright colours as a sign of brilliant sunlight. Japan was out of reach, so in 1888 he took a train to Provence. The bold outlines, cropped views and missing shadows of his pictures there come from those prints.
  scene: meadow sunflower mount-fuji
  lesson: van-gogh-and-japonisme
scream-figure-is-listening:
  date: 2027-10-25
  quiz: According to Edvard Munch's own note, where does the scream in The Scream come from?
  answer: From nature all around
  wrong: [From the figure in front, From the two men behind, From a passing ship]
  why: Munch wrote that he was walking at sunset when the sky turned blood red, and he sensed an endless scream passing through nature. The figure clamps its hands over its ears, and the landscape ripples as if the sound were visible.
  scene: coast face-screaming-in-fear
  lesson: line-direction-and-mood
courbet-too-big-for-villagers:
  date: 2027-11-03
  title: This painting caused a scandal by its size
  text: French art had a ranking. Huge canvases were for gods, kings and battles, and ordinary life was meant to stay small. Courbet's A Burial at Ornans gave a village funeral more than six metres. Two years after the revolution of 1848, life-size nobodies looked like a political threat.
  scene: studio framed-picture straight-ruler
  lesson: realism-and-hierarchy-of-genres
maya-blue-in-clay:
  date: 2027-11-13
  title: Maya painters made a plant dye last like stone
  text: Indigo normally fades. The Maya heated it with a clay called palygorskite, whose crystals are full of tiny channels. The dye molecules lodge there, shielded even from acid. The resulting sky blue is still bright on murals after 1,200 years in the rainforest.
  scene: forest game:mayan-pyramid blue-circle
  lesson: light-dose-and-pigment-fading
retouching-matches-only-indoors:
  date: 2027-11-22
  title: A perfect repair can appear when the lamp changes
  text: Your eye reduces a whole spectrum to three signals, so two different blue pigments can match exactly in daylight. Under a warm lamp, one may reflect more red and stand out as a purple blotch. Restorers therefore check their retouching under several kinds of light.
  scene: studio light-bulb paintbrush
  lesson: reflectance-spectra-and-metamerism
rodin-too-lifelike:
  date: 2027-12-02
  quiz: Rodin's life-size figure The Age of Bronze caused a row in 1877. What was he accused of?
  answer: Taking a mould of a living man
  wrong: [Melting down a church bell, Copying a Greek statue, Mocking the president]
  why: The body was so convincing that critics suspected a cast from life, which counted as cheating. Rodin had his model photographed to show the differences. He made his next major figure larger than life, so that nobody could say it again.
  scene: studio person-standing magnifying-glass-tilted-left
  lesson: lost-wax-casting
pollock-paints-in-air:
  date: 2027-12-11
  title: Pollock's drip paintings contain few drips
  text: Most of the marks are long, unbroken threads. He used runny house paint, let it stream from a stick and moved fast enough to keep it from coiling. The canvas on the floor caught each line as it fell, so the picture records movements made in the air above it.
  scene: studio bucket paintbrush
  lesson: action-painting-and-all-over-composition
snow-shadows-are-blue:
  date: 2027-12-21
  quiz: Under a clear sky, what colour should you paint the shadows on sunlit snow?
  answer: Blue
  wrong: [Grey, Brown, Yellow]
  why: A shadow is hidden from the Sun but still lit by the rest of the sky, and white snow reflects whatever reaches it. Critics laughed at the Impressionists' coloured shadows, yet a camera records them too.
  scene: studio snowman sun
  lesson: impressionist-light-and-broken-colour
picasso-bull-from-bicycle:
  date: 2027-12-30
  title: Picasso made a bull from two bicycle parts
  text: In 1942 he spotted a saddle lying beside some rusty handlebars and joined them into a head with horns. He carved nothing. The sculpture works, he said, only while you can still see both things, so that the mind keeps flipping between animal and scrap.
  scene: studio bicycle ox
  lesson: dada-readymade
