takeaway: A map's scale says how many times the world has been shrunk, which lets you turn a length on the map into a real distance.
keywords: [map scale, distance, scale bar, ratio, zoom, ruler, hiking, how far, kilometres]
steps:
  thumb:
    title: Only a thumb away
    icon: world-map
    text: On your map, the beach is just one thumb's width from the hotel. Can you walk there before lunch?
    reveal: "**You cannot tell yet.** On a street plan, a thumb may be 200 m. On a map of Australia, it may be 400 km."
  scale-bar:
    text: The quickest way to find out is the **scale bar**, a line that shows how long a real distance looks on this map. Measure it with your finger or a scrap of paper, and step it along your route.
    figure:
      alt: A map with a scale bar of 2 km. A track runs east from a hotel for three lengths of the bar, then north for one and a half lengths to a beach, skirting a lake.
      drawing:
        height: 200
        svg: |
          <rect x=4 y=4 w=312 h=192 rx=10 fill=green-soft/>
          <path d="M170 4Q200 38 250 40T316 62V14q0 -10 -10 -10Z" fill=blue-mid/><path d="M206 31Q226 41 250 41T292 48" color=#E8CFA0 sw=7/>
          <path d="M110 86q20 -28 62 -20q44 6 36 34q-12 22 -56 16q-46 -4 -42 -30Z" fill=blue-mid/><text x=160 y=91 color=black>Lake</text>
          <path d="M56 140H248V44" color=brown sw=3.5/>
          <path d="M46 148v-13l10 -9l10 9v13Z" fill=red-mid/><text x=54 y=114 bold>Hotel</text><circle cx=248 cy=44 r=5 fill=red-mid/><text x=280 y=72 bold>Beach</text>
          <rect x=56 y=166 w=64 h=6 fill=card stroke=ink sw=1/><rect x=56 y=166 w=32 h=6 fill=ink/><g size=12><text x=56 y=183>0</text><text x=88 y=183>1</text><text x=130 y=183>2 km</text></g>
  track:
    estimate: Use the scale bar. About how long is the track from the hotel to the beach?
    figure: scale-bar
    answer: 9
    unit: km
    tolerance: 0.15
    hint: Count how many bars fit along each straight part.
    why: About three bars go east and one and a half go north. At 2 km each, that makes 9 km, or roughly two hours on foot.
  ratio:
    text: Scale can also be written as a ratio. **1:50,000** means that everything is 50,000 times as long in reality. So 1 cm on the map is 50,000 cm on the ground. Knock off two zeros to get metres.
    formula: 1 \text{ cm} \;\to\; 50{,}000 \text{ cm} = 500 \text{ m}
    spoken: One centimetre stands for fifty thousand centimetres, which is five hundred metres
  trek:
    gap: On a 1:25,000 map of a valley in Nepal, a path measures 12 cm. On the ground it covers ___ km.
    answer: 3
    accept: [three]
    hint: First find what one centimetre stands for, in metres.
    why: One centimetre is 250 m, and 12 × 250 = 3,000 m.
  zoom:
    text: Every scale is a trade-off. Shrink the world more, and more of it fits on the page, but small things have to be left out. Imagine this map printed 10 cm wide, and zoom out.
    figure:
      alt: One town at three scales. At 1 to 2,000 the map spans 200 m and shows single buildings. At 1 to 20,000 it spans 2 km and shows the street grid. At 1 to 200,000 it spans 20 km, and the town is a small patch among main roads.
      caption: The dashed box is the area of the previous view.
      drawing:
        height: 180
        sliders:
          s: { label: Scale, stages: ["1:2,000", "1:20,000", "1:200,000"], value: 0 }
        let: { spans: [200 m, 2 km, 20 km] }
        readouts: { Width shown: '{spans[s]}' }
        svg: |
          <rect x=10 y=5 w=300 h=170 fill=green-soft/>
          <g if="s == 0"><rect x=186 y=5 w=44 h=170 fill=blue-mid/><path d="M10 90H310M100 5V175" color=grey-mid sw=16 stroke-linecap=butt/>
            <repeat n=4 as=j><repeat n=11><rect if="i != 3 and i != 6 and i != 7 and i != 8" x={16+i*26} y="{20+j*32+(j > 1 ? 24 : 0)}" w={15+noise(i+j*11)*6} h={15+noise(i*3+j)*7} fill=orange-mid/></repeat></repeat></g>
          <g if="s == 1"><rect x=79 y=30 w=150 h=120 rx=6 fill=orange-soft/><repeat n=11><path d="M{79+i*15} 30V150" color=grey-mid sw=1.3/></repeat><repeat n=9><path d="M79 {30+i*15}H229" color=grey-mid sw=1.3/></repeat><path d="M184 5Q164 44 165 90T146 175" color=blue-mid sw=5/><path d="M10 90H310" color=grey-mid sw=3/></g>
          <g if="s == 2"><path d="M10 146Q70 130 120 154T230 175H10Z" fill=blue-mid/><path d="M10 70Q80 92 160 90T310 120M232 98L256 36M70 84L58 30" color=grey-mid/><rect x=152 y=84 w=15 h=12 rx=2 fill=orange-mid/><path d="M206 5Q168 40 161 88T122 156" color=blue-mid sw=1.5/><circle cx=256 cy=36 r=4 fill=orange-mid/><circle cx=58 cy=30 r=3 fill=orange-mid/></g>
          <rect if="s > 0" x=145 y=81.5 w=30 h=17 fill=none stroke=ink dashed sw=1.3/>
  which-map:
    match: Match each job to the best scale of map for it.
    figure: zoom
    answer:
      Finding which house is whose: "1:2,000"
      Walking through the streets across town: "1:20,000"
      Driving to a village 12 km away: "1:200,000"
    hint: The whole job must fit on the map, with enough detail left to do it.
    why: No scale is best for everything. Each step out shows ten times the width, and so a hundred times the area.
  same-lake:
    sort: The same lake appears on four maps. Order the maps by how big the lake looks.
    answer: ["1:1,000,000", "1:250,000", "1:50,000", "1:10,000"]
    ends: [Smallest lake, Biggest lake]
    hint: The second number says how many times the lake has been shrunk.
    why: A lake 1 km long would measure 1 mm, 4 mm, 2 cm and 10 cm. Map-makers call the last one large-scale, because things look large on it.
  photocopy:
    tap: A map has a scale bar, and the words "1:50,000". You enlarge the whole sheet on a photocopier. Which can you still trust?
    answer: Only the scale bar
    wrong:
      Only the ratio: The land is now shrunk less than before, but the printed number has not changed.
      Both of them: A centimetre now covers less ground, so the ratio is out of date.
    hint: Which of them grew along with the roads?
    why: The bar is stretched just as much as everything else. That is why phone maps, which you zoom constantly, show a bar.
