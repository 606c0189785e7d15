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
