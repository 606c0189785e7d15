takeaway: A contour line joins places of equal height, so close lines mean a steep slope and following one keeps you level.
keywords: [contour lines, hills, height, slope, steep, hiking map, topographic, valley, elevation]
steps:
  flood:
    title: Flood an island
    text: How can flat paper show a hill? Imagine the sea rising round this island, 10 m at a time. At each step, trace the new shoreline on the map. Each ring that you draw is a **contour line**, joining places of exactly the same height.
    figure:
      alt: An island from the side and from above. Its west slope is long and gentle and its east slope is short and steep. Each 10 m rise of the sea leaves a smaller ring on the map. A hut stands on the third ring inside the coast.
      drawing:
        height: 256
        sliders:
          sea: { label: Sea level, min: 0, max: 40, step: 10, value: 10, unit: m }
        let: { k: sea/10 }
        svg: |
          <text x=8 y=12 anchor=start color=muted>From the side</text>
          <path d="M30 96L174 32Q222 8 242 32L290 96V102H30Z" fill=green-mid/><path d="M131 50v-9l7 -6l7 6v9Z" fill=red-mid/>
          <rect x=4 y=112 w=312 h=140 rx=8 fill=blue-soft/><text x=10 y=124 anchor=start color=muted>From above</text>
          <rect x=4 y={96-k*16} w=312 h={8+k*16} fill=blue-mid opacity=0.55/>
          <g transform="translate({160+k*12} 186) scale({(130-k*24)/100} {(58-k*10)/100})"><path d="M-100 0C-100 -50 -50 -62 -10 -88C50 -124 100 -60 100 0C100 70 50 108 0 96C-40 84 -100 60 -100 0Z" fill=green-mid/></g>
          <repeat n={k+1}><path d="M{30+i*36} 186c0 {-29+i*5} {65-i*12} {-36+i*6.2} {117-i*21.6} {-51+i*8.8}C{225} {114+i*12.4} {290-i*12} {151+i*6} {290-i*12} 186C{290-i*12} {226.6-i*7} 225 {248.6-i*10.8} {160+i*12} {241.7-i*9.6}C{108+i*21.6} {234.7-i*8.4} {30+i*36} {220.8-i*6} {30+i*36} 186" fill=none stroke=brown sw=1.5/></repeat>
          <rect x=133 y=181 w=10 h=10 fill=red-mid stroke=white sw=1/>
  hut:
    gap: The red hut on this island stands ___ m above the original sea level.
    figure: flood
    answer: 30
    hint: Raise the sea until the shoreline reaches its door.
    why: The 30 m shoreline runs right through it. Every other point on that ring is 30 m up as well.
  spacing:
    text: From one contour to the next is always the same climb. If the lines are far apart, that climb is spread over a long walk. If they are **close together**, it comes all at once, and the slope is **steep**. Where they touch, there is a cliff.
    icon: mountain
  three-routes:
    sort: Three straight paths lead to this summit. Order them by steepness.
    figure:
      alt: Five contour rings round a summit. Path A, from the west, crosses them over a short distance. Path B, from the east, crosses them over a long distance. Path C, from the south, is in between.
      drawing:
        height: 204
        svg: |
          <repeat n=5><path d="M{44+i*8} 70C{44+i*8} {20+i*10} {84} {14+i*11} {110-i*4} {14+i*11}C{190-i*22} {14+i*11} {290-i*44} {30+i*8} {290-i*44} 70C{290-i*44} {126-i*12} {170-i*17} {174-i*22} 94 {174-i*22}C{54+i*7} {174-i*22} {44+i*8} {120-i*10} {44+i*8} 70Z" fill=green-mid fill-opacity=0.14 stroke=brown sw=1.4/></repeat>
          <path d="M94 63l7 12h-14Z" fill=ink/>
          <g color=blue sw=2.5><arrow from=36,70 to=82,70/><arrow from=296,70 to=108,70/><arrow from=94,182 to=94,82/></g>
          <g bold size=15 color=blue><text x=24 y=70>A</text><text x=307 y=70>B</text><text x=94 y=193>C</text></g>
    answer: [Path B, Path C, Path A]
    ends: [Gentlest, Steepest]
    hint: Each crosses the same five lines. Compare the gaps between them.
    why: All three climb the same height. B takes the longest distance to do it, and A the shortest.
  count-the-climb:
    estimate: A map has a contour for every 20 m of height. You start on the 340 m line, and walk steadily uphill to the sixth line above it. How high are you?
    answer: 460
    unit: m
    tolerance: 0.01
    hint: Each new line adds the same amount.
    why: Six steps of 20 m add 120 m. Counting lines tells you the climb before you set out.
  valley:
    title: Spotting a valley
    text: Imagine walking along a hillside without going up or down, and meeting a stream's valley. To stay level, you must swing inwards, cross the stream and come out again. So in a valley, contours make a **V that points uphill**.
    figure:
      alt: Contours at 100, 120, 140 and 160 metres bend into V shapes where they cross a stream. The tips point to the higher ground, and the stream flows the other way.
      drawing:
        height: 184
        svg: |
          <rect x=4 y=4 w=312 h=176 rx=10 fill=green-soft/>
          <repeat n=4><path d="M54 {158-i*30}Q124 {164-i*30} 154 {116-i*30}q6 -8 12 0Q196 {164-i*30} 306 {154-i*30}" color=brown sw=1.5/><text x=30 y={158-i*30} size=12 bold color=brown>{100+i*20} m</text></repeat>
          <arrow d="M160 12q-4 30 0 56t0 52t0 52" color=blue sw=3/><text x=194 y=167 bold color=blue>Stream</text>
  which-way:
    tap: On a map, the contours crossing a river form Vs whose tips point east. Which way does the river flow?
    answer: West
    wrong:
      East: The Vs look like arrowheads, but they point up the valley.
      You cannot tell without the heights: The shape is enough, because a river always lies at the bottom of its valley.
    hint: Decide first which way is uphill.
    why: The tips point to the higher ground in the east, and water runs away from that.
  terraces:
    text: In the mountains of the Philippines, farmers have cut whole hillsides into steps for growing rice. Each field must be level to hold its water, so every edge follows a contour. From the air, the land looks like its own map.
    icon: sheaf-of-rice
  read-the-land:
    match: Match each thing on a contour map to what you would find on the ground.
    answer:
      Small rings, with the highest inside: A hilltop
      A wide area with no lines: A flat plain
      Several lines merging into one: A cliff
      A road that runs along one line: A level route round a slope
    hint: Crossing lines means changing height.
    why: No lines means no change in height, and many lines in one spot means a sheer drop. A route that never crosses a contour never has much to climb.
