cleopatra-nearer-moon-landing:
  date: 2026-11-01
  quiz: Which of these is furthest in time from Cleopatra?
  answer: The building of the Great Pyramid
  wrong: [The first Moon landing, The reign of Tutankhamun, The first smartphone]
  why: The pyramid was about 2,500 years old when she died in 30 BCE, and we are under 2,100 years from her. The Nile's yearly flood and the protecting deserts kept Egypt going for so long that it had its own ancient history.
  scene: desert game:cleopatra hourglass-not-done
  lesson: bce-ce-and-centuries
mansa-musa-gold-price:
  date: 2026-11-04
  title: One traveller was blamed for making gold cheap
  text: Mansa Musa of Mali passed through Cairo in 1324, on pilgrimage to Mecca. His empire controlled the routes from West Africa's goldfields, and he gave and spent lavishly. Some twelve years later, the scholar al-Umari wrote that the metal had still not recovered its value. Historians debate how big the effect really was.
  scene: desert camel coin
  lesson: mali-and-trans-saharan-trade
  also: [economics]
athens-chose-by-lottery:
  date: 2026-11-07
  quiz: How did democratic Athens choose most of its officials?
  answer: By lottery
  wrong: [By secret ballot, By examination, By seniority]
  why: Athenians thought that elections favoured the rich and famous, while the lot gave every male citizen an equal turn. They kept voting for the few jobs where skill was vital, such as the ten generals.
  scene: ruins classical-building amphora
  lesson: athenian-democracy
polynesians-explored-upwind:
  date: 2026-11-10
  title: Polynesian explorers were safest sailing the hard way
  text: The Pacific was settled from west to east, against the usual trade winds. A leading explanation is that navigators set out during a spell of westerlies. If they found no land, the returning trades would blow them home. They reached Hawaii, Rapa Nui and finally New Zealand.
  scene: coast sailboat desert-island
  lesson: polynesian-settlement-of-the-pacific
black-death-raised-wages:
  date: 2026-11-13
  title: After the plague, England made pay rises illegal
  text: The Black Death killed up to half of the people but left all the fields. With lords competing for hands, labourers could name their price. A law of 1351 ordered wages back to their old level. It was widely evaded, and over the next century serfdom withered away.
  scene: meadow farmer coin
  lesson: black-death
ea-nasir-complaint:
  date: 2026-11-21
  series: Ordinary voices
  title: A customer has been complaining for 3,750 years
  text: In the city of Ur, a man named Nanni sent the merchant Ea-nasir a furious message about poor copper and the rude treatment of his messenger. We can read it because Mesopotamians wrote on clay, which does not rot. The same house held other complaints too.
  scene: desert game:broken-tablet angry-face
  lesson: uruk-surplus-and-specialisation
tomb-builders-strike:
  date: 2026-11-22
  series: Ordinary voices
  title: The pharaoh's tomb builders went on strike
  text: Under Ramesses III, the craftsmen of the Valley of the Kings were paid in grain. When it came 18 days late, they marched out and sat down behind a temple, saying that they were hungry. Their skills were hard to replace, and officials found some grain. Their own scribe recorded it all.
  scene: desert raised-fist bread
  lesson: nile-flood-and-egyptian-state
onfim-homework-doodles:
  date: 2026-11-23
  series: Ordinary voices
  title: A medieval boy's homework survives, with doodles
  text: In 13th-century Novgorod, a child called Onfim began scratching his alphabet on birch bark, then drew himself as a warrior on horseback. The city's waterlogged soil kept out the air. It has preserved over a thousand such notes, showing that ordinary townspeople could write.
  scene: paper boy horse
  lesson: archival-silences-and-subaltern-history
tenochtitlan-who-besieged:
  date: 2026-11-17
  quiz: Who made up most of the army that captured the Aztec capital in 1521?
  answer: Other peoples of Mexico
  wrong: [Soldiers sent by the king of Spain, Settlers from Cuba, Hired Portuguese sailors]
  why: Cortés had about a thousand Spaniards, alongside tens of thousands of warriors from Tlaxcala, Texcoco and other states. They had their own scores to settle with an empire that demanded heavy tribute, and saw the newcomers as useful allies.
  scene: mountains game:mayan-pyramid shield
  lesson: fall-of-tenochtitlan
sudan-more-pyramids:
  date: 2026-11-27
  quiz: Which country has the most ancient pyramids along the Nile?
  answer: Sudan
  wrong: [Egypt, Ethiopia, Uganda]
  why: It has over 200, against Egypt's 120 or so. The kings of Kush conquered Egypt in the 700s BCE and revived a kind of royal tomb that pharaohs had long abandoned. Their successors kept building small, steep ones for a thousand years.
  scene: desert game:great-pyramid camel
  lesson: kingdom-of-kush
berlin-wall-opened-by-mistake:
  date: 2026-11-30
  title: The Berlin Wall opened a day early, by mistake
  text: On 9 November 1989 an East German spokesman read out new travel rules that he had barely seen. Asked when they began, he shuffled his papers and said immediately. The plan had been orderly visa queues next morning. Crowds rushed to the checkpoints, and guards with no clear orders gave way.
  scene: night brick microphone
  lesson: collapse-of-soviet-bloc
vikings-in-america-1021:
  date: 2026-12-03
  title: A solar storm dated the Vikings in America
  text: A burst of radiation in 993 left a spike of carbon-14 in that year's tree rings worldwide. Wood cut with metal blades at a Norse camp in Newfoundland shows the spike, followed by 28 more rings before the bark. Someone was swinging an axe there in 1021.
  scene: coast game:drakkar wood
  lesson: radiocarbon-calibration
ashoka-carved-his-regret:
  date: 2026-12-06
  title: The conqueror who carved his remorse in stone
  text: Ancient kings listed their victims to boast. Around 260 BCE, India's emperor Ashoka took Kalinga, then announced that 100,000 had been killed and that he deeply regretted it. He had the message cut into rocks in everyday languages, though he left it out in Kalinga itself.
  scene: ruins wheel-of-dharma elephant
  lesson: ashoka-and-mauryan-empire
paper-money-from-iron-coins:
  date: 2026-12-09
  title: Paper money began where the coins were worst
  text: Around the year 1000, Sichuan used iron coins, so heavy that everyday shopping could take kilograms of them. Merchants began leaving the metal in shops and paying with the receipts. In 1024 China's Song government started issuing the notes itself.
  scene: paper coin page-with-curl
  lesson: song-dynasty-commercial-revolution
  also: [economics]
india-before-chillies:
  date: 2026-12-12
  quiz: Which ingredient could a cook in India have used in the year 1400?
  answer: Black pepper
  wrong: [Green chillies, Potatoes, Tomatoes]
  why: The other three are American plants, unknown in Asia until ships linked the continents after 1492. Portuguese traders came to India for its pepper and brought the chilli with them. Many ancient-seeming cuisines are only a few centuries old.
  scene: studio cook curry-rice
  lesson: columbian-exchange
valla-catches-forgery:
  date: 2026-12-17
  title: One wrong word helped to expose a great forgery
  text: For centuries, popes cited a document in which the emperor Constantine gave them the western Roman world. In 1440 Lorenzo Valla examined its Latin. It called Roman officials satraps, which nobody in Constantine's day did. Language changes, so every text carries clues to its real date.
  scene: library scroll magnifying-glass-tilted-left
  lesson: source-criticism-donation-of-constantine
october-revolution-in-november:
  date: 2026-12-27
  series: Trouble with calendars
  title: The October Revolution happened in November
  text: In 1917 Russia still used Julius Caesar's calendar, which has slightly too many leap years and had slipped 13 days behind. The Bolsheviks seized power on 25 October by that reckoning. They soon changed the calendar, and so spent seven decades celebrating October on 7 November.
  scene: ice tear-off-calendar triangular-flag
  lesson: russian-revolutions-of-1917
french-ten-day-week:
  date: 2026-12-28
  series: Trouble with calendars
  title: France once had a ten-day week
  text: The revolutionaries wanted time to be decimal and free of the Church, so in 1793 they abolished Sunday. Workers noticed that they now rested one day in ten instead of one in seven. The metre, from the same burst of reform, conquered the world. The calendar lasted twelve years.
  scene: paper spiral-calendar tired-face
  lesson: french-revolution
japan-two-day-december:
  date: 2026-12-29
  series: Trouble with calendars
  title: Japan once had a month that lasted two days
  text: In 1872 the Meiji government announced that the third day of the twelfth month would become 1 January. It was modernising, and it was also short of cash. The old calendar was due a thirteenth month the next year, and officials had just been put on monthly salaries.
  scene: mountains tear-off-calendar yen-banknote
  lesson: meiji-restoration
most-enslaved-taken-to-brazil:
  date: 2026-12-20
  quiz: Which of these received the most enslaved Africans from across the Atlantic?
  answer: Brazil
  wrong: [The United States, Barbados, Jamaica]
  why: Nearly five million people were landed there, more than ten times the number shipped directly to North America. The crossing from Angola was short, and sugar estates and mines killed workers so quickly that owners kept buying more.
  scene: paper chains globe-showing-europe-africa
  lesson: atlantic-slave-trade
byzantines-called-themselves-romans:
  date: 2026-12-23
  title: The Roman Empire lasted until Columbus was a toddler
  text: Only its western half fell in 476. The richer east, sheltered by the walls of Constantinople, carried on until 1453. Its people called themselves Romans to the end. The name Byzantine Empire was applied by scholars after it had gone.
  scene: ruins game:byzantin-temple crown
  lesson: fall-of-western-roman-empire
first-farmers-shorter:
  date: 2026-12-31
  title: Farming made people shorter
  text: In many regions, early farmers' skeletons are smaller than those of the foragers before them, with worse teeth. They lived on a few starchy crops, in crowded villages. Farming spread anyway, because it fed far more people from the same land, and then there were too many to go back.
  scene: meadow sheaf-of-rice bone
  lesson: neolithic-origins-of-farming
no-year-zero:
  date: 2027-01-01
  quiz: A Roman is born in June of 10 BCE. How old is she in June of 10 CE?
  answer: Nineteen
  wrong: [Eighteen, Twenty, Twenty-one]
  why: There is no year zero, so 1 BCE is followed directly by 1 CE. The monks who devised the system numbered years as first, second and third, like a king's reign. For the same reason, the 21st century strictly began in 2001.
  scene: ruins birthday-cake hourglass-not-done
  lesson: bce-ce-and-centuries
fire-saved-the-archives:
  date: 2027-01-11
  title: The fire that destroyed a palace saved its paperwork
  text: Clerks at Pylos in Greece kept temporary notes on unbaked clay. When the palace burned, around 1180 BCE, about a thousand tablets were fired hard. So we know its final months in detail, down to the watchers posted along the coast, and almost nothing of the years before.
  scene: lava game:broken-tablet fire
  lesson: late-bronze-age-collapse
neanderthals-in-your-dna:
  date: 2027-01-20
  title: The Neanderthals did not entirely leave
  text: People from Ireland to China to Peru carry roughly 2% Neanderthal DNA, even where Neanderthals never lived. The simplest explanation is that the mixing happened early, soon after a small population left Africa. Its descendants then carried the traces to every other continent.
  scene: mountains dna footprints
  lesson: human-migration-out-of-africa
hitler-was-appointed:
  date: 2027-01-30
  title: Hitler took office just as his vote was falling
  text: The Nazis never won a majority in a free election, and in November 1932 they slipped from 37% to 33%. Conservative politicians then persuaded the president to appoint him, confident that they could control a cabinet with only three Nazis. Within six months every other party was gone.
  scene: paper ballot-box-with-ballot chart-decreasing
  lesson: collapse-of-weimar-democracy
hammurabi-penalties-by-rank:
  date: 2027-02-08
  title: In Babylon, an eye for an eye depended on whose eye
  text: Hammurabi's laws say that a man who blinds one of the upper class shall be blinded. For a commoner's eye he pays silver, and for a slave's, half of the slave's price. The list of penalties doubles as a map of who counted for how much.
  scene: desert balance-scale eye
  lesson: code-of-hammurabi
augustus-never-king:
  date: 2027-02-18
  quiz: How did Augustus, Rome's first emperor, prefer to describe his position?
  answer: First citizen
  wrong: [King of the Romans, Dictator for life, A god among men]
  why: Julius Caesar had flaunted his power and been stabbed for it. His heir claimed to have restored the Republic, and kept the Senate and elections running. He also kept control of nearly all the legions, and ruled for over 40 years.
  scene: ruins game:caesar classical-building
  lesson: roman-republic-to-principate
adwa-two-treaty-texts:
  date: 2027-02-27
  title: One verb in a treaty started a war
  text: The Amharic text of 1889 said that Ethiopia could use Italy for its foreign dealings. The Italian text made it binding, and Rome declared a protectorate. Emperor Menelik II rejected it, imported modern rifles and crushed the invaders at Adwa in 1896. Ethiopia stayed independent through the Scramble for Africa.
  scene: mountains scroll lion
  lesson: colonial-partition-of-africa
gandhi-chose-salt:
  date: 2027-03-09
  title: Why Gandhi took on an empire with salt
  text: Colleagues were baffled by the choice. But Britain's monopoly taxed something that every Indian needed, whatever their religion or caste, and anyone near the sea could break the law with a pan. After his march to the coast in 1930, some 60,000 people were jailed.
  scene: coast salt footprints
  lesson: decolonisation-india-and-ghana
arab-silver-in-sweden:
  date: 2027-03-18
  quiz: Viking hoards in Sweden from the 900s hold heaps of coins. Most are inscribed in which language?
  answer: Arabic
  wrong: [Latin, Old Norse, Greek]
  why: Swedish Vikings went east, down Russia's rivers, selling furs and captives for the silver of the Islamic world. Tens of thousands of dirhams, many minted in Samarkand and Tashkent, have been dug up on the island of Gotland alone.
  scene: coast coin game:drakkar
  lesson: viking-expansion
rome-copied-a-wreck:
  date: 2027-03-28
  title: Rome's navy learned to row on dry land
  text: Facing Carthage with almost no fleet, the Romans copied a stranded enemy warship, says the historian Polybius, and drilled crews on benches ashore. They still could not outsail anyone. So they added a spiked gangplank that pinned ships together, turning sea battles into the land battles at which they excelled.
  scene: coast game:trireme shield
  lesson: punic-wars
silk-road-nobody-travelled:
  date: 2027-04-06
  title: Hardly anyone travelled the Silk Road
  text: Goods went the whole way, but traders mostly shuttled between a few oases and sold to the next. So knowledge travelled worse than cloth. Romans wore Chinese silk while believing that it was combed from trees. Even the route's name was popularised only by modern geographers.
  scene: desert two-hump-camel thread
  lesson: silk-roads-relay-trade
luther-short-pamphlets:
  date: 2027-04-16
  title: The press printed indulgences before it attacked them
  text: Among Gutenberg's first jobs were Church forms, sold to reduce punishment for sin. Printers loved short work that paid quickly. Some sixty years later, Martin Luther's brief German pamphlets against that trade suited them for the same reason, and were reprinted faster than anyone could ban them.
  scene: library page-with-curl church
  lesson: printing-press-and-reformation
caral-reed-bags:
  date: 2027-04-25
  title: Peru's first pyramids were dated by their carrier bags
  text: Builders at Caral hauled stones in bags woven from reeds, and dropped them into the platforms bag and all. Reeds live for only a short time, which makes them ideal for radiocarbon dating. They gave about 2600 BCE, as old as the pyramids of Egypt.
  scene: desert basket rock
  lesson: caral-and-early-andean-society
life-expectancy-thirty:
  date: 2027-05-05
  quiz: In England in 1600, life expectancy was under 40. What age could a 30-year-old expect to reach?
  answer: About 60
  wrong: [About 38, About 45, About 80]
  why: Parish registers show that roughly a quarter of children died before the age of ten, which drags the average far down. Those who got through childhood often grew old. A person of 38 was no more elderly then than now.
  scene: library hourglass-not-done scroll
  lesson: family-reconstitution-demography
mongol-army-shuffled-tribes:
  date: 2027-05-14
  title: Genghis Khan's first conquest was the tribe
  text: Steppe alliances usually fell apart, because warriors obeyed their own chiefs first. He broke up defeated tribes and scattered their men through units of ten, a hundred and a thousand, which they were forbidden to leave. Commands went to the loyal and able, including one man who had shot his horse.
  scene: meadow horse bow-and-arrow
  lesson: mongol-empire
company-with-an-army:
  date: 2027-05-24
  title: India was made to pay for its own conquest
  text: In 1765 a weakened Mughal emperor granted a London company the right to collect Bengal's taxes. The East India Company spent the money hiring Indian soldiers, who won it more land to tax. By the early 1800s, a business answerable to shareholders had about 200,000 troops.
  scene: coast money-bag crossed-swords
  lesson: mughal-decline-and-east-india-company
haiti-doubled-united-states:
  date: 2027-06-02
  title: Haiti's rebels helped to double the United States
  text: Napoleon wanted Louisiana as a granary for his Caribbean sugar colony. But the army that he sent to subdue its formerly enslaved people was destroyed by their resistance and by yellow fever. With the plan in ruins and war with Britain looming, he sold the whole territory in 1803.
  scene: coast broken-chain world-map
  lesson: haitian-revolution
first-steam-engines-job:
  date: 2027-06-12
  quiz: What job were the first commercially successful steam engines built to do?
  answer: Pumping out mines
  wrong: [Spinning cotton, Pulling wagons, Driving ships]
  why: Thomas Newcomen's engine of 1712 wasted about 99% of its fuel's energy. It made most sense at a flooded coal pit, where fuel was almost free. That niche kept engineers improving it until it was worth using elsewhere.
  scene: blueprint gear fire
  lesson: british-industrial-revolution
soviet-factories-on-trains:
  date: 2027-06-21
  title: In 1941, some 1,500 factories fled by train
  text: As German armies advanced, Soviet workers unbolted whole plants and sent them to the Urals and beyond, out of bombing range. Some restarted before they had roofs. The next year, despite losing its industrial heartland, the Soviet Union built several times as many tanks as Germany.
  scene: ice locomotive factory
  lesson: second-world-war-turning-points
qin-standard-script:
  date: 2027-07-01
  title: A 15-year dynasty still shapes how China writes
  text: The rival states had each developed their own forms of characters. After conquering them in 221 BCE, the Qin imposed one script, so that an order could be read anywhere. The dynasty soon fell, but shared writing went on binding together regions that could not understand each other's speech.
  scene: paper paintbrush dragon
  lesson: qin-unification-of-china
greek-city-in-afghanistan:
  date: 2027-07-10
  title: There was once a Greek theatre in Afghanistan
  text: Alexander and his successors held their conquests by planting cities of settlers. At Ai-Khanoum, some 4,000 km from Greece, archaeologists found a gymnasium, thousands of theatre seats and maxims copied from Delphi. Greek kings ruled in the region for nearly two centuries after his death.
  scene: mountains classical-building performing-arts
  lesson: alexander-and-hellenistic-kingdoms
persepolis-travel-expenses:
  date: 2027-07-20
  title: We have the Persian Empire's travel expenses
  text: Officials on the royal roads carried a sealed pass, and drew flour and wine at stations a day apart. Each issue was noted on clay and filed at Persepolis. Greek writers pictured Persia as a realm of luxury and whim. Its own records show an empire held together by accountants.
  scene: desert horse receipt
  lesson: achaemenid-satrapies-and-royal-road
germany-one-war-plan:
  date: 2027-07-29
  quiz: In August 1914, Germany declared war on Russia. Where did it send most of its army?
  answer: Towards Belgium and France
  wrong: [Towards St Petersburg, Towards Serbia, To guard its own coast]
  why: Its only war plan assumed a fight with both Russia and Russia's ally France, and aimed to beat France first while Russia slowly mobilised. The route ran through neutral Belgium, which brought in Britain. A Balkan crisis became a world war.
  scene: paper world-map locomotive
  lesson: causes-of-first-world-war
greek-books-in-arabic:
  date: 2027-08-08
  title: Some Greek books survive only in Arabic
  text: In ninth-century Baghdad, caliphs and courtiers paid handsomely for translations of medicine and mathematics, and paper made copies cheaper. Hunayn ibn Ishaq searched from Iraq to Egypt for a single manuscript. When the Greek originals were later lost, works by Galen and Apollonius lived on in these versions.
  scene: library scroll books
  lesson: abbasid-translation-movement
inuit-knew-where-ships-were:
  date: 2027-08-17
  title: The lost ship was where the Inuit had said
  text: John Franklin's Arctic expedition vanished after 1845. Inuit told searchers of a ship that sank far south of where it was abandoned, but Victorian Britain scorned their testimony. Hunters' lives depend on passing on places exactly. In 2014, HMS Erebus was found in the area that they had described.
  scene: ice game:ship-wreck speaking-head
  lesson: oral-tradition-as-evidence
indus-drains-no-kings:
  date: 2027-08-27
  quiz: Which of these have archaeologists failed to find at the Indus city of Mohenjo-daro?
  answer: A royal palace
  wrong: [Covered street drains, Private bathrooms, Dice and gaming pieces]
  why: The 4,500-year-old city had hundreds of wells and careful plumbing, yet no clear palace, royal tomb or picture of a conquering king. Somebody organised it all. Since its script is undeciphered, we still do not know who.
  scene: ruins brick magnifying-glass-tilted-left
  lesson: indus-valley-civilisation
schliemann-dug-through-troy:
  date: 2027-09-05
  title: The man who dug for Troy went straight through it
  text: Each town on the mound was built on the rubble of the last, so deeper means older. Heinrich Schliemann assumed that Homer's city lay near the bottom, and hacked down to it. His treasure was about a thousand years too early, and he had destroyed part of the layer that he wanted.
  scene: ruins game:trojan-horse pick
  lesson: stratigraphy-and-harris-matrix
warsaw-archive-in-milk-cans:
  date: 2027-09-15
  title: The Warsaw ghetto buried its own history
  text: The historian Emanuel Ringelblum feared that only the murderers' records would remain. His secret group gathered diaries, ration cards, children's essays and reports of the killings, and buried them in boxes and milk cans. Three of about 60 members survived. Some 35,000 pages were recovered.
  scene: library candle page-with-curl
  lesson: holocaust-stages-of-persecution
abbot-paves-floor-with-millstones:
  date: 2027-09-24
  title: An abbot paved his floor with the town's millstones
  text: Medieval tenants had to grind their grain at the lord's mill and leave a share as the fee. A hand mill at home was tax evasion. In 1331 the abbot of St Albans seized them for his parlour floor. Fifty years later, rebels broke in and dug them up.
  scene: meadow game:water-mill bread
  lesson: european-manorialism
zheng-he-fleets-stopped:
  date: 2027-10-04
  title: China reached Africa with a giant fleet, then stopped
  text: Decades before Columbus sailed with about 90 men, Zheng He led some 27,000 across the Indian Ocean. But his voyages were for prestige, and when one court lost interest, they ended. Columbus, turned down by one ruler, could try the next. Historians still debate how much that difference mattered.
  scene: coast sailboat giraffe
  lesson: comparative-method-great-divergence
moscow-hotline-not-phone:
  date: 2027-10-13
  quiz: What was the Moscow–Washington hotline when it opened in 1963?
  answer: A teleprinter link
  wrong: [A red telephone, A two-way television link, A courier plane]
  why: During the Cuban missile crisis, one vital message took about twelve hours to deliver and decode. Both sides wanted speed, but feared hasty words and mistranslation. Written text gave leaders time to think.
  scene: network globe-with-meridians high-voltage
  lesson: cold-war-deterrence-and-cuban-crisis
sarajevo-wrong-turn:
  date: 2027-10-23
  title: The wrong turn that historians still argue about
  text: After a failed bomb attack in Sarajevo in 1914, Franz Ferdinand's route was changed, but nobody told the drivers. His car turned, and stopped beside an assassin. Without that error, would there have been no war? Asking is how historians separate a trigger from deeper causes.
  scene: city automobile right-arrow-curving-left
  lesson: counterfactuals-and-historical-causation
uruk-writing-is-bookkeeping:
  date: 2027-11-01
  title: The oldest writing is mostly bookkeeping
  text: Of the earliest tablets from Uruk, over 5,000 years old, more than four-fifths record things such as barley, beer and sheep. Most of the rest are word lists for training scribes. A city had outgrown anyone's memory of who owed what. Written poetry came centuries later.
  scene: desert game:broken-tablet ewe
  lesson: uruk-surplus-and-specialisation
spanish-flu-name:
  date: 2027-11-11
  quiz: Why was the pandemic of 1918 called the Spanish flu?
  answer: Spain's press was free to report it
  wrong: [The first cases were in Madrid, Spain had the most deaths, A Spaniard found the virus]
  why: Countries at war censored news that might hurt morale. Spain was neutral, so its papers covered the outbreak fully, including the king's illness, and it seemed to have started there. Where records are plentiful is not always where most happened.
  scene: lab face-with-medical-mask thermometer
  lesson: archival-silences-and-subaltern-history
ballot-sticker-1994:
  date: 2027-11-20
  title: A sticker helped to save South Africa's first free vote
  text: In April 1994 the Inkatha Freedom Party was boycotting the election, and civil war seemed possible. It agreed to join with a week to go, after the ballots had been printed. So a strip with its name was stuck to the bottom of tens of millions of papers.
  scene: paper ballot-box-with-ballot dove
  lesson: end-of-apartheid
maya-dates-were-lifetimes:
  date: 2027-11-30
  title: A pattern in the dates gave the Maya back their kings
  text: Scholars thought that Maya monuments showed only gods and astronomy. In 1960 Tatiana Proskouriakoff pointed out that the dates on each group of stones at Piedras Negras spanned no more than one human life. They marked births and enthronements. The carvings were history.
  scene: forest game:mayan-pyramid crown
  lesson: classic-maya-city-states
ostracism-ready-made-ballots:
  date: 2027-12-09
  title: Archaeologists found an ancient campaign's spare ballots
  text: Athenians could banish a politician for ten years by scratching his name on broken pottery, or ostraka. One well held 190 pieces naming Themistocles, in only about 14 handwritings. His opponents had apparently prepared them to hand out. Our word ostracise comes from those shards.
  scene: ruins game:broken-pottery ballot-box-with-ballot
  lesson: athenian-democracy
tea-act-made-tea-cheaper:
  date: 2027-12-19
  quiz: The Tea Act of 1773 provoked the Boston Tea Party. What did it do to the price of legal tea?
  answer: It lowered it
  wrong: [It doubled it, It raised it slightly, Nothing]
  why: The act let the East India Company undercut smugglers, while keeping a small existing duty. Protesters saw a trap. Buying the bargain would mean accepting that a parliament in which they had no vote could tax them.
  scene: coast teapot sailboat
  lesson: american-revolution
plains-horses-came-by-ship:
  date: 2027-12-28
  title: The horse went round the world to get home
  text: Horses evolved in North America, spread into Asia and then died out in their homeland after the last ice age. Spanish ships brought them back. Indigenous traders passed them north well ahead of the colonists, and nations such as the Comanche rebuilt their whole way of life within generations.
  scene: meadow horse globe-showing-americas
  lesson: columbian-exchange
