tables:
  distances:
    columns: name | seconds | delay
    rows: |
      A meteor overhead | 0.0003 | a third of a millisecond
      A space station in low orbit | 0.0014 | about a millisecond
      A television satellite in high orbit | 0.12 | about an eighth of a second
      The Moon | 1.3 | 1.3 seconds
      The Sun | 499 | about 8 minutes
      Jupiter | 2600 | about three quarters of an hour
      Saturn | 4800 | about 80 minutes
      Neptune, the outermost planet | 15000 | about 4 hours
      Proxima Centauri, the Sun’s nearest star | 1.3e8 | about 4 years
      Sirius, a nearby star | 2.7e8 | about 9 years
      Vega, a nearby star | 7.9e8 | about 25 years
      The Pleiades, a cluster in our part of the galaxy | 1.4e10 | about 440 years
      The Orion Nebula, in our arm of the galaxy | 4.2e10 | about 1300 years
      The centre of our galaxy | 8.2e11 | about 26,000 years
      The Large Magellanic Cloud, a galaxy next door | 5e12 | about 160,000 years
      Andromeda, a nearby galaxy | 7.9e13 | about 2.5 million years
      Triangulum, a nearby galaxy | 9e13 | nearly 3 million years
      The distant Virgo Cluster of galaxies | 1.7e15 | about 54 million years
      The distant Coma Cluster of galaxies | 1e16 | about 320 million years
      The afterglow of the Big Bang | 4.35e17 | about 13.8 billion years
  sky-sights:
    columns: sight | cause
    rows: |
      The Sun rises in the east | Earth’s spin
      Stars wheel round during one night | Earth’s spin
      A shadow swings round in a day | Earth’s spin
      Noon in Dhaka comes before noon in Cairo | Earth’s spin
      Sydney has summer in January | Earth’s tilt
      Oslo’s days are long in June | Earth’s tilt
      The noon Sun is low in winter | Earth’s tilt
      The South Pole is dark for months | Earth’s tilt
      The Sun is blotted out at midday | The Moon’s shadow
      A narrow track sees a solar eclipse | The Moon’s shadow
      The full Moon dims to copper | Earth’s shadow
      A curved bite crosses the full Moon | Earth’s shadow
      A harbour drains twice a day | The Moon’s pull
      The sea creeps up a beach for six hours | The Moon’s pull
      Shooting stars return each August | A comet’s dust
      Dozens of meteors fan out from one spot | A comet’s dust
      Mars drifts backwards for weeks | Earth overtaking
      Jupiter loops among the stars | Earth overtaking
      We see the Sun as it was 8 minutes ago | Light’s travel time
      A star’s flare is seen years late | Light’s travel time
    notes:
      Earth’s spin: Earth turns eastwards once a day, so the whole sky seems to turn westwards.
      Earth’s tilt: Each half of Earth leans towards the Sun for part of the year and away for the rest.
      The Moon’s shadow: In a solar eclipse, the Moon hides the Sun from a small part of Earth.
      Earth’s shadow: In a lunar eclipse, Earth blocks the sunlight on its way to the Moon.
      The Moon’s pull: The Moon stretches the oceans both ways, giving most coasts two tides a day.
      A comet’s dust: A meteor shower comes when Earth crosses a trail of grit.
      Earth overtaking: An outer planet seems to reverse while we pass it on our faster orbit.
      Light’s travel time: You see each thing as it was when its light set out.
  flares:
    columns: flare | date
    rows: |
      In 1900, 12 light-years away | 1912
      In 1880, 40 light-years away | 1920
      In 1920, 6 light-years away | 1926
      In 1830, 100 light-years away | 1930
      In 1910, 25 light-years away | 1935
      In 1930, 11 light-years away | 1941
      In 1750, 200 light-years away | 1950
      In 1950, 4 light-years away | 1954
      In 1900, 60 light-years away | 1960
      In 1940, 25 light-years away | 1965
      In 1820, 150 light-years away | 1970
      In 1965, 9 light-years away | 1974
      In 1890, 90 light-years away | 1980
      In 1970, 16 light-years away | 1986
      In 1690, 300 light-years away | 1990
      In 1960, 35 light-years away | 1995
      In 1500, 500 light-years away | 2000
      In 1995, 10 light-years away | 2005
      In 1930, 80 light-years away | 2010
      In 1985, 30 light-years away | 2015
templates:
  turning-sky:
    lesson: earth-rotation-day-and-night
    values: { start: 5 to 11, end: 1 to 7, hours: 12 - start + end }
    gap: Between {start}:00 and {end + 12}:00, the Sun seems to move ___° on its daily circle.
    answer: '{15 * hours}'
    hint: Share a full turn among the hours of a day.
    why: The Sun seems to move 15° every hour, and {hours} × 15° = {answer}°.
  dawn-sweeps-west:
    lesson: earth-rotation-day-and-night
    values:
      hours: 1 to 8
      direction | side | other: [east | earlier | later, west | later | earlier]
      event: [sunrise, sunset]
    tap: You and a friend both live on the equator. Your friend is {hours * 15}° farther {direction}. When does your friend see the {event}?
    answer: '{hours} [hour/hours] {side}'
    options:
      '{hours} [hour/hours] {side}': Earth turns 15° eastwards every hour.
      '{hours} [hour/hours] {other}': Earth turns eastwards, so places to the east get everything first.
      '{hours * 1.5} hours {side}': Earth turns 15° in an hour, not 10°.
      At the same moment: The line between day and night takes time to sweep round the planet.
    hint: Think about which way Earth spins, and how many degrees it covers hourly.
    why: Earth needs {hours * 15} ÷ 15 = {hours} [hour/hours] to turn that far. It turns eastwards, so the {event} comes {side} in the {direction}.
  noon-sun:
    lesson: axial-tilt-and-seasons
    values:
      city | latitude | north: [Cairo | 30 | 1, Beijing | 40 | 1, Oslo | 60 | 1, Vancouver | 49 | 1, Delhi | 29 | 1, Rome | 42 | 1, Cape Town | 34 | -1, Melbourne | 38 | -1, Wellington | 41 | -1, Ushuaia | 55 | -1, Santiago | 33 | -1]
      month | lean: [June | 1, December | -1]
      half: "north > 0 ? 'northern' : 'southern'"
      way: "north * lean > 0 ? 'towards' : 'away from'"
      height: 90 - latitude
    gap: In {city}, in the {half} hemisphere, the noon Sun is {height}° high at an equinox. Earth’s axis tilts by 23°. At the {month} solstice the noon Sun is ___° high.
    answer: '{height + 23 * north * lean}'
    hint: Decide whether that month brings summer or winter there.
    why: In {month} the {half} hemisphere leans {way} the Sun. That shifts the noon Sun by 23°, from {height}° to {answer}°.
  next-phase:
    lesson: moon-phases
    values:
      start: 0 to 3
      weeks: [1, 2, 3, 5, 6, 7]
      phases: "['new Moon', 'first quarter', 'full Moon', 'last quarter']"
      labels: "['New Moon', 'First quarter', 'Full Moon', 'Last quarter']"
      end: (start + weeks) % 4
    tap: It is {phases[start]} today. Which phase is nearest in {weeks} [week/weeks]?
    answer: '{labels[end]}'
    options:
      New Moon: New Moon comes about a week after last quarter.
      First quarter: First quarter comes about a week after new Moon.
      Full Moon: Full Moon comes about two weeks after new Moon.
      Last quarter: Last quarter comes about a week after full Moon.
    hint: A whole cycle takes a little over four weeks.
    why: The order is new, first quarter, full, last quarter, about a week apart. Going {weeks} [step/steps] on from {phases[start]} reaches {phases[end]}.
  later-tides:
    lesson: lunar-tides
    values: { hour: 4 to 9, days: 2 to 6 }
    estimate: High tides at a harbour come 12 hours 25 minutes apart. One is at {hour}:00 this morning. How many minutes after {hour}:00 is the matching tide in {days} days?
    answer: 50 * days
    unit: minutes
    hint: Count how many high tides pass, and how much each one slips.
    why: Two tides take 24 hours 50 minutes, because the Moon has moved on. {days} × 50 = {answer} minutes.
  oldest-light:
    lesson: light-years-and-lookback-time
    table: distances
    sort: Order these by how long their light takes to reach you.
    item: name
    answer: seconds
    separation: 2000%
    ends: [Shortest time, Longest time]
    hint: The farther away something is, the older its light.
    why: '**{name}**: {delay}.'
  scale-model:
    lesson: solar-system-scale-and-au
    values:
      planet | au: [Mercury | 0.4, Venus | 0.7, Mars | 1.5, Jupiter | 5.2, Saturn | 9.5, Uranus | 19, Neptune | 30]
      metres: [2, 4, 5, 10, 20]
    estimate: In a model, Earth orbits {metres} m from the Sun. {planet} orbits at about {au} AU. How wide is the gap between the two orbits in the model?
    answer: abs(au - 1) * metres
    unit: m
    tolerance: 0.02
    hint: An astronomical unit is Earth’s own distance from the Sun.
    why: Earth is at 1 AU, so the gap is {abs(au - 1)} AU. At {metres} m for each, that is {answer} m.
  inverse-square-weight:
    lesson: universal-gravitation
    values: { k: 2 to 6, pull: 20 to 200 by 20 }
    estimate: Earth pulls on a probe with {pull * k ^ 2} N at the surface. How hard does it pull when the probe is {k} Earth radii from Earth’s centre?
    answer: pull
    unit: N
    hint: Gravity weakens with the square of the distance from the centre.
    why: At {k} times the distance the pull is divided by {k}² = {k ^ 2}, which leaves {answer} N.
  parallax-distance:
    lesson: stellar-parallax
    values: { parsecs: [2, 4, 5, 8, 10, 20, 25, 40, 50, 100, 125, 200], factor | what: [1 | has a parallax of, 2 | shows a full shift over six months of] }
    estimate: A star {what} {factor * 1000 / parsecs} thousandths of an arcsecond. Parallax is half of the full shift, and distance in parsecs is 1 ÷ parallax in arcseconds. How far away is it?
    answer: parsecs
    unit: parsecs
    hint: Check which angle you are given, and convert it to arcseconds.
    why: The parallax is {1 / parsecs} arcseconds, and 1 ÷ {1 / parsecs} = {answer} parsecs.
  horizon-width:
    lesson: schwarzschild-radius
    values: { mass: 5 to 60 }
    estimate: The Sun’s Schwarzschild radius is about 3 km. What is the diameter of the horizon of a non-spinning black hole of {mass} solar masses?
    answer: 6 * mass
    unit: km
    hint: The radius grows in proportion to the mass. Note which length is asked for.
    why: The radius is {mass} × 3 = {3 * mass} km, so the diameter is {answer} km.
  hubble-distance:
    lesson: hubble-lemaitre-law
    values: { d: 40 to 400 by 10 }
    estimate: A galaxy recedes at {70 * d} km/s. Taking H₀ as 70 km/s per megaparsec, how far away is it?
    answer: d
    unit: Mpc
    hint: Recession speed is proportional to distance.
    why: d = v ÷ H₀ = {70 * d} ÷ 70 = {answer} Mpc.
  explain-the-sky:
    lesson: light-years-and-lookback-time
    table: sky-sights
    match: Match each observation to its main cause.
    item: sight
    answer: cause
    hint: Ask how long each one takes and how often it repeats.
    why: '{note}'
  flashes-arrive:
    lesson: light-years-and-lookback-time
    table: flares
    timeline: Four imaginary stars flare in the years given. In what order are the flashes seen on Earth?
    item: flare
    answer: date
    separation: 4
    hint: The distance tells you how many years each flash spends on its way.
    why: '**{flare}**: the light arrives in {date}.'
