stomach-ulcer-self-experiment:
  date: 2026-11-03
  title: The doctor who drank bacteria to win an argument
  text: Ulcers were blamed on stress, since nothing was thought to live in stomach acid. In 1984, Barry Marshall swallowed a culture of Helicobacter, and his stomach became inflamed. The microbe survives by making ammonia to neutralise the acid around it. Antibiotics now cure many ulcers.
  scene: lab petri-dish microbe
  lesson: digestion-and-absorption
urge-to-breathe-trigger:
  date: 2026-11-06
  quiz: When you hold your breath, what mainly creates the urge to breathe?
  answer: Rising carbon dioxide
  wrong: [Falling oxygen in the blood, Tired chest muscles, A slowing pulse]
  why: Carbon dioxide makes the blood more acidic, and your brainstem tracks that closely. Its alarm for low oxygen is much weaker. This is why fast breathing before a dive is dangerous, since a swimmer can black out with no warning.
  scene: sea lungs stopwatch
  lesson: lungs-and-gas-exchange
fingers-have-no-muscles:
  date: 2026-11-09
  title: Your fingers are worked by remote control
  text: The muscles that move them lie in your palm and forearm, and pull on long tendons like a puppeteer's strings. That keeps the fingers slim while the grip stays strong. Hold your forearm and wiggle them, and you can feel the machinery.
  scene: cells hand-with-fingers-splayed thread
  lesson: antagonistic-muscles
tiger-looks-green-to-deer:
  date: 2026-11-12
  title: To a deer, a tiger is the colour of leaves
  text: Orange seems an absurd choice for hiding in a forest. But we have three kinds of colour-sensing cell, and deer have only two. They cannot tell orange from green. Camouflage only has to fool the eyes that matter.
  scene: forest tiger deer
  lesson: camouflage-and-mimicry
crocodile-closest-relative:
  date: 2026-11-15
  quiz: Which of these is most closely related to a crocodile?
  answer: A chicken
  wrong: [A Komodo dragon, An iguana, A python]
  why: Crocodiles and birds are the two surviving branches of the archosaurs, the group that included the dinosaurs. Lizards and snakes split off earlier. The kinship shows in their four-chambered hearts, and in young that call to their parents from inside the egg.
  scene: coast crocodile
  lesson: reading-phylogenetic-trees
giraffe-nerve-detour:
  date: 2026-11-20
  series: Evolution's leftovers
  title: A giraffe's nerve takes a four-metre detour
  text: To get from the brain to the nearby voice box, it runs down the neck, loops under an artery by the heart and climbs back. In our fish ancestors, that route was direct. As necks lengthened, evolution could stretch the nerve but never unhook it.
  scene: meadow giraffe
  lesson: homology-versus-convergence
broken-vitamin-c-gene:
  date: 2026-11-21
  series: Evolution's leftovers
  title: You carry a broken gene for making vitamin C
  text: Most mammals make their own, which is why ships' cats never got scurvy. In an ancestor of monkeys and apes, a mutation wrecked the last step. With a diet full of fruit it did no harm, so it spread. The remains still sit on chromosome 8.
  scene: cells tangerine dna
  lesson: point-and-frameshift-mutations
goosebumps-fluff-missing-fur:
  date: 2026-11-22
  series: Evolution's leftovers
  title: Goosebumps fluff up fur that you no longer have
  text: Each bump is a tiny muscle hauling one hair upright. On a furry animal, that traps warm air in the cold and makes the body look bigger in a fright. Our coat has thinned, but the reflex still fires on both occasions.
  scene: ice cold-face cat
  lesson: reflex-arc
camel-hump-contents:
  date: 2026-11-25
  quiz: What fills a camel's hump?
  answer: Fat
  wrong: [Water, Muscle, Air]
  why: The hump is a food store, and it droops as it is used up. Fat spread under the skin would act as a blanket. Piling it in one place leaves the rest of the body free to shed heat.
  scene: night camel
  lesson: surface-area-to-volume-in-animals
duck-feet-heat-exchanger:
  date: 2026-11-28
  title: A duck stays warm by keeping its feet cold
  text: In each leg, warm blood going down runs right beside cold blood coming up, and hands over its heat on the way. The feet receive blood only a little above freezing. They have hardly any warmth to lose to the ice.
  scene: ice duck thermometer
  lesson: surface-area-to-volume-in-animals
octopus-three-hearts:
  date: 2026-12-01
  series: Strange bodies
  title: Why an octopus needs three hearts
  text: Two push blood through the gills and the third sends it round the body. Its blue, copper-based blood carries far less oxygen than ours, so it has to circulate quickly. Squeezing through the gills uses up pressure, and the extra pumps make up for it.
  scene: sea octopus blue-heart
  lesson: heart-and-double-circulation
butterfly-tastes-with-feet:
  date: 2026-12-02
  series: Strange bodies
  title: A butterfly tastes with its feet
  text: Many caterpillars can eat only a few kinds of plant, and they hatch too small to go looking. So the mother checks first. She lands, drums on the leaf with her front legs, and taste hairs there read its chemistry before she lays a single egg.
  scene: meadow butterfly herb
  lesson: niche-partitioning
owl-eyes-cannot-roll:
  date: 2026-12-03
  series: Strange bodies
  title: An owl cannot roll its eyes
  text: Its eyes are long tubes, braced by rings of bone. That shape fits a big, light-gathering eye into a small skull, but leaves almost no room to swivel. The neck does the job instead. With 14 vertebrae to your seven, it turns up to 270° either way.
  scene: night owl crescent-moon
  lesson: natural-selection
wood-frog-freezes:
  date: 2026-12-06
  title: The frog that spends winter frozen
  text: A North American wood frog stops breathing, its heart stops, and up to two-thirds of its body water turns to ice. Its liver has flooded its cells with glucose, which holds water inside them while ice forms only in the spaces between. In spring it thaws and hops off.
  scene: ice frog snowflake
  lesson: membrane-diffusion-and-active-transport
whale-closest-relative:
  date: 2026-12-09
  quiz: Which of these is the closest living relative of whales?
  answer: The hippo
  wrong: [The manatee, The seal, The elephant]
  why: DNA puts whales beside hippos, among the even-toed hoofed mammals. Fossils agree, since early whales had legs with that group's distinctive ankle bone. Seals and manatees each took to the sea separately.
  scene: coast spouting-whale
  lesson: transitional-fossils-of-whales
mitochondria-were-bacteria:
  date: 2026-12-12
  title: Your cells run on former bacteria
  text: Mitochondria, which release the energy in your food, descend from bacteria that moved into another cell well over a billion years ago. They still show it. Each keeps small loops of its own DNA, builds proteins on bacteria-like ribosomes and multiplies by splitting in two.
  scene: cells microbe high-voltage
  lesson: cell-organelles
where-lost-fat-goes:
  date: 2026-12-15
  quiz: When your body burns fat, how does most of that mass leave you?
  answer: In your breath
  wrong: [As body heat, In sweat and tears, In your urine]
  why: Fat is mostly carbon, and your cells join that carbon to oxygen. About four-fifths of the fat's mass is breathed out as carbon dioxide, and the rest becomes water. Heat carries away energy, but no atoms.
  scene: meadow person-running
  lesson: lungs-and-gas-exchange
otters-guard-kelp:
  date: 2026-12-18
  title: Sea otters keep whole forests standing
  text: With no blubber to keep it warm, a sea otter eats about a quarter of its body mass each day, including heaps of sea urchins. Urchins graze on kelp. Where fur hunters wiped out the otters, urchins multiplied and chewed the North Pacific's underwater forests down to bare rock.
  scene: sea otter herb
  lesson: keystone-species-and-trophic-cascades
tortoiseshell-cats-female:
  date: 2026-12-21
  title: Nearly every tortoiseshell cat is female
  text: The gene that decides between orange and black fur sits on the X chromosome, so showing both takes two Xs. Early in a female embryo, each cell switches off one X at random. Its descendants keep that choice, and grow into a patch of one colour.
  scene: studio cat dna
  lesson: x-linked-inheritance
commonest-human-cell:
  date: 2026-12-24
  quiz: Counted one by one, most of your own cells are of which kind?
  answer: Red blood cells
  wrong: [Skin cells, Nerve cells, Skeletal muscle cells]
  why: Roughly 25 trillion of your 30 trillion cells are red blood cells. They are so tiny that together they weigh only about 2.5 kg. Muscle and fat make up far more of your mass, with far fewer, much larger cells.
  scene: lab microscope
  lesson: blood-components
parrotfish-make-sand:
  date: 2026-12-27
  title: That white beach may have passed through a fish
  text: Parrotfish scrape their food off coral rock with beaks of fused teeth, and swallow some rock with it. A second set of teeth in the throat grinds it up, and it leaves as fine sand. One large fish can make hundreds of kilograms a year.
  scene: coast tropical-fish coral palm-tree
  lesson: symbiosis-and-coral-bleaching
hot-spring-enzyme-pcr:
  date: 2026-12-30
  title: DNA tests owe a debt to a hot spring
  text: Copying DNA in a tube means heating it nearly to boiling, again and again, which wrecks most enzymes. A bacterium found in Yellowstone's hot springs in the 1960s has a copying enzyme that survives the heat. With it, the whole process could be left to a machine.
  scene: mountains dna hot-springs
  lesson: polymerase-chain-reaction
fever-makes-you-shiver:
  date: 2027-01-04
  title: Why you feel freezing as a fever climbs
  text: The germs are not heating you. Your immune cells have told the brain to raise its target temperature, which helps them fight. A normal 37 °C now registers as too cold, so you shiver. When the target drops back, you sweat.
  scene: cells face-with-thermometer microbe
  lesson: immune-memory-and-vaccines
icefish-clear-blood:
  date: 2027-01-13
  title: Antarctica has fish with colourless blood
  text: Icefish make no haemoglobin, a loss that would kill any other adult vertebrate. They get away with it because near-freezing water holds so much oxygen. Enough dissolves straight into their blood, which an oversized heart pumps through unusually wide vessels.
  scene: ice fish snowflake
  lesson: blood-components
tyrannosaurus-closer-in-time:
  date: 2027-01-23
  quiz: Which lived closest in time to Tyrannosaurus?
  answer: The woolly mammoth
  wrong: [Stegosaurus, The earliest dinosaurs, The last trilobites]
  why: Tyrannosaurus died out 66 million years ago, by which time Stegosaurus had been a fossil for about 80 million years. The age of dinosaurs lasted so long that many of its most famous animals never met.
  scene: forest t-rex hourglass-done
  lesson: history-of-life-in-deep-time
adult-milk-drinking-mutation:
  date: 2027-02-01
  title: Adults who can digest milk are the mutants
  text: Mammals normally switch off the enzyme for milk sugar after weaning, as do about two-thirds of people. Mutations that leave it on spread among herders, separately in Europe, East Africa and Arabia. Keeping livestock changed the genes of the keepers.
  scene: meadow glass-of-milk cow
  lesson: natural-selection
siamese-cat-heat-map:
  date: 2027-02-11
  title: A Siamese cat is a map of its own temperature
  text: Its enzyme for making dark pigment is slightly faulty, and fails at full body heat. It works only in the cooler ears, face, paws and tail. The kittens are born white, having been kept evenly warm in the womb.
  scene: studio cat-face thermometer
  lesson: enzyme-active-sites
sickle-gene-blocks-malaria:
  date: 2027-02-20
  title: Why a harmful gene can stay common
  text: Two copies of the sickle-cell variant cause a serious blood disease. But one copy cuts the risk of severe malaria by about 90%. Carriers far outnumber patients, so wherever malaria was rife, from West Africa to India, selection kept the variant in circulation.
  scene: cells mosquito drop-of-blood
  lesson: malaria-life-cycle
penicillin-spares-human-cells:
  date: 2027-03-02
  quiz: Why does penicillin kill bacteria but leave your own cells alone?
  answer: Your cells have no walls
  wrong: [Your cells pump it out, Your cells are too large, Antibodies guide it to germs]
  why: Penicillin jams the enzymes that knit a bacterium's cell wall, so the growing microbe bursts. Your cells have nothing for it to attack. Neither do viruses, which is why it does nothing for a cold.
  scene: lab pill microbe
  lesson: antibiotic-selective-toxicity
tuskless-elephants-mozambique:
  date: 2027-03-11
  title: Poaching bred elephants without tusks
  text: During Mozambique's civil war, about 90% of Gorongosa's elephants were killed, many for ivory. Females born tuskless were far likelier to survive and pass on the trait. Fewer than one in five had it before the war, against one in three of the daughters born afterwards.
  scene: meadow elephant dna
  lesson: natural-selection
hand-moves-before-pain:
  date: 2027-03-21
  title: Your hand leaves a hot pan before it hurts
  text: The alarm travels only as far as your spinal cord, which orders the arm to pull back at once. A copy goes on up to the brain, where pain takes longer to register. You feel as though you decided, but you were only informed.
  scene: lab cooking raised-hand
  lesson: reflex-arc
male-bee-has-no-father:
  date: 2027-03-30
  title: A male bee has a grandfather but no father
  text: A queen honeybee controls whether each egg is fertilised. Fertilised eggs become females, with two sets of chromosomes. Unfertilised ones become males, with only hers. So a drone can have daughters and grandsons, but never a son.
  scene: meadow honeybee crown
  lesson: meiosis-and-recombination
mushroom-closer-to-animals:
  date: 2027-04-09
  quiz: Which of these is a mushroom's closest relative?
  answer: A snail
  wrong: [A moss, A seaweed, An oak tree]
  why: DNA shows that fungi and animals share an ancestor that lived after plants had branched off. Like animals, fungi must eat and store their energy as glycogen. Their cell walls use chitin, the material of a beetle's shell.
  scene: ripples mushroom
  lesson: reading-phylogenetic-trees
grapefruit-boosts-medicines:
  date: 2027-04-18
  title: Grapefruit can turn one pill into several
  text: An enzyme in your gut wall destroys much of certain medicines before they reach the blood, and the dose allows for that. Chemicals in grapefruit disable the enzyme for a day or more. Far more of the drug gets through, hence the warning on the leaflet.
  scene: lab pill tangerine
  lesson: competitive-and-noncompetitive-inhibition
widowbird-tail-experiment:
  date: 2027-04-28
  title: Scissors and glue explained a ridiculous tail
  text: Male long-tailed widowbirds in Kenya trail half a metre of feathers. A biologist shortened some tails and glued the pieces on to others. The extended males attracted about four times as many nesting females as the cropped ones. A burden can spread if it wins mates.
  scene: meadow blackbird scissors
  lesson: sexual-selection
cornea-breathes-air:
  date: 2027-05-07
  title: The front of your eye breathes for itself
  text: Blood vessels would block the view, so the cornea has none. Its living cells take oxygen straight from the air, dissolved in your tears. Contact lenses must let that oxygen through, and it is one reason not to sleep in them.
  scene: sky eye wind-face
  lesson: membrane-diffusion-and-active-transport
shrew-eats-most-for-size:
  date: 2027-05-17
  quiz: For its body mass, which of these needs the most food each day?
  answer: A shrew
  wrong: [A lion, An elephant, A crocodile]
  why: A tiny body has a huge surface for its volume, and leaks heat quickly. To stay warm, a small shrew eats about its own weight daily and can starve within hours. An elephant gets by on a few per cent.
  scene: meadow fork-and-knife-with-plate paw-prints
  lesson: surface-area-to-volume-in-animals
bleached-coral-is-starving:
  date: 2027-05-26
  title: A bleached coral is alive, and starving
  text: Corals get most of their food, and much of their colour, from algae inside their cells. In water that is too warm, the partnership turns toxic and the algae are expelled. The white is skeleton showing through clear flesh. If the sea cools soon enough, they can recover.
  scene: sea coral thermometer
  lesson: symbiosis-and-coral-bleaching
india-vultures-painkiller:
  date: 2027-06-05
  title: A cattle painkiller emptied India's skies
  text: Diclofenac destroys a vulture's kidneys, and one treated carcass can feed a whole flock. From the 1990s, over 95% of the commonest species vanished. Feral dogs thrived on the uneaten meat, raising the risk of rabies. The birds had been a public health service.
  scene: sky game:vulture pill
  lesson: keystone-species-and-trophic-cascades
bacteria-read-human-genes:
  date: 2027-06-14
  title: A bacterium can read a human gene
  text: Nearly all life translates DNA with the same code, inherited from one ancestor billions of years ago. Give a microbe the instructions for human insulin, and it builds the same chain of amino acids that you would. Most of the world's insulin is made like this.
  scene: lab microbe syringe
  lesson: genetic-code-and-translation
blood-groups-of-children:
  date: 2027-06-24
  quiz: Parents with blood groups A and B have a child. Which groups are possible?
  answer: "A, B, AB or O"
  wrong: [Only AB, Only A or B, "Only A, B or AB"]
  why: Each parent has two copies of the gene, and an O version is hidden by an A or a B. If both carry a hidden O, the child can receive A, B, both or neither, with equal chances.
  scene: cells drop-of-blood baby
  lesson: mendelian-inheritance
turtle-sex-from-sand:
  date: 2027-07-03
  title: Warm sand makes a sea turtle female
  text: Sea turtles have no sex chromosomes. Temperature switches key genes on or off midway through incubation, with nests above about 29 °C giving mostly females. Among young green turtles from the northern Great Barrier Reef, one survey found 99% were female.
  scene: coast turtle thermometer
  lesson: habitat-fragmentation-and-extinction
mosquito-itch-is-yours:
  date: 2027-07-13
  title: Your first mosquito bite probably did not itch
  text: The insect injects saliva to keep your blood flowing, and the itch is mostly your immune system's response. It has to learn those proteins first. Once antibodies recognise them, each new bite triggers a release of histamine, and up comes the bump.
  scene: night mosquito baby
  lesson: clonal-selection-of-antibodies
panama-split-shrimps:
  date: 2027-07-22
  title: When Panama rose, it split species in two
  text: About three million years ago, new land divided the Caribbean from the Pacific. Many snapping shrimps now have a near-twin on the other coast. Each side gathered its own mutations, and when biologists reunite them, they are likelier to fight than breed.
  scene: sea shrimp globe-showing-americas
  lesson: allopatric-speciation
wild-mammal-share-of-mass:
  date: 2027-08-01
  quiz: By weight, what share of all the mammals on Earth are wild?
  answer: About 5%
  wrong: [About 25%, About 50%, About 80%]
  why: Livestock make up roughly 60%, and people most of the rest. Plants can feed only so much animal life, and we have turned close to half of the habitable land over to farming. Cattle alone far outweigh every whale, elephant and mouse.
  scene: meadow paw-prints balance-scale
  lesson: carrying-capacity
swordfish-concentrates-mercury:
  date: 2027-08-10
  title: Why a big shark holds more mercury than a sardine
  text: Each step up a food chain takes roughly ten kilograms of prey to build one of predator. Most of the meal is burned for energy, but the mercury in it stays. A long-lived hunter ends up with the traces gathered by tonnes of plankton.
  scene: sea shark fish
  lesson: food-chains-and-energy-pyramids
measles-erases-immune-memory:
  date: 2027-08-20
  title: Measles makes your body forget other diseases
  text: The virus infects the very cells that remember past infections. A child can recover having lost a large share of their antibodies, and must meet old germs as if for the first time. So the measles vaccine protects against more than measles.
  scene: cells microbe shield
  lesson: immune-memory-and-vaccines
egg-formed-inside-grandmother:
  date: 2027-08-29
  title: Part of you began inside your grandmother
  text: A girl's egg cells form months before she is born. They start to divide, then pause for decades until their turn comes. So the cell that became you was made while your mother was still in her own mother's womb.
  scene: cells nesting-dolls
  lesson: meiosis-and-recombination
nerve-and-skin-same-genes:
  date: 2027-09-08
  quiz: What makes one of your nerve cells different from one of your skin cells?
  answer: Which genes it uses
  wrong: [Which genes it contains, Its chromosome count, Its genetic code]
  why: Both hold the whole set of instructions, and read different parts. Dolly the sheep showed that nothing is thrown away. She grew from an egg whose own DNA had been replaced with that of an adult udder cell.
  scene: cells microscope dna
  lesson: cells-tissues-and-organs
godwit-shrinks-its-gut:
  date: 2027-09-17
  title: This bird shrinks its gut before it flies
  text: Bar-tailed godwits cross from Alaska to New Zealand, 11,000 km, without landing. There is nothing to eat on the way, so digestive organs would be dead weight. They let those dwindle, and take off with about half their body mass as fat.
  scene: coast feather globe-showing-asia-australia
  lesson: animal-migration-trade-offs
bruise-colours-recycling:
  date: 2027-09-27
  title: A bruise is recycling that you can watch
  text: Clean-up cells take spilled haemoglobin apart in stages. They cut open its red ring to salvage the iron, which leaves a green pigment, then convert that to a yellow one. The same process, working on worn-out blood cells, ends up colouring your urine.
  scene: cells leg recycling-symbol
  lesson: blood-components
tibetan-gene-from-denisovans:
  date: 2027-10-06
  title: An extinct people helps Tibetans live at altitude
  text: In thin air, most bodies make so many red cells that the blood thickens. Most Tibetans carry a gene variant that restrains this. It matches DNA from the Denisovans, ancient relatives who had children with our species tens of thousands of years ago.
  scene: mountains dna snow-capped-mountain
  lesson: hominin-evolution
what-becomes-antibiotic-resistant:
  date: 2027-10-16
  quiz: In antibiotic resistance, what is it that becomes resistant?
  answer: The infecting bacteria
  wrong: [The patient's whole body, The immune system, Cold and flu viruses]
  why: A drug kills the vulnerable microbes and leaves any that happen to withstand it. Those multiply, and spread from person to person. So you can catch a resistant infection without ever having taken an antibiotic yourself.
  scene: lab pill shield
  lesson: antibiotic-resistance
crispr-from-yoghurt-bacteria:
  date: 2027-10-25
  title: Gene editing was borrowed from bacteria's defences
  text: Many bacteria file away snippets of DNA from viruses that attack them. A cutting enzyme carries copies, and slices anything that matches. Yoghurt researchers proved it while protecting their cultures. Give that enzyme a snippet of your choice, and you have CRISPR editing.
  scene: lab dna scissors
  lesson: crispr-cas9-and-dna-repair
reindeer-island-crash:
  date: 2027-11-04
  title: 29 reindeer became 6,000, and then 42
  text: Released on an Alaskan island in 1944, they found deep lichen and no predators. Within twenty years they had eaten a food supply that takes decades to regrow. One savage winter did the rest. A population can shoot far past what its home can sustain.
  scene: ice deer chart-decreasing
  lesson: carrying-capacity
prion-shape-is-infectious:
  date: 2027-11-13
  title: An infection with no genes at all
  text: A prion is one of the body's own proteins, folded the wrong way. It acts as a template that makes healthy copies misfold too, so the shape spreads through the brain. That caused mad cow disease, and ordinary cooking cannot stop it.
  scene: network brain knot
  lesson: protein-folding-and-hydrophobic-effect
halved-risk-how-many-helped:
  date: 2027-11-23
  quiz: A pill halves the risk of an illness that strikes 2 in 1,000. If 1,000 take it, how many are spared?
  answer: One
  wrong: [Two, Fifty, Five hundred]
  why: Two cases become one, and the other 998 people were never going to fall ill. “Halves the risk” is perfectly true. To know whether it outweighs the side effects, you have to ask how big the risk was to begin with.
  scene: chart pill newspaper
  lesson: clinical-trials-absolute-and-relative-risk
chemotherapy-and-hair:
  date: 2027-12-02
  title: Why cancer drugs can make hair fall out
  text: Many chemotherapy drugs cannot recognise cancer. They attack any cell that is dividing, and the cells at the root of a hair are among the busiest you have. The follicle's resting stem cells mostly escape, so the hair usually grows back.
  scene: cells pill person-bald
  lesson: mitosis-and-cell-cycle
poison-frogs-borrow-poison:
  date: 2027-12-12
  title: A poison frog raised in a zoo is harmless
  text: It does not make its own toxins. In South America's forests, it collects them from the ants and mites it eats and stores them in its skin. Fed on fruit flies, it keeps the warning colours with nothing to back them up.
  scene: forest frog ant
  lesson: camouflage-and-mimicry
why-smallpox-could-be-eradicated:
  date: 2027-12-21
  quiz: Which fact about smallpox helped us to wipe it out?
  answer: It infected only humans
  wrong: [It spread only in winter, It was usually mild, Antibiotics could cure it]
  why: With no animal host, the virus had nowhere to hide, and its rash made cases easy to find. Teams vaccinated everyone around each patient until the chains of infection ran out. The last natural case was in Somalia in 1977.
  scene: lab microbe globe-showing-europe-africa
  lesson: reproduction-number-and-herd-immunity
seawater-makes-you-thirstier:
  date: 2027-12-31
  quiz: Why does drinking seawater leave you with less water than before?
  answer: Removing its salt takes more water
  wrong: [The gut cannot absorb any salty water, Salt destroys water molecules, It makes you sweat]
  why: Human kidneys cannot make urine as salty as the sea. To flush out the salt from one litre, they must pass more than a litre, and the difference comes from your body. Seabirds cope by dripping strong brine from glands above their eyes.
  scene: coast water-wave cup-with-straw
  lesson: kidney-filtration
