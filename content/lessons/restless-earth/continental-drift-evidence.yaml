takeaway: Matching coasts, rocks and fossils show that the continents were once joined, and the young sea floor between them shows how they moved apart.
keywords: [continental drift, Pangaea, Wegener, jigsaw, fossils, sea-floor spreading, Atlantic, plate tectonics, continents]
steps:
  jigsaw:
    title: Two pieces of a puzzle
    text: Almost as soon as the Atlantic was mapped, people noticed that its two sides have the same shape. In 1912 Alfred Wegener argued that this was no accident. The continents had once been a single land, **Pangaea**, and had drifted apart. Wind the clock back.
    figure:
      alt: South America and Africa. Going back 140 million years, South America swings east until the bulge of Brazil fits into the Gulf of Guinea, and a band of fossils lines up across both.
      caption: Simplified outlines. Purple marks fossils of the reptile Mesosaurus.
      drawing:
        height: 236
        sliders:
          age: { label: Million years ago, min: 0, max: 140, step: 10, value: 0 }
        let: { progress: age/140 }
        svg: |
          <rect x=0 y=0 w=320 h=236 rx=10 fill=blue-soft/>
          <g transform="translate(194 92) scale(2.2)">
            <polygon points="-6,-36 10,-37 11,-33 20,-31 22,-33 32,-31 37,-20 43,-11 51,-12 47,-3 39,5 40,15 35,21 33,27 27,34 19,35 15,27 12,18 13.5,11 12,5 9,1 9.5,-4 6,-4.3 4,-6.3 -2,-4.8 -8,-4.4 -13,-8 -17,-14 -17,-21 -10,-29" fill=yellow-mid/>
            <ellipse cx=21 cy=28 rx=5.5 ry=3.5 fill=purple-mid/>
          </g><text x=232 y=58 fill=black bold>Africa</text>
          <g transform="translate(194 92) scale(2.2) translate({42.8*progress} {-10.3*progress}) rotate({-40*progress} -35 6)">
            <polygon points="-77,-8 -72,-12 -62,-10.5 -57,-6 -52,-4.5 -50,0 -44,2.5 -40,3 -35,5.5 -35,9 -39,13.5 -39,18 -42,23 -48,25.5 -49,29 -54,35 -57,38 -62,39 -65,44 -66,48 -69,52 -66,55 -74,53 -75,47 -72,33 -70,18.5 -76,14 -81,5 -80,-1" fill=green-mid/>
            <ellipse cx=-54 cy=28 rx=4.5 ry=3.5 fill=purple-mid/>
          </g>
  fossils:
    text: A good fit needs the picture to match too. Belts of ancient rock stop at Africa's coast and carry on in Brazil. And **Mesosaurus**, a reptile about a metre long that lived in shallow inland waters, is found in just two regions. They are now an ocean apart.
  best-fossil:
    tap: Which fossil, found in both Africa and South America, would be the best evidence that they were once joined?
    answer: A heavy land animal that was unable to swim
    wrong:
      A shark that hunted in the open sea: It could simply have swum across.
      A seabird with long, narrow wings: Seabirds cross oceans today.
      A fern with spores as fine as floating dust: Wind carries spores for thousands of kilometres.
    hint: Rule out anything that had another way of getting there.
    why: Only a creature that could not cross water needs the land to have been connected.
  speed:
    estimate: Africa and South America are now about 5,600 km apart. Find when they touched. How many kilometres did they separate in each million years?
    figure: jigsaw
    answer: 40
    unit: km
    tolerance: 0.12
    hint: Close the gap, then divide the distance by the time.
    why: 5,600 ÷ 140 = 40 km in a million years. That is 4 cm a year, about the speed at which your fingernails grow.
  ridge:
    text: Most geologists rejected the idea, since continents could hardly plough through solid sea floor. The answer came in the 1960s. They do not plough. A crack runs down the middle of the Atlantic, where melted rock rises and hardens into **new sea floor**. Floor and continents move apart together.
    figure:
      alt: A slice across the Atlantic. Melt rises at a central ridge. Matching bands of sea floor move away on both sides, with a continent at each end.
      drawing:
        height: 170
        let: { fills: [red-mid, orange-mid, yellow-mid, teal-mid] }
        svg: |
          <rect x=4 y=48 w=312 h=60 fill=blue-soft/><path d="M4 104H60L160 88L260 104H316V166H4Z" fill=brown-soft/>
          <repeat n=2 as=side><g transform="translate(160 0) scale({2*side-1} 1)">
            <repeat n=4><path d="M{3+i*27} {76+i*5}l27 5v18l-27 -5Z" fill={fills[i]}/></repeat>
            <path d="M111 96L124 42Q140 32 156 38V128H124L111 114Z" fill=green-mid/><arrow from=30,126 to=96,134 sw=2.5/>
          </g></repeat>
          <path d="M157 74h6l2 40q14 20 8 52h-26q-6 -32 8 -52Z" fill=red-mid/>
          <text x=6 y=18 anchor=start bold>South America</text><text x=314 y=18 anchor=end bold>Africa</text><label x=170 y=28 to=160,74>Ridge</label>
  drill:
    timeline: New sea floor forms at the Mid-Atlantic Ridge and moves away on both sides. A ship drills four samples. Order them by when they formed.
    answer:
      2,000 km west of the ridge: 100 million years ago
      1,200 km east of the ridge: 60 million years ago
      400 km west of the ridge: 20 million years ago
      20 km east of the ridge: 1 million years ago
    hint: Which has had longest to travel? The side does not matter.
    why: Each side moves about 20 km in a million years, so age grows with distance. A drilling ship found just this pattern in 1968.
  moving:
    text: Today satellites measure the motion directly, and every continent is on the move. This explains many oddities. Rocks keep the marks of the climate in which they formed, even after they have been carried to a quite different part of the globe.
    icon: satellite
  oddities:
    match: Match each odd discovery to its explanation.
    answer:
      Scratches from an ice sheet in tropical India: It once lay near a pole
      Fossil coral reefs in chilly Scotland: It once lay in the tropics
      One mountain belt on both sides of an ocean: The land split after it formed
    hint: Ask where each feature could have been made.
    why: Around 300 million years ago, India lay beside Antarctica and Britain was near the equator. Scotland's mountains continue in North America.
