onion-makes-gas-when-cut:
  date: 2026-11-03
  series: Kitchen reactions
  title: A whole onion contains no tear gas
  text: It keeps a sulphur compound and an enzyme in separate compartments of each cell. Your knife mixes them, and within seconds they start making a vapour that stings the eyes. Chilling the onion helps, because the reaction and the evaporation both slow down.
  scene: lab onion kitchen-knife
  lesson: collision-theory-and-rates
boiled-food-never-browns:
  date: 2026-11-04
  series: Kitchen reactions
  title: Why a boiled dumpling stays pale
  text: The colour and flavour of a crust come from sugars reacting with amino acids, which happens quickly only above about 140 °C. A wet surface cannot get past 100 °C. So a fried dumpling browns just where the pan has dried it out.
  scene: lab dumpling fire
  lesson: arrhenius-equation
milk-washes-away-chilli:
  date: 2026-11-05
  series: Kitchen reactions
  title: Water cannot put out a chilli
  text: Capsaicin, the molecule that burns, has a long oily tail and hardly dissolves in water. A gulp just moves it around. The fat and proteins in milk or yoghurt cling to it and carry it away, much as soap lifts grease from a plate.
  scene: lava hot-pepper glass-of-milk
  lesson: soap-and-micelles
burnt-steel-wool-mass:
  date: 2026-11-07
  quiz: You burn a ball of steel wool on a set of scales. What happens to the reading?
  answer: It goes up
  wrong: [It goes down, It stays the same]
  why: Burning joins a fuel to oxygen. Wood seems to lose mass because its products float away as gases. Iron oxide is a solid, so it stays on the scales, along with all the oxygen taken from the air.
  scene: lab fire balance-scale
  lesson: conservation-of-mass
coins-have-no-smell:
  date: 2026-11-10
  title: The smell of coins is the smell of you
  text: Metal does not evaporate into your nose. But iron and copper rapidly break down the oils on your skin into small, pungent molecules, one of which smells of mushrooms. A freshly washed coin has almost no scent until somebody touches it.
  scene: lab coin nose
  lesson: catalysts-and-activation-energy
mint-and-caraway-mirror:
  date: 2026-11-14
  title: Spearmint is caraway in a mirror
  text: Both owe their scent to carvone, with the same atoms joined in the same order. But the two versions are mirror images, like a pair of hands. Your smell receptors are handed too, so each molecule fits them differently, as hands fit a glove.
  scene: lab herb mirror
  lesson: chirality-and-enantiomers
inside-boiling-bubbles:
  date: 2026-11-18
  quiz: What is inside the big bubbles in a pan of boiling water?
  answer: Water vapour
  wrong: [Air, Hydrogen and oxygen, Carbon dioxide]
  why: Boiling pulls water molecules away from each other but leaves each one whole. Breaking the bonds inside them takes about twenty times as much energy. Only the tiny bubbles that appear well before boiling are dissolved air.
  scene: lab pot-of-food bubbles
  lesson: chemical-versus-physical-change
ruby-emerald-same-impurity:
  date: 2026-11-21
  title: One impurity makes rubies red and emeralds green
  text: Both crystals would be colourless without a trace of chromium. In ruby, the surrounding oxygen atoms act on its electrons a little more strongly than in emerald. That shifts which colours the electrons absorb, and so which are left to reach your eye.
  scene: lab game:emerald red-circle green-circle
  lesson: electron-shells
candle-burns-vapour:
  date: 2026-11-24
  title: A candle can be relit through its smoke
  text: Solid wax does not burn. The flame melts it, the wick draws it up, and it catches fire only as a vapour. The white trail from a freshly snuffed candle is unburnt wax, so a flame touched to it runs down to the wick.
  scene: night candle dashing-away
  lesson: combustion-and-fire-triangle
humid-air-is-lighter:
  date: 2026-11-27
  quiz: At the same temperature and pressure, which is heavier, a litre of dry air or of humid air?
  answer: The dry air
  wrong: [The humid air, Neither]
  why: A litre of any gas holds about the same number of molecules, so water vapour takes the place of some nitrogen and oxygen. A water molecule has a mass of 18 units against their 28 and 32. Muggy air only feels heavy.
  scene: sky balance-scale cloud
  lesson: ideal-gas-law
salt-from-two-poisons:
  date: 2026-11-30
  title: You season your food with two dangerous elements
  text: Sodium can explode in water, and chlorine is a poison gas. Each is violent for the same reason, being one electron away from a stable arrangement. Once sodium has handed that electron to chlorine, the energy is spent, and what remains is table salt.
  scene: lab salt collision
  lesson: ionic-bonding
third-gas-in-dry-air:
  date: 2026-12-03
  quiz: After nitrogen and oxygen, what is the commonest gas in dry air?
  answer: Argon
  wrong: [Carbon dioxide, Hydrogen, Neon]
  why: Argon makes up nearly 1%, over twenty times as much as carbon dioxide. It forms when radioactive potassium in rocks decays. With a full outer shell of electrons it reacts with nothing, so it has been piling up for billions of years.
  scene: sky wind-face
  lesson: electron-shells
stainless-steel-heals:
  date: 2026-12-06
  title: Stainless steel has already corroded
  text: Its chromium reacts with air so eagerly that it forms a sealed coat of oxide, a few nanometres thick and quite invisible. Scratch it and the coat grows back. Ordinary rust is bulky and flakes off, exposing fresh iron again and again.
  scene: ripples fork-and-knife shield
  lesson: rusting-conditions
water-sets-superglue:
  date: 2026-12-10
  quiz: What makes superglue set?
  answer: Traces of moisture
  wrong: [Oxygen in the air, Its solvent evaporating, Daylight]
  why: The invisible film of water on almost any surface triggers its small molecules to link into long chains. That is why it stays liquid in a sealed tube, and why it sticks your slightly damp fingers best of all.
  scene: lab pinching-hand link
  lesson: addition-and-condensation-polymers
phosphorus-from-urine:
  date: 2026-12-17
  series: Found by accident
  title: He boiled urine for gold and found an element
  text: In 1669, Hennig Brand of Hamburg reduced bucketfuls to a paste and roasted it. Carbon in the residue stripped the oxygen from its phosphates, leaving a waxy solid that glowed as it reacted with air. He had discovered phosphorus.
  scene: night alembic sparkles
  lesson: redox-and-reactivity-series
teflon-in-a-gas-cylinder:
  date: 2026-12-18
  series: Found by accident
  title: The empty gas cylinder that weighed too much
  text: In 1938, Roy Plunkett opened a valve and nothing came out. Yet the cylinder had lost no weight, so he cut it open. The gas molecules had linked into a slippery white solid, its carbon chains sheathed in fluorine. It now coats non-stick pans.
  scene: lab cooking balance-scale
  lesson: addition-and-condensation-polymers
buckyball-from-star-experiment:
  date: 2026-12-19
  series: Found by accident
  title: They imitated a star and made a football
  text: In 1985, chemists vaporised graphite with a laser to mimic the gas round old stars. Clusters of exactly 60 atoms kept appearing. A flat sheet would have reactive edges, but 60 atoms can close into a ball that has none. It was a new form of carbon.
  scene: space soccer-ball glowing-star
  lesson: carbon-allotropes
diluted-acid-never-alkaline:
  date: 2026-12-22
  quiz: You dilute an acid of pH 5 a thousand times with pure water. What is its pH now?
  answer: Just under 7
  wrong: [Exactly 8, Close to 2, Still about 5]
  why: Each tenfold dilution raises the pH by up to one, which suggests 8. But water supplies hydrogen ions of its own, and they soon outnumber the acid's. Adding water can never turn an acid into an alkali.
  scene: lab test-tube droplet
  lesson: acids-alkalis-and-ph-scale
pool-smell-is-chloramine:
  date: 2026-12-25
  title: A clean swimming pool hardly smells
  text: That sharp “chlorine” odour comes from chloramines, which form when the disinfectant reacts with nitrogen compounds in sweat and urine. They sting the eyes, too. A strong smell says more about the swimmers than the chlorine, hence the signs asking you to shower.
  scene: sea person-swimming nose
  lesson: chemical-versus-physical-change
petrol-makes-heavier-gas:
  date: 2026-12-28
  title: A kilogram of petrol makes three of carbon dioxide
  text: Petrol is mostly carbon by mass, and every carbon atom leaves with two heavier oxygen atoms taken from the air. Twelve grams of carbon become 44 grams of gas. In a year of ordinary driving, a car can emit more than its own weight.
  scene: city fuel-pump automobile
  lesson: moles-and-molar-mass
blue-fireworks-are-hardest:
  date: 2026-12-31
  title: Judge a firework display by its blues
  text: Strontium gives red and barium green, and a hotter flame makes them brighter. Blue comes from copper chloride, a fragile molecule that falls apart if it gets too hot. Too cool, and it barely glows. A deep, bright blue is the mark of an expert.
  scene: night fireworks sparkles
  lesson: flame-tests-and-atomic-emission
salt-makes-ice-colder:
  date: 2026-12-14
  title: Salt melts ice and makes it colder
  text: Dissolved salt hinders water molecules from rejoining the ice, while others keep leaving. Melting takes energy, which is drawn from the mixture itself, so the slush can fall to −21 °C. People made ice cream this way for centuries before freezers.
  scene: ice salt ice-cream
  lesson: dissolving-and-saturation
ice-floats-open-lattice:
  date: 2027-01-03
  title: Fish survive winter because ice is full of gaps
  text: Most solids sink in their own liquid. But freezing water molecules each bond to four neighbours, in an open framework that takes up 9% more room. So ice floats, forming a lid that slows the cooling of the lake below.
  scene: ice fish ice
  lesson: hydrogen-bonding-in-water
hand-warmer-is-rusting:
  date: 2027-01-12
  title: A disposable hand warmer is a bag of fast rust
  text: Rusting always gives out heat, but a gate takes years over it. The sachet holds iron ground to powder, exposing a huge surface, with salt and moisture to hurry things along. Open the wrapper, let in oxygen, and it is done in hours.
  scene: ice gloves fire
  lesson: rusting-conditions
party-helium-source:
  date: 2027-01-22
  quiz: Where was the helium in a party balloon made?
  answer: In radioactive rocks
  wrong: [In the upper atmosphere, In the Sun, In rotting plants]
  why: Uranium and thorium decay by firing out alpha particles, which are helium nuclei. Over many millions of years, the gas collects underground alongside natural gas. Once released, it is light enough to leak away into space.
  scene: sky balloon
  lesson: radioactive-half-life
turmeric-stain-turns-red:
  date: 2027-01-31
  title: Why a curry stain turns red when you wash it
  text: Turmeric is a pH indicator. Alkaline soap pulls hydrogen ions off its yellow pigment, curcumin, which spreads the molecule's electrons and changes the light it absorbs. A squeeze of lemon puts the ions back, and the yellow returns.
  scene: lab curry-rice soap
  lesson: acids-alkalis-and-ph-scale
chocolate-six-crystal-forms:
  date: 2027-02-10
  title: Why melted chocolate loses its snap
  text: Cocoa butter can stack its molecules in six ways. Only one gives a glossy bar that snaps, then melts just below body temperature. Makers coax it into that form with careful cooling. Left to set in your bag, it ends up soft and dull.
  scene: lab chocolate-bar thermometer
  lesson: particle-model-of-states
nobel-medals-dissolved:
  date: 2027-02-19
  title: Two Nobel medals hid from the Nazis in a flask
  text: When Copenhagen was occupied in 1940, George de Hevesy dissolved two colleagues' gold medals in a mix of acids. The orange liquid sat on a shelf throughout the war. Dissolving destroys no atoms, so afterwards the gold was recovered and the medals struck again.
  scene: lab 1st-place-medal test-tube
  lesson: conservation-of-mass
butter-versus-tnt-energy:
  date: 2027-03-01
  quiz: Which releases more energy, burning 100 g of butter or detonating 100 g of TNT?
  answer: The butter
  wrong: [The TNT, They are about equal]
  why: Butter gives about seven times as much. But it must wait for oxygen to arrive from the air. TNT carries oxygen inside its own molecules, so it releases its smaller store in millionths of a second.
  scene: lab balance-scale fire
  lesson: bond-energies-and-enthalpy
bleach-leaves-stain-behind:
  date: 2027-03-10
  title: Bleach can hide a stain without removing it
  text: Many stains are coloured because they have a long chain of alternating single and double bonds, which absorbs visible light. Bleach breaks up the chain. The shorter pieces absorb only ultraviolet, so even those still in the cloth are invisible.
  scene: lab t-shirt sparkles
  lesson: alkene-addition-reactions
maize-cooked-with-lime:
  date: 2027-03-20
  title: Maize travelled the world without its instructions
  text: Cooks in ancient Mexico simmered it with lime or wood ash. The alkali frees niacin, a vitamin that is otherwise chemically bound in the grain. Europe took the crop but not the method, and poor families who lived on it suffered the deficiency disease pellagra.
  scene: ruins ear-of-corn flatbread
  lesson: acids-alkalis-and-ph-scale
teeth-record-childhood-home:
  date: 2027-03-29
  title: Your teeth record where you grew up
  text: Strontium sits just below calcium in the periodic table, so the body builds it into enamel too. Its mix of isotopes varies with the local rocks, and enamel is never replaced. Archaeologists use this to spot immigrants in graves thousands of years old.
  scene: ruins tooth world-map
  lesson: atomic-number-and-isotopes
gas-smell-is-added:
  date: 2027-04-08
  quiz: What does pure methane, the main part of natural gas, smell of?
  answer: Nothing
  wrong: [Rotten eggs, Petrol, Boiled cabbage]
  why: Your nose cannot detect methane, so suppliers add a few parts per million of a sulphur compound as a warning. We are extraordinarily sensitive to such molecules, which are also given off by rotting food.
  scene: lab nose fire
  lesson: alkanes-and-dispersion-forces
wet-hair-resets-bonds:
  date: 2027-04-17
  title: Rain undoes a blow-dry but not a perm
  text: Drying hair in a new shape holds its proteins with weak hydrogen bonds, and water slips in and breaks them. A perm cuts and rejoins much stronger bonds between sulphur atoms. Water cannot touch those, so the curls have to grow out.
  scene: sky person-curly-hair cloud-with-rain
  lesson: hydrogen-bonding-in-water
nitrogen-from-a-factory:
  date: 2027-04-27
  title: Much of the nitrogen in you has been through a factory
  text: Air is 78% nitrogen, but crops cannot break its triple bond. The Haber process does it with iron, heat and about 200 atmospheres of pressure, making ammonia for fertiliser. The food grown with it feeds nearly half of humanity.
  scene: meadow factory sheaf-of-rice
  lesson: van-t-hoff-equation-and-haber-process
ships-carry-zinc-to-corrode:
  date: 2027-05-06
  title: Ships carry lumps of metal for the sea to eat
  text: Iron rusts by losing electrons. Zinc gives up electrons more readily, so a block bolted to the hull keeps the steel supplied and dissolves in its place. Replacing the blocks every few years is much cheaper than replacing the ship.
  scene: coast ship shield
  lesson: redox-and-reactivity-series
diamond-burns-away:
  date: 2027-05-16
  quiz: A pure diamond is heated strongly in oxygen. What is left in the end?
  answer: Only a gas
  wrong: [Grey ash, A bead of glass, The unharmed diamond]
  why: Diamond is nothing but carbon, and at around 800 °C it burns to carbon dioxide. Equal masses of diamond and pure charcoal give equal amounts of the gas, which is how chemists proved in the 1790s that they are one element.
  scene: lava gem-stone thermometer
  lesson: carbon-allotropes
flour-dust-explodes:
  date: 2027-05-25
  title: Flour has blown up whole buildings
  text: A heap of it barely smoulders, because only the surface meets oxygen. Spread through the air, every speck is surrounded, and each one lights its neighbours. The whole cloud burns in a fraction of a second, which is why mills guard so carefully against sparks.
  scene: lava sheaf-of-rice collision
  lesson: collision-theory-and-rates
lemon-silences-fish-smell:
  date: 2027-06-04
  title: Lemon does more than mask the smell of fish
  text: The odour comes from amines, small alkaline molecules that evaporate easily. The acid in lemon juice gives each one a hydrogen ion, and with it an electric charge. Charged molecules cling to water, so they stay on the plate and never reach your nose.
  scene: coast lemon fish
  lesson: acids-alkalis-and-ph-scale
glow-stick-in-freezer:
  date: 2027-06-13
  title: You can pause a glow stick in the freezer
  text: Its light comes from a reaction with a fixed supply of ingredients. In the cold, far fewer collisions have enough energy to react, so it dims and lasts for days. Warm water makes it blaze, and finishes it sooner.
  scene: night test-tube snowflake
  lesson: arrhenius-equation
heavy-ice-sinks:
  date: 2027-06-23
  quiz: What does an ice cube made of heavy water do in a glass of ordinary water?
  answer: It sinks
  wrong: [It floats as usual, It fizzes, It glows]
  why: Each hydrogen atom in heavy water has an extra neutron. That adds about 11% to the molecule's mass and almost nothing to its size, which is set by the electrons. It is just enough to make the ice denser than water.
  scene: lab ice atom-symbol
  lesson: atomic-number-and-isotopes
barium-meal-is-insoluble:
  date: 2027-07-02
  title: Hospitals serve a drink made with a poisonous metal
  text: Dissolved barium can stop the heart. Yet patients swallow cupfuls of barium sulphate, so that their gut shows up on X-rays. Its ions grip each other so tightly that a litre of water dissolves under three milligrams. The rest cannot be absorbed, and passes straight through.
  scene: lab x-ray glass-of-milk
  lesson: precipitation-tests-for-ions
cold-extraction-saves-drug:
  date: 2027-07-12
  title: A 1,600-year-old recipe said not to boil it
  text: Tu Youyou's extracts of sweet wormwood worked unreliably against malaria. Then she noticed that an old Chinese handbook soaked the herb without heating it. She switched to ether, which boils at only 35 °C, and the fragile molecule survived. Artemisinin has saved millions of lives.
  scene: lab herb scroll
  lesson: filtration-and-distillation
lake-nyos-fizzed:
  date: 2027-07-21
  title: A lake in Cameroon once opened like a fizzy drink
  text: Pressure kept volcanic carbon dioxide dissolved in the depths of Lake Nyos. In 1986, some deep water rose and bubbled, lifting more behind it. The escaping gas suffocated about 1,700 people. Pipes now let it out a little at a time.
  scene: mountains bubbles volcano
  lesson: dissolving-and-saturation
pure-water-conducts-poorly:
  date: 2027-07-31
  quiz: Which of these conducts electricity worst?
  answer: Pure water
  wrong: [Seawater, Pencil lead, Lemon juice]
  why: A current needs charges that can move, and pure water has very few ions. Seawater conducts about a million times better. Tap water and wet skin carry plenty of dissolved salts, so water near electricity is still dangerous.
  scene: lab high-voltage light-bulb
  lesson: electrolysis
rubber-band-warms-when-stretched:
  date: 2027-08-09
  title: You can feel entropy with a rubber band
  text: Stretch one quickly and touch it to your lip, and it is warm. Let it relax, and it turns cool. Stretching lines up its tangled molecules and drives out heat. It pulls back because there are vastly more ways to be tangled than straight.
  scene: lab curly-loop thermometer
  lesson: boltzmann-entropy-and-microstates
black-ink-hides-colours:
  date: 2027-08-19
  title: Your black felt tip may hold no black at all
  text: Put a dot on a coffee filter and let water creep through it. Blue, pink and yellow often fan out. Together those dyes absorb nearly all light, but each clings to the paper with a different strength, so they travel at different speeds.
  scene: paper pen rainbow
  lesson: chromatography-and-retention-factor
rancid-acid-becomes-pineapple:
  date: 2027-08-28
  title: One reaction turns the smell of sick into pineapple
  text: Butanoic acid gives vomit and rancid butter their stench. Warm it with ethanol and a little catalyst, and the two join to form an ester. With its acid end capped, the molecule fits different receptors in your nose. It is used to flavour sweets.
  scene: lab pineapple nauseated-face
  lesson: esterification
mercury-floats-iron:
  date: 2027-09-07
  quiz: Which of these would sink in a pool of mercury?
  answer: A pure gold ring
  wrong: [An iron anvil, A solid lead brick, A granite boulder]
  why: Mercury is 13.5 times as dense as water, so iron at 7.9 and even lead at 11.3 bob on top. Gold's atoms are slightly lighter than lead's, but bond more tightly and sit closer together, giving it a density of 19.3.
  scene: lab alembic balance-scale
  lesson: metallic-bonding-and-alloys
graphene-from-sticky-tape:
  date: 2027-09-16
  title: Sticky tape led to a Nobel Prize
  text: Graphite is a stack of carbon sheets, strongly bonded within each sheet and only weakly between them. That is why pencils write. In 2004, researchers in Manchester kept peeling flakes apart with tape until they had graphene, a sheet just one atom thick.
  scene: paper pencil sports-medal
  lesson: carbon-allotropes
chlorine-recycles-over-antarctica:
  date: 2027-09-26
  title: One chlorine atom can wreck 100,000 ozone molecules
  text: It steals an oxygen atom from ozone, is stripped of it again, and comes out unchanged to attack the next. Because chlorine acts as a catalyst, mere traces from old fridges and aerosols were enough to open the ozone hole over Antarctica.
  scene: ice penguin sun
  lesson: catalysts-and-activation-energy
soap-is-made-from-fat:
  date: 2027-10-05
  title: The cure for grease is made of grease
  text: Boil fat with an alkali and its molecules split, leaving long oily tails that now have a charged head. That is soap. The tails bury themselves in dirt while the heads stay in the water, so the grease floats off in tiny wrapped droplets.
  scene: lab soap olive
  lesson: soap-and-micelles
commonest-atom-in-body:
  date: 2027-10-15
  quiz: Counted atom by atom, which element makes up most of you?
  answer: Hydrogen
  wrong: [Carbon, Oxygen, Phosphorus]
  why: About six in every ten of your atoms are hydrogen, since water has two per molecule and fats and proteins bristle with it. They are so light that they add only a tenth of your mass. By weight, oxygen wins.
  scene: lab person-standing atom-symbol
  lesson: moles-and-molar-mass
nitrogen-is-no-greenhouse-gas:
  date: 2027-10-24
  title: 99% of dry air lets Earth's heat straight through
  text: A molecule absorbs infrared only if vibrating shifts its electric charge from side to side. Nitrogen and oxygen are pairs of identical atoms, so they stay balanced. Carbon dioxide can bend and stretch lopsidedly, which is why so little of it matters so much.
  scene: space globe-showing-europe-africa thermometer
  lesson: infrared-spectroscopy
foil-cleans-silver:
  date: 2027-11-03
  title: Kitchen foil can turn tarnish back into silver
  text: Tarnish is silver sulphide, and polishing scrapes it off, silver and all. Lay the spoon on aluminium foil in hot water with baking soda instead. The more reactive aluminium hands over electrons, the sulphur lets go, and the silver stays on the spoon.
  scene: ripples spoon sparkles
  lesson: redox-and-reactivity-series
four-elements-one-village:
  date: 2027-11-12
  title: One Swedish village has four elements named after it
  text: Yttrium, ytterbium, terbium and erbium all honour the quarry at Ytterby. These metals form ions of the same charge and nearly the same size, so they behave alike and collect in the same minerals. Chemists kept finding another hiding in their “pure” samples.
  scene: forest rock pick
  lesson: periodic-table-groups-and-trends
crisp-packet-gas:
  date: 2027-11-22
  quiz: Which gas usually puffs up a sealed packet of crisps?
  answer: Nitrogen
  wrong: [Oxygen, Ordinary air, Helium]
  why: Oxygen would attack the double bonds in the frying oil and turn it rancid. Nitrogen's two atoms are held by a triple bond so strong that it reacts with almost nothing. It also cushions the crisps on their journey.
  scene: lab potato dashing-away
  lesson: covalent-bonding
kinks-keep-oil-liquid:
  date: 2027-12-01
  title: A kink is all that keeps olive oil runny
  text: Butter and oil are both built from long carbon chains. Most of butter's are straight, so they pack closely and hold together as a solid. Most of olive oil's have a double bond that bends them in the middle, and bent chains stack badly.
  scene: lab olive butter
  lesson: alkanes-and-dispersion-forces
alcohol-as-methanol-antidote:
  date: 2027-12-11
  title: Methanol is made deadly by your own liver
  text: An enzyme oxidises ordinary alcohol on the way to the acid in vinegar. Given methanol, which is one carbon shorter, the same steps make formic acid, which attacks the optic nerve. Hospitals treat the poisoning by blocking the enzyme, so that the methanol can be removed unchanged.
  scene: lab test-tube skull-and-crossbones
  lesson: functional-groups-and-alcohol-oxidation
nucleus-in-a-stadium:
  date: 2027-12-20
  quiz: If an atom were the size of a stadium, about how big would its nucleus be?
  answer: A peppercorn
  wrong: [A football, A bus, The centre circle]
  why: A nucleus is tens of thousands of times narrower than its atom, yet holds over 99.9% of the mass. Rutherford deduced it after most particles fired at gold foil sailed through, while a very few bounced back.
  scene: sky stadium atom-symbol
  lesson: nuclear-model-of-the-atom
bubbles-need-a-flaw:
  date: 2027-12-30
  title: In a flawless glass, a fizzy drink barely bubbles
  text: Dissolved gas struggles to start a bubble from nothing, because water molecules pull together and crush it. It needs a ready-made pocket of air. Each stream of bubbles in your glass rises from a scratch, or from a hollow fibre left by the tea towel.
  scene: night clinking-glasses bubbles
  lesson: dissolving-and-saturation
