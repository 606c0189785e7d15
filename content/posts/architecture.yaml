pantheon-lighter-at-top:
  date: 2026-11-18
  series: How to hold up a dome
  title: The Pantheon's dome gets lighter as it rises
  text: Its Roman builders changed the concrete on the way up, from heavy travertine in the foundations to frothy volcanic rock at the crown. The shell thins too, and the very top is a hole. After 1,900 years it is still the world's widest dome of unreinforced concrete.
  scene: ruins classical-building feather
  lesson: domes-and-outward-thrust
florence-dome-without-support:
  date: 2026-11-19
  series: How to hold up a dome
  title: Florence's dome held itself up while half built
  text: The gap was too wide and too high for the usual timber framework. So Brunelleschi built in complete rings, each locking itself like an arch laid flat. Bricks set on end in a herringbone pattern acted as bookends, gripping their sloping neighbours until a ring was closed.
  scene: blueprint game:capitol brick
  lesson: domes-and-outward-thrust
st-pauls-three-domes:
  date: 2026-11-20
  series: How to hold up a dome
  title: The dome of St Paul's is really three
  text: A dome tall enough for London's skyline would look like a dark funnel from below. So Christopher Wren built a low one for the inside and a high one, of timber and lead, for the outside. Hidden between them, a plain brick cone carries the heavy stone lantern.
  scene: sky game:capitol nesting-dolls
  lesson: baroque-spatial-drama
igloo-door-below-bed:
  date: 2026-11-03
  quiz: Why is the entrance tunnel of an igloo dug lower than the sleeping platform?
  answer: To keep the warm air in
  wrong: [To let the meltwater drain away, To hide it from bears, To brace the dome]
  why: Cold air is dense, so it pools in the tunnel, while air warmed by bodies and a lamp floats under the dome and cannot spill out. With snow insulating the walls, the platform can be tens of degrees warmer than outside.
  scene: ice game:igloo
  lesson: igloo-cold-trap-and-insulation
pisa-saved-by-wars:
  date: 2026-11-06
  title: The Tower of Pisa was saved by running late
  text: Work stopped in 1178 for nearly a century, and later for decades more. During those pauses, the weight slowly squeezed water out of the clay beneath and made it stronger. Engineers calculate that if the tower had been built in one go, it would have fallen over.
  scene: meadow game:pisa-tower hourglass-not-done
  lesson: foundations-and-settlement
gaudi-hanging-model:
  date: 2026-11-09
  title: Gaudí designed a church upside down
  text: A hanging chain settles into a curve in which every link is purely pulled. Flip that curve and every stone is purely squeezed, which is what stone does best. So Gaudí hung a web of strings with little bags of lead shot, photographed it and turned the picture over.
  scene: blueprint church chains
  lesson: gaudi-catenary-forms
djenne-built-in-scaffolding:
  date: 2026-11-12
  quiz: Palm beams bristle from the walls of Mali's Great Mosque of Djenné. What are they used for?
  answer: Standing on during repairs
  wrong: [Drawing lightning away from the roof, Telling the time by shadows, Keeping birds off]
  why: The mosque is made of mud, and each rainy season washes some away. Once a year the whole town turns out to replaster it, climbing the built-in scaffolding. The building lasts because it is never finished.
  scene: desert palm-tree wood
  lesson: sahel-mud-brick-thermal-mass
lift-flipped-the-rents:
  date: 2026-11-15
  title: The top floor used to be the cheapest
  text: From ancient Rome to 19th-century Paris, the rich lived near the street and the poor climbed to the attic. You can still see it on old facades, where the windows shrink as they rise. The safe passenger lift took away the stairs and left only the light, quiet and view.
  scene: city elevator money-bag
  lesson: steel-frame-and-lift-skyscrapers
lalibela-roof-first:
  date: 2026-11-23
  title: This church was made from the roof down
  text: At Lalibela in Ethiopia, masons cut a trench into solid volcanic rock, leaving a block about 12 metres tall, and then hollowed it out. Walls, windows and ceiling are all one stone. Nothing had to be lifted into place, and no slip of the chisel could be undone.
  scene: desert pick rock
  lesson: lalibela-rock-hewn-churches
floor-plan-is-a-slice:
  date: 2026-11-26
  quiz: A floor plan shows a building as if it had been sliced open. At what height is the cut?
  answer: About a metre above the floor
  wrong: [Exactly level with the floor, Just below the ceiling, Above the roof]
  why: A cut at roughly chest height passes through both doors and windows, so they show as gaps in the walls, while tables and sinks lie below it. That is also why staircases on a plan break off partway up.
  scene: blueprint house triangular-ruler
  lesson: reading-floor-plans
parthenon-floor-bulges:
  date: 2026-11-29
  title: The Parthenon's floor is not flat
  text: It rises about 11 centimetres towards the middle of each long side. The columns swell slightly and lean inwards, so each block had to be cut for its own spot. The Roman architect Vitruvius explained such curves by saying that a truly level base would seem to sag.
  scene: ruins classical-building straight-ruler
  lesson: parthenon-and-classical-orders
yazd-wind-towers:
  date: 2026-12-02
  title: These Iranian chimneys work in reverse
  text: The towers on the roofs of Yazd scoop up the breeze, which is faster and less dusty high up, and send it down into the house. There it may pass over a pool. Desert air is so dry that evaporation cools it sharply, with no moving parts at all.
  scene: desert wind-face droplet
  lesson: persian-windcatchers
tokyo-rooms-in-mats:
  date: 2026-12-08
  quiz: A Japanese advert describes a bedroom as “6 jō”. Six of what?
  answer: Floor mats
  wrong: [Walking paces, Window panes, Ceiling beams]
  why: A tatami is about 1.8 by 0.9 metres, enough for one person lying down. Rooms were sized to fit whole mats, and sliding doors to match, so parts were interchangeable. The unit survives even where the floor is wood.
  scene: blueprint japanese-castle straight-ruler
  lesson: japanese-tatami-module
chile-half-a-good-house:
  date: 2026-12-11
  title: The architects who built half of each house
  text: In Iquique, Chile, the subsidy could buy well-placed land or a decent home, but not both. Alejandro Aravena's team kept the land and built the difficult half, with structure, stairs and plumbing. Beside each they left a gap, which families filled with rooms as they could afford to.
  scene: desert house hammer
  lesson: chilean-incremental-housing
skyscraper-melts-car:
  date: 2026-12-15
  series: When buildings misbehave
  title: The skyscraper that melted a car
  text: London's Walkie-Talkie has a glass face that curves inwards and looks south. In 2013 it acted as a giant shaving mirror, focusing sunlight onto the street, where it warped parts of a parked Jaguar. A reporter fried an egg there. The tower now wears sunshades.
  scene: city sun automobile
  lesson: solar-geometry-and-overhang-sizing
citicorp-welded-at-night:
  date: 2026-12-16
  series: When buildings misbehave
  title: A New York tower was quietly mended at night
  text: In 1978, prompted by a student's questions, the engineer of the new Citicorp Center rechecked winds striking its corners. Its joints had been bolted instead of welded, and he concluded that a severe storm might topple it. He owned up, and welders reinforced it after the office staff went home.
  scene: night office-building wind-face
  lesson: steel-frame-and-lift-skyscrapers
  also: [engineering]
towers-drag-wind-down:
  date: 2026-12-17
  series: When buildings misbehave
  title: Tall buildings bring their own gales
  text: Wind is much faster a hundred metres up. When it meets a broad, flat tower, a good part is driven down the face and whips round the corners at street level. That is one reason why many towers stand on a wide, low podium, which catches the downdraught above people's heads.
  scene: sky office-building dashing-away
  lesson: street-enclosure-ratio
short-bricks-in-old-walls:
  date: 2026-12-20
  quiz: An old brick wall shows a pattern of long and short bricks. What are the short ones?
  answer: Whole bricks seen end on
  wrong: [Money-saving offcuts, Plugs for scaffold holes, Later repairs]
  why: They run back into the wall, tying its front and rear layers together. Modern walls usually have a cavity bridged by metal ties, so they show only long sides. You can often guess a wall's age, and its warmth, from the pavement.
  scene: blueprint brick game:trowel
  lesson: load-bearing-walls-and-brick-bonds
inca-walls-ride-earthquakes:
  date: 2026-12-23
  title: An earthquake uncovered the better builders
  text: In 1950 a quake wrecked Cusco's Spanish church of Santo Domingo, while the Inca temple walls within it stood. Their stones are fitted so closely that they need no mortar, and the walls lean inwards. Shaken blocks can shift a little and settle back.
  scene: mountains game:stone-wall llama
  lesson: inca-dry-stone-masonry
colosseum-numbered-gates:
  date: 2026-12-26
  quiz: What was a vomitorium in ancient Rome?
  answer: A passage for crowds
  wrong: [A room for being sick at feasts, A drain beneath the street, A ward in an army hospital]
  why: The name comes from the way it spewed spectators into the seats. The Colosseum had 76 numbered public entrances, each with its own route upwards, so some 50,000 people never had to meet at one door. Stadiums still copy the plan.
  scene: ruins classical-building amphora
  lesson: colosseum-crowd-circulation
queenslander-on-stumps:
  date: 2026-12-28
  title: In Brisbane, moving house can mean the house
  text: The traditional Queenslander is a light timber box on stumps. Raising it catches breezes, clears floods and forces termites to cross metal caps where they can be spotted. With so little tying it to the ground, it can also be jacked up for another storey or driven away on a lorry.
  scene: coast house articulated-lorry
  lesson: queenslander-verandas-and-shade
eiffel-shaped-by-wind:
  date: 2026-12-30
  title: The Eiffel Tower is a graph of the wind
  text: For a tower so tall and light, the main threat is being pushed over. The wind's leverage grows towards the ground, so Eiffel's engineers flared the legs to match it at every height. When artists called the design ugly, he replied that calculation had drawn its curves.
  scene: sky tokyo-tower wind-face
  lesson: iron-and-glass-prefabrication
one-odd-step-trips:
  date: 2027-01-09
  title: One centimetre can make a staircase dangerous
  text: After a couple of steps, your legs have learned the height and you stop looking, clearing each edge by very little. A single taller step then catches person after person. That is why building rules allow many sizes of stair but insist that all the steps in a flight match.
  scene: blueprint game:stairs running-shoe
  lesson: human-scale-and-stair-dimensions
revolving-door-stack-effect:
  date: 2027-01-18
  quiz: What problem do revolving doors solve in a tall building in winter?
  answer: It sucks in air like a chimney
  wrong: [Its door hinges freeze, Ice builds up on the steps, Its lifts get overcrowded]
  why: Warm air rises through the lift shafts, lowering the pressure in the lobby. An ordinary door becomes hard to move, and lets in a gale once open. A revolving one lets people through while always staying shut.
  scene: ice office-building door
  lesson: stack-ventilation-flow
cold-walls-warm-air:
  date: 2027-01-28
  title: Why 21 °C can feel chilly in one room and snug in another
  text: Your body exchanges about as much heat with the surrounding surfaces, by radiation, as it does with the air. Cold walls and windows drain you whatever the thermostat says. Castle tapestries helped for this reason, by putting a warmer surface between people and the stone.
  scene: ice thermometer window
  lesson: operative-temperature-and-comfort
forbidden-city-roof-beasts:
  date: 2027-02-06
  title: In the Forbidden City, roofs wear badges of rank
  text: Small glazed beasts sit in a line on each roof corner, and their number was regulated. A minor building might have three, and a great hall nine. Only the Hall of Supreme Harmony, where emperors were enthroned, has ten. A visitor could read the hierarchy by looking up.
  scene: sky game:pagoda dragon
  lesson: forbidden-city-axial-hierarchy
sabine-seat-cushions:
  date: 2027-02-16
  title: Room acoustics was first measured in seat cushions
  text: In 1895 a Harvard lecture room echoed for over five seconds. Night after night, Wallace Sabine carried in cushions from a nearby theatre and timed an organ pipe's fading. He found that the time depends on volume divided by absorption, so a hall could be tuned before it was built.
  scene: stage seat stopwatch
  lesson: sabine-reverberation-time
  also: [music]
snow-on-best-roof:
  date: 2027-02-25
  quiz: In a row of equally warm houses, one roof keeps its snow much longer. What does that suggest?
  answer: It is the best insulated
  wrong: [It is the worst insulated, It is the steepest, It has the darkest tiles]
  why: Snow melts from below when heat leaks up from the rooms. A roof that stays white is keeping that heat indoors. Bare stripes and patches give you a free thermal image of where the insulation has gaps.
  scene: ice houses snowflake
  lesson: u-values-of-layered-walls
karnak-forest-of-columns:
  date: 2027-03-07
  title: Why Egyptian temples are so crowded with columns
  text: A beam's underside stretches as it sags, and stone cracks easily when stretched. So stone beams can bridge only a few metres. Roofing the great hall at Karnak took 134 columns. Its mysterious, forest-like gloom comes straight from the weakness of sandstone.
  scene: desert game:egyptian-temple game:ancient-columns
  lesson: post-and-lintel
bent-pyramid-change-of-plan:
  date: 2027-03-16
  title: One pyramid changes its mind halfway up
  text: King Sneferu's builders started at a steep 54°, on ground that proved too soft. When cracks appeared, they finished at 43° to reduce the load, leaving the Bent Pyramid. They built his next at the safe angle throughout. His son, with those lessons learned, built the Great Pyramid.
  scene: desert game:great-pyramid triangular-ruler
  lesson: egyptian-pyramid-development
whyte-people-sit:
  date: 2027-03-26
  title: The secret of a lively square is somewhere to sit
  text: In the 1970s William H. Whyte filmed New York's plazas to learn why some stayed empty. Size and elegance explained little, while ledges, steps and chairs explained a lot. Sitters then drew more sitters, because what attracts people most is other people. The city rewrote its rules to require seating.
  scene: meadow chair fountain
  lesson: public-square-design
paris-denser-than-towers:
  date: 2027-04-04
  quiz: Two plots are the same size. Which scheme provides more floor space?
  answer: Six storeys on half of the plot
  wrong: [Twenty storeys on a tenth of the plot, They provide the same]
  why: Six times a half is three plots' worth of floor, and twenty times a tenth is only two. Height and density are different things. Mid-rise Paris fits more people into a square kilometre than many districts of towers.
  scene: blueprint building-construction abacus
  lesson: floor-area-ratio-and-density
crystal-palace-one-pane:
  date: 2027-04-14
  title: One pane of glass set the size of the Crystal Palace
  text: Joseph Paxton, a gardener, had only months to house London's Great Exhibition of 1851. He took the longest pane readily made and sized everything to suit. With some 300,000 matching panes and standard iron parts, it bolted together like a kit, and was later unbolted and moved.
  scene: meadow game:greenhouse nut-and-bolt
  lesson: iron-and-glass-prefabrication
tulou-vertical-slices:
  date: 2027-04-23
  title: A whole village behind one front door
  text: A tulou in Fujian is a ring of rammed earth housing up to several hundred relatives. A circle encloses the most space for the least wall, and gave bandits no corner to hide behind. Each family took a slice like a piece of cake, with kitchen below, grain above and bedrooms on top.
  scene: mountains door houses
  lesson: fujian-tulou-communal-plan
borromini-short-corridor:
  date: 2027-05-03
  title: This Roman corridor turns visitors into giants
  text: Borromini's colonnade at the Palazzo Spada looks over 30 metres long and is under nine. The floor climbs, the ceiling drops and the columns shrink, faking the effect of distance. The heroic statue at the far end turns out to be smaller than a child.
  scene: ruins game:ancient-columns person-walking
  lesson: baroque-spatial-drama
hardest-window-to-shade:
  date: 2027-05-12
  quiz: In a Madrid summer, which window is the hardest to shade with a small overhang?
  answer: One facing west
  wrong: [One facing south, One facing north]
  why: The midday Sun is so high that a short ledge blocks it, while still admitting low winter sunshine. The late afternoon Sun comes in almost level, under any overhang, at the hottest time of day. It takes shutters, fins or a tree.
  scene: sky window sun
  lesson: solar-geometry-and-overhang-sizing
riad-faces-inwards:
  date: 2027-05-22
  title: In Fez, a palace and a hovel can look alike
  text: A traditional Moroccan house shows the lane only a blank wall and a door. Light and air come from its own courtyard, so neighbours can build right against it. Even the entrance passage bends, letting the door stand open without giving passers-by a glimpse inside.
  scene: desert game:arabic-door fountain
  lesson: moroccan-courtyard-privacy
rotterdam-square-floods:
  date: 2027-05-31
  title: Rotterdam built a basketball court that is meant to flood
  text: Roofs and paving shed a cloudburst faster than sewers can take it. A buried tank would be costly and nearly always empty. So the city sank a public square, which holds about 1.7 million litres during a storm and is a playground for the rest of the year.
  scene: sky basketball cloud-with-rain
  lesson: sponge-city-runoff
taj-mirror-image-mosque:
  date: 2027-06-10
  title: The Taj Mahal has a mosque that is not a mosque
  text: A red sandstone mosque stands west of the tomb, on the side towards Mecca. Alone, it would have unbalanced the view. So the builders raised a mirror image to the east, called the jawab, or answer. It faces the wrong way for prayer, and exists chiefly for symmetry.
  scene: sky game:indian-palace mirror
  lesson: taj-mahal-and-charbagh-plan
thatch-steep-pitch:
  date: 2027-06-19
  quiz: Why are thatched roofs so steep?
  answer: So rain runs off before it soaks in
  wrong: [So birds cannot nest on them, So sparks roll off, So they catch less wind]
  why: Thatch is full of gaps. At 45° or more, each drop travels along a stem and drips to the next, wetting only the outer few centimetres. Roof shapes from England to Indonesia follow from what their covering needs.
  scene: meadow hut sheaf-of-rice
  lesson: roof-forms-and-pitch
iquitos-houses-float:
  date: 2027-06-29
  title: A neighbourhood that rises with the river
  text: At Iquitos in Peru, the water climbs by several metres each year. Stilts work only if you have guessed the highest flood. So in the lowest part of Belén, houses stand on rafts of light logs, resting on mud in the dry months and floating when the streets become canals.
  scene: forest hut canoe
  lesson: amazon-stilt-and-floating-houses
city-hottest-at-night:
  date: 2027-07-08
  quiz: When is a city's air usually warmest compared with the countryside around it?
  answer: A few hours after sunset
  wrong: [A few hours after sunrise, At noon, In mid-afternoon]
  why: Fields cool quickly under an open sky. Brick and asphalt release the day's heat slowly, and tall walls catch much of what their neighbours give off. Trees help by shading those surfaces before they can store it.
  scene: ripples office-building thermometer
  lesson: urban-heat-island-design
  also: [geography]
ribbon-window-boast:
  date: 2027-07-18
  title: A long, thin window was once a boast
  text: In a wall that carries the floors, windows must be narrow, with solid masonry between. Le Corbusier stood his floors on concrete columns, then ran glass from corner to corner of the Villa Savoye. Anyone in 1931 could see that the wall was holding nothing up.
  scene: blueprint window building-construction
  lesson: modernist-five-points
hagia-sophia-circle-on-square:
  date: 2027-07-27
  title: How do you put a round dome on a square room?
  text: Stand half an orange on a table, slice off four sides and then the top. Four curved triangles remain, rising from the corners to form a circle. They are called pendentives. At Hagia Sophia, finished in 537, they let a dome about 31 metres wide rest on just four piers.
  scene: blueprint mosque tangerine
  lesson: hagia-sophia-pendentives
curitiba-bus-like-metro:
  date: 2027-08-06
  title: Curitiba made buses behave like a metro
  text: The Brazilian city could not afford tunnels, so it asked what really makes a metro fast. Trains have their own track, passengers pay beforehand, and the floor is level with the platform. It gave buses all three, and allowed its tallest buildings along their routes.
  scene: city bus bus-stop
  lesson: transit-oriented-development
brutalism-means-raw:
  date: 2027-08-15
  quiz: Brutalism is linked to the French phrase béton brut. What does it mean?
  answer: Raw concrete
  wrong: [Brutal building, Heavyweight block, Bare structure]
  why: The idea was honesty, with materials left just as they came from the mould. Look closely at London's National Theatre and you can see the grain and knots of the planks that held the wet mixture.
  scene: city office-building speech-balloon
  lesson: brutalism-and-exposed-structure
coober-pedy-dugouts:
  date: 2027-08-25
  title: In this town, you dig yourself a spare room
  text: Summer in Coober Pedy, South Australia, often passes 40 °C, so many residents live in homes cut into the hillsides. Heat creeps through rock so slowly that day and night, and even the seasons, blur together. The rooms stay near 23 °C all year.
  scene: desert pick couch-and-lamp
  lesson: sahel-mud-brick-thermal-mass
cul-de-sac-long-walk:
  date: 2027-09-03
  title: The house behind yours can be a long drive away
  text: A suburb of cul-de-sacs branches like a tree, with only one route between any two twigs. Short trips become too long to walk, and every car is funnelled onto the same trunk road. A few footpaths joining the dead ends keep the quiet and restore the shortcuts.
  scene: meadow houses automobile
  lesson: street-grids-and-connectivity
old-buildings-shaped-like-letters:
  date: 2027-09-13
  title: Why old offices are shaped like E, H and O
  text: Useful daylight reaches into a room only about twice as far as the top of the window is high. So big buildings had to be folded into thin wings round courtyards. Fluorescent tubes and air conditioning removed the limit, and offices swelled into boxes.
  scene: blueprint office-building sun
  lesson: daylight-factor
one-lane-most-people:
  date: 2027-09-22
  quiz: Which use of one city lane can move the most people in an hour?
  answer: Walking
  wrong: [Private cars, Taxis]
  why: Cars are faster, but each needs a long gap in front and usually carries one person. A lane of them moves up to about 2,000 people an hour. The same width of pavement can pass several times as many.
  scene: city motorway stopwatch
  lesson: street-space-and-transport-capacity
venice-stands-on-wood:
  date: 2027-10-02
  title: Venice stands on wood that must stay wet
  text: Its builders drove countless trunks into the lagoon's mud and laid stone on top. The fungi that rot timber need oxygen, and waterlogged mud has almost none, so decay is extremely slow. In Amsterdam, built the same way, trouble starts when the water table drops.
  scene: coast game:rialto-bridge wood
  lesson: foundations-and-settlement
pagoda-snake-dance:
  date: 2027-10-11
  title: A pagoda survives earthquakes by being loose
  text: The five storeys of a Japanese pagoda are stacked like bowls, with slotted timber joints. In a quake they sway in different directions, and the joints rub away the energy. A central pillar is thought to stop any one from sliding too far. Hōryū-ji's has stood for 1,300 years.
  scene: mountains game:pagoda cherry-blossom
  lesson: japanese-pagoda-timber-frame
new-york-wedding-cakes:
  date: 2027-10-21
  title: New York's stepped skyline was drawn by a law
  text: After bulky towers plunged streets into shade, a rule of 1916 made buildings stay behind a line sloping up from the middle of the road. Only a quarter of the plot could rise without limit. Developers filled every permitted corner, and the wedding-cake skyscraper was born.
  scene: city office-building birthday-cake
  lesson: street-enclosure-ratio
gargoyle-is-a-gutter:
  date: 2027-10-30
  quiz: What must a carved monster on a cathedral do to count as a true gargoyle?
  answer: Spout rainwater
  wrong: [Have wings, Face away from the altar, Support a beam]
  why: Water running down a wall washes out the mortar, so masons threw it clear through long stone spouts. The name comes from an Old French word for throat, related to gargle. A monster that stays dry is called a grotesque.
  scene: night game:gargoyle church
  lesson: gothic-ribs-and-flying-buttresses
jacobs-eyes-on-street:
  date: 2027-11-09
  title: A late-night shop is a kind of street lamp
  text: Planners once sorted homes, offices and shops into separate zones, each deserted for half of the day. In 1961 Jane Jacobs argued that the old jumble was safer. Different uses bring people out at different hours, so somebody is always casually watching the pavement.
  scene: night convenience-store eyes
  lesson: mixed-use-and-active-frontages
arch-needs-its-neighbours:
  date: 2027-11-18
  title: In a row of arches, the last one has the problem
  text: Every arch tries to spread its feet. In an arcade, each one's push is cancelled by its neighbour's, so the columns between can be remarkably slim. Only the two ends have nobody to lean on. Look there and you will find a thick pier, a tower or a hillside.
  scene: ruins game:aqueduct
  lesson: masonry-arches
balcony-cooling-fin:
  date: 2027-11-28
  title: A concrete balcony is a cooling fin
  text: If the floor slab simply runs on through the wall, it carries heat straight past the insulation, like the fins on a motorbike engine. The cold strip indoors then gathers damp and mould. Careful designers join balconies on through an insulating block, or stand them on their own legs.
  scene: ice office-building thermometer
  lesson: linear-thermal-bridges
ger-tension-band:
  date: 2027-12-07
  quiz: A Mongolian ger's roof pushes outwards on its folding walls. What stops them from spreading?
  answer: A band tied round the outside
  wrong: [Stakes driven deep into the ground, A ring of heavy stones, The weight of the felt]
  why: The roof poles try to splay the lattice wall, and a rope or woven strap takes that thrust in tension, like the hoop on a barrel. With its forces balanced internally, a ger needs no foundations and can be packed up in a few hours.
  scene: meadow two-hump-camel ewe
  lesson: mongolian-ger-portable-frame
nolli-map-churches-white:
  date: 2027-12-17
  title: This map of Rome treats churches as streets
  text: In 1748 Giambattista Nolli drew buildings dark and open spaces white. But he also left white the interiors that anyone could enter, including the Pantheon. The result shows the city as a walker finds it, and planners still use the method to see how much of a place is public.
  scene: paper world-map church
  lesson: figure-ground-plans
sydney-tower-keeps-skeleton:
  date: 2027-12-26
  title: Sydney grew a new skyscraper on an old one's bones
  text: Much of a building's carbon is emitted before anyone moves in, by making its concrete and steel. So instead of demolishing a 1970s tower, the designers of Quay Quarter kept about two-thirds of its structure and grafted on new floors, roughly doubling the space.
  scene: coast office-building recycling-symbol
  lesson: embodied-and-operational-carbon
