takeaway: Drawing buildings black and everything else white reveals whether a district's open space is shaped like rooms or merely left over.
keywords: [figure-ground, city map, Nolli, urban form, site coverage, grain, public space, town planning, footprint]
steps:
  strip:
    title: Delete almost everything
    text: Take a city map and erase the names, roads, trees and colours. Fill the buildings with black, and leave all else white. This is a **figure-ground plan**. With so little left, you might expect all districts to look alike. Here are four, at the same scale.
    figure:
      alt: Four black and white plans. A is nearly solid, cut by crooked lanes and one square. B has regular hollow blocks with cut corners. C has a few long bars in open space. D has rows of tiny separate dots.
      caption: Invented districts, each about 400 m across.
      drawing:
        height: 290
        svg: |
          <repeat n=4><rect x={22+142*(i%2)} y={6+144*floor(i/2)} w=134 h=134 fill=white stroke=grey-mid sw=1/></repeat>
          <rect x=22 y=6 w=134 h=134 fill=black/><path d="M22 62L52 70L80 66L116 78L156 70M84 6L78 34L88 70L80 104L92 140" fill=none stroke=white sw=4 stroke-linecap=butt/>
          <path d="M22 28L50 36L78 30L112 40L156 26M46 6L52 38L44 68L54 102L44 140M22 108L54 100L82 110L120 104L156 116M122 6L112 40L124 76L116 106L128 140M52 52L80 48M120 56L142 52L138 32M138 74L140 96M100 108L102 126M22 86L46 84M98 36L100 16M64 104L68 126" fill=none stroke=white sw=2 stroke-linecap=butt/><path d="M76 58L102 60L104 82L80 84Z" fill=white/><repeat n=26><rect x={26+124*noise(i)} y={10+124*noise(i+40)} w=3.5 h=3.5 fill=white/></repeat>
          <repeat n=9><g transform="translate({167.5+44.5*(i%3)} {9.5+44.5*floor(i/3)})"><path d="M5 0H33L38 5V33L33 38H5L0 33V5Z" fill=black/><rect x=9 y=9 w=20 h=20 fill=white/></g></repeat>
          <path d="M34 164h44v7H34ZM98 160h7v44h-7ZM40 196h7v44h-7ZM68 222h44v7H68ZM132 184h7v44h-7ZM96 260h44v7H96ZM46 258h13v13H46Z" fill=black/>
          <repeat n=80><rect x={170+13*(i%10)} y={161+floor(i/10)*15.5-3*(floor(i/10)%2)+5*sin((i%10)*0.7)} w=5.5 h=4.5 fill=black/></repeat>
          <g bold size=15><text x=10 y=73>A</text><text x=310 y=73>B</text><text x=10 y=217>C</text><text x=310 y=217>D</text></g>
  identify:
    match: Match each figure-ground plan to the story of its district.
    figure: strip
    answer:
      Plan A: Grew lane by lane inside a medieval wall
      Plan B: Laid out all at once by a surveyor in 1860
      Plan C: Slabs of flats set in parkland in 1965
      Plan D: One house and garden for each family
    hint: Look at the size of the pieces, and at how regular the gaps are.
    why: Scarce land gives tight, crooked fabric, and a master plan gives repetition, as in Barcelona. The last two both stand apart from their streets, in very different sizes.
  coverage:
    text: The share of black is the **coverage**. As it grows, something flips. At first you see buildings as objects, with shapeless space flowing round them. Later you see the white as the shape, a set of corridors and rooms carved from a solid.
    figure:
      alt: A grid of square buildings with one missing from the middle. A slider enlarges the buildings until the gaps between them become narrow streets and the missing one becomes a clear square.
      caption: Each building has a plot 50 m square.
      drawing:
        height: 188
        sliders:
          side: { label: Width of each building, min: 10, max: 45, step: 2.5, value: 15, unit: m }
        readouts: { Coverage of a plot: '{round(side^2/25)}%', Gap: '{50 - side} m' }
        svg: |
          <rect x=10 y=4 w=300 h=180 fill=white stroke=grey-mid sw=1/>
          <repeat n=15><rect if="i != 7" x={40+60*(i%5)-0.6*side} y={34+60*floor(i/5)-0.6*side} w={1.2*side} h={1.2*side} fill=black/></repeat>
  streets:
    estimate: Square buildings stand on plots 50 m square. What coverage leaves gaps of just 10 m between them?
    figure: coverage
    answer: 64
    unit: "%"
    tolerance: 0.03
    hint: Find each building's width, and compare areas rather than lengths.
    why: Each is 40 m wide, and 1,600 ÷ 2,500 = 64%. Old city centres are often about this solid, while estates of towers may be under 15%.
  square:
    tap: An estate has scattered blocks in a huge lawn, and residents say that it lacks a town square. What would a figure-ground plan suggest?
    answer: Add buildings around part of the lawn
    wrong:
      Demolish a block to open up more space: There is plenty of white already. What it lacks is an outline.
      Pave the middle of the lawn: Paving and grass are both white on this plan. The space would be as shapeless as before.
    hint: What makes a patch of white read as a shape?
    why: A square is made by its edges. Oddly, a district can gain a public space by having less open ground.
  nolli:
    text: In 1748 Giambattista Nolli published a plan of Rome with one twist. He left the insides of churches and many courtyards white, like the streets. His map is often read as dividing the city into **where you may go** and where you may not.
    icon: world-map
  public:
    gap: A plan shows buildings in black. If it is redrawn so that only public places are white, ___ would change from white to black.
    answer: a private golf course
    wrong: [a station concourse, a covered market, a block of flats]
    hint: Look for something that is unbuilt, yet closed to most people.
    why: The golf course has no roof, but you cannot enter it. The concourse and market change the other way, and the flats stay black.
  blind:
    text: Every diagram leaves something out. A figure-ground plan cannot tell a park from a motorway, or a bungalow from a tower. It is often the first drawing that an urban designer makes, and never the last.
