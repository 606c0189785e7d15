takeaway: One connected ocean covers about 71% of Earth, and the continents that break its surface lie mostly in the north.
keywords: [continents, oceans, world map, globe, Pacific, land and water, hemisphere, blue planet]
steps:
  catch-the-globe:
    title: Catch the planet
    text: Toss an inflatable globe and catch it ten times. Each time, look under your right thumb. How often will it be on dry land?
    reveal: Only about **three times in ten**. The sea covers 71% of Earth. We just spend our lives on the other part.
    icon: globe-showing-americas
  continents:
    text: The great pieces of land are the **continents**. Seven is the usual count in English, but that is custom. Europe and Asia share one landmass, and many Latin American schools teach the Americas as one continent.
    figure:
      alt: A world map naming seven continents. The equator crosses northern South America and the middle of Africa. North America, Europe and mainland Asia lie north of it, and Australia and Antarctica south.
      map:
        region: 89S 180W to 85N 180E
        labels: |
          North America: 45N 102W
          South America: 18S 60W
          Europe: 53N 18E
          Africa: 14N 18E
          Asia: 47N 92E
          Australia: 25S 134E
          Antarctica: 79S 40E
          Pacific: 22N 150W @blue
          Atlantic: 22N 46W @blue
          Indian: 12S 76E @blue
        parallels: |
          Equator: 0
  which-half:
    tap: The equator cuts Earth into a northern and a southern half. A meteorite falls at random in each. Which is more likely to hit land?
    figure: continents
    answer: The northern one
    wrong:
      The southern one: Follow the map from left to right below the equator. You cross far more sea than land.
      Both are equally likely: The halves are the same size, but the land is not shared evenly between them.
    hint: Compare how much land lies on each side of the dashed line.
    why: About two thirds of all land is north of the equator. The northern half is roughly 39% land, and the southern half only 19%.
  one-ocean:
    title: Five names, one ocean
    text: Most world maps slice the Pacific in two and push it to the edges. Put it in the middle and its size shows. It joins the Atlantic, Indian, Southern and Arctic Oceans with no wall between them, so they are really **one body of water**.
    figure:
      alt: A map centred on the Pacific Ocean, which fills the space between Asia, Australia and the Americas.
      map:
        region: pacific
        labels: |
          Pacific Ocean: 5N 160W @blue
          Asia: 42N 115E
          Australia: 25S 134E
          North America: 43N 102W
  drifting-bottle:
    sort: A yacht leaves Peru and sails west, passing north of Australia and south of Africa, to reach Brazil. Order the stages of its voyage.
    figure: continents
    answer: [Crossing the Pacific, Passing Australia, Crossing the Indian Ocean, Rounding Africa, Crossing the Atlantic]
    ends: [Leaving Peru, Reaching Brazil]
    hint: Peru is on South America's left coast. Sail off the left edge of the map and you return on the right.
    why: The Pacific lies between the Americas and Australia, the Indian Ocean between Australia and Africa, and the Atlantic between Africa and the Americas. The yacht never leaves the water.
  fill-the-pacific:
    text: How much of the world's land could you sink in the Pacific? Each square here stands for a million square kilometres, about the area of Egypt. Drop the continents in, largest first.
    figure:
      alt: The Pacific as 165 squares. Asia covers 45, Africa 30, North America 24, South America 18, Antarctica 14, Europe 10 and Australia 8.
      caption: Rounded areas. The Pacific's depends on where its borders are drawn.
      drawing:
        height: 190
        sliders:
          n: { label: Continents added, min: 0, max: 7, step: 1, value: 1 }
        let:
          totals: [0, 45, 75, 99, 117, 131, 141, 149]
          names: [Asia, Africa, N. America, S. America, Antarctica, Europe, Australia]
          hues: [orange-mid, yellow-mid, green-mid, pink-mid, grey-mid, purple-mid, red-mid]
        readouts: { Land: '{totals[n]} million km²', Pacific: 165 million km² }
        svg: |
          <text x=102 y=14 bold color=blue>The Pacific Ocean</text>
          <rect x=2 y=28 w=201 h=149 rx=5 fill=none stroke=blue sw=1.5/>
          <repeat n=165><rect x={5.5 + floor(i/11)*13} y={31.5 + i%11*13} w=12 h=12 rx=2 fill="{i >= totals[n] ? 'blue-soft' : hues[i < 45 ? 0 : i < 75 ? 1 : i < 99 ? 2 : i < 117 ? 3 : i < 131 ? 4 : i < 141 ? 5 : 6]}"/></repeat>
          <repeat n=7><g if="i < n"><rect x=210 y={33 + i*21} w=12 h=12 rx=2 fill={hues[i]}/><text x=227 y={39 + i*21} anchor=start size=12>{names[i]}</text><text x=316 y={39 + i*21} anchor=end size=12 bold>{totals[i + 1] - totals[i]}</text></g></repeat>
  room-to-spare:
    gap: Put all seven continents into the Pacific. The largest continent that would then fit in a second time is ___.
    figure: fill-the-pacific
    answer: Antarctica
    wrong: [Africa, South America, Europe, Australia]
    hint: Add all seven, count the squares left over and compare that with the list.
    why: All the land on Earth covers about 149 of the 165 squares. The 16 left over would hold Antarctica's 14, but not South America's 18.
  thin-film:
    title: Wide, but thin
    text: The ocean is about 3.7 km deep on average. That sounds a lot, but Earth is 12,700 km across. On a globe the size of a beach ball, the sea would be about **as thick as a sheet of paper**.
    icon: water-wave
  falling-debris:
    estimate: Suppose that 200 meteorites fall at random all over Earth. About how many splash into the sea?
    answer: 142
    unit: meteorites
    hint: Think about what share of the surface is water.
    why: The sea covers about 71 of every 100 parts of the surface, so it catches about 142 of the 200. Most meteorites are never seen again.
