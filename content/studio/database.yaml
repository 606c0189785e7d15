# The sample database of the SQL track. Diameters are in kilometres.
planets:
  columns: { id: INTEGER PRIMARY KEY, name: TEXT, kind: TEXT, diameter: INTEGER, orbit_days: INTEGER }
  rows:
    - [1, Mercury, rocky, 4879, 88]
    - [2, Venus, rocky, 12104, 225]
    - [3, Earth, rocky, 12756, 365]
    - [4, Mars, rocky, 6792, 687]
    - [5, Jupiter, gas, 142984, 4333]
    - [6, Saturn, gas, 120536, 10759]
    - [7, Uranus, ice, 51118, 30687]
    - [8, Neptune, ice, 49528, 60190]
moons:
  columns: { name: TEXT, planet_id: INTEGER, diameter: INTEGER, discovered: INTEGER }
  rows:
    - [Moon, 3, 3475, NULL]
    - [Phobos, 4, 22, 1877]
    - [Deimos, 4, 12, 1877]
    - [Io, 5, 3643, 1610]
    - [Europa, 5, 3122, 1610]
    - [Ganymede, 5, 5268, 1610]
    - [Callisto, 5, 4821, 1610]
    - [Titan, 6, 5150, 1655]
    - [Rhea, 6, 1527, 1672]
    - [Enceladus, 6, 504, 1789]
    - [Titania, 7, 1578, 1787]
    - [Triton, 8, 2707, 1846]
