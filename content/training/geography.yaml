tables:
  continent-clues:
    columns: clue | continent
    rows: |
      is the largest | Asia
      shares a landmass with Europe and reaches the Pacific | Asia
      has the Indian Ocean to its south and the Pacific to its east | Asia
      lies due north of Australia | Asia
      is the second largest | Africa
      has the equator running through its middle | Africa
      has the Atlantic to its west and the Indian Ocean to its east | Africa
      is Europe’s nearest neighbour to the south | Africa
      shares a landmass with Asia and faces the Atlantic and the Arctic Ocean | Europe
      is the second smallest | Europe
      lies due north of the middle of Africa | Europe
      has the Pacific to its west and lies wholly north of the equator | North America
      is the third largest | North America
      do you reach first if you sail due west from Europe | North America
      has the Pacific to its west and is crossed by the equator | South America
      do you reach first if you sail due west from southern Africa | South America
      has Peru on its west coast and Brazil on its east | South America
      lies farthest south | Antarctica
      has the Southern Ocean all round it | Antarctica
      is the smallest | Australia
      has the Indian Ocean to its west and lies wholly south of the equator | Australia
    notes:
      Africa: Africa, the second largest continent, straddles the equator south of Europe, between the Atlantic and Indian Oceans.
      Asia: Asia, the largest continent, stretches east from Europe to the Pacific, north of the Indian Ocean and Australia.
      Europe: Europe, the second smallest continent, lies north of Africa, between the Atlantic and Asia.
      North America: North America, the third largest continent, lies north of the equator and faces Europe across the Atlantic.
      South America: South America, home to Peru and Brazil, is crossed by the equator and faces Africa across the Atlantic.
      Antarctica: Antarctica covers the South Pole and is ringed by the Southern Ocean.
      Australia: Australia, the smallest continent, lies south of the equator between the Indian and Pacific Oceans.
  areas:
    columns: name | area
    rows: |
      Earth’s whole surface | 510
      The whole ocean | 361
      The Pacific Ocean | 165
      All the land on Earth | 149
      The land north of the equator | 100
      The Atlantic Ocean | 85
      Africa, Asia and Europe together | 85
      The Indian Ocean | 70
      Asia and Europe together | 55
      The land south of the equator | 49
      Asia | 45
      The two Americas together | 42
      Africa | 30
      North America | 24
      Antarctica and Australia together | 22
      South America | 18
      Antarctica | 14
      Europe | 10
      Australia | 8
      Egypt | 1
  new-year:
    columns: place | date | lag
    rows: |
      Auckland, UTC+13 | Hour 1 | 1
      Sydney, UTC+11 | Hour 3 | 3
      Port Moresby, UTC+10 | Hour 4 | 4
      Tokyo, UTC+9 | Hour 5 | 5
      Beijing, UTC+8 | Hour 6 | 6
      Bangkok, UTC+7 | Hour 7 | 7
      Dhaka, UTC+6 | Hour 8 | 8
      Karachi, UTC+5 | Hour 9 | 9
      Dubai, UTC+4 | Hour 10 | 10
      Nairobi, UTC+3 | Hour 11 | 11
      Johannesburg, UTC+2 | Hour 12 | 12
      Paris, UTC+1 | Hour 13 | 13
      Accra, UTC+0 | Hour 14 | 14
      Praia, UTC−1 | Hour 15 | 15
      Buenos Aires, UTC−3 | Hour 17 | 17
      La Paz, UTC−4 | Hour 18 | 18
      Lima, UTC−5 | Hour 19 | 19
      Mexico City, UTC−6 | Hour 20 | 20
      Phoenix, UTC−7 | Hour 21 | 21
      Honolulu, UTC−10 | Hour 24 | 24
  map-words:
    columns: term | meaning
    rows: |
      Bearing | An angle clockwise from north
      Latitude | Degrees north or south
      Longitude | Degrees east or west
      Equator | The line midway between the poles
      Greenwich meridian | The line where longitude is zero
      Time zone | A region whose clocks agree
      UTC | The world’s reference time
      Date line | Where travellers skip or repeat a day
      Scale bar | A printed ruler for real distances
      Scale of 1:50,000 | 1 cm stands for 500 m
      Scale of 1:100,000 | 1 cm stands for 1 km
      Contour | A line joining equal heights
      Crowded contours | A steep slope
      Widely spaced contours | A gentle slope
      Contour V pointing uphill | A valley
      Projection | Any way of flattening the globe
      Mercator map | A view that swells polar lands
      Equal-area map | A view that keeps sizes in proportion
      Great-circle route | The shortest way across the globe
      Choropleth | A map with regions shaded by value
    similar:
      - Projection | Mercator map
      - Projection | Equal-area map
templates:
  which-continent:
    lesson: continents-and-oceans
    table: continent-clues
    tap: Of the seven continents, which {clue}?
    answer: continent
    hint: Picture a globe, with the equator and the oceans marked on it.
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
  midnight-travels:
    lesson: time-zones
    table: new-year
    timeline: These are four cities’ time zones on 31 December. In what order do they greet the New Year?
    item: place
    answer: date
    separation: 1%
    hint: The clock that is farthest ahead reaches midnight first.
    why: '**{place}**: {lag} [hour/hours] after the world’s earliest zone, UTC+14.'
  map-reader:
    lesson: reading-choropleth-maps
    table: map-words
    match: You meet these in an atlas. Match each to what it means.
    item: term
    answer: meaning
    hint: Ask whether each is about position, time, distance, height or the way a map is drawn.
    why: '**{term}.** {meaning}.'
