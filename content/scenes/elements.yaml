families:
  Alkali metal: '#FB8A8A'
  Alkaline earth metal: '#FDBA74'
  Transition metal: '#FCD97D'
  Post-transition metal: '#A7E39B'
  Metalloid: '#5EDDC4'
  Nonmetal: '#7DD3FC'
  Halogen: '#93A8FD'
  Noble gas: '#CDA8FD'
  Lanthanide: '#F9B4DC'
  Actinide: '#D9C3B0'
gradient: ['#7C8CF8', '#4FD8D0', '#FDE974', '#FB7A4B']
properties:
  - { name: Mass, field: atomicMass, unit: u }
  - { name: Melts at, field: meltingPoint, unit: K }
  - { name: Boils at, field: boilingPoint, unit: K }
  - { name: Density, field: density, unit: g/cm³ }
  - { name: Ionisation, field: ionizationEnergy, unit: eV }
  - { name: Bond pull, field: electronegativity }
# At atmospheric pressure helium never freezes, and carbon and arsenic sublime.
corrections:
  He: { meltingPoint: 0 }
  C: { meltingPoint: 4098 }
  As: { meltingPoint: 887 }
  Li: { atomicMass: 6.94 }
  S: { atomicMass: 32.06 }
  Ar: { atomicMass: 39.95 }
  Fe: { atomicMass: 55.85 }
  Zn: { atomicMass: 65.38 }
  Ta: { ionizationEnergy: 7.55 }
  W: { ionizationEnergy: 7.86 }
  Os: { ionizationEnergy: 8.44 }
  Ir: { ionizationEnergy: 8.97, density: 22.56 }
  Pb: { atomicMass: 207.2 }
  Al: { name: Aluminium }
  Cs: { name: Caesium }
# These have never been made in bulk, so the source's melting points and densities are estimates.
unmeasured: [At, Fr, Fm, Md, 'No', Lr]
notes:
  H: The lightest element and the most common in the universe. The Sun shines by fusing it.
  He: Found in sunlight before it was found on Earth. At normal pressure it never freezes.
  Li: The least dense metal. Its ions shuttle back and forth in your phone's battery.
  Be: Light and stiff enough for space telescope mirrors, and almost transparent to X-rays.
  B: Added to glass, it keeps oven dishes from cracking when the temperature jumps.
  C: Diamond, pencil lead and the backbone of every living thing. At normal pressure it turns to gas without melting.
  N: It makes up 78% of the air, yet plants cannot use it until it is joined to other elements.
  O: The most common element in the Earth's crust, and most of your body's mass.
  F: It pulls on shared electrons harder than any other element. As fluoride it protects teeth.
  Ne: It glows reddish orange in a sign. Other colours need other gases or coatings.
  Na: A metal soft enough to cut with a knife. Joined with chlorine, it is table salt.
  Mg: It burns a dazzling white, and one atom sits at the centre of each chlorophyll molecule.
  Al: The most common metal in the Earth's crust, protected by an invisible skin of oxide.
  Si: With oxygen it forms quartz sand. Purified, it becomes computer chips and solar cells.
  P: First extracted from urine in 1669. It is part of your bones and your DNA.
  S: A yellow solid found around volcanoes. The smell of rotten eggs comes from one of its compounds.
  Cl: A poisonous yellow-green gas that, in small doses, makes water safe to drink.
  Ar: Nearly 1% of every breath. Welders use it to keep air away from hot metal.
  K: Your nerves need its ions to fire. The metal bursts into lilac flame on water.
  Ca: Chalk, shells, teeth and bones are all built from its compounds.
  Sc: Mendeleev left a gap for it ten years before it was found. It strengthens aluminium.
  Ti: Strong, light and accepted by bone. Its oxide makes most white paint white.
  V: A little toughens steel tools. Its solutions can be violet, green, blue or yellow.
  Cr: It keeps stainless steel from rusting, and makes rubies red.
  Mn: Cave painters used its black oxide. Today most of it goes into steel.
  Fe: It forms most of the Earth's core, and carries the oxygen in your blood.
  Co: It has coloured glass and pottery deep blue for millennia, and sits inside vitamin B12.
  Ni: Common in iron meteorites, and one of the few elements that are magnetic at room temperature.
  Cu: One of the first metals that people worked. Among metals, only silver conducts electricity better.
  Zn: A coat of it protects steel by corroding first. With copper it makes brass.
  Ga: It melts at about 30 °C, so a piece turns liquid in your hand.
  Ge: Mendeleev predicted it closely, and the first transistor was made from it.
  As: A notorious poison. When heated at normal pressure it turns straight to vapour.
  Se: It conducts better in light than in the dark, which made early photocopiers work.
  Br: The only nonmetal that is liquid at room temperature. Its name means stench.
  Kr: From 1960 to 1983 the metre was defined by the wavelength of its orange light.
  Rb: Named for the deep red lines in its spectrum. It keeps time in compact atomic clocks.
  Sr: Its salts give fireworks their crimson. It is named after Strontian in Scotland.
  Y: One of four elements named after the Swedish village of Ytterby.
  Zr: Its mineral zircon includes the oldest known pieces of the Earth, 4.4 billion years old.
  Nb: Alloyed with titanium and chilled, it forms the superconducting magnets of MRI scanners.
  Mo: It keeps steel strong when hot, and helps bacteria to capture nitrogen from the air.
  Tc: The lightest element with no stable isotope. Hospitals use it in millions of scans.
  Ru: A rare relative of platinum that makes electrical contacts resist wear.
  Rh: Most of it goes into catalytic converters, where it breaks down nitrogen oxides.
  Pd: It can soak up hundreds of times its own volume of hydrogen.
  Ag: The best electrical conductor of all metals. Its light-sensitive salts made film photography possible.
  Cd: It gave painters brilliant yellows, but it is toxic and its use is now restricted.
  In: Mixed with tin oxide, its oxide is both transparent and conducting, as touchscreens need.
  Sn: Added to copper it makes bronze. A tin can is steel with a very thin coat of it.
  Sb: Its black sulfide was an ancient eye cosmetic. Later it hardened printers' type.
  Te: One of the few elements that form minerals with gold. It is used in thin solar panels.
  I: Its dark crystals give off a violet vapour. Your thyroid needs it to make hormones.
  Xe: In 1962 it showed that noble gases can form compounds. It also propels ion engines.
  Cs: The second is defined as 9,192,631,770 cycles of a microwave signal from its atoms.
  Ba: Its sulfate blocks X-rays, so patients swallow it to show up the gut.
  La: It lends its name to the lanthanides, and improves the glass in camera lenses.
  Ce: The most common rare earth, about as plentiful as copper. It makes lighter flints spark.
  Pr: Its name means green twin. It tints the goggles of glassblowers.
  Nd: With iron and boron it makes the strongest permanent magnets in everyday use.
  Pm: The only lanthanide with no stable isotope. It has powered tiny nuclear batteries.
  Sm: With cobalt it makes magnets that keep their strength when hot.
  Eu: Its compounds glow red or blue under ultraviolet light, and lit colour television screens.
  Gd: Its seven unpaired inner electrons make it a contrast agent for MRI scans.
  Tb: It supplies the green glow in many fluorescent lamps.
  Dy: Its name means hard to get. It helps the magnets in electric motors to withstand heat.
  Ho: Named after Stockholm. Surgeons use holmium lasers to break up kidney stones.
  Er: It amplifies the light inside the optical fibres that cross the oceans.
  Tm: One of the rarest lanthanides, named after Thule, the far north of ancient maps.
  Yb: It drives industrial fibre lasers and some of the steadiest clocks ever built.
  Lu: The last lanthanide. Crystals that contain it detect gamma rays in PET scanners.
  Hf: Chemically almost a twin of zirconium, but it absorbs neutrons and so controls reactors.
  Ta: It barely corrodes, which suits surgical implants. It also makes tiny capacitors.
  W: It has the highest melting point of any metal, which is why it glowed in light bulbs.
  Re: One of the rarest elements in the crust. It helps jet engine blades to survive the heat.
  Os: The densest element measured, about twice as dense as lead.
  Ir: A worldwide layer rich in it points to the asteroid impact of 66 million years ago.
  Pt: It speeds up many reactions without being used up, and never tarnishes in air.
  Au: So easily beaten thin that one gram can cover about a square metre.
  Hg: The only metal known to be liquid at 20 °C. Iron floats on it.
  Tl: Discovered through a bright green line in its spectrum. Its salts are highly poisonous.
  Pb: The word plumbing comes from its Latin name. Uranium's long decay chain ends here.
  Bi: It grows rainbow-coloured, stepped crystals. Its half-life is far longer than the age of the universe.
  Po: Discovered by Marie and Pierre Curie, and named after her homeland, Poland.
  At: It decays within hours, so nobody has ever seen a piece of it.
  Rn: A radioactive gas that seeps out of rocks such as granite and can collect in cellars.
  Fr: Marguerite Perey found it in 1939. Its longest-lived isotope has a half-life of 22 minutes.
  Ra: It once made watch dials glow, and poisoned the workers who painted them.
  Ac: So radioactive that the air around it glows blue. The actinides are named after it.
  Th: Named after the god Thor, and about three times as common as uranium.
  Pa: Its name means before actinium, the element into which it decays.
  U: Less than 1% of natural uranium is the isotope that most reactors split.
  Np: The first element beyond uranium, named after the first planet beyond Uranus.
  Pu: The heat of its decay has powered the Voyager probes since 1977.
  Am: A speck of it sits inside many household smoke alarms.
  Cm: Named after the Curies. Mars rovers have used its alpha particles to analyse rocks.
  Bk: Named after Berkeley in California. It was the target from which tennessine was made.
  Cf: One of its isotopes pours out neutrons, which help to start up nuclear reactors.
  Es: First found in the debris of a hydrogen bomb test in 1952.
  Fm: The heaviest element that can be built up by adding neutrons in a reactor.
  Md: Named after Dmitri Mendeleev, and first identified from only 17 atoms.
  'No': Named after Alfred Nobel. Its longest-lived known isotope has a half-life of about an hour.
  Lr: The last actinide, named after Ernest Lawrence, who invented the cyclotron.
  Rf: Named after Ernest Rutherford, who discovered the atomic nucleus.
  Db: Named after Dubna, the Russian town where several heavy elements were first made.
  Sg: Named after the chemist Glenn Seaborg while he was still alive.
  Bh: Named after Niels Bohr, who proposed that electrons have fixed energy levels.
  Hs: Tests on a handful of atoms showed that it reacts with oxygen as osmium does.
  Mt: Named after Lise Meitner, who with Otto Frisch explained nuclear fission.
  Ds: First made in Darmstadt, Germany, by firing nickel at lead.
  Rg: Named after Wilhelm Röntgen, who discovered X-rays.
  Cn: Named after Copernicus. It sits below mercury and seems to evaporate even more easily.
  Nh: Made in Japan, and named after Nihon, a Japanese name for the country.
  Fl: Made by firing calcium at plutonium. Its atoms last for seconds at most.
  Mc: Named after the Moscow region. Its known isotopes have half-lives of under a second.
  Lv: Named after the Lawrence Livermore laboratory in California.
  Ts: Announced in 2010, it filled the last gap in the seventh row.
  Og: It has the highest atomic number yet. Only a few atoms have ever been detected.
