takeaway: In true fresco, setting plaster locks in the colour, so a wall is painted in day-sized patches whose overlaps reveal the order of work.
keywords: [fresco, wall painting, plaster, Sistine Chapel, Michelangelo, giornata, lime, mural]
steps:
  no-glue:
    title: Paint with no glue
    text: Michelangelo painted the Sistine ceiling mostly with powder and plain water. It has held for 500 years because he brushed it onto wet lime plaster. Lime reacts with carbon dioxide in the air and turns into limestone, trapping the grains. This is **buon fresco**, or true fresco.
    figure:
      alt: A slice through a wall of brick, rough plaster and fine plaster. Grains of pigment are held in a thin crust at the surface, where carbon dioxide arrives from the air.
      drawing:
        height: 170
        svg: |
          <repeat n=5><rect x=12 y={8+i*25} w=58 h=23 rx=2 fill=#b9623e/></repeat>
          <rect x=72 y=8 w=66 h=123 fill=#b9ae98/><repeat n=40><circle cx={76+noise(i)*58} cy={12+noise(i+50)*115} r=1.6 fill=#8a806c/></repeat>
          <rect x=138 y=8 w=38 h=123 fill=#e6dfcd/><rect x=170 y=8 w=13 h=123 fill=#cfd6d8/><repeat n=15><circle cx={175+(i%2)*3} cy={13+i*8} r=3 fill=#b5372a/></repeat>
          <arrow from=250,34 to=190,34 color=blue/><text x=272 y=34 color=blue bold>CO₂</text><label x=256 y=92 to=181,84 w=104>Pigment in a crust of stone</label>
          <g size=12><text x=40 y=144>Wall</text><text x=102 y=151>Rough<br/>plaster</text><text x=160 y=151>Fine<br/>plaster</text></g>
  too-late:
    tap: A fresco painter returns after three days and carries on, with pigment and water, on the same plaster. What becomes of the new part?
    answer: It dusts off once it has dried
    wrong:
      It bonds even more firmly: The crust has already formed, beneath the new grains.
      It sinks in and blurs: Set plaster does not draw the grains in.
    hint: What was doing the job of the glue?
    why: Only plaster that is still setting can trap pigment. The painter has roughly one working day.
  day-work:
    text: So each morning, only as much fine plaster is laid as can be painted that day. The patch is a **giornata**, Italian for a day's work. Its edges follow outlines, to hide the seams. Painters usually start at the top, so that drips fall on bare wall.
    figure:
      alt: A fresco of a haloed figure in a landscape is completed in five patches. First come the sky and the hills, each as wide as the wall. The head is a fifth of that width, the robe is wider and twice as tall, and the ground spans the wall again.
      caption: An invented fresco, with its red underdrawing.
      drawing:
        height: 210
        sliders:
          day: { label: Day, min: 0, max: 5, step: 1, value: 1 }
        svg: |
          <g stroke=#9c4a34 sw=1.3>
            <rect x=20 y=4 w=280 h=202 fill="{day > 0 ? '#8fb0c9' : '#cfc5b0'}"/>
            <path d="M20 120L56 74L80 92L100 84L150 124L214 104L250 62L276 90L300 82V206H20Z" fill="{day > 1 ? '#a89a72' : '#cfc5b0'}"/>
            <rect x=20 y=172 w=280 h=34 fill="{day > 4 ? '#6f8558' : '#cfc5b0'}"/>
            <circle cx=160 cy=56 r=27 fill="{day > 2 ? '#dfb548' : '#cfc5b0'}"/>
            <path d="M150 76Q128 82 126 112L120 194Q160 202 200 194L194 112Q192 82 170 76Z" fill="{day > 3 ? '#bf5f4c' : '#cfc5b0'}"/>
            <ellipse cx=160 cy=60 rx=14 ry=18 fill="{day > 2 ? '#e6bd98' : '#cfc5b0'}"/>
          </g>
          <g if="day > 2"><path d="M145 62Q142 40 160 40T175 62Q170 48 160 48T145 62Z" fill=#6b4423/><path d="M151 58h5M164 58h5M160 59v7M156 71h8" stroke=#6b4423 sw=1.3/></g>
          <path if="day > 3" d="M134 106Q140 136 160 124Q180 136 186 106M142 142L136 190M160 138V194M178 142L184 190" fill=none stroke=#8a382c sw=3/>
  slowest-part:
    gap: Step through the days. Judging by the size of each day's patch, the slowest part to paint was the ___.
    figure: day-work
    answer: head
    wrong: [sky, robe, ground]
    hint: Each patch took the same time.
    why: The head had a whole day to itself, as did the entire sky. Small patches show where a painter took most trouble.
  seams:
    text: Each new patch is smoothed slightly **over** the edge of its older neighbours. By shining a lamp along the wall, historians can find the seams and rebuild the painter's diary. Michelangelo's Adam, well over life size, took just four days.
  diary:
    timeline: In one fresco, the angel's plaster laps over the tower's. The donkey's laps over the shepherd's, and the shepherd's over the angel's. Order the patches.
    answer:
      Tower: Day 1
      Angel: Day 2
      Shepherd: Day 3
      Donkey: Day 4
    hint: Find the patch that laps over nothing.
    why: The upper edge is always the later one, so the overlaps chain together into a single order.
  chapel:
    estimate: A chapel has 12 frescoed scenes, averaging 15 day-patches each. If one patch was painted each day, six days a week, how long did it take?
    answer: 30
    unit: weeks
    tolerance: 0.04
    hint: Count the patches first.
    why: There are 180 patches, and 180 ÷ 6 = 30 weeks. The wall itself is the timesheet.
  secco:
    text: To fix a mistake properly, you chip out the patch. The alternative is to paint on the dry wall, **a secco**, with egg or glue. That allows slow work and certain costly blues, but it tends to flake. Leonardo painted his *Last Supper* on dry plaster, and it was decaying within twenty years.
  damage:
    match: Match each clue on an old wall painting to its explanation.
    answer:
      A blue cloak has flaked away, but the face is perfect: One part was added on dry plaster
      A faint ridge runs around a head: Two days' work meet here
      Red sketch lines show where plaster has fallen: The plan was drawn on the layer beneath
    hint: Think about which layer each clue belongs to.
    why: Time separates the techniques. What was bound into the plaster stays, and what was stuck on afterwards is the first to go.
