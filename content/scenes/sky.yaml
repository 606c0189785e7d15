bodies:
  - name: Sun
    summary: Our star
    colorIndex: 0.65
    fact: Its light takes about eight minutes to reach you. Never look straight at the real one, least of all through binoculars.
    lessonId: proton-proton-fusion
  - name: Moon
    summary: Earth's moon
    colorIndex: 0.9
    fact: The bright edge always faces the Sun, even after sunset. The dark patches are plains of ancient lava.
    lessonId: moon-phases
  - name: Mercury
    summary: Rocky planet
    colorIndex: 0.93
    fact: It never strays more than 28° from the Sun, so look low down at dusk or dawn.
    lessonId: planets-and-retrograde-motion
  - name: Venus
    summary: Rocky planet
    colorIndex: 0.7
    fact: Unbroken cloud reflects about three quarters of the sunlight that hits it, which helps it outshine every star of the night.
    lessonId: venus-runaway-greenhouse
  - name: Mars
    summary: Rocky planet
    colorIndex: 1.4
    fact: Its colour is rusty dust. It is brightest about every 26 months, when Earth overtakes it.
    lessonId: planets-and-retrograde-motion
  - name: Jupiter
    summary: Gas giant
    colorIndex: 0.83
    fact: Steady binoculars show up to four dots in a line beside it, the moons that Galileo saw in 1610.
    lessonId: gas-giant-interiors
  - name: Saturn
    summary: Gas giant
    colorIndex: 1.04
    fact: The farthest planet known in ancient times takes over 29 years to circle the sky. A small telescope shows its rings.
    lessonId: planetary-rings-and-roche-limit
  - name: Uranus
    summary: Ice giant
    colorIndex: 0.56
    fact: It is just visible under a very dark sky, and was charted as a star before William Herschel spotted it in 1781.
    lessonId: planet-formation-and-frost-line
  - name: Neptune
    summary: Ice giant
    colorIndex: 0.41
    fact: Too faint for the unaided eye, it was found in 1846 about a degree from where its pull on Uranus said it should be.
    lessonId: universal-gravitation
stars:
  Sirius:
    summary: White star in Canis Major
    fact: The brightest star of the night is also one of the nearest, 8.6 light-years away. A white dwarf circles it every 50 years.
    lessonId: luminosity-and-apparent-brightness
  Canopus:
    summary: Bright giant in Carina
    fact: It is second only to Sirius in the night sky, though more than 30 times as far away.
    lessonId: luminosity-and-apparent-brightness
  Arcturus:
    summary: Orange giant in Boötes
    fact: With about the Sun's mass but 25 times its width, it is a preview of the Sun's old age.
    lessonId: red-giants-and-white-dwarfs
  Rigil Kentaurus:
    summary: Alpha Centauri A
    fact: This near twin of the Sun is the brightest member of the closest star system, just over four light-years away.
    lessonId: stellar-parallax
  Vega:
    summary: White star in Lyra
    fact: Earth's axis wobbles slowly. In about 12,000 years it will point close to Vega.
    lessonId: finding-the-celestial-poles
  Capella:
    summary: Pair of yellow giants in Auriga
    fact: What looks like one star is two giants that circle each other every 104 days.
    lessonId: hertzsprung-russell-diagram
  Rigel:
    summary: Blue supergiant in Orion
    fact: Its surface is about twice as hot as the Sun's, which is why it looks blue-white.
    lessonId: star-colour-and-wiens-law
  Procyon:
    summary: Yellow-white star in Canis Minor
    fact: The light you see left it about eleven years ago.
    lessonId: light-years-and-lookback-time
  Achernar:
    summary: Blue star in Eridanus
    fact: It spins so fast that it is at least a third wider at the equator than from pole to pole.
    lessonId: star-colour-and-wiens-law
  Betelgeuse:
    summary: Red supergiant in Orion
    fact: Put where the Sun is, it would swallow the orbit of Mars. It will end as a supernova.
    lessonId: core-collapse-supernovae
  Altair:
    summary: White star in Aquila
    fact: It turns once in less than ten hours. The Sun takes nearly a month.
    lessonId: seasonal-constellations
  Acrux:
    summary: Multiple star in Crux
    fact: It marks the foot of the Southern Cross, whose long arm points towards the south celestial pole.
    lessonId: finding-the-celestial-poles
  Aldebaran:
    summary: Orange giant in Taurus
    fact: It seems to sit in the V-shaped Hyades cluster, but is less than half as far away.
    lessonId: stellar-parallax
  Spica:
    summary: Pair of blue stars in Virgo
    fact: Its two stars orbit in four days, so close that each stretches the other into an egg shape.
    lessonId: stellar-mass-and-lifetime
  Antares:
    summary: Red supergiant in Scorpius
    fact: Its Greek name means rival of Mars, after the planet whose colour it shares.
    lessonId: star-colour-and-wiens-law
  Pollux:
    summary: Orange giant in Gemini
    fact: At 34 light-years, it is the nearest giant star to the Sun.
    lessonId: red-giants-and-white-dwarfs
  Fomalhaut:
    summary: White star in Piscis Austrinus
    fact: A wide ring of icy debris surrounds it, like a larger version of our Kuiper belt.
    lessonId: kuiper-belt-and-dwarf-planets
  Deneb:
    summary: White supergiant in Cygnus
    fact: It is among the twenty brightest stars, although its light has travelled for well over a thousand years.
    lessonId: light-years-and-lookback-time
  Regulus:
    summary: Blue-white star in Leo
    fact: It lies almost exactly on the Sun's yearly path, so the Moon sometimes passes in front of it.
    lessonId: seasonal-constellations
  Polaris:
    summary: The North Star or Pole Star
    fact: The northern sky appears to turn around it. Its height above the horizon is your latitude, to within a degree.
    lessonId: finding-the-celestial-poles
constellations:
  Andromeda: The Chained Princess
  Antlia: The Air Pump
  Apus: The Bird of Paradise
  Aquarius: The Water Bearer
  Aquila: The Eagle
  Ara: The Altar
  Aries: The Ram
  Auriga: The Charioteer
  Boötes: The Herdsman
  Caelum: The Chisel
  Camelopardalis: The Giraffe
  Cancer: The Crab
  Canes Venatici: The Hunting Dogs
  Canis Major: The Great Dog
  Canis Minor: The Little Dog
  Capricornus: The Sea Goat
  Carina: The Keel
  Cassiopeia: The Seated Queen
  Centaurus: The Centaur
  Cepheus: The King
  Cetus: The Sea Monster
  Chamaeleon: The Chameleon
  Circinus: The Drawing Compasses
  Columba: The Dove
  Coma Berenices: The Hair of Berenice
  Corona Australis: The Southern Crown
  Corona Borealis: The Northern Crown
  Corvus: The Crow
  Crater: The Cup
  Crux: The Southern Cross
  Cygnus: The Swan
  Delphinus: The Dolphin
  Dorado: The Dolphinfish
  Draco: The Dragon
  Equuleus: The Little Horse
  Eridanus: The River
  Fornax: The Furnace
  Gemini: The Twins
  Grus: The Crane
  Hercules: The Kneeling Hero
  Horologium: The Pendulum Clock
  Hydra: The Water Snake
  Hydrus: The Little Water Snake
  Indus: The Indian
  Lacerta: The Lizard
  Leo: The Lion
  Leo Minor: The Little Lion
  Lepus: The Hare
  Libra: The Scales
  Lupus: The Wolf
  Lynx: The Lynx
  Lyra: The Lyre
  Mensa: The Table Mountain
  Microscopium: The Microscope
  Monoceros: The Unicorn
  Musca: The Fly
  Norma: The Set Square
  Octans: The Octant
  Ophiuchus: The Serpent Bearer
  Orion: The Hunter
  Pavo: The Peacock
  Pegasus: The Winged Horse
  Perseus: The Hero
  Phoenix: The Phoenix
  Pictor: The Painter's Easel
  Pisces: The Fishes
  Piscis Austrinus: The Southern Fish
  Puppis: The Stern
  Pyxis: The Mariner's Compass
  Reticulum: The Reticle
  Sagitta: The Arrow
  Sagittarius: The Archer
  Scorpius: The Scorpion
  Sculptor: The Sculptor
  Scutum: The Shield
  Serpens: The Serpent
  Sextans: The Sextant
  Taurus: The Bull
  Telescopium: The Telescope
  Triangulum: The Triangle
  Triangulum Australe: The Southern Triangle
  Tucana: The Toucan
  Ursa Major: The Great Bear, with the Plough or Big Dipper
  Ursa Minor: The Little Bear or Little Dipper
  Vela: The Sails
  Virgo: The Maiden
  Volans: The Flying Fish
  Vulpecula: The Little Fox
