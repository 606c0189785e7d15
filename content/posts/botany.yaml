tree-mass-from-air:
  date: 2026-11-01
  quiz: Where does most of a tree's dry mass come from?
  answer: The air
  wrong: [The soil, Rain, Sunlight]
  why: Wood is built mainly from carbon dioxide, which leaves turn into sugar. Water supplies the hydrogen, and sunlight the energy. Burn a log and the little heap of ash is roughly the mineral share that came from the soil.
  scene: forest deciduous-tree wood
  lesson: photosynthesis-inputs-and-outputs
apple-varieties-are-grafts:
  date: 2026-11-04
  title: Every Granny Smith comes from one Australian tree
  text: An apple pip shuffles the genes of two parents, so it grows into a new and usually disappointing variety. To keep a good one, growers graft its twigs on to other roots. They have been passing on pieces of one Sydney seedling since the 1860s.
  scene: meadow green-apple deciduous-tree
  lesson: grafting-fruit-trees
birds-cannot-feel-chilli:
  date: 2026-11-07
  title: A chilli chooses who eats it
  text: Its heat triggers a pain receptor in mammals, but the bird version hardly responds. That suits the plant. Rodents grind up the seeds with their teeth, while birds swallow them whole and drop them far away, ready to sprout.
  scene: desert hot-pepper bird
  lesson: seed-dispersal
mark-on-trunk-height:
  date: 2026-11-10
  quiz: A mark is carved 1 m up a tree that grows 30 cm a year. How high is it after ten years?
  answer: 1 m
  wrong: [2 m, 3 m, 4 m]
  why: A tree gets taller only at the tips of its shoots. Wood that has already formed never stretches, and the trunk just adds layers round the outside. Old fence wire gets swallowed by a tree, but never lifted.
  scene: forest deciduous-tree straight-ruler
  lesson: cambium-and-tree-rings
flytrap-counts-touches:
  date: 2026-11-16
  series: Hungry plants
  title: A Venus flytrap counts to two
  text: Closing on a raindrop would waste a day's hunting. So one touch of a trigger hair only raises the calcium level in the leaf, which then fades. A second touch within about half a minute pushes it past a threshold, and the trap snaps shut.
  scene: meadow game:carnivorous-plant fly
  lesson: carnivorous-plant-traps
pitcher-plant-shrew-toilet:
  date: 2026-11-17
  series: Hungry plants
  title: This pitcher plant is a toilet for tree shrews
  text: High on Borneo's mountains, the soil is poor and insects are scarce. One pitcher plant oozes a sweet snack from its lid, placed so that a tree shrew must sit over the opening to lick it. The droppings supply most of the plant's nitrogen.
  scene: forest chipmunk herb
  lesson: carnivorous-plant-traps
bladderwort-suction-trap:
  date: 2026-11-18
  series: Hungry plants
  title: A pond plant that swallows in a millisecond
  text: A bladderwort has no muscles, so it stores its effort in advance. It slowly pumps water out of tiny sacs until their walls bend inwards like springs. When a water flea brushes the door, the walls rebound and suck it in.
  scene: sea herb shrimp
  lesson: carnivorous-plant-traps
autumn-yellow-was-there:
  date: 2026-11-20
  title: Autumn's yellow was in the leaf all summer
  text: Green chlorophyll was hiding it. Before dropping a leaf, a tree dismantles its light-catching machinery and withdraws the precious nitrogen for spring. The yellow pigments contain none, so they are left behind. Reds are different, and are made fresh in autumn.
  scene: forest fallen-leaf maple-leaf
  lesson: deciduous-leaf-fall
which-vegetable-is-a-stem:
  date: 2026-11-23
  quiz: Which of these underground vegetables is a stem?
  answer: Potato
  wrong: [Carrot, Sweet potato, Cassava]
  why: A potato's eyes are buds, arranged in a spiral as they would be on a twig, and each “eyebrow” is the scar of a tiny leaf. Leave one in the light and it even turns green. The others are swollen roots.
  scene: meadow basket farmer
  lesson: tubers-bulbs-and-storage-roots
six-vegetables-one-species:
  date: 2026-11-26
  title: Broccoli, kale and sprouts are one species
  text: All descend from a wild cabbage of sea cliffs. Farmers in different places kept seed from plants with different exaggerations. Bigger leaves gave kale, fat side buds gave sprouts, a swollen stem gave kohlrabi, and crowded flower buds gave broccoli.
  scene: coast broccoli leafy-green
  lesson: brassica-selective-breeding
peanut-buries-its-fruit:
  date: 2026-11-29
  title: The peanut plants its own seeds
  text: It flowers above ground, like its relative the pea. After pollination, a stalk with the future pod at its tip senses gravity, grows downwards and drills into the soil. The pod swells only once it is in the dark.
  scene: meadow peanuts seedling
  lesson: statoliths-and-gravitropism
true-berry-aubergine:
  date: 2026-12-02
  quiz: To a botanist, which of these is a berry?
  answer: Aubergine
  wrong: [Strawberry, Raspberry, Cherry]
  why: A berry is a fleshy fruit that grows from a single ovary and has no stone. Aubergines, tomatoes and bananas qualify. A raspberry forms from many ovaries, and a strawberry is the swollen base of the flower, with the real fruits dotted outside.
  scene: meadow basket magnifying-glass-tilted-left
  lesson: ovary-to-fruit
banksia-waits-for-fire:
  date: 2026-12-05
  title: Some seeds wait years for their parent to burn
  text: Many Australian banksias seal their seeds in woody cases, glued shut with resin. A bushfire breaks the seal. The seeds then fall on ground that has just been cleared of rivals, opened to the sun and fertilised with ash.
  scene: desert fire seedling
  lesson: fire-adaptation-and-serotiny
ripen-avocado-with-banana:
  date: 2026-12-07
  title: A banana can tell an avocado to hurry up
  text: Ripening fruit gives off ethylene, a hormone that travels as a gas. It prompts other fruit to soften and to release more of it. Shut the two in a paper bag and the signal builds up. One bad apple really can spoil the barrel.
  scene: paper avocado banana
  lesson: ethylene-and-fruit-ripening
hammer-orchid-fakes-wasp:
  date: 2026-12-11
  series: Flowers that cheat
  title: The orchid that impersonates a wasp
  text: Australia's hammer orchid offers no nectar. It grows a dummy female wasp on a hinge, and copies her scent. When a male tries to fly off with her, the hinge swings him into the pollen. Then he falls for it again at another flower.
  scene: desert hibiscus honeybee
  lesson: wind-and-animal-pollination
rafflesia-fakes-a-carcass:
  date: 2026-12-12
  series: Flowers that cheat
  title: The world's biggest flower pays for nothing
  text: Rafflesia, of South-East Asia, has no leaves or roots. It lives as threads inside a vine, stealing enough food to build a bloom a metre wide. That looks and smells like rotting meat, so carrion flies pollinate it and leave hungry.
  scene: forest rosette fly
  lesson: parasitic-plants
coffee-nectar-drugs-bees:
  date: 2026-12-13
  series: Flowers that cheat
  title: Some flowers slip caffeine to their bees
  text: In leaves, caffeine is a bitter insecticide. But coffee and citrus plants put a much smaller dose in their nectar. Bees given that dose remember a flower's scent better and keep returning, so the plant wins loyalty without paying more sugar.
  scene: meadow honeybee hot-beverage
  lesson: wind-and-animal-pollination
cactus-spines-are-leaves:
  date: 2026-12-16
  quiz: What did the spines of a cactus evolve from?
  answer: Leaves
  wrong: [Roots, Bark, Flower stalks]
  why: A broad leaf loses too much water in a desert. So cacti shrank theirs into spikes that give shade and defence, and handed photosynthesis to the fat green stem. Each tuft of spines sprouts from a bud.
  scene: desert cactus
  lesson: succulent-water-storage
overwatered-plant-wilts:
  date: 2026-12-19
  title: A drowning houseplant looks thirsty
  text: Roots need oxygen, which they get from air spaces in the soil. Flood those spaces and the roots fail, so they stop supplying water and the leaves droop. The natural response is to water it again. Feel the soil first.
  scene: studio potted-plant droplet
  lesson: root-respiration-and-overwatering
poinsettia-measures-night:
  date: 2026-12-23
  title: A reading lamp can keep a poinsettia green
  text: This Mexican shrub flowers, and turns its top leaves red, only after weeks of long, unbroken nights. A pigment in its leaves cannot tell lamplight from daylight. In a lit living room, the plant concludes that it is still summer.
  scene: night potted-plant light-bulb
  lesson: photoperiodism-and-florigen
corn-silk-one-per-kernel:
  date: 2026-12-26
  quiz: What are the silky threads on a cob of maize for?
  answer: Catching pollen
  wrong: [Soaking up dew, Tangling caterpillars, Keeping it warm]
  why: Each thread leads to one future kernel. A pollen grain lands on it and grows a tube down the whole length to fertilise the egg. A gap in the rows marks a thread that missed out.
  scene: meadow ear-of-corn
  lesson: flower-anatomy
sunflower-is-many-flowers:
  date: 2026-12-30
  title: One sunflower is a bouquet of a thousand
  text: Each speck in the disc is a tiny flower that makes one seed, and each yellow “petal” is a sterile flower working as an advertisement. By crowding together, they share one big display, and a single bee pollinates dozens in a visit.
  scene: sky sunflower magnifying-glass-tilted-left
  lesson: inflorescences-and-composite-flowers
frost-sweetens-parsnips:
  date: 2027-01-06
  title: A winter parsnip tastes of its own antifreeze
  text: The root stores its food as starch, which does nothing against the cold. When frosts arrive, it breaks some down into sugar. That lowers the freezing point of its sap and protects its cell membranes, so patient gardeners get a sweeter crop.
  scene: ice carrot snowflake
  lesson: tubers-bulbs-and-storage-roots
bananas-are-clones:
  date: 2027-01-15
  title: The world has already lost its favourite banana once
  text: Seedless bananas are grown from shoots, so a whole plantation shares one set of genes and one set of weaknesses. By the 1960s, a soil fungus had ruined the trade in the Gros Michel. Growers replaced it with the Cavendish, which is another clone.
  scene: night banana microbe
  lesson: vegetative-propagation
hay-fever-dull-flowers:
  date: 2027-01-25
  quiz: Which flowers are most likely to give you hay fever?
  answer: Small green ones
  wrong: [Big yellow ones, Strongly scented ones, Ones full of nectar]
  why: Showy flowers hire animals to carry sticky pollen, and little of it gets into the air. Grasses and many trees use the wind. They need no advertising, but must release clouds of pollen for a few grains to hit the target.
  scene: sky sneezing-face
  lesson: wind-and-animal-pollination
grass-grows-from-base:
  date: 2027-02-03
  title: Mowing works because grass grows from the bottom
  text: Most plants grow at their tips, so losing the top is a serious setback. Grass keeps its growing points at ground level, below the reach of teeth and flames, and pushes each blade up from beneath. Every cut hurts its rivals more.
  scene: meadow zebra herb
  lesson: monocots-and-eudicots
vanilla-hand-pollination:
  date: 2027-02-13
  title: A boy of twelve made vanilla farming possible
  text: Away from Mexico's bees, the orchid rarely fruited, because a flap separates its male and female parts. In 1841 Edmond Albius, enslaved on Réunion, found how to lift the flap with a splinter and press them together. Growers still do it, flower by flower.
  scene: night game:vanilla-flower soft-ice-cream
  lesson: flower-anatomy
hollow-tree-stays-alive:
  date: 2027-02-22
  title: A tree can lose its core but not a ring of bark
  text: The centre of an old trunk is dead wood, so a hollow tree can thrive for centuries. But all the sugar for its roots travels in a thin layer of inner bark. Remove one narrow ring of that, and the roots starve.
  scene: forest deciduous-tree owl
  lesson: stems-xylem-and-phloem
plant-water-mostly-evaporates:
  date: 2027-03-04
  quiz: What happens to most of the water that a plant takes up?
  answer: It evaporates
  wrong: [It is turned into sugar, It is stored, It returns to the soil]
  why: Typically over 95% escapes from the leaves. Pores must open to let carbon dioxide in, and that gas is so scarce that hundreds of water molecules leak out for each one captured.
  scene: meadow potted-plant droplet
  lesson: guard-cells-and-stomatal-control
roots-sense-falling-starch:
  date: 2027-03-13
  title: You cannot plant a seed upside down
  text: Cells in the tip of a root contain heavy grains of starch that settle like the flakes in a snow globe. The side where they land receives more of a hormone that slows its growth. The upper side outgrows it, and the root curves downwards.
  scene: meadow seedling down-arrow
  lesson: statoliths-and-gravitropism
pea-roots-bleed-red:
  date: 2027-03-23
  title: Bean roots make their own kind of haemoglobin
  text: Slice one of the lumps on a bean root, and it is pink inside. Bacteria there turn nitrogen from the air into fertiliser, using an enzyme that oxygen destroys. The red protein mops up free oxygen and delivers just enough for them to breathe.
  scene: cells beans drop-of-blood
  lesson: legumes-and-crop-rotation
tomato-grafted-on-potato:
  date: 2027-04-01
  title: One plant really can grow both chips and ketchup
  text: Tomatoes and potatoes are close relatives from South America, as their matching starry flowers reveal. Bind a tomato shoot to a cut potato stem, and their water and sugar channels join up. The same leaves then feed fruit above and tubers below.
  scene: meadow tomato potato
  lesson: grafting-fruit-trees
almond-closest-relative:
  date: 2027-04-11
  quiz: Which of these is the almond's closest relative?
  answer: The peach
  wrong: [The walnut, The hazelnut, The pea]
  why: An almond is the seed from inside the stone of a fuzzy, leathery fruit, and a peach stone holds a bitter, toxic lookalike. “Nut” is a cook's word for seeds from quite unrelated families. The blossom is a better guide.
  scene: paper deciduous-tree red-question-mark
  lesson: dichotomous-keys-to-plant-families
maize-calls-wasps:
  date: 2027-04-20
  title: A chewed plant can summon its enemy's enemy
  text: When maize detects caterpillar saliva in a wound, it releases a blend of scents that scissors alone barely trigger. Parasitic wasps follow the smell and lay their eggs inside the caterpillar. The plant cannot run away, but it can advertise a meal.
  scene: meadow bug ear-of-corn
  lesson: plant-defences-against-herbivores
shaded-side-grows-faster:
  date: 2027-04-30
  title: A plant leans to the light by growing in the shade
  text: The tip of a shoot senses where blue light comes from and sends the hormone auxin to the opposite side. Cells there loosen their walls and stretch. With its dark side longer than its bright side, the stem bends towards the window.
  scene: studio potted-plant window
  lesson: auxin-and-phototropism
ants-plant-violets:
  date: 2027-05-09
  title: Thousands of plants pay ants to sow their seeds
  text: Violets, and many shrubs of South Africa's Cape, attach a fatty snack to each seed. Ants haul it home, feed the snack to their young and dump the rest. The seed ends up buried in a rubbish heap, safe from mice and fire.
  scene: forest ant seedling
  lesson: seed-dispersal
oxygen-comes-from-water:
  date: 2027-05-19
  quiz: The oxygen that a leaf releases comes from which substance?
  answer: Water
  wrong: [Carbon dioxide, Sugar, Chlorophyll]
  why: A leaf uses light to strip electrons from water, and oxygen is the leftover. In 1941, researchers gave algae water containing a heavy form of oxygen, and it turned up in the gas. Labelling the carbon dioxide had no such effect.
  scene: forest leaf-fluttering-in-wind sun
  lesson: photosystems-and-z-scheme
hydrangea-blue-from-aluminium:
  date: 2027-05-28
  title: Move a blue hydrangea and it may turn pink
  text: Both colours come from the same pigment, which goes blue when it binds aluminium. Most soils contain plenty, but it dissolves only in acid ground. On chalk, the roots cannot take it up, and the flowers report the fact.
  scene: meadow hyacinth test-tube
  lesson: mineral-nutrient-deficiencies
fig-flowers-inside:
  date: 2027-06-07
  title: Nobody has seen a fig tree in blossom
  text: Its flowers line the inside of the fig, a hollow ball with one tiny entrance. In wild figs, a minute wasp squeezes in, pollinates them and lays her eggs. Her daughters fly out carrying pollen. Most figs in shops are varieties that ripen without her.
  scene: ruins deciduous-tree honeybee
  lesson: inflorescences-and-composite-flowers
nettle-glass-needles:
  date: 2027-06-16
  title: A nettle injects you with a glass needle
  text: Each stinging hair is one long cell, stiffened at the tip with silica drawn from the soil. The lightest touch snaps off its cap at a slant, leaving a point like a syringe's. Bending the hair then squeezes irritants up from its base.
  scene: forest herb syringe
  lesson: plant-defences-against-herbivores
palm-trunk-has-no-rings:
  date: 2027-06-26
  quiz: How many growth rings are inside the trunk of a 60-year-old coconut palm?
  answer: None
  wrong: [About 30, About 60, About 120]
  why: Palms are closer kin to grasses than to oaks, and lack the layer that adds new wood each year. Their trunks are packed with separate fibrous strands, like a cable. That is why they grow taller while hardly getting fatter.
  scene: coast palm-tree coconut
  lesson: monocots-and-eudicots
succulents-sour-at-dawn:
  date: 2027-07-05
  title: Some plants are sour at dawn and bland by dusk
  text: Prickly pears and pineapple plants open their pores at night, when less water escapes, and store carbon dioxide as an acid. By day they seal up and use it for photosynthesis. In Mexico, the tang of a cactus pad depends on the hour it was picked.
  scene: night cactus crescent-moon
  lesson: crassulacean-acid-metabolism
adult-sunflowers-face-east:
  date: 2027-07-15
  title: A sunflower in bloom does not follow the Sun
  text: Only young plants do, by growing one side of the stem by day and the other by night. When growth stops, the head is left facing east. It warms up early each morning, and warm flowers attract more bees.
  scene: meadow sunflower sun
  lesson: auxin-and-phototropism
mangrove-roots-snorkel:
  date: 2027-07-24
  title: Some roots grow upwards to breathe
  text: Tidal mud holds almost no oxygen, which would kill most trees. A grey mangrove sends up thousands of roots like pencils, dotted with pores and spongy inside. At low tide, air seeps down these snorkels to the roots buried below.
  scene: coast deciduous-tree diving-mask
  lesson: mangrove-salt-tolerance
old-leaves-yellow-first:
  date: 2027-08-03
  quiz: A plant is running short of nitrogen. Which leaves turn yellow first?
  answer: The oldest
  wrong: [The newest, All of them together]
  why: The plant breaks down proteins in its old, shaded leaves and sends the nitrogen to new growth. Iron is much harder to move, so a lack of iron shows in the youngest leaves. Where the yellow starts is a clue to the cause.
  scene: lab potted-plant stethoscope
  lesson: mineral-nutrient-deficiencies
wheat-cannot-sow-itself:
  date: 2027-08-12
  title: Farming began with a plant that could not let go
  text: Ripe wild wheat shatters and scatters its grain. A rare mutant holds on, which is a disaster in nature. But those were the ears that reached the harvesters' baskets and were sown again. Over many centuries, wheat came to depend on us.
  scene: ruins sheaf-of-rice bread
  lesson: maize-domestication-traits
dodder-sniffs-out-host:
  date: 2027-08-22
  title: This vine hunts by smell
  text: A dodder seedling has no proper roots or leaves, and only days to find a plant to feed on. It sweeps in circles and grows towards airborne chemicals. In experiments, it headed for tomato scent even when there was no tomato plant there.
  scene: meadow tomato nose
  lesson: parasitic-plants
pando-forest-one-tree:
  date: 2027-08-31
  title: A forest in Utah is a single tree
  text: Aspens send up new trunks from their spreading roots. One, named Pando, has about 47,000 of them across 43 hectares, all grown from one seed. Each trunk lives a century or so, while the plant itself has lasted for thousands of years.
  scene: mountains deciduous-tree fallen-leaf
  lesson: vegetative-propagation
coconut-water-is-endosperm:
  date: 2027-09-10
  quiz: Coconut water is the same seed tissue as which of these?
  answer: White flour
  wrong: [Maple syrup, Orange juice, Olive oil]
  why: Both are endosperm, the food that a flowering plant packs for its embryo. It comes from a second fertilisation, alongside that of the egg. In wheat it sets solid with starch, while in a coconut part of it stays liquid.
  scene: coast coconut
  lesson: angiosperm-double-fertilisation
plants-detect-neighbours:
  date: 2027-09-19
  title: A plant can detect a rival before it casts a shadow
  text: Leaves absorb red light but reflect far-red, at the very edge of our vision. A pigment called phytochrome compares the two. Extra far-red from the side means that there are leaves nearby, so crowded seedlings race upwards and turn spindly.
  scene: forest seedling eyes
  lesson: phytochrome-and-shade-avoidance
orchid-seed-needs-fungus:
  date: 2027-09-29
  title: An orchid seed needs to catch an infection
  text: A single pod can hold a million seeds as fine as dust, because they carry almost no food. To grow in the wild, each must be invaded by a suitable fungus. The seedling takes its nourishment from the intruder's threads until it has leaves of its own.
  scene: forest mushroom seedling
  lesson: mycorrhizal-exchange
ginkgo-swimming-sperm:
  date: 2027-10-08
  title: A common street tree has swimming sperm
  text: Plants descend from algae, and mosses and ferns still need a film of water for their sperm to swim through. The ginkgo never lost the habit. Its pollen arrives by wind, then releases sperm that swim the last stretch inside the future seed.
  scene: city deciduous-tree droplet
  lesson: gymnosperm-cones
limp-lettuce-in-water:
  date: 2027-10-18
  quiz: Which soak will make limp lettuce crisp again?
  answer: Plain water
  wrong: [Very salty water, Sugar syrup, Olive oil]
  why: Crispness is pressure. Each cell is pumped up against its wall, often harder than a car tyre. Water moves towards the side with more dissolved in it, so plain water flows into the cells, while brine or syrup draws it out.
  scene: lab leafy-green bowl-with-spoon
  lesson: water-potential-and-turgor
apples-need-winter:
  date: 2027-10-27
  title: An apple tree cannot wake until it has been cold
  text: Its buds stay dormant until they have logged hundreds of hours of chilly weather. That stops a mild week in autumn from tricking them into bloom. It also means that too warm a winter can make the blossom late and sparse.
  scene: ice red-apple snowflake
  lesson: gibberellin-and-abscisic-acid-in-dormancy
sphagnum-wound-dressings:
  date: 2027-11-06
  title: Millions of war wounds were dressed with moss
  text: Most of a sphagnum leaf is dead, hollow cells with holes in their walls, so it soaks up about twenty times its weight. It also turns its surroundings acid, which slows bacteria. When cotton ran short in the First World War, volunteers harvested the bogs.
  scene: meadow adhesive-bandage herb
  lesson: bryophytes
yareta-cushion-makes-climate:
  date: 2027-11-15
  title: The green boulders of the Andes are alive
  text: Yareta, a relative of the carrot, packs its shoots so tightly that it can bear a person's weight. Wind slides over the dome, while warmth and moisture stay trapped within. Growing a centimetre or so a year, some have lasted for many centuries.
  scene: mountains herb llama
  lesson: alpine-cushion-plants
sorghum-carbon-pump:
  date: 2027-11-25
  quiz: Which of these crops has a pump in its leaves that concentrates carbon dioxide?
  answer: Sorghum
  wrong: [Rice, Soya bean, Wheat]
  why: Sorghum, maize and sugar cane capture the gas in outer cells and release it in sealed inner ones, where sugar is made. They can keep their pores narrower and still feed well, so they thrive in heat on less water.
  scene: desert farmer
  lesson: c4-carbon-concentration
aphid-taps-pressurised-sap:
  date: 2027-12-04
  title: An aphid hardly needs to suck
  text: Leaves load their veins with sugar, which draws in water and puts the sap under high pressure. Once an aphid's needle taps the right tube, the plant pumps the meal in. Botanists cut the needle off and leave it in place, and it can ooze pure sap for hours.
  scene: sky herb cup-with-straw
  lesson: phloem-pressure-flow
antarctic-fossil-leaves:
  date: 2027-12-14
  title: Leaves in Antarctica helped show that continents move
  text: Scott's doomed polar party hauled rocks holding fossils of Glossopteris, a tree also found in India, Africa, Australia and South America. Its seeds were too heavy to blow across oceans. The simplest explanation was that those lands had once been joined.
  scene: ice fallen-leaf rock
  lesson: seed-dispersal
pine-cone-moves-when-dead:
  date: 2027-12-23
  title: A dead pine cone still responds to the weather
  text: Each scale has two layers, and the outer one swells more when damp, bending it shut. In dry air it opens again. With no living cells at all, the cone keeps its winged seeds for days when they will fly furthest.
  scene: forest evergreen-tree sun-behind-rain-cloud
  lesson: gymnosperm-cones
