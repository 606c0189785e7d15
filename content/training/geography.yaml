tables:
  places:
    columns: place | continent
    rows: |
      The Sahara | Africa
      Kenya | Africa
      Nigeria | Africa
      The Congo River | Africa
      India | Asia
      The Gobi Desert | Asia
      Vietnam | Asia
      The Himalayas | Asia
      The Alps | Europe
      Poland | Europe
      The Danube | Europe
      Canada | North America
      Mexico | North America
      The Mississippi | North America
      Peru | South America
      The Amazon River | South America
      Argentina | South America
      The South Pole | Antarctica
      The Ross Ice Shelf | Antarctica
      Uluru | Australia
      Sydney | Australia
    notes:
      Africa: Africa lies between the Atlantic and Indian Oceans.
      Asia: Asia, the largest continent, stretches east from Europe to the Pacific.
      Europe: Europe is the western end of the landmass that it shares with Asia.
      North America: North America reaches from the Arctic to Panama.
      South America: South America reaches from Panama almost to the Southern Ocean.
      Antarctica: Antarctica is ringed by the Southern Ocean.
      Australia: Australia lies between the Indian and Pacific Oceans.
  areas:
    columns: name | area
    rows: |
      The whole ocean | 361
      The Pacific Ocean | 165
      All the land on Earth | 149
      The Atlantic Ocean | 85
      The Indian Ocean | 70
      Asia | 44
      Africa | 30
      North America | 24
      South America | 18
      Antarctica | 14
      The Arctic Ocean | 14
      Europe | 10
      Brazil | 8.5
      Australia | 7.7
      India | 3.3
      The Mediterranean Sea | 2.5
      Egypt | 1
      Spain | 0.5
      Iceland | 0.1
      Jamaica | 0.011
templates:
  which-continent:
    lesson: continents-and-oceans
    table: places
    match: Match each place to its continent.
    item: place
    answer: continent
    hint: Picture a globe, and start with the place that you know best.
    why: '{note}'
  rank-areas:
    lesson: continents-and-oceans
    table: areas
    sort: Order these by area, smallest first.
    item: name
    answer: area
    separation: 100%
    ends: [Smallest, Largest]
    hint: Imagine dropping each inside the next, on a globe rather than a flat map.
    why: '**{name}**: about {area} million km².'
  way-back:
    lesson: compass-directions-and-bearings
    values: { goal: [hut, lighthouse, waterfall], out: 100 to 355 by 5, operator: "out < 180 ? '+' : '−'" }
    require: out != 180
    gap: You walk to a {goal} on a bearing of {out}°. The bearing straight back is ___°.
    answer: '{(out + 180) % 360}'
    hint: Turn through half a circle, and keep the result within a full turn.
    why: The way back is half a turn away, and {out} {operator} 180 = {answer}.
  along-a-meridian:
    lesson: latitude-and-longitude
    values: { north: 5 to 50 by 5, south: 5 to 35 by 5 }
    estimate: Two ships are at the same longitude, one at {north}° N and one at {south}° S. A degree of latitude is about 111 km. How far apart are they?
    answer: (north + south) * 111
    unit: km
    hint: They are on opposite sides of the equator.
    why: They are {north} + {south} = {north + south} degrees apart, and {north + south} × 111 = {answer} km.
  clock-elsewhere:
    lesson: time-zones
    values:
      west | behind: [Lima | 5, Buenos Aires | 3, La Paz | 4]
      east | ahead: [Lagos | 1, Nairobi | 3, Dubai | 4, Bangkok | 7, Singapore | 8, Tokyo | 9]
      hour: 5 to 11
      shift: behind + ahead
    require: hour + shift < 24 and shift != 12 and ahead != behind
    tap: It is {hour}:00 in {west} (UTC−{behind}). What time is it in {east} (UTC+{ahead})?
    answer: '{hour + shift}:00'
    options:
      '{hour + shift}:00': Places to the east are ahead.
      '{(hour - shift + 24) % 24}:00': Places to the east are ahead, not behind.
      '{hour + ahead}:00': That treats {west} as if it kept UTC.
      '{hour + behind}:00': That is the time in UTC itself.
    hint: Convert to UTC first, then on to the other city.
    why: UTC is {hour + behind}:00, and {east} is {ahead} [hour/hours] ahead of that.
  map-distance:
    lesson: map-scale
    values: { scale: [10000, 25000, 50000, 100000, 250000], cm: 2 to 16 by 2 }
    estimate: A path is {cm} cm long on a map at 1:{scale}. How long is the walk?
    answer: cm * scale / 100000
    unit: km
    hint: Work out how many metres a single centimetre stands for.
    why: Each centimetre stands for {scale / 100} m, so {cm} cm is {answer} km.
  hot-mine:
    lesson: earth-internal-layers
    values: { surface: 10 to 25 by 5, rate: [20, 25, 30], depth: 2 to 6 }
    estimate: At a drilling site the ground is at {surface} °C, and the crust warms by {rate} °C for each kilometre down. At what depth is the rock at {surface + rate * depth} °C?
    answer: depth
    unit: km
    hint: Start from how much warmer it is than the surface.
    why: The rock is {rate * depth} °C warmer, and {rate * depth} ÷ {rate} = {answer} km.
  summit-temperature:
    lesson: altitude-pressure-and-temperature
    values: { base: 200 to 1400 by 400, climb: [1, 2, 3, 4], t: 10 to 30 by 2 }
    gap: Air cools by about 6.5 °C for each kilometre of height. If it is {t} °C in a village at {base} m, it is about ___ °C on a summit at {base + 1000 * climb} m.
    answer: '{t - 6.5 * climb}'
    hint: Use the difference in height, not the height of the summit.
    why: The summit is {climb} km higher, so it is {6.5 * climb} °C colder.
  rank-density:
    lesson: world-population-distribution
    values: { a: 20 to 400 by 20, b: 20 to 400 by 20, c: 20 to 200 by 20 }
    sort: Order these districts from the most thinly settled to the most crowded.
    items:
      '{a * 10} people on 10 km²': a
      '{b * 50} people on 50 km²': b
      '{c * 200} people on 200 km²': c
    separation: 20%
    ends: [Most thinly settled, Most crowded]
    hint: Share each population out over its land.
    why: From the smallest district to the largest, there are {a}, {b} and {c} people for each km².
  absorbed-sunlight:
    lesson: energy-balance-and-greenhouse-effect
    values: { flux: 600 to 2400 by 200, albedo: 0.1 to 0.7 by 0.1 }
    estimate: A planet receives {flux} W/m² face-on and has an albedo of {albedo}. A sphere has four times the area of its shadow. In balance, how much does each square metre radiate on average?
    answer: flux * (1 - albedo) / 4
    unit: W/m²
    hint: Remove what is reflected, then spread the rest over the whole surface.
    why: It absorbs {flux} × {1 - albedo} ÷ 4 = {answer} W/m², and in balance it gives off the same.
  vegetation-index:
    lesson: remote-sensing-and-ndvi
    values: { infrared: 30 to 60 by 5, red: 5 to 25 by 5 }
    require: infrared - red >= 10
    tap: A field reflects {infrared}% of near-infrared light and {red}% of red light. NDVI is their difference divided by their sum. What is it here?
    answer: '{fixed((infrared - red) / (infrared + red), 2)}'
    options:
      '{fixed((infrared - red) / (infrared + red), 2)}': That is the difference over the sum.
      '{fixed((red - infrared) / (infrared + red), 2)}': Red is subtracted from near-infrared, so plants score above zero.
      '{fixed(infrared / red, 2)}': That is the simple ratio. NDVI never exceeds 1.
    hint: Healthy leaves absorb red light and score high.
    why: NDVI = {infrared - red} ÷ {infrared + red}, or about {answer}.
