takeaway: A town's site is the ground that it stands on and its situation is its position among other places, and it is mostly situation that makes a city great.
keywords: [Singapore, city location, site, situation, port, settlement, trade route, bridge, New York, why cities]
steps:
  unpromising:
    title: A poor place for a city
    text: Singapore is a small, steamy island with no oil, little farmland and too little water. In 1819 about a thousand people lived there. Today it has six million, and one of the busiest ports on Earth. The land itself hardly explains that, so look at the sea around it.
    figure:
      alt: The sea route from India to China is forced south by the Malay Peninsula, passes through the Strait of Malacca and turns north at Singapore.
      map:
        region: 9S 74E to 25N 122E
        places: |
          Singapore: 1.3N 103.8E @red
        routes: |
          5.5N 80E -- 6.3N 95E -- 4N 99.6E -- Singapore -- 4N 106E -- 11N 111E -- 21.5N 114.3E: Shortest sea route @blue
        labels: |
          India: 19N 79E
          China: 24N 109E
          Sumatra: 2.5S 102E
  terms:
    text: Geographers separate two things. **Site** is the ground itself, with its water, slopes and shelter. **Situation** is where it lies in relation to other places. Singapore's site offers a good harbour and little else. Its situation is the corner that ships must round between India and China.
  which-situation:
    tap: Which of these facts about Istanbul describes its situation?
    answer: Ships leaving the Black Sea must pass it
    wrong:
      Its old centre stands on seven hills: That is the ground beneath it, so it is site.
      It has a deep, sheltered inlet for a harbour: A harbour is part of the site. Who sails past it is the situation.
      It has few springs of fresh water: That is a weakness of the site, which the Romans solved with aqueducts.
    hint: Which could you not discover by walking round the city?
    why: Only that fact depends on other places. A poor site can be fixed with engineering if the situation makes it worth the cost.
  nodes:
    text: Towns grow where travellers are **funnelled together** or **forced to stop**. Roads converge on a gap in the hills. Rivers join. Best of all is a spot where cargo must change from one kind of transport to another, because that needs porters, warehouses, inns and bankers.
    figure:
      alt: A sketch map. A is in a gap in a line of mountains. B is where two rivers join. C is at the last bridge before the river widens to the sea. D is on a hill inside a tight river loop.
      drawing:
        height: 220
        svg: |
          <rect x=0 y=0 w=320 h=220 fill=green-soft/><path d="M320 70Q290 120 214 138V148Q270 170 280 220H320Z" fill=blue-mid/>
          <path d="M60 14Q90 40 124 34C110 -4 190 0 164 40Q140 70 146 128M50 204Q110 190 146 128Q180 146 216 143" fill=none stroke=blue-mid sw=5/>
          <repeat n=6><path d="M{8+8*noise(i)} {30+i*30+(i > 2 ? 34 : 0)}l20 -30l20 30Z" fill=grey-mid/></repeat>
          <path d="M0 108H40L136 118L206 112M250 10L206 112V220" fill=none stroke=brown dashed sw=1.5/><rect x=201 y=134 w=10 h=20 fill=brown/>
          <icon name=sailboat x=284 y=142 size=28/><ellipse cx=144 cy=24 rx=14 ry=10 fill=brown-mid/>
          <g bold color=orange><box x=36 y=108 w=22 h=24>A</box><box x=132 y=122 w=22 h=24>B</box><box x=206 y=118 w=22 h=24>C</box></g><text x=144 y=24 fill=black bold>D</text>
  four-towns:
    match: Match each town on the sketch map to its likely history.
    figure: nodes
    answer:
      Town A: Took tolls from mule trains crossing the range
      Town B: Traded with boats from two valleys
      Town C: Unloaded seagoing ships
      Town D: Began as a fortress with a natural moat
    hint: Look at what meets, or is blocked, at each place.
    why: C is like London, founded at about the lowest point where the Thames could be bridged. D is like Toledo in Spain, easy to defend but awkward to reach.
  canal:
    text: A site stays put, but a situation can change overnight. In 1800 New York was one of several similar American ports. Then in 1825 the Erie Canal joined its river to the Great Lakes, and the cost of moving grain fell by about nine-tenths. The area that a port serves is its **hinterland**.
    figure:
      alt: A port on a straight coast, with a half-circle of farmland that can afford to ship through it. The half-circle grows as transport gets cheaper.
      caption: A model in which farmers can spend 600 a tonne on transport.
      drawing:
        height: 170
        sliders:
          freightCost: { label: Cost per tonne for each km, min: 2, max: 12, step: 1, value: 6 }
        readouts: { Reach: '{round(600/freightCost)} km' }
        svg: |
          <rect x=4 y=4 w=312 h=140 fill=surface/><rect x=4 y=144 w=312 h=22 fill=blue-mid/>
          <sector x=160 y=144 r={272/freightCost} from=0 to=180 fill=yellow-mid/><circle cx=160 cy=144 r=6 fill=ink/><text x=186 y=156 fill=black bold>Port</text>
  hinterland:
    gap: The cost of carrying grain to a port falls to a third of what it was, in every direction. The area of its hinterland becomes ___ times as large.
    figure: canal
    answer: 9
    accept: [nine]
    hint: The half-circle grows in both width and depth.
    why: The reach triples, so the area grows 3 × 3 times. Small advantages in transport can make one port dwarf its rivals.
  fortunes:
    timeline: Valparaíso in Chile lived from ships that rounded the tip of South America. Order its story.
    answer:
      A small harbour, with foreign trade restricted by Spain: "1800"
      Ships bound for California's gold rush crowd in: "1849"
      The Panama Canal opens a short cut: "1914"
      Fewer ships call and many trading houses have left: "1935"
    hint: Its harbour never changed. Follow the route between the two oceans.
    why: A canal nearly 5,000 km away took much of its passing trade. The same logic makes Singapore watch every proposal for a canal across Thailand.
