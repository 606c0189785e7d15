takeaway: Sending each grid cell's water to its steepest downhill neighbour and counting what passes through turns a table of heights into a river network.
keywords: [elevation model, DEM, D8, flow direction, flow accumulation, watershed, catchment, river, GIS, raster]
steps:
  grid:
    title: No rivers in the file
    text: A **digital elevation model** is only a grid of heights. Yet from it a computer can draw every stream on a continent. The simplest rule, **D8**, sends all of a cell's water to whichever of its eight neighbours lies down the steepest slope. Diagonal neighbours are √2 times as far away.
  steepest:
    tap: The cells are 10 m wide, and north is up. Under the steepest-slope rule, where does the centre cell drain?
    figure:
      alt: A three by three grid of heights in metres. The rows from north to south are 58, 55, 52, then 54, 50, 44, then 51, 46, 42.
      drawing:
        height: 156
        let: { heights: [58, 55, 52, 54, 50, 44, 51, 46, 42] }
        svg: |
          <repeat n=9><box x={110+(i%3)*50} y={28+floor(i/3)*50} w=46 h=46 rx=4 size=15 color="{i == 4 ? 'orange' : 'grey'}">{heights[i]}</box></repeat>
    answer: East, to 44
    wrong:
      South-east, to 42: That is the lowest, but 8 m over 14.1 m is a slope of only 0.57.
      South, to 46: That slope is 0.4, and there is a steeper one.
      North-west, to 58: That is the largest rise. Water needs a drop.
    hint: Divide each drop by its own distance.
    why: East drops 6 m in 10 m, a slope of 0.60, which just beats the diagonal. The lowest neighbour is not always the steepest.
  routing:
    text: Do that for every cell and the arrows form a tree. Then compute **flow accumulation**. Each cell counts itself, plus the totals of all cells that point into it. Working from the highest cell to the lowest ensures that every total is ready when it is needed.
    figure:
      alt: A four by four grid slopes to the south-east. Arrows converge on the cell in row 3, column 3, whose accumulation is 11. The outlet in the corner has 16. All other cells have 3 or less. The main diagonal drains south-east and the bottom row drains east.
      drawing:
        height: 212
        sliders:
          stage: { label: Show, stages: [Heights, Directions, Accumulation], value: 1 }
        let:
          heights: [78, 72, 69, 71, 74, 67, 56, 60, 69, 58, 44, 49, 68, 55, 40, 30]
          angles: [45, 45, 90, 90, 45, 45, 90, 135, 0, 0, 45, 90, 0, 0, 0, 45]
          totals: [1, 1, 1, 1, 1, 2, 3, 2, 1, 3, 11, 1, 1, 2, 3, 16]
        svg: |
          <repeat n=16><g transform="translate({85+(i%4)*50} {31+floor(i/4)*50})">
            <rect x=-24 y=-24 w=48 h=48 rx=3 fill="{stage == 2 ? hsl(208, 80, 92-9*log2(totals[i])) : hsl(170-1.8*heights[i], 42, 70)}"/>
            <text x=0 y=0 fill=black size=15 bold if="stage != 1">{stage == 0 ? heights[i] : totals[i]}</text>
            <path d="M-14 0H14m-8 -6l8 6l-8 6" transform="rotate({angles[i]})" fill=none stroke=black sw=2.5 if="stage == 1"/>
          </g></repeat>
  junction:
    gap: Three cells, with flow accumulations of 1, 7 and 12, drain into a fourth. Counting itself, that cell's accumulation is ___.
    answer: 21
    hint: Each incoming total already includes everything upstream of it.
    why: 1 + 7 + 12 + 1 = 21. Because every cell has just one exit, nothing is ever counted twice.
  culvert:
    estimate: These cells are 10 m by 10 m. A storm drops 50 mm of rain, and all of it runs off. What volume leaves the cell in row 3, column 3?
    figure: routing
    answer: 55
    unit: m³
    tolerance: 0.04
    hint: Turn that cell's accumulation into an area.
    why: 11 cells × 100 m² × 0.05 m = 55 m³. Accumulation is catchment area, which is what an engineer needs to size a drain.
  pits:
    text: Cells above a chosen accumulation are drawn as streams. But real grids contain false **pits**, with no lower neighbour, where the routing stops dead. A road embankment makes one, because the sensor cannot see the pipe beneath. Software either **fills** the pit to its spill level or **breaches** the barrier.
    figure:
      alt: A profile of cells with heights 9, 8, 5, 4, 7, 3 and 2 metres. The 7 is a road embankment, and the cells of 5 and 4 behind it are filled up to its level.
      drawing:
        height: 166
        let: { heights: [9, 8, 5, 4, 7, 3, 2] }
        svg: |
          <rect x=97 y=55 w=84 h=60 fill=blue-mid opacity=0.6/><text x=139 y=69 bold>Filled</text>
          <repeat n=7><rect x={13+i*42} y={160-15*heights[i]} w=41 h={15*heights[i]} fill="{i == 4 ? 'grey-mid' : 'brown-mid'}"/><text x={34+i*42} y=148 fill=black bold>{heights[i]}</text></repeat>
          <icon name=oncoming-automobile x=202 y=41 size=30/><path d="M181 102L222 112" stroke=black sw=3 dashed/><label x=272 y=80 to=218,110 w=70>Unseen pipe</label>
  fill-depth:
    gap: Down a narrow valley, the cells have heights of 20, 14, 12, 15, 17 and 11 m. Filling the pit raises its lowest cell by ___ m.
    answer: 5
    accept: [five]
    hint: The water must get over the highest cell downstream.
    why: The spill level is 17 m, so the cell at 12 rises by 5. Filling alters three cells and erases their slope. It would also erase a real sinkhole.
  artefacts:
    text: D8 has a built-in flaw too. With only eight directions, it can be up to 22.5° wrong on a smooth slope, and its flow can join but never spread. Other algorithms share the water among several downhill neighbours, which suits hillsides, fans and deltas better.
  pipeline:
    sort: Order the steps for extracting rivers from a raw elevation grid.
    answer: [Remove false pits, Assign flow directions, Accumulate upstream cells, Keep the cells above a threshold]
    hint: Each step uses the output of the one before.
    why: The last step is a choice. A low threshold draws every gully and a high one only major rivers, so the total length of streams on such a map is partly the analyst's decision.
  arrivals:
    timeline: Rain hits every 10 m cell at once, then follows the arrows at 1 m a minute. Order these cells by when their water reaches the outlet cell.
    figure: routing
    answer:
      Row 4, column 3: 10 min
      Row 3, column 3: 14 min
      Row 2, column 2: 28 min
      Row 4, column 1: 30 min
      Row 1, column 1: 42 min
    hint: A straight step is 10 m long, and a diagonal one about 14 m.
    why: Two diagonal steps just beat three straight ones. Counting how many cells deliver in each minute predicts when a flood will peak.
