- id: first-civilisations
  title: The first civilisations
  level: 1
  icon: amphora
  goal: Trace how foragers became farmers, city builders and lawmakers.
  lessons:
    bce-ce-and-centuries: How long ago was that?
    human-migration-out-of-africa: From Africa to everywhere
    neolithic-origins-of-farming: The first farmers
    uruk-surplus-and-specialisation: How grain built a city
    nile-flood-and-egyptian-state: The river and the pharaoh
    indus-valley-civilisation: The puzzle of the Indus
    caral-and-early-andean-society: Cotton, fish and Caral
    code-of-hammurabi: An eye for whose eye?
    shang-kingship-and-bronze: China’s kings of bronze
    late-bronze-age-collapse: When the palaces fell

- id: ancient-empires
  title: Ancient empires
  level: 2
  icon: crown
  goal: Compare how ancient states won power, kept it and lost it.
  lessons:
    kingdom-of-kush: The pharaohs from Nubia
    achaemenid-satrapies-and-royal-road: How to run Persia
    athenian-democracy: Who had a vote in Athens?
    alexander-and-hellenistic-kingdoms: What Alexander left behind
    ashoka-and-mauryan-empire: The emperor who said sorry
    qin-unification-of-china: How China became one
    punic-wars: Hannibal against Rome
    roman-republic-to-principate: How Rome lost its republic
    fall-of-western-roman-empire: Why did Rome fall?
    classic-maya-city-states: Rival kings of the Maya

- id: medieval-world
  title: The medieval world
  level: 2
  icon: camel
  goal: Follow the goods, ideas and germs that linked distant peoples before 1500.
  lessons:
    silk-roads-relay-trade: Along the Silk Roads
    abbasid-translation-movement: Baghdad, city of books
    viking-expansion: How far did the Vikings go?
    european-manorialism: A year as a peasant
    song-dynasty-commercial-revolution: China’s age of invention
    polynesian-settlement-of-the-pacific: Finding islands without a map
    mongol-empire: An empire on horseback
    mali-and-trans-saharan-trade: Gold, salt and Mansa Musa
    black-death: The path of the plague
    inca-roads-and-labour-tax: How the Inca ruled the Andes

- id: conquest-and-revolution
  title: Conquest and revolution
  level: 3
  icon: sailboat
  goal: Explain how print, empire, revolt and industry remade the world after 1450.
  lessons:
    printing-press-and-reformation: The press that split a church
    fall-of-tenochtitlan: Who defeated the Aztecs?
    columbian-exchange: Potatoes, horses and smallpox
    atlantic-slave-trade: Sugar and slavery
    mughal-decline-and-east-india-company: The company that ruled India
    american-revolution: From tea tax to independence
    french-revolution: Why France turned on its king
    haitian-revolution: Haiti frees itself
    british-industrial-revolution: Why did factories start here?
    meiji-restoration: Japan remakes itself

- id: twentieth-century
  title: The twentieth century
  level: 4
  icon: newspaper
  goal: Weigh the causes of the wars and freedom struggles that shaped today’s world.
  lessons:
    colonial-partition-of-africa: A continent carved up
    causes-of-first-world-war: From one shot to world war
    russian-revolutions-of-1917: Two revolutions in one year
    collapse-of-weimar-democracy: How Hitler came to power
    second-world-war-turning-points: Why the Allies won
    holocaust-stages-of-persecution: How the Holocaust happened
    decolonisation-india-and-ghana: The end of empires
    cold-war-deterrence-and-cuban-crisis: Thirteen days on the brink
    collapse-of-soviet-bloc: Why the Wall came down
    end-of-apartheid: How apartheid ended

- id: historical-method
  title: How historians know
  level: 5
  icon: scroll
  goal: Test sources, numbers and rival explanations as a historian does.
  lessons:
    source-criticism-donation-of-constantine: Unmasking a forgery
    stemmatics-and-shared-errors: A family tree of mistakes
    stratigraphy-and-harris-matrix: Reading the ground
    radiocarbon-calibration: When carbon dates mislead
    oral-tradition-as-evidence: History without paper
    archival-silences-and-subaltern-history: Who is missing from the file?
    family-reconstitution-demography: Lives in a parish register
    annales-school-and-longue-duree: Three speeds of history
    comparative-method-great-divergence: Why Britain and not China?
    counterfactuals-and-historical-causation: What if it had not happened?
