tables:
  dated-events:
    columns: event | date | century
    rows: |
      Hammurabi becomes king of Babylon | c. 1792 BCE | 18th century BCE
      Egyptians and Hittites fight at Kadesh | c. 1274 BCE | 13th century BCE
      Nineveh falls | 612 BCE | 7th century BCE
      Cyrus takes Babylon | 539 BCE | 6th century BCE
      Athens wins at Marathon | 490 BCE | 5th century BCE
      Alexander the Great dies | 323 BCE | 4th century BCE
      The Qin unite China | 221 BCE | 3rd century BCE
      Rome destroys Carthage | 146 BCE | 2nd century BCE
      Cleopatra dies | 30 BCE | 1st century BCE
      Vesuvius buries Pompeii | 79 CE | 1st century CE
      Hadrian’s Wall is begun | 122 CE | 2nd century CE
      The Han dynasty ends | 220 CE | 3rd century CE
      Constantinople is dedicated | 330 CE | 4th century CE
      The Visigoths sack Rome | 410 CE | 5th century CE
      Hagia Sophia is completed | 537 CE | 6th century CE
      The Tang dynasty begins | 618 CE | 7th century CE
      Baghdad is founded | 762 CE | 8th century CE
      Genghis Khan unites the Mongols | 1206 CE | 13th century CE
      Mansa Musa visits Cairo | 1324 CE | 14th century CE
      Tenochtitlan falls | 1521 CE | 16th century CE
  early-world:
    columns: name | description
    rows: |
      Uruk | An early great city of Mesopotamia
      Forager | Someone who lives on wild food
      The Euphrates | A river of Mesopotamia
      The Fertile Crescent | An arc of hills where farming began early
      The Nile | The river whose flood fed Egypt
      Pharaoh | The title of Egypt’s ruler
      The Black Land | The Egyptians’ name for their country
      Mohenjo-daro | An Indus city with brick drains
      The Indus script | Signs on seals that nobody can read
      Caral | An early centre near Peru’s coast
      Cotton | The crop behind Andean fishing nets
      Hammurabi | A king famous for his laws
      Fu Hao | A royal wife who led armies
      The Shang | A Chinese dynasty of bronze casters
      Oracle bones | Cracked with heat to question ancestors
      Bronze | A mix of copper and tin
      Wheat | A grain first farmed in the Middle East
      Rice | A grain first farmed in China
      Maize | A grain first farmed in Mexico
      Surplus | Food beyond what its growers need
  antiquity:
    columns: event | date | context
    rows: |
      Egypt seizes Nubia and its gold | c. 1500 BCE | It ruled there for about four centuries.
      Kushite kings conquer Egypt | c. 728 BCE | They ruled as its 25th dynasty.
      Assyrians drive the Kushites from Egypt | c. 660 BCE | Kush lived on in the south.
      Darius I takes the Persian throne | 522 BCE | He organised the satrapies.
      Athens adopts democracy | 508 BCE | Cleisthenes led the reforms.
      Alexander invades the Persian Empire | 334 BCE | The Achaemenid Empire soon fell.
      Alexander’s generals start dividing his empire | 323 BCE | He left no adult heir able to rule.
      Chandragupta founds the Mauryan Empire | c. 321 BCE | He was Ashoka’s grandfather.
      The First Punic War begins | 264 BCE | Rome and Carthage fought over Sicily.
      Ashoka conquers Kalinga | c. 261 BCE | His edicts record his remorse.
      The Qin unite China | 221 BCE | This ended the Warring States period.
      Hannibal crosses the Alps | 218 BCE | This opened the Second Punic War in Italy.
      Rome destroys Carthage | 146 BCE | This ended the Punic Wars.
      Julius Caesar is killed | 44 BCE | Civil wars then finished the Republic.
      Augustus becomes the first Roman emperor | 27 BCE | He kept the Republic’s outward forms.
      The Roman Empire reaches its greatest size | 117 CE | Trajan was emperor.
      The Roman Empire splits into two lasting halves | 395 CE | Each had its own emperor.
      The Vandals take Carthage from Rome | 439 CE | The west lost its richest farmland.
      The last western Roman emperor is deposed | 476 CE | The eastern empire carried on.
      Many Classic Maya cities are abandoned | c. 900 CE | Northern cities continued.
  middle-ages:
    columns: name | description
    rows: |
      Samarkand | A Silk Road city of Sogdian merchants
      Taghaza | A salt mine in the Sahara
      Baghdad | The Abbasid capital
      Al-Khwarizmi | A scholar who wrote on algebra
      Longship | A shallow Norse raiding vessel
      Newfoundland | An American island reached by the Norse
      Serf | A peasant bound to a manor
      Tithe | The Church’s tenth of the harvest
      Kaifeng | The capital of the Northern Song
      Quarantine | Keeping travellers apart in case they are ill
      Double-hulled canoe | A Polynesian voyaging craft
      New Zealand | The last large land settled by Polynesians
      Genghis Khan | The founder of the Mongol Empire
      The steppe | The grassland of the Mongol herders
      Mansa Musa | A ruler of Mali famed for his gold
      Timbuktu | A city of learning near the Niger
      The Black Death | A plague pandemic of the 1300s
      Cusco | The Inca capital
      Khipu | A record made of knotted cords
      Mit’a | An Andean tax paid in labour
  revolutions:
    columns: event | date | context
    rows: |
      The reformer Jan Hus is burnt | 1415 | Books were still copied by hand.
      Gutenberg prints his Bible | c. 1455 | Presses soon spread across Europe.
      Columbus reaches the Caribbean | 1492 | The Columbian exchange began.
      Luther issues his Ninety-five Theses | 1517 | Printing spread them quickly.
      Tenochtitlan falls | 1521 | Spaniards and their local allies besieged it.
      The Mughal emperor Aurangzeb dies | 1707 | The empire then fragmented.
      Newcomen builds his steam pump | 1712 | It drained a coal mine.
      The East India Company wins at Plassey | 1757 | It went on to control Bengal.
      Watt patents his improved steam engine | 1769 | It used far less coal.
      The American colonies declare independence | 1776 | France later joined their war.
      Parisians storm the Bastille | 1789 | The French Revolution was under way.
      Enslaved people rise in Saint-Domingue | 1791 | The Haitian Revolution began.
      Napoleon seizes power in France | 1799 | A decade of revolution came first.
      Haiti declares independence | 1804 | It had defeated Napoleon’s army.
      Britain bans its Atlantic slave trade | 1807 | Slavery itself continued.
      Steam trains first carry passengers between two cities | 1830 | The line linked Liverpool and Manchester.
      American steamships demand that Japan open its ports | 1853 | The shogun’s authority was shaken.
      Sepoys across northern India rebel against the Company | 1857 | The British Crown then took over.
      The Meiji Restoration begins | 1868 | Rule by shoguns ended.
      Japan defeats Russia | 1905 | The Meiji reforms had built its forces.
  last-century:
    columns: event | date | context
    rows: |
      The Berlin Conference on Africa opens | 1884 | No Africans were invited.
      Ethiopia defeats Italy at Adwa | 1896 | It stayed independent during the partition.
      Franz Ferdinand is shot in Sarajevo | 1914 | War followed within weeks.
      The Bolsheviks seize power | 1917 | War had already toppled the tsar.
      The Treaty of Versailles is signed | 1919 | It set the peace terms for Germany.
      Wall Street crashes | 1929 | The slump weakened Weimar democracy.
      Hitler becomes chancellor | 1933 | Dictatorship followed within months.
      The Nuremberg Laws are passed | 1935 | They stripped German Jews of rights.
      Germany invades Poland | 1939 | Britain and France declared war.
      A German army surrenders at Stalingrad | 1943 | The eastern war had turned.
      India and Pakistan become independent | 1947 | War had exhausted Britain.
      Ghana becomes independent | 1957 | Many African colonies soon followed.
      The Berlin Wall goes up | 1961 | It stopped flight to the West.
      Missiles in Cuba cause a crisis | 1962 | The superpowers came close to nuclear war.
      Pupils rise up in Soweto | 1976 | Pressure on apartheid grew.
      Solidarity is founded in Poland | 1980 | The union challenged communist rule.
      Gorbachev becomes Soviet leader | 1985 | His reforms loosened the bloc.
      The Berlin Wall opens | 1989 | Soviet troops did not intervene.
      The Soviet Union is dissolved | 1991 | Fifteen states took its place.
      Mandela is elected president | 1994 | Adults of all races could vote.
templates:
  order-of-centuries:
    lesson: bce-ce-and-centuries
    table: dated-events
    timeline: Put these centuries in order, earliest first.
    item: century
    answer: date
    separation: 50
    hint: Before the Common Era, the numbers run like a countdown.
    why: '**{century}**: {event} ({date}).'
  name-the-century:
    lesson: bce-ce-and-centuries
    values:
      n: 5 to 19
      rest: 5 to 95
      era | other: [BCE | CE, CE | BCE]
    tap: In which century is the year {(n - 1) * 100 + rest} {era}?
    answer: '{n}th century {era}'
    options:
      '{n}th century {era}': The count runs one ahead of the hundreds.
      '{n - 1}th century {era}': The first century has no hundreds digit, so the count runs one ahead.
      '{n + 1}th century {era}': That one holds the years numbered {n * 100 + 1} to {(n + 1) * 100}.
      '{n}th century {other}': That is on the other side of the calendar’s starting point.
    hint: Count the complete hundreds, then ask which hundred is under way.
    why: The years numbered {(n - 1) * 100 + 1} to {n * 100} make up the {n}th century.
  across-the-eras:
    lesson: bce-ce-and-centuries
    values: { thing: [temple, bridge, harbour, library], start: 100 to 900 by 50, end: 100 to 700 by 50 }
    estimate: Suppose that a {thing} was built in {start} BCE and abandoned in {end} CE. For about how long was it in use?
    answer: start + end
    unit: years
    hint: The dates lie on opposite sides of the calendar’s starting point.
    why: There are two stretches to cross, so add them. {start} + {end} is about {answer} years.
  generations-on-the-move:
    lesson: human-migration-out-of-africa
    values: { km: [10, 20, 25, 50], distance: 2000 to 12000 by 2000 }
    estimate: Suppose that each generation of foragers settles {km} km beyond its parents, and a generation lasts 25 years. How long does it take people to spread {distance} km?
    answer: distance / km * 25
    unit: years
    hint: Count the generations first.
    why: It takes {distance / km} generations, or {answer} years. Nobody has to make a long journey.
  feeding-specialists:
    lesson: uruk-surplus-and-specialisation
    values: { farms: 200 to 1000 by 100, extra: 1 to 4, workers: [potters and weavers, scribes and priests, builders and smiths] }
    gap: Suppose that {farms} farming families each grow {10 + extra} sacks of barley, and any family eats 10. The surplus can feed ___ families of {workers}.
    answer: '{farms * extra / 10}'
    hint: Only what the farmers do not eat can support anyone else.
    why: Each farm spares {extra} [sack/sacks], which makes {farms * extra} in all. That feeds {answer} families who need not farm.
  early-world-pairs:
    lesson: shang-kingship-and-bronze
    table: early-world
    match: Match each name from the first civilisations to its description.
    item: name
    answer: description
    hint: Work out which part of the world each belongs to.
    why: '**{name}**: {description}.'
  antiquity-in-order:
    lesson: classic-maya-city-states
    table: antiquity
    timeline: Put these events of the ancient world in order.
    item: event
    answer: date
    separation: 150
    hint: Ask which empires had to rise or fall before others could.
    why: '**{event}.** {context}'
  medieval-pairs:
    lesson: inca-roads-and-labour-tax
    table: middle-ages
    match: Match each name from the medieval world to its description.
    item: name
    answer: description
    hint: Sort them into people, places and things first.
    why: '**{name}**: {description}.'
  revolutions-in-order:
    lesson: meiji-restoration
    table: revolutions
    timeline: Put these events from the age of conquest and revolution in order.
    item: event
    answer: date
    separation: 35
    hint: Look for events that made others possible.
    why: '**{event}.** {context}'
  last-century-in-order:
    lesson: end-of-apartheid
    table: last-century
    timeline: Put these events of modern history in order.
    item: event
    answer: date
    separation: 10
    hint: Place each before, between or after the world wars.
    why: '**{event}.** {context}'
  coins-under-a-floor:
    lesson: stratigraphy-and-harris-matrix
    values: { first: 60 to 240 by 10, a: 10 to 50 by 10, b: 20 to 80 by 10 }
    tap: Coins minted in {first + a}, {first + a + b} and {first} CE lie sealed beneath an undisturbed floor. What is the earliest year in which the floor could have been laid?
    answer: '{first + a + b} CE'
    options:
      '{first + a + b} CE': The newest find sets the limit.
      '{first} CE': Old coins stay in use. The other two did not exist yet.
      '{first + a} CE': One of the sealed coins had not been minted by then.
    hint: Everything under the floor already existed when it was sealed.
    why: The floor cannot be older than the newest thing sealed beneath it, the coin of {answer}. It may be much younger.
  rank-spans:
    lesson: bce-ce-and-centuries
    values: { start: 900 to 2500 by 100, a: 100 to 700 by 50, before: 50 to 400 by 50, after: 50 to 400 by 50, late: 200 to 900 by 100, c: 100 to 700 by 50 }
    sort: Three imaginary towns were lived in between these dates. Order them by how long they lasted, shortest first.
    items:
      '{start} BCE to {start - a} BCE': a
      '{before} BCE to {after} CE': before + after
      '{late} CE to {late + c} CE': c
    separation: 50
    ends: [Shortest, Longest]
    hint: Check whether both dates lie on the same side of the change of era.
    why: On the same side, subtract. {start} − {start - a} = {a} years, and {late + c} − {late} = {c} years. Across the eras, add. {before} + {after} gives about {before + after} years.
