takeaway: A traditional Japanese house is sized in mats, one repeated unit that makes rooms easy to picture, parts interchangeable and spaces easy to join.
keywords: [tatami, Japan, mat, module, sliding doors, shoji, futon, room size, Japanese house]
steps:
  advert:
    title: To let, six mats
    text: Japanese property adverts still give room sizes in **tatami**, thick mats of straw covered with woven rush. One is about 180 cm by 90 cm, varying a little by region, which is room for one person to sleep or two to sit. Everyone can picture a six-mat room at once.
    figure:
      alt: One mat with a person lying on it, beside a six-mat room that is two mat lengths wide and one and a half deep.
      drawing:
        height: 180
        svg: |
          <g fill=#CFCB8E stroke=#3F5240 sw=2.5><rect x=50 y=40 w=44 h=88/><rect x=132 y=18 w=176 h=132/><path d="M132 62H308M220 18V62M176 62V150M264 62V150M176 106H264"/></g>
          <circle cx=72 cy=53 r=7 fill=#35577D/><path d="M72 69V90" fill=none stroke=#35577D sw=15/><path d="M68 92V121M76 92V121M62 67L59 92M82 67L85 92" fill=none stroke=#35577D sw=5/>
          <text x=24 y=84 size=12>1.8 m</text><text x=72 y=142 size=12>0.9 m</text><text x=220 y=166 bold>Six mats</text>
  eight:
    estimate: A mat measures 1.8 m by 0.9 m. An eight-mat room is square. How long is each wall?
    answer: 3.6
    unit: m
    tolerance: 0.03
    hint: Each mat is two small squares. How many squares are there, and how would they form a big one?
    why: Eight mats make 16 squares of 0.9 m, or four along each side. Each wall is two mats long.
  module:
    text: A unit that sets the size of everything else is a **module**. Because a mat is exactly two squares, it fits either way round. Posts stand on the same grid, and a sliding door is about one mat in size. A carpenter could build from little more than dots on a board.
    figure:
      alt: A wall of four paper sliding screens between two posts. Each screen is the width of one mat on the floor in front.
      drawing:
        height: 190
        svg: |
          <rect x=56 y=8 w=208 h=126 fill=#F6EEDD/>
          <repeat n=4 as=panel><g transform="translate({60+panel*50} 32)" fill=none stroke=#8A6238><rect x=0 y=0 w=50 h=100 sw=2.5/><path d="M17 0V100M33 0V100" sw=0.8/><repeat n=6><path d="M0 {14.3*(i+1)}h50" sw=0.8/></repeat></g></repeat>
          <path d="M56 8V134M264 8V134M56 30H264" fill=none stroke=#6B4726 sw=7 stroke-linecap=butt/>
          <path d="M60 134H260L308 182H12ZM110 134L86 182M160 134V182M210 134L234 182" fill=#CFCB8E stroke=#3F5240 sw=2.5/><text x=292 y=82 size=12>1.8 m</text>
  fits:
    tap: Mats measure 1.8 m by 0.9 m. Which room can be covered with whole mats, with no cutting?
    answer: 2.7 m by 5.4 m
    wrong:
      2.7 m by 2.7 m: That is 3 × 3 = 9 squares. Each mat covers two, so a half mat is needed.
      3 m by 4 m: These are round numbers in metres, but neither is a whole number of mat widths.
      3.6 m by 5 m: One side fits, but 5 m leaves a strip half a metre wide.
    hint: Measure each side in mat widths, then count the squares.
    why: It is 3 × 6 = 18 squares, or nine mats. The 2.7 m square is a classic too, the tea room of four and a half mats.
  sliding:
    text: The posts carry the roof, so the partitions need carry nothing. They are light panels of wood and paper, which slide aside or lift out altogether. Since every room is on the same grid, small rooms join neatly into a large one.
    figure:
      alt: A plan of three rooms in a row, of six, eight and six mats. As the sliding panels are removed, they merge into larger rooms.
      drawing:
        height: 150
        sliders:
          removed: { label: Panels, stages: [All closed, One set out, Both sets out], value: 0 }
        svg: |
          <g fill=#CFCB8E stroke=#7C8560 sw=1.2><rect x=10 y=14 w=300 h=120/><path d="M40 14V134M10 74H40M40 44H100M40 104H100M70 44V104M100 14V134M220 14V134M100 44H220M100 104H220M160 14V44M160 104V134M130 44V104M190 44V104M130 74H190M280 14V134M280 74H310M220 44H280M220 104H280M250 44V104"/></g>
          <rect x=10 y=14 w=300 h=120 fill=none stroke=#8A6238 sw=4/>
          <repeat n=2><path if="removed <= i" transform="translate({100+i*120} 14)" d="M-2 0v31M2 29v62M-2 89v31" fill=none stroke=#35577D sw=4 stroke-linecap=butt/><path d="M{95+i*120} 9h10v10h-10ZM{95+i*120} 129h10v10h-10Z" fill=#6B4726/></repeat>
  feast:
    gap: For a wedding meal, each guest needs one whole mat, for a cushion and a tray. With every panel out, this house seats ___ guests.
    figure: sliding
    answer: 20
    accept: [twenty]
    hint: Count the mats in each room.
    why: 6 + 8 + 6 = 20. The house has a banqueting hall for the one day that it needs one.
  time:
    text: Rooms change through the day as well. The soft floor serves as chair and bed, so there is little furniture. Bedding is folded into a cupboard each morning, and a low table is brought out for meals. A room is named for its size more often than for its use.
    icon: teacup-without-handle
  day:
    timeline: One six-mat room serves a family all day. Starting from waking up, order what happens to it.
    answer:
      The futons are folded away: 0 min
      The low table comes out for the first time: 20 min
      The table is stood against the wall for the last time: 14 h
      The futons cover the floor again: 14.5 h
    hint: Each use needs the floor cleared of the one before.
    why: About 10 m² works as bedroom, dining room and living room in turn. The house saves space by using time. The times are examples.
  trade:
    match: Every design choice has a price. Match each feature to its drawback.
    answer:
      Paper partitions: You hear everything next door
      One room for many uses: Things must be put away daily
      A floor of woven rush: Shoes and chair legs ruin it
      A fixed grid: Rooms come only in set sizes
    hint: Think about living with each for a week.
    why: Flexibility is paid for in quiet and in tidying. Most new Japanese homes have solid walls and chairs, though many keep one tatami room.
