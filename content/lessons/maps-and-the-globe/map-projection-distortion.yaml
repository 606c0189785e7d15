takeaway: No flat map can show the round Earth without stretching it, and the familiar Mercator map greatly enlarges places near the poles.
keywords: [map projection, Mercator, Greenland, Africa, true size, distortion, world map, equal area, globe]
steps:
  greenland:
    title: Which is bigger?
    text: This kind of world map hangs in classrooms, and a version of it runs on most phones. Compare Greenland with Africa.
    reveal: They look about equal. In fact, **Africa is 14 times as large**.
    figure:
      alt: A Mercator world map, on which Greenland looks about as large as Africa.
      map:
        projection: mercator
        region: 58S 170W to 84N 180E
        graticule: 30
        borders: false
        highlight: |
          Greenland @orange
        labels: |
          Greenland: 76N 41W
          Africa: 10N 20E
  on-the-globe:
    text: Here they are on a globe. You cannot press an orange peel flat without tearing or stretching it, and Earth's surface is the same. Every method of flattening it, called a **projection**, has to distort something.
    figure:
      alt: A globe centred between Greenland and Africa. Greenland is a small patch near the top, and Africa is many times larger.
      map:
        projection: globe
        center: 32N 0E
        graticule: 30
        borders: false
        highlight: |
          Greenland @orange
        labels: |
          Africa: 12N 18E
  patch:
    tap: Every flat map of the round Earth distorts it. Which of these can be drawn with the least distortion?
    answer: The city of Kampala
    wrong:
      The continent of Africa: It spans about 70° of latitude, which is a strongly curved piece of the globe.
      The Pacific Ocean: Water looks flat, but an ocean curves with the planet.
    hint: Which would lie flatter, a scrap of orange peel or half of the whole skin?
    why: A small patch of a sphere is very nearly flat. Street maps are trustworthy, and the trouble grows with the area shown.
  stretch:
    text: On a globe, lines of longitude draw together towards the poles. In 1569, Gerardus **Mercator** drew them parallel, which stretches the far north and south sideways. To keep shapes right, he stretched them upwards by the same amount. Carry this island north.
    figure:
      alt: An island on a Mercator grid keeps its shape but swells as it moves north. It looks 1.2 times as wide at 30 degrees, twice as wide at 60 and 3.9 times as wide at 75.
      caption: The dashed square is its size at the equator.
      drawing:
        height: 226
        sliders:
          lat: { label: Latitude, min: 0, max: 75, step: 5, value: 30, unit: ° }
        let: { k: 1/cosd(lat), y: 200 - 72*ln(tand(45 + lat/2)) }
        readouts: { Looks: '{fixed(k, 1)} × as wide and tall' }
        svg: |
          <rect x=62 y=4 w=246 h=218 fill=blue-soft/>
          <repeat n=14><path d="M{62+i*18.9} 4V222" color=blue-mid opacity=0.4 sw=0.8/></repeat>
          <repeat n=6><path d="M62 {200-72*ln(tand(45+i*7.5))}H308" color=blue-mid sw=0.8/><text x=56 y={200-72*ln(tand(45+i*7.5))} anchor=end size=12 color=muted>{i == 0 ? 'Equator' : i*15}{i == 0 ? '' : '° N'}</text></repeat>
          <path d="M-12 -9q2 -4 8 -3q5 2 10 0q7 -1 6 6q-2 5 0 11q1 8 -7 7q-5 -2 -11 0q-7 0 -6 -7q2 -6 0 -14Z" transform="translate(185 {y}) scale({k})" fill=green-mid/>
          <rect x=173 y={y-12} w=24 h=24 fill=none stroke=black dashed sw=1.2/>
  at-sixty:
    gap: On a Mercator map, an island at 60° N covers ___ times as much paper as an equal island at the equator.
    figure: stretch
    answer: 4
    accept: [four]
    hint: Move it there, and see how many dashed squares would cover it.
    why: It is twice as wide and also twice as tall, and 2 × 2 = 4. Almost all of Greenland lies farther north still.
  true-sizes:
    sort: Four islands look exactly the same size on a Mercator map. Order them by their real area.
    answer: [The one at 75° N, The one at 55° S, The one at 30° N, The one at 5° S]
    ends: [Smallest, Largest]
    hint: The more that an island has been enlarged, the smaller it must really be.
    why: The stretching grows with distance from the equator, in the south just as in the north. The tropical island is the only one that is hardly flattered at all.
  purpose:
    text: Mercator made no mistake. On his map, a steady compass bearing is a straight line, which is just what sailors needed. Other projections, called **equal-area**, keep every size right and bend the shapes instead. The question is always what the map is for.
    icon: compass
  choose:
    match: Match each job to the best tool for it.
    answer:
      Ruling a line to find a compass course: A Mercator chart
      A poster comparing Canada's forests with Brazil's: An equal-area map
      Seeing true shapes and sizes together: A globe
    hint: Ask what must not be distorted in each case.
    why: Mercator keeps angles, and an equal-area map keeps sizes. Only a globe keeps both.
